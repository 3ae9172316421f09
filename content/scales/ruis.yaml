id: ruis
name: Revised Urinary Incontinence Scale
otherNames: [RUIS]
summary: Five items on the bother, frequency and amount of urine leakage.
area: pelvic-health
regions: [pelvis]
authors: Sansoni and colleagues, 2006
rater: patient
higherIs: worse
instructions: The patient answers for the past four weeks. The first three items ask whether a kind of leakage happens and how much it troubles them.
items:
  - text: Leakage that comes with an urgent need to go
    options: &bother
      - { label: "Does not happen, or no trouble", points: 0 }
      - { label: "A little troubling", points: 1 }
      - { label: "Moderately troubling", points: 2 }
      - { label: "Very troubling", points: 3 }
  - text: Leakage on exertion, a cough or a sneeze
    options: *bother
  - text: Leakage of a few drops
    options: *bother
  - text: How often leakage happens
    options:
      - { label: "Never", points: 0 }
      - { label: "Less often than monthly", points: 1 }
      - { label: "A few times in a month", points: 2 }
      - { label: "A few times in a week", points: 3 }
      - { label: "Daily or nightly", points: 4 }
  - text: Amount lost in a typical leak
    options:
      - { label: "Nothing", points: 0 }
      - { label: "A few drops", points: 1 }
      - { label: "A small splash", points: 2 }
      - { label: "More than a splash", points: 3 }
bands:
  - { min: 0, max: 3, label: "No or very mild incontinence" }
  - { min: 4, max: 8, label: "Mild incontinence" }
  - { min: 9, max: 12, label: "Moderate incontinence" }
  - { min: 13, max: 16, label: "Severe incontinence" }
notes:
  - Only the frequency item reaches 4 points, which is why the maximum is 16.
  - The first two items hint at urgency, stress or mixed incontinence. Confirm the type with the history and a bladder diary.
topicIds: [urinary-incontinence, pelvic-floor-and-its-assessment, mens-pelvic-health]
