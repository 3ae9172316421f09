- id: twisting-pattern
  type: mcq
  difficulty: 1
  section: Describing a fracture
  prompt: Which fracture pattern does a twisting force typically produce in a long bone?
  options: [Transverse, Spiral, Avulsion, Crush]
  answerIndex: 1
  explanation: Torsion makes the crack wind around the shaft, leaving a spiral fracture with a large surface for healing. A transverse line runs straight across the bone and records a bending force or a direct blow instead.
- id: physis-and-epiphysis
  type: mcq
  difficulty: 2
  section: Growth plate injuries
  prompt: A child's fracture crosses the metaphysis, the growth plate and the epiphysis. Which Salter-Harris type is it?
  options: [Type I, Type II, Type III, Type IV]
  answerIndex: 3
  explanation: Type IV crosses all three zones, so it threatens both growth and the joint surface. Type II spares the epiphysis and type III spares the metaphysis.
- id: healing-without-callus
  type: mcq
  difficulty: 2
  section: Primary healing
  prompt: Which way of holding a fracture is expected to produce union without visible callus?
  options: [Compression plate, Intramedullary nail, Functional brace, External fixator]
  answerIndex: 0
  explanation: A compression plate gives absolute stability, so osteons cross the fracture directly and no callus forms. An intramedullary nail is also internal fixation, but like a brace or frame it allows the small movements that stimulate callus.
- id: confusion-after-femoral-fracture
  type: mcq
  difficulty: 3
  section: Early complications
  prompt: Two days after a femoral shaft fracture, a 22-year-old is breathless and confused, with petechiae on the chest. What is the likeliest cause?
  options: [Pulmonary thromboembolism, Aspiration pneumonia, Fat embolism syndrome, Hypovolaemic shock]
  answerIndex: 2
  explanation: Hypoxaemia, cerebral signs and a petechial rash 24 to 72 hours after a long-bone fracture are the classic triad of fat embolism. Pulmonary thromboembolism also causes breathlessness, but tends to come later and does not produce petechiae.
- id: hypertrophic-non-union
  type: mcq
  difficulty: 3
  section: Late complications
  prompt: A tibial fracture has failed to unite despite abundant callus at both bone ends. What is the main problem?
  options: [Inadequate blood supply, Too much movement at the fracture, Lack of dietary calcium, Stress shielding]
  answerIndex: 1
  explanation: 'Plentiful callus shows that the biology is working: this hypertrophic non-union lacks the stability that would let the callus bridge the gap. An inadequate blood supply produces the atrophic form, in which little callus appears.'
- id: pulse-and-compartment
  type: tf
  difficulty: 2
  section: Early complications
  prompt: A palpable foot pulse rules out acute compartment syndrome of the leg.
  answerIndex: 1
  explanation: Capillary flow stops at pressures far below those that close a main artery, so pulses usually remain.
- id: displacement-convention
  type: tf
  difficulty: 1
  section: Describing a fracture
  prompt: Displacement of a limb fracture is described by the position of the distal fragment.
  answerIndex: 0
  explanation: The proximal fragment is the reference, so dorsal displacement means that the distal fragment has moved dorsally.
- id: smoking-and-union
  type: tf
  difficulty: 1
  section: Time to union
  prompt: Smoking roughly doubles the risk that a fracture will fail to unite.
  answerIndex: 0
  explanation: Smoking impairs blood flow, oxygen delivery and osteoblast activity, which makes stopping part of fracture care.
- id: rotation-remodelling
  type: tf
  difficulty: 3
  section: Secondary healing
  prompt: In children, rotational deformity after a fracture remodels more reliably than angulation.
  answerIndex: 1
  explanation: Angulation near a growth plate and in the plane of joint movement remodels well. Rotation corrects poorly at any age.
- id: secondary-healing-stages
  type: card
  difficulty: 1
  section: Secondary healing
  prompt: What are the four stages of secondary bone healing?
  explanation: Haematoma with inflammation, soft callus, hard callus and remodelling.
- id: avascular-necrosis-sites
  type: card
  difficulty: 2
  section: Late complications
  prompt: Name three classic sites of avascular necrosis after a fracture.
  explanation: The femoral head, the proximal pole of the scaphoid and the body of the talus.
- id: humeral-shaft-nerve
  type: card
  difficulty: 2
  section: Early complications
  prompt: Which nerve is most at risk in a humeral shaft fracture?
  explanation: The radial nerve, which lies against the bone in the spiral groove. Its injury causes wrist drop.
