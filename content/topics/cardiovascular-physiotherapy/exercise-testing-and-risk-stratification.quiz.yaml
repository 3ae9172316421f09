- id: normal-pressure-response
  type: mcq
  difficulty: 1
  section: Normal and abnormal responses
  prompt: What is the normal blood pressure response to graded treadmill exercise?
  options:
    - Systolic rises and diastolic changes little
    - Systolic and diastolic both rise very steeply
    - Systolic falls and diastolic rises slightly
    - Systolic changes little and diastolic rises
  answerIndex: 0
  explanation: Rising cardiac output lifts systolic pressure by about 10 mmHg per MET, while dilatation in working muscle keeps diastolic pressure steady. A steep rise in both is abnormal, since diastolic pressure should not climb by more than 10–15 mmHg.
- id: double-product
  type: mcq
  difficulty: 2
  section: Normal and abnormal responses
  prompt: Heart rate is 130 and blood pressure is 170/80 mmHg. What is the rate-pressure product?
  options:
    - "10,400"
    - "11,700"
    - "22,100"
    - "32,500"
  answerIndex: 2
  explanation: The product is heart rate multiplied by systolic pressure, so 130 × 170 = 22,100, an estimate of myocardial oxygen demand. Using diastolic pressure gives 10,400, which does not reflect the pressure that the ventricle must generate.
- id: absolute-contraindication
  type: mcq
  difficulty: 2
  section: Contraindications
  prompt: Which condition is an absolute contraindication to exercise testing?
  options: [Controlled atrial fibrillation, Stable exertional angina, First-degree heart block, Acute viral myocarditis]
  answerIndex: 3
  explanation: Exercising an inflamed myocardium can provoke fatal arrhythmia, so active myocarditis rules out testing. Stable exertional angina is a common reason to test, in order to find the ischaemic threshold; it is unstable angina that forbids it.
- id: high-risk-feature
  type: mcq
  difficulty: 3
  section: Assigning a risk category
  prompt: Which single finding places a cardiac rehabilitation patient in the high-risk group?
  options: [A peak capacity of 8 METs, A resting ejection fraction of 30%, A peak systolic of 180 mmHg, An uncomplicated coronary stent]
  answerIndex: 1
  explanation: An ejection fraction below 40% is a high-risk feature, and one such feature decides the category whatever the other results show. A peak systolic pressure of 180 mmHg sounds high, but is a normal response to hard exercise.
- id: bruce-stage-length
  type: mcq
  difficulty: 1
  section: Choosing a test
  prompt: How long is each stage of the Bruce treadmill protocol?
  options: [1 minute, 2 minutes, 3 minutes, 5 minutes]
  answerIndex: 2
  explanation: Speed and gradient both increase every three minutes, long enough to approach a steady state at each stage. Increments at one minute are closer to a ramp protocol, in which the load rises almost continuously.
- id: request-to-stop
  type: tf
  difficulty: 1
  section: When to stop
  prompt: A patient's request to stop is an absolute indication to end an exercise test.
  answerIndex: 0
  explanation: The test depends on continuing consent, so it ends when the patient asks, even if the ECG and blood pressure look normal.
- id: withhold-medication
  type: tf
  difficulty: 2
  section: Choosing a test
  prompt: Beta-blockers should be withheld before a test that will be used to set a training heart rate.
  answerIndex: 1
  explanation: The patient will train on the drug, so the heart rate response must be measured on it too.
- id: cycle-peak
  type: tf
  difficulty: 2
  section: Choosing a test
  prompt: Most patients reach a higher peak oxygen uptake on a cycle than on a treadmill.
  answerIndex: 1
  explanation: Cycling uses less muscle and is often limited by thigh fatigue, so the peak is usually lower.
- id: slow-recovery
  type: tf
  difficulty: 3
  section: Normal and abnormal responses
  prompt: A heart rate that falls by only 8 beats in the first minute after peak exercise is an adverse sign.
  answerIndex: 0
  explanation: A fall of 12 beats or fewer indicates poor vagal reactivation and is associated with higher mortality.
- id: pressure-limits
  type: card
  difficulty: 2
  section: When to stop
  prompt: Which high blood pressure readings are a relative indication to stop an exercise test?
  explanation: Above 250 mmHg systolic or 115 mmHg diastolic.
- id: chronotropic-incompetence
  type: card
  difficulty: 3
  section: Normal and abnormal responses
  prompt: What is chronotropic incompetence?
  explanation: Failure of heart rate to rise adequately, usually to 85% of the predicted maximum, despite full effort and no rate-limiting drug.
- id: reference-test
  type: card
  difficulty: 1
  section: What gas analysis adds
  prompt: What is the reference standard for measuring aerobic capacity?
  explanation: A cardiopulmonary exercise test, which measures peak oxygen uptake directly from expired gas.
