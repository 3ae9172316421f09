id: fac
name: Functional Ambulation Categories
otherNames: [FAC, Functional Ambulation Category, Functional Ambulation Classification]
summary: Six categories that describe how much help from another person someone needs to walk.
area: neuro
regions: [whole-body]
authors: Holden and colleagues, 1984
rater: clinician
higherIs: better
instructions: Watch the patient walk on the level with their usual aid. If that is safe without help, try stairs, a slope and uneven ground.
items:
  - text: Help needed to walk
    options:
      - { label: "Cannot walk, walks only in parallel bars, or needs two or more helpers", points: 0 }
      - { label: "One helper holds on throughout, taking some weight and aiding balance", points: 1 }
      - { label: "One helper gives light touch, constant or occasional, for balance or coordination", points: 2 }
      - { label: "No contact, but someone must stand by or give cues", points: 3 }
      - { label: "Walks alone on the level; needs help or supervision on stairs, slopes or rough ground", points: 4 }
      - { label: "Walks alone on every surface, stairs included", points: 5 }
bands:
  - { min: 0, max: 0, label: "No functional walking" }
  - { min: 1, max: 1, label: "Dependent on continuous support" }
  - { min: 2, max: 2, label: "Dependent on light touch" }
  - { min: 3, max: 3, label: "Dependent on supervision" }
  - { min: 4, max: 4, label: "Independent on level ground" }
  - { min: 5, max: 5, label: "Independent anywhere" }
notes:
  - Only help from people counts. A stick, frame or orthosis does not lower the category.
  - The same categories are also published numbered 1 to 6, so record the description with the number.
topicIds: [stroke, pathological-gait, walking-aids-and-wheelchairs]
