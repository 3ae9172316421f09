- id: tibialis-anterior
  name: Tibialis anterior
  otherNames: [Tib ant, Shin muscle]
  type: muscle
  regions: [ankle-foot]
  origin: Lateral condyle and upper lateral surface of the tibia, and the interosseous membrane
  insertion: Medial cuneiform and base of the first metatarsal
  innervation: Deep fibular nerve (L4–L5)
  action: Dorsiflexes the ankle and inverts the foot
  description: It lowers the forefoot eccentrically after heel contact and lifts it clear during swing. Mild weakness causes an audible foot slap, while paralysis causes foot drop with a high-stepping gait, often managed with an orthosis or electrical stimulation.
- id: extensor-hallucis-longus
  name: Extensor hallucis longus
  otherNames: [EHL]
  type: muscle
  regions: [ankle-foot]
  origin: Middle of the anteromedial surface of the fibula and the interosseous membrane
  insertion: Dorsal base of the distal phalanx of the great toe
  innervation: Deep fibular nerve (L5–S1)
  action: Extends the great toe and assists ankle dorsiflexion
  description: The key muscle for L5, and often the first to weaken when an L4–L5 disc compresses that root. The dorsalis pedis pulse is felt just lateral to its tendon on the top of the foot.
- id: extensor-digitorum-longus
  name: Extensor digitorum longus
  otherNames: [EDL]
  type: muscle
  regions: [ankle-foot]
  origin: Upper three-quarters of the anteromedial fibula, lateral condyle of the tibia and the interosseous membrane
  insertion: Middle and distal phalanges of the lateral four toes through the extensor expansions
  innervation: Deep fibular nerve (L5–S1)
  action: Extends the lateral four toes and dorsiflexes the ankle
  description: Its slight eversion balances the inversion of tibialis anterior so that the foot lifts level. When it is recruited to make up for weak dorsiflexion or a tight calf, the toes hyperextend in swing and may gradually claw.
- id: fibularis-longus
  name: Fibularis longus
  otherNames: [Peroneus longus]
  type: muscle
  regions: [ankle-foot]
  origin: Head and upper two-thirds of the lateral surface of the fibula
  insertion: Plantar surfaces of the first metatarsal base and medial cuneiform
  innervation: Superficial fibular nerve (L5–S1)
  action: Everts the foot, assists plantarflexion and presses the first metatarsal head to the ground
  description: Its tendon passes behind the lateral malleolus, turns under the cuboid and crosses the sole, supporting the transverse arch. Its reaction to sudden inversion may be delayed in chronic ankle instability, which balance training aims to address.
- id: fibularis-brevis
  name: Fibularis brevis
  otherNames: [Peroneus brevis]
  type: muscle
  regions: [ankle-foot]
  origin: Lower two-thirds of the lateral surface of the fibula
  insertion: Tuberosity at the base of the fifth metatarsal
  innervation: Superficial fibular nerve (L5–S1)
  action: Everts the foot and assists plantarflexion
  description: Its tendon lies against the back of the lateral malleolus, where repeated sprains can split it lengthways. An inversion injury may also avulse the bone at its insertion, which is why the Ottawa rules include palpation there.
- id: fibularis-tertius
  name: Fibularis tertius
  otherNames: [Peroneus tertius]
  type: muscle
  regions: [ankle-foot]
  origin: Lower third of the anteromedial surface of the fibula and the interosseous membrane
  insertion: Dorsal surface of the base of the fifth metatarsal
  innervation: Deep fibular nerve (L5–S1)
  action: Dorsiflexes the ankle and everts the foot
  description: Despite its name it belongs to the anterior compartment and passes in front of the lateral malleolus, a common examination trap. Some people lack it, with no apparent loss of strength or added risk of ankle sprain.
- id: gastrocnemius
  name: Gastrocnemius
  otherNames: [Gastroc, Calf muscle]
  type: muscle
  regions: [ankle-foot, knee]
  origin: Back of the femur, above the medial condyle (medial head) and on the lateral condyle (lateral head)
  insertion: Posterior surface of the calcaneus through the Achilles tendon
  innervation: Tibial nerve (S1–S2)
  action: Plantarflexes the ankle and flexes the knee
  description: Because it crosses both joints, it is stretched and strengthened with the knee straight. A sudden tear at the lower end of the medial head, known as tennis leg, must be distinguished from Achilles rupture and deep vein thrombosis.
- id: soleus
  name: Soleus
  otherNames: [Deep calf muscle]
  type: muscle
  regions: [ankle-foot]
  origin: Back of the head and upper shaft of the fibula, and soleal line and medial border of the tibia
  insertion: Posterior surface of the calcaneus through the Achilles tendon
  innervation: Tibial nerve (S1–S2)
  action: Plantarflexes the ankle and restrains forward movement of the tibia in stance
  description: This fatigue-resistant muscle controls standing sway, pumps venous blood and bears several times body weight in running. Heel raises with the knee bent emphasise it, since that position shortens gastrocnemius and reduces its contribution.
- id: plantaris
  name: Plantaris
  otherNames: [Freshman's nerve]
  type: muscle
  regions: [ankle-foot, knee]
  origin: Lower lateral supracondylar line of the femur
  insertion: Posterior surface of the calcaneus, medial to the Achilles tendon
  innervation: Tibial nerve (S1–S2)
  action: Weakly assists ankle plantarflexion and knee flexion
  description: A small belly gives way to a ribbon of tendon running between gastrocnemius and soleus. It is absent in perhaps one leg in ten. Friction against it has been proposed as a cause of medial mid-portion Achilles pain.
- id: popliteus
  name: Popliteus
  otherNames: [Key of the knee]
  type: muscle
  regions: [knee]
  origin: Lateral surface of the lateral condyle of the femur, and the lateral meniscus
  insertion: Posterior surface of the tibia above the soleal line
  innervation: Tibial nerve (L4–S1)
  action: Unlocks the extended knee by rotating the tibia medially, or the femur laterally when the foot is fixed; weakly flexes the knee
  description: Its tendon begins inside the joint capsule and forms part of the posterolateral corner, resisting lateral rotation of the tibia. Downhill running can overload it, causing pain just in front of or behind the lateral collateral ligament.
- id: tibialis-posterior
  name: Tibialis posterior
  otherNames: [Tib post]
  type: muscle
  regions: [ankle-foot]
  origin: Posterior surfaces of the tibia and fibula, and the interosseous membrane
  insertion: Tuberosity of the navicular, with slips to the cuneiforms, cuboid, sustentaculum tali and bases of the second to fourth metatarsals
  innervation: Tibial nerve (L4–L5)
  action: Inverts the foot, assists plantarflexion and supports the medial longitudinal arch
  description: The deepest calf muscle stiffens the midfoot for push-off. It helps to locate the cause of foot drop, because inversion is weak in an L5 root lesion but preserved in common fibular nerve palsy.
- id: flexor-hallucis-longus
  name: Flexor hallucis longus
  otherNames: [FHL]
  type: muscle
  regions: [ankle-foot]
  origin: Lower two-thirds of the posterior surface of the fibula and the interosseous membrane
  insertion: Plantar base of the distal phalanx of the great toe
  innervation: Tibial nerve (L5–S2; S2–S3 in some sources)
  action: Flexes the great toe, notably at push-off, and assists plantarflexion and inversion
  description: Its tendon runs through a tunnel behind the talus and then under the sustentaculum tali. Repeated pointe work irritates it there, so ballet dancers present with posteromedial ankle pain and sometimes triggering of the great toe.
- id: flexor-digitorum-longus
  name: Flexor digitorum longus
  otherNames: [FDL]
  type: muscle
  regions: [ankle-foot]
  origin: Posterior surface of the tibia below the soleal line
  insertion: Plantar bases of the distal phalanges of the lateral four toes
  innervation: Tibial nerve (L5–S2; S2–S3 in some sources)
  action: Flexes the lateral four toes and assists plantarflexion and inversion
  description: It keeps the toe pads on the ground as weight moves forwards. Spasticity after stroke curls the toes painfully during walking, and surgeons may transfer its tendon to replace a failed tibialis posterior tendon.
- id: extensor-digitorum-brevis
  name: Extensor digitorum brevis
  otherNames: [EDB]
  type: muscle
  regions: [ankle-foot]
  origin: Upper lateral surface of the front of the calcaneus
  insertion: Long extensor tendons over the proximal phalanges of the second to fourth toes
  innervation: Deep fibular nerve (L5–S1)
  action: Extends the second to fourth toes; its medial slip, extensor hallucis brevis, extends the great toe
  description: Its soft belly in front of the lateral malleolus is easily mistaken for swelling after a sprain. It is the recording site in fibular nerve conduction studies, and wastes early in peripheral neuropathy and L5 radiculopathy.
- id: abductor-hallucis
  name: Abductor hallucis
  otherNames: [Great toe abductor]
  type: muscle
  regions: [ankle-foot]
  origin: Medial process of the tuberosity of the calcaneus, flexor retinaculum and plantar fascia
  insertion: Medial side of the base of the proximal phalanx of the great toe
  innervation: Medial plantar nerve (S1–S2)
  action: Abducts and flexes the great toe and supports the medial arch
  description: It forms the fleshy inner border of the foot and is the main target of the short-foot exercise. In hallux valgus its tendon slips beneath the metatarsal head, where it can no longer pull the toe straight.
- id: flexor-digitorum-brevis
  name: Flexor digitorum brevis
  otherNames: [FDB]
  type: muscle
  regions: [ankle-foot]
  origin: Medial process of the tuberosity of the calcaneus and the plantar fascia
  insertion: Sides of the middle phalanges of the lateral four toes
  innervation: Medial plantar nerve (S1–S2)
  action: Flexes the proximal interphalangeal joints of the lateral four toes and supports the longitudinal arches
  description: It lies immediately deep to the plantar fascia and shares the load on the arch during push-off. Heel spurs commonly form at its origin, and are also found in many people who have never had heel pain.
- id: flexor-hallucis-brevis
  name: Flexor hallucis brevis
  otherNames: [FHB]
  type: muscle
  regions: [ankle-foot]
  origin: Plantar surfaces of the cuboid and lateral cuneiform, and the tibialis posterior tendon
  insertion: Both sides of the base of the proximal phalanx of the great toe
  innervation: Medial plantar nerve (S1–S2; S2–S3 in some sources)
  action: Flexes the first metatarsophalangeal joint
  description: Each of its two tendons contains a sesamoid bone that takes weight beneath the first metatarsal head. Sesamoiditis and turf toe both involve this apparatus, and both make rising on to the toes painful.
- id: abductor-digiti-minimi-of-the-foot
  name: Abductor digiti minimi of the foot
  otherNames: [Abductor digiti minimi pedis]
  type: muscle
  regions: [ankle-foot]
  origin: Both processes of the tuberosity of the calcaneus and the plantar fascia
  insertion: Lateral side of the base of the proximal phalanx of the fifth toe
  innervation: Lateral plantar nerve (S1–S3)
  action: Abducts and flexes the fifth toe and supports the lateral arch
  description: It pads the outer border of the sole. Its motor branch, Baxter's nerve, can be trapped near the heel, producing pain that mimics plantar fasciopathy and, in long-standing cases, fatty wasting of the muscle on imaging.
