id: four-at
name: 4AT Delirium Screen
otherNames: [4AT, "4 A's Test"]
summary: A two-minute bedside screen for delirium that can be scored even when the patient is too drowsy to answer.
area: balance-geriatric
regions: [head]
authors: MacLullich and colleagues, 2011; validated by Bellelli and colleagues, 2014
rater: clinician
higherIs: worse
instructions: Score the first three items from what you see now, allowing for hearing and language. For the fourth, consult carers, staff or the notes.
items:
  - text: Alertness, after waking the patient by voice or a light touch if needed
    options:
      - { label: "Fully alert and not agitated throughout", points: 0 }
      - { label: "Sleepy for under 10 s on waking, then normal", points: 0 }
      - { label: "Clearly drowsy or agitated", points: 4 }
  - text: "Orientation (AMT4): ask age, date of birth, present place and current year"
    options:
      - { label: "All four right", points: 0 }
      - { label: "One wrong", points: 1 }
      - { label: "Two or more wrong, or untestable", points: 2 }
  - text: "Attention: say the months backwards from December"
    options:
      - { label: "Gets seven or more months right", points: 0 }
      - { label: "Manages fewer than seven, or declines to start", points: 1 }
      - { label: "Untestable: too unwell, drowsy or inattentive to start", points: 2 }
  - text: Marked change or fluctuation in alertness or thinking that began in the past two weeks and was still evident in the past 24 hours
    options:
      - { label: "No", points: 0 }
      - { label: "Yes", points: 4 }
bands:
  - { min: 0, max: 0, label: "Delirium or severe cognitive impairment unlikely" }
  - { min: 1, max: 3, label: "Possible cognitive impairment" }
  - { min: 4, max: 12, label: "Possible delirium; seek prompt medical review" }
notes:
  - Untestable is an answer, worth 2 points on the second and third items. Do not leave them blank.
  - A total of 4 or more is not a diagnosis, but it calls for a same-day search for a cause.
  - Delirium is still possible with a low total if nobody can tell you about recent change.
topicIds: [dementia-and-delirium, comprehensive-geriatric-assessment, hip-fracture-and-hip-replacement]
