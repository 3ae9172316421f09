- id: copd
  ageRange: [42, 100]
  findings:
    - Long-term smoker with pack years
    - Breathless on exertion, worsening over years
    - Daily morning cough with phlegm
    - Winter chest infections
    - Barrel chest and pursed lips
    - Obstructive spirometry

- id: asthma
  ageRange: [2, 70]
  findings:
    - Episodes of wheeze and chest tightness
    - Night cough
    - Triggered by cold air, exercise, pollen or pets
    - Eczema and hay fever
    - Eased by an inhaler

- id: bronchiectasis
  ageRange: [25, 95]
  findings:
    - Large amounts of thick sputum every day for years
    - Repeated chest infections
    - Childhood whooping cough
    - Coarse crackles

- id: cystic-fibrosis
  ageRange: [0, 40]
  findings:
    - Chest infections since infancy
    - Thick sticky mucus
    - Poor weight gain and greasy stools
    - Salty skin
    - Clubbing

- id: pneumonia
  ageRange: [0, 110]
  findings:
    - Fever and cough with green or rusty sputum for days
    - Pleuritic pain
    - Crackles and bronchial breathing at one base
    - Consolidation

- id: atelectasis
  ageRange: [10, 100]
  findings:
    - First days after abdominal or chest surgery
    - Shallow breaths because of wound pain
    - Reduced air entry at the bases
    - Weak cough and slightly low saturation

- id: interstitial-lung-disease
  ageRange: [45, 95]
  findings:
    - Progressive breathlessness with a dry cough
    - Fine Velcro crackles at both bases
    - Clubbing
    - Desaturates on walking
    - Restrictive spirometry
    - Asbestos

- id: ards
  ageRange: [10, 100]
  findings:
    - Ventilated in intensive care with sepsis
    - Severe hypoxaemia despite oxygen
    - Bilateral infiltrates
    - Stiff lungs

- id: icu-acquired-weakness
  ageRange: [16, 100]
  findings:
    - Symmetrical weakness of all four limbs after weeks on a ventilator
    - Intensive care with sepsis
    - Slow to wean
    - Low MRC sum score

- id: heart-failure
  ageRange: [48, 105]
  findings:
    - Breathless lying flat and sleeps on extra pillows
    - Both ankles swollen with pitting
    - Wakes gasping
    - Rapid weight gain
    - Previous heart attack

- id: stable-angina
  ageRange: [40, 100]
  findings:
    - Predictable chest tightness walking uphill or in the cold
    - Settles in minutes with rest or GTN spray

- id: peripheral-arterial-disease
  ageRange: [48, 100]
  findings:
    - Calf cramp after the same walking distance
    - Goes on standing still
    - Smoker with diabetes
    - Weak foot pulses
    - Cold shiny hairless feet

- id: deep-vein-thrombosis
  ageRange: [16, 105]
  findings:
    - One calf swollen, warm, red and tender
    - After surgery, a flight or a cast
    - Pitting oedema

- id: pulmonary-embolism
  ageRange: [16, 105]
  findings:
    - Suddenly breathless with sharp pain on breathing in
    - Coughing blood
    - Racing heart
    - After surgery, a flight or childbirth
    - Swollen calf

- id: acute-coronary-syndrome
  ageRange: [32, 105]
  findings:
    - Crushing central chest pressure at rest
    - Spreads to the jaw or arm
    - Sweaty, grey and nauseous
    - Like indigestion

- id: abdominal-aortic-aneurysm
  ageRange: [55, 105]
  findings:
    - Older male smoker
    - Deep constant back, flank or abdominal pain
    - Pulsating mass
    - Faint and clammy

- id: cervical-artery-dissection
  ageRange: [18, 70]
  findings:
    - Sudden unfamiliar one-sided neck pain and headache
    - After manipulation or minor trauma
    - Drooping eyelid and small pupil
    - Dizziness and double vision

- id: giant-cell-arteritis
  ageRange: [50, 105]
  findings:
    - New headache at the temple
    - Scalp tender on brushing the hair
    - Jaw aches on chewing
    - Vision loss
    - Polymyalgia

- id: pneumothorax
  ageRange: [14, 90]
  findings:
    - Tall thin young man
    - Sudden one-sided sharp chest pain and breathlessness
    - Absent breath sounds
    - Hyper-resonant
    - Trachea deviated

- id: autonomic-dysreflexia
  ageRange: [10, 90]
  findings:
    - Spinal cord injury at T6 or above
    - Pounding headache
    - Flushed and sweating above the level
    - High blood pressure and slow pulse
    - Blocked catheter

- id: cauda-equina-syndrome
  ageRange: [16, 95]
  findings:
    - Back pain with sciatica in both legs
    - Saddle numbness
    - Unable to pass urine
    - New incontinence

- id: metastatic-spinal-cord-compression
  ageRange: [35, 100]
  findings:
    - History of breast, prostate or lung cancer
    - Band-like thoracic pain worse lying down and at night
    - Legs weak and unsteady
    - Weight loss

- id: cervical-myelopathy
  ageRange: [42, 100]
  findings:
    - Clumsy numb hands
    - Trouble with buttons and handwriting
    - Unsteady stiff legs
    - Brisk reflexes
    - Neck stiffness

- id: upper-cervical-instability
  ageRange: [3, 95]
  findings:
    - Head feels unstable and needs holding
    - Rheumatoid arthritis or Down syndrome
    - Tingling lips or limbs on bending the neck
    - Lump in the throat

- id: vertebral-fracture
  ageRange: [15, 105]
  findings:
    - Sudden severe mid-back pain after a minor fall, lift or sneeze
    - Osteoporosis or steroids
    - Tender spinous process
    - Height loss

- id: spinal-infection
  ageRange: [2, 100]
  findings:
    - Constant back pain with fever and night sweats
    - Injects drugs, diabetes or recent infection
    - Tender on percussion

- id: septic-arthritis
  ageRange: [0, 105]
  findings:
    - One hot red swollen joint
    - Fever and feeling unwell
    - Unable to move it or bear weight
    - After an injection or replacement

- id: bone-tumour
  ageRange: [5, 95]
  findings:
    - Deep bone pain at night and at rest
    - Hard growing lump near the knee
    - Weight loss

- id: acute-compartment-syndrome
  ageRange: [4, 80]
  findings:
    - Escalating pain after a fracture, crush or cast
    - Tense swollen limb
    - Agony on passive stretch of the toes or fingers
    - Painkillers not helping

- id: rheumatoid-arthritis
  ageRange: [18, 85]
  findings:
    - Symmetrical swollen knuckles, wrists and forefeet
    - Morning stiffness over an hour
    - MCP and PIP synovitis
    - Positive squeeze
    - Fatigue

- id: axial-spondyloarthritis
  ageRange: [15, 48]
  findings:
    - Back pain for months in a young adult
    - Morning stiffness over an hour
    - Better with exercise and worse with rest
    - Wakes in the second half of the night
    - Alternating buttock pain
    - Uveitis
    - Responds to anti-inflammatories

- id: psoriatic-arthritis
  ageRange: [18, 75]
  findings:
    - Psoriasis or scaly patches
    - Sausage finger or toe
    - Dactylitis
    - Pitted nails
    - DIP joints and heel enthesitis

- id: gout
  ageRange: [28, 95]
  findings:
    - Big toe red, hot and swollen overnight
    - Unable to bear the sheet on it
    - Beer, red meat or diuretics
    - Previous attacks
    - First MTP joint

- id: polymyalgia-rheumatica
  ageRange: [52, 100]
  findings:
    - Both shoulders and hips ache and are stiff
    - Morning stiffness over an hour
    - Hard to get out of bed or raise the arms
    - Raised ESR and CRP

- id: systemic-lupus-erythematosus
  ageRange: [14, 58]
  findings:
    - Butterfly rash across the cheeks
    - Sensitive to sun
    - Joint pains and fatigue
    - Mouth ulcers and hair loss
    - Raynaud's

- id: fibromyalgia
  ageRange: [18, 72]
  findings:
    - Pain all over for months or years
    - Unrefreshing sleep and fatigue
    - Brain fog
    - Tender everywhere
    - Blood tests show nothing
    - Irritable bowel

- id: hypermobility-spectrum-disorder
  ageRange: [6, 48]
  findings:
    - Very bendy, flexible or double-jointed
    - High Beighton score
    - Frequent sprains and subluxations in several joints
    - Stretchy skin

- id: complex-regional-pain-syndrome
  ageRange: [9, 85]
  findings:
    - Burning pain weeks after a fracture or cast
    - Unable to bear light touch
    - Shiny, sweaty, swollen hand or foot
    - Changes colour and temperature
    - Hair and nail changes

- id: osteoporosis
  ageRange: [50, 105]
  findings:
    - Height loss and stoop
    - Previous low-trauma wrist fracture
    - Early menopause
    - Low T-score on DEXA

- id: hip-fracture
  ageRange: [60, 110]
  findings:
    - Fell and is unable to stand
    - Groin pain
    - Leg shortened and turned out

- id: sarcopenia
  ageRange: [62, 110]
  findings:
    - Loss of muscle bulk and strength
    - Weak grip
    - Slow walking
    - Hard to rise from a chair
    - Low protein intake

- id: frailty
  ageRange: [68, 110]
  findings:
    - Exhausted, slow and losing weight
    - Repeated falls
    - Needs more help at home
    - Slow to recover from minor illness

- id: lymphoedema
  ageRange: [15, 100]
  findings:
    - Heavy swollen arm or leg after lymph node removal or radiotherapy
    - Tight rings and sleeves
    - Mastectomy with axillary clearance
    - Stemmer sign
