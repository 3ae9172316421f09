- id: fibre-type
  type: mcq
  difficulty: 1
  section: Muscle
  prompt: Which change is typical of ageing skeletal muscle?
  options:
  - More numerous motor units
  - Atrophy of type II fibres
  - Less fat within the muscle
  - Faster contraction
  answerIndex: 1
  explanation: 'Fast type II fibres shrink most with age, which helps to explain why power declines faster than strength. Motor units do not become more numerous: surviving neurones adopt orphaned fibres, leaving units that are larger but fewer.'
- id: lung-volume
  type: mcq
  difficulty: 2
  section: Lungs and chest wall
  prompt: Which respiratory measure increases with normal ageing?
  options:
  - Vital capacity
  - Peak expiratory flow
  - Arterial oxygen tension
  - Residual volume
  answerIndex: 3
  explanation: Loss of elastic recoil lets small airways close earlier, trapping more air at the end of expiration and raising residual volume. Total lung capacity hardly changes, so vital capacity must fall as the trapped share grows.
- id: unchanged-variable
  type: mcq
  difficulty: 2
  section: Heart and circulation
  prompt: Which cardiovascular variable changes least with healthy ageing?
  options:
  - Heart rate at rest
  - Maximum heart rate
  - Systolic pressure
  - Maximal oxygen uptake
  answerIndex: 0
  explanation: Ageing reduces reserve while largely preserving resting function, so heart rate at rest changes little. Systolic pressure is also measured at rest, but rises as the large arteries stiffen, while maximum heart rate and oxygen uptake both fall.
- id: normal-gait
  type: mcq
  difficulty: 1
  section: Posture and gait
  prompt: Which gait change is consistent with healthy ageing?
  options:
  - Freezing in doorways
  - Dragging of one foot
  - Longer time in double support
  - Staggering on each turn
  answerIndex: 2
  explanation: Healthy older people take shorter steps and spend longer with both feet on the ground, with little change in cadence. Staggering on turns is easily put down to age but, like freezing or dragging a foot, needs a diagnosis.
- id: predicted-maximum
  type: mcq
  difficulty: 3
  section: Heart and circulation
  prompt: Using 208 − 0.7 × age, what is the predicted maximum heart rate of an 80-year-old?
  options:
  - 140 beats a minute
  - 152 beats a minute
  - 128 beats a minute
  - 164 beats a minute
  answerIndex: 1
  explanation: Multiplying 0.7 by 80 gives 56, and 208 − 56 = 152 beats a minute. The figure of 140 comes from the older formula of 220 minus age, which tends to underestimate the maximum in older people.
- id: power-first
  type: tf
  difficulty: 2
  section: Muscle
  prompt: Muscle power declines faster with age than muscle strength.
  answerIndex: 0
  explanation: Power depends on both force and speed, and both are reduced by the loss of fast fibres.
- id: hearing-pitch
  type: tf
  difficulty: 1
  section: Brain and senses
  prompt: Age-related hearing loss affects low frequencies first.
  answerIndex: 1
  explanation: Presbycusis affects high frequencies first, blurring consonants, so it helps to face the patient and speak clearly in a lower pitch.
- id: chest-compliance
  type: tf
  difficulty: 3
  section: Lungs and chest wall
  prompt: The chest wall becomes more compliant with age.
  answerIndex: 1
  explanation: The chest wall stiffens. It is the lung tissue that becomes more compliant as it loses recoil.
- id: very-old-training
  type: tf
  difficulty: 1
  section: What training can change
  prompt: People in their nineties can gain strength from resistance training.
  answerIndex: 0
  explanation: Neural adaptation and hypertrophy remain possible, provided that the load is sufficient.
- id: homeostenosis
  type: card
  difficulty: 2
  section: The loss of reserve
  prompt: What is homeostenosis?
  explanation: The narrowing of physiological reserve with age, so that a smaller stress is enough to cause failure.
- id: senescence
  type: card
  difficulty: 1
  section: Terms and theories
  prompt: How does senescence differ from secondary ageing?
  explanation: Senescence is universal decline without disease. Secondary ageing is the extra decline due to illness, environment and habits.
- id: atypical
  type: card
  difficulty: 3
  section: Fluids, temperature and immunity
  prompt: How may acute illness present atypically in an older person?
  explanation: As a fall, confusion, incontinence or loss of mobility, often without fever or pain.
