- id: umbilicus-level
  type: mcq
  difficulty: 1
  section: Dermatomes
  prompt: Which dermatome lies at the level of the umbilicus?
  options: [T4, T7, T10, T12]
  answerIndex: 2
  explanation: T10 is at the umbilicus, with T4 at the nipples and T12 just above the groin.
- id: triceps-root
  type: mcq
  difficulty: 2
  section: Myotomes
  prompt: A patient has weak elbow extension, a reduced triceps jerk and a numb middle finger. Which root is affected?
  options: [C7, C8, C5, C6]
  answerIndex: 0
  explanation: The myotome, reflex and dermatome all belong to C7.
- id: ankle-jerk-root
  type: mcq
  difficulty: 1
  section: Tendon reflexes
  prompt: Which nerve root does the ankle jerk mainly test?
  options: [L3, L4, L5, S1]
  answerIndex: 3
  explanation: The reflex arc of the calf muscles runs chiefly through S1, by way of the tibial nerve.
- id: foot-drop-source
  type: mcq
  difficulty: 3
  section: Root or peripheral nerve
  prompt: In a patient with foot drop, weakness of which movement points to the L5 root instead of the common fibular nerve?
  options: [Foot eversion, Foot inversion, Great toe extension, Ankle dorsiflexion]
  answerIndex: 1
  explanation: Tibialis posterior receives L5 fibres through the tibial nerve, so a common fibular lesion spares it.
- id: upper-motor-sign
  type: mcq
  difficulty: 2
  section: Upper or lower motor neurone
  prompt: Which finding cannot be explained by compression of a lumbar nerve root?
  options: [A reduced knee jerk, Wasting of the quadriceps, Sustained clonus at the ankle, Numbness of the inner shin]
  answerIndex: 2
  explanation: Clonus is an upper motor neurone sign, so the lesion must be in the spinal cord or brain.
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
