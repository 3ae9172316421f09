- id: winging-nerve
  type: mcq
  difficulty: 1
  section: Nerves at risk
  prompt: A patient has scapular winging after axillary dissection. Which nerve has probably been injured?
  options:
  - Intercostobrachial
  - Medial pectoral
  - Long thoracic
  - Axillary
  answerIndex: 2
  explanation: The long thoracic nerve runs on the chest wall in the axilla and supplies serratus anterior, which holds the scapula against the ribs. The intercostobrachial nerve is injured more often, but is purely sensory and cannot cause winging.
- id: inner-arm-numbness
  type: mcq
  difficulty: 2
  section: Nerves at risk
  prompt: Injury to which nerve causes numbness of the inner upper arm after axillary surgery?
  options:
  - Intercostobrachial
  - Thoracodorsal
  - Musculocutaneous
  - Suprascapular
  answerIndex: 0
  explanation: The intercostobrachial nerve, a sensory branch of T2, crosses the axilla to the inner upper arm and is often stretched or divided. The thoracodorsal nerve is also at risk, but its injury weakens latissimus dorsi without causing numbness.
- id: cords
  type: mcq
  difficulty: 1
  section: Cording
  prompt: Four weeks after node surgery, a woman has tight, painful strings from the armpit to the elbow on abduction. What is this?
  options:
  - Adhesive capsulitis
  - Radiation plexopathy
  - Wound seroma
  - Axillary web syndrome
  answerIndex: 3
  explanation: Axillary web syndrome, or cording, typically appears two to eight weeks after node surgery and tightens with abduction and elbow extension. Adhesive capsulitis also limits abduction, but restricts external rotation at the side and produces no cords.
- id: early-limit
  type: mcq
  difficulty: 2
  section: Exercise after surgery
  prompt: To what angle is shoulder elevation commonly limited in the first week after mastectomy with axillary surgery?
  options:
  - About 30°
  - About 90°
  - About 140°
  - About 170°
  answerIndex: 1
  explanation: Movement to about 90° allows light use of the arm while avoiding the extra wound drainage caused by full elevation. A limit of 30° would be needlessly strict, preventing ordinary self-care and encouraging a stiff shoulder.
- id: aromatase
  type: mcq
  difficulty: 3
  section: Radiotherapy and drug treatment
  prompt: Which breast cancer treatment is most associated with joint pain and bone loss?
  options:
  - Trastuzumab infusions
  - Chest wall radiotherapy
  - Aromatase inhibitors
  - Sentinel node biopsy
  answerIndex: 2
  explanation: Aromatase inhibitors lower oestrogen to very low levels, which accelerates bone loss and commonly causes joint pain. Trastuzumab is also a prolonged drug treatment, but its characteristic risk is heart failure.
- id: never-lift
  type: tf
  difficulty: 1
  section: Long-term activity and vigilance
  prompt: Women should permanently avoid weight training after axillary dissection.
  answerIndex: 1
  explanation: Slowly progressed resistance training is safe and does not increase lymphoedema.
- id: sentinel-risk
  type: tf
  difficulty: 1
  section: The operations
  prompt: Sentinel node biopsy carries a lower risk of lymphoedema than axillary dissection.
  answerIndex: 0
  explanation: Fewer nodes and vessels are removed, and the risk is about a quarter as great.
- id: late-fibrosis
  type: tf
  difficulty: 2
  section: Radiotherapy and drug treatment
  prompt: Radiotherapy can tighten the chest wall months after the course has ended.
  answerIndex: 0
  explanation: Radiation fibrosis develops slowly, over months or years, so chest and shoulder stretching should continue long after the last dose.
- id: modified-radical
  type: tf
  difficulty: 3
  section: The operations
  prompt: A modified radical mastectomy removes pectoralis major.
  answerIndex: 1
  explanation: It spares that muscle. Removal of both pectoral muscles defines the Halsted radical operation.
- id: seroma
  type: card
  difficulty: 1
  section: Exercise after surgery
  prompt: What is a seroma?
  explanation: A collection of serous fluid beneath a surgical wound, common after mastectomy or axillary surgery.
- id: node-levels
  type: card
  difficulty: 3
  section: The operations
  prompt: Which muscle defines the three levels of axillary nodes?
  explanation: Pectoralis minor. Level I is lateral to it, level II behind it and level III medial to it.
- id: radiotherapy-range
  type: card
  difficulty: 2
  section: Radiotherapy and drug treatment
  prompt: Why is shoulder range a priority before breast radiotherapy?
  explanation: The patient must hold the arm above the head for treatment, so stiffness can delay it.
