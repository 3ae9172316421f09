- id: late-deterioration
  type: mcq
  difficulty: 2
  section: Later rehabilitation
  prompt: Two months after a severe head injury, a recovering patient walks less well, becomes incontinent and grows drowsy. What must be suspected?
  options:
    - Ordinary post-injury fatigue
    - Heterotopic ossification
    - Developing hydrocephalus
    - Loss of motivation
  answerIndex: 2
  explanation: Worsening gait, new incontinence and drowsiness suggest hydrocephalus or a subdural collection, and need urgent imaging. Fatigue is common after brain injury and makes performance vary, but does not explain a steady loss of skills.
- id: raised-pressure-position
  type: mcq
  difficulty: 1
  section: Physiotherapy in the acute phase
  prompt: Which position suits a patient with raised intracranial pressure?
  options:
    - Head up 30° with the neck in midline
    - Head down 15° with the neck in midline
    - Head up 30° with the neck fully rotated
    - Lying flat with both hips fully flexed
  answerIndex: 0
  explanation: Raising the head by 30° and keeping the neck straight both help venous blood to leave the skull. The same elevation with the neck fully rotated compresses the jugular veins, hindering drainage and raising intracranial pressure.
- id: lucid-interval
  type: mcq
  difficulty: 2
  section: Primary and secondary injury
  prompt: A cyclist is struck on the temple, talks normally for an hour and then becomes unconscious. What is the likely lesion?
  options: [Diffuse axonal injury, Chronic subdural haematoma, Uncomplicated concussion, Extradural haematoma]
  answerIndex: 3
  explanation: A blow to the temple can tear the middle meningeal artery, and the patient stays lucid until the extradural clot exhausts the skull's reserve. A chronic subdural haematoma also presents after a delay, but of weeks, usually in an older adult.
- id: agitated-patient
  type: mcq
  difficulty: 3
  section: Emerging from coma
  prompt: Which plan best suits a confused, agitated patient at Rancho Los Amigos level IV?
  options:
    - A circuit class in the main gym
    - Brief and familiar tasks in a quiet room
    - A written programme to follow alone
    - New dual tasks with varied staff
  answerIndex: 1
  explanation: At level IV, stimulation increases agitation and new information is not retained, so short, familiar activities in calm surroundings work best. A circuit class might seem an outlet for restlessness, but its noise and changing tasks would overwhelm the patient.
- id: severe-coma-score
  type: mcq
  difficulty: 1
  section: Grading severity
  prompt: Which range of Glasgow Coma Scale scores defines severe traumatic brain injury?
  options: [0–2, 13–15, 3–8, 9–12]
  answerIndex: 2
  explanation: A score of 3–8 defines severe injury and usually calls for airway protection, while 9–12 is moderate. A range of 0–2 is impossible, because each of the scale's three parts scores at least 1.
- id: normal-scan-coma
  type: tf
  difficulty: 2
  section: Primary and secondary injury
  prompt: Diffuse axonal injury can cause deep coma despite a nearly normal CT scan.
  answerIndex: 0
  explanation: The shearing damage is microscopic and widespread, so CT may show little.
- id: procedural-learning
  type: tf
  difficulty: 2
  section: Later rehabilitation
  prompt: After a traumatic brain injury, a patient can master a transfer without remembering the lessons.
  answerIndex: 0
  explanation: Procedural learning often survives when memory for events does not, so the whole team should repeat one method and prevent errors from being rehearsed.
- id: nasal-suction
  type: tf
  difficulty: 1
  section: Physiotherapy in the acute phase
  prompt: The nose is the preferred route for suction after a fracture of the skull base.
  answerIndex: 1
  explanation: Nasal suction is contraindicated because the catheter may pass through the fracture or introduce infection.
- id: decerebrate-arms
  type: tf
  difficulty: 3
  section: Grading severity
  prompt: In decerebrate posturing, the arms are flexed and the legs are extended.
  answerIndex: 1
  explanation: That is decorticate posturing. In decerebrate posturing the arms extend too.
- id: cushing-triad
  type: card
  difficulty: 2
  section: Pressure inside the skull
  prompt: What is Cushing's triad?
  explanation: Hypertension, bradycardia and irregular breathing, a late sign of dangerously raised intracranial pressure.
- id: post-traumatic-amnesia
  type: card
  difficulty: 1
  section: Grading severity
  prompt: What is post-traumatic amnesia?
  explanation: The period from a brain injury until continuous day-to-day memory returns. The longer it lasts, the worse the likely outcome.
- id: minimally-conscious-state
  type: card
  difficulty: 3
  section: Emerging from coma
  prompt: What separates the minimally conscious state from the vegetative state?
  explanation: Reproducible, although inconsistent, signs of awareness, such as visual pursuit or following a command.
