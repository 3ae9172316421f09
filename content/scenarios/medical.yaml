- id: shoulder-ache-on-the-way-in
  title: An ache on the way to the clinic
  area: medical
  difficulty: 2
  setting: A woman booked for neck and shoulder pain is dabbing her forehead in the waiting area.
  hiddenProfile: A 63-year-old cleaner with diabetes, hypertension and a smoking history. Three weeks of exertional left arm and jaw ache has become pain at rest for the past half hour, with sweating, nausea and breathlessness. This is an acute coronary syndrome.
  pathologyIds: [acute-coronary-syndrome]
  openingLine: It's this shoulder, duck. It's picked a good day to play up, so at least you'll see it.
  answers:
    age: I'm sixty-three, and feeling it today.
    onset: It's come and gone for three weeks, and this go started half an hour ago.
    mechanism: I put it down to the floor polisher, but today I was only sat on the bus.
    location: The left shoulder, though I can't find the place to rub.
    radiation: It goes down the inside of my arm and up into my bottom teeth.
    character: Heavy and squeezing, like the blood pressure cuff.
    severity: It's a seven now, the worst it's been.
    daily-pattern: It used to be five minutes at a time, mostly on cold mornings.
    aggravating: Stairs and hurrying, yet I can wave the arm about with no bother.
    relieving: Standing still always shifted it, but it's not working this time.
    progression: It's taken less and less to bring it on this week.
    associated-symptoms: I've come over all clammy, and the joint's not stiff at all.
    numbness-weakness: The arm feels like lead, but it works and I can feel it.
    previous-episodes: I never had shoulder trouble till this month.
    treatment: I've tried a heat pad and indigestion tablets.
    investigations: It was all arranged over the phone, so I've had no tests.
    medical-history: I've had diabetes fifteen years, and blood pressure.
    surgery: Just two caesareans, a long while back.
    medication: Metformin and lisinopril, and I gave up on the statin.
    allergies: I'm all right with everything, aspirin included.
    family-history: Our mam dropped dead at fifty-nine with her heart.
    occupation: I clean offices from five in the morning.
    activity: I've no energy for hobbies lately.
    daily-function: I've been resting between each flight with the hoover.
    sleep: I was sleeping all right until last night.
    home: I've my grandson living with me, he's at school till three.
    smoking: Fifteen a day, and don't tell me off.
    alcohol-drugs: I hardly touch a drop.
    mood: I feel frightened, and I don't know what of.
    concerns: It's a trapped nerve, I should think.
    goals: Just give it a rub so I can get my bus.
  keyAreas: [onset, aggravating, radiation, character, progression, medical-history]
  redFlags: [chest-pain, breathlessness, abdominal-symptoms, dizziness]
  screeningAnswers:
    chest-pain: I wouldn't call it pain, more like my bra's two sizes too tight.
    breathlessness: I can't quite catch my breath, even sat here.
    abdominal-symptoms: I feel ever so sick.
    dizziness: I'm a bit light-headed, now you say it.
    fever: I'm in a cold sweat, but it's not a temperature.
    night-pain: It woke me at four this morning for ten minutes.
  presentRedFlags: [chest-pain, breathlessness, abdominal-symptoms, dizziness]
  teachingPoint: Arm or jaw pain brought on by walking and unaffected by arm movement is cardiac until proved otherwise. Patients may deny pain yet admit to tightness. Once symptoms at rest with sweating emerge, stop the history, call an ambulance, keep her seated and have the defibrillator brought.

- id: backache-and-run-down
  title: Backache in a man who looks worn out
  area: medical
  difficulty: 3
  setting: A man keeps his coat on during an urgent appointment at a walk-in centre.
  hiddenProfile: A 44-year-old labourer with poorly controlled diabetes who has relapsed into injecting heroin and had a groin abscess six weeks ago. Constant, worsening lumbar pain with rigors and weight loss indicates spondylodiscitis. He has no neurological deficit yet and expects to be judged.
  pathologyIds: [spinal-infection]
  openingLine: My back's in bits. And before you say it, I'm not here after tablets.
  answers:
    age: Forty-four, I know I look older.
    onset: It came on about a month ago, over a few days.
    mechanism: I never lifted nothing, I wasn't even working that week.
    location: One spot in the middle, just above my belt.
    radiation: It grips round into my sides, not the legs.
    character: Deep and pounding, like a tooth abscess.
    severity: Nine, and I've a high threshold.
    daily-pattern: It's twenty-four hours a day with no let-up.
    aggravating: Any jolt, even the bus going over a bump.
    relieving: There's no way of lying or sitting that touches it.
    progression: It's got worse every single week.
    associated-symptoms: My back's locked rigid and I've no energy at all.
    numbness-weakness: My legs are working and I can feel them, so far.
    previous-episodes: I've had builder's back loads, but that always eased lying down.
    treatment: I went to casualty and got a sheet of exercises.
    investigations: They didn't take blood or do a scan.
    medical-history: I'm diabetic and not good with it, and I was treated for hep C.
    surgery: I had a boil in my groin lanced six weeks back.
    medication: Insulin when I remember, and methadone from the chemist.
    allergies: There's nothing I can't have.
    family-history: I grew up in care, so I couldn't tell you.
    occupation: I do labouring, cash in hand, when I'm fit.
    activity: I used to walk the dog for miles.
    daily-function: It takes me ten minutes to get off the mattress.
    sleep: An hour here and there is all I get.
    home: I've a room in a hostel.
    smoking: About twenty rollies a day.
    alcohol-drugs: Seeing as you asked decent, I've been injecting heroin again since summer, but I don't drink.
    mood: I'm ground down and sick of being looked at like dirt.
    concerns: Something's badly wrong in there, and nobody's listening.
    goals: I want it looked into properly, that's all.
  keyAreas: [daily-pattern, relieving, progression, medical-history, alcohol-drugs, numbness-weakness]
  redFlags: [fever, infection-risk, night-pain, weight-loss, bladder-bowel, saddle-numbness]
  screeningAnswers:
    fever: I get the shakes so my teeth rattle, then soak the sheets, and it's not withdrawal.
    infection-risk: I had an abscess where I'd injected, and I never finished the antibiotics.
    night-pain: Nights are the worst, it never lets go.
    weight-loss: I've gone in two notches on my belt.
    bladder-bowel: I'm peeing normal and I've had no accidents.
    saddle-numbness: It's not numb round there.
    skin-change: The place in my groin is still weeping a bit.
  presentRedFlags: [fever, infection-risk, night-pain, weight-loss]
  teachingPoint: Unremitting spinal pain with diabetes, injecting drug use or a recent infection suggests spinal infection, and fever is absent in about half of cases. Ask about drugs routinely and without judgement. He needs emergency blood tests, cultures and MRI before an epidural abscess or sepsis develops.

- id: knee-flare-after-injection
  title: A flare unlike the others
  area: medical
  difficulty: 1
  setting: A man who normally walks to his appointments is wheeled in by his wife.
  hiddenProfile: A 70-year-old retired vicar with rheumatoid arthritis on methotrexate and adalimumab. Five days after a corticosteroid injection his right knee is hot, swollen and immobile, with fever and inability to bear weight. This is septic arthritis.
  pathologyIds: [septic-arthritis, rheumatoid-arthritis]
  openingLine: I didn't like to cancel, but I fear my knee isn't up to our exercises today.
  answers:
    age: I have had my three score years and ten.
    onset: It began the evening before last, over a few hours.
    mechanism: I did nothing to provoke it; indeed it had been splendid since the injection.
    location: The right knee, through and through.
    radiation: It keeps to the knee, and my other joints are at peace.
    character: A tense, pulsing pain, as though it might burst.
    severity: I must confess to nine.
    daily-pattern: It doesn't thaw by mid-morning as my usual stiffness does.
    aggravating: The smallest movement, even someone nudging the chair.
    relieving: I hold it slightly bent, which is the least bad.
    progression: It's worse almost by the hour.
    associated-symptoms: It's swollen like a football and won't bend or straighten.
    numbness-weakness: The foot has its feeling, but I dare not lift the leg.
    previous-episodes: My flares come in several joints together, and never so fiercely.
    treatment: The knee was injected with steroid five days ago, and we've since applied frozen sprouts.
    investigations: Nobody has seen it or tested anything since this began.
    medical-history: I've had rheumatoid arthritis for twenty-two years.
    surgery: Some toes were straightened, but both knees are the originals.
    medication: Methotrexate on Mondays and an adalimumab pen every fortnight.
    allergies: Penicillin once made my throat swell alarmingly.
    family-history: My late mother had the same rheumatism.
    occupation: I'm a retired vicar, still taking the odd funeral.
    activity: I keep bees and generally walk a mile a day.
    daily-function: I couldn't reach the bathroom this morning.
    sleep: I haven't closed my eyes for two nights.
    home: My wife and I have a small house, and she can't lift me.
    smoking: Incense is the only smoke I've inhaled.
    alcohol-drugs: A sip at communion, on account of the tablets.
    mood: I feel strangely muddled and far away.
    concerns: I supposed it a flare, and I do hate to make a fuss.
    goals: Perhaps you could lend me some crutches until it passes.
  keyAreas: [onset, progression, treatment, medication, previous-episodes, associated-symptoms]
  redFlags: [hot-joint, fever, infection-risk, gait-coordination, trauma]
  screeningAnswers:
    hot-joint: It's red, and one can feel the heat through my trousers.
    fever: I was thirty-eight point six this morning and shook the bed with shivering.
    infection-risk: My medicines suppress the immune system, and a needle went into that joint last week.
    gait-coordination: I can't put the foot to the ground at all.
    trauma: I have neither fallen nor twisted it.
    night-pain: It rages all night, however still I lie.
    skin-change: There's a spreading pinkness around the needle mark.
    steroids-osteoporosis: I've had that one injection lately, and courses of tablets in years past.
    weight-loss: I've eaten nothing since yesterday, but was my usual size until then.
  presentRedFlags: [hot-joint, fever, infection-risk, gait-coordination]
  teachingPoint: One hot, swollen joint that cannot bear weight is septic until aspiration shows otherwise, above all after an injection or on immunosuppressants. Do not accept the label of a flare. Rigors and new muddle suggest sepsis, so call an ambulance and pass on his penicillin allergy.

- id: sore-chest-and-scared
  title: A sore chest and a bad fright
  area: medical
  difficulty: 2
  setting: A young man at a first-contact clinic keeps one hand pressed to his shirt front.
  hiddenProfile: A 28-year-old delivery rider with three weeks of localised, reproducible left parasternal pain after starting weighted dips. Emergency assessment was normal and he has no exertional or embolic features. He has costochondritis, and health anxiety since an uncle's death.
  pathologyIds: [costochondritis]
  openingLine: I keep getting pains in my chest, and I can't stop thinking about it.
  answers:
    age: I'm twenty-eight, bruv.
    onset: Three weeks ago, the morning after the gym.
    mechanism: I'd done dips with a plate hanging off me for the first time.
    location: Just left of the breastbone, two spots I can cover with my fingertips.
    radiation: It goes a little along the rib, never to my arm or jaw.
    character: Sharp when it catches, then sore like a bruise.
    severity: It's a four, but the panic's a ten.
    daily-pattern: There's no set time, it's whenever I move a certain way.
    aggravating: Pressing it, pushing doors or a massive yawn, but cycling uphill is fine.
    relieving: It goes quiet if I keep my arms still and stop poking it.
    progression: It's a bit less than the first week, to be fair.
    associated-symptoms: There's no lump or swelling, and I don't go sweaty.
    numbness-weakness: My arms are strong and they don't tingle.
    previous-episodes: I've never felt anything there before.
    treatment: I've quit the gym and I check my pulse about thirty times a day.
    investigations: The hospital did a heart tracing, bloods and an X-ray, and said all normal.
    medical-history: I've got no illnesses, and my pressure was perfect.
    surgery: I've never been cut open.
    medication: They told me to use ibuprofen gel, and that's all I'm on.
    allergies: Prawns give me a rash, nothing else does.
    family-history: My uncle died of a heart attack in May, at sixty-eight.
    occupation: I deliver food by pushbike, sixty kilometres a day.
    activity: I was lifting five days a week, mostly chest.
    daily-function: Swinging the delivery bag on is the only hard bit.
    sleep: I stay up late listening to my heartbeat.
    home: I'm with my parents, and my auntie's staying since the funeral.
    smoking: Shisha once in a while, no cigarettes.
    alcohol-drugs: I don't drink, and I've never done coke or steroids.
    mood: I've been on edge ever since we lost him.
    concerns: They told my uncle it was only muscular too.
    goals: I need to understand how you know it's not my heart.
  keyAreas: [location, aggravating, mechanism, investigations, family-history, alcohol-drugs, concerns]
  redFlags: [chest-pain, breathlessness, dizziness, calf-swelling, fever, cough]
  screeningAnswers:
    chest-pain: It's only that sore patch, with no crushing feeling and nothing from effort.
    breathlessness: I can ride flat out and breathe like normal.
    dizziness: I've never felt faint, on the bike or off it.
    calf-swelling: My calves are the same as always, no pain.
    fever: I've not had a fever or a virus lately.
    cough: There's no cough, and definitely no blood.
  teachingPoint: Focal pain that follows a new load, is reproduced by pressure and is absent on aerobic effort suggests the chest wall. Tenderness alone never excludes heart or lung disease, so the screen and his normal tests matter. Reassurance works only when it answers the fear behind the visit.

- id: headaches-that-steal-weekends
  title: Losing days to headaches
  area: medical
  difficulty: 2
  setting: A woman has asked a physiotherapist to find out whether her neck is causing her headaches.
  hiddenProfile: A 34-year-old veterinary surgeon with a stable, long pattern of episodic migraine, sometimes with visual aura, in which neck ache is an early symptom. There are no features of secondary headache, but she takes a combined contraceptive that needs review.
  pathologyIds: [migraine]
  openingLine: My neck tightens up and then I get the most foul headaches, so I assume it needs loosening.
  answers:
    age: I'm thirty-four now.
    onset: I've had them since I was about sixteen.
    mechanism: They arrived with puberty, not after any accident.
    location: One temple and behind that eye, and it can be either side.
    radiation: The neck aches for some hours beforehand and is fine between attacks.
    character: It pounds in time with my pulse.
    severity: Eight during one, and nothing at all today.
    daily-pattern: I get two or three a month, each lasting a day or so, often on a Saturday.
    aggravating: Missed meals and nights on call set them off, then even stairs make it thump; turning my neck doesn't.
    relieving: A dark, silent room and sleep.
    progression: The pattern's been the same for years.
    associated-symptoms: Light, noise and smells become unbearable, and I yawn a lot first.
    numbness-weakness: I've never had weakness or numbness with one.
    previous-episodes: There have been hundreds, all much alike.
    treatment: I've had massages, new glasses and a bite guard.
    investigations: I've never actually taken them to a doctor, so no tests.
    medical-history: I was very carsick as a child, and I'm not pregnant.
    surgery: I do plenty of operations but have had none.
    medication: Ibuprofen about five days a month, and the combined pill from an online pharmacy.
    allergies: Guinea pigs, inconveniently.
    family-history: My mother used to take to her bed with sick headaches.
    occupation: I'm a small-animal vet who rarely gets lunch.
    activity: I ride at weekends, when my head allows.
    daily-function: During an attack I can't do anything, and otherwise I'm unlimited.
    sleep: It's erratic, five hours on weekdays and ten on days off.
    home: I have a cottage with my boyfriend and a three-legged lurcher.
    smoking: I don't smoke and never did.
    alcohol-drugs: I avoid red wine, and have perhaps two gins a week.
    mood: I'm stretched thin but not unhappy.
    concerns: I think stooping over the operating table has damaged my neck.
    goals: I'd like my weekends back.
  keyAreas: [character, daily-pattern, associated-symptoms, aggravating, progression, medication, family-history]
  redFlags: [severe-headache, vision-speech-swallowing, fever, trauma, gait-coordination]
  screeningAnswers:
    severe-headache: They're bad but familiar, building over an hour and never like a thunderclap.
    vision-speech-swallowing: For years some have begun with a shimmering zigzag that spreads for twenty minutes and clears.
    fever: They never come with a temperature or a rigid neck.
    trauma: I've had no knocks to the head or falls from the horse.
    gait-coordination: My balance and my suturing are both fine.
    abdominal-symptoms: I feel sick with most of them and occasionally vomit.
  teachingPoint: Neck pain is a common part of migraine and does not make a headache cervicogenic. Throbbing attacks that change sides, with nausea and light sensitivity, in a stable pattern point to migraine. Aura contraindicates combined hormonal contraception because of stroke risk, so she should see a prescriber promptly.

- id: sleeve-getting-tight
  title: A sleeve that has grown tight
  area: medical
  difficulty: 2
  setting: A woman attends an outpatient clinic wearing her watch on the wrong wrist.
  hiddenProfile: A 53-year-old garden designer with three months of mild right arm lymphoedema, two years after axillary clearance and radiotherapy for breast cancer. Her oncology team has excluded recurrence and thrombosis, and she has no cellulitis.
  pathologyIds: [lymphoedema]
  openingLine: One of my arms is bigger than the other, and I thought I'd finished with hospitals.
  answers:
    age: Fifty-three, and glad of every birthday.
    onset: It came on by stealth about three months ago.
    mechanism: I noticed it in the hot spell, when my bracelet left a groove.
    location: The right forearm and the back of that hand.
    radiation: It reaches just above the elbow, and my neck and face are normal.
    character: Full and heavy, like a waterlogged branch.
    severity: It's discomfort rather than pain, about a two.
    daily-pattern: It's nearly down in the morning and at its biggest by supper.
    aggravating: Heat, and letting it hang at my side all day.
    relieving: Raising it along the back of the sofa.
    progression: It grew very gradually and has been steady for a month.
    associated-symptoms: A thumb leaves a shallow dent, and I've found no new lumps.
    numbness-weakness: My armpit's been numb since the operation, but the hand is strong.
    previous-episodes: It puffed up briefly after the radiotherapy and then settled.
    treatment: I've been resting it completely, and I haven't got a sleeve.
    investigations: The breast team scanned it three weeks ago and found no clot and no recurrence.
    medical-history: I was treated for breast cancer two years ago, and was always well before.
    surgery: A right mastectomy, with all the glands cleared from the armpit.
    medication: Letrozole, for another three years at least.
    allergies: Primulas and some dressings give me a rash.
    family-history: I'm the first in the family, and nobody has swollen limbs.
    occupation: I design gardens, and I used to do the planting without gloves.
    activity: I gave up kayaking because I was told never to strain that arm.
    daily-function: Jackets don't fit, and drawing plans tires it.
    sleep: I sleep fairly well, apart from the flushes.
    home: I live with my teenage son, who does the carrying.
    smoking: I had a few at art college and none since.
    alcohol-drugs: I keep it to three small glasses a week.
    mood: It's a daily reminder, and that gets me down.
    concerns: I'm afraid that using it will make it enormous.
    goals: I want to dig and paddle again.
  keyAreas: [onset, daily-pattern, surgery, investigations, medical-history, activity, concerns]
  redFlags: [cancer-history, skin-change, fever, weight-loss, breathlessness, night-pain]
  screeningAnswers:
    cancer-history: It was in the breast and four glands, and I was given the all-clear again this month.
    skin-change: The skin's its usual colour, with no redness, scratches or prominent veins.
    fever: I've had no shivers or fluey feelings.
    weight-loss: I've put on five kilos with the tablets.
    breathlessness: My breathing's as good as ever.
    night-pain: Nothing aches at night, in the arm or my bones.
    infection-risk: I was warned that arm could get infected easily, but it never has.
  teachingPoint: New swelling after cancer treatment is lymphoedema only once recurrence, thrombosis and cellulitis have been considered, so ask what has been investigated. Compression, skin care and exercise are the treatment. Slowly progressed resistance training does not worsen it, although many patients have been told otherwise.

- id: weak-since-the-hospital
  title: A shadow of his old self
  area: medical
  difficulty: 2
  setting: A man whose clothes look too big for him attends a follow-up clinic.
  hiddenProfile: A 57-year-old lorry driver, five weeks home after sixteen days of ventilation for pneumonia with sepsis and acute respiratory distress syndrome. He has improving intensive care unit acquired weakness, with nightmares and poor concentration, and no new complication.
  pathologyIds: [icu-acquired-weakness, ards]
  openingLine: They tell me I'm lucky to be alive, so why can't I get out of a chair?
  answers:
    age: Fifty-seven, I had the birthday while I was under.
    onset: I woke up like this about nine weeks ago.
    mechanism: I went in with pneumonia and spent sixteen days on the breathing machine.
    location: Hips and shoulders mostly, both sides the same.
    radiation: It's all four limbs, but my face was never affected.
    character: It's like someone's swapped my muscles for string.
    severity: There's no pain to speak of, and I'm at about forty per cent.
    daily-pattern: I get two useful hours in the morning and then I'm flat.
    aggravating: Stairs, low seats and anything above my head.
    relieving: Doing things in small chunks with a sit between.
    progression: I couldn't lift a spoon at first, so it's coming, just slowly.
    associated-symptoms: My shoulders are stiff, my hair's shedding and I can't concentrate.
    numbness-weakness: I'm weak all over, and my toes are slightly fuzzy.
    previous-episodes: I'd never had a day's weakness in my life.
    treatment: The ward physios got me from a hoist to a stick, and I've had nothing since.
    investigations: Last week's chest X-ray had nearly cleared.
    medical-history: Before the pneumonia and blood poisoning, I only had mild diabetes.
    surgery: They put a tube through my neck, and the hole's healed over.
    medication: I'm back to just my metformin.
    allergies: They pumped everything into me and I reacted to none of it.
    family-history: There's no muscle disease among my lot.
    occupation: I drive an artic, and I couldn't climb into the cab now.
    activity: I used to tinker with motorbikes and walk the coast path.
    daily-function: I need a stool in the shower and a push off the toilet.
    sleep: I have nightmares that the nurses are holding me prisoner on a ship.
    home: My wife's with me, and she checks I'm breathing at night.
    smoking: I was on ten a day, and the coma cured me of that.
    alcohol-drugs: I've not fancied a beer since, and never used anything else.
    mood: I should be grateful, but I'm jumpy and I weep.
    concerns: I wonder if I had a stroke in there and they've not told me.
    goals: I want my licence and my own two legs back by autumn.
  keyAreas: [mechanism, location, progression, daily-function, sleep, mood, goals]
  redFlags: [breathlessness, calf-swelling, chest-pain, vision-speech-swallowing, fever, self-harm]
  screeningAnswers:
    breathlessness: I puff on the stairs, less each week, and there's no whistling from my throat.
    calf-swelling: My calves are like sticks, with no swelling in either.
    chest-pain: I've had no pain or pounding in my chest.
    vision-speech-swallowing: My voice was husky for a while, but I'm eating and drinking normally.
    fever: My temperature's been normal since I left.
    self-harm: After fighting that hard to stay, I've no wish to go.
    weight-loss: I lost fourteen kilos in there and have put three back.
    infection-risk: There was the big infection, and nothing since I came home.
    clot-risk: I was a month in bed, with daily jabs, and never had a clot.
    gait-coordination: I'm slow with the stick, but steadier every week.
    steroids-osteoporosis: My wife says they gave me steroids through the drip for ten days.
  teachingPoint: Symmetrical, mainly proximal weakness that spares the face after sepsis and ventilation is typical of weakness acquired in intensive care. Recovery takes months, and memory, mood and the family are often affected too. Ask about all three, explain what happened and grade exercise with attention to nutrition.
