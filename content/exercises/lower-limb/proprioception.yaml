- id: seated-wobble-board-ankle-control
  name: Seated ankle control on a wobble board
  category: balance
  difficulty: 1
  regions: [ankle-foot]
  proprioceptive: true
  technique: Sit with the injured foot on the middle of a wobble board. Bring the board level, then lean forwards on that thigh to add weight while stopping the rim from touching down. Try it without looking. Steer with the ankle, and do not let the knee wave from side to side.
  holdSec: 20
  reps: 5
  indication: Early position sense after ankle sprain or fracture, while only partial weight is allowed.
  pose:
    base: sitting
    props: board right 20
    start: hipAbd.R 14, hipAbd.L 24, hipFlex.R ~98, kneeFlex.R 75, foot.R on board
    end: leanForward 25, palm on thigh.R front 8, elbowFlex ~85
    tint: ankle.R
    arrow: upperBack
    view: -30 14

- id: double-leg-wobble-board-balance
  name: Two-legged wobble board balance
  category: balance
  difficulty: 1
  regions: [ankle-foot]
  proprioceptive: true
  technique: Step onto a wobble board while holding a rail, with the feet equally far from its centre. Unlock the knees, find level, and lift your hands just clear. Count how often the rim touches. Staring down at the board, or stiffening the legs, makes the corrections late and large.
  holdSec: 30
  reps: 4
  indication: The first standing board exercise in a programme to prevent repeated ankle sprains.
  pose:
    base: standing
    support: board
    props: rail height 105
    start: hipAbd ~4, shoulderFlex ~25, elbowFlex ~35, hand on rail
    end: arm free, relaxedHand, shoulderFlex 30, shoulderAbd 25, elbowFlex 70, kneeFlex 15, hipFlex ~12
    tint: ankle
    arrow: hand.R
    view: -65

- id: single-leg-wobble-board-balance
  name: Single-leg wobble board balance
  category: balance
  difficulty: 3
  regions: [ankle-foot, knee]
  proprioceptive: true
  technique: With a support within reach, place one foot over the very centre of a wobble board. Step up, lift the other foot behind you, and keep the rim off the floor with quick, small ankle movements. Step down when control goes. Flailing with the trunk and arms means that the ankle has stopped leading.
  holdSec: 30
  reps: 4
  indication: Chronic ankle instability, and reducing the risk of another sprain on return to sport.
  pose:
    base: standing
    props: board right 32
    start: foot.R on board right 21, foot.L on floor left 2, hipFlex.R ~30, hipAbd.R ~22, hipER.R 12, kneeFlex.R ~45
    end: leg.L free, kneeFlex.L 80, hipFlex.L 10, hipAbd.L 4, kneeFlex.R 14, shoulderAbd 55
    tint: ankle.R peroneals.R
    arrow: heel.L
    view: -10

- id: wobble-board-squat
  name: Squat on a wobble board
  category: balance
  difficulty: 2
  regions: [knee, ankle-foot]
  proprioceptive: true
  technique: Stand on a wobble board with the feet evenly spaced and bring it level. Lower into a half squat and rise again, slowly enough for the rim to stay clear. The board tells you about your weight. If it keeps dipping on the good side, you are still sparing the injured leg.
  reps: 10
  indication: Uneven loading in the squat after knee ligament reconstruction.
  pose:
    base: standing
    support: board
    start: hipAbd ~4, shoulderAbd 25
    end: hipFlex 75, kneeFlex 70, shoulderFlex 95, shoulderAbd 15
    tint: quadriceps ankle
    arrow: sacrum
    view: -55

- id: single-leg-anterior-reach
  name: Single-leg forward foot reach
  otherNames: [Anterior star excursion]
  category: balance
  difficulty: 2
  regions: [ankle-foot, knee]
  proprioceptive: true
  technique: Stand on the injured leg at the end of a taped line, hands on hips. Bend that knee and reach the other foot as far along the line as you can, hover, and return. The standing heel must stay flat. Resting weight on the reaching foot turns a balance task into a step.
  reps: 8
  indication: Control at the limit of dorsiflexion after ankle sprain or knee injury.
  pose:
    base: standing
    props: line front 62 left 4
    start: handsOnHips, leg.L free, hipFlex.L 20, kneeFlex.L 50
    end: kneeFlex.R 58, hipFlex.R ~32, leanForward 3, hipFlex.L 45, kneeFlex.L 3, plantarflex.L 30
    tint: quadriceps.R ankle.R
    arrow: toes.L
    view: -70 14

- id: single-leg-posteromedial-reach
  name: Single-leg backward diagonal foot reach
  otherNames: [Posteromedial star excursion]
  category: balance
  difficulty: 2
  regions: [ankle-foot, hip]
  proprioceptive: true
  technique: Balance on the affected leg with a cone set diagonally behind you on the free leg's side. Sit back at the hip and stretch the free foot towards the cone, letting the chest come forwards as a counterweight. Stand up without touching down. Do not let the standing knee follow the reaching leg inwards.
  reps: 8
  indication: Chronic ankle instability, in which this direction of reach is often reduced.
  pose:
    base: standing
    props: cone behind 78 left 66
    start: handsOnHips, leg.L free, hipFlex.L 15, kneeFlex.L 55
    end: kneeFlex.R 62, hipFlex.R ~82, leanForward 45, hipExt.L 2, hipAbd.L 32, kneeFlex.L 5, plantarflex.L 30
    tint: gluteals.R ankle.R
    arrow: toes.L
    view: 40 14

- id: single-leg-posterolateral-reach
  name: Single-leg cross-behind foot reach
  otherNames: [Posterolateral star excursion]
  category: balance
  difficulty: 3
  regions: [ankle-foot, hip]
  proprioceptive: true
  technique: From standing on one leg, bend the knee and thread the other foot behind it, aiming for a cone on the far diagonal. Keep that foot in the air and come back slowly. Your weight will move towards the outer border of the standing foot, so do not allow its big toe to lift.
  reps: 8
  indication: Late rehabilitation of lateral ankle sprain, training control close to the position of injury.
  pose:
    base: standing
    props: cone behind 80 right 62
    start: shoulderAbd 35, leg.L free, hipFlex.L 10, kneeFlex.L 60
    end: kneeFlex.R 55, hipFlex.R ~78, leanForward 45, hipExt.L 6, hipAdd.L 30, kneeFlex.L 10, plantarflex.L 30, shoulderAbd 55
    tint: hipAbductors.R peroneals.R
    arrow: toes.L
    view: -35 14

- id: single-leg-sideways-foot-reach
  name: Single-leg sideways foot reach
  category: balance
  difficulty: 2
  regions: [knee, ankle-foot]
  proprioceptive: true
  technique: Stand on one leg on a line that runs from side to side. Squat a little and skim the other foot out along it as far as you can without touching, then draw it in. Keep the hips over the standing foot. Watch that the arch and the knee do not roll in after the reach.
  reps: 8
  indication: Control of knee valgus after medial collateral ligament sprain or patellar instability.
  pose:
    base: standing
    props: line turn 90 left 25 front 5
    start: handsOnHips, leg.L free, hipFlex.L 20, kneeFlex.L 50
    end: kneeFlex.R 55, hipFlex.R ~55, leanForward 24, hipFlex.L 28, hipAbd.L 42, kneeFlex.L 0, plantarflex.L 25
    tint: knee.R hipAbductors.R
    arrow: toes.L
    view: front 14

- id: single-leg-cone-touch
  name: Single-leg cone touch
  category: balance
  difficulty: 2
  regions: [ankle-foot, knee, hip]
  proprioceptive: true
  technique: Stand on one leg with a tall cone a stride in front. Bend the hip and knee to tap it with the opposite hand, then come fully upright before the next go. Move the cone to a new angle every few touches. Leaning on it, even briefly, means that it is too far away.
  reps: 9
  indication: Whole-limb balance with the head moving, in the middle stage of ankle or knee rehabilitation.
  pose:
    base: standing
    props: cone height 38
    start: leg.L free, hipFlex.L 5, kneeFlex.L 55, shoulderAbd 18
    end: kneeFlex.R 50, hipFlex.R ~100, leanForward 68, hipFlex.L 20, kneeFlex.L 45, shoulderFlex.L 95, shoulderAbd.L 0, elbowFlex.L 3, fingers.L on cone
    tint: gluteals.R ankle.R
    arrow: upperBack
    view: -70

- id: hip-aeroplane
  name: Hip aeroplane
  category: balance
  difficulty: 3
  regions: [hip]
  proprioceptive: true
  technique: Tip forwards on one leg with the other stretched behind and the arms out like wings. Turn the pelvis and chest together to open towards the free side, then turn them back to face the floor. The standing knee keeps pointing ahead. Twisting only the shoulders leaves the hip out of the exercise.
  reps: 6
  indication: Rotational control of the hip late after arthroscopy, and for dancers and throwers.
  pose:
    base: standing
    start: leanForward 68, hipFlex.R ~78, kneeFlex.R 14, leg.L free, hipFlex.L 0, kneeFlex.L 5, shoulderAbd 88, elbowFlex 0
    end: rollLeft 40, hipAbd.R ~36, hipER.R ~12
    tint: gluteals.R
    arrow: hand.L
    view: 35 12

- id: single-leg-ball-throw-and-catch
  name: Single-leg ball throw against a wall
  category: balance
  difficulty: 2
  regions: [ankle-foot, knee]
  proprioceptive: true
  technique: Stand on the injured leg a couple of paces from a wall, holding a ball at your chest. Pass it against the wall and catch the rebound, varying the height as you improve. Watch the ball and let the leg look after itself. Locking the knee makes every catch knock you off balance.
  reps: 20
  indication: Making joint control automatic while attention is elsewhere, before a return to ball sports.
  pose:
    base: standing
    props: wall front 135, smallBall palm size 22 start, smallBall palm size 22 front 45 up 8 end
    start: leg.L free, hipFlex.L 10, kneeFlex.L 80, kneeFlex.R 18, hipFlex.R ~14, shoulderFlex 12, shoulderIR 18, elbowFlex 105, flatHand
    end: shoulderFlex 88, shoulderAbd 0, elbowFlex 8
    tint: ankle.R knee.R
    arrow: hand.R

- id: single-leg-stance-with-band-kicks
  name: Single-leg stance with band kicks
  category: balance
  difficulty: 2
  regions: [ankle-foot, knee]
  proprioceptive: true
  technique: Tie a light band to the good ankle, face its anchor and stand on the injured leg. Make short, quick kicks backwards without putting the foot down, then turn to kick in other directions. The standing leg is the one being trained. Big, slow swings disturb it less and are less useful.
  reps: 25
  indication: Reactive stability of the stance limb after ankle sprain or cruciate ligament injury.
  pose:
    base: standing
    props: band ankle.L front 60 down 6
    start: shoulderAbd 30, kneeFlex.R 14, leg.L free, hipFlex.L 25, kneeFlex.L 15, dorsiflex.L 5
    end: hipExt.L 18, leanForward 8
    tint: ankle.R knee.R
    arrow: heel.L
    view: -65

- id: single-leg-ball-rotation
  name: Single-leg stance with a ball sweep
  category: balance
  difficulty: 2
  regions: [ankle-foot, knee, hip]
  proprioceptive: true
  technique: Balance on a slightly bent leg and hold a ball at arm's length. Carry it slowly round to one side and then the other, following it with your eyes. Feel the arch rise and fall as you turn. The kneecap should go on facing forwards and not swing round with the ball.
  reps: 10
  indication: Resisting twisting forces at the knee and ankle before pivoting drills.
  pose:
    base: standing
    props: smallBall palm size 22
    start: leg.L free, hipFlex.L 15, kneeFlex.L 85, kneeFlex.R 18, hipFlex.R ~14, shoulderFlex 78, shoulderAdd 6, elbowFlex 8, flatHand, trunkRotLeft 52
    end: trunkRotRight 52
    tint: knee.R ankle.R
    arrow: hand.R
    view: -10 14

- id: lunge-onto-foam-pad
  name: Lunge onto a foam pad
  category: balance
  difficulty: 2
  regions: [knee, ankle-foot]
  proprioceptive: true
  technique: Place a foam pad on a non-slip floor one stride ahead. Step onto the middle of it, sink into a shallow lunge, and wait until the wobble has died away before pushing back. Spread the pressure over the whole sole. Rushing out of the position skips the part that trains joint control.
  holdSec: 3
  reps: 10
  indication: Accepting weight on yielding ground, before returning to grass, sand or trails.
  pose:
    base: standing
    start: shoulderAbd 20
    end: foot.R on pad front 72, forefoot.L on floor, kneeFlex.R 65, kneeFlex.L 30, leanForward 10, shoulderAbd 50
    tint: knee.R ankle.R
    arrow: foot.R
    view: -62

- id: sideways-step-and-hold-on-foam
  name: Sideways step and hold on a foam pad
  category: balance
  difficulty: 2
  regions: [ankle-foot]
  proprioceptive: true
  technique: Stand a short step to the side of a foam pad. Step across onto it with the injured foot, lift the other at once, and become still within three seconds. Make the step brisker as you gain trust. Do not let momentum carry your weight over the outer edge of the foot.
  holdSec: 3
  reps: 10
  indication: Preparing the fibular muscles for sideways hops after a lateral ankle sprain.
  pose:
    base: standing
    start: elbowFlex 60, kneeFlex 12, hipFlex ~12
    end: foot.R on pad right 52, leg.L free, kneeFlex.R 32, hipFlex.R ~35, leanForward 15, hipFlex.L 20, kneeFlex.L 70, hipAbd.L 12, shoulderAbd 30
    tint: peroneals.R ankle.R
    arrow: hip.L
    view: -15
    props: pad right 63

- id: single-leg-dip-against-inward-band-pull
  name: Single-leg dip against an inward band pull
  category: motor-control
  difficulty: 2
  regions: [knee, hip]
  proprioceptive: true
  technique: Loop a light band around the standing knee, anchored so that it pulls the knee towards the other leg. Dip into a shallow single-leg squat while holding the knee over the middle of the foot. The band exaggerates the error so that you can feel it. Avoid overcorrecting onto the outside of the sole.
  reps: 12
  indication: People who cannot sense their knee drifting inwards, in patellofemoral pain or after ligament injury.
  pose:
    base: standing
    props: band knee.R left 75 front 22
    start: handsOnHips, leg.L free, hipExt.L 10, kneeFlex.L 75, kneeFlex.R 8
    end: kneeFlex.R 52, hipFlex.R ~50, leanForward 22, hipFlex.L 5, hipAbd.R 0, hipER.R 4
    tint: hipAbductors.R knee.R
    arrow: hip.R
    effort: outerKnee.R right
    view: 0

- id: knee-angle-matching
  name: Knee angle matching with the eyes closed
  category: motor-control
  difficulty: 1
  regions: [knee]
  proprioceptive: true
  technique: Sit with the legs hanging and hold the good knee part-way straight. Shut your eyes and bring the injured knee to what feels like the same angle, then look and correct it. Choose a new angle each time. Keep the legs apart, because touching them together gives the answer away.
  reps: 10
  indication: Reduced joint position sense after cruciate ligament injury or knee replacement.
  pose:
    base: sittingPlinth
    start: armsCrossed, hipAbd 8, kneeFlex.L 42, eyesClosed 1
    end: kneeFlex.R 42
    tint: knee.R
    arrow: toes.R
    view: -50

- id: single-leg-tiptoe-balance
  name: Single-leg tiptoe balance
  category: balance
  difficulty: 3
  regions: [ankle-foot]
  proprioceptive: true
  technique: Rise onto the balls of both feet beside a support, then lift one knee and let go. Stay high, with the pressure between the first and second toes. Come down deliberately before you lose it. An ankle that bows outwards here is close to the position in which it sprains.
  holdSec: 10
  reps: 6
  indication: Ankle stability in plantarflexion for dancers, gymnasts and netball players.
  pose:
    base: standing
    start: forefoot on floor, plantarflex 34, shoulderAbd 25
    end: leg.L free, hipFlex.L 65, kneeFlex.L 105, plantarflex.R 34, shoulderAbd 75
    tint: peroneals.R calf.R
    arrow: knee.L
    view: -55

- id: bridge-with-feet-on-wobble-board
  name: Bridge with the feet on a wobble board
  category: motor-control
  difficulty: 2
  regions: [hip, knee]
  proprioceptive: true
  technique: Lie on your back with the knees bent and both soles on a wobble board. Level the board, then raise and lower the pelvis without letting the rim tap the floor. Press equally through heels and forefeet. Pushing mainly with the stronger leg tips the board straight away.
  reps: 10
  indication: Hamstring and calf co-contraction after knee injury, before standing board work is safe.
  pose:
    base: crook
    start: hipFlex ~65, kneeFlex 105, foot on board
    end: pelvis free, hipFlex 0, kneeFlex ~88
    tint: hamstrings gluteals
    arrow: pelvis

- id: single-knee-balance-on-pad
  name: Single-knee balance on a foam pad
  category: balance
  difficulty: 2
  regions: [hip]
  proprioceptive: true
  technique: Kneel with the affected side on a foam pad and the other foot on the floor in front. Grow tall, shift over the kneeling thigh, and float the front foot for a few seconds. With the ankle out of action, the hip must make the corrections. Sitting back towards the heel avoids that work.
  holdSec: 5
  reps: 8
  indication: Hip joint control after arthroscopy or in hypermobility, when kneeling is comfortable.
  pose:
    base: halfKneeling
    start: knee.R on pad, toes.R on floor, hipFlex.L ~80, kneeFlex.L 82, hipFlex.R 0, shoulderAbd 20
    end: leg.L free, hipFlex.L 102, kneeFlex.L 98, shoulderAbd 70
    tint: hipAbductors.R
    arrow: knee.L
    view: -55

- id: slow-running-man-balance
  name: Slow running-man balance
  category: balance
  difficulty: 2
  regions: [hip, knee, ankle-foot]
  proprioceptive: true
  technique: Stay on one leg and mime running in slow motion with the rest of your body. Reach the free leg far behind as you dip, then bring its knee through and up as you straighten, swinging the arms in opposition. Do not touch down between cycles, or let the pelvis slide out sideways.
  reps: 12
  indication: Stance-leg control for runners during a break from impact.
  pose:
    base: standing
    start: leg.L free, kneeFlex.R 42, hipFlex.R ~60, leanForward 36, hipExt.L 10, kneeFlex.L 35, elbowFlex 88, shoulderFlex.L 60, shoulderExt.R 35
    end: kneeFlex.R 5, hipFlex.R ~3, leanForward 0, hipFlex.L 88, kneeFlex.L 98, shoulderFlex.R 45, shoulderExt.L 40
    tint: gluteals.R ankle.R
    arrow: knee.L

- id: single-leg-volley-on-pad
  name: Volley from a foam pad
  category: sport
  difficulty: 3
  regions: [ankle-foot, knee]
  proprioceptive: true
  technique: Stand on a foam pad on the injured leg while a partner lobs a football towards the other foot. Volley it back gently and regain your balance without stepping off. Keep the standing knee springy. Leaning far backwards to meet the ball is the usual reason for toppling.
  reps: 15
  indication: Sport-specific stance-leg control for footballers after ankle or knee injury.
  pose:
    base: standing
    support: pad
    props: smallBall instep.L size 22 end
    start: leg.L free, hipExt.L 8, kneeFlex.L 70, plantarflex.L 30, kneeFlex.R 18, hipFlex.R ~14, shoulderAbd 40
    end: hipFlex.L 58, kneeFlex.L 35, plantarflex.L 45
    tint: ankle.R knee.R
    arrow: heel.L
    view: -62

- id: single-leg-kettlebell-pass
  name: Single-leg kettlebell hand-over
  category: balance
  difficulty: 2
  regions: [ankle-foot, hip]
  proprioceptive: true
  technique: Stand on one leg with a light kettlebell held a little out to the side. Pass it across the front of the body to the other hand and take it out on that side. The foot has to adjust as the load shifts. Keep the toes long instead of gripping the floor with them.
  reps: 16
  indication: Side-to-side control of the rearfoot in ankle instability or tibialis posterior rehabilitation.
  pose:
    base: standing
    props: kettlebell hand.R start, kettlebell hand.L end
    start: leg.L free, hipFlex.L 15, kneeFlex.L 85, kneeFlex.R 14, hipFlex.R ~10, shoulderAbd.R 35, shoulderAbd.L 12
    end: shoulderAbd.L 35, shoulderAbd.R 12
    tint: ankle.R peroneals.R
    arrow: hand.L
    view: -20
