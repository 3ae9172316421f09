- id: knee-fulcrum
  type: mcq
  difficulty: 1
  section: Landmarks
  prompt: Where is the goniometer's fulcrum placed to measure knee flexion?
  options: [Lateral border of the patella, Lateral femoral epicondyle, Head of the fibula, Tibial tuberosity]
  answerIndex: 1
  explanation: The lateral femoral epicondyle approximates the axis of the knee, with the arms aimed at the greater trochanter and lateral malleolus. The head of the fibula lies below the joint line, and is a landmark for measuring ankle dorsiflexion instead.
- id: elbow-notation
  type: mcq
  difficulty: 2
  section: Recording the result
  prompt: Passive elbow range is recorded as 20–130°. What does this mean?
  options:
    - It hyperextends by 20°
    - It moves through an arc of 130°
    - It lacks 20° of extension
    - It has 20° of extension lag
  answerIndex: 2
  explanation: Full extension is 0°, so a range that starts at 20° of flexion lacks 20° of extension and has an arc of 110°. An extension lag is a shortfall of active against passive range, and cannot be read from a passive measurement alone.
- id: springy-block
  type: mcq
  difficulty: 2
  section: Active range, passive range and end-feel
  prompt: Which end-feel is typical of a displaced meniscal tear that prevents full knee extension?
  options: [Springy, Empty, Bone to bone, Boggy]
  answerIndex: 0
  explanation: The displaced fragment of meniscus is squeezed between the joint surfaces and makes the knee rebound short of full extension. A bone-to-bone end-feel also blocks movement, but it is an abrupt, unyielding stop, as from an osteophyte.
- id: shoulder-capsular-pattern
  type: mcq
  difficulty: 2
  section: Active range, passive range and end-feel
  prompt: Which movement is most limited in the capsular pattern of the shoulder?
  options: [Medial rotation, Horizontal adduction, Forward flexion, Lateral rotation]
  answerIndex: 3
  explanation: When the whole capsule is affected, as in frozen shoulder, lateral rotation is lost most, followed by abduction. Patients often complain of difficulty reaching behind the back, but medial rotation is the least limited of the three movements in the pattern.
- id: active-passive-gap
  type: mcq
  difficulty: 3
  section: Active range, passive range and end-feel
  prompt: A shoulder abducts to 50° actively and to 170° passively. Which problem fits best?
  options: [A frozen shoulder, A large rotator cuff tear, Advanced osteoarthritis, A locked dislocation]
  answerIndex: 1
  explanation: Nearly full passive range shows that the joint is free to move, so the fault lies in the muscles and tendons that should move it. A frozen shoulder has a tight capsule, which limits passive and active range about equally.
- id: stationary-arm
  type: tf
  difficulty: 1
  section: Taking a measurement
  prompt: The stationary arm of a goniometer is normally aligned with the proximal segment.
  answerIndex: 0
  explanation: The proximal segment is stabilised, and the moving arm follows the distal one.
- id: three-degree-gain
  type: tf
  difficulty: 2
  section: How much change is real
  prompt: A 3° gain in knee flexion, measured by two different examiners, is good evidence of improvement.
  answerIndex: 1
  explanation: It is within the error of about 5° expected even from a single examiner.
- id: empty-normal
  type: tf
  difficulty: 1
  section: Active range, passive range and end-feel
  prompt: An empty end-feel is normal in very flexible people.
  answerIndex: 1
  explanation: It means that pain stops the movement before tissue resistance is reached, which is always abnormal.
- id: slacken-two-joint
  type: tf
  difficulty: 3
  section: Taking a measurement
  prompt: To measure the flexion range of the hip joint itself, the knee should be bent.
  answerIndex: 0
  explanation: With the knee straight, the measurement reflects the length of the hamstrings instead.
- id: normal-end-feels
  type: card
  difficulty: 1
  section: Active range, passive range and end-feel
  prompt: Name the three normal end-feels, with an example of each.
  explanation: Soft in knee flexion, firm in hip rotation and hard in elbow extension.
- id: wrist-ranges
  type: card
  difficulty: 2
  section: Reference ranges
  prompt: What are the reference ranges of the wrist?
  explanation: Flexion 80°, extension 70°, radial deviation 20° and ulnar deviation 30°.
- id: hip-abduction-landmarks
  type: card
  difficulty: 3
  section: Landmarks
  prompt: How is a goniometer aligned for hip abduction?
  explanation: The fulcrum is on the anterior superior iliac spine, the stationary arm points to the opposite one and the moving arm to the middle of the patella.
