- id: seated-knee-extension-stretch
  name: Seated knee extension stretch with overpressure
  category: stretch
  difficulty: 1
  regions: [knee]
  isStretch: true
  technique: Sit on a chair with the heel on a stool and nothing beneath the knee. Place both hands on the thigh and press steadily downwards until the back of the knee is stretched. Keep the toes upright. Push above the kneecap, never on it, and do not bounce.
  holdSec: 30
  reps: 5
  indication: Posterior capsular tightness when gravity alone has not restored knee extension.
  pose:
    base: sitting
    start: hipFlex.R ~100, kneeFlex.R 28, heel.R on stool slides, palm on thigh.R
    end: kneeFlex.R 0, leanForward 18, elbowFlex ~25, palm on thigh.R front 6
    tint: knee.R
    effort: knee.R down
    props: stool front 88

- id: seated-heel-to-buttock-knee-stretch
  name: Seated heel-to-buttock knee stretch
  category: stretch
  difficulty: 2
  regions: [knee]
  isStretch: true
  technique: Sit on a mat with the stiff knee bent as far as it goes easily, and clasp the lower shin. Pull the heel in towards the buttock and hold it at a firm stretch across the front of the joint. Pinching at the back of the knee is a reason to ease off, not to pull harder.
  holdSec: 30
  reps: 4
  indication: The final degrees of flexion after ligament reconstruction, once deep bending is permitted.
  pose:
    base: longSitting
    start: hipFlex.R ~118, kneeFlex.R 100, foot.R on floor, shoulderFlex ~50, elbowFlex ~15, hand on shin.R
    end: kneeFlex.R 142, hipFlex.R ~138, foot.R on floor slides, shoulderAbd ~25, elbowFlex ~45, hand on shin.R down 12 front 3
    tint: knee.R quadriceps.R
    arrow: heel.R

- id: kneeling-sit-back-knee-stretch
  name: Kneeling sit-back stretch for the knees
  category: stretch
  difficulty: 2
  regions: [knee]
  isStretch: true
  technique: Kneel upright on a soft mat with your hands on a stool in front. Lower the buttocks towards the heels, using the arms to control how much weight the knees take. Stay at a tolerable stretch. People drift towards the good side without realising, so aim for the gap between the heels.
  holdSec: 30
  reps: 3
  indication: Returning to kneeling for work, prayer or childcare after knee injury.
  pose:
    base: highKneeling
    props: stool height 55
    start: leanForward 30, hipFlex ~35, kneeFlex 92, shoulderFlex ~45, elbowFlex ~60, palm on stool
    end: kneeFlex 148, hipFlex ~95, leanForward 32, shoulderFlex ~100, elbowFlex ~10
    tint: knee quadriceps
    arrow: sacrum

- id: reclined-kneeling-thigh-stretch
  name: Reclined kneeling thigh stretch
  category: stretch
  difficulty: 3
  regions: [knee, hip]
  isStretch: true
  technique: Sit on your heels, then lean back and put your hands on the floor behind your feet. Tuck the tailbone under and lift the hips slightly until the fronts of both thighs stretch. The knees stay together on the mat. If they lift or the low back pinches, bring the hands closer.
  holdSec: 20
  reps: 3
  indication: Quadriceps length for gymnasts and grapplers who already sit on the heels without pain.
  pose:
    base: heelSitting
    end: leanBack 48, hipFlex ~8, kneeFlex 146, shoulderExt ~55, shoulderER ~60, elbowFlex ~3, palm on floor, neckFlex 20
    tint: quadriceps
    arrow: chest

- id: soleus-wall-stretch
  name: Soleus stretch at a wall
  category: stretch
  difficulty: 1
  regions: [ankle-foot]
  isStretch: true
  technique: Stand at a wall with the tight leg half a step behind the other. Bend both knees and sink straight down, keeping your weight over the back heel, until the lower calf pulls. It is a duller feeling than the straight-knee stretch. Too long a stride makes the heel peel off the floor.
  holdSec: 30
  reps: 3
  indication: Dorsiflexion that is limited with the knee bent, affecting squatting and going downstairs.
  pose:
    base: standing
    start: foot.R on floor behind 18, foot.L on floor front 16, kneeFlex 4, leanForward 3, shoulderFlex 65, elbowFlex 45, palm on wall
    end: dorsiflex.R 36, kneeFlex.R 48, kneeFlex.L ~50, leanForward 8, shoulderFlex ~70, elbowFlex ~65
    tint: calf.R achilles.R
    arrow: sacrum

- id: long-sitting-calf-stretch-with-towel
  name: Calf stretch with a towel
  category: stretch
  difficulty: 1
  regions: [ankle-foot]
  isStretch: true
  technique: Sit with the leg straight and sling a long towel around the ball of the foot. Pull on both ends evenly to bring the foot towards you, letting the leg stay passive. Sit upright as you hold. A towel placed under the arch has little leverage and barely moves the ankle.
  holdSec: 30
  reps: 3
  indication: Calf tightness before weight bearing is allowed, or before the first steps of the day in plantar heel pain; not while an Achilles tendon rupture is healing.
  pose:
    base: longSitting
    props: towel hand.L forefoot.R hand.R
    start: plantarflex.R 32, shoulderFlex 48, elbowFlex 10, pronation 0, hipFlex.L ~115, kneeFlex.L 85, hipAbd.L 18, foot.L on floor
    end: dorsiflex.R 18, shoulderFlex 18, elbowFlex 62
    tint: calf.R
    arrow: toes.R

- id: calf-stretch-over-step-edge
  name: Calf stretch over the edge of a step
  category: stretch
  difficulty: 2
  regions: [ankle-foot]
  isStretch: true
  technique: Wearing shoes and holding a rail, stand with the balls of both feet on the bottom stair. Let the heels sink below the edge with the knees straight, and rest there. Keep the body upright over the feet. Bouncing, or standing so near the edge that the toes must grip, prevents the calves from relaxing.
  holdSec: 30
  reps: 3
  indication: Stubborn tightness of both calves; avoid in insertional Achilles tendinopathy or after tendon repair.
  pose:
    base: standing
    support: step
    props: rail height 115
    start: forefoot on stepEdge, plantarflex 5, kneeFlex 0, shoulderFlex ~20, elbowFlex ~50, hand on rail
    end: dorsiflex 26, kneeFlex 0
    tint: calf
    arrow: heel.R
    zoom: legs

- id: forefoot-on-wall-calf-stretch
  name: Calf and arch stretch with the toes up a wall
  category: stretch
  difficulty: 2
  regions: [ankle-foot]
  isStretch: true
  technique: Stand close to a wall with one heel on the floor and the toes propped up against it. Keeping that knee straight, bring the hips towards the wall until the sole and calf both pull. A few centimetres is plenty. Leaning in with only the chest leaves the ankle angle unchanged.
  holdSec: 30
  reps: 3
  indication: Combined tightness of gastrocnemius and the plantar fascia.
  pose:
    base: standing
    start: heel.R on floor front 22, toes.R on wall, dorsiflex.R 12, toeExt.R 35, kneeFlex.R 0, foot.L on floor behind 18, shoulderFlex ~55, elbowFlex ~55, palm on wall, leanForward 5
    end: dorsiflex.R 26, forefoot.L on floor, kneeFlex.R 0, leanForward 3, shoulderFlex ~20, elbowFlex ~115
    tint: calf.R sole.R
    arrow: sacrum

- id: inverted-v-calf-stretch
  name: Inverted-V calf stretch
  category: stretch
  difficulty: 3
  regions: [ankle-foot, knee]
  isStretch: true
  technique: From hands and toes, push the hips high so that the body makes an upside-down V. Bend one knee and press the opposite heel towards the floor with its leg straight. Push back through the hands. Letting the shoulders drift forwards over the wrists takes the weight off the calf.
  holdSec: 20
  reps: 3
  indication: Calf and hamstring flexibility together, for athletes who tolerate a head-down position.
  pose:
    base: plank
    start: leanForward ~128, hipFlex 85, kneeFlex 15, shoulderFlex ~155, wristExt ~60, dorsiflex 0
    end: kneeFlex.R 0, dorsiflex.R 34, kneeFlex.L 60, hipFlex.L ~115, hipFlex.R ~85, dorsiflex.L ~20, shoulderFlex ~170
    tint: calf.R
    arrow: heel.R

- id: plantar-fascia-specific-stretch
  name: Plantar fascia stretch
  category: stretch
  difficulty: 1
  regions: [ankle-foot]
  isStretch: true
  technique: Sit and cross the painful foot over the other knee. Grasp the toes at their base and bend them back towards the shin until a tight cord stands out in the arch. Do this before standing after any rest. Pulling only the tips, with the ankle pointed, leaves the fascia slack.
  holdSec: 10
  reps: 10
  indication: Plantar heel pain that is worst on the first steps in the morning.
  pose:
    base: sitting
    start: leanForward 14, hipFlex.R ~122, hipAbd.R ~35, hipER.R ~72, kneeFlex.R ~105, outerAnkle.R on thigh.L front 10, plantarflex.R 20, hand.R on toes.R, hand.L on heel.R
    end: dorsiflex.R 18, toeExt.R 60
    tint: sole.R
    arrow: toes.R
    view: 35 20
    zoom: trunk

- id: kneeling-toe-tuck-stretch
  name: Kneeling toe-tuck stretch
  category: stretch
  difficulty: 2
  regions: [ankle-foot]
  isStretch: true
  technique: Kneel barefoot with all the toes tucked forwards underneath you. Sit back gradually towards the heels until the soles and the undersides of the toes stretch. It becomes intense quickly, so keep some weight on the knees. Do not let the heels splay apart, which spares the big toes.
  holdSec: 20
  reps: 3
  indication: Tight toe flexors in people who crouch or sprint; not for hallux rigidus or recent turf toe.
  pose:
    base: highKneeling
    start: dorsiflex ~15, toeExt ~75, kneeFlex ~105, hipFlex 0, knee on floor, forefoot on floor
    end: kneeFlex 152, hipFlex ~55, elbowFlex ~40, pronation ~80, palm on thigh
    tint: sole
    arrow: sacrum

- id: big-toe-extension-stretch
  name: Standing big toe extension stretch
  category: stretch
  difficulty: 1
  regions: [ankle-foot]
  isStretch: true
  technique: Stand barefoot with the stiff foot a short step behind and most of your weight on the other. Keep the big toe flat and peel the heel up until the joint at its base feels stretched. Raise the heel straight. Letting it swing outwards rolls you onto the small toes and bypasses the joint.
  holdSec: 20
  reps: 4
  indication: Reduced big toe extension at push-off after immobilisation or healed forefoot surgery, but not after fusion.
  pose:
    base: standing
    start: foot.R on floor behind 26
    end: forefoot.R on floor, toeExt.R 62, kneeFlex.R ~48, plantarflex.R ~15
    tint: sole.R
    arrow: heel.R
    zoom: shin

- id: seated-shin-stretch
  name: Seated shin and instep stretch
  category: stretch
  difficulty: 1
  regions: [ankle-foot]
  isStretch: true
  technique: Sit at the side of a stool and take one foot back beside it, turning the toes under so that their tops rest on the floor. Ease the ankle forwards until the instep and shin pull. Keep the heel in line with the leg, because letting it fall outwards stresses the lateral ligaments.
  holdSec: 20
  reps: 3
  indication: Restricted plantarflexion, or tight toe extensors, after time in a cast or boot.
  pose:
    base: sittingStool
    props: stool left 13 behind 10
    start: hipAbd.R 10
    end: hipFlex.R ~66, kneeFlex.R 112, plantarflex.R 55, toeFlex.R 25, toes.R on floor slides
    tint: shin.R
    arrow: heel.R
    zoom: legs

- id: manual-toe-flexion-stretch
  name: Toe flexion stretch by hand
  category: stretch
  difficulty: 1
  regions: [ankle-foot]
  isStretch: true
  technique: Rest the ankle across the opposite thigh and cup the tops of the toes in your hand. Fold them down towards the sole until the knuckles of the foot show and its upper surface stretches. Bend them where they join the foot. Squeezing only the small end joints misses the tight tissue.
  holdSec: 20
  reps: 4
  indication: Flexible claw toes, or toes that sit raised after forefoot surgery has healed.
  pose:
    base: sittingStool
    start: leanForward 8, hipFlex.R ~118, hipAbd.R ~35, hipER.R ~72, kneeFlex.R ~105, outerAnkle.R on thigh.L front 8, plantarflex.R 20, hand.R on calf.R up 6, hand.L on toes.R
    end: plantarflex.R 48, toeFlex.R 42
    tint: shin.R
    arrow: toes.R
    view: -5 45
    zoom: shin.R
