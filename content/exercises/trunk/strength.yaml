- id: abdominal-curl-up
  name: Abdominal curl-up
  otherNames: [Crunch]
  category: strength
  difficulty: 1
  regions: [lumbar]
  technique: Lie with the knees bent and your head resting in your hands. Breathe out and slide the ribs towards the pelvis until the shoulder blades clear the mat, then uncurl slowly. Keep a fist-sized space under the chin. Tugging the head forwards with the arms strains the neck and spares the abdomen.
  reps: 12
  indication: Weak trunk flexors in people who tolerate spinal flexion and have no vertebral fragility.
  pose:
    base: crook
    start: handsBehindHead
    end: chest free, head free, thoracicFlex 32, lumbarFlex 12
    tint: abdominals
    arrow: forehead

- id: mcgill-curl-up
  name: McGill curl-up
  otherNames: [Modified curl-up]
  category: strength
  difficulty: 1
  regions: [lumbar]
  technique: Lie with one leg straight and one knee bent, and tuck your fingers under the waist to preserve its hollow. Stiffen the abdomen and raise the head and shoulders a few centimetres as one rigid piece. Hold, then rest. If the back squashes your fingers or the chin pokes, you have lifted too far.
  holdSec: 8
  reps: 6
  indication: Abdominal endurance training when lumbar flexion provokes pain.
  pose:
    base: crook
    start: hipFlex.R ~0, kneeFlex.R 0, heel.R on floor, shoulderAbd ~40, shoulderIR ~85, elbowFlex ~85, hand on waist down 7
    end: chest free, head free, leanBack 88, thoracicFlex 18, lumbarFlex 0, neckFlex 0
    tint: abdominals
    arrow: forehead

- id: oblique-curl-up
  name: Diagonal curl-up
  category: strength
  difficulty: 2
  regions: [lumbar, thorax]
  technique: Lie with the knees bent and one hand supporting the head. Reach the other hand across towards the outside of the opposite knee, peeling that shoulder blade off the mat, and lower with control. The turn comes from the ribs. Stretching the arm out while the chest stays flat achieves nothing.
  reps: 10
  indication: Oblique weakness that affects rolling, getting out of bed or rotational sport; unsuitable in osteoporosis.
  pose:
    base: crook
    start: handsBehindHead.L
    end: chest free, head free, thoracicFlex 32, lumbarFlex 16, trunkRotLeft 32, shoulderFlex.R 68, shoulderAdd.R 5, elbowFlex.R 0
    tint: obliques
    arrow: hand.R
    view: -62 24

- id: reverse-curl
  name: Reverse abdominal curl
  category: strength
  difficulty: 2
  regions: [lumbar, pelvis]
  technique: Lie with your arms by your sides and the knees bent above the hips. Use the abdomen to roll the tailbone off the mat so that the knees travel towards the chest, then lay the spine down again slowly. Kicking the legs for momentum is the common cheat, so keep the heels close to the thighs.
  reps: 10
  indication: Abdominal strengthening for people whose neck aches during curl-ups.
  pose:
    base: supine
    start: hipFlex 90, kneeFlex 115
    end: pelvis free, leanBack 128, lumbarFlex 32, thoracicFlex ~10, hipFlex 95
    tint: abdominals
    arrow: sacrum

- id: double-leg-lowering
  name: Double leg lowering
  category: strength
  difficulty: 3
  regions: [lumbar, hip]
  technique: Lie on your back with both legs pointing at the ceiling and press the waist lightly into the mat. Lower the legs together over four seconds, only as far as that pressure can be kept, then bend the knees to bring them back. Once the back lifts, the hip flexors are pulling on an unsupported spine.
  reps: 8
  indication: Advanced eccentric abdominal strength for gymnasts, divers and dancers.
  pose:
    base: supine
    start: hipFlex 85, kneeFlex 0
    end: hipFlex 28
    tint: abdominals
    arrow: heel.R

- id: hollow-body-hold
  name: Hollow body hold
  otherNames: [Dish hold]
  category: strength
  difficulty: 3
  regions: [lumbar]
  technique: Lie stretched out with the arms overhead. Flatten the low back, then lift the arms, shoulders and straight legs so that your body forms a shallow dish. Take short, regular breaths. If daylight appears under the waist, raise the legs higher or bring the arms down by your sides.
  holdSec: 15
  reps: 4
  indication: Long-lever trunk strength for gymnastics, swimming and climbing.
  pose:
    base: supine
    start: shoulderFlex 172, elbowFlex 0, pronation 0
    end: chest free, head free, leanBack 90, lumbarFlex 10, thoracicFlex 22, hipFlex 20, kneeFlex 0, plantarflex 40, shoulderFlex 168
    tint: abdominals
    arrow: hand.R heel.R

- id: bicycle-crunch
  name: Bicycle crunch
  category: strength
  difficulty: 3
  regions: [lumbar, hip]
  technique: Curl the head and shoulders up with the hands behind the head and both knees lifted. Straighten one leg while turning that side's shoulder towards the knee that stays bent, then change over at a walking pace. Keep the elbows wide. Flapping an elbow across at speed replaces the trunk rotation you are after.
  reps: 12
  indication: Oblique endurance with alternating leg movement before a return to kicking or sprinting.
  pose:
    base: supine
    start: chest free, head free, leanBack 90, thoracicFlex 26, lumbarFlex 8, handsBehindHead, hipFlex 88, kneeFlex 90
    end: trunkRotLeft 35, thoracicFlex 34, lumbarFlex 14, hipFlex.R 25, kneeFlex.R 0, hipFlex.L 110
    tint: obliques
    arrow: heel.R elbow.R

- id: seated-half-roll-back
  name: Half roll-back
  category: strength
  difficulty: 2
  regions: [lumbar]
  technique: Sit on the mat with the knees bent, feet flat and arms reaching forwards. Tuck the tailbone under and roll backwards off the sitting bones until you are about halfway down, then curl forwards and sit tall. Keep the spine rounded. Leaning back with a straight trunk makes the feet fly up.
  reps: 8
  indication: Eccentric abdominal control for lying down smoothly from sitting; unsuitable in osteoporosis.
  pose:
    base: longSitting
    start: leanBack 8, hipFlex ~118, kneeFlex 90, foot on floor, shoulderFlex 88, elbowFlex 0, pronation 0
    end: leanBack 58, lumbarFlex 26, thoracicFlex 18, kneeFlex ~90, shoulderFlex 72
    tint: abdominals
    arrow: upperBack

- id: seated-russian-twist
  name: Reclined trunk twist with a ball
  otherNames: [Russian twist]
  category: strength
  difficulty: 3
  regions: [lumbar, thorax]
  technique: Sit with the knees bent and heels down, holding a weighted ball, and recline until the abdomen is working. Turn the chest to carry the ball beside one hip, then across to the other. It should stay in front of the breastbone throughout. Collapsing into a slump while swinging only the arms is the fault.
  reps: 12
  indication: Rotational endurance for paddling and bat sports once loaded sitting is pain-free.
  pose:
    base: longSitting
    props: smallBall palm size 20
    start: leanBack 38, lumbarFlex 4, hipFlex ~85, kneeFlex 75, heel on floor, shoulderFlex 30, shoulderAbd 0, shoulderIR 14, elbowFlex 55, pronation 0, flatHand
    end: trunkRotRight 55
    tint: obliques
    arrow: hand.L
    view: -50 20

- id: side-plank-from-knees
  name: Side plank from the knees
  category: strength
  difficulty: 1
  regions: [lumbar, hip]
  technique: Prop yourself on one forearm with the knees stacked and bent so that the feet lie behind you. Press down through the lower knee and bring the hips up and forwards into line with the shoulders. Lower gently after the hold. Leaving the buttocks stuck out behind takes the effort off the waist.
  holdSec: 10
  reps: 5
  indication: First-stage lateral trunk endurance when a full side plank cannot be held.
  pose:
    base: sidePlank
    start: kneeFlex 90, outerKnee.L on floor, hip.L on floor, innerKnee.R on innerKnee.L, trunkSideRight 36, shoulderAbd.L ~55, hipAbd.L ~0, handsOnHips.R
    end: pelvis free, trunkSideRight 0, hipAbd.L 0
    tint: obliques.L
    arrow: hip.R
    view: -25 28

- id: side-plank-with-reach-under
  name: Side plank with a reach under
  category: strength
  difficulty: 3
  regions: [lumbar, thorax, shoulder]
  proprioceptive: true
  technique: Hold a forearm side plank with the top arm pointing upwards. Sweep that hand down and through the space beneath your ribs, letting the chest turn to face the floor, then unwind. Move slowly enough to stay balanced. The pelvis tends to sink during the reach, so keep driving it up.
  reps: 8
  indication: Combining lateral trunk endurance with rotation for overhead and racket athletes.
  pose:
    base: sidePlank
    start: shoulderAbd.R 100, elbowFlex.R 0
    end: trunkRotLeft 42, shoulderAbd.R 0, shoulderFlex.R 60, shoulderHorizAdd.R 55, shoulderIR.R 50, elbowFlex.R 55
    tint: obliques
    arrow: hand.R
    view: 40 14

- id: forearm-plank-with-leg-lift
  name: Plank with alternate leg lift
  category: strength
  difficulty: 3
  regions: [lumbar, hip]
  technique: From a firm forearm plank, squeeze one buttock and raise that foot about the length of a shoe, knee straight. Hold for a breath, replace it and change legs. Nothing above the hips should move. Kicking high arches the back and rolls the pelvis open, which defeats the purpose.
  reps: 8
  indication: Controlling the lumbar spine during hip extension in runners and swimmers.
  pose:
    base: forearmPlank
    end: leg.R free, hipExt.R 20, toeExt.R 0, hipFlex.L 0
    tint: abdominals gluteals.R
    arrow: heel.R

- id: reverse-plank
  name: Reverse plank
  category: strength
  difficulty: 3
  regions: [lumbar, hip, shoulder]
  technique: Sit with the legs straight and the hands on the floor behind your hips. Push down through hands and heels to raise the pelvis until you make a ramp from ankles to shoulders. Look up and slightly forwards. Do not let the head fall back or the chest sink between the arms.
  holdSec: 15
  reps: 3
  indication: Endurance of the back and hip extensors in people with healthy shoulders and wrists.
  pose:
    base: longSitting
    start: shoulderExt ~40, elbowFlex 3, shoulderER ~70, leanBack 32, palm on floor, heel on floor
    end: pelvis free, leanBack ~68, hipFlex 0, lumbarFlex 0, kneeFlex 0, shoulderExt ~65, plantarflex 40, neckFlex 15
    tint: back gluteals
    arrow: pelvis

- id: kneeling-gym-ball-roll-out
  name: Kneeling roll-out on a gym ball
  category: strength
  difficulty: 2
  regions: [lumbar, shoulder]
  technique: Kneel tall with your hands on a gym ball. Tip forwards from the knees, letting the ball roll along the forearms, until the abdomen is working hard, then press down to roll back. Hips and shoulders move together. Leaving the buttocks behind makes it too easy, and a dipping waist means too far.
  reps: 10
  indication: Building resistance to lumbar extension through a progressively longer lever.
  pose:
    base: highKneeling
    start: leanForward 14, hipFlex 12, shoulderFlex ~60, shoulderAdd 5, elbowFlex 5, wrist on ball
    end: leanForward 54, hipFlex 4, shoulderFlex ~125, elbowFlex 20, elbow on ball
    tint: abdominals
    arrow: hand.R

- id: gym-ball-jackknife
  name: Jackknife on a gym ball
  category: strength
  difficulty: 3
  regions: [lumbar, hip, shoulder]
  proprioceptive: true
  technique: Hold a press-up position with your lower shins on a gym ball. Pull the knees under the hips so that the ball rolls towards your hands, then push it back until you are straight again. The shoulders stay above the wrists. Most people lose control on the way out and let the back sag.
  reps: 10
  indication: Dynamic abdominal and hip flexor strength at the end of trunk or groin rehabilitation.
  pose:
    base: plank
    props: ball height 45
    start: rootUp ~52, leanForward ~86, shoulderFlex 86, plantarflex 45, toeExt 0, ankle on ball
    end: leanForward ~112, hipFlex 115, kneeFlex 110, shoulderFlex ~115, lumbarFlex 8
    tint: abdominals
    arrow: knee.R

- id: prone-opposite-arm-and-leg-lift
  name: Prone opposite arm and leg lift
  otherNames: [Swimming exercise]
  category: strength
  difficulty: 1
  regions: [lumbar, thorax]
  technique: Lie on your front with both arms stretched beyond your head. Lengthen one arm and the opposite leg until they hover above the mat, lower them, and use the other pair. Your nose keeps pointing down. Rolling onto one hip to gain height is the habit to avoid.
  holdSec: 3
  reps: 10
  indication: Low-load work for multifidus and erector spinae when kneeling or wrist loading is not possible.
  pose:
    base: prone
    start: shoulderAbd ~168, shoulderHorizAdd ~0, elbowFlex 0, wrist on floor
    end: arm.L free, shoulderAbd.L 170, shoulderFlex.L 22, thoracicExt 6, hipExt.R 16, kneeFlex.R 0
    tint: back gluteals.R
    arrow: hand.L heel.R

- id: back-extension-over-gym-ball
  name: Back extension over a gym ball
  category: strength
  difficulty: 2
  regions: [lumbar, thorax]
  technique: Lie with a gym ball under your abdomen, legs long and toes gripping the floor, and put your hands behind your head. Start curled over the ball and unroll until the trunk lines up with the legs. Lower at the same speed. Jerking up beyond that line compresses the back without making it stronger.
  reps: 12
  indication: Strengthening the spinal extensors from a flexed position through to neutral.
  pose:
    base: plank
    start: rootUp ~52, leanForward 72, hipFlex ~22, lumbarFlex 28, thoracicFlex 25, hipAbd 8, dorsiflex ~10, handsBehindHead, belly on ball
    end: leanForward 60, lumbarFlex 0, thoracicExt 5
    tint: back
    arrow: upperBack

- id: reverse-hyperextension-over-plinth
  name: Double leg raise over the end of a plinth
  otherNames: [Reverse hyperextension]
  category: strength
  difficulty: 3
  regions: [lumbar, hip]
  technique: Lie face down with your hip creases at the end of a stable plinth and hold on firmly. Starting with the legs hanging bent, lift and straighten them until they are level with the trunk, then lower over three seconds. Swinging them above the horizontal throws the load onto the small joints of the spine.
  reps: 10
  indication: Heavier lumbar and hip extensor work without a weight pressing down through the spine.
  pose:
    base: prone
    support: plinth
    props: plinth front 96
    start: hipFlex 55, kneeFlex 70, plantarflex 20
    end: hipFlex 0, kneeFlex 0
    tint: lowBack gluteals
    arrow: heel.R

- id: dumbbell-side-bend
  name: Side bend with a dumbbell
  category: strength
  difficulty: 2
  regions: [lumbar]
  technique: Stand with a dumbbell in one hand and the other hand behind your head. Let the weight slide down the outside of the thigh, then use the opposite side of the waist to pull yourself upright. Keep the pelvis still. Holding a weight in each hand is a mistake, as one simply balances the other.
  reps: 12
  indication: Through-range strengthening of quadratus lumborum and the obliques for one-handed lifting.
  pose:
    base: standing
    props: dumbbell hand.R
    start: hipAbd 6, handsBehindHead.L, trunkSideRight 30, shoulderAbd.R 32
    end: trunkSideRight 0, shoulderAbd.R 10
    tint: obliques.L
    arrow: crown
    view: front

- id: side-lying-double-leg-lift
  name: Side-lying double leg lift
  category: strength
  difficulty: 2
  regions: [lumbar, hip]
  technique: Lie on your side in one straight line with the top hand on the mat in front of you. Press the ankles together and lift both legs a little way by shortening the upper side of the waist. Lower without a bump. Tipping backwards onto the buttock lets the front of the hips take over.
  reps: 10
  indication: Lateral trunk strengthening when a painful shoulder rules out side planks.
  pose:
    base: sideLying
    start: hipFlex 5, kneeFlex 0, innerAnkle.R on innerAnkle.L
    end: leg free, hipAdd.L 16, hipAbd.R 10, hitchRight 10
    tint: obliques.R
    arrow: outerAnkle.R
    view: front 10

- id: half-kneeling-band-chop
  name: Half-kneeling chop with a band
  otherNames: [Woodchop]
  category: strength
  difficulty: 2
  regions: [lumbar, thorax]
  technique: Kneel on one knee with a band anchored high on the side of the raised knee. Take it in both hands and pull diagonally down across your body to the opposite hip, turning the chest as you go. Resist it on the way back. The pelvis stays square; folding at the hips turns it into a bow.
  reps: 10
  indication: Diagonal trunk strength for throwing, serving and manual work.
  pose:
    base: halfKneeling
    props: band hand left 55 up 45
    start: trunkRotLeft 35, shoulderFlex 125, shoulderAdd 13, elbowFlex 8
    end: trunkRotRight 45, shoulderFlex 35, thoracicFlex 10
    tint: obliques
    arrow: hand.R
    view: -20 10

- id: standing-band-diagonal-lift
  name: Low-to-high diagonal lift with a band
  otherNames: [Reverse woodchop]
  category: strength
  difficulty: 2
  regions: [lumbar, thorax, hip]
  technique: Fix a band near the floor beside you and squat a little to grasp it outside the nearer knee. Stand up and sweep both hands across to finish above the far shoulder, eyes following. Let the legs start the movement and the trunk continue it. Finishing with a backward lean is the fault to watch.
  reps: 10
  indication: Preparing for shovelling, loading shelves and other lifts that involve a turn.
  pose:
    base: standing
    props: band hand left 50 down 55
    start: hipAbd 10, kneeFlex 45, leanForward 28, trunkRotLeft 38, shoulderFlex 45, shoulderAdd 13, elbowFlex 5
    end: kneeFlex 3, leanForward 0, trunkRotRight 42, shoulderFlex 135
    tint: obliques
    arrow: hand.R
    view: front

- id: rotational-medicine-ball-throw
  name: Sideways medicine ball throw
  category: sport
  difficulty: 3
  regions: [lumbar, thorax, hip]
  technique: Stand side-on to a solid wall with a medicine ball held by the far hip and the knees bent. Drive off the back leg, turn hips and then chest, and sling the ball into the wall. Reset before each throw. Leaving the back foot planted forces the low back to supply the turn.
  reps: 6
  indication: Rotational power in the final stage of return to golf, hockey, cricket or tennis.
  pose:
    base: standing
    props: wall left 125, smallBall palm size 22 start, smallBall palm size 22 left 30 end
    start: hipAbd 13, kneeFlex 30, leanForward 15, trunkRotRight 55, shoulderFlex 22, shoulderAdd 4, elbowFlex 35, flatHand
    end: turnLeft 40, leanForward 3, trunkRotLeft 42, hipAbd ~12, kneeFlex ~15, hipIR.L ~30, plantarflex.R ~25, forefoot.R on floor, shoulderFlex 78, elbowFlex 8
    tint: obliques
    arrow: hand.R
    view: -12

- id: medicine-ball-slam
  name: Overhead medicine ball slam
  category: sport
  difficulty: 3
  regions: [lumbar, whole-body]
  technique: Raise a soft, non-bouncing medicine ball high above your head. Hurl it at the floor just ahead of your feet, bending the hips and knees as the abdomen tightens and the breath leaves. Squat to collect it. Do not wind up by arching the back, and never use a ball that could rebound into your face.
  reps: 8
  indication: Fast trunk flexor loading after an abdominal strain, once slow resisted work is pain-free.
  pose:
    base: standing
    props: smallBall palm size 23 start, smallBall palm size 23 down 32 front 5 end
    start: hipAbd 7, shoulderFlex 168, shoulderAdd 3, elbowFlex 15, flatHand
    end: leanForward 48, kneeFlex 60, thoracicFlex 12, shoulderFlex 72, elbowFlex 3
    tint: abdominals
    arrow: hand.R
    view: -68

- id: mountain-climber
  name: Mountain climber
  category: strength
  difficulty: 2
  regions: [lumbar, hip, shoulder]
  technique: Begin at the top of a press-up. Draw one knee forwards under the chest without the foot brushing the floor, send it back, and follow with the other. Speed up only while the trunk stays quiet. Bouncing hips and shoulders that drift behind the hands show that you are going too fast.
  reps: 16
  indication: Trunk endurance with rapid hip movement in conditioning for running.
  pose:
    base: plank
    end: leg.R free, leanForward ~80, hipFlex.L 14, hipFlex.R 118, kneeFlex.R 130, plantarflex.R 30, toeExt.R 0
    tint: abdominals
    arrow: knee.R

- id: v-sit-balance
  name: V-sit balance
  otherNames: [Boat pose]
  category: strength
  difficulty: 3
  regions: [lumbar, hip]
  proprioceptive: true
  technique: Sit with the knees bent and the arms reaching past them. Lean back just enough to lift the feet, find your balance behind the sitting bones, and lengthen the legs into a V. Keep the breastbone lifted. When the low back starts to collapse, bend the knees again or finish the hold.
  holdSec: 15
  reps: 4
  indication: Combined abdominal and hip flexor endurance for kayakers, sailors and gymnasts.
  pose:
    base: longSitting
    start: leanBack 18, hipFlex ~110, kneeFlex 95, foot on floor, shoulderFlex 62, shoulderAbd 10, elbowFlex 0, pronation 0
    end: leg free, leanBack 38, lumbarFlex 4, hipFlex 98, kneeFlex 10, shoulderFlex 56
    tint: abdominals hipFlexors
    arrow: heel.R

- id: barbell-good-morning
  name: Good morning with a barbell
  category: strength
  difficulty: 3
  regions: [lumbar, hip]
  technique: Rest a light bar across the muscles at the top of the shoulder blades, not on the neck. Brace, soften the knees and push the hips back until the trunk is well inclined, then drive them forwards to stand. The long lever makes small weights feel heavy. End the descent before the back starts to round.
  reps: 8
  indication: Isometric back extensor strength for lifters and manual workers late in rehabilitation.
  pose:
    base: standing
    props: barbell hand
    start: hipAbd 6, shoulderAbd 48, shoulderHorizAbd 15, shoulderER 100, elbowFlex 125, pronation 70
    end: leanForward 62, kneeFlex 20
    tint: lowBack hamstrings
    arrow: crown
    view: -58

- id: seated-band-trunk-extension
  name: Seated back extension against a band
  category: strength
  difficulty: 1
  regions: [lumbar, thorax]
  technique: Sit on a stool facing a low anchor and hold the ends of the band against your chest. Begin leaning forwards from the hips with a long spine, then press the feet down and sit up against the pull. Return slowly. The hands stay on the chest, or the arms will row the band for you.
  reps: 12
  indication: Back extensor strengthening for older adults who cannot lie on their front.
  pose:
    base: sittingStool
    props: band hand front 75 down 55
    start: leanForward 35, shoulderFlex 5, shoulderIR 35, elbowFlex 135, pronation 0
    end: leanBack 5, thoracicExt 6
    tint: back
    arrow: upperBack
