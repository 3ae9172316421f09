- id: main-modifiable-risk
  type: mcq
  difficulty: 1
  section: Types and causes
  prompt: What is the most important modifiable risk factor for both ischaemic and haemorrhagic stroke?
  options:
    - Atrial fibrillation
    - Hypertension
    - Raised cholesterol
    - Physical inactivity
  answerIndex: 1
  explanation: High blood pressure promotes atheroma and damages small vessels, so it leads to both infarction and bleeding. Atrial fibrillation is a major cause of embolism from the heart, but it does not itself make vessels rupture.
- id: thrombolysis-window
  type: mcq
  difficulty: 1
  section: The first hours
  prompt: What is the standard time limit for intravenous thrombolysis after the onset of ischaemic stroke?
  options: [1.5 hours, 12 hours, 48 hours, 4.5 hours]
  answerIndex: 3
  explanation: The standard window is 4.5 hours, because benefit falls as the penumbra dies while the risk of bleeding remains. At 12 hours, treatment to reopen the artery is reserved for patients whose imaging shows salvageable brain.
- id: constraint-therapy-candidate
  type: mcq
  difficulty: 2
  section: The arm
  prompt: Which stroke survivor is best suited to constraint-induced movement therapy?
  options:
    - One with some active wrist and finger extension
    - One with a flaccid arm and a subluxed shoulder
    - One with a fixed flexion contracture of the fingers
    - One with a shoulder shrug but no hand movement
  answerIndex: 0
  explanation: The method forces use of movement that is present but neglected, classically at least 20° of wrist and 10° of finger extension. Someone with only a shoulder shrug cannot practise grasp and release, so restraining the better hand achieves nothing.
- id: pusher-management
  type: mcq
  difficulty: 3
  section: Left and right hemispheres
  prompt: After a stroke, a seated patient pushes towards the paretic side and resists correction. What is the best response?
  options:
    - Pull the trunk firmly back to the midline
    - Give the stronger hand a rail to push against
    - Have them align themselves with a visible vertical
    - Practise sitting with the eyes kept closed
  answerIndex: 2
  explanation: In pusher syndrome the felt upright is tilted but vision remains useful, so the patient can correct actively against a door frame. Pulling the trunk to the midline feels to them like being tipped over, and provokes more pushing.
- id: hand-recovery-predictor
  type: mcq
  difficulty: 3
  section: The course of recovery
  prompt: Which pair of voluntary movements in the first three days after stroke best predicts useful hand function?
  options:
    - Shoulder elevation and elbow flexion
    - Shoulder abduction and finger extension
    - Shoulder adduction and forearm pronation
    - Elbow flexion and finger flexion
  answerIndex: 1
  explanation: Shoulder abduction and finger extension within about 72 hours indicate that enough of the corticospinal tract has survived. Elbow and finger flexion often return as part of the mass flexor synergy, so they say less about selective hand control.
- id: very-early-mobilisation
  type: tf
  difficulty: 2
  section: Getting up
  prompt: Intensive mobilisation within 24 hours of a stroke gives better outcomes than usual stroke unit care.
  answerIndex: 1
  explanation: In the AVERT trial it reduced the odds of a good outcome. Short, frequent bouts from 24–48 hours are preferred.
- id: lacunar-cortical-signs
  type: tf
  difficulty: 2
  section: From artery to symptoms
  prompt: A lacunar stroke typically occurs without aphasia or neglect.
  answerIndex: 0
  explanation: It affects a small, deep area supplied by a perforating artery and spares the cortex.
- id: subluxation-direction
  type: tf
  difficulty: 1
  section: Protecting the shoulder and planning ahead
  prompt: A flaccid hemiplegic shoulder usually subluxes downwards.
  answerIndex: 0
  explanation: Without supraspinatus and deltoid activity, the weight of the arm draws the humeral head inferiorly.
- id: broca-fluency
  type: tf
  difficulty: 1
  section: Left and right hemispheres
  prompt: Broca's aphasia produces fluent speech with poor comprehension.
  answerIndex: 1
  explanation: That describes Wernicke's aphasia. Broca's aphasia is non-fluent, with relatively preserved comprehension.
- id: penumbra-definition
  type: card
  difficulty: 1
  section: The first hours
  prompt: What is the ischaemic penumbra?
  explanation: Underperfused brain around the infarct core that has stopped working but can survive if blood flow is restored in time.
- id: leg-extensor-synergy
  type: card
  difficulty: 2
  section: The course of recovery
  prompt: What makes up the extensor synergy of the leg after stroke?
  explanation: Hip extension, adduction and internal rotation, knee extension, and ankle plantar flexion with inversion.
- id: lateral-medullary-signs
  type: card
  difficulty: 3
  section: From artery to symptoms
  prompt: What are the signs of the lateral medullary syndrome?
  explanation: Vertigo and dysphagia, with ataxia, Horner's syndrome and facial pain and temperature loss on the same side, and pain and temperature loss on the opposite side of the body.
