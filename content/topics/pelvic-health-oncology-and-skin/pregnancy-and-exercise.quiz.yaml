- id: falls-in-pregnancy
  type: mcq
  difficulty: 2
  section: How the body adapts
  prompt: Which of these decreases during a normal pregnancy?
  options:
  - Cardiac output
  - Tidal volume
  - Vascular resistance
  - Circulating plasma volume
  answerIndex: 2
  explanation: Vessels dilate under hormonal influence, so resistance falls and blood pressure drops until mid-pregnancy. Tidal volume might be expected to shrink as the uterus lifts the diaphragm, but progesterone stimulates breathing and makes it rise.
- id: supine-faint
  type: mcq
  difficulty: 1
  section: What to modify or avoid
  prompt: A woman at 32 weeks of pregnancy feels faint while lying on her back. What should you do first?
  options:
  - Turn her onto her left side
  - Raise both legs and keep her supine
  - Ask her to stand up quickly
  - Give her a sweet drink
  answerIndex: 0
  explanation: Left side lying moves the uterus off the inferior vena cava and restores venous return. Raising the legs is the usual first aid for a faint, but while she stays supine the vein remains compressed.
- id: absolute-contraindication
  type: mcq
  difficulty: 2
  section: Contraindications and warning signs
  prompt: Which is an absolute contraindication to exercise training in pregnancy?
  options:
  - Controlled gestational diabetes
  - Previous inactivity
  - Pelvic girdle pain
  - Ruptured membranes
  answerIndex: 3
  explanation: Ruptured membranes carry risks of infection, cord prolapse and preterm birth, so training stops. Controlled gestational diabetes is a complication too, but is a reason to exercise, since activity such as walking after meals lowers blood glucose.
- id: intensity-guide
  type: mcq
  difficulty: 1
  section: What to prescribe
  prompt: What is a practical guide to moderate exercise intensity in pregnancy?
  options:
  - Reaching 90% of maximum heart rate
  - Being able to hold a conversation
  - Stopping before any sweating
  - Keeping the pulse below 90
  answerIndex: 1
  explanation: Being able to talk reflects moderate effort, and remains a useful guide when pregnancy has altered the heart rate response. Keeping the pulse below 90 would allow almost no exercise, as the resting rate rises by 10–20 beats.
- id: pre-eclampsia
  type: mcq
  difficulty: 3
  section: Contraindications and warning signs
  prompt: At 34 weeks of pregnancy, a woman reports a severe headache, flashing lights and pain under her right ribs. What must be suspected?
  options:
  - Rib joint dysfunction
  - Cervicogenic headache
  - Severe pre-eclampsia
  - Supine hypotension
  answerIndex: 2
  explanation: Severe headache, visual disturbance and pain below the right ribs after 20 weeks are warnings of pre-eclampsia and need immediate obstetric assessment. Rib joint pain is common in late pregnancy, but cannot explain the headache and flashing lights.
- id: inactive-start
  type: tf
  difficulty: 1
  section: What to prescribe
  prompt: A previously inactive woman should not start exercising during pregnancy.
  answerIndex: 1
  explanation: Without contraindications, she is encouraged to start gently and build up.
- id: ventilation
  type: tf
  difficulty: 3
  section: How the body adapts
  prompt: Minute ventilation rises in pregnancy mainly because tidal volume increases.
  answerIndex: 0
  explanation: Progesterone stimulates deeper breathing, raising minute ventilation by up to about 50%, while the respiratory rate changes little.
- id: scuba
  type: tf
  difficulty: 1
  section: What to modify or avoid
  prompt: Scuba diving should be avoided throughout pregnancy.
  answerIndex: 0
  explanation: The fetal circulation cannot filter the bubbles that form during decompression.
- id: girdle-caesarean
  type: tf
  difficulty: 2
  section: Pelvic girdle pain
  prompt: Pelvic girdle pain usually makes a caesarean birth necessary.
  answerIndex: 1
  explanation: Most women can give birth vaginally in a comfortable, supported position.
- id: weekly-dose
  type: card
  difficulty: 1
  section: What to prescribe
  prompt: How much exercise is advised in an uncomplicated pregnancy?
  explanation: At least 150 minutes of moderate activity a week over three or more days, with daily pelvic floor training.
- id: girdle-tests
  type: card
  difficulty: 3
  section: Pelvic girdle pain
  prompt: Name two clinical tests for pregnancy-related pelvic girdle pain.
  explanation: The posterior pelvic pain provocation (thigh thrust) test and the active straight leg raise.
- id: dilution
  type: card
  difficulty: 2
  section: How the body adapts
  prompt: Why does haemoglobin concentration fall in a normal pregnancy?
  explanation: Plasma volume expands more than red cell mass, diluting the blood.
