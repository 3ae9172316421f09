- id: walking-limit-age
  type: mcq
  difficulty: 1
  section: From sitting to walking
  prompt: At what age should a child who is not yet walking alone be referred for assessment?
  options: [10 months, 12 months, 18 months, 30 months]
  answerIndex: 2
  explanation: The median is about 12 months, and almost all healthy children walk by 18 months.
- id: corrected-age-calculation
  type: mcq
  difficulty: 2
  section: Allowing for prematurity
  prompt: A baby born at 32 weeks is now 7 months old. What is the approximate corrected age?
  options: [5 months, 3 months, 6 months, 9 months]
  answerIndex: 0
  explanation: The baby was eight weeks early, so about two months are subtracted.
- id: worrying-finding
  type: mcq
  difficulty: 2
  section: The developing hand
  prompt: Which observation in a child born at term is most worrying?
  options:
    - Not yet walking alone at 13 months
    - Reaching with only the left hand at 7 months
    - Walking with a wide base at 14 months
    - Having symmetrical bow legs at 12 months
  answerIndex: 1
  explanation: Hand dominance should not be evident in the first year, so it suggests weakness of the other side. The other findings are normal.
- id: estimate-age
  type: mcq
  difficulty: 3
  section: The preschool years
  prompt: A typically developing child pedals a tricycle and goes upstairs with alternate feet, but cannot yet hop. What is the likely age?
  options: [18 months, 2 years, 5 years, 3 years]
  answerIndex: 3
  explanation: Pedalling and alternating upstairs appear at about three years, and hopping at about four.
- id: infant-observation-tool
  type: mcq
  difficulty: 3
  section: Standardised assessment
  prompt: Which tool compares an infant with peers by observing movement in prone, supine, sitting and standing?
  options: [Gross Motor Function Measure, Alberta Infant Motor Scale, General Movements Assessment, Pediatric Balance Scale]
  answerIndex: 1
  explanation: It is a norm-referenced scale of 58 observed items, used from birth to 18 months.
- id: crawling-essential
  type: tf
  difficulty: 1
  section: From sitting to walking
  prompt: Every healthy child crawls on hands and knees before walking.
  answerIndex: 1
  explanation: A small proportion shuffle, roll or go straight to standing and still develop normally.
- id: regression
  type: tf
  difficulty: 1
  section: Warning signs
  prompt: A child who loses a previously mastered motor skill needs urgent assessment.
  answerIndex: 0
  explanation: Regression suggests a progressive neurological, muscular or metabolic disorder.
- id: knock-knees
  type: tf
  difficulty: 2
  section: The preschool years
  prompt: Symmetrical, painless knock knees are normal in a three-year-old.
  answerIndex: 0
  explanation: Physiological valgus peaks at three to four years and settles by about seven.
- id: cadence-with-age
  type: tf
  difficulty: 3
  section: Early gait
  prompt: Cadence increases as a child's gait matures.
  answerIndex: 1
  explanation: Cadence falls while step length, speed and single-leg stance time increase.
- id: head-control-age
  type: card
  difficulty: 1
  section: The first six months
  prompt: By what age does a baby normally have steady head control?
  explanation: By three to four months.
- id: pincer-age
  type: card
  difficulty: 2
  section: The developing hand
  prompt: When does the pincer grasp develop?
  explanation: An early form appears at 9–10 months and becomes a neat tip-to-tip grasp by about 12 months.
- id: new-walker-gait
  type: card
  difficulty: 2
  section: Early gait
  prompt: Describe the gait of a child who has just started to walk.
  explanation: A wide base, flat-footed contact, short and quick steps, flexed and outwardly rotated hips, and arms in high guard.
