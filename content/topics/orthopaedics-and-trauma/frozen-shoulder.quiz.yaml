- id: most-limited-movement
  type: mcq
  difficulty: 1
  section: Examination and differential diagnosis
  prompt: Which movement is proportionally most restricted in the glenohumeral capsular pattern?
  options: [Lateral rotation, Medial rotation, Horizontal adduction, Forward flexion]
  answerIndex: 0
  explanation: The pattern is lateral rotation, then abduction, then medial rotation, reflecting contracture of the front and top of the capsule.
- id: main-risk-factor
  type: mcq
  difficulty: 1
  section: Who develops it
  prompt: Which condition is most strongly associated with frozen shoulder?
  options: [Osteoporosis, Generalised hypermobility, Iron deficiency, Diabetes mellitus]
  answerIndex: 3
  explanation: Frozen shoulder is several times more common in people with diabetes, and tends to last longer.
- id: thickened-ligament
  type: mcq
  difficulty: 3
  section: What happens to the capsule
  prompt: Which ligament is characteristically thickened in frozen shoulder?
  options: [Coracoacromial, Coracoclavicular, Coracohumeral, Transverse humeral]
  answerIndex: 2
  explanation: The coracohumeral ligament overlies the rotator interval and limits lateral rotation with the arm by the side.
- id: irritable-shoulder-plan
  type: mcq
  difficulty: 2
  section: Matching treatment to irritability
  prompt: A patient with frozen shoulder has constant night pain, and pain stops movement before any resistance is felt. Which treatment fits?
  options: [Sustained end-range stretching, Brief assisted movement in comfort, Grade IV inferior glides, Resisted overhead pressing]
  answerIndex: 1
  explanation: These are signs of high irritability, in which end-range loading provokes pain without gaining movement.
- id: stiff-after-seizure
  type: mcq
  difficulty: 3
  section: Examination and differential diagnosis
  prompt: A 45-year-old has had no lateral rotation of one shoulder since a seizure three weeks ago. What must be excluded first?
  options: [Posterior dislocation, Primary frozen shoulder, Supraspinatus tear, Axillary nerve palsy]
  answerIndex: 0
  explanation: A seizure can lock the humeral head behind the glenoid. Tendon tears and nerve palsies leave passive rotation free.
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
