- id: endurance-dose
  type: mcq
  difficulty: 1
  section: Setting the load
  prompt: Which resistance prescription is designed to build muscular endurance?
  options:
    - 20 lifts at 40% of 1RM, with short rests
    - 4 lifts at 85% of 1RM, with long rests
    - 8 lifts at 75% of 1RM, with moderate rests
    - 4 fast lifts at 40% of 1RM, with long rests
  answerIndex: 0
  explanation: Endurance is the ability to repeat a submaximal effort, so it is trained with 15 to 25 light lifts and rests of under a minute. Four fast lifts use the same load, but stop before fatigue sets in and train power.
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
  explanation: The DeLorme regimen builds through 50, 75 and 100% of the 10RM, which gives 10, 15 and 20 kg and includes a warm-up. The same loads in descending order form the Oxford regimen, which allows for fatigue.
- id: band-peak-resistance
  type: mcq
  difficulty: 1
  section: Choosing the type of contraction
  prompt: At which point in a movement does an elastic resistance band pull hardest?
  options:
    - At the start of the movement
    - In the middle of the movement
    - At the end of the movement
    - Wherever the limb is horizontal
  answerIndex: 2
  explanation: A band's tension rises as it lengthens, so it is greatest at the end of the movement, often where the shortened muscle is weakest. It is a free weight that gives most torque when the limb is horizontal.
- id: estimate-maximum
  type: mcq
  difficulty: 3
  section: Setting the load
  prompt: A patient can leg press 60 kg ten times and no more. What is the approximate one-repetition maximum?
  options: [65 kg, 80 kg, 100 kg, 120 kg]
  answerIndex: 1
  explanation: A load that can be lifted only ten times is about 75% of the one-repetition maximum, so 60 ÷ 0.75 = 80 kg. If the maximum were 100 kg, 60 kg would be only 60% and would allow well over ten repetitions.
- id: power-dose
  type: mcq
  difficulty: 3
  section: Setting the load
  prompt: Which prescription is designed to develop muscle power?
  options: [20 slow lifts at 30% of 1RM, 10 slow lifts at 70% of 1RM, 5 fast lifts at 50% of 1RM, 5 holds at 50% of 1RM]
  answerIndex: 2
  explanation: Power is force multiplied by velocity, so it is trained with 30 to 60% of 1RM moved quickly, stopping before fatigue slows the lifts. Ten slow lifts at 70% build strength and muscle size but give no practice in producing force rapidly.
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
- id: repetitions-in-reserve
  type: card
  difficulty: 1
  section: Setting the load
  prompt: How can repetitions in reserve be used to set a resistance training load?
  explanation: Ask how many more repetitions were possible at the end of a set. A load that leaves two or three in reserve is hard enough for most patients.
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
