- id: functional-arc
  type: mcq
  difficulty: 2
  section: The hinge
  prompt: Which arc of elbow flexion is classically said to allow most daily activities?
  options: [0° to 90°, 10° to 100°, 30° to 130°, 70° to 150°]
  answerIndex: 2
  explanation: The arc from 30° to 130° covers most feeding, dressing and reaching, so a modest loss of extension is well tolerated. An arc from 10° to 100° is just as large, but lacks the flexion to bring the hand easily to the face.
- id: position-independent-flexor
  type: mcq
  difficulty: 1
  section: Three flexors with different jobs
  prompt: Which elbow flexor is unaffected by rotation of the forearm?
  options: [Brachialis, Biceps brachii, Brachioradialis, Pronator teres]
  answerIndex: 0
  explanation: Brachialis inserts on the ulna, which hardly moves as the forearm turns, so its pull is the same in every position. Biceps brachii inserts on the radius, and loses effect in pronation as its tendon wraps around that bone.
- id: secondary-valgus-restraint
  type: mcq
  difficulty: 2
  section: Resisting sideways forces
  prompt: Which structure backs up the ulnar collateral ligament as a secondary restraint to valgus at the elbow?
  options:
    - The annular ligament
    - The radial head
    - The radial collateral ligament
    - The biceps tendon
  answerIndex: 1
  explanation: Valgus presses the outer side of the elbow together, so the radial head acts as a buttress against the capitulum. The radial collateral ligament lies on the same side, but a ligament resists only tension, and this one is tightened by varus.
- id: biceps-supination-angle
  type: mcq
  difficulty: 2
  section: Extensors and rotators
  prompt: At about what angle of elbow flexion is biceps brachii most effective as a supinator?
  options: [0°, 30°, 145°, 90°]
  answerIndex: 3
  explanation: At about 90° the biceps tendon meets the radius at a right angle, so nearly all its force can turn the bone. At 0° the muscle is longer, but its tendon lies almost parallel to the radius and can hardly rotate it.
- id: distal-joint-glide
  type: mcq
  difficulty: 3
  section: Turning the forearm
  prompt: With the hand free, how does the distal radius glide on the ulnar head during pronation?
  options: [Posteriorly, Proximally, Anteriorly, Distally]
  answerIndex: 2
  explanation: The ulnar notch of the radius is concave, so it glides anteriorly, the way the radius travels as it crosses the ulna. A posterior glide in pronation occurs at the proximal joint, where the moving radial head is convex.
- id: extension-end-feel
  type: tf
  difficulty: 1
  section: The hinge
  prompt: A hard end-feel is normal at full elbow extension.
  answerIndex: 0
  explanation: Extension ends when the olecranon meets the olecranon fossa of the humerus, so the stop is bone against bone.
- id: ulna-crosses
  type: tf
  difficulty: 1
  section: Turning the forearm
  prompt: In pronation with the hand free, the ulna crosses over a stationary radius.
  answerIndex: 1
  explanation: The ulna is held by its hinge with the humerus, and it is the radius that crosses over.
- id: throwing-compression
  type: tf
  difficulty: 3
  section: Resisting sideways forces
  prompt: Overarm throwing compresses the lateral side of the elbow.
  answerIndex: 0
  explanation: The valgus torque that stretches the medial ligament also drives the radial head against the capitulum.
- id: musculocutaneous-loss
  type: tf
  difficulty: 2
  section: Three flexors with different jobs
  prompt: A complete musculocutaneous nerve lesion abolishes all active elbow flexion.
  answerIndex: 1
  explanation: Brachioradialis is supplied by the radial nerve and can still flex the elbow.
- id: carrying-angle
  type: card
  difficulty: 1
  section: The carrying angle
  prompt: What is the carrying angle of the elbow?
  explanation: The valgus angle of the extended, supinated forearm on the arm, normally about 10° to 15°.
- id: membrane-role
  type: card
  difficulty: 3
  section: The interosseous membrane
  prompt: What does the interosseous membrane of the forearm do when a person leans on the hand?
  explanation: It tightens and transfers part of the compressive load from the radius to the ulna.
- id: rotation-axis
  type: card
  difficulty: 2
  section: Turning the forearm
  prompt: Where does the axis of pronation and supination run?
  explanation: From the head of the radius at the elbow to the head of the ulna at the wrist.
