- id: secondary-example
  type: mcq
  difficulty: 1
  section: The levels of prevention
  prompt: Which of these is secondary prevention?
  options:
  - Vaccinating against influenza
  - Gait training after a stroke
  - Screening newborns for hip dysplasia
  - Building cycle lanes
  answerIndex: 2
  explanation: Screening detects a condition at an early, silent stage so that it can be treated promptly.
- id: quaternary
  type: mcq
  difficulty: 2
  section: Preventing harm from care
  prompt: A physiotherapist explains why a scan is unnecessary for simple back pain. Which level of prevention is this?
  options:
  - Primordial
  - Secondary
  - Tertiary
  - Quaternary
  answerIndex: 3
  explanation: It protects the patient from the harms of needless investigation and treatment.
- id: ottawa-area
  type: mcq
  difficulty: 2
  section: The Ottawa Charter
  prompt: Which is one of the five action areas of the Ottawa Charter?
  options:
  - Create supportive environments
  - Expand specialist hospital services
  - Screen every adult yearly
  - Promote private insurance
  answerIndex: 0
  explanation: The charter seeks to change the settings in which people live, as well as policy, communities, skills and services.
- id: lead-time
  type: mcq
  difficulty: 3
  section: Screening
  prompt: Screening finds a disease two years earlier, but patients die at the same age. What explains their apparently longer survival?
  options:
  - Recall bias
  - Lead-time bias
  - Length bias
  - Healthy volunteer bias
  answerIndex: 1
  explanation: Survival is counted from diagnosis, so moving the diagnosis earlier lengthens it without any real benefit.
- id: adult-activity
  type: mcq
  difficulty: 1
  section: Physical activity
  prompt: How much moderate aerobic activity does WHO recommend for adults each week?
  options:
  - 30–60 minutes
  - 75–100 minutes
  - 150–300 minutes
  - 450–600 minutes
  answerIndex: 2
  explanation: This can be replaced by 75–150 vigorous minutes, and strengthening is added on two or more days.
- id: rehabilitation-tertiary
  type: tf
  difficulty: 1
  section: The levels of prevention
  prompt: Rehabilitation after a stroke is tertiary prevention.
  answerIndex: 0
  explanation: It reduces disability from a disease that is already established.
- id: promotion-education
  type: tf
  difficulty: 1
  section: The Ottawa Charter
  prompt: Health promotion and health education mean the same thing.
  answerIndex: 1
  explanation: Education is one part. Promotion also changes policy, environments and services.
- id: most-cases
  type: tf
  difficulty: 3
  section: High-risk and population strategies
  prompt: A large group at low risk can produce more cases than a small group at high risk.
  answerIndex: 0
  explanation: The number of cases depends on the size of the group as well as its risk, which is the basis of the population strategy.
- id: active-not-sedentary
  type: tf
  difficulty: 2
  section: Physical activity
  prompt: A person who meets the physical activity guidelines cannot also be highly sedentary.
  answerIndex: 1
  explanation: Someone can exercise daily and still sit for most of their waking hours.
- id: leavell-clark
  type: card
  difficulty: 3
  section: Leavell and Clark's scheme
  prompt: List Leavell and Clark's five steps of prevention.
  explanation: Health promotion, specific protection, early diagnosis and prompt treatment, disability limitation and rehabilitation.
- id: five-as
  type: card
  difficulty: 2
  section: Brief interventions
  prompt: What are the five As of a brief intervention?
  explanation: Ask, advise, assess, assist and arrange.
- id: primordial
  type: card
  difficulty: 2
  section: The levels of prevention
  prompt: What is primordial prevention?
  explanation: Action on social and environmental conditions so that risk factors do not arise in the first place.
