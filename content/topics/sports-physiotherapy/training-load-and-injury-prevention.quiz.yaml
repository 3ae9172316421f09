- id: internal-measure
  type: mcq
  difficulty: 1
  section: External and internal load
  prompt: Which of these measures internal training load?
  options:
  - Distance covered
  - Number of jumps
  - Mean heart rate
  - Weight lifted
  answerIndex: 2
  explanation: Internal load is the body's response to work, and heart rate reflects it, rising for the same run in heat or illness. Distance covered describes the work done, whatever it cost the athlete, so it is external load.
- id: rpe-load
  type: mcq
  difficulty: 2
  section: External and internal load
  prompt: An athlete rates a 50-minute workout as 6 out of 10. What is the session RPE load?
  options:
  - 300 units
  - 56 units
  - 30 units
  - 600 units
  answerIndex: 0
  explanation: Session RPE load is the rating multiplied by the duration in minutes, so 6 × 50 = 300 arbitrary units. A total of 56 comes from adding the two numbers instead of multiplying them.
- id: workload-ratio
  type: mcq
  difficulty: 2
  section: How fast can load rise?
  prompt: This week's training load is 2,400 units and the four-week average is 1,500. What is the acute:chronic workload ratio?
  options:
  - About 0.6
  - About 0.9
  - About 1.3
  - About 1.6
  answerIndex: 3
  explanation: Acute load is divided by chronic load, so 2,400 ÷ 1,500 = 1.6, a sharp rise on what the athlete is used to. Dividing the other way round gives about 0.6, which would wrongly suggest an easy week.
- id: injury-burden
  type: mcq
  difficulty: 3
  section: Why injuries happen and how they are counted
  prompt: A squad has 5 injuries per 1,000 hours, each costing an average of 12 days. What is the injury burden per 1,000 hours?
  options:
  - 17 days
  - 60 days
  - 2.4 days
  - 120 days
  answerIndex: 1
  explanation: Burden is incidence multiplied by mean severity, so 5 × 12 = 60 days lost per 1,000 hours. The figure of 2.4 comes from dividing 12 by 5, although each of the five injuries costs 12 days.
- id: least-effective
  type: mcq
  difficulty: 1
  section: Prevention that works
  prompt: Which measure has the least evidence for lowering overall sports injury rates?
  options:
  - Progressive strength training
  - A neuromuscular warm-up
  - Static stretching alone
  - Regular balance training
  answerIndex: 2
  explanation: Trials of static stretching alone show little or no effect on overall injury rates. A neuromuscular warm-up is also done before play, but trains strength, balance and landing, and cuts football injuries by about 30–40%.
- id: previous-injury
  type: tf
  difficulty: 1
  section: Why injuries happen and how they are counted
  prompt: Previous injury is the most consistent risk factor for a new sports injury.
  answerIndex: 0
  explanation: Residual deficits and the factors that caused the first injury often remain.
- id: blood-test
  type: tf
  difficulty: 2
  section: Overreaching and overtraining
  prompt: Overtraining syndrome is confirmed by a specific blood test.
  answerIndex: 1
  explanation: No marker is diagnostic. Tests are used to exclude other causes of underperformance.
- id: screening-predicts
  type: tf
  difficulty: 3
  section: Prevention that works
  prompt: Pre-season movement screening accurately identifies which individual athletes will be injured.
  answerIndex: 1
  explanation: Scores overlap too much between those who are and are not injured, so prevention is offered to everyone.
- id: taper
  type: tf
  difficulty: 2
  section: Overreaching and overtraining
  prompt: A taper before competition reduces training volume while maintaining intensity.
  answerIndex: 0
  explanation: Cutting volume by about 40–60% lets fatigue clear before competition, while keeping the intensity preserves the fitness already gained.
- id: van-mechelen
  type: card
  difficulty: 2
  section: Why injuries happen and how they are counted
  prompt: What are the four steps in van Mechelen's sequence of injury prevention?
  explanation: Measure the problem, identify causes and mechanisms, introduce a measure, then measure the problem again.
- id: overreaching
  type: card
  difficulty: 3
  section: Overreaching and overtraining
  prompt: How does functional overreaching differ from non-functional overreaching?
  explanation: Functional overreaching resolves within about two weeks and improves performance. Non-functional overreaching takes weeks to months and brings no gain.
- id: cycles
  type: card
  difficulty: 1
  section: Overreaching and overtraining
  prompt: Name the three cycles of periodisation, from longest to shortest.
  explanation: Macrocycle (a season), mesocycle (several weeks) and microcycle (about a week).
