- id: high-risk-factor
  type: mcq
  difficulty: 2
  section: Excluding fracture after trauma
  prompt: Under the Canadian C-spine rule, which finding requires imaging before neck movement is tested?
  options: [Delayed onset of neck pain, Tingling in both hands, A simple rear-end collision, Age of 55 years]
  answerIndex: 1
  explanation: Limb paraesthesia is one of three high-risk factors that require imaging, along with a dangerous mechanism and age 65 or over. An age of 55 is below that threshold, and delayed pain and a simple rear-end collision are low-risk factors.
- id: quebec-grade
  type: mcq
  difficulty: 1
  section: Whiplash-associated disorders
  prompt: After a collision, a patient has neck pain, reduced rotation and point tenderness, with normal neurology and no fracture. What is the Quebec grade?
  options: [Grade IV, Grade III, Grade II, Grade I]
  answerIndex: 2
  explanation: Reduced range and point tenderness are musculoskeletal signs, which define grade II when there is no neurological deficit or bony injury. Grade I means symptoms without physical signs, while grade III needs reduced reflexes, weakness or sensory loss.
- id: triceps-root
  type: mcq
  difficulty: 2
  section: Root or cord?
  prompt: A patient has weak elbow extension, a numb middle finger and a reduced triceps jerk. Which disc level is the likeliest source?
  options: [C3–C4, C4–C5, C5–C6, C6–C7]
  answerIndex: 3
  explanation: These are C7 signs, and the C7 root leaves above its own vertebra, through the C6–C7 foramen. A C5–C6 lesion would affect C6, weakening elbow flexion and wrist extension and numbing the thumb.
- id: whiplash-predictor
  type: mcq
  difficulty: 2
  section: Recovery after whiplash
  prompt: Which factor most consistently predicts poor recovery after whiplash?
  options: [High initial pain and disability scores, Severe damage to the vehicle, An impact from behind, Loss of lordosis on radiographs]
  answerIndex: 0
  explanation: High early pain and a high Neck Disability Index score are the most consistent predictors of lasting symptoms. Severe vehicle damage seems as though it should matter, but features of the collision say little about who will recover.
- id: clumsy-hands
  type: mcq
  difficulty: 3
  section: Root or cord?
  prompt: A 68-year-old with a mildly stiff neck fumbles buttons with both hands, walks unsteadily and has brisk knee jerks. What is the likeliest diagnosis?
  options: [Carpal tunnel syndrome, C8 radiculopathy, Cervical myelopathy, Diabetic polyneuropathy]
  answerIndex: 2
  explanation: Only cord compression explains clumsy hands together with an unsteady gait and upper motor neurone signs in the legs. Diabetic polyneuropathy can also impair dexterity and balance, but it reduces reflexes instead of making them brisk.
- id: soft-collar
  type: tf
  difficulty: 1
  section: Recovery after whiplash
  prompt: Two weeks in a soft collar is recommended for grade II whiplash.
  answerIndex: 1
  explanation: Early active movement and usual activity are advised. A collar gives no benefit and may delay recovery.
- id: flexion-rotation-level
  type: tf
  difficulty: 2
  section: Four common presentations
  prompt: The cervical flexion-rotation test mainly assesses movement at C1–C2.
  answerIndex: 0
  explanation: Full flexion takes up the slack in the lower segments, so the remaining rotation occurs largely at the atlantoaxial joint.
- id: s-shaped-curve
  type: tf
  difficulty: 3
  section: Whiplash-associated disorders
  prompt: Early in a rear-end impact, the lower cervical segments flex while the upper segments extend.
  answerIndex: 1
  explanation: The trunk is driven forwards beneath the head, which extends the lower segments and flexes the upper ones.
- id: commonest-root
  type: tf
  difficulty: 1
  section: Root or cord?
  prompt: C7 is the root most often affected by cervical radiculopathy.
  answerIndex: 0
  explanation: Degeneration concentrates in the lower cervical segments, and C7 is affected most often, followed by C6.
- id: radiculopathy-cluster
  type: card
  difficulty: 3
  section: Root or cord?
  prompt: Which four findings form the test cluster for cervical radiculopathy?
  explanation: A positive Spurling test, relief with distraction, a positive median nerve neurodynamic test and rotation under 60° to the painful side.
- id: deep-flexor-muscles
  type: card
  difficulty: 1
  section: Exercise for the painful neck
  prompt: Which muscles does craniocervical flexion training target?
  explanation: The deep neck flexors, longus colli and longus capitis.
- id: headache-convergence
  type: card
  difficulty: 2
  section: Four common presentations
  prompt: Why can the upper neck refer pain to the head?
  explanation: Afferents from C1 to C3 converge on the same neurones as trigeminal afferents, so the brain can attribute neck input to the head.
