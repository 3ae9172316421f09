- id: lesser-tubercle
  type: mcq
  difficulty: 1
  section: The rotator cuff
  prompt: Which rotator cuff muscle inserts on the lesser tubercle of the humerus?
  options:
    - Supraspinatus
    - Infraspinatus
    - Subscapularis
    - Teres minor
  answerIndex: 2
  explanation: Subscapularis is the only cuff muscle that crosses the front of the joint to the lesser tubercle, which makes it a medial rotator. Teres minor, despite its name, joins supraspinatus and infraspinatus on the greater tubercle.
- id: winging-nerve
  type: mcq
  difficulty: 2
  section: Muscles that move the scapula
  prompt: After axillary surgery, a patient's medial scapular border lifts off the chest during a wall push. Which nerve is most likely injured?
  options:
    - Long thoracic
    - Thoracodorsal
    - Suprascapular
    - Medial pectoral
  answerIndex: 0
  explanation: The long thoracic nerve runs on the medial wall of the axilla and supplies serratus anterior, which holds the scapula against the ribs. Axillary surgery can also injure the thoracodorsal nerve, but that weakens latissimus dorsi without causing winging.
- id: dislocation-nerve
  type: mcq
  difficulty: 2
  section: The axilla and the nerves at risk
  prompt: After a shoulder dislocation, abduction is weak and the skin over the lower deltoid is numb. Which nerve is affected?
  options:
    - Radial
    - Suprascapular
    - Musculocutaneous
    - Axillary
  answerIndex: 3
  explanation: The axillary nerve passes just below the joint and supplies deltoid, teres minor and the skin over the lower deltoid. A suprascapular lesion also weakens abduction, through supraspinatus, but would not numb that patch of skin.
- id: throwing-restraint
  type: mcq
  difficulty: 3
  section: What holds the humeral head in place
  prompt: Which ligament best resists forward slip of the humeral head at 90° of abduction with lateral rotation?
  options:
    - Superior glenohumeral
    - Inferior glenohumeral
    - Middle glenohumeral
    - Transverse humeral
  answerIndex: 1
  explanation: The anterior band of the inferior glenohumeral ligament tightens across the front of the head in this position. The superior and middle ligaments act at lower angles.
- id: upward-rotators
  type: mcq
  difficulty: 2
  section: Muscles that move the scapula
  prompt: Which pair of muscles rotates the scapula upwards?
  options:
    - Rhomboids and levator scapulae
    - Pectoralis minor and rhomboids
    - Trapezius and serratus anterior
    - Teres major and rhomboids
  answerIndex: 2
  explanation: Upper trapezius, lower trapezius and serratus anterior pull in different directions but all turn the glenoid upwards, forming a force couple. The rhomboids and levator scapulae lift the scapula, yet their pull on its medial border rotates it downwards.
- id: axial-link
  type: tf
  difficulty: 1
  section: The four articulations
  prompt: The sternoclavicular joint is the only joint between the upper limb and the axial skeleton.
  answerIndex: 0
  explanation: The scapula has no true joint with the ribs. It is connected to the trunk by muscles and through the clavicle.
- id: teres-major-cuff
  type: tf
  difficulty: 1
  section: The rotator cuff
  prompt: Teres major is one of the four rotator cuff muscles.
  answerIndex: 1
  explanation: The cuff includes teres minor. Teres major inserts on the medial lip of the intertubercular groove and does not blend with the capsule.
- id: shaft-fracture-triceps
  type: tf
  difficulty: 3
  section: The axilla and the nerves at risk
  prompt: Radial nerve injury from a mid-shaft humeral fracture usually abolishes elbow extension.
  answerIndex: 1
  explanation: Most branches to triceps leave above the fracture, so the patient has wrist drop but can still extend the elbow.
- id: latissimus-paraplegia
  type: tf
  difficulty: 3
  section: The large movers of the humerus
  prompt: Latissimus dorsi remains innervated after a complete mid-thoracic spinal cord injury.
  answerIndex: 0
  explanation: Its thoracodorsal nerve comes from C6 to C8, so it can still lift the pelvis during transfers.
- id: coracoid-muscles
  type: card
  difficulty: 2
  section: Clavicle, scapula and humerus
  prompt: Which three muscles attach to the coracoid process?
  explanation: Pectoralis minor, coracobrachialis and the short head of biceps brachii.
- id: elevation-shares
  type: card
  difficulty: 1
  section: The four articulations
  prompt: How is 180° of arm elevation divided between the humerus and scapula?
  explanation: About 120° at the glenohumeral joint and 60° of scapular upward rotation, an overall ratio of 2:1.
- id: groove-insertions
  type: card
  difficulty: 2
  section: The large movers of the humerus
  prompt: Which muscles insert on the lateral lip, floor and medial lip of the intertubercular groove?
  explanation: Pectoralis major on the lateral lip, latissimus dorsi on the floor and teres major on the medial lip.
