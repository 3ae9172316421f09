- id: non-specific-share
  type: mcq
  difficulty: 1
  section: Diagnostic triage
  prompt: About what proportion of low back pain in primary care is classed as non-specific?
  options: [30%, 50%, 70%, 90%]
  answerIndex: 3
  explanation: Radicular syndromes make up 5 to 10% and serious disease about 1%, leaving roughly nine in ten without an identifiable source. A figure of 70% would mean finding a specific cause in three patients out of ten, far more than clinical tests achieve.
- id: malignancy-red-flag
  type: mcq
  difficulty: 2
  section: Screening for serious disease
  prompt: Which single finding most raises the probability of spinal malignancy in a patient with back pain?
  options: [A previous history of cancer, Pain that disturbs sleep, Age over 50 years, Local spinal tenderness]
  answerIndex: 0
  explanation: Previous cancer is the one red flag that shifts the probability substantially by itself, since breast, prostate and lung tumours often spread to the spine. Pain that disturbs sleep is common in benign back pain and means little alone.
- id: centralising-response
  type: mcq
  difficulty: 2
  section: Examination
  prompt: After repeated lumbar extension, a patient's calf pain disappears and the central backache is slightly stronger. What does this suggest?
  options:
    - Peripheralisation, so extension should stop
    - Root compression, so imaging is needed
    - Centralisation, so extension can continue
    - Instability, so a lumbar belt is advisable
  answerIndex: 2
  explanation: Distal pain retreating towards the spine is centralisation, a favourable response even when central pain rises for a time. Peripheralisation would mean pain spreading further down the limb, whereas this patient's calf pain has gone.
- id: start-back-group
  type: mcq
  difficulty: 3
  section: Predicting persistent disability
  prompt: A patient scores 7 on the STarT Back Screening Tool, with 4 on its psychosocial subscale. Which care is matched to this result?
  options:
    - One appointment for advice and reassurance
    - Psychologically informed physiotherapy sessions
    - Imaging followed by a surgical opinion
    - Standard physiotherapy on its own
  answerIndex: 1
  explanation: 'A psychosocial subscale score of 4 or 5 indicates high risk of persistent disability, so beliefs and distress are addressed alongside movement. Standard physiotherapy alone matches medium risk: a total of 4 or more with a subscale of 3 or less.'
- id: quota-based-walking
  type: mcq
  difficulty: 3
  section: Managing persistent pain
  prompt: A patient with persistent back pain adds two minutes to a daily walk each week, on good and bad days alike. Which method is this?
  options: [Graded exposure, Motor imagery, Directional preference, Graded activity]
  answerIndex: 3
  explanation: Increasing an activity by a preset quota, whatever the pain does that day, is graded activity. Graded exposure also advances in steps, but works through a hierarchy of feared movements to test the patient's beliefs about harm.
- id: bed-rest
  type: tf
  difficulty: 1
  section: Managing an acute episode
  prompt: Several days of bed rest speed recovery from acute non-specific low back pain.
  answerIndex: 1
  explanation: People advised to stay active have slightly less pain and better function than those advised to rest in bed.
- id: paracetamol-alone
  type: tf
  difficulty: 2
  section: Managing an acute episode
  prompt: Paracetamol alone is clearly more effective than placebo for acute low back pain.
  answerIndex: 1
  explanation: Trial evidence shows no benefit over placebo for pain or recovery time, so guidelines do not advise it on its own.
- id: painless-degeneration
  type: tf
  difficulty: 2
  section: What imaging can and cannot show
  prompt: Most 50-year-olds who have no back pain show disc degeneration on imaging.
  answerIndex: 0
  explanation: The figure is about 80%, which is why such a finding cannot by itself explain one person's pain.
- id: exercise-prevents-recurrence
  type: tf
  difficulty: 1
  section: Preventing recurrence
  prompt: Exercise has better evidence than back belts for preventing further episodes of low back pain.
  answerIndex: 0
  explanation: Exercise, with or without education, reduces recurrence. Belts and insoles have not been shown to do so.
- id: triage-groups
  type: card
  difficulty: 1
  section: Diagnostic triage
  prompt: What are the three groups in the diagnostic triage of low back pain?
  explanation: Serious or specific spinal disease, radicular syndromes and non-specific low back pain.
- id: yellow-flag-examples
  type: card
  difficulty: 2
  section: Predicting persistent disability
  prompt: What are yellow flags in low back pain? Give three examples.
  explanation: Psychological risk factors for lasting disability, such as fear of movement, catastrophising, low mood and reliance on passive treatment.
- id: inflammatory-pattern
  type: card
  difficulty: 3
  section: Screening for serious disease
  prompt: Which features of back pain suggest axial spondyloarthritis?
  explanation: Onset before 45, morning stiffness for over 30 minutes, improvement with movement and waking in the second half of the night.
