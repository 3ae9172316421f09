- id: life-threatening-sign
  type: mcq
  difficulty: 2
  section: The acute attack
  prompt: Which finding marks an adult's asthma attack as life-threatening?
  options: [A loud expiratory wheeze, A pulse of 105 a minute, Peak flow at 60% of best, A chest that is silent]
  answerIndex: 3
  explanation: A silent chest means that too little air is moving to make any sound, so the obstruction is critical. A loud wheeze is more alarming to hear, but it requires airflow, and its volume is no guide to severity.
- id: preventer-drug
  type: mcq
  difficulty: 1
  section: Inhaled treatment
  prompt: Which class of inhaled drug treats the underlying inflammation of asthma?
  options: [Short-acting beta agonists, Corticosteroids, Antimuscarinics, Long-acting beta agonists]
  answerIndex: 1
  explanation: Inhaled corticosteroids suppress the airway inflammation behind asthma and so prevent attacks. Long-acting beta agonists are also taken regularly, often in the same inhaler, but they relax smooth muscle and leave the inflammation untreated.
- id: provoking-exercise
  type: mcq
  difficulty: 1
  section: Exercise-induced bronchoconstriction
  prompt: Which activity is most likely to provoke exercise-induced bronchoconstriction?
  options:
    - Running in cold, dry air
    - Walking in warm, humid air
    - Lifting weights with long rests
    - Swimming gently in a warm pool
  answerIndex: 0
  explanation: Sustained high ventilation in cold, dry air removes the most water from the airway lining, releasing mediators that contract smooth muscle. Lifting weights may feel as hard, but with long rests ventilation never stays high for long.
- id: normal-carbon-dioxide
  type: mcq
  difficulty: 3
  section: The acute attack
  prompt: During a severe asthma attack, a still-distressed patient's PaCO₂ rises from 3.8 to 5.7 kPa. What does this suggest?
  options:
    - The bronchodilator has worked
    - The kidneys are compensating
    - The patient is tiring and ventilation is failing
    - Anxiety was the cause of the attack
  answerIndex: 2
  explanation: A distressed patient should be overbreathing, so carbon dioxide climbing into the normal range signals severe obstruction and tiring muscles. Had the bronchodilator worked, the distress would have eased as the value returned to normal.
- id: retraining-benefit
  type: mcq
  difficulty: 2
  section: Breathing retraining and fitness
  prompt: Which outcome does breathing retraining most reliably improve in asthma?
  options: [Airway inflammation, Quality of life, Forced vital capacity, Allergen sensitivity]
  answerIndex: 1
  explanation: Retraining corrects the overbreathing and upper chest pattern that add to symptoms, and trials show better quality of life. It has little or no effect on airway inflammation or lung function, so inhaled corticosteroids must continue.
- id: normal-spirometry
  type: tf
  difficulty: 1
  section: Making the diagnosis
  prompt: Normal spirometry rules out asthma.
  answerIndex: 1
  explanation: Obstruction is variable and may be absent on the day of the test.
- id: symptoms-after-exercise
  type: tf
  difficulty: 2
  section: Exercise-induced bronchoconstriction
  prompt: Exercise-induced bronchoconstriction usually peaks after exercise has stopped.
  answerIndex: 0
  explanation: Airway narrowing is typically greatest 5–15 minutes after a hard effort.
- id: beta-blocker-trigger
  type: tf
  difficulty: 2
  section: Why the airways narrow
  prompt: Beta-blockers can provoke bronchospasm in a person with asthma.
  answerIndex: 0
  explanation: They can block the beta-2 receptors that relax airway smooth muscle.
- id: percussion-in-attack
  type: tf
  difficulty: 1
  section: The acute attack
  prompt: Chest percussion is a first-line treatment for an acute asthma attack.
  answerIndex: 1
  explanation: It can worsen bronchospasm. The patient needs an upright position and a bronchodilator.
- id: narrowing-mechanisms
  type: card
  difficulty: 1
  section: Why the airways narrow
  prompt: Which three changes narrow the airways in asthma?
  explanation: Smooth muscle contraction, mucosal swelling and thick mucus.
- id: inhaler-speed
  type: card
  difficulty: 2
  section: Inhaled treatment
  prompt: How should the breath differ between a metered-dose inhaler and a dry powder inhaler?
  explanation: Slow and steady for a metered-dose inhaler, but quick and deep for a dry powder inhaler.
- id: laryngeal-obstruction
  type: card
  difficulty: 3
  section: Exercise-induced bronchoconstriction
  prompt: What distinguishes exercise-induced laryngeal obstruction from exercise-induced bronchoconstriction?
  explanation: It causes inspiratory noise and throat tightness at peak effort, settles within minutes of stopping and does not respond to salbutamol.
