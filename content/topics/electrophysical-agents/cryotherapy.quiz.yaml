- id: sensation-sequence
  type: mcq
  difficulty: 1
  section: Nerves and pain
  prompt: In what order are sensations normally felt during ice application?
  options:
    - Cold, numbness, aching, burning
    - Burning, cold, numbness, aching
    - Cold, burning, aching, numbness
    - Aching, cold, numbness, burning
  answerIndex: 2
  explanation: The patient feels cold, then burning and aching, and numbness follows only once nerve conduction has slowed enough. Someone who expects numbness straight after the cold may remove the ice during the uncomfortable stages, just before it begins to work.
- id: cold-contraindication
  type: mcq
  difficulty: 1
  section: Contraindications
  prompt: Which condition contraindicates cryotherapy?
  options: [Raynaud's disease, Acute gout, Spasticity after stroke, A metal joint implant]
  answerIndex: 0
  explanation: Cold provokes spasm of the digital arteries in Raynaud's disease, which can leave the fingers or toes ischaemic. A metal implant matters for shortwave diathermy but not for ice, which is commonly used after joint replacement.
- id: ice-versus-gel
  type: mcq
  difficulty: 2
  section: How tissue loses heat
  prompt: Why does crushed ice remove more heat than a gel pack at the same temperature?
  options: [It evaporates from the skin, It absorbs energy as it melts, It dilates the skin vessels, It radiates less energy]
  answerIndex: 1
  explanation: Melting takes about 334 J for each gram, the latent heat of fusion, so ice keeps drawing heat at 0 °C while a gel pack steadily warms. Evaporation is how a vapocoolant spray works, whereas a pack cools by conduction.
- id: foot-drop-after-ice
  type: mcq
  difficulty: 2
  section: Giving a safe treatment
  prompt: A player develops foot drop after ice is strapped to the outer side of the knee for 45 minutes. Which nerve is affected?
  options: [Tibial, Saphenous, Lateral femoral cutaneous, Common fibular]
  answerIndex: 3
  explanation: The common fibular nerve lies just beneath the skin at the fibular neck, where cold and pressure can block its supply to the dorsiflexors. The tibial nerve runs deep at the back of the knee, and its loss would weaken plantarflexion instead.
- id: spasticity-application
  type: mcq
  difficulty: 3
  section: Muscle and connective tissue
  prompt: Which application of cold is most likely to reduce ankle clonus before walking practice?
  options: [Quick ice strokes over the calf, A calf ice pack for 20 minutes, A vapocoolant spray to the sole, A calf ice pack for 2 minutes]
  answerIndex: 1
  explanation: Clonus lessens only when the muscle itself has cooled enough to reduce spindle discharge, which takes about 20 to 30 minutes. Quick ice strokes stimulate the skin without cooling the muscle, and are used to facilitate a contraction.
- id: conduction-speed
  type: tf
  difficulty: 1
  section: Nerves and pain
  prompt: Cooling a peripheral nerve slows its conduction.
  answerIndex: 0
  explanation: Velocity falls by about 1.5 to 2 m/s for each degree, which contributes to analgesia.
- id: dry-towel
  type: tf
  difficulty: 2
  section: How tissue loses heat
  prompt: An ice pack cools tissue faster through a dry towel than through a damp one.
  answerIndex: 1
  explanation: A dry towel traps air, which insulates. Water conducts heat much better.
- id: immersion-hypertrophy
  type: tf
  difficulty: 3
  section: Cold for recovery from exercise
  prompt: Regular cold-water immersion after resistance training enhances muscle growth.
  answerIndex: 1
  explanation: It reduces soreness but blunts the hypertrophy that the training would otherwise produce.
- id: continued-cooling
  type: tf
  difficulty: 3
  section: How tissue loses heat
  prompt: Muscle temperature can continue to fall after an ice pack is removed.
  answerIndex: 0
  explanation: The muscle goes on losing heat to the colder tissues above it until they have rewarmed.
- id: hunting-reaction
  type: card
  difficulty: 2
  section: Blood flow
  prompt: What is the hunting reaction?
  explanation: Alternating vasodilatation and vasoconstriction during prolonged, intense cooling, seen mainly in the fingers and toes.
- id: police
  type: card
  difficulty: 1
  section: Ice after acute injury
  prompt: What does POLICE stand for in acute injury care?
  explanation: Protection, optimal loading, ice, compression and elevation.
- id: home-ice-advice
  type: card
  difficulty: 2
  section: Giving a safe treatment
  prompt: What instructions make an ice pack safe to use at home?
  explanation: Use a thin damp towel, apply for 10 to 20 minutes, check the skin, leave two hours between applications and never sleep with it on.
