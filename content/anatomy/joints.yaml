- id: temporomandibular-joint
  name: Temporomandibular joint
  otherNames: [TMJ, Jaw joint]
  type: joint
  regions: [head]
  description: A disc divides this synovial joint in two. The condyle rotates in the lower compartment and glides forwards in the upper, giving about 40 to 50 mm of opening. Painless clicking is common and usually needs only reassurance.
- id: atlanto-occipital-joint
  name: Atlanto-occipital joint
  otherNames: [C0–C1 joint]
  type: joint
  regions: [neck]
  description: The convex occipital condyles rock in the cupped facets of the atlas to produce nodding, with a little side flexion and almost no rotation. It can refer pain to the back of the head in cervicogenic headache.
- id: atlanto-axial-joint
  name: Atlanto-axial joint
  otherNames: [C1–C2 joint, Atlantoaxial joint]
  type: joint
  regions: [neck]
  description: One pivot around the dens and two lateral joints, with no disc, provide about half of all neck rotation. The cervical flexion-rotation test isolates this level by first taking up the slack in the segments below.
- id: facet-joints
  name: Facet joints
  otherNames: [Zygapophyseal joints, Facet joint, Apophyseal joints]
  type: joint
  regions: [lumbar, thorax, neck]
  description: These paired synovial joints steer spinal movement. They slope at about 45° in the neck, lie near the frontal plane in the thorax and near the sagittal plane in the low back. No clinical test reliably identifies them as a pain source.
- id: intervertebral-disc
  name: Intervertebral disc
  otherNames: [Spinal disc, Annulus fibrosus, Nucleus pulposus]
  type: joint
  regions: [lumbar, thorax, neck]
  description: Twenty-three discs join the vertebral bodies as symphyses, each with a watery nucleus inside rings of fibrocartilage. Degeneration and bulging are common in people without pain, and many herniations shrink over months without any operation.
- id: costovertebral-joints
  name: Costovertebral joints
  otherNames: [Rib joints, Costotransverse joints]
  type: joint
  regions: [thorax]
  description: A typical rib meets two vertebral bodies and a transverse process, setting the axis for pump-handle and bucket-handle movement. These joints stiffen in axial spondyloarthritis, which is why chest expansion is measured in that condition.
- id: sternoclavicular-joint
  name: Sternoclavicular joint
  otherNames: [SCJ, SC joint]
  type: joint
  regions: [shoulder]
  description: This saddle joint, with its disc and strong ligaments, moves with every movement of the scapula. Dislocation is rare, but a posterior one can press on the trachea or great vessels and is a medical emergency.
- id: acromioclavicular-joint
  name: Acromioclavicular joint
  otherNames: [ACJ, AC joint]
  type: joint
  regions: [shoulder]
  description: A small plane joint lets the scapula adjust to the chest wall. It is sprained by a fall on the point of the shoulder. Pain is well localised and worst on reaching across the body or at full elevation.
- id: glenohumeral-joint
  name: Glenohumeral joint
  otherNames: [GHJ, Shoulder joint]
  type: joint
  regions: [shoulder]
  description: A large head on a shallow socket makes this the most mobile and most often dislocated major joint, dependent on its labrum and rotator cuff. Capsular restriction, as in frozen shoulder, limits passive lateral rotation most.
- id: scapulothoracic-joint
  name: Scapulothoracic joint
  otherNames: [Scapulothoracic articulation]
  type: joint
  regions: [shoulder, thorax]
  description: This is a gliding plane between muscles, without capsule or cartilage. Upward rotation here supplies roughly a third of full arm elevation, and patients with a stiff glenohumeral joint use it early, producing a visible shrug.
- id: elbow-joint
  name: Elbow joint
  otherNames: [Humeroulnar joint, Humeroradial joint]
  type: joint
  regions: [elbow]
  description: The trochlea and capitulum form a hinge with the ulna and radius, flexing to about 145°. Most daily tasks need the arc from 30° to 130°. It stiffens quickly after injury, so immobilisation is kept brief.
- id: proximal-radioulnar-joint
  name: Proximal radioulnar joint
  otherNames: [Superior radioulnar joint, PRUJ]
  type: joint
  regions: [elbow]
  description: The radial head spins against the ulna in this pivot joint, which shares the capsule of the elbow. Painful or blocked forearm rotation after a fall, with tenderness just below the lateral epicondyle, suggests a radial head fracture.
- id: distal-radioulnar-joint
  name: Distal radioulnar joint
  otherNames: [DRUJ, Inferior radioulnar joint]
  type: joint
  regions: [wrist-hand]
  description: Here the radius swings around the head of the ulna, held by the triangular fibrocartilage complex. A radius that heals short after fracture disturbs the fit, a common reason for lasting ulnar wrist pain and limited supination.
- id: radiocarpal-joint
  name: Radiocarpal joint
  otherNames: [Wrist joint]
  type: joint
  regions: [wrist-hand]
  description: The radius and articular disc form an ellipsoid socket for the scaphoid, lunate and triquetrum, while the ulna takes no direct part. Grip is strongest in moderate extension, which guides the position of a working wrist splint.
- id: first-carpometacarpal-joint
  name: First carpometacarpal joint
  otherNames: [Thumb CMC joint, Trapeziometacarpal joint, Thumb base]
  type: joint
  regions: [wrist-hand]
  description: This saddle joint allows the thumb to oppose, and bears many times the force applied at the tip during pinch. Osteoarthritis is common after the menopause, causing a squared thumb base and pain on opening jars or turning keys.
- id: metacarpophalangeal-joints
  name: Metacarpophalangeal joints
  otherNames: [MCP joints, Knuckles]
  type: joint
  regions: [wrist-hand]
  description: These condyloid joints have collateral ligaments that are slack in extension and taut in flexion, so an injured hand is splinted with them bent. Symmetrical swelling and pain on squeezing across them suggest early rheumatoid arthritis.
- id: interphalangeal-joints-of-the-hand
  name: Interphalangeal joints of the hand
  otherNames: [PIP joints, DIP joints, Finger joints]
  type: joint
  regions: [wrist-hand]
  description: These hinges are guarded by collateral ligaments and a volar plate, and readily develop flexion contractures after a sprain. Osteoarthritis produces Heberden's nodes at the distal joints and Bouchard's nodes at the proximal ones.
- id: sacroiliac-joint
  name: Sacroiliac joint
  otherNames: [SIJ, SI joint]
  type: joint
  regions: [pelvis, lumbar]
  description: Ridged surfaces and massive ligaments allow only a few degrees of movement, too little to palpate reliably. It is considered a likely pain source when three or more provocation tests are positive and symptoms do not centralise.
- id: pubic-symphysis
  name: Pubic symphysis
  otherNames: [Symphysis pubis]
  type: joint
  regions: [pelvis]
  description: A fibrocartilage disc unites the two pubic bones and normally moves only a millimetre or two. It widens in pregnancy, when pain on stairs, turning in bed or standing on one leg forms part of pelvic girdle pain.
- id: hip-joint
  name: Hip joint
  otherNames: [Acetabulofemoral joint, Coxofemoral joint, Acetabulum]
  type: joint
  regions: [hip]
  description: This deep ball-and-socket joint carries two to three times body weight in walking. Its pain is typically felt in the groin but may be referred to the knee alone, especially in children. Osteoarthritis restricts medial rotation early.
- id: knee-joint
  name: Knee joint
  otherNames: [Tibiofemoral joint]
  type: joint
  regions: [knee]
  description: The femoral condyles roll and glide on the tibia in this modified hinge, and the tibia rotates laterally to lock it in extension. Swelling within two hours of injury indicates bleeding, most often from cruciate rupture, patellar dislocation or fracture.
- id: medial-meniscus
  name: Medial meniscus
  otherNames: [Inner knee cartilage, Medial semilunar cartilage]
  type: joint
  regions: [knee]
  description: This C-shaped fibrocartilage within the knee spreads load and is tethered to the capsule and collateral ligament, so it tears more often than its partner. For degenerative tears, exercise therapy gives results similar to those of arthroscopic surgery.
- id: lateral-meniscus
  name: Lateral meniscus
  otherNames: [Outer knee cartilage, Lateral semilunar cartilage]
  type: joint
  regions: [knee]
  description: Almost a complete ring, it is the more mobile meniscus and carries most of the load in its compartment. It often tears with an acute anterior cruciate rupture. Only the outer rim has enough blood supply to heal well.
- id: patellofemoral-joint
  name: Patellofemoral joint
  otherNames: [PFJ, Kneecap joint]
  type: joint
  regions: [knee]
  description: The patella engages the femoral trochlea at about 20° of flexion. Joint stress rises with depth in a squat but towards full extension in resisted knee extension, which guides the choice of range in early rehabilitation.
- id: ankle-joint
  name: Ankle joint
  otherNames: [Talocrural joint, Ankle mortise]
  type: joint
  regions: [ankle-foot]
  description: The tibia and fibula grip the talus in a hinge that is most stable in dorsiflexion, when the wider front of the dome is engaged. Walking needs about 10° of dorsiflexion, and descending stairs needs considerably more.
- id: subtalar-joint
  name: Subtalar joint
  otherNames: [Talocalcaneal joint, STJ]
  type: joint
  regions: [ankle-foot]
  description: The calcaneus inverts and everts beneath the talus about an oblique axis, linking foot pronation with rotation of the leg. Stiffness after a heel fracture, or from tarsal coalition, makes uneven ground particularly difficult to walk on.
- id: tarsometatarsal-joints
  name: Tarsometatarsal joints
  otherNames: [Lisfranc joint, TMT joints]
  type: joint
  regions: [ankle-foot]
  description: These plane joints connect the cuneiforms and cuboid to the metatarsals. Injury is easily dismissed as a sprain, so midfoot pain with bruising on the sole or inability to rise on tiptoe calls for weight-bearing radiographs.
- id: first-metatarsophalangeal-joint
  name: First metatarsophalangeal joint
  otherNames: [First MTP joint, Big toe joint]
  type: joint
  regions: [ankle-foot]
  description: The body pivots over this joint at push-off, using roughly 45° to 60° of extension. It is the site of hallux valgus, hallux rigidus and most first attacks of gout, all of which shift weight to the outer forefoot.
