id: cpax
name: Chelsea Critical Care Physical Assessment Tool
otherNames: [CPAx, Chelsea Critical Care Physical Assessment]
summary: Grades breathing, cough, mobility and grip from dependence to independence during critical illness.
area: icu
regions: [whole-body, thorax]
authors: Corner and colleagues, 2013
rater: clinician
higherIs: better
instructions: Score from what you observed in a routine assessment. A task that the patient is too unstable to attempt scores 0. Grip needs a dynamometer and reference values for age and sex.
items:
  - text: Respiratory function
    options:
      - { label: "The ventilator delivers every breath", points: 0 }
      - { label: "Mandatory breaths, with some effort of the patient's own", points: 1 }
      - { label: "Breathes spontaneously on continuous invasive or non-invasive support", points: 2 }
      - { label: "Intermittent ventilatory support, or continuous high-flow oxygen above 15 L/min", points: 3 }
      - { label: "Ordinary oxygen therapy below 15 L/min", points: 4 }
      - { label: "Breathes room air unaided", points: 5 }
  - text: Cough
    options:
      - { label: "No cough at all", points: 0 }
      - { label: "Coughs only when deep suction provokes it", points: 1 }
      - { label: "Voluntary cough too weak to clear; needs deep suction", points: 2 }
      - { label: "Weak cough that sometimes clears; needs oral suction", points: 3 }
      - { label: "Clears secretions with airway clearance techniques", points: 4 }
      - { label: "Clears secretions reliably without help", points: 5 }
  - text: Moving in bed, such as rolling
    options:
      - { label: "Cannot take part", points: 0 }
      - { label: "Starts the roll; needs maximal help from two or more people", points: 1 }
      - { label: "Starts the roll; needs moderate help from at least one person", points: 2 }
      - { label: "Starts the roll; needs minimal help from one person", points: 3 }
      - { label: "Rolls alone, taking 3 s or more", points: 4 }
      - { label: "Rolls alone in under 3 s", points: 5 }
  - text: From lying to sitting on the edge of the bed
    options:
      - { label: "Cannot, or too unstable to try", points: 0 }
      - { label: "Starts to sit up; needs maximal help from two or more people", points: 1 }
      - { label: "Starts to sit up; needs moderate help from at least one person", points: 2 }
      - { label: "Starts to sit up; needs minimal help from one person", points: 3 }
      - { label: "Sits up alone, taking 3 s or more", points: 4 }
      - { label: "Sits up alone in under 3 s", points: 5 }
  - text: Dynamic sitting balance
    options:
      - { label: "Cannot, or too unstable to try", points: 0 }
      - { label: "Held upright by two or more people", points: 1 }
      - { label: "Needs moderate support from at least one person", points: 2 }
      - { label: "Needs minimal support from one person", points: 3 }
      - { label: "Sits alone and moves the trunk within the base of support", points: 4 }
      - { label: "Sits alone and reaches beyond the base of support", points: 5 }
  - text: Standing balance
    options:
      - { label: "Confined to bed, or too unstable to try", points: 0 }
      - { label: "Upright only on a tilt table or the like", points: 1 }
      - { label: "Upright in a standing hoist or the like", points: 2 }
      - { label: "Relies on a frame, crutches or a similar aid", points: 3 }
      - { label: "Stands alone with no aid", points: 4 }
      - { label: "Stands alone with no aid and reaches beyond the base of support", points: 5 }
  - text: Standing up, starting with the hips flexed no more than 90°
    options:
      - { label: "Cannot, or too unstable to try", points: 0 }
      - { label: "Needs maximal help, such as a standing hoist", points: 1 }
      - { label: "Needs moderate help from one or two people", points: 2 }
      - { label: "Needs minimal help from one person", points: 3 }
      - { label: "Rises alone by pushing on the armrests", points: 4 }
      - { label: "Rises alone without using the arms", points: 5 }
  - text: Transfer from bed to chair
    options:
      - { label: "Cannot, or too unstable to try", points: 0 }
      - { label: "Lifted in a full hoist", points: 1 }
      - { label: "Moved in a standing hoist or the like", points: 2 }
      - { label: "Pivots without stepping, using an aid or a helper", points: 3 }
      - { label: "Stands and steps round, using an aid or a helper", points: 4 }
      - { label: "Transfers alone with no equipment", points: 5 }
  - text: Stepping
    options:
      - { label: "Cannot, or too unstable to try", points: 0 }
      - { label: "Steps in a standing hoist or the like", points: 1 }
      - { label: "Needs an aid and moderate help from at least one person", points: 2 }
      - { label: "Needs an aid and minimal help from one person", points: 3 }
      - { label: "Needs either an aid or minimal help, but not both", points: 4 }
      - { label: "Steps alone with no aid", points: 5 }
  - text: Grip of the stronger hand, against the mean predicted for age and sex
    options:
      - { label: "Cannot be measured", points: 0 }
      - { label: "Under 20%", points: 1 }
      - { label: "20–39%", points: 2 }
      - { label: "40–59%", points: 3 }
      - { label: "60–79%", points: 4 }
      - { label: "80% or more", points: 5 }
bands:
  - { min: 0, max: 50, label: "Higher totals mean greater physical independence" }
notes:
  - Single studies propose thresholds that predict discharge home, but none is an agreed band.
  - Look at the lowest items as well as the total, because they show where to aim treatment.
topicIds: [early-mobilisation-in-intensive-care, invasive-ventilation-and-weaning]
