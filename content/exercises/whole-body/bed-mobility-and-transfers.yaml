- id: rolling-onto-side-in-bed
  name: Rolling onto the side
  otherNames: [Log roll]
  category: functional
  difficulty: 1
  regions: [whole-body]
  technique: Lie with the knees bent and check that there is room beside you. Look the way you are going, reach the far arm across your chest, and let the knees follow so that shoulders and hips turn together. Dragging on the bed rail with the legs left behind twists the trunk and takes more effort.
  reps: 5
  indication: Independent turning after spinal or abdominal surgery, in pelvic girdle pain or after stroke.
  pose:
    base: crook
    support: bed
    end: sideLying on bed, turnRight 0, neckSideLeft 25
    arrow: shoulder.R knee.R
    view: left 28

- id: side-lying-to-sitting
  name: Side lying to sitting on the bed
  category: functional
  difficulty: 1
  regions: [whole-body]
  technique: Lie on your side near the edge of the bed with the top hand on the mattress. Slip the feet over the side and push with that hand and the lower elbow, using the falling legs as a counterweight. Sit for a moment before standing. Leaning backwards on the way up makes you roll onto your back.
  reps: 4
  indication: Getting out of bed with back pain, a surgical wound or general weakness.
  pose:
    base: sideLying
    support: bed
    props: bed turn 90 behind 8
    end: sittingBed
    arrow: crown
    view: -20 14

- id: bridge-and-shift-across-bed
  name: Moving sideways in bed
  category: functional
  difficulty: 1
  regions: [whole-body, hip]
  technique: Bend both knees and press the arms into the mattress. Raise the buttocks just clear, carry them a hand's width to the side and put them down. Then move the feet and shoulders to match. Several small lifts work better than one heave, and dragging the skin across the sheet can cause sores.
  reps: 4
  indication: Repositioning in bed and making room to roll or reach the edge.
  pose:
    base: crook
    support: bed
    start: occiput on pillow, shoulderAbd ~35, wrist on bed
    end: pelvis moves up 12 right 15, trunkSideLeft ~15
    tint: gluteals
    arrow: pelvis
    view: -28 38

- id: supine-to-propped-on-elbows
  name: Propping up on the elbows from lying
  category: functional
  difficulty: 2
  regions: [whole-body, shoulder]
  technique: Lie on your back with the elbows close to your sides. Tuck the chin, press down through the forearms and rock from side to side, walking each elbow back until it is under its shoulder. Lower yourself the same way. If the head is left trailing, its weight pulls you flat again.
  reps: 4
  indication: The first step towards long sitting when the abdominal muscles are weak or paralysed.
  pose:
    base: supine
    support: bed
    end: chest free, head free, leanBack ~65, lumbarFlex 12, thoracicFlex 14, neckFlex 15, shoulderExt ~48, elbowFlex ~85, elbow on bed slides, wrist on bed slides
    tint: shoulderBack abdominals
    arrow: forehead

- id: moving-up-the-bed-in-sitting
  name: Moving up the bed in sitting
  category: functional
  difficulty: 2
  regions: [whole-body]
  technique: Sit up with your hands on the mattress behind your hips and the stronger knee bent. Push through both hands and that foot to lift the buttocks and swing them back between the arms. The sore leg simply trails. Make sure that you clear the sheet, as shuffling without lifting rubs the skin over the tailbone.
  reps: 4
  indication: Getting back up the bed after hip or knee surgery or a leg fracture.
  pose:
    base: longSitting
    support: bed
    start: leanBack 30, shoulderExt ~42, elbowFlex ~15, shoulderER ~70, palm on bed, hipFlex.L ~105, kneeFlex.L 115, foot.L on bed
    end: seat moves up 6 behind 24, leanBack 5, lumbarFlex ~20, thoracicFlex ~20, scapulaDown 3, elbowFlex ~0, kneeFlex.L ~85, heel.R on bed slides
    tint: triceps
    arrow: sacrum

- id: strap-assisted-leg-lift-across-bed
  name: Moving a weak leg with a leg lifter
  category: functional
  difficulty: 1
  regions: [whole-body, hip]
  technique: Sit up in bed and hook a stiff loop or a belt over the foot of the weak leg. With the knee straight, take its weight through your arms and move it towards the edge in short stages. Turn your body to follow. Swinging it in one go can twist the knee or breach hip precautions.
  reps: 4
  indication: Getting in and out of bed while the leg cannot yet be lifted actively.
  pose:
    base: longSitting
    support: bed
    props: strap hand.L foot.R hand.R
    start: leanBack 20, shoulderFlex 35, shoulderAbd 0, elbowFlex 25, pronation 0, dorsiflex.R 0
    end: hipFlex.R 80, hipAbd.R 28, kneeFlex.R 0, trunkRotRight 22, shoulderFlex 20, elbowFlex 65
    arrow: heel.R
    view: -40 30

- id: forward-shuffle-in-sitting
  name: Shuffling to the edge of the seat
  otherNames: [Bottom walking]
  category: functional
  difficulty: 1
  regions: [whole-body, pelvis]
  technique: Sit on the bed or a chair with the arms folded. Lean to one side until the other buttock is light, and move that hip and knee forwards. Change sides and repeat until your feet are firmly under you. Throwing the shoulders back to slide both hips at once risks slipping off the edge.
  reps: 6
  indication: Preparing to stand or transfer, and practising pelvic weight shift after stroke.
  pose:
    base: sittingBed
    start: armsCrossed
    end: seat moves up 2 front 5, leanForward 4, leanLeft 16, hitchRight 8, trunkSideRight 10, turnLeft 16, trunkRotRight 14, foot.R on floor front 12
    tint: obliques.R
    arrow: hip.R
    view: -25 14

- id: standing-up-to-walking-frame
  name: Standing up to a walking frame
  category: functional
  difficulty: 1
  regions: [whole-body]
  technique: Park the frame just in front of you and sit near the edge of the seat. Put your hands on the seat or armrests, lean forwards and push up. Move them to the frame one at a time once you are on your feet. Never pull on the frame to rise, because it will tip towards you.
  reps: 5
  indication: Safe rising for anyone newly issued with a frame.
  pose:
    base: sitting
    start: leanForward 28, kneeFlex 100, shoulderExt ~10, shoulderAbd ~15, elbowFlex ~55, hand on chair
    end: standing, foot on floor front 0, leanForward 8, shoulderFlex 22, elbowFlex ~25, hand on walker
    tint: quadriceps triceps
    arrow: upperBack

- id: sitting-down-with-operated-leg-forward
  name: Sitting down with the operated leg forward
  category: functional
  difficulty: 1
  regions: [whole-body, hip, knee]
  technique: Back up until you feel the seat behind your good leg, then slide the operated foot forwards. Reach back with both hands and lower yourself on the good leg and the arms. Choose a high, firm seat. Dropping the last few centimetres, or twisting to look for the chair, jars the new joint.
  reps: 5
  indication: Protecting a painful or stiff leg in the first weeks after hip or knee replacement.
  pose:
    base: standing
    props: chair behind 36 height 50
    start: heel.R on floor front 24, kneeFlex.R 3, shoulderExt 20
    end: seat on chair, leanForward 8, hipFlex ~75, kneeFlex.L ~85, kneeFlex.R 22, heel.R on floor slides, shoulderExt ~15, shoulderAbd ~15, elbowFlex ~45, hand on chair
    tint: quadriceps.L
    arrow: sacrum

- id: low-pivot-transfer
  name: Low pivot transfer
  otherNames: [Squat pivot transfer]
  category: functional
  difficulty: 2
  regions: [whole-body]
  technique: Set the second seat close on your stronger side, with any brakes on. Lean well forwards until the buttocks lift, stay crouched, and swing the hips across while your head goes the opposite way. Lower gently. Trying to stand right up halfway, or turning to face the new seat, leaves the hips with nowhere to land.
  reps: 4
  indication: Bed, chair and commode transfers for people who can take weight but cannot yet step.
  pose:
    base: sittingStool
    props: chair left 50 front 32 turn 180
    start: leanForward 22, kneeFlex 98
    end: seat moves up 12 left 24 front 14, turnRight 50, leanForward 52, kneeFlex ~80, hipFlex ~115, foot on floor slides
    tint: quadriceps
    arrow: sacrum
    view: -15 20

- id: side-sitting-to-all-fours
  name: From side sitting to all fours
  category: functional
  difficulty: 2
  regions: [whole-body]
  technique: Sit on the floor with both knees bent to one side and your hands down on the other. Turn the chest towards the hands, lean onto them, and lift the hips up and over the knees. Rest there before moving on. Hands placed too close to the body leave no room for the weight to move forwards.
  reps: 4
  indication: The stage of getting up after a fall that older people most often find hardest.
  pose:
    base: fourPoint
    start: rootUp ~17, leanForward ~48, rollLeft ~35, leanLeft ~20, trunkRotRight ~25, hipFlex ~105, kneeFlex ~125, hip.R on floor, outerKnee.R on floor, outerAnkle.R on floor, leg.L free, innerKnee.L on innerKnee.R, palm on floor
    end: fourPoint
    tint: obliques gluteals
    arrow: sacrum
    view: 60 20

- id: crawling-to-a-support
  name: Crawling to a support
  category: functional
  difficulty: 1
  regions: [whole-body]
  technique: On hands and knees, pick out a sturdy piece of furniture. Move one hand and then the opposite knee, a short way at a time, until you can touch it. Pause whenever you need to. After a real fall, check for injury first, and do not rush or head for something that could roll away.
  reps: 3
  indication: Rehearsing what to do after a fall, to reduce the risk of a long lie.
  pose:
    base: fourPoint
    props: chair front 135 turn 180
    end: palm.L on floor front 26, knee.R on floor front 28, toes.R on floor front 28
    arrow: hand.L knee.R

- id: rising-from-floor-with-chair
  name: Getting up from the floor with a chair
  otherNames: [Backward chaining floor rise]
  category: functional
  difficulty: 2
  regions: [whole-body]
  technique: Kneel facing a chair that cannot slide, put both hands on the seat and bring the stronger foot forwards. Tuck the back toes under, lean over your hands and push up until both feet are down. Then turn slowly and sit. Pulling on the backrest instead of pressing on the seat can tip the chair.
  reps: 3
  indication: Floor recovery training in a falls programme, learned with supervision.
  pose:
    base: halfKneeling
    props: chair front 86 turn 180
    start: leanForward 35, hipFlex.L ~120, hipFlex.R ~30, kneeFlex.L ~110, shoulderFlex ~65, elbowFlex ~40, palm on chair
    end: leanForward 74, lumbarFlex 14, hipFlex ~105, kneeFlex.L 35, kneeFlex.R ~30, plantarflex.R ~0, foot.R on floor front 52, shoulderFlex 105, elbowFlex 5
    tint: quadriceps.L gluteals
    arrow: sacrum

- id: backward-lift-from-floor-to-step
  name: Backward lift from the floor to a step
  category: functional
  difficulty: 3
  regions: [whole-body, shoulder]
  technique: Sit on the floor with your back to a low step, knees bent, and place both hands on it behind you. Push through the arms and heels, tip the head forwards and lift the buttocks onto the step. Repeat to a higher level if needed. Starting too far away strains the front of the shoulders.
  reps: 3
  indication: Getting off the floor when kneeling is impossible, as with a stiff knee or after amputation.
  pose:
    base: longSitting
    props: step behind 38
    start: leanBack 10, hipFlex ~125, kneeFlex 118, foot on floor, shoulderExt ~55, shoulderAbd ~15, elbowFlex ~75, palm on step
    end: seat on step behind 28, leanForward ~10, kneeFlex ~75, elbowFlex ~35, shoulderExt ~10
    tint: triceps
    arrow: chest
