- id: fried-criterion
  type: mcq
  difficulty: 1
  section: The physical phenotype
  prompt: Which of these is one of the five Fried frailty criteria?
  options:
  - Memory impairment
  - Urinary incontinence
  - Slow walking speed
  - Polypharmacy
  answerIndex: 2
  explanation: Fried's phenotype is physical, comprising weight loss, exhaustion, weakness, slowness and low activity. Memory impairment often accompanies frailty and can count in a deficit index, but the phenotype leaves out cognition, mood and social circumstances.
- id: prefrail
  type: mcq
  difficulty: 2
  section: The physical phenotype
  prompt: A 78-year-old has weak grip and exhaustion but meets no other Fried criteria. How is she classified?
  options:
  - Robust
  - Pre-frail
  - Frail
  - Severely frail
  answerIndex: 1
  explanation: Weak grip and exhaustion make two of the five criteria, and one or two indicate pre-frailty, the stage with most to gain from prevention. She would be classed as frail only if she met three or more.
- id: sarcopenia-stage
  type: mcq
  difficulty: 3
  section: Diagnosing sarcopenia
  prompt: A man has a grip of 23 kg, low limb muscle mass and a gait speed of 0.6 m/s. What is his EWGSOP2 category?
  options:
  - No sarcopenia
  - Probable sarcopenia
  - Sarcopenic obesity
  - Severe sarcopenia
  answerIndex: 3
  explanation: Grip below 27 kg with low muscle mass confirms sarcopenia, and a gait speed of 0.8 m/s or less makes it severe. Probable sarcopenia describes low strength alone, before loss of mass has been shown.
- id: first-line
  type: mcq
  difficulty: 1
  section: Exercise as treatment
  prompt: What is the first-line treatment for sarcopenia?
  options:
  - Progressive resistance training
  - Vitamin D injections
  - Daily slow walking
  - Testosterone therapy
  answerIndex: 0
  explanation: Progressive resistance training overloads muscle and improves strength and performance more reliably than any drug or supplement. Daily slow walking is good for general health, but does not load the muscles enough to rebuild them.
- id: protein-need
  type: mcq
  difficulty: 3
  section: Nutrition and wider care
  prompt: About how much protein a day is advised for a healthy 80-year-old who weighs 60 kg?
  options:
  - 24–30 g
  - 36–45 g
  - 60–72 g
  - 130–150 g
  answerIndex: 2
  explanation: Healthy older adults are advised to eat 1.0–1.2 g per kilogram, which for 60 kg is 60–72 g. An intake of 36–45 g is at most 0.75 g per kilogram, too little for muscle that responds less to protein.
- id: same-as-disability
  type: tf
  difficulty: 1
  section: What frailty is and is not
  prompt: Frailty and disability mean the same thing.
  answerIndex: 1
  explanation: Frailty is reduced reserve, whereas disability is difficulty with activities. Either can exist without the other.
- id: obese-sarcopenia
  type: tf
  difficulty: 1
  section: Diagnosing sarcopenia
  prompt: A person with obesity can have sarcopenia.
  answerIndex: 0
  explanation: Fat can conceal low muscle mass and strength, a combination called sarcopenic obesity.
- id: score-today
  type: tf
  difficulty: 2
  section: Accumulated deficits
  prompt: In an acutely ill patient, the Clinical Frailty Scale is scored on function on the day of admission.
  answerIndex: 1
  explanation: It records the baseline of about two weeks earlier, since acute illness would exaggerate the score.
- id: strength-first
  type: tf
  difficulty: 2
  section: Diagnosing sarcopenia
  prompt: Current European criteria treat low strength as the primary sign of sarcopenia.
  answerIndex: 0
  explanation: Strength predicts falls, disability and death better than muscle mass does.
- id: grip-cutoffs
  type: card
  difficulty: 2
  section: Diagnosing sarcopenia
  prompt: What are the EWGSOP2 cut-offs for low grip strength?
  explanation: Below 27 kg in men and below 16 kg in women.
- id: frailty-index
  type: card
  difficulty: 3
  section: Accumulated deficits
  prompt: How is a frailty index calculated?
  explanation: The number of health deficits present is divided by the number assessed.
- id: sarc-f
  type: card
  difficulty: 2
  section: Diagnosing sarcopenia
  prompt: What does SARC-F ask about?
  explanation: Strength, assistance in walking, rising from a chair, climbing stairs and falls.
