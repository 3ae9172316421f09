- id: long-bone-example
  type: mcq
  difficulty: 1
  section: Classification by shape
  prompt: Which of these is classified as a long bone?
  options:
    - Calcaneus
    - Scapula
    - Capitate
    - Phalanx
  answerIndex: 3
  explanation: A phalanx has a shaft and two ends, which defines a long bone whatever its size. The calcaneus and capitate are short bones and the scapula is flat.
- id: axial-bone
  type: mcq
  difficulty: 1
  section: Counting the skeleton
  prompt: Which bone belongs to the axial skeleton?
  options:
    - Sacrum
    - Clavicle
    - Ilium
    - Scapula
  answerIndex: 0
  explanation: The sacrum is made of fused vertebrae, so it belongs to the vertebral column and the axial skeleton. The ilium is firmly joined to it but is part of the hip bone, and both limb girdles count as appendicular.
- id: necrosis-site
  type: mcq
  difficulty: 2
  section: Blood supply and where it fails
  prompt: Which fracture carries the highest risk of avascular necrosis?
  options:
    - Middle third of the clavicle
    - Shaft of a metacarpal
    - Proximal pole of the scaphoid
    - Distal end of the radius
  answerIndex: 2
  explanation: The scaphoid is largely covered in cartilage, and its main vessels enter distally and run backwards, so a fracture can starve the proximal pole. The distal radius breaks far more often, but its plentiful metaphyseal vessels make necrosis rare.
- id: childhood-infection
  type: mcq
  difficulty: 3
  section: Parts of a long bone
  prompt: In which part of a child's long bone does blood-borne infection usually begin?
  options:
    - The mid-diaphysis
    - The metaphysis
    - The epiphysis
    - The periosteum
  answerIndex: 1
  explanation: Blood flow in the metaphysis is rich but slow, which lets circulating bacteria settle beside the growth plate. The nutrient artery enters the bone through the diaphysis, but infection seldom begins in the middle of the shaft.
- id: sesamoid-carpal
  type: mcq
  difficulty: 2
  section: Classification by shape
  prompt: Which carpal bone is a sesamoid bone?
  options:
    - Scaphoid
    - Trapezium
    - Triquetrum
    - Pisiform
  answerIndex: 3
  explanation: A sesamoid bone forms inside a tendon, and the pisiform lies within the tendon of flexor carpi ulnaris. The triquetrum, on which it sits, is an ordinary short bone like the rest of the carpus.
- id: width-growth
  type: tf
  difficulty: 1
  section: The growing skeleton
  prompt: A long bone widens by adding bone beneath its periosteum.
  answerIndex: 0
  explanation: Cells of the inner periosteal layer lay bone on the surface. The growth plate provides length.
- id: child-physis
  type: tf
  difficulty: 2
  section: The growing skeleton
  prompt: A force that would sprain an adult's ligament may fracture the growth plate in a child.
  answerIndex: 0
  explanation: Growth cartilage is weaker than the ligaments that attach near it, so it tends to fail first.
- id: apophysis-length
  type: tf
  difficulty: 2
  section: Parts of a long bone
  prompt: An apophysis provides most of the growth in length of a long bone.
  answerIndex: 1
  explanation: An apophysis is a growth centre at a tendon attachment. It shapes a prominence but adds no length.
- id: cortex-supply
  type: tf
  difficulty: 3
  section: Blood supply and where it fails
  prompt: Periosteal vessels normally supply the inner two-thirds of the cortex of a long bone.
  answerIndex: 1
  explanation: They supply the outer third. The nutrient artery feeds the marrow and the inner two-thirds.
- id: bone-count
  type: card
  difficulty: 1
  section: Counting the skeleton
  prompt: How many bones are in the adult axial and appendicular skeletons?
  explanation: 80 axial and 126 appendicular, making 206.
- id: red-marrow-sites
  type: card
  difficulty: 3
  section: Parts of a long bone
  prompt: Where does red marrow persist in an adult?
  explanation: In the vertebrae, ribs, sternum, skull and pelvis, and the upper ends of the femur and humerus.
- id: condyle-epicondyle
  type: card
  difficulty: 2
  section: Reading surface markings
  prompt: How does a condyle differ from an epicondyle?
  explanation: A condyle is a rounded articular surface. An epicondyle is the non-articular projection above it, where muscles and ligaments attach.
