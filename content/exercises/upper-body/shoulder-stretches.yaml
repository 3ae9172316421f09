- id: cross-body-shoulder-stretch
  name: Cross-body shoulder stretch
  category: stretch
  difficulty: 1
  regions: [shoulder]
  isStretch: true
  technique: Raise the arm in front to just below shoulder height and cup its elbow with the other hand. Draw it across the chest until the back of the shoulder pulls. Hold the shoulder blade back and keep the chest facing forwards, or the blade simply follows the arm. Lower the elbow if the top of the joint pinches.
  holdSec: 30
  reps: 3
  indication: Posterior shoulder tightness with reduced horizontal adduction.
  pose:
    base: standing
    start: shoulderFlex.R 82, shoulderAbd.R 0, shoulderHorizAdd.R 5, elbowFlex.R 10, shoulderFlex.L ~50, shoulderIR.L ~55, elbowFlex.L ~70, supination.L ~50, hand.L on elbow.R
    end: shoulderHorizAdd.R 55, scapulaProtract.R 3, shoulderFlex.L ~25, shoulderIR.L ~30, elbowFlex.L ~125
    tint: shoulderBack.R
    arrow: wrist.R
    view: -25 18
    zoom: upperBody

- id: sleeper-stretch
  name: Sleeper stretch
  category: stretch
  difficulty: 2
  regions: [shoulder]
  isStretch: true
  technique: Lie on the tight side with that arm out in front and the forearm pointing upwards. Roll back slightly so that you rest on the shoulder blade. With the top hand, ease the forearm down towards the mat, palm first. Expect a mild pull behind the shoulder; pressing until the front pinches is too much.
  holdSec: 30
  reps: 3
  indication: Glenohumeral internal rotation deficit in throwers and racket players.
  pose:
    base: sideLying
    start: shoulderFlex.L 0, shoulderAbd.L 88, shoulderHorizAdd.L 88, shoulderIR.L 0, elbowFlex.L 90, pronation.L 0, flatHand.L, shoulderFlex.R ~55, shoulderIR.R ~40, elbowFlex.R ~90, wristExt.R ~0, hand.R on wrist.L
    end: shoulderIR.L 50
    tint: shoulderBack.L
    arrow: fingers.L
    zoom: upperBody

- id: doorway-pectoral-stretch
  name: Doorway pectoral stretch
  category: stretch
  difficulty: 1
  regions: [shoulder, thorax]
  isStretch: true
  technique: Stand in a doorway with a forearm on each side of the frame and the elbows near shoulder height. Step through with one foot until the front of the chest opens. Move the whole body, without leading with the chin or belly. Leave this one out if the shoulder has dislocated forwards or feels insecure here.
  holdSec: 30
  reps: 3
  indication: Short pectoralis major in desk workers and people who do a lot of pressing.
  pose:
    base: standing
    start: shoulderAbd 85, shoulderER 85, elbowFlex 90, elbow on door, palm on door
    end: foot.R on floor front 35, shoulderHorizAbd 22
    tint: pectorals
    arrow: chest
    view: -35

- id: pectoralis-minor-stretch-on-roller
  name: Pectoralis minor stretch along a roller
  category: stretch
  difficulty: 1
  regions: [shoulder, thorax]
  isStretch: true
  technique: Lie lengthways on a long foam roller with the head supported and the feet planted. Start with the bent arms above the chest and open them sideways, letting the shoulders drop back on either side of the roller. Keep the low back quiet instead of arching. Bring the elbows nearer the ribs if the fingers tingle.
  holdSec: 45
  reps: 2
  indication: A forward-tilted scapula with tightness below the coracoid process.
  pose:
    base: crook
    props: longRoller turn 90
    start: rootUp ~26, sacrum on longRoller, upperBack on longRoller, occiput on longRoller, hipFlex ~35, shoulderFlex 0, shoulderAbd 80, shoulderHorizAdd 80, shoulderER 88, elbowFlex 90, pronation 0
    end: shoulderHorizAbd 22, scapulaRetract 3
    tint: pectorals
    arrow: elbow.R
    view: -55 28

- id: towel-hand-behind-back-stretch
  name: Hand-behind-back stretch with a towel
  category: stretch
  difficulty: 2
  regions: [shoulder]
  isStretch: true
  technique: Dangle a towel down your back from the good hand and catch its lower end with the stiff arm behind the waist. Straighten the top arm gradually to tow the lower hand up the spine. Stay upright and avoid tugging, since stooping or jerking provokes pain without winning any more rotation.
  holdSec: 20
  reps: 4
  indication: Restricted internal rotation in the stiff, less painful phase of frozen shoulder.
  pose:
    base: standing
    props: towel hand
    start: shoulderExt.R 32, shoulderAbd.R 8, shoulderIR.R 90, elbowFlex.R 48, shoulderFlex.L 172, shoulderAbd.L 5, shoulderIR.L 38, elbowFlex.L 118
    end: shoulderExt.R 40, shoulderIR.R 105, elbowFlex.R 100, elbowFlex.L 68
    tint: shoulder.R
    arrow: hand.R
    view: -160
    zoom: upperBody

- id: doorway-external-rotation-stretch
  name: External rotation stretch at a door frame
  category: stretch
  difficulty: 1
  regions: [shoulder]
  isStretch: true
  technique: Stand at a door frame with the elbow bent to a right angle and the hand hooked on the frame. Keep the elbow pressed to the waist and turn the body away from the hand until the front of the shoulder tightens. If a gap opens between elbow and ribs, the stretch has been lost.
  holdSec: 30
  reps: 3
  indication: Loss of external rotation at the side in frozen shoulder or glenohumeral osteoarthritis.
  pose:
    base: standing
    start: turnLeft 0, foot on floor slides, shoulderFlex.R 0, shoulderAbd.R 5, shoulderHorizAdd.R 0, elbowFlex.R 90, shoulderER.R 0, hand.R on door, pronation.R 0
    end: turnLeft 50, foot on floor slides, shoulderER.R 50, shoulderFlex.R 0, shoulderHorizAdd.R 0, elbowFlex.R 90
    tint: shoulderFront.R
    arrow: shoulder.L
    view: -140 12

- id: supine-abducted-external-rotation-stretch
  name: External rotation stretch at 90 degrees with a weight
  category: stretch
  difficulty: 2
  regions: [shoulder]
  isStretch: true
  technique: Lie on your back with the upper arm out at shoulder level, the forearm upright and a very light weight in the hand. Let the forearm sink backwards towards the mat and rest at the first firm resistance. Keep the ribs down. A feeling that the joint might slip is a reason to stop, not to breathe through.
  holdSec: 45
  reps: 3
  indication: End-range external rotation stiffness in a stable shoulder, late after fracture or cuff surgery.
  pose:
    base: crook
    props: dumbbell hand.R
    start: shoulderFlex.R 0, shoulderAbd.R 88, shoulderHorizAbd.R 10, shoulderER.R 0, elbowFlex.R 90, pronation.R 0
    end: shoulderER.R 80
    tint: shoulderFront.R
    arrow: hand.R
    view: -125 22
    zoom: upperBody

- id: kneeling-latissimus-stretch
  name: Kneeling latissimus stretch with the elbows on a box
  category: stretch
  difficulty: 2
  regions: [shoulder, thorax]
  isStretch: true
  technique: Kneel in front of a box or low seat and plant both elbows on it, close together, with the hands pointing up. Sit the hips back and let the chest drop between the arms until the outer armpits pull. Keep the tailbone tucked, because a sagging low back gives latissimus dorsi its slack back.
  holdSec: 30
  reps: 3
  indication: Overhead reach limited by latissimus dorsi and teres major in lifters, climbers and swimmers.
  pose:
    base: highKneeling
    props: box front height 45
    start: leanForward 58, hipFlex ~65, kneeFlex ~95, shoulderFlex ~100, elbowFlex 90, flatHand, elbow on boxEdge
    end: leanForward ~80, hipFlex ~100, kneeFlex ~108, shoulderFlex 165
    tint: latissimus
    arrow: upperBack

- id: overhead-triceps-stretch
  name: Overhead triceps stretch
  category: stretch
  difficulty: 1
  regions: [shoulder, elbow]
  isStretch: true
  technique: Lift the arm overhead and drop the hand behind the neck as if to scratch between the shoulder blades. Take the elbow in the other hand and ease it back and inwards, keeping it fully bent. Hold the head up; letting the arm push it forwards strains the neck and shortens the stretch.
  holdSec: 30
  reps: 3
  indication: Tightness of the long head of triceps and the underside of the shoulder.
  pose:
    base: standing
    start: shoulderFlex.R 165, shoulderIR.R 20, elbowFlex.R 125
    end: shoulderFlex.R 182, shoulderAdd.R 10, shoulderIR.R 25, elbowFlex.R 145, shoulderAbd.L 158, shoulderER.L ~90, elbowFlex.L ~95, hand.L on elbow.R up 2
    tint: triceps.R
    arrow: elbow.R
    view: -170
    zoom: upperBody

- id: biceps-wall-stretch
  name: Biceps stretch at a wall
  category: stretch
  difficulty: 1
  regions: [shoulder, elbow]
  isStretch: true
  technique: Stand side-on to a wall and put the palm on it a little below shoulder height, with the elbow straight. Shuffle the feet round to turn the chest away until the front of the upper arm pulls. Do not let the shoulder roll forwards. Tingling in the hand comes from a nerve and means turn back a little.
  holdSec: 20
  reps: 3
  indication: Tight elbow flexors and anterior shoulder after sling use or heavy pulling work.
  pose:
    base: standing
    props: wall right
    start: shoulderAbd.R 75, shoulderER.R 70, elbowFlex.R 0, palm.R on wall, pronation.R ~30, wristExt.R ~80
    end: turnLeft 50, foot on floor slides, shoulderHorizAbd.R 45, elbowFlex.R 0
    tint: biceps.R shoulderFront.R
    arrow: chest
    view: 2 14

- id: hands-clasped-anterior-shoulder-stretch
  name: Anterior shoulder stretch with clasped hands
  category: stretch
  difficulty: 1
  regions: [shoulder, thorax]
  isStretch: true
  technique: Interlock the fingers behind the buttocks and roll the shoulders back. Straighten the elbows and lift the hands away from the body until you feel a stretch across the front of both shoulders. Height matters less than an open chest. If the shoulders tip forwards or the head pokes out, lower the hands.
  holdSec: 20
  reps: 3
  indication: Tightness of anterior deltoid and the upper chest after prolonged forward-reaching work.
  pose:
    base: standing
    start: shoulderExt 24, shoulderAdd 6, shoulderIR 70, elbowFlex 20, supination 50, grip
    end: shoulderExt 52, shoulderAdd 12, elbowFlex 4, scapulaRetract 4, thoracicExt 8
    tint: shoulderFront
    arrow: hand.R
    view: -130
    zoom: trunk

- id: supine-overhead-flexion-stretch
  name: Sustained overhead stretch onto a pillow
  category: stretch
  difficulty: 1
  regions: [shoulder]
  isStretch: true
  technique: Lie with the knees bent and a pillow on the mat beyond your head. Take the arm over, thumb first, until it rests on the pillow with a mild stretch, and let it go heavy. Use a thinner pillow as the range improves. An arm left hovering in the air never relaxes enough to lengthen.
  holdSec: 60
  reps: 3
  indication: Low-load, prolonged stretching for the last part of elevation in a stiff, non-irritable shoulder.
  pose:
    base: crook
    props: pillow behind 98 right 20 height 22
    start: shoulderFlex.R 95, shoulderAbd.R 5, elbowFlex.R 3, pronation.R 0
    end: shoulderFlex.R ~165, wrist.R on pillow
    tint: latissimus.R shoulder.R
    arrow: wrist.R

- id: side-wall-inferior-capsule-stretch
  name: Armpit stretch side-on to a wall
  otherNames: [Inferior capsule stretch]
  category: stretch
  difficulty: 2
  regions: [shoulder]
  isStretch: true
  technique: Stand beside a wall and rest the point of the bent elbow high on it, with the hand behind the head. Lean the body in so that the elbow slides upwards and the armpit moves towards the wall. The pull should be underneath the shoulder. Pinching on top means that you have slid too far.
  holdSec: 30
  reps: 3
  indication: Residual loss of full abduction in the recovery phase of frozen shoulder.
  pose:
    base: standing
    props: wall right
    start: shoulderAbd.R 118, shoulderER.R 108, elbowFlex.R 120, elbow.R on wall slides
    end: shoulderAbd.R 165, leanRight 7
    tint: latissimus.R shoulder.R
    arrow: ribs.R
    view: 8

- id: hand-on-hip-posterior-cuff-stretch
  name: Hand-on-hip rotator cuff stretch
  category: stretch
  difficulty: 2
  regions: [shoulder]
  isStretch: true
  technique: Sit with the back of the wrist on the side of the waist and the elbow pointing outwards. Reach across with the other hand and coax that elbow forwards while the wrist stays where it is. A small movement is enough. Twisting the trunk or hunching the shoulder round removes the pull from behind the joint.
  holdSec: 20
  reps: 3
  indication: Tight infraspinatus and teres minor in people who cannot lie on the shoulder to stretch.
  pose:
    base: sittingStool
    start: shoulderExt.R ~20, shoulderAbd.R ~40, shoulderIR.R ~75, elbowFlex.R ~95, pronation.R ~60, wristFlex.R ~40, wrist.R on waist.R up 4
    end: shoulderFlex.R 28, shoulderIR.R 108, scapulaProtract 6, shoulderFlex.L 66, shoulderAdd.L ~25, shoulderIR.L ~95, elbowFlex.L ~60, mcpFlex.L 40, pipFlex.L 40, fingers.L on elbow.R front 5
    tint: shoulderBack.R
    arrow: elbow.R
    view: -40
    zoom: trunk

- id: overhead-chest-stretch-with-stick
  name: Overhead chest stretch with a stick
  category: stretch
  difficulty: 2
  regions: [shoulder, thorax]
  isStretch: true
  technique: Take a very wide grip on a long stick and hold it in front of the chest. With straight elbows, lift it overhead and a little behind you until the lower chest and armpits are taut. Widen the grip if the elbows want to bend. Tighten the abdomen so that the stretch does not escape into the low back.
  holdSec: 20
  reps: 3
  indication: Tight lower fibres of pectoralis major limiting a serve, snatch or swimming stroke.
  pose:
    base: standing
    props: stick hand size 130
    start: shoulderFlex 65, shoulderAbd 30, elbowFlex 0, pronation 85
    end: shoulderFlex 185, thoracicExt 8
    tint: pectorals
    arrow: hand.R
    view: -50

- id: forward-reach-rhomboid-stretch
  name: Forward-reach shoulder blade stretch
  otherNames: [Rhomboid stretch]
  category: stretch
  difficulty: 1
  regions: [shoulder, thorax]
  isStretch: true
  technique: Sit with the hands clasped in front of the chest. Push them away at shoulder height and lower the head between the arms, so that the shoulder blades are drawn apart. Breathe into the space between them. Keep the hips under the shoulders, since leaning after the hands lets the blades slide back together.
  holdSec: 30
  reps: 3
  indication: Aching and tightness of the rhomboids and middle trapezius.
  pose:
    base: sittingStool
    start: shoulderFlex 25, shoulderAbd 5, shoulderIR 35, elbowFlex 100, pronation 0, grip
    end: shoulderFlex 112, shoulderAdd 12, shoulderIR 0, elbowFlex 3, thoracicFlex 28, neckFlex 22, scapulaProtract 6
    tint: upperBack scapula
    arrow: hand.R
    view: -115
