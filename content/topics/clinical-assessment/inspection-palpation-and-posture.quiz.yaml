- id: true-leg-length
  type: mcq
  difficulty: 1
  section: Measuring leg length
  prompt: True leg length is measured to the medial malleolus from which landmark?
  options:
    - Anterior superior iliac spine
    - Posterior superior iliac spine
    - Centre of the umbilicus
    - Tip of the xiphisternum
  answerIndex: 0
  explanation: The anterior superior iliac spine is the nearest easily felt bony point above the hip, so the tape spans little except the limb itself. Measuring from the umbilicus or xiphisternum gives the apparent length, which also changes with pelvic tilt.
- id: iliac-crest-level
  type: mcq
  difficulty: 1
  section: Feeling
  prompt: A line between the tops of the iliac crests crosses the spine at about which level?
  options: [T12, L2, L4, S2]
  answerIndex: 2
  explanation: The line between the tops of the crests crosses L4 or the space just below, and is the usual starting point for counting lumbar levels. S2 is lower, level with the posterior superior iliac spines at the back ends of the crests.
- id: sway-back
  type: mcq
  difficulty: 2
  section: Standing alignment
  prompt: A patient stands with the pelvis shifted forwards and tilted posteriorly, and the hips hyperextended. Which posture is this?
  options: [Flat back, Sway back, Kyphotic-lordotic, Scoliotic]
  answerIndex: 1
  explanation: In a sway back the pelvis is shifted forwards and tilted posteriorly, so the hips hyperextend and the upper trunk leans back. A flat back also has a posterior tilt, but lacks the marked forward shift of the pelvis.
- id: apparent-shortening
  type: mcq
  difficulty: 3
  section: Measuring leg length
  prompt: True leg lengths are equal, but the right leg appears shorter. Which problem would explain this?
  options:
    - A malunited right femur
    - A fixed adduction of the left hip
    - A right tibial growth arrest
    - A fixed adduction of the right hip
  answerIndex: 3
  explanation: To bring the legs parallel, the patient must hitch the pelvis on the side of the adducted hip, which draws the right foot upwards. A malunited femur shortens the bone itself, so the true lengths would not be equal.
- id: lower-crossed
  type: mcq
  difficulty: 2
  section: Standing alignment
  prompt: Which muscles are described as weak in Janda's lower crossed syndrome?
  options:
    - Abdominals and gluteals
    - Hip flexors and gluteals
    - Abdominals and back extensors
    - Hip flexors and back extensors
  answerIndex: 0
  explanation: Janda described the abdominal and gluteal muscles, which tilt the pelvis posteriorly, as weak, allowing an anterior tilt and a deeper lordosis. The hip flexors and back extensors form the other arm of the cross and are described as tight.
- id: valgus-direction
  type: tf
  difficulty: 1
  section: Looking
  prompt: In a valgus deformity, the distal segment angles away from the midline.
  answerIndex: 0
  explanation: In genu valgum, for example, the tibia angles outwards and the knees come together.
- id: structural-curve
  type: tf
  difficulty: 2
  section: Structural or postural
  prompt: A structural scoliosis disappears when the patient bends forwards.
  answerIndex: 1
  explanation: Bending makes it more obvious, because the rotated vertebrae raise a rib hump.
- id: posture-predicts-pain
  type: tf
  difficulty: 2
  section: Standing alignment
  prompt: Departure from ideal plumb-line posture is a strong predictor of pain.
  answerIndex: 1
  explanation: Such variation is common in people without symptoms, and its link with pain is weak.
- id: palpation-reliability
  type: tf
  difficulty: 3
  section: Feeling
  prompt: Examiners agree better about spinal tenderness than about the stiffness of a single segment.
  answerIndex: 0
  explanation: Pain provocation is reasonably reproducible, whereas judgements of segmental motion are not.
- id: plumb-line
  type: card
  difficulty: 2
  section: Standing alignment
  prompt: Where does the reference plumb line pass in a side view of standing?
  explanation: Through the ear lobe, shoulder and greater trochanter, then slightly in front of the knee axis and the lateral malleolus.
- id: scapular-levels
  type: card
  difficulty: 1
  section: Feeling
  prompt: Which vertebral levels correspond to the root of the scapular spine and the inferior angle?
  explanation: About T3 and T7 respectively, with the arm by the side.
- id: swelling-textures
  type: card
  difficulty: 2
  section: Assessing swelling
  prompt: How do an effusion, thickened synovium and osteophytes differ to the touch?
  explanation: An effusion is fluctuant and can be displaced, synovium feels boggy, and osteophytes are hard.
