- id: muscle-flow-share
  type: mcq
  difficulty: 1
  section: The response in numbers
  prompt: About what share of cardiac output goes to skeletal muscle during maximal exercise?
  options: [15–20%, 45–50%, 80–85%, 95–100%]
  answerIndex: 2
  explanation: Local dilators open the vessels of working muscle while sympathetic activity constricts those of the gut and kidneys, so muscle receives about 80–85% of the output. A share of 15–20% is what it receives at rest.
- id: karvonen-calculation
  type: mcq
  difficulty: 3
  section: Heart rate
  prompt: A 40-year-old has a resting heart rate of 60 beats/min. Using 220 minus age, what is the target at 50% of heart rate reserve?
  options: [90 beats/min, 120 beats/min, 135 beats/min, 150 beats/min]
  answerIndex: 1
  explanation: The predicted maximum is 180, so the reserve is 120, and half of it added to the resting 60 gives 120 beats/min. An answer of 90 beats/min is simply half of the maximum and ignores the resting rate.
- id: myocardial-demand
  type: mcq
  difficulty: 2
  section: Redistributing the flow
  prompt: Which product is used to estimate the oxygen demand of the heart?
  options:
    - Heart rate × systolic pressure
    - Heart rate × diastolic pressure
    - Stroke volume × pulse pressure
    - Stroke volume × heart rate
  answerIndex: 0
  explanation: Heart rate × systolic pressure, the rate-pressure product, reflects how often the ventricle contracts and how much pressure it must generate. Stroke volume × heart rate is cardiac output, which measures flow but leaves out the pressure that the heart works against.
- id: drift-pattern
  type: mcq
  difficulty: 2
  section: Prolonged exercise and recovery
  prompt: What happens during cardiovascular drift at a constant workload?
  options:
    - Heart rate falls and stroke volume rises
    - Heart rate and stroke volume both fall
    - Heart rate and stroke volume both rise
    - Heart rate rises and stroke volume falls
  answerIndex: 3
  explanation: Rising temperature and a shrinking plasma volume reduce stroke volume, and heart rate creeps up to keep cardiac output about the same. If both rose, cardiac output would climb, which is the response to a higher workload instead of a constant one.
- id: reduced-flow
  type: mcq
  difficulty: 1
  section: Redistributing the flow
  prompt: Which of these receives much less blood during hard exercise than at rest?
  options: [Myocardium, Brain, Kidneys, Diaphragm]
  answerIndex: 2
  explanation: Sympathetic activity constricts the arterioles of the kidneys and gut, diverting their blood to working muscle. The brain receives a smaller share of a much larger cardiac output, but its actual blood flow is maintained.
- id: arm-exercise
  type: tf
  difficulty: 2
  section: Blood pressure in different kinds of work
  prompt: At the same oxygen uptake, arm exercise raises blood pressure more than leg exercise.
  answerIndex: 0
  explanation: With a smaller muscle mass at work, less of the vascular bed dilates and sympathetic drive is greater, so pressure rises further.
- id: stroke-volume-linear
  type: tf
  difficulty: 2
  section: Stroke volume and cardiac output
  prompt: In untrained people, stroke volume rises in a straight line all the way to maximal exercise.
  answerIndex: 1
  explanation: It levels off at about half of maximal oxygen uptake, after which heart rate raises the output.
- id: falling-systolic
  type: tf
  difficulty: 1
  section: Abnormal responses
  prompt: A fall of 20 mmHg in systolic pressure as the workload increases is a normal effect of vasodilation.
  answerIndex: 1
  explanation: It suggests that the heart cannot raise its output, and exercise should be stopped.
- id: vagal-withdrawal
  type: tf
  difficulty: 3
  section: Heart rate
  prompt: The first rise in heart rate at the start of exercise comes mainly from reduced vagal activity.
  answerIndex: 0
  explanation: Vagal withdrawal acts within a beat or two. Sympathetic drive matters more above about 100 beats/min.
- id: cool-down-reason
  type: card
  difficulty: 1
  section: Prolonged exercise and recovery
  prompt: Why can stopping vigorous exercise abruptly cause fainting?
  explanation: The muscle pump stops while the leg vessels are still dilated, so blood pools and venous return and pressure fall.
- id: stroke-volume-causes
  type: card
  difficulty: 2
  section: Stroke volume and cardiac output
  prompt: Why does stroke volume rise during upright exercise?
  explanation: Greater venous return fills the ventricle more, and sympathetic stimulation makes it empty more completely.
- id: coronary-extraction
  type: card
  difficulty: 3
  section: Redistributing the flow
  prompt: Why does the exercising heart depend on a rise in coronary blood flow?
  explanation: It already extracts about three quarters of the oxygen from its blood at rest, so it has little more to extract.
