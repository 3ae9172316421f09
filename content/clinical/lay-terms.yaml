# The type of entry that a question asks for.
- pattern: exercise, stretch, strengthen, loosen, drill, practise, workout, build up, tone up, limber
  itemType: exercise
- pattern: test, check, examine, sign, manoeuvre, see/tell/know if/whether, rule out, diagnose, confirm
  itemType: test
- pattern: scale, score, questionnaire, survey, form, rating, grade, checklist, tool, index, measure, how bad/severe/well/disabled/independent
  itemType: scale
- pattern: muscle, bone, ligament, tendon, which/what joint
  itemType: anatomy
- pattern: word/term/name for, term, called, mean, definition, call
  itemType: glossary
- pattern: condition, disease, illness, wrong with, hurt, ache, sore
  itemType: pathology
- pattern: how, why, should, safe, explain, rehab, treat, recovery
  itemType: topic

# Body parts
- pattern: bum, bottom, backside, butt, buttock
  clinicalWords: gluteal buttock
- pattern: tummy, belly, stomach, abs, core
  clinicalWords: abdominal trunk
- pattern: kneecap
  clinicalWords: patella patellar
- pattern: shoulder blade
  clinicalWords: scapula scapular
- pattern: collarbone
  clinicalWords: clavicle
- pattern: breastbone
  clinicalWords: sternum sternal
- pattern: thigh bone, thighbone
  clinicalWords: femur
- pattern: shin, shinbone
  clinicalWords: tibia tibial
- pattern: tailbone, tail bone
  clinicalWords: coccyx
- pattern: heel bone
  clinicalWords: calcaneus
- pattern: heel cord
  clinicalWords: achilles tendon
- pattern: sit/sitting bone
  clinicalWords: ischium ischial
- pattern: jawbone, lower jaw
  clinicalWords: mandible
- pattern: jaw
  clinicalWords: temporomandibular
- pattern: upper arm bone
  clinicalWords: humerus
- pattern: backbone, bones back/spine, bones in back/spine
  clinicalWords: vertebra vertebrae spine
- pattern: neck
  clinicalWords: cervical
- pattern: low/lower back, small back
  clinicalWords: lumbar
- pattern: upper/mid/middle back
  clinicalWords: thoracic
- pattern: back thigh/leg
  clinicalWords: hamstring
- pattern: front thigh, thigh muscle, quad
  clinicalWords: quadriceps
- pattern: inner/inside thigh, groin
  clinicalWords: adductor
- pattern: calf, calves
  clinicalWords: calf gastrocnemius soleus
- pattern: chest muscle, pecs
  clinicalWords: pectoralis pectoral
- pattern: big toe
  clinicalWords: hallux hallucis great toe
- pattern: thumb
  clinicalWords: pollicis
- pattern: pinky, pinkie
  clinicalWords: little finger ulnar
- pattern: knuckle
  clinicalWords: metacarpophalangeal
- pattern: sole, bottom/underside foot, under foot
  clinicalWords: plantar sole
- pattern: armpit
  clinicalWords: axilla axillary
- pattern: windpipe
  clinicalWords: trachea airway
- pattern: womb
  clinicalWords: uterus
- pattern: cushion, shock absorber, padding
  clinicalWords: disc meniscus cartilage
- pattern: gristle
  clinicalWords: cartilage
- pattern: cartilage + knee
  clinicalWords: meniscus meniscal
- pattern: fluid + sac, sack, bag
  clinicalWords: bursa
- pattern: heart
  clinicalWords: cardiac
- pattern: lung, breathe
  clinicalWords: respiratory pulmonary
- pattern: brain
  clinicalWords: cerebral
- pattern: blood vessel, circulation
  clinicalWords: artery vein vascular
- pattern: inner ear
  clinicalWords: vestibular
- pattern: down below/there, privates, kegel
  clinicalWords: pelvic floor
- pattern: inner, inside
  clinicalWords: medial
- pattern: outer, outside
  clinicalWords: lateral

# Movements and positions
- pattern: bend, bent, curl
  clinicalWords: flexion flexes
- pattern: straighten
  clinicalWords: extension extends
- pattern: out/away side/sideways, away from body/midline, sideways
  clinicalWords: abduction abducts
- pattern: towards body/midline, legs/knees/thighs together
  clinicalWords: adduction adducts
- pattern: twist, turn, swivel
  clinicalWords: rotation
- pattern: palm + up, upwards
  clinicalWords: supination
- pattern: palm + down, downwards
  clinicalWords: pronation
- pattern: tiptoe, tip toe, point toes/foot, up on/onto toes
  clinicalWords: plantarflexion heel raise
- pattern: lift, pull, raise + foot, toes
  clinicalWords: dorsiflexion dorsiflexes
- pattern: all fours, hands and knees
  clinicalWords: quadruped four-point kneeling
- pattern: face down, on front/tummy/stomach
  clinicalWords: prone
- pattern: lying/lie on back
  clinicalWords: supine
- pattern: one leg/foot
  clinicalWords: single-leg
- pattern: walk, stride
  clinicalWords: gait
- pattern: get/stand/rise up/out/from + chair, seat
  clinicalWords: sit-to-stand
- pattern: jump, hop, bounce, explosive
  clinicalWords: plyometric
- pattern: how far + joint, bend, move
  clinicalWords: range of motion
- pattern: flexible, bendy, double jointed
  clinicalWords: hypermobility flexibility
- pattern: loosen, limber, tight, supple
  clinicalWords: stretch
- pattern: stronger, build up, lifting weights, weight training/lifting
  clinicalWords: strength resistance
- pattern: without moving, static hold
  clinicalWords: isometric
- pattern: longer, lengthen, lowering + muscle
  clinicalWords: eccentric lengthens
- pattern: work out, working out, gym, keep fit
  clinicalWords: exercise training
- pattern: stamina, cardio, fitness, fitter
  clinicalWords: aerobic endurance
- pattern: dangle, hang loose
  clinicalWords: pendulum hang
- pattern: shut
  clinicalWords: closed
- pattern: scrape, scratch
  clinicalWords: stroke stimulus
- pattern: press, push, squash
  clinicalWords: compression

# Symptoms
- pattern: puffed, puff, winded, short/out breath, breathless
  clinicalWords: breathlessness
- pattern: phlegm, gunk, mucus, catarrh
  clinicalWords: sputum secretions clearance
- pattern: wee, pee, waterworks, loo, toilet
  clinicalWords: urine urinary bladder
- pattern: leak, wet myself/themselves, accidents
  clinicalWords: incontinence leakage
- pattern: poo, poop, soiling
  clinicalWords: faecal bowel stool
- pattern: swollen, puffy, water/fluid on/in, fat arm/leg
  clinicalWords: swelling oedema effusion
- pattern: tingling, goes/go sleep/dead, fizzy
  clinicalWords: paraesthesia numbness tingling
- pattern: shaky, shake, tremble
  clinicalWords: tremor
- pattern: wobbly, unsteady, clumsy, uncoordinated, steady
  clinicalWords: balance ataxia coordination
- pattern: dizzy, giddy, spinning, woozy
  clinicalWords: dizziness vertigo
- pattern: dizzy, faint, lightheaded + stand, get up
  clinicalWords: orthostatic hypotension
- pattern: floppy
  clinicalWords: hypotonia low tone
- pattern: tight, stiff + muscle, arm, limb + stroke, brain, palsy
  clinicalWords: spasticity tone
- pattern: shrink, waste, wither, losing muscle
  clinicalWords: atrophy wasting
- pattern: bigger, bulk, grow + muscle
  clinicalWords: hypertrophy
- pattern: twitch, flicker
  clinicalWords: fasciculation
- pattern: crunchy, creaky, crackly, grating, grinding
  clinicalWords: crepitus
- pattern: bruise
  clinicalWords: haematoma contusion
- pattern: bedsore, bed/pressure sore
  clinicalWords: pressure injury
- pattern: tired, exhausted, worn out
  clinicalWords: fatigue
- pattern: feeling/feel low/down/sad, low mood, sad, depressed
  clinicalWords: depression mood
- pattern: worried, worry, nervous, anxious, panic
  clinicalWords: anxiety
- pattern: scared, afraid, frightened, terrified
  clinicalWords: fear
- pattern: forgetful, memory, thinking
  clinicalWords: cognitive dementia
- pattern: muddled, confused
  clinicalWords: confusion delirium
- pattern: awake, alert, drowsy, knocked out, unconscious
  clinicalWords: consciousness coma sedation
- pattern: talk, speak, words
  clinicalWords: speech language
- pattern: swallow, choke
  clinicalWords: dysphagia
- pattern: hurt, sore, ache
  clinicalWords: pain
- pattern: knock knee/kneed
  clinicalWords: valgus
- pattern: bow leg/legged, bandy
  clinicalWords: varus
- pattern: hunchback, hunched, stooped, rounded back, hump
  clinicalWords: kyphosis
- pattern: hollow/sway/arched back, swayback
  clinicalWords: lordosis
- pattern: curved, crooked, bent, wonky, twisted + spine, backbone
  clinicalWords: scoliosis
- pattern: stick out + shoulder blade
  clinicalWords: winging
- pattern: ignore, unaware
  clinicalWords: neglect inattention

# Conditions and people
- pattern: broken, broke, break, cracked
  clinicalWords: fracture
- pattern: torn, snapped, ripped
  clinicalWords: tear rupture
- pattern: pulled
  clinicalWords: strain
- pattern: pop/came/come/slip out
  clinicalWords: dislocation instability
- pattern: trapped/pinched/squashed nerve
  clinicalWords: radiculopathy nerve root compression
- pattern: wear and tear, worn, arthritis
  clinicalWords: osteoarthritis
- pattern: brittle, thin, fragile, crumbling + bone
  clinicalWords: osteoporosis
- pattern: clot
  clinicalWords: thrombosis embolism
- pattern: heart attack
  clinicalWords: myocardial infarction coronary
- pattern: high blood pressure
  clinicalWords: hypertension
- pattern: blood sugar
  clinicalWords: glucose diabetes
- pattern: blood poisoning
  clinicalWords: sepsis
- pattern: mini stroke
  clinicalWords: transient ischaemic attack
- pattern: bang, knock, blow, hit + head
  clinicalWords: head injury concussion
- pattern: paralysed
  clinicalWords: paralysis spinal cord injury
- pattern: cut off, missing/lost/losing limb/leg/arm, stump, amputee
  clinicalWords: amputation
- pattern: germ, bug
  clinicalWords: infection hygiene
- pattern: cancer, growth
  clinicalWords: tumour neoplasia
- pattern: old/older person/people/man/woman/women/lady/age, elderly, pensioner, gran, grandma, grandad, getting/get old/older
  clinicalWords: older adults ageing
- pattern: baby, babies, newborn
  clinicalWords: infant neonatal
- pattern: kid, toddler, son, daughter, children
  clinicalWords: child paediatric
- pattern: teen, teenager
  clinicalWords: adolescent
- pattern: born early/too, preemie
  clinicalWords: preterm prematurity
- pattern: born
  clinicalWords: birth
- pattern: expecting, pregnant
  clinicalWords: pregnancy
- pattern: after baby/birth, giving birth, new mum
  clinicalWords: postnatal childbirth

# Treatment and equipment
- pattern: mend, knit, get better
  clinicalWords: healing repair recovery
- pattern: ice, frozen peas, cold pack
  clinicalWords: cryotherapy
- pattern: hot pack, hot water bottle, wheat bag, warmth
  clinicalWords: superficial heat
- pattern: pool, in water, hydro
  clinicalWords: aquatic hydrotherapy
- pattern: sticky pads, electric, zap, buzz
  clinicalWords: electrode electrical stimulation TENS
- pattern: sound waves
  clinicalWords: ultrasound
- pattern: laser, light therapy
  clinicalWords: photobiomodulation
- pattern: crack, click + back, neck, spine
  clinicalWords: manipulation thrust
- pattern: rub, knead
  clinicalWords: massage
- pattern: knot
  clinicalWords: trigger point
- pattern: stick, cane, frame, zimmer, walker, crutch
  clinicalWords: walking aid
- pattern: false/artificial/fake leg/limb/arm
  clinicalWords: prosthesis amputation
- pattern: brace, splint, insole
  clinicalWords: orthosis
- pattern: new/artificial hip/knee/joint
  clinicalWords: replacement arthroplasty
- pattern: open heart, bypass
  clinicalWords: cardiac surgery sternotomy
- pattern: operation
  clinicalWords: surgery
- pattern: breathing machine, life support
  clinicalWords: ventilator ventilation
- pattern: off + ventilator, breathing machine
  clinicalWords: weaning
- pattern: mask
  clinicalWords: non-invasive ventilation oxygen
- pattern: blow + tube, test, machine
  clinicalWords: spirometry
- pattern: heart trace/tracing, heart rhythm
  clinicalWords: electrocardiogram
- pattern: scan, x ray, xray
  clinicalWords: imaging
- pattern: pill, tablet, medicine, meds
  clinicalWords: drug medication
- pattern: painkiller, pain killer/relief
  clinicalWords: analgesic
- pattern: puffer, inhaler
  clinicalWords: bronchodilator
- pattern: blood thinner
  clinicalWords: anticoagulant
- pattern: water tablet/pill
  clinicalWords: diuretic
- pattern: steroid, cortisone
  clinicalWords: corticosteroid
- pattern: elastic, rubber band, theraband, stretchy band
  clinicalWords: resistance band
- pattern: desk, office, computer
  clinicalWords: ergonomics workstation

# Practice and research
- pattern: play/train/compete again, back sport/playing/football/running
  clinicalWords: return to sport
- pattern: wash, dress, everyday tasks, look after themselves
  clinicalWords: activities of daily living
- pattern: on own, without help, by themselves
  clinicalWords: independence
- pattern: stick with, keep up, motivate, habit
  clinicalWords: adherence behaviour change
- pattern: permission, agree, say no
  clinicalWords: consent
- pattern: private, secret, tell family/relatives/employer, share information
  clinicalWords: confidentiality
- pattern: notes, write up
  clinicalWords: record keeping
- pattern: luck, fluke
  clinicalWords: chance significance
- pattern: research, study, paper
  clinicalWords: trial evidence
- pattern: same result/answer, consistent, repeatable
  clinicalWords: reliability
- pattern: how common, how many people
  clinicalWords: prevalence incidence
- pattern: stage
  clinicalWords: phase
- pattern: message, signal
  clinicalWords: impulse conduction
- pattern: rewire, relearn
  clinicalWords: plasticity neuroplasticity
- pattern: fuel
  clinicalWords: energy metabolism
- pattern: where + limb, body, joint + know, sense
  clinicalWords: proprioception position sense
- pattern: overdo, too much + training, exercise, running
  clinicalWords: training load overtraining
