- id: scapular-share
  type: mcq
  difficulty: 1
  section: Scapulohumeral rhythm
  prompt: In 180° of arm elevation, about how much comes from upward rotation of the scapula?
  options: [30°, 60°, 90°, 120°]
  answerIndex: 1
  explanation: With a rhythm of two to one, the glenohumeral joint gives 120° and the scapula 60°.
- id: upward-rotator
  type: mcq
  difficulty: 1
  section: Moving the scapula
  prompt: Which muscle works with trapezius to rotate the scapula upwards?
  options: [Levator scapulae, Pectoralis minor, Rhomboid major, Serratus anterior]
  answerIndex: 3
  explanation: Serratus anterior draws the inferior angle forwards and outwards. The other three are downward rotators.
- id: anterior-restraint
  type: mcq
  difficulty: 3
  section: Keeping the head in the socket
  prompt: Which ligament best resists anterior translation of the humeral head in 90° of abduction and lateral rotation?
  options: [Inferior glenohumeral, Superior glenohumeral, Middle glenohumeral, Coracohumeral]
  answerIndex: 0
  explanation: Its anterior band tightens across the front of the head in this position. The higher ligaments act at lower angles.
- id: clavicle-in-elevation
  type: mcq
  difficulty: 3
  section: Scapulohumeral rhythm
  prompt: What does the clavicle do during full elevation of the arm?
  options:
    - It protracts and rotates anteriorly
    - It retracts and rotates anteriorly
    - It retracts and rotates posteriorly
    - It protracts and rotates posteriorly
  answerIndex: 2
  explanation: The clavicle elevates, retracts and rolls backwards, which lets the scapula complete its upward rotation and posterior tilt.
- id: cuff-role
  type: mcq
  difficulty: 2
  section: Deltoid and the rotator cuff
  prompt: What do infraspinatus, teres minor and subscapularis do together during abduction?
  options:
    - Counteract the upward pull of deltoid
    - Rotate the glenoid to face upwards
    - Lift the head towards the acromion
    - Hold the scapula on the ribs
  answerIndex: 0
  explanation: Their line of pull is inwards and downwards, which keeps the humeral head centred while deltoid raises the arm.
- id: scapulothoracic-synovial
  type: tf
  difficulty: 1
  section: Four joints in one chain
  prompt: The scapulothoracic joint is a synovial joint.
  answerIndex: 1
  explanation: It is a functional joint in which muscle layers slide on the chest wall, with no capsule or cartilage.
- id: lateral-rotation-needed
  type: tf
  difficulty: 2
  section: Scapulohumeral rhythm
  prompt: Full abduction of the shoulder is accompanied by lateral rotation of the humerus.
  answerIndex: 0
  explanation: Lateral rotation carries the greater tubercle behind the acromion.
- id: constant-rhythm
  type: tf
  difficulty: 2
  section: Scapulohumeral rhythm
  prompt: The ratio of glenohumeral to scapular motion is the same in every part of arm elevation.
  answerIndex: 1
  explanation: Two to one is an overall average. The scapula contributes little during the first 30° or so.
- id: mid-range-stability
  type: tf
  difficulty: 2
  section: Keeping the head in the socket
  prompt: In mid range, glenohumeral stability depends more on the rotator cuff than on the ligaments.
  answerIndex: 0
  explanation: The ligaments are slack in mid range, and the cuff compresses the head into the glenoid.
- id: scapular-plane
  type: card
  difficulty: 1
  section: Four joints in one chain
  prompt: Where is the scapular plane?
  explanation: About 30° to 40° in front of the frontal plane. Elevation in it is called scaption.
- id: downward-rotators
  type: card
  difficulty: 2
  section: Moving the scapula
  prompt: Which muscles rotate the scapula downwards?
  explanation: The rhomboids, levator scapulae and pectoralis minor.
- id: winging-patterns
  type: card
  difficulty: 3
  section: When the pattern changes
  prompt: How does winging from serratus anterior weakness differ from winging from trapezius weakness?
  explanation: Serratus weakness gives medial winging, worse in flexion or pushing. Trapezius weakness gives a drooping shoulder and lateral winging, worse in abduction.
