- id: tendon-collagen
  type: mcq
  difficulty: 1
  section: Collagen and its types
  prompt: Which type of collagen predominates in a healthy tendon?
  options:
    - Type I
    - Type II
    - Type III
    - Type IV
  answerIndex: 0
  explanation: Type I collagen forms the thick, strong fibres that let a tendon resist tension. The thinner type III is laid down early in repair, so it is prominent in a healing tendon but only a minor part of a healthy one.
- id: hydroxylation-vitamin
  type: mcq
  difficulty: 1
  section: How collagen is made
  prompt: Which vitamin is needed to hydroxylate proline and lysine in collagen?
  options:
    - Vitamin A
    - Vitamin D
    - Vitamin C
    - Vitamin K
  answerIndex: 2
  explanation: The enzymes that hydroxylate proline and lysine need vitamin C, and without it the triple helix is unstable and scurvy develops. Vitamin D also matters to the skeleton, but for absorbing calcium and mineralising the matrix after its collagen is made.
- id: dense-irregular
  type: mcq
  difficulty: 2
  section: Classifying connective tissue
  prompt: Which structure is made of dense irregular connective tissue?
  options:
    - Achilles tendon
    - Deep dermis
    - Heel fat pad
    - Ligamentum flavum
  answerIndex: 1
  explanation: Skin is pulled in many directions, so the thick collagen bundles of the deep dermis are interwoven. The Achilles tendon is also dense, but it is pulled along one line and has parallel bundles, which makes it dense regular tissue.
- id: marfan-protein
  type: mcq
  difficulty: 3
  section: Disorders of the matrix
  prompt: Which protein is defective in Marfan syndrome?
  options:
    - Type I collagen
    - Fibronectin
    - Type III collagen
    - Fibrillin
  answerIndex: 3
  explanation: Marfan syndrome is a defect of fibrillin, the scaffold of elastic fibres, which explains the widening aorta and dislocated lenses. Faulty type III collagen also endangers the arteries, but it causes the vascular form of Ehlers-Danlos syndrome.
- id: compression-component
  type: mcq
  difficulty: 2
  section: Elastin and ground substance
  prompt: Which matrix component resists compression by attracting water?
  options:
    - Elastic fibres
    - Proteoglycans
    - Reticular fibres
    - Metalloproteinases
  answerIndex: 1
  explanation: The negatively charged sugar chains of proteoglycans attract sodium, and water follows to form a swollen gel that resists compression. Elastic fibres also help tissue to regain its shape, but they do so by recoiling after a stretch.
- id: toe-region
  type: tf
  difficulty: 2
  section: Behaviour under load
  prompt: The toe region of a tendon's stress-strain curve reflects the tearing of collagen fibres.
  answerIndex: 1
  explanation: It reflects the harmless straightening of crimp. Fibres begin to fail only at higher strains.
- id: immobilised-ligament
  type: tf
  difficulty: 2
  section: Use, disuse and age
  prompt: Prolonged immobilisation weakens ligaments even as the joint becomes stiffer.
  answerIndex: 0
  explanation: Collagen becomes disorganised and layers adhere, which limits movement while reducing tensile strength.
- id: cross-link-site
  type: tf
  difficulty: 3
  section: How collagen is made
  prompt: Collagen molecules are cross-linked into strong fibrils outside the cell.
  answerIndex: 0
  explanation: Procollagen is secreted and trimmed first. Lysyl oxidase then acts on the assembled molecules in the matrix.
- id: matrix-cell
  type: tf
  difficulty: 1
  section: The cells
  prompt: Mast cells make most of the collagen in a ligament.
  answerIndex: 1
  explanation: Fibroblasts make the fibres and ground substance. Mast cells release histamine.
- id: three-components
  type: card
  difficulty: 1
  section: The cells
  prompt: What are the three components of any connective tissue?
  explanation: Cells, fibres and ground substance. The last two form the extracellular matrix.
- id: creep-relaxation
  type: card
  difficulty: 2
  section: Behaviour under load
  prompt: How does creep differ from stress relaxation?
  explanation: Creep is gradual lengthening under a constant load. Stress relaxation is a gradual fall in tension at a constant length.
- id: enthesis-zones
  type: card
  difficulty: 3
  section: Tendon and ligament
  prompt: What are the four zones of a fibrocartilaginous enthesis?
  explanation: Fibrous tissue, fibrocartilage, calcified fibrocartilage and bone.
