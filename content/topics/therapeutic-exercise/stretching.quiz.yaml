- id: constant-length
  type: mcq
  difficulty: 2
  section: Mechanical effects
  prompt: A cast holds a joint at a fixed angle, and tension in the stretched tissue gradually falls. What is this called?
  options: [Creep, Stress relaxation, Reciprocal inhibition, Elastic recoil]
  answerIndex: 1
  explanation: The cast fixes the length of the tissue, and a gradual fall in tension at a constant length is stress relaxation. Creep is gradual lengthening under a constant load, as when the spring of a dynamic splint keeps pulling.
- id: static-hold
  type: mcq
  difficulty: 1
  section: Dose and technique
  prompt: How long should most adults hold each static stretch for general flexibility?
  options: [1 to 2 seconds, 3 to 6 seconds, 10 to 30 seconds, 120 to 180 seconds]
  answerIndex: 2
  explanation: Holds of 10 to 30 seconds, repeated to a total of about a minute for each muscle, give most of the available gain. Three to six seconds is the length of the contraction in hold-relax stretching, not of the stretch itself.
- id: short-programme-mechanism
  type: mcq
  difficulty: 3
  section: Neural and sensory effects
  prompt: What best explains the extra range after four weeks of brief daily hamstring stretches?
  options: [Greater tolerance of the stretch, Permanent tendon lengthening, Loss of muscle spindles, Rupture of collagen fibres]
  answerIndex: 0
  explanation: Over a few weeks people come to accept more tension before calling a halt, so range grows with little change in tissue length. The tendon is not permanently lengthened, and the mechanical effect of each stretch wears off within about an hour.
- id: stretch-contraindication
  type: mcq
  difficulty: 1
  section: When not to stretch
  prompt: Which finding contraindicates stretching a restricted joint?
  options: [A firm capsular end-feel, A mild pulling feeling, Age over 70 years, A hard bony block]
  answerIndex: 3
  explanation: A bony block cannot yield, so forcing it can only injure the joint. A firm capsular end-feel also limits range, but it comes from soft tissue that can slowly adapt, and is a reason to use stretching or joint mobilisation.
- id: hip-flexor-substitution
  type: mcq
  difficulty: 2
  section: Dose and technique
  prompt: Which movement makes a half-kneeling iliopsoas stretch less effective?
  options: [Posterior pelvic tilt, Anterior pelvic tilt, Gluteal contraction, Slow breathing out]
  answerIndex: 1
  explanation: Tilting the pelvis forwards flexes the hip and slackens iliopsoas, so the apparent extension comes from the lumbar spine. A posterior tilt, helped by contracting the gluteal muscles, extends the hip further and makes the stretch more effective.
- id: soreness-prevention
  type: tf
  difficulty: 1
  section: What the evidence shows
  prompt: Stretching after exercise substantially reduces delayed-onset muscle soreness.
  answerIndex: 1
  explanation: Trials show an effect too small to matter, whether the stretching is done before or after.
- id: long-holds-power
  type: tf
  difficulty: 2
  section: What the evidence shows
  prompt: Static stretching for more than a minute per muscle can briefly reduce its power.
  answerIndex: 0
  explanation: Long holds lower force by a few per cent, so dynamic movements are preferred just before explosive sport.
- id: contracture-evidence
  type: tf
  difficulty: 3
  section: What the evidence shows
  prompt: Trials show that a few weeks of passive stretching produces large, lasting gains in neurological contractures.
  answerIndex: 1
  explanation: The average change is only about 1 to 2°, which is not clinically important.
- id: soleus-position
  type: tf
  difficulty: 1
  section: Dose and technique
  prompt: Bending the knee during a calf stretch shifts the emphasis to soleus.
  answerIndex: 0
  explanation: Knee flexion slackens gastrocnemius, which crosses the knee, and leaves soleus to limit dorsiflexion.
- id: dynamic-versus-ballistic
  type: card
  difficulty: 2
  section: Methods compared
  prompt: How does dynamic stretching differ from ballistic stretching?
  explanation: Dynamic stretching uses controlled active movement through range. Ballistic stretching uses momentum to bounce at the end of range.
- id: stretch-receptors
  type: card
  difficulty: 1
  section: Neural and sensory effects
  prompt: What do the muscle spindle and the Golgi tendon organ each detect?
  explanation: The spindle detects length and speed of lengthening. The tendon organ detects tension.
- id: pseudomyostatic
  type: card
  difficulty: 3
  section: What is limiting the movement?
  prompt: What is a pseudomyostatic contracture?
  explanation: An apparent shortening caused by muscle activity, such as spasticity or guarding, which disappears when the muscle relaxes.
