- id: defining-feature
  type: mcq
  difficulty: 1
  section: Definition and mechanism
  prompt: Which feature distinguishes spasticity from rigidity?
  options:
    - It is equal in both directions
    - It persists under anaesthesia
    - It comes with reduced tendon jerks
    - It increases with the speed of stretch
  answerIndex: 3
  explanation: Spasticity is an exaggerated stretch reflex, so resistance grows with the speed of movement and mainly affects one direction. Resistance that is equal in both directions, and present at any speed, describes rigidity.
- id: ashworth-grade
  type: mcq
  difficulty: 2
  section: Modified Ashworth Scale
  prompt: An elbow shows increased tone through most of its range but is still easy to move. What is its Modified Ashworth grade?
  options: [Grade 1, Grade 1+, Grade 2, Grade 3]
  answerIndex: 2
  explanation: Grade 2 means clear resistance through most of the range in a limb that still moves easily. Grade 1+ is a catch followed by slight resistance through less than half of the range, and at grade 3 movement is difficult.
- id: tardieu-interpretation
  type: mcq
  difficulty: 3
  section: Modified Tardieu Scale
  prompt: An ankle stops at 22° of plantar flexion on fast stretch and at 20° of plantar flexion on slow stretch. What is the main problem?
  options: [Fixed contracture, Dynamic spasticity, Cogwheel rigidity, Antagonist co-contraction]
  answerIndex: 0
  explanation: Range is badly restricted and changes by only 2° with speed, so the limit lies in shortened tissue. Dynamic spasticity would give an early catch on fast stretch, but much more range when the ankle is moved slowly.
- id: dantrolene-site
  type: mcq
  difficulty: 2
  section: Drugs and surgery
  prompt: Which oral drug for spasticity acts directly on skeletal muscle?
  options: [Tizanidine, Dantrolene, Baclofen, Gabapentin]
  answerIndex: 1
  explanation: Dantrolene works within the muscle fibre, reducing calcium release from the sarcoplasmic reticulum. Baclofen is the more familiar muscle relaxant, but it is a GABA-B agonist that acts in the central nervous system.
- id: sudden-increase
  type: mcq
  difficulty: 2
  section: Deciding whether to treat
  prompt: A person with long-standing paraplegia has had much worse spasms for two days. What should be done first?
  options:
    - Begin serial casting of both ankles
    - Request botulinum toxin injections
    - Double the daily stretching time
    - Check bladder, bowel and skin
  answerIndex: 3
  explanation: A sudden increase in spasms usually reflects a noxious stimulus, such as urinary infection, constipation or skin damage, and settles when that is treated. Botulinum toxin suits a persistent focal problem and would leave the cause undiscovered.
- id: strengthening-safety
  type: tf
  difficulty: 1
  section: Physical management
  prompt: Resistance training should be avoided in a spastic limb because it causes a lasting rise in tone.
  answerIndex: 1
  explanation: Trials show that strengthening improves force without worsening spasticity, and it addresses the weakness that causes most of the disability.
- id: useful-tone
  type: tf
  difficulty: 1
  section: Deciding whether to treat
  prompt: Reducing leg spasticity can make some patients' transfers worse.
  answerIndex: 0
  explanation: Extensor tone may be supporting a weak leg, so removing it can uncover the weakness.
- id: ashworth-limitation
  type: tf
  difficulty: 3
  section: Modified Ashworth Scale
  prompt: Soft-tissue stiffness can raise a Modified Ashworth score even when there is no reflex overactivity.
  answerIndex: 0
  explanation: The scale grades total resistance at one speed and cannot separate neural from mechanical causes.
- id: toxin-contracture
  type: tf
  difficulty: 2
  section: Drugs and surgery
  prompt: Botulinum toxin alone corrects a fixed contracture.
  answerIndex: 1
  explanation: It reduces muscle activation but does not lengthen shortened tissue, which may need casting or surgery.
- id: toxin-duration
  type: card
  difficulty: 1
  section: Drugs and surgery
  prompt: How does botulinum toxin reduce spasticity, and for how long?
  explanation: It blocks acetylcholine release at the neuromuscular junction, for about three to four months.
- id: tardieu-angles
  type: card
  difficulty: 2
  section: Modified Tardieu Scale
  prompt: What are R1 and R2 on the Modified Tardieu Scale?
  explanation: R1 is the angle of catch on fast stretch. R2 is the full passive range on slow stretch.
- id: baclofen-withdrawal
  type: card
  difficulty: 3
  section: Drugs and surgery
  prompt: Which signs suggest that an intrathecal baclofen pump has stopped delivering?
  explanation: Abrupt rebound stiffness with itching, fever, confusion or seizures. Withdrawal is a medical emergency.
