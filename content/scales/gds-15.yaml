id: gds-15
name: Geriatric Depression Scale (15-item)
otherNames: [GDS-15, GDS, Geriatric Depression Scale]
summary: A yes-or-no screen for depression in older adults that avoids most bodily symptoms.
area: mental-health
regions: [whole-body]
authors: Sheikh and Yesavage, 1986
rater: patient
higherIs: worse
instructions: The patient answers yes or no for the past week. Enter the answer as given; the five reversed items already carry the right points.
items:
  - text: Is content with life on the whole
    options: &scoredOnNo
      - { label: "Yes", points: 0 }
      - { label: "No", points: 1 }
  - text: Has given up many interests and activities
    options: &scoredOnYes
      - { label: "Yes", points: 1 }
      - { label: "No", points: 0 }
  - text: Finds life empty
    options: *scoredOnYes
  - text: Is often bored
    options: *scoredOnYes
  - text: Is usually in a good mood
    options: *scoredOnNo
  - text: Fears that something bad lies ahead
    options: *scoredOnYes
  - text: Is usually happy
    options: *scoredOnNo
  - text: Often feels powerless
    options: *scoredOnYes
  - text: Would rather stay in than go out and try new things
    options: *scoredOnYes
  - text: Thinks their memory is worse than most people's
    options: *scoredOnYes
  - text: Is glad to be alive
    options: *scoredOnNo
  - text: Feels of little worth at present
    options: *scoredOnYes
  - text: Has plenty of energy
    options: *scoredOnNo
  - text: Sees no hope in their situation
    options: *scoredOnYes
  - text: Believes that most others are better off
    options: *scoredOnYes
bands:
  - { min: 0, max: 5, label: "Does not suggest depression" }
  - { min: 6, max: 15, label: "Suggests depression; follow up with an interview" }
notes:
  - A no earns the point on items 1, 5, 7, 11 and 13, and a yes on all the others.
  - Another published grading calls 5–8 mild, 9–11 moderate and 12–15 severe, so treat a total of 5 as borderline.
  - It has no item on suicide. Ask directly if the patient feels hopeless or worthless, or is not glad to be alive, whatever the total.
  - It becomes unreliable as dementia advances.
topicIds: [comprehensive-geriatric-assessment, dementia-and-delirium]
