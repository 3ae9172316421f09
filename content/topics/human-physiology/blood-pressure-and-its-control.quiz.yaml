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
  explanation: The pulse pressure is 60 mmHg. Adding one-third of it to the diastolic pressure gives 110 mmHg.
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
  explanation: Their narrow lumen and muscular wall produce the largest fall in pressure and let it be adjusted.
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
  explanation: Resistance varies inversely with the fourth power of the radius, and two to the fourth power is sixteen.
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
  explanation: The aortic arch reports through the vagus, and the carotid sinus through the glossopharyngeal nerve.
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
  explanation: Greater cardiac output raises systolic pressure, while dilatation in the working muscles keeps diastolic pressure from rising.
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
  explanation: The distensible veins hold about two-thirds of it.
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
