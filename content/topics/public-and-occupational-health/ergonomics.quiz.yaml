- id: load-constant
  type: mcq
  difficulty: 1
  section: Manual handling
  prompt: What is the load constant in the revised NIOSH lifting equation?
  options:
  - 15 kg
  - 23 kg
  - 32 kg
  - 40 kg
  answerIndex: 1
  explanation: The limit under ideal conditions is 23 kg, and six multipliers reduce it for the real task.
- id: lifting-index
  type: mcq
  difficulty: 3
  section: Manual handling
  prompt: A worker lifts 18 kg in a task whose recommended weight limit is 9 kg. What is the lifting index?
  options:
  - '0.5'
  - '1.0'
  - '2.0'
  - '9.0'
  answerIndex: 2
  explanation: The index is the load divided by the limit. A value above 1 indicates increased risk.
- id: best-control
  type: mcq
  difficulty: 2
  section: The hierarchy of controls
  prompt: Which measure ranks highest in the hierarchy of controls for a heavy lifting task?
  options:
  - Removing the need to lift the load
  - Rotating staff between tasks
  - Teaching lifting technique
  - Issuing back belts
  answerIndex: 0
  explanation: Elimination removes the hazard and does not depend on anyone's behaviour.
- id: reach-percentile
  type: mcq
  difficulty: 3
  section: Designing for different bodies
  prompt: Whose body size should determine how far away an emergency stop button is placed?
  options:
  - A user of average size
  - A 95th percentile man
  - The tallest current employee
  - A 5th percentile woman
  answerIndex: 3
  explanation: If the smallest users can reach it, larger users can too.
- id: shift-domain
  type: mcq
  difficulty: 1
  section: Three domains
  prompt: Which domain of ergonomics deals with shift patterns and teamwork?
  options:
  - Physical ergonomics
  - Organisational ergonomics
  - Cognitive ergonomics
  - Anthropometric ergonomics
  answerIndex: 1
  explanation: Organisational ergonomics concerns how work is structured, scheduled and managed.
- id: screen-height
  type: tf
  difficulty: 1
  section: The computer workstation
  prompt: The centre of a computer screen should be above eye level.
  answerIndex: 1
  explanation: The top of the screen belongs at or just below eye level, so that the gaze falls slightly downwards.
- id: precision-height
  type: tf
  difficulty: 2
  section: Designing for different bodies
  prompt: A bench for precision work should be higher than one for heavy work.
  answerIndex: 0
  explanation: Fine work needs arm support and close vision, while heavy work uses body weight.
- id: static-fatigue
  type: tf
  difficulty: 2
  section: What makes work demanding
  prompt: Static muscle work causes fatigue sooner than rhythmic work at a similar force.
  answerIndex: 0
  explanation: A sustained contraction restricts the muscle's own blood flow.
- id: training-alone
  type: tf
  difficulty: 2
  section: The hierarchy of controls
  prompt: Training in lifting technique alone has been shown to prevent back pain.
  answerIndex: 1
  explanation: Trials show little or no effect, so the task itself needs to change.
- id: multipliers
  type: card
  difficulty: 3
  section: Manual handling
  prompt: Which six factors reduce the NIOSH recommended weight limit?
  explanation: Horizontal distance, starting height, vertical travel, twisting, frequency and quality of grip.
- id: rula-reba
  type: card
  difficulty: 2
  section: Assessment tools
  prompt: When is RULA chosen, and when REBA?
  explanation: RULA suits seated or upper-limb tasks. REBA suits varied whole-body tasks, such as patient care.
- id: anthropometry
  type: card
  difficulty: 1
  section: Designing for different bodies
  prompt: What is anthropometry?
  explanation: The measurement of human body dimensions, used to fit equipment and spaces to their users.
