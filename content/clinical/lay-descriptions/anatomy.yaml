type: anatomy
descriptionById:
  skull: The bones of the head that protect the brain
  mandible: The lower jawbone that holds the teeth
  hyoid-bone: Small floating horseshoe bone in the throat
  atlas: The top bone of the neck that holds up the skull
  axis: The second neck bone, with a peg that the head turns on
  cervical-vertebrae: The seven bones of the neck
  thoracic-vertebrae: The bones of the upper back that the ribs join
  lumbar-vertebrae: The five big bones of the lower back
  sacrum: The triangular bone at the base of the spine between the hips
  coccyx: The little tailbone at the very bottom or end of the spine
  sternum: The flat breastbone in the middle of the chest
  ribs: The cage of bones around the heart and lungs
  clavicle: The collarbone, often broken falling off a bike
  scapula: The flat triangular shoulder blade
  humerus: The upper arm bone between shoulder and elbow
  radius: The forearm bone on the thumb side
  ulna: The forearm bone on the little finger side, forming the point of the elbow
  scaphoid: Small wrist bone by the thumb that breaks in a fall and heals badly
  pisiform: Pea-shaped bone at the wrist
  metacarpals: The long bones of the palm, broken by punching
  phalanges-of-the-hand: The finger bones
  ilium: The wing of the hip bone, where you put your hands on your hips
  ischium: The bones that you sit on
  pubis: The bone at the front of the pelvis
  femur: The thigh bone, the longest and strongest in the body
  patella: The small round bone at the front of the knee
  tibia: The shin bone that takes the weight
  fibula: The thin bone on the outside of the lower leg
  talus: The ankle bone that sits between shin and heel
  calcaneus: The heel bone
  metatarsals: The long bones of the foot
  phalanges-of-the-foot: The toe bones
  temporomandibular-joint: The hinge of the jaw in front of the ear
  atlanto-occipital-joint: The joint for nodding yes
  atlanto-axial-joint: The joint for shaking the head no
  facet-joints: The small joints at the back of the spine
  intervertebral-disc: The jelly-filled cushions or shock absorbers between the bones of the back
  sternoclavicular-joint: Where the collarbone meets the breastbone
  acromioclavicular-joint: The bump on top of the shoulder where the collarbone ends
  glenohumeral-joint: The ball and socket of the shoulder
  first-carpometacarpal-joint: The saddle at the base of the thumb
  metacarpophalangeal-joints: The knuckles
  sacroiliac-joint: Where the spine meets the pelvis, under the dimples of the back
  pubic-symphysis: Where the two halves of the pelvis meet at the front
  hip-joint: The ball and socket at the top of the leg
  medial-meniscus: C-shaped cartilage cushion or shock absorber on the inner side of the knee
  lateral-meniscus: Cartilage cushion or shock absorber on the outer side of the knee
  subtalar-joint: The joint below the ankle that tilts the foot in and out on uneven ground
  first-metatarsophalangeal-joint: The big toe joint, where bunions form
  iliofemoral-ligament: The strongest ligament in the body, at the front of the hip
  transverse-carpal-ligament: The roof of the tunnel at the wrist
  ulnar-collateral-ligament-of-the-thumb: The thumb ligament that skiers tear
  anterior-cruciate-ligament: The ligament inside the knee that stops the shin sliding forward, which footballers tear
  posterior-cruciate-ligament: The ligament inside the knee that stops the shin sliding backwards
  medial-collateral-ligament: The strap on the inner side of the knee
  lateral-collateral-ligament: The cord on the outer side of the knee
  medial-patellofemoral-ligament: Stops the kneecap slipping sideways
  anterior-talofibular-ligament: The ligament torn when you roll, twist or go over on your ankle
  deltoid-ligament: The strong ligament on the inside of the ankle
  plantar-fascia: The thick band under the foot that holds up the arch
  pronator-teres: Turns the palm down
  flexor-digitorum-superficialis: Curls the fingers to grip
  flexor-digitorum-profundus: Bends the fingertips to make a fist
  flexor-pollicis-longus: Bends the tip of the thumb
  brachioradialis: Forearm muscle for lifting a glass with the thumb up
  extensor-carpi-radialis-brevis: Cocks the wrist back and gets sore in tennis elbow
  extensor-digitorum: Straightens the fingers and opens the hand
  supinator: Turns the palm up, as with a screwdriver
  abductor-pollicis-brevis: The fleshy pad at the base of the thumb
  opponens-pollicis: Brings the thumb across to touch the little finger
  dorsal-interossei-of-the-hand: Spread the fingers apart
  palmar-interossei: Squeeze the fingers together
  masseter: The cheek muscle for chewing, biting and clenching the teeth
  temporalis: The chewing muscle on the side of the head
  lateral-pterygoid: Opens the mouth and juts the jaw
  sternocleidomastoid: The ropey muscle at the side and front of the neck that turns and tilts the head
  longus-colli: Deep muscle at the front of the neck for tucking the chin
  rectus-capitis-posterior-major: Small muscle at the base of the skull
  psoas-major: Deep hip flexor from the spine that lifts the knee towards the chest and gets tight from sitting
  gluteus-maximus: The biggest bum muscle, for climbing stairs and standing up
  gluteus-medius: Muscle on the side of the hip that keeps the pelvis level when walking or on one leg
  piriformis: Small deep bum muscle that can squash the sciatic nerve
  sartorius: The longest muscle, the tailor's muscle for sitting cross-legged
  rectus-femoris: The kicking muscle on the front of the thigh that straightens the knee
  vastus-lateralis: Big muscle on the outer thigh that straightens the knee
  vastus-medialis: The teardrop muscle above the inner knee
  adductor-longus: Inner thigh muscle that pulls or squeezes the legs together, hurt in a groin strain
  biceps-femoris: Muscle at the back of the thigh that bends the knee and that sprinters pull
  semitendinosus: Inner hamstring at the back of the thigh, used for grafts
  tibialis-anterior: Muscle at the front of the shin that lifts the foot so that you do not trip
  extensor-hallucis-longus: Lifts the big toe
  fibularis-longus: Muscle on the outside of the lower leg that turns the sole outwards
  gastrocnemius: The big calf muscle for standing on tiptoe, pushing off and jumping
  soleus: The deep flat calf muscle that pumps blood back up the leg
  popliteus: Small muscle behind the knee that unlocks it
  tibialis-posterior: Holds up the arch and turns the foot inwards
  trapezius: The big diamond muscle between neck and shoulders that shrugs them and gets tense
  latissimus-dorsi: The big wide back muscle for pull-ups, climbing and swimming
  levator-scapulae: Lifts the shoulder blade and gives a stiff neck
  rhomboid-major: Squeezes or pulls the shoulder blades back together
  serratus-anterior: The punching muscle that holds the shoulder blade flat on the ribs and stops it sticking out like a wing
  pectoralis-major: The big chest muscle for pushing, hugging and the bench press
  deltoid: The rounded cap of the shoulder that raises or lifts the arm out to the side
  supraspinatus: Small muscle on top of the shoulder that starts lifting the arm and is most often torn
  infraspinatus: Turns or twists the arm outwards
  subscapularis: Muscle under the shoulder blade that turns the arm inwards
  biceps-brachii: Muscle on the front of the upper arm that bends the elbow and turns the palm up
  triceps-brachii: Muscle on the back of the upper arm that straightens the elbow
  longissimus: Long muscle alongside the spine that keeps the back upright
  multifidus: Small deep muscles that steady the spine
  quadratus-lumborum: Muscle at the side of the lower back that hitches the hip
  rectus-abdominis: The six-pack tummy muscle for sit-ups
  external-oblique: Side tummy muscle that twists the waist
  transversus-abdominis: The deepest tummy or core muscle, which wraps round like a corset
  diaphragm: The main dome-shaped muscle under the lungs that you breathe and hiccup with
  external-intercostals: Muscles between the ribs
  levator-ani: The sling or hammock of muscle that holds up the bladder and stops wee
  skeletal-system: All the bones of the body
  nervous-system: The body's wiring of brain, cord and nerves
  cardiovascular-system: How the heart pumps blood round the body
  respiratory-system: The lungs and airways
  lymphatic-system: The body's drainage network of glands that clears fluid
  iliotibial-band: The tough strip down the outside of the thigh from hip to knee
  patellar-tendon: The cord from the kneecap to the shin
  achilles-tendon: The thick cord at the back of the ankle that joins the calf to the heel
  linea-alba: The line down the middle of the tummy that stretches in pregnancy
  pes-anserinus: The goose's foot, where three tendons meet below the inner knee
