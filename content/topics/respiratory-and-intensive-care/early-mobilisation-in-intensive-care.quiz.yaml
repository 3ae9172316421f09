- id: weakness-threshold
  type: mcq
  difficulty: 1
  section: Weakness acquired in intensive care
  prompt: Which MRC Sum Score threshold defines ICU-acquired weakness?
  options: [Below 12, Below 24, Below 58, Below 48]
  answerIndex: 3
  explanation: A total below 48 out of 60 means that the twelve muscle groups average less than grade 4. A threshold of 24 would be an average of grade 2, well below even the cut-off of 36 for severe weakness.
- id: reason-to-defer
  type: mcq
  difficulty: 2
  section: Screening for safety
  prompt: Which finding is the strongest reason to postpone getting an intensive care patient out of bed?
  options:
    - A secure endotracheal tube
    - A rapidly rising noradrenaline dose
    - Inspired oxygen of 40%
    - A radial arterial line
  answerIndex: 1
  explanation: A rapidly rising noradrenaline dose shows that the circulation is unstable and may not tolerate being upright. An endotracheal tube looks a greater obstacle, but if it is secure and one person guards it, the patient can sit, stand and walk.
- id: weakness-pattern
  type: mcq
  difficulty: 2
  section: Weakness acquired in intensive care
  prompt: Which pattern fits ICU-acquired weakness?
  options:
    - Symmetrical and flaccid, sparing the face
    - One-sided and flaccid, including the face
    - Symmetrical and spastic, sparing the arms
    - Fluctuating and fatigable, including the eyes
  answerIndex: 0
  explanation: Critical illness neuropathy and myopathy cause flaccid weakness of the limbs and respiratory muscles on both sides, usually sparing the face. One-sided weakness that includes the face suggests a stroke, even when flaccid, and needs investigation.
- id: sedation-level
  type: mcq
  difficulty: 1
  section: Sedation and delirium
  prompt: What does a score of 0 mean on the Richmond Agitation-Sedation Scale?
  options: [Unrousable, Deeply sedated, Alert and calm, Very agitated]
  answerIndex: 2
  explanation: 'Zero means alert and calm, with negative scores for sedation and positive scores for agitation. It is not the bottom of the scale: an unrousable patient scores −5, and active mobilisation is safest from −1 to +1.'
- id: supported-benefit
  type: mcq
  difficulty: 3
  section: What the evidence shows
  prompt: Which benefit of early rehabilitation in intensive care is best supported by trials?
  options: [Lower mortality at six months, Better mobility at discharge, Fewer episodes of septic shock, Less need for kidney dialysis]
  answerIndex: 1
  explanation: Compared with little or no activity, early rehabilitation improves strength and mobility at discharge. Lower mortality might be expected to follow, but trials have not shown a survival benefit, even when the dose of mobilisation was increased.
- id: walk-while-ventilated
  type: tf
  difficulty: 1
  section: Screening for safety
  prompt: A stable patient can walk while still intubated and ventilated.
  answerIndex: 0
  explanation: With a secure tube, a portable ventilator and enough trained staff, the risk is low.
- id: passive-strength
  type: tf
  difficulty: 2
  section: Progressing activity
  prompt: Daily passive movements maintain muscle strength in a sedated patient.
  answerIndex: 1
  explanation: Strength depends on active contraction. Passive movement mainly allows joint range to be monitored.
- id: maximal-dose
  type: tf
  difficulty: 3
  section: What the evidence shows
  prompt: Mobilising ventilated patients at their highest possible level every day has proved better than usual graded mobilisation.
  answerIndex: 1
  explanation: The TEAM trial found no gain in days alive and out of hospital, and more adverse events.
- id: myopathy-sensation
  type: tf
  difficulty: 2
  section: Weakness acquired in intensive care
  prompt: Sensation is preserved in pure critical illness myopathy.
  answerIndex: 0
  explanation: Only muscle is affected. Sensory loss points to an accompanying polyneuropathy.
- id: sum-score-movements
  type: card
  difficulty: 3
  section: Weakness acquired in intensive care
  prompt: Which six movements make up the MRC Sum Score?
  explanation: Shoulder abduction, elbow flexion, wrist extension, hip flexion, knee extension and ankle dorsiflexion, on both sides.
- id: post-intensive-care-domains
  type: card
  difficulty: 1
  section: After intensive care
  prompt: Which three domains does post-intensive care syndrome affect?
  explanation: Physical function, cognition and mental health.
- id: respiratory-criteria
  type: card
  difficulty: 2
  section: Screening for safety
  prompt: Which respiratory values suggest that a ventilated patient is at low risk when getting out of bed?
  explanation: Inspired oxygen of 60% or less, saturation of at least 90%, PEEP of 10 cmH₂O or less and no more than 30 breaths a minute.
