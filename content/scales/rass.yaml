id: rass
name: Richmond Agitation-Sedation Scale
otherNames: [RASS, Richmond Agitation Sedation Scale]
summary: Ten levels of arousal in intensive care, from unrousable through calm to combative.
area: icu
regions: [whole-body]
authors: Sessler and colleagues, 2002
rater: clinician
higherIs: two-sided
totalFormat: signed
instructions: Observe first. If the patient is not alert, say their name and ask them to look at you. Only if voice has no effect, try physical stimulation such as shaking the shoulder.
items:
  - text: Level of agitation or sedation
    options:
      - { label: "Violent, putting staff in immediate danger", points: 4 }
      - { label: "Aggressive, or tugging at tubes and lines", points: 3 }
      - { label: "Frequent aimless movement, or fighting the ventilator", points: 2 }
      - { label: "Uneasy and fidgety, without forceful movement", points: 1 }
      - { label: "Awake, attentive and settled", points: 0 }
      - { label: "Wakes to voice and holds eye contact for over 10 s", points: -1 }
      - { label: "Wakes to voice with eye contact for under 10 s", points: -2 }
      - { label: "Moves or opens the eyes to voice, without eye contact", points: -3 }
      - { label: "Moves or opens the eyes only to physical stimulation", points: -4 }
      - { label: "Responds to neither voice nor physical stimulation", points: -5 }
bands:
  - { min: -5, max: -5, label: "Unrousable" }
  - { min: -4, max: -4, label: "Deep sedation" }
  - { min: -3, max: -3, label: "Moderate sedation" }
  - { min: -2, max: -2, label: "Light sedation" }
  - { min: -1, max: -1, label: "Drowsy" }
  - { min: 0, max: 0, label: "Alert and calm" }
  - { min: 1, max: 1, label: "Restless" }
  - { min: 2, max: 2, label: "Agitated" }
  - { min: 3, max: 3, label: "Very agitated" }
  - { min: 4, max: 4, label: "Combative" }
notes:
  - Zero is normal and both ends are abnormal, so a rise is neither better nor worse in itself. Compare the level with the day's sedation target.
  - Always write the sign, since +2 and −2 describe very different patients.
  - Active mobilisation is most straightforward between −1 and +1.
topicIds: [early-mobilisation-in-intensive-care, invasive-ventilation-and-weaning]
