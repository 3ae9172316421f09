- id: adolescent-knee-pain
  type: mcq
  difficulty: 2
  section: Slipped upper femoral epiphysis
  prompt: An overweight 13-year-old has knee pain and a limp, and the hip turns outwards as it is flexed. What should you do?
  options:
    - Stretch the hip into internal rotation
    - Strengthen the quadriceps for six weeks
    - Stop weight bearing and refer on the same day
    - Advise rest from sport and review later
  answerIndex: 2
  explanation: A hip that rolls outwards in flexion in an overweight adolescent is a slipped upper femoral epiphysis until proved otherwise, and loading may worsen the slip. Quadriceps strengthening mistakes referred knee pain for a knee problem and delays fixation.
- id: reduction-test
  type: mcq
  difficulty: 1
  section: Developmental dysplasia of the hip
  prompt: Which test reduces a baby's dislocated hip by abducting it and lifting the thigh forwards?
  options: [Ortolani test, Barlow test, Galeazzi test, Trendelenburg test]
  answerIndex: 0
  explanation: In the Ortolani test, abduction with a forward lift returns the dislocated head to the socket with a clunk. The Barlow test does the opposite, using adduction and backward pressure to push an unstable hip out.
- id: young-boy-limp
  type: mcq
  difficulty: 2
  section: Perthes disease
  prompt: A well six-year-old boy has limped for two months and has lost hip abduction and internal rotation. What is most likely?
  options: [Transient synovitis, Septic arthritis, Slipped epiphysis, Perthes disease]
  answerIndex: 3
  explanation: A well boy of six with a prolonged limp and lost abduction and internal rotation fits Perthes disease, avascular necrosis of the femoral head. Transient synovitis affects the same age group, but would have settled within two weeks.
- id: harness-position
  type: mcq
  difficulty: 1
  section: Developmental dysplasia of the hip
  prompt: In which position does a Pavlik harness hold the hips?
  options: [Extension and abduction, Flexion and abduction, Flexion and adduction, Extension and adduction]
  answerIndex: 1
  explanation: About 100° of flexion with comfortable abduction points the femoral head into the acetabulum and encourages the socket to deepen. Extension with adduction, as in swaddling with straight legs, directs the head outwards and contributes to dysplasia.
- id: late-dysplasia-sign
  type: mcq
  difficulty: 3
  section: Developmental dysplasia of the hip
  prompt: What is the most reliable clinical sign of a dislocated hip in an eight-month-old?
  options: [A positive Barlow test, A soft click on rotation, Limited hip abduction, Uneven thigh skin creases]
  answerIndex: 2
  explanation: By eight months the adductors have shortened around the dislocated hip, so limited abduction in flexion is the main sign. The Barlow test is unreliable after about three months, because the hip no longer slips in and out.
- id: perthes-age-outlook
  type: tf
  difficulty: 2
  section: Perthes disease
  prompt: Perthes disease has a better outlook when it begins after eight years of age.
  answerIndex: 1
  explanation: Younger children do better, because more growth remains in which the head can remodel.
- id: referred-knee-pain
  type: tf
  difficulty: 1
  section: Age as the first clue
  prompt: Hip disease in a child can present with knee pain alone.
  answerIndex: 0
  explanation: The obturator and femoral nerves supply both joints, so pain is readily referred.
- id: breech-risk
  type: tf
  difficulty: 1
  section: Developmental dysplasia of the hip
  prompt: Breech presentation increases the risk of developmental dysplasia of the hip.
  answerIndex: 0
  explanation: It is one of the strongest risk factors and is an indication for ultrasound screening.
- id: walking-excludes-slip
  type: tf
  difficulty: 2
  section: Slipped upper femoral epiphysis
  prompt: An adolescent who can still walk cannot have a slipped upper femoral epiphysis.
  answerIndex: 1
  explanation: Most slips are stable, and the child may walk with a limp for weeks before diagnosis.
- id: kocher-criteria
  type: card
  difficulty: 3
  section: Transient synovitis or infection
  prompt: What are the four Kocher criteria for septic arthritis of a child's hip?
  explanation: Fever above 38.5 °C, inability to bear weight, a sedimentation rate of 40 mm/h or more and a white cell count above 12 × 10⁹/L.
- id: containment
  type: card
  difficulty: 2
  section: Perthes disease
  prompt: What does containment mean in Perthes disease?
  explanation: Keeping the softened femoral head deep in the acetabulum, by preserving abduction or by surgery, so that it heals round.
- id: perthes-stages
  type: card
  difficulty: 3
  section: Perthes disease
  prompt: What are the four stages of Perthes disease?
  explanation: Necrosis, fragmentation, reossification and remodelling.
