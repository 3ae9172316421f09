- id: falls-on-the-way-to-the-bathroom
  title: Two falls in three weeks
  area: geriatric
  patient: An 81-year-old retired tailor who has fallen twice in three weeks, each time within a few steps of his bed or chair.
  history: His vision greys and his legs feel weak just beforehand, but the room does not spin and he has no palpitations. Rolling over in bed causes no symptoms. He takes ramipril and furosemide, and began tamsulosin for his prostate a month ago. Once he has been up for a few minutes, he walks steadily.
  question: Which assessment is most likely to reveal the cause?
  options: [Dix-Hallpike test to each side, Timed Up and Go with a dual task, Lying and standing blood pressure, Monofilament testing of the feet]
  correctIndex: 2
  reasoning: Greying vision soon after rising suggests that the brain is briefly underperfused. He has just added an alpha blocker to two other drugs that lower blood pressure. Orthostatic hypotension is a fall of at least 20 mmHg systolic or 10 mmHg diastolic within three minutes of standing, measured after five minutes of lying.
  rebuttals:
    - The Dix-Hallpike test detects positional vertigo, which would also be provoked by lying down or rolling over.
    - The Timed Up and Go describes mobility but would not explain his visual symptoms.
    - Monofilament testing finds sensory loss, which causes unsteadiness throughout walking.
  management: Measure in the morning, guarding him as he stands, and send the readings to his doctor for a prompt medication review and an electrocardiogram. Teach him to rise in stages and to tense his legs and buttocks first. Check fluid intake and night lighting, and complete a full falls assessment.
  pathologyIds: []
  testIds: [romberg]
  topicIds: [falls, polypharmacy-and-adverse-effects, blood-pressure-and-its-control]

- id: too-sleepy-for-therapy
  title: Recorded as not motivated
  area: geriatric
  patient: An 86-year-old retired teacher, three days after surgery for a hip fracture.
  history: She lived alone and managed her own finances, and on the first day she chatted and stood with a frame. Since yesterday she has been quiet, has left her meals and has been recorded as not motivated. She drifts off in mid-sentence and cannot recite the months backwards beyond November. Her daughter says that she was clear at breakfast but later thought she was at a station.
  question: What is the likeliest explanation?
  options: [Hypoactive delirium, Alzheimer's disease, Reactive depression, Ordinary fatigue]
  correctIndex: 0
  reasoning: An acute, fluctuating change with poor attention and altered alertness is delirium. The quiet form is commoner than the agitated one after hip fracture and is often missed. It signals an underlying problem, such as pain, infection, constipation, retention, dehydration, hypoxia or a drug effect.
  rebuttals:
    - Alzheimer's disease develops over years and leaves alertness normal until late.
    - Depression does not appear overnight or cause disorientation that varies by the hour.
    - Ordinary fatigue would not make her mistake the ward for a station.
  management: Complete the 4AT, take her observations and tell the medical team now so that causes are sought. Keep mobilising her in short, simple sessions with good pain relief. Make sure that she has her glasses, hearing aids, drinks and daylight, and invite her daughter to help with reorientation.
  pathologyIds: [delirium, hip-fracture, dementia]
  testIds: []
  topicIds: [dementia-and-delirium, hip-fracture-and-hip-replacement]

- id: bruised-hip-for-discharge
  title: A referral from the emergency department
  area: geriatric
  patient: An 84-year-old woman with osteoporosis, referred in the emergency department for a frame so that she can go home.
  history: She fell sideways yesterday, and hip radiographs were reported as normal. She normally walks to the shops unaided. Despite analgesia, she has groin pain and cannot take weight on the right leg or lift it from the trolley. The leg is not shortened or rotated, but gently rolling it hurts. Tapping the patella sounds duller at the pubis on that side.
  question: What should you recommend?
  options: [Discharge with a frame and home therapy, No weight bearing until an MRI or CT is done, Stronger analgesia and another walking trial, Repeat radiographs if pain lasts two weeks]
  correctIndex: 1
  reasoning: A small percentage of hip fractures are invisible on first radiographs, particularly in osteoporotic bone. An undisplaced fracture causes no deformity, but groin pain on rotation and inability to bear weight are strong clues. MRI is the preferred investigation, with CT if it is not available within 24 hours.
  rebuttals:
    - Discharge with a frame risks displacing the fracture, which may then need a larger operation.
    - Stronger analgesia is kind, but using it to get her walking could conceal a fracture.
    - Waiting two weeks for repeat radiographs exposes her to both displacement and the harms of immobility.
  management: Stop the mobility assessment and give your findings to the responsible doctor. While she waits, attend to pain, pressure areas, fluids and clot prevention. If a fracture is confirmed, surgery should follow that day or the next, with mobilisation by the day after. A pubic ramus fracture would allow walking as tolerated.
  pathologyIds: [hip-fracture, osteoporosis]
  testIds: [patellar-pubic-percussion]
  topicIds: [hip-fracture-and-hip-replacement, reading-musculoskeletal-imaging]

- id: grip-scan-and-walking-speed
  title: Three measurements in a man who is slowing down
  area: geriatric
  patient: A 79-year-old widower who finds it increasingly hard to get out of the bath and carry shopping.
  history: He has lived largely on tea and toast since his wife died. His best grip strength is 22 kg, and five chair rises take 19 seconds. A body composition scan gives an appendicular muscle mass of 6.3 kg/m². His usual walking speed is 0.7 m/s. The neurological examination is normal, and his doctor has found no cancer or inflammatory disease.
  question: How is he classified under the revised European consensus on sarcopenia?
  options: [No sarcopenia, Probable sarcopenia only, Confirmed but not severe, Confirmed and severe]
  correctIndex: 3
  reasoning: The consensus works in three steps. Low strength, meaning grip below 27 kg in men or five chair rises slower than 15 seconds, makes sarcopenia probable. Muscle mass below 7.0 kg/m² in men confirms it. Poor performance, such as a walking speed of 0.8 m/s or less, makes it severe. He meets all three.
  rebuttals:
    - Sarcopenia is excluded only when strength is normal, and both of his strength tests are abnormal.
    - Probable sarcopenia is the label used before low muscle mass has been shown.
    - Sarcopenia would be confirmed without being severe if his physical performance were preserved.
  management: Prescribe progressive resistance training two or three times a week, building towards 70–80% of his maximum, with balance practice. Refer to a dietitian, aiming for at least 1.0–1.2 g of protein per kilogram daily if kidney function allows. Ask about mood and loneliness, and retest at twelve weeks.
  pathologyIds: [sarcopenia, frailty]
  testIds: []
  topicIds: [frailty-and-sarcopenia, resistance-exercise]

- id: five-criteria-at-a-health-check
  title: Five criteria at a health check
  area: geriatric
  patient: A 77-year-old retired shop owner with hypertension and osteoarthritis, seen at a community screening clinic.
  history: She is independent, and her weight has been steady for a year. She says that everything has felt an effort on most days lately. Her grip strength is below the cut-off for her sex and build. Her walking speed is 1.1 m/s, and she gardens and walks her dog for an hour each day. She has not fallen.
  question: How is she classified by the Fried phenotype?
  options: [Robust with no criteria met, Pre-frail with one criterion met, Pre-frail with two criteria met, Frail with three criteria met]
  correctIndex: 2
  reasoning: The phenotype counts unintentional weight loss, exhaustion, weak grip, slow walking and low physical activity. None is robust, one or two is pre-frail and three or more is frail. She has exhaustion and weakness. Pre-frailty raises the risk of becoming frail within a few years, but is the stage most readily reversed.
  rebuttals:
    - Being independent does not make her robust, because frailty and disability are different things.
    - Counting one criterion overlooks exhaustion, which is scored from her own report.
    - A third criterion is not met, since her diagnoses do not count and her weight, speed and activity are normal.
  management: Add strength and balance training at least twice a week, since walking alone has not preserved her strength. Review her protein intake. Ask her doctor to look for causes of exhaustion, including anaemia, thyroid disease, depression and medication, and repeat the measures in three to six months.
  pathologyIds: [frailty, sarcopenia]
  testIds: []
  topicIds: [frailty-and-sarcopenia, comprehensive-geriatric-assessment]

- id: choosing-a-class-after-two-trips
  title: Choosing a class after two trips
  area: geriatric
  patient: A 78-year-old retired secretary who lives alone and has tripped and fallen twice this year.
  history: She was not injured and did not black out, but has stopped taking the bus. Her vision, medication, heart rhythm and standing blood pressure have been reviewed. She walks without an aid, completes the Timed Up and Go in 15 seconds and holds a tandem stance for only four seconds. She brings a leaflet of local activities and asks which to choose.
  question: Which programme is most likely to reduce her falls?
  options: [Progressive standing balance and strength work, Seated exercise to music twice every week, A brisk outdoor walk on five days a week, Gentle stretching and relaxation on a mat]
  correctIndex: 0
  reasoning: Exercise reduces the rate of falls in older people living at home by about a quarter, and the effect comes mainly from balance and functional training. The best results follow programmes that narrow the base of support, move the centre of mass and reduce hand support, for about three hours a week on a continuing basis.
  rebuttals:
    - Seated exercise does not challenge balance and has not been shown to prevent falls.
    - Brisk walking alone does not reduce falls and may increase them in people already at risk.
    - Stretching and relaxation may be pleasant but do not train the reactions that stop a trip becoming a fall.
  management: Enrol her in a structured programme such as Otago or a falls management class, with home practice on at least three days a week. Teach her how to get up from the floor, arrange a home hazard check and assess fracture risk. Make a bus journey one of her goals.
  pathologyIds: [frailty]
  testIds: [romberg, tandem-gait]
  topicIds: [falls, balance-and-proprioceptive-training, functional-and-balance-tests]

- id: hits-out-during-transfers
  title: He hits out, but only during transfers
  area: geriatric
  patient: An 88-year-old care home resident with advanced Alzheimer's disease and osteoarthritis of both knees.
  history: Over two months he has begun to resist standing. He grimaces, groans and grips his right knee as he rises, then settles once seated. He says no when asked whether anything hurts. He is as alert as usual, eats well and has not fallen, and the knee is cool. Paracetamol is prescribed on request, but he has never asked for it.
  question: What is the best next step?
  options: [Ask for a sedative to be given before transfers, Score his pain by observation and trial analgesia, Use a hoist for all transfers from now onwards, Ask him to rate his pain from zero to ten daily]
  correctIndex: 1
  reasoning: In advanced dementia, distressed behaviour often expresses an unmet need. Grimacing, groaning and guarding that appear only with loading point to pain, whatever he says at rest. An observational tool such as PAINAD or the Abbey Pain Scale, scored during movement before and after regular analgesia, tests that explanation.
  rebuttals:
    - A sedative leaves the pain untreated and raises his risk of falls and other serious harm.
    - Hoisting him for every transfer would cost him the ability to stand before a treatable cause had been addressed.
    - A numerical rating needs memory and abstract thought that he no longer has.
  management: Examine the hips, knees, feet and skin, and ask his doctor for regular pain relief in place of doses on request. Raise his chair, move the knees gently before standing and approach from the front with one simple cue. Rescore after a week, and investigate if he is no better.
  pathologyIds: [dementia, knee-osteoarthritis]
  testIds: [sweep]
  topicIds: [dementia-and-delirium, pain-mechanisms-and-pain-assessment]

- id: exercise-list-after-bone-scan
  title: Reviewing a gym routine after a bone scan
  area: geriatric
  patient: A 72-year-old retired pharmacist with osteoporosis who wants to keep going to the gym.
  history: Her lumbar T-score is −3.1, and imaging shows one old, painless wedge fracture at T8. She has started alendronate. Her balance is good and she has never fallen. Her routine includes brisk treadmill walking, a leg press, back extensions lying on her front, and fast sit-ups with a twist while holding a weight. She asks whether any of it should change.
  question: Which exercise should be replaced?
  options: [Brisk walking on the treadmill, Leg press with a neutral spine, Back extensions lying prone, Weighted sit-ups with a twist]
  correctIndex: 3
  reasoning: Loaded, repeated, end-range flexion concentrates force on the front of the vertebral bodies, where wedge fractures occur, and fast twisting adds to it. One vertebral fracture already multiplies her risk of another. The aim is to modify that single movement while encouraging her to do more exercise overall.
  rebuttals:
    - Brisk walking provides weight-bearing activity at an impact level that suits someone with a vertebral fracture.
    - A leg press builds muscle and loads the hip safely, provided that the back does not curl.
    - Prone extensions strengthen the back extensors, which may reduce kyphosis and further fractures.
  management: Substitute trunk exercises in a neutral position, such as modified planks and opposite arm and leg raises. Teach a hip hinge for lifting. Continue progressive resistance training two or three days a week and add balance work. Sudden new back pain or loss of height needs assessment.
  pathologyIds: [osteoporosis, vertebral-fracture]
  testIds: []
  topicIds: [osteoporosis, resistance-exercise, lifting-and-sit-to-stand]

- id: stuck-window-back-pain
  title: Sudden back pain from a stuck window
  area: geriatric
  patient: An 80-year-old woman with severe mid-back pain since tugging at a sash window five days ago.
  history: The pain came instantly. It is sharp when she gets out of bed, stands or coughs, and almost disappears when she lies still. She has taken prednisolone for two years for polymyalgia rheumatica and has lost 5 cm in height. Percussion over the lowest thoracic spine is sharply painful. She has no fever, weight loss, history of cancer or neurological signs.
  question: What is the likeliest diagnosis?
  options: [Thoracic muscle strain, Relapse of polymyalgia, Spinal metastasis, Thoracic disc herniation, Vertebral fragility fracture]
  correctIndex: 4
  reasoning: Older age, female sex and prolonged corticosteroid use together make a vertebral fracture likely after even trivial effort. Abrupt, localised pain that depends on loading, with tenderness on percussion, is typical, and the thoracolumbar junction is a common site. Her loss of height suggests earlier fractures that went unnoticed.
  rebuttals:
    - A muscle strain is tender beside the spine and should not be assumed in someone with her risk factors.
    - A relapse of polymyalgia causes morning stiffness of both shoulders and hips.
    - Metastasis must be considered, but usually causes progressive pain that persists when lying down.
    - Thoracic disc herniation is rare and tends to cause band-like pain or cord signs.
  management: Arrange prompt medical review for radiographs, blood tests, pain relief and bone protection. Avoid manual therapy and prolonged bed rest. Teach log rolling and short, frequent walks, then add back extensor and balance exercise as pain eases over six to twelve weeks. Leg weakness or bladder change is an emergency.
  pathologyIds: [vertebral-fracture, osteoporosis, polymyalgia-rheumatica]
  testIds: [closed-fist-percussion, babinski]
  topicIds: [osteoporosis, red-and-yellow-flags, corticosteroids-and-disease-modifying-drugs]

- id: purple-patch-on-the-heel
  title: What the sock was hiding
  area: geriatric
  patient: An 85-year-old man with diabetes and frailty who has spent six days in bed with pneumonia.
  history: As you help him into his shoes for a first walk, he says that his right heel is sore. Under the sock is a 3 cm patch of deep maroon skin on the back of the heel. It does not blanch, and feels boggy and cooler than its surroundings. The surface is unbroken, with no slough or scab. His heels have been resting on the mattress.
  question: How should this pressure injury be classified?
  options: [Category 1 pressure injury, Category 2 pressure injury, Deep tissue pressure injury, Unstageable pressure injury]
  correctIndex: 2
  reasoning: Intact skin that is purple or maroon and does not blanch indicates damage that began deeper, where soft tissue is squeezed against bone. It may open into a full-thickness wound despite good care. In darker skin the colour can be hard to see, so pain and changes in temperature and firmness matter.
  rebuttals:
    - Category 1 is non-blanching redness of intact skin, and specifically excludes purple or maroon discolouration.
    - Category 2 involves partial loss of skin, seen as a shallow pink wound or a clear blister.
    - An unstageable injury is an open, full-thickness wound whose base is hidden by slough or eschar.
  management: Tell the nurse in charge now and record it. Float both heels with offloading boots or a pillow along the calves, and do not massage the area. Check the foot's circulation and refer to the diabetic foot team today. Keep mobilising him in footwear that spares the heel, and avoid exercises that drag it on the sheet.
  pathologyIds: [frailty, peripheral-neuropathy]
  testIds: [monofilament]
  topicIds: [immobility-and-pressure-injury, epithelia-and-skin]

- id: declines-the-rehabilitation-bed
  title: She insists on going home
  area: geriatric
  patient: An 83-year-old retired farmer with mild dementia, medically ready to leave hospital after a fall.
  history: The team recommends two weeks in a rehabilitation unit, and her son agrees. She declines. She explains that she might fall again and lie for hours, and that the unit might make her stronger, but that being at home with her dog matters more to her. She will accept carers and an alarm. She gives the same account the next day, and has no delirium.
  question: What should the team do?
  options: [Respect her decision and plan support at home, Ask her son to make the decision on her behalf, Transfer her to the unit in her best interests, Let a cognitive screening score settle the matter]
  correctIndex: 0
  reasoning: Capacity is presumed, and is judged for a particular decision at a particular time. She understands the options, retains them, weighs the risks against her own values and communicates a choice. Neither a diagnosis of dementia nor a decision that others think unwise shows that she lacks it. Legal details vary between countries.
  rebuttals:
    - Her son cannot decide for her while she is able to decide for herself.
    - A best-interests decision applies only after a person has been shown to lack capacity.
    - A cognitive score describes impairment in general and does not test her ability to make this choice.
  management: Record what she was told and how she reasoned. Practise the transfers and steps that she will meet at home, and teach her how to get up or summon help. Arrange equipment, carers and early community rehabilitation. With her permission, involve her son, and keep the offer of the unit open.
  pathologyIds: [dementia, frailty]
  testIds: []
  topicIds: [consent-capacity-and-confidentiality, principles-of-professional-ethics, comprehensive-geriatric-assessment]

- id: broken-hip-and-broken-wrist
  title: A broken hip and a broken wrist
  area: geriatric
  patient: An 82-year-old retired cleaner, two days after a fall that fractured her left hip and left distal radius.
  history: She has had a cemented hemiarthroplasty and may bear full weight on the leg. The wrist is in a below-elbow cast, and the surgeon allows load through the elbow and upper forearm but none through the hand. She is alert and stands with the help of one person, but needs support on both sides to take a step.
  question: Which walking aid is most suitable?
  options: [A standard frame that she lifts for each step, A wheeled frame with a left forearm platform, A pair of elbow crutches with moulded grips, A four-footed stick held in the right hand]
  correctIndex: 1
  reasoning: She needs a broad, stable base and support through both arms, without loading the broken wrist. A forearm platform, or gutter, carries weight through the flexed elbow and upper forearm. Wheels remove the need to lift the frame. Finding a workable aid matters, because early daily walking improves recovery after hip fracture.
  rebuttals:
    - A standard frame has to be gripped, lifted and leant on with both hands.
    - Elbow crutches transmit load through the hands and wrists, despite their name.
    - A four-footed stick supports only one side, which is not yet enough for her.
  management: Set the platform so that the elbow rests at about 90° with the shoulder relaxed. Teach her to rise by pushing with the right arm, and walk at least daily. Elevate the hand and keep the fingers and shoulder moving. Progress to a stick, and make sure that falls and bone health are assessed.
  pathologyIds: [hip-fracture, distal-radius-fracture, osteoporosis]
  testIds: []
  topicIds: [walking-aids-and-wheelchairs, hip-fracture-and-hip-replacement]
