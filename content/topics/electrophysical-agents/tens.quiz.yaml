- id: target-fibres
  type: mcq
  difficulty: 1
  section: Segmental inhibition
  prompt: Which nerve fibres does conventional TENS aim to stimulate?
  options: [A-delta fibres, A-beta fibres, A-gamma fibres, C fibres]
  answerIndex: 1
  explanation: Large touch fibres have the lowest threshold and activate inhibitory interneurones in the dorsal horn.
- id: acupuncture-like-settings
  type: mcq
  difficulty: 2
  section: Modes of stimulation
  prompt: Which settings describe acupuncture-like TENS?
  options:
    - 100 Hz, 80 µs, strong tingling
    - 120 Hz, 250 µs, tolerance limit
    - 2 Hz, 50 µs, barely perceptible
    - 2 Hz, 250 µs, visible twitching
  answerIndex: 3
  explanation: The mode combines a low frequency with pulses long and strong enough to excite motor axons.
- id: fading-sensation
  type: mcq
  difficulty: 1
  section: Getting the dose right
  prompt: Ten minutes into conventional TENS, the tingling has become faint. The electrodes are secure. What should the patient do?
  options: [Increase the amplitude, Shorten the pulse duration, Swap the two leads over, End the treatment]
  answerIndex: 0
  explanation: Fading is habituation, and analgesia depends on keeping the sensation strong but comfortable.
- id: labour-segments
  type: mcq
  difficulty: 3
  section: Placing the electrodes
  prompt: At which spinal levels are TENS electrodes placed for uterine pain in the first stage of labour?
  options: [T2 to T5, T6 to T9, T10 to L1, L3 to L5]
  answerIndex: 2
  explanation: Afferents from the uterus and cervix enter the cord at T10 to L1. A lower pair at S2 to S4 covers perineal pain.
- id: tens-contraindication
  type: mcq
  difficulty: 2
  section: Contraindications and precautions
  prompt: Which finding rules out routine TENS for a painful shoulder?
  options: [A metal plate on the humerus, An implanted cardiac defibrillator, A well-healed surgical scar, Medication for hypertension]
  answerIndex: 1
  explanation: The device may mistake the current for an arrhythmia and deliver a shock. Passive metal implants are not a barrier.
- id: lasting-relief
  type: tf
  difficulty: 1
  section: Modes of stimulation
  prompt: Relief from conventional TENS usually peaks several hours after the unit is switched off.
  answerIndex: 1
  explanation: The effect is greatest during stimulation, which is why it is worn during painful activities.
- id: opioid-tolerance
  type: tf
  difficulty: 3
  section: Descending inhibition
  prompt: Low-frequency TENS may be less effective in a patient who is tolerant to morphine.
  answerIndex: 0
  explanation: Both act through mu opioid receptors, so tolerance to one can carry over to the other.
- id: allodynic-skin
  type: tf
  difficulty: 2
  section: Placing the electrodes
  prompt: TENS electrodes are best placed directly on skin that has allodynia.
  answerIndex: 1
  explanation: Touch fibre input from that skin is painful, so electrodes go on neighbouring or proximal skin with normal sensation.
- id: balanced-current
  type: tf
  difficulty: 2
  section: The current and its controls
  prompt: The balanced biphasic current used for TENS has little chemical effect on the skin.
  answerIndex: 0
  explanation: Equal charge flows in each direction, so acid and alkali do not accumulate beneath the electrodes.
- id: gate-theory
  type: card
  difficulty: 1
  section: Segmental inhibition
  prompt: What does Melzack and Wall's gate control theory propose?
  explanation: Activity in large touch fibres inhibits the transmission of nociceptive signals in the dorsal horn of the spinal cord.
- id: anterior-neck
  type: card
  difficulty: 2
  section: Contraindications and precautions
  prompt: Why is TENS never applied to the front of the neck?
  explanation: It may stimulate the carotid sinus and cause hypotension, or provoke laryngeal spasm.
- id: habituation-versus-tolerance
  type: card
  difficulty: 3
  section: Getting the dose right
  prompt: How do habituation and tolerance to TENS differ?
  explanation: Habituation is fading of the sensation within a session. Tolerance is loss of analgesia over days of identical treatment.
