- id: home-after-six-weeks-away
  title: Home after six weeks away
  area: neurological
  difficulty: 1
  setting: You make a first home visit to a man whose discharge letter has not arrived.
  hiddenProfile: A 67-year-old retired bus driver seven weeks after a right hemisphere ischaemic stroke caused by atrial fibrillation. He has an improving left hemiparesis, mild shoulder pain and no new neurological events. His wife does too much for him.
  pathologyIds: [stroke]
  openingLine: Come in, sit down. It's this left side, it won't do as it's told.
  answers:
    age: Sixty-seven, two years into my pension.
    onset: Seven weeks ago, in the middle of breakfast.
    mechanism: The mug slid out of my hand and my face dropped, with no warning.
    location: Left arm and left leg, and the arm's the worse of the two.
    radiation: The right side's untouched, but that left shoulder aches a bit.
    character: Heavy, like somebody's filled my sleeve with sand.
    severity: The ache's only a three, and I'd put the arm at a quarter of what it was.
    daily-pattern: I'm at my best mid-morning and spent by three.
    aggravating: Tiredness, and folk hauling me up by that arm.
    relieving: A nap, and a pillow under the elbow.
    progression: I couldn't stand at first, and last week my thumb moved.
    associated-symptoms: The fingers curl up tight when I yawn or strain.
    numbness-weakness: I can lift the arm to my chest but not open the hand, and it feels gloved.
    previous-episodes: I had a ten-minute funny turn last year and told nobody.
    treatment: They gave me the clot-buster, then therapy every weekday on the unit.
    investigations: The head scan showed a blockage on the right side of the brain.
    medical-history: They found an irregular heartbeat, on top of my blood pressure.
    surgery: Both cataracts have been done.
    medication: Apixaban, bisoprolol and a statin, out of a weekly box.
    allergies: They never needed to give me a red allergy band.
    family-history: My mother went the same way at eighty.
    occupation: I drove buses for thirty-five years.
    activity: I keep racing pigeons at the bottom of the garden.
    daily-function: I get to the toilet alone, but need help with the shower and buttons.
    sleep: Better than on the ward, a good eight hours.
    home: It's a house with thirteen stairs, and my wife won't let me lift a finger.
    smoking: Twenty a day until that morning, and not one since.
    alcohol-drugs: I liked a pint of mild, but I've not been out for one.
    mood: I fill up at daft things on the telly, but I'm determined.
    concerns: Every twinge, I think it's another one coming.
    goals: I want to get down that path to my birds by myself.
  keyAreas: [onset, numbness-weakness, daily-function, home, medication, mood, goals]
  redFlags: [vision-speech-swallowing, trauma, calf-swelling, severe-headache, chest-pain]
  screeningAnswers:
    vision-speech-swallowing: I slurred for the first week, but now I talk, see and swallow all right.
    trauma: I've had one near miss on the mat, but not been on the floor.
    calf-swelling: Neither calf's sore or swollen, the nurse checked Monday.
    severe-headache: My head's not ached at all.
    chest-pain: I get no pain there, and I can't even feel the odd beat.
    gait-coordination: I use a four-footed stick and the toe catches, though less than it did.
    bleeding: I mark a bit easier on the thinners, but nothing bleeds.
    clot-risk: I was a fortnight mostly in bed, but never had a clot in the leg.
  teachingPoint: In established stroke the history is about function, home, mood and what the person wants back. Still screen for new neurological symptoms, swallowing trouble, thrombosis and falls, which matter more on an anticoagulant. A protective carer can limit practice, so include her in the plan.

- id: slowing-down-lately
  title: Slowing down lately
  area: neurological
  difficulty: 2
  setting: A softly spoken man has been referred to outpatients with a stiff arm.
  hiddenProfile: A 64-year-old watch repairer with eighteen months of right-sided slowness, rigidity and rest tremor, preceded by loss of smell, constipation and dream enactment. He has undiagnosed Parkinson's disease, with no early falls or causative medication.
  pathologyIds: [parkinsons-disease]
  openingLine: My wife says I've stopped swinging my right arm. I hadn't noticed, myself.
  answers:
    age: I shall be sixty-five in the spring.
    onset: Looking back, perhaps a year and a half.
    mechanism: Nothing brought it on; it ran down gradually, like a mainspring.
    location: The right arm, from the shoulder to the fingers.
    radiation: Just lately the right leg seems to lag as well.
    character: It's as though I were moving through treacle.
    severity: There's hardly pain, a two at most, but it's a real hindrance.
    daily-pattern: It keeps much the same time all day.
    aggravating: Being hurried, or doing two things together.
    relieving: If I think hard about making a big movement, it comes.
    progression: Very slowly worse, season by season.
    associated-symptoms: My thumb trembles when it's idle in my lap, and I haven't smelt coffee for years.
    numbness-weakness: The feeling is perfect, and it's slow rather than weak.
    previous-episodes: There was nothing of the kind before, and it has never let up.
    treatment: I had some ultrasound on the shoulder, without result.
    investigations: They scanned the shoulder and found it ordinary for my age.
    medical-history: I've been costive for ten years, but otherwise well.
    surgery: Only a cyst removed from my back.
    medication: A laxative sachet, and I've never had pills for nerves or sickness.
    allergies: I react to nothing, so far as I'm aware.
    family-history: An uncle had shaky hands, but nobody gave it a name.
    occupation: I repair watches, and each now takes me twice as long.
    activity: We used to go ballroom dancing on Fridays.
    daily-function: My handwriting has shrunk to a thread, and turning in bed is laborious.
    sleep: Apparently I shout and throw punches in my dreams.
    home: My wife and I live in a cottage behind the workshop.
    smoking: I never took up tobacco.
    alcohol-drugs: Half a bitter, once in a blue moon.
    mood: People say I look glum, and I have lost some of my spark.
    concerns: I've wondered whether I had a small stroke without knowing.
    goals: I'd like to keep my bench for a few more years.
  keyAreas: [onset, progression, associated-symptoms, daily-function, sleep, medication]
  redFlags: [trauma, gait-coordination, vision-speech-swallowing, dizziness, bladder-bowel]
  screeningAnswers:
    trauma: I haven't fallen, not once.
    gait-coordination: I scuff the right shoe and I'm slow with cufflinks, but I don't topple.
    vision-speech-swallowing: My voice has grown quiet over the year, though my eyes and swallow are sound.
    dizziness: I can stand straight up without feeling faint.
    bladder-bowel: The bowels are as sluggish as ever and the waterworks are reliable.
  teachingPoint: Parkinson's disease can present as a stiff shoulder. One-sided slowness, small writing, rest tremor, loss of smell and dream enactment point to it, while early falls or marked autonomic failure would suggest an atypical syndrome. Refer promptly and untreated to a specialist, and start exercise now.

- id: leg-that-fades-by-afternoon
  title: A leg that fades
  area: neurological
  difficulty: 2
  setting: During a July heatwave, a woman refers herself to a community rehabilitation team.
  hiddenProfile: A 36-year-old architect with relapsing-remitting multiple sclerosis whose old right leg weakness returns with heat and exertion and clears within an hour. This is Uhthoff's phenomenon with fatigability; there is no relapse or infection.
  pathologyIds: [multiple-sclerosis]
  openingLine: My right leg keeps running out of battery, and I need a strategy.
  answers:
    age: Thirty-six at the last count.
    onset: It's been noticeable for the past three weeks.
    mechanism: It coincided with the hot weather and the office cooling breaking down.
    location: The right leg, mostly at the ankle.
    radiation: It hasn't moved into any new territory.
    character: It isn't painful, more like a signal dropping out.
    severity: For nuisance value, six out of ten.
    daily-pattern: I'm normal at breakfast and dragging by four, and it never lasts into the next day.
    aggravating: Hot showers, the Tube, or walking more than fifteen minutes.
    relieving: Iced water and half an hour somewhere cool restore it completely.
    progression: It isn't building; on the one cool day it didn't happen at all.
    associated-symptoms: The calf gets stiff and jumpy, and the fatigue is like being unplugged.
    numbness-weakness: The foot stops lifting and the shin buzzes, then both recover.
    previous-episodes: That same leg was weak for six weeks during an attack three years ago.
    treatment: I was given a foot splint back then, and it's somewhere in the loft.
    investigations: My annual brain scan in May showed nothing new.
    medical-history: I was diagnosed with relapsing MS at twenty-nine.
    surgery: I've had a lumbar puncture, but no actual surgery.
    medication: An ocrelizumab infusion twice a year, plus vitamin D.
    allergies: Nothing, and I get asked before every drip.
    family-history: My mother has an overactive thyroid, and no one shares my condition.
    occupation: I'm an architect, with site visits twice a week.
    activity: I loved indoor climbing but stopped in case it was doing harm.
    daily-function: I'm taking taxis home and have nothing left for cooking.
    sleep: It's thin in this heat, around six hours.
    home: Top-floor flat with my partner, like living in a greenhouse.
    smoking: I stopped the day I was diagnosed.
    alcohol-drugs: A couple of glasses of white a week, and no cannabis.
    mood: I'm rattled, but I wouldn't call it depression.
    concerns: I'm afraid this is the start of the progressive stage.
    goals: I want to keep doing site work, and to know whether exercise is safe.
  keyAreas: [daily-pattern, aggravating, relieving, previous-episodes, medical-history, medication, concerns]
  redFlags: [fever, infection-risk, bladder-bowel, vision-speech-swallowing, trauma]
  screeningAnswers:
    fever: I'm hot like everybody else, but not feverish or ill.
    infection-risk: My treatment dampens my immune system, but I've had no colds or cystitis.
    bladder-bowel: I have my usual slight urgency, with no stinging or change.
    vision-speech-swallowing: My left eye mists in a hot bath, as it has for years, and then clears.
    trauma: I've caught my toe on kerbs without going over.
    gait-coordination: The foot slaps when I'm overheated, and otherwise I walk normally.
    steroids-osteoporosis: I had five days of steroids for the last attack and none since.
  teachingPoint: A relapse means new or worse symptoms lasting more than 24 hours without infection or heat. Old symptoms that appear with warmth and clear on cooling are temporary conduction block and do no damage. Screen for infection, then offer cooling, pacing and continued exercise.

- id: afraid-to-lie-down
  title: Funny turns at home
  area: neurological
  difficulty: 1
  setting: A woman walks into the balance clinic holding her head very still.
  hiddenProfile: A 62-year-old hairdresser with two weeks of brief positional vertigo on rolling to the right and looking up. She has right posterior canal benign paroxysmal positional vertigo, with no auditory or central features.
  pathologyIds: [bppv]
  openingLine: Ooh, I keep having these horrible dos, love, like I've just got off the waltzers.
  answers:
    age: Sixty-two, but I tell my ladies fifty-five.
    onset: A fortnight ago, first thing on the Sunday.
    mechanism: I rolled over to switch off the alarm and off it went.
    location: It's all in my head, so to speak, and nothing hurts.
    radiation: It doesn't go anywhere, though my neck's stiff from holding it rigid.
    character: The whole room whirls round, it's not a faint feeling.
    severity: It's a nine while it lasts and nothing in between.
    daily-pattern: Each one's about twenty seconds, mostly getting in and out of bed.
    aggravating: Turning onto my right side, or tipping my head back to a shelf.
    relieving: If I freeze and stare at the wardrobe, it winds down by itself.
    progression: They're no different, I've just got crafty at dodging them.
    associated-symptoms: My hearing's perfect, with no ringing or blocked feeling.
    numbness-weakness: My face, arms and legs have all been completely normal.
    previous-episodes: I had three days of it after the dentist once, and it vanished.
    treatment: I've had my ears syringed, for all the good it did.
    investigations: The nurse did my blood pressure lying and standing, and it was lovely.
    medical-history: I'm low on vitamin D, and I've never had neck or heart trouble.
    surgery: I was sterilised after my third.
    medication: They gave me prochlorperazine, which only makes me dopey.
    allergies: One of the dark hair dyes blisters my hands.
    family-history: My dad had a stroke at seventy-eight.
    occupation: I'm a hairdresser, bobbing up and down at the basins.
    activity: I've had to give my Pilates a miss.
    daily-function: I won't go up the stepladder or bend to the oven.
    sleep: I'm sleeping sat up on four pillows, so not well.
    home: I'm by myself, with my daughter two streets away.
    smoking: Not for twenty years, love.
    alcohol-drugs: I like a rosé, but I daren't just now.
    mood: It's turned me into a bag of nerves.
    concerns: You do think brain tumour, don't you?
    goals: I want to lie flat in my own bed again.
  keyAreas: [character, daily-pattern, aggravating, associated-symptoms, numbness-weakness, medication]
  redFlags: [dizziness, vision-speech-swallowing, severe-headache, gait-coordination, trauma]
  screeningAnswers:
    dizziness: I spin for a few seconds when my head moves, but never sat still, and I've not passed out.
    vision-speech-swallowing: I've not seen double, and nothing stops me talking.
    severe-headache: I haven't had a headache with any of it.
    gait-coordination: Between dos I walk straight and cut straight.
    trauma: I've not fallen or bumped my head.
    abdominal-symptoms: It turns my stomach for a minute, but I've kept everything down.
  teachingPoint: Timing and triggers classify dizziness better than its description does. Spinning for under a minute on rolling or looking up, with normal hearing and no central symptoms, suggests positional vertigo. Confirm with the Dix-Hallpike test and treat by repositioning; vestibular sedatives do not cure it.

- id: legs-like-jelly
  title: Suddenly out of condition
  area: neurological
  difficulty: 3
  setting: A man has booked a strength assessment at the clinic attached to his gym.
  hiddenProfile: A 35-year-old chef with four days of ascending symmetrical weakness and distal tingling, two weeks after gastroenteritis. Early bulbar and respiratory symptoms make this Guillain-Barré syndrome with a threatened airway.
  pathologyIds: [guillain-barre-syndrome]
  openingLine: I missed two weeks of training and my legs have turned to jelly. I need a programme.
  answers:
    age: Thirty-five, supposedly my prime.
    onset: Four days ago, starting in my toes.
    mechanism: I didn't lift anything or do anything, I just woke up with it.
    location: Both legs, exactly alike, with an ache in the low back.
    radiation: It's climbed from feet to thighs, and today it's in my fingertips.
    character: Fizzy, like sherbet, and rubbery underneath.
    severity: The ache's a five, but the weakness is what's bad.
    daily-pattern: There's no good time of day, and sleep doesn't recharge it.
    aggravating: Stairs and low chairs show it up most.
    relieving: Nothing helps, not rest, not electrolytes.
    progression: Monday I could jog, yesterday I needed the rail, and today I crawled upstairs.
    associated-symptoms: Nothing's swollen, but my face feels oddly stiff when I smile.
    numbness-weakness: Hands and feet are tingling, and I can't get on my heels or toes.
    previous-episodes: I've had lay-offs before and never lost strength like this.
    treatment: I tried some squats to wake them up and got stuck at the bottom.
    investigations: I haven't seen a doctor, so nothing's been tested.
    medical-history: I've no conditions, just a stomach bug recently.
    surgery: A tendon in my thumb was stitched after a knife slip.
    medication: Magnesium from the health shop, nothing prescribed.
    allergies: I can eat and take anything.
    family-history: There are no nerve or muscle diseases in my family.
    occupation: I'm a sous-chef, and I got sent home for dropping a stockpot.
    activity: I normally squat a hundred and twenty kilos.
    daily-function: I could barely turn my key this morning, and I came by cab.
    sleep: Last night was bad, I had to prop myself up.
    home: I live on my own over the restaurant.
    smoking: A couple after service, that's all.
    alcohol-drugs: A beer or two on days off, and no drugs or laughing gas.
    mood: I was laughing it off, but I'm getting spooked.
    concerns: You can't lose this much muscle in a fortnight, can you?
    goals: Get me strong enough for Saturday's service.
  keyAreas: [onset, progression, numbness-weakness, radiation, medical-history, daily-function]
  redFlags: [gait-coordination, breathlessness, vision-speech-swallowing, infection-risk, bladder-bowel, saddle-numbness]
  screeningAnswers:
    gait-coordination: I'm walking like a puppet, and buttons beat me today.
    breathlessness: Since last night I can't get a full breath lying down.
    vision-speech-swallowing: My coffee went down the wrong way twice this morning.
    infection-risk: I had five days of awful diarrhoea a fortnight ago, from barbecue chicken.
    bladder-bowel: That's all back to normal and under control.
    saddle-numbness: Between the legs feels the same as always.
    night-pain: My back and thighs ache deeply at night.
    cough: I haven't got one, but when I try it comes out feeble.
    fever: I burned up during the bug, and not since.
    abdominal-symptoms: I had gut cramps with the food poisoning, and they've cleared.
  presentRedFlags: [gait-coordination, breathlessness, vision-speech-swallowing, infection-risk]
  teachingPoint: Symmetrical weakness that ascends over days after an infection is Guillain-Barré syndrome until shown otherwise. Breathlessness lying flat, a weak cough or choking warns of respiratory failure, and oxygen saturation stays normal until late. Call an ambulance.

- id: unsteady-in-the-dark
  title: Less sure on his feet
  area: neurological
  difficulty: 2
  setting: A man has been sent to a community clinic for balance exercises.
  hiddenProfile: A 63-year-old taxi controller with eighteen years of type 2 diabetes and a slowly progressive, symmetrical distal sensory neuropathy. He has sensory imbalance and poor foot care habits, but no ulcer or Charcot joint at present.
  pathologyIds: [peripheral-neuropathy]
  openingLine: I'm stone-cold sober and I walk like I've had a skinful.
  answers:
    age: Sixty-three, pal.
    onset: It's been sneaking up for three years or more.
    mechanism: There was no one thing, my toes just went quiet.
    location: Both feet, one as bad as the other.
    radiation: It's reached about where my socks end, and my hands are clear.
    character: Like walking on sponge, with a burn on top.
    severity: The burning gets to five, and it's the wobble that bothers me.
    daily-pattern: The feet are quiet by day and start sizzling in the evening.
    aggravating: The dark, rough grass, or shutting my eyes in the shower.
    relieving: A light on and one finger on the wall, and I'm steady.
    progression: It gains maybe an inch a year.
    associated-symptoms: My toes are starting to claw, but there's no swelling.
    numbness-weakness: I found a coin in my shoe after a whole day and never felt it, though the power's decent.
    previous-episodes: It's never come and gone, it only came.
    treatment: I toast them on a hot water bottle and go barefoot indoors to toughen them.
    investigations: I've skipped my last two foot checks, and the sugar test before that was high.
    medical-history: Type two diabetes for eighteen years.
    surgery: I've had laser to the back of both eyes.
    medication: Metformin since the start, and insulin at night.
    allergies: Not a single allergy to my name.
    family-history: My big brother lost a leg to the sugar.
    occupation: I'm on the radio desk at a taxi firm.
    activity: I used to fish off the rocks, but I don't trust myself now.
    daily-function: I sit down to dress and won't go out after dusk.
    sleep: It takes me a good while to get off.
    home: I'm on my own in a tenement, with a badly lit stair.
    smoking: Chucked it ten years ago.
    alcohol-drugs: Two wee drams on a Saturday and nothing else.
    mood: I'm scunnered some days, but I get on with it.
    concerns: I don't want to end up like my brother.
    goals: I'd like the nerve to take my grandson fishing.
  keyAreas: [location, numbness-weakness, aggravating, medical-history, medication, treatment, alcohol-drugs]
  redFlags: [skin-change, hot-joint, trauma, gait-coordination, dizziness]
  screeningAnswers:
    skin-change: My daughter looked on Sunday and said they're dry, with no sores or blisters.
    hot-joint: Neither foot's hot, red or changing shape.
    trauma: I went down once last winter on the way to the toilet, no harm done.
    gait-coordination: I've walked wide and watched my feet for a couple of years, but my fingers are fine.
    dizziness: My head's clear, the bother's all at ground level.
    night-pain: They burn under the blankets, so I stick them out the end.
    vision-speech-swallowing: My night sight's been poor since the laser, and nothing's changed lately.
  teachingPoint: Imbalance that worsens without vision, with stocking numbness, is sensory ataxia. In diabetes always ask about wounds and a hot, swollen foot, and warn against bare feet and hot water bottles. Long-term metformin can lower vitamin B12, so ask for it to be checked.

- id: shock-in-the-mirror
  title: A shock in the mirror
  area: neurological
  difficulty: 1
  setting: A woman keeps a scarf across her mouth until the clinic door is closed.
  hiddenProfile: A 31-year-old hotel receptionist nine days into a left Bell's palsy that involves the forehead. She began prednisolone within a day and has no vesicles or other neurological signs, but is not protecting an eye that does not close.
  pathologyIds: [bells-palsy]
  openingLine: Half my face has stopped working, and I want every exercise you've got.
  answers:
    age: I'm thirty-one years old.
    onset: Nine days ago, and it slid over about a day.
    mechanism: I was brushing my teeth and the water just dribbled out.
    location: The whole left side, eyebrow and forehead included.
    radiation: There was an ache behind that ear, and nothing below the neck.
    character: It feels heavy, like a mask that's slipped.
    severity: Pain's about one, but there's only a flicker of movement.
    daily-pattern: The face is the same all day, and the eye's grittiest when I wake.
    aggravating: Wind and air conditioning make the eye stream.
    relieving: A warm flannel is soothing.
    progression: It stopped getting worse on day three and has sat there since.
    associated-symptoms: The eye won't fully shut, food tastes of metal and cutlery sounds too loud.
    numbness-weakness: I can feel my cheek when I touch it, and my arms and legs are strong.
    previous-episodes: Nothing like this has ever happened to me.
    treatment: I pull the hardest faces I can every hour, and I haven't been taping the eye.
    investigations: A hospital doctor checked my ears and limbs and said no scan was needed.
    medical-history: I get cold sores, and I'm not diabetic or pregnant.
    surgery: I've never had an anaesthetic.
    medication: I'm finishing ten days of prednisolone, and there are eye drops I forget.
    allergies: Some perfumes make me sneeze, but no medicines.
    family-history: My grandmother's face drooped with a stroke.
    occupation: I'm on reception at a hotel, and I've asked to hide in the back office.
    activity: Salsa classes, and I'm not one for woods or camping.
    daily-function: I drink through a straw and won't eat in front of anyone.
    sleep: The tablets have me wide awake until two.
    home: I live with my fiancé, who keeps saying he can hardly tell.
    smoking: I've never been a smoker of anything.
    alcohol-drugs: The odd mojito when we're out, nothing else.
    mood: I'm so self-conscious that I've cancelled everything.
    concerns: What if I look like this for good?
    goals: I'm getting married in five months and I want to smile in the photos.
  keyAreas: [onset, location, associated-symptoms, numbness-weakness, treatment, medication, mood]
  redFlags: [vision-speech-swallowing, skin-change, gait-coordination, severe-headache, dizziness]
  screeningAnswers:
    vision-speech-swallowing: My p's and b's are puffy, but I find words, swallow and see clearly.
    skin-change: There are no blisters in my ear or mouth, and no rash or tick bite.
    gait-coordination: My walking and my hands are exactly as before.
    severe-headache: I haven't had any real headache.
    dizziness: Nothing's been spinning or swaying.
    steroids-osteoporosis: This short course is the only steroid I've ever had.
  teachingPoint: Weakness that includes the forehead, with altered taste and loud hearing, localises to the facial nerve. Ask about limb symptoms, ear vesicles and tick bites before accepting it as idiopathic. Eye protection comes first, and forceful exercises are discouraged because they may promote synkinesis.

- id: leg-that-comes-and-goes
  title: Discharged without an answer
  area: neurological
  difficulty: 3
  setting: A woman on elbow crutches attends neurological outpatients and seems wary of you.
  hiddenProfile: A 30-year-old paramedic with four months of variable left leg weakness that began with dissociation after a minor injury. A neurologist diagnosed functional neurological disorder from positive signs, but she heard only that nothing was wrong.
  pathologyIds: [functional-neurological-disorder]
  openingLine: My leg doesn't work, and if you're going to say it's stress, I'll leave now.
  answers:
    age: Thirty, and I was the fittest on my station.
    onset: Four months ago, within minutes.
    mechanism: I jarred my knee stepping off the ambulance, went all distant and unreal, and then it wouldn't move.
    location: The entire left leg, from the crease of the groin down.
    radiation: It stops at a neat line and hasn't gone anywhere else.
    character: As if it's been disconnected and belongs to somebody else.
    severity: Pain's a three, and function swings from nearly normal to nil.
    daily-pattern: It varies hour to hour, and I pay for a busy day with two bad ones.
    aggravating: The harder I concentrate on it, the less it does.
    relieving: Once I crossed the kitchen to grab a boiling pan and only realised afterwards.
    progression: It's up and down with no overall trend.
    associated-symptoms: It sometimes shakes, and I get fog and crushing tiredness.
    numbness-weakness: The whole thing feels dulled, and I can't lift it off the bed when asked.
    previous-episodes: I lost my voice for three weeks once, with no cause found.
    treatment: I was handed crutches and strengthening exercises, which made it worse.
    investigations: Brain and spine scans were clear, and the neurologist showed that it pushed down when I lifted the other leg.
    medical-history: Migraine and irritable bowel, and the last letter said something about functional.
    surgery: An appendicectomy at nineteen, uncomplicated.
    medication: I weaned myself off gabapentin, so nothing now.
    allergies: I have no known drug allergies.
    family-history: There's nothing neurological in any relative.
    occupation: I'm a paramedic, signed off and about to go on half pay.
    activity: I used to do trail runs and paddleboarding.
    daily-function: I go upstairs on my bottom and can't work a clutch.
    sleep: Ten hours, and none of it refreshing.
    home: I've had to move back in with my parents.
    smoking: I've seen too many chests to smoke.
    alcohol-drugs: Barely any alcohol, and no drugs, whatever they assumed.
    mood: I'm angry, and I was perfectly happy before this.
    concerns: Either they've missed something or they think I'm faking.
    goals: I want someone to explain it, and then I want my job back.
  keyAreas: [mechanism, daily-pattern, aggravating, relieving, investigations, concerns, goals]
  redFlags: [bladder-bowel, saddle-numbness, vision-speech-swallowing, dizziness, self-harm]
  screeningAnswers:
    bladder-bowel: I'm fully continent, with no retention.
    saddle-numbness: Saddle sensation's intact, and I do check.
    vision-speech-swallowing: Eyes, speech and swallow have been fine throughout.
    dizziness: I get spaced-out spells, but I've never lost consciousness or fitted.
    self-harm: I've had no thoughts like that; I want my life back, not over.
    gait-coordination: The leg drags behind me like a sack, yet I can go backwards quite well.
    trauma: There was only that trivial jolt at the start, and no falls.
    severe-headache: I get my usual migraine every couple of months, with no new features.
    abdominal-symptoms: My irritable bowel cramps now and then, the same as before.
  teachingPoint: Weakness that worsens with attention and improves in automatic movement is typical of functional neurological disorder, which is diagnosed by positive signs such as Hoover's. It is real and need not follow stress. Find out what she understood, then retrain movement with attention directed away from the leg.
