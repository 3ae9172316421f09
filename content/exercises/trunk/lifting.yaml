- id: squat-lift-from-floor
  name: Squat lift from the floor
  category: functional
  difficulty: 2
  regions: [lumbar, hip, knee]
  technique: Stand with a foot on each side of the load. Bend the hips and knees, take a secure hold, and stand up smoothly as you breathe out, bringing it in to your waist. Some bend in the back is normal and safe. What raises the strain most is snatching the load or holding it far from you.
  reps: 8
  indication: Rebuilding confidence and capacity for lifting at home or work after back pain.
  pose:
    base: standing
    props: smallBall palm size 28
    start: hipAbd 26, hipER 10, kneeFlex 118, leanForward 45, lumbarFlex 18, shoulderFlex 65, shoulderAbd 0, elbowFlex 3, flatHand
    end: kneeFlex 0, hipAbd ~12, hipER ~15, leanForward 0, lumbarFlex 0, shoulderFlex 2, elbowFlex 78
    tint: gluteals quadriceps
    arrow: hand.R
    view: -52

- id: golfers-lift
  name: Golfer's lift
  category: functional
  difficulty: 2
  regions: [lumbar, hip]
  proprioceptive: true
  technique: Rest one hand on a steady surface. Tip forwards over one leg while the other swings up behind as a counterweight, and reach down for the object with your free hand. Lower the leg to come upright. Keep this for light things only. If the back leg stays down, the spine has to do the bending.
  reps: 6
  indication: Picking up small objects or reaching into a low container while lumbar flexion is painful.
  pose:
    base: standing
    props: table left 52 front 40, cone front 48 right 18 height 34
    start: leanForward 10, shoulderFlex.L ~30, shoulderAbd.L ~15, palm.L on table
    end: leg.R free, leanForward 82, hipFlex.R 5, kneeFlex.R 5, kneeFlex.L 25, hipFlex.L ~95, shoulderFlex.R 86, elbowFlex.L ~100
    tint: gluteals.L
    arrow: heel.R hand.R

- id: half-kneeling-lift
  name: Lift from half kneeling
  otherNames: [Tripod lift]
  category: functional
  difficulty: 2
  regions: [lumbar, hip, knee]
  technique: Go down on one knee right beside the load and ease it up to the level of your front thigh. Hug it to your body, tuck the back toes under, and push through both legs to stand. Doing it in stages keeps the weight close. Trying to rise while it is still at arm's length pulls you forwards.
  reps: 5
  indication: Lifting sacks, pets or other awkward loads when the legs are stronger than the arms or back.
  pose:
    base: halfKneeling
    props: smallBall palm size 28
    start: leanForward 10, shoulderFlex 12, shoulderAbd 0, elbowFlex 75, flatHand
    end: standing, shoulderExt 22, shoulderAbd 3, elbowFlex 112, flatHand
    tint: quadriceps gluteals
    arrow: upperBack

- id: suitcase-lift
  name: Suitcase lift
  category: functional
  difficulty: 2
  regions: [lumbar, hip]
  technique: Stand with a weight on the floor just outside one foot. Bend at the hips and knees until you can grasp its handle, then rise with both shoulders level, as though the other hand held the same load. Set it down equally carefully. Tilting sideways to reach the handle is the error this practice corrects.
  reps: 8
  indication: Return to handling shopping, toolboxes and luggage with one hand.
  pose:
    base: standing
    props: kettlebell hand.R
    start: kneeFlex 108, leanForward 52, lumbarFlex 8, shoulderFlex 48, shoulderAbd 13, elbowFlex 0
    end: kneeFlex 0, leanForward 0, lumbarFlex 0, shoulderFlex 0
    tint: obliques.L gluteals
    arrow: hand.R
    view: -50

- id: suitcase-carry
  name: Suitcase carry
  category: strength
  difficulty: 2
  regions: [lumbar, hip]
  technique: Hold a fairly heavy weight at one side, just clear of the thigh. Walk twenty metres at an even pace with your belt line level, then change hands for the return. An onlooker should not be able to tell which side is loaded. Leaning away from the weight or shrugging means it is too heavy.
  reps: 4
  indication: Lateral trunk and hip endurance for people whose back aches when carrying.
  pose:
    base: standing
    props: kettlebell hand.R
    start: shoulderAbd.R 13, elbowFlex.R 0
    end: foot.R on floor front 55, forefoot.L on floor, kneeFlex.R 10, kneeFlex.L 10, leanForward 0, shoulderFlex.L 20
    tint: obliques.L
    arrow: foot.R
    view: -48

- id: lift-to-high-shelf
  name: Lifting a load to shelf height
  category: functional
  difficulty: 2
  regions: [lumbar, thorax, shoulder]
  technique: Hold a light load at your chest with one foot ahead of the other. Move your weight onto the front foot as you push the load up and forwards to just above head height, then bring it back to the chest. Standing with the feet level and arching backwards under the load is what usually hurts.
  reps: 8
  indication: Work conditioning for stacking shelves or using overhead lockers.
  pose:
    base: standing
    props: smallBall palm size 27
    start: foot.L on floor front 25, foot.R on floor behind 20, shoulderFlex 12, shoulderAbd 0, elbowFlex 105, flatHand
    end: forefoot.R on floor, plantarflex.R 12, kneeFlex ~3, leanForward 7, shoulderFlex 132, elbowFlex 18
    tint: abdominals shoulder
    arrow: hand.R

- id: step-turn-with-load
  name: Turning with a load
  category: functional
  difficulty: 1
  regions: [lumbar, whole-body]
  technique: Hold a box or ball against your waist. To move it to one side, point the nearer foot that way and step round until hips, chest and load all face the new direction. Only then put it down. Rooting the feet and swinging the load across at arm's length is the shortcut to unlearn.
  reps: 8
  indication: Repetitive transfer tasks at a bench or checkout when loaded twisting provokes pain.
  pose:
    base: standing
    props: smallBall palm size 27, table right 88
    start: shoulderAbd 0, elbowFlex 82, flatHand
    end: turnRight 75, foot.R on floor right 30 behind 8, forefoot.L on floor, hipER.L ~25, leanForward 0
    arrow: hand.L foot.R
    view: -12 14

- id: split-stance-push-practice
  name: Pushing from a split stance
  category: functional
  difficulty: 2
  regions: [lumbar, whole-body]
  technique: Take hold of a fixed rail as if it were the handle of a heavy trolley. Step one foot well back, incline the whole body and push from that leg, keeping the elbows near your ribs. Build the force gradually. Standing upright and shoving with the arms alone bends the low back the wrong way.
  holdSec: 5
  reps: 6
  indication: Preparing porters, carers and warehouse staff to push beds, wheelchairs or cages.
  pose:
    base: standing
    props: rail height 105
    start: shoulderFlex 38, elbowFlex ~25, hand on rail
    end: forefoot.R on floor behind 55, kneeFlex.R 8, kneeFlex.L ~40, leanForward 30, shoulderFlex ~25, elbowFlex ~90
    tint: abdominals gluteals.R
    effort: hand.R front

- id: split-stance-pull-practice
  name: Pulling with a backward weight shift
  category: functional
  difficulty: 2
  regions: [lumbar, whole-body]
  technique: Face a strong band fixed at waist height, one foot forwards and your weight over it. Grip with both hands, then sit back onto the rear leg and finish by drawing the hands to your waist. Body weight does most of the job. Yanking with the back while the legs stay still is the fault.
  reps: 10
  indication: Return to pulling tasks such as using slide sheets, opening heavy doors or hauling hoses.
  pose:
    base: standing
    props: band hand front 70
    start: foot.L on floor front 32, foot.R on floor behind 28, kneeFlex.L 38, kneeFlex.R 0, leanForward 16, shoulderFlex 62, elbowFlex 5
    end: kneeFlex.L 0, kneeFlex.R 42, leanForward 2, shoulderExt 10, elbowFlex 90
    tint: back
    arrow: upperBack

- id: front-loaded-carry
  name: Bear-hug carry
  category: strength
  difficulty: 2
  regions: [lumbar, thorax, whole-body]
  technique: Wrap both arms round a heavy ball or sandbag and hold it high against the chest, where you can still see the floor ahead. Walk with short, steady steps for about thirty seconds, breathing behind the load. Stay stacked over your hips. Resting the weight on the abdomen by leaning back tires the low back quickly.
  holdSec: 30
  reps: 4
  indication: Back extensor endurance for carrying boxes, laundry or a child.
  pose:
    base: standing
    props: smallBall chest size 30 down 6
    start: shoulderFlex 42, shoulderAbd 14, shoulderIR 55, elbowFlex 62, wristFlex 30
    end: foot.R on floor front 50, forefoot.L on floor, kneeFlex 10, leanForward 0
    tint: back
    arrow: foot.R
    view: -72
