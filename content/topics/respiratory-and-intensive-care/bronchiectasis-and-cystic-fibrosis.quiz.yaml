- id: confirmatory-imaging
  type: mcq
  difficulty: 1
  section: Bronchiectasis
  prompt: Which investigation confirms bronchiectasis?
  options: [Thin-section chest CT, Sputum culture, Forced spirometry, Chest radiograph]
  answerIndex: 0
  explanation: The diagnosis is anatomical, and CT shows bronchi that are wider than their accompanying arteries.
- id: after-clearance
  type: mcq
  difficulty: 2
  section: Getting the order right
  prompt: Which inhaled treatment should be taken after airway clearance?
  options: [Hypertonic saline, Bronchodilator, Nebulised antibiotic, Isotonic saline]
  answerIndex: 2
  explanation: The antibiotic deposits better in cleared airways and is not then removed by huffing and coughing.
- id: carrier-risk
  type: mcq
  difficulty: 2
  section: Cystic fibrosis
  prompt: Both parents carry a cystic fibrosis variant. What is the chance that their next child has the disease?
  options: [One in two, One in four, Three in four, One in eight]
  answerIndex: 1
  explanation: The condition is autosomal recessive, so the child must inherit the variant from each parent.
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
  explanation: A pneumothorax is likely, and any positive pressure could enlarge it.
- id: dornase-action
  type: mcq
  difficulty: 3
  section: Getting the order right
  prompt: How does dornase alfa make sputum easier to clear?
  options: [It breaks down DNA in the mucus, It draws water into the airway, It relaxes bronchial smooth muscle, It opens the chloride channel]
  answerIndex: 0
  explanation: DNA from dead neutrophils makes cystic fibrosis sputum viscous, and the enzyme cuts it into shorter lengths.
- id: group-classes
  type: tf
  difficulty: 1
  section: Exercise and infection control
  prompt: People with cystic fibrosis are encouraged to exercise together in the same room.
  answerIndex: 1
  explanation: They are kept apart because they can transmit harmful organisms to one another.
- id: saline-bronchospasm
  type: tf
  difficulty: 2
  section: Getting the order right
  prompt: Nebulised hypertonic saline can provoke bronchospasm.
  answerIndex: 0
  explanation: This is why the first dose is supervised and a bronchodilator is often given beforehand.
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
