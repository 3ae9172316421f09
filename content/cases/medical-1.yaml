- id: friday-afternoon-sciatica
  title: Sciatica on a Friday afternoon
  area: medical
  patient: A 37-year-old warehouse supervisor attending a follow-up for a month of left-sided sciatica.
  history: Since Wednesday the pain has run down both legs. When you ask directly, she says that toilet paper has felt strange since yesterday, and that she has to push to start passing urine and cannot feel when she has finished. She has not been incontinent. Leg power is normal and both ankle reflexes are reduced. She started codeine three weeks ago.
  question: What is the correct action?
  options: [Give a warning card and review on Monday, Ask her doctor to change the codeine, Send her to hospital now for emergency MRI, Request an MRI scan within two weeks]
  correctIndex: 2
  reasoning: Sciatica that has become bilateral, with new saddle sensory change and altered bladder sensation, is cauda equina syndrome until imaging shows otherwise. She is at the incomplete stage, when decompression can still preserve bladder, bowel and sexual function. Incontinence is a late sign, and normal leg power does not exclude the diagnosis.
  rebuttals:
    - A warning card is for people at risk who have no symptoms yet, and hers have already begun.
    - Codeine can make voiding difficult, but it does not alter saddle sensation.
    - A scan within two weeks could come after the damage has become permanent.
  management: Telephone the emergency or spinal team under the local pathway and send a written note of each symptom and its time of onset. Explain to her why it cannot wait, and arrange transport so that she does not drive. Record your findings and confirm that she arrived.
  pathologyIds: [cauda-equina-syndrome, lumbar-radiculopathy]
  testIds: [tendon-reflexes, straight-leg-raise]
  topicIds: [red-and-yellow-flags, lumbar-radiculopathy-and-stenosis]

- id: sleeping-in-the-armchair
  title: Sleeping in the armchair
  area: medical
  patient: A 72-year-old retired electrician with six weeks of worsening pain between the shoulder blades.
  history: It wraps around his chest like a belt, sharpens when he strains and is so bad lying flat that he sleeps in a chair. For three days his legs have felt heavy and unreliable on stairs. He has hormone injections for prostate cancer. The mid-thoracic spine is tender, knee reflexes are brisk and both plantar responses are extensor. He has no fever.
  question: Which diagnosis must be assumed?
  options: [Uncomplicated osteoporotic fracture, Degenerative lumbar spinal stenosis, Muscle loss from hormone treatment, Metastatic spinal cord compression]
  correctIndex: 3
  reasoning: Prostate, breast and lung cancers commonly spread to the spine, most often its thoracic part. Progressive, band-like pain that is worse lying down is the early warning, and heavy legs with upper motor neurone signs mean that the cord is compressed. Ability to walk at the start of treatment is the best predictor of walking afterwards.
  rebuttals:
    - An uncomplicated osteoporotic fracture usually eases on lying down and causes no cord signs.
    - Lumbar stenosis lies below the cord and cannot produce extensor plantar responses.
    - Hormone treatment does weaken muscle, but gradually and without pain or brisk reflexes.
  management: Treat this as an oncological emergency. Keep him still, as flat as pain allows, contact the acute oncology service and arrange ambulance transfer. He needs dexamethasone and MRI of the whole spine within 24 hours. Begin graded sitting and rehabilitation only after spinal stability has been assessed.
  pathologyIds: [metastatic-spinal-cord-compression]
  testIds: [babinski, tendon-reflexes, ankle-clonus]
  topicIds: [red-and-yellow-flags, neoplasia, exercise-in-cancer-and-palliative-care]

- id: buttons-and-kerbs
  title: Trouble with buttons, and now with kerbs
  area: medical
  patient: A 65-year-old retired draughtsman referred for splints for carpal tunnel syndrome in both hands.
  history: Over eight months all his fingers have become numb, by day as much as by night, and his handwriting has deteriorated. He fumbles buttons and coins. His wife says that he walks as if on a boat, and he now needs the banister. His neck is stiff but hardly painful. The Phalen test changes nothing, and the thenar muscles are not wasted.
  question: Which finding would most strongly support the diagnosis that you should suspect?
  options: [An extensor plantar response, A Tinel sign at both wrists, Absent reflexes at the ankles, A positive Spurling test]
  correctIndex: 0
  reasoning: Numb, clumsy hands with an unsteady gait suggest degenerative cervical myelopathy, which is often mistaken for carpal tunnel syndrome and may cause little neck pain. A Babinski sign shows corticospinal tract involvement and is highly specific. It is not sensitive, so its absence would not remove the need for imaging.
  rebuttals:
    - A Tinel sign at the wrists would suggest median nerve irritation, which cannot explain his walking.
    - Absent ankle reflexes would point towards a peripheral neuropathy, which usually starts in the feet.
    - A positive Spurling test indicates an irritated nerve root and says nothing about the cord.
  management: Complete the neurological examination, ask about bladder function and refer urgently for cervical MRI and a spinal surgical opinion. Surgery mainly halts decline, so delay costs function. Avoid manipulation and traction, address the risk of falls, and tell him to seek emergency care if he worsens quickly.
  pathologyIds: [cervical-myelopathy, carpal-tunnel-syndrome]
  testIds: [babinski, hoffmann, inverted-supinator, ankle-clonus, tandem-gait]
  topicIds: [upper-and-lower-motor-neurone-signs, red-and-yellow-flags, spinal-cord-and-its-tracts]

- id: backache-after-a-drip
  title: Backache a month after a hospital stay
  area: medical
  patient: A 61-year-old man with diabetes and three weeks of steadily worsening low back pain.
  history: There was no injury. A month ago he was in hospital, where a cannula site became infected. The pain is now constant, keeps him awake and is not eased by any position. He has night sweats and little appetite. His temperature is 37.6 °C on regular paracetamol. Percussion over L3 is exquisitely painful. Neurological examination is normal, as was a radiograph last week.
  question: Which investigations are most appropriate?
  options: [Bone densitometry and a vitamin D level, Inflammatory markers with cultures and MRI, Flexion and extension lumbar radiographs, HLA-B27 typing and a pelvic radiograph]
  correctIndex: 1
  reasoning: Unremitting focal pain after a possible bloodstream infection, in someone with diabetes, suggests discitis or vertebral osteomyelitis. Only about half of patients have a fever, and paracetamol can hide it. Radiographs stay normal for weeks. Inflammatory markers are nearly always raised, MRI is the most accurate image and blood cultures guide treatment.
  rebuttals:
    - Bone densitometry assesses fracture risk and would not explain sweats or constant pain.
    - Flexion and extension radiographs look for instability and would miss an early infection.
    - HLA-B27 typing is for suspected spondyloarthritis, which starts before 45 and eases with movement.
  management: Withhold treatment and arrange hospital assessment today, mentioning the infected cannula. Check his observations for sepsis. New weakness or bladder change may mean an epidural abscess and needs emergency surgery to be considered. Treatment usually involves at least six weeks of antibiotics, with graded mobilisation once stability is confirmed.
  pathologyIds: [spinal-infection]
  testIds: [closed-fist-percussion, tendon-reflexes]
  topicIds: [infection-and-sepsis, red-and-yellow-flags, low-back-pain]

- id: knee-five-days-after-injection
  title: A knee five days after an injection
  area: medical
  patient: A 66-year-old woman with rheumatoid arthritis who takes methotrexate and a biological drug.
  history: Her right knee was injected with corticosteroid five days ago and felt better at first. Since yesterday it has become hot, tense and so painful that she cannot stand on it. She holds it at 30° and will allow only a few degrees of movement. Her other joints are quiet. She feels unwell, with a temperature of 37.7 °C and a pulse of 104.
  question: What does she need?
  options: [Ice and rest for a post-injection flare, A course of oral steroids for her arthritis, Emergency assessment with joint aspiration, Oral antibiotics and a review next week]
  correctIndex: 2
  reasoning: A single hot joint that can barely be moved is septic until proved otherwise. Rheumatoid arthritis, immunosuppression and a recent injection all raise her risk, and her drugs can blunt a fever. Infection destroys cartilage within days and can be fatal. Fluid must be taken for microscopy and culture, ideally before antibiotics.
  rebuttals:
    - A post-injection flare begins within a day or so and is settling by the third day.
    - Oral steroids would suppress her defences further, and a flare confined to one joint should not be assumed.
    - Oral antibiotics alone are inadequate for an infected joint and may spoil the cultures.
  management: Send her to the emergency department now, with details of the injection and her medication, and inform the rheumatology team. Expect intravenous antibiotics and drainage of the joint. Once infection is controlled, begin early movement, with attention to regaining extension and quadriceps strength.
  pathologyIds: [septic-arthritis, rheumatoid-arthritis]
  testIds: [patellar-tap]
  topicIds: [infection-and-sepsis, corticosteroids-and-disease-modifying-drugs, red-and-yellow-flags]

- id: knock-that-never-settled
  title: A knock that never settled
  area: medical
  patient: A 15-year-old footballer with ten weeks of pain above the right knee, which he blames on a minor knock.
  history: He stopped playing six weeks ago, but the pain has continued to increase. It now wakes him most nights and he has begun to limp. There is a firm, warm, fixed swelling on the inner side of the lower thigh. The knee has no effusion, its ligaments are stable and the hip moves freely. He has no fever and has not lost weight.
  question: What is the most appropriate next step?
  options: [Massage and ultrasound for a haematoma, Six weeks of quadriceps strengthening, A routine referral to a knee clinic, A radiograph of the femur within 48 hours]
  correctIndex: 3
  reasoning: Bone pain that increases despite rest, wakes a teenager at night and comes with a mass must be investigated for sarcoma. The lower femur is the commonest site of osteosarcoma. A coincidental injury often misleads, and most patients feel otherwise well. Myositis ossificans is possible, but its pain should be lessening by now.
  rebuttals:
    - Massage and ultrasound are contraindicated over an undiagnosed mass, and a haematoma would be shrinking.
    - Strengthening would delay diagnosis and load a bone that may be liable to fracture.
    - A routine referral could take months, during which a tumour may spread.
  management: Speak to his doctor today, stating your concern, and explain to him and his parents that the swelling needs prompt imaging. Provide crutches. A suspicious film needs direct referral to a bone sarcoma centre, and a normal one with continuing night pain still calls for MRI.
  pathologyIds: [bone-tumour]
  testIds: []
  topicIds: [neoplasia, red-and-yellow-flags, reading-musculoskeletal-imaging]

- id: morphine-is-not-enough
  title: Too sore for crutch practice
  area: medical
  patient: A 25-year-old motorcyclist, 14 hours after nailing of a closed tibial shaft fracture.
  history: You arrive to teach him to use crutches. His leg pain has climbed all morning despite repeated morphine, and he describes it as bursting. The front of the shin feels hard. Gently bending his toes downwards causes severe pain, and the web between the first two toes tingles. The foot is pink and warm, with a strong dorsalis pedis pulse.
  question: While the surgeon is called urgently, what should be done with the leg?
  options: [Loosen the dressings and rest it at heart level, Raise it high on pillows and pack it with ice, Bandage it firmly to bring the swelling down, Hang it over the bedside and exercise the ankle]
  correctIndex: 0
  reasoning: Escalating pain and pain on passive stretch are the early signs of acute compartment syndrome, here in the anterior compartment with its deep fibular nerve. Pulses usually persist, because capillary flow stops at pressures far below arterial pressure. Releasing dressings lowers the pressure, and keeping the limb level with the heart preserves perfusion.
  rebuttals:
    - High elevation and ice both reduce blood flow to muscle that is already ischaemic.
    - A firm bandage raises the pressure inside the compartment further.
    - Hanging and exercising the leg increase both swelling and the muscles' demand for oxygen.
  management: Get an immediate surgical review, with all encircling dressings opened down to the skin, and keep him fasting. Record the time and findings. If the signs persist he needs fasciotomy within the hour, as muscle begins to die within a few hours. Afterwards, protect dorsiflexion range and monitor nerve recovery.
  pathologyIds: [acute-compartment-syndrome]
  testIds: []
  topicIds: [fractures-and-their-healing, knee-and-leg, cell-injury-and-adaptation]

- id: calf-strain-without-a-strain
  title: A calf strain with no moment of injury
  area: medical
  patient: A 58-year-old sales director who asks for a massage of his left calf, three weeks after a hip replacement.
  history: The ache has built over four days without any sudden onset. The calf measures 4 cm more than the right, with pitting oedema on that side only, although the thigh is not swollen. He is tender along the deep veins behind the knee. There are no prominent surface veins, and he has no history of cancer or thrombosis. His breathing, pulse and temperature are normal.
  question: What is the best next step?
  options: [Use the Homans sign to decide on referral, Refer today for an ultrasound of the leg veins, Massage lightly and measure again in a week, Fit a compression stocking and keep him walking]
  correctIndex: 1
  reasoning: Recent major surgery, calf swelling of at least 3 cm, one-sided pitting oedema and tenderness along the deep veins each score a point on the Wells rule. Two or more makes deep vein thrombosis likely, and he has four. Examination cannot confirm or exclude it, and an untreated clot may travel to the lungs.
  rebuttals:
    - The Homans sign is neither sensitive nor specific and should not influence the decision.
    - Massage is contraindicated over a suspected thrombosis, and a week's delay risks embolism.
    - A stocking and walking do not treat a clot, which needs anticoagulation.
  management: Withhold treatment and arrange same-day assessment. If the scan cannot be done within four hours, interim anticoagulation is usual. Tell him to call an ambulance for breathlessness, chest pain, coughing blood or collapse. Once he is anticoagulated, walking is safe and his hip rehabilitation can resume.
  pathologyIds: [deep-vein-thrombosis, calf-strain]
  testIds: []
  topicIds: [oedema-thrombosis-and-embolism, peripheral-arterial-and-venous-disease]

- id: shoulder-ache-on-the-hill
  title: A shoulder that aches when she walks uphill
  area: medical
  patient: A 64-year-old school secretary with diabetes and hypertension, at a first appointment for left shoulder pain.
  history: For three weeks the shoulder, inner arm and jaw have ached when she walks uphill, after less distance each time. Today the ache began in the waiting room and has lasted 25 minutes. She feels sick, and is pale, clammy and slightly breathless, but denies chest pain. Neck and shoulder movements are full and do not alter it. Her saturation is 96%.
  question: What should you do first?
  options: [Walk her along the corridor to reproduce it, Book her a doctor's appointment for tomorrow, Keep her at rest and call an ambulance, Ask her husband to drive her to hospital]
  correctIndex: 2
  reasoning: Pain that follows general exertion and ignores movement of the part is not coming from the shoulder. A worsening pattern that now occurs at rest, with sweating and nausea, suggests an acute coronary syndrome. Chest pain may be absent, particularly in people with diabetes, older adults and women.
  rebuttals:
    - Walking her to provoke the pain increases the demand on heart muscle that may be infarcting.
    - An appointment tomorrow would miss the hours in which restoring blood flow saves muscle.
    - A private car has no defibrillator, and the risk of cardiac arrest is highest early on.
  management: Tell the call handler that you suspect a heart attack. Sit her comfortably, send for the defibrillator and stay with her. She should chew 300 mg of aspirin if she is not allergic and the call handler or local protocol advises it. Oxygen is unnecessary at this saturation. Be ready to start resuscitation.
  pathologyIds: [acute-coronary-syndrome, stable-angina]
  testIds: []
  topicIds: [coronary-artery-disease, red-and-yellow-flags, vital-signs]

- id: back-pain-and-a-faint
  title: Back pain and a faint at breakfast
  area: medical
  patient: A 74-year-old lifelong smoker with hypertension who has booked an urgent appointment for his back.
  history: Severe, deep lumbar pain began abruptly this morning while he was sitting at breakfast, and he briefly passed out. It spreads to the left flank and groin. No position eases it, and spinal movement makes no difference. He is grey and sweating, with a pulse of 112 beats per minute and blood pressure of 96/60 mmHg. His temperature and leg power are normal.
  question: Which diagnosis must be acted on?
  options: [A stone in the left ureter, An osteoporotic lumbar fracture, An acute lumbar disc herniation, An infection of the left kidney, A leaking abdominal aortic aneurysm]
  correctIndex: 4
  reasoning: Sudden, non-mechanical back or flank pain with collapse and low blood pressure in an older male smoker is a ruptured aortic aneurysm until shown otherwise. Bleeding behind the peritoneum may be contained for a short time, which is why he can still walk in. A pulsatile mass often cannot be felt.
  rebuttals:
    - A ureteric stone is the classic misdiagnosis, but without infection it does not cause shock.
    - An osteoporotic fracture hurts with movement and leaves the circulation normal.
    - A disc herniation varies with posture and does not cause pallor with hypotension.
    - A kidney infection develops over hours or days, usually with fever and urinary symptoms.
  management: Call an ambulance at once and name the suspected diagnosis, so that a vascular centre can be alerted. Lay him down, keep him warm and give nothing by mouth. Do not press on the abdomen or continue the examination. Monitor his pulse and responsiveness, with a defibrillator at hand.
  pathologyIds: [abdominal-aortic-aneurysm]
  testIds: []
  topicIds: [red-and-yellow-flags, vital-signs, heart-and-great-vessels]

- id: neck-pain-unlike-any-other
  title: A neck pain unlike any she has had
  area: medical
  patient: A 39-year-old climbing instructor who asks you to manipulate her neck, three days after jerking it in a fall onto the rope.
  history: She has severe, constant pain high on the right of the neck and the back of the head, quite different from her usual stiffness. This morning she saw double for ten minutes, slurred her words and veered to the right. That has passed. Neck range is nearly full, and your cranial nerve examination is normal. She has never had migraine.
  question: What is the appropriate response?
  options: [Arrange emergency transfer for vascular imaging, Use sustained rotation to test the arteries first, Mobilise gently and avoid any thrust technique, Perform the Dix-Hallpike test and treat the result]
  correctIndex: 0
  reasoning: Unfamiliar, severe neck and occipital pain after minor trauma can be the first sign of vertebral artery dissection. Transient double vision, slurred speech and ataxia indicate ischaemia in the posterior circulation. A normal examination between episodes does not exclude it, and the risk of stroke is highest in the first days and weeks.
  rebuttals:
    - Sustained rotation tests are too inaccurate to clear an artery and could provoke a stroke.
    - Even gentle mobilisation is contraindicated, and it would delay antithrombotic treatment.
    - The Dix-Hallpike test extends and rotates the neck, and positional vertigo does not cause double vision or slurring.
  management: Stop the examination and call an ambulance, reporting a suspected arterial dissection with a transient ischaemic attack. Keep her resting with the neck supported in neutral, note the time of the symptoms and give nothing by mouth. She needs CT or MR angiography, and imaging for bony injury.
  pathologyIds: [cervical-artery-dissection, stroke]
  testIds: [finger-to-nose, pronator-drift, skew]
  topicIds: [principles-and-safety-of-manual-therapy, red-and-yellow-flags, blood-supply-meninges-and-cerebrospinal-fluid]

- id: jaw-tires-halfway-through-dinner
  title: A jaw that aches halfway through dinner
  area: medical
  patient: A 76-year-old retired seamstress referred by her dentist with a suspected temporomandibular disorder.
  history: For three weeks her jaw has ached after a minute or two of chewing, and eased when she stops. She has a new right-sided headache, and it hurts to brush her hair. She is tired, and her shoulders are stiff in the mornings. Yesterday the sight in her right eye dimmed for several minutes. The jaw opens 42 mm without pain or clicking.
  question: What is the likeliest diagnosis?
  options: [Trigeminal neuralgia, Giant cell arteritis, Masticatory myalgia, Migraine with aura]
  correctIndex: 1
  reasoning: Pain that builds with chewing and stops with rest is claudication of the jaw muscles. With a new headache, scalp tenderness and polymyalgic symptoms after 50, it strongly suggests giant cell arteritis. Her transient visual loss warns of permanent blindness, which can follow within days and affect both eyes.
  rebuttals:
    - Trigeminal neuralgia causes electric shocks lasting seconds, without systemic or visual symptoms.
    - Masticatory myalgia is reproduced by jaw movement and palpation and cannot dim the vision.
    - Migraine rarely begins at 76, and its aura usually affects the visual field of both eyes.
  management: Arrange emergency medical and ophthalmic assessment now, and do not let her drive. High-dose corticosteroid is started on suspicion, without waiting for blood tests, ultrasound or biopsy. Treatment often lasts a year or more, so she will later benefit from strength, balance and bone-loading exercise.
  pathologyIds: [giant-cell-arteritis, polymyalgia-rheumatica, temporomandibular-disorder]
  testIds: []
  topicIds: [red-and-yellow-flags, lupus-and-other-connective-tissue-diseases]
