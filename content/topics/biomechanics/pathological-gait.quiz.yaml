- id: pelvic-drop-side
  type: mcq
  difficulty: 2
  section: The hip abductors
  prompt: The left side of a patient's pelvis drops whenever the left leg swings. Which muscles are most likely to be weak?
  options: [Left hip abductors, Right hip abductors, Left hip extensors, Right hip adductors]
  answerIndex: 1
  explanation: While the left leg swings, the abductors of the standing right leg must hold the pelvis level, so a drop reveals their weakness. The left abductors cannot support the pelvis at that moment, because their leg is off the ground.
- id: backward-lurch
  type: mcq
  difficulty: 2
  section: Weak muscles
  prompt: A patient throws the trunk backwards just after heel contact. Weakness of which muscle does this suggest?
  options: [Tibialis anterior, Vastus lateralis, Gluteus medius, Gluteus maximus]
  answerIndex: 3
  explanation: Leaning back places the ground reaction force behind the hip, which removes the demand on gluteus maximus during loading response. A weak gluteus medius also causes a lurch, but it is sideways, over the weak hip.
- id: steppage-nerve
  type: mcq
  difficulty: 1
  section: The dorsiflexors
  prompt: A lesion of which nerve classically causes a steppage gait?
  options: [Common fibular, Superior gluteal, Inferior gluteal, Obturator]
  answerIndex: 0
  explanation: The common fibular nerve supplies the dorsiflexors through its deep branch, so the foot drops and the hip and knee flex further to clear it. A superior gluteal lesion lets the pelvis drop instead, producing a Trendelenburg gait.
- id: equinus-knee
  type: mcq
  difficulty: 3
  section: Stiff joints and unequal legs
  prompt: A patient with strong quadriceps hyperextends the knee in mid stance, with the heel down. What is the most likely cause?
  options:
    - Weak ankle dorsiflexors
    - Shortened hamstrings
    - Tight ankle plantarflexors
    - Weak hip adductors
  answerIndex: 2
  explanation: Tight plantarflexors stop the tibia from rolling forwards over the flat foot, so the advancing body pushes the knee into hyperextension. Weak dorsiflexors cause foot slap or foot drop, but leave the tibia free to advance in stance.
- id: worse-in-dark
  type: mcq
  difficulty: 2
  section: Neurological patterns
  prompt: A patient stamps, watches their feet and is far more unsteady in the dark. Which gait is this?
  options: [Cerebellar ataxic, Sensory ataxic, Parkinsonian, Spastic diplegic]
  answerIndex: 1
  explanation: In sensory ataxia, vision stands in for lost proprioception, so the patient watches the feet and deteriorates in the dark. Cerebellar ataxia also causes unsteadiness, but it is present with the eyes open and looking helps much less.
- id: antalgic-stance
  type: tf
  difficulty: 1
  section: The painful limb
  prompt: In an antalgic gait, stance time is shorter on the painful side.
  answerIndex: 0
  explanation: The patient limits the time for which the painful leg bears weight.
- id: vaulting-side
  type: tf
  difficulty: 3
  section: Stiff joints and unequal legs
  prompt: A patient who vaults to clear a stiff right knee rises onto the toes of the right foot.
  answerIndex: 1
  explanation: Vaulting lengthens the standing leg, so it is the left heel that rises while the stiff right leg swings through.
- id: parkinsonian-base
  type: tf
  difficulty: 2
  section: Neurological patterns
  prompt: A wide base is a typical feature of gait in Parkinson's disease.
  answerIndex: 1
  explanation: The base is usually narrow. A wide base points towards cerebellar, sensory or frontal disorders.
- id: compensated-lean
  type: tf
  difficulty: 2
  section: The hip abductors
  prompt: In a compensated Trendelenburg gait, the trunk leans towards the weak side during stance on that leg.
  answerIndex: 0
  explanation: The lean brings body weight closer to the hip axis, so less abductor torque is needed.
- id: long-limb-compensations
  type: card
  difficulty: 2
  section: Stiff joints and unequal legs
  prompt: Name four ways of clearing a functionally long leg in swing.
  explanation: Circumduction, hip hitching, steppage and vaulting on the opposite foot.
- id: festination
  type: card
  difficulty: 1
  section: Neurological patterns
  prompt: What is festination?
  explanation: Involuntary quickening and shortening of the steps as the feet try to catch up with the trunk, typical of Parkinson's disease.
- id: quadriceps-compensation
  type: card
  difficulty: 3
  section: Weak muscles
  prompt: Why does a patient with weak quadriceps lean forwards in early stance?
  explanation: It moves the ground reaction force in front of the knee, which holds the joint straight without the quadriceps.
