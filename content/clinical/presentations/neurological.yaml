- id: stroke
  ageRange: [18, 110]
  findings:
    - Sudden weakness of the arm and leg on one side
    - Face droops
    - Slurred speech or aphasia
    - Hemiplegia with neglect and spasticity
    - Atrial fibrillation

- id: traumatic-brain-injury
  ageRange: [0, 110]
  findings:
    - Severe head injury with coma
    - Drowsy and vomiting after a blow to the head
    - Unequal pupils
    - Amnesia, agitation and personality change

- id: concussion
  ageRange: [5, 80]
  findings:
    - Knock to the head in sport
    - Dazed and foggy
    - Headache and dizziness
    - Screens and light make it worse
    - Poor concentration

- id: spinal-cord-injury
  ageRange: [5, 100]
  findings:
    - Paralysis after a dive, crash or fall
    - Unable to move or feel the legs
    - Sensory level
    - Wheelchair and catheter

- id: parkinsons-disease
  ageRange: [45, 100]
  findings:
    - Resting tremor in one hand
    - Slow shuffling steps and freezing
    - Reduced arm swing
    - Small handwriting and quiet voice
    - Cogwheel rigidity and bradykinesia
    - Stooped with a masked face

- id: multiple-sclerosis
  ageRange: [16, 60]
  findings:
    - Episodes of numbness, weakness or blurred vision that come and go
    - Previous optic neuritis
    - Worse in heat or a hot bath
    - Fatigue
    - Electric feeling on bending the neck
    - Bladder urgency

- id: motor-neurone-disease
  ageRange: [40, 90]
  findings:
    - Painless progressive weakness and wasting
    - Fasciculations or muscle twitching
    - Brisk reflexes
    - Slurred speech and choking
    - Sensation spared

- id: cerebellar-ataxia
  ageRange: [3, 95]
  findings:
    - Wide-based staggering gait as if drunk
    - Intention tremor
    - Overshoots when reaching
    - Dysmetria and past-pointing
    - Nystagmus and scanning speech

- id: functional-neurological-disorder
  ageRange: [12, 70]
  findings:
    - Variable inconsistent weakness or tremor
    - Improves with distraction
    - Drags the leg
    - Scans show nothing
    - Began after stress
    - Entrainment

- id: guillain-barre-syndrome
  ageRange: [3, 90]
  findings:
    - Tingling and weakness ascending from both feet over days
    - Two weeks after diarrhoea, a stomach bug or flu
    - Absent reflexes
    - Symmetrical

- id: peripheral-neuropathy
  ageRange: [35, 100]
  findings:
    - Numb burning feet
    - Glove and stocking distribution
    - Long-standing diabetes, alcohol or chemotherapy
    - Unsteady in the dark
    - Reduced vibration sense

- id: myasthenia-gravis
  ageRange: [15, 90]
  findings:
    - Drooping eyelids and double vision by evening
    - Fatigable weakness that recovers with rest
    - Chewing and talking tire

- id: bells-palsy
  ageRange: [10, 85]
  findings:
    - Woke with one side of the face drooping
    - Unable to close the eye or raise the eyebrow
    - Forehead involved
    - Altered taste and pain behind the ear

- id: radial-nerve-palsy
  ageRange: [12, 85]
  findings:
    - Woke with a floppy wrist
    - Unable to lift the wrist or extend the fingers
    - Slept with the arm over a chair after drinking
    - Humeral shaft fracture
    - Numb back of the hand

- id: common-fibular-nerve-palsy
  ageRange: [12, 90]
  findings:
    - Painless foot drop
    - After crossing the legs, squatting or a tight cast
    - Numb top of the foot and outer shin
    - Weak dorsiflexion and eversion
    - Fibular head

- id: bppv
  ageRange: [30, 100]
  findings:
    - Room spins for seconds
    - Rolling over in bed, lying down or looking up
    - Settles when still
    - Torsional nystagmus

- id: vestibular-neuritis
  ageRange: [18, 80]
  findings:
    - Constant vertigo for days after a cold or virus
    - Vomiting and unsteadiness
    - Hearing spared
    - Horizontal nystagmus in one direction

- id: menieres-disease
  ageRange: [25, 75]
  findings:
    - Attacks of vertigo lasting hours
    - Ringing or tinnitus
    - Fullness in one ear
    - Fluctuating hearing loss

- id: dementia
  ageRange: [58, 110]
  findings:
    - Memory declining over months or years
    - Gets lost and repeats questions
    - Forgets names and appointments

- id: delirium
  ageRange: [60, 110]
  findings:
    - Suddenly confused and fluctuating
    - Inattentive, agitated or drowsy
    - After surgery or a urine infection
    - Seeing things
