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
  explanation: Type I forms the thick fibres that resist tension. Type II belongs to cartilage, type III to early repair and type IV to basement membranes.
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
  explanation: The hydroxylating enzymes need vitamin C. Without it the triple helix is unstable and scurvy develops.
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
  explanation: The dermis is pulled in many directions, so its collagen bundles are interwoven instead of parallel.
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
  explanation: Fibrillin forms the scaffold of elastic fibres, including those of the aorta.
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
  explanation: Their negatively charged sugar chains draw in sodium and water to form a swollen gel.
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
