- id: painful-glide
  type: mcq
  difficulty: 2
  section: The Mulligan concept
  prompt: A movement still hurts during the first attempt at mobilisation with movement. What should the therapist do?
  options: [Adjust the direction of the glide, Add overpressure at the end of range, Complete three sets and reassess, Ask for a faster movement]
  answerIndex: 0
  explanation: Mobilisation with movement must be pain-free, so the angle or force of the glide is changed, and the technique abandoned if a few adjustments fail. Overpressure is added only once the full movement has become comfortable.
- id: elbow-glide
  type: mcq
  difficulty: 2
  section: Techniques for the limbs
  prompt: Which glide of the forearm is usually combined with gripping in Mulligan's technique for tennis elbow?
  options: [Medial, Anterior, Lateral, Posterior]
  answerIndex: 2
  explanation: A sustained lateral glide of the forearm, with the humerus fixed, often increases pain-free grip at once, which a dynamometer can confirm. A medial glide is also a sideways glide, but is not the usual one for lateral elbow pain.
- id: contraction-effort
  type: mcq
  difficulty: 1
  section: Muscle energy technique
  prompt: About how much of maximum effort is used in post-isometric relaxation?
  options: [100%, 20%, 60%, 80%]
  answerIndex: 1
  explanation: About 20% of maximum is enough, is easy for the therapist to match and avoids provoking pain. Efforts of 80% or more belong to methods such as post-facilitation stretch, which is kept for chronic shortness in robust tissue.
- id: reciprocal-choice
  type: mcq
  difficulty: 3
  section: Muscle energy technique
  prompt: Tight elbow flexors hurt when they contract. Which effort applies the reciprocal inhibition method to gain extension?
  options: [Isometric elbow flexion, Eccentric elbow flexion, Isometric forearm supination, Isometric elbow extension]
  answerIndex: 3
  explanation: Reciprocal inhibition uses the antagonist, so triceps contracts and the painful flexors do not have to work. Isometric elbow flexion would be post-isometric relaxation, in which the tight muscles themselves contract, and here that hurts.
- id: snag-description
  type: mcq
  difficulty: 1
  section: Techniques for the spine
  prompt: Which description fits a Mulligan SNAG?
  options: [An oscillation on a relaxed patient, A sustained glide with active movement, A rapid thrust at the end of range, A static contraction at the barrier]
  answerIndex: 1
  explanation: In a sustained natural apophyseal glide, the therapist holds a glide in the facet plane while the patient moves through the restricted range. An oscillation on a relaxed patient describes a NAG, which involves no active movement.
- id: glide-on-return
  type: tf
  difficulty: 2
  section: The Mulligan concept
  prompt: In mobilisation with movement, the glide is maintained until the joint returns to its starting position.
  answerIndex: 0
  explanation: Releasing it partway through may bring the pain back during the return movement.
- id: rule-dependence
  type: tf
  difficulty: 2
  section: The Mulligan concept
  prompt: The direction of a Mulligan glide is dictated by the convex-concave rule.
  answerIndex: 1
  explanation: It is chosen by the symptom response, and at hinge joints it is often sideways.
- id: first-barrier
  type: tf
  difficulty: 1
  section: Muscle energy technique
  prompt: Muscle energy technique begins at the first sense of tissue resistance.
  answerIndex: 0
  explanation: Starting at the first barrier keeps the method comfortable and lets the patient relax afterwards.
- id: positional-fault
  type: tf
  difficulty: 3
  section: Techniques for the spine
  prompt: Imaging has confirmed that Mulligan techniques work by permanently correcting joint position.
  answerIndex: 1
  explanation: Lasting positional change has not been shown, and neurophysiological effects are more plausible.
- id: pill-response
  type: card
  difficulty: 1
  section: The Mulligan concept
  prompt: What does PILL stand for in the Mulligan concept?
  explanation: Pain-free, instant result and long-lasting.
- id: cervical-glide-direction
  type: card
  difficulty: 3
  section: Techniques for the spine
  prompt: In which direction is a natural apophyseal glide applied in the mid-cervical spine?
  explanation: Upwards and forwards along the facet plane, towards the patient's eyes.
- id: energy-versus-hold-relax
  type: card
  difficulty: 2
  section: Muscle energy technique
  prompt: How does post-isometric relaxation differ from hold-relax stretching?
  explanation: It generally uses a gentler contraction and starts at the first barrier instead of at a strong stretch.
