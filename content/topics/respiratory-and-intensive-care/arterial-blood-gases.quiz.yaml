- id: acute-hypercapnia
  type: mcq
  difficulty: 2
  section: Reading a result in five steps
  prompt: A blood gas shows pH 7.26, PaCO₂ 7.7 kPa (58 mmHg) and bicarbonate 25 mmol/L. What is the disorder?
  options: [Metabolic acidosis, Respiratory alkalosis, Respiratory acidosis, Metabolic alkalosis]
  answerIndex: 2
  explanation: The pH is low and the raised carbon dioxide explains it, so the acidosis is respiratory. A metabolic acidosis would need a low bicarbonate; here it is normal, which also shows that the kidneys have not yet compensated.
- id: compensation-stage
  type: mcq
  difficulty: 3
  section: Four worked examples
  prompt: A blood gas shows pH 7.30, PaCO₂ 3.7 kPa (28 mmHg) and bicarbonate 13 mmol/L. How is it described?
  options:
    - Partly compensated metabolic acidosis
    - Fully compensated metabolic acidosis
    - Partly compensated respiratory alkalosis
    - Mixed respiratory and metabolic acidosis
  answerIndex: 0
  explanation: Low bicarbonate explains the acidaemia, and carbon dioxide has fallen because the patient is overbreathing to compensate. Compensation would be called full only if the pH had returned to between 7.35 and 7.45, and it is still 7.30.
- id: normal-carbon-dioxide
  type: mcq
  difficulty: 1
  section: Normal values
  prompt: What is the normal range of arterial carbon dioxide tension?
  options: [2.0–3.3 kPa (15–25 mmHg), 3.3–4.7 kPa (25–35 mmHg), 6.7–8.0 kPa (50–60 mmHg), 4.7–6.0 kPa (35–45 mmHg)]
  answerIndex: 3
  explanation: Normal alveolar ventilation holds arterial carbon dioxide between 4.7 and 6.0 kPa, or 35–45 mmHg. Values of 3.3–4.7 kPa lie just below that range and indicate overventilation, while values above 6.0 kPa indicate underventilation.
- id: vomiting-disorder
  type: mcq
  difficulty: 1
  section: The four primary disorders
  prompt: Which acid-base disorder does prolonged vomiting usually cause?
  options: [Respiratory acidosis, Metabolic alkalosis, Metabolic acidosis, Respiratory alkalosis]
  answerIndex: 1
  explanation: Vomiting removes gastric acid and leaves an excess of bicarbonate in the blood, which raises the pH. Metabolic acidosis follows loss from the other end of the gut, because severe diarrhoea carries bicarbonate away.
- id: oxygenation-ratio
  type: mcq
  difficulty: 2
  section: Judging oxygenation
  prompt: A patient has a PaO₂ of 80 mmHg while breathing 40% oxygen. What is the P/F ratio?
  options: [120 mmHg, 320 mmHg, 200 mmHg, 380 mmHg]
  answerIndex: 2
  explanation: Express the inspired oxygen as a fraction and divide, so 80 ÷ 0.4 = 200 mmHg, showing clearly impaired gas exchange. Dividing by 0.21 gives about 380 mmHg, which would apply only if the patient were breathing air.
- id: type-one-failure-definition
  type: tf
  difficulty: 1
  section: Respiratory failure
  prompt: Type 1 respiratory failure is defined by a raised arterial carbon dioxide tension.
  answerIndex: 1
  explanation: Type 1 is hypoxaemia with normal or low carbon dioxide. Hypercapnia defines type 2.
- id: chronic-retention
  type: tf
  difficulty: 2
  section: How pH is controlled
  prompt: A high PaCO₂ with a high bicarbonate and a pH of 7.36 suggests that hypercapnia has been present for days or longer.
  answerIndex: 0
  explanation: The kidneys need several days to retain enough bicarbonate to bring the pH back into range.
- id: slow-kussmaul
  type: tf
  difficulty: 2
  section: The four primary disorders
  prompt: A patient who is overbreathing because of diabetic ketoacidosis should be coached to breathe more slowly.
  answerIndex: 1
  explanation: The overbreathing is compensation. Reducing it would raise carbon dioxide and lower the pH further.
- id: anaemia-oxygen-tension
  type: tf
  difficulty: 3
  section: Judging oxygenation
  prompt: A severely anaemic patient can have a normal PaO₂ and oxygen saturation.
  answerIndex: 0
  explanation: The haemoglobin that is present is fully loaded, but there is too little of it, so oxygen content is low.
- id: normal-ph
  type: card
  difficulty: 1
  section: Normal values
  prompt: What are the normal ranges for arterial pH and bicarbonate?
  explanation: The pH is 7.35–7.45 and bicarbonate is 22–26 mmol/L.
- id: shunt-oxygen-response
  type: card
  difficulty: 3
  section: Why oxygen falls
  prompt: Why does hypoxaemia from a shunt respond poorly to oxygen?
  explanation: Shunted blood never meets the added oxygen, and blood from ventilated alveoli is already almost fully saturated.
- id: hypercapnia-signs
  type: card
  difficulty: 2
  section: The four primary disorders
  prompt: What are the bedside signs of carbon dioxide retention?
  explanation: Headache, warm hands, a flapping tremor, confusion and increasing drowsiness.
