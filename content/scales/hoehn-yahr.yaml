id: hoehn-yahr
name: Hoehn and Yahr Staging (original)
otherNames: ["H&Y", Hoehn and Yahr, Hoehn and Yahr scale, Hoehn-Yahr scale]
summary: Five stages of motor progression in Parkinson's disease, based on spread, balance and independence.
area: neuro
regions: [whole-body]
authors: Hoehn and Yahr, 1967
rater: clinician
higherIs: worse
instructions: Examine both sides, watch standing and walking, and check postural responses with the pull test. Note whether medication is working at the time.
items:
  - text: Extent of motor signs and disability
    options:
      - { label: "Signs on one side only, with little or no loss of function", points: 1 }
      - { label: "Signs on both sides or in the trunk, with normal balance", points: 2 }
      - { label: "Balance reactions impaired, but physically independent", points: 3 }
      - { label: "Severely disabled, yet can still stand or walk without a helper", points: 4 }
      - { label: "In bed or a wheelchair unless someone helps", points: 5 }
bands:
  - { min: 1, max: 1, label: "One-sided disease" }
  - { min: 2, max: 2, label: "Both sides affected, balance intact" }
  - { min: 3, max: 3, label: "Postural instability, still independent" }
  - { min: 4, max: 4, label: "Severe disability, stands or walks unaided" }
  - { min: 5, max: 5, label: "Bed or wheelchair unless helped" }
notes:
  - This is the original form. The modified form adds stages 0, 1.5 and 2.5.
  - Stage 3 marks the arrival of postural instability, and with it a greater need for falls prevention.
  - The stages ignore non-motor symptoms and are not equal steps in time or severity.
topicIds: [parkinsons-disease, basal-ganglia]
