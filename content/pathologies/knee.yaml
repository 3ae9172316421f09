- id: knee-osteoarthritis
  name: Knee osteoarthritis
  otherNames: [Knee OA, Gonarthrosis, Knee arthritis, Wear and tear of the knee]
  summary: Whole-joint disease of the knee, diagnosed clinically from age, activity-related pain and only brief morning stiffness.
  area: musculoskeletal
  regions: [knee]
  presentation: My knees ache after a walk and creak on the stairs. They are stiff for a few minutes when I get out of a chair, and one swells if I overdo it.
  signs:
    - Crepitus, joint line tenderness and bony enlargement
    - Loss of full flexion or extension, sometimes with a cool effusion
    - Quadriceps weakness, and varus alignment with medial compartment disease
  symptoms:
    - Pain on walking and stairs that fluctuates in flares
    - Stiffness for 30 minutes or less, and occasional buckling
  symptomIds: [medial-or-lateral-knee-pain, stair-pain, start-up-stiffness, joint-clicking, joint-swelling, knee-giving-way, weight-bearing-pain]
  causes:
    - Mechanical and inflammatory change in cartilage, bone, menisci and synovium
  riskFactors: [Age over 45, Obesity, Previous ligament or meniscal injury, Female sex, Occupational kneeling]
  differentials: [Meniscal tear, Hip osteoarthritis, Gout, Rheumatoid arthritis, Pes anserine bursitis]
  treatment: Everyone should be offered education, strengthening and aerobic exercise, with weight loss if overweight; losing 10% helps more than losing 5%. Add a topical anti-inflammatory drug before an oral one, and a stick if needed. Corticosteroid injection relieves pain for some weeks. Arthroscopic washout is ineffective. Partial or total replacement is considered when quality of life remains substantially affected.
  scaleIds: [lefs, nprs, sppb]
  exerciseIds: [seated-knee-pendulum, inner-range-quadriceps, seated-knee-extension, side-lying-hip-abduction, sit-to-stand, forward-step-up, body-weight-squat, interval-walking]
  topicIds: [osteoarthritis, knee-replacement]

- id: acl-rupture
  name: Anterior cruciate ligament rupture
  otherNames: [ACL tear, ACL rupture, ACL injury, Anterior cruciate ligament injury, Torn cruciate]
  summary: A tear of the main restraint to anterior tibial translation, usually from a non-contact pivot or landing.
  area: sports
  regions: [knee]
  referral: urgent
  presentation: I planted my foot to turn, heard a pop and went down. The knee ballooned within an hour or two, and now it gives way when I twist.
  signs:
    - A tense haemarthrosis within a few hours
    - Increased anterior tibial translation with a soft end point
    - Quadriceps inhibition and loss of full extension
  symptoms:
    - A pop at injury with inability to play on
    - Later episodes of giving way on changing direction
  symptomIds: [pop-at-injury, knee-giving-way, joint-swelling, unable-to-bear-weight]
  causes:
    - Deceleration or landing on a nearly straight knee with valgus and tibial rotation
    - Less often, a direct blow or hyperextension
  riskFactors: [Pivoting sports and skiing, Female sex, Previous rupture in either knee, Generalised laxity]
  differentials: [Meniscal tear, Patellar instability, Medial collateral ligament injury, Posterior cruciate ligament injury, Tibial plateau fracture]
  treatment: Refer to an acute knee clinic to identify associated injuries, while settling swelling and regaining extension and quadriceps control. Many people cope well after progressive strength and neuromuscular training. Reconstruction is favoured for recurrent instability, a repairable meniscal tear or high pivoting demands. After surgery, return to pivoting sport is usually delayed to at least nine months and depends on strength, hop tests and confidence.
  scaleIds: [lysholm, lefs, tsk-17]
  exerciseIds: [heel-prop-knee-extension, static-quadriceps, heel-slide, supported-mini-squat, split-squat, single-leg-squat, forward-hop-and-hold, side-step-cut]
  topicIds: [anterior-cruciate-ligament-injury, return-to-sport, knee-and-leg]

- id: pcl-injury
  name: Posterior cruciate ligament injury
  otherNames: [PCL tear, PCL injury, Dashboard knee]
  summary: A tear of the main restraint to posterior tibial translation, typically from a blow to the front of the flexed knee.
  area: sports
  regions: [knee]
  referral: urgent
  presentation: I landed hard on the top of my shin with my knee bent. It only swelled a little, but it aches at the back and feels wrong going down slopes.
  signs:
    - Posterior sag of the tibia at 90° of flexion
    - Loss of the normal step between the medial tibial plateau and femoral condyle
    - A modest effusion, sometimes with a graze over the tibial tuberosity
  symptoms:
    - Posterior pain on kneeling or deep flexion
    - Vague insecurity when decelerating, and later anterior knee pain
  symptomIds: [knee-giving-way, joint-swelling, stair-pain, anterior-knee-pain]
  causes:
    - A backward force on the proximal tibia from a dashboard or fall
    - Forced hyperflexion or hyperextension
  riskFactors: [Road traffic collisions, Rugby and goalkeeping]
  differentials: [Anterior cruciate ligament rupture, Posterolateral corner injury, Meniscal tear, Tibial plateau fracture]
  treatment: Isolated tears often heal well in a brace that supports the tibia forwards, fitted early. Regain flexion in prone, emphasise quadriceps strength and postpone isolated hamstring loading for about three months, because it pulls the tibia backwards. Bony avulsion, combined ligament injury or persistent instability may need surgery. Suspected knee dislocation requires emergency vascular assessment.
  scaleIds: [lysholm, lefs]
  exerciseIds: [static-quadriceps, kneecap-self-mobilisation, straight-leg-raise, double-leg-heel-raise, supported-mini-squat, forward-step-up, single-leg-stance-on-foam, single-leg-squat]
  topicIds: [knee-and-leg, knee-and-patellofemoral-motion]

- id: mcl-injury
  name: Medial collateral ligament injury
  otherNames: [MCL sprain, MCL tear, Sprained inner knee ligament]
  summary: A valgus sprain of the medial knee, graded I to III by laxity, which usually heals without surgery.
  area: sports
  regions: [knee]
  presentation: Someone fell against the outside of my knee and it bent inwards. The inner side is really tender, and it feels wobbly if I catch my foot on the duvet.
  signs:
    - Tenderness along the ligament, most often at its femoral attachment
    - Pain without laxity (grade I), laxity with an end point (II) or no end point (III) on valgus stress
    - Local swelling rather than a large effusion
  symptoms:
    - Medial pain on twisting and at both ends of range
    - Side-to-side instability with higher grades
  symptomIds: [medial-or-lateral-knee-pain, knee-giving-way, bruising]
  causes:
    - A blow to the lateral knee with the foot planted
    - Valgus with external rotation of the tibia
  riskFactors: [Football and rugby, Skiing, A previous medial sprain]
  differentials: [Meniscal tear, Anterior cruciate ligament rupture, Patellar instability, Distal femoral growth plate injury]
  treatment: Start early movement, weight bearing as tolerated and quadriceps work, using a hinged brace for about six weeks when there is laxity. Progress from cycling and straight running to cutting and kicking. Mild sprains recover in a few weeks and complete tears in around three months. Opening in full extension, a tibial-sided avulsion or cruciate injury needs an early surgical opinion.
  scaleIds: [lysholm, lefs]
  exerciseIds: [static-quadriceps, heel-slide, straight-leg-raise, supported-mini-squat, forward-step-up, single-leg-sideways-foot-reach, lateral-shuffle, side-step-cut]
  topicIds: [knee-and-leg, tissue-repair-and-healing-times]

- id: posterolateral-corner-injury
  name: Posterolateral corner injury
  otherNames: [PLC injury, Lateral collateral ligament injury, LCL tear]
  summary: Damage to the lateral collateral ligament, popliteus tendon and popliteofibular ligament, usually with a cruciate tear.
  area: sports
  regions: [knee]
  referral: urgent
  presentation: My knee was forced backwards and outwards in a tackle. Now it bows out when I put weight on it, and the top of my foot tingles.
  signs:
    - Lateral opening on varus stress
    - Increased tibial external rotation at 30° of flexion
    - A varus or hyperextension thrust in stance
    - Weak dorsiflexion if the common fibular nerve has been stretched
  symptoms:
    - Posterolateral pain and bruising
    - Giving way near extension, especially on uneven ground
  symptomIds: [medial-or-lateral-knee-pain, knee-giving-way, foot-drop, foot-numbness]
  causes:
    - A blow to the anteromedial tibia with the knee straight
    - Hyperextension with varus, or knee dislocation
  riskFactors: [Collision sport, Motorcycle accidents, Varus limb alignment]
  differentials: [Posterior cruciate ligament injury, Anterior cruciate ligament rupture, Meniscal tear, Fibular head fracture]
  treatment: Check foot pulses and nerve function at once, treating any vascular doubt as an emergency. Low-grade isolated sprains are braced and then strengthened progressively. Complete tears heal poorly and are best reconstructed within about three weeks; if missed, they overload a cruciate graft and can make it fail. Early rehabilitation avoids varus, hyperextension and tibial external rotation.
  scaleIds: [lysholm, lefs]
  exerciseIds: [ankle-pumps, static-quadriceps, kneecap-self-mobilisation, supported-mini-squat, forward-step-up, single-leg-stance-on-foam]
  topicIds: [knee-and-leg, anterior-cruciate-ligament-injury]

- id: meniscal-tear
  name: Meniscal tear
  otherNames: [Meniscus tear, Meniscal injury, Torn knee cartilage, Bucket-handle tear]
  summary: A traumatic or degenerative split in a knee meniscus, more often the medial, with joint line pain and catching.
  area: musculoskeletal
  regions: [knee]
  presentation: I twisted as I stood up from a crouch, and by the next day my knee was puffy. It catches on the inner side, and now and then it jams until I wiggle it.
  signs:
    - Focal joint line tenderness
    - An effusion that develops over about a day
    - Pain on full flexion and rotation, or a springy block to extension with a displaced fragment
  symptoms:
    - Sharp pain on squatting or pivoting
    - Clicking, catching or true locking
  symptomIds: [medial-or-lateral-knee-pain, joint-locking, joint-swelling, joint-clicking, knee-giving-way, stair-pain]
  causes:
    - Rotation on a flexed, loaded knee
    - Age-related degeneration with little or no injury
  riskFactors: [Pivoting sport, Anterior cruciate deficiency, Occupational squatting and kneeling, Obesity]
  differentials: [Knee osteoarthritis, Medial collateral ligament injury, Anterior cruciate ligament rupture, Osteochondritis dissecans]
  treatment: Degenerative tears are treated with at least 12 weeks of strengthening and neuromuscular exercise, which matches partial meniscectomy in trials. A locked knee needs urgent orthopaedic assessment. Young people with traumatic tears should be referred early, as tears in the vascular outer third may be repaired. After repair, loaded deep flexion is restricted for about three months according to the surgeon's protocol.
  scaleIds: [lysholm, lefs]
  exerciseIds: [static-quadriceps, heel-slide, straight-leg-raise, glute-bridge, supported-mini-squat, forward-step-up, single-leg-stance-on-foam, single-leg-squat]
  topicIds: [meniscal-injury, knee-and-leg]

- id: patellofemoral-pain
  name: Patellofemoral pain
  otherNames: [PFP, PFPS, Patellofemoral pain syndrome, Runner's knee, Kneecap pain]
  summary: Gradual pain around or behind the patella, provoked by loading the flexed knee.
  area: musculoskeletal
  regions: [knee]
  presentation: I have a vague ache around my kneecap that started when I took up running. It is worst going downstairs, and in the cinema I have to stretch my leg into the aisle.
  signs:
    - Familiar pain on squatting or stepping down
    - Reduced quadriceps and hip strength, sometimes with dynamic knee valgus
    - Full range with no effusion
  symptoms:
    - Diffuse anterior pain with stairs, running and prolonged sitting
    - Grating, which is also common in painless knees
  symptomIds: [anterior-knee-pain, stair-pain, sitting-pain, running-pain, joint-clicking]
  causes:
    - Patellofemoral load rising faster than the joint can adapt
    - Heightened pain sensitivity in some persistent cases
  riskFactors: [Adolescence and young adulthood, Female sex, Quadriceps weakness, A rapid increase in training]
  differentials: [Patellar tendinopathy, Patellar instability, Osgood-Schlatter disease, Slipped upper femoral epiphysis, Infrapatellar fat pad irritation]
  treatment: Combine education on managing load with progressive hip and knee strengthening for at least six to twelve weeks. Early on, keep squats shallow and resisted knee extension between about 90° and 45°. Taping, prefabricated foot orthoses or a higher running cadence can help in the short term. Symptoms often recur, so plan ongoing exercise. Electrotherapy and arthroscopy are not recommended.
  scaleIds: [kujala, lefs, nprs]
  exerciseIds: [clamshell, side-lying-hip-abduction, straight-leg-raise, supported-mini-squat, lateral-band-walk, reverse-lunge, forward-step-down, single-leg-squat]
  topicIds: [patellofemoral-pain, knee-and-patellofemoral-motion]

- id: patellar-instability
  name: Patellar instability
  otherNames: [Patellar dislocation, Patellar subluxation, Dislocated kneecap]
  summary: Lateral dislocation or subluxation of the patella, which usually tears the medial patellofemoral ligament.
  area: sports
  regions: [knee]
  referral: urgent
  presentation: I turned while dancing and my kneecap shot round to the side, then clunked back when I straightened my leg. It swelled quickly and I am scared that it will go again.
  signs:
    - Apprehension when the patella is pushed laterally
    - Tenderness along the medial patellar border or near the adductor tubercle
    - Haemarthrosis after a first dislocation, or lateral tracking near extension (J sign)
  symptoms:
    - A sense of the kneecap slipping on turning
    - Anterior pain and loss of confidence
  symptomIds: [knee-giving-way, anterior-knee-pain, pop-at-injury, joint-swelling]
  causes:
    - Twisting with valgus in early flexion, before the patella has engaged the trochlea
  riskFactors: [Trochlear dysplasia, Patella alta, A laterally placed tibial tuberosity, Adolescence, Generalised hypermobility]
  differentials: [Anterior cruciate ligament rupture, Medial collateral ligament injury, Patellofemoral pain, Hypermobility spectrum disorder]
  treatment: A patella that stays out needs emergency reduction, and a first dislocation needs imaging for an osteochondral fragment. Otherwise avoid prolonged splinting, allow weight bearing and restore movement, quadriceps and hip strength, then landing and turning control. Recurrent episodes may be treated by reconstruction of the medial patellofemoral ligament, with bony correction where the anatomy demands it.
  scaleIds: [kujala, lysholm, beighton]
  exerciseIds: [static-quadriceps, heel-slide, straight-leg-raise, clamshell, supported-mini-squat, lateral-step-up, single-leg-squat, double-leg-drop-landing]
  topicIds: [knee-and-patellofemoral-motion, patellofemoral-pain]

- id: patellar-tendinopathy
  name: Patellar tendinopathy
  otherNames: [Jumper's knee, Patellar tendinitis]
  summary: Load-dependent pain at the inferior pole of the patella in athletes who jump, land and change direction.
  area: sports
  regions: [knee]
  presentation: It hurts in one spot just under my kneecap whenever I jump. It eases once I am warm, then I pay for it on the stairs the next morning.
  signs:
    - Focal tenderness at the proximal patellar tendon
    - Pain in the same spot during a single-leg decline squat
    - Reduced quadriceps strength, a stiff landing and no effusion
  symptoms:
    - Pain that rises in step with tendon load and stops quickly at rest
    - Increased soreness on the day after jumping
  symptomIds: [anterior-knee-pain, running-pain, stair-pain]
  causes:
    - Repeated storage and release of energy in the tendon with too little recovery
  riskFactors: [Volleyball and basketball, Young men who jump well, High training volume, Hard playing surfaces]
  differentials: [Patellofemoral pain, Osgood-Schlatter disease, Sinding-Larsen-Johansson syndrome, Infrapatellar fat pad irritation]
  treatment: Reduce jumping and progress through isometric holds, heavy slow resistance, plyometric work and sport, using pain over the next 24 hours to guide each step. Recovery commonly takes six months or longer, and complete rest lowers capacity further. Corticosteroid injection is avoided. Shockwave and platelet-rich plasma have not shown consistent benefit, and surgery is a last resort.
  scaleIds: [lefs, nprs]
  exerciseIds: [isometric-knee-extension-against-strap, spanish-squat, barbell-box-squat, rear-foot-elevated-split-squat, snap-down-landing, countermovement-jump, drop-jump]
  topicIds: [tendinopathy, plyometrics, training-load-and-injury-prevention]

- id: iliotibial-band-syndrome
  name: Iliotibial band syndrome
  otherNames: [ITBS, IT band syndrome, Iliotibial band friction syndrome]
  summary: Lateral knee pain in runners and cyclists, where the band compresses tissue over the femoral epicondyle near 30° of flexion.
  area: sports
  regions: [knee]
  presentation: At almost the same point in every run I get a stabbing pain on the outside of my knee and have to stop. Downhill is the worst, yet walking the next day is fine.
  signs:
    - Tenderness over the lateral femoral epicondyle, 2–3 cm above the joint line
    - Pain with local pressure as the knee passes 30° of flexion
    - No effusion or ligament laxity
  symptoms:
    - Sharp lateral pain after a predictable time or distance
    - Pain descending stairs during a flare
  symptomIds: [medial-or-lateral-knee-pain, running-pain, stair-pain]
  causes:
    - Repeated compression of richly innervated fat beneath the distal band
  riskFactors: [A rapid increase in distance, Downhill running, A narrow or crossover running gait, A poorly adjusted saddle]
  differentials: [Meniscal tear, Patellofemoral pain, Biceps femoris tendinopathy, Bone stress injury]
  treatment: Keep training below the threshold for pain, substituting uphill treadmill walking if needed. Strengthen the hip abductors and the whole limb, then rebuild running, adding descents last. A slightly wider step or higher cadence may help. Stretching and foam rolling do not meaningfully lengthen the band. Injection can calm a severe early flare, and surgery is rare.
  scaleIds: [lefs, nprs]
  exerciseIds: [side-lying-hip-abduction, single-leg-bridge, lateral-band-walk, hip-hitch-on-step, rear-foot-elevated-split-squat, single-leg-squat, skater-bound]
  topicIds: [running-and-jumping, training-load-and-injury-prevention]
