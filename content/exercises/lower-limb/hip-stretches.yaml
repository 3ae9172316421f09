- id: supine-figure-four-stretch
  name: Supine figure-four stretch
  category: stretch
  difficulty: 1
  regions: [hip]
  isStretch: true
  technique: Lie with the knees bent and rest the ankle of the tight side across the opposite thigh. Reach for that lower thigh and draw it towards you until the crossed leg's buttock stretches. Keep the tailbone heavy. If the head and shoulders have to lift, loop a towel around the thigh instead.
  holdSec: 30
  reps: 3
  indication: Tightness of the gluteals and deep rotators, when the back needs support.
  pose:
    base: crook
    start: hipFlex.R ~75, hipAbd.R ~30, hipER.R ~60, kneeFlex.R ~100, dorsiflex.R 0, outerAnkle.R on thigh.L up 6 front 5
    end: leg.L free, hipFlex.L 98, kneeFlex.L 95, plantarflex.L 10, hipFlex.R ~115, outerAnkle.R on thigh.L up 9, shoulderFlex ~30, elbowFlex ~20, hand.R on innerThigh.L down 6, hand.L on outerThigh.L down 6
    tint: gluteals.R
    arrow: knee.L
    view: -60 25

- id: knee-to-opposite-shoulder-stretch
  name: Knee-to-opposite-shoulder stretch
  otherNames: [Piriformis stretch]
  category: stretch
  difficulty: 1
  regions: [hip]
  isStretch: true
  technique: Lie with one leg straight and lift the other knee. Take it in the opposite hand and guide it diagonally towards that hand's shoulder until you feel a pull deep in the buttock. Both sides of the pelvis stay down. A pinch in the groin means that you should aim lower and less far across.
  holdSec: 30
  reps: 3
  indication: Deep buttock tightness without nerve irritability; avoid under posterior hip precautions.
  pose:
    base: supine
    start: hipFlex.R 80, kneeFlex.R 100, shoulderAbd.R ~40
    end: hipFlex.R 115, hipAdd.R 24, hipER.R 20, kneeFlex.R 110, shoulderFlex.L ~45, elbowFlex.L ~50, hand.L on knee.R
    tint: gluteals.R
    arrow: knee.R
    view: -25 50

- id: seated-figure-four-stretch
  name: Seated figure-four stretch
  category: stretch
  difficulty: 1
  regions: [hip]
  isStretch: true
  technique: Sit towards the front of a chair and place one ankle on the other knee, letting the raised knee drop outwards. Lengthen the spine and tip forwards from the hips until the buttock pulls. Do not force the knee down with your hand, and avoid slumping, which bends the back in place of the hip.
  holdSec: 30
  reps: 3
  indication: Difficulty reaching the foot for socks and shoes in people who cannot get down to the floor; avoid under hip replacement precautions.
  pose:
    base: sitting
    start: hipFlex.R ~110, hipAbd.R ~35, hipER.R ~72, kneeFlex.R ~105, outerAnkle.R on thigh.L front 10, hand.R on innerKnee.R, hand.L on innerAnkle.R
    end: leanForward 24, hipFlex.R ~132, elbowFlex ~90
    tint: gluteals.R
    arrow: upperBack
    view: frontRight

- id: pigeon-stretch
  name: Pigeon stretch on a plinth
  category: stretch
  difficulty: 3
  regions: [hip]
  isStretch: true
  technique: Face a high plinth and lay one shin across it, with the knee out to the side. Support yourself on your hands, square the pelvis, and lower the chest over the shin. The pull belongs in the buttock. Come out of it if the knee hurts, since a stiff hip passes the twist on to it.
  holdSec: 30
  reps: 3
  indication: End-range hip flexion with external rotation for flexible, active people with healthy knees.
  pose:
    base: standing
    props: plinth front 52 turn 90 height 76
    start: leanForward 15, hipFlex.R ~100, hipAbd.R 22, hipER.R ~82, kneeFlex.R 100, outerKnee.R on plinth, outerAnkle.R on plinth, foot.L on floor behind 8, kneeFlex.L 3, shoulderFlex 35, shoulderAbd 22
    end: leanForward 48, hipFlex.R ~130, shoulderFlex ~85, shoulderAbd ~15, elbowFlex ~30, palm on plinth
    tint: gluteals.R
    arrow: upperBack
    view: -100 30

- id: supine-hip-flexor-stretch-off-plinth
  name: Hip flexor stretch over the side of a plinth
  otherNames: [Thomas stretch]
  category: stretch
  difficulty: 1
  regions: [hip]
  isStretch: true
  technique: Lie close to the side of a high, firm bed and hold the inner knee against your chest. Let the outer leg sink over the edge under its own weight, with the knee relaxed. Breathe out and allow it to settle. If the held knee slips away, the back arches and the stretch fades.
  holdSec: 45
  reps: 3
  indication: Short hip flexors in someone who cannot kneel.
  pose:
    base: supine
    support: plinth
    props: plinth left 26
    start: occiput on pillow, hipFlex.L 125, kneeFlex.L 125, shoulderFlex ~35, elbowFlex ~45, hand on shin.L, hipFlex.R 45, kneeFlex.R 80, hipAbd.R 12
    end: hipExt.R 16, hipAbd.R 16, kneeFlex.R 70
    tint: hipFlexors.R
    arrow: knee.R

- id: standing-hip-flexor-stretch
  name: Standing hip flexor stretch with an overhead reach
  category: stretch
  difficulty: 1
  regions: [hip]
  isStretch: true
  technique: Step the tight leg well back and let its heel lift. Tuck the pelvis under, bend the front knee a little, and reach the arm on the tight side up to the ceiling. Feel the length from the front of the hip to the waist. Reach upwards, not backwards, to keep the low back out of it.
  holdSec: 20
  reps: 3
  indication: Tightness at the front of the hip after long sitting or driving.
  pose:
    base: standing
    start: handsOnHips.L, forefoot.R on floor behind 42, foot.L on floor front 28, kneeFlex.R 8, kneeFlex.L 10, leanForward 5
    end: kneeFlex.L 42, posteriorTilt 6, leanForward 0, shoulderFlex.R 172
    tint: hipFlexors.R
    arrow: sacrum hand.R

- id: rear-foot-elevated-kneeling-quadriceps-stretch
  name: Kneeling rectus femoris stretch with the foot raised
  otherNames: [Couch stretch]
  category: stretch
  difficulty: 3
  regions: [hip, knee]
  isStretch: true
  technique: Kneel on padding with the top of the back foot propped against a wall and the other foot flat in front. Begin leaning forwards, then tighten the buttock and bring the trunk slowly upright. The front of the thigh will pull strongly. Stop short of upright if you can get there only by arching.
  holdSec: 30
  reps: 3
  indication: Marked rectus femoris shortness in athletes who tolerate pressure on the kneecap.
  pose:
    base: halfKneeling
    start: leanForward 35, hipFlex.R 12, kneeFlex.R 122, plantarflex.R 50, hipFlex.L ~120, knee.R on floor, toes.R on wall, palm on thigh.L front 8, elbowFlex ~80
    end: leanForward 3, hipExt.R 8, kneeFlex.R ~135, hipFlex.L ~88, elbowFlex ~40
    tint: quadriceps.R hipFlexors.R
    arrow: upperBack
    props: wall behind

- id: standing-crossover-outer-hip-stretch
  name: Standing crossover stretch for the outer hip
  otherNames: [Tensor fasciae latae stretch]
  category: stretch
  difficulty: 1
  regions: [hip]
  isStretch: true
  technique: Stand near a support and cross the tight leg behind the other. Push that hip out sideways and reach the arm on the same side over your head. The muscles above the iliotibial band lengthen; the band itself hardly does. Bending forwards at the waist loses the pull at the side of the hip.
  holdSec: 30
  reps: 3
  indication: Tensor fasciae latae tightness in runners; avoid in gluteal tendinopathy, which it compresses.
  pose:
    base: standing
    start: handsOnHips.L, foot.R on floor behind 20 left 42, hipAdd ~14
    end: shoulderAbd.R 160, elbowFlex.R 30, leanLeft 8, trunkSideLeft 20
    tint: outerThigh.R hipAbductors.R
    arrow: hand.R
    view: 8

- id: side-lying-outer-thigh-stretch
  name: Side-lying outer thigh stretch off a plinth
  category: stretch
  difficulty: 2
  regions: [hip]
  isStretch: true
  technique: Lie on the good side with your back near the edge of a plinth and the lower knee drawn up. Take the top leg behind you and let it hang over the edge towards the floor. Keep the hips stacked one above the other, because rolling backwards slackens the outer thigh and risks a fall.
  holdSec: 30
  reps: 3
  indication: Restricted hip adduction in extension, without tenderness over the greater trochanter.
  pose:
    base: sideLying
    support: plinth
    props: plinth turn 90 front 22 left 0
    start: hipFlex.L ~55, hipFlex.R 0, kneeFlex.R 0, hipAbd.R 8
    end: hipExt.R 24, hipAdd.R 20
    tint: outerThigh.R
    arrow: heel.R
    view: back 18

- id: seated-butterfly-stretch
  name: Seated butterfly stretch
  category: stretch
  difficulty: 1
  regions: [hip]
  isStretch: true
  technique: Sit on the floor with the heels together and drawn towards you, hands resting on the legs. Grow tall and let the knees sink outwards until the inner thighs feel taut. Sit on a cushion if the back rounds. Bouncing the knees up and down only makes the muscles tighten.
  holdSec: 30
  reps: 3
  indication: Tight short adductors that limit cross-legged sitting.
  pose:
    base: longSitting
    start: leanBack 8, hipFlex ~125, hipAbd 24, hipER ~25, kneeFlex ~125, heel.R on floor behind 48 left 7, heel.L on floor behind 48 right 7, tibiaER 22, inversion 20, hand on shin, shoulderFlex ~30, elbowFlex ~30
    end: hipAbd 48, hipER ~60, hipFlex ~112, kneeFlex ~128, plantarflex 12, tibiaER 0, inversion 25
    tint: adductors
    arrow: knee
    view: front 20

- id: standing-adductor-stretch-on-step
  name: Standing adductor stretch with the foot on a step
  category: stretch
  difficulty: 1
  regions: [hip]
  isStretch: true
  technique: Stand side-on to a step, a long stride away, and rest the foot of the tight leg on it with the knee straight. Bend the standing knee and sink until the inner thigh pulls. Face forwards throughout. Leaning towards the raised leg tips the pelvis and can strain the inside of the knee.
  holdSec: 30
  reps: 3
  indication: Shortness of gracilis and the long adductors, once a groin strain has healed.
  pose:
    base: standing
    start: handsOnHips, foot.R on step right 62, hipAbd.R ~35, kneeFlex.R 0, kneeFlex.L 3
    end: kneeFlex.L 55, hipFlex.L ~45, hipAbd.R ~48, leanForward 15, kneeFlex.R 0
    tint: adductors.R
    arrow: hip.L
    view: front

- id: kneeling-frog-stretch
  name: Kneeling frog stretch
  category: stretch
  difficulty: 2
  regions: [hip]
  isStretch: true
  technique: On a padded surface, kneel on all fours and walk the knees wide apart with the feet in line behind them. Come down onto the forearms and ease the hips backwards until both groins stretch. Keep the back level instead of letting it sag, and bring the knees in slowly when you finish.
  holdSec: 30
  reps: 3
  indication: Abduction range in flexion for goalkeepers, riders and breaststroke swimmers.
  pose:
    base: fourPoint
    start: hipAbd 35, leanForward ~72
    end: hipAbd 44, hipFlex ~112, kneeFlex ~105, leanForward ~90, knee on floor slides, toes on floor slides, shoulderFlex ~115, elbowFlex ~65, wristExt ~0, elbow on floor, wrist on floor slides
    tint: adductors
    arrow: sacrum
    view: -150 22

- id: wall-straddle-stretch
  name: Straddle stretch with the legs up a wall
  category: stretch
  difficulty: 1
  regions: [hip]
  isStretch: true
  technique: Lie with the buttocks close to a wall and both legs resting straight up it. Let the heels slide apart until gravity gives a mild pull along the inner thighs. It builds with time, so do not start at your limit. Use your hands to bring the legs together afterwards.
  holdSec: 60
  reps: 2
  indication: A relaxed, sustained adductor stretch for people who cannot sit upright on the floor.
  pose:
    base: supine
    start: hipFlex 82, kneeFlex 0, dorsiflex 0, heel on wall slides
    end: hipAbd 32
    tint: adductors
    arrow: heel
    view: -155 28

- id: supine-hip-internal-rotation-stretch
  name: Supine hip internal rotation stretch
  category: stretch
  difficulty: 1
  regions: [hip]
  isStretch: true
  technique: Lie with the knees bent and the feet much wider than the hips. Let one knee fall inwards towards the mat while the other stays upright, until the outer hip feels tight. That buttock should remain down. Stop if you feel strain on the inside of the knee or a sharp catch in the groin.
  holdSec: 30
  reps: 3
  indication: Soft-tissue restriction of hip internal rotation; not for a bony block or a recent hip replacement.
  pose:
    base: crook
    start: foot.R on floor right 20, foot.L on floor left 16, hipAbd ~16, shoulderAbd ~35
    end: heel.R on floor, hipIR.R 40, hipAdd.R ~12, hipFlex.R ~38
    tint: hipAbductors.R
    arrow: knee.R
    view: -12 30

- id: standing-hamstring-stretch-on-step
  name: Standing hamstring stretch with the heel raised
  category: stretch
  difficulty: 1
  regions: [hip, knee]
  isStretch: true
  technique: Put one heel on a low box with the knee straight and the foot relaxed. With the hips facing it squarely, push the tailbone backwards and incline the chest until the back of the thigh pulls. Very little lean is needed. Diving for the toes with a round back mostly tensions the spine and nerves.
  holdSec: 30
  reps: 3
  indication: Reduced hamstring flexibility in people with good balance; avoid in proximal hamstring tendinopathy.
  pose:
    base: standing
    props: box height 32
    start: handsOnHips, hipFlex.R ~50, kneeFlex.R 0, plantarflex.R 10, heel.R on boxEdge front 68
    end: leanForward 35, hipFlex.R ~88, kneeFlex.R 0
    tint: hamstrings.R
    arrow: upperBack

- id: chair-hamstring-stretch
  name: Hamstring stretch on the edge of a seat
  category: stretch
  difficulty: 1
  regions: [hip, knee]
  isStretch: true
  technique: Perch on the front of a stable seat with one leg straight and its heel on the floor. Rest your hands on the bent thigh, lift the breastbone, and lean forwards from the hips. Look ahead, not down. Never press on the straight knee, and do not let the back collapse into a curve.
  holdSec: 30
  reps: 3
  indication: Hamstring tightness in older adults or anyone unsteady on one leg.
  pose:
    base: sittingStool
    props: stool behind 13
    start: hipFlex.R ~62, kneeFlex.R 0, dorsiflex.R 0, heel.R on floor, palm on thigh.L
    end: leanForward 30, hipFlex.R ~92, kneeFlex.R 0, elbowFlex ~85
    tint: hamstrings.R
    arrow: upperBack

- id: long-sitting-single-leg-hamstring-stretch
  name: Long-sitting single-leg hamstring stretch
  otherNames: [Modified hurdler stretch]
  category: stretch
  difficulty: 2
  regions: [hip, knee]
  isStretch: true
  technique: Sit on the floor with one leg long and the other folded, its sole against the inner thigh. Turn to face the straight leg and slide the hands down the shin, leading with the navel. Keep the kneecap upwards. Pulling the forehead towards the knee adds neck strain and no hamstring length.
  holdSec: 30
  reps: 3
  indication: Further hamstring range for people who can already sit upright with the legs straight.
  pose:
    base: longSitting
    start: leanBack 5, hipFlex.L ~100, hipAbd.L 48, hipER.L ~75, kneeFlex.L 128, outerAnkle.L on floor, palm on thigh.R
    end: leanForward 24, hipFlex.R ~112, hipFlex.L ~128, lumbarFlex 15, shoulderFlex ~75, elbowFlex ~10, hand on shin.R front 16
    tint: hamstrings.R
    arrow: upperBack
    view: -62 25

- id: doorway-hamstring-stretch
  name: Doorway hamstring stretch
  category: stretch
  difficulty: 1
  regions: [hip, knee]
  isStretch: true
  technique: Lie in a doorway with one leg flat through the opening and the other heel up on the frame. Slide that heel higher until the knee is straight and the back of the thigh feels a steady pull. Shuffle nearer as it eases. If the buttock lifts from the floor, you are too close.
  holdSec: 60
  reps: 2
  indication: Long, passive hamstring holds for people whose hands or shoulders cannot manage a strap.
  pose:
    base: supine
    props: door left 34
    start: hipFlex.R 92, kneeFlex.R 48, heel.R on door slides, armsCrossed
    end: kneeFlex.R 0, hipFlex.R ~70
    tint: hamstrings.R
    arrow: knee.R
    view: -115 18

- id: half-kneeling-hamstring-stretch
  name: Half-kneeling hamstring stretch
  otherNames: [Half split]
  category: stretch
  difficulty: 2
  regions: [hip, knee]
  isStretch: true
  technique: Kneel on one knee with the tight leg well out in front. Shift the hips backwards so that the front knee straightens and the toes lift, and fold over it with a long spine. Keep the hands light on the thigh. Sitting right back onto the heel twists the pelvis and loses the stretch.
  holdSec: 30
  reps: 3
  indication: Building stride range for dancers, hurdlers and martial artists.
  pose:
    base: highKneeling
    start: hipFlex.R ~80, kneeFlex.R 62, plantarflex.R ~18, foot.R on floor, hipExt.L 8, palm on thigh.R, elbowFlex ~40
    end: heel.R on floor, kneeFlex.R 2, dorsiflex.R 0, leanForward 42, hipFlex.R ~105, hipFlex.L ~50
    tint: hamstrings.R
    arrow: upperBack

- id: standing-quadriceps-stretch
  name: Standing quadriceps stretch
  category: stretch
  difficulty: 1
  regions: [knee, hip]
  isStretch: true
  technique: Steady yourself on a wall, bend one knee and catch that ankle behind you. Bring the knees side by side and press the hip gently forwards until the front of the thigh pulls. Stand tall. Letting the knee swing out or the back hollow allows the heel closer without any more stretch.
  holdSec: 30
  reps: 3
  indication: Quadriceps tightness in active people with nearly full knee flexion.
  pose:
    base: standing
    start: shoulderFlex.L ~70, palm.L on wall
    end: leg.R free, kneeFlex.R 140, hipExt.R 10, plantarflex.R 30, shoulderExt.R ~30, hand.R on ankle.R
    tint: quadriceps.R
    arrow: heel.R

- id: prone-quadriceps-stretch-with-strap
  name: Prone quadriceps stretch with a strap
  category: stretch
  difficulty: 1
  regions: [knee, hip]
  isStretch: true
  technique: Lie on your front with a strap around the ankle and its end in your hand. Draw the heel towards the buttock until the thigh, or the stiff knee, feels firmly stretched. Keep the front of the hip pressed into the mat. When it lifts, you have pulled beyond the length that is available.
  holdSec: 30
  reps: 4
  indication: Limited knee flexion or a short rectus femoris when the foot is out of reach.
  pose:
    base: proneArmsDown
    props: strap hand.R ankle.R
    start: kneeFlex.R 65, plantarflex.R 25, shoulderExt.R 25, elbowFlex.R 5
    end: kneeFlex.R 122, shoulderExt.R 50, elbowFlex.R 55
    tint: quadriceps.R
    arrow: heel.R

- id: side-lying-quadriceps-stretch
  name: Side-lying quadriceps stretch
  category: stretch
  difficulty: 1
  regions: [knee, hip]
  isStretch: true
  technique: Lie on your side with the bottom knee pulled well up to lock the low back. Hold the top ankle and take that thigh backwards, keeping it level with the floor. Move the hip, not just the heel. A knee that floats towards the ceiling is escaping the stretch.
  holdSec: 30
  reps: 3
  indication: Rectus femoris tightness when standing or lying face down provokes back pain.
  pose:
    base: sideLying
    start: hipFlex.L 70, hipFlex.R 35, kneeFlex.R 138, hipAbd.R 0, shoulderExt.R ~15, shoulderAdd.R ~0, shoulderIR.R ~0, elbowFlex.R ~10, wristExt.R ~0, hand.R on ankle.R
    end: hipExt.R 15, kneeFlex.R 132, shoulderExt.R ~40
    tint: quadriceps.R
    arrow: knee.R
    view: front 60

- id: half-kneeling-adductor-stretch
  name: Half-kneeling adductor stretch
  category: stretch
  difficulty: 2
  regions: [hip]
  isStretch: true
  technique: Kneel on the tight side and plant the other foot out sideways, with its toes and knee pointing away from you. Glide the pelvis towards that foot until the inner thigh of the kneeling leg pulls. The chest faces forwards. Sticking the buttocks out behind avoids the part of the groin that you want.
  holdSec: 30
  reps: 3
  indication: Tightness of adductor longus and pectineus with the hip extended, as in skating or kicking.
  pose:
    base: halfKneeling
    start: handsOnHips, hipAbd.L 60, kneeFlex.L 75, hipAbd.R 0
    end: hipAbd.R 26, kneeFlex.L ~108, hipAbd.L ~60, leanLeft 0
    tint: adductors.R
    arrow: hip.R
    view: 10 12

- id: seated-knee-hug-gluteal-stretch
  name: Seated cross-leg gluteal stretch
  category: stretch
  difficulty: 2
  regions: [hip]
  isStretch: true
  technique: Sit with one leg straight and step the other foot over it. Wrap your hands around the bent knee and hug it towards the opposite side of the chest while sitting as tall as possible. Keep both sitting bones on the floor. Slouching backwards lets the pelvis roll and the buttock go slack.
  holdSec: 30
  reps: 3
  indication: Tight upper gluteal muscles after running or cycling.
  pose:
    base: longSitting
    start: hipFlex.R ~110, kneeFlex.R 95, hipAdd.R ~12, hipER.R ~25, foot.R on floor behind 30 left 36, shoulderExt ~30, elbowFlex ~5, shoulderER ~70, leanBack 25, palm on floor
    end: leanBack 6, hipFlex.R ~130, hipAdd.R 22, kneeFlex.R ~98, shoulderFlex ~50, shoulderIR ~40, elbowFlex ~60, wristExt ~0, pronation ~0, hand on knee.R
    tint: gluteals.R
    arrow: upperBack
    view: -45 20
