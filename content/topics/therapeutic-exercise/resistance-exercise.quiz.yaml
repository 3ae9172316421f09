- id: early-gain
  type: mcq
  difficulty: 1
  section: Strength, power and endurance
  prompt: What mainly explains a gain in strength after two weeks of resistance training?
  options: [Better motor unit activation, Larger muscle fibres, More muscle fibres, A denser capillary network]
  answerIndex: 0
  explanation: Recruitment, firing rate and coordination improve well before the muscle has grown appreciably.
- id: delorme-loads
  type: mcq
  difficulty: 2
  section: Progressive regimens
  prompt: A patient's 10RM is 20 kg. Which sequence of sets follows the DeLorme regimen?
  options:
    - 20, 15 and 10 kg
    - 20, 20 and 20 kg
    - 15, 20 and 25 kg
    - 10, 15 and 20 kg
  answerIndex: 3
  explanation: DeLorme builds through 50, 75 and 100% of the 10RM. The descending order is the Oxford regimen.
- id: isokinetic-constant
  type: mcq
  difficulty: 1
  section: Choosing the type of contraction
  prompt: What is held constant in isokinetic exercise?
  options: [Muscle length, External resistance, Angular velocity, Joint torque]
  answerIndex: 2
  explanation: The dynamometer fixes the speed and varies its resistance to match the effort.
- id: estimate-maximum
  type: mcq
  difficulty: 3
  section: Setting the load
  prompt: A patient can leg press 60 kg ten times and no more. What is the approximate one-repetition maximum?
  options: [65 kg, 80 kg, 100 kg, 120 kg]
  answerIndex: 1
  explanation: The 10RM is about 75% of the 1RM, and 60 divided by 0.75 is 80 kg.
- id: power-dose
  type: mcq
  difficulty: 3
  section: Setting the load
  prompt: Which prescription is designed to develop muscle power?
  options: [20 slow lifts at 30% of 1RM, 10 slow lifts at 70% of 1RM, 5 fast lifts at 50% of 1RM, 5 holds at 50% of 1RM]
  answerIndex: 2
  explanation: Power is force times velocity, so it is trained with light to moderate loads moved quickly, stopping before fatigue slows them.
- id: lactate-soreness
  type: tf
  difficulty: 1
  section: Soreness and safety
  prompt: Delayed-onset muscle soreness is caused by lactate remaining in the muscle.
  answerIndex: 1
  explanation: Lactate clears within about an hour, long before the soreness begins.
- id: angle-specificity
  type: tf
  difficulty: 2
  section: Choosing the type of contraction
  prompt: Isometric strength gains are greatest near the joint angle that was trained.
  answerIndex: 0
  explanation: Carry-over to other angles is limited, so several positions are used to strengthen a whole range.
- id: cross-education
  type: tf
  difficulty: 2
  section: Strength, power and endurance
  prompt: Training one limb can increase strength in the untrained opposite limb.
  answerIndex: 0
  explanation: This cross-education is a neural effect and can limit losses during immobilisation.
- id: eccentric-oxygen
  type: tf
  difficulty: 2
  section: Choosing the type of contraction
  prompt: Lowering a weight uses more oxygen than lifting the same weight.
  answerIndex: 1
  explanation: Eccentric contraction needs fewer active fibres and less energy for the same force.
- id: repetition-maximum
  type: card
  difficulty: 1
  section: Setting the load
  prompt: What is a one-repetition maximum?
  explanation: The heaviest load that can be lifted once through range with good technique.
- id: valsalva-avoidance
  type: card
  difficulty: 2
  section: Soreness and safety
  prompt: Why are patients taught to breathe out during a lift?
  explanation: It prevents the Valsalva manoeuvre, which sharply raises blood pressure and reduces venous return.
- id: restriction-dose
  type: card
  difficulty: 3
  section: Blood flow restriction
  prompt: Which load and cuff pressure are usual in blood flow restriction training?
  explanation: About 20 to 40% of 1RM, with the cuff at 40 to 80% of arterial occlusion pressure.
