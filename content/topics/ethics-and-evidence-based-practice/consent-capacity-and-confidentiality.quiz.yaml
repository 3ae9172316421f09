- id: valid-consent
  type: mcq
  difficulty: 1
  section: Valid consent
  prompt: Which of these is essential for valid consent?
  options:
  - A signed consent form
  - The agreement of a relative
  - A voluntary decision
  - A witness
  answerIndex: 2
  explanation: Consent must be voluntary, informed and given with capacity. It need not usually be written.
- id: capacity-ability
  type: mcq
  difficulty: 2
  section: Assessing capacity
  prompt: Which ability is part of the test of decision-making capacity?
  options:
  - Knowing the date and the place
  - Weighing the relevant information
  - Agreeing with advice
  - Reading a consent form
  answerIndex: 1
  explanation: The person must understand, retain, use or weigh the information and communicate a decision.
- id: capable-refusal
  type: mcq
  difficulty: 2
  section: Refusal
  prompt: A patient with capacity still refuses to walk after the risks have been explained. What should you do?
  options:
  - Record the refusal and offer again later
  - Ask his daughter to consent instead
  - Stand him up with a colleague
  - Discharge him from physiotherapy
  answerIndex: 0
  explanation: His refusal must be respected, but it does not end the duty to offer care.
- id: justified-disclosure
  type: mcq
  difficulty: 2
  section: When disclosure is justified
  prompt: In which situation is disclosure without consent justified?
  options:
  - An employer asks for a diagnosis
  - A coach wants a scan result
  - A spouse telephones for news
  - A child appears to be suffering abuse
  answerIndex: 3
  explanation: Protecting someone from serious harm can outweigh confidentiality. The other requests need the patient's permission.
- id: material-risk
  type: mcq
  difficulty: 3
  section: How much to tell
  prompt: Under the Montgomery standard, which risks of treatment must be disclosed?
  options:
  - Only those more frequent than 1%
  - Those that most clinicians would mention
  - Those the patient would find significant
  - Only those that the patient has asked about
  answerIndex: 2
  explanation: Materiality is judged from the patient's position and does not depend on a percentage.
- id: dementia-capacity
  type: tf
  difficulty: 1
  section: Assessing capacity
  prompt: A diagnosis of dementia means that a person cannot consent to physiotherapy.
  answerIndex: 1
  explanation: Capacity is presumed, and is assessed for each decision at the time.
- id: withdraw-consent
  type: tf
  difficulty: 1
  section: Valid consent
  prompt: A patient may withdraw consent partway through a treatment.
  answerIndex: 0
  explanation: Consent is continuing, and an earlier agreement or signature does not bind the patient.
- id: after-death
  type: tf
  difficulty: 2
  section: Confidentiality and records
  prompt: The duty of confidentiality continues after a patient has died.
  answerIndex: 0
  explanation: Professional codes continue to protect the information.
- id: psychiatrist-only
  type: tf
  difficulty: 3
  section: Assessing capacity
  prompt: Only a doctor can assess a patient's capacity to consent to physiotherapy.
  answerIndex: 1
  explanation: The professional who proposes the treatment is responsible for the assessment, seeking advice in difficult cases.
- id: four-abilities
  type: card
  difficulty: 1
  section: Assessing capacity
  prompt: Which four abilities make up decision-making capacity?
  explanation: Understanding information, retaining it, using or weighing it, and communicating a decision.
- id: gillick
  type: card
  difficulty: 2
  section: Children and young people
  prompt: What is Gillick competence?
  explanation: The ability of a child under 16 to consent, because they fully understand the proposed treatment.
- id: best-interests
  type: card
  difficulty: 3
  section: When capacity is lacking
  prompt: What guides treatment when an adult lacks capacity and has no advance decision or legal representative?
  explanation: Their best interests, informed by their wishes and by those close to them, using the least restrictive option.
