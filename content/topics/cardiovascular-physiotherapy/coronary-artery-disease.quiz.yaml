- id: infarction-marker
  type: mcq
  difficulty: 2
  section: Acute coronary syndromes
  prompt: Which finding separates non-ST-elevation myocardial infarction from unstable angina?
  options: [Chest pain at rest, Raised troponin, ST depression, T-wave inversion]
  answerIndex: 1
  explanation: Troponin is released when myocardial cells are damaged, so a rise marks infarction, whereas in unstable angina it stays normal. ST depression shows ischaemia and, like rest pain or T-wave inversion, can occur in either condition.
- id: first-response
  type: mcq
  difficulty: 1
  section: Chest pain during treatment
  prompt: A patient with stable angina develops their usual chest tightness on a treadmill. What should happen first?
  options:
    - Continue at a slightly lower speed
    - Lie flat with both legs raised
    - Finish the stage and then rest
    - Stop the exercise and sit down
  answerIndex: 3
  explanation: Stopping reduces myocardial oxygen demand, and sitting allows glyceryl trinitrate to be taken safely. Lying with the legs raised is the response to a faint; here it would increase venous return and add to the heart's work.
- id: unstable-pattern
  type: mcq
  difficulty: 2
  section: Acute coronary syndromes
  prompt: Which report suggests that angina has become unstable?
  options:
    - It now comes on while sitting still
    - It always starts on the same steep hill
    - It settles after two minutes of rest
    - It has always been worse in cold wind
  answerIndex: 0
  explanation: Pain at rest suggests a disrupted plaque that limits flow even without exertion, and needs emergency assessment. Angina that has always been worse in cold wind is stable, because cold raises cardiac work and the pattern has not changed.
- id: training-mechanism
  type: mcq
  difficulty: 3
  section: Long-term treatment and training
  prompt: What is the main reason that a trained patient can walk faster before angina begins?
  options:
    - The coronary plaques have largely dissolved
    - The heart extracts far more oxygen from blood
    - Heart rate and blood pressure are lower at each speed
    - The cardiac pain fibres have stopped responding
  answerIndex: 2
  explanation: Training lowers the rate-pressure product at a given speed, so more can be done before myocardial oxygen demand reaches the angina threshold. The heart cannot extract far more oxygen, since it already takes about 70–75% at rest.
- id: nitrate-action
  type: mcq
  difficulty: 3
  section: Chest pain during treatment
  prompt: How does glyceryl trinitrate mainly relieve exertional angina?
  options: [It slows the sinoatrial node, It reduces cardiac preload, It dissolves fresh thrombus, It strengthens contraction]
  answerIndex: 1
  explanation: Glyceryl trinitrate dilates the veins, reducing ventricular filling and wall tension and therefore oxygen demand. Slowing the sinoatrial node also lowers demand, but that is how beta-blockers work; nitrates may even quicken the pulse as pressure falls.
- id: diastolic-perfusion
  type: tf
  difficulty: 1
  section: Supply and demand
  prompt: A fast heart rate shortens the time available for blood to perfuse the left ventricle.
  answerIndex: 0
  explanation: Most left coronary flow occurs in diastole, which shortens as the rate rises.
- id: silent-ischaemia
  type: tf
  difficulty: 1
  section: Stable angina
  prompt: A person with diabetes can have myocardial ischaemia without chest pain.
  answerIndex: 0
  explanation: Ischaemia may be silent or appear only as breathlessness, nausea or fatigue.
- id: only-tight-plaques
  type: tf
  difficulty: 2
  section: How a plaque forms
  prompt: Only plaques that are tight enough to cause angina can cause a myocardial infarction.
  answerIndex: 1
  explanation: A modest plaque with a thin cap can rupture and be occluded by thrombus without any earlier symptoms.
- id: arm-work-demand
  type: tf
  difficulty: 2
  section: Supply and demand
  prompt: Sustained overhead arm work places less demand on the heart than leg work at the same workload.
  answerIndex: 1
  explanation: Arm work raises heart rate and blood pressure more, so it can provoke angina sooner.
- id: typical-angina
  type: card
  difficulty: 1
  section: Stable angina
  prompt: What are the three features of typical angina?
  explanation: Constricting discomfort in the chest, neck, jaw or arm, brought on by exertion, and relieved within about five minutes by rest or glyceryl trinitrate.
- id: ambulance-timing
  type: card
  difficulty: 2
  section: Chest pain during treatment
  prompt: When is an ambulance called for an episode of known angina?
  explanation: When pain persists five minutes after a second dose of glyceryl trinitrate, or at once if it is severe or worsening or the person looks unwell.
- id: scar-time
  type: card
  difficulty: 2
  section: Acute coronary syndromes
  prompt: How long does a myocardial infarct take to form a firm scar?
  explanation: About six to eight weeks.
