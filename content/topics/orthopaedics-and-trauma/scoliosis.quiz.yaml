- id: diagnostic-angle
  type: mcq
  difficulty: 1
  section: Measuring the curve and the growth remaining
  prompt: What is the smallest Cobb angle that defines scoliosis?
  options: [5°, 10°, 20°, 25°]
  answerIndex: 1
  explanation: Scoliosis is defined by a Cobb angle of at least 10° with vertebral rotation; smaller curves count as normal asymmetry. The figure of 25° is a treatment threshold, at which bracing is considered in a growing child.
- id: brace-candidate
  type: mcq
  difficulty: 3
  section: Choosing treatment
  prompt: Which adolescent with idiopathic scoliosis is the best candidate for a brace?
  options:
    - Cobb angle 12° at Risser grade 2
    - Cobb angle 32° at Risser grade 5
    - Cobb angle 60° at Risser grade 4
    - Cobb angle 30° at Risser grade 1
  answerIndex: 3
  explanation: A brace guides growth, so it suits a moderate curve in an immature spine. A small curve is observed and a very large one is considered for surgery.
- id: usual-pattern
  type: mcq
  difficulty: 1
  section: Naming the curve
  prompt: Which curve pattern is typical of adolescent idiopathic scoliosis?
  options: [Right thoracic, Left thoracic, Right cervical, Left cervicothoracic]
  answerIndex: 0
  explanation: A curve is named after its convex side, and most adolescent idiopathic curves have a thoracic apex and are convex to the right. A left thoracic curve is atypical and prompts a search for a tumour, syrinx or tethered cord.
- id: structural-sign
  type: mcq
  difficulty: 2
  section: Clinical examination
  prompt: Which finding indicates that a lateral spinal curve is structural?
  options:
    - It disappears when the patient sits
    - One shoulder is higher in standing
    - A rib hump appears on bending forwards
    - It corrects with a shoe raise
  answerIndex: 2
  explanation: A rib hump in forward bending reveals fixed vertebral rotation, which a functional curve lacks. One shoulder may sit higher with either kind of curve, for example when a short leg tilts an otherwise normal spine.
- id: risser-site
  type: mcq
  difficulty: 2
  section: Measuring the curve and the growth remaining
  prompt: Which structure is examined to grade the Risser sign?
  options: [Iliac crest apophysis, Vertebral ring apophysis, Distal radial physis, Triradiate cartilage]
  answerIndex: 0
  explanation: The iliac crest apophysis ossifies from lateral to medial and then fuses, giving Risser grades 0 to 5 and an estimate of remaining growth. The triradiate cartilage also reflects maturity, but lies in the acetabulum and closes earlier.
- id: rib-hump-side
  type: tf
  difficulty: 2
  section: Naming the curve
  prompt: In thoracic scoliosis, the posterior rib hump lies on the convex side of the curve.
  answerIndex: 0
  explanation: The vertebral bodies rotate towards the convexity and carry the ribs on that side backwards.
- id: scoliometer-reading
  type: tf
  difficulty: 2
  section: Clinical examination
  prompt: A scoliometer measures the Cobb angle.
  answerIndex: 1
  explanation: It measures the angle of trunk rotation at the surface. The Cobb angle is measured on a radiograph.
- id: school-bags
  type: tf
  difficulty: 1
  section: The physiotherapist's role
  prompt: Carrying a heavy school bag on one shoulder is an established cause of idiopathic scoliosis.
  answerIndex: 1
  explanation: A bag alters posture while it is carried but has not been shown to produce a structural curve.
- id: adult-progression
  type: tf
  difficulty: 3
  section: Choosing treatment
  prompt: A thoracic scoliosis of more than 50° tends to keep progressing after skeletal maturity.
  answerIndex: 0
  explanation: Such curves increase by about 1° a year, which is a main reason for the surgical threshold.
- id: curve-naming
  type: card
  difficulty: 1
  section: Naming the curve
  prompt: How is a scoliotic curve named?
  explanation: By the side of its convexity and the spinal region of its apex.
- id: cobb-method
  type: card
  difficulty: 2
  section: Measuring the curve and the growth remaining
  prompt: Between which two lines is the Cobb angle measured?
  explanation: One along the upper endplate of the most tilted vertebra above the apex, and one along the lower endplate of the most tilted vertebra below it.
- id: atypical-features
  type: card
  difficulty: 3
  section: Clinical examination
  prompt: Which features suggest that an adolescent's scoliosis is not idiopathic?
  explanation: A left thoracic curve, severe or night pain, rapid progression, cavus feet or any neurological sign.
