- id: eccentric-contraction
  term: Eccentric contraction
  otherNames: [Eccentric action, Eccentric exercise, Lengthening contraction]
  definition: Muscle activity in which the muscle lengthens under tension to brake a load, as the quadriceps does on the way downstairs. It produces the highest forces at a low energy cost, and the most soreness afterwards.

- id: effleurage
  term: Effleurage
  otherNames: []
  definition: A long, gliding massage stroke made with the relaxed hand in the direction of venous and lymphatic flow. It is used to open and close a treatment and to link deeper techniques.

- id: effusion
  term: Effusion
  otherNames: [Joint effusion, Pleural effusion]
  definition: Excess fluid inside a body cavity. In a joint it signals irritation within the capsule and inhibits the surrounding muscles; in the pleural space it compresses the lung and cannot be shifted by airway clearance.

- id: ejection-fraction
  term: Ejection fraction
  otherNames: [EF, LVEF, Left ventricular ejection fraction]
  definition: The percentage of the blood in a filled ventricle that leaves with each beat, normally about 50–70%. A value of 40% or less is classed as reduced, although heart failure also occurs with a preserved value.

- id: electrocardiogram
  term: Electrocardiogram
  otherNames: [ECG, EKG]
  definition: A recording of the heart's electrical activity from electrodes on the skin. The P wave marks atrial depolarisation, the QRS complex ventricular depolarisation and the T wave ventricular recovery. It reveals arrhythmia and ischaemia, but not pumping strength.

- id: electromyography
  term: Electromyography
  otherNames: [EMG, sEMG]
  definition: Recording of the electrical activity of muscle. Needle electrodes help to distinguish nerve disease from muscle disease, while surface electrodes show the timing and relative level of activation. Signal size is not a direct measure of force.

- id: end-feel
  term: End feel
  otherNames: [End-feel]
  definition: The quality of resistance sensed at the limit of a passive movement. Normal types are soft, firm and hard. A springy block, muscle spasm or an empty feel, where pain stops the movement first, is abnormal.

- id: enthesis
  term: Enthesis
  otherNames: [Entheses, Enthesitis]
  definition: The site where a tendon, ligament or capsule anchors into bone, often through a layer of fibrocartilage. Inflammation here, called enthesitis, is a hallmark of spondyloarthritis and commonly affects the heel.

- id: epley-manoeuvre
  term: Epley manoeuvre
  otherNames: [Epley maneuver, Canalith repositioning]
  definition: A sequence of head and body positions that uses gravity to move loose otoconia from the posterior semicircular canal back into the utricle. It is first-line treatment for the commonest form of benign paroxysmal positional vertigo.

- id: eq-5d
  term: EQ-5D
  otherNames: [EuroQol, EQ-5D-5L, EQ-5D-3L]
  definition: A generic health measure covering mobility, self-care, usual activities, pain and mood. The five answers are not summed; a national value set converts them to an index on which 1 is full health and 0 equals death. A separate 0–100 rating records overall health.

- id: ergonomics
  term: Ergonomics
  otherNames: [Human factors]
  definition: The science of fitting tasks, tools and surroundings to the people who use them. It has physical, cognitive and organisational branches, and favours redesigning the job over asking the worker to adapt.

- id: evidence-based-practice
  term: Evidence-based practice
  otherNames: [EBP, Evidence-based medicine]
  definition: Making clinical decisions by combining the best available research with professional expertise and the patient's values and circumstances. Its steps are to ask a question, search, appraise, apply and evaluate the result.

- id: excess-post-exercise-oxygen-consumption
  term: Excess post-exercise oxygen consumption
  otherNames: [EPOC, Oxygen debt]
  definition: The oxygen used above resting needs during recovery from exercise. It rebuilds phosphocreatine, reloads oxygen stores and supports a raised temperature and circulation. It grows with the intensity and length of the effort.

- id: fascia
  term: Fascia
  otherNames: [Fasciae, Deep fascia]
  definition: Sheets of connective tissue that wrap, separate and link muscles and organs. The deep layer is dense and well innervated; it transmits force and forms the unyielding walls of the limb compartments.

- id: fasciculation
  term: Fasciculation
  otherNames: [Muscle twitching]
  definition: A flicker seen under the skin when one motor unit fires spontaneously. It is usually benign on its own, but together with weakness and wasting it suggests a lower motor neurone disorder.

- id: fear-avoidance-model
  term: Fear-avoidance model
  otherNames: [Fear avoidance, Fear-avoidance]
  definition: An account of how pain can become disabling. Reading pain as a threat breeds fear, avoidance, disuse and low mood, which sustain the pain; a person who feels safe resumes activity and tends to recover.

- id: fibroblast
  term: Fibroblast
  otherNames: []
  definition: The main cell of connective tissue, which makes collagen, elastin and ground substance. It multiplies during the proliferative phase of healing and adjusts its output to the mechanical load on the tissue.

- id: fitt-principle
  term: FITT principle
  otherNames: [FITT, FITT-VP]
  definition: A checklist for writing an exercise prescription by its frequency, intensity, time and type. The longer form adds volume and progression, so that the dose can be repeated, compared and advanced.

- id: foot-drop
  term: Foot drop
  otherNames: [Drop foot, Footdrop]
  definition: Weakness of the ankle dorsiflexors that makes the toes catch in swing and the foot slap down, often with a high-stepping gait. Causes include common fibular nerve palsy, an L5 root lesion and stroke.

- id: force-couple
  term: Force couple
  otherNames: []
  definition: Forces that pull in different directions yet turn a segment the same way. Upper trapezius, lower trapezius and serratus anterior act as one to rotate the scapula upwards as the arm rises.

- id: forced-expiratory-volume
  term: Forced expiratory volume in one second
  otherNames: [FEV1, Forced expiratory volume]
  definition: The volume blown out in the first second of a maximal effort from full lungs. Below 0.7 of forced vital capacity it indicates airflow obstruction, whose severity is graded by the percentage of the predicted value.

- id: forced-vital-capacity
  term: Forced vital capacity
  otherNames: [FVC]
  definition: The total volume that can be blown out forcibly after the deepest possible breath in. It falls in restrictive lung disease and respiratory muscle weakness, so it is tracked closely in neuromuscular conditions.

- id: fraction-of-inspired-oxygen
  term: Fraction of inspired oxygen
  otherNames: [FiO2, Inspired oxygen concentration]
  definition: The proportion of oxygen in the gas breathed in, from 0.21 in room air to 1.0. A Venturi mask delivers a fixed value, whereas that from nasal cannulae varies with the breathing pattern.

- id: fracture-callus
  term: Fracture callus
  otherNames: [Soft callus, Hard callus]
  definition: The collar of repair tissue that bridges a broken bone. It begins as soft fibrocartilage, hardens into woven bone and is then remodelled. Slight movement encourages it, and rigid compression plating produces very little.

- id: frank-starling-mechanism
  term: Frank-Starling mechanism
  otherNames: [Frank-Starling law, Starling's law of the heart]
  definition: The heart's built-in response to filling, by which a ventricle stretched further in diastole contracts more strongly. It matches output to venous return from beat to beat and is blunted in heart failure.

- id: freezing-of-gait
  term: Freezing of gait
  otherNames: [FOG, Gait freezing]
  definition: A brief inability to step forwards despite intending to, as though the feet were stuck, seen in Parkinson's disease. Starting, turning, doorways and distraction provoke it; a rhythm or a line on the floor often releases it.

- id: fugl-meyer-assessment
  term: Fugl-Meyer Assessment
  otherNames: [FMA, FMA-UE]
  definition: A measure of impairment after stroke that follows recovery from mass synergies to isolated movement. Items score 0, 1 or 2. The motor section totals 100, with 66 for the arm and 34 for the leg, and higher is better.

- id: functional-electrical-stimulation
  term: Functional electrical stimulation
  otherNames: [FES]
  definition: Stimulation timed to make weak muscles contract during a task, such as lifting the foot in swing after a stroke. It works through the peripheral nerve, so the lower motor neurone must be intact.

- id: functional-independence-measure
  term: Functional Independence Measure
  otherNames: [FIM]
  definition: A licensed rating of the help needed with 13 motor and 5 cognitive activities. Each scores from 1 (total assistance) to 7 (complete independence), giving 18 to 126. Levels 6 and 7 need no helper, and level 5 means supervision or set-up.

- id: functional-residual-capacity
  term: Functional residual capacity
  otherNames: [FRC]
  definition: The volume left in the lungs after a relaxed breath out, when their inward recoil balances the chest wall's outward spring. Lying flat, obesity and anaesthesia reduce it and encourage airway closure; sitting or standing increases it.

- id: gait-cycle
  term: Gait cycle
  otherNames: [Walking cycle, Stance phase, Swing phase]
  definition: The sequence from one foot's contact with the ground to its next, equal to one stride. At a comfortable walk, stance takes about 60% and swing 40%, with two periods of double support.

- id: gate-control-theory
  term: Gate control theory
  otherNames: [Pain gate, Gate theory]
  definition: Melzack and Wall's 1965 proposal that activity in large touch fibres, and signals descending from the brain, can inhibit nociceptive transmission in the dorsal horn. It helps to explain relief from rubbing and conventional TENS.

- id: glycolysis
  term: Glycolysis
  otherNames: [Anaerobic glycolysis, Glycolytic system]
  definition: The splitting of glucose into pyruvate in the cytoplasm, with a net gain of two ATP and no need for oxygen. When it runs fast, as in a 400 m race, much of the pyruvate becomes lactate.

- id: golgi-tendon-organ
  term: Golgi tendon organ
  otherNames: [GTO]
  definition: A receptor at the junction of muscle and tendon that signals tension through Ib afferent fibres. Its spinal connections can inhibit the same muscle, called autogenic inhibition, although the effect changes with the task.

- id: goniometry
  term: Goniometry
  otherNames: [Goniometer]
  definition: Measurement of joint angles with a hinged protractor whose pivot lies over the joint axis and whose arms follow bony landmarks. Differences of about 5° are often just error, and more so between different examiners.

- id: graded-exposure
  term: Graded exposure
  otherNames: [Exposure in vivo]
  definition: A treatment for fear of movement in which the patient ranks feared tasks and works up through them, testing each prediction of harm. It differs from graded activity, which raises exercise by preset quotas.

- id: granulation-tissue
  term: Granulation tissue
  otherNames: []
  definition: The moist, red, bumpy tissue that fills a healing wound, made of new capillaries, fibroblasts and loose matrix. It marks the proliferative phase of repair and is fragile, bleeding easily when disturbed.

- id: gmfcs
  term: Gross Motor Function Classification System
  otherNames: [GMFCS]
  definition: Five levels of usual mobility in cerebral palsy, described by age band. Level I walks without limits, II walks with limits, III walks with a hand-held aid, IV has limited or powered self-mobility, and V is transported. It classifies and is not an outcome measure.

- id: gross-motor-function-measure
  term: Gross Motor Function Measure
  otherNames: [GMFM, GMFM-66, GMFM-88]
  definition: An observed test of change in children with cerebral palsy, with tasks from lying and rolling to running and jumping, each scored 0 to 3. The 88-item form averages five dimension percentages; the 66-item form needs software to give a 0–100 score.

- id: ground-reaction-force
  term: Ground reaction force
  otherNames: [GRF]
  definition: The push of the ground on the body, equal and opposite to the body's push on it. Its vertical peak is about 1.2 times body weight in walking and two to three times in running.

- id: growth-plate
  term: Growth plate
  otherNames: [Physis, Epiphyseal plate]
  definition: The disc of cartilage near the end of a child's long bone where lengthening takes place. It is weaker than nearby ligaments, so an apparent sprain may be a fracture, classified by the Salter-Harris system.

- id: haemarthrosis
  term: Haemarthrosis
  otherNames: [Hemarthrosis]
  definition: Bleeding into a joint, which produces tense swelling within about two hours of injury. At the knee it suggests cruciate rupture, patellar dislocation or fracture; without trauma, consider haemophilia or anticoagulants.

- id: haematoma
  term: Haematoma
  otherNames: [Hematoma]
  definition: A collection of blood that has escaped into the tissues. One trapped inside a muscle's sheath is more painful and slower to clear than one between muscles, which tracks away and appears as distant bruising.

- id: haemoptysis
  term: Haemoptysis
  otherNames: [Hemoptysis, Coughing up blood]
  definition: Coughing up blood from the airways or lungs. Causes include infection, bronchiectasis, cancer and pulmonary embolism. A new episode needs medical assessment, and substantial fresh bleeding is an emergency during which airway clearance is stopped.

- id: heart-rate-reserve
  term: Heart rate reserve
  otherNames: [HRR, Karvonen formula, Karvonen method]
  definition: Maximum heart rate minus resting heart rate. A training target is found by taking a percentage of this range and adding the resting rate back; 40–59% corresponds to moderate intensity.

- id: hemianopia
  term: Hemianopia
  otherNames: [Hemianopsia, Homonymous hemianopia]
  definition: Loss of half of the visual field. A lesion behind the optic chiasm removes the opposite half in both eyes. Unlike people with neglect, those affected usually learn to compensate by turning the eyes and head.

- id: hemiparesis
  term: Hemiparesis
  otherNames: [Hemiplegia, One-sided weakness]
  definition: Weakness of the arm and leg on one side, usually from damage to the opposite side of the brain. Hemiplegia strictly means complete paralysis, although the two words are often used interchangeably.

- id: heterotopic-ossification
  term: Heterotopic ossification
  otherNames: [Myositis ossificans, Ectopic bone]
  definition: Formation of bone in soft tissue after spinal cord or brain injury, burns, joint surgery or a deep muscle bruise. Warmth, swelling and a progressive loss of range are early signs, which can mimic thrombosis or infection.

- id: homeostasis
  term: Homeostasis
  otherNames: [Homoeostasis]
  definition: The maintenance of stable internal conditions, such as temperature, pH and blood glucose. It relies mainly on negative feedback, in which a sensor detects a deviation and an effector acts to reverse it.

- id: hospital-anxiety-and-depression-scale
  term: Hospital Anxiety and Depression Scale
  otherNames: [HADS]
  definition: A licensed 14-item mood screen for people with physical illness. Seven anxiety and seven depression items, each scored 0 to 3, give two separate totals out of 21. On either, 8–10 is borderline and 11 or more a probable case.

- id: hyaline-cartilage
  term: Hyaline cartilage
  otherNames: [Articular cartilage]
  definition: The smooth tissue covering the bone ends in synovial joints, built from type II collagen, proteoglycans and water. It has no vessels or nerves, is nourished by synovial fluid as load comes and goes, and heals poorly.

- id: hydrostatic-pressure
  term: Hydrostatic pressure
  otherNames: []
  definition: The pressure exerted by a fluid. In capillaries it pushes water into the tissues. In a pool it rises with depth, reducing limb swelling and shifting blood into the chest, which loads the heart and breathing.

- id: hyperalgesia
  term: Hyperalgesia
  otherNames: []
  definition: An exaggerated pain response to something that would normally hurt a little. The primary form, at the site of injury, reflects peripheral sensitisation; the secondary form, in surrounding healthy tissue, reflects central changes.

- id: hypercapnia
  term: Hypercapnia
  otherNames: [Hypercarbia, Carbon dioxide retention, CO2 retention]
  definition: An arterial carbon dioxide tension above about 6.0 kPa (45 mmHg), caused by inadequate alveolar ventilation. Signs include morning headache, warm hands, a bounding pulse, a flapping tremor and drowsiness.

- id: hyperinflation
  term: Hyperinflation
  otherNames: [Dynamic hyperinflation, Air trapping, Gas trapping]
  definition: An abnormally large lung volume at the end of expiration, typical of COPD. It flattens the diaphragm and raises the work of breathing, and it worsens in exercise as faster breaths leave less time to empty.

- id: hypertension
  term: Hypertension
  otherNames: [High blood pressure, HTN]
  definition: Persistently raised arterial pressure, defined in UK and European guidance as a clinic reading of 140/90 mmHg or more; American guidance starts at 130/80. It is usually symptomless and is a leading cause of stroke and heart disease.

- id: hypertrophic-scar
  term: Hypertrophic scar
  otherNames: [Hypertrophic scarring]
  definition: A raised, firm, itchy scar that stays within the borders of the wound, common after burns that heal slowly. It can contract across joints but tends to flatten with time, unlike a keloid, which spreads beyond the wound.

- id: hypertrophy
  term: Hypertrophy
  otherNames: [Muscle growth]
  definition: Enlargement of a tissue because its cells grow bigger, as opposed to hyperplasia, in which they multiply. In strength training it builds over weeks to months, after early gains that are mainly neural.

- id: hypoglycaemia
  term: Hypoglycaemia
  otherNames: [Hypoglycemia, Low blood sugar]
  definition: Blood glucose below about 4 mmol/L, causing sweating, tremor, hunger and confusion. Exercise can trigger it, even hours later, in people taking insulin or a sulfonylurea. Stop the activity and give 15–20 g of fast-acting carbohydrate if swallowing is safe.

- id: hypotonia
  term: Hypotonia
  otherNames: [Low muscle tone, Floppiness]
  definition: Abnormally low resistance to passive movement, which is not the same as weakness. It occurs in Down syndrome, cerebellar and lower motor neurone lesions, and the first stage after a stroke or cord injury.

- id: hypoxaemia
  term: Hypoxaemia
  otherNames: [Hypoxemia, Low blood oxygen]
  definition: A low level of oxygen in arterial blood, most often from mismatched ventilation and perfusion. It differs from hypoxia, a shortage in the tissues, which anaemia or poor circulation can cause despite a normal arterial tension.
