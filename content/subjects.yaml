- id: human-anatomy
  axis: Biological foundations
  name: Human Anatomy
  order: 1
  topicIds:
    - anatomical-terms-planes-and-axes
    - shoulder-girdle-and-arm
    - bones-and-their-classification
    - joints-and-their-classification
    - skeletal-muscle-architecture
    - elbow-forearm-wrist-and-hand
    - pelvis-hip-and-thigh
    - knee-and-leg
    - ankle-and-foot
    - vertebral-column-and-back
    - thorax-and-abdominal-wall
    - head-neck-and-jaw
    - heart-and-great-vessels
    - airways-and-lungs
- id: neuroanatomy
  axis: Biological foundations
  name: Neuroanatomy
  order: 2
  topicIds:
    - organisation-of-the-nervous-system
    - spinal-cord-and-its-tracts
    - brainstem-and-cranial-nerves
    - cerebellum
    - basal-ganglia
    - cerebral-cortex
    - blood-supply-meninges-and-cerebrospinal-fluid
    - brachial-plexus
    - lumbosacral-plexus
- id: human-physiology
  axis: Biological foundations
  name: Human Physiology
  order: 3
  topicIds:
    - membrane-and-action-potentials
    - muscle-contraction
    - synapses-and-spinal-reflexes
    - sensory-receptors-and-proprioception
    - autonomic-nervous-system
    - cardiac-cycle
    - blood-pressure-and-its-control
    - mechanics-of-breathing
    - gas-exchange-and-transport
    - kidneys-fluids-and-acid-base-balance
    - hormones-and-metabolism
- id: cells-tissues-and-biochemistry
  axis: Biological foundations
  name: Cells, Tissues and Biochemistry
  order: 4
  topicIds:
    - cell-and-its-organelles
    - connective-tissue-and-collagen
    - cartilage-and-bone-tissue
    - muscle-and-nerve-tissue
    - epithelia-and-skin
    - carbohydrate-fat-and-protein-metabolism
    - embryology-of-the-limbs-and-nervous-system
- id: general-pathology
  axis: Biological foundations
  name: General Pathology
  order: 5
  topicIds:
    - inflammation
    - tissue-repair-and-healing-times
    - cell-injury-and-adaptation
    - oedema-thrombosis-and-embolism
    - immune-and-autoimmune-disease
    - infection-and-sepsis
    - neoplasia
- id: pharmacology
  axis: Biological foundations
  name: Pharmacology
  order: 6
  topicIds:
    - pharmacokinetics-and-pharmacodynamics
    - analgesics-and-anti-inflammatory-drugs
    - corticosteroids-and-disease-modifying-drugs
    - cardiovascular-drugs-and-exercise
    - respiratory-drugs
    - drugs-for-spasticity-and-parkinsons-disease
    - polypharmacy-and-adverse-effects
- id: kinesiology
  axis: Movement sciences
  name: Kinesiology
  order: 7
  topicIds:
    - osteokinematics-and-arthrokinematics
    - muscle-roles-and-types-of-contraction
    - open-and-closed-kinetic-chains
    - shoulder-complex-motion
    - elbow-and-forearm-motion
    - wrist-motion-and-grip
    - spinal-motion
    - hip-and-pelvic-motion
    - knee-and-patellofemoral-motion
    - ankle-and-foot-motion
    - temporomandibular-motion
- id: biomechanics
  axis: Movement sciences
  name: Biomechanics
  order: 8
  topicIds:
    - forces-torque-and-levers
    - normal-gait-cycle
    - centre-of-mass-and-stability
    - stress-strain-and-viscoelasticity
    - length-tension-and-force-velocity-relations
    - pathological-gait
    - running-and-jumping
    - lifting-and-sit-to-stand
- id: exercise-physiology
  axis: Movement sciences
  name: Exercise Physiology
  order: 9
  topicIds:
    - energy-systems
    - oxygen-uptake-and-thresholds
    - cardiovascular-responses-to-exercise
    - ventilatory-responses-to-exercise
    - adaptations-to-strength-training
    - adaptations-to-endurance-training
    - fatigue-recovery-and-detraining
    - thermoregulation-and-hydration
- id: clinical-assessment
  axis: Assessment and therapeutic resources
  name: Clinical Assessment
  order: 10
  topicIds:
    - history-taking
    - red-and-yellow-flags
    - vital-signs
    - pain-mechanisms-and-pain-assessment
    - inspection-palpation-and-posture
    - goniometry
    - manual-muscle-testing
    - dermatomes-myotomes-and-reflexes
    - functional-and-balance-tests
    - icf-and-goal-setting
    - reading-musculoskeletal-imaging
    - clinical-reasoning-and-record-keeping
- id: therapeutic-exercise
  axis: Assessment and therapeutic resources
  name: Therapeutic Exercise
  order: 11
  topicIds:
    - principles-of-exercise-prescription
    - range-of-motion-exercise
    - stretching
    - resistance-exercise
    - aerobic-conditioning
    - balance-and-proprioceptive-training
    - trunk-and-motor-control-exercise
    - proprioceptive-neuromuscular-facilitation
    - plyometrics
    - aquatic-therapy
- id: electrophysical-agents
  axis: Assessment and therapeutic resources
  name: Electrophysical Agents
  order: 12
  topicIds:
    - cryotherapy
    - tens
    - superficial-heat
    - electrical-currents-and-their-parameters
    - interferential-current
    - neuromuscular-and-functional-electrical-stimulation
    - therapeutic-ultrasound
    - shortwave-and-microwave-diathermy
    - photobiomodulation
    - shockwave-therapy
- id: manual-therapy
  axis: Assessment and therapeutic resources
  name: Manual Therapy
  order: 13
  topicIds:
    - principles-and-safety-of-manual-therapy
    - joint-mobilisation-and-its-grades
    - therapeutic-massage
    - soft-tissue-and-trigger-point-techniques
    - mobilisation-with-movement-and-muscle-energy
    - neurodynamics
    - manipulation-and-traction
- id: orthopaedics-and-trauma
  axis: Musculoskeletal practice
  name: Orthopaedics and Trauma
  order: 14
  topicIds:
    - fractures-and-their-healing
    - low-back-pain
    - lumbar-radiculopathy-and-stenosis
    - neck-pain-and-whiplash
    - scoliosis
    - rotator-cuff-related-shoulder-pain
    - frozen-shoulder
    - shoulder-instability
    - elbow-disorders
    - wrist-and-hand-disorders
    - hip-fracture-and-hip-replacement
    - knee-replacement
    - meniscal-injury
    - patellofemoral-pain
    - plantar-heel-pain-and-foot-disorders
    - amputation-prostheses-and-orthoses
- id: sports-physiotherapy
  axis: Musculoskeletal practice
  name: Sports Physiotherapy
  order: 15
  topicIds:
    - lateral-ankle-sprain
    - anterior-cruciate-ligament-injury
    - muscle-injury
    - tendinopathy
    - hip-and-groin-pain-in-athletes
    - bone-stress-injury
    - concussion-and-pitch-side-care
    - training-load-and-injury-prevention
    - return-to-sport
- id: rheumatology
  axis: Musculoskeletal practice
  name: Rheumatology
  order: 16
  topicIds:
    - osteoarthritis
    - rheumatoid-arthritis
    - axial-spondyloarthritis
    - osteoporosis
    - fibromyalgia
    - gout-and-crystal-arthritis
    - lupus-and-other-connective-tissue-diseases
- id: neurological-physiotherapy
  axis: Clinical specialties
  name: Neurological Physiotherapy
  order: 17
  topicIds:
    - stroke
    - upper-and-lower-motor-neurone-signs
    - motor-control-motor-learning-and-plasticity
    - spasticity
    - spinal-cord-injury
    - traumatic-brain-injury
    - parkinsons-disease
    - multiple-sclerosis
    - motor-neurone-disease
    - guillain-barre-syndrome-and-polyneuropathy
    - peripheral-nerve-injury-and-facial-palsy
    - ataxia
    - vestibular-rehabilitation
- id: respiratory-and-intensive-care
  axis: Clinical specialties
  name: Respiratory and Intensive Care
  order: 18
  topicIds:
    - respiratory-assessment-and-auscultation
    - arterial-blood-gases
    - spirometry
    - chronic-obstructive-pulmonary-disease
    - asthma
    - bronchiectasis-and-cystic-fibrosis
    - pneumonia-atelectasis-and-pleural-disease
    - airway-clearance-and-lung-expansion
    - pulmonary-rehabilitation
    - oxygen-therapy
    - non-invasive-ventilation
    - invasive-ventilation-and-weaning
    - acute-respiratory-distress-syndrome
    - early-mobilisation-in-intensive-care
- id: cardiovascular-physiotherapy
  axis: Clinical specialties
  name: Cardiovascular Physiotherapy
  order: 19
  topicIds:
    - phases-of-cardiac-rehabilitation
    - reading-the-electrocardiogram
    - exercise-testing-and-risk-stratification
    - hypertension
    - coronary-artery-disease
    - heart-failure
    - care-after-cardiac-surgery
    - peripheral-arterial-and-venous-disease
- id: paediatric-physiotherapy
  axis: Clinical specialties
  name: Paediatric Physiotherapy
  order: 20
  topicIds:
    - motor-development-and-milestones
    - primitive-reflexes-and-postural-reactions
    - cerebral-palsy
    - prematurity-and-neonatal-care
    - down-syndrome
    - spina-bifida
    - muscular-dystrophy-and-spinal-muscular-atrophy
    - torticollis-clubfoot-and-brachial-plexus-birth-injury
    - childs-hip
- id: geriatric-physiotherapy
  axis: Clinical specialties
  name: Geriatric Physiotherapy
  order: 21
  topicIds:
    - physiology-of-ageing
    - falls
    - frailty-and-sarcopenia
    - comprehensive-geriatric-assessment
    - dementia-and-delirium
    - immobility-and-pressure-injury
    - walking-aids-and-wheelchairs
- id: pelvic-health-oncology-and-skin
  axis: Clinical specialties
  name: Pelvic Health, Oncology and Skin
  order: 22
  topicIds:
    - pelvic-floor-and-its-assessment
    - urinary-incontinence
    - prolapse-and-pelvic-pain
    - pregnancy-and-exercise
    - labour-and-postnatal-recovery
    - mens-pelvic-health
    - breast-cancer-rehabilitation
    - lymphoedema
    - exercise-in-cancer-and-palliative-care
    - burns-wounds-and-scars
- id: public-and-occupational-health
  axis: Profession and society
  name: Public and Occupational Health
  order: 23
  topicIds:
    - health-systems-and-levels-of-care
    - health-promotion-and-levels-of-prevention
    - social-determinants-of-health
    - measures-in-epidemiology
    - physiotherapy-in-primary-care
    - infection-control-and-patient-safety
    - ergonomics
    - work-related-disorders-and-return-to-work
- id: ethics-and-evidence-based-practice
  axis: Profession and society
  name: Ethics and Evidence-Based Practice
  order: 24
  topicIds:
    - principles-of-professional-ethics
    - study-designs-and-levels-of-evidence
    - consent-capacity-and-confidentiality
    - communication-and-behaviour-change
    - statistics-for-reading-a-trial
    - diagnostic-accuracy
    - reliability-validity-and-responsiveness
