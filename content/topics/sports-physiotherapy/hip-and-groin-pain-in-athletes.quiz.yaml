- id: commonest-entity
  type: mcq
  difficulty: 1
  section: The Doha classification
  prompt: Which Doha entity is the commonest cause of groin pain in footballers?
  options:
  - Iliopsoas-related
  - Inguinal-related
  - Adductor-related
  - Pubic-related
  answerIndex: 2
  explanation: Kicking and cutting load adductor longus heavily, and adductor-related pain accounts for about two-thirds of groin injuries in footballers. Iliopsoas also works hard in kicking, but it is a much less frequent source.
- id: cough-pain
  type: mcq
  difficulty: 2
  section: The Doha classification
  prompt: An athlete has groin pain on coughing and resisted sit-ups, tenderness above the medial inguinal ligament and no hernia. Which entity fits?
  options:
  - Inguinal-related
  - Adductor-related
  - Hip joint-related
  - Iliopsoas-related
  answerIndex: 0
  explanation: Tenderness of the inguinal canal, aggravated by abdominal loading and without a palpable hernia, defines inguinal-related pain. Iliopsoas also works in a sit-up, but that entity is tender over the muscle and hurts on resisted hip flexion or stretch.
- id: cam-shape
  type: mcq
  difficulty: 2
  section: Femoroacetabular impingement syndrome
  prompt: What is cam morphology of the hip?
  options:
  - An abnormally deep acetabulum
  - A shallow, steep acetabulum
  - A retroverted hip socket
  - An aspherical head–neck junction
  answerIndex: 3
  explanation: In cam morphology, extra bone at the femoral head–neck junction makes the head aspherical, so it meets the socket rim early. An abnormally deep acetabulum can also cause impingement, but over-coverage by the socket is pincer morphology.
- id: avulsion-muscle
  type: mcq
  difficulty: 3
  section: Diagnoses not to miss
  prompt: A 15-year-old avulses the anterior inferior iliac spine while kicking. Which muscle is responsible?
  options:
  - Sartorius
  - Rectus femoris
  - Adductor longus
  - Tensor fasciae latae
  answerIndex: 1
  explanation: The straight head of rectus femoris arises from the anterior inferior iliac spine, and a hard kick can pull off the unfused apophysis. Sartorius arises just above it and avulses the anterior superior iliac spine.
- id: runner-night-pain
  type: mcq
  difficulty: 3
  section: Diagnoses not to miss
  prompt: A distance runner has worsening groin pain, night pain and pain on hopping. What is the right next step?
  options:
  - Start adductor strengthening
  - Halve her weekly distance
  - Stop weight bearing and image urgently
  - Mobilise the hip with a belt
  answerIndex: 2
  explanation: Groin pain with impact and at night suggests a femoral neck stress fracture, whose displacement threatens the blood supply of the femoral head. Halving her distance might suit a tendon problem, but would keep loading a bone that could break.
- id: imaging-alone
  type: tf
  difficulty: 1
  section: Femoroacetabular impingement syndrome
  prompt: Cam morphology on a radiograph is enough to diagnose femoroacetabular impingement syndrome.
  answerIndex: 1
  explanation: The shape is common in pain-free athletes. Symptoms and clinical signs must also be present.
- id: fadir-specific
  type: tf
  difficulty: 2
  section: Examining the athlete
  prompt: The FADIR test is highly specific for femoroacetabular impingement syndrome.
  answerIndex: 1
  explanation: It is sensitive but provokes pain in many conditions, so it is better for ruling out.
- id: active-better
  type: tf
  difficulty: 1
  section: Treatment and prevention
  prompt: Active strengthening is more effective than passive treatment for long-standing adductor-related groin pain.
  answerIndex: 0
  explanation: In a randomised trial, far more athletes returned to pain-free sport after exercise than after massage, stretching and electrotherapy.
- id: multiple-entities
  type: tf
  difficulty: 2
  section: The Doha classification
  prompt: An athlete can have more than one Doha groin pain entity at the same time.
  answerIndex: 0
  explanation: The structures share load across the pubis, and combined presentations are common.
- id: four-entities
  type: card
  difficulty: 1
  section: The Doha classification
  prompt: Name the four clinical entities of groin pain in the Doha agreement.
  explanation: Adductor-related, iliopsoas-related, inguinal-related and pubic-related.
- id: copenhagen
  type: card
  difficulty: 2
  section: Treatment and prevention
  prompt: What is the Copenhagen adduction exercise?
  explanation: A side plank with the upper leg supported at the knee or ankle while the lower leg is lifted to meet it.
- id: c-sign
  type: card
  difficulty: 2
  section: Femoroacetabular impingement syndrome
  prompt: What is the C sign at the hip?
  explanation: The patient cups the side of the hip between thumb and fingers to show deep pain, which suggests a source in the joint.
