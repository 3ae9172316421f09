- id: stemmer
  type: mcq
  difficulty: 1
  section: Recognising and staging it
  prompt: What is a positive Stemmer's sign?
  options:
  - Calf pain on passive ankle dorsiflexion
  - Skin at the base of the second toe cannot be lifted
  - A pit remains after thumb pressure
  - Swelling clears after a night in bed
  answerIndex: 1
  explanation: Lymphoedema thickens the skin and underlying tissue, so a fold cannot be pinched up at the base of the second toe or finger. A pit after thumb pressure shows only that fluid is present, as in many kinds of oedema.
- id: bandage-pressures
  type: mcq
  difficulty: 3
  section: Compression
  prompt: Which pressures does a short-stretch bandage produce?
  options:
  - Low working and high resting
  - High working and high resting
  - Low working and low resting
  - High working and low resting
  answerIndex: 3
  explanation: A short-stretch bandage yields little, so pressure rises when muscles contract against it and falls when they relax. Low working and high resting pressure describes an elastic, long-stretch bandage, which gives way in activity and keeps squeezing at rest.
- id: stage-one
  type: mcq
  difficulty: 2
  section: Recognising and staging it
  prompt: An arm has soft, pitting lymphoedema that subsides with elevation. What stage is it?
  options:
  - Stage 0
  - Stage I
  - Stage II
  - Stage III
  answerIndex: 1
  explanation: Soft, pitting swelling that reverses with elevation is stage I. Stage II may still pit at first, but elevation no longer clears it as fat and fibrosis develop, and stage 0 has no visible swelling.
- id: spared-feet
  type: mcq
  difficulty: 2
  section: Recognising and staging it
  prompt: A woman has symmetrical, tender enlargement of both legs that stops at the ankles, and bruises easily. What is most likely?
  options:
  - Lipoedema
  - Filariasis
  - Thrombosis
  - Heart failure
  answerIndex: 0
  explanation: Lipoedema is a symmetrical disorder of fat, almost always in women, that is tender, bruises easily and spares the feet. Heart failure also enlarges both legs, but with pitting fluid that collects in the feet and ankles.
- id: red-hot-arm
  type: mcq
  difficulty: 1
  section: Protecting the skin
  prompt: A patient arrives for lymphatic drainage with a red, hot arm and a fever. What should you do?
  options:
  - Drain the arm with lighter strokes
  - Bandage more firmly than usual
  - Stop and seek same-day care
  - Apply heat and elevate
  answerIndex: 2
  explanation: A red, hot limb with fever suggests cellulitis, which needs antibiotics the same day and destroys more lymphatics if neglected. Lighter strokes are not a safe compromise, because drainage and compression are contraindicated until the infection is being treated.
- id: proximal-first
  type: tf
  difficulty: 2
  section: Drainage and exercise
  prompt: Manual lymphatic drainage treats the trunk and proximal areas before the distal limb.
  answerIndex: 0
  explanation: The sequence is intended to prepare the regions that will receive the fluid.
- id: non-pitting-response
  type: tf
  difficulty: 1
  section: Pumps and surgery
  prompt: A lymphoedematous limb that no longer pits will shrink more with bandaging than one that pits deeply.
  answerIndex: 1
  explanation: Pitting shows fluid that compression can shift. A limb that no longer pits is enlarged mainly by fat and fibrous tissue, so it shrinks much less.
- id: diuretics
  type: tf
  difficulty: 2
  section: Drainage and exercise
  prompt: Diuretics are a first-line treatment for lymphoedema.
  answerIndex: 1
  explanation: They do not restore lymph transport or remove the retained protein.
- id: arterial-limit
  type: tf
  difficulty: 3
  section: Contraindications
  prompt: An ankle-brachial pressure index of 0.4 contraindicates compression of the leg.
  answerIndex: 0
  explanation: Arterial supply is severely reduced, and compression could cause tissue death.
- id: four-parts
  type: card
  difficulty: 1
  section: Complete decongestive therapy
  prompt: Name the four parts of complete decongestive therapy.
  explanation: Skin care, manual lymphatic drainage, compression and exercise.
- id: thresholds
  type: card
  difficulty: 2
  section: Measuring the limb
  prompt: Which differences between the arms are commonly used to diagnose lymphoedema?
  explanation: A difference of 2 cm in circumference, or 200 mL or 10% in volume.
- id: insufficiency
  type: card
  difficulty: 3
  section: How drainage works and fails
  prompt: How does dynamic lymphatic insufficiency differ from mechanical insufficiency?
  explanation: In dynamic insufficiency, normal lymphatics are overloaded. In mechanical insufficiency, damaged lymphatics cannot carry a normal load.
