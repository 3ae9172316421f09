- id: local-muscle
  type: mcq
  difficulty: 1
  section: Local and global muscles
  prompt: Which muscle belongs to the local stabilising system of the lumbar spine?
  options: [Rectus abdominis, External oblique, Multifidus, Latissimus dorsi]
  answerIndex: 2
  explanation: Multifidus lies deep and attaches from vertebra to vertebra, so it is placed to control movement between segments. External oblique also helps to stiffen the trunk, but it runs superficially from thorax to pelvis and belongs to the global system.
- id: prone-pressure
  type: mcq
  difficulty: 3
  section: Assessing control and endurance
  prompt: A pressure cuff under the abdomen of a prone patient reads 70 mmHg. Which reading suggests a correct drawing-in action?
  options: [64 mmHg, 70 mmHg, 78 mmHg, 40 mmHg]
  answerIndex: 0
  explanation: Drawing in lifts the abdominal wall slightly off the cuff, so the pressure should fall by about 4 to 10 mmHg. A rise to 78 mmHg means that the abdomen is pressing into the cuff, as it does with bracing or bulging.
- id: neutral-zone
  type: mcq
  difficulty: 2
  section: A model of spinal control
  prompt: What is the neutral zone of a spinal segment?
  options: [The range in which ligaments are taut, The range with little passive resistance, The range in which muscles are fully silent, The range beyond the elastic limit]
  answerIndex: 1
  explanation: Around the mid-position, the discs and ligaments offer almost no resistance, and this slack part of the range is the neutral zone. The muscles are not silent there, because they must provide the control that the passive tissues do not.
- id: one-handed-carry
  type: mcq
  difficulty: 2
  section: A staged programme
  prompt: Carrying a weight in one hand chiefly trains the trunk to resist which movement?
  options: [Forward flexion, Extension, Axial rotation, Side flexion]
  answerIndex: 3
  explanation: A weight in one hand pulls the trunk down towards that side, so the opposite obliques and quadratus lumborum work to resist side flexion. It creates little axial rotation, because gravity pulls vertically and cannot twist an upright trunk.
- id: guarded-patient
  type: mcq
  difficulty: 3
  section: What trials show
  prompt: A patient with chronic back pain braces constantly and is afraid to bend. Which approach fits best?
  options: [Longer holds of the front plank, Drawing in before every movement, Graded practice of relaxed bending, A lumbar belt for daily tasks]
  answerIndex: 2
  explanation: This patient already has too much co-contraction, so gradually practising relaxed bending addresses both the guarding and the fear. Drawing in before every movement would add more stiffness and reinforce the belief that the spine is fragile.
- id: superiority
  type: tf
  difficulty: 1
  section: What trials show
  prompt: Motor-control exercise is clearly more effective than other exercise for chronic low back pain.
  answerIndex: 1
  explanation: It is better than minimal care, but differences from other active programmes are not clinically important.
- id: bracing-stiffness
  type: tf
  difficulty: 2
  section: Hollowing and bracing
  prompt: Abdominal bracing stiffens the spine more than abdominal hollowing.
  answerIndex: 0
  explanation: Bracing recruits all layers of the abdominal wall, including those with the greatest leverage.
- id: feedforward
  type: tf
  difficulty: 2
  section: Local and global muscles
  prompt: Transversus abdominis normally activates in anticipation of a rapid arm movement.
  answerIndex: 0
  explanation: Its activity begins too early to be a reflex, so it is planned along with the movement.
- id: breath-holding
  type: tf
  difficulty: 1
  section: Hollowing and bracing
  prompt: The breath should be held during the abdominal drawing-in exercise.
  answerIndex: 1
  explanation: Breath holding is a substitution. The contraction should be gentle enough to allow normal breathing.
- id: three-subsystems
  type: card
  difficulty: 1
  section: A model of spinal control
  prompt: What are Panjabi's three subsystems of spinal stability?
  explanation: Passive (bones, discs and ligaments), active (muscles and tendons) and neural (sensing and control).
- id: canister
  type: card
  difficulty: 2
  section: Local and global muscles
  prompt: Which four muscles or muscle groups form the deep canister of the trunk?
  explanation: The diaphragm, the pelvic floor, transversus abdominis and multifidus.
- id: mcgill-three
  type: card
  difficulty: 2
  section: A staged programme
  prompt: What are McGill's three trunk endurance exercises?
  explanation: The modified curl-up, the side bridge and the bird dog.
