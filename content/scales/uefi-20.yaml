id: uefi-20
name: Upper Extremity Functional Index (20-item)
otherNames: [UEFI, UEFI-20, Upper Extremity Functional Index]
summary: Twenty daily tasks that track arm function in any musculoskeletal problem from shoulder to hand.
area: musculoskeletal
regions: [shoulder, elbow, wrist-hand]
authors: Stratford and colleagues, 2001
rater: patient
higherIs: better
isSided: true
instructions: The patient rates how hard each task is, or would be, today because of the arm problem.
items:
  - text: Normal duties at work, at home or in education
    options: &difficulty
      - { label: "Impossible or extremely hard", points: 0 }
      - { label: "Very hard", points: 1 }
      - { label: "Moderately hard", points: 2 }
      - { label: "Slightly hard", points: 3 }
      - { label: "Not hard at all", points: 4 }
  - text: Normal pastimes and sport
    options: *difficulty
  - text: Raising a full shopping bag to waist height
    options: *difficulty
  - text: Raising a full shopping bag overhead
    options: *difficulty
  - text: Brushing or styling hair
    options: *difficulty
  - text: Taking weight through the hands to rise from a chair or bath
    options: *difficulty
  - text: Peeling and chopping food
    options: *difficulty
  - text: Driving a car
    options: *difficulty
  - text: Working with a vacuum cleaner, broom or rake
    options: *difficulty
  - text: Getting dressed
    options: *difficulty
  - text: Fastening buttons
    options: *difficulty
  - text: Handling tools or household equipment
    options: *difficulty
  - text: Getting a door open
    options: *difficulty
  - text: Household cleaning
    options: *difficulty
  - text: Doing up shoelaces
    options: *difficulty
  - text: Getting a night's sleep
    options: *difficulty
  - text: Washing, ironing and folding laundry
    options: *difficulty
  - text: Unscrewing a jar lid
    options: *difficulty
  - text: Throwing a ball
    options: *difficulty
  - text: Carrying a small case on the affected side
    options: *difficulty
bands:
  - { min: 0, max: 80, label: "Higher totals mean better arm function" }
meaningfulChange: A change of about 9 points is needed to be confident that function has really changed.
notes:
  - It runs the opposite way to the DASH, on which a higher score means more disability.
  - The 15-item version is converted to a 0–100 score and cannot be compared with this total.
topicIds: [rotator-cuff-related-shoulder-pain, elbow-disorders, wrist-and-hand-disorders]
