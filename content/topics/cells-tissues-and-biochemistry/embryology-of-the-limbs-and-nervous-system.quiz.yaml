- id: muscle-layer
  type: mcq
  difficulty: 1
  section: Three germ layers
  prompt: From which embryonic tissue do the limb muscles develop?
  options:
    - Ectoderm
    - Endoderm
    - Mesoderm
    - Neural crest
  answerIndex: 2
  explanation: Limb muscle cells migrate into the limb bud from the somites, which are blocks of mesoderm beside the neural tube. Neural crest cells also migrate into the limb, but they become Schwann cells and melanocytes instead of muscle.
- id: crest-derivative
  type: mcq
  difficulty: 3
  section: The neural tube and crest
  prompt: Which cells develop from the neural crest?
  options:
    - Schwann cells
    - Oligodendrocytes
    - Anterior horn cells
    - Cortical astrocytes
  answerIndex: 0
  explanation: Neural crest cells leave the neural folds and form peripheral structures, including Schwann cells and the sensory and autonomic ganglia. Oligodendrocytes also make myelin, but they belong to the central nervous system and arise from the neural tube.
- id: closure-week
  type: mcq
  difficulty: 1
  section: The neural tube and crest
  prompt: In which week after fertilisation does the neural tube close?
  options:
    - Second
    - Fourth
    - Eighth
    - Twelfth
  answerIndex: 1
  explanation: The cranial end closes at about day 25 and the caudal end by about day 28, so folic acid must be started before conception. The eighth week marks the end of the embryonic period, a month after the tube has closed.
- id: cerebellar-vesicle
  type: mcq
  difficulty: 3
  section: The developing brain
  prompt: Which brain vesicle gives rise to the pons and cerebellum?
  options:
    - Telencephalon
    - Mesencephalon
    - Myelencephalon
    - Metencephalon
  answerIndex: 3
  explanation: The hindbrain divides in two, and its upper part, the metencephalon, forms the pons and cerebellum. Its lower part, the myelencephalon, becomes the medulla, while the similarly named mesencephalon stays undivided as the midbrain.
- id: notochord-remnant
  type: mcq
  difficulty: 2
  section: Somites and segments
  prompt: Which adult structure is derived from the notochord?
  options:
    - Annulus fibrosus
    - Nucleus pulposus
    - Filum terminale
    - Ligamentum flavum
  answerIndex: 1
  explanation: The notochord disappears where the vertebral bodies form but persists between them, giving rise to the nucleus pulposus at the centre of each disc. The annulus fibrosus around it develops from the sclerotomes, as the vertebrae do.
- id: lower-limb-rotation
  type: tf
  difficulty: 2
  section: Rotation of the limbs
  prompt: The lower limb rotates medially during development.
  answerIndex: 0
  explanation: This brings the knee and its extensors to the front and the great toe to the medial side.
- id: meningocele-content
  type: tf
  difficulty: 2
  section: Neural tube defects
  prompt: The sac of a meningocele contains spinal cord.
  answerIndex: 1
  explanation: It contains only meninges and fluid. A sac containing neural tissue is a myelomeningocele.
- id: basal-plate
  type: tf
  difficulty: 3
  section: The neural tube and crest
  prompt: The basal plate of the neural tube forms the sensory grey matter.
  answerIndex: 1
  explanation: The ventral basal plate is motor. The dorsal alar plate is sensory.
- id: digit-separation
  type: tf
  difficulty: 1
  section: Building a limb
  prompt: The fingers separate through programmed death of the cells between them.
  answerIndex: 0
  explanation: The hand begins as a paddle, and apoptosis removes the webbing by the end of week eight. Its failure causes syndactyly.
- id: somite-parts
  type: card
  difficulty: 2
  section: Somites and segments
  prompt: What are the three parts of a somite, and what does each form?
  explanation: The sclerotome forms vertebrae and ribs, the myotome skeletal muscle, and the dermatome the dermis of the back.
- id: ectodermal-ridge
  type: card
  difficulty: 2
  section: Building a limb
  prompt: What does the apical ectodermal ridge do?
  explanation: It drives the outgrowth of the limb bud from proximal to distal.
- id: teratogen-window
  type: card
  difficulty: 1
  section: Three germ layers
  prompt: When is the risk of major malformation from a teratogen greatest?
  explanation: In weeks three to eight after fertilisation, while the organs are forming.
