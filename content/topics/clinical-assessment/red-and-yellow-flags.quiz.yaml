- id: yellow-flag-example
  type: mcq
  difficulty: 1
  section: The flag system
  prompt: Which finding in a patient with back pain is a yellow flag?
  options:
    - Losing weight without trying to
    - Taking long-term corticosteroids
    - Believing that bending damages the spine
    - Feeling numb when using toilet paper
  answerIndex: 2
  explanation: It is a belief that predicts avoidance and disability. The other findings point to possible serious pathology.
- id: cauda-equina-action
  type: mcq
  difficulty: 1
  section: Cauda equina syndrome
  prompt: A patient with sciatica has had perineal numbness and difficulty passing urine since yesterday. What should you do?
  options:
    - Refer to emergency care now
    - Request a routine outpatient scan
    - Treat gently and review in two days
    - Start pelvic floor training
  answerIndex: 0
  explanation: These symptoms suggest cauda equina compression, in which delay risks permanent loss of bladder and bowel control.
- id: strongest-cancer-flag
  type: mcq
  difficulty: 2
  section: Cancer, fracture and infection
  prompt: Which single finding most raises the probability that back pain is due to malignancy?
  options: [Age over 50 years, Pain during the night, A month without improvement, A past history of cancer]
  answerIndex: 3
  explanation: The other findings are common in benign back pain, and are useful only in combination.
- id: sudden-neck-pain
  type: mcq
  difficulty: 3
  section: Warning signs in the neck
  prompt: A 42-year-old has sudden, unfamiliar one-sided neck pain and headache, with a drooping eyelid and a small pupil. What is the main concern?
  options: [Upper cervical facet sprain, Carotid artery dissection, Cervical disc prolapse, Cervicogenic headache]
  answerIndex: 1
  explanation: Sympathetic fibres to the eye run on the internal carotid artery. A painful Horner's syndrome may precede a stroke.
- id: blue-flag
  type: mcq
  difficulty: 2
  section: The flag system
  prompt: A worker with back pain feels that the job is too stressful and that colleagues are unsupportive. Which colour of flag is this?
  options: [Red, Orange, Blue, Black]
  answerIndex: 2
  explanation: Blue flags are perceptions of work. Black flags are objective obstacles such as policies or legal disputes.
- id: no-fever
  type: tf
  difficulty: 2
  section: Cancer, fracture and infection
  prompt: A normal temperature rules out spinal infection.
  answerIndex: 1
  explanation: Only about half of patients with spinal infection have a fever.
- id: flags-are-common
  type: tf
  difficulty: 3
  section: Reasoning with red flags
  prompt: Most primary care patients who have one red flag for back pain do not have serious disease.
  answerIndex: 0
  explanation: Single flags are common and serious disease is rare, so combinations and context matter.
- id: yellow-means-exaggeration
  type: tf
  difficulty: 1
  section: Responding to yellow flags
  prompt: Yellow flags show that a patient is exaggerating their pain.
  answerIndex: 1
  explanation: They identify treatable risks for a slow recovery and say nothing about honesty.
- id: gallbladder-referral
  type: tf
  difficulty: 2
  section: Pain from other systems
  prompt: Gallbladder disease can cause pain around the right shoulder and scapula.
  answerIndex: 0
  explanation: The pain is referred, so it tends to follow meals and is not altered by shoulder movement.
- id: bone-metastases
  type: card
  difficulty: 2
  section: Cancer, fracture and infection
  prompt: Which five cancers most often spread to bone?
  explanation: Breast, prostate, lung, kidney and thyroid.
- id: five-ds
  type: card
  difficulty: 2
  section: Warning signs in the neck
  prompt: What are the five Ds of cervical arterial screening?
  explanation: Dizziness, diplopia, dysarthria, dysphagia and drop attacks.
- id: safety-netting
  type: card
  difficulty: 1
  section: Acting on a concern
  prompt: What is safety netting?
  explanation: Telling the patient which warning symptoms to watch for, where to seek help and how quickly, and recording that advice.
