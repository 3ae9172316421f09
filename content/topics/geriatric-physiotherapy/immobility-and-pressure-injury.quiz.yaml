- id: stage-three
  type: mcq
  difficulty: 2
  section: Staging
  prompt: A sacral wound shows subcutaneous fat, with no fascia, muscle or bone exposed. What stage is it?
  options:
  - Stage 1
  - Stage 2
  - Stage 3
  - Stage 4
  answerIndex: 2
  explanation: Visible fat means that the full thickness of the skin has been lost, which is stage 3. Stage 2 exposes only dermis and never shows fat, while stage 4 needs exposed fascia, muscle, tendon or bone.
- id: sitting-site
  type: mcq
  difficulty: 1
  section: How pressure injures tissue
  prompt: Which site is most at risk of pressure injury in upright sitting?
  options:
  - Greater trochanter
  - Ischial tuberosity
  - Iliac crest
  - Lateral malleolus
  answerIndex: 1
  explanation: In upright sitting, most of the weight of the trunk passes through the small area of the ischial tuberosities. The greater trochanter is also a common site of injury, but takes the load in side lying.
- id: bed-rest-change
  type: mcq
  difficulty: 2
  section: What bed rest does
  prompt: Which of these rises during prolonged bed rest?
  options:
  - Resting heart rate
  - Plasma volume
  - Insulin sensitivity
  - Bone mineral density
  answerIndex: 0
  explanation: 'Resting heart rate rises because each beat ejects less blood, and the heart must speed up to maintain its output. Plasma volume does not rise with rest: it falls within days, which is why standing causes dizziness.'
- id: side-position
  type: mcq
  difficulty: 1
  section: Prevention and healing
  prompt: Which measure helps to prevent pressure injury in a bed-bound patient?
  options:
  - Massaging reddened skin
  - Sitting on a ring cushion
  - Keeping the bed head at 60°
  - Supported side lying at a 30° tilt
  answerIndex: 3
  explanation: A 30° tilt loads the buttock muscles and spares both the sacrum and the trochanter. A ring cushion appears to offload the centre, but concentrates pressure around its rim, and a bed head at 60° adds shear.
- id: hidden-base
  type: mcq
  difficulty: 3
  section: Staging
  prompt: A pressure injury on the heel is completely covered by black eschar. How is it classified?
  options:
  - Stage 2
  - Unstageable
  - Stage 4
  - Deep tissue injury
  answerIndex: 1
  explanation: Eschar hides the base of the wound, so its depth cannot be known and it is unstageable. Deep tissue injury can also look dark, but shows as purple or maroon discolouration or a blood-filled blister, without a covering of dead tissue.
- id: braden-direction
  type: tf
  difficulty: 2
  section: Assessing risk
  prompt: A Braden score of 11 indicates greater risk than a score of 19.
  answerIndex: 0
  explanation: On the Braden Scale, lower scores mean greater impairment and greater risk.
- id: reverse-staging
  type: tf
  difficulty: 3
  section: Staging
  prompt: A stage 4 pressure injury is reclassified as stage 2 as it becomes shallower.
  answerIndex: 1
  explanation: It fills with scar and does not regain the lost layers, so it is called a healing stage 4.
- id: muscle-vulnerable
  type: tf
  difficulty: 2
  section: How pressure injures tissue
  prompt: Muscle is more easily damaged by sustained pressure than skin.
  answerIndex: 0
  explanation: It has a high metabolic demand and lies next to the bone, where deformation is greatest.
- id: mattress-enough
  type: tf
  difficulty: 1
  section: Prevention and healing
  prompt: A pressure-redistributing mattress removes the need for repositioning.
  answerIndex: 1
  explanation: It lowers peak pressure, but tissues still need regular relief from load.
- id: stage-one
  type: card
  difficulty: 1
  section: Staging
  prompt: What defines a stage 1 pressure injury?
  explanation: Intact skin with localised redness that does not blanch when pressed.
- id: braden-items
  type: card
  difficulty: 3
  section: Assessing risk
  prompt: Name the six subscales of the Braden Scale.
  explanation: Sensory perception, moisture, activity, mobility, nutrition, and friction and shear.
- id: contracture-pattern
  type: card
  difficulty: 2
  section: What bed rest does
  prompt: Which lower-limb contractures are typical of prolonged bed rest?
  explanation: Hip flexion, knee flexion and ankle plantarflexion.
