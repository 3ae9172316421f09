- id: one-met
  type: mcq
  difficulty: 1
  section: Metabolic equivalents
  prompt: What oxygen uptake corresponds to 1 MET?
  options: [1.0 mL/kg/min, 3.5 mL/kg/min, 5.0 mL/kg/min, 7.5 mL/kg/min]
  answerIndex: 1
  explanation: One MET is the conventional oxygen cost of sitting at rest, 3.5 mL per kilogram per minute.
- id: fick-calculation
  type: mcq
  difficulty: 3
  section: The Fick equation
  prompt: Cardiac output is 15 L/min and the tissues remove 120 mL of oxygen from each litre of blood. What is the oxygen uptake?
  options: [0.8 L/min, 1.2 L/min, 3.0 L/min, 1.8 L/min]
  answerIndex: 3
  explanation: By the Fick equation, uptake is flow multiplied by extraction, so 15 × 120 = 1,800 mL/min.
- id: main-limit
  type: mcq
  difficulty: 2
  section: Maximal oxygen uptake
  prompt: What chiefly limits maximal oxygen uptake in a healthy person at sea level?
  options: [Maximal cardiac output, Maximal minute ventilation, Muscle glycogen content, Vital capacity]
  answerIndex: 0
  explanation: The lungs have reserve and the muscles could use more oxygen than the circulation can bring them.
- id: primary-criterion
  type: mcq
  difficulty: 2
  section: Maximal oxygen uptake
  prompt: Which finding is the primary evidence that a true maximal oxygen uptake has been reached?
  options:
    - Heart rate passes 85% of its predicted maximum
    - Blood lactate passes a level of 4 mmol/L
    - Oxygen uptake levels off as workload still rises
    - Breathing becomes too heavy for conversation
  answerIndex: 2
  explanation: A plateau shows that uptake can rise no further. The other findings all appear at submaximal workloads.
- id: capacity-in-mets
  type: mcq
  difficulty: 2
  section: Using the numbers
  prompt: A patient's peak oxygen uptake is 28 mL/kg/min. What is this in METs?
  options: [4 METs, 8 METs, 10 METs, 14 METs]
  answerIndex: 1
  explanation: Dividing 28 by the resting value of 3.5 gives 8.
- id: trained-deficit
  type: tf
  difficulty: 2
  section: Starting and stopping
  prompt: At the same workload, a trained person incurs a smaller oxygen deficit than an untrained one.
  answerIndex: 0
  explanation: Their oxygen uptake rises faster, so less energy has to come from anaerobic sources at the start.
- id: threshold-stops-aerobic
  type: tf
  difficulty: 2
  section: The two thresholds
  prompt: Oxygen uptake stops rising once the lactate threshold is passed.
  answerIndex: 1
  explanation: It keeps rising with workload up to its maximum. The threshold marks only where lactate begins to accumulate.
- id: cycle-versus-treadmill
  type: tf
  difficulty: 1
  section: Maximal oxygen uptake
  prompt: Most people reach a higher peak oxygen uptake on a cycle than on a treadmill.
  answerIndex: 1
  explanation: Cycling uses less muscle and the thighs tire early, so the value is usually about 10% lower.
- id: beta-blocker-estimate
  type: tf
  difficulty: 3
  section: Measuring and estimating fitness
  prompt: A beta blocker invalidates fitness estimates that extrapolate from submaximal heart rate.
  answerIndex: 0
  explanation: The drug lowers heart rate at every workload, so the person appears fitter than they are.
- id: fick-equation
  type: card
  difficulty: 1
  section: The Fick equation
  prompt: State the Fick equation for oxygen uptake.
  explanation: Oxygen uptake equals cardiac output multiplied by the arteriovenous oxygen difference.
- id: recovery-oxygen
  type: card
  difficulty: 2
  section: Starting and stopping
  prompt: Why does oxygen uptake stay raised after exercise?
  explanation: Phosphocreatine and oxygen stores are being restored, and temperature and catecholamines remain high for a time.
- id: ventilatory-threshold-cause
  type: card
  difficulty: 3
  section: The two thresholds
  prompt: Why does ventilation begin to outpace oxygen uptake at the lactate threshold?
  explanation: Bicarbonate buffers the accumulating hydrogen ions and releases extra carbon dioxide, which has to be breathed out.
