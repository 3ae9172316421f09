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
  explanation: Newborn hip screening detects a condition at an early, silent stage so that it can be treated promptly, which is secondary prevention. Gait training after a stroke reduces disability from established disease, making it tertiary, while vaccination is primary.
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
  explanation: Quaternary prevention protects people from the harms of care itself, such as the fear and further procedures that follow a needless scan. Tertiary prevention also concerns people with symptoms, but targets disability caused by the disease.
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
  explanation: Creating supportive environments stands beside healthy public policy, community action, personal skills and reoriented health services. Reorienting services means moving them towards prevention and health promotion, so it should not be confused with expanding specialist hospitals.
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
  explanation: Survival is counted from diagnosis, so finding the disease two years earlier adds two years without postponing death, which is lead-time bias. Length bias also flatters screening, but does so by picking up mainly slow, mild cases.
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
  explanation: Adults are advised to do 150–300 minutes of moderate activity a week, with strengthening on two or more days. A total of 75–100 minutes is enough only if the activity is vigorous, since each vigorous minute counts as two.
- id: rehabilitation-tertiary
  type: tf
  difficulty: 1
  section: The levels of prevention
  prompt: Rehabilitation after a stroke is tertiary prevention.
  answerIndex: 0
  explanation: Tertiary prevention reduces disability and complications from a disease that is already established, which is the aim of stroke rehabilitation.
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
