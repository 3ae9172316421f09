id: bode
name: BODE Index
otherNames: [BODE, BODE score]
summary: Combines body mass, airflow obstruction, dyspnoea and exercise capacity to estimate prognosis in stable COPD.
area: cardiorespiratory
regions: [thorax]
authors: Celli and colleagues, 2004
rater: clinician
higherIs: worse
instructions: Gather height and weight, spirometry after a bronchodilator, the mMRC grade and a six-minute walk distance, all while the patient is stable.
items:
  - text: Body mass index
    options:
      - { label: "Above 21 kg/m²", points: 0 }
      - { label: "21 kg/m² or below", points: 1 }
  - text: FEV1 as a percentage of predicted
    options:
      - { label: "65% or more", points: 0 }
      - { label: "50–64%", points: 1 }
      - { label: "36–49%", points: 2 }
      - { label: "35% or less", points: 3 }
  - text: Breathlessness on the modified MRC scale
    options:
      - { label: "Grade 0: only with hard exercise", points: 0 }
      - { label: "Grade 1: when rushing or on a gentle slope", points: 0 }
      - { label: "Grade 2: slower than peers on the flat", points: 1 }
      - { label: "Grade 3: pauses after about 100 m", points: 2 }
      - { label: "Grade 4: housebound, or breathless when dressing", points: 3 }
  - text: Six-minute walk distance
    options:
      - { label: "350 m or more", points: 0 }
      - { label: "250–349 m", points: 1 }
      - { label: "150–249 m", points: 2 }
      - { label: "149 m or less", points: 3 }
bands:
  - { min: 0, max: 2, label: "First quartile (lowest mortality risk)" }
  - { min: 3, max: 4, label: "Second quartile of mortality risk" }
  - { min: 5, max: 6, label: "Third quartile of mortality risk" }
  - { min: 7, max: 10, label: "Fourth quartile (highest mortality risk)" }
notes:
  - In the original cohort, four-year survival by quartile was about 80%, 67%, 57% and 18%. Other cohorts differ, and these figures are not a forecast for one person.
  - The mMRC grade is not its points, since grades 0 and 1 both score 0.
  - Do not score it during an exacerbation or in other lung diseases.
topicIds: [chronic-obstructive-pulmonary-disease, pulmonary-rehabilitation, spirometry]
