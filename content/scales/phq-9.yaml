id: phq-9
name: Patient Health Questionnaire-9
otherNames: [PHQ-9, PHQ9]
summary: Screens for depression and tracks its severity through nine symptoms over two weeks.
area: mental-health
regions: [whole-body]
authors: Kroenke, Spitzer and Williams, 2001
rater: patient
higherIs: worse
instructions: The patient says how often each problem has troubled them in the past two weeks. Always read the answer to the last item before they leave.
items:
  - text: Loss of interest or enjoyment
    options: &frequency
      - { label: "Never", points: 0 }
      - { label: "On several days", points: 1 }
      - { label: "On over half of the days", points: 2 }
      - { label: "Almost daily", points: 3 }
  - text: Low mood or hopelessness
    options: *frequency
  - text: Sleeping badly, or sleeping too much
    options: *frequency
  - text: Tiredness or lack of energy
    options: *frequency
  - text: Eating too little or too much
    options: *frequency
  - text: A sense of worthlessness, failure or letting others down
    options: *frequency
  - text: Poor concentration, as when reading or watching television
    options: *frequency
  - text: Slowed movement or speech, or restlessness, enough for others to notice
    options: *frequency
  - text: Thoughts of being better off dead, or of self-harm
    options:
      - { label: "Never", points: 0 }
      - label: On several days
        points: 1
        alert: &selfHarmAlert This answer needs a suicide risk assessment today, whatever the total. Ask directly about thoughts, plans and means, and follow your local pathway. If the danger is immediate, stay with the patient and call emergency services.
      - label: On over half of the days
        points: 2
        alert: *selfHarmAlert
      - label: Almost daily
        points: 3
        alert: *selfHarmAlert
bands:
  - { min: 0, max: 4, label: "Minimal depressive symptoms" }
  - { min: 5, max: 9, label: "Mild depressive symptoms" }
  - { min: 10, max: 14, label: "Moderate depressive symptoms" }
  - { min: 15, max: 19, label: "Moderately severe depressive symptoms" }
  - { min: 20, max: 27, label: "Severe depressive symptoms" }
meaningfulChange: A change of 5 points is usually taken as clinically important.
notes:
  - Any points on the ninth item call for a risk assessment, even when the total falls in the minimal band.
  - A total of 10 or more warrants a fuller assessment. It is not a diagnosis, and pain or illness can raise the sleep, energy and appetite items.
  - The form's tenth question, on difficulty with daily life, is not scored.
topicIds: [red-and-yellow-flags, physiotherapy-in-primary-care]
