- id: herniation-root
  type: mcq
  difficulty: 2
  section: Where the nerves leave
  prompt: Which nerve root does a posterolateral L4–L5 disc herniation usually compress?
  options:
    - L3
    - L4
    - L5
    - S1
  answerIndex: 2
  explanation: A posterolateral herniation catches the L5 root as it passes behind the disc on its way to the next foramen. The L4 root has already left high in its foramen, above the disc, and is reached only by a far lateral herniation.
- id: extension-ligament
  type: mcq
  difficulty: 1
  section: Ligaments
  prompt: Which ligament limits extension of the spine?
  options:
    - Posterior longitudinal
    - Anterior longitudinal
    - Ligamentum flavum
    - Supraspinous
  answerIndex: 1
  explanation: The anterior longitudinal ligament runs down the front of the vertebral bodies, so bending backwards stretches it. The posterior longitudinal ligament lies behind the bodies and, like the ligamentum flavum and supraspinous ligament, tightens in flexion.
- id: rotation-level
  type: mcq
  difficulty: 1
  section: Regional differences
  prompt: At which level does about half of cervical rotation occur?
  options:
    - C1–C2
    - C2–C3
    - C5–C6
    - C7–T1
  answerIndex: 0
  explanation: At C1–C2 the ring of the atlas turns round the dens of the axis, carrying the head with it. The lower levels, including the mobile C5–C6, share the other half of the rotation, so each contributes far less.
- id: dorsal-ramus-muscle
  type: mcq
  difficulty: 2
  section: Muscles of the back
  prompt: Which muscle is supplied by dorsal rami of the spinal nerves?
  options:
    - Latissimus dorsi
    - Rhomboid major
    - Quadratus lumborum
    - Multifidus
  answerIndex: 3
  explanation: Dorsal rami supply the intrinsic back muscles, and multifidus belongs to their deep layer. Latissimus dorsi covers much of the back but is an upper limb muscle, supplied from ventral rami through the thoracodorsal nerve.
- id: foramen-narrowing
  type: mcq
  difficulty: 3
  section: Where the nerves leave
  prompt: Which movement narrows a right lumbar intervertebral foramen most?
  options:
    - Flexion with right side flexion
    - Extension with right side flexion
    - Flexion with left side flexion
    - Extension with left side flexion
  answerIndex: 1
  explanation: Extension and bending to the same side both bring the pedicles above and below the foramen closer together, so their effects add. Extension with left side flexion narrows the left foramen most, because bending away opens the right side.
- id: lumbar-primary
  type: tf
  difficulty: 1
  section: Curves and the typical vertebra
  prompt: The lumbar lordosis is a primary curve of the spine.
  answerIndex: 1
  explanation: It is secondary, developing with standing and walking. The primary curves are the thoracic and sacral kyphoses.
- id: lumbar-facets
  type: tf
  difficulty: 2
  section: Regional differences
  prompt: The near-sagittal lumbar facet joints allow little rotation.
  answerIndex: 0
  explanation: The surfaces slide freely in flexion and extension but meet almost at once when the segment twists.
- id: nucleus-nerves
  type: tf
  difficulty: 2
  section: The intervertebral disc
  prompt: A healthy nucleus pulposus has a rich nerve supply.
  answerIndex: 1
  explanation: Nerves normally reach only the outer third of the annulus fibrosus.
- id: c6-exit
  type: tf
  difficulty: 3
  section: Where the nerves leave
  prompt: The C6 spinal nerve leaves between the C5 and C6 vertebrae.
  answerIndex: 0
  explanation: The first seven cervical nerves leave above the vertebra of the same number.
- id: erector-columns
  type: card
  difficulty: 1
  section: Muscles of the back
  prompt: What are the three columns of erector spinae, from lateral to medial?
  explanation: Iliocostalis, longissimus and spinalis.
- id: pars-defect
  type: card
  difficulty: 3
  section: Curves and the typical vertebra
  prompt: What is the pars interarticularis, and what is a defect in it called?
  explanation: The bone between a vertebra's superior and inferior articular processes. A defect is a spondylolysis, most often at L5.
- id: cervical-feature
  type: card
  difficulty: 2
  section: Regional differences
  prompt: Which feature identifies any cervical vertebra?
  explanation: A foramen in each transverse process.
