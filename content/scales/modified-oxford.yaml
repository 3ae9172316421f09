id: modified-oxford
name: Modified Oxford Scale (pelvic floor)
otherNames: [MOS, Modified Oxford Scale, Modified Oxford Grading Scale]
summary: Six grades of pelvic floor muscle strength, judged by the squeeze and lift felt on internal palpation.
area: pelvic-health
regions: [pelvis]
authors: Laycock and Jerwood, 2001
rater: clinician
higherIs: better
instructions: Internal examination needs specific training, informed consent and the offer of a chaperone. Ask for a maximal squeeze and lift, without breath-holding or help from the buttocks and thighs.
items:
  - text: Strongest voluntary contraction felt
    options:
      - { label: "Nothing felt", points: 0 }
      - { label: "A twitch or flutter under the finger", points: 1 }
      - { label: "Tension rises, but there is no lift", points: 2 }
      - { label: "A clear squeeze with some lift", points: 3 }
      - { label: "A firm squeeze that lifts against some resistance", points: 4 }
      - { label: "Grips and draws the finger in against strong resistance", points: 5 }
bands:
  - { min: 0, max: 0, label: "No contraction" }
  - { min: 1, max: 1, label: "Flicker" }
  - { min: 2, max: 2, label: "Weak contraction" }
  - { min: 3, max: 3, label: "Moderate contraction" }
  - { min: 4, max: 4, label: "Good contraction" }
  - { min: 5, max: 5, label: "Strong contraction" }
notes:
  - This grade is the P (power) of the PERFECT scheme. Endurance and repetitions are recorded beside it, not added.
  - It says nothing about relaxation. An overactive pelvic floor can feel weak because it is already shortened.
  - Agreement between examiners is modest, so keep to the same examiner and position.
topicIds: [pelvic-floor-and-its-assessment, urinary-incontinence, prolapse-and-pelvic-pain]
