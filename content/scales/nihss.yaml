id: nihss
name: NIH Stroke Scale
otherNames: [NIHSS, National Institutes of Health Stroke Scale]
summary: A structured neurological examination that grades the severity of an acute stroke.
area: neuro
regions: [head, whole-body]
authors: Brott and colleagues, 1989; current form by Lyden and colleagues, 1994
rater: clinician
higherIs: worse
instructions: Work through the items in order without coaching. Score what the patient does, not what you think they could do, and do not go back to change a score.
items:
  - text: Level of consciousness (1a)
    options:
      - { label: "Alert and responds readily", points: 0 }
      - { label: "Drowsy, but responds after light stimulation", points: 1 }
      - { label: "Needs repeated or painful stimulation to respond", points: 2 }
      - { label: "Reflex responses only, or none", points: 3 }
  - text: "Questions (1b): ask the month and the patient's age"
    options:
      - { label: "Both right at the first attempt", points: 0 }
      - { label: "One right, or speech blocked by a tube, severe dysarthria or a language barrier", points: 1 }
      - { label: "Neither right, or too aphasic or stuporous to understand", points: 2 }
  - text: "Commands (1c): open and close the eyes, then grip and release with the stronger hand"
    options:
      - { label: "Does both", points: 0 }
      - { label: "Does one", points: 1 }
      - { label: "Does neither", points: 2 }
  - text: Horizontal gaze (2)
    options:
      - { label: "Eyes move fully to both sides", points: 0 }
      - { label: "Limited in one or both eyes, or a deviation that can be overcome", points: 1 }
      - { label: "Fixed deviation or total palsy that head turning does not overcome", points: 2 }
  - text: "Visual fields (3): test all quadrants by confrontation"
    options:
      - { label: "Fields full", points: 0 }
      - { label: "Part of a half-field lost, or visual extinction", points: 1 }
      - { label: "A whole half-field lost", points: 2 }
      - { label: "Both half-fields lost, or blind from any cause", points: 3 }
  - text: "Facial movement (4): show the teeth, raise the eyebrows, shut the eyes"
    options:
      - { label: "Symmetrical", points: 0 }
      - { label: "Flattened nasolabial fold or uneven smile", points: 1 }
      - { label: "Lower face wholly or almost wholly paralysed", points: 2 }
      - { label: "Upper and lower face paralysed on one or both sides", points: 3 }
  - text: "Left arm (5a): hold for 10 s, palm down, at 90° in sitting or 45° in lying"
    options: &arm
      - { label: "Holds for 10 s without drifting", points: 0 }
      - { label: "Drifts down but does not reach the bed", points: 1 }
      - { label: "Resists gravity a little but sinks to the bed", points: 2 }
      - { label: "Drops at once, though some movement is present", points: 3 }
      - { label: "No movement at all", points: 4 }
      - { label: "Untestable: amputation or fused shoulder", points: 0 }
  - text: "Right arm (5b): hold for 10 s, palm down, at 90° in sitting or 45° in lying"
    options: *arm
  - text: "Left leg (6a): hold for 5 s at 30° in supine"
    options: &leg
      - { label: "Holds for 5 s without drifting", points: 0 }
      - { label: "Drifts down but does not reach the bed", points: 1 }
      - { label: "Resists gravity a little but reaches the bed within 5 s", points: 2 }
      - { label: "Drops at once, though some movement is present", points: 3 }
      - { label: "No movement at all", points: 4 }
      - { label: "Untestable: amputation or fused hip", points: 0 }
  - text: "Right leg (6b): hold for 5 s at 30° in supine"
    options: *leg
  - text: "Limb ataxia (7): finger-to-nose and heel-to-shin, counting only what weakness cannot explain"
    options:
      - { label: "None, or the patient is paralysed or cannot understand", points: 0 }
      - { label: "One limb ataxic", points: 1 }
      - { label: "Two or more limbs ataxic", points: 2 }
      - { label: "Untestable: amputation or fused joint", points: 0 }
  - text: "Sensation (8): pinprick to the face, arms, trunk and legs"
    options:
      - { label: "No loss from the stroke", points: 0 }
      - { label: "Duller on the affected side, but touch is felt", points: 1 }
      - { label: "Unaware of touch on that side, loss on both sides from the stroke, or in coma", points: 2 }
  - text: "Language (9): describe a picture, name objects and read sentences"
    options:
      - { label: "Speaks and understands normally", points: 0 }
      - { label: "Some loss of fluency or understanding, but ideas get across", points: 1 }
      - { label: "Fragments only, leaving the listener to guess", points: 2 }
      - { label: "No usable speech or understanding, or in coma", points: 3 }
  - text: "Dysarthria (10): read or repeat a list of words"
    options:
      - { label: "Speech clear", points: 0 }
      - { label: "Slurred but understandable", points: 1 }
      - { label: "Too slurred to understand, or mute", points: 2 }
      - { label: "Untestable: intubated or another physical barrier", points: 0 }
  - text: "Extinction and inattention (11): stimulate both sides at once"
    options:
      - { label: "Attends to both sides", points: 0 }
      - { label: "Misses one side in one modality, such as sight, touch or hearing", points: 1 }
      - { label: "Profound neglect, or misses one side in more than one modality", points: 2 }
bands:
  - { min: 0, max: 0, label: "No deficit scored" }
  - { min: 1, max: 4, label: "Minor stroke" }
  - { min: 5, max: 15, label: "Moderate stroke" }
  - { min: 16, max: 20, label: "Moderate to severe stroke" }
  - { min: 21, max: 42, label: "Severe stroke" }
notes:
  - A suspected new stroke is an emergency. Do not delay the call in order to score it.
  - A total of 0 does not exclude stroke. Posterior circulation signs such as vertigo and trunk ataxia earn few or no points.
  - The eleven numbered items give fifteen scored rows. An untestable row adds nothing; record the reason.
  - The bands are in common use, but others exist. Formal scoring calls for training and the official picture and word cards.
topicIds: [stroke, blood-supply-meninges-and-cerebrospinal-fluid]
