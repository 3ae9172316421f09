- id: fixed-performance-device
  type: mcq
  difficulty: 1
  section: Delivery devices
  prompt: Which oxygen device delivers a fixed concentration?
  options: [Nasal cannulae, Venturi mask, Simple face mask, Reservoir mask]
  answerIndex: 1
  explanation: The Venturi jet draws in a set proportion of air and supplies enough total flow to meet inspiration. A reservoir mask gives more oxygen, but its concentration varies with the fit and with how hard the patient breathes.
- id: cannula-estimate
  type: mcq
  difficulty: 2
  section: Delivery devices
  prompt: Roughly what oxygen concentration do nasal cannulae give at 2 L/min during quiet breathing?
  options: [22%, 50%, 40%, 28%]
  answerIndex: 3
  explanation: Each litre per minute adds roughly four percentage points to room air, so 2 L/min gives about 28%, varying with breathing pattern. Reaching 40% would take about 5 L/min, because inhaled air heavily dilutes the flow.
- id: long-term-hours
  type: mcq
  difficulty: 1
  section: Oxygen at home
  prompt: What is the minimum daily use of long-term oxygen that improves survival in hypoxaemic COPD?
  options: [15 hours, 10 hours, 6 hours, 2 hours]
  answerIndex: 0
  explanation: Survival benefit was shown when oxygen corrected hypoxaemia for at least 15 hours a day, including the night. Ten hours covers little more than sleep, and leaves the patient hypoxaemic for most of the day.
- id: hypercapnia-mechanism
  type: mcq
  difficulty: 3
  section: Harms of too much oxygen
  prompt: What is the main reason that excess oxygen raises carbon dioxide in COPD?
  options:
    - The tissues produce much more carbon dioxide
    - The kidneys stop excreting bicarbonate
    - Blood shifts to poorly ventilated alveoli
    - Smooth muscle in the bronchi contracts
  answerIndex: 2
  explanation: Excess oxygen releases hypoxic pulmonary vasoconstriction, so blood returns to poorly ventilated alveoli that cannot clear its carbon dioxide. The kidneys do retain bicarbonate in hypercapnia, but as a slow compensation for the rise, which they do not cause.
- id: drowsy-on-oxygen
  type: mcq
  difficulty: 3
  section: Harms of too much oxygen
  prompt: A patient with COPD becomes drowsy with a saturation of 99% on a face mask. While help is coming, what should be done with the oxygen?
  options: [Remove it completely, Reduce it to a saturation of 88–92%, Leave the setting unchanged, Increase it to 15 L/min]
  answerIndex: 1
  explanation: Drowsiness at this saturation suggests oxygen-induced hypercapnia, and stepping down to 88–92% limits a further rise. Removing the oxygen completely risks profound rebound hypoxaemia, because the retained carbon dioxide takes much longer to clear than the oxygen.
- id: simple-mask-flow
  type: tf
  difficulty: 2
  section: Delivery devices
  prompt: Running a simple face mask at 2 L/min can cause rebreathing of carbon dioxide.
  answerIndex: 0
  explanation: At least 5 L/min is needed to flush exhaled gas out of the mask.
- id: venturi-flow
  type: tf
  difficulty: 2
  section: Delivery devices
  prompt: Doubling the flow through a 28% Venturi valve roughly doubles the oxygen concentration.
  answerIndex: 1
  explanation: More air is drawn in at the same ratio, so total flow rises while the concentration stays at 28%.
- id: acute-saturation-target
  type: tf
  difficulty: 1
  section: Target ranges
  prompt: The target oxygen saturation for most acutely ill adults is 100%.
  answerIndex: 1
  explanation: Excess oxygen can do harm. British guidance aims for 94–98%, or 88–92% when there is a risk of hypercapnia.
- id: carbon-monoxide-reading
  type: tf
  difficulty: 2
  section: Hypoxaemia and hypoxia
  prompt: A standard pulse oximeter can read normally in carbon monoxide poisoning.
  answerIndex: 0
  explanation: The oximeter mistakes carboxyhaemoglobin for oxygenated haemoglobin, so high-concentration oxygen is given whatever the reading shows.
- id: long-term-threshold
  type: card
  difficulty: 2
  section: Oxygen at home
  prompt: Which PaO₂ qualifies a stable patient with COPD for long-term oxygen?
  explanation: A value of 7.3 kPa (55 mmHg) or less, or up to 8 kPa with polycythaemia, pulmonary hypertension or peripheral oedema.
- id: absorption-atelectasis
  type: card
  difficulty: 3
  section: Harms of too much oxygen
  prompt: How does a high oxygen concentration cause atelectasis?
  explanation: It washes out the nitrogen that holds alveoli open. The oxygen is then absorbed and poorly ventilated units collapse.
- id: cylinder-duration
  type: card
  difficulty: 1
  section: Oxygen during physiotherapy
  prompt: How do you work out how long an oxygen cylinder will last on a walk?
  explanation: Divide the litres remaining by the flow in litres per minute. For example, 230 L at 10 L/min lasts only 23 minutes, so plan to finish well before then.
