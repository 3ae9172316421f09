- id: berlin-severity
  type: mcq
  difficulty: 2
  section: The Berlin definition
  prompt: A ventilated patient with bilateral inflammatory lung injury has a PaO₂ of 75 mmHg on 50% oxygen and a PEEP of 10 cmH₂O. Which Berlin category applies?
  options: [Below the ARDS threshold, Mild ARDS, Moderate ARDS, Severe ARDS]
  answerIndex: 2
  explanation: The P/F ratio is 75 ÷ 0.5 = 150 mmHg, which lies in the moderate band, above 100 and up to 200. Severe ARDS needs a ratio of 100 or less, as this PaO₂ would give on 75% oxygen.
- id: protective-volume
  type: mcq
  difficulty: 2
  section: Protecting the lung
  prompt: A patient with ARDS weighs 100 kg and has a predicted body weight of 60 kg. Which tidal volume is the usual target?
  options: [360 mL, 600 mL, 720 mL, 180 mL]
  answerIndex: 0
  explanation: The target is 6 mL/kg of predicted weight, so 6 × 60 = 360 mL. Using actual weight gives 600 mL, which would overdistend the lungs, since their size depends on height and sex and does not grow with fat.
- id: oedema-mechanism
  type: mcq
  difficulty: 1
  section: Causes and course
  prompt: What causes the pulmonary oedema of acute respiratory distress syndrome?
  options: [Raised left atrial pressure, Low plasma albumin levels, Blocked lymphatic drainage, Increased capillary permeability]
  answerIndex: 3
  explanation: Inflammation damages the alveolar-capillary barrier, so protein-rich fluid leaks into the alveoli even at normal vascular pressures. Raised left atrial pressure causes the hydrostatic oedema of heart failure, which must not fully explain the picture if ARDS is diagnosed.
- id: driving-pressure
  type: mcq
  difficulty: 3
  section: Protecting the lung
  prompt: Peak pressure is 34, plateau pressure is 26 and PEEP is 12 cmH₂O. What is the driving pressure?
  options: [8 cmH₂O, 14 cmH₂O, 22 cmH₂O, 38 cmH₂O]
  answerIndex: 1
  explanation: Driving pressure is plateau pressure minus PEEP, so 26 − 12 = 14 cmH₂O. Subtracting PEEP from the peak gives 22, but peak pressure includes airway resistance and overstates the pressure that stretches the lung.
- id: prone-contraindication
  type: mcq
  difficulty: 2
  section: Prone positioning
  prompt: Which of these is an absolute contraindication to prone positioning?
  options: [An unstable spinal fracture, A body mass index above 35, A low-dose vasopressor infusion, A nasogastric feeding tube]
  answerIndex: 0
  explanation: Turning a patient with an unstable spinal fracture could displace it and injure the cord. A body mass index above 35 makes the turn harder and needs more staff, but like stable vasopressor support it only calls for care.
- id: compliance-change
  type: tf
  difficulty: 1
  section: Causes and course
  prompt: Lung compliance is increased in acute respiratory distress syndrome.
  answerIndex: 1
  explanation: Flooding, collapse and loss of surfactant leave a small aerated lung with low compliance.
- id: closed-suction
  type: tf
  difficulty: 2
  section: Physiotherapy in the acute phase
  prompt: Closed suction is preferred for a patient with ARDS on high PEEP.
  answerIndex: 0
  explanation: Closed suction avoids disconnecting the ventilator, which would lose PEEP and let recruited alveoli collapse within seconds.
- id: normalise-carbon-dioxide
  type: tf
  difficulty: 3
  section: Protecting the lung
  prompt: In ARDS, tidal volume should be increased until carbon dioxide is normal.
  answerIndex: 1
  explanation: Moderate hypercapnia is usually accepted, because larger breaths injure the lung.
- id: lasting-limitation
  type: tf
  difficulty: 2
  section: Recovery
  prompt: Exercise capacity often remains reduced after ARDS even when spirometry has recovered.
  answerIndex: 0
  explanation: Muscle wasting and weakness can persist for years and are a major cause of limitation.
- id: berlin-criteria
  type: card
  difficulty: 2
  section: The Berlin definition
  prompt: What are the four Berlin criteria for ARDS?
  explanation: Onset within a week, bilateral opacities, no full explanation by heart failure or fluid overload, and a P/F ratio of 300 mmHg or less on at least 5 cmH₂O of PEEP.
- id: prone-mechanism
  type: card
  difficulty: 3
  section: Prone positioning
  prompt: Why does lying prone improve oxygenation in ARDS?
  explanation: The large dorsal regions reopen while keeping most of the blood flow, so shunt falls and ventilation becomes more even.
- id: baby-lung
  type: card
  difficulty: 1
  section: Protecting the lung
  prompt: What does the term baby lung mean in ARDS?
  explanation: The small part of the lung that remains aerated and receives the whole of each breath.
