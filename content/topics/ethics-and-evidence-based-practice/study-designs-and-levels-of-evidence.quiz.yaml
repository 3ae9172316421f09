- id: identify-case-control
  type: mcq
  difficulty: 2
  section: Observational studies
  prompt: Researchers compare past antibiotic use in people with and without an Achilles rupture. What design is this?
  options:
  - Prospective cohort study
  - Case-control study
  - Crossover trial
  - Case series
  answerIndex: 1
  explanation: Participants are chosen by outcome, with or without a rupture, and the exposure is then sought in their past, which is a case-control study. A prospective cohort would start from antibiotic use and follow people forwards to count ruptures.
- id: highest-level
  type: mcq
  difficulty: 1
  section: Levels of evidence
  prompt: Which source ranks highest for a question about the effect of a treatment?
  options:
  - A large prospective cohort study
  - An expert consensus statement
  - One randomised trial
  - A systematic review of randomised trials
  answerIndex: 3
  explanation: A systematic review gathers and appraises all the relevant randomised trials, giving a more complete and precise answer. One randomised trial also controls confounding, but its result may reflect chance or the particular patients and setting studied.
- id: prognosis-design
  type: mcq
  difficulty: 2
  section: Levels of evidence
  prompt: Which design best answers a question about prognosis?
  options:
  - Inception cohort study
  - Cross-sectional survey
  - Ecological study
  - Qualitative interview study
  answerIndex: 0
  explanation: An inception cohort recruits people at the same early point in a condition and follows them, showing who recovers and when. A cross-sectional survey is a single snapshot, which cannot show the course and misses those who have already recovered.
- id: assessor-blinding
  type: mcq
  difficulty: 3
  section: Bias and its remedies
  prompt: Which bias is reduced by blinding the outcome assessor?
  options:
  - Selection bias
  - Attrition bias
  - Detection bias
  - Publication bias
  answerIndex: 2
  explanation: Detection bias arises when outcomes are judged differently between groups, and an assessor who does not know the allocation cannot favour either. Selection bias occurs earlier, when participants enter their groups, and is prevented by random, concealed allocation.
- id: randomisation-purpose
  type: mcq
  difficulty: 1
  section: The randomised controlled trial
  prompt: What is the main purpose of randomisation in a trial?
  options:
  - To make the sample representative
  - To make the groups comparable at baseline
  - To prevent dropouts
  - To blind the treating therapists
  answerIndex: 1
  explanation: Allocation by chance tends to balance known and unknown prognostic factors, so later differences can be attributed to treatment. It does not make the sample representative, which depends on who was recruited before any allocation took place.
- id: sample-size-bias
  type: tf
  difficulty: 2
  section: Bias and its remedies
  prompt: Increasing the sample size removes bias from a study.
  answerIndex: 1
  explanation: It reduces random error only. A large biased study gives a precise wrong answer.
- id: intention-to-treat
  type: tf
  difficulty: 2
  section: Bias and its remedies
  prompt: An intention-to-treat analysis keeps participants in their original groups even if they stopped the treatment.
  answerIndex: 0
  explanation: Keeping everyone in their allocated group preserves the comparability that randomisation created. Analysing only those who complied often flatters the treatment.
- id: snapshot-cause
  type: tf
  difficulty: 1
  section: Observational studies
  prompt: A cross-sectional study can usually show that an exposure came before a disease.
  answerIndex: 1
  explanation: Both are measured at the same time, so their order is generally unknown.
- id: pedro-ten
  type: tf
  difficulty: 3
  section: The PEDro scale
  prompt: The PEDro scale has 11 items but is scored out of 10.
  answerIndex: 0
  explanation: The item on eligibility criteria concerns external validity and is not counted.
- id: pico
  type: card
  difficulty: 1
  section: What evidence-based practice means
  prompt: What does PICO stand for?
  explanation: Population, intervention, comparison and outcome.
- id: three-components
  type: card
  difficulty: 1
  section: What evidence-based practice means
  prompt: What three things does evidence-based practice combine?
  explanation: The best available research, clinical expertise, and the patient's values and circumstances.
- id: grade-down
  type: card
  difficulty: 3
  section: From evidence to recommendations
  prompt: For which five reasons does GRADE lower the certainty of evidence?
  explanation: Risk of bias, inconsistency, indirectness, imprecision and publication bias.
