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
  explanation: 'Consent is valid only when it is voluntary, informed and given by a person with capacity. A signed form is merely evidence of a discussion: it does not prove understanding, and oral consent is enough for most physiotherapy.'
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
  explanation: Capacity requires the person to understand, retain, and use or weigh the relevant information, and to communicate a decision. Knowing the date and place tests orientation, and someone who is disoriented may still be able to make a particular choice.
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
  explanation: An adult with capacity may refuse, so the discussion is recorded and treatment is offered again later. Discharging him treats one refusal as permanent and abandons the duty to offer care, and no relative can consent in his place.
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
  explanation: Protecting a child from serious harm outweighs confidentiality, so the minimum necessary information goes to the proper authority. A spouse who telephones may seem entitled to news, but relatives, like employers and coaches, need the patient's permission.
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
  explanation: A risk must be disclosed if a reasonable person in the patient's position, or this particular patient, would think it significant, however rare it is. What most clinicians would mention reflects the older professional standard, which Montgomery replaced.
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
  explanation: Professional codes continue to protect information after death, because patients confide in clinicians on the understanding that it will stay private.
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
