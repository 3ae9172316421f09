- id: stick-and-shopping-bag
  title: A stick, a shopping bag and a painful hip
  area: musculoskeletal
  patient: A 69-year-old retired nurse with osteoarthritis of the right hip.
  history: Groin pain limits her to 15 minutes of walking, and she lurches over the right leg as she tires. Internal rotation is 10° and painful. She has started a strengthening programme and has bought a walking stick, but is unsure how to use it. Her arms are strong and her balance is good. She walks to the shops most days.
  question: Which way of using the stick will unload her right hip most?
  options: [In the right hand and moved with the right leg, In the right hand and moved with the left leg, In the left hand and moved with the right leg, In the left hand and moved with the left leg]
  correctIndex: 2
  reasoning: Most of the force across the hip in stance comes from the abductors pulling to keep the pelvis level. A stick in the opposite hand pushes up on a long lever and does part of that job, so a light pressure spares a much larger muscle force. It must be on the ground while the painful leg bears weight.
  rebuttals:
    - In the right hand with the right leg, the stick has a short lever and needs far more pressure to help.
    - In the right hand with the left leg, the stick unloads the healthy hip.
    - In the left hand with the left leg, the stick is in the air when the painful hip needs it.
  management: Set the handle at the wrist crease, giving 20–30° of elbow flexion, and practise on level ground and stairs. Suggest a backpack for shopping, or a light bag on the painful side. Continue strengthening and aerobic exercise, and discuss referral for joint replacement if her life remains restricted.
  pathologyIds: [hip-osteoarthritis]
  testIds: [trendelenburg, hip-scour, faber]
  topicIds: [walking-aids-and-wheelchairs, osteoarthritis, forces-torque-and-levers]

- id: cannot-lie-on-that-side
  title: A sore hip since a walking holiday
  area: musculoskeletal
  patient: A 56-year-old teacher with five months of pain over the outside of the left hip.
  history: It began on a hill-walking holiday. She cannot lie on that side, and stairs hurt. She sits with her legs crossed and pulls the knee across her body several times a day to stretch it. The greater trochanter is tender, and standing on the left leg brings on the pain in 15 seconds. Hip rotation is full and she puts on socks easily.
  question: Which plan is most likely to help over the next year?
  options: [Stretch the iliotibial band more firmly each day, Limit hip adduction and load the abductors, Inject corticosteroid and rest for six weeks, Roll the tender area daily on a foam roller]
  correctIndex: 1
  reasoning: Trochanteric tenderness with pain on single-leg stance indicates gluteal tendinopathy. Adduction presses the tendons against the bone beneath the iliotibial band, so her sitting and stretching keep provoking them. In a randomised trial, education with exercise gave more overall improvement than injection or waiting, at both eight weeks and one year.
  rebuttals:
    - Stretching the iliotibial band takes the hip into adduction and increases compression of the tendons.
    - Corticosteroid injection helps in the short term, but its advantage fades and rest lowers the tendons' capacity.
    - A foam roller adds direct pressure to tissue that is already sensitive to compression.
  management: Stop the stretches, uncross the legs and stand evenly on both feet. Suggest a pillow between the knees at night. Begin isometric abduction and bridging, progress to squats, side steps and slow resisted abduction, and rebuild walking on the flat before returning to hills.
  pathologyIds: [greater-trochanteric-pain-syndrome]
  testIds: [trendelenburg, faber]
  topicIds: [tendinopathy, hip-and-pelvic-motion]

- id: groin-pain-after-colitis
  title: Groin pain in the year after a colitis flare
  area: musculoskeletal
  patient: A 38-year-old accountant with ten weeks of deepening pain in the right groin.
  history: There was no injury and he plays no sport. Last year he took high-dose prednisolone for four months for ulcerative colitis, and he drinks about 35 units of alcohol a week. The hip hurts with every step and aches at night. Passive internal rotation is very painful. He has no fever, and both blood tests and a recent radiograph were normal.
  question: What is the most appropriate next step?
  options: [Twelve weeks of hip strengthening, A repeat radiograph in six months, A corticosteroid injection of the hip, An urgent MRI scan of both hips]
  correctIndex: 3
  reasoning: Corticosteroids and alcohol are the leading non-traumatic causes of osteonecrosis of the femoral head. Radiographs are normal in the early stage, which is when joint-preserving surgery has its best chance. MRI shows the lesion, would also reveal an insufficiency fracture, and should cover both hips because the disease is often bilateral.
  rebuttals:
    - A trial of strengthening would load a femoral head that may be close to collapse and would delay diagnosis.
    - A repeat radiograph in six months may show the disease only after the joint surface has given way.
    - A corticosteroid injection could mask the pain and may hasten damage to the bone.
  management: Speak to his doctor or the orthopaedic service now, naming the suspicion and the risk factors. Provide crutches and stop impact activity until the scan is reported. Maintain comfortable range, and offer support with reducing alcohol. Any current corticosteroid must be changed only by the prescriber.
  pathologyIds: [femoral-head-osteonecrosis]
  testIds: [fadir, faber]
  topicIds: [corticosteroids-and-disease-modifying-drugs, reading-musculoskeletal-imaging, pelvis-hip-and-thigh]

- id: clunk-on-a-low-sofa
  title: A clunk on a low sofa
  area: musculoskeletal
  patient: A 72-year-old woman visited at home three weeks after a left total hip replacement through a posterior approach.
  history: She had been walking well with one stick. An hour ago she twisted to the left on a low sofa to pick something off the floor, felt a clunk and has been in severe pain since. The left leg looks short and lies flexed, adducted and turned inwards. The wound is dry, and her temperature is normal.
  question: What has most probably happened?
  options: [Posterior dislocation of the hip, Anterior dislocation of the hip, Deep infection of the prosthesis, Avulsion of the abductor tendons]
  correctIndex: 0
  reasoning: Deep flexion with adduction and internal rotation levers the head backwards through the tissues divided in a posterior approach. Twisting the trunk towards the operated side in a low seat produces that combination. The leg is then short, adducted and internally rotated. The risk is greatest in the first three months.
  rebuttals:
    - Anterior dislocation follows extension with external rotation and leaves the leg turned outwards.
    - Deep infection causes increasing pain, wound leakage or fever, without sudden deformity.
    - Abductor avulsion produces lateral pain and a lurching gait but does not shorten the leg.
  management: Call an ambulance and do not try to stand her or straighten the leg. Support it as it lies, give nothing to eat, and check foot pulses, sensation and dorsiflexion, since the sciatic nerve is at risk. Radiographs will also exclude a fracture. After reduction, review her seating and retrain bending and transfers within the surgeon's precautions.
  pathologyIds: []
  testIds: []
  topicIds: [hip-fracture-and-hip-replacement]

- id: taxi-driver-buttock
  title: A taxi driver who sits on one side
  area: musculoskeletal
  patient: A 43-year-old taxi driver with four months of deep right buttock pain.
  history: After 20 minutes of sitting, the pain spreads down the back of the thigh with tingling, and walking relieves it. He has no back pain, and coughing and repeated lumbar movements change nothing. Power and reflexes are normal. He is tender midway between the sacrum and the greater trochanter, but not on the ischial tuberosity. Sacroiliac provocation tests are negative.
  question: Which test would add most support to the likely diagnosis?
  options: [Femoral nerve stretch test, Prone instability test, Seated piriformis stretch test, Adductor squeeze test]
  correctIndex: 2
  reasoning: Intolerance of sitting, tenderness near the sciatic notch and sciatic symptoms with a quiet lumbar spine suggest deep gluteal syndrome. Passive adduction and internal rotation of the flexed hip with the knee straight draws the deep rotators against the nerve. Reproducing his pain supports the diagnosis, although the evidence comes from small, selected groups.
  rebuttals:
    - The femoral nerve stretch test examines the upper lumbar roots, which refer to the front of the thigh.
    - The prone instability test is used in low back pain and does not load the deep gluteal space.
    - The adductor squeeze test provokes groin pain arising from the adductors or pubic region.
  management: Take the wallet out of his back pocket, raise the seat and plan a short walk between fares. Use sciatic sliders and progressive gluteal strengthening, with gentle stretching only if it does not leave tingling. Reconsider the spine and pelvis if neurological signs appear or he is no better in eight weeks.
  pathologyIds: [deep-gluteal-syndrome, lumbar-radiculopathy]
  testIds: [seated-piriformis-stretch, slump, straight-leg-raise]
  topicIds: [lumbosacral-plexus, pelvis-hip-and-thigh, neurodynamics]

- id: sore-after-knee-class
  title: Aching after the second exercise class
  area: musculoskeletal
  patient: A 64-year-old retired cleaner with knee osteoarthritis who has just joined a strengthening class.
  history: During sit-to-stands and step-ups her pain rises from 2 to 4 out of 10. It is back to its usual level by bedtime, and the next morning the knee is no stiffer than normal. There is no warmth, effusion, locking or giving way. She was once told that the joint is worn, and fears that she is grinding it away.
  question: What should happen to her programme?
  options: [Pause it until the knee is free of pain, Continue it and progress gradually, Replace it with non-weight-bearing work, Suspend it until a new radiograph is taken]
  correctIndex: 1
  reasoning: A modest rise in pain that settles within 24 hours, without swelling, is an acceptable response to exercise in osteoarthritis. Such flares usually shrink as the weeks pass. Therapeutic exercise has not been shown to damage cartilage, and it improves pain and function whatever the radiographic severity.
  rebuttals:
    - Waiting for a pain-free knee would mean never starting, while the muscles weaken further.
    - Non-weight-bearing work is useful in a marked flare, but she tolerates the tasks that daily life requires.
    - A new radiograph would not change treatment, because its appearance relates poorly to symptoms.
  management: Replace the idea of wear with that of a joint that adapts to use. Agree that tolerable pain is acceptable if it settles by the next day, and reduce the dose if it does not. Train two or three times a week for twelve weeks, support weight loss if relevant, and track the 30-second chair stand.
  pathologyIds: [knee-osteoarthritis]
  testIds: [sweep]
  topicIds: [osteoarthritis, principles-of-exercise-prescription]

- id: scan-shows-a-tear
  title: The scan says there is a tear
  area: musculoskeletal
  patient: A 53-year-old surveyor with three months of pain on the inner side of the right knee.
  history: It came on gradually and is worse with squatting and twisting. The knee clicks at times but has never locked. He has full extension, a trace of fluid and tenderness along the medial joint line. A private MRI scan shows a horizontal tear of the medial meniscus with mild cartilage thinning. He assumes that it must be operated on.
  question: Which treatment should be recommended first?
  options: [Arthroscopic partial meniscectomy, Arthroscopic repair of the meniscus, Six weeks on crutches in a brace, Progressive exercise therapy]
  correctIndex: 3
  reasoning: A horizontal tear that appears without injury in middle age is degenerative, and is common in people with no knee pain at all. Randomised trials show that exercise gives results similar to arthroscopy for up to five years. Clicking does not identify people who do better with surgery, unlike a truly locked knee.
  rebuttals:
    - Partial meniscectomy has performed no better than sham surgery for degenerative tears and removes load-bearing tissue.
    - Meniscal repair mainly suits recent traumatic tears in the vascular rim of a younger knee.
    - Crutches and a brace will not heal the tear and would weaken the quadriceps.
  management: Explain the scan as a common age-related finding. Prescribe twelve weeks of quadriceps and hip strengthening, balance work and cycling, two or three times a week. Limit deep loaded twisting at first and then restore it. Refer if the knee locks or remains disabling after a fair trial.
  pathologyIds: [meniscal-tear, knee-osteoarthritis]
  testIds: [mcmurray, thessaly, sweep]
  topicIds: [meniscal-injury, reading-musculoskeletal-imaging]

- id: fifth-floor-flat-knees
  title: Sore knees since moving to the fifth floor
  area: musculoskeletal
  patient: A 23-year-old trainee solicitor with four months of aching around both kneecaps.
  history: It started after she moved to a flat with no lift. Going downstairs, squatting and sitting through long meetings all hurt. There is no swelling, locking or giving way, and the patellar tendons are not tender. A squat reproduces the pain beyond 60° of flexion. She has joined a gym and wants to strengthen her thighs without stirring it up.
  question: Which quadriceps exercise places the least stress on the painful joint?
  options: [Leg press between 0° and 45°, Leg press between 60° and 100°, Resisted knee extension from 30° to 0°, A sustained wall sit held at 90°]
  correctIndex: 0
  reasoning: She has patellofemoral pain. In weight-bearing exercise the quadriceps force, and with it the stress on the joint, rises as the knee bends, so the first 45° is the gentlest range. Seated knee extension behaves in the opposite way and is best tolerated between about 90° and 45°.
  rebuttals:
    - A deep leg press combines high quadriceps force with an angle that presses the patella hard into the femur.
    - Resisted extension near a straight knee concentrates a large force on a small area of contact.
    - A wall sit at 90° holds the joint in the range that already reproduces her pain.
  management: Combine shallow presses and squats with hip abductor and extensor strengthening three times a week, deepening the range as symptoms allow. Taping may ease the first few weeks. Cut unnecessary stair trips for now, straighten the legs during meetings and expect progress over six to twelve weeks.
  pathologyIds: [patellofemoral-pain]
  testIds: [sweep, patellar-apprehension]
  topicIds: [patellofemoral-pain, knee-and-patellofemoral-motion, open-and-closed-kinetic-chains]

- id: last-degrees-after-knee-replacement
  title: The last fifteen degrees
  area: musculoskeletal
  patient: A 68-year-old retired driver, twelve days after a total knee replacement.
  history: The wound is dry, the calf is soft and he has a moderate effusion. With his heel on a roll, the knee rests fully straight. When he straightens it from sitting, it stops 15° short, although you can lift it the rest of the way with ease. Last week it stopped 25° short. Flexion is 90°, and there is no gap above or below the patella.
  question: What best explains the missing extension?
  options: [Contracture of the posterior capsule, Rupture of the patellar tendon, Inhibition of the quadriceps, Malposition of the femoral component]
  correctIndex: 2
  reasoning: Active extension that falls short of passive extension is an extensor lag, and shows a failure of force with no loss of range. Pain and swelling reflexly inhibit the quadriceps, which commonly loses half its strength in the first month after knee replacement. His improvement since last week fits this explanation.
  rebuttals:
    - A capsular contracture would limit passive extension as much as active extension.
    - A ruptured patellar tendon leaves a gap, a high patella and a large lag that does not improve.
    - A malpositioned component that blocked extension would also stop the knee from resting straight.
  management: Reduce swelling with elevation, cold and paced activity, and time exercise after pain relief. Practise quadriceps setting, inner-range extension and sit-to-stand several times daily. Add neuromuscular electrical stimulation at a strong, tolerable intensity. Keep a walking aid until the knee is controlled, and report any increase in the lag to the surgeon.
  pathologyIds: [knee-osteoarthritis]
  testIds: [sweep, patellar-tap]
  topicIds: [knee-replacement, neuromuscular-and-functional-electrical-stimulation, goniometry]

- id: shin-against-dashboard
  title: A passenger's knee after a collision
  area: musculoskeletal
  patient: A 30-year-old passenger whose bent right knee struck the dashboard in a collision three weeks ago.
  history: Radiographs were normal. There is a healing graze over the tibial tuberosity, a small effusion and an ache behind the knee on slopes. At 90° of flexion the normal step of the tibia in front of the femoral condyle is reduced. The tibia draws forward further than on the left, but stops firmly. External rotation is symmetrical at 30°.
  question: Which structure is most likely to be torn?
  options: [Anterior cruciate ligament, Posterior cruciate ligament, Medial collateral ligament, Popliteofibular ligament]
  correctIndex: 1
  reasoning: A blow to the front of the upper tibia with the knee bent drives it backwards against the posterior cruciate ligament. The tibia then sags under gravity, reducing its normal step of about 1 cm. Pulling it forward merely returns it to neutral, which can be mistaken for a positive anterior drawer.
  rebuttals:
    - An anterior cruciate tear gives a soft end-point, and the tibia starts from a normal position.
    - A medial collateral tear follows a valgus force and opens the inner side of the joint.
    - A popliteofibular tear is part of a posterolateral corner injury, which increases external rotation at 30°.
  management: Refer to a knee clinic to grade the tear and exclude combined injury. Isolated tears usually do well without surgery, in a brace that supports the tibia forwards. Emphasise quadriceps strength, regain flexion passively while lying prone, and postpone resisted hamstring work for about three months.
  pathologyIds: [pcl-injury]
  testIds: [posterior-sag, posterior-drawer, lachman, dial]
  topicIds: [knee-and-leg, knee-and-patellofemoral-motion]

- id: knee-went-out-dancing
  title: The knee that went out and came back
  area: musculoskeletal
  patient: A 17-year-old student, seen three weeks after her left knee collapsed as she turned at a party.
  history: She saw something shift to the outside of the knee, and it clunked back when a friend straightened the leg. It swelled that night. She is tender along the inner border of the patella and near the adductor tubercle. The Lachman test has a firm end-point and the joint lines are not tender. Her mother had similar episodes as a teenager.
  question: Which test is most likely to be positive?
  options: [Pivot shift test, Noble compression test, Posterior drawer test, Patellar apprehension test]
  correctIndex: 3
  reasoning: This is the story of a lateral patellar dislocation that reduced on extension. The medial patellofemoral ligament tears, which explains the site of tenderness. Gliding the patella laterally at 20–30° of flexion recreates the sense that it will go again. Youth, family history and a shallow trochlea raise the risk of recurrence.
  rebuttals:
    - The pivot shift shows anterior cruciate deficiency, which a firm Lachman test makes unlikely.
    - The Noble compression test provokes iliotibial band pain, an overuse problem on the outer side of the knee.
    - The posterior drawer detects a posterior cruciate tear, which usually follows a blow to the front of the tibia.
  management: Arrange a knee clinic review with imaging, since early swelling may mean an osteochondral fragment. Encourage weight bearing and movement, then build quadriceps and hip strength before landing and turning drills. Locking or repeated dislocation calls for a surgical opinion.
  pathologyIds: [patellar-instability]
  testIds: [patellar-apprehension, lachman, sweep]
  topicIds: [knee-and-patellofemoral-motion, knee-and-leg]

- id: first-steps-of-the-morning
  title: The first steps of the morning
  area: musculoskeletal
  patient: A 49-year-old supermarket worker with three months of pain under the right heel.
  history: It began when she moved from the checkout to the shop floor. The first steps out of bed are the worst, after which it eases, only to return late in the shift. She is tender at the medial calcaneal tubercle, and extending the big toe in standing reproduces the pain. Squeezing the heel from both sides is painless. There is no tingling or night pain.
  question: What is the likeliest source of her pain?
  options: [Plantar fasciopathy, Calcaneal stress fracture, Tarsal tunnel syndrome, Heel fat pad atrophy, S1 radiculopathy]
  correctIndex: 0
  reasoning: First-step pain that warms up, tenderness at the medial tubercle and a positive windlass test are characteristic of plantar fasciopathy. A sudden increase in standing is a common trigger. The diagnosis is clinical, and a heel spur on a radiograph would not change it.
  rebuttals:
    - A calcaneal stress fracture hurts when the heel is squeezed and worsens steadily with walking.
    - Tarsal tunnel syndrome causes burning or tingling in the sole, often at night.
    - Fat pad atrophy gives a bruised feeling in the centre of the heel that toe extension does not alter.
    - An S1 radiculopathy brings pain down the leg and does not cause one tender spot under the heel.
  management: Teach plantar fascia and calf stretches, including before she gets up, and tape the foot for early relief. Advise cushioned shoes and seated spells at work. Add slow heel raises as pain allows. Recovery often takes months, and shockwave therapy or orthoses are options if progress stalls.
  pathologyIds: [plantar-heel-pain]
  testIds: [windlass, tinel, silfverskiold]
  topicIds: [plantar-heel-pain-and-foot-disorders, ankle-and-foot-motion]

- id: one-foot-going-flat
  title: One foot is changing shape
  area: musculoskeletal
  patient: A 60-year-old canteen manager with obesity and eight months of aching behind the inner left ankle.
  history: She recalls no injury, but her left shoe now leans inwards and she tires on uneven ground. There is swelling below the medial malleolus. From behind, the heel is in valgus and more toes are visible on the outer side than on the right. The hindfoot corrects passively. The foot is not hot, sensation is normal and she does not have diabetes.
  question: Which test best shows whether the suspected structure still functions?
  options: [Thompson calf squeeze test, Ankle anterior drawer test, Single heel raise test, Syndesmosis squeeze test]
  correctIndex: 2
  reasoning: A painful, progressive flat foot in a middle-aged woman suggests tibialis posterior dysfunction. The muscle normally inverts the heel and stiffens the midfoot so that the calf can lift the body. Inability to rise on one leg, or a heel that stays in valgus during the rise, shows that it is failing.
  rebuttals:
    - The Thompson test checks the continuity of the Achilles tendon after a sudden injury.
    - The anterior drawer tests the anterior talofibular ligament on the outer side of the ankle.
    - The syndesmosis squeeze looks for a high ankle sprain, which needs a twisting injury.
  management: While the deformity is flexible, support it with an arch orthosis or ankle brace in firm lace-up shoes. Prescribe resisted inversion and adduction, calf stretching and heel raises progressing from two legs to one over three months. Offer help with weight, and refer if the foot stiffens or continues to collapse.
  pathologyIds: [tibialis-posterior-dysfunction]
  testIds: [single-heel-raise, silfverskiold]
  topicIds: [plantar-heel-pain-and-foot-disorders, ankle-and-foot]

- id: pebble-in-the-shoe
  title: A pebble that is never in the shoe
  area: musculoskeletal
  patient: A 51-year-old estate agent with six months of burning pain in the right forefoot.
  history: After half an hour in narrow shoes she feels as if she is treading on a pebble, and pain shoots into the third and fourth toes. Taking off the shoe and rubbing the foot relieves it. She is tender between the metatarsal heads but not on the bones. Squeezing the forefoot produces a painful click. There is no swelling, and the toes are straight.
  question: Which diagnosis is most likely?
  options: [Metatarsal stress fracture, Plantar plate tear, Freiberg's disease, Peripheral neuropathy, Morton's neuroma]
  correctIndex: 4
  reasoning: Burning pain that spreads into two adjacent toes, depends on footwear and comes with a Mulder click is typical of Morton's neuroma. It is a fibrous thickening around a common plantar digital nerve, most often in the third web space, and is not a true tumour.
  rebuttals:
    - A metatarsal stress fracture is tender on the bone and usually swells the top of the foot.
    - A plantar plate tear hurts beneath the joint, usually the second, and lets the toe drift or lift.
    - Freiberg's disease typically affects the second metatarsal head in adolescence and stiffens that joint.
    - Peripheral neuropathy affects both feet in a stocking pattern, whatever the shoes.
  management: Advise low-heeled shoes with a wide toe box and fit a metatarsal dome just behind the metatarsal heads. Stretch the calf if it is tight. If symptoms persist after three months, refer for ultrasound and possible corticosteroid injection, keeping surgery for resistant cases.
  pathologyIds: [mortons-neuroma]
  testIds: [mulder]
  topicIds: [plantar-heel-pain-and-foot-disorders]

- id: heel-drops-made-it-worse
  title: The heel drops are not helping
  area: musculoskeletal
  patient: A 57-year-old rambler with six months of pain at the back of the left heel.
  history: It is stiff in the morning and worse uphill or barefoot, but easier in boots with a heel. For six weeks he has lowered his heels off a stair and stretched his calves daily, and the pain has increased. He is tender where the Achilles tendon meets the calcaneus, while the mid-portion feels normal. He has no back stiffness, psoriasis or recent antibiotic use.
  question: How should his exercise be changed?
  options: [Add a loaded rucksack to the heel drops, Do heel raises from floor level only, Hold the calf stretches for much longer, Stop all calf loading for three months]
  correctIndex: 1
  reasoning: In insertional Achilles tendinopathy, dorsiflexion presses the deep surface of the tendon against the calcaneus. Dropping below a step and stretching both add this compression, which explains why a programme designed for the mid-portion has aggravated him. Loading without moving into dorsiflexion gives better results at the insertion.
  rebuttals:
    - Adding weight to the heel drops increases load in the very position that provokes the insertion.
    - Longer calf stretches prolong compression of the tendon against the bone.
    - Stopping all loading may ease pain for a time but leaves the tendon less able to cope with hills.
  management: Stop the stretches, fit heel lifts and avoid shoes that rub. Begin slow heel raises on the floor, moving from two legs to one and then adding weight over twelve weeks. Use next-morning stiffness to judge the dose, and reintroduce dorsiflexion and slopes last.
  pathologyIds: [achilles-tendinopathy]
  testIds: [single-heel-raise, royal-london]
  topicIds: [tendinopathy, resistance-exercise]

- id: stiff-ankle-after-boot
  title: An ankle that blocks on the stairs
  area: musculoskeletal
  patient: A 40-year-old pharmacist, twelve weeks after a lateral malleolar fracture that has united in a walking boot.
  history: She has little pain but goes downstairs sideways. Dorsiflexion is 2° with the knee straight and 3° with it bent, ending in a firm block felt at the front of the ankle, with no pull in the calf. Her knee-to-wall distance is 2 cm, against 11 cm on the other side. Radiographs show a congruent joint and no bony spur.
  question: Which technique best matches this restriction?
  options: [A grade I anterior glide of the talus, A straight-knee gastrocnemius stretch, A grade IV anterior glide of the talus, A grade IV posterior glide of the talus]
  correctIndex: 3
  reasoning: Dorsiflexion that does not improve when the knee bends is not limited by gastrocnemius, and a firm block without calf tension suggests the joint. The convex talus glides backwards in the mortise during dorsiflexion. With a united fracture and stiffness outweighing pain, an end-range posterior glide is the logical choice.
  rebuttals:
    - A grade I glide stays at the start of the range and is used to ease pain, which is not her problem.
    - A gastrocnemius stretch would be the priority if dorsiflexion improved clearly with the knee bent.
    - An end-range anterior glide of the talus is conventionally used to regain plantarflexion.
  management: Mobilise and repeat the knee-to-wall measure at once, continuing only if it changes, since trials show little average benefit from adding manual therapy after ankle fracture. Make daily loaded lunges, calf strengthening, balance work and step-downs the core of her programme.
  pathologyIds: []
  testIds: [silfverskiold]
  topicIds: [joint-mobilisation-and-its-grades, ankle-and-foot-motion, osteokinematics-and-arthrokinematics]

- id: comfortable-after-amputation
  title: Getting comfortable after an amputation
  area: musculoskeletal
  patient: A 65-year-old retired welder, five days after a transtibial amputation for peripheral arterial disease.
  history: The wound is healthy and he hopes to walk with a prosthesis. In bed he keeps a pillow under the knee, and in the wheelchair he rests the limb on a support board. He lies on his front for short spells and rubs the limb gently through the dressing when his missing foot itches. Knee extension was full before surgery and now lacks 10°.
  question: Which of his habits most threatens future walking?
  options: [Keeping a pillow under the knee, Resting the limb on a support board, Lying on his front for short spells, Rubbing the limb through the dressing]
  correctIndex: 0
  reasoning: After transtibial amputation the knee tends to rest in flexion, through pain and loss of the weight of the lower leg. A pillow holds it there for hours, and he is already losing extension. A fixed flexion contracture makes a prosthesis hard to align and walking more tiring, and is far easier to prevent than to correct.
  rebuttals:
    - A support board keeps the knee straight and limits dependent swelling, so it should stay.
    - Lying prone, when tolerated, helps to preserve extension at both hip and knee.
    - Gentle rubbing helps to desensitise the limb and may ease phantom sensations.
  management: Remove the pillow and explain why to him and the ward staff. Review pain relief, and practise quadriceps setting and knee extension several times daily. Continue oedema control, transfers and hip strengthening, inspect the remaining foot every day, and warn him about falls when getting up at night.
  pathologyIds: [peripheral-arterial-disease]
  testIds: [thomas]
  topicIds: [amputation-prostheses-and-orthoses]
