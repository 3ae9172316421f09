- id: arm-second-diagonal
  type: mcq
  difficulty: 1
  section: Upper limb
  prompt: Which shoulder movements accompany flexion in the PNF upper limb D2 flexion pattern?
  options: [Adduction and lateral rotation, Abduction and medial rotation, Adduction and medial rotation, Abduction and lateral rotation]
  answerIndex: 3
  explanation: In D2 flexion the arm travels up and out from the opposite hip as if drawing a sword, so it abducts and rotates laterally. Adduction with lateral rotation belongs to D1 flexion, which carries the hand up across the face.
- id: leg-first-diagonal
  type: mcq
  difficulty: 3
  section: Lower limb
  prompt: Which PNF lower limb pattern combines dorsiflexion with eversion?
  options: [D1 flexion, D2 flexion, D1 extension, D2 extension]
  answerIndex: 1
  explanation: In the leg patterns, dorsiflexion goes with hip flexion, and eversion with abduction and medial rotation, which together make D2 flexion. D1 flexion also dorsiflexes the ankle, but it adducts the hip and inverts the foot.
- id: difficulty-starting
  type: mcq
  difficulty: 2
  section: Techniques for movement and strength
  prompt: Which PNF technique best suits a patient with Parkinson's disease who has difficulty starting to roll?
  options: [Rhythmic initiation, Rhythmic stabilisation, Alternating isometrics, Contract-relax]
  answerIndex: 0
  explanation: Rhythmic initiation sets the movement going passively and then hands it over through assisted and active stages, which overcomes difficulty in starting. Rhythmic stabilisation has a similar name, but uses isometric co-contraction to help a patient hold a position.
- id: stability-procedure
  type: mcq
  difficulty: 1
  section: Basic procedures
  prompt: Which PNF procedure is used chiefly to encourage co-contraction and stability?
  options: [Traction, Quick stretch, Approximation, Normal timing]
  answerIndex: 2
  explanation: Approximation is compression through the limb or trunk, which imitates weight bearing and prompts the muscles around the joints to hold together. Traction is the opposite procedure, elongating the limb, and is used mainly to encourage movement.
- id: eccentric-technique
  type: mcq
  difficulty: 3
  section: Techniques for movement and strength
  prompt: A patient drops into a chair without control. Which PNF technique specifically trains the missing type of muscle work?
  options: [Dynamic reversals, Combination of isotonics, Rhythmic stabilisation, Repeated stretch]
  answerIndex: 1
  explanation: Sitting down needs eccentric control, and combination of isotonics links concentric, holding and eccentric work by the same muscles. Dynamic reversals also move in both directions, but opposing muscle groups take turns and each works only concentrically.
- id: pattern-naming
  type: tf
  difficulty: 1
  section: The diagonal patterns
  prompt: A PNF pattern is named after the position in which the limb starts.
  answerIndex: 1
  explanation: It is named after the finishing position of the shoulder or hip.
- id: leg-rotation-rule
  type: tf
  difficulty: 3
  section: Lower limb
  prompt: In PNF leg patterns, hip flexion is always combined with lateral rotation.
  answerIndex: 1
  explanation: That rule applies to the arm. At the hip, lateral rotation goes with adduction, so D2 flexion includes medial rotation.
- id: hold-relax-pain
  type: tf
  difficulty: 2
  section: Techniques for range
  prompt: Hold-relax is preferred to contract-relax when joint movement is painful.
  answerIndex: 0
  explanation: Its contraction is isometric and builds gradually, so the joint does not move under load.
- id: timing-direction
  type: tf
  difficulty: 2
  section: Basic procedures
  prompt: Normal timing in a PNF limb pattern runs from distal to proximal.
  answerIndex: 0
  explanation: The hand or foot moves first, and the proximal joints then complete the pattern.
- id: irradiation
  type: card
  difficulty: 1
  section: Basic procedures
  prompt: What is irradiation in PNF?
  explanation: The spread of activity from strongly resisted muscles to weaker ones in the same pattern or elsewhere in the body.
- id: arm-first-diagonal
  type: card
  difficulty: 2
  section: Upper limb
  prompt: What are the components of the PNF upper limb D1 flexion pattern?
  explanation: Shoulder flexion, adduction and lateral rotation, with supination and flexion of the wrist and fingers.
- id: successive-induction
  type: card
  difficulty: 3
  section: Basic procedures
  prompt: What is successive induction?
  explanation: The enhanced response of a muscle immediately after its antagonist has contracted.
