id: gad-7
name: Generalized Anxiety Disorder-7
otherNames: [GAD-7, GAD7, Generalised Anxiety Disorder-7]
summary: Screens for anxiety and tracks its severity through seven symptoms over two weeks.
area: mental-health
regions: [whole-body]
authors: Spitzer and colleagues, 2006
rater: patient
higherIs: worse
instructions: The patient says how often each problem has troubled them in the past two weeks.
items:
  - text: Nervousness or feeling keyed up
    options: &frequency
      - { label: "Never", points: 0 }
      - { label: "On several days", points: 1 }
      - { label: "On over half of the days", points: 2 }
      - { label: "Almost daily", points: 3 }
  - text: Worry that cannot be switched off
    options: *frequency
  - text: Excessive worry about many matters
    options: *frequency
  - text: Difficulty unwinding
    options: *frequency
  - text: Restlessness that makes sitting still hard
    options: *frequency
  - text: A short temper
    options: *frequency
  - text: Dread that something terrible is coming
    options: *frequency
bands:
  - { min: 0, max: 4, label: "Minimal anxiety symptoms" }
  - { min: 5, max: 9, label: "Mild anxiety symptoms" }
  - { min: 10, max: 14, label: "Moderate anxiety symptoms" }
  - { min: 15, max: 21, label: "Severe anxiety symptoms" }
meaningfulChange: A change of 4 points is usually taken as clinically important.
notes:
  - A total of 10 or more prompts a fuller assessment. It is not a diagnosis.
  - The form's closing question, on difficulty with daily life, is not scored.
  - It has no item on self-harm, so ask separately if mood is also low.
topicIds: [red-and-yellow-flags, communication-and-behaviour-change]
