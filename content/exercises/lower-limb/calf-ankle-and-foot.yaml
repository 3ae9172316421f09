- id: double-leg-heel-raise
  name: Double-leg heel raise
  otherNames: [Calf raise]
  category: strength
  difficulty: 1
  regions: [ankle-foot]
  technique: Stand with the feet hip-width apart and the hands resting on a chair back. Rise as high as you can onto the balls of both feet, pause, and take three seconds to come down. Travel straight upwards. Swaying forwards or pushing on the chair gets the heels up with much less calf work.
  reps: 15
  indication: Calf weakness after ankle fracture or immobilisation, and the start of Achilles tendon loading.
  pose:
    base: standing
    props: chair front
    start: elbowFlex ~40, hand on chairBack
    end: forefoot on floor, plantarflex 36
    tint: calf
    arrow: calf.R

- id: single-leg-heel-raise
  name: Single-leg heel raise
  category: strength
  difficulty: 2
  regions: [ankle-foot]
  technique: Stand on one leg, touching a wall for balance only. With the knee locked, lift the heel to its full height and lower it, about once every two seconds. Push through the base of the big toe. The set is over when the height falls away or the knee starts to bend.
  reps: 15
  indication: Restoring calf endurance before running after Achilles tendinopathy or a calf strain.
  pose:
    base: standing
    start: shoulderFlex ~45, elbowFlex ~70, palm on wall slides, leg.L free, kneeFlex.L 80, hipFlex.L 5, kneeFlex.R 0
    end: forefoot.R on floor, plantarflex.R 36
    tint: calf.R
    arrow: heel.R

- id: seated-loaded-heel-raise
  name: Seated heel raise with a weight
  category: strength
  difficulty: 1
  regions: [ankle-foot]
  technique: Sit with the foot flat beneath the knee and steady a dumbbell on the lower thigh. Push through the ball of the foot to lift the heel and the weight together, then lower slowly. Feel the floor pressing under the forefoot. Pulling the thigh up from the hip leaves the calf idle.
  reps: 15
  indication: Soleus loading before standing raises are possible, as after Achilles tendon rupture.
  pose:
    base: sitting
    props: dumbbell hand.R
    start: kneeFlex.R 95, hand.R on thigh.R up 4 front 8
    end: forefoot.R on floor, plantarflex.R 32, kneeFlex.R ~98
    tint: calf.R
    arrow: heel.R
    zoom: legs

- id: bent-knee-heel-raise
  name: Standing bent-knee heel raise
  otherNames: [Soleus raise]
  category: strength
  difficulty: 2
  regions: [ankle-foot]
  technique: Hold a rail, stand on one leg and bend that knee by about 40 degrees. Lift and lower the heel while the knee keeps exactly the same bend. Expect the effort low in the calf. Straightening the leg as you rise passes the job to the thigh.
  reps: 12
  indication: Soleus capacity in distance runners with calf strains or medial tibial stress syndrome.
  pose:
    base: standing
    start: shoulderFlex ~25, elbowFlex ~45, hand on rail, kneeFlex.R 42, hipFlex.R ~28, leanForward 8, leg.L free, kneeFlex.L 95, hipFlex.L 10
    end: forefoot.R on floor, plantarflex.R 18, kneeFlex.R 42
    tint: calf.R achilles.R
    arrow: heel.R

- id: eccentric-heel-drop
  name: Eccentric heel drop from a step
  otherNames: [Alfredson heel drop]
  category: strength
  difficulty: 2
  regions: [ankle-foot]
  technique: Stand with the forefeet on the edge of a step, holding a rail, and rise using both legs. Lift the good foot away and lower the other heel slowly until it is below the step. Use both legs to go up again. Moderate tendon discomfort is acceptable, but letting the heel fall quickly is not.
  reps: 15
  indication: Mid-portion Achilles tendinopathy; for insertional pain, lower only to floor level. The original dose is three sets each with the knee straight and bent, twice daily for 12 weeks, though less may do as well.
  pose:
    base: standing
    support: step
    props: rail height 118 front 45
    start: forefoot.R on stepEdge, plantarflex.R 34, kneeFlex.R 0, hipFlex.R 0, leanForward 0, leg.L free, kneeFlex.L 95, hipFlex.L 5, shoulderFlex ~20, elbowFlex ~45, hand on rail
    end: dorsiflex.R 26, kneeFlex.R 0, hipFlex.R 0, leanForward 2
    tint: achilles.R calf.R
    arrow: heel.R
    zoom: legs

- id: heel-raise-with-ball-squeeze
  name: Heel raise with a ball between the heels
  category: strength
  difficulty: 2
  regions: [ankle-foot]
  technique: Stand near a support with a tennis ball gripped just below the inner ankle bones. Rise onto the toes while squeezing it, so that the heels turn slightly towards each other, and keep the grip as you descend. Do not roll so far outwards that the big toes leave the floor.
  reps: 15
  indication: Tibialis posterior tendinopathy with a foot that is still flexible.
  pose:
    base: standing
    props: smallBall innerAnkle size 7 behind 2
    start: foot.R on floor left 4.5, foot.L on floor right 4.5
    end: forefoot on floor, plantarflex 36
    tint: calf
    arrow: outerAnkle.R
    effort: outerAnkle in
    view: -155
    zoom: shin

- id: wall-sit-heel-raise
  name: Heel raise in a wall sit
  category: strength
  difficulty: 2
  regions: [ankle-foot, knee]
  technique: Slide down a wall until the knees are well bent, with the feet beneath them. Hold that seat while you raise both heels high, pause, and put them down softly. Keep the ankles from bowing outwards. Pressing the hands on the thighs or inching up the wall makes it too easy.
  reps: 15
  indication: Combined soleus and quadriceps endurance for runners and skiers.
  pose:
    base: standing
    props: wall behind
    start: hipFlex ~75, kneeFlex 80, dorsiflex 5, sacrum on wall, upperBack on wall, shoulderFlex 5
    end: forefoot on floor, plantarflex 28, kneeFlex ~88
    tint: calf
    arrow: heel.R

- id: isometric-calf-hold-with-dumbbells
  name: Loaded isometric calf hold in a split stance
  category: strength
  difficulty: 3
  regions: [ankle-foot]
  technique: Hold a weight in each hand and settle into a half lunge with the affected leg in front. Shift most of your weight onto it, float its heel a few centimetres, and keep it perfectly still. The heel will try to sink unnoticed, so check it in a mirror from time to time.
  holdSec: 30
  reps: 4
  indication: High Achilles tendon and soleus load in a running position, before hopping begins.
  pose:
    base: standing
    props: dumbbell hand
    start: foot.R on floor front 28, forefoot.L on floor behind 45, kneeFlex.R 55, hipFlex.R ~60, kneeFlex.L 25, leanForward 20, shoulderFlex 18, shoulderAbd 12
    end: forefoot.R on floor, plantarflex.R 20, kneeFlex.R 68
    tint: calf.R achilles.R
    arrow: heel.R
    zoom: legs

- id: band-ankle-plantarflexion
  name: Ankle plantarflexion with a band
  category: strength
  difficulty: 1
  regions: [ankle-foot]
  technique: Sit with the leg straight, a band around the ball of the foot and the ends held taut. Press the foot away as if on a pedal, all the way to a point, and let it return slowly. Keep your hands still. Check that the foot travels straight and does not curl inwards at the end.
  reps: 20
  indication: First resisted calf work while weight bearing is limited.
  pose:
    base: longSitting
    props: band hand.L forefoot.R hand.R
    start: dorsiflex.R 12, shoulderFlex 15, elbowFlex 70, pronation 0
    end: plantarflex.R 50
    tint: calf.R
    arrow: toes.R

- id: band-ankle-dorsiflexion
  name: Ankle dorsiflexion with a band
  category: strength
  difficulty: 1
  regions: [ankle-foot]
  technique: Sit on the floor facing an anchor, with a band over the top of the foot. Pull the foot up towards the shin as far as it will come, then resist as the band draws it away. Lead with the ankle. Straining the toes upwards or bending the knee hides a weak tibialis anterior.
  reps: 15
  indication: Weak dorsiflexors after a cast or boot, or a foot that slaps when tired.
  pose:
    base: longSitting
    props: band forefoot.R front 36
    start: plantarflex.R 45
    end: dorsiflex.R 15
    tint: shin.R
    arrow: toes.R
    zoom: legs

- id: band-ankle-eversion
  name: Ankle eversion with a band
  category: strength
  difficulty: 1
  regions: [ankle-foot]
  technique: Sit with the legs out and a loop around both forefeet, using the good foot as the anchor. Turn the sole of the injured foot outwards, leading with the little toe, and come back slowly. The kneecap must keep facing the ceiling, since rolling the whole leg is the usual cheat.
  reps: 15
  indication: Fibular muscle weakness after a lateral ankle sprain or in fibular tendinopathy.
  pose:
    base: longSitting
    props: loop instep
    start: hipAbd 4, plantarflex.R 18, inversion.R 18, tibiaIR.R 10, heel on floor
    end: eversion.R 24, tibiaER.R 20
    tint: peroneals.R
    arrow: toes.R
    view: -12 35
    zoom: shin

- id: band-ankle-inversion
  name: Ankle inversion with a band
  category: strength
  difficulty: 1
  regions: [ankle-foot]
  technique: Sit with a band around the forefoot, anchored out to the same side. Point the foot slightly and sweep it inwards, as though to look at the sole, then take three seconds to let it back. Keep the thigh from rolling. Pulling the foot upwards as it turns uses tibialis anterior instead.
  reps: 15
  indication: Tibialis posterior weakness or tendinopathy, and recovery from medial ankle injury.
  pose:
    base: longSitting
    props: band instep.R right 34 down 4
    start: hipAbd 7, plantarflex.R 25, eversion.R 14, tibiaER.R 14, heel on floor
    end: inversion.R 34, tibiaIR.R 18
    tint: ankle.R
    arrow: toes.R
    view: -5 35
    zoom: shin

- id: isometric-ankle-inversion-with-ball
  name: Isometric ankle inversion against a ball
  category: strength
  difficulty: 1
  regions: [ankle-foot]
  technique: Sit with the feet flat and a soft ball between the big toe joints. Keeping the heels planted, press the front of each foot inwards against the ball until the inner ankles tighten. Release gently. The knees should stay apart and still; squeezing them together works the groin and not the ankle.
  holdSec: 10
  reps: 8
  indication: A tibialis posterior tendon that is too irritable for resisted movement.
  pose:
    base: sitting
    props: smallBall forefoot size 15 up 5
    tint: ankle
    effort: forefoot.R left, forefoot.L right
    view: front 25
    zoom: shin

- id: isometric-ankle-eversion-against-wall
  name: Isometric ankle eversion against a wall
  category: strength
  difficulty: 1
  regions: [ankle-foot]
  technique: Sit beside a wall with a soft ball wedged between it and the outer border of your foot. Push the little-toe side into the ball without moving the heel, and feel the muscles firm up along the outer shin. Hold the knee steady with a hand, or the hip will do the pushing.
  holdSec: 8
  reps: 10
  indication: The first week after a lateral ankle sprain, when movement is still painful.
  pose:
    base: sitting
    props: wall right 29, smallBall instep.R size 15 right 10 down 6 behind 3
    tint: peroneals.R
    effort: forefoot.R right
    view: 4 22
    zoom: shin

- id: wall-leaning-toe-raise
  name: Tibialis raise against a wall
  category: strength
  difficulty: 2
  regions: [ankle-foot]
  technique: Rest your back and buttocks on a wall with the heels about a foot's length in front of it. With straight knees, lift the fronts of both feet as high as possible, then lower them without a sound. Step further out to progress. Letting the feet slap down misses the braking work.
  reps: 20
  indication: Dorsiflexor endurance for hill walking and running.
  pose:
    base: standing
    props: wall behind
    start: hipFlex 20, kneeFlex 0, sacrum on wall slides, upperBack on wall slides
    end: heel on floor, dorsiflex 15
    tint: shin
    arrow: toes.R

- id: knee-to-wall-ankle-mobilisation
  name: Knee-to-wall ankle mobilisation
  category: mobility
  difficulty: 1
  regions: [ankle-foot]
  technique: Kneel on one knee facing a wall, with the toes of the stiff side a few centimetres from it. Glide that knee forwards to touch the wall and back again, edging the foot away as it gets easier. A touch counts only if the heel stays down and the arch does not flatten.
  reps: 15
  indication: Restricted weight-bearing dorsiflexion after ankle sprain or a healed fracture.
  pose:
    base: halfKneeling
    props: wall front 66
    start: hipFlex.R ~88, kneeFlex.R 92, dorsiflex.R ~3, foot.R on floor, hipFlex.L ~5, plantarflex.L ~72, knee.L on floor, toes.L on floor, shoulderFlex ~75, elbowFlex ~25, palm on wall
    end: foot.R on floor, knee.R on wall, kneeFlex.R ~120, leanForward 5, elbowFlex ~90, shoulderFlex ~45
    tint: ankle.R
    arrow: sacrum

- id: band-assisted-ankle-dorsiflexion-mobilisation
  name: Ankle dorsiflexion mobilisation with a band
  category: mobility
  difficulty: 2
  regions: [ankle-foot]
  technique: Put the foot on a low step with a strong band across the very front of the ankle, pulling backwards and down. Lunge the knee over the toes, pause, and ease off. The movement should feel freer, not pinched. A band that rides up the shin pulls on the wrong bone, so reset it.
  holdSec: 3
  reps: 12
  indication: A blocked feeling at the front of the ankle in squatting after a sprain.
  pose:
    base: standing
    props: band outerAnkle.R behind 90 down 18
    start: handsOnHips, hipFlex.R ~50, kneeFlex.R ~45, foot.R on step front 50, dorsiflex.R 0, kneeFlex.L 0
    end: dorsiflex.R 30, kneeFlex.R ~88, leanForward 12
    tint: ankle.R
    arrow: knee.R

- id: seated-heel-and-toe-rock
  name: Seated heel and toe rock
  category: mobility
  difficulty: 1
  regions: [ankle-foot]
  technique: Sit with both feet on the floor below the knees. Lift the fronts of the feet, then roll through the soles until the heels are up and the toes bend. Let the good ankle set the pace and the range. Avoid rocking the trunk to make the movement seem larger than it is.
  reps: 20
  indication: Reintroducing light pressure through the foot after a period of non-weight bearing.
  pose:
    base: sitting
    start: kneeFlex 80, heel on floor, dorsiflex 18
    end: forefoot on floor, plantarflex 35, kneeFlex ~90
    tint: ankle
    arrow: heel.R
    zoom: shin

- id: seated-ankle-inversion-and-eversion
  name: Active ankle inversion and eversion
  category: mobility
  difficulty: 1
  regions: [ankle-foot]
  technique: Sit with the foot hanging clear of the floor. Tilt the sole to face inwards, return through the middle, and tilt it to face outwards. The outward range is normally the smaller of the two. Hold the knee still with your hands so that the movement happens below the ankle bones.
  reps: 15
  indication: Subtalar stiffness after immobilisation; keep inversion gentle after a recent lateral sprain.
  pose:
    base: sittingPlinth
    start: inversion.R 34, plantarflex.R 15
    end: eversion.R 20, plantarflex.R 3
    tint: ankle.R
    arrow: foot.R
    view: front 10
    zoom: foot.R

- id: short-foot-exercise
  name: Short foot exercise
  otherNames: [Foot doming]
  category: motor-control
  difficulty: 1
  regions: [ankle-foot]
  technique: Sit with the bare foot flat on the floor. Draw the ball of the foot towards the heel so that the arch rises and the foot becomes a little shorter. The toes lie long and relaxed. Clawing them, or rolling onto the outer border, lifts the arch without the small muscles that you want.
  holdSec: 5
  reps: 12
  indication: Intrinsic foot muscle training in plantar heel pain, symptomatic flat foot or chronic ankle instability.
  pose:
    base: sitting
    end: archLift.R 2
    tint: sole.R
    effort: instep.R up
    view: left 4
    zoom: foot.R

- id: towel-curl
  name: Towel curl
  category: strength
  difficulty: 1
  regions: [ankle-foot]
  technique: Spread a thin towel on a smooth floor and sit with your bare foot on it. Reach out with the toes, curl them to gather some cloth, and release, until the towel is bunched beneath the arch. The heel stays on one spot; dragging the leg backwards is not toe work.
  reps: 15
  indication: Toe flexor weakness and forefoot stiffness after immobilisation.
  pose:
    base: sitting
    start: foot.R on cloth, toeExt.R 25
    end: heel.R on floor, dorsiflex.R 10, toeFlex.R 25, bigToeFlex.R 40, lesserToeFlex.R 45, archLift.R 1
    tint: sole.R
    arrow: toes.R
    view: 70 14
    zoom: foot.R

- id: isolated-big-toe-lift
  name: Isolated big toe lift
  category: motor-control
  difficulty: 1
  regions: [ankle-foot]
  technique: With the bare foot resting flat, raise the big toe while the other four remain on the floor. Lower it slowly. At first you may need to hold the small toes down with a finger. Tipping the foot onto its outer edge makes the toe look higher, so keep its base grounded.
  reps: 12
  indication: Regaining active control of the big toe after bunion surgery or a toe sprain.
  pose:
    base: sitting
    end: bigToeExt.R 48
    arrow: toes.R
    view: 55 14
    zoom: foot.R

- id: lesser-toe-lift-with-big-toe-press
  name: Big toe press with lesser toe lift
  category: motor-control
  difficulty: 2
  regions: [ankle-foot]
  technique: Sit barefoot and press the pad of the big toe into the floor, keeping the toe straight. While it stays down, lift the four small toes and hold them up. Notice the inner arch tighten. If the big toe buckles at its end joint or the knee drifts inwards, press more lightly.
  holdSec: 5
  reps: 10
  indication: Poor loading of the big toe at push-off, with pain under the lesser metatarsal heads.
  pose:
    base: sitting
    end: lesserToeExt.R 48
    tint: sole.R
    effort: toes.R down
    view: -50 14
    zoom: foot.R

- id: toe-spread
  name: Toe spread
  category: motor-control
  difficulty: 1
  regions: [ankle-foot]
  technique: Place the bare foot on the floor where you can see it. Fan the toes apart, trying to move the big toe towards the other foot and the little toe away from it, then relax. Progress may take weeks. Lifting the toes high is a common substitute for moving them sideways.
  holdSec: 5
  reps: 12
  indication: Abductor hallucis training in mild, flexible hallux valgus.
  pose:
    base: sitting
    end: toeSpread.R 20
    arrow: toes.R
    view: front 55
    zoom: foot.R
    effort: toes.R left

- id: big-toe-flexion-with-band
  name: Big toe flexion with a band
  category: strength
  difficulty: 2
  regions: [ankle-foot]
  technique: Sit with the foot flat, pass a light band under the big toe and hold the ends up by your knee so that the toe is lifted. Push the toe down to the floor and let it rise slowly. Move from its base. Hooking the tip over the band shortens the range.
  reps: 15
  indication: Graded loading of the big toe flexors after turf toe, or in dancers with flexor hallucis longus tendinopathy.
  pose:
    base: sitting
    props: band toes.R hand.R
    start: leanForward 22, hand.R on knee.R front 10 up 4, bigToeExt.R 50
    end: bigToeExt.R 0
    tint: sole.R
    arrow: toes.R
    view: 70 10
    zoom: foot.R

- id: plantar-fascia-ball-roll
  name: Rolling the sole over a ball
  category: mobility
  difficulty: 1
  regions: [ankle-foot]
  technique: Sit with a small firm ball under the bare foot. Roll it slowly from just in front of the heel to the ball of the foot and back, with enough pressure to feel like a massage. Continue for a minute or two. Grinding hard into the sorest spot usually leaves it worse next morning.
  reps: 20
  indication: Short-term relief of plantar heel pain, alongside stretching and loading.
  pose:
    base: sitting
    props: smallBall forefoot.R size 7 start, smallBall foot.R size 7 behind 2 end
    start: foot.R moves up 6.5, kneeFlex.R ~88, dorsiflex.R 0
    end: foot.R moves front 18, plantarflex.R 22
    tint: sole.R
    arrow: toes.R
    zoom: foot.R

- id: heel-raise-with-toes-on-roll
  name: Heel raise with the toes on a towel roll
  otherNames: [High-load plantar fascia exercise]
  category: strength
  difficulty: 2
  regions: [ankle-foot]
  technique: Stand on one leg beside a support, with a tightly rolled towel under the toes so that they are bent upwards. Rise for three seconds, hold for two, and lower for three. Use both legs at first if necessary, and later the edge of a step. If the ball of the foot climbs onto the towel, the toes flatten and the fascia loses its tension.
  reps: 12
  indication: Persistent plantar heel pain, starting with three sets on alternate days and adding load over about 12 weeks.
  pose:
    base: standing
    props: roll height 3.5 front 14.5 right 11
    start: foot.R on floor front 0, toeExt.R 35, leg.L free, kneeFlex.L 90, kneeFlex.R 0
    end: forefoot.R moves up 0, plantarflex.R 32, toeExt.R 68, leanForward 0, hipFlex.R 0
    tint: sole.R calf.R
    arrow: heel.R
    view: -88 4
    zoom: shin.R

- id: loaded-tiptoe-carry
  name: Loaded tiptoe carry
  category: strength
  difficulty: 3
  regions: [ankle-foot]
  technique: Pick up a heavy weight in each hand and rise onto the balls of the feet. Walk with short, unhurried steps and nearly straight knees, staying as tall as you can. Each heel will try to dip as that foot accepts your weight; stop when you can no longer prevent it.
  reps: 30
  indication: Inner-range calf strength late after Achilles tendon rupture, when heel-raise height still lags.
  pose:
    base: standing
    props: dumbbell hand
    start: forefoot on floor, plantarflex 32, shoulderAbd 12
    end: forefoot.R on floor front 42, plantarflex.R 40, plantarflex.L 25, kneeFlex 6
    tint: calf
    arrow: forefoot.R
