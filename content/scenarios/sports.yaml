- id: knee-she-no-longer-trusts
  title: A knee she no longer trusts
  area: sports
  difficulty: 1
  setting: A student in a club tracksuit attends the university sports clinic.
  hiddenProfile: A 20-year-old netball player ten days after a non-contact pivoting injury of the left knee, with a pop, rapid haemarthrosis and two episodes of giving way. She has ruptured the anterior cruciate ligament; the knee is not locked.
  pathologyIds: [acl-rupture]
  openingLine: I've done something to my knee and it just doesn't feel like mine.
  answers:
    age: I'm twenty, twenty-one in June.
    onset: Ten days ago, in the third quarter of a match.
    mechanism: I landed on one leg and turned to pass, nobody near me, and it caved inwards with a pop.
    location: Deep in the middle of my left knee, and a bit on the outer side.
    radiation: It all stays inside the knee.
    character: More full and wobbly than painful now.
    severity: It was a nine on the court and it's a three today.
    daily-pattern: It gets tighter as the day goes on.
    aggravating: Any kind of turning, even in the kitchen.
    relieving: Ice and having it up on the sofa arm.
    progression: The pain's loads better but the wobbliness isn't.
    associated-symptoms: It blew up like a melon within an hour and it's given way twice, but it never jams.
    numbness-weakness: My thigh won't switch on properly, but I can feel and lift my foot.
    previous-episodes: I've rolled ankles, but I've never hurt a knee.
    treatment: I got crutches and a stretchy bandage at A and E.
    investigations: They X-rayed it that night and said nothing was broken.
    medical-history: I get a bit low on iron, nothing major.
    surgery: I had grommets when I was tiny.
    medication: Iron tablets, and I've stopped needing painkillers.
    allergies: Kiwi fruit makes my mouth itch, weirdly.
    family-history: My older sister had her knee reconstructed after skiing.
    occupation: I'm a second-year geography student and I waitress on Sundays.
    activity: I'm wing attack for the netball firsts, training four times a week.
    daily-function: I can get to lectures, but I go downstairs sideways.
    sleep: Sleeping's been fine since the first couple of nights.
    home: I'm in a student house, in the attic room, typically.
    smoking: I've never smoked, our coach would kill us.
    alcohol-drugs: I drink quite a lot at Wednesday socials, but don't do drugs.
    mood: I'm gutted, and watching from the bench is horrible.
    concerns: I'm scared it's the one that takes a whole year.
    goals: I want to play again before I graduate.
  keyAreas: [mechanism, associated-symptoms, onset, investigations, activity, goals]
  redFlags: [trauma, calf-swelling, hot-joint]
  screeningAnswers:
    trauma: It was just that one bad landing, and I could hobble off with help.
    calf-swelling: My calf's soft and the same size as the other one.
    hot-joint: It was slightly warm at first but it's never gone red.
    gait-coordination: I've got a limp, though straight lines are okay.
  teachingPoint: A non-contact pivot, a pop, swelling within two hours and later giving way make anterior cruciate rupture likely before you touch the knee. A normal radiograph does not exclude it. Ask about locking, since a displaced meniscal tear would make referral more urgent.

- id: limping-in-on-monday
  title: Limping in after the weekend
  area: sports
  difficulty: 1
  setting: A tall young man comes to a drop-in injury clinic wearing one unlaced trainer.
  hiddenProfile: A 23-year-old barista three days after a right inversion injury at basketball. He could bear weight at once and the pain lies in front of the malleolus. This is his second lateral ankle sprain, and the first was never rehabilitated.
  pathologyIds: [lateral-ankle-sprain]
  openingLine: My ankle's a mess, man. How soon can you get me playing?
  answers:
    age: Twenty-three, same as my jersey.
    onset: Friday night, so that's three days.
    mechanism: Came down from a rebound on some guy's shoe and my foot rolled right under, sole inwards.
    location: Outside of the right ankle, in the soft dip in front of the bone.
    radiation: It doesn't go up the shin or along the edge of the foot.
    character: Kind of a fat, throbbing soreness.
    severity: Like a four when I'm walking on it.
    daily-pattern: Stiff when I get up, puffy by night.
    aggravating: Pointing my toes down and in, or walking on cobbles.
    relieving: Sticking it up on the wall while I'm gaming.
    progression: Way better than Saturday already.
    associated-symptoms: There's an egg of swelling on the side, but nothing's snapping or catching.
    numbness-weakness: Toes all feel normal and I can move it every direction.
    previous-episodes: Did the same one last season and just played through it, no rehab.
    treatment: Frozen peas and my flatmate's old brace.
    investigations: Didn't bother with the hospital, so no X-ray.
    medical-history: Healthy as anything, no conditions.
    surgery: Had my nose reset once after an elbow.
    medication: Took a few ibuprofen over the weekend and that's it.
    allergies: Zero allergies as far as I know.
    family-history: Can't think of anything that runs in the family.
    occupation: I'm a barista, so eight hours standing.
    activity: Basketball in the local league, plus pickup games twice a week.
    daily-function: I'm slow on stairs and getting the bus instead of skating.
    sleep: Sleeping fine, nine hours easy.
    home: Ground-floor place with two mates.
    smoking: Don't touch cigarettes, I need my lungs.
    alcohol-drugs: Few beers after games, and weed maybe twice a year.
    mood: I'm chilled, just restless.
    concerns: Not really worried, it's only an ankle, right?
    goals: Play-offs start in three weeks and I plan on being there.
  keyAreas: [mechanism, location, associated-symptoms, previous-episodes, activity, goals]
  redFlags: [trauma, gait-coordination, calf-swelling]
  screeningAnswers:
    trauma: Just the roll, no crack, and I didn't hit anything else going down.
    gait-coordination: I walked off court on it myself and I've been limping around since.
    calf-swelling: Calf's totally fine, it's all below that.
    bleeding: There's a purple bruise by the heel, but I don't usually mark easily.
    skin-change: It's gone some wild colours, but the skin's not broken.
  teachingPoint: The ability to bear weight and the exact site of pain feed into the Ottawa ankle rules, which palpation then completes. A previous sprain without rehabilitation raises the risk of chronic instability, so he needs balance training and a brace for sport as well as early loading.

- id: half-marathon-in-doubt
  title: A first race in doubt
  area: sports
  difficulty: 1
  setting: A woman opens a training app on her phone as she sits down in a running clinic.
  hiddenProfile: A 29-year-old software tester with six weeks of bilateral patellofemoral pain after tripling her weekly distance and adding hills. There is no effusion, locking, instability or sign of low energy availability.
  pathologyIds: [patellofemoral-pain]
  openingLine: Both my knees have developed a fault, and I can reproduce it every time.
  answers:
    age: Twenty-nine, for another five weeks.
    onset: According to my log, it started gradually six weeks ago.
    mechanism: I jumped from ten kilometres a week to thirty and added hill repeats.
    location: Around and behind both kneecaps, and I can only draw a circle, not a point.
    radiation: It's confined to the front, with nothing from the hips or back.
    character: A vague, pressing ache.
    severity: It peaks at five and idles at one.
    daily-pattern: I wake up with nothing, and it appears about three kilometres into a run.
    aggravating: Running downhill, going down stairs, squats and sitting through a film.
    relieving: Straightening my legs out clears it in minutes.
    progression: It's kicking in a little earlier each week.
    associated-symptoms: They crackle when I crouch, but never swell, lock or give way.
    numbness-weakness: Sensation and power both seem to be working as intended.
    previous-episodes: I had something similar at fifteen during a hockey phase.
    treatment: I rested for a week, bought new shoes, then resumed at the same distance.
    investigations: I've had no imaging, unless you count filming myself.
    medical-history: I have irritable bowel now and then, and my periods are regular.
    surgery: My operation count is zero.
    medication: Peppermint capsules are all I take.
    allergies: House dust is my only known allergy.
    family-history: My gran has arthritic knees, at eighty-five.
    occupation: I test software, seated for nine hours a day.
    activity: I run four times a week, having started in January, and do no strength work.
    daily-function: I've started taking the lift down and booking aisle seats.
    sleep: My watch gives me seven and a half hours, uninterrupted.
    home: I live alone, four floors up.
    smoking: I'm a lifelong non-smoker.
    alcohol-drugs: Roughly two beers a month, and nothing recreational.
    mood: Running is how I manage stress, so I'm a bit twitchy.
    concerns: I'm assuming the crackling is my cartilage being sanded away.
    goals: I've entered a half marathon in fourteen weeks and want to finish it.
  keyAreas: [mechanism, location, aggravating, associated-symptoms, activity, concerns]
  redFlags: [trauma, hot-joint, night-pain, weight-loss]
  screeningAnswers:
    trauma: There's been no fall, twist or collision.
    hot-joint: Neither knee has ever been warm or discoloured.
    night-pain: They're completely silent overnight.
    weight-loss: My weight graph is flat and I eat like a horse.
    abdominal-symptoms: I bloat before deadlines, as I have for years.
  teachingPoint: Diffuse anterior knee pain on loaded flexion and prolonged sitting, without swelling or locking, suggests patellofemoral pain. Get the training history in numbers, because the error is usually there. Explain that crepitus is common and does not mean damage.

- id: veteran-who-plays-on
  title: A veteran who will not stop playing
  area: sports
  difficulty: 2
  setting: A club member catches you at the weekly clinic in a racket sports centre.
  hiddenProfile: A 51-year-old sales director with five months of left mid-portion Achilles tendinopathy after doubling his squash. He has had no sudden snap, fluoroquinolone or corticosteroid, and has no inflammatory features.
  pathologyIds: [achilles-tendinopathy]
  openingLine: Spot of bother at the back of the ankle. I'm sure you'll sort it in no time.
  answers:
    age: Fifty-one, though I beat chaps of thirty.
    onset: It's been brewing for five months or thereabouts.
    mechanism: I joined a second league and went from two matches a week to four.
    location: In the cord above my left heel, about three fingers up from the bone.
    radiation: It stays put, I can pinch the exact bit.
    character: Stiff and sore, like an old rope.
    severity: Three on court, and a solid six the morning after.
    daily-pattern: I shuffle for ten minutes on waking, then forget about it until I've sat a while.
    aggravating: Lunging and sprinting, with the bill arriving next day.
    relieving: It warms up nicely after one game, and shoes with a heel suit it.
    progression: It used to clear in a day and now it takes three.
    associated-symptoms: There's a tender thickening the size of an olive, and no other joint complains.
    numbness-weakness: Nothing's numb, and I can rise on that foot alone, if not so many times.
    previous-episodes: The right one grumbled some years ago and gave up.
    treatment: I took three weeks off, felt marvellous, played a tournament and was back to square one.
    investigations: I haven't had it scanned, though the insurance would pay.
    medical-history: Cholesterol's on the high side, and that's my only blemish.
    surgery: A vasectomy, since you ask.
    medication: A statin for the last six years, and I've had no antibiotics in ages.
    allergies: I'm allergic to nothing except losing.
    family-history: My father suffered terribly with gout.
    occupation: Sales director, which means motorways and lunches.
    activity: Squash four nights a week and golf on Saturday.
    daily-function: Life goes on as normal, bar an undignified descent to breakfast.
    sleep: I'm unconscious from eleven until the alarm.
    home: Divorced, with a flat by the river and the children alternate weekends.
    smoking: I haven't smoked since university.
    alcohol-drugs: Call it twenty-five units a week, all of it legal.
    mood: Tip-top, provided I get my game.
    concerns: A friend's went off like a gunshot, and I'd hate to be next.
    goals: Give me a plan that doesn't involve stopping.
  keyAreas: [location, daily-pattern, mechanism, medication, treatment, activity]
  redFlags: [trauma, calf-swelling, steroids-osteoporosis, hot-joint]
  screeningAnswers:
    trauma: There was never a snap or that kicked-from-behind feeling.
    calf-swelling: The calf proper is neither swollen nor sore.
    steroids-osteoporosis: I've had no steroids by mouth or needle, and my bones are solid.
    hot-joint: Nothing's ever flared up red, big toe included.
  teachingPoint: Localised tendon pain that warms up with activity and is worse the next morning is typical of tendinopathy. Ask about a sudden snap, fluoroquinolones and corticosteroids to judge the risk of rupture. Rest alone lowers capacity, so combine progressive loading with fewer matches.

- id: pulled-up-on-the-track
  title: Pulled up on the track
  area: sports
  difficulty: 1
  setting: A coach has sent an athlete to the treatment room at an athletics club.
  hiddenProfile: A 19-year-old sprinter four days after a right biceps femoris strain at top speed, his second in a year. Pain is in the mid-thigh, bruising is slight and he can sit comfortably, so proximal avulsion is unlikely.
  pathologyIds: [hamstring-strain]
  openingLine: Coach says I'm not allowed back until you've seen my leg.
  answers:
    age: Nineteen, last year as a junior.
    onset: Four days ago, in one stride.
    mechanism: I was flat out on my last rep, reaching the leg forward, and it bit me.
    location: Back of the right thigh, halfway down and towards the outside.
    radiation: It doesn't reach my sit bone or go past the knee.
    character: It was a stab, and now it's more of a tight pull.
    severity: Eight when it went, two just walking in here.
    daily-pattern: It's tightest getting out of bed and okay after that.
    aggravating: Long strides, or bending to touch my toes.
    relieving: Keeping the knee a bit bent takes it away.
    progression: Each day's been a bit better, and I stopped limping yesterday.
    associated-symptoms: It's slightly puffy, but I can't feel a gap or a lump.
    numbness-weakness: There's no tingling, it's just weak dragging my shoe off.
    previous-episodes: Same leg, same spot, eight months ago, and I raced two weeks later.
    treatment: I've iced it and been stretching it as hard as I can stand.
    investigations: It's not been scanned, this time or last.
    medical-history: I carry sickle cell trait, but I'm never ill.
    surgery: I've not had any ops.
    medication: Only protein shakes and creatine, batch tested.
    allergies: I get hay fever in the outdoor season.
    family-history: My mum's got the sickle trait as well.
    occupation: I'm an apprentice electrician, at college on Fridays.
    activity: I run the hundred and two hundred, five sessions a week, and I sort of skip the Nordics.
    daily-function: Normal stuff's fine, even sitting, except taking stairs two at a time.
    sleep: About six hours, because I'm on my phone too late.
    home: I'm still at my mum's with my little brothers.
    smoking: I've never smoked anything.
    alcohol-drugs: I don't drink, and we get drug tested.
    mood: I'm annoyed with myself more than anything.
    concerns: What if it goes every time I hit top speed?
    goals: The county championships are in seven weeks and I want the final.
  keyAreas: [mechanism, location, previous-episodes, associated-symptoms, treatment, activity]
  redFlags: [trauma, bleeding, calf-swelling]
  screeningAnswers:
    trauma: I hopped to a stop without falling or doing the splits.
    bleeding: There's one bruise like a two-pound coin, nothing massive.
    calf-swelling: Below the knee it all looks and feels normal.
  teachingPoint: Sudden posterior thigh pain at top speed usually involves biceps femoris, and a previous strain is the strongest risk factor. Pain at the ischium, extensive bruising or a forced-splits mechanism would suggest avulsion and need early imaging. Replace hard stretching with progressive strengthening and graded sprinting.

- id: runner-with-tight-groin
  title: A runner with a niggle
  area: sports
  difficulty: 3
  setting: A distance runner has asked for soft tissue work before an important race.
  hiddenProfile: A 24-year-old doctoral student with low energy availability, fourteen months of amenorrhoea and low bone density. Her groin pain has progressed to walking and night pain, which indicates a femoral neck stress fracture until proved otherwise. She plays it down.
  pathologyIds: [bone-stress-injury]
  openingLine: It's only a tight hip flexor, so if you could release it I'll get out of your way.
  answers:
    age: I'm twenty-four, so hardly falling apart.
    onset: I first noticed a whisper of it five weeks ago.
    mechanism: Nothing happened, I'd just moved up from eighty to a hundred and twenty kilometres a week.
    location: Deep in the right groin, too deep to get a ball into.
    radiation: Occasionally it echoes down the front of the thigh.
    character: A dull, sickly ache that sharpens on impact.
    severity: Only about a seven, and I'm good with pain.
    daily-pattern: It accumulates with every step I take in the day.
    aggravating: Landing on it, and it never warms up; I tried hopping and nearly screamed.
    relieving: Taking all my weight off it, eventually.
    progression: First it was the end of long runs, then the start, and now it's walking.
    associated-symptoms: There's no clicking or swelling, though I'm always cold and tired.
    numbness-weakness: Nothing's numb, the leg just doesn't want to take me.
    previous-episodes: Never in the hip, but I had a stress fracture in my foot two years ago.
    treatment: I stretch it for half an hour a day, and it's made no difference.
    investigations: I've avoided getting this looked at, in case they tell me to stop.
    medical-history: I'm very healthy; my periods stopped fourteen months ago, but that's normal for runners.
    surgery: I've never needed surgery for anything.
    medication: I take ibuprofen to get through sessions, and I'm not on the pill.
    allergies: Nothing diagnosed, but I've cut out dairy and gluten.
    family-history: My mother's being treated for thin bones.
    occupation: I'm doing a chemistry doctorate, on my feet in the lab.
    activity: I run every day, often twice, and usually before eating.
    daily-function: I've been using the lab stool as a sort of scooter.
    sleep: It's been patchy for the last week or so.
    home: I rent a studio on my own, a long way from family.
    smoking: Obviously I don't smoke.
    alcohol-drugs: I avoid alcohol because of the calories, and I take nothing else.
    mood: I get panicky and guilty if I miss a day's training.
    concerns: Losing fitness frightens me far more than the pain does.
    goals: I have to be on the marathon start line in sixteen days.
  keyAreas: [mechanism, location, progression, aggravating, medical-history, previous-episodes, activity, mood]
  redFlags: [night-pain, weight-loss, steroids-osteoporosis, gait-coordination, fever]
  screeningAnswers:
    night-pain: This week it's started aching in bed, even when I'm completely still.
    weight-loss: I'm down six kilos since spring, from keeping my portions really small.
    steroids-osteoporosis: A scan once said my bone density was low for my age, but I've never had steroids.
    gait-coordination: I can't walk without lurching any more, however hard I try.
    fever: I've had no temperature or sweats.
    dizziness: I see stars if I stand up fast, though I haven't fainted.
    bleeding: I don't bleed at all, not even monthly.
  presentRedFlags: [night-pain, weight-loss, steroids-osteoporosis, gait-coordination]
  teachingPoint: Groin pain that progresses from running to walking to rest in an underfuelled athlete is a femoral neck stress fracture until MRI excludes it; radiographs can be normal. Make her non-weight-bearing and refer today. Absent periods are never a normal result of training, and her eating needs medical assessment too.

- id: shoulder-he-guards
  title: A shoulder he keeps guarding
  area: sports
  difficulty: 2
  setting: A player stays behind after evening training at an amateur rugby club.
  hiddenProfile: A 22-year-old flanker with recurrent anterior instability of the right shoulder, seven months after a traumatic dislocation. He has had three subluxations with decreasing force, and a transient axillary nerve injury has recovered.
  pathologyIds: [shoulder-instability]
  openingLine: Have you got a minute? My shoulder's not right, and I've been hiding it from the coach.
  answers:
    age: Twenty-two, I am.
    onset: It all goes back to a game seven months ago.
    mechanism: I tackled with my arm out wide, it got forced back, and the ball came clean out the front.
    location: Front of the right shoulder, deep in.
    radiation: When it slips, a jolt goes down the whole arm for a second.
    character: It's a horrible sliding feeling more than a pain, see.
    severity: Nothing most days, then a six for a day or two after a slip.
    daily-pattern: Time of day makes no difference, it's all about position.
    aggravating: Arm up and back, like throwing or reaching for the seat belt.
    relieving: Keeping my elbow in front where I can see it.
    progression: It's taking less each time, and the last one was just putting a coat on.
    associated-symptoms: It clunks half out and back in again, but it isn't stiff.
    numbness-weakness: I had a numb patch on the outside of the arm for a month, and that's all come back.
    previous-episodes: One proper dislocation and three near misses since, with nothing before that.
    treatment: The hospital pulled it back in and gave me a sling, and I never went to the follow-up.
    investigations: The X-ray at the time showed a small dent in the ball, they said.
    medical-history: I'm fit as a flea, no fits, and not double-jointed.
    surgery: I've had stitches in my eyebrow but never been put under.
    medication: I'm not on any tablets at all.
    allergies: There's nothing I'm allergic to, as far as Mam's told me.
    family-history: Nobody else in the family pops out of joint.
    occupation: I'm a scaffolder, so passing poles overhead at height.
    activity: Openside flanker, two training nights and the gym.
    daily-function: I put that arm into shirts first and won't throw a ball for the dog.
    sleep: I sleep tidy, as long as my hand's not under the pillow.
    home: I've just moved in with my girlfriend down the valley.
    smoking: Never been a smoker, me.
    alcohol-drugs: Eight pints after a match, to be fair, but no drugs.
    mood: My confidence has gone and it's getting to me a bit.
    concerns: I keep picturing it going when I'm four lifts up.
    goals: I want to tackle without thinking, even if that means an operation.
  keyAreas: [age, mechanism, previous-episodes, aggravating, numbness-weakness, occupation, activity]
  redFlags: [trauma, gait-coordination, night-pain]
  screeningAnswers:
    trauma: There's been no big hit since that first one, and my neck wasn't hurt.
    gait-coordination: My hands work fine and my legs are solid.
    night-pain: It doesn't ache in bed, only frightens me sometimes.
  teachingPoint: A young man in a collision sport has a high risk of recurrence after traumatic anterior dislocation. Episodes that need less and less force suggest labral damage or bone loss and merit a surgical opinion alongside rehabilitation. His work at height needs a safety discussion now.

- id: not-right-since-the-weekend
  title: Not quite herself this week
  area: sports
  difficulty: 2
  setting: A footballer asks the team physiotherapist to pass her fit for the next fixture.
  hiddenProfile: A 26-year-old goalkeeper and teacher five days after a knee struck her head. She has improving headache, fogginess and light sensitivity from her second concussion, with no sign of intracranial bleeding or cervical injury.
  pathologyIds: [concussion]
  openingLine: I'm a little bit foggy, that's all, and I need you to sign me off for Sunday.
  answers:
    age: I'm twenty-six, and I do know what day it is.
    onset: It began during last Saturday's game, five days ago.
    mechanism: I dived at a striker's feet and her knee caught the side of my head.
    location: It's across my forehead and behind the eyes.
    radiation: The neck muscles are slightly tight, with nothing down the middle or into my arms.
    character: It's a pressure, and my thoughts feel wrapped in cotton wool.
    severity: Two out of ten, rising to four at worst.
    daily-pattern: I start the day nearly normal and fade after lunch.
    aggravating: Screens, strip lights and a noisy room.
    relieving: Twenty quiet minutes or a gentle walk resets me.
    progression: It has improved a little every day.
    associated-symptoms: Bright light bothers me and I lose the thread of what I'm reading.
    numbness-weakness: All four limbs feel and work the way they should.
    previous-episodes: I was knocked silly two seasons ago and took three weeks to come right.
    treatment: I spent Sunday in a dark room and then carried on as normal.
    investigations: An emergency doctor examined me that evening and decided against a scan.
    medical-history: I had a few migraines as a teenager.
    surgery: A broken finger was pinned, which is a keeper's lot.
    medication: I've had paracetamol twice, and I take nothing that thins the blood.
    allergies: Zinc oxide tape gives me a rash.
    family-history: My grandad has dementia, and the rest are well.
    occupation: I teach maths at a secondary school and haven't missed a lesson.
    activity: I keep goal semi-professionally, but I haven't trained this week.
    daily-function: Marking takes me double the time and I'm avoiding night driving.
    sleep: I'm sleeping ten hours and waking easily enough.
    home: My fiancée lives with me and has been watching me like a hawk.
    smoking: I've never been tempted by smoking.
    alcohol-drugs: I hardly drink in season and have had none since this.
    mood: I'm tearful over silly things, which isn't like me.
    concerns: If the reserve keeper plays well, I may not get my shirt back.
    goals: It's the cup semi-final and I want to start.
  keyAreas: [mechanism, progression, associated-symptoms, previous-episodes, aggravating, medication, mood]
  redFlags: [severe-headache, dizziness, vision-speech-swallowing, abdominal-symptoms, gait-coordination]
  screeningAnswers:
    severe-headache: The headache is mild and shrinking, never a blinding one.
    dizziness: I stayed conscious and remember it all, though I was woozy for a few minutes.
    vision-speech-swallowing: I've had no double vision and nobody's heard me slur.
    abdominal-symptoms: I felt queasy the first night but was never actually sick.
    gait-coordination: I'm walking normally and not fumbling things.
    trauma: There was that one blow to the head, and I came straight off.
  teachingPoint: Concussion does not require loss of consciousness. First exclude worsening headache, repeated vomiting, drowsiness, focal signs and neck injury. She still has symptoms, so she cannot play; light aerobic exercise and a graded return to work come first, with medical clearance before contact.
