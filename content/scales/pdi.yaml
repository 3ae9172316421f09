id: pdi
name: Pain Disability Index
otherNames: [PDI]
summary: Rates how far persistent pain, wherever it is felt, disrupts seven areas of life.
area: pain
regions: [whole-body]
authors: Pollard, 1984
rater: patient
higherIs: worse
instructions: The patient rates the usual effect of pain on each area of life, not its effect on the worst days.
items:
  - text: Running the home and looking after family
    input: slider
    options: &disruption
      - { label: "Not disrupted", points: 0 }
      - { label: "1", points: 1 }
      - { label: "2", points: 2 }
      - { label: "3", points: 3 }
      - { label: "4", points: 4 }
      - { label: "5", points: 5 }
      - { label: "6", points: 6 }
      - { label: "7", points: 7 }
      - { label: "8", points: 8 }
      - { label: "9", points: 9 }
      - { label: "Prevented altogether", points: 10 }
  - text: Hobbies, sport and other leisure
    input: slider
    options: *disruption
  - text: Going out and seeing friends
    input: slider
    options: *disruption
  - text: Work, whether paid or unpaid
    input: slider
    options: *disruption
  - text: Sex life
    input: slider
    options: *disruption
  - text: Looking after oneself, such as washing, dressing and driving
    input: slider
    options: *disruption
  - text: Basic functions, such as eating, sleeping and breathing
    input: slider
    options: *disruption
bands:
  - { min: 0, max: 70, label: "Lower totals mean less disruption from pain" }
notes:
  - It measures interference with life, not pain intensity. The two can change independently.
  - Patients often skip the item on sex life. Respect that choice; no total is shown without it.
topicIds: [pain-mechanisms-and-pain-assessment, fibromyalgia, low-back-pain]
