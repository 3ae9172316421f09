- id: index-calculation
  type: mcq
  difficulty: 2
  section: The ankle-brachial index
  prompt: The highest ankle systolic pressure is 98 mmHg and the highest brachial pressure is 140 mmHg. What does the index show?
  options: [Normal arterial supply, Peripheral arterial disease, Incompressible arteries, Venous insufficiency]
  answerIndex: 1
  explanation: The index is ankle pressure divided by brachial pressure, so 98 ÷ 140 = 0.70, and 0.90 or less indicates peripheral arterial disease. Inverting the division gives 1.43, which would wrongly suggest incompressible arteries.
- id: claudication-programme
  type: mcq
  difficulty: 2
  section: Walking as treatment
  prompt: Which walking advice is standard for stable intermittent claudication?
  options:
    - Stop well before any calf pain begins
    - Walk only while wearing firm compression
    - Walk into moderate pain, rest and repeat
    - Replace walking with rest and leg elevation
  answerIndex: 2
  explanation: Repeated bouts that provoke claudication improve muscle metabolism and give the best-established gains in walking distance. Stopping well before pain is the rule for angina, but ischaemic calf pain is safe to walk into.
- id: venous-ulcer
  type: mcq
  difficulty: 1
  section: Chronic venous insufficiency
  prompt: A shallow, wet ulcer lies above the medial malleolus in a swollen, brown-stained leg. What is the likely cause?
  options: [Venous insufficiency, Arterial insufficiency, Diabetic neuropathy, Unrelieved pressure]
  answerIndex: 0
  explanation: Sustained venous pressure causes oedema, brown haemosiderin staining and shallow, wet ulcers above the medial malleolus. Arterial ulcers are punched out, pale and dry, and form on the toes, heel or lateral malleolus of a cool foot.
- id: fontaine-rest-pain
  type: mcq
  difficulty: 3
  section: Recognising arterial disease
  prompt: A smoker has forefoot pain at night that eases when the leg hangs out of bed. What is the right action?
  options:
    - Begin treadmill interval training
    - Fit a firm compression stocking
    - Advise a heat pack and elevation
    - Refer urgently to a vascular team
  answerIndex: 3
  explanation: Night pain eased by hanging the leg down is ischaemic rest pain, which means that the limb is threatened. Treadmill training is for stable claudication, and is ruled out when blood flow cannot meet even resting needs.
- id: neurogenic-clue
  type: mcq
  difficulty: 3
  section: Recognising arterial disease
  prompt: Which feature favours vascular over neurogenic claudication?
  options: [Relief only on bending forwards, Relief on standing still, Comfort during hard cycling, Easier walking uphill]
  answerIndex: 1
  explanation: Standing still removes the muscle's extra oxygen demand, so ischaemic pain settles in any posture. Relief only on bending forwards points to neurogenic claudication, because lumbar flexion is needed to open the narrowed spinal canal.
- id: homans-reliability
  type: tf
  difficulty: 1
  section: Deep vein thrombosis
  prompt: A painless calf on passive dorsiflexion excludes deep vein thrombosis.
  answerIndex: 1
  explanation: The Homans sign is neither sensitive nor specific. A clinical score with D-dimer or ultrasound is needed.
- id: anticoagulated-walking
  type: tf
  difficulty: 2
  section: Deep vein thrombosis
  prompt: A stable patient with a deep vein thrombosis can walk once anticoagulation is therapeutic.
  answerIndex: 0
  explanation: Early walking does not increase pulmonary embolism and may ease pain and swelling.
- id: compression-low-index
  type: tf
  difficulty: 2
  section: Chronic venous insufficiency
  prompt: Full compression bandaging is appropriate for a leg with an ankle-brachial index of 0.45.
  answerIndex: 1
  explanation: Below 0.5 the arterial supply is so poor that compression could cause necrosis. Full compression usually requires an index of 0.8–1.3.
- id: calcified-arteries
  type: tf
  difficulty: 2
  section: The ankle-brachial index
  prompt: Diabetes can make the ankle-brachial index falsely high.
  answerIndex: 0
  explanation: Calcified arteries resist compression by the cuff, so toe pressures are more reliable.
- id: thrombosis-signs
  type: card
  difficulty: 1
  section: Deep vein thrombosis
  prompt: What should you do if a patient has one swollen, warm, tender calf after surgery?
  explanation: Suspect deep vein thrombosis, stop treatment, avoid massage and arrange same-day medical assessment.
- id: fontaine-stages
  type: card
  difficulty: 3
  section: Recognising arterial disease
  prompt: What are the four Fontaine stages of peripheral arterial disease?
  explanation: No symptoms, intermittent claudication, rest pain, and ulceration or gangrene.
- id: buergers-test
  type: card
  difficulty: 2
  section: Recognising arterial disease
  prompt: What happens to an ischaemic foot during Buerger's test?
  explanation: It turns pale when the leg is raised, and then dusky red when it is lowered.
