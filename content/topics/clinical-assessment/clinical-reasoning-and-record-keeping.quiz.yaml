- id: soap-assessment
  type: mcq
  difficulty: 2
  section: Writing a SOAP note
  prompt: Which statement belongs in the assessment part of a SOAP note?
  options:
    - Slow progress is probably due to swelling
    - Active knee flexion measures 95° in sitting
    - Reports waking twice a night with knee pain
    - Will begin static cycling at the next visit
  answerIndex: 0
  explanation: The assessment part holds the clinician's interpretation, such as a judgement about why progress is slow. A measurement of knee flexion is gathered while assessing the patient, but it is an observed fact and belongs in the objective part.
- id: confirmation-bias
  type: mcq
  difficulty: 2
  section: Common biases
  prompt: A clinician performs only the tests likely to support a favoured diagnosis. Which bias is this?
  options: [Availability bias, Diagnostic overshadowing, Confirmation bias, Hindsight bias]
  answerIndex: 2
  explanation: Confirmation bias is seeking only supportive evidence, so that findings which could disprove the favoured diagnosis are never looked for. Availability bias acts earlier, when a diagnosis is favoured because a recent or memorable case brings it easily to mind.
- id: correcting-an-error
  type: mcq
  difficulty: 1
  section: Standards for the record
  prompt: How should a mistake in a paper clinical record be corrected?
  options:
    - Cover it with correction fluid and sign
    - Strike it through once, then sign and date it
    - Rewrite the page and destroy the old one
    - Ink it out fully and add the date
  answerIndex: 1
  explanation: A single line leaves the original legible, and the signature and date show who changed it and when. Correction fluid hides what was first written, so even a signed alteration casts doubt on the record as a legal document.
- id: sensitive-test
  type: mcq
  difficulty: 3
  section: Thinking in probabilities
  prompt: Which result is most useful for ruling a condition out?
  options:
    - A positive result on a specific test
    - A negative result on a specific test
    - A positive result on a sensitive test
    - A negative result on a sensitive test
  answerIndex: 3
  explanation: A highly sensitive test misses few people who have the condition, so a negative result makes it unlikely. A specific test is useful for ruling a condition in when positive, but it may miss many cases, so a negative result proves little.
- id: expert-reasoning
  type: mcq
  difficulty: 1
  section: Ways of reasoning
  prompt: An experienced clinician identifies a familiar condition within moments of hearing the story. Which kind of reasoning is this?
  options: [Pattern recognition, Hypothesis testing, Narrative reasoning, Collaborative reasoning]
  answerIndex: 0
  explanation: Pattern recognition matches the presentation at once to one stored from earlier cases, which is fast but depends on experience. Hypothesis testing is the slower process of checking several explanations in turn, used by novices and for unfamiliar problems.
- id: sleep-report-subjective
  type: tf
  difficulty: 1
  section: Writing a SOAP note
  prompt: A patient's account of how they slept belongs in the subjective part of a SOAP note.
  answerIndex: 0
  explanation: That part holds whatever the patient reports, as opposed to what the clinician observes.
- id: improvement-proves-diagnosis
  type: tf
  difficulty: 3
  section: Thinking in probabilities
  prompt: Improvement after treatment proves that the diagnosis was correct.
  answerIndex: 1
  explanation: Natural recovery and non-specific effects can produce improvement whatever the diagnosis.
- id: more-tests
  type: tf
  difficulty: 2
  section: Thinking in probabilities
  prompt: Performing more special tests lowers the chance of getting a false positive result.
  answerIndex: 1
  explanation: Every extra test is another opportunity for a false positive, so choose only those that could change your decision.
- id: record-negatives
  type: tf
  difficulty: 2
  section: Standards for the record
  prompt: Negative answers to red flag questions should be written in the record.
  answerIndex: 0
  explanation: They show that screening was done and give a baseline if symptoms change.
- id: sbar
  type: card
  difficulty: 1
  section: Standards for the record
  prompt: What does SBAR stand for in a clinical handover?
  explanation: Situation, background, assessment and recommendation.
- id: premature-closure
  type: card
  difficulty: 2
  section: Common biases
  prompt: What is premature closure in clinical reasoning?
  explanation: Accepting a diagnosis and ending the search before reasonable alternatives have been considered.
- id: physiotherapy-diagnosis
  type: card
  difficulty: 2
  section: More than a diagnosis
  prompt: How does a physiotherapy diagnosis differ from a medical diagnosis?
  explanation: A medical diagnosis names the disease. A physiotherapy diagnosis describes the movement problem, its causes and its effect on function.
