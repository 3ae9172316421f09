- id: unmeasurable-volume
  type: mcq
  difficulty: 1
  section: Volumes and capacities
  prompt: Which of these cannot be measured with a simple spirometer?
  options: [Tidal volume, Residual volume, Vital capacity, Expiratory reserve volume]
  answerIndex: 1
  explanation: Residual volume never leaves the lungs, so it must be measured by plethysmography or gas dilution.
- id: pattern-from-values
  type: mcq
  difficulty: 2
  section: Obstruction and restriction
  prompt: Spirometry shows an FEV₁ of 1.8 L and an FVC of 2.0 L, which is 55% of predicted. Which diagnosis fits best?
  options: [Pulmonary emphysema, Chronic bronchitis, Uncontrolled asthma, Pulmonary fibrosis]
  answerIndex: 3
  explanation: The ratio is 0.90 with a small FVC, which suggests restriction. The other conditions lower the ratio.
- id: positive-response
  type: mcq
  difficulty: 3
  section: Bronchodilator response
  prompt: Which change in FEV₁ meets the classic definition of a positive bronchodilator response?
  options: [2.00 L to 2.30 L, 1.00 L to 1.15 L, 3.00 L to 3.25 L, 2.50 L to 2.65 L]
  answerIndex: 0
  explanation: A rise of 300 mL from 2.00 L is 15%, so it meets both the 200 mL and the 12% criteria.
- id: flattened-loop
  type: mcq
  difficulty: 3
  section: Flow-volume loops
  prompt: Both limbs of a flow-volume loop are flattened in a patient who was intubated for weeks. What is the likely cause?
  options: [Diaphragm weakness, Small airway disease, Fixed tracheal stenosis, Pulmonary fibrosis]
  answerIndex: 2
  explanation: A fixed narrowing of the upper airway caps flow in both inspiration and expiration.
- id: residual-capacity-parts
  type: mcq
  difficulty: 2
  section: Volumes and capacities
  prompt: Which two volumes make up functional residual capacity?
  options:
    - Tidal volume and inspiratory reserve
    - Expiratory reserve and residual volume
    - Inspiratory reserve and expiratory reserve
    - Tidal volume and residual volume
  answerIndex: 1
  explanation: It is all the air left after a quiet breath out, both the part that could still be exhaled and the part that cannot.
- id: early-stop
  type: tf
  difficulty: 3
  section: Obtaining a valid test
  prompt: Ending a forced expiration too early can hide airflow obstruction on spirometry.
  answerIndex: 0
  explanation: The FVC is underestimated while FEV₁ is unchanged, so the ratio looks higher than it really is.
- id: scooped-curve
  type: tf
  difficulty: 1
  section: Flow-volume loops
  prompt: A scooped, concave expiratory flow-volume curve indicates airflow obstruction.
  answerIndex: 0
  explanation: Narrowed or collapsing airways reduce flow most at middle and low lung volumes.
- id: low-capacity-proof
  type: tf
  difficulty: 2
  section: Obstruction and restriction
  prompt: A low forced vital capacity proves that a patient has a restrictive disorder.
  answerIndex: 1
  explanation: Gas trapping and poor effort also lower it. Restriction is confirmed by a low total lung capacity.
- id: inspiratory-pressure-start
  type: tf
  difficulty: 2
  section: Related tests
  prompt: Maximal inspiratory pressure is measured starting from total lung capacity.
  answerIndex: 1
  explanation: It is measured from residual volume, where the inspiratory muscles are longest and strongest.
- id: obstruction-threshold
  type: card
  difficulty: 1
  section: Obstruction and restriction
  prompt: Which spirometry result conventionally defines airflow obstruction?
  explanation: An FEV₁/FVC ratio below 0.70, or below the lower limit of normal for the person's age.
- id: repeatability
  type: card
  difficulty: 2
  section: Obtaining a valid test
  prompt: How many blows does valid adult spirometry need, and how closely must they agree?
  explanation: At least three acceptable blows, with the best two FEV₁ values and the best two FVC values within 150 mL.
- id: vital-capacity-definition
  type: card
  difficulty: 1
  section: Volumes and capacities
  prompt: What is vital capacity?
  explanation: The largest volume that can be exhaled after a full inspiration, equal to tidal volume plus both reserve volumes.
