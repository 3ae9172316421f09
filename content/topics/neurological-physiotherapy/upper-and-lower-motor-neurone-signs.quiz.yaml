- id: lower-neurone-sign
  type: mcq
  difficulty: 1
  section: The two patterns compared
  prompt: Which finding in a weak limb points to a lower motor neurone lesion?
  options: [Sustained clonus, A spastic catch, Fasciculation, Spreading reflexes]
  answerIndex: 2
  explanation: Fasciculation is the visible twitch of a motor unit whose diseased lower motor neurone fires spontaneously. Sustained clonus is also involuntary, but needs an intact reflex arc released from descending control, so it is an upper motor neurone sign.
- id: cervical-cord-pattern
  type: mcq
  difficulty: 3
  section: Mixed signs
  prompt: A patient has reduced biceps jerks, brisk triceps and knee jerks, and extensor plantar responses. Where is the lesion?
  options: [Cord at C5–C6, Cord at T5–T6, Internal capsule, Brachial plexus]
  answerIndex: 0
  explanation: A cord lesion reduces reflexes at its own level and exaggerates those below, and the biceps jerk uses C5 and C6. A brachial plexus lesion could reduce that reflex, but cannot cause brisk knee jerks or extensor plantar responses.
- id: forehead-sparing
  type: mcq
  difficulty: 2
  section: The face, tongue and throat
  prompt: The right corner of a patient's mouth droops, but both eyebrows rise normally. Which site is most likely damaged?
  options: [Right facial nerve, Right motor cortex, Left facial nucleus, Left motor cortex]
  answerIndex: 3
  explanation: The lower face depends on the opposite motor cortex, whereas the forehead is supplied by both hemispheres and is spared. A lesion of the right facial nerve would paralyse that whole side, including the eyebrow.
- id: anterior-horn-condition
  type: mcq
  difficulty: 1
  section: Two neurones in series
  prompt: Which condition causes purely lower motor neurone weakness?
  options: [Multiple sclerosis, Poliomyelitis, Cervical myelopathy, Lacunar stroke]
  answerIndex: 1
  explanation: Poliovirus destroys anterior horn cells, which are lower motor neurones even though they lie inside the cord. Cervical myelopathy can damage these cells at its own level, but also interrupts descending tracts and gives upper motor neurone signs below.
- id: stimulator-suitability
  type: mcq
  difficulty: 3
  section: What the distinction means for treatment
  prompt: In which cause of foot drop will a standard functional electrical stimulator fail to lift the foot?
  options:
    - An infarct in the internal capsule
    - A plaque in the cervical spinal cord
    - A completely severed common fibular nerve
    - A contusion of the motor cortex
  answerIndex: 2
  explanation: Standard stimulators act through the peripheral nerve, so once severed axons have degenerated, short pulses cannot contract the muscle. A plaque in the cervical cord interrupts the command from above, but leaves the nerve to the dorsiflexors excitable.
- id: acute-cord-flaccidity
  type: tf
  difficulty: 2
  section: The acute lesion
  prompt: An acute upper motor neurone lesion can cause flaccid limbs with absent reflexes.
  answerIndex: 0
  explanation: In spinal shock the motor neurones suddenly lose descending excitation. Hyperreflexia develops later.
- id: lumbar-disc-babinski
  type: tf
  difficulty: 2
  section: The end of the cord
  prompt: An L4–L5 disc prolapse can explain an extensor plantar response.
  answerIndex: 1
  explanation: The cord ends at about L1–L2, so a disc at L4–L5 can compress only roots.
- id: early-wasting
  type: tf
  difficulty: 1
  section: The two patterns compared
  prompt: Rapid, marked muscle wasting is typical of an upper motor neurone lesion.
  answerIndex: 1
  explanation: Rapid wasting follows denervation. Upper motor neurone lesions cause milder, slower wasting through disuse.
- id: negative-features-disability
  type: tf
  difficulty: 2
  section: Positive and negative features
  prompt: After an upper motor neurone lesion, weakness and lost dexterity usually limit function more than spasticity does.
  answerIndex: 0
  explanation: Negative features account for most disability, which is why reducing tone alone seldom restores function.
- id: babinski-description
  type: card
  difficulty: 1
  section: Pathological reflexes
  prompt: What is the Babinski sign, and what does it mean in an adult?
  explanation: Extension of the great toe when the lateral sole is stroked. It indicates a corticospinal tract lesion.
- id: bulbar-pseudobulbar
  type: card
  difficulty: 3
  section: The face, tongue and throat
  prompt: How do the tongue and jaw jerk differ between bulbar and pseudobulbar palsy?
  explanation: Bulbar palsy gives a wasted, fasciculating tongue and a normal or absent jaw jerk. Pseudobulbar palsy gives a stiff, slow tongue and a brisk jaw jerk.
- id: fasciculation-fibrillation
  type: card
  difficulty: 2
  section: What denervation does to muscle
  prompt: How does fasciculation differ from fibrillation in skeletal muscle?
  explanation: Fasciculation is a visible twitch of a whole motor unit. Fibrillation involves a single denervated fibre and needs electromyography to detect.
