- id: good-lung-down
  type: mcq
  difficulty: 2
  section: Positioning in one-sided disease
  prompt: Which position is most likely to improve oxygenation in an adult with extensive right-sided pneumonia?
  options: [Lying on the right side, Lying on the left side, Lying flat on the back, Lying with the head down]
  answerIndex: 1
  explanation: Gravity directs more blood and ventilation to the lower lung, so lying on the healthy left side reduces shunt. Lying on the right would send more blood through consolidated lung that cannot oxygenate it.
- id: highest-risk-surgery
  type: mcq
  difficulty: 1
  section: Atelectasis
  prompt: Which operation carries the greatest risk of postoperative atelectasis?
  options: [Total knee replacement, Inguinal hernia repair, Open gastrectomy, Ankle fracture fixation]
  answerIndex: 2
  explanation: An upper abdominal incision makes deep breathing painful and reflexly inhibits the diaphragm, so lung volume falls and the bases collapse. Inguinal hernia repair also cuts the abdominal wall, but the wound is small and far from the diaphragm.
- id: walking-with-drain
  type: mcq
  difficulty: 2
  section: Working with a chest drain
  prompt: How should a bubbling underwater seal drain be managed during a walk?
  options:
    - Unclamped and below the chest
    - Clamped and below the chest
    - Unclamped and at shoulder height
    - Clamped and at shoulder height
  answerIndex: 0
  explanation: The bottle stays below the chest so that fluid cannot run back, and unclamped so that air can escape. Clamping may seem safer for walking, but bubbling shows a continuing leak, and trapped air could cause a tension pneumothorax.
- id: severity-score
  type: mcq
  difficulty: 3
  section: Pneumonia
  prompt: An alert 72-year-old with pneumonia has a urea of 9 mmol/L, 32 breaths a minute and a blood pressure of 124/76 mmHg. What is the CURB-65 score?
  options: [1 point, 2 points, 4 points, 3 points]
  answerIndex: 3
  explanation: Urea above 7 mmol/L, a respiratory rate of 30 or more and age of 65 or over each score one, while mental state and blood pressure score nothing. Forgetting the age point gives 2 and understates a severe pneumonia.
- id: collapse-radiograph
  type: mcq
  difficulty: 3
  section: Atelectasis
  prompt: Which radiographic sign favours lobar collapse over consolidation?
  options:
    - Air-filled bronchi within the opacity
    - A raised hemidiaphragm on the affected side
    - Fissures in their normal positions
    - A mediastinum that remains central
  answerIndex: 1
  explanation: A collapsed lobe loses volume and draws nearby structures towards it, raising the hemidiaphragm and displacing fissures. Air-filled bronchi within an opacity favour consolidation, in which the alveoli fill and the lobe keeps its size.
- id: exercises-remove-fluid
  type: tf
  difficulty: 1
  section: Pleural effusion
  prompt: Postural drainage and huffing can clear a pleural effusion.
  answerIndex: 1
  explanation: The fluid lies outside the lung and has no connection with the airways.
- id: routine-percussion
  type: tf
  difficulty: 2
  section: Pneumonia
  prompt: Chest percussion is recommended routinely for adults with uncomplicated pneumonia.
  answerIndex: 1
  explanation: It cannot move alveolar exudate and has not been shown to improve cure or survival.
- id: pneumothorax-pressure
  type: tf
  difficulty: 1
  section: Pneumothorax
  prompt: Positive pressure treatment can enlarge an undrained pneumothorax.
  answerIndex: 0
  explanation: It pushes more air through the leak and may create tension.
- id: aspiration-side
  type: tf
  difficulty: 2
  section: Pneumonia
  prompt: Aspirated material enters the right lung more often than the left.
  answerIndex: 0
  explanation: The right main bronchus is wider and more nearly vertical, so aspiration pneumonia favours the right lower lobe.
- id: swing-and-bubble
  type: card
  difficulty: 2
  section: Working with a chest drain
  prompt: What do swinging and bubbling mean in an underwater seal drain?
  explanation: Swinging shows that the tube is open to the pleural space. Bubbling shows that air is leaking.
- id: tension-signs
  type: card
  difficulty: 2
  section: Pneumothorax
  prompt: What are the signs of a tension pneumothorax?
  explanation: Severe distress, tachycardia and hypotension, with one silent, hyper-resonant side and, later, a trachea pushed away from it.
- id: empyema-definition
  type: card
  difficulty: 1
  section: Pleural effusion
  prompt: What is an empyema of the chest?
  explanation: Pus in the pleural space, usually as a complication of pneumonia.
