- id: high-risk-site
  type: mcq
  difficulty: 2
  section: High-risk and low-risk sites
  prompt: Which stress fracture carries a high risk of non-union?
  options:
  - Distal fibula
  - Posteromedial tibia
  - Third metatarsal shaft
  - Tarsal navicular
  answerIndex: 3
  explanation: The central navicular has a poor blood supply and bears high shear forces, so it is prone to non-union and needs a specialist opinion. The posteromedial tibia usually heals with modified activity; the high-risk tibial site is the anterior cortex.
- id: best-imaging
  type: mcq
  difficulty: 1
  section: Presentation and imaging
  prompt: Which investigation is preferred for a suspected early bone stress injury?
  options:
  - Radiography
  - MRI
  - Ultrasound
  - Densitometry
  answerIndex: 1
  explanation: MRI shows periosteal and marrow oedema at the stage of a stress reaction, before any fracture line exists. Radiographs are often taken first, but tend to be normal for two to three weeks and may never show the injury.
- id: triad-cause
  type: mcq
  difficulty: 1
  section: Energy availability and other risks
  prompt: What is the underlying cause of the female athlete triad?
  options:
  - Low energy availability
  - Excessive protein intake
  - Raised oestrogen levels
  - Generalised joint laxity
  answerIndex: 0
  explanation: Too little energy for the training load suppresses reproductive hormones and bone formation, producing menstrual dysfunction and low bone density. Oestrogen is involved, but its level falls instead of rising, as a result of the energy deficit.
- id: diffuse-shin
  type: mcq
  difficulty: 2
  section: Presentation and imaging
  prompt: A runner has exercise-related shin pain with tenderness along 10 cm of the posteromedial tibial border. What is most likely?
  options:
  - Anterior tibial stress fracture
  - Exertional compartment syndrome
  - Medial tibial stress syndrome
  - Popliteal artery entrapment
  answerIndex: 2
  explanation: Diffuse tenderness over 5 cm or more of the posteromedial border is typical of medial tibial stress syndrome. An anterior tibial stress fracture gives focal tenderness, under 5 cm, on the front of the shin.
- id: pain-on-return
  type: mcq
  difficulty: 3
  section: Returning to running
  prompt: During a walk–run programme after a tibial stress fracture, an athlete feels pain of 3 out of 10 at the site. What is the best advice?
  options:
  - Carry on while pain stays below 5
  - Run faster over a shorter distance
  - Take an analgesic before each run
  - Let it settle and resume one level lower
  answerIndex: 3
  explanation: Any pain at the site means that the healing bone is being overloaded, so the athlete rests until it has gone and steps back a level. Carrying on with pain below 5 is the rule for tendons, and is unsafe for bone.
- id: men-reds
  type: tf
  difficulty: 1
  section: Energy availability and other risks
  prompt: Relative energy deficiency in sport can affect male athletes.
  answerIndex: 0
  explanation: Low energy availability suppresses hormones and bone formation in both sexes.
- id: tuning-fork-accuracy
  type: tf
  difficulty: 1
  section: Presentation and imaging
  prompt: A vibrating tuning fork held on the bone is accurate enough to diagnose a stress fracture.
  answerIndex: 1
  explanation: Neither a tuning fork nor therapeutic ultrasound is accurate enough for diagnosis. MRI is the investigation of choice for a suspected bone stress injury.
- id: tension-side
  type: tf
  difficulty: 3
  section: High-risk and low-risk sites
  prompt: A stress fracture on the superior side of the femoral neck is more likely to displace than one on the inferior side.
  answerIndex: 0
  explanation: The superior side is loaded in tension, which pulls the crack open.
- id: speed-first
  type: tf
  difficulty: 2
  section: Returning to running
  prompt: After a bone stress injury, running speed should be restored before running distance.
  answerIndex: 1
  explanation: Damage rises steeply with the size of each load, so distance is built first.
- id: fatigue-insufficiency
  type: card
  difficulty: 2
  section: How microdamage accumulates
  prompt: How does a fatigue fracture differ from an insufficiency fracture?
  explanation: A fatigue fracture is abnormal load on normal bone. An insufficiency fracture is normal load on weakened bone.
- id: black-line
  type: card
  difficulty: 3
  section: High-risk and low-risk sites
  prompt: What is the dreaded black line?
  explanation: A horizontal lucency in the anterior tibial cortex, marking a tension-side stress fracture that is prone to non-union.
- id: pars
  type: card
  difficulty: 2
  section: How microdamage accumulates
  prompt: Which bone stress injury is typical of fast bowlers and gymnasts?
  explanation: A stress injury of the pars interarticularis, usually at L5, from repeated extension and rotation.
