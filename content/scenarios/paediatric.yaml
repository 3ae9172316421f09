- id: baby-who-looks-one-way
  title: The same pose in every photo
  area: paediatric
  difficulty: 1
  setting: A first-time mother brings her baby to a children's clinic and answers for him.
  hiddenProfile: A ten-week-old boy born by forceps, with left congenital muscular torticollis, a sternocleidomastoid nodule and mild right plagiocephaly. He is thriving, has little tummy time and has not had his hips scanned.
  pathologyIds: [congenital-muscular-torticollis]
  openingLine: I was going through his pictures and realised his head's the same way in all of them.
  answers:
    age: He's ten weeks old tomorrow.
    onset: The photos show it from when he was about two weeks.
    mechanism: Nothing's happened to him, but it was a long labour and they used forceps.
    location: It's his neck; the left ear tips to the shoulder and he looks to the right.
    radiation: The rest of his body lies straight.
    character: It feels like a tight little cord when I wash that side.
    severity: He doesn't seem in pain, but he only turns about halfway to the left.
    daily-pattern: It's the same awake or asleep, and never swaps sides.
    aggravating: It looks worst in the car seat and when he's tired.
    relieving: He'll come round a bit further to follow his rattle.
    progression: The tilt's about the same, but his head's getting flat at the back on the right.
    associated-symptoms: There's a firm lump like a broad bean in the muscle.
    numbness-weakness: He waves both arms and kicks both legs just the same.
    previous-episodes: It's never come in attacks, it's simply how he's always been.
    treatment: I bought a special pillow but was too nervous to use it.
    investigations: He had his routine baby check, but no scan of his neck or hips.
    medical-history: He was a week late and four kilos, and he smiled at six weeks.
    surgery: He had his tongue-tie snipped, that's all.
    medication: Just his vitamin drops.
    allergies: He hasn't reacted to anything, including his first jabs.
    family-history: My sister wore a harness for her hips as a baby.
    occupation: He's home with me all day while I'm on leave.
    activity: He loves his bouncy chair and hates tummy time, so we barely do it.
    daily-function: He feeds well on one breast and fusses on the other.
    sleep: He does four-hour stretches on his back, always facing right.
    home: It's me, his dad and him, with the cot against our wall.
    smoking: Neither of us smokes, and visitors aren't allowed to.
    alcohol-drugs: I didn't drink or take anything while I was carrying him.
    mood: He's a sunny little thing, and I'm the one in a state.
    concerns: I found that lump and thought the very worst, and I feel awful for not noticing sooner.
    goals: I want to know what to do at home so he grows up straight.
  keyAreas: [age, onset, mechanism, associated-symptoms, activity, family-history, daily-pattern]
  redFlags: [fever, vision-speech-swallowing, abdominal-symptoms, weight-loss, trauma]
  screeningAnswers:
    fever: He's never had a temperature or been floppy.
    vision-speech-swallowing: His eyes follow me together, and he swallows without choking.
    abdominal-symptoms: He possets a little, with no real vomiting or arching.
    weight-loss: He's climbing along his line in the red book.
    trauma: He's never been dropped or bumped.
  teachingPoint: A constant tilt from the first weeks, with rotation to the opposite side and a nodule in the muscle, is muscular torticollis. Late, intermittent or painful tilt, vomiting or abnormal eye movements need medical review. Check the hips and ask for a hip ultrasound, advise against pillows and start positioning and stretches early.

- id: young-footballer-sore-knee
  title: A young footballer on the bench
  area: paediatric
  difficulty: 1
  setting: A boy in school uniform answers for himself while his father waits beside him.
  hiddenProfile: A 13-year-old boy in a growth spurt who plays sport six days a week, with three months of activity-related pain at the right tibial tuberosity. He has Osgood-Schlatter disease, with no hip, night or systemic symptoms.
  pathologyIds: [osgood-schlatter-disease]
  openingLine: My knee hurts at football, and Dad says I've got to tell you properly.
  answers:
    age: Thirteen and a half.
    onset: Since the season started, so like three months.
    mechanism: I didn't get tackled or anything, it just came when I got in the academy.
    location: On this bump under my right kneecap.
    radiation: It's only there, not in my hip or my thigh.
    character: Sort of achy, and really sharp if it gets knocked.
    severity: Six after a match, and nothing if I've not played.
    daily-pattern: It's fine when I wake up and bad after training.
    aggravating: Shooting, jumping, and kneeling down in drama.
    relieving: It nearly went when we were on holiday.
    progression: It goes up and down depending how much I play.
    associated-symptoms: The bump sticks out more than the other one, but my knee doesn't get stuck.
    numbness-weakness: My leg feels normal, not fuzzy or anything.
    previous-episodes: My heels hurt when I was ten, but that went.
    treatment: Mum puts ice on it and I've got a strap thing.
    investigations: I haven't had an X-ray or nothing.
    medical-history: I'm not ill with anything, but I've grown eight centimetres since Easter.
    surgery: I had my chin glued once, but not an operation.
    medication: Sometimes I have ibuprofen before a game.
    allergies: I don't think I'm allergic to stuff.
    family-history: Dad's got knobbly knees from when he was my age.
    occupation: I'm in Year Nine, and we do PE twice a week.
    activity: Academy three nights, school team, Sunday league and basketball.
    daily-function: I can do everything, only stairs hurt the day after.
    sleep: I sleep loads, Mum has to shout me.
    home: I live with Mum and Dad and my annoying sister.
    smoking: I've never smoked or vaped, honest.
    alcohol-drugs: I only drink energy drinks, nothing bad.
    mood: I'm all right, except when I get subbed.
    concerns: They might release me if I miss training.
    goals: I want to keep playing and not be told to stop for a year.
  keyAreas: [age, location, aggravating, activity, medical-history, radiation]
  redFlags: [night-pain, fever, weight-loss, gait-coordination, trauma]
  screeningAnswers:
    night-pain: It's never woken me up.
    fever: I've not been poorly or sweaty.
    weight-loss: I'm getting heavier and I'm always starving.
    gait-coordination: I limp a bit coming off the pitch, but I'm walking normal by tea.
    trauma: There wasn't one big kick or fall that did it.
  teachingPoint: Load-related pain on the tibial tuberosity during a growth spurt is a traction apophysitis. Add up every session in the week, since children often play for several teams. Ask about the hip and night pain in any child with knee pain, then trim the load without banning sport.

- id: boy-with-a-lingering-limp
  title: A boy who lags behind
  area: paediatric
  difficulty: 2
  setting: A mother speaks for her son, who was referred some weeks ago with a knee strain.
  hiddenProfile: A 12-year-old boy with obesity and seven weeks of left thigh and knee pain, an out-turned leg and a limp, sharply worse since a stumble two days ago. He has an acute-on-chronic slipped upper femoral epiphysis, and only the knee has been imaged.
  pathologyIds: [slipped-upper-femoral-epiphysis]
  openingLine: He's still going on about this knee, and I can't tell if he's just dodging games.
  answers:
    age: He's twelve, though he's in men's sizes.
    onset: It's been rumbling on for seven weeks.
    mechanism: There was no injury to begin with, he just started moaning.
    location: He rubs just above the left knee, but can't find a sore spot when I press.
    radiation: Sometimes he says it's up the thigh and in the crease of his groin.
    character: He calls it a deep ache.
    severity: He used to say three, and since Sunday he says seven.
    daily-pattern: It's worst when he gets in from school.
    aggravating: Walking any distance, and getting in and out of the car.
    relieving: He lies on the sofa with the leg rolled outwards.
    progression: It was slowly getting worse, then took a real jump two days ago.
    associated-symptoms: The knee's not swollen, but that foot points out like a penguin's.
    numbness-weakness: He's never mentioned tingling, and he can move his foot fine.
    previous-episodes: He's had no trouble with either leg before.
    treatment: We were told growing pains, so I've been making him walk it off.
    investigations: They X-rayed the knee, only the knee, and it was normal.
    medical-history: The school nurse wrote to us about his weight, and that's all.
    surgery: He had some baby teeth out under gas.
    medication: I've been giving him paracetamol after school.
    allergies: He was funny with egg as a toddler but outgrew it.
    family-history: We're all big, and I've got a slow thyroid.
    occupation: He's just started secondary, with stairs everywhere.
    activity: He's more of a gamer, and he's stopped riding his bike.
    daily-function: He can't get his left sock on without me.
    sleep: He was sleeping through until the weekend.
    home: There's me, him and his nan in a maisonette.
    smoking: His nan smokes on the balcony, and he doesn't.
    alcohol-drugs: He's never had alcohol or anything of the sort.
    mood: He's gone quiet, because they copy his walk at school.
    concerns: I thought it was laziness, and now I'm starting to feel guilty.
    goals: I'd like some knee exercises and a note for his teacher.
  keyAreas: [age, location, radiation, progression, associated-symptoms, investigations, medical-history]
  redFlags: [gait-coordination, trauma, fever, night-pain, weight-loss]
  screeningAnswers:
    gait-coordination: He's limped every day for weeks, and today he could hardly put weight on it.
    trauma: He stumbled off a kerb on Sunday, nothing really, but he screamed.
    fever: He's had no temperature and isn't ill in himself.
    night-pain: Only these last two nights, when he turns over.
    weight-loss: He's gaining, and there's nothing wrong with his appetite.
  presentRedFlags: [gait-coordination, trauma]
  teachingPoint: Knee pain in a limping adolescent comes from the hip until proved otherwise. An out-turned leg and sudden worsening after a trivial stumble suggest a slipping epiphysis. Stop him walking and send him by wheelchair for emergency orthopaedic assessment with radiographs of both hips.

- id: girl-tripping-more
  title: Tripping more this term
  area: paediatric
  difficulty: 2
  setting: A family new to the district attends a child development centre, and the father answers.
  hiddenProfile: A six-year-old girl born at 29 weeks with bilateral spastic cerebral palsy, GMFCS level II. Her calves have tightened after a growth spurt, outgrown orthoses and a gap in therapy. She has lost no skills and has no shunt.
  pathologyIds: [cerebral-palsy]
  openingLine: She's right up on her toes again, and we've had nobody to ask since we moved.
  answers:
    age: She's six and three-quarters, she'd want me to say.
    onset: Her legs have been stiff since babyhood, and tighter for about four months.
    mechanism: She shot up two clothes sizes over the summer.
    location: Both calves, the right more than the left.
    radiation: The backs of her thighs are tight too, but her arms are good.
    character: She says her legs feel like stretched elastic bands.
    severity: She points to the second face on the pain chart, so mild.
    daily-pattern: She's flatter in the morning and on tiptoe by home time.
    aggravating: Running, excitement and cold weather.
    relieving: She's much looser after a warm bath.
    progression: The tightness has crept up, but she hasn't lost any skills and has just managed her first tiny jump.
    associated-symptoms: Her right foot judders sometimes, and she never complains of her hips.
    numbness-weakness: She feels every tickle, but pulling her toes up has always been hard.
    previous-episodes: The same happened with a growth spurt at four.
    treatment: She had calf injections and casts two years ago, and she outgrew her splints in June.
    investigations: A baby brain scan showed white matter damage, and her hips were last X-rayed at two.
    medical-history: She came at twenty-nine weeks, has cerebral palsy and walked at two, with no fits.
    surgery: She's had no operations, and she doesn't have a shunt.
    medication: Half a sachet for constipation is all she takes.
    allergies: Strawberries give her a rash round the mouth.
    family-history: Nobody else in the family walks this way.
    occupation: She's in a mainstream class and top of it for reading.
    activity: She adores swimming and her trike.
    daily-function: She walks without aids, needs a rail on stairs and uses a buggy for long days.
    sleep: She goes eleven hours without a peep.
    home: We're renting a house with steep stairs, two dads and a baby brother.
    smoking: It's a smoke-free house.
    alcohol-drugs: There was no drink or drugs in the pregnancy, as far as we were told.
    mood: She's feisty, but has begun asking why she's different.
    concerns: We were told it doesn't progress, so why does she look worse?
    goals: She wants to join in tag at playtime without falling.
  keyAreas: [medical-history, progression, treatment, daily-function, mechanism, investigations, goals]
  redFlags: [gait-coordination, bladder-bowel, severe-headache, vision-speech-swallowing, night-pain]
  screeningAnswers:
    gait-coordination: It's her usual walk with more toe-catching, and her hands are as neat as ever.
    bladder-bowel: She's dry day and night, and no more bunged up than usual.
    severe-headache: She never complains about her head.
    vision-speech-swallowing: She wears glasses, chatters nonstop and eats without coughing.
    night-pain: Nothing hurts her overnight.
    calf-swelling: Her calves get tight and tired, but they're skinny and never swollen.
    trauma: She tumbles most days, with only grazed knees to show for it.
    skin-change: The old splints left red marks, which faded once we stopped them.
  teachingPoint: The brain lesion in cerebral palsy is static, but muscles fall behind growing bones, so gait often worsens after a spurt. Loss of skills or new bladder symptoms would suggest another diagnosis. Renew her orthoses, review tone and re-enrol her in hip surveillance.

- id: dress-that-hangs-crooked
  title: A dress that would not hang straight
  area: paediatric
  difficulty: 1
  setting: A girl in a baggy jumper has come with her mother and prefers to answer herself.
  hiddenProfile: A 12-year-old premenarchal girl with a painless right thoracic curve noticed two months ago and an affected aunt. She has adolescent idiopathic scoliosis with much growth remaining, and no neurological features.
  pathologyIds: [adolescent-idiopathic-scoliosis]
  openingLine: Mum thinks my back looks wonky. I didn't even know until she said.
  answers:
    age: I'm twelve, thirteen in May.
    onset: We noticed two months ago, when I tried on a bridesmaid dress.
    mechanism: I didn't do anything to it, unless it's my school bag.
    location: My right shoulder blade sticks out more.
    radiation: My waist goes in more on one side as well.
    character: It doesn't really feel like anything, maybe a bit tired.
    severity: Like one out of ten, hardly ever.
    daily-pattern: It looks the same all the time, I think.
    aggravating: It shows most when I bend over or wear a swimming costume.
    relieving: Standing up tall hides it a little bit.
    progression: Mum checked last summer's beach photos and you can't see it there.
    associated-symptoms: My ribs make a sort of hill on one side, but I'm not stiff.
    numbness-weakness: My legs and arms feel just normal.
    previous-episodes: Nobody ever said anything about my back before.
    treatment: Gran keeps telling me to sit up, and that's it.
    investigations: I haven't had any pictures taken at the hospital.
    medical-history: I'm never off sick, I'm growing really fast, and I haven't started my periods.
    surgery: I've never stayed in hospital or had an operation.
    medication: I only have those chewy vitamins.
    allergies: Horses make my eyes go puffy.
    family-history: My auntie had to wear a plastic brace when she was at school.
    occupation: I'm in Year Eight, and I like art best.
    activity: I do street dance and play the flute.
    daily-function: I can do everything, but I get changed in the toilets now.
    sleep: I sleep fine, on any side.
    home: I'm at Mum's in the week and Dad's at weekends.
    smoking: Ew, I'd never smoke.
    alcohol-drugs: I've never had a drink or anything like that.
    mood: I feel a bit rubbish about how I look.
    concerns: I saw a video where a girl had metal rods put in.
    goals: I want it not to get worse, and to still do dance.
  keyAreas: [age, onset, progression, medical-history, family-history, numbness-weakness, mood]
  redFlags: [night-pain, gait-coordination, bladder-bowel, severe-headache, skin-change]
  screeningAnswers:
    night-pain: It's never hurt in the night.
    gait-coordination: I don't trip, and I can do all my routines.
    bladder-bowel: Going to the loo is the same as always.
    severe-headache: I don't get headaches, even when I sneeze.
    skin-change: I haven't got birthmarks or a hairy patch or anything.
  teachingPoint: The risk that an idiopathic curve will progress depends on its size and the growth remaining, so ask about growth and menarche. Marked pain, neurological symptoms or skin markers suggest an underlying cause. Refer promptly for a standing radiograph while bracing is still an option.

- id: teenager-with-growing-pains
  title: A knock that has not cleared up
  area: paediatric
  difficulty: 3
  setting: A teenager attends a sports injury clinic with his mother and does the talking.
  hiddenProfile: A 15-year-old hockey player with ten weeks of progressive distal femoral pain that persists despite rest, wakes him nightly and is now accompanied by a hard mass and weight loss. Osteosarcoma is likely; the remembered knock is incidental.
  pathologyIds: [bone-tumour]
  openingLine: I got a dead leg at hockey ages ago and it's still there.
  answers:
    age: Fifteen, sixteen in the summer.
    onset: About ten weeks ago, maybe a bit before.
    mechanism: A ball hit me, not even hard, and it might have been aching already.
    location: Just above my right knee on the inside, like in the bone.
    radiation: It spreads a little way up my thigh.
    character: It's a deep, drilling sort of ache.
    severity: It used to be a two and now it's a seven.
    daily-pattern: It's there all the time, and worse when I'm lying doing nothing.
    aggravating: Running hurts, but it doesn't need a reason.
    relieving: Resting doesn't do anything any more.
    progression: I stopped all sport a month ago and it's still got worse.
    associated-symptoms: There's a hard lump that's getting bigger, and I can't bend the knee all the way.
    numbness-weakness: Nothing's numb, but that thigh's gone skinny higher up.
    previous-episodes: I've had dead legs before and they went in a week.
    treatment: The school's sports therapist has been massaging the lump.
    investigations: The doctor said it didn't need an X-ray, back at the start.
    medical-history: I've never had anything, I'm just really tall.
    surgery: I've not had surgery, ever.
    medication: Ibuprofen and paracetamol every single night now.
    allergies: I'm not allergic to any medicines or food.
    family-history: I think everyone's healthy, apart from Grandpa's heart.
    occupation: I've got my mock exams next month.
    activity: I played county hockey and some cricket.
    daily-function: I get a lift to school now, though it's only down the road.
    sleep: I'm so tired I fell asleep in chemistry.
    home: It's me, my parents and two dogs.
    smoking: I don't smoke, and I'm not just saying that because Mum's here.
    alcohol-drugs: I had one cider at a party once.
    mood: I'm kind of fed up and ratty.
    concerns: Bruises aren't meant to grow, are they?
    goals: I'd like to go on the Easter tour.
  keyAreas: [progression, daily-pattern, associated-symptoms, mechanism, relieving, investigations]
  redFlags: [night-pain, weight-loss, fever, gait-coordination, cough]
  screeningAnswers:
    night-pain: It wakes me every night, always that leg, and moving doesn't help.
    weight-loss: I've dropped three kilos and I'm not that hungry.
    fever: I haven't had a temperature, I'm only tired.
    gait-coordination: I've been limping all the time for three weeks.
    cough: I've not been coughing at all.
    trauma: There was just that hockey ball, and it didn't even leave a mark.
    hot-joint: The lump feels a bit warm, but the knee itself isn't red.
    skin-change: You can see the veins more over the swelling.
  presentRedFlags: [night-pain, weight-loss, gait-coordination]
  teachingPoint: Young people with bone tumours often recall an injury. One-sided bone pain that worsens despite rest, wakes the patient or comes with a growing mass needs a radiograph within 48 hours. Stop the massage, protect weight bearing and speak to the doctor today.

- id: toddler-wants-carrying
  title: A little girl who wants carrying
  area: paediatric
  difficulty: 3
  setting: A grandmother, who is the child's guardian, answers while the child plays on the clinic floor.
  hiddenProfile: A three-year-old girl with eight weeks of a swollen left knee and morning stiffness, who is otherwise well. She has oligoarticular juvenile idiopathic arthritis, with no features of infection, leukaemia or injury, and has had no eye screening.
  pathologyIds: [juvenile-idiopathic-arthritis]
  openingLine: You'll think I'm making it up, because look at her now, but she wouldn't walk at breakfast.
  answers:
    age: She turned three in September.
    onset: It's been a full eight weeks, I marked the calendar.
    mechanism: I supposed she'd twisted it at nursery, but they saw nothing.
    location: It's her left knee.
    radiation: I've checked her other joints at bath time and they all look right.
    character: She doesn't say it hurts, she says her leg's still asleep.
    severity: She seldom cries with it, so I'd guess it's mild.
    daily-pattern: She's like a little old lady for the first hour, and again after her nap.
    aggravating: Keeping still, such as a long ride in the pushchair.
    relieving: A warm bath and running about.
    progression: It's no better, and now the knee won't go quite straight.
    associated-symptoms: It's puffy, so you can't see the dimples like on the other one.
    numbness-weakness: She feels me tickle that foot and kicks hard enough.
    previous-episodes: She never limped before, and she walked at thirteen months.
    treatment: We were told to wait and see, so we've waited.
    investigations: She had a blood count and an X-ray, both normal, and no one's looked at her eyes.
    medical-history: She's had chickenpox and all her injections.
    surgery: She's never had to be put to sleep for anything.
    medication: The ibuprofen syrup makes her mornings easier.
    allergies: Nothing's ever disagreed with her.
    family-history: Her mother has coeliac disease.
    occupation: She goes to nursery three afternoons, when she's at her best.
    activity: She loves the trampoline, but won't squat to play now.
    daily-function: She's gone back to coming downstairs on her bottom.
    sleep: She sleeps seven till seven, bless her.
    home: She's lived with me since she was one, just us two.
    smoking: I gave up the day she came to me.
    alcohol-drugs: There's no drink or anything else in my house.
    mood: She's grizzly first thing and a ray of sunshine after.
    concerns: I'm afraid people will think I've hurt her, or that I'm fussing.
    goals: I want somebody to take it seriously and find out why.
  keyAreas: [onset, daily-pattern, associated-symptoms, relieving, investigations, daily-function]
  redFlags: [fever, hot-joint, night-pain, bleeding, weight-loss, trauma]
  screeningAnswers:
    fever: She's not had one temperature in all these weeks.
    hot-joint: It's a touch warmer than the other, but not red, and she lets me hold it.
    night-pain: She never wakes crying with it.
    bleeding: She's no odd bruises or nosebleeds, and she's a good colour.
    weight-loss: She eats well and is growing out of everything.
    trauma: She's had no fall that anyone knows of.
    gait-coordination: She limps stiff-legged early on and runs by lunchtime.
  teachingPoint: Joint swelling for more than six weeks with morning stiffness suggests juvenile idiopathic arthritis, even with little pain and normal tests. Ask about fever, night pain and bruising to screen for infection and leukaemia. Refer urgently to paediatric rheumatology, since the associated uveitis is silent and needs slit-lamp screening.
