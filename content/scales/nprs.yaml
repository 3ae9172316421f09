id: nprs
name: Numeric Pain Rating Scale
otherNames: [NPRS, NRS, NRS-11, Numerical rating scale, Numeric rating scale, Numerical Pain Rating Scale]
summary: Pain intensity as one whole number from 0 to 10, spoken or written.
area: pain
regions: [whole-body]
authors: Usually credited to Downie and colleagues, 1978
rater: patient
higherIs: worse
instructions: Explain both ends of the scale and say which pain you mean, such as now, the worst in 24 hours or during a named task. Ask in the same way each time.
items:
  - text: Intensity of pain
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
      - { label: "Worst pain imaginable", points: 10 }
bands:
  - { min: 0, max: 0, label: "No pain" }
  - { min: 1, max: 3, label: "Mild pain" }
  - { min: 4, max: 6, label: "Moderate pain" }
  - { min: 7, max: 10, label: "Severe pain" }
meaningfulChange: A fall of 2 points, or 30% of the starting score, is usually taken as important.
notes:
  - It has eleven whole-number steps and is not the 100 mm visual analogue scale.
  - Some clinics average current, best and worst pain, which gives fractions. Record one rating at a time here.
  - The bands are a convention. Studies of persistent musculoskeletal pain place the boundaries somewhat higher.
topicIds: [pain-mechanisms-and-pain-assessment, history-taking]
