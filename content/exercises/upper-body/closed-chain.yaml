- id: table-weight-shift-through-arms
  name: Weight shift through the arms at a table
  category: motor-control
  difficulty: 1
  regions: [shoulder, elbow, wrist-hand]
  proprioceptive: true
  technique: Stand at a firm table and lean on both palms with the elbows straight. Move the chest slowly over one hand and then the other, giving the injured side as much weight as is comfortable. Keep pushing the table away, so that the loaded shoulder does not sink up towards the ear.
  reps: 10
  indication: First weight bearing through the arm after dislocation or a united wrist or elbow fracture.
  pose:
    base: standing
    props: table front
    start: hipAbd 8, leanForward 36, hipFlex 30, shoulderFlex ~48, shoulderAbd ~12, elbowFlex 0, palm on table
    end: chest moves right 11, hipAbd ~8, elbowFlex 0
    tint: shoulder.R
    arrow: shoulder.R
    view: -12

- id: wall-press-up
  name: Wall press-up
  category: strength
  difficulty: 1
  regions: [shoulder, elbow]
  technique: Stand an arm's length from a wall with the palms on it at chest height. Bend the elbows to bring the whole body towards the wall, then push back until the arms are straight. Stay in one line from ears to ankles. Leading with the nose or the stomach shortens the work for the arms.
  reps: 12
  indication: Entry-level pushing strength after upper-limb injury and in older adults.
  pose:
    base: standing
    start: leanForward 10, hipFlex 0, kneeFlex 0, shoulderFlex 88, elbowFlex 3, palm on wall
    end: leanForward ~21, hipFlex 0, kneeFlex 0, shoulderFlex ~35, shoulderAbd ~20, elbowFlex 100
    tint: pectorals triceps
    arrow: upperBack
    view: -92

- id: incline-press-up
  name: Incline press-up on a table
  category: strength
  difficulty: 2
  regions: [shoulder, elbow]
  technique: Place the hands on a table that cannot slide and walk the feet back until the body forms a slope. Lower the breastbone towards the hands with the elbows angled back, and press away again. Squeeze the buttocks throughout; leaving the hips behind turns the movement into a bow.
  reps: 10
  indication: The step between wall and floor press-ups.
  pose:
    base: plank
    props: table front height 70
    start: rootUp ~70, leanForward 42, shoulderFlex 58, forefoot on floor slides, palm on table, toeExt ~45
    end: forefoot on floor, hipFlex 0, elbowFlex ~90, shoulderFlex ~5, shoulderAbd ~25, leanForward 49
    tint: pectorals triceps
    arrow: upperBack

- id: kneeling-press-up
  name: Press-up from the knees
  category: strength
  difficulty: 2
  regions: [shoulder, elbow]
  technique: From all fours, walk the hands forwards until the body is straight from knees to head. Lower the chest between the hands to a fist's height above the mat, then push up. Keep the neck in line with the back. Stop the descent earlier if the shoulder blades wing or collapse together.
  reps: 10
  indication: Floor-level pressing with reduced load, including practice for getting up from the ground.
  pose:
    base: fourPoint
    start: hipFlex 0, leanForward ~60, kneeFlex ~35, shoulderFlex 65, palm on floor slides
    end: palm on floor, hipFlex 0, elbowFlex 100, shoulderFlex ~0, shoulderAbd ~28, leanForward ~76
    tint: pectorals triceps
    arrow: upperBack

- id: press-up-plus
  name: Press-up plus
  otherNames: [Scapular push-up]
  category: strength
  difficulty: 2
  regions: [shoulder]
  technique: Hold the top of a press-up with the elbows locked. Let the chest sink so that the shoulder blades slide together, then push the floor away until they are spread as wide as possible. Only the shoulder girdle moves. Nodding the head or dipping the hips gives a false impression of range.
  reps: 12
  indication: High-level serratus anterior strengthening with little upper trapezius activity.
  pose:
    base: plank
    start: scapulaRetract 3.5
    end: scapulaProtract 6, thoracicFlex 8
    tint: ribs scapula
    arrow: upperBack
    view: -75 22

- id: wall-ball-circles
  name: Ball circles on a wall
  category: motor-control
  difficulty: 2
  regions: [shoulder]
  proprioceptive: true
  technique: Press a small ball against a wall at shoulder height with a flat hand and a straight elbow. Roll it in tight, quick circles one way and then the other, never letting the pressure drop. Steer from the shoulder, not the wrist, and rest when the shoulder blade begins to lift off the ribs.
  holdSec: 30
  reps: 3
  indication: Cuff co-contraction and endurance in shoulder instability.
  pose:
    base: standing
    props: wall front 76, smallBall palm.R size 18
    start: shoulderFlex.R 84, shoulderAbd.R 0, elbowFlex.R 0, pronation.R 90, wristExt.R 88, flatHand.R
    end: shoulderFlex.R 96, wristExt.R 80
    tint: shoulder.R
    arrow: wrist.R
    view: -98

- id: wall-clock-with-loop
  name: Wall clock with a loop
  category: motor-control
  difficulty: 2
  regions: [shoulder]
  proprioceptive: true
  technique: Put both palms on a wall with a loop around the wrists. Keep one hand planted while the other reaches out to one, three and five o'clock, returning to the centre each time. Then swap. Do not let the loop snap the hand back, or the chest turn to follow the reach.
  reps: 5
  indication: Scapular and posterior cuff endurance in several directions.
  pose:
    base: standing
    props: loop wrist
    start: shoulderFlex 62, elbowFlex ~60, palm on wall
    end: palm.R on wall right 24 up 22, shoulderFlex.R ~100, shoulderAbd.R ~25, elbowFlex.R ~20
    tint: scapula.R shoulderBack.R
    arrow: handBack.R
    view: -140
    zoom: upperBody

- id: four-point-hand-reach
  name: Three-point kneeling with a sideways reach
  category: motor-control
  difficulty: 2
  regions: [shoulder, wrist-hand]
  proprioceptive: true
  technique: Kneel on all fours and spread the fingers of the injured side. Lift the good hand and reach it slowly out sideways, so that one arm holds you steady. Replace it quietly. The supporting shoulder is the one being trained, so keep it pushed tall and do not let that elbow snap backwards.
  holdSec: 5
  reps: 8
  indication: Progressing from two-arm to single-arm weight bearing in shoulder rehabilitation.
  pose:
    base: fourPoint
    end: arm.L free, shoulderFlex.L 80, shoulderAbd.L 82, wristExt.L 0, pronation.L 0
    tint: shoulder.R
    arrow: fingers.L
    view: -15 16

- id: hands-on-wobble-board
  name: Kneeling hold with the hands on a wobble board
  category: motor-control
  difficulty: 2
  regions: [shoulder, wrist-hand]
  proprioceptive: true
  technique: Kneel with both hands on a wobble board and the hips back towards the heels. Bring the shoulders forwards over the hands and keep the rim of the board off the floor. Make small, quick corrections with straight arms. Holding the breath and stiffening everything makes the wobble worse.
  holdSec: 30
  reps: 3
  indication: Reactive stability of the shoulder and wrist after sprain or dislocation.
  pose:
    base: fourPoint
    props: board front
    start: palm on board, kneeFlex 122, hipFlex ~110, shoulderFlex ~115
    end: kneeFlex 82, hipFlex ~65, shoulderFlex ~72
    tint: shoulder
    arrow: upperBack
    view: -68 12

- id: plank-shoulder-tap
  name: Plank with shoulder taps
  category: motor-control
  difficulty: 3
  regions: [shoulder, lumbar]
  proprioceptive: true
  technique: Take a high plank with the feet apart. Lift one hand, touch the opposite shoulder and put it down before changing sides. Go slowly enough to own each moment on one arm. The pelvis should stay as level as a tray; if it rocks from side to side, widen the feet.
  reps: 16
  indication: Single-arm support control before return to contact sport or gymnastics.
  pose:
    base: plank
    end: arm.R free, shoulderFlex.R ~45, shoulderIR.R ~65, elbowFlex.R ~120, pronation.R ~0, wristExt.R ~0, palm.R on pectoral.L
    tint: shoulder.L
    arrow: wrist.R
    view: -30 6

- id: plank-hand-step-up
  name: Hand step-up in a plank
  category: strength
  difficulty: 3
  regions: [shoulder, elbow, wrist-hand]
  proprioceptive: true
  technique: Start in a high plank with a low step just beyond the fingertips. Place one hand on the step, press up to bring the other beside it, and walk them down again. Change the leading hand halfway through. Put each hand down silently, and avoid hoisting the hips to make room.
  reps: 10
  indication: Dynamic weight transfer through the arms in late shoulder or elbow rehabilitation.
  pose:
    base: plank
    props: step front 82 height 15
    end: palm.R on step front 32, elbowFlex.R ~60, shoulderFlex.R ~85
    tint: shoulder triceps
    arrow: wrist.R

- id: pike-press-up
  name: Pike press-up
  category: strength
  difficulty: 3
  regions: [shoulder, elbow]
  technique: From a plank, walk the feet in and lift the hips to make an upside-down V. Bend the elbows to lower the crown towards a spot just ahead of the hands, then push back up. Keep the hips high all the way; as they drop, it becomes an ordinary press-up. Never rest weight on the head.
  reps: 6
  indication: Overhead weight bearing before handstands, tumbling or yoga inversions.
  pose:
    base: plank
    start: rootUp ~80, leanForward ~130, hipFlex 88, shoulderFlex 160, dorsiflex ~20, toeExt ~35, wristExt ~60, forefoot on floor slides
    end: forefoot on floor, elbowFlex 80, shoulderFlex ~95, hipFlex 75
    tint: shoulder triceps
    arrow: upperBack

- id: parallel-bar-dip
  name: Shallow dip on parallel bars
  category: strength
  difficulty: 3
  regions: [shoulder, elbow]
  technique: Support yourself on straight arms between parallel bars with the knees bent and the feet clear. Lean slightly forwards, bend the elbows to just short of a right angle, and press up again. Depth is the danger here, since sinking until the shoulders are below the elbows strains the front of the joint.
  reps: 6
  indication: End-stage pushing strength for gymnasts and climbers with a stable, pain-free shoulder.
  pose:
    base: standing
    props: bars height 100
    start: leg free, rootUp ~105, leanForward 8, hipFlex 15, kneeFlex 85, plantarflex 25, elbowFlex 3, shoulderFlex 8, shoulderAbd ~14, hand on bars
    end: leanForward 25, hipFlex 30, elbowFlex 85, shoulderExt ~35
    tint: triceps pectorals
    arrow: upperBack
    view: -70

- id: inverted-row-at-rail
  name: Lean-back body row at a rail
  otherNames: [Inverted row]
  category: strength
  difficulty: 2
  regions: [shoulder, elbow, thorax]
  technique: Grip a rail that can take your weight and walk the feet under it until you hang back on straight arms. Pull the chest up to the rail with the body rigid, and lower all the way. A more upright start is easier. Thrusting the hips ahead of the chest is the usual cheat.
  reps: 8
  indication: Body-weight pulling strength for climbers, rowers and manual workers.
  pose:
    base: standing
    props: rail height 115
    start: rootUp ~70, leanBack 42, hipFlex 0, kneeFlex 0, plantarflex 15, heel on floor, shoulderFlex 62, shoulderAbd ~10, elbowFlex 3, pronation ~85, hand on rail
    end: leanBack 27, hipFlex 0, kneeFlex 0, shoulderExt ~5, shoulderAbd ~30, elbowFlex ~110
    tint: latissimus biceps
    arrow: upperBack
