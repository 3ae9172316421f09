type: test
descriptionById:
  ankle-anterior-drawer: Pull the heel forward to see if a sprained ankle is loose or its ligament torn
  talar-tilt: Tip the heel inwards to check the outer ligaments of a rolled, wobbly ankle
  syndesmosis-squeeze: Squeeze the two shin bones together to check for a high ankle sprain
  kleiger: Twist the foot outwards to check for a high ankle sprain
  thompson: Squeeze the calf and see if the foot moves, to tell whether the heel cord has snapped
  royal-london: Pinch the sore Achilles and see if it hurts less with the foot pulled up
  windlass: Bend the big toe back to bring on pain under the heel or arch
  single-heel-raise: Go up on tiptoe on one foot to check the calf or a fallen arch
  mulder: Squeeze the front of the foot and feel for a click from a trapped nerve between the toes
  silfverskiold: Tell which calf muscle is tight by bending and straightening the knee
  buerger: Lift the legs and see if the feet go white, then red when dangling, from poor circulation
  babinski: Scrape or scratch the sole of the foot and see if the big toe goes up
  hoffmann: Flick the middle fingernail and see if the thumb twitches
  ankle-clonus: Jerk the foot up quickly and see if it keeps beating or bouncing
  inverted-supinator: Tap the forearm and the fingers curl instead, from pressure on the cord in the neck
  lhermitte: Electric shock or zap down the spine on bending the head forward
  pronator-drift: Hold both arms out, palms up and eyes shut, and see if one sinks or turns
  hoover: Hand under the heel to tell if a weak leg is functional
  finger-to-nose: Touch your nose and then my finger, to check coordination
  heel-to-shin: Slide the heel down the other shin to check leg coordination
  rapid-alternating-movements: Flip the hand back and forth as fast as possible
  romberg: Stand with feet together and eyes shut to see if they sway or topple
  tandem-gait: Walk heel to toe in a straight line, like on a tightrope
  pull: Tug someone backwards by the shoulders to see if they catch their balance
  finger-tapping: Tap finger and thumb together fast to see if it gets slower and smaller
  line-bisection: Mark the middle of a line to see if one side is ignored after a stroke
  cozen: Push the wrist back against resistance to check for tennis elbow
  mill: Stretch the forearm with the wrist bent down to check for tennis elbow
  maudsley: Push the middle finger up against resistance to check for tennis elbow
  golfers-elbow: Stretch or resist the wrist to bring on pain at the inside of the elbow
  moving-valgus: Stress the inside of a thrower's elbow while moving it
  hook: Hook a finger under the biceps tendon to tell if it has torn off
  elbow-flexion: Hold the elbow fully bent to see if the little finger tingles
  phalen: Press the backs of the hands together for a minute to bring on pins and needles
  carpal-compression: Press on the front of the wrist to see if the fingers tingle
  finkelstein: Tuck the thumb into the fist and bend the wrist sideways
  thumb-grind: Push and twist the thumb to check for arthritis at its base
  scaphoid-compression: Push along the thumb to check for a broken wrist bone after a fall
  ulnar-fovea: Press the soft spot on the little finger side of the wrist
  faber: Put the ankle on the other knee in a figure four shape and let the knee drop out
  fadir: Bring the knee up, across and twist inwards to see if the hip pinches in the groin
  hip-scour: Push down and circle the hip to feel for grinding
  thomas: Hug one knee to the chest and see if the other leg lifts off the bed, from tight hip flexors
  ober: Lie on the side and see if the top leg drops, for a tight band on the outer thigh
  ely: Lie face down and bend heel to bottom to see if the hip lifts, for a tight front thigh
  trendelenburg: Stand on one leg and see if the opposite hip drops, from weak buttock muscles
  adductor-squeeze: Squeeze a fist between the knees to check a pulled groin
  seated-piriformis-stretch: Stretch the deep buttock muscle in sitting to bring on sciatic pain
  patellar-pubic-percussion: Tap the kneecap and listen with a stethoscope for a broken hip
  barlow: Check whether a newborn baby's hip can be pushed out of its socket
  ortolani: Check a newborn baby's clicky hips for a clunk as they go back in
  galeazzi: Compare the height of a baby's bent knees for a short leg
  lachman: Pull the shin forward on a slightly bent knee to tell if the cruciate is torn
  knee-anterior-drawer: Sit on the foot and pull the shin forward to see if the knee is loose
  pivot-shift: Twist and bend the knee to reproduce its giving way
  posterior-drawer: Push the shin backwards to check the ligament at the back of the knee
  posterior-sag: See if the shin drops back with the knees bent
  knee-valgus-stress: Push the knee inwards to check the ligament on the inner side
  knee-varus-stress: Push the knee outwards to check the ligament on the outer side
  dial: Turn both feet outwards lying face down and compare how far they go
  mcmurray: Bend and twist the knee to feel a click from torn cartilage
  thessaly: Stand on one bent leg and twist as if dancing, for torn knee cartilage
  apley: Lie face down while the knee is pressed and ground, for torn cartilage
  patellar-apprehension: Push the kneecap sideways to see if they fear that it will pop out
  clarke: Press on the kneecap while they tighten the thigh
  sweep: Stroke the knee to find a small amount of fluid or water on it
  patellar-tap: Push the kneecap down to see if it floats on fluid or water in a swollen knee
  noble: Press the outside of a runner's knee while straightening it
  spurling: Tilt the head and press down to bring on arm pain from a pinched nerve in the neck
  cervical-distraction: Gently pull the head to see if arm pain eases
  shoulder-abduction-relief: Arm pain eases with the hand resting on top of the head
  flexion-rotation: Bend and turn the neck to tell if a headache comes from it
  craniocervical-flexion: Nod gently against a pressure cuff to check the deep neck muscles
  sharp-purser: Check whether the top of the neck is loose or unstable
  alar-ligament: Check the ligaments that hold the skull on the neck after an accident
  roos: Hands up and open and close the fists for three minutes
  adson: Feel whether the wrist pulse fades on turning the head and breathing in
  straight-leg-raise: Lift the straight leg lying down to check for sciatica, a slipped disc or a trapped nerve
  crossed-straight-leg-raise: Lifting the good leg hurts the bad leg
  slump: Sit slouched with the chin down and kick the leg out straight to stretch the nerve
  femoral-nerve-stretch: Lie face down and bend the knee to bring on nerve pain in the front of the thigh
  ulnt-median: Stretch the arm out with the wrist back to tension the nerve
  ulnt-radial: Stretch the nerve that runs down the back of the arm
  ulnt-ulnar: Hand to the ear to stretch the funny bone nerve
  tinel: Tap over a nerve to make it tingle or zing
  froment: Grip a piece of paper and see if the thumb bends
  tendon-reflexes: Tap below the knee with a little hammer to make the leg kick or jerk
  monofilament: Touch a diabetic foot with a nylon thread to check the feeling
  vibration-sense: Can they feel a buzzing tuning fork on the toe
  joint-position-sense: Eyes shut, say whether the toe is being moved up or down
  gowers: Child climbs up their own legs with the hands to get off the floor
  sustained-upgaze: Keep looking up to see if the eyelids tire and droop
  neer: Lift the arm right overhead to see if the shoulder pinches
  hawkins-kennedy: Bend the elbow and twist the arm down to see if the shoulder pinches
  painful-arc: The shoulder hurts only halfway up when raising the arm sideways
  empty-can: Arms out with thumbs down as if pouring out a drink, and push against them
  drop-arm: Unable to lower the arm slowly, so it falls, from a torn shoulder tendon
  external-rotation-lag: The arm springs back when it is turned out and let go
  hornblower: Unable to bring the hand to the mouth without lifting the elbow
  lift-off: Hand behind the back and push it away
  belly-press: Press the palm into the stomach to check the front shoulder tendon
  speed: Raise the straight arm palm up against resistance to check the biceps tendon
  yergason: Turn the palm up against resistance to check the biceps tendon
  obrien: Arm across the body with the thumb down, for a torn rim of the shoulder socket
  biceps-load-ii: Bend the elbow against resistance in the throwing position
  shoulder-apprehension: Arm in the throwing position to see if they fear that the shoulder will pop out
  relocation: Pressing the shoulder back takes away the fear of dislocating
  sulcus: Pull the arm down and look for a dent under a loose shoulder
  jerk: Push the arm backwards to see if the shoulder clunks out behind
  cross-body-adduction: Take the arm across the chest to check the joint at the end of the collarbone
  schober: Tape measure on the lower back while bending over, to see how stiff the spine is
  adams-forward-bend: Child bends to touch the toes to show a curved spine or rib hump
  prone-instability: Back pain on pressing eases when the legs are lifted
  one-leg-hyperextension: Stand on one leg and lean back, for a stress fracture in a young athlete's back
  closed-fist-percussion: Thump along the spine to find a broken or collapsed vertebra
  sacroiliac-distraction: Push the hip bones apart to check the joint at the back of the pelvis
  sacroiliac-compression: Press down on the pelvis lying on the side
  thigh-thrust: Push down through the thigh to bring on pain at the back of the pelvis
  sacral-thrust: Press on the base of the spine lying face down
  gaenslen: One knee to the chest and the other leg hanging off the bed to stress the pelvis
  active-straight-leg-raise: How heavy the leg feels to lift with pelvic pain in pregnancy
  dix-hallpike: Lie someone back quickly with the head turned and hanging to set off spinning dizziness from ear crystals
  supine-roll: Turn the head from side to side lying down to set off dizziness
  head-impulse: Turn the head quickly while they stare at your nose, to check the inner ear
  skew: Cover each eye in turn to tell a stroke from inner ear dizziness
  dynamic-visual-acuity: Read an eye chart while the head is shaken
