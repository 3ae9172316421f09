- id: strongest-grip
  type: mcq
  difficulty: 1
  section: Why the wrist extends in a grip
  prompt: In which wrist position is a power grip strongest?
  options: [About 30° of extension, About 70° of extension, About 30° of flexion, About 70° of flexion]
  answerIndex: 0
  explanation: About 30° of extension holds the long finger flexors near their optimal length as the fingers close. In flexion they are shortened over the wrist as well as the fingers, so even 30° in that direction weakens the grip.
- id: bowstringing-pulleys
  type: mcq
  difficulty: 2
  section: The fingers and their arches
  prompt: Which two pulleys matter most in stopping a finger's flexor tendons from bowstringing?
  options: [A1 and A3, A1 and A5, A2 and A4, A3 and A5]
  answerIndex: 2
  explanation: The A2 and A4 pulleys hold the flexor tendons firmly against the shafts of the proximal and middle phalanges. A1 is better known as the site of trigger finger, but like A3 and A5 it lies over a joint and contributes less.
- id: central-slip
  type: mcq
  difficulty: 3
  section: The extensor mechanism
  prompt: Which deformity follows rupture of the central slip of a finger's extensor mechanism?
  options: [Swan neck, Boutonnière, Mallet finger, Claw finger]
  answerIndex: 1
  explanation: Without the central slip the proximal interphalangeal joint drops into flexion, and the displaced lateral bands hyperextend the distal joint, making a boutonnière. A swan neck is the opposite posture, and follows failure of the palmar plate or muscle imbalance.
- id: thumbless-grip
  type: mcq
  difficulty: 1
  section: Power and precision
  prompt: Which grip can be made without the thumb?
  options: [Key grip, Tripod grip, Tip pinch, Hook grip]
  answerIndex: 3
  explanation: In a hook grip the flexed fingers alone carry the load, as with the handle of a bag. A key grip does not need full opposition, but it still depends on the thumb pressing against the side of the index finger.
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
  explanation: Without the wrist extensors to steady it, the wrist flexes as the fingers close, and the shortened finger flexors become actively insufficient. The deep finger flexors are not denervated, because the median and ulnar nerves supply them.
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
