- id: active-neck-rotation
  name: Active neck rotation
  category: mobility
  difficulty: 1
  regions: [neck]
  technique: Sit well back in a chair with the hands on the thighs. Let the eyes lead as you turn to look over one shoulder, pause where it feels stiff, and turn to the other side. Keep the chin at one height all the way round, and do not let the shoulders swing after the head.
  reps: 10
  indication: Restricted turning in mechanical neck pain, cervical spondylosis or whiplash-associated disorder.
  pose:
    base: sitting
    end: neckRotLeft 70
    tint: neckSide
    arrow: nose
    view: front
    zoom: head

- id: active-neck-side-flexion
  name: Active neck side flexion
  category: mobility
  difficulty: 1
  regions: [neck]
  technique: Face a mirror with the shoulders loose. Tip one ear slowly towards the shoulder beneath it, come back upright and tip the other way. Your nose should point at the mirror throughout. People with a stiff neck often hitch the shoulder up to meet the ear, which adds no movement to the neck.
  reps: 10
  indication: Loss of side bending as acute wry neck or a flare of neck pain settles.
  pose:
    base: sitting
    end: neckSideRight 38
    tint: neckSide
    arrow: crown
    view: front
    zoom: head

- id: active-neck-flexion-and-extension
  name: Active neck flexion and extension
  category: mobility
  difficulty: 1
  regions: [neck]
  technique: Sit with the back supported. Nod and roll the head down towards the chest, then uncurl and carry on until you are looking at the ceiling. Start the return with a small nod, not by poking the chin out. Stop and seek advice if looking up brings on dizziness, blurred vision or arm symptoms.
  reps: 8
  indication: General neck stiffness, including after a collar has been discontinued.
  pose:
    base: sitting
    start: neckFlex 42, headFlex 10
    end: neckExt 38, headExt 12
    tint: neckBack
    arrow: forehead
    zoom: head

- id: supine-neck-rotation-on-pillow
  name: Supported neck rotation on a pillow
  category: mobility
  difficulty: 1
  regions: [neck]
  technique: Lie on your back with the knees bent and let a low pillow take the whole weight of the head. Roll the head gently to one side as you breathe out, then to the other. Go a little further as it loosens. Lifting the head to turn it wakes up the very muscles that are guarding.
  reps: 10
  indication: The first days of acute neck pain or whiplash, once serious injury is excluded and upright movement is still too sore.
  pose:
    base: crook
    start: occiput on pillow
    end: neckRotRight 55, occiput on pillow slides
    tint: neckSide
    arrow: nose
    view: -55 45
    zoom: head

- id: cervical-retraction-with-extension
  name: Cervical retraction with extension
  category: mobility
  difficulty: 2
  regions: [neck]
  technique: Sit against a backrest and press the chin straight back with the fingertips. Take the hand away and, without losing that position, tip the head back as far as it will go. Return upright. Letting the head slide forwards first spares the lower neck. Stop if you feel dizzy or pain travels further down the arm.
  reps: 10
  indication: Neck or arm pain that centralises with repeated retraction and has stopped improving with that alone.
  pose:
    base: sitting
    start: headRetract 14, shoulderFlex.R ~22, shoulderIR.R ~35, elbowFlex.R ~138, supination.R ~70, flatHand.R, middleTip.R on chin
    end: armsDown.R, neckExt 48, headExt 18, thoracicExt 6
    tint: neckBack
    arrow: forehead
    zoom: head

- id: towel-assisted-neck-rotation
  name: Towel-assisted neck rotation
  otherNames: [Cervical rotation self-SNAG]
  category: mobility
  difficulty: 2
  regions: [neck]
  technique: Pass the edge of a towel behind the top of the neck and take each end in the opposite hand. Anchor one end on the chest. Draw the other across the cheek as you turn the head the same way, then return. The turn should be painless; pulling downwards drags on the jaw instead of guiding the neck.
  holdSec: 3
  reps: 4
  indication: Cervicogenic headache with restricted upper cervical rotation, after instability and vascular causes are excluded.
  pose:
    base: sitting
    props: towel hand.L neck hand.R
    start: shoulderFlex.L ~75, shoulderHorizAdd.L ~30, shoulderIR.L ~60, elbowFlex.L ~95, pronation ~0, hand.L on cheek.R front 14 right 8, shoulderFlex.R ~15, shoulderIR.R ~65, elbowFlex.R ~110, hand.R on chest left 6 front 4
    end: neckRotLeft 55, hand.L on cheek.R front 12 left 14
    tint: neckBack
    arrow: forehead
    view: -35 12
    zoom: upperBody

- id: towel-supported-neck-extension
  name: Neck extension over a towel
  category: mobility
  difficulty: 1
  regions: [neck]
  technique: Loop a towel behind the stiff part of the neck and hold both ends in front of you. Pull gently forwards and up, in the direction of the eyes, and keep that pull as you look towards the ceiling and back. Do not let the towel slacken halfway. Stop at once if you become dizzy.
  reps: 6
  indication: Local pain or pinching on looking up in mechanical neck pain.
  pose:
    base: sitting
    props: towel hand.L neck hand.R
    start: shoulderFlex 45, shoulderAbd 5, shoulderIR 8, elbowFlex 105, pronation 0
    end: neckExt 30, headExt 15, shoulderFlex 60, elbowFlex 102
    tint: neckBack
    arrow: forehead
    zoom: upperBody

- id: four-point-neck-rotation
  name: Upper neck rotation on all fours
  category: motor-control
  difficulty: 2
  regions: [neck]
  technique: On hands and knees, push the floor away and hold the head in line with the back. Turn it slowly about 40 degrees each way, as though saying no, spinning around a line through the crown. If the head sinks towards the mat or swings sideways like a pendulum, rest and reset the position.
  reps: 10
  indication: Poor control and endurance of the suboccipital muscles in persistent neck pain or headache.
  pose:
    base: fourPoint
    end: neckRotRight 45
    tint: neckBack
    arrow: nose
    view: -75 0
    zoom: trunk

- id: levator-scapulae-stretch
  name: Levator scapulae stretch
  category: stretch
  difficulty: 1
  regions: [neck, shoulder]
  isStretch: true
  technique: Sit with the arm on the tight side reaching for the floor. Turn the head halfway to the other side and look down into that armpit, resting the free hand on the back of the head. Feel the pull run to the top corner of the shoulder blade. Slumping the trunk forwards takes the tension off.
  holdSec: 30
  reps: 3
  indication: Aching at the upper inner angle of the scapula with desk work.
  pose:
    base: sittingStool
    start: armsDown.R
    end: neckRotLeft 40, neckFlex 32, neckSideLeft 20, shoulderFlex.L ~115, shoulderAbd.L ~25, shoulderIR.L ~10, elbowFlex.L ~100, supination.L ~70, palm.L on crown, mcpFlex.L 25, pipFlex.L 25
    tint: upperTrapezius.R neckBack
    arrow: nose
    view: -25
    zoom: trunk

- id: scalene-stretch
  name: Scalene stretch
  category: stretch
  difficulty: 1
  regions: [neck]
  isStretch: true
  technique: Reach across and hook the fingers over the collarbone on the tight side to hold it down. Tilt the head away and very slightly back, and breathe out slowly into the stretch. Big upper-chest breaths lift the ribs and undo it. Come out of the position if the arm tingles or you feel light-headed.
  holdSec: 20
  reps: 3
  indication: Tight scalenes with upper-chest breathing or non-irritable thoracic outlet symptoms.
  pose:
    base: sittingStool
    start: leanLeft 0, trunkSideLeft 0, armsDown.R, shoulderFlex.L ~35, shoulderIR.L ~65, elbowFlex.L ~125, pronation.L ~0, palm.L on pectoral.R left 6 front 2, mcpFlex.L 20, pipFlex.L 25
    end: neckSideLeft 34, neckExt 14
    tint: neckSide.R
    arrow: crown
    view: front
    zoom: head

- id: sternocleidomastoid-stretch
  name: Sternocleidomastoid stretch
  category: stretch
  difficulty: 2
  regions: [neck]
  isStretch: true
  technique: Press one palm on the top of the breastbone. Lean the head back a little and away from the tight side, then turn the face up towards that side until the cord at the front of the neck draws tight. Keep the mouth closed and avoid collapsing the head backwards. Stop for dizziness or visual change.
  holdSec: 20
  reps: 3
  indication: Shortening of sternocleidomastoid with a habitual head tilt or neck-related headache.
  pose:
    base: sitting
    start: shoulderFlex.R ~15, shoulderAbd.R ~20, shoulderIR.R ~60, elbowFlex.R ~130, pronation.R ~0, palm.R on chest up 4
    end: neckSideLeft 22, neckExt 22, neckRotRight 38
    tint: neckSide.R neckFront
    arrow: nose
    view: -20
    zoom: head

- id: suboccipital-stretch
  name: Suboccipital stretch
  category: stretch
  difficulty: 1
  regions: [neck, head]
  isStretch: true
  technique: Sit tall with the fingers of one hand on the chin and the other hand cupping the back of the skull. Guide the chin inwards while the rear hand lifts the skull into a nod. The pull belongs just under the hairline. If you feel it between the shoulders, the whole neck has bent too far.
  holdSec: 20
  reps: 3
  indication: Cervicogenic or tension-type headache with limited upper cervical flexion.
  pose:
    base: sitting
    start: headExt 8, headProtract 10, handsBehindHead.L, shoulderFlex.R ~22, shoulderIR.R ~35, elbowFlex.R ~138, supination.R ~70, flatHand.R, middleTip.R on chin
    end: headFlex 22, headRetract 6
    tint: neckBack
    arrow: forehead
    zoom: head

- id: neck-extensor-stretch
  name: Neck extensor stretch
  category: stretch
  difficulty: 1
  regions: [neck]
  isStretch: true
  technique: Link the hands behind the head and bring the elbows forwards. Lower the chin towards the breastbone and allow the weight of the arms to lengthen the back of the neck. Keep the low back against the chair. There is no need to pull; hauling on the head only makes the muscles resist.
  holdSec: 20
  reps: 3
  indication: Tightness of the long neck extensors that limits looking down, without arm or cord symptoms.
  pose:
    base: sitting
    start: handsBehindHead, shoulderHorizAdd ~50
    end: neckFlex 48, headFlex 12, thoracicFlex 8
    tint: neckBack
    arrow: crown
    view: -60
    zoom: upperBody

- id: neck-extension-stretch-over-roll
  name: Lying neck stretch over a towel roll
  category: stretch
  difficulty: 1
  regions: [neck]
  isStretch: true
  technique: Lie with the knees bent and a firmly rolled towel filling the hollow of the neck. Let the chin drift upwards so that the neck drapes over the roll, and rest there. The back of the head must stay supported; a roll so thick that the head hangs is too big. Get up if you feel dizzy.
  holdSec: 45
  reps: 2
  indication: Stiffness into extension after long periods of looking down, when active extension is tiring.
  pose:
    base: crook
    start: neck on roll, occiput on floor slides, headFlex 8
    end: headExt 22
    tint: neckFront
    arrow: chin
    view: right 6
    zoom: head
