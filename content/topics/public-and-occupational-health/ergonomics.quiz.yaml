- id: repetitive-cycle
  type: mcq
  difficulty: 1
  section: What makes work demanding
  prompt: Below which cycle time is a work task traditionally called highly repetitive?
  options:
    - 5 seconds
    - 30 seconds
    - 2 minutes
    - 10 minutes
  answerIndex: 1
  explanation: A task is highly repetitive when its cycle lasts under 30 seconds, leaving the same tissues little time to recover. A cycle of 2 minutes qualifies only if one movement fills more than half of it.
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
  explanation: The lifting index is the actual load divided by the recommended limit, so 18 ÷ 9 = 2.0, and values above 1 indicate increased risk. Inverting the division gives 0.5, which would make the task look safe.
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
  explanation: Removing the lift eliminates the hazard and does not depend on anyone's behaviour. Teaching lifting technique is the most familiar response, but it is an administrative control that leaves the load unchanged and alone does not prevent back pain.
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
  explanation: Reaches are designed for the smallest users, because if a 5th percentile woman can touch the button, larger people can too. A 95th percentile man is the reference for clearances, such as headroom and legroom.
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
  explanation: Organisational ergonomics concerns how work is structured, scheduled and managed, including shifts, pace, breaks and teamwork. Cognitive ergonomics deals with the individual's attention, memory and decisions, as in the design of alarms.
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
  explanation: A sustained contraction restricts the muscle's own blood supply, whereas rhythmic work pumps blood through it between efforts.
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
