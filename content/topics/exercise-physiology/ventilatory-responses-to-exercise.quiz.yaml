- id: immediate-rise
  type: mcq
  difficulty: 2
  section: What drives the increase
  prompt: What causes the abrupt rise in ventilation in the first seconds of exercise?
  options:
    - A fall in arterial oxygen tension
    - Signals from the brain and moving limbs
    - A rise in blood lactate concentration
    - An increase in core temperature
  answerIndex: 1
  explanation: Central command from the brain and receptors in the moving limbs raise ventilation within a breath or two. The step is too quick to be chemical, and arterial oxygen tension stays almost unchanged in a healthy person during exercise.
- id: ventilation-calculation
  type: mcq
  difficulty: 1
  section: Deeper first, then faster
  prompt: A cyclist takes 30 breaths a minute with a tidal volume of 2 L. What is the minute ventilation?
  options: [15 L/min, 32 L/min, 45 L/min, 60 L/min]
  answerIndex: 3
  explanation: Minute ventilation is tidal volume multiplied by breathing frequency, so 2 × 30 = 60 L/min. An answer of 15 L/min comes from dividing the frequency by the volume, and is only about twice the resting ventilation.
- id: maximal-blood-gases
  type: mcq
  difficulty: 3
  section: Gas exchange and transport
  prompt: What happens to arterial carbon dioxide tension and pH in a healthy person at maximal exercise?
  options:
    - Carbon dioxide falls and pH falls
    - Carbon dioxide rises and pH falls
    - Carbon dioxide falls and pH rises
    - Carbon dioxide rises and pH rises
  answerIndex: 0
  explanation: Metabolic acidosis lowers the pH, and the hyperventilation that partly compensates for it lowers arterial carbon dioxide. The muscles produce far more carbon dioxide than at rest, but its arterial level does not rise because breathing increases even more.
- id: hyperinflation-effect
  type: mcq
  difficulty: 2
  section: When the lungs are the limit
  prompt: Which measure falls as dynamic hyperinflation develops during exercise?
  options: [End-expiratory volume, Breathing frequency, Inspiratory capacity, Work of breathing]
  answerIndex: 2
  explanation: Trapped air raises the volume from which each breath starts, leaving less room to breathe in, so inspiratory capacity falls. End-expiratory volume falls during exercise in healthy people, but its rise is what defines dynamic hyperinflation.
- id: breathing-reserve-case
  type: mcq
  difficulty: 3
  section: Breathing reserve and the cost of breathing
  prompt: A patient with a maximal voluntary ventilation of 40 L/min stops exercising while breathing 39 L/min. What does this suggest?
  options: [A submaximal effort, A ventilatory limit, A circulatory limit, A normal response]
  answerIndex: 1
  explanation: The patient is using almost all of their breathing capacity, and a reserve below about 15% indicates a ventilatory limit. Someone who reaches a circulatory limit, as healthy people do, stops while using only about 60–80% of that capacity.
- id: depth-first
  type: tf
  difficulty: 1
  section: Deeper first, then faster
  prompt: In light exercise, ventilation rises mainly through deeper breaths.
  answerIndex: 0
  explanation: Tidal volume rises first, which wastes a smaller share of each breath on dead space.
- id: healthy-desaturation
  type: tf
  difficulty: 1
  section: Gas exchange and transport
  prompt: Arterial oxygen saturation normally falls below 90% during moderate exercise.
  answerIndex: 1
  explanation: Healthy lungs keep it at its resting level. Such a fall suggests impaired gas exchange.
- id: curve-shift
  type: tf
  difficulty: 2
  section: Gas exchange and transport
  prompt: In working muscle, the oxygen dissociation curve shifts to the left.
  answerIndex: 1
  explanation: Heat, acid and carbon dioxide shift it to the right, so haemoglobin releases more oxygen.
- id: bronchoconstriction-timing
  type: tf
  difficulty: 2
  section: When the lungs are the limit
  prompt: Exercise-induced bronchoconstriction is often worst several minutes after exercise has stopped.
  answerIndex: 0
  explanation: The airways typically narrow most 5 to 15 minutes after a hard effort.
- id: hyperpnoea
  type: card
  difficulty: 2
  section: What drives the increase
  prompt: How does hyperpnoea differ from hyperventilation?
  explanation: Hyperpnoea matches metabolism and leaves arterial carbon dioxide unchanged. Hyperventilation exceeds metabolic need and lowers it.
- id: ventilatory-equivalent
  type: card
  difficulty: 2
  section: Breathing in an incremental test
  prompt: What is the ventilatory equivalent for oxygen?
  explanation: Minute ventilation divided by oxygen uptake, about 25 in moderate exercise. It rises beyond the first ventilatory threshold.
- id: metaboreflex
  type: card
  difficulty: 3
  section: Breathing reserve and the cost of breathing
  prompt: What is the respiratory metaboreflex?
  explanation: Tiring respiratory muscles trigger constriction of the limb vessels, which makes the legs fatigue sooner.
