type: exercise
descriptionById:
  glute-bridge: Lie on your back with knees bent and lift your bum or hips off the floor
  clamshell: Lie on your side and open the knees like a shell to strengthen the side of the hip
  wall-squat: Sit against a wall on an invisible chair
  double-leg-heel-raise: Go up and down on tiptoes to strengthen the calves
  eccentric-heel-drop: Lower the heel slowly off a step for a sore Achilles
  ankle-pumps: Move the feet up and down in bed for circulation and to stop clots
  ankle-alphabet: Draw letters in the air with the foot after a sprain
  static-quadriceps: Tighten the thigh and push the knee down into the bed after an operation
  heel-slide: Slide the foot towards the bottom to get the knee bending after surgery
  sit-to-stand: Practise getting up out of a chair without hands
  forearm-plank: Hold the body straight on elbows and toes for the core
  side-plank: Hold the body up sideways on one elbow
  bird-dog: On hands and knees, reach out the opposite arm and leg
  cat-camel: On all fours, arch and round the back to loosen it
  dead-bug: Lie on your back and lower the opposite arm and leg
  childs-pose-stretch: Kneel and sit back on the heels with the arms forward
  prone-press-up: Lie on your front and push up like a cobra
  single-knee-to-chest-stretch: Hug a knee to ease a stiff lower back
  supine-pelvic-tilt: Flatten the small of the back into the floor
  crook-lying-knee-rolls: Lie down and rock the knees from side to side
  open-book-rotation: Lie on your side and sweep the arm over to loosen a stiff upper back
  chin-tuck: Make a double chin to correct a poking head posture
  upper-trapezius-stretch: Tilt the ear to the shoulder for a tight neck from desk work
  seated-scapular-retraction: Squeeze the shoulder blades together for rounded shoulders
  shoulder-pendulum: Lean forward and let the arm dangle and swing in circles
  forward-wall-walk: Creep or climb the fingers up a wall for a stiff shoulder
  band-shoulder-external-rotation: Turn the arm out against an elastic band to strengthen the rotator cuff
  doorway-pectoral-stretch: Lean through a door frame to open a tight chest
  wall-press-up: Easy push-ups standing against a wall
  wrist-extensor-stretch: Pull the hand down to stretch the forearm for tennis elbow
  soft-ball-grip: Squeeze a ball for a stronger hand
  nordic-hamstring-curl: Kneel and fall forward slowly while someone holds your ankles
  copenhagen-adduction: Side plank with the top leg on a bench to prevent groin injury
  supine-figure-four-stretch: Cross the ankle over the knee to stretch a tight buttock
  half-kneeling-hip-flexor-stretch: Kneel and lunge to stretch the front of the hip after sitting all day
  standing-quadriceps-stretch: Pull the heel to the bottom to stretch the front of the thigh
  supine-hamstring-stretch-with-strap: Loosen the tight back of the thigh lying down with a towel or belt
  gastrocnemius-wall-stretch: Lean on a wall to stretch a tight calf
  plantar-fascia-ball-roll: Roll the sole over a ball or bottle for heel pain
  towel-curl: Scrunch a towel with the toes
  short-foot-exercise: Lift the arch to strengthen flat feet
  lateral-band-walk: Step sideways like a crab with a band round the legs
  supported-one-leg-stand: Balance on one foot holding the kitchen worktop
  tandem-walking: Walk heel to toe along a line, like on a tightrope
  seated-pelvic-floor-contraction: Kegel squeezes, as if holding in wee, to stop leaking
  diaphragmatic-breathing: Relaxed belly breathing with a hand on the tummy
  forced-expiration-technique: Huff as if steaming up a mirror to shift phlegm
  wound-supported-cough: Hug a pillow to cough after an operation
  seated-sciatic-nerve-slider: Floss the nerve in the leg for sciatica
  horizontal-gaze-stabilisation: Keep the eyes on a target while shaking the head, for dizziness
  home-epley-manoeuvre: Move the ear crystals back yourself to stop the spinning
  rising-from-floor-with-chair: How to get up off the floor after a fall
  side-lying-to-sitting: How to get out of bed
  squat-lift-from-floor: Pick up a heavy box safely
