- id: compression-source
  type: mcq
  difficulty: 2
  section: What loads the spine in a lift
  prompt: What contributes most to lumbar compression when a box is lifted in a forward lean?
  options:
    - The weight of the box being lifted
    - The weight of the head and trunk
    - The pressure within the abdomen
    - The pull of the back extensor muscles
  answerIndex: 3
  explanation: The extensors have a moment arm of only about 5 cm, so they must pull very hard, and nearly all of that pull compresses the spine. The weight of the box adds little directly, and matters mainly through the extensor force that it demands.
- id: niosh-constant
  type: mcq
  difficulty: 1
  section: Setting limits at work
  prompt: What is the load constant in the revised NIOSH lifting equation?
  options: [15 kg, 23 kg, 32 kg, 40 kg]
  answerIndex: 1
  explanation: The equation starts from 23 kg, a load that most healthy workers could lift in ideal conditions. A lower figure such as 15 kg could be a recommended weight limit, reached after reductions for reach, height, travel, twisting, frequency and grip.
- id: closer-load
  type: mcq
  difficulty: 3
  section: What loads the spine in a lift
  prompt: A 100 N load is brought 0.2 m closer to the spine. With an extensor moment arm of 0.05 m, by how much does extensor force fall?
  options: [20 N, 100 N, 400 N, 800 N]
  answerIndex: 2
  explanation: The flexion torque falls by 100 × 0.2 = 20 N·m, and dividing by the extensor moment arm of 0.05 m gives 400 N. An answer of 20 N stops at the change in torque without converting it to muscle force.
- id: easiest-rise
  type: mcq
  difficulty: 1
  section: Making the rise easier or harder
  prompt: Which set-up makes standing up from a chair easiest?
  options:
    - High seat, feet drawn back
    - High seat, feet well forwards
    - Low seat, feet drawn back
    - Low seat, feet well forwards
  answerIndex: 0
  explanation: A high seat lowers the hip and knee torque needed, and drawing the feet back brings the base closer to the centre of mass. With the feet well forwards, even a high seat demands a longer lean or more momentum.
- id: peak-torque-phase
  type: mcq
  difficulty: 2
  section: The four phases of standing up
  prompt: When is the demand on the knee extensors greatest during sit-to-stand?
  options:
    - As the trunk first begins to lean
    - As the buttocks leave the seat
    - As the knees reach full extension
    - As the final sway is being settled
  answerIndex: 1
  explanation: At seat-off the legs take the whole body weight while the knees are still deeply flexed, so the external moment arm is long. Near full extension the line of gravity passes close to the knee, and little torque is needed.
- id: squat-always-lower
  type: tf
  difficulty: 3
  section: Squat, stoop and the space between
  prompt: A squat lift always compresses the lumbar spine less than a stoop lift.
  answerIndex: 1
  explanation: If the load must pass in front of the knees, its moment arm is long and compression can be as high or higher.
- id: rear-foot-load
  type: tf
  difficulty: 2
  section: Making the rise easier or harder
  prompt: When a person stands up with one foot behind the other, the rear leg takes more load.
  answerIndex: 0
  explanation: The rear foot is closer to the line of gravity at seat-off.
- id: sitting-down
  type: tf
  difficulty: 1
  section: The four phases of standing up
  prompt: The quadriceps work eccentrically during a controlled descent into a chair.
  answerIndex: 0
  explanation: Gravity flexes the knees, and the quadriceps lengthen under tension to control the rate.
- id: stoop-energy
  type: tf
  difficulty: 2
  section: Squat, stoop and the space between
  prompt: Repeated stoop lifting uses more energy than repeated squat lifting of the same load.
  answerIndex: 1
  explanation: A squat lowers and raises more of the body's own mass, which makes it the more tiring technique.
- id: rise-phases
  type: card
  difficulty: 2
  section: The four phases of standing up
  prompt: Name the four phases of sit-to-stand.
  explanation: Flexion momentum, momentum transfer, extension and stabilisation.
- id: lifting-index
  type: card
  difficulty: 3
  section: Setting limits at work
  prompt: What is the NIOSH lifting index?
  explanation: The actual load divided by the recommended weight limit for that task. A value above 1 signals increased risk.
- id: exaggerated-lean
  type: card
  difficulty: 2
  section: Making the rise easier or harder
  prompt: Why do people with weak quadriceps lean far forwards to get out of a chair?
  explanation: The lean brings the centre of mass over the feet and closer to the knee axis, shifting demand to the hip extensors.
