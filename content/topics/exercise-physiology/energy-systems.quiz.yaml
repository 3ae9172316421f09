- id: jump-system
  type: mcq
  difficulty: 1
  section: The phosphagen system
  prompt: Which process resupplies most of the ATP for a single maximal jump?
  options: [Breakdown of stored phosphocreatine, Oxidation of muscle glycogen, Beta-oxidation of fatty acids, Glycolysis of blood glucose]
  answerIndex: 0
  explanation: Phosphocreatine rebuilds ATP in a single reaction, so it is the fastest source and dominates efforts lasting a few seconds. Glycolysis also needs no oxygen, but takes ten reactions and leads only in efforts of about 15 to 60 seconds.
- id: glycolysis-enzyme
  type: mcq
  difficulty: 2
  section: Glycolysis
  prompt: Which enzyme limits the rate of glycolysis?
  options: [Creatine kinase, Lactate dehydrogenase, Phosphofructokinase, Citrate synthase]
  answerIndex: 2
  explanation: Phosphofructokinase is the main control point of glycolysis, and speeds up as the breakdown products of ATP accumulate. Lactate dehydrogenase acts afterwards, converting pyruvate to lactate, so it follows the rate of the pathway instead of setting it.
- id: exchange-ratio-fuel
  type: mcq
  difficulty: 2
  section: Choosing between carbohydrate and fat
  prompt: During steady exercise the respiratory exchange ratio is 0.73. Which fuel is supplying most of the energy?
  options: [Muscle glycogen, Fatty acids, Blood glucose, Amino acids]
  answerIndex: 1
  explanation: Pure fat oxidation gives a ratio of 0.70 and pure carbohydrate 1.00, so 0.73 means that fatty acids supply nearly all the energy. Muscle glycogen is a carbohydrate, and would push the ratio towards 1.00 if it were the main fuel.
- id: phosphocreatine-recovery
  type: mcq
  difficulty: 2
  section: The phosphagen system
  prompt: After an all-out sprint, about how long does phosphocreatine take to recover almost fully?
  options: [5–10 seconds, 20–30 seconds, 45–60 minutes, 3–5 minutes]
  answerIndex: 3
  explanation: Phosphocreatine is rebuilt with ATP from the mitochondria and is almost restored in three to five minutes, which is why heavy sets need long rests. After 20 to 30 seconds, only about half of what was used has returned.
- id: equal-contribution
  type: mcq
  difficulty: 3
  section: A continuum of supply
  prompt: In a maximal effort of which duration are the total aerobic and anaerobic contributions closest to equal?
  options: [10 seconds, 25 seconds, 75 seconds, 10 minutes]
  answerIndex: 2
  explanation: Oxygen uptake rises quickly enough for aerobic metabolism to supply about half of the total energy in a maximal effort of 75 seconds. In an effort of 25 seconds, phosphocreatine and glycolysis still provide three-quarters or more.
- id: lactate-soreness
  type: tf
  difficulty: 1
  section: What lactate does
  prompt: Lactate left in the muscle causes the soreness felt two days after exercise.
  answerIndex: 1
  explanation: Lactate clears within about an hour. Delayed soreness follows unaccustomed, mainly eccentric loading.
- id: recovery-needs-oxygen
  type: tf
  difficulty: 3
  section: The phosphagen system
  prompt: Rebuilding phosphocreatine after a sprint depends on oxygen.
  answerIndex: 0
  explanation: The phosphate comes from ATP made in the mitochondria, so recovery is an aerobic process.
- id: crossover
  type: tf
  difficulty: 1
  section: Choosing between carbohydrate and fat
  prompt: Carbohydrate supplies a growing share of the energy as exercise becomes harder.
  answerIndex: 0
  explanation: It yields ATP faster than fat does, and more glycolytic fibres are recruited.
- id: fat-without-oxygen
  type: tf
  difficulty: 2
  section: The oxidative system
  prompt: Muscle can make ATP from fatty acids without oxygen.
  answerIndex: 1
  explanation: Fatty acids yield ATP only through oxidation in the mitochondria. Glycolysis uses carbohydrate.
- id: three-systems
  type: card
  difficulty: 1
  section: ATP, the common currency
  prompt: Rank the three energy systems by how fast they supply ATP.
  explanation: Phosphagen, then glycolytic, then oxidative. Their capacities rank in the reverse order.
- id: cori-cycle
  type: card
  difficulty: 2
  section: What lactate does
  prompt: What happens to lactate in the Cori cycle?
  explanation: It travels from muscle to the liver, is rebuilt into glucose and returns in the blood as fuel.
- id: type-one-features
  type: card
  difficulty: 2
  section: Fibre types
  prompt: What makes type I muscle fibres resistant to fatigue?
  explanation: They have many mitochondria, a dense capillary supply and plenty of myoglobin, and they use ATP slowly.
