- id: motor-gyrus
  type: mcq
  difficulty: 1
  section: Lobes and landmarks
  prompt: Where is the primary motor cortex?
  options:
    - Precentral gyrus
    - Postcentral gyrus
    - Cingulate gyrus
    - Superior temporal gyrus
  answerIndex: 0
  explanation: The primary motor cortex, Brodmann area 4, occupies the precentral gyrus of the frontal lobe, just in front of the central sulcus. The postcentral gyrus behind that sulcus holds a similar body map, but is the primary somatosensory cortex.
- id: fluent-aphasia
  type: mcq
  difficulty: 2
  section: Language
  prompt: After a stroke, a patient speaks fluently but meaninglessly and cannot follow spoken commands. What is this called?
  options:
    - Broca's aphasia
    - Conduction aphasia
    - Wernicke's aphasia
    - Spastic dysarthria
  answerIndex: 2
  explanation: Fluent but empty speech with poor comprehension is Wernicke's aphasia, from damage to the back of the dominant superior temporal gyrus. Conduction aphasia is also fluent, but the patient understands commands and struggles mainly with repetition.
- id: neglect-site
  type: mcq
  difficulty: 2
  section: The parietal lobe
  prompt: A patient ignores food on the left of the plate and dresses only the right side. Which lobe is most likely damaged?
  options:
    - Left parietal
    - Right parietal
    - Left temporal
    - Right occipital
  answerIndex: 1
  explanation: Ignoring the left side of both space and the body is neglect, which usually follows damage to the right parietal cortex. A right occipital lesion removes the left visual field, but the patient still attends to the left side when dressing.
- id: pure-motor
  type: mcq
  difficulty: 3
  section: The white matter beneath
  prompt: A small infarct causes equal weakness of the face, arm and leg with no other signs. Where is it most likely to be?
  options:
    - Upper part of the precentral gyrus
    - Corpus callosum
    - Supplementary motor area
    - Posterior limb of the internal capsule
  answerIndex: 3
  explanation: Motor fibres for the whole opposite side are packed together there. In the cortex they are spread too widely for a small lesion to catch them all.
- id: medial-surface
  type: mcq
  difficulty: 1
  section: The frontal lobe
  prompt: Which body part is represented on the medial surface of the motor cortex?
  options:
    - Hand
    - Tongue
    - Foot
    - Face
  answerIndex: 2
  explanation: The motor map puts the leg and foot on the medial surface, then runs over the top of the hemisphere and down its outer side. The hand has a much larger area, but it lies on the lateral surface above the face.
- id: left-handers
  type: tf
  difficulty: 2
  section: Language
  prompt: In most left-handed people the right hemisphere is dominant for language.
  answerIndex: 1
  explanation: The left hemisphere is still dominant in about 70% of left-handed people.
- id: occipital-field
  type: tf
  difficulty: 2
  section: Vision, memory and emotion
  prompt: A left occipital lesion causes loss of the right half of the visual field in both eyes.
  answerIndex: 0
  explanation: Behind the chiasm, each side of the pathway carries the opposite half-field from both eyes.
- id: skill-learning
  type: tf
  difficulty: 3
  section: Vision, memory and emotion
  prompt: A person with severe hippocampal damage can still learn a motor skill.
  answerIndex: 0
  explanation: The hippocampus stores facts and events, whereas skills depend on other circuits.
- id: callosum-type
  type: tf
  difficulty: 1
  section: The white matter beneath
  prompt: The corpus callosum is made of projection fibres.
  answerIndex: 1
  explanation: It is made of commissural fibres, which link the two hemispheres. Projection fibres link the cortex to lower centres.
- id: apraxia
  type: card
  difficulty: 2
  section: The parietal lobe
  prompt: What is apraxia?
  explanation: Inability to carry out a learned action despite adequate power, sensation and understanding, usually after a left hemisphere lesion.
- id: aphasia-dysarthria
  type: card
  difficulty: 1
  section: Language
  prompt: How does aphasia differ from dysarthria?
  explanation: Aphasia is a disorder of language and also affects writing. Dysarthria affects only the articulation of speech.
- id: brodmann-numbers
  type: card
  difficulty: 3
  section: Lobes and landmarks
  prompt: Which Brodmann areas are the primary motor, somatosensory and visual cortex?
  explanation: Motor is area 4, somatosensory is areas 3, 1 and 2, and visual is area 17.
