id: rmdq
name: Roland-Morris Disability Questionnaire
otherNames: [RMDQ, RDQ, Roland-Morris, Roland Morris Disability Questionnaire]
summary: Counts the ways in which low back pain affects daily life today; best suited to mild and moderate disability.
area: musculoskeletal
regions: [lumbar]
authors: Roland and Morris, 1983
rater: patient
higherIs: worse
instructions: An item scores only if it describes the patient today and the back is the reason. Anything that does not apply scores 0.
items:
  - text: Spends most of the time at home
    options: &applies
      - { label: "Not today, or does not apply", points: 0 }
      - { label: "True today", points: 1 }
  - text: Keeps shifting position to ease the back
    options: *applies
  - text: Walks at a slower pace than normal
    options: *applies
  - text: Has stopped all usual household jobs
    options: *applies
  - text: Needs the rail to climb stairs
    options: *applies
  - text: Lies down for a rest more than usual
    options: *applies
  - text: Needs a handhold to rise from an armchair
    options: *applies
  - text: Asks others to take over tasks
    options: *applies
  - text: Takes longer than normal to dress
    options: *applies
  - text: Stands for short spells only
    options: *applies
  - text: Avoids bending and kneeling
    options: *applies
  - text: Struggles to rise from a chair
    options: *applies
  - text: Has back pain nearly all the time
    options: *applies
  - text: Struggles to roll over in bed
    options: *applies
  - text: Has a poor appetite
    options: *applies
  - text: Struggles to get socks or tights on
    options: *applies
  - text: Keeps walks short
    options: *applies
  - text: Sleeps worse than usual
    options: *applies
  - text: Needs another person's help to dress
    options: *applies
  - text: Spends most of the day seated
    options: *applies
  - text: Leaves heavy household work undone
    options: *applies
  - text: Is shorter-tempered with others than usual
    options: *applies
  - text: Climbs stairs at a slower pace than normal
    options: *applies
  - text: Spends most of the time in bed
    options: *applies
bands:
  - { min: 0, max: 24, label: "Lower totals mean less disability" }
meaningfulChange: An international consensus treats a fall of 5 points, or 30% of the starting score, as important.
notes:
  - On paper the patient ticks only the statements that are true today. Enter every unticked statement as 0.
  - Versions with 23, 18 and 11 items exist, so check that an earlier score was also out of 24.
  - A patient who starts below 5 cannot improve by 5 points; use the percentage change instead.
topicIds: [low-back-pain, lumbar-radiculopathy-and-stenosis]
