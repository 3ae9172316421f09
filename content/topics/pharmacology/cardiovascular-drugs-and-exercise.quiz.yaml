- id: intensity-on-beta-blocker
  type: mcq
  difficulty: 1
  section: Beta blockers
  prompt: A patient taking bisoprolol has had no exercise test. What is the best guide to exercise intensity?
  options: [Age-predicted heart rate, Oxygen saturation, Diastolic pressure, Rating of perceived exertion]
  answerIndex: 3
  explanation: The sense of effort still tracks intensity on a beta blocker, so a rating of about 11 to 14 on the 6 to 20 Borg scale is used. The drug lowers heart rate, so chasing an age-predicted target could mean working dangerously hard.
- id: dry-cough
  type: mcq
  difficulty: 1
  section: Drugs that dilate vessels
  prompt: Which cardiovascular drug commonly causes a persistent dry cough?
  options: [Ramipril, Amlodipine, Digoxin, Furosemide]
  answerIndex: 0
  explanation: Ramipril inhibits angiotensin-converting enzyme, which also breaks down bradykinin, so bradykinin accumulates and irritates the airways. Amlodipine lowers blood pressure by blocking calcium channels instead, and its typical side effect is ankle swelling.
- id: angina-first-step
  type: mcq
  difficulty: 2
  section: Nitrates and chest pain
  prompt: A patient develops their usual angina on a treadmill. What should happen first?
  options:
    - Slow the belt and use the nitrate spray
    - Stop, sit down and then use the nitrate spray
    - Stop, stand still and take a beta blocker
    - Carry on and recheck in five minutes
  answerIndex: 1
  explanation: Stopping lowers the heart's oxygen demand, and sitting guards against the hypotension that the nitrate may cause. Merely slowing the belt keeps the ischaemic heart working and leaves the patient at risk of fainting on a moving treadmill.
- id: yellow-vision
  type: mcq
  difficulty: 3
  section: Diuretics and digoxin
  prompt: An older patient has nausea, yellow-tinged vision and a pulse of 44 beats/min. Toxicity from which drug is most likely?
  options: [Warfarin, Losartan, Digoxin, Aspirin]
  answerIndex: 2
  explanation: Digoxin slows conduction through the atrioventricular node and has a narrow safety margin, so nausea, yellow vision and bradycardia suggest toxicity. Warfarin also has a narrow margin, but an excess causes bleeding without slowing the pulse.
- id: rate-limiting-drug
  type: mcq
  difficulty: 3
  section: The classes at a glance
  prompt: Which of these drugs lowers the heart rate during exercise?
  options: [Amlodipine, Diltiazem, Ramipril, Furosemide]
  answerIndex: 1
  explanation: Diltiazem blocks calcium channels in the sinus and atrioventricular nodes as well as in the arteries, so it slows the heart. Amlodipine is also a calcium channel blocker, but acts mainly on arterial muscle and changes the rate little.
- id: training-on-beta-blocker
  type: tf
  difficulty: 2
  section: Beta blockers
  prompt: A patient taking a beta blocker can still improve aerobic fitness through training.
  answerIndex: 0
  explanation: The muscles and circulation adapt even though the training heart rate is lower.
- id: hypoglycaemia-masking
  type: tf
  difficulty: 2
  section: Beta blockers
  prompt: Beta blockers can hide some of the warning signs of hypoglycaemia.
  answerIndex: 0
  explanation: They suppress the tremor and palpitations that adrenaline produces when glucose falls, although sweating remains as a warning.
- id: loop-potassium
  type: tf
  difficulty: 2
  section: Diuretics and digoxin
  prompt: Furosemide tends to raise the blood potassium level.
  answerIndex: 1
  explanation: Loop diuretics increase potassium loss in the urine. Spironolactone is the diuretic that raises it.
- id: head-injury
  type: tf
  difficulty: 1
  section: Antithrombotic drugs
  prompt: A patient on apixaban who hits their head in a fall needs no assessment if they feel well.
  answerIndex: 1
  explanation: Anticoagulants raise the risk of intracranial bleeding, whose signs may be delayed.
- id: warfarin-range
  type: card
  difficulty: 1
  section: Antithrombotic drugs
  prompt: Which test monitors warfarin, and what is the usual target range?
  explanation: The international normalised ratio, usually 2 to 3.
- id: vasodilator-cool-down
  type: card
  difficulty: 2
  section: Drugs that dilate vessels
  prompt: Why do patients on vasodilator drugs need a longer cool-down?
  explanation: The drug adds to the vasodilation of exercise, so stopping suddenly lets blood pool and may cause fainting.
- id: statin-myopathy
  type: card
  difficulty: 3
  section: Statins
  prompt: What pattern of muscle symptoms suggests a statin as the cause?
  explanation: Symmetrical proximal pain or weakness beginning within weeks or months of starting the drug or raising its dose.
