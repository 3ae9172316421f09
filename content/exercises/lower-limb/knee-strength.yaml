- id: supported-mini-squat
  name: Supported mini squat
  category: strength
  difficulty: 1
  regions: [knee, hip]
  technique: Hold a rail or the kitchen sink with the feet hip-width apart. Bend the hips and knees a short way, as if about to perch on a high stool, then straighten fully. Check that both feet carry the same weight, since it is natural to drift away from the sore leg.
  reps: 10
  indication: First weight-bearing strength work after knee or hip surgery.
  pose:
    base: standing
    start: shoulderFlex ~20, elbowFlex ~45, hand on rail
    end: hipFlex 52, kneeFlex 48
    tint: quadriceps
    arrow: sacrum

- id: supine-band-leg-press
  name: Lying leg press with a band
  category: strength
  difficulty: 1
  regions: [knee, hip]
  technique: Lie on your back with one knee drawn up, a strong band under the arch of that foot and an end in each hand. Anchor the elbows and push the heel away until the leg is straight, then let it fold slowly. Keep the kneecap in line with the toes. A band placed near the toes can slip off towards your face.
  reps: 12
  indication: Combined hip and knee extension strength for people who cannot yet squat or stand safely.
  pose:
    base: crook
    props: band hand.L foot.R hand.R
    start: leg.R free, hipFlex.R 90, kneeFlex.R 100, dorsiflex.R 5, shoulderFlex 0, shoulderAbd 8, elbowFlex 75, pronation 0
    end: hipFlex.R 28, kneeFlex.R 3
    tint: quadriceps.R gluteals.R
    arrow: heel.R

- id: body-weight-squat
  name: Body-weight squat
  category: strength
  difficulty: 2
  regions: [knee, hip]
  technique: Stand with the feet about shoulder-width apart. Reach the arms forwards and sit down between the heels until the thighs are close to level, then push the floor away to rise. The knees may pass the toes. What matters is that the heels stay down and the knees do not fall inwards.
  reps: 12
  indication: General leg strength in knee osteoarthritis and the middle stage of most lower-limb rehabilitation.
  pose:
    base: standing
    start: hipAbd ~6
    end: hipFlex 108, kneeFlex 100, hipAbd ~12, shoulderFlex 115
    tint: quadriceps gluteals
    arrow: sacrum

- id: goblet-squat
  name: Deep goblet squat
  category: strength
  difficulty: 2
  regions: [knee, hip]
  technique: Hold a kettlebell in front of the breastbone and set the feet a little wider than the hips, toes turned slightly out. Sink until the elbows come between the knees, then stand with the chest leading. Keep the weight close, for it will pull you onto the toes if it drifts forwards.
  reps: 10
  indication: Regaining strength in deep knee flexion for work at floor level or for sport.
  pose:
    base: standing
    props: kettlebell hand
    start: hipAbd ~10, hipER ~15, shoulderFlex 25, shoulderAbd 0, shoulderIR 32, elbowFlex 120
    end: hipFlex ~118, kneeFlex 122, hipAbd ~28, leanForward 28, shoulderFlex 42
    tint: quadriceps gluteals
    arrow: hip.R
    view: frontRight

- id: barbell-box-squat
  name: Barbell box squat
  category: strength
  difficulty: 3
  regions: [knee, hip]
  technique: Stand just in front of a box with a bar across the upper back. Take three seconds to sit back until you touch the box lightly, and three to stand again. The box sets the same depth each time. Do not relax onto it or rock backwards to gain momentum.
  reps: 8
  indication: Heavy slow resistance to a controlled depth in patellar tendinopathy or after ligament reconstruction.
  pose:
    base: standing
    props: barbell hand, box behind 48 height 40
    start: hipAbd ~8, shoulderAbd 48, shoulderER 105, shoulderExt 12, elbowFlex 122, pronation 80
    end: hipFlex 115, kneeFlex 92, hipAbd ~14
    tint: quadriceps gluteals
    arrow: sacrum
    view: -50

- id: standing-terminal-knee-extension-with-band
  name: Standing terminal knee extension with a band
  category: strength
  difficulty: 1
  regions: [knee]
  technique: Face an anchor with a band looped behind the knee, and let it pull the knee into a slight bend. Press the heel down and tighten the thigh until the leg is straight. Release slowly. The hips stay where they are; pushing the buttocks back straightens the knee with the wrong muscles.
  holdSec: 3
  reps: 15
  indication: Walking on a bent knee despite full passive extension after knee surgery.
  pose:
    base: standing
    props: band knee.R front 65
    start: handsOnHips, foot.R on floor front 8, foot.L on floor behind 14, kneeFlex.R 35, hipFlex.R ~25, kneeFlex.L ~25
    end: kneeFlex.R 0, kneeFlex.L ~5
    tint: quadriceps.R
    arrow: none
    effort: kneeBack.R behind

- id: isometric-knee-extension-against-strap
  name: Isometric knee extension against a strap
  category: strength
  difficulty: 1
  regions: [knee]
  technique: Sit on a high, stable seat with a strap from the ankle to a fixed point behind, so that the knee is held at about 60 degrees. Push into the strap with roughly two-thirds of your full effort and keep the force even. Kicking at it abruptly, or lifting the hip, spoils the hold.
  holdSec: 45
  reps: 5
  indication: Irritable patellar or quadriceps tendinopathy; the short-term pain relief varies between people.
  pose:
    base: sittingPlinth
    props: strap ankle.R behind 45 down 14
    start: kneeFlex.R 60
    tint: quadriceps.R
    effort: ankle.R front
    view: -70

- id: spanish-squat
  name: Spanish squat
  category: strength
  difficulty: 2
  regions: [knee]
  technique: Pass a strong strap around a post and behind the top of both calves, then step back until it is tight. Sit back against it with the shins vertical and the trunk upright, and hold. Trust the strap to take your weight. Leaning forwards moves the load from the knees to the hips.
  holdSec: 30
  reps: 5
  indication: Isometric quadriceps loading for patellar tendinopathy during the playing season.
  pose:
    base: standing
    props: strap shin front 65
    start: hipAbd ~5, shoulderFlex 80
    end: foot moves up 0, dorsiflex 0, kneeFlex 80, hipFlex 90, leanForward 10, shoulderFlex 95
    tint: quadriceps
    arrow: sacrum

- id: split-squat
  name: Split squat
  category: strength
  difficulty: 2
  regions: [knee, hip]
  technique: Take a long stride stance with the back heel raised and the feet on separate tracks. Lower the back knee straight towards the floor, then press up, leaving both feet in place. Think of a lift, not an escalator. Lurching forwards raises the front heel and crowds the knee.
  reps: 10
  indication: A first step from two-legged squats towards single-leg strength.
  pose:
    base: standing
    start: handsOnHips, foot.R on floor front 38, forefoot.L on floor behind 45, kneeFlex.R 15, kneeFlex.L ~15, leanForward 3
    end: kneeFlex.R 88, kneeFlex.L ~88, hipFlex.R ~85
    tint: quadriceps.R gluteals.R
    arrow: sacrum

- id: forward-lunge
  name: Forward lunge
  category: strength
  difficulty: 2
  regions: [knee, hip]
  technique: From standing, take a long step forwards and absorb your weight by bending both knees until the rear one hovers above the floor. Push firmly off the front foot to return in a single movement. Land quietly. Stepping onto an imaginary tightrope makes you wobble and draws the knee inwards.
  reps: 10
  indication: Training the quadriceps to brake the body before a return to running or court sports.
  pose:
    base: standing
    start: handsOnHips
    end: foot.R on floor front 85, forefoot.L on floor, kneeFlex 85, leanForward 0
    tint: quadriceps.R
    arrow: foot.R

- id: reverse-lunge
  name: Reverse lunge
  category: strength
  difficulty: 2
  regions: [hip, knee]
  technique: Stand with a weight in each hand and step the good leg well behind you. Lower that knee while inclining the trunk slightly over the front thigh, then pull yourself up with the front leg. Keep the front shin nearly upright. Bouncing off the back toes robs the working side.
  reps: 10
  indication: Lunge training when a forward step provokes pain at the front of the knee.
  pose:
    base: standing
    props: dumbbell hand
    start: shoulderAbd 12
    end: forefoot.L on floor behind 88, kneeFlex 82, hipFlex.R ~95, leanForward 20, shoulderFlex 20
    tint: gluteals.R quadriceps.R
    arrow: heel.L

- id: side-lunge
  name: Side lunge
  category: strength
  difficulty: 2
  regions: [hip, knee]
  technique: Step wide to one side and sit back over that foot, leaving the other leg straight with its sole flat. Drive off the bent leg to bring the feet together again. Nose, knee and toes should line up at the bottom. A step that is too short pushes the knee outside the foot.
  reps: 10
  indication: Introducing sideways load after collateral ligament or ankle injury.
  pose:
    base: standing
    start: elbowFlex 100, shoulderIR 35
    end: foot.R on floor right 72, kneeFlex.R 80, hipFlex.R ~90, kneeFlex.L 0, hipAbd.L ~38, hipAbd.R ~12, leanForward 32, shoulderFlex 45
    tint: quadriceps.R gluteals.R
    arrow: foot.R
    view: -15

- id: curtsy-lunge
  name: Curtsy lunge
  category: strength
  difficulty: 2
  regions: [hip, knee]
  technique: Stand on the working leg and step the other diagonally behind it. Bend both knees as in a curtsy, keeping most of the weight in front, then rise and uncross. The hips and the front kneecap face straight ahead. Crossing too far makes the pelvis swivel and the knee twist.
  reps: 10
  indication: Gluteal strength in a lengthened position for skating and bowling; unsuitable for irritable gluteal tendinopathy.
  pose:
    base: standing
    start: handsOnHips
    end: forefoot.L on floor behind 58 right 42, kneeFlex.R 68, kneeFlex.L ~75, hipFlex.R ~70, hipAdd ~16, leanForward 15
    tint: hipAbductors.R quadriceps.R
    arrow: heel.L
    view: -20 10

- id: rear-foot-elevated-split-squat
  name: Rear-foot-elevated split squat
  otherNames: [Bulgarian split squat]
  category: strength
  difficulty: 3
  regions: [knee, hip]
  technique: Stand a long stride in front of a low bench and rest the toes of the back foot on it. Descend on the front leg until its thigh is almost level, then push up through the whole foot. The back leg is only a prop. Sitting back onto it strains its hip and arches the spine.
  reps: 8
  indication: Heavy single-leg loading in patellar tendinopathy and late cruciate ligament rehabilitation.
  pose:
    base: standing
    props: box height 35
    start: handsOnHips, foot.R on floor front 20, toes.L on box behind 80, kneeFlex.R 12, hipExt.L ~15, kneeFlex.L ~65, plantarflex.L 40, leanForward 10
    end: kneeFlex.R 90, hipFlex.R ~95, kneeFlex.L ~115, leanForward 18
    tint: quadriceps.R gluteals.R
    arrow: sacrum

- id: lateral-step-up
  name: Lateral step-up
  category: strength
  difficulty: 2
  regions: [knee, hip]
  technique: Stand alongside a step and put the nearer foot on it. Straighten that leg to lift yourself sideways until the other foot hangs level, then lower until its heel meets the floor. Pull up the toes of the lower foot, which stops you from pushing off with the calf.
  reps: 12
  indication: Quadriceps and hip abductor strength when forward steps are already well controlled.
  pose:
    base: standing
    props: step right 42
    start: handsOnHips, hipFlex.R ~50, kneeFlex.R ~65, foot.R on step right 20, kneeFlex.L 0
    end: kneeFlex.R 0, hipFlex.R ~0, leg.L free, hipAbd.L 8
    tint: quadriceps.R hipAbductors.R
    arrow: hip.L
    view: -15

- id: forward-step-down
  name: Eccentric forward step-down
  category: strength
  difficulty: 2
  regions: [knee]
  technique: Stand on a step on the affected leg with the other foot held out in front. Bend the standing knee over three seconds until the free heel brushes the floor, then rise again without putting weight on it. Watch in a mirror for the knee diving inwards or the pelvis tipping.
  reps: 10
  indication: Pain or poor control going downstairs in patellofemoral pain and after knee surgery.
  pose:
    base: standing
    support: step
    props: step height 15 behind 2
    start: handsOnHips, leg.L free, hipFlex.L 22, kneeFlex.L 5, dorsiflex.L 10
    end: kneeFlex.R ~65, hipFlex.R ~50, hipFlex.L ~40, leanForward 14, heel.L on floor front 5
    tint: quadriceps.R
    arrow: sacrum

- id: high-box-step-up-with-knee-drive
  name: High step-up with knee drive
  category: sport
  difficulty: 3
  regions: [hip, knee]
  technique: Plant one foot on a knee-high box. Drive up powerfully and carry the other knee through to hip height, with the opposite arm forwards as in sprinting. Freeze for a moment, tall on a straight leg, before stepping down. Finishing with the standing hip still bent leaves the buttock half used.
  reps: 8
  indication: Single-leg power for hill running, climbing and jumping.
  pose:
    base: standing
    start: hipFlex.R ~95, kneeFlex.R ~95, foot.R on box front 45, leanForward 12, elbowFlex 85, shoulderExt.R 30, shoulderFlex.L 35
    end: hipFlex.R ~0, kneeFlex.R 0, leanForward 0, leg.L free, hipFlex.L 90, kneeFlex.L 95, shoulderFlex.R 45, shoulderExt.L 35
    tint: gluteals.R quadriceps.R
    arrow: sacrum

- id: single-leg-squat
  name: Single-leg squat
  category: strength
  difficulty: 3
  regions: [knee, hip]
  proprioceptive: true
  technique: Balance on one leg with the other foot tucked behind and the arms forwards. Bend the hip and knee to about 60 degrees, then straighten smoothly. Aim the kneecap over the middle toes and keep the belt line level. Reduce the depth if the trunk has to lean sideways to save you.
  reps: 8
  indication: Limb alignment and strength before running is resumed after knee injury.
  pose:
    base: standing
    start: leg.L free, hipFlex.L 5, kneeFlex.L 70, shoulderFlex 75
    end: kneeFlex.R 65, hipFlex.R ~68, leanForward 30, hipFlex.L 22, kneeFlex.L 95, shoulderFlex 108
    tint: quadriceps.R gluteals.R
    arrow: sacrum
    view: -60

- id: single-leg-rise-from-seat
  name: Single-leg rise from a seat
  category: strength
  difficulty: 3
  regions: [knee, hip]
  technique: Sit at the front of a firm stool with one foot drawn back and the other held off the floor. Reach forwards and stand up on the one leg, then sit down again as slowly as you can. Raise the seat if necessary. Dropping through the last few centimetres shows where strength is lacking.
  reps: 8
  indication: Exposing and training a quadriceps deficit that two-legged exercises conceal.
  pose:
    base: sittingStool
    start: leanForward 28, kneeFlex.R 102, leg.L free, hipFlex.L 108, kneeFlex.L 25, shoulderFlex 105, elbowFlex 0
    end: standing, foot.R on floor, leg.L free, hipFlex.L 30, kneeFlex.L 15, shoulderFlex 80
    tint: quadriceps.R gluteals.R
    arrow: upperBack

- id: reverse-nordic-curl
  name: Reverse Nordic curl
  category: strength
  difficulty: 3
  regions: [knee, hip]
  technique: Kneel upright on a thick mat with the arms folded and the buttocks tight. Lean backwards from the knees in one rigid piece as far as you can control, then pull yourself up with the thighs. Sitting towards the heels breaks the line at the hips and lets rectus femoris off.
  reps: 6
  indication: Eccentric loading at length after rectus femoris strain in kicking and sprinting athletes.
  pose:
    base: highKneeling
    start: armsCrossed
    end: leanBack 35, hipFlex 0, kneeFlex ~125
    tint: quadriceps
    arrow: upperBack

- id: backward-walk-against-band
  name: Backward walk against a band
  category: strength
  difficulty: 2
  regions: [knee]
  technique: Face an anchor with a long, strong band around the hips and sink into a shallow squat. Walk backwards, reaching with the toes and pushing the front knee straight at every step. Return slowly. Stay at the same height, because standing up and leaning on the band rests the thighs.
  reps: 10
  indication: Mainly concentric quadriceps work for knees that are aggravated by lowering tasks.
  pose:
    base: standing
    props: band hip.R front 90
    start: armsCrossed, kneeFlex 45, hipFlex ~42, leanForward 15
    end: forefoot.L on floor behind 58, kneeFlex.R 10, kneeFlex.L 55
    tint: quadriceps.R
    arrow: heel.L

- id: band-resisted-kick
  name: Band-resisted kicking action
  category: sport
  difficulty: 3
  regions: [hip, knee]
  technique: Attach a band to the kicking ankle from behind and wind up with the hip back, the knee bent and the opposite arm out. Swing through as if striking a ball, thigh first and shin after, then rewind slowly. Build speed over several days. Kicking from the knee alone leaves the hip and trunk untrained.
  reps: 10
  indication: Preparing for ball striking after a quadriceps or groin strain.
  pose:
    base: standing
    props: band ankle.R behind 55 down 25
    start: leg.R free, hipExt.R 22, kneeFlex.R 80, plantarflex.R 40, kneeFlex.L 18, shoulderAbd.L 95, shoulderAbd.R 25
    end: hipFlex.R 48, kneeFlex.R 8, shoulderAbd.L 30, shoulderFlex.L 55, shoulderExt.R 30
    tint: quadriceps.R hipFlexors.R
    arrow: toes.R

- id: four-point-knee-extension
  name: Knee extension from a four-point hover
  otherNames: [Bear squat]
  category: strength
  difficulty: 2
  regions: [knee]
  technique: Start on hands and toes with the bent knees hovering just above the mat. Straighten the knees to send the hips up and back, then bend them until they almost touch down. Keep pushing your weight towards the feet. If it shifts onto the hands, the shoulders tire before the thighs do.
  reps: 12
  indication: Quadriceps work through a large range at home, without a machine.
  pose:
    base: plank
    start: hipFlex 90, kneeFlex 100, leanForward ~88, shoulderFlex 88, dorsiflex ~20
    end: kneeFlex 12, hipFlex ~95, leanForward ~130, shoulderFlex ~150, wristExt ~65
    tint: quadriceps
    arrow: sacrum
