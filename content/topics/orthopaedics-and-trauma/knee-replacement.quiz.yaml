- id: flexion-predictor
  type: mcq
  difficulty: 2
  section: Before the operation
  prompt: What best predicts the range of flexion achieved after total knee replacement?
  options: [Range of flexion before surgery, Length of the skin incision, Hours of passive motion, Age at the operation]
  answerIndex: 0
  explanation: The soft tissues that limited the knee beforehand are still present afterwards, so stiff knees tend to remain stiffer. Hours of continuous passive motion might be expected to help, but add no clinically important range.
- id: lag-interpretation
  type: mcq
  difficulty: 2
  section: The inhibited quadriceps
  prompt: After knee replacement, the knee straightens fully when moved passively but stops 15° short actively. What is the likeliest cause?
  options: [Posterior capsule tightness, Hamstring shortening, Quadriceps inhibition, An oversized implant]
  answerIndex: 2
  explanation: Active extension that falls short of the passive range is an extension lag, caused by pain and swelling inhibiting the quadriceps. A tight posterior capsule would limit passive extension as well, and this knee straightens fully.
- id: stalled-flexion
  type: mcq
  difficulty: 3
  section: Complications
  prompt: Seven weeks after knee replacement, flexion has stayed at 70° for three weeks despite good adherence. What is the best next step?
  options: [Continue and review at six months, Rest the knee in a splint, Force the knee through the pain, Request an early review by the surgeon]
  answerIndex: 3
  explanation: Flexion stuck below 90° after six weeks needs surgical review, to exclude infection and mechanical causes. Waiting until six months would miss the first twelve weeks or so after surgery, when manipulation under anaesthesia works best.
- id: swing-flexion
  type: mcq
  difficulty: 1
  section: How much movement is needed
  prompt: About how much knee flexion does the swing phase of level walking need?
  options: [20 to 30°, 60 to 70°, 90 to 100°, 110 to 120°]
  answerIndex: 1
  explanation: About 60 to 70° of knee flexion shortens the swinging leg enough for the foot to clear level ground. The larger range of 90 to 100° is needed for descending stairs and rising from a standard chair.
- id: valgus-correction-nerve
  type: mcq
  difficulty: 3
  section: Complications
  prompt: Which nerve is most at risk when a knee replacement corrects a severe valgus deformity?
  options: [Tibial, Posterior femoral cutaneous, Common fibular, Obturator]
  answerIndex: 2
  explanation: Straightening a valgus knee stretches the shortened lateral structures, including the common fibular nerve, and may cause foot drop. The tibial nerve runs down the middle of the popliteal fossa, so the correction lengthens it much less.
- id: pillow-position
  type: tf
  difficulty: 1
  section: How much movement is needed
  prompt: Patients should rest with a pillow behind the knee after knee replacement.
  answerIndex: 1
  explanation: Resting in flexion encourages a contracture. A support under the heel lets the knee straighten.
- id: kneeling-safe
  type: tf
  difficulty: 2
  section: Beyond six weeks
  prompt: Once the wound has healed, kneeling is permitted after a knee replacement.
  answerIndex: 0
  explanation: It is often uncomfortable, but there is no evidence that it harms the implant.
- id: partial-keeps-cruciates
  type: tf
  difficulty: 2
  section: Indications and implants
  prompt: A unicompartmental knee replacement preserves both cruciate ligaments.
  answerIndex: 0
  explanation: Only one compartment is resurfaced, which helps the knee to move more naturally.
- id: routine-passive-motion
  type: tf
  difficulty: 2
  section: Stages of rehabilitation
  prompt: Guidelines recommend continuous passive motion for all patients after primary knee replacement.
  answerIndex: 1
  explanation: Continuous passive motion is not recommended routinely, because trials show no clinically important gain in range, pain or function over active rehabilitation.
- id: early-strength-loss
  type: card
  difficulty: 2
  section: The inhibited quadriceps
  prompt: What causes most of the quadriceps weakness in the first month after knee replacement?
  explanation: Arthrogenic muscle inhibition, in which swelling and pain reflexly reduce activation of the muscle.
- id: flexion-targets
  type: card
  difficulty: 1
  section: How much movement is needed
  prompt: What are the usual flexion targets after total knee replacement?
  explanation: About 90° by two weeks and 110 to 120° by six to twelve weeks, alongside full extension.
- id: numb-patch
  type: card
  difficulty: 3
  section: Indications and implants
  prompt: Why is the skin lateral to a knee replacement scar often numb?
  explanation: The incision divides the infrapatellar branch of the saphenous nerve as it crosses from medial to lateral.
