- id: hill-to-the-shops
  title: The hill to the shops
  area: cardiorespiratory
  difficulty: 1
  setting: A woman is being assessed for a community exercise programme in a leisure centre.
  hiddenProfile: A 68-year-old retired mill worker with stable chronic obstructive pulmonary disease, about fifty pack-years and two exacerbations last winter. She still smokes, and fear of breathlessness has led to inactivity.
  pathologyIds: [copd]
  openingLine: I've no puff, chuck, so I can't see how exercise is going to help.
  answers:
    age: Sixty-eight last Pancake Day.
    onset: It's been coming on eight or nine years.
    mechanism: It started as a winter chest that stopped going away in summer.
    location: It's all across my chest, but it's not a pain.
    radiation: My shoulders get tired from heaving, and that's as far as it goes.
    character: Like I can't get the old air out to let the new in.
    severity: I have to stop after about a hundred yards on the flat.
    daily-pattern: Mornings are slow till I've cleared my chest, and one day's much like another.
    aggravating: Hills, carrying bags and a cold wind.
    relieving: Leaning on a wall and blowing out slowly.
    progression: A bit worse each year, but steady these last three months.
    associated-symptoms: I whistle a bit, and my ankles stay slim.
    numbness-weakness: My thighs have gone to nothing, though I can feel them fine.
    previous-episodes: I had two bad chests last winter, and one put me in hospital.
    treatment: I've had my jabs, but nobody's ever taught me any breathing.
    investigations: The blowing test said about half what it should be, and my spring X-ray showed nothing nasty.
    medical-history: They call it COPD, and my heart's all right.
    surgery: I had my piles done, and I'll say no more.
    medication: A three-in-one puffer each morning and the blue one when I'm stuck.
    allergies: Feather pillows, but no tablets.
    family-history: My father was a miner and his chest took him.
    occupation: Twenty years in a cotton mill, then cleaning, and now retired.
    activity: I do word searches, and I've given up the tea dance.
    daily-function: I rest after a shower and get a taxi back from the shops.
    sleep: I sleep right enough on two pillows.
    home: I'm in a council bungalow, and my son calls on Sundays.
    smoking: Twenty a day from sixteen, and I'm down to six.
    alcohol-drugs: A snowball at Christmas is my lot.
    mood: I get panicky, and a bit lonely if I'm honest.
    concerns: When I'm gasping, I think I'm doing my lungs more damage.
    goals: I'd love to walk up to the market with my friend again.
  keyAreas: [severity, smoking, previous-episodes, medication, daily-function, progression, concerns]
  redFlags: [cough, breathlessness, chest-pain, weight-loss, fever]
  screeningAnswers:
    cough: I fetch up a spoonful of white stuff each morning, same as ever, and never blood.
    breathlessness: I'm puffed when I move but comfy sat down, and that's my normal.
    chest-pain: I've had no pains or flutters in it.
    weight-loss: I've been nine stone for years.
    fever: I've not been hot or shivery since February.
    steroids-osteoporosis: There's steroid in my puffer, and I had two short lots of the tablets last winter.
    infection-risk: My last chest infection was five months back.
  teachingPoint: Establish the usual breathlessness, sputum and exacerbation history so that change can be recognised, and screen any long-term smoker for haemoptysis and weight loss. Her belief that breathlessness is harmful drives deconditioning. Pulmonary rehabilitation and help to stop smoking are the priorities.

- id: struggling-at-winter-training
  title: Falling behind at winter training
  area: cardiorespiratory
  difficulty: 1
  setting: A rower asks the university physiotherapist for some breathing exercises.
  hiddenProfile: A 19-year-old atopic student with poorly controlled asthma since stopping his inhaled corticosteroid and moving into a damp house with a cat. He overuses his reliever and wakes twice a week, but is not having an acute attack.
  pathologyIds: [asthma]
  openingLine: I think my breathing technique's rubbish, because I'm dying in sessions I used to find easy.
  answers:
    age: I'm nineteen, a second year.
    onset: Since about October, so ten weeks.
    mechanism: It started around when I moved house, now you mention it.
    location: It's in my chest rather than my throat.
    radiation: Nothing goes to my arms or jaw or anywhere.
    character: Tight, like breathing out through a straw.
    severity: Six out of ten after a hard piece, and zero right now.
    daily-pattern: Early mornings and late nights are worst, and some days are totally clear.
    aggravating: Cold air, and it peaks about ten minutes after I stop rowing.
    relieving: Two puffs of my blue inhaler sort it in five minutes.
    progression: It's gone from once a week to most days.
    associated-symptoms: I squeak when I breathe out, and my nose is always blocked.
    numbness-weakness: I don't get tingly fingers or lips with it.
    previous-episodes: I was wheezy as a kid, but never admitted to hospital.
    treatment: I've tried a breathing app and those nose strips.
    investigations: I haven't blown into a peak flow thing since school.
    medical-history: Eczema, and childhood asthma that I figured I'd outgrown.
    surgery: My adenoids came out when I was five.
    medication: I get through a blue inhaler a month, and I ditched the brown one last summer.
    allergies: Cats, dust mites and tree pollen.
    family-history: Mum and my sister both carry inhalers, and no one's had heart problems.
    occupation: I study economics, in theory.
    activity: I row six mornings a week on the river.
    daily-function: Everyday stuff's fine, unless I run for a bus.
    sleep: My chest wakes me about two nights a week.
    home: Five of us share a mouldy house with somebody's cat.
    smoking: I borrow a vape on nights out.
    alcohol-drugs: One big night a week with the boat club, drink only.
    mood: I'm mostly fine, just embarrassed about my times.
    concerns: I thought a steroid inhaler might count as doping.
    goals: I want to keep my seat in the first eight.
  keyAreas: [daily-pattern, aggravating, medication, allergies, sleep, home, previous-episodes]
  redFlags: [breathlessness, chest-pain, dizziness, cough]
  screeningAnswers:
    breathlessness: It comes in bouts, but I can always talk and the inhaler's never failed.
    chest-pain: It's tightness, not pain, and my heart doesn't skip.
    dizziness: I've never fainted or greyed out in the boat.
    cough: I have a dry one at night, with nothing coming up.
    steroids-osteoporosis: Only that old brown inhaler, never the tablets.
    skin-change: The creases of my elbows are itchy again.
    night-pain: It's the tightness that wakes me, never a pain.
  teachingPoint: Variable wheeze with triggers, night waking and reliever use on most days means uncontrolled asthma, and breathing exercises are no substitute for medication. Ask what is really taken as well as what is prescribed. He needs a medical review within days to restart inhaled corticosteroid, and a written action plan.

- id: embarrassed-at-the-theatre
  title: Too embarrassed for the theatre
  area: cardiorespiratory
  difficulty: 2
  setting: A slim woman with a handbag full of tissues attends respiratory outpatients.
  hiddenProfile: A 60-year-old translator who has never smoked, with post-infective bronchiectasis of the lower lobes, three exacerbations a year and no airway clearance routine. She suppresses her cough, partly because it makes her leak urine. She is currently stable.
  pathologyIds: [bronchiectasis, stress-urinary-incontinence]
  openingLine: I rattle like an old radiator, and people move away from me on trains.
  answers:
    age: I reached sixty in January.
    onset: I've been chesty all my life, and daily for the last six years.
    mechanism: My mother always dated it from the whooping cough I had at four.
    location: I can feel it pooled at the bottom of both lungs, more on the left.
    radiation: It stays in the chest, though my sinuses are often stuffed too.
    character: A thick, bubbling congestion that I can never quite get to the end of.
    severity: It isn't painful, but for misery I'd award it six.
    daily-pattern: There's an hour of it on rising and an encore when I lie down.
    aggravating: Laughing, bending, and dry, heated rooms.
    relieving: A brisk walk or a steamy shower shifts it, and then I have some peace.
    progression: The infections come closer together each year, though just now I'm at my baseline.
    associated-symptoms: I tire easily, but I don't wheeze.
    numbness-weakness: My limbs are entirely unaffected.
    previous-episodes: I needed antibiotics three times in the past twelve months.
    treatment: I suck lozenges to hold it in, and no one has shown me how to clear it.
    investigations: A CT scan in the autumn showed widened, baggy airways.
    medical-history: I have a hiatus hernia with a good deal of heartburn.
    surgery: My sinuses were washed out in my forties.
    medication: Carbocisteine and lansoprazole, with no inhalers.
    allergies: Doxycycline makes me burn in the sun.
    family-history: There's no cystic fibrosis or lung disease among my relations.
    occupation: I translate novels from Italian, at home.
    activity: I walk by the canal, and I used to see a play every week.
    daily-function: I run the house well enough, but avoid anywhere quiet and public.
    sleep: Once the evening bout is over, I sleep decently.
    home: I live with my husband, who has taken to earplugs.
    smoking: Not one cigarette ever, although everyone assumes so.
    alcohol-drugs: A glass of Chianti on Sundays, and nothing more exotic.
    mood: I feel rather ashamed and cut off.
    concerns: I'd always believed that bringing it up would strain my lungs.
    goals: I long to sit through a whole play in silence.
  keyAreas: [daily-pattern, previous-episodes, treatment, investigations, medical-history, smoking]
  redFlags: [cough, fever, weight-loss, breathlessness, bladder-bowel]
  screeningAnswers:
    cough: I produce about an egg cup of pale yellow a day, unchanged and without blood.
    fever: I've had no fevers or night sweats since the last infection.
    weight-loss: I've always been thin and am getting no thinner.
    breathlessness: Only steep hills wind me, as they long have.
    bladder-bowel: Since you ask, I've leaked a little with every coughing fit for years.
    infection-risk: The most recent chest infection cleared two months ago, and my immunity tested normal.
    abdominal-symptoms: I have my familiar heartburn, but no nausea.
  teachingPoint: Record the daily volume and colour of sputum, any blood and the number of exacerbations. Reflux argues against head-down drainage, and cough-related leakage is common but rarely volunteered. Teach a daily clearance routine together with pelvic floor bracing.

- id: tired-at-the-exercise-class
  title: A regular who is flagging
  area: cardiorespiratory
  difficulty: 2
  setting: Covering a colleague's rehabilitation class, you notice a man sitting out the warm-up.
  hiddenProfile: A 73-year-old retired docker with heart failure after a myocardial infarction. He stopped his diuretic for a coach holiday and has gained four kilograms, with orthopnoea, nocturnal dyspnoea and oedema. He is decompensating.
  pathologyIds: [heart-failure]
  openingLine: Give us five minutes, kid. I'm just a bit jiggered after my holiday.
  answers:
    age: Seventy-three and still here.
    onset: It came on over the last eight days or so.
    mechanism: I can only think it was the trip, with a fry-up every morning.
    location: It's my wind and my legs, more than any one spot.
    radiation: The heaviness has worked up from my feet to my knees.
    character: I feel waterlogged, like I'm wearing a wet overcoat.
    severity: I could do half a mile before, and today the car park beat me.
    daily-pattern: The legs are biggest at teatime and the breathing's worst in the small hours.
    aggravating: Lying flat, or bending to do my laces.
    relieving: Sitting on the edge of the bed with the window open.
    progression: I've been able to do a bit less every day.
    associated-symptoms: Both ankles are like puddings, and my thumb leaves a dent.
    numbness-weakness: I'm weary all over, but not down one side or anything.
    previous-episodes: I filled up like this two years ago and did a week on a drip.
    treatment: I've been putting my feet up and haven't rung the nurse.
    investigations: My last heart scan said it pumps at thirty-five per cent.
    medical-history: A big heart attack four years back left me with a weak pump.
    surgery: I've two stents in, done through the wrist.
    medication: I take all five heart pills, but I left off the water tablet for the coach and never restarted.
    allergies: Ramipril made me cough, so they swapped it.
    family-history: Hearts got my dad and both uncles.
    occupation: I was on the docks, man and boy.
    activity: This class twice a week, and watching the match.
    daily-function: I had to stop halfway through shaving today.
    sleep: I've gone from two pillows to four, and last night I used the chair.
    home: I look after the wife, whose memory's going.
    smoking: Not a drag since the heart attack.
    alcohol-drugs: I had three pints a night while we were away, and normally none.
    mood: I'm a bit frightened, between you and me.
    concerns: If they keep me in, who sees to her?
    goals: I thought I'd sweat it off on the bike.
  keyAreas: [progression, medication, sleep, associated-symptoms, medical-history, aggravating, home]
  redFlags: [breathlessness, chest-pain, calf-swelling, cough, dizziness, weight-loss]
  screeningAnswers:
    breathlessness: I've woken up fighting for air three nights running, and I'm puffed just dressing.
    chest-pain: There's been none of the old pain and no thumping.
    calf-swelling: Both legs are up the same amount, and neither's tender.
    cough: I've a new tickle when I lie down, with a bit of white froth.
    dizziness: I've not come over faint.
    weight-loss: I've gone up four kilos in a week, and I'm off my food.
    clot-risk: It was three hours each way on the coach, and I've never had a leg clot.
    abdominal-symptoms: My belly's tight and full, but I've not been sick.
    bladder-bowel: I'm passing a lot less water than I usually do.
    night-pain: It's my breathing that wakes me, not any pain.
  presentRedFlags: [breathlessness, calf-swelling, cough, weight-loss]
  teachingPoint: Rapid weight gain, more pillows and waking breathless mean fluid overload, which rules out exercise. Ask about missed diuretics, as people often stop them to travel. He needs medical assessment today, and is more likely to accept it if care for his wife is arranged.

- id: muscle-that-never-heals
  title: A muscle that never heals
  area: cardiorespiratory
  difficulty: 2
  setting: A man has referred himself to a first-contact clinic for a pulled muscle.
  hiddenProfile: A 65-year-old security guard and heavy smoker with eight months of reproducible right calf claudication that eases on standing still. He has undiagnosed peripheral arterial disease, without rest pain or tissue loss.
  pathologyIds: [peripheral-arterial-disease]
  openingLine: I've pulled something in my leg and it's taking a ridiculous time to mend.
  answers:
    age: Sixty-five, with a year to go.
    onset: I've had it eight months, give or take.
    mechanism: I don't recall pulling it, I just noticed it on patrol one night.
    location: In the meat of the right calf.
    radiation: It keeps to the calf, and my back and buttocks are fine.
    character: A cramp that tightens like a vice.
    severity: It climbs to seven, and then I have to stop.
    daily-pattern: Any hour, it comes at two hundred yards, regular as a bus should be.
    aggravating: Slopes and hurrying bring it on sooner, and the exercise bike does it too.
    relieving: I stand still two minutes and it's gone, without needing to sit.
    progression: The distance hasn't altered since the summer.
    associated-symptoms: That foot runs colder than the other.
    numbness-weakness: There's no deadness, and the leg's strong until the cramp comes.
    previous-episodes: I never had leg trouble, even in the army.
    treatment: Stretches, tonic water and an elastic stocking.
    investigations: Nobody's so much as felt my feet.
    medical-history: I was told my cholesterol and pressure were up, some years ago.
    surgery: I had a bit of shrapnel dug out of my shoulder.
    medication: I was given tablets once but never went back for more.
    allergies: Nothing on my tags, and nothing since.
    family-history: My brother had a triple bypass at sixty.
    occupation: Night security at a retail park, doing rounds every hour.
    activity: I've dropped golf, and I make model tanks.
    daily-function: I pretend to look in shop windows so people don't see me resting.
    sleep: I sleep days, flat out, with no trouble.
    home: I lodge with my sister.
    smoking: Twenty-five a day for forty-five years.
    alcohol-drugs: A rum on my nights off, and that's all I take.
    mood: I'm even-tempered, just puzzled.
    concerns: I assume I'm tearing it again each time, so I walk as little as I can.
    goals: I need to manage my rounds until I retire.
  keyAreas: [aggravating, relieving, daily-pattern, smoking, medical-history, mechanism]
  redFlags: [night-pain, skin-change, chest-pain, calf-swelling, abdominal-symptoms]
  screeningAnswers:
    night-pain: It never hurts in bed, and I don't have to hang the foot out.
    skin-change: The shin's gone bald and shiny, but there are no sores or black bits.
    chest-pain: I get nothing in the chest, walking or resting.
    calf-swelling: It cramps on the march, but it's never swollen or hot.
    abdominal-symptoms: I've had no belly pain or throbbing there.
  teachingPoint: Calf pain at a fixed distance that clears within minutes of standing is arterial claudication. Rest pain or a wound would mean a threatened limb. He needs an ankle-brachial pressure index, cardiovascular risk treatment and supervised walking into the pain, and should leave off the stocking until tested.

- id: fell-walker-losing-ground
  title: A walker losing ground
  area: cardiorespiratory
  difficulty: 3
  setting: A man attends a hospital gym for an exercise assessment, with no notes available.
  hiddenProfile: A 71-year-old retired woodwork teacher with idiopathic pulmonary fibrosis, on nintedanib. He has slowly progressive exertional breathlessness, dry cough, clubbing and desaturation on walking, with no acute exacerbation. He wants to discuss the future.
  pathologyIds: [interstitial-lung-disease]
  openingLine: I used to lead the walks, and now I'm the one they wait for at the gate.
  answers:
    age: I'm seventy-one this year.
    onset: I first noticed it two years ago on a steep path.
    mechanism: There was no illness to start it, and I put it down to age.
    location: It's low in the lungs, on both sides.
    radiation: There's nothing that spreads, as there's no pain.
    character: Each breath stops short, like a drawer that won't pull right out.
    severity: One flight of stairs takes me to seven out of ten.
    daily-pattern: It doesn't vary by the hour or the day, only by effort.
    aggravating: Any incline, or talking while I walk.
    relieving: Three minutes' rest, and a little fan on my face.
    progression: It's a gradual slope downwards, with no sudden step lately.
    associated-symptoms: My fingertips have gone bulbous, and I never wheeze.
    numbness-weakness: My muscles are willing and nothing's numb.
    previous-episodes: I had an excellent chest until this.
    treatment: I was tried on inhalers for a year to no purpose, and I've not been offered oxygen.
    investigations: The scan showed honeycomb scarring, and my own finger gadget drops to eighty-five on hills.
    medical-history: They've named it pulmonary fibrosis, cause unknown, and I've no arthritis.
    surgery: I had a fingertip repaired after meeting a bandsaw.
    medication: Nintedanib twice a day, since the spring.
    allergies: I've no allergies, and we've never kept birds.
    family-history: An elder cousin died of something similar.
    occupation: I taught woodwork for thirty-eight years, mostly without a mask.
    activity: I still do two level miles, slowly.
    daily-function: Towelling myself dry and mowing are the hardest jobs.
    sleep: I lie flat and sleep well enough.
    home: My wife and I have a stone house with the bathroom upstairs.
    smoking: Ten a day until I was forty.
    alcohol-drugs: A bottle of ale on a Saturday, nothing besides.
    mood: I'm sombre at times, and I keep it from the family.
    concerns: I've read the survival figures, and I'm afraid of suffocating at the end.
    goals: I'd like to reach one particular tarn again, while I can.
  keyAreas: [progression, severity, investigations, occupation, medication, concerns, goals]
  redFlags: [breathlessness, cough, chest-pain, dizziness, fever]
  screeningAnswers:
    breathlessness: It comes only with exertion and is no different from last month.
    cough: It's a dry, tiresome bark that never produces anything.
    chest-pain: I've felt no pain or racing there.
    dizziness: I've never felt like passing out, even at my most winded.
    fever: I've been free of fevers and chills.
    bladder-bowel: The capsules loosen my bowels, as I was warned they would.
  teachingPoint: Steadily progressive breathlessness with a dry cough and clubbing suggests fibrosis; worsening over days or a few weeks would be an emergency. His home readings call for a monitored walk test and an ambulatory oxygen assessment. Asking about fears opens the way to supportive care alongside rehabilitation.

- id: rib-strain-after-holiday
  title: A pulled rib from a suitcase
  area: cardiorespiratory
  difficulty: 2
  setting: A woman who has booked for rib pain pauses on the clinic stairs on her way up.
  hiddenProfile: A 37-year-old marketing manager on the combined pill, five days after a long-haul flight, with a swollen left calf followed by sudden pleuritic pain, breathlessness, haemoptysis and presyncope. She has a pulmonary embolism.
  pathologyIds: [pulmonary-embolism, deep-vein-thrombosis]
  openingLine: Sorry, one second. I think I've strained a rib, and I hoped you could tape it.
  answers:
    age: Thirty-seven, last week actually.
    onset: Yesterday morning, out of nowhere.
    mechanism: I'm blaming my suitcase, although I was only sitting at my desk when it hit.
    location: Low on the right side of my ribs, towards the back.
    radiation: There's a twinge at the tip of that shoulder too.
    character: Sharp, like a knife between the ribs.
    severity: Seven, each time I breathe in properly.
    daily-pattern: It's been there every minute since.
    aggravating: Deep breaths, but twisting and pressing on it do nothing.
    relieving: Taking tiny sips of air is all that works.
    progression: I'm definitely worse today than yesterday.
    associated-symptoms: I feel fluttery and wiped out, and one leg's been tight.
    numbness-weakness: I've no pins and needles, I'm just shaky.
    previous-episodes: I've never had a rib or chest problem before.
    treatment: I stuck a heat patch on it.
    investigations: I couldn't get a doctor's appointment, so it's not been checked.
    medical-history: I'm a bit overweight and otherwise never ill.
    surgery: I had a squint corrected as a child.
    medication: Only the combined pill, if you count that.
    allergies: Mosquito bites swell up on me, nothing else.
    family-history: My dad was on warfarin for his leg in his forties.
    occupation: I'm a marketing manager with a mountain of emails.
    activity: I normally do boot camp twice a week, no problem.
    daily-function: I had to sit down after making the bed.
    sleep: I hardly slept, and only propped upright.
    home: I live alone, and I drove here.
    smoking: Socially, maybe ten a week.
    alcohol-drugs: Plenty of wine on holiday, and a sleeping pill for the journey.
    mood: I've this odd sense of dread that I can't explain.
    concerns: It's probably a muscle plus jet lag, isn't it?
    goals: I've a pitch tomorrow and need to get through it.
  keyAreas: [onset, mechanism, aggravating, medication, family-history, associated-symptoms]
  redFlags: [breathlessness, chest-pain, cough, calf-swelling, clot-risk, dizziness]
  screeningAnswers:
    breathlessness: I'm out of breath crossing a room, which is not me at all.
    chest-pain: It stabs with every breath, and my watch says my pulse is a hundred and eighteen.
    cough: I coughed this morning and there was a streak of red in the tissue.
    calf-swelling: My left calf's been fat and sore for three days.
    clot-risk: I flew back from Sydney five days ago and slept the whole way.
    dizziness: Everything went grey for a moment on your stairs.
    night-pain: It jabbed me all night long.
    bleeding: There was that bit of blood when I coughed, and none anywhere else.
  presentRedFlags: [breathlessness, chest-pain, cough, calf-swelling, clot-risk, dizziness]
  teachingPoint: Test the patient's own explanation, because pain that began at rest and ignores trunk movement is not a strain. Pleuritic pain with breathlessness, a swollen calf, oestrogen use and recent long travel suggests pulmonary embolism. Call an ambulance and do not let her walk or drive.
