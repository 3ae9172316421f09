- id: passive-benefit
  type: mcq
  difficulty: 1
  section: Passive movement
  prompt: Which is a realistic aim of passive range-of-motion exercise?
  options: [Preventing muscle atrophy, Building local endurance, Keeping tendons gliding, Raising bone density]
  answerIndex: 2
  explanation: Passive movement slides tendons and joint surfaces over their neighbours, which needs no effort from the patient. It cannot prevent muscle atrophy, because muscle keeps its bulk only by contracting and receives no training stimulus from being moved.
- id: grade-two-exercise
  type: mcq
  difficulty: 2
  section: Active movement
  prompt: Which exercise best suits hip abductors of muscle grade 2?
  options: [Sliding the leg sideways in supine, Lifting the top leg in side lying, Side-stepping against a band, Relaxed passive abduction]
  answerIndex: 0
  explanation: A grade 2 muscle can move through range only with gravity eliminated, so sliding the leg in supine lets it work actively. Lifting the top leg in side lying means moving against gravity, which needs at least grade 3.
- id: gastrocnemius-excursion
  type: mcq
  difficulty: 2
  section: Joint range and muscle range
  prompt: A patient's hip flexes passively to 120° with the knee bent but only 70° with it straight. Which term describes the muscular limit?
  options: [Active insufficiency of the hamstrings, Passive insufficiency of rectus femoris, Active insufficiency of iliopsoas, Passive insufficiency of the hamstrings]
  answerIndex: 3
  explanation: With the knee straight the hamstrings are stretched over both joints and cannot lengthen enough to allow full hip flexion, which is passive insufficiency. Active insufficiency is a loss of force in a shortened muscle, and cannot limit a passive movement.
- id: tenodesis-handling
  type: mcq
  difficulty: 3
  section: Contraindications and precautions
  prompt: Which passive movement should be avoided in a patient with C6 tetraplegia?
  options: [Finger extension with the wrist fully flexed, Finger extension with the wrist extended, Finger flexion with the wrist extended, Finger flexion with the wrist in neutral]
  answerIndex: 1
  explanation: Extending the fingers and wrist together stretches the long finger flexors, whose shortness closes the hand in a tenodesis grasp. Extending the fingers with the wrist flexed is safe, because it keeps the joints mobile while those muscles stay slack.
- id: axial-point
  type: mcq
  difficulty: 3
  section: Suspension
  prompt: For hip abduction in axial suspension, above which point are the ropes fixed?
  options: [The middle of the thigh, The knee joint, The hip joint, The ankle]
  answerIndex: 2
  explanation: With all the ropes fixed directly above the hip, the axis of the movement, the leg swings horizontally with gravity eliminated. A rope above the middle of the thigh gives vertical suspension, which supports the segment but allows only a small pendular movement.
- id: range-versus-stretch
  type: tf
  difficulty: 1
  section: What immobility does
  prompt: A knee with a flexion contracture cannot be fully extended.
  answerIndex: 0
  explanation: A contracture is named after the position in which the joint is held, so the opposite movement is the one lost.
- id: pulleys-after-stroke
  type: tf
  difficulty: 2
  section: Contraindications and precautions
  prompt: Overhead pulleys are recommended for maintaining range in a flaccid shoulder after stroke.
  answerIndex: 1
  explanation: They force elevation without scapular rotation or control of the humerus and increase shoulder pain.
- id: free-exercise-strength
  type: tf
  difficulty: 1
  section: Active movement
  prompt: Unresisted active movement is enough to strengthen a muscle of grade 5.
  answerIndex: 1
  explanation: The weight of the limb is no overload for a strong muscle, so resistance must be added.
- id: sarcomere-loss
  type: tf
  difficulty: 3
  section: What immobility does
  prompt: A muscle immobilised in a shortened position loses sarcomeres in series.
  answerIndex: 0
  explanation: Animal studies show that muscle adapts its fibre length to the position in which it is held.
- id: range-exercise-or-stretching
  type: card
  difficulty: 1
  section: Deciding when to progress
  prompt: When should stretching be added to range-of-motion exercise?
  explanation: When active and passive range are equally limited by a firm, tolerable resistance, and healing allows. A hard, bony block will not yield to it.
- id: dorsiflexion-grip
  type: card
  difficulty: 2
  section: Handling and dose
  prompt: Why should you draw the heel down when passively dorsiflexing the ankle?
  explanation: Pressure on the forefoot alone bends the midfoot and does not move the ankle or lengthen the calf fully.
- id: active-passive-gap
  type: card
  difficulty: 2
  section: Deciding when to progress
  prompt: What should exercise emphasise when passive range is clearly greater than active range?
  explanation: Strength and control in the unused range, since tissue length is not the limit.
