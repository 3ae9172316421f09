- id: wringing-group
  type: mcq
  difficulty: 1
  section: Petrissage
  prompt: To which group of massage strokes does wringing belong?
  options: [Effleurage, Tapotement, Petrissage, Vibration]
  answerIndex: 2
  explanation: Petrissage covers the strokes that compress and lift tissue, including kneading, picking up, wringing and rolling.
- id: supported-effect
  type: mcq
  difficulty: 2
  section: What massage does
  prompt: Which effect of massage is best supported by evidence?
  options: [Short-term relief of pain, Faster clearance of lactate, Prevention of muscle atrophy, Breakdown of local fat]
  answerIndex: 0
  explanation: Massage modulates pain through the nervous system. It does not train muscle, remove fat or speed lactate clearance.
- id: swollen-calf
  type: mcq
  difficulty: 2
  section: Contraindications and evidence
  prompt: Ten days after surgery, a patient asks for massage of a newly warm, swollen and tender calf. What should you do?
  options: [Use light effleurage with elevation, Knead the thigh and avoid the calf, Apply heat and then stretch the calf, Arrange same-day medical review]
  answerIndex: 3
  explanation: These signs suggest deep vein thrombosis, which needs urgent diagnosis and must not be massaged.
- id: drainage-order
  type: mcq
  difficulty: 3
  section: Specialised forms
  prompt: Where does manual lymphatic drainage for a swollen arm begin?
  options: [At the fingers and hand, At the neck and trunk, At the wrist and forearm, At the elbow]
  answerIndex: 1
  explanation: Central and proximal regions are treated first, so that fluid from the limb has somewhere to drain.
- id: stimulating-stroke
  type: mcq
  difficulty: 1
  section: Tapotement
  prompt: Which massage technique strikes the skin with the ulnar borders of the fingers?
  options: [Clapping, Kneading, Hacking, Beating]
  answerIndex: 2
  explanation: Hacking uses the edge of the hand. Clapping uses a cupped palm and beating a loose fist.
- id: effleurage-direction
  type: tf
  difficulty: 1
  section: Effleurage
  prompt: Effleurage of a limb is directed from distal to proximal.
  answerIndex: 0
  explanation: It follows venous and lymphatic flow towards the nearest group of nodes.
- id: drainage-pressure
  type: tf
  difficulty: 2
  section: Specialised forms
  prompt: Manual lymphatic drainage should be firm enough to redden the skin.
  answerIndex: 1
  explanation: It uses a light skin stretch. Redness indicates increased blood flow, which adds to filtration.
- id: cancer-massage
  type: tf
  difficulty: 3
  section: Contraindications and evidence
  prompt: A person with cancer may have gentle massage away from the tumour site.
  answerIndex: 0
  explanation: It is widely used for comfort, with pressure adapted for low platelets, fragile bone and irradiated skin.
- id: fresh-contusion
  type: tf
  difficulty: 2
  section: Contraindications and evidence
  prompt: Deep massage is recommended on the day after a quadriceps contusion.
  answerIndex: 1
  explanation: It can restart bleeding and may encourage bone to form within the muscle.
- id: stroke-speed
  type: card
  difficulty: 1
  section: Tapotement
  prompt: How does the speed of massage strokes alter their effect?
  explanation: Slow, rhythmic strokes are calming, and fast, irregular strokes are stimulating.
- id: scar-timing
  type: card
  difficulty: 2
  section: Specialised forms
  prompt: When can scar massage begin?
  explanation: Once the wound has fully closed.
- id: decongestive-components
  type: card
  difficulty: 3
  section: Specialised forms
  prompt: What accompanies manual lymphatic drainage in decongestive therapy, and which part reduces volume most?
  explanation: Compression, exercise and skin care. Compression produces most of the reduction.
