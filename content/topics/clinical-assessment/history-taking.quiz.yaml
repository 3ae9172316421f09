- id: open-question
  type: mcq
  difficulty: 1
  section: Opening the interview
  prompt: Which of these is an open question?
  options:
    - Does the pain wake you at night?
    - How does the pain affect your day?
    - It hurts on stairs, doesn't it?
    - Is the pain sharp or is it dull?
  answerIndex: 1
  explanation: Asking how the pain affects the day invites an account in the patient's own words. Asking whether it is sharp or dull avoids a yes or no, but is still closed because it limits the reply to two choices.
- id: most-irritable
  type: mcq
  difficulty: 3
  section: Severity, irritability and nature
  prompt: Which description of shoulder pain indicates the highest irritability?
  options:
    - Starts after an hour of tennis and lasts ten minutes
    - Catches sharply on reaching and stops straight away
    - Builds over a working day and eases with a short rest
    - Starts after one reach and lasts for two hours
  answerIndex: 3
  explanation: Pain that one reach provokes and that takes two hours to settle is highly irritable, so the examination should be brief and gentle. A sharp catch that stops straight away may be severe, but it settles too quickly to be irritable.
- id: inflammatory-feature
  type: mcq
  difficulty: 2
  section: How the symptoms behave
  prompt: Which feature of back pain most suggests an inflammatory cause?
  options:
    - An hour of stiffness on waking
    - Relief within minutes of lying down
    - Onset during a single heavy lift
    - A sharp catch on bending one way
  answerIndex: 0
  explanation: Inflamed joints stiffen with rest, so morning stiffness lasting more than 30 minutes suggests an inflammatory disorder. Relief within minutes of lying down is a mechanical pattern, since inflammatory pain tends to ease with movement and not with rest.
- id: pack-years
  type: mcq
  difficulty: 2
  section: The person and their life
  prompt: A patient has smoked 10 cigarettes a day for 30 years. How many pack-years is that?
  options: ["3", "10", "15", "30"]
  answerIndex: 2
  explanation: Pack-years are packs of 20 smoked each day multiplied by the years of smoking, so 0.5 × 30 = 15. A total of 30 pack-years would need a whole pack a day over the same period.
- id: rapid-swelling
  type: mcq
  difficulty: 2
  section: The story so far
  prompt: A knee became tensely swollen within an hour of a twisting injury. What does this suggest?
  options: [A synovial effusion, A haemarthrosis, Septic arthritis, A bursitis]
  answerIndex: 1
  explanation: Only bleeding fills a joint within an hour or two of injury, as when the anterior cruciate ligament tears. A synovial effusion can also follow a twist, but it builds up more slowly, usually over 6 to 24 hours.
- id: severe-means-irritable
  type: tf
  difficulty: 2
  section: Severity, irritability and nature
  prompt: A severe pain is always a highly irritable one.
  answerIndex: 1
  explanation: An intense pain that stops as soon as the movement ends is severe but not irritable.
- id: symptom-definition
  type: tf
  difficulty: 1
  section: Opening the interview
  prompt: Pins and needles reported by a patient are a symptom and not a sign.
  answerIndex: 0
  explanation: Symptoms are experienced and reported by the patient. Signs are observed or measured by the examiner.
- id: relative-interpreter
  type: tf
  difficulty: 1
  section: Opening the interview
  prompt: A family member is the preferred interpreter for a clinical history.
  answerIndex: 1
  explanation: A relative may edit the account or inhibit disclosure, so a professional interpreter is preferred.
- id: related-areas
  type: tf
  difficulty: 2
  section: Mapping the symptoms
  prompt: Two areas of pain that always worsen and ease together are likely to share a source.
  answerIndex: 0
  explanation: Linked behaviour suggests that one is referred from the same structure as the other.
- id: socrates
  type: card
  difficulty: 1
  section: Mapping the symptoms
  prompt: What does SOCRATES stand for in a pain history?
  explanation: Site, onset, character, radiation, associated symptoms, time course, exacerbating and relieving factors, and severity.
- id: patient-perspective
  type: card
  difficulty: 2
  section: The person and their life
  prompt: Which three things should you explore to understand a patient's view of their problem?
  explanation: Their ideas about what is wrong, their concerns about it and their expectations of care.
- id: irritable-examination
  type: card
  difficulty: 3
  section: Severity, irritability and nature
  prompt: How should high irritability change the physical examination?
  explanation: Use only a few essential tests, stop each at the first onset of symptoms and leave out overpressure.
