id: wexner-incontinence
name: Wexner (Cleveland Clinic) Faecal Incontinence Score
otherNames: [CCIS, Wexner score, Jorge-Wexner score, Cleveland Clinic Incontinence Score, Wexner Fecal Incontinence Score]
summary: Grades anal incontinence by how often leakage occurs and how often it changes daily life.
area: pelvic-health
regions: [pelvis]
authors: Jorge and Wexner, 1993
rater: patient
higherIs: worse
instructions: In private, and in words that the patient is comfortable with, establish how often each of the five things happens.
items:
  - text: Leakage of formed stool
    options: &frequency
      - { label: "Never", points: 0 }
      - { label: "Less often than monthly", points: 1 }
      - { label: "At least monthly, but not weekly", points: 2 }
      - { label: "At least weekly, but not daily", points: 3 }
      - { label: "At least daily", points: 4 }
  - text: Leakage of loose stool
    options: *frequency
  - text: Passing wind without control
    options: *frequency
  - text: Wearing a pad for bowel leakage
    options: *frequency
  - text: Changing plans or habits because of leakage
    options: *frequency
bands:
  - { min: 0, max: 0, label: "Full continence" }
  - { min: 1, max: 20, label: "Some incontinence; higher is more severe" }
meaningfulChange: A fall of 2 to 3 points is a rough guide to an important improvement.
notes:
  - The authors gave no severity bands. One small study linked a total of 9 or more to poorer quality of life.
  - It does not score urgency, and it weights wind and stool equally.
  - Do not confuse it with the Wexner constipation score (0–30) or the St Mark's score (0–24).
topicIds: [pelvic-floor-and-its-assessment, labour-and-postnatal-recovery]
