- id: fascicle-sheath
  type: mcq
  difficulty: 1
  section: From fibre to whole muscle
  prompt: Which sheath surrounds a muscle fascicle?
  options:
    - Endomysium
    - Epimysium
    - Perimysium
    - Sarcolemma
  answerIndex: 2
  explanation: A fascicle is a bundle of muscle fibres, and perimysium is the middle sheath that binds it and carries its vessels and nerves. Epimysium lies one level further out, around the whole muscle, while endomysium wraps each single fibre.
- id: force-predictor
  type: mcq
  difficulty: 2
  section: Force or excursion
  prompt: Which feature best predicts a muscle's maximum isometric force?
  options:
    - The number of sarcomeres in parallel
    - The number of sarcomeres in series
    - The length of its free tendon
    - The length of its whole belly
  answerIndex: 0
  explanation: Forces add when sarcomeres lie side by side, which is what physiological cross-sectional area measures. More sarcomeres in series give greater speed and range of shortening but no extra force, just as a longer chain is no stronger than a short one.
- id: bipennate-example
  type: mcq
  difficulty: 1
  section: Arrangements of fascicles
  prompt: Which of these muscles is bipennate?
  options:
    - Sartorius
    - Pectoralis major
    - Orbicularis oculi
    - Rectus femoris
  answerIndex: 3
  explanation: The fibres of rectus femoris run obliquely on both sides of a central tendon, like the barbs of a feather, which favours force. Its neighbour sartorius is a strap muscle, with long fibres parallel to the line of pull.
- id: weak-grip
  type: mcq
  difficulty: 3
  section: Muscles that cross two joints
  prompt: Why do the long finger flexors generate little tension when the wrist is fully flexed?
  options:
    - They are passively insufficient
    - They are actively insufficient
    - Their pennation angle falls to zero
    - Their action has become reversed
  answerIndex: 1
  explanation: Shortened over the wrist and fingers together, the flexors have fibres too short to pull strongly, which is active insufficiency. Passive insufficiency means being stretched over every joint, and in this position that happens to the finger extensors.
- id: pennation-loss
  type: mcq
  difficulty: 3
  section: Arrangements of fascicles
  prompt: Muscle fibres pull with 100 N at a pennation angle of 30°. About how much force acts along the tendon?
  options:
    - 30 N
    - 50 N
    - 87 N
    - 115 N
  answerIndex: 2
  explanation: The force along the tendon is the fibre force multiplied by the cosine of the pennation angle, so 100 × 0.87 gives about 87 N. Using the sine gives 50 N, which is the component acting across the tendon.
- id: strain-site
  type: tf
  difficulty: 1
  section: Attachments
  prompt: Muscle strains usually occur at or near the myotendinous junction.
  answerIndex: 0
  explanation: Stress concentrates where fibres meet tendon, including the parts of the tendon that run inside the belly.
- id: pennate-excursion
  type: tf
  difficulty: 2
  section: Force or excursion
  prompt: A pennate muscle can shorten further than a strap muscle of the same length and volume.
  answerIndex: 1
  explanation: Its fibres are shorter, so it has less excursion. Its advantage is greater force.
- id: cross-section-pennate
  type: tf
  difficulty: 3
  section: Force or excursion
  prompt: In a pennate muscle, the physiological cross-sectional area exceeds the anatomical cross-sectional area.
  answerIndex: 0
  explanation: One cut across the belly misses many oblique fibres, whereas the physiological area counts them all.
- id: origin-fixed
  type: tf
  difficulty: 2
  section: Attachments
  prompt: A contracting muscle always moves its insertion towards its origin.
  answerIndex: 1
  explanation: It pulls equally on both ends. When the distal part is fixed, as in a chin-up, the origin moves.
- id: fibre-length-role
  type: card
  difficulty: 2
  section: Force or excursion
  prompt: What does fibre length determine in a muscle?
  explanation: How far and how fast it can shorten, because length reflects the number of sarcomeres in series.
- id: passive-insufficiency
  type: card
  difficulty: 2
  section: Muscles that cross two joints
  prompt: What is passive insufficiency?
  explanation: A multi-joint muscle limits range because it is stretched over all its joints, as the hamstrings do in hip flexion with a straight knee.
- id: aponeurosis
  type: card
  difficulty: 1
  section: Attachments
  prompt: What is an aponeurosis?
  explanation: A broad, flat sheet of tendon that attaches a muscle over a wide area.
