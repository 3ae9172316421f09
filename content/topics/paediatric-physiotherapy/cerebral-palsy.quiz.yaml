- id: commonest-type
  type: mcq
  difficulty: 1
  section: Causes and types
  prompt: Which motor type of cerebral palsy is most common?
  options: [Dystonic, Spastic, Ataxic, Choreoathetoid]
  answerIndex: 1
  explanation: About four in five children have predominantly spastic cerebral palsy, from damage to the cortex or white matter. The dystonic and choreoathetoid forms together make up the dyskinetic type, which accounts for only about 7–15%.
- id: walker-level
  type: mcq
  difficulty: 2
  section: Classifying function
  prompt: An eight-year-old with cerebral palsy walks around school with a hand-held walker and uses a wheelchair on outings. What is the GMFCS level?
  options: [Level I, Level II, Level III, Level IV]
  answerIndex: 2
  explanation: Walking with a hand-held aid and using wheels for longer distances defines level III. The wheelchair does not make this level IV, where self-mobility is limited, and at level II a child walks in most settings without an aid.
- id: kernicterus-outcome
  type: mcq
  difficulty: 2
  section: Causes and types
  prompt: Which form of cerebral palsy is classically caused by severe neonatal jaundice?
  options: [Dyskinetic, Spastic diplegic, Spastic hemiplegic, Pure ataxic]
  answerIndex: 0
  explanation: In kernicterus, bilirubin damages the basal ganglia, producing the dystonia and choreoathetosis of dyskinetic cerebral palsy. Spastic diplegia also has a neonatal cause, but follows injury to the periventricular white matter in preterm babies.
- id: calf-overlengthening
  type: mcq
  difficulty: 3
  section: Gait and orthoses
  prompt: Which gait pattern may follow overlengthening of the calf muscles in a child with spastic diplegia?
  options:
    - True equinus
    - Jump gait
    - Scissoring gait
    - Crouch gait
  answerIndex: 3
  explanation: An overlengthened calf cannot restrain the tibia, which falls forwards and draws the knee and hip into flexion. Jump gait also has flexed hips and knees, but the ankle is plantar flexed by a calf that is still tight.
- id: unilateral-hand-treatment
  type: mcq
  difficulty: 2
  section: Choosing treatment
  prompt: Which treatment has the best evidence for improving hand use in unilateral cerebral palsy?
  options: [Daily passive wrist stretching, Intensive training in two-handed tasks, Handling to normalise muscle tone, A resting splint worn at night]
  answerIndex: 1
  explanation: Intensive bimanual training gives active, goal-directed practice of real tasks, which is what changes hand function. Handling intended to normalise tone is a traditional approach, but leaves the child largely passive and has proved less effective.
- id: progressive-lesion
  type: tf
  difficulty: 1
  section: Causes and types
  prompt: The brain lesion that causes cerebral palsy enlarges as the child grows.
  answerIndex: 1
  explanation: The lesion is static. Contracture and deformity can progress because growth is affected.
- id: hip-risk
  type: tf
  difficulty: 2
  section: Hip surveillance
  prompt: Children with cerebral palsy who cannot walk have the highest risk of hip displacement.
  answerIndex: 0
  explanation: Risk rises steadily with GMFCS level, so these children need the most frequent radiographs.
- id: fidgety-movements
  type: tf
  difficulty: 3
  section: Early detection
  prompt: Absent fidgety movements at three to five months of corrected age strongly predict cerebral palsy.
  answerIndex: 0
  explanation: In high-risk infants this is among the most accurate early signs, especially with an abnormal MRI.
- id: classification-as-outcome
  type: tf
  difficulty: 2
  section: Classifying function
  prompt: The GMFCS is the right tool for measuring change after a block of physiotherapy.
  answerIndex: 1
  explanation: It is a stable classification. The Gross Motor Function Measure is designed to detect change.
- id: walking-predictor
  type: card
  difficulty: 1
  section: Classifying function
  prompt: Which early milestone predicts walking in cerebral palsy?
  explanation: Sitting independently by two years of age.
- id: migration-percentage
  type: card
  difficulty: 2
  section: Hip surveillance
  prompt: What is the hip migration percentage, and when does it prompt referral?
  explanation: The proportion of the femoral head lying outside the acetabulum on a radiograph. Refer above about 30–33%.
- id: rhizotomy-candidate
  type: card
  difficulty: 3
  section: Choosing treatment
  prompt: Who is the typical candidate for selective dorsal rhizotomy?
  explanation: A young child with spastic diplegia who walks, has good underlying strength and has no dystonia.
