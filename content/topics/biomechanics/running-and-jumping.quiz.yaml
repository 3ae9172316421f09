- id: running-definition
  type: mcq
  difficulty: 1
  section: The running cycle
  prompt: Which period is present in walking but absent from running?
  options: [Single support, Terminal swing, Double support, Initial contact]
  answerIndex: 2
  explanation: In running, stance takes less than half of the cycle, so each foot leaves the ground before the other lands and flight replaces double support. Single support remains, since the whole of a runner's stance is spent on one leg.
- id: forefoot-load
  type: mcq
  difficulty: 2
  section: Foot strike and step rate
  prompt: A runner changes from a rearfoot to a forefoot strike. Which structure takes more load?
  options: [Achilles tendon, Patellofemoral joint, Tibialis anterior, Heel fat pad]
  answerIndex: 0
  explanation: With a forefoot strike the calf absorbs each landing eccentrically as the heel lowers, which raises the load on the Achilles tendon. The patellofemoral joint takes less, because that work has been shifted from the knee to the ankle.
- id: hamstring-phase
  type: mcq
  difficulty: 2
  section: The leg as a spring
  prompt: In which phase of sprinting are the hamstrings at their longest while heavily loaded?
  options: [Mid stance, Late stance, Early swing, Late swing]
  answerIndex: 3
  explanation: In late swing the hip is flexed and the knee is extending rapidly, so the hamstrings are stretched over both joints while braking the leg. In late stance the hip has extended, which leaves them much shorter.
- id: soft-landing
  type: mcq
  difficulty: 3
  section: Landing
  prompt: Why does bending the knees further reduce the peak force of a landing?
  options:
    - It reduces the momentum at contact
    - It lengthens the time taken to stop moving
    - It increases the stiffness of the legs
    - It shortens the quadriceps lever arm
  answerIndex: 1
  explanation: Bending further spreads the same change in momentum over a longer time, so a smaller force is needed to stop the body. It cannot reduce the momentum at contact, which is already fixed by body mass and the height of the fall.
- id: running-ground-force
  type: mcq
  difficulty: 1
  section: The running cycle
  prompt: What is the typical peak vertical ground reaction force in distance running, in multiples of body weight?
  options: [2 to 3, 0.5 to 1, 6 to 8, 10 to 12]
  answerIndex: 0
  explanation: The body must be caught and relaunched in a brief contact, so the ground force peaks at two to three times body weight. Six to eight times body weight is the estimated force within the Achilles tendon, which has a short moment arm.
- id: running-centre-of-mass
  type: tf
  difficulty: 2
  section: The running cycle
  prompt: In running, the centre of mass is lowest in mid stance.
  answerIndex: 0
  explanation: The leg compresses like a spring, and the body is highest in flight. Walking shows the reverse pattern in mid stance.
- id: flight-path
  type: tf
  difficulty: 3
  section: Taking off
  prompt: Tucking the knees in mid-air makes a jumper's centre of mass rise higher.
  answerIndex: 1
  explanation: Its path is fixed at take-off. Tucking only rearranges the segments around that path.
- id: step-rate-knee
  type: tf
  difficulty: 2
  section: Foot strike and step rate
  prompt: Raising a runner's step rate by 5–10% at the same speed reduces knee load on each step.
  answerIndex: 0
  explanation: Shorter steps bring the foot closer under the body, with less braking and less energy for the knee to absorb.
- id: amortisation-pause
  type: tf
  difficulty: 1
  section: The stretch-shortening cycle
  prompt: A long pause at the bottom of a countermovement increases jump height.
  answerIndex: 1
  explanation: The force and elastic energy built up during the dip are lost during a pause.
- id: cycle-phases
  type: card
  difficulty: 1
  section: The stretch-shortening cycle
  prompt: What are the three phases of the stretch-shortening cycle?
  explanation: Eccentric loading, amortisation (the changeover) and concentric shortening.
- id: impulse
  type: card
  difficulty: 3
  section: Taking off
  prompt: What is impulse, and why does it decide jump height?
  explanation: Net force multiplied by time. It equals the change in momentum, so for a given body mass it sets the take-off velocity.
- id: overstriding
  type: card
  difficulty: 2
  section: Foot strike and step rate
  prompt: What is overstriding in a runner?
  explanation: Landing with the foot far ahead of the centre of mass, which increases the braking force.
