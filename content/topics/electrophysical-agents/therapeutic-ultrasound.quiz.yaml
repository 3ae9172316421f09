- id: depth-parameter
  type: mcq
  difficulty: 1
  section: Transmission and absorption
  prompt: Which ultrasound setting chiefly determines the depth of treatment?
  options: [Duty cycle, Frequency, Intensity, Duration]
  answerIndex: 1
  explanation: Higher frequencies are absorbed sooner, so 3 MHz is used superficially and 1 MHz for deeper targets.
- id: peak-intensity
  type: mcq
  difficulty: 3
  section: Producing the beam
  prompt: An ultrasound head with a beam non-uniformity ratio of 6:1 is set to 1.5 W/cm². What is the highest intensity in the beam?
  options: [0.25 W/cm², 4.0 W/cm², 7.5 W/cm², 9.0 W/cm²]
  answerIndex: 3
  explanation: The spatial peak is the average multiplied by the ratio, which is why the head must keep moving.
- id: best-absorber
  type: mcq
  difficulty: 2
  section: Transmission and absorption
  prompt: Which of these tissues absorbs ultrasound most strongly?
  options: [Tendon, Fat, Blood, Muscle]
  answerIndex: 0
  explanation: Absorption rises with collagen content and is low in fat and watery tissue.
- id: scar-heating
  type: mcq
  difficulty: 2
  section: Selecting a dose
  prompt: Which ultrasound output best warms a mature scar 1 cm deep before stretching?
  options: [1 MHz continuous, 1 MHz pulsed at 20%, 3 MHz continuous, 3 MHz pulsed at 20%]
  answerIndex: 2
  explanation: The higher frequency is absorbed near the surface, and a continuous output lets heat accumulate.
- id: ultrasound-contraindication
  type: mcq
  difficulty: 1
  section: Contraindications
  prompt: Over which site is therapeutic ultrasound contraindicated?
  options: [A healed fracture with a screw, A calf with a recent thrombosis, A thickened Achilles tendon, A mature surgical scar]
  answerIndex: 1
  explanation: Heating and mechanical agitation could dislodge the clot. Metal fixation alone is not a contraindication.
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
