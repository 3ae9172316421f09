- id: beveridge
  type: mcq
  difficulty: 1
  section: Paying for care
  prompt: How is a Beveridge-type health system mainly funded?
  options:
  - Payroll insurance funds
  - General taxation
  - Voluntary premiums
  - Direct fees
  answerIndex: 1
  explanation: A Beveridge system, as in the United Kingdom or Spain, is financed from general taxation and largely provided by public services. Payroll insurance funds are also compulsory, but are linked to employment and define the Bismarck model.
- id: tertiary-example
  type: mcq
  difficulty: 1
  section: The levels of care
  prompt: Which service is an example of tertiary care?
  options:
  - A back pain clinic in a health centre
  - A district fracture clinic
  - A home falls visit
  - A regional burns centre
  answerIndex: 3
  explanation: A regional burns centre is tertiary because it concentrates uncommon, complex problems from a large population in one highly specialised team. A district fracture clinic also takes referrals, but is ordinary specialist hospital work, which is secondary care.
- id: process-measure
  type: mcq
  difficulty: 3
  section: Judging quality and value
  prompt: In Donabedian's model, which is a process measure for a hip fracture service?
  options:
  - Share assessed by the first day
  - Number of therapists employed
  - Mortality at thirty days
  - Share living at home at four months
  answerIndex: 0
  explanation: Process is what a service does, such as assessing patients by the first day. The share living at home at four months is also a proportion, but describes what happened to patients, making it an outcome; staffing is structure.
- id: capitation
  type: mcq
  difficulty: 2
  section: How providers are paid
  prompt: A clinic receives a fixed yearly sum for each registered person. What is this payment method called?
  options:
  - Fee for service
  - Case-based payment
  - Capitation payment
  - Co-payment
  answerIndex: 2
  explanation: Capitation pays a fixed sum per registered person, however many visits each makes, which rewards prevention but risks undertreatment. Case-based payment is also a set price, but is paid for each admission of a given type.
- id: alma-ata
  type: mcq
  difficulty: 2
  section: The primary health care movement
  prompt: Which strategy did the 1978 Declaration of Alma-Ata promote?
  options:
  - Private insurance
  - Primary health care
  - Specialist hospital building
  - Single-disease campaigns
  answerIndex: 1
  explanation: Alma-Ata named comprehensive primary health care, built on fair distribution and community participation, as the route to health for all. Single-disease campaigns belong to the cheaper, selective approach that many donors preferred afterwards.
- id: coverage-rehabilitation
  type: tf
  difficulty: 1
  section: Universal health coverage
  prompt: Universal health coverage includes rehabilitation services.
  answerIndex: 0
  explanation: Universal coverage spans promotion, prevention, treatment, rehabilitation and palliative care, all of which should be obtainable without financial hardship.
- id: care-equals-prevention
  type: tf
  difficulty: 2
  section: The levels of care
  prompt: Tertiary prevention can be delivered only in tertiary care.
  answerIndex: 1
  explanation: Levels of prevention describe the stage of disease. Rehabilitation takes place at every level of care.
- id: efficacy-meaning
  type: tf
  difficulty: 3
  section: Judging quality and value
  prompt: Efficacy describes how well a treatment works in routine practice.
  answerIndex: 1
  explanation: Efficacy is whether a treatment works under ideal conditions. How well it works in routine practice is its effectiveness.
- id: fee-incentive
  type: tf
  difficulty: 2
  section: How providers are paid
  prompt: Fee-for-service payment creates an incentive to provide more treatment.
  answerIndex: 0
  explanation: Income rises with every visit, whether or not the visit was needed.
- id: counter-referral
  type: card
  difficulty: 1
  section: Joining the levels together
  prompt: What is counter-referral?
  explanation: The return of a patient from a specialist service to the referring one, with findings and a plan.
- id: building-blocks
  type: card
  difficulty: 3
  section: Goals and building blocks
  prompt: Name the six WHO building blocks of a health system.
  explanation: Service delivery, workforce, information, medicines and technologies, financing, and leadership and governance.
- id: opportunity-cost
  type: card
  difficulty: 2
  section: Judging quality and value
  prompt: What is an opportunity cost?
  explanation: The benefit lost by not putting the same resources to their best alternative use.
