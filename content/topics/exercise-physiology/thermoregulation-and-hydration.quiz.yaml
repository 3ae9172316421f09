- id: main-heat-route
  type: mcq
  difficulty: 1
  section: Four routes for heat
  prompt: By which route is most heat lost during hard exercise on a warm day?
  options: [Conduction, Evaporation, Radiation, Convection]
  answerIndex: 1
  explanation: The other routes need surroundings cooler than the skin, while evaporating sweat removes heat even in hot air.
- id: heat-stroke-sign
  type: mcq
  difficulty: 2
  section: Heat illness
  prompt: Which finding in an overheated runner points to heat stroke instead of heat exhaustion?
  options: [Heavy sweating, A rapid pulse, Muscle cramps, New confusion]
  answerIndex: 3
  explanation: Dysfunction of the central nervous system defines heat stroke. The other signs occur in both conditions.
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
  explanation: The glands respond at a lower core temperature and reabsorb more sodium under the influence of aldosterone.
- id: overdrinking-runner
  type: mcq
  difficulty: 3
  section: Fluid balance
  prompt: A slow marathon finisher is confused and vomiting, has gained 2 kg and has a rectal temperature of 37.8 °C. What is most likely?
  options: [Exertional heat stroke, Severe dehydration, Hyponatraemia, Heat syncope]
  answerIndex: 2
  explanation: Weight gain shows that intake exceeded losses and diluted the blood sodium. The temperature is too low for heat stroke.
- id: sweat-rate
  type: mcq
  difficulty: 3
  section: Fluid balance
  prompt: In two hours a player loses 1.4 kg, drinks 1 L and passes no urine. What is the hourly sweat rate?
  options: [0.7 L, 1.2 L, 1.4 L, 2.4 L]
  answerIndex: 1
  explanation: Total sweat is the mass lost plus the fluid drunk, 2.4 L, spread over two hours.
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
