- id: gold-grade
  type: mcq
  difficulty: 2
  section: Diagnosis and grading
  prompt: A patient with COPD has a post-bronchodilator FEV₁ of 42% of predicted. What is the GOLD grade?
  options: [Grade 1, Grade 2, Grade 3, Grade 4]
  answerIndex: 2
  explanation: Grade 3, or severe obstruction, covers an FEV₁ of 30–49% of predicted, which includes 42%. Grade 2 would need a value from 50 to 79%, and grade 4 begins only below 30%.
- id: oxygen-target
  type: mcq
  difficulty: 1
  section: Exacerbations
  prompt: What is the usual target oxygen saturation during an exacerbation of COPD?
  options: [88–92%, 80–84%, 94–98%, 98–100%]
  answerIndex: 0
  explanation: A saturation of 88–92% prevents dangerous hypoxaemia while limiting oxygen-induced carbon dioxide retention. The range of 94–98% suits most other acutely ill adults, but in COPD it can worsen hypercapnia and acidosis.
- id: dynamic-hyperinflation
  type: mcq
  difficulty: 3
  section: Hyperinflation
  prompt: Which measure falls as dynamic hyperinflation develops during exercise in COPD?
  options: [End-expiratory lung volume, Elastic work of breathing, Accessory muscle activity, Inspiratory capacity]
  answerIndex: 3
  explanation: Total lung capacity stays the same, so as trapped gas builds up there is less room to breathe in and inspiratory capacity falls. End-expiratory lung volume moves the other way, rising because each breath starts before the last has finished.
- id: slow-decline
  type: mcq
  difficulty: 1
  section: Managing stable disease
  prompt: Which measure best slows the decline of FEV₁ in COPD?
  options: [Daily airway clearance, Stopping smoking, Inspiratory muscle training, Pursed-lip breathing]
  answerIndex: 1
  explanation: Stopping smoking removes the main cause of continuing damage to the airways and alveoli, so lung function is lost more slowly. Inspiratory muscle training can strengthen the breathing muscles, but does not alter the obstruction or preserve FEV₁.
- id: forward-lean
  type: mcq
  difficulty: 2
  section: Easing breathlessness
  prompt: Why does leaning forwards on supported arms ease breathlessness in COPD?
  options:
    - It drains secretions from both lower lobes
    - It relaxes smooth muscle in the small airways
    - It domes the diaphragm and fixes the shoulder girdle
    - It restores the elastic recoil of the alveoli
  answerIndex: 2
  explanation: Abdominal pressure lengthens the flattened diaphragm, and a fixed shoulder girdle lets the pectoral muscles lift the ribs. No posture can restore elastic recoil, which is lost for good when emphysema destroys the alveolar walls.
- id: emphysema-compliance
  type: tf
  difficulty: 3
  section: Airways and alveoli
  prompt: Lung compliance is increased in emphysema.
  answerIndex: 0
  explanation: Elastic tissue is destroyed, so the lung inflates easily but recoils poorly.
- id: diaphragmatic-routine
  type: tf
  difficulty: 2
  section: Easing breathlessness
  prompt: Deep diaphragmatic breathing should be taught to everyone with severe COPD.
  answerIndex: 1
  explanation: With a flat diaphragm it can make breathing less efficient and increase breathlessness.
- id: residual-volume
  type: tf
  difficulty: 1
  section: Hyperinflation
  prompt: Residual volume is typically reduced in COPD.
  answerIndex: 1
  explanation: Airways close early in expiration and trap gas, so residual volume rises.
- id: cor-pulmonale
  type: tf
  difficulty: 2
  section: Airways and alveoli
  prompt: Chronic hypoxia in COPD can lead to failure of the right ventricle.
  answerIndex: 0
  explanation: Hypoxic vasoconstriction raises pulmonary artery pressure and overloads the right heart, causing cor pulmonale.
- id: chronic-bronchitis-definition
  type: card
  difficulty: 1
  section: Airways and alveoli
  prompt: How is chronic bronchitis defined?
  explanation: A productive cough for at least three months in each of two consecutive years, with no other cause.
- id: bode-components
  type: card
  difficulty: 2
  section: Diagnosis and grading
  prompt: What are the four components of the BODE Index?
  explanation: Body mass index, airflow obstruction, dyspnoea and exercise capacity.
- id: exacerbation-symptoms
  type: card
  difficulty: 2
  section: Exacerbations
  prompt: What are the three cardinal symptoms of a COPD exacerbation?
  explanation: Increased breathlessness, increased sputum volume and increased sputum purulence.
