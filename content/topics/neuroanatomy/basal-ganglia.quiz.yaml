- id: striatum-parts
  type: mcq
  difficulty: 1
  section: The nuclei and their names
  prompt: Which structure joins the caudate nucleus to form the striatum?
  options:
    - Globus pallidus
    - Thalamus
    - Substantia nigra
    - Putamen
  answerIndex: 3
  explanation: The caudate nucleus and putamen are made of the same cells and together form the main input station, the striatum. The globus pallidus is also grouped with the putamen, but that pairing is called the lentiform nucleus.
- id: hemiballismus-site
  type: mcq
  difficulty: 3
  section: Too little or too much movement
  prompt: A patient suddenly develops violent flinging of the right arm and leg. Which is the classic site of the lesion?
  options:
    - Left subthalamic nucleus
    - Right subthalamic nucleus
    - Left cerebellar hemisphere
    - Right substantia nigra
  answerIndex: 0
  explanation: Losing the left subthalamic nucleus weakens the brake on the left thalamus and motor cortex, which control the right limbs. A right subthalamic lesion would cause the same flinging movements, called hemiballismus, on the left side.
- id: output-nucleus
  type: mcq
  difficulty: 2
  section: Input and output
  prompt: Which structure is a main output station of the basal ganglia?
  options:
    - External globus pallidus
    - Head of the caudate nucleus
    - Internal globus pallidus
    - Posterior part of the putamen
  answerIndex: 2
  explanation: The internal globus pallidus, with the pars reticulata of the substantia nigra, sends continuous inhibition to the thalamus. The external globus pallidus is a relay within the indirect pathway, where its job is to restrain the subthalamic nucleus.
- id: striatal-transmitter
  type: mcq
  difficulty: 2
  section: Input and output
  prompt: Which transmitter do the projection neurones of the striatum release?
  options:
    - Dopamine
    - GABA
    - Glutamate
    - Serotonin
  answerIndex: 1
  explanation: Striatal projection neurones release GABA, which inhibits the pallidum in both the direct and indirect pathways. Dopamine is plentiful in the striatum, but it arrives from the substantia nigra and acts on these neurones instead of being released by them.
- id: dopamine-loss
  type: mcq
  difficulty: 3
  section: What dopamine does
  prompt: What follows the loss of dopamine from the striatum?
  options:
    - The direct pathway becomes more active
    - The subthalamic nucleus becomes less active
    - The internal pallidum becomes less active
    - The motor thalamus is inhibited more strongly
  answerIndex: 3
  explanation: Without dopamine the direct pathway weakens and the indirect pathway strengthens, so the thalamus is inhibited more and movement slows. The internal pallidum, which delivers that inhibition, becomes more active rather than less, as does the subthalamic nucleus.
- id: direct-role
  type: tf
  difficulty: 1
  section: The direct and indirect pathways
  prompt: The direct pathway of the basal ganglia facilitates movement.
  answerIndex: 0
  explanation: It inhibits the internal pallidum and so releases the thalamus to excite the cortex.
- id: spinal-projection
  type: tf
  difficulty: 2
  section: Input and output
  prompt: The basal ganglia project directly to spinal motor neurones.
  answerIndex: 1
  explanation: They act through the thalamus and cortex and through brainstem centres.
- id: rigidity-speed
  type: tf
  difficulty: 1
  section: From circuit to clinic
  prompt: Parkinsonian rigidity is felt only when a limb is moved quickly.
  answerIndex: 1
  explanation: Rigidity is present even in slow movement. Strong dependence on speed is the mark of spasticity.
- id: drug-parkinsonism
  type: tf
  difficulty: 2
  section: Too little or too much movement
  prompt: Drugs that block D2 dopamine receptors can cause parkinsonism.
  answerIndex: 0
  explanation: They remove dopamine's restraint on the indirect pathway, which then suppresses movement.
- id: dopamine-source
  type: card
  difficulty: 1
  section: What dopamine does
  prompt: Which neurones degenerate to cause the motor signs of Parkinson's disease?
  explanation: The dopaminergic neurones of the substantia nigra pars compacta, which project to the striatum.
- id: dopamine-receptors
  type: card
  difficulty: 3
  section: What dopamine does
  prompt: What does dopamine do at striatal D1 and D2 receptors?
  explanation: It excites the direct pathway through D1 and inhibits the indirect pathway through D2. Both effects favour movement.
- id: cueing
  type: card
  difficulty: 2
  section: From circuit to clinic
  prompt: Why can floor markings or a metronome improve parkinsonian gait?
  explanation: Externally cued movement uses cortical and cerebellar routes that depend less on the basal ganglia than automatic movement does.
