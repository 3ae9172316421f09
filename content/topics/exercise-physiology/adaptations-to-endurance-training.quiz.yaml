- id: not-increased
  type: mcq
  difficulty: 1
  section: A larger stroke volume
  prompt: Which maximal value does not increase with endurance training?
  options: [Stroke volume, Cardiac output, Ventilation, Heart rate]
  answerIndex: 3
  explanation: Maximal heart rate depends on age, and stays the same or falls slightly with training. Maximal cardiac output still rises despite this, because the larger, better-filled ventricle ejects a greater stroke volume with each beat.
- id: fixed-workload
  type: mcq
  difficulty: 2
  section: Rest, fixed workload and maximum
  prompt: After three months of aerobic training, which value is about the same as before when cycling at 75 W?
  options: [Heart rate, Oxygen uptake, Stroke volume, Blood lactate]
  answerIndex: 1
  explanation: Cycling at 75 W costs the same energy however fit the rider is, so oxygen uptake hardly changes. Heart rate does change, falling because a larger stroke volume now delivers that oxygen in fewer beats.
- id: earliest-change
  type: mcq
  difficulty: 2
  section: More blood and better vessels
  prompt: Which adaptation to endurance training appears first?
  options: [A larger plasma volume, A greater red cell mass, A thicker ventricular wall, More muscle capillaries]
  answerIndex: 0
  explanation: Plasma volume expands by about 10% within the first week or two, which improves cardiac filling. Red cell mass rises more slowly, and this lag is why haemoglobin concentration may dip early in training.
- id: lung-disease-benefit
  type: mcq
  difficulty: 3
  section: What this means in disease
  prompt: Why does leg training reduce breathlessness in chronic obstructive pulmonary disease?
  options:
    - It restores the elastic recoil of the lungs
    - It enlarges the surface for gas exchange
    - It lowers the ventilation needed for a given task
    - It reverses narrowing of the airways
  answerIndex: 2
  explanation: Fitter leg muscles produce less acid and carbon dioxide at a given workload, so the same walk needs less breathing. Training does not reverse the narrowing of the airways, and spirometry stays much as it was even when walking improves.
- id: fuel-shift
  type: mcq
  difficulty: 2
  section: Changes in the muscle
  prompt: How does endurance training change metabolism at a fixed submaximal pace?
  options:
    - Less fat is used and less lactate forms
    - More fat is used and less lactate forms
    - More fat is used and more lactate forms
    - Less fat is used and more lactate forms
  answerIndex: 1
  explanation: With more mitochondria sharing the work, trained muscle burns more fat and stimulates glycolysis less, which spares glycogen. Lactate does not rise alongside the extra fat use, because it is formed from carbohydrate and so falls as glycolysis slows.
- id: resting-output
  type: tf
  difficulty: 2
  section: Rest, fixed workload and maximum
  prompt: Endurance training greatly increases resting cardiac output.
  answerIndex: 1
  explanation: Resting needs are unchanged. A larger stroke volume is offset by a slower heart rate.
- id: haemoglobin-dilution
  type: tf
  difficulty: 3
  section: More blood and better vessels
  prompt: Endurance training can lower haemoglobin concentration while raising the total amount of haemoglobin.
  answerIndex: 0
  explanation: Plasma volume can expand more than red cell mass, which dilutes the blood.
- id: vital-capacity
  type: tf
  difficulty: 1
  section: Rest, fixed workload and maximum
  prompt: A large rise in vital capacity is one of the main effects of aerobic training.
  answerIndex: 1
  explanation: Lung volumes barely change. The important adaptations are in the heart, blood and muscle.
- id: least-fit-gain
  type: tf
  difficulty: 1
  section: How much and how soon
  prompt: People who start with low aerobic fitness usually make the largest percentage gains.
  answerIndex: 0
  explanation: They are furthest from their ceiling, so even a modest programme is a strong stimulus.
- id: athletes-ventricle
  type: card
  difficulty: 2
  section: A larger stroke volume
  prompt: How does the left ventricle adapt to endurance training?
  explanation: By eccentric hypertrophy, in which the cavity enlarges and the wall thickens in proportion.
- id: peripheral-adaptations
  type: card
  difficulty: 1
  section: Changes in the muscle
  prompt: Name three adaptations of skeletal muscle to endurance training.
  explanation: More mitochondria and oxidative enzymes, more capillaries, and larger stores of glycogen and triglyceride.
- id: angina-threshold
  type: card
  difficulty: 3
  section: What this means in disease
  prompt: Why can a trained patient with stable angina walk faster before pain begins?
  explanation: Heart rate and systolic pressure are lower at each speed, so the heart needs less oxygen for the same walk.
