id: mrs
name: Modified Rankin Scale
otherNames: [mRS, Rankin scale]
summary: A single grade of overall disability after stroke, and the usual outcome in stroke trials.
area: neuro
regions: [whole-body]
authors: Rankin, 1957; modified by van Swieten and colleagues, 1988
rater: clinician
higherIs: worse
instructions: Ask the patient and a carer about walking, personal care, running the home and former roles. Choose the grade that matches the help really needed.
items:
  - text: Overall level of disability
    options:
      - { label: "Free of symptoms", points: 0 }
      - { label: "Has symptoms but keeps up every former duty and pastime", points: 1 }
      - { label: "Has given up some former activities but manages daily affairs alone", points: 2 }
      - { label: "Needs some help, such as with shopping or cooking, but walks without a helper", points: 3 }
      - { label: "Needs another person for walking and for personal care", points: 4 }
      - { label: "Confined to bed, incontinent and in need of constant care", points: 5 }
      - { label: "Has died", points: 6 }
bands:
  - { min: 0, max: 0, label: "No symptoms" }
  - { min: 1, max: 1, label: "No significant disability" }
  - { min: 2, max: 2, label: "Slight disability" }
  - { min: 3, max: 3, label: "Moderate disability" }
  - { min: 4, max: 4, label: "Moderately severe disability" }
  - { min: 5, max: 5, label: "Severe disability" }
  - { min: 6, max: 6, label: "Dead" }
notes:
  - Walking separates grades 3 and 4. A stick or frame is allowed in grade 3; a helper is not.
  - Trials commonly count grades 0 to 2 as independent. They also added grade 6, which the 1988 form lacks.
  - The steps are too coarse to show week-to-week progress in rehabilitation.
topicIds: [stroke, icf-and-goal-setting]
