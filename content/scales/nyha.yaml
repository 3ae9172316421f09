id: nyha
name: New York Heart Association Functional Class
otherNames: [NYHA, NYHA class, New York Heart Association classification]
summary: Four classes that describe how much activity brings on symptoms in heart failure.
area: cardiorespiratory
regions: [thorax]
authors: Criteria Committee of the New York Heart Association, 1928; revised 1994
rater: clinician
higherIs: worse
totalFormat: roman
instructions: Ask what brings on breathlessness, fatigue, palpitations or angina, using examples such as stairs, shopping and dressing.
items:
  - text: Effort that brings on cardiac symptoms
    options:
      - { label: "Ordinary activity causes no undue symptoms", points: 1 }
      - { label: "Comfortable at rest; ordinary activity, such as stairs, causes symptoms", points: 2 }
      - { label: "Comfortable at rest; light activity, such as a short level walk, causes symptoms", points: 3 }
      - { label: "Symptoms at rest, or with any activity at all", points: 4, alert: "New or worsening symptoms at rest need urgent medical assessment before any exercise." }
bands:
  - { min: 1, max: 1, label: "No limitation of activity" }
  - { min: 2, max: 2, label: "Slight limitation of activity" }
  - { min: 3, max: 3, label: "Marked limitation of activity" }
  - { min: 4, max: 4, label: "Symptoms at rest or on any activity" }
notes:
  - Classes are written I to IV. There is no class 0, and a patient can move in either direction with treatment.
  - The letters A to D describe objective evidence of disease. They are a separate axis and are not added.
  - Raters often disagree between classes II and III, so record the activity on which you based the class.
topicIds: [heart-failure, exercise-testing-and-risk-stratification, phases-of-cardiac-rehabilitation]
