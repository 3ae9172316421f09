id: fes-i
name: Falls Efficacy Scale-International
otherNames: [FES-I, Falls Efficacy Scale International]
summary: Rates concern about falling during sixteen home, outdoor and social activities.
area: balance-geriatric
regions: [whole-body]
authors: Yardley and colleagues, 2005
rater: patient
higherIs: worse
instructions: The patient rates their concern about falling when doing each activity in their usual way, with any usual aid. For something they no longer do, they imagine doing it.
items:
  - text: Housework such as sweeping or dusting
    options: &concern
      - { label: "No concern", points: 1 }
      - { label: "A little concern", points: 2 }
      - { label: "A fair amount of concern", points: 3 }
      - { label: "Great concern", points: 4 }
  - text: Putting clothes on or taking them off
    options: *concern
  - text: Making a simple meal
    options: *concern
  - text: Bathing or showering
    options: *concern
  - text: A trip to the shops
    options: *concern
  - text: Sitting down in a chair or rising from it
    options: *concern
  - text: Using stairs
    options: *concern
  - text: A walk near home
    options: *concern
  - text: Reaching overhead or down to the floor
    options: *concern
  - text: Getting to a ringing telephone in time
    options: *concern
  - text: Crossing wet or icy ground
    options: *concern
  - text: Calling on friends or family
    options: *concern
  - text: Moving through a crowd
    options: *concern
  - text: Crossing rough ground or broken pavement
    options: *concern
  - text: Going up or down a slope
    options: *concern
  - text: Attending a gathering, such as a service, club or family occasion
    options: *concern
bands:
  - { min: 16, max: 19, label: "Low concern about falling" }
  - { min: 20, max: 27, label: "Moderate concern about falling" }
  - { min: 28, max: 64, label: "High concern about falling" }
notes:
  - Despite the word efficacy, a higher total means more concern. The lowest possible total is 16.
  - A two-level split is also used, with 16–22 as low concern and 23–64 as high.
  - The Short FES-I (7–28) and the 1990 Falls Efficacy Scale (10–100) have different ranges.
topicIds: [falls, comprehensive-geriatric-assessment]
