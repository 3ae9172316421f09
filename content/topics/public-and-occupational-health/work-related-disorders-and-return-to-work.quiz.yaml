- id: blue-flag
  type: mcq
  difficulty: 2
  section: Assessing the worker and the job
  prompt: A worker with back pain believes that her supervisor does not want her back. Which flag is this?
  options:
  - Red flag
  - Orange flag
  - Blue flag
  - Black flag
  answerIndex: 2
  explanation: Her belief about the supervisor is a perception of work and its relationships, which is a blue flag. Black flags also concern work, but are objective features of the system, such as having no policy for modified duties.
- id: job-strain
  type: mcq
  difficulty: 1
  section: Stress and burnout
  prompt: Which combination defines job strain in Karasek's model?
  options:
  - High demands, low control
  - High demands, high control
  - Low demands, low control
  - Low demands, high control
  answerIndex: 0
  explanation: Job strain arises when demands are heavy and the worker has little say in how to meet them. High demands with high control are much better tolerated, because the person can choose their own methods and pace.
- id: white-fingers
  type: mcq
  difficulty: 1
  section: Musculoskeletal disorders
  prompt: A road worker who uses a breaker has numb fingertips that turn white in the cold. What is most likely?
  options:
  - De Quervain's tenosynovitis
  - Complex regional pain syndrome
  - Lateral elbow tendinopathy
  - Hand-arm vibration syndrome
  answerIndex: 3
  explanation: Years of using vibrating tools damage the small vessels and nerves of the fingers, causing numbness and blanching in the cold. Complex regional pain syndrome also changes skin colour, but usually follows an injury and is dominated by disproportionate pain.
- id: useful-advice
  type: mcq
  difficulty: 2
  section: Planning the return
  prompt: Which recommendation is most useful to the employer of a worker with back pain?
  options:
  - Light duties until further notice
  - Lift up to 8 kg for the next two weeks
  - No work until free of all pain
  - Take care when lifting
  answerIndex: 1
  explanation: A limit of 8 kg for two weeks says what the worker can do, in measurable terms and for a stated time. Light duties until further notice sounds helpful, but gives the manager neither a load nor a review date.
- id: schilling-one
  type: mcq
  difficulty: 3
  section: How work and disease are related
  prompt: Which condition belongs to Schilling group I, in which work is a necessary cause?
  options:
  - Low back pain
  - Silicosis
  - Hypertension
  - Asthma
  answerIndex: 1
  explanation: Silicosis cannot develop without exposure to silica dust, so work is a necessary cause. Low back pain is often work-related too, but has many other causes, which places it in group II, where work is a contributing factor.
- id: pain-free
  type: tf
  difficulty: 1
  section: Planning the return
  prompt: A worker with back pain should be free of pain before returning to work.
  answerIndex: 1
  explanation: Suitable work aids recovery, and waiting increases the risk of long-term absence.
- id: expectation
  type: tf
  difficulty: 2
  section: Assessing the worker and the job
  prompt: A worker's own expectation of returning to work predicts whether they will.
  answerIndex: 0
  explanation: It is among the most consistent predictors, so it is worth asking about early.
- id: specific-diagnosis
  type: tf
  difficulty: 2
  section: Musculoskeletal disorders
  prompt: Repetitive strain injury is a single, specific diagnosis.
  answerIndex: 1
  explanation: It is an umbrella term for several specific conditions and for non-specific arm pain.
- id: healthy-worker
  type: tf
  difficulty: 3
  section: How work and disease are related
  prompt: A survey of current employees can underestimate the harm that a job causes.
  answerIndex: 0
  explanation: Those most affected may already have left, leaving a healthier group behind.
- id: burnout
  type: card
  difficulty: 2
  section: Stress and burnout
  prompt: What are the three features of burnout?
  explanation: Exhaustion, cynicism or detachment, and a reduced sense of effectiveness.
- id: hardening
  type: card
  difficulty: 3
  section: When absence continues
  prompt: How does work hardening differ from work conditioning?
  explanation: Conditioning restores physical capacity. Hardening is multidisciplinary and adds simulated job tasks and behavioural goals.
- id: presenteeism
  type: card
  difficulty: 1
  section: When absence continues
  prompt: What is presenteeism?
  explanation: Attending work while unwell and performing below one's usual level.
