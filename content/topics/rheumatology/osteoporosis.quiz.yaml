- id: t-score-category
  type: mcq
  difficulty: 1
  section: Bone density and fracture risk
  prompt: A woman of 66 has a femoral neck T-score of −1.8 and no fractures. How is her bone density classified?
  options:
  - Normal
  - Osteopenia
  - Osteoporosis
  - Osteomalacia
  answerIndex: 1
  explanation: A T-score between −1.0 and −2.5 is osteopenia, and hers lies 1.8 standard deviations below the young adult mean. Osteoporosis requires a score of −2.5 or below, although fragility fractures can still occur above that threshold.
- id: exercise-to-avoid
  type: mcq
  difficulty: 1
  section: Moving safely
  prompt: Which exercise is least suitable for a person with osteoporotic vertebral fractures?
  options:
  - Gentle prone back extension
  - Supported tandem standing
  - Sit-to-stand from a chair
  - Weighted twisting sit-ups
  answerIndex: 3
  explanation: Weighted twisting sit-ups combine load, flexion and rotation, concentrating force on the front of weakened vertebral bodies. Gentle prone extension also works the spine, but is encouraged, because stronger back extensors oppose the kyphosis.
- id: bone-stimulus
  type: mcq
  difficulty: 2
  section: Exercise for bone and balance
  prompt: Which programme is most likely to improve hip bone density?
  options:
  - Resistance training and jumping
  - Lane swimming and stretching
  - Static cycling at low load
  - Slow walking in a warm pool
  answerIndex: 0
  explanation: Bone adapts to large, rapidly applied loads at the site that is loaded, which resistance training and jumping provide at the hip. Swimming improves fitness, but the water supports body weight, so it does little for bone density.
- id: thigh-pain
  type: mcq
  difficulty: 3
  section: Medication and nutrition
  prompt: A woman who has taken alendronate for eight years develops a dull thigh ache on walking. What must be excluded?
  options:
  - Lateral cutaneous nerve entrapment
  - Trochanteric bursitis
  - Atypical femoral fracture
  - Quadriceps muscle strain
  answerIndex: 2
  explanation: Years of bisphosphonate treatment suppress remodelling and can cause an atypical fracture of the femoral shaft, often preceded by weeks of thigh pain. Trochanteric bursitis is commoner, but assuming it risks missing a fracture before it becomes complete.
- id: frax-output
  type: mcq
  difficulty: 2
  section: Bone density and fracture risk
  prompt: What does the FRAX tool estimate?
  options:
  - Risk of a fall within one year
  - Ten-year probability of a fracture
  - Annual rate of bone loss
  - Lifetime peak bone mass
  answerIndex: 1
  explanation: 'FRAX combines clinical risk factors, with or without bone density, into a ten-year probability of fracture. It does not estimate the risk of a fall: the standard version omits falls altogether, so ask about them separately.'
- id: silent-fractures
  type: tf
  difficulty: 2
  section: Vertebral fractures
  prompt: Most osteoporotic vertebral fractures do not come to medical attention when they occur.
  answerIndex: 0
  explanation: Only about a third are diagnosed. Height loss or kyphosis may be the only clue.
- id: blood-calcium
  type: tf
  difficulty: 2
  section: How bone is lost
  prompt: Blood calcium is typically low in primary osteoporosis.
  answerIndex: 1
  explanation: Calcium, phosphate and alkaline phosphatase are normal. Abnormal results suggest another bone disease.
- id: upright-after-tablet
  type: tf
  difficulty: 1
  section: Medication and nutrition
  prompt: A patient should stay upright for at least 30 minutes after taking alendronate.
  answerIndex: 0
  explanation: The tablet can ulcerate the oesophagus if it lingers or refluxes.
- id: cortical-first
  type: tf
  difficulty: 3
  section: How bone is lost
  prompt: Early postmenopausal bone loss mainly affects cortical bone.
  answerIndex: 1
  explanation: Trabecular bone has more surface for remodelling and is lost first.
- id: fragility-fracture
  type: card
  difficulty: 1
  section: Vertebral fractures
  prompt: Which physical signs suggest undiagnosed vertebral fractures?
  explanation: Height loss of 4 cm or more, a new thoracic kyphosis and ribs that approach the iliac crests.
- id: t-and-z
  type: card
  difficulty: 2
  section: Bone density and fracture risk
  prompt: How does a T-score differ from a Z-score?
  explanation: A T-score compares bone density with that of young adults. A Z-score compares it with that of people of the same age and sex.
- id: strong-steady-straight
  type: card
  difficulty: 2
  section: Exercise for bone and balance
  prompt: What do strong, steady and straight stand for in osteoporosis care?
  explanation: Resistance and impact for bone strength, balance training against falls, and back extensor work with safe lifting for the spine.
