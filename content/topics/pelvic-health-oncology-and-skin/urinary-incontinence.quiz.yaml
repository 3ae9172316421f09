- id: leak-on-sneeze
  type: mcq
  difficulty: 1
  section: Types of incontinence
  prompt: A 38-year-old leaks small amounts of urine when she sneezes or skips, with no urgency. Which type of incontinence is this?
  options:
  - Overflow
  - Urgency
  - Mixed
  - Stress
  answerIndex: 3
  explanation: Leakage at the moment abdominal pressure rises shows that the outlet is failing, which is stress incontinence. Mixed incontinence would require leaks that follow a sudden, compelling need to void as well, and she has no urgency.
- id: detrusor-nerve
  type: mcq
  difficulty: 2
  section: How the bladder stores and empties
  prompt: Which nerves make the detrusor contract?
  options:
  - Hypogastric nerves
  - Pelvic splanchnic nerves
  - Pudendal nerves
  - Ilioinguinal nerves
  answerIndex: 1
  explanation: The pelvic splanchnic nerves carry parasympathetic fibres from S2 to S4, which contract the detrusor through muscarinic receptors. The pudendal nerves arise from the same segments, but are somatic and contract the external sphincter.
- id: urgency-first-line
  type: mcq
  difficulty: 1
  section: Bladder training
  prompt: What is the first-line treatment for urgency urinary incontinence?
  options:
  - Bladder training
  - Strict fluid restriction
  - Sling surgery
  - An indwelling catheter
  answerIndex: 0
  explanation: Bladder training gradually lengthens the interval between voids and teaches urge suppression, and is tried for at least six weeks. Strict fluid restriction risks dehydration and constipation, and does not teach the bladder to hold a normal volume.
- id: training-duration
  type: mcq
  difficulty: 2
  section: Pelvic floor muscle training
  prompt: What is the minimum recommended trial of supervised pelvic floor training for stress incontinence?
  options:
  - Two weeks
  - Four weeks
  - Three months
  - Eighteen months
  answerIndex: 2
  explanation: Building a thicker, stiffer muscular support for the urethra takes months, so supervised training continues for at least three. Better timing may reduce leaks within four weeks, but that is too soon to judge the effect of strengthening.
- id: inhibition-frequency
  type: mcq
  difficulty: 3
  section: Biofeedback, cones and stimulation
  prompt: Which stimulation frequency is conventionally used to inhibit an overactive detrusor?
  options:
  - 35–50 Hz
  - 5–10 Hz
  - 80–100 Hz
  - 150–200 Hz
  answerIndex: 1
  explanation: Low frequencies of about 5–10 Hz are conventionally used to inhibit the detrusor by reflex. The range of 35–50 Hz produces a tetanic pelvic floor contraction, and is chosen when a patient cannot contract voluntarily.
- id: dry-overactive
  type: tf
  difficulty: 2
  section: Types of incontinence
  prompt: Overactive bladder can be diagnosed in a person who never leaks.
  answerIndex: 0
  explanation: Urgency defines the syndrome, and leakage may or may not accompany it.
- id: rush-to-toilet
  type: tf
  difficulty: 1
  section: Bladder training
  prompt: A patient with urinary urgency should hurry to the toilet as soon as the urge begins.
  answerIndex: 1
  explanation: Rushing increases urgency and leakage. Standing still and contracting the pelvic floor lets the urge subside.
- id: overflow-strength
  type: tf
  difficulty: 2
  section: When conservative care is not enough
  prompt: Pelvic floor strengthening is the main treatment for overflow incontinence.
  answerIndex: 1
  explanation: The problem is retention, so the bladder must be emptied and the cause treated.
- id: cauda-bladder
  type: tf
  difficulty: 3
  section: The neurogenic bladder
  prompt: A cauda equina lesion typically causes a flaccid bladder with retention.
  answerIndex: 0
  explanation: Damage to the sacral roots interrupts the reflex arc that contracts the detrusor, so the bladder fills and eventually overflows.
- id: knack
  type: card
  difficulty: 1
  section: Pelvic floor muscle training
  prompt: What is the Knack?
  explanation: A deliberate pelvic floor contraction made just before and during a cough, sneeze or lift.
- id: bladder-diary
  type: card
  difficulty: 2
  section: Assessment
  prompt: What does a bladder diary record, and for how long?
  explanation: Drinks, the times and volumes of voids, urgency and leaks, for at least three days.
- id: dyssynergia
  type: card
  difficulty: 3
  section: The neurogenic bladder
  prompt: What is detrusor-sphincter dyssynergia?
  explanation: Contraction of the bladder against a sphincter that fails to relax, caused by a spinal lesion between the pons and the sacral cord.
