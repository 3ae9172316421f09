- id: heberden-site
  type: mcq
  difficulty: 1
  section: Who gets it, and where
  prompt: At which joints are Heberden's nodes found?
  options:
  - Proximal interphalangeal
  - Distal interphalangeal
  - Metacarpophalangeal
  - First carpometacarpal
  answerIndex: 1
  explanation: Heberden's nodes are the hard, bony swellings that osteoarthritis produces at the distal interphalangeal joints. The same change at the proximal interphalangeal joints has a different name, Bouchard's nodes, and the metacarpophalangeal joints are usually spared.
- id: radiographic-sign
  type: mcq
  difficulty: 2
  section: What radiographs show
  prompt: Which radiographic finding is typical of osteoarthritis?
  options:
  - Periarticular osteopenia
  - Marginal erosions
  - Bridging syndesmophytes
  - Subchondral sclerosis
  answerIndex: 3
  explanation: Bone thickens beneath the failing cartilage, giving subchondral sclerosis alongside joint space loss, osteophytes and cysts. Marginal erosions are bone destroyed by inflamed synovium and, like periarticular osteopenia, suggest rheumatoid arthritis.
- id: hip-movement
  type: mcq
  difficulty: 2
  section: Who gets it, and where
  prompt: Which movement is usually lost earliest in hip osteoarthritis?
  options:
  - Internal rotation
  - External rotation
  - Adduction in flexion
  - Flexion below 90°
  answerIndex: 0
  explanation: Painful, restricted internal rotation is the most useful early sign of hip osteoarthritis, usually with groin pain. Flexion is also lost, making socks hard to reach, but the range below 90° is generally kept until the disease is advanced.
- id: first-management
  type: mcq
  difficulty: 1
  section: Core treatment
  prompt: A 62-year-old has activity-related knee pain and ten minutes of morning stiffness. What should be offered first?
  options:
  - MRI and a surgical opinion
  - Rest and a knee brace
  - Therapeutic exercise and education
  - Ultrasound and massage
  answerIndex: 2
  explanation: Age over 45, activity-related pain and brief morning stiffness give a clinical diagnosis of osteoarthritis, so exercise and education can start without imaging. MRI would not change this plan, and a surgical opinion follows only if non-surgical care fails.
- id: kellgren-lawrence
  type: mcq
  difficulty: 3
  section: What radiographs show
  prompt: A knee radiograph shows definite osteophytes with only possible narrowing of the joint space. What is the Kellgren–Lawrence grade?
  options:
  - Grade 1
  - Grade 2
  - Grade 3
  - Grade 4
  answerIndex: 1
  explanation: Definite osteophytes with only possible narrowing mark grade 2. Grade 3 needs definite narrowing with multiple osteophytes and some sclerosis, while in grade 1 even the presence of an osteophyte is uncertain.
- id: cartilage-pain
  type: tf
  difficulty: 2
  section: A disease of the whole joint
  prompt: The pain of osteoarthritis arises mainly from nerve endings in articular cartilage.
  answerIndex: 1
  explanation: Cartilage has no nerves. Nociception comes from bone, synovium, capsule and surrounding tissues.
- id: radiograph-mismatch
  type: tf
  difficulty: 1
  section: What radiographs show
  prompt: A person can have marked osteoarthritis on a radiograph and little pain.
  answerIndex: 0
  explanation: Structure and symptoms agree poorly, so treatment is guided by symptoms and function.
- id: topical-first
  type: tf
  difficulty: 2
  section: Adjuncts and medication
  prompt: A topical anti-inflammatory drug is the first-choice medicine for knee osteoarthritis.
  answerIndex: 0
  explanation: It relieves pain with much less systemic exposure than an oral drug.
- id: arthroscopy
  type: tf
  difficulty: 2
  section: When to refer for surgery
  prompt: Arthroscopic washout is recommended when exercise fails to relieve knee osteoarthritis.
  answerIndex: 1
  explanation: It is no better than sham surgery. Persistent, disabling symptoms are a reason to consider joint replacement.
- id: clinical-criteria
  type: card
  difficulty: 1
  section: Making the diagnosis
  prompt: Which three features allow a clinical diagnosis of osteoarthritis?
  explanation: Age 45 or over, activity-related joint pain, and morning stiffness that is absent or lasts no more than 30 minutes.
- id: varus-thrust
  type: card
  difficulty: 3
  section: Assessing the person
  prompt: What is a varus thrust?
  explanation: A sudden outward movement of the knee as it accepts weight, associated with progression of medial osteoarthritis.
- id: exercise-pain
  type: card
  difficulty: 2
  section: Exercise
  prompt: How much pain is acceptable during exercise for osteoarthritis?
  explanation: Discomfort that the patient finds tolerable and that returns to its usual level within 24 hours.
