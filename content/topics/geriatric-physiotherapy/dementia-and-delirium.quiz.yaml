- id: delirium-feature
  type: mcq
  difficulty: 1
  section: Telling them apart
  prompt: Which feature most strongly suggests delirium instead of dementia?
  options:
  - Poor memory for recent events
  - Difficulty in finding words
  - Sudden, fluctuating inattention
  - Gradual loss of household skills
  answerIndex: 2
  explanation: Delirium develops over hours or days, varies through the day and chiefly impairs attention, which is preserved in early dementia. Poor memory for recent events occurs in both conditions, so it cannot tell them apart.
- id: lewy-features
  type: mcq
  difficulty: 2
  section: The main dementias
  prompt: A 76-year-old has variable alertness, sees children who are not there and walks with a shuffle. Which dementia is most likely?
  options:
  - Lewy body dementia
  - Alzheimer's disease
  - Frontotemporal dementia
  - Vascular dementia
  answerIndex: 0
  explanation: Fluctuating alertness, formed visual hallucinations and parkinsonism are the core features of dementia with Lewy bodies. Vascular dementia can also cause a short-stepped gait, but typically brings slow thinking and focal signs instead of early hallucinations.
- id: preserved-memory
  type: mcq
  difficulty: 2
  section: Rehabilitation with dementia
  prompt: Which kind of memory is preserved longest in Alzheimer's disease?
  options:
  - Episodic
  - Working
  - Prospective
  - Procedural
  answerIndex: 3
  explanation: Procedural memory relies on the basal ganglia and cerebellum, which are affected late, so skills can still be learned by repetition. Episodic memory, for events, depends on the medial temporal lobe and is among the first losses.
- id: drowsy-patient
  type: mcq
  difficulty: 3
  section: Recognising delirium
  prompt: Two days after hip surgery, a previously alert woman is sleepy and cannot follow a conversation. What should you do?
  options:
  - Record that she declined treatment
  - Screen for delirium and report it at once
  - Refer her to a memory clinic
  - Let her rest until next week
  answerIndex: 1
  explanation: New drowsiness and inattention after surgery suggest hypoactive delirium, whose cause, such as infection or hypoxia, must be found promptly. A memory clinic investigates decline over months or years, and referral there would miss an acute illness.
- id: best-instruction
  type: mcq
  difficulty: 1
  section: Communication, distress and pain
  prompt: Which approach best helps a person with moderate dementia to stand up?
  options:
  - Explaining all of the steps first
  - Giving a written sheet
  - One short cue with a gesture
  - Prompting from behind the chair
  answerIndex: 2
  explanation: One short cue with a gesture makes the least demand on memory and language, and lets a familiar movement happen. Explaining all the steps first seems thorough, but gives more information than the person can hold.
- id: mobilise-prevents
  type: tf
  difficulty: 1
  section: Treating and preventing delirium
  prompt: Early mobilisation is part of the prevention of delirium in hospital.
  answerIndex: 0
  explanation: Together with hydration, sleep, sensory aids and reorientation, it prevents about a third of cases.
- id: always-agitated
  type: tf
  difficulty: 1
  section: Recognising delirium
  prompt: A patient must be agitated for delirium to be diagnosed.
  answerIndex: 1
  explanation: Many patients are quiet and drowsy, which is why hypoactive delirium is missed.
- id: random-practice
  type: tf
  difficulty: 3
  section: Rehabilitation with dementia
  prompt: People with Alzheimer's disease learn transfers best through varied, trial-and-error practice.
  answerIndex: 1
  explanation: They have difficulty learning from mistakes, so constant and errorless practice works better.
- id: resistance-pain
  type: tf
  difficulty: 2
  section: Communication, distress and pain
  prompt: Resisting movement can be a sign of pain in advanced dementia.
  answerIndex: 0
  explanation: When speech is lost, pain shows in behaviour, facial expression and vocal sounds.
- id: pinch-me
  type: card
  difficulty: 2
  section: Treating and preventing delirium
  prompt: Which causes of delirium does PINCH ME list?
  explanation: Pain, infection, nutrition, constipation, hydration, medication and environment.
- id: hydrocephalus
  type: card
  difficulty: 2
  section: The main dementias
  prompt: What is the triad of normal pressure hydrocephalus?
  explanation: Gait disturbance, urinary incontinence and cognitive decline.
- id: confusion-method
  type: card
  difficulty: 3
  section: Recognising delirium
  prompt: What does the Confusion Assessment Method require for delirium?
  explanation: Acute onset or fluctuation, and inattention, plus either disorganised thinking or an altered level of consciousness.
