- id: persistent-opioid-effect
  type: mcq
  difficulty: 1
  section: Opioids
  prompt: Which unwanted effect of opioids usually persists because little tolerance develops to it?
  options: [Drowsiness, Constipation, Nausea, Urinary retention]
  answerIndex: 1
  explanation: Opioids slow the bowel, and so little tolerance develops to this that constipation usually lasts as long as the treatment. Nausea is also a common digestive effect, but it belongs mainly to the first days and tends to settle.
- id: opioid-overdose
  type: mcq
  difficulty: 2
  section: Opioids
  prompt: A drowsy patient on a surgical ward has pinpoint pupils and takes 6 breaths a minute. Which drug reverses the likely cause?
  options: [Acetylcysteine, Flumazenil, Atropine, Naloxone]
  answerIndex: 3
  explanation: Drowsiness, slow breathing and pinpoint pupils indicate opioid overdose, and naloxone displaces the opioid from its receptors. Flumazenil reverses benzodiazepines, which also cause sedation but do not typically produce pinpoint pupils.
- id: paracetamol-organ
  type: mcq
  difficulty: 1
  section: Paracetamol
  prompt: Which organ is chiefly damaged by a paracetamol overdose?
  options: [Liver, Heart, Stomach, Lung]
  answerIndex: 0
  explanation: The liver converts a small share of paracetamol to a toxic metabolite, and in overdose the glutathione that neutralises it runs out. Stomach ulcers and bleeding are harms of anti-inflammatory drugs, whereas paracetamol has little effect on the stomach lining.
- id: neuropathic-choice
  type: mcq
  difficulty: 2
  section: Drugs for neuropathic pain
  prompt: Which drug is a first-line choice for painful diabetic neuropathy?
  options: [Naproxen, Paracetamol, Duloxetine, Prednisolone]
  answerIndex: 2
  explanation: Duloxetine blocks the reuptake of serotonin and noradrenaline, strengthening the descending pathways that inhibit pain in the dorsal horn. Naproxen reduces prostaglandins in inflamed tissue, so it does little for pain that comes from damaged nerves.
- id: selective-advantage
  type: mcq
  difficulty: 3
  section: Harms
  prompt: What is the main advantage of a selective COX-2 inhibitor over a non-selective NSAID?
  options: [Less kidney injury, Fewer peptic ulcers, Fewer heart attacks, Less fluid retention]
  answerIndex: 1
  explanation: A selective drug spares COX-1, whose prostaglandins protect the stomach lining, so it causes fewer ulcers. It is no safer for the kidneys, because COX-2 also helps to maintain their blood flow.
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
