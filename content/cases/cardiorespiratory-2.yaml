- id: hypoxaemic-on-eighty-per-cent
  title: Still hypoxaemic on 80% oxygen
  area: cardiorespiratory
  patient: A 49-year-old woman ventilated for 18 hours with acute respiratory distress syndrome caused by influenza.
  history: She is deeply sedated, with tidal volumes of 6 mL/kg of predicted body weight and a positive end-expiratory pressure of 14 cmH2O. Her arterial oxygen tension is 8.8 kPa on 80% oxygen. Imaging shows dense shadowing in the dependent parts of both lungs. Suction yields almost nothing. Her circulation is stable, and she has no spinal or abdominal injury.
  question: Which intervention is most likely to improve her chance of survival?
  options: [Manual hyperinflation every four hours, Prone positioning for 16 hours each day, Raising the tidal volume to 10 mL/kg, Saline instillation with chest shaking]
  correctIndex: 1
  reasoning: Her oxygen tension divided by the inspired fraction is 11 kPa, about 83 mmHg, which is severe disease. Lying prone recruits the dorsal lung and spreads the strain of each breath more evenly. Long sessions, started early, reduced mortality in patients whose ratio was below 20 kPa, or 150 mmHg.
  rebuttals:
    - Manual hyperinflation means disconnecting the ventilator, so the end-expiratory pressure is lost and alveoli collapse.
    - Larger tidal volumes overstretch the small amount of open lung and increase mortality.
    - Saline and shaking are aimed at secretions, which are not the cause of her hypoxaemia.
  management: Turn her with a trained team and a checklist, with one person responsible for the airway. Protect the eyes and pressure areas, and change the head and arm position every two to four hours without stretching the brachial plexus. Use closed suction only when needed, and begin rehabilitation as she stabilises.
  pathologyIds: [ards]
  testIds: []
  topicIds: [acute-respiratory-distress-syndrome, invasive-ventilation-and-weaning]

- id: awake-but-barely-moving
  title: Awake at last, but barely moving
  area: cardiorespiratory
  patient: A 60-year-old plasterer who has been ventilated for twelve days with septic shock.
  history: He was fully independent before admission. Sedation has been off for two days, and he is alert and follows all commands. His face and eyes move normally, but the limbs are floppy, with reduced reflexes and flexor plantar responses. On both sides, all six muscle groups of the Medical Research Council sum score are grade 3. Yesterday's result was the same.
  question: How should his sum score be reported?
  options:
    - 36 out of 60, indicating ICU-acquired weakness
    - 36 out of 60, above the threshold for weakness
    - 18 out of 60, indicating severe weakness
    - 36 out of 60, indicating a cervical cord lesion
  correctIndex: 0
  reasoning: Shoulder abduction, elbow flexion, wrist extension, hip flexion, knee extension and dorsiflexion are each graded out of 5 on both sides. Twelve grades of 3 make 36. A score below 48 on two occasions in a cooperative patient, with symmetrical flaccid weakness, a spared face and no other cause, defines ICU-acquired weakness.
  rebuttals:
    - The threshold for weakness is 48, so a score of 36 falls well below it.
    - A score of 18 counts only one side of the body.
    - A cord lesion cannot be diagnosed from the score, and would be suggested by a sensory level or extensor plantar responses.
  management: Begin daily, graded rehabilitation with active exercise, bed cycling, sitting on the edge of the bed and supported standing. Keep sessions short, coordinate them with weaning and involve the dietitian. Repeat the score weekly, and explain that recovery takes months and needs follow-up after discharge.
  pathologyIds: [icu-acquired-weakness]
  testIds: [tendon-reflexes, babinski]
  topicIds: [early-mobilisation-in-intensive-care, manual-muscle-testing]

- id: fit-to-sit-out-today
  title: Is she fit to get out of bed today?
  area: cardiorespiratory
  patient: A 55-year-old woman on her fourth day in intensive care with sepsis from a kidney infection.
  history: The plan was to stand her for the first time this morning. She is calm and cooperative, with a secure oral endotracheal tube. Saturation is 95% on 40% oxygen with low ventilator pressures. She has a femoral arterial line. Her noradrenaline dose has been doubled over the past two hours, and her mean arterial pressure is 61 mmHg against a target of 65.
  question: Which factor makes standing unsafe at present?
  options: [The oral endotracheal tube, The femoral arterial line, The need for 40% oxygen, The rising vasopressor dose]
  correctIndex: 3
  reasoning: A mean pressure below target despite rapidly increasing support shows that her circulation is deteriorating. Standing would pool blood in the legs and further reduce flow to the brain and kidneys. A low, steady dose of a vasopressor does not in itself forbid mobilisation, so the trend matters more than the presence of the drug.
  rebuttals:
    - A secure endotracheal tube is no barrier to standing when a trained person looks after the airway.
    - A femoral arterial line carries a low risk during mobilisation if it is well fixed and watched.
    - An oxygen fraction of 0.6 or less with saturation of at least 90% is within consensus safety limits.
  management: Defer active mobilisation and make sure that the medical team knows of the change, which may mean uncontrolled infection. Continue positioning and any necessary respiratory care. Reassess later with the bedside nurse, and restart with sitting up in bed once pressure is on target with stable or falling support.
  pathologyIds: [icu-acquired-weakness]
  testIds: []
  topicIds: [early-mobilisation-in-intensive-care, infection-and-sepsis, blood-pressure-and-its-control]

- id: twenty-minutes-on-a-t-piece
  title: Twenty minutes into a breathing trial
  area: cardiorespiratory
  patient: A 67-year-old retired driver who has been ventilated for eight days with pneumonia that is now resolving.
  history: He began a spontaneous breathing trial on a T-piece at 22 breaths a minute. Twenty minutes later he is breathing 36 times a minute, with a tidal volume of 0.25 litres. He is sweating and using his neck muscles, and his pulse has risen from 88 to 122 beats per minute. Saturation is 92%, and the tube is clear of secretions.
  question: What should be recommended?
  options: [Extubate now as his saturation is adequate, Continue the trial for the full two hours, End the trial and restore ventilator support, Give a sedative and carry on with the trial]
  correctIndex: 2
  reasoning: Dividing his rate by the tidal volume in litres gives a rapid shallow breathing index of 144, and values above about 105 predict failure. Sweating, accessory muscle use and tachycardia confirm that the load exceeds his capacity. Small breaths mostly ventilate dead space, so an acceptable saturation gives false comfort.
  rebuttals:
    - Extubating on the strength of saturation alone would probably end in emergency reintubation.
    - Continuing for two hours would exhaust the respiratory muscles and set weaning back.
    - A sedative would hide the distress and depress breathing without reducing the load.
  management: Return him to comfortable support and look with the team for reversible causes, including fluid overload, cardiac dysfunction, weakness and delirium. Sit him upright, continue mobilisation and consider inspiratory muscle training. Repeat the trial the next day, and assess cough strength before any extubation.
  pathologyIds: [pneumonia, icu-acquired-weakness]
  testIds: []
  topicIds: [invasive-ventilation-and-weaning, mechanics-of-breathing]

- id: a-cold-he-cannot-clear
  title: A cold that he cannot cough away
  area: cardiorespiratory
  patient: A 21-year-old student with Duchenne muscular dystrophy who uses non-invasive ventilation at night.
  history: Three days into a cold, he can feel secretions rattling in his upper chest but cannot bring them up. Saturation is 93% on air. His peak cough flow is 120 L/min, and reaches only 150 L/min with breath stacking and a manually assisted cough. He is alert, with good bulbar function, and the radiograph shows no pneumothorax.
  question: Which treatment is most likely to clear his chest?
  options: [Mechanical insufflation-exsufflation, An oscillating expiratory pressure device, The active cycle of breathing techniques, Humidified oxygen through a face mask]
  correctIndex: 0
  reasoning: His difficulty is a weak pump. A peak cough flow below about 270 L/min is unreliable during infection, and below 160 L/min it is ineffective. Simpler assistance has not lifted him above that level. A machine that gives a deep breath and then switches rapidly to negative pressure supplies the flow that his muscles cannot.
  rebuttals:
    - An oscillating device depends on expiratory effort that he cannot generate and would tire him.
    - The active cycle needs deep breaths and a forceful huff, both of which he lacks.
    - Oxygen alone leaves the secretions in place and may conceal a rising carbon dioxide level.
  management: Give sets of about five cycles with rests, adding manual assistance, until secretions clear, and repeat whenever saturation falls below 95%. Use his ventilator by day as well. He needs same-day medical review with carbon dioxide measurement, and his carers need a device and training for home.
  pathologyIds: [duchenne-muscular-dystrophy]
  testIds: []
  topicIds: [airway-clearance-and-lung-expansion, muscular-dystrophy-and-spinal-muscular-atrophy, non-invasive-ventilation]

- id: breathless-on-the-stairs-assessment
  title: Suddenly breathless before the stairs
  area: cardiorespiratory
  patient: A 62-year-old woman, six days after open surgery for ovarian cancer, who is due for a stairs assessment.
  history: Yesterday she walked 60 metres comfortably. Today, on standing, she becomes abruptly breathless, with a sharp pain low in the right chest on breathing in. Her pulse is 118 beats per minute, respiratory rate 28 and saturation 89% on air. Her temperature is 37.3 °C. Breath sounds and percussion are normal on both sides, and she has no sputum.
  question: What is the likeliest cause?
  options: [Basal atelectasis, Lobar pneumonia, Pulmonary oedema, Pneumothorax, Pulmonary embolism]
  correctIndex: 4
  reasoning: Sudden breathlessness, pleuritic pain, tachycardia and hypoxaemia with a normal-sounding chest suggest a blocked pulmonary artery. Cancer, pelvic surgery and reduced mobility put her at high risk, even with preventive anticoagulation. Many people with an embolism have no signs of thrombosis in the legs.
  rebuttals:
    - Atelectasis develops in the first days after surgery and reduces breath sounds at the bases.
    - Pneumonia comes on over hours or days, with fever and crackles or bronchial breathing.
    - Pulmonary oedema produces crackles on both sides and is not usually painful.
    - A pneumothorax large enough to cause this hypoxaemia would make one side quiet and hyper-resonant.
  management: Stop, return her to supported sitting on the bed, give oxygen and call for emergency medical review. Monitor blood pressure, since a fall suggests a large embolus. She will probably need anticoagulation and CT pulmonary angiography. Resume walking once she is treated and stable and the team agrees.
  pathologyIds: [pulmonary-embolism, deep-vein-thrombosis]
  testIds: []
  topicIds: [oedema-thrombosis-and-embolism, vital-signs, respiratory-assessment-and-auscultation]

- id: tight-shoes-before-class
  title: Checking in for the heart failure class
  area: cardiorespiratory
  patient: A 73-year-old retired baker with heart failure, arriving for his seventh exercise session.
  history: His ejection fraction is 30% and he has had an implanted defibrillator for two years. He takes a beta blocker and a diuretic. His pulse is regular at 58 beats per minute and his blood pressure is 106/68 mmHg, both as usual. He weighs 2.8 kg more than three days ago, his shoes feel tight and he slept propped up last night.
  question: Which finding means that he should not exercise today?
  options: [The ejection fraction of 30%, The weight gain over three days, The resting pulse of 58, The implanted defibrillator]
  correctIndex: 1
  reasoning: A gain of more than about 2 kg in three days is fluid. With swollen feet and new difficulty lying flat, it shows that his heart failure is decompensating. Training is safe and beneficial only when the condition is stable, and early adjustment of treatment may prevent an admission.
  rebuttals:
    - A low ejection fraction is no barrier, and most trials of training enrolled people with values like his.
    - A pulse of 58 without symptoms is expected on a beta blocker.
    - A defibrillator permits exercise, provided that heart rate stays 10–20 beats below its treatment threshold.
  management: Check his saturation and listen to his chest, then contact the heart failure nurse or doctor for review today. Ask about missed tablets, salty food and anti-inflammatory drugs. Breathlessness at rest needs emergency care. Restart at a lower workload when weight and symptoms are stable again.
  pathologyIds: [heart-failure]
  testIds: []
  topicIds: [heart-failure, cardiovascular-drugs-and-exercise]

- id: tightness-at-a-known-heart-rate
  title: Chest tightness at a predictable point
  area: cardiorespiratory
  patient: A 60-year-old surveyor with medically treated stable angina who wants to exercise safely.
  history: Steep hills bring on chest tightness that clears within three minutes of rest, and the pattern has not changed for six months. On a treadmill test, taken on his usual beta blocker, tightness and 1 mm of ST depression appeared at a heart rate of 124 beats per minute. His resting rate is 62. Blood pressure rose normally and there was no arrhythmia.
  question: What is the highest heart rate that should be allowed in training?
  options: [136 beats per minute, 124 beats per minute, 114 beats per minute, 82 beats per minute]
  correctIndex: 2
  reasoning: In stable angina, ischaemia begins at a fairly reproducible cardiac workload. The accepted ceiling for training is at least 10 beats per minute below the rate at which symptoms or ST changes appear. The test applies only while his medication and its timing remain the same.
  rebuttals:
    - A rate of 136 is 85% of his age-predicted maximum, a formula that ignores both his ischaemia and his beta blocker.
    - A rate of 124 is the ischaemic threshold itself and leaves no margin.
    - A rate of 82 follows the rule of resting rate plus 20, which is needlessly low when a test result is available.
  management: Use a 15-minute graded warm-up, moderate aerobic work and a 10-minute cool-down. If angina occurs he should stop, sit and use his nitrate spray, repeat it after five minutes, and call an ambulance if pain persists five minutes later. Pain at rest or on less effort needs urgent assessment.
  pathologyIds: [stable-angina]
  testIds: []
  topicIds: [coronary-artery-disease, exercise-testing-and-risk-stratification, cardiovascular-drugs-and-exercise]

- id: training-zone-after-stent
  title: A training zone after a heart attack
  area: cardiorespiratory
  patient: A 54-year-old office manager starting cardiac rehabilitation four weeks after a stented myocardial infarction.
  history: Her ventricular function is preserved and she has had no further pain. On a maximal exercise test, taken on her usual medication, heart rate rose from 60 at rest to a peak of 140 beats per minute, with no ischaemia or arrhythmia. She has bought a heart rate monitor. You decide to train her at 40–70% of heart rate reserve.
  question: Which range should she set on the monitor?
  options: [56–98 beats per minute, 102–134 beats per minute, 66–116 beats per minute, 92–116 beats per minute]
  correctIndex: 3
  reasoning: Heart rate reserve is the peak rate minus the resting rate, which for her is 80 beats. The Karvonen method takes the chosen fractions of that reserve, 32 and 56 beats, and adds the resting rate back. A measured peak is better than an estimate, especially in someone taking a beta blocker.
  rebuttals:
    - The range 56–98 is 40–70% of her peak rate, and starts below her resting pulse.
    - The range 102–134 uses an age-predicted maximum of 166, which she cannot reach on her medication.
    - The range 66–116 is 40–70% of the age-predicted maximum and takes no account of her resting rate.
  management: Start near the lower end and cross-check with a perceived exertion of 11 to 14 on the 6–20 Borg scale. Build to 20–30 minutes of conditioning before raising intensity, with a full warm-up and cool-down. Add resistance training twice weekly, and recalculate if her beta blocker dose changes.
  pathologyIds: [acute-coronary-syndrome]
  testIds: []
  topicIds: [phases-of-cardiac-rehabilitation, cardiovascular-responses-to-exercise, aerobic-conditioning]

- id: fluttering-after-bypass
  title: A fluttering chest on the third day
  area: cardiorespiratory
  patient: A 70-year-old retired joiner, three days after coronary artery bypass grafting.
  history: He walked 50 metres yesterday with a regular pulse of 84. As you prepare for today's walk he mentions fluttering in his chest and feels washed out. The monitor shows narrow complexes at a rate varying between 130 and 155 a minute, with no pattern to their spacing and no visible P waves. His blood pressure is 104/66 mmHg and he has no chest pain.
  question: What is the rhythm?
  options: [Atrial fibrillation, Sinus tachycardia, Ventricular tachycardia, Complete heart block]
  correctIndex: 0
  reasoning: An irregularly irregular, narrow-complex rhythm without P waves is atrial fibrillation. It affects roughly a quarter to a third of people after bypass surgery, most often on the second or third day. The fast rate and loss of atrial contraction reduce ventricular filling, so exertion may cause hypotension or collapse.
  rebuttals:
    - Sinus tachycardia is regular, with a P wave before every complex.
    - Ventricular tachycardia produces broad complexes and is usually regular.
    - Complete heart block gives a slow, regular ventricular rate with P waves that bear no relation to it.
  management: Postpone the walk, keep him resting and tell the nurse and doctor at once, so that a 12-lead recording and electrolytes can be checked. Faintness, chest pain or falling pressure makes it an emergency. Gentle breathing exercises may continue. Resume walking when the rate is controlled, guided by symptoms and perceived exertion.
  pathologyIds: []
  testIds: []
  topicIds: [reading-the-electrocardiogram, care-after-cardiac-surgery]

- id: stops-at-every-shop-window
  title: Stopping at every other shop window
  area: cardiorespiratory
  patient: A 67-year-old retired roofer with eight months of cramp in the right calf on walking.
  history: It begins after about 150 metres, sooner uphill, and goes within three minutes of standing still. He has no pain at night and the skin of his feet is intact. His ankle-brachial pressure index is 0.66 on the right. Cardiac screening is satisfactory. He has been walking less and less, believing that the pain means damage to the muscle.
  question: Which exercise prescription is best supported?
  options: [Slow walking that always stops short of any pain, Repeated walks into marked pain with rests between, Seated ankle exercises with the legs elevated, Calf stretching in firm compression stockings]
  correctIndex: 1
  reasoning: He has intermittent claudication, for which supervised exercise is the first treatment. Walking until the pain is moderate to strong, resting until it eases and then repeating improves muscle metabolism, vascular function and walking distance. The pain does not indicate harm, and understanding that is often what allows people to start.
  rebuttals:
    - Slow, pain-free walking has produced much smaller gains than walking that brings on symptoms.
    - Elevating the legs lowers perfusion pressure, and seated exercise does not train walking.
    - Compression treats venous disease and needs caution when arterial supply is reduced.
  management: Arrange 30–45 minutes of interval walking three times a week for at least twelve weeks. Support him to stop smoking, and check that statin and antiplatelet treatment have been considered. Teach foot care. Pain at rest, an ulcer or a suddenly cold foot needs urgent vascular assessment.
  pathologyIds: [peripheral-arterial-disease]
  testIds: [buerger]
  topicIds: [peripheral-arterial-and-venous-disease, aerobic-conditioning]

- id: reassuringly-high-ankle-pressure
  title: A Doppler check before compression
  area: cardiorespiratory
  patient: A 74-year-old woman with long-standing diabetes and kidney disease, assessed before compression for swollen legs.
  history: She walks only indoors and reports no calf pain. Her feet are cool, with shiny, hairless skin, and you cannot feel the pulses. The left foot turns pale when raised and dusky red when lowered. With a Doppler probe, the highest left ankle pressure is 218 mmHg and the highest arm pressure is 140 mmHg. The ankle signal is monophasic.
  question: How should her ankle-brachial pressure index be interpreted?
  options: [It shows a healthy arterial supply, It shows mild arterial narrowing, It is unreliable as the arteries are stiff, It confirms that the swelling is venous]
  correctIndex: 2
  reasoning: Her index is 1.56. Values above 1.4 mean that the cuff is struggling to compress calcified arteries, which is common in diabetes and kidney disease. The figure then says nothing about flow. Her colour changes, absent pulses and monophasic signal suggest significant arterial disease, which inactivity and neuropathy can keep painless.
  rebuttals:
    - A healthy supply gives an index of about 1.0 to 1.4, with a multiphasic signal and warm feet.
    - Mild narrowing gives an index a little below 0.9, and severity cannot be graded from an incompressible artery.
    - Venous disease is not diagnosed by this index, which compares arterial pressures only.
  management: Withhold compression and refer for toe pressures and a vascular opinion, since the toe arteries are less often calcified. Test protective sensation, protect the heels and arrange foot care. Ask her doctor to review cardiac and renal causes of the swelling. Any wound or rest pain makes the referral urgent.
  pathologyIds: [peripheral-arterial-disease, peripheral-neuropathy]
  testIds: [buerger, monofilament]
  topicIds: [peripheral-arterial-and-venous-disease]
