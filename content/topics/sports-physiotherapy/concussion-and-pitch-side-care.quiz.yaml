- id: non-contact-collapse
  type: mcq
  difficulty: 2
  section: Collapse without contact
  prompt: A footballer collapses with nobody near him. He is unresponsive, gasping and briefly jerking. What should be done once help is called?
  options:
  - Start chest compressions
  - Use the recovery position
  - Wait for the seizure to end
  - Raise his legs and observe
  answerIndex: 0
  explanation: Collapse without contact, unresponsiveness and gasping mean cardiac arrest, so compressions and defibrillation must not be delayed. Brief jerks are common as the brain loses its blood flow, and waiting for a supposed seizure to end wastes vital minutes.
- id: airway-technique
  type: mcq
  difficulty: 2
  section: The primary survey
  prompt: Which airway manoeuvre is tried first when a cervical spine injury is suspected?
  options:
  - Head tilt and chin lift
  - Blind finger sweep
  - Two-hand jaw thrust
  - Neck rotation
  answerIndex: 2
  explanation: A jaw thrust lifts the tongue forwards with the least movement of the neck. Head tilt and chin lift extends the cervical spine, so it is used only if the jaw thrust fails to open the airway.
- id: relative-rest
  type: mcq
  difficulty: 1
  section: Graded return
  prompt: How long is relative rest advised after a sport-related concussion?
  options:
  - 2 to 4 hours
  - 1 to 2 days
  - 7 to 10 days
  - 3 to 4 weeks
  answerIndex: 1
  explanation: Relative rest lasts 24 to 48 hours, with light walking and reduced screen time, after which activity is increased in steps. Resting for 7 to 10 days brings no extra benefit and may slow recovery.
- id: mild-exacerbation
  type: mcq
  difficulty: 3
  section: Graded return
  prompt: Four days after a concussion, light cycling raises an athlete's headache from 2 to 3 out of 10 for 20 minutes. What is appropriate?
  options:
  - Arrange an emergency brain scan
  - Return to strict rest for a week
  - Move straight to contact practice
  - Continue graded aerobic work
  answerIndex: 3
  explanation: A rise of no more than 2 points that settles within an hour is acceptable in the early steps, and this was 1 point for 20 minutes. A week of strict rest would remove exercise that helps recovery.
- id: lucid-interval
  type: mcq
  difficulty: 3
  section: Removal and red flags
  prompt: A player seems well after a blow to the temple, then vomits and becomes drowsy 40 minutes later. What must be suspected?
  options:
  - Uncomplicated concussion
  - Extradural haematoma
  - Post-traumatic migraine
  - Positional vertigo
  answerIndex: 1
  explanation: Vomiting and drowsiness after a lucid interval suggest an expanding extradural haematoma, which needs an ambulance at once. Symptoms of an uncomplicated concussion can also emerge late, but falling consciousness must never be put down to it.
- id: needs-unconsciousness
  type: tf
  difficulty: 1
  section: Recognising concussion
  prompt: Concussion can be diagnosed only if the athlete lost consciousness.
  answerIndex: 1
  explanation: About nine in ten concussions or more occur without loss of consciousness.
- id: normal-scan
  type: tf
  difficulty: 2
  section: Recognising concussion
  prompt: Standard CT and MRI scans are normal in uncomplicated concussion.
  answerIndex: 0
  explanation: The disturbance is functional and metabolic. Scans are used to exclude bleeding and fracture.
- id: same-day
  type: tf
  difficulty: 1
  section: Removal and red flags
  prompt: A concussed player whose symptoms clear in 15 minutes may return to the same match.
  answerIndex: 1
  explanation: Symptoms can evolve over hours and the brain remains vulnerable, so there is no same-day return.
- id: cool-first
  type: tf
  difficulty: 2
  section: Collapse without contact
  prompt: In exertional heat stroke, cooling should begin before transport to hospital.
  answerIndex: 0
  explanation: Outcome depends on how long the core temperature stays high, so rapid cooling on site comes first.
- id: primary-survey
  type: card
  difficulty: 1
  section: The primary survey
  prompt: What are the steps of the pitch-side primary survey?
  explanation: 'After checking safety and catastrophic bleeding: airway with neck protection, breathing, circulation, disability and exposure.'
- id: six-steps
  type: card
  difficulty: 3
  section: Graded return
  prompt: List the six steps of return to sport after concussion.
  explanation: Symptom-limited activity, aerobic exercise, individual sport-specific exercise, non-contact drills, full-contact practice and competition.
- id: persisting
  type: card
  difficulty: 2
  section: When symptoms persist
  prompt: When are symptoms after concussion described as persisting?
  explanation: When they last longer than four weeks.
