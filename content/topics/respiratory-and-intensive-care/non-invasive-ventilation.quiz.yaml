- id: pressure-support-calculation
  type: mcq
  difficulty: 1
  section: One pressure or two
  prompt: A bilevel ventilator is set to an IPAP of 18 and an EPAP of 5 cmH₂O. What is the pressure support?
  options: [23 cmH₂O, 18 cmH₂O, 13 cmH₂O, 5 cmH₂O]
  answerIndex: 2
  explanation: Pressure support is the difference between the two pressures, so 18 − 5 = 13 cmH₂O. The full 18 cmH₂O is the inspiratory pressure, but 5 of that is present throughout the breath and does not enlarge it.
- id: persistent-hypercapnia
  type: mcq
  difficulty: 2
  section: Solving problems
  prompt: Carbon dioxide remains high on bilevel ventilation despite a good mask seal and a saturation of 90%. What is the best adjustment?
  options: [Raise the IPAP, Raise the EPAP, Raise the oxygen, Change to CPAP]
  answerIndex: 0
  explanation: Raising the IPAP widens pressure support, which enlarges each breath and clears more carbon dioxide. Raising the EPAP alone helps oxygenation, already on target here, but narrows the gap between the pressures and may worsen hypercapnia.
- id: best-candidate
  type: mcq
  difficulty: 3
  section: Who benefits
  prompt: After an hour of treatment for a COPD exacerbation, which blood gas is the clearest indication for non-invasive ventilation?
  options:
    - pH 7.38 and PaCO₂ 7.2 kPa
    - pH 7.48 and PaCO₂ 4.0 kPa
    - pH 7.29 and PaCO₂ 3.6 kPa
    - pH 7.28 and PaCO₂ 8.6 kPa
  answerIndex: 3
  explanation: 'The indication is acidaemia caused by hypercapnia: a pH below 7.35 with a PaCO₂ above 6.5 kPa despite initial treatment. A PaCO₂ of 7.2 kPa with a pH of 7.38 is compensated, and may be that patient''s usual state.'
- id: cpap-indication
  type: mcq
  difficulty: 2
  section: Who benefits
  prompt: Which problem is best suited to continuous positive airway pressure alone?
  options: [Apnoea after an opioid overdose, Acute cardiogenic pulmonary oedema, Hypercapnia from a weak diaphragm, An undrained pneumothorax]
  answerIndex: 1
  explanation: Continuous pressure recruits flooded alveoli and reduces both venous return and left ventricular afterload. It gives no extra push during inspiration, so hypercapnia from a weak diaphragm needs bilevel support to enlarge each breath.
- id: mask-contraindication
  type: mcq
  difficulty: 1
  section: When not to use it
  prompt: Which of these contraindicates ventilation by face mask?
  options: [Severe obesity, Marked kyphoscoliosis, Active vomiting, Home oxygen use]
  answerIndex: 2
  explanation: Vomit trapped in a pressurised mask is likely to be aspirated, so vomiting must be controlled first. Severe obesity may call for higher pressures, but hypercapnia from obesity, as from kyphoscoliosis, is an indication for mask ventilation.
- id: cpap-inspiratory-help
  type: tf
  difficulty: 1
  section: One pressure or two
  prompt: CPAP delivers a higher pressure during inspiration than during expiration.
  answerIndex: 1
  explanation: It holds a single pressure throughout the breath. Two levels are the feature of bilevel support.
- id: epap-alone
  type: tf
  difficulty: 3
  section: Solving problems
  prompt: Raising EPAP while leaving IPAP unchanged can reduce tidal volume.
  answerIndex: 0
  explanation: The gap between the pressures narrows, so each breath receives less support.
- id: venous-return
  type: tf
  difficulty: 2
  section: Who benefits
  prompt: Positive airway pressure reduces venous return to the heart.
  answerIndex: 0
  explanation: It raises pressure within the chest, which helps in pulmonary oedema but can cause hypotension.
- id: seal-the-port
  type: tf
  difficulty: 2
  section: Setting up
  prompt: The exhalation port on a single-limb ventilation circuit should be sealed to reduce leak.
  answerIndex: 1
  explanation: It is the route by which exhaled gas escapes. Blocking it causes dangerous rebreathing.
- id: success-signs
  type: card
  difficulty: 2
  section: Solving problems
  prompt: Which early changes predict that non-invasive ventilation will succeed in hypercapnic failure?
  explanation: A rising pH and a falling respiratory rate within the first one to two hours.
- id: pressure-injury-site
  type: card
  difficulty: 1
  section: Solving problems
  prompt: Where does a ventilation mask most often damage the skin, and how is this prevented?
  explanation: On the bridge of the nose. Avoid overtight straps, protect the skin and alternate mask styles.
- id: epap-functions
  type: card
  difficulty: 3
  section: One pressure or two
  prompt: What does EPAP do during bilevel ventilation?
  explanation: It holds alveoli and the upper airway open, flushes exhaled gas from the circuit and eases triggering when gas is trapped.
