- id: cauda-equina
  name: Possible cauda equina syndrome
  urgency: emergency
  advice: Send to the emergency department now for an MRI. Record when each bladder, bowel or saddle symptom began.
  pathologyIds: [cauda-equina-syndrome]
  warningSigns:
    - Back pain or sciatica with a new change in the bladder or bowel
    - Numb between the legs, around the back passage or in the private parts
    - Wiping or toilet paper feels different or odd
    - Unable to start, feel or finish a wee
    - Strains to pass urine with a weak trickle
    - Bladder full and distended with a high residual volume
    - Wet the bed or had an accident without noticing
    - Damp or soiled underwear
    - Sciatica has spread to both legs
    - Lost erections or sexual sensation
    - Lax anal tone and absent ankle jerks
  criteria:
    - allOf:
        - [saddle-numbness]
    - allOf:
        - [low-back, radiating-leg-pain, leg-weakness, bilateral-leg-symptoms]
        - [urinary-retention, bowel-incontinence, sphincter-change, sexual-dysfunction]
    - allOf:
        - [low-back, radiating-leg-pain, leg-weakness, bilateral-leg-symptoms]
        - [urinary-incontinence]
      noneOf: [exertional-leakage]
    - allOf:
        - [low-back, radiating-leg-pain]
        - [bilateral-leg-symptoms]
        - [sudden, recent, worsening]
    - allOf:
        - [sexual-dysfunction]
        - [numbness]
    - allOf:
        - [urinary-retention]
        - [sudden, recent, numbness, leg-weakness]
    - allOf:
        - [spine, neck, radiating-leg-pain]
        - [bilateral-leg-symptoms]
        - [leg-weakness, foot-drop]
        - [weakness]
      noneOf: [mechanical-pattern, known-neurological-condition]
    - allOf:
        - [bowel-incontinence, urinary-incontinence]
        - [numbness]
        - [sudden, recent]

- id: cord-compression
  name: Possible spinal cord compression
  urgency: emergency
  advice: Stop treatment, limit spinal movement and arrange emergency assessment today.
  pathologyIds: [metastatic-spinal-cord-compression, spinal-cord-injury]
  warningSigns:
    - Known cancer with new spinal pain
    - Tight band or belt around the ribs
    - Worse lying flat, coughing or straining
    - Legs heavy, stiff, jumpy or not doing as they are told
    - Off their feet or tripping over days
    - Sensory level on the trunk with brisk reflexes
  criteria:
    - allOf:
        - [spine, neck, radiating-leg-pain, band-like-pain]
        - [cancer-history]
        - [leg-weakness, unsteadiness, bilateral-leg-symptoms, band-like-pain, urinary-retention, urinary-incontinence, numbness]
    - allOf:
        - [thoracic-spine, band-like-pain]
        - [leg-weakness, bilateral-leg-symptoms, unsteadiness, urinary-retention, upper-motor-neurone-signs]
    - allOf:
        - [trauma]
        - [paralysis]
    - allOf:
        - [major-trauma]
        - [bilateral-hand-symptoms, bilateral-leg-symptoms, leg-weakness]
    - allOf:
        - [cancer-history]
        - [leg-weakness, unsteadiness, bilateral-leg-symptoms]
    - allOf:
        - [cancer-history]
        - [spine]
        - [unable-to-bear-weight, giving-way, upper-motor-neurone-signs]

- id: myelopathy
  name: Possible cervical cord compression
  urgency: urgent
  advice: Do not manipulate the neck. Refer urgently for an MRI, and the same day if it is progressing quickly.
  pathologyIds: [cervical-myelopathy]
  warningSigns:
    - Neck ache with clumsy hands
    - Drops cups and fumbles buttons, coins or keys
    - Handwriting has deteriorated
    - Walks as if drunk and has started falling
    - Electric shocks down the spine
    - Brisk jerks, clonus and upgoing plantars
  criteria:
    - allOf:
        - [neck, bilateral-hand-symptoms, hand-clumsiness]
      twoOf: [hand-clumsiness, bilateral-hand-symptoms, unsteadiness, upper-motor-neurone-signs, leg-weakness, bilateral-leg-symptoms, urinary-retention]
    - allOf:
        - [neck]
        - [upper-motor-neurone-signs]
    - allOf:
        - [upper-motor-neurone-signs]
        - [unsteadiness, hand-tingling, leg-weakness]
      noneOf: [known-neurological-condition]

- id: cervical-instability
  name: Possible upper cervical instability
  urgency: emergency
  advice: Support the neck, do not test or mobilise it, and arrange emergency imaging.
  pathologyIds: [upper-cervical-instability]
  warningSigns:
    - Rheumatoid arthritis or Down syndrome with new neck symptoms
    - Clunk or slipping in the neck on looking down
    - Holds the head with both hands
    - Head feels as if it will fall off
    - Electric shocks into all four limbs
    - Tingling lips and a metallic taste
    - New head tilt with deteriorating walking
  criteria:
    - allOf:
        - [neck]
        - [head-instability]
      noneOf: [infant]
    - allOf:
        - [neck]
        - [lax-ligament-risk, trauma]
        - [facial-numbness, bilateral-hand-symptoms, swallowing-difficulty]

- id: progressive-deficit
  name: Progressive nerve root weakness
  urgency: urgent
  advice: Grade the weakness, screen for cauda equina syndrome and get a spinal opinion the same day.
  warningSigns:
    - Power has dropped by grades within days
    - Sciatica with a foot that has started to slap or drag
    - Leg weaker each day
  criteria:
    - allOf:
        - [spine, neck, radiating-leg-pain]
        - [foot-drop]
        - [sudden, recent, worsening]
    - allOf:
        - [spine, neck, radiating-leg-pain]
        - [progressive-weakness]
