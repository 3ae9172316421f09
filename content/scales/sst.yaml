id: sst
name: Simple Shoulder Test
otherNames: [SST]
summary: Twelve yes-or-no items on the comfort, reach and strength of one shoulder.
area: musculoskeletal
regions: [shoulder]
authors: Lippitt, Harryman and Matsen, 1993
rater: patient
higherIs: better
isSided: true
instructions: The patient answers for one shoulder, giving their best guess for a task that they have not tried. Each yes earns a point.
items:
  - text: Comfortable while the arm rests at the side
    options: &ability
      - { label: "Yes", points: 1 }
      - { label: "No", points: 0 }
  - text: Sleeps without trouble from the shoulder
    options: *ability
  - text: Can get the hand to the low back, as when tucking in a shirt
    options: *ability
  - text: Can get the hand behind the head, elbow pointing sideways
    options: *ability
  - text: Can put a coin on a shoulder-high shelf with a straight arm
    options: *ability
  - text: Can raise about 0.5 kg to shoulder height with a straight arm
    options: *ability
  - text: Can raise about 3.6 kg to shoulder height with a straight arm
    options: *ability
  - text: Can carry about 9 kg at the side in that hand
    options: *ability
  - text: Could lob a softball underarm for about 9 m
    options: *ability
  - text: Could throw a softball overarm for about 18 m
    options: *ability
  - text: Can reach across to wash behind the other shoulder
    options: *ability
  - text: Could do their usual job full time as far as the shoulder goes
    options: *ability
bands:
  - { min: 0, max: 12, label: "Higher totals mean better shoulder function" }
meaningfulChange: A gain of about 2 points is important to patients with rotator cuff disease treated without surgery.
notes:
  - Complete a separate test for each shoulder.
  - Some reports turn the count into a percentage, so that 9 out of 12 appears as 75.
  - Printed forms differ slightly in the height of the heavier lift and the length of the underarm throw. Keep to one form.
topicIds: [rotator-cuff-related-shoulder-pain, frozen-shoulder, shoulder-instability]
