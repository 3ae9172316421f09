- id: cerebral-palsy
  name: Cerebral palsy
  otherNames: [CP, Spastic diplegia, Congenital hemiplegia]
  summary: A lifelong disorder of movement and posture caused by a non-progressive lesion of the developing brain.
  area: paediatric
  regions: [whole-body]
  referral: urgent
  presentation: Our daughter was born ten weeks early, and at a year old she still cannot sit by herself. Her legs go stiff and cross over when we pick her up.
  signs:
    - Spasticity in most children, and dyskinesia or ataxia in the rest
    - Absent fidgety movements at three to five months, or hand preference before one year
    - Persistent primitive reflexes, with toe walking or crouch gait later
  symptoms:
    - Late milestones without loss of acquired skills
    - Pain, fatigue and difficulty with feeding or speech
  symptomIds: [motor-delay, muscle-stiffness, infant-asymmetry, one-sided-weakness, swallowing-difficulty, low-tone]
  causes:
    - White matter injury of prematurity, perinatal stroke or hypoxia
    - Brain malformation, infection or severe jaundice
  riskFactors: [Preterm birth, Low birth weight, Multiple pregnancy, Neonatal encephalopathy]
  differentials: [Hereditary spastic paraplegia, Spinal muscular atrophy, Spina bifida, Dopa-responsive dystonia]
  treatment: Refer as soon as risk is recognised. Use child-initiated, goal-directed practice with the family, including constraint-induced or bimanual therapy for unilateral involvement. Match orthoses, seating and mobility to the Gross Motor Function Classification System level, and maintain fitness and regular hip surveillance. Botulinum toxin, baclofen, selective dorsal rhizotomy and orthopaedic surgery are added for specific goals. Regression suggests another diagnosis.
  scaleIds: [pediatric-balance-scale, ashworth]
  exerciseIds: [grasp-and-release-practice, reach-to-grasp-practice, edge-of-bed-sideways-reach, sit-to-stand, sideways-walking-at-rail, tall-kneeling-to-half-kneeling, forward-step-up]
  topicIds: [cerebral-palsy, spasticity, primitive-reflexes-and-postural-reactions]

- id: duchenne-muscular-dystrophy
  name: Duchenne muscular dystrophy
  otherNames: [DMD, Duchenne, Muscle-wasting disease]
  summary: X-linked absence of dystrophin, causing progressive proximal weakness in boys from early childhood.
  area: paediatric
  regions: [whole-body]
  referral: urgent
  presentation: Our four-year-old cannot jump or keep up with his friends, and he falls a lot. He has big strong-looking calves, but he pushes on his thighs to get off the floor.
  signs:
    - Climbing up the legs with the hands when rising from the floor
    - Calf pseudohypertrophy and a waddling, lordotic gait on the toes
    - Greatly raised creatine kinase
  symptoms:
    - Frequent falls and difficulty with stairs and running
    - Delayed speech or learning in some boys
  symptomIds: [motor-delay, difficulty-rising, repeated-falls, bilateral-leg-weakness]
  causes:
    - A dystrophin gene variant that leaves muscle membranes vulnerable to damage during contraction
  riskFactors:
    - Male sex and a carrier mother, although about a third of cases arise from new variants
  differentials: [Becker muscular dystrophy, Spinal muscular atrophy, Cerebral palsy, Idiopathic toe walking]
  treatment: Corticosteroids prolong walking and preserve respiratory function, alongside cardiac protection and bone monitoring. Use daily stretching, night splints and submaximal activity such as swimming, avoiding high-resistance and eccentric exercise. Introduce standing equipment and powered mobility in good time, and monitor for scoliosis. Later care includes lung volume recruitment, cough assistance and non-invasive ventilation. Genetic therapies are available to some, with benefit still being established.
  scaleIds: [pediatric-balance-scale]
  exerciseIds: [long-sitting-calf-stretch-with-towel, doorway-hamstring-stretch, wrist-flexor-stretch, unassisted-breath-stacking, gastrocnemius-wall-stretch]
  topicIds: [muscular-dystrophy-and-spinal-muscular-atrophy, non-invasive-ventilation]

- id: spinal-muscular-atrophy
  name: Spinal muscular atrophy
  otherNames: [SMA, Werdnig-Hoffmann disease, Kugelberg-Welander disease]
  summary: Autosomal recessive loss of anterior horn cells, producing a weak, floppy but alert child.
  area: paediatric
  regions: [whole-body]
  referral: urgent
  presentation: Our baby is bright and smiley, but at three months he hardly kicks and cannot hold his head up. His cry is weak, and he tires before finishing a feed.
  signs:
    - Symmetrical proximal weakness, worse in the legs, with a frog-leg posture
    - Absent reflexes and tongue fasciculation, with normal sensation
    - A bell-shaped chest and paradoxical breathing in type 1
  symptoms:
    - Untreated, failure to sit (type 1), failure to walk (type 2) or later decline in walking (type 3)
    - Weak cough and slow feeding
  symptomIds: [low-tone, motor-delay, swallowing-difficulty, recurrent-chest-infections, bilateral-leg-weakness]
  causes:
    - Loss of function in both copies of the SMN1 gene
  riskFactors: [Two carrier parents, Fewer copies of SMN2 for more severe disease]
  differentials: [Congenital myopathy, Duchenne muscular dystrophy, Cerebral palsy, Prader-Willi syndrome]
  treatment: Refer within days, because nusinersen, risdiplam and gene replacement work best before motor neurones are lost. Physiotherapy promotes active development with supportive seating, standing, orthoses and early powered mobility, and monitors the hips, spine and contractures. Weaker children need mechanical cough assistance, non-invasive ventilation and feeding support, with a written plan for chest infections.
  scaleIds: []
  exerciseIds: [unassisted-breath-stacking, heel-slide, forearm-supported-outward-sweep, hand-to-mouth-practice, rolling-onto-side-in-bed, edge-of-bed-sideways-reach]
  topicIds: [muscular-dystrophy-and-spinal-muscular-atrophy, motor-development-and-milestones]

- id: spina-bifida
  name: Spina bifida
  otherNames: [Myelomeningocele, Spinal dysraphism, Split spine]
  summary: Failed closure of the neural tube, with paralysis, sensory loss and bladder dysfunction below an open lesion.
  area: paediatric
  regions: [lumbar, whole-body]
  referral: urgent
  presentation: Our daughter had an opening in her back closed the day after she was born, and she has a shunt. She kicks from the hips and knees, but she does not move or feel her feet.
  signs:
    - Mainly flaccid weakness and sensory loss according to the level
    - Foot deformity, hip dislocation or scoliosis from muscle imbalance
    - Hydrocephalus with Chiari II malformation, or only a hairy patch over a closed defect
  symptoms:
    - Delayed standing and walking
    - Bladder and bowel incontinence, and unnoticed skin injuries
  symptomIds: [bilateral-leg-weakness, motor-delay, urinary-leakage, bowel-control-loss, foot-numbness]
  causes:
    - Incomplete closure of the caudal neural tube in the fourth week after conception
  riskFactors: [Low maternal folate, Valproate in pregnancy, Maternal diabetes or obesity, A previously affected pregnancy]
  differentials: [Cerebral palsy, Spinal muscular atrophy, Sacral agenesis, Spinal cord injury]
  treatment: Open defects are closed before birth or within the first days, and hydrocephalus and the bladder are managed from the start. Chart muscle power, prevent contracture and provide orthoses, standing aids or a wheelchair; strong quadriceps favour walking. Teach skin checks and avoid latex. Headache, vomiting or drowsiness may mean shunt failure and is an emergency. Deteriorating gait or continence suggests cord tethering.
  scaleIds: [pediatric-balance-scale]
  exerciseIds: [side-lean-pressure-relief, long-sitting-balance-with-arm-lift, leg-handling-in-long-sitting, seated-press-up, walking-in-parallel-bars, lateral-lift-transfer-along-bed]
  topicIds: [spina-bifida, embryology-of-the-limbs-and-nervous-system]

- id: down-syndrome
  name: Down syndrome
  otherNames: [Down's syndrome, Trisomy 21]
  summary: An extra copy of chromosome 21, with low tone, lax ligaments, learning disability and later motor milestones.
  area: paediatric
  regions: [whole-body]
  referral: routine
  presentation: Our little boy is very sociable, but he feels floppy and is ever so bendy. At eighteen months he shuffles on his bottom and is only just pulling up to stand.
  signs:
    - Generalised hypotonia and joint laxity, with flat feet and a wide base
    - Upslanting eyes, short stature and often a single palmar crease
    - Congenital heart disease in nearly half
  symptoms:
    - Milestones reached later, with walking commonly at around two years
    - Tiring easily, and hearing or visual difficulty
  symptomIds: [low-tone, motor-delay, recurrent-chest-infections]
  causes:
    - Meiotic non-disjunction in about 95%, and translocation or mosaicism in the remainder
  riskFactors: [Increasing maternal age, A parent with a balanced translocation]
  differentials: [Prader-Willi syndrome, Congenital hypothyroidism, Spinal muscular atrophy, Cerebral palsy]
  treatment: Coach parents in play that builds antigravity strength, trunk rotation and balance. Treadmill practice can bring walking forward, and foot orthoses may help once the child walks. Promote lifelong fitness alongside heart, thyroid, hearing and sleep checks. Neck pain, head tilt, or a change in gait, hand use or continence may signal atlantoaxial instability and needs emergency assessment.
  scaleIds: [pediatric-balance-scale, beighton]
  exerciseIds: [sit-to-stand, double-leg-heel-raise, supported-one-leg-stand, wall-press-up, stepping-over-obstacles, forward-step-up, interval-walking]
  topicIds: [down-syndrome, motor-development-and-milestones]

- id: congenital-muscular-torticollis
  name: Congenital muscular torticollis
  otherNames: [Infant torticollis, Infant wry neck, Sternomastoid tumour of infancy]
  summary: Shortening of one sternocleidomastoid, which tilts a baby's head towards that side and turns it away.
  area: paediatric
  regions: [neck, head]
  presentation: In every photo our baby has her head tipped to the right and is looking to the left. She fusses when feeding on one side, and the back of her head is getting flat.
  signs:
    - Limited passive rotation towards the tight muscle and side flexion away from it
    - A firm, painless lump within the muscle in some infants
    - Flattening of the opposite side of the occiput
  symptoms:
    - A constant head preference noticed in the first weeks
    - Dislike of tummy time and one-sided feeding difficulty
  symptomIds: [infant-asymmetry, loss-of-range]
  causes:
    - Fibrosis of the muscle, probably from position in the womb or birth injury
  riskFactors: [Breech position, Assisted delivery, First or multiple pregnancy]
  differentials: [Ocular torticollis, Klippel-Feil syndrome, Posterior fossa tumour, Brachial plexus birth injury, Cerebral palsy]
  treatment: Screen the hips, eyes and nervous system first. Teach frequent gentle stretches, active turning and righting, supervised tummy time and changes to carrying and feeding, while keeping sleep on the back. Treatment begun in the first months nearly always succeeds. Refer if the onset is late or sudden or progress stalls; resistant contracture occasionally needs botulinum toxin or surgical lengthening.
  scaleIds: []
  topicIds: [torticollis-clubfoot-and-brachial-plexus-birth-injury]

- id: clubfoot
  name: Clubfoot
  otherNames: [Congenital talipes equinovarus, CTEV, Talipes]
  summary: A rigid congenital deformity combining cavus, forefoot adductus, hindfoot varus and equinus.
  area: paediatric
  regions: [ankle-foot]
  referral: urgent
  presentation: Our son was born with his foot pointing down and curled in, so the sole faces the other leg. It does not seem to hurt him, but we cannot straighten it.
  signs:
    - A deformity that cannot be fully corrected by hand, unlike positional talipes
    - Deep medial and posterior creases with an empty-feeling heel
    - A smaller foot and calf, with both sides affected in about half
  symptoms:
    - No pain in infancy
    - Painful walking on the outer border of the foot if untreated
  symptomIds: [visible-deformity, infant-asymmetry, loss-of-range]
  causes:
    - Usually idiopathic
    - Sometimes secondary to spina bifida or arthrogryposis
  riskFactors: [Male sex, Family history, Smoking in pregnancy]
  differentials: [Positional talipes, Metatarsus adductus, Congenital vertical talus, Spina bifida]
  treatment: The Ponseti method starts in the first weeks. Weekly casts correct cavus, then adductus and varus, and most infants need an Achilles tenotomy for the remaining equinus. An abduction brace is worn for 23 hours a day for three months, then during sleep until four or five years. Poor brace use is the main cause of relapse, which is treated by recasting or tibialis anterior transfer.
  scaleIds: []
  topicIds: [torticollis-clubfoot-and-brachial-plexus-birth-injury, ankle-and-foot]

- id: brachial-plexus-birth-injury
  name: Brachial plexus birth injury
  otherNames: [Erb's palsy, Obstetric brachial plexus palsy, OBPP, Klumpke's palsy]
  summary: Traction injury of the brachial plexus at delivery, most often of the C5 and C6 roots.
  area: paediatric
  regions: [shoulder, elbow, wrist-hand]
  referral: urgent
  presentation: Her shoulder got stuck during the birth, and since then one arm just lies by her side, turned inwards. She can grip my finger, but she does not bend the elbow.
  signs:
    - An adducted, internally rotated arm with the elbow straight and forearm pronated
    - An asymmetrical Moro reflex, with grasp preserved in upper lesions
    - A flail hand or Horner's syndrome in severe lesions
  symptoms:
    - Reduced movement of one arm from birth
    - Later difficulty bringing the hand to the mouth or head
  symptomIds: [infant-asymmetry, arm-elevation-weakness, low-tone, muscle-wasting]
  causes:
    - Stretch, rupture or avulsion of nerve roots as the head and shoulder are drawn apart
  riskFactors: [Shoulder dystocia, High birth weight, Maternal diabetes, Instrumental delivery]
  differentials: [Clavicle fracture, Humeral fracture, Septic arthritis, Cerebral palsy]
  treatment: Exclude fracture, then teach gentle daily movement, especially shoulder external rotation with the scapula steadied, together with sensory and two-handed play. Record recovery monthly and involve a specialist centre early. Most infants recover well, but a flail arm or no antigravity elbow flexion by about three months prompts consideration of nerve surgery. Loss of passive external rotation may indicate posterior shoulder subluxation.
  scaleIds: []
  topicIds: [torticollis-clubfoot-and-brachial-plexus-birth-injury, brachial-plexus]

- id: developmental-dysplasia-of-the-hip
  name: Developmental dysplasia of the hip
  otherNames: [DDH, Congenital dislocation of the hip, Hip dysplasia, Clicky hips]
  summary: A spectrum from a shallow acetabulum to a dislocated infant hip, best treated in the first months.
  area: paediatric
  regions: [hip]
  referral: urgent
  presentation: One of her legs does not open out as far when I change her nappy, and it looks a little shorter. She was a breech baby, but she does not seem to be in any pain.
  signs:
    - A hip that clunks out of or into the socket in the first three months
    - Limited abduction and apparent femoral shortening in an older infant
    - A painless limp, or a waddle if both hips are dislocated
  symptoms:
    - Usually none in infancy
    - Groin pain in young adulthood with residual dysplasia
  symptomIds: [infant-asymmetry, limp, loss-of-range]
  causes:
    - Capsular laxity and restricted fetal position, so that the head fails to mould the socket
  riskFactors: [Breech presentation, Female sex, An affected first-degree relative, Swaddling with the legs straight]
  differentials: [Benign soft tissue click, Congenital short femur, Cerebral palsy, Septic arthritis]
  treatment: Arrange ultrasound in young infants, or a radiograph after about four to six months. Before six months, a Pavlik harness holds the hips flexed and comfortably abducted; forced abduction risks osteonecrosis and excess flexion risks femoral nerve palsy. Later diagnosis or harness failure needs closed or open reduction and a spica cast, sometimes with osteotomy. Advise on handling and support motor development afterwards.
  scaleIds: []
  topicIds: [childs-hip]

- id: perthes-disease
  name: Perthes disease
  otherNames: [Legg-Calvé-Perthes disease, Perthes' disease, Childhood osteonecrosis of the hip]
  summary: Idiopathic osteonecrosis of the femoral epiphysis, typically in boys aged four to eight.
  area: paediatric
  regions: [hip]
  referral: urgent
  presentation: Our six-year-old has been limping on and off for a month, more so after running about. He says that his knee hurts, but he is well in himself and has not had a fall.
  signs:
    - Reduced hip abduction and internal rotation
    - An antalgic or Trendelenburg gait with thigh wasting
    - No fever, and a normal knee examination
  symptoms:
    - Mild activity-related pain in the groin, thigh or knee
    - A limp that may be painless
  symptomIds: [limp, groin-pain, anterior-knee-pain, loss-of-range]
  causes:
    - Temporary loss of epiphyseal blood supply, followed by fragmentation, reossification and remodelling over several years
  riskFactors: [Male sex, Delayed bone age, Passive smoking, Social deprivation]
  differentials: [Transient synovitis, Septic arthritis, Slipped upper femoral epiphysis, Juvenile idiopathic arthritis, Bone tumour]
  treatment: A persistent limp needs prompt radiographs and a paediatric orthopaedic opinion. The aim is to keep the softened head mobile and contained in the socket. Maintain abduction, encourage swimming and cycling, and limit impact, with crutches during painful spells. Children under six generally do well with observation. Older children or those with extensive collapse may need femoral or pelvic osteotomy.
  scaleIds: []
  exerciseIds: [static-gluteal-contraction, supine-leg-rolling, supine-hip-abduction-slide, heel-slide, bent-knee-fall-out, prone-hip-rotation]
  topicIds: [childs-hip, pathological-gait]

- id: slipped-upper-femoral-epiphysis
  name: Slipped upper femoral epiphysis
  otherNames: [SUFE, SCFE, Slipped capital femoral epiphysis, Slipped hip growth plate]
  summary: Displacement through the proximal femoral growth plate in early adolescence, often felt only as knee pain.
  area: paediatric
  regions: [hip, knee]
  referral: emergency
  presentation: I am thirteen and my thigh and knee have ached for weeks, which everyone put down to growing pains. I limp, and my foot has started turning out when I walk.
  signs:
    - Obligatory external rotation as the hip is flexed
    - Painful loss of internal rotation
    - An out-toeing limp with slight shortening and a normal knee
  symptoms:
    - Vague groin, thigh or knee pain over weeks
    - Sudden inability to walk, even with crutches, in an unstable slip
  symptomIds: [limp, groin-pain, anterior-knee-pain, unable-to-bear-weight, loss-of-range]
  causes:
    - Shear across a growth plate weakened during the pubertal growth spurt
  riskFactors: [Obesity, Age 10–16, Male sex, Hypothyroidism or kidney disease, A previous slip on the other side]
  differentials: [Perthes disease, Septic arthritis, Osgood-Schlatter disease, Adductor-related groin pain, Bone tumour]
  treatment: Stop weight bearing immediately and send the child to hospital for anteroposterior and lateral radiographs of both hips. Do not stretch or mobilise the joint. The usual treatment is screw fixation in situ, sometimes on both sides. Rehabilitation follows the surgeon's weight-bearing limits and then restores gait and strength. Osteonecrosis, later impingement and a slip of the other hip are the main concerns.
  scaleIds: [nprs]
  topicIds: [childs-hip, red-and-yellow-flags]

- id: osgood-schlatter-disease
  name: Osgood-Schlatter disease
  otherNames: [Tibial tuberosity apophysitis, OSD, Osgood-Schlatter's]
  summary: Traction apophysitis of the tibial tuberosity in active children during the growth spurt.
  area: paediatric
  regions: [knee]
  presentation: I have a sore bump just below my kneecap that hurts after football and when I kneel on it. I have grown a lot this year and I train most days.
  signs:
    - A tender, prominent tibial tuberosity
    - Pain on resisted knee extension, with tight quadriceps
    - No effusion and full, painless hip movement
  symptoms:
    - Local pain with running, jumping and kneeling
    - Relief with rest, and no waking at night
  symptomIds: [anterior-knee-pain, running-pain, stair-pain, focal-bone-pain]
  causes:
    - Repeated pull of the patellar tendon on an immature apophysis
  riskFactors: [Rapid growth at about 10–15 years, Jumping and kicking sports, Early specialisation in one sport]
  differentials: [Patellofemoral pain, Sinding-Larsen-Johansson syndrome, Slipped upper femoral epiphysis, Bone tumour, Tibial tuberosity avulsion]
  treatment: Explain the condition to the child, parents and coach. Reduce painful sport for about a month, then return by steps while strengthening the knee and hip and keeping pain mild. Ice and a kneeling pad give comfort. Most cases settle as the growth plate closes, although this can take a year or two and the bump remains. Sudden inability to straighten the knee suggests avulsion and needs emergency care.
  scaleIds: [nprs, kujala]
  exerciseIds: [static-quadriceps, glute-bridge, side-lying-hip-abduction, wall-squat, body-weight-squat, forward-lunge, snap-down-landing]
  topicIds: [training-load-and-injury-prevention, knee-and-leg]
