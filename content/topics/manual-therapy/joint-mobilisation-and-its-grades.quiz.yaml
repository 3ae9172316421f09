- id: small-at-limit
  type: mcq
  difficulty: 1
  section: Maitland's grades
  prompt: Which Maitland grade is a small-amplitude oscillation at the limit of the available range?
  options: [Grade I, Grade II, Grade III, Grade IV]
  answerIndex: 3
  explanation: Grade IV is a small oscillation within resistance at the limit of range, used for stiffness. Grade III also reaches the limit but has a large amplitude, while grade I is small and stays near the start of range.
- id: dorsiflexion-glide
  type: mcq
  difficulty: 2
  section: Choosing the direction
  prompt: Which glide of the talus is used to increase ankle dorsiflexion?
  options: [Anterior, Posterior, Medial, Lateral]
  answerIndex: 1
  explanation: The talus is convex, so it glides backwards in the mortise as the foot moves upwards into dorsiflexion. An anterior glide of the talus accompanies the opposite movement and would be chosen for restricted plantar flexion.
- id: irritable-joint-grade
  type: mcq
  difficulty: 3
  section: Maitland's grades
  prompt: Passive movement of a shoulder becomes painful well before any resistance is felt. Which mobilisation fits best?
  options: [Maitland I in the resting position, Maitland IV at the limit of range, Kaltenborn III in the resting position, Maitland III at the limit of range]
  answerIndex: 0
  explanation: Pain before resistance means that pain dominates, so the joint is placed where its capsule is slack and moved short of resistance. Kaltenborn grade III stretches the capsule even in the resting position, and is meant for stiffness.
- id: knee-resting-position
  type: mcq
  difficulty: 2
  section: Choosing the position
  prompt: What is the resting position of the tibiofemoral joint?
  options: [Full extension, 60° of flexion, 25° of flexion, 90° of flexion]
  answerIndex: 2
  explanation: At about 25° of flexion the capsule and ligaments are slackest and joint play is greatest, which suits assessment and first treatments. Full extension is the close-packed position, where taut ligaments leave almost no play.
- id: traction-direction
  type: mcq
  difficulty: 3
  section: The treatment plane
  prompt: In Kaltenborn's system, how is joint traction directed?
  options: [Parallel to the concave surface, At 90° to the concave surface, Along the shaft of the fixed bone, Towards the restricted movement]
  answerIndex: 1
  explanation: The treatment plane lies across the concave surface, and traction separates the bones at a right angle to it. A force parallel to that surface slides one bone across the other, which makes it a glide.
- id: concave-glide
  type: tf
  difficulty: 1
  section: Physiological and accessory movement
  prompt: A concave joint surface glides in the same direction as the shaft of its bone moves.
  answerIndex: 0
  explanation: The tibia, for example, glides forwards as the knee extends. A convex surface glides the opposite way.
- id: bony-block
  type: tf
  difficulty: 1
  section: Indications and limits
  prompt: Repeated end-range joint mobilisation can restore movement that is limited by a bony block.
  answerIndex: 1
  explanation: Mobilisation suits stiffness with a firm, capsular end-feel. It cannot reshape bone, so pushing against a bony block only provokes pain.
- id: effusion-stretch
  type: tf
  difficulty: 2
  section: Indications and limits
  prompt: Grade IV mobilisation is appropriate when a joint's range is limited by an effusion.
  answerIndex: 1
  explanation: The capsule is already stretched by fluid, so the swelling needs treating and further stretch will irritate it.
- id: available-range
  type: tf
  difficulty: 2
  section: Maitland's grades
  prompt: Maitland grades are defined within the joint's currently available range.
  answerIndex: 0
  explanation: In a stiff joint, grades III and IV are performed at the restricted limit, wherever that lies.
- id: kaltenborn-grades
  type: card
  difficulty: 1
  section: Kaltenborn's grades
  prompt: What are Kaltenborn's three grades of traction?
  explanation: Grade I loosens, grade II takes up the slack and grade III stretches.
- id: movement-diagram
  type: card
  difficulty: 3
  section: Maitland's grades
  prompt: What do R1, R2, P1 and P2 mean on a movement diagram?
  explanation: R1 is the onset of resistance and R2 is resistance that limits movement. P1 is the onset of pain and P2 is pain that limits movement.
- id: accessory-movement
  type: card
  difficulty: 2
  section: Physiological and accessory movement
  prompt: What is an accessory movement?
  explanation: A movement between joint surfaces, such as glide or distraction, that a person cannot perform in isolation by will.
