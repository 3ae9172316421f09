- id: malignancy-proof
  type: mcq
  difficulty: 1
  section: Benign and malignant
  prompt: Which finding is the most certain evidence that a tumour is malignant?
  options:
    - Rapid growth
    - Metastasis
    - Large size
    - Local pain
  answerIndex: 1
  explanation: Only a malignant tumour can spread and grow at a distant site, so metastasis is the surest evidence. Rapid growth raises suspicion but proves nothing, because some benign tumours enlarge quickly and some cancers grow slowly.
- id: malignant-name
  type: mcq
  difficulty: 2
  section: Naming tumours
  prompt: Which of these tumours is malignant?
  options:
    - Lipoma
    - Chondroma
    - Adenoma
    - Myeloma
  answerIndex: 3
  explanation: Myeloma is a cancer of plasma cells and, like melanoma and lymphoma, is malignant despite a name that sounds benign. A chondroma follows the usual naming rule, being the benign cartilage tumour whose malignant counterpart is a chondrosarcoma.
- id: sclerotic-deposits
  type: mcq
  difficulty: 3
  section: Routes of spread
  prompt: Which cancer typically produces sclerotic bone metastases?
  options:
    - Prostate
    - Kidney
    - Thyroid
    - Melanoma
  answerIndex: 0
  explanation: Prostate deposits stimulate bone formation, so they look dense on a radiograph although the bone is abnormal and can still fracture. Kidney and thyroid cancers also commonly spread to bone, but their deposits are usually lytic and dissolve it.
- id: best-red-flag
  type: mcq
  difficulty: 2
  section: When to suspect cancer
  prompt: Which single finding most raises the probability that new back pain is due to malignancy?
  options:
    - Pain that disturbs sleep
    - Age over fifty years
    - A previous history of cancer
    - Pain lasting over a month
  answerIndex: 2
  explanation: Most malignant tumours in the spine are metastases, so a previous cancer is the most informative single red flag. Pain that disturbs sleep is also common in ordinary back pain, and on its own changes the probability very little.
- id: suppressor-gene
  type: mcq
  difficulty: 3
  section: How cancer develops
  prompt: Which of these is a tumour suppressor gene?
  options:
    - RAS
    - TP53
    - HER2
    - MYC
  answerIndex: 1
  explanation: TP53 acts as a brake by halting or killing cells with damaged DNA, and is mutated in about half of cancers. RAS is also often mutated, but it is a growth gene that becomes an oncogene when overactive.
- id: sarcoma-origin
  type: tf
  difficulty: 1
  section: Naming tumours
  prompt: A sarcoma is a malignant tumour of epithelium.
  answerIndex: 1
  explanation: That is a carcinoma. Sarcomas arise from connective tissue or muscle.
- id: in-situ
  type: tf
  difficulty: 2
  section: Benign and malignant
  prompt: A carcinoma in situ has not crossed the basement membrane.
  answerIndex: 0
  explanation: It is confined to the epithelium and has no access to vessels through which to spread.
- id: bone-secondary
  type: tf
  difficulty: 2
  section: Routes of spread
  prompt: In older adults, a malignant tumour in bone is more likely to be a metastasis than an osteosarcoma.
  answerIndex: 0
  explanation: In adults, secondary deposits are far commoner than tumours that start in bone, and osteosarcoma mainly affects teenagers.
- id: cachexia
  type: tf
  difficulty: 3
  section: Effects on the patient
  prompt: Cancer cachexia can be fully reversed by increasing food intake.
  answerIndex: 1
  explanation: It is driven by inflammation and altered metabolism as well as by poor appetite.
- id: tnm
  type: card
  difficulty: 1
  section: Grade and stage
  prompt: What do the letters in TNM staging stand for?
  explanation: The extent of the primary tumour, spread to regional lymph nodes and distant metastasis.
- id: bone-primaries
  type: card
  difficulty: 2
  section: Routes of spread
  prompt: Which five cancers most often spread to bone?
  explanation: Breast, prostate, lung, kidney and thyroid.
- id: grade-stage
  type: card
  difficulty: 2
  section: Grade and stage
  prompt: How does a tumour's grade differ from its stage?
  explanation: Grade is how abnormal its cells look under the microscope. Stage is how far it has spread.
