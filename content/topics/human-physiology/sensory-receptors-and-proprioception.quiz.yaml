- id: vibration-receptor
  type: mcq
  difficulty: 1
  section: Receptors in the skin
  prompt: Which receptor is most sensitive to high-frequency vibration?
  options:
    - Pacinian corpuscle
    - Meissner corpuscle
    - Ruffini ending
    - Merkel disc
  answerIndex: 0
  explanation: The layered capsule of a Pacinian corpuscle filters out steady pressure, so it adapts very rapidly and responds best near 250 Hz. Meissner corpuscles also adapt rapidly, but are suited to slower flutter, light moving touch and slip.
- id: tendon-organ-signal
  type: mcq
  difficulty: 1
  section: Tendon organs and joint receptors
  prompt: What does a Golgi tendon organ mainly signal?
  options:
    - Muscle length
    - Speed of stretch
    - Muscle tension
    - Joint pressure
  answerIndex: 2
  explanation: A Golgi tendon organ lies in series with the muscle fibres, so the tension they produce squeezes its nerve endings. Muscle length and speed of stretch are signalled by the spindle, which lies in parallel with the fibres.
- id: gamma-effect
  type: mcq
  difficulty: 2
  section: The muscle spindle
  prompt: What is the direct effect of gamma motor neurone activity?
  options:
    - Extrafusal fibres produce more force
    - Tendon organs become less sensitive
    - The antagonist muscle is inhibited
    - Muscle spindles become more sensitive
  answerIndex: 3
  explanation: Gamma motor neurones make the ends of the intrafusal fibres contract, which stretches their sensory middle and raises the spindle's sensitivity. They add no measurable force themselves, because the extrafusal fibres are supplied by alpha motor neurones.
- id: foam-eyes-closed
  type: mcq
  difficulty: 2
  section: Using and testing proprioception
  prompt: On which input does a person mainly rely when standing on foam with the eyes closed?
  options:
    - Plantar pressure sense
    - Vestibular sense
    - Ankle position sense
    - Peripheral vision
  answerIndex: 1
  explanation: Closing the eyes removes vision and the foam distorts signals from the feet, leaving the vestibular system as the reliable guide. Ankle position sense matters most on a firm floor, but on a yielding surface it no longer reflects body sway accurately.
- id: evoked-twitch
  type: mcq
  difficulty: 3
  section: Tendon organs and joint receptors
  prompt: Only the alpha motor axons to a muscle are stimulated, and it shortens against a load. How do its receptors respond?
  options:
    - Spindles fire more, tendon organs less
    - Spindles and tendon organs both fire more
    - Spindles fire less, tendon organs more
    - Spindles and tendon organs both fire less
  answerIndex: 2
  explanation: Contraction loads the tendon organs, which lie in series, while shortening slackens the spindles, which lie in parallel. Both could fire more in a voluntary contraction, but only because gamma motor neurones then keep the spindles taut.
- id: canals
  type: tf
  difficulty: 1
  section: The vestibular receptors
  prompt: The semicircular canals detect rotation of the head.
  answerIndex: 0
  explanation: Their fluid lags behind when the head turns and bends the cupula. The otolith organs detect tilt and linear acceleration.
- id: joint-replacement
  type: tf
  difficulty: 3
  section: Tendon organs and joint receptors
  prompt: Replacing a joint abolishes the sense of its position.
  answerIndex: 1
  explanation: Muscle spindles and skin provide most position information, and they remain.
- id: field-size
  type: tf
  difficulty: 2
  section: Coding a stimulus
  prompt: Large receptive fields give the finest two-point discrimination.
  answerIndex: 1
  explanation: Fine discrimination needs small, densely packed fields, as on the fingertips.
- id: nociceptor-form
  type: tf
  difficulty: 2
  section: Receptors in the skin
  prompt: Nociceptors are free nerve endings.
  answerIndex: 0
  explanation: They are the bare endings of A-delta and C fibres, with no capsule like that of a Pacinian or Meissner corpuscle.
- id: spindle-afferents
  type: card
  difficulty: 3
  section: The muscle spindle
  prompt: What do group Ia and group II spindle afferents each signal?
  explanation: Ia afferents signal length and the speed of lengthening. Group II afferents mainly signal steady length.
- id: tonic-phasic
  type: card
  difficulty: 1
  section: Coding a stimulus
  prompt: How do slowly and rapidly adapting receptors differ?
  explanation: Slowly adapting receptors fire for as long as a stimulus lasts. Rapidly adapting receptors fire only when it changes.
- id: digit-grip
  type: card
  difficulty: 2
  section: Using and testing proprioception
  prompt: Why is a toe held by its sides when position sense is tested?
  explanation: Pressure on the nail or pulp would reveal the direction of movement through touch.
