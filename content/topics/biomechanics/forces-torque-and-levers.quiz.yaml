- id: biceps-lever-class
  type: mcq
  difficulty: 1
  section: The three classes of lever
  prompt: Which of these is a third-class lever?
  options:
    - Neck extensors holding the head upright
    - Calf muscles raising the heel in standing
    - Biceps brachii lifting the forearm
    - Hip abductors levelling the pelvis
  answerIndex: 2
  explanation: Biceps inserts between the elbow and the load, so the effort is in the middle. The head and the pelvis balance on a central fulcrum, and the heel raise is the classic second-class lever.
- id: cuff-weight-torque
  type: mcq
  difficulty: 2
  section: Torque and the moment arm
  prompt: A 40 N cuff weight sits 0.4 m from the knee axis. What torque does it produce when the lower leg is horizontal?
  options: [16 N·m, 10 N·m, 100 N·m, 160 N·m]
  answerIndex: 0
  explanation: With the leg horizontal, the whole 0.4 m is perpendicular to gravity, so the torque is 40 × 0.4 = 16 N·m. An answer of 100 N·m comes from dividing the force by the moment arm instead of multiplying.
- id: flexor-force
  type: mcq
  difficulty: 3
  section: Solving a static problem
  prompt: The elbow flexors have a moment arm of 0.04 m and hold the forearm still against an external torque of 12 N·m. How hard are they pulling?
  options: [30 N, 48 N, 480 N, 300 N]
  answerIndex: 3
  explanation: In equilibrium the internal torque equals the external torque, so the force is 12 ÷ 0.04 = 300 N. An answer of 30 N would need a moment arm of 0.4 m, ten times as long as that of the flexors.
- id: unloading-the-hip
  type: mcq
  difficulty: 3
  section: The hip in single-leg stance
  prompt: A patient has a painful right hip. Which arrangement loads it least during right stance?
  options:
    - Stick in the right hand, bag in the left
    - Stick in the left hand, bag in the right
    - No stick, with the bag in the left hand
    - No stick, with the trunk leaning to the left
  answerIndex: 1
  explanation: A stick on the opposite side and a load on the same side both turn the pelvis the way the abductors do, so those muscles pull less and compress the joint less.
- id: patella-role
  type: mcq
  difficulty: 2
  section: Torque and the moment arm
  prompt: How does the patella increase knee extension torque?
  options:
    - It shortens the moment arm of the lower leg
    - It lengthens the moment arm of the quadriceps
    - It makes the knee a second-class lever
    - It raises the force of each muscle fibre
  answerIndex: 1
  explanation: The patella holds the quadriceps tendon further from the knee axis, so the same muscle force has a greater turning effect. It cannot raise the force of the fibres themselves, which is why the quadriceps must pull harder after a patellectomy.
- id: force-through-axis
  type: tf
  difficulty: 1
  section: Torque and the moment arm
  prompt: A force whose line of action passes through a joint's axis produces no torque about that axis.
  answerIndex: 0
  explanation: Its moment arm is zero. It can compress or distract the joint, but it cannot turn it.
- id: third-class-advantage
  type: tf
  difficulty: 2
  section: Mechanical advantage
  prompt: A third-class lever lets a muscle balance a load with a force smaller than that load.
  answerIndex: 1
  explanation: The effort arm is the shorter one, so the muscle force must exceed the load. The gain is in speed and range.
- id: joint-compression-source
  type: tf
  difficulty: 2
  section: Solving a static problem
  prompt: When a weight is held with the forearm horizontal, muscle force contributes more to elbow compression than the weight does.
  answerIndex: 0
  explanation: The flexors have a short moment arm and must pull several times harder than the load, and the joint bears that pull.
- id: dynamometer-placement
  type: tf
  difficulty: 3
  section: Using leverage in treatment
  prompt: For the same muscle torque, moving a hand-held dynamometer further from the joint raises its reading.
  answerIndex: 1
  explanation: Force equals torque divided by moment arm, so a longer arm gives a lower reading.
- id: moment-arm-definition
  type: card
  difficulty: 1
  section: Torque and the moment arm
  prompt: What is a moment arm?
  explanation: The perpendicular distance from the axis of rotation to a force's line of action.
- id: lever-middle
  type: card
  difficulty: 1
  section: The three classes of lever
  prompt: What lies in the middle of a first-, second- and third-class lever?
  explanation: The fulcrum in the first class, the load in the second and the effort in the third.
- id: angle-of-pull
  type: card
  difficulty: 2
  section: Splitting a muscle force
  prompt: At what angle of pull is all of a muscle's force rotatory?
  explanation: At 90° to the bone, where no component is left to compress or distract the joint.
