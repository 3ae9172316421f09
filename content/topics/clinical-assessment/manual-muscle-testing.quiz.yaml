- id: grade-against-gravity
  type: mcq
  difficulty: 1
  section: The six grades
  prompt: A seated patient fully straightens the knee but cannot hold it against any resistance. What is the muscle grade?
  options: [Grade 1, Grade 2, Grade 3, Grade 4]
  answerIndex: 2
  explanation: Straightening the knee in sitting lifts the leg through its full range against gravity, and doing so with no added resistance defines grade 3. Grade 4 would require the patient to hold against moderate resistance as well.
- id: abductor-position
  type: mcq
  difficulty: 2
  section: Positions
  prompt: In which position are the hip abductors tested for grade 2?
  options: [Supine lying, Side lying, High sitting, Supported standing]
  answerIndex: 0
  explanation: Grade 2 is full range with gravity eliminated, and in supine the supported leg slides sideways in the horizontal plane. Side lying eliminates gravity for hip flexion and extension, but makes the abductors lift the leg against it.
- id: weak-painless
  type: mcq
  difficulty: 2
  section: Resisted isometric tests
  prompt: A resisted isometric test is markedly weak but painless. Which cause fits best?
  options: [A mild muscle strain, An irritable tendinopathy, An acute bursitis, A lesion of the motor nerve]
  answerIndex: 3
  explanation: Painless weakness means that the muscle is not being activated, as in a nerve lesion, or has ruptured completely. A mild strain or tendinopathy leaves the injured tissue under tension during the test, so the classic response is strong and painful.
- id: abduction-substitute
  type: mcq
  difficulty: 3
  section: Trick movements
  prompt: During side-lying hip abduction, a patient rolls backwards and flexes the hip. Which muscle is substituting?
  options: [Quadratus lumborum, Tensor fasciae latae, Upper gluteus maximus, Biceps femoris]
  answerIndex: 1
  explanation: Tensor fasciae latae both flexes and abducts the hip, and rolling backwards puts it uppermost to do the work of a weak gluteus medius. Quadratus lumborum can also imitate abduction, but it does so by hitching the pelvis without flexing the hip.
- id: flicker
  type: mcq
  difficulty: 1
  section: The six grades
  prompt: A tendon is felt to tighten on effort, but the joint does not move even with gravity eliminated. What is the muscle grade?
  options: [Grade 0, Grade 1, Grade 2, Grade 3]
  answerIndex: 1
  explanation: A contraction that can be seen or felt without moving the joint is a trace, or grade 1. Grade 0 means that no contraction can be detected at all, so the tendon must be palpated before that grade is given.
- id: equal-steps
  type: tf
  difficulty: 2
  section: The six grades
  prompt: The steps between manual muscle grades represent equal increases in force.
  answerIndex: 1
  explanation: The scale is ordinal, and grade 4 alone covers most of the range of a large muscle's strength.
- id: contracture-grade
  type: tf
  difficulty: 3
  section: The six grades
  prompt: A muscle can be graded 5 even though a contracture limits the range of its joint.
  answerIndex: 0
  explanation: Strength is graded within the available passive range, and the restriction is recorded separately.
- id: grade-five-symmetry
  type: tf
  difficulty: 2
  section: Limits and alternatives
  prompt: Grade 5 quadriceps on both sides shows that the two legs are equally strong.
  answerIndex: 1
  explanation: Both may overcome the examiner despite a large difference, which only dynamometry would reveal.
- id: heel-raises
  type: tf
  difficulty: 1
  section: Positions
  prompt: The higher grades of plantarflexor strength are tested with single-leg heel raises.
  answerIndex: 0
  explanation: Even a weakened calf can overcome an examiner's hand, so body weight is used as the resistance.
- id: break-and-make
  type: card
  difficulty: 2
  section: Carrying out a test
  prompt: How does a break test differ from a make test?
  explanation: In a break test the examiner tries to overcome the patient's hold. In a make test the patient pushes against a resistance that stays still.
- id: grade-two
  type: card
  difficulty: 1
  section: The six grades
  prompt: What is grade 2 on the Medical Research Council muscle scale?
  explanation: Movement through the full available range with gravity eliminated.
- id: sum-score
  type: card
  difficulty: 3
  section: Limits and alternatives
  prompt: Which Medical Research Council sum score indicates weakness acquired in intensive care?
  explanation: A total below 48 out of 60, from six movements tested on each side.
