- id: confirmatory-imaging
  type: mcq
  difficulty: 1
  section: Bronchiectasis
  prompt: Which investigation confirms bronchiectasis?
  options: [Thin-section chest CT, Sputum culture, Forced spirometry, Chest radiograph]
  answerIndex: 0
  explanation: Bronchiectasis is defined by anatomy, and thin-section CT shows bronchi that are wider than their accompanying arteries. A chest radiograph may be normal despite established disease, while sputum culture and spirometry describe only its consequences.
- id: after-clearance
  type: mcq
  difficulty: 2
  section: Getting the order right
  prompt: Which inhaled treatment should be taken after airway clearance?
  options: [Hypertonic saline, Bronchodilator, Nebulised antibiotic, Isotonic saline]
  answerIndex: 2
  explanation: An antibiotic deposits better in cleared airways and is not then removed by huffing and coughing. Hypertonic saline is taken before clearance, because its purpose is to draw water into the mucus and make it easier to shift.
- id: carrier-risk
  type: mcq
  difficulty: 2
  section: Cystic fibrosis
  prompt: Both parents carry a cystic fibrosis variant. What is the chance that their next child has the disease?
  options: [One in two, One in four, Three in four, One in eight]
  answerIndex: 1
  explanation: 'The condition is autosomal recessive, so the child must inherit a variant from each parent: one half multiplied by one half is one in four. One in two is the chance of being an unaffected carrier.'
- id: sudden-pleuritic-pain
  type: mcq
  difficulty: 3
  section: Complications that change treatment
  prompt: An adult with cystic fibrosis develops sudden one-sided chest pain and breathlessness while using a positive expiratory pressure mask. What should happen?
  options:
    - Continue with a lower resistance
    - Change to an oscillating device
    - Give saline and then try again
    - Stop and get urgent review
  answerIndex: 3
  explanation: Sudden one-sided pain with breathlessness is a pneumothorax until excluded, so treatment stops and urgent review is needed. Continuing at a lower resistance is unsafe, because any positive pressure could force more air into the pleural space.
- id: dornase-action
  type: mcq
  difficulty: 3
  section: Getting the order right
  prompt: How does dornase alfa make sputum easier to clear?
  options: [It breaks down DNA in the mucus, It draws water into the airway, It relaxes bronchial smooth muscle, It opens the chloride channel]
  answerIndex: 0
  explanation: DNA from dead neutrophils makes cystic fibrosis sputum viscous, and dornase alfa is an enzyme that cuts it into shorter lengths. Drawing water into the airway also loosens sputum, but that is how hypertonic saline works.
- id: group-classes
  type: tf
  difficulty: 1
  section: Exercise and infection control
  prompt: People with cystic fibrosis are encouraged to exercise together in the same room.
  answerIndex: 1
  explanation: They are kept apart because they can transmit harmful organisms to one another.
- id: pseudomonas-prognosis
  type: tf
  difficulty: 2
  section: Bronchiectasis
  prompt: In bronchiectasis, chronic infection with Pseudomonas aeruginosa predicts more hospital admissions.
  answerIndex: 0
  explanation: Chronic Pseudomonas infection sustains the cycle of inflammation and airway damage, and is linked to more admissions and faster decline.
- id: reversible-dilatation
  type: tf
  difficulty: 1
  section: Bronchiectasis
  prompt: Regular airway clearance returns the bronchi to normal size in adults with bronchiectasis.
  answerIndex: 1
  explanation: The dilatation is permanent. Clearance aims to reduce symptoms and exacerbations.
- id: salt-loss
  type: tf
  difficulty: 2
  section: Cystic fibrosis
  prompt: People with cystic fibrosis may need extra salt when exercising in the heat.
  answerIndex: 0
  explanation: Their sweat ducts reabsorb chloride and sodium poorly, so salt losses are high.
- id: sweat-test
  type: card
  difficulty: 2
  section: Cystic fibrosis
  prompt: Which sweat test result supports a diagnosis of cystic fibrosis?
  explanation: A chloride concentration of 60 mmol/L or more.
- id: haemoptysis-position
  type: card
  difficulty: 2
  section: Complications that change treatment
  prompt: How is a patient with major haemoptysis from one lung positioned?
  explanation: With the bleeding side down, to keep blood out of the healthy lung while emergency help comes.
- id: kartagener-triad
  type: card
  difficulty: 3
  section: Bronchiectasis
  prompt: What is Kartagener's syndrome?
  explanation: A form of primary ciliary dyskinesia with bronchiectasis, sinusitis and mirror-image arrangement of the organs.
