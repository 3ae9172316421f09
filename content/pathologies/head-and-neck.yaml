- id: temporomandibular-disorder
  name: Temporomandibular disorder
  otherNames: [TMD, TMJ dysfunction, Clicking jaw]
  summary: Pain or restricted movement arising from the jaw joint, its disc or the muscles of mastication.
  area: musculoskeletal
  regions: [head]
  presentation: My jaw aches just in front of my ear and clicks when I eat anything chewy. I wake with sore temples, and sometimes my mouth will not open properly.
  signs:
    - Familiar pain on palpating masseter, temporalis or the joint line
    - Opening of less than about 40 mm between the incisors
    - A click on opening and closing when a displaced disc reduces
    - Deflection towards the affected side when the disc does not reduce
  symptoms:
    - Pain in front of the ear on chewing, yawning or long conversation
    - Temporal headache, or earache with a normal ear examination
  symptomIds: [jaw-pain, headache, joint-clicking, joint-locking]
  causes:
    - Overload and sensitisation of the masticatory muscles
    - Anterior disc displacement or degenerative joint change
  riskFactors: [Clenching or grinding the teeth, Stress and poor sleep, Female sex, Other persistent pain conditions]
  differentials: [Giant cell arteritis, Cervicogenic headache, Migraine, Dental abscess, Trigeminal neuralgia]
  treatment: Begin with reassurance, a short spell of softer food and awareness of daytime clenching, resting with the teeth apart. Controlled opening exercises and manual therapy to the jaw and neck may ease pain. Persistent cases may be offered psychological therapy or a splint, although evidence for splints is weak. Irreversible alteration of the bite is not recommended, and surgery is rarely needed.
  scaleIds: [nprs, gad-7]
  exerciseIds: [masseter-self-massage, controlled-jaw-opening, chin-tuck, jaw-side-glide, isometric-jaw-opening, isometric-jaw-side-press]
  topicIds: [temporomandibular-motion, head-neck-and-jaw]

- id: non-specific-neck-pain
  name: Non-specific neck pain
  otherNames: [Mechanical neck pain, Cervicalgia, Cricked neck]
  summary: Neck pain that varies with movement and posture, without nerve involvement or serious disease.
  area: musculoskeletal
  regions: [neck]
  presentation: My neck is stiff and achy by the end of a day at the computer, and it spreads across the top of my shoulders. It catches when I look behind me to reverse the car.
  signs:
    - Painful restriction of movement, often greater in one direction
    - Tenderness over the cervical joints and neighbouring muscles
    - Reduced endurance of the neck flexors and extensors
    - Normal power, reflexes and sensation
  symptoms:
    - Aching that may spread to the occiput, shoulder or scapula
    - Pain that builds in sustained positions and eases with a change of activity
  symptomIds: [neck-pain, loss-of-range, headache]
  causes:
    - Sensitised joints, discs and muscles, with no single source reliably identifiable
    - An unaccustomed load or prolonged position
  riskFactors: [A previous episode, High job demands with little control, Low mood or poor sleep, Physical inactivity]
  differentials: [Cervical radiculopathy, Cervical myelopathy, Cervical artery dissection, Polymyalgia rheumatica]
  treatment: Explain that episodes usually ease over weeks although they often recur, and encourage normal activity without a collar. Use mobility work followed by neck and shoulder girdle strengthening. Cervical or thoracic manual therapy adds short-term relief when paired with exercise. For persistent disability, address sleep, stress and work demands. Imaging is unhelpful unless serious disease or neurological loss is suspected.
  scaleIds: [neck-bournemouth, nprs]
  exerciseIds: [active-neck-rotation, chin-tuck, craniocervical-flexion-in-lying, thoracic-extension-over-chair-back, standing-band-row, dumbbell-shrug, four-point-neck-extension, neck-retraction-with-band]
  topicIds: [neck-pain-and-whiplash, spinal-motion, ergonomics]

- id: whiplash-associated-disorder
  name: Whiplash-associated disorder
  otherNames: [WAD, Whiplash, Neck sprain]
  summary: Neck pain and related symptoms after sudden acceleration and deceleration, usually in a road collision.
  area: musculoskeletal
  regions: [neck, head]
  presentation: A van ran into the back of my car and I felt all right at first. By the next morning I could hardly turn my head, and now I have headaches and feel nervous about driving.
  signs:
    - Quebec grade I has neck complaints but no physical signs
    - Grade II adds reduced movement and point tenderness
    - Grade III adds neurological signs, and grade IV is fracture or dislocation
  symptoms:
    - Neck pain and stiffness, often delayed by several hours
    - Headache, unsteadiness, disturbed sleep and poor concentration
  symptomIds: [neck-pain, headache, light-headedness, poor-concentration, loss-of-range]
  causes:
    - Rapid transfer of energy to the neck in a collision, tackle or fall
  riskFactors:
    - High initial pain and disability, the most consistent predictors of slow recovery
    - Post-traumatic stress symptoms and low expectations of recovery
  differentials: [Vertebral fracture, Upper cervical instability, Concussion, Cervical artery dissection, Cervical radiculopathy]
  treatment: First apply the Canadian C-spine rule to decide whether imaging is needed. For grades I and II, give reassurance, simple analgesia and early active movement, and discourage collars and prolonged rest. Progress to endurance, head repositioning and functional exercise. Refer early for psychological care when stress symptoms persist, since more intensive physical treatment alone adds little.
  scaleIds: [neck-bournemouth, nprs, tsk-17]
  exerciseIds: [supine-neck-rotation-on-pillow, active-neck-rotation, seated-scapular-retraction, craniocervical-flexion-in-lying, head-relocation-practice, isometric-neck-rotation, four-point-neck-extension, supine-head-lift]
  topicIds: [neck-pain-and-whiplash, red-and-yellow-flags]

- id: cervical-radiculopathy
  name: Cervical radiculopathy
  otherNames: [Trapped nerve in the neck, Cervical disc herniation, Cervical radicular pain]
  summary: Compression or inflammation of a cervical nerve root, most often C7 or C6, with arm pain and segmental loss.
  area: musculoskeletal
  regions: [neck, shoulder, wrist-hand]
  presentation: A burning pain shoots from my neck down my arm, and two of my fingers tingle. Looking up sets it off, and oddly the only relief is resting my hand on top of my head.
  signs:
    - Arm pain reproduced by extension and side flexion towards the painful side
    - Myotomal weakness and dermatomal sensory loss
    - Reduced biceps or brachioradialis reflex with C6, or triceps reflex with C7
  symptoms:
    - Sharp or burning pain in one arm, often worse than the neck pain
    - Medial scapular aching and tingling in the fingers
  symptomIds: [radiating-arm-pain, neck-pain, hand-tingling, burning-pain, weak-grip]
  causes:
    - Foraminal narrowing from osteophytes and loss of disc height
    - Disc herniation, particularly in younger adults
  riskFactors: [Middle age, Smoking, Heavy manual work or vibration, Previous lumbar radiculopathy]
  differentials: [Cervical myelopathy, Carpal tunnel syndrome, Cubital tunnel syndrome, Thoracic outlet syndrome, Neuralgic amyotrophy, Pancoast tumour]
  treatment: Most people improve substantially within four to six months. Start with advice on easing positions, analgesia and continued activity, then add neck and scapular exercise, neural sliders and a trial of mobilisation or intermittent traction. Repeat the neurological examination at reviews. Disabling pain beyond about six weeks warrants MRI and an opinion on injection or decompression; progressive weakness or cord signs need urgent referral.
  scaleIds: [neck-bournemouth, nprs, uefi-20]
  exerciseIds: [supine-neck-rotation-on-pillow, craniocervical-flexion-in-lying, chin-tuck, seated-scapular-retraction, median-nerve-slider, standing-band-row, supine-head-lift]
  topicIds: [neck-pain-and-whiplash, dermatomes-myotomes-and-reflexes, neurodynamics]

- id: cervicogenic-headache
  name: Cervicogenic headache
  otherNames: [CGH, Neck-related headache]
  summary: One-sided headache referred from the upper three cervical segments and provoked by neck movement or posture.
  area: musculoskeletal
  regions: [head, neck]
  presentation: It starts at the base of my skull and creeps over to behind my eye, always on the same side. It comes on when I have had my head turned or bent for a long time.
  signs:
    - Restricted upper cervical rotation, best shown with the neck fully flexed
    - Familiar headache on pressure over the upper cervical joints
    - Poor control and endurance of the deep neck flexors
  symptoms:
    - Moderate, non-throbbing pain that begins in the neck and does not change sides
    - Episodes of variable length, with little nausea or sensitivity to light
  symptomIds: [headache, neck-pain, loss-of-range]
  causes:
    - Convergence of C1–C3 and trigeminal afferents in the trigeminocervical nucleus
    - A painful upper cervical structure, most often the C2–C3 facet joint
  riskFactors: [Previous whiplash injury, Upper cervical osteoarthritis, Work in sustained neck positions]
  differentials: [Migraine, Tension-type headache, Cervical artery dissection, Giant cell arteritis, Temporomandibular disorder]
  treatment: Screen any new or changed headache for vascular and intracranial causes. First-line care combines upper cervical mobilisation with low-load craniocervical and scapular endurance training for at least six weeks, supported by self-mobilisation at home. Use a diary to track frequency and detect analgesic overuse. Resistant cases may be referred for diagnostic nerve blocks and radiofrequency denervation.
  scaleIds: [nprs, neck-bournemouth]
  exerciseIds: [craniocervical-flexion-in-lying, seated-scapular-retraction, suboccipital-stretch, towel-assisted-neck-rotation, four-point-neck-rotation, prone-w-raise, supine-head-lift]
  topicIds: [neck-pain-and-whiplash, mobilisation-with-movement-and-muscle-energy]

- id: migraine
  name: Migraine
  otherNames: [Sick headache, Migraine with aura, Migraine without aura]
  summary: A primary headache disorder with disabling attacks of 4–72 hours, nausea and sensitivity to light and sound.
  area: neurological
  regions: [head]
  referral: routine
  presentation: A couple of times a month I get a thumping pain on one side of my head and feel sick. Sometimes I see zigzags beforehand, and all I can do is lie in a dark room.
  signs:
    - Normal neurological examination between attacks
    - Pallor and a preference for keeping still during an attack
    - Neck tenderness, which is common and does not prove a cervical source
  symptoms:
    - Pulsating headache, often one-sided, made worse by routine activity
    - Nausea, photophobia and phonophobia, sometimes with vertigo
    - In up to a third, a spreading visual or sensory aura lasting 5–60 minutes
  symptomIds: [headache, nausea, visual-disturbance, vertigo, neck-pain]
  causes:
    - Inherited brain excitability with activation of the trigeminovascular system
  riskFactors: [Family history, Female sex and menstruation, Irregular sleep or meals, Frequent use of acute headache medication]
  differentials: [Cervicogenic headache, Tension-type headache, Stroke, Cervical artery dissection, Subarachnoid haemorrhage]
  treatment: Attacks are treated early with a triptan, an anti-inflammatory drug or paracetamol, with an antiemetic if needed. Regular sleep, meals and aerobic exercise may lower their frequency. Frequent attacks justify a preventer such as propranolol or amitriptyline, followed by drugs that block calcitonin gene-related peptide. Physiotherapy addresses coexisting neck or vestibular problems. A headache that peaks within minutes is an emergency until investigated.
  scaleIds: [nprs, pdi]
  exerciseIds: [diaphragmatic-breathing, craniocervical-flexion-in-lying, standing-band-row, nordic-pole-walking, interval-walking]
  topicIds: [pain-mechanisms-and-pain-assessment, vestibular-rehabilitation]

- id: thoracic-outlet-syndrome
  name: Thoracic outlet syndrome
  otherNames: [TOS, Cervical rib syndrome, Scalene syndrome]
  summary: Compression of the brachial plexus, or rarely the subclavian vessels, between the neck and the axilla.
  area: musculoskeletal
  regions: [neck, shoulder, wrist-hand]
  presentation: My whole arm goes heavy and tingly when I dry my hair or carry shopping. It runs down the inside of my forearm to my little finger, and I have to put my arm down.
  signs:
    - Familiar symptoms with sustained elevation or pressure over the scalenes or pectoralis minor
    - Rarely, wasting of the thenar and other intrinsic hand muscles
    - A swollen blue arm in the venous form, or a cold pale hand in the arterial form
  symptoms:
    - Diffuse aching and early fatigue of the arm
    - Tingling, usually in the medial forearm and hand
  symptomIds: [radiating-arm-pain, hand-tingling, overhead-pain, weak-grip, skin-colour-change]
  causes:
    - Narrowing at the interscalene triangle, costoclavicular space or subcoracoid space
  riskFactors: [Cervical rib or fibrous band, Repeated overhead work or sport, Previous whiplash or clavicle fracture]
  differentials: [Cervical radiculopathy, Cubital tunnel syndrome, Carpal tunnel syndrome, Pancoast tumour, Deep vein thrombosis]
  treatment: The common neurogenic form is managed first by modifying provocative tasks, strengthening the scapular elevators and upward rotators, and adding relaxed breathing and gentle neural movement. Trial evidence is limited. Scalenectomy or first rib resection is considered for wasting or after months of failed rehabilitation. A suddenly swollen or ischaemic arm needs emergency vascular assessment.
  scaleIds: [uefi-20, nprs]
  exerciseIds: [diaphragmatic-breathing, ulnar-nerve-slider, scalene-stretch, supine-serratus-punch, dumbbell-shrug, forearm-wall-slide]
  topicIds: [brachial-plexus, neurodynamics]
