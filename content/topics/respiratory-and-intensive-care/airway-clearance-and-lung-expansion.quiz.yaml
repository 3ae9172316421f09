- id: forced-expiration-technique
  type: mcq
  difficulty: 1
  section: Breathing techniques
  prompt: What does the forced expiration technique consist of?
  options:
    - Repeated coughs with chest percussion
    - Deep breaths with a three-second hold
    - One or two huffs combined with breathing control
    - Blowing out against a fixed resistance
  answerIndex: 2
  explanation: One or two huffs, made with the glottis open, move the secretions, and breathing control then lets the airways settle. Deep breaths with a three-second hold are thoracic expansion exercises, a separate component of the active cycle.
- id: expiratory-pressure-range
  type: mcq
  difficulty: 2
  section: Positive expiratory pressure
  prompt: Which mid-expiratory pressure is the target in standard positive expiratory pressure therapy?
  options: [10–20 cmH₂O, 1–4 cmH₂O, 30–40 cmH₂O, 50–60 cmH₂O]
  answerIndex: 0
  explanation: A pressure of 10–20 cmH₂O splints the airways and promotes collateral airflow with only slightly active expiration. Reaching 30–40 cmH₂O would need forceful, tiring blowing, which is not part of the standard low-pressure technique.
- id: posterior-basal-position
  type: mcq
  difficulty: 2
  section: Gravity and manual techniques
  prompt: Which classic position drains the posterior basal segments of the lower lobes?
  options: [Supine with the head down, Prone with the bed flat, Sitting and leaning forwards, Prone with the head down]
  answerIndex: 3
  explanation: Lying prone puts the posterior basal segments uppermost, and the head-down tilt makes their bronchi run downhill. Prone lying with the bed flat drains the superior segments of the lower lobes instead.
- id: weak-cough-technique
  type: mcq
  difficulty: 3
  section: When the cough is too weak
  prompt: A patient with muscular dystrophy has retained sputum and a peak cough flow of 130 L/min. Which technique is most suitable?
  options:
    - Oscillating positive expiratory pressure
    - Mechanical insufflation-exsufflation
    - Independent autogenic drainage
    - Hourly incentive spirometry
  answerIndex: 1
  explanation: A peak cough flow this low cannot clear the airway, and mechanical insufflation-exsufflation supplies both the deep breath and the expiratory flow. Oscillating positive expiratory pressure may loosen sputum, but leaves a weak patient unable to expel it.
- id: raise-residual-capacity
  type: mcq
  difficulty: 3
  section: Restoring lung volume
  prompt: Which treatment chiefly raises functional residual capacity?
  options:
    - Intermittent positive pressure breathing
    - Manually assisted coughing in supine
    - Continuous positive airway pressure
    - Huffing down to a low lung volume
  answerIndex: 2
  explanation: Continuous positive airway pressure is maintained through expiration, so it holds alveoli open and raises resting lung volume. Intermittent positive pressure breathing assists only inspiration, enlarging tidal volume without keeping the lung expanded between breaths.
- id: huff-glottis
  type: tf
  difficulty: 1
  section: The physiology behind the techniques
  prompt: A huff is performed with the glottis open.
  answerIndex: 0
  explanation: Unlike a cough, it has no phase of glottic closure, so it generates less pressure and less airway collapse.
- id: vibration-phase
  type: tf
  difficulty: 1
  section: Gravity and manual techniques
  prompt: Chest wall vibrations are applied during inspiration.
  answerIndex: 1
  explanation: They are applied during expiration, to increase the airflow that carries mucus towards the mouth.
- id: equal-pressure-point
  type: tf
  difficulty: 3
  section: The physiology behind the techniques
  prompt: The equal pressure point moves towards the smaller airways as lung volume falls.
  answerIndex: 0
  explanation: Elastic recoil is lower at small volumes, so airway pressure drops to pleural pressure closer to the alveoli.
- id: scheduled-suction
  type: tf
  difficulty: 2
  section: When the cough is too weak
  prompt: An intubated patient should be suctioned every hour whether or not secretions are present.
  answerIndex: 1
  explanation: Suction can cause hypoxaemia, trauma and bradycardia, so it is done only when there is an indication.
- id: active-cycle-parts
  type: card
  difficulty: 1
  section: Breathing techniques
  prompt: What are the three components of the active cycle of breathing techniques?
  explanation: Breathing control, thoracic expansion exercises and the forced expiration technique.
- id: autogenic-phases
  type: card
  difficulty: 2
  section: Breathing techniques
  prompt: What are the three phases of autogenic drainage?
  explanation: Unstick at low lung volume, collect at middle volume and evacuate at high volume.
- id: inspiratory-hold
  type: card
  difficulty: 2
  section: The physiology behind the techniques
  prompt: Why is a hold added at the end of a deep breath in chest physiotherapy?
  explanation: It gives air time to pass through collateral channels into slow or blocked lung units and get behind secretions.
