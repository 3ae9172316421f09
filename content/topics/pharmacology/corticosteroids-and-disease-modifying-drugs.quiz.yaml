- id: myopathy-pattern
  type: mcq
  difficulty: 2
  section: The cost of long-term use
  prompt: Which pattern is typical of corticosteroid myopathy?
  options:
    - Painless weakness of the hips and thighs
    - Painful weakness of the hands and feet
    - Fatigable weakness of the eyelids
    - One-sided weakness with brisk reflexes
  answerIndex: 0
  explanation: Corticosteroids waste the type II fibres of proximal muscles without causing pain, so stairs and low chairs become difficult. Painful weakness of the hands and feet is a distal pattern, which suggests a peripheral neuropathy instead.
- id: methotrexate-frequency
  type: mcq
  difficulty: 1
  section: Conventional disease-modifying drugs
  prompt: How often is methotrexate taken for rheumatoid arthritis?
  options: [Twice a day, Once a day, Once a week, Once a month]
  answerIndex: 2
  explanation: Methotrexate for rheumatoid arthritis is taken once a week, with folic acid on a different day. Taking it once a day, like most other tablets, is a well-known error that can cause fatal suppression of the bone marrow.
- id: biological-screening
  type: mcq
  difficulty: 2
  section: Biological and targeted drugs
  prompt: Which condition is screened for before a tumour necrosis factor inhibitor is started?
  options: [Open-angle glaucoma, Latent tuberculosis, Peptic ulcer disease, Hypothyroidism]
  answerIndex: 1
  explanation: Tumour necrosis factor helps to keep dormant tuberculosis bacteria walled off, so blocking it can reactivate the infection. Peptic ulcer disease matters before starting a non-steroidal anti-inflammatory drug, but is not the particular risk of biological treatment.
- id: groin-pain
  type: mcq
  difficulty: 3
  section: The cost of long-term use
  prompt: A 35-year-old who has had months of high-dose prednisolone develops deep groin pain on weight-bearing. Which diagnosis most needs excluding?
  options: [Adductor tendinopathy, Steroid myopathy, Meralgia paraesthetica, Femoral head osteonecrosis]
  answerIndex: 3
  explanation: High-dose corticosteroids are a leading cause of osteonecrosis of the femoral head, so new groin pain on weight-bearing needs referral. Steroid myopathy also affects the muscles around the hip, but it causes weakness without pain.
- id: retinal-monitoring
  type: mcq
  difficulty: 3
  section: Conventional disease-modifying drugs
  prompt: Which disease-modifying drug calls for monitoring of the retina during long-term use?
  options: [Methotrexate, Sulfasalazine, Hydroxychloroquine, Leflunomide]
  answerIndex: 2
  explanation: Hydroxychloroquine can damage the retina after years of use, so the eyes are checked to detect this before sight is lost. Methotrexate also needs regular monitoring, but with blood counts and liver tests, because it can harm the marrow and liver.
- id: abrupt-stop
  type: tf
  difficulty: 1
  section: Adrenal suppression
  prompt: Prednisolone that has been taken for six months can safely be stopped at once.
  answerIndex: 1
  explanation: The adrenal glands are suppressed, and sudden withdrawal can cause an adrenal crisis.
- id: injection-glucose
  type: tf
  difficulty: 2
  section: Local injections
  prompt: A corticosteroid injection into a joint can raise blood glucose for several days in a person with diabetes.
  answerIndex: 0
  explanation: Some of the steroid reaches the circulation, where it opposes insulin.
- id: rapid-benefit
  type: tf
  difficulty: 1
  section: Conventional disease-modifying drugs
  prompt: Conventional disease-modifying drugs usually relieve arthritis within two or three days.
  answerIndex: 1
  explanation: They take about 6 to 12 weeks, so a corticosteroid is often used to cover the gap.
- id: masked-infection
  type: tf
  difficulty: 2
  section: The cost of long-term use
  prompt: A patient taking corticosteroids can have a serious infection without a fever.
  answerIndex: 0
  explanation: The drugs suppress the inflammatory response that produces the usual signs.
- id: steroid-musculoskeletal-harms
  type: card
  difficulty: 1
  section: The cost of long-term use
  prompt: Name four musculoskeletal harms of long-term corticosteroids.
  explanation: Osteoporosis with fracture, osteonecrosis, proximal myopathy and tendon rupture.
- id: flare-or-infection
  type: card
  difficulty: 3
  section: Local injections
  prompt: How does a flare after a steroid injection differ from joint infection?
  explanation: A flare settles within about 48 hours. Infection keeps worsening, with heat, swelling and sometimes fever, and needs same-day assessment.
- id: disease-modifying-meaning
  type: card
  difficulty: 2
  section: Conventional disease-modifying drugs
  prompt: What can a disease-modifying antirheumatic drug do that an NSAID cannot?
  explanation: It slows or prevents structural joint damage. An NSAID only eases symptoms.
