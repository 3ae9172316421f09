- id: closed-chain-example
  type: mcq
  difficulty: 1
  section: Comparing the two
  prompt: Which of these is a closed-chain exercise?
  options: [Biceps curl, Straight-leg raise, Seated knee extension, Press-up against a wall]
  answerIndex: 3
  explanation: In a wall press-up the hands are fixed and the body moves over them, so the wrist, elbow and shoulder must move together. In seated knee extension the thigh is supported, but the foot swings freely, which leaves the chain open.
- id: cruciate-strain-range
  type: mcq
  difficulty: 2
  section: The cruciate ligaments
  prompt: In which arc of resisted seated knee extension is the anterior cruciate ligament most strained?
  options: [120° to 90°, 30° to 10°, 90° to 70°, 70° to 50°]
  answerIndex: 1
  explanation: Near extension the quadriceps force is high and the patellar tendon is angled to pull the tibia forwards against the ligament. That forward pull disappears beyond about 60° of flexion, so work from 90° to 70° hardly strains it.
- id: knee-extension-substitute
  type: mcq
  difficulty: 3
  section: Linked movement in the lower limb
  prompt: Which pair of muscles can help to extend the knee when the foot is fixed on the ground?
  options:
    - Soleus and gluteus maximus
    - Tibialis anterior and iliopsoas
    - Popliteus and sartorius
    - Gracilis and gluteus minimus
  answerIndex: 0
  explanation: With the foot fixed, soleus draws the top of the tibia backwards and gluteus maximus draws the femur backwards, so the knee between them straightens. Tibialis anterior and iliopsoas pull those bones forwards and would tend to bend it.
- id: low-patellofemoral-stress
  type: mcq
  difficulty: 2
  section: The patellofemoral joint
  prompt: Which exercise is the usual choice for keeping patellofemoral stress low?
  options:
    - Squatting between 60° and 100°
    - Resisted knee extension from 30° to 0°
    - Squatting between 0° and 45°
    - Holding a wall sit at 90°
  answerIndex: 2
  explanation: In a shallow squat, body weight has a short moment arm at the knee, so quadriceps force and patellar compression are small. Resisted extension from 30° to 0° uses a similar range, but combines a high quadriceps force with a small contact area.
- id: posterior-cruciate-load
  type: mcq
  difficulty: 3
  section: The cruciate ligaments
  prompt: Which exercise is usually delayed after a posterior cruciate ligament injury?
  options: [Static quadriceps setting, Resisted leg curls in prone, Straight-leg raises, Ankle pumps]
  answerIndex: 1
  explanation: A resisted leg curl isolates the hamstrings, which pull the tibia backwards, the very movement that the healing ligament resists. Static quadriceps setting is safe early on, because near extension the patellar tendon draws the tibia forwards and unloads it.
- id: swing-open-chain
  type: tf
  difficulty: 1
  section: The idea of a chain
  prompt: The leg acts as an open chain during the swing phase of walking.
  answerIndex: 0
  explanation: The foot is off the ground and free to move. The chain closes at initial contact.
- id: pull-up-chain
  type: tf
  difficulty: 2
  section: Comparing the two
  prompt: A pull-up is an open-chain exercise for the arms.
  answerIndex: 1
  explanation: The hands are fixed on the bar and the body moves towards them, so the chain is closed.
- id: squat-proves-strength
  type: tf
  difficulty: 2
  section: Choosing between them
  prompt: Being able to squat on both legs proves that an injured leg's quadriceps have recovered.
  answerIndex: 1
  explanation: The work can be shifted to the hip and to the other leg, so the quadriceps need to be tested in isolation.
- id: squat-depth-torque
  type: tf
  difficulty: 2
  section: Loads on the knee
  prompt: The demand on the quadriceps rises as a squat deepens from standing to 90°.
  answerIndex: 0
  explanation: The knee moves further in front of the line of body weight, which lengthens the external moment arm.
- id: closed-chain-definition
  type: card
  difficulty: 1
  section: The idea of a chain
  prompt: What defines a closed kinetic chain?
  explanation: The distal segment is fixed, so movement at one joint forces movement at the neighbouring joints.
- id: lombards-paradox
  type: card
  difficulty: 3
  section: Linked movement in the lower limb
  prompt: What is Lombard's paradox?
  explanation: Rectus femoris and the hamstrings contract together on rising, yet hip and knee both extend, because each has the longer moment arm at the joint that it extends.
- id: open-chain-uses
  type: card
  difficulty: 2
  section: Choosing between them
  prompt: Give three reasons for choosing an open-chain exercise.
  explanation: To isolate a weak muscle, to train while weight-bearing is restricted, and to rehearse tasks such as reaching or kicking.
