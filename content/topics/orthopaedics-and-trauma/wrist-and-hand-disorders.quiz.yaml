- id: snuffbox-tenderness
  type: mcq
  difficulty: 2
  section: Carpal and ligament injuries
  prompt: A 21-year-old has snuffbox tenderness after a fall on the hand. The first radiographs are normal. What should happen next?
  options: [Begin grip and wrist strengthening, Discharge with advice on sprains, Mobilise the carpal joints, Splint the wrist and arrange more imaging]
  answerIndex: 3
  explanation: Early films can miss a scaphoid fracture, so snuffbox tenderness is splinted as a fracture until further imaging settles the question. Discharging it as a sprain risks non-union and avascular necrosis of the proximal pole.
- id: spared-skin
  type: mcq
  difficulty: 2
  section: Carpal tunnel syndrome
  prompt: Which area of median nerve skin keeps normal sensation in carpal tunnel syndrome?
  options: [The thenar eminence, The tip of the thumb, The index fingertip, The middle fingertip]
  answerIndex: 0
  explanation: The thenar skin is served by the palmar cutaneous branch, which leaves the median nerve in the forearm and passes outside the tunnel. The tip of the thumb depends on fibres that run through the tunnel, so it can become numb.
- id: central-slip-deformity
  type: mcq
  difficulty: 2
  section: Tendon injuries and finger deformities
  prompt: Which deformity follows an untreated rupture of the central slip of a finger's extensor tendon?
  options: [Swan neck, Mallet finger, Boutonnière, Trigger finger]
  answerIndex: 2
  explanation: 'Without the central slip, the lateral bands slide towards the palm, flexing the proximal interphalangeal joint and hyperextending the distal one: a boutonnière. Mallet finger is also an extensor injury, but involves the terminal tendon, so only the fingertip droops.'
- id: late-tendon-rupture
  type: mcq
  difficulty: 3
  section: Distal radius fractures
  prompt: Six weeks after an undisplaced distal radius fracture, a patient suddenly cannot lift the thumb off a table. Which tendon has ruptured?
  options: [Abductor pollicis longus, Extensor pollicis longus, Extensor pollicis brevis, Flexor pollicis longus]
  answerIndex: 1
  explanation: Extensor pollicis longus lifts the thumb off a table and turns around the dorsal tubercle, where swelling and callus compromise it. Extensor pollicis brevis runs in the first dorsal compartment, away from the tubercle, and mainly extends the metacarpophalangeal joint.
- id: night-splint-position
  type: mcq
  difficulty: 1
  section: Carpal tunnel syndrome
  prompt: In which wrist position is a night splint for carpal tunnel syndrome set?
  options: [Close to neutral, In 30° of flexion, In 45° of extension, In full flexion]
  answerIndex: 0
  explanation: Pressure in the carpal tunnel is lowest near neutral, so the splint holds the wrist there during sleep. Many hand splints use some extension, but 45° raises tunnel pressure on the median nerve, as flexion does.
- id: colles-direction
  type: tf
  difficulty: 1
  section: Distal radius fractures
  prompt: In a Colles' fracture the distal fragment is displaced dorsally.
  answerIndex: 0
  explanation: Dorsal displacement gives the dinner-fork deformity. Displacement towards the palm is a Smith's fracture.
- id: safe-position-knuckles
  type: tf
  difficulty: 2
  section: Preventing the stiff hand
  prompt: In the position of safe immobilisation, the metacarpophalangeal joints are held straight.
  answerIndex: 1
  explanation: They are flexed to 70 to 90°, which keeps their collateral ligaments at full length.
- id: mallet-exercise
  type: tf
  difficulty: 2
  section: Tendon injuries and finger deformities
  prompt: A mallet finger splint should come off daily so that the fingertip can be bent.
  answerIndex: 1
  explanation: Any flexion separates the healing tendon ends. The joint stays straight for six to eight weeks, including during washing.
- id: stener-surgery
  type: tf
  difficulty: 3
  section: Carpal and ligament injuries
  prompt: A Stener lesion of the thumb needs surgical repair.
  answerIndex: 0
  explanation: The adductor aponeurosis lies between the torn ulnar collateral ligament and its insertion, so splinting cannot reunite them.
- id: de-quervain-tendons
  type: card
  difficulty: 1
  section: Painful tendons, fascia and joints
  prompt: Which two tendons are affected in de Quervain's tenosynovitis?
  explanation: Abductor pollicis longus and extensor pollicis brevis, in the first dorsal compartment.
- id: zone-two
  type: card
  difficulty: 3
  section: Tendon injuries and finger deformities
  prompt: Why are zone II flexor tendon injuries hard to rehabilitate?
  explanation: The superficial and deep flexor tendons share a tight sheath there, so adhesions readily stop them gliding.
- id: scaphoid-necrosis
  type: card
  difficulty: 2
  section: Carpal and ligament injuries
  prompt: Why is the proximal pole of the scaphoid prone to avascular necrosis?
  explanation: Its blood enters the bone distally and flows backwards, so a fracture of the waist can cut off the supply.
