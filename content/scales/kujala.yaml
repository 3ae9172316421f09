id: kujala
name: Kujala Anterior Knee Pain Scale
otherNames: [AKPS, Kujala score, Anterior Knee Pain Scale]
summary: Thirteen weighted items on the symptoms and activities that matter in patellofemoral pain and instability.
area: musculoskeletal
regions: [knee]
authors: Kujala and colleagues, 1993
rater: patient
higherIs: better
isSided: true
instructions: The patient picks the answer that best fits the recent behaviour of one knee.
items:
  - text: Limp
    options:
      - { label: "Walks without a limp", points: 5 }
      - { label: "Limps a little, or now and then", points: 3 }
      - { label: "Limps all the time", points: 0 }
  - text: Taking weight on the leg
    options:
      - { label: "Full weight, pain-free", points: 5 }
      - { label: "Possible but it hurts", points: 3 }
      - { label: "Cannot take weight", points: 0 }
  - text: Walking distance
    options:
      - { label: "No limit", points: 5 }
      - { label: "Limited, but over 2 km", points: 3 }
      - { label: "Between 1 and 2 km", points: 2 }
      - { label: "Cannot manage it", points: 0 }
  - text: Stairs
    options:
      - { label: "No trouble", points: 10 }
      - { label: "Hurts a little going down", points: 8 }
      - { label: "Hurts going both up and down", points: 5 }
      - { label: "Cannot use stairs", points: 0 }
  - text: Squatting
    options:
      - { label: "No trouble", points: 5 }
      - { label: "Hurts after several squats", points: 4 }
      - { label: "Hurts with every squat", points: 3 }
      - { label: "Only with some weight taken off the leg", points: 2 }
      - { label: "Cannot squat", points: 0 }
  - text: Running
    options:
      - { label: "No trouble", points: 10 }
      - { label: "Starts to hurt beyond 2 km", points: 8 }
      - { label: "Hurts a little from the outset", points: 6 }
      - { label: "Hurts badly", points: 3 }
      - { label: "Cannot run", points: 0 }
  - text: Jumping
    options:
      - { label: "No trouble", points: 10 }
      - { label: "A little trouble", points: 7 }
      - { label: "Always hurts", points: 2 }
      - { label: "Cannot jump", points: 0 }
  - text: Sitting for a long time with bent knees
    options:
      - { label: "No trouble", points: 10 }
      - { label: "Hurts only after exercising", points: 8 }
      - { label: "Always hurts", points: 6 }
      - { label: "Has to straighten the knee for relief", points: 4 }
      - { label: "Cannot sit like this", points: 0 }
  - text: Pain
    options:
      - { label: "Pain-free", points: 10 }
      - { label: "Mild, now and then", points: 8 }
      - { label: "Disturbs sleep", points: 6 }
      - { label: "Severe at times", points: 3 }
      - { label: "Severe all the time", points: 0 }
  - text: Swelling
    options:
      - { label: "Does not swell", points: 10 }
      - { label: "Swells after heavy effort", points: 8 }
      - { label: "Swells after everyday activity", points: 6 }
      - { label: "Swollen by each evening", points: 4 }
      - { label: "Always swollen", points: 0 }
  - text: Painful slipping of the kneecap
    options:
      - { label: "Never slips", points: 10 }
      - { label: "Now and then in sport", points: 6 }
      - { label: "Now and then in everyday activity", points: 4 }
      - { label: "One or two confirmed dislocations", points: 2 }
      - { label: "Three or more dislocations", points: 0 }
  - text: Wasting of the thigh
    options: &severity
      - { label: "None", points: 5 }
      - { label: "A little", points: 3 }
      - { label: "Marked", points: 0 }
  - text: Loss of knee bend
    options: *severity
bands:
  - { min: 0, max: 100, label: "Higher totals mean fewer symptoms and better function" }
notes:
  - A constant limp scores 0. Several online copies give it 2, which shifts the total.
  - Patients often need the items on kneecap slipping and thigh wasting explained.
topicIds: [patellofemoral-pain, knee-and-patellofemoral-motion]
