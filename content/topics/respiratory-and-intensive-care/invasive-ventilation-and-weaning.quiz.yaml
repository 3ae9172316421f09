- id: cuff-pressure
  type: mcq
  difficulty: 1
  section: The artificial airway
  prompt: What is the recommended cuff pressure for an adult tracheal tube?
  options: [5–10 cmH₂O, 20–30 cmH₂O, 40–50 cmH₂O, 60–70 cmH₂O]
  answerIndex: 1
  explanation: A pressure of 20–30 cmH₂O seals the trachea against secretions while preserving blood flow in its lining. Inflating to 40–50 cmH₂O may seem more secure, but makes the mucosa ischaemic, while below 20 cmH₂O secretions leak past the cuff.
- id: shallow-breathing-index
  type: mcq
  difficulty: 2
  section: Testing readiness to wean
  prompt: A patient on a T-piece takes 24 breaths a minute with a tidal volume of 400 mL. What is the rapid shallow breathing index?
  options: [17 breaths/min/L, 96 breaths/min/L, 120 breaths/min/L, 60 breaths/min/L]
  answerIndex: 3
  explanation: Divide the rate by the tidal volume in litres, so 24 ÷ 0.4 = 60, well below the failure threshold of 105. A result of 17 comes from inverting the ratio and dividing 400 mL by the rate.
- id: peak-without-plateau
  type: mcq
  difficulty: 3
  section: Pressures and alarms
  prompt: During volume-controlled ventilation, peak pressure rises while plateau pressure is unchanged. What is the likely cause?
  options: [Sputum narrowing the tube, Pulmonary oedema, A large pneumothorax, A leaking tube cuff]
  answerIndex: 0
  explanation: Peak pressure includes airway resistance, while plateau pressure reflects only elastic recoil, so a wider gap points to a narrowing such as sputum. Pulmonary oedema stiffens the lungs and would raise the plateau as well as the peak.
- id: mode-needing-drive
  type: mcq
  difficulty: 2
  section: Modes and settings
  prompt: Which ventilator mode relies on the patient to trigger every breath?
  options: [Volume assist-control, Pressure assist-control, Pressure support, Intermittent mandatory]
  answerIndex: 2
  explanation: Pressure support has no mandatory breaths and only assists the patient's own efforts, so it needs an intact drive to breathe. Pressure assist-control also responds to efforts, but delivers breaths at a set minimum rate if none are made.
- id: static-compliance
  type: mcq
  difficulty: 3
  section: Pressures and alarms
  prompt: Tidal volume is 450 mL, plateau pressure is 25 cmH₂O and PEEP is 10 cmH₂O. What is the static compliance?
  options: [18 mL/cmH₂O, 30 mL/cmH₂O, 45 mL/cmH₂O, 13 mL/cmH₂O]
  answerIndex: 1
  explanation: Static compliance is tidal volume divided by plateau pressure minus PEEP, so 450 ÷ (25 − 10) = 30 mL/cmH₂O. Dividing by plateau pressure alone gives 18, and ignores the pressure already present before the breath began.
- id: speaking-valve-cuff
  type: tf
  difficulty: 2
  section: The artificial airway
  prompt: A tracheostomy cuff must be deflated before a one-way speaking valve is fitted.
  answerIndex: 0
  explanation: The valve closes during expiration, so air must be able to pass around the tube and through the larynx.
- id: pressure-control-volume
  type: tf
  difficulty: 2
  section: Modes and settings
  prompt: Pressure-controlled ventilation guarantees a constant tidal volume.
  answerIndex: 1
  explanation: The pressure is fixed, so volume changes with compliance, resistance and patient effort.
- id: head-up-position
  type: tf
  difficulty: 1
  section: Treating the ventilated chest
  prompt: Raising the head of the bed to 30–45° helps to prevent ventilator-associated pneumonia.
  answerIndex: 0
  explanation: A raised head reduces reflux and the aspiration of stomach contents, which can leak past the cuff and infect the lungs.
- id: trial-guarantees-extubation
  type: tf
  difficulty: 2
  section: Extubation and after
  prompt: Once a spontaneous breathing trial is passed, cough strength has no bearing on extubation.
  answerIndex: 1
  explanation: A patient who can breathe unaided may still fail through a weak cough, heavy secretions or drowsiness.
- id: breathing-trial
  type: card
  difficulty: 1
  section: Testing readiness to wean
  prompt: What is a spontaneous breathing trial?
  explanation: A period of 30–120 minutes on a T-piece or low pressure support, to test whether a patient can manage without the ventilator.
- id: hyperinflation-phases
  type: card
  difficulty: 2
  section: Treating the ventilated chest
  prompt: What are the three parts of a manual hyperinflation breath?
  explanation: A slow, deep inspiration, a short inspiratory hold and a quick release.
- id: silent-left-lung
  type: card
  difficulty: 3
  section: The artificial airway
  prompt: Breath sounds vanish on the left after an intubated patient is turned. Which tube problem should you suspect?
  explanation: The tube has slipped into the right main bronchus. Check its length at the teeth and call for help.
