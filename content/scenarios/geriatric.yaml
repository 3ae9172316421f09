- id: stuck-window-sore-back
  title: A sore back after housework
  area: geriatric
  difficulty: 2
  setting: A small woman edges into a primary care consulting room on her neighbour's arm.
  hiddenProfile: A 79-year-old retired dressmaker on long-term prednisolone without bone protection, with a past wrist fracture and height loss. Sudden thoracolumbar pain on forcing a window six days ago is an osteoporotic vertebral fracture, without neurological compromise.
  pathologyIds: [vertebral-fracture, osteoporosis]
  openingLine: I've ricked my back, dearie, and I can't think how such a little thing could hurt so.
  answers:
    age: I'm in my eightieth year.
    onset: Six days ago, in an instant.
    mechanism: I was tugging up a stiff sash window and something gave.
    location: Dead centre on the backbone, just where the ribs finish.
    radiation: It catches a little round my sides, but not down my legs.
    character: It's a sharp, sickening stab.
    severity: Nine when I move, and I've had four children.
    daily-pattern: It gets worse the longer I'm up.
    aggravating: Getting out of bed, standing at the sink, or the least cough.
    relieving: Lying quite still on my back takes it nearly all away.
    progression: It hasn't budged since the day I did it.
    associated-symptoms: I'm more bent than I was, and I've had to take up my hems three inches over the years.
    numbness-weakness: My legs have all their feeling and they hold me up.
    previous-episodes: I'd a bad fortnight higher up last year, after a sneeze.
    treatment: My neighbour's been rubbing in wintergreen.
    investigations: I've not had an X-ray, nor ever one of those bone scans.
    medical-history: I've had the polymyalgia three years, and my change came at forty-one.
    surgery: They put a plate in my wrist when I broke it at seventy.
    medication: Prednisolone every day; there was a Sunday tablet too, but it gave me heartburn so I stopped.
    allergies: Aspirin makes me wheezy.
    family-history: Mother broke her hip and never came home.
    occupation: I was a dressmaker, bridal mostly.
    activity: I do my embroidery and get to chapel.
    daily-function: I can't stand long enough to boil an egg.
    sleep: I drop off all right, until I need to turn.
    home: I'm on my own in the house I was married from.
    smoking: I smoked until I was sixty, we all did.
    alcohol-drugs: I signed the pledge as a girl and kept it.
    mood: It's knocked the stuffing out of me.
    concerns: I don't want the family saying I can't manage.
    goals: I thought you might push it back in for me.
  keyAreas: [age, mechanism, location, medication, medical-history, numbness-weakness, relieving]
  redFlags: [steroids-osteoporosis, trauma, cancer-history, bladder-bowel, gait-coordination, weight-loss]
  screeningAnswers:
    steroids-osteoporosis: I've been on steroids three years, and the wrist surgeon said my bones were like eggshell.
    trauma: I didn't fall, but I felt a crack with that one hard tug.
    cancer-history: I've never had a growth of any kind.
    bladder-bowel: I'm managing the lavatory just as I always did.
    gait-coordination: I creep along for the pain, but my feet go where I put them.
    weight-loss: I've always been seven and a half stone.
    night-pain: It only wakes me when I move in the bed.
    bleeding: My arms bruise at a touch since the tablets.
    infection-risk: They say the tablets lower my resistance, but I've caught nothing.
  presentRedFlags: [steroids-osteoporosis, trauma]
  teachingPoint: In an older woman on corticosteroids, a trivial strain counts as trauma. Sudden midline pain that eases on lying, with height loss and a previous fragility fracture, needs prompt imaging, analgesia and bone protection. Avoid manual thrusts and loaded flexion.

- id: visit-his-daughter-arranged
  title: A visit his daughter arranged
  area: geriatric
  difficulty: 2
  setting: You visit a man in his own home, where he has put on a tie for the occasion.
  hiddenProfile: An 84-year-old widowed former railway signalman with frailty, sarcopenia and three non-injurious falls in six months. Postural light-headedness, a hypnotic, nocturia, poor lighting and fear all contribute. He has had no syncope or head injury.
  pathologyIds: [frailty, sarcopenia]
  openingLine: My daughter thinks I'm getting doddery. I'd say I've merely been unlucky.
  answers:
    age: Eighty-four, and all my own teeth.
    onset: I've been slowing since I lost my wife, fourteen months ago.
    mechanism: I stopped going out much, and my legs seemed to forget their job.
    location: It's the thighs that let me down.
    radiation: My grip's going the same way, judging by the marmalade.
    character: It's not pain, more a want of steam.
    severity: I'd say I'm half the man I was two years ago.
    daily-pattern: I'm shakiest when I first get up, especially in the night.
    aggravating: Rising quickly, turning round, and low armchairs.
    relieving: I do better if I sit a moment first and then go by the furniture.
    progression: It's been a gentle decline, with nothing sudden.
    associated-symptoms: Everything's an effort, but I've no tremor or swollen joints.
    numbness-weakness: I need both arms to get out of a chair, though my feet feel the floor.
    previous-episodes: Before this year I was never off my feet.
    treatment: I was issued a stick, which lives in the umbrella stand.
    investigations: Bloods and a heart tracing last month were passed as satisfactory.
    medical-history: Blood pressure, the old man's gland, and a bit deaf.
    surgery: I had an ulcer stitched in nineteen seventy-nine.
    medication: Seven sorts, with three for pressure and a zopiclone at bedtime.
    allergies: I've not met a medicine that I was allergic to.
    family-history: We generally wear out at about ninety.
    occupation: Forty-one years a railway signalman.
    activity: I was a bowls man, but now it's the crossword.
    daily-function: I strip-wash rather than risk the bath, and dinner's mostly toast.
    sleep: I'm up twice a night, and I don't put the light on.
    home: I'm alone here with her rugs everywhere, and the alarm pendant's in a drawer.
    smoking: I finished with cigarettes when they went decimal.
    alcohol-drugs: A tot of brandy to help the sleeping pill along.
    mood: The days are long without her.
    concerns: If I own up to falling, they'll have me in a home.
    goals: I'd like to walk to the cemetery under my own power.
  keyAreas: [medication, home, daily-function, numbness-weakness, alcohol-drugs, sleep, mood, concerns]
  redFlags: [trauma, dizziness, chest-pain, gait-coordination, steroids-osteoporosis, weight-loss]
  screeningAnswers:
    trauma: I've been down three times since spring, the last a month ago, but never hurt myself or hit my head.
    dizziness: I'm swimmy for a few seconds on standing, but I've never blacked out and I recall each tumble.
    chest-pain: The heart ticks along without pain or flutter.
    gait-coordination: I've grown slow and cautious over the year, that's all.
    steroids-osteoporosis: I've never cracked a bone nor been given steroids.
    weight-loss: I lost a few pounds after the funeral and have held steady since.
    self-harm: I miss her badly, but I'd never do anything to hurry things.
    bladder-bowel: I've needed to go at night for years, with no accidents.
    vision-speech-swallowing: My spectacles are four years old, but nothing's altered suddenly.
  teachingPoint: Falls rarely have a single cause, so ask about drugs, alcohol, vision, continence, diet and the home as well as the falls themselves. Blackouts or palpitations would need cardiac assessment. He needs lying and standing blood pressure, a medication review, hazard changes and progressive strength and balance training.

- id: back-from-the-ward-on-a-frame
  title: Back home on a frame
  area: geriatric
  difficulty: 1
  setting: A woman in sheltered housing is expecting the community rehabilitation team.
  hiddenProfile: An 82-year-old retired midwife four weeks after a right hemiarthroplasty for an intracapsular hip fracture caused by a trip. Recovery is uncomplicated and she may bear full weight, but fear of falling keeps her indoors.
  pathologyIds: [hip-fracture, osteoporosis]
  openingLine: Come in, darling. I want rid of this frame, but I'm frightened to let it go.
  answers:
    age: Eighty-two, praise God.
    onset: It happened four weeks ago last Thursday.
    mechanism: I caught my foot in the hosepipe and landed on my side on the path.
    location: The right hip, round about the scar.
    radiation: It pulls a little down the outside of the thigh.
    character: Just a stiff, healing kind of soreness.
    severity: It's a three when I walk, and nothing when I sit.
    daily-pattern: I'm stiff on rising and tired after lunch.
    aggravating: Lifting that leg into bed is the hardest thing.
    relieving: A short walk up the hall loosens it nicely.
    progression: Every week it's a little easier.
    associated-symptoms: The thigh was swollen, but that's going down, and nothing clunks.
    numbness-weakness: The hip dips when I stand on it, but I've no numbness.
    previous-episodes: That was the first fall and the first broken bone of my life.
    treatment: They had me up the next day and said to put all my weight through it.
    investigations: The check X-ray showed everything sitting nicely.
    medical-history: I have pressure and a touch of glaucoma, and I was muddled for two days on the ward.
    surgery: They gave me half a new hip the morning after.
    medication: Amlodipine, eye drops, calcium with vitamin D, and paracetamol.
    allergies: Morphine made me itch from head to foot.
    family-history: My sisters back in Jamaica are both strong and well.
    occupation: I was a midwife, and I stopped counting at two thousand babies.
    activity: Before this I gardened and walked to town with no stick at all.
    daily-function: I wash and make tea myself, but I can't carry the cup or do my stockings.
    sleep: I rest well, though I miss lying on my side.
    home: It's a level flat with a warden, and a carer comes each morning.
    smoking: I never put a cigarette to my lips.
    alcohol-drugs: Only the rum in the Christmas cake.
    mood: My spirit's good until I look at that garden path.
    concerns: I lay out there two hours, and I dread it happening again.
    goals: I mean to walk into church on Easter Sunday with just a stick.
  keyAreas: [mechanism, surgery, activity, daily-function, home, concerns, goals]
  redFlags: [calf-swelling, breathlessness, fever, skin-change, dizziness, trauma]
  screeningAnswers:
    calf-swelling: I check both calves daily, and they're soft and equal.
    breathlessness: I've breath enough to sing.
    fever: I've had no fever since coming home.
    skin-change: The wound's closed and clean, and my heels aren't sore.
    dizziness: I wasn't giddy then and I'm not now, it was a plain trip.
    trauma: There's been no fall since the one that broke it.
    steroids-osteoporosis: They say my bones are thin and gave me a yearly drip for it, but I've had no steroids.
    clot-risk: I was twelve days in hospital and have just finished the injections against clots.
    gait-coordination: I'm steady with the frame and haven't dared try without.
  teachingPoint: After hip fracture, previous mobility sets the target and the story of the fall guides prevention. Screen for thrombosis, wound infection and further falls at each visit. A long lie often leaves fear behind, so practise outdoor walking and getting up from the floor when it is safe to do so.

- id: putting-it-down-to-age
  title: Putting it down to age
  area: geriatric
  difficulty: 3
  setting: A man has been referred to a day hospital to be measured for a walking stick.
  hiddenProfile: A 76-year-old retired printer with nine months of numb, clumsy hands, a stiff unsteady gait and new urinary urgency, declining faster over six weeks. He has degenerative cervical myelopathy that was mistaken for carpal tunnel syndrome and ageing.
  pathologyIds: [cervical-myelopathy]
  openingLine: It's only anno Domini, I expect. I've just come for the stick.
  answers:
    age: Seventy-six, so what can you expect?
    onset: It began about nine months ago, in my fingers.
    mechanism: It came from nowhere that I can think of.
    location: Both hands and both legs, with a bit of a stiff neck.
    radiation: When I look down, a buzz shoots right down my spine.
    character: The hands feel as if I've mittens on, and the legs like stilts.
    severity: There's little pain, two perhaps, but I'm getting fairly helpless.
    daily-pattern: It's constant, and no worse at night than by day.
    aggravating: Uneven pavements, and tipping my head back at the barber's.
    relieving: Shaking my hands does nothing, and nor does anything else.
    progression: It was gradual, but these six weeks I've gone downhill fast.
    associated-symptoms: My legs are stiff and jump by themselves in bed.
    numbness-weakness: All ten fingers are numb, and I can't tell coins apart in my pocket.
    previous-episodes: I've had a creaky neck for decades, but never this.
    treatment: I wore wrist splints for three months without benefit.
    investigations: The wrist nerve tests were nearly normal, and nobody's scanned my neck.
    medical-history: Some wear in the knees, and I'm not diabetic.
    surgery: I had my gallstones out at sixty.
    medication: Only simvastatin and cod liver oil.
    allergies: Printing solvents gave me dermatitis, but drugs never have.
    family-history: My parents were both nimble into their eighties.
    occupation: I was a compositor, setting tiny type by hand.
    activity: I played the banjo until my fingers lost the strings.
    daily-function: My wife does my shirt buttons, and I've taken to eating with a spoon.
    sleep: I sleep tolerably, between the twitches.
    home: We're in a semi, and I now use both banisters.
    smoking: I never acquired the habit.
    alcohol-drugs: A glass of stout with Sunday dinner, no more.
    mood: I feel rather useless, to tell the truth.
    concerns: I assume nothing can be done at my time of life.
    goals: I'd be content to get to the paper shop safely.
  keyAreas: [numbness-weakness, progression, location, daily-function, radiation, investigations]
  redFlags: [gait-coordination, bladder-bowel, trauma, vision-speech-swallowing, cancer-history]
  screeningAnswers:
    gait-coordination: I lurch like a sailor and I've smashed four cups this month.
    bladder-bowel: Just recently I get no warning for my water, and twice I've not made it.
    trauma: I've fallen twice in three weeks, and my hands were worse after the second.
    vision-speech-swallowing: Everything above the collar works perfectly.
    cancer-history: That's one thing I've never had.
  presentRedFlags: [gait-coordination, bladder-bowel, trauma]
  teachingPoint: Numb, clumsy hands with an unsteady gait suggest cervical cord compression, even when the neck barely hurts. Surgery halts decline more reliably than it reverses it. Rapid worsening, falls and new bladder symptoms call for same-day spinal assessment, with no manipulation or traction.

- id: giving-up-the-dancing
  title: Giving up the dancing
  area: geriatric
  difficulty: 1
  setting: A lively woman attends an outpatient clinic for older adults with a slight limp.
  hiddenProfile: A 75-year-old retired café owner with two years of activity-related left groin pain, brief morning stiffness and difficulty reaching her foot. She has hip osteoarthritis and has not yet tried exercise therapy.
  pathologyIds: [hip-osteoarthritis]
  openingLine: This leg, it has become rusty, and I am not ready to sit in a corner.
  answers:
    age: Seventy-five, but inside I am thirty.
    onset: Two years now, so slowly I hardly saw it come.
    mechanism: I did not hurt it, one day I simply noticed.
    location: Here in the left groin, deep, where I cup my hand around.
    radiation: It goes down the front of the thigh to the knee.
    character: A dull ache, with a pinch when I twist.
    severity: Four most days, six after the market.
    daily-pattern: Twenty minutes stiff in the morning, then good, then tired by night.
    aggravating: Long walks, low sofas and swinging my leg out of the car.
    relieving: A little rest, a little movement, and the warm sea when I go home.
    progression: It is somewhat worse than last year, not dramatically.
    associated-symptoms: It will not turn inwards any more, and it creaks like a door.
    numbness-weakness: I feel everything, and the leg is only a bit lazy.
    previous-episodes: Never before, and as a baby my hips were fine.
    treatment: I take turmeric and I rest it, nothing else.
    investigations: An X-ray showed the space in the joint is narrow.
    medical-history: A little sugar, which I control with food.
    surgery: They lifted my bladder fifteen years ago.
    medication: Paracetamol before I go out, and that is all.
    allergies: Peaches make my lips itch, but I know of no problem with medicines.
    family-history: My mother had knobbly fingers and walked like a duck.
    occupation: Forty years I ran a café, always standing.
    activity: I did Greek dancing every week until the winter.
    daily-function: I cannot cut my toenails or put on tights on that side.
    sleep: I sleep well, with a cushion under the knee.
    home: I have my own rooms in my son's house, on the ground floor.
    smoking: My husband smoked for both of us, I never did.
    alcohol-drugs: One small glass of wine with food.
    mood: I am cheerful, but I miss my friends from the class.
    concerns: Everybody tells me it must be replaced, and I fear the anaesthetic.
    goals: I will dance at my granddaughter's wedding in September.
  keyAreas: [location, daily-pattern, aggravating, daily-function, treatment, goals]
  redFlags: [trauma, night-pain, cancer-history, steroids-osteoporosis]
  screeningAnswers:
    trauma: I have not fallen, not even a slip.
    night-pain: Only after a very long day does it grumble in bed.
    cancer-history: Never, touch wood, have I had that.
    steroids-osteoporosis: My bone scan was good, and cortisone I have never taken.
    gait-coordination: I limp when I am tired, but I have a dancer's balance.
  teachingPoint: Groin pain on activity, short morning stiffness and trouble with socks and toenails are typical of hip osteoarthritis. Sudden worsening or inability to bear weight would raise the question of an insufficiency fracture. Exercise comes first, and symptoms decide on surgery more than the radiograph does.

- id: mother-will-not-get-up
  title: Reluctant to leave her chair
  area: geriatric
  difficulty: 3
  setting: On a home visit, a son answers for his mother, who smiles at you and folds a napkin.
  hiddenProfile: An 86-year-old former school dinner supervisor with moderate Alzheimer's disease, whose mobility has declined over three months since her day centre closed and regular analgesia lapsed. Untreated knee osteoarthritis shows as resistance to care. There is no delirium or injury.
  pathologyIds: [dementia, knee-osteoarthritis]
  openingLine: Mum's more or less stopped walking, and she slaps my hand when I try to get her up.
  answers:
    age: She's eighty-six, though she'll tell you forty.
    onset: It's come on over three months, not overnight.
    mechanism: Her day centre shut, and she's just sat ever since.
    location: She can't tell me, but she rubs her right knee a lot.
    radiation: She doesn't mind me moving her hip or touching her back.
    character: If you ask, she says she's very well, thank you, but she winces.
    severity: She groans on standing and looks peaceful in the chair.
    daily-pattern: The first stand of the day is worst, and she's as alert as usual throughout.
    aggravating: Being pulled or rushed, or given too many instructions.
    relieving: Put on her old records and she'll sometimes get up by herself.
    progression: The walking's slipped steadily, while her memory's much as it was in spring.
    associated-symptoms: That knee's knobbly and it crunches, and she's not drowsy or seeing things.
    numbness-weakness: Both sides seem equally strong, as I know from the slaps.
    previous-episodes: She went off her legs in a day with pneumonia once, and was wild with it, quite unlike this.
    treatment: Someone delivered a frame, and she hangs her cardigan on it.
    investigations: The doctor took bloods two weeks ago and found nothing.
    medical-history: She's had Alzheimer's for five years and arthritis for twenty.
    surgery: The left knee was replaced, but they never did the right.
    medication: Donepezil, and her paracetamol got changed to when she asks, which she never does.
    allergies: Her notes say trimethoprim, though I don't know what it did.
    family-history: Her sister lost her memory too.
    occupation: She supervised school dinners and still likes wiping tables.
    activity: She used to do chair dancing and walk round the garden.
    daily-function: She feeds herself, but needs me for washing, dressing and the commode.
    sleep: She has a good night and a doze after lunch.
    home: I moved in to care for her, with no other help.
    smoking: She's not smoked since before I was born.
    alcohol-drugs: She has no alcohol these days.
    mood: She's content when left alone, and I'm at the end of my rope.
    concerns: I'm scared this is the final stage and I'll have to break my promise to keep her here.
    goals: If she could walk to the toilet with me, we'd cope.
  keyAreas: [onset, progression, medication, medical-history, daily-function, home, relieving]
  redFlags: [trauma, fever, bladder-bowel, skin-change, hot-joint, vision-speech-swallowing]
  screeningAnswers:
    trauma: She's had no falls, and I'd know, as I'm always here.
    fever: She's not been hot or off colour.
    bladder-bowel: She goes regularly, and there's nothing new with her water.
    skin-change: I check her bottom and heels daily, and the skin's intact.
    hot-joint: The knee's cool and its usual colour.
    clot-risk: She's in that chair ten hours a day, but she's never had a thrombosis.
    vision-speech-swallowing: She loses words as she has for years, but there's no droop or choking.
    gait-coordination: Once she's up, she takes a few small, limping steps holding my hands.
  teachingPoint: Ask a carer about the speed of change and alertness, since decline over hours or days suggests delirium or injury. People with dementia often show pain through behaviour and do not request as-needed analgesia. Seek regular pain relief, use familiar music and tasks, and arrange a carer's assessment.
