- id: cumulative-incidence
  type: mcq
  difficulty: 3
  section: Prevalence and incidence
  prompt: Of 500 workers, 100 already have neck pain. Over a year, 40 of the rest develop it. What is the cumulative incidence?
  options:
  - 8%
  - 10%
  - 20%
  - 28%
  answerIndex: 1
  explanation: Only the 400 workers without pain were at risk of becoming new cases, so the incidence is 40 ÷ 400 = 10%. Dividing by all 500 gives 8%, and wrongly includes those who already had neck pain.
- id: case-fatality
  type: mcq
  difficulty: 2
  section: Measures of death
  prompt: In a town of 100,000, there are 200 strokes in a year and 40 are fatal. What is the case fatality?
  options:
  - 0.04%
  - 0.2%
  - 5%
  - 20%
  answerIndex: 3
  explanation: Case fatality divides deaths by the number of people with the disease, so 40 ÷ 200 = 20%. Dividing the same deaths by the whole town gives 0.04%, which is the cause-specific mortality.
- id: relative-risk
  type: mcq
  difficulty: 2
  section: Comparing risks
  prompt: Injury occurs in 24% of exposed workers and 8% of unexposed workers. What is the relative risk?
  options:
  - '3.0'
  - '0.33'
  - '16'
  - '32'
  answerIndex: 0
  explanation: Relative risk is the risk in the exposed divided by that in the unexposed, so 24 ÷ 8 = 3.0. Subtracting one from the other gives 16 percentage points, which is the attributable risk.
- id: survey-measure
  type: mcq
  difficulty: 1
  section: Prevalence and incidence
  prompt: A survey counts everyone who has knee pain on one day. What does it measure?
  options:
  - Incidence rate
  - Cumulative incidence
  - Point prevalence
  - Relative risk
  answerIndex: 2
  explanation: Point prevalence counts all existing cases at one moment, regardless of when they began. Cumulative incidence counts only new cases, so it would require following people who were free of knee pain over a period.
- id: essential-criterion
  type: mcq
  difficulty: 2
  section: Association and cause
  prompt: Which of Bradford Hill's considerations is essential for causation?
  options:
  - Specificity
  - Temporality
  - Plausibility
  - Strength
  answerIndex: 1
  explanation: Temporality is indispensable, because a cause must come before its effect. Strength of association adds weight, but a true cause may have a weak effect, and a strong association can still result from confounding.
- id: survival-prevalence
  type: tf
  difficulty: 2
  section: How the two are linked
  prompt: A treatment that prolongs life without curing a disease increases its prevalence.
  answerIndex: 0
  explanation: People remain cases for longer, so more have the disease at any one time.
- id: risk-of-one
  type: tf
  difficulty: 1
  section: Comparing risks
  prompt: A relative risk of 1 means that an exposure doubles the risk.
  answerIndex: 1
  explanation: It means that the risk is the same in both groups. A doubling gives 2.
- id: rare-outcome
  type: tf
  difficulty: 3
  section: Comparing risks
  prompt: The odds ratio is close to the relative risk when the outcome is rare.
  answerIndex: 0
  explanation: With few cases, the odds and the risk in each group are almost the same.
- id: pandemic-severity
  type: tf
  difficulty: 1
  section: The burden of disease
  prompt: The word pandemic describes how severe a disease is.
  answerIndex: 1
  explanation: A pandemic is an epidemic that has spread across countries and continents. The word says nothing about how severe the illness is.
- id: daly
  type: card
  difficulty: 2
  section: The burden of disease
  prompt: What two quantities are added to give disability-adjusted life years?
  explanation: Years of life lost to early death and years lived with disability.
- id: confounder
  type: card
  difficulty: 3
  section: Association and cause
  prompt: What is a confounder?
  explanation: A third factor that is linked to the exposure and independently affects the outcome, distorting their association.
- id: infant-mortality
  type: card
  difficulty: 1
  section: Measures of death
  prompt: How is infant mortality expressed?
  explanation: Deaths under one year of age per 1,000 live births.
