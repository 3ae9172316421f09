- id: dose-unit
  type: mcq
  difficulty: 2
  section: Dose and delivery
  prompt: In which unit is the energy flux density of shockwave therapy expressed?
  options: [W/cm², mA/cm², mA·min, mJ/mm²]
  answerIndex: 3
  explanation: Energy flux density is the energy of one pulse passing through a unit of area, so it is given in millijoules per square millimetre. Watts per square centimetre describe power instead of energy, and are the unit of ultrasound intensity.
- id: best-indication
  type: mcq
  difficulty: 1
  section: Which conditions respond?
  prompt: For which problem is shockwave therapy best supported?
  options: [Persistent plantar heel pain, An acute hamstring tear, Non-calcific rotator cuff pain, A recent ankle sprain]
  answerIndex: 0
  explanation: Trials show reasonably consistent benefit in plantar heel pain that has persisted despite first-line care. At the shoulder shockwave therapy is used for calcific tendinopathy, where reviews disagree, and it gives no important benefit in rotator cuff pain without a deposit.
- id: radial-generation
  type: mcq
  difficulty: 3
  section: Focused and radial devices
  prompt: How does a radial shockwave device generate its pulse?
  options: [A spark discharges under water, Crystals expand in a curved dish, A projectile strikes a metal applicator, A lens focuses a membrane's pulse]
  answerIndex: 2
  explanation: Compressed air or a magnetic field fires a projectile against a metal applicator, sending out a pressure wave that is strongest at the skin. An underwater spark is the electrohydraulic method, which like crystals and membranes is used to produce focused waves.
- id: unsafe-target
  type: mcq
  difficulty: 2
  section: Contraindications and risks
  prompt: Which structure must be kept out of the path of therapeutic shock waves?
  options: [The calcaneus, The lung, The plantar fascia, A bursa]
  answerIndex: 1
  explanation: Almost all of the energy is reflected where tissue meets air, so shock waves can tear the lung and make it bleed. The calcaneus also reflects some energy, but tolerates it and lies in the field whenever plantar heel pain is treated.
- id: typical-course
  type: mcq
  difficulty: 1
  section: Dose and delivery
  prompt: What is a typical course of shockwave therapy for a tendon disorder?
  options: [Twice daily for one week, Daily for six weeks, Weekly for three to five weeks, Monthly for a whole year]
  answerIndex: 2
  explanation: Three to five sessions a week apart are usual, alongside a loading programme, with the result judged at about twelve weeks. Daily treatment would leave no time for the soreness and tissue response, which last several days, to settle.
- id: radial-depth
  type: tf
  difficulty: 1
  section: Focused and radial devices
  prompt: A radial pressure wave is strongest at the skin surface.
  answerIndex: 0
  explanation: It spreads out from the applicator and weakens with depth, unlike a focused wave.
- id: anaesthetic-benefit
  type: tf
  difficulty: 3
  section: Dose and delivery
  prompt: Local anaesthetic improves the results of low-energy shockwave therapy.
  answerIndex: 1
  explanation: Trials found poorer results with it, and it removes the feedback used to locate the target.
- id: heating-mechanism
  type: tf
  difficulty: 1
  section: What a shock wave is
  prompt: Shockwave therapy works mainly by heating deep tissue.
  answerIndex: 1
  explanation: The pulses are too brief and infrequent to cause significant heating. Their action is mechanical.
- id: continue-loading
  type: tf
  difficulty: 2
  section: Dose and delivery
  prompt: A progressive loading programme should continue during a course of shockwave therapy.
  answerIndex: 0
  explanation: Shockwave is an addition to exercise. Only impact and maximal loads are avoided for a day or two after each session.
- id: focused-generators
  type: card
  difficulty: 3
  section: Focused and radial devices
  prompt: What are the three ways of generating a focused shock wave?
  explanation: Electrohydraulic, electromagnetic and piezoelectric.
- id: expected-effects
  type: card
  difficulty: 1
  section: Dose and delivery
  prompt: Which after-effects should a patient expect from shockwave therapy?
  explanation: Local soreness, redness or slight bruising for a few days.
- id: shoulder-selection
  type: card
  difficulty: 2
  section: Which conditions respond?
  prompt: Which form of rotator cuff disorder is most likely to respond to shockwave therapy?
  explanation: Calcific tendinopathy, particularly with high-energy focused treatment, although reviews disagree on whether the benefit is worthwhile.
