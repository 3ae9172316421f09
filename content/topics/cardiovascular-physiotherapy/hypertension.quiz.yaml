- id: isolated-systolic-cause
  type: mcq
  difficulty: 2
  section: What raises the pressure
  prompt: What mainly explains a high systolic pressure with a low diastolic pressure in an older adult?
  options:
    - A rise in resting heart rate
    - A fall in blood volume
    - Stiffening of the aorta
    - Weakening of the calf pump
  answerIndex: 2
  explanation: A stiff aorta cannot cushion each beat or recoil well between beats, so systolic pressure rises while diastolic pressure falls. A faster heart rate shortens the time for pressure to fall between beats, and would tend to raise the diastolic value.
- id: training-effect
  type: mcq
  difficulty: 2
  section: How exercise lowers it
  prompt: By about how much does regular aerobic training lower systolic pressure in people with hypertension?
  options: [5–8 mmHg, 0–1 mmHg, 20–25 mmHg, 30–40 mmHg]
  answerIndex: 0
  explanation: Regular aerobic training lowers systolic pressure by about 5–8 mmHg, and each 5 mmHg cuts major cardiovascular events by about a tenth. A fall of 20–25 mmHg is far beyond the average effect of exercise alone.
- id: masked-pattern
  type: mcq
  difficulty: 3
  section: Classification
  prompt: An untreated patient has clinic readings of 128/80 mmHg but a home average of 146/92 mmHg. What is this called?
  options: [White-coat hypertension, Resistant hypertension, Isolated systolic hypertension, Masked hypertension]
  answerIndex: 3
  explanation: In masked hypertension, clinic readings are normal but the home average is 135/85 mmHg or more, with nearly the risk of sustained hypertension. White-coat hypertension is the reverse, with pressure raised only in the clinic.
- id: defer-training
  type: mcq
  difficulty: 1
  section: Safe limits
  prompt: Which repeated resting blood pressure means that exercise training should be postponed?
  options: [138/88 mmHg, 192/114 mmHg, 152/94 mmHg, 112/70 mmHg]
  answerIndex: 1
  explanation: Training is deferred above 180 mmHg systolic or 110 mmHg diastolic, and 192/114 exceeds both limits. A reading of 152/94 mmHg is grade 1 hypertension, for which moderate exercise is safe and forms part of the treatment.
- id: blunted-pulse-drug
  type: mcq
  difficulty: 1
  section: Drugs and the exercising patient
  prompt: Which antihypertensive drug most blunts the rise in heart rate during exercise?
  options: [Indapamide, Amlodipine, Bisoprolol, Candesartan]
  answerIndex: 2
  explanation: Bisoprolol is a beta-blocker and opposes sympathetic stimulation of the sinoatrial node, so perceived exertion becomes the better guide. Amlodipine lowers pressure by dilating arteries, and may cause ankle swelling, but does not slow the heart.
- id: usually-secondary
  type: tf
  difficulty: 1
  section: What raises the pressure
  prompt: Most hypertension is caused by an identifiable kidney or endocrine disease.
  answerIndex: 1
  explanation: About nine cases in ten are primary, arising from a mixture of heredity and lifestyle.
- id: single-bout-effect
  type: tf
  difficulty: 2
  section: How exercise lowers it
  prompt: One bout of aerobic exercise can lower blood pressure for several hours.
  answerIndex: 0
  explanation: This post-exercise hypotension is one reason for advising activity on most days.
- id: resistance-contraindicated
  type: tf
  difficulty: 1
  section: How exercise lowers it
  prompt: Moderate resistance training is contraindicated in controlled hypertension.
  answerIndex: 1
  explanation: It is recommended and lowers resting pressure, provided that the patient does not hold the breath and strain.
- id: diastolic-sound
  type: tf
  difficulty: 2
  section: Measuring it properly
  prompt: In adults, diastolic pressure is read at the point where the Korotkoff sounds disappear.
  answerIndex: 0
  explanation: Disappearance, or phase V, shows that the artery is staying open throughout the cardiac cycle.
- id: clinic-threshold
  type: card
  difficulty: 1
  section: Classification
  prompt: Which clinic blood pressure defines hypertension?
  explanation: A sustained 140/90 mmHg or more in most guidelines, or 130/80 mmHg or more in American guidelines.
- id: postural-hypotension
  type: card
  difficulty: 2
  section: Drugs and the exercising patient
  prompt: A patient on antihypertensives is dizzy on rising. Which readings would confirm postural hypotension?
  explanation: A fall of at least 20 mmHg systolic or 10 mmHg diastolic within three minutes of standing.
- id: hypertensive-emergency
  type: card
  difficulty: 3
  section: Safe limits
  prompt: What turns a very high blood pressure into a hypertensive emergency?
  explanation: Evidence of acute organ damage, such as chest pain, breathlessness, confusion, visual change or a neurological deficit.
