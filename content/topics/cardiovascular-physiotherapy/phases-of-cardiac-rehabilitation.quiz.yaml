- id: phase-one-setting
  type: mcq
  difficulty: 1
  section: The pathway at a glance
  prompt: Where does phase I of cardiac rehabilitation take place?
  options: [In a community gym, On the hospital ward, In an outpatient class, In the patient's home]
  answerIndex: 1
  explanation: Phase I covers the hospital admission itself, with early mobilisation, education and discharge planning. The supervised outpatient class comes later, and is called phase II in North America and phase III in the traditional British scheme.
- id: karvonen-calculation
  type: mcq
  difficulty: 3
  section: Setting aerobic intensity
  prompt: Resting heart rate is 70 and measured maximum is 150. What is the target at 60% of heart rate reserve?
  options: [90 beats a minute, 104 beats a minute, 118 beats a minute, 132 beats a minute]
  answerIndex: 2
  explanation: The reserve is 150 − 70 = 80 beats, 60% of it is 48, and adding the resting rate gives 118. A target of 90 is 60% of maximum heart rate, which ignores the resting rate and sets the effort too low.
- id: ischaemic-ceiling
  type: mcq
  difficulty: 2
  section: Setting aerobic intensity
  prompt: A patient develops angina at a heart rate of 126 during an exercise test. What is the highest appropriate training rate?
  options: [116 beats a minute, 126 beats a minute, 123 beats a minute, 136 beats a minute]
  answerIndex: 0
  explanation: Training stays at least 10 beats a minute below the ischaemic threshold, so the ceiling is 126 − 10 = 116. A rate of 123 is under the threshold too, but leaves almost no margin before angina begins.
- id: training-contraindication
  type: mcq
  difficulty: 2
  section: When not to exercise
  prompt: Which finding means that a patient should not take part in today's cardiac rehabilitation class?
  options:
    - A stable ejection fraction of 35%
    - A resting pulse of 56 on a beta-blocker
    - A resting pressure of 148/88 mmHg
    - A new episode of chest pain at rest last night
  answerIndex: 3
  explanation: New pain at rest suggests unstable angina, which contraindicates training and needs urgent assessment. A stable ejection fraction of 35% calls for closer supervision, but stable heart failure is itself an indication for rehabilitation.
- id: inpatient-rate-limit
  type: mcq
  difficulty: 2
  section: "Phase I: in hospital"
  prompt: On the ward after a myocardial infarction, how far above its resting value is heart rate usually allowed to rise?
  options: [5 beats a minute, 20 beats a minute, 45 beats a minute, 60 beats a minute]
  answerIndex: 1
  explanation: A rise of about 20 beats permits self-care and walking while keeping myocardial oxygen demand low. A rise of 45 belongs to later training, and exceeds even the 30 beats allowed on the ward after cardiac surgery.
- id: beta-blocker-prediction
  type: tf
  difficulty: 2
  section: Setting aerobic intensity
  prompt: An unadjusted age-predicted maximum heart rate gives an accurate training target for a patient on a beta-blocker.
  answerIndex: 1
  explanation: The drug lowers peak heart rate, so the target would be too high. A measured peak or perceived exertion is better.
- id: abrupt-stop
  type: tf
  difficulty: 1
  section: The shape of a class
  prompt: Stopping aerobic exercise abruptly raises the risk of hypotension and arrhythmia in cardiac patients.
  answerIndex: 0
  explanation: Blood pools in dilated leg vessels while catecholamines are still high, which is why a gradual cool-down is used.
- id: home-programme
  type: tf
  difficulty: 2
  section: The first weeks at home
  prompt: Supported home-based cardiac rehabilitation gives lower-risk patients results similar to those of a centre.
  answerIndex: 0
  explanation: Trials show comparable fitness and quality of life, so the choice can follow the patient's preference.
- id: resistance-forbidden
  type: tf
  difficulty: 1
  section: Adding resistance
  prompt: Resistance training is permanently contraindicated after a myocardial infarction.
  answerIndex: 1
  explanation: Moderate loads without breath holding are safe in stable patients and make daily tasks less demanding.
- id: met-definition
  type: card
  difficulty: 1
  section: "Phase I: in hospital"
  prompt: What is one metabolic equivalent (MET)?
  explanation: Resting oxygen uptake, taken as 3.5 mL per kilogram per minute.
- id: outpatient-intensity
  type: card
  difficulty: 2
  section: Setting aerobic intensity
  prompt: What aerobic intensity is usual in outpatient cardiac rehabilitation?
  explanation: About 40–70% of heart rate reserve, or 11–14 on the 6–20 Borg scale.
- id: long-warm-up
  type: card
  difficulty: 3
  section: The shape of a class
  prompt: Why do cardiac patients need a long, gradual warm-up?
  explanation: It gives the coronary vessels time to dilate, raising the threshold for ischaemia and reducing the risk of arrhythmia.
