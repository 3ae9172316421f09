- id: cystocele
  type: mcq
  difficulty: 1
  section: What prolapse is
  prompt: Which organ descends in a cystocele?
  options:
  - Rectum
  - Bladder
  - Small bowel
  - Uterus
  answerIndex: 1
  explanation: A cystocele is descent of the bladder behind the anterior vaginal wall.
- id: popq-stage
  type: mcq
  difficulty: 3
  section: Staging prolapse
  prompt: On straining, the leading edge of a prolapse lies 0.5 cm beyond the hymen. What is the POP-Q stage?
  options:
  - Stage I
  - Stage II
  - Stage III
  - Stage IV
  answerIndex: 1
  explanation: Stage II covers the zone from 1 cm above to 1 cm below the hymen.
- id: specific-symptom
  type: mcq
  difficulty: 1
  section: What prolapse is
  prompt: Which symptom is most specific for pelvic organ prolapse?
  options:
  - Aching in the lower back
  - Burning on passing urine
  - Painful periods
  - Feeling a vaginal bulge
  answerIndex: 3
  explanation: Backache and urinary symptoms have many causes, whereas a bulge closely reflects descent.
- id: sitting-pain
  type: mcq
  difficulty: 2
  section: Persistent pelvic pain
  prompt: A cyclist has burning perineal pain that builds on sitting and eases on standing, with normal sensation. What is most likely?
  options:
  - Pudendal neuralgia
  - Bladder pain syndrome
  - Cauda equina syndrome
  - Uterine prolapse
  answerIndex: 0
  explanation: Sitting loads the pudendal nerve. Objective numbness would suggest a root lesion instead.
- id: vaginismus-plan
  type: mcq
  difficulty: 2
  section: Calming an overactive pelvic floor
  prompt: Which plan best suits a woman with vaginismus?
  options:
  - Maximal squeezes with vaginal cones
  - Strong stimulation at 50 Hz
  - Relaxation and graded vaginal trainers
  - Fitting of a ring pessary
  answerIndex: 2
  explanation: The muscles are guarding, so treatment reduces tension and fear through exposure that she controls.
- id: evening-worse
  type: tf
  difficulty: 1
  section: What prolapse is
  prompt: Prolapse symptoms are typically worse after prolonged standing.
  answerIndex: 0
  explanation: Gravity increases the descent through the day, and lying down relieves it.
- id: training-cures
  type: tf
  difficulty: 2
  section: Treating prolapse
  prompt: Pelvic floor training usually returns an advanced prolapse to its normal position.
  answerIndex: 1
  explanation: It improves symptoms, mainly in milder prolapse, and changes the anatomy only slightly.
- id: unmasked-leak
  type: tf
  difficulty: 3
  section: Treating prolapse
  prompt: Fitting a pessary can reveal previously hidden stress incontinence.
  answerIndex: 0
  explanation: A large prolapse may kink the urethra, and supporting it removes that obstruction.
- id: treat-all
  type: tf
  difficulty: 2
  section: Treating prolapse
  prompt: Every prolapse found on examination needs treatment.
  answerIndex: 1
  explanation: Mild descent is common, and treatment is guided by bother.
- id: dyspareunia
  type: card
  difficulty: 1
  section: Persistent pelvic pain
  prompt: What is dyspareunia?
  explanation: Pain with sexual intercourse, felt either at the entrance or deep in the pelvis.
- id: toilet-position
  type: card
  difficulty: 2
  section: Emptying the bowel without straining
  prompt: Which position helps defecation without straining?
  explanation: Sitting with the feet supported, the knees above the hips and the trunk leaning forwards.
- id: dyssynergic
  type: card
  difficulty: 3
  section: Emptying the bowel without straining
  prompt: What is dyssynergic defecation, and how is it treated?
  explanation: The pelvic floor tightens or fails to relax during attempted emptying. It is treated with biofeedback to retrain coordination.
