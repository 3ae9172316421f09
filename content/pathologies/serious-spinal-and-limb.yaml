- id: cauda-equina-syndrome
  name: Cauda equina syndrome
  otherNames: [CES, Cauda equina compression]
  summary: Compression of the lumbosacral roots that threatens permanent loss of bladder, bowel and sexual function.
  area: medical
  regions: [lumbar, pelvis]
  referral: emergency
  presentation: My sciatica has spread to both legs, and since yesterday it feels numb when I wipe myself. I have to strain to start weeing and I cannot really feel it coming out.
  signs:
    - Altered sensation in the perineum or genitals
    - Severe or progressive weakness in both legs, with reduced reflexes
    - Painless retention and lax anal tone, which are late; normal findings do not exclude it
  symptoms:
    - New difficulty starting urination or sensing the flow
    - Loss of rectal fullness, bowel control or sexual sensation
    - Back pain with sciatica on one or both sides
  symptomIds: [saddle-numbness, voiding-difficulty, bowel-control-loss, urinary-leakage, radiating-leg-pain, bilateral-leg-weakness, low-back-pain]
  causes:
    - A large central disc herniation, usually at L4–L5 or L5–S1
    - Tumour, abscess, haematoma or fracture
  riskFactors: [Bilateral sciatica, A narrow spinal canal, Recent spinal surgery or epidural, Anticoagulation]
  differentials: [Lumbar radiculopathy, Metastatic spinal cord compression, Spinal infection, Guillain-Barré syndrome, Drug-induced urinary retention]
  treatment: Send the patient immediately for emergency MRI on the history alone, and record the time and findings. Confirmed compression needs decompression as soon as possible, because outcome depends on the function remaining at surgery. Give everyone with sciatica clear spoken and written warning signs. Later rehabilitation covers gait, pain and bladder, bowel and sexual function.
  scaleIds: [wexner-incontinence, lefs]
  topicIds: [red-and-yellow-flags, lumbar-radiculopathy-and-stenosis]

- id: metastatic-spinal-cord-compression
  name: Metastatic spinal cord compression
  otherNames: [MSCC, Metastatic cord compression, Malignant spinal cord compression, Cancer pressing on the spinal cord]
  summary: Compression of the cord or cauda equina by spinal metastases, most often thoracic; an oncological emergency.
  area: medical
  regions: [thorax, lumbar, neck]
  referral: emergency
  presentation: I had prostate cancer three years ago, and now I have a pain like a tight belt round my ribs that is worse lying down. This week my legs have become heavy and I am unsteady.
  signs:
    - Localised spinal tenderness
    - Limb weakness, an unsteady gait or a sensory level
    - Brisk reflexes and extensor plantar responses
  symptoms:
    - Severe, progressive back pain that disturbs sleep and worsens on straining
    - Band-like trunk pain, with bladder or bowel disturbance later
  symptomIds: [thoracic-pain, night-pain, unremitting-pain, bilateral-leg-weakness, unsteady-walking, voiding-difficulty, weight-loss, saddle-numbness]
  causes:
    - Epidural spread of tumour or collapse of an infiltrated vertebra
  riskFactors:
    - Breast, prostate, lung or kidney cancer, or myeloma
    - Known bone metastases, although compression can be the first sign of cancer
  differentials: [Vertebral fracture, Spinal infection, Cauda equina syndrome, Cervical myelopathy]
  treatment: Contact the emergency oncology service at once and immobilise the patient if instability is suspected. Whole-spine MRI is needed within 24 hours, with dexamethasone for neurological signs, followed by surgery or radiotherapy. Ability to walk at the time of treatment strongly predicts walking afterwards. Once stability is agreed, sit up by stages while monitoring pain and neurology, and set rehabilitation goals that fit the prognosis.
  scaleIds: [nprs, katz-adl]
  topicIds: [red-and-yellow-flags, exercise-in-cancer-and-palliative-care, neoplasia]

- id: cervical-myelopathy
  name: Cervical myelopathy
  otherNames: [Degenerative cervical myelopathy, Cervical spondylotic myelopathy, DCM, Spinal cord compression in the neck]
  summary: Slow compression of the cervical cord, causing clumsy hands and an unsteady gait that are often put down to age.
  area: medical
  regions: [neck, whole-body]
  referral: urgent
  presentation: Both hands feel numb and I fumble with buttons and coins. My legs are stiff and do not go where I put them, so I hold the rail on the stairs now.
  signs:
    - Brisk reflexes, clonus and extensor plantar responses
    - Hoffmann and inverted supinator signs, with wasting of the hand muscles
    - A stiff, broad-based gait and poor heel-to-toe walking
  symptoms:
    - Loss of dexterity and non-dermatomal tingling in both hands
    - Imbalance and urinary urgency, with or without neck pain
  symptomIds: [hand-clumsiness, hand-tingling, unsteady-walking, neck-pain, muscle-stiffness, urinary-urgency, repeated-falls]
  causes:
    - Canal narrowing by discs, osteophytes and thickened or ossified ligaments
  riskFactors: [Age over 55, A congenitally narrow canal, Coexisting lumbar stenosis]
  differentials: [Carpal tunnel syndrome, Multiple sclerosis, Motor neurone disease, Peripheral neuropathy, Vitamin B12 deficiency]
  treatment: Refer urgently for MRI and a spinal opinion, the same day if deterioration is rapid. Do not manipulate the neck or apply traction. Decompression is recommended for moderate, severe or progressive disease; it halts decline, but recovery is often partial. Mild stable cases may be monitored closely with supervised rehabilitation. After surgery, train balance, walking and hand function.
  scaleIds: [berg, uefi-20, neck-bournemouth]
  topicIds: [neck-pain-and-whiplash, upper-and-lower-motor-neurone-signs, spinal-cord-and-its-tracts]

- id: upper-cervical-instability
  name: Upper cervical instability
  otherNames: [Atlantoaxial instability, Craniocervical instability, Atlantoaxial subluxation]
  summary: Excess movement between the occiput, atlas and axis that endangers the cord, brainstem and vertebral arteries.
  area: medical
  regions: [neck, head]
  referral: emergency
  presentation: My head feels too heavy for my neck, and I want to hold it up with my hands. When I look down there is a clunk, and my lips and both hands tingle.
  signs:
    - Marked guarding and reluctance to move the head
    - Upper motor neurone signs or gait ataxia
    - An atlantodental interval above 3 mm on an adult radiograph
  symptoms:
    - Suboccipital pain with a sense of the head slipping
    - Facial or limb tingling, dizziness or a lump in the throat on flexion
  symptomIds: [neck-pain, headache, hand-tingling, light-headedness, unsteady-walking, swallowing-difficulty]
  causes:
    - Rupture, erosion or congenital laxity of the transverse and alar ligaments
    - Fracture or malformation of the dens
  riskFactors: [Rheumatoid arthritis, Down syndrome, Head or neck trauma, Heritable connective tissue disorders]
  differentials: [Whiplash-associated disorder, Cervical myelopathy, Cervical artery dissection, Vertebral fracture]
  treatment: After trauma, or with any neurological feature, support the neck and arrange emergency transfer without performing stress tests. Other suspected cases need prompt imaging and a specialist opinion. Manipulation, traction and end-range mobilisation are contraindicated. Significant instability or cord compromise is treated by fusion. Milder cases cleared by a specialist may use activity advice and low-load neck control exercise.
  scaleIds: [neck-bournemouth]
  topicIds: [principles-and-safety-of-manual-therapy, rheumatoid-arthritis, down-syndrome]

- id: vertebral-fracture
  name: Vertebral fracture
  otherNames: [Vertebral compression fracture, Spinal fracture, Wedge fracture, Broken back]
  summary: Collapse or disruption of a vertebra, after trivial strain in osteoporosis or major trauma in healthy bone.
  area: medical
  regions: [thorax, lumbar, neck]
  referral: urgent
  presentation: I was only lifting a plant pot when a terrible pain went through the middle of my back. Every change of position takes my breath away, and it only eases when I lie still.
  signs:
    - Focal tenderness or pain on percussion over one level
    - New kyphosis or loss of height
    - Usually normal neurology in an osteoporotic wedge fracture
  symptoms:
    - Sudden midline pain, often mid-thoracic or thoracolumbar, that may wrap around the trunk
    - Pain on standing, coughing and transfers, although many fractures are silent
  symptomIds: [thoracic-pain, low-back-pain, focal-bone-pain, visible-deformity]
  causes:
    - Flexion and compression of weakened bone
    - A fall from height or a road collision
  riskFactors: [Osteoporosis or previous fragility fracture, Prolonged corticosteroid use, Age over 70, Cancer, An ankylosed spine]
  differentials: [Metastatic spinal cord compression, Spinal infection, Non-specific low back pain, Abdominal aortic aneurysm, Myeloma]
  treatment: Major trauma, a suspected neck fracture or neurological signs need immobilisation and emergency care. Otherwise arrange prompt imaging and investigation of the cause. Stable fragility fractures are treated with analgesia and early movement, and pain usually eases over six to twelve weeks. Add back extensor and balance training, and start osteoporosis treatment quickly. Cement augmentation is disputed and reserved for severe continuing pain.
  scaleIds: [nprs, rmdq, fes-i]
  exerciseIds: [rolling-onto-side-in-bed, seated-scapular-retraction, wall-posture-alignment, sit-to-stand, waiters-bow, tandem-stance]
  topicIds: [osteoporosis, red-and-yellow-flags, fractures-and-their-healing]

- id: spinal-infection
  name: Spinal infection
  otherNames: [Discitis, Spondylodiscitis, Vertebral osteomyelitis, Spinal epidural abscess, Pott's disease]
  summary: Infection of a disc, vertebra or the epidural space, often diagnosed late because fever may be absent.
  area: medical
  regions: [lumbar, thorax, neck]
  referral: emergency
  presentation: My back has got worse every day for three weeks and no position helps. I am sweating at night and off my food, and I had a kidney infection last month.
  signs:
    - Marked focal tenderness with rigid muscle guarding
    - Fever in only about half, but usually raised inflammatory markers
    - Weakness or sphincter disturbance if an abscess compresses neural tissue
  symptoms:
    - Constant, escalating spinal pain, including at night
    - Malaise, chills and weight loss
  symptomIds: [unremitting-pain, low-back-pain, fever, night-pain, weight-loss, thoracic-pain]
  causes:
    - Blood-borne bacteria, most often Staphylococcus aureus
    - Tuberculosis, or direct inoculation during a spinal procedure
  riskFactors: [Diabetes or immunosuppression, Injecting drug use, Recent infection or spinal surgery, Dialysis, Exposure to tuberculosis]
  differentials: [Metastatic spinal cord compression, Vertebral fracture, Axial spondyloarthritis, Non-specific low back pain, Pyelonephritis]
  treatment: Arrange same-day hospital assessment for blood cultures and MRI. Antibiotics are matched to the organism and usually continue for at least six weeks, or many months for tuberculosis. Neurological loss, instability or uncontrolled sepsis needs drainage and stabilisation. Once the team confirms that the spine is stable, restore mobility and fitness gradually, checking neurology at each session.
  scaleIds: [nprs, rmdq]
  topicIds: [red-and-yellow-flags, infection-and-sepsis]

- id: septic-arthritis
  name: Septic arthritis
  otherNames: [Joint infection, Infective arthritis, Septic joint]
  summary: Bacterial infection within a joint, which can destroy cartilage in days and lead to sepsis.
  area: medical
  regions: [knee, hip, shoulder]
  referral: emergency
  presentation: My knee has become hot and hugely swollen in two days without any injury. I cannot bend it or stand on it, and I feel shivery and ill.
  signs:
    - A single hot, swollen joint with severe pain on the smallest passive movement
    - Fever, although its absence does not exclude infection
    - A child who refuses to walk and holds the hip flexed and externally rotated
  symptoms:
    - Rapidly increasing pain that continues at rest
    - Feeling generally unwell
  symptomIds: [hot-joint, joint-swelling, fever, unable-to-bear-weight, unremitting-pain]
  causes:
    - Spread through the blood, most often of Staphylococcus aureus
    - Direct entry through a wound, injection or operation
  riskFactors: [A prosthetic joint, Rheumatoid arthritis, Diabetes or immunosuppression, Skin ulcers, Injecting drug use]
  differentials: [Gout, Calcium pyrophosphate crystal arthritis, Rheumatoid arthritis, Transient synovitis, Haemarthrosis]
  treatment: Treat any acutely hot joint as infected until shown otherwise and send the patient to hospital. Fluid is aspirated before antibiotics unless sepsis makes delay unsafe. Treatment is drainage or washout with several weeks of antibiotics, and an infected implant may need revision. Support the joint in a functional position at first, then restore movement, strength and weight bearing as infection settles.
  scaleIds: [nprs, lefs]
  topicIds: [infection-and-sepsis, red-and-yellow-flags, childs-hip]

- id: bone-tumour
  name: Bone tumour
  otherNames: [Bone cancer, Osteosarcoma, Ewing sarcoma, Bone metastases]
  summary: A primary or metastatic growth in bone, suggested by progressive non-mechanical pain, night pain or a mass.
  area: medical
  regions: [knee, hip, whole-body]
  referral: urgent
  presentation: I thought that the ache above my knee was from sport, but it has kept getting worse even though I stopped playing. It wakes me every night, and now there is a firm swelling.
  signs:
    - Bony tenderness or a hard, fixed, enlarging mass
    - Findings that do not fit a mechanical pattern
    - A fracture after trivial force
  symptoms:
    - Deep pain that progresses from intermittent to constant and is worse at night
    - Fatigue, fever or weight loss, which may be absent early
  symptomIds: [night-pain, focal-bone-pain, unremitting-pain, weight-loss, limp]
  causes:
    - Metastasis from breast, prostate, lung, kidney or thyroid cancer, or myeloma, in most people over 40
    - Primary sarcoma, often near the knee in adolescents
  riskFactors: [Previous cancer, Previous radiotherapy, Paget's disease of bone, Inherited cancer syndromes]
  differentials: [Bone stress injury, Osteomyelitis, Osgood-Schlatter disease, Myositis ossificans]
  treatment: Unexplained bone pain or swelling in a young person needs a radiograph within 48 hours; adults also need urgent imaging, and a normal film does not end the search. Sarcomas are treated at specialist centres by resection, often with chemotherapy. Metastases may need radiotherapy, bone-protecting drugs or preventive fixation. Agree loading limits before rehabilitation, and treat new pain on weight bearing as an impending fracture.
  scaleIds: [nprs, lefs]
  topicIds: [neoplasia, red-and-yellow-flags, exercise-in-cancer-and-palliative-care]

- id: acute-compartment-syndrome
  name: Acute compartment syndrome
  otherNames: [Compartment syndrome, Volkmann's ischaemia]
  summary: Rising pressure within a closed fascial space that cuts off muscle and nerve perfusion within hours.
  area: medical
  regions: [ankle-foot, elbow]
  referral: emergency
  presentation: I broke my shin this morning, and the pain keeps building even after the morphine. My leg feels as if it will burst, and I scream if anyone moves my toes.
  signs:
    - Severe pain on passive stretch of the muscles in the compartment
    - A tense, swollen limb and a rising need for analgesia
    - Pulses usually present; pallor, paralysis and pulselessness are late
  symptoms:
    - Escalating pain out of proportion to the injury
    - Tingling in the territory of a nerve that crosses the compartment
  symptomIds: [disproportionate-pain, lower-leg-pain, limb-swelling, foot-numbness, unremitting-pain]
  causes:
    - Bleeding or oedema after fracture, crush, burn or reperfusion
    - A tight cast or dressing
  riskFactors: [Tibial shaft or forearm fracture, Young men, Anticoagulation, Sedation or a nerve block that masks pain]
  differentials: [Deep vein thrombosis, Acute limb ischaemia, Necrotising fasciitis, Chronic exertional compartment syndrome]
  treatment: Call the surgical team immediately. Casts and circumferential dressings are split to the skin, and the limb is kept at heart level, since high elevation lowers perfusion further. Do not apply ice or compression. Emergency fasciotomy is the definitive treatment, as muscle may die within about six hours. Afterwards, splint to prevent contracture and rehabilitate movement, scars, strength and gait.
  scaleIds: [nprs]
  topicIds: [fractures-and-their-healing, knee-and-leg, red-and-yellow-flags]
