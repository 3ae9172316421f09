- id: largest-compartment
  type: mcq
  difficulty: 1
  section: Where the water is
  prompt: Which compartment holds most of the body's water?
  options:
    - Intracellular fluid
    - Interstitial fluid
    - Circulating plasma
    - Cerebrospinal fluid
  answerIndex: 0
  explanation: About two-thirds of body water lies inside the cells, some 28 L in a 70 kg man. Interstitial fluid is the largest part of the extracellular water, but at about 11 L it is only a quarter of the total.
- id: reabsorption-site
  type: mcq
  difficulty: 2
  section: The nephron
  prompt: Where is most filtered sodium and water reabsorbed?
  options:
    - Distal tubule
    - Collecting duct
    - Proximal tubule
    - Loop of Henle
  answerIndex: 2
  explanation: The proximal tubule recovers about two-thirds of the filtered salt and water, along with all the glucose. The collecting duct is where antidiuretic hormone and aldosterone act, but it only makes final adjustments to the small share that remains.
- id: vomiting
  type: mcq
  difficulty: 2
  section: The four disturbances
  prompt: Which disturbance does prolonged vomiting typically cause?
  options:
    - Metabolic acidosis
    - Metabolic alkalosis
    - Respiratory acidosis
    - Respiratory alkalosis
  answerIndex: 1
  explanation: Vomiting removes gastric acid and leaves an excess of bicarbonate in the blood, so pH rises for a metabolic reason. Metabolic acidosis needs the opposite change, a gain of acid or loss of bicarbonate, as in ketoacidosis or diarrhoea.
- id: gas-pattern
  type: mcq
  difficulty: 3
  section: The four disturbances
  prompt: Arterial pH is 7.28, carbon dioxide 3.5 kPa and bicarbonate 12 mmol/L. What is the primary disturbance?
  options:
    - Respiratory acidosis
    - Respiratory alkalosis
    - Metabolic alkalosis
    - Metabolic acidosis
  answerIndex: 3
  explanation: A pH of 7.28 is acidic, and the low bicarbonate explains it, so the cause is metabolic. Respiratory acidosis would need a raised carbon dioxide, whereas here it is low because the lungs are compensating.
- id: aldosterone-action
  type: mcq
  difficulty: 2
  section: Controlling water and electrolytes
  prompt: What does aldosterone make the kidney do?
  options:
    - Retain potassium and excrete sodium
    - Retain sodium and excrete potassium
    - Retain both sodium and potassium
    - Excrete both sodium and potassium
  answerIndex: 1
  explanation: Aldosterone is released when blood volume falls or potassium rises, and it corrects both by reabsorbing sodium in exchange for potassium. Retaining potassium and losing sodium is what happens when the hormone is lacking or blocked.
- id: antidiuretic-volume
  type: tf
  difficulty: 1
  section: Controlling water and electrolytes
  prompt: Antidiuretic hormone increases the volume of urine.
  answerIndex: 1
  explanation: It increases water reabsorption in the collecting duct, giving a small volume of concentrated urine.
- id: renal-speed
  type: tf
  difficulty: 2
  section: The four disturbances
  prompt: The kidneys fully compensate for a respiratory acidosis within minutes.
  answerIndex: 1
  explanation: Renal compensation takes several days. It is the lungs that respond within minutes.
- id: creatinine-frailty
  type: tf
  difficulty: 3
  section: The nephron
  prompt: A patient with little muscle can have a normal plasma creatinine despite poor kidney function.
  answerIndex: 0
  explanation: Creatinine comes from muscle, so low production can hide reduced filtration.
- id: potassium-heart
  type: tf
  difficulty: 1
  section: Controlling water and electrolytes
  prompt: Both high and low plasma potassium can cause dangerous arrhythmias.
  answerIndex: 0
  explanation: Potassium sets the resting potential of heart muscle, so a change in either direction disturbs its rhythm.
- id: normal-ph
  type: card
  difficulty: 1
  section: Defending the pH
  prompt: What is the normal range of arterial pH?
  explanation: From 7.35 to 7.45.
- id: renal-anaemia
  type: card
  difficulty: 2
  section: When the kidneys fail
  prompt: Why does chronic kidney disease cause anaemia?
  explanation: The damaged kidneys make too little erythropoietin, the hormone that stimulates red cell production.
- id: kussmaul
  type: card
  difficulty: 3
  section: The four disturbances
  prompt: What is Kussmaul breathing, and what does it achieve?
  explanation: Deep, sighing breathing in metabolic acidosis. It lowers carbon dioxide and moves the pH back towards normal.
