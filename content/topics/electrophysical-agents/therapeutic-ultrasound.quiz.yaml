- id: depth-parameter
  type: mcq
  difficulty: 1
  section: Transmission and absorption
  prompt: Which ultrasound setting chiefly determines the depth of treatment?
  options: [Duty cycle, Frequency, Intensity, Duration]
  answerIndex: 1
  explanation: Higher frequencies are absorbed sooner, so 3 MHz treats to about 2.5 cm and 1 MHz to about 5 cm. Raising the intensity delivers more energy, but does not change the proportion absorbed in each centimetre of tissue.
- id: peak-intensity
  type: mcq
  difficulty: 3
  section: Producing the beam
  prompt: An ultrasound head with a beam non-uniformity ratio of 6:1 is set to 1.5 W/cm². What is the highest intensity in the beam?
  options: [0.25 W/cm², 4.0 W/cm², 7.5 W/cm², 9.0 W/cm²]
  answerIndex: 3
  explanation: The ratio compares the highest peak with the average shown on the machine, so the peak is 6 × 1.5 = 9.0 W/cm². Dividing instead gives 0.25 W/cm², which is impossible because a peak cannot be lower than the average.
- id: best-absorber
  type: mcq
  difficulty: 2
  section: Transmission and absorption
  prompt: Which of these tissues absorbs ultrasound most strongly?
  options: [Tendon, Fat, Blood, Muscle]
  answerIndex: 0
  explanation: Absorption rises with collagen content, so dense tissues such as tendon, ligament and scar take up the most energy. Muscle contains more water and less collagen and absorbs less, while sound passes through fat and blood with little loss.
- id: scar-heating
  type: mcq
  difficulty: 2
  section: Selecting a dose
  prompt: Which ultrasound output best warms a mature scar 1 cm deep before stretching?
  options: [1 MHz continuous, 1 MHz pulsed at 20%, 3 MHz continuous, 3 MHz pulsed at 20%]
  answerIndex: 2
  explanation: Ultrasound at 3 MHz is absorbed within about 2.5 cm of the surface, and a continuous output lets the heat accumulate. Continuous 1 MHz spreads its energy down to about 5 cm, and warms superficial tissue only about a third as fast.
- id: ultrasound-contraindication
  type: mcq
  difficulty: 1
  section: Contraindications
  prompt: Over which site is therapeutic ultrasound contraindicated?
  options: [A healed fracture with a screw, A calf with a recent thrombosis, A thickened Achilles tendon, A mature surgical scar]
  answerIndex: 1
  explanation: Heating and mechanical agitation over a recent thrombosis could dislodge part of the clot and cause a pulmonary embolism. A metal screw rules out thermal diathermy, but is not a contraindication to ultrasound provided that the head keeps moving.
- id: stationary-head
  type: tf
  difficulty: 1
  section: Technique
  prompt: During continuous ultrasound, the head should be held still over the most tender point.
  answerIndex: 1
  explanation: A stationary head allows hot spots and standing waves to damage tissue.
- id: ratio-and-duty
  type: tf
  difficulty: 2
  section: Selecting a dose
  prompt: Ultrasound that is on for 2 ms and off for 8 ms has a duty cycle of 20%.
  answerIndex: 0
  explanation: It is on for 2 ms of every 10 ms, a pulse ratio of 1 to 4.
- id: periosteal-ache
  type: tf
  difficulty: 2
  section: Technique
  prompt: A deep ache during ultrasound treatment may indicate overheating of the periosteum.
  answerIndex: 0
  explanation: Bone both reflects and absorbs the beam, concentrating heat at its sensitive surface.
- id: unstable-cavitation
  type: tf
  difficulty: 3
  section: Thermal and non-thermal effects
  prompt: Unstable cavitation is the intended effect of pulsed therapeutic ultrasound.
  answerIndex: 1
  explanation: Collapsing bubbles damage cells. The intended effects are stable cavitation and acoustic streaming.
- id: coupling-reason
  type: card
  difficulty: 1
  section: Transmission and absorption
  prompt: Why does ultrasound need a coupling medium?
  explanation: A boundary with air reflects almost all of the sound, so gel or water must fill the gap.
- id: generation
  type: card
  difficulty: 2
  section: Producing the beam
  prompt: What is the reverse piezoelectric effect?
  explanation: A crystal changes shape when a voltage is applied, so an alternating voltage makes it vibrate and emit sound.
- id: phonophoresis-versus-iontophoresis
  type: card
  difficulty: 3
  section: Technique
  prompt: How does phonophoresis differ from iontophoresis?
  explanation: Phonophoresis uses ultrasound and does not need a charged drug. Iontophoresis uses direct current to repel ions into the skin.
