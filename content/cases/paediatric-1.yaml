- id: not-sitting-at-eight-months
  title: Not sitting at eight months
  area: paediatric
  patient: An 8-month-old boy, born at 27 weeks of gestation, whose parents are worried that he cannot sit alone.
  history: His cousin of the same age already does. He holds his head steadily, pushes up on his arms in prone, rolls from front to back and sits with support at the hips. He reaches with either hand and brings toys to his mouth. His movements are varied and symmetrical, tone is normal and his neonatal brain scans were clear.
  question: How is his motor development best described?
  options: [Mildly delayed for a corrected age of seven months, Suggestive of bilateral spastic cerebral palsy, Advanced for a corrected age of three months, Appropriate for a corrected age of five months]
  correctIndex: 3
  reasoning: He was born 13 weeks, or three months, before term, and that time is subtracted from his age when judging development. Steady head control, early rolling, reaching and supported sitting are what a five-month-old does. Correction is usually applied until two years. The quality and symmetry of his movement are also reassuring.
  rebuttals:
    - A corrected age of seven months allows for only four of the 13 weeks that he missed.
    - Cerebral palsy is commoner after preterm birth, but would be suggested by abnormal tone or stereotyped movement.
    - A corrected age of three months subtracts five months, which is too much.
  management: Explain corrected age and suggest plenty of supervised floor play on his front and sides, without baby walkers. Keep him in preterm follow-up with a standardised motor assessment. Review sooner for stiffness or an early hand preference, or if he is not sitting by nine months corrected.
  pathologyIds: []
  testIds: []
  topicIds: [prematurity-and-neonatal-care, motor-development-and-milestones]

- id: walker-at-school-wheels-for-trips
  title: A walker in class and wheels for outings
  area: paediatric
  patient: An 8-year-old girl with bilateral spastic cerebral palsy who has moved to a new school.
  history: She sits on an ordinary chair and stands up by pushing on the table. She walks around the classroom and along corridors with a posterior walker, and cannot take more than two steps without it. She climbs stairs with a rail and an adult beside her. For outings she propels a manual wheelchair. The school asks what support to plan for.
  question: What is her level on the Gross Motor Function Classification System?
  options: [Level I, Level II, Level III, Level IV, Level V]
  correctIndex: 2
  reasoning: The system classifies what a child usually does, with emphasis on sitting and mobility. Between six and twelve years, walking with a hand-held device in most indoor settings and using wheels for longer distances is level III. Levels are fairly stable, so they guide planning and are not used to measure the effect of treatment.
  rebuttals:
    - At level I a child walks everywhere and climbs stairs without a rail.
    - At level II a child walks in most settings without a device, but needs a rail on stairs.
    - At level IV a child mostly relies on physical help or powered mobility and needs adapted seating.
    - At level V a child has limited head and trunk control and is transported in a wheelchair.
  management: Agree goals with her and practise them in the real setting, alongside strengthening and a sport that she enjoys. Plan step-free routes and extra time between lessons. Confirm that she is in a hip surveillance programme, and monitor knee extension through growth, when walking often becomes harder.
  pathologyIds: [cerebral-palsy]
  testIds: [thomas, ely, silfverskiold]
  topicIds: [cerebral-palsy, icf-and-goal-setting]

- id: last-up-from-the-carpet
  title: Always last up from the carpet
  area: paediatric
  patient: A 4-year-old boy referred with toe walking and frequent falls.
  history: He walked at 19 months, has never jumped and was late to talk. His nursery thinks that he finds stairs harder than he did six months ago. He waddles, with a deep lumbar lordosis, and has large, firm calves. To rise from the floor he turns prone, spreads his feet and pushes his hands up his thighs. Tone is not increased and there is no clonus.
  question: Which investigation should be requested first?
  options: [A serum creatine kinase level, A radiograph of both hips, An MRI scan of the brain, An instrumented gait analysis]
  correctIndex: 0
  reasoning: The Gowers sign shows proximal weakness. In a young boy with enlarged calves, speech delay and declining ability, Duchenne muscular dystrophy must be excluded. Creatine kinase is a quick test and is raised many times over in that condition, after which genetic testing confirms it. Toe walking should never be called habitual until strength has been checked.
  rebuttals:
    - Hip radiographs could explain a waddle but not the large calves or the loss of ability.
    - A brain scan would be appropriate for spasticity or other upper motor neurone signs, which he lacks.
    - Gait analysis would describe his walking in detail without finding its cause.
  management: Contact his doctor this week for the test and an urgent paediatric referral. If it is confirmed, he needs a neuromuscular team to discuss corticosteroids, cardiac checks and genetic counselling. Teach daily calf stretches and encourage swimming and play, avoiding heavy resistance, eccentric work and exhaustion.
  pathologyIds: [duchenne-muscular-dystrophy]
  testIds: [gowers, tendon-reflexes, silfverskiold]
  topicIds: [muscular-dystrophy-and-spinal-muscular-atrophy, motor-development-and-milestones]

- id: bright-eyed-and-floppy
  title: A bright-eyed baby who has stopped kicking
  area: paediatric
  patient: A 3-month-old girl, born at term, referred for advice on tummy time because of poor head control.
  history: She smiles and follows faces eagerly, but kicks less than she did a month ago and tires during feeds. She lies with her legs splayed and cannot lift them. Her head lags completely on pulling to sit. Tendon reflexes are absent, her tongue flickers and her chest sinks as her abdomen rises with each breath.
  question: Which condition is most likely?
  options: [Hypotonic cerebral palsy, Spinal muscular atrophy, Benign congenital hypotonia, Duchenne muscular dystrophy]
  correctIndex: 1
  reasoning: She is weak as well as floppy, and absent reflexes with tongue fasciculation place the fault in the lower motor neurones. An alert face and a diaphragm that is stronger than the intercostals complete the picture of type 1 spinal muscular atrophy. Treatments now alter its course, but cannot restore neurones that have already died.
  rebuttals:
    - Hypotonia of cerebral origin leaves reflexes present or brisk and often reduces alertness.
    - Benign hypotonia never causes loss of movement, absent reflexes or paradoxical breathing.
    - Duchenne muscular dystrophy mainly affects boys and appears after infancy.
  management: Arrange same-day paediatric assessment, naming the suspicion, because days matter for genetic testing and treatment and her feeding and breathing are already affected. Do not offer a trial of exercises. Later physiotherapy covers cough assistance, supported positioning and play, and surveillance of the hips and spine.
  pathologyIds: [spinal-muscular-atrophy]
  testIds: [tendon-reflexes]
  topicIds: [muscular-dystrophy-and-spinal-muscular-atrophy, upper-and-lower-motor-neurone-signs]

- id: changing-feet-in-growth-spurt
  title: Walking worse during a growth spurt
  area: paediatric
  patient: A 10-year-old boy with a repaired low lumbar myelomeningocele who walks in ankle-foot orthoses.
  history: He has grown 5 cm in eight months. Over the same time he has developed backache, and his left foot has begun to turn in. Knee extension on that side has fallen from grade 5 to grade 4, and he is newly wet between catheterisations. He has a ventricular shunt, but no headache, vomiting or change in schoolwork. His arms and swallowing are normal.
  question: What is the likeliest explanation?
  options: [Blockage of the ventricular shunt, Outgrown ankle-foot orthoses, Compression of the brainstem, Tethering of the spinal cord]
  correctIndex: 3
  reasoning: The deficit of spina bifida should not progress, so lost power always needs an explanation. Scar at the repair can anchor the cord, which is then stretched as the spine grows. Back pain, new weakness, a changing foot shape, scoliosis and altered bladder function are the typical signs of tethering.
  rebuttals:
    - Shunt blockage must always be excluded by the surgeons, but usually causes headache, vomiting, drowsiness or a decline at school.
    - Outgrown orthoses rub and alter gait, but cannot weaken the quadriceps or change bladder function.
    - Brainstem compression from a Chiari malformation affects swallowing, breathing and the arms.
  management: Refer urgently to his neurosurgical team with the old and new muscle charts, since the diagnosis depends on documented change. Release aims to halt the decline and may not reverse it. Inform his urology team, check the skin and the fit of the orthoses, and record a new baseline after treatment.
  pathologyIds: [spina-bifida]
  testIds: [tendon-reflexes, adams-forward-bend, ankle-clonus]
  topicIds: [spina-bifida, manual-muscle-testing]

- id: trampoline-club-form
  title: A form to sign for trampoline club
  area: paediatric
  patient: A 9-year-old girl with Down syndrome whose father asks you to approve her joining a trampoline club.
  history: She has always had low tone, flexible flat feet and elbows that hyperextend, and she first walked at 26 months. Her father mentions that for six weeks she has held her head tilted and dislikes looking up. She has also begun to trip, to drop her spoon and to ask to be carried on walks that she used to manage.
  question: Which feature makes it unsafe to approve the activity?
  options: [Her lifelong low muscle tone, Her hyperextending elbows and flexible flat feet, Her recent head tilt and loss of motor skills, Her late start to independent walking]
  correctIndex: 2
  reasoning: Ligament laxity in Down syndrome can make the atlantoaxial joint unstable. Only a small minority develop symptoms, but an abnormal head posture, restricted neck movement and declining walking or hand function are warning signs of cord compression. Screening radiographs predict this poorly, so recognising new symptoms is the main safeguard.
  rebuttals:
    - Low tone is almost universal in Down syndrome and is a reason to encourage activity.
    - Lax elbows and flat feet are common and do not predict instability of the neck.
    - Walking at about two years is typical for a child with Down syndrome.
  management: Do not sign, and do not test neck range passively or stress the ligaments. Arrange same-day hospital assessment for imaging and a spinal opinion. Stop sport and rough play, and ask about bladder or bowel change. Loss of a skill should never be put down to her learning disability.
  pathologyIds: [down-syndrome, upper-cervical-instability]
  testIds: [babinski, ankle-clonus, tendon-reflexes]
  topicIds: [down-syndrome, red-and-yellow-flags]

- id: always-looking-left
  title: Looking left in every photograph
  area: paediatric
  patient: A 7-week-old boy, delivered with forceps, who always lies with his face turned to the left.
  history: His right ear is tipped towards the right shoulder, and the back of the skull is flattening on the left. There is a firm, painless, olive-sized lump in the right sternocleidomastoid. Passive rotation is 100° to the left and 70° to the right. He feeds well, follows a face with both eyes and moves all four limbs equally.
  question: In which direction should the neck be gently stretched?
  options: [Left side bending and right rotation, Right side bending and left rotation, Left side bending and left rotation, Right side bending and right rotation]
  correctIndex: 0
  reasoning: He has a right congenital muscular torticollis. Sternocleidomastoid bends the neck to its own side and turns the face away, so it is lengthened by the opposite of both actions. When treatment begins in the first few months, nearly all infants regain full range, although a lump predicts a somewhat longer course.
  rebuttals:
    - Right side bending with left rotation is his resting posture and shortens the muscle further.
    - Left side bending with left rotation corrects the tilt but turns him the way he already prefers.
    - Right side bending with right rotation improves the turn but reinforces the tilt.
  management: Teach low-intensity stretches at each nappy change, stopping if he resists. Offer feeds and toys from his right, and give frequent supervised tummy time, while he still sleeps on his back. Have the hips checked for associated dysplasia. Seek a medical opinion if there is little progress in four to six weeks.
  pathologyIds: [congenital-muscular-torticollis, developmental-dysplasia-of-the-hip]
  testIds: [barlow, ortolani]
  topicIds: [torticollis-clubfoot-and-brachial-plexus-birth-injury, head-neck-and-jaw]

- id: boots-and-bar-in-the-cupboard
  title: Can the boots and bar go in the cupboard?
  area: paediatric
  patient: A 14-month-old boy whose right clubfoot was corrected with Ponseti casts and an Achilles tenotomy.
  history: He wore his foot abduction brace full time for three months, and has worn it for sleep since then. The foot is flat on the floor, with 20° of dorsiflexion, and he has just started to walk. He has begun to protest at bedtime, although the boots fit and his skin is healthy. His parents feel that the foot is cured and ask to stop.
  question: What should they be advised?
  options: [Stop now because walking will hold the correction, Keep the brace for sleep until four or five years, Change to daily stretches and supportive shoes, Use the right boot alone at night without the bar]
  correctIndex: 1
  reasoning: Casting corrects the shape, but the tendency to relapse lasts through the years of rapid foot growth. Stopping the brace early is the strongest predictor of recurrence, and most feet relapse if it is abandoned at his age. A foot that looks normal shows that the brace is working.
  rebuttals:
    - Walking does not hold the foot in the abduction and dorsiflexion needed to prevent relapse.
    - Stretches and shoes cannot match 12–14 hours of positioning during nights and naps.
    - A boot without the bar cannot keep the foot turned outwards.
  management: Explain the risk and make the brace a fixed part of the bedtime routine. Check that the heel is down, the bar is shoulder width and the affected foot is set at 60–70° of abduction. Review regularly for lost dorsiflexion or a foot that turns in during walking, which needs early recasting.
  pathologyIds: [clubfoot]
  testIds: []
  topicIds: [torticollis-clubfoot-and-brachial-plexus-birth-injury, communication-and-behaviour-change]

- id: one-arm-still-at-three-months
  title: One arm still lies straight at three months
  area: paediatric
  patient: A 3-month-old girl whose birth was complicated by shoulder dystocia.
  history: Since birth her right arm has lain turned inwards, with the elbow straight and the wrist flexed. Her parents have done gentle passive movements daily and range is full. She grasps strongly, but there is still no active elbow flexion or shoulder abduction, even with gravity eliminated. Her pupils and eyelids are symmetrical, and early radiographs showed no fracture.
  question: What is the most important step now?
  options: [Continue the exercises and review at one year, Splint the arm across the chest for six weeks, Restrain the left arm to make her use the right, Refer promptly to a brachial plexus surgical unit]
  correctIndex: 3
  reasoning: The posture is that of an upper plexus injury, or Erb's palsy. Infants who will recover fully usually show biceps activity by two to three months. Its absence at three months suggests a more severe lesion, and a specialist team must consider nerve surgery while the muscles can still be reinnervated.
  rebuttals:
    - Waiting until one year could forfeit the best period for nerve grafting or transfer.
    - Splinting across the chest encourages the internal rotation contracture to which she is already prone.
    - Restraining the left arm cannot bring out movement in muscles that have no nerve supply.
  management: Refer now with serial Active Movement Scale scores. She is already overdue, as guidelines advise referral by one month unless recovery is complete. Continue passive movement, particularly shoulder external rotation with the scapula steadied, and forearm supination. Encourage touch and play in side lying. Report any loss of passive external rotation, which may mean that the humeral head is slipping backwards.
  pathologyIds: [brachial-plexus-birth-injury]
  testIds: [tendon-reflexes]
  topicIds: [torticollis-clubfoot-and-brachial-plexus-birth-injury, brachial-plexus]

- id: awkward-nappy-changes
  title: One leg is awkward at nappy changes
  area: paediatric
  patient: A 9-month-old girl, born in the breech position, whose mother finds it hard to spread the left leg for nappies.
  history: The family moved house when she was a few weeks old, and a planned hip scan never took place. She is well, sits steadily and seems to have no pain. With the hips flexed, the right abducts to 75° and the left to 45°. The buttock creases are uneven. Tone and reflexes are normal. An aunt had a hip replacement at 35.
  question: Which test is most likely to be positive at this age?
  options: [Ortolani test, Barlow test, Galeazzi test, Trendelenburg test]
  correctIndex: 2
  reasoning: Breech birth, female sex, family history and limited abduction suggest developmental dysplasia with a dislocated hip. After about three months the soft tissues tighten and the hip stays out, so signs of shortening replace signs of instability. With hips and knees flexed, the affected knee lies lower. The sign is absent if both hips are dislocated.
  rebuttals:
    - The Ortolani test needs a hip that can be reduced, which is unusual by nine months.
    - The Barlow test pushes an unstable hip out of its socket, and hers is probably out already.
    - The Trendelenburg test requires standing on one leg, which she is far too young to do.
  management: Refer urgently to paediatric orthopaedics whatever the test shows. A pelvic radiograph is the usual image at this age. Do not stretch the hip, as force can harm the blood supply of the femoral head. She will probably need reduction and a spica cast, with advice for the family on handling and seating.
  pathologyIds: [developmental-dysplasia-of-the-hip]
  testIds: [galeazzi]
  topicIds: [childs-hip]

- id: sore-knee-normal-knee
  title: A sore knee that examines normally
  area: paediatric
  patient: A 13-year-old boy with obesity, referred with six weeks of left knee pain attributed to growing.
  history: The ache is in the lower thigh and knee, and there was no injury. He limps with the left foot turned out. The knee has full movement and no swelling or tenderness. When you flex the left hip it rolls into external rotation, and attempted internal rotation reproduces his pain. He has no fever and feels well.
  question: Which diagnosis is most likely?
  options: [Slipped upper femoral epiphysis, Osgood-Schlatter disease, Perthes disease of the hip, Transient synovitis of the hip]
  correctIndex: 0
  reasoning: Hip disease in children often presents as knee pain. In an overweight adolescent, an out-turned leg and a hip that rotates outwards as it flexes indicate a slip through the upper femoral growth plate. A stable slip can suddenly become unstable, which carries a high risk of osteonecrosis.
  rebuttals:
    - Osgood-Schlatter disease gives a tender, prominent tibial tuberosity and leaves the hip normal.
    - Perthes disease also refers pain to the knee, but typically affects small children of four to eight.
    - Transient synovitis occurs in younger children and settles within about two weeks.
  management: Stop him bearing weight at once and send him to hospital today in a wheelchair, without further testing of range. He needs anteroposterior and lateral radiographs of both hips, and the usual treatment is screw fixation. Warn the family that the other hip may slip too.
  pathologyIds: [slipped-upper-femoral-epiphysis, perthes-disease, osgood-schlatter-disease]
  testIds: []
  topicIds: [childs-hip, red-and-yellow-flags]

- id: bump-below-the-kneecap
  title: A tender bump below the kneecap
  area: paediatric
  patient: A 12-year-old girl who plays basketball five times a week and has had right knee pain for three months.
  history: It hurts to jump, sprint and kneel, and eases with a day or two off. She has grown quickly this year. The tibial tuberosity is prominent and tender, and resisted extension reproduces the pain. She can raise the straight leg without a lag. There is no effusion, limp or night pain, and the hip moves fully and painlessly.
  question: Which management is most appropriate?
  options: [Immobilise the knee in a cast for six weeks, Reduce jumping and then rebuild load by symptoms, Ask for a corticosteroid injection at the bump, Train as usual with painkillers before each game]
  correctIndex: 1
  reasoning: This is Osgood-Schlatter disease, an irritation of the growing attachment of the patellar tendon. The diagnosis is clinical. A period of reduced load followed by strengthening and a stepwise return helps most children, although the evidence comes mainly from cohort studies. Symptoms can come and go for a year or more.
  rebuttals:
    - A cast wastes the quadriceps and is unnecessary when there is no avulsion fracture.
    - Corticosteroid injection risks thinning of the skin and tendon and is not recommended.
    - Masking pain to keep up full training removes her guide to load and tends to prolong the problem.
  management: Cut jumping and sprinting for about a month, keeping her involved with shooting practice and swimming. Progress from isometric holds to squats, lunges and landing, allowing pain up to 2 out of 10. Use a pad for kneeling. Reassess for night pain, swelling or a sudden inability to straighten the knee.
  pathologyIds: [osgood-schlatter-disease]
  testIds: [ely, sweep]
  topicIds: [training-load-and-injury-prevention, knee-and-leg]

- id: limps-until-mid-morning
  title: A toddler who limps until mid-morning
  area: paediatric
  patient: A 3-year-old girl with a swollen left knee for eight weeks, just diagnosed with juvenile idiopathic arthritis.
  history: She is stiff and wants to be carried on waking, but runs about by lunchtime. The knee is warm and lacks 15° of extension, and no other joint is involved. She has had no fever or rash, and her antinuclear antibody test is positive. Her parents say that she is otherwise perfectly well, and ask whether all her other hospital appointments are really needed.
  question: Which screening is essential even though she has no other symptoms?
  options: [Echocardiography of the heart valves, Bone densitometry of the spine, Radiography of the upper neck, Slit-lamp examination of both eyes]
  correctIndex: 3
  reasoning: Young children with oligoarticular disease and antinuclear antibodies have the highest risk of chronic anterior uveitis. It causes no pain or redness, and a small child will not report blurred vision, so it can lead to cataract, glaucoma and sight loss unnoticed. Its activity does not follow that of the joints.
  rebuttals:
    - Echocardiography is relevant to systemic arthritis or rheumatic fever, and she has no features of either.
    - Bone densitometry is considered after prolonged corticosteroid treatment or fractures.
    - Neck radiographs are reserved for neck symptoms, which occur mainly in polyarticular disease.
  management: Make sure that the first eye examination takes place within six weeks and that the family understands it must be repeated regularly. After the knee has been treated, often by injection, restore extension and quadriceps strength through play. Suggest warm morning baths, and monitor leg length.
  pathologyIds: [juvenile-idiopathic-arthritis]
  testIds: [sweep, patellar-tap]
  topicIds: [immune-and-autoimmune-disease]
