- id: longitudinality
  type: mcq
  difficulty: 1
  section: What defines primary care
  prompt: Which attribute of primary care describes a continuing relationship with the same team over years?
  options:
  - Coordination
  - Comprehensiveness
  - Longitudinality
  - First contact
  answerIndex: 2
  explanation: Longitudinality is a continuing relationship with the person over time, across different episodes of illness. Coordination also joins care together, but across services, as when the team follows up a hospital discharge plan.
- id: ecomap
  type: mcq
  difficulty: 2
  section: Knowing the community and the family
  prompt: Which tool shows a family's links with services, work and community groups?
  options:
  - An ecomap
  - A genogram
  - A body chart
  - A nomogram
  answerIndex: 0
  explanation: An ecomap shows the family's links with outside people and services, revealing where support is strong or missing. A genogram looks inwards, mapping the structure and illnesses of the family itself over at least three generations.
- id: high-risk-care
  type: mcq
  difficulty: 2
  section: Matching care to need
  prompt: Which care is matched to a high-risk result on the STarT Back tool?
  options:
  - One visit for advice and reassurance
  - Immediate lumbar imaging
  - An urgent surgical opinion
  - Psychologically informed therapy
  answerIndex: 3
  explanation: A high-risk result predicts persistent disability, largely from psychosocial factors, so treatment addresses beliefs and distress alongside movement. Immediate imaging misreads the word risk, since the tool is not designed to detect serious spinal disease.
- id: emergency-triage
  type: mcq
  difficulty: 1
  section: First-contact practice
  prompt: Which presentation to a first-contact physiotherapist needs emergency referral?
  options:
  - Knee pain on stairs for six months
  - Sciatica with new difficulty in passing urine
  - Heel pain on the first steps of each day
  - Neck stiffness after decorating
  answerIndex: 1
  explanation: New difficulty in passing urine with sciatica suggests cauda equina syndrome, in which delay can cause permanent damage. Six months of knee pain on stairs deserves treatment, but long duration alone does not make a mechanical problem urgent.
- id: matrix-support
  type: mcq
  difficulty: 3
  section: Working through the team
  prompt: What does matrix support mean in primary care?
  options:
  - Passing each case to a hospital specialist
  - Ranking patients by risk score
  - Sharing expertise with the local team
  - Auditing the team's spending
  answerIndex: 2
  explanation: In matrix support, the therapist advises, teaches and consults jointly, while the local team keeps responsibility for the patient. Passing each case to a hospital specialist is ordinary referral, which transfers the patient without building the team's skills.
- id: direct-imaging
  type: tf
  difficulty: 2
  section: First-contact practice
  prompt: Direct access to physiotherapy is associated with more imaging and prescribing.
  answerIndex: 1
  explanation: Studies, most of them observational, generally find less imaging and fewer prescriptions with direct access, along with similar clinical outcomes.
- id: groups-similar
  type: tf
  difficulty: 1
  section: Groups and self-management
  prompt: Group exercise gives results similar to individual exercise therapy for many musculoskeletal conditions.
  answerIndex: 0
  explanation: With individual assessment and dosing, groups are an effective use of limited staff.
- id: sensitive-admissions
  type: tf
  difficulty: 3
  section: Working through the team
  prompt: Admission rates for asthma and heart failure can be used as an indicator of primary care quality.
  answerIndex: 0
  explanation: Timely community care can prevent many of these admissions, so high rates suggest that primary care is hard to reach or of poor quality.
- id: arrival-order
  type: tf
  difficulty: 2
  section: Matching care to need
  prompt: A physiotherapy waiting list is best managed strictly in order of referral date.
  answerIndex: 1
  explanation: Priority should reflect need and the harm that delay would cause.
- id: safety-netting
  type: card
  difficulty: 1
  section: First-contact practice
  prompt: What does safety netting tell a patient?
  explanation: The expected course, the warning signs to look for, and where and how quickly to seek help.
- id: stepped-stratified
  type: card
  difficulty: 3
  section: Matching care to need
  prompt: How does stepped care differ from stratified care?
  explanation: Stepped care starts simply for everyone and escalates. Stratified care matches treatment to predicted risk from the start.
- id: community-diagnosis
  type: card
  difficulty: 2
  section: Knowing the community and the family
  prompt: What is a community diagnosis?
  explanation: A profile of a local population's health needs, hazards and assets, used to plan services.
