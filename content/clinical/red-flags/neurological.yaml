- id: stroke
  name: Possible stroke or transient ischaemic attack
  urgency: emergency
  advice: Note when it began and call an ambulance, even if the signs have cleared.
  pathologyIds: [stroke]
  warningSigns:
    - Words came out scrambled, jumbled or slurred
    - Mouth pulled down on one side and dribbling
    - Hand suddenly stopped working and dropped a cup
    - Sight went in one eye like a curtain or blind
    - Lasted minutes and then cleared
    - Began an hour ago or during the session
    - Abrupt spinning and unable to sit or stand upright
  criteria:
    - allOf:
        - [facial-droop, speech-difficulty, one-sided-weakness]
      noneOf: [known-neurological-condition]
    - allOf:
        - [facial-droop, speech-difficulty, one-sided-weakness]
        - [sudden, recent]
    - allOf:
        - [sudden]
        - [visual-disturbance]
    - allOf:
        - [sudden]
      twoOf: [arm-weakness, leg-weakness, unsteadiness, confusion, swallowing-difficulty, facial-numbness, headache]
    - allOf:
        - [dizziness, vertigo]
        - [visual-disturbance, swallowing-difficulty, facial-numbness, unable-to-bear-weight, hand-clumsiness]
    - allOf:
        - [arm-weakness]
        - [recent]
        - [known-neurological-condition, cardiac-risk]
    - allOf:
        - [vertigo, dizziness]
        - [limb-ataxia]
    - allOf:
        - [vertigo, dizziness]
        - [sudden, recent]
        - [unsteadiness, arm-weakness, headache]
    - allOf:
        - [sudden]
        - [arm-weakness, numbness]
        - [face, over-fifty, cardiac-risk]
      noneOf: [trauma, spine, neck, pop]

- id: cervical-artery-dissection
  name: Possible cervical artery dissection
  urgency: emergency
  advice: Do not move or treat the neck. Call an ambulance.
  pathologyIds: [cervical-artery-dissection]
  warningSigns:
    - Neck was cracked or jerked days ago
    - One-sided head and neck pain like nothing before
    - Eyelid droops with a small pupil
    - Whooshing in one ear
    - Giddy, seeing double and veering, with a numb face
  criteria:
    - allOf:
        - [neck, headache]
        - [horner-syndrome]
    - allOf:
        - [neck-pain, neck-manipulation]
        - [unfamiliar-pain, visual-disturbance, speech-difficulty, swallowing-difficulty, facial-numbness, fainting]
    - allOf:
        - [neck]
        - [neck-manipulation, sudden]
        - [dizziness, vertigo, unsteadiness]
    - allOf:
        - [neck, headache]
        - [pulsatile-tinnitus]
    - allOf:
        - [neck-manipulation]
        - [headache, neck-pain]
        - [severe, unfamiliar-pain]

- id: intracranial-emergency
  name: Possible bleeding or raised pressure in the skull
  urgency: emergency
  advice: Call an ambulance for a sudden severe headache. A progressive one needs medical assessment today.
  warningSigns:
    - Like a bat or hammer to the back of the head
    - Worst headache ever, peaking instantly
    - Came on while lifting, straining or during sex
    - Threw up and has a stiff neck
    - Morning headaches with vomiting, worse lying down or coughing
    - Personality change
  criteria:
    - allOf:
        - [thunderclap-headache]
    - allOf:
        - [headache]
        - [sudden]
        - [severe, vomiting, neck-stiffness]
    - allOf:
        - [headache]
        - [unfamiliar-pain, confusion, drowsiness, seizure]
    - allOf:
        - [headache]
        - [worsening]
        - [vomiting, visual-disturbance, unsteadiness]
    - allOf:
        - [headache]
        - [postpartum]
        - [severe, worsening]

- id: giant-cell-arteritis
  name: Possible giant cell arteritis
  urgency: emergency
  advice: "Get a medical assessment today, and at once for any visual symptom: sight can be lost within hours."
  pathologyIds: [giant-cell-arteritis]
  warningSigns:
    - New one-sided headache in an older person
    - Hurts to comb the hair or rest the head on a pillow
    - Jaw tires halfway through a meal
    - Sight blurred or went dark
    - Has polymyalgia
  criteria:
    - allOf:
        - [over-fifty]
      twoOf: [temporal-headache, scalp-tenderness, jaw-claudication, visual-disturbance]
    - allOf:
        - [scalp-tenderness]
        - [jaw-claudication, visual-disturbance]
    - allOf:
        - [over-fifty]
        - [headache]
        - [scalp-tenderness, visual-disturbance]
    - allOf:
        - [over-fifty]
        - [temporal-headache]
        - [recent, malaise, fatigue]

- id: spreading-weakness
  name: Rapidly spreading weakness
  urgency: emergency
  advice: Send to hospital now. Breathing and swallowing can fail quickly.
  pathologyIds: [guillain-barre-syndrome]
  warningSigns:
    - Tummy bug or flu a fortnight ago
    - Tingling began in the feet and is now in the fingers
    - Weaker each day and struggling with stairs
    - Reflexes have gone
    - Voice fading, head dropping and choking on saliva
    - Weak cough and falling vital capacity
  criteria:
    - allOf:
        - [ascending-symptoms]
        - [weakness, unsteadiness, areflexia, leg-weakness]
    - allOf:
        - [bilateral-leg-symptoms, bilateral-hand-symptoms]
        - [weakness, leg-weakness]
        - [areflexia, recent-illness, worsening]
    - allOf:
        - [weakness]
        - [swallowing-difficulty]
        - [breathlessness, worsening]
    - allOf:
        - [leg-weakness]
        - [areflexia]
    - allOf:
        - [ascending-symptoms]
        - [bilateral]
        - [recent-illness, sudden, recent, worsening]

- id: autonomic-dysreflexia
  name: Possible autonomic dysreflexia
  urgency: emergency
  advice: Sit the person upright, loosen clothing, check the catheter and call for emergency help.
  pathologyIds: [autonomic-dysreflexia]
  warningSigns:
    - Tetraplegic or high paraplegic, C5, C6, C7 or T4
    - Sudden banging or pounding head
    - Face bright red, blotchy and sweating
    - Stuffy nose and goosebumps
    - Leg bag empty or constipated
    - Slow pulse and soaring blood pressure
  criteria:
    - allOf:
        - [spinal-cord-injury]
        - [headache, flushing, severe-hypertension, blocked-catheter]
    - allOf:
        - [headache]
        - [flushing]
        - [severe-hypertension, blocked-catheter, sweating]

- id: altered-consciousness
  name: New confusion, drowsiness or seizure
  urgency: emergency
  advice: Check airway, breathing and blood glucose, and call for emergency medical help.
  pathologyIds: [delirium]
  warningSigns:
    - Not themselves since this morning
    - Does not know where they are
    - Plucking at the sheets and seeing things
    - Hard to wake
    - Went stiff and jerked with the eyes rolled back
  criteria:
    - allOf:
        - [seizure, unconsciousness]
    - allOf:
        - [confusion, drowsiness]
        - [sudden, recent, worsening, diabetes, fainting, vomiting]
    - allOf:
        - [drowsiness]
        - [confusion, difficulty]
