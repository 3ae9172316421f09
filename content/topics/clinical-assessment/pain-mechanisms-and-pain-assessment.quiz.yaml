- id: slow-pain-fibres
  type: mcq
  difficulty: 1
  section: From tissue to brain
  prompt: Which nerve fibres carry slow, dull, burning pain?
  options: [A-alpha fibres, A-beta fibres, A-delta fibres, C fibres]
  answerIndex: 3
  explanation: C fibres are unmyelinated and conduct at only 0.5 to 2 m/s, so their dull, burning signal arrives as the second pain. A-delta fibres are also nociceptive, but are thinly myelinated and carry the fast, sharp, well-localised first pain.
- id: bedsheet-pain
  type: mcq
  difficulty: 1
  section: Turning the signal up
  prompt: A patient finds the light touch of a bedsheet painful. What is this called?
  options: [Hyperalgesia, Allodynia, Paraesthesia, Analgesia]
  answerIndex: 1
  explanation: Allodynia is pain from a stimulus that does not normally hurt, and arises when sensitisation lets input from touch fibres provoke pain. Hyperalgesia is an exaggerated response to something that is normally painful, such as a pinprick.
- id: neuropathic-picture
  type: mcq
  difficulty: 2
  section: Three kinds of pain
  prompt: A patient has burning pain in both feet, with reduced pinprick sensation up to the ankles. Which type of pain is most likely?
  options: [Neuropathic, Nociplastic, Nociceptive, Somatic referred]
  answerIndex: 0
  explanation: Burning pain within a stocking-shaped area of sensory loss points to disease of the peripheral nerves, which makes it neuropathic. Nociplastic pain is typically widespread and hypersensitive, without a sensory deficit that fits a lesion of the nervous system.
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
  explanation: Rubbing activates large A-beta touch fibres, which excite inhibitory interneurones in the dorsal horn and reduce onward nociceptive transmission. It does not stop conduction in the C fibres, whose signals still reach the cord but are passed on less effectively.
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
  explanation: Nociceptors in uninjured tissue are normal, so tenderness far from the injury implies that neurones in the cord and brain have become more responsive. Heat sensitivity within a fresh burn is explained by peripheral sensitisation, as inflammatory chemicals lower local thresholds.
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
