- id: spirometer-limit
  type: mcq
  difficulty: 1
  section: Volumes and capacities
  prompt: Which of these cannot be measured with a simple spirometer?
  options:
    - Tidal volume
    - Vital capacity
    - Expiratory reserve volume
    - Residual volume
  answerIndex: 3
  explanation: A spirometer records only air that passes through the mouth, and the residual volume never leaves the lungs, so it needs gas dilution or body plethysmography. The expiratory reserve also remains after a quiet breath, but can be blown out and measured.
- id: alveolar-ventilation
  type: mcq
  difficulty: 3
  section: Dead space and alveolar ventilation
  prompt: A patient takes 20 breaths a minute of 350 mL each, with a dead space of 150 mL. What is the alveolar ventilation?
  options:
    - 3 L/min
    - 4 L/min
    - 7 L/min
    - 10 L/min
  answerIndex: 1
  explanation: Each breath delivers 350 − 150 = 200 mL to the alveoli, and 200 mL × 20 is 4 L/min. The figure of 7 L/min is the minute ventilation, which includes 3 L/min wasted in the dead space.
- id: high-compliance
  type: mcq
  difficulty: 2
  section: Compliance and surfactant
  prompt: In which condition is lung compliance increased?
  options:
    - Emphysema
    - Pulmonary fibrosis
    - Pulmonary oedema
    - Atelectasis
  answerIndex: 0
  explanation: Emphysema destroys elastic tissue, so the lung gains more volume for each unit of pressure but has little recoil to empty it. Pulmonary fibrosis does the opposite, stiffening the lung so that compliance falls and inspiration becomes hard work.
- id: resting-volume-position
  type: mcq
  difficulty: 2
  section: Volumes and capacities
  prompt: In which position is functional residual capacity greatest?
  options:
    - Supine
    - Side lying
    - Standing
    - Slumped sitting
  answerIndex: 2
  explanation: In standing, gravity draws the abdominal contents away from the diaphragm, so more air remains after a quiet expiration. Slumped sitting loses much of this benefit, because the flexed trunk presses the abdomen up against the diaphragm.
- id: resistance-site
  type: mcq
  difficulty: 3
  section: Airway resistance
  prompt: Where does most airway resistance lie within healthy lungs?
  options:
    - Medium-sized bronchi
    - Terminal bronchioles
    - Respiratory bronchioles
    - Alveolar ducts
  answerIndex: 0
  explanation: The medium-sized bronchi carry the whole airflow through a small combined cross-section, so resistance is greatest there. A single terminal bronchiole is much narrower, but many thousands lie in parallel and their total resistance is low.
- id: quiet-expiration
  type: tf
  difficulty: 1
  section: The respiratory pump
  prompt: Quiet expiration is driven by elastic recoil.
  answerIndex: 0
  explanation: The inspiratory muscles relax and the stretched lung returns to its resting volume.
- id: surfactant-tension
  type: tf
  difficulty: 1
  section: Compliance and surfactant
  prompt: Surfactant keeps alveoli open by raising surface tension.
  answerIndex: 1
  explanation: It lowers surface tension, which reduces the pressure tending to collapse them.
- id: pleural-pressure
  type: tf
  difficulty: 2
  section: Pressures during a breath
  prompt: Pleural pressure becomes more negative during a spontaneous inspiration.
  answerIndex: 0
  explanation: It falls from about −5 to about −8 cmH₂O as the chest expands.
- id: equal-pressure-point
  type: tf
  difficulty: 3
  section: Airway resistance
  prompt: During a huff, the equal pressure point moves towards the mouth as lung volume falls.
  answerIndex: 1
  explanation: It moves towards the alveoli, which is why low-volume huffs act on smaller airways.
- id: vital-capacity
  type: card
  difficulty: 1
  section: Volumes and capacities
  prompt: Which volumes make up the vital capacity?
  explanation: Tidal volume, inspiratory reserve volume and expiratory reserve volume.
- id: dead-space
  type: card
  difficulty: 2
  section: Dead space and alveolar ventilation
  prompt: What is the anatomical dead space, and how large is it?
  explanation: The volume of the conducting airways, where no gas is exchanged. It is about 150 mL in an adult.
- id: forward-lean
  type: card
  difficulty: 2
  section: The respiratory pump
  prompt: Why does a breathless patient lean forwards on the arms?
  explanation: Fixing the shoulder girdle lets muscles such as the pectorals lift the ribs and assist inspiration.
