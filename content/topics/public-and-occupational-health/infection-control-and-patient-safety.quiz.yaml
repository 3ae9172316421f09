- id: spores
  type: mcq
  difficulty: 1
  section: Hand hygiene
  prompt: How should hands be cleaned after treating a patient with Clostridioides difficile diarrhoea?
  options:
  - With alcohol rub alone
  - With soap and running water
  - With a dry towel
  - By changing gloves only
  answerIndex: 1
  explanation: Clostridioides difficile forms spores, which must be physically washed off with soap and running water. Alcohol rub is preferred for most hand hygiene, but it does not kill spores, and hands are also contaminated as gloves come off.
- id: airborne-disease
  type: mcq
  difficulty: 2
  section: Transmission-based precautions
  prompt: Which infection requires airborne precautions?
  options:
  - Scabies infestation
  - A resistant wound infection
  - Catheter-related cystitis
  - Pulmonary tuberculosis
  answerIndex: 3
  explanation: Tuberculosis spreads in particles that remain suspended in air, so a respirator and a negative-pressure room are needed. A resistant wound infection may be hard to treat, but it spreads by touch and calls for contact precautions.
- id: near-miss
  type: mcq
  difficulty: 2
  section: The language of safety
  prompt: A therapist notices that she has the wrong patient's notes just before starting treatment. What kind of incident is this?
  options:
  - A near miss
  - An adverse event
  - A sentinel event
  - A violation
  answerIndex: 0
  explanation: The error was caught before it reached the patient, which makes it a near miss, and it should still be reported. It would have become an adverse event only if the wrong treatment had been given and caused harm.
- id: spaulding
  type: mcq
  difficulty: 3
  section: Equipment and sharps
  prompt: In Spaulding's classification, what is a reusable probe that touches mucous membrane?
  options:
  - A critical item
  - A non-critical item
  - A semi-critical item
  - An environmental surface
  answerIndex: 2
  explanation: An item that touches mucous membrane or broken skin is semi-critical and needs at least high-level disinfection after cleaning. Critical items, such as acupuncture needles, enter sterile tissue and must themselves be sterile.
- id: latent-condition
  type: mcq
  difficulty: 3
  section: Why errors happen
  prompt: Which of these is a latent condition in Reason's model of error?
  options:
  - Forgetting to apply a wheelchair brake
  - Chronic weekend understaffing
  - Misreading one oxygen setting
  - Treating the wrong limb
  answerIndex: 1
  explanation: Chronic understaffing is a weakness built into the system, which makes errors more likely for whoever is on duty. Forgetting a wheelchair brake may result from it, but is an active failure by a person at the front line.
- id: standard-all
  type: tf
  difficulty: 1
  section: The chain of infection
  prompt: Standard precautions apply to every patient, whether or not infection is known.
  answerIndex: 0
  explanation: People can carry transmissible organisms without symptoms or a diagnosis, so hand hygiene and equipment cleaning cannot be kept for known infections.
- id: gloves-replace
  type: tf
  difficulty: 1
  section: Hand hygiene
  prompt: Wearing gloves removes the need for hand hygiene.
  answerIndex: 1
  explanation: Gloves can leak, and hands are contaminated when they are removed.
- id: bed-number
  type: tf
  difficulty: 2
  section: The language of safety
  prompt: A bed number is an acceptable patient identifier.
  answerIndex: 1
  explanation: Patients change beds. Use details that belong to the person, such as name and date of birth.
- id: mask-last
  type: tf
  difficulty: 2
  section: Transmission-based precautions
  prompt: When protective equipment is taken off, the mask or respirator is removed last.
  answerIndex: 0
  explanation: The airway stays protected while the more contaminated items are handled.
- id: five-moments
  type: card
  difficulty: 2
  section: Hand hygiene
  prompt: What are the five moments for hand hygiene?
  explanation: Before touching a patient, before an aseptic task, after body fluid risk, after touching a patient and after touching their surroundings.
- id: sbar
  type: card
  difficulty: 1
  section: Preventing and responding to harm
  prompt: What does SBAR stand for?
  explanation: Situation, background, assessment and recommendation.
- id: slip-mistake
  type: card
  difficulty: 3
  section: Why errors happen
  prompt: How does a slip differ from a mistake?
  explanation: A slip is a correct plan carried out wrongly. A mistake is a wrong plan.
