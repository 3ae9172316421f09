- id: faber
  name: FABER test
  otherNames: [Patrick's test, Figure-of-four test, Flexion abduction external rotation test]
  summary: The figure-of-four position, which stresses the hip and the sacroiliac joint.
  region: hip
  kind: ortho
  steps:
    - With the patient supine, rest the ankle of the tested leg just above the opposite knee.
    - Steady the opposite anterior superior iliac spine.
    - Lower the bent knee towards the couch and add gentle overpressure.
    - Note the site of pain and the height of the knee on each side.
  positiveCriteria: Familiar pain is reproduced, or the knee stays clearly higher than on the other side.
  interpretation: Groin pain suggests the hip joint or iliopsoas, posterior pain the sacroiliac region, and lateral pain the gluteal tendons. The test helps to locate a problem but cannot name it.
  cautions: Avoid with a suspected fracture or recent hip replacement. Pelvic rotation disguises restriction.
  pathologyIds: [hip-osteoarthritis, fai-syndrome, sacroiliac-joint-pain, greater-trochanteric-pain-syndrome]

- id: fadir
  name: FADIR test
  otherNames: [Anterior hip impingement test, Flexion adduction internal rotation test, FADDIR test]
  summary: Brings the femoral neck towards the acetabular rim to provoke pain from within the hip.
  region: hip
  kind: ortho
  steps:
    - Lay the patient supine and flex the hip and knee to 90°.
    - Carry the thigh across the midline into adduction.
    - Rotate the hip internally by moving the foot outwards, stopping at pain or firm resistance.
  positiveCriteria: The patient recognises sharp or pinching groin pain as their usual symptom.
  interpretation: The test is sensitive but poorly specific. A negative result makes femoroacetabular impingement syndrome or a labral tear less likely, whereas a positive one occurs with many hip disorders and in some athletes without symptoms.
  cautions: This position can dislocate a hip replaced through a posterior approach. Do not force it in a limping adolescent or a runner with possible stress fracture.
  pathologyIds: [fai-syndrome, hip-osteoarthritis]

- id: hip-scour
  name: Hip scour test
  otherNames: [Scour test, Hip quadrant test]
  summary: Sweeps the flexed hip through an arc under compression.
  region: hip
  kind: ortho
  steps:
    - With the patient supine, flex and adduct the hip so that the knee points to the opposite shoulder.
    - Apply moderate pressure along the shaft of the femur.
    - Keep the hip flexed and sweep it in an arc from adduction to abduction and back.
  positiveCriteria: Familiar groin or lateral hip pain, catching or grating at a repeatable point in the arc.
  interpretation: The response suggests a source within the joint, such as osteoarthritis or a labral lesion, without separating them. Osteoarthritis is more likely when passive internal rotation is also limited and squatting hurts.
  cautions: Do not compress a hip with possible fracture, osteonecrosis or infection, or one that has been replaced.
  pathologyIds: [hip-osteoarthritis, fai-syndrome]

- id: thomas
  name: Thomas test
  otherNames: [Modified Thomas test, Hip flexion contracture test]
  summary: Flattens the lumbar lordosis to uncover a fixed flexion deformity or short hip flexors.
  region: hip
  kind: ortho
  steps:
    - Lay the patient supine and slide one hand under the lumbar spine.
    - Flex the opposite hip until the back just flattens, and have the patient hold that knee.
    - Observe the relaxed thigh. For the modified version, let it hang over the end of the couch.
  positiveCriteria: The tested thigh stays above the horizontal; its angle with the couch measures the loss of extension.
  interpretation: A raised thigh indicates a short iliopsoas or a capsular contracture. In the modified position, a knee that straightens implicates rectus femoris, and a thigh that drifts outwards implicates tensor fasciae latae.
  cautions: Pulling the knee too far tilts the pelvis and creates a false positive. Respect any flexion limit after surgery on the opposite hip.
  pathologyIds: [hip-osteoarthritis, cerebral-palsy]

- id: ober
  name: Ober's test
  otherNames: [Ober test, Modified Ober test]
  summary: Assesses how far the extended hip adducts under gravity in side lying.
  region: hip
  kind: ortho
  steps:
    - Position the patient in side lying with the lower hip and knee bent.
    - Fix the pelvis, then abduct and extend the upper hip with the knee at 90°, or straight for the modified version.
    - Let the thigh sink towards the couch without flexing or rotating.
  positiveCriteria: The thigh stays abducted and does not drop to or below the horizontal.
  interpretation: The result is traditionally attributed to a tight iliotibial band. Cadaver work suggests that gluteus medius, gluteus minimus and the capsule are the main restraints, so treat it as a measure of hip adduction range.
  cautions: Allowing the pelvis to tilt gives a false negative. The position may aggravate gluteal tendinopathy or a sensitive femoral nerve.
  pathologyIds: [iliotibial-band-syndrome]

- id: ely
  name: Ely's test
  otherNames: [Ely test, Duncan-Ely test, Prone rectus femoris test]
  summary: Prone knee flexion that shows shortness or spasticity of rectus femoris.
  region: hip
  kind: ortho
  steps:
    - Lay the patient prone with the thighs together and rest one hand on the pelvis.
    - Bend the knee slowly, taking the heel towards the buttock, and note the angle at which the pelvis moves.
    - If assessing spasticity, repeat the movement quickly.
  positiveCriteria: The hip on that side flexes and the buttock rises before the knee is fully bent.
  interpretation: Rectus femoris crosses both joints, so a rise during slow movement shows reduced length. An earlier catch at speed indicates spasticity, which may contribute to a stiff knee in the swing phase of gait.
  cautions: Burning or tingling in the thigh suggests femoral nerve sensitivity. Do not force a painful or recently operated knee.
  pathologyIds: [cerebral-palsy, osgood-schlatter-disease]

- id: trendelenburg
  name: Trendelenburg test
  otherNames: [Trendelenburg sign, Trendelenburg's sign]
  summary: Single-leg standing that shows whether the hip abductors can keep the pelvis level.
  region: hip
  kind: ortho
  steps:
    - Stand where you can see or feel both iliac crests, offering fingertip support.
    - Ask the patient to stand on the tested leg and lift the other foot.
    - Watch the pelvis and trunk for up to 30 seconds, then change legs.
  positiveCriteria: The pelvis drops on the side of the lifted leg, or the trunk leans over the standing leg to prevent it.
  interpretation: The fault lies on the standing side. Causes include weak or torn gluteus medius and minimus, a superior gluteal nerve or L5 lesion, pain inhibition, and a dislocated hip or shortened femoral neck.
  cautions: Guard against a fall, since poor balance can mimic the sign. Do not test if fracture or a slipped epiphysis is suspected.
  pathologyIds: [greater-trochanteric-pain-syndrome, hip-osteoarthritis, developmental-dysplasia-of-the-hip, perthes-disease]

- id: adductor-squeeze
  name: Adductor squeeze test
  otherNames: [Groin squeeze test, Resisted hip adduction test]
  summary: An isometric squeeze that provokes and measures adductor-related groin pain.
  region: hip
  kind: ortho
  steps:
    - Lay the patient supine with the hips flexed to 45° and the feet flat.
    - Place your fist, a pressure cuff or a dynamometer between the knees.
    - Ask for a hard squeeze for five seconds, recording force and pain.
    - Repeat with straight legs and resistance at the ankles.
  positiveCriteria: Familiar pain in the adductor region, often with less force than the athlete's baseline.
  interpretation: Together with adductor tenderness, this defines adductor-related groin pain. Pubic and inguinal problems can hurt too, so location matters. Repeated readings in the same position help to guide training load and recovery.
  cautions: Begin submaximally after an acute tear. Avoid a maximal effort when a pubic stress fracture is possible.
  pathologyIds: [adductor-related-groin-pain]

- id: seated-piriformis-stretch
  name: Seated piriformis stretch test
  otherNames: [Piriformis test, Piriformis stretch test]
  summary: Tensions the deep hip rotators against the sciatic nerve while the buttock is palpated.
  region: hip
  kind: ortho
  steps:
    - Seat the patient at the edge of the couch with the hip at 90° and the knee straight.
    - Palpate just lateral to the ischium, towards the greater sciatic notch.
    - With your other hand, move the leg passively into adduction and internal rotation.
  positiveCriteria: Familiar buttock pain or sciatic tingling is reproduced at the level of your fingers.
  interpretation: The finding supports irritation of the sciatic nerve in the deep gluteal space, especially if resisted abduction with external rotation also hurts. Accuracy data come from selected surgical patients and may not apply in general practice.
  cautions: The position also tensions the lumbosacral roots, so examine the spine first. Avoid after hip replacement.
  pathologyIds: [deep-gluteal-syndrome]

- id: patellar-pubic-percussion
  name: Patellar-pubic percussion test
  otherNames: [PPPT, Auscultatory percussion test of the hip]
  summary: Compares sound conduction along the two femurs to screen for a hidden hip fracture.
  region: hip
  kind: ortho
  steps:
    - Lay the patient supine with both legs straight and in matching positions.
    - With consent, have them hold the bell of a stethoscope on the pubic symphysis.
    - Tap each patella in turn with equal force and listen to the transmitted note.
  positiveCriteria: The sound is duller or quieter on the painful side.
  interpretation: A break in the femoral neck or pubic rami interrupts conduction through bone. A difference after a fall strengthens the case for further imaging, even when the first radiograph has been reported as normal.
  cautions: A normal result never excludes fracture in a patient who cannot bear weight. Joint replacements can alter the sound.
  pathologyIds: [hip-fracture]

- id: barlow
  name: Barlow test
  otherNames: [Barlow manoeuvre, Barlow's test]
  summary: Finds out whether a newborn's hip can be slipped out of its socket.
  region: hip
  kind: ortho
  steps:
    - Lay the warm, settled baby supine on a firm surface with the nappy off.
    - Steady the pelvis and flex one hip to 90°, with your thumb on the inner thigh and fingers on the greater trochanter.
    - Adduct slightly and apply very light backward pressure along the femur.
  positiveCriteria: The femoral head is felt to slide or clunk backwards out of the acetabulum.
  interpretation: The hip is in place at rest but dislocatable. Many such hips stabilise within weeks, but each needs prompt ultrasound and follow-up. A high-pitched click without displacement usually comes from soft tissue.
  cautions: It requires supervised training and almost no force, and should not be repeated needlessly. It is unreliable after about three months.
  pathologyIds: [developmental-dysplasia-of-the-hip]

- id: ortolani
  name: Ortolani test
  otherNames: [Ortolani manoeuvre, Ortolani's test]
  summary: Finds out whether a newborn's dislocated hip can be lifted back into its socket.
  region: hip
  kind: ortho
  steps:
    - With the baby relaxed and supine, flex the hips to 90° and bend the knees.
    - Hold one thigh with your middle finger over the greater trochanter, and steady the pelvis.
    - Abduct the hip gently while lifting the trochanter forwards.
  positiveCriteria: A palpable clunk as the femoral head passes over the rim and into the acetabulum.
  interpretation: The hip was dislocated and is reducible, which calls for prompt specialist assessment and usually a harness. An irreducible dislocation gives no clunk and shows itself through limited abduction instead.
  cautions: Never force abduction. After about three months the tissues tighten, and restricted abduction becomes the more useful sign.
  pathologyIds: [developmental-dysplasia-of-the-hip]

- id: galeazzi
  name: Galeazzi sign
  otherNames: [Galeazzi test, Allis sign]
  summary: Compares knee heights to reveal apparent shortening of one thigh.
  region: hip
  kind: ortho
  steps:
    - Lay the child supine on a firm surface with the pelvis square.
    - Bend both hips and knees and place the feet side by side, with the heels level near the buttocks.
    - Look at the height of the knees from the foot of the couch.
  positiveCriteria: One knee sits lower than the other.
  interpretation: In an infant, the lower knee suggests a dislocated hip on that side, because the femoral head lies behind and above the socket. A truly short femur or tibia looks similar, so imaging is needed.
  cautions: The sign is absent when both hips are dislocated or a shallow hip remains in joint. A tilted pelvis gives a false result.
  pathologyIds: [developmental-dysplasia-of-the-hip]
