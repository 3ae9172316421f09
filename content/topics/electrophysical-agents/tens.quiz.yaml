- id: target-fibres
  type: mcq
  difficulty: 1
  section: Segmental inhibition
  prompt: Which nerve fibres does conventional TENS aim to stimulate?
  options: [A-delta fibres, A-beta fibres, A-gamma fibres, C fibres]
  answerIndex: 1
  explanation: Large A-beta touch fibres have the lowest threshold, and they excite the inhibitory interneurones that close the gate in the dorsal horn. A-delta fibres carry sharp pain and need a stronger current than the comfortable tingling of conventional TENS.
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
  explanation: Acupuncture-like TENS combines a low frequency of about 2 to 4 Hz with pulses long and strong enough to make the muscle twitch. A setting of 100 Hz with short pulses and strong tingling is conventional TENS, which stays at a sensory intensity.
- id: fading-sensation
  type: mcq
  difficulty: 1
  section: Getting the dose right
  prompt: Ten minutes into conventional TENS, the tingling has become faint. The electrodes are secure. What should the patient do?
  options: [Increase the amplitude, Shorten the pulse duration, Swap the two leads over, End the treatment]
  answerIndex: 0
  explanation: The tingling fades because the nervous system habituates, and pain relief depends on turning the current up to keep it strong but comfortable. Shortening the pulse would deliver less charge and recruit fewer fibres, making the sensation weaker still.
- id: labour-segments
  type: mcq
  difficulty: 3
  section: Placing the electrodes
  prompt: At which spinal levels are TENS electrodes placed for uterine pain in the first stage of labour?
  options: [T2 to T5, T6 to T9, T10 to L1, L3 to L5]
  answerIndex: 2
  explanation: Afferents from the uterus and cervix enter the cord at T10 to L1, so stimulation there acts on the same segments. Labour pain is often felt lower in the back, but L3 to L5 serve the legs and not the uterus.
- id: tens-contraindication
  type: mcq
  difficulty: 2
  section: Contraindications and precautions
  prompt: Which finding rules out routine TENS for a painful shoulder?
  options: [A metal plate on the humerus, An implanted cardiac defibrillator, A well-healed surgical scar, Medication for hypertension]
  answerIndex: 1
  explanation: An implanted defibrillator may mistake the current for an arrhythmia and deliver an inappropriate shock. A metal plate is a passive implant with no circuitry to disturb, so it does not prevent the use of TENS.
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
