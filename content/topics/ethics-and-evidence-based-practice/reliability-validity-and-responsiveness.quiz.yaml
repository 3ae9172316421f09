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
  explanation: Agreement between different examiners measuring the same patients is inter-rater reliability. Intra-rater reliability asks whether one examiner gets the same result on repeating the measurement, and it is usually the higher of the two.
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
  explanation: Kappa measures agreement on categories, such as positive or negative, after allowing for the agreement expected by chance. Pearson's r describes linear association between continuous values, and can be perfect even when examiners consistently disagree.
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
  explanation: Comparing a measure with a gold standard obtained at the same time tests concurrent validity. Predictive validity is the other form of criterion validity, but asks whether a score forecasts a later event, such as a fall.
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
  explanation: A gain of 7 exceeds the minimal detectable change of 5, so it is unlikely to be measurement error. It cannot be called clearly important, because it falls short of the 9 points that patients typically regard as worthwhile.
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
  explanation: The athlete already has the best possible score, so the scale is too easy to show either the deficit or any improvement, which is a ceiling effect. A floor effect is the reverse, when a test is too hard and scores cluster at the bottom.
- id: reliable-not-valid
  type: tf
  difficulty: 1
  section: Consistency and truth
  prompt: A measurement can be reliable without being valid.
  answerIndex: 0
  explanation: Reliability is only consistency. Scales that always read 3 kg too high give the same wrong answer every time.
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
  explanation: Random errors fall on either side of the true value and tend to cancel out, although any systematic error remains.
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
