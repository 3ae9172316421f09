- id: new-mother-with-sore-hands
  title: A new mother with sore hands
  area: rheumatic
  difficulty: 2
  setting: A woman referred with suspected overuse arrives at the clinic pushing a pram.
  hiddenProfile: A 33-year-old dental nurse, five months after childbirth, with eight weeks of symmetrical small-joint swelling in the hands and feet and two hours of morning stiffness. This is early rheumatoid arthritis, not yet investigated.
  pathologyIds: [rheumatoid-arthritis]
  openingLine: Everyone says it's from carrying the baby, but my hands are useless.
  answers:
    age: I'm thirty-three and I feel about eighty.
    onset: It's crept up over the past eight weeks.
    mechanism: I can't pin it on anything, and he isn't even a heavy baby.
    location: The big knuckles and wrists, the same on both sides.
    radiation: It's turned up in the balls of my feet too, like walking on pebbles.
    character: A bruised, throbbing soreness, as if they've been shut in a door.
    severity: About seven at its worst and four at its best.
    daily-pattern: I can't make a fist for the first two hours of the day, and afternoons are easier.
    aggravating: Keeping still, oddly, and anyone squeezing my hand.
    relieving: Doing the washing-up in warm water gets them going.
    progression: Every week or so another joint joins in.
    associated-symptoms: The knuckles are so spongy and swollen that my rings had to come off.
    numbness-weakness: My grip's pathetic, but nothing's gone numb.
    previous-episodes: I never gave my joints a thought before this.
    treatment: The health visitor suggested wrist splints, which haven't done much.
    investigations: It was a phone appointment, so I haven't had any bloods.
    medical-history: I had a normal birth five months ago, and I've never had psoriasis or gut trouble.
    surgery: A few stitches after the delivery, but no real operations.
    medication: Ibuprofen, which does help, and I'm still breastfeeding.
    allergies: I haven't any allergies that I've discovered.
    family-history: My auntie's fingers are all bent sideways and she has injections for it.
    occupation: I'm a dental nurse, due back from maternity leave in three months.
    activity: I used to play the piano, and now it's just pram walks.
    daily-function: I can't do the poppers on his vests or undo the car seat.
    sleep: He's sleeping through at last, yet I'm still shattered.
    home: My husband's there, but he leaves at six, when I'm at my worst.
    smoking: I've slipped back to four or five a day, out in the garden.
    alcohol-drugs: I haven't had a drink since before I was pregnant.
    mood: I get weepy with frustration, though I adore being his mum.
    concerns: I'm terrified I'll drop him on the stairs.
    goals: I just want to dress my own son in the morning.
  keyAreas: [location, daily-pattern, associated-symptoms, onset, radiation, family-history, smoking]
  redFlags: [hot-joint, fever, weight-loss, skin-change]
  screeningAnswers:
    hot-joint: They're all faintly warm, but there isn't one that's red and angry.
    fever: I feel run down, but I've checked and I don't have a temperature.
    weight-loss: I've lost the baby weight and no more than that.
    skin-change: I've had no rashes, and my nails look normal.
    night-pain: They start aching towards five in the morning, and wiggling them helps.
    gait-coordination: I fumble because my fingers are stiff, but my balance is fine.
  teachingPoint: Symmetrical swelling of small joints with morning stiffness beyond 30 minutes is inflammatory, and onset after childbirth is well recognised. Ask about the feet, which patients rarely mention. It is no emergency, but refer urgently to rheumatology without waiting for blood results.

- id: young-man-old-back
  title: A young man with an old man's back
  area: rheumatic
  difficulty: 2
  setting: A man attends his third course of physiotherapy in four years and looks sceptical.
  hiddenProfile: A 28-year-old sound engineer with five years of inflammatory back pain, alternating buttock pain, past uveitis and a father with psoriasis. He has undiagnosed axial spondyloarthritis.
  pathologyIds: [axial-spondyloarthritis]
  openingLine: I'll be honest, I've seen two of you about this back already and I'm not expecting miracles.
  answers:
    age: Twenty-eight, believe it or not.
    onset: It faded in when I was about twenty-three.
    mechanism: People blame lifting speakers, but there was never an actual moment.
    location: Really low down, more in the buttocks than the back.
    radiation: It swaps from one cheek to the other and never gets below mid-thigh.
    character: A deep, rusted-solid sort of ache.
    severity: Averages five, with weeks where it's eight.
    daily-pattern: I'm stiff for an hour and a half after getting up, and best by evening.
    aggravating: Rest, ironically; a lie-in or a day on the sofa wrecks me.
    relieving: Moving around, so I feel great after loading the van.
    progression: It comes in waves, and the gaps are getting shorter.
    associated-symptoms: My heels get sore at the back, and I'm permanently knackered.
    numbness-weakness: Never had any tingling or loss of power with it.
    previous-episodes: It's been one long episode, really, never fully gone.
    treatment: Core exercises, a chiropractor and two new mattresses.
    investigations: One X-ray three years ago, which was normal, so I'm apparently fine.
    medical-history: I've twice had a painful red eye that needed the eye hospital.
    surgery: Nobody's taken a scalpel to me yet.
    medication: Naproxen works like magic within a day, and it all returns when I stop.
    allergies: None that have ever shown themselves.
    family-history: Dad has psoriasis and a cousin's got Crohn's.
    occupation: I'm a freelance sound engineer, half studio and half gigs.
    activity: I swim when I can be bothered, and always feel better for it.
    daily-function: I turn down morning jobs because I can't get my boots on.
    sleep: The first half of the night's fine and the second half's a write-off.
    home: I share with my girlfriend, who's sick of hearing about it.
    smoking: Ten a day, more on tour.
    alcohol-drugs: A few pints a week, and the occasional joint for the pain.
    mood: Fairly flat, mostly from not being believed.
    concerns: I've started to wonder whether I'm imagining the whole thing.
    goals: An explanation would be a good start.
  keyAreas: [age, onset, daily-pattern, relieving, medical-history, medication, family-history]
  redFlags: [night-pain, weight-loss, fever, vision-speech-swallowing, bladder-bowel]
  screeningAnswers:
    night-pain: It gets me up around four, and ten minutes of walking about eases it.
    weight-loss: I've been the same skinny size since college.
    fever: Never any fevers or drenched sheets.
    vision-speech-swallowing: My sight went blurry with the red eye last year, but it's fine at the moment.
    bladder-bowel: All regular, with no diarrhoea or blood.
    steroids-osteoporosis: I had steroid eye drops for a few weeks, never tablets.
  teachingPoint: Back pain that starts before 45, lasts over three months, improves with movement and wakes the patient in the second half of the night is inflammatory. Uveitis, heel pain, family psoriasis and a quick response to anti-inflammatory drugs add weight. Refer to rheumatology despite the normal radiograph.

- id: both-shoulders-at-once
  title: Both shoulders at once
  area: rheumatic
  difficulty: 3
  setting: A smartly dressed woman needs two attempts to rise from the waiting room chair.
  hiddenProfile: A 74-year-old retired secretary with six weeks of untreated polymyalgia rheumatica. A new temporal headache, jaw claudication and transient visual loss yesterday indicate giant cell arteritis. She thinks that these are no business of a physiotherapist.
  pathologyIds: [giant-cell-arteritis, polymyalgia-rheumatica]
  openingLine: I seem to have become an old woman overnight, and it's my shoulders I've come about.
  answers:
    age: One doesn't advertise it, but seventy-four.
    onset: It descended within a single week, about six weeks ago.
    mechanism: I'd done nothing more strenuous than arrange some flowers.
    location: Both shoulders equally, and the base of the neck.
    radiation: It's in the upper arms, and round my hips and thighs as well.
    character: A wretched stiff ache, like the day before influenza.
    severity: I should say seven, and I'm no complainer.
    daily-pattern: I'm set like concrete until nearly noon.
    aggravating: Sitting for any time, after which I must start all over again.
    relieving: A hot bath buys me half an hour.
    progression: The shoulders are unchanged, but I've felt much more poorly these ten days.
    associated-symptoms: It sounds absurd, but my jaw aches so when I chew that I have to rest halfway through toast.
    numbness-weakness: The strength is there underneath, and nothing has gone dead.
    previous-episodes: I've never known anything remotely like it.
    treatment: I was posted a sheet of shoulder exercises, which I've done faithfully.
    investigations: A blood test is booked for the end of the month.
    medical-history: A little blood pressure is all I've ever had.
    surgery: I had a hysterectomy for fibroids at forty-eight.
    medication: Losartan, and rather a lot of paracetamol.
    allergies: Sulpha drugs gave me hives as a girl.
    family-history: My people were Norwegian and all lived for ever.
    occupation: I was secretary to a firm of architects.
    activity: Bridge twice a week, and I walked the dog two miles daily.
    daily-function: I can't fasten my brassiere or lift my arms to do my hair.
    sleep: Poor, as turning over is a military operation.
    home: I'm a widow and live alone; I drove myself here.
    smoking: Not since the nineteen-eighties.
    alcohol-drugs: A dry sherry at six is my only indulgence.
    mood: I've been uncharacteristically low.
    concerns: I presume it's simply age, and I dread being a burden.
    goals: I should like to dress without a struggle.
  keyAreas: [age, onset, location, daily-pattern, associated-symptoms, progression]
  redFlags: [severe-headache, vision-speech-swallowing, fever, weight-loss, cancer-history]
  screeningAnswers:
    severe-headache: I've had a horrid one at the right temple for ten days, and can't bear the comb there.
    vision-speech-swallowing: Yesterday a sort of blind came down over my right eye for five minutes, then lifted.
    fever: I've been slightly feverish and have had to change my nightdress twice.
    weight-loss: My skirts are loose, so three or four kilos must have gone.
    cancer-history: I've been spared that, I'm glad to say.
    night-pain: The aching wakes me in the small hours without fail.
  presentRedFlags: [severe-headache, vision-speech-swallowing, fever, weight-loss]
  teachingPoint: Ask everyone over 50 with bilateral girdle stiffness about headache, jaw pain on chewing and vision. Transient visual loss in giant cell arteritis warns of permanent blindness. She needs emergency assessment and high-dose corticosteroid today, and should not drive there.

- id: foot-that-flared
  title: A foot that flared and faded
  area: rheumatic
  difficulty: 2
  setting: A man keeps a primary care appointment that he booked nearly a fortnight ago.
  hiddenProfile: A 59-year-old publican on a thiazide-like diuretic whose third attack of gout in the first metatarsophalangeal joint has almost resolved. He is systemically well, has never had his urate measured and believes that he keeps spraining the toe.
  pathologyIds: [gout]
  openingLine: Typical, isn't it? I finally get in to see you and the blessed foot's nearly better.
  answers:
    age: Fifty-nine, and every year earned.
    onset: Twelve days ago; I went to bed fine and was in agony by three.
    mechanism: I must have stubbed it at my nephew's wedding, though I don't remember doing it.
    location: The big joint at the root of my right big toe.
    radiation: It kept to that one joint, thank the Lord.
    character: Like a terrier had its teeth in it, and now just a bit tender.
    severity: Ten out of ten that first day, and a one today.
    daily-pattern: It was round the clock at first, and now I only notice it at closing time.
    aggravating: At its height I couldn't stand the weight of the sheet.
    relieving: A bag of ice from the bar did some good.
    progression: It peaked inside a day and has been fading since the fifth.
    associated-symptoms: It swelled up like a plum, and that's all but gone down.
    numbness-weakness: I can feel every toe and waggle the lot.
    previous-episodes: That's three goes in two years, and right as rain in between.
    treatment: I cut the end out of a slipper and soldiered on.
    investigations: Never had a blood test for it, as it's always gone before I'm seen.
    medical-history: Blood pressure, and they say my kidneys are a bit sluggish.
    surgery: I had a kidney stone blasted once, if that's an operation.
    medication: A water tablet called indapamide, and I pinched some of the wife's ibuprofen.
    allergies: I've a cast-iron constitution, no allergies.
    family-history: My old dad was forever sat with his foot on a stool.
    occupation: I'm landlord of a pub, up and down the cellar steps.
    activity: Skittles, and lifting barrels.
    daily-function: I lost four days behind the bar, but I'm back in proper shoes.
    sleep: I'm sleeping like a log again now.
    home: We live over the pub, the wife and me.
    smoking: Packed up when the ban came in.
    alcohol-drugs: Three or four pints of bitter a day, it goes with the job.
    mood: Jolly as ever, now I can walk.
    concerns: I think I've a weak toe that keeps spraining.
    goals: I thought you might give me an insole to stop it happening.
  keyAreas: [onset, location, previous-episodes, medication, alcohol-drugs, medical-history]
  redFlags: [hot-joint, fever, infection-risk, trauma]
  screeningAnswers:
    hot-joint: It was scarlet and you could've fried an egg on it, but it's cool now.
    fever: I never had the shakes or felt ill in myself.
    infection-risk: I've had no cuts, bugs or anything gone septic.
    trauma: Come to think of it, nobody saw me knock it or fall.
    night-pain: The first three nights were torture, and there's been none this week.
    skin-change: The skin's peeling over the joint, like after sunburn.
  teachingPoint: Attacks that peak within a day, affect the great toe and resolve fully within two weeks suggest gout. Diuretics, beer and kidney disease all raise urate. He needs a medical review for urate-lowering treatment, and should avoid ibuprofen until then because of his kidneys and diuretic; a hot joint with fever would be an emergency.

- id: hurting-everywhere
  title: Hurting everywhere
  area: rheumatic
  difficulty: 3
  setting: A quiet woman who missed two earlier appointments attends a pain management assessment.
  hiddenProfile: A 46-year-old former care assistant with established fibromyalgia, recent job loss and separation. She is severely depressed, has stockpiled tablets and plans an overdose this weekend. She discloses this only when asked directly.
  pathologyIds: [fibromyalgia]
  openingLine: It all hurts. I don't really know why I came, I'm probably wasting your time.
  answers:
    age: Forty-six, not that it matters.
    onset: Six years ago, slowly.
    mechanism: It came on the year I nursed my mum, with no injury.
    location: Neck, back, arms, hips, legs, both sides.
    radiation: It moves about from day to day.
    character: Like sunburn on top of bruises.
    severity: Eight, most of the time.
    daily-pattern: I wake up sore and it stays that way.
    aggravating: Doing too much, the cold, any upset, even a hug.
    relieving: Baths used to help, when I bothered.
    progression: The pain's the same as ever; it's me that's got worse since January.
    associated-symptoms: I'm exhausted and can't hold a thought, but nothing swells.
    numbness-weakness: My hands prickle sometimes, and it passes.
    previous-episodes: There were flares and better patches before, but I always came back up.
    treatment: Acupuncture, the pool, a course once.
    investigations: Bloods and scans, all normal, twice over.
    medical-history: The specialist said fibromyalgia, and I had depression in my twenties.
    surgery: A camera through my belly button, years ago, that found nothing.
    medication: I'm prescribed amitriptyline and tramadol, and I collect them but I've stopped taking them.
    allergies: I don't have any allergies.
    family-history: Mum died of heart failure and Dad drank.
    occupation: I was a care assistant until they let me go in January.
    activity: I had an allotment, but I gave my tools away last week.
    daily-function: Some days I don't get dressed.
    sleep: I lie awake from three, thinking.
    home: My husband left two months ago, and my son's away at his dad's from Friday.
    smoking: Fifteen or so, when I can afford them.
    alcohol-drugs: Most of a bottle of wine a night, lately.
    mood: Empty, and I can't see it ever being different.
    concerns: I think everyone would have an easier time without me to look after.
    goals: I haven't been thinking that far ahead.
  keyAreas: [mood, sleep, home, medication, alcohol-drugs, concerns, occupation]
  redFlags: [self-harm, weight-loss, fever, cancer-history]
  screeningAnswers:
    self-harm: Nobody's asked me that. I've been thinking about ending it, and I've worked out how, for this weekend when I'm alone.
    weight-loss: I pick at food, but I weigh about the same.
    fever: I don't get temperatures.
    cancer-history: They've never found any cancer.
    night-pain: It's there at night, no worse than the day.
    abdominal-symptoms: My stomach cramps on and off, it always has.
  presentRedFlags: [self-harm]
  teachingPoint: Persistent pain raises the risk of suicide, and hopelessness, feeling a burden and giving things away are warnings. Asking directly does not put the idea in anyone's head. With a plan, means and a date, stay with her and obtain emergency mental health assessment today.

- id: one-injury-after-another
  title: One injury after another
  area: rheumatic
  difficulty: 3
  setting: A man returns to a private clinic with his third separate complaint this year.
  hiddenProfile: A 39-year-old postman with insertional Achilles enthesitis, a dactylitic toe and an inflamed distal finger joint. What he calls dandruff and fungal nails is psoriasis, and the unifying diagnosis is psoriatic arthritis.
  pathologyIds: [psoriatic-arthritis]
  openingLine: Me again! It's the heel this time, I must be the unluckiest bloke in town.
  answers:
    age: Thirty-nine and falling to bits.
    onset: The heel's been going about three months, building slowly.
    mechanism: That's the mystery, same round and same boots as always.
    location: Right at the back of the left heel, where the tendon meets the bone.
    radiation: It doesn't travel, but the end joint of one finger has started up as well.
    character: It's a thick, stiff throb.
    severity: I'd give it a six before breakfast and a three after.
    daily-pattern: It takes a good hour to get going, and it's best at the end of my round.
    aggravating: Days off are the worst, which makes no sense.
    relieving: Keeping on the move seems to oil it.
    progression: It's slowly getting worse, and a fortnight's holiday did nothing.
    associated-symptoms: One whole toe has swollen up like a chipolata.
    numbness-weakness: Nothing's numb and I'm as strong as I was.
    previous-episodes: It was both elbows in the spring and under the other foot in summer.
    treatment: I've done heel drops religiously for ten weeks with nothing to show.
    investigations: The doctor did a rheumatoid blood test and it came back negative.
    medical-history: Nothing official, just a bit of a belly and shocking dandruff.
    surgery: I had an ingrowing toenail done at eighteen.
    medication: Ibuprofen most mornings, which works a treat.
    allergies: Only to the Alsatian at number twelve, so none really.
    family-history: My brother gets light treatment for scaly patches on his knees.
    occupation: I'm a postman, nine miles a day for fifteen years.
    activity: I coach the under-tens and do a bit of cycling.
    daily-function: I'm finishing late, and picking up single letters is fiddly.
    sleep: I get enough hours, but wake up as tired as I went.
    home: Semi-detached, wife, two kids and a rabbit.
    smoking: I tried one behind the bike sheds and that was that.
    alcohol-drugs: Six or so lagers across the week, nothing naughty.
    mood: I joke about it, but it's starting to grind me down.
    concerns: My manager thinks I'm swinging the lead.
    goals: I'd like one month with nothing wrong with me.
  keyAreas: [mechanism, daily-pattern, associated-symptoms, previous-episodes, family-history, treatment]
  redFlags: [skin-change, hot-joint, fever, infection-risk, vision-speech-swallowing]
  screeningAnswers:
    skin-change: I've flaky, silvery bits behind my ears, and my nails have tiny dents like a thimble.
    hot-joint: The toe's a bit pink, but it isn't hot and I can walk on it.
    fever: I've not been feverish once in all this.
    infection-risk: There was no tummy bug or anything down below beforehand.
    vision-speech-swallowing: My eyes have never been sore or blurry.
    night-pain: It niggles towards dawn, until I get up.
  teachingPoint: Tendon insertion pain at several sites without a change in load should prompt questions about skin, nails, swollen digits, eyes and family. Rheumatoid factor is usually negative in psoriatic arthritis. Dactylitis alone justifies referral to rheumatology.

- id: hand-worse-after-the-cast
  title: Worse since the cast came off
  area: rheumatic
  difficulty: 3
  setting: A woman enters the hand therapy room holding one arm well away from everybody.
  hiddenProfile: A 54-year-old bookkeeper eleven weeks after an undisplaced left distal radius fracture that has united. Disproportionate pain with sensory, vasomotor, sudomotor and motor symptoms indicates complex regional pain syndrome type 1.
  pathologyIds: [complex-regional-pain-syndrome, distal-radius-fracture]
  openingLine: Before we start, please promise you won't touch it without telling me.
  answers:
    age: I'm fifty-four, fifty-five in August.
    onset: I broke the wrist eleven weeks ago, and this pain began in the third week.
    mechanism: It built up inside a plaster that I kept telling them was too tight.
    location: The entire left hand and wrist, front and back, like a glove.
    radiation: It's edging up the forearm, well past where the break was.
    character: Burning, as if it's been scalded and then scrubbed.
    severity: Eight, which is more than the break ever was.
    daily-pattern: It's constant, with surges that follow no timetable.
    aggravating: A sleeve brushing it, a draught, or water from the shower.
    relieving: Only keeping it on its own cushion, away from people.
    progression: Everyone said it would improve out of plaster, and it's done the opposite.
    associated-symptoms: It's swollen and sweaty, and swings between hot and icy.
    numbness-weakness: It feels too much rather than too little, and the fingers ignore my instructions.
    previous-episodes: I broke a toe once and it healed without any of this.
    treatment: Six weeks in a cast, then a putty exercise I can't bear to do.
    investigations: Last week's X-ray showed the bone has knitted perfectly.
    medical-history: I get migraines a few times a year.
    surgery: The wrist didn't need pinning, and I've had nothing else done.
    medication: Co-codamol four times a day, which barely dents it.
    allergies: Erythromycin upsets me, so I avoid it.
    family-history: There's glaucoma on my father's side, nothing more.
    occupation: I'm a bookkeeper, typing one-handed from home.
    activity: I used to ring church bells and knit.
    daily-function: My husband cuts up my food, and I live in sleeveless tops.
    sleep: I get three or four hours with the arm outside the covers.
    home: There's just the two of us, and I've moved into the spare room.
    smoking: I've been a non-smoker all my life.
    alcohol-drugs: I don't drink while I'm on these tablets.
    mood: I'm on edge all the time and I cry most days.
    concerns: It doesn't feel like my hand any more, and I'm afraid that means I'm going mad.
    goals: I'd like to hold my granddaughter's hand without flinching.
  keyAreas: [character, severity, aggravating, associated-symptoms, numbness-weakness, investigations, concerns]
  redFlags: [fever, skin-change, hot-joint, self-harm]
  screeningAnswers:
    fever: The rest of me is well, with no temperature.
    skin-change: It goes blotchy purple then pink, and the hairs have darkened, but there's no wound or red streak.
    hot-joint: The whole hand flushes for an hour and then goes cold, not one joint.
    self-harm: I'm miserable, but I've never thought of hurting myself.
    trauma: I slipped on ice and landed on it, and I've had no knocks since.
    night-pain: It flares whenever the duvet touches it.
    gait-coordination: That hand is hopelessly clumsy, while the other one and my legs are fine.
    steroids-osteoporosis: I've not had steroids, and I'm waiting for a bone density scan.
    severe-headache: Just the occasional migraine that I've always had.
  teachingPoint: The Budapest criteria ask about sensory, vasomotor, sudomotor and motor or trophic change in a limb with disproportionate pain. Feeling that the limb is foreign is common, and patients are relieved to hear so. Exclude infection, then begin desensitisation and graded use with early pain team support.
