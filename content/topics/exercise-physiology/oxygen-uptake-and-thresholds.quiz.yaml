- id: one-met
  type: mcq
  difficulty: 1
  section: Metabolic equivalents
  prompt: What oxygen uptake corresponds to 1 MET?
  options: [1.0 mL/kg/min, 3.5 mL/kg/min, 5.0 mL/kg/min, 7.5 mL/kg/min]
  answerIndex: 1
  explanation: One metabolic equivalent is the conventional oxygen cost of sitting at rest, 3.5 mL/kg/min, or about 250 mL/min for a 70 kg adult. The figure of 5 belongs to a different conversion, the kilocalories released by each litre of oxygen.
- id: fick-calculation
  type: mcq
  difficulty: 3
  section: The Fick equation
  prompt: Cardiac output is 15 L/min and the tissues remove 120 mL of oxygen from each litre of blood. What is the oxygen uptake?
  options: [0.8 L/min, 1.2 L/min, 3.0 L/min, 1.8 L/min]
  answerIndex: 3
  explanation: By the Fick equation, uptake is cardiac output multiplied by oxygen extraction, so 15 × 120 = 1,800 mL/min, or 1.8 L/min. An uptake of 1.2 L/min at this extraction would mean a cardiac output of only 10 L/min.
- id: main-limit
  type: mcq
  difficulty: 2
  section: Maximal oxygen uptake
  prompt: What chiefly limits maximal oxygen uptake in a healthy person at sea level?
  options: [Maximal cardiac output, Maximal minute ventilation, Muscle glycogen content, Vital capacity]
  answerIndex: 0
  explanation: The muscles could use more oxygen than they receive, so the ceiling is set by how much blood the heart can deliver. Breathing feels like the limit, but healthy people still have ventilation in reserve at exhaustion.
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
  explanation: A plateau despite a rising workload shows directly that oxygen uptake can go no higher; without it, the result is called a peak value. Reaching 85% of predicted maximal heart rate is the usual end point of a submaximal test.
- id: capacity-in-mets
  type: mcq
  difficulty: 2
  section: Using the numbers
  prompt: A patient's peak oxygen uptake is 28 mL/kg/min. What is this in METs?
  options: [4 METs, 8 METs, 10 METs, 14 METs]
  answerIndex: 1
  explanation: One MET is 3.5 mL/kg/min, so the patient's capacity is 28 ÷ 3.5 = 8 METs, about the cost of jogging at 8 km/h. A capacity of 10 METs would need a peak uptake of 35 mL/kg/min.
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
