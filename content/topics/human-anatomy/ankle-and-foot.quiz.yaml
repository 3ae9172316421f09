- id: first-ligament-torn
  type: mcq
  difficulty: 1
  section: Collateral ligaments
  prompt: Which ligament usually tears first when a plantarflexed ankle is forced into inversion?
  options:
    - Posterior talofibular
    - Calcaneofibular
    - Anterior talofibular
    - Anterior tibiofibular
  answerIndex: 2
  explanation: In plantarflexion the anterior talofibular ligament, the weakest of the three lateral bands, lines up with the leg and takes the strain. The calcaneofibular ligament is tightest from neutral to dorsiflexion and is usually the second to tear.
- id: no-muscle-attachment
  type: mcq
  difficulty: 1
  section: Bones and regions
  prompt: Which tarsal bone has no muscle attached to it?
  options:
    - Talus
    - Cuboid
    - Navicular
    - Calcaneus
  answerIndex: 0
  explanation: About 60% of the talus is covered in cartilage and no tendon inserts on it, so it moves only when its neighbours do. The navicular, just in front, receives tibialis posterior on its tuberosity.
- id: fifth-metatarsal
  type: mcq
  difficulty: 2
  section: Tendons around the ankle
  prompt: Which tendon inserts on the tuberosity at the base of the fifth metatarsal?
  options:
    - Fibularis longus
    - Tibialis posterior
    - Tibialis anterior
    - Fibularis brevis
  answerIndex: 3
  explanation: Fibularis brevis passes behind the lateral malleolus and ends on the base of the fifth metatarsal, from where it everts the foot. Fibularis longus starts on the same route but continues across the sole to the first metatarsal and medial cuneiform.
- id: acquired-flat-foot
  type: mcq
  difficulty: 2
  section: The arches
  prompt: Failure of which tendon is the usual cause of a flat foot acquired in adult life?
  options:
    - Tibialis anterior
    - Tibialis posterior
    - Fibularis brevis
    - Fibularis longus
  answerIndex: 1
  explanation: Tibialis posterior is the main muscular support of the medial arch in walking, and when it fails the spring ligament gradually stretches. Tibialis anterior also inverts the foot, but losing its tendon chiefly weakens dorsiflexion and causes foot drop.
- id: open-chain-supination
  type: mcq
  difficulty: 3
  section: Joints within the foot
  prompt: With the foot off the ground, which movements make up supination?
  options:
    - Inversion, adduction and plantarflexion
    - Inversion, abduction and plantarflexion
    - Eversion, adduction and plantarflexion
    - Eversion, abduction and dorsiflexion
  answerIndex: 0
  explanation: The oblique subtalar axis crosses all three planes, so a supinating foot inverts, adducts and plantarflexes together. Eversion with abduction and dorsiflexion is movement the other way about the same axis, which is pronation.
- id: stable-position
  type: tf
  difficulty: 1
  section: The talocrural joint
  prompt: The ankle mortise grips the talus most firmly in dorsiflexion.
  answerIndex: 0
  explanation: Dorsiflexion brings the wider front of the talar dome between the malleoli.
- id: inversion-joint
  type: tf
  difficulty: 2
  section: Joints within the foot
  prompt: Inversion and eversion occur mainly at the talocrural joint.
  answerIndex: 1
  explanation: The talocrural joint is a hinge. Inversion and eversion occur mainly at the subtalar and transverse tarsal joints.
- id: windlass
  type: tf
  difficulty: 2
  section: The arches
  prompt: Extending the toes tightens the plantar fascia and raises the medial arch.
  answerIndex: 0
  explanation: The fascia winds round the metatarsal heads and draws the heel and forefoot together.
- id: plantar-nerve-share
  type: tf
  difficulty: 3
  section: The sole, its nerves and the pulses
  prompt: The medial plantar nerve supplies most of the intrinsic muscles of the sole.
  answerIndex: 1
  explanation: It supplies only four. The lateral plantar nerve supplies the rest, as the ulnar nerve does in the hand.
- id: tarsal-tunnel-order
  type: card
  difficulty: 3
  section: Tendons around the ankle
  prompt: What passes behind the medial malleolus, from front to back?
  explanation: Tibialis posterior, flexor digitorum longus, the posterior tibial vessels, the tibial nerve and flexor hallucis longus.
- id: spring-ligament
  type: card
  difficulty: 2
  section: The arches
  prompt: Where does the spring ligament run, and what does it support?
  explanation: From the sustentaculum tali to the navicular. It supports the head of the talus at the top of the medial arch.
- id: dorsalis-pedis
  type: card
  difficulty: 1
  section: The sole, its nerves and the pulses
  prompt: Where is the dorsalis pedis pulse felt?
  explanation: On the dorsum of the foot, just lateral to the extensor hallucis longus tendon.
