- id: rings-no-longer-fit
  title: Stiff hands and normal blood tests
  area: rheumatic
  patient: A 37-year-old graphic designer referred with suspected overuse of both hands.
  history: For seven weeks her hands have been stiff for 90 minutes each morning, and the balls of her feet feel bruised. She is unusually tired, and a fortnight off work changed nothing. The second and third metacarpophalangeal joints are soft and swollen on both sides, and squeezing across them hurts. Her C-reactive protein and rheumatoid factor were normal.
  question: What is the most appropriate next step?
  options: [Refer urgently to rheumatology, Repeat the blood tests in three months, Try splints and a workstation review, Refer only if radiographs show erosions]
  correctIndex: 0
  reasoning: Persistent, symmetrical swelling of small joints with prolonged morning stiffness is synovitis, most probably early rheumatoid arthritis. Inflammatory markers and rheumatoid factor are normal in a sizeable minority at onset. Starting disease-modifying treatment within about three months of the first symptoms gives the best chance of remission, so referral rests on the examination.
  rebuttals:
    - Repeating blood tests in three months would spend the period in which treatment works best.
    - Splints and workstation changes address overuse, which does not explain swollen joints, sore feet and fatigue.
    - Erosions are the permanent damage that early treatment aims to prevent, and first radiographs are often normal.
  management: Contact her doctor today so that referral is made within three working days, listing the swollen joints. Meanwhile teach gentle hand movement, warmth in the mornings and pacing, and advise cushioned footwear. Add hand strengthening and aerobic exercise as medical treatment takes effect.
  pathologyIds: [rheumatoid-arthritis]
  testIds: []
  topicIds: [rheumatoid-arthritis, immune-and-autoimmune-disease]

- id: heavy-head-long-standing-arthritis
  title: A new headache after 25 years of arthritis
  area: rheumatic
  patient: A 68-year-old woman with long-standing erosive rheumatoid arthritis who asks you to loosen her neck.
  history: For two months she has had pain at the back of the skull. When she looks down to read she feels a clunk, her head seems to slide forwards and both hands tingle. Her walking has become less steady. The knee reflexes are very brisk and both plantar responses are extensor. She has taken prednisolone for many years.
  question: Failure of which structure best explains these findings?
  options: [Ligamentum nuchae in the midline, Annulus of the C5–C6 disc, Anterior longitudinal ligament, Transverse ligament of the atlas]
  correctIndex: 3
  reasoning: Rheumatoid synovitis can erode the dens and the transverse ligament that holds it against the atlas. In flexion the atlas then slides forwards and narrows the canal. Occipital pain, a slipping sensation and upper motor neurone signs indicate atlantoaxial instability with cord compression, which makes any manual treatment of the neck dangerous.
  rebuttals:
    - The ligamentum nuchae gives attachment to muscles and does not keep the dens away from the cord.
    - A C5–C6 disc lesion can compress the cord, but would not explain occipital pain with a head that slides forwards.
    - The anterior longitudinal ligament limits extension, whereas her symptoms come in flexion.
  management: Do not mobilise the neck or perform ligament stress tests, which add risk and would not change the decision. Arrange same-day spinal assessment with imaging and tell her rheumatology team. Advise her to avoid neck flexion and driving. Any anaesthetist must be warned before intubation.
  pathologyIds: [upper-cervical-instability, rheumatoid-arthritis, cervical-myelopathy]
  testIds: [babinski, hoffmann, tendon-reflexes]
  topicIds: [rheumatoid-arthritis, principles-and-safety-of-manual-therapy]

- id: pacing-at-four-in-the-morning
  title: Pacing the bedroom at four in the morning
  area: rheumatic
  patient: A 27-year-old software tester with three years of low back pain that has been blamed on sitting.
  history: Pain wakes him in the second half of the night and eases when he walks about. He is stiff for an hour each morning, best after football and worst after a lazy weekend. It moves from one buttock to the other, and ibuprofen helps greatly. Last year he needed steroid drops for a painful red eye. His weight is steady and lumbar radiographs are normal.
  question: What is the likeliest diagnosis?
  options: [Non-specific low back pain, Lumbar disc herniation, Axial spondyloarthritis, Vertebral osteomyelitis]
  correctIndex: 2
  reasoning: Chronic back pain starting before 45 that improves with movement, wakes him late in the night and responds to an anti-inflammatory is inflammatory in pattern. Alternating buttock pain suggests sacroiliitis, and the eye episode was probably anterior uveitis. Radiographs may stay normal for years and do not exclude axial spondyloarthritis.
  rebuttals:
    - Non-specific back pain brings only brief morning stiffness and has no link with uveitis.
    - A disc herniation usually causes leg pain on one side and improves over months.
    - Vertebral osteomyelitis causes constant, progressive pain and illness, and would not be eased by football.
  management: Refer to rheumatology, where HLA-B27 testing and MRI of the sacroiliac joints are likely. Ask about psoriasis, bowel disease and family history. Start daily spinal mobility with aerobic and strength training, and advise against smoking. Another painful red eye needs same-day ophthalmic assessment.
  pathologyIds: [axial-spondyloarthritis]
  testIds: [schober, faber]
  topicIds: [axial-spondyloarthritis, low-back-pain]

- id: fused-spine-minor-fall
  title: A rigid spine that suddenly moves more
  area: rheumatic
  patient: A 63-year-old man with ankylosing spondylitis and a fused spine, attending his weekly hydrotherapy group.
  history: Three days ago he slipped and sat down hard on the kitchen floor, jolting his head backwards. Since then he has had a sharp pain at the base of the neck whenever he sits up, quite unlike his usual ache. He remarks that he can see further ahead than he has for years. Limb power and sensation are normal.
  question: What is the right course of action?
  options: [Allow gentle pool exercise in a neck float, Support his usual posture and call an ambulance, Lay him flat in a rigid collar and call an ambulance, Ask rheumatology to treat a flare this week]
  correctIndex: 1
  reasoning: An ankylosed spine is brittle and breaks like a long bone, often after a trivial fall and usually through all its columns. New mechanical pain with a change in posture is an unstable fracture until CT shows otherwise. Normal neurology is no reassurance, because cord injury often follows later during careless movement.
  rebuttals:
    - Pool exercise, even with a float, involves transfers and movement that could displace the fracture.
    - Forcing a fixed kyphosis flat or into a standard collar opens the fracture and can injure the cord.
    - A flare causes inflammatory stiffness and does not straighten a fused spine.
  management: Keep him still, with the head supported by hand and padding in the position that is normal for him. Tell the crew and the emergency department that the spine is ankylosed. Monitor limb power while waiting. He needs CT of the whole spine, since radiographs often miss these fractures.
  pathologyIds: [vertebral-fracture, axial-spondyloarthritis]
  testIds: []
  topicIds: [axial-spondyloarthritis, red-and-yellow-flags]

- id: two-heels-and-a-toe
  title: Two sore heels and a swollen toe
  area: rheumatic
  patient: A 41-year-old driving instructor referred with four months of pain at both Achilles insertions.
  history: His activity has not changed, and the heels are stiff for an hour each morning. For six weeks the whole of his left third toe has been swollen like a sausage. The end joint of one index finger is puffy, and several fingernails are pitted. He has a scaly scalp that he calls dandruff. He recalls no bowel or genital infection.
  question: Which condition best explains the whole picture?
  options: [Rheumatoid arthritis, Reactive arthritis, Nodal osteoarthritis, Tophaceous gout, Psoriatic arthritis]
  correctIndex: 4
  reasoning: Enthesitis without a change in load, dactylitis and a swollen distal interphalangeal joint with nail pitting are characteristic of psoriatic arthritis. The skin disease may be slight and hidden in the scalp, navel or natal cleft. Rheumatoid factor is usually negative, and inflammatory markers may be normal.
  rebuttals:
    - Rheumatoid arthritis usually spares the distal finger joints and does not pit the nails.
    - Reactive arthritis can cause enthesitis and dactylitis, but follows a bowel or genital infection by a few weeks.
    - Nodal osteoarthritis gives bony finger swellings with brief stiffness and no dactylitis.
    - Tophaceous gout generally follows years of acute attacks and would not explain the nails or scalp.
  management: Refer promptly to rheumatology, since a delay of even six months is linked with more joint damage. Meanwhile fit heel lifts, advise roomy shoes and keep calf loading gentle. Encourage aerobic exercise and weight control, as cardiovascular risk is raised in psoriatic disease.
  pathologyIds: [psoriatic-arthritis, achilles-tendinopathy]
  testIds: []
  topicIds: [axial-spondyloarthritis, immune-and-autoimmune-disease]

- id: toe-after-the-wedding
  title: Woken by the weight of the sheet
  area: rheumatic
  patient: A 58-year-old publican, attending for his shoulder, who arrives in a slipper two days after a wedding.
  history: He woke at three yesterday morning with severe pain at the base of the right big toe, which peaked by midday. The joint is red, shiny and too tender for a bedsheet. The same thing happened last year and cleared within ten days. He takes a thiazide diuretic. He feels well, his temperature is 36.8 °C and the skin is intact.
  question: What would fluid from this joint most probably contain?
  options: [Monosodium urate crystals, Calcium pyrophosphate crystals, Gram-positive cocci in clusters, Blood with droplets of fat]
  correctIndex: 0
  reasoning: A night-time attack in the first metatarsophalangeal joint that peaks within 24 hours and has previously resolved completely is typical of gout. Alcohol, a large meal and a thiazide all raise urate. The crystals are needle-shaped and negatively birefringent. Serum urate can be normal during an attack.
  rebuttals:
    - Calcium pyrophosphate crystals usually inflame the knee or wrist of an older person.
    - Cocci would mean septic arthritis, which must always be considered but is less likely in a well man with an identical past attack.
    - Blood with fat droplets indicates a fracture into the joint, and he has had no injury.
  management: Arrange for him to see his doctor today for anti-inflammatory treatment, with later review of the diuretic and urate-lowering therapy. Advise rest, elevation, ice and fluids, and do not mobilise the joint. Fever, spreading redness or feeling unwell needs emergency assessment for infection.
  pathologyIds: [gout, septic-arthritis]
  testIds: []
  topicIds: [gout-and-crystal-arthritis, inflammation]

- id: both-shoulders-in-a-fortnight
  title: Old in the space of a fortnight
  area: rheumatic
  patient: A 74-year-old keen gardener referred with rotator cuff pain in both shoulders.
  history: Five weeks ago, over about a fortnight, both shoulders and then both thighs became so stiff that she struggles to turn in bed. She loosens by lunchtime. She feels low and has lost 2 kg. Passive shoulder movement is nearly full in the afternoon, and power is normal when she pushes through the pain. Her hands are not swollen and she takes no statin.
  question: What is the likeliest diagnosis?
  options: [Bilateral frozen shoulder, Inflammatory myositis, Late-onset fibromyalgia, Polymyalgia rheumatica]
  correctIndex: 3
  reasoning: Rapid onset of pain in both shoulder and hip girdles after 50, with morning stiffness lasting well over 45 minutes and mild systemic upset, suggests polymyalgia rheumatica. The inflammation lies in bursae and synovium, so muscle power is preserved. Inflammatory markers are nearly always raised.
  rebuttals:
    - Frozen shoulder restricts passive rotation all day and does not involve the thighs or cause weight loss.
    - Inflammatory myositis causes true proximal weakness, usually with less pain and stiffness.
    - Fibromyalgia rarely begins abruptly at this age and does not explain weight loss.
  management: Ask her doctor to see her within days for blood tests and exclusion of mimics, including cancer. Prednisolone usually brings marked relief within a week. Ask now about headache, jaw pain on chewing and visual change, which need emergency assessment for giant cell arteritis. Later, provide strength and balance training to offset the effects of corticosteroids.
  pathologyIds: [polymyalgia-rheumatica, giant-cell-arteritis]
  testIds: []
  topicIds: [lupus-and-other-connective-tissue-diseases, corticosteroids-and-disease-modifying-drugs]

- id: puffy-ankles-in-exercise-group
  title: Four complaints at an exercise review
  area: rheumatic
  patient: A 29-year-old woman with systemic lupus erythematosus, six weeks into an exercise programme for fatigue.
  history: She has just returned from a sunny holiday. Her thighs ached for two days after she restarted squats, her fingers still turn white in the cold as they have for years, and her hands are stiff for ten minutes on waking. She also mentions that both ankles have become puffy and her urine is frothy. Her blood pressure, usually 115/70 mmHg, is 152/96 mmHg.
  question: Which complaint needs medical assessment today?
  options: [Thighs that ached after the squats, Puffy ankles with frothy urine, Fingers that turn white in the cold, Hands that are stiff on waking]
  correctIndex: 1
  reasoning: Oedema, frothy urine and a new rise in blood pressure suggest protein loss from lupus nephritis. Kidney involvement is common in lupus, is painless and can cause permanent damage before the person feels very ill. Ultraviolet light is a recognised trigger for flares of the systemic disease as well as the rash.
  rebuttals:
    - Aching thighs for two days after unaccustomed squats is ordinary delayed-onset muscle soreness.
    - Fingers that whiten in the cold are Raynaud's phenomenon, which is not urgent when unchanged and without ulcers.
    - Ten minutes of morning stiffness without swelling does not indicate active arthritis.
  management: Postpone the session and telephone her lupus team or doctor for same-day urine and kidney function tests. Advise her to avoid anti-inflammatory painkillers until she is seen. Once the flare is controlled, restart exercise at a lower level with blood pressure checks, and reinforce sun protection.
  pathologyIds: [systemic-lupus-erythematosus]
  testIds: []
  topicIds: [lupus-and-other-connective-tissue-diseases, vital-signs]

- id: good-days-and-bad-days
  title: One good day, then three bad ones
  area: rheumatic
  patient: A 45-year-old part-time clerk with fibromyalgia, diagnosed after four years of widespread pain.
  history: She sleeps badly and finds it hard to concentrate. On a good day she cleans the whole house and walks for an hour, then is too sore to do much for three days. She can walk for ten minutes on any day without a flare. Her joints are not swollen, the neurological examination is normal and blood tests were unremarkable. She wants to get fitter.
  question: Which starting prescription is most suitable?
  options: [Walk as far as possible on the good days, Rest until the pain has clearly settled, Walk eight minutes daily and build slowly, Attend three hard circuit classes every week]
  correctIndex: 2
  reasoning: She is caught in a cycle of overactivity and enforced rest. Exercise is the best-supported treatment for fibromyalgia, but only if the dose can be repeated. Starting a little below what she can manage on a bad day and increasing by plan separates activity from the day's symptoms and builds confidence.
  rebuttals:
    - Walking as far as possible on good days is the pattern that already produces her flares.
    - Resting until the pain settles leads to deconditioning, since the pain seldom goes completely.
    - Hard circuit classes far exceed her present tolerance and make it likely that she will give up.
  management: Agree a daily walk, adding a minute or so each week, and spread housework across several days. Add light strengthening or warm-water exercise later. Explain sensitisation, address sleep, and write a flare plan that reduces activity without stopping it. Judge progress by function over three months.
  pathologyIds: [fibromyalgia]
  testIds: []
  topicIds: [fibromyalgia, pain-mechanisms-and-pain-assessment, aerobic-conditioning]

- id: counting-flexible-joints
  title: Adding up a former gymnast's flexibility
  area: rheumatic
  patient: A 24-year-old former gymnast with years of aching joints and repeated ankle sprains.
  history: Both little fingers bend back beyond 90°. The left thumb touches her forearm but the right does not. Both elbows hyperextend by 15°, and both knees by 5°. She places her palms flat on the floor with the knees straight. No joint is swollen. Her skin and scars look normal, and there is no family history of aneurysm or sudden death.
  question: What is her Beighton score?
  options: [6 out of 9, 5 out of 9, 7 out of 9, 8 out of 9]
  correctIndex: 0
  reasoning: She earns two points for the little fingers, one for the left thumb, two for the elbows and one for the forward bend, making six. Elbows and knees must hyperextend beyond 10° to count. Five or more indicates generalised joint hypermobility in adults up to 50, but the score alone does not diagnose a syndrome.
  rebuttals:
    - A score of 5 leaves out one earned point, most often the single point for palms on the floor.
    - A score of 7 would need the right thumb to reach the forearm as well.
    - A score of 8 counts both knees, whose 5° of hyperextension is below the threshold.
  management: Ask about dislocations, fatigue, dizziness on standing and bowel symptoms, and seek a medical opinion if features suggest a heritable connective tissue disorder. Prescribe slowly progressed strengthening and balance training with control near the end of range. Discourage habitual stretching into hyperextension, and keep her generally active.
  pathologyIds: [hypermobility-spectrum-disorder]
  testIds: [ankle-anterior-drawer, sulcus]
  topicIds: [connective-tissue-and-collagen, goniometry]
