- id: prone-hip-rotation
  name: Prone hip rotation
  category: mobility
  difficulty: 1
  regions: [hip]
  technique: Lie face down with one knee bent to a right angle. Let the foot tip across the other leg, then swing it outwards like a windscreen wiper, going a little further each time. Keep the front of the pelvis evenly on the mat; once a buttock starts to rise, the hip has reached its limit.
  reps: 15
  indication: Reduced rotation with the hip extended, as in early osteoarthritis.
  pose:
    base: prone
    start: kneeFlex.R 90, hipER.R 35, plantarflex.R 15, knee.R on floor
    end: hipIR.R 38
    tint: gluteals.R
    arrow: heel.R
    view: 178 16

- id: seated-hip-switch
  name: Seated 90/90 hip switch
  category: mobility
  difficulty: 2
  regions: [hip]
  technique: Sit on the floor, leaning on your hands, with the knees bent and the feet wide apart. Lower both knees to one side, then lift them through the middle and over to the other, pivoting on the heels. Go only as far as the hips allow. Forcing the knees to the floor twists them instead.
  reps: 10
  indication: Stiff hip rotation in active people who have no sharp pinching in the groin.
  pose:
    base: longSitting
    start: leanBack 32, shoulderExt ~45, elbowFlex ~5, shoulderER ~70, palm on floor, kneeFlex ~100, hipFlex ~75, hipAbd.R 60, hipER.R ~55, hipAdd.L ~15, hipIR.L 48, heel.R on floor behind 36 right 20, heel.L on floor behind 36 left 20
    end: hipAbd.L 60, hipER.L ~55, hipAdd.R ~15, hipIR.R 48
    tint: hipAbductors
    arrow: knee
    view: front 28

- id: forward-leg-swing
  name: Forward and backward leg swing
  category: mobility
  difficulty: 1
  regions: [hip]
  technique: Stand beside a rail, holding it lightly, and swing the outer leg forwards and backwards from the hip. Start small and let the arc lengthen over ten swings, with the knee loose. Stay upright. Throwing the leg so high that the back rounds and arches is no longer hip movement.
  reps: 15
  indication: Dynamic warm-up before running or kicking.
  pose:
    base: standing
    props: rail left
    start: shoulderAbd.L ~20, elbowFlex.L ~50, hand.L on rail, handsOnHips.R, leg.R free, hipExt.R 25, kneeFlex.R 20, plantarflex.R 15
    end: hipFlex.R 65, kneeFlex.R 5, dorsiflex.R 0
    tint: hamstrings.R hipFlexors.R
    arrow: heel.R

- id: sideways-leg-swing
  name: Sideways leg swing
  category: mobility
  difficulty: 1
  regions: [hip]
  technique: Face a rail with both hands on it and bring one foot slightly forwards. Swing that leg across the front of the other and then out wide, like a pendulum, building the range gradually. Keep the toes pointing ahead. Spinning the whole pelvis with the leg takes the movement away from the groin.
  reps: 15
  indication: Preparing the groin and outer hip for sports with side-stepping.
  pose:
    base: standing
    start: shoulderFlex ~30, elbowFlex ~30, hand on rail, leg.R free, hipFlex.R 25, hipAdd.R 25, kneeFlex.R 5
    end: hipAbd.R 45, hipFlex.R 10
    tint: adductors.R
    arrow: heel.R
    view: front

- id: adductor-rock-back
  name: Adductor rock-back
  category: mobility
  difficulty: 1
  regions: [hip]
  technique: From hands and knees, straighten one leg out to the side and rest the inner edge of that foot on the floor. Rock the hips back towards the other heel until the inner thigh lengthens, then come forwards again. Keep the spine long, as tucking the tailbone under releases the groin.
  reps: 10
  indication: Restoring comfortable abduction after an adductor strain.
  pose:
    base: fourPoint
    start: hipAbd.R ~58, kneeFlex.R 0, plantarflex.R ~10, innerAnkle.R on floor, kneeFlex.L 88
    end: kneeFlex.L 128, hipFlex ~115, shoulderFlex ~120
    tint: adductors.R
    arrow: sacrum
    view: -130 25

- id: standing-hip-gate-opener
  name: Standing hip gate opener
  category: mobility
  difficulty: 2
  regions: [hip]
  technique: Stand with the hands on the hips and lift one knee to waist level. Carry it round to the side in a wide arc, as if stepping over a low gate, touch the foot down, and reverse the path. The belt buckle should face forwards throughout instead of following the knee.
  reps: 10
  indication: Active hip range before field sports, hurdling or dance.
  pose:
    base: standing
    start: handsOnHips, leg.R free, hipFlex.R 90, kneeFlex.R 95
    end: hipAbd.R 60
    tint: hipFlexors.R adductors.R
    arrow: knee.R
    view: -15 12

- id: kneeling-stool-hip-rotation
  name: Hip rotation with the knee on a stool
  category: mobility
  difficulty: 1
  regions: [hip]
  technique: Stand on the good leg near a support and rest the other knee on a padded stool of about knee height. Turn the thigh so that the foot travels inwards and then outwards behind you. Put little weight on the stool. Keep the pelvis still, and stop before any pinch in the groin.
  reps: 15
  indication: Low-load rotation in the weeks after hip arthroscopy, within the surgeon's limits.
  pose:
    base: standing
    start: handsOnHips, kneeFlex.R 92, hipFlex.R 0, hipAbd.R 16, hipER.R 25, plantarflex.R 30, knee.R on stool, kneeFlex.L 0, hipAbd.L 6
    end: hipIR.R 30
    tint: gluteals.R
    arrow: heel.R
    view: -165 22
    props: stool right 32

- id: side-lying-hip-adduction
  name: Side-lying hip adduction
  category: strength
  difficulty: 1
  regions: [hip]
  technique: Lie on the side to be worked with that leg straight, and bring the top leg forwards, bent, out of the way. Raise the underneath leg from the mat with the inner ankle facing the ceiling, then lower it slowly. Rolling backwards lets the front of the thigh do the lifting.
  reps: 12
  indication: Adductor strengthening through range once squeezes are comfortable after a groin strain.
  pose:
    base: sideLying
    start: hipFlex.L 0, kneeFlex.L 0, outerAnkle.L on floor, hipFlex.R 78, kneeFlex.R 90, hipAdd.R ~20, innerAnkle.R on floor
    end: leg.L free, hipAdd.L 20
    tint: adductors.L
    arrow: heel.L

- id: long-lever-adductor-squeeze
  name: Long-lever adductor squeeze
  category: strength
  difficulty: 2
  regions: [hip, pelvis]
  technique: Lie flat with the legs straight and a football held between the ankles. Squeeze it progressively harder, hold, and let go under control. This position loads adductor longus strongly, so begin below full effort. Keep the toes upright and the heels down; turning or lifting the legs changes the muscles that work.
  holdSec: 10
  reps: 6
  indication: Progressing isometric load in adductor-related groin pain, and monitoring symptoms between training days.
  pose:
    base: supine
    props: smallBall innerAnkle size 20 up 4
    start: hipAbd 4, dorsiflex 0, heel on floor
    tint: adductors
    effort: outerAnkle in
    view: -35 42

- id: standing-band-hip-adduction
  name: Standing hip adduction with a band
  category: strength
  difficulty: 2
  regions: [hip]
  technique: Stand side-on to a low anchor with the band around the nearer ankle and that leg held out wide. Pull the straight leg in to meet the other over three seconds, pause, and take three more to let it out. Hold a support if needed. Do not sway the trunk to start the pull.
  reps: 10
  indication: Progressive adductor strengthening in footballers with current or previous groin injury.
  pose:
    base: standing
    props: band ankle.R right 50
    start: handsOnHips, leg.R free, hipAbd.R 32, kneeFlex.R 0
    end: hipAdd.R 8, hipFlex.R 14
    tint: adductors.R
    arrow: heel.R
    view: front

- id: short-lever-copenhagen-plank
  name: Short-lever Copenhagen plank
  category: strength
  difficulty: 2
  regions: [hip, pelvis]
  technique: Lie on your side, propped on the forearm, with the inside of the bent top knee on a padded stool. Press that knee down to raise the pelvis until the trunk and thigh are in line, and hold. The lower leg may help at first. Avoid folding at the hips so that the buttocks stick out.
  holdSec: 10
  reps: 5
  indication: An entry to body-weight adductor loading that spares the inner side of the knee.
  pose:
    base: sidePlank
    props: stool height 36
    start: handsOnHips.R, kneeFlex 85, hip.L on floor, trunkSideRight 34, shoulderAbd.L ~55, hipAbd.L ~0, hipAbd.R ~25, innerKnee.R on stool, outerKnee.L on floor slides
    end: pelvis free, trunkSideRight 0, hipAbd.R 0, hipAbd.L ~25, shoulderAbd.L ~85
    tint: adductors.R
    arrow: hip.R

- id: copenhagen-adduction
  name: Copenhagen adduction exercise
  category: sport
  difficulty: 3
  regions: [hip, pelvis]
  technique: Take a side plank on the forearm with the top ankle supported on a stool and the lower foot on the floor. Lift the lower leg up towards the top one while raising the body into a straight line, then lower over three seconds. Add repetitions gradually, and stop when the pelvis sags or rolls.
  reps: 6
  indication: Prevention and late rehabilitation of adductor injury in football, hockey and rugby.
  pose:
    base: sidePlank
    start: handsOnHips.R, hipAbd.R ~22, hipAbd.L ~0, innerAnkle.R on stool, outerAnkle.L on floor
    end: leg.L free, hipAbd.R 0, hipAdd.L 0, leanRight ~3, shoulderAbd.L ~88
    tint: adductors.R
    arrow: outerKnee.L

- id: sliding-side-lunge
  name: Sliding side lunge
  category: strength
  difficulty: 2
  regions: [hip, knee]
  technique: Stand on a smooth floor with the foot of the injured side on a cloth. Bend the other knee and let the straight leg slide out sideways, then press down on the cloth and drag it back as you rise. Start with a short slide. Going further than you can pull back from risks straining the groin.
  reps: 8
  indication: Eccentric adductor loading at length for skaters and field athletes.
  pose:
    base: standing
    start: armsCrossed, foot.R on cloth right 14
    end: foot.R on cloth right 52, kneeFlex.R 0, kneeFlex.L 72, hipFlex.L ~75, hipAbd.L 6, hipAbd.R ~42, leanForward 28, leanLeft 0
    tint: adductors.R
    arrow: outerAnkle.R
    view: front 12
    props: cloth right 34

- id: cossack-squat
  name: Cossack squat
  category: strength
  difficulty: 3
  regions: [hip, knee]
  technique: Take a very wide stance with the arms forwards. Sit deeply over one foot while the other leg stays straight and turns up onto its heel, then push back to the centre and change sides. Depth comes with practice. If the heel of the bent leg lifts, you have gone too low.
  reps: 6
  indication: Strength at the end of hip range for martial arts, climbing and racket sports.
  pose:
    base: standing
    start: foot.R on floor right 38, foot.L on floor left 38, hipAbd ~27, hipER ~12, shoulderFlex 80
    end: heel.R on floor, kneeFlex.R 0, hipAbd.R ~58, hipFlex.R ~60, hipER.R ~30, dorsiflex.R 5, inversion.R 0, kneeFlex.L 122, hipFlex.L ~115, hipAbd.L ~22, leanForward 32, shoulderFlex 110
    tint: adductors.R quadriceps.L
    arrow: pelvis
    view: -12

- id: long-lever-hamstring-bridge
  name: Long-lever hamstring bridge
  category: strength
  difficulty: 2
  regions: [hip, knee]
  technique: Lie with the heels far from the buttocks, so that the knees are only slightly bent and the toes point up. Press the heels down and hold the pelvis clear of the mat. The work belongs in the backs of the thighs. An ache in the spine means that you are arching to gain height.
  holdSec: 20
  reps: 5
  indication: Isometric loading of proximal hamstring tendinopathy with little compression at the sitting bone.
  pose:
    base: supine
    start: kneeFlex 48, hipFlex ~22, dorsiflex 0, heel on floor
    end: pelvis free, hipExt 3, kneeFlex ~40
    tint: hamstrings
    arrow: pelvis

- id: single-leg-hamstring-bridge-on-box
  name: Single-leg hamstring bridge on a box
  category: strength
  difficulty: 3
  regions: [hip, knee]
  technique: Lie with one heel on a box, that knee a little bent, and the other thigh held upright. Push through the heel until the hip is fully straight, lower to brush the floor, and go again without resting. Count the good repetitions on each side. Swinging the free leg to get up does not count.
  reps: 15
  indication: Hamstring endurance before a return to fast running.
  pose:
    base: supine
    start: armsCrossed, hipFlex.R ~45, kneeFlex.R 35, heel.R on boxEdge, hipFlex.L 90, kneeFlex.L 90
    end: pelvis free, hipFlex.R 0, kneeFlex.R ~25, leanBack ~118, hipFlex.L 70
    tint: hamstrings.R
    arrow: sacrum

- id: eccentric-hamstring-slide
  name: Eccentric hamstring slide-out
  otherNames: [Sliding leg curl]
  category: strength
  difficulty: 3
  regions: [hip, knee]
  technique: Lift into a bridge with both heels on a cloth on a slippery floor. Let the feet glide away over four seconds, keeping the pelvis in the air until the legs are almost straight. Rest down and draw the feet back in. Dropping the hips early skips the part that matters most.
  reps: 6
  indication: Introducing eccentric knee flexor load after a hamstring strain, before Nordic curls.
  pose:
    base: crook
    start: pelvis free, leanBack ~115, hipFlex 0, kneeFlex 100, dorsiflex 5, heel on cloth
    end: kneeFlex 25, hipFlex 0, leanBack ~98
    tint: hamstrings
    arrow: heel.R

- id: hamstring-extender
  name: Hamstring extender
  otherNames: [Askling extender]
  category: mobility
  difficulty: 1
  regions: [hip, knee]
  technique: Lie on your back and clasp the injured thigh so that it points straight up. Slowly straighten the knee, stopping just before pain, and let it bend again. Leave the ankle relaxed. The thigh must stay vertical; allowing it to drift away makes the knee straighter without lengthening the muscle.
  reps: 12
  indication: Early active lengthening, from about five days after an acute hamstring strain, in three sets twice a day.
  pose:
    base: supine
    start: hipFlex.R 95, kneeFlex.R 105, shoulderFlex ~35, elbowFlex ~30, hand.R on outerThigh.R down 6, hand.L on innerThigh.R down 6
    end: kneeFlex.R 20
    tint: hamstrings.R
    arrow: heel.R

- id: hamstring-diver
  name: Hamstring diver
  otherNames: [Askling diver]
  category: strength
  difficulty: 2
  regions: [hip]
  proprioceptive: true
  technique: Stand on the injured leg with its knee slightly bent. Tip forwards from the hip as if diving, stretching both arms ahead while the other leg lifts behind with its knee bent. Return slowly. Keep the pelvis facing the floor, because letting it open sideways shortens the hamstrings that you want to load.
  reps: 6
  indication: Lengthening under light load with trunk control after a hamstring strain, in three sets on alternate days.
  pose:
    base: standing
    start: leg.L free, hipFlex.L 15, kneeFlex.L 60, kneeFlex.R 12, elbowFlex 80
    end: leanForward 78, hipFlex.R ~90, kneeFlex.R 15, hipFlex.L 0, kneeFlex.L 85, shoulderFlex 165, elbowFlex 0
    tint: hamstrings.R
    arrow: upperBack

- id: hamstring-glider
  name: Hamstring glider
  otherNames: [Askling glider]
  category: strength
  difficulty: 3
  regions: [hip]
  technique: Hold a rail and stand with your weight on the heel of the injured leg and the other foot on a cloth. Glide the cloth backwards, keeping the front knee nearly straight, and stop before pain. Use both arms on the rail to haul yourself back. Pulling up with the injured leg is the mistake to avoid.
  reps: 4
  indication: High eccentric load at long muscle length after a hamstring strain, in three sets every third day.
  pose:
    base: standing
    props: rail left
    start: shoulderAbd.L ~20, elbowFlex.L ~50, hand.L on rail, kneeFlex.R 10, forefoot.L on cloth behind 22, kneeFlex.L ~25
    end: forefoot.L on cloth behind 80, kneeFlex.R 12, hipFlex.R ~60, hipExt.L ~15, kneeFlex.L 20, leanForward 22, shoulderFlex.L ~60
    tint: hamstrings.R
    arrow: heel.L

- id: seated-band-hamstring-curl
  name: Seated hamstring curl with a band
  category: strength
  difficulty: 1
  regions: [knee]
  technique: Sit facing a low anchor with a band around the ankle and the leg out in front. Pull the heel back under the seat, skimming the floor, and pay it out again slowly. Sit tall with the thigh still. Letting the band snap the knee straight wastes half of each repetition.
  reps: 12
  indication: Knee flexor strengthening for people who cannot lie face down.
  pose:
    base: sitting
    props: band ankle.R front 55 down 12
    start: leg.R free, hipFlex.R 90, kneeFlex.R 30, dorsiflex.R 5
    end: kneeFlex.R 108, hipFlex.R 93, dorsiflex.R 15
    tint: hamstrings.R
    arrow: heel.R

- id: supine-straight-leg-band-pull-down
  name: Supine straight-leg pull-down with a band
  category: strength
  difficulty: 2
  regions: [hip]
  technique: Lie beneath a band that is anchored high beyond your head, and hook it around one raised ankle. Sweep the straight leg down to the mat, then let the band lift it again under control. Hold the pelvis steady. Bending the knee or arching the back at the bottom reduces the hamstring's share.
  reps: 12
  indication: Hip-dominant hamstring strength in the pattern of late swing in running.
  pose:
    base: supine
    props: band ankle.R behind 125 up 55
    start: hipFlex.R 72, kneeFlex.R 3, dorsiflex.R 0
    end: hipFlex.R 6
    tint: hamstrings.R
    arrow: heel.R

- id: single-leg-romanian-deadlift
  name: Single-leg Romanian deadlift
  category: strength
  difficulty: 3
  regions: [hip]
  proprioceptive: true
  technique: Balance on one leg with a kettlebell in the opposite hand. Hinge until the trunk and the straight free leg are nearly level and the weight hangs by the shin, then stand by driving the hip through. Move like a see-saw. Reaching for the floor with the shoulder twists and rounds the back.
  reps: 8
  indication: Correcting a side-to-side deficit of hip extensor strength in runners and jumpers.
  pose:
    base: standing
    props: kettlebell hand.L
    start: leg.L free, hipExt.L 8, kneeFlex.L 30, kneeFlex.R 8, shoulderFlex.L 14
    end: leanForward 75, hipFlex.R ~88, kneeFlex.R 18, hipFlex.L 0, kneeFlex.L 0, shoulderFlex.L 75, shoulderAbd.R 35
    tint: hamstrings.R gluteals.R
    arrow: heel.L
