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
  explanation: 'Managing medicines is instrumental: like shopping or handling money, it is needed to live independently and makes demands on cognition. Getting dressed also involves sequencing, but it is basic self-care, along with toileting and transfers.'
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
  explanation: The battery combines standing balance, a short timed walk and five chair stands, each scored from 0 to 4. Grip strength is often measured at the same visit, to identify sarcopenia or frailty, but is not one of its items.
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
  explanation: Speed is distance divided by time, so 4 ÷ 8 = 0.5 m/s, and values below 0.8 predict falls, disability and admission. Dividing time by distance gives 2.0, which would wrongly suggest excellent reserve.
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
  explanation: Bathing is the most complex basic activity, combining balance, reach and transfers on a wet surface, so it tends to go first. Transferring in and out of a bed or chair is simpler and lasts longer, and feeding is usually kept longest.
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
  explanation: Older inpatients who receive a coordinated assessment and plan are more likely to be alive and in their own homes at follow-up. The process can uncover treatable causes of confusion, but it does not reverse established dementia.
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
