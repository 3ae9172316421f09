- id: fractured-leg-posture
  type: mcq
  difficulty: 1
  section: Recognising a hip fracture
  prompt: How does the leg typically lie after a displaced fracture of the femoral neck?
  options: [Shortened and medially rotated, Shortened and laterally rotated, Lengthened and laterally rotated, Lengthened and medially rotated]
  answerIndex: 1
  explanation: Once the neck is broken, muscles pull the shaft upwards while gravity and the lateral rotators turn it outwards. A leg that lies shortened and medially rotated suggests a posterior dislocation of the hip instead.
- id: early-leg-length
  type: mcq
  difficulty: 2
  section: Precautions and dislocation
  prompt: Two weeks after hip replacement, the operated leg feels long and the pelvis tilts down on that side. What is the best advice?
  options:
    - Fit a shoe raise on the other side now
    - Stop bearing weight on the operated leg
    - Exercise and reassess in some weeks
    - Ask for early revision of the implant
  answerIndex: 2
  explanation: Tight abductors often tilt the pelvis in the early weeks and make the leg feel long, which eases as movement returns. Fitting a shoe raise now could hold the pelvis in that tilt before any true difference is established.
- id: frail-patient-operation
  type: mcq
  difficulty: 3
  section: The site decides the operation
  prompt: A frail 88-year-old who walks indoors with a frame has a Garden IV hip fracture. Which operation is usual?
  options: [Hemiarthroplasty, Sliding hip screw, Intramedullary nail, Hip resurfacing]
  answerIndex: 0
  explanation: Garden IV is a fully displaced intracapsular fracture, so the head has probably lost its blood supply, and replacing it allows immediate weight bearing. A sliding hip screw keeps the head, and suits trochanteric or undisplaced fractures.
- id: posterior-risk-activity
  type: mcq
  difficulty: 2
  section: Precautions and dislocation
  prompt: Which activity breaks the traditional precautions after a posterior-approach hip replacement?
  options: [Lying supine with the legs apart, Bridging on the bed, Abducting the hip in standing, Bending forwards to tie a shoelace]
  answerIndex: 3
  explanation: Reaching the foot flexes the hip beyond 90° and directs the head towards the repaired posterior capsule. Bridging may look strenuous, but it moves the hip towards extension, away from the risky combination of flexion, adduction and medial rotation.
- id: lateral-approach-effect
  type: mcq
  difficulty: 3
  section: Elective hip replacement
  prompt: Which problem is particularly associated with the direct lateral approach to the hip?
  options: [Posterior dislocation, Trendelenburg gait, Foot drop, Quadriceps paralysis]
  answerIndex: 1
  explanation: The direct lateral approach splits gluteus medius and minimus near the superior gluteal nerve, so the abductors may stay too weak to level the pelvis. Posterior dislocation is associated with the posterior approach, which opens the back of the capsule.
- id: walking-excludes-fracture
  type: tf
  difficulty: 2
  section: Recognising a hip fracture
  prompt: An older person who can walk after a fall cannot have a hip fracture.
  answerIndex: 1
  explanation: An impacted or undisplaced fracture may allow painful walking and can displace later.
- id: next-day-mobilisation
  type: tf
  difficulty: 1
  section: Rehabilitation after fracture
  prompt: Mobilisation should normally begin by the day after hip fracture surgery.
  answerIndex: 0
  explanation: Early mobilisation limits delirium, chest infection, thrombosis and loss of strength.
- id: trochanteric-necrosis
  type: tf
  difficulty: 2
  section: The site decides the operation
  prompt: Avascular necrosis is more common after trochanteric fractures than after intracapsular hip fractures.
  answerIndex: 1
  explanation: Trochanteric fractures lie outside the capsule and spare the vessels that run up the neck.
- id: precaution-evidence
  type: tf
  difficulty: 3
  section: Precautions and dislocation
  prompt: Routine movement precautions have not been shown to reduce dislocation after uncomplicated primary hip replacement.
  answerIndex: 0
  explanation: Dislocation rates are similar with and without them, so many units reserve them for patients at higher risk.
- id: hemiarthroplasty-meaning
  type: card
  difficulty: 1
  section: Elective hip replacement
  prompt: How does a hip hemiarthroplasty differ from a total hip replacement?
  explanation: It replaces only the femoral side and leaves the patient's own acetabulum.
- id: stair-sequence
  type: card
  difficulty: 1
  section: Regaining function
  prompt: Which leg leads on stairs after hip surgery?
  explanation: The unoperated leg leads going up, and the operated leg leads going down.
- id: dislocation-signs
  type: card
  difficulty: 2
  section: Precautions and dislocation
  prompt: What are the signs of posterior dislocation of a hip replacement?
  explanation: Sudden pain and inability to stand, with the leg shortened, adducted and medially rotated.
