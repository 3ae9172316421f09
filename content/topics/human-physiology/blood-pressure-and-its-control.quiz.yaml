- id: mean-pressure
  type: mcq
  difficulty: 2
  section: Systolic, diastolic and mean pressure
  prompt: A resting blood pressure is 150/90 mmHg. What is the approximate mean arterial pressure?
  options:
    - 100 mmHg
    - 110 mmHg
    - 120 mmHg
    - 130 mmHg
  answerIndex: 1
  explanation: Mean pressure is diastolic pressure plus one-third of the pulse pressure, so 90 + 20 = 110 mmHg. The simple average of 120 mmHg is too high, because at rest the heart spends longer in diastole than in systole.
- id: resistance-vessels
  type: mcq
  difficulty: 1
  section: Flow and resistance
  prompt: Which vessels provide most of the resistance in the systemic circulation?
  options:
    - Large arteries
    - Capillaries
    - Venules
    - Arterioles
  answerIndex: 3
  explanation: Arterioles have a narrow lumen and a thick muscular wall, so they cause the largest fall in pressure and can adjust it. Each capillary is narrower still, but so many lie in parallel that their combined resistance is lower.
- id: radius
  type: mcq
  difficulty: 3
  section: Flow and resistance
  prompt: By what factor does a vessel's resistance rise when its radius is halved?
  options:
    - Two times
    - Four times
    - Sixteen times
    - Thirty-two times
  answerIndex: 2
  explanation: By Poiseuille's law, resistance varies inversely with the fourth power of the radius, and two to the fourth power is sixteen. Four times comes from only squaring the change, which gives the fall in cross-sectional area instead.
- id: sinus-nerve
  type: mcq
  difficulty: 2
  section: The baroreceptor reflex
  prompt: Which nerve carries signals from the baroreceptors of the aortic arch?
  options:
    - Vagus
    - Phrenic
    - Glossopharyngeal
    - Accessory
  answerIndex: 0
  explanation: Baroreceptors in the aortic arch report to the medulla through the vagus nerve, which passes through the chest. The glossopharyngeal nerve carries the same kind of signal, but from the carotid sinus in the neck.
- id: cycling-response
  type: mcq
  difficulty: 2
  section: Pressure during exercise
  prompt: What is the normal blood pressure response to progressively harder cycling?
  options:
    - Systolic stays level, diastolic rises
    - Systolic rises, diastolic changes little
    - Systolic falls, diastolic steady
    - Systolic and diastolic rise equally
  answerIndex: 1
  explanation: Greater cardiac output raises systolic pressure, while dilatation of arterioles in the working muscles keeps diastolic pressure about level. A marked rise in both pressures belongs to a strong sustained contraction, which compresses the muscle's vessels.
- id: baroreceptor-firing
  type: tf
  difficulty: 3
  section: The baroreceptor reflex
  prompt: Arterial baroreceptors fire faster when blood pressure falls.
  answerIndex: 1
  explanation: They are stretch receptors, so they fire less. That reduction releases sympathetic activity.
- id: venous-reservoir
  type: tf
  difficulty: 1
  section: Flow and resistance
  prompt: At rest, most of the blood volume is in the veins.
  answerIndex: 0
  explanation: Veins have thin, distensible walls and hold about two-thirds of the blood, which makes them the circulation's main reservoir.
- id: renin-source
  type: tf
  difficulty: 1
  section: Hormones and the kidney
  prompt: Renin is secreted by the adrenal cortex.
  answerIndex: 1
  explanation: Renin comes from the kidney. The adrenal cortex secretes aldosterone in response to angiotensin II.
- id: valsalva-return
  type: tf
  difficulty: 2
  section: Standing and straining
  prompt: Sustained straining against a closed glottis reduces venous return.
  answerIndex: 0
  explanation: High pressure in the chest stops blood from flowing in from the great veins.
- id: orthostatic-definition
  type: card
  difficulty: 2
  section: Standing and straining
  prompt: How is orthostatic hypotension defined?
  explanation: A sustained fall of at least 20 mmHg systolic or 10 mmHg diastolic within three minutes of standing.
- id: pressure-determinants
  type: card
  difficulty: 1
  section: Flow and resistance
  prompt: Which two variables determine mean arterial pressure?
  explanation: Cardiac output and total peripheral resistance.
- id: cool-down
  type: card
  difficulty: 3
  section: Pressure during exercise
  prompt: Why may a person faint after stopping hard exercise abruptly?
  explanation: The muscle pump stops while the leg vessels are still dilated, so blood pools and venous return falls.
