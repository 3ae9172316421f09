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
  explanation: Moderate exercise reduces cancer-related fatigue during and after treatment, and does so more effectively than drugs. Extra bed rest seems the natural remedy, but this fatigue is not relieved by rest, and deconditioning makes every task more tiring.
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
  explanation: Worsening back pain commonly precedes neurological loss by weeks, and treatment then gives the best chance of continued walking. Retention of urine is a well-known warning, but comes late, when the cord is already badly compressed.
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
  explanation: With platelets of 10–20 × 10⁹/L, gentle walking agreed with the team maintains mobility with little risk of bleeding. Jogging adds impact and the chance of a fall, and heavy resistance or deep massage could also cause haemorrhage.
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
  explanation: A temperature of 38 °C or more during chemotherapy may be neutropenic sepsis, and neutrophils are often lowest at about this time. Advising rest and fluids, as for an ordinary fever, delays antibiotics for an infection that can kill within hours.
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
  explanation: Training before surgery is preventive, because it is given ahead of an expected impairment in order to lessen it. Restorative rehabilitation may use the same exercises, but comes afterwards, to regain function that has already been lost.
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
  explanation: Cool airflow over the face reduces the sensation of breathlessness, and oxygen is no better than air in patients who are not hypoxaemic.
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
