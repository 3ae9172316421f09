- id: karvonen-calculation
  type: mcq
  difficulty: 3
  section: Setting intensity by heart rate
  prompt: A patient has a maximum heart rate of 170 and a resting rate of 70. What is the target, in beats a minute, at 60% of heart rate reserve?
  options: ['102', '116', '130', '144']
  answerIndex: 2
  explanation: The reserve is 170 − 70 = 100, and 60% of it added to the resting rate gives 130 beats a minute. The figure of 102 is 60% of the maximum, which ignores the resting rate and sets a much lighter intensity.
- id: vigorous-met-threshold
  type: mcq
  difficulty: 1
  section: Measuring the starting point
  prompt: From how many metabolic equivalents (METs) is an activity classed as vigorous?
  options: [3 METs, 6 METs, 9 METs, 12 METs]
  answerIndex: 1
  explanation: Vigorous activity costs 6 METs or more, meaning at least six times the resting oxygen uptake, as jogging does. The threshold of 3 METs marks the start of moderate activity, a band that includes brisk walking.
- id: beta-blocker-guide
  type: mcq
  difficulty: 2
  section: When heart rate misleads
  prompt: A patient takes a beta blocker and has had no exercise test. What is the best guide to aerobic intensity?
  options: [Rating of perceived exertion, Age-predicted heart rate, Oxygen saturation, Diastolic blood pressure]
  answerIndex: 0
  explanation: Perceived exertion still tracks relative effort on a beta blocker, with 12 to 13 on the Borg 6 to 20 scale indicating moderate work. An age-predicted heart rate is invalid, because the drug lowers the pulse at rest and at every workload.
- id: abnormal-response
  type: mcq
  difficulty: 2
  section: Monitoring the response
  prompt: Which response to an increasing workload is a reason to stop exercise?
  options: [Systolic pressure rises by 30 mmHg, Diastolic pressure stays unchanged, Heart rate rises by 40 beats, Systolic pressure falls by 20 mmHg]
  answerIndex: 3
  explanation: Systolic pressure that falls by more than 10 mmHg as the workload rises suggests that cardiac output cannot meet demand. A rise of 30 mmHg is expected, since systolic pressure normally climbs by about 10 mmHg for each metabolic equivalent.
- id: weekly-volume
  type: mcq
  difficulty: 3
  section: Progression and expected change
  prompt: A patient cycles at 5 METs for 30 minutes on four days a week. What is the weekly volume?
  options: [150 MET-minutes, 600 MET-minutes, 420 MET-minutes, 900 MET-minutes]
  answerIndex: 1
  explanation: Volume is intensity multiplied by duration and frequency, so 5 × 30 × 4 = 600 MET-minutes, within the usual target of 500 to 1,000. The figure of 150 MET-minutes covers only one of the four sessions.
- id: talk-test
  type: tf
  difficulty: 1
  section: When heart rate misleads
  prompt: Being able to talk but not sing indicates roughly moderate exercise intensity.
  answerIndex: 0
  explanation: Breathing has increased but still allows sentences. At vigorous intensity only a few words are possible.
- id: maximum-rate-training
  type: tf
  difficulty: 2
  section: Progression and expected change
  prompt: Aerobic training substantially raises maximum heart rate.
  answerIndex: 1
  explanation: Maximum rate changes little. Cardiac output rises because stroke volume increases.
- id: intensity-first
  type: tf
  difficulty: 1
  section: Progression and expected change
  prompt: In a deconditioned patient, aerobic intensity is usually increased before duration.
  answerIndex: 1
  explanation: Duration is built first because it is better tolerated, and intensity is raised last.
- id: arm-work
  type: tf
  difficulty: 3
  section: Building a session
  prompt: At the same power output, arm exercise raises heart rate and blood pressure more than leg exercise.
  answerIndex: 0
  explanation: The smaller muscle mass works at a higher share of its capacity and provokes a greater sympathetic response.
- id: heart-rate-reserve
  type: card
  difficulty: 1
  section: Setting intensity by heart rate
  prompt: What is heart rate reserve?
  explanation: Maximum heart rate minus resting heart rate.
- id: cool-down-purpose
  type: card
  difficulty: 2
  section: Building a session
  prompt: Why should aerobic exercise end with an active cool-down?
  explanation: The muscle pump maintains venous return while the vessels are still dilated, preventing hypotension and fainting.
- id: moderate-markers
  type: card
  difficulty: 2
  section: Setting intensity by heart rate
  prompt: Which share of heart rate reserve and which Borg rating indicate moderate intensity?
  explanation: From 40 to 59% of heart rate reserve, and 12 to 13 on the 6 to 20 scale.
