- id: chronaxie-current
  type: mcq
  difficulty: 2
  section: The strength-duration curve
  prompt: A muscle has a rheobase of 4 mA. At what current is its chronaxie measured?
  options: [2 mA, 4 mA, 8 mA, 16 mA]
  answerIndex: 2
  explanation: Chronaxie is the shortest effective pulse duration at twice the rheobase.
- id: iontophoresis-current
  type: mcq
  difficulty: 1
  section: Iontophoresis
  prompt: Which kind of current is used for iontophoresis?
  options: [Continuous direct, Balanced biphasic, Sinusoidal alternating, Interferential]
  answerIndex: 0
  explanation: Only a sustained flow in one direction moves ions steadily through the skin.
- id: duty-cycle
  type: mcq
  difficulty: 2
  section: The adjustable parameters
  prompt: A stimulator is on for 10 seconds and off for 30 seconds. What is its duty cycle?
  options: [10%, 25%, 33%, 75%]
  answerIndex: 1
  explanation: Duty cycle is on time divided by the whole cycle, so 10 out of 40 seconds. The on-to-off ratio is 1 to 3.
- id: dexamethasone-setup
  type: mcq
  difficulty: 3
  section: Iontophoresis
  prompt: Which set-up delivers 40 mA·min of negatively charged dexamethasone phosphate?
  options: [Under the anode at 2 mA for 20 minutes, Under the cathode at 4 mA for 20 minutes, Under the anode at 4 mA for 10 minutes, Under the cathode at 2 mA for 20 minutes]
  answerIndex: 3
  explanation: The negative electrode repels a negative drug, and 2 mA multiplied by 20 minutes is 40 mA·min.
- id: response-order
  type: mcq
  difficulty: 1
  section: The strength-duration curve
  prompt: In what order do responses usually appear as the amplitude of surface electrical stimulation rises?
  options:
    - Contraction, tingling, pain
    - Tingling, contraction, pain
    - Tingling, pain, contraction
    - Pain, tingling, contraction
  answerIndex: 1
  explanation: Large sensory fibres lie closest to the electrodes, motor axons are deeper, and small nociceptive fibres have the highest threshold.
- id: small-electrode
  type: tf
  difficulty: 1
  section: Electrodes and polarity
  prompt: When two electrodes differ in size, current density is greater under the smaller one.
  answerIndex: 0
  explanation: The same current passes through less area, which makes the smaller electrode the active one.
- id: denervation-shift
  type: tf
  difficulty: 2
  section: The strength-duration curve
  prompt: Denervation shortens the chronaxie of a muscle.
  answerIndex: 1
  explanation: Muscle membrane needs much longer pulses than nerve, so chronaxie rises and the curve moves to the right.
- id: anode-reaction
  type: tf
  difficulty: 2
  section: Electrodes and polarity
  prompt: Direct current produces an alkaline reaction under the anode.
  answerIndex: 1
  explanation: The reaction at the anode is acid. Sodium hydroxide forms under the cathode.
- id: peeling-electrode
  type: tf
  difficulty: 3
  section: Basic quantities
  prompt: With a constant-current stimulator, a partly detached electrode raises current density.
  answerIndex: 0
  explanation: The machine maintains the same current through a smaller area of contact.
- id: rheobase
  type: card
  difficulty: 1
  section: The strength-duration curve
  prompt: What is rheobase?
  explanation: The least current that excites a nerve or muscle when the pulse is very long.
- id: triangular-pulses
  type: card
  difficulty: 3
  section: The strength-duration curve
  prompt: Why can a slowly rising pulse stimulate denervated muscle selectively?
  explanation: Healthy nerve accommodates to a slow rise and does not fire, whereas denervated muscle accommodates very little.
- id: current-kinds
  type: card
  difficulty: 2
  section: Three kinds of current
  prompt: How do direct, alternating and pulsed currents differ?
  explanation: Direct current flows one way continuously, alternating current reverses without gaps, and pulsed current flows in brief, separated pulses.
