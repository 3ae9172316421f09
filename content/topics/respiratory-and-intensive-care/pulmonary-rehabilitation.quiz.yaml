- id: unchanged-outcome
  type: mcq
  difficulty: 1
  section: What it changes
  prompt: Which outcome is least likely to improve with pulmonary rehabilitation in COPD?
  options: [Walking distance, Exertional breathlessness, Quality of life, Airflow obstruction]
  answerIndex: 3
  explanation: Training acts mainly on the muscles and does not repair the airways, so FEV₁ hardly changes. Exertional breathlessness still improves, because fitter legs produce less lactate and need less ventilation for the same task.
- id: walking-prescription
  type: mcq
  difficulty: 3
  section: Prescribing the training
  prompt: A patient walks 300 m in a six-minute test. How far should they cover in 20 minutes at 80% of that speed?
  options: [600 m, 800 m, 1000 m, 1200 m]
  answerIndex: 1
  explanation: Test speed is 50 m a minute, 80% of that is 40 m a minute, and 40 × 20 = 800 m. A target of 1000 m assumes full test speed, which is too fast to sustain in training.
- id: important-difference
  type: mcq
  difficulty: 2
  section: Measuring and keeping the gains
  prompt: What is the accepted minimal important difference in six-minute walk distance in chronic lung disease?
  options: [About 30 m, About 10 m, About 90 m, About 150 m]
  answerIndex: 0
  explanation: Estimates cluster around 30 m as the smallest change that matters to patients, although older texts quote 54 m. A gain of about 10 m is too small, and can result simply from repeating the test.
- id: true-exclusion
  type: mcq
  difficulty: 1
  section: Who should be referred
  prompt: Which of these is a reason to defer pulmonary rehabilitation?
  options: [Continued smoking, Home oxygen use, Unstable angina, Age over 80 years]
  answerIndex: 2
  explanation: 'Unstable angina makes training unsafe, because extra cardiac work could provoke infarction or arrhythmia, so it must be treated first. Continued smoking is no reason to refuse: smokers benefit too, and the programme offers help with stopping.'
- id: intolerant-of-continuous
  type: mcq
  difficulty: 2
  section: When the patient cannot reach the dose
  prompt: Breathlessness stops a patient with severe, stable COPD after three minutes of cycling. What is the best adjustment?
  options:
    - Replace cycling with education
    - Alternate short bouts of cycling with rests
    - Aim for a higher heart rate
    - Switch to breathing exercises alone
  answerIndex: 1
  explanation: Short bouts load the leg muscles while the rests give ventilation time to recover, bringing similar gains with less breathlessness. Breathing exercises alone would be easier to tolerate, but omit the leg endurance work that produces the benefit.
- id: education-alone
  type: tf
  difficulty: 2
  section: Measuring and keeping the gains
  prompt: The education sessions of pulmonary rehabilitation improve exercise capacity even without training.
  answerIndex: 1
  explanation: Education supports inhaler technique and self-management, but fitness improves only with training, of which leg endurance work is the essential part.
- id: shuttle-pacing
  type: tf
  difficulty: 1
  section: Field walking tests
  prompt: The incremental shuttle walk test is paced by audio signals.
  answerIndex: 0
  explanation: The signals quicken every minute until the patient can no longer keep up.
- id: heart-rate-guide
  type: tf
  difficulty: 3
  section: Prescribing the training
  prompt: Age-predicted heart rate is the best guide to training intensity in severe COPD.
  answerIndex: 1
  explanation: Ventilation limits exercise before the heart does, so symptoms and measured workload are better guides.
- id: benefits-fade
  type: tf
  difficulty: 1
  section: Measuring and keeping the gains
  prompt: The benefits of pulmonary rehabilitation tend to fade within a year if exercise stops.
  answerIndex: 0
  explanation: Training effects are reversible, so a maintenance plan is part of the programme.
- id: programme-length
  type: card
  difficulty: 1
  section: Prescribing the training
  prompt: What is the minimum length and frequency of a pulmonary rehabilitation programme?
  explanation: Six to eight weeks, with at least two supervised classes a week and additional home exercise.
- id: training-mechanism
  type: card
  difficulty: 3
  section: What it changes
  prompt: How does leg training reduce breathlessness in COPD?
  explanation: Trained muscle produces less lactate and carbon dioxide, so the same task needs less ventilation and causes less gas trapping.
- id: practice-walk
  type: card
  difficulty: 2
  section: Field walking tests
  prompt: Why are two six-minute walk tests performed at baseline?
  explanation: People walk further once they know the test, and this learning effect could be mistaken for a benefit of treatment.
