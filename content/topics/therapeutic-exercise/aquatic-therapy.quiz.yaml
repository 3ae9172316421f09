- id: chest-depth-load
  type: mcq
  difficulty: 1
  section: Buoyancy
  prompt: About how much body weight is borne when standing still in water up to the xiphisternum?
  options: [10%, 30%, 50%, 70%]
  answerIndex: 1
  explanation: At the xiphisternum the legs, pelvis and abdomen displace enough water to support roughly 70% of body weight, leaving about 30% on the feet. A load of 50% corresponds to shallower water, level with the anterior superior iliac spines.
- id: oedema-property
  type: mcq
  difficulty: 1
  section: Pressure and drag
  prompt: Which property of water helps to reduce ankle oedema in a standing patient?
  options: [Surface tension, Viscosity, Hydrostatic pressure, Thermal conductivity]
  answerIndex: 2
  explanation: Hydrostatic pressure rises by about 7.4 mmHg for every 10 cm of depth, giving graduated compression that is greatest at the ankles. Viscosity acts only when a limb moves, when it contributes to drag, and does not compress the tissues.
- id: doubling-speed
  type: mcq
  difficulty: 2
  section: Pressure and drag
  prompt: A patient doubles the speed of an arm sweep under water. What happens to the drag?
  options: [It stays about the same, It roughly doubles, It roughly trebles, It roughly quadruples]
  answerIndex: 3
  explanation: Drag is proportional to the square of velocity, so twice the speed meets about four times the resistance. It would merely double if it rose in direct proportion to speed, as it does with the area facing the flow.
- id: float-resistance
  type: mcq
  difficulty: 3
  section: Buoyancy
  prompt: Standing in neck-deep water, a patient lets a hand-held float rise slowly sideways from thigh to surface. Which muscle work controls it?
  options: [Eccentric work of the adductors, Concentric work of the abductors, Eccentric work of the abductors, Concentric work of the adductors]
  answerIndex: 0
  explanation: Buoyancy lifts the arm into abduction, so the shoulder adductors lengthen under tension to slow its rise. On land the same movement would need concentric work from the abductors, but in water the float supplies the upward force.
- id: pool-contraindication
  type: mcq
  difficulty: 2
  section: Screening and safety
  prompt: Which condition rules out pool therapy?
  options: [Epilepsy controlled by medication, Uncontrolled heart failure, Inability to swim, A wound under a waterproof dressing]
  answerIndex: 1
  explanation: Immersion to the neck shifts about 700 mL of blood into the chest, and a decompensated heart cannot cope with the extra preload. Epilepsy excludes pool therapy only when it is uncontrolled, and otherwise calls for precautions and close supervision.
- id: stroke-volume
  type: tf
  difficulty: 2
  section: The body's response to immersion
  prompt: Immersion to the neck increases stroke volume in a healthy person.
  answerIndex: 0
  explanation: Hydrostatic pressure moves blood into the chest, which increases cardiac filling and raises stroke volume by roughly a third.
- id: vital-capacity
  type: tf
  difficulty: 2
  section: The body's response to immersion
  prompt: Immersion to the neck increases vital capacity.
  answerIndex: 1
  explanation: Pressure on the chest and extra blood in the thorax reduce it and make breathing harder.
- id: deeper-progression
  type: tf
  difficulty: 1
  section: Buoyancy
  prompt: Weight bearing in a pool is progressed by moving into deeper water.
  answerIndex: 1
  explanation: Deeper water gives more upthrust. Shallower water increases the load on the legs.
- id: walking-in-wake
  type: tf
  difficulty: 3
  section: Pressure and drag
  prompt: Walking through water is easier for a patient who follows directly behind the therapist.
  answerIndex: 0
  explanation: The therapist's wake is an area of low pressure that draws the patient along.
- id: archimedes
  type: card
  difficulty: 1
  section: Buoyancy
  prompt: What does Archimedes' principle state?
  explanation: An immersed body receives an upward force equal to the weight of the fluid that it displaces.
- id: halliwick-versus-bad-ragaz
  type: card
  difficulty: 3
  section: Named methods
  prompt: How do the Halliwick and Bad Ragaz methods differ?
  explanation: Halliwick teaches balance and rotation control without floats. Bad Ragaz supports the patient in rings for resisted limb and trunk patterns.
- id: leaving-the-pool
  type: card
  difficulty: 2
  section: Screening and safety
  prompt: Why may a patient feel faint on leaving a warm pool?
  explanation: Hydrostatic compression is lost while the vessels are still dilated, so blood pools in the legs and pressure falls.
