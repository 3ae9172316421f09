- id: umbilicus-level
  type: mcq
  difficulty: 1
  section: Dermatomes
  prompt: Which dermatome lies at the level of the umbilicus?
  options: [T4, T7, T10, T12]
  answerIndex: 2
  explanation: The thoracic nerves slope downwards as they run round the trunk, so the skin at the umbilicus is supplied by T10. T12 is lower still, with its key point at the middle of the inguinal ligament, while T4 marks the nipples.
- id: triceps-root
  type: mcq
  difficulty: 2
  section: Myotomes
  prompt: A patient has weak elbow extension, a reduced triceps jerk and a numb middle finger. Which root is affected?
  options: [C7, C8, C5, C6]
  answerIndex: 0
  explanation: Elbow extension, the triceps jerk and sensation in the middle finger are the myotome, reflex and dermatome of C7. A C6 lesion would instead weaken wrist extension and elbow flexion, reduce the brachioradialis jerk and numb the thumb.
- id: ankle-jerk-root
  type: mcq
  difficulty: 1
  section: Tendon reflexes
  prompt: Which nerve root does the ankle jerk mainly test?
  options: [L3, L4, L5, S1]
  answerIndex: 3
  explanation: The ankle jerk is a stretch reflex of the calf muscles, whose arc runs through the tibial nerve and chiefly the S1 root. An L5 lesion weakens great toe extension but usually leaves both the ankle and knee jerks normal.
- id: foot-drop-source
  type: mcq
  difficulty: 3
  section: Root or peripheral nerve
  prompt: In a patient with foot drop, weakness of which movement points to the L5 root instead of the common fibular nerve?
  options: [Foot eversion, Foot inversion, Great toe extension, Ankle dorsiflexion]
  answerIndex: 1
  explanation: Tibialis posterior, the main invertor, receives its L5 fibres through the tibial nerve, so a common fibular lesion spares it. Great toe extension is the standard L5 test, but its muscle is supplied through the common fibular nerve and weakens with either lesion.
- id: upper-motor-sign
  type: mcq
  difficulty: 2
  section: Upper or lower motor neurone
  prompt: Which finding cannot be explained by compression of a lumbar nerve root?
  options: [A reduced knee jerk, Wasting of the quadriceps, Sustained clonus at the ankle, Numbness of the inner shin]
  answerIndex: 2
  explanation: Sustained clonus is an upper motor neurone sign, so the lesion must lie in the spinal cord or brain. Quadriceps wasting may look as serious, but it is a lower motor neurone sign that compression of L3 or L4 can explain.
- id: single-root-anaesthesia
  type: tf
  difficulty: 2
  section: Dermatomes
  prompt: A lesion of one nerve root usually causes complete numbness throughout its dermatome.
  answerIndex: 1
  explanation: Adjacent dermatomes overlap, so sensation is usually only reduced, and over a smaller area.
- id: normal-reflexes-l5
  type: tf
  difficulty: 3
  section: Root or peripheral nerve
  prompt: The knee and ankle jerks are usually normal in an isolated L5 radiculopathy.
  answerIndex: 0
  explanation: The knee jerk depends on L3 and L4 and the ankle jerk on S1.
- id: adult-babinski
  type: tf
  difficulty: 1
  section: Upper or lower motor neurone
  prompt: Extension of the great toe on stroking the sole is the normal adult response.
  answerIndex: 1
  explanation: The toes normally flex. Extension is the Babinski sign of an upper motor neurone lesion.
- id: cervical-disc-root
  type: tf
  difficulty: 2
  section: Root or peripheral nerve
  prompt: A C5–C6 disc prolapse usually affects the C6 root.
  answerIndex: 0
  explanation: The C6 root leaves above the C6 vertebra, through the foramen beside that disc.
- id: leg-myotomes
  type: card
  difficulty: 2
  section: Myotomes
  prompt: Which movements test the myotomes from L2 to S1?
  explanation: Hip flexion for L2, knee extension for L3, dorsiflexion for L4, great toe extension for L5 and plantarflexion for S1.
- id: hand-dermatomes
  type: card
  difficulty: 1
  section: Dermatomes
  prompt: Which dermatomes supply the thumb, middle finger and little finger?
  explanation: C6, C7 and C8 respectively.
- id: jendrassik
  type: card
  difficulty: 2
  section: Tendon reflexes
  prompt: What is the Jendrassik manoeuvre?
  explanation: The patient hooks the fingers together and pulls as a leg tendon is tapped, which brings out a reflex that seemed absent.
