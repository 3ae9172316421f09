- id: static-gluteal-contraction
  name: Static gluteal contraction
  otherNames: [Gluteal set]
  category: strength
  difficulty: 1
  regions: [hip]
  technique: Lie flat in bed with the legs straight and a little apart. Squeeze the buttocks firmly together, so that you feel yourself rise very slightly on the mattress, and then let go completely. Count the seconds aloud, because most people hold their breath without noticing when they first try this.
  holdSec: 5
  reps: 10
  indication: The first days after hip replacement or hip fracture fixation, when moving the joint is still painful.
  pose:
    base: supine
    support: bed
    start: occiput on pillow
    tint: gluteals
    effort: pelvis up

- id: supine-hip-abduction-slide
  name: Supine hip abduction slide
  category: mobility
  difficulty: 1
  regions: [hip]
  technique: Lie on your back on a smooth sheet with the toes pointing upwards. Slide the straight leg out towards the edge of the bed, then draw it back, stopping short of the midline. Keep both hip bones level; hitching the pelvis towards the ribs moves the foot without opening the hip.
  reps: 10
  indication: Early abductor work after hip surgery, before the leg can be lifted against gravity and provided no abductor repair needs protecting.
  pose:
    base: supine
    support: bed
    start: occiput on pillow, dorsiflex.R 0
    end: hipAbd.R 24, heel.R on bed slides
    tint: hipAbductors.R
    arrow: heel.R
    view: -50 50

- id: supine-leg-rolling
  name: Supine leg rolling
  category: mobility
  difficulty: 1
  regions: [hip]
  technique: Lie with the legs long and about shoulder-width apart. Roll one whole leg outwards like a rolling pin, then inwards, staying within any limits that your surgeon has set. Watch the kneecap turn with the toes. Waving the foot from the ankle alone leaves the hip joint unmoved.
  reps: 15
  indication: Gentle rotation for an irritable osteoarthritic hip, or early after hip arthroscopy.
  pose:
    base: supine
    start: hipAbd ~9, hipER.R 45, dorsiflex.R 0, heel on floor
    end: hipIR.R 28
    tint: hipFlexors.R
    arrow: toes.R
    view: -15 30
    zoom: legs

- id: heel-prop-knee-extension
  name: Heel prop for knee extension
  category: stretch
  difficulty: 1
  regions: [knee]
  isStretch: true
  technique: Lie with a firm roll under the heel, high enough for the calf and knee to be clear of the bed. Let the thigh go slack so that gravity slowly straightens the joint. Stay there for several minutes. The leg will try to roll outwards to escape the pull, so keep the kneecap facing up.
  holdSec: 300
  reps: 1
  indication: Loss of passive extension after knee replacement or anterior cruciate ligament reconstruction.
  pose:
    base: supine
    support: plinth
    props: roll height 14
    start: occiput on pillow, hipFlex.R ~20, kneeFlex.R 26, heel.R on roll slides
    end: kneeFlex.R 0, hipFlex.R ~8
    tint: knee.R
    effort: knee.R down

- id: kneecap-self-mobilisation
  name: Kneecap self-mobilisation
  otherNames: [Patellar glides]
  category: mobility
  difficulty: 1
  regions: [knee]
  technique: Sit with the leg straight and supported, and let the thigh go completely slack. Take the edges of the kneecap between your fingers and ease it towards the foot, towards the hip and to each side, pausing at each limit. Slide the bone itself without pressing it into the joint. Moving only the skin achieves nothing.
  holdSec: 5
  reps: 10
  indication: A stiff kneecap after knee surgery or immobilisation, once the wound is closed; omit the outward glide after patellar dislocation or stabilisation.
  pose:
    base: longSitting
    start: leanForward 4, lumbarFlex 14, thoracicFlex 12, neckFlex 15, hipAbd.L 18, shoulderFlex ~60, elbowFlex ~25, fingers.R on outerKnee.R up 4, fingers.L on innerKnee.R up 4
    tint: knee.R
    effort: knee.R front
    view: -60 25

- id: static-hamstring-heel-dig
  name: Static hamstring heel dig
  otherNames: [Hamstring set]
  category: strength
  difficulty: 1
  regions: [knee, hip]
  technique: Lie with the injured knee partly bent and only the heel touching the mat. Dig the heel downwards, as though to drag it towards you, without letting it slide. Build the tension over two seconds and release just as gradually. A sudden maximal pull is likely to cause cramp or pain.
  holdSec: 5
  reps: 10
  indication: First loading of a hamstring strain, kept within a comfortable effort.
  pose:
    base: supine
    start: hipFlex.R ~28, kneeFlex.R 55, dorsiflex.R 5, heel.R on floor
    tint: hamstrings.R
    effort: ankle.R down

- id: strap-assisted-knee-bend
  name: Strap-assisted knee bend
  category: mobility
  difficulty: 1
  regions: [knee]
  technique: Sit with the legs out in front and a strap under the sole, holding both ends. Bend the knee as far as its own muscles can, then pull with the arms to gain a few more degrees. Wait there before sliding back. Short tugs make the thigh tighten against you, so pull steadily.
  holdSec: 10
  reps: 10
  indication: Knee flexion that has stopped improving with active movement alone after surgery, once no repair limits the range.
  pose:
    base: longSitting
    props: strap hand.L foot.R hand.R
    start: kneeFlex.R 30, hipFlex.R ~90, heel.R on floor, shoulderFlex 50, elbowFlex 15, pronation 0
    end: kneeFlex.R 110, hipFlex.R ~128, heel.R on floor slides, shoulderFlex 15, shoulderAbd 18, elbowFlex 75
    tint: knee.R
    arrow: heel.R

- id: supine-wall-slide-for-knee-flexion
  name: Supine wall slide for knee flexion
  category: mobility
  difficulty: 1
  regions: [knee]
  technique: Lie on your back near a wall, wearing socks, and rest both feet high up on it. Allow the foot of the stiff leg to creep downwards under its own weight. Use the other foot to help it up again. Lifting the buttock off the floor gives a false impression of extra bend.
  holdSec: 15
  reps: 8
  indication: A swollen, stiff knee after ligament or meniscal surgery, within the permitted range.
  pose:
    base: supine
    start: hipFlex 62, kneeFlex 15, plantarflex ~35, heel on wall slides
    end: kneeFlex.R 75, hipFlex.R ~75, plantarflex.R ~0
    tint: knee.R
    arrow: heel.R

- id: seated-knee-flexion-slide
  name: Seated knee flexion slide
  category: mobility
  difficulty: 1
  regions: [knee]
  technique: Sit on a firm chair with the foot on a cloth on a smooth floor. Draw the foot back beneath the seat until the front of the knee feels tight, wait a moment, and slide it forwards. Stay evenly on both buttocks, since tipping away from the stiff side avoids the bend.
  holdSec: 5
  reps: 10
  indication: Gaining the flexion needed for chairs and stairs after knee replacement.
  pose:
    base: sitting
    start: kneeFlex.R 55, foot.R on cloth
    end: kneeFlex.R 110
    tint: knee.R
    arrow: heel.R
    props: cloth right 20

- id: seated-knee-flexion-with-overpressure
  name: Seated knee flexion assisted by the other leg
  category: mobility
  difficulty: 1
  regions: [knee]
  technique: Sit on a high surface with the lower legs hanging, and cross the good ankle in front of the other. Press backwards with the good leg to ease the stiff knee into more bend, then release slowly. The stiff leg should be a passenger; pushing back against the pressure defeats the purpose.
  holdSec: 10
  reps: 8
  indication: Working beyond a right angle of knee flexion after joint replacement or a healed fracture.
  pose:
    base: sittingPlinth
    props: plinth behind 14 turn 90
    start: kneeFlex.R 62, hipAdd.R 3, kneeFlex.L ~50, hipAdd.L ~6, hipER.L ~15, heel.L on ankle.R
    end: kneeFlex.R 108, kneeFlex.L ~95
    tint: knee.R
    arrow: heel.R
    view: -65

- id: seated-assisted-knee-extension
  name: Seated knee extension assisted by the other leg
  category: mobility
  difficulty: 1
  regions: [knee]
  technique: Sit on the edge of a plinth and hook the good foot behind the ankle of the weak leg. Lift with both legs together until the knee is almost straight, giving only as much help as is needed. Keep the support there on the way down, or the weak leg may drop painfully.
  reps: 10
  indication: Quadriceps too weak or sore to straighten the knee against gravity, provided that the extensor mechanism is intact.
  pose:
    base: sittingPlinth
    start: kneeFlex.R 72, hipAdd.R 3, kneeFlex.L ~90, hipAdd.L ~6, hipER.L ~15, ankle.L on heel.R
    end: kneeFlex.R 5, kneeFlex.L ~20
    tint: quadriceps.R
    arrow: toes.R
    view: -65

- id: prone-knee-hang
  name: Prone knee hang
  category: stretch
  difficulty: 1
  regions: [knee]
  isStretch: true
  technique: Lie face down with the kneecaps just beyond the end of a firm bed or plinth. Relax the backs of the thighs and let the weight of the lower leg draw the knee straight. Give it a few minutes. If the hip lifts on that side, the hamstrings are guarding and the stretch is being lost.
  holdSec: 180
  reps: 2
  indication: A persistent fixed flexion deformity after knee ligament surgery.
  pose:
    base: prone
    support: plinth
    props: plinth front 58
    start: kneeFlex.R 32, kneeFlex.L 0, hipFlex 2, plantarflex 25
    end: kneeFlex.R 0
    tint: knee.R
    arrow: heel.R

- id: gym-ball-hip-and-knee-roll
  name: Hip and knee bends with the heels on a gym ball
  category: mobility
  difficulty: 1
  regions: [knee, hip]
  technique: Lie on your back and rest both heels on top of a gym ball. Roll it towards you by folding the hips and knees, then send it away until the legs are long. Find an easy rhythm with the pelvis resting on the mat. Do not let the ball wander towards the stronger side.
  reps: 20
  indication: Low-load movement for painful, stiff hips or knees during an arthritic flare.
  pose:
    base: supine
    props: ball height 45
    start: hipFlex ~32, kneeFlex 8, heel on ball
    end: kneeFlex 105, hipFlex ~95
    tint: knee
    arrow: heel.R

- id: prone-terminal-knee-extension
  name: Prone terminal knee extension
  category: strength
  difficulty: 1
  regions: [knee]
  technique: Lie on your front with the toes of one foot tucked under and that knee resting on the mat. Tighten the thigh to lift the knee until the leg is straight, pushing the heel away from you. Lower softly. The hip bones stay down; raising the buttocks straightens the knee without using the quadriceps.
  holdSec: 5
  reps: 12
  indication: Poor quadriceps activation in the last degrees of knee extension.
  pose:
    base: prone
    start: dorsiflex.R 5, toeExt.R ~55, kneeFlex.R ~25, knee.R on floor, toes.R on floor
    end: kneeFlex.R 0, hipExt.R ~6, toes.R on floor slides
    tint: quadriceps.R
    effort: kneeBack.R up
    zoom: legs

- id: supported-standing-hip-abduction
  name: Supported standing hip abduction
  category: strength
  difficulty: 1
  regions: [hip]
  technique: Stand tall with both hands on a rail or worktop. Move one straight leg out to the side with the toes facing forwards, pause, and bring it back without dropping it. A small lift is enough. Tilting the body the opposite way makes the foot go higher while the hip does less.
  reps: 10
  indication: Abductor weakness in the early weeks after hip replacement or fracture.
  pose:
    base: standing
    start: shoulderFlex ~15, elbowFlex ~50, hand on rail
    end: leg.R free, hipAbd.R 28, kneeFlex.R 0, leanLeft 0
    tint: hipAbductors.R
    arrow: heel.R
    view: back

- id: supported-standing-hip-extension
  name: Supported standing hip extension
  category: strength
  difficulty: 1
  regions: [hip]
  technique: Hold the back of a heavy chair and take your weight on the good leg. Tighten the other buttock and move that leg backwards with the knee straight, just clearing the floor, then return. The true range is short, and tipping the chest forwards or hollowing the back only disguises that.
  reps: 10
  indication: A short stride and weak hip extensors after hip surgery.
  pose:
    base: standing
    props: chair front
    start: elbowFlex ~40, hand on chairBack
    end: leg.R free, hipExt.R 22, kneeFlex.R 0, leanForward 4, dorsiflex.R 8
    tint: gluteals.R
    arrow: heel.R

- id: supported-standing-hip-flexion
  name: Supported standing hip flexion
  category: strength
  difficulty: 1
  regions: [hip]
  technique: Stand side-on to a rail and hold it with the nearer hand. Raise the knee of the operated leg in front of you, as if to mount a stair, keeping it below hip height. Place the foot down quietly. Avoid leaning backwards to swing the thigh up.
  reps: 10
  indication: Difficulty lifting the leg onto a step or into a car after hip replacement.
  pose:
    base: standing
    props: rail left
    start: shoulderAbd.L ~20, elbowFlex.L ~50, hand.L on rail
    end: leg.R free, hipFlex.R 70, kneeFlex.R 80
    tint: hipFlexors.R
    arrow: knee.R

- id: supported-standing-knee-curl
  name: Supported standing knee curl
  category: strength
  difficulty: 1
  regions: [knee]
  technique: Stand behind a chair with your hands resting on it. Bring one heel up behind you towards the buttock, hold it for a second, and lower it gradually. The two thighs should remain side by side. When the working knee creeps forwards, the hip is bending and the hamstrings have an easier job.
  reps: 12
  indication: Weak active knee flexion and a stiff-legged swing after knee surgery; not in the early months of a posterior cruciate or posterolateral corner injury.
  pose:
    base: standing
    props: chair front
    start: elbowFlex ~40, hand on chairBack
    end: leg.R free, hipFlex.R 0, kneeFlex.R 95
    tint: hamstrings.R
    arrow: heel.R

- id: seated-isometric-hip-flexion
  name: Seated isometric hip flexion
  category: strength
  difficulty: 1
  regions: [hip]
  technique: Sit upright on a stool and raise one foot just off the floor. Put your hands on that thigh and press down while the leg pushes up, so that neither wins. Begin at about half effort. Rocking backwards or slumping shifts the work from the front of the hip to the abdomen.
  holdSec: 10
  reps: 6
  indication: Early loading in iliopsoas-related groin pain or after a hip flexor strain.
  pose:
    base: sittingStool
    end: leg.R free, hipFlex.R 103, kneeFlex.R 95, palm on thigh.R
    tint: hipFlexors.R
    effort: knee.R up

- id: seated-knee-pendulum
  name: Seated knee pendulum
  category: mobility
  difficulty: 1
  regions: [knee]
  technique: Sit high enough for both feet to hang free, with the thighs supported. Swing the lower legs loosely to and fro in opposite directions, as a child does on a wall, and let the arc grow as the knee eases. Forceful kicking is unnecessary and tends to make a sore joint guard.
  reps: 30
  indication: Morning stiffness in knee osteoarthritis, or apprehension about moving after arthroscopy.
  pose:
    base: sittingPlinth
    props: plinth behind 12 turn 90
    start: kneeFlex.R 105, kneeFlex.L 55
    end: kneeFlex.R 55, kneeFlex.L 105
    tint: knee.R
    arrow: toes.R heel.L
    view: -60

- id: crook-lying-adductor-squeeze
  name: Crook-lying adductor squeeze
  otherNames: [Short-lever adductor squeeze]
  category: strength
  difficulty: 1
  regions: [hip, pelvis]
  technique: Lie with the knees bent, the feet flat and a football between the knees. Press into the ball from both sides, building to the strongest effort that causes no more than slight groin discomfort. Ease off slowly. Keep the head down and go on breathing instead of bracing the whole body.
  holdSec: 10
  reps: 10
  indication: The first stage of loading for adductor-related groin pain.
  pose:
    base: crook
    props: smallBall innerKnee
    start: hipAbd 8
    tint: adductors
    effort: outerKnee in
    view: -20 30

- id: isometric-hip-abduction-against-belt
  name: Isometric hip abduction against a belt
  category: strength
  difficulty: 1
  regions: [hip]
  technique: Lie with the knees slightly bent and just wider than the hips, and fasten a belt around the lower thighs. Slowly take up the slack as though parting the legs, using about a quarter of your strength. Feel for tension deep at the side of the hip. Pushing hard recruits the surface muscles instead.
  holdSec: 10
  reps: 8
  indication: Painful gluteal tendinopathy, to load the tendons without compressing them.
  pose:
    base: supine
    props: loop thigh
    start: hipAbd 9, hipFlex ~22, kneeFlex 45, heel on floor
    tint: hipAbductors
    effort: outerKnee out
    view: -25 42

- id: knee-flexion-rock-on-step
  name: Knee flexion rock on a step
  category: mobility
  difficulty: 1
  regions: [knee]
  technique: Put the foot of the stiff leg on the second stair or a sturdy box, with a support within reach. Rock your weight forwards so that the knee folds over the toes, stay briefly, and rock back. Keep the raised heel flat and the hips square, without twisting away from the tightness.
  holdSec: 10
  reps: 10
  indication: Regaining the last part of knee flexion once standing balance is safe.
  pose:
    base: standing
    props: box height 34
    start: handsOnHips, hipFlex.R ~75, kneeFlex.R ~70, foot.R on box front 52, kneeFlex.L 0
    end: kneeFlex.R 112, hipFlex.R ~95, leanForward 10
    tint: knee.R
    arrow: knee.R

- id: seated-tibial-rotation
  name: Seated tibial rotation
  category: mobility
  difficulty: 1
  regions: [knee]
  technique: Sit with the knee at a right angle and steady the thigh with your hand. Using the heel as a pivot, turn the foot inwards and then outwards, feeling the bump below the kneecap travel with it. Keep the sole level. If the knee sways from side to side, the hip has taken over.
  reps: 15
  indication: Restricted rotation of the knee after immobilisation or a settled meniscal injury.
  pose:
    base: sitting
    start: hipAbd 8, heel.R on floor, dorsiflex.R 5, tibiaIR.R 22
    end: tibiaER.R 32
    tint: knee.R
    arrow: toes.R
    view: front 30
    zoom: shin

- id: ankle-alphabet
  name: Ankle alphabet
  category: mobility
  difficulty: 1
  regions: [ankle-foot]
  technique: Rest the calf on a rolled towel so that the heel is in the air. Imagine that the big toe is a pen and write each capital letter as large as comfort permits. The shin should lie still throughout; drawing the letters from the hip is easier but does nothing for the ankle.
  reps: 2
  indication: Restoring movement in all directions after an ankle sprain or removal of a cast.
  pose:
    base: supine
    props: roll height 14
    start: hipFlex.R ~10, kneeFlex.R 3, hipFlex.L ~60, kneeFlex.L 120, foot.L on floor, calf.R on roll, dorsiflex.R 10, eversion.R 15, tibiaER.R 12
    end: plantarflex.R 42, inversion.R 28, tibiaIR.R 12
    tint: ankle.R
    arrow: toes.R
    view: -68 16
    zoom: shin.R
