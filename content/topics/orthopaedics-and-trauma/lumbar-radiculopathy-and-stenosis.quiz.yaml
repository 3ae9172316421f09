- id: traversing-root
  type: mcq
  difficulty: 1
  section: Disc herniation and the affected root
  prompt: Which root does a posterolateral L4–L5 disc herniation usually affect?
  options: [L3, L4, L5, S1]
  answerIndex: 2
  explanation: A posterolateral herniation meets the traversing L5 root on its way to the next foramen. The L4 root has already left above the disc, and is caught only by a foraminal or far lateral herniation at this level.
- id: first-sacral-signs
  type: mcq
  difficulty: 2
  section: Disc herniation and the affected root
  prompt: Which pair of findings best fits an S1 radiculopathy?
  options:
    - Weak heel raise and a reduced ankle jerk
    - Weak knee extension and a reduced knee jerk
    - Weak toe extension and normal reflexes
    - Weak hip flexion and a numb anterior thigh
  answerIndex: 0
  explanation: S1 supplies the plantar flexors and carries the ankle jerk, so heel raises weaken and that reflex fades. Weak toe extension with normal reflexes points to L5, a root that has no routinely tested reflex.
- id: upper-lumbar-root-test
  type: mcq
  difficulty: 3
  section: Nerve tension tests
  prompt: A patient has back pain with shooting pain down the front of the thigh. Which test best loads the suspected nerve root?
  options:
    - Straight leg raise test
    - Femoral nerve stretch test
    - Crossed straight leg raise test
    - Seated slump test
  answerIndex: 1
  explanation: Anterior thigh pain suggests the L2 to L4 roots, which are loaded through the femoral nerve by knee flexion with hip extension. The straight leg raise loads mainly L5 and S1, so it may be negative in this patient.
- id: stenosis-history
  type: mcq
  difficulty: 2
  section: Lumbar spinal stenosis
  prompt: A 72-year-old has aching legs when walking. Which feature points to lumbar stenosis rather than arterial disease?
  options:
    - Relief on standing upright
    - Earlier pain going uphill
    - Weak pulses in both feet
    - Comfortable cycling for miles
  answerIndex: 3
  explanation: Cycling flexes the spine and opens the canal, yet it still demands blood flow and would provoke ischaemic muscle. Relief on standing upright suggests vascular claudication, because muscle work stops while the lumbar canal stays narrow.
- id: slip-grade
  type: mcq
  difficulty: 2
  section: Spondylolysis and spondylolisthesis
  prompt: L5 has slipped forwards by 40% of the depth of the sacral endplate. What is the Meyerding grade?
  options: [Grade I, Grade II, Grade III, Grade IV]
  answerIndex: 1
  explanation: Each Meyerding grade covers a quarter of the endplate, so a slip of 40% falls in grade II, between 25 and 50%. Grade III begins only when the vertebra has slipped more than halfway.
- id: crossed-raise
  type: tf
  difficulty: 2
  section: Nerve tension tests
  prompt: The crossed straight leg raise is more specific for disc herniation than the ordinary straight leg raise.
  answerIndex: 0
  explanation: It is seldom positive without a herniation, although it misses many patients who have one.
- id: cauda-equina-reflexes
  type: tf
  difficulty: 2
  section: Cauda equina syndrome
  prompt: Cauda equina compression typically causes brisk reflexes and extensor plantar responses.
  answerIndex: 1
  explanation: The cauda equina consists of nerve roots, so compression gives lower motor neurone signs with reduced reflexes.
- id: fragment-regression
  type: tf
  difficulty: 3
  section: Treating disc-related sciatica
  prompt: A sequestrated disc fragment is more likely to shrink spontaneously than a contained protrusion.
  answerIndex: 0
  explanation: Material exposed in the epidural space attracts blood vessels and macrophages, which resorb it.
- id: extension-and-canal
  type: tf
  difficulty: 1
  section: Lumbar spinal stenosis
  prompt: Lumbar extension widens the spinal canal and the intervertebral foramina.
  answerIndex: 1
  explanation: Extension narrows both. Flexion opens them, which is why people with stenosis lean on a shopping trolley.
- id: pain-versus-radiculopathy
  type: card
  difficulty: 1
  section: Radicular pain and radiculopathy
  prompt: How does radiculopathy differ from radicular pain?
  explanation: Radiculopathy is loss of conduction, with numbness, weakness or a reduced reflex. Radicular pain comes from abnormal discharges in an irritated root.
- id: positive-leg-raise
  type: card
  difficulty: 2
  section: Nerve tension tests
  prompt: What counts as a positive straight leg raise test?
  explanation: Reproduction of the patient's radiating leg pain between about 30° and 70° of hip flexion.
- id: discectomy-benefit
  type: card
  difficulty: 3
  section: Treating disc-related sciatica
  prompt: How does early microdiscectomy compare with continued conservative care for sciatica?
  explanation: It relieves leg pain sooner, but outcomes at one to two years are broadly similar.
