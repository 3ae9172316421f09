- id: deep-vein-thrombosis
  name: Deep vein thrombosis
  otherNames: [DVT, Deep venous thrombosis, Blood clot in the leg]
  summary: A clot in a deep vein, usually of the leg, that can mimic a calf strain and embolise to the lungs.
  area: medical
  regions: [ankle-foot, hip]
  referral: emergency
  presentation: Ten days after my knee operation, my calf has become tight, warm and swollen. It throbs like a cramp that will not go, and I have not done anything to strain it.
  signs:
    - One calf at least 3 cm larger, measured 10 cm below the tibial tuberosity
    - Pitting oedema, warmth and tenderness along the deep veins
    - Distended superficial veins, although some clots cause no signs
  symptoms:
    - Throbbing or cramping in one leg without a clear injury
    - Heaviness on standing
  symptomIds: [lower-leg-pain, limb-swelling, skin-colour-change]
  causes:
    - Venous stasis, vessel wall injury and increased coagulability (Virchow's triad)
  riskFactors: [Recent surgery or immobilisation, Active cancer, Previous thrombosis, Pregnancy or oestrogen treatment, Long journeys]
  differentials: [Calf strain, Cellulitis, Ruptured Baker's cyst, Lymphoedema, Acute compartment syndrome]
  treatment: Stop treatment, avoid massage and arrange medical assessment within hours. The Wells score directs D-dimer testing or ultrasound; Homans' sign is too unreliable to use. Anticoagulation continues for at least three months. Once it is at a therapeutic level, walking is safe and encouraged, and compression may ease swelling. Breathlessness, chest pain or collapse suggests pulmonary embolism and needs an ambulance.
  scaleIds: []
  topicIds: [oedema-thrombosis-and-embolism, peripheral-arterial-and-venous-disease, red-and-yellow-flags]

- id: pulmonary-embolism
  name: Pulmonary embolism
  otherNames: [PE, Pulmonary embolus, Blood clot on the lung]
  summary: Obstruction of pulmonary arteries by clot, causing sudden breathlessness, often with a clear chest.
  area: medical
  regions: [thorax]
  referral: emergency
  presentation: I suddenly could not catch my breath walking to the bathroom, and there is a sharp pain in my side when I breathe in. My heart is racing, and my leg has been in plaster for a month.
  signs:
    - Rapid breathing, tachycardia and often reduced oxygen saturation
    - Normal breath sounds in many cases, sometimes with a swollen leg
    - Hypotension and distended neck veins with a large embolus
  symptoms:
    - Abrupt unexplained breathlessness or pleuritic pain
    - Coughing blood, faintness or collapse
  symptomIds: [acute-breathlessness, pleuritic-pain, light-headedness, cough, limb-swelling]
  causes:
    - Thrombus from a leg or pelvic vein passing through the right heart
  riskFactors: [Recent major surgery or fracture, Immobility, Active cancer, Pregnancy and the weeks after birth, Previous thromboembolism]
  differentials: [Acute coronary syndrome, Pneumonia, Pneumothorax, Costochondritis, Panic attack]
  treatment: Stop activity, summon emergency help, monitor vital signs and give oxygen if the patient is hypoxaemic. CT pulmonary angiography usually confirms the diagnosis. Anticoagulation lasts at least three months, with thrombolysis or clot removal for shock. Resume mobilisation once the patient is stable and anticoagulated, watching saturation and heart rate. Breathlessness beyond three months needs investigation for chronic thromboembolic pulmonary hypertension.
  scaleIds: [mmrc]
  topicIds: [oedema-thrombosis-and-embolism, vital-signs, gas-exchange-and-transport]

- id: acute-coronary-syndrome
  name: Acute coronary syndrome
  otherNames: [ACS, Heart attack, Myocardial infarction, Unstable angina, STEMI, NSTEMI]
  summary: Sudden loss of coronary blood flow, causing unstable angina or infarction; it can present as arm, jaw or back pain.
  area: medical
  regions: [thorax, shoulder]
  referral: emergency
  presentation: There is a heavy weight on my chest that has not shifted for twenty minutes, and it is going into my jaw and arm. I feel sick and clammy, and resting makes no difference.
  signs:
    - Pallor, sweating and distress, although examination can be normal
    - An irregular pulse, hypotension or lung crackles
    - ST segment or T wave changes, with raised troponin in infarction
  symptoms:
    - Chest pressure at rest or for more than 15 minutes, unaffected by position
    - Breathlessness, nausea or fatigue with little pain, especially in older adults, women and people with diabetes
  symptomIds: [chest-tightness, radiating-arm-pain, jaw-pain, acute-breathlessness, nausea, light-headedness]
  causes:
    - Rupture or erosion of an atheromatous plaque with overlying thrombus
  riskFactors: [Known coronary disease, Smoking, Diabetes, Hypertension, Raised cholesterol]
  differentials: [Stable angina, Pulmonary embolism, Aortic dissection, Pericarditis, Costochondritis]
  treatment: Call an ambulance, rest the patient sitting and bring a defibrillator. Give 300 mg of aspirin to chew if local protocol allows and there is no allergy, active bleeding or suspected aortic dissection, and oxygen only for hypoxaemia. ST-elevation infarction needs immediate reperfusion, usually by angioplasty. Afterwards, antiplatelet drugs, a statin and other prevention are combined with cardiac rehabilitation, which reduces further infarction and readmission.
  scaleIds: [nyha, phq-9]
  topicIds: [coronary-artery-disease, phases-of-cardiac-rehabilitation, reading-the-electrocardiogram]

- id: abdominal-aortic-aneurysm
  name: Abdominal aortic aneurysm
  otherNames: [AAA, Aortic aneurysm, Triple A]
  summary: Dilatation of the abdominal aorta to 3 cm or more, silent until expansion or rupture causes back or abdominal pain.
  area: medical
  regions: [lumbar]
  referral: emergency
  presentation: I have a deep, boring pain in my lower back and belly that does not change however I move. I can feel a pulse in my stomach, and I nearly fainted this morning.
  signs:
    - An expansile pulsating mass above the umbilicus, easily missed in obesity
    - Back pain that spinal movement does not reproduce
    - Pallor, tachycardia and hypotension after rupture
  symptoms:
    - Usually none while the aneurysm is stable
    - New constant back, flank or abdominal pain, sometimes spreading to the groin
  symptomIds: [low-back-pain, unremitting-pain, light-headedness, groin-pain]
  causes:
    - Degeneration of elastin and collagen in the aortic wall
  riskFactors: [Men over 65, Current or past smoking, An affected first-degree relative, Hypertension and other arterial disease]
  differentials: [Non-specific low back pain, Renal colic, Vertebral fracture, Pancreatitis]
  treatment: Pain or collapse with a known or suspected aneurysm needs an ambulance; do not keep palpating the abdomen. A painless pulsatile mass needs prompt ultrasound. Small aneurysms are monitored while smoking and blood pressure are addressed, and moderate exercise is safe. Open or endovascular repair is considered at 5.5 cm, with rapid growth or with symptoms, supported by preoperative conditioning and early mobilisation.
  scaleIds: []
  topicIds: [red-and-yellow-flags, peripheral-arterial-and-venous-disease, heart-and-great-vessels]

- id: cervical-artery-dissection
  name: Cervical artery dissection
  otherNames: [Vertebral artery dissection, Carotid artery dissection, Torn neck artery]
  summary: A tear in a carotid or vertebral artery wall, in which neck pain and headache may precede a stroke by days.
  area: medical
  regions: [neck, head]
  referral: emergency
  presentation: Two days ago I got a sudden pain up one side of my neck and head, unlike anything I have had before. Today my eyelid is drooping, and I had a spell when my words would not come.
  signs:
    - Ptosis with a small pupil, or lower cranial nerve palsy, in carotid dissection
    - Ataxia, nystagmus or dysarthria in vertebral dissection
    - Sometimes an entirely normal early examination
  symptoms:
    - Abrupt, unfamiliar one-sided neck pain or headache
    - Transient visual loss, dizziness, limb weakness or pulsatile tinnitus
  symptomIds: [neck-pain, headache, visual-disturbance, vertigo, facial-weakness, speech-difficulty, unsteady-walking]
  causes:
    - Bleeding within the arterial wall, spontaneously or after minor trauma, with narrowing or embolism
  riskFactors: [Recent neck trauma or sudden movement, Recent infection, Migraine, Hypertension, Connective tissue disorders]
  differentials: [Cervicogenic headache, Migraine, Non-specific neck pain, Subarachnoid haemorrhage, Vestibular neuritis]
  treatment: Arrange emergency transfer for CT or MR angiography. Do not manipulate, mobilise or test the neck at end range, and do not let the patient drive. Antiplatelet or anticoagulant treatment usually continues for three to six months, and an acute stroke is treated by reperfusion where suitable. Later exercise is graded with specialist agreement, initially avoiding heavy straining and abrupt neck movement.
  scaleIds: [nihss, mrs]
  topicIds: [principles-and-safety-of-manual-therapy, blood-supply-meninges-and-cerebrospinal-fluid, red-and-yellow-flags]

- id: giant-cell-arteritis
  name: Giant cell arteritis
  otherNames: [GCA, Temporal arteritis, Cranial arteritis]
  summary: Large-vessel vasculitis after the age of 50 that causes new headache and can blind without immediate treatment.
  area: medical
  regions: [head]
  referral: emergency
  presentation: I have a new headache at my temple, and my scalp is too sore to brush my hair. My jaw aches so much when I chew that I have to stop, and yesterday one eye went dim for a minute.
  signs:
    - A tender, thickened or pulseless temporal artery
    - Raised C-reactive protein and erythrocyte sedimentation rate
    - Unequal arm blood pressures when larger vessels are involved
  symptoms:
    - New persistent headache with scalp tenderness
    - Jaw pain that builds with chewing and eases with rest
    - Double vision or visual loss, fever and weight loss
  symptomIds: [headache, jaw-pain, visual-disturbance, fever, weight-loss]
  causes:
    - Granulomatous inflammation that narrows branches of the aorta, including those supplying the optic nerve
  riskFactors: [Polymyalgia rheumatica, Age over 70, Female sex, Northern European ancestry]
  differentials: [Temporomandibular disorder, Cervicogenic headache, Migraine, Shingles, Acute glaucoma]
  treatment: Obtain medical assessment the same day, and immediate eye care for any visual symptom. High-dose corticosteroid is started on suspicion, without waiting for ultrasound or biopsy, because lost sight rarely returns. The dose is tapered over a year or more, with tocilizumab for relapsing disease. Physiotherapy later addresses steroid-related muscle weakness, bone loss and falls risk.
  scaleIds: []
  topicIds: [red-and-yellow-flags, lupus-and-other-connective-tissue-diseases, corticosteroids-and-disease-modifying-drugs]

- id: pneumothorax
  name: Pneumothorax
  otherNames: [Collapsed lung, Punctured lung, Tension pneumothorax]
  summary: Air in the pleural space, which collapses the lung and, under tension, obstructs the circulation.
  area: medical
  regions: [thorax]
  referral: emergency
  presentation: I was sitting at my desk when I got a sudden stab in one side of my chest and up to my shoulder. I have not been able to take a full breath since.
  signs:
    - Reduced expansion and breath sounds with hyper-resonance on one side
    - Crackling air under the skin in some cases
    - Severe distress and hypotension under tension, with the trachea pushed away as a late sign
  symptoms:
    - Sudden one-sided pleuritic pain
    - Breathlessness, which is greater with existing lung disease
  symptomIds: [pleuritic-pain, acute-breathlessness, shoulder-pain]
  causes:
    - Rupture of a bleb or bulla
    - Rib fracture, positive pressure ventilation or needling over the thorax
  riskFactors: [Tall thin young men, Smoking, COPD or cystic fibrosis, A previous pneumothorax]
  differentials: [Pulmonary embolism, Acute coronary syndrome, Pneumonia, Costochondritis, Asthma]
  treatment: Sit the patient up, summon emergency help and give oxygen as indicated. Tension needs immediate decompression. Other cases are observed, aspirated or drained according to symptoms and risk, with surgery or pleurodesis for recurrence. Positive pressure techniques are contraindicated while it is undrained. With a drain in place, encourage walking and shoulder movement, keeping the bottle upright and below the chest, and never clamp a bubbling drain.
  scaleIds: [nprs]
  topicIds: [pneumonia-atelectasis-and-pleural-disease, mechanics-of-breathing, respiratory-assessment-and-auscultation]

- id: autonomic-dysreflexia
  name: Autonomic dysreflexia
  otherNames: [Autonomic hyperreflexia, Dysreflexia]
  summary: A dangerous surge in blood pressure triggered below a spinal cord lesion at or above T6.
  area: medical
  regions: [whole-body]
  referral: emergency
  presentation: I have a neck-level spinal injury, and a pounding headache has just come out of nowhere. My face is hot and sweaty, my nose is blocked, and my catheter bag has stayed empty all morning.
  signs:
    - Systolic pressure more than 20 mmHg above the usual level, which may be only 90–110 mmHg
    - Flushing and sweating above the lesion, with pale, cool skin below
    - A slow pulse in many episodes
  symptoms:
    - Sudden pounding headache
    - Blurred vision, nasal congestion and anxiety
  symptomIds: [headache, visual-disturbance, skin-colour-change, nausea]
  causes:
    - Uninhibited sympathetic discharge, most often from a distended bladder or loaded bowel
    - Pressure injury, tight straps, an ingrown toenail or forceful stretching
  riskFactors: [A complete cervical or high thoracic lesion, An indwelling catheter, Previous episodes, Labour]
  differentials: [Migraine, Pre-eclampsia, Phaeochromocytoma, Panic attack]
  treatment: Sit the person upright with the legs lowered; never lay them flat. Call for help, loosen clothing, binders and straps, and check the catheter for kinks or blockage, then the bowel and skin. Measure blood pressure every two to five minutes. If systolic pressure stays at 150 mmHg or above, a rapid-acting antihypertensive is needed. Afterwards, review triggers and provide an emergency card.
  scaleIds: []
  topicIds: [spinal-cord-injury, autonomic-nervous-system, blood-pressure-and-its-control]
