- id: elbow-angle
  type: mcq
  difficulty: 1
  section: Measuring
  prompt: How much should the elbow be flexed when holding a correctly fitted walking stick?
  options:
  - 0–5°
  - 20–30°
  - 45–55°
  - 70–90°
  answerIndex: 1
  explanation: A handle level with the wrist crease gives 20–30° of flexion, which lets the elbow extensors push down effectively. Flexion of 45–55° means that the stick is too long, raising the shoulder and weakening the push.
- id: three-point
  type: mcq
  difficulty: 2
  section: Weight bearing and gait patterns
  prompt: Which crutch gait suits a patient who is partially weight bearing on one leg?
  options:
  - Four-point gait
  - Two-point gait
  - Swing-through gait
  - Three-point gait
  answerIndex: 3
  explanation: In three-point gait, both crutches advance with the affected leg and share its load. Four-point gait is slow and stable, but moves each crutch separately and needs both legs to bear weight, so it suits bilateral weakness.
- id: crutch-palsy
  type: mcq
  difficulty: 2
  section: Measuring
  prompt: Which nerve is most often compressed by leaning on axillary crutches?
  options:
  - Radial nerve
  - Ulnar nerve
  - Median nerve
  - Long thoracic nerve
  answerIndex: 0
  explanation: The top of the crutch presses the radial nerve against the humerus in the axilla, weakening elbow and wrist extension. The ulnar nerve is more often compressed at the elbow or in the palm, and weakens the small hand muscles.
- id: wrist-fracture
  type: mcq
  difficulty: 1
  section: Choosing an aid
  prompt: Which aid suits a patient who needs support but cannot take weight through the wrist?
  options:
  - Four-point stick
  - Elbow crutch
  - Gutter crutch
  - Pick-up frame
  answerIndex: 2
  explanation: A gutter crutch supports the horizontal forearm, so the load bypasses the wrist and hand. An elbow crutch also has a forearm cuff, but this only steadies the arm, and weight still passes through the handle.
- id: axle-position
  type: mcq
  difficulty: 3
  section: Propulsion and safety
  prompt: How is a wheelchair adapted for a person with bilateral transfemoral amputations?
  options:
  - The front castors are made smaller
  - The rear axle is moved further back
  - The rear axle is moved forwards
  - The seat is made wider
  answerIndex: 1
  explanation: Without the legs, the user's centre of mass lies further back, so the rear axle is moved back to stop the chair tipping. Moving it forwards makes pushing easier, but would increase the risk of a backward fall.
- id: stairs-up
  type: tf
  difficulty: 1
  section: Chairs and stairs
  prompt: When climbing stairs with crutches, the affected leg goes up first.
  answerIndex: 1
  explanation: The sound leg leads because it must lift the body. The affected leg leads going down.
- id: footplates-high
  type: tf
  difficulty: 3
  section: Fitting a wheelchair
  prompt: Wheelchair footplates that are too high increase pressure on the ischial tuberosities.
  answerIndex: 0
  explanation: They lift the thighs off the cushion, so the weight is carried on a smaller area.
- id: stick-side
  type: tf
  difficulty: 1
  section: Weight bearing and gait patterns
  prompt: A single stick is normally held on the side opposite the affected leg.
  answerIndex: 0
  explanation: This reduces the demand on the affected hip's abductors and preserves a reciprocal arm swing.
- id: pull-frame
  type: tf
  difficulty: 2
  section: Chairs and stairs
  prompt: A patient should pull on the walking frame to rise from a chair.
  answerIndex: 1
  explanation: The frame can tip. The patient pushes from the armrests and holds the frame once upright.
- id: four-point
  type: card
  difficulty: 2
  section: Weight bearing and gait patterns
  prompt: What is the sequence of a four-point crutch gait?
  explanation: One crutch, the opposite foot, the other crutch, then the remaining foot.
- id: seat-depth
  type: card
  difficulty: 2
  section: Fitting a wheelchair
  prompt: How is wheelchair seat depth measured?
  explanation: From the back of the buttock to the back of the knee, minus about 5 cm.
- id: tilt-recline
  type: card
  difficulty: 3
  section: Fitting a wheelchair
  prompt: How does tilt-in-space differ from recline?
  explanation: Tilt tips the whole seat with the hip angle unchanged. Recline opens the hip angle and creates more shear.
