- id: neural-tissue-sac
  type: mcq
  difficulty: 1
  section: Types and prevention
  prompt: In which condition does a sac on the back contain spinal cord and nerve roots?
  options: [Spina bifida occulta, Myelomeningocele, Simple meningocele, Dermal sinus tract]
  answerIndex: 1
  explanation: In myelomeningocele, the cord and roots lie in the sac and are damaged, causing paralysis, sensory loss and a neurogenic bladder. A simple meningocele also forms a sac, but it contains only meninges and fluid.
- id: shunt-failure
  type: mcq
  difficulty: 1
  section: Hydrocephalus and the hindbrain
  prompt: A child with myelomeningocele and treated hydrocephalus has a headache, is vomiting and is unusually sleepy. What must be assumed?
  options: [A tethered cord, A latex reaction, A migraine attack, A blocked shunt]
  answerIndex: 3
  explanation: Headache, vomiting and drowsiness are signs of raised intracranial pressure, so the shunt is presumed blocked and emergency neurosurgical assessment is needed. Migraine can look similar, but assuming it in a child with a shunt could be fatal.
- id: growth-spurt-decline
  type: mcq
  difficulty: 2
  section: The tethered cord
  prompt: During a growth spurt, an alert child with spina bifida develops back pain, new calf spasticity and more wetting. What is most likely?
  options: [Tethered spinal cord, Hip dislocation, Tibial fracture, Outgrown orthoses]
  answerIndex: 0
  explanation: Growth stretches a cord that is anchored by scar, producing back pain, new spasticity and a change in bladder function. Outgrown orthoses are also likely during a growth spurt, but cannot explain new neurological signs.
- id: motor-level
  type: mcq
  difficulty: 3
  section: Motor level and mobility
  prompt: A child with spina bifida has strong quadriceps, medial hamstrings and tibialis anterior, but no useful hip abductors or calf. What is the motor level?
  options: [L2, L3, L4, S1]
  answerIndex: 2
  explanation: Working tibialis anterior and medial hamstrings indicate L4, while useful hip abduction needs L5 and the calf needs S1. At L3 the quadriceps works, usually below full strength, but there is no active dorsiflexion.
- id: calcaneus-cause
  type: mcq
  difficulty: 3
  section: Deformity, skin and bone
  prompt: Which foot posture results from active dorsiflexors with a paralysed calf?
  options: [Equinus, Calcaneus, Equinovarus, Metatarsus adductus]
  answerIndex: 1
  explanation: With the calf paralysed, unopposed dorsiflexors lift the forefoot and leave the child bearing weight on the heel, a calcaneus foot. Equinus is the opposite posture, in which the foot is held in plantar flexion.
- id: latex-bands
  type: tf
  difficulty: 1
  section: Deformity, skin and bone
  prompt: Exercise bands for a child with spina bifida should be latex-free.
  answerIndex: 0
  explanation: Latex allergy is common in this group and can cause anaphylaxis.
- id: expected-decline
  type: tf
  difficulty: 2
  section: The tethered cord
  prompt: Gradual loss of muscle power is an expected part of myelomeningocele and needs no referral.
  answerIndex: 1
  explanation: The level should be stable. Deterioration suggests a treatable cause such as tethering or shunt failure.
- id: folate-timing
  type: tf
  difficulty: 2
  section: Types and prevention
  prompt: Starting folic acid in the second trimester prevents spina bifida.
  answerIndex: 1
  explanation: The neural tube closes by about day 28, so supplements need to begin before conception.
- id: painless-fracture
  type: tf
  difficulty: 2
  section: Deformity, skin and bone
  prompt: A warm, swollen but painless leg in a child with spina bifida may be fractured.
  answerIndex: 0
  explanation: The bones are fragile and sensation is absent, so fractures often resemble infection.
- id: hindbrain-malformation
  type: card
  difficulty: 2
  section: Hydrocephalus and the hindbrain
  prompt: What is the Chiari II malformation?
  explanation: Displacement of the lower cerebellum and brainstem through the foramen magnum, found with myelomeningocele and often causing hydrocephalus.
- id: reciprocating-orthosis
  type: card
  difficulty: 3
  section: Motor level and mobility
  prompt: How does a reciprocating gait orthosis work?
  explanation: It links the two hip joints so that extension of one drives flexion of the other, allowing alternate steps with a high lesion.
- id: key-walking-muscle
  type: card
  difficulty: 1
  section: Motor level and mobility
  prompt: Which muscle group must be strong for community walking to be likely in spina bifida?
  explanation: The quadriceps, which allow walking with orthoses that end below the knee.
