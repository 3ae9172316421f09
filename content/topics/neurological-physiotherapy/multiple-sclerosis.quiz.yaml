- id: commonest-course
  type: mcq
  difficulty: 1
  section: Disease courses
  prompt: Which course of multiple sclerosis is most common at onset?
  options: [Primary progressive, Secondary progressive, Rapidly fulminant, Relapsing-remitting]
  answerIndex: 3
  explanation: About 85% of patients begin with relapsing-remitting disease, in which attacks are followed by full or partial recovery. Primary progressive disease is also present from the outset, as its name says, but accounts for only 10–15%.
- id: heat-related-blurring
  type: mcq
  difficulty: 2
  section: Relapse or pseudo-relapse
  prompt: A person with multiple sclerosis gets blurred vision while cycling, which clears after 20 minutes of rest. What is the likely cause?
  options: [An acute optic nerve relapse, Uhthoff's phenomenon, Lhermitte's phenomenon, Secondary progression]
  answerIndex: 1
  explanation: In Uhthoff's phenomenon, a rise in body temperature briefly blocks conduction in demyelinated axons, and vision returns on cooling. An optic nerve relapse reflects new inflammation, is usually painful and lasts more than 24 hours.
- id: disability-landmark
  type: mcq
  difficulty: 3
  section: Measuring disability
  prompt: A person with multiple sclerosis needs one stick to walk 100 m. Which Expanded Disability Status Scale score fits?
  options: [EDSS 2.0, EDSS 4.0, EDSS 6.0, EDSS 8.0]
  answerIndex: 2
  explanation: Needing one stick or crutch to cover about 100 m is the landmark for a score of 6.0. At 4.0 the person still walks at least 500 m without aid or rest, and from 7.0 they rely on a wheelchair.
- id: target-cell
  type: mcq
  difficulty: 1
  section: Plaques and their effects
  prompt: Which cells make the myelin that is destroyed in multiple sclerosis?
  options: [Oligodendrocytes, Schwann cells, Astrocytes, Ependymal cells]
  answerIndex: 0
  explanation: Oligodendrocytes make the myelin of the brain, optic nerves and spinal cord, where the plaques of multiple sclerosis form. Schwann cells myelinate peripheral nerves, which are spared in this disease but attacked in Guillain-Barré syndrome.
- id: heat-sensitive-programme
  type: mcq
  difficulty: 2
  section: Relapse or pseudo-relapse
  prompt: Which plan best suits a heat-sensitive person with multiple sclerosis?
  options:
    - Continuous swimming in a 35 °C pool
    - Interval cycling beside a fan
    - A hot bath before treadmill work
    - Passive stretching in place of training
  answerIndex: 1
  explanation: Rest intervals and moving air limit the rise in body temperature while still giving an aerobic stimulus. Swimming can also suit heat-sensitive people, but the pool should be below about 29 °C; water at 35 °C prevents cooling.
- id: exercise-relapses
  type: tf
  difficulty: 1
  section: Prescribing exercise
  prompt: Regular moderate exercise increases the relapse rate in multiple sclerosis.
  answerIndex: 1
  explanation: Trials show no increase in relapses, with gains in fitness, mobility and fatigue.
- id: steroids-long-term
  type: tf
  difficulty: 3
  section: Disease courses
  prompt: Corticosteroids given for a multiple sclerosis relapse improve the final extent of recovery.
  answerIndex: 1
  explanation: They speed recovery but do not alter how much function eventually returns.
- id: infection-mimic
  type: tf
  difficulty: 2
  section: Relapse or pseudo-relapse
  prompt: A urinary infection can bring back old multiple sclerosis symptoms without any new plaque forming.
  answerIndex: 0
  explanation: Infection and fever impair conduction through old lesions, producing a pseudo-relapse.
- id: long-walk-assessment
  type: tf
  difficulty: 2
  section: Measuring disability
  prompt: A short walking test can miss foot drop in multiple sclerosis.
  answerIndex: 0
  explanation: Weakness often emerges only with sustained activity, so a longer walk should also be observed.
- id: relapse-definition
  type: card
  difficulty: 2
  section: Relapse or pseudo-relapse
  prompt: How is a relapse of multiple sclerosis defined?
  explanation: New or worsening neurological symptoms lasting over 24 hours, after at least 30 days of stability, without fever or infection.
- id: lhermitte-sign
  type: card
  difficulty: 1
  section: Plaques and their effects
  prompt: What is Lhermitte's sign?
  explanation: An electric sensation down the spine or limbs on neck flexion, from irritation of the cervical dorsal columns.
- id: secondary-fatigue
  type: card
  difficulty: 3
  section: Managing fatigue
  prompt: Name four treatable causes of secondary fatigue in multiple sclerosis.
  explanation: Any four of poor sleep, nocturia, depression, sedating drugs, deconditioning and an inefficient gait.
