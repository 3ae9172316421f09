- id: foam-eyes-closed
  type: mcq
  difficulty: 2
  section: Three sources of information
  prompt: A patient is steady on a firm floor with eyes closed and on foam with eyes open, but falls on foam with eyes closed. Which input is probably impaired?
  options: [Visual, Cutaneous, Proprioceptive, Vestibular]
  answerIndex: 3
  explanation: Foam degrades information from the feet and closing the eyes removes vision, so falling only in this condition points to the vestibular system. Proprioceptive loss would already have made the patient unsteady on a firm floor with the eyes closed.
- id: narrow-beam
  type: mcq
  difficulty: 2
  section: Movement strategies
  prompt: Which strategy mainly controls sway when a person stands crosswise on a narrow beam without moving the feet?
  options: [Hip strategy, Ankle strategy, Stepping strategy, Reaching strategy]
  answerIndex: 0
  explanation: On a narrow beam the centre of mass is repositioned by rapid hip flexion and extension, beginning with the proximal muscles. The ankle strategy needs a firm surface under the whole foot to push against, so it produces too little torque here.
- id: position-receptor
  type: mcq
  difficulty: 1
  section: Three sources of information
  prompt: Which receptors contribute most to joint position sense in mid-range?
  options: [Pacinian corpuscles, Muscle spindles, Free nerve endings, Ruffini endings]
  answerIndex: 1
  explanation: Muscle spindles signal muscle length throughout the range, which makes them the main source of position sense. Ruffini endings in the joint capsule respond mainly when it is stretched near the limits of range, and contribute little in the middle.
- id: falls-programme
  type: mcq
  difficulty: 1
  section: Preventing falls
  prompt: Which programme is most likely to reduce falls in older people living at home?
  options: [Daily brisk walking outdoors, Seated strengthening with bands, Progressive standing balance work, Stretching of the calves and hips]
  answerIndex: 2
  explanation: Balance improves specifically with practice, so programmes that progressively challenge it in standing are the ones that reduce falls. Daily brisk walking benefits general fitness, but offers too little challenge to balance and does not prevent falls on its own.
- id: reactive-task
  type: mcq
  difficulty: 3
  section: Finding the deficit
  prompt: Which task chiefly challenges reactive balance?
  options: [Reaching up to a high shelf, Recovering from a sudden pull, Stepping over a visible obstacle, Holding a tandem stance]
  answerIndex: 1
  explanation: A sudden pull cannot be planned for, so recovery depends on feedback and a rapid corrective response. Stepping over a visible obstacle also disturbs balance, but the person sees it coming and prepares with anticipatory, feedforward control.
- id: ankle-sequence
  type: tf
  difficulty: 2
  section: Movement strategies
  prompt: In the ankle strategy, muscles are recruited from distal to proximal.
  answerIndex: 0
  explanation: Forward sway activates the calf first, followed by the hamstrings and back extensors.
- id: light-touch
  type: tf
  difficulty: 1
  section: Progressing the challenge
  prompt: Light fingertip contact with a stable surface reduces postural sway.
  answerIndex: 0
  explanation: The contact gives a sensory reference even when it is too light to provide mechanical support.
- id: berg-reactive
  type: tf
  difficulty: 3
  section: Finding the deficit
  prompt: The Berg Balance Scale tests recovery from an unexpected push.
  answerIndex: 1
  explanation: It tests held positions and voluntary tasks. The Mini-BESTest includes reactive stepping.
- id: unstable-strength
  type: tf
  difficulty: 2
  section: Progressing the challenge
  prompt: An unstable surface is the best place to train maximal leg strength.
  answerIndex: 1
  explanation: Instability reduces the force that can be produced, so strength is better trained on firm ground.
- id: three-inputs
  type: card
  difficulty: 1
  section: Three sources of information
  prompt: Which three sensory systems serve balance?
  explanation: The somatosensory, visual and vestibular systems.
- id: reweighting
  type: card
  difficulty: 2
  section: Three sources of information
  prompt: What is sensory reweighting?
  explanation: Shifting reliance towards the senses that remain accurate when another becomes absent or misleading.
- id: position-versus-kinaesthesia
  type: card
  difficulty: 3
  section: Finding the deficit
  prompt: How are joint position sense and kinaesthesia each tested?
  explanation: Position sense by reproducing a joint angle with the eyes closed, and kinaesthesia by the threshold for detecting passive movement.
