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
- id: sternoclavicular-glides
  type: mcq
  difficulty: 3
  section: Four joints in one chain
  prompt: How does the medial end of the clavicle glide during elevation and retraction of the shoulder girdle?
  options:
    - Inferiorly in elevation, posteriorly in retraction
    - Inferiorly in elevation, anteriorly in retraction
    - Superiorly in elevation, posteriorly in retraction
    - Superiorly in elevation, anteriorly in retraction
  answerIndex: 0
  explanation: The clavicle's saddle-shaped end is convex from top to bottom, so it glides down as the shaft rises. A forward glide in retraction would need it to be convex from front to back too, but it is concave and follows the shaft backwards.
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
- id: rotator-strength-ratio
  type: card
  difficulty: 1
  section: Deltoid and the rotator cuff
  prompt: Which are normally stronger at the shoulder, the medial or the lateral rotators?
  explanation: The medial rotators, which include pectoralis major and latissimus dorsi. Lateral rotation strength is normally about two thirds of medial rotation strength.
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
