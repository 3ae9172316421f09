id: silverman-andersen
name: Silverman-Andersen Respiratory Severity Score
otherNames: [RSS, Silverman score, Silverman-Andersen score, Silverman-Anderson score]
summary: Five signs of the work of breathing in a newborn, especially one born preterm.
area: paediatric
regions: [thorax]
authors: Silverman and Andersen, 1956
rater: clinician
higherIs: worse
instructions: Watch the bare chest and abdomen over several breaths while the baby is warm and settled. Judge the first four signs on inspiration and the grunt on expiration.
items:
  - text: Movement of the upper chest with the abdomen
    options:
      - { label: "They rise together", points: 0 }
      - { label: "The chest lags behind", points: 1 }
      - { label: "See-saw: the chest sinks as the abdomen rises", points: 2 }
  - text: Indrawing between the lower ribs
    options: &retraction
      - { label: "None", points: 0 }
      - { label: "Only just visible", points: 1 }
      - { label: "Obvious", points: 2 }
  - text: Indrawing below the xiphoid process
    options: *retraction
  - text: Flaring of the nostrils
    options:
      - { label: "None", points: 0 }
      - { label: "Slight", points: 1 }
      - { label: "Obvious", points: 2 }
  - text: Grunt on breathing out
    options:
      - { label: "None", points: 0 }
      - { label: "Heard only through a stethoscope", points: 1 }
      - { label: "Heard without a stethoscope", points: 2 }
bands:
  - { min: 0, max: 0, label: "No signs of respiratory distress" }
  - { min: 1, max: 10, label: "Signs of respiratory distress; higher is more severe" }
notes:
  - Tell the neonatal team at once about new or rising signs. An exhausted baby may score lower while getting worse.
  - Textbook severity bands disagree. In one study, a total of 5 or more within an hour of birth predicted a need for more respiratory support.
  - It runs the opposite way to the Apgar Score. Respiratory rate and air entry belong to the Downes score, not this one.
topicIds: [prematurity-and-neonatal-care, respiratory-assessment-and-auscultation]
