- id: rule-of-nines
  type: mcq
  difficulty: 3
  section: Extent and systemic effects
  prompt: An adult has burns to the whole of one arm and the whole front of the trunk. What percentage of body surface is burned?
  options:
  - 18%
  - 27%
  - 36%
  - 45%
  answerIndex: 1
  explanation: By the rule of nines, one arm is 9% and the front of the trunk is 18%.
- id: burn-depth
  type: mcq
  difficulty: 1
  section: Burn depth
  prompt: A burn is blistered, moist and very painful, and blanches briskly. How deep is it?
  options:
  - Epidermal only
  - Deep partial thickness
  - Superficial partial thickness
  - Full thickness
  answerIndex: 2
  explanation: Blisters show dermal injury, while brisk refill and pain show that the dermal vessels and nerves survive.
- id: neck-position
  type: mcq
  difficulty: 2
  section: Positioning against contracture
  prompt: How should a patient with a burn on the front of the neck be positioned?
  options:
  - Neck extended, without a pillow
  - Neck flexed on two soft pillows
  - Neck rotated to the more painful side
  - Curled up in side lying
  answerIndex: 0
  explanation: The healing skin must be kept long to prevent a flexion contracture.
- id: hand-splint
  type: mcq
  difficulty: 3
  section: Positioning against contracture
  prompt: How are the finger joints splinted after a burn to the back of the hand?
  options:
  - Knuckles straight, fingers flexed
  - Knuckles and fingers fully flexed
  - Knuckles and fingers straight
  - Knuckles flexed, fingers straight
  answerIndex: 3
  explanation: This keeps the collateral ligaments long, protects the extensor mechanism and opposes clawing.
- id: venous-ulcer
  type: mcq
  difficulty: 2
  section: Chronic wounds of the leg
  prompt: A shallow, wet ulcer lies above the medial malleolus, with brown skin staining and a normal arterial supply. What is the key treatment?
  options:
  - Keeping the leg dependent
  - Graduated compression
  - Arterial bypass surgery
  - Drying the wound
  answerIndex: 1
  explanation: This is a venous ulcer, and compression counters the venous hypertension that causes it.
- id: full-thickness-pain
  type: tf
  difficulty: 1
  section: Burn depth
  prompt: The centre of a full-thickness burn is insensitive to pinprick.
  answerIndex: 0
  explanation: The nerve endings in the dermis have been destroyed, although surrounding shallower areas hurt.
- id: graft-stretch
  type: tf
  difficulty: 2
  section: Exercise and skin grafts
  prompt: A new skin graft should be stretched firmly on the day after surgery.
  answerIndex: 1
  explanation: Shear can tear the vessels growing into it, so the area is usually rested for about five days.
- id: slow-healing
  type: tf
  difficulty: 2
  section: Managing scars
  prompt: A burn that takes more than three weeks to heal is likely to form a hypertrophic scar.
  answerIndex: 0
  explanation: Prolonged inflammation leads to excess collagen, so scar treatment is started early.
- id: arterial-elevation
  type: tf
  difficulty: 2
  section: Chronic wounds of the leg
  prompt: Elevating the leg relieves the pain of an arterial ulcer.
  answerIndex: 1
  explanation: Elevation reduces perfusion further. Patients often hang the leg down for relief.
- id: keloid
  type: card
  difficulty: 1
  section: Managing scars
  prompt: How does a keloid differ from a hypertrophic scar?
  explanation: A keloid spreads beyond the original wound and seldom regresses. A hypertrophic scar stays within it.
- id: first-aid
  type: card
  difficulty: 1
  section: Burn depth
  prompt: What is the first aid for a thermal burn?
  explanation: Cool running water for 20 minutes, without ice, while keeping the person warm.
- id: vancouver
  type: card
  difficulty: 3
  section: Managing scars
  prompt: Which four features does the Vancouver Scar Scale rate?
  explanation: Vascularity, pigmentation, pliability and height.
