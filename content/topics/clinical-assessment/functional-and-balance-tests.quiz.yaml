- id: up-and-go-distance
  type: mcq
  difficulty: 1
  section: Walking and rising
  prompt: How far does the patient walk before turning in the Timed Up and Go test?
  options: [3 m, 5 m, 6 m, 10 m]
  answerIndex: 0
  explanation: The patient rises, walks 3 m, turns, returns and sits down while being timed.
- id: berg-maximum
  type: mcq
  difficulty: 1
  section: Scales with several tasks
  prompt: What is the maximum score on the Berg Balance Scale?
  options: [24 points, 28 points, 45 points, 56 points]
  answerIndex: 3
  explanation: There are 14 items, each scored from 0 to 4.
- id: foam-eyes-closed
  type: mcq
  difficulty: 2
  section: Standing balance
  prompt: On which input does a person mainly rely when standing on foam with the eyes closed?
  options: [Visual, Plantar cutaneous, Vestibular, Ankle proprioceptive]
  answerIndex: 2
  explanation: Vision is removed and the foam makes signals from the feet and ankles unreliable.
- id: ceiling-choice
  type: mcq
  difficulty: 3
  section: Scales with several tasks
  prompt: An active 70-year-old scores 56 on the Berg Balance Scale but stumbles when looking around outdoors. Which test is the best next choice?
  options: [Five Times Sit-to-Stand Test, Functional Gait Assessment, Functional Reach Test, Six-Minute Walk Test]
  answerIndex: 1
  explanation: It challenges balance during walking, including head turns, which the Berg scale does not assess.
- id: gait-speed-class
  type: mcq
  difficulty: 3
  section: Walking and rising
  prompt: After a stroke, a patient walks 10 m in 16 seconds. Which level of walking does this speed suggest?
  options: [Limited community, Full community, Household only, Normal for age]
  answerIndex: 0
  explanation: The speed is about 0.63 m/s, which lies in the band from 0.4 to 0.8 m/s.
- id: rest-stops-clock
  type: tf
  difficulty: 2
  section: Walking endurance
  prompt: The clock is paused while a patient rests during the Six-Minute Walk Test.
  answerIndex: 1
  explanation: Rests are allowed but count towards the six minutes.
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
