- id: refusal-principle
  type: mcq
  difficulty: 1
  section: Respect for autonomy
  prompt: An informed, capable patient declines treatment and the therapist accepts this. Which principle is being upheld?
  options:
  - Justice
  - Beneficence
  - Autonomy
  - Non-maleficence
  answerIndex: 2
  explanation: Autonomy is the right to make informed decisions about one's own body, including the refusal of helpful treatment. Beneficence might favour treating, but using it to override a capable patient's choice would be paternalism.
- id: waiting-list
  type: mcq
  difficulty: 1
  section: Justice
  prompt: Which ethical principle chiefly governs how a waiting list is prioritised?
  options:
  - Distributive justice
  - Respect for autonomy
  - Veracity
  - Confidentiality
  answerIndex: 0
  explanation: A waiting list shares out a limited resource, so distributive justice requires priority by need, urgency and likely benefit. Respect for autonomy lets each patient accept or refuse care, but gives nobody a right to be seen first.
- id: duty-theory
  type: mcq
  difficulty: 2
  section: Three ways of reasoning
  prompt: A therapist believes that lying to a patient is wrong even when it would improve the outcome. Which theory does this reflect?
  options:
  - Utilitarianism
  - Deontology
  - Paternalism
  - Egoism
  answerIndex: 1
  explanation: Deontology holds that some duties, such as truthfulness, apply regardless of their consequences. Utilitarianism judges an action by its results, so it could permit a lie that really did produce more good overall.
- id: negligence-element
  type: mcq
  difficulty: 3
  section: Competence and negligence
  prompt: Which of these need not be proved in a claim of clinical negligence?
  options:
  - A duty of care
  - A breach of the standard
  - Harm caused by the breach
  - An intention to harm
  answerIndex: 3
  explanation: 'Negligence is a failure to take reasonable care, so no intention to harm is needed. Harm caused by the breach does have to be proved: careless practice that injures nobody is poor practice, but a claim for damages would fail.'
- id: equipoise
  type: mcq
  difficulty: 3
  section: Ethics in research
  prompt: What does clinical equipoise mean in a trial?
  options:
  - The groups are of exactly equal size
  - Participants are paid equally
  - Experts are unsure which treatment is better
  - Assessors are unaware of the allocation
  answerIndex: 2
  explanation: Equipoise is real uncertainty among experts about which treatment is better, and it makes allocation by chance fair to participants. The balance lies in the evidence, and has nothing to do with the groups being of equal size.
- id: fixed-ranking
  type: tf
  difficulty: 2
  section: The four principles
  prompt: The four principles of biomedical ethics have a fixed order of priority.
  answerIndex: 1
  explanation: Each is binding unless it conflicts with another, and conflicts are weighed case by case.
- id: boundary-responsibility
  type: tf
  difficulty: 1
  section: Professional boundaries
  prompt: The physiotherapist is responsible for maintaining boundaries even when the patient invites a closer relationship.
  answerIndex: 0
  explanation: The professional holds the greater power and therefore carries the responsibility.
- id: delegation
  type: tf
  difficulty: 2
  section: Competence and negligence
  prompt: A physiotherapist remains accountable for the decision to delegate a task to an assistant.
  answerIndex: 0
  explanation: The therapist must judge that the task is suitable and that the assistant is competent and supervised.
- id: demand-treatment
  type: tf
  difficulty: 2
  section: Respect for autonomy
  prompt: Respect for autonomy obliges a physiotherapist to provide any treatment that a patient requests.
  answerIndex: 1
  explanation: Patients may refuse treatment, but cannot require a clinician to give one that is useless or harmful.
- id: paternalism
  type: card
  difficulty: 1
  section: Respect for autonomy
  prompt: What is paternalism?
  explanation: Overriding a person's wishes, or withholding information, for their own supposed good.
- id: candour
  type: card
  difficulty: 2
  section: Honesty and conflicts of interest
  prompt: What does the duty of candour require?
  explanation: Telling the patient when something has gone wrong, apologising and trying to put it right.
- id: moral-distress
  type: card
  difficulty: 3
  section: Working through a dilemma
  prompt: How does moral distress differ from an ethical dilemma?
  explanation: In a dilemma, duties conflict and the right action is unclear. In moral distress, the right action is known but is blocked.
