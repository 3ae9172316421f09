- id: slow-pain-fibres
  type: mcq
  difficulty: 1
  section: From tissue to brain
  prompt: Which nerve fibres carry slow, dull, burning pain?
  options: [A-alpha fibres, A-beta fibres, A-delta fibres, C fibres]
  answerIndex: 3
  explanation: They are unmyelinated and conduct at about 1 m/s, so their signal arrives after the sharp first pain.
- id: bedsheet-pain
  type: mcq
  difficulty: 1
  section: Turning the signal up
  prompt: A patient finds the light touch of a bedsheet painful. What is this called?
  options: [Hyperalgesia, Allodynia, Paraesthesia, Analgesia]
  answerIndex: 1
  explanation: The stimulus is not normally painful. Hyperalgesia is an exaggerated response to one that is.
- id: neuropathic-picture
  type: mcq
  difficulty: 2
  section: Three kinds of pain
  prompt: A patient has burning pain in both feet, with reduced pinprick sensation up to the ankles. Which type of pain is most likely?
  options: [Neuropathic, Nociplastic, Nociceptive, Somatic referred]
  answerIndex: 0
  explanation: The pain lies in an area of sensory loss that fits a polyneuropathy.
- id: rubbing-a-knock
  type: mcq
  difficulty: 2
  section: Turning the signal down
  prompt: According to the gate control theory, why does rubbing a knocked elbow ease the pain?
  options:
    - It stops conduction along the C fibres
    - It clears prostaglandins from the injured tissue
    - Touch input inhibits dorsal horn neurones
    - Pressure exhausts the local nociceptors
  answerIndex: 2
  explanation: Large A-beta fibres excite inhibitory interneurones, which reduce onward nociceptive transmission.
- id: central-sign
  type: mcq
  difficulty: 3
  section: Turning the signal up
  prompt: Which finding best indicates central sensitisation?
  options:
    - Heat sensitivity within a fresh burn
    - Tenderness far beyond the injured area
    - Pain on stretching a torn ligament
    - Warmth and swelling around a joint
  answerIndex: 1
  explanation: Nociceptors in uninjured tissue are normal, so increased sensitivity there must come from central processing.
- id: chronic-means-nociplastic
  type: tf
  difficulty: 1
  section: Three kinds of pain
  prompt: All pain that has lasted more than three months is nociplastic.
  answerIndex: 1
  explanation: Three months defines chronic pain, which may be nociceptive, neuropathic, nociplastic or mixed.
- id: important-change
  type: tf
  difficulty: 2
  section: Measuring pain
  prompt: A fall from 7 to 4 on a 0 to 10 pain scale is a clinically important improvement.
  answerIndex: 0
  explanation: It exceeds the usual threshold of about 2 points or 30%.
- id: vital-signs-exclude
  type: tf
  difficulty: 2
  section: Measuring pain
  prompt: A normal pulse and blood pressure show that a patient who cannot speak is free of pain.
  answerIndex: 1
  explanation: Vital signs are unreliable indicators. Use an observational scale, particularly during movement.
- id: painless-radiculopathy
  type: tf
  difficulty: 3
  section: Three kinds of pain
  prompt: A radiculopathy can be present without radicular pain.
  answerIndex: 0
  explanation: Radiculopathy is loss of conduction in a root, shown by numbness, weakness or a reduced reflex, and it need not hurt.
- id: nociception-steps
  type: card
  difficulty: 1
  section: From tissue to brain
  prompt: Which four steps lead from a harmful stimulus to pain?
  explanation: Transduction, transmission, modulation and perception.
- id: referred-mechanism
  type: card
  difficulty: 2
  section: Three kinds of pain
  prompt: Why can pain be felt at a distance from its source?
  explanation: Afferents from different tissues converge on the same spinal neurones, so the brain cannot be sure where the signal began.
- id: descending-pathway
  type: card
  difficulty: 3
  section: Turning the signal down
  prompt: Which midbrain region and which transmitters are central to descending pain inhibition?
  explanation: The periaqueductal grey, acting through endogenous opioids, noradrenaline and serotonin.
