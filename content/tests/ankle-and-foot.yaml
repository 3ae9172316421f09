- id: ankle-anterior-drawer
  name: Anterior drawer test of the ankle
  otherNames: [Ankle anterior drawer test, ATFL drawer test]
  summary: Draws the talus forwards in the mortise to assess the anterior talofibular ligament.
  region: ankle-foot
  kind: ortho
  steps:
    - Position the patient with the knee bent and the ankle in 10–20° of plantar flexion.
    - Fix the lower tibia with one hand and cup the heel with the other.
    - Draw the heel forwards, allowing slight internal rotation, and compare sides.
  positiveCriteria: Greater forward movement with a soft end feel, sometimes with a dimple in front of the lateral malleolus.
  interpretation: Laxity indicates rupture or lengthening of the anterior talofibular ligament. Examination is most accurate four or five days after injury, when laxity with bruising and local tenderness makes a complete tear very likely.
  cautions: Apply the Ottawa ankle rules first. Pain and guarding cause false negatives in the first 48 hours.
  pathologyIds: [lateral-ankle-sprain, chronic-ankle-instability]

- id: talar-tilt
  name: Talar tilt test
  otherNames: [Inversion stress test, Ankle varus stress test]
  summary: Inverts the hindfoot with the ankle in neutral to stress the calcaneofibular ligament.
  region: ankle-foot
  kind: ortho
  steps:
    - Seat the patient with the leg hanging and bring the ankle to a right angle.
    - Steady the lower leg and grip the calcaneus and talus together.
    - Tilt the heel into inversion while feeling below the lateral malleolus, then compare sides.
  positiveCriteria: Clearly greater tilt or a softer end point than on the uninjured side, with or without pain.
  interpretation: Excess tilt in neutral suggests a calcaneofibular tear, nearly always together with an anterior talofibular tear. Testing in plantar flexion shifts the stress to the anterior ligament, and tilting into eversion assesses the deltoid ligament.
  cautions: Normal range varies widely and subtalar movement can be mistaken for laxity. Exclude fracture before stressing the joint.
  pathologyIds: [lateral-ankle-sprain, chronic-ankle-instability]

- id: syndesmosis-squeeze
  name: Syndesmosis squeeze test
  otherNames: [Tibiofibular squeeze test, Hopkinson's test]
  summary: Compresses the fibula against the tibia at mid-calf to stress their distal joint.
  region: ankle-foot
  kind: ortho
  steps:
    - With the patient's leg relaxed, palpate the whole length of the fibula for bony tenderness.
    - Cup the tibia and fibula between your hands just above the middle of the calf.
    - Squeeze the bones together, release and ask where any pain was felt.
  positiveCriteria: Pain at the distal tibiofibular joint, well away from your hands.
  interpretation: Compression above spreads the bones below, so distal pain supports a syndesmosis injury. The test is specific but insensitive, and a positive result tends to go with a more severe injury and a longer recovery.
  cautions: Pain high on the fibula may be a Maisonneuve fracture. Do not squeeze a leg with suspected thrombosis or compartment syndrome.
  pathologyIds: [syndesmosis-injury]

- id: kleiger
  name: External rotation stress test
  otherNames: [Kleiger test, Kleiger's test, Dorsiflexion-external rotation test]
  summary: Turns the talus outwards in the mortise, repeating the mechanism of a high ankle sprain.
  region: ankle-foot
  kind: ortho
  steps:
    - Seat the patient with the knee bent to 90° over the edge of the couch.
    - Steady the leg just below the knee without squeezing the tibia and fibula together.
    - Hold the ankle in neutral or dorsiflexion and turn the foot gently outwards.
  positiveCriteria: Pain over the anterior or posterior tibiofibular ligaments, which may spread up between the bones.
  interpretation: Pain at these sites supports syndesmosis injury, particularly with ligament tenderness and inability to hop. Medial pain suggests deltoid ligament damage, and the two together raise concern that the mortise is unstable.
  cautions: Exclude a malleolar fracture first. Clinical testing cannot establish stability, which needs imaging.
  pathologyIds: [syndesmosis-injury]

- id: thompson
  name: Thompson test
  otherNames: [Simmonds test, Simmonds-Thompson test, Calf squeeze test, Thompson's test]
  summary: Squeezing the calf should plantar flex the foot if the Achilles tendon is intact.
  region: ankle-foot
  kind: ortho
  steps:
    - Lay the patient prone with both feet hanging beyond the end of the couch.
    - Compare the resting angles of the ankles and feel along the tendon for a gap.
    - Squeeze the widest part of each calf in turn and watch the foot.
  positiveCriteria: Plantar flexion is absent or much reduced on the injured side.
  interpretation: Lack of movement is both sensitive and specific for complete Achilles rupture and needs same-day referral. Being able to point the foot actively does not exclude rupture, because the deep flexors and fibular muscles still work.
  cautions: Partial tears and older ruptures bridged by scar may test normal. Do not stretch the ankle into dorsiflexion after a positive result.
  pathologyIds: [achilles-tendon-rupture, calf-strain]

- id: royal-london
  name: Royal London Hospital test
  otherNames: [Royal London test, RLH test]
  summary: Checks whether Achilles tenderness fades when the tendon is put under tension.
  region: ankle-foot
  kind: ortho
  steps:
    - Lay the patient prone with the ankle relaxed over the end of the couch.
    - Pinch gently along the Achilles tendon to find its most tender point.
    - Ask for full active dorsiflexion and pinch the same point with equal force.
  positiveCriteria: Tenderness found in the relaxed tendon lessens markedly or disappears in dorsiflexion.
  interpretation: This pattern supports mid-portion tendinopathy, as does a thickening that travels with the tendon when the ankle moves. Tenderness that stays unchanged suggests the paratenon. The test is fairly specific but misses a good many cases.
  cautions: After sudden pain or a snap, exclude rupture first. It is not designed for pain at the insertion.
  pathologyIds: [achilles-tendinopathy]

- id: windlass
  name: Windlass test
  otherNames: [Great toe extension test, Weight-bearing windlass test]
  summary: Extends the great toe to tighten the plantar fascia and provoke heel pain.
  region: ankle-foot
  kind: ortho
  steps:
    - Stand the patient on a low step with the toes just over the edge and weight on both feet.
    - Lift the great toe passively at the metatarsophalangeal joint, letting its interphalangeal joint bend.
    - Continue to the end of range or until pain appears.
  positiveCriteria: The usual pain is reproduced at the medial calcaneal tubercle or along the proximal arch.
  interpretation: Toe extension winds the fascia around the metatarsal head and pulls on its origin. A positive result supports plantar fasciopathy, but sensitivity is low, particularly without weight bearing, so a negative one is common.
  cautions: Provide a handhold. A stiff or gouty great toe joint prevents a valid test.
  pathologyIds: [plantar-heel-pain]

- id: single-heel-raise
  name: Single-leg heel raise test
  otherNames: [Single heel rise test, Single-limb heel rise test, Calf raise test]
  summary: Shows whether the heel lifts and inverts normally, and measures calf endurance.
  region: ankle-foot
  kind: ortho
  steps:
    - Have the patient stand barefoot on one leg with fingertips on a wall for balance.
    - Ask them to rise as high as possible with the knee straight, and watch the heel from behind.
    - Count full-height repetitions at a steady pace and compare sides.
  positiveCriteria: The heel cannot be lifted, fails to swing into inversion, or tires or hurts much sooner than on the other side.
  interpretation: Medial pain with a heel that stays in valgus suggests tibialis posterior dysfunction. Reduced height or repetitions with normal inversion indicates a calf or Achilles deficit, and painless early fatigue may reveal S1 weakness.
  cautions: Do not test a suspected or recently treated Achilles rupture. Watch for pushing on the wall or bending the knee.
  pathologyIds: [tibialis-posterior-dysfunction, achilles-tendinopathy, calf-strain, lumbar-radiculopathy]

- id: mulder
  name: Mulder's test
  otherNames: [Mulder's click, Mulder's sign]
  summary: Squeezes the forefoot to displace an interdigital neuroma with a click.
  region: ankle-foot
  kind: ortho
  steps:
    - With the patient's foot relaxed, press your thumb into the sole at the painful web space.
    - Wrap your other hand around the forefoot at the level of the metatarsal heads.
    - Squeeze the heads together while keeping up the pressure from below.
  positiveCriteria: A palpable click with familiar pain or tingling that shoots into the adjacent toes.
  interpretation: The click is thought to be the thickened nerve and its bursa escaping from between the metatarsal heads. A painful click supports Morton's neuroma, but small lesions may produce only web space tenderness.
  cautions: Painless clicks occur in normal feet. Diffuse pain on squeezing suggests synovitis, and focal bone pain suggests a stress fracture.
  pathologyIds: [mortons-neuroma]

- id: silfverskiold
  name: Silfverskiöld test
  otherNames: [Silfverskiold test, Gastrocnemius length test]
  summary: Compares dorsiflexion with the knee straight and bent to locate a calf contracture.
  region: ankle-foot
  kind: ortho
  steps:
    - Lay the patient supine and hold the hindfoot in neutral or slight inversion to lock the midfoot.
    - Measure passive dorsiflexion with the knee fully extended.
    - Flex the knee to 90° and measure again with the same force.
  positiveCriteria: Dorsiflexion is limited to around neutral or less with the knee straight but improves clearly with it bent.
  interpretation: Knee flexion slackens gastrocnemius, so improvement identifies that muscle as the restriction. Equal limitation in both positions implicates soleus, the Achilles tendon or the ankle joint. The distinction guides stretching, casting and the level of surgical lengthening.
  cautions: Some gain with knee flexion is normal. Move slowly in spasticity, and do not mistake midfoot collapse for ankle movement.
  pathologyIds: [cerebral-palsy, plantar-heel-pain, tibialis-posterior-dysfunction]

- id: buerger
  name: Buerger's test
  otherNames: [Buerger test, Elevation pallor test]
  summary: Watches foot colour in elevation and dependency for signs of severe arterial insufficiency.
  region: ankle-foot
  kind: ortho
  steps:
    - In a warm room, raise both legs of the supine patient to about 45° for one to two minutes.
    - Compare the colour of the soles.
    - Sit the patient up with the legs hanging and watch the colour return.
  positiveCriteria: The foot becomes pale when raised, then slowly turns a dusky red when lowered.
  interpretation: Pallor shows that arterial pressure cannot overcome gravity, and the later redness reflects filling of widely dilated vessels. The pattern suggests advanced disease and warrants prompt vascular assessment. Mild disease is better detected by the ankle-brachial pressure index.
  cautions: Colour change is harder to see in darker skin, so inspect the soles and nail beds. Dependent redness can be mistaken for cellulitis.
  pathologyIds: [peripheral-arterial-disease]
