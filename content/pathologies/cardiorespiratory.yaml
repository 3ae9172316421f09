- id: copd
  name: Chronic obstructive pulmonary disease
  otherNames: [COPD, Emphysema, Chronic bronchitis, Smoker's lung]
  summary: Persistent airflow obstruction from small airway disease and emphysema, punctuated by exacerbations.
  area: cardiorespiratory
  regions: [thorax]
  referral: routine
  presentation: I get more out of puff every year, and now I have to stop halfway up the stairs. I cough up phlegm each morning, and every winter it turns into a chest infection.
  signs:
    - A post-bronchodilator FEV1/FVC ratio below 0.70
    - Hyperinflation, accessory muscle use and pursed-lip breathing
    - Quiet breath sounds with prolonged expiration or wheeze
  symptoms:
    - Slowly progressive breathlessness with little daily variation
    - Chronic cough, sputum and leg fatigue
  symptomIds: [exertional-breathlessness, cough, sputum, wheeze, recurrent-chest-infections]
  causes:
    - Inflammation from inhaled particles, which narrows airways and destroys alveolar walls
  riskFactors: [Tobacco smoking, Biomass smoke and occupational dust, Poor childhood lung growth, Alpha-1 antitrypsin deficiency]
  differentials: [Asthma, Bronchiectasis, Heart failure, Interstitial lung disease, Lung cancer]
  treatment: Stopping smoking, vaccination and long-acting bronchodilators come first, with inhaled corticosteroids for selected people who exacerbate. Offer pulmonary rehabilitation to anyone limited by breathlessness and after an admission. Teach recovery positions, pacing and airway clearance when needed. In exacerbations, target an oxygen saturation of 88–92% and use non-invasive ventilation for persisting hypercapnic acidosis. Long-term oxygen and lung volume reduction suit some with advanced disease.
  scaleIds: [mmrc, bode, sppb]
  exerciseIds: [forward-lean-sitting-recovery, pursed-lip-breathing, forced-expiration-technique, seated-knee-extension, unsupported-arm-endurance-with-stick, sit-to-stand, forward-step-up, interval-walking]
  topicIds: [chronic-obstructive-pulmonary-disease, pulmonary-rehabilitation, spirometry, oxygen-therapy]

- id: asthma
  name: Asthma
  otherNames: [Bronchial asthma, Exercise-induced asthma, Wheezy chest]
  summary: Chronic airway inflammation with variable, largely reversible obstruction and episodic wheeze.
  area: cardiorespiratory
  regions: [thorax]
  referral: routine
  presentation: My chest goes tight and whistles when I run in the cold or visit a house with cats. I wake up coughing some nights, but in between I feel completely normal.
  signs:
    - Widespread expiratory wheeze, often absent between episodes
    - Variable peak flow, bronchodilator reversibility or raised exhaled nitric oxide
    - A silent chest, exhaustion or saturation below 92% in a life-threatening attack
  symptoms:
    - Episodes of breathlessness, tightness and cough
    - Worsening at night and with exercise, allergens or colds
  symptomIds: [wheeze, chest-tightness, cough, acute-breathlessness, exertional-breathlessness]
  causes:
    - Hyperresponsive airways narrowed by smooth muscle contraction, oedema and mucus
  riskFactors: [Eczema or hay fever, Family history, Smoke exposure, Occupational sensitisers, Obesity]
  differentials: [Chronic obstructive pulmonary disease, Breathing pattern disorder, Inducible laryngeal obstruction, Heart failure]
  treatment: Treatment always includes an inhaled corticosteroid, often combined with formoterol as both reliever and preventer; a short-acting reliever alone is no longer advised. Check inhaler technique and provide a written action plan. Breathing retraining and aerobic exercise improve quality of life but do not replace medication. Severe disease may need biological drugs. An attack that prevents full sentences or does not respond to the reliever is an emergency.
  scaleIds: [mmrc]
  exerciseIds: [diaphragmatic-breathing, posterior-rib-breathing-at-table, heel-digs-with-arm-curl, interval-walking, half-jack]
  topicIds: [asthma, respiratory-drugs, spirometry]

- id: bronchiectasis
  name: Bronchiectasis
  otherNames: [Non-cystic fibrosis bronchiectasis, Widened airways]
  summary: Permanent dilatation of the bronchi, sustained by a cycle of mucus retention, infection and inflammation.
  area: cardiorespiratory
  regions: [thorax]
  referral: routine
  presentation: I bring up an eggcupful of thick green phlegm every day, though I have never smoked. I have needed antibiotics four times this year and I am always tired.
  signs:
    - Coarse crackles that change after coughing
    - Bronchi wider than their accompanying arteries on CT
    - Obstructive spirometry and, occasionally, finger clubbing
  symptoms:
    - Daily productive cough with recurrent infections
    - Breathlessness, fatigue and sometimes blood in the sputum
  symptomIds: [sputum, cough, recurrent-chest-infections, exertional-breathlessness, fatigue]
  causes:
    - Previous severe pneumonia, whooping cough or tuberculosis
    - Immune deficiency, ciliary dyskinesia or aspiration, although many cases are idiopathic
  riskFactors: [Rheumatoid arthritis, Severe asthma or COPD, Gastro-oesophageal reflux, Older age]
  differentials: [Chronic obstructive pulmonary disease, Cystic fibrosis, Asthma, Tuberculosis, Lung cancer]
  treatment: Teach daily airway clearance with the active cycle of breathing techniques or an oscillating positive pressure device, adding positioning and nebulised saline when helpful. Exacerbations need a sputum culture, antibiotics and more frequent clearance. Offer pulmonary rehabilitation and ask about cough-related incontinence. Three or more exacerbations a year may justify long-term antibiotics. Stop clearance and seek urgent help for significant haemoptysis.
  scaleIds: [mmrc]
  exerciseIds: [diaphragmatic-breathing, thoracic-expansion-exercise, forced-expiration-technique, slow-expiration-in-side-lying, autogenic-drainage, pelvic-floor-pre-contraction-with-cough, interval-walking]
  topicIds: [bronchiectasis-and-cystic-fibrosis, airway-clearance-and-lung-expansion]

- id: cystic-fibrosis
  name: Cystic fibrosis
  otherNames: [CF, Mucoviscidosis]
  summary: An autosomal recessive chloride channel defect that thickens secretions in the lungs, pancreas and gut.
  area: cardiorespiratory
  regions: [thorax, whole-body]
  referral: urgent
  presentation: Our son has had a wet cough since he was tiny and does not put on weight however much he eats. His nappies are greasy, and he tastes salty when we kiss him.
  signs:
    - Sweat chloride of 60 mmol/L or more, usually after a positive newborn screen
    - Crackles, clubbing and progressive airflow obstruction
    - Poor growth from pancreatic insufficiency
  symptoms:
    - Persistent cough with sticky sputum and repeated infections
    - Bulky stools, abdominal pain and sinus congestion
  symptomIds: [sputum, cough, recurrent-chest-infections, weight-loss, exertional-breathlessness]
  causes:
    - Two disease-causing variants of the CFTR gene, which dehydrate the airway surface
  riskFactors:
    - Two carrier parents, giving a one in four chance in each pregnancy
    - Northern European ancestry
  differentials: [Bronchiectasis, Primary ciliary dyskinesia, Asthma, Coeliac disease]
  treatment: Specialist care combines CFTR modulators for eligible genotypes with pancreatic enzymes, nutrition and prompt antibiotics. Individualise airway clearance and exercise; a usual order is bronchodilator, hypertonic saline, clearance and then inhaled antibiotic. Avoid head-down drainage in infants. Monitor posture, bone health, diabetes and continence, and keep patients apart to prevent cross-infection. Advanced lung disease may need non-invasive ventilation and transplantation.
  scaleIds: [mmrc]
  exerciseIds: [thoracic-expansion-exercise, forced-expiration-technique, autogenic-drainage, open-book-rotation, standing-band-row, interval-walking, body-weight-squat]
  topicIds: [bronchiectasis-and-cystic-fibrosis, airway-clearance-and-lung-expansion]

- id: pneumonia
  name: Pneumonia
  otherNames: [Community-acquired pneumonia, Hospital-acquired pneumonia, Aspiration pneumonia, Lung infection]
  summary: Infection that fills the alveoli with exudate, causing consolidation and impaired gas exchange.
  area: cardiorespiratory
  regions: [thorax]
  referral: urgent
  presentation: I have been shivering and burning up for three days and coughing up rusty stuff. There is a stabbing pain in my side when I breathe in, and I am breathless just getting dressed.
  signs:
    - Fever, a raised respiratory rate and reduced oxygen saturation
    - Focal crackles, bronchial breathing and dullness to percussion
    - New confusion or a fall, sometimes the only sign in an older adult
  symptoms:
    - Cough with purulent sputum
    - Breathlessness, pleuritic pain and malaise
  symptomIds: [cough, fever, sputum, pleuritic-pain, acute-breathlessness, confusion]
  causes:
    - Bacteria, most often Streptococcus pneumoniae, or respiratory viruses
    - Aspiration of mouth or stomach contents
  riskFactors: [Age over 65, Smoking or chronic lung disease, Dysphagia, Immunosuppression]
  differentials: [Pulmonary embolism, Heart failure, Atelectasis, Pleural effusion, Lung cancer]
  treatment: Arrange same-day assessment, or emergency care for hypoxia, confusion or hypotension. Treatment is prompt antibiotics with oxygen and fluids as required. Sit the patient out and walk early; in adults, lying with the healthy lung lowermost improves oxygenation. Airway clearance does not shift consolidation and is used only when secretions are retained. Fatigue may last for months, so rebuild activity gradually.
  scaleIds: [four-at, sppb]
  exerciseIds: [side-lying-to-sitting, seated-march-with-arm-swing, deep-breathing-with-arm-raise, sit-to-stand, interval-walking]
  topicIds: [pneumonia-atelectasis-and-pleural-disease, respiratory-assessment-and-auscultation, infection-and-sepsis]

- id: atelectasis
  name: Atelectasis
  otherNames: [Lobar collapse, Postoperative atelectasis, Alveolar collapse]
  summary: Loss of air from part of a lung, common at the bases after anaesthesia and chest or upper abdominal surgery.
  area: cardiorespiratory
  regions: [thorax]
  presentation: Since my stomach operation yesterday it hurts too much to breathe deeply or cough. I feel a little short of breath, and the nurses have had to turn my oxygen up.
  signs:
    - Reduced expansion and quiet breath sounds, with fine late inspiratory crackles
    - Rapid shallow breathing and falling oxygen saturation
    - Volume loss on a radiograph, with the trachea drawn towards a large collapse
  symptoms:
    - Often none when the area is small
    - Breathlessness and an ineffective cough
  symptomIds: [acute-breathlessness, cough, sputum]
  causes:
    - Reduced functional residual capacity from anaesthesia, pain and lying flat
    - Bronchial blockage by mucus or tumour, or compression by an effusion
  riskFactors: [Thoracic or upper abdominal surgery, Obesity, Smoking, Sedation and immobility]
  differentials: [Pneumonia, Pulmonary embolism, Pneumothorax, Pleural effusion]
  treatment: Secure good pain relief, then sit the patient upright and walk as soon as it is safe. Add thoracic expansion exercises with an inspiratory hold, and supported huffing if there is sputum. Routine incentive spirometry adds little. Persistent hypoxaemia needs medical review and may call for continuous positive airway pressure or bronchoscopy. Teaching breathing exercises before major abdominal surgery reduces pulmonary complications.
  scaleIds: [cpax, nprs]
  exerciseIds: [thoracic-expansion-exercise, side-lying-segmental-breathing, forced-expiration-technique, wound-supported-cough, side-lying-to-sitting, seated-march-with-arm-swing, sit-to-stand]
  topicIds: [pneumonia-atelectasis-and-pleural-disease, airway-clearance-and-lung-expansion, care-after-cardiac-surgery]

- id: interstitial-lung-disease
  name: Interstitial lung disease
  otherNames: [ILD, Pulmonary fibrosis, Idiopathic pulmonary fibrosis, IPF, Lung scarring]
  summary: Inflammation or fibrosis of the lung interstitium, giving stiff lungs, a dry cough and desaturation on exertion.
  area: cardiorespiratory
  regions: [thorax]
  referral: urgent
  presentation: Over the past year I have become breathless on the slightest slope. I have a dry, nagging cough that inhalers do nothing for, and my fingernails have changed shape.
  signs:
    - Fine, Velcro-like inspiratory crackles at both bases, often with clubbing
    - Reduced vital capacity and gas transfer with a normal or high FEV1/FVC ratio
    - A marked fall in oxygen saturation during walking
  symptoms:
    - Progressive exertional breathlessness
    - Persistent dry cough and fatigue
  symptomIds: [exertional-breathlessness, cough, fatigue]
  causes:
    - Idiopathic fibrosis, connective tissue disease or sarcoidosis
    - Asbestos, silica, bird proteins or drugs such as amiodarone
  riskFactors: [Age over 60, Smoking, Dusty occupations, Family history]
  differentials: [Heart failure, Chronic obstructive pulmonary disease, Bronchiectasis, Pneumonia]
  treatment: A specialist team identifies the subtype and removes any exposure. Antifibrotic drugs slow progressive fibrosis, while immunosuppression helps inflammatory forms but harms people with idiopathic pulmonary fibrosis. Pulmonary rehabilitation improves walking distance and symptoms; monitor saturation continuously and use intervals and prescribed oxygen. Teach pacing and use of a hand-held fan. Consider transplantation and palliative care early.
  scaleIds: [mmrc]
  exerciseIds: [forward-lean-standing-recovery, seated-march-with-arm-swing, seated-knee-extension, dumbbell-biceps-curl, sit-to-stand, interval-walking]
  topicIds: [pulmonary-rehabilitation, spirometry, gas-exchange-and-transport]

- id: ards
  name: Acute respiratory distress syndrome
  otherNames: [ARDS, Acute lung injury, Shock lung]
  summary: Acute inflammatory pulmonary oedema with bilateral opacities and hypoxaemia that heart failure does not explain.
  area: cardiorespiratory
  regions: [thorax]
  referral: emergency
  presentation: I came in with a bad infection, and two days later I could not get enough air even with the mask on full. The next thing I remember is waking in intensive care.
  signs:
    - Onset within a week of an insult, with bilateral opacities on imaging
    - A PaO2/FiO2 ratio of 40 kPa (300 mmHg) or less despite positive airway pressure
    - Rapid breathing, diffuse crackles and low lung compliance
  symptoms:
    - Severe, quickly worsening breathlessness
    - Agitation or drowsiness from hypoxaemia
  symptomIds: [acute-breathlessness, confusion]
  causes:
    - Direct lung injury from pneumonia, aspiration or smoke
    - Indirect injury from sepsis, pancreatitis, trauma or transfusion
  riskFactors: [Septic shock, Alcohol dependence, Smoking, Ventilation with large tidal volumes]
  differentials: [Heart failure, Pneumonia, Pulmonary embolism, Interstitial lung disease]
  treatment: Treat the cause and ventilate protectively, at about 6 mL/kg of predicted body weight with plateau pressure no higher than 30 cmH2O. Moderate to severe cases are placed prone for at least 12–16 hours a day, with extracorporeal support as rescue. Physiotherapists assist with positioning and avoid disconnecting the circuit, which collapses recruited lung. Begin rehabilitation once stable, since weakness and cognitive problems often persist.
  scaleIds: [rass, cpax, icu-mobility-scale]
  topicIds: [acute-respiratory-distress-syndrome, invasive-ventilation-and-weaning, arterial-blood-gases]

- id: icu-acquired-weakness
  name: ICU-acquired weakness
  otherNames: [ICUAW, Intensive care unit-acquired weakness, Critical illness myopathy, Critical illness polyneuropathy]
  summary: Generalised, symmetrical weakness that develops during critical illness and has no other explanation.
  area: cardiorespiratory
  regions: [whole-body]
  presentation: When I came round after two weeks on the ventilator I could not lift a spoon. My legs have wasted away, and sitting on the edge of the bed feels like running a marathon.
  signs:
    - An MRC sum score below 48 out of 60 in an awake, cooperative patient
    - Flaccid limb weakness with the face and eye movements spared
    - Difficulty weaning from the ventilator
  symptoms:
    - Exhaustion with the smallest task
    - Distal numbness when the nerves are involved
  symptomIds: [muscle-wasting, bilateral-leg-weakness, fatigue, difficulty-rising, weak-grip]
  causes:
    - Muscle protein breakdown and axonal damage driven by inflammation and disuse
  riskFactors: [Sepsis and multiple organ failure, Prolonged ventilation and deep sedation, Hyperglycaemia, Corticosteroids and neuromuscular blockers]
  differentials: [Guillain-Barré syndrome, Myasthenia gravis, Stroke, Spinal cord injury, Delirium]
  treatment: Prevention rests on treating sepsis, minimising sedation and starting movement as soon as safety criteria are met. Progress from bed exercise to sitting, standing and walking in short sessions; pushing ventilated patients to the highest possible level early adds adverse events without clear benefit. Coordinate with nutrition and consider inspiratory muscle training. Continue rehabilitation after discharge, as myopathy takes months to recover and neuropathy longer.
  scaleIds: [mrc-sum-score, cpax, icu-mobility-scale, rass]
  exerciseIds: [ankle-pumps, heel-slide, rolling-onto-side-in-bed, edge-of-bed-sideways-reach, seated-march-with-arm-swing, standing-up-to-walking-frame, step-to-gait-with-walking-frame, sit-to-stand]
  topicIds: [early-mobilisation-in-intensive-care, invasive-ventilation-and-weaning]

- id: heart-failure
  name: Heart failure
  otherNames: [Congestive cardiac failure, CCF, HFrEF, HFpEF, Weak heart]
  summary: Breathlessness, fatigue and fluid retention because the heart cannot fill or eject adequately.
  area: cardiorespiratory
  regions: [thorax, whole-body]
  referral: urgent
  presentation: I am puffed after a few steps and my ankles swell over my shoes by evening. I sleep on three pillows, and sometimes I wake up gasping.
  signs:
    - Raised jugular venous pressure and pitting oedema of both legs
    - Basal crackles and a third heart sound
    - Raised natriuretic peptide, with reduced or preserved ejection fraction
  symptoms:
    - Exertional breathlessness and fatigue
    - Orthopnoea and paroxysmal nocturnal dyspnoea
  symptomIds: [exertional-breathlessness, limb-swelling, fatigue, cough, acute-breathlessness]
  causes:
    - Myocardial infarction or long-standing hypertension
    - Valve disease, cardiomyopathy or arrhythmia
  riskFactors: [Older age, Diabetes and obesity, Heavy alcohol use, Cardiotoxic chemotherapy]
  differentials: [Chronic obstructive pulmonary disease, Pulmonary embolism, Interstitial lung disease, Anaemia, Lymphoedema]
  treatment: Diuretics relieve congestion. With reduced ejection fraction, survival improves with a renin-angiotensin inhibitor, beta blocker, mineralocorticoid antagonist and SGLT2 inhibitor; devices or transplantation are later options. Stable patients should have exercise-based cardiac rehabilitation, guided by perceived exertion. Withhold exercise and seek prompt review for breathlessness at rest or a weight gain of more than 2 kg in three days.
  scaleIds: [nyha, sppb]
  exerciseIds: [seated-march-with-arm-swing, seated-knee-extension, double-leg-heel-raise, heel-digs-with-arm-curl, sit-to-stand, interval-walking]
  topicIds: [heart-failure, cardiovascular-drugs-and-exercise, phases-of-cardiac-rehabilitation]

- id: stable-angina
  name: Stable angina
  otherNames: [Angina pectoris, Chronic coronary syndrome, Coronary artery disease, Ischaemic heart disease]
  summary: Predictable chest discomfort on exertion from myocardial ischaemia, relieved within minutes by rest or nitrate.
  area: cardiorespiratory
  regions: [thorax]
  referral: urgent
  presentation: Walking up the hill on a cold day gives me a tight band across my chest and an ache in my left arm. If I stand still it is gone in two or three minutes.
  signs:
    - Usually a normal examination and electrocardiogram at rest
    - ST depression during exercise in some patients
    - Symptoms not reproduced by neck, shoulder or chest wall testing
  symptoms:
    - Constricting discomfort in the chest, jaw or arms at a repeatable workload
    - Breathlessness alone, particularly in older people or those with diabetes
  symptomIds: [chest-tightness, radiating-arm-pain, jaw-pain, exertional-breathlessness]
  causes:
    - Coronary atheroma or microvascular disease that limits flow when oxygen demand rises
  riskFactors: [Smoking, Hypertension, Raised cholesterol, Diabetes, Family history of early heart disease]
  differentials: [Acute coronary syndrome, Gastro-oesophageal reflux, Costochondritis, Cervical radiculopathy, Aortic stenosis]
  treatment: New symptoms need rapid cardiac assessment. Glyceryl trinitrate relieves episodes, a beta blocker or calcium channel blocker prevents them, and a statin and antiplatelet lower risk. Exercise after a long warm-up, at least 10 beats per minute below the ischaemic threshold. Revascularisation is considered for continuing symptoms. Call an ambulance for pain at rest or pain that persists five minutes after a second dose of nitrate.
  scaleIds: [nyha]
  exerciseIds: [seated-march-with-arm-swing, heel-digs-with-arm-curl, sit-to-stand, back-tap-with-forward-reach, half-jack, interval-walking]
  topicIds: [coronary-artery-disease, exercise-testing-and-risk-stratification, cardiovascular-drugs-and-exercise]

- id: peripheral-arterial-disease
  name: Peripheral arterial disease
  otherNames: [PAD, Intermittent claudication, Peripheral vascular disease, Poor circulation in the legs]
  summary: Atherosclerotic narrowing of the leg arteries, causing cramp on walking that stops on standing still.
  area: cardiorespiratory
  regions: [ankle-foot, hip]
  referral: routine
  presentation: My calf cramps after about two hundred metres, and sooner uphill. I stand and look in a shop window for a minute or two, and then I can do the same distance again.
  signs:
    - Weak or absent foot pulses and an ankle-brachial pressure index of 0.90 or less
    - Cool, shiny skin that pales on elevation
    - Punched-out ulcers on the toes or heel in severe disease
  symptoms:
    - Calf, thigh or buttock pain at a consistent distance, unaffected by spinal posture
    - Forefoot pain at night, eased by hanging the leg down, when the limb is threatened
  symptomIds: [claudication, lower-leg-pain, skin-colour-change, night-pain]
  causes:
    - Atheroma that prevents blood flow from rising to meet muscle demand
  riskFactors: [Smoking, Diabetes, Hypertension and raised cholesterol, Chronic kidney disease]
  differentials: [Lumbar spinal stenosis, Peripheral neuropathy, Deep vein thrombosis, Hip osteoarthritis]
  treatment: Offer smoking cessation, a statin, an antiplatelet and foot care. Supervised exercise is first-line treatment, with repeated walks into moderate or strong claudication about three times weekly for three months. Angioplasty or bypass follows if disability persists. Rest pain or ulceration needs urgent vascular referral, and a suddenly painful, pale, pulseless leg is an emergency.
  scaleIds: [sppb, nprs]
  exerciseIds: [seated-alternate-punches, sit-to-stand, double-leg-heel-raise, interval-walking, nordic-pole-walking]
  topicIds: [peripheral-arterial-and-venous-disease, aerobic-conditioning]
