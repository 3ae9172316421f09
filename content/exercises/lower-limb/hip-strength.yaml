- id: single-leg-bridge
  name: Single-leg bridge
  category: strength
  difficulty: 2
  regions: [hip]
  technique: From lying with both knees bent, straighten one leg so that the thighs stay parallel. Drive through the heel that remains on the mat and raise the hips as high as they go without arching the back. Come down slowly. Watch for the pelvis dipping on the unsupported side.
  reps: 10
  indication: One-sided gluteal weakness, once the two-legged bridge is easy.
  pose:
    base: crook
    start: leg.L free, hipFlex.L 50, kneeFlex.L 0
    end: pelvis free, hipFlex 0
    tint: gluteals.R
    arrow: pelvis

- id: hip-thrust
  name: Hip thrust
  category: strength
  difficulty: 2
  regions: [hip]
  technique: Rest the shoulder blades on the edge of a fixed bench with the hips low and the feet flat. Push the hips upwards until the trunk and thighs are level and the shins upright. Squeeze, then sink again. Keep the ribs drawn down, as flaring them finishes the lift with the spine.
  reps: 10
  indication: Building gluteus maximus strength near full hip extension with little knee load.
  pose:
    base: crook
    props: box height 36 behind 62
    start: pelvis free, head free, armsCrossed, leanBack 56, hipFlex ~65, kneeFlex 105, neckFlex 10, upperBack on box slides
    end: leanBack 88, hipFlex 0, kneeFlex ~90
    tint: gluteals
    arrow: pelvis

- id: frog-bridge
  name: Frog bridge
  otherNames: [Frog pump]
  category: strength
  difficulty: 1
  regions: [hip]
  technique: Lie on your back, put the soles together and let the knees fall apart. Press the outer edges of the feet into the mat and lift the pelvis with a firm squeeze of the buttocks. Lower and repeat at a steady pace. The knees tend to close as you rise, so keep them wide.
  reps: 15
  indication: People who feel an ordinary bridge only in the hamstrings or low back.
  pose:
    base: crook
    start: hipFlex ~40, hipAbd 38, hipER ~50, kneeFlex ~115, plantarflex ~25, inversion ~15, heel.R on floor left 5, heel.L on floor right 5
    end: pelvis free, leanBack ~112, hipFlex 0, hipAbd 32, hipER ~35, kneeFlex ~105
    tint: gluteals
    arrow: pelvis
    view: -40 22

- id: bridge-with-band-abduction
  name: Bridge with band abduction
  category: strength
  difficulty: 2
  regions: [hip]
  technique: Place a loop of band around the knees and lift into a bridge. Staying at that height, press the knees apart against the band, then let them return slowly to hip width. Do all the repetitions before you lower. The pelvis usually sinks a little with each opening unless you attend to it.
  reps: 12
  indication: Combined hip extensor and abductor endurance in patellofemoral or lateral hip pain.
  pose:
    base: crook
    props: loop knee
    start: pelvis free, leanBack ~115, hipFlex 0, kneeFlex 100, hipAbd 2
    end: hipAbd 20, hipER ~10, hipFlex 0
    tint: gluteals hipAbductors
    arrow: knee
    view: -35 25

- id: prone-straight-leg-hip-extension
  name: Prone straight-leg hip extension
  category: strength
  difficulty: 1
  regions: [hip]
  technique: Lie face down and draw the lower abdomen in lightly. Tighten one buttock, then float that leg a hand's breadth from the mat with the knee straight. Lower it fully between lifts. Going higher rolls the pelvis or hollows the back, and adds nothing for the hip.
  reps: 12
  indication: Hip extensors that are ready to work against gravity after injury or surgery.
  pose:
    base: prone
    end: hipExt.R 17, kneeFlex.R 0, plantarflex.R 35
    tint: gluteals.R
    arrow: heel.R

- id: four-point-bent-knee-hip-extension
  name: Four-point bent-knee hip extension
  otherNames: [Donkey kick]
  category: strength
  difficulty: 1
  regions: [hip]
  technique: Set yourself on hands and knees with a flat back. Keeping one knee bent to a right angle, press that sole towards the ceiling until the thigh is level with the trunk. Bring the knee back under the hip. A fast kick ends in a sagging low back, so move deliberately.
  reps: 12
  indication: Gluteus maximus strengthening when the hamstrings tend to dominate hip extension.
  pose:
    base: fourPoint
    end: leg.R free, hipExt.R 8, kneeFlex.R 90, dorsiflex.R 0
    tint: gluteals.R
    arrow: heel.R

- id: four-point-hip-abduction
  name: Four-point hip abduction
  otherNames: [Fire hydrant]
  category: strength
  difficulty: 2
  regions: [hip]
  technique: Kneel on all fours with your weight shared between both hands. Lift one bent knee out sideways as far as the hip alone can take it, and lower it without touching down. Imagine a tray resting on your pelvis. Bending the opposite elbow and rolling away would spill it.
  reps: 12
  indication: Weakness of the posterior gluteal muscles with the hip flexed, as in poor squat or landing alignment.
  pose:
    base: fourPoint
    end: leg.R free, hipAbd.R 62, hipFlex.R 78, kneeFlex.R 90, plantarflex.R 30
    tint: hipAbductors.R
    arrow: knee.R
    view: -172 14

- id: reverse-clamshell
  name: Reverse clamshell
  category: strength
  difficulty: 1
  regions: [hip]
  technique: Lie on your side with the knees bent and stacked. Leave the knees touching and raise the upper foot towards the ceiling, so that the thigh turns inwards, then lower it over a count of three. Do not let the upper hip roll forwards to lift the foot higher.
  reps: 15
  indication: Weak hip internal rotators after arthroscopy or in early osteoarthritis; not while posterior hip precautions apply.
  pose:
    base: sideLying
    start: hipFlex 40, kneeFlex 90, innerKnee.R on innerKnee.L, innerAnkle.R on innerAnkle.L
    end: leg.R free, hipIR.R 38
    tint: hipAbductors.R
    arrow: heel.R
    view: -30 18

- id: prone-heel-squeeze
  name: Prone heel squeeze
  category: strength
  difficulty: 1
  regions: [hip]
  technique: Lie on your front with the knees apart and bent to a right angle, and bring the heels together. Press one heel against the other until you feel the muscles low in the buttocks tighten. Hold, then relax. The thighs remain on the mat, and the low back should not join in.
  holdSec: 6
  reps: 10
  indication: Early activation of the deep external rotators after hip arthroscopy.
  pose:
    base: prone
    start: hipAbd 16, kneeFlex 90, dorsiflex 0, knee on floor
    end: hipER ~25, innerAnkle.R on innerAnkle.L, knee.R on floor
    tint: gluteals
    effort: outerAnkle in
    view: -155 25

- id: seated-hip-external-rotation-with-band
  name: Seated hip external rotation with a band
  category: strength
  difficulty: 2
  regions: [hip]
  technique: Sit with the legs hanging and a band running from one ankle to an anchor on the same side. Swing that foot inwards, in front of the other shin, while the thigh rolls on the spot. Resist the band as it returns. Lifting the knee brings in sartorius in place of the deep rotators.
  reps: 12
  indication: Measured external rotation weakness in hip-related groin pain or patellofemoral pain.
  pose:
    base: sittingPlinth
    props: band ankle.R right 60
    start: hipAbd 9, kneeFlex.R 78, hipIR.R 8
    end: hipER.R 36
    tint: gluteals.R
    arrow: heel.R
    view: front

- id: seated-hip-internal-rotation-with-loop
  name: Seated hip internal rotation with a loop
  category: strength
  difficulty: 2
  regions: [hip]
  technique: Sit on a high surface with a loop around the ankles and a small ball between the knees. Move both feet apart against the loop while holding the ball in place, then bring them in slowly. Sit squarely. Turning only the feet outwards at the ankles is a common substitute.
  reps: 12
  indication: Loss of active internal rotation in golfers, skaters and other athletes who pivot on the hip.
  pose:
    base: sittingPlinth
    props: loop ankle, smallBall innerKnee
    start: hipAbd 4
    end: hipIR 28
    tint: hipAbductors
    arrow: heel
    view: front

- id: hip-hitch-on-step
  name: Hip hitch on a step
  otherNames: [Pelvic drop exercise]
  category: strength
  difficulty: 2
  regions: [hip, pelvis]
  technique: Stand sideways on a step on the working leg, with the other foot hanging beside it. Let the free side of the pelvis sink, then raise it above level using the outer hip of the standing leg. Both knees stay straight; bending the standing one turns this into a small squat.
  reps: 12
  indication: Pelvic drop in walking or running, once the gluteal tendons tolerate some compression.
  pose:
    base: standing
    support: step
    props: step right 35
    start: handsOnHips, leg.L free, kneeFlex 0, hitchRight 14, hipAbd.L 10, leanLeft 0
    end: hitchLeft 14, hipAbd.L 10, leanLeft 0
    tint: hipAbductors.R
    arrow: hip.L
    view: 180 4

- id: standing-isometric-hip-wall-press
  name: Standing isometric hip press into a wall
  category: strength
  difficulty: 2
  regions: [hip]
  technique: Stand side-on to a wall with the working leg on the outside. Raise the inner knee and push it sideways into the wall, holding the pelvis level. The effort should build in the buttock of the standing leg. Resting the shoulder or hip against the wall takes that effort away.
  holdSec: 20
  reps: 4
  indication: Teaching gluteus medius to hold the pelvis in weight bearing.
  pose:
    base: standing
    props: wall left
    start: armsCrossed
    end: hipFlex.L 70, kneeFlex.L 90, hipAbd.L 20, outerKnee.L on wall
    tint: hipAbductors.R
    effort: innerKnee.L left
    view: -10

- id: lateral-band-walk
  name: Lateral band walk
  otherNames: [Crab walk]
  category: strength
  difficulty: 2
  regions: [hip]
  technique: With a loop around the ankles, sit back into a quarter squat. Take a wide step to the side, then let the other foot follow only far enough to keep the loop taut. Travel several metres each way. Keep the toes facing ahead and the shoulders level instead of rocking from leg to leg.
  reps: 12
  indication: Hip abductor endurance for runners and for people with patellofemoral pain.
  pose:
    base: standing
    props: loop ankle
    start: handsOnHips, hipFlex 45, kneeFlex 40, hipAbd ~4
    end: foot.R on floor right 38, hipAbd ~18
    tint: hipAbductors
    arrow: outerAnkle.R
    view: -20

- id: monster-walk
  name: Monster walk
  category: strength
  difficulty: 2
  regions: [hip, knee]
  technique: Put a loop just above the knees and bend slightly at the hips and knees. Walk forwards in wide diagonal steps, as though straddling a ditch, and then retrace them backwards. Stay low throughout. The band will try to drag the trailing knee inwards; keep it over its foot.
  reps: 12
  indication: Inward collapse of the knee during stepping, before progressing to running drills.
  pose:
    base: standing
    props: loop thigh
    start: elbowFlex 80, hipFlex 40, kneeFlex 38, hipAbd 9
    end: foot.R on floor front 42 right 18, hipFlex.R ~55, hipFlex.L ~22, kneeFlex ~35, hipAbd ~15
    tint: hipAbductors
    arrow: foot.R
    view: 20 14

- id: supine-band-hip-flexion-march
  name: Supine hip flexion march with a loop
  otherNames: [Psoas march]
  category: strength
  difficulty: 2
  regions: [hip]
  technique: Lie with a loop around both feet and the knees lifted above the hips. Hold the working knee where it is while the other leg pushes away until straight, then draw that leg back. The held knee must not be pulled along, and the low back should stay close to the mat.
  reps: 10
  indication: Inner-range hip flexor weakness in runners, dancers and kicking athletes.
  pose:
    base: supine
    props: loop foot
    start: hipFlex 100, kneeFlex 95, dorsiflex 5
    end: hipFlex.L 18, kneeFlex.L 0
    tint: hipFlexors.R
    arrow: heel.L

- id: standing-band-knee-drive
  name: Standing knee drive against a band
  category: strength
  difficulty: 2
  regions: [hip]
  technique: Fix a band low down behind you and attach it to one ankle, starting with that leg trailing. Drive the knee forwards and up to hip height, stop it there, and let it travel back slowly. Stand tall on the other leg. Curling the trunk down to meet the knee shortens the useful range.
  reps: 10
  indication: Through-range loading after an iliopsoas or rectus femoris strain.
  pose:
    base: standing
    props: band ankle.R behind 55
    start: handsOnHips, leg.R free, hipExt.R 14, kneeFlex.R 25
    end: hipFlex.R 90, kneeFlex.R 95
    tint: hipFlexors.R
    arrow: knee.R

- id: eccentric-hip-flexor-lowering
  name: Eccentric hip flexor lowering off a plinth
  category: strength
  difficulty: 2
  regions: [hip]
  technique: Lie with the buttocks at the end of a plinth and hug the good knee. Point the other leg upwards, then take five seconds to lower it until it is just below the level of the plinth. Bend the knee to bring it back. Loosening your hold on the good knee lets the back arch.
  reps: 10
  indication: Iliopsoas tendinopathy or internal snapping hip, after isometric work is comfortable.
  pose:
    base: supine
    support: plinth
    props: plinth behind 95
    start: occiput on pillow, hipFlex.L 125, kneeFlex.L 125, shoulderFlex ~35, elbowFlex ~45, hand on shin.L, hipFlex.R 65, kneeFlex.R 5
    end: hipExt.R 10
    tint: hipFlexors.R
    arrow: heel.R

- id: long-sitting-leg-lift-over-cone
  name: Long-sitting leg lift over a cone
  category: strength
  difficulty: 3
  regions: [hip, knee]
  technique: Sit tall on the floor with the hands beside you and a low cone just outside one ankle. Lock that knee, lift the leg, and carry it across the cone to touch down on the far side. Come back the same way. Leaning further and further backwards is the sign that the hip flexors have tired.
  reps: 8
  indication: End-range hip flexor and quadriceps strength for dancers, gymnasts and hurdlers.
  pose:
    base: longSitting
    props: cone front 76 right 28 height 16
    start: shoulderExt ~30, elbowFlex ~5, shoulderER ~70, leanBack 22, palm on floor
    end: hipFlex.R 88, hipAbd.R 15, kneeFlex.R 0
    tint: hipFlexors.R quadriceps.R
    arrow: heel.R
    view: -55 15

- id: romanian-deadlift
  name: Romanian deadlift
  category: strength
  difficulty: 2
  regions: [hip]
  technique: Stand holding a bar against the thighs with the knees unlocked. Send the hips backwards and let the bar travel down the legs until the hamstrings are taut, usually just below the knees. Push the hips forwards to stand. Going lower by rounding the back adds depth but no hamstring length.
  reps: 8
  indication: Hamstring and gluteal strength at long muscle length, in later strain or tendinopathy rehabilitation.
  pose:
    base: standing
    props: barbell hand
    start: shoulderFlex 12, elbowFlex 0, pronation 85
    end: leanForward 72, kneeFlex 20, shoulderFlex 58
    tint: hamstrings gluteals
    arrow: upperBack
    view: -58

- id: sumo-kettlebell-deadlift
  name: Sumo deadlift with a kettlebell
  category: strength
  difficulty: 2
  regions: [hip, knee]
  technique: Stand wide with the toes turned out and a kettlebell between the feet. Bend at the hips and knees to take the handle with straight arms, then push the floor apart and stand up. Chest and hips rise together. If the hips shoot up first, the back is left to finish the lift.
  reps: 8
  indication: Gluteal and adductor magnus strength for people returning to lifting from the floor.
  pose:
    base: standing
    props: kettlebell hand
    start: foot.R on floor right 22, foot.L on floor left 22, hipAbd ~32, hipER ~10, hipFlex ~110, kneeFlex 88, leanForward 48, shoulderFlex 45, shoulderAdd 14, elbowFlex 0, pronation 85
    end: leanForward 0, kneeFlex 3, hipFlex ~0, hipAbd ~16, hipER ~22, shoulderFlex 16
    tint: gluteals adductors
    arrow: shoulder.R
    view: -30

- id: kettlebell-swing
  name: Kettlebell swing
  category: sport
  difficulty: 3
  regions: [hip, lumbar]
  technique: Hold a kettlebell in both hands and hinge forwards so that it passes back between the thighs. Snap the hips straight and let that thrust float the weight to chest height, then fold again as it falls. The arms are only ropes. Squatting and lifting with the shoulders is the usual beginner's error.
  reps: 12
  indication: Hip extension power for athletes who already deadlift with good control.
  pose:
    base: standing
    props: kettlebell hand
    start: hipAbd 14, leanForward 65, kneeFlex 35, shoulderFlex 35, shoulderAdd 14, elbowFlex 0, pronation 85
    end: leanForward 0, kneeFlex 3, hipFlex ~0, shoulderFlex 80
    tint: gluteals hamstrings
    arrow: hand.R
    view: -65

- id: standing-band-hip-turnout
  name: Standing clam with a loop
  category: strength
  difficulty: 3
  regions: [hip]
  proprioceptive: true
  technique: With a loop above the knees, balance on one slightly bent leg and lean forwards a little, tucking the other foot behind you. Open the lifted knee outwards and backwards, then close it slowly. Both hips work hard. The standing knee must not be drawn inwards as the band tightens.
  reps: 12
  indication: Late gluteal strengthening in a running posture after knee ligament injury.
  pose:
    base: standing
    props: loop thigh
    start: handsOnHips, leanForward 25, kneeFlex.L 25, leg.R free, hipFlex.R 45, kneeFlex.R 90
    end: hipAbd.R 32, hipER.R 40, hipFlex.R 35
    tint: hipAbductors
    arrow: knee.R
    view: -20

- id: side-lying-leg-sweep
  name: Side-lying leg sweep
  category: motor-control
  difficulty: 2
  regions: [hip]
  technique: Lie on your side with the underneath knee bent and hold the top leg straight at hip height. Sweep it forwards, parallel to the floor, and then back until it is slightly behind you. Keep the height constant. The trunk should not rock in the opposite direction to balance the leg.
  reps: 10
  indication: Abductor endurance and learning to move the hip separately from the pelvis.
  pose:
    base: sideLying
    start: hipFlex.R 65, kneeFlex.R 0, hipAbd.R 6, dorsiflex.R 0
    end: hipExt.R 15, plantarflex.R 30
    tint: hipAbductors.R
    arrow: heel.R
    view: front 55

- id: side-plank-with-hip-abduction
  name: Side plank with hip abduction
  category: strength
  difficulty: 3
  regions: [hip]
  technique: Prop yourself on one forearm and the edge of the lower foot, with the weaker hip underneath. Holding the body straight, raise and lower the top leg slowly. The lower hip works hardest, as it carries you. Finish the set when the pelvis starts to dip each time the leg goes up.
  reps: 8
  indication: High-load gluteus medius strengthening for runners who already hold a side plank easily.
  pose:
    base: sidePlank
    start: handsOnHips.R
    end: hipAbd.R 30, hipAbd.L 0
    tint: hipAbductors
    arrow: heel.R
