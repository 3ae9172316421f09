- id: walking-limit-age
  type: mcq
  difficulty: 1
  section: From sitting to walking
  prompt: At what age should a child who is not yet walking alone be referred for assessment?
  options: [10 months, 12 months, 18 months, 30 months]
  answerIndex: 2
  explanation: Almost all healthy children walk alone by 18 months, so this is the limit age for referral. Twelve months is only the median, which means that about half of typically developing children are not yet walking then.
- id: corrected-age-calculation
  type: mcq
  difficulty: 2
  section: Allowing for prematurity
  prompt: A baby born at 32 weeks is now 7 months old. What is the approximate corrected age?
  options: [5 months, 3 months, 6 months, 9 months]
  answerIndex: 0
  explanation: Birth at 32 weeks is eight weeks before the 40-week due date, so about two months are subtracted, giving five. Counting only from 37 weeks, the start of term, would give about six months and undercorrect.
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
  explanation: Hand dominance should not be evident in the first year, so reaching with one hand suggests weakness of the other, as in unilateral cerebral palsy. Not walking at 13 months is normal, since the limit age is 18 months.
- id: estimate-age
  type: mcq
  difficulty: 3
  section: The preschool years
  prompt: A typically developing child pedals a tricycle and goes upstairs with alternate feet, but cannot yet hop. What is the likely age?
  options: [18 months, 2 years, 5 years, 3 years]
  answerIndex: 3
  explanation: Pedalling a tricycle and going upstairs with alternate feet appear at about three years, and hopping at about four. A typical two-year-old can run, but still climbs stairs with both feet on each step.
- id: infant-observation-tool
  type: mcq
  difficulty: 3
  section: Standardised assessment
  prompt: Which tool compares an infant with peers by observing movement in prone, supine, sitting and standing?
  options: [Gross Motor Function Measure, Alberta Infant Motor Scale, General Movements Assessment, Pediatric Balance Scale]
  answerIndex: 1
  explanation: The Alberta Infant Motor Scale is norm-referenced, with 58 items observed in these four positions from birth to 18 months. The Gross Motor Function Measure covers similar positions, but is criterion-referenced and tracks change in cerebral palsy.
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
  explanation: Regression is never normal at any age, and suggests a progressive neurological, muscular or metabolic disorder that needs prompt diagnosis.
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
