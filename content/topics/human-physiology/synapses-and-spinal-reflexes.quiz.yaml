- id: knee-jerk-receptor
  type: mcq
  difficulty: 1
  section: The stretch reflex
  prompt: Which receptor starts the knee jerk?
  options:
    - Golgi tendon organ
    - Pacinian corpuscle
    - Muscle spindle
    - Free nerve ending
  answerIndex: 2
  explanation: The tap briefly lengthens the quadriceps and excites its spindles, whose Ia fibres directly excite the same muscle's motor neurones. Although the hammer strikes the tendon, the Golgi tendon organ signals force and at rest inhibits its own muscle.
- id: release-ion
  type: mcq
  difficulty: 1
  section: Chemical transmission
  prompt: Entry of which ion into a nerve terminal directly triggers transmitter release?
  options:
    - Sodium
    - Calcium
    - Potassium
    - Chloride
  answerIndex: 1
  explanation: An arriving impulse opens voltage-gated calcium channels, and the calcium that enters makes vesicles fuse with the terminal membrane. Sodium entry carries the impulse as far as the terminal, but does not itself release the transmitter.
- id: autogenic-fibre
  type: mcq
  difficulty: 2
  section: Inhibitory circuits
  prompt: Which afferent fibres mediate autogenic inhibition?
  options:
    - Group Ia
    - Group II
    - Group IV
    - Group Ib
  answerIndex: 3
  explanation: Group Ib fibres run from Golgi tendon organs to interneurones that inhibit the same muscle, which is what autogenic means. Group Ia fibres come from spindles and excite their own muscle, while inhibiting its antagonist reciprocally.
- id: crossed-extension
  type: mcq
  difficulty: 2
  section: Withdrawal and crossed extension
  prompt: A person treads on a pin with the right foot. Which muscles are excited by reflex?
  options:
    - Right flexors and left extensors
    - Right extensors and left flexors
    - Right flexors and left flexors
    - Right extensors and left extensors
  answerIndex: 0
  explanation: The flexor withdrawal reflex lifts the right foot off the pin, while interneurones that cross the cord excite the left extensors to take the body's weight. Exciting the flexors of both legs would remove all support and cause a fall.
- id: renshaw
  type: mcq
  difficulty: 3
  section: Inhibitory circuits
  prompt: Which form of inhibition do Renshaw cells provide?
  options:
    - Presynaptic
    - Recurrent
    - Autogenic
    - Descending
  answerIndex: 1
  explanation: A branch of the motor axon excites Renshaw cells, which feed inhibition back to the same motor neurones, so the loop is called recurrent. Autogenic inhibition also returns to the same muscle, but it starts in the Golgi tendon organ.
- id: withdrawal-synapses
  type: tf
  difficulty: 1
  section: Withdrawal and crossed extension
  prompt: The flexor withdrawal reflex is monosynaptic.
  answerIndex: 1
  explanation: It uses chains of interneurones over several segments. The stretch reflex is the monosynaptic one.
- id: reciprocal
  type: tf
  difficulty: 2
  section: The stretch reflex
  prompt: Stretching a muscle's spindles reflexly inhibits its antagonist.
  answerIndex: 0
  explanation: A branch of the Ia afferent excites an inhibitory interneurone that acts on the antagonist's motor neurones.
- id: root-compression
  type: tf
  difficulty: 2
  section: Reflexes in the examination
  prompt: Compression of the S1 nerve root typically makes the ankle jerk brisker.
  answerIndex: 1
  explanation: The root is part of the reflex arc, so its compression reduces or abolishes the jerk.
- id: presynaptic
  type: tf
  difficulty: 3
  section: Adding the inputs
  prompt: Presynaptic inhibition can weaken one input to a neurone while leaving its other inputs effective.
  answerIndex: 0
  explanation: It reduces transmitter release from one terminal without changing the excitability of the target cell.
- id: summation
  type: card
  difficulty: 2
  section: Adding the inputs
  prompt: How do temporal and spatial summation differ?
  explanation: Temporal summation adds rapid, repeated inputs at one synapse. Spatial summation adds simultaneous inputs at different synapses.
- id: reflex-arc
  type: card
  difficulty: 1
  section: The stretch reflex
  prompt: What are the five parts of a reflex arc?
  explanation: Receptor, afferent fibre, central connection, efferent fibre and effector.
- id: clonus
  type: card
  difficulty: 3
  section: Reflexes in the examination
  prompt: Why does clonus keep repeating while a stretch is held?
  explanation: The stretch reflex is so excitable that each relaxation lengthens the muscle enough to trigger another contraction.
