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
  explanation: By the adult rule of nines, one arm is 9% and the front of the trunk is 18%, making 27%. A total of 36% comes from counting the arm as 18%, which is the value for a whole leg.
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
  explanation: Blisters show that the dermis is injured, while brisk refill and severe pain show that its vessels and nerves survive. A deep partial-thickness burn damages more of them, so it is blotchy, refills sluggishly and has reduced sensation.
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
  explanation: Slight extension without a pillow keeps the healing skin at the front of the neck long as the scar contracts. Flexion on soft pillows is more comfortable, but the position of comfort becomes the position of contracture.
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
  explanation: Flexing the knuckles to 70–90° keeps their collateral ligaments long, and straight interphalangeal joints protect the extensor mechanism. Straight knuckles with flexed fingers is the clawed posture into which a burned, swollen hand drifts and stiffens.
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
  explanation: The site, wetness and brown staining identify a venous ulcer, and graduated compression counters the venous hypertension that causes it. Keeping the leg dependent eases arterial pain, but here it would raise venous pressure and worsen the swelling.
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
