- id: abduction-glide
  type: mcq
  difficulty: 1
  section: The convex-concave rule
  prompt: In which direction does the humeral head glide during shoulder abduction?
  options: [Superiorly, Inferiorly, Anteriorly, Posteriorly]
  answerIndex: 1
  explanation: The humeral head is convex, so it glides inferiorly as the shaft swings upwards, which keeps it centred on the glenoid. It is the roll that goes superiorly, and a glide in that direction would drive the head into the coracoacromial arch.
- id: seated-knee-extension
  type: mcq
  difficulty: 2
  section: The convex-concave rule
  prompt: How does the tibia move on the femur during seated knee extension?
  options:
    - It rolls forwards and glides backwards
    - It rolls backwards and glides forwards
    - It rolls backwards and glides backwards
    - It rolls forwards and glides forwards
  answerIndex: 3
  explanation: The moving surface is the concave tibial plateau, so both roll and glide follow the forward swing of the shin. Rolling forwards while gliding backwards is what the convex femoral condyles do when a person rises from a squat.
- id: kinetic-measure
  type: mcq
  difficulty: 2
  section: Describing motion
  prompt: Which of these is a kinetic rather than a kinematic measurement?
  options:
    - Ground reaction force
    - Knee flexion angle
    - Angular velocity of the hip
    - Acceleration of the foot
  answerIndex: 0
  explanation: Kinetics deals with the forces and torques that produce motion, so ground reaction force belongs to it. Acceleration results from a force, but like angle and velocity it only describes the motion, which makes it a kinematic measurement.
- id: two-degrees
  type: mcq
  difficulty: 1
  section: Degrees of freedom
  prompt: Which joint has two rotational degrees of freedom?
  options: [Humeroulnar, Glenohumeral, Radiocarpal, Interphalangeal]
  answerIndex: 2
  explanation: The radiocarpal joint is ellipsoid, with one degree of freedom for flexion and extension and another for radial and ulnar deviation. The glenohumeral joint has these two kinds of movement but adds axial rotation, which makes three.
- id: wrist-extension-glide
  type: mcq
  difficulty: 3
  section: The convex-concave rule
  prompt: By the convex-concave rule, which glide of the proximal carpal row should help to restore wrist extension?
  options: [Dorsal, Palmar, Radial, Ulnar]
  answerIndex: 1
  explanation: The proximal carpal row is convex, so it glides towards the palm as the hand swings dorsally into extension. A dorsal glide would suit extension only if the moving surface were concave, and at the wrist it is used for flexion.
- id: roll-direction
  type: tf
  difficulty: 2
  section: The convex-concave rule
  prompt: A joint surface rolls in the direction in which its bone swings, whether it is convex or concave.
  answerIndex: 0
  explanation: Only the direction of glide depends on the shape of the moving surface.
- id: play-in-close-pack
  type: tf
  difficulty: 1
  section: Close-packed and loose-packed positions
  prompt: Joint play is greatest in the close-packed position.
  answerIndex: 1
  explanation: The capsule and ligaments are taut there. Play is greatest in the resting position.
- id: circumduction-freedom
  type: tf
  difficulty: 2
  section: Degrees of freedom
  prompt: A joint needs three degrees of freedom to circumduct.
  answerIndex: 1
  explanation: Circumduction combines flexion and extension with abduction and adduction, so two are enough, as at the knuckles.
- id: treatment-plane-site
  type: tf
  difficulty: 3
  section: Accessory movement and joint play
  prompt: The treatment plane of the glenohumeral joint stays where it is when the humerus moves on a fixed scapula.
  answerIndex: 0
  explanation: The plane lies on the concave glenoid, so it moves only when the scapula does.
- id: osteo-versus-arthro
  type: card
  difficulty: 1
  section: Roll, glide and spin
  prompt: What is arthrokinematics, and what are its three motions?
  explanation: The movement of one joint surface on another, by roll, glide and spin.
- id: spin-example
  type: card
  difficulty: 2
  section: Roll, glide and spin
  prompt: Which arthrokinematic motion occurs between the radial head and the capitulum during pronation?
  explanation: Spin. The radial head turns on one spot, about an axis at right angles to the surface.
- id: swollen-joint-position
  type: card
  difficulty: 3
  section: Close-packed and loose-packed positions
  prompt: Why is a swollen knee held in about 25° of flexion?
  explanation: That is its resting position, where the capsule is slackest and holds the fluid at the lowest pressure.
