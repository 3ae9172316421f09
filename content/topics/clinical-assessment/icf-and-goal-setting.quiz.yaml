- id: participation-example
  type: mcq
  difficulty: 1
  section: The components
  prompt: In the ICF, which of these is a participation restriction?
  options:
    - Having a weak grip in one hand
    - Being unable to fasten a button
    - Feeling pain on wrist extension
    - Having to give up a job
  answerIndex: 3
  explanation: Participation is involvement in a life situation, so losing a role such as employment is a participation restriction. Being unable to fasten a button concerns a single task and is an activity limitation, while weakness and pain are impairments.
- id: environmental-factor
  type: mcq
  difficulty: 2
  section: The components
  prompt: How does the ICF classify a supportive partner who helps with daily exercises?
  options: [A personal factor, An environmental factor, A participation qualifier, A capacity qualifier]
  answerIndex: 1
  explanation: Environmental factors are those outside the person, including the support and attitudes of others, and this partner acts as a facilitator. Personal factors are the individual's own characteristics, such as age, education, habits and ways of coping.
- id: best-goal
  type: mcq
  difficulty: 2
  section: From problems to goals
  prompt: Which of these is the best-written rehabilitation goal?
  options:
    - Walk much more confidently outdoors within a month
    - Receive gait training twice a week for four weeks
    - Walk 200 m to the shop unaided within a month
    - Regain as much leg strength as possible by discharge
  answerIndex: 2
  explanation: Walking 200 m to the shop unaided within a month names a meaningful activity, a measurable standard, the conditions and a deadline. Gait training twice a week is also specific and timed, but it describes a treatment instead of an outcome.
- id: code-letter
  type: mcq
  difficulty: 3
  section: Codes and qualifiers
  prompt: Which letter begins the ICF codes for activities and participation?
  options: [The letter d, The letter b, The letter s, The letter e]
  answerIndex: 0
  explanation: Activities and participation share one list of codes beginning with d, so walking, for example, is d450. The letter b is for body functions such as pain, while s marks body structures and e the environment.
- id: attainment-zero
  type: mcq
  difficulty: 3
  section: Measuring attainment
  prompt: What does a score of 0 mean in Goal Attainment Scaling?
  options:
    - The patient made no change at all
    - The goal was met at the expected level
    - The goal could not be tested
    - The goal was abandoned
  answerIndex: 1
  explanation: The scale runs from −2 to +2 and is centred on the expected outcome, so 0 means that the goal was met as planned. Making no change towards a goal of improvement is worse than expected, and would score below zero.
- id: personal-factors-coded
  type: tf
  difficulty: 2
  section: The components
  prompt: The ICF provides codes for personal factors such as age and coping style.
  answerIndex: 1
  explanation: Personal factors are part of the model but have no codes. Environmental factors, the other kind of contextual factor, are coded.
- id: pain-impairment
  type: tf
  difficulty: 1
  section: The components
  prompt: In the ICF, pain is an impairment of body function.
  answerIndex: 0
  explanation: It is classed with the sensory functions. Its effects on tasks and roles are recorded separately.
- id: one-way-model
  type: tf
  difficulty: 2
  section: A model of functioning
  prompt: In the ICF, an impairment always leads to a participation restriction.
  answerIndex: 1
  explanation: The components interact with the person's context, and an impairment may restrict nothing.
- id: maintenance-goal
  type: tf
  difficulty: 1
  section: From problems to goals
  prompt: Maintaining an ability can be a valid goal in a progressive disease.
  answerIndex: 0
  explanation: When decline is expected, preserving a valued activity is a real benefit of treatment.
- id: smart
  type: card
  difficulty: 1
  section: From problems to goals
  prompt: What does SMART stand for in goal setting?
  explanation: Specific, measurable, achievable, relevant and time-bound.
- id: capacity-performance
  type: card
  difficulty: 2
  section: Codes and qualifiers
  prompt: How do capacity and performance differ in the ICF?
  explanation: Capacity is what a person can do in a standardised setting. Performance is what they do in their usual environment.
- id: qualifier-scale
  type: card
  difficulty: 3
  section: Codes and qualifiers
  prompt: What do the ICF qualifiers 0 to 4 mean?
  explanation: No problem, then a mild, moderate, severe and complete problem.
