type: topic
descriptionById:
  centre-of-mass-and-stability: What keeps us from toppling over
  forces-torque-and-levers: Why a weight feels heavier held at arm's length
  length-tension-and-force-velocity-relations: Why a muscle is strongest in mid range and weaker when fast
  lifting-and-sit-to-stand: The best way to pick up a heavy box or get out of a chair
  normal-gait-cycle: The stages of walking, step by step
  pathological-gait: Types of limp and odd ways of walking, such as waddling or dragging a leg
  running-and-jumping: Forces on the legs when you run and land
  stress-strain-and-viscoelasticity: How tissues stretch, spring back and snap
  care-after-cardiac-surgery: What you can and cannot do after open heart surgery or a bypass
  coronary-artery-disease: Furred or blocked heart arteries and heart attacks
  exercise-testing-and-risk-stratification: Checking on a treadmill whether exercise is safe for the heart
  heart-failure: Exercising with a weak heart that does not pump well
  hypertension: Exercising with high blood pressure
  peripheral-arterial-and-venous-disease: Poor circulation, varicose veins and leg ulcers
  phases-of-cardiac-rehabilitation: Getting fit and active again after a heart attack
  reading-the-electrocardiogram: Understanding the squiggly lines of a heart tracing
  carbohydrate-fat-and-protein-metabolism: How the body turns food into energy
  cartilage-and-bone-tissue: What bones and gristle are made of
  cell-and-its-organelles: The parts inside a cell and what they do
  connective-tissue-and-collagen: What tendons and ligaments are made of
  embryology-of-the-limbs-and-nervous-system: How arms, legs and the brain form in the womb
  epithelia-and-skin: The layers of the skin
  clinical-reasoning-and-record-keeping: Working out what is wrong and writing patient notes
  dermatomes-myotomes-and-reflexes: Which spinal nerve goes to which patch of skin and which muscle
  goniometry: Measuring the angle of how far a joint bends
  history-taking: What questions to ask a new patient at the first appointment
  icf-and-goal-setting: Agreeing targets with a patient
  inspection-palpation-and-posture: Looking at how someone stands and feeling with the hands
  manual-muscle-testing: Grading how strong a muscle is out of five
  pain-mechanisms-and-pain-assessment: Why things hurt, and why pain carries on after healing
  reading-musculoskeletal-imaging: Making sense of X-rays and scans
  red-and-yellow-flags: Warning signs that pain is something serious and needs a doctor
  vital-signs: Normal pulse, blood pressure, breathing rate and temperature
  cryotherapy: Putting ice or frozen peas on an injury, and for how long
  neuromuscular-and-functional-electrical-stimulation: Using electricity to make a weak muscle contract
  photobiomodulation: Laser or red light treatment
  superficial-heat: Hot packs, wax baths and hot water bottles for aches
  tens: A little machine with sticky pads that tingles to ease pain
  therapeutic-ultrasound: Treatment with sound waves and gel
  communication-and-behaviour-change: Motivating patients to stick with their exercises and change habits
  consent-capacity-and-confidentiality: Permission, refusing treatment and what you may tell a patient's family
  diagnostic-accuracy: How far to trust a positive or negative test
  principles-of-professional-ethics: Right and wrong, gifts and boundaries with patients
  reliability-validity-and-responsiveness: Whether a measure gives the same answer and measures the right thing
  statistics-for-reading-a-trial: Understanding the numbers in a research paper
  study-designs-and-levels-of-evidence: Which kind of research is most trustworthy
  adaptations-to-endurance-training: How the body changes as you get fitter from regular running
  adaptations-to-strength-training: How muscles get bigger and stronger from lifting weights
  cardiovascular-responses-to-exercise: Why the heart beats faster when you work out
  energy-systems: Where muscles get their fuel in a sprint or a long run
  fatigue-recovery-and-detraining: Why muscles tire, and how fast you lose fitness when you stop
  thermoregulation-and-hydration: Sweating, drinking and training in hot weather
  ventilatory-responses-to-exercise: Why you breathe harder when you work out
  immune-and-autoimmune-disease: When the body's defences attack itself
  infection-and-sepsis: Germs and blood poisoning
  inflammation: Why an injury goes red, hot and puffy or swells up
  neoplasia: How cancers and tumours grow and spread
  oedema-thrombosis-and-embolism: Why fluid builds up and how blood clots form and travel
  tissue-repair-and-healing-times: How long muscles, tendons and ligaments take to mend
  dementia-and-delirium: Working with confused or forgetful older people
  falls: Why old people fall over and how to stop it happening
  frailty-and-sarcopenia: Getting weak and losing muscle in old age
  immobility-and-pressure-injury: What staying in bed too long does, including bed sores
  physiology-of-ageing: What happens to the body as we get older
  walking-aids-and-wheelchairs: How to use and size a stick, crutches or frame, and which hand to hold it in
  heart-and-great-vessels: The chambers and valves of the heart
  joints-and-their-classification: Kinds of joint, such as hinge and ball and socket
  autonomic-nervous-system: Fight or flight, and rest and digest
  cardiac-cycle: What happens in one heartbeat
  gas-exchange-and-transport: How oxygen gets from the lungs into the blood
  mechanics-of-breathing: How air gets in and out of the lungs
  membrane-and-action-potentials: How nerves fire and send messages
  muscle-contraction: How a muscle shortens and pulls
  sensory-receptors-and-proprioception: How we feel touch and know where our limbs are
  synapses-and-spinal-reflexes: How nerve cells talk, and why you pull your hand off something hot
  joint-mobilisation-and-its-grades: Hands-on gliding to loosen a stiff joint
  manipulation-and-traction: Cracking or clicking the back and neck, and pulling on the spine
  neurodynamics: Nerve gliding and flossing
  soft-tissue-and-trigger-point-techniques: Releasing muscle knots
  therapeutic-massage: Rubbing and kneading sore muscles
  basal-ganglia: Deep part of the brain that starts movement and uses dopamine
  brachial-plexus: The bundle of nerves from the neck to the arm
  brainstem-and-cranial-nerves: The twelve nerves of the face and head
  cerebellum: The part of the brain that makes movement smooth, balanced and coordinated
  cerebral-cortex: Which lobe or part of the brain does what
  lumbosacral-plexus: The nerves that run to the leg
  spinal-cord-and-its-tracts: Pathways that carry messages up and down the spine
  motor-control-motor-learning-and-plasticity: How practice teaches a skill and the brain rewires
  peripheral-nerve-injury-and-facial-palsy: How fast a damaged nerve grows back
  spasticity: Managing stiff tight muscles after brain or cord damage
  spinal-cord-injury: Life and rehabilitation when paralysed by a broken neck or back
  stroke: Learning to walk and use the arm again after a clot or bleed in the brain
  vestibular-rehabilitation: Treating dizziness from the inner ear
  amputation-prostheses-and-orthoses: Learning to walk on a false leg after losing a limb
  fractures-and-their-healing: How a broken bone mends and how long it takes
  hip-fracture-and-hip-replacement: Recovery and what to avoid with a new or broken hip
  knee-replacement: Getting the bend back and recovering with a new knee
  motor-development-and-milestones: At what age a baby should roll, sit, crawl and walk
  prematurity-and-neonatal-care: Looking after babies born too early
  primitive-reflexes-and-postural-reactions: Why newborns grasp, root and fling their arms out when startled
  breast-cancer-rehabilitation: Getting the arm moving after a breast is removed
  burns-wounds-and-scars: Looking after skin after a burn, scald or graft
  exercise-in-cancer-and-palliative-care: Keeping active during chemotherapy and at the end of life
  labour-and-postnatal-recovery: Giving birth and getting back to exercise after a baby
  mens-pelvic-health: Leaking and erection problems after prostate surgery
  pregnancy-and-exercise: Whether it is safe to work out when expecting
  analgesics-and-anti-inflammatory-drugs: How painkillers such as ibuprofen and paracetamol work, and their side effects
  cardiovascular-drugs-and-exercise: How heart and blood pressure pills affect a workout
  corticosteroids-and-disease-modifying-drugs: Side effects of steroid tablets and cortisone jabs
  polypharmacy-and-adverse-effects: Too many pills making older people dizzy or fall
  respiratory-drugs: Blue and brown inhalers or puffers
  ergonomics: Setting up a desk, chair and screen
  health-promotion-and-levels-of-prevention: Stopping illness before it starts, and how much activity people need each week
  infection-control-and-patient-safety: Washing hands and stopping germs spreading
  measures-in-epidemiology: Counting how common a disease is
  social-determinants-of-health: Why poor people get ill more, through money, housing and education
  work-related-disorders-and-return-to-work: Repetitive strain and going back to a job after time off sick
  airway-clearance-and-lung-expansion: Getting phlegm, mucus or gunk off the chest
  arterial-blood-gases: Reading oxygen, carbon dioxide and acid in the blood
  early-mobilisation-in-intensive-care: Getting very sick patients up and out of bed sooner
  invasive-ventilation-and-weaning: Being on and coming off a breathing machine or life support
  non-invasive-ventilation: Helping breathing with a tight mask instead of a tube
  oxygen-therapy: How much oxygen to give by mask or nose prongs
  pulmonary-rehabilitation: Exercise classes for people with bad lungs
  respiratory-assessment-and-auscultation: Listening to chest sounds with a stethoscope
  spirometry: Blowing into a tube to test the lungs
  osteoarthritis: Wear and tear of the joints
  osteoporosis: Keeping thin, brittle bones strong
  concussion-and-pitch-side-care: What to do when a player takes a knock to the head
  muscle-injury: Pulled or torn muscles and dead legs
  return-to-sport: When it is safe to play again after injury
  tendinopathy: Loading a sore overused tendon
  training-load-and-injury-prevention: Avoiding injury from doing too much too soon, and warming up
  aerobic-conditioning: Building stamina and cardio fitness
  aquatic-therapy: Exercising in a warm swimming pool
  balance-and-proprioceptive-training: Getting steadier on your feet
  plyometrics: Jump training for explosive power
  principles-of-exercise-prescription: How often, how hard and how long to exercise
  resistance-exercise: How many sets and reps and how much weight to get stronger
  stretching: How long to hold a stretch to get more flexible
  trunk-and-motor-control-exercise: Core stability training
