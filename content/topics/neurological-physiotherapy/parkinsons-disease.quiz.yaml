- id: essential-sign
  type: mcq
  difficulty: 1
  section: Motor signs
  prompt: Which sign must be present to diagnose parkinsonism?
  options: [Rest tremor, Bradykinesia, Postural instability, Freezing of gait]
  answerIndex: 1
  explanation: Parkinsonism requires bradykinesia, slow movement that shrinks with repetition, together with rigidity, rest tremor or both. Rest tremor is the best-known sign, but it is not essential and some patients never develop it.
- id: stage-three
  type: mcq
  difficulty: 2
  section: Staging and assessment
  prompt: A person with Parkinson's disease has bilateral signs and fails the pull test but lives independently. What is the Hoehn and Yahr stage?
  options: [Stage 1, Stage 2, Stage 3, Stage 4]
  answerIndex: 2
  explanation: Failing the pull test shows impaired postural reflexes, which with preserved independence define stage 3. Stage 2 also has signs on both sides, but balance is still intact, and stage 4 means severe disability.
- id: freezing-response
  type: mcq
  difficulty: 2
  section: Cues and movement strategies
  prompt: A patient with Parkinson's disease freezes in a doorway. Which advice is best?
  options:
    - Stop, shift weight sideways and take one big step
    - Lean further forwards until the feet follow
    - Take quick, small steps to build up speed
    - Ask a companion to pull on both hands
  answerIndex: 0
  explanation: A deliberate weight shift unloads one leg and restarts stepping under conscious control. Leaning further forwards, like being pulled by a companion, carries the body beyond feet that are still fixed and invites a fall.
- id: atypical-feature
  type: mcq
  difficulty: 3
  section: Motor signs
  prompt: Which finding in the first year casts most doubt on a diagnosis of idiopathic Parkinson's disease?
  options: [Tremor in only one hand, A reduced sense of smell, A clear response to levodopa, Repeated backward falls]
  answerIndex: 3
  explanation: Balance fails late in Parkinson's disease, so repeated falls in the first year suggest an atypical disorder such as progressive supranuclear palsy. Tremor in only one hand supports the diagnosis, because the onset is typically asymmetrical.
- id: degeneration-site
  type: mcq
  difficulty: 1
  section: What goes wrong
  prompt: Loss of neurones in which structure causes the motor signs of Parkinson's disease?
  options: [Substantia nigra, Subthalamic nucleus, Dentate nucleus, Caudate nucleus]
  answerIndex: 0
  explanation: The pars compacta of the substantia nigra supplies dopamine to the striatum, and its degeneration reduces drive to the motor cortex. The subthalamic nucleus is a target for deep brain stimulation, but it becomes overactive instead of degenerating.
- id: tremor-during-action
  type: tf
  difficulty: 1
  section: Motor signs
  prompt: The typical tremor of Parkinson's disease grows as the hand approaches a target.
  answerIndex: 1
  explanation: That is cerebellar intention tremor. Parkinsonian tremor is greatest at rest and lessens during action.
- id: train-when-on
  type: tf
  difficulty: 1
  section: Working with medication
  prompt: Exercise in Parkinson's disease is best timed for an on period.
  answerIndex: 0
  explanation: When medication is working, the patient can train with greater amplitude, intensity and safety.
- id: lifting-frame
  type: tf
  difficulty: 2
  section: Cues and movement strategies
  prompt: A frame without wheels is the preferred aid for someone with freezing of gait.
  answerIndex: 1
  explanation: Lifting it forces repeated stops and starts, which provoke freezing, and may tip the person backwards.
- id: stimulator-diathermy
  type: tf
  difficulty: 3
  section: Working with medication
  prompt: Shortwave diathermy is contraindicated in a person with a deep brain stimulator.
  answerIndex: 0
  explanation: Energy can couple into the leads and heat the electrodes, causing severe brain injury.
- id: pull-test
  type: card
  difficulty: 1
  section: Staging and assessment
  prompt: How is the pull test performed in Parkinson's disease, and what is a normal response?
  explanation: The examiner warns the patient, stands behind ready to catch them, and tugs the shoulders sharply backwards. Recovery in one or two steps is normal.
- id: cue-effects
  type: card
  difficulty: 2
  section: Cues and movement strategies
  prompt: Which gait variables do visual and auditory cues mainly change in Parkinson's disease?
  explanation: Visual cues mainly lengthen the step. Auditory cues mainly set cadence and rhythm.
- id: amplitude-rationale
  type: card
  difficulty: 3
  section: Exercise as long-term treatment
  prompt: Why are people with Parkinson's disease trained with movements that feel too big?
  explanation: They perceive undersized movements as normal, so exaggerated practice recalibrates effort and produces normal amplitude.
