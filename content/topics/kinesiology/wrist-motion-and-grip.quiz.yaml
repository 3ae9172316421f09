- id: strongest-grip
  type: mcq
  difficulty: 1
  section: Why the wrist extends in a grip
  prompt: In which wrist position is a power grip strongest?
  options: [About 30° of extension, About 70° of extension, About 30° of flexion, About 70° of flexion]
  answerIndex: 0
  explanation: Moderate extension holds the long finger flexors near their optimal length.
- id: lumbrical-action
  type: mcq
  difficulty: 2
  section: The extensor mechanism
  prompt: What do the lumbricals of the hand do?
  options:
    - Extend the knuckles and flex the interphalangeal joints
    - Flex the knuckles and flex the interphalangeal joints
    - Flex the knuckles and extend the interphalangeal joints
    - Extend the knuckles and extend the interphalangeal joints
  answerIndex: 2
  explanation: They pass in front of the metacarpophalangeal axis and then join the extensor hood behind the interphalangeal axes.
- id: central-slip
  type: mcq
  difficulty: 3
  section: The extensor mechanism
  prompt: Which deformity follows rupture of the central slip of a finger's extensor mechanism?
  options: [Swan neck, Boutonnière, Mallet finger, Claw finger]
  answerIndex: 1
  explanation: The proximal interphalangeal joint drops into flexion, and the displaced lateral bands hyperextend the distal joint.
- id: thumbless-grip
  type: mcq
  difficulty: 1
  section: Power and precision
  prompt: Which grip can be made without the thumb?
  options: [Key grip, Tripod grip, Tip pinch, Hook grip]
  answerIndex: 3
  explanation: The flexed fingers alone carry the load, as with the handle of a bag.
- id: radial-palsy-grip
  type: mcq
  difficulty: 3
  section: Why the wrist extends in a grip
  prompt: Why is grip weak in a radial nerve palsy?
  options:
    - The deep finger flexors are denervated
    - The wrist drops into flexion as the fingers close
    - The thumb can no longer be opposed
    - The interossei have been paralysed
  answerIndex: 1
  explanation: Without the wrist extensors, the finger flexors shorten over the wrist as well and become actively insufficient.
- id: deviation-range
  type: tf
  difficulty: 1
  section: How the wrist moves
  prompt: The wrist normally has more radial deviation than ulnar deviation.
  answerIndex: 1
  explanation: Radial deviation is about 20° and ulnar deviation about 30°, because the radial styloid projects further.
- id: collateral-tension
  type: tf
  difficulty: 2
  section: The fingers and their arches
  prompt: The collateral ligaments of the finger metacarpophalangeal joints are taut in flexion.
  answerIndex: 0
  explanation: This is why the fingers cannot be spread in a fist, and why these joints are splinted in flexion.
- id: tenodesis-stretch
  type: tf
  difficulty: 2
  section: Why the wrist extends in a grip
  prompt: A person with C6 tetraplegia should have the wrist and fingers stretched into extension together.
  answerIndex: 1
  explanation: A tenodesis grip depends on some tightness of the finger flexors, which that stretch would remove.
- id: thumb-abduction-plane
  type: tf
  difficulty: 2
  section: The thumb
  prompt: Palmar abduction moves the thumb at right angles to the plane of the palm.
  answerIndex: 0
  explanation: The first metacarpal is turned about 90° from the others, so its planes of movement are turned too.
- id: tenodesis-effect
  type: card
  difficulty: 1
  section: Why the wrist extends in a grip
  prompt: What is the tenodesis effect at the hand?
  explanation: Wrist extension passively closes the fingers, and wrist flexion opens them, through tension in the long tendons.
- id: opposition-components
  type: card
  difficulty: 2
  section: The thumb
  prompt: Which movements combine in opposition of the thumb?
  explanation: Abduction, flexion and medial rotation at the carpometacarpal joint.
- id: dart-throw
  type: card
  difficulty: 3
  section: How the wrist moves
  prompt: What is the dart-thrower's motion of the wrist?
  explanation: An oblique arc from extension with radial deviation to flexion with ulnar deviation, mainly at the midcarpal joint.
