- id: best-predictor
  type: mcq
  difficulty: 1
  section: Risk factors
  prompt: What is the strongest single predictor that an older person will fall?
  options:
  - Living alone
  - Wearing reading glasses
  - A fall in the past year
  - Having stairs in the home
  answerIndex: 2
  explanation: A previous fall shows that enough risk factors are already present to overcome the person's balance. Stairs in the home are a hazard, but most people manage them safely until strength, vision or balance declines.
- id: multiple-trips-training
  type: mcq
  difficulty: 1
  section: Making the challenge safe
  prompt: An older adult has fallen several times by catching a foot on kerbs. Which practice best matches this pattern of falling?
  options:
    - Obstacles and fast forward steps
    - Standing still with the eyes closed
    - Turning on the spot with head movement
    - Seated reaching in all directions
  answerIndex: 0
  explanation: Training should match the way that the person falls, and tripping calls for better foot clearance and a quick forward step to recover. Standing with the eyes closed suits someone who is unsteady in the dark, and involves no stepping.
- id: postural-drop
  type: mcq
  difficulty: 2
  section: The story of the fall
  prompt: Lying blood pressure is 142/80 mmHg. Which reading after two minutes of standing shows orthostatic hypotension?
  options:
  - 134/78 mmHg
  - 128/76 mmHg
  - 146/86 mmHg
  - 118/74 mmHg
  answerIndex: 3
  explanation: Orthostatic hypotension is a fall of at least 20 mmHg systolic or 10 diastolic, and 142 − 118 = 24. The reading of 128/76 mmHg is lower too, but its falls of 14 and 4 reach neither threshold.
- id: suspect-syncope
  type: mcq
  difficulty: 3
  section: The story of the fall
  prompt: A 79-year-old has fallen twice without warning, bruising her face, and cannot recall landing. What is the priority?
  options:
  - Issuing a wheeled walking frame
  - Cardiovascular assessment
  - Removing her loose rugs
  - Starting a tai chi class
  answerIndex: 1
  explanation: Facial injury and no memory of landing suggest that she lost consciousness, so syncope must be investigated, starting with an electrocardiogram. A wheeled frame helps unsteady walking, but cannot prevent a blackout and would leave its cause untreated.
- id: risk-group
  type: mcq
  difficulty: 3
  section: Finding those at risk
  prompt: Under the World Falls Guidelines, what should a man who has fallen three times this year be offered?
  options:
  - General advice and a yearly review
  - A leaflet on home safety
  - A multifactorial assessment
  - Hip protectors and bed rails
  answerIndex: 2
  explanation: Two or more falls in a year place him at high risk, so all his modifiable factors, including medicines, vision, blood pressure and balance, should be assessed. General advice with a yearly review is meant for people at low risk.
- id: concern-without-fall
  type: tf
  difficulty: 1
  section: Why falls matter
  prompt: Fear of falling can restrict activity in people who have never fallen.
  answerIndex: 0
  explanation: Concern is common without a fall, and the resulting inactivity itself raises risk.
- id: aid-in-test
  type: tf
  difficulty: 2
  section: Testing gait and balance
  prompt: A patient must do the Timed Up and Go without their usual walking aid.
  answerIndex: 1
  explanation: The usual aid is allowed and is recorded so that the test can be repeated in the same way.
- id: multifocals
  type: tf
  difficulty: 3
  section: The rest of the plan
  prompt: Multifocal glasses can increase the risk of tripping outdoors.
  answerIndex: 0
  explanation: The lower, reading part of the lens blurs kerbs and steps.
- id: hip-protectors
  type: tf
  difficulty: 2
  section: The rest of the plan
  prompt: Hip protectors reduce the number of falls.
  answerIndex: 1
  explanation: They may cushion the hip in a fall, but they do not alter the chance of falling.
- id: long-lie
  type: card
  difficulty: 1
  section: Why falls matter
  prompt: What is a long lie, and what can it cause?
  explanation: An hour or more on the floor after a fall. It can cause dehydration, hypothermia, pressure injury, pneumonia and muscle breakdown.
- id: strategies
  type: card
  difficulty: 2
  section: Testing gait and balance
  prompt: Name the three strategies for recovering standing balance.
  explanation: The ankle strategy, the hip strategy and the stepping strategy.
- id: backward-chaining
  type: card
  difficulty: 2
  section: Getting up from the floor
  prompt: How is backward chaining used to teach getting up from the floor?
  explanation: The patient starts at the chair, goes down one stage and returns, adding a further stage only when the last is mastered.
