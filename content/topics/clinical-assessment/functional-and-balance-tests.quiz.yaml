- id: up-and-go-distance
  type: mcq
  difficulty: 1
  section: Walking and rising
  prompt: How far does the patient walk before turning in the Timed Up and Go test?
  options: [3 m, 5 m, 6 m, 10 m]
  answerIndex: 0
  explanation: The patient rises from a chair, walks 3 m, turns, walks back and sits down while being timed. The total distance walked is therefore 6 m, but the turn comes at the halfway point.
- id: berg-maximum
  type: mcq
  difficulty: 1
  section: Scales with several tasks
  prompt: What is the maximum score on the Berg Balance Scale?
  options: [24 points, 28 points, 45 points, 56 points]
  answerIndex: 3
  explanation: The scale has 14 items, each scored from 0 to 4, so the best possible total is 56. The figure of 45 is the traditional cut-off, below which the risk of falling is considered to be increased.
- id: chair-stand-choice
  type: mcq
  difficulty: 2
  section: Walking and rising
  prompt: With the arms folded, a patient can rise from a chair only three times. Which test can still give a score for leg strength?
  options:
    - Five Times Sit-to-Stand Test
    - Four Square Step Test
    - 30-Second Chair Stand Test
    - Functional Reach Test
  answerIndex: 2
  explanation: The 30-Second Chair Stand Test counts repetitions, so three rises is a valid score that can be compared later. The Five Times Sit-to-Stand Test uses the same movement, but gives a time only if all five rises are completed.
- id: ceiling-choice
  type: mcq
  difficulty: 3
  section: Scales with several tasks
  prompt: An active 70-year-old scores 56 on the Berg Balance Scale but stumbles when looking around outdoors. Which test is the best next choice?
  options: [Five Times Sit-to-Stand Test, Functional Gait Assessment, Functional Reach Test, Six-Minute Walk Test]
  answerIndex: 1
  explanation: This patient has reached the ceiling of the Berg scale, and the Functional Gait Assessment adds what it lacks, including walking with head turns. The Functional Reach Test is done with the feet still, so it would also miss the problem.
- id: gait-speed-class
  type: mcq
  difficulty: 3
  section: Walking and rising
  prompt: After a stroke, a patient walks 10 m in 16 seconds. Which level of walking does this speed suggest?
  options: [Limited community, Full community, Household only, Normal for age]
  answerIndex: 0
  explanation: The speed is 10 ÷ 16, or about 0.63 m/s, which lies in the limited community band of 0.4 to 0.8 m/s. Full community walking needs more than 0.8 m/s, which means covering the 10 m in under 12.5 seconds.
- id: rest-stops-clock
  type: tf
  difficulty: 2
  section: Walking endurance
  prompt: The clock is paused while a patient rests during the Six-Minute Walk Test.
  answerIndex: 1
  explanation: The patient may stop to rest, but the clock keeps running, so every rest reduces the distance recorded.
- id: aid-allowed
  type: tf
  difficulty: 1
  section: Walking and rising
  prompt: A patient may use their usual walking aid in the Timed Up and Go test.
  answerIndex: 0
  explanation: The aid is recorded, and the same one should be used when the test is repeated.
- id: romberg-cerebellum
  type: tf
  difficulty: 2
  section: Standing balance
  prompt: A positive Romberg test is a specific sign of cerebellar disease.
  answerIndex: 1
  explanation: It shows dependence on vision, usually from proprioceptive loss. Cerebellar patients are unsteady with the eyes open too.
- id: good-score-faller
  type: tf
  difficulty: 2
  section: Interpreting the result
  prompt: A person with repeated falls remains at high risk even if their Timed Up and Go time is normal.
  answerIndex: 0
  explanation: No single test predicts falls well, and a history of falling is one of the strongest risk factors.
- id: ceiling-effect
  type: card
  difficulty: 1
  section: Choosing a test
  prompt: What is a ceiling effect in an outcome measure?
  explanation: The test is so easy that people score at or near the maximum, so further improvement cannot be seen.
- id: detectable-versus-important
  type: card
  difficulty: 3
  section: Interpreting the result
  prompt: How does the minimal detectable change differ from the minimal clinically important difference?
  explanation: The first is the smallest change that exceeds measurement error. The second is the smallest that patients find worthwhile.
- id: slow-gait-threshold
  type: card
  difficulty: 2
  section: Walking and rising
  prompt: Which usual gait speed marks poor physical performance in an older adult?
  explanation: A speed of 0.8 m/s or less.
