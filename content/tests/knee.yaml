- id: lachman
  name: Lachman test
  otherNames: [Lachman's test, Trillat test]
  summary: Anterior tibial glide near extension; the usual first test for a torn anterior cruciate ligament.
  region: knee
  kind: ortho
  steps:
    - Lay the patient supine with the knee in 20–30° of flexion and the hamstrings relaxed.
    - Fix the distal femur with one hand and grasp the proximal tibia with the other.
    - Draw the tibia briskly forwards, judging how far it travels and how it stops.
    - Compare with the other knee.
  positiveCriteria: More anterior translation than on the uninjured side, with a soft or absent end point.
  interpretation: A positive test points to rupture of the anterior cruciate ligament. It is more sensitive than the anterior drawer in a recently injured knee, because the hamstrings guard poorly near extension.
  cautions: A torn posterior cruciate lets the tibia start from a sagged position and can mimic a positive result. Exclude a fracture first.
  pathologyIds: [acl-rupture]

- id: knee-anterior-drawer
  name: Anterior drawer test of the knee
  otherNames: [Knee anterior drawer test, ACL drawer test]
  summary: Draws the tibia forwards at 90° of flexion to assess the anterior cruciate ligament.
  region: knee
  kind: ortho
  steps:
    - Lay the patient supine with the hip at 45° and the knee at 90°, and anchor the foot in neutral.
    - Hold the upper tibia with your thumbs on the joint line, checking that the hamstrings are slack.
    - Pull the tibia forwards and compare with the other knee.
  positiveCriteria: The tibia moves further forwards than on the uninjured side and lacks a firm stop.
  interpretation: Excess movement suggests anterior cruciate deficiency. The test performs better in long-standing injuries than fresh ones, where swelling, hamstring spasm and the wedge of the medial meniscus can all block translation.
  cautions: Look for posterior sag first, since pulling a sagged tibia back to neutral imitates a positive result.
  pathologyIds: [acl-rupture]

- id: pivot-shift
  name: Pivot shift test
  otherNames: [Pivot-shift test, Lateral pivot shift, MacIntosh test]
  summary: Reproduces the rotational giving way of a knee without an anterior cruciate ligament.
  region: knee
  kind: ortho
  steps:
    - Lift the supine patient's relaxed, straight leg by the heel and rotate the tibia internally.
    - Apply a valgus force with your other hand at the upper lateral tibia.
    - Maintain both forces while slowly flexing the knee.
  positiveCriteria: The lateral tibial plateau, subluxed forwards in extension, slips back with a glide or clunk at about 20–40°.
  interpretation: Reduction occurs as the iliotibial band changes from an extensor to a flexor. The sign is highly specific for anterior cruciate rupture and reflects functional instability, but guarding makes it insensitive in an awake patient.
  cautions: It is unpleasant, so the first attempt is usually the best. Avoid it in a locked knee or with a significant medial ligament tear.
  pathologyIds: [acl-rupture]

- id: posterior-drawer
  name: Posterior drawer test
  otherNames: [Knee posterior drawer test, PCL drawer test]
  summary: Pushes the tibia backwards at 90° of flexion; the main test of the posterior cruciate ligament.
  region: knee
  kind: ortho
  steps:
    - Position the patient supine with the knee at 90° and the foot fixed.
    - Feel for the medial tibial plateau, normally about 1 cm in front of the femoral condyle, and restore that position if it has sagged.
    - Push the upper tibia straight backwards and compare sides.
  positiveCriteria: Increased posterior translation, with reduction or loss of the normal step.
  interpretation: In grade I the plateau remains in front of the condyle, in grade II it becomes level and in grade III it passes behind. Grade III laxity suggests that the posterolateral corner is injured as well as the posterior cruciate.
  cautions: Laxity in several directions may be a knee dislocation that has reduced itself. Check the pulses and seek emergency assessment.
  pathologyIds: [pcl-injury, posterolateral-corner-injury]

- id: posterior-sag
  name: Posterior sag sign
  otherNames: [Godfrey's test, Posterior sag test, Gravity drawer test]
  summary: Lets gravity show the backward drop of the tibia after posterior cruciate injury.
  region: knee
  kind: ortho
  steps:
    - Lay the patient supine and flex both hips and knees to 90°, supporting the heels.
    - Ask them to relax the thighs completely.
    - Look from the side and compare the outlines of the two tibial tuberosities.
  positiveCriteria: The upper tibia on the injured side sits lower, making its tuberosity less prominent.
  interpretation: A visible sag is highly specific for posterior cruciate injury. With the foot fixed on the couch, a gentle quadriceps contraction draws the sagged tibia forwards, which confirms the finding as the quadriceps active test.
  cautions: Quadriceps tension, swelling or a tuberosity enlarged by Osgood-Schlatter disease can hide the drop.
  pathologyIds: [pcl-injury]

- id: knee-valgus-stress
  name: Valgus stress test of the knee
  otherNames: [Knee valgus stress test, MCL stress test, Abduction stress test]
  summary: Opens the medial side of the knee at 30° and in extension to grade a collateral ligament injury.
  region: knee
  kind: ortho
  steps:
    - Support the supine patient's leg with the knee flexed to 20–30°.
    - Press inwards on the lateral knee while moving the ankle outwards, feeling the medial joint line.
    - Repeat in full extension and compare with the other side.
  positiveCriteria: Medial pain, or greater medial opening than in the uninjured knee.
  interpretation: Pain without laxity indicates a mild sprain, and opening only in flexion indicates an isolated medial collateral tear. Opening in full extension implies additional damage to the posteromedial capsule and probably a cruciate ligament.
  cautions: Hip rotation can imitate laxity. In a growing child, apparent opening may be a growth plate fracture, so obtain a radiograph first.
  pathologyIds: [mcl-injury]

- id: knee-varus-stress
  name: Varus stress test of the knee
  otherNames: [Knee varus stress test, LCL stress test, Adduction stress test]
  summary: Opens the lateral side of the knee to assess the lateral collateral ligament.
  region: knee
  kind: ortho
  steps:
    - With the patient supine, hold the ankle and bend the knee to 20–30°.
    - Brace the inner side of the knee and draw the lower leg towards the midline, palpating the lateral joint line.
    - Test again with the knee straight, then examine the other leg.
  positiveCriteria: Lateral pain or increased lateral gapping, especially with a soft end point.
  interpretation: Laxity in flexion points to the lateral collateral ligament. If it persists in extension, suspect a wider posterolateral corner and cruciate injury, which needs an early surgical opinion.
  cautions: A little symmetrical lateral opening is normal. Always check dorsiflexion power and foot sensation for common fibular nerve injury.
  pathologyIds: [posterolateral-corner-injury]

- id: dial
  name: Dial test
  otherNames: [Tibial external rotation test, Prone external rotation test]
  summary: Compares external rotation of the tibia at 30° and 90° of knee flexion.
  region: knee
  kind: ortho
  steps:
    - Lay the patient prone with the knees held together and flexed to 30°.
    - Dorsiflex the ankles and turn both feet outwards as far as they go.
    - Compare the angle between foot and thigh on each side, then repeat at 90°.
  positiveCriteria: At least 10° more external rotation on the injured side.
  interpretation: An increase at 30° that lessens at 90° suggests an isolated posterolateral corner injury. An increase at both angles suggests that the posterior cruciate ligament is torn as well.
  cautions: Severe medial injuries also increase rotation. Check whether the lateral plateau moves backwards or the medial plateau moves forwards.
  pathologyIds: [posterolateral-corner-injury, pcl-injury]

- id: mcmurray
  name: McMurray test
  otherNames: [McMurray's test, McMurray circumduction test]
  summary: Rotates and extends the flexed knee to catch a torn meniscus between the joint surfaces.
  region: knee
  kind: ortho
  steps:
    - With the patient supine, hold the heel and flex the knee fully, with your other fingers on the joint line.
    - For the medial meniscus, rotate the tibia externally and extend the knee, commonly adding valgus stress.
    - For the lateral meniscus, repeat with internal rotation and varus stress.
  positiveCriteria: A palpable click or thud at the joint line, accompanied by the familiar pain.
  interpretation: A painful thud is fairly specific for a tear, particularly of the posterior horn, but many tears are missed. A history of locking, joint line tenderness and an effusion add weight.
  cautions: Painless clicks and patellar crepitus do not count. Never force a locked knee or test a recent meniscal repair.
  pathologyIds: [meniscal-tear]

- id: thessaly
  name: Thessaly test
  otherNames: [Weight-bearing meniscal rotation test, Disco test]
  summary: Twisting on one slightly bent knee to load the menisci.
  region: knee
  kind: ortho
  steps:
    - Hold the patient's outstretched hands and practise first on the uninjured leg.
    - Ask them to stand flat-footed on the affected leg with the knee bent to 20°.
    - Have them twist the body and knee inwards and outwards three times.
  positiveCriteria: Pain at the medial or lateral joint line, or a sense of catching or locking.
  interpretation: The result is compatible with a meniscal tear on the painful side. The very high accuracy first reported has not been reproduced, and larger studies found it no better than other meniscal tests.
  cautions: It may make the knee lock or give way. Avoid it with suspected cruciate rupture, fracture or poor balance.
  pathologyIds: [meniscal-tear]

- id: apley
  name: Apley's test
  otherNames: [Apley test, Apley grind test, Apley compression and distraction test]
  summary: Compares tibial rotation under compression and distraction to separate meniscal from ligament pain.
  region: knee
  kind: ortho
  steps:
    - Lay the patient prone with the knee at 90° and steady the thigh.
    - Pull the lower leg upwards and rotate the tibia in both directions.
    - Then press down through the heel and repeat the rotation, asking which hurts more.
  positiveCriteria: Joint line pain that is greater with compression than with distraction is positive for the meniscus.
  interpretation: Compression grinds the menisci, whereas distraction unloads them and tensions the capsule and collateral ligaments. Pain mainly on distraction therefore suggests a sprain. Accuracy is limited, so use it only to support other findings.
  cautions: Osteoarthritis and pressure of the patella against the couch can both cause pain on compression.
  pathologyIds: [meniscal-tear, mcl-injury]

- id: patellar-apprehension
  name: Patellar apprehension test
  otherNames: [Fairbank's test, Fairbank apprehension test]
  summary: A lateral glide of the patella that recreates the fear of dislocation.
  region: knee
  kind: ortho
  steps:
    - Support the supine patient's knee in 20–30° of flexion with the quadriceps relaxed.
    - Push the patella slowly laterally with your thumbs while watching the face.
    - Repeat with the patella guided medially, and compare with the other knee.
  positiveCriteria: The patient tenses the quadriceps, reaches to stop you or says that the kneecap is about to come out.
  interpretation: Apprehension on lateral glide that disappears with medial support indicates lateral patellar instability, usually with a deficient medial patellofemoral ligament. Pain without any fear of displacement is a much weaker finding.
  cautions: Use little force, because a very lax patella can dislocate. A large effusion after injury needs imaging for an osteochondral fragment.
  pathologyIds: [patellar-instability]

- id: clarke
  name: Clarke's test
  otherNames: [Clarke's sign, Patellar grind test]
  summary: A quadriceps contraction against a restrained patella; still widely taught, but of little diagnostic value.
  region: knee
  kind: ortho
  steps:
    - Lay the patient supine with the knee straight and relaxed.
    - Place the web of your hand just above the patella and press lightly towards the foot.
    - Ask for a slow quadriceps contraction, and compare with the other side.
  positiveCriteria: Familiar pain behind the patella, with inability to sustain the contraction.
  interpretation: It was traditionally taken to show damaged patellar cartilage, but it hurts in many healthy knees and misses many painful ones. Reproducing the pain during a squat is a better way to identify patellofemoral pain.
  cautions: The manoeuvre can be sharply painful and is often best omitted. Do not use it after a recent dislocation.
  pathologyIds: [patellofemoral-pain]

- id: sweep
  name: Sweep test
  otherNames: [Bulge sign, Brush test, Knee effusion stroke test]
  summary: Moves fluid from one side of the knee to the other to detect a small effusion.
  region: knee
  kind: ortho
  steps:
    - Lay the patient supine with the knee straight and relaxed.
    - Stroke upwards from the medial joint line two or three times to empty the hollow beside the patella.
    - Sweep down the lateral side from the lower thigh while watching the medial hollow.
  positiveCriteria: A wave or bulge of fluid reappears on the medial side.
  interpretation: A bulge confirms fluid within the joint, which points to an intra-articular problem. Fluid that returns by itself, or cannot be cleared, indicates a larger effusion. An increase after exercise suggests that rehabilitation load is too high.
  cautions: A tense effusion produces no wave. A hot swollen knee, with or without fever, needs same-day medical assessment.
  pathologyIds: [meniscal-tear, knee-osteoarthritis, acl-rupture, juvenile-idiopathic-arthritis]

- id: patellar-tap
  name: Patellar tap test
  otherNames: [Patellar tap, Patellar ballottement test]
  summary: Detects a moderate or large effusion that floats the patella off the femur.
  region: knee
  kind: ortho
  steps:
    - With the patient supine and the knee extended, slide one hand down the lower thigh to empty the suprapatellar pouch.
    - Keep that hand in place just above the patella.
    - Push the patella briskly backwards with the fingertips of the other hand.
  positiveCriteria: The patella sinks, knocks against the femur and floats up again.
  interpretation: A tap indicates a substantial volume of joint fluid. Swelling within about two hours of injury suggests bleeding from a cruciate tear, patellar dislocation or fracture. Swelling only in front of the patella is more likely to be bursitis.
  cautions: Small effusions and very tense ones can both give a negative result. The test cannot distinguish synovial fluid from blood or pus.
  pathologyIds: [acl-rupture, knee-osteoarthritis, septic-arthritis, gout]

- id: noble
  name: Noble compression test
  otherNames: [Noble's test, Noble test]
  summary: Pressure over the lateral femoral epicondyle as the knee extends through 30°.
  region: knee
  kind: ortho
  steps:
    - Lay the patient supine with the knee flexed to 90°.
    - Press your thumb on the iliotibial band at or just above the lateral femoral epicondyle.
    - Keep the pressure constant while the knee is slowly straightened.
  positiveCriteria: At about 30° of flexion the patient feels the same sharp pain that occurs when running.
  interpretation: Pain at this site and angle supports iliotibial band syndrome in a runner or cyclist with a typical history. Formal accuracy data are scarce, and a mild case may be positive only straight after exercise.
  cautions: Tenderness at the joint line or an effusion suggests the lateral meniscus or joint surface instead.
  pathologyIds: [iliotibial-band-syndrome]
