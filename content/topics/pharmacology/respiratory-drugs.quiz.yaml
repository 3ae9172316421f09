- id: salbutamol-mechanism
  type: mcq
  difficulty: 1
  section: Bronchodilators
  prompt: How does salbutamol widen the airways?
  options:
    - It blocks muscarinic receptors
    - It blocks leukotriene receptors
    - It stimulates beta-2 receptors
    - It stimulates alpha-1 receptors
  answerIndex: 2
  explanation: Salbutamol is a short-acting agonist at beta-2 receptors, which relax airway smooth muscle within minutes. Blocking muscarinic receptors also widens the airways, by opposing constriction from the vagus nerve, but that is how ipratropium works.
- id: treatment-order
  type: mcq
  difficulty: 2
  section: Timing drugs around physiotherapy
  prompt: In what order should a patient with bronchiectasis use these treatments?
  options:
    - Bronchodilator, clearance, inhaled antibiotic
    - Inhaled antibiotic, bronchodilator, clearance
    - Clearance, inhaled antibiotic, bronchodilator
    - Bronchodilator, inhaled antibiotic, clearance
  answerIndex: 0
  explanation: The bronchodilator opens the airways so that clearance is more effective, and the antibiotic then reaches a clean surface. If the antibiotic is inhaled before clearance, much of it lands on sputum and is coughed out again.
- id: oral-thrush
  type: mcq
  difficulty: 1
  section: Drugs that reduce inflammation
  prompt: Which inhaled drug is most likely to cause oral thrush?
  options: [Salbutamol, Ipratropium, Salmeterol, Budesonide]
  answerIndex: 3
  explanation: Budesonide is a corticosteroid, and what lands in the mouth suppresses local defences against Candida, so a spacer and rinsing help. Ipratropium also affects the mouth, but as an antimuscarinic drug its typical effect is dryness.
- id: dornase-action
  type: mcq
  difficulty: 3
  section: Drugs that act on mucus
  prompt: How does dornase alfa thin the sputum in cystic fibrosis?
  options:
    - It draws water into the airway
    - It breaks down free DNA
    - It shrinks the mucous glands
    - It kills the bacteria
  answerIndex: 1
  explanation: DNA released by dead neutrophils makes cystic fibrosis sputum viscous, and dornase alfa is an enzyme that cuts it into shorter strands. Drawing water into the airway also loosens sputum, but that is the action of hypertonic saline.
- id: long-acting-antimuscarinic
  type: mcq
  difficulty: 2
  section: Bronchodilators
  prompt: Which drug is a long-acting antimuscarinic bronchodilator?
  options: [Formoterol, Ipratropium, Tiotropium, Montelukast]
  answerIndex: 2
  explanation: Tiotropium blocks the muscarinic receptors of airway muscle for about 24 hours, so it suits daily maintenance treatment. Ipratropium works at the same receptors but lasts only 4 to 6 hours, and formoterol is a long-acting beta-2 agonist.
- id: powder-technique
  type: tf
  difficulty: 2
  section: Inhaler devices
  prompt: A dry powder inhaler needs a slow, gentle breath in.
  answerIndex: 1
  explanation: It needs a quick, deep breath to break the powder into particles small enough to reach the lungs.
- id: saline-bronchospasm
  type: tf
  difficulty: 2
  section: Drugs that act on mucus
  prompt: Nebulised hypertonic saline can provoke bronchospasm.
  answerIndex: 0
  explanation: This is why the first dose is supervised and a bronchodilator is often given beforehand.
- id: long-acting-alone
  type: tf
  difficulty: 3
  section: Drugs that reduce inflammation
  prompt: Salmeterol alone is a suitable maintenance treatment for asthma.
  answerIndex: 1
  explanation: Without an inhaled steroid it leaves inflammation untreated and raises the risk of fatal attacks.
- id: salbutamol-pulse
  type: tf
  difficulty: 1
  section: Bronchodilators
  prompt: Tremor and a faster pulse are common after nebulised salbutamol.
  answerIndex: 0
  explanation: Some of the drug reaches beta receptors in skeletal muscle and the heart.
- id: spacer-benefits
  type: card
  difficulty: 1
  section: Inhaler devices
  prompt: Why use a spacer with a metered-dose inhaler?
  explanation: It removes the need to time the press with the breath, and leaves less drug in the mouth and throat.
- id: pre-exercise-dose
  type: card
  difficulty: 2
  section: Timing drugs around physiotherapy
  prompt: When should a reliever inhaler be taken to prevent exercise-induced bronchoconstriction?
  explanation: About 15 minutes before exercise, followed by a gradual warm-up.
- id: nebuliser-gas
  type: card
  difficulty: 3
  section: Inhaler devices
  prompt: Which gas should drive a nebuliser for a patient who retains carbon dioxide?
  explanation: Air. Any oxygen is given separately and adjusted to the prescribed saturation, usually 88–92%.
