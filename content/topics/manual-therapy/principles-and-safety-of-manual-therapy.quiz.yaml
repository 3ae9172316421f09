- id: weak-and-painless
  type: mcq
  difficulty: 2
  section: Examining by selective tension
  prompt: A resisted isometric test is weak and painless. Which lesion does this suggest?
  options: [A minor muscle strain, An inflamed joint capsule, A complete tendon rupture, A partial ligament sprain]
  answerIndex: 2
  explanation: A fully ruptured tendon transmits no force and has no intact fibres to hurt; a nerve lesion gives the same pattern. A minor muscle strain leaves most fibres pulling on the injured ones, so it tests strong and painful.
- id: worrying-end-feel
  type: mcq
  difficulty: 1
  section: End-feel and capsular patterns
  prompt: Which end-feel most strongly suggests serious pathology?
  options: [Empty, Firm, Soft, Springy]
  answerIndex: 0
  explanation: In an empty end-feel, pain stops movement before any resistance is met, which may indicate fracture, infection or tumour. A springy block is also abnormal, but points to something caught in the joint, such as a displaced meniscus.
- id: most-irritable
  type: mcq
  difficulty: 2
  section: Severity and irritability
  prompt: Which history indicates the most irritable back pain?
  options:
    - An hour of digging causes ten minutes of aching
    - A single bend causes two hours of strong pain
    - A full bend causes a sharp, momentary twinge
    - A day of sitting causes mild evening stiffness
  answerIndex: 1
  explanation: Two hours of strong pain after one bend combines easy provocation, marked symptoms and slow settling, the three marks of irritability. The sharp twinge may be intense, but it takes a full bend to provoke and settles at once.
- id: vascular-presentation
  type: mcq
  difficulty: 3
  section: Vascular disease
  prompt: A 42-year-old has sudden, unfamiliar neck pain and headache, with a drooping eyelid and small pupil on that side. What should you do?
  options: [Test sustained neck rotation, Try gentle manual traction, Treat the thoracic spine instead, Arrange emergency assessment]
  answerIndex: 3
  explanation: Sudden, unfamiliar pain with Horner's syndrome suggests carotid dissection, which can precede a stroke and needs emergency assessment. Testing sustained rotation adds risk, and its sensitivity is too poor for a negative result to exclude arterial disease.
- id: instability-condition
  type: mcq
  difficulty: 1
  section: Upper cervical instability
  prompt: Which condition is associated with atlantoaxial instability?
  options: [Fibromyalgia, Rheumatoid arthritis, Tension headache, Frozen shoulder]
  answerIndex: 1
  explanation: Rheumatoid synovitis can erode the dens and weaken the transverse ligament, letting the atlas slip on the axis, so cervical manipulation is contraindicated. Fibromyalgia often makes the neck painful, but damages neither bone nor ligament.
- id: realignment
  type: tf
  difficulty: 1
  section: How it works
  prompt: Spinal manual therapy relieves pain by moving vertebrae into a lasting new position.
  answerIndex: 1
  explanation: No lasting positional change has been demonstrated. The effects are mainly neurophysiological.
- id: transient-soreness
  type: tf
  difficulty: 1
  section: Consent and adverse effects
  prompt: Soreness for a day or so is common after a first manual therapy treatment.
  answerIndex: 0
  explanation: Up to about half of patients have a mild reaction that settles within 24 to 48 hours.
- id: negative-artery-test
  type: tf
  difficulty: 2
  section: Vascular disease
  prompt: A negative vertebral artery test shows that cervical manipulation is safe.
  answerIndex: 1
  explanation: Positional tests have poor sensitivity, so risk is judged mainly from the history and neurological examination.
- id: palpation-reliability
  type: tf
  difficulty: 3
  section: How it works
  prompt: Examiners agree better on which spinal level is painful than on which is stiff.
  answerIndex: 0
  explanation: Pain provocation is reasonably reliable, whereas judgements of segmental movement are not.
- id: five-ds
  type: card
  difficulty: 2
  section: Vascular disease
  prompt: What are the five Ds of vertebrobasilar ischaemia?
  explanation: Dizziness, diplopia, dysarthria, dysphagia and drop attacks.
- id: comparable-sign
  type: card
  difficulty: 1
  section: Treat, reassess and hand over
  prompt: What is a comparable sign?
  explanation: A movement or test that reproduces the patient's complaint and is repeated to judge the effect of treatment.
- id: inert-versus-contractile
  type: card
  difficulty: 3
  section: Examining by selective tension
  prompt: How does the direction of painful movement separate inert from contractile lesions?
  explanation: Inert tissue hurts with active and passive movement in the same direction. Contractile tissue hurts on contraction one way and on stretch the opposite way.
