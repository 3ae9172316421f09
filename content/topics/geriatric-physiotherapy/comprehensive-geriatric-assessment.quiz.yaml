- id: instrumental-activity
  type: mcq
  difficulty: 1
  section: Activities of daily living
  prompt: Which of these is an instrumental activity of daily living?
  options:
  - Getting dressed
  - Managing medicines
  - Using the toilet
  - Moving from bed to chair
  answerIndex: 1
  explanation: Instrumental activities are those needed to run a household. The others are basic self-care.
- id: battery-parts
  type: mcq
  difficulty: 2
  section: Measuring mobility
  prompt: Which task is part of the Short Physical Performance Battery?
  options:
  - Maximal grip strength
  - A flight of stairs
  - Forward reach
  - Five chair stands
  answerIndex: 3
  explanation: The battery consists of standing balance, a short timed walk and five chair stands.
- id: gait-speed
  type: mcq
  difficulty: 3
  section: Measuring mobility
  prompt: An older patient walks 4 m in 8 seconds at her usual pace. How should this be interpreted?
  options:
  - 0.5 m/s, a raised risk of decline
  - 0.5 m/s, a sign of good reserve
  - 2.0 m/s, a raised risk of decline
  - 2.0 m/s, a sign of good reserve
  answerIndex: 0
  explanation: Speed is distance divided by time. Values below 0.8 m/s predict falls, disability and admission.
- id: lost-first
  type: mcq
  difficulty: 2
  section: Activities of daily living
  prompt: Which basic activity of daily living is usually lost first?
  options:
  - Feeding
  - Transferring
  - Bathing
  - Continence
  answerIndex: 2
  explanation: Bathing is the most complex of the basic activities. Feeding is usually retained longest.
- id: main-benefit
  type: mcq
  difficulty: 3
  section: Who benefits
  prompt: Which outcome is best supported by trials of comprehensive geriatric assessment in hospital?
  options:
  - Reversal of established dementia
  - More patients alive and living at home
  - Longer maximum lifespan
  - Fewer new diagnoses of cancer
  answerIndex: 1
  explanation: Patients are more likely to be alive and in their own homes, and less likely to enter a care home.
- id: barthel-ceiling
  type: tf
  difficulty: 2
  section: Activities of daily living
  prompt: A full score on the Barthel Index shows that a person can safely live alone.
  answerIndex: 1
  explanation: It covers only basic activities and says nothing about cooking, medicines or judgement.
- id: schooling
  type: tf
  difficulty: 1
  section: Cognition, mood and nutrition
  prompt: Limited schooling can lower a score on a cognitive screening test.
  answerIndex: 0
  explanation: The tasks depend partly on literacy and arithmetic, so scores must be read in context.
- id: includes-follow-up
  type: tf
  difficulty: 1
  section: From problem list to plan
  prompt: Comprehensive geriatric assessment includes treatment planning and follow-up.
  answerIndex: 0
  explanation: Its benefit comes from acting on the findings in a coordinated way.
- id: rapid-decline
  type: tf
  difficulty: 2
  section: The domains
  prompt: Loss of mobility over three days in an older person is most likely due to ageing.
  answerIndex: 1
  explanation: A rapid decline points to acute illness, injury or a drug effect.
- id: giants
  type: card
  difficulty: 2
  section: Who benefits
  prompt: Name the geriatric giants.
  explanation: Immobility, instability, incontinence and intellectual impairment, with iatrogenic harm often added.
- id: katz-items
  type: card
  difficulty: 3
  section: Activities of daily living
  prompt: Which six activities make up the Katz Index?
  explanation: Bathing, dressing, toileting, transferring, continence and feeding.
- id: polypharmacy
  type: card
  difficulty: 1
  section: Medicines and social support
  prompt: What is the usual definition of polypharmacy?
  explanation: The regular use of five or more medicines.
