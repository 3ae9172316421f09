- id: femoral-roots
  type: mcq
  difficulty: 1
  section: The lumbar plexus
  prompt: What are the root values of the femoral nerve?
  options:
    - L1–L2
    - L4–S1
    - L2–L4
    - L5–S2
  answerIndex: 2
  explanation: The femoral nerve forms within psoas major from the posterior divisions of L2 to L4, the segments that serve the quadriceps. L4 to S1 are the roots of the superior gluteal nerve, a branch of the sacral plexus.
- id: meralgia
  type: mcq
  difficulty: 2
  section: The lumbar plexus
  prompt: Which finding is expected in meralgia paraesthetica?
  options:
    - A numb, burning outer thigh
    - An absent knee jerk
    - Weak hip adduction
    - A numb inner calf
  answerIndex: 0
  explanation: Meralgia paraesthetica is entrapment of the lateral femoral cutaneous nerve, which is purely sensory and supplies the outer thigh. An absent knee jerk cannot come from this nerve and points to the femoral nerve or the L3 and L4 roots.
- id: foot-drop-level
  type: mcq
  difficulty: 3
  section: Root or nerve
  prompt: In a patient with foot drop, which finding favours an L5 root lesion over a common fibular nerve palsy?
  options:
    - Weak ankle eversion
    - Weak toe extension
    - Numb dorsum of the foot
    - Weak abduction of the hip
  answerIndex: 3
  explanation: Gluteus medius receives L5 through the superior gluteal nerve, so a lesion at the fibular neck cannot weaken hip abduction. Weak eversion does not separate the two, because the evertors receive their L5 fibres through the common fibular nerve.
- id: first-web-space
  type: mcq
  difficulty: 2
  section: The sciatic nerve and its divisions
  prompt: Which nerve supplies the skin between the first and second toes on the dorsum of the foot?
  options:
    - Superficial fibular
    - Deep fibular
    - Saphenous
    - Lateral plantar
  answerIndex: 1
  explanation: The deep fibular nerve supplies the dorsiflexors and toe extensors, and its only patch of skin is the first web space. The superficial fibular nerve covers most of the dorsum of the foot but leaves out this cleft.
- id: above-piriformis
  type: mcq
  difficulty: 2
  section: The sacral plexus
  prompt: Which nerve leaves the pelvis above piriformis?
  options:
    - Inferior gluteal
    - Pudendal
    - Superior gluteal
    - Posterior femoral cutaneous
  answerIndex: 2
  explanation: The superior gluteal nerve passes through the greater sciatic foramen above piriformis on its way to gluteus medius and minimus. The inferior gluteal nerve uses the same foramen but leaves below the muscle, with the sciatic and pudendal nerves.
- id: saphenous-origin
  type: tf
  difficulty: 2
  section: The lumbar plexus
  prompt: The saphenous nerve is a branch of the sciatic nerve.
  answerIndex: 1
  explanation: It continues the femoral nerve, so the inner leg keeps its sensation after a sciatic lesion.
- id: below-knee
  type: tf
  difficulty: 1
  section: The sacral plexus
  prompt: Every muscle below the knee is supplied by a branch of the sciatic nerve.
  answerIndex: 0
  explanation: Its tibial and common fibular divisions share all the muscles of the leg and foot.
- id: fibular-vulnerability
  type: tf
  difficulty: 3
  section: The sciatic nerve and its divisions
  prompt: A partial sciatic nerve injury at the hip usually affects the fibular division more than the tibial division.
  answerIndex: 0
  explanation: The fibular division is the more vulnerable, so the injury can resemble a lesion at the fibular neck.
- id: tibial-foot-drop
  type: tf
  difficulty: 1
  section: The sciatic nerve and its divisions
  prompt: A tibial nerve lesion causes foot drop.
  answerIndex: 1
  explanation: It weakens plantarflexion and numbs the sole. Foot drop follows a common or deep fibular nerve lesion.
- id: sciatic-roots
  type: card
  difficulty: 1
  section: The sacral plexus
  prompt: What are the root values of the sciatic nerve?
  explanation: L4, L5, S1, S2 and S3.
- id: pudendal-supply
  type: card
  difficulty: 2
  section: The sacral plexus
  prompt: What are the roots and main targets of the pudendal nerve?
  explanation: S2 to S4. It supplies the external anal and urethral sphincters and most of the perineal skin.
- id: quadriceps-level
  type: card
  difficulty: 3
  section: Root or nerve
  prompt: Which muscle group helps to separate a femoral nerve lesion from an L3 root lesion?
  explanation: The hip adductors. They share the root but use the obturator nerve, so they stay strong in a femoral nerve lesion.
