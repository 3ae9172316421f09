- id: transfemoral-contracture
  type: mcq
  difficulty: 2
  section: Care before the prosthesis
  prompt: Which hip contracture is typical after transfemoral amputation?
  options: [Flexion and abduction, Flexion and adduction, Extension and abduction, Extension and adduction]
  answerIndex: 0
  explanation: The flexors and abductors keep their insertions while the hamstrings are divided, and sitting adds to the flexion. Flexion with adduction is unlikely, because much of the adductor group is cut and cannot balance the abductors.
- id: pressure-tolerant-area
  type: mcq
  difficulty: 1
  section: Parts of a prosthesis
  prompt: Which area tolerates pressure well in a transtibial socket?
  options: [Fibular head, Tibial crest, Patellar tendon, Cut end of the tibia]
  answerIndex: 2
  explanation: The patellar tendon is tough and broad, so the traditional socket loads it along with the medial tibial flare. The cut end of the tibia might seem the natural place to bear weight, but it is thinly covered and needs relief.
- id: vaulting-cause
  type: mcq
  difficulty: 2
  section: Transfemoral gait deviations
  prompt: A prosthesis user rises on to the toes of the sound foot during each prosthetic swing. Which fault is likeliest?
  options: [The prosthesis is too short, The heel cushion is too soft, The foot is turned out, The prosthesis is too long]
  answerIndex: 3
  explanation: Rising on the sound foot is vaulting, which creates clearance for a prosthesis that is too long in swing. A prosthesis that is too short clears the ground easily, and causes a trunk lean towards that side in stance.
- id: crouch-orthosis
  type: mcq
  difficulty: 3
  section: Orthoses
  prompt: Which ankle-foot orthosis is designed to reduce a crouch gait?
  options: [Posterior leaf spring, Ground reaction, Freely hinged, Dorsiflexion assist]
  answerIndex: 1
  explanation: A ground reaction orthosis stops the tibia falling forwards, keeping the ground reaction force in front of the knee to extend it. A posterior leaf spring lifts the foot in swing, but is too flexible to restrain the tibia in stance.
- id: syme-level
  type: mcq
  difficulty: 1
  section: Levels and the cost of walking
  prompt: Through which joint is a Syme amputation performed?
  options: [Tarsometatarsal, Midtarsal, Ankle, Knee]
  answerIndex: 2
  explanation: A Syme amputation is a disarticulation of the ankle that keeps the heel pad, so the limb can bear weight on its end. Amputation through the midtarsal joint is the Chopart level, which preserves the talus and calcaneus.
- id: circular-bandage
  type: tf
  difficulty: 1
  section: Care before the prosthesis
  prompt: A residual limb should be bandaged in circular turns that are tightest proximally.
  answerIndex: 1
  explanation: That acts as a tourniquet. A figure of eight with more pressure distally moves fluid out of the limb.
- id: energy-by-level
  type: tf
  difficulty: 1
  section: Levels and the cost of walking
  prompt: Walking a given distance takes more energy with a transfemoral prosthesis than with a transtibial one.
  answerIndex: 0
  explanation: Without the natural knee, the hip and trunk must do more to control and advance the limb.
- id: plantar-flexed-orthosis
  type: tf
  difficulty: 3
  section: Orthoses
  prompt: Setting an ankle-foot orthosis in plantar flexion helps to control knee hyperextension.
  answerIndex: 1
  explanation: Plantar flexion tilts the tibia backwards and increases the extension moment. Slight dorsiflexion is used instead.
- id: prosthetic-knee-stability
  type: tf
  difficulty: 3
  section: Parts of a prosthesis
  prompt: A prosthetic knee is stable when the ground reaction force passes in front of its axis.
  answerIndex: 0
  explanation: The force then produces an extension moment that holds the knee against its stop.
- id: phantom-versus-residual
  type: card
  difficulty: 1
  section: Pain after amputation
  prompt: How does phantom limb pain differ from residual limb pain?
  explanation: Phantom pain is felt in the missing part. Residual limb pain is felt in the part that remains and often has a local cause.
- id: three-point-pressure
  type: card
  difficulty: 2
  section: Orthoses
  prompt: What is the three-point pressure principle of an orthosis?
  explanation: One force near the joint is opposed by two forces in the opposite direction, one above and one below it.
- id: prevent-knee-contracture
  type: card
  difficulty: 2
  section: Care before the prosthesis
  prompt: How is knee flexion contracture prevented after transtibial amputation?
  explanation: Rest the knee straight with no pillow beneath it, use a wheelchair support board or rigid dressing, and exercise the quadriceps.
