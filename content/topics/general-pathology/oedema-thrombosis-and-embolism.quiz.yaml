- id: albumin-oedema
  type: mcq
  difficulty: 2
  section: Causes of oedema
  prompt: By which mechanism does a low plasma albumin cause oedema?
  options:
    - Raised hydrostatic pressure
    - Reduced plasma oncotic pressure
    - Increased vessel permeability
    - Obstructed lymph drainage
  answerIndex: 1
  explanation: Albumin provides most of the oncotic pressure that opposes filtration, so more fluid leaves the capillaries when its level falls. Increased permeability causes the oedema of inflammation, but a low albumin causes swelling even when the vessel walls are normal.
- id: embolus-destination
  type: mcq
  difficulty: 1
  section: Embolism
  prompt: Where does an embolus from the femoral vein usually lodge?
  options:
    - Brain
    - Liver
    - Lung
    - Foot
  answerIndex: 2
  explanation: The embolus passes through ever larger veins and the right heart, and stops when the pulmonary arteries narrow around it. It could reach the brain only by bypassing the lungs through an opening such as a patent foramen ovale.
- id: fracture-confusion
  type: mcq
  difficulty: 3
  section: Embolism
  prompt: Two days after a femoral shaft fracture, a 22-year-old becomes breathless and confused, with petechiae on the chest. What is the most likely cause?
  options:
    - Fat embolism
    - Air embolism
    - Lobar pneumonia
    - Hypovolaemic shock
  answerIndex: 0
  explanation: Breathlessness, confusion and petechiae 24 to 72 hours after a long bone fracture are the classic triad of fat embolism syndrome. Hypovolaemic shock can also follow a femoral fracture, but it appears in the first hours and causes no rash.
- id: bed-rest-factor
  type: mcq
  difficulty: 1
  section: How a thrombus forms
  prompt: Through which mechanism does bed rest mainly promote venous thrombosis?
  options:
    - Injury to the endothelium
    - Turbulence in the arteries
    - A rise in the platelet count
    - Stasis of blood flow
  answerIndex: 3
  explanation: Without the calf muscle pump, blood moves slowly in the deep veins, which is the stasis of Virchow's triad. Endothelial injury is another part of the triad, but it comes from surgery or trauma and not from lying still.
- id: embolus-shock
  type: mcq
  difficulty: 3
  section: Infarction and shock
  prompt: Which type of shock does a massive pulmonary embolism cause?
  options:
    - Hypovolaemic
    - Distributive
    - Obstructive
    - Neurogenic
  answerIndex: 2
  explanation: A massive embolus physically blocks the outflow of the right ventricle, so little blood reaches the left heart and the shock is obstructive. The left heart is also underfilled in hypovolaemic shock, but there the cause is loss of blood or fluid.
- id: homans
  type: tf
  difficulty: 2
  section: Deep vein thrombosis
  prompt: A negative Homans' sign reliably excludes deep vein thrombosis.
  answerIndex: 1
  explanation: The sign is neither sensitive nor specific. Suspicion calls for a probability score and medical investigation.
- id: walking-anticoagulated
  type: tf
  difficulty: 2
  section: Deep vein thrombosis
  prompt: A stable patient with deep vein thrombosis may walk once anticoagulation is effective.
  answerIndex: 0
  explanation: Early walking does not increase the risk of pulmonary embolism compared with bed rest.
- id: d-dimer
  type: tf
  difficulty: 3
  section: Deep vein thrombosis
  prompt: A raised D-dimer after surgery confirms deep vein thrombosis.
  answerIndex: 1
  explanation: Surgery, injury, infection and cancer all raise it. The test is useful mainly when it is normal.
- id: sacral-oedema
  type: tf
  difficulty: 1
  section: Causes of oedema
  prompt: In a patient confined to bed, oedema tends to collect over the sacrum.
  answerIndex: 0
  explanation: Fluid gathers in the lowest part of the body, where hydrostatic pressure is greatest.
- id: virchow
  type: card
  difficulty: 1
  section: How a thrombus forms
  prompt: What is Virchow's triad?
  explanation: Endothelial injury, stasis or turbulent blood flow, and hypercoagulability.
- id: thrombus-embolus
  type: card
  difficulty: 2
  section: Embolism
  prompt: How does an embolus differ from a thrombus?
  explanation: A thrombus forms in place within the circulation. An embolus is material that travels in the blood and lodges elsewhere.
- id: limb-ischaemia
  type: card
  difficulty: 2
  section: Infarction and shock
  prompt: What are the six signs of acute limb ischaemia?
  explanation: Pain, pallor, pulselessness, coldness, paraesthesia and paralysis.
