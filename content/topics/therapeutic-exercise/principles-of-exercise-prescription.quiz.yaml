- id: seated-training-transfer
  type: mcq
  difficulty: 1
  section: The principles of training
  prompt: After eight weeks of seated cycling, a patient is fitter but has no better standing balance. Which training principle explains this?
  options: [Reversibility, Specificity, Overload, Individuality]
  answerIndex: 1
  explanation: By the principle of specificity, the body adapts to the particular demand imposed, and seated cycling makes almost none on standing balance. Overload was evidently sufficient, since fitness improved, and harder cycling would still not train balance.
- id: weekly-minimum
  type: mcq
  difficulty: 1
  section: Activity for health
  prompt: What is the least amount of moderate aerobic activity recommended for adults each week?
  options: [75 minutes, 100 minutes, 150 minutes, 300 minutes]
  answerIndex: 2
  explanation: Adults are advised to accumulate 150 to 300 minutes of moderate aerobic activity a week, in bouts of any length. The minimum of 75 minutes applies only to vigorous activity, each minute of which counts as two moderate ones.
- id: session-load
  type: mcq
  difficulty: 2
  section: Writing the dose
  prompt: Which of these is a measure of internal training load?
  options: [Exertion rating times minutes, Kilometres run in a week, Weight times repetitions, Steps counted in a day]
  answerIndex: 0
  explanation: Internal load is the person's response to the work, which perceived exertion multiplied by session length captures. Weight multiplied by repetitions is external load, because it describes the work performed and stays the same however hard it felt.
- id: next-day-swelling
  type: mcq
  difficulty: 3
  section: Using symptoms to guide progression
  prompt: After squat load is increased, a patient's osteoarthritic knee is more painful and mildly swollen for two days. What is the best response?
  options: [Stop all leg exercise for a month, Keep the load and add another set, Keep the load and squat faster, Go back to the previous load]
  answerIndex: 3
  explanation: A reaction lasting beyond the next morning shows that the step was too large, so the patient returns to the last tolerated load. Stopping all leg exercise for a month would settle the flare but lose the strength already gained.
- id: who-needs-clearance
  type: mcq
  difficulty: 3
  section: Screening and safety
  prompt: Who most needs medical assessment before moderate exercise?
  options:
    - An inactive 70-year-old with no disease or symptoms
    - An active 45-year-old who recently fainted on a run
    - An active 60-year-old with stable type 2 diabetes
    - An inactive 35-year-old with raised cholesterol
  answerIndex: 1
  explanation: Fainting on exertion may indicate cardiac disease, and such symptoms need assessment whatever the person's age or activity level. Someone with stable type 2 diabetes who is already active may continue moderate exercise, and needs clearance only before vigorous work.
- id: short-bouts
  type: tf
  difficulty: 2
  section: Activity for health
  prompt: Activity must last at least ten minutes at a time to count towards the weekly recommendation.
  answerIndex: 1
  explanation: The ten-minute rule has been dropped, because total volume predicts benefit however it is accumulated.
- id: maintenance-intensity
  type: tf
  difficulty: 2
  section: The principles of training
  prompt: Fitness can be maintained with less training volume if the intensity is kept up.
  answerIndex: 0
  explanation: Intensity is the variable that best preserves both aerobic capacity and strength.
- id: random-practice
  type: tf
  difficulty: 3
  section: Teaching the exercise
  prompt: Random practice can worsen performance during a session yet improve later retention.
  answerIndex: 0
  explanation: Switching tasks makes the learner rebuild the movement each time, which is harder but strengthens learning.
- id: painless-only
  type: tf
  difficulty: 1
  section: Using symptoms to guide progression
  prompt: Exercise for persistent musculoskeletal pain must be painless to be effective.
  answerIndex: 1
  explanation: Programmes that allow tolerable pain which settles promptly do at least as well as pain-free ones.
- id: fitt-vp
  type: card
  difficulty: 1
  section: Writing the dose
  prompt: What does FITT-VP stand for?
  explanation: Frequency, intensity, time, type, volume and progression.
- id: supercompensation
  type: card
  difficulty: 2
  section: Recovery
  prompt: What is supercompensation?
  explanation: The temporary rise in capacity above baseline that follows recovery from a training session.
- id: overload-principle
  type: card
  difficulty: 2
  section: The principles of training
  prompt: What is the principle of overload, and why must an exercise dose be progressed?
  explanation: Tissue adapts only when the demand exceeds what it is used to. As capacity grows, a fixed dose ceases to be an overload and must be raised.
