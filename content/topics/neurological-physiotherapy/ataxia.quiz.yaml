- id: romberg-localisation
  type: mcq
  difficulty: 2
  section: Three kinds of ataxia
  prompt: A patient stands steadily with the feet together but topples on closing the eyes. Which structure is most likely affected?
  options: [Cerebellar vermis, Substantia nigra, Primary motor cortex, Dorsal columns]
  answerIndex: 3
  explanation: 'This is a positive Romberg test: vision was compensating for lost proprioception, which travels in the dorsal columns. A lesion of the cerebellar vermis also disturbs stance, but the patient is already unsteady with the eyes open.'
- id: alternating-movements
  type: mcq
  difficulty: 1
  section: Cerebellar signs
  prompt: Which task tests for dysdiadochokinesia?
  options:
    - Standing still with both eyes closed
    - Turning the palm up and down as fast as possible
    - Naming an object placed in the hand
    - Holding both arms out horizontally
  answerIndex: 1
  explanation: Dysdiadochokinesia is irregularity of rapid alternating movements, so fast pronation and supination expose it. Standing still with the eyes closed is the Romberg test, which looks for sensory ataxia and involves no alternating movement.
- id: truncal-ataxia-site
  type: mcq
  difficulty: 2
  section: Cerebellar signs
  prompt: A patient sways in sitting and staggers when walking, but finger-to-nose testing is normal. Where is the likely lesion?
  options: [Cerebellar hemisphere, Internal capsule, Cerebellar vermis, Subthalamic nucleus]
  answerIndex: 2
  explanation: The midline vermis controls the trunk and gait, so its lesions can leave limb tests normal. Damage to a cerebellar hemisphere would cause dysmetria and intention tremor on finger-to-nose testing, on the same side as the lesion.
- id: friedreich-screening
  type: mcq
  difficulty: 3
  section: Causes and time course
  prompt: Which associated condition matters most before prescribing aerobic exercise in Friedreich's ataxia?
  options: [Cardiomyopathy, Pulmonary fibrosis, Aortic aneurysm, Renal failure]
  answerIndex: 0
  explanation: Cardiomyopathy, with arrhythmia and heart failure, is the main cause of death in Friedreich's ataxia, so cardiac review precedes training. Aortic aneurysm is the concern in Marfan syndrome, another inherited condition that causes scoliosis.
- id: frenkel-progression
  type: mcq
  difficulty: 2
  section: Retraining coordination and balance
  prompt: How are Frenkel's exercises progressed?
  options: [By adding heavier ankle weights, By making the movements more complex, By working to exhaustion, By holding longer stretches]
  answerIndex: 1
  explanation: Frenkel's exercises train precision under visual control, so the movements become more intricate and the positions less supported. Heavier ankle weights would train strength, whereas the problem in sensory ataxia is lost position sense.
- id: cerebellar-side
  type: tf
  difficulty: 1
  section: Cerebellar signs
  prompt: A left cerebellar hemisphere stroke causes ataxia of the left arm and leg.
  answerIndex: 0
  explanation: Cerebellar output crosses to the opposite cortex, whose motor pathway crosses back, so signs are on the side of the lesion.
- id: degenerative-training
  type: tf
  difficulty: 2
  section: Retraining coordination and balance
  prompt: People with degenerative cerebellar disease cannot improve with balance training.
  answerIndex: 1
  explanation: Intensive training can reduce ataxia, although learning is slower and continued practice is needed.
- id: limb-weights
  type: tf
  difficulty: 3
  section: Compensating safely
  prompt: Wrist weights produce a lasting correction of cerebellar dysmetria.
  answerIndex: 1
  explanation: Any benefit is limited to the time they are worn, and overshoot may increase.
- id: sensory-ataxia-darkness
  type: tf
  difficulty: 1
  section: Three kinds of ataxia
  prompt: Sensory ataxia is typically worse in the dark.
  answerIndex: 0
  explanation: The patient relies on vision to replace missing joint position sense.
- id: dysmetria-definition
  type: card
  difficulty: 1
  section: Cerebellar signs
  prompt: What is dysmetria, and how is it tested?
  explanation: Overshooting or undershooting a target, shown by finger-to-nose and heel-to-shin testing.
- id: friedreich-reflexes
  type: card
  difficulty: 3
  section: Causes and time course
  prompt: Why does Friedreich's ataxia give absent ankle jerks with extensor plantar responses?
  explanation: Sensory neurone loss breaks the stretch reflex arc, while corticospinal tract damage releases the extensor plantar response.
- id: tremor-compensation
  type: card
  difficulty: 2
  section: Compensating safely
  prompt: Why does resting the elbows on a table help a person with cerebellar ataxia to eat?
  explanation: It reduces the number of moving joints, and cerebellar errors grow with the number of joints that must be coordinated.
