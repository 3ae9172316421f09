- id: standing-lateral-weight-shift
  name: Side-to-side weight shift
  category: balance
  difficulty: 1
  regions: [whole-body]
  proprioceptive: true
  technique: Stand with the feet wider than your hips and a support in front of you. Glide the pelvis across until nearly all your weight is on one foot, pause, and glide to the other. Both soles stay down. Tipping the shoulders over while the hips remain in the middle moves very little weight.
  holdSec: 3
  reps: 10
  indication: The first standing balance task for people who are fearful or load one leg less.
  pose:
    base: standing
    start: handsOnHips, leanLeft 0, trunkSideLeft 0, foot.R on floor right 13, foot.L on floor left 13, pelvis moves left 11 down 3
    end: pelvis moves right 22
    tint: hipAbductors.R
    arrow: pelvis
    view: front

- id: forward-and-backward-ankle-sway
  name: Forward and backward sway
  otherNames: [Ankle strategy training]
  category: balance
  difficulty: 1
  regions: [whole-body, ankle-foot]
  proprioceptive: true
  technique: Stand with a wall just behind you and a chair in front. Keeping the body straight as a plank, lean from the ankles until your weight is under the toes, then sway back onto the heels. Explore a little further each time without stepping. Bending at the hips keeps you safe but leaves the ankles untrained.
  reps: 10
  indication: Reduced limits of stability and slow ankle reactions in older adults.
  pose:
    base: standing
    props: wall behind 30, chair front 68
    start: armsCrossed, leanBack 3, hipFlex 0, kneeFlex 0
    end: leanForward 9, hipFlex 0, kneeFlex 0
    tint: calf shin
    arrow: chest
    view: -88

- id: feet-together-stance-with-eyes-closed
  name: Feet-together standing with the eyes closed
  category: balance
  difficulty: 2
  regions: [whole-body]
  proprioceptive: true
  technique: Stand with your back near a wall or corner. Bring the feet together, fold the arms and, once steady, close your eyes. Attend to the pressure under your soles and allow small sways. Open the eyes straight away if you feel yourself going. Stiffening every muscle makes it harder to sense where you are.
  holdSec: 30
  reps: 3
  indication: Over-reliance on vision, with unsteadiness in the dark or in the shower.
  pose:
    base: standing
    props: wall behind 28
    start: hipAbd 7
    end: foot.R on floor left 26, hipAdd ~2, armsCrossed, eyesClosed 1
    tint: ankle
    arrow: foot.R
    view: front

- id: tandem-stance
  name: Heel-to-toe standing
  otherNames: [Tandem stance]
  category: balance
  difficulty: 2
  regions: [whole-body]
  proprioceptive: true
  technique: Stand side-on to a rail or worktop with one hand on it. Put one foot directly ahead of the other so that heel and toes touch, look forwards, and lighten your hold. Swap feet after each turn. Share the weight between both legs, as most people rest nearly all of it on the back one.
  holdSec: 10
  reps: 4
  indication: Sideways unsteadiness on a narrow base in people at risk of falls.
  pose:
    base: standing
    props: rail left 36
    start: elbowFlex.L ~45, hand.L on rail
    end: tandem
    tint: ankle
    arrow: foot.R
    view: -55 14

- id: tandem-walking
  name: Heel-to-toe walking
  otherNames: [Tandem walking]
  category: balance
  difficulty: 3
  regions: [whole-body]
  proprioceptive: true
  technique: Follow a line on the floor beside a wall or worktop. Bring the back foot round and set its heel against the toes of the other, steady yourself, and continue for ten steps. Turn with the feet apart. Rushing is easier than going slowly, and staring at your feet pulls the body forwards.
  reps: 4
  indication: Dynamic balance progression once heel-to-toe standing is steady without support.
  pose:
    base: standing
    props: line front 25
    start: tandem, shoulderAbd 40
    end: foot.L on floor front 54, forefoot.R on floor
    tint: ankle
    arrow: foot.L
    view: -68 18

- id: supported-one-leg-stand
  name: One-leg stand at a chair
  category: balance
  difficulty: 1
  regions: [whole-body, hip]
  proprioceptive: true
  technique: Stand behind a heavy chair with both hands on its back. Lift one foot just off the floor and stay tall on the other leg. Over the weeks go from two hands to one, then to a fingertip. Hanging on tightly for ever is the main reason that balance fails to improve.
  holdSec: 10
  reps: 4
  indication: Falls prevention for people who are unsteady on stairs or when dressing.
  pose:
    base: standing
    props: chair front
    start: shoulderFlex ~15, elbowFlex ~35, hand on chairBack
    end: leg.R free, hipFlex.R 22, kneeFlex.R 62, armsDown.R, shoulderAbd.R 28
    tint: hipAbductors.L
    arrow: foot.R
    view: -118

- id: standing-forward-reach
  name: Reaching forwards in standing
  category: balance
  difficulty: 2
  regions: [whole-body]
  proprioceptive: true
  technique: Stand a short way from a table with the feet hip-width apart and one arm raised in front. Reach over it as far as you can with the heels down, as if passing someone a cup, and come back without touching. The return matters as much as the reach, so do not go beyond where you can recover.
  reps: 10
  indication: Loss of confidence in reaching into cupboards or across a worktop.
  pose:
    base: standing
    props: table front 78
    start: shoulderFlex.R 88, elbowFlex.R 0
    end: leanForward 36, kneeFlex 3, shoulderFlex.R 124, scapulaProtract.R 4, shoulderFlex.L 15
    tint: calf back
    arrow: hand.R

- id: turning-to-look-behind
  name: Turning to look behind
  category: balance
  difficulty: 1
  regions: [whole-body]
  proprioceptive: true
  technique: Stand at a rail with the feet apart and one hand resting on it. Turn your eyes, head, shoulders and hips to see something directly behind you, then come back and change sides. Let your weight move with the turn. Whipping the head round, or tipping it back as you do so, can make you giddy.
  reps: 6
  indication: Unsteadiness when responding to someone behind or checking for traffic.
  pose:
    base: standing
    start: hipAbd ~7, shoulderFlex.L 15, elbowFlex.L ~45, hand.L on rail
    end: turnRight 20, trunkRotRight 42, neckRotRight 65, shoulderFlex.L ~10, shoulderAbd.R 18
    tint: obliques
    arrow: shoulder.R
    view: -150

- id: forward-protective-step
  name: Forward recovery step
  otherNames: [Reactive stepping]
  category: balance
  difficulty: 3
  regions: [whole-body]
  proprioceptive: true
  technique: With a therapist guarding you and clear floor ahead, lean forwards from the ankles until you can no longer hold the position. Catch yourself with one fast, long step and stop dead. Practise with each leg. Stepping early, before balance is really lost, or taking several short steps, does not train the rescue reaction.
  reps: 8
  indication: Slow or multiple-step recovery from trips in people who walk independently.
  pose:
    base: standing
    start: leanForward 9, hipFlex 0, kneeFlex 0
    end: foot.R on floor front 70, forefoot.L on floor, kneeFlex.R 48, kneeFlex.L 15, hipFlex ~20, leanForward 14, shoulderFlex 40, shoulderAbd 28, elbowFlex 35
    tint: quadriceps.R
    arrow: foot.R

- id: grapevine-stepping
  name: Grapevine stepping
  otherNames: [Braiding, Carioca]
  category: balance
  difficulty: 3
  regions: [whole-body, hip]
  proprioceptive: true
  technique: Travel sideways with a worktop within reach. Cross one foot in front of the other, step out, cross it behind, and step out again. Go both ways, slowly at first. Leave a clear gap as the legs pass, because catching one foot on the other is the danger. Avoid it under hip replacement precautions.
  reps: 4
  indication: Advanced foot placement and coordination for active older adults.
  pose:
    base: standing
    start: hipAbd 9, shoulderAbd 35
    end: foot.R on floor left 62 front 24, hipAdd ~14, hipFlex.R ~22, kneeFlex ~12
    tint: adductors
    arrow: foot.R
    view: front 12

- id: four-square-stepping
  name: Four-square stepping
  category: balance
  difficulty: 2
  regions: [whole-body]
  proprioceptive: true
  technique: Mark a cross on the floor with tape and stand in one quarter. Facing the same way throughout, step sideways, backwards, sideways and forwards so that both feet visit every square, then reverse. Add speed only when you never touch the tape. The backward step is the one that people cut short.
  reps: 5
  indication: Slow changes of direction in people with a history of falls.
  pose:
    base: standing
    props: line right 27 behind 22, line turn 90 right 27 behind 22
    end: foot.R on floor right 42, kneeFlex 16, leanForward 6, shoulderAbd 20
    arrow: foot.R
    view: -14 28

- id: picking-up-object-from-floor
  name: Picking something up from the floor
  category: balance
  difficulty: 2
  regions: [whole-body]
  proprioceptive: true
  technique: Stand close to the object with one foot ahead and a hand on a firm seat. Bend the hips and knees together, pick it up, and rise steadily, pausing before you walk off. Begin with something tall and work lower. Stooping on straight legs from a distance carries your head beyond your feet.
  reps: 6
  indication: Fear of bending or a previous fall while reaching to the floor.
  pose:
    base: standing
    props: stool left 44 front 34 height 55, cone front 46 right 20 height 28
    start: foot.L on floor front 16, foot.R on floor behind 14
    end: forefoot.R on floor, kneeFlex.L 78, kneeFlex.R ~85, leanForward 55, lumbarFlex 12, shoulderFlex.R ~75, fingers.R on cone, shoulderFlex.L ~30, elbowFlex.L ~80, palm.L on stool
    tint: quadriceps
    arrow: upperBack

- id: sideways-step-over-hurdle
  name: Sideways step over an obstacle
  category: balance
  difficulty: 2
  regions: [whole-body, hip]
  proprioceptive: true
  technique: Hold a rail with a low hurdle beside you. Raise the nearer knee, carry the foot over and put it down far enough away to leave room for the other, then bring that one across. Return the same way. Landing too close to the hurdle traps the second foot and narrows your base.
  reps: 8
  indication: Preparing to step into a bath or over a shower threshold.
  pose:
    base: standing
    props: hurdle right 28 height 22
    start: shoulderFlex 25, elbowFlex ~30, hand on rail
    end: leg.R free, hipFlex.R 62, hipAbd.R 24, hipIR.R 18, kneeFlex.R 100
    tint: hipAbductors
    arrow: foot.R
    view: -165 12

- id: walking-while-carrying-and-counting
  name: Dual-task walking
  category: balance
  difficulty: 3
  regions: [whole-body]
  proprioceptive: true
  technique: Balance a ball on your open palm and walk a clear route round a marker at your normal pace. When that is easy, count backwards in threes or name animals as you go. Notice whether your steps shorten or stop when you think. If you feel unsafe, let the ball fall and attend to your feet.
  reps: 4
  indication: Walking that deteriorates with talking or carrying, a recognised marker of fall risk.
  pose:
    base: standing
    props: smallBall palm.R size 11, cone front 115 left 10
    start: shoulderFlex.R 12, elbowFlex.R 78, supination.R 88, flatHand.R
    end: foot.L on floor front 52, forefoot.R on floor, kneeFlex 9, leanForward 0, shoulderExt.L 16
    arrow: foot.L

- id: overhead-reach-on-tiptoe
  name: High reach on tiptoe
  category: balance
  difficulty: 3
  regions: [whole-body, ankle-foot]
  proprioceptive: true
  technique: Face a wall with one hand resting lightly on it. Look up, stretch the other hand towards an imaginary top shelf and rise onto the balls of both feet. Hold, then lower the heels quietly. Keep your weight forwards, since arching away from the wall as you look up is what sends people over backwards.
  holdSec: 3
  reps: 8
  indication: Unsteadiness when looking up to hang washing or reach high cupboards.
  pose:
    base: standing
    props: wall front 40
    start: shoulderFlex.L ~35, elbowFlex.L ~85, palm.L on wall
    end: forefoot on floor, plantarflex 28, kneeFlex 0, shoulderFlex.R 158, elbowFlex.R 3, neckExt 22
    tint: calf
    arrow: hand.R heel.R
    view: -98
