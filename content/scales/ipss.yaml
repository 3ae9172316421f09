id: ipss
name: International Prostate Symptom Score
otherNames: [IPSS, I-PSS, American Urological Association Symptom Index]
summary: Seven items that grade urinary storage and voiding symptoms in men.
area: pelvic-health
regions: [pelvis]
authors: Barry and colleagues, 1992
rater: patient
higherIs: worse
instructions: The patient thinks back over the past month and says how often each symptom occurred when passing urine.
items:
  - text: Bladder still feels partly full afterwards
    options: &frequency
      - { label: "Never", points: 0 }
      - { label: "On fewer than one occasion in five", points: 1 }
      - { label: "On fewer than half of occasions", points: 2 }
      - { label: "On about half of occasions", points: 3 }
      - { label: "On more than half of occasions", points: 4 }
      - { label: "Nearly every time", points: 5 }
  - text: Needs to go again within two hours
    options: *frequency
  - text: Flow stops and restarts several times
    options: *frequency
  - text: Finds it hard to hold on
    options: *frequency
  - text: Stream is weak
    options: *frequency
  - text: Has to strain to get started
    options: *frequency
  - text: Times up to pass urine on a typical night
    options:
      - { label: "None", points: 0 }
      - { label: "Once", points: 1 }
      - { label: "Twice", points: 2 }
      - { label: "Three times", points: 3 }
      - { label: "Four times", points: 4 }
      - { label: "Five times or more", points: 5 }
bands:
  - { min: 0, max: 7, label: "No or mild symptoms" }
  - { min: 8, max: 19, label: "Moderate symptoms" }
  - { min: 20, max: 35, label: "Severe symptoms" }
notes:
  - The form's eighth question, on quality of life, is scored 0 to 6 and reported separately. Do not add it.
  - It does not ask about leakage, so add a continence measure after prostate surgery.
  - The total does not identify a cause. Blood in the urine needs medical review, and inability to pass urine is an emergency.
topicIds: [mens-pelvic-health]
