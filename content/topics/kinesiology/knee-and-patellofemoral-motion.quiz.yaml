- id: cycling-flexion
  type: mcq
  difficulty: 1
  section: Flexion, extension and rotation
  prompt: About how much knee flexion is needed to ride a bicycle?
  options: [65°, 85°, 110°, 140°]
  answerIndex: 2
  explanation: The knee must bend to about 110° to carry the pedal over the top of its circle. About 85° is the least needed for stairs, so a patient may manage those before being able to complete a turn of the pedals.
- id: closed-chain-lock
  type: mcq
  difficulty: 3
  section: The screw-home mechanism
  prompt: Which rotation locks the knee as a person finishes standing up?
  options:
    - Medial rotation of the femur on the tibia
    - Lateral rotation of the femur on the tibia
    - Medial rotation of the tibia on the femur
    - Lateral rotation of the fibula on the tibia
  answerIndex: 0
  explanation: The planted foot fixes the tibia, so the screw-home movement occurs as medial rotation of the femur, equivalent to lateral rotation of a free tibia. Lateral rotation of the femur unlocks the knee and is produced by popliteus.
- id: q-angle-landmarks
  type: mcq
  difficulty: 2
  section: The Q angle
  prompt: The Q angle is measured from the centre of the patella, the tibial tuberosity and which other landmark?
  options:
    - Anterior inferior iliac spine
    - Tip of the greater trochanter
    - Centre of the pubic symphysis
    - Anterior superior iliac spine
  answerIndex: 3
  explanation: A line from the anterior superior iliac spine to the centre of the patella approximates the overall pull of the quadriceps. Rectus femoris arises from the anterior inferior iliac spine, but that point lies too deep to serve as the landmark.
- id: highest-compression
  type: mcq
  difficulty: 1
  section: Patellofemoral compression
  prompt: Which activity produces the greatest patellofemoral compression?
  options: [Level walking, Deep squatting, Stair ascent, Standing]
  answerIndex: 1
  explanation: Compression rises with both quadriceps force and knee flexion, and reaches seven times body weight or more in a deep squat. Stair ascent often provokes pain too, but it loads a less flexed knee and produces about three times body weight.
- id: squat-arthrokinematics
  type: mcq
  difficulty: 2
  section: Flexion, extension and rotation
  prompt: How do the femoral condyles move on the tibia during the descent of a squat?
  options:
    - They roll backwards and glide forwards
    - They roll forwards and glide backwards
    - They roll backwards and glide backwards
    - They roll forwards and glide forwards
  answerIndex: 0
  explanation: The convex condyles roll backwards as the knee flexes, and a simultaneous forward glide stops them from rolling off the plateau. Rolling and gliding backwards together is what the concave tibia does when the knee bends with the foot free.
- id: meniscal-mobility
  type: tf
  difficulty: 1
  section: The menisci
  prompt: The medial meniscus is more mobile than the lateral meniscus.
  answerIndex: 1
  explanation: The medial meniscus is tethered to the capsule and medial collateral ligament, so it moves less.
- id: rotation-in-flexion
  type: tf
  difficulty: 2
  section: Flexion, extension and rotation
  prompt: The tibia can rotate further with the knee at 90° than with it straight.
  answerIndex: 0
  explanation: Flexion slackens the ligaments and capsule that lock the extended knee.
- id: hamstrings-assist
  type: tf
  difficulty: 2
  section: What each ligament restrains
  prompt: In a flexed knee, hamstring contraction reduces the load on the anterior cruciate ligament.
  answerIndex: 0
  explanation: The hamstrings pull the tibia backwards, opposing the translation that the ligament resists.
- id: dislocation-angle
  type: tf
  difficulty: 3
  section: The path of the patella
  prompt: The patella is least stable at about 90° of knee flexion.
  answerIndex: 1
  explanation: At 90° it is seated deep in the groove. It is least stable in the first 20° to 30°, before it engages.
- id: meniscal-travel
  type: card
  difficulty: 1
  section: The menisci
  prompt: Which way do the menisci move during knee flexion and extension?
  explanation: Backwards in flexion and forwards in extension, following the contact point of the femoral condyles.
- id: lateral-restraints
  type: card
  difficulty: 2
  section: The Q angle
  prompt: Name three restraints to lateral displacement of the patella.
  explanation: The lateral wall of the trochlea, the medial patellofemoral ligament and the oblique fibres of vastus medialis.
- id: screw-home-causes
  type: card
  difficulty: 3
  section: The screw-home mechanism
  prompt: Which three factors produce the screw-home rotation of the knee?
  explanation: The shape of the medial femoral condyle, tension in the anterior cruciate ligament and the lateral pull of the quadriceps.
