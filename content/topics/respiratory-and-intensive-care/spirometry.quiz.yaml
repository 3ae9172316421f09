- id: gas-transfer-emphysema
  type: mcq
  difficulty: 1
  section: Related tests
  prompt: Which result favours emphysema over asthma in a patient with airflow obstruction?
  options:
    - Reduced peak expiratory flow
    - Reduced gas transfer
    - A scooped expiratory curve
    - A low FEV₁/FVC ratio
  answerIndex: 1
  explanation: Emphysema destroys alveolar surface, so transfer of carbon monoxide falls, whereas in asthma it is normal or high. A low FEV₁/FVC ratio shows only that the airways are obstructed, which happens in both conditions.
- id: pattern-from-values
  type: mcq
  difficulty: 2
  section: Obstruction and restriction
  prompt: Spirometry shows an FEV₁ of 1.8 L and an FVC of 2.0 L, which is 55% of predicted. Which diagnosis fits best?
  options: [Pulmonary emphysema, Chronic bronchitis, Uncontrolled asthma, Pulmonary fibrosis]
  answerIndex: 3
  explanation: The ratio is 1.8 ÷ 2.0 = 0.90 with a small FVC, the restrictive pattern expected in fibrosis. Emphysema can also reduce the FVC by trapping gas, but like asthma it slows the blow and lowers the ratio.
- id: positive-response
  type: mcq
  difficulty: 3
  section: Bronchodilator response
  prompt: Which change in FEV₁ meets the classic definition of a positive bronchodilator response?
  options: [2.00 L to 2.30 L, 1.00 L to 1.15 L, 3.00 L to 3.25 L, 2.50 L to 2.65 L]
  answerIndex: 0
  explanation: The rise must be at least 200 mL and 12%, and 2.00 L to 2.30 L is 300 mL and 15%. Going from 1.00 L to 1.15 L is also 15%, but gains only 150 mL.
- id: flattened-loop
  type: mcq
  difficulty: 3
  section: Flow-volume loops
  prompt: Both limbs of a flow-volume loop are flattened in a patient who was intubated for weeks. What is the likely cause?
  options: [Diaphragm weakness, Small airway disease, Fixed tracheal stenosis, Pulmonary fibrosis]
  answerIndex: 2
  explanation: Prolonged intubation can scar the trachea, and a fixed narrowing caps flow in both inspiration and expiration. Small airway disease also obstructs flow, but scoops out the expiratory limb and does not flatten the inspiratory one.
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
  explanation: 'Functional residual capacity is the air left after a quiet breath out: the expiratory reserve, which could still be exhaled, plus the residual volume, which cannot. Tidal volume is no part of it, having just left the lungs.'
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
