- id: thrust-definition
  type: mcq
  difficulty: 1
  section: What a manipulation is
  prompt: Which combination defines a manipulative thrust?
  options: [Low velocity and high amplitude, High velocity and low amplitude, High velocity and high amplitude, Low velocity and low amplitude]
  answerIndex: 1
  explanation: The impulse is too quick for the patient to stop, yet travels only a short distance, keeping the joint within its anatomical limit. A fast movement of high amplitude would risk carrying the joint beyond that limit.
- id: thrust-contraindication
  type: mcq
  difficulty: 1
  section: Risks and contraindications
  prompt: Which finding contraindicates a thoracic manipulation?
  options: [Stiffness on rotation, Pain for ten days, Local muscle tenderness, Established osteoporosis]
  answerIndex: 3
  explanation: Osteoporosis weakens the ribs and vertebrae enough for a thrust to fracture them. Local muscle tenderness, like stiffness or ten days of symptoms, is common in simple mechanical pain and does not by itself rule out manipulation.
- id: lumbar-force
  type: mcq
  difficulty: 3
  section: Lumbar traction
  prompt: By convention, about what traction force is needed to separate the lumbar vertebrae of an 80 kg patient?
  options: [100 N, 200 N, 400 N, 800 N]
  answerIndex: 2
  explanation: An 80 kg patient weighs about 785 N, and separation is conventionally said to need half of body weight, roughly 400 N. A pull of 200 N is a quarter of body weight, the usual dose for a first session.
- id: cervical-angle
  type: mcq
  difficulty: 2
  section: Cervical traction
  prompt: Which neck position is usual for traction aimed at C6–C7?
  options: [About 25° of flexion, About 15° of extension, About 50° of flexion, Strictly neutral]
  answerIndex: 0
  explanation: Flexion of about 20 to 30° directs the pull to the lower cervical segments and opens their foramina. A neutral position sends the force to the upper cervical spine, so it is less suited to C6–C7.
- id: prediction-rule
  type: mcq
  difficulty: 3
  section: Who may benefit
  prompt: Which feature belongs to Flynn's prediction rule for success with lumbar manipulation?
  options: [Symptoms for over three months, No symptoms below the knee, High fear-avoidance beliefs, A hypermobile segment]
  answerIndex: 1
  explanation: The rule favours pain that stays above the knee and has lasted under 16 days, with low fear-avoidance and good hip medial rotation. Its segmental finding is hypomobility, so a hypermobile segment does not count.
- id: pop-needed
  type: tf
  difficulty: 1
  section: What a manipulation is
  prompt: A manipulation must produce an audible pop in order to relieve pain.
  answerIndex: 1
  explanation: The pop is only cavitation in the synovial fluid, and studies find similar pain relief with and without the sound.
- id: lumbar-traction-guidelines
  type: tf
  difficulty: 2
  section: When to use traction
  prompt: Guidelines recommend traction as a routine treatment for low back pain with sciatica.
  answerIndex: 1
  explanation: Reviews show little or no benefit over sham treatment, and guidelines advise against it.
- id: thoracic-for-neck
  type: tf
  difficulty: 2
  section: Who may benefit
  prompt: Thoracic manipulation can give short-term relief of neck pain.
  answerIndex: 0
  explanation: Trials show short-term benefit, which offers an alternative to a thrust at the neck itself.
- id: rheumatoid-traction
  type: tf
  difficulty: 2
  section: When to use traction
  prompt: Cervical traction should be avoided in a patient with rheumatoid arthritis.
  answerIndex: 0
  explanation: The disease can weaken the upper cervical ligaments, so a pull may cause subluxation.
- id: cavitation
  type: card
  difficulty: 1
  section: What a manipulation is
  prompt: What causes the crack during joint manipulation?
  explanation: Cavitation, in which a gas cavity forms in the synovial fluid as the surfaces separate and pressure falls.
- id: split-table
  type: card
  difficulty: 2
  section: Lumbar traction
  prompt: Why is a split table used for lumbar traction?
  explanation: Its sliding section removes most of the friction between body and couch, so the force reaches the spine.
- id: pain-loss-with-weakness
  type: card
  difficulty: 3
  section: When to use traction
  prompt: During traction, leg pain vanishes but the foot becomes numb and weak. What does this suggest?
  explanation: Increased root compression with loss of conduction. Stop and examine the patient neurologically at once.
