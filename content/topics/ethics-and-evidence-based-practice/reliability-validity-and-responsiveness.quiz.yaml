- id: inter-rater
  type: mcq
  difficulty: 1
  section: Kinds of reliability
  prompt: Two physiotherapists measure the same knees and compare their results. What are they assessing?
  options:
  - Intra-rater reliability
  - Inter-rater reliability
  - Internal consistency
  - Predictive validity
  answerIndex: 1
  explanation: Agreement between different examiners is inter-rater reliability.
- id: categorical-agreement
  type: mcq
  difficulty: 2
  section: Kinds of reliability
  prompt: Which statistic describes agreement between two examiners on a positive-or-negative test?
  options:
  - Cronbach's alpha
  - Pearson's r
  - Cohen's kappa
  - Standard deviation
  answerIndex: 2
  explanation: Kappa measures agreement on categories after allowing for chance.
- id: concurrent-validity
  type: mcq
  difficulty: 2
  section: Kinds of validity
  prompt: Goniometer readings are compared with angles on radiographs taken at the same visit. Which validity is being tested?
  options:
  - Concurrent
  - Predictive
  - Content
  - Discriminant
  answerIndex: 0
  explanation: The measure is compared with a gold standard at the same time.
- id: interpret-change
  type: mcq
  difficulty: 3
  section: Choosing and interpreting a measure
  prompt: A scale has a minimal detectable change of 5 and a minimal clinically important difference of 9. How is a gain of 7 interpreted?
  options:
  - Within the error of measurement
  - Both real and clearly important
  - Important but probably not real
  - Real but perhaps unimportant
  answerIndex: 3
  explanation: The gain exceeds measurement error but falls short of the change that patients typically value.
- id: ceiling
  type: mcq
  difficulty: 1
  section: Responsiveness and important change
  prompt: An athlete has the top score on a balance scale before treatment, despite unsteadiness in sport. What is the problem?
  options:
  - A floor effect
  - A ceiling effect
  - A practice effect
  - Observer drift
  answerIndex: 1
  explanation: The scale is too easy to show either her deficit or any improvement.
- id: reliable-not-valid
  type: tf
  difficulty: 1
  section: Consistency and truth
  prompt: A measurement can be reliable without being valid.
  answerIndex: 0
  explanation: It may give the same wrong answer every time.
- id: correlation-agreement
  type: tf
  difficulty: 3
  section: Kinds of reliability
  prompt: A perfect correlation between two examiners proves that their readings agree.
  answerIndex: 1
  explanation: One may read consistently higher than the other and still correlate perfectly.
- id: averaging
  type: tf
  difficulty: 2
  section: Measurement error in real units
  prompt: Averaging several trials reduces random measurement error.
  answerIndex: 0
  explanation: Random errors tend to cancel out, although systematic error remains.
- id: fixed-importance
  type: tf
  difficulty: 2
  section: Responsiveness and important change
  prompt: A scale's minimal clinically important difference is the same in every patient group.
  answerIndex: 1
  explanation: It varies with diagnosis, starting severity and the method used to estimate it.
- id: responsiveness
  type: card
  difficulty: 1
  section: Responsiveness and important change
  prompt: What is responsiveness?
  explanation: The ability of a measure to detect change over time when change has occurred.
- id: alpha
  type: card
  difficulty: 2
  section: Kinds of reliability
  prompt: What does Cronbach's alpha measure?
  explanation: Internal consistency, or how closely the items of a scale relate to one another.
- id: detectable-change
  type: card
  difficulty: 3
  section: Measurement error in real units
  prompt: How is the minimal detectable change at 95% confidence calculated?
  explanation: Multiply the standard error of measurement by 1.96 and by the square root of 2, which is about 2.77 in all.
