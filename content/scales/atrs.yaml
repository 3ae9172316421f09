id: atrs
name: Achilles Tendon Total Rupture Score
otherNames: [ATRS]
summary: Ten ratings of symptoms and activity that follow recovery from a complete Achilles tendon rupture.
area: musculoskeletal
regions: [ankle-foot]
authors: Nilsson-Helander and colleagues, 2007
rater: patient
higherIs: better
isSided: true
instructions: The patient rates how far the injured tendon limits them on each item, from 0 for a major limitation to 10 for none.
items:
  - text: Weakness of the calf, tendon or foot
    input: slider
    options: &limitation
      - { label: "Severely limited", points: 0 }
      - { label: "1", points: 1 }
      - { label: "2", points: 2 }
      - { label: "3", points: 3 }
      - { label: "4", points: 4 }
      - { label: "5", points: 5 }
      - { label: "6", points: 6 }
      - { label: "7", points: 7 }
      - { label: "8", points: 8 }
      - { label: "9", points: 9 }
      - { label: "Not limited", points: 10 }
  - text: Tiring of the calf, tendon or foot
    input: slider
    options: *limitation
  - text: Stiffness of the calf, tendon or foot
    input: slider
    options: *limitation
  - text: Pain in the calf, tendon or foot
    input: slider
    options: *limitation
  - text: Everyday tasks
    input: slider
    options: *limitation
  - text: Walking over rough ground
    input: slider
    options: *limitation
  - text: Hurrying up stairs or a slope
    input: slider
    options: *limitation
  - text: Anything that involves running
    input: slider
    options: *limitation
  - text: Anything that involves jumping
    input: slider
    options: *limitation
  - text: Heavy manual work
    input: slider
    options: *limitation
bands:
  - { min: 0, max: 100, label: "Higher totals mean fewer limitations" }
notes:
  - Here 10 is the best answer, the opposite of a pain rating. Some English forms run the other way, so check before comparing totals.
  - It was made for rupture. For Achilles tendinopathy, use a measure such as the VISA-A.
  - Estimates of an important change vary widely between studies.
topicIds: [ankle-and-foot, tissue-repair-and-healing-times, return-to-sport]
