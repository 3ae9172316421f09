- id: left-sided-sign
  type: mcq
  difficulty: 1
  section: Left-sided and right-sided signs
  prompt: Which finding most directly reflects failure of the left ventricle?
  options: [Orthopnoea, Ankle oedema, An enlarged liver, Distended neck veins]
  answerIndex: 0
  explanation: Left-sided failure congests the lungs, and lying flat adds to their blood volume. The other signs reflect systemic venous congestion.
- id: functional-class
  type: mcq
  difficulty: 2
  section: Grading the limitation
  prompt: A patient with heart failure is comfortable at rest and moving around a room, but is breathless after 50 m on the level. What is the NYHA class?
  options: [NYHA class I, NYHA class II, NYHA class III, NYHA class IV]
  answerIndex: 2
  explanation: Symptoms with less than ordinary activity, but none at rest, indicate marked limitation.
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
  explanation: Rapid weight gain with orthopnoea indicates fluid retention, which needs medical treatment before training resumes.
- id: ejection-fraction-calculation
  type: mcq
  difficulty: 3
  section: Types and mechanisms
  prompt: A left ventricle holds 200 mL at the end of diastole and 140 mL at the end of systole. What is its ejection fraction?
  options: [70%, 30%, 60%, 43%]
  answerIndex: 1
  explanation: Stroke volume is 60 mL, and 60 ÷ 200 is 30%, which is a reduced ejection fraction.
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
  explanation: The denervated heart lacks vagal restraint and depends on circulating catecholamines to speed up.
- id: normal-fraction
  type: tf
  difficulty: 1
  section: Types and mechanisms
  prompt: A normal ejection fraction rules out heart failure.
  answerIndex: 1
  explanation: About half of patients have a stiff ventricle that fills poorly but ejects a normal proportion of its contents.
- id: peripheral-adaptation
  type: tf
  difficulty: 2
  section: Grading the limitation
  prompt: Much of the benefit of training in heart failure comes from changes in skeletal muscle and blood vessels.
  answerIndex: 0
  explanation: Capacity can improve substantially with little change in ejection fraction.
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
