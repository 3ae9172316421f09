- id: main-heat-route
  type: mcq
  difficulty: 1
  section: Four routes for heat
  prompt: By which route is most heat lost during hard exercise on a warm day?
  options: [Conduction, Evaporation, Radiation, Convection]
  answerIndex: 1
  explanation: Each litre of sweat that evaporates removes about 2,400 kJ, and this works even in hot air. Radiation is the main route at rest in a cool room, but it dwindles as the surroundings approach skin temperature.
- id: heat-stroke-sign
  type: mcq
  difficulty: 2
  section: Heat illness
  prompt: Which finding in an overheated runner points to heat stroke instead of heat exhaustion?
  options: [Heavy sweating, A rapid pulse, Muscle cramps, New confusion]
  answerIndex: 3
  explanation: Heat stroke involves dysfunction of the central nervous system, whereas a person with heat exhaustion stays mentally clear. Heavy sweating does not separate the two, because an athlete with exertional heat stroke is often still sweating.
- id: acclimatised-sweat
  type: mcq
  difficulty: 2
  section: Acclimatisation
  prompt: How does sweating change with heat acclimatisation?
  options:
    - It starts earlier and is less salty
    - It starts earlier and is more salty
    - It starts later and is less salty
    - It starts later and is more salty
  answerIndex: 0
  explanation: After about 10 to 14 days the glands respond at a lower core temperature and produce more sweat, which improves cooling. The larger flow does not make it saltier, because aldosterone causes the glands to reclaim more sodium.
- id: overdrinking-runner
  type: mcq
  difficulty: 3
  section: Fluid balance
  prompt: A slow marathon finisher is confused and vomiting, has gained 2 kg and has a rectal temperature of 37.8 °C. What is most likely?
  options: [Exertional heat stroke, Severe dehydration, Hyponatraemia, Heat syncope]
  answerIndex: 2
  explanation: Weight gain shows that the runner drank more than was lost, diluting the blood sodium and causing confusion and vomiting. Exertional heat stroke also causes confusion, but the rectal temperature would be above about 40 °C.
- id: sweat-rate
  type: mcq
  difficulty: 3
  section: Fluid balance
  prompt: In two hours a player loses 1.4 kg, drinks 1 L and passes no urine. What is the hourly sweat rate?
  options: [0.7 L, 1.2 L, 1.4 L, 2.4 L]
  answerIndex: 1
  explanation: Each kilogram lost is about a litre, so total sweat is 1.4 + 1 = 2.4 L, or 1.2 L an hour. An answer of 0.7 L counts only the change in mass and forgets the litre that was drunk.
- id: sweating-excludes-stroke
  type: tf
  difficulty: 2
  section: Heat illness
  prompt: A collapsed athlete who is still sweating cannot have heat stroke.
  answerIndex: 1
  explanation: People with exertional heat stroke are often sweating heavily. Judge by mental state and core temperature.
- id: humidity
  type: tf
  difficulty: 1
  section: Four routes for heat
  prompt: High humidity reduces the cooling effect of sweating.
  answerIndex: 0
  explanation: Sweat cools only when it evaporates, and moist air slows evaporation.
- id: acclimatised-fluid
  type: tf
  difficulty: 2
  section: Acclimatisation
  prompt: Heat acclimatisation reduces the amount of fluid that an athlete needs.
  answerIndex: 1
  explanation: An acclimatised athlete sweats more, and so needs to drink more.
- id: cold-angina
  type: tf
  difficulty: 2
  section: Exercise in the cold
  prompt: Cold weather can bring on angina at a lower workload than usual.
  answerIndex: 0
  explanation: Constriction of skin vessels raises blood pressure and with it the oxygen demand of the heart.
- id: thermostat
  type: card
  difficulty: 1
  section: The body's thermostat
  prompt: Which part of the brain regulates body temperature, and how does it shed heat?
  explanation: The hypothalamus, by dilating the skin vessels and stimulating the sweat glands.
- id: heat-stroke-action
  type: card
  difficulty: 2
  section: Heat illness
  prompt: What is the priority in exertional heat stroke?
  explanation: Call emergency help and cool the whole body at once, ideally by cold-water immersion, before transport.
- id: dehydration-limit
  type: card
  difficulty: 1
  section: Fluid balance
  prompt: Beyond what loss of body mass does dehydration tend to impair endurance?
  explanation: About 2%, which is 1.4 kg for a person of 70 kg.
