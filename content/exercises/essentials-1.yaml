- id: glute-bridge
  name: Glute bridge
  otherNames: [Bridging]
  category: strength
  difficulty: 1
  regions: [hip, lumbar]
  technique: Lie on your back with the knees bent and the feet flat, hip-width apart. Tighten the buttocks and lift the pelvis until the shoulders, hips and knees form one line, then lower slowly. Pushing higher by arching the low back is the usual fault; if the hamstrings cramp, bring the heels closer.
  reps: 12
  indication: Hip extensor weakness, low back pain and preparation for moving in bed.
  pose:
    base: crook
    end: pelvis free, hipFlex 0
    tint: gluteals
    arrow: pelvis

- id: straight-leg-raise
  name: Active straight leg raise
  category: strength
  difficulty: 1
  regions: [knee, hip]
  technique: Lie on your back with one knee bent and the working leg straight. Pull the toes up, lock the knee by tightening the thigh, and lift the leg to the height of the other knee. Lower it over three seconds. If the knee sags as the heel leaves the mat, go back to inner-range work.
  reps: 10
  indication: Quadriceps weakness after knee injury or surgery, when loaded movement is not yet comfortable; wait for clearance after repair of the kneecap or its tendons.
  pose:
    base: crook
    start: hipFlex.R ~0, kneeFlex.R 0, dorsiflex.R 0, heel.R on floor
    end: leg.R free, hipFlex.R 45
    tint: quadriceps.R

- id: static-quadriceps
  name: Static quadriceps contraction
  otherNames: [Quadriceps setting, Quad set]
  category: strength
  difficulty: 1
  regions: [knee]
  technique: Sit with the legs straight out in front. Pull the foot up and press the back of the knee down by tightening the front of the thigh, watching the kneecap glide towards the hip. Hold while breathing normally. Squeezing the buttock and digging the heel in can mimic the movement while the quadriceps stay slack.
  holdSec: 5
  reps: 10
  indication: Quadriceps inhibition from pain or effusion in the first days after knee injury or surgery.
  pose:
    base: longSitting
    start: shoulderExt ~35, elbowFlex ~5, shoulderER ~70, leanBack 25, palm on floor
    end: dorsiflex.R 12
    tint: quadriceps.R
    effort: knee.R down

- id: inner-range-quadriceps
  name: Inner-range quadriceps over a roll
  otherNames: [Short-arc quadriceps]
  category: strength
  difficulty: 1
  regions: [knee]
  technique: Lie with a firm rolled towel under the knee so that it rests slightly bent. Keep the back of the knee on the roll and lift the heel until the leg is completely straight. Pause, then lower with control. Lifting the thigh off the roll turns the exercise into hip flexion.
  holdSec: 5
  reps: 10
  indication: Extension lag after knee replacement, arthroscopy or immobilisation.
  pose:
    base: supine
    support: plinth
    start: occiput on pillow, hipFlex.R ~15, kneeFlex.R 34, kneeBack.R on roll, heel.R on plinth
    end: kneeBack.R on roll, kneeFlex.R 0, dorsiflex.R 5
    tint: quadriceps.R

- id: heel-slide
  name: Heel slide
  category: mobility
  difficulty: 1
  regions: [knee, hip]
  technique: Lie on the bed with both legs straight. Slide one heel towards the buttock until the knee feels a firm but tolerable stretch, pause, and slide it back to fully straight. Keep the kneecap pointing at the ceiling, because a stiff knee tends to escape the bend by rolling outwards.
  reps: 10
  indication: Regaining knee and hip flexion after bed rest or surgery, within any range limit that the surgeon has set.
  pose:
    base: supine
    support: bed
    start: occiput on pillow
    end: hipFlex.R ~50, kneeFlex.R 105, heel.R on bed slides
    tint: knee.R
    arrow: heel.R

- id: ankle-pumps
  name: Ankle pumps
  category: mobility
  difficulty: 1
  regions: [ankle-foot]
  technique: Lie or sit with the legs supported and the knees straight. Point the feet away as far as they will go, then pull them briskly back towards the shins, about once a second. Use the whole range of the ankle; wiggling only the toes does little to work the calf muscle pump.
  reps: 20
  indication: Swelling and venous stasis during bed rest, and early movement after ankle injury.
  pose:
    base: supine
    start: plantarflex 45
    end: dorsiflex 15
    tint: shin
    zoom: shin.R

- id: single-knee-to-chest-stretch
  name: Single knee-to-chest stretch
  category: stretch
  difficulty: 1
  regions: [lumbar, hip]
  isStretch: true
  technique: Lie on your back with both knees bent. Take hold of one knee with both hands and draw it towards the chest until the buttock and low back feel a gentle pull. Breathe slowly as you hold. Leave the head and shoulders on the mat instead of straining up to meet the knee.
  holdSec: 30
  reps: 3
  indication: Low back stiffness that eases with flexion, including lumbar spinal stenosis.
  pose:
    base: crook
    end: leg.R free, hipFlex.R 128, kneeFlex.R 125, shoulderFlex ~35, elbowFlex ~45, hand on shin.R
    tint: gluteals.R
    arrow: knee.R

- id: supine-hamstring-stretch-with-strap
  name: Supine hamstring stretch with a strap
  category: stretch
  difficulty: 1
  regions: [hip, knee]
  isStretch: true
  technique: Lie on your back with a strap around the sole and an end in each hand. Keeping the knee straight, use the arms to raise the leg until the back of the thigh feels tight. Do not let the pelvis curl off the mat. Tingling in the foot means that you should ease off.
  holdSec: 30
  reps: 3
  indication: Reduced hamstring length, when the spine needs to stay supported.
  pose:
    base: supine
    props: strap hand.L foot.R hand.R
    start: hipFlex.R 25, kneeFlex.R 0, dorsiflex.R 0, shoulderFlex 30, shoulderAbd 0, elbowFlex 20, pronation 0
    end: hipFlex.R 75, shoulderFlex 30, elbowFlex 70
    tint: hamstrings.R

- id: dead-bug
  name: Dead bug
  category: motor-control
  difficulty: 2
  regions: [lumbar]
  technique: Lie on your back with the arms pointing at the ceiling and the hips and knees at right angles. Breathe out as you lower one arm overhead and straighten the opposite leg just above the mat. Return and change sides. Shorten the reach as soon as the low back begins to arch.
  reps: 10
  indication: Poor control of lumbar extension during limb movement.
  pose:
    base: supine
    start: hipFlex 90, kneeFlex 90, shoulderFlex 90, shoulderAbd 0, pronation 0
    end: shoulderFlex.L 168, hipFlex.R 15, kneeFlex.R 0
    tint: abdominals
    arrow: fingers.L heel.R

- id: diaphragmatic-breathing
  name: Diaphragmatic breathing
  otherNames: [Abdominal breathing]
  category: breathing
  difficulty: 1
  regions: [thorax]
  technique: Lie with the knees bent, one hand on the breastbone and the other on the upper abdomen. Breathe in quietly through the nose so that the lower hand rises while the upper hand hardly moves, then let the air fall out. Avoid forcing the abdomen outwards or taking breaths so large that you feel light-headed.
  reps: 10
  indication: Upper-chest breathing patterns, anxiety-related breathlessness and relaxation training.
  pose:
    base: crook
    start: occiput on pillow, shoulderAbd ~25, shoulderIR ~60, elbowFlex ~95, pronation ~0, shoulderAbd.L 40, elbowFlex.L ~130, palm.R on belly, palm.L on chest
    end: bellyOut 3
    tint: diaphragm
    effort: belly out
    view: right 28
    zoom: trunk

- id: hamstring-curl-on-gym-ball
  name: Hamstring curl on a gym ball
  category: strength
  difficulty: 3
  regions: [hip, knee]
  proprioceptive: true
  technique: Lie on your back with the heels on a gym ball and the arms on the mat. Lift the pelvis until the body is straight, then bend the knees to roll the ball towards you. Roll it out again slowly. The hips should rise as the ball comes in; letting them sag unloads the hamstrings.
  reps: 10
  indication: Middle and late rehabilitation of hamstring strain or anterior cruciate ligament reconstruction.
  pose:
    base: supine
    props: ball height 45
    start: pelvis free, leanBack ~108, hipFlex 0, kneeFlex 0, heel on ball
    end: kneeFlex 85, hipFlex 5
    tint: hamstrings
    arrow: heel.R

- id: clamshell
  name: Clamshell
  otherNames: [Clam exercise]
  category: strength
  difficulty: 1
  regions: [hip]
  technique: Lie on your side with the hips and knees bent and the heels in line with the back. Keeping the feet together, lift the upper knee as far as you can without moving the pelvis, and lower it slowly. Rolling the upper hip backwards gives a bigger movement but takes the work away from the gluteals.
  reps: 15
  indication: Weak hip abductors and external rotators in patellofemoral or hip pain.
  pose:
    base: sideLying
    start: hipFlex 45, kneeFlex 90, innerKnee.R on innerKnee.L, innerAnkle.R on innerAnkle.L
    end: hipAbd.R 30, hipER.R ~35, innerAnkle.R on innerAnkle.L
    tint: hipAbductors.R
    arrow: knee.R
    view: front 10

- id: side-lying-hip-abduction
  name: Side-lying hip abduction
  category: strength
  difficulty: 1
  regions: [hip]
  technique: Lie on your side with the lower knee bent for balance and the upper leg straight, in line with the trunk. Lead with the heel and raise the leg about 30 degrees, then lower slowly. If the leg drifts forwards or the toes turn up, the hip flexors take over from gluteus medius.
  reps: 12
  indication: Gluteus medius weakness with pelvic drop in walking.
  pose:
    base: sideLying
    start: hipFlex.R 0, kneeFlex.R 0, hipAdd.R 8, dorsiflex.R 0
    end: hipAbd.R 32
    tint: hipAbductors.R

- id: prone-knee-flexion-with-cuff-weight
  name: Prone knee flexion with a cuff weight
  otherNames: [Prone hamstring curl]
  category: strength
  difficulty: 1
  regions: [knee, hip]
  technique: Lie face down with a cuff weight fastened above the ankle. Bend the knee to a right angle, then take three seconds to lower the foot. Keep the front of the hip in contact with the plinth throughout; a buttock that rises shows that the load is too heavy or that rectus femoris is tight.
  reps: 12
  indication: Hamstring strengthening after a strain or knee surgery; delay it as the protocol directs after posterior cruciate or posterolateral corner injury, meniscal repair or a hamstring graft.
  pose:
    base: prone
    support: plinth
    props: cuffWeight ankle.R
    end: kneeFlex.R 90, plantarflex.R 20
    tint: hamstrings.R

- id: prone-back-extension
  name: Prone back extension
  category: strength
  difficulty: 2
  regions: [lumbar, thorax]
  technique: Lie face down with the arms by your sides. Draw the shoulder blades back, then lift the head, chest and hands a short way from the mat while the feet stay down. Hold briefly and lower. Keep looking at the floor, since throwing the head back extends the neck and not the trunk.
  holdSec: 5
  reps: 10
  indication: Reduced back extensor endurance and flexed thoracic posture.
  pose:
    base: proneArmsDown
    end: chest free, lumbarExt 16, thoracicExt 12, neckFlex 0, shoulderExt 12
    tint: back
    arrow: upperBack

- id: prone-press-up
  name: Prone press-up
  otherNames: [Extension in lying]
  category: mobility
  difficulty: 1
  regions: [lumbar]
  technique: Lie face down, propped on the forearms. Press through the hands and straighten the elbows, letting the low back sag while the pelvis stays on the mat. Breathe out at the top and lower again. Tensing the buttocks blocks the movement. Stop if pain spreads further down the leg.
  reps: 10
  indication: Low back or leg pain that centralises with repeated extension.
  pose:
    base: proneOnElbows
    end: lumbarExt 40, thoracicExt ~15, elbowFlex 5, palm on floor
    tint: lowBack
    arrow: upperBack

- id: cat-camel
  name: Cat-camel
  otherNames: [Cat-cow]
  category: mobility
  difficulty: 1
  regions: [lumbar, thorax]
  technique: Kneel on all fours with the hands under the shoulders and the knees under the hips. Let the spine hollow and look slightly ahead, then tuck the tailbone and head under to round the whole back. Move smoothly between the two shapes. Bending the elbows or rocking backwards hides a spine that is not moving.
  reps: 10
  indication: Spinal stiffness and guarded movement in non-specific back pain.
  pose:
    base: fourPoint
    start: lumbarExt 25, thoracicExt 12, neckExt 15, kneeFlex 90
    end: lumbarFlex 35, thoracicFlex 32, neckFlex 20, kneeFlex 86
    tint: back
    arrow: midBack

- id: bird-dog
  name: Bird dog
  category: motor-control
  difficulty: 2
  regions: [lumbar, hip]
  proprioceptive: true
  technique: Start on hands and knees with the back level. Reach one arm forwards and the opposite leg backwards until both are in line with the trunk, hold, and change sides. Think of length more than height. Lifting the leg too far arches the low back and tips the pelvis to one side.
  holdSec: 5
  reps: 10
  indication: Trunk extensor endurance and lumbopelvic control in recurrent low back pain.
  pose:
    base: fourPoint
    end: arm.L free, shoulderFlex.L 168, wristExt.L 0, leg.R free, hipExt.R 8, kneeFlex.R 0, plantarflex.R 20
    tint: gluteals.R back
    arrow: fingers.L heel.R

- id: childs-pose-stretch
  name: Child's pose stretch
  category: stretch
  difficulty: 1
  regions: [lumbar, shoulder]
  isStretch: true
  technique: Kneel and sit back on the heels. Fold the trunk over the thighs and walk the hands forwards along the mat until the back and the sides of the chest lengthen. Let the head hang between the arms. If the buttocks lift away from the heels, shorten the reach or put a cushion behind the knees.
  holdSec: 30
  reps: 3
  indication: Tightness of the lumbar extensors and latissimus dorsi.
  pose:
    base: heelSitting
    end: leanForward ~65, hipFlex ~130, lumbarFlex 35, thoracicFlex 15, shoulderFlex ~170, shoulderIR 0, elbowFlex 0, wristExt ~15, palm on floor
    tint: back
    arrow: upperBack
