- id: direct-muscle-drug
  type: mcq
  difficulty: 2
  section: Oral drugs for spasticity
  prompt: Which antispasticity drug acts directly on the muscle fibre?
  options: [Baclofen, Dantrolene, Tizanidine, Diazepam]
  answerIndex: 1
  explanation: Dantrolene reduces calcium release from the sarcoplasmic reticulum, so it weakens contraction within the fibre itself. Baclofen is often called a muscle relaxant, but it acts on GABA-B receptors in the spinal cord to damp reflexes.
- id: toxin-duration
  type: mcq
  difficulty: 1
  section: Botulinum toxin
  prompt: About how long does a botulinum toxin injection reduce spasticity?
  options: [3–4 days, 3–4 weeks, 3–4 months, 12–18 months]
  answerIndex: 2
  explanation: The effect lasts about three to four months, until the nerve endings regain the ability to release acetylcholine. At three to four weeks it is still near its peak, which is the time for stretching, strengthening and task practice.
- id: carbidopa-purpose
  type: mcq
  difficulty: 2
  section: Levodopa
  prompt: Why is carbidopa given with levodopa?
  options:
    - To block its conversion outside the brain
    - To stimulate dopamine receptors directly
    - To slow the loss of dopamine neurones
    - To speed its conversion inside the brain
  answerIndex: 0
  explanation: Carbidopa stops levodopa from being converted to dopamine in the rest of the body, so more reaches the brain and there is less nausea. It cannot alter conversion inside the brain, because it does not cross the blood-brain barrier.
- id: writhing-after-dose
  type: mcq
  difficulty: 3
  section: Motor complications
  prompt: An hour after levodopa, a patient walks freely but has irregular writhing of the neck and trunk. What is this?
  options: [End-of-dose wearing off, Off-period dystonia, Re-emergent rest tremor, Peak-dose dyskinesia]
  answerIndex: 3
  explanation: Irregular writhing while mobility is good, about an hour after a dose, coincides with the highest level of levodopa. Off-period dystonia is a sustained, painful posture, often of the foot, that appears when the level is low and walking is poor.
- id: gambling
  type: mcq
  difficulty: 3
  section: Other drugs for Parkinson's disease
  prompt: Which drug for Parkinson's disease is most strongly linked with compulsive gambling?
  options: [Entacapone, Pramipexole, Trihexyphenidyl, Benserazide]
  answerIndex: 1
  explanation: Pramipexole is a dopamine agonist, a class that directly stimulates reward pathways and carries the highest risk of impulse control disorders. Entacapone does not stimulate dopamine receptors itself, and only prolongs the effect of each dose of levodopa.
- id: toxin-contracture
  type: tf
  difficulty: 2
  section: Botulinum toxin
  prompt: Botulinum toxin by itself corrects a fixed contracture.
  answerIndex: 1
  explanation: It reduces muscle activation, but does not lengthen tissue that has already shortened.
- id: useful-tone
  type: tf
  difficulty: 2
  section: Oral drugs for spasticity
  prompt: Raising the dose of baclofen can make a patient's standing transfers worse.
  answerIndex: 0
  explanation: Some patients rely on extensor tone to support weak legs, and the drug removes it.
- id: exercise-on-period
  type: tf
  difficulty: 1
  section: Planning therapy around the dose
  prompt: Exercise training in Parkinson's disease is best scheduled while a dose of levodopa is working.
  answerIndex: 0
  explanation: In the on period the patient can move with greater speed and amplitude, and so train more effectively.
- id: balance-response
  type: tf
  difficulty: 2
  section: Levodopa
  prompt: Postural instability is the feature of Parkinson's disease that responds best to levodopa.
  answerIndex: 1
  explanation: Bradykinesia and rigidity respond best. Balance responds poorly and needs specific training.
- id: toxin-mechanism
  type: card
  difficulty: 1
  section: Botulinum toxin
  prompt: How does botulinum toxin weaken a muscle?
  explanation: It prevents the motor nerve endings from releasing acetylcholine at the neuromuscular junction.
- id: baclofen-withdrawal
  type: card
  difficulty: 3
  section: Intrathecal baclofen
  prompt: What are the signs of intrathecal baclofen withdrawal?
  explanation: A sudden increase in spasticity with itching, fever and confusion. It is a medical emergency.
- id: wearing-off
  type: card
  difficulty: 1
  section: Motor complications
  prompt: What is wearing off in Parkinson's disease?
  explanation: The predictable return of symptoms before the next dose of levodopa is due.
