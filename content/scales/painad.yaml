id: painad
name: Pain Assessment in Advanced Dementia
otherNames: [PAINAD]
summary: Five observed behaviours that point to pain in a person who can no longer report it.
area: pain
regions: [whole-body]
authors: Warden, Hurley and Volicer, 2003
rater: clinician
higherIs: worse
instructions: Watch for about five minutes, ideally including a transfer or other movement. For each item choose the highest level at which you saw any one of the behaviours.
items:
  - text: Breathing, apart from any vocal sounds
    options:
      - { label: "Quiet and effortless", points: 0 }
      - { label: "Laboured now and then, or brief overbreathing", points: 1 }
      - { label: "Noisy and laboured, prolonged overbreathing, or a Cheyne-Stokes pattern", points: 2 }
  - text: Sounds of distress
    options:
      - { label: "None heard", points: 0 }
      - { label: "An odd moan or groan, or quiet complaining", points: 1 }
      - { label: "Calls out repeatedly, groans loudly or cries", points: 2 }
  - text: Face
    options:
      - { label: "Smiling or neutral", points: 0 }
      - { label: "Looks sad or scared, or frowns", points: 1 }
      - { label: "Grimaces", points: 2 }
  - text: Posture and movement
    options:
      - { label: "At ease", points: 0 }
      - { label: "Tense, fidgety or pacing anxiously", points: 1 }
      - { label: "Rigid, clenches fists, draws knees up, resists contact or hits out", points: 2 }
  - text: Response to comforting
    options:
      - { label: "Needs no comforting", points: 0 }
      - { label: "Settles with a voice or a touch", points: 1 }
      - { label: "Cannot be soothed or distracted", points: 2 }
bands:
  - { min: 0, max: 0, label: "No pain behaviour seen" }
  - { min: 1, max: 3, label: "Possible mild pain" }
  - { min: 4, max: 6, label: "Possible moderate pain" }
  - { min: 7, max: 10, label: "Possible severe pain" }
notes:
  - The bands are customary and have not been validated. A change after pain relief says more than one total.
  - Fear, breathlessness, delirium or a full bladder can score in the same way as pain.
  - Ask about pain first. Many people with dementia can still give a simple answer.
topicIds: [dementia-and-delirium, pain-mechanisms-and-pain-assessment]
