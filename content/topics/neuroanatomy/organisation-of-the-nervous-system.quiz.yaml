- id: sensory-cell-bodies
  type: mcq
  difficulty: 1
  section: The spinal nerve
  prompt: Where are the cell bodies of the sensory neurones that supply the skin of a limb?
  options:
    - Dorsal horn
    - Dorsal root ganglion
    - Sympathetic chain
    - Ventral horn
  answerIndex: 1
  explanation: First-order sensory neurones have their cell bodies outside the cord, in the ganglion on each dorsal root. The dorsal horn is where many of their fibres end, and the cell bodies there belong to the next neurones in the pathway.
- id: thalamic-exception
  type: mcq
  difficulty: 1
  section: Diencephalon
  prompt: Which sense reaches its primary cortex without first relaying in the thalamus?
  options:
    - Taste
    - Hearing
    - Vision
    - Smell
  answerIndex: 3
  explanation: Fibres from the olfactory bulb pass directly to the olfactory cortex, which makes smell the one exception. Taste is also a chemical sense, but like hearing and vision it relays in the thalamus before reaching its primary cortex.
- id: motor-only
  type: mcq
  difficulty: 2
  section: The spinal nerve
  prompt: Cutting which structure would cause weakness without loss of skin sensation?
  options:
    - Ventral root
    - Ventral ramus
    - Dorsal root
    - Dorsal ramus
  answerIndex: 0
  explanation: The ventral root carries motor fibres out of the cord before they join the sensory fibres of the dorsal root. The ventral ramus lies beyond that union and is mixed, so cutting it would affect sensation as well as power.
- id: sensory-level
  type: mcq
  difficulty: 2
  section: Locating a lesion
  prompt: A patient has spastic legs, numbness below the umbilicus and normal arms. Where is the lesion most likely to be?
  options:
    - Cauda equina
    - Internal capsule
    - Thoracic spinal cord
    - Lumbosacral plexus
  answerIndex: 2
  explanation: Upper motor neurone signs in both legs with a sensory level indicate the cord, and the umbilicus corresponds to T10. A cauda equina lesion can also affect both legs, but it damages nerve roots, so the weakness would be flaccid.
- id: central-myelin
  type: mcq
  difficulty: 3
  section: Grey matter and white matter
  prompt: Which nerve is myelinated along its length by oligodendrocytes?
  options:
    - Facial
    - Optic
    - Vagus
    - Sciatic
  answerIndex: 1
  explanation: The optic nerve is really a tract of the brain, so oligodendrocytes make its myelin and multiple sclerosis can attack it. The facial nerve, although also a cranial nerve, is a true peripheral nerve myelinated by Schwann cells.
- id: cervical-count
  type: tf
  difficulty: 1
  section: The spinal nerve
  prompt: There are eight pairs of cervical spinal nerves.
  answerIndex: 0
  explanation: The count is 8 cervical, 12 thoracic, 5 lumbar, 5 sacral and 1 coccygeal.
- id: anterior-horn
  type: tf
  difficulty: 2
  section: The plan of motor and sensory pathways
  prompt: Loss of anterior horn cells causes upper motor neurone signs.
  answerIndex: 1
  explanation: Anterior horn cells are lower motor neurones, so their loss causes flaccid weakness, wasting and reduced reflexes.
- id: plexus-rami
  type: tf
  difficulty: 2
  section: The spinal nerve
  prompt: The limb plexuses are formed by dorsal rami.
  answerIndex: 1
  explanation: They are formed by ventral rami. Dorsal rami supply only the back.
- id: second-order-crossing
  type: tf
  difficulty: 3
  section: The plan of motor and sensory pathways
  prompt: In the pathways for conscious sensation from the body, it is the second neurone that crosses the midline.
  answerIndex: 0
  explanation: The first neurone stays on its own side, the second crosses and reaches the thalamus, and the third goes to the cortex.
- id: nucleus-ganglion
  type: card
  difficulty: 1
  section: Grey matter and white matter
  prompt: How does a nucleus differ from a ganglion in the nervous system?
  explanation: Both are clusters of cell bodies. A nucleus lies inside the central nervous system and a ganglion lies outside it.
- id: dermatome-myotome
  type: card
  difficulty: 2
  section: The spinal nerve
  prompt: What are a dermatome and a myotome?
  explanation: The area of skin and the mass of muscle supplied by a single spinal nerve.
- id: root-versus-nerve
  type: card
  difficulty: 3
  section: The spinal nerve
  prompt: Why does losing one nerve root cause less complete weakness than cutting a peripheral nerve?
  explanation: Most muscles receive fibres from two or more roots, but those fibres usually all arrive through one peripheral nerve.
