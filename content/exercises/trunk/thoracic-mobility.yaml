- id: open-book-rotation
  name: Open book
  otherNames: [Side-lying thoracic rotation]
  category: mobility
  difficulty: 1
  regions: [thorax]
  technique: Lie on your side, head on a pillow, with the knees drawn up and both arms straight in front. Sweep the top arm up and over behind you, turning the chest and eyes after it, then close again. The knees stay stacked. Flinging the arm further than the chest has turned only strains the shoulder.
  reps: 8
  indication: Limited thoracic rotation contributing to neck, shoulder or low back pain.
  pose:
    base: sideLying
    start: hipFlex 75, kneeFlex 90, shoulderFlex 88, elbowFlex 0, shoulderAdd.R 28, shoulderIR.R 0, pronation 0, wristExt.R 0
    end: trunkRotRight 58, neckRotRight 25, shoulderFlex.R 0, shoulderAbd.R 90, shoulderHorizAbd.R 15, shoulderHorizAbd.L ~55, wrist.L on floor slides
    tint: upperBack
    arrow: hand.R
    view: -50 35

- id: quadruped-thoracic-rotation
  name: Thoracic rotation on all fours
  category: mobility
  difficulty: 2
  regions: [thorax]
  technique: Kneel on all fours and cup one hand behind your head. Point that elbow down towards the supporting arm, then turn the chest to aim it at the ceiling while the other hand pushes the floor away. Follow the elbow with your eyes. If the hips swing sideways, sit a little nearer your heels.
  reps: 10
  indication: Reduced active upper trunk rotation in swimmers, golfers and racket players.
  pose:
    base: fourPoint
    start: handsBehindHead.R, trunkRotLeft 22, elbowFlex.L ~25
    end: trunkRotRight 55, elbowFlex.L 0, shoulderHorizAbd.L ~45
    tint: upperBack
    arrow: elbow.R
    view: -40 14

- id: thoracic-extension-over-foam-roller
  name: Thoracic extension over a foam roller
  category: mobility
  difficulty: 2
  regions: [thorax]
  technique: Lie back over a roller placed across the lower shoulder blades, knees bent and head cradled in your hands. Breathe out and drape the upper back over it, come up, and move the roller a little higher. Keep the buttocks down and the lower ribs from jutting. Avoid this if your bones are fragile.
  reps: 8
  indication: A stiff mid-back that limits overhead reach in people with normal bone density.
  pose:
    base: crook
    start: head free, leanBack ~60, hipFlex ~75, thoracicFlex 20, midBack on roller, handsBehindHead, neckFlex 5
    end: thoracicExt 28, neckFlex 0
    tint: upperBack
    arrow: forehead

- id: thoracic-extension-over-chair-back
  name: Thoracic extension over a chair back
  category: mobility
  difficulty: 1
  regions: [thorax]
  technique: Sit well back in a firm chair whose top edge reaches your shoulder blades. Link the fingers behind your head, lift the breastbone and lean the upper back over the edge, then return. All four chair legs stay on the floor. Let the hands carry the head so that the neck does not do the bending.
  reps: 10
  indication: Mid-back ache and stiffness that build up during desk work.
  pose:
    base: sitting
    start: handsBehindHead, thoracicFlex 16
    end: thoracicExt 28, lumbarExt 3
    tint: upperBack
    arrow: elbow.R

- id: seated-trunk-rotation-with-stick
  name: Seated trunk rotation with a stick
  category: mobility
  difficulty: 1
  regions: [thorax, lumbar]
  technique: Sit on a stool and hold a stick across the front of the shoulders with your arms crossed over it. Grow tall and turn the chest as far as it goes one way, then the other. The knees keep pointing ahead. If one end of the stick dips, you are leaning and no longer turning.
  reps: 10
  indication: Maintaining spinal rotation in axial spondyloarthritis and age-related stiffness.
  pose:
    base: sittingStool
    props: stick palm size 120
    start: armsCrossed
    end: trunkRotRight 50, neckRotRight 15
    tint: obliques
    arrow: shoulder.L
    view: front 2

- id: half-kneeling-windmill
  name: Half-kneeling windmill
  category: mobility
  difficulty: 2
  regions: [thorax]
  technique: Kneel on one knee with both arms stretched forwards at shoulder height. Open the arm on the kneeling side in a wide level arc until it points behind you, turning your ribs and head with it. Bring it back to meet the other hand. The front knee must not wander after the moving arm.
  reps: 8
  indication: Separating chest rotation from the pelvis before a return to throwing or golf.
  pose:
    base: halfKneeling
    start: shoulderAbd 90, shoulderHorizAdd 95, elbowFlex 0, shoulderER 80
    end: trunkRotRight 65, neckRotRight 50, shoulderHorizAbd.R 15, shoulderHorizAdd.L 25
    tint: upperBack
    arrow: hand.R
    view: -70 20

- id: seated-thoracic-side-bend
  name: Seated thoracic side bend
  category: mobility
  difficulty: 1
  regions: [thorax]
  technique: Sit with your hands behind your head and the elbows wide. Lift one elbow towards the ceiling so that the ribs beneath it fan open while the other elbow dips. Return and change sides. Keep equal weight on both buttocks, and do not let the upper elbow drift forwards into a twist.
  reps: 8
  indication: Rib cage and costovertebral stiffness after a thoracic strain or a healed rib fracture.
  pose:
    base: sittingStool
    start: handsBehindHead
    end: trunkSideLeft 32
    tint: ribs.R
    arrow: elbow.R
    view: front

- id: seated-thoracic-curl-and-open
  name: Seated curl and open
  category: mobility
  difficulty: 1
  regions: [thorax, shoulder]
  technique: Sit on a stool and reach both arms forwards, sinking the breastbone back so that the upper spine rounds. Then sweep the arms out and behind you, palms forwards, as the chest lifts. Flow between the two with your breath. Rocking to and fro at the hips is the usual substitute for bending the mid-back.
  reps: 8
  indication: General thoracic stiffness in people who cannot kneel or get down to the floor.
  pose:
    base: sittingStool
    start: leanBack 10, lumbarFlex 10, thoracicFlex 40, neckFlex 20, shoulderFlex 100, shoulderAdd 10, elbowFlex 15
    end: leanBack 0, lumbarFlex 0, thoracicExt 20, neckFlex 0, shoulderExt 25, shoulderAbd 45, shoulderER 50, supination 30, elbowFlex 5
    tint: upperBack
    arrow: hand.R
    view: -65

- id: lunge-with-thoracic-rotation
  name: Low lunge with thoracic rotation
  category: mobility
  difficulty: 3
  regions: [thorax, hip]
  technique: Take a long, low lunge with the back knee off the floor and both hands down inside the front foot. Lift the hand nearest that foot and turn the chest until the arms form one vertical line. Replace it with control. Letting the back hip sag or the front knee fall outwards loses the rotation.
  reps: 6
  indication: A combined spine and hip warm-up for athletes returning to field or court training.
  pose:
    base: plank
    start: leanForward ~78, hipFlex.R ~140, hipAbd.R ~25, kneeFlex.R ~95, dorsiflex.R ~10, toeExt.R ~0, hipFlex.L ~10, lumbarFlex ~10, foot.R on floor front 108 right 22
    end: arm.R free, trunkRotRight 68, neckRotRight 30, shoulderFlex.R 0, shoulderAbd.R 90, shoulderHorizAbd.R 15, wristExt.R 0, shoulderHorizAbd.L ~60
    tint: upperBack
    arrow: hand.R
