- id: seated-sciatic-nerve-slider
  name: Seated sciatic nerve slider
  otherNames: [Slump slider]
  category: mobility
  difficulty: 1
  regions: [hip, lumbar]
  technique: Sit with the feet hanging and the chin dropped to the chest. Straighten the affected knee as you look up, then bend it as you look down, in one easy rhythm. Stay short of your symptoms. This is not a stretch, and holding the end position is likely to stir the nerve up.
  reps: 12
  indication: Settling sciatica with sensitivity to nerve movement and no progressive weakness.
  pose:
    base: sittingPlinth
    start: lumbarFlex 12, thoracicFlex 18, neckFlex 40, plantarflex.R 25
    end: kneeFlex.R 12, dorsiflex.R 12, neckExt 35, thoracicFlex 8
    tint: hamstrings.R calf.R
    arrow: heel.R forehead
    view: -70

- id: slump-sciatic-nerve-tensioner
  name: Slump sciatic nerve tensioner
  category: mobility
  difficulty: 3
  regions: [hip, lumbar]
  technique: Sit on a plinth with the hands behind your back. Let the spine sag and the head bow while you straighten one knee and pull the foot up, just to the first sense of pulling. Release at once. Pushing into tingling, or doing extra repetitions, can cause a flare some hours later.
  reps: 8
  indication: Residual, non-irritable neural tightness once sliders no longer provoke symptoms.
  pose:
    base: sittingPlinth
    start: handsBehindBack
    end: lumbarFlex 20, thoracicFlex 30, neckFlex 42, kneeFlex.R 4, dorsiflex.R 15
    tint: hamstrings.R calf.R
    arrow: heel.R occiput
    view: -70

- id: supine-sciatic-nerve-slider
  name: Supine sciatic nerve slider with the leg supported
  category: mobility
  difficulty: 1
  regions: [hip, lumbar]
  technique: Lie with both calves resting on a stool and the affected foot pulled up. Lift that lower leg towards straight while pointing the toes, then pull the foot up again as you lay it down. Keep it slow and painless. Straightening the knee with the foot still pulled up tightens the nerve from both ends.
  reps: 10
  indication: Irritable sciatica when sitting is too uncomfortable for the seated slider.
  pose:
    base: supine
    props: stool front 56 height 33
    start: occiput on pillow, hipFlex ~42, kneeFlex 42, calf on stool, dorsiflex.R 15
    end: leg.R free, hipFlex.R 44, kneeFlex.R 5, plantarflex.R 45
    tint: hamstrings.R
    arrow: toes.R

- id: tibial-nerve-glide
  name: Tibial nerve glide
  category: mobility
  difficulty: 2
  regions: [ankle-foot]
  technique: Sit back in a chair with the leg forwards, the knee soft and the foot pointed. Straighten the knee while drawing the foot and toes up and turning the sole outwards, then let everything go. This tightens the nerve, so a light pull behind the inner ankle is enough. Do not carry on into burning or tingling in the sole.
  reps: 10
  indication: Tarsal tunnel syndrome or medial heel pain with a neural component, when irritability is low.
  pose:
    base: sitting
    start: leg.R free, hipFlex.R 90, kneeFlex.R 50, plantarflex.R 35
    end: kneeFlex.R 8, dorsiflex.R 18, eversion.R 22, toeExt.R 40
    tint: calf.R sole.R
    arrow: toes.R
    view: 50 10
    zoom: legs

- id: common-fibular-nerve-glide
  name: Common fibular nerve glide
  otherNames: [Peroneal nerve glide]
  category: mobility
  difficulty: 2
  regions: [ankle-foot, knee]
  technique: Lie with one knee bent for comfort and lift the affected thigh. Point that foot down and inwards, then straighten the knee until a faint pull runs along the outer shin, and bend it straight away. Keep the foot turned in as the leg rises, since it tends to drift back to the middle.
  reps: 10
  indication: Nerve-related pulling over the outer shin and top of the foot that lingers after an inversion sprain; it tensions the nerve, so not with weakness or high irritability.
  pose:
    base: crook
    start: leg.R free, hipFlex.R 68, kneeFlex.R 90, dorsiflex.R 0
    end: kneeFlex.R 8, plantarflex.R 50, inversion.R 30, hipIR.R 12
    tint: peroneals.R
    arrow: toes.R
    view: -65 15

- id: prone-femoral-nerve-slider
  name: Prone femoral nerve slider
  category: mobility
  difficulty: 2
  regions: [hip, lumbar]
  technique: Lie propped on your forearms with the head hanging. Bend the affected knee as you raise your head to look forwards, then lower the foot and the head together. Move continuously and keep the pelvis down. Bending so far that the front of the thigh burns is more than the nerve needs.
  reps: 10
  indication: Mechanosensitive anterior thigh pain after upper lumbar root irritation, if lumbar extension is comfortable.
  pose:
    base: proneOnElbows
    start: neckFlex 38
    end: kneeFlex.R 100, plantarflex.R 30, neckExt 28
    tint: quadriceps.R
    arrow: heel.R forehead

- id: obturator-nerve-slider
  name: Obturator nerve slider
  category: mobility
  difficulty: 2
  regions: [hip]
  technique: Sit slouched on the front of a stool with the head bowed and the affected leg out in front. Slide that leg to the side as you lift your head, and bring it in as the chin drops. Keep the motion light. Pressing on into a groin stretch turns a glide into sustained tension.
  reps: 10
  indication: Inner thigh symptoms that change with neck position; the evidence is limited to clinical experience.
  pose:
    base: sittingStool
    props: stool behind 12
    start: lumbarFlex 14, thoracicFlex 18, neckFlex 40, hipFlex.R ~68, kneeFlex.R 18, heel.R on floor, handsOnHips
    end: hipAbd.R 42, heel.R on floor slides, neckExt 30
    tint: adductors.R
    arrow: heel.R forehead
    view: -15 12
