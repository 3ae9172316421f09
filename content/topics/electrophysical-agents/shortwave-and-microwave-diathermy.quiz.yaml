- id: shortwave-frequency
  type: mcq
  difficulty: 1
  section: Two parts of the spectrum
  prompt: At which frequency does shortwave diathermy usually operate?
  options: [3.30 MHz, 433.92 MHz, 27.12 MHz, 2450 MHz]
  answerIndex: 2
  explanation: Shortwave diathermy uses 27.12 MHz, with a wavelength of about 11 m, a frequency allocated by international agreement to avoid interference with communications. The much higher 2,450 MHz, with a wavelength of about 12 cm, is the usual frequency of microwave diathermy.
- id: heating-muscle
  type: mcq
  difficulty: 2
  section: The inductive method
  prompt: Which method best heats a large muscle beneath a layer of fat?
  options: [Inductive shortwave, Capacitive shortwave, Luminous infrared, Ultrasound at 3 MHz]
  answerIndex: 0
  explanation: The magnetic field of inductive shortwave passes easily through fat and induces eddy currents in the more conductive muscle beneath. The capacitive method sends an electric field through each layer in turn, and tends to heat the poorly conducting fat most.
- id: mean-power
  type: mcq
  difficulty: 3
  section: Dose and pulsing
  prompt: Pulsed shortwave has a peak power of 150 W, a pulse duration of 200 µs and a rate of 400 Hz. What is the mean power?
  options: [3 W, 6 W, 30 W, 12 W]
  answerIndex: 3
  explanation: The output is on for 0.0002 × 400, or 8%, of the time, and 8% of 150 W is 12 W. A mean power of 3 W would result from the same pulses at only 100 a second.
- id: unequal-spacing
  type: mcq
  difficulty: 3
  section: The capacitive method
  prompt: Two equal shortwave plates are placed 1 cm and 4 cm from opposite sides of a knee. Where is heating greatest?
  options: [In the centre of the joint, Beneath the closer plate, Beneath the further plate, Equally on the two sides]
  answerIndex: 1
  explanation: The electric field is densest close to a plate, so the skin only 1 cm from one receives the most concentrated energy. The wider gap under the further plate lets the field spread before it enters the tissue, so that side heats less.
- id: microwave-source
  type: mcq
  difficulty: 1
  section: Microwave diathermy
  prompt: Which component generates the energy in microwave diathermy?
  options: [A quartz crystal, A laser diode, A magnetron, A cable coil]
  answerIndex: 2
  explanation: A magnetron generates the microwaves, and a coaxial cable carries them to an antenna that beams them at the skin. A cable coil belongs to inductive shortwave diathermy, where it creates a magnetic field around the part.
- id: switched-off-implant
  type: tf
  difficulty: 2
  section: Contraindications
  prompt: Shortwave diathermy is safe for a patient whose deep brain stimulator is switched off.
  answerIndex: 1
  explanation: The implanted leads pick up energy and heat the tissue around them whether or not the device is on.
- id: sweat-burn
  type: tf
  difficulty: 1
  section: Safe practice and clinical value
  prompt: Sweat on the skin increases the risk of a burn during diathermy.
  answerIndex: 0
  explanation: Moisture heats selectively, so the skin is dried and touching surfaces are separated by towelling.
- id: pulsed-never-heats
  type: tf
  difficulty: 2
  section: Dose and pulsing
  prompt: Pulsed shortwave cannot raise tissue temperature.
  answerIndex: 1
  explanation: Heating depends on mean power, which can be substantial with long or frequent pulses.
- id: dose-by-sensation
  type: tf
  difficulty: 2
  section: Dose and pulsing
  prompt: The dose of continuous shortwave is judged mainly from the patient's sensation of warmth.
  answerIndex: 0
  explanation: The machine cannot measure absorbed energy, which is why normal thermal sensation is essential.
- id: electrode-arrangements
  type: card
  difficulty: 2
  section: The capacitive method
  prompt: How do contraplanar and coplanar shortwave arrangements differ?
  explanation: Contraplanar electrodes face each other across the part. Coplanar electrodes lie side by side and heat more superficially.
- id: metal-hazard
  type: card
  difficulty: 1
  section: Contraindications
  prompt: Why is metal hazardous in a shortwave field?
  explanation: It concentrates the field, so the neighbouring tissue can overheat.
- id: microwave-organs
  type: card
  difficulty: 3
  section: Microwave diathermy
  prompt: Which two organs are especially vulnerable to microwave heating, and why?
  explanation: The eyes and the testes, because they absorb the energy and disperse heat poorly.
