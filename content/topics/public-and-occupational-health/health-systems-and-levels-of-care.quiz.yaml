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
  explanation: Care is financed from taxes and is available on the basis of residence. Payroll contributions characterise the Bismarck model.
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
  explanation: Tertiary services treat uncommon, complex problems for a large population.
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
  explanation: Process is the care delivered. Staffing is structure, while survival and residence are outcomes.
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
  explanation: Capitation pays per head, however many visits each person makes.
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
  explanation: It named comprehensive primary health care as the way to achieve health for all.
- id: coverage-rehabilitation
  type: tf
  difficulty: 1
  section: Universal health coverage
  prompt: Universal health coverage includes rehabilitation services.
  answerIndex: 0
  explanation: It spans promotion, prevention, treatment, rehabilitation and palliative care.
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
  explanation: That is effectiveness. Efficacy is its effect under ideal conditions.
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
