id: tsk-17
name: Tampa Scale for Kinesiophobia (17-item)
otherNames: [TSK, TSK-17, Tampa Scale for Kinesiophobia, Tampa Scale of Kinesiophobia]
summary: Seventeen beliefs that show how much a person in pain fears movement and re-injury.
area: pain
regions: [whole-body]
authors: Kori, Miller and Todd, 1990
rater: patient
higherIs: worse
instructions: The patient says how far they agree with each belief. Enter the answer as given; the four reversed items already carry the right points.
items:
  - text: Fears that exercise could cause an injury
    options: &agreement
      - { label: "Strongly disagrees", points: 1 }
      - { label: "Disagrees", points: 2 }
      - { label: "Agrees", points: 3 }
      - { label: "Strongly agrees", points: 4 }
  - text: Expects that trying to push past the pain would increase it
    options: *agreement
  - text: Takes the body's signals to mean that something is dangerously wrong
    options: *agreement
  - text: Expects that exercise would ease the pain
    options: &reversedAgreement
      - { label: "Strongly disagrees", points: 4 }
      - { label: "Disagrees", points: 3 }
      - { label: "Agrees", points: 2 }
      - { label: "Strongly agrees", points: 1 }
  - text: Feels that others make too little of the condition
    options: *agreement
  - text: Believes that the injury has left the body vulnerable for life
    options: *agreement
  - text: Believes that pain is always a sign of damage
    options: *agreement
  - text: Accepts that something can stir up pain without being dangerous
    options: *reversedAgreement
  - text: Fears getting hurt by accident
    options: *agreement
  - text: Sees avoiding needless movement as the safest way to keep pain down
    options: *agreement
  - text: Believes that this much pain must have a dangerous cause
    options: *agreement
  - text: Expects to be better off staying active despite the pain
    options: *reversedAgreement
  - text: Treats pain as the signal to stop exercising before harm is done
    options: *agreement
  - text: Believes that activity is unsafe for anyone with this condition
    options: *agreement
  - text: Feels too easily injured to do what other people do
    options: *agreement
  - text: Believes that even something very painful need not be dangerous
    options: *reversedAgreement
  - text: Believes that nobody in pain should be expected to exercise
    options: *agreement
bands:
  - { min: 17, max: 37, label: "Low fear of movement" }
  - { min: 38, max: 68, label: "High fear of movement" }
notes:
  - Items 4, 8, 12 and 16 are reversed, and the lowest possible total is 17.
  - The usual cut-off is a total above 37, which many sources misquote as 37 or more. Fear is a continuum, so treat it as a guide.
  - The 11-item and 13-item versions drop the reversed items and have different ranges.
topicIds: [red-and-yellow-flags, pain-mechanisms-and-pain-assessment, low-back-pain]
