- id: centre-of-mass-level
  type: mcq
  difficulty: 1
  section: Locating the centre of mass
  prompt: In the anatomical position, the adult centre of mass lies just in front of which vertebra?
  options: [T10, S2, L1, L3]
  answerIndex: 1
  explanation: The centre of mass lies within the pelvis, just in front of the second sacral vertebra, at about 55% of standing height. L3 is too high, because the lower limbs make up about a third of body mass and draw the balance point down.
- id: standing-muscle
  type: mcq
  difficulty: 2
  section: The line of gravity in quiet standing
  prompt: Which muscle is most continuously active in relaxed standing?
  options: [Gluteus maximus, Vastus medialis, Tibialis anterior, Soleus]
  answerIndex: 3
  explanation: The line of gravity falls in front of the ankle, so soleus must stop the tibia from tipping forwards. Ligaments can meet the small torques at the hip and knee.
- id: amputation-shift
  type: mcq
  difficulty: 3
  section: Locating the centre of mass
  prompt: After a left transfemoral amputation, with no prosthesis worn, which way does the centre of mass shift?
  options: [Up and to the right, Up and to the left, Down and to the right, Down and to the left]
  answerIndex: 0
  explanation: The centre of mass moves away from any part that is lost, and the missing limb was low down and on the left. A shift down and to the left would follow adding mass there, such as a heavy cast.
- id: narrow-beam
  type: mcq
  difficulty: 2
  section: Recovering balance
  prompt: A person stands crosswise on a narrow beam and keeps both feet in place. Which response chiefly controls their sway?
  options: [Ankle strategy, Stepping strategy, Hip strategy, Flexor withdrawal]
  answerIndex: 2
  explanation: On a narrow beam, rapid hip and trunk movements reposition the centre of mass, which is the hip strategy. The ankle strategy controls sway on a firm floor, but a surface shorter than the foot allows too little ankle torque.
- id: resisting-a-push
  type: mcq
  difficulty: 1
  section: What makes a position stable
  prompt: Which stance is mechanically the most stable?
  options:
    - Feet together with the knees bent
    - Feet apart with the hips and knees bent
    - Feet apart with the arms overhead
    - Feet together with the heels raised
  answerIndex: 1
  explanation: Placing the feet apart enlarges the base of support, and bending the hips and knees lowers the centre of mass. Standing with the feet apart and arms overhead has the same base, but raises the centre of mass and so tips more easily.
- id: centre-outside-body
  type: tf
  difficulty: 1
  section: Locating the centre of mass
  prompt: A person's centre of mass can lie outside their body.
  answerIndex: 0
  explanation: It is the balance point of all the segments, and in a deep forward bend it lies in the space in front of the hips.
- id: pressure-equals-mass
  type: tf
  difficulty: 3
  section: Sway and the centre of pressure
  prompt: In quiet standing, the centre of pressure moves less than the centre of mass.
  answerIndex: 1
  explanation: The centre of pressure must overtake the centre of mass to push it back, so its excursions are larger.
- id: line-at-knee
  type: tf
  difficulty: 2
  section: The line of gravity in quiet standing
  prompt: In relaxed standing, the line of gravity normally passes behind the axis of the knee.
  answerIndex: 1
  explanation: It passes slightly in front, which holds the knee straight with little or no quadriceps activity.
- id: tandem-direction
  type: tf
  difficulty: 2
  section: The base of support
  prompt: Heel-to-toe standing chiefly challenges side-to-side balance.
  answerIndex: 0
  explanation: The base is long from front to back but only one foot wide.
- id: base-definition
  type: card
  difficulty: 1
  section: The base of support
  prompt: What is the base of support?
  explanation: The area enclosed by every point of contact with the supporting surface, including any walking aid and the space between the contacts.
- id: limits-of-stability
  type: card
  difficulty: 2
  section: Sway and the centre of pressure
  prompt: What are the limits of stability?
  explanation: The furthest a person can move their centre of mass in each direction without stepping, grasping or falling.
- id: ankle-strategy-sequence
  type: card
  difficulty: 3
  section: Recovering balance
  prompt: In what order does the ankle strategy recruit muscles to correct forward sway?
  explanation: From distal to proximal, starting with gastrocnemius, then the hamstrings and then the back extensors.
