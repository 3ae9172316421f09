- id: iciq-ui-short-form
  term: ICIQ-UI Short Form
  otherNames: [ICIQ, ICIQ-UI SF, International Consultation on Incontinence Questionnaire]
  definition: A licensed questionnaire on urinary leakage. Frequency (0–5), amount (0–6) and interference with life (0–10) add up to 21, with higher totals being worse. A fourth, unscored question asks when leakage happens.

- id: incidence
  term: Incidence
  otherNames: [Incidence rate]
  definition: The number of new cases arising in a population at risk over a stated time, such as injuries per 1,000 playing hours. It measures the risk of developing a condition, whereas prevalence counts existing cases.

- id: incremental-shuttle-walk-test
  term: Incremental shuttle walk test
  otherNames: [ISWT, Shuttle walk test]
  definition: A field test in which the patient walks 10 m lengths in time with recorded bleeps that quicken each minute. It ends when they cannot keep pace or symptoms intervene, and the score is the distance in completed shuttles.

- id: inflammation
  term: Inflammation
  otherNames: [Inflammatory response]
  definition: The protective response of living tissue to injury or infection, in which vessels widen and leak and white cells move in. Its signs are redness, heat, swelling, pain and loss of function, and it starts the process of repair.

- id: informed-consent
  term: Informed consent
  otherNames: [Valid consent]
  definition: Voluntary agreement to assessment or treatment by a person who has capacity and understands the benefits, material risks and alternatives, including doing nothing. It is a continuing process and can be withdrawn at any time.

- id: intention-to-treat-analysis
  term: Intention-to-treat analysis
  otherNames: [ITT, Intention to treat]
  definition: Analysing trial participants in the groups to which they were randomised, whatever treatment they actually received. It preserves the balance created by randomisation and estimates the effect of offering a treatment in practice.

- id: interferential-current
  term: Interferential current
  otherNames: [IFC, IFT, Interferential therapy]
  definition: Electrical stimulation, used mainly for pain, in which two medium-frequency currents cross to produce a low-frequency beat. The beat equals their difference, so 4,000 Hz and 4,100 Hz give 100 Hz.

- id: icf
  term: International Classification of Functioning, Disability and Health
  otherNames: [ICF]
  definition: The World Health Organization's framework for describing life with a health condition. It links impairments of body structure and function, activity limitations and participation restrictions with environmental and personal factors.

- id: intraclass-correlation-coefficient
  term: Intraclass correlation coefficient
  otherNames: [ICC]
  definition: A reliability statistic for continuous measurements, showing how much of the variation reflects real differences between people. Values above 0.75 are commonly called good and above 0.9 excellent. A very varied sample inflates it.

- id: intracranial-pressure
  term: Intracranial pressure
  otherNames: [ICP]
  definition: The pressure inside the skull, normally about 5–15 mmHg in a lying adult. Subtracting it from mean arterial pressure gives cerebral perfusion pressure. Coughing, suction, head-down positions and a high carbon dioxide level all raise it.

- id: ischaemia
  term: Ischaemia
  otherNames: [Ischemia]
  definition: A blood supply too small for a tissue's needs, which deprives it of oxygen and lets waste accumulate. Brief episodes cause reversible pain, as in angina or claudication; prolonged ones end in infarction.

- id: isokinetic-exercise
  term: Isokinetic exercise
  otherNames: [Isokinetic dynamometry, Isokinetic testing]
  definition: Movement at a fixed angular speed, set by a machine that matches its resistance to the effort applied throughout the range. It is used mainly to measure peak torque and compare limbs after injury.

- id: isometric-contraction
  term: Isometric contraction
  otherNames: [Isometric exercise, Static contraction]
  definition: Muscle activity that develops tension without moving the joint. It allows loading when movement is painful or restricted, although strength gains are greatest near the trained angle and hard, prolonged holds raise blood pressure.

- id: joint-mobilisation
  term: Joint mobilisation
  otherNames: [Joint mobilization]
  definition: Passive oscillating or sustained movement of a joint, slow enough for the patient to stop it at will. It can ease pain and improve range in the short term and is best paired with exercise.

- id: kinematics
  term: Kinematics
  otherNames: []
  definition: The description of motion by position, angle, velocity and acceleration, without regard to its causes. The study of the forces and torques that produce the motion is called kinetics.

- id: kinesiophobia
  term: Kinesiophobia
  otherNames: [Fear of movement]
  definition: A disabling fear of movement that stems from feeling vulnerable to pain or re-injury. It shows as guarding and avoidance, can delay return to work or sport, and is usually addressed by explanation and graded exposure.

- id: koos
  term: Knee injury and Osteoarthritis Outcome Score
  otherNames: [KOOS]
  definition: A 42-item questionnaire with five subscales, covering pain, symptoms, daily living, sport and quality of life. Items score 0 to 4, and each subscale is converted to 0–100, where 100 means no problems. The subscales are reported separately, not totalled.

- id: kyphosis
  term: Kyphosis
  otherNames: [Hyperkyphosis]
  definition: A spinal curve that is convex backwards, normal in the thoracic and sacral regions. An excessive thoracic curve may be postural and flexible, or fixed by vertebral fractures, Scheuermann's disease or axial spondyloarthritis.

- id: lactate-threshold
  term: Lactate threshold
  otherNames: [Anaerobic threshold]
  definition: The exercise intensity at which blood lactate first climbs clearly above its resting level. Endurance training moves it to a higher workload, and it predicts sustainable pace better than maximal oxygen uptake does.

- id: length-tension-relationship
  term: Length-tension relationship
  otherNames: [Length-tension curve, Length-tension relation, Force-length relationship]
  definition: The dependence of a muscle's force on its length. Active force peaks where actin and myosin overlap best, near mid-range, while passive tension from elastic tissue rises as the muscle is stretched further.

- id: lever-classes
  term: Lever classes
  otherNames: [First-class lever, Second-class lever, Third-class lever]
  definition: A grouping of levers by what lies in the middle, which is the fulcrum in the first class, the load in the second and the effort in the third. Most limb muscles work third-class levers, trading force for speed and range.

- id: levodopa
  term: Levodopa
  otherNames: [L-dopa, Co-careldopa, Co-beneldopa]
  definition: A dopamine precursor and the most effective drug for the slowness and stiffness of Parkinson's disease. After some years its effect fluctuates between on and off periods, so note the time of the last dose at every assessment.

- id: likelihood-ratio
  term: Likelihood ratio
  otherNames: [LR, Positive likelihood ratio, Negative likelihood ratio]
  definition: How many times more likely a test result is in people with a condition than in those without. Values above 10 or below 0.1 shift the probability greatly, whereas a value near 1 changes nothing.

- id: limb-symmetry-index
  term: Limb symmetry index
  otherNames: [LSI]
  definition: The injured limb's strength or hop result as a percentage of the other limb's. At least 90% is a common criterion for return to sport, but it flatters recovery when the uninjured side has also weakened.

- id: lordosis
  term: Lordosis
  otherNames: [Hyperlordosis]
  definition: A spinal curve that is convex forwards, normal in the neck and low back. Anterior pelvic tilt deepens the lumbar curve. Its size varies widely among healthy people and relates only weakly to pain.

- id: lower-motor-neurone
  term: Lower motor neurone
  otherNames: [LMN, Lower motor neuron, Alpha motor neurone]
  definition: A nerve cell in the anterior horn or a cranial nerve nucleus whose axon runs to skeletal muscle. Damage causes flaccid weakness, marked wasting, fasciculation and reduced or absent tendon reflexes.

- id: lung-compliance
  term: Lung compliance
  otherNames: [Pulmonary compliance]
  definition: The ease with which the lungs expand, expressed as change in volume per unit change in pressure. Fibrosis, oedema and collapse lower it; emphysema raises it, giving lungs that fill easily but empty poorly.

- id: maitland-grades
  term: Maitland grades
  otherNames: [Grades of mobilisation, Grades of mobilization]
  definition: A notation for oscillatory mobilisation. Grades I (small amplitude) and II (large) stay short of resistance and are used for pain; III (large) and IV (small) move into resistance and are used for stiffness. Grade V denotes a thrust.

- id: manual-muscle-testing
  term: Manual muscle testing
  otherNames: [MMT, MRC muscle grading, Oxford muscle grading]
  definition: Grading strength by hand from 0 to 5. The steps are no contraction, a flicker, movement with gravity eliminated, movement against gravity, movement against resistance and normal power. Grade 4 spans a wide range, where a dynamometer is more informative.

- id: maximal-oxygen-uptake
  term: Maximal oxygen uptake
  otherNames: [VO2max, VO2 max, Aerobic capacity]
  definition: The highest rate at which the body can take in and use oxygen during exercise, usually given in mL/kg/min. It is the reference measure of cardiorespiratory fitness and in health is limited mainly by cardiac output.

- id: mds-updrs
  term: MDS Unified Parkinson's Disease Rating Scale
  otherNames: [MDS-UPDRS, UPDRS]
  definition: The standard licensed rating of Parkinson's disease. Its four parts cover non-motor daily life, motor daily life, motor examination and motor complications. Items score 0 (normal) to 4 (severe); the examination totals up to 132, recorded with the medication state.

- id: mean-arterial-pressure
  term: Mean arterial pressure
  otherNames: [MAP]
  definition: The average arterial pressure over a heartbeat, which drives blood through the organs. At rest it is roughly diastolic pressure plus a third of the pulse pressure. Critical care commonly aims for at least 65 mmHg.

- id: mechanotransduction
  term: Mechanotransduction
  otherNames: [Mechanotherapy]
  definition: The conversion of mechanical load into chemical signals inside cells, which then alter the tissue that they build. It is the reason why progressive exercise strengthens tendon, bone and muscle, and why unloading weakens them.

- id: mental-capacity
  term: Mental capacity
  otherNames: [Decision-making capacity]
  definition: The ability to understand, retain and weigh the information for a decision and to communicate a choice. It is presumed in adults and judged for one decision at one time. An unwise choice does not show that it is lacking.

- id: meta-analysis
  term: Meta-analysis
  otherNames: [Meta-analyses]
  definition: Statistical pooling of results from similar studies into one weighted estimate, usually displayed as a forest plot. It improves precision but cannot remove bias in the original studies, and it misleads when they differ too much.

- id: metabolic-equivalent
  term: Metabolic equivalent
  otherNames: [MET, METs, Metabolic equivalent of task]
  definition: A unit of exercise intensity equal to resting oxygen uptake, taken as 3.5 mL/kg/min. Activities below 3 units are light, those from 3 to just under 6 moderate, and those of 6 or more vigorous.

- id: metastasis
  term: Metastasis
  otherNames: [Metastases, Secondary cancer]
  definition: The spread of cancer to a distant site through blood, lymph or a body cavity. Breast, prostate, lung, kidney and thyroid cancers favour bone, so new spinal pain in someone with such a history needs prompt investigation.

- id: mini-mental-state-examination
  term: Mini-Mental State Examination
  otherNames: [MMSE, Folstein test]
  definition: A licensed cognitive screen scored out of 30, covering orientation, registration, attention, recall, language and copying. A total below 24 traditionally suggests impairment. Education and language affect it, and it often misses mild or executive problems.

- id: minimal-clinically-important-difference
  term: Minimal clinically important difference
  otherNames: [MCID, Minimal important change, Minimal important difference]
  definition: The smallest change in a measure that patients regard as worthwhile. It varies with the condition, the starting score and the method of estimation, so a published value is a guide and not a constant.

- id: minimal-detectable-change
  term: Minimal detectable change
  otherNames: [MDC, Smallest detectable change]
  definition: The smallest difference between two scores that is unlikely to be measurement error. At 95% confidence it is about 2.77 times the standard error of measurement. Exceeding it shows that change is real, not that it matters.

- id: minute-ventilation
  term: Minute ventilation
  otherNames: [Minute volume]
  definition: The volume of air breathed each minute, equal to tidal volume times respiratory rate and about 6 L at rest. For the same total, rapid shallow breaths waste more on dead space than slow deep ones.

- id: mobilisation-with-movement
  term: Mobilisation with movement
  otherNames: [MWM, Mobilization with movement, Mulligan technique]
  definition: A technique from the Mulligan concept in which the therapist sustains a joint glide while the patient actively performs the restricted movement. It should be painless and help immediately; if not, it is adjusted or abandoned.

- id: modified-ashworth-scale
  term: Modified Ashworth Scale
  otherNames: [MAS, Modified Ashworth]
  definition: Grades resistance to passive stretch as 0 (normal), 1 (a catch, or slight end-range resistance), 1+ (a catch, then slight resistance through under half the range), 2 (resistance through most of it), 3 (movement difficult) or 4 (rigid). Grades should not be summed.

- id: moment-arm
  term: Moment arm
  otherNames: [Lever arm]
  definition: The perpendicular distance from a joint's axis to the line along which a force acts. The longer it is, the more torque the force produces, which is why a load held close to the body feels lighter.

- id: montreal-cognitive-assessment
  term: Montreal Cognitive Assessment
  otherNames: [MoCA]
  definition: A ten-minute screen for mild cognitive impairment, scored out of 30, that includes executive and visuospatial tasks. One point is added for 12 years of education or fewer. The original cut-off treats 26 or more as normal, but flags many healthy people.

- id: motivational-interviewing
  term: Motivational interviewing
  otherNames: []
  definition: A collaborative style of conversation that helps someone to resolve mixed feelings about change by voicing their own reasons for it. Its core skills are open questions, affirmations, reflective listening and summaries.

- id: motor-learning
  term: Motor learning
  otherNames: [Skill acquisition]
  definition: A lasting gain in the ability to perform a movement, brought about by practice. It passes through cognitive, associative and autonomous stages, and is shown by retention and transfer, not by performance during practice.

- id: motor-unit
  term: Motor unit
  otherNames: []
  definition: One alpha motor neurone and all the muscle fibres that it supplies. Force is graded by recruiting units, from small and fatigue-resistant to large and powerful, and by raising their firing rate.

- id: muscle-energy-technique
  term: Muscle energy technique
  otherNames: [Post-isometric relaxation]
  definition: A manual method in which the patient contracts gently against the therapist's resistance for a few seconds, relaxes and is moved further into range. The gain probably owes more to stretch tolerance than to reflex relaxation.

- id: muscle-fibre-types
  term: Muscle fibre types
  otherNames: [Muscle fiber types, Slow-twitch fibres, Fast-twitch fibres]
  definition: The classes of skeletal muscle cell. Type I is slow, oxidative and resistant to fatigue; type IIx is fast, glycolytic and quickly tired; type IIa lies between. Ageing shrinks the type II fibres most.

- id: muscle-spindle
  term: Muscle spindle
  otherNames: []
  definition: A receptor lying parallel to muscle fibres that reports their length and speed of stretch through Ia and II afferents. Gamma motor neurones keep it taut, and therefore sensitive, as the muscle shortens.

- id: myelin
  term: Myelin
  otherNames: [Myelin sheath]
  definition: The fatty insulation around many axons, which lets impulses jump from node to node and so travel much faster. Schwann cells make it in peripheral nerves, and oligodendrocytes in the brain and spinal cord.

- id: myotome
  term: Myotome
  otherNames: []
  definition: The group of muscles supplied by one spinal nerve root, tested through a key movement such as elbow extension for C7 or great toe extension for L5. Most muscles have several roots, so one lesion weakens without paralysing.
