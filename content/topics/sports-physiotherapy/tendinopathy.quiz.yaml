- id: patellar-site
  type: mcq
  difficulty: 1
  section: Recognising it at each site
  prompt: Where is the pain of patellar tendinopathy usually felt?
  options:
  - Along the medial joint line
  - At the inferior pole of the patella
  - Over the lateral femoral condyle
  - Deep in the popliteal fossa
  answerIndex: 1
  explanation: The lesion usually lies in the deep proximal tendon, so the athlete points with one finger to the inferior pole of the patella. Pain over the lateral femoral condyle in a runner suggests iliotibial band syndrome instead.
- id: histology
  type: mcq
  difficulty: 2
  section: What changes in the tendon
  prompt: Which change is typical of a tendinopathic tendon?
  options:
  - Dense neutrophil infiltration
  - Loss of ground substance
  - Fewer small blood vessels
  - More type III collagen
  answerIndex: 3
  explanation: The matrix becomes disorganised, with more type III collagen, more ground substance and new vessels. Dense neutrophil infiltration would indicate acute inflammation, and its absence is the reason that the name tendinitis was dropped.
- id: insertional-exercise
  type: mcq
  difficulty: 3
  section: Loading programmes
  prompt: Which exercise best suits early insertional Achilles tendinopathy?
  options:
  - Heel raises on a level floor
  - Heel drops below a step
  - Sustained calf wall stretches
  - Repeated uphill bounding
  answerIndex: 0
  explanation: Heel raises from the floor load the tendon while keeping it out of dorsiflexion. Heel drops below a step suit mid-portion tendinopathy, but at the insertion they compress the painful tendon against the calcaneus.
- id: antibiotic
  type: mcq
  difficulty: 1
  section: Loads and other risk factors
  prompt: Which class of antibiotic is linked to tendon rupture?
  options:
  - First-generation cephalosporins
  - Aminopenicillins
  - Fluoroquinolones
  - Aminoglycosides
  answerIndex: 2
  explanation: Fluoroquinolones such as ciprofloxacin damage tendon matrix and can cause rupture, particularly in older people and those taking corticosteroids. Aminoglycosides also have serious adverse effects, but these fall on the inner ear and kidneys.
- id: acceptable-pain
  type: mcq
  difficulty: 3
  section: Using pain as a guide
  prompt: A runner has Achilles pain of 3 out of 10 during heel raises, back to baseline next morning. What should she do?
  options:
  - Rest fully for two weeks
  - Continue the loading programme
  - Change to stretching only
  - Ask for a steroid injection
  answerIndex: 1
  explanation: Pain up to 5 out of 10 is acceptable if it settles by the next morning and is not rising from week to week. Two weeks of full rest would ease the pain but lower the tendon's capacity.
- id: painless-changes
  type: tf
  difficulty: 1
  section: What changes in the tendon
  prompt: A tendon can look abnormal on ultrasound and cause no pain.
  answerIndex: 0
  explanation: Structural change is common in people without symptoms, so the diagnosis is clinical.
- id: eccentric-only
  type: tf
  difficulty: 2
  section: Loading programmes
  prompt: Eccentric-only training is clearly superior to heavy slow resistance for Achilles tendinopathy.
  answerIndex: 1
  explanation: The two give similar results. Sufficient, progressive load matters more than contraction type.
- id: steroid-recurrence
  type: tf
  difficulty: 2
  section: Adjuncts and injections
  prompt: Corticosteroid injection for lateral elbow tendinopathy is followed by more recurrence than a wait-and-see approach.
  answerIndex: 0
  explanation: Early relief is good, but outcomes at one year are worse.
- id: gluteal-stretch
  type: tf
  difficulty: 2
  section: Loading programmes
  prompt: Hip adduction stretches are recommended early in gluteal tendinopathy.
  answerIndex: 1
  explanation: Adduction compresses the tendons against the greater trochanter and tends to aggravate them.
- id: continuum
  type: card
  difficulty: 1
  section: What changes in the tendon
  prompt: Name the three states in the tendon continuum model.
  explanation: Reactive tendinopathy, tendon dysrepair and degenerative tendinopathy.
- id: alfredson
  type: card
  difficulty: 2
  section: Loading programmes
  prompt: What is the dose in the Alfredson protocol?
  explanation: Three sets of 15 eccentric heel drops with the knee straight and three with it bent, twice a day for 12 weeks.
- id: four-stages
  type: card
  difficulty: 3
  section: Loading programmes
  prompt: What are the four stages of tendon loading for an athlete?
  explanation: Isometric loading, slow heavy strengthening, energy-storage drills and return to sport.
