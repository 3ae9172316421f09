- id: cord-end
  type: mcq
  difficulty: 1
  section: Extent and segments
  prompt: At which vertebral level does the adult spinal cord usually end?
  options:
    - T9–T10
    - L1–L2
    - L4–L5
    - S2–S3
  answerIndex: 1
  explanation: The vertebral column outgrows the cord, leaving the conus medullaris at about L1–L2 in an adult. At L4–L5 the canal holds only the roots of the cauda equina, which is why lumbar puncture can be performed there.
- id: vibration-tract
  type: mcq
  difficulty: 2
  section: The dorsal columns
  prompt: Which tract carries vibration sense from the foot?
  options:
    - Cuneate fasciculus
    - Spinothalamic tract
    - Gracile fasciculus
    - Vestibulospinal tract
  answerIndex: 2
  explanation: Vibration sense ascends in the dorsal columns, and fibres from below about T6 form their medial part, the gracile fasciculus. The cuneate fasciculus carries the same kinds of sensation, but only from the upper trunk and arm.
- id: left-hemisection
  type: mcq
  difficulty: 3
  section: Working through a hemisection
  prompt: Which finding is expected after hemisection of the left side of the thoracic cord?
  options:
    - Loss of vibration sense in the right leg
    - Loss of temperature sense in the left leg
    - Spastic weakness of the right leg
    - Loss of pain sense in the right leg
  answerIndex: 3
  explanation: Spinothalamic fibres cross soon after entering the cord, so the left tract carries pain and temperature from the right leg. Vibration sense in the right leg is spared, because the dorsal columns do not cross until the medulla.
- id: anterior-artery
  type: mcq
  difficulty: 2
  section: Blood supply
  prompt: Which function is preserved below an anterior spinal artery occlusion?
  options:
    - Joint position sense
    - Voluntary movement
    - Temperature sense
    - Pinprick sensation
  answerIndex: 0
  explanation: Joint position sense travels in the dorsal columns, which are fed by the posterior spinal arteries and escape. Pinprick and temperature sense are lost along with power, because the spinothalamic and corticospinal tracts lie in the anterior two-thirds of the cord.
- id: central-cord
  type: mcq
  difficulty: 2
  section: Patterns of damage
  prompt: After a fall that hyperextends the neck, a 78-year-old has very weak hands but can still walk. Which syndrome is most likely?
  options:
    - Anterior cord syndrome
    - Posterior cord syndrome
    - Central cord syndrome
    - Brown-Séquard syndrome
  answerIndex: 2
  explanation: Weakness that is worse in the hands than the legs, after hyperextension of a stiff, narrow cervical spine, is typical of central cord syndrome. Anterior cord syndrome follows infarction or a flexion injury and would paralyse the legs as well.
- id: pyramidal-crossing
  type: tf
  difficulty: 1
  section: Descending tracts
  prompt: Most corticospinal fibres cross the midline in the lower medulla.
  answerIndex: 0
  explanation: About 85% to 90% cross in the pyramidal decussation and form the lateral corticospinal tract.
- id: cauda-spasticity
  type: tf
  difficulty: 2
  section: Conus or cauda equina
  prompt: A cauda equina lesion causes spasticity in the legs.
  answerIndex: 1
  explanation: The cauda equina consists of nerve roots, so weakness is flaccid and reflexes are reduced.
- id: lateral-horn
  type: tf
  difficulty: 2
  section: The cord in cross-section
  prompt: The sympathetic lateral horn is present at every level of the spinal cord.
  answerIndex: 1
  explanation: The lateral horn, which holds the preganglionic sympathetic neurones, is found only from T1 to about L2.
- id: syrinx
  type: tf
  difficulty: 3
  section: Working through a hemisection
  prompt: A small cavity in the centre of the cervical cord can abolish pain sense in both arms while sparing touch.
  answerIndex: 0
  explanation: It interrupts spinothalamic fibres as they cross near the central canal and leaves the dorsal columns intact.
- id: spinothalamic-modalities
  type: card
  difficulty: 1
  section: The spinothalamic tract
  prompt: What does the spinothalamic tract carry, and where does it cross?
  explanation: Pain, temperature and crude touch. It crosses in the cord within one or two segments of entry.
- id: vestibulospinal-role
  type: card
  difficulty: 3
  section: Descending tracts
  prompt: What does the lateral vestibulospinal tract do?
  explanation: It excites the antigravity extensor muscles on the same side, helping to keep the body upright.
- id: signs-by-level
  type: card
  difficulty: 2
  section: Patterns of damage
  prompt: Which motor signs appear at, and below, the level of an established cord lesion?
  explanation: Lower motor neurone signs at the level, and upper motor neurone signs below it.
