id: gcs
name: Glasgow Coma Scale
otherNames: [GCS, Glasgow Coma Score]
summary: Describes level of consciousness by the best eye, verbal and motor responses.
area: neuro
regions: [head]
authors: Teasdale and Jennett, 1974
rater: clinician
higherIs: better
instructions: Check for anything that would block a response, observe, then speak. Only then apply graded pressure at a fingertip, the trapezius or the supraorbital notch. Score the best response, using the better arm.
items:
  - text: Eye opening
    subscale: Eye
    options:
      - { label: "Open without any stimulus", points: 4 }
      - { label: "Open to a spoken or shouted request", points: 3 }
      - { label: "Open to fingertip pressure", points: 2 }
      - { label: "Stay closed, with nothing preventing opening", points: 1 }
  - text: Verbal response
    subscale: Verbal
    options:
      - { label: "Orientated: gives name, place and date", points: 5 }
      - { label: "Confused, but talks in phrases or sentences", points: 4 }
      - { label: "Single recognisable words", points: 3 }
      - { label: "Moans or groans only", points: 2 }
      - { label: "Silent, with nothing preventing speech", points: 1 }
  - text: Best motor response
    subscale: Motor
    options:
      - { label: "Carries out a two-part request", points: 6 }
      - { label: "Localises: brings a hand above the clavicle towards the stimulus", points: 5 }
      - { label: "Normal flexion: bends the elbow briskly, away from the body", points: 4 }
      - { label: "Abnormal flexion: slow, stereotyped bending across the chest", points: 3 }
      - { label: "Extension: straightens the elbow", points: 2 }
      - { label: "No movement, with nothing preventing it", points: 1 }
bands:
  - { min: 3, max: 8, label: "Severe range for head injury" }
  - { min: 9, max: 12, label: "Moderate range for head injury" }
  - { min: 13, max: 15, label: "Mild range for head injury; 15 is fully responsive" }
notes:
  - Any new fall in the score needs immediate medical review, whatever the band.
  - If a part cannot be tested, as with intubation or eyes swollen shut, leave it unanswered and report the other parts without a total. Do not score it 1.
  - Give the three parts with the sum, for example E3 V4 M6. The lowest total is 3.
  - The 1974 form had 14 points, because it did not separate normal from abnormal flexion.
topicIds: [traumatic-brain-injury, concussion-and-pitch-side-care, vital-signs]
