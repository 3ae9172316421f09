- id: best-clinical-test
  type: mcq
  difficulty: 1
  section: Making the diagnosis
  prompt: Which finding is most useful in diagnosing patellofemoral pain?
  options: [Crepitus during knee extension, A large joint effusion, Anterior knee pain provoked by squatting, A Q angle of more than 15°]
  answerIndex: 2
  explanation: Squatting loads the flexed knee and reproduces the pain in about 80% of patients. Crepitus often worries patients but, like a large Q angle, is common in painless knees, while a large effusion suggests another diagnosis.
- id: low-stress-exercise
  type: mcq
  difficulty: 3
  section: How the joint is loaded
  prompt: Which pair of exercise ranges keeps patellofemoral stress lowest?
  options:
    - Squat 0° to 45°; seated extension 90° to 45°
    - Squat 45° to 90°; seated extension 45° to 0°
    - Squat 45° to 90°; seated extension 90° to 45°
    - Squat 0° to 45°; seated extension 45° to 0°
  answerIndex: 0
  explanation: 'Quadriceps demand rises with depth in a squat, so shallow squats are gentlest. Seated extension is the reverse: working from 45° to 0° brings peak demand just when patellar contact area is smallest, so 90° to 45° is preferred.'
- id: best-treatment
  type: mcq
  difficulty: 1
  section: Exercise and load management
  prompt: Which treatment has the best evidence for patellofemoral pain?
  options: [Arthroscopic lateral release, Therapeutic ultrasound, Patellar mobilisation alone, Combined hip and knee strengthening]
  answerIndex: 3
  explanation: Strengthening the hip and knee together improves pain and function more than knee exercise alone. Patellar mobilisation may seem to address tracking, but it builds no capacity for load and is not recommended on its own.
- id: running-change
  type: mcq
  difficulty: 2
  section: Useful additions
  prompt: Which change is most likely to reduce patellofemoral load per step in a runner?
  options: [A longer stride, A higher step rate, More downhill running, A deeper knee bend in stance]
  answerIndex: 1
  explanation: Raising step rate by about 5 to 10% shortens the stride and reduces knee flexion and quadriceps force in stance. A deeper knee bend may feel softer, but presses the patella harder against the femur.
- id: tender-tuberosity
  type: mcq
  difficulty: 2
  section: Making the diagnosis
  prompt: A 13-year-old footballer has anterior knee pain and a tender, prominent tibial tuberosity. What is the likeliest diagnosis?
  options: [Osgood-Schlatter disease, Patellofemoral pain, Osteochondritis dissecans, Fat pad irritation]
  answerIndex: 0
  explanation: A tender, prominent tibial tuberosity in a growing athlete is Osgood-Schlatter disease, a traction apophysitis where the patellar tendon inserts. Patellofemoral pain is common at this age too, but is felt around or behind the patella.
- id: isolating-vastus-medialis
  type: tf
  difficulty: 2
  section: Exercise and load management
  prompt: Inner-range knee extension isolates vastus medialis obliquus from the rest of the quadriceps.
  answerIndex: 1
  explanation: The vasti work together throughout the range, and no exercise has been shown to isolate one part.
- id: q-angle-prediction
  type: tf
  difficulty: 3
  section: Contributing factors
  prompt: The static Q angle reliably predicts who will develop patellofemoral pain.
  answerIndex: 1
  explanation: Prospective studies have not found it to be a risk factor, unlike quadriceps weakness.
- id: taping-short-term
  type: tf
  difficulty: 1
  section: Useful additions
  prompt: Patellar taping can give short-term relief of patellofemoral pain.
  answerIndex: 0
  explanation: Tailored taping eases pain for up to about four weeks, which can make exercise easier.
- id: duration-and-outcome
  type: tf
  difficulty: 1
  section: Contributing factors
  prompt: People who have had patellofemoral pain for longer tend to have a poorer outcome.
  answerIndex: 0
  explanation: A longer duration of symptoms is the most consistent predictor of a poor outcome, so young people should not be left to grow out of it.
- id: q-angle-landmarks
  type: card
  difficulty: 1
  section: Contributing factors
  prompt: Which three landmarks define the Q angle?
  explanation: The anterior superior iliac spine, the centre of the patella and the tibial tuberosity.
- id: patellar-restraint
  type: card
  difficulty: 2
  section: Patellar instability
  prompt: Which ligament is the main restraint to lateral patellar displacement near extension?
  explanation: The medial patellofemoral ligament.
- id: adolescent-hip-check
  type: card
  difficulty: 3
  section: Making the diagnosis
  prompt: Which hip condition must be excluded in a limping adolescent with knee pain?
  explanation: Slipped upper femoral epiphysis, which refers pain to the knee and limits medial rotation of the hip.
