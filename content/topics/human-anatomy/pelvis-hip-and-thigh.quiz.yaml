- id: pelvic-drop
  type: mcq
  difficulty: 3
  section: The gluteal region
  prompt: When a patient stands on the right leg, the left side of the pelvis drops. Which nerve lesion would explain this?
  options:
    - Left superior gluteal
    - Right inferior gluteal
    - Right superior gluteal
    - Left inferior gluteal
  answerIndex: 2
  explanation: Gluteus medius and minimus of the stance leg hold the pelvis level, so the fault lies in the right superior gluteal nerve. A left superior gluteal lesion would show only in left stance, when the right side would drop.
- id: head-supply
  type: mcq
  difficulty: 2
  section: Blood supply of the femoral head
  prompt: Which artery provides most of the blood to the adult femoral head?
  options:
    - Lateral circumflex femoral
    - Medial circumflex femoral
    - Superior gluteal
    - Deep external pudendal
  answerIndex: 1
  explanation: Retinacular branches of the medial circumflex femoral artery run up the neck to the head, and an intracapsular fracture can tear them. The lateral circumflex femoral artery mainly serves the trochanteric region and thigh muscles, and contributes much less.
- id: lesser-trochanter
  type: mcq
  difficulty: 1
  section: Compartments of the thigh
  prompt: Which muscle inserts on the lesser trochanter?
  options:
    - Iliopsoas
    - Piriformis
    - Gluteus medius
    - Rectus femoris
  answerIndex: 0
  explanation: Iliopsoas, the strongest hip flexor, passes under the inguinal ligament and in front of the joint to reach the lesser trochanter. Piriformis crosses behind the joint and, like gluteus medius, inserts on the greater trochanter.
- id: dual-supply
  type: mcq
  difficulty: 2
  section: Compartments of the thigh
  prompt: Which muscle is supplied by both the obturator and sciatic nerves?
  options:
    - Adductor longus
    - Semimembranosus
    - Obturator externus
    - Adductor magnus
  answerIndex: 3
  explanation: Adductor magnus has an adductor part supplied by the obturator nerve and a hamstring part supplied by the tibial division of the sciatic nerve. Adductor longus has no hamstring part and takes the obturator nerve alone.
- id: inferior-spine-avulsion
  type: mcq
  difficulty: 2
  section: The pelvic ring
  prompt: A teenage footballer avulses the anterior inferior iliac spine while kicking. Which muscle pulled it off?
  options:
    - Sartorius
    - Rectus femoris
    - Adductor longus
    - Tensor fasciae latae
  answerIndex: 1
  explanation: The straight head of rectus femoris arises from the anterior inferior iliac spine and pulls hard on this growth centre during a kick. Sartorius can cause a similar avulsion, but higher up, at the anterior superior iliac spine.
- id: iliofemoral-extension
  type: tf
  difficulty: 1
  section: The hip joint
  prompt: The iliofemoral ligament tightens when the hip extends.
  answerIndex: 0
  explanation: It crosses the front of the joint and is the main passive check to extension.
- id: short-head-hip
  type: tf
  difficulty: 2
  section: Compartments of the thigh
  prompt: The short head of biceps femoris helps to extend the hip.
  answerIndex: 1
  explanation: It arises from the shaft of the femur, so it crosses only the knee.
- id: maximus-nerve
  type: tf
  difficulty: 1
  section: The gluteal region
  prompt: Gluteus maximus is supplied by the superior gluteal nerve.
  answerIndex: 1
  explanation: It has the inferior gluteal nerve to itself. The superior nerve supplies gluteus medius, gluteus minimus and tensor fasciae latae.
- id: anteversion-gait
  type: tf
  difficulty: 3
  section: The hip joint
  prompt: Excessive femoral anteversion tends to produce an in-toeing gait.
  answerIndex: 0
  explanation: Turning the limb inwards seats the forward-pointing femoral head more fully in the acetabulum.
- id: triangle-order
  type: card
  difficulty: 1
  section: The femoral triangle
  prompt: What does the femoral triangle contain, from lateral to medial?
  explanation: The femoral nerve, femoral artery, femoral vein and lymphatics.
- id: neck-shaft-angle
  type: card
  difficulty: 2
  section: The hip joint
  prompt: What is the normal adult neck-shaft angle of the femur, and what are its deviations called?
  explanation: About 125°. A larger angle is coxa valga and a smaller one is coxa vara.
- id: nutation
  type: card
  difficulty: 3
  section: The pelvic ring
  prompt: What is sacral nutation, and which ligaments check it?
  explanation: Forward tilting of the top of the sacrum between the hip bones, checked by the sacrotuberous and sacrospinous ligaments.
