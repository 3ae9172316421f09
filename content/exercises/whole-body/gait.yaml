- id: walking-in-parallel-bars
  name: Walking in parallel bars
  category: functional
  difficulty: 1
  regions: [whole-body]
  technique: Stand between the bars with a hand on each, slightly ahead of your hips. Step one foot forwards, bring your weight over it, and step the other past, moving the hands on as you go. Press down for support. Pulling on the bars builds a habit that will not work with a frame or sticks.
  reps: 4
  indication: First steps after amputation, neurological injury or a long period off the feet.
  pose:
    base: standing
    start: shoulderFlex 14, shoulderAbd ~15, elbowFlex ~25, hand on bars
    end: foot.R on floor front 48, forefoot.L on floor, kneeFlex 10, leanForward 4, shoulderFlex ~10, hand on bars front 22
    arrow: foot.R
    view: -68

- id: walking-with-one-stick
  name: Walking with one stick
  category: functional
  difficulty: 1
  regions: [whole-body]
  technique: Hold the stick on your stronger side, with its handle level with the wrist crease when the arm hangs. Move it forwards together with the weaker leg, then step past both with the good leg. Aim for steps of equal length. Using it on the painful side makes you lurch and relieves the hip less.
  reps: 20
  indication: Reducing a limp from hip or knee pain, or progressing from two walking aids.
  pose:
    base: standing
    props: cane hand.L front 6 left 4
    start: shoulderAbd.L 12, elbowFlex.L 28
    end: foot.R on floor front 46, forefoot.L on floor, kneeFlex 8, leanForward 2, shoulderFlex.L 16, shoulderExt.R 14
    arrow: foot.R hand.L
    view: -62

- id: four-point-gait-with-two-sticks
  name: Four-point gait with two sticks
  category: functional
  difficulty: 2
  regions: [whole-body]
  technique: With a stick in each hand, move one stick, then the opposite foot, then the second stick, and last the remaining foot. Say the order aloud until it flows. Three points are always on the ground. Planting the sticks too far ahead makes you stoop, and placing them too close invites a trip.
  reps: 20
  indication: A slow, stable pattern for weakness, pain or unsteadiness affecting both legs.
  pose:
    base: standing
    props: cane hand front 8
    start: shoulderAbd 14, elbowFlex 26, shoulderFlex.R 26, leanForward 5
    end: foot.L on floor front 38, kneeFlex ~8, shoulderFlex.R 8, shoulderExt.L 16
    arrow: foot.L
    view: -35 12

- id: non-weight-bearing-gait-with-frame
  name: Non-weight-bearing steps with a frame
  category: functional
  difficulty: 2
  regions: [whole-body]
  technique: Stand on the good leg with the injured foot held off the floor and the frame a short way ahead. Straighten the elbows to take your weight and swing the good foot gently towards the middle of the frame. Land softly. Jumping, instead of lifting through the arms, is tiring and easily overshoots.
  reps: 10
  indication: Short indoor distances when no weight is allowed on one leg and crutches are unsafe.
  pose:
    base: standing
    start: leg.R free, hipFlex.R 22, kneeFlex.R 75, leanForward 14, shoulderFlex 38, elbowFlex ~15, hand on walker
    end: foot.L on floor front 32, leanForward 5, shoulderFlex ~0, elbowFlex ~25, hand on walker front 0
    tint: triceps
    arrow: foot.L

- id: step-ascent-with-rail-and-stick
  name: Going up a step with a rail and stick
  category: functional
  difficulty: 2
  regions: [whole-body]
  technique: Stand close to the step with one hand on the rail and the stick in the other. Put the stronger foot up first and push through it, then bring the weaker leg and the stick to the same level. Take one stair at a time. Leaving the heel hanging over the edge makes the push unsteady.
  reps: 6
  indication: Stair practice before going home after lower-limb surgery or injury.
  pose:
    base: standing
    props: rail left 32 height 98, cane hand.R front 4 right 6
    start: shoulderAbd.R 14, elbowFlex.R 25, shoulderFlex.L ~20, elbowFlex.L ~45, hand.L on rail
    end: hipFlex.L ~60, kneeFlex.L ~65, foot.L on step front 38, kneeFlex.R 3, leanForward 8
    tint: quadriceps.L
    arrow: knee.L

- id: step-descent-with-stick
  name: Going down a kerb with a stick
  category: functional
  difficulty: 2
  regions: [whole-body]
  technique: Bring your toes to the edge and place the stick on the lower level. Step down with the weaker leg while the stronger knee bends to control the descent, then bring the good foot alongside. Use a rail as well wherever there is one. Leading with the good leg leaves the weak knee to lower you.
  reps: 6
  indication: Managing kerbs and doorsteps when one leg is painful or weak.
  pose:
    base: standing
    support: step
    props: cane hand.L front 14
    start: leanForward 10, shoulderFlex.L 28, shoulderAbd.L 10, elbowFlex.L 10
    end: foot.R on floor front 40, kneeFlex.R 4, kneeFlex.L ~65, forefoot.L on step, leanForward 6, shoulderFlex.L 8, elbowFlex.L 25
    tint: quadriceps.L
    arrow: foot.R

- id: heel-strike-to-push-off-rocking
  name: Heel-to-toe weight transfer in stride
  category: functional
  difficulty: 1
  regions: [whole-body, ankle-foot]
  proprioceptive: true
  technique: Stand beside a rail with one heel on the floor ahead of you, toes up. Roll onto that foot and carry the pelvis over it until the back heel lifts, then rock back to where you began. Feel the pressure travel along the sole. Nodding the trunk forwards while the hips stay behind transfers no weight.
  reps: 12
  indication: Flat-footed or hesitant loading of one leg after a cast, a walking boot or amputation.
  pose:
    base: standing
    props: rail left 34 front 20
    start: heel.R on floor front 42, kneeFlex.R 0, dorsiflex.R 8, kneeFlex.L 14, leanForward 2, shoulderFlex.L ~25, elbowFlex.L ~35, hand.L on rail
    end: foot.R on floor front 2, dorsiflex.R 4, kneeFlex.R 8, forefoot.L on floor, plantarflex.L ~12, kneeFlex.L ~25, leanForward 2
    tint: calf.L
    arrow: sacrum

- id: backward-walking-at-rail
  name: Backward walking
  category: balance
  difficulty: 2
  regions: [whole-body]
  proprioceptive: true
  technique: Check that the way is clear and rest one hand on a rail or worktop. Reach a foot behind you, touch down with the toes and roll onto the heel before the other foot moves. Take ten steps, looking ahead. Letting the shoulders travel back faster than the feet is how balance is lost.
  reps: 4
  indication: Unsteadiness when backing up to a chair or opening a door.
  pose:
    base: standing
    props: rail left 34 behind 15
    start: elbowFlex.L ~45, hand.L on rail
    end: forefoot.R on floor behind 48, kneeFlex.R 12, kneeFlex.L 8, leanForward 2
    tint: gluteals.R
    arrow: heel.R

- id: sideways-walking-at-rail
  name: Sideways walking
  category: balance
  difficulty: 1
  regions: [whole-body, hip]
  proprioceptive: true
  technique: Face a rail or kitchen worktop with your hands resting on it. Step one foot out to the side, bring the other to meet it, and continue for ten steps before coming back. Lift each foot clear. The toes should keep pointing at the support, because turning them makes it ordinary forward walking.
  reps: 4
  indication: Lateral stability for moving around furniture and in narrow spaces.
  pose:
    base: standing
    start: shoulderFlex 15, elbowFlex ~45, hand on rail
    end: foot.R on floor right 42, kneeFlex 6, hand on rail right 20
    tint: hipAbductors
    arrow: foot.R
    view: back

- id: stepping-over-obstacles
  name: Stepping over an obstacle
  category: balance
  difficulty: 2
  regions: [whole-body]
  proprioceptive: true
  technique: Walk up close to a low hurdle or rolled towel, with a support within reach. Lift the knee, clear it and land heel first, leaving space for the second foot. Pay most attention to the trailing leg, which you cannot see. Swinging it round the side avoids the knee bend that prevents trips.
  reps: 10
  indication: Trips and poor foot clearance in older adults or after stroke.
  pose:
    base: standing
    props: hurdle front 32
    end: leg.R free, hipFlex.R 72, kneeFlex.R 78, dorsiflex.R 10, shoulderAbd 22
    tint: hipFlexors.R
    arrow: foot.R
    view: -65

- id: nordic-pole-walking
  name: Nordic walking
  category: functional
  difficulty: 2
  regions: [whole-body]
  technique: Walk with a pole in each hand, tips angled behind you. As one heel lands, plant the opposite pole and push back on it until that hand passes your hip. Swing from the shoulders with long arms. Stabbing the poles upright in front of you turns them into brakes.
  holdSec: 600
  indication: Increasing stride length, arm swing and walking endurance in Parkinson's disease or intermittent claudication.
  pose:
    base: standing
    props: cane hand behind 42
    start: heel.L on floor front 32, forefoot.R on floor behind 30, dorsiflex.L 3, kneeFlex 6, leanForward 5, shoulderAbd 12, shoulderFlex.R 40, shoulderExt.L 22, elbowFlex 25
    end: heel.R on floor front 122, dorsiflex.R 3, hipFlex.R ~30, forefoot.L on floor front 0, dorsiflex.L ~5, hipExt.L ~12, shoulderExt.R 22, shoulderFlex.L 40
    tint: triceps
    arrow: foot.R
