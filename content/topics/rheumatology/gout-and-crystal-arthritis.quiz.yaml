- id: first-joint
  type: mcq
  difficulty: 1
  section: The course of gout
  prompt: Which joint is most often affected in a first attack of gout?
  options:
  - First carpometacarpal
  - First metatarsophalangeal
  - Second proximal interphalangeal
  - Medial tibiofemoral
  answerIndex: 1
  explanation: The first metatarsophalangeal joint is cool and heavily loaded, which favours urate crystals, and gout there is called podagra. The similarly named first carpometacarpal joint, at the base of the thumb, is a typical site of osteoarthritis.
- id: urate-crystal
  type: mcq
  difficulty: 3
  section: Calcium crystal disease
  prompt: How do monosodium urate crystals appear under polarised light?
  options:
  - Rhomboid, positively birefringent
  - Needle-like, positively birefringent
  - Needle-like, negatively birefringent
  - Rhomboid, negatively birefringent
  answerIndex: 2
  explanation: Monosodium urate forms needles with strong negative birefringence, and finding them in joint fluid confirms gout. Rhomboid crystals with weak positive birefringence are calcium pyrophosphate, which is the cause of pseudogout.
- id: flare-care
  type: mcq
  difficulty: 1
  section: The physiotherapist's part
  prompt: Which measure suits a joint in a confirmed acute gout flare?
  options:
  - Ice and elevation
  - Hot packs and wax
  - Deep massage
  - End-range mobilisation
  answerIndex: 0
  explanation: Wrapped ice packs, elevation and a day or two of rest ease the intense inflammation of a flare. Hot packs and wax comfort a stiff, quiet joint, but tend to aggravate one that is already hot and swollen.
- id: drug-risk
  type: mcq
  difficulty: 2
  section: From urate to crystals
  prompt: Which type of drug raises the risk of gout?
  options:
  - Inhaled bronchodilators
  - Oral penicillins
  - Bisphosphonates
  - Thiazide diuretics
  answerIndex: 3
  explanation: Thiazide diuretics reduce the excretion of urate by the kidneys, so its serum level rises and crystals can form. Bisphosphonates are also common in older patients, but they act on osteoclasts and are not a recognised cause of gout.
- id: chondrocalcinosis
  type: mcq
  difficulty: 2
  section: Calcium crystal disease
  prompt: An 82-year-old has a hot knee after pneumonia. Cultures are negative and a radiograph shows calcified menisci. What is most likely?
  options:
  - Rheumatoid arthritis
  - Acute pseudogout
  - Haemarthrosis
  - Prepatellar bursitis
  answerIndex: 1
  explanation: Calcified menisci are chondrocalcinosis, and an acute knee arthritis after illness at this age is typical of calcium pyrophosphate crystals. Rheumatoid arthritis usually develops over weeks, affects small joints symmetrically and does not calcify cartilage.
- id: normal-urate
  type: tf
  difficulty: 2
  section: The acutely hot joint
  prompt: A normal serum urate during an attack of arthritis excludes gout.
  answerIndex: 1
  explanation: Urate can fall during a flare, so it is measured again after the attack.
- id: stop-allopurinol
  type: tf
  difficulty: 2
  section: Medical treatment
  prompt: A patient taking allopurinol should stop it during a gout flare.
  answerIndex: 1
  explanation: Stopping makes urate fluctuate and loses long-term control. The flare is treated separately.
- id: sepsis-coexists
  type: tf
  difficulty: 3
  section: The acutely hot joint
  prompt: Finding crystals in joint fluid does not exclude septic arthritis.
  answerIndex: 0
  explanation: The two can occur together, so the fluid is also cultured.
- id: hyperuricaemia
  type: tf
  difficulty: 1
  section: From urate to crystals
  prompt: Most people with a raised serum urate never develop gout.
  answerIndex: 0
  explanation: A raised level is necessary for crystals to form, but it is not sufficient.
- id: tophus
  type: card
  difficulty: 1
  section: The course of gout
  prompt: What is a tophus?
  explanation: A firm deposit of urate crystals, typically on the fingers, ear, olecranon or Achilles tendon.
- id: urate-target
  type: card
  difficulty: 3
  section: Medical treatment
  prompt: What is the usual serum urate target in treated gout?
  explanation: Below 360 µmol/L, or below 300 µmol/L with tophi or frequent flares.
- id: flare-drugs
  type: card
  difficulty: 2
  section: Medical treatment
  prompt: Which three kinds of drug are used for an acute gout flare?
  explanation: A non-steroidal anti-inflammatory drug, colchicine or a corticosteroid.
