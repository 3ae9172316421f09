- id: lateral-ankle-sprain
  name: Lateral ankle sprain
  otherNames: [Inversion sprain, ATFL sprain, Twisted ankle, Rolled ankle]
  summary: An inversion injury that damages the anterior talofibular ligament first and then the calcaneofibular ligament.
  area: sports
  regions: [ankle-foot]
  presentation: I landed on someone's foot and went right over on my ankle. It came up like an egg on the outside, but I could just about hobble off.
  signs:
    - Swelling, bruising and tenderness in front of and below the lateral malleolus
    - Pain on passive inversion in plantar flexion
    - Anterior laxity with a complete tear, best assessed after four or five days
  symptoms:
    - Immediate lateral pain and difficulty walking
    - Insecurity on uneven ground
  symptomIds: [ankle-pain, joint-swelling, bruising, ankle-giving-way, weight-bearing-pain]
  causes:
    - Rapid inversion and internal rotation of the loaded foot
  riskFactors: [A previous sprain, Court and field sports, Poor single-leg balance, Limited dorsiflexion]
  differentials: [Ankle fracture, Syndesmosis injury, Fifth metatarsal fracture, Achilles tendon rupture, Osteochondral lesion of the talus]
  treatment: Apply the Ottawa ankle rules to decide on radiographs. Use compression, a brace or tape and early weight bearing; a severe sprain may be immobilised for up to ten days. Restore dorsiflexion, calf and evertor strength and balance, then hopping and agility. Balance training and bracing for sport reduce recurrence, whereas ultrasound has no useful effect. Reassess pain that persists beyond six weeks.
  scaleIds: [lefs, cait]
  exerciseIds: [ankle-pumps, isometric-ankle-eversion-against-wall, knee-to-wall-ankle-mobilisation, band-ankle-eversion, double-leg-heel-raise, single-leg-stance-on-foam, side-to-side-line-jumps, forward-hop-and-hold]
  topicIds: [lateral-ankle-sprain, balance-and-proprioceptive-training, ankle-and-foot]

- id: chronic-ankle-instability
  name: Chronic ankle instability
  otherNames: [CAI, Recurrent ankle sprain, Unstable ankle]
  summary: Repeated giving way or sprains for more than a year after a first lateral ankle sprain.
  area: sports
  regions: [ankle-foot]
  presentation: My ankle has never been right since I sprained it two years ago. It rolls on the smallest bump in the pavement, so I watch the ground all the time.
  signs:
    - Impaired single-leg balance, reach distance and hopping
    - Anterior or inversion laxity in some patients but not all
    - Reduced dorsiflexion and evertor strength
  symptoms:
    - Episodes of giving way and a persistent feeling of instability
    - Aching or swelling after activity
  symptomIds: [ankle-giving-way, ankle-pain, joint-swelling]
  causes:
    - Lateral ligaments that have healed in a lengthened position
    - Altered proprioception and motor control after injury
  riskFactors: [Incomplete rehabilitation of a first sprain, Early return to sport, Hindfoot varus, Generalised hypermobility]
  differentials: [Fibular tendon tear, Osteochondral lesion of the talus, Syndesmosis injury, Tarsal coalition, Common fibular nerve palsy]
  treatment: Prescribe at least four to six weeks of demanding balance training, progressing to perturbation, landing and unplanned changes of direction, together with ankle and hip strengthening. Mobilisation can restore dorsiflexion, and a brace protects against sprains in sport. If mechanical laxity and giving way persist after three to six months, anatomical ligament repair such as the modified Broström procedure is considered.
  scaleIds: [cait, lefs]
  exerciseIds: [knee-to-wall-ankle-mobilisation, band-ankle-eversion, single-leg-heel-raise, single-leg-stance-on-foam, single-leg-posteromedial-reach, single-leg-wobble-board-balance, sideways-hop-and-hold, side-step-cut]
  topicIds: [lateral-ankle-sprain, balance-and-proprioceptive-training, sensory-receptors-and-proprioception]

- id: syndesmosis-injury
  name: Syndesmosis injury
  otherNames: [High ankle sprain, Syndesmotic sprain]
  summary: A sprain of the ligaments binding the distal tibia and fibula, slower to recover than a lateral sprain.
  area: sports
  regions: [ankle-foot]
  referral: urgent
  presentation: My foot was trapped and twisted outwards in a tackle. It is not very swollen, but it hurts just above the ankle and I cannot push off or hop.
  signs:
    - Tenderness over the anterior inferior tibiofibular ligament, extending up the leg
    - Pain on dorsiflexion with external rotation, or on squeezing the calf bones together
    - Inability to hop, with a shortened push-off
  symptoms:
    - Pain above the ankle joint line on weight bearing
    - More disability than the swelling would suggest
  symptomIds: [ankle-pain, weight-bearing-pain, unable-to-bear-weight]
  causes:
    - Forced external rotation of the dorsiflexed foot, so that the talus prises the mortise apart
  riskFactors: [Collision sports, Rigid ski or skating boots, An accompanying ankle fracture]
  differentials: [Lateral ankle sprain, Ankle fracture, Maisonneuve fracture, Deltoid ligament injury]
  treatment: Palpate the whole fibula and arrange imaging to identify fracture or widening of the mortise. Stable injuries spend one to three weeks in a boot, followed by strength and balance work that delays forced dorsiflexion and rotation. Expect recovery to take about twice as long as for a lateral sprain. Unstable injuries need fixation with screws or a suture button.
  scaleIds: [lefs, nprs]
  exerciseIds: [short-foot-exercise, band-ankle-plantarflexion, seated-loaded-heel-raise, double-leg-heel-raise, single-leg-stance-on-foam, single-leg-heel-raise, pogo-jumps, forward-hop-and-hold]
  topicIds: [lateral-ankle-sprain, ankle-and-foot-motion]

- id: achilles-tendinopathy
  name: Achilles tendinopathy
  otherNames: [Achilles tendinitis, Achilles tendinosis, Sore heel cord]
  summary: Persistent load-related pain in the mid-portion of the Achilles tendon or at its calcaneal insertion.
  area: sports
  regions: [ankle-foot]
  presentation: The cord at the back of my heel is stiff and sore for my first steps every morning. It loosens during a run and aches afterwards, and there is a tender lump in it.
  signs:
    - Tenderness and thickening 2–6 cm above the calcaneus, or at the insertion
    - Local pain on heel raises or hopping
    - Reduced calf strength and endurance
  symptoms:
    - Stiffness on rising and after sitting
    - Pain that eases with warming up and returns after exercise
  symptomIds: [heel-pain, start-up-stiffness, running-pain]
  causes:
    - Tensile overload with too little recovery
    - Compression against the calcaneus in dorsiflexion, in the insertional form
  riskFactors: [A sudden increase in speed or hill work, Weak plantar flexors, Obesity or diabetes, Fluoroquinolone antibiotics]
  differentials: [Achilles tendon rupture, Retrocalcaneal bursitis, Psoriatic arthritis, Posterior ankle impingement, Sever's disease]
  treatment: Progressive calf loading for at least 12 weeks is first-line care, and eccentric and heavy slow programmes give similar results. Running may continue if pain is tolerable and settles by morning. For insertional pain, work from floor level, avoid stretching and try a heel lift. Shockwave therapy has mixed evidence, corticosteroid injection into the tendon is avoided, and surgery follows only prolonged failure.
  scaleIds: [lefs, nprs]
  exerciseIds: [seated-loaded-heel-raise, double-leg-heel-raise, single-leg-heel-raise, bent-knee-heel-raise, eccentric-heel-drop, pogo-jumps, single-leg-hopping-on-the-spot]
  topicIds: [tendinopathy, shockwave-therapy, ankle-and-foot]

- id: achilles-tendon-rupture
  name: Achilles tendon rupture
  otherNames: [Achilles rupture, Torn Achilles, Snapped Achilles]
  summary: A complete tear of the calcaneal tendon during push-off, often missed because the patient can still walk.
  area: sports
  regions: [ankle-foot]
  referral: emergency
  presentation: I lunged for a shot at badminton and thought someone had kicked me in the back of the leg. There was a crack, and now I can only walk flat-footed.
  signs:
    - No plantar flexion when the calf is squeezed
    - A palpable gap and a more dorsiflexed resting position in prone
    - Inability to do a single heel raise, although other muscles still point the foot
  symptoms:
    - A sudden blow or snap behind the ankle
    - Pain that often fades quickly, leaving weak push-off
  symptomIds: [pop-at-injury, heel-pain, lower-leg-pain, limp, bruising]
  causes:
    - Explosive loading of a degenerate, usually previously painless, tendon
  riskFactors: [Middle-aged men playing occasional sport, Fluoroquinolone antibiotics, Corticosteroid use]
  differentials: [Calf strain, Achilles tendinopathy, Deep vein thrombosis, Lateral ankle sprain]
  treatment: Refer the same day for immobilisation in plantar flexion and assessment of thrombosis risk. Functional care uses early weight bearing in a boot, with the heel lowered in stages over eight to ten weeks. Surgery gives similar function with fewer re-ruptures but more wound and nerve complications. Avoid early stretching, which lengthens the tendon, and rebuild calf strength over six to twelve months.
  scaleIds: [atrs, lefs]
  exerciseIds: [straight-leg-raise, band-ankle-plantarflexion, seated-loaded-heel-raise, double-leg-heel-raise, supported-one-leg-stand, single-leg-heel-raise, loaded-tiptoe-carry, rail-assisted-jumps]
  topicIds: [tendinopathy, tissue-repair-and-healing-times, ankle-and-foot]

- id: calf-strain
  name: Calf strain
  otherNames: [Tennis leg, Gastrocnemius tear, Soleus strain, Pulled calf]
  summary: A tear of the medial gastrocnemius during a sudden push-off, or of soleus during sustained running.
  area: sports
  regions: [ankle-foot]
  presentation: I pushed off to run for the ball and felt a sharp stab in the middle of my calf. I have been walking on tiptoe since, and a bruise has appeared by my ankle.
  signs:
    - Focal tenderness at the medial muscle-tendon junction, or deeper with soleus
    - Pain on stretch and heel raising, with the knee straight for gastrocnemius and bent for soleus
    - Normal plantar flexion when the calf is squeezed
  symptoms:
    - Sudden tearing pain, or gradually increasing tightness with a soleus injury
  symptomIds: [lower-leg-pain, pop-at-injury, bruising, running-pain, limp]
  causes:
    - Forceful contraction with the knee extended and ankle dorsiflexed
    - Accumulated fatigue in distance running
  riskFactors: [Age over 40, A previous calf injury, Sudden return to running or racket sport]
  differentials: [Deep vein thrombosis, Achilles tendon rupture, Ruptured Baker's cyst, Acute compartment syndrome]
  treatment: Exclude tendon rupture and consider thrombosis, which can mimic or follow the injury. Use compression and a temporary heel lift, and begin gentle active work within days. Progress to heavy heel raises with the knee both straight and bent, then skipping, running and acceleration. Most recover in three to eight weeks; tears involving the aponeurosis take longer and recur more often.
  scaleIds: [lefs, nprs]
  exerciseIds: [ankle-pumps, band-ankle-plantarflexion, double-leg-heel-raise, single-leg-heel-raise, bent-knee-heel-raise, pogo-jumps, a-skip, falling-start-acceleration]
  topicIds: [muscle-injury, knee-and-leg]

- id: plantar-heel-pain
  name: Plantar heel pain
  otherNames: [Plantar fasciitis, Plantar fasciopathy, Policeman's heel, Heel spur syndrome]
  summary: Pain at the calcaneal origin of the plantar fascia, at its worst on the first steps in the morning or after rest.
  area: musculoskeletal
  regions: [ankle-foot]
  presentation: Getting out of bed feels like treading on a drawing pin under my heel. It eases as I get going, then comes back after a long shift on my feet.
  signs:
    - Tenderness at the medial calcaneal tubercle
    - Pain on extending the great toe in standing, in some patients
    - Limited ankle dorsiflexion, with no pain on squeezing the sides of the heel
  symptoms:
    - Sharp first-step pain in the morning or after sitting
    - Aching that builds with prolonged standing or barefoot walking
  symptomIds: [heel-pain, start-up-stiffness, weight-bearing-pain]
  causes:
    - Repeated tensile and compressive overload of the fascial attachment; a spur is often incidental
  riskFactors: [High body mass index, Standing occupations, Increased running volume, Age 40–60]
  differentials: [Bone stress injury, Heel fat pad atrophy, Tarsal tunnel syndrome, Axial spondyloarthritis, Lumbar radiculopathy]
  treatment: Begin with advice on load and cushioned footwear, plantar fascia and calf stretching, and taping for early relief. Add progressive foot and calf strengthening. If progress stalls, shockwave therapy and then foot orthoses are reasonable. Corticosteroid injection helps for about a month and risks rupture or fat pad atrophy. Most people improve within a year, and surgery is rarely needed.
  scaleIds: [lefs, nprs]
  exerciseIds: [plantar-fascia-ball-roll, plantar-fascia-specific-stretch, gastrocnemius-wall-stretch, short-foot-exercise, double-leg-heel-raise, heel-raise-with-toes-on-roll]
  topicIds: [plantar-heel-pain-and-foot-disorders, shockwave-therapy, ankle-and-foot-motion]

- id: tibialis-posterior-dysfunction
  name: Tibialis posterior tendon dysfunction
  otherNames: [PTTD, Progressive collapsing foot deformity, Adult-acquired flatfoot, Fallen arch]
  summary: Failure of the tibialis posterior tendon and medial ligaments, leading from medial ankle pain to a flat, valgus foot.
  area: musculoskeletal
  regions: [ankle-foot]
  presentation: The inside of my ankle aches and swells when I walk, and that foot has gone flatter than the other. I cannot get up on tiptoe on that leg.
  signs:
    - Tenderness and swelling from behind the medial malleolus to the navicular
    - Hindfoot valgus with too many toes visible from behind
    - A painful or impossible single heel raise, without normal heel inversion
  symptoms:
    - Medial ankle and arch pain that limits walking
    - Later, lateral pain from impingement beneath the fibula
  symptomIds: [ankle-pain, foot-pain, weight-bearing-pain, visible-deformity]
  causes:
    - Tendon degeneration with stretching of the spring and deltoid ligaments
  riskFactors: [Women over 40, Obesity, Diabetes or hypertension, Inflammatory arthritis]
  differentials: [Tarsal tunnel syndrome, Bone stress injury, Rheumatoid arthritis, Charcot neuroarthropathy]
  treatment: While the foot is flexible, combine supportive shoes and an arch orthosis or ankle brace with progressive resisted inversion and heel raises for three to four months. A short spell in a boot can settle severe pain. Progressive deformity may need tendon transfer with calcaneal osteotomy, and a rigid arthritic foot needs accommodating footwear or fusion.
  scaleIds: [lefs, nprs]
  exerciseIds: [isometric-ankle-inversion-with-ball, short-foot-exercise, band-ankle-inversion, gastrocnemius-wall-stretch, heel-raise-with-ball-squeeze, single-leg-heel-raise]
  topicIds: [plantar-heel-pain-and-foot-disorders, ankle-and-foot-motion]

- id: mortons-neuroma
  name: Morton's neuroma
  otherNames: [Interdigital neuroma, Intermetatarsal neuroma, Morton's metatarsalgia]
  summary: Fibrous thickening of a common plantar digital nerve, usually between the third and fourth metatarsal heads.
  area: musculoskeletal
  regions: [ankle-foot]
  presentation: It feels as though there is a pebble under the ball of my foot, with burning into two of my toes. I have to take my shoe off and rub it.
  signs:
    - Tenderness in the web space rather than over a metatarsal head
    - A painful click when the forefoot is squeezed
    - Reduced sensation on the facing sides of two toes
  symptoms:
    - Burning or shooting forefoot pain in narrow shoes
    - Tingling in the toes, relieved by removing footwear
  symptomIds: [foot-pain, burning-pain, foot-numbness, weight-bearing-pain]
  causes:
    - Repeated compression of the nerve near the deep transverse metatarsal ligament, producing fibrosis rather than a true tumour
  riskFactors: [Tight or high-heeled shoes, Women in middle age, Running and dancing]
  differentials: [Bone stress injury, Plantar plate tear, Peripheral neuropathy, Rheumatoid arthritis]
  treatment: Advise wide, low-heeled shoes and a metatarsal dome placed just proximal to the metatarsal heads, with less forefoot impact for a time. If three months of this fails, a corticosteroid injection often gives temporary relief. Ablation or excision is offered for persistent pain; excision leaves a numb web space and occasionally a painful stump neuroma.
  scaleIds: [lefs, nprs]
  exerciseIds: [toe-spread, short-foot-exercise, lesser-toe-lift-with-big-toe-press, gastrocnemius-wall-stretch]
  topicIds: [plantar-heel-pain-and-foot-disorders, ankle-and-foot]

- id: medial-tibial-stress-syndrome
  name: Medial tibial stress syndrome
  otherNames: [MTSS, Shin splints]
  summary: Exercise-induced pain spread along the posteromedial border of the distal two-thirds of the tibia.
  area: sports
  regions: [ankle-foot]
  presentation: Both my shins ache along the inner edge since I started training for a half marathon. It used to wear off as I ran, but now it lingers afterwards.
  signs:
    - Familiar tenderness over at least 5 cm of the posteromedial tibial border
    - No single point of marked bony tenderness
    - Normal pulses and sensation, with soft compartments
  symptoms:
    - Diffuse, often bilateral, aching during or after impact exercise
    - Relief with rest, without night pain, cramping or numbness
  symptomIds: [lower-leg-pain, running-pain]
  causes:
    - Repeated tibial bending that outpaces remodelling, possibly with traction from the deep fascia
  riskFactors: [New runners and military recruits, Female sex, Higher body mass index, Greater navicular drop, A previous episode]
  differentials: [Bone stress injury, Chronic exertional compartment syndrome, Popliteal artery entrapment, Tibialis posterior tendon dysfunction]
  treatment: Reduce impact to a level that causes little pain and maintain fitness by cycling or swimming. Rebuild running gradually, with calf strengthening and a review of stride, recovery and nutrition. No adjunct has proved superior to graded loading, and recovery often takes several months. Pain that becomes focal or occurs on walking or at night needs MRI to look for a stress fracture.
  scaleIds: [lefs, nprs]
  exerciseIds: [band-ankle-inversion, seated-loaded-heel-raise, lateral-band-walk, single-leg-heel-raise, bent-knee-heel-raise, ankling-drill, pogo-jumps]
  topicIds: [bone-stress-injury, training-load-and-injury-prevention]

- id: bone-stress-injury
  name: Bone stress injury
  otherNames: [Stress fracture, Stress reaction, March fracture, Fatigue fracture]
  summary: Accumulated bone microdamage, from marrow oedema to fracture, most often in the tibia or metatarsals.
  area: sports
  regions: [ankle-foot, hip, pelvis]
  referral: urgent
  presentation: One small spot on my shin began hurting at the end of long runs, then earlier and earlier. Now it hurts to walk and throbs in bed, and my periods stopped months ago.
  signs:
    - Focal bony tenderness, sometimes with slight swelling
    - Pain on hopping, which should not be tested if the femoral neck is suspected
    - Marrow oedema on MRI while radiographs are still normal
  symptoms:
    - Localised pain that worsens as exercise continues instead of warming up
    - Eventually, pain with daily walking or at rest
  symptomIds: [focal-bone-pain, running-pain, lower-leg-pain, foot-pain, groin-pain, night-pain]
  causes:
    - Repetitive loading that creates damage faster than remodelling can repair it
  riskFactors: [A rapid rise in training, Low energy availability or amenorrhoea, Previous stress fracture, Low bone density]
  differentials: [Medial tibial stress syndrome, Bone tumour, Osteomyelitis, Morton's neuroma]
  treatment: Low-risk sites such as the posteromedial tibia usually heal with six to eight weeks of pain-free modified activity, followed by a walk-run programme. High-risk sites, including the femoral neck, anterior tibial cortex, navicular and proximal fifth metatarsal, need immediate offloading and orthopaedic review, and sometimes fixation. In every case assess energy intake, menstrual health and vitamin D, and correct the training error.
  scaleIds: [lefs, nprs]
  exerciseIds: [seated-alternate-punches, glute-bridge, supported-mini-squat, double-leg-heel-raise, a-march, rail-assisted-jumps]
  topicIds: [bone-stress-injury, training-load-and-injury-prevention, cartilage-and-bone-tissue]
