- id: levator-part
  type: mcq
  difficulty: 1
  section: The muscle layers
  prompt: Which muscle is part of levator ani?
  options:
  - Obturator internus
  - Bulbospongiosus
  - Pubococcygeus
  - Piriformis
  answerIndex: 2
  explanation: Levator ani comprises puborectalis, pubococcygeus and iliococcygeus, and forms most of the deep pelvic floor. Obturator internus lies beside it, and its fascia gives levator ani an attachment, but it is a hip rotator lining the side wall.
- id: pudendal-roots
  type: mcq
  difficulty: 1
  section: Nerve supply
  prompt: From which spinal segments does the pudendal nerve arise?
  options:
  - T11–L2
  - L2–L4
  - L4–S1
  - S2–S4
  answerIndex: 3
  explanation: The pudendal nerve carries somatic fibres from S2 to S4 to the external sphincters and perineal skin. The segments around T11–L2 also serve the bladder, but through sympathetic fibres that travel in the hypogastric nerves.
- id: oxford-grade
  type: mcq
  difficulty: 2
  section: Grading the contraction
  prompt: Palpation shows a moderate pelvic floor squeeze with a definite lift, but none against resistance. What is the Modified Oxford grade?
  options:
  - Grade 2
  - Grade 3
  - Grade 4
  - Grade 5
  answerIndex: 1
  explanation: A moderate squeeze with a definite lift is grade 3, although the wording varies between versions of the scale. Grade 4 requires that lift to be held against some resistance, while grade 2 is a weak squeeze without lift.
- id: anorectal-angle
  type: mcq
  difficulty: 2
  section: The muscle layers
  prompt: Which muscle maintains the anorectal angle?
  options:
  - Puborectalis
  - Coccygeus
  - Ischiocavernosus
  - Iliococcygeus
  answerIndex: 0
  explanation: Puborectalis loops behind the anorectal junction like a sling and draws it towards the pubis, relaxing to allow defecation. Iliococcygeus is also part of levator ani, but forms a flat supporting shelf further back.
- id: perfect-reading
  type: mcq
  difficulty: 3
  section: Grading the contraction
  prompt: A PERFECT assessment of the pelvic floor is recorded as 2/6/4/8. What does the 6 represent?
  options:
  - The grade of muscle strength
  - The number of fast squeezes
  - The length of each hold in seconds
  - The number of holds
  answerIndex: 2
  explanation: PERFECT is recorded in the order power, endurance, repetitions and fast contractions, so 6 is the seconds for which a maximal contraction is held. The number of such holds is the third figure, which here is 4.
- id: bulge-correct
  type: tf
  difficulty: 1
  section: Consent and examination
  prompt: The perineum should bulge downwards during a correct pelvic floor contraction.
  answerIndex: 1
  explanation: A correct contraction squeezes and lifts the perineum inwards. Downward bulging shows that the patient is straining and needs a different cue.
- id: slow-fibres
  type: tf
  difficulty: 2
  section: The muscle layers
  prompt: Most fibres in levator ani are slow type I fibres.
  answerIndex: 0
  explanation: About two-thirds are slow fibres, which suits continuous support of the organs.
- id: emg-force
  type: tf
  difficulty: 3
  section: Instruments
  prompt: Surface electromyography directly measures the force of a pelvic floor contraction.
  answerIndex: 1
  explanation: It records electrical activity, which is affected by electrode position and nearby muscles.
- id: overactive-first
  type: tf
  difficulty: 2
  section: From findings to a plan
  prompt: A painful pelvic floor that cannot relax is treated with relaxation before strengthening.
  answerIndex: 0
  explanation: More contraction without release can increase pain and difficulty with emptying.
- id: perineal-body
  type: card
  difficulty: 2
  section: The bony frame and the perineum
  prompt: What is the perineal body?
  explanation: A fibromuscular mass in front of the anus that anchors several pelvic floor muscles.
- id: functions
  type: card
  difficulty: 1
  section: What the pelvic floor does
  prompt: What are the main functions of the pelvic floor?
  explanation: Organ support, urinary and anal continence, relaxation for emptying and birth, sexual function and pressure control in the trunk.
- id: manometry-validity
  type: card
  difficulty: 3
  section: Instruments
  prompt: Why must the perineum be observed during vaginal manometry?
  explanation: Straining also raises the pressure, so only a reading accompanied by an inward lift reflects a true contraction.
