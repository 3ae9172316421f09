- id: phase-charge
  type: mcq
  difficulty: 2
  section: The adjustable parameters
  prompt: A stimulator delivers a rectangular phase of 40 mA lasting 200 µs. How much charge does the phase carry?
  options: [0.2 microcoulombs, 5 microcoulombs, 8 microcoulombs, 80 microcoulombs]
  answerIndex: 2
  explanation: Charge is current multiplied by time, so 0.04 A × 200 µs = 8 microcoulombs. Dividing the duration by the amplitude gives 5, which cannot be right because raising either setting increases the charge and recruits more axons.
- id: iontophoresis-current
  type: mcq
  difficulty: 1
  section: Iontophoresis
  prompt: Which kind of current is used for iontophoresis?
  options: [Continuous direct, Balanced biphasic, Sinusoidal alternating, Interferential]
  answerIndex: 0
  explanation: Continuous direct current flows one way, so it steadily repels a charged drug from the electrode of the same polarity into the skin. A balanced biphasic current carries equal charge in both directions and produces no net movement of ions.
- id: duty-cycle
  type: mcq
  difficulty: 2
  section: The adjustable parameters
  prompt: A stimulator is on for 10 seconds and off for 30 seconds. What is its duty cycle?
  options: [10%, 25%, 33%, 75%]
  answerIndex: 1
  explanation: Duty cycle is the on time as a share of the whole cycle, so 10 seconds out of 40 is 25%. An answer of 33% divides the on time by the off time, confusing it with the on-to-off ratio of 1 to 3.
- id: dexamethasone-setup
  type: mcq
  difficulty: 3
  section: Iontophoresis
  prompt: Which set-up delivers 40 mA·min of negatively charged dexamethasone phosphate?
  options: [Under the anode at 2 mA for 20 minutes, Under the cathode at 4 mA for 20 minutes, Under the anode at 4 mA for 10 minutes, Under the cathode at 2 mA for 20 minutes]
  answerIndex: 3
  explanation: Like charges repel, so a negative drug goes under the cathode, and 2 mA for 20 minutes gives 40 mA·min. The same current and time under the anode would hold the drug at the electrode instead of driving it through the skin.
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
  explanation: Large sensory fibres lie closest to the electrodes and respond first, followed by the deeper motor axons. Pain does not normally come before contraction, because the small nociceptive fibres have the highest threshold, especially with short pulses.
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
