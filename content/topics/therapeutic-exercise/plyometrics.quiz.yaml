- id: phase-order
  type: mcq
  difficulty: 1
  section: The stretch-shortening cycle
  prompt: What is the order of phases in the stretch-shortening cycle?
  options:
    - Concentric, amortisation, eccentric
    - Eccentric, amortisation, concentric
    - Amortisation, eccentric, concentric
    - Eccentric, concentric, amortisation
  answerIndex: 1
  explanation: The muscle and tendon store energy as they lengthen, the movement reverses during amortisation, and recoil then assists shortening. Amortisation cannot come last, because it is the brief changeover between the eccentric and concentric phases, not the final landing.
- id: energy-store
  type: mcq
  difficulty: 1
  section: The stretch-shortening cycle
  prompt: Which tissue stores most of the elastic energy used in hopping?
  options: [Tendon, Cartilage, Ligament, Bone]
  answerIndex: 0
  explanation: Tendon is the main part of the series elastic component, so the Achilles tendon stretches on each landing and recoils at take-off. Ligaments of the foot also store a little energy, but they do not lie in series with the calf muscles.
- id: reactive-index
  type: mcq
  difficulty: 3
  section: Fast and slow cycles
  prompt: An athlete rebounds 0.40 m after a ground contact of 0.20 s. What is the reactive strength index?
  options: ['0.5', '0.8', '1.2', '2.0']
  answerIndex: 3
  explanation: The reactive strength index is jump height divided by ground contact time, so 0.40 ÷ 0.20 = 2.0. Dividing the other way round gives 0.5, and would wrongly reward a long contact and a low jump.
- id: lowest-landing-force
  type: mcq
  difficulty: 2
  section: Teach landing first
  prompt: Which plyometric drill has the lowest landing force?
  options: [A drop jump from a box, A single-leg forward hop, A two-footed jump on to a box, A two-footed tuck jump]
  answerIndex: 2
  explanation: The box meets the feet near the top of the jump, so the body has hardly begun to fall and two legs share the landing. Dropping from a box does the reverse, adding height to the fall and increasing the force.
- id: not-ready
  type: mcq
  difficulty: 2
  section: Is the patient ready?
  prompt: Which finding should delay the start of plyometrics after a knee injury?
  options: [Strength at 90% of the other leg, A moderate knee effusion after jogging, A squat maximum equal to body weight, A single-leg stance of 40 seconds]
  answerIndex: 1
  explanation: An effusion after jogging shows that the knee is not tolerating its present load, and landing would add much more. Squatting only body weight is no barrier, because the old standard of one and a half times was meant for intense athletic drills.
- id: pause-benefit
  type: tf
  difficulty: 1
  section: The stretch-shortening cycle
  prompt: Pausing at the bottom of a jump increases the elastic energy returned at take-off.
  answerIndex: 1
  explanation: Stored energy dissipates as heat during a pause, so the transition should be brief.
- id: before-fatigue
  type: tf
  difficulty: 2
  section: Dose and progression
  prompt: Plyometric drills are best performed before tiring strength or endurance work.
  answerIndex: 0
  explanation: Fatigue lengthens ground contact and degrades landing control, so the drills belong straight after the warm-up.
- id: thick-mats
  type: tf
  difficulty: 3
  section: Dose and progression
  prompt: A thick, soft mat is the best surface for training a fast stretch-shortening cycle.
  answerIndex: 1
  explanation: It absorbs energy and prolongs contact. A firm surface with slight give is better.
- id: volume-and-intensity
  type: tf
  difficulty: 2
  section: Dose and progression
  prompt: When plyometric intensity is increased, the number of contacts should usually be reduced.
  answerIndex: 0
  explanation: Each contact carries more load, so fewer are needed and fewer are tolerated.
- id: volume-unit
  type: card
  difficulty: 1
  section: Dose and progression
  prompt: How is the volume of lower limb plyometric training counted?
  explanation: As the number of foot contacts in a session.
- id: fast-cycle-threshold
  type: card
  difficulty: 3
  section: Fast and slow cycles
  prompt: Which ground contact time separates fast from slow stretch-shortening cycles?
  explanation: About 250 ms. Sprinting and ankle hops are faster, and a countermovement jump is slower.
- id: recovery-interval
  type: card
  difficulty: 2
  section: Dose and progression
  prompt: How long should separate demanding plyometric sessions?
  explanation: From 48 to 72 hours, which allows two or three sessions a week.
