- id: shoulder-pendulum
  name: Shoulder pendulum
  otherNames: [Codman exercise]
  category: mobility
  difficulty: 1
  regions: [shoulder]
  technique: Lean forwards with the good hand on a table and let the sore arm dangle. Rock the body gently so that the arm swings to and fro, then in circles no bigger than a dinner plate. The arm is a passenger. Driving it with the shoulder muscles makes the exercise active and loads a repair.
  reps: 20
  indication: The first weeks after rotator cuff repair or proximal humeral fracture, and very painful shoulders.
  pose:
    base: standing
    props: table front 88 left 45
    start: leanForward 62, hipFlex 68, kneeFlex 10, shoulderFlex.L 85, elbowFlex.L ~20, palm.L on table, shoulderFlex.R 48, elbowFlex.R 3
    end: shoulderFlex.R 78
    tint: shoulder.R
    arrow: fingers.R

- id: cradled-arm-rock
  name: Cradled arm rock
  otherNames: [Rock the baby]
  category: mobility
  difficulty: 1
  regions: [shoulder]
  technique: Bend forwards a little and cradle the injured arm, holding it under the elbow with the other hand. Let the good arm rock it slowly from side to side within the range that you have been allowed. Hand over all of its weight. Turning the trunk from side to side moves the arms but not the shoulder.
  reps: 15
  indication: Protected early movement for people who cannot relax enough for a free pendulum.
  pose:
    base: standing
    start: leanForward 30, shoulderFlex.R 45, shoulderAdd.R 12, shoulderIR.R 75, elbowFlex.R 95, shoulderFlex.L ~35, shoulderIR.L ~80, elbowFlex.L ~80, supination.L ~70, hand.L on forearm.R down 5 right 8 behind 3
    end: shoulderAbd.R 30, shoulderAdd.L ~20
    tint: shoulder.R
    arrow: elbow.R
    view: front
    zoom: trunk

- id: table-slide-into-flexion
  name: Table slide into shoulder flexion
  category: mobility
  difficulty: 1
  regions: [shoulder]
  technique: Sit facing a smooth table with the hand resting on it, on a duster if it sticks. Bow forwards from the hips so that the hand slides away and the arm rises in relation to the body. Sit up to bring it back. Do not press down or push with the arm; the trunk provides the movement.
  reps: 10
  indication: Low-load elevation in the protected phase after cuff repair, fracture or shoulder replacement.
  pose:
    base: sitting
    props: table front 64
    start: shoulderFlex.R ~25, palm.R on table
    end: palm.R on table front 38, leanForward 36, elbowFlex.R ~5
    tint: shoulder.R
    arrow: wrist.R

- id: table-slide-into-abduction
  name: Table slide into shoulder abduction
  category: mobility
  difficulty: 1
  regions: [shoulder]
  technique: Sit side-on to a table and rest the hand on it, slightly ahead of the body. Tilt the trunk towards the table, letting the hand glide outwards until the armpit feels a mild stretch. Straighten up to return. Keep the top of the shoulder soft, as hunching it up blocks the glide.
  reps: 10
  indication: Regaining sideways elevation in a stiff shoulder once abduction is permitted.
  pose:
    base: sittingStool
    props: table right 62
    start: shoulderFlex.R ~5, shoulderAbd.R ~30, shoulderER.R ~55, elbowFlex.R ~75, palm.R on table, wristExt.R ~0
    end: palm.R on table right 28, leanRight 12, trunkSideRight 16, elbowFlex.R ~5, shoulderAbd.R ~95
    tint: shoulder.R
    arrow: wrist.R
    view: front

- id: self-assisted-shoulder-flexion-in-lying
  name: Wrist-hold assisted shoulder flexion
  category: mobility
  difficulty: 1
  regions: [shoulder]
  technique: Lie on the bed with the operated elbow bent and grasp that wrist with the good hand. Lift the relaxed arm towards the ceiling, and further only if your surgeon's limit allows. Carry it all the way down again. Pain on lowering usually means that the operated arm has started to hold itself up.
  reps: 10
  indication: Passive elevation in the first six weeks after shoulder surgery, within the prescribed range.
  pose:
    base: crook
    support: bed
    start: occiput on pillow, shoulderFlex.R 8, shoulderIR.R 50, elbowFlex.R 80, pronation ~0, shoulderFlex.L ~20, shoulderIR.L ~60, elbowFlex.L ~70, hand.L on wrist.R
    end: shoulderFlex.R 95, shoulderAdd.R ~8, elbowFlex.R 25, shoulderFlex.L ~90, elbowFlex.L ~40
    tint: shoulder.R
    arrow: wrist.R

- id: supine-external-rotation-with-stick
  name: Supine shoulder external rotation with a stick
  category: mobility
  difficulty: 1
  regions: [shoulder]
  technique: Lie with both elbows bent to right angles and a stick held between the hands. Push along the stick with the good arm so that the other forearm turns outwards like a gate, up to any limit you have been set. Keep that elbow bent and beside the ribs, because straightening it only imitates rotation.
  holdSec: 5
  reps: 10
  indication: Assisted external rotation after shoulder surgery or in frozen shoulder.
  pose:
    base: supine
    props: stick hand size 80
    start: shoulderFlex 0, shoulderAbd 10, shoulderER 0, elbowFlex 90, pronation 80
    end: shoulderER.R 45, shoulderIR.L 42
    tint: shoulder.R
    arrow: hand.R
    view: -15 42
    zoom: upperBody

- id: shoulder-abduction-with-stick
  name: Shoulder abduction with a stick
  category: mobility
  difficulty: 1
  regions: [shoulder]
  technique: Stand with a stick across the thighs and cup one end in the hand of the stiff side, thumb outwards. Push with the other hand to send that arm out and up to the side, then guide it down. Stay square and upright. Bending away from the rising arm gains height without gaining shoulder movement.
  reps: 10
  indication: Active-assisted abduction when the arm cannot yet be raised sideways alone.
  pose:
    base: standing
    props: stick hand size 105
    start: shoulderFlex 18, shoulderAbd 22, elbowFlex 5, shoulderER.R 60, supination.R 30, pronation.L 80
    end: shoulderAbd.R 112, shoulderHorizAdd.R 22, shoulderFlex.R 0, shoulderFlex.L 35, shoulderAdd.L 15, shoulderIR.L 45, elbowFlex.L 55
    tint: shoulder.R
    arrow: hand.R
    view: front

- id: shoulder-extension-with-stick
  name: Shoulder extension with a stick
  category: mobility
  difficulty: 1
  regions: [shoulder]
  technique: Hold a stick behind the buttocks with the hands shoulder-width apart. With the elbows straight, move it backwards away from the body, letting the good arm do most of the work, and lower it again. Keep the chest lifted; tipping forwards makes the stick rise while the shoulder angle stays the same.
  reps: 10
  indication: Limited backward reach for sleeves and pockets, once extension is allowed after injury or surgery.
  pose:
    base: standing
    props: stick hand
    start: shoulderExt 15, elbowFlex 0, pronation 85
    end: shoulderExt 48
    tint: shoulderFront
    arrow: hand.R
    view: -110

- id: stick-slide-up-the-back
  name: Stick slide up the back
  category: mobility
  difficulty: 2
  regions: [shoulder]
  technique: Grip a stick behind you with the hands close together and the palms facing backwards. Bend the elbows to slide it up over the buttocks towards the waist and beyond, then let it down slowly. Stand tall as it rises. If the stiff shoulder rolls forwards, you have reached its limit for today.
  reps: 10
  indication: Assisted hand-behind-back movement for tucking in a shirt or fastening a bra; after cuff repair or shoulder replacement, only once the surgeon allows it.
  pose:
    base: standing
    props: stick hand size 80
    start: shoulderExt 18, shoulderAbd 0, shoulderIR 70, elbowFlex 10, pronation 20
    end: shoulderExt 55, shoulderAbd 22, shoulderIR 45, elbowFlex 78, pronation 0
    tint: shoulder.R
    arrow: hand.R
    view: -160
    zoom: trunk

- id: overhead-pulley-elevation
  name: Shoulder elevation with a pulley
  category: mobility
  difficulty: 1
  regions: [shoulder]
  technique: Sit beneath a door pulley with a handle in each hand. Pull down with the good arm so that the rope raises the other one forwards and up, pause, and pay the rope out slowly. Keep both buttocks on the seat and stop before the shoulder hitches towards the ear or the back arches.
  reps: 15
  indication: The active-assisted stage after shoulder replacement, cuff repair or capsular release.
  pose:
    base: sitting
    props: strap hand up 82 behind 12
    start: shoulderFlex.R 35, elbowFlex.R 60, shoulderFlex.L 135, elbowFlex.L 15, pronation 0, shoulderIR 0
    end: shoulderFlex.R 140, elbowFlex.R 10, shoulderFlex.L 30, elbowFlex.L 65
    tint: shoulder.R
    arrow: hand.R
    view: -65

- id: forward-wall-walk
  name: Finger walk up a wall
  otherNames: [Wall climbing]
  category: mobility
  difficulty: 1
  regions: [shoulder]
  technique: Stand facing a wall and place the fingertips on it at chest height. Walk them upwards a little at a time until the shoulder feels stretched, note the height, and slide the hand back down with the wall still supporting it. Leaning backwards or rising on tiptoe improves the mark but not the shoulder.
  holdSec: 5
  reps: 8
  indication: Recovering overhead reach after shoulder immobilisation, or after breast or axillary surgery once drains are out and the team allows it.
  pose:
    base: standing
    start: shoulderFlex.R 22, elbowFlex.R 112, pronation.R 85, wristExt.R ~35, middleTip.R on wall slides
    end: shoulderFlex.R 145, elbowFlex.R ~10, wristExt.R ~15
    tint: shoulder.R
    arrow: wrist.R

- id: sideways-wall-walk
  name: Sideways finger walk up a wall
  category: mobility
  difficulty: 2
  regions: [shoulder]
  technique: Stand side-on to a wall, a forearm's length or so away, with the fingertips touching it. Creep them up the wall so that the arm opens out to the side, edging closer if you need to. Come down the same way. Try not to turn towards the wall, which changes it into a forward reach.
  holdSec: 5
  reps: 8
  indication: Abduction limited by axillary tightness or cording after lymph node surgery, or by capsular stiffness.
  pose:
    base: standing
    props: wall right
    start: shoulderAbd.R 28, shoulderER.R 80, elbowFlex.R 108, pronation.R 85, wristExt.R ~30, middleTip.R on wall slides
    end: shoulderAbd.R 140, elbowFlex.R ~10, wristExt.R ~15
    tint: shoulder.R
    arrow: wrist.R
    view: 10

- id: table-walk-back
  name: Forward bow from a table
  otherNames: [Table walk-back]
  category: mobility
  difficulty: 1
  regions: [shoulder]
  technique: Rest both hands on a table or worktop and leave them there. Take small steps backwards and fold at the hips, so that the chest lowers away from the hands and the shoulders open. Walk in again to stand up. Carry your weight on the legs; pushing up through the arms loads healing tissue.
  holdSec: 5
  reps: 8
  indication: Passive elevation with little cuff activity for people who guard when the arm is lifted.
  pose:
    base: standing
    props: table front height 90
    start: leanForward 8, shoulderFlex ~30, elbowFlex ~30, palm on table
    end: foot on floor behind 55, leanForward 70, kneeFlex 10, shoulderFlex ~140, elbowFlex 3, wristExt ~15
    tint: shoulder
    arrow: sacrum

- id: gym-ball-roll-up-wall
  name: Gym ball roll up a wall
  category: mobility
  difficulty: 2
  regions: [shoulder]
  technique: Pin a gym ball to the wall at chest height with both hands. Roll it upwards hand over hand until the arms are well above the shoulders, lean in slightly, and roll it down again. Keep light pressure on the ball all the way. Do not let the low back hollow to gain the last few centimetres.
  reps: 10
  indication: Bridging the gap between assisted and free overhead movement.
  pose:
    base: standing
    props: wallBall front
    start: shoulderFlex 35, elbowFlex 100, palm on wallBall
    end: shoulderFlex 140, elbowFlex ~15, leanForward 4
    tint: shoulder
    arrow: elbow.R

- id: supine-shoulder-balance-point
  name: Balancing the upright arm in lying
  otherNames: [Anterior deltoid programme]
  category: motor-control
  difficulty: 1
  regions: [shoulder]
  proprioceptive: true
  technique: Lie on your back and help the weak arm up until it points at the ceiling, where it feels almost weightless. Let go, find the balance, and sway it a short way towards the feet and then the head. Widen the arc over the weeks. Going too wide too soon lets the arm drop.
  reps: 15
  indication: Deltoid re-education in a massive rotator cuff tear or after reverse shoulder replacement.
  pose:
    base: supine
    support: plinth
    start: occiput on pillow, shoulderFlex.R 68, shoulderAbd.R 3, elbowFlex.R 0, pronation.R 0, flatHand.R
    end: shoulderFlex.R 115
    tint: shoulderFront.R

- id: side-lying-shoulder-flexion
  name: Side-lying shoulder flexion
  category: motor-control
  difficulty: 1
  regions: [shoulder]
  technique: Lie on the good side with the upper arm straight along the body. Carry it forwards, parallel to the floor, until the hand is level with the face, and bring it back along the same path. Imagine sliding it over a table top. The usual fault is letting the hand sink as it travels.
  reps: 12
  indication: Active elevation without a shrug when lifting against full gravity is still too hard.
  pose:
    base: sideLying
    start: shoulderFlex.R 5, shoulderAbd.R 4, shoulderIR.R 0, elbowFlex.R 0, pronation.R 0, wristExt.R 0
    end: shoulderFlex.R 118
    tint: shoulder.R
    view: front 48

- id: short-lever-shoulder-elevation
  name: Short-lever overhead reach
  category: motor-control
  difficulty: 1
  regions: [shoulder]
  technique: Sit tall and bend the elbow fully so that the hand is near the shoulder. Send the hand up towards the ceiling, straightening the elbow as it goes, and fold it back down by the same route. Keeping the hand close lightens the arm. Use a mirror to catch any early shrug or sideways lean.
  reps: 10
  indication: The first unassisted upright elevation after cuff repair or fracture.
  pose:
    base: sitting
    start: shoulderFlex.R 12, shoulderIR.R 0, elbowFlex.R 138, pronation.R 0
    end: shoulderFlex.R 155, elbowFlex.R 8
    tint: shoulder.R
    arrow: elbow.R
    view: -70

- id: supine-elbow-winging
  name: Elbow winging in lying
  category: mobility
  difficulty: 1
  regions: [shoulder, thorax]
  technique: Lie with the knees bent and the fingertips resting at the sides of the head, elbows pointing at the ceiling. Let the elbows fall slowly apart towards the mat, take a breath there, and bring them together again. Allow gravity to set the pace. Forcing them down makes the ribs flare and can pull on a scar.
  holdSec: 5
  reps: 8
  indication: Regaining the arm position for washing the hair, or for radiotherapy after breast surgery once movement above shoulder height is allowed.
  pose:
    base: crook
    start: shoulderFlex 0, shoulderAbd ~120, shoulderHorizAdd 80, shoulderER ~85, elbowFlex ~135, supination ~20, middleTip on temple
    end: shoulderHorizAdd 10, supination ~70
    tint: pectorals
    arrow: elbow
    view: -25 48
    zoom: upperBody

- id: shoulder-angle-matching
  name: Shoulder angle matching with eyes closed
  category: motor-control
  difficulty: 1
  regions: [shoulder]
  proprioceptive: true
  technique: Stand in front of a mirror, shut the eyes and raise the good arm sideways to any height. Lift the injured arm until it feels exactly level, then look and correct the difference. Choose a new height each time. Repeating one favourite angle trains memory of that spot more than position sense.
  reps: 10
  indication: Reduced joint position sense after dislocation or stabilisation surgery.
  pose:
    base: standing
    start: eyesClosed 1, shoulderAbd.L 68, elbowFlex 0, flatHand
    end: shoulderAbd.R 68
    tint: shoulder.R
    view: front
    zoom: upperBody
