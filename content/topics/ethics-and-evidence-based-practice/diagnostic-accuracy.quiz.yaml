- id: calculate-sensitivity
  type: mcq
  difficulty: 2
  section: Sensitivity and specificity
  prompt: A test is positive in 45 of 50 people with a tear and in 20 of 100 without one. What is its sensitivity?
  options:
  - 45%
  - 69%
  - 80%
  - 90%
  answerIndex: 3
  explanation: Sensitivity is true positives divided by everyone with the condition, so 45 ÷ 50 = 90%. The figure of 80% is the specificity, since 80 of the 100 people without a tear test negative.
- id: cut-off-trade-off
  type: mcq
  difficulty: 1
  section: Cut-offs and combinations
  prompt: The cut-off of a screening test is moved so that more people count as positive. What happens to its accuracy?
  options:
    - Sensitivity rises, specificity falls
    - Sensitivity falls, specificity rises
    - Sensitivity and specificity both rise
    - Sensitivity and specificity both fall
  answerIndex: 0
  explanation: A more inclusive cut-off catches more true cases, so sensitivity rises. The two values cannot both improve, because the same change labels more healthy people as positive, which lowers specificity.
- id: calculate-ratio
  type: mcq
  difficulty: 3
  section: Likelihood ratios
  prompt: A test has 90% sensitivity and 70% specificity. What is its positive likelihood ratio?
  options:
  - '0.14'
  - '1.3'
  - '3.0'
  - '7.0'
  answerIndex: 2
  explanation: The positive likelihood ratio is sensitivity divided by 1 minus specificity, so 0.90 ÷ 0.30 = 3.0. Dividing by specificity itself gives 1.3, but the denominator must be the false positive rate.
- id: low-prevalence
  type: mcq
  difficulty: 2
  section: Predictive values and prevalence
  prompt: Which value is expected to fall when a test is used where the condition is rarer?
  options:
  - Negative predictive value
  - Positive predictive value
  - The test's specificity
  - The share of true negatives
  answerIndex: 1
  explanation: With fewer true cases, false positives make up more of the positive results, so the positive predictive value falls. The negative predictive value moves the other way, because a negative result is more often correct when the condition is rare.
- id: spectrum-bias
  type: mcq
  difficulty: 3
  section: Judging an accuracy study
  prompt: A study evaluates a shoulder test by comparing surgical patients with healthy students. Which bias is most evident?
  options:
  - Recall bias
  - Incorporation bias
  - Spectrum bias
  - Lead-time bias
  answerIndex: 2
  explanation: Separating severe cases from healthy people is easier than real diagnosis, so this narrow spectrum of participants exaggerates accuracy. Incorporation bias also inflates it, but arises when the test under study forms part of the final diagnosis.
- id: ratio-one
  type: tf
  difficulty: 1
  section: Likelihood ratios
  prompt: A likelihood ratio of 1 leaves the probability of a diagnosis unchanged.
  answerIndex: 0
  explanation: The result is equally common in people with and without the condition.
- id: specific-negatives
  type: tf
  difficulty: 1
  section: Sensitivity and specificity
  prompt: High specificity means that a test gives few false negatives.
  answerIndex: 1
  explanation: It means few false positives. Few false negatives is high sensitivity.
- id: cluster-all
  type: tf
  difficulty: 3
  section: Cut-offs and combinations
  prompt: Requiring every test in a cluster to be positive raises specificity and lowers sensitivity.
  answerIndex: 0
  explanation: Fewer unaffected people meet the stricter rule, but more true cases are missed.
- id: area-half
  type: tf
  difficulty: 2
  section: Cut-offs and combinations
  prompt: An area under the ROC curve of 0.5 indicates a moderately accurate test.
  answerIndex: 1
  explanation: An area of 0.5 means that the test discriminates no better than chance, whereas 1.0 would mean perfect discrimination.
- id: predictive-value
  type: card
  difficulty: 1
  section: Predictive values and prevalence
  prompt: What is the positive predictive value?
  explanation: The proportion of people with a positive result who really have the condition.
- id: strong-ratios
  type: card
  difficulty: 2
  section: Likelihood ratios
  prompt: Which likelihood ratios produce large shifts in probability?
  explanation: A positive ratio above 10 or a negative ratio below 0.1.
- id: roc-axes
  type: card
  difficulty: 2
  section: Cut-offs and combinations
  prompt: What does a ROC curve plot?
  explanation: Sensitivity against 1 minus specificity, for every possible cut-off.
