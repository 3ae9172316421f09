- id: basketball-rolled-ankle
  title: Does this ankle need a radiograph?
  area: sports
  patient: A 24-year-old basketball player, seen the morning after landing on an opponent's foot.
  history: The right ankle rolled inwards. He limped off the court and walks into the clinic unaided. There is a large swelling in front of the lateral malleolus, with bruising towards the heel. He is tender over the anterior talofibular ligament and on the base of the fifth metatarsal. The posterior edges and tips of both malleoli and the navicular are not tender.
  question: Which finding calls for radiographs under the Ottawa rules?
  options: [The size of the lateral swelling, The limp on walking into the clinic, The tender fifth metatarsal base, The tender anterior talofibular ligament]
  correctIndex: 2
  reasoning: The Ottawa rules ask for foot radiographs when midfoot pain comes with bony tenderness at the fifth metatarsal base or navicular, or inability to take four steps both at the time and at assessment. Inversion can avulse the base of this bone. The rules are highly sensitive but not specific, so a positive finding means that a fracture is possible.
  rebuttals:
    - The amount of swelling is not part of the rules and does not separate sprain from fracture.
    - A limp still counts as bearing weight, provided that he manages four steps.
    - Tenderness over the ligament is expected in a sprain, and only bony tenderness counts.
  management: Arrange foot radiographs today, with compression, elevation and crutches for comfort. If they are clear, start weight bearing in a brace and re-examine the ligaments after four to six days, when testing is more accurate. Follow with strength and balance training before he returns to the court.
  pathologyIds: [lateral-ankle-sprain]
  testIds: [ankle-anterior-drawer, talar-tilt]
  topicIds: [lateral-ankle-sprain, diagnostic-accuracy]

- id: rugby-ankle-little-swelling
  title: Little swelling, but he cannot push off
  area: sports
  patient: A 27-year-old rugby flanker, seen six days after a tackler fell across the back of his planted leg.
  history: The foot was forced outwards with the ankle bent up. Swelling is slight, yet he cannot hop and walks on his toes to avoid dorsiflexion. Tenderness runs 5 cm up from the front of the ankle between the tibia and fibula. Turning the foot outwards reproduces the pain. The anterior drawer is firm and a calf squeeze plantarflexes the foot.
  question: What is the likeliest injury?
  options: [Lateral ligament sprain, Syndesmosis sprain, Achilles tendon rupture, Fibular tendon dislocation]
  correctIndex: 1
  reasoning: External rotation of a dorsiflexed foot makes the wide front of the talus prise the fibula away from the tibia. Pain above the joint line, modest swelling and disability greater than the appearance suggests are typical of a syndesmosis injury. Recovery often takes at least twice as long as for a lateral sprain.
  rebuttals:
    - A lateral ligament sprain follows inversion and is tender and swollen in front of and below the malleolus.
    - An Achilles rupture abolishes plantarflexion on squeezing the calf and prevents walking on the toes.
    - Fibular tendon dislocation causes pain and snapping behind the lateral malleolus.
  management: Palpate the whole fibula and the deltoid ligament, protect the ankle in a boot with crutches, and refer for imaging to judge stability. A widened mortise needs surgery. If it is stable, progress weight bearing and calf strength, delaying forced dorsiflexion and cutting until he can hop without pain.
  pathologyIds: [syndesmosis-injury, lateral-ankle-sprain]
  testIds: [kleiger, syndesmosis-squeeze, ankle-anterior-drawer]
  topicIds: [lateral-ankle-sprain, ankle-and-foot]

- id: fourth-sprain-in-two-seasons
  title: The fourth sprain in two seasons
  area: sports
  patient: A 21-year-old volleyball player who wants to stop spraining her left ankle.
  history: Each time she has rested for a fortnight and gone straight back to matches. The last sprain was two months ago. The ankle is now painless but gives way on cobbles. The anterior drawer is slightly lax. With her eyes closed she stands for 6 seconds on the left leg and 28 on the right, and her reach distances are shorter on that side.
  question: Which plan is best supported for preventing another sprain?
  options: [Balance training with a brace for sport, Ultrasound with friction massage, Early ligament reconstruction, High-top shoes with calf stretching]
  correctIndex: 0
  reasoning: Recurrent sprains and giving way for more than a year amount to chronic ankle instability. She has a clear sensorimotor deficit and has never been rehabilitated. Balance training and external support each reduce recurrence substantially in trials, and the brace protects her while the training takes effect.
  rebuttals:
    - Ultrasound and friction massage do not improve postural control or lower the rate of reinjury.
    - Ligament reconstruction is considered only when instability persists after three to six months of good rehabilitation.
    - High-top shoes and stretching have not been shown to prevent sprains reliably.
  management: Prescribe progressive single-leg balance, hopping and landing work at least three times a week for six to eight weeks, with evertor and calf strengthening. Restore any lost dorsiflexion. Use a lace-up brace for training and matches throughout the season, and keep balance drills in her warm-up afterwards.
  pathologyIds: [chronic-ankle-instability, lateral-ankle-sprain]
  testIds: [ankle-anterior-drawer, talar-tilt]
  topicIds: [lateral-ankle-sprain, balance-and-proprioceptive-training]

- id: kicked-by-nobody
  title: Kicked from behind, with nobody there
  area: sports
  patient: A 44-year-old badminton player, seen two days after sudden pain low in the right calf.
  history: As he pushed off for a drop shot he heard a crack and thought that his partner had hit him. The pain has largely gone and he walks with a flat-footed limp. The back of the ankle is too swollen to feel the tendon clearly. He can point the foot while lying down, so he believes that he has only pulled a muscle.
  question: Which test is most important now?
  options: [Royal London Hospital test, Silfverskiöld test, Windlass test, Thompson test]
  correctIndex: 3
  reasoning: A crack and the sense of being struck during push-off suggest Achilles tendon rupture. The long toe flexors, tibialis posterior and fibular muscles can still point the foot, and swelling may hide the gap, so ruptures are often missed. Absent plantarflexion when the calf is squeezed in prone is both sensitive and specific.
  rebuttals:
    - The Royal London Hospital test is for mid-portion tendinopathy and does not establish continuity.
    - The Silfverskiöld test measures gastrocnemius tightness, and its forced dorsiflexion could separate torn tendon ends.
    - The windlass test provokes the plantar fascia under the heel.
  management: If the foot does not move, immobilise the ankle in plantarflexion, supply crutches and refer the same day. Clot risk needs assessment. Functional rehabilitation in a wedged boot gives function similar to surgery, with a somewhat higher risk of re-rupture and fewer wound and nerve complications.
  pathologyIds: [achilles-tendon-rupture, calf-strain]
  testIds: [thompson]
  topicIds: [tendinopathy, ankle-and-foot]

- id: hop-tests-at-seven-months
  title: Seven months on, with a cup match ahead
  area: sports
  patient: A 20-year-old footballer, seven months after anterior cruciate ligament reconstruction.
  history: She runs and changes direction in drills without pain and wants to play in three weeks. The knee has full movement, no effusion and a firm Lachman test. Single hop distance is 141 cm against 150 cm on the other leg. Peak quadriceps torque is 135 N·m against 180 N·m, and hamstring torque is 95 N·m against 100 N·m.
  question: Which statement best interprets her results?
  options: [All three measures meet the usual criterion, Hop distance is below the usual criterion, Quadriceps strength is below the criterion, Hamstring strength is below the criterion]
  correctIndex: 2
  reasoning: The limb symmetry index divides the operated side by the other side, and at least 90% is usually required. Her quadriceps index is 75%. Athletes can hop a normal distance by shifting work to the hip and ankle, so hopping may hide a weak knee. Quadriceps asymmetry and return before nine months have both been linked to reinjury.
  rebuttals:
    - Not all three measures pass, because the quadriceps is a quarter weaker than on the other side.
    - Hop distance gives an index of 94%, which meets the usual threshold.
    - Hamstring strength gives an index of 95%, which is also acceptable.
  management: Advise against the match and show her the figures. Prescribe heavy knee extension, leg press and split squats two or three times weekly, alongside landing and reactive agility work. Retest at nine months, including psychological readiness, and return through full training before competition.
  pathologyIds: [acl-rupture]
  testIds: [lachman, sweep]
  topicIds: [return-to-sport, anterior-cruciate-ligament-injury]

- id: judo-knee-will-not-straighten
  title: A judoka's knee will not straighten
  area: sports
  patient: A 23-year-old judoka, seen four days after twisting on a deeply bent right knee.
  history: He felt something tear on the inner side, and the knee swelled by the next morning. Since then he has been unable to straighten it. Passive extension stops 20° short with a springy rebound, even when he lies prone and the hamstrings are relaxed. The medial joint line is tender. The Lachman test feels firm and radiographs are normal.
  question: What is the most appropriate management?
  options: [Prolonged stretching into extension, Urgent referral to a knee surgeon, Twelve weeks of exercise and then review, Manipulation of the knee in the clinic]
  correctIndex: 1
  reasoning: A springy block to extension after a twisting injury is a locked knee, most often from a bucket-handle tear of the meniscus displaced into the notch. In a young person the fragment can often be repaired, but it deforms and becomes harder to save the longer it stays trapped.
  rebuttals:
    - Stretching into extension crushes the trapped fragment and may damage the joint surface.
    - Twelve weeks of exercise is reasonable for a tear without locking, but it cannot remove a mechanical block.
    - Manipulation in the clinic risks extending the tear and leaves an unstable fragment even if the knee frees.
  management: Contact the orthopaedic team today for urgent MRI and probable arthroscopy. Provide crutches, control the swelling and keep the quadriceps active without forcing range. After a repair, follow the surgeon's limits on loaded flexion, and expect four to six months before he returns to judo.
  pathologyIds: [meniscal-tear]
  testIds: [lachman, sweep]
  topicIds: [meniscal-injury]

- id: blow-to-outside-of-knee
  title: A blow to the outside of the knee
  area: sports
  patient: A 25-year-old amateur footballer, seen five days after an opponent slid into the outer side of his left knee.
  history: He has pain and local puffiness over the medial femoral epicondyle but no effusion. Valgus stress at 30° of flexion is painful and opens the joint more than on the right, with a definite end-point. In full extension the knee does not open at all. Lachman and posterior drawer tests are normal.
  question: How should this medial collateral ligament injury be classified?
  options: [An isolated grade II tear, An isolated grade I sprain, An isolated grade III tear, A tear with cruciate involvement]
  correctIndex: 0
  reasoning: At 30° the posterior capsule is slack and the superficial medial collateral ligament is the main restraint to valgus. Increased opening with an end-point means that some fibres have failed and others hold, which is grade II. Stability in full extension shows that the posteromedial capsule and cruciate ligaments are probably intact.
  rebuttals:
    - A grade I sprain is tender and painful on stress but shows no extra opening.
    - A grade III tear opens widely at 30° and has no firm end-point.
    - Cruciate involvement is suggested by an effusion, opening in full extension or abnormal Lachman and drawer tests.
  management: Treat without surgery, with early movement and weight bearing as tolerated. A hinged brace is often worn for three to six weeks, although milder tears may not need one. Begin cycling and strengthening, then straight running, and leave cutting and side-foot passing until last. Many players return in about four to eight weeks, once valgus stress is painless.
  pathologyIds: [mcl-injury]
  testIds: [knee-valgus-stress, lachman, posterior-drawer]
  topicIds: [knee-and-leg, tissue-repair-and-healing-times]

- id: knee-thrusts-outwards
  title: Feet that turn out unequally
  area: sports
  patient: A 28-year-old hockey goalkeeper, two weeks after a blow to the front and inner side of her straight right knee.
  history: The knee bent backwards and now thrusts outwards when she walks. With her lying prone, you turn both feet outwards. At 30° of knee flexion the right rotates 15° further than the left, with the outer tibial plateau moving backwards. At 90° the difference almost disappears. The inner side of the knee is not tender and is stable to valgus stress.
  question: What does this pattern indicate?
  options: [Isolated posterior cruciate ligament injury, Posterior cruciate and posterolateral injury, Isolated anterior cruciate ligament injury, Isolated posterolateral corner injury]
  correctIndex: 3
  reasoning: The dial test is positive when external rotation exceeds the other side by more than about 10°. The posterolateral corner is the main restraint at 30°, while an intact posterior cruciate ligament takes a larger share at 90°. A difference that shrinks at 90° therefore implicates the corner without the posterior cruciate. Her varus thrust agrees.
  rebuttals:
    - An isolated posterior cruciate injury causes a posterior sag and does not increase rotation at 30°.
    - A combined posterior cruciate and posterolateral injury keeps or increases the difference at 90°.
    - An isolated anterior cruciate injury shows as forward laxity and would not explain this rotation with a new varus thrust.
  management: Check foot pulses, dorsiflexion and sensation, because the popliteal artery and common fibular nerve are at risk. Brace the knee in extension, provide crutches and refer urgently for MRI, which often finds further damage. Complete tears heal poorly and are best operated on within about three weeks.
  pathologyIds: [posterolateral-corner-injury, pcl-injury, common-fibular-nerve-palsy]
  testIds: [dial, knee-varus-stress, posterior-drawer, lachman]
  topicIds: [knee-and-leg, knee-and-patellofemoral-motion]

- id: jumper-ready-for-more
  title: A high jumper's three-week review
  area: sports
  patient: A 22-year-old high jumper with five months of pain at the lower pole of the left patella.
  history: Three weeks ago he stopped jumping and began isometric knee extension holds. Pain on a single-leg decline squat has fallen from 6 to 2 out of 10, and the tendon is no worse on the mornings after exercise. The left thigh is visibly smaller, and his single-leg press is 70% of the right. The season starts in five months.
  question: What is the best next stage of his rehabilitation?
  options: [Daily depth jumps and bounding, Heavy and slow resistance training, The same holds until he has no pain, Full jumping with a patellar strap]
  correctIndex: 1
  reasoning: Rehabilitation of patellar tendinopathy usually moves from isometric work to slow strengthening, then energy storage and finally sport. His pain is low and stable over 24 hours, so he can progress, but he has a large strength deficit. Slow, heavy loading builds muscle and tendon capacity without the high loading rates that provoke symptoms.
  rebuttals:
    - Depth jumps and bounding belong after strength is restored, and even then need recovery days between sessions.
    - Staying with the same holds until all pain has gone would waste time and leave the leg weak.
    - A patellar strap may ease pain a little but cannot prepare a weak leg for full jumping.
  management: Use leg press, knee extension and split squats three times a week, working each leg separately and moving from about 15 to 6 repetitions maximum. Accept pain up to 3 out of 10 that settles by the next day. Introduce jumping every third day when strength is nearly symmetrical.
  pathologyIds: [patellar-tendinopathy]
  testIds: []
  topicIds: [tendinopathy, resistance-exercise, plyometrics]

- id: pain-at-the-fourth-kilometre
  title: Always at the fourth kilometre
  area: sports
  patient: A 34-year-old runner with five weeks of sharp pain on the outer side of the right knee.
  history: She recently moved from roads to hilly trails. Each run is comfortable for about 4 km, after which the pain builds until she has to stop, especially downhill. It is gone by the next day. She is tender about 2 cm above the lateral joint line. There is no effusion or locking, and deep squatting and prolonged sitting are painless.
  question: What is the likeliest diagnosis?
  options: [Lateral meniscal tear, Patellofemoral pain, Iliotibial band syndrome, Biceps femoris tendinopathy]
  correctIndex: 2
  reasoning: Pain over the lateral femoral epicondyle that begins at a predictable distance is typical of iliotibial band syndrome. The band compresses sensitive tissue against the bone at about 30° of flexion, an angle at which the knee is loaded heavily in downhill running. The change of terrain explains the onset.
  rebuttals:
    - A lateral meniscal tear is tender on the joint line, often swells and usually hurts in a deep squat.
    - Patellofemoral pain is felt around the kneecap and is provoked by squatting or long sitting.
    - Biceps femoris tendinopathy is tender lower and further back, near the head of the fibula.
  management: Remove downhill running for now and keep runs shorter than the distance that brings on pain, using uphill treadmill walking for fitness. Strengthen the hip abductors and progress to split squats and hopping. Try a slightly quicker cadence and wider step, and restore distance before descents.
  pathologyIds: [iliotibial-band-syndrome]
  testIds: [noble, mcmurray]
  topicIds: [running-and-jumping, training-load-and-injury-prevention]

- id: water-skier-thigh
  title: Pulled forwards over the skis
  area: sports
  patient: A 42-year-old recreational water-skier, seen a week after being jerked forwards with her knees straight.
  history: She felt a pop under the left buttock and cannot sit on that side. A large bruise has spread down the back of the thigh to the knee. She walks with short, stiff steps. Prone knee flexion is very weak, and the tendons behind the knee do not tighten as they do on the right. There is a hollow just below the ischial tuberosity.
  question: What is the best next step?
  options: [Urgent MRI and a surgical opinion, Early eccentric hamstring loading, Static stretching and deep massage, Rest with a review in eight weeks]
  correctIndex: 0
  reasoning: Forced hip flexion with a straight knee is the classic way to avulse the proximal hamstring tendons. Extensive bruising, a palpable gap and loss of tension in the distal tendons distinguish it from a muscle strain. Some avulsions do well without surgery, but the choice should be made early, since repair becomes harder as the tendons retract and scar near the sciatic nerve.
  rebuttals:
    - Early eccentric loading suits a muscle strain, but is inappropriate until the tendon's attachment has been established.
    - Stretching and deep massage may increase retraction and bleeding.
    - Eight weeks of rest would let the easiest period for repair pass without a diagnosis.
  management: Refer this week, stating the suspicion of a complete avulsion. Check sciatic nerve function, provide crutches and a cushion, and avoid combining hip flexion with knee extension. With or without repair, she should expect about six months of progressive rehabilitation before demanding sport.
  pathologyIds: [hamstring-strain]
  testIds: []
  topicIds: [muscle-injury, pelvis-hip-and-thigh]

- id: preseason-groin
  title: Groin pain through pre-season
  area: sports
  patient: A 26-year-old semi-professional footballer with ten weeks of right groin pain.
  history: It builds with passing and changes of direction and is stiff the next morning. He is tender on the tendon just below the pubic bone, and squeezing your fist between his knees reproduces the pain there. Coughing and resisted sit-ups are painless, as is palpation of the inguinal canal. Resisted hip flexion, hip flexor stretching and the FADIR test provoke nothing.
  question: Which clinical entity does he have?
  options: [Inguinal-related groin pain, Iliopsoas-related groin pain, Hip-related groin pain, Adductor-related groin pain]
  correctIndex: 3
  reasoning: The Doha agreement classifies groin pain in athletes by examination. Adductor-related pain requires both tenderness of the adductors and familiar pain on resisted adduction, and he has the two. Entities often coexist, so the others must be tested. Imaging adds little, because changes around the pubis are common in players without symptoms.
  rebuttals:
    - Inguinal-related pain is tender at the canal and aggravated by coughing or abdominal resistance.
    - Iliopsoas-related pain is more likely when resisted hip flexion or hip flexor stretching hurts.
    - Hip-related pain is unlikely when a sensitive test such as FADIR is negative.
  management: Active strengthening works better than passive treatment. Begin with isometric squeezes, then progress through band adduction to the Copenhagen exercise, with trunk work and graded running and kicking. Monitor squeeze strength and next-day pain, allow eight to twelve weeks or more, and keep a weekly maintenance dose through the season.
  pathologyIds: [adductor-related-groin-pain]
  testIds: [adductor-squeeze, fadir, thomas]
  topicIds: [hip-and-groin-pain-in-athletes]

- id: two-hips-one-radiograph
  title: The same bump on both hips
  area: sports
  patient: A 24-year-old ice hockey player with nine months of deep pain in the right groin.
  history: Low skating positions and long drives bring it on, and he cups the side of the hip with his hand to show where. The FADIR test reproduces his pain, and internal rotation in flexion is 10°. The left hip has never hurt and tests painlessly, with 20° of rotation. Radiographs show cam morphology on both sides, with normal joint spaces.
  question: Which hips meet the definition of femoroacetabular impingement syndrome?
  options: [Both hips as each has a cam shape, The right hip but not the left, Neither hip until an MRI is done, Neither hip without a pincer shape]
  correctIndex: 1
  reasoning: The Warwick agreement defines the syndrome as a triad of symptoms, clinical signs and imaging findings. His right hip has all three. Cam morphology develops in many athletes who train hard during growth, and most have no pain, so the left hip simply has a common variation in shape.
  rebuttals:
    - A cam shape alone is not a diagnosis, and the painless left hip needs no treatment.
    - MRI can show labral or cartilage damage, but plain radiographs are enough to complete the triad.
    - A pincer shape is not required, since cam morphology, pincer morphology or both can underlie the syndrome.
  management: Offer at least three months of hip and trunk strengthening, with changes to squat depth, seating and skating volume. Avoid forcing flexion and internal rotation. If he remains limited, refer to discuss arthroscopy, which has given modestly better short-term results than physiotherapy in trials.
  pathologyIds: [fai-syndrome]
  testIds: [fadir, faber, hip-scour]
  topicIds: [hip-and-groin-pain-in-athletes, reading-musculoskeletal-imaging]

- id: marathon-build-up-limp
  title: Limping six weeks before a marathon
  area: sports
  patient: A 25-year-old distance runner with a month of worsening pain at the front of the left hip.
  history: She has doubled her weekly distance, lost 5 kg and had no period for seven months. At first the pain came late in a run, but now it hurts to walk and aches in bed. She limps, and passive rotation is painful at both extremes. A radiograph last week was normal, and a pregnancy test was negative.
  question: What should be done today?
  options: [Halve her running and review in two weeks, Begin hip flexor loading and stretching, Stop weight bearing and arrange urgent MRI, Swap to brisk walking until the race day]
  correctIndex: 2
  reasoning: Groin pain that comes on ever earlier, in a runner with signs of low energy availability, is a femoral neck stress fracture until shown otherwise. Early radiographs are often normal. A fracture on the upper, tension side of the neck can displace and destroy the blood supply to the femoral head.
  rebuttals:
    - Halving her running still puts thousands of loading cycles through a bone that may break.
    - Hip flexor loading assumes a tendon problem, which would not explain the night ache and painful passive rotation.
    - Brisk walking is unsafe when ordinary walking already hurts, and the race is no longer realistic.
  management: Give her crutches and obtain a same-day orthopaedic opinion. Small compression-side injuries usually heal with protected loading, while tension-side fractures are often fixed. Arrange medical and dietetic assessment for relative energy deficiency in sport, including bone density and sensitive screening for disordered eating.
  pathologyIds: [bone-stress-injury]
  testIds: [patellar-pubic-percussion]
  topicIds: [bone-stress-injury, hip-and-groin-pain-in-athletes]

- id: new-runner-sore-shins
  title: Sore shins in a new runner
  area: sports
  patient: A 19-year-old student who has run five days a week for six weeks to prepare for an army fitness test.
  history: Both shins ache during and after running, and settle within a day. Walking is comfortable and there is no night pain, cramping or numbness. The inner border of each tibia is tender along about 10 cm of its lower half, with no single worst spot and no swelling. He can hop ten times on either leg.
  question: Which diagnosis is most likely?
  options: [Medial tibial stress syndrome, Stress fracture of the tibial shaft, Exertional compartment syndrome, Popliteal artery entrapment]
  correctIndex: 0
  reasoning: Exercise-related pain along the posteromedial tibia, with familiar tenderness over at least 5 cm, defines medial tibial stress syndrome. It commonly follows a rapid rise in running. The diagnosis is clinical, and imaging is needed only when there are features of a stress fracture or another condition.
  rebuttals:
    - A tibial stress fracture gives focal tenderness and usually hurts on hopping, walking or at night.
    - Exertional compartment syndrome causes tight, cramping muscle pain that fades within minutes of stopping, without bony tenderness.
    - Popliteal artery entrapment causes calf claudication, sometimes with a cold or tingling foot.
  management: Cut running to a level that causes no more than slight pain, on alternate days, and keep fit by cycling or swimming. Strengthen the calf, check that he eats enough and rebuild distance gradually. Warn that recovery often takes months, and reassess if the pain narrows to one spot.
  pathologyIds: [medial-tibial-stress-syndrome, bone-stress-injury]
  testIds: [single-heel-raise]
  topicIds: [bone-stress-injury, training-load-and-injury-prevention]

- id: says-she-is-fine
  title: She says she is fine to play on
  area: sports
  patient: A 20-year-old university rugby player whose head hit the ground in a tackle.
  history: She got up slowly, staggered for several steps and lined up on the wrong side. Five minutes later, on the touchline, she knows the score and the venue and denies any headache. She has no neck pain or tenderness, and her pupils and limb power are normal. It is a semi-final, and the coach has no substitutes left.
  question: What is the correct decision?
  options: [Let her return as her answers are correct, Let her return after a normal balance test, Reassess her for a return after half-time, Remove her with no return to play today]
  correctIndex: 3
  reasoning: Unsteadiness and confusion after a head impact are visible signs of concussion, and either is enough to end her match. Symptoms can clear briefly and then evolve over hours, and players often under-report them. Continuing to play risks a further injury and is associated with a longer recovery.
  rebuttals:
    - Correct answers to orientation questions do not cancel the signs that were seen on the pitch.
    - A normal balance test cannot exclude concussion, because no sideline test is sensitive enough.
    - Reassessment is needed to detect deterioration, but it cannot lead to a return on the same day.
  management: Keep her with a responsible adult, with no alcohol or driving, and arrange medical assessment. Call an ambulance for repeated vomiting, worsening headache, growing confusion or drowsiness, a seizure, double vision, neck pain, or weak or tingling limbs. After 24–48 hours of relative rest, increase activity in stages, with full study before contact and the governing body's minimum stand-down observed.
  pathologyIds: [concussion]
  testIds: [tandem-gait, finger-to-nose]
  topicIds: [concussion-and-pitch-side-care]

- id: young-fast-bowler-back
  title: A young fast bowler's back
  area: sports
  patient: A 16-year-old right-arm fast bowler with five weeks of left-sided low back pain.
  history: He has grown 8 cm in a year and bowls for three teams. The pain first came late in a spell and now starts in the first over. It settles with rest and does not wake him. Extension with left side bending reproduces it, while flexion is comfortable. There is no morning stiffness or leg pain, and the neurological examination is normal.
  question: Which diagnosis should be assumed until it is excluded?
  options: [Lumbar disc herniation, Pars interarticularis stress injury, Axial spondyloarthritis, Quadratus lumborum strain]
  correctIndex: 1
  reasoning: Repeated extension, rotation and side bending concentrate stress in the pars, usually on the side opposite the bowling arm. A growth spurt and a high workload add to the risk. Early lesions can heal, whereas established defects often do not. Clinical tests, including one-leg hyperextension, are too inaccurate to rule it out.
  rebuttals:
    - A disc herniation is usually worse with flexion and sitting, and often sends pain into the leg.
    - Axial spondyloarthritis causes morning stiffness and night pain that improve with activity.
    - A muscle strain should be improving by five weeks, and assuming one is how bone injuries get missed.
  management: Stop bowling and refer for MRI, which shows marrow oedema without radiation. Keep him active with pain-free exercise, then build trunk and hip strength. Review his action, nutrition and combined workload across the teams. A graded return to bowling commonly takes four to six months or longer.
  pathologyIds: [spondylolysis-and-spondylolisthesis, bone-stress-injury]
  testIds: [one-leg-hyperextension]
  topicIds: [bone-stress-injury, low-back-pain, training-load-and-injury-prevention]

- id: javelin-inner-elbow
  title: A javelin thrower losing distance
  area: sports
  patient: A 23-year-old javelin thrower with two months of pain on the inner side of her right elbow.
  history: It comes just as the arm whips forward, and only above about three-quarters effort. Her throws have shortened by several metres. She is tender 2 cm below the medial epicondyle, towards the ulna. Gripping, resisted wrist flexion and resisted pronation are strong and painless. The elbow straightens fully and she has no tingling in the hand.
  question: Which test is most likely to identify the injured structure?
  options: [Golfer's elbow test, Elbow flexion test, Moving valgus stress test, Ulnar neurodynamic test]
  correctIndex: 2
  reasoning: Throwing places a large valgus load on the anterior bundle of the ulnar collateral ligament. The moving valgus stress test recreates it by extending the elbow quickly from full flexion under a constant valgus force. Familiar pain between about 120° and 70° is positive, even when laxity is too slight to feel.
  rebuttals:
    - The golfer's elbow test stresses the flexor-pronator origin, which painless resisted testing has made an unlikely source.
    - The elbow flexion test provokes the ulnar nerve in the cubital tunnel, and she has no nerve symptoms.
    - The ulnar neurodynamic test assesses sensitivity of the nerve and does not load the ligament in a useful way.
  management: Stop throwing and obtain a specialist opinion with imaging. A partial tear is usually given about three months of rehabilitation for the flexor-pronator muscles, shoulder, trunk and legs, ending in an interval throwing programme. A complete tear or failed rehabilitation may lead to reconstruction.
  pathologyIds: [elbow-ucl-injury, medial-elbow-tendinopathy]
  testIds: [moving-valgus, golfers-elbow, tinel]
  topicIds: [elbow-disorders, elbow-and-forearm-motion]
