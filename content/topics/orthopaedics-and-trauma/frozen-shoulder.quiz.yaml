- id: most-limited-movement
  type: mcq
  difficulty: 1
  section: Examination and differential diagnosis
  prompt: Which movement is proportionally most restricted in the glenohumeral capsular pattern?
  options: [Lateral rotation, Medial rotation, Horizontal adduction, Forward flexion]
  answerIndex: 0
  explanation: Contracture of the rotator interval and coracohumeral ligament restricts lateral rotation most, followed by abduction. Medial rotation is lost too, making it hard to reach behind the back, but is proportionally the least affected of the three.
- id: main-risk-factor
  type: mcq
  difficulty: 1
  section: Who develops it
  prompt: Which condition is most strongly associated with frozen shoulder?
  options: [Osteoporosis, Generalised hypermobility, Iron deficiency, Diabetes mellitus]
  answerIndex: 3
  explanation: 'Diabetes is the strongest risk factor: about 10 to 20% of people with it develop frozen shoulder, and they tend to recover more slowly. Generalised hypermobility predisposes to the opposite problem, a lax and unstable shoulder.'
- id: thickened-ligament
  type: mcq
  difficulty: 3
  section: What happens to the capsule
  prompt: Which ligament is characteristically thickened in frozen shoulder?
  options: [Coracoacromial, Coracoclavicular, Coracohumeral, Transverse humeral]
  answerIndex: 2
  explanation: The coracohumeral ligament overlies the rotator interval, and its thickening limits lateral rotation with the arm by the side. The coracoacromial ligament joins two parts of the scapula above the cuff, so it cannot tether the humerus.
- id: irritable-shoulder-plan
  type: mcq
  difficulty: 2
  section: Matching treatment to irritability
  prompt: A patient with frozen shoulder has constant night pain, and pain stops movement before any resistance is felt. Which treatment fits?
  options: [Sustained end-range stretching, Brief assisted movement in comfort, Grade IV inferior glides, Resisted overhead pressing]
  answerIndex: 1
  explanation: Constant night pain and pain before resistance indicate high irritability, so movement is kept brief, assisted and comfortable. Sustained end-range stretching belongs to the later, stiffness-predominant phase; used now, it provokes pain without gaining range.
- id: stiff-after-seizure
  type: mcq
  difficulty: 3
  section: Examination and differential diagnosis
  prompt: A 45-year-old has had no lateral rotation of one shoulder since a seizure three weeks ago. What must be excluded first?
  options: [Posterior dislocation, Primary frozen shoulder, Supraspinatus tear, Axillary nerve palsy]
  answerIndex: 0
  explanation: A seizure can lock the humeral head behind the glenoid and block lateral rotation, so a radiograph is needed. Primary frozen shoulder restricts the same movement, but develops over months without such a trigger.
- id: passive-range-preserved
  type: tf
  difficulty: 1
  section: Examination and differential diagnosis
  prompt: In frozen shoulder, active movement is restricted but passive movement is full.
  answerIndex: 1
  explanation: A contracted capsule limits the joint whoever moves it, so both are reduced to a similar degree.
- id: early-injection
  type: tf
  difficulty: 2
  section: Injections and surgery
  prompt: A corticosteroid injection for frozen shoulder is most useful in the early, painful phase.
  answerIndex: 0
  explanation: It acts on synovitis, which dominates early, and has little effect on established fibrosis.
- id: residual-symptoms
  type: tf
  difficulty: 2
  section: The clinical course
  prompt: A substantial minority of people with frozen shoulder still have mild symptoms several years later.
  answerIndex: 0
  explanation: Although it is called self-limiting, around 40% report some lasting pain or stiffness.
- id: release-superiority
  type: tf
  difficulty: 3
  section: Injections and surgery
  prompt: At one year, capsular release for frozen shoulder is clearly superior to physiotherapy with a corticosteroid injection.
  answerIndex: 1
  explanation: A large trial found no clinically important difference between release, manipulation and physiotherapy with injection.
- id: three-phases
  type: card
  difficulty: 1
  section: The clinical course
  prompt: What are the three classic phases of frozen shoulder?
  explanation: Freezing (pain dominates), frozen (stiffness dominates) and thawing (movement returns).
- id: radiograph-purpose
  type: card
  difficulty: 2
  section: Examination and differential diagnosis
  prompt: Why is a radiograph taken in suspected frozen shoulder?
  explanation: To exclude other causes of lost passive rotation, chiefly osteoarthritis and posterior dislocation. It is normal in frozen shoulder.
- id: ready-for-stretch
  type: card
  difficulty: 2
  section: Matching treatment to irritability
  prompt: Which findings show that a frozen shoulder is ready for sustained stretching?
  explanation: Low pain, no rest or night pain, and tissue resistance felt before pain on passive movement.
