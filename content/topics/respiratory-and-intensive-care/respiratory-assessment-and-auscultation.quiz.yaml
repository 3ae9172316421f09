- id: consolidation-signs
  type: mcq
  difficulty: 2
  section: Putting the signs together
  prompt: One lung base is dull to percussion, with bronchial breathing and increased vocal resonance. What is most likely?
  options: [Pleural effusion, Consolidation, Pneumothorax, Emphysema]
  answerIndex: 1
  explanation: Consolidated lung is solid, so it is dull to percussion and, with its airway open, transmits breath and voice sounds well. A pleural effusion is also dull, but the fluid muffles those sounds instead of conducting them.
- id: frothy-sputum
  type: mcq
  difficulty: 1
  section: Five symptoms to ask about
  prompt: What does pink, frothy sputum suggest?
  options: [Pneumococcal pneumonia, Chronic bronchitis, Lung abscess, Pulmonary oedema]
  answerIndex: 3
  explanation: In pulmonary oedema, fluid and a few red cells leak into the alveoli and are whipped into a pink froth by breathing. Pneumococcal pneumonia also colours sputum with blood, but the result is thick and rust-coloured.
- id: trachea-pulled
  type: mcq
  difficulty: 3
  section: Putting the signs together
  prompt: The left chest is dull and silent, and the trachea is displaced to the left. What is the likely cause?
  options: [Left lung collapse, Large left effusion, Left tension pneumothorax, Left lobar pneumonia]
  answerIndex: 0
  explanation: A collapsed lung is airless, so it is dull and silent, and its lost volume pulls the trachea towards it. A large left effusion is just as dull and quiet, but would push the trachea to the right.
- id: pack-year-calculation
  type: mcq
  difficulty: 2
  section: Five symptoms to ask about
  prompt: A patient has smoked 30 cigarettes a day for 20 years. What is the smoking history?
  options: [15 pack-years, 20 pack-years, 30 pack-years, 60 pack-years]
  answerIndex: 2
  explanation: Pack-years are packs of 20 smoked each day multiplied by years, so 1.5 × 20 = 30. A result of 60 comes from counting ten cigarettes to a pack, which doubles the true exposure.
- id: sputum-sound
  type: mcq
  difficulty: 2
  section: Added sounds
  prompt: Which auscultation finding is the best indication for airway clearance?
  options:
    - Fine crackles that persist after a cough
    - Coarse crackles that change after a cough
    - A creaking sound with each breath
    - A harsh inspiratory sound over the neck
  answerIndex: 1
  explanation: Coarse crackles that shift or clear with coughing come from mobile secretions, which airway clearance can remove. Fine crackles that persist are small airways snapping open, as in fibrosis or pulmonary oedema, and clearance will not help them.
- id: clubbing-in-copd
  type: tf
  difficulty: 2
  section: Looking before touching
  prompt: Finger clubbing is an expected sign of uncomplicated COPD.
  answerIndex: 1
  explanation: COPD does not cause clubbing. Finding it should prompt a search for cancer, bronchiectasis or fibrosis.
- id: posterior-lobes
  type: tf
  difficulty: 1
  section: Where to listen
  prompt: Most of the lung heard over the back of the chest is lower lobe.
  answerIndex: 0
  explanation: The oblique fissures begin at about T3, so the lower lobes occupy the back below that level.
- id: pneumothorax-percussion
  type: tf
  difficulty: 1
  section: Palpation and percussion
  prompt: A pneumothorax is dull to percussion.
  answerIndex: 1
  explanation: Air in the pleural space gives a hyper-resonant note. Fluid and airless lung are dull.
- id: abdominal-paradox
  type: tf
  difficulty: 3
  section: Looking before touching
  prompt: Inward movement of the abdomen during inspiration suggests a weak or fatigued diaphragm.
  answerIndex: 0
  explanation: The accessory muscles lower the pressure in the chest and draw the passive diaphragm upwards, so the abdomen sinks.
- id: normal-respiratory-rate
  type: card
  difficulty: 1
  section: Looking before touching
  prompt: What is the normal resting respiratory rate of an adult?
  explanation: About 12–20 breaths a minute. A rising rate is an early sign of deterioration.
- id: kussmaul-cheyne-stokes
  type: card
  difficulty: 2
  section: Looking before touching
  prompt: How does Kussmaul breathing differ from Cheyne-Stokes breathing?
  explanation: Kussmaul breathing is continuously deep and reflects metabolic acidosis. Cheyne-Stokes breathing waxes and wanes between apnoeas, as in heart failure or stroke.
- id: lung-lower-border
  type: card
  difficulty: 3
  section: Where to listen
  prompt: Which ribs mark the lower border of the lung in quiet breathing?
  explanation: The sixth in the midclavicular line, the eighth in the midaxillary line and the tenth at the back.
