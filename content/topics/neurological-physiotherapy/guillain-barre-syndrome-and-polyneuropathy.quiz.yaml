- id: typical-presentation
  type: mcq
  difficulty: 1
  section: Recognising Guillain-Barré syndrome
  prompt: Which pattern is typical of Guillain-Barré syndrome?
  options:
    - One-sided weakness with brisk reflexes
    - Ascending weakness with lost reflexes
    - Fatigable weakness with normal reflexes
    - Spastic weakness with a sensory level
  answerIndex: 1
  explanation: The syndrome attacks peripheral nerves and roots, so weakness is flaccid and symmetrical, usually climbs from the legs and abolishes reflexes. Spastic weakness with a sensory level can also affect both legs, but points to the spinal cord.
- id: respiratory-monitoring
  type: mcq
  difficulty: 2
  section: The two threats to life
  prompt: Which measurement gives the earliest warning of ventilatory failure in Guillain-Barré syndrome?
  options: [Resting oxygen saturation, Arterial oxygen tension, Daily chest radiograph, Serial vital capacity]
  answerIndex: 3
  explanation: Vital capacity falls as the respiratory muscles weaken, so it is measured several times a day while weakness advances. Oxygen saturation is falsely reassuring, because the lungs themselves are healthy and gas exchange stays normal until late.
- id: vital-capacity-threshold
  type: mcq
  difficulty: 3
  section: The two threats to life
  prompt: By the 20/30/40 rule, below what vital capacity is a 70 kg patient with Guillain-Barré syndrome at risk of respiratory failure?
  options: [1.4 L, 2.1 L, 2.8 L, 3.5 L]
  answerIndex: 0
  explanation: The vital capacity threshold is 20 mL/kg, and 20 × 70 = 1,400 mL. Using 30 mL/kg gives 2.1 L, but the 30 and 40 in the rule refer to inspiratory and expiratory pressures.
- id: inherited-neuropathy
  type: mcq
  difficulty: 2
  section: Inherited and toxic neuropathies
  prompt: A teenager has high arches, thin calves and bilateral foot drop, as does one parent. What is the likely diagnosis?
  options: [Duchenne dystrophy, Miller Fisher syndrome, Charcot-Marie-Tooth disease, Diabetic neuropathy]
  answerIndex: 2
  explanation: Slow wasting below the knee, pes cavus and an affected parent are the classic picture of Charcot-Marie-Tooth disease, which is usually autosomal dominant. Duchenne dystrophy is also inherited, but is X-linked and causes proximal weakness with enlarged calves.
- id: hot-neuropathic-foot
  type: mcq
  difficulty: 3
  section: Diabetic polyneuropathy
  prompt: A person with diabetic neuropathy has a hot, swollen, almost painless midfoot. What should you do?
  options:
    - Apply ice and continue gait training
    - Offload it and refer urgently
    - Mobilise the joints of the midfoot
    - Fit an insole and review in a month
  answerIndex: 1
  explanation: A hot, swollen neuropathic foot may be Charcot neuroarthropathy or infection, and numbness hides its severity, so it needs offloading and urgent specialist assessment. Applying ice and continuing gait training could let the midfoot collapse.
- id: steroid-treatment
  type: tf
  difficulty: 2
  section: Recognising Guillain-Barré syndrome
  prompt: Corticosteroids are the first-line treatment for Guillain-Barré syndrome.
  answerIndex: 1
  explanation: Corticosteroids do not help the acute syndrome. It is treated with intravenous immunoglobulin or plasma exchange, which are equally effective.
- id: suction-bradycardia
  type: tf
  difficulty: 2
  section: The two threats to life
  prompt: Airway suction can provoke severe bradycardia in Guillain-Barré syndrome.
  answerIndex: 0
  explanation: Autonomic nerves are often involved, so vagal stimulation may produce an exaggerated response.
- id: walking-prognosis
  type: tf
  difficulty: 1
  section: Rehabilitation by phase
  prompt: Most people with Guillain-Barré syndrome walk independently again within six months.
  answerIndex: 0
  explanation: About 80% do, although fatigue, pain and distal weakness may persist.
- id: neuropathy-weight-bearing
  type: tf
  difficulty: 1
  section: Diabetic polyneuropathy
  prompt: Walking exercise is contraindicated in diabetic neuropathy even when the feet are healthy and the skin intact.
  answerIndex: 1
  explanation: Graded walking in suitable footwear, with daily foot checks, has not been shown to increase ulceration.
- id: miller-fisher-triad
  type: card
  difficulty: 3
  section: Recognising Guillain-Barré syndrome
  prompt: What is the triad of Miller Fisher syndrome?
  explanation: Ophthalmoplegia, ataxia and areflexia.
- id: monofilament-meaning
  type: card
  difficulty: 1
  section: Diabetic polyneuropathy
  prompt: What does failure to feel a 10 g monofilament on the sole mean?
  explanation: Protective sensation has been lost, so the foot is at risk of unnoticed injury and ulceration.
- id: conduction-patterns
  type: card
  difficulty: 2
  section: Axon or myelin
  prompt: How do nerve conduction studies separate axonal from demyelinating neuropathy?
  explanation: Axonal loss reduces the size of the response. Demyelination slows or blocks conduction.
