- id: soreness-peak
  type: mcq
  difficulty: 1
  section: Delayed-onset muscle soreness
  prompt: When does delayed-onset muscle soreness usually peak after exercise?
  options: [1–2 hours, 6–12 hours, 1–3 days, 7–10 days]
  answerIndex: 2
  explanation: The response to microscopic damage takes time to sensitise nerve endings, so soreness peaks between 24 and 72 hours and settles within about a week. At 6 to 12 hours it is absent or only just beginning.
- id: maintenance-variable
  type: mcq
  difficulty: 2
  section: Losing fitness
  prompt: Which training variable is most important to preserve when the aim is to maintain fitness on less exercise?
  options: [Intensity, Frequency, Duration, Variety]
  answerIndex: 0
  explanation: Each hard session renews the stimulus that produced the adaptation, so fitness is held for weeks as long as intensity is kept. Frequency matters much less, and like duration can be cut by up to about two thirds.
- id: central-fatigue-sign
  type: mcq
  difficulty: 3
  section: Where fatigue arises
  prompt: As a maximal contraction is sustained, stimulating the motor nerve adds more and more extra force. What does this show?
  options: [Glycogen depletion, Neuromuscular block, Fibre damage, Central fatigue]
  answerIndex: 3
  explanation: The extra force shows that the muscle can do more than the brain and cord are asking of it, so voluntary drive has fallen. With a neuromuscular block, impulses from the stimulator would fail at the junction just as voluntary ones do.
- id: early-detraining
  type: mcq
  difficulty: 3
  section: Losing fitness
  prompt: What mainly causes the fall in maximal oxygen uptake in the first two weeks without training?
  options: [Lower maximal heart rate, Lower circulating blood volume, Smaller lung volumes, Fewer muscle fibres]
  answerIndex: 1
  explanation: Plasma volume shrinks within days of stopping, which reduces cardiac filling, stroke volume and therefore maximal cardiac output. Maximal heart rate is not the cause, because it depends on age and does not fall when training stops.
- id: dark-urine
  type: mcq
  difficulty: 2
  section: Delayed-onset muscle soreness
  prompt: Two days after a first spin class, a patient has very painful, swollen thighs and dark brown urine. What is the right advice?
  options:
    - Seek emergency assessment now
    - Stretch gently and review in a week
    - Repeat the class at a lower effort
    - Book a deep tissue massage
  answerIndex: 0
  explanation: Severe pain, swelling and dark urine suggest rhabdomyolysis, in which myoglobin from damaged muscle can cause acute kidney injury. The timing resembles delayed-onset soreness, but that never darkens the urine, so stretching and waiting a week would be unsafe.
- id: stretching-prevents-soreness
  type: tf
  difficulty: 1
  section: Delayed-onset muscle soreness
  prompt: Stretching after exercise reliably prevents delayed-onset muscle soreness.
  answerIndex: 1
  explanation: Trials show no meaningful effect. Gradual exposure to the exercise is what protects.
- id: endurance-lost-first
  type: tf
  difficulty: 2
  section: Losing fitness
  prompt: When training stops, aerobic fitness usually declines sooner than maximal strength.
  answerIndex: 0
  explanation: Blood volume and mitochondrial enzymes fall within days to weeks, while strength holds for about a month.
- id: bed-rest-muscles
  type: tf
  difficulty: 1
  section: Bed rest
  prompt: Bed rest weakens the antigravity muscles of the legs more than the muscles of the arms.
  answerIndex: 0
  explanation: They lose the most load when a person stops standing, whereas the arms are still used in bed.
- id: overtraining-test
  type: tf
  difficulty: 2
  section: Overreaching and overtraining
  prompt: A raised blood creatine kinase level confirms overtraining syndrome.
  answerIndex: 1
  explanation: It rises after any hard exercise. The diagnosis rests on lasting underperformance once other causes are excluded.
- id: repeated-bout
  type: card
  difficulty: 2
  section: Delayed-onset muscle soreness
  prompt: What is the repeated bout effect?
  explanation: One session of eccentric exercise reduces the soreness and damage caused by similar sessions for weeks afterwards.
- id: fatigue-versus-weakness
  type: card
  difficulty: 1
  section: Where fatigue arises
  prompt: How does muscle fatigue differ from weakness?
  explanation: Fatigue develops with activity and recovers with rest. Weakness is present from the first attempt.
- id: post-exertional-malaise
  type: card
  difficulty: 3
  section: Overreaching and overtraining
  prompt: What is post-exertional malaise, and how does it change exercise prescription?
  explanation: A delayed, disproportionate flare of symptoms after minor effort. Activity is paced within the person's limits, without fixed increments.
