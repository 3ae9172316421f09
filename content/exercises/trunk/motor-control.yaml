- id: abdominal-drawing-in
  name: Abdominal drawing-in
  otherNames: [Abdominal hollowing, Transversus abdominis activation]
  category: motor-control
  difficulty: 1
  regions: [lumbar]
  technique: Lie with the knees bent and your hands on your waist, fingers just inside the hip bones. After a breath out, gently draw the area below the navel away from your waistband and keep it there while you breathe. A light tension is enough. Sucking in under the ribs or tilting the pelvis is too much.
  holdSec: 10
  reps: 10
  indication: An entry point to motor control training in recurrent back pain, which works about as well as general exercise.
  pose:
    base: crook
    start: bellyOut 2, handsOnHips
    end: bellyIn 3
    tint: lowerAbdominals
    effort: belly in
    view: right 20
    zoom: trunk

- id: bent-knee-fall-out
  name: Bent knee fall-out
  category: motor-control
  difficulty: 1
  regions: [lumbar, pelvis, hip]
  technique: Lie with both knees bent and your feet on the mat. Let one knee open slowly to the side while the other keeps pointing at the ceiling, then draw it back. Picture a full glass standing on your lower abdomen. The range ends at the moment the pelvis starts rolling after the leg.
  reps: 10
  indication: Back or pelvic girdle pain in which the pelvis rotates early with hip movement.
  pose:
    base: crook
    end: hipFlex.R ~42, hipAbd.R 30, hipER.R ~28, kneeFlex.R 108, heel.R on floor
    tint: obliques
    arrow: knee.R
    view: -12 30

- id: supine-marching
  name: Marching in lying
  otherNames: [Single knee fold]
  category: motor-control
  difficulty: 1
  regions: [lumbar]
  technique: Lie with the knees bent and lightly firm the abdomen. Float one foot up until the knee is above the hip, set it down without a sound, and lift the other. The changeover is the test. If the pelvis rocks or the resting foot pushes hard into the mat, slow down.
  reps: 10
  indication: Early trunk loading after a back pain episode or lumbar surgery.
  pose:
    base: crook
    end: leg.R free, hipFlex.R 92, kneeFlex.R 90
    tint: lowerAbdominals
    arrow: foot.R

- id: tabletop-toe-taps
  name: Toe taps from tabletop
  category: motor-control
  difficulty: 2
  regions: [lumbar]
  technique: Lie on your back and raise the legs one at a time until both shins are level. With the knee angle fixed, lower one leg from the hip to touch the mat with the toes, then bring it back and swap. Reaching the floor by merely bending the knee avoids the load on the abdomen.
  reps: 10
  indication: Progression from marching once the low back stays quiet with both feet lifted.
  pose:
    base: supine
    start: hipFlex 90, kneeFlex 90
    end: hipFlex.R ~45, kneeFlex.R 90, plantarflex.R 50, toes.R on floor
    tint: lowerAbdominals
    arrow: toes.R

- id: quadruped-neutral-spine-rock-back
  name: Rock back with a neutral spine
  category: motor-control
  difficulty: 1
  regions: [lumbar, hip]
  proprioceptive: true
  technique: On hands and knees, find the midpoint between arching and rounding your back. Glide the hips towards the heels while keeping exactly that shape, then glide forwards. A mirror at your side helps at first. Stop where the tailbone begins to tuck under, since beyond that point the spine is moving in place of the hips.
  reps: 10
  indication: Flexion-sensitive back pain with difficulty separating hip from lumbar movement.
  pose:
    base: fourPoint
    end: kneeFlex 128, hipFlex ~120, lumbarFlex 0, thoracicFlex 0, shoulderFlex ~125
    tint: lowBack
    arrow: sacrum

- id: waiters-bow
  name: Waiter's bow
  category: motor-control
  difficulty: 1
  regions: [lumbar, hip]
  proprioceptive: true
  technique: Stand with one palm on your abdomen and the back of the other hand across your low back. Unlock the knees and bow from the hips to about halfway, using the hands to feel that the spine keeps its shape. Squeeze the buttocks to rise. Leading with the head usually makes the back round first.
  reps: 10
  indication: Learning a hip hinge as a temporary way to bend when lumbar flexion is provocative.
  pose:
    base: standing
    start: handsBehindBack.L, shoulderIR.R ~60, elbowFlex.R ~95, shoulderAbd.R ~20, palm.R on belly
    end: leanForward 50, kneeFlex 12, lumbarFlex 0
    tint: lowBack
    arrow: upperBack

- id: quadruped-knee-hover
  name: Knee hover on all fours
  otherNames: [Bear hold]
  category: motor-control
  difficulty: 2
  regions: [lumbar, shoulder]
  technique: Set up on all fours with the toes tucked under. Press the floor away and raise both knees a few centimetres, keeping the back flat enough to carry a tray. Take several quiet breaths before lowering. The hips want to rise towards the ceiling, which makes the hold easy and ineffective.
  holdSec: 10
  reps: 6
  indication: Learning to breathe under trunk tension before planks and crawling drills.
  pose:
    base: fourPoint
    start: dorsiflex 15, toeExt ~70, knee on floor, forefoot on floor
    end: forefoot on floor, knee moves up 10, dorsiflex ~20, lumbarFlex 0
    tint: abdominals
    arrow: sacrum

- id: bear-crawl
  name: Bear crawl
  category: motor-control
  difficulty: 3
  regions: [lumbar, shoulder, whole-body]
  proprioceptive: true
  technique: Balance on hands and toes with the knees bent and hovering just off the floor. Move one hand and the opposite foot a short way forwards together, then the other pair, and travel for several metres. Take small steps. Long strides make the hips swing from side to side and ride up.
  reps: 4
  indication: Dynamic trunk and shoulder control for contact sport or work in confined spaces.
  pose:
    base: plank
    start: leanForward 88, hipFlex 85, kneeFlex 85, dorsiflex ~20, shoulderFlex ~88
    end: palm.L on floor front 24, forefoot.R on floor front 28, hipFlex.R ~110, kneeFlex.R ~105, hipFlex.L ~65, kneeFlex.L ~65
    tint: abdominals
    arrow: hand.L knee.R

- id: pallof-press
  name: Pallof press
  otherNames: [Anti-rotation press]
  category: motor-control
  difficulty: 2
  regions: [lumbar, thorax]
  technique: Stand side-on to a band fixed at chest height, holding it against the breastbone in both hands, knees slightly bent. Push the hands straight ahead, pause while the band tries to turn you, and draw them in. If the hands veer towards the anchor or you lean away from it, step closer.
  holdSec: 3
  reps: 10
  indication: Loading the obliques when twisting itself is still painful.
  pose:
    base: standing
    props: band hand left 100
    start: hipAbd 8, kneeFlex 18, hipFlex 16, shoulderFlex 5, shoulderIR 38, elbowFlex 112
    end: shoulderFlex 82, shoulderAdd 14, shoulderIR 0, elbowFlex 0
    tint: obliques
    arrow: hand.R
    view: 48 16

- id: gym-ball-supine-bridge-walk-out
  name: Walk-out to a table top on a gym ball
  category: motor-control
  difficulty: 2
  regions: [lumbar, hip]
  proprioceptive: true
  technique: Sit on a gym ball with the arms folded. Take small steps forwards and lean back so that it rolls up your spine, until it supports the shoulders and your trunk is level with the thighs. Pause, then walk back to sitting. Dropping the hips is the usual fault; work on a floor that grips.
  holdSec: 5
  reps: 6
  indication: Trunk and hip extensor control on a moving support in mid-stage back rehabilitation.
  pose:
    base: sittingBall
    start: armsCrossed
    end: pelvis free, leanBack 82, hipFlex 0, kneeFlex ~85, neckFlex 12, upperBack on ball, foot on floor front 65
    tint: gluteals abdominals
    arrow: chest

- id: gym-ball-prone-walk-out
  name: Prone walk-out over a gym ball
  category: motor-control
  difficulty: 2
  regions: [lumbar, shoulder]
  proprioceptive: true
  technique: Lie face down over a gym ball with the hands on the floor and the legs lifted. Walk the hands forwards until the ball has travelled from your hips to your shins, then walk them back. The further you go, the harder it is. Turn back before the abdomen starts to hang.
  reps: 6
  indication: Adjustable loading of the anterior trunk for people who already hold a steady plank.
  pose:
    base: plank
    props: ball height 48
    start: leg free, rootUp ~55, leanForward ~88, shoulderFlex 88, plantarflex 35, toeExt 0, pelvis on ball
    end: pelvis free, shin on ball, palm on floor front 70, hipFlex 0, kneeFlex 0
    tint: abdominals
    arrow: shoulder.R

- id: long-roller-lying-leg-lift
  name: Leg lift lying along a foam roller
  category: motor-control
  difficulty: 2
  regions: [lumbar]
  proprioceptive: true
  technique: Lie lengthways on a long roller so that it supports both head and tailbone, feet flat and fingertips on the floor. Raise one bent leg without letting the roller shift, lower it, and change. Make the touch of the hands lighter as you improve. Pressing down with the arms hides every wobble.
  reps: 10
  indication: Fine control of trunk rotation when mat exercises no longer give enough feedback.
  pose:
    base: crook
    props: longRoller turn 90
    start: rootUp ~26, hipFlex ~30, kneeFlex 100, sacrum on longRoller, upperBack on longRoller, occiput on longRoller, shoulderExt ~22, shoulderAbd ~25, fingers on floor
    end: leg.R free, hipFlex.R 88, kneeFlex.R 90
    tint: abdominals
    arrow: knee.R
    view: -68 12

- id: bridge-with-marching
  name: Marching bridge
  category: motor-control
  difficulty: 2
  regions: [lumbar, pelvis, hip]
  proprioceptive: true
  technique: Lift into a bridge and stay there. Shift your weight quietly onto one foot, bring the other knee up over the hip, replace it, and alternate without lowering between steps. The two hip bones must stay at the same height. A dip on the side of the lifted leg shows that the set is over.
  reps: 10
  indication: Poor control of pelvic rotation during load transfer in runners with back or sacroiliac pain.
  pose:
    base: crook
    start: pelvis free, leanBack ~115, hipFlex 0, kneeFlex 105
    end: leg.R free, hipFlex.R 75, kneeFlex.R 90, hipFlex.L 0
    tint: gluteals obliques
    arrow: knee.R

- id: plank-to-side-plank-roll
  name: Plank rotation to a side support
  category: motor-control
  difficulty: 3
  regions: [lumbar, shoulder]
  proprioceptive: true
  technique: Start in a straight-arm plank with the feet slightly apart. Lift one hand and turn the whole body onto the edges of the feet until that arm points at the ceiling. Steady yourself, then turn back. Ribs and pelvis should travel as a single block; the error is letting the hips lag behind and drop.
  reps: 6
  indication: Late-stage rotational trunk control for throwing, grappling and gymnastics.
  pose:
    base: plank
    end: arm.R free, leg free, rollRight 85, leanForward ~68, shoulderFlex ~0, shoulderAbd.L ~72, shoulderAbd.R 100, wristExt.R 0, toeExt 0, hipAbd.L 0, hipAdd.R 5, outerAnkle.L on floor
    tint: obliques
    arrow: hand.R

- id: gym-ball-forearm-plank-roll
  name: Forearm plank saw on a gym ball
  category: motor-control
  difficulty: 3
  regions: [lumbar, shoulder]
  proprioceptive: true
  technique: Take a plank position with the forearms on a gym ball and the feet wide. Keeping the trunk motionless, push the elbows a hand's length forwards and pull them back; small circles are the next step. Keep the chest clear of the ball. Any sag at the waist means the movement is too large.
  reps: 8
  indication: High-level abdominal endurance with little spinal movement for athletes with previous back pain.
  pose:
    base: forearmPlank
    start: rootUp ~52, leanForward ~58, hipAbd 8, shoulderFlex 58, shoulderAdd 8, elbowFlex 90, forearm on ball
    end: shoulderFlex 100, elbowFlex 55, hipFlex 0, kneeFlex 0, dorsiflex ~5
    tint: abdominals
    arrow: hand.R

- id: supine-hand-to-knee-isometric-press
  name: Opposite hand and knee press
  category: motor-control
  difficulty: 1
  regions: [lumbar, pelvis]
  technique: Lie with the knees bent, lift one knee above the hip and place the opposite palm against that thigh. Build up a steady push between hand and leg so that neither moves, counting aloud to keep the breath flowing. Leave your head on the mat, as craning forwards tires the neck before the abdomen.
  holdSec: 6
  reps: 8
  indication: Pain-free oblique activation when spinal movement is restricted or sensitive.
  pose:
    base: crook
    end: leg.L free, hipFlex.L 88, kneeFlex.L 95, shoulderFlex.R ~40, shoulderAdd.R ~20, elbowFlex.R ~10, palm.R on thigh.L up 8
    tint: obliques
    effort: knee.L behind, elbow.R front
    view: -70 25

- id: tall-kneeling-band-overhead-raise
  name: Kneeling overhead press against a backward pull
  category: motor-control
  difficulty: 2
  regions: [lumbar, thorax]
  technique: Kneel upright with your back to a band anchored at head height and hold its ends by your shoulders. Tighten the buttocks and press the hands straight up while the band tries to bend you backwards. Lower slowly. Keep the front ribs knitted down, because a flared chest means that the low back has given way.
  reps: 10
  indication: Extension-related back pain during overhead work, including the later stages of spondylolysis rehabilitation.
  pose:
    base: highKneeling
    props: band hand behind 100 up 20
    start: shoulderFlex 30, shoulderAbd 18, elbowFlex 135
    end: shoulderFlex 168, shoulderAbd 8, elbowFlex 5
    tint: abdominals
    arrow: hand.R
