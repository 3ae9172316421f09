- id: stance-proportion
  type: mcq
  difficulty: 1
  section: Stance, swing and double support
  prompt: At a comfortable walking speed, about how much of the gait cycle does one leg spend in stance?
  options: [40%, 50%, 60%, 80%]
  answerIndex: 2
  explanation: Stance takes about 60% of the cycle and swing 40%, so the two legs overlap in two periods of double support. If stance took only 50%, one foot would leave as the other landed and there would be no double support.
- id: peak-knee-flexion
  type: mcq
  difficulty: 2
  section: Joint motion in the sagittal plane
  prompt: In which phase of normal walking is the knee most flexed?
  options: [Initial swing, Loading response, Terminal stance, Terminal swing]
  answerIndex: 0
  explanation: The knee reaches about 60° in initial swing, when the trailing limb must shorten for the toes to clear the floor. It also flexes in loading response, but that smaller wave absorbs shock and reaches only about 15°.
- id: terminal-swing-brake
  type: mcq
  difficulty: 2
  section: What the muscles do
  prompt: Which muscles work eccentrically to slow the leg in terminal swing?
  options: [Quadriceps, Plantarflexors, Hip flexors, Hamstrings]
  answerIndex: 3
  explanation: The hamstrings cross behind both the hip and the knee, so they brake hip flexion and knee extension together before the heel lands. The quadriceps do their eccentric work just afterwards, controlling knee flexion in loading response.
- id: speed-calculation
  type: mcq
  difficulty: 3
  section: Measuring distance and time
  prompt: A patient walks at 100 steps per minute with a stride length of 1.2 m. What is the walking speed?
  options: [0.5 m/s, 1.0 m/s, 1.2 m/s, 2.0 m/s]
  answerIndex: 1
  explanation: A stride is two steps, so 100 steps make 50 strides of 1.2 m, which is 60 m in a minute, or 1.0 m/s. Treating the stride length as a step length doubles the result to 2.0 m/s.
- id: quiet-vasti
  type: mcq
  difficulty: 3
  section: What the muscles do
  prompt: Why can the vasti relax late in mid stance without the knee collapsing?
  options:
    - The other leg has taken most of the body weight
    - The hamstrings have taken over as knee extensors
    - The ground reaction force passes in front of the knee
    - The dorsiflexors are pulling the tibia forwards
  answerIndex: 2
  explanation: As the body advances over a tibia restrained by soleus, the ground reaction force moves in front of the knee and holds it straight. The other leg cannot be taking the weight, because it is in swing throughout mid stance.
- id: double-support-and-speed
  type: tf
  difficulty: 1
  section: Stance, swing and double support
  prompt: Double support takes up more of the gait cycle as walking gets faster.
  answerIndex: 1
  explanation: Double support shrinks as speed rises and disappears altogether in running. It is slow or fearful walking that lengthens it.
- id: centre-of-mass-peak
  type: tf
  difficulty: 2
  section: Saving energy
  prompt: In walking, the centre of mass is at its highest around mid stance.
  answerIndex: 0
  explanation: The body vaults over a nearly straight leg, then falls to its lowest point in double support.
- id: tibialis-anterior-loading
  type: tf
  difficulty: 2
  section: What the muscles do
  prompt: Tibialis anterior works eccentrically just after heel contact.
  answerIndex: 0
  explanation: The ground reaction force behind the ankle plantarflexes it, and tibialis anterior controls the descent of the forefoot.
- id: vertical-force-peak
  type: tf
  difficulty: 3
  section: Ground reaction force
  prompt: In walking, the vertical ground reaction force is greatest in the middle of stance.
  answerIndex: 1
  explanation: It dips below body weight there. Its two peaks come with weight acceptance and push-off.
- id: step-and-stride
  type: card
  difficulty: 1
  section: Measuring distance and time
  prompt: How does a step differ from a stride?
  explanation: A step runs from the contact of one foot to the contact of the other. A stride runs between two contacts of the same foot and contains two steps.
- id: stance-phases
  type: card
  difficulty: 2
  section: The eight phases
  prompt: Name the five phases of stance in order.
  explanation: Initial contact, loading response, mid stance, terminal stance and pre-swing.
- id: rockers
  type: card
  difficulty: 2
  section: The three rockers
  prompt: What are the three rockers of gait, and when does each act?
  explanation: The heel rocker in loading response, the ankle rocker in mid stance and the forefoot rocker in terminal stance.
