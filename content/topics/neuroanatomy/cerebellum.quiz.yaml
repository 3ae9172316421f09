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
  explanation: Purkinje cell axons leave the cortex and inhibit the deep cerebellar and vestibular nuclei.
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
  explanation: The vermis coordinates the trunk. The lateral hemispheres and dentate nuclei serve the limbs.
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
  explanation: All climbing fibres come from the inferior olive. The pontine and vestibular nuclei send mossy fibres.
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
  explanation: Tremor at rest suggests basal ganglia disease. Cerebellar tremor appears during movement and grows near the target.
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
  explanation: The dentate is the most lateral nucleus and projects through the thalamus to the motor cortex.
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
