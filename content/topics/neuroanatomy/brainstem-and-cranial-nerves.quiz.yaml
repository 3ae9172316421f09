- id: lateral-rectus
  type: mcq
  difficulty: 1
  section: Moving the eyes
  prompt: Which cranial nerve supplies the lateral rectus muscle?
  options:
    - Oculomotor
    - Trochlear
    - Abducens
    - Trigeminal
  answerIndex: 2
  explanation: The abducens nerve supplies only lateral rectus, so its palsy leaves the eye unable to turn outwards. The oculomotor nerve supplies four of the six muscles that move the eyeball, but neither lateral rectus nor superior oblique.
- id: corneal-reflex
  type: mcq
  difficulty: 2
  section: Brainstem reflexes
  prompt: Which nerves form the afferent and efferent limbs of the corneal reflex, in that order?
  options:
    - Trigeminal and facial
    - Optic and oculomotor
    - Facial and trigeminal
    - Trigeminal and oculomotor
  answerIndex: 0
  explanation: The ophthalmic division of the trigeminal nerve senses the touch, and the facial nerve closes the eye through orbicularis oculi. The oculomotor nerve opens the lid instead, and pairs with the optic nerve in the pupillary light reflex.
- id: crossed-signs
  type: mcq
  difficulty: 3
  section: Brainstem syndromes
  prompt: A patient has a left oculomotor palsy and a right hemiplegia. Where is the lesion?
  options:
    - Right midbrain
    - Left medulla
    - Right pons
    - Left midbrain
  answerIndex: 3
  explanation: The oculomotor nerve serves its own side and leaves the midbrain beside corticospinal fibres that have yet to cross, so the lesion is on the left. A right midbrain lesion would give a right oculomotor palsy with a left hemiplegia.
- id: parasympathetic-nerve
  type: mcq
  difficulty: 2
  section: The twelve nerves
  prompt: Which cranial nerve carries parasympathetic fibres out of the brainstem?
  options:
    - Trochlear
    - Facial
    - Hypoglossal
    - Abducens
  answerIndex: 1
  explanation: The facial nerve takes parasympathetic fibres to the lacrimal, submandibular and sublingual glands; the oculomotor, glossopharyngeal and vagus nerves carry the rest of the cranial outflow. The trochlear nerve only moves the eye, and pupil constriction belongs to the oculomotor nerve.
- id: locked-in-site
  type: mcq
  difficulty: 2
  section: Brainstem syndromes
  prompt: Infarction of which region causes locked-in syndrome?
  options:
    - Dorsal midbrain
    - Lateral medulla
    - Ventral pons
    - Medial thalamus
  answerIndex: 2
  explanation: An infarct of the ventral pons interrupts the motor tracts on both sides while sparing the pathways for consciousness and vertical gaze. A lateral medullary infarct causes vertigo, dysphagia and crossed sensory loss, but leaves limb power intact.
- id: forehead-sparing
  type: tf
  difficulty: 1
  section: The face
  prompt: Facial weakness from a hemisphere stroke usually spares the forehead.
  answerIndex: 0
  explanation: The motor neurones for the upper face receive input from both hemispheres.
- id: tongue-deviation
  type: tf
  difficulty: 2
  section: Swallowing and speech
  prompt: After a right hypoglossal nerve lesion, the protruded tongue deviates to the left.
  answerIndex: 1
  explanation: The healthy left side pushes the tongue over towards the weak right side.
- id: wallenberg-power
  type: tf
  difficulty: 3
  section: Brainstem syndromes
  prompt: Limb power is usually preserved in lateral medullary syndrome.
  answerIndex: 0
  explanation: The corticospinal fibres run in the pyramids, at the front of the medulla and outside the damaged area.
- id: pseudobulbar-tongue
  type: tf
  difficulty: 3
  section: Swallowing and speech
  prompt: A wasted, fasciculating tongue is typical of pseudobulbar palsy.
  answerIndex: 1
  explanation: Those are lower motor neurone signs, seen in bulbar palsy. In pseudobulbar palsy the tongue is stiff and slow.
- id: sensory-nerves
  type: card
  difficulty: 1
  section: The twelve nerves
  prompt: Which three cranial nerves are classed as purely sensory?
  explanation: The olfactory (I), optic (II) and vestibulocochlear (VIII) nerves.
- id: trigeminal-divisions
  type: card
  difficulty: 1
  section: The face
  prompt: What are the divisions of the trigeminal nerve, and which is also motor?
  explanation: Ophthalmic, maxillary and mandibular. Only the mandibular division carries motor fibres.
- id: nerve-levels
  type: card
  difficulty: 2
  section: Three levels
  prompt: Which cranial nerves are grouped with the midbrain, pons and medulla?
  explanation: III and IV with the midbrain, V to VIII with the pons, and IX to XII with the medulla.
