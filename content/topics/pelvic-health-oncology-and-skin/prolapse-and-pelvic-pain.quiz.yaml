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
  explanation: A cystocele is descent of the bladder against the anterior vaginal wall, and is the commonest type of prolapse. The rectum bulges through the posterior wall as a rectocele, and descent of small bowel is an enterocele.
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
  explanation: Stage II covers the zone from 1 cm above to 1 cm below the hymen, so 0.5 cm beyond falls within it. Passing the hymen does not make it stage III, which begins more than 1 cm below.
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
  explanation: Seeing or feeling a vaginal bulge directly reflects descent, and usually begins as the leading edge nears the hymen. Low backache can accompany uterine prolapse, but has so many other causes that it says little alone.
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
  explanation: Sitting, especially on a saddle, loads the pudendal nerve and causes burning in its territory without objective sensory loss. Cauda equina syndrome involves the same area, but brings saddle numbness and bladder or bowel change.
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
  explanation: In vaginismus the muscles guard involuntarily, so treatment reduces tension and fear through graded exposure that the woman controls. Maximal squeezes with cones are meant for a weak floor, and can worsen one that cannot let go.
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
  explanation: Some descent is found in up to half of women who have given birth, and a prolapse that causes no bother needs no treatment.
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
