- id: humeral-shaft-nerve
  type: mcq
  difficulty: 1
  section: The classic palsies
  prompt: A patient cannot extend the wrist after a humeral shaft fracture. Which nerve is injured?
  options: [Median, Axillary, Radial, Ulnar]
  answerIndex: 2
  explanation: The radial nerve lies against the shaft in the spiral groove and supplies the wrist and finger extensors, so its injury causes wrist drop. The axillary nerve is at risk higher up, at the surgical neck, and its loss weakens abduction.
- id: regrowth-time
  type: mcq
  difficulty: 2
  section: Degeneration and regrowth
  prompt: An axonotmesis lies 120 mm from the nearest paralysed muscle. Roughly when should that muscle begin to recover?
  options: [After 4 months, After 12 days, After 4 weeks, After 24 months]
  answerIndex: 0
  explanation: Regenerating axons grow at about 1 mm a day, so 120 mm takes around 120 days, or four months. Recovery within four weeks would suggest neurapraxia, in which the axons are intact and have no distance to regrow.
- id: electromyography-timing
  type: mcq
  difficulty: 3
  section: Degeneration and regrowth
  prompt: How long after a closed nerve injury does electromyography first become a useful test for denervation?
  options:
    - About twelve hours
    - About three days
    - About twelve months
    - About three weeks
  answerIndex: 3
  explanation: Signs of denervation take about three weeks to appear, because the distal axons must first degenerate. At three days they are still absent, so the test cannot separate a conduction block from loss of axons.
- id: facial-palsy-priority
  type: mcq
  difficulty: 1
  section: Bell's palsy
  prompt: Alongside early corticosteroids, what is the first priority in a complete Bell's palsy?
  options: [Electrical stimulation, Protection of the exposed eye, Forceful facial exercise, Chewing gum every hour]
  answerIndex: 1
  explanation: An eye that cannot close dries out and may develop a corneal ulcer, so it needs lubricants and taping at night. Electrical stimulation is not recommended routinely, and it does nothing to protect the patient's sight.
- id: ulnar-splint
  type: mcq
  difficulty: 3
  section: Treating the denervated limb
  prompt: Which movement should a splint block to correct an ulnar claw hand?
  options:
    - Metacarpophalangeal hyperextension
    - Proximal interphalangeal extension
    - Carpometacarpal abduction of the thumb
    - Metacarpophalangeal flexion
  answerIndex: 0
  explanation: With hyperextension of the knuckles blocked, the long extensors can straighten the interphalangeal joints in place of the paralysed intrinsic muscles. Blocking metacarpophalangeal flexion would hold the knuckles in the clawed position and prevent grasp.
- id: neurapraxia-degeneration
  type: tf
  difficulty: 1
  section: Grades of injury
  prompt: Wallerian degeneration occurs after neurapraxia.
  answerIndex: 1
  explanation: The axon remains continuous in neurapraxia. Only conduction across the injured segment is blocked.
- id: advancing-tinel
  type: tf
  difficulty: 2
  section: Degeneration and regrowth
  prompt: A Tinel sign that moves distally over the months after a nerve injury suggests regeneration.
  answerIndex: 0
  explanation: The growing axon tips are mechanically sensitive, so the sign marks their progress.
- id: maximal-facial-exercise
  type: tf
  difficulty: 2
  section: Retraining the face
  prompt: Maximal-effort grimacing is the recommended exercise during recovery from facial palsy.
  answerIndex: 1
  explanation: Small, slow, symmetrical movements are preferred, because strong effort encourages mass movement and overactivity of the healthy side.
- id: end-plate-deadline
  type: tf
  difficulty: 3
  section: Degeneration and regrowth
  prompt: A muscle denervated for two years is unlikely to recover useful power even if axons then reach it.
  answerIndex: 0
  explanation: Motor end plates deteriorate after about 12–18 months without a nerve, which is why an injury that is not recovering needs early referral.
- id: seddon-grades
  type: card
  difficulty: 1
  section: Grades of injury
  prompt: Name Seddon's three grades of nerve injury, from mildest to most severe.
  explanation: Neurapraxia (conduction block), axonotmesis (axons interrupted) and neurotmesis (the whole nerve divided).
- id: synkinesis-definition
  type: card
  difficulty: 2
  section: Retraining the face
  prompt: What is facial synkinesis?
  explanation: Unwanted movement accompanying an intended one, such as eye closure on smiling, after axons regrow to the wrong muscles.
- id: ramsay-hunt
  type: card
  difficulty: 2
  section: Bell's palsy
  prompt: What does facial palsy with painful vesicles in the ear suggest?
  explanation: Ramsay Hunt syndrome, a reactivation of varicella zoster virus that needs prompt antiviral and steroid treatment.
