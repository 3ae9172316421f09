- id: long-sitting-balance-with-arm-lift
  name: Hands-free balance in long sitting
  category: neurological
  difficulty: 2
  regions: [whole-body]
  proprioceptive: true
  technique: Sit on a wide mat with the legs straight and your hands propped beside you. Find the point where you balance, lift one hand and then both, and use small head movements to stay there. Have a helper behind you. Raising the arms forwards without taking the head slightly back will topple you over your legs.
  holdSec: 15
  reps: 6
  indication: Learning unsupported sitting for dressing after thoracic spinal cord injury.
  pose:
    base: longSitting
    start: leanBack 8, lumbarFlex 18, thoracicFlex 14, shoulderAbd ~22, shoulderFlex ~15, elbowFlex ~15, palm on floor
    end: arm free, shoulderFlex 100, shoulderAbd 22, elbowFlex 5, wristExt 0, neckExt 18
    tint: back
    arrow: hand.R
    view: -60 14

- id: long-sitting-vertical-lift
  name: Body lift in long sitting
  category: neurological
  difficulty: 3
  regions: [shoulder, whole-body]
  technique: Sit with the legs straight and place your hands on the mat just ahead of the hips. Lock the elbows, lean the head and shoulders forwards, and push the shoulder blades down until the buttocks rise. Land gently to protect the skin, and keep the fingers curled if you rely on a tenodesis grip. Staying upright is the usual mistake, since the height comes from tipping forwards.
  holdSec: 3
  reps: 8
  indication: The basic lift for transfers and bed mobility in paraplegia and low tetraplegia.
  pose:
    base: longSitting
    start: leanBack 2, lumbarFlex 18, thoracicFlex 15, shoulderAbd ~18, shoulderExt ~5, elbowFlex ~55, palm on floor behind 12
    end: seat moves up 11 behind 6, leanForward ~15, lumbarFlex 25, thoracicFlex 22, scapulaDown 3, elbowFlex 0, heel on floor slides
    tint: latissimus triceps
    arrow: sacrum

- id: side-lean-pressure-relief
  name: Side lean for pressure relief
  category: neurological
  difficulty: 1
  regions: [whole-body, pelvis]
  technique: Sit beside a sturdy table, with the brakes on if you use a wheelchair. Lean sideways onto your forearm until the opposite sitting bone is unloaded, stay there, then push upright and repeat on the other side. Make sure beforehand that you can return. A few seconds is too brief; the skin needs about two minutes to recover its oxygen.
  holdSec: 120
  indication: Preventing ischial pressure injury in people with absent sensation, commonly every 30 minutes of sitting, alongside a suitable cushion and skin checks.
  pose:
    base: sitting
    props: table left 62 front 10 height 68
    end: pelvis free, seat moves up 5 left 3, leanLeft 28, trunkSideLeft 8, shoulderAbd.L ~70, elbowFlex.L ~90, elbow.L on table, wrist.L on table
    tint: gluteals.R
    arrow: shoulder.R
    view: front

- id: momentum-roll-with-arm-swing
  name: Rolling with an arm swing
  category: neurological
  difficulty: 2
  regions: [whole-body, shoulder]
  technique: Lie on a wide mat and swing both arms from side to side to build momentum. On the biggest swing, throw the arms and head together in the direction of the roll so that the hips are drawn after them. Without working triceps, keep the arms low, or the elbows will fold onto your face.
  reps: 6
  indication: Turning without trunk or leg power in low cervical or high thoracic cord injury.
  pose:
    base: supine
    start: shoulderFlex 72, shoulderAbd 0, elbowFlex 3, shoulderHorizAbd.R 55, shoulderHorizAdd.L 42, neckRotRight 35
    end: chest free, head free, pelvis free, leg free, rootUp 14, leanBack 88, rollLeft 35, trunkRotLeft 30, hipExt.R 8, hipAdd.R 10, neckFlex 15, neckRotLeft 25, shoulderHorizAdd.R 30, shoulderHorizAbd.L 5
    tint: pectorals
    arrow: hand.R
    view: 25 35

- id: lateral-lift-transfer-along-bed
  name: Sideways lift transfer
  otherNames: [Head-hips transfer]
  category: neurological
  difficulty: 3
  regions: [whole-body, shoulder]
  technique: Sit on the edge of a firm bed with the feet flat, one hand beside your hip and the other further out. Lean well forwards, push down and swing your head away from the direction of travel so that the hips move towards the far hand. Practise with a helper in front. Dragging the buttocks shears the skin.
  reps: 6
  indication: Learning level wheelchair transfers in paraplegia.
  pose:
    base: sittingBed
    start: leanForward 25, lumbarFlex 10, shoulderAbd.R ~40, shoulderAbd.L ~20, elbowFlex ~40, palm.R on bed right 36 behind 12, palm.L on bed left 12 behind 12
    end: seat moves up 8 right 22, leanForward 42, leanLeft 18, elbowFlex ~10
    tint: triceps latissimus
    arrow: hip.R
    view: -12 14

- id: tenodesis-grasp-practice
  name: Tenodesis grasp
  category: neurological
  difficulty: 2
  regions: [wrist-hand]
  technique: Support the forearm and let the wrist drop so that the fingers fall open. Then lift the wrist and watch the thumb close against the index finger; use this to pick up light objects. The grip depends on slightly short finger tendons. Never stretch the fingers straight while the wrist is bent back.
  reps: 15
  indication: Developing functional grip in C6 or C7 tetraplegia with active wrist extension.
  pose:
    base: forearmOnTable
    start: wristFlex.R 55, mcpFlex.R 5, pipFlex.R 12, dipFlex.R 5
    end: wristExt.R 50, mcpFlex.R 58, pipFlex.R 72, dipFlex.R 35, thumbAbd.R 28, thumbMcpFlex.R 20, thumbIpFlex.R 20
    tint: wristExtensors.R
    arrow: handBack.R
    view: 75 10

- id: swing-to-gait-in-parallel-bars
  name: Swing-to gait in parallel bars
  category: neurological
  difficulty: 3
  regions: [whole-body, shoulder]
  technique: Stand in the bars with your leg braces locked and a therapist behind. Move both hands forwards, lean on straight arms and lift so that the feet swing up to just short of them. At once push the hips forwards and raise the head. Landing with the hips behind you makes the body jackknife.
  reps: 8
  indication: Early walking practice with knee-ankle-foot orthoses in paraplegia.
  pose:
    base: standing
    props: bars height 84
    start: leanForward 12, hipFlex 2, kneeFlex 0, shoulderFlex 24, shoulderAbd ~15, elbowFlex ~15, hand on bars
    end: leg free, foot moves up 6 front 26, leanForward 24, hipFlex ~22, kneeFlex 0, dorsiflex 5, shoulderFlex 26, elbowFlex 0, scapulaDown 3, neckFlex 12
    tint: triceps latissimus
    arrow: foot.R

- id: leg-handling-in-long-sitting
  name: Lifting a leg with the arms in long sitting
  category: neurological
  difficulty: 2
  regions: [whole-body]
  technique: Sit with the legs out in front and prop yourself on one hand. Hook the other hand or wrist under the thigh and lean back to draw the knee up, then guide the leg down again. Move slowly so as not to set off spasms. Letting the heel scrape or drop can damage skin that cannot feel.
  reps: 6
  indication: Positioning paralysed legs for dressing and transfers.
  pose:
    base: longSitting
    support: plinth
    start: leanForward 5, lumbarFlex 20, thoracicFlex 12, shoulderAbd.L ~20, shoulderExt.L ~10, palm.L on plinth, shoulderFlex.R ~45, elbowFlex.R ~25, hand.R on outerThigh.R
    end: leanBack 22, hipFlex.R ~115, kneeFlex.R 100, heel.R on plinth slides, elbowFlex.R ~80, hand.R on thighBack.R
    tint: biceps.R
    arrow: knee.R
