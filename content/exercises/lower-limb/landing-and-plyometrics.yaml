- id: snap-down-landing
  name: Snap-down to a landing position
  otherNames: [Drop squat]
  category: sport
  difficulty: 1
  regions: [knee, hip]
  technique: Stretch up on tiptoe with the arms overhead. Whip the arms down and drop quickly into a half squat, stopping dead with the feet flat and the knees apart. Hold the shape for two seconds. Sinking slowly misses the point, which is to practise a sudden, well-aligned stop.
  reps: 8
  indication: The first landing lesson, before the feet leave the ground.
  pose:
    base: standing
    start: hipAbd ~6, forefoot on floor, plantarflex 30, shoulderFlex 170
    end: foot on floor, dorsiflex ~25, kneeFlex 72, hipFlex 85, shoulderExt 30
    tint: quadriceps gluteals
    arrow: sacrum
    view: -65

- id: double-leg-drop-landing
  name: Two-footed drop landing
  category: sport
  difficulty: 2
  regions: [knee, hip, ankle-foot]
  technique: Step off a low box without jumping upwards. Meet the floor with both forefeet at the same instant, and let the ankles, knees and hips fold to soak up the force. Listen to yourself. A loud or double sound means a stiff landing or one that favours the good leg.
  reps: 6
  indication: Symmetrical force absorption after knee ligament surgery and in injury prevention programmes.
  pose:
    base: standing
    support: box
    props: box height 30
    start: leg.R free, hipFlex.R 30, kneeFlex.R 10, elbowFlex 40
    end: foot.R on floor front 25, foot.L on floor front 62, hipFlex 85, kneeFlex 78, shoulderFlex 75, elbowFlex 25
    tint: quadriceps gluteals
    arrow: upperBack
    view: -68

- id: single-leg-drop-landing
  name: Single-leg drop landing
  category: sport
  difficulty: 3
  regions: [knee, ankle-foot]
  proprioceptive: true
  technique: Stand on a low step and drop forwards onto the injured leg alone. Bend deeply enough to land softly, and hold still for three seconds with the knee over the foot. Folding only at the waist while the knee stays nearly straight is a way of hiding a weak quadriceps.
  holdSec: 3
  reps: 6
  indication: One-legged shock absorption before hopping, after cruciate ligament or ankle injury.
  pose:
    base: standing
    support: step
    start: leg.R free, hipFlex.R 26, kneeFlex.R 8, handsOnHips
    end: foot.R on floor front 35, leg.L free, kneeFlex.R 58, hipFlex.R ~62, leanForward 28, hipFlex.L 30, kneeFlex.L 105
    tint: quadriceps.R
    arrow: upperBack

- id: box-jump
  name: Jump onto a box
  category: sport
  difficulty: 2
  regions: [knee, hip]
  technique: Stand a short step from a stable box. Dip, swing the arms and jump, landing with both feet wholly on top in a half squat. Stand up and step down. Choose a height that you clear easily, since landing with the knees at the chest shows hip mobility and not a better jump.
  reps: 6
  indication: Training take-off power while keeping the landing force low.
  pose:
    base: standing
    start: hipFlex 80, kneeFlex 65, shoulderExt 45
    end: foot on box front 68, hipFlex 72, kneeFlex 65, shoulderFlex 70, elbowFlex 35
    tint: quadriceps gluteals
    arrow: sacrum
    props: box front 68

- id: countermovement-jump
  name: Countermovement jump
  category: sport
  difficulty: 2
  regions: [knee, hip, ankle-foot]
  technique: From standing, dip quickly with the arms back and go straight into the highest jump you can, reaching overhead. Extend the hips, knees and ankles completely. Land on the same spot and reset before the next. Pausing at the bottom of the dip wastes the spring that you have just stored.
  reps: 6
  indication: Vertical power once two-footed landings are quiet and even.
  pose:
    base: standing
    start: hipFlex 88, kneeFlex 78, shoulderExt 45
    end: leg free, pelvis moves up 55 front 15, leanForward 0, hipFlex 0, kneeFlex 2, plantarflex 40, shoulderFlex 165
    tint: quadriceps calf
    arrow: sacrum

- id: standing-broad-jump
  name: Standing broad jump
  category: sport
  difficulty: 2
  regions: [hip, knee]
  technique: Crouch behind a line with the arms drawn back. Throw them forwards and leap out as far as you can control, bringing the feet through to land together in a squat. Start at about two-thirds effort. A distance counts only if you can stay there without an extra step.
  reps: 5
  indication: Horizontal power and braking, ahead of single-leg hops for distance.
  pose:
    base: standing
    props: line turn 90 front 26
    start: hipFlex 95, kneeFlex 68, shoulderExt 50
    end: leg free, pelvis moves up 32 front 85, leanForward 30, hipFlex 0, kneeFlex 20, plantarflex 38, shoulderFlex 150
    tint: gluteals quadriceps
    arrow: sacrum

- id: pogo-jumps
  name: Pogo jumps
  otherNames: [Ankle bounces]
  category: sport
  difficulty: 2
  regions: [ankle-foot]
  technique: Bounce on the spot on the balls of both feet, with the knees firm but not locked. Spend as little time on the floor as possible, at about the tempo of skipping with a rope. Height hardly matters. Sinking at the knees on each contact takes the spring away from the Achilles tendons.
  reps: 25
  indication: The first energy-storage loading for the Achilles tendon and calf before running.
  pose:
    base: standing
    start: handsOnHips, forefoot on floor, kneeFlex 20, hipFlex ~14, dorsiflex 3
    end: leg free, pelvis moves up 20, kneeFlex 3, hipFlex 2, plantarflex 25, leanForward 0
    tint: calf achilles
    arrow: heel.R

- id: single-leg-hopping-on-the-spot
  name: Single-leg hopping on the spot
  category: sport
  difficulty: 3
  regions: [ankle-foot, knee]
  technique: Hop continuously on one forefoot over a mark on the floor, about twice a second, with the other knee held in front. Keep the pelvis level and the rebounds even. Compare the sound with the other leg. Stop when the heel begins to thud or you wander away from the mark.
  reps: 20
  indication: Readiness for running after Achilles tendinopathy, calf strain or a healed bone stress injury.
  pose:
    base: standing
    start: elbowFlex 85, forefoot.R on floor, kneeFlex.R 30, hipFlex.R ~22, dorsiflex.R 8, leg.L free, hipFlex.L 55, kneeFlex.L 90
    end: leg free, pelvis moves up 21, kneeFlex.R 5, hipFlex.R 4, plantarflex.R 30, leanForward 2
    tint: calf.R achilles.R
    arrow: heel.R

- id: forward-hop-and-hold
  name: Forward hop and hold
  category: sport
  difficulty: 3
  regions: [knee, ankle-foot]
  proprioceptive: true
  technique: Stand on one leg behind a line, hop forwards, and land on that same leg. Sink into the hip and knee and freeze for three seconds. Add distance only when five landings in a row are steady. Shuffling the foot or touching the other one down means that the hop was too long.
  holdSec: 3
  reps: 6
  indication: Dynamic stability and confidence in the limb before return-to-sport hop testing.
  pose:
    base: standing
    props: line turn 90 front 26
    start: leg.L free, kneeFlex.R 42, hipFlex.R ~52, leanForward 28, hipFlex.L 15, kneeFlex.L 80, shoulderExt 40
    end: foot.R on floor front 95, kneeFlex.R 62, hipFlex.R ~72, leanForward 32, hipFlex.L 25, kneeFlex.L 95, shoulderFlex 75, elbowFlex 25
    tint: quadriceps.R gluteals.R
    arrow: sacrum

- id: sideways-hop-and-hold
  name: Sideways hop over a hurdle and hold
  category: sport
  difficulty: 3
  regions: [ankle-foot, knee]
  proprioceptive: true
  technique: Stand on the injured leg beside a low, collapsible hurdle. Hop sideways over it, land on the same foot with the toes forwards, and settle completely before hopping back. Use a taped line at first. If the shoulders carry on travelling after the foot has stopped, bend more at the hip and knee.
  holdSec: 2
  reps: 8
  indication: Side-to-side landing control in chronic ankle instability or after knee ligament injury.
  pose:
    base: standing
    props: hurdle right 42 height 15
    start: leg.L free, kneeFlex.R 35, hipFlex.R ~40, leanForward 20, hipFlex.L 25, kneeFlex.L 100, elbowFlex 70
    end: foot.R on floor right 72, kneeFlex.R 55, hipFlex.R ~62, leanForward 28, shoulderAbd 45, elbowFlex 35
    tint: peroneals.R quadriceps.R
    arrow: chest
    view: -15 12

- id: skater-bound
  name: Skater bound
  category: sport
  difficulty: 3
  regions: [hip, knee, ankle-foot]
  proprioceptive: true
  technique: Crouch on one leg and push off sideways to land on the other, letting the free leg sweep behind like a speed skater's. Steady yourself, then bound back. Go for width before speed. Landing upright on a straight leg sends the load to the side of the knee and ankle.
  reps: 10
  indication: Lateral power and braking for skiing, skating and court sports.
  pose:
    base: standing
    start: leg.R free, kneeFlex.L 55, hipFlex.L ~68, leanForward 36, hipFlex.R 5, hipAdd.R 34, kneeFlex.R 45, shoulderAbd.L 45, shoulderFlex.R 50, shoulderAdd.R 20, elbowFlex 35
    end: foot.R on floor right 140 front 58, leg.L free, kneeFlex.R 55, hipFlex.R ~68, hipAdd.R ~5, hipFlex.L 5, hipAdd.L 34, kneeFlex.L 45, shoulderAbd.R 45, shoulderFlex.R 0, shoulderFlex.L 50, shoulderAdd.L 20
    tint: gluteals.R quadriceps.R
    arrow: chest
    view: front 10

- id: quarter-turn-hop
  name: Quarter-turn hop and hold
  category: sport
  difficulty: 3
  regions: [knee, ankle-foot]
  proprioceptive: true
  technique: Balance on one leg, hop, and turn through a right angle in the air. Land softly with the foot, knee and chest all facing the new direction, then hold. Practise turning both ways. The turn must be complete before you touch down, because finishing it on a planted foot twists the knee.
  holdSec: 2
  reps: 8
  indication: Rotational landing control before returning to pivoting sport.
  pose:
    base: standing
    props: line right 10, line turn 90 front 4
    start: leg.L free, kneeFlex.R 45, hipFlex.R ~48, leanForward 22, hipFlex.L 20, kneeFlex.L 90, elbowFlex 70, shoulderAbd 25
    end: leg free, pelvis moves up 26, turnLeft 90, leanForward 5, hipFlex.R 14, kneeFlex.R 16, plantarflex.R 28, shoulderAbd 45
    tint: knee.R ankle.R
    arrow: shoulder.R
    view: -15 16

- id: crossover-hop
  name: Zigzag crossover hop
  category: sport
  difficulty: 3
  regions: [knee, ankle-foot]
  proprioceptive: true
  technique: Stand on one leg to one side of a long line. Make three linked hops forwards, crossing the line diagonally each time, and hold the final landing. Keep the hips facing along the line. The knee is most likely to buckle inwards on the change of direction, so shorten the hops if it does.
  reps: 4
  indication: Linking forward and sideways forces at the end of knee or ankle rehabilitation.
  pose:
    base: standing
    props: line right 32 front 60
    start: leg.L free, kneeFlex.R 45, hipFlex.R ~52, leanForward 26, hipFlex.L 18, kneeFlex.L 90, elbowFlex 60, shoulderExt 25
    end: leg free, pelvis moves up 24 front 70 right 45, leanForward 12, hipFlex.R 38, kneeFlex.R 30, plantarflex.R 18, shoulderFlex 35, shoulderAbd 30
    tint: quadriceps.R calf.R
    arrow: foot.R
    view: 15 18

- id: split-jump
  name: Split jump
  otherNames: [Scissor jump]
  category: sport
  difficulty: 3
  regions: [knee, hip]
  technique: Begin in a lunge and jump straight up, exchanging the legs in the air. Land in a lunge with the other foot forwards and the back knee clear of the floor. Keep the trunk upright and the feet hip-width apart. As you tire the stance tends to shorten, which throws you onto the front toes.
  reps: 10
  indication: Power and landing control in a split stance for fencing, badminton and squash.
  pose:
    base: standing
    start: foot.R on floor front 38, forefoot.L on floor behind 45, kneeFlex.R 80, kneeFlex.L ~80, hipFlex.R ~80, leanForward 6, elbowFlex 85, shoulderFlex.L 40, shoulderExt.R 35
    end: leg free, pelvis moves up 52, hipExt.R 15, kneeFlex.R 45, hipFlex.L 50, kneeFlex.L 55, plantarflex 25, toeExt ~0, shoulderFlex.R 40, shoulderExt.L 35
    tint: quadriceps gluteals
    arrow: sacrum

- id: tuck-jump
  name: Tuck jump
  category: sport
  difficulty: 3
  regions: [knee, hip]
  technique: Jump vertically and pull both knees up until the thighs are level, then land and rebound at once. Try to use the same footprints every time. Have someone film you from the front. Knees that knock together, or thighs that rise unequally, are the faults to correct before adding repetitions.
  reps: 8
  indication: Maintaining landing alignment under high effort in cruciate ligament injury prevention.
  pose:
    base: standing
    start: hipAbd ~6, hipFlex 55, kneeFlex 55, shoulderExt 30, elbowFlex 30
    end: leg free, pelvis moves up 48, leanForward 10, hipFlex 105, kneeFlex 115, plantarflex 20, shoulderFlex 50, elbowFlex 60
    tint: quadriceps hipFlexors
    arrow: sacrum
    view: -60

- id: drop-jump
  name: Drop jump with rebound
  otherNames: [Depth jump]
  category: sport
  difficulty: 3
  regions: [knee, ankle-foot]
  technique: Step from a box about 30 centimetres high and, the moment both feet touch, rebound as high as you can. Imagine that the floor is hot. Rest fully between efforts. If the heels crash down or you need a deep squat to get up again, the box is too high for now.
  reps: 5
  indication: Reactive strength in the final stage of patellar or Achilles tendon rehabilitation.
  pose:
    base: standing
    props: box height 30 behind 60
    start: handsOnHips, forefoot on floor, kneeFlex 48, hipFlex 42, dorsiflex 12
    end: leg free, pelvis moves up 48 front 6, leanForward 0, hipFlex 3, kneeFlex 4, plantarflex 38
    tint: calf quadriceps
    arrow: sacrum

- id: forward-hurdle-jumps
  name: Repeated forward hurdle jumps
  category: sport
  difficulty: 3
  regions: [knee, ankle-foot]
  technique: Line up several low, collapsible hurdles about a metre apart. Jump them two-footed, with a single quick contact in each gap, and hold the last landing. Lift the body with the arms and ankles. Swinging the feet round the side of a hurdle shows that it is too tall.
  reps: 5
  indication: Repeated elastic loading with forward travel for jumping athletes.
  pose:
    base: standing
    props: hurdle front 55 height 25, hurdle front 150 height 25
    start: hipFlex 55, kneeFlex 52, shoulderExt 35, elbowFlex 35
    end: leg free, pelvis moves up 36 front 62, leanForward 14, hipFlex 72, kneeFlex 88, plantarflex 5, shoulderFlex 55, elbowFlex 75
    tint: quadriceps calf
    arrow: sacrum
    view: -70

- id: side-to-side-line-jumps
  name: Side-to-side line jumps
  category: sport
  difficulty: 2
  regions: [ankle-foot]
  technique: Stand with the feet close together beside a line. Spring back and forth across it with small, fast, two-footed jumps, keeping the head roughly above the line while the legs move beneath you. Make sure that both feet land together, as the injured one often arrives late and takes less weight.
  reps: 20
  indication: Introducing sideways impact after an ankle sprain, before single-leg hops.
  pose:
    base: standing
    props: line right 26
    start: hipAbd 0, kneeFlex 32, hipFlex 28, elbowFlex 85
    end: leg free, pelvis moves up 17 right 36, leanLeft 8, trunkSideRight 8, kneeFlex 15, hipFlex 14, plantarflex 25
    tint: peroneals calf
    arrow: outerAnkle.R
    view: front 14

- id: alternate-leg-bounding
  name: Alternate-leg bounding
  category: sport
  difficulty: 3
  regions: [hip, knee, ankle-foot]
  technique: From a jog on grass, exaggerate each stride into a long leap from one foot to the other. Drive the front knee up, finish the push behind, and hang for a moment in the air. Land flat beneath the body. Reaching out with the heel for extra distance jars the leg and slows you.
  reps: 10
  indication: The highest level of running-specific plyometric load, for sprinters and jumpers.
  pose:
    base: standing
    start: elbowFlex 85, leanForward 15, kneeFlex.R 40, hipFlex.R ~38, leg.L free, hipFlex.L 5, kneeFlex.L 95, shoulderExt.R 15, shoulderFlex.L 15
    end: leg free, pelvis moves up 26 front 100, leanForward 10, hipExt.R 28, kneeFlex.R 15, plantarflex.R 35, hipFlex.L 92, kneeFlex.L 85, shoulderFlex.R 70, shoulderExt.L 55
    tint: gluteals.R calf.R
    arrow: sacrum

- id: single-leg-hop-onto-step
  name: Single-leg hop onto a step
  category: sport
  difficulty: 2
  regions: [knee, ankle-foot]
  technique: Stand on the injured leg close to a low, fixed step. Dip and hop up, landing with the whole of the same foot on top and the knee bent, then walk down. The raised surface shortens the fall. Do not rely on a big swing of the free leg to get you there.
  reps: 6
  indication: The first single-leg take-offs, with less impact than hopping on level ground.
  pose:
    base: standing
    start: leg.L free, kneeFlex.R 48, hipFlex.R ~55, leanForward 28, hipFlex.L 18, kneeFlex.L 85, shoulderExt 35, elbowFlex 25
    end: foot.R on step front 55, kneeFlex.R 42, hipFlex.R ~45, leanForward 18, shoulderFlex 45, elbowFlex 65
    tint: quadriceps.R calf.R
    arrow: sacrum
    props: step front 54

- id: rail-assisted-jumps
  name: Rail-assisted small jumps
  category: sport
  difficulty: 1
  regions: [ankle-foot, knee]
  technique: Stand between parallel bars or two firm worktops and take some weight through your hands. Make small two-footed jumps, using the arms to soften each landing from toes to heels. Press less as the days go by. Hanging entirely on the arms teaches the legs nothing, so let them share the load.
  reps: 15
  indication: A first, partly unloaded exposure to impact after fracture healing or tendon repair.
  pose:
    base: standing
    props: bars height 98
    start: kneeFlex 35, hipFlex 32, shoulderExt ~25, shoulderAbd ~18, elbowFlex ~95, hand on bars
    end: leg free, pelvis moves up 19 front 6, kneeFlex 5, hipFlex 5, leanForward 5, plantarflex 30, elbowFlex ~25
    tint: calf quadriceps
    arrow: heel.R
    view: -65
