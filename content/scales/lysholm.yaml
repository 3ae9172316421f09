id: lysholm
name: Lysholm Knee Scoring Scale
otherNames: [Lysholm score, Lysholm scale, Tegner-Lysholm score, LKSS]
summary: Eight weighted items on symptoms and function after knee ligament or meniscal injury.
area: musculoskeletal
regions: [knee]
authors: Lysholm and Gillquist, 1982; revised by Tegner and Lysholm, 1985
rater: patient
higherIs: better
isSided: true
instructions: For each item the patient picks the description closest to the present state of the injured knee.
items:
  - text: Limp
    options:
      - { label: "Walks without a limp", points: 5 }
      - { label: "Limps a little, or now and then", points: 3 }
      - { label: "Limps badly and all the time", points: 0 }
  - text: Need for support
    options:
      - { label: "Walks unaided", points: 5 }
      - { label: "Uses a stick or crutch", points: 2 }
      - { label: "Cannot take weight on the leg", points: 0 }
  - text: Locking
    options:
      - { label: "Neither locks nor catches", points: 15 }
      - { label: "Catches but does not lock", points: 10 }
      - { label: "Locks now and then", points: 6 }
      - { label: "Locks often", points: 2 }
      - { label: "Is locked now", points: 0, alert: "A locked knee may hold a displaced meniscal tear or loose body. Arrange urgent orthopaedic review." }
  - text: Giving way
    options:
      - { label: "Never", points: 25 }
      - { label: "Seldom, and only in sport or heavy effort", points: 20 }
      - { label: "Often in sport or heavy effort, or it rules these out", points: 15 }
      - { label: "Now and then in everyday activity", points: 10 }
      - { label: "Often in everyday activity", points: 5 }
      - { label: "At each step", points: 0 }
  - text: Pain
    options:
      - { label: "Pain-free", points: 25 }
      - { label: "Mild and intermittent, with heavy effort", points: 20 }
      - { label: "Pronounced with heavy effort", points: 15 }
      - { label: "Pronounced during or after a walk of over 2 km", points: 10 }
      - { label: "Pronounced during or after a walk of under 2 km", points: 5 }
      - { label: "Always present", points: 0 }
  - text: Swelling
    options:
      - { label: "Does not swell", points: 10 }
      - { label: "Swells after heavy effort", points: 6 }
      - { label: "Swells after ordinary activity", points: 2 }
      - { label: "Always swollen", points: 0 }
  - text: Climbing stairs
    options:
      - { label: "Manages normally", points: 10 }
      - { label: "A little restricted", points: 6 }
      - { label: "Brings both feet to each step", points: 2 }
      - { label: "Cannot climb stairs", points: 0 }
  - text: Squatting
    options:
      - { label: "Manages normally", points: 5 }
      - { label: "A little restricted", points: 4 }
      - { label: "Cannot pass 90° of knee flexion", points: 2 }
      - { label: "Cannot squat", points: 0 }
bands:
  - { min: 0, max: 64, label: "Poor" }
  - { min: 65, max: 83, label: "Fair" }
  - { min: 84, max: 94, label: "Good" }
  - { min: 95, max: 100, label: "Excellent" }
meaningfulChange: After anterior cruciate ligament injury, a change of about 9 points exceeds measurement error.
notes:
  - These are the 1985 weights. The 1982 form scored thigh wasting and had no locking item.
  - Another published grading starts excellent at 91.
  - A patient who has given up sport can score highly, so record the activity level as well.
topicIds: [anterior-cruciate-ligament-injury, meniscal-injury]
