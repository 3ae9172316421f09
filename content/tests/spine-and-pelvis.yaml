- id: schober
  name: Modified Schober test
  otherNames: [Schober test, Schober's test]
  summary: A tape measurement of lumbar flexion, used to monitor axial spondyloarthritis.
  region: lumbar
  kind: ortho
  steps:
    - With the patient standing, mark the midline at the level of the posterior superior iliac spines.
    - Make further marks 10 cm above and 5 cm below it.
    - Ask the patient to bend fully forwards with straight knees, and remeasure between the outer marks.
  positiveCriteria: The 15 cm span lengthens by less than about 5 cm.
  interpretation: A small increase shows restricted lumbar flexion, independent of hip movement. It is useful for following axial spondyloarthritis but is often normal in early disease, and it also falls with age, pain and degeneration.
  cautions: Some protocols omit the lower mark, so record the version used. Avoid full flexion with a suspected vertebral fracture.
  pathologyIds: [axial-spondyloarthritis]

- id: adams-forward-bend
  name: Adams forward bend test
  otherNames: [Adam's forward bend test, Adams test, Forward bend test]
  summary: Reveals the vertebral rotation of a structural scoliosis as a rib or loin prominence.
  region: thorax
  kind: ortho
  steps:
    - Have the patient stand with the back visible, feet together and knees straight.
    - Ask them to bend slowly forwards with the arms hanging and palms together.
    - Look along the back at each level, placing a scoliometer across any asymmetry.
  positiveCriteria: One side of the rib cage or loin stands higher. Trunk rotation of 5–7° or more is the usual threshold for referral.
  interpretation: A prominence marks the convex side of a structural curve, whereas a postural curve disappears on bending. The scoliometer reading is not a Cobb angle, which must be measured on a standing radiograph.
  cautions: Unequal leg lengths can create a false prominence, so level the pelvis or repeat in sitting. Offer privacy and a chaperone.
  pathologyIds: [adolescent-idiopathic-scoliosis]

- id: prone-instability
  name: Prone instability test
  otherNames: [Prone segmental instability test, Prone lumbar instability test]
  summary: Checks whether pain on lumbar pressure eases when the back extensors contract.
  region: lumbar
  kind: ortho
  steps:
    - Have the patient lie with the trunk prone on the couch and the feet resting on the floor.
    - Press forwards on each lumbar spinous process to find a painful level.
    - Ask them to hold the couch and lift both feet, then repeat the same pressure.
  positiveCriteria: Pain provoked at rest is clearly reduced or absent while the legs are lifted.
  interpretation: The response shows that muscle activity modifies the pain. It has been proposed as a predictor of benefit from trunk control exercise, but validation is weak and it does not demonstrate structural instability.
  cautions: Avoid telling the patient that the spine is unstable. Do not test when fracture is possible.
  pathologyIds: [non-specific-low-back-pain]

- id: one-leg-hyperextension
  name: One-legged hyperextension test
  otherNames: [Single-leg hyperextension test, Stork standing test]
  summary: Lumbar extension on one leg, traditionally used to provoke pain from the pars interarticularis.
  region: lumbar
  kind: ortho
  steps:
    - Stand behind the patient, ready to steady them.
    - Ask them to balance on one leg with the other hip and knee flexed.
    - Have them lean slowly backwards, then repeat on the opposite leg.
  positiveCriteria: Familiar, localised low back pain, classically on the side of the standing leg.
  interpretation: The test identifies pain that is sensitive to extension, but comparisons with imaging show that it neither confirms nor excludes spondylolysis. A young athlete with persistent pain on extension needs imaging whatever the result.
  cautions: Do not add overpressure or repeat it frequently while a bone stress injury is healing.
  pathologyIds: [spondylolysis-and-spondylolisthesis]

- id: closed-fist-percussion
  name: Closed-fist percussion test
  otherNames: [Spinal percussion test, Closed-fist percussion sign]
  summary: Percussion along the spine to locate a painful vertebra.
  region: thorax
  kind: ortho
  steps:
    - Stand behind the patient, ideally with a mirror so that you can see their face.
    - Explain what you are going to do and begin away from the painful area.
    - Tap along the thoracic and lumbar spine with the side of a closed fist, lightly at first.
  positiveCriteria: Sudden, sharp pain at a consistent spinal level.
  interpretation: In someone at risk of osteoporosis, focal pain raises suspicion of a recent vertebral fracture and supports imaging. Infection and metastasis can give the same response. Evidence comes from small studies, so a negative result does not override a worrying history.
  cautions: Do not percuss after major trauma or when there are neurological signs; immobilise and refer.
  pathologyIds: [vertebral-fracture, spinal-infection, osteoporosis]

- id: sacroiliac-distraction
  name: Sacroiliac distraction test
  otherNames: [SIJ distraction test, Sacroiliac gapping test]
  summary: Pressure on both anterior iliac spines that stresses the front of the sacroiliac joints.
  region: pelvis
  kind: ortho
  steps:
    - Lay the patient supine with the legs straight.
    - Place the heels of your hands on the two anterior superior iliac spines.
    - With your elbows straight, press backwards and slightly outwards, building the force over several seconds.
  positiveCriteria: The patient's familiar pain is reproduced over the sacroiliac region or buttock.
  interpretation: This is among the more specific of the five provocation tests, the others being thigh thrust, compression, sacral thrust and Gaenslen's test. Three or more positives support a sacroiliac source, particularly when the pain does not centralise with lumbar movement.
  cautions: Soreness under your hands does not count. Never spring a pelvis that may be fractured.
  pathologyIds: [sacroiliac-joint-pain]

- id: sacroiliac-compression
  name: Sacroiliac compression test
  otherNames: [SIJ compression test, Sacroiliac approximation test]
  summary: Downward pressure on the pelvis in side lying, one of the sacroiliac provocation cluster.
  region: pelvis
  kind: ortho
  steps:
    - Position the patient in side lying, painful side up, with the hips and knees flexed.
    - Stand behind them and place both hands on the upper iliac crest.
    - Press straight down towards the couch and hold for several seconds.
  positiveCriteria: Familiar pain is felt near the posterior superior iliac spine or in the buttock.
  interpretation: The force passes through both joints and is thought to tension their posterior ligaments. A single positive result means little, but it counts towards the provocation cluster. If every test in that cluster is negative, sacroiliac pain is unlikely.
  cautions: Keep off the greater trochanter, where pressure provokes gluteal tendon pain. Avoid with suspected fracture or severe osteoporosis.
  pathologyIds: [sacroiliac-joint-pain]

- id: thigh-thrust
  name: Thigh thrust test
  otherNames: [Posterior pelvic pain provocation test, P4 test, Posterior shear test]
  summary: A push along the femur that shears one sacroiliac joint.
  region: pelvis
  kind: ortho
  steps:
    - With the patient supine, flex the hip on the painful side to 90° and let the knee bend.
    - Place one hand beneath the sacrum, or steady the opposite side of the pelvis.
    - Press down through the knee along the line of the femur, increasing the force gradually.
  positiveCriteria: Familiar, well-localised pain deep in the buttock on the tested side.
  interpretation: It is the most sensitive test of the sacroiliac cluster and a standard test for pregnancy-related pelvic girdle pain. Pain in the groin is more likely to come from the hip.
  cautions: Avoid marked adduction and do not test a replaced hip. In pregnancy use light pressure and keep the time supine short.
  pathologyIds: [sacroiliac-joint-pain, pelvic-girdle-pain]

- id: sacral-thrust
  name: Sacral thrust test
  otherNames: [Sacral spring test, Sacral compression test]
  summary: Forward pressure on the sacrum in prone that stresses both sacroiliac joints.
  region: pelvis
  kind: ortho
  steps:
    - Lay the patient prone with the legs relaxed.
    - Put the heel of one hand on the middle of the sacrum and reinforce it with the other.
    - Press vertically downwards, gently at first and then more firmly if there is no pain.
  positiveCriteria: The pressure reproduces the usual pain over one or both sacroiliac joints.
  interpretation: The manoeuvre shears the sacrum forwards between the ilia, but it also moves the lower lumbar segments. It should therefore be read only as part of the provocation cluster, after the lumbar spine has been examined.
  cautions: Avoid in later pregnancy and where a sacral stress or insufficiency fracture is possible.
  pathologyIds: [sacroiliac-joint-pain]

- id: gaenslen
  name: Gaenslen's test
  otherNames: [Gaenslen test, Pelvic torsion test]
  summary: Flexes one hip and extends the other to twist the pelvic ring.
  region: pelvis
  kind: ortho
  steps:
    - Lay the patient supine near the side of the couch with one leg hanging over the edge.
    - Ask them to hold the other knee to the chest.
    - Press the flexed knee further up while easing the hanging thigh down, then change sides.
  positiveCriteria: Familiar pain arises in the sacroiliac region on either side.
  interpretation: Opposing rotation of the two hip bones stresses both joints, and a positive result adds to the provocation cluster. Anterior thigh symptoms are more likely to reflect stretch of the hip flexors or femoral nerve.
  cautions: Stand so that the patient cannot roll off. Avoid after hip replacement and with marked pubic pain.
  pathologyIds: [sacroiliac-joint-pain, axial-spondyloarthritis]

- id: active-straight-leg-raise
  name: Active straight leg raise test
  otherNames: [ASLR, Active straight leg raise]
  summary: Rates the effort of lifting a leg, as a measure of load transfer through the pelvis.
  region: pelvis
  kind: ortho
  steps:
    - Lay the patient supine with straight legs and the feet about 20 cm apart.
    - Ask them to lift each leg in turn about 20 cm.
    - Have them score each lift from 0, no difficulty, to 5, unable.
    - Repeat while compressing the pelvis from both sides with your hands or a belt.
  positiveCriteria: A leg feels heavy or difficult to raise, typically becoming easier with compression.
  interpretation: The result supports pelvic girdle pain during or after pregnancy, and the summed score out of ten can track progress. Improvement with compression suggests that a belt is worth trying; it does not prove that the pelvis is unstable.
  cautions: It is unrelated to the passive neurodynamic test. Turn a pregnant woman on to her left side if she feels faint.
  pathologyIds: [pelvic-girdle-pain, sacroiliac-joint-pain]
