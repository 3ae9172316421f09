- id: left-sided-sign
  type: mcq
  difficulty: 1
  section: Left-sided and right-sided signs
  prompt: Which finding most directly reflects failure of the left ventricle?
  options: [Orthopnoea, Ankle oedema, An enlarged liver, Distended neck veins]
  answerIndex: 0
  explanation: Fluid collects upstream of the failing ventricle, so left-sided failure congests the lungs, and lying flat adds to their blood volume. Ankle oedema, like distended neck veins and an enlarged liver, reflects systemic congestion behind the right ventricle.
- id: functional-class
  type: mcq
  difficulty: 2
  section: Grading the limitation
  prompt: A patient with heart failure is comfortable at rest and moving around a room, but is breathless after 50 m on the level. What is the NYHA class?
  options: [NYHA class I, NYHA class II, NYHA class III, NYHA class IV]
  answerIndex: 2
  explanation: Breathlessness on a short level walk is a symptom with less than ordinary activity, which defines class III. Class II would need ordinary activity to provoke it, while class IV means symptoms at rest or with any activity.
- id: rapid-weight-gain
  type: mcq
  difficulty: 2
  section: Recognising decompensation
  prompt: A patient with heart failure has gained 3 kg in three days and needs extra pillows. What is the right response?
  options:
    - Lengthen the aerobic part of the class
    - Replace cycling with floor exercises
    - Train as usual and reweigh next week
    - Withhold exercise and seek a medical review
  answerIndex: 3
  explanation: A gain of more than 2 kg in three days with orthopnoea indicates fluid retention, which needs medical treatment before training resumes. Floor exercises may seem gentler than cycling, but lying flat would worsen the pulmonary congestion.
- id: ejection-fraction-calculation
  type: mcq
  difficulty: 3
  section: Types and mechanisms
  prompt: A left ventricle holds 200 mL at the end of diastole and 140 mL at the end of systole. What is its ejection fraction?
  options: [70%, 30%, 60%, 43%]
  answerIndex: 1
  explanation: Stroke volume is 200 − 140 = 60 mL, and 60 ÷ 200 gives a reduced ejection fraction of 30%. The figure of 70% is the share of blood left in the ventricle after it has contracted.
- id: transplant-response
  type: mcq
  difficulty: 3
  section: Devices and transplantation
  prompt: Which heart rate pattern is expected soon after heart transplantation?
  options:
    - High at rest and slow to rise
    - Low at rest and quick to rise
    - High at rest and quick to recover
    - Low at rest and slow to recover
  answerIndex: 0
  explanation: The denervated heart lacks vagal restraint, so it rests at about 90–110, and must wait for circulating catecholamines to speed it up. Recovery is not quick either, because those hormones take time to clear after exercise.
- id: fraction-and-capacity
  type: tf
  difficulty: 1
  section: Grading the limitation
  prompt: In heart failure, resting ejection fraction closely predicts exercise capacity.
  answerIndex: 1
  explanation: The two correlate poorly, because much of the limitation lies outside the heart, in wasted skeletal muscle, poorly dilating vessels and weak inspiratory muscles.
- id: peripheral-adaptation
  type: tf
  difficulty: 2
  section: Grading the limitation
  prompt: Much of the benefit of training in heart failure comes from changes in skeletal muscle and blood vessels.
  answerIndex: 0
  explanation: Training restores oxidative capacity in muscle and helps vessels to dilate, so fitness can improve substantially with little change in ejection fraction.
- id: clearance-for-oedema
  type: tf
  difficulty: 2
  section: Left-sided and right-sided signs
  prompt: The basal crackles of heart failure are an indication for postural drainage.
  answerIndex: 1
  explanation: They come from oedema, and tipping the patient would increase pulmonary congestion.
- id: fewer-admissions
  type: tf
  difficulty: 1
  section: Training the stable patient
  prompt: Exercise training reduces hospital admissions in stable heart failure.
  answerIndex: 0
  explanation: Trials show fewer admissions, together with better exercise capacity and quality of life.
- id: reduced-fraction-threshold
  type: card
  difficulty: 1
  section: Types and mechanisms
  prompt: Which ejection fractions define heart failure with reduced and with preserved ejection fraction?
  explanation: Reduced is 40% or less, and preserved is 50% or more.
- id: defibrillator-margin
  type: card
  difficulty: 2
  section: Devices and transplantation
  prompt: How is exercise heart rate limited for a patient with an implantable defibrillator?
  explanation: It is kept at least 10–20 beats a minute below the rate at which the device is programmed to intervene.
- id: assist-device-pulse
  type: card
  difficulty: 3
  section: Devices and transplantation
  prompt: Why might an alert patient with a ventricular assist device have no palpable pulse?
  explanation: The pump delivers continuous flow, so there is very little pulse pressure. Mean pressure is measured by Doppler.
