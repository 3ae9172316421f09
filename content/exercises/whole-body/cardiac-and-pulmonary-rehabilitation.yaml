- id: seated-march-with-arm-swing
  name: Seated march with arm swing
  category: functional
  difficulty: 1
  regions: [whole-body]
  technique: Sit forwards on a chair and march the feet, swinging the opposite bent arm with each knee. Settle into a pace at which you are warm but can speak in sentences, and slow down gradually at the end. Starting too fast is the usual error. Stop for chest discomfort, palpitations or light-headedness.
  holdSec: 60
  reps: 3
  indication: Entry-level aerobic work in stable heart failure or after critical illness.
  pose:
    base: sitting
    start: elbowFlex 85, shoulderIR 0, pronation 0, fist
    end: leg.R free, hipFlex.R 112, kneeFlex.R 95, shoulderFlex.L 50, shoulderExt.R 22
    tint: hipFlexors.R
    arrow: knee.R hand.L

- id: heel-digs-with-arm-curl
  name: Heel digs with an arm curl
  category: functional
  difficulty: 1
  regions: [whole-body]
  technique: Stand tall and tap alternate heels on the floor in front, bending both elbows with each tap. Keep the supporting knee soft and make the movements gradually larger over several minutes. Leave the hands loosely open. Cutting the warm-up short gives the heart's circulation too little time to adjust.
  holdSec: 60
  reps: 2
  indication: Raising the pulse gently at the start of a cardiac rehabilitation class.
  pose:
    base: standing
    end: heel.R on floor front 40, kneeFlex.R 0, dorsiflex.R 10, kneeFlex.L ~20, elbowFlex 125, supination 70
    tint: quadriceps biceps
    arrow: toes.R hand.R

- id: half-jack
  name: Half jack
  otherNames: [Low-impact jumping jack]
  category: functional
  difficulty: 2
  regions: [whole-body]
  technique: Tap one foot out to the side while both arms rise to shoulder level, bring everything back in, and repeat with the other foot. There is no jump. Aim for an effort that feels somewhat hard. If you become too breathless, drop the arms and keep the feet going instead of standing suddenly still.
  holdSec: 60
  reps: 2
  indication: A moderate-intensity circuit station after myocardial infarction or coronary stenting.
  pose:
    base: standing
    end: forefoot.R on floor right 42, kneeFlex.R 0, plantarflex.R ~25, kneeFlex.L ~20, shoulderAbd 88
    tint: shoulder hipAbductors.R
    arrow: hand foot.R
    view: front

- id: standing-knee-to-opposite-hand
  name: Knee lift to the opposite hand
  category: functional
  difficulty: 2
  regions: [whole-body]
  technique: Stand with both hands raised beside your shoulders. Lift one knee and bring the opposite hand down to touch it, then change sides in a steady rhythm. Higher knees make it harder. Bring the leg up to the hand, since stooping to reach it cramps your breathing. Stop if you develop chest tightness.
  holdSec: 60
  reps: 2
  indication: Progressing aerobic intensity in cardiac or pulmonary rehabilitation for people with steady balance.
  pose:
    base: standing
    start: shoulderAbd 45, shoulderER 70, elbowFlex 120
    end: leg.R free, hipFlex.R 88, hipAdd.R 8, kneeFlex.R 90, trunkRotRight 18, shoulderFlex.L ~40, shoulderAbd.L ~0, shoulderER.L ~0, elbowFlex.L ~20, pronation.L ~80, palm.L on thigh.R front 12
    tint: hipFlexors.R obliques
    arrow: knee.R
    view: -45

- id: back-tap-with-forward-reach
  name: Backward toe tap with a forward reach
  category: functional
  difficulty: 2
  regions: [whole-body]
  technique: With your hands at your chest, tap one foot well behind you and push both arms forwards. Draw them in as the foot returns, then alternate legs. Your weight stays on the bent front leg. Do not slam the back heel down, and shorten the step if you can no longer talk.
  holdSec: 60
  reps: 2
  indication: Large-muscle aerobic training in a small space for home-based cardiac rehabilitation.
  pose:
    base: standing
    start: shoulderExt 12, elbowFlex 125
    end: forefoot.R on floor behind 58, kneeFlex.R 5, kneeFlex.L 30, leanForward 14, shoulderFlex 100, elbowFlex 5
    tint: gluteals quadriceps.L
    arrow: heel.R hand.R

- id: seated-alternate-punches
  name: Seated shadow boxing
  category: functional
  difficulty: 1
  regions: [whole-body, shoulder]
  technique: Sit away from the backrest with loose fists in front of the chin. Punch forwards with one arm and then the other, letting the chest turn a little each time. Work in short bouts with rests between. Breathe out on the punches, and stop just short of snapping the elbows straight.
  holdSec: 30
  reps: 4
  indication: Aerobic intervals when leg pain or weakness limits walking; not soon after sternotomy or pacemaker insertion.
  pose:
    base: sitting
    start: shoulderFlex 28, elbowFlex 132, pronation 10, fist
    end: shoulderFlex.R 88, shoulderHorizAbd.R 15, elbowFlex.R 10, pronation.R 70, trunkRotLeft 20
    tint: shoulder.R triceps.R
    arrow: hand.R

- id: interval-walking
  name: Brisk interval walking
  category: functional
  difficulty: 2
  regions: [whole-body]
  technique: After ten minutes of easy walking on level ground, lengthen your stride and pump the arms for two minutes, then stroll for two. Finish with ten slow minutes. Gasping means the fast spell was too fast. If angina comes on, stop, sit down and use your spray as prescribed; call an ambulance if it is still there five minutes after a second dose.
  holdSec: 120
  reps: 5
  indication: Building exercise capacity in stable coronary or chronic lung disease.
  pose:
    base: standing
    start: foot.L on floor front 18, forefoot.R on floor behind 18, kneeFlex 8, leanForward 0, shoulderFlex.R 12, shoulderExt.L 10
    end: heel.R on floor front 105, dorsiflex.R 3, kneeFlex.R 4, hipFlex.R ~30, forefoot.L on floor, kneeFlex.L 10, leanForward 4, shoulderExt.R 38, shoulderFlex.L 35, elbowFlex 85
    tint: quadriceps calf
    arrow: chest

- id: unsupported-arm-endurance-with-stick
  name: Paced arm lifts with a stick
  category: breathing
  difficulty: 2
  regions: [thorax, shoulder]
  technique: Sit with a light stick held across your lap. Breathe in first, then blow out through pursed lips while you raise it to eye level. Breathe in again as it comes down, and continue for a minute. The urge is to hold the breath whenever the arms are up, which brings on breathlessness sooner.
  holdSec: 60
  reps: 3
  indication: Breathlessness with washing, dressing or reaching in chronic obstructive pulmonary disease.
  pose:
    base: sitting
    props: stick hand size 85
    start: shoulderFlex 12, shoulderIR 0, elbowFlex 52
    end: shoulderFlex 108, elbowFlex 8, lipsPursed 1
    tint: shoulder
    arrow: hand.R
    view: -52
