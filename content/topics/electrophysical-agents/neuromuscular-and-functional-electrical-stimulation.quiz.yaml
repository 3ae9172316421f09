- id: suitable-foot-drop
  type: mcq
  difficulty: 2
  section: Who can respond
  prompt: Which cause of foot drop is most suitable for functional electrical stimulation?
  options: [A hemispheric stroke, A divided sciatic nerve, Previous poliomyelitis, Severe axonal neuropathy]
  answerIndex: 0
  explanation: A stroke leaves the lower motor neurone intact. The other conditions destroy the axons that the current must excite.
- id: russian-carrier
  type: mcq
  difficulty: 1
  section: Settings for strengthening
  prompt: What is the carrier frequency of Russian current?
  options: [1000 Hz, 4000 Hz, 2500 Hz, 5000 Hz]
  answerIndex: 2
  explanation: Russian current is a 2,500 Hz alternating current divided into 50 bursts a second.
- id: strengthening-settings
  type: mcq
  difficulty: 2
  section: Settings for strengthening
  prompt: Which electrical stimulation settings best suit quadriceps strengthening?
  options:
    - 4 Hz, 300 µs, 10 s on and 50 s off
    - 50 Hz, 50 µs, 50 s on and 10 s off
    - 150 Hz, 50 µs, 30 s on and 5 s off
    - 50 Hz, 300 µs, 10 s on and 50 s off
  answerIndex: 3
  explanation: Strengthening needs a fused contraction, a pulse long enough to recruit motor axons and ample rest.
- id: subluxation-muscles
  type: mcq
  difficulty: 3
  section: Functional applications
  prompt: Which muscles are usually stimulated to reduce shoulder subluxation after stroke?
  options: [Upper trapezius and levator scapulae, Supraspinatus and posterior deltoid, Pectoralis major and subscapularis, Latissimus dorsi and teres major]
  answerIndex: 1
  explanation: These muscles draw the humeral head up into the glenoid without pulling the arm into medial rotation.
- id: spastic-flexors
  type: mcq
  difficulty: 3
  section: Functional applications
  prompt: Stimulating a patient's wrist extensors triggers a catch in the spastic flexors. Which adjustment is most appropriate?
  options: [Raise the frequency, Shorten the off time, Lengthen the ramp, Use smaller electrodes]
  answerIndex: 2
  explanation: Spasticity depends on velocity, so a slower build-up stretches the flexors without provoking the reflex.
- id: fatigue-rate
  type: tf
  difficulty: 1
  section: Stimulated and voluntary contraction
  prompt: An electrically evoked contraction tires a muscle sooner than a voluntary one of the same force.
  answerIndex: 0
  explanation: The same motor units fire together on every pulse, and they include fatigable ones.
- id: healthy-superiority
  type: tf
  difficulty: 2
  section: Where NMES helps
  prompt: In healthy people, electrical stimulation builds more strength than voluntary resistance training.
  answerIndex: 1
  explanation: Its advantage lies in muscles that cannot be activated well. Otherwise voluntary training is at least as effective.
- id: swing-timing
  type: tf
  difficulty: 1
  section: Functional applications
  prompt: A foot-drop stimulator is active mainly during the swing phase of gait.
  answerIndex: 0
  explanation: It starts as the heel rises and fades just after the next heel contact.
- id: biofeedback-current
  type: tf
  difficulty: 2
  section: Where NMES helps
  prompt: Electromyographic biofeedback works by passing a current into the muscle.
  answerIndex: 1
  explanation: It only records the muscle's own electrical activity and displays it to the patient.
- id: motor-point
  type: card
  difficulty: 1
  section: Settings for strengthening
  prompt: What is a motor point?
  explanation: The place on the skin where the least current produces a contraction of the underlying muscle.
- id: orthotic-versus-therapeutic
  type: card
  difficulty: 2
  section: Functional applications
  prompt: How do the orthotic and therapeutic effects of functional electrical stimulation differ?
  explanation: The orthotic effect is improvement while the device is on. The therapeutic effect is improvement that remains without it.
- id: denervated-pulses
  type: card
  difficulty: 3
  section: Denervated muscle and safety
  prompt: What pulse duration is needed to contract a denervated muscle?
  explanation: Tens to hundreds of milliseconds, because muscle membrane is much less excitable than nerve.
