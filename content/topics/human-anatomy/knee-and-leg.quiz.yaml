- id: dashboard-injury
  type: mcq
  difficulty: 2
  section: The four main ligaments
  prompt: A dashboard drives the upper tibia backwards while the knee is flexed. Which ligament is most likely torn?
  options:
    - Anterior cruciate
    - Medial collateral
    - Lateral collateral
    - Posterior cruciate
  answerIndex: 3
  explanation: The posterior cruciate ligament is the main restraint to backward glide of the tibia on the femur. Although the blow lands on the front of the knee, it does not strain the anterior cruciate ligament, which resists forward glide.
- id: unlocking-muscle
  type: mcq
  difficulty: 1
  section: Bones and movements
  prompt: Which muscle unlocks the fully extended knee?
  options:
    - Plantaris
    - Popliteus
    - Vastus medialis
    - Gastrocnemius
  answerIndex: 1
  explanation: Popliteus reverses the screw-home rotation so that flexion can begin, turning the femur laterally when the foot is fixed or the tibia medially when it is free. Vastus medialis extends the knee, taking it towards the locked position.
- id: pes-anserinus
  type: mcq
  difficulty: 2
  section: The extensor mechanism and bursae
  prompt: Which muscle joins sartorius and gracilis at the pes anserinus?
  options:
    - Semimembranosus
    - Biceps femoris
    - Semitendinosus
    - Adductor magnus
  answerIndex: 2
  explanation: Semitendinosus inserts with sartorius and gracilis on the upper medial tibia, over the pes anserine bursa. Semimembranosus is also a medial hamstring, but it attaches separately to the back of the medial tibial condyle.
- id: anterior-compartment-nerve
  type: mcq
  difficulty: 1
  section: Compartments of the leg
  prompt: Which nerve supplies the anterior compartment of the leg?
  options:
    - Deep fibular
    - Superficial fibular
    - Tibial
    - Saphenous
  answerIndex: 0
  explanation: The deep fibular nerve supplies tibialis anterior, the long toe extensors and fibularis tertius, so its loss causes foot drop. The superficial fibular nerve comes from the same parent nerve but serves the evertors in the lateral compartment.
- id: closed-chain-locking
  type: mcq
  difficulty: 3
  section: Bones and movements
  prompt: With the foot fixed on the ground, which rotation accompanies the last degrees of knee extension?
  options:
    - Lateral rotation of the femur
    - Medial rotation of the tibia
    - Medial rotation of the femur
    - Medial rotation of the fibula
  answerIndex: 2
  explanation: Locking needs lateral rotation of the tibia relative to the femur, so when the tibia is fixed the femur must turn medially. Lateral rotation of the femur is the reverse movement, which popliteus produces to unlock the knee.
- id: lateral-meniscus-attachment
  type: tf
  difficulty: 2
  section: The menisci
  prompt: The lateral meniscus is firmly attached to the lateral collateral ligament.
  answerIndex: 1
  explanation: The popliteus tendon separates them. It is the medial meniscus that is attached to its collateral ligament.
- id: cruciates-extrasynovial
  type: tf
  difficulty: 3
  section: The four main ligaments
  prompt: The cruciate ligaments lie inside the knee capsule but outside the synovial cavity.
  answerIndex: 0
  explanation: The synovial membrane folds round them from behind, so they are intracapsular but extrasynovial.
- id: patella-direction
  type: tf
  difficulty: 1
  section: The extensor mechanism and bursae
  prompt: The patella usually dislocates laterally.
  answerIndex: 0
  explanation: Quadriceps follows the slope of the femur and pulls the patella outwards as well as upwards.
- id: popliteal-depth
  type: tf
  difficulty: 2
  section: The popliteal fossa
  prompt: The popliteal artery is the most superficial major structure in the popliteal fossa.
  answerIndex: 1
  explanation: It is the deepest, lying against the femur and capsule beneath the vein and the tibial nerve.
- id: meniscus-healing
  type: card
  difficulty: 2
  section: The menisci
  prompt: Which part of a knee meniscus can heal, and why?
  explanation: The outer quarter to third, because only that rim has a blood supply.
- id: fibular-neck
  type: card
  difficulty: 1
  section: The popliteal fossa
  prompt: Which nerve is at risk at the neck of the fibula, and what is the main sign of its injury?
  explanation: The common fibular nerve. Its injury causes foot drop.
- id: collateral-test-angle
  type: card
  difficulty: 3
  section: The four main ligaments
  prompt: Why are the knee's collateral ligaments tested at about 30° of flexion?
  explanation: Flexion slackens the posterior capsule and other secondary restraints, which can hide an isolated tear in full extension.
