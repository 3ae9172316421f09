- id: polypharmacy-count
  type: mcq
  difficulty: 1
  section: What polypharmacy means
  prompt: Polypharmacy is most often defined as regularly taking at least how many medicines?
  options: [Two, Three, Five, Twelve]
  answerIndex: 2
  explanation: The usual threshold is five regular medicines, counting inhalers, patches and anything bought over the counter. Two or three drugs can already interact, but fall short of the definition, and the count is only a prompt to check that each is appropriate.
- id: tendon-antibiotic
  type: mcq
  difficulty: 2
  section: Side effects that look like physiotherapy problems
  prompt: A 72-year-old develops pain in both Achilles tendons during a course of antibiotics. Which drug is the likely cause?
  options: [Ciprofloxacin, Amoxicillin, Nitrofurantoin, Flucloxacillin]
  answerIndex: 0
  explanation: Ciprofloxacin is a fluoroquinolone, a class that can cause tendinopathy and rupture, most often of the Achilles tendon in people over 60. Flucloxacillin has a similar-sounding name but is a penicillin, and does not carry this risk.
- id: type-b-example
  type: mcq
  difficulty: 2
  section: Kinds of adverse reaction
  prompt: Which of these is a type B adverse drug reaction?
  options:
    - Bruising with warfarin
    - Hypoglycaemia with gliclazide
    - Bradycardia with bisoprolol
    - Anaphylaxis with penicillin
  answerIndex: 3
  explanation: A type B reaction is rare and cannot be predicted from the drug's known action, as with allergy to penicillin. Hypoglycaemia with gliclazide can also be sudden and severe, but it is an excess of the intended effect, which makes it type A.
- id: falls-drug
  type: mcq
  difficulty: 1
  section: Drugs and falls
  prompt: Which of these medicines most increases an older person's risk of falling?
  options: [Paracetamol, Temazepam, Atorvastatin, Aspirin]
  answerIndex: 1
  explanation: Temazepam is a benzodiazepine, and causes sedation, slower reactions and poorer balance, often into the next day. Aspirin can worsen the bleeding that follows a fall, but it does not sedate the patient or slow their reactions.
- id: thigh-pain
  type: mcq
  difficulty: 3
  section: Side effects that look like physiotherapy problems
  prompt: A woman who has taken alendronic acid for eight years has a new dull thigh ache on walking. What must be excluded?
  options:
    - An atypical femoral fracture
    - A drug-induced polyneuropathy
    - A quadriceps tendon rupture
    - An acute attack of gout
  answerIndex: 0
  explanation: Long-term bisphosphonate use is linked with atypical fractures of the femoral shaft, which often cause a dull ache before the bone breaks. A quadriceps tendon rupture would be sudden and would leave her unable to straighten the knee.
- id: diazepam-duration
  type: tf
  difficulty: 3
  section: Why older people are vulnerable
  prompt: Fat-soluble drugs such as diazepam tend to have a longer half-life in older people.
  answerIndex: 0
  explanation: A higher proportion of body fat stores more of the drug, which is then released slowly.
- id: always-inappropriate
  type: tf
  difficulty: 1
  section: What polypharmacy means
  prompt: Taking six regular medicines always indicates poor prescribing.
  answerIndex: 1
  explanation: Polypharmacy is appropriate when every drug has a purpose and its benefits outweigh its harms.
- id: metformin-hypoglycaemia
  type: tf
  difficulty: 2
  section: Drugs and falls
  prompt: Metformin taken alone commonly causes hypoglycaemia during exercise.
  answerIndex: 1
  explanation: It does not raise insulin levels. The main risk comes from insulin and sulfonylureas.
- id: reporting-suspicion
  type: tf
  difficulty: 2
  section: What the physiotherapist can do
  prompt: A physiotherapist may report a suspected adverse drug reaction without proof that the drug caused it.
  answerIndex: 0
  explanation: Reporting schemes ask only for suspicion, and find patterns by pooling many reports.
- id: prescribing-cascade
  type: card
  difficulty: 1
  section: What polypharmacy means
  prompt: What is a prescribing cascade?
  explanation: A side effect is mistaken for a new condition and treated with a further drug, which may bring side effects of its own.
- id: anticholinergic-effects
  type: card
  difficulty: 2
  section: Why older people are vulnerable
  prompt: What are the typical anticholinergic side effects?
  explanation: Dry mouth, blurred vision, constipation, urinary retention, reduced sweating and confusion.
- id: interaction-types
  type: card
  difficulty: 3
  section: Kinds of adverse reaction
  prompt: How does a pharmacokinetic drug interaction differ from a pharmacodynamic one?
  explanation: In the first, one drug changes the concentration of another. In the second, their effects add together or oppose each other.
