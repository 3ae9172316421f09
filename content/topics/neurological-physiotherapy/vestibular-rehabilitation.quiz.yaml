- id: brief-positional-vertigo
  type: mcq
  difficulty: 1
  section: Positional vertigo
  prompt: A patient has 20-second spells of spinning on lying down or looking up. Which test is most useful?
  options: [Dix-Hallpike test, Head impulse test, Finger-to-nose test, Romberg test]
  answerIndex: 0
  explanation: Brief positional vertigo suggests posterior canal BPPV, which the Dix-Hallpike test provokes by moving debris in the plane of that canal. The head impulse test detects an underactive labyrinth, as in neuritis, and is usually normal in BPPV.
- id: central-sign
  type: mcq
  difficulty: 3
  section: Peripheral or central
  prompt: A patient has had continuous vertigo with nystagmus for six hours. Which finding most suggests a stroke?
  options:
    - Nystagmus that always beats to the left
    - Nausea that worsens on head movement
    - A normal head impulse test on both sides
    - No skew on alternate covering
  answerIndex: 2
  explanation: Vestibular neuritis would impair the vestibulo-ocular reflex, so a normal head impulse test during continuous vertigo points to a central lesion. Nystagmus that always beats one way is the peripheral pattern; central nystagmus may change direction with gaze.
- id: horizontal-canal-treatment
  type: mcq
  difficulty: 2
  section: The Epley manoeuvre
  prompt: Which treatment is designed for horizontal canal BPPV?
  options: [Epley manoeuvre, Semont manoeuvre, Gaze stabilisation, Barbecue roll]
  answerIndex: 3
  explanation: The barbecue roll turns the patient about the long axis of the body, moving debris along the horizontal canal and back to the utricle. The better-known Epley manoeuvre, like the Semont, is designed for the posterior canal.
- id: episodic-hearing-loss
  type: mcq
  difficulty: 1
  section: Timing and triggers
  prompt: Which disorder causes repeated hours-long attacks of vertigo with tinnitus and fluctuating hearing loss?
  options: [Vestibular neuritis, Ménière's disease, Posterior canal BPPV, Postural hypotension]
  answerIndex: 1
  explanation: Ménière's disease affects both the cochlea and the vestibular organs, in attacks lasting 20 minutes to 12 hours. Vestibular neuritis also causes severe vertigo, but as one continuous episode lasting days, with normal hearing.
- id: gaze-exercise
  type: mcq
  difficulty: 2
  section: Exercise for vestibular loss
  prompt: What happens in the ×1 viewing exercise for gaze stability?
  options:
    - The target moves while the head stays still
    - The head and target move in opposite directions
    - The head moves while the target stays still
    - The head and target move in the same direction
  answerIndex: 2
  explanation: In ×1 viewing, the patient keeps a stationary target in focus while turning the head, which gives the error signal that drives recovery. Moving the head and target in opposite directions is the harder ×2 exercise.
- id: long-term-suppressants
  type: tf
  difficulty: 2
  section: Exercise for vestibular loss
  prompt: Taking vestibular suppressants for several weeks speeds compensation after vestibular neuritis.
  answerIndex: 1
  explanation: They damp the signals that the brain needs in order to recalibrate, and so delay recovery.
- id: commonest-canal
  type: tf
  difficulty: 1
  section: Positional vertigo
  prompt: Benign paroxysmal positional vertigo most often involves the posterior semicircular canal.
  answerIndex: 0
  explanation: It is the lowest canal in both upright and lying positions, so loose otoconia tend to collect there.
- id: nystagmus-direction
  type: tf
  difficulty: 3
  section: The system in brief
  prompt: In acute left vestibular neuritis, the fast phase of nystagmus beats to the right.
  answerIndex: 0
  explanation: The fast phase beats towards the more active side, which is the healthy ear.
- id: post-manoeuvre-restrictions
  type: tf
  difficulty: 2
  section: The Epley manoeuvre
  prompt: Patients need to sleep upright for two nights after an Epley manoeuvre.
  answerIndex: 1
  explanation: Postural restrictions add little to the success of the manoeuvre and are not routinely advised.
- id: oscillopsia-definition
  type: card
  difficulty: 1
  section: The system in brief
  prompt: What is oscillopsia?
  explanation: The illusion that the surroundings bounce or blur, typically during head movement when the vestibulo-ocular reflex has failed.
- id: posterior-canal-nystagmus
  type: card
  difficulty: 2
  section: Positional vertigo
  prompt: Describe the nystagmus of posterior canal BPPV.
  explanation: Upbeating and torsional towards the lower ear, starting after a few seconds and fading within a minute.
- id: canal-or-cupula
  type: card
  difficulty: 3
  section: Positional vertigo
  prompt: How does the nystagmus of cupulolithiasis differ from that of canalithiasis?
  explanation: It begins without delay and persists while the position is held. In canalithiasis it is delayed and brief.
