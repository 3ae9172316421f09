- id: inclination-angle
  type: mcq
  difficulty: 1
  section: The shape of the upper femur
  prompt: What is the typical angle between the neck and shaft of the adult femur?
  options: [95°, 110°, 125°, 150°]
  answerIndex: 2
  explanation: The angle of inclination is about 125° in an adult, having fallen from its value at birth with growth and weight-bearing. An angle of 150° in an adult would be coxa valga, which shortens the abductor moment arm.
- id: posterior-tilt-couple
  type: mcq
  difficulty: 2
  section: The pelvis moving on the femur
  prompt: Which muscles form the force couple for posterior pelvic tilt?
  options:
    - Abdominals and hip extensors
    - Abdominals and hip flexors
    - Back extensors and hip flexors
    - Back extensors and hip extensors
  answerIndex: 0
  explanation: The abdominals pull the front of the pelvis up while the hip extensors pull the back of it down, so both turn it posteriorly. The back extensors and hip flexors form the opposite couple, producing anterior tilt and a deeper lordosis.
- id: extension-restraint
  type: mcq
  difficulty: 1
  section: The femur moving on the pelvis
  prompt: Which ligament is the main restraint to hip extension?
  options: [Sacrotuberous, Inguinal, Sacrospinous, Iliofemoral]
  answerIndex: 3
  explanation: The iliofemoral ligament crosses the front of the hip and winds tight in extension, which allows standing with little muscular effort. The sacrotuberous ligament does not attach to the femur, and restrains nutation at the sacroiliac joint instead.
- id: pelvic-drop-hip
  type: mcq
  difficulty: 3
  section: The pelvis moving on the femur
  prompt: A person stands on the right leg and lets the left side of the pelvis drop. What movement occurs at the right hip?
  options: [Abduction, Adduction, Extension, Lateral rotation]
  answerIndex: 1
  explanation: The pelvis tips towards the inner side of the standing thigh, closing the angle between them just as adduction of the femur would. Abduction of the stance hip occurs when the unsupported side of the pelvis is hitched up.
- id: anteversion-signs
  type: mcq
  difficulty: 2
  section: The shape of the upper femur
  prompt: Which findings suggest excessive femoral anteversion?
  options:
    - Out-toeing with increased lateral rotation
    - Out-toeing with increased medial rotation
    - In-toeing with increased medial rotation
    - In-toeing with reduced medial rotation
  answerIndex: 2
  explanation: The thigh turns inwards to seat the forward-pointing femoral head, so the toes point in and the arc of rotation is shifted medially. Out-toeing with increased lateral rotation is the opposite picture and suggests retroversion.
- id: anterior-tilt-lordosis
  type: tf
  difficulty: 1
  section: The pelvis moving on the femur
  prompt: In upright standing, anterior pelvic tilt increases the lumbar lordosis.
  answerIndex: 0
  explanation: The lumbar spine extends to keep the trunk vertical over the tilted sacrum.
- id: coxa-valga-arm
  type: tf
  difficulty: 3
  section: The shape of the upper femur
  prompt: Coxa valga lengthens the moment arm of the hip abductors.
  answerIndex: 1
  explanation: A steeper neck brings the greater trochanter closer to the joint centre, which shortens the moment arm.
- id: piriformis-reversal
  type: tf
  difficulty: 2
  section: Actions that change with position
  prompt: Piriformis can act as a medial rotator when the hip is deeply flexed.
  answerIndex: 0
  explanation: Flexion carries its line of pull to the other side of the axis of rotation.
- id: sacroiliac-range
  type: tf
  difficulty: 2
  section: The sacroiliac joints
  prompt: A healthy sacroiliac joint rotates by about 15°.
  answerIndex: 1
  explanation: It rotates by only about 1° to 4°, with a millimetre or two of translation.
- id: nutation
  type: card
  difficulty: 2
  section: The sacroiliac joints
  prompt: What is sacral nutation?
  explanation: Forward and downward tipping of the sacral base relative to the ilia, with the coccyx moving backwards.
- id: knee-and-hip-flexion
  type: card
  difficulty: 1
  section: The femur moving on the pelvis
  prompt: Why is hip flexion smaller with the knee straight than with it bent?
  explanation: The hamstrings are stretched over both joints and become passively insufficient.
- id: form-and-force-closure
  type: card
  difficulty: 3
  section: The sacroiliac joints
  prompt: How do form closure and force closure of the sacroiliac joint differ?
  explanation: Form closure comes from the shape and fit of the bones. Force closure is the compression added by muscles, fascia and ligaments.
