id: apgar
name: Apgar Score
otherNames: [Apgar, Apgar test]
summary: Five signs that record a baby's condition in the first minutes after birth.
area: paediatric
regions: [whole-body]
authors: Apgar, 1953
rater: clinician
higherIs: better
instructions: Score all five signs at 1 minute and again at 5 minutes, as separate results. Resuscitation never waits for the score.
items:
  - text: Heart rate
    options:
      - { label: "No heartbeat", points: 0 }
      - { label: "Below 100 beats a minute", points: 1 }
      - { label: "100 beats a minute or more", points: 2 }
  - text: Breathing effort
    options:
      - { label: "Not breathing", points: 0 }
      - { label: "Slow or irregular breaths, or a weak cry", points: 1 }
      - { label: "Breathes well and cries strongly", points: 2 }
  - text: Muscle tone
    options:
      - { label: "Floppy", points: 0 }
      - { label: "Limbs slightly flexed", points: 1 }
      - { label: "Well flexed and moving actively", points: 2 }
  - text: Response to stimulation
    options:
      - { label: "None", points: 0 }
      - { label: "Grimaces only", points: 1 }
      - { label: "Cries, coughs, sneezes or pulls away", points: 2 }
  - text: Colour
    options:
      - { label: "Pale or blue all over", points: 0 }
      - { label: "Pink centrally, with blue hands and feet", points: 1 }
      - { label: "Pink throughout, including hands and feet", points: 2 }
bands:
  - { min: 0, max: 3, label: "Low (at 5 minutes)" }
  - { min: 4, max: 6, label: "Moderately abnormal (at 5 minutes)" }
  - { min: 7, max: 10, label: "Reassuring (at 5 minutes)" }
notes:
  - Physiotherapists mostly meet it in a birth history. It neither diagnoses asphyxia nor predicts one child's neurological outcome.
  - Prematurity and maternal medication can lower the score.
  - Skin colour is an unreliable sign, especially in darker skin; look at the lips and tongue.
topicIds: [prematurity-and-neonatal-care]
