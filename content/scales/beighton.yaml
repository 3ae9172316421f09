id: beighton
name: Beighton Hypermobility Score
otherNames: [Beighton score, Beighton scale]
summary: A nine-point screen for generalised joint hypermobility, read against the patient's age.
area: musculoskeletal
regions: [whole-body]
authors: Beighton, Solomon and Soskolne, 1973
rater: clinician
higherIs: worse
instructions: Test four manoeuvres on each side, then trunk flexion once. Move gently to the end of range and use a goniometer when an angle is borderline.
items:
  - text: Left little finger, extended passively at the knuckle with the palm and forearm flat
    options: &finger
      - { label: "90° or less", points: 0 }
      - { label: "Beyond 90°", points: 1 }
  - text: Right little finger, extended passively at the knuckle with the palm and forearm flat
    options: *finger
  - text: Left thumb, drawn towards the front of the forearm with the wrist flexed
    options: &thumb
      - { label: "Does not reach the forearm", points: 0 }
      - { label: "Touches the forearm", points: 1 }
  - text: Right thumb, drawn towards the front of the forearm with the wrist flexed
    options: *thumb
  - text: Left elbow hyperextension
    options: &hyperextension
      - { label: "10° or less", points: 0 }
      - { label: "Beyond 10°", points: 1 }
  - text: Right elbow hyperextension
    options: *hyperextension
  - text: Left knee hyperextension in standing
    options: *hyperextension
  - text: Right knee hyperextension in standing
    options: *hyperextension
  - text: Forward bend with the knees straight
    options:
      - { label: "Palms do not lie flat on the floor", points: 0 }
      - { label: "Both palms lie flat on the floor", points: 1 }
bands:
  - { min: 0, max: 3, label: "Below the threshold for generalised hypermobility" }
  - { min: 4, max: 4, label: "Generalised hypermobility only if over 50" }
  - { min: 5, max: 5, label: "Generalised hypermobility from puberty onwards" }
  - { min: 6, max: 9, label: "Generalised hypermobility, even before puberty" }
notes:
  - The 2017 criteria ask for 6 or more before puberty, 5 or more from puberty to age 50, and 4 or more after 50.
  - A higher score means laxer joints, not illness. Many hypermobile people have no symptoms.
  - The shoulder, hip and ankle are not sampled, so a low score does not exclude hypermobility there.
topicIds: [goniometry, connective-tissue-and-collagen, shoulder-instability]
