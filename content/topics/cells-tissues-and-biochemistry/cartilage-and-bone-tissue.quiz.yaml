- id: fibrocartilage-site
  type: mcq
  difficulty: 1
  section: Three kinds of cartilage
  prompt: Which structure is made of fibrocartilage?
  options:
    - Epiglottis
    - Tracheal cartilage
    - Meniscus of the knee
    - Growth plate
  answerIndex: 2
  explanation: A meniscus must resist tension as well as compression, so it is made of fibrocartilage rich in type I collagen. The epiglottis has to spring back into shape and is elastic cartilage, while the trachea and growth plate are hyaline.
- id: resorbing-cell
  type: mcq
  difficulty: 1
  section: Bone matrix and cells
  prompt: Which multinucleated cell resorbs bone?
  options:
    - Osteoblast
    - Osteoclast
    - Osteocyte
    - Chondrocyte
  answerIndex: 1
  explanation: Osteoclasts have many nuclei because they form by fusion of cells of the monocyte line, and they dissolve bone with acid and enzymes. Osteoblasts have a single nucleus and do the opposite job, laying down osteoid and mineralising it.
- id: membranous-bone
  type: mcq
  difficulty: 2
  section: How bone forms
  prompt: Which bone forms by intramembranous ossification?
  options:
    - Parietal
    - Humerus
    - Calcaneus
    - Metacarpal
  answerIndex: 0
  explanation: The parietal is a flat bone of the skull vault, where mesenchymal cells turn directly into osteoblasts. The calcaneus has no shaft, but like the humerus and metacarpals it replaces a cartilage model, which is endochondral ossification.
- id: weak-zone
  type: mcq
  difficulty: 3
  section: How bone forms
  prompt: Through which zone of the growth plate do fractures usually pass?
  options:
    - Resting
    - Proliferative
    - Ossifying
    - Hypertrophic
  answerIndex: 3
  explanation: The swollen cells of the hypertrophic zone leave little matrix between them, making it the weakest layer of the plate. The proliferative zone is where cells divide, but it has more matrix and usually stays intact, so growth can continue.
- id: bone-stimulus
  type: mcq
  difficulty: 2
  section: Remodelling
  prompt: Which activity gives the strongest stimulus to bone formation at the hip?
  options:
    - Long bouts of swimming
    - Long bouts of easy cycling
    - Short bouts of hopping and jumping
    - Short bouts of stretching
  answerIndex: 2
  explanation: Bone responds best to large, rapid and unfamiliar strains in short bouts, which hopping and jumping deliver to the hip. Easy cycling repeats a small, familiar load with the body weight supported, and a longer ride does not make up for that.
- id: cartilage-nutrition
  type: tf
  difficulty: 1
  section: Articular cartilage
  prompt: Adult articular cartilage is nourished mainly by synovial fluid.
  answerIndex: 0
  explanation: It has no vessels, so nutrients diffuse in from the joint cavity.
- id: defect-repair
  type: tf
  difficulty: 2
  section: Articular cartilage
  prompt: A cartilage defect that reaches the underlying bone heals with normal hyaline cartilage.
  answerIndex: 1
  explanation: Bleeding from the bone forms a clot that is replaced by fibrocartilage, which wears less well than the original hyaline cartilage.
- id: spongy-turnover
  type: tf
  difficulty: 2
  section: Compact and spongy bone
  prompt: Spongy bone turns over faster than compact bone.
  answerIndex: 0
  explanation: Remodelling takes place on surfaces, and spongy bone has far more surface for its mass.
- id: superficial-fibres
  type: tf
  difficulty: 3
  section: Articular cartilage
  prompt: Collagen fibres in the superficial zone of articular cartilage stand perpendicular to the surface.
  answerIndex: 1
  explanation: They lie parallel to the surface to resist shear. The upright fibres are in the deep zone.
- id: wolffs-law
  type: card
  difficulty: 1
  section: Remodelling
  prompt: What does Wolff's law state?
  explanation: Bone adapts its mass and structure to the loads placed on it.
- id: osteon
  type: card
  difficulty: 2
  section: Compact and spongy bone
  prompt: What is an osteon?
  explanation: The unit of compact bone, made of concentric layers around a central canal that carries vessels and nerves.
- id: porosis-malacia
  type: card
  difficulty: 3
  section: Remodelling
  prompt: How does bone tissue differ between osteoporosis and osteomalacia?
  explanation: In osteoporosis there is too little bone but it is normally mineralised. In osteomalacia the osteoid is poorly mineralised.
