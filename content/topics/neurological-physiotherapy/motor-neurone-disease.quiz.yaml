- id: spared-function
  type: mcq
  difficulty: 1
  section: Recognising the pattern
  prompt: Which function is usually preserved in amyotrophic lateral sclerosis?
  options: [Skin sensation, Cough strength, Hand dexterity, Clarity of speech]
  answerIndex: 0
  explanation: The disease attacks motor neurones and spares sensory pathways, so marked sensory loss should prompt a search for another diagnosis. Cough strength is not preserved, because it depends on bulbar and respiratory muscles that progressively weaken.
- id: morning-headache
  type: mcq
  difficulty: 2
  section: Breathing
  prompt: A person with motor neurone disease reports morning headaches, sleepiness and dislike of lying flat. What is most likely?
  options: [Neck extensor muscle fatigue, Postural hypotension, Nocturnal hypoventilation, Frontotemporal dementia]
  answerIndex: 2
  explanation: A weak diaphragm causes orthopnoea and carbon dioxide retention during sleep, giving morning headache and sleepiness, so ventilation assessment is needed. Neck extensor fatigue can cause aching, but builds through the day and is eased by lying down.
- id: cough-threshold
  type: mcq
  difficulty: 2
  section: Supporting the cough
  prompt: Below which peak cough flow is cough augmentation usually introduced in an adult with neuromuscular disease?
  options: [600 L/min, 270 L/min, 450 L/min, 520 L/min]
  answerIndex: 1
  explanation: Below 270 L/min there is so little reserve that a chest infection can make the cough ineffective, so assistance is taught. A flow of 450 L/min needs no help, as it exceeds the healthy adult minimum of about 360 L/min.
- id: upper-neurone-form
  type: mcq
  difficulty: 3
  section: Forms and prognosis
  prompt: Which form of motor neurone disease affects only upper motor neurones?
  options: [Progressive muscular atrophy, Amyotrophic lateral sclerosis, Progressive bulbar palsy, Primary lateral sclerosis]
  answerIndex: 3
  explanation: Primary lateral sclerosis affects only upper motor neurones, causing slowly progressive spasticity without significant denervation. The similarly named amyotrophic lateral sclerosis involves lower motor neurones as well, and so adds wasting and fasciculation.
- id: weak-dorsiflexor-plan
  type: mcq
  difficulty: 3
  section: Exercise and its limits
  prompt: A person with motor neurone disease trips because of grade 2 dorsiflexors. What is the best intervention?
  options: [Heavy eccentric ankle training, Daily band exercise to exhaustion, Fitting a light ankle-foot orthosis, Walking with ankle weights]
  answerIndex: 2
  explanation: A light orthosis lifts the foot in swing, preventing trips and saving energy. Band exercise to exhaustion would risk overwork, because a muscle below grade 3 has few motor units left and already works near its maximum.
- id: brisk-wasted-limb
  type: tf
  difficulty: 1
  section: Recognising the pattern
  prompt: Brisk reflexes in a wasted, fasciculating limb are characteristic of amyotrophic lateral sclerosis.
  answerIndex: 0
  explanation: The combination shows that upper and lower motor neurones serving the same region are affected.
- id: oxygen-alone
  type: tf
  difficulty: 2
  section: Breathing
  prompt: Oxygen alone is the treatment of choice for night-time desaturation in motor neurone disease.
  answerIndex: 1
  explanation: The cause is underventilation, which needs ventilatory support. Oxygen alone can worsen hypercapnia.
- id: cognitive-change
  type: tf
  difficulty: 2
  section: Recognising the pattern
  prompt: Motor neurone disease can affect behaviour and executive function.
  answerIndex: 0
  explanation: Up to half of patients show some change, and a minority develop frontotemporal dementia.
- id: bulbar-prognosis
  type: tf
  difficulty: 1
  section: Forms and prognosis
  prompt: Bulbar onset of motor neurone disease carries a better prognosis than limb onset.
  answerIndex: 1
  explanation: Early swallowing and airway problems lead to aspiration, weight loss and shorter survival.
- id: usual-cause-of-death
  type: card
  difficulty: 1
  section: Breathing
  prompt: What is the usual cause of death in motor neurone disease?
  explanation: Respiratory failure from respiratory muscle weakness, often precipitated by a chest infection.
- id: overwork-signs
  type: card
  difficulty: 2
  section: Exercise and its limits
  prompt: What suggests that exercise is too hard for a person with motor neurone disease?
  explanation: Weakness, soreness or extra cramp lasting into the next day, or too little energy left for daily activities.
- id: cough-aids
  type: card
  difficulty: 3
  section: Supporting the cough
  prompt: Name three ways to augment a weak cough in motor neurone disease.
  explanation: Breath stacking, a manually assisted cough and mechanical insufflation-exsufflation.
