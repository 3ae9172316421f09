- id: suitable-foot-drop
  type: mcq
  difficulty: 2
  section: Who can respond
  prompt: Which cause of foot drop is most suitable for functional electrical stimulation?
  options: [A hemispheric stroke, A divided sciatic nerve, Previous poliomyelitis, Severe axonal neuropathy]
  answerIndex: 0
  explanation: The current works by exciting motor axons, and a stroke leaves the lower motor neurones and their axons intact. Poliomyelitis also affects the central nervous system, but it destroys anterior horn cells, so the paralysed muscle is denervated and cannot respond.
- id: russian-carrier
  type: mcq
  difficulty: 1
  section: Settings for strengthening
  prompt: What is the carrier frequency of Russian current?
  options: [1000 Hz, 4000 Hz, 2500 Hz, 5000 Hz]
  answerIndex: 2
  explanation: Russian current is a 2,500 Hz alternating current delivered in 50 bursts a second to produce a strong contraction. A carrier of 4,000 Hz is typical of interferential therapy, and one of 1,000 Hz is used in Aussie current.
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
  explanation: A frequency of 50 Hz gives a fused contraction, 300 µs recruits motor axons efficiently, and 50 seconds of rest allows recovery. The same pulse and timing at 4 Hz would give only separate twitches, with too little force to build strength.
- id: subluxation-muscles
  type: mcq
  difficulty: 3
  section: Functional applications
  prompt: Which muscles are usually stimulated to reduce shoulder subluxation after stroke?
  options: [Upper trapezius and levator scapulae, Supraspinatus and posterior deltoid, Pectoralis major and subscapularis, Latissimus dorsi and teres major]
  answerIndex: 1
  explanation: Supraspinatus and posterior deltoid draw the humeral head up into the glenoid without pulling the arm into medial rotation. Upper trapezius and levator scapulae lift the shoulder girdle, but do not attach to the humerus and so cannot close the gap.
- id: spastic-flexors
  type: mcq
  difficulty: 3
  section: Functional applications
  prompt: Stimulating a patient's wrist extensors triggers a catch in the spastic flexors. Which adjustment is most appropriate?
  options: [Raise the frequency, Shorten the off time, Lengthen the ramp, Use smaller electrodes]
  answerIndex: 2
  explanation: Spasticity depends on the speed of stretch, so a longer ramp extends the wrist slowly enough to avoid provoking the flexors. Raising the frequency would make the contraction stronger and more tiring without slowing its onset.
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
