- id: saddle-anaesthesia
  term: Saddle anaesthesia
  otherNames: [Saddle anesthesia, Saddle numbness]
  definition: Lost or altered feeling around the perineum, genitals and anus, the skin supplied by the lower sacral roots. When new, it suggests cauda equina syndrome and needs emergency assessment, even if back or leg pain is slight or absent.

- id: sarcomere
  term: Sarcomere
  otherNames: []
  definition: The repeating contractile unit of striated muscle, running from one Z line to the next. It shortens as myosin heads pull actin filaments towards its centre, while the filaments themselves keep their length.

- id: scapulohumeral-rhythm
  term: Scapulohumeral rhythm
  otherNames: [Glenohumeral rhythm]
  definition: The coordinated movement of humerus and scapula as the arm rises. The classic ratio is 2:1, giving about 120° of glenohumeral motion and 60° of upward rotation, though it varies through range and between people.

- id: self-efficacy
  term: Self-efficacy
  otherNames: []
  definition: A person's confidence that they can carry out a particular action despite obstacles such as pain. It predicts adherence and recovery, and grows most through experiencing success, then through role models and encouragement.

- id: sepsis
  term: Sepsis
  otherNames: [Septicaemia, Septicemia]
  definition: A medical emergency in which the body's response to infection damages its own organs. Warning signs include new confusion, fast breathing, low blood pressure, mottled skin and scant urine; fever may be absent.

- id: sf-36
  term: SF-36
  otherNames: [Short Form 36, 36-Item Short Form Health Survey]
  definition: A generic questionnaire on health-related quality of life. Its answers are recoded into eight domain scores from 0 to 100, with higher being better, and weighted into physical and mental summaries. It has no valid overall total.

- id: shockwave-therapy
  term: Shockwave therapy
  otherNames: [ESWT, Extracorporeal shockwave therapy, Shock wave therapy]
  definition: Treatment with focused or radial pressure pulses delivered through the skin, usually over three to five visits. It is a second-line option for calcific shoulder tendinopathy, plantar heel pain and some other persistent tendon problems.

- id: shortwave-diathermy
  term: Shortwave diathermy
  otherNames: [SWD, Short-wave diathermy, Pulsed shortwave therapy]
  definition: Use of an electromagnetic field at 27.12 MHz to heat deep tissue, or in pulses to deliver less heat. Pacemakers and other electronic implants, pregnancy and malignancy rule it out, as does metal in the field at heating doses.

- id: shoulder-pain-and-disability-index
  term: Shoulder Pain and Disability Index
  otherNames: [SPADI]
  definition: A questionnaire with five pain and eight disability items, each rated 0 to 10. Each subscale becomes a percentage, and the original method averages the two; some forms use the sum out of 130 instead. Higher is worse.

- id: six-minute-walk-test
  term: Six-minute walk test
  otherNames: [6MWT, 6MWD, 6-minute walk test, Six-minute walk distance]
  definition: A self-paced test scored as the distance walked in six minutes along a flat 30 m course, with standard encouragement and rests allowed. Take the better of two attempts. In chronic lung disease, a change of about 30 m is important.

- id: smart-goal
  term: SMART goal
  otherNames: [SMART goals]
  definition: A goal that is specific, measurable, achievable, relevant and timed, and agreed with the patient. An example is to walk 400 m to the shop with one stick within four weeks.

- id: soap-note
  term: SOAP note
  otherNames: [SOAP, SOAP notes]
  definition: A clinical record in four parts. Subjective holds what the patient reports, objective what was measured and done, assessment the clinician's interpretation, and plan the next steps in care.

- id: social-determinants-of-health
  term: Social determinants of health
  otherNames: [SDOH, Wider determinants of health]
  definition: The non-medical circumstances that shape health, including income, education, housing, work and discrimination. Their uneven distribution produces a gradient in which each step down in social position brings more illness and a shorter life.

- id: spasticity
  term: Spasticity
  otherNames: [Spastic hypertonia]
  definition: Resistance to passive stretch that grows with the speed of movement, caused by overactive stretch reflexes after an upper motor neurone lesion. Pain, infection or a full bladder can worsen it, and accompanying weakness often limits function more.

- id: spinal-shock
  term: Spinal shock
  otherNames: []
  definition: Temporary loss of tone and reflexes below a new spinal cord injury, lasting days to weeks before spasticity emerges. It differs from neurogenic shock, which is low blood pressure and a slow pulse from lost sympathetic drive.

- id: spinothalamic-tract
  term: Spinothalamic tract
  otherNames: [Anterolateral system]
  definition: The ascending pathway for pain, temperature and crude touch. Its fibres cross within a segment or two of entering the cord, so damage on one side removes these sensations from the opposite side below the lesion.

- id: spirometry
  term: Spirometry
  otherNames: [Lung function test, Pulmonary function test]
  definition: Measurement of how much air a person can blow out and how quickly. A low ratio of FEV1 to FVC shows obstruction; a low FVC with a normal ratio suggests restriction, which needs lung volume tests to confirm.

- id: standard-precautions
  term: Standard precautions
  otherNames: [Standard infection control precautions, Universal precautions]
  definition: The infection control measures used with every patient, whatever their known status. They include hand hygiene, protective equipment matched to the task, cough etiquette, safe handling of sharps and cleaning equipment between patients.

- id: start-back-screening-tool
  term: STarT Back Screening Tool
  otherNames: [STarT Back, SBST]
  definition: Nine items that estimate the risk of persistent disability from back pain. A total of 3 or less is low risk. Above that, 4 or 5 on the five psychosocial items is high risk, and anything less is medium.

- id: sternal-precautions
  term: Sternal precautions
  otherNames: [Sternotomy precautions, Keep Your Move in the Tube]
  definition: Advice meant to protect the breastbone while it unites after heart surgery. Strict bans on lifting and arm use have little evidence, and many units now allow comfortable movement with the elbows kept close to the body.

- id: stress-strain-curve
  term: Stress-strain curve
  otherNames: [Stress-strain relationship]
  definition: A graph of force per unit area against proportional change in length. For tendon and ligament it shows a toe region as crimped fibres straighten, a linear elastic region, then yielding with permanent deformation and finally rupture.

- id: stretch-reflex
  term: Stretch reflex
  otherNames: [Myotatic reflex, Monosynaptic reflex]
  definition: The automatic contraction of a muscle that has been lengthened quickly. Spindle afferents excite its motor neurones across a single synapse in the spinal cord. Tapping a tendon tests this arc at a known root level.

- id: stroke-volume
  term: Stroke volume
  otherNames: [SV]
  definition: The blood ejected by a ventricle in one beat, about 70 mL in a resting adult. It depends on preload, contractility and afterload, and its increase with endurance training goes with a slower resting pulse.

- id: subluxation
  term: Subluxation
  otherNames: [Partial dislocation]
  definition: Displacement of a joint in which the surfaces keep some contact, unlike a dislocation, where all contact is lost. It is common at the flaccid shoulder after stroke, where the arm's weight draws the humerus downwards.

- id: supination
  term: Supination
  otherNames: []
  definition: Forearm rotation that turns the palm up, produced by biceps brachii and supinator. At the foot it combines inversion, adduction and plantarflexion, raising the arch to make a firmer lever for push-off.

- id: surfactant
  term: Surfactant
  otherNames: [Pulmonary surfactant]
  definition: A film of phospholipid and protein, made by type II alveolar cells, that lowers surface tension so that alveoli inflate easily and resist collapse. Lack of it causes respiratory distress syndrome in preterm babies.

- id: symptom-irritability
  term: Symptom irritability
  otherNames: [SIN factors, Tissue irritability]
  definition: A judgement of how easily symptoms are provoked, how intense they become and how long they take to settle. When it is high, the examination is kept brief and the first treatment gentle.

- id: synapse
  term: Synapse
  otherNames: [Synaptic transmission]
  definition: The junction at which a neurone passes its signal to another cell, usually by releasing a chemical transmitter that excites or inhibits it. Its strength changes with use, which is a basis of learning.

- id: synovial-joint
  term: Synovial joint
  otherNames: [Diarthrosis]
  definition: A freely movable joint in which cartilage-covered bone ends meet inside a capsule containing lubricating fluid. The six shapes are plane, hinge, pivot, condyloid, saddle and ball-and-socket, each allowing different movements.

- id: systematic-review
  term: Systematic review
  otherNames: []
  definition: A study that answers a focused question by finding, appraising and summarising all the relevant research with methods fixed in advance. It may include a meta-analysis, and its conclusions are only as sound as the studies found.

- id: t-score
  term: T-score
  otherNames: [Bone density T-score, DXA score, DEXA score]
  definition: Bone mineral density expressed in standard deviations from the mean for healthy young adults. After the menopause and in men aged 50 or over, −2.5 or lower defines osteoporosis, and a value between −1 and −2.5 is called osteopenia or low bone mass.

- id: tardieu-scale
  term: Tardieu Scale
  otherNames: [Modified Tardieu Scale, MTS]
  definition: A spasticity measure that compares the angle of catch on fast stretch (R1) with full range on slow stretch (R2), and grades the muscle's reaction from 0 to 4 or 5. A large gap indicates spasticity; a small gap with limited range indicates contracture.

- id: ten-metre-walk-test
  term: Ten-metre walk test
  otherNames: [10MWT, 10-metre walk test, 10-meter walk test, Gait speed test]
  definition: A timed walk over a marked distance, with room to speed up and slow down, scored in metres per second. After stroke, under 0.4 m/s traditionally suggests household walking and over 0.8 m/s walking in the community.

- id: tendinopathy
  term: Tendinopathy
  otherNames: [Tendinitis, Tendonitis, Tendinosis]
  definition: Persistent, well-localised tendon pain with reduced function, brought on by loading. The term has replaced tendinitis because classic inflammation is not the main feature. Progressive loading over at least three months is the core treatment.

- id: tenodesis-grip
  term: Tenodesis grip
  otherNames: [Tenodesis grasp, Tenodesis action]
  definition: Passive closing of the fingers and thumb when the wrist is actively extended, which gives people with C6 tetraplegia a useful grasp. To preserve it, never stretch their fingers straight while the wrist is extended.

- id: therapeutic-ultrasound
  term: Therapeutic ultrasound
  otherNames: [Ultrasound therapy]
  definition: High-frequency sound applied through gel to heat tissue or, when pulsed, for proposed non-thermal effects. A frequency of 1 MHz reaches deeper than 3 MHz. Trials show little benefit over placebo for most musculoskeletal conditions.

- id: thrust-manipulation
  term: Thrust manipulation
  otherNames: [HVLA, High-velocity low-amplitude thrust, Spinal manipulation, Joint manipulation]
  definition: A quick, small passive movement of a joint that the patient cannot stop, often with a pop as a gas cavity forms. It does not realign bones. Weak bone, instability, cord signs and suspected arterial disease rule it out.

- id: tidal-volume
  term: Tidal volume
  otherNames: []
  definition: The volume of air moved in one ordinary breath, about 500 mL in a resting adult. Lung-protective mechanical ventilation limits it to around 6 mL per kilogram of predicted body weight.

- id: timed-up-and-go
  term: Timed Up and Go
  otherNames: [TUG, Timed Up and Go test, Get up and go test]
  definition: The seconds taken to rise from an armchair, walk 3 m, turn, return and sit, at a comfortable pace with any usual aid. Cut-offs of 12 to 15 s are used for fall risk, but alone it predicts falls poorly.

- id: torque
  term: Torque
  otherNames: [Moment of force, Joint moment]
  definition: The turning effect of a force about an axis, equal to the force multiplied by its moment arm and measured in newton metres. A limb stays still when the muscles' torque balances that of the load.

- id: tracheostomy
  term: Tracheostomy
  otherNames: [Tracheotomy, Trachy]
  definition: An opening through the front of the neck into the trachea, holding a tube for prolonged ventilation, airway protection or suction. It bypasses the nose, so gas needs humidifying. The cuff must be deflated before a speaking valve is fitted.

- id: transcutaneous-electrical-nerve-stimulation
  term: Transcutaneous electrical nerve stimulation
  otherNames: [TENS]
  definition: Pulsed current passed through skin electrodes for short-term pain relief. The conventional mode uses around 100 Hz at a strong but comfortable tingle, while the acupuncture-like mode uses about 2–4 Hz with visible twitches.

- id: transient-ischaemic-attack
  term: Transient ischaemic attack
  otherNames: [TIA, Transient ischemic attack, Mini-stroke]
  definition: A brief episode of stroke symptoms from interrupted blood flow to the brain or retina, without infarction. The early risk of stroke is high, so specialist assessment is needed within 24 hours; symptoms still present are an emergency.

- id: trigger-point
  term: Trigger point
  otherNames: [Myofascial trigger point, MTrP, Muscle knot]
  definition: A tender spot in a taut band of muscle that reproduces familiar, often referred, pain when pressed. Examiners agree poorly on where such points are, and the mechanism behind them remains disputed.

- id: uhthoffs-phenomenon
  term: Uhthoff's phenomenon
  otherNames: [Uhthoff phenomenon]
  definition: A temporary worsening of multiple sclerosis symptoms when body temperature rises, because warmth impairs conduction in demyelinated fibres. It settles with cooling and is neither a relapse nor a reason to avoid exercise.

- id: unilateral-neglect
  term: Unilateral neglect
  otherNames: [Spatial neglect, Hemispatial neglect, Hemineglect, Hemi-inattention]
  definition: Failure to attend to one side of the body or surroundings that sensory loss does not explain. It most often affects the left after a right hemisphere stroke, and the patient is frequently unaware of it.

- id: upper-motor-neurone
  term: Upper motor neurone
  otherNames: [UMN, Upper motor neuron]
  definition: A nerve cell in the cortex or brainstem whose axon descends to control lower motor neurones. Damage produces weakness and lost dexterity with spasticity, brisk reflexes and an upgoing plantar response, but little early wasting.

- id: valgus
  term: Valgus
  otherNames: [Genu valgum, Knock knees]
  definition: Alignment in which the segment beyond a joint angles away from the midline, as the tibia does in knock knees. A force in this direction stretches the joint's medial side and compresses its lateral side.

- id: validity
  term: Validity
  otherNames: [Construct validity, Content validity, Criterion validity]
  definition: The extent to which a measure captures what it claims to, for a given purpose and population. For a study, internal validity means freedom from bias, and external validity means that the findings apply elsewhere.

- id: valsalva-manoeuvre
  term: Valsalva manoeuvre
  otherNames: [Valsalva maneuver, Valsalva]
  definition: Straining to breathe out against a closed glottis, as often happens in heavy lifting. It stiffens the trunk but swings blood pressure sharply and reduces venous return, so cardiac patients are taught to exhale during effort.

- id: varus
  term: Varus
  otherNames: [Genu varum, Bow legs]
  definition: Angulation of the distal segment towards the midline, as seen in bow legs. At the knee it shifts load on to the medial compartment and puts the lateral ligaments under tension.

- id: ventilation-perfusion-ratio
  term: Ventilation-perfusion ratio
  otherNames: [V/Q ratio, V/Q mismatch, Ventilation-perfusion mismatch]
  definition: The balance between air and blood reaching the alveoli, about 0.8 for the lungs overall. Blood passing unventilated alveoli is shunt, and air reaching unperfused ones is dead space. Mismatch is the commonest cause of hypoxaemia.

- id: ventilator-weaning
  term: Ventilator weaning
  otherNames: [Weaning from mechanical ventilation, Ventilator liberation]
  definition: The process of handing the work of breathing back to a ventilated patient. Readiness is checked daily and tested with a spontaneous breathing trial; removing the tube also requires adequate alertness, an effective cough and manageable secretions.

- id: vertigo
  term: Vertigo
  otherNames: []
  definition: A false sense that oneself or the surroundings are moving, usually spinning, caused by unbalanced vestibular signals. Its timing and triggers say more about the cause, whether inner ear or brain, than the patient's description does.

- id: vestibulo-ocular-reflex
  term: Vestibulo-ocular reflex
  otherNames: [VOR, Vestibuloocular reflex]
  definition: The reflex that keeps vision steady by turning the eyes at the same speed as the head but in the opposite direction. When it is weak, the world blurs or bounces during movement, which gaze stability exercises treat.

- id: visa-questionnaires
  term: Victorian Institute of Sport Assessment
  otherNames: [VISA-A, VISA-P]
  definition: A family of eight-item questionnaires on tendon pain, function and sport, including the VISA-A for the Achilles and VISA-P for the patellar tendon. Weighted items total 100 for full, painless activity, so people who play no sport score low regardless.

- id: viscoelasticity
  term: Viscoelasticity
  otherNames: [Viscoelastic]
  definition: The combination of spring-like and fluid-like behaviour that makes a tissue's response depend on how fast and how long it is loaded. It accounts for creep, stress relaxation, hysteresis and greater stiffness under rapid loading.

- id: visual-analogue-scale
  term: Visual analogue scale
  otherNames: [VAS, Visual analog scale]
  definition: A 100 mm line, labelled only at its ends, on which the patient marks the intensity of pain or another symptom. The score is the distance in millimetres from the no-symptom end. In back pain, a fall of about 15 mm is important.

- id: wallerian-degeneration
  term: Wallerian degeneration
  otherNames: []
  definition: The breakdown of an axon and its myelin beyond the point where it has been cut or crushed. In peripheral nerves, macrophages clear the debris and Schwann cells line up to guide regrowth.

- id: weight-bearing-status
  term: Weight-bearing status
  otherNames: [NWB, PWB, FWB, WBAT, Non-weight-bearing, Partial weight-bearing]
  definition: The load that a surgeon permits through an injured or operated limb. The usual steps are none, toe-touch for balance only, partial, as tolerated and full. Definitions of partial vary, so confirm the amount and duration.

- id: womac
  term: Western Ontario and McMaster Universities Osteoarthritis Index
  otherNames: [WOMAC]
  definition: A licensed 24-item questionnaire for hip and knee osteoarthritis. In the five-point version, items score 0 to 4, giving pain out of 20, stiffness out of 8 and function out of 68. Higher is worse, although some reports rescale and reverse it.

- id: wheeze
  term: Wheeze
  otherNames: [Wheezing, Rhonchi]
  definition: A continuous musical sound from narrowed airways, heard mainly on expiration. Widespread notes of many pitches suggest asthma or COPD, and a single fixed note a local obstruction. A chest that falls silent in severe asthma is an emergency.

- id: windlass-mechanism
  term: Windlass mechanism
  otherNames: [Windlass effect]
  definition: The tightening of the plantar fascia as extension of the toes winds it around the metatarsal heads. This draws the heel towards the forefoot, lifting the arch and helping to stiffen the foot for push-off.

- id: wolffs-law
  term: Wolff's law
  otherNames: [Wolff law]
  definition: The principle that bone remodels to suit the loads habitually placed on it, thickening where strain is high and thinning where it is low. It underlies impact and resistance exercise for bone health.

- id: yellow-flag
  term: Yellow flag
  otherNames: [Yellow flags, Psychosocial risk factors]
  definition: A psychological risk factor for persistent pain and disability, such as believing that pain means harm, avoiding activity, low mood or expecting only passive treatment. It guides management and does not mean that the pain is imagined.
