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
  explanation: Believing that bending causes damage is a psychosocial risk factor, because it leads to avoidance and persistent disability. Long-term corticosteroid use may sound like a mere caution, but it is a red flag that raises the risk of vertebral fracture.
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
  explanation: New saddle numbness with bladder difficulty suggests cauda equina compression, which needs an emergency magnetic resonance scan. A routine outpatient scan is the right test at the wrong speed, because delay risks permanent loss of bladder, bowel and sexual function.
- id: cord-compression-region
  type: mcq
  difficulty: 2
  section: Cancer, fracture and infection
  prompt: Which region of the spine does metastatic spinal cord compression most often affect?
  options: [Upper cervical, Lower cervical, Lumbar, Thoracic]
  answerIndex: 3
  explanation: Most cases are thoracic, and often begin with band-like pain that is worse on lying flat, coughing or straining. Ordinary back pain is commoner in the lumbar region, but the cord ends at about L1–L2, so little of it lies there.
- id: sudden-neck-pain
  type: mcq
  difficulty: 3
  section: Warning signs in the neck
  prompt: A 42-year-old has sudden, unfamiliar one-sided neck pain and headache, with a drooping eyelid and a small pupil. What is the main concern?
  options: [Upper cervical facet sprain, Carotid artery dissection, Cervical disc prolapse, Cervicogenic headache]
  answerIndex: 1
  explanation: Sympathetic fibres to the eye run on the internal carotid artery, so a painful Horner's syndrome suggests dissection and may precede a stroke. Cervicogenic headache also causes one-sided neck and head pain, but cannot explain the drooping eyelid and small pupil.
- id: blue-flag
  type: mcq
  difficulty: 2
  section: The flag system
  prompt: A worker with back pain feels that the job is too stressful and that colleagues are unsupportive. Which colour of flag is this?
  options: [Red, Orange, Blue, Black]
  answerIndex: 2
  explanation: Blue flags are a person's perceptions of work, such as feeling that it is too stressful or that colleagues are unsupportive. Black flags can also concern work, but are objective obstacles such as a compensation dispute or a lack of lighter duties.
- id: fracture-without-trauma
  type: tf
  difficulty: 2
  section: Cancer, fracture and infection
  prompt: In a patient with osteoporosis and sudden back pain, the absence of a fall or accident rules out vertebral fracture.
  answerIndex: 1
  explanation: An osteoporotic vertebra can break during a cough or a minor lift, so sudden, severe local pain needs assessment even without an accident.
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
- id: fear-avoidance-sequence
  type: card
  difficulty: 2
  section: Recognising yellow flags
  prompt: In the fear-avoidance model, how does catastrophising lead to persistent pain?
  explanation: It leads to fear of movement, then to avoidance of activity, disuse and disability, which in turn maintain the pain.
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
