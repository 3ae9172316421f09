- id: passive-benefit
  type: mcq
  difficulty: 1
  section: Passive movement
  prompt: Which is a realistic aim of passive range-of-motion exercise?
  options: [Preventing muscle atrophy, Building local endurance, Keeping tendons gliding, Raising bone density]
  answerIndex: 2
  explanation: Passive movement slides tissues over each other. Muscle bulk, endurance and bone all depend on contraction or loading.
- id: grade-two-exercise
  type: mcq
  difficulty: 2
  section: Active movement
  prompt: Which exercise best suits hip abductors of muscle grade 2?
  options: [Sliding the leg sideways in supine, Lifting the top leg in side lying, Side-stepping against a band, Relaxed passive abduction]
  answerIndex: 0
  explanation: A grade 2 muscle moves through range only with gravity eliminated, and it should work actively as far as it can.
- id: gastrocnemius-excursion
  type: mcq
  difficulty: 2
  section: Joint range and muscle range
  prompt: A patient's hip flexes passively to 120° with the knee bent but only 70° with it straight. Which term describes the muscular limit?
  options: [Active insufficiency of the hamstrings, Passive insufficiency of rectus femoris, Active insufficiency of iliopsoas, Passive insufficiency of the hamstrings]
  answerIndex: 3
  explanation: The hamstrings cannot lengthen enough to allow full hip flexion and knee extension together.
- id: tenodesis-handling
  type: mcq
  difficulty: 3
  section: Contraindications and precautions
  prompt: Which passive movement should be avoided in a patient with C6 tetraplegia?
  options: [Finger extension with the wrist fully flexed, Finger extension with the wrist extended, Finger flexion with the wrist extended, Finger flexion with the wrist in neutral]
  answerIndex: 1
  explanation: Extending both stretches the long finger flexors, whose tightness provides the tenodesis grasp.
- id: axial-point
  type: mcq
  difficulty: 3
  section: Suspension
  prompt: For hip abduction in axial suspension, above which point are the ropes fixed?
  options: [The middle of the thigh, The knee joint, The hip joint, The ankle]
  answerIndex: 2
  explanation: With the fixation point over the axis of the moving joint, the limb swings horizontally and gravity neither helps nor resists.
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
- id: inner-range
  type: card
  difficulty: 1
  section: Joint range and muscle range
  prompt: What is a muscle's inner range?
  explanation: The part of its excursion from the midpoint to full shortening.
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
