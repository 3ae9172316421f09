- id: guillain-barre-syndrome
  name: Guillain-Barré syndrome
  otherNames: [GBS, Acute inflammatory demyelinating polyradiculoneuropathy, AIDP]
  summary: An acute immune polyneuropathy with ascending weakness and areflexia that peaks within four weeks.
  area: neurological
  regions: [whole-body]
  referral: emergency
  presentation: Two weeks after a stomach bug my feet and fingers started tingling. Yesterday I struggled on the stairs, and today I cannot get out of the chair.
  signs:
    - Fairly symmetrical flaccid weakness with reduced or absent reflexes
    - Facial or bulbar weakness and a falling vital capacity
    - Unstable heart rate and blood pressure
  symptoms:
    - Weakness that climbs from the legs over hours or days
    - Distal tingling with deep back or limb pain
  symptomIds: [bilateral-leg-weakness, foot-numbness, hand-tingling, difficulty-rising, facial-weakness, swallowing-difficulty]
  causes:
    - An immune response to infection that cross-reacts with peripheral myelin or axons
  riskFactors: [Recent Campylobacter gastroenteritis, Recent viral infection, Increasing age]
  differentials: [Cauda equina syndrome, Metastatic spinal cord compression, Myasthenia gravis, Transverse myelitis, ICU-acquired weakness]
  treatment: Admit for serial vital capacity and cardiac monitoring, because about one in five needs ventilation and oxygen saturation falls late. Intravenous immunoglobulin and plasma exchange are equally effective; corticosteroids do not help. Early physiotherapy covers chest care, positioning and gentle movement. During recovery, progress strength and function while watching for prolonged fatigue. Around 80% walk independently by six months.
  scaleIds: [mrc-sum-score, fac, rmi]
  exerciseIds: [ankle-pumps, heel-slide, rolling-onto-side-in-bed, edge-of-bed-sideways-reach, standing-up-to-walking-frame, walking-in-parallel-bars, sit-to-stand]
  topicIds: [guillain-barre-syndrome-and-polyneuropathy, upper-and-lower-motor-neurone-signs]

- id: peripheral-neuropathy
  name: Peripheral neuropathy
  otherNames: [Polyneuropathy, Diabetic neuropathy, Distal symmetrical polyneuropathy, Nerve damage in the feet]
  summary: Length-dependent nerve damage, most often from diabetes, with stocking sensory loss and impaired balance.
  area: neurological
  regions: [ankle-foot, wrist-hand]
  referral: routine
  presentation: Both feet feel as if they are wrapped in cotton wool, yet they burn at night. I am wobbly in the dark, and I found a blister that I had never felt.
  signs:
    - Symmetrical loss of vibration, pinprick and protective sensation, beginning at the toes
    - Absent ankle jerks and wasting of the small foot muscles
    - Much greater sway with the eyes closed
  symptoms:
    - Numbness, tingling or burning that creeps up the legs before reaching the hands
    - Unsteadiness on uneven ground
  symptomIds: [foot-numbness, burning-pain, unsteady-walking, hand-tingling, repeated-falls, touch-sensitivity]
  causes:
    - Diabetes, alcohol, vitamin B12 deficiency or kidney failure
    - Chemotherapy, immune disease or inherited neuropathy
  riskFactors: [Long-standing high blood glucose, Obesity, Older age, Poor nutrition]
  differentials: [Lumbar spinal stenosis, Cervical myelopathy, Peripheral arterial disease, Guillain-Barré syndrome]
  treatment: Find and treat the cause. Teach daily foot inspection and protective footwear, and prescribe balance, strength and aerobic training with good lighting and an aid if needed. Avoid heat treatments on insensitive skin. Duloxetine, amitriptyline or a gabapentinoid may ease pain. An ulcer, or a hot swollen foot that could be Charcot neuroarthropathy, needs offloading and referral within a day.
  scaleIds: [berg, fga, fes-i, nprs]
  exerciseIds: [seated-heel-and-toe-rock, frenkel-seated-foot-placement, standing-lateral-weight-shift, sit-to-stand, supported-one-leg-stand, tandem-stance, stepping-over-obstacles]
  topicIds: [guillain-barre-syndrome-and-polyneuropathy, sensory-receptors-and-proprioception, falls]

- id: myasthenia-gravis
  name: Myasthenia gravis
  otherNames: [MG, Myasthenia, Ocular myasthenia]
  summary: Autoimmune failure of neuromuscular transmission, with weakness that worsens on use and recovers with rest.
  area: neurological
  regions: [head, whole-body]
  referral: urgent
  presentation: By the evening my eyelid droops and I see double. My jaw tires halfway through a meal and my arms give up when I wash my hair, but I am better after a rest.
  signs:
    - Ptosis that increases during sustained upward gaze
    - Fatigable weakness of the neck, bulbar and proximal limb muscles
    - Normal sensation, pupils and tendon reflexes
  symptoms:
    - Double vision and weakness that vary through the day
    - Fading or nasal speech and difficulty chewing or swallowing
  symptomIds: [facial-weakness, visual-disturbance, swallowing-difficulty, speech-difficulty, fatigue, arm-elevation-weakness]
  causes:
    - Antibodies against postsynaptic acetylcholine receptors or related proteins
  riskFactors: [Women under 40 and men over 60, Thymoma or thymic hyperplasia, Other autoimmune disease]
  differentials: [Motor neurone disease, Lambert-Eaton myasthenic syndrome, Stroke, Multiple sclerosis]
  treatment: Pyridostigmine relieves symptoms, while corticosteroids, other immunotherapies and thymectomy control the disease. In stable cases, moderate strength, aerobic and inspiratory muscle training is safe when timed to peak medication effect and broken by rests. Infection and some drugs can precipitate a crisis. Increasing breathlessness, a weak cough or choking is an emergency that may need ventilation and immunoglobulin or plasma exchange.
  scaleIds: [mrc-sum-score, katz-adl]
  exerciseIds: [diaphragmatic-breathing, seated-march-with-arm-swing, standing-band-row, sit-to-stand, tandem-stance]
  topicIds: [synapses-and-spinal-reflexes, muscle-contraction, immune-and-autoimmune-disease]

- id: bells-palsy
  name: Bell's palsy
  otherNames: [Idiopathic facial palsy, Facial nerve palsy, Facial paralysis]
  summary: Acute lower motor neurone weakness of one side of the face, including the forehead, with no identified cause.
  area: neurological
  regions: [head]
  referral: urgent
  presentation: I had an ache behind my ear, and next morning half my face would not move. I cannot shut that eye, and tea dribbles out of the corner of my mouth.
  signs:
    - Weakness of the whole half of the face, including eyebrow raising
    - Incomplete eye closure and a flattened nasolabial fold
    - No limb weakness, other cranial nerve signs or blisters in the ear
  symptoms:
    - Drooping that reaches its worst within 72 hours
    - A dry eye, altered taste and sensitivity to loud sound
  symptomIds: [facial-weakness, speech-difficulty]
  causes:
    - Swelling of the facial nerve in its bony canal, possibly from herpes simplex reactivation
  riskFactors: [Late pregnancy, Diabetes, Recent upper respiratory infection]
  differentials: [Stroke, Ramsay Hunt syndrome, Lyme disease, Parotid tumour, Guillain-Barré syndrome]
  treatment: Arrange same-day assessment, treating any doubt about stroke as an emergency. Prednisolone started within 72 hours improves recovery. Protect the cornea with lubricants and by taping the lid at night. Most people recover within three to four months. Incomplete recovery benefits from gentle, precise facial retraining; forceful exercise may encourage synkinesis and electrical stimulation lacks good evidence. Botulinum toxin and surgery are later options.
  scaleIds: [phq-9]
  exerciseIds: [gentle-eye-closure-practice, gentle-eyebrow-raise, small-symmetrical-smile, gentle-lip-rounding]
  topicIds: [peripheral-nerve-injury-and-facial-palsy, brainstem-and-cranial-nerves]

- id: radial-nerve-palsy
  name: Radial nerve palsy
  otherNames: [Wrist drop, Saturday night palsy, Radial neuropathy]
  summary: Loss of wrist and finger extension, usually from compression or fracture at the spiral groove of the humerus.
  area: neurological
  regions: [elbow, wrist-hand]
  referral: urgent
  presentation: I fell asleep with my arm over the back of a chair and woke with my hand hanging limp. I cannot lift my wrist, and there is a numb patch behind my thumb.
  signs:
    - Weak wrist, thumb and metacarpophalangeal extension, with a weak brachioradialis
    - Preserved triceps power unless the lesion is in the axilla
    - Sensory loss over the first dorsal web space
  symptoms:
    - Inability to open the hand around an object
    - A feeble grip that improves when the wrist is supported
  symptomIds: [weak-grip, hand-tingling, hand-clumsiness]
  causes:
    - Prolonged pressure on the upper arm
    - Humeral shaft fracture or its fixation
  riskFactors: [Deep sleep after alcohol or sedatives, Leaning on axillary crutches, Poor positioning under anaesthesia]
  differentials: [Stroke, Cervical radiculopathy, Posterior interosseous nerve syndrome, Extensor tendon rupture]
  treatment: Exclude stroke and fracture. Splint the wrist in extension so that the hand can be used, maintain passive finger movement and the thumb web, and retrain muscles as they return. Compression neurapraxia usually recovers within two to three months. If there is no recovery by about three months, electrodiagnostic tests and a nerve surgeon's opinion guide grafting, nerve transfer or later tendon transfer.
  scaleIds: [uefi-20]
  exerciseIds: [finger-extension-stretch, thumb-web-space-stretch, active-wrist-flexion-and-extension, single-finger-lifts, grasp-and-release-practice, wrist-extension-with-dumbbell, finger-extension-with-band]
  topicIds: [peripheral-nerve-injury-and-facial-palsy, brachial-plexus]

- id: common-fibular-nerve-palsy
  name: Common fibular nerve palsy
  otherNames: [Common peroneal nerve palsy, Peroneal neuropathy, Crossed-leg palsy]
  summary: Foot drop from injury to the nerve where it winds around the neck of the fibula.
  area: neurological
  regions: [knee, ankle-foot]
  referral: urgent
  presentation: Since the plaster came off, my foot slaps down and I keep catching my toes. The top of it feels numb, but I have no back pain.
  signs:
    - Weak dorsiflexion, toe extension and eversion, with a high-stepping gait
    - Normal inversion and hip abduction, unlike an L5 root lesion
    - A preserved ankle jerk, and tingling on tapping the fibular neck
  symptoms:
    - Tripping and a slapping foot, usually with little pain
    - Numbness of the lateral leg and dorsum of the foot
  symptomIds: [foot-drop, foot-numbness, ankle-giving-way, repeated-falls]
  causes:
    - Pressure from a cast, bed rest, leg crossing or prolonged squatting
    - Fibular neck fracture, knee dislocation or a ganglion
  riskFactors: [Rapid weight loss, Diabetes, Prolonged immobility, Recent knee surgery]
  differentials: [Lumbar radiculopathy, Stroke, Motor neurone disease, Acute compartment syndrome, Sciatic nerve injury]
  treatment: Remove the source of pressure and obtain a prompt medical diagnosis. Fit an ankle-foot orthosis, stretch the calf to prevent equinus and strengthen as activity returns. Ordinary functional electrical stimulation needs an intact lower motor neurone, so it is rarely useful. Compression lesions often recover in two to three months. A mass, open injury or absent recovery needs surgical review, with tendon transfer for permanent loss.
  scaleIds: [lefs, fga]
  exerciseIds: [long-sitting-calf-stretch-with-towel, seated-heel-and-toe-rock, seated-ankle-inversion-and-eversion, gastrocnemius-wall-stretch, band-ankle-dorsiflexion, band-ankle-eversion, stepping-over-obstacles]
  topicIds: [peripheral-nerve-injury-and-facial-palsy, lumbosacral-plexus, pathological-gait]

- id: bppv
  name: Benign paroxysmal positional vertigo
  otherNames: [BPPV, Positional vertigo, Loose ear crystals]
  summary: Brief spinning on changes of head position, caused by otoconia displaced into a semicircular canal.
  area: neurological
  regions: [head]
  presentation: Whenever I roll over in bed or look up at a shelf, the room whirls for about twenty seconds. If I keep still it stops, and my hearing is fine.
  signs:
    - Transient upbeating, torsional nystagmus after a short delay with posterior canal involvement
    - Horizontal nystagmus on supine head turning with lateral canal involvement
    - An otherwise normal neurological examination
  symptoms:
    - Vertigo for less than a minute on lying down, turning over or bending
    - Nausea and mild imbalance between attacks
  symptomIds: [vertigo, nausea, unsteady-walking, repeated-falls]
  causes:
    - Calcium carbonate crystals from the utricle entering a canal, most often the posterior
  riskFactors: [Older age, Head injury, Previous vestibular neuritis, Migraine, Osteoporosis or low vitamin D]
  differentials: [Vestibular neuritis, Ménière's disease, Migraine, Stroke, Orthostatic hypotension]
  treatment: Identify the side and canal, then reposition the particles with the Epley or Semont manoeuvre for the posterior canal, or a barbecue roll or Gufoni manoeuvre for the lateral canal. Most cases clear in one to three sessions. Vestibular suppressants and postural restrictions afterwards are unnecessary. Assess falls risk and explain that recurrence is common. Atypical nystagmus or repeated failure needs specialist review.
  scaleIds: [fga, fes-i]
  exerciseIds: [home-epley-manoeuvre, brandt-daroff-exercise, feet-together-stance-with-eyes-closed, walking-with-head-turns]
  topicIds: [vestibular-rehabilitation, falls]

- id: vestibular-neuritis
  name: Vestibular neuritis
  otherNames: [Vestibular neuronitis, Acute unilateral vestibulopathy, Unilateral vestibular hypofunction]
  summary: Sudden loss of vestibular function on one side, with days of continuous vertigo and normal hearing.
  area: neurological
  regions: [head]
  referral: emergency
  presentation: I woke with everything spinning and was sick for two days, even lying still. Now the world lags behind when I turn my head, and I veer to one side.
  signs:
    - Horizontal-torsional nystagmus that always beats away from the affected ear
    - A corrective saccade after a rapid head turn towards the affected ear
    - Leaning to the affected side, but able to stand unaided
  symptoms:
    - Constant vertigo and vomiting for more than 24 hours
    - Later, blurred vision and imbalance with head movement
  symptomIds: [vertigo, nausea, unsteady-walking, visual-disturbance]
  causes:
    - Presumed viral inflammation of the vestibular nerve, usually its superior division
  riskFactors:
    - A recent viral illness
    - Anxiety, inactivity and visual dependence predict persistent dizziness
  differentials: [Stroke, Labyrinthitis, Ménière's disease, Benign paroxysmal positional vertigo, Migraine]
  treatment: A first attack of continuous vertigo needs immediate assessment, because cerebellar stroke can look identical. Antiemetics and vestibular suppressants are limited to about three days, as longer use delays compensation. The value of corticosteroids is uncertain. Start walking early, with gaze stabilisation several times daily and progressive balance and habituation exercise. Most people improve substantially over about six weeks.
  scaleIds: [fga, berg]
  exerciseIds: [horizontal-gaze-stabilisation, two-target-gaze-shifts, standing-vertical-gaze-stabilisation, feet-together-stance-with-eyes-closed, seated-bend-and-rise-habituation, ball-toss-with-visual-tracking, walking-with-head-turns, opposite-head-and-target-gaze-exercise]
  topicIds: [vestibular-rehabilitation, brainstem-and-cranial-nerves]

- id: menieres-disease
  name: Ménière's disease
  otherNames: [Ménière's syndrome, Endolymphatic hydrops]
  summary: Spontaneous attacks of vertigo lasting 20 minutes to 12 hours, with fluctuating hearing, tinnitus and ear fullness.
  area: neurological
  regions: [head]
  referral: routine
  presentation: One ear feels full and starts roaring, and then I spin and vomit for two or three hours. The hearing on that side comes and goes, and I never know when the next attack will be.
  signs:
    - Low- to mid-frequency sensorineural hearing loss in the affected ear
    - Nystagmus during an attack, with few findings between early attacks
  symptoms:
    - Recurrent vertigo that needs no positional trigger
    - Tinnitus and pressure in one ear
    - Occasionally, sudden falls without loss of consciousness
  symptomIds: [vertigo, nausea, unsteady-walking]
  causes:
    - Unknown, but associated with excess endolymph distending the membranous labyrinth
  riskFactors: [Age 30–60, Family history, Migraine, Autoimmune disease]
  differentials: [Migraine, Benign paroxysmal positional vertigo, Vestibular neuritis, Vestibular schwannoma, Stroke]
  treatment: Refer to an ear specialist for audiometry. Short courses of antiemetics relieve attacks. Salt restriction, betahistine and diuretics are widely tried for prevention, with weak evidence. Resistant disease may be treated with intratympanic corticosteroid or gentamicin, or surgery. Vestibular rehabilitation does not prevent attacks but helps constant imbalance between them or after ablation. Discuss driving, work at height and hearing aids.
  scaleIds: [fga, gad-7]
  exerciseIds: [horizontal-gaze-stabilisation, standing-lateral-weight-shift, tandem-stance, feet-together-stance-with-eyes-closed, walking-with-head-turns]
  topicIds: [vestibular-rehabilitation]
