id: qbpds
name: Quebec Back Pain Disability Scale
otherNames: [QBPDS]
summary: Grades the difficulty of twenty physical tasks, from getting out of bed to carrying a suitcase, in people with back pain.
area: musculoskeletal
regions: [lumbar]
authors: Kopec and colleagues, 1995
rater: patient
higherIs: worse
instructions: The patient rates how hard the back makes each task today.
items:
  - text: Rising from bed
    options: &difficulty
      - { label: "Not hard at all", points: 0 }
      - { label: "Barely hard", points: 1 }
      - { label: "Somewhat hard", points: 2 }
      - { label: "Fairly hard", points: 3 }
      - { label: "Very hard", points: 4 }
      - { label: "Impossible", points: 5 }
  - text: Sleeping all night
    options: *difficulty
  - text: Rolling over in bed
    options: *difficulty
  - text: Travelling by car
    options: *difficulty
  - text: Staying on the feet for 20 to 30 minutes
    options: *difficulty
  - text: Several hours seated in a chair
    options: *difficulty
  - text: Going up a flight of stairs
    options: *difficulty
  - text: A walk of 300 to 400 m
    options: *difficulty
  - text: A walk of several kilometres
    options: *difficulty
  - text: Stretching up to a high shelf
    options: *difficulty
  - text: Throwing a ball
    options: *difficulty
  - text: A run of about 100 m
    options: *difficulty
  - text: Getting food from the fridge
    options: *difficulty
  - text: Making a bed
    options: *difficulty
  - text: Getting socks or tights on
    options: *difficulty
  - text: Leaning over to clean a bath
    options: *difficulty
  - text: Shifting a chair
    options: *difficulty
  - text: Opening a heavy door by pushing or pulling
    options: *difficulty
  - text: Carrying two full shopping bags
    options: *difficulty
  - text: Picking up a heavy suitcase and carrying it
    options: *difficulty
bands:
  - { min: 0, max: 100, label: "Lower totals mean less disability" }
meaningfulChange: An international consensus treats a fall of 20 points, or 30% of the starting score, as important. Some single studies give smaller figures.
notes:
  - The total is a plain sum that happens to reach 100; it is not a percentage.
  - The severity categories of the Oswestry Disability Index do not apply to it.
topicIds: [low-back-pain, lumbar-radiculopathy-and-stenosis]
