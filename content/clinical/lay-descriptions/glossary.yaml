type: glossary
descriptionById:
  abduction: Moving an arm or leg out to the side, away from the body
  action-potential: The electrical signal when a nerve fires
  active-cycle-of-breathing-techniques: Deep breaths and huffs to get phlegm off the chest
  activities-of-daily-living: Everyday tasks such as washing, dressing and eating
  adduction: Moving an arm or leg in towards the middle of the body
  adenosine-triphosphate: The energy currency or fuel of cells
  agonist: The muscle that does the main work
  allodynia: Even a light touch, clothes or a bedsheet brushing the skin hurts
  ankle-brachial-pressure-index: Comparing blood pressure in the leg and arm to check circulation
  ankle-foot-orthosis: A splint or brace in the shoe that holds up a floppy foot
  antagonist: The muscle that does the opposite movement
  antalgic-gait: Limping because it hurts
  anticoagulant: Blood thinners that stop clots
  aphasia: Knows what to say but cannot get the words out or understand them after a stroke
  apraxia: Cannot work out how to do a familiar task despite being strong enough
  arthrogenic-muscle-inhibition: The thigh muscle switches off when the knee is swollen
  arthroplasty: An operation to put in a new artificial joint
  ataxia: Clumsy, wobbly, drunk-looking movement
  atrial-fibrillation: An irregular, fluttering heartbeat
  atrophy: Muscles shrinking or wasting away from not being used
  auscultation: Listening to the chest with a stethoscope
  axillary-web-syndrome: Tight cords in the armpit after breast surgery
  barthel-index: Score of how independent someone is in washing, dressing and getting about
  base-of-support: Why standing with the feet wide apart is steadier
  beta-blocker: Heart pills that keep the pulse slow
  biofeedback: Seeing your muscle work on a screen
  biopsychosocial-model: Body, mind and life circumstances all affect pain
  body-mass-index: Whether someone is overweight for their height
  borg-cr10-scale: Rating how breathless you feel
  borg-rating-of-perceived-exertion: Rating how hard exercise feels
  botulinum-toxin: Injections that relax tight muscles
  bradykinesia: Slowness of movement
  bronchodilator: An inhaler or puffer that opens the airways
  buoyancy: Why you float and feel lighter in water
  bursa: A small fluid-filled sac that cushions and stops rubbing near a joint
  cachexia: Wasting away with serious illness
  cadence: Number of steps a minute
  cardiac-output: How much blood the heart pumps in a minute
  catastrophising: Always expecting the worst about pain
  central-sensitisation: The nervous system turns up the volume on pain after healing
  centralisation: Leg pain retreats towards the back with repeated movements
  clonus: The foot keeps beating or jerking by itself
  closed-kinetic-chain: Exercise with the foot or hand fixed on the ground
  cobb-angle: Measuring the size of a spinal curve on an X-ray
  concentric-contraction: A muscle shortening as it lifts
  constraint-induced-movement-therapy: Putting a mitt on the good hand to force use of the weak one
  continuous-positive-airway-pressure: A mask that blows air to keep the airway open in sleep
  contracture: A joint stuck bent for good because the tissues have shortened
  corrected-age: A premature baby's age counted from the due date
  crackles: Popping or bubbling sounds in the lungs
  crepitus: Crunching, creaking or grinding noise in a joint
  cyanosis: Lips or fingers turning blue from lack of oxygen
  delayed-onset-muscle-soreness: Aching stiff muscles a day or two after the gym or a hard workout
  demyelination: Nerves losing their insulating coating
  dermatome: The patch or strip of skin fed by one spinal nerve
  diagnostic-sensitivity: How good a test is at catching people who have the problem
  diagnostic-specificity: How good a test is at avoiding false alarms
  diastasis-recti: A gap or separation in the tummy muscles after having a baby
  dorsiflexion: Pulling the foot and toes up towards the shin
  dysarthria: Slurred speech
  dyskinesia: Writhing, fidgety movements from Parkinson's tablets
  dysmetria: Overshooting or missing when reaching for something
  dysphagia: Trouble swallowing, with food going down the wrong way
  dyspnoea: Feeling short of breath
  dystonia: Muscles twisting the body into odd postures
  eccentric-contraction: A muscle working while it gets longer, as in lowering a weight slowly
  effleurage: Long gliding massage strokes
  effusion: Fluid or water inside a joint
  end-feel: What you feel at the limit of a joint's movement
  enthesis: Where a tendon attaches to bone
  epley-manoeuvre: Head movements that put ear crystals back to cure dizziness
  fasciculation: Small muscle twitches or flickers under the skin
  fear-avoidance-model: The vicious circle of avoiding activity for fear of pain
  foot-drop: Cannot lift the front of the foot, so it slaps or the toes drag and catch
  fracture-callus: The lump of new bone around a mending break
  freezing-of-gait: Feet suddenly stuck or glued to the floor
  gate-control-theory: Why rubbing a sore spot makes it feel better
  goniometry: Measuring the angle of how far a joint bends with a protractor
  graded-exposure: Facing feared movements a little at a time
  growth-plate: Where a child's bone gets longer
  haemarthrosis: Bleeding into a joint
  haematoma: A big bruise or collection of blood
  haemoptysis: Coughing up blood
  hemianopia: Losing half of the field of sight
  hemiparesis: Weakness down one side of the body
  heterotopic-ossification: Bone growing in muscle where it should not
  homeostasis: How the body keeps itself steady inside
  hyaline-cartilage: The smooth slippery coating on the ends of bones
  hyperalgesia: Things hurt more than they should
  hypercapnia: Too much carbon dioxide in the blood
  hypertrophic-scar: A thick, raised, red scar
  hypertrophy: Muscles getting bigger from training
  hypoglycaemia: Shaky and sweaty from low blood sugar
  hypotonia: Floppy muscles
  hypoxaemia: Not enough oxygen in the blood
  incremental-shuttle-walk-test: Walking between cones in time with bleeps
  informed-consent: Getting a patient's permission after explaining the risks
  blinding: People in a study do not know which treatment they got
  ischaemia: Not enough blood reaching a tissue
  isometric-contraction: Tensing a muscle without moving the joint
  kinesiophobia: Being scared to move
  kyphosis: A hunched, rounded upper back
  lactate-threshold: The pace at which the muscles start to burn
  lordosis: The inward curve or hollow of the lower back
  manual-muscle-testing: Grading strength from zero to five by hand
  maximal-oxygen-uptake: The best measure of how fit someone is
  mental-capacity: Whether someone can make their own decisions
  meta-analysis: Pooling the results of many studies
  metastasis: Cancer that has spread
  minimal-clinically-important-difference: The smallest change that matters to a patient
  muscle-fibre-types: Fast twitch for sprinters and slow twitch for marathon runners
  muscle-spindle: The sensor in a muscle that detects stretch
  myelin: The fatty insulation around nerves
  myotome: The muscles worked by one spinal nerve
  necrosis: Tissue dying
  neuropathic-pain: Burning, shooting pain from damaged nerves
  neuroplasticity: The brain rewiring itself
  non-union: A broken bone that will not knit
  nystagmus: Eyes flicking or jerking from side to side
  oedema: Puffy swelling from fluid that leaves a dent when pressed
  one-repetition-maximum: The heaviest weight that you can lift once
  open-reduction-and-internal-fixation: Fixing a break with plates, pins and screws
  orthosis: A brace, splint or insole
  orthostatic-hypotension: Dizzy or faint on standing up as blood pressure drops
  osteoblast: Cell that builds bone
  osteoclast: Cell that breaks down bone
  osteophyte: A spur or extra knob of bone on a worn joint
  ottawa-ankle-rules: Does a twisted ankle need an X-ray
  oxygen-saturation: The reading from the clip on the finger
  p-value: Whether a result could be down to chance or luck
  pacing-of-activity: Avoiding boom and bust, doing too much on good days and crashing afterwards
  palliative-care: Comfort for people who are dying
  paraesthesia: Pins and needles
  phantom-limb-pain: Pain in an arm or leg that has been cut off and is no longer there
  polypharmacy: Taking too many different pills
  postural-drainage: Lying tipped so that gravity drains phlegm
  pressure-injury: Bed sores from lying or sitting in one position too long
  progressive-overload: Gradually making training harder
  pronation: Turning the palm down, or the foot rolling in
  proprioception: Knowing where your limbs are without looking
  prosthesis: A false or artificial leg or arm
  pursed-lip-breathing: Breathing out slowly as if blowing a candle
  randomised-controlled-trial: A study that puts people into groups by chance
  red-flag: A warning sign of something serious
  referred-pain: Pain felt somewhere other than where the problem is
  relative-energy-deficiency-in-sport: An athlete not eating enough, whose periods stop
  rotator-cuff: The four small muscles that hold the shoulder in its socket
  rule-of-nines: Working out how much of the body is burnt
  self-efficacy: Confidence that you can do it
  six-minute-walk-test: How far someone can walk in six minutes
  soap-note: How to lay out treatment notes
  spasticity: Stiff tight muscles that resist quick movement after a stroke
  sternal-precautions: What not to lift or push after open heart surgery
  stretch-reflex: Why the leg kicks when the knee is tapped
  subluxation: A joint slipping partly out of place
  supination: Turning the palm up
  ten-metre-walk-test: Measuring how fast someone walks
  tidal-volume: Amount of air in one normal breath
  timed-up-and-go: Time to stand from a chair, walk three metres, turn and sit down
  tracheostomy: A breathing tube through a hole in the neck
  transient-ischaemic-attack: A mini stroke whose symptoms go away
  trigger-point: A tender knot in a muscle
  uhthoffs-phenomenon: Multiple sclerosis gets worse in the heat
  unilateral-neglect: Ignoring everything on one side after a stroke
  valgus: Knock knees that cave inwards
  valsalva-manoeuvre: Holding the breath and straining
  varus: Bow legs
  vertigo: Feeling that the room is spinning
  visual-analogue-scale: Marking pain on a line
  weight-bearing-status: How much weight may go through the leg after an operation
  wheeze: A whistling sound when breathing
  wolffs-law: Bone gets stronger when it is loaded
  yellow-flag: Beliefs and worries that slow recovery
