- id: smoker-airway
  type: mcq
  difficulty: 1
  section: Metaplasia and dysplasia
  prompt: In a smoker's bronchi, orderly squamous epithelium replaces ciliated epithelium. What is this change called?
  options:
    - Hyperplasia
    - Dysplasia
    - Hypertrophy
    - Metaplasia
  answerIndex: 3
  explanation: Metaplasia is the reversible replacement of one mature cell type by another, here giving a tougher lining that cannot clear mucus. It would be dysplasia only if the new cells were disordered, varying in size, shape and arrangement.
- id: brain-necrosis
  type: mcq
  difficulty: 2
  section: Patterns of necrosis
  prompt: In which organ does an infarct typically undergo liquefactive necrosis?
  options:
    - Brain
    - Heart
    - Kidney
    - Spleen
  answerIndex: 0
  explanation: Dead brain tissue is digested to liquid, so a cerebral infarct eventually leaves a fluid-filled cavity. An infarct in the heart, like one in the kidney or spleen, undergoes coagulative necrosis and keeps its firm outline for days.
- id: reversible-sign
  type: mcq
  difficulty: 2
  section: How cells are injured
  prompt: Which change in an ischaemic cell is still reversible?
  options:
    - Break-up of the nucleus
    - Swelling of the cytoplasm
    - Rupture of the lysosomes
    - Rupture of the membrane
  answerIndex: 1
  explanation: A cell swells because its sodium-potassium pump slows for lack of ATP, and it recovers if blood flow returns in time. Rupture of the lysosomes comes later and is irreversible, because their enzymes digest the cell from within.
- id: valve-calcium
  type: mcq
  difficulty: 3
  section: Deposits in damaged tissue
  prompt: Calcium is deposited in a damaged heart valve although blood calcium is normal. What is this called?
  options:
    - Metastatic calcification
    - Heterotopic ossification
    - Dystrophic calcification
    - Endochondral ossification
  answerIndex: 2
  explanation: Calcium deposited in damaged tissue while the blood level is normal is dystrophic calcification, as in ageing valves and atherosclerotic arteries. Metastatic calcification is the reverse situation, in which a high blood level causes deposits in healthy tissue.
- id: ischaemia-tolerance
  type: mcq
  difficulty: 1
  section: How cells are injured
  prompt: Which cells die soonest when their blood supply stops?
  options:
    - Skeletal muscle fibres
    - Cerebral neurones
    - Cardiac muscle cells
    - Dermal fibroblasts
  answerIndex: 1
  explanation: Cerebral neurones have a high energy demand and almost no fuel store, so they begin to die within 3 to 5 minutes. Cardiac muscle cells also depend heavily on oxygen, but survive for about 20 to 40 minutes.
- id: apoptosis-inflammation
  type: tf
  difficulty: 2
  section: Necrosis and apoptosis
  prompt: Apoptosis usually provokes marked inflammation.
  answerIndex: 1
  explanation: The cell's contents stay sealed in membrane and are removed quietly.
- id: heart-hypertrophy
  type: tf
  difficulty: 1
  section: Four ways to adapt
  prompt: In hypertension, the left ventricle thickens mainly because its muscle cells enlarge.
  answerIndex: 0
  explanation: Cardiac muscle cells cannot divide usefully, so they adapt by hypertrophy.
- id: reperfusion
  type: tf
  difficulty: 3
  section: How cells are injured
  prompt: Restoring blood flow to ischaemic tissue can cause additional cell injury.
  answerIndex: 0
  explanation: Returning oxygen generates free radicals in damaged cells, although reperfusion is still essential.
- id: hypoplasia
  type: tf
  difficulty: 2
  section: Atrophy
  prompt: Hypoplasia is the shrinkage of an organ that had reached its normal size.
  answerIndex: 1
  explanation: Shrinkage from a normal size is atrophy, as in a muscle inside a cast. A hypoplastic organ never developed fully.
- id: hypertrophy-hyperplasia
  type: card
  difficulty: 1
  section: Four ways to adapt
  prompt: How does hypertrophy differ from hyperplasia?
  explanation: Hypertrophy is an increase in cell size. Hyperplasia is an increase in cell number.
- id: rhabdomyolysis
  type: card
  difficulty: 2
  section: How cells are injured
  prompt: Which symptoms after extreme exercise suggest rhabdomyolysis?
  explanation: Severe muscle pain and swelling with dark, cola-coloured urine.
- id: nuclear-changes
  type: card
  difficulty: 3
  section: Necrosis and apoptosis
  prompt: What are the three nuclear changes of necrosis?
  explanation: Pyknosis (shrinkage), karyorrhexis (fragmentation) and karyolysis (dissolution).
