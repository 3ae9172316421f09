- id: tunnel-content
  type: mcq
  difficulty: 2
  section: The carpal tunnel
  prompt: Which tendon passes through the carpal tunnel?
  options:
    - Flexor pollicis longus
    - Flexor carpi ulnaris
    - Palmaris longus
    - Brachioradialis
  answerIndex: 0
  explanation: Flexor pollicis longus is one of nine tendons that pass beneath the flexor retinaculum with the median nerve; the other eight flex the fingers. Palmaris longus lies close to the nerve at the wrist but stays superficial to the retinaculum.
- id: ulnar-forearm-muscle
  type: mcq
  difficulty: 1
  section: Muscles of the forearm
  prompt: Which forearm muscle is supplied by the ulnar nerve?
  options:
    - Palmaris longus
    - Pronator teres
    - Pronator quadratus
    - Flexor carpi ulnaris
  answerIndex: 3
  explanation: In the forearm the ulnar nerve supplies only flexor carpi ulnaris and the medial half of flexor digitorum profundus. Pronator quadratus arises from the ulna, but it is supplied by the anterior interosseous branch of the median nerve.
- id: proximal-row
  type: mcq
  difficulty: 1
  section: The carpus and wrist joint
  prompt: Which bone lies in the proximal carpal row?
  options:
    - Trapezoid
    - Lunate
    - Capitate
    - Hamate
  answerIndex: 1
  explanation: From lateral to medial, the proximal row is scaphoid, lunate, triquetrum and pisiform, and the lunate articulates directly with the radius. The capitate lies just beyond it in the distal row, with the trapezium, trapezoid and hamate.
- id: froment-muscle
  type: mcq
  difficulty: 3
  section: Three nerves in the hand
  prompt: A patient flexes the thumb tip to hold a sheet of paper against the index finger. Which muscle is weak?
  options:
    - Opponens pollicis
    - Flexor pollicis longus
    - Adductor pollicis
    - Abductor pollicis brevis
  answerIndex: 2
  explanation: This is Froment's sign of ulnar nerve palsy, in which adductor pollicis can no longer press the straight thumb against the index finger. Flexor pollicis longus is working well, as it is the median-supplied muscle that bends the tip to compensate.
- id: throwing-ligament
  type: mcq
  difficulty: 2
  section: The elbow and radioulnar joints
  prompt: Which structure is the main restraint to valgus stress at the elbow during throwing?
  options:
    - Ulnar collateral ligament
    - Radial collateral ligament
    - Annular ligament
    - Interosseous membrane
  answerIndex: 0
  explanation: Valgus stress opens the medial side of the elbow, where the anterior band of the ulnar collateral ligament takes the strain. The radial collateral ligament lies on the lateral side, which valgus compresses, and it resists varus instead.
- id: dorsal-interossei
  type: tf
  difficulty: 1
  section: Intrinsic muscles of the hand
  prompt: The dorsal interossei adduct the fingers.
  answerIndex: 1
  explanation: The dorsal interossei abduct the fingers from the middle finger. The palmar interossei adduct them.
- id: ulnar-paradox
  type: tf
  difficulty: 3
  section: Three nerves in the hand
  prompt: An ulnar nerve lesion at the elbow causes more marked clawing than one at the wrist.
  answerIndex: 1
  explanation: The higher lesion also paralyses the medial half of flexor digitorum profundus, so the fingertips curl less.
- id: profundus-action
  type: tf
  difficulty: 2
  section: Muscles of the forearm
  prompt: Flexor digitorum profundus is the only muscle that flexes the distal interphalangeal joints of the fingers.
  answerIndex: 0
  explanation: It alone reaches the front of the distal phalanges. Superficialis stops at the middle phalanges.
- id: thenar-sensation
  type: tf
  difficulty: 3
  section: The carpal tunnel
  prompt: Sensation over the thenar eminence is usually preserved in carpal tunnel syndrome.
  answerIndex: 0
  explanation: The palmar cutaneous branch leaves the median nerve in the forearm and passes superficial to the retinaculum.
- id: cubital-fossa
  type: card
  difficulty: 2
  section: The elbow and radioulnar joints
  prompt: What lies in the cubital fossa, from lateral to medial?
  explanation: The biceps tendon, the brachial artery and the median nerve.
- id: lumbrical-action
  type: card
  difficulty: 1
  section: Intrinsic muscles of the hand
  prompt: What do the lumbricals of the hand do?
  explanation: They flex the metacarpophalangeal joints and extend the interphalangeal joints.
- id: snuffbox-borders
  type: card
  difficulty: 2
  section: The carpus and wrist joint
  prompt: Which tendons border the anatomical snuffbox?
  explanation: Abductor pollicis longus and extensor pollicis brevis on the radial side, and extensor pollicis longus on the ulnar side.
