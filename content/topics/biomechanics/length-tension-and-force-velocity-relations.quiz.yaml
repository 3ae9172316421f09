- id: hamstring-active-insufficiency
  type: mcq
  difficulty: 1
  section: Muscles that cross two joints
  prompt: In which position are the hamstrings actively insufficient?
  options:
    - Hip flexed and knee extended
    - Hip flexed and knee flexed
    - Hip extended and knee extended
    - Hip extended and knee flexed
  answerIndex: 3
  explanation: Hip extension with knee flexion shortens the hamstrings over both joints at once, leaving their sarcomeres too short to pull strongly. Hip flexion with knee extension stretches them over both joints and limits range, which is passive insufficiency.
- id: flexed-wrist-grip
  type: mcq
  difficulty: 2
  section: Muscles that cross two joints
  prompt: Which of these helps to explain why grip is weak with the wrist fully flexed?
  options:
    - Passive insufficiency of the finger flexors
    - Active insufficiency of the finger flexors
    - Active insufficiency of the finger extensors
    - Passive insufficiency of the wrist flexors
  answerIndex: 1
  explanation: The long finger flexors are shortened over the wrist and fingers together, so few cross-bridges can pull effectively, which is active insufficiency. They become passively insufficient in the opposite position, when the wrist and fingers are both extended.
- id: soleus-bias
  type: mcq
  difficulty: 2
  section: Muscles that cross two joints
  prompt: Why does a seated heel raise rely more on soleus than a standing one does?
  options:
    - Knee flexion leaves gastrocnemius slack
    - Knee flexion puts soleus on a stretch
    - Hip flexion inhibits gastrocnemius
    - Sitting lengthens the soleus lever arm
  answerIndex: 0
  explanation: Gastrocnemius crosses the knee, so bending the knee shortens it and reduces its force, leaving more of the work to soleus. Knee flexion cannot stretch soleus, which arises below the joint and changes length only with the ankle.
- id: peak-power
  type: mcq
  difficulty: 3
  section: Power and muscle design
  prompt: At roughly what fraction of its maximal shortening velocity does a muscle produce peak power?
  options: [One tenth, Two thirds, One third, Nine tenths]
  answerIndex: 2
  explanation: Power is force multiplied by velocity, and because force falls steeply as speed rises, the product peaks at about one third of maximal velocity. At two thirds the muscle shortens twice as fast but produces well under half as much force.
- id: series-elastic
  type: mcq
  difficulty: 2
  section: Passive and total tension
  prompt: Which structure forms most of the series elastic element of a muscle?
  options: [Perimysium, Tendon, Sarcolemma, Epimysium]
  answerIndex: 1
  explanation: The tendon lies in line with the fibres, so it transmits their pull and is stretched whenever they contract. Perimysium is also elastic connective tissue, but it runs alongside the fibres and belongs to the parallel elastic element.
- id: faster-concentric
  type: tf
  difficulty: 1
  section: Force and velocity
  prompt: A muscle can produce more force the faster it shortens.
  answerIndex: 1
  explanation: Fewer cross-bridges are attached at higher shortening speeds, so force falls.
- id: active-at-full-stretch
  type: tf
  difficulty: 2
  section: Active tension and sarcomere length
  prompt: A sarcomere develops its greatest active tension when it is stretched as far as possible.
  answerIndex: 1
  explanation: Stretch beyond the optimal length reduces filament overlap. Only passive tension keeps rising.
- id: eccentric-oxygen
  type: tf
  difficulty: 2
  section: Force and velocity
  prompt: Lowering a load uses less oxygen than lifting the same load at the same speed.
  answerIndex: 0
  explanation: Each fibre bears more force while lengthening, so fewer motor units are needed.
- id: sarcomeres-in-series
  type: tf
  difficulty: 3
  section: Power and muscle design
  prompt: Having more sarcomeres in series raises a muscle fibre's maximal shortening speed.
  answerIndex: 0
  explanation: The shortening of sarcomeres in series adds up. Force depends on how many lie in parallel.
- id: passive-insufficiency
  type: card
  difficulty: 1
  section: Muscles that cross two joints
  prompt: What is passive insufficiency? Give an example.
  explanation: A multi-joint muscle cannot lengthen enough to allow full range at all its joints together. The hamstrings limit hip flexion when the knee is straight.
- id: passive-tension-source
  type: card
  difficulty: 2
  section: Passive and total tension
  prompt: What produces passive tension in a stretched, relaxed muscle?
  explanation: Titin inside the sarcomeres and the connective tissue sheaths around the fibres.
- id: torque-through-range
  type: card
  difficulty: 3
  section: From muscle force to joint torque
  prompt: Which two mechanical factors make maximal isometric torque vary with joint angle?
  explanation: The length of the muscle, which sets its force, and its moment arm, which sets its leverage.
