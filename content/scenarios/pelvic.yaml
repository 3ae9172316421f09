- id: sitting-out-the-trampoline
  title: Only ever black leggings
  area: pelvic
  difficulty: 1
  setting: A woman has referred herself to a pelvic health clinic and laughs nervously.
  hiddenProfile: A 40-year-old police officer with stress urinary incontinence since her second vaginal birth, worse since she took up high-impact classes. She has no urgency, prolapse or neurological symptoms and has never been taught a pelvic floor contraction.
  pathologyIds: [stress-urinary-incontinence]
  openingLine: Right, I'll just say it. I wet myself at the gym.
  answers:
    age: I hit forty this year, hence the gym.
    onset: On and off for five years, and properly for six months.
    mechanism: It began after my second baby and took off when I started circuits.
    location: It's the bladder only, and the back passage behaves.
    radiation: There's no pain to spread anywhere.
    character: A little spurt with no warning and no urge.
    severity: A teaspoon or so at a time, and two pads on a gym day.
    daily-pattern: I go about six times a day, and I'm always dry overnight.
    aggravating: Skipping, star jumps, sneezing and a really good laugh.
    relieving: Crossing my legs before a sneeze usually saves me.
    progression: It's happening more often as the classes get harder.
    associated-symptoms: There's no bulge, dragging or stinging.
    numbness-weakness: My legs are fine, but I can't tell if I'm squeezing anything down there.
    previous-episodes: I dribbled late in both pregnancies.
    treatment: I try stopping my wee midstream, and I don't drink before class.
    investigations: The nurse dipped a sample and it was clear.
    medical-history: Two vaginal births, the second a ten-pounder with forceps.
    surgery: I was cut and stitched for that delivery, and that's all.
    medication: I've a hormone coil and take nothing else.
    allergies: Hay fever, which is cruel in the circumstances.
    family-history: Mum's worn pads for years and calls it normal.
    occupation: I'm a police officer, in ten kilos of kit.
    activity: Circuits three times a week, at the back of the room.
    daily-function: I carry spare knickers and won't go on the kids' trampoline.
    sleep: I sleep straight through when shifts allow.
    home: Husband and two boys, and we're not having more.
    smoking: I've never smoked, so there's one thing I got right.
    alcohol-drugs: A bottle of wine over a weekend, and obviously no drugs.
    mood: I make jokes, but it's dented my confidence.
    concerns: I dread it happening in a foot chase, and I don't want that mesh.
    goals: I'd like to skip for a minute in grey leggings.
  keyAreas: [character, aggravating, severity, daily-pattern, medical-history, treatment]
  redFlags: [bladder-bowel, bleeding, saddle-numbness]
  screeningAnswers:
    bladder-bowel: Apart from the leaks, I empty fully with a good stream and my bowels are regular.
    bleeding: I've seen no blood in my wee and no spotting.
    saddle-numbness: The feeling's all normal there, during sex too.
  teachingPoint: Small leaks on effort without urgency indicate stress incontinence. Ask about blood, voiding difficulty and saddle sensation before treating. First-line care is at least three months of supervised pelvic floor training with a confirmed contraction; stopping the stream and restricting fluid should both be dropped.

- id: knows-every-toilet-in-town
  title: Planning every journey
  area: pelvic
  difficulty: 2
  setting: A woman at a continence clinic has chosen the seat nearest the door.
  hiddenProfile: A 56-year-old call centre adviser with two years of urgency, frequency, nocturia and occasional urgency incontinence. High caffeine intake and precautionary voiding maintain her overactive bladder. Infection, retention and haematuria have been excluded.
  pathologyIds: [overactive-bladder]
  openingLine: I could write a guidebook to every ladies' in this town.
  answers:
    age: I'm fifty-six, for my sins.
    onset: It's built up over a couple of years.
    mechanism: I got caught short on a coach once, and I've gone just in case ever since.
    location: It's a feeling low down, right behind the pubic bone.
    radiation: It doesn't go round to my kidneys or anywhere.
    character: A sudden, desperate need that won't be argued with.
    severity: About twice a week I don't get there, and it's a proper soaking.
    daily-pattern: I go thirteen or fourteen times a day, only a drop each time.
    aggravating: My key in the front door, running taps, and probably my eight mugs of coffee.
    relieving: If I'm engrossed in something, I can last two hours.
    progression: The gaps have slowly got shorter.
    associated-symptoms: It doesn't burn, and I can cough or sneeze without a drip.
    numbness-weakness: I've no tingling or weakness anywhere.
    previous-episodes: I had cystitis on honeymoon, but that stung and this doesn't.
    treatment: I've cut out plain water and tried cranberry juice.
    investigations: Two samples were clean, and a scan showed I empty properly.
    medical-history: My periods ended at fifty-one, I've no children, and the diabetes test was negative.
    surgery: I had a ganglion off my wrist, nothing down below.
    medication: I was offered bladder pills but didn't fancy the dry mouth.
    allergies: Biological washing powder is my only one.
    family-history: There's nothing of note, no bladder or ovary trouble.
    occupation: I'm in a call centre where they time your breaks.
    activity: I liked coach trips and the cinema, past tense.
    daily-function: I won't go anywhere until I know where the toilets are.
    sleep: I'm up twice a night to go.
    home: I share with my sister, and there's one bathroom.
    smoking: I gave up at forty, with patches.
    alcohol-drugs: A vodka and diet cola or three on Fridays.
    mood: I'm tense all the time, always on alert.
    concerns: I believe that holding on will damage my kidneys.
    goals: I'd like to see a film from start to finish.
  keyAreas: [character, daily-pattern, aggravating, associated-symptoms, investigations, sleep, concerns]
  redFlags: [bleeding, bladder-bowel, abdominal-symptoms, fever, saddle-numbness]
  screeningAnswers:
    bleeding: There's never been blood in it, nor any from elsewhere.
    bladder-bowel: It's often and urgent, but it flows easily and my bowels haven't changed.
    abdominal-symptoms: I'm not bloated or sore, and I don't fill up quickly at meals.
    fever: I've had no chills or feeling fluey.
    saddle-numbness: Nothing's lost its feeling underneath.
    night-pain: It's the need to go that wakes me, and nothing hurts.
  teachingPoint: Urgency with frequent small voids and no leakage on effort suggests overactive bladder. In a woman over 50, ask about haematuria and persistent bloating, as bladder and ovarian cancer can present this way. Start a bladder diary, reduce caffeine and offer at least six weeks of bladder training.

- id: heaviness-by-evening
  title: Something does not feel right
  area: pelvic
  difficulty: 2
  setting: A woman has booked a private pelvic health appointment on a friend's advice.
  hiddenProfile: A 66-year-old childminder with obesity, diabetes and a year of typical prolapse symptoms. She has also had three episodes of postmenopausal bleeding, which she attributes to rubbing and has told nobody about. Endometrial cancer must be excluded.
  pathologyIds: [pelvic-organ-prolapse]
  openingLine: I feel as if everything's dropping, my lovely, and my friend said you do exercises for that.
  answers:
    age: Sixty-six, and just got my bus pass.
    onset: I've felt it for about a year.
    mechanism: I first noticed after heaving a double buggy into the boot.
    location: Down below, in the front passage.
    radiation: It gives me a bit of a pull in the low back too.
    character: A dragging, like sitting on a small egg.
    severity: It's more bother than pain, a four I'd say.
    daily-pattern: There's nothing there when I wake, and it's heavy by teatime.
    aggravating: Being on my feet, lifting the little ones and straining on the toilet.
    relieving: Ten minutes lying down and it slips back.
    progression: The heaviness is only a little more than it was.
    associated-symptoms: I can feel a soft bulge in the shower, and I've needed a liner lately.
    numbness-weakness: My legs are sturdy and nothing's gone numb.
    previous-episodes: I felt similar for a few weeks after my last was born.
    treatment: I do a few squeezes at traffic lights.
    investigations: I've not been examined, as I didn't like to trouble the doctor.
    medical-history: Three big babies, diabetes and too much weight, and my monthlies stopped at fifty-five.
    surgery: I've still got all my bits, no operations.
    medication: Metformin only, and I never had hormone replacement.
    allergies: Face creams with lanolin bring me up in bumps.
    family-history: My mum had a ring fitted, and my brother had bowel cancer.
    occupation: I'm a childminder, with three under four.
    activity: I get my exercise at the swings.
    daily-function: I sit to do the ironing, and my husband and I have stopped being intimate.
    sleep: I'm asleep as my head hits the pillow.
    home: It's the two of us and a house full of toys.
    smoking: I've never smoked, not around children.
    alcohol-drugs: A cider at a barbecue, that's me.
    mood: I feel old and a bit embarrassed.
    concerns: I worry it'll fall right out one day.
    goals: I'd like to sort it quietly without seeing a doctor.
  keyAreas: [character, daily-pattern, aggravating, associated-symptoms, medical-history, investigations]
  redFlags: [bleeding, bladder-bowel, weight-loss, abdominal-symptoms, cancer-history]
  screeningAnswers:
    bleeding: I've had three lots in two months, like a light period, but I expect it's only rubbing.
    bladder-bowel: I lean forward to finish my wee, and I've always been a bit bound up.
    weight-loss: I only wish I had lost some.
    abdominal-symptoms: My tummy's not swollen or painful.
    cancer-history: I've had none myself, and my last smear was fine.
  presentRedFlags: [bleeding]
  teachingPoint: A convincing benign diagnosis does not remove the need to screen. Bleeding more than a year after the last period needs referral on a suspected cancer pathway, and a normal smear does not exclude endometrial disease. Pelvic floor training can go ahead, but must not delay that referral.

- id: waddling-at-twenty-eight-weeks
  title: Expecting, and struggling to walk
  area: pelvic
  difficulty: 1
  setting: A midwife has sent a visibly pregnant woman to the maternity physiotherapy clinic.
  hiddenProfile: A 32-year-old pharmacist, 28 weeks into her second pregnancy, with six weeks of pubic and right sacroiliac pain on single-leg tasks. She has pregnancy-related pelvic girdle pain, with no features of preterm labour, pre-eclampsia or thrombosis.
  pathologyIds: [pelvic-girdle-pain]
  openingLine: I've twelve weeks still to go and I'm already walking like a cowboy.
  answers:
    age: I'm thirty-two, and twenty-eight weeks along.
    onset: It started gradually at around twenty-two weeks.
    mechanism: There was no slip, just a growing bump and a toddler on one hip.
    location: Right on the pubic bone, and in the dimple above my right buttock.
    radiation: It spreads into my inner thighs but not below the knee.
    character: Like I've been kicked, and it doesn't come in waves.
    severity: Three sitting here and seven on the stairs.
    daily-pattern: It builds through the day according to how much I've done.
    aggravating: Standing on one leg, getting out of the car and pushing a trolley.
    relieving: Small steps, and keeping my knees together when I turn.
    progression: It's increasing slowly as I get bigger.
    associated-symptoms: There's an occasional click at the front, and baby's kicking as much as ever.
    numbness-weakness: I've no pins and needles, though my legs feel heavy to lift.
    previous-episodes: I had it mildly in my last month with my son, and it went after the birth.
    treatment: I tried deep lunges from a yoga video and regretted it.
    investigations: My scan, blood pressure and urine were all normal on Monday.
    medical-history: I was slightly anaemic, and it's otherwise a low-risk pregnancy.
    surgery: I've had none, as my first was a water birth.
    medication: Iron and paracetamol, and I know to avoid ibuprofen.
    allergies: Chlorhexidine gives me hives.
    family-history: My mother has type two diabetes, and there are no clots in the family.
    occupation: I'm a community pharmacist, standing nine hours a day.
    activity: I swam, but breaststroke's now impossible.
    daily-function: I sit down to dress and can't lift my son into the bath.
    sleep: Rolling over takes planning, so it's broken.
    home: My husband works away in the week, and my in-laws are nearby.
    smoking: I've never smoked, pregnant or otherwise.
    alcohol-drugs: I don't drink at all, for religious reasons.
    mood: I'm tired and feel guilty about being a boring mum.
    concerns: Could my pelvis actually split during labour?
    goals: I'd like to work until thirty-six weeks and have a normal delivery.
  keyAreas: [location, aggravating, character, previous-episodes, daily-function, concerns]
  redFlags: [bleeding, abdominal-symptoms, severe-headache, calf-swelling, bladder-bowel]
  screeningAnswers:
    bleeding: I've had no bleeding and no fluid leaking.
    abdominal-symptoms: There are no tightenings or pain under my ribs, and the sickness ended months ago.
    severe-headache: I haven't had headaches or flashing lights.
    calf-swelling: My calves match and neither is tender.
    bladder-bowel: I go more often, as you'd expect, with full control and no burning.
    night-pain: It catches as I turn in bed and then stops.
    gait-coordination: I waddle, but I'm not unsteady.
  teachingPoint: Pubic or sacroiliac pain on single-leg loading and turning in bed is typical of pelvic girdle pain. In pregnancy also ask about bleeding, rhythmic pain, fetal movement, headache and calf swelling. Reassure her that the pelvis is strong and that vaginal birth is usually possible.

- id: man-who-prefers-to-stand
  title: A problem he finds hard to mention
  area: pelvic
  difficulty: 3
  setting: A man referred by a urologist perches on the very edge of his seat.
  hiddenProfile: A 36-year-old actuary with fourteen months of perineal and post-ejaculatory pain, negative cultures and no response to antibiotics. He has chronic pelvic pain syndrome with an overactive pelvic floor, made worse by stress and self-prescribed strengthening.
  pathologyIds: [chronic-pelvic-pain-syndrome]
  openingLine: I'm not sure I'm in the right place. The leaflets out there are all about childbirth.
  answers:
    age: Thirty-six, which I'm told is young for this.
    onset: It's been fourteen months, almost to the day.
    mechanism: It appeared during my final professional exams, when I sat twelve hours a day.
    location: It's, um, between the scrotum and the back passage.
    radiation: Sometimes it reaches the tip of the penis or the lower stomach.
    character: As though I'm sitting on a hot golf ball.
    severity: The mean is about four, with a range of two to seven.
    daily-pattern: It's least on waking and worst at the end of a working day.
    aggravating: Hard chairs, deadlines, and for a day after ejaculating.
    relieving: Hot baths, and it almost vanished on a walking holiday.
    progression: It fluctuates, with no real trend in either direction.
    associated-symptoms: I catch myself clenching everything, but there are no lumps or discharge.
    numbness-weakness: I've no numbness, and my legs are unaffected.
    previous-episodes: There was a milder fortnight of it during my degree finals.
    treatment: Three courses of antibiotics did nothing, and I now do two hundred pelvic squeezes daily.
    investigations: Cultures, sexual health tests, a prostate check and an ultrasound were all negative.
    medical-history: I grind my teeth and get tension headaches.
    surgery: I had a camera into the bladder, which I'd rather forget.
    medication: I stopped tamsulosin because it made no difference.
    allergies: I have no allergies that I'm aware of, to drugs or food.
    family-history: My grandfather had prostate cancer at eighty-three.
    occupation: I'm an actuary, so I sit and worry professionally.
    activity: I've sold my bicycle and do planks instead.
    daily-function: I avoid restaurants, long drives and, frankly, sex.
    sleep: I lie awake reading forums, but sleep once I stop.
    home: I live with my wife, and it's putting a strain on us.
    smoking: I've seen the tables, so I have never smoked.
    alcohol-drugs: I cut out alcohol in case it was a factor, and use nothing else.
    mood: I'm anxious for most of every day.
    concerns: I can't shake the idea of a hidden infection or tumour.
    goals: We'd like to try for a baby without my dreading it.
  keyAreas: [location, aggravating, treatment, investigations, mood, daily-function, concerns]
  redFlags: [bladder-bowel, saddle-numbness, bleeding, fever, weight-loss, self-harm]
  screeningAnswers:
    bladder-bowel: I'm slow to start when tense, as I have been all year, but I empty completely.
    saddle-numbness: The area's oversensitive rather than numb, and erections are normal.
    bleeding: I've never seen blood in urine, semen or stool.
    fever: I log my temperature and it has never been raised.
    weight-loss: My weight's constant to within a kilo.
    self-harm: I've felt desperate, but have never considered harming myself.
    abdominal-symptoms: There's a low ache on bad days, without any nausea.
    severe-headache: Only my usual tension ones, at the usual frequency.
  teachingPoint: Perineal pain that varies with sitting and stress, with negative investigations, suggests chronic pelvic pain syndrome. Ask plainly about urinary, bowel and sexual function and about mood. An overactive pelvic floor needs relaxation and an explanation of the pain, and more squeezing tends to aggravate it.

- id: not-leaving-the-house-since-the-birth
  title: Staying in since the birth
  area: pelvic
  difficulty: 2
  setting: A woman at a postnatal check waits until the student observer has left the room.
  hiddenProfile: A 29-year-old teaching assistant four months after a forceps birth with a repaired third-degree tear. She has faecal urgency, flatus incontinence and weekly urge leakage, worsened by a laxative that nobody told her to stop. There is no sign of fistula or neurological cause.
  pathologyIds: [faecal-incontinence]
  openingLine: I said on the form it was my tummy muscles, but it isn't. I've been having accidents.
  answers:
    age: I'm only twenty-nine.
    onset: Ever since my daughter was born, four months ago.
    mechanism: She got stuck, they used forceps, and I tore into the back passage.
    location: It's from my bottom, and nothing comes through the front way.
    radiation: The scar aches a bit, but it doesn't spread.
    character: I feel it coming and get about thirty seconds, and I can't hold wind at all.
    severity: I soil myself about once a week, a smallish amount.
    daily-pattern: It's mainly the hour after breakfast, and never while I'm asleep.
    aggravating: It's worse when it's runny, and after a latte.
    relieving: On days when it's firmer, I usually make it.
    progression: It's slightly better than the first month, then it stalled.
    associated-symptoms: It's like porridge most days and takes ages to wipe clean.
    numbness-weakness: My squeeze fades after two seconds, but my legs are normal.
    previous-episodes: I never had the slightest problem before her.
    treatment: I got a leaflet on the ward and was too dazed to read it.
    investigations: I missed the hospital scan of the muscle because I couldn't face the bus.
    medical-history: She's my first, and I've never had any bowel disease.
    surgery: They repaired the tear in theatre straight afterwards.
    medication: I'm still on the lactulose they sent me home with, as nobody said to stop.
    allergies: I haven't got any, not to milk or wheat either.
    family-history: There's no colitis or bowel cancer that I've heard of.
    occupation: I'm a teaching assistant, and you can't just run out of a classroom.
    activity: I signed up for baby swimming and never went.
    daily-function: I get the shopping delivered and don't go out before noon.
    sleep: She has me up twice, which is fair enough.
    home: My partner's kind, but I've hidden it even from him.
    smoking: I stopped when I saw the two lines on the test.
    alcohol-drugs: I've had one glass of fizz since she arrived.
    mood: I feel dirty and lonely, and I keep replaying the delivery.
    concerns: I'm frightened I'll end up with a bag.
    goals: I want to take her to a baby group like a normal mum.
  keyAreas: [mechanism, character, severity, medication, aggravating, mood, daily-function]
  redFlags: [bladder-bowel, saddle-numbness, bleeding, fever, self-harm]
  screeningAnswers:
    bladder-bowel: My bladder's fine; it's only the bowel I can't hold, and that's no worse than it was.
    saddle-numbness: I can feel everything round there when I wash.
    bleeding: There's no blood when I go, and the after-birth bleeding stopped long ago.
    fever: I've had no fevers, and the stitches never got infected.
    self-harm: I've never thought of hurting myself or her.
  teachingPoint: Anal incontinence after obstetric sphincter injury is common and seldom volunteered, so ask every postnatal woman. Stool consistency and laxative use are quickly modifiable. Combine a medication review with pelvic floor training, rebook the specialist clinic and screen for postnatal depression and birth trauma.
