- id: forearm-plank
  name: Forearm plank
  otherNames: [Front plank]
  category: strength
  difficulty: 2
  regions: [lumbar, shoulder]
  technique: Rest on the forearms and knees with the elbows under the shoulders and the toes tucked under. Tighten the abdomen and buttocks, then lift the knees so that the body is straight from head to heels. Keep breathing. End the hold when the hips start to sag, because the low back then takes the strain.
  holdSec: 20
  reps: 3
  indication: Reduced endurance of the anterior trunk muscles.
  pose:
    base: forearmPlank
    start: hipFlex ~15, kneeFlex ~35, shoulderFlex 85, knee on floor, forefoot on floor
    end: hipFlex 0, kneeFlex 0, forefoot on floor
    tint: abdominals
    arrow: kneeBack.R

- id: side-plank
  name: Side plank
  otherNames: [Side bridge]
  category: strength
  difficulty: 2
  regions: [lumbar, hip]
  technique: Lie on your side, propped on the forearm with the elbow under the shoulder and the feet stacked. Lift the pelvis until the body forms a straight line and hold it there. Push the floor away so that the shoulder does not sink, and do not let the hips drift backwards.
  holdSec: 15
  reps: 3
  indication: Reduced endurance of the obliques, quadratus lumborum and hip abductors.
  pose:
    base: sidePlank
    start: hip.L on floor, trunkSideRight 36, hipAdd.R ~5, shoulderAbd.L ~55, hipAbd.L ~0, handsOnHips.R
    end: pelvis free, trunkSideRight 0, hipAbd.L 0
    tint: obliques.L
    arrow: hip.R

- id: press-up
  name: Full press-up
  otherNames: [Push-up]
  category: strength
  difficulty: 3
  regions: [shoulder, elbow, thorax]
  technique: Support yourself on the hands and toes with the hands just wider than the shoulders. Bend the elbows to lower the chest towards the floor, keeping them angled back, and press up again. The body moves as one piece. Reaching for the floor with the chin or the hips is the common fault.
  reps: 10
  indication: Late-stage strengthening of the shoulder and elbow for manual work or contact sport.
  pose:
    base: plank
    start: shoulderAbd ~10
    end: elbowFlex 100, shoulderFlex ~0, shoulderAbd ~30, leanForward ~82
    tint: pectorals triceps
    arrow: upperBack

- id: half-kneeling-hip-flexor-stretch
  name: Half-kneeling hip flexor stretch
  category: stretch
  difficulty: 1
  regions: [hip]
  isStretch: true
  technique: Kneel on the side to be stretched with the other foot well in front. Tuck the tailbone under, tighten the buttock, and ease the pelvis forwards until the front of the hip pulls. Stay tall. Lunging further by arching the low back looks like more range but slackens the hip flexors.
  holdSec: 30
  reps: 3
  indication: Limited hip extension in walking or running from a short iliopsoas.
  pose:
    base: halfKneeling
    start: handsOnHips, kneeFlex.L 75
    end: hipExt.R 20, posteriorTilt 8, kneeFlex.L ~100
    tint: hipFlexors.R
    arrow: sacrum

- id: nordic-hamstring-curl
  name: Nordic hamstring curl
  category: sport
  difficulty: 3
  regions: [hip, knee]
  technique: Kneel upright on padding with the ankles held down by a strap or a partner. Keeping a straight line from knees to shoulders, lean forwards as slowly as you can, then catch yourself on the hands and push back up. Folding at the hips shortens the lever and removes much of the eccentric load.
  reps: 5
  indication: Prevention and late rehabilitation of hamstring strain in sprinting sports.
  pose:
    base: highKneeling
    props: strap ankle behind 4 down 10
    start: elbowFlex 115, pronation 85, wristExt 30
    end: leanForward 45, hipFlex 0, shoulderFlex 35, elbowFlex 80
    tint: hamstrings
    arrow: upperBack

- id: chin-tuck
  name: Chin tuck
  otherNames: [Cervical retraction]
  category: motor-control
  difficulty: 1
  regions: [neck]
  technique: Sit tall and look at a point straight ahead. Glide the head backwards, as if making a double chin, until the ears are over the shoulders and the base of the skull feels a light stretch. Hold, then release. The eyes stay level; nodding down to the chest is a different movement.
  holdSec: 5
  reps: 10
  indication: Neck pain or cervicogenic headache aggravated by sustained sitting.
  pose:
    base: sitting
    start: headProtract 28
    end: headRetract 10, headFlex 4
    tint: neckFront
    arrow: chin
    zoom: head

- id: upper-trapezius-stretch
  name: Upper trapezius stretch
  category: stretch
  difficulty: 1
  regions: [neck]
  isStretch: true
  technique: Sit upright and let the arm on the tight side hang, or hold the edge of the seat. Tilt the opposite ear towards its shoulder and rest that hand on the head, adding only its weight. Keep facing forwards. The stretch is lost if the shoulder rides up or the trunk leans with the head.
  holdSec: 30
  reps: 3
  indication: Muscular tightness between the neck and shoulder with restricted side flexion.
  pose:
    base: sittingStool
    start: armsDown.R
    end: neckSideLeft 35, shoulderAbd.L ~125, shoulderER.L ~85, elbowFlex.L ~100, supination.L ~80, palm.L on crown, mcpFlex.L 30, pipFlex.L 30
    tint: upperTrapezius.R
    arrow: temple.R
    view: front
    zoom: trunk

- id: seated-pelvic-floor-contraction
  name: Seated pelvic floor contraction
  otherNames: [Kegel exercise]
  category: pelvic-floor
  difficulty: 1
  regions: [pelvis]
  technique: Sit with the feet flat and the knees apart. Squeeze around the back passage as if stopping wind, carry the squeeze forwards as if stopping urine, and lift away from the seat. Hold while breathing, then relax fully for just as long. Clenching the buttocks, holding the breath and bearing down are the usual errors.
  holdSec: 8
  reps: 10
  indication: Stress or mixed urinary incontinence, mild prolapse, and recovery after childbirth or prostate surgery once any catheter is out.
  pose:
    base: sittingStool
    start: hipAbd 12
    tint: pelvicFloor
    effort: seat headward
    zoom: trunk

- id: seated-knee-extension
  name: Seated knee extension
  otherNames: [Long-arc quadriceps]
  category: strength
  difficulty: 1
  regions: [knee]
  technique: Sit on the edge of a plinth with the thighs supported and a cuff weight at the ankle. Straighten the knee fully, pause, and lower over three seconds. Stay upright and keep the thigh down. Leaning back and swinging the leg uses momentum in the last degrees, where the quadriceps most need the work.
  reps: 12
  indication: Quadriceps weakness in knee osteoarthritis or after knee replacement.
  pose:
    base: sittingPlinth
    props: cuffWeight ankle.R
    end: kneeFlex.R 0, dorsiflex.R 5
    tint: quadriceps.R
    view: -65

- id: sit-to-stand
  name: Sit to stand
  category: functional
  difficulty: 1
  regions: [knee, hip]
  technique: Sit near the front of a firm chair with the feet drawn back and the arms crossed. Lean forwards until the nose is over the toes, then push through both legs to stand tall. Sit down again slowly. Trying to rise before the weight is over the feet makes you fall back into the seat.
  reps: 10
  indication: Difficulty rising from a chair because of frailty, stroke or lower-limb surgery.
  pose:
    base: sitting
    start: armsCrossed, leanForward 28, kneeFlex 100
    end: standing, armsCrossed
    tint: quadriceps gluteals
    arrow: upperBack

- id: seated-marching-on-gym-ball
  name: Seated marching on a gym ball
  category: balance
  difficulty: 2
  regions: [lumbar, hip]
  proprioceptive: true
  technique: Sit on the centre of a gym ball with the feet flat and the hands on the hips. Lift one foot a few centimetres, hold it steady, and replace it softly before changing sides. The ball should hardly move. Slumping or leaning away from the lifted leg shows that the trunk has lost control.
  reps: 10
  indication: Impaired sitting balance and lumbopelvic control.
  pose:
    base: sittingBall
    start: handsOnHips
    end: leg.R free, hipFlex.R 95, kneeFlex.R 90
    tint: abdominals
    arrow: knee.R

- id: edge-of-bed-sideways-reach
  name: Sideways reach on the edge of the bed
  category: neurological
  difficulty: 1
  regions: [lumbar, whole-body]
  proprioceptive: true
  technique: Sit on the edge of the bed with both feet flat and a helper close by. Reach sideways beyond arm's length, moving your weight onto that buttock, then return to the middle without using the hands. The trunk should lengthen on the reaching side. Collapsing towards the bed is the fault to watch for.
  reps: 8
  indication: Reduced dynamic sitting balance after stroke or prolonged bed rest.
  pose:
    base: sittingBed
    end: shoulderAbd.R 105, elbowFlex.R 0, pronation.R 0, leanRight 14, trunkSideRight 4
    tint: obliques
    view: front

- id: band-shoulder-external-rotation
  name: Shoulder external rotation with a band
  category: strength
  difficulty: 1
  regions: [shoulder]
  technique: Stand side-on to a band anchored at elbow height and hold it in the far hand, with the elbow bent to a right angle. Turn the forearm outwards against the band and return slowly. Keep the elbow at your side and the wrist straight; letting the elbow drift out hands the work to deltoid.
  reps: 12
  indication: Rotator cuff related shoulder pain and weakness of infraspinatus and teres minor.
  pose:
    base: standing
    props: band hand.R left 70
    start: elbowFlex.R 90, shoulderIR.R 45
    end: shoulderER.R 50
    tint: shoulder.R
    view: front 14
    zoom: upperBody

- id: supine-shoulder-flexion-with-stick
  name: Supine shoulder flexion with a stick
  category: mobility
  difficulty: 1
  regions: [shoulder]
  technique: Lie with the knees bent and hold a stick across the thighs, hands shoulder-width apart. Let the good arm guide the stick up and over the head until the stiff shoulder reaches a tolerable stretch, then bring it back. Keep the ribs down, as arching the back imitates range that the shoulder does not have.
  reps: 10
  indication: Active-assisted elevation in frozen shoulder, or after shoulder surgery or fracture once that range is permitted.
  pose:
    base: crook
    props: stick hand
    start: shoulderFlex 25, shoulderAbd 3, elbowFlex 0
    end: shoulderFlex 155
    tint: shoulder
    view: -65 20

- id: wrist-extension-with-dumbbell
  name: Wrist extension with a dumbbell
  category: strength
  difficulty: 1
  regions: [wrist-hand, elbow]
  technique: Sit with the forearm on a table, palm down, and the hand over the edge holding a light dumbbell. Raise the back of the hand as far as it goes and lower it over four seconds. Mild discomfort at the elbow is acceptable. Do not let the forearm lift off the table to help.
  reps: 15
  indication: Lateral elbow tendinopathy and weakness after wrist immobilisation.
  pose:
    base: forearmOnTable
    props: dumbbell hand.R
    start: wristFlex.R 45
    end: wristExt.R 50
    tint: wristExtensors.R
    arrow: fingers.R
    view: -75 12

- id: hook-fist-tendon-glide
  name: Hook fist tendon glide
  category: mobility
  difficulty: 1
  regions: [wrist-hand]
  technique: Hold the hand upright with the wrist and fingers straight. Curl the two end joints of each finger until the tips touch the top of the palm, then straighten fully. The large knuckles must stay straight; bending them makes an ordinary fist and reduces the glide between the two flexor tendons.
  reps: 10
  indication: Finger stiffness and flexor tendon adhesions after hand injury or carpal tunnel release.
  pose:
    base: handRaised
    end: hookFist.R
    arrow: middleTip.R
    view: frontLeft
