- id: wringing-group
  type: mcq
  difficulty: 1
  section: Petrissage
  prompt: To which group of massage strokes does wringing belong?
  options: [Effleurage, Tapotement, Petrissage, Vibration]
  answerIndex: 2
  explanation: Wringing lifts tissue and moves it between the hands, so it belongs to petrissage, along with kneading, picking up and rolling. Effleurage glides over the skin towards the lymph nodes without grasping or lifting anything.
- id: supported-effect
  type: mcq
  difficulty: 2
  section: What massage does
  prompt: Which effect of massage is best supported by evidence?
  options: [Short-term relief of pain, Faster clearance of lactate, Prevention of muscle atrophy, Breakdown of local fat]
  answerIndex: 0
  explanation: Massage eases pain for a time by exciting large sensory fibres and engaging descending inhibition. Faster lactate clearance is a popular claim, but massage adds little to muscle blood flow, and light activity clears lactate sooner.
- id: swollen-calf
  type: mcq
  difficulty: 2
  section: Contraindications and evidence
  prompt: Ten days after surgery, a patient asks for massage of a newly warm, swollen and tender calf. What should you do?
  options: [Use light effleurage with elevation, Knead the thigh and avoid the calf, Apply heat and then stretch the calf, Arrange same-day medical review]
  answerIndex: 3
  explanation: A newly warm, swollen, tender calf after surgery suggests deep vein thrombosis, which needs diagnosis that day. Even light effleurage with elevation is unsafe, because it delays treatment and might dislodge the clot, causing a pulmonary embolism.
- id: drainage-order
  type: mcq
  difficulty: 3
  section: Specialised forms
  prompt: Where does manual lymphatic drainage for a swollen arm begin?
  options: [At the fingers and hand, At the neck and trunk, At the wrist and forearm, At the elbow]
  answerIndex: 1
  explanation: The neck and trunk are cleared first, so that fluid from the limb has somewhere to drain. Each stroke does travel from distal to proximal, but starting at the fingers would push fluid into regions that are still congested.
- id: stimulating-stroke
  type: mcq
  difficulty: 1
  section: Tapotement
  prompt: Which massage technique strikes the skin with the ulnar borders of the fingers?
  options: [Clapping, Kneading, Hacking, Beating]
  answerIndex: 2
  explanation: Hacking is the form of tapotement in which the ulnar borders of the fingers strike alternately from loose wrists. Clapping and beating are percussive too, but use a cupped palm and a loosely closed fist respectively.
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
