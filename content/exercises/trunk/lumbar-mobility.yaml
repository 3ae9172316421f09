- id: supine-pelvic-tilt
  name: Pelvic tilt in lying
  otherNames: [Posterior pelvic tilt exercise]
  category: mobility
  difficulty: 1
  regions: [lumbar, pelvis]
  technique: Lie with your knees bent and your arms folded on your chest. Rock the pelvis so that a small hollow opens under your waist, then roll it the other way until the back presses into the mat. Keep the rhythm slow and easy. Pushing through the feet to lift the buttocks misses the point.
  reps: 15
  indication: A first movement in acute low back pain, and for people who cannot yet feel their lumbar position.
  pose:
    base: crook
    start: armsCrossed, anteriorTilt 16
    end: posteriorTilt 14
    tint: lowerAbdominals
    effort: belly down
    view: right 6
    zoom: trunk

- id: crook-lying-knee-rolls
  name: Knee rolls
  otherNames: [Lower trunk rotation]
  category: mobility
  difficulty: 1
  regions: [lumbar]
  technique: Lie on your back with the knees bent and together and the arms spread on the mat. Let both knees sink to one side, allowing the opposite hip to lift, then bring them through the middle to the other side. Go only as far as you can without the far shoulder peeling up.
  reps: 10
  indication: Morning stiffness and protective muscle guarding in non-specific low back pain.
  pose:
    base: crook
    start: shoulderAbd ~70, hipAbd 0, wrist on floor
    end: pelvis free, leg free, rootUp 13, rollRight 50, trunkRotLeft 50, hipFlex.L 46, hipFlex.R ~46, hipAdd.L 5, kneeFlex 108, heel.R on floor slides
    tint: obliques
    arrow: knee.L
    view: -15 28

- id: lateral-pelvic-tilt-on-gym-ball
  name: Side-to-side pelvic tilt on a gym ball
  category: mobility
  difficulty: 1
  regions: [lumbar, pelvis]
  proprioceptive: true
  technique: Sit on a gym ball with the feet planted wide and the arms folded. Roll the ball a little to one side by drawing one hip up towards the ribs, then swap hips. Your head and shoulders stay over the same spot. Swaying the whole trunk like a mast leaves the low back unmoved.
  reps: 12
  indication: Stiff or poorly controlled lumbar side flexion in people who tolerate sitting.
  pose:
    base: sittingBall
    start: armsCrossed, hitchLeft 15
    end: hitchRight 15
    tint: obliques
    effort: hip.R up
    view: front

- id: quadruped-side-bend
  name: Side bend on all fours
  otherNames: [Tail wag]
  category: mobility
  difficulty: 1
  regions: [lumbar, thorax]
  technique: On hands and knees, keep the back level like a table top. Draw one hip and the shoulder of the same side towards each other and look round for your heel, so that the spine makes a letter C. Swing gently to the other side. Sliding the whole pelvis sideways is not the same as bending.
  reps: 10
  indication: Restricted side flexion that is painful in standing but comfortable with the spine unloaded.
  pose:
    base: fourPoint
    end: leanLeft ~16, trunkSideRight 36, neckSideRight 25, palm on floor slides
    tint: obliques.L
    arrow: crown
    view: -125 45

- id: standing-roll-down
  name: Standing roll-down
  category: mobility
  difficulty: 2
  regions: [lumbar, thorax]
  technique: Stand with soft knees. Drop the chin, let the arms dangle and curl downwards a section at a time, breathing out, until the hands pass the knees. Rebuild the spine from the bottom up, head last. The habit to lose is holding the breath and bending with the back locked straight.
  reps: 6
  indication: Guarded or feared forward bending in persistent low back pain; use a hip hinge instead in osteoporosis.
  pose:
    base: standing
    end: leanForward 35, lumbarFlex 42, thoracicFlex 32, neckFlex 25, kneeFlex 14, shoulderFlex 102
    tint: back
    arrow: crown

- id: standing-pelvic-tilt-at-wall
  name: Pelvic tilt against a wall
  category: mobility
  difficulty: 1
  regions: [lumbar, pelvis]
  technique: Lean back on a wall with the heels a short step from it and the knees unlocked. Notice the gap behind your waist, then tuck the tailbone under until that gap closes. Release slowly. Sliding down the wall or rounding the shoulders away from it are the two ways people avoid moving the pelvis.
  holdSec: 5
  reps: 10
  indication: Backache or stenotic leg symptoms brought on by standing with the low back arched.
  pose:
    base: standing
    props: wall behind
    start: armsCrossed, hipFlex 22, kneeFlex 20, anteriorTilt 16, sacrum on wall slides, upperBack on wall slides
    end: posteriorTilt 14
    tint: lowerAbdominals
    effort: belly in
    view: -90
    zoom: trunk

- id: prone-prop-on-elbows
  name: Prone lying on the elbows
  otherNames: [Sphinx position]
  category: mobility
  difficulty: 1
  regions: [lumbar]
  technique: Lie flat on your front for a minute or two until the back lets go. Then prop yourself on the forearms, elbows beneath the shoulders, and rest there with the abdomen heavy. Do not hold yourself up with the back muscles. Come down if symptoms travel towards the foot or numbness increases.
  holdSec: 120
  reps: 2
  indication: The first stage of extension loading when back-related leg pain centralises in prone.
  pose:
    base: prone
    end: proneOnElbows
    tint: lowBack
    arrow: upperBack

- id: repeated-extension-in-standing
  name: Repeated extension in standing
  otherNames: [Standing back bend]
  category: mobility
  difficulty: 1
  regions: [lumbar]
  technique: Stand with the feet apart and your hands on the back of the waist. Arch backwards over them as far as is comfortable, pause for a second and come upright, trying for slightly more each time. Bending the knees only fakes the range. Stop if pain moves further down the leg.
  reps: 10
  indication: An extension preference that needs managing at work, after sitting or after repeated bending.
  pose:
    base: standing
    start: handsOnHips
    end: lumbarExt 30, thoracicExt 8, hipExt 8, kneeFlex 0
    tint: lowBack
    arrow: chest

- id: side-glide-at-wall
  name: Side glide against a wall
  otherNames: [Lateral shift self-correction]
  category: mobility
  difficulty: 2
  regions: [lumbar]
  technique: Stand side-on to a wall, on the side towards which your shoulders have shifted. Lean that shoulder on it with the elbow bent and the feet together, a step away. Use the outer hand to press the pelvis towards the wall, then ease off. Avoid twisting, and stop if leg pain spreads downwards.
  reps: 10
  indication: A recent lumbar lateral shift, to be corrected before extension exercises begin.
  pose:
    base: standing
    props: wall left
    start: handsOnHips.R, elbowFlex.L 90, shoulderAbd.L 0, shoulderFlex.L 12, leanLeft 8, hipAbd 0, shoulder.L on wall slides
    end: leanRight 10, trunkSideLeft 16, hipAdd.L ~21, hipAbd.R ~21, kneeFlex 0
    tint: lowBack
    arrow: hip.R
    view: 0

- id: repeated-flexion-in-sitting
  name: Repeated flexion in sitting
  category: mobility
  difficulty: 1
  regions: [lumbar]
  technique: Sit towards the front of a steady chair with the knees wide. Curl forwards and reach between the feet, letting the head and low back round, then uncurl to upright. Tipping from the hips with a rigid spine gives little relief. Leave this out if you have osteoporosis or a recent hip replacement.
  reps: 10
  indication: A flexion preference, such as neurogenic claudication that settles with bending.
  pose:
    base: sitting
    start: hipAbd 22
    end: leanForward 32, lumbarFlex 42, thoracicFlex 26, neckFlex 15, shoulderFlex 105, shoulderAbd 0, elbowFlex 8
    tint: lowBack
    arrow: upperBack
    view: -65

- id: flexion-in-step-standing
  name: Flexion in step standing
  category: mobility
  difficulty: 2
  regions: [lumbar, hip]
  technique: Put one foot up on a solid box or seat and keep the standing knee straight. Bend down inside the raised knee, take hold of that ankle and draw the shoulder a little lower, then stand fully upright between repetitions. Use only the side you were shown, as the effect is deliberately one-sided.
  reps: 6
  indication: Forward bending that still deviates to one side after an episode of back pain has settled.
  pose:
    base: standing
    start: hipFlex.R ~85, kneeFlex.R ~90, foot.R on box front 45 right 14, kneeFlex.L 0
    end: leanForward 35, lumbarFlex 38, thoracicFlex 25, shoulderFlex ~70, elbowFlex ~50, hand on ankle.R, kneeFlex.L 0
    tint: lowBack
    arrow: upperBack

- id: sustained-flexion-rotation-in-lying
  name: Sustained rotation in flexion
  category: mobility
  difficulty: 2
  regions: [lumbar]
  technique: Lie on your back and raise both legs until the hips and knees are at right angles. Lower them together to the side you were shown, often the painful one, and let them rest there with the shoulders flat. Do not hover with tense muscles. Return to the middle if symptoms move down the leg.
  holdSec: 60
  reps: 3
  indication: One-sided lumbar pain with a lateral component that has not responded to extension or side gliding.
  pose:
    base: supine
    start: shoulderAbd ~75, wrist on floor, hipFlex 90, kneeFlex 90, hipAbd 0
    end: pelvis free, rootUp 16, rollRight 72, trunkRotLeft 68, hipAbd.R 12, hipAdd.L 18
    tint: lowBack
    arrow: knee.L
    view: -25 35

- id: supine-leg-lengthener
  name: Leg lengthener in lying
  category: mobility
  difficulty: 1
  regions: [lumbar, pelvis]
  technique: Lie flat with both legs straight and the toes pulled up. Slide one heel away from you while the other hip draws up towards the ribs, as though one leg had grown longer, then reverse. The movement comes from the waist. Bending a knee or lifting the leg means that the pelvis has stopped moving.
  reps: 10
  indication: Gentle lumbar side flexion during a painful flare or a spell of bed rest.
  pose:
    base: supine
    start: shoulderAbd ~35, dorsiflex 0
    end: hitchLeft 16, kneeFlex 0, heel on floor slides
    tint: obliques.L
    effort: heel.R front, hip.L headward
    view: right 70
