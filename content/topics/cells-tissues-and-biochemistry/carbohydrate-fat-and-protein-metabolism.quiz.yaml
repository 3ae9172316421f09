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
  explanation: Glycolysis spends two ATP and makes four, leaving a net gain of two, and turning pyruvate into lactate adds none. Four is therefore only the gross yield, while about 32 requires complete oxidation in the mitochondria.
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
  explanation: The chain sits in the folded inner mitochondrial membrane and pumps protons out of the matrix, so that their return can drive ATP synthase. The outer membrane lets small ions through freely and could not hold such a gradient.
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
  explanation: Gluconeogenesis is the making of new glucose from lactate, glycerol or amino acids, mainly in the liver. Breaking glycogen down also supplies glucose, but that only releases units which were already stored, and is called glycogenolysis.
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
  explanation: The respiratory quotient is carbon dioxide produced divided by oxygen used, and fat needs so much oxygen that its value is only 0.7. Blood glucose and muscle glycogen are both carbohydrate, and would give a quotient of 1.0.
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
  explanation: Palmitate is a fatty acid that is broken down to acetyl-CoA, which cannot be turned back into pyruvate and so cannot become glucose. Glycerol also comes from stored fat, but it is the part of a triglyceride that the liver can convert.
- id: muscle-glycogen
  type: tf
  difficulty: 3
  section: Keeping blood glucose steady
  prompt: Muscle glycogen can be released directly into the blood as glucose.
  answerIndex: 1
  explanation: Muscle lacks glucose-6-phosphatase, so its glycogen serves only the fibre that stores it. Liver glycogen is what maintains blood glucose.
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
  explanation: The liver makes urea from the toxic ammonia released by amino acid breakdown. The kidneys only excrete it.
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
