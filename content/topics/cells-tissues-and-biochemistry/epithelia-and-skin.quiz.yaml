- id: alveolar-lining
  type: mcq
  difficulty: 1
  section: Classifying epithelia
  prompt: Which type of epithelium lines the alveoli?
  options:
    - Simple squamous
    - Simple columnar
    - Stratified squamous
    - Stratified cuboidal
  answerIndex: 0
  explanation: Simple squamous epithelium is a single layer of flat cells, which gives gases the shortest path between air and blood. Stratified squamous epithelium also has a flat surface, but its many layers suit protection against abrasion instead of exchange.
- id: dividing-layer
  type: mcq
  difficulty: 1
  section: The epidermis
  prompt: In which epidermal layer are most new keratinocytes produced?
  options:
    - Stratum corneum
    - Stratum granulosum
    - Stratum basale
    - Stratum lucidum
  answerIndex: 2
  explanation: The stratum basale is the row of dividing cells on the basement membrane, closest to the blood supply in the dermis. By the time keratinocytes rise to the stratum granulosum they have stopped dividing and are releasing lipids that waterproof the skin.
- id: antigen-cell
  type: mcq
  difficulty: 2
  section: The epidermis
  prompt: What is the role of the Langerhans cells of the epidermis?
  options:
    - Producing skin pigment
    - Presenting foreign antigens
    - Sensing sustained touch
    - Secreting surface lipid
  answerIndex: 1
  explanation: Langerhans cells capture foreign material and present it to the immune system, which is how an allergy to adhesive tape begins. Producing pigment is the work of melanocytes, and sustained touch is sensed by Merkel cells.
- id: anchoring-junction
  type: mcq
  difficulty: 3
  section: What epithelia share
  prompt: Which junction anchors an epithelial cell to its basement membrane?
  options:
    - Tight junction
    - Adherens junction
    - Gap junction
    - Hemidesmosome
  answerIndex: 3
  explanation: Hemidesmosomes lie on the basal surface of the cell and fasten it to the basement membrane beneath. An adherens junction also provides anchorage, but it joins neighbouring cells to each other by linking their actin filaments in a belt.
- id: skin-resistance
  type: mcq
  difficulty: 2
  section: What skin does
  prompt: Which layer provides most of the skin's resistance to electrical current?
  options:
    - Papillary dermis
    - Stratum corneum
    - Reticular dermis
    - Stratum spinosum
  answerIndex: 1
  explanation: The stratum corneum is made of dry, dead cells set in lipid and conducts poorly, which is why skin is moistened before stimulation. The reticular dermis is far thicker, but its water and ions let current pass easily.
- id: epidermal-vessels
  type: tf
  difficulty: 1
  section: What epithelia share
  prompt: The epidermis contains its own capillaries.
  answerIndex: 1
  explanation: Like other epithelia it has no vessels, and is fed by diffusion from the connective tissue below.
- id: pseudostratified
  type: tf
  difficulty: 2
  section: Classifying epithelia
  prompt: Every cell of a pseudostratified epithelium touches the basement membrane.
  answerIndex: 0
  explanation: It is one layer of cells of different heights, so the nuclei only appear to be stacked.
- id: numb-burn
  type: tf
  difficulty: 2
  section: Depth of injury and healing
  prompt: The centre of a full-thickness burn is typically numb to pinprick.
  answerIndex: 0
  explanation: A full-thickness burn destroys the whole dermis with its nerve endings, whereas a superficial partial-thickness burn is very painful.
- id: melanocyte-number
  type: tf
  difficulty: 3
  section: The epidermis
  prompt: Darker skin has several times as many melanocytes as lighter skin.
  answerIndex: 1
  explanation: The numbers are similar. The difference lies in the amount and kind of melanin that they make.
- id: epidermal-layers
  type: card
  difficulty: 1
  section: The epidermis
  prompt: What are the layers of the epidermis, from deep to superficial?
  explanation: Stratum basale, spinosum, granulosum, lucidum (only in thick skin) and corneum.
- id: partial-thickness
  type: card
  difficulty: 3
  section: Depth of injury and healing
  prompt: Why does a partial-thickness wound resurface faster than a full-thickness wound?
  explanation: Epithelial cells survive in hair follicles and sweat glands across its floor, so it need not heal only from the edges.
- id: gland-types
  type: card
  difficulty: 2
  section: Classifying epithelia
  prompt: How do exocrine and endocrine glands differ?
  explanation: Exocrine glands secrete through a duct on to a surface. Endocrine glands have no duct and secrete into the blood.
