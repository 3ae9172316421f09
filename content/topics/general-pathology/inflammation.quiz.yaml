- id: first-cell
  type: mcq
  difficulty: 1
  section: The cellular response
  prompt: Which cell predominates in the first 24 hours of most acute inflammation?
  options:
    - Lymphocyte
    - Macrophage
    - Neutrophil
    - Plasma cell
  answerIndex: 2
  explanation: Neutrophils are the most numerous white cells in the blood and respond fastest, so they dominate the first day. Macrophages arrive more slowly as monocytes and take over at about 24 to 48 hours, as the short-lived neutrophils die.
- id: redness-cause
  type: mcq
  difficulty: 1
  section: Causes and cardinal signs
  prompt: What causes the redness and heat of acute inflammation?
  options:
    - Dilatation of small vessels
    - Deposition of a fibrin mesh
    - Sensitisation of nociceptors
    - Obstruction of the lymphatics
  answerIndex: 0
  explanation: Mediators such as histamine dilate the arterioles and open more capillaries, bringing extra warm, red blood to the tissue. Sensitised nociceptors can make the area feel as if it is burning, but they cause the pain and not the colour or temperature.
- id: drug-target
  type: mcq
  difficulty: 2
  section: Where the drugs act
  prompt: Which enzyme does ibuprofen inhibit?
  options:
    - Phospholipase A2
    - Cyclo-oxygenase
    - Lipoxygenase
    - Lysyl oxidase
  answerIndex: 1
  explanation: Ibuprofen blocks cyclo-oxygenase, which converts arachidonic acid to the prostaglandins that cause vasodilatation, pain and fever. Phospholipase A2 acts one step earlier, freeing arachidonic acid from the membrane, and is suppressed by corticosteroids instead.
- id: leucocyte-order
  type: mcq
  difficulty: 3
  section: The cellular response
  prompt: In which order does a white cell leave a vessel and reach an injury?
  options:
    - Adhesion, rolling, chemotaxis, transmigration
    - Rolling, transmigration, adhesion, chemotaxis
    - Transmigration, rolling, adhesion, chemotaxis
    - Rolling, adhesion, transmigration, chemotaxis
  answerIndex: 3
  explanation: Selectins slow the cell to a roll, integrins stop it, and it then crosses the wall and follows a chemical gradient to the injury. Firm adhesion cannot come first, because integrins can grip only a cell that has already been slowed.
- id: immediate-mediator
  type: mcq
  difficulty: 2
  section: Chemical mediators
  prompt: Which mediator is stored ready-made in mast cells?
  options:
    - Bradykinin
    - Histamine
    - Prostaglandin
    - Complement
  answerIndex: 1
  explanation: Histamine is kept in mast cell granules, so it can be released within seconds to cause immediate dilatation and leakage. Prostaglandins also dilate vessels, but they are not stored and must first be made from membrane lipid.
- id: always-infection
  type: tf
  difficulty: 1
  section: Causes and cardinal signs
  prompt: Acute inflammation always indicates infection.
  answerIndex: 1
  explanation: Trauma, crystals, dead tissue and immune reactions all cause sterile inflammation.
- id: exudate-protein
  type: tf
  difficulty: 2
  section: The vascular response
  prompt: An exudate contains more protein than a transudate.
  answerIndex: 0
  explanation: It escapes through leaky vessel walls, whereas a transudate is filtered through normal ones.
- id: marker-speed
  type: tf
  difficulty: 3
  section: Effects on the whole body
  prompt: C-reactive protein rises and falls faster than the erythrocyte sedimentation rate.
  answerIndex: 0
  explanation: It responds within hours and clears quickly, while the sedimentation rate changes over days to weeks.
- id: granuloma-granulation
  type: tf
  difficulty: 2
  section: Chronic inflammation
  prompt: A granuloma is the new vascular tissue that fills a healing wound.
  answerIndex: 1
  explanation: That is granulation tissue. A granuloma is a cluster of activated macrophages in chronic inflammation.
- id: cardinal-signs
  type: card
  difficulty: 1
  section: Causes and cardinal signs
  prompt: What are the five cardinal signs of acute inflammation?
  explanation: Redness, heat, swelling, pain and loss of function.
- id: outcomes
  type: card
  difficulty: 2
  section: Patterns and outcomes
  prompt: What are the four possible outcomes of acute inflammation?
  explanation: Resolution, abscess formation, fibrosis and chronic inflammation.
- id: opsonisation
  type: card
  difficulty: 3
  section: The cellular response
  prompt: What is opsonisation?
  explanation: The coating of a microbe or particle with antibody or complement so that phagocytes recognise it more easily.
