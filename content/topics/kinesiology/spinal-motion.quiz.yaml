- id: rotation-level
  type: mcq
  difficulty: 1
  section: The neck
  prompt: Which segment provides about half of the rotation of the neck?
  options: [C0–C1, C1–C2, C3–C4, C5–C6]
  answerIndex: 1
  explanation: At C1–C2 the atlas pivots around the dens on nearly horizontal facets, giving some 35° to 45° each way. At C0–C1, just above, the occipital condyles rock in the sockets of the atlas to produce nodding, with very little rotation.
- id: lumbar-restricted
  type: mcq
  difficulty: 1
  section: The thoracic and lumbar regions
  prompt: Which movement do the lumbar facet joints restrict most?
  options: [Flexion, Extension, Side flexion, Rotation]
  answerIndex: 3
  explanation: The lumbar facets lie close to the sagittal plane, so they meet after only a degree or two of rotation at each segment. They also press together at the end of extension, but first slide far enough to allow 15° to 25° overall.
- id: side-flexion-facets
  type: mcq
  difficulty: 2
  section: The motion segment
  prompt: What happens at the facet joints of a spinal segment during side flexion to the right?
  options:
    - The right closes and the left opens
    - The right opens and the left closes
    - The right and the left both close
    - The right and the left both open
  answerIndex: 0
  explanation: The inferior facet of the upper vertebra slides down on the side of the bend and up on the other side, so the right joint closes as the left opens. Both joints close together in extension, and both open in flexion.
- id: lumbar-load-share
  type: mcq
  difficulty: 2
  section: The motion segment
  prompt: In upright standing, about how much of the lumbar load passes through the discs and vertebral bodies?
  options: [20%, 50%, 80%, 100%]
  answerIndex: 2
  explanation: The discs and vertebral bodies form the main weight-bearing column and carry about 80% of the load. They do not take all of it, because the facet joints bear the rest, a share that rises in extension or when a disc loses height.
- id: chin-retraction
  type: mcq
  difficulty: 3
  section: The neck
  prompt: What happens in the cervical spine when the head is retracted?
  options:
    - The upper part extends and the lower part flexes
    - The upper part flexes and the lower part extends
    - The upper part and the lower part both flex
    - The upper part and the lower part both extend
  answerIndex: 1
  explanation: Drawing the chin in nods the head on the upper neck while the lower neck moves back into extension. Upper cervical extension with lower cervical flexion is the opposite pattern, protraction, seen when the chin pokes forwards.
- id: cervical-coupling
  type: tf
  difficulty: 2
  section: Coupled movement
  prompt: In the lower cervical spine, side flexion is coupled with rotation to the same side.
  answerIndex: 0
  explanation: The facets slope at about 45°, so the one that slides down also slides backwards.
- id: extension-canal
  type: tf
  difficulty: 1
  section: What bending does to the tissues
  prompt: Lumbar extension widens the vertebral canal.
  answerIndex: 1
  explanation: Extension narrows it, which is why people with spinal stenosis prefer to lean forwards.
- id: spinous-direction
  type: tf
  difficulty: 2
  section: The motion segment
  prompt: When a vertebra rotates to the right, its spinous process moves to the right.
  answerIndex: 1
  explanation: Rotation is named for the front of the vertebral body. The spinous process is behind the axis and moves to the left.
- id: thoracic-rotation
  type: tf
  difficulty: 2
  section: The thoracic and lumbar regions
  prompt: The thoracic spine contributes more to trunk rotation than the lumbar spine does.
  answerIndex: 0
  explanation: It gives about 30° to 35° each way, against only a degree or two at each lumbar segment.
- id: motion-segment
  type: card
  difficulty: 1
  section: The motion segment
  prompt: What makes up a spinal motion segment?
  explanation: Two adjacent vertebrae, the disc between them, both facet joints and the connecting ligaments.
- id: flexion-relaxation
  type: card
  difficulty: 3
  section: Muscles and the lumbopelvic rhythm
  prompt: What is the flexion-relaxation phenomenon?
  explanation: The lumbar erector spinae fall silent near full forward bending as passive tissues take the load. It is often absent in low back pain.
- id: lumbopelvic-rhythm
  type: card
  difficulty: 2
  section: Muscles and the lumbopelvic rhythm
  prompt: How do the lumbar spine and hips usually share a forward bend and the return?
  explanation: They move together, with the spine contributing more early in the bend and the hips more later. The hips lead the return.
