- id: intercalated-discs
  type: mcq
  difficulty: 1
  section: Three types of muscle
  prompt: Which feature is found only in cardiac muscle?
  options:
    - Cross-striations
    - Intercalated discs
    - Central nuclei
    - Actin filaments
  answerIndex: 1
  explanation: Intercalated discs join cardiac cells end to end, with desmosomes for strength and gap junctions to pass the impulse. Central nuclei separate cardiac from skeletal muscle, but they are not unique, because smooth muscle cells have them too.
- id: peripheral-myelin
  type: mcq
  difficulty: 1
  section: Glial cells
  prompt: Which cell makes myelin in the peripheral nervous system?
  options:
    - Oligodendrocyte
    - Astrocyte
    - Microglial cell
    - Schwann cell
  answerIndex: 3
  explanation: Each Schwann cell wraps its membrane round a single segment of one peripheral axon, and also guides regrowth after injury. Oligodendrocytes make myelin too, but only in the central nervous system, where each one serves many axons.
- id: regrowth-time
  type: mcq
  difficulty: 3
  section: Degeneration and regrowth
  prompt: A nerve is crushed 180 mm from its muscle and the axons degenerate. About how long will regrowth to the muscle take?
  options:
    - Three weeks
    - Six weeks
    - Six months
    - Eighteen months
  answerIndex: 2
  explanation: Peripheral axons regrow at about 1 mm a day, so 180 mm takes roughly 180 days, or six months. Recovery within six weeks would fit a neurapraxia, in which conduction is blocked but the axons stay intact.
- id: sensory-shape
  type: mcq
  difficulty: 2
  section: The neurone
  prompt: What shape are the sensory neurones of a dorsal root ganglion?
  options:
    - Pseudounipolar
    - Multipolar
    - Bipolar
    - Pyramidal
  answerIndex: 0
  explanation: These neurones are pseudounipolar, because a single process leaves the cell body and then splits into a peripheral and a central branch. Bipolar neurones have two separate processes and serve the special senses of vision, smell, hearing and balance.
- id: fascicle-sheath
  type: mcq
  difficulty: 2
  section: The structure of a peripheral nerve
  prompt: Which sheath surrounds a fascicle of a peripheral nerve?
  options:
    - Endoneurium
    - Perineurium
    - Epineurium
    - Neurilemma
  answerIndex: 1
  explanation: The perineurium binds axons into a fascicle, providing much of the nerve's tensile strength and a diffusion barrier. The epineurium lies outside it, cushioning the fascicles and wrapping the whole nerve, while the endoneurium surrounds single axons.
- id: skeletal-nuclei
  type: tf
  difficulty: 1
  section: Three types of muscle
  prompt: A skeletal muscle fibre has many nuclei, lying at its edge.
  answerIndex: 0
  explanation: It forms by the fusion of many myoblasts, and its myofibrils fill the centre.
- id: neurapraxia
  type: tf
  difficulty: 2
  section: Degeneration and regrowth
  prompt: Wallerian degeneration follows a neurapraxia.
  answerIndex: 1
  explanation: In neurapraxia the axon remains continuous, so the distal part survives and recovery is fairly quick.
- id: smooth-proteins
  type: tf
  difficulty: 2
  section: Three types of muscle
  prompt: Smooth muscle lacks striations because it contains no myosin.
  answerIndex: 1
  explanation: It has both actin and myosin, but they are not arranged in sarcomeres.
- id: collateral-sprouting
  type: tf
  difficulty: 3
  section: Degeneration and regrowth
  prompt: After partial denervation, the surviving motor units become larger.
  answerIndex: 0
  explanation: Intact axons sprout and take over muscle fibres that have lost their supply.
- id: satellite-cells
  type: card
  difficulty: 1
  section: Growth and repair
  prompt: What do the satellite cells of skeletal muscle do?
  explanation: They act as stem cells, repairing damaged fibres and adding nuclei to growing ones.
- id: dystrophin
  type: card
  difficulty: 2
  section: The skeletal muscle fibre
  prompt: What is the role of dystrophin?
  explanation: It links the muscle fibre's internal skeleton to the matrix outside, protecting the membrane during contraction.
- id: chromatolysis
  type: card
  difficulty: 3
  section: Degeneration and regrowth
  prompt: What is chromatolysis?
  explanation: Dispersal of the Nissl bodies in a swollen neuronal cell body after its axon is injured.
