- id: a-march
  name: A-march
  category: sport
  difficulty: 1
  regions: [hip, ankle-foot]
  technique: Walk forwards tall, lifting each thigh to horizontal with the toes pulled up and the opposite arm forwards. Push the foot down to meet the ground beneath your hips, on the ball of the foot. Take short steps. Leaning back to get the knee higher is the habit to avoid.
  reps: 20
  indication: Rehearsing running posture without impact at the start of a return to running.
  pose:
    base: standing
    start: elbowFlex 88
    end: leg.R free, hipFlex.R 90, kneeFlex.R 100, dorsiflex.R 12, forefoot.L on floor, plantarflex.L 15, kneeFlex.L 0, shoulderFlex.L 45, shoulderExt.R 42
    tint: hipFlexors.R
    arrow: knee.R

- id: a-skip
  name: A-skip
  category: sport
  difficulty: 2
  regions: [hip, ankle-foot]
  technique: Travel forwards with a low, quick skip, punching one knee up as the other foot makes a small hop. Strike the ground under your body and change legs in rhythm, with the arms working as in a run. The aim is a crisp contact, so do not float upwards or reach the foot ahead.
  reps: 20
  indication: Adding rhythm and light elastic loading once marching drills are painless.
  pose:
    base: standing
    start: elbowFlex 88, forefoot.L on floor, kneeFlex.L 20, hipFlex.L ~14, dorsiflex.L 0, leg.R free, hipExt.R 8, kneeFlex.R 45, shoulderFlex.R 25, shoulderExt.L 25
    end: leg free, pelvis moves up 13 front 35, leanForward 3, hipFlex.R 95, kneeFlex.R 112, dorsiflex.R 12, hipFlex.L 0, kneeFlex.L 4, plantarflex.L 22, shoulderFlex.L 50, shoulderExt.R 45
    tint: hipFlexors.R calf.L
    arrow: knee.R

- id: b-skip
  name: B-skip
  category: sport
  difficulty: 3
  regions: [hip, knee]
  technique: Skip forwards with a high knee, and at the top let the lower leg unfold. Sweep the almost straight leg down and back so that the foot paws the ground below the hip. The effort is in the downward pull. Kicking out in front and leaning away from it is the common misreading.
  reps: 16
  indication: Rehearsing fast hamstring lengthening before sprinting is resumed after a strain.
  pose:
    base: standing
    start: elbowFlex 88, forefoot.L on floor, plantarflex.L 18, kneeFlex.L 4, leg.R free, hipFlex.R 92, kneeFlex.R 105, dorsiflex.R 10, shoulderFlex.L 45, shoulderExt.R 40
    end: leg free, pelvis moves up 7 front 22, hipFlex.R 66, kneeFlex.R 12, leanForward 0
    tint: hamstrings.R
    arrow: heel.R

- id: heel-flick-run
  name: Heel-flick run
  category: sport
  difficulty: 2
  regions: [knee, hip]
  technique: Jog slowly with very quick steps, snapping each heel up underneath the buttock. Let the knee come forwards a little as the heel rises, as it does in real running. Stay upright and light. Flicking the heels out behind with the thighs pointing down tips the pelvis and arches the back.
  reps: 20
  indication: Restoring quick knee flexion in the swing phase after knee or hamstring injury.
  pose:
    base: standing
    start: elbowFlex 88, leanForward 6, forefoot.R on floor, plantarflex.R 8, kneeFlex.R 15, leg.L free, hipFlex.L 28, kneeFlex.L 135, shoulderFlex.R 30, shoulderExt.L 30
    end: forefoot.L on floor front 75, plantarflex.L 8, kneeFlex.L 15, hipFlex.L ~12, leg.R free, hipFlex.R 28, kneeFlex.R 138, shoulderFlex.L 30, shoulderExt.R 30
    tint: hamstrings.R
    arrow: heel.R

- id: straight-leg-bound
  name: Straight-leg bound
  otherNames: [Scissor run]
  category: sport
  difficulty: 3
  regions: [hip]
  technique: Run with the knees almost locked, scissoring the legs in front of you. Pull each foot hard down and back to drive yourself along, landing on the forefoot beneath the hips. Lengthen the bounds gradually. Lying back and flicking the feet upwards produces plenty of movement but no propulsion.
  reps: 16
  indication: High-speed hip extensor loading in the last stage of hamstring rehabilitation.
  pose:
    base: standing
    start: elbowFlex 80, forefoot.L on floor, plantarflex.L 15, kneeFlex 4, leg.R free, hipFlex.R 48, dorsiflex.R 10, shoulderFlex.L 40, shoulderExt.R 40
    end: leg free, pelvis moves up 7 front 70, leanForward 0, hipExt.R 18, plantarflex.R 28, hipFlex.L 50, dorsiflex.L 10, shoulderFlex.R 40, shoulderExt.L 40
    tint: hamstrings.R
    arrow: sacrum

- id: ankling-drill
  name: Ankling drill
  otherNames: [Ankle dribble]
  category: sport
  difficulty: 2
  regions: [ankle-foot]
  technique: Move forwards in tiny, rapid running steps, circling each foot just over the height of the opposite ankle. Pull the toes up in the air and spring off the ball of the foot. Keep the shoulders loose. Pointing the toes at the ground makes you scuff and brake with each contact.
  reps: 30
  indication: A low-amplitude bridge between walking and running after calf or ankle injury.
  pose:
    base: standing
    start: elbowFlex 85, kneeFlex.L 10, forefoot.R on floor behind 18, plantarflex.R 20, kneeFlex.R ~25
    end: forefoot.L on floor, plantarflex.L 16, kneeFlex.L 5, leg.R free, hipFlex.R 35, kneeFlex.R 52, dorsiflex.R 16
    tint: calf.R ankle.R
    arrow: toes.R
    zoom: legs

- id: wall-acceleration-switch
  name: Wall acceleration switch
  category: sport
  difficulty: 2
  regions: [hip, ankle-foot]
  technique: Lean steeply into a wall on straight arms, up on one forefoot with the other knee forwards. In one sharp action swap the legs, driving the raised foot back to the spot that the other has left. Freeze and check your line from head to heel. The hips tend to drift backwards as you tire.
  reps: 12
  indication: Learning the body angle and leg drive of acceleration before free sprinting.
  pose:
    base: standing
    start: leanForward 38, forefoot.L on floor, dorsiflex.L 8, hipFlex.L 0, kneeFlex.L 3, shoulderFlex 122, elbowFlex 3, palm on wall, leg.R free, hipFlex.R 100, kneeFlex.R 105, dorsiflex.R 10
    end: forefoot.R on floor, hipFlex.R 0, kneeFlex.R 3, dorsiflex.R 8, leg.L free, hipFlex.L 100, kneeFlex.L 105, leanForward 38
    tint: gluteals.R calf.R
    arrow: heel.R knee.L

- id: falling-start-acceleration
  name: Falling start
  category: sport
  difficulty: 3
  regions: [hip, knee, ankle-foot]
  technique: Stand tall with clear space ahead and let your whole body topple forwards from the ankles. At the last moment drive one knee through and accelerate for ten metres, rising gradually. Push the ground away behind you. A long first step that lands in front of the hips acts as a brake.
  reps: 5
  indication: Reintroducing acceleration when steady running causes no symptoms.
  pose:
    base: standing
    start: forefoot on floor, plantarflex 5, leanForward 9, hipFlex 0, kneeFlex 0, elbowFlex 70
    end: leg.L free, forefoot.R moves up 0, leanForward 42, hipFlex.R 2, kneeFlex.R 5, plantarflex.R 12, toeExt.R ~55, hipFlex.L 100, kneeFlex.L 100, dorsiflex.L 10, shoulderFlex.R 85, shoulderExt.L 50, elbowFlex 80
    tint: gluteals.R calf.R
    arrow: upperBack

- id: mini-hurdle-run
  name: Mini-hurdle run
  otherNames: [Wicket run]
  category: sport
  difficulty: 3
  regions: [hip, knee, ankle-foot]
  technique: Set out a row of low hurdles, spaced slightly closer than your natural stride. Run through with one foot contact in each gap, stepping over and straight down with the hips high. Look ahead. If you find yourself stretching for the next gap, move the hurdles closer together.
  reps: 6
  indication: Overstriding in runners with recurrent shin, knee or hamstring symptoms.
  pose:
    base: standing
    props: hurdle front 62 height 15, hurdle front 185 height 15
    start: elbowFlex 88, leanForward 6, forefoot.L on floor, dorsiflex.L 8, kneeFlex.L 28, leg.R free, hipFlex.R 25, kneeFlex.R 115
    end: leg free, pelvis moves up 14 front 85, hipFlex.R 75, kneeFlex.R 85, hipExt.L 18, kneeFlex.L 60, plantarflex.L 25, shoulderFlex.L 45, shoulderExt.R 45
    tint: hipFlexors.R
    arrow: sacrum

- id: backward-running
  name: Backward running
  otherNames: [Backpedal]
  category: sport
  difficulty: 2
  regions: [knee, ankle-foot]
  technique: Check that the ground behind you is clear and drop into a shallow crouch. Run backwards in short steps, reaching with the toes and pushing away from the front leg. Keep the nose over the feet. Letting the shoulders get behind the hips is what makes people fall.
  reps: 6
  indication: Quadriceps and calf conditioning for defenders and racket players returning after knee injury.
  pose:
    base: standing
    props: cone front 45 left 35
    start: elbowFlex 88, leanForward 25, hipFlex ~50, kneeFlex 45
    end: forefoot.R on floor behind 58, kneeFlex.R 45, dorsiflex.R 12, foot.L on floor, kneeFlex.L 25, leanForward 22, shoulderFlex.R 40, shoulderExt.L 30
    tint: quadriceps calf.R
    arrow: heel.R

- id: run-and-stop-deceleration
  name: Run-and-stop deceleration
  category: sport
  difficulty: 3
  regions: [knee, hip]
  technique: Run towards a cone at moderate pace and stop beside it within three or four short steps. Lower the hips as you brake and finish still, in a split stance with the injured leg in front. Raise the approach speed gradually. One long, stiff-kneed stamp is the pattern that endangers the knee.
  reps: 6
  indication: Braking ability, trained before cutting after anterior cruciate ligament reconstruction.
  pose:
    base: standing
    props: cone front 150 left 25
    start: elbowFlex 88, leanForward 10, forefoot.L on floor, kneeFlex.L 22, dorsiflex.L 0, leg.R free, hipFlex.R 60, kneeFlex.R 90, shoulderFlex.L 40, shoulderExt.R 40
    end: foot.R on floor front 105, forefoot.L on floor front 50, kneeFlex.R 70, hipFlex.R ~88, kneeFlex.L 85, dorsiflex.L ~20, leanForward 20, shoulderFlex 30
    tint: quadriceps.R
    arrow: sacrum

- id: lateral-shuffle
  name: Lateral shuffle
  category: sport
  difficulty: 2
  regions: [hip, knee, ankle-foot]
  technique: Crouch between two cones with the feet wider than the shoulders. Move quickly sideways by pushing off the trailing leg, stop at the cone, and come back. The head should travel along a level line. Clicking the heels together or crossing the feet leaves you unable to change direction.
  reps: 8
  indication: The first sideways agility work after knee, groin or ankle injury.
  pose:
    base: standing
    props: cone right 115, cone left 55
    start: elbowFlex 80, shoulderFlex 25, shoulderAbd 20, leanForward 28, hipFlex ~58, kneeFlex 55, hipAbd 12
    end: foot.R on floor right 62, kneeFlex.R 58, kneeFlex.L 20, hipAbd.L ~32, hipAbd.R ~20
    tint: hipAbductors quadriceps
    arrow: hip.R
    view: front 10

- id: side-step-cut
  name: Planned side-step cut
  category: sport
  difficulty: 3
  regions: [knee, hip, ankle-foot]
  technique: Jog towards a cone, shorten your steps, and plant the outside foot to push off diagonally the other way. Bend the planting knee and turn your chest towards the new direction. Add speed before sharper angles. Planting very wide with the trunk leaning over that leg puts high strain on the cruciate ligament.
  reps: 6
  indication: Relearning change of direction after knee ligament injury, once braking and hopping are sound.
  pose:
    base: standing
    props: cone front 45 right 45
    start: elbowFlex 85, leanForward 25, foot.R on floor right 14 front 10, kneeFlex.R 50, hipFlex.R ~58, forefoot.L on floor behind 25, kneeFlex.L ~65, shoulderFlex.L 35, shoulderExt.R 25
    end: leg.L free, forefoot.R moves up 0, turnLeft 35, leanLeft 12, leanForward 28, hipFlex.R 8, hipAbd.R 12, kneeFlex.R 15, plantarflex.R 10, toeExt.R ~35, hipFlex.L 80, kneeFlex.L 85, shoulderFlex.R 55, shoulderExt.L 35
    tint: quadriceps.R gluteals.R
    arrow: chest
    view: -12 10

- id: shuttle-turn
  name: Shuttle run turn
  category: sport
  difficulty: 3
  regions: [knee, hip, ankle-foot]
  technique: Run to a line, turning side-on over the last two steps, and plant the outside foot on it with the hips low. Drive straight back the way you came. Do most of the braking on the step before the plant. Arriving upright lets the body sway past the line and overloads the outer ankle.
  reps: 6
  indication: Full reversals of direction for cricket, tennis and basketball at the end of rehabilitation.
  pose:
    base: standing
    props: line right 58
    start: elbowFlex 70, leanForward 38, foot.R on floor right 46, foot.L on floor left 18, kneeFlex.R 35, kneeFlex.L 80, hipFlex.L ~90, hipFlex.R ~60, hipAbd.R ~32, hipAbd.L ~14, shoulderFlex 35
    end: leg.R free, forefoot.L moves up 0, turnLeft 80, leanForward 38, hipFlex.L 12, hipAbd 2, hipER 0, inversion ~0, kneeFlex.L 20, plantarflex.L 0, toeExt.L ~45, hipFlex.R 95, kneeFlex.R 100, shoulderFlex.L 70, shoulderExt.R 45, elbowFlex 85
    tint: quadriceps gluteals
    arrow: chest
    view: front 10

- id: quick-step-taps
  name: Fast alternating toe taps on a step
  category: sport
  difficulty: 2
  regions: [ankle-foot, hip]
  technique: Face a low step with one forefoot resting lightly on its edge. Spring to swap the feet, and keep swapping as fast as you can stay accurate, pumping the arms. Your weight remains over the foot on the floor. Stamping on the step or creeping towards it invites a trip.
  reps: 30
  indication: Foot speed and repeated low-level calf loading in a small space.
  pose:
    base: standing
    start: elbowFlex 88, forefoot.R on stepEdge front 32, hipFlex.R ~48, kneeFlex.R ~55, plantarflex.R 8, forefoot.L on floor, plantarflex.L 5, kneeFlex.L 15, shoulderFlex.L 35, shoulderExt.R 30, leanForward 5
    end: forefoot.L on stepEdge front 32, forefoot.R on floor behind 32, hipFlex.L ~48, kneeFlex.L ~55, hipFlex.R ~8, kneeFlex.R 15, shoulderFlex.R 35, shoulderExt.L 30
    tint: calf
    arrow: heel.R
    view: -68
