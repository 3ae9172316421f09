- id: index-calculation
  type: mcq
  difficulty: 2
  section: The ankle-brachial index
  prompt: The highest ankle systolic pressure is 98 mmHg and the highest brachial pressure is 140 mmHg. What does the index show?
  options: [Normal arterial supply, Peripheral arterial disease, Incompressible arteries, Venous insufficiency]
  answerIndex: 1
  explanation: The index is 98 ÷ 140 = 0.70, and a value of 0.90 or less indicates peripheral arterial disease.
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
  explanation: Repeated bouts that provoke claudication give the best-established gains in walking distance.
- id: venous-ulcer
  type: mcq
  difficulty: 1
  section: Chronic venous insufficiency
  prompt: A shallow, wet ulcer lies above the medial malleolus in a swollen, brown-stained leg. What is the likely cause?
  options: [Venous insufficiency, Arterial insufficiency, Diabetic neuropathy, Unrelieved pressure]
  answerIndex: 0
  explanation: Sustained venous pressure causes oedema, haemosiderin staining and ulceration in this area.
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
  explanation: Ischaemic rest pain means that the limb is threatened. Compression, elevation and heat could all cause tissue loss.
- id: neurogenic-clue
  type: mcq
  difficulty: 3
  section: Recognising arterial disease
  prompt: Which feature favours vascular over neurogenic claudication?
  options: [Relief only on bending forwards, Relief on standing still, Comfort during hard cycling, Easier walking uphill]
  answerIndex: 1
  explanation: Stopping removes the muscle's extra oxygen demand. Spinal stenosis usually needs lumbar flexion for relief.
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
  explanation: Arterial supply is severely reduced, and compression could cause necrosis.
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
- id: acute-ischaemia-signs
  type: card
  difficulty: 2
  section: Recognising arterial disease
  prompt: What are the six signs of acute limb ischaemia?
  explanation: Pain, pallor, pulselessness, coldness, paraesthesia and paralysis.
