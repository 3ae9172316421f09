- id: trouble-with-the-top-shelf
  title: Trouble with the top shelf
  area: musculoskeletal
  difficulty: 1
  setting: A cheerful woman comes to a routine outpatient appointment straight from work.
  hiddenProfile: A 52-year-old school cook with ten weeks of right rotator cuff related shoulder pain after a burst of overhead work. Movement is painful but not restricted, and there was no injury or sudden loss of strength.
  pathologyIds: [rotator-cuff-related-shoulder-pain]
  openingLine: It's this shoulder, pet. It catches me out twenty times a day.
  answers:
    age: I'm fifty-two and I don't mind who knows it.
    onset: It built up over a few days about ten weeks since.
    mechanism: We deep-cleaned the kitchen and I scrubbed the extractor hoods two days running.
    location: On the outside of my right shoulder, where you'd get a jab.
    radiation: It wanders halfway to the elbow and never up to my neck.
    character: A dull nag mostly, with a sharp nip on the way up.
    severity: The nip's a six, and the rest of the time it's a one or two.
    daily-pattern: I'm grand in the morning and sore by the end of dinner service.
    aggravating: Lifting my arm out sideways, especially with a pan in it.
    relieving: It's quiet as a mouse with my elbow tucked in.
    progression: It eased over half term and came straight back, so no different overall.
    associated-symptoms: It clicks a bit, but it's not stiff and it'll go all the way up if I grit my teeth.
    numbness-weakness: There's no pins and needles, and it's only weak when it hurts.
    previous-episodes: The other side did the same after wallpapering once, and mended itself.
    treatment: I've been rubbing gel in and using my left instead.
    investigations: The doctor had a wiggle of it but didn't send me for anything.
    medical-history: I'm going through the change, and my sugar test was fine.
    surgery: They took my gallbladder out by keyhole.
    medication: Hormone patches twice a week and the odd paracetamol.
    allergies: I can take anything, I've never had a reaction.
    family-history: Our lot all get varicose veins, but not bad shoulders.
    occupation: I'm a school cook, three hundred dinners a day and all right-handed.
    activity: I like a swim on a Sunday, and my bingo.
    daily-function: Pegging out washing and reaching the top cupboard are the worst jobs.
    sleep: I sleep canny so long as I stay on my left.
    home: There's me, my husband and a very spoilt spaniel.
    smoking: I stopped when I fell pregnant, twenty-six years ago.
    alcohol-drugs: Two halves of lager on a Friday does me.
    mood: Oh, I'm happy enough, it takes a lot to get me down.
    concerns: My friend says it'll be torn and I'm fraying it more by using it.
    goals: I'd like to get the big trays down without shouting for help.
  keyAreas: [mechanism, location, aggravating, associated-symptoms, numbness-weakness, occupation]
  redFlags: [trauma, chest-pain, cancer-history, hot-joint]
  screeningAnswers:
    trauma: I've not fallen on it or had it yanked.
    chest-pain: My chest's never given me a minute's bother.
    cancer-history: I've had nothing of that sort, and my mammogram was clear.
    hot-joint: It looks just like the other one, not red or hot.
    night-pain: It only wakes me if I roll onto it, and stops when I roll off.
    fever: I get the odd hot flush, but I'm not poorly with it.
  teachingPoint: Lateral arm pain on elevation after a spike in load, with preserved range, is typical of rotator cuff related pain. Asking about trauma, stiffness and true weakness separates it from an acute tear and frozen shoulder. Offer at least twelve weeks of progressive loading.

- id: cannot-reach-back-pocket
  title: A back pocket out of reach
  area: musculoskeletal
  difficulty: 1
  setting: A man in a hospital outpatient cubicle is struggling out of his jacket.
  hiddenProfile: A 55-year-old shopkeeper with poorly controlled type 2 diabetes and five months of left frozen shoulder, now moving from the pain-dominant to the stiffness-dominant phase. His radiograph is normal.
  pathologyIds: [frozen-shoulder]
  openingLine: Forgive me, this takes some time. My left shoulder has stopped cooperating.
  answers:
    age: I have completed fifty-five years.
    onset: Five months ago it began, very quietly.
    mechanism: I did nothing to it at all, and this is what puzzles me.
    location: Deep inside the left shoulder, where I cannot put a finger on it.
    radiation: On a bad day it travels as far as the elbow.
    character: A heavy ache, and with a sudden movement a pain that brings me to my knees.
    severity: Generally four, but for those few seconds it is ten.
    daily-pattern: The days are tolerable and the late evenings are not.
    aggravating: Any quick reach, such as catching something that falls.
    relieving: A hot water bottle, with the arm resting on a cushion.
    progression: The pain is slightly less this month, yet the movement is less also.
    associated-symptoms: It is so stiff that even my wife cannot turn the arm outwards for me.
    numbness-weakness: The hand has full feeling and a good grip.
    previous-episodes: Neither shoulder has ever troubled me until now.
    treatment: My nephew made me hang from a door frame, which I shall not repeat.
    investigations: An X-ray was taken last month and they found it normal.
    medical-history: I have had sugar diabetes for twelve years, and the readings are rather high.
    surgery: By God's grace I have never been operated upon.
    medication: Metformin, gliclazide and a cholesterol tablet at bedtime.
    allergies: There is no medicine or food that I react to.
    family-history: My mother and both brothers are diabetic.
    occupation: I keep a convenience shop, open from six until ten.
    activity: I played badminton with friends on Sunday mornings.
    daily-function: I cannot thread my belt, reach my wallet or wash under the other arm.
    sleep: My rest comes in pieces of two hours.
    home: We are five above the shop, including my elderly mother.
    smoking: I have never used tobacco in any form.
    alcohol-drugs: I take no alcohol and no intoxicants.
    mood: Tiredness has made me short with people, which I regret.
    concerns: I fear the arm will remain fixed like this permanently.
    goals: Please tell me honestly how long it will take, and help me to sleep.
  keyAreas: [onset, progression, associated-symptoms, medical-history, daily-function, sleep]
  redFlags: [trauma, night-pain, cancer-history, weight-loss, fever]
  screeningAnswers:
    trauma: There has been no fall, no accident and no fit.
    night-pain: It wakes me whenever I turn to the left, and a pillow under the arm quietens it.
    cancer-history: That illness I have been spared.
    weight-loss: My doctor wishes I would lose some, but I have not.
    fever: I have had neither fever nor sweating.
  teachingPoint: Pain followed by loss of passive movement, especially external rotation, in a middle-aged person with diabetes suggests frozen shoulder. A normal radiograph helps exclude arthritis and a missed dislocation. Positional night pain is expected here and is not sinister on its own.

- id: kettle-too-painful-to-lift
  title: A kettle too painful to lift
  area: musculoskeletal
  difficulty: 1
  setting: A woman has booked herself into a high-street clinic on her day off.
  hiddenProfile: A 45-year-old dog groomer with three months of right lateral elbow tendinopathy after her workload doubled. There are no neck, nerve or joint features. She is hoping for a corticosteroid injection.
  pathologyIds: [lateral-elbow-tendinopathy]
  openingLine: It's ridiculous, but my elbow won't let me pour a cup of tea.
  answers:
    age: Forty-five, or about six in dog years.
    onset: It sneaked in three months ago, just before Christmas.
    mechanism: My assistant left and I went from five dogs a day to ten.
    location: Bang on this knobbly bit on the outside of my right elbow.
    radiation: It trickles a few inches down the top of the forearm.
    character: Like pressing a bruise, and it burns when I squeeze things.
    severity: Nothing at rest and a good six when I grip.
    daily-pattern: It's creaky for a minute when I wake and then tracks how busy I am.
    aggravating: Scissoring, wringing out towels and picking anything up palm down.
    relieving: Lifting with my palm up is fine, and two days off calms it nicely.
    progression: It's plateaued, neither better nor worse since January.
    associated-symptoms: It bends and straightens fully, never locks, and my neck's fine.
    numbness-weakness: My fingers feel normal; I let go of things because it hurts, not because they're dead.
    previous-episodes: This is a first for either arm.
    treatment: I've got a strap from the chemist that helps a smidge.
    investigations: You're the first person to look at it, so no tests.
    medical-history: Mild eczema is my only claim to fame.
    surgery: I had a bunion straightened five years ago.
    medication: Only moisturiser and an anti-inflammatory gel.
    allergies: Latex gloves give me welts, so please use the other sort.
    family-history: Everyone's disgustingly healthy on both sides.
    occupation: I run a dog-grooming salon, so it's brushing and clipping all day.
    activity: I crochet, and I've never held a racket in my life.
    daily-function: Jars, door handles and handshakes have all become the enemy.
    sleep: I'm out like a light by half ten.
    home: I live with my wife, who's been promoted to chief jar opener.
    smoking: I quit eight years ago and don't miss it.
    alcohol-drugs: A cider or two at weekends, nothing stronger.
    mood: I'm frazzled but basically cheerful.
    concerns: If I have to shut for a month, my regulars will go elsewhere.
    goals: A customer had a steroid jab, and I was hoping for the same quick fix.
  keyAreas: [mechanism, location, aggravating, numbness-weakness, occupation, goals]
  redFlags: [trauma, hot-joint, night-pain]
  screeningAnswers:
    trauma: I haven't banged it or been pulled over, even by the Newfoundland.
    hot-joint: There's nothing to see, no redness and no heat.
    night-pain: It leaves me alone once I'm in bed.
    skin-change: My knuckles are dry as usual, with no bites or cuts.
  teachingPoint: Focal lateral elbow pain on gripping after a rise in workload suggests tendinopathy of the common extensor origin. Ask what the patient expects, since corticosteroid injection helps for weeks but gives worse results at a year than exercise or waiting.

- id: hand-that-will-not-behave
  title: A hand that will not behave
  area: musculoskeletal
  difficulty: 1
  setting: A woman is rubbing her fingers as you call her into the hand clinic.
  hiddenProfile: A 57-year-old sewing machinist with hypothyroidism and six months of intermittent median nerve symptoms in the right hand. This is mild to moderate carpal tunnel syndrome, without constant numbness or thenar weakness.
  pathologyIds: [carpal-tunnel-syndrome]
  openingLine: My hand, it keeps going to sleep, and I am tired of it.
  answers:
    age: I have fifty-seven years.
    onset: It is six months now, and it came little by little.
    mechanism: There was no accident, only a lot of overtime in that period.
    location: The right thumb and the next two fingers, but the small finger never.
    radiation: Sometimes an ache goes up the inside of the wrist, not past the elbow.
    character: Like ants walking under the skin, and the fingers feel fat.
    severity: When it is strong, maybe six from ten.
    daily-pattern: Worst is very early morning, and in the day it comes and goes.
    aggravating: Holding the telephone, a book or the rail on the bus.
    relieving: I shake it hard, like a wet cloth, and it passes.
    progression: Before it was once a week, and now almost every day.
    associated-symptoms: It feels swollen but looks normal, and the neck does not hurt.
    numbness-weakness: The feeling always comes back completely, and the thumb is still strong.
    previous-episodes: I had the same when I was pregnant, and it left with the baby.
    treatment: I tried a copper bracelet, which did nothing.
    investigations: They spoke of an electric test for the nerve, but I have not had it.
    medical-history: My thyroid is lazy, and I missed the check last year.
    surgery: Only the veins in one leg, long ago.
    medication: One small thyroid pill before breakfast.
    allergies: Cheap earrings make my ears sore, from the nickel.
    family-history: My mother had an operation on both wrists for something similar.
    occupation: I sew curtains in a factory, pushing heavy cloth eight hours.
    activity: I bake, and I walk to church and back.
    daily-function: I must stop and rest when I peel potatoes or do my hair.
    sleep: Two, three times every night I am awake with the dead hand.
    home: I stay with my husband in a flat, and my daughter is near.
    smoking: Cigarettes I never liked.
    alcohol-drugs: A little wine with Sunday lunch, that is all.
    mood: I am sleepy and cross, but not sad.
    concerns: My neighbour says a numb hand is how a stroke begins.
    goals: I want one whole night in peace, without a knife if possible.
  keyAreas: [location, daily-pattern, relieving, numbness-weakness, medical-history, sleep]
  redFlags: [gait-coordination, vision-speech-swallowing, trauma]
  screeningAnswers:
    gait-coordination: I walk straight and fast, and I can still thread a needle.
    vision-speech-swallowing: My eyes, my mouth and my talking are the same as always.
    trauma: I did not fall or break this wrist, ever.
    night-pain: At night it burns and tingles, until I hang it out of the bed.
    weight-loss: It is the opposite, I gained four kilos this year.
  teachingPoint: Nocturnal tingling that spares the little finger and eases with shaking is characteristic of carpal tunnel syndrome. Constant numbness or thumb weakness would call for a surgical opinion. She can try a neutral night splint and should have her thyroid function rechecked.

- id: knee-slowing-the-farm
  title: A knee that slows the day down
  area: musculoskeletal
  difficulty: 1
  setting: A man of few words has been persuaded to visit a rural health centre.
  hiddenProfile: A 66-year-old sheep farmer with three years of activity-related medial right knee pain, brief morning stiffness and an old open meniscectomy. He has knee osteoarthritis and believes that exercise will wear the joint out faster.
  pathologyIds: [knee-osteoarthritis]
  openingLine: Knee's bad. Wife made the appointment.
  answers:
    age: Sixty-six come lambing.
    onset: Three year or so, and I couldn't give you a date.
    mechanism: Nowt happened, it just crept on.
    location: Right knee, on the inner side.
    radiation: Bit down the shin, and the hip's no bother.
    character: Grinding sort of ache, like a dry bearing.
    severity: Five, if you must have a number.
    daily-pattern: Stiff a quarter of an hour on rising, then sore by nightfall.
    aggravating: Coming down the fell, and kneeling on concrete.
    relieving: A short sit helps, but too long and it sets.
    progression: Good spells and bad, and a shade worse each winter.
    associated-symptoms: Creaks, and puffs up after a big day, but it's never locked.
    numbness-weakness: Feeling's all there, though that thigh's gone thinner.
    previous-episodes: Wrecked the same knee at rugby when I was twenty-four.
    treatment: Horse liniment and a crook to lean on.
    investigations: Doctor said he could tell without an X-ray.
    medical-history: Blood pressure, and I'm three stone over, apparently.
    surgery: They opened that knee and took the cartilage out, forty year back.
    medication: Ramipril, and I don't hold with painkillers.
    allergies: Wasp stings swell me up some.
    family-history: Mother had two new knees.
    occupation: Six hundred ewes on hill ground.
    activity: Work's exercise enough, with the odd sheepdog trial.
    daily-function: Take the quad where I used to walk, and stairs one at a time.
    sleep: Ten till five, same as ever.
    home: Farmhouse with the wife, and the son's in the cottage.
    smoking: Never smoked, not with hay about.
    alcohol-drugs: Two pints on auction day.
    mood: Mustn't grumble, spirits are fair.
    concerns: Stands to reason the more I use it, the sooner it wears through.
    goals: Five more years on the hill, without a hospital.
  keyAreas: [age, daily-pattern, aggravating, associated-symptoms, surgery, daily-function, concerns]
  redFlags: [hot-joint, night-pain, trauma, weight-loss]
  screeningAnswers:
    hot-joint: Never been red nor hot to the hand.
    night-pain: Aches a while after a gather, but it doesn't wake me.
    trauma: Had no tumbles or knocks lately.
    weight-loss: Not lost an ounce, and I clear my plate.
    gait-coordination: Limp a bit by evening, but I'm sure-footed.
  teachingPoint: Age 45 or over, activity-related pain and morning stiffness of no more than 30 minutes allow a clinical diagnosis of osteoarthritis. He will not strengthen a joint that he thinks is wearing through, so find and address that belief before prescribing exercise and discussing weight.

- id: fitness-drive-backfired
  title: A fitness drive that backfired
  area: musculoskeletal
  difficulty: 2
  setting: A woman in walking shoes has brought a list of questions to a community clinic.
  hiddenProfile: A 58-year-old recently retired head teacher with four months of left gluteal tendinopathy after abruptly taking up hill walking. Her stretches compress the tendon and maintain it. Nothing suggests hip joint or lumbar disease.
  pathologyIds: [greater-trochanteric-pain-syndrome]
  openingLine: I finally got round to being healthy, and my hip has punished me for it.
  answers:
    age: I am fifty-eight, which I consider young.
    onset: It developed over a fortnight, four months ago.
    mechanism: I went from three thousand steps a day to fifteen thousand, mostly uphill.
    location: Precisely on the bony point at the side of my left hip, and not in the groin.
    radiation: It runs down the outer thigh, along the trouser seam, and stops above the knee.
    character: It is a tender, burning ache.
    severity: I would mark it three on a good day and seven on a poor one.
    daily-pattern: Mornings are unremarkable and bedtime is the low point.
    aggravating: Lying on it, climbing stairs and sitting with my legs crossed.
    relieving: Gentle strolling on the flat, or standing squarely on both feet.
    progression: It has slowly worsened despite my best efforts.
    associated-symptoms: There is no stiffness or clicking, and I reach my shoelaces with ease.
    numbness-weakness: Nothing tingles, and the leg holds me perfectly well.
    previous-episodes: My hips had an unblemished record until this.
    treatment: I pull the knee hard across my body three times daily and use a foam roller, as a video instructed.
    investigations: I requested an X-ray and was told that it was not yet warranted.
    medical-history: My cholesterol is raised, and the menopause finished five years ago.
    surgery: My tonsils were removed when I was seven.
    medication: I take atorvastatin and a vitamin D capsule.
    allergies: Codeine makes me sick, although I gather that is not a true allergy.
    family-history: My father had a hip replaced, and it went badly.
    occupation: I retired from a primary headship last summer.
    activity: I belong to a hill-walking group that goes out three times a week.
    daily-function: I must sit down to put on trousers, as standing on that leg hurts.
    sleep: I rotate like a chicken on a spit and wake unrefreshed.
    home: My partner and I have a town house on three floors.
    smoking: I spent thirty years confiscating cigarettes and never lit one.
    alcohol-drugs: About eight units a week, and certainly no drugs.
    mood: I am exasperated, and I miss the company of the group.
    concerns: Question one on my list is whether I need a new hip.
    goals: I intend to walk the West Highland Way next year.
  keyAreas: [location, mechanism, aggravating, associated-symptoms, treatment, sleep]
  redFlags: [night-pain, trauma, steroids-osteoporosis, cancer-history]
  screeningAnswers:
    night-pain: It wakes me on either side, but not if I lie on my back.
    trauma: I have not had so much as a stumble.
    steroids-osteoporosis: I have never taken steroids or broken a bone.
    cancer-history: I attend every screening and have always passed.
  teachingPoint: Lateral hip pain on side lying and single-leg loading, with no difficulty reaching the shoes, favours gluteal tendinopathy over osteoarthritis. Always ask what the patient has tried, because adduction stretches and rolling compress the tendon and can keep it sore.

- id: hobbling-and-fed-up
  title: Hobbling and fed up
  area: musculoskeletal
  difficulty: 1
  setting: A hospital employee has dropped in to the staff physiotherapy service.
  hiddenProfile: A 47-year-old hospital porter with obesity and four months of right plantar heel pain after moving from a desk job. He has classic first-step pain, with no inflammatory, neural or bone stress features.
  pathologyIds: [plantar-heel-pain]
  openingLine: Boss, this heel is killing me, and I can't exactly stay off it.
  answers:
    age: Forty-seven years young, my friend.
    onset: It's been coming on bit by bit for four months.
    mechanism: I swapped a chair on the switchboard for walking the corridors, in cheap flat shoes.
    location: Under the right heel, towards the inside edge.
    radiation: It pulls along the arch a little and that's as far as it goes.
    character: Like stepping on a drawing pin.
    severity: At its sharpest it's a seven, then it drops to three.
    daily-pattern: The first ten steps of the morning are evil, then it warms up and returns late in the shift.
    aggravating: Standing up after my break, or going barefoot on tiles.
    relieving: My spongy trainers help, and so does getting moving.
    progression: It's been much of a muchness for the last two months.
    associated-symptoms: The heel isn't swollen, and my back and other joints are sweet.
    numbness-weakness: There's no burning or numbness in the foot, and it pushes off fine.
    previous-episodes: These feet never complained before.
    treatment: I roll it on a frozen bottle while I watch the football.
    investigations: I've had no X-ray, though I wheel people there all day.
    medical-history: They tell me I'm obese and on the edge of diabetes.
    surgery: I've only been in theatre pushing the trolley.
    medication: I take nothing regular, maybe an ibuprofen on long days.
    allergies: Peanuts make my lips swell, so I keep well away.
    family-history: High blood pressure's the family curse, but no arthritis or psoriasis.
    occupation: I'm a porter here, twenty thousand steps a shift.
    activity: I play bass at church, and sport is strictly on television.
    daily-function: I hold the furniture to reach the bathroom, and I've quit walking the girls to school.
    sleep: I sleep like a baby, and snore, I'm informed.
    home: I've got a wife and three daughters in a second-floor flat.
    smoking: Smoking's one vice I never picked up.
    alcohol-drugs: A stout at a wedding is about my limit.
    mood: I keep smiling, it's just wearing thin by Friday.
    concerns: One of the lads says there's a spike of bone that has to be cut off.
    goals: I'd love to finish a shift without limping.
  keyAreas: [location, daily-pattern, mechanism, aggravating, occupation, numbness-weakness]
  redFlags: [trauma, night-pain, hot-joint, calf-swelling]
  screeningAnswers:
    trauma: I never jumped off anything or landed hard on it.
    night-pain: Once my feet are up, I don't hear from it.
    hot-joint: The foot's the same colour and temperature as its brother.
    calf-swelling: The calf's a bit tight, but it's not sore or any bigger.
    gait-coordination: I hobble when it's sharp, but my balance is good.
  teachingPoint: Medial heel pain on the first steps after rest is the hallmark of plantar heel pain. Pain that builds with every step or persists at rest suggests a calcaneal stress fracture instead. Heel spurs are common in painless feet and do not need removal.

- id: setback-after-new-knee
  title: A setback in the exercise class
  area: musculoskeletal
  difficulty: 2
  setting: A woman on two crutches asks for a word before the orthopaedic rehabilitation class.
  hiddenProfile: A 69-year-old retired florist, nineteen days after a left knee replacement, with three days of increasing calf pain and swelling. Prophylaxis has ended, she has been in bed and she had a clot after childbirth. Deep vein thrombosis is likely, with no symptoms of embolism.
  pathologyIds: [deep-vein-thrombosis]
  openingLine: I think I've overdone the stretches, dear, so might I go gently today?
  answers:
    age: I'll be seventy next birthday.
    onset: This new pain started three days ago.
    mechanism: I suppose it was pulling my toes up with the towel, though I felt nothing go.
    location: It's in the fleshy part of my left calf, not the knee at all.
    radiation: It's reaching up behind the knee today.
    character: A tight, bursting feeling, like a cramp that won't let go.
    severity: It's a six, which is more than the knee itself.
    daily-pattern: It's with me all day and tightest by evening.
    aggravating: Standing, or letting the leg dangle.
    relieving: Propping it on the pouffe helps a little.
    progression: I was coming on beautifully, and now each day is a step backwards.
    associated-symptoms: The lower leg's so puffy that my slipper won't go on.
    numbness-weakness: There's a numb patch beside the scar, but my toes feel and wiggle normally.
    previous-episodes: My leg did something like this after my second baby, forty years ago.
    treatment: My husband's been giving it a good firm rub.
    investigations: They X-rayed the knee before I came home, and that's the last test I had.
    medical-history: Arthritis, varicose veins and a bit too much weight.
    surgery: I had my left knee replaced nineteen days ago.
    medication: Paracetamol and codeine; the little tummy injections finished five days ago.
    allergies: Iodine turns my skin raw.
    family-history: My sister takes blood thinners for something on her lung.
    occupation: I had a flower shop until I retired.
    activity: I'm a keen one for my greenhouse and indoor bowls.
    daily-function: I'd got down to one crutch, and now I need both again.
    sleep: I'm restless, as I never could sleep on my back.
    home: My husband's looking after me, with the bed brought downstairs.
    smoking: I haven't had a cigarette since my wedding day.
    alcohol-drugs: I've not had my sherry since the operation.
    mood: I'm rather disheartened after such a good start.
    concerns: I'm worried the knee will stiffen if I miss a class.
    goals: Could you massage the knot out so I can carry on?
  keyAreas: [location, onset, progression, associated-symptoms, surgery, medication, previous-episodes]
  redFlags: [calf-swelling, clot-risk, breathlessness, chest-pain, fever, hot-joint]
  screeningAnswers:
    calf-swelling: That calf is much fatter than the other, and warm and shiny too.
    clot-risk: I had a clot in my twenties, and I did spend most of last weekend in bed.
    breathlessness: I've plenty of puff, the same as usual.
    chest-pain: There's no pain in my chest, even with a big breath.
    fever: I take my temperature every morning and it's been normal.
    hot-joint: The knee's a little warm, but less so each week and not red.
    skin-change: The scar's dry and neat, though the shin looks rather dusky.
    night-pain: The calf throbs away in bed as well.
    gait-coordination: I'm hobbling more, but I don't feel wobbly.
  presentRedFlags: [calf-swelling, clot-risk]
  teachingPoint: Swelling after joint replacement should recede, so new calf pain with increasing swelling needs same-day assessment for deep vein thrombosis. Recent surgery, immobility and a previous clot all raise the probability. Withhold massage and exercise, and ask about chest symptoms, which would make it an emergency.
