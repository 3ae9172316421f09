- id: number-needed
  type: mcq
  difficulty: 3
  section: Expressing the size of an effect
  prompt: Reinjury occurs in 30% of controls and 10% of a training group. What is the number needed to treat?
  options:
  - '3'
  - '5'
  - '10'
  - '20'
  answerIndex: 1
  explanation: The absolute risk reduction is 0.30 − 0.10 = 0.20, and 1 ÷ 0.20 = 5 people treated to prevent one reinjury. The figure of 20 is that reduction in percentage points, before its reciprocal is taken.
- id: type-two
  type: mcq
  difficulty: 2
  section: P values, errors and power
  prompt: A small trial finds no significant effect of a treatment that really works. What has occurred?
  options:
  - A type I error
  - Confounding by age
  - A type II error
  - Publication bias
  answerIndex: 2
  explanation: Missing an effect that really exists is a false negative, or type II error, and is likely when a small sample gives low power. A type I error is the reverse, finding an effect where there is none.
- id: choose-test
  type: mcq
  difficulty: 3
  section: Which test for which data
  prompt: Which test compares ordinal scores between two independent groups?
  options:
  - Mann-Whitney U test
  - Paired t test
  - Wilcoxon signed-rank test
  - Pearson's correlation
  answerIndex: 0
  explanation: The Mann-Whitney U test uses ranks, which suits ordinal scores, and is designed for two independent groups. The Wilcoxon signed-rank test also uses ranks, but is for paired data, such as the same people measured twice.
- id: skewed-summary
  type: mcq
  difficulty: 1
  section: Describing the data
  prompt: Which measure best describes the typical value of strongly skewed data?
  options:
  - The mean
  - The range
  - The variance
  - The median
  answerIndex: 3
  explanation: 'The median is the middle value, so a few extreme results barely move it. The mean is dragged towards them: stays of 3, 4, 4, 5 and 34 days have a mean of 10 but a median of 4.'
- id: significant-ratio
  type: mcq
  difficulty: 2
  section: Confidence intervals and clinical importance
  prompt: Which 95% confidence interval for a relative risk is statistically significant?
  options:
  - 0.70 to 1.10
  - 0.60 to 0.90
  - 0.95 to 1.60
  - 0.40 to 2.50
  answerIndex: 1
  explanation: For a ratio, no effect is 1, and only 0.60 to 0.90 excludes that value. The interval from 0.95 to 1.60 lies mostly above 1 but still includes it; excluding zero matters only for a difference.
- id: p-size
  type: tf
  difficulty: 1
  section: P values, errors and power
  prompt: A very small p value shows that a treatment effect is large.
  answerIndex: 1
  explanation: A trivial effect can give a tiny p value in a large trial.
- id: larger-sample
  type: tf
  difficulty: 1
  section: Describing the data
  prompt: A larger sample gives a smaller standard error, other things being equal.
  answerIndex: 0
  explanation: The standard error is the standard deviation divided by the square root of the sample size.
- id: within-group
  type: tf
  difficulty: 2
  section: Common traps
  prompt: Significant improvement within the treated group of a trial shows that the treatment works.
  answerIndex: 1
  explanation: People often improve anyway. The effect is estimated by the difference between groups.
- id: heterogeneity
  type: tf
  difficulty: 3
  section: Reading a forest plot
  prompt: An I² of 80% in a meta-analysis indicates high heterogeneity.
  answerIndex: 0
  explanation: Most of the variation between the study results is more than chance would explain.
- id: p-definition
  type: card
  difficulty: 2
  section: P values, errors and power
  prompt: What is a p value?
  explanation: The probability of a result at least as extreme as the one observed, if the null hypothesis were true.
- id: cohen
  type: card
  difficulty: 2
  section: Expressing the size of an effect
  prompt: Which values of Cohen's d are called small, moderate and large?
  explanation: About 0.2, 0.5 and 0.8.
- id: diamond
  type: card
  difficulty: 1
  section: Reading a forest plot
  prompt: What does the diamond on a forest plot show?
  explanation: The pooled estimate, with its width showing the confidence interval.
