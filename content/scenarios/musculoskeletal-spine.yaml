- id: back-went-at-work
  title: A back that went at work
  area: musculoskeletal
  difficulty: 1
  setting: A man has referred himself to a workplace clinic and lowers himself carefully into the chair.
  hiddenProfile: A 34-year-old warehouse picker with nine days of improving non-specific low back pain after a lift. He has no neurological or systemic features, but believes that a disc is out and is avoiding movement.
  pathologyIds: [non-specific-low-back-pain]
  openingLine: I've done my back in, mate, and I daren't move in case it goes again.
  answers:
    age: Thirty-four, going on ninety this week.
    onset: It went nine days ago, on the Monday, all at once.
    mechanism: I twisted round with a crate of bottled water and felt it grab.
    location: Right across the belt line, a touch more on the left.
    radiation: It creeps into the top of my left bum cheek but never down the leg.
    character: It's a tight, gripping ache, with a jab if I move wrong.
    severity: I'd call it four out of ten now, seven when it jabs.
    daily-pattern: I'm like a plank for ten minutes first thing, then it comes and goes with what I'm doing.
    aggravating: Bending over sets it off, and so does getting up after a long sit.
    relieving: Pottering about loosens it, funnily enough, and a hot shower.
    progression: It's about half as bad as those first two days.
    associated-symptoms: The muscles go into a knot now and then, and that's the lot.
    numbness-weakness: Both legs feel normal and they've got their usual strength.
    previous-episodes: I tweaked it moving house three years back and it cleared in a week.
    treatment: I lay on the settee for four days and bought one of those support belts.
    investigations: Nobody's scanned it, which surprised me.
    medical-history: I'm never at the doctor's; there's nothing else wrong with me.
    surgery: I had my appendix whipped out at twelve.
    medication: Just supermarket ibuprofen, two with my dinner.
    allergies: I'm not allergic to anything, bar early starts.
    family-history: My dad's back finished him on the building sites at fifty.
    occupation: I pick orders in a warehouse, lifting all shift, and I've been off since.
    activity: Five-a-side on Thursdays is my only exercise.
    daily-function: Socks are a battle, and I've stopped picking up my little lad.
    sleep: I get my seven hours once I've found a comfy spot.
    home: It's me, my girlfriend and our two-year-old in a terrace.
    smoking: I vape, since packing in the fags last year.
    alcohol-drugs: Four or five pints at the weekend, and nothing dodgy.
    mood: I'm bored stiff and a bit snappy, but not down.
    concerns: I reckon a disc has popped out and one wrong bend will finish me off.
    goals: I need to be back on full shifts before the sick pay drops.
  keyAreas: [mechanism, radiation, numbness-weakness, progression, occupation, concerns]
  redFlags: [bladder-bowel, saddle-numbness, trauma, fever, weight-loss]
  screeningAnswers:
    bladder-bowel: Everything's working as usual in the toilet department.
    saddle-numbness: I can feel everything down there, thanks.
    trauma: I didn't fall and nothing hit me; it was only a lift.
    fever: I've not had a temperature or felt rough.
    weight-loss: If anything I've put a bit on, sat at home.
    night-pain: It nips when I roll over, then settles straight away.
  teachingPoint: Improving, movement-related back pain with a clear screen needs no imaging. His main risk is the belief that bending will damage him, which only emerges if you ask what he thinks is wrong. Explain, restore movement and plan an early return to work.

- id: pain-down-one-leg
  title: Pain down one leg
  area: musculoskeletal
  difficulty: 2
  setting: In an outpatient department, a woman asks whether she may stand while you talk.
  hiddenProfile: A 42-year-old driving instructor with five weeks of right S1 radiculopathy, probably from a disc herniation. Sensory symptoms are stable, strength is preserved and there is nothing to suggest cauda equina compression.
  pathologyIds: [lumbar-radiculopathy]
  openingLine: They've sent me about my back, but honestly it's my leg that's driving me up the wall.
  answers:
    age: I turned forty-two in March.
    onset: The back began five weeks ago and the leg joined in three days later.
    mechanism: I'd spent a whole Sunday bent double digging out a hedge.
    location: It starts deep in my right buttock, with only a grumble in the back itself.
    radiation: It runs in a line down the back of the thigh and calf to my little toe.
    character: Think of a hot wire being pulled through your leg.
    severity: The leg reaches eight out of ten; the back's barely a two.
    daily-pattern: The first hour is bad, lunchtime is best, and it builds again by teatime.
    aggravating: Twenty minutes of sitting does it, and a sneeze sends it right to the foot.
    relieving: Walking about or lying on my front takes the heat out of it.
    progression: It's stayed level for a fortnight, perhaps a shade easier this week.
    associated-symptoms: That leg feels too short to straighten, as though the hamstring has shrunk.
    numbness-weakness: The outer edge of my right foot fizzes, but I can still go up on tiptoe.
    previous-episodes: I've had ordinary backache on and off, never anything in the leg.
    treatment: I paid for two massages, which were lovely for about an hour.
    investigations: The GP said a scan wouldn't change anything at this stage.
    medical-history: My thyroid's underactive, and it's checked once a year.
    surgery: One caesarean is my only time in theatre.
    medication: Levothyroxine every morning, plus naproxen and a stomach protector for now.
    allergies: Penicillin brings me out in blotches.
    family-history: Mum has thyroid trouble too, but there are no bad spines among us.
    occupation: I'm a self-employed driving instructor, down from seven lessons a day to three.
    activity: Gardening and a weekly dance class, both parked for the moment.
    daily-function: I eat my meals standing at the worktop and can't load the dishwasher.
    sleep: I manage five or six hours with a pillow between my knees.
    home: I've a husband and a teenage daughter, who are discovering the hoover.
    smoking: About five cigarettes a day, I'm afraid.
    alcohol-drugs: One gin on a Saturday, and I've never touched drugs.
    mood: I'm worn down and fretting about money, though I can still laugh.
    concerns: I keep wondering whether this ends with an operation.
    goals: Get me sitting through a two-hour lesson and I'll be delighted.
  keyAreas: [radiation, character, numbness-weakness, aggravating, progression, occupation]
  redFlags: [bladder-bowel, saddle-numbness, gait-coordination, cancer-history, fever]
  screeningAnswers:
    bladder-bowel: I know when I need to go, and I can start and stop normally.
    saddle-numbness: The toilet paper feels exactly as it always has.
    gait-coordination: I take shorter steps on the right, but I don't trip or wobble.
    cancer-history: I've never had cancer, and my smears have all been clear.
    fever: Apart from this I feel perfectly well, without any shivers.
    night-pain: It wakes me once or twice, and changing sides calms it.
    calf-swelling: The pain passes through the calf, but it isn't puffy or warm.
  teachingPoint: Leg pain worse than back pain, in a narrow band with tingling at the lateral foot, points to the S1 root. Record a neurological baseline, explain that most cases settle without surgery, and give spoken and written cauda equina warnings.

- id: old-back-trouble-flaring
  title: Old back trouble flaring up
  area: musculoskeletal
  difficulty: 2
  setting: A woman has taken a Friday afternoon cancellation at a private practice.
  hiddenProfile: A 38-year-old nursery worker whose left sciatica became bilateral three days ago, with reduced perineal sensation and difficulty voiding since yesterday. This is incomplete cauda equina syndrome. She is embarrassed, blames the codeine and volunteers none of it.
  pathologyIds: [cauda-equina-syndrome, lumbar-radiculopathy]
  openingLine: Sorry to be a nuisance, it's just my sciatica playing up and I hoped you could loosen it for the weekend.
  answers:
    age: I'm thirty-eight, nearly thirty-nine.
    onset: This bout began three weeks ago, then something shifted on Tuesday.
    mechanism: I was hoisting a toddler out of a cot, that's all.
    location: It's very low down, right in the middle of my spine.
    radiation: It was only ever the left leg, but now it goes down both, to the heels.
    character: Sort of electric in the legs, and a heavy pressure in the back.
    severity: I don't like to fuss, but it's a nine.
    daily-pattern: There used to be good hours, and now it's there all day.
    aggravating: Sitting is unbearable, and so is leaning over the sink.
    relieving: Curling up on my side helps a tiny bit.
    progression: Each day since Tuesday has been worse than the one before.
    associated-symptoms: I feel a bit odd lower down, but it's awkward to talk about.
    numbness-weakness: Both soles have gone woolly, and my ankles don't seem to push properly.
    previous-episodes: I've had it twice before, one side only, and it went within two months.
    treatment: I dug out my old stretches, but I can't get through them.
    investigations: A scan four years ago showed a bulging disc; there's been nothing since.
    medical-history: I've got polycystic ovaries and I'm heavier than I should be.
    surgery: I've been lucky enough never to need an operation.
    medication: The doctor gave me co-codamol over the phone two weeks ago.
    allergies: Only sticking plasters, which make me itch.
    family-history: My sister had a disc trimmed, and Dad's diabetic.
    occupation: I work in the baby room at a nursery, though I had to ring in sick on Wednesday.
    activity: I normally do aqua aerobics with a friend.
    daily-function: My son had to put my shoes on for me today.
    sleep: I've only dozed for the last three nights.
    home: I'm on my own with two boys, and my mum's round the corner.
    smoking: I've never even tried a cigarette.
    alcohol-drugs: A prosecco at birthdays is as wild as I get.
    mood: I had a little cry in your car park, to be truthful.
    concerns: I expect the tablets are making me peculiar, but it does feel different this time.
    goals: I only want to be on my feet for my youngest's party tomorrow.
  keyAreas: [radiation, numbness-weakness, progression, onset, previous-episodes, medication]
  redFlags: [bladder-bowel, saddle-numbness, gait-coordination, fever, cancer-history]
  screeningAnswers:
    bladder-bowel: Since yesterday I've had to push to wee, and I only know it's coming because I hear it.
    saddle-numbness: This is mortifying, but when I wiped last night it felt like after the dentist.
    gait-coordination: My feet keep scuffing, and I held the wall along your corridor.
    fever: I haven't been hot or fluey at all.
    cancer-history: I've never had anything like that, thank goodness.
    night-pain: It carries on through the night whichever way I lie.
    calf-swelling: The pain runs through both calves, but they aren't swollen or hot.
  presentRedFlags: [bladder-bowel, saddle-numbness, gait-coordination]
  teachingPoint: Sciatica that turns bilateral, with altered urinary and perineal sensation, is cauda equina syndrome until emergency MRI shows otherwise. Codeine can cause retention but not a numb perineum. Ask in plain words, note when each symptom began and send her to hospital now.

- id: shrinking-walks
  title: Walks that keep getting shorter
  area: musculoskeletal
  difficulty: 2
  setting: A man referred by his GP is sitting comfortably in the community clinic's waiting room.
  hiddenProfile: A 72-year-old retired surveyor with eighteen months of neurogenic claudication from lumbar spinal stenosis. Flexion relieves it and cycling is unrestricted, which argues against an arterial cause. His urinary symptoms are longstanding and prostatic.
  pathologyIds: [lumbar-spinal-stenosis]
  openingLine: My legs give out after three hundred metres. I have measured it.
  answers:
    age: Seventy-two and four months.
    onset: I first noted it eighteen months ago, and it arrived by degrees.
    mechanism: I can identify no incident that started it.
    location: Both buttocks chiefly, with a modest ache in the small of the back.
    radiation: If I press on, it descends through the thighs to below the knees.
    character: A leaden heaviness, as if I were wading through wet cement.
    severity: Nought out of ten at this moment, and six when I am forced to halt.
    daily-pattern: The clock is irrelevant; it depends entirely on how long I have been upright.
    aggravating: Walking, particularly downhill, and standing in a queue is just as bad.
    relieving: I must sit or lean forward for five minutes, as merely standing still achieves nothing.
    progression: Last spring I could do half a mile, so the decline is slow but definite.
    associated-symptoms: I am told I have begun to stoop, though my feet stay warm and pink.
    numbness-weakness: Both feet prickle towards the end of a walk and recover fully on a bench.
    previous-episodes: I had lumbago in my fifties, a different animal altogether.
    treatment: A leaflet advised arching backwards, which made matters distinctly worse.
    investigations: The nurse took the pressures at my ankles and pronounced them normal.
    medical-history: Raised blood pressure and an enlarged prostate, both under supervision.
    surgery: A hernia was repaired on the left some twenty years ago.
    medication: Amlodipine and tamsulosin, one of each daily.
    allergies: I have no allergies on record.
    family-history: Both parents reached ninety with nothing worse than arthritis.
    occupation: I was a quantity surveyor until seven years ago.
    activity: Curiously, I can bicycle for an hour without the least trouble.
    daily-function: I manage the supermarket only by draping myself over the trolley.
    sleep: I sleep soundly on my side with the knees drawn up.
    home: My wife and I have a bungalow at the top of a hill.
    smoking: I gave up a pipe at the age of thirty.
    alcohol-drugs: One small whisky each evening, and nothing illicit.
    mood: I am irritated rather than depressed.
    concerns: I should like to know whether a wheelchair lies at the end of this.
    goals: We are booked for Florence, and I wish to get round the galleries.
  keyAreas: [aggravating, relieving, radiation, numbness-weakness, activity, smoking, progression]
  redFlags: [bladder-bowel, saddle-numbness, gait-coordination, cancer-history, weight-loss]
  screeningAnswers:
    bladder-bowel: The stream has been leisurely for six years, with no recent change and full control.
    saddle-numbness: Sensation in that region is entirely in order.
    gait-coordination: My balance is sound and my fingers are as nimble as ever.
    cancer-history: I have had none; the prostate was investigated and found benign.
    weight-loss: I have been eighty-one kilograms for a decade.
    calf-swelling: The calves grow heavy on a walk but are never swollen or tender.
  teachingPoint: Ask exactly what relieves exertional leg pain. Neurogenic claudication needs sitting or flexion and spares cycling, whereas arterial claudication eases on standing still. Establish the baseline of any urinary symptom so that a later change can be recognised.

- id: stiff-neck-and-worried
  title: A stiff neck and a lot of worry
  area: musculoskeletal
  difficulty: 1
  setting: A young woman in an outpatient clinic turns her whole body to greet you.
  hiddenProfile: A 27-year-old recruitment consultant twelve days after a low-speed rear-end collision, with grade II whiplash-associated disorder. There are no features of fracture, concussion or arterial injury, but she has early post-traumatic stress symptoms.
  pathologyIds: [whiplash-associated-disorder]
  openingLine: So my neck has basically seized up and I'm moving like a robot.
  answers:
    age: I'm twenty-seven, as of last month.
    onset: It came on twelve days ago, a bit that evening and then properly the next morning.
    mechanism: A van rolled into the back of my car at the lights, maybe fifteen miles an hour, and I had my belt on.
    location: Both sides of my neck, in the muscly bits rather than on the bone.
    radiation: It spreads over the tops of my shoulders and stops there.
    character: It's like the worst gym soreness ever, really tight.
    severity: Probably a five, or a six on a bad afternoon.
    daily-pattern: I wake up rigid, free up by ten, and I'm aching again by four.
    aggravating: Looking over my shoulder, or staring down at my laptop.
    relieving: My microwave wheat bag is literally my best friend.
    progression: I can turn a bit further than last week, I suppose.
    associated-symptoms: It's super stiff, but there's no clunking and my jaw's fine.
    numbness-weakness: My arms and hands feel totally normal, zero tingles.
    previous-episodes: I've never had a neck thing in my life.
    treatment: I ordered a foam collar online and wear it most of the day.
    investigations: A doctor at urgent care went through a checklist and said I didn't need an X-ray.
    medical-history: I had anxiety at uni, but physically I'm healthy.
    surgery: Just wisdom teeth, if that even counts.
    medication: I'm taking paracetamol, and I've got the contraceptive implant.
    allergies: Cats make me sneeze, but medicines are all okay.
    family-history: My nan has a crumbly neck, and that's all I know of.
    occupation: I'm in recruitment, currently doing half days from my kitchen table.
    activity: I did spin three times a week, but I've frozen my membership.
    daily-function: I haven't driven since, and drying my hair takes forever.
    sleep: I keep jolting awake from dreams about the bang.
    home: I share a flat with two friends, who've been really sweet.
    smoking: I don't smoke or vape, it's not my thing.
    alcohol-drugs: A few cocktails on payday, and that's genuinely it.
    mood: I'm so jumpy, and hearing brakes makes me want to cry.
    concerns: I read online that some people never recover, and now I can't stop thinking about it.
    goals: I want to feel safe behind the wheel again.
  keyAreas: [mechanism, onset, severity, numbness-weakness, treatment, mood, concerns]
  redFlags: [trauma, dizziness, vision-speech-swallowing, severe-headache, gait-coordination]
  screeningAnswers:
    trauma: There was the car shunt, but I didn't hit my head and I got out and walked around straight after.
    dizziness: I haven't felt dizzy, and I never blacked out.
    vision-speech-swallowing: Seeing, talking and eating are all completely fine.
    severe-headache: I get a mild one at the back of my head after screens, nothing dramatic.
    gait-coordination: I'm steady on my feet and texting at full speed.
  teachingPoint: Delayed pain after a simple rear-end collision, in someone who walked at the scene, carries a low risk of fracture. Nightmares, hyperarousal and poor expectations predict slow recovery. Wean the collar, encourage usual activity and arrange psychological help if the stress symptoms persist.

- id: arm-that-will-not-settle
  title: An arm that will not settle
  area: musculoskeletal
  difficulty: 2
  setting: A man attends a first-contact appointment at his general practice in his overalls.
  hiddenProfile: A 49-year-old decorator with four weeks of left C7 radiculopathy after prolonged neck extension. He has mild, stable triceps weakness, with no myelopathic, vascular or cardiac features.
  pathologyIds: [cervical-radiculopathy]
  openingLine: I've got toothache in my arm. That's the only way I can put it.
  answers:
    age: Forty-nine, big one next year.
    onset: Four weeks back I woke with a crick, and the arm started by the weekend.
    mechanism: I'd done three days solid on ceilings with my head tipped back.
    location: Bottom of the neck on the left and in behind the shoulder blade.
    radiation: Goes down the back of the arm, over the forearm and into the middle finger.
    character: Deep and gnawing, then a zap like touching a live socket.
    severity: Sits at five, zaps up to eight.
    daily-pattern: Always there a bit, and evenings are the worst of it.
    aggravating: Looking up or turning my head left; stairs and rushing about make no odds.
    relieving: Daft as it looks, resting my hand on top of my head shuts it up.
    progression: Got worse for a week and it's been stuck the same since.
    associated-symptoms: Neck's stiff and gritty, but the arm's not swollen or a funny colour.
    numbness-weakness: Middle finger's half dead, and shoving a door open has been a bit feeble from the start.
    previous-episodes: Plenty of stiff necks over the years, none that went past the shoulder.
    treatment: Tried heat rub and a fancy pillow, forty quid wasted.
    investigations: Not had so much as an X-ray on it.
    medical-history: Bit of acid reflux, otherwise sound.
    surgery: Had a knee cartilage tidied in my thirties.
    medication: Omeprazole, and paracetamol when I remember.
    allergies: Nothing sets me off that I know about.
    family-history: The old man had a bypass at seventy.
    occupation: Painter and decorator, own van, right-handed luckily.
    activity: Carp fishing, and darts on a Tuesday.
    daily-function: Reversing is murder and I can't tip my head to shave.
    sleep: Takes me an hour to drop off, propped on three pillows.
    home: Just me and the missus now the kids have gone.
    smoking: Ten roll-ups a day since school.
    alcohol-drugs: Couple of cans most nights, never any gear.
    mood: Grumpy, so I'm told, but I'm all right.
    concerns: With it being the left arm, I did wonder about my ticker.
    goals: Got a whole house booked in next month and I want to be fit for it.
  keyAreas: [radiation, numbness-weakness, aggravating, relieving, progression, occupation]
  redFlags: [gait-coordination, chest-pain, bladder-bowel, dizziness, weight-loss, cough]
  screeningAnswers:
    gait-coordination: Steady as you like up a ladder, and I can still cut in a straight line.
    chest-pain: Not a twinge in the chest, even lugging tins upstairs.
    bladder-bowel: Plumbing's all as it should be.
    dizziness: Never come over giddy, not even looking up.
    weight-loss: Same belt hole as always.
    cough: Chest's clear and I'm not bringing anything up.
    night-pain: Wakes me if my head rolls left, and goes off when I shift.
  teachingPoint: Arm pain provoked by neck extension and eased by placing the hand on the head suggests a cervical root; the middle finger and triceps indicate C7. In a smoker with left arm pain, also ask about the cord, the heart and the lung apex, then monitor strength at each visit.

- id: ache-between-shoulder-blades
  title: An ache between the shoulder blades
  area: musculoskeletal
  difficulty: 3
  setting: A woman has booked a posture assessment and arrives a few minutes late.
  hiddenProfile: A 61-year-old librarian treated for breast cancer seven years ago. She has progressive thoracic pain that is worse lying down, weight loss and five days of unsteady legs, indicating metastatic spinal cord compression. She regards the cancer as finished business.
  pathologyIds: [metastatic-spinal-cord-compression]
  openingLine: I suspect decades of bad posture have caught up with my upper back.
  answers:
    age: I was sixty-one in the autumn.
    onset: It stole up on me roughly two months ago.
    mechanism: I've blamed a new desk chair, for want of anything better.
    location: There's one spot on the spine, level with my bra strap.
    radiation: Lately it wraps round both sides of my ribs like a belt pulled too tight.
    character: It's a deep, boring pain, rather like a slow drill.
    severity: I would have to say eight out of ten.
    daily-pattern: It never leaves entirely, and daytime is the kinder half.
    aggravating: Lying flat is dreadful, and so is sneezing or straining.
    relieving: Sitting bolt upright used to help, but very little does now.
    progression: Every week has been worse than the last, without exception.
    associated-symptoms: I'm extraordinarily tired, in a way that rest doesn't mend.
    numbness-weakness: Since the weekend my legs have been heavy, and the skin below my waist feels muffled.
    previous-episodes: I've had the odd low backache, but never here and never like this.
    treatment: Three visits to an osteopath left me sorer each time.
    investigations: Nobody has taken any pictures or blood for this.
    medical-history: There's nothing current; I had some breast trouble years ago, but I was discharged.
    surgery: I had a lump and some glands removed on the right side.
    medication: I'm taking paracetamol and ibuprofen by the clock, to little effect.
    allergies: Shellfish disagrees with me violently, though no drug ever has.
    family-history: An aunt died of ovarian cancer and my father of a stroke.
    occupation: I run a branch library four days a week.
    activity: I sing alto in a choir and used to ramble on Sundays.
    daily-function: I've begun hauling myself upstairs by the banister.
    sleep: I snatch perhaps three hours, in an armchair.
    home: I live by myself in a tall, thin house with a cat.
    smoking: Smoking never appealed to me.
    alcohol-drugs: I liked a glass of wine with supper, but I've gone off it.
    mood: I feel uneasy, and I'm trying hard not to.
    concerns: I tell myself it's muscular, because I'd rather not consider the alternative.
    goals: I was hoping for a few exercises to straighten me out.
  keyAreas: [location, radiation, progression, numbness-weakness, medical-history, aggravating, sleep]
  redFlags: [cancer-history, night-pain, weight-loss, gait-coordination, bladder-bowel, saddle-numbness]
  screeningAnswers:
    cancer-history: I had breast cancer seven years ago, with chemotherapy and radiotherapy, but that's all behind me.
    night-pain: It drags me out of bed at two every morning and I pace the landing.
    weight-loss: Five kilos have gone since the summer without my trying.
    gait-coordination: For five days I've walked as though tipsy, which is why I was late.
    bladder-bowel: Both are behaving themselves so far.
    saddle-numbness: That part still has its feeling, unlike the rest of my lower half.
    fever: I feel washed out, but the thermometer reads normal.
    chest-pain: Only that tight belt round the ribs, which has nothing to do with effort.
  presentRedFlags: [cancer-history, night-pain, weight-loss, gait-coordination]
  teachingPoint: Ask about cancer by name, because people who feel cured leave it out. Band-like thoracic pain with new gait change after breast cancer is an oncological emergency, needing immediate referral and whole-spine MRI within 24 hours. Normal bladder function is no reason to wait.

- id: neck-needs-a-click
  title: A neck that needs a click
  area: musculoskeletal
  difficulty: 3
  setting: A man has squeezed a city-centre appointment into his lunch hour.
  hiddenProfile: A 41-year-old solicitor with three days of unfamiliar upper neck pain and occipital headache after a neck hold in jiu-jitsu. Transient diplopia, dysarthria and veering suggest vertebral artery dissection with posterior circulation ischaemia.
  pathologyIds: [cervical-artery-dissection]
  openingLine: I've got twenty minutes. My neck's out and I just need you to crack it.
  answers:
    age: Forty-one, it's on the form.
    onset: Saturday morning, three days ago, quite abruptly.
    mechanism: A sparring partner cranked my head round in a choke and I was slow to tap.
    location: High on the right, just under the skull.
    radiation: It climbs behind the right ear and doesn't touch the arms.
    character: Sharp, constant, with a throb to it, and not like a pulled muscle.
    severity: Seven, and I don't exaggerate.
    daily-pattern: It's identical morning, noon and night.
    aggravating: Turning left adds a little, but mostly it ignores what I do.
    relieving: I haven't found a position that makes any difference.
    progression: It should be easing by now, and instead it's ramping up.
    associated-symptoms: It moves surprisingly well, but I've had a couple of strange turns.
    numbness-weakness: My right cheek tingled for a few minutes yesterday; the limbs are strong.
    previous-episodes: I get a stiff neck twice a year, but this is nothing like those.
    treatment: I've been at it with a massage gun and tried to click it myself.
    investigations: I haven't had time for doctors or tests.
    medical-history: Borderline blood pressure at a company medical, which I never followed up.
    surgery: Laser eye correction, nothing else.
    medication: Ibuprofen since Saturday, and nothing on prescription.
    allergies: Grass pollen, and that's the full list.
    family-history: My mother gets migraines and my father's on statins.
    occupation: Corporate solicitor, sixty hours a week.
    activity: Brazilian jiu-jitsu twice weekly, plus weights.
    daily-function: I'm getting everything done, but reading takes twice as long.
    sleep: Four broken hours a night since it happened.
    home: Married, twins aged six, house in the suburbs.
    smoking: A cigar when a deal closes, otherwise never.
    alcohol-drugs: Perhaps two bottles of red a week, and no substances.
    mood: Under pressure, which is my normal state.
    concerns: I assume a joint's jammed, although this morning did rattle me.
    goals: One manipulation and back at my desk by two.
  keyAreas: [mechanism, character, previous-episodes, progression, numbness-weakness, medical-history]
  redFlags: [severe-headache, dizziness, vision-speech-swallowing, gait-coordination, trauma]
  screeningAnswers:
    severe-headache: The back of my head is pounding, unlike any headache I've ever had.
    dizziness: The room lurched for ten minutes yesterday and again today, while I was sitting still.
    vision-speech-swallowing: I saw two of my screen this morning, and a colleague said I was slurring, but it passed.
    gait-coordination: I veered right into a door frame at about nine o'clock.
    trauma: My neck took a hard wrench on the mat, without any blow to the head.
    night-pain: It hurts just as much in bed as out of it.
    abdominal-symptoms: I was close to vomiting earlier, with no stomach pain.
  presentRedFlags: [severe-headache, dizziness, vision-speech-swallowing, gait-coordination, trauma]
  teachingPoint: New neck pain and headache unlike any before, after minor trauma, may be an arterial dissection. Brief diplopia, slurring or ataxia means brain ischaemia even when it has resolved. Do not test end-range movement or manipulate; call an ambulance.
