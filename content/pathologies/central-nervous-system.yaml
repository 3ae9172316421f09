- id: stroke
  name: Stroke
  otherNames: [CVA, Cerebrovascular accident, Cerebral infarction, Intracerebral haemorrhage, Brain attack]
  summary: Sudden focal loss of brain function from infarction, in about 85% of cases, or haemorrhage.
  area: neurological
  regions: [head, whole-body]
  referral: emergency
  presentation: I was having breakfast when the cup fell out of my hand and my leg would not hold me. My wife says that my face had dropped and my words came out jumbled.
  signs:
    - Weakness and sensory loss on the side opposite a hemisphere lesion, with the forehead spared
    - Aphasia, neglect or a visual field defect
    - Early low tone, often followed by brisk reflexes and spasticity
  symptoms:
    - Abrupt weakness, numbness or difficulty speaking
    - Vertigo, double vision and severe imbalance with posterior circulation lesions
  symptomIds: [one-sided-weakness, facial-weakness, speech-difficulty, swallowing-difficulty, visual-disturbance, muscle-stiffness, vertigo, foot-drop]
  causes:
    - Large artery atherosclerosis, cardiac embolism or small vessel disease
    - Rupture of an intracerebral vessel
  riskFactors: [Hypertension, Atrial fibrillation, Smoking, Diabetes, Previous transient ischaemic attack]
  differentials: [Hypoglycaemia, Migraine, Bell's palsy, Functional neurological disorder, Vestibular neuritis, Brain tumour]
  treatment: Call an ambulance and note the time of onset, even if symptoms resolve. After imaging, ischaemic stroke may be treated by thrombolysis, usually within 4.5 hours, or thrombectomy. Stroke unit care includes swallow screening and mobilisation, avoiding intensive sessions in the first 24 hours. Rehabilitation relies on plentiful task-specific practice, strength and fitness training and protection of the weak shoulder, alongside secondary prevention.
  scaleIds: [nihss, mrs, pass, rmi, fac, berg, ashworth]
  exerciseIds: [rolling-onto-side-in-bed, clasped-hand-forward-reach, edge-of-bed-sideways-reach, reach-to-grasp-practice, sit-to-stand-biased-to-weaker-leg, step-tap-with-stronger-leg, swing-phase-initiation-practice, stepping-over-obstacles]
  topicIds: [stroke, blood-supply-meninges-and-cerebrospinal-fluid, motor-control-motor-learning-and-plasticity, spasticity]

- id: traumatic-brain-injury
  name: Traumatic brain injury
  otherNames: [TBI, Head injury, Diffuse axonal injury]
  summary: Brain damage from an external force, with physical, cognitive and behavioural effects that vary widely.
  area: neurological
  regions: [head, whole-body]
  referral: emergency
  presentation: I remember nothing of the crash or the three weeks after it. My balance is poor and one side is stiff, and my family say that I lose my temper and forget things.
  signs:
    - Reduced consciousness, with a Glasgow Coma Scale score of 8 or less in severe injury
    - Post-traumatic amnesia, agitation or poor insight
    - Mixed spasticity, weakness and ataxia
  symptoms:
    - Headache, dizziness and disabling fatigue
    - Difficulty with memory, planning and emotional control
  symptomIds: [confusion, headache, poor-concentration, unsteady-walking, muscle-stiffness, one-sided-weakness, nausea]
  causes:
    - Primary contusion, haematoma or axonal shearing
    - Secondary injury from hypoxia, hypotension and raised intracranial pressure
  riskFactors: [Falls in older age, Road collisions and assault, Alcohol, Anticoagulant treatment]
  differentials: [Concussion, Stroke, Delirium, Intoxication, Hypoxic brain injury]
  treatment: Emergency care protects the airway and cervical spine, maintains cerebral perfusion and evacuates expanding haematomas. In intensive care, nurse with the head raised about 30° and keep physiotherapy brief while intracranial pressure is unstable. Prevent chest complications and contracture, then progress to task practice, balance and fitness. Use a quiet setting and consistent routines during amnesia, and involve the family in long-term rehabilitation.
  scaleIds: [gcs, rmi, berg, fga, ashworth]
  exerciseIds: [rolling-onto-side-in-bed, edge-of-bed-sideways-reach, reach-to-grasp-practice, sit-to-stand, walking-in-parallel-bars, stepping-over-obstacles, walking-while-carrying-and-counting]
  topicIds: [traumatic-brain-injury, cerebral-cortex, spasticity]

- id: concussion
  name: Concussion
  otherNames: [Mild traumatic brain injury, mTBI, Sport-related concussion, Knock to the head]
  summary: A disturbance of brain function after a blow to the head or body, with normal standard imaging.
  area: sports
  regions: [head]
  referral: urgent
  presentation: I clashed heads on Saturday but was not knocked out. Since then I have had a headache and felt foggy and sick, and screens and bright lights make it worse.
  signs:
    - A dazed look, slowness to rise or unsteadiness just after impact
    - Impaired recall, balance or eye movement control
    - Loss of consciousness in only a minority
  symptoms:
    - Headache, dizziness, nausea and sensitivity to light or noise
    - Slowed thinking, irritability and altered sleep, sometimes delayed by hours
  symptomIds: [headache, light-headedness, poor-concentration, nausea, visual-disturbance, confusion]
  causes:
    - Rapid acceleration of the brain, which sets off a temporary metabolic disturbance
  riskFactors: [Collision sport, Previous concussion, A history of migraine or anxiety for slower recovery]
  differentials: [Traumatic brain injury, Whiplash-associated disorder, Benign paroxysmal positional vertigo, Migraine]
  treatment: Remove the person from play with no return that day, and arrange medical assessment within 24 hours. Loss of consciousness, drowsiness, growing confusion, seizure, vomiting, worsening headache, double vision, limb weakness or tingling, or neck pain needs emergency care. After 24–48 hours of relative rest, build light aerobic activity and return to study, then sport in stages, with medical clearance before contact. Symptoms that last beyond about ten days may benefit from cervical and vestibular rehabilitation.
  scaleIds: [gcs, fga]
  exerciseIds: [craniocervical-flexion-in-lying, head-relocation-practice, horizontal-gaze-stabilisation, tandem-stance, interval-walking, whole-body-turn-with-target, walking-with-head-turns]
  topicIds: [concussion-and-pitch-side-care, vestibular-rehabilitation]

- id: spinal-cord-injury
  name: Spinal cord injury
  otherNames: [SCI, Paraplegia, Tetraplegia, Quadriplegia]
  summary: Complete or incomplete loss of motor, sensory and autonomic function below a lesion of the spinal cord.
  area: neurological
  regions: [neck, thorax, whole-body]
  referral: emergency
  presentation: I came off my motorbike and could not feel or move anything below my chest. Now my legs jump by themselves, and I cannot tell when my bladder is full.
  signs:
    - A motor and sensory level, with sacral sparing if the injury is incomplete
    - Flaccid areflexia during spinal shock, followed by spasticity
    - Weak cough, hypotension and bradycardia with high lesions
  symptoms:
    - Paralysis and numbness, often with neuropathic pain
    - Loss of bladder, bowel and sexual function
  symptomIds: [bilateral-leg-weakness, muscle-stiffness, voiding-difficulty, bowel-control-loss, saddle-numbness, burning-pain]
  causes:
    - Fracture or dislocation from falls, collisions, sport or violence
    - Tumour, infection, inflammation or infarction of the cord
  riskFactors: [High-energy activities in young men, Falls in older adults with a narrow cervical canal, An ankylosed spine]
  differentials: [Cauda equina syndrome, Metastatic spinal cord compression, Guillain-Barré syndrome, Transverse myelitis]
  treatment: Restrict spinal movement, support breathing and blood pressure, and transfer for early decompression and stabilisation. From the outset provide pressure relief, thrombosis prevention and bladder and bowel care, and assist coughing with the injured spine held stable. Specialist rehabilitation sets goals by neurological level and completeness, covering transfers, wheelchair skills, fitness and walking where possible. Preserve the tenodesis grip in C6 lesions, and teach recognition of autonomic dysreflexia at T6 or above.
  scaleIds: [ashworth, berg, nprs]
  exerciseIds: [unassisted-breath-stacking, tenodesis-grasp-practice, side-lean-pressure-relief, self-assisted-cough, momentum-roll-with-arm-swing, long-sitting-balance-with-arm-lift, long-sitting-vertical-lift, lateral-lift-transfer-along-bed]
  topicIds: [spinal-cord-injury, spinal-cord-and-its-tracts, walking-aids-and-wheelchairs]

- id: parkinsons-disease
  name: Parkinson's disease
  otherNames: [Parkinson's, Idiopathic parkinsonism, Shaking palsy]
  summary: Progressive loss of nigral dopamine neurones, causing bradykinesia with rest tremor or rigidity.
  area: neurological
  regions: [whole-body]
  referral: routine
  presentation: One hand shakes when I am sitting still, and my writing has gone tiny. Everything takes longer, and people tell me that I shuffle and mumble.
  signs:
    - Slow repetitive movements that shrink in amplitude, beginning on one side
    - A 4–6 Hz rest tremor and lead-pipe or cogwheel rigidity
    - Short steps and reduced arm swing, with freezing and postural instability later
  symptoms:
    - Difficulty turning in bed, rising and fastening buttons
    - Loss of smell, constipation, low mood and acting out dreams
  symptomIds: [tremor, muscle-stiffness, difficulty-rising, repeated-falls, speech-difficulty, hand-clumsiness]
  causes:
    - Degeneration of the substantia nigra pars compacta, with alpha-synuclein in Lewy bodies
  riskFactors: [Increasing age, Male sex, Family history, Pesticide exposure]
  differentials: [Essential tremor, Drug-induced parkinsonism, Progressive supranuclear palsy, Multiple system atrophy, Dementia]
  treatment: Refer promptly, and untreated, to a specialist. Levodopa is the most effective drug, although fluctuations and dyskinesia emerge with time. Begin vigorous aerobic, resistance and large-amplitude exercise at diagnosis. Later add external cues for freezing, movement strategies for transfers and challenging balance work, training when medication is working and assessing when it is not. Infusion therapies or deep brain stimulation suit selected people with advanced fluctuations.
  scaleIds: [hoehn-yahr, berg, fga, fes-i]
  exerciseIds: [seated-floor-to-ceiling-reach, sit-to-stand, cued-stepping-over-floor-lines, clock-turn-stepping, standing-twist-and-clap, big-forward-step-with-open-arms, nordic-pole-walking, big-backward-step-with-arm-sweep]
  topicIds: [parkinsons-disease, basal-ganglia, drugs-for-spasticity-and-parkinsons-disease]

- id: multiple-sclerosis
  name: Multiple sclerosis
  otherNames: [MS, Disseminated sclerosis, Relapsing-remitting multiple sclerosis]
  summary: Immune-mediated demyelination of the brain, optic nerves and spinal cord, with a relapsing or progressive course.
  area: neurological
  regions: [whole-body]
  referral: urgent
  presentation: Last year the sight in one eye blurred for a few weeks, and now my legs tingle and one foot drags when I am tired. A hot bath makes everything worse for a while.
  signs:
    - Spastic weakness, brisk reflexes and extensor plantar responses
    - Ataxia, intention tremor or internuclear ophthalmoplegia
    - Patchy sensory loss that fits no peripheral nerve
  symptoms:
    - Episodes that develop over days and last more than 24 hours
    - Fatigue, bladder urgency and temporary worsening with heat
  symptomIds: [fatigue, visual-disturbance, unsteady-walking, muscle-stiffness, urinary-urgency, foot-drop, foot-numbness, tremor]
  causes:
    - Autoimmune attack on central myelin, with accumulating loss of axons
  riskFactors: [Women aged 20–40, Epstein-Barr virus infection, Smoking, Low vitamin D, Family history]
  differentials: [Cervical myelopathy, Stroke, Functional neurological disorder, Vitamin B12 deficiency, Neuromyelitis optica]
  treatment: Early disease-modifying treatment reduces relapses. High-dose methylprednisolone shortens a disabling relapse once infection has been excluded. Aerobic, resistance and balance exercise is safe, improves mobility and fatigue, and does not provoke relapse; use cooling and rest intervals for heat sensitivity. As needs change, add spasticity and continence care, an orthosis or functional electrical stimulation for foot drop, and supported standing and seating.
  scaleIds: [berg, fga, rmi, ashworth]
  exerciseIds: [seated-pelvic-floor-contraction, gastrocnemius-wall-stretch, seated-march-with-arm-swing, glute-bridge, sit-to-stand, tandem-stance, stepping-over-obstacles, interval-walking]
  topicIds: [multiple-sclerosis, spasticity, neuromuscular-and-functional-electrical-stimulation]

- id: motor-neurone-disease
  name: Motor neurone disease
  otherNames: [MND, Amyotrophic lateral sclerosis, ALS, Lou Gehrig's disease]
  summary: Progressive degeneration of upper and lower motor neurones, with painless weakness and preserved sensation.
  area: neurological
  regions: [whole-body]
  referral: urgent
  presentation: It began with one foot slapping, and now my hand is getting thin and weak as well. The muscles flicker under my skin and my speech slurs, but nothing is numb or painful.
  signs:
    - Wasting and fasciculation with brisk reflexes in the same limb
    - A wasted, fasciculating tongue and dysarthria in bulbar disease
    - Normal sensation and eye movements
  symptoms:
    - Focal weakness and cramps that spread steadily to other regions
    - Choking, breathlessness when lying flat and morning headache
  symptomIds: [muscle-wasting, foot-drop, weak-grip, speech-difficulty, swallowing-difficulty, muscle-stiffness, weight-loss]
  causes:
    - Unknown in most people; about one in ten cases is familial
  riskFactors: [Age 55–75, Male sex, Family history of the disease or of frontotemporal dementia]
  differentials: [Cervical myelopathy, Myasthenia gravis, Multifocal motor neuropathy, Inclusion body myositis, Lumbar radiculopathy]
  treatment: Care is coordinated by a specialist team. Riluzole prolongs life modestly, and non-invasive ventilation improves both survival and its quality. Use moderate exercise that avoids exhaustion, maintain range and supply orthoses, collars and wheelchairs ahead of need. Monitor cough strength and introduce breath stacking and mechanical cough assistance. Discuss gastrostomy, communication aids and advance care plans early. Uncontrolled oxygen can worsen carbon dioxide retention.
  scaleIds: [rmi, katz-adl, ashworth]
  exerciseIds: [ankle-pumps, heel-slide, table-slide-into-flexion, unassisted-breath-stacking, rolling-onto-side-in-bed, standing-up-to-walking-frame]
  topicIds: [motor-neurone-disease, upper-and-lower-motor-neurone-signs, non-invasive-ventilation]

- id: cerebellar-ataxia
  name: Cerebellar ataxia
  otherNames: [Cerebellar syndrome, Spinocerebellar ataxia, Cerebellar degeneration]
  summary: Incoordination of gait, limbs, speech and eye movement from damage to the cerebellum or its connections.
  area: neurological
  regions: [head, whole-body]
  referral: urgent
  presentation: People think that I have been drinking because I stagger and slur my words. My hand shakes more the closer it gets to a cup, so I spill everything.
  signs:
    - A broad-based, irregular gait, with unsteadiness even when the eyes are open
    - Dysmetria, intention tremor and dysdiadochokinesia on the side of the lesion
    - Nystagmus and scanning speech
  symptoms:
    - Imbalance and falls, especially on turning
    - Clumsiness and jumping vision without true weakness
  symptomIds: [unsteady-walking, tremor, hand-clumsiness, speech-difficulty, repeated-falls]
  causes:
    - Stroke, multiple sclerosis, tumour or trauma
    - Inherited degeneration, alcohol, drug toxicity or autoimmune disease
  riskFactors: [Family history, Long-term heavy drinking, Phenytoin or lithium treatment, Vascular disease]
  differentials: [Peripheral neuropathy, Vestibular neuritis, Cervical myelopathy, Multiple sclerosis, Normal pressure hydrocephalus]
  treatment: Sudden ataxia is treated as a stroke; gradual onset needs neurological investigation for a reversible cause. Intensive balance, coordination and gait practice improves function even in degenerative disease, but gains fade without continued training. As disability increases, teach compensation such as supporting the elbows and slowing movements, and provide a stable walker or seating. Limb weights give inconsistent results.
  scaleIds: [berg, fga, fes-i]
  exerciseIds: [finger-to-target-coordination, frenkel-seated-foot-placement, edge-of-bed-sideways-reach, heel-sitting-to-tall-kneeling, standing-lateral-weight-shift, sideways-walking-at-rail, tandem-stance, stepping-over-obstacles]
  topicIds: [ataxia, cerebellum]

- id: functional-neurological-disorder
  name: Functional neurological disorder
  otherNames: [FND, Conversion disorder, Functional weakness, Functional movement disorder]
  summary: Involuntary motor or sensory symptoms from altered brain network function, diagnosed by positive signs of inconsistency.
  area: neurological
  regions: [whole-body]
  referral: urgent
  presentation: After a minor fall my leg stopped feeling like mine, and now it drags behind me. The harder I try the less it moves, and I worry that nobody believes me because the scans are clear.
  signs:
    - Weak voluntary hip extension that normalises when the other hip flexes against resistance
    - Tremor that pauses with distraction or adopts the rhythm of another limb
    - Automatic movement that is better than deliberate movement
  symptoms:
    - Variable weakness, shaking or gait disturbance, often of sudden onset
    - Fatigue, pain, dissociation or seizure-like episodes
  symptomIds: [one-sided-weakness, tremor, unsteady-walking, fatigue, poor-concentration]
  causes:
    - Disturbed attention, prediction and sense of agency, often triggered by injury or illness
  riskFactors: [Another neurological condition, Persistent pain or migraine, Adverse life events in some but not all]
  differentials: [Stroke, Multiple sclerosis, Parkinson's disease, Myasthenia gravis, Epilepsy]
  treatment: New sudden weakness follows the stroke pathway. Once a neurologist has made the diagnosis, explain that the symptoms are real and potentially reversible, and demonstrate the positive signs. Retrain movement with attention directed away from the limb, using rhythm, weight shift and meaningful tasks. Limit hands-on support and unnecessary aids. Add psychological and occupational therapy as needed, and agree a plan for relapses.
  scaleIds: [rmi, berg, phq-9]
  exerciseIds: [table-weight-shift-through-arms, standing-lateral-weight-shift, sit-to-stand, sideways-walking-at-rail, backward-walking-at-rail, walking-while-carrying-and-counting]
  topicIds: [motor-control-motor-learning-and-plasticity, communication-and-behaviour-change]
