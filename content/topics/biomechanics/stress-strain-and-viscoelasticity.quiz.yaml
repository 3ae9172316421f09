- id: toe-region
  type: mcq
  difficulty: 1
  section: Reading the curve
  prompt: What happens in the toe region of a ligament's stress-strain curve?
  options:
    - Crimped collagen fibres straighten
    - Collagen fibres begin to rupture
    - The bony attachment gives way
    - The tissue lengthens permanently
  answerIndex: 0
  explanation: In the toe region the wavy crimp of the collagen straightens, so a small stress gives a relatively large strain. This easy lengthening is fully reversible, and the tissue lengthens permanently only in the plastic region, beyond the yield point.
- id: serial-cast
  type: mcq
  difficulty: 2
  section: Behaviour that depends on time
  prompt: A cast holds an ankle at a fixed angle, and the tension in the calf gradually falls. Which property is this?
  options: [Fatigue failure, Creep deformation, Stress relaxation, Elastic hysteresis]
  answerIndex: 2
  explanation: The cast holds the tissue at a constant length while its tension declines, which defines stress relaxation. Creep is the converse, in which the load stays constant and the tissue slowly lengthens, as in a dynamic splint.
- id: strain-calculation
  type: mcq
  difficulty: 2
  section: Stress, strain and stiffness
  prompt: A ligament 40 mm long is stretched to 42 mm. What is the strain?
  options: [2%, 20%, 0.5%, 5%]
  answerIndex: 3
  explanation: Strain is the change in length divided by the original length, so 2 ÷ 40 = 0.05, or 5%. An answer of 2% confuses the elongation of 2 mm with the strain, which is a proportion and has no unit.
- id: spiral-fracture
  type: mcq
  difficulty: 1
  section: Stress, strain and stiffness
  prompt: Which type of load typically produces a spiral fracture?
  options: [Compression, Torsion, Tension, Bending]
  answerIndex: 1
  explanation: Torsion twists a long bone about its axis, so the crack winds around the shaft in a spiral. Bending stretches one side of the bone and compresses the other, which gives a transverse or butterfly fracture instead.
- id: thicker-tendon
  type: mcq
  difficulty: 3
  section: Stress, strain and stiffness
  prompt: Two tendons of the same length and material carry the same force. What is true of the thicker one?
  options:
    - It has higher stress and lower strain
    - It has lower stress and higher strain
    - It has lower stress and lower strain
    - It has equal stress and equal strain
  answerIndex: 2
  explanation: Stress is force divided by area, so it is lower in the thicker tendon, and in the same material lower stress means lower strain. Equal force would give equal stress and strain only if the two cross-sections were the same.
- id: bone-in-shear
  type: tf
  difficulty: 2
  section: How the tissues differ
  prompt: Cortical bone withstands shear better than it withstands compression.
  answerIndex: 1
  explanation: It is strongest in compression and weakest in shear, with tension in between.
- id: loading-rate
  type: tf
  difficulty: 2
  section: Behaviour that depends on time
  prompt: A viscoelastic tissue is stiffer when it is loaded quickly.
  answerIndex: 0
  explanation: Its fluid and fibres have less time to rearrange, so the same deformation takes more force.
- id: immobilised-ligament
  type: tf
  difficulty: 3
  section: Adaptation to load
  prompt: The ligaments of a joint that has stiffened in a cast are stronger than they were before.
  answerIndex: 1
  explanation: Unloaded ligaments and their attachments weaken, even though capsular tightness makes the joint harder to move.
- id: fatigue-below-strength
  type: tf
  difficulty: 1
  section: Repeated loading and fatigue
  prompt: A bone can fracture under repeated loads that are each well below its ultimate strength.
  answerIndex: 0
  explanation: Microscopic damage accumulates when it outpaces repair, which is how a stress fracture develops.
- id: creep-definition
  type: card
  difficulty: 1
  section: Behaviour that depends on time
  prompt: What is creep in a connective tissue?
  explanation: A gradual increase in deformation while the load stays constant.
- id: slope-and-area
  type: card
  difficulty: 3
  section: Reading the curve
  prompt: What do the slope of a stress-strain curve and the area under it represent?
  explanation: The slope of the elastic region is Young's modulus. The area is the energy absorbed before failure, or toughness.
- id: bone-anisotropy
  type: card
  difficulty: 2
  section: How the tissues differ
  prompt: What does it mean to say that bone is anisotropic?
  explanation: Its strength depends on the direction of loading, so a bone that tolerates a large load along its length may break under a smaller one across it.
