- id: abduction
  term: Abduction
  otherNames: []
  definition: Movement of a limb away from the midline in the frontal plane. For the fingers the reference line is the middle finger, and for the toes it is the second toe.

- id: accessory-movement
  term: Accessory movement
  otherNames: [Joint play, Accessory motion]
  definition: A small glide, spin or separation of joint surfaces that a person cannot produce in isolation but needs for full range. The therapist tests it passively and uses it in joint mobilisation.

- id: action-potential
  term: Action potential
  otherNames: [Nerve impulse]
  definition: A brief, all-or-none reversal of membrane voltage that travels along a nerve or muscle fibre once threshold is reached. Sodium entry depolarises the cell and potassium exit restores it. Stronger stimuli raise the firing rate, not the size.

- id: active-cycle-of-breathing-techniques
  term: Active cycle of breathing techniques
  otherNames: [ACBT, Active cycle of breathing]
  definition: An airway clearance method that alternates relaxed breathing control, deep thoracic expansion breaths and huffs. It needs no equipment. A huff from low lung volume moves peripheral secretions, and one from high volume clears the central airways.

- id: active-insufficiency
  term: Active insufficiency
  otherNames: []
  definition: Loss of force when a muscle that crosses two or more joints is shortened over all of them at once. It explains why grip is weak with the wrist fully flexed.

- id: activities-of-daily-living
  term: Activities of daily living
  otherNames: [ADL, ADLs, IADL, Instrumental activities of daily living]
  definition: The routine tasks on which independence rests. Basic ones are self-care, such as washing, dressing, toileting and eating; instrumental ones, such as shopping, cooking and managing money, are more complex and are usually lost first.

- id: adduction
  term: Adduction
  otherNames: []
  definition: Movement of a limb towards or across the midline in the frontal plane. The stance hip also adducts when the opposite side of the pelvis drops during walking.

- id: adenosine-triphosphate
  term: Adenosine triphosphate
  otherNames: [ATP]
  definition: The molecule whose breakdown directly powers muscle contraction and ion pumps. Muscle stores enough for only a few seconds of hard work, so it is continually rebuilt from phosphocreatine, glycolysis and oxidative metabolism.

- id: afterload
  term: Afterload
  otherNames: []
  definition: The load against which a ventricle must eject blood, set mainly by arterial pressure. Hypertension and aortic stenosis raise it, which increases the heart's oxygen demand and tends to reduce stroke volume.

- id: agonist
  term: Agonist
  otherNames: [Prime mover]
  definition: The muscle chiefly responsible for producing or controlling a movement, as the quadriceps is in knee extension. In pharmacology, a drug that binds to a receptor and activates it.

- id: allocation-concealment
  term: Allocation concealment
  otherNames: [Concealed allocation]
  definition: Keeping the next group assignment hidden from whoever enrols participants in a trial, so that they cannot steer who gets which treatment. It prevents selection bias and, unlike blinding, is always possible.

- id: allodynia
  term: Allodynia
  otherNames: []
  definition: Pain brought on by something that would not normally hurt, such as clothing brushing the skin. It points to sensitised pain pathways and is common in neuropathic pain and complex regional pain syndrome.

- id: anatomical-position
  term: Anatomical position
  otherNames: [Anatomic position]
  definition: The reference posture for all directional terms, in which the body stands erect and faces forwards, with the arms at the sides and the palms to the front. Most joint ranges are measured from it.

- id: ankle-brachial-pressure-index
  term: Ankle-brachial pressure index
  otherNames: [ABPI, ABI, Ankle-brachial index]
  definition: Systolic pressure at the ankle divided by that in the arm. A value of 0.9 or less indicates peripheral arterial disease, and one above 1.4 suggests calcified, incompressible vessels. It is checked before strong compression is applied to a leg.

- id: ankle-foot-orthosis
  term: Ankle-foot orthosis
  otherNames: [AFO, Foot drop splint]
  definition: A brace running from below the knee to under the foot. Flexible designs hold the toes up in swing, while rigid or hinged ones also steady the ankle and influence the knee in stance.

- id: antagonist
  term: Antagonist
  otherNames: []
  definition: A muscle whose action opposes that of the prime mover; it relaxes to allow a movement and contracts to brake it. In pharmacology, a drug that occupies a receptor and blocks its activation.

- id: antalgic-gait
  term: Antalgic gait
  otherNames: [Painful limp]
  definition: A limp adopted to avoid pain. The person spends less time in stance on the sore leg, so the step taken by the other leg is quick and short.

- id: anticoagulant
  term: Anticoagulant
  otherNames: [Blood thinner, Anticoagulation, DOAC]
  definition: A drug that slows clotting, such as heparin, warfarin or apixaban. Patients bruise and bleed more easily, so forceful manual techniques call for caution and any head injury needs urgent medical assessment.

- id: aphasia
  term: Aphasia
  otherNames: [Dysphasia]
  definition: An acquired disorder of language, usually from left hemisphere damage, that can affect speaking, understanding, reading and writing. Broca's type is effortful with fair comprehension; Wernicke's is fluent with poor comprehension. It does not imply loss of intellect.

- id: aponeurosis
  term: Aponeurosis
  otherNames: [Aponeuroses]
  definition: A broad, flat sheet of dense collagen that serves as a tendon, spreading a muscle's pull over a wide attachment. Those of the abdominal muscles form the rectus sheath.

- id: apoptosis
  term: Apoptosis
  otherNames: [Programmed cell death]
  definition: Orderly, energy-dependent self-destruction of a cell, which shrinks and breaks into fragments that are cleared without inflammation. It shapes the embryo, separating the fingers for example, and removes damaged cells throughout life.

- id: apraxia
  term: Apraxia
  otherNames: [Limb apraxia]
  definition: Inability to carry out a learned, purposeful action despite adequate strength, sensation and understanding. It typically follows left parietal or frontal damage. A patient may do something automatically yet fail to do it on request.

- id: arterial-blood-gas
  term: Arterial blood gas
  otherNames: [ABG, Arterial blood gases, Blood gas analysis]
  definition: A test of oxygenation, ventilation and acid-base balance. Usual adult values on air are pH 7.35–7.45, PaCO2 4.7–6.0 kPa, PaO2 about 11–13 kPa and bicarbonate 22–26 mmol/L. Always read it alongside the inspired oxygen.

- id: arthrogenic-muscle-inhibition
  term: Arthrogenic muscle inhibition
  otherNames: [Arthrogenic inhibition, Quadriceps inhibition]
  definition: Reflex failure to activate a healthy muscle fully because the joint that it crosses is swollen, painful or injured. It is a main reason for stubborn quadriceps weakness after knee injury or surgery.

- id: arthrokinematics
  term: Arthrokinematics
  otherNames: [Roll and glide]
  definition: The rolling, gliding and spinning that take place between joint surfaces. It contrasts with osteokinematics, which describes the visible swing of the bones as flexion, abduction and so on.

- id: arthroplasty
  term: Arthroplasty
  otherNames: [Joint replacement, THR, TKR, Hemiarthroplasty]
  definition: Surgery that replaces or remodels a joint, most often for advanced osteoarthritis. A total replacement renews both surfaces, whereas a hemiarthroplasty, common after a displaced intracapsular hip fracture, renews only one.

- id: asia-impairment-scale
  term: ASIA Impairment Scale
  otherNames: [AIS, ISNCSCI, American Spinal Injury Association Impairment Scale]
  definition: Grades spinal cord injury. A is complete, with no S4–S5 function; B is sensory incomplete; C is motor incomplete, with under half the key muscles below the level reaching grade 3; D has at least half reaching it; E has recovered to normal.

- id: asymmetrical-tonic-neck-reflex
  term: Asymmetrical tonic neck reflex
  otherNames: [ATNR, Asymmetric tonic neck reflex, Fencing reflex]
  definition: An infant reflex in which turning the head extends the limbs on the face side and flexes those on the other. It fades by about four to six months; an obligatory or persisting response hinders rolling and midline play.

- id: ataxia
  term: Ataxia
  otherNames: [Incoordination]
  definition: Poorly coordinated movement that weakness does not explain. The cause may be cerebellar, vestibular or sensory; the sensory form, due to lost proprioception, becomes much worse when the eyes are closed.

- id: atrial-fibrillation
  term: Atrial fibrillation
  otherNames: [AF, AFib]
  definition: A common arrhythmia in which chaotic atrial activity gives an irregularly irregular pulse and no P waves. It raises the risk of stroke and makes heart rate a poor guide to exercise intensity.

- id: atrophy
  term: Atrophy
  otherNames: [Muscle wasting]
  definition: Shrinkage of a tissue as its cells become smaller or fewer. In muscle it follows disuse, denervation, undernutrition and ageing, and it can be measured within days of bed rest.

- id: auscultation
  term: Auscultation
  otherNames: [Chest auscultation]
  definition: Listening to the body through a stethoscope. Over the lungs, the examiner compares side with side for the loudness and quality of breath sounds and for added sounds such as crackles or wheeze.

- id: axillary-web-syndrome
  term: Axillary web syndrome
  otherNames: [Cording]
  definition: Tender, tight cords that run from the armpit down the inner arm, usually appearing within weeks of axillary lymph node surgery. They limit shoulder abduction and generally ease with time and gentle stretching.

- id: axonotmesis
  term: Axonotmesis
  otherNames: []
  definition: A nerve injury in which axons are broken but the supporting sheath survives, typically after a crush or stretch. The distal segment degenerates, and axons then regrow at roughly 1 mm a day.

- id: baclofen
  term: Baclofen
  otherNames: [Intrathecal baclofen]
  definition: A GABA-B agonist that dampens spinal reflexes to reduce widespread spasticity, given by mouth or by an implanted pump. It can cause drowsiness and weakness, and sudden withdrawal may provoke seizures and severe rebound spasm.

- id: baroreceptor-reflex
  term: Baroreceptor reflex
  otherNames: [Baroreflex]
  definition: The fast feedback loop that steadies blood pressure. When stretch receptors in the carotid sinus and aortic arch sense a fall, as on standing, the brainstem speeds the heart and constricts vessels within seconds.

- id: barthel-index
  term: Barthel Index
  otherNames: [Barthel ADL Index, Barthel score]
  definition: Rates independence in ten basic activities, including feeding, continence, transfers, walking and stairs. Weighted items add up to 100, or to 20 in a common UK version, and higher is more independent. It records what the patient does, not what they could do.

- id: basal-ganglia
  term: Basal ganglia
  otherNames: [Basal nuclei]
  definition: Deep brain nuclei, comprising the striatum, globus pallidus, subthalamic nucleus and substantia nigra, that select and scale movements. Their disorders produce too little movement, as in Parkinson's disease, or too much, as in chorea.

- id: base-of-support
  term: Base of support
  otherNames: [BOS]
  definition: The area enclosed by every point of contact with the supporting surface, including any walking aid. A person standing still remains balanced while the line of gravity falls inside it.

- id: basdai
  term: Bath Ankylosing Spondylitis Disease Activity Index
  otherNames: [BASDAI]
  definition: Six 0–10 ratings of fatigue, spinal pain, joint symptoms, tenderness and morning stiffness. The two stiffness ratings are averaged, added to the other four, and the result divided by five. A score of 4 or more suggests active disease.

- id: beta-blocker
  term: Beta blocker
  otherNames: [Beta-blocker, Beta-adrenoceptor antagonist]
  definition: A drug, such as bisoprolol, that blocks sympathetic drive to the heart and lowers its rate at rest and in exercise. Age-predicted heart rate targets no longer apply, so use perceived exertion or an exercise test taken on the medication.

- id: biofeedback
  term: Biofeedback
  otherNames: [EMG biofeedback]
  definition: Turning a hidden body signal, such as muscle activity or pressure, into a display or sound so that the patient can learn to control it. It is widely used in pelvic floor training.

- id: biopsychosocial-model
  term: Biopsychosocial model
  otherNames: [Biopsychosocial approach]
  definition: The view that illness and disability arise from interacting bodily, psychological and social factors. It leads the clinician to assess beliefs, mood, work and support alongside the tissues, without neglecting any of them.

- id: blinding
  term: Blinding
  otherNames: [Double-blind, Assessor blinding]
  definition: Keeping participants, clinicians or assessors unaware of group assignment during a trial, so that expectations cannot distort the results. In physiotherapy research it is often feasible only for the outcome assessor.

- id: body-mass-index
  term: Body mass index
  otherNames: [BMI]
  definition: Mass in kilograms divided by the square of height in metres. For adults, below 18.5 is underweight, 25 or more overweight and 30 or more obese. It cannot tell muscle from fat, and lower thresholds suit some ethnic groups.

- id: borg-cr10-scale
  term: Borg CR10 scale
  otherNames: [CR10, Modified Borg scale, Borg dyspnoea scale, Borg dyspnea scale]
  definition: A rating of breathlessness or effort from 0, for nothing at all, to 10, with an extra step at 0.5. Pulmonary rehabilitation usually aims for 3 to 4, which is moderate to somewhat severe breathlessness.

- id: borg-rating-of-perceived-exertion
  term: Borg Rating of Perceived Exertion
  otherNames: [RPE, Borg scale, Rating of perceived exertion]
  definition: A single rating of how hard exercise feels, from 6 (no exertion) to 20 (maximal). About 12–13 is moderate and 14–17 vigorous. In healthy young adults, ten times the rating roughly matches heart rate.

- id: botulinum-toxin
  term: Botulinum toxin
  otherNames: [BoNT, BoNT-A, Botox]
  definition: An injected neurotoxin that blocks acetylcholine release, weakening a chosen muscle for about three months. It treats focal spasticity and dystonia, and is combined with stretching, splinting or task practice towards an agreed goal.

- id: brachial-plexus
  term: Brachial plexus
  otherNames: []
  definition: The nerve network that supplies the upper limb, formed from the anterior rami of C5 to T1. Its roots regroup as trunks, divisions and cords, ending in the musculocutaneous, axillary, radial, median and ulnar nerves.

- id: bradykinesia
  term: Bradykinesia
  otherNames: [Slowness of movement]
  definition: Slow movement that loses speed or size as it is repeated, seen in finger tapping, shrinking handwriting and shuffling steps. It is the essential feature for a diagnosis of parkinsonism.

- id: bronchodilator
  term: Bronchodilator
  otherNames: [SABA, LABA, LAMA]
  definition: A drug that widens the airways by relaxing their smooth muscle. The main inhaled classes are beta-2 agonists, such as salbutamol, and antimuscarinics, such as tiotropium. A short-acting dose is often timed before exercise or airway clearance.

- id: buoyancy
  term: Buoyancy
  otherNames: [Upthrust, Archimedes' principle]
  definition: The upward force on an immersed body, equal to the weight of the water displaced. In a pool it unloads the joints, assists movement towards the surface and resists movement away from it.

- id: bursa
  term: Bursa
  otherNames: [Bursae]
  definition: A flat sac lined with synovial membrane that reduces friction where a tendon, muscle or skin slides over bone. Pressure, overload, crystals or infection can inflame it, causing bursitis.
