- id: distress-syndrome-cause
  type: mcq
  difficulty: 1
  section: The immature lung
  prompt: What causes respiratory distress syndrome in a preterm baby?
  options: [Lack of surfactant, Inhaled meconium, Excess bronchial mucus, Spasm of the airways]
  answerIndex: 0
  explanation: Surfactant is not made in adequate amounts until about 34–35 weeks, and without it the alveoli collapse at the end of each breath. Inhaled meconium also causes respiratory distress, but mainly in babies born at or after term.
- id: birth-categories
  type: mcq
  difficulty: 3
  section: Definitions
  prompt: A baby is born at 30 weeks weighing 1,250 g. How is the baby classified?
  options:
    - Extremely preterm, very low birth weight
    - Very preterm, extremely low birth weight
    - Very preterm, very low birth weight
    - Moderately preterm, low birth weight
  answerIndex: 2
  explanation: Very preterm covers 28 to under 32 weeks, and very low birth weight is anything under 1,500 g. Extremely low birth weight would need a weight under 1,000 g, and extremely preterm a birth before 28 weeks.
- id: stress-cue
  type: mcq
  difficulty: 2
  section: Reading the baby
  prompt: Which behaviour during handling tells you that a preterm baby needs a pause?
  options:
    - Bringing both hands to the mouth
    - Grasping the examiner's finger
    - Gazing quietly at a nearby face
    - Arching with splayed fingers
  answerIndex: 3
  explanation: Arching and finger splaying are motor signs of stress, so pause and contain the baby with still hands. Bringing the hands to the mouth may look like agitation, but it is a way of self-calming and signals readiness.
- id: preterm-position
  type: mcq
  difficulty: 1
  section: Positioning
  prompt: Which posture should positioning encourage in a preterm baby?
  options:
    - Limbs extended beside the trunk
    - Limbs flexed and supported near the midline
    - Hips widely abducted on the mattress
    - Neck extended with shoulders back
  answerIndex: 1
  explanation: Supported flexion replaces the containment of the womb and promotes self-calming and midline skills. Widely abducted hips are the frog position into which gravity pulls a preterm baby, and positioning aims to prevent it.
- id: grunting-purpose
  type: mcq
  difficulty: 2
  section: The immature lung
  prompt: What does expiratory grunting achieve in a newborn with respiratory distress?
  options: [It clears mucus from the larynx, It lowers pressure in the chest, It holds the alveoli open, It strengthens the diaphragm]
  answerIndex: 2
  explanation: Grunting is expiration against a partly closed glottis, which creates positive end-expiratory pressure and stops the alveoli collapsing. It may sound like an attempt to clear mucus from the larynx, but its purpose is to preserve lung volume.
- id: silverman-direction
  type: tf
  difficulty: 2
  section: The immature lung
  prompt: A higher Silverman-Andersen score means more severe respiratory distress.
  answerIndex: 0
  explanation: Zero means no distress and ten is the worst, the opposite direction to the Apgar Score.
- id: prone-at-home
  type: tf
  difficulty: 1
  section: Positioning
  prompt: A preterm baby who settled well in prone on the neonatal unit should sleep prone at home.
  answerIndex: 1
  explanation: Prone sleep raises the risk of sudden infant death and is used only under continuous monitoring.
- id: routine-chest-treatment
  type: tf
  difficulty: 2
  section: Chest care and follow-up
  prompt: All ventilated preterm babies should receive routine chest percussion.
  answerIndex: 1
  explanation: Benefit is unproven and handling carries risks, so treatment is reserved for specific problems.
- id: haemorrhage-timing
  type: tf
  difficulty: 3
  section: Other complications
  prompt: Most intraventricular haemorrhages in preterm babies occur in the first three days of life.
  answerIndex: 0
  explanation: The germinal matrix is fragile and cerebral blood flow is poorly regulated, so handling is minimised at this time.
- id: apgar-items
  type: card
  difficulty: 1
  section: Definitions
  prompt: Which five signs make up the Apgar Score?
  explanation: Heart rate, breathing effort, muscle tone, reflex response and colour, each scored from 0 to 2.
- id: kangaroo-care
  type: card
  difficulty: 2
  section: Reading the baby
  prompt: What is kangaroo care, and what does it achieve?
  explanation: Prolonged skin-to-skin holding on a parent's chest. It reduces death, hypothermia and infection in small babies and supports breastfeeding.
- id: bronchopulmonary-dysplasia
  type: card
  difficulty: 3
  section: The immature lung
  prompt: How is bronchopulmonary dysplasia usually defined?
  explanation: A continuing need for oxygen or respiratory support at 36 weeks of postmenstrual age in a baby born preterm.
