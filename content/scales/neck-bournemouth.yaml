id: neck-bournemouth
name: Neck Bournemouth Questionnaire
otherNames: [NBQ, Bournemouth Neck Questionnaire]
summary: Seven ratings that cover the physical, social and emotional sides of non-specific neck pain.
area: musculoskeletal
regions: [neck]
authors: Bolton and Humphreys, 2002
rater: patient
higherIs: worse
instructions: The patient gives each item a number from 0 to 10, thinking of the past week as a whole.
items:
  - text: Average intensity of neck pain
    input: slider
    options:
      - { label: "No pain", points: 0 }
      - { label: "1", points: 1 }
      - { label: "2", points: 2 }
      - { label: "3", points: 3 }
      - { label: "4", points: 4 }
      - { label: "5", points: 5 }
      - { label: "6", points: 6 }
      - { label: "7", points: 7 }
      - { label: "8", points: 8 }
      - { label: "9", points: 9 }
      - { label: "Worst possible pain", points: 10 }
  - text: Effect on daily tasks such as housework, self-care, lifting, reading and driving
    input: slider
    options: &interference
      - { label: "No effect", points: 0 }
      - { label: "1", points: 1 }
      - { label: "2", points: 2 }
      - { label: "3", points: 3 }
      - { label: "4", points: 4 }
      - { label: "5", points: 5 }
      - { label: "6", points: 6 }
      - { label: "7", points: 7 }
      - { label: "8", points: 8 }
      - { label: "9", points: 9 }
      - { label: "Prevented altogether", points: 10 }
  - text: Effect on leisure, social and family life
    input: slider
    options: *interference
  - text: Feeling anxious, tense or unable to relax
    input: slider
    options: &mood
      - { label: "Not at all", points: 0 }
      - { label: "1", points: 1 }
      - { label: "2", points: 2 }
      - { label: "3", points: 3 }
      - { label: "4", points: 4 }
      - { label: "5", points: 5 }
      - { label: "6", points: 6 }
      - { label: "7", points: 7 }
      - { label: "8", points: 8 }
      - { label: "9", points: 9 }
      - { label: "Extremely", points: 10 }
  - text: Feeling low, sad or pessimistic
    input: slider
    options: *mood
  - text: How far work, paid or at home, has aggravated the pain or would do so
    input: slider
    options:
      - { label: "No worse", points: 0 }
      - { label: "1", points: 1 }
      - { label: "2", points: 2 }
      - { label: "3", points: 3 }
      - { label: "4", points: 4 }
      - { label: "5", points: 5 }
      - { label: "6", points: 6 }
      - { label: "7", points: 7 }
      - { label: "8", points: 8 }
      - { label: "9", points: 9 }
      - { label: "Far worse", points: 10 }
  - text: Ability to ease or manage the pain without help
    input: slider
    options:
      - { label: "Full control", points: 0 }
      - { label: "1", points: 1 }
      - { label: "2", points: 2 }
      - { label: "3", points: 3 }
      - { label: "4", points: 4 }
      - { label: "5", points: 5 }
      - { label: "6", points: 6 }
      - { label: "7", points: 7 }
      - { label: "8", points: 8 }
      - { label: "9", points: 9 }
      - { label: "No control", points: 10 }
bands:
  - { min: 0, max: 70, label: "Lower totals mean less impact from neck pain" }
notes:
  - On the last item 0 means full control, so nothing needs reversing. Check that the patient has read its ends the right way round.
  - The back pain version names different daily tasks in its second item; do not swap the forms.
topicIds: [neck-pain-and-whiplash, red-and-yellow-flags]
