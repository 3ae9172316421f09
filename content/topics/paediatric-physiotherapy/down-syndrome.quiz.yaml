- id: motor-features
  type: mcq
  difficulty: 1
  section: Why movement is different
  prompt: Which combination underlies motor delay in Down syndrome?
  options: [High tone and stiff joints, High tone and lax joints, Low tone and stiff joints, Low tone and lax joints]
  answerIndex: 3
  explanation: Hypotonia and ligamentous laxity, with reduced strength, make it hard to stabilise against gravity. A child who stands with locked knees may seem to have stiff joints, but is compensating for laxity and needs strengthening instead of stretching.
- id: new-gait-change
  type: mcq
  difficulty: 2
  section: The upper cervical spine
  prompt: A child with Down syndrome develops a head tilt, frequent falls and brisk reflexes. What must be excluded urgently?
  options: [Congenital muscular torticollis, Atlantoaxial instability, An underactive thyroid gland, Recurrent patellar dislocation]
  answerIndex: 1
  explanation: A new head tilt with falls and brisk reflexes suggests that atlantoaxial instability is compressing the upper cervical cord. Congenital muscular torticollis also tilts the head, but appears in early infancy and causes no neurological signs.
- id: average-walking-age
  type: mcq
  difficulty: 1
  section: Why movement is different
  prompt: At about what age does the average child with Down syndrome walk alone?
  options: [12 months, 15 months, 24 months, 60 months]
  answerIndex: 2
  explanation: Children with Down syndrome follow the usual motor sequence at roughly twice the usual age, so walking averages about 24 months, with wide variation. Twelve months is the average for children without the syndrome.
- id: characteristic-heart-defect
  type: mcq
  difficulty: 2
  section: Health conditions that affect treatment
  prompt: Which heart defect is most characteristic of Down syndrome?
  options: [Atrioventricular septal defect, Pulmonary valve stenosis, Coarctation of the aorta, Hypoplastic left heart]
  answerIndex: 0
  explanation: Nearly half of babies with Down syndrome have a heart defect, and failure of the central part of the heart to divide is the most characteristic. Coarctation of the aorta is classically linked with Turner syndrome instead.
- id: earlier-walking
  type: mcq
  difficulty: 3
  section: Treatment in early childhood
  prompt: Which intervention has been shown to bring forward walking in infants with Down syndrome?
  options: [Daily use of a wheeled baby walker, Supported treadmill stepping, Passive stretching of both hips, Rigid ankle splints before standing]
  answerIndex: 1
  explanation: In a randomised trial, eight minutes of supported treadmill stepping on five days a week brought walking forward by about three months. A wheeled baby walker may look similar, but does not speed walking and causes serious injuries.
- id: routine-radiographs
  type: tf
  difficulty: 3
  section: The upper cervical spine
  prompt: A normal neck radiograph guarantees that a child with Down syndrome will not develop cervical cord compression.
  answerIndex: 1
  explanation: Radiographs predict poorly, so symptoms and neurological signs must be monitored throughout life.
- id: visual-teaching
  type: tf
  difficulty: 1
  section: Genetics and recognition
  prompt: Children with Down syndrome usually learn better from demonstration than from spoken instruction alone.
  answerIndex: 0
  explanation: Visual learning is a relative strength, and hearing loss is common.
- id: peak-heart-rate
  type: tf
  difficulty: 2
  section: Adolescence and adult life
  prompt: People with Down syndrome tend to have a lower peak heart rate than others of the same age.
  answerIndex: 0
  explanation: The heart rate response is blunted, so standard age formulas overestimate training targets.
- id: stretching-priority
  type: tf
  difficulty: 1
  section: Treatment in early childhood
  prompt: Stretching is a priority for most infants with Down syndrome.
  answerIndex: 1
  explanation: Their joints are already hypermobile. They need strength and postural control.
- id: genetic-cause
  type: card
  difficulty: 1
  section: Genetics and recognition
  prompt: What is the usual genetic cause of Down syndrome?
  explanation: An extra copy of chromosome 21 from non-disjunction, in about 95% of cases.
- id: standing-compensations
  type: card
  difficulty: 2
  section: Why movement is different
  prompt: How does a young child with Down syndrome typically gain stability in standing?
  explanation: With a wide base, hyperextended knees, a lumbar lordosis and flat, turned-out feet.
- id: adult-decline
  type: card
  difficulty: 3
  section: Adolescence and adult life
  prompt: What should be excluded before functional decline in an adult with Down syndrome is attributed to dementia?
  explanation: Hypothyroidism, hearing or visual loss, depression and cervical myelopathy.
