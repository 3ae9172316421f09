- id: cancer
  name: Possible cancer
  urgency: urgent
  advice: Refer urgently to a doctor for investigation. Avoid manipulation and heavy loading until then. New spinal pain after cancer needs an opinion within 24 hours, and at once with any leg or bladder change.
  pathologyIds: [bone-tumour, metastatic-spinal-cord-compression]
  warningSigns:
    - Losing weight without dieting
    - Clothes hang loose, down a dress size or a belt notch
    - Off food and exhausted
    - Deep gnawing pain whatever the position
    - Paces the floor or sleeps in a chair every night
    - Steadily worse despite weeks of treatment
    - Previous cancer with new bone pain
    - Hard growing lump or enlarged glands
    - Lifelong smoker with a hoarse voice and persistent cough
    - Drenching night sweats
    - Jaundice, bloating or a changed bowel habit
  criteria:
    - allOf:
        - [cancer-history]
        - [night-pain, unremitting-pain, weight-loss, thoracic-pain, bony-tenderness, night-sweats]
    - allOf:
        - [cancer-history]
        - [spine, hip, thigh]
        - [pain]
        - [sudden, recent, worsening, severe]
    - allOf:
        - [weight-loss]
        - [night-pain, unremitting-pain, night-sweats, appetite-loss, lump, cough, malaise, fatigue, swallowing-difficulty, haematuria, unexplained]
    - allOf:
        - [night-pain]
        - [unremitting-pain]
        - [spine, child, thigh]
    - allOf:
        - [night-pain]
        - [lump, night-sweats]
    - allOf:
        - [child]
        - [night-pain]
        - [swelling, worsening, limp, pallor, fatigue, bruising]
    - allOf:
        - [growing-lump]
    - allOf:
        - [cardiac-risk, cough]
        - [horner-syndrome, hoarseness]
        - [shoulder, arm]
    - allOf:
        - [weight-loss]
        - [pain]
        - [over-fifty, cardiac-risk, worsening]
      noneOf: [deliberate]
    - allOf:
        - [child]
        - [bone-pain]
        - [worsening]

- id: unexplained-bleeding
  name: Unexplained bleeding
  urgency: urgent
  advice: Arrange a medical assessment today, or call an ambulance if the bleeding is heavy or the person is faint.
  criteria:
    - allOf:
        - [haemoptysis, haematuria, gastrointestinal-bleeding]
    - allOf:
        - [vaginal-bleeding]
        - [over-fifty]

- id: spinal-infection
  name: Possible spinal or kidney infection
  urgency: emergency
  advice: Send to hospital today for blood tests and imaging. A normal temperature does not exclude infection.
  pathologyIds: [spinal-infection]
  warningSigns:
    - Relentless back pain with shivers and sweats
    - Injects heroin or other drugs
    - Recent urine, skin or dental infection
    - Days after a spinal injection or operation
    - Exquisitely tender over one vertebra
    - Raised CRP
    - Tuberculosis contact
  criteria:
    - allOf:
        - [spine, neck-pain]
        - [fever, night-sweats]
    - allOf:
        - [spine]
        - [infection-risk]
        - [unremitting-pain, malaise, bony-tenderness, night-pain, severe]
    - allOf:
        - [spine]
        - [infection-risk]
        - [sweating, worsening]

- id: septic-arthritis
  name: Possible joint or bone infection
  urgency: emergency
  advice: Send to the emergency department now. A hot joint is infected until shown otherwise.
  pathologyIds: [septic-arthritis]
  warningSigns:
    - Joint is huge, boiling hot and red
    - Days after an injection or joint replacement
    - Unable to bend it or let anyone touch it
    - Shaking with cold, shivery and feeling ill
    - Immunosuppressed with one joint far worse than the others
  criteria:
    - allOf:
        - [joint, limb]
        - [fever]
        - [swelling, heat, redness, unable-to-bear-weight, unable-to-move, limp, severe, bony-tenderness]
    - allOf:
        - [joint]
        - [heat]
        - [redness, swelling]
        - [malaise, infection-risk, unable-to-move, unable-to-bear-weight, severe]
    - allOf:
        - [joint]
        - [heat]
        - [redness]
        - [swelling]
    - allOf:
        - [recent-surgery]
        - [heat]
        - [redness]
        - [worsening, sudden, recent]
    - allOf:
        - [joint]
        - [redness, heat]
        - [swelling]
        - [bone-fragility, diabetes, child]
    - allOf:
        - [joint]
        - [heat]
        - [swelling]
      noneOf: [trauma, recent-surgery, mild, improving, stable, mechanical-pattern]

- id: soft-tissue-infection
  name: Possible wound or skin infection
  urgency: urgent
  advice: Mark the edge of any redness and get a medical review today. Rapid spread or severe pain is an emergency.
  warningSigns:
    - Wound is red, gaping or leaking yellow pus
    - Redness spreading up the limb within hours
    - Cut, scratch or bite that has turned nasty
    - Skin purple, black or blistering
    - Pain far beyond its appearance
    - Smelly diabetic foot ulcer
  criteria:
    - allOf:
        - [wound-infection]
    - allOf:
        - [recent-surgery]
        - [fever]
    - allOf:
        - [diabetes]
        - [foot]
        - [heat, redness]
        - [swelling]
    - allOf:
        - [skin-necrosis]
        - [fever, malaise, severe, disproportionate-pain, diabetes]

- id: sepsis
  name: Possible sepsis
  urgency: emergency
  advice: Call an ambulance or the emergency team and say that you suspect sepsis.
  warningSigns:
    - Shivering uncontrollably and breathing fast
    - Mottled blotchy skin
    - Newly muddled with an infection
    - Has passed little urine all day
    - Low blood pressure with a racing pulse
    - Feels as if they are dying
    - Temperature during chemotherapy
  criteria:
    - allOf:
        - [fever, infection-risk, wound-infection]
        - [confusion, drowsiness, hypotension, fast-breathing, tachycardia, pallor]
    - allOf:
        - [fever]
        - [infection-risk, cancer-history]

- id: meningitis
  name: Possible meningitis
  urgency: emergency
  advice: Call an ambulance. Do not wait for a rash.
  warningSigns:
    - Fever with a severe headache and rigid neck
    - Unable to bear the light
    - Pinprick spots that stay when pressed with a glass
    - Cold hands and feet with leg pains
    - Burning hot, drowsy and vomiting
  criteria:
    - allOf:
        - [non-blanching-rash]
    - allOf:
        - [fever]
        - [neck-stiffness, photophobia, bulging-fontanelle]
    - allOf:
        - [fever]
        - [headache]
        - [rash, vomiting, severe]
