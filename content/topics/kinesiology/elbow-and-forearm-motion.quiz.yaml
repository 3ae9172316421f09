- id: functional-arc
  type: mcq
  difficulty: 2
  section: The hinge
  prompt: Which arc of elbow flexion is classically said to allow most daily activities?
  options: [0° to 90°, 10° to 100°, 30° to 130°, 70° to 150°]
  answerIndex: 2
  explanation: This 100° arc covers most feeding, dressing and reaching, so a modest loss of extension is usually well tolerated.
- id: position-independent-flexor
  type: mcq
  difficulty: 1
  section: Three flexors with different jobs
  prompt: Which elbow flexor is unaffected by rotation of the forearm?
  options: [Brachialis, Biceps brachii, Brachioradialis, Pronator teres]
  answerIndex: 0
  explanation: Brachialis inserts on the ulna, which does not rotate. The other three attach to the radius.
- id: valgus-restraint
  type: mcq
  difficulty: 2
  section: Resisting sideways forces
  prompt: Which structure is the main restraint to valgus stress at the flexed elbow?
  options: [Radial collateral ligament, Ulnar collateral ligament, Interosseous membrane, Annular ligament]
  answerIndex: 1
  explanation: Valgus opens the medial side, where the anterior bundle of the ulnar collateral ligament resists it.
- id: biceps-supination-angle
  type: mcq
  difficulty: 2
  section: Extensors and rotators
  prompt: At about what angle of elbow flexion is biceps brachii most effective as a supinator?
  options: [0°, 30°, 145°, 90°]
  answerIndex: 3
  explanation: Its tendon then meets the radius at a right angle, so nearly all its force can turn the bone.
- id: distal-joint-glide
  type: mcq
  difficulty: 3
  section: Turning the forearm
  prompt: With the hand free, how does the distal radius glide on the ulnar head during pronation?
  options: [Posteriorly, Proximally, Anteriorly, Distally]
  answerIndex: 2
  explanation: The ulnar notch of the radius is concave, so it glides in the direction in which the radius travels, across the front of the ulna.
- id: extension-end-feel
  type: tf
  difficulty: 1
  section: The hinge
  prompt: A hard end-feel is normal at full elbow extension.
  answerIndex: 0
  explanation: The olecranon meets the olecranon fossa of the humerus.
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
