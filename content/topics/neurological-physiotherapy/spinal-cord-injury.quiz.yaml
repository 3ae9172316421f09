- id: c7-key-muscle
  type: mcq
  difficulty: 1
  section: Finding the neurological level
  prompt: Which key muscle group represents C7 in spinal cord injury classification?
  options: [Wrist extensors, Elbow extensors, Long finger flexors, Elbow flexors]
  answerIndex: 1
  explanation: The elbow extensors are the key muscles for C7, and working triceps is what makes independent level transfers realistic. The wrist extensors represent C6, one segment higher, where they provide a tenodesis grip.
- id: dysreflexia-first-action
  type: mcq
  difficulty: 2
  section: Autonomic dysreflexia
  prompt: A patient with a T4 cord injury develops a pounding headache and a flushed face during mat work. What do you do first?
  options: [Sit the patient upright, Raise the legs in supine, Apply an abdominal binder, Turn the patient prone]
  answerIndex: 0
  explanation: Headache and flushing with a lesion at T6 or above suggest autonomic dysreflexia, and sitting lowers the dangerously high blood pressure while help is called and the trigger is found. Raising the legs in supine treats postural hypotension, and here would drive the pressure higher.
- id: central-cord-pattern
  type: mcq
  difficulty: 2
  section: Incomplete syndromes
  prompt: After a fall that hyperextends the neck, a 76-year-old has very weak hands but can stand. Which syndrome is likely?
  options: [Anterior cord, Brown-Séquard, Conus medullaris, Central cord]
  answerIndex: 3
  explanation: Central cord syndrome weakens the arms more than the legs, and typically follows hyperextension of a spondylotic neck in an older adult. An anterior cord lesion causes marked paralysis below its level, so standing would be unlikely.
- id: impairment-grade
  type: mcq
  difficulty: 3
  section: Complete or incomplete
  prompt: A patient with a cord injury has voluntary anal contraction, and a quarter of the key muscles below the level reach grade 3. What is the ASIA grade?
  options: [Grade A, Grade B, Grade C, Grade D]
  answerIndex: 2
  explanation: Voluntary anal contraction makes the injury motor incomplete, and it is grade C because fewer than half of the key muscles below the level have antigravity power. Grade D would need at least half to reach grade 3.
- id: hemisection-findings
  type: mcq
  difficulty: 3
  section: Incomplete syndromes
  prompt: What is lost in the left leg after hemisection of the right side of the thoracic cord?
  options: [Position and vibration sense, Pain and temperature sensation, Voluntary muscle power, Tendon reflexes]
  answerIndex: 1
  explanation: Spinothalamic fibres cross soon after entering the cord, so a right hemisection removes pain and temperature sensation on the left. Position and vibration sense travel uncrossed until the medulla, so they are lost in the right leg, along with power.
- id: tenodesis-stretch
  type: tf
  difficulty: 2
  section: Expected function after a complete injury
  prompt: In complete C6 tetraplegia, the fingers should be stretched straight with the wrist extended.
  answerIndex: 1
  explanation: This lengthens the finger flexors and can destroy the passive tension on which a tenodesis grip depends.
- id: supine-vital-capacity
  type: tf
  difficulty: 3
  section: Breathing and other complications
  prompt: A person with complete C6 tetraplegia usually has a larger vital capacity lying down than sitting.
  answerIndex: 0
  explanation: In supine the abdominal contents dome the diaphragm, replacing the support of the paralysed abdominal wall.
- id: neurogenic-shock-pulse
  type: tf
  difficulty: 2
  section: Complete or incomplete
  prompt: Neurogenic shock typically causes hypertension with a rapid pulse.
  answerIndex: 1
  explanation: Loss of sympathetic outflow dilates the vessels and leaves the vagus unopposed, so neurogenic shock causes hypotension with a slow pulse.
- id: dysreflexia-trigger
  type: tf
  difficulty: 1
  section: Autonomic dysreflexia
  prompt: Bladder distension is the most common trigger of autonomic dysreflexia.
  answerIndex: 0
  explanation: A blocked or kinked catheter is the usual cause, so the bladder is checked before the bowel and skin.
- id: sacral-sparing
  type: card
  difficulty: 2
  section: Complete or incomplete
  prompt: What makes a spinal cord injury incomplete?
  explanation: Sacral sparing, meaning sensation at S4–S5, awareness of deep anal pressure or voluntary anal contraction.
- id: diaphragm-segments
  type: card
  difficulty: 1
  section: Breathing and other complications
  prompt: Why can a person with complete C7 tetraplegia breathe unaided but not cough well?
  explanation: The diaphragm (C3–C5) is spared, but the intercostal and abdominal muscles are paralysed.
- id: head-hips-principle
  type: card
  difficulty: 2
  section: Rebuilding mobility
  prompt: What is the head-hips principle in a seated transfer?
  explanation: With the shoulders as a pivot, moving the head down and to one side lifts the pelvis and swings it the other way.
