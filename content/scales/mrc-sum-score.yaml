id: mrc-sum-score
name: MRC Sum Score
otherNames: [MRC-SS, Medical Research Council sum score]
summary: Adds the strength grades of six movements on each side to detect weakness acquired in intensive care.
area: icu
regions: [whole-body]
authors: Kleyweg and colleagues, 1991
rater: clinician
higherIs: better
instructions: First confirm that the patient is awake and follows simple commands. Test each movement against gravity, then add resistance or remove gravity according to the result. Allow time for a slow response.
items:
  - text: Right shoulder abduction
    options: &strength
      - { label: "No contraction seen or felt", points: 0 }
      - { label: "A flicker, without joint movement", points: 1 }
      - { label: "Moves with gravity eliminated", points: 2 }
      - { label: "Moves against gravity", points: 3 }
      - { label: "Moves against gravity and some resistance", points: 4 }
      - { label: "Normal strength", points: 5 }
  - text: Left shoulder abduction
    options: *strength
  - text: Right elbow flexion
    options: *strength
  - text: Left elbow flexion
    options: *strength
  - text: Right wrist extension
    options: *strength
  - text: Left wrist extension
    options: *strength
  - text: Right hip flexion
    options: *strength
  - text: Left hip flexion
    options: *strength
  - text: Right knee extension
    options: *strength
  - text: Left knee extension
    options: *strength
  - text: Right ankle dorsiflexion
    options: *strength
  - text: Left ankle dorsiflexion
    options: *strength
bands:
  - { min: 0, max: 35, label: "In the range of severe ICU-acquired weakness" }
  - { min: 36, max: 47, label: "In the range of ICU-acquired weakness" }
  - { min: 48, max: 60, label: "Does not meet the criterion for ICU-acquired weakness" }
notes:
  - The criterion is a total below 48, so exactly 48 does not meet it. Use whole grades, without plus or minus.
  - Sedation, delirium and pain lower the score without true weakness.
  - ICU-acquired weakness is symmetrical and has no other cause. Report one-sided or focal weakness to the medical team at once.
topicIds: [early-mobilisation-in-intensive-care, manual-muscle-testing, guillain-barre-syndrome-and-polyneuropathy]
