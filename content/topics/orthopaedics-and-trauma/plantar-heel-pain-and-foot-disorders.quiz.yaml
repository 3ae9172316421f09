- id: typical-heel-history
  type: mcq
  difficulty: 1
  section: Recognising plantar heel pain
  prompt: Which symptom is most typical of plantar fasciopathy?
  options: [Burning in the sole throughout the night, Heel pain on the first few steps of the morning, Numbness between two of the toes, Calf cramp after a set distance]
  answerIndex: 1
  explanation: The plantar fascia hurts when first loaded after rest, eases with a little walking and aches again after prolonged standing. Burning in the sole at night suggests a nerve problem, such as tarsal tunnel syndrome.
- id: acquired-flat-foot
  type: mcq
  difficulty: 2
  section: Flat and high-arched feet
  prompt: A 58-year-old has medial ankle pain, a flattening arch and a heel that does not invert on tiptoe. Which tendon is failing?
  options: [Fibularis longus, Tibialis anterior, Flexor hallucis longus, Tibialis posterior]
  answerIndex: 3
  explanation: Tibialis posterior passes behind the medial malleolus, supports the arch and inverts the heel as it rises. Tibialis anterior also inverts the foot, but it is a dorsiflexor, so its failure causes a slapping gait or foot drop.
- id: heel-squeeze
  type: mcq
  difficulty: 2
  section: Recognising plantar heel pain
  prompt: A recruit's heel pain worsens throughout a march and is reproduced by squeezing the heel from both sides. What is the likeliest cause?
  options: [Stress fracture of the calcaneus, Plantar fasciopathy, Tarsal tunnel syndrome, Heel fat pad syndrome]
  answerIndex: 0
  explanation: Squeezing the heel from both sides stresses the calcaneus without loading the tissues beneath it, and bone pain builds with continued marching. Plantar fasciopathy typically hurts on the first steps and is tender under the medial heel.
- id: plantar-bruising
  type: mcq
  difficulty: 3
  section: Injuries that are easily missed
  prompt: After landing on a pointed foot, a gymnast has midfoot pain and bruising in the middle of the sole. Which injury must be excluded?
  options: [Jones fracture, Lateral ankle sprain, Lisfranc injury, Achilles rupture]
  answerIndex: 2
  explanation: Plantar bruising and midfoot pain after axial load on a plantar-flexed foot are characteristic of tarsometatarsal disruption, which non-weight-bearing radiographs can miss. A Jones fracture hurts on the lateral border, near the base of the fifth metatarsal.
- id: rigidus-footwear
  type: mcq
  difficulty: 2
  section: Forefoot pain
  prompt: Which footwear change best relieves hallux rigidus?
  options: [A thin flexible sole, A stiff rocker sole, A higher heel, A lateral heel wedge]
  answerIndex: 1
  explanation: A stiff rocker sole lets the body roll forwards without extending the arthritic great toe joint. A thin, flexible sole does the opposite, allowing the toe to bend into its painful range at every push-off.
- id: windlass-arch
  type: tf
  difficulty: 1
  section: The plantar fascia and the windlass
  prompt: Extending the great toe tightens the plantar fascia and raises the medial arch.
  answerIndex: 0
  explanation: The fascia winds around the metatarsal head and pulls the heel towards the forefoot.
- id: spur-removal
  type: tf
  difficulty: 1
  section: Recognising plantar heel pain
  prompt: A calcaneal spur must be removed before plantar heel pain can settle.
  answerIndex: 1
  explanation: Spurs are common in painless heels, and symptoms resolve while the spur remains.
- id: cavus-neurology
  type: tf
  difficulty: 2
  section: Flat and high-arched feet
  prompt: Progressive pes cavus calls for a neurological examination.
  answerIndex: 0
  explanation: It often reflects muscle imbalance from a disorder such as Charcot-Marie-Tooth disease.
- id: active-plantar-flexion
  type: tf
  difficulty: 3
  section: Injuries that are easily missed
  prompt: Being able to point the foot actively excludes a complete Achilles tendon rupture.
  answerIndex: 1
  explanation: Tibialis posterior, the long toe flexors and the fibular muscles can still plantar flex the unloaded ankle.
- id: neuroma-site
  type: card
  difficulty: 1
  section: Forefoot pain
  prompt: Where does Morton's neuroma most often occur?
  explanation: In the third web space, between the third and fourth metatarsal heads.
- id: core-heel-care
  type: card
  difficulty: 2
  section: Treating plantar heel pain
  prompt: Which three measures form the first line of care for plantar heel pain?
  explanation: Education on load and footwear, plantar fascia stretching, and taping.
- id: hot-neuropathic-foot
  type: card
  difficulty: 3
  section: The diabetic foot
  prompt: A patient with diabetic neuropathy has a hot, swollen, almost painless foot with intact skin. What do you suspect and do?
  explanation: Suspect acute Charcot arthropathy. Stop weight bearing and refer urgently to a specialist foot service.
