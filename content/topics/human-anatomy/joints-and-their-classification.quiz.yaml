- id: saddle-example
  type: mcq
  difficulty: 1
  section: The six synovial shapes
  prompt: Which of these is a saddle joint?
  options:
    - Radiocarpal joint
    - Thumb carpometacarpal joint
    - Proximal radioulnar joint
    - Thumb interphalangeal joint
  answerIndex: 1
  explanation: The trapezium and first metacarpal are each convex in one direction and concave in the other, which defines a saddle joint. The radiocarpal joint is also biaxial but is condyloid, with one wholly convex and one wholly concave surface.
- id: disc-joint-type
  type: mcq
  difficulty: 1
  section: Joints without a cavity
  prompt: What type of joint does an intervertebral disc form between two vertebral bodies?
  options:
    - Symphysis
    - Syndesmosis
    - Synchondrosis
    - Synostosis
  answerIndex: 0
  explanation: The vertebral bodies are united in the midline by a pad of fibrocartilage, which makes a symphysis, or secondary cartilaginous joint. A synchondrosis is also cartilaginous, but it is made of hyaline cartilage and usually turns to bone when growth ends.
- id: ankle-close-packed
  type: mcq
  difficulty: 2
  section: Stability and joint position
  prompt: What is the close-packed position of the talocrural joint?
  options:
    - Full plantarflexion
    - Slight plantarflexion
    - Full dorsiflexion
    - Neutral with inversion
  answerIndex: 2
  explanation: In full dorsiflexion the wider front of the talus is wedged in the mortise, so the ligaments are taut and joint play is least. Slight plantarflexion, about 10°, is the resting position, in which the capsule is slackest.
- id: fibrocartilage-surface
  type: mcq
  difficulty: 3
  section: Inside a synovial joint
  prompt: Which synovial joint has surfaces covered with fibrocartilage?
  options:
    - Proximal radioulnar
    - Metacarpophalangeal
    - Superior tibiofibular
    - Temporomandibular
  answerIndex: 3
  explanation: The temporomandibular joint, like the joints at both ends of the clavicle, is surfaced with fibrocartilage. The superior tibiofibular joint has the usual hyaline cartilage; it is easily confused with the inferior one, which is a fibrous joint.
- id: biaxial-joint
  type: mcq
  difficulty: 2
  section: The six synovial shapes
  prompt: Which of these joints is biaxial?
  options:
    - Humeroulnar
    - Radiocarpal
    - Glenohumeral
    - Median atlantoaxial
  answerIndex: 1
  explanation: The radiocarpal joint is condyloid, with one axis for flexion and extension and a second for radial and ulnar deviation. The humeroulnar joint also moves in two directions, but its flexion and extension share a single axis.
- id: synovium-cartilage
  type: tf
  difficulty: 2
  section: Inside a synovial joint
  prompt: The synovial membrane covers the articular cartilage.
  answerIndex: 1
  explanation: It lines the capsule and non-articular surfaces but stops at the edge of the cartilage, where it would be crushed.
- id: tibiofibular-type
  type: tf
  difficulty: 1
  section: Joints without a cavity
  prompt: The inferior tibiofibular joint is a syndesmosis.
  answerIndex: 0
  explanation: The two bones are bound by ligaments, making a slightly mobile fibrous joint.
- id: effusion-position
  type: tf
  difficulty: 3
  section: Stability and joint position
  prompt: A joint with a large effusion is most comfortable in its close-packed position.
  answerIndex: 1
  explanation: It settles in the resting position, where the capsule is slack and holds the most fluid at the lowest pressure.
- id: growth-plate-type
  type: tf
  difficulty: 2
  section: Joints without a cavity
  prompt: A growth plate is an example of a synchondrosis.
  answerIndex: 0
  explanation: It unites two parts of a bone with hyaline cartilage, and ossifies when growth ends.
- id: hiltons-law
  type: card
  difficulty: 2
  section: Nerves and vessels
  prompt: What does Hilton's law state?
  explanation: The nerves to the muscles that move a joint also supply that joint and the skin over the muscles' insertions.
- id: functional-classes
  type: card
  difficulty: 1
  section: Two systems of classification
  prompt: What are the three functional classes of joint?
  explanation: Synarthrosis (immobile), amphiarthrosis (slightly mobile) and diarthrosis (freely mobile).
- id: compound-complex
  type: card
  difficulty: 3
  section: The six synovial shapes
  prompt: How does a compound joint differ from a complex joint?
  explanation: A compound joint has more than two articular surfaces in one capsule. A complex joint contains a disc or meniscus.
