- id: evidence-of-learning
  type: mcq
  difficulty: 2
  section: Performance and learning
  prompt: Which observation best shows that a patient has learned a transfer?
  options:
    - It is done well a week later without prompts
    - It improves over ten trials in a row
    - It is smooth when guided by the therapist
    - It can be described in the correct order
  answerIndex: 0
  explanation: Learning is a lasting change, so it is judged by retention after a delay and without help. Improvement over ten trials in a row shows only better performance, which may have gone by the next morning.
- id: knowledge-of-results
  type: mcq
  difficulty: 1
  section: Giving feedback
  prompt: Which comment gives a patient knowledge of results?
  options: [Your trunk leaned to the left, Your heel landed first, Your walk took 14 seconds, Your knee bent too early]
  answerIndex: 2
  explanation: Knowledge of results reports the outcome of an attempt, such as the time that a walk took. Saying that the heel landed first may sound like a result, but it describes the movement pattern, which is knowledge of performance.
- id: open-skill
  type: mcq
  difficulty: 1
  section: Stages of learning
  prompt: Which activity is an open motor skill?
  options:
    - Rising from a familiar armchair
    - Walking through a busy market
    - Climbing an empty flight of stairs
    - Stepping between parallel bars
  answerIndex: 1
  explanation: A busy market changes unpredictably, so the walker must adjust each movement as it happens, which defines an open skill. Climbing empty stairs may be physically harder, but the surroundings stay the same, making it a closed skill.
- id: diaschisis
  type: mcq
  difficulty: 3
  section: How the nervous system changes
  prompt: After a cortical stroke, activity falls in the undamaged opposite cerebellar hemisphere. What is this called?
  options: [Unmasking, Potentiation, Transference, Diaschisis]
  answerIndex: 3
  explanation: Diaschisis is depressed function in an intact region that has lost input from the damaged area, and its reversal explains some early recovery. Unmasking is a gain in activity, as existing but silent connections come into use.
- id: part-practice-task
  type: mcq
  difficulty: 2
  section: Arranging practice
  prompt: Which task is best suited to being practised in separate parts?
  options: [Pedalling a static bicycle, A wheelchair transfer, Walking on a treadmill, Catching a thrown ball]
  answerIndex: 1
  explanation: A wheelchair transfer is a series of distinct steps with natural breaks, so each can be practised alone and then joined. Treadmill walking has named phases, but it is continuous and loses its timing when split.
- id: constant-feedback
  type: tf
  difficulty: 2
  section: Giving feedback
  prompt: Augmented feedback should become more frequent as a learner's skill improves.
  answerIndex: 1
  explanation: It should be faded so that the learner relies on intrinsic feedback and detects their own errors.
- id: anticipatory-control
  type: tf
  difficulty: 2
  section: How movement is organised
  prompt: Trunk muscle activity just before a rapid arm lift is an example of feedforward control.
  answerIndex: 0
  explanation: It is planned in advance of the disturbance, before any sensory error could be detected.
- id: plasticity-always-helpful
  type: tf
  difficulty: 1
  section: How the nervous system changes
  prompt: Learned non-use means that a limb has permanently lost its nerve supply.
  answerIndex: 1
  explanation: It is a habit of avoiding a limb that has some capacity, formed through early failure, and it can be reversed by training.
- id: freezing-degrees-of-freedom
  type: tf
  difficulty: 3
  section: Stages of learning
  prompt: In Bernstein's account, beginners simplify a new movement by stiffening some of their joints.
  answerIndex: 0
  explanation: Freezing degrees of freedom leaves fewer variables to control. They are released as skill develops.
- id: fitts-posner-stages
  type: card
  difficulty: 1
  section: Stages of learning
  prompt: Name the three Fitts and Posner stages of motor learning in order.
  explanation: Cognitive, associative and autonomous.
- id: contextual-interference
  type: card
  difficulty: 3
  section: Arranging practice
  prompt: What is the contextual interference effect?
  explanation: Mixing tasks in random order tends to worsen performance during practice but improve later retention and transfer.
- id: distributed-practice
  type: card
  difficulty: 2
  section: Arranging practice
  prompt: What is distributed practice, and whom does it suit?
  explanation: Practice with at least as much rest as work. It suits people who fatigue easily, such as those with multiple sclerosis.
