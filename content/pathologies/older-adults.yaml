- id: osteoporosis
  name: Osteoporosis
  otherNames: [Thin bones, Fragile bones, Low bone density]
  summary: Low bone mass and weakened bone structure, silent until a fracture follows minor trauma.
  area: geriatric
  regions: [whole-body]
  referral: routine
  presentation: I had no idea that anything was wrong until I broke my wrist in a little trip. I have lost a couple of inches in height, and my mother broke her hip.
  signs:
    - A bone density T-score of −2.5 or lower at the hip or spine
    - Height loss and increasing thoracic kyphosis
    - A fracture after a fall from standing height or less
  symptoms:
    - None from bone loss itself
    - Back pain and postural fatigue after vertebral fractures
  symptomIds: [visible-deformity, thoracic-pain]
  causes:
    - Resorption exceeding formation with oestrogen loss and ageing
    - Corticosteroids, malabsorption or endocrine disease
  riskFactors: [Early menopause, Parental hip fracture, Low body weight, Smoking and heavy drinking, Immobility]
  differentials: [Osteomalacia, Myeloma, Bone tumour, Hyperparathyroidism]
  treatment: Estimate fracture risk and ensure enough calcium, protein and vitamin D. Bisphosphonates are the usual first drug, with denosumab or bone-forming agents for higher risk. Prescribe progressive resistance exercise on two or three days a week, impact suited to fracture history, back extensor work and balance training. Teach a hip hinge in place of loaded end-range flexion, and avoid spinal manipulation, while encouraging confidence in movement.
  scaleIds: [sppb, fes-i, berg]
  exerciseIds: [wall-posture-alignment, waiters-bow, tandem-stance, sit-to-stand, standing-band-row, wall-press-up, prone-thoracic-lift-over-pillow, forward-step-up]
  topicIds: [osteoporosis, falls, cartilage-and-bone-tissue]

- id: hip-fracture
  name: Hip fracture
  otherNames: [Fractured neck of femur, NOF fracture, Proximal femoral fracture, Broken hip]
  summary: An intracapsular or extracapsular fracture of the proximal femur, usually after a fall in a frail older person.
  area: geriatric
  regions: [hip]
  referral: emergency
  presentation: I fell sideways in the kitchen and could not get up again. The pain in my groin is terrible if anyone moves my leg, and my foot is lying turned out.
  signs:
    - A shortened, externally rotated leg if the fracture is displaced
    - Pain on gentle rolling of the limb and inability to lift it
    - Few signs with an impacted fracture, on which some people still walk
  symptoms:
    - Groin or thigh pain after a fall
    - Inability to stand
  symptomIds: [groin-pain, unable-to-bear-weight, visible-deformity]
  causes:
    - A sideways fall on osteoporotic bone, or occasionally a metastasis
  riskFactors: [Osteoporosis, Age over 75, Previous falls, Dementia, Sedative medication]
  differentials: [Pubic ramus fracture, Hip osteoarthritis, Bone tumour, Septic arthritis]
  treatment: Send to hospital, where MRI or CT follows a normal radiograph if suspicion remains. Surgery takes place on the day of admission or the next. In older people the femoral head is replaced after a displaced intracapsular fracture, because its blood supply is disrupted; extracapsular fractures are fixed with a sliding screw or nail. Mobilise by the day after surgery and at least daily, then continue progressive strength and balance training for months, with delirium, nutrition and bone care.
  scaleIds: [sppb, katz-adl, four-at, fes-i, painad]
  exerciseIds: [ankle-pumps, static-gluteal-contraction, heel-slide, standing-up-to-walking-frame, step-to-gait-with-walking-frame, supported-standing-hip-abduction, supported-mini-squat, step-ascent-with-rail-and-stick]
  topicIds: [hip-fracture-and-hip-replacement, falls, fractures-and-their-healing]

- id: sarcopenia
  name: Sarcopenia
  otherNames: [Age-related muscle loss, Muscle failure]
  summary: Progressive loss of muscle strength and mass that raises the risk of falls, disability and death.
  area: geriatric
  regions: [whole-body]
  presentation: My legs have got so thin, and I have to rock and push with my arms to get out of the armchair. Shopping bags that I used to manage easily are too much for me now.
  signs:
    - Grip strength below 27 kg in men or 16 kg in women, by European criteria
    - More than 15 seconds to rise from a chair five times
    - Low muscle mass, with a gait speed of 0.8 m/s or less when severe
  symptoms:
    - Difficulty with stairs, transfers and carrying
    - Slower walking and falls
  symptomIds: [muscle-wasting, difficulty-rising, weak-grip, repeated-falls]
  causes:
    - Loss of motor units and type II fibre size, with a blunted anabolic response to protein
  riskFactors: [Inactivity or bed rest, Low protein intake, Chronic organ disease or cancer, Advanced age]
  differentials: [Frailty, Cachexia, Polymyalgia rheumatica, Motor neurone disease, Steroid myopathy]
  treatment: Progressive resistance training is first-line treatment. Work the large muscle groups two or three times weekly at a real effort for at least three months, adding faster movements and balance practice. Pair it with adequate energy and about 1.0–1.2 g of protein per kilogram daily unless kidney disease prevents this. Investigate weight loss and limit bed rest during illness. No drug is established.
  scaleIds: [sppb, katz-adl]
  exerciseIds: [seated-knee-extension, supine-band-leg-press, double-leg-heel-raise, standing-band-row, wall-press-up, sit-to-stand, forward-step-up, farmers-carry]
  topicIds: [frailty-and-sarcopenia, physiology-of-ageing, resistance-exercise]

- id: frailty
  name: Frailty
  otherNames: [Frailty syndrome, Physical frailty]
  summary: Reduced reserve across several body systems, so that a minor stress causes a large loss of function.
  area: geriatric
  regions: [whole-body]
  referral: routine
  presentation: Everything is an effort these days, and I have slowed right down and lost weight. A simple water infection put me off my feet for a month, and I have not got back to how I was.
  signs:
    - Three or more of weight loss, exhaustion, weak grip, slow walking and low activity (Fried phenotype)
    - Falls, delirium or sudden immobility in response to minor illness
  symptoms:
    - Persistent tiredness and poor appetite
    - Growing need for help, with good and bad days
  symptomIds: [fatigue, weight-loss, repeated-falls, unsteady-walking, difficulty-rising]
  causes:
    - Accumulated decline in muscular, immune, endocrine and nervous systems
  riskFactors: [Advanced age, Several long-term conditions, Polypharmacy, Undernutrition, Loneliness and deprivation]
  differentials: [Sarcopenia, Depression, Heart failure, Parkinson's disease, Occult cancer]
  treatment: Comprehensive geriatric assessment identifies reversible medical, functional and social problems and produces a plan based on the person's priorities. Offer combined resistance, balance and walking exercise with nutritional support and a medication review. Adapt the home and keep the person dressed and moving during admissions. Early frailty can improve; in severe frailty, emphasise comfort, carer support and advance care planning.
  scaleIds: [sppb, katz-adl, tinetti-poma, fes-i, gds-15]
  exerciseIds: [seated-march-with-arm-swing, seated-knee-extension, supported-standing-hip-abduction, double-leg-heel-raise, sit-to-stand, sideways-walking-at-rail, tandem-stance, rising-from-floor-with-chair]
  topicIds: [frailty-and-sarcopenia, comprehensive-geriatric-assessment, polypharmacy-and-adverse-effects]

- id: dementia
  name: Dementia
  otherNames: [Alzheimer's disease, Vascular dementia, Dementia with Lewy bodies, Major neurocognitive disorder]
  summary: Progressive decline in cognition that interferes with daily life, most often caused by Alzheimer's disease.
  area: geriatric
  regions: [head, whole-body]
  referral: routine
  presentation: My daughter says that I keep asking the same thing, though I can remember my schooldays perfectly. I got lost coming back from the shops, and words will not come when I want them.
  signs:
    - Impaired memory, language, planning or visuospatial ability with normal alertness
    - Slower gait that worsens when talking
    - Fluctuation, visual hallucinations and parkinsonism in Lewy body disease
  symptoms:
    - Forgetting recent events, worsening over months or years
    - Apathy, anxiety or changed behaviour
  symptomIds: [poor-concentration, confusion, speech-difficulty, repeated-falls]
  causes:
    - Amyloid plaques and tau tangles, vascular damage, Lewy bodies or frontotemporal degeneration, often mixed
  riskFactors: [Increasing age, Midlife hypertension and diabetes, Hearing loss, Smoking and inactivity, Family history]
  differentials: [Delirium, Depression, Normal pressure hydrocephalus, Hypothyroidism, Vitamin B12 deficiency]
  treatment: Refer for diagnosis and exclusion of reversible causes. Cholinesterase inhibitors, memantine and group cognitive stimulation give modest benefit. Exercise helps to maintain mobility but has not been shown to slow established cognitive decline. Use familiar tasks, demonstration, one instruction at a time and a steady routine, and support carers. Look for pain or delirium when behaviour changes, before sedative drugs are considered.
  scaleIds: [katz-adl, painad, four-at, tinetti-poma]
  exerciseIds: [seated-march-with-arm-swing, double-leg-heel-raise, supported-mini-squat, sit-to-stand, sideways-walking-at-rail]
  topicIds: [dementia-and-delirium, consent-capacity-and-confidentiality]

- id: delirium
  name: Delirium
  otherNames: [Acute confusional state, Sudden confusion]
  summary: An acute, fluctuating disturbance of attention and awareness caused by illness, surgery or drugs.
  area: geriatric
  regions: [head, whole-body]
  referral: emergency
  presentation: Dad was doing the crossword on Monday, and now he does not know where he is. He sleeps most of the day, then pulls at his drip all night and sees things on the wall.
  signs:
    - Inattention, such as failing to recite the months backwards
    - Agitation, or the more easily missed drowsiness and withdrawal
    - Onset over hours or days, with variation through the day
  symptoms:
    - Disorientation, fear and hallucinations
    - A reversed sleep pattern and sudden loss of mobility
  symptomIds: [confusion, poor-concentration, repeated-falls]
  causes:
    - Infection, hypoxia, pain, dehydration, constipation or urinary retention
    - Opioids, sedatives, anticholinergic drugs or alcohol withdrawal
  riskFactors: [Dementia, Age over 65, Hip fracture, Critical illness, Poor sight or hearing]
  differentials: [Dementia, Stroke, Traumatic brain injury, Hypoglycaemia, Depression]
  treatment: Report new confusion immediately so that its causes, often several, can be found and treated. Reorientate calmly, supply glasses and hearing aids, involve the family and protect sleep, fluids and nutrition. Frequent walking is part of both prevention and treatment. Avoid restraint, catheters and ward moves where possible. Medication is a last resort for severe distress or danger, and recovery may take weeks.
  scaleIds: [four-at, rass]
  topicIds: [dementia-and-delirium, polypharmacy-and-adverse-effects]
