- id: rheumatoid-arthritis
  name: Rheumatoid arthritis
  otherNames: [RA, Rheumatoid disease]
  summary: Autoimmune synovitis, typically symmetrical in the small joints of the hands and feet, that erodes joints if untreated.
  area: rheumatic
  regions: [wrist-hand, ankle-foot, whole-body]
  referral: urgent
  presentation: My knuckles are swollen on both hands and I cannot make a fist until mid-morning. It feels like walking on marbles, and I am worn out all the time.
  signs:
    - Soft, warm swelling of the wrists, metacarpophalangeal and proximal interphalangeal joints, sparing the distal joints
    - Pain on squeezing across the knuckles or forefoot
    - Ulnar drift, swan-neck deformity and nodules in established disease
  symptoms:
    - Morning stiffness for more than 30 minutes, eased by movement
    - Fatigue and loss of grip
  symptomIds: [prolonged-morning-stiffness, joint-swelling, widespread-pain, fatigue, weak-grip, hot-joint, foot-pain]
  causes:
    - Autoimmune inflammation that forms an invasive synovial pannus
  riskFactors: [Female sex, Smoking, Family history, Antibodies to citrullinated peptides]
  differentials: [Psoriatic arthritis, Systemic lupus erythematosus, Polymyalgia rheumatica, Gout, Viral arthritis]
  treatment: Refer persistent synovitis urgently, even with normal blood tests. Methotrexate, often with a short course of corticosteroid, is adjusted towards remission, and biological or targeted drugs follow if needed. Aerobic, resistance and hand exercise improve function without damaging joints; reduce intensity during flares. Add fatigue management and foot care. Avoid cervical manipulation, because the disease can weaken the transverse ligament of the atlas.
  scaleIds: [uefi-20, lefs, nprs]
  exerciseIds: [hook-fist-tendon-glide, radial-finger-walking, thumb-opposition-to-fingertips, active-wrist-flexion-and-extension, soft-ball-grip, seated-knee-extension, sit-to-stand, interval-walking]
  topicIds: [rheumatoid-arthritis, corticosteroids-and-disease-modifying-drugs, immune-and-autoimmune-disease]

- id: axial-spondyloarthritis
  name: Axial spondyloarthritis
  otherNames: [axSpA, Ankylosing spondylitis, Bechterew's disease]
  summary: Inflammation of the sacroiliac joints and spine that begins before 45 and improves with movement but not rest.
  area: rheumatic
  regions: [lumbar, pelvis, thorax]
  referral: routine
  presentation: I am twenty-six and my back wakes me at four every morning, so I get up and walk about. I am stiff for over an hour, and the pain swaps from one buttock to the other.
  signs:
    - Reduced lumbar flexion, side flexion and chest expansion as disease advances
    - Enthesitis, particularly at the heel
    - Sacroiliitis on MRI, often years before radiographic change
  symptoms:
    - Back pain for over three months, with waking in the second half of the night
    - Prolonged morning stiffness, fatigue and a good response to anti-inflammatory drugs
  symptomIds: [low-back-pain, prolonged-morning-stiffness, night-pain, buttock-pain, fatigue, heel-pain, thoracic-pain]
  causes:
    - Immune-mediated inflammation of entheses and bone, followed by new bone formation
  riskFactors: [HLA-B27, An affected first-degree relative, Psoriasis, Inflammatory bowel disease, Previous uveitis]
  differentials: [Non-specific low back pain, Sacroiliac joint pain, Fibromyalgia, Spinal infection, Diffuse idiopathic skeletal hyperostosis]
  treatment: Refer to rheumatology, as normal inflammatory markers do not exclude it. First-line care is an anti-inflammatory drug with lifelong mobility, strengthening, breathing and aerobic exercise, and stopping smoking. Continuing activity is treated with TNF, interleukin-17 or Janus kinase inhibitors. A fused spine fractures easily, so avoid manipulation and image after minor trauma. A painful red eye needs same-day assessment.
  scaleIds: [nprs, qbpds]
  exerciseIds: [thoracic-expansion-exercise, wall-posture-alignment, active-neck-rotation, cat-camel, seated-trunk-rotation-with-stick, half-kneeling-hip-flexor-stretch, prone-back-extension, nordic-pole-walking]
  topicIds: [axial-spondyloarthritis, low-back-pain]

- id: psoriatic-arthritis
  name: Psoriatic arthritis
  otherNames: [PsA, Psoriatic arthropathy]
  summary: A spondyloarthritis linked to psoriasis, with asymmetrical synovitis, dactylitis, enthesitis and nail change.
  area: rheumatic
  regions: [wrist-hand, ankle-foot, whole-body]
  referral: urgent
  presentation: One toe has swollen up like a sausage and the end joints of my fingers are stiff for ages each morning. I have had scaly patches on my elbows for years, and now both heels hurt.
  signs:
    - Synovitis that is often asymmetrical and may involve the distal interphalangeal joints
    - Uniform swelling of a whole digit
    - Nail pitting or separation, and plaques that may hide in the scalp or natal cleft
  symptoms:
    - Joint pain with prolonged morning stiffness and fatigue
    - Pain at several tendon insertions without a change in load
  symptomIds: [prolonged-morning-stiffness, joint-swelling, heel-pain, widespread-pain, fatigue]
  causes:
    - Immune-mediated inflammation of synovium and entheses in genetically susceptible people
  riskFactors: [Personal or family history of psoriasis, Nail disease, Obesity]
  differentials: [Rheumatoid arthritis, Gout, Axial spondyloarthritis, Reactive arthritis, Nodal hand osteoarthritis]
  treatment: Early rheumatology referral limits erosion. Anti-inflammatory drugs and local injections ease symptoms, while methotrexate or another conventional disease-modifying drug treats peripheral arthritis. Biological or targeted drugs are used for resistant, axial or entheseal disease. Physiotherapy maintains range and strength, grades tendon loading around flares, and supports weight loss and aerobic exercise to reduce the raised cardiovascular risk.
  scaleIds: [nprs, uefi-20, lefs]
  exerciseIds: [full-fist-tendon-glide, ankle-alphabet, cat-camel, soft-ball-grip, double-leg-heel-raise, sit-to-stand, interval-walking]
  topicIds: [axial-spondyloarthritis, corticosteroids-and-disease-modifying-drugs]

- id: gout
  name: Gout
  otherNames: [Gouty arthritis, Podagra, Urate crystal arthritis]
  summary: Sudden, intensely painful arthritis caused by monosodium urate crystals, classically at the base of the great toe.
  area: rheumatic
  regions: [ankle-foot, knee]
  referral: urgent
  presentation: I went to bed fine and woke at three with my big toe on fire. It is red and shiny, and I cannot even stand the sheet touching it.
  signs:
    - A red, hot, swollen and exquisitely tender joint
    - Chalky tophi on the fingers, elbows or ears in long-standing disease
    - Needle-shaped, negatively birefringent crystals in joint fluid
  symptoms:
    - Pain that often starts at night and peaks within 24 hours
    - Attacks that resolve over one to two weeks
  symptomIds: [hot-joint, joint-swelling, foot-pain, night-pain, touch-sensitivity]
  causes:
    - Sustained high serum urate, usually from reduced excretion by the kidneys
  riskFactors: [Male sex, Chronic kidney disease, Diuretics, Obesity, Beer and sugary drinks]
  differentials: [Septic arthritis, Calcium pyrophosphate crystal arthritis, Cellulitis, Psoriatic arthritis]
  treatment: A first hot joint needs same-day assessment to exclude infection. Flares are treated with an anti-inflammatory drug, colchicine or a short course of corticosteroid, helped by ice and elevation. Long-term allopurinol or febuxostat is titrated to keep serum urate below 360 µmol/L. Diet alone is seldom enough. Between attacks, restore joint movement and encourage exercise and gradual weight loss.
  scaleIds: [nprs, lefs]
  exerciseIds: [ankle-alphabet, isolated-big-toe-lift, seated-knee-pendulum, seated-heel-and-toe-rock, interval-walking]
  topicIds: [gout-and-crystal-arthritis, inflammation]

- id: polymyalgia-rheumatica
  name: Polymyalgia rheumatica
  otherNames: [PMR, Polymyalgia]
  summary: Inflammatory pain and stiffness of both shoulder and hip girdles after the age of 50, linked to giant cell arteritis.
  area: rheumatic
  regions: [shoulder, hip, neck]
  referral: urgent
  presentation: Over a fortnight both shoulders and thighs became so stiff that I can hardly turn over or get out of bed. I loosen up by lunchtime, but I feel as though I have flu.
  signs:
    - Painful restriction of active elevation in both shoulders
    - Normal muscle power once pain is allowed for
    - Raised C-reactive protein or erythrocyte sedimentation rate, with normal creatine kinase
  symptoms:
    - Girdle aching with morning stiffness for more than 45 minutes
    - Tiredness, low-grade fever and loss of appetite
  symptomIds: [prolonged-morning-stiffness, shoulder-pain, difficulty-rising, fatigue, weight-loss, arm-elevation-weakness]
  causes:
    - Immune-mediated bursitis and synovitis with an unknown trigger
  riskFactors: [Age over 50 and especially over 70, Female sex, Northern European ancestry]
  differentials: [Rheumatoid arthritis, Giant cell arteritis, Frozen shoulder, Inflammatory myopathy, Hypothyroidism, Myeloma]
  treatment: Arrange prompt medical review and blood tests. Prednisolone, commonly 15 mg daily, brings marked relief within about a week and is tapered over one to two years; relapsing disease may need a steroid-sparing drug. Bone protection and resistance and balance exercise counter steroid effects. Ask at each visit about headache, jaw pain on chewing and visual change, which need emergency assessment.
  scaleIds: [nprs, sppb, uefi-20]
  exerciseIds: [backward-shoulder-rolls, table-slide-into-flexion, supported-standing-hip-abduction, standing-band-row, sit-to-stand, tandem-stance]
  topicIds: [lupus-and-other-connective-tissue-diseases, corticosteroids-and-disease-modifying-drugs]

- id: systemic-lupus-erythematosus
  name: Systemic lupus erythematosus
  otherNames: [SLE, Lupus]
  summary: A relapsing autoimmune disease that can affect the skin, joints, kidneys, blood, serous membranes and brain.
  area: rheumatic
  regions: [whole-body]
  referral: urgent
  presentation: I am exhausted, and the aching moves around my hands and knees. I come out in a rash across my cheeks in the sun, and I keep getting mouth ulcers and losing hair.
  signs:
    - A malar rash that spares the nasolabial folds
    - Symmetrical, usually non-erosive, small joint arthritis
    - Antinuclear antibodies, with proteinuria or hypertension if the kidneys are affected
  symptoms:
    - Profound fatigue, fever and flitting joint pain
    - Photosensitivity, Raynaud's phenomenon and pleuritic chest pain
  symptomIds: [fatigue, widespread-pain, fever, pleuritic-pain, skin-colour-change, prolonged-morning-stiffness]
  causes:
    - Autoantibodies to nuclear antigens, with immune complexes deposited in tissues
  riskFactors: [Women of childbearing age, African or Asian ancestry, Family history, Ultraviolet exposure and smoking]
  differentials: [Rheumatoid arthritis, Fibromyalgia, Sjögren's disease, Dermatomyositis]
  treatment: Hydroxychloroquine and sun protection are the foundation, with the lowest possible dose of corticosteroid for flares. Organ involvement needs immunosuppressive or biological drugs. In stable disease, gradually progressed aerobic and resistance exercise improves fitness and may lessen fatigue. Stay alert to infection, thrombosis and osteoporosis, and investigate new groin pain for osteonecrosis in anyone treated with steroids.
  scaleIds: [nprs, pdi, phq-9]
  exerciseIds: [seated-march-with-arm-swing, heel-digs-with-arm-curl, standing-band-row, sit-to-stand, interval-walking]
  topicIds: [lupus-and-other-connective-tissue-diseases, immune-and-autoimmune-disease]

- id: juvenile-idiopathic-arthritis
  name: Juvenile idiopathic arthritis
  otherNames: [JIA, Juvenile arthritis, Childhood arthritis]
  summary: Arthritis of unknown cause that starts before the age of 16 and lasts at least six weeks.
  area: paediatric
  regions: [knee, whole-body]
  referral: urgent
  presentation: Our three-year-old limps every morning and asks to be carried, then runs about by the afternoon. Her knee has looked swollen for two months, though she hardly complains.
  signs:
    - A warm, swollen joint with lost range, most often the knee or ankle
    - Flexion contracture, muscle wasting or overgrowth of the affected leg
    - Daily fever spikes and a salmon-pink rash in the systemic form
  symptoms:
    - Stiffness or limping after sleep
    - Irritability or loss of motor skills rather than reported pain
  symptomIds: [joint-swelling, prolonged-morning-stiffness, limp, fever, loss-of-range]
  causes:
    - Autoimmune or autoinflammatory synovitis in a genetically susceptible child
  riskFactors: [Female sex for most subtypes, Family history of autoimmune disease or psoriasis]
  differentials: [Septic arthritis, Bone tumour, Leukaemia, Perthes disease, Transient synovitis, Non-accidental injury]
  treatment: Refer to paediatric rheumatology on suspicion, without waiting six weeks. Joint injections and methotrexate come first, followed by biological drugs. Regular slit-lamp screening is essential because the associated uveitis is often silent. Physiotherapy restores range, strength and gait through play and pool work, and supports full participation in school and sport as the inflammation is controlled.
  scaleIds: [nprs]
  exerciseIds: [active-wrist-flexion-and-extension, ankle-alphabet, heel-slide, static-quadriceps, glute-bridge, supported-one-leg-stand, body-weight-squat]
  topicIds: [rheumatoid-arthritis, childs-hip, aquatic-therapy]

- id: fibromyalgia
  name: Fibromyalgia
  otherNames: [Fibromyalgia syndrome, Fibro, Chronic widespread pain]
  summary: Widespread nociplastic pain for over three months, with fatigue, unrefreshing sleep and cognitive difficulty.
  area: rheumatic
  regions: [whole-body]
  referral: routine
  presentation: I hurt all over and wake up as tired as when I went to bed. My head is foggy and even a hug can be painful, yet all my blood tests are normal.
  signs:
    - Diffuse tenderness to modest pressure; a tender point count is no longer required
    - No synovitis, true weakness or focal neurological loss
  symptoms:
    - Pain in at least four of five body regions
    - Fatigue, poor sleep and difficulty concentrating
    - Frequent headache, bowel symptoms and sensitivity to noise or light
  symptomIds: [widespread-pain, fatigue, poor-concentration, touch-sensitivity, headache]
  causes:
    - Amplified sensory processing with reduced descending inhibition, by mechanisms that remain uncertain
  riskFactors: [Female sex, Long-standing sleep disturbance, Adverse life events, An existing rheumatic disease]
  differentials: [Hypothyroidism, Polymyalgia rheumatica, Axial spondyloarthritis, Systemic lupus erythematosus, Hypermobility spectrum disorder]
  treatment: Validate the pain and explain it. Exercise has the strongest support, so begin aerobic, strengthening or warm-water work well within tolerance and build slowly, with a plan for flares. Add sleep management and cognitive behavioural or acceptance-based therapy. Amitriptyline or duloxetine helps a minority, and opioids should be avoided. Severe disability warrants a multidisciplinary pain programme.
  scaleIds: [csi, pdi, phq-9, tsk-17]
  exerciseIds: [diaphragmatic-breathing, crook-lying-knee-rolls, seated-march-with-arm-swing, sit-to-stand, wall-press-up, standing-band-row, nordic-pole-walking]
  topicIds: [fibromyalgia, pain-mechanisms-and-pain-assessment]

- id: hypermobility-spectrum-disorder
  name: Hypermobility spectrum disorder
  otherNames: [HSD, Joint hypermobility syndrome, Double-jointedness]
  summary: Joint hypermobility with pain or instability that does not meet the criteria for a defined connective tissue disorder.
  area: rheumatic
  regions: [whole-body]
  presentation: I have always been bendy, but now my joints ache and click, and my shoulder slips out when I reach for things. I am forever spraining something and I get very tired.
  signs:
    - Excess range at several joints, usually with a raised Beighton score
    - Poor proprioception and a habit of resting at end range
    - Soft or mildly stretchy skin
  symptoms:
    - Recurrent sprains, subluxations and aching after activity
    - Fatigue, dizziness on standing and gut symptoms
  symptomIds: [widespread-pain, joint-clicking, ankle-giving-way, fatigue, light-headedness]
  causes:
    - Heritable laxity of connective tissue, with no single gene identified
  riskFactors: [Female sex, Family history, Deconditioning after injury or illness]
  differentials: [Ehlers-Danlos syndromes, Marfan syndrome, Fibromyalgia, Rheumatoid arthritis]
  treatment: Flexibility without symptoms needs no treatment. Otherwise build strength and joint position sense slowly, starting in mid-range and progressing to control through the whole available range. Teach pacing, and use tape or splints only for particular tasks. Persistent pain may need multidisciplinary care. Refer for medical or genetic assessment if there is fragile skin, a marfanoid build or a family history of arterial rupture.
  scaleIds: [beighton, pdi, nprs]
  exerciseIds: [knee-angle-matching, shoulder-angle-matching, isometric-shoulder-external-rotation, glute-bridge, supported-mini-squat, dead-bug, wall-ball-circles, single-leg-stance-on-foam]
  topicIds: [connective-tissue-and-collagen, balance-and-proprioceptive-training]

- id: complex-regional-pain-syndrome
  name: Complex regional pain syndrome
  otherNames: [CRPS, Reflex sympathetic dystrophy, Sudeck's atrophy, Causalgia]
  summary: Disproportionate limb pain with sensory, vasomotor, sweating and motor changes, diagnosed by the Budapest criteria.
  area: musculoskeletal
  regions: [wrist-hand, ankle-foot]
  referral: urgent
  presentation: My wrist has healed, but my hand burns all the time and I cannot bear a sleeve on it. It goes purple and sweaty, and it does not feel as though it belongs to me.
  signs:
    - Allodynia or hyperalgesia beyond the territory of one nerve
    - Asymmetry of temperature, colour, swelling or sweating
    - Stiffness, weakness or tremor, with altered hair and nail growth
  symptoms:
    - Continuous burning pain beyond that expected from the injury
    - A distorted sense of the size or ownership of the limb
  symptomIds: [disproportionate-pain, burning-pain, touch-sensitivity, skin-colour-change, limb-swelling]
  causes:
    - Abnormal inflammatory, autonomic and central responses to injury, without (type I) or with (type II) a nerve lesion
  riskFactors: [Wrist or ankle fracture, Severe early pain, Prolonged immobilisation, Female sex]
  differentials: [Deep vein thrombosis, Acute compartment syndrome, Cellulitis, Peripheral neuropathy, Fracture non-union]
  treatment: Exclude infection, thrombosis and a tight cast, then start rehabilitation without delay. Use explanation, gentle functional activity, desensitisation and oedema control, supported by adequate analgesia. Graded motor imagery and mirror therapy may help, although the evidence is uncertain. Refer early to a specialist pain team if symptoms are severe or not improving. Spinal cord stimulation is an option in resistant cases.
  scaleIds: [nprs, pdi, tsk-17, uefi-20]
  exerciseIds: [diaphragmatic-breathing, thumb-opposition-to-fingertips, ankle-pumps, elevated-fist-pumps, seated-heel-and-toe-rock, reach-to-grasp-practice, table-weight-shift-through-arms, standing-lateral-weight-shift]
  topicIds: [pain-mechanisms-and-pain-assessment, wrist-and-hand-disorders, fractures-and-their-healing]
