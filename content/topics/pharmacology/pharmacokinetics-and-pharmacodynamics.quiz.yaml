- id: complete-bioavailability
  type: mcq
  difficulty: 1
  section: Absorption and distribution
  prompt: Which route of administration has a bioavailability of 100% by definition?
  options: [Intramuscular, Sublingual, Intravenous, Transdermal]
  answerIndex: 2
  explanation: Bioavailability is the fraction of a dose that reaches the systemic circulation unchanged, and an intravenous dose is placed there whole. A sublingual dose also bypasses the liver, but it must first be absorbed and some is lost or swallowed.
- id: half-life-calculation
  type: mcq
  difficulty: 2
  section: Half-life and steady state
  prompt: A drug has a half-life of 4 hours and a plasma level of 80 mg/L. With no further doses, what is the level 12 hours later?
  options: [10 mg/L, 20 mg/L, 27 mg/L, 40 mg/L]
  answerIndex: 0
  explanation: Twelve hours is three half-lives, so the level halves to 40, then 20 and then 10 mg/L. Dividing 80 by three gives about 27 mg/L, which overlooks the fact that each half-life removes half of whatever remains.
- id: sublingual-reason
  type: mcq
  difficulty: 2
  section: Absorption and distribution
  prompt: Why is glyceryl trinitrate given under the tongue instead of being swallowed?
  options:
    - To delay its excretion by the kidneys
    - To avoid first-pass metabolism in the liver
    - To increase its binding to albumin
    - To keep it out of the brain
  answerIndex: 1
  explanation: Veins under the tongue drain straight into the systemic circulation, whereas a swallowed dose goes through the portal vein and is largely destroyed by the liver. The route changes how the drug enters the blood, and does not delay its excretion.
- id: narrow-index
  type: mcq
  difficulty: 2
  section: Dose, response and safety
  prompt: Which of these drugs has a narrow therapeutic index?
  options: [Amoxicillin, Omeprazole, Cetirizine, Phenytoin]
  answerIndex: 3
  explanation: The toxic level of phenytoin is close to its effective level, and its metabolism saturates, so a small extra dose can cause toxicity. Amoxicillin can provoke a dangerous allergy, but that is unrelated to dose and its safety margin is wide.
- id: potency-comparison
  type: mcq
  difficulty: 3
  section: Dose, response and safety
  prompt: Two analgesics give the same maximal relief, one at 5 mg and the other at 50 mg. What can be said of the first?
  options: [It has greater efficacy, It has greater potency, It has a longer half-life, It has fewer side effects]
  answerIndex: 1
  explanation: Potency describes how little drug is needed for a given effect, so the one that works at 5 mg is ten times as potent. Efficacy is the greatest effect that a drug can produce, and here it is the same for both.
- id: kinetics-definition
  type: tf
  difficulty: 1
  section: Absorption and distribution
  prompt: Absorption, distribution, metabolism and excretion are the four stages of pharmacokinetics.
  answerIndex: 0
  explanation: Together they describe what the body does to a drug. Pharmacodynamics describes the drug's effects.
- id: dose-and-steady-state
  type: tf
  difficulty: 3
  section: Half-life and steady state
  prompt: Doubling the regular dose of a drug halves the time that it takes to reach steady state.
  answerIndex: 1
  explanation: That time depends on the half-life. A larger dose only raises the level of the plateau.
- id: tolerance-addiction
  type: tf
  difficulty: 2
  section: Dose, response and safety
  prompt: A patient who has developed tolerance to a drug is by definition addicted to it.
  answerIndex: 1
  explanation: Tolerance is a reduced response with repeated use. Addiction is compulsive use despite harm.
- id: heat-and-patch
  type: tf
  difficulty: 1
  section: What this means for a treatment session
  prompt: A hot pack placed over a transdermal patch can increase the dose that the patient absorbs.
  answerIndex: 0
  explanation: Heat raises skin blood flow and the release of the drug, which can cause an overdose.
- id: prodrug
  type: card
  difficulty: 2
  section: Metabolism and excretion
  prompt: What is a prodrug? Give an example.
  explanation: A drug that must be metabolised to become active. Codeine is converted to morphine in the liver.
- id: agonist-antagonist
  type: card
  difficulty: 1
  section: How drugs act
  prompt: How does a receptor agonist differ from an antagonist?
  explanation: Both bind to the receptor. An agonist activates it, while an antagonist blocks it without activating it.
- id: enzyme-inhibitor
  type: card
  difficulty: 3
  section: Metabolism and excretion
  prompt: What does a cytochrome P450 inhibitor do to an active drug that the same enzyme breaks down?
  explanation: It slows the breakdown, so the drug's concentration rises and toxicity becomes more likely.
