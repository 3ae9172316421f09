- id: beat-calculation
  type: mcq
  difficulty: 1
  section: How the beat is produced
  prompt: Two interferential circuits run at 4,000 Hz and 4,080 Hz. What is the beat frequency?
  options: [40 Hz, 80 Hz, 160 Hz, 4040 Hz]
  answerIndex: 1
  explanation: The beat frequency is the difference between the two currents, so 4,080 − 4,000 = 80 Hz. Their average, 4,040 Hz, is the frequency of the wave inside each beat, not the rate at which its amplitude swells and fades.
- id: carrier-reason
  type: mcq
  difficulty: 2
  section: Why use a medium frequency?
  prompt: What is the traditional reason for using a medium-frequency carrier in interferential therapy?
  options: [It heats the deep tissues, It drives ions through skin, It excites denervated muscle, It meets less skin impedance]
  answerIndex: 3
  explanation: Skin acts as a capacitor, whose opposition to alternating current falls as frequency rises, so in theory more of the stimulus reaches deep tissue. The carrier cannot drive ions through the skin, because it reverses continually and has no net direction.
- id: vector-scan
  type: mcq
  difficulty: 3
  section: Choosing the settings
  prompt: What does vector scan vary in an interferential unit?
  options: [The relative amplitude of the circuits, The limits of the beat frequency, The frequency of the carrier wave, The pressure in the suction cups]
  answerIndex: 0
  explanation: Vector scan varies the relative amplitude of the two circuits, which swings the interference pattern to and fro across a larger area. Varying the beat frequency between set limits is a different function, called sweep, and is meant to limit habituation.
- id: acute-pain-band
  type: mcq
  difficulty: 2
  section: Choosing the settings
  prompt: Which interferential beat frequency is traditionally chosen for acute pain?
  options: [1 to 5 Hz, 10 to 25 Hz, 80 to 150 Hz, 400 to 500 Hz]
  answerIndex: 2
  explanation: A beat of 80 to 150 Hz gives a fine tingling intended to produce segmental inhibition without making the injured part contract. Beats of 1 to 5 Hz cause tapping or twitching, and are traditionally chosen for chronic pain and opioid release.
- id: four-pole-layout
  type: mcq
  difficulty: 1
  section: Four electrodes or two
  prompt: How are the two circuits arranged in four-pole interferential therapy?
  options: [Parallel on either side of the pain, Crossing at the painful area, End to end along the limb, One on each side of the body]
  answerIndex: 1
  explanation: Each circuit joins opposite corners of a square around the pain, so the two currents cross and interfere in the target tissue. Parallel circuits on either side would hardly overlap, and would produce little beating where it is needed.
- id: drug-delivery
  type: tf
  difficulty: 2
  section: Why use a medium frequency?
  prompt: Interferential current is suitable for iontophoresis.
  answerIndex: 1
  explanation: It alternates symmetrically and moves no net charge, so it cannot drive a drug through the skin.
- id: better-than-tens
  type: tf
  difficulty: 2
  section: Evidence and choice
  prompt: Trials show that interferential current relieves pain much better than TENS.
  answerIndex: 1
  explanation: Direct comparisons find similar short-term relief, and a brief TENS pulse crosses the skin about as easily as the medium-frequency carrier.
- id: premodulated-mixing
  type: tf
  difficulty: 1
  section: Four electrodes or two
  prompt: Premodulated interferential current can be delivered through two electrodes.
  answerIndex: 0
  explanation: The beat is created inside the machine, so a second circuit is unnecessary.
- id: burn-risk
  type: tf
  difficulty: 3
  section: Applying a treatment
  prompt: Interferential current can burn the skin even though it causes no significant electrolysis.
  answerIndex: 0
  explanation: A high current density produces heat, especially under a small or poorly attached electrode.
- id: sweep-purpose
  type: card
  difficulty: 1
  section: Choosing the settings
  prompt: What is the purpose of sweep in interferential therapy?
  explanation: It varies the beat frequency between set limits, with the aim of reducing habituation.
- id: interference-kinds
  type: card
  difficulty: 2
  section: How the beat is produced
  prompt: What are constructive and destructive interference?
  explanation: Waves in step add to give a larger amplitude. Waves half a cycle apart cancel each other.
- id: clover-leaf
  type: card
  difficulty: 3
  section: Four electrodes or two
  prompt: Where is modulation greatest in an ideal four-pole interferential field?
  explanation: At 45° to the two lines of current, in a clover-leaf pattern.
