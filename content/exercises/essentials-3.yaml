- id: wall-squat
  name: Wall squat
  otherNames: [Wall sit]
  category: strength
  difficulty: 2
  regions: [knee, hip]
  technique: Lean your back against a smooth wall with the feet hip-width apart and well out in front. Slide down until the knees approach a right angle, or as far as comfort allows, hold, and slide up. Keep each knee in line with the second toe and do not let them fall together as you tire.
  holdSec: 20
  reps: 5
  indication: Quadriceps endurance, and isometric loading in patellar tendinopathy.
  pose:
    base: standing
    props: wall behind
    start: armsCrossed, hipFlex 25, kneeFlex 5, sacrum on wall slides, upperBack on wall slides
    end: hipFlex ~80, kneeFlex 80
    tint: quadriceps
    arrow: chest

- id: gastrocnemius-wall-stretch
  name: Gastrocnemius stretch at a wall
  otherNames: [Standing calf stretch]
  category: stretch
  difficulty: 1
  regions: [ankle-foot]
  isStretch: true
  technique: Face a wall with the hands on it and step the tight leg back. With that knee straight and the heel down, bend the front knee and move the hips forwards until the upper calf pulls. Point the back foot directly at the wall, because turning it out lets the arch collapse in place of the stretch.
  holdSec: 30
  reps: 3
  indication: Limited ankle dorsiflexion with the knee straight, and plantar heel pain.
  pose:
    base: standing
    start: foot.R on floor behind 30, foot.L on floor front 22, kneeFlex.R 0, kneeFlex.L ~15, leanForward 5, shoulderFlex 80, elbowFlex 15, palm on wall
    end: dorsiflex.R 30, kneeFlex.R 0, leanForward 16, shoulderFlex ~60, elbowFlex ~80
    tint: calf.R
    arrow: sacrum

- id: forward-step-up
  name: Forward step-up
  category: functional
  difficulty: 2
  regions: [knee, hip]
  technique: Place the whole of one foot on a step. Lean slightly forwards and push through that leg until you stand tall on top, then step down slowly with the other foot first. Keep the knee over the foot and the pelvis level. Springing off the lower leg is the commonest way to cheat.
  reps: 10
  indication: Difficulty with stairs after lower-limb injury or joint replacement.
  pose:
    base: standing
    start: hipFlex.R ~55, kneeFlex.R ~60, foot.R on step front 38
    end: hipFlex.R 0, kneeFlex.R 0, leg.L free, hipExt.L 8, kneeFlex.L 30
    tint: quadriceps.R gluteals.R
    arrow: sacrum

- id: single-leg-stance-on-foam
  name: Single-leg stance on a foam pad
  category: balance
  difficulty: 2
  regions: [ankle-foot, hip]
  proprioceptive: true
  technique: Stand on a foam pad within reach of a firm support. Fix your eyes ahead, lift one foot and balance with the standing knee slightly bent, allowing the ankle to make small corrections. Keep the pelvis level. Bracing the lifted leg against the standing one makes the task easier and the training poorer.
  holdSec: 30
  reps: 3
  indication: Balance retraining after ankle sprain and in chronic ankle instability.
  pose:
    base: standing
    support: pad
    end: leg.L free, hipFlex.L 45, kneeFlex.L 80, kneeFlex.R 10, shoulderAbd 40
    tint: peroneals.R ankle.R
    arrow: knee.L
    view: frontRight

- id: step-to-gait-with-walking-frame
  name: Step-to gait with a walking frame
  category: functional
  difficulty: 1
  regions: [whole-body]
  technique: Place the frame a short step ahead with all four feet on the floor. Step the weaker leg towards the middle of it, take weight through the hands, and bring the stronger leg level. Look ahead as you go. Stepping right up to the front bar leaves you liable to topple backwards.
  reps: 10
  indication: First walking practice after hip fracture, joint replacement or acute illness.
  pose:
    base: standing
    start: leanForward 8, shoulderFlex 22, elbowFlex ~25, hand on walker
    end: foot.R on floor front 36, hipFlex.R ~28, shoulderFlex ~10, elbowFlex ~35
    arrow: foot.R
