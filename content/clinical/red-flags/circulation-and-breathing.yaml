- id: deep-vein-thrombosis
  name: Possible deep vein thrombosis
  urgency: emergency
  advice: Do not massage or exercise the limb. Arrange assessment today, and call an ambulance for breathlessness or chest pain.
  pathologyIds: [deep-vein-thrombosis]
  warningSigns:
    - One lower leg is bigger, tight, puffy and a different colour
    - Calf is warm, shiny and throbbing at rest
    - Came on without an injury
    - Just back from a long flight or coach trip
    - In a cast or boot, or days after an operation
    - Pitting oedema with a larger circumference
    - Whole arm swollen, heavy and bluish with visible veins
  criteria:
    - allOf:
        - [calf-swelling]
        - [calf-inflammation, heat, redness, distended-veins]
    - allOf:
        - [calf-swelling, calf-inflammation]
        - [clot-risk, recent-surgery, cancer-history, pregnancy, postpartum]
    - allOf:
        - [calf-pain]
        - [clot-risk, recent-surgery, cancer-history, pregnancy, postpartum]
        - [swelling, heat, redness, sudden, recent]
    - allOf:
        - [calf]
        - [swelling]
        - [heat, redness]
    - allOf:
        - [arm-swelling]
        - [distended-veins, cold-limb, clot-risk]
    - allOf:
        - [calf]
        - [swelling]
        - [clot-risk, cancer-history]

- id: pulmonary-embolism
  name: Possible pulmonary embolism
  urgency: emergency
  advice: Stop activity and call an ambulance or the emergency team.
  pathologyIds: [pulmonary-embolism]
  warningSigns:
    - Suddenly unable to catch a breath
    - Stabbing rib or shoulder blade pain on each breath in
    - Specks of blood in a tissue
    - Oxygen saturation dropped and pulse raced on getting up after surgery
    - Takes the pill, recently flew or just gave birth
  criteria:
    - allOf:
        - [breathlessness, pleuritic-pain, hypoxia, haemoptysis]
        - [clot-risk, calf-swelling, calf-pain, postpartum]
    - allOf:
        - [breathlessness, pleuritic-pain, chest-pain]
        - [recent-surgery, cancer-history, pregnancy, fracture]
        - [sudden, recent, tachycardia, hypoxia]
    - allOf:
        - [breathlessness]
        - [pleuritic-pain, haemoptysis]
    - allOf:
        - [pleuritic-pain]
        - [tachycardia, hypoxia, fainting, recent-surgery]

- id: acute-coronary-syndrome
  name: Possible heart attack or unstable angina
  urgency: emergency
  advice: Stop activity, sit the person down and call an ambulance. Have a defibrillator brought.
  pathologyIds: [acute-coronary-syndrome]
  warningSigns:
    - Someone standing or sitting on the chest
    - Heavy ache in the arm, jaw, throat or teeth
    - Cold sweat, grey and feeling sick
    - Spray or antacids make no difference
    - Shoulder or arm pain brought on by walking uphill and unaffected by moving it
    - Angina now comes at rest or wakes them
    - Sense of doom
    - Diabetic who is suddenly exhausted and breathless
  criteria:
    - allOf:
        - [chest-pressure]
        - [at-rest, jaw, arm, severe, sudden, cardiac-risk, over-fifty]
      noneOf: [chest-wall-tenderness]
    - allOf:
        - [chest-pain, chest-pressure, indigestion]
        - [sweating, pallor, fainting, hypotension, tachycardia, nausea, vomiting, dizziness, jaw, radiating-arm-pain, reliever-failure]
    - allOf:
        - [chest-pain]
        - [breathlessness, at-rest, palpitations]
    - allOf:
        - [chest-pain]
        - [cardiac-risk, over-fifty]
        - [exertion, sudden, recent, worsening]
      noneOf: [chest-wall-tenderness]
    - allOf:
        - [jaw, arm, shoulder, thoracic-spine, indigestion, cardiac-risk]
      twoOf: [sweating, nausea, breathlessness, pallor]
    - allOf:
        - [jaw]
        - [arm, shoulder]
        - [exertion]
    - allOf:
        - [arm, shoulder, jaw]
        - [exertion]
        - [sweating, nausea]
    - allOf:
        - [arm, jaw, shoulder, chest-pain, chest-pressure, indigestion]
        - [exertional-trigger]
        - [pain, chest-pressure]
      noneOf: [leg, knee, hip, foot, known-neurological-condition]
    - allOf:
        - [throat-pressure]
        - [exertion]
    - allOf:
        - [chest-pressure]
        - [exertion, sudden, recent, breathlessness]
      noneOf: [chest-wall-tenderness, airway-disease]

- id: arrhythmia
  name: Collapse or abnormal heart rhythm
  urgency: emergency
  advice: Stop exercise and lie the person down. Call an ambulance, and start resuscitation if they are unresponsive and not breathing normally.
  warningSigns:
    - Collapsed or blacked out during exercise without warning
    - Came round after a minute
    - Relative died suddenly at a young age
    - Heart racing, irregular or very slow
    - Slumped, unresponsive and not breathing
    - Implanted defibrillator fired
  criteria:
    - allOf:
        - [fainting]
        - [running, exertion, palpitations, chest-pain, breathlessness, cardiac-risk]
    - allOf:
        - [palpitations, tachycardia]
        - [dizziness, breathlessness, chest-pressure]

- id: heart-failure
  name: Possible worsening heart failure
  urgency: urgent
  advice: Withhold exercise and get a medical review today. Breathlessness at rest needs an ambulance.
  warningSigns:
    - Gained several kilos in a few days
    - Had to sleep upright
    - Bubbling chest with frothy spit
    - Woke gasping as if drowning
  criteria:
    - allOf:
        - [orthopnoea]
        - [breathlessness]
        - [swelling, worsening, sudden, recent]
    - allOf:
        - [fluid-gain]
        - [breathlessness, swelling]

- id: aortic-emergency
  name: Possible aortic aneurysm or dissection
  urgency: emergency
  advice: Keep the person still, do not press on the abdomen, and call an ambulance.
  pathologyIds: [abdominal-aortic-aneurysm]
  warningSigns:
    - Heartbeat or throbbing lump in the belly
    - Deep boring back or flank pain unaffected by movement in an older smoker
    - Abrupt ripping or tearing pain through to the shoulder blades
    - Different pulse or blood pressure in each arm
    - Faint, grey and clammy
  criteria:
    - allOf:
        - [pulsatile-mass, tearing-pain]
    - allOf:
        - [spine, abdominal-pain]
        - [over-fifty, cardiac-risk]
        - [sweating, pallor, fainting, hypotension, tachycardia]
    - allOf:
        - [low-back]
        - [abdomen]
        - [over-fifty]
        - [sudden, severe, unremitting-pain]

- id: limb-ischaemia
  name: Possible acute limb ischaemia
  urgency: emergency
  advice: Call an ambulance for emergency vascular assessment. Do not warm or raise the limb.
  warningSigns:
    - Foot or hand suddenly painful, white and cold
    - Marbled or mottled skin
    - Unable to find a pulse
    - Unable to feel or wiggle the toes
    - Slow capillary refill
    - Atrial fibrillation
  criteria:
    - allOf:
        - [absent-pulse]
        - [cold-limb, sudden, recent, trauma, severe]
    - allOf:
        - [cold-limb]
        - [sudden]
    - allOf:
        - [cold-limb]
        - [severe, recent]
        - [numbness, weakness, pallor, unable-to-move]
    - allOf:
        - [cold-limb]
        - [fracture, trauma]
        - [pallor, severe, numbness]

- id: pneumothorax
  name: Possible pneumothorax
  urgency: emergency
  advice: Stop any positive-pressure treatment, sit the person up and call for emergency help.
  pathologyIds: [pneumothorax]
  warningSigns:
    - Stabbing pain on one side of the chest from nowhere
    - Unable to get a full breath
    - After dry needling, acupuncture or a blow to the ribs
    - Tall thin young smoker
    - One side of the chest is silent and barely moves
  criteria:
    - allOf:
        - [breathlessness]
        - [chest-pain, pleuritic-pain]
        - [sudden, trauma]
    - allOf:
        - [absent-breath-sounds]
    - allOf:
        - [chest]
        - [pop]
        - [breathlessness]

- id: respiratory-failure
  name: Severe breathing difficulty
  urgency: emergency
  advice: Sit the person up, give their prescribed reliever or oxygen, and call for emergency help.
  warningSigns:
    - Manages only two or three words at a time
    - Blue inhaler used again and again
    - Lips blue or grey
    - Exhausted and using accessory muscles
    - Chest has gone quiet
    - Drowsy with flapping hands on oxygen
    - Tracheostomy blocked and the suction catheter will not pass
    - Saturation falling
  criteria:
    - allOf:
        - [respiratory-distress, cyanosis]
    - allOf:
        - [breathlessness, fast-breathing]
        - [hypoxia, confusion, drowsiness, at-rest, sudden, tachycardia, pallor]
    - allOf:
        - [breathlessness, wheeze, chest-pressure]
        - [reliever-failure]
    - allOf:
        - [hypoxia]
        - [fast-breathing, confusion, drowsiness, sudden, recent, worsening]
    - allOf:
        - [airway-disease]
        - [reliever-failure, drowsiness, confusion]
    - allOf:
        - [airway-disease]
        - [breathlessness]
        - [worsening, severe]
        - [sudden, recent]

- id: pneumonia
  name: Possible chest infection with systemic illness
  urgency: urgent
  advice: Check the observations and get a medical review today.
  pathologyIds: [pneumonia]
  criteria:
    - allOf:
        - [fever]
        - [cough, sputum]
        - [breathlessness, fast-breathing, pleuritic-pain, hypoxia]

- id: anaphylaxis
  name: Possible anaphylaxis
  urgency: emergency
  advice: Use their adrenaline auto-injector if they have one, and call an ambulance.
  warningSigns:
    - Stung by a wasp or bee
    - After nuts, latex or a new medicine
    - Throat tight and voice croaky
    - Itchy blotches all over
    - Lips and tongue swelling
  criteria:
    - allOf:
        - [airway-swelling]
    - allOf:
        - [rash]
        - [wheeze, breathlessness, fainting]
    - allOf:
        - [wheeze]
        - [swelling]
        - [sudden]
