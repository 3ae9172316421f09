- id: glycolysis-yield
  type: mcq
  difficulty: 1
  section: Glycolysis and lactate
  prompt: What is the net ATP yield when one glucose molecule is converted to lactate?
  options:
    - 1 ATP
    - 2 ATP
    - 4 ATP
    - 32 ATP
  answerIndex: 1
  explanation: Glycolysis makes four ATP but spends two. The much larger yield needs the mitochondria.
- id: chain-site
  type: mcq
  difficulty: 2
  section: Inside the mitochondrion
  prompt: Where is the electron transport chain?
  options:
    - Outer mitochondrial membrane
    - Rough endoplasmic reticulum
    - Inner mitochondrial membrane
    - Cytoplasm around the nucleus
  answerIndex: 2
  explanation: Its proteins sit in the folded inner membrane and pump protons across it.
- id: new-glucose
  type: mcq
  difficulty: 2
  section: Keeping blood glucose steady
  prompt: What does gluconeogenesis mean?
  options:
    - Making glucose from other kinds of molecule
    - Breaking glycogen down into glucose
    - Joining glucose units into glycogen
    - Splitting glucose to form pyruvate
  answerIndex: 0
  explanation: The liver builds new glucose from lactate, glycerol and amino acids.
- id: fat-quotient
  type: mcq
  difficulty: 2
  section: Burning fat
  prompt: A resting respiratory quotient of 0.7 indicates that which fuel is mainly being used?
  options:
    - Blood glucose
    - Muscle glycogen
    - Amino acids
    - Fatty acids
  answerIndex: 3
  explanation: Fat needs more oxygen for each carbon dioxide produced. Pure carbohydrate gives a quotient of 1.0.
- id: not-glucogenic
  type: mcq
  difficulty: 3
  section: Burning fat
  prompt: Which of these can the liver not use for the net production of glucose?
  options:
    - Lactate
    - Glycerol
    - Palmitate
    - Glutamine
  answerIndex: 2
  explanation: Palmitate is broken down to acetyl-CoA, which cannot be turned back into pyruvate.
- id: muscle-glycogen
  type: tf
  difficulty: 3
  section: Keeping blood glucose steady
  prompt: Muscle glycogen can be released directly into the blood as glucose.
  answerIndex: 1
  explanation: Muscle lacks glucose-6-phosphatase, so it uses its glycogen itself.
- id: lactate-fuel
  type: tf
  difficulty: 2
  section: Glycolysis and lactate
  prompt: The heart can use lactate as a fuel.
  answerIndex: 0
  explanation: It converts lactate back to pyruvate and oxidises it, as slow skeletal fibres do.
- id: fat-energy
  type: tf
  difficulty: 1
  section: Fuels and stores
  prompt: A gram of fat provides more than twice the energy of a gram of carbohydrate.
  answerIndex: 0
  explanation: Fat provides about 37 kJ per gram, against 17 kJ for carbohydrate.
- id: urea-site
  type: tf
  difficulty: 2
  section: Protein turnover
  prompt: Urea is made mainly in the kidneys.
  answerIndex: 1
  explanation: The liver makes urea from ammonia. The kidneys excrete it.
- id: cori-cycle
  type: card
  difficulty: 3
  section: Glycolysis and lactate
  prompt: What is the Cori cycle?
  explanation: Lactate from muscle travels to the liver, is rebuilt into glucose and returns to the muscle in the blood.
- id: oxygen-role
  type: card
  difficulty: 2
  section: Inside the mitochondrion
  prompt: What is the role of oxygen in ATP production?
  explanation: It accepts electrons at the end of the electron transport chain, forming water.
- id: protein-need
  type: card
  difficulty: 1
  section: Protein turnover
  prompt: About how much protein does a healthy adult need each day?
  explanation: About 0.8 g per kilogram of body mass, with more advised for older people and athletes.
