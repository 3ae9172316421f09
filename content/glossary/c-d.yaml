- id: c-reactive-protein
  term: C-reactive protein
  otherNames: [CRP]
  definition: A liver protein whose blood level climbs within hours of inflammation and falls quickly as it settles. It helps to detect and monitor infection or inflammatory arthritis, but does not show the site or cause.

- id: cachexia
  term: Cachexia
  otherNames: [Wasting syndrome]
  definition: Loss of weight and muscle driven by the inflammation of a serious illness, such as cancer, heart failure or COPD. Unlike starvation, it cannot be fully reversed by eating more.

- id: cadence
  term: Cadence
  otherNames: [Step rate, Step frequency]
  definition: The number of steps taken each minute, typically about 100 to 120 in comfortable adult walking. Multiplied by step length it gives walking speed, and raising it slightly reduces knee load in runners.

- id: capsular-pattern
  term: Capsular pattern
  otherNames: []
  definition: Cyriax's term for a predictable order of range loss when a whole joint capsule is affected. At the shoulder, external rotation is most limited, then abduction, then internal rotation. Evidence for the patterns at other joints is weak.

- id: cardiac-output
  term: Cardiac output
  otherNames: []
  definition: The volume of blood that one ventricle pumps in a minute, equal to heart rate times stroke volume. It is about 5 L/min at rest and rises roughly fourfold in hard exercise, or more in athletes.

- id: catastrophising
  term: Catastrophising
  otherNames: [Catastrophizing, Pain catastrophising]
  definition: A pattern of dwelling on pain, magnifying its threat and feeling helpless about it. It predicts greater disability and can change with treatment. The word may sound dismissive, so avoid using it as a label with patients.

- id: ceiling-effect
  term: Ceiling effect
  otherNames: [Floor effect, Floor and ceiling effects]
  definition: The bunching of scores at the top of a measure that is too easy for the group, so that further improvement cannot show. A floor effect is the same problem at the bottom of the range.

- id: central-sensitisation
  term: Central sensitisation
  otherNames: [Central sensitization]
  definition: Heightened responsiveness of nociceptive neurones in the spinal cord and brain, so that ordinary input produces more pain over a wider area. It cannot be measured directly in patients and is inferred from allodynia and spreading hyperalgesia.

- id: centralisation
  term: Centralisation
  otherNames: [Centralization, Centralisation phenomenon]
  definition: The retreat of referred pain from a limb towards the spine during repeated movements or sustained positions. It is a favourable sign in the McKenzie approach; spread further down the limb is called peripheralisation.

- id: centre-of-mass
  term: Centre of mass
  otherNames: [COM, Center of mass, Centre of gravity, Center of gravity]
  definition: The point about which the body's mass is evenly balanced. In upright standing it lies just in front of the second sacral vertebra, but it shifts with posture and can lie outside the body.

- id: chronaxie
  term: Chronaxie
  otherNames: [Chronaxy]
  definition: The shortest electrical pulse that excites a tissue at twice the rheobase current. It is under 1 ms for normally innervated muscle and many times longer once the muscle is denervated.

- id: clinical-frailty-scale
  term: Clinical Frailty Scale
  otherNames: [Rockwood score, Rockwood frailty scale]
  definition: A single judgement of an older person's fitness, from 1 (very fit) to 9 (terminally ill), with 5 or more conventionally counted as frail, although 4 is now labelled very mild frailty. Score the state two weeks before any acute illness. It is not validated for younger people with stable disability.

- id: clonus
  term: Clonus
  otherNames: []
  definition: Rhythmic, involuntary muscle contractions set off by a sudden, maintained stretch, most easily seen at the ankle. When sustained, it reflects an overactive stretch reflex and points to an upper motor neurone lesion.

- id: close-packed-position
  term: Close-packed position
  otherNames: [Closed-packed position]
  definition: The joint position in which the surfaces fit best and the capsule and ligaments are tightest, such as full knee extension. Joint play is least here and greatest in the loose-packed, or resting, position.

- id: closed-kinetic-chain
  term: Closed kinetic chain
  otherNames: [CKC, Closed-chain exercise]
  definition: Movement in which the hand or foot is fixed against a surface, as in a squat or press-up. Motion at one joint then forces motion at the others, usually with joint compression and muscle co-contraction.

- id: cobb-angle
  term: Cobb angle
  otherNames: []
  definition: The size of a spinal curve on a radiograph, measured between the end plates of the most tilted vertebrae above and below its apex. Scoliosis is defined by a frontal plane angle of at least 10°.

- id: cohort-study
  term: Cohort study
  otherNames: [Cohort studies]
  definition: An observational design that follows people with and without an exposure to see who develops an outcome. It yields incidence and relative risk and suits questions of prognosis, but remains open to confounding.

- id: collagen
  term: Collagen
  otherNames: []
  definition: The triple-helix protein that gives connective tissue its tensile strength. Type I dominates tendon, ligament and bone, type II hyaline cartilage, and the weaker type III is laid down early in repair.

- id: complete-decongestive-therapy
  term: Complete decongestive therapy
  otherNames: [CDT, Complex decongestive therapy, Decongestive lymphatic therapy]
  definition: The standard programme for lymphoedema, combining compression, exercise, skin care and manual lymphatic drainage. An intensive phase of bandaging reduces the limb's volume, and a maintenance phase with garments holds the gain.

- id: concentric-contraction
  term: Concentric contraction
  otherNames: [Concentric action, Shortening contraction]
  definition: Muscle activity in which the muscle shortens because its torque exceeds that of the load, as in the quadriceps when rising from a chair. The force available falls as shortening gets faster.

- id: confidence-interval
  term: Confidence interval
  otherNames: [CI, 95% CI]
  definition: The range of true values that are reasonably compatible with a study's data; a narrow interval means a precise estimate. If it includes 0 for a difference, or 1 for a ratio, the result is not statistically significant.

- id: confounding
  term: Confounding
  otherNames: [Confounder, Confounding variable]
  definition: Distortion of an association by a third factor that is linked to the exposure and independently affects the outcome. Randomisation deals with known and unknown confounders; statistical adjustment handles only those that were measured.

- id: constraint-induced-movement-therapy
  term: Constraint-induced movement therapy
  otherNames: [CIMT]
  definition: Intensive, graded task practice with the weaker arm while the stronger hand is restrained, aimed at reversing learned non-use after stroke or in unilateral cerebral palsy. Stroke protocols require some active wrist and finger extension.

- id: continuous-positive-airway-pressure
  term: Continuous positive airway pressure
  otherNames: [CPAP]
  definition: One constant pressure applied throughout spontaneous breathing. It splints the upper airway and reopens alveoli, improving oxygenation in sleep apnoea, pulmonary oedema and atelectasis. It gives no extra push on inspiration, so it is not a treatment for ventilatory failure.

- id: contracture
  term: Contracture
  otherNames: [Joint contracture]
  definition: A lasting loss of passive range caused by structural shortening of muscle, capsule or skin. Unlike spasticity, it does not vary with the speed of stretch and remains under anaesthesia.

- id: convex-concave-rule
  term: Convex-concave rule
  otherNames: [Concave-convex rule, Kaltenborn's rule]
  definition: A guide to mobilisation direction. A moving convex surface glides opposite to the swing of its bone, while a moving concave surface glides the same way. Imaging shows that real joints do not always obey it.

- id: copd-assessment-test
  term: COPD Assessment Test
  otherNames: [CAT, CAT score]
  definition: An eight-item questionnaire on cough, sputum, chest tightness, breathlessness, activity, confidence, sleep and energy. Each item scores 0 to 5, giving a total out of 40. Higher is worse, and 10 or more marks a substantial symptom burden.

- id: corrected-age
  term: Corrected age
  otherNames: [Adjusted age]
  definition: A preterm child's age counted from the due date instead of the birth date. A six-month-old born two months early has a corrected age of four months. It is used for milestones until about two years.

- id: corticospinal-tract
  term: Corticospinal tract
  otherNames: [Pyramidal tract]
  definition: The main pathway for voluntary, skilled movement, running from the cerebral cortex to the spinal cord. Most fibres cross in the lower medulla, so a brain lesion weakens the opposite side and a cord lesion the same side.

- id: corticosteroid
  term: Corticosteroid
  otherNames: [Glucocorticoid, Steroid]
  definition: A powerful anti-inflammatory drug modelled on cortisol, such as prednisolone. Prolonged use causes osteoporosis, proximal weakness, fragile skin, raised blood glucose and susceptibility to infection, and must not be stopped abruptly.

- id: crackles
  term: Crackles
  otherNames: [Crepitations, Rales]
  definition: Short, popping sounds heard over the lungs. Fine, late inspiratory crackles come from small airways snapping open, as in fibrosis or pulmonary oedema; coarse ones that change after a cough suggest secretions.

- id: creep
  term: Creep
  otherNames: [Tissue creep]
  definition: The gradual further deformation of a viscoelastic tissue held under a constant load. It largely reverses with rest, which is why intervertebral discs lose height through the day and regain it overnight.

- id: crepitus
  term: Crepitus
  otherNames: [Joint noise]
  definition: Grating, creaking or crackling that is felt or heard during movement. Painless joint crepitus is common and usually harmless; over a freshly injured bone it suggests a fracture, and under the skin, trapped air.

- id: cryotherapy
  term: Cryotherapy
  otherNames: [Cold therapy, Ice therapy]
  definition: Treatment by cooling, which slows nerve conduction, narrows vessels and gives short-term pain relief. Evidence that it speeds healing is weak. Avoid it in Raynaud's phenomenon, cold urticaria and areas of poor circulation or sensation.

- id: cyanosis
  term: Cyanosis
  otherNames: []
  definition: A bluish colour caused by deoxygenated haemoglobin. In the tongue and lips it signals arterial hypoxaemia; in the fingers alone, sluggish circulation. It is a late sign, easily missed in anaemia and in darker skin.

- id: dead-space
  term: Dead space
  otherNames: [Anatomical dead space, Physiological dead space]
  definition: The part of each breath that takes no part in gas exchange. It comprises the conducting airways, about 150 mL in an adult, and any alveoli that are ventilated but not perfused.

- id: delayed-onset-muscle-soreness
  term: Delayed-onset muscle soreness
  otherNames: [DOMS, Delayed onset muscle soreness]
  definition: Aching and stiffness that peak one to three days after unaccustomed exercise, especially eccentric work. It reflects microscopic damage and sensitised nerve endings, not lactate. One bout protects against soreness from the next.

- id: demyelination
  term: Demyelination
  otherNames: []
  definition: Loss of the myelin around axons, which slows or blocks their impulses. It affects the central nervous system in multiple sclerosis and the peripheral nerves in most cases of Guillain-Barré syndrome.

- id: dermatome
  term: Dermatome
  otherNames: []
  definition: The area of skin whose sensation travels through one spinal nerve root, such as the thumb for C6 or the outer border of the foot for S1. Neighbouring areas overlap, and published maps differ.

- id: detrusor
  term: Detrusor
  otherNames: [Detrusor muscle, Bladder muscle]
  definition: The smooth muscle of the bladder wall. It stays relaxed during filling and contracts to void under parasympathetic control from S2 to S4. Involuntary contractions during filling are one cause of urgency.

- id: diagnostic-sensitivity
  term: Diagnostic sensitivity
  otherNames: [Test sensitivity, True positive rate, SnNout]
  definition: The proportion of people with a condition in whom a test is positive. A highly sensitive test misses few cases, so a negative result helps to rule the condition out.

- id: diagnostic-specificity
  term: Diagnostic specificity
  otherNames: [Test specificity, True negative rate, SpPin]
  definition: The proportion of people free of a condition whose test result is negative. A highly specific test raises few false alarms, so a positive finding helps to rule the condition in.

- id: diastasis-recti
  term: Diastasis recti
  otherNames: [DRA, Diastasis recti abdominis, Rectus diastasis, Divarication of the recti]
  definition: Widening and thinning of the linea alba that separates the two rectus abdominis muscles. It is almost universal in late pregnancy and usually narrows over the following months. Unlike a hernia, it involves no defect in the fascia.

- id: dash
  term: Disabilities of the Arm, Shoulder and Hand
  otherNames: [DASH, QuickDASH]
  definition: A 30-item upper limb questionnaire, each item rated 1 to 5. Subtract 1 from the mean answer and multiply by 25 to get 0–100, where higher is worse. At least 27 answers are needed, or 10 of the QuickDASH's 11.

- id: disability-adjusted-life-year
  term: Disability-adjusted life year
  otherNames: [DALY]
  definition: A unit of disease burden equal to one lost year of healthy life. It adds years lost through early death to years lived with disability, so non-fatal conditions such as low back pain rank highly.

- id: disease-modifying-antirheumatic-drug
  term: Disease-modifying antirheumatic drug
  otherNames: [DMARD, Disease-modifying anti-rheumatic drug]
  definition: A medicine that suppresses the immune process of inflammatory arthritis and so limits joint damage. Examples are methotrexate and biological agents such as TNF inhibitors. They take weeks to work and raise the risk of infection.

- id: dorsal-columns
  term: Dorsal columns
  otherNames: [Posterior columns, Dorsal column-medial lemniscus pathway, DCML]
  definition: Ascending spinal tracts that carry fine touch, vibration and conscious position sense. They stay on the same side until the medulla. Damage causes sensory ataxia and a positive Romberg test.

- id: dorsiflexion
  term: Dorsiflexion
  otherNames: [Ankle dorsiflexion]
  definition: Ankle movement that brings the top of the foot towards the shin, the opposite of plantarflexion. Level walking needs about 10°, while squatting and descending stairs need considerably more.

- id: duty-cycle
  term: Duty cycle
  otherNames: [Duty factor]
  definition: The share of each cycle for which a pulsed treatment is switched on, given as a percentage. Ultrasound pulsed at 1:4, with 2 ms on and 8 ms off, has a duty cycle of 20%.

- id: dysarthria
  term: Dysarthria
  otherNames: [Slurred speech]
  definition: Unclear speech caused by weak, stiff or uncoordinated speech muscles. Language itself is intact, so the person understands normally and chooses the right words, which distinguishes it from aphasia.

- id: dyskinesia
  term: Dyskinesia
  otherNames: [Levodopa-induced dyskinesia]
  definition: Involuntary writhing or fidgeting movement. In Parkinson's disease it is a complication of long-term levodopa treatment, usually appears when the dose is at its peak, and should not be mistaken for tremor.

- id: dysmetria
  term: Dysmetria
  otherNames: [Past-pointing]
  definition: Misjudging the distance of a movement, so that the limb overshoots or stops short of its target. It is a cerebellar sign that appears on the same side as the lesion.

- id: dysphagia
  term: Dysphagia
  otherNames: [Swallowing difficulty]
  definition: Difficulty in swallowing, common after stroke and in progressive neurological disease. Coughing or a wet voice after drinking suggests aspiration, which can also be silent. Check the swallowing plan before offering a patient water.

- id: dyspnoea
  term: Dyspnoea
  otherNames: [Dyspnea, Shortness of breath, SOB]
  definition: The sensation of uncomfortable or difficult breathing. Only the patient can rate it, and it relates poorly to oxygen saturation. When it is brought on by lying flat, it is called orthopnoea.

- id: dystonia
  term: Dystonia
  otherNames: []
  definition: Involuntary muscle contraction, sustained or intermittent, that twists part of the body into repeated movements or abnormal postures. Voluntary action often worsens it, and a light touch to the area may briefly relieve it.
