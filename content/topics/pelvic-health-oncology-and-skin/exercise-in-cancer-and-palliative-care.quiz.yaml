- id: fatigue-treatment
  type: mcq
  difficulty: 1
  section: Dose and fatigue
  prompt: What is a first-line treatment for cancer-related fatigue?
  options:
  - Extended daytime bed rest
  - Stimulant drugs
  - Moderate exercise
  - High-dose vitamins
  answerIndex: 2
  explanation: Exercise reduces fatigue during and after treatment, whereas extra rest adds deconditioning.
- id: cord-first-symptom
  type: mcq
  difficulty: 2
  section: Bone metastases and cord compression
  prompt: What is usually the first symptom of metastatic spinal cord compression?
  options:
  - Worsening back pain
  - Retention of urine
  - Paralysis of both legs
  - Saddle numbness
  answerIndex: 0
  explanation: Pain commonly precedes neurological loss by weeks, which is the best time to treat.
- id: low-platelets
  type: mcq
  difficulty: 3
  section: Precautions during treatment
  prompt: A patient on chemotherapy has platelets of 15 × 10⁹/L and no bleeding. Which activity is most suitable?
  options:
  - Heavy leg presses
  - Jogging on a treadmill
  - Deep calf massage
  - Gentle supervised walking
  answerIndex: 3
  explanation: At this count, resistance, impact and firm pressure risk bleeding, but gentle mobility remains valuable.
- id: fever
  type: mcq
  difficulty: 2
  section: Precautions during treatment
  prompt: Ten days after chemotherapy, a patient arrives shivering with a temperature of 38.4 °C. What is the right action?
  options:
  - Exercise at a lower intensity
  - Arrange emergency care
  - Advise rest and fluids
  - Rebook for the following week
  answerIndex: 1
  explanation: Neutrophils are often at their lowest at this time, and sepsis can progress within hours.
- id: dietz-preventive
  type: mcq
  difficulty: 2
  section: Rehabilitation at every stage
  prompt: In Dietz's classification of cancer rehabilitation, which aim does training before surgery serve?
  options:
  - Restorative
  - Supportive
  - Preventive
  - Palliative
  answerIndex: 2
  explanation: It is given before an expected impairment in order to lessen it.
- id: last-days-only
  type: tf
  difficulty: 1
  section: What palliative care means
  prompt: Palliative care begins only when all cancer treatment has stopped.
  answerIndex: 1
  explanation: It can start at diagnosis and run alongside treatment that prolongs life.
- id: fan
  type: tf
  difficulty: 1
  section: Easing symptoms near the end of life
  prompt: A hand-held fan directed at the face can ease breathlessness in advanced disease.
  answerIndex: 0
  explanation: Cool airflow over the face reduces the sensation of breathlessness.
- id: metastases-ban
  type: tf
  difficulty: 2
  section: Bone metastases and cord compression
  prompt: Bone metastases rule out all resistance exercise.
  answerIndex: 1
  explanation: Supervised programmes that limit load through the affected sites appear safe and preserve function.
- id: ecog-direction
  type: tf
  difficulty: 3
  section: Rehabilitation at every stage
  prompt: An ECOG performance status of 3 indicates poorer function than a status of 1.
  answerIndex: 0
  explanation: The scale starts at 0 for fully active and rises with disability.
- id: total-pain
  type: card
  difficulty: 1
  section: What palliative care means
  prompt: What are the four parts of total pain?
  explanation: Physical, psychological, social and spiritual.
- id: bone-primaries
  type: card
  difficulty: 2
  section: Bone metastases and cord compression
  prompt: Which five cancers classically spread to bone?
  explanation: Breast, prostate, lung, kidney and thyroid.
- id: mirels
  type: card
  difficulty: 3
  section: Bone metastases and cord compression
  prompt: What does Mirels' score estimate?
  explanation: The risk of fracture through a long-bone metastasis. A score of 9 or more out of 12 suggests preventive fixation.
