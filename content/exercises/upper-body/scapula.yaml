- id: seated-scapular-retraction
  name: Seated scapular retraction
  otherNames: [Shoulder blade squeeze, Scapular setting]
  category: motor-control
  difficulty: 1
  regions: [shoulder, thorax]
  technique: Sit away from the backrest with the hands in the lap or the arm in its sling. Widen the collarbones and draw the shoulder blades gently towards each other, hold, and let go. Half effort is plenty. Watch for the shoulders creeping up to the ears or the elbows doing the pulling.
  holdSec: 5
  reps: 10
  indication: Keeping the scapular muscles active during the sling period after shoulder injury or surgery.
  pose:
    base: sittingStool
    start: scapulaProtract 3
    end: scapulaRetract 4
    tint: scapula
    arrow: shoulderBlade
    view: back
    zoom: upperBody

- id: backward-shoulder-rolls
  name: Backward shoulder rolls
  category: mobility
  difficulty: 1
  regions: [shoulder, neck]
  technique: Sit with the arms hanging loosely. Bring the shoulders forwards, lift them towards the ears, then roll them back and let them settle down, making the circle as large and unhurried as comfort allows. Leave the arms heavy. The head should stay still instead of bobbing forwards each time the shoulders go back.
  reps: 10
  indication: Shoulder girdle stiffness after sling use, breast surgery or long spells at a desk.
  pose:
    base: sittingStool
    start: armsDown, scapulaProtract 5, scapulaDown 1
    end: scapulaUp 6, scapulaRetract 4
    tint: upperTrapezius
    arrow: shoulder.R
    view: -65
    zoom: trunk

- id: dumbbell-shrug
  name: Upward rotation shrug
  otherNames: [Dumbbell shrug]
  category: strength
  difficulty: 1
  regions: [shoulder, neck]
  technique: Stand holding light dumbbells with the arms about 30 degrees away from your sides. Keeping that angle, lift the tips of the shoulders up and slightly back, pause, and lower them over three seconds. Do not bend the elbows or duck the head to make the lift appear higher than it is.
  reps: 15
  indication: A drooping, downwardly rotated scapula in multidirectional instability, and trapezius myalgia.
  pose:
    base: standing
    props: dumbbell hand
    start: shoulderAbd 28, scapulaDown 2
    end: scapulaUp 6
    tint: upperTrapezius
    arrow: shoulder
    view: back
    zoom: upperBody

- id: supine-serratus-punch
  name: Supine serratus punch
  category: strength
  difficulty: 1
  regions: [shoulder]
  technique: Lie on your back and point the arm at the ceiling with a small weight in the hand. Reach higher by peeling the shoulder blade off the mat, then let it sink back slowly. The movement is only a few centimetres. The elbow stays locked throughout, and the trunk does not roll to help.
  reps: 15
  indication: Early serratus anterior strengthening for scapular winging, or after shoulder surgery once light resistance is allowed.
  pose:
    base: crook
    props: dumbbell hand.R
    start: shoulderFlex.R 90, shoulderAbd.R 0, elbowFlex.R 0, pronation.R 0, scapulaRetract.R 2
    end: scapulaProtract.R 6
    tint: ribs.R
    arrow: elbow.R
    zoom: upperBody

- id: dynamic-hug
  name: Dynamic hug with a band
  category: strength
  difficulty: 2
  regions: [shoulder]
  technique: Stand holding two bands that are anchored behind you, the elbows bent and lifted a little below shoulder height. Sweep the arms forwards as if hugging a wide tree until the shoulder blades spread fully. Return slowly. Stopping when the hands meet, without that final reach, leaves serratus anterior underworked.
  reps: 12
  indication: Serratus anterior weakness in people who push, punch or throw.
  pose:
    base: standing
    props: band hand.R behind 80, band hand.L behind 80
    start: shoulderAbd 60, elbowFlex 90, scapulaRetract 2
    end: shoulderAbd 75, shoulderHorizAdd 78, elbowFlex 45, scapulaProtract 6
    tint: ribs
    arrow: hand.R
    view: -65 22

- id: forearm-wall-slide
  name: Forearm wall slide
  otherNames: [Serratus wall slide]
  category: motor-control
  difficulty: 2
  regions: [shoulder]
  technique: Face a wall with the little-finger edges of both forearms against it, upright and parallel. Press lightly into the wall and slide them upwards, letting the shoulder blades wrap around the ribs. Lean in as you reach. Avoid pinning the blades down or letting the elbows flare wider than the wrists.
  reps: 10
  indication: Reduced scapular upward rotation with pain above shoulder height.
  pose:
    base: standing
    start: shoulderFlex 75, shoulderAbd 3, elbowFlex ~100, pronation 0, flatHand, elbow on wall slides, wrist on wall slides
    end: shoulderFlex 138, elbowFlex ~40, leanForward 5, scapulaProtract 4, wrist on wall slides
    tint: ribs scapula
    arrow: elbow.R
    view: -100

- id: wall-angel
  name: Wall angel
  category: motor-control
  difficulty: 2
  regions: [shoulder, thorax]
  technique: Lean back on a wall with the feet a little forward and the arms against it in a W shape. Slide them up towards a Y, going only as far as they stay close to the wall, and pull them down again. Keep the lower ribs in, since arching the back fakes the last part.
  reps: 10
  indication: Limited combined elevation and external rotation with a stiff upper back.
  pose:
    base: standing
    props: wall behind
    start: hipFlex 14, kneeFlex 12, sacrum on wall slides, upperBack on wall slides, shoulderAbd 60, shoulderER 95, shoulderHorizAbd 6, elbowFlex 110, flatHand
    end: shoulderAbd 145, elbowFlex 25
    tint: shoulder
    arrow: elbow
    view: -20

- id: isometric-low-row
  name: Isometric low row
  category: motor-control
  difficulty: 1
  regions: [shoulder]
  technique: Stand just in front of a wall with the arm straight by your side and the palm facing backwards against it. Lift the breastbone and press the hand into the wall, drawing the shoulder blade back and down. The front of the shoulder should stay open; if it tips forwards, use less force.
  holdSec: 5
  reps: 10
  indication: Early activation of lower trapezius and serratus anterior while elevation is painful or restricted.
  pose:
    base: standing
    props: wall behind
    start: shoulderExt.R 20, elbowFlex.R 0, palm.R on wall, wristExt.R ~20
    end: scapulaRetract.R 2, scapulaDown.R 1
    tint: scapula.R
    effort: handBack.R behind
    view: -88

- id: inferior-glide-isometric
  name: Scapular inferior glide
  category: motor-control
  difficulty: 1
  regions: [shoulder]
  technique: Sit beside a high table with the arm out to the side and the fist resting on it, elbow straight. Press the fist down while you draw the shoulder blade towards the back pocket. Hold without moving. Stay upright, because leaning your body weight on the arm replaces the muscle work you are after.
  holdSec: 5
  reps: 10
  indication: Shoulder hitching during abduction in the early stage of rotator cuff rehabilitation.
  pose:
    base: sittingStool
    props: table right
    start: shoulderAbd.R 75, shoulderFlex.R 0, shoulderIR.R 0, elbowFlex.R 0, pronation.R 0, fist.R, fingers.R on table
    end: scapulaDown.R 2
    tint: scapula.R latissimus.R
    effort: handBack.R down
    view: back

- id: standing-band-row
  name: Standing row with a band
  category: strength
  difficulty: 1
  regions: [shoulder, thorax]
  technique: Face a band fixed at waist height and hold the ends with the arms reaching forwards. Start by drawing the shoulder blades together, then pull the elbows back to your sides. Release slowly to a full reach. Dragging the elbows far behind the body tips the shoulders forwards and strains the front of the joint.
  reps: 12
  indication: General strengthening of the scapular retractors for shoulder or neck pain.
  pose:
    base: standing
    props: band hand front 60
    start: shoulderFlex 58, elbowFlex 5, scapulaProtract 3
    end: shoulderExt 15, elbowFlex 100, scapulaRetract 4
    tint: scapula upperBack
    arrow: elbow.R
    view: -105

- id: band-pull-apart
  name: Band pull-apart
  category: strength
  difficulty: 2
  regions: [shoulder, thorax]
  technique: Hold a band in front of the chest with the arms straight and the hands shoulder-width apart. Spread the arms until the band nearly touches the breastbone, then resist it on the way back. Keep the neck relaxed. Thrusting the ribs forwards to meet the band is a sign that it is too strong.
  reps: 15
  indication: Endurance of middle trapezius, the rhomboids and posterior deltoid.
  pose:
    base: standing
    props: band hand
    start: shoulderAbd 82, shoulderHorizAdd 85, elbowFlex 3
    end: shoulderHorizAdd 16
    tint: shoulderBack scapula
    arrow: hand
    view: -20 18
    zoom: upperBody

- id: prone-t-raise
  name: Prone T raise
  otherNames: [Prone horizontal abduction]
  category: strength
  difficulty: 2
  regions: [shoulder, thorax]
  technique: Lie face down at the edge of a plinth with the arm hanging and the thumb turned outwards. Glide the shoulder blade towards the spine and raise the straight arm sideways until it is level with the body, thumb up. Lower slowly. Swinging higher than this twists the trunk and stresses the front of the shoulder.
  reps: 12
  indication: Weak middle trapezius and posterior rotator cuff in the middle stage of rehabilitation.
  pose:
    base: proneArmsDown
    support: plinth
    props: plinth left 22
    start: shoulderFlex.R 0, shoulderAbd.R 90, shoulderHorizAdd.R 85, shoulderER.R 88, elbowFlex.R 0, supination.R 80, thumbExt.R 30
    end: shoulderHorizAdd.R 0, scapulaRetract.R 3
    tint: scapula.R shoulderBack.R
    view: -25 22

- id: prone-y-raise
  name: Prone Y raise
  category: strength
  difficulty: 2
  regions: [shoulder, thorax]
  technique: Lie on your front with one arm hanging over the side of the plinth. Leading with the thumb, lift it diagonally forwards, halfway between straight ahead and straight out, until it is level with the ear. Use no weight at first. If the shoulder bunches up against the neck, stop the lift lower.
  reps: 10
  indication: Lower trapezius weakness in swimmers, throwers and overhead workers.
  pose:
    base: proneArmsDown
    support: plinth
    props: plinth left 22
    start: shoulderFlex.R 90, shoulderAbd.R 8, elbowFlex.R 0, pronation.R 0
    end: shoulderFlex.R 178, shoulderAbd.R 35
    tint: scapula.R upperBack
    view: -118 16

- id: prone-w-raise
  name: Prone W raise
  category: strength
  difficulty: 2
  regions: [shoulder, thorax]
  technique: Lie face down on a mat with the elbows bent near the ribs and the hands level with the shoulders. Squeeze the shoulder blades together and float both forearms off the mat, the hands a little higher than the elbows. Keep the chest down and the eyes on the floor instead of arching up.
  holdSec: 3
  reps: 10
  indication: Combined scapular retraction and external rotation strength without overhead loading.
  pose:
    base: prone
    start: shoulderAbd 55, shoulderHorizAdd 20, shoulderER 85, elbowFlex 110, pronation 0
    end: shoulderHorizAbd 8, shoulderER 95, scapulaRetract 4
    tint: scapula
    arrow: wrist
    view: -20 38
    zoom: upperBody

- id: prone-shoulder-extension
  name: Prone shoulder extension
  otherNames: [Prone I raise]
  category: strength
  difficulty: 1
  regions: [shoulder]
  technique: Lie face down with the arm dangling over the edge of the plinth, holding a light weight. Set the shoulder blade back, then sweep the straight arm towards the hip until it lies alongside the trunk. Lower it without swinging. Do not lift above the body, where the shoulder starts to roll towards the floor.
  reps: 12
  indication: Training middle and lower trapezius with little upper trapezius activity.
  pose:
    base: proneArmsDown
    support: plinth
    props: plinth left 22, dumbbell hand.R
    start: shoulderFlex.R 86, shoulderAbd.R 8, elbowFlex.R 0, pronation.R 0
    end: shoulderFlex.R 0, scapulaRetract.R 3
    tint: scapula.R shoulderBack.R

- id: supported-single-arm-row
  name: Supported single-arm row
  category: strength
  difficulty: 2
  regions: [shoulder, thorax, elbow]
  technique: Bend forwards from the hips with one hand on a table and a dumbbell hanging from the other. Pull the weight up beside the lower ribs, keeping the elbow close, and lower it until the shoulder blade slides forwards again. The back stays flat. Twisting the chest open to heave the weight is the common error.
  reps: 10
  indication: Rebuilding pulling and lifting strength for manual work.
  pose:
    base: standing
    props: dumbbell hand.R, table front 88 left 35
    start: leanForward 62, hipFlex 72, kneeFlex 18, shoulderFlex.L 85, elbowFlex.L ~20, palm.L on table, shoulderFlex.R 60, elbowFlex.R 3
    end: shoulderExt.R 22, elbowFlex.R 88, scapulaRetract.R 3
    tint: latissimus.R scapula.R
    arrow: elbow.R

- id: lawnmower-pull
  name: Lawnmower pull
  category: motor-control
  difficulty: 2
  regions: [shoulder, thorax]
  technique: Stand with the feet apart, bend the knees and reach a light weight across towards the opposite knee. Rise and turn the trunk as though starting a mower, finishing with the elbow tucked back towards the hip. Let the legs begin the movement. Yanking with the arm alone usually ends in a shrug.
  reps: 12
  indication: Linking hip and trunk movement to scapular retraction in scapular dyskinesis.
  pose:
    base: standing
    props: dumbbell hand.R
    start: hipAbd 10, leanForward 45, kneeFlex 40, trunkRotLeft 28, shoulderFlex.R 50, shoulderAdd.R 5, elbowFlex.R 5, handsOnHips.L
    end: leanForward 0, kneeFlex 4, trunkRotRight 28, shoulderExt.R 25, shoulderAbd.R 15, elbowFlex.R 105, scapulaRetract.R 4
    tint: scapula.R
    arrow: hand.R
    view: frontRight

- id: robbery-exercise
  name: Robbery exercise
  category: motor-control
  difficulty: 1
  regions: [shoulder, thorax]
  technique: Begin slightly bent at the hips and knees with the hands in front of the thighs. Straighten up while you bend the elbows and turn the palms forwards into a low hands-up position. Aim the elbows at the back pockets. Raising them out to shoulder height brings in the neck muscles too strongly.
  holdSec: 5
  reps: 10
  indication: Early dynamic training of scapular retraction and posterior tilt below the painful arc.
  pose:
    base: standing
    start: leanForward 40, kneeFlex 25, shoulderFlex 35, pronation 70, flatHand
    end: leanForward 0, kneeFlex 0, shoulderExt 8, shoulderAbd 32, shoulderER 80, elbowFlex 120, pronation 0, scapulaRetract 4
    tint: scapula
    arrow: hand.R
    view: backRight

- id: band-lat-pull-down
  name: Kneeling pull-down with a band
  otherNames: [Lat pull-down]
  category: strength
  difficulty: 2
  regions: [shoulder, thorax]
  technique: Kneel facing a band anchored well above head height and reach up for both ends. Pull the elbows down to the sides of the ribs, then let the band draw the arms and shoulder blades all the way up again. Keep the thighs upright; sitting back uses body weight in place of the arms.
  reps: 12
  indication: Latissimus dorsi and scapular depressor strength, with assistance into elevation on the return.
  pose:
    base: highKneeling
    props: band hand front 45 up 32
    start: shoulderFlex 140, shoulderAbd 12, elbowFlex 5, pronation 40
    end: shoulderFlex 12, shoulderAbd 20, elbowFlex 125
    tint: latissimus
    arrow: elbow.R
    view: -100

- id: band-face-pull
  name: Face pull with a band
  category: strength
  difficulty: 2
  regions: [shoulder, thorax]
  technique: Anchor a band at eye level and hold the ends at arm's length, palms down. Pull towards the face while spreading the hands, so that you finish with the elbows wide and the fists beside the ears. Return under control. Bring the band to you, and avoid craning the head forwards to meet it.
  reps: 12
  indication: Posterior cuff and trapezius strength for lifters and overhead athletes.
  pose:
    base: standing
    props: band hand front 55 up 10
    start: shoulderAbd 98, shoulderHorizAdd 92, elbowFlex 5
    end: shoulderAbd 88, shoulderHorizAdd 5, shoulderER 75, elbowFlex 108, scapulaRetract 4
    tint: shoulderBack scapula
    arrow: hand.R
    view: -125

- id: seated-press-up
  name: Seated press-up
  otherNames: [Scapular depression lift]
  category: strength
  difficulty: 2
  regions: [shoulder, elbow]
  technique: Sit on the edge of a firm plinth with the palms flat beside the hips. Straighten the elbows and push the shoulders down until the buttocks just leave the surface, hold, and lower gently. Grow tall through the neck. Hanging between the arms with the shoulders by the ears is the position to avoid.
  holdSec: 3
  reps: 8
  indication: Shoulder depressor strength before using crutches, and late closed-chain loading of the shoulder girdle.
  pose:
    base: sittingPlinth
    start: lumbarFlex 12, thoracicFlex 12, shoulderExt ~10, shoulderAbd ~15, shoulderIR ~0, elbowFlex ~35, scapulaUp 3, palm on plinth, wristExt ~85
    end: pelvis free, pelvis moves up 7, elbowFlex 0, scapulaDown 4
    tint: latissimus triceps
    arrow: chest
    view: -35
