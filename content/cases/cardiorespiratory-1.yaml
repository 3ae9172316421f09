- id: drowsy-on-a-reservoir-mask
  title: Pink, comfortable and getting sleepy
  area: cardiorespiratory
  patient: A 72-year-old retired docker admitted overnight with an exacerbation of chronic obstructive pulmonary disease.
  history: He needed non-invasive ventilation last winter. Two hours ago his saturation dipped to 86% after he walked to the toilet, and he was put on a reservoir mask at 15 L/min, which has stayed on. You find him newly drowsy but rousable, with warm hands and a flapping tremor. His saturation is 99% and he is breathing 14 times a minute.
  question: While urgent medical help is called, what should happen to his oxygen?
  options: [Step it down to a saturation of 88–92%, Remove it until he is fully awake, Step it down to a saturation of 94–98%, Leave it unchanged and let him sleep]
  correctIndex: 0
  reasoning: Drowsiness, warm hands and a flap suggest carbon dioxide retention. In susceptible people, excess oxygen worsens ventilation-perfusion matching and displaces carbon dioxide from haemoglobin, with a smaller effect on respiratory drive. His previous ventilatory failure marks him as at risk, and his target is 88–92%.
  rebuttals:
    - Removing oxygen abruptly can cause severe rebound hypoxaemia, because the accumulated carbon dioxide clears slowly.
    - A target of 94–98% suits most acutely ill people but is too high for someone prone to hypercapnia.
    - Leaving him to sleep mistakes narcosis for rest and risks coma.
  management: Change to a 24% or 28% Venturi mask in line with his prescription, sit him up and watch the saturation continuously. He needs arterial blood gases now, and ventilatory support if acidosis persists. Afterwards report the incident and make sure that he carries an oxygen alert card.
  pathologyIds: [copd]
  testIds: []
  topicIds: [oxygen-therapy, chronic-obstructive-pulmonary-disease, gas-exchange-and-transport]

- id: gases-after-an-hour
  title: Blood gases after an hour of treatment
  area: cardiorespiratory
  patient: A 68-year-old woman with severe chronic obstructive pulmonary disease and three days of worsening breathlessness.
  history: She has had an hour of nebulised bronchodilators, corticosteroid and controlled oxygen. She is alert but tiring, at 30 breaths a minute. On 28% oxygen her arterial pH is 7.27, carbon dioxide tension 9.8 kPa, oxygen tension 8.1 kPa and bicarbonate 33 mmol/L. Her chest radiograph shows hyperinflation, without consolidation or pneumothorax.
  question: How should these blood gases be described?
  options: [Fully compensated respiratory acidosis, Acute respiratory acidosis alone, Mixed respiratory and metabolic acidosis, Acute-on-chronic respiratory acidosis]
  correctIndex: 3
  reasoning: The pH is low and carbon dioxide is high, so the acidosis is respiratory. The kidneys need days to raise bicarbonate as far as 33 mmol/L, which shows long-standing retention. That compensation no longer holds the pH in range, so carbon dioxide must have climbed further during this illness.
  rebuttals:
    - Full compensation would have brought the pH back to between 7.35 and 7.45.
    - A purely acute rise in carbon dioxide would lift bicarbonate only slightly and leave the pH lower still.
    - A mixed acidosis would show a bicarbonate that was low, or lower than expected.
  management: A pH below 7.35 with carbon dioxide above 6.5 kPa despite an hour of treatment is the indication for bilevel non-invasive ventilation. Alert the medical team, sit her up and fit the mask carefully. Keep saturation at 88–92%, repeat the gases after an hour and confirm the plan should she deteriorate.
  pathologyIds: [copd]
  testIds: []
  topicIds: [arterial-blood-gases, non-invasive-ventilation, kidneys-fluids-and-acid-base-balance]

- id: smokers-spirometry
  title: Reading a smoker's spirometry
  area: cardiorespiratory
  patient: A 61-year-old painter who has smoked 20 cigarettes a day for 40 years.
  history: Over three years he has begun to fall behind friends on level ground, and he coughs up a little sputum most mornings. After a bronchodilator, his forced expiratory volume in one second is 1.86 litres, which is 58% of predicted and only 60 mL more than before it. His forced vital capacity is 3.72 litres, or 90% of predicted. The blows were repeatable.
  question: What does the spirometry show?
  options: [Mild airflow obstruction, Moderate airflow obstruction, Severe airflow obstruction, A restrictive pattern, Fully reversible obstruction]
  correctIndex: 1
  reasoning: The ratio of the two volumes is 0.50, well below 0.70 after a bronchodilator, which confirms persistent obstruction. Severity is then graded by the percentage of predicted volume in one second, and 50–79% is moderate. With his symptoms and 40 pack-years, this supports chronic obstructive pulmonary disease.
  rebuttals:
    - Mild obstruction requires a one-second volume of at least 80% of predicted.
    - Severe obstruction means 30–49% of predicted, and it is not graded from the ratio.
    - A restrictive pattern has a reduced vital capacity with a normal or high ratio.
    - Fully reversible obstruction would return to normal after the bronchodilator, whereas his barely changed.
  management: Offer support to stop smoking, which does most to slow the decline. Check inhaler technique and vaccinations, and refer for pulmonary rehabilitation, since breathlessness limits his walking. Record symptoms and exacerbations as well, because spirometry alone predicts disability poorly.
  pathologyIds: [copd]
  testIds: []
  topicIds: [spirometry, chronic-obstructive-pulmonary-disease]

- id: setting-a-walking-pace
  title: From a walk test to a walking programme
  area: cardiorespiratory
  patient: A 66-year-old retired machinist with stable chronic obstructive pulmonary disease, starting pulmonary rehabilitation.
  history: The better of her two six-minute walk tests is 360 metres, completed without a rest. Her saturation stayed at 92% or above, and she rated her breathlessness as 5 out of 10 at the end. She has no cardiac or joint problems. Your programme starts walking training at 80% of the average speed achieved in the test.
  question: How far should she aim to walk in a 20-minute session?
  options: [290 metres, 720 metres, 960 metres, 1200 metres]
  correctIndex: 2
  reasoning: She averaged 60 metres a minute in the test. Eighty per cent of that is 48 metres a minute, which gives 960 metres in 20 minutes. This pace is hard enough to produce a training effect and is sustainable for most people. Two tests are done because the second is often longer through learning.
  rebuttals:
    - About 290 metres is 80% of the test distance, and would be the target for only six minutes.
    - A distance of 720 metres is 60% of her test speed, which is below the intended intensity.
    - A distance of 1200 metres would mean holding her full test speed for more than three times as long.
  management: Convert the distance into laps and aim for breathlessness of 3 to 4 out of 10, using intervals if necessary. Build to 30 minutes and then raise the speed. Add resistance training, with two supervised sessions a week for at least six weeks. A gain of about 30 metres on retesting is meaningful.
  pathologyIds: [copd]
  testIds: []
  topicIds: [pulmonary-rehabilitation, principles-of-exercise-prescription]

- id: wheeze-goes-quiet
  title: The wheeze has gone quiet
  area: cardiorespiratory
  patient: A 23-year-old student admitted with acute asthma, whom you are asked to see for breathing control.
  history: On arrival she was loudly wheezy at 32 breaths a minute, with an arterial carbon dioxide tension of 3.6 kPa. After two hours of nebulisers she is quiet, slumped and answering in single words. Breath sounds are barely audible. Her rate is 18, saturation is 90% on oxygen and carbon dioxide is now 5.6 kPa. She cannot manage a peak flow.
  question: What do these changes mean?
  options: [She is tiring and the attack is life-threatening, The bronchodilators have relieved the attack, A panic attack has run its course and settled, She needs percussion to shift retained sputum]
  correctIndex: 0
  reasoning: Wheeze needs airflow, and a silent chest means that very little air is moving. Someone with acute asthma normally hyperventilates, so a carbon dioxide level that rises into the normal range signals exhaustion. Together with a saturation below 92% and her altered state, these are features of life-threatening asthma.
  rebuttals:
    - Relief of the attack would bring fuller sentences, better air entry and a rising saturation.
    - Panic does not cause hypoxaemia or a silent chest.
    - Percussion can worsen bronchospasm and would delay the treatment that she needs.
  management: Put out an emergency call for senior medical and critical care help. Keep her upright and supported, with oxygen increased towards 94–98% and prescribed nebulisers driven by oxygen. Do not leave her or attempt breathing exercises. Before discharge she needs an inhaler check, a written action plan and early follow-up.
  pathologyIds: [asthma]
  testIds: []
  topicIds: [asthma, arterial-blood-gases, respiratory-assessment-and-auscultation]

- id: cannot-get-a-full-breath
  title: Never quite a full breath
  area: cardiorespiratory
  patient: A 34-year-old solicitor with mild asthma and six months of breathlessness that her reliever does not help.
  history: It comes at her desk or while talking, with light-headedness and tingling in the fingers and lips, and never wakes her. She sighs often and breathes through her mouth, 22 times a minute, with the upper chest. Spirometry, exhaled nitric oxide, blood count and electrocardiogram are normal, as are peak flows during symptoms. Her Nijmegen Questionnaire score is 33.
  question: Which treatment is most appropriate?
  options: [A higher dose of her inhaled corticosteroid, Retraining towards slow and gentle nasal breathing, Rebreathing from a paper bag during attacks, Hourly deep breaths with an incentive spirometer]
  correctIndex: 1
  reasoning: Air hunger at rest, sighing and tingling with normal tests suggest a breathing pattern disorder, which often coexists with asthma. A Nijmegen score above about 23 supports this, although it is not diagnostic. Breathing retraining improves symptoms and quality of life, without altering lung function or airway inflammation.
  rebuttals:
    - More inhaled corticosteroid will not help when airflow and markers of inflammation are normal during symptoms.
    - Paper bag rebreathing is unsafe, particularly in someone who could be having an asthma attack.
    - Hourly deep breaths would lower her carbon dioxide further and reinforce the habit.
  management: Explain how overbreathing produces her symptoms. Practise quiet nasal breathing with the lower chest for ten minutes twice daily, first lying and then sitting, walking and speaking. Teach her to suppress sighs and discuss pressures at work. She should continue her preventer and keep her asthma action plan.
  pathologyIds: [asthma]
  testIds: []
  topicIds: [asthma, mechanics-of-breathing, respiratory-assessment-and-auscultation]

- id: four-treatments-one-morning
  title: Four treatments and one morning
  area: cardiorespiratory
  patient: A 64-year-old retired librarian with bronchiectasis and three exacerbations in the past year.
  history: She produces about 30 mL of sticky sputum daily and has chronic Pseudomonas infection. She has been prescribed salbutamol, nebulised hypertonic saline and a nebulised antibiotic, and has learnt the active cycle of breathing techniques. Nobody has told her how they fit together, so she takes them in any order. The saline sometimes makes her chest tight.
  question: Which order should she follow?
  options:
    - Antibiotic, salbutamol, saline, airway clearance
    - Saline, airway clearance, antibiotic, salbutamol
    - Airway clearance, salbutamol, antibiotic, saline
    - Salbutamol, saline, airway clearance, antibiotic
  correctIndex: 3
  reasoning: Each step prepares for the next. The bronchodilator opens the airways and protects against the tightness caused by hypertonic saline. Saline then draws water into the mucus, and the breathing cycle removes it. The antibiotic comes last, so that it reaches cleared airways and stays there.
  rebuttals:
    - Taking the antibiotic first deposits it on sputum that she is about to cough out.
    - Leaving salbutamol until last gives no protection against bronchospasm from the saline or the antibiotic.
    - Doing airway clearance first wastes the loosening effect of saline, which would then make her cough up the antibiotic.
  management: Write the sequence down and watch her perform it. Continue clearance until two cycles in a row are dry, usually within 10–30 minutes, and consider an oscillating pressure device. Teach nebuliser cleaning, encourage regular exercise and agree how she will increase clearance and send a sputum sample during an exacerbation.
  pathologyIds: [bronchiectasis]
  testIds: []
  topicIds: [bronchiectasis-and-cystic-fibrosis, airway-clearance-and-lung-expansion, respiratory-drugs]

- id: sharp-pain-during-clearance
  title: A sharp pain during airway clearance
  area: cardiorespiratory
  patient: A 29-year-old man with advanced cystic fibrosis lung disease, in hospital for intravenous antibiotics.
  history: While using his positive expiratory pressure mask he has a coughing fit, then sudden sharp pain on the right and marked breathlessness. Saturation falls from 94% to 87%. The right chest moves less, is hyper-resonant to percussion and has very quiet breath sounds. His trachea is central, his pulse is 112 beats per minute and blood pressure is normal.
  question: What has most probably happened?
  options: [Lobar collapse from a mucus plug, A rib fracture from coughing, A spontaneous pneumothorax, An acute pulmonary embolism]
  correctIndex: 2
  reasoning: Sudden pleuritic pain with a quiet, hyper-resonant side indicates air in the pleural space. It is a recognised complication of advanced cystic fibrosis, in which trapped air ruptures damaged lung. Positive pressure can enlarge the leak. Falling blood pressure, worsening distress or tracheal shift would suggest that it is under tension.
  rebuttals:
    - Lobar collapse also quietens the breath sounds, but the percussion note is dull.
    - A cough fracture causes sharp local pain but does not by itself make the chest hyper-resonant.
    - Pulmonary embolism usually leaves percussion and breath sounds normal.
  management: Stop the mask at once, sit him up, give oxygen to his target and call for emergency medical review and imaging. He is likely to need a chest drain. Once it is in place, continue gentle huffing and walking with good pain relief, and restart positive pressure only when the specialist team agrees.
  pathologyIds: [pneumothorax, cystic-fibrosis]
  testIds: []
  topicIds: [pneumonia-atelectasis-and-pleural-disease, bronchiectasis-and-cystic-fibrosis, respiratory-assessment-and-auscultation]

- id: saturation-falls-on-turning
  title: Saturation that changes with each turn
  area: cardiorespiratory
  patient: A 58-year-old bus driver on his second day in hospital with pneumonia of the right middle and lower lobes.
  history: He has bronchial breathing and dullness over the right lower chest, and a dry cough. The left lung is clear on the radiograph. The nurses have noticed that his saturation varies between 88% and 95% on the same oxygen, depending on how he is lying. He has been sitting out all morning, and now wants to sleep.
  question: Which position is likely to give the best oxygenation?
  options: [Lying on his left side, Lying on his right side, Lying flat on his back, Tipped head down on his back]
  correctIndex: 0
  reasoning: In an adult breathing spontaneously, gravity sends most blood to the lower lung, which also receives most of the ventilation. With the healthy left lung down, the two are well matched and less blood is shunted through the consolidated lobes. The rule for one-sided disease is therefore good lung down.
  rebuttals:
    - Lying on the right sends more blood through airless lung and increases the shunt.
    - Lying flat on the back lowers functional residual capacity and encourages airway closure.
    - A head-down tip loads the diaphragm, and consolidation without loose secretions cannot be drained.
  management: Settle him on the left with the head of the bed raised, confirm the effect by oximetry and share it with the nurses, allowing changes for skin care. Percussion has no role in dry consolidation. Walk with him daily, and add clearance techniques only if he develops sputum that he cannot shift.
  pathologyIds: [pneumonia]
  testIds: []
  topicIds: [pneumonia-atelectasis-and-pleural-disease, gas-exchange-and-transport]

- id: quiet-bases-after-laparotomy
  title: Quiet lung bases after a laparotomy
  area: cardiorespiratory
  patient: A 65-year-old retired teacher on the first day after an open bowel resection.
  history: She is slumped in bed, taking small breaths, and rates her pain as 8 out of 10 on moving. She has hardly used her patient-controlled analgesia for fear of addiction. Saturation is 92% on 2 L/min of oxygen. Both bases are quiet, with fine late crackles that lessen after a deep breath. There is no sputum, and pulse, blood pressure and temperature are normal.
  question: Which plan should come first?
  options: [Postural drainage with chest percussion, Better pain relief and then assisted walking, Nasopharyngeal suction to provoke a cough, More oxygen and bed rest until tomorrow]
  correctIndex: 1
  reasoning: Anaesthesia, pain and a slumped posture have lowered her functional residual capacity, so the lung bases have collapsed. The problem is lost volume, with no sign of retained secretions. Being upright and walking restores volume most effectively, but she cannot do either, or breathe deeply, until the pain is controlled.
  rebuttals:
    - Drainage and percussion treat secretions, which she does not have, and would add to her pain.
    - Suction is invasive and is reserved for sputum that cannot be cleared in any other way.
    - More oxygen improves the reading without reopening lung, and bed rest promotes further collapse.
  management: Address her worry about the analgesia and involve the pain team. When it has taken effect, sit her out and walk with her, monitoring saturation and blood pressure. Teach hourly deep breaths with an inspiratory hold and a supported cough. Escalate if her oxygen requirement rises or she becomes feverish.
  pathologyIds: [atelectasis]
  testIds: []
  topicIds: [airway-clearance-and-lung-expansion, pneumonia-atelectasis-and-pleural-disease]

- id: request-for-chest-physiotherapy
  title: A white lung base and a request for clearance
  area: cardiorespiratory
  patient: A 70-year-old retired farmer who is still feverish after five days of antibiotics for pneumonia.
  history: You are asked to clear his chest because the left lower zone has become whiter on the radiograph. He is more breathless, but his cough is strong and dry. The lower half of the left chest is stony dull, with absent breath sounds and reduced vocal resonance. The shadow curves upwards at the chest wall, and the mediastinum is shifted slightly to the right.
  question: What do these signs indicate?
  options: [Collapse of the lower lobe, Spreading consolidation, A paralysed hemidiaphragm, Fluid in the pleural space]
  correctIndex: 3
  reasoning: Fluid between the lung and chest wall blocks the transmission of sound, giving stony dullness with reduced breath and voice sounds. It forms a meniscus on an upright film and, when large, pushes the mediastinum away. Persistent fever with an effusion after pneumonia raises the possibility of empyema.
  rebuttals:
    - Lobar collapse loses volume and pulls the mediastinum towards the affected side.
    - Consolidation transmits sound well, producing bronchial breathing and increased vocal resonance.
    - A paralysed hemidiaphragm appears as a raised dome without a meniscus, and would not explain the fever.
  management: Tell the medical team today, since he needs ultrasound, sampling of the fluid and possibly a drain. Explain that airway clearance cannot reach the pleural space. Position him for comfort and oxygenation, and after drainage help him to walk and keep the shoulder moving, with the drain bottle below chest level.
  pathologyIds: [pneumonia, atelectasis]
  testIds: []
  topicIds: [pneumonia-atelectasis-and-pleural-disease, respiratory-assessment-and-auscultation]

- id: dry-cough-and-crackles
  title: Normal at rest, 85% in the corridor
  area: cardiorespiratory
  patient: A 71-year-old retired metalworker referred for reconditioning after 18 months of increasing breathlessness.
  history: He has a dry cough and sleeps flat without difficulty. His fingers are clubbed, and there are fine late inspiratory crackles at both bases that coughing does not change. His ankles are not swollen. Forced vital capacity is 64% of predicted, and he exhales 86% of it in the first second. Saturation falls from 95% to 85% during a six-minute walk.
  question: Which condition best fits these findings?
  options: [Pulmonary emphysema, Left heart failure, Interstitial lung disease, Bilateral bronchiectasis]
  correctIndex: 2
  reasoning: A small vital capacity with a high expiratory ratio suggests restriction. Clubbing and fixed, fine basal crackles point to pulmonary fibrosis as its cause. Oxygen crosses the damaged alveolar membrane adequately at rest, but not when exercise shortens the time that blood spends in the capillaries, so saturation drops steeply.
  rebuttals:
    - Emphysema can cause desaturation on exertion, but gives an obstructive ratio and does not cause clubbing.
    - Left heart failure causes basal crackles, usually with breathlessness lying flat and without clubbing.
    - Bronchiectasis produces daily sputum and coarse crackles that change with coughing.
  management: Ask for prompt respiratory referral for high-resolution CT and gas transfer tests, and for assessment for ambulatory oxygen. Pulmonary rehabilitation improves walking distance and symptoms. Use intervals with continuous oximetry, and teach pacing and recovery positions with a handheld fan.
  pathologyIds: [interstitial-lung-disease]
  testIds: []
  topicIds: [spirometry, gas-exchange-and-transport, pulmonary-rehabilitation]
