id: mmrc
name: Modified MRC Dyspnoea Scale
otherNames: [mMRC, Modified Medical Research Council Dyspnoea Scale, Modified MRC Dyspnea Scale]
summary: Five grades of how far breathlessness limits walking and daily life.
area: cardiorespiratory
regions: [thorax]
authors: Fletcher and colleagues, 1959; modified by Mahler and Wells, 1988
rater: patient
higherIs: worse
instructions: The patient picks the description closest to their usual state, leaving aside any current flare-up.
items:
  - text: Activity that breathlessness limits
    options:
      - { label: "Out of breath only with hard exercise", points: 0 }
      - { label: "Out of breath when rushing on the flat or climbing a gentle slope", points: 1 }
      - { label: "Cannot keep up with people of the same age on the flat, or must pause at own pace", points: 2 }
      - { label: "Must pause for breath after about 100 m or a few minutes on the flat", points: 3 }
      - { label: "Housebound by breathlessness, or out of breath when dressing", points: 4 }
bands:
  - { min: 0, max: 1, label: "Less breathless (below the GOLD threshold)" }
  - { min: 2, max: 4, label: "More breathless (meets the GOLD threshold)" }
notes:
  - The MRC scale used in the UK numbers the same steps 1 to 5, so MRC grade 3 equals mMRC grade 2. That level is a common trigger for pulmonary rehabilitation.
  - It grades the limitation, not the intensity of breathlessness. Use a Borg scale during exercise.
topicIds: [chronic-obstructive-pulmonary-disease, pulmonary-rehabilitation, respiratory-assessment-and-auscultation]
