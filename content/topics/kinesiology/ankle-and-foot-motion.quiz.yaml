- id: pronation-components
  type: mcq
  difficulty: 2
  section: Naming the movements
  prompt: Which movements make up pronation of the non-weight-bearing foot?
  options:
    - Inversion, adduction and plantarflexion
    - Eversion, abduction and dorsiflexion
    - Eversion, adduction and dorsiflexion
    - Inversion, abduction and dorsiflexion
  answerIndex: 1
  explanation: Turning about the oblique axis takes the sole outwards, the toes outwards and the foot upwards together, which is eversion, abduction and dorsiflexion. Inversion, adduction and plantarflexion is the opposite movement about that axis, called supination.
- id: tibial-coupling
  type: mcq
  difficulty: 3
  section: The subtalar joint
  prompt: Which movement accompanies subtalar pronation in standing?
  options:
    - Inversion of the calcaneus
    - Lateral rotation of the tibia
    - Dorsiflexion of the talus
    - Medial rotation of the tibia
  answerIndex: 3
  explanation: The talus adducts and plantarflexes on the everting calcaneus, and because it is gripped in the mortise it turns the tibia medially. Lateral rotation of the tibia is coupled with supination, in which the heel inverts and the arch rises.
- id: windlass-trigger
  type: mcq
  difficulty: 1
  section: The arches and the windlass
  prompt: Which movement tightens the plantar fascia in the windlass mechanism?
  options: [Extension of the toes, Flexion of the toes, Ankle inversion, Knee extension]
  answerIndex: 0
  explanation: The plantar fascia attaches to the toes, so extending them winds it around the metatarsal heads, raising the arch and stiffening the foot for push-off. Flexing the toes works the muscles of the sole but slackens the fascia.
- id: plantarflex-and-evert
  type: mcq
  difficulty: 1
  section: Muscles around the axes
  prompt: Which muscle both plantarflexes and everts the foot?
  options: [Tibialis posterior, Fibularis tertius, Fibularis longus, Gastrocnemius]
  answerIndex: 2
  explanation: The fibularis longus tendon passes behind the ankle axis, so it plantarflexes, and lateral to the subtalar axis, so it everts. Fibularis tertius also everts, but it passes in front of the ankle and therefore dorsiflexes.
- id: chopart-joints
  type: mcq
  difficulty: 2
  section: The midfoot
  prompt: Which two joints form the transverse tarsal joint?
  options:
    - Talocalcaneal and cuneonavicular
    - Talonavicular and calcaneocuboid
    - Talocrural and talocalcaneal
    - Cuneonavicular and calcaneocuboid
  answerIndex: 1
  explanation: The talonavicular and calcaneocuboid joints lie side by side between hindfoot and midfoot, forming the transverse tarsal, or Chopart, joint. The cuneonavicular joint is one row further forwards and lies entirely within the midfoot.
- id: stable-position
  type: tf
  difficulty: 1
  section: The talocrural joint
  prompt: The ankle mortise grips the talus most firmly in plantarflexion.
  answerIndex: 1
  explanation: The talus is wider in front, and that part enters the mortise in dorsiflexion.
- id: inversion-range
  type: tf
  difficulty: 2
  section: The subtalar joint
  prompt: The subtalar joint normally allows more inversion than eversion.
  answerIndex: 0
  explanation: The heel inverts about twice as far as it everts, roughly 20° against 10°.
- id: rupture-plantarflexion
  type: tf
  difficulty: 3
  section: Muscles around the axes
  prompt: Being able to point the foot actively rules out an Achilles tendon rupture.
  answerIndex: 1
  explanation: Tibialis posterior, the long toe flexors and the fibular muscles can still plantarflex an unloaded foot.
- id: pronated-pliable
  type: tf
  difficulty: 2
  section: The midfoot
  prompt: The midfoot is more pliable when the subtalar joint is pronated than when it is supinated.
  answerIndex: 0
  explanation: Pronation frees the transverse tarsal joint to absorb load, and supination stiffens it for push-off.
- id: talar-glide
  type: card
  difficulty: 2
  section: The talocrural joint
  prompt: Which way does the talus glide in the mortise during dorsiflexion, and why?
  explanation: Posteriorly. Its upper surface is convex, so it glides opposite to its forward roll.
- id: flexible-flat-foot
  type: card
  difficulty: 2
  section: The arches and the windlass
  prompt: How can you tell a flexible flat foot from a rigid one?
  explanation: In a flexible flat foot the arch appears on tiptoe or when the great toe is extended. A rigid one stays flat.
- id: foot-regions
  type: card
  difficulty: 1
  section: Naming the movements
  prompt: Which bones form the hindfoot and the midfoot?
  explanation: The hindfoot is the talus and calcaneus. The midfoot is the navicular, the cuboid and the three cuneiforms.
