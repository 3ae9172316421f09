- id: scapular-share
  type: mcq
  difficulty: 1
  section: Scapulohumeral rhythm
  prompt: In 180° of arm elevation, about how much comes from upward rotation of the scapula?
  options: [30°, 60°, 90°, 120°]
  answerIndex: 1
  explanation: Scapulohumeral rhythm averages two to one, so the scapula provides one part in three, or about 60°, and the glenohumeral joint 120°. An answer of 90° mistakes the ratio for half of the total instead of half of the glenohumeral share.
- id: upward-rotator
  type: mcq
  difficulty: 1
  section: Moving the scapula
  prompt: Which muscle works with trapezius to rotate the scapula upwards?
  options: [Levator scapulae, Pectoralis minor, Rhomboid major, Serratus anterior]
  answerIndex: 3
  explanation: Serratus anterior draws the inferior angle forwards and outwards, forming a force couple with upper and lower trapezius. Levator scapulae raises the scapula, but because it lifts the medial border it turns the glenoid downwards.
- id: anterior-restraint
  type: mcq
  difficulty: 3
  section: Keeping the head in the socket
  prompt: Which ligament best resists anterior translation of the humeral head in 90° of abduction and lateral rotation?
  options: [Inferior glenohumeral, Superior glenohumeral, Middle glenohumeral, Coracohumeral]
  answerIndex: 0
  explanation: In this position the anterior band of the inferior glenohumeral ligament tightens across the front of the humeral head. The middle glenohumeral ligament also resists anterior translation, but does so mainly at about 45° of abduction.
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
  explanation: The clavicle elevates, retracts and rolls backwards by roughly 30°, which lets the scapula complete its upward rotation and posterior tilt. Protraction belongs to a forward reach or push, in which the scapula slides round the chest wall.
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
  explanation: These three muscles pull the humeral head inwards and downwards, keeping it centred so that deltoid's pull becomes rotation. Lifting the head towards the acromion is what deltoid would do unopposed, and is exactly what they prevent.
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
  explanation: Lateral rotation carries the greater tubercle behind the acromion, so holding the arm in medial rotation reduces the range.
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
