- id: cortical-output
  type: mcq
  difficulty: 1
  section: The cortical circuit
  prompt: Which cells provide the only output of the cerebellar cortex?
  options:
    - Granule cells
    - Purkinje cells
    - Pyramidal cells
    - Basket cells
  answerIndex: 1
  explanation: Purkinje cell axons are the only fibres that leave the cerebellar cortex, and they release GABA to inhibit the deep nuclei. Granule cells are far more numerous, but their parallel fibres stay within the cortex and excite the Purkinje cells.
- id: truncal-ataxia
  type: mcq
  difficulty: 2
  section: Three functional divisions
  prompt: A patient cannot sit steadily but has accurate limb movements when lying down. Which structure is most likely damaged?
  options:
    - Vermis of the cerebellum
    - Dentate nucleus
    - Lateral hemisphere
    - Subthalamic nucleus
  answerIndex: 0
  explanation: The midline vermis coordinates the trunk, so its damage disturbs sitting and walking while limb tests on the couch remain normal. A lesion of the lateral hemisphere or its dentate nucleus would make the limbs on that side ataxic.
- id: climbing-source
  type: mcq
  difficulty: 3
  section: The cortical circuit
  prompt: Where do the climbing fibres of the cerebellum arise?
  options:
    - Pontine nuclei
    - Vestibular nuclei
    - Red nucleus
    - Inferior olive
  answerIndex: 3
  explanation: All climbing fibres come from the inferior olive and signal that a movement has had an unexpected result. The pontine nuclei provide a much larger input, relayed from the cerebral cortex, but it arrives as mossy fibres.
- id: not-cerebellar
  type: mcq
  difficulty: 1
  section: Signs of cerebellar disease
  prompt: Which sign would a pure cerebellar lesion fail to explain?
  options:
    - Intention tremor
    - Scanning speech
    - Resting tremor
    - Wide-based gait
  answerIndex: 2
  explanation: The cerebellum corrects movement, so its signs appear in action, and tremor at rest points to the basal ganglia instead. Intention tremor is the cerebellar kind, appearing during a reach and growing as the target nears.
- id: lateral-nucleus
  type: mcq
  difficulty: 2
  section: Three functional divisions
  prompt: Through which deep nucleus does the lateral cerebellar hemisphere send its output?
  options:
    - Fastigial
    - Dentate
    - Globose
    - Emboliform
  answerIndex: 1
  explanation: The dentate is the most lateral deep nucleus and carries the hemisphere's output through the thalamus to the motor cortex. The fastigial nucleus is the most medial, and serves the vermis in controlling the trunk.
- id: side-of-signs
  type: tf
  difficulty: 1
  section: The peduncles
  prompt: A right cerebellar hemisphere lesion causes ataxia of the left limbs.
  answerIndex: 1
  explanation: The pathway crosses twice, so the signs are on the same side as the lesion.
- id: romberg
  type: tf
  difficulty: 2
  section: Cerebellar or sensory ataxia
  prompt: Standing steadily with the eyes open but falling when they close is typical of cerebellar ataxia.
  answerIndex: 1
  explanation: That pattern shows reliance on vision, as in sensory ataxia. Cerebellar unsteadiness is present with the eyes open.
- id: output-peduncle
  type: tf
  difficulty: 2
  section: The peduncles
  prompt: The superior cerebellar peduncle is the main output route of the cerebellum.
  answerIndex: 0
  explanation: It carries fibres from the deep nuclei to the red nucleus and thalamus. The other peduncles mainly carry input.
- id: alcohol-gait
  type: tf
  difficulty: 3
  section: Blood supply and common lesions
  prompt: Alcoholic cerebellar degeneration affects gait more than arm coordination.
  answerIndex: 0
  explanation: The damage is concentrated in the front of the vermis, which serves the trunk and legs.
- id: dysdiadochokinesia
  type: card
  difficulty: 1
  section: Signs of cerebellar disease
  prompt: What is dysdiadochokinesia?
  explanation: Slow, irregular performance of rapidly alternating movements, such as pronation and supination.
- id: flocculonodular-role
  type: card
  difficulty: 2
  section: Three functional divisions
  prompt: What does the flocculonodular lobe control?
  explanation: Balance and eye movements, through its connections with the vestibular nuclei.
- id: cerebellar-arteries
  type: card
  difficulty: 3
  section: Blood supply and common lesions
  prompt: Which arteries supply the cerebellum, and where do they arise?
  explanation: The posterior inferior cerebellar artery from the vertebral artery, and the anterior inferior and superior cerebellar arteries from the basilar artery.
