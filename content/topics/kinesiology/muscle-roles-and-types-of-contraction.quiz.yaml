- id: lowering-a-cup
  type: mcq
  difficulty: 1
  section: Three kinds of muscle work
  prompt: A seated person slowly lowers a mug from the mouth to the table. What controls the elbow?
  options:
    - The extensors, working concentrically
    - The extensors, working eccentrically
    - The flexors, working eccentrically
    - The flexors, working isometrically
  answerIndex: 2
  explanation: Gravity extends the elbow, and the flexors lengthen under tension to control the speed, which is eccentric work. The extensors would work concentrically only if the mug had to be driven down faster than gravity would take it.
- id: isokinetic-constant
  type: mcq
  difficulty: 1
  section: Isotonic and isokinetic exercise
  prompt: What is held constant in isokinetic exercise?
  options: [Angular velocity, External load, Muscle tension, Muscle length]
  answerIndex: 0
  explanation: An isokinetic machine fixes the angular velocity and varies its resistance to match the patient's effort at every point in the range. A constant external load defines isotonic exercise, in which the speed is free to vary.
- id: abdominal-role
  type: mcq
  difficulty: 2
  section: The roles that muscles play
  prompt: What role do the abdominal muscles play in an active straight-leg raise?
  options: [Agonists, Antagonists, Prime movers, Fixators]
  answerIndex: 3
  explanation: The abdominal muscles act as fixators, holding the pelvis still so that the hip flexors lift the leg instead of tilting the pelvis forwards. They cannot be the agonists, however hard they work, because they do not cross the hip.
- id: screwdriver-triceps
  type: mcq
  difficulty: 3
  section: Synergists and neutralisers
  prompt: Why does triceps contract during forceful supination with the elbow bent?
  options:
    - To add its own supination torque
    - To cancel the elbow flexion from biceps
    - To brake the rotation of the radius
    - To inhibit the two pronator muscles
  answerIndex: 1
  explanation: Biceps flexes the elbow as well as supinating, so triceps acts as a neutraliser and cancels the unwanted flexion. It can add no supination torque of its own, because it inserts on the ulna and it is the radius that turns.
- id: reversed-action
  type: mcq
  difficulty: 2
  section: Which end moves
  prompt: Which of these is an example of reversed muscle action?
  options:
    - Deltoid raising the arm out to the side
    - Hamstrings bending the knee in prone lying
    - Elbow flexors lifting the body in a pull-up
    - Dorsiflexors lifting the foot in swing
  answerIndex: 2
  explanation: In a pull-up the hands are fixed, so the elbow flexors draw the humerus towards the forearm and the proximal attachment moves. When the hamstrings bend the knee in prone lying, the free distal segment moves, which is their ordinary action.
- id: isotonic-tension
  type: tf
  difficulty: 2
  section: Isotonic and isokinetic exercise
  prompt: Muscle tension stays constant throughout a dumbbell curl.
  answerIndex: 1
  explanation: The weight is constant, but its moment arm and that of the muscle change, so the tension changes too.
- id: size-principle
  type: tf
  difficulty: 1
  section: How force is graded
  prompt: Small motor units are normally recruited before large ones.
  answerIndex: 0
  explanation: Small motor neurones reach threshold first, which gives fine, fatigue-resistant control at low forces.
- id: co-contraction-compression
  type: tf
  difficulty: 2
  section: Antagonists and co-contraction
  prompt: Co-contraction of agonist and antagonist increases both joint stiffness and joint compression.
  answerIndex: 0
  explanation: Their torques oppose each other, but their pulls across the joint add together.
- id: cable-pull-down
  type: tf
  difficulty: 3
  section: Analysing a movement
  prompt: When an overhead cable is allowed to draw the arm slowly up from the side, the shoulder abductors work concentrically.
  answerIndex: 1
  explanation: The cable produces the abduction. The adductors control it by working eccentrically.
- id: inner-range
  type: card
  difficulty: 1
  section: Ranges of muscle work
  prompt: What is the inner range of a muscle?
  explanation: The part of its excursion from the midpoint to its fully shortened position.
- id: eccentric-features
  type: card
  difficulty: 2
  section: Three kinds of muscle work
  prompt: How does eccentric work differ from concentric work in force, oxygen cost and soreness?
  explanation: It can produce more force, uses less oxygen for a given force and causes more delayed soreness when unaccustomed.
- id: grading-force
  type: card
  difficulty: 2
  section: How force is graded
  prompt: In which two ways does the nervous system increase the force of a muscle?
  explanation: By recruiting more motor units and by raising the firing rate of those already active.
