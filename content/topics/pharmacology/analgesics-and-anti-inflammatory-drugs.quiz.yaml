- id: ibuprofen-target
  type: mcq
  difficulty: 1
  section: Non-steroidal anti-inflammatory drugs
  prompt: Which enzyme does ibuprofen inhibit?
  options: [Phospholipase A2, Cyclo-oxygenase, Lipoxygenase, Xanthine oxidase]
  answerIndex: 1
  explanation: NSAIDs block cyclo-oxygenase, which reduces the prostaglandins that cause inflammation, pain and fever.
- id: opioid-overdose
  type: mcq
  difficulty: 2
  section: Opioids
  prompt: A drowsy patient on a surgical ward has pinpoint pupils and takes 6 breaths a minute. Which drug reverses the likely cause?
  options: [Acetylcysteine, Flumazenil, Atropine, Naloxone]
  answerIndex: 3
  explanation: These are the signs of opioid overdose, and naloxone displaces the opioid from its receptors.
- id: paracetamol-organ
  type: mcq
  difficulty: 1
  section: Paracetamol
  prompt: Which organ is chiefly damaged by a paracetamol overdose?
  options: [Liver, Heart, Stomach, Lung]
  answerIndex: 0
  explanation: A toxic metabolite accumulates in the liver once its glutathione has been used up.
- id: neuropathic-choice
  type: mcq
  difficulty: 2
  section: Drugs for neuropathic pain
  prompt: Which drug is a first-line choice for painful diabetic neuropathy?
  options: [Naproxen, Paracetamol, Duloxetine, Prednisolone]
  answerIndex: 2
  explanation: Duloxetine strengthens descending inhibition. Simple analgesics and anti-inflammatory drugs do little for neuropathic pain.
- id: selective-advantage
  type: mcq
  difficulty: 3
  section: Harms
  prompt: What is the main advantage of a selective COX-2 inhibitor over a non-selective NSAID?
  options: [Less kidney injury, Fewer peptic ulcers, Fewer heart attacks, Less fluid retention]
  answerIndex: 1
  explanation: It spares the COX-1 prostaglandins that protect the stomach. Renal and cardiovascular risks remain.
- id: paracetamol-inflammation
  type: tf
  difficulty: 1
  section: Paracetamol
  prompt: Paracetamol has a strong anti-inflammatory effect.
  answerIndex: 1
  explanation: It relieves pain and fever, but has little action in inflamed tissue.
- id: aspirin-platelets
  type: tf
  difficulty: 2
  section: Aspirin
  prompt: Aspirin affects a platelet for the rest of that platelet's life.
  answerIndex: 0
  explanation: It blocks cyclo-oxygenase irreversibly, and a platelet has no nucleus with which to replace the enzyme.
- id: femoral-block
  type: tf
  difficulty: 2
  section: Local anaesthetics
  prompt: A femoral nerve block can make the knee give way on standing.
  answerIndex: 0
  explanation: The anaesthetic blocks the motor fibres to the quadriceps as well as the sensory fibres.
- id: saturation-reassurance
  type: tf
  difficulty: 3
  section: Opioids
  prompt: A normal oxygen saturation in a patient receiving oxygen rules out opioid-induced respiratory depression.
  answerIndex: 1
  explanation: Oxygen can maintain saturation while carbon dioxide rises, so check sedation and breathing rate.
- id: ladder-steps
  type: card
  difficulty: 1
  section: Where the drugs act
  prompt: What are the three steps of the World Health Organization analgesic ladder?
  explanation: A non-opioid, then a weak opioid, then a strong opioid, with adjuvants at any step.
- id: anti-inflammatory-harms
  type: card
  difficulty: 2
  section: Harms
  prompt: Name four important harms of oral NSAIDs.
  explanation: Gastrointestinal ulceration and bleeding, kidney injury, cardiovascular events or heart failure, and bronchospasm in susceptible people.
- id: local-anaesthetic-mechanism
  type: card
  difficulty: 2
  section: Local anaesthetics
  prompt: How do local anaesthetics work?
  explanation: They block voltage-gated sodium channels, so the nerve cannot conduct action potentials.
