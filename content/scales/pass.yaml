id: pass
name: Postural Assessment Scale for Stroke
otherNames: [PASS, Postural Assessment Scale for Stroke Patients]
summary: Grades holding and changing posture in lying, sitting and standing; most useful in the first three months after stroke.
area: neuro
regions: [whole-body]
authors: Benaim and colleagues, 1999
rater: clinician
higherIs: better
instructions: Use a plinth about 50 cm high and a stopwatch. Score five held postures, then seven changes of posture, guarding the patient throughout.
items:
  - text: Sitting on the edge of the plinth, feet on the floor
    options:
      - { label: "Cannot sit", points: 0 }
      - { label: "Sits with light support, such as one hand", points: 1 }
      - { label: "Sits unsupported for over 10 s", points: 2 }
      - { label: "Sits unsupported for 5 minutes", points: 3 }
  - text: Supported standing, feet in any position
    options:
      - { label: "Cannot stand even when supported", points: 0 }
      - { label: "Needs firm support from two people", points: 1 }
      - { label: "Needs moderate support from one person", points: 2 }
      - { label: "Needs only the support of one hand", points: 3 }
  - text: Unsupported standing, feet in any position
    options:
      - { label: "Cannot stand unsupported", points: 0 }
      - { label: "Stands for 10 s, or leans heavily on one leg", points: 1 }
      - { label: "Stands for a minute, or is slightly asymmetrical", points: 2 }
      - { label: "Stands for over a minute while moving the arms above shoulder height", points: 3 }
  - text: Standing on the stronger leg alone
    options: &singleLeg
      - { label: "Cannot do it", points: 0 }
      - { label: "Holds for a few seconds", points: 1 }
      - { label: "Holds for over 5 s", points: 2 }
      - { label: "Holds for over 10 s", points: 3 }
  - text: Standing on the weaker leg alone
    options: *singleLeg
  - text: Rolling from supine on to the weaker side
    options: &assistance
      - { label: "Cannot do it", points: 0 }
      - { label: "Needs a lot of help", points: 1 }
      - { label: "Needs a little help", points: 2 }
      - { label: "Needs no help", points: 3 }
  - text: Rolling from supine on to the stronger side
    options: *assistance
  - text: Sitting up over the edge of the plinth from supine
    options: *assistance
  - text: Lying back down from the edge of the plinth
    options: *assistance
  - text: Standing up from sitting
    options: *assistance
  - text: Sitting down from standing
    options: *assistance
  - text: Picking a pencil off the floor from standing
    options: *assistance
bands:
  - { min: 0, max: 36, label: "Higher totals mean better postural control" }
meaningfulChange: One study in subacute stroke found a gain of 3 points to be important.
notes:
  - No severity bands are published, although a higher score on admission predicts walking at discharge.
  - Patients who walk well soon reach the ceiling; move on to a harder balance measure.
  - The Swedish modification (SwePASS) and the short forms are scored differently.
topicIds: [stroke, functional-and-balance-tests]
