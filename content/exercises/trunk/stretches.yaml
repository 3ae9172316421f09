- id: double-knee-to-chest-stretch
  name: Double knee-to-chest stretch
  otherNames: [Flexion in lying]
  category: stretch
  difficulty: 1
  regions: [lumbar]
  isStretch: true
  technique: From lying with the knees bent, bring up one leg and then the other and clasp a shin in each hand. Hug them in until the tailbone just leaves the mat. Afterwards put the feet down one at a time, since lowering both together tugs the low back into an arch.
  holdSec: 20
  reps: 3
  indication: Tight lumbar extensors and facet-related ache after long periods of standing.
  pose:
    base: crook
    end: leg free, hipFlex 130, kneeFlex 130, posteriorTilt 14, shoulderFlex ~35, elbowFlex ~45, hand on shin
    tint: lowBack
    arrow: knee.R

- id: supine-crossover-twist-stretch
  name: Lying crossover twist
  category: stretch
  difficulty: 2
  regions: [lumbar, thorax, hip]
  isStretch: true
  technique: Lie with one leg straight and the other knee raised, arms spread wide. Take the raised knee across your body towards the floor and turn your face the opposite way. Let gravity deepen the twist with each breath out. Keeping the shoulder down matters more than getting the knee to the mat.
  holdSec: 30
  reps: 2
  indication: Reduced end-range trunk rotation once an episode of back pain is no longer irritable.
  pose:
    base: supine
    start: shoulderAbd ~80, wrist on floor, hipFlex.R 80, kneeFlex.R 95
    end: pelvis free, rootUp 15, rollLeft 60, trunkRotRight 60, hipAdd.R 28, neckRotRight 45
    tint: obliques.R gluteals.R
    arrow: knee.R
    view: -35 50

- id: side-reaching-childs-pose-stretch
  name: Child's pose with a side reach
  category: stretch
  difficulty: 1
  regions: [lumbar, thorax]
  isStretch: true
  technique: Kneel, sit back and fold forwards with the arms long. Walk both hands round to one side until the opposite flank pulls from armpit to pelvis, and send your breath into those ribs. The hip on the stretched side will try to lift and follow the hands, so keep it sinking towards its heel.
  holdSec: 30
  reps: 2
  indication: One-sided tightness of quadratus lumborum and the thoracolumbar fascia.
  pose:
    base: heelSitting
    start: leanForward ~65, hipFlex ~130, lumbarFlex 35, thoracicFlex 15, shoulderFlex ~170, shoulderIR 0, elbowFlex 0, wristExt ~15, palm on floor
    end: trunkSideLeft 32, palm.R on floor left 48 behind 4, palm.L on floor left 38 behind 20
    tint: latissimus.R obliques.R
    arrow: hand.R
    view: -120 55

- id: standing-overhead-side-stretch
  name: Standing overhead side stretch
  category: stretch
  difficulty: 1
  regions: [lumbar, thorax]
  isStretch: true
  technique: Stand with the feet a little wider than the hips and one hand on your waist. Raise the other arm, reach upwards first, and then arch over towards the supporting hand. Imagine standing between two panes of glass. Tipping forwards or lifting a heel takes the pull away from the side of the trunk.
  holdSec: 20
  reps: 3
  indication: Limited side flexion from tight obliques and quadratus lumborum.
  pose:
    base: standing
    start: hipAbd 9, handsOnHips.L
    end: shoulderAbd.R 168, shoulderER.R 70, elbowFlex.R 25, trunkSideLeft 36
    tint: obliques.R
    arrow: hand.R
    view: front

- id: side-lying-flank-stretch-over-bolster
  name: Side-lying flank stretch over a bolster
  category: stretch
  difficulty: 1
  regions: [lumbar, thorax]
  isStretch: true
  technique: Lie with the tight side uppermost and a bolster or rolled blanket under your lower ribs. Keep the bottom knee bent, lengthen the top leg, and take the top arm over your ear. Rest in the curve and breathe slowly. Rolling onto your back or front lets the upper flank go slack.
  holdSec: 60
  reps: 2
  indication: Sustained, low-effort opening of one side in muscle spasm or foraminal narrowing.
  pose:
    base: sideLying
    props: roll turn 90 height 13
    start: ribs.L on roll, leanRight ~22, trunkSideLeft 22, shoulderFlex.R 0, shoulderAdd.R 6, shoulderIR.R 0, elbowFlex.R 8, pronation.R 0, wristExt.R 0, shoulderFlex.L ~100, elbow.L on floor slides, wrist.L on floor slides
    end: shoulderFlex.R 0, shoulderAbd.R 168, shoulderER.R 70, elbowFlex.R 35, wristExt.R 0, pronation.R 0, hipFlex.R 0, kneeFlex.R 0, hipAdd.R 0
    tint: obliques.R ribs.R
    arrow: hand.R
    view: front 10

- id: kneeling-chest-drop-stretch
  name: Kneeling chest-drop stretch
  otherNames: [Puppy pose]
  category: stretch
  difficulty: 2
  regions: [thorax, shoulder]
  isStretch: true
  technique: Begin on all fours and walk the hands forwards while the hips stay high above the knees. Let the breastbone melt towards the mat with the elbows straight. Aim the stretch between the shoulder blades. A pinch in the low back means that you are sagging there, so draw the lower ribs in.
  holdSec: 30
  reps: 3
  indication: Flexible thoracic kyphosis in people whose shoulders tolerate full elevation.
  pose:
    base: fourPoint
    end: leanForward ~122, hipFlex ~122, kneeFlex 92, lumbarExt 8, thoracicExt 16, neckExt 15, shoulderFlex ~172, wristExt ~15, palm on floor front 42
    tint: upperBack
    arrow: upperBack

- id: thread-the-needle-stretch
  name: Thread the needle
  category: stretch
  difficulty: 2
  regions: [thorax, shoulder]
  isStretch: true
  technique: From hands and knees, slide one arm, palm up, through the gap behind the other wrist. Bend the supporting elbow and keep sliding until the shoulder is close to the mat and the upper back twists. Leave the hips above the knees. Your weight belongs on the arms, never on the side of the neck.
  holdSec: 20
  reps: 3
  indication: Tightness between the shoulder blades with restricted thoracic rotation.
  pose:
    base: fourPoint
    end: arm.R free, leanForward ~102, hipFlex ~102, kneeFlex 90, trunkRotLeft 62, elbowFlex.L ~95, shoulderFlex.L ~40, shoulderAbd.L ~50, shoulderFlex.R 95, shoulderHorizAdd.R ~15, wristExt.R 0, pronation.R 0, wrist.R on floor slides
    tint: upperBack scapula.R
    arrow: hand.R
    view: 35 20

- id: supine-arch-over-gym-ball-stretch
  name: Backward stretch over a gym ball
  category: stretch
  difficulty: 2
  regions: [thorax, lumbar]
  isStretch: true
  technique: Sit on a gym ball and walk the feet out until it lies under your shoulder blades. With the feet wide, lie back along its curve and take the arms overhead. To get up, tuck the chin and drop the hips first. Do not let the head dangle, and stop if you feel dizzy.
  holdSec: 20
  reps: 3
  indication: Tightness of the abdominal wall and chest in cyclists, rowers and desk workers.
  pose:
    base: crook
    start: pelvis free, head free, armsCrossed, rootUp ~50, leanBack 62, hipFlex ~20, kneeFlex 85, plantarflex ~0, thoracicFlex 10, upperBack on ball
    end: leanBack 62, lumbarExt 14, thoracicExt 20, neckExt 5, kneeFlex ~75, shoulderFlex 160, shoulderIR 0, elbowFlex 10
    tint: abdominals pectorals
    arrow: hand.R

- id: prone-drape-over-gym-ball-stretch
  name: Forward drape over a gym ball
  category: stretch
  difficulty: 1
  regions: [lumbar, thorax]
  isStretch: true
  technique: Kneel close behind a gym ball and lay your abdomen and chest over it. Roll forwards until the hands reach the floor, then let the head and pelvis hang on either side. Breathe into the back of the ribs. Holding the head up keeps the very muscles you want to lengthen switched on.
  holdSec: 45
  reps: 2
  indication: Overactive spinal extensors in people who find supported flexion relieving.
  pose:
    base: highKneeling
    end: rootUp ~52, leanForward 60, lumbarFlex 36, thoracicFlex 30, neckFlex 15, hipFlex ~30, kneeFlex ~45, toes on floor, belly on ball, shoulderFlex ~140, elbowFlex ~25, palm on floor
    tint: back
    arrow: upperBack

- id: seated-gym-ball-roll-out-stretch
  name: Seated forward stretch with a gym ball
  category: stretch
  difficulty: 1
  regions: [lumbar, thorax]
  isStretch: true
  technique: Sit on a chair with the knees apart and both palms on a large ball in front of you. Roll it away and let your trunk follow until the whole back feels long. Press on the ball to help yourself up again. Stay well seated, because perching on the edge can tip the chair.
  holdSec: 20
  reps: 4
  indication: Supported reintroduction of forward bending for people who cannot kneel.
  pose:
    base: sitting
    props: ball height 65
    start: hipAbd 24, leanForward 18, shoulderFlex ~65, elbowFlex 10, palm on ball
    end: leanForward 45, lumbarFlex 25, thoracicFlex 10, shoulderFlex ~160, elbowFlex 0
    tint: back
    arrow: hand.R

- id: seated-chair-twist-stretch
  name: Seated chair twist
  category: stretch
  difficulty: 1
  regions: [thorax, lumbar]
  isStretch: true
  technique: Sit upright with both feet flat. Turn to look behind you, placing the far hand on the outside of the opposite thigh and the near hand on the backrest. Use the arms only to keep the turn you have gained. Hauling yourself round, or letting one knee slide forwards, adds nothing useful.
  holdSec: 20
  reps: 3
  indication: Trunk stiffness that makes reversing a car or turning at a desk difficult.
  pose:
    base: sitting
    end: trunkRotRight 52, neckRotRight 40, shoulderFlex.L ~25, elbowFlex.L ~20, palm.L on outerThigh.R up 4 behind 5, shoulderExt.R ~20, shoulderAbd.R ~30, elbowFlex.R ~120, hand.R on chairBack
    tint: obliques
    arrow: shoulder.R
    view: -55 14

- id: long-sitting-spinal-twist-stretch
  name: Spinal twist in long sitting
  category: stretch
  difficulty: 2
  regions: [thorax, lumbar, hip]
  isStretch: true
  technique: Sit on the floor with one leg straight and the other knee bent up. Turn towards the bent knee, hold its outer side with the opposite hand, and prop the free hand on the floor behind. Lift the chest before you turn further. Slumping back onto the rear arm closes down the rotation.
  holdSec: 30
  reps: 2
  indication: Combined trunk and outer hip tightness in active people who are comfortable on the floor.
  pose:
    base: longSitting
    start: hipFlex.R ~120, kneeFlex.R 120, foot.R on floor, shoulderFlex ~45, hand on shin.R
    end: trunkRotRight 50, neckRotRight 45, hand.L on outerKnee.R, shoulderExt.R ~25, shoulderAbd.R ~25, shoulderER.R ~60, elbowFlex.R ~5, leanBack ~20, palm.R on floor
    tint: obliques
    arrow: shoulder.R
    view: -70 20

- id: mermaid-side-stretch
  name: Cross-legged side stretch
  otherNames: [Mermaid stretch]
  category: stretch
  difficulty: 2
  regions: [thorax, lumbar]
  isStretch: true
  technique: Sit cross-legged, on a cushion if the hips are stiff. Put one palm on the floor out to the side and curve the other arm over your head towards it, softening the supporting elbow. Breathe into the upper ribs. As soon as the opposite buttock lifts, you have gone past the useful range.
  holdSec: 20
  reps: 3
  indication: Intercostal and flank tightness when the pelvis drifts sideways in the standing version.
  pose:
    base: longSitting
    start: leg free, leanBack 0, lumbarFlex 4, hipFlex 108, hipAbd 42, hipER 72, kneeFlex.R 135, kneeFlex.L 118, shoulderFlex 15, shoulderAbd 20, shoulderIR 0, elbowFlex 58
    end: trunkSideLeft 38, shoulderFlex.R 0, shoulderAbd.R 165, shoulderER.R 75, elbowFlex.R 35, pronation.R 0, shoulderFlex.L ~0, shoulderAbd.L ~60, elbowFlex.L ~35, palm.L on floor
    tint: ribs.R obliques.R
    arrow: hand.R
    view: front 14

- id: kneeling-gate-stretch
  name: Kneeling gate stretch
  category: stretch
  difficulty: 2
  regions: [lumbar, hip]
  isStretch: true
  technique: Kneel upright and put one leg straight out to the side with the foot on the floor. Slide the near hand down that leg as the other arm arcs overhead after it. Keep the kneeling thigh vertical and the chest facing forwards. Do not lean your weight on the side of the straight knee.
  holdSec: 20
  reps: 3
  indication: Lateral trunk tightness in dancers and bowlers, including the late stage of a side strain.
  pose:
    base: highKneeling
    start: hipAbd.L ~58, kneeFlex.L 0, plantarflex.L ~20, hipER.L ~30, heel.L on floor
    end: trunkSideLeft 38, shoulderAbd.R 168, shoulderER.R 70, elbowFlex.R 22, shoulderAbd.L ~50, palm.L on outerKnee.L
    tint: obliques.R
    arrow: hand.R
    view: front 10

- id: lean-back-stretch-holding-rail
  name: Hang-back stretch at a rail
  otherNames: [Kitchen sink stretch]
  category: stretch
  difficulty: 1
  regions: [lumbar, thorax]
  isStretch: true
  technique: Grip a fixed rail or the edge of a sink with both hands. Bend the knees and send the hips backwards until the arms are straight and your weight draws the spine long. Let the low back round slightly. Pulling with bent elbows prevents the release, and anything that can move is unsafe to hold.
  holdSec: 20
  reps: 3
  indication: Short-term relief of compressive backache during housework or standing jobs.
  pose:
    base: standing
    start: leanForward 12, shoulderFlex 52, elbowFlex ~10, hand on rail
    end: leanForward 52, lumbarFlex 22, kneeFlex ~55, hipFlex ~105, shoulderFlex ~155, elbowFlex 0
    tint: back
    arrow: sacrum

- id: supine-full-body-reach-stretch
  name: Full-length stretch in lying
  category: stretch
  difficulty: 1
  regions: [thorax, lumbar, shoulder]
  isStretch: true
  technique: Lie flat and take both arms over your head, onto a pillow if they do not reach the mat. Stretch the fingertips one way and push the heels the other, making yourself as long as possible. Carry on breathing throughout. Pointing the toes hard tends to bring on calf cramp, so lead with the heels.
  holdSec: 10
  reps: 5
  indication: Stiffness on waking, particularly in axial spondyloarthritis.
  pose:
    base: supine
    end: shoulderFlex 174, elbowFlex 0, pronation 0, flatHand, dorsiflex 12
    tint: abdominals
    arrow: hand.R
    view: right 32

- id: supine-crescent-stretch
  name: Crescent stretch in lying
  otherNames: [Banana stretch]
  category: stretch
  difficulty: 1
  regions: [lumbar, thorax, hip]
  isStretch: true
  technique: Lie on your back with the arms overhead. Leaving the pelvis where it is, walk both heels to one side and then shuffle the shoulders and arms to that same side. Relax into the long curve. Both buttocks should stay in contact with the mat; if one rolls up, bring the feet back a little.
  holdSec: 45
  reps: 2
  indication: Flank and outer hip tightness when upright side bending is painful or unsteady.
  pose:
    base: supine
    start: shoulderFlex 172, shoulderAbd 0, elbowFlex 15
    end: trunkSideLeft 30, hipAdd.R 18, hipAbd.L 18, heel on floor slides, upperBack on floor slides, occiput on floor slides
    tint: obliques.R ribs.R
    arrow: hand.R heel.R
    view: right 68

- id: wide-leg-seated-diagonal-stretch
  name: Diagonal reach in wide-leg sitting
  otherNames: [Saw stretch]
  category: stretch
  difficulty: 3
  regions: [lumbar, thorax, hip]
  isStretch: true
  technique: Sit with the legs straight and wide and the arms out to the sides. Turn towards one leg, then curl forwards and reach the opposite hand towards its little toe while the other arm points behind. Anchor both sitting bones. Do not bounce, and skip this stretch if you have sciatica or osteoporosis.
  holdSec: 15
  reps: 3
  indication: Restoring combined flexion and rotation for gymnastics, dance or sweep rowing.
  pose:
    base: longSitting
    start: leanBack 3, lumbarFlex 3, hipAbd 28, shoulderFlex 0, shoulderAbd 88, shoulderIR 0, pronation 0, elbowFlex 0
    end: leanForward 20, lumbarFlex 28, thoracicFlex 15, trunkRotLeft 45, trunkSideLeft ~15, shoulderAbd.R ~125, shoulderHorizAdd.R ~75, fingers.R on ankle.L up 5, shoulderAbd.L 65, shoulderHorizAbd.L 30
    tint: lowBack latissimus.R
    arrow: hand.R
    view: -30 30

- id: curled-squat-back-stretch
  name: Curled squat stretch for the low back
  category: stretch
  difficulty: 3
  regions: [lumbar, hip]
  isStretch: true
  technique: Stand with the feet shoulder-width apart and sink into your deepest squat. Reach the arms forwards between the knees, drop the head and let the tailbone hang so that the whole back rounds. Rise slowly afterwards. If you topple backwards, put a folded mat under the heels instead of gripping with the shins.
  holdSec: 20
  reps: 3
  indication: Lumbar tightness after running or overhead lifting in people with healthy hips and knees.
  pose:
    base: standing
    start: hipAbd 8, hipER 15
    end: hipFlex 125, kneeFlex 140, hipAbd ~25, hipER ~10, lumbarFlex 30, thoracicFlex 28, neckFlex 25, shoulderFlex 110, shoulderAdd 8
    tint: lowBack
    arrow: sacrum
