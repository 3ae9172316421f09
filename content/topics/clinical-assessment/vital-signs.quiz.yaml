- id: normal-breathing-rate
  type: mcq
  difficulty: 1
  section: Normal resting values
  prompt: What is the normal resting breathing rate of an adult, in breaths per minute?
  options: [6 to 10, 12 to 20, 22 to 28, 30 to 40]
  answerIndex: 1
  explanation: A resting adult normally takes 12 to 20 breaths a minute, best counted while they are unaware of being watched. A rate of 22 to 28 is tachypnoea, which is often the earliest sign that a patient is deteriorating.
- id: falsely-high-pressure
  type: mcq
  difficulty: 2
  section: Blood pressure
  prompt: Which error makes a blood pressure reading falsely high?
  options:
    - Using a cuff that is too small
    - Using a cuff that is too large
    - Raising the arm above the heart
    - Starting within the auscultatory gap
  answerIndex: 0
  explanation: A cuff that is too small transmits its pressure poorly, so it must be inflated further to close the artery. Raising the arm above the heart has the opposite effect, lowering the pressure in the brachial artery and with it the reading.
- id: mean-pressure
  type: mcq
  difficulty: 3
  section: Blood pressure
  prompt: What is the approximate mean arterial pressure when the blood pressure is 120/60 mmHg?
  options: [60 mmHg, 70 mmHg, 80 mmHg, 90 mmHg]
  answerIndex: 2
  explanation: The pulse pressure is 60 mmHg, and adding a third of it to the diastolic pressure gives 60 + 20 = 80 mmHg. The midpoint of 90 mmHg overestimates the mean, because diastole lasts longer than systole at rest.
- id: orthostatic-reading
  type: mcq
  difficulty: 2
  section: Lying and standing
  prompt: A patient's lying blood pressure is 140/80 mmHg. Which standing value shows orthostatic hypotension?
  options: [146/86 mmHg, 132/78 mmHg, 126/74 mmHg, 116/76 mmHg]
  answerIndex: 3
  explanation: Orthostatic hypotension needs a fall of at least 20 mmHg systolic or 10 mmHg diastolic, and at 116/76 the systolic pressure has fallen by 24. At 126/74 the falls are only 14 and 6 mmHg, so neither threshold is reached.
- id: hypercapnic-target
  type: mcq
  difficulty: 1
  section: Breathing and oxygen saturation
  prompt: What is the usual oxygen saturation target for a patient at risk of hypercapnic respiratory failure?
  options: [80–84%, 88–92%, 94–98%, 99–100%]
  answerIndex: 1
  explanation: A target of 88–92% prevents dangerous hypoxaemia without the rise in carbon dioxide that excess oxygen can cause in these patients. The range of 94–98% is the usual target for acutely ill people who do not have that risk.
- id: irregular-count
  type: tf
  difficulty: 1
  section: Pulse
  prompt: An irregular pulse should be counted for a full minute.
  answerIndex: 0
  explanation: Multiplying a short count magnifies the error when the beats are unevenly spaced.
- id: oximeter-anaemia
  type: tf
  difficulty: 3
  section: Breathing and oxygen saturation
  prompt: A pulse oximeter can read normally in a severely anaemic patient.
  answerIndex: 0
  explanation: It shows what share of the haemoglobin is saturated, and not how much haemoglobin there is.
- id: oximeter-ventilation
  type: tf
  difficulty: 2
  section: Breathing and oxygen saturation
  prompt: A pulse oximeter shows whether a patient is retaining carbon dioxide.
  answerIndex: 1
  explanation: It estimates oxygen saturation only. Carbon dioxide needs a blood gas or a separate monitor.
- id: sepsis-temperature
  type: tf
  difficulty: 2
  section: Temperature and consciousness
  prompt: Sepsis can be excluded in a frail patient whose temperature is normal.
  answerIndex: 1
  explanation: Frail people may not mount a fever. New confusion or fast breathing may be the only sign.
- id: korotkoff
  type: card
  difficulty: 1
  section: Blood pressure
  prompt: Which Korotkoff phases mark systolic and diastolic pressure in an adult?
  explanation: Phase I, the first tapping sound, marks systolic pressure. Phase V, when the sounds disappear, marks diastolic.
- id: early-warning-signs
  type: card
  difficulty: 2
  section: Recognising deterioration
  prompt: Which six observations make up the National Early Warning Score 2?
  explanation: Breathing rate, oxygen saturation, systolic pressure, pulse, consciousness and temperature, with extra points for supplementary oxygen.
- id: pulse-deficit
  type: card
  difficulty: 3
  section: Pulse
  prompt: What is a pulse deficit?
  explanation: A heart rate at the apex that exceeds the radial rate, because some beats are too weak to reach the wrist, as in atrial fibrillation.
