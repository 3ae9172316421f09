id: lefs
name: Lower Extremity Functional Scale
otherNames: [LEFS]
summary: Twenty everyday and sporting activities that show how far a hip, knee, ankle or foot problem limits function.
area: musculoskeletal
regions: [hip, knee, ankle-foot]
authors: Binkley and colleagues, 1999
rater: patient
higherIs: better
isSided: true
instructions: The patient rates how hard each activity is today because of the leg problem. For an activity not attempted, they judge how hard it would be.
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
  - text: Climbing in and out of a bath
    options: *difficulty
  - text: Walking from room to room
    options: *difficulty
  - text: Getting socks and shoes on
    options: *difficulty
  - text: Going down into a squat
    options: *difficulty
  - text: Picking a shopping bag or similar load off the floor
    options: *difficulty
  - text: Light household jobs
    options: *difficulty
  - text: Heavy household jobs
    options: *difficulty
  - text: Climbing in and out of a car
    options: *difficulty
  - text: A short walk outdoors, about two street blocks
    options: *difficulty
  - text: A walk of 1.6 km (one mile)
    options: *difficulty
  - text: One flight of ten stairs, up or down
    options: *difficulty
  - text: An hour of standing
    options: *difficulty
  - text: An hour of sitting
    options: *difficulty
  - text: Running on a level surface
    options: *difficulty
  - text: Running over rough ground
    options: *difficulty
  - text: Changing direction sharply at a fast run
    options: *difficulty
  - text: Hopping
    options: *difficulty
  - text: Turning over in bed
    options: *difficulty
bands:
  - { min: 0, max: 80, label: "Higher totals mean better leg function" }
meaningfulChange: A change of 9 points exceeds measurement error (90% confidence) and is also the usual threshold for an important change.
notes:
  - Report the total in points out of 80, not as a percentage.
  - The authors published no severity bands. The 20-point bands on some calculators are not theirs.
topicIds: [knee-replacement, lateral-ankle-sprain, reliability-validity-and-responsiveness]
