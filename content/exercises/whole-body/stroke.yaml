- id: clasped-hand-forward-reach
  name: Forward reach with clasped hands
  category: neurological
  difficulty: 1
  regions: [shoulder, elbow]
  technique: Sit at a table with the stronger hand wrapped round the weaker one. Slide both away from you until the elbows straighten and the weak shoulder blade glides forwards, then draw them back. Try to make the weak arm join in. Do not haul it further than is comfortable or lift it overhead this way.
  reps: 15
  indication: Early self-assisted arm movement after stroke with little voluntary activity.
  pose:
    base: sitting
    start: shoulderFlex ~15, shoulderIR ~40, elbowFlex 85, pronation 0, wrist.R on table, hand.L on handBack.R
    end: leanForward 22, elbowFlex.R 5, elbowFlex.L ~5, shoulderFlex ~85, shoulderAdd ~14, scapulaProtract 4, wrist.R on table slides
    tint: scapula.R triceps.R
    arrow: hand.R
    view: -62 24

- id: seated-weight-bearing-through-affected-arm
  name: Leaning on the weaker arm in sitting
  category: neurological
  difficulty: 1
  regions: [shoulder, elbow, wrist-hand]
  proprioceptive: true
  technique: Sit on a firm bed and place the weaker hand flat, a little out from your hip. Lean onto it and let the elbow give slightly, then push through the heel of the hand to bring yourself upright. Keep the shoulder from hunching. If the fingers are tight, do not force them flat.
  reps: 10
  indication: Eliciting triceps and shoulder girdle activity for propping after stroke.
  pose:
    base: sittingBed
    start: foot on floor front 0, leanRight 22, shoulderAbd.R ~50, shoulderExt.R ~15, elbowFlex.R 62, palm.R on bed
    end: leanRight 7, elbowFlex.R ~5
    tint: triceps.R
    arrow: shoulder.R
    view: front

- id: reach-to-grasp-practice
  name: Reach and grasp
  category: neurological
  difficulty: 2
  regions: [shoulder, elbow, wrist-hand]
  technique: Sit with your back against the chair and a ball or beaker on the table, within arm's length. Reach out with the weaker hand, opening it on the way, grasp the object, let go and return. Vary its position and size. Leaning the trunk or hitching the shoulder replaces the elbow movement you need to practise.
  reps: 30
  indication: Repetitive task training after stroke when some active finger extension is present.
  pose:
    base: sitting
    props: table front 52 height 72, smallBall seat size 9 front 58 right 12 up 38
    start: shoulderExt.R 12, shoulderIR.R 0, elbowFlex.R 112, pronation.R 0
    end: shoulderFlex.R 62, shoulderAbd.R 2, elbowFlex.R 18, wristExt.R 20, fingerSpread.R 12, thumbAbd.R 55
    tint: shoulderFront.R triceps.R
    arrow: hand.R
    view: -68 20

- id: hand-to-mouth-practice
  name: Hand-to-mouth practice
  category: neurological
  difficulty: 2
  regions: [elbow, wrist-hand, shoulder]
  technique: Sit at a table holding a piece of fruit or a small ball in the weaker hand. Bring it smoothly up to your lips, turning the palm towards you, and lower it without a thud. Progress to an empty cup. Keep your head upright and the elbow low, as ducking to meet the hand hides the shortfall.
  reps: 20
  indication: Relearning eating and drinking with the affected arm.
  pose:
    base: sitting
    props: smallBall hand.R size 8
    start: shoulderFlex.R ~25, elbowFlex.R ~70, pronation.R 0, wrist.R on table
    end: arm.R free, shoulderFlex.R 66, shoulderIR.R 36, elbowFlex.R 124, supination.R 40
    tint: biceps.R
    arrow: hand.R
    view: 40 14
    zoom: upperBody

- id: forearm-supported-outward-sweep
  name: Outward table wipe
  category: neurological
  difficulty: 1
  regions: [shoulder, elbow]
  technique: Rest the weaker hand on a smooth table in front of your opposite shoulder, on a duster if it sticks. Wipe in a wide arc away from your body, straightening the elbow as you go, then come back. Let the table carry the arm. Turning the whole trunk to move the hand is the usual compensation.
  reps: 20
  indication: Enlarging the reach of a weak arm that pulls into flexion when lifted against gravity.
  pose:
    base: sitting
    props: table front 48 right 15
    start: shoulderFlex.R ~40, shoulderIR.R ~65, elbowFlex.R ~85, palm.R on table left 20 front 5
    end: palm.R on table right 55 front 14, elbowFlex.R ~15, shoulderIR.R ~10
    tint: shoulderBack.R triceps.R
    arrow: hand.R
    view: -15 35

- id: grasp-and-release-practice
  name: Letting go of an object
  category: neurological
  difficulty: 2
  regions: [wrist-hand]
  technique: Support the weaker forearm on a table and hold a soft ball loosely over the edge. Relax the grip, then spread the fingers and thumb until the ball drops. Give yourself time. Squeezing hard beforehand makes opening more difficult, and flopping the wrist down releases the ball without using the finger extensors.
  reps: 20
  indication: A hand that can grip but is slow to open after stroke or brain injury.
  pose:
    base: forearmOnTable
    props: smallBall palm.R size 7 start, smallBall palm.R size 7 down 7 end
    start: grip.R, wristExt.R 10
    end: flatHand.R, fingerSpread.R 18, thumbExt.R 30, wristExt.R 18
    tint: wristExtensors.R
    arrow: middleTip.R

- id: spastic-wrist-and-finger-self-stretch
  name: Slow self-stretch for a tight hand
  category: stretch
  difficulty: 1
  regions: [wrist-hand]
  isStretch: true
  technique: Sit with the affected forearm in front of you. Let the wrist bend first, which loosens the fingers, and uncurl them with your other hand. Keeping them open, ease the wrist slowly back and wait for the resistance to melt. A quick pull makes the muscles tighten more, and bending the knuckles backwards can injure them.
  holdSec: 40
  reps: 3
  indication: Easing a spastic hand for washing or before task practice; stretch alone does not prevent contracture.
  pose:
    base: sitting
    start: shoulderFlex.R 18, shoulderIR.R 42, elbowFlex.R 72, pronation.R 75, wristFlex.R 35, shoulderFlex.L ~25, shoulderIR.L ~30, elbowFlex.L ~60, supination.L ~40, flatHand.L, fingers.L on fingers.R
    end: wristExt.R 52, flatHand.R
    tint: wristFlexors.R
    arrow: middleTip.R
    view: -45 8
    zoom: forearm

- id: seated-spastic-elbow-stretch
  name: Hanging stretch for a flexed arm
  category: stretch
  difficulty: 1
  regions: [elbow, shoulder]
  isStretch: true
  technique: Sit with the feet wide and hold the affected wrist in your other hand. Lean forwards and guide the arm down between the knees, giving the elbow time to unfold under its own weight. Breathe out as it lengthens. Never tug on a painful shoulder, and have someone with you if sitting balance is unreliable.
  holdSec: 30
  reps: 3
  indication: Temporarily loosening elbow flexor spasticity before dressing or arm practice.
  pose:
    base: sitting
    start: hipAbd 22, shoulderFlex.R 12, shoulderIR.R 55, elbowFlex.R 105, wristFlex.R 25, shoulderIR.L ~50, elbowFlex.L ~95, hand.L on wrist.R
    end: leanForward 32, lumbarFlex 14, thoracicFlex 12, shoulderFlex.R 68, shoulderAdd.R 14, shoulderIR.R 10, elbowFlex.R 6, wristFlex.R 5, shoulderFlex.L ~65, elbowFlex.L ~20
    tint: biceps.R
    arrow: hand.R
    view: -42

- id: hand-to-back-of-head-practice
  name: Hair-combing reach
  category: neurological
  difficulty: 3
  regions: [shoulder, elbow]
  technique: Sit tall with the weaker hand on your thigh. Lift it past your ear to the back of the head, stroke downwards as if combing, and return it to the thigh under control. Add a real brush when you can. Bowing the head or tilting the body to get there means the arm needs an easier target.
  reps: 12
  indication: Restoring grooming tasks once the arm can be raised without shoulder pain.
  pose:
    base: sitting
    end: handsBehindHead.R
    tint: shoulder.R
    arrow: elbow.R
    view: -35

- id: cross-body-reach-with-visual-scanning
  name: Scanning and reaching to the neglected side
  category: neurological
  difficulty: 1
  regions: [whole-body, neck]
  technique: Sit at a table with objects spread towards your affected side. Sweep your eyes and head that way like a lighthouse until you find the table's edge, then turn the trunk and reach across to touch each item. Stopping at the first thing you see leaves the rest unfound, so always search to the edge.
  reps: 12
  indication: Unilateral spatial neglect or visual field loss after stroke.
  pose:
    base: sitting
    props: table front 50 height 72, smallBall seat size 9 front 48 left 34 up 38, smallBall seat size 9 front 62 left 12 up 38
    start: shoulderFlex.R ~25, elbowFlex.R ~75, palm.R on table
    end: leanForward 12, trunkRotLeft 32, neckRotLeft 25, gazeLeft 20, shoulderFlex.R ~70, palm.R on table left 38 front 12
    tint: obliques
    arrow: hand.R
    view: 5 26

- id: leg-control-over-side-of-bed
  name: Lowering and lifting the leg over the bed edge
  category: neurological
  difficulty: 2
  regions: [hip, knee]
  technique: Lie close to the edge of the bed with the weaker leg over the side, knee bent. Keeping that bend, lift the leg until the foot is above the mattress, then lower it slowly towards the floor again. The knee will want to shoot straight or flop outwards; go only as far as you can prevent both.
  reps: 10
  indication: Selective hip movement with the knee flexed, needed for swing phase and getting into bed after stroke.
  pose:
    base: crook
    support: bed
    props: bed left 38
    start: occiput on pillow, armsCrossed, leg.R free, hipExt.R 6, hipAbd.R 20, kneeFlex.R 85, plantarflex.R 5
    end: hipFlex.R 72, hipAbd.R 3, kneeFlex.R 100, dorsiflex.R 5
    tint: hipFlexors.R
    arrow: knee.R

- id: seated-ball-roll-under-foot
  name: Rolling a ball back under the chair
  category: neurological
  difficulty: 1
  regions: [knee, ankle-foot]
  proprioceptive: true
  technique: Sit with the weaker foot on top of a small ball. Roll it forwards, then draw it back until the heel is under the knee, keeping it on a straight track. Try it without looking once you can. Pressing down too hard makes the ball escape, and the knee should not fall outwards.
  reps: 15
  indication: Graded hamstring control for foot placement before standing up after stroke.
  pose:
    base: sitting
    props: ball height 18
    start: hipFlex.R ~92, kneeFlex.R 55, foot.R on ball
    end: kneeFlex.R 108
    tint: hamstrings.R
    arrow: heel.R

- id: sit-to-stand-biased-to-weaker-leg
  name: Standing up with the stronger foot on a block
  category: neurological
  difficulty: 2
  regions: [hip, knee, whole-body]
  technique: Sit on a high seat with the weaker foot drawn back and the stronger one ahead on a low block. Reach forwards and stand up, then sit down slowly, with a helper on your weak side. The block makes the weaker leg take the load. Veering towards the good side is the habit you are breaking.
  reps: 10
  indication: Learned non-use of the affected leg in rising from a chair.
  pose:
    base: sitting
    props: chair height 50, step height 9 left 30 front 60
    start: leanForward 28, foot.R on floor behind 6, kneeFlex.L ~70, foot.L on step, shoulderFlex 85, shoulderAdd 12, elbowFlex 5, pronation 0
    end: pelvis free, leanForward 4, kneeFlex.R 4, hipFlex.R ~5, hipFlex.L ~35, kneeFlex.L ~40, shoulderFlex 65
    tint: quadriceps.R gluteals.R
    arrow: sacrum

- id: step-tap-with-stronger-leg
  name: Step taps standing on the weaker leg
  category: neurological
  difficulty: 2
  regions: [hip, knee, whole-body]
  proprioceptive: true
  technique: Stand facing a low step with a support close by. Move your weight onto the weaker leg, place the stronger foot lightly on the step, and bring it back. The slower the tap, the more the standing leg learns. Do not let that knee snap backwards or its hip slide out to the side.
  reps: 15
  indication: A short stance time on the hemiparetic leg.
  pose:
    base: standing
    props: rail right 42
    end: hipFlex.L ~50, kneeFlex.L ~55, forefoot.L on stepEdge front 28, kneeFlex.R 8, hipFlex.R 4, shoulderAbd 16
    tint: quadriceps.R hipAbductors.R
    arrow: foot.L
    view: 40 12

- id: stance-knee-control-in-stride
  name: Knee control in stride standing
  category: neurological
  difficulty: 2
  regions: [knee, whole-body]
  proprioceptive: true
  technique: Hold a chair back and stand with the weaker leg in front, carrying most of your weight. Let that knee bend a little, then straighten it slowly and stop just before it locks. Keep the hip forwards over the foot. A sudden flick into full extension is exactly what this practice is meant to remove.
  reps: 15
  indication: Knee hyperextension or buckling during stance after stroke.
  pose:
    base: standing
    props: chair front 72
    start: foot.R on floor front 16, forefoot.L on floor behind 26, kneeFlex.R 42, kneeFlex.L ~30, leanForward 5, shoulderFlex ~30, elbowFlex ~45, hand on chairBack
    end: kneeFlex.R 8, kneeFlex.L ~12, hipFlex.R ~12
    tint: quadriceps.R
    arrow: knee.R

- id: swing-phase-initiation-practice
  name: Releasing the knee to start a step
  category: neurological
  difficulty: 2
  regions: [hip, knee, ankle-foot]
  technique: Stand by a rail with the weaker leg behind you. Push off the ball of that foot, let the knee fold and send it quickly forwards so that the foot passes close to the other ankle. Put it back and repeat. Hitching the hip or swinging the leg round in a half circle are the patterns to avoid.
  reps: 20
  indication: Stiff-knee gait with circumduction in hemiparesis.
  pose:
    base: standing
    props: rail left 34
    start: forefoot.R on floor behind 45, kneeFlex.R 10, kneeFlex.L 8, leanForward 3, shoulderFlex.L ~20, elbowFlex.L ~40, hand.L on rail
    end: leg.R free, hipFlex.R 32, kneeFlex.R 65, dorsiflex.R 5, toeExt.R 0, hipFlex.L 6
    tint: hipFlexors.R calf.R
    arrow: knee.R

- id: tall-kneeling-to-half-kneeling
  name: Tall kneeling to half kneeling
  category: neurological
  difficulty: 3
  regions: [hip, whole-body]
  proprioceptive: true
  technique: Kneel upright on a mat with a helper or firm seat beside you. Shift onto the weaker knee, keep that hip straight, and bring the other foot through to stand flat in front. Balance, then take it back. Sitting back or folding at the supporting hip shows that the buttock has stopped working.
  reps: 6
  indication: Hip stability on the affected side and preparation for floor transfers.
  pose:
    base: highKneeling
    start: shoulderAbd 20
    end: halfKneeling, knee.R on floor front 0, toes.R on floor, shoulderAbd 30
    tint: gluteals.R hipAbductors.R
    arrow: knee.L
    view: -62 12

- id: seated-reach-to-floor-target
  name: Seated reach to a low target
  category: neurological
  difficulty: 2
  regions: [whole-body]
  proprioceptive: true
  technique: Sit with both feet flat and a cone or bottle on the floor ahead, towards your weaker side. With a helper near, reach down to touch it with the stronger hand, then push through the weaker foot to sit up. That heel must stay down. Holding your weight back on the good side avoids the training.
  reps: 15
  indication: Improving sitting balance and loading of the affected leg for dressing and standing up.
  pose:
    base: sittingStool
    props: cone front 66 right 22 height 32
    start: hipAbd 12
    end: leanForward ~48, lumbarFlex 16, thoracicFlex 10, trunkRotRight 22, shoulderFlex.L ~105, elbowFlex.L 5, fingers.L on cone
    tint: quadriceps.R back
    arrow: crown
    view: 50
