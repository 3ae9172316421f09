- id: isometric-shoulder-external-rotation
  name: Isometric shoulder external rotation
  category: strength
  difficulty: 1
  regions: [shoulder]
  technique: Stand side-on to a wall with the elbow bent to a right angle and the back of the wrist touching it. Press outwards as if to swing the forearm through the wall, starting at about a third of your strength. The push comes from turning the arm, so do not lever the elbow away from your side.
  holdSec: 10
  reps: 6
  indication: First loading of infraspinatus in an irritable shoulder, or after dislocation.
  pose:
    base: standing
    props: wall right
    start: elbowFlex.R 90, shoulderAbd.R 6, shoulderER.R 12, fist.R, handBack.R on wall
    tint: shoulder.R
    effort: palm.R right
    view: 12 16
    zoom: upperBody

- id: isometric-shoulder-internal-rotation
  name: Isometric shoulder internal rotation
  category: strength
  difficulty: 1
  regions: [shoulder]
  technique: Tuck the elbows into your sides and hold a firm football between the palms. Try to swing both forearms in towards the stomach while the ball blocks them. Build the pressure smoothly. Keep the chest open, as rounding the shoulder lets the pectoral muscles dominate.
  holdSec: 10
  reps: 6
  indication: Early subscapularis loading in anterior instability; after subscapularis repair, only with the surgeon's clearance.
  pose:
    base: standing
    props: smallBall palm size 25
    start: elbowFlex 90, shoulderAbd 5, shoulderIR 9, flatHand
    tint: shoulderFront.R
    effort: handBack in
    view: -20 14
    zoom: upperBody

- id: isometric-shoulder-abduction
  name: Isometric shoulder abduction
  category: strength
  difficulty: 1
  regions: [shoulder]
  technique: Stand with the outside of the bent elbow against a wall and the forearm resting across the front of the body. Push the elbow sideways into the wall as though lifting a wing, hold, and relax slowly. Keep your weight even on both feet; leaning on the wall creates pressure without any work from the shoulder.
  holdSec: 10
  reps: 6
  indication: Deltoid and supraspinatus activation before the arm can be lifted comfortably; not while a cuff repair or tuberosity fracture is being protected.
  pose:
    base: standing
    props: wall right
    start: elbowFlex.R 90, shoulderAbd.R 24, shoulderIR.R 50, fist.R, elbow.R on wall
    tint: shoulder.R
    effort: innerElbow.R right
    view: 172
    zoom: upperBody

- id: isometric-shoulder-flexion
  name: Isometric shoulder flexion
  category: strength
  difficulty: 1
  regions: [shoulder]
  technique: Face a wall with the elbow bent beside you and the fist against it, padded with a folded cloth if you like. Press forwards as if delivering a very slow punch, and keep breathing through the hold. The wrist stays straight and the body upright; do not fall towards the wall to add force.
  holdSec: 10
  reps: 6
  indication: Maintaining anterior deltoid activity after shoulder replacement or a period in a sling.
  pose:
    base: standing
    start: elbowFlex.R 85, shoulderFlex.R 5, wristFlex.R 0, fist.R, fingers.R on wall
    tint: shoulderFront.R
    effort: elbow.R front
    view: -95
    zoom: upperBody

- id: isometric-shoulder-extension
  name: Isometric shoulder extension
  category: strength
  difficulty: 1
  regions: [shoulder]
  technique: Lie on your back with a rolled towel under the elbow and the forearm pointing upwards. Press the elbow gently down into the towel, hold, and release. The towel stops the arm from dropping behind the body. If the front of the shoulder lifts or the back arches, you are using more force than you need.
  holdSec: 10
  reps: 6
  indication: Early posterior deltoid work when movement behind the body is still restricted.
  pose:
    base: crook
    start: shoulderFlex.R 3, shoulderAbd.R 18, elbowFlex.R 88, pronation.R 0, fist.R, elbow.R on roll
    tint: shoulder.R triceps.R
    effort: upperArm.R down
    zoom: upperBody

- id: isometric-shoulder-adduction
  name: Underarm ball squeeze
  otherNames: [Isometric shoulder adduction]
  category: strength
  difficulty: 1
  regions: [shoulder]
  technique: Tuck a small soft ball between the upper arm and the ribs, just above the bent elbow. Squeeze it slowly against your side, hold, and ease off without dropping it. Both shoulders should stay level. Bending the trunk sideways onto the ball squashes it while the muscles under the arm stay idle.
  holdSec: 8
  reps: 8
  indication: Comfortable early loading of the adductors in a painful shoulder.
  pose:
    base: standing
    props: smallBall innerElbow.R size 14 up 3
    start: shoulderAbd.R 28, elbowFlex.R 90
    end: shoulderAbd.R 23
    tint: latissimus.R pectorals.R
    effort: upperArm.R in
    view: front
    zoom: upperBody

- id: band-shoulder-internal-rotation
  name: Shoulder internal rotation with a band
  category: strength
  difficulty: 1
  regions: [shoulder]
  technique: Fix a band at waist height on the same side as the working arm. With the elbow bent and touching the ribs, pull the hand across to the stomach, then let it travel out again to a count of three. Keep the hips and chest facing forwards, since turning the body is an easy way to cheat.
  reps: 12
  indication: Subscapularis strengthening after anterior dislocation or in rotator cuff related pain.
  pose:
    base: standing
    props: band hand.R right 55
    start: elbowFlex.R 90, shoulderER.R 42
    end: shoulderIR.R 55
    tint: shoulderFront.R
    arrow: hand.R
    view: front 14

- id: side-lying-shoulder-external-rotation
  name: Side-lying shoulder external rotation
  category: strength
  difficulty: 1
  regions: [shoulder]
  technique: Lie on the good side with the top elbow bent and resting on the waist, and a light dumbbell in front of the stomach. Pivot the forearm up towards the ceiling and lower it slowly. The elbow is a hinge pin that never leaves your side. Avoid rolling the trunk backwards to finish the lift.
  reps: 12
  indication: Targeted strengthening of infraspinatus and teres minor.
  pose:
    base: sideLying
    props: dumbbell hand.R
    start: shoulderFlex.R 3, shoulderAbd.R 5, shoulderIR.R 45, elbowFlex.R 90, pronation.R 0, wristExt.R 0
    end: shoulderER.R 55
    tint: shoulder.R
    arrow: hand.R
    view: 25 12

- id: bilateral-external-rotation-with-band
  name: Double external rotation with scapular squeeze
  otherNames: [No-money exercise]
  category: strength
  difficulty: 1
  regions: [shoulder, thorax]
  technique: Hold a short length of band between the hands with the palms up and the elbows bent at your sides. Turn both forearms outwards while the shoulder blades draw together. Pause and close slowly. Do not let the wrists bend back or the lower ribs push forwards to make the band stretch further.
  reps: 12
  indication: Training the posterior cuff and lower trapezius together, with no anchor needed.
  pose:
    base: sittingStool
    props: band hand
    start: shoulderFlex 3, elbowFlex 90, shoulderIR 12, supination 75
    end: shoulderER 52, scapulaRetract 3
    tint: shoulder
    arrow: hand
    view: front 12
    zoom: trunk

- id: supported-external-rotation-at-table
  name: Elbow-supported external rotation
  category: strength
  difficulty: 2
  regions: [shoulder]
  technique: Sit beside a high table with the elbow resting on it, out to the side and a little below shoulder height. Holding a light weight, rotate the forearm from level to upright and lower it slowly. Keep the elbow at a right angle, because bending it further turns the lift into a biceps curl.
  reps: 12
  indication: Progressing cuff strength into elevation before the arm can be held there unsupported.
  pose:
    base: sittingStool
    props: table right 66, dumbbell hand.R
    start: shoulderFlex.R 0, shoulderAbd.R 72, shoulderHorizAdd.R 20, shoulderER.R 8, elbowFlex.R 90, pronation.R 0, elbow.R on table
    end: shoulderER.R 85
    tint: shoulder.R
    arrow: hand.R
    view: -40 14

- id: band-external-rotation-at-90
  name: Band external rotation at 90 degrees of abduction
  category: strength
  difficulty: 3
  regions: [shoulder]
  technique: Face the band's anchor with the upper arm out at shoulder height and the forearm pointing forwards. Rotate the hand up and back until the forearm is upright, then resist the return. Picture the upper arm turning on a spit. As fatigue sets in, the elbow tends to drop or drift behind you.
  reps: 12
  indication: Late-stage posterior cuff strength in the throwing position.
  pose:
    base: standing
    props: band hand.R front 70 down 15
    start: shoulderAbd.R 90, shoulderHorizAdd.R 8, elbowFlex.R 90, shoulderER.R 0
    end: shoulderER.R 90
    tint: shoulderBack.R
    arrow: hand.R
    view: -42 10

- id: band-internal-rotation-at-90
  name: Band internal rotation at 90 degrees of abduction
  category: strength
  difficulty: 3
  regions: [shoulder]
  technique: Stand with your back to a high anchor and the arm raised as if taking an oath. Turn the forearm forwards and down until it is level, and let it rise again slowly. Hold the elbow still in space. Never allow the band to snatch the hand back beyond the range in which the shoulder feels secure.
  reps: 12
  indication: Anterior cuff control in the apprehension position before return to throwing or contact sport.
  pose:
    base: standing
    props: band hand.R behind 70
    start: shoulderAbd.R 90, shoulderHorizAdd.R 8, elbowFlex.R 90, shoulderER.R 88
    end: shoulderER.R 0
    tint: shoulderFront.R
    arrow: hand.R
    view: -55

- id: prone-external-rotation-at-90
  name: Prone shoulder external rotation
  category: strength
  difficulty: 2
  regions: [shoulder]
  technique: Lie face down with the upper arm out to the side and the forearm hanging over the edge of the plinth. Raise the back of the hand forwards until the forearm is level with the body, then lower it slowly. Choose a very light weight, or the whole shoulder will lift and the wrist will cock back.
  reps: 12
  indication: Inner-range external rotator strength for swimmers and throwers.
  pose:
    base: proneArmsDown
    support: plinth
    props: plinth left 0, dumbbell hand.R
    start: shoulderFlex.R 0, shoulderAbd.R 90, shoulderHorizAdd.R 10, shoulderER.R 0, elbowFlex.R 90, pronation.R 0
    end: shoulderER.R 88
    tint: shoulderBack.R
    arrow: hand.R
    view: -65 18

- id: external-rotation-walk-out
  name: External rotation walk-out
  category: motor-control
  difficulty: 1
  regions: [shoulder]
  technique: Hold a band that runs across the front of the body, with the elbow bent and the forearm pointing straight ahead. Freeze the arm and take a side step away from the anchor, pause, and step back. The legs add the load. If the hand gets pulled towards the stomach, take a smaller step.
  holdSec: 5
  reps: 8
  indication: Graded isometric cuff loading when rotating against resistance still hurts.
  pose:
    base: standing
    props: band hand.R left 75
    start: elbowFlex.R 90, shoulderER.R 0, handsOnHips.L
    end: foot.R on floor right 45, hipAbd ~16, kneeFlex 15, hipFlex ~14
    tint: shoulder.R
    arrow: hip.R
    view: -15

- id: scaption-raise
  name: Scaption raise
  otherNames: [Full can exercise]
  category: strength
  difficulty: 2
  regions: [shoulder]
  technique: Stand with a light dumbbell in each hand and the thumbs pointing up. Raise the straight arms in a wide V, about 30 degrees forward of sideways, as far as shoulder height. Take three seconds to come down. Do not turn the thumbs to the floor, which is more often painful and adds little.
  reps: 12
  indication: Progressive supraspinatus and deltoid loading in rotator cuff tendinopathy.
  pose:
    base: standing
    props: dumbbell hand
    start: shoulderAbd 12, shoulderHorizAdd 32, shoulderER 70, elbowFlex 3
    end: shoulderAbd 90, shoulderER 88
    tint: shoulder
    arrow: hand
    view: -15

- id: short-lever-lateral-raise
  name: Bent-elbow lateral raise
  category: strength
  difficulty: 1
  regions: [shoulder]
  technique: Hold a small weight with the elbow bent to a right angle at your side. Lift the elbow out sideways until the upper arm and forearm are nearly level with the shoulder, then lower smoothly. The hand and elbow rise together. Stop lower if the neck tightens or the trunk tips the other way.
  reps: 12
  indication: Introducing resisted abduction before a straight-arm lift is tolerated.
  pose:
    base: standing
    props: dumbbell hand.R
    start: elbowFlex.R 90
    end: shoulderAbd.R 82
    tint: shoulder.R
    arrow: elbow.R
    view: 15 12
    zoom: upperBody

- id: band-front-raise
  name: Front raise with a band
  category: strength
  difficulty: 2
  regions: [shoulder]
  technique: Stand on one end of a band and hold the other beside the thigh. With the thumb leading and the elbow straight, lift the arm forwards to shoulder height and control it on the way down. Brace the abdomen lightly, because the usual fault is swaying backwards as the band gets tight.
  reps: 12
  indication: Shoulder flexor strength for lifting objects at arm's length.
  pose:
    base: standing
    props: band foot.R hand.R
    start: shoulderFlex.R 10, elbowFlex.R 3
    end: shoulderFlex.R 90
    tint: shoulderFront.R

- id: loop-resisted-shoulder-elevation
  name: Arm elevation with a loop around the wrists
  category: motor-control
  difficulty: 2
  regions: [shoulder]
  technique: Put a light loop around the wrists, bend the elbows and press outwards until the forearms are parallel. Hold that width as you scoop the arms up to bring the elbows to shoulder height, then lower. The loop will try to pull the hands together and splay the elbows; do not let it.
  reps: 10
  indication: Painful elevation that improves when the external rotators are engaged.
  pose:
    base: standing
    props: loop wrist
    start: elbowFlex 90, shoulderAbd 4, flatHand
    end: shoulderFlex 95, elbowFlex 75
    tint: shoulder
    arrow: elbow.R
    view: -40
    zoom: upperBody

- id: supine-dumbbell-chest-press
  name: Dumbbell floor press
  category: strength
  difficulty: 2
  regions: [shoulder, elbow]
  technique: Lie on a mat with the knees bent, the upper arms on the floor at about 45 degrees from the body, and a dumbbell above each elbow. Press the weights up over the chest and lower until the arms touch down softly. Avoid bouncing the elbows off the floor or flaring them to shoulder level.
  reps: 10
  indication: Return to pressing after anterior stabilisation or acromioclavicular injury, with extension limited by the floor.
  pose:
    base: crook
    props: dumbbell hand
    start: shoulderExt 8, shoulderAbd 45, elbowFlex 95, pronation 40
    end: shoulderFlex 88, shoulderAbd 3, elbowFlex 3, pronation 80
    tint: pectorals triceps
    arrow: hand.R
    view: -60 20

- id: seated-overhead-press
  name: Seated overhead dumbbell press
  category: strength
  difficulty: 3
  regions: [shoulder, elbow]
  technique: Sit with a dumbbell just above each shoulder and the elbows slightly in front of the body. Press upwards until the arms are straight beside the ears, letting the shoulder blades rise with them, and lower under control. If you have to lean back to finish the lift, reduce the weight.
  reps: 10
  indication: Overhead strength for work or the gym once full active elevation is comfortable.
  pose:
    base: sitting
    props: dumbbell hand
    start: shoulderFlex 0, shoulderAbd 55, shoulderHorizAdd 28, shoulderER 88, elbowFlex 125, pronation 10
    end: shoulderAbd 168, elbowFlex 6
    tint: shoulder triceps
    arrow: elbow
    view: -18

- id: dumbbell-pullover
  name: Dumbbell pullover
  category: strength
  difficulty: 2
  regions: [shoulder, thorax]
  technique: Lie on a plinth with the knees bent and hold one dumbbell above the chest in both hands. With the elbows a little bent, lower it slowly beyond the head, then pull it back over the chest. Go only as far as you can control, and keep the low back from peeling off the surface.
  reps: 10
  indication: Building strength in newly gained overhead range.
  pose:
    base: crook
    support: plinth
    props: dumbbell hand.R
    start: shoulderFlex 82, shoulderAdd 10, shoulderIR 25, elbowFlex 18, pronation 0, grip.L
    end: shoulderFlex 152
    tint: latissimus pectorals
    arrow: hand.R

- id: belly-press-with-ball
  name: Belly press with a ball
  category: strength
  difficulty: 1
  regions: [shoulder]
  technique: Hold a soft ball against the upper abdomen with a flat hand, the elbow out to the side and slightly forwards. Press the ball into the stomach by turning the arm inwards, and hold. Keep the wrist straight. When the elbow falls back towards the ribs, the large back muscles have replaced subscapularis.
  holdSec: 5
  reps: 10
  indication: Selective subscapularis strengthening when the hand cannot reach behind the back.
  pose:
    base: standing
    props: smallBall palm.R size 14
    start: shoulderFlex.R ~25, shoulderAbd.R 32, shoulderIR.R ~70, elbowFlex.R ~90, wristFlex.R 0, palm.R on belly front 12 up 4
    tint: shoulderFront.R
    effort: handBack.R in
    view: 12 16
    zoom: upperBody

- id: hand-behind-back-lift-off
  name: Hand-behind-back lift-off
  category: strength
  difficulty: 2
  regions: [shoulder]
  technique: Rest the back of the hand on the small of your back. Lift it a few centimetres away without changing the bend of the elbow, hold, and replace it softly. Stand tall as you do so. Straightening the elbow or bowing forwards moves the hand off the back without any rotation at the shoulder.
  holdSec: 3
  reps: 10
  indication: Inner-range subscapularis weakness, and active control of regained hand-behind-back range.
  pose:
    base: standing
    start: handsBehindBack.R
    end: handBack.R on lowBack behind 11
    tint: shoulder.R
    arrow: hand.R
    view: -112
    zoom: upperBody

- id: band-shoulder-adduction
  name: Shoulder adduction with a band
  category: strength
  difficulty: 1
  regions: [shoulder]
  technique: Stand side-on to a high anchor and hold the band with the arm out near shoulder level. Pull the straight arm down to the thigh, then let the band float it back up as slowly as you can. Keep the waist long on both sides instead of crunching sideways towards the hand.
  reps: 12
  indication: Adductor strengthening, and moving through a painful arc with the abductors unloaded.
  pose:
    base: standing
    props: band hand.R right 35 up 40
    start: shoulderAbd.R 82, elbowFlex.R 3
    end: shoulderAbd.R 12
    tint: latissimus.R pectorals.R
    view: front

- id: straight-arm-band-pull-down
  name: Straight-arm pull-down with a band
  category: strength
  difficulty: 2
  regions: [shoulder]
  technique: Face a high anchor and take the band in both hands at shoulder height. Keeping the elbows straight, sweep the hands down to the trouser seams and allow them to rise slowly. Finish with the collarbones wide. Rounding over the band or bending the elbows hands the job to the abdomen and triceps.
  reps: 12
  indication: Shoulder extensor strength for swimming, climbing and using poles.
  pose:
    base: standing
    props: band hand front 45 up 28
    start: shoulderFlex 92, elbowFlex 0, pronation 80
    end: shoulderFlex 0
    tint: latissimus shoulderBack
    arrow: hand.R

- id: supine-dumbbell-fly
  name: Supine dumbbell fly
  category: strength
  difficulty: 2
  regions: [shoulder, thorax]
  technique: Lie on the floor with light dumbbells above the chest and the palms facing each other. Open the arms in a wide arc, elbows softly bent, until they hover just over the mat, and squeeze them back together. Lower more slowly than you lift. Dropping into the bottom position jars the front of the shoulder.
  reps: 10
  indication: Late loading of pectoralis major at length after a strain, or before return to tackling.
  pose:
    base: crook
    props: dumbbell hand
    start: shoulderFlex 0, shoulderAbd 85, shoulderHorizAdd 83, elbowFlex 18, supination 85
    end: shoulderHorizAdd 5
    tint: pectorals
    arrow: hand
    view: -160 30
