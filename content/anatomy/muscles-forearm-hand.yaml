- id: pronator-teres
  name: Pronator teres
  otherNames: [Round pronator]
  type: muscle
  regions: [elbow]
  origin: Medial epicondyle of the humerus and the ridge just above it (humeral head); coronoid process of the ulna (ulnar head)
  insertion: Middle of the lateral surface of the radius
  innervation: Median nerve (C6–C7)
  action: Pronates the forearm and assists elbow flexion
  description: It forms the medial border of the cubital fossa, and the median nerve passes between its two heads. Compression here can numb the skin over the thenar eminence, an area that is spared in carpal tunnel syndrome.
- id: flexor-carpi-radialis
  name: Flexor carpi radialis
  otherNames: [FCR]
  type: muscle
  regions: [elbow, wrist-hand]
  origin: Medial epicondyle of the humerus by the common flexor tendon
  insertion: Palmar bases of the second and third metacarpals
  innervation: Median nerve (C6–C7)
  action: Flexes and radially deviates the wrist
  description: Its tendon stands out at the wrist, with the radial pulse immediately lateral to it. Its origin is commonly involved in golfer's elbow, and arthritis around the trapezium can irritate the tendon in its own narrow tunnel.
- id: palmaris-longus
  name: Palmaris longus
  otherNames: [Long palmar muscle]
  type: muscle
  regions: [elbow, wrist-hand]
  origin: Medial epicondyle of the humerus by the common flexor tendon
  insertion: Palmar aponeurosis and flexor retinaculum
  innervation: Median nerve (C7–C8)
  action: Weakly flexes the wrist and tenses the palmar fascia
  description: Roughly one person in seven lacks it, with wide variation between populations and no loss of grip, so it is a favourite tendon graft. It shows when the thumb and little finger are pinched together with the wrist flexed.
- id: flexor-carpi-ulnaris
  name: Flexor carpi ulnaris
  otherNames: [FCU]
  type: muscle
  regions: [elbow, wrist-hand]
  origin: Medial epicondyle of the humerus, and olecranon and posterior border of the ulna
  insertion: Pisiform, and through ligaments the hook of the hamate and fifth metacarpal
  innervation: Ulnar nerve (C7–T1)
  action: Flexes and ulnar-deviates the wrist
  description: The only forearm muscle supplied wholly by the ulnar nerve, which enters between its two heads at the cubital tunnel. It drives the downstroke in hammering. When it is weak, the flexing wrist drifts towards the thumb.
- id: flexor-digitorum-superficialis
  name: Flexor digitorum superficialis
  otherNames: [FDS, Flexor digitorum sublimis]
  type: muscle
  regions: [wrist-hand, elbow]
  origin: Medial epicondyle of the humerus, coronoid process of the ulna and anterior border of the radius
  insertion: Sides of the middle phalanges of the four fingers
  innervation: Median nerve (C7–T1)
  action: Flexes the proximal interphalangeal joints, then the metacarpophalangeal joints and wrist
  description: Each of its four tendons splits to let the profundus tendon through. To test it, hold the other fingers straight, which disables profundus, and ask the patient to bend the free finger at its middle joint.
- id: flexor-digitorum-profundus
  name: Flexor digitorum profundus
  otherNames: [FDP]
  type: muscle
  regions: [wrist-hand, elbow]
  origin: Upper three-quarters of the anterior and medial ulna, and the interosseous membrane
  insertion: Palmar bases of the distal phalanges of the four fingers
  innervation: Anterior interosseous nerve to the index and middle fingers, and ulnar nerve to the ring and little fingers (C8–T1)
  action: Flexes the distal interphalangeal joints and assists flexion of every other joint that it crosses
  description: The only flexor of the fingertips, and the key muscle for C8. Avulsion of a tendon, usually from a ring finger caught in an opponent's shirt, is called jersey finger and needs surgical repair within days.
- id: flexor-pollicis-longus
  name: Flexor pollicis longus
  otherNames: [FPL]
  type: muscle
  regions: [wrist-hand, elbow]
  origin: Anterior surface of the radius and the interosseous membrane
  insertion: Palmar base of the distal phalanx of the thumb
  innervation: Anterior interosseous branch of the median nerve (C7–C8; C8–T1 in some sources)
  action: Flexes the interphalangeal joint of the thumb and assists at its other joints
  description: Its tendon is the most radial of the nine in the carpal tunnel. In anterior interosseous nerve palsy the patient cannot make a round OK sign, and pinches with the pads of a straight thumb and index finger.
- id: pronator-quadratus
  name: Pronator quadratus
  otherNames: [Square pronator]
  type: muscle
  regions: [wrist-hand, elbow]
  origin: Distal quarter of the anterior surface of the ulna
  insertion: Distal quarter of the anterior surface of the radius
  innervation: Anterior interosseous branch of the median nerve (C7–C8; C8–T1 in some sources)
  action: Pronates the forearm and holds the distal radius and ulna together
  description: The deepest anterior forearm muscle starts all pronation, with pronator teres joining for speed or power. It is tested with the elbow fully flexed, and surgeons lift it to place a volar plate on a distal radius fracture.
- id: brachioradialis
  name: Brachioradialis
  otherNames: [Supinator longus]
  type: muscle
  regions: [elbow]
  origin: Upper two-thirds of the lateral supracondylar ridge of the humerus
  insertion: Lateral side of the distal radius, just above the styloid process
  innervation: Radial nerve (C5–C6)
  action: Flexes the elbow and returns the forearm towards mid-rotation
  description: An elbow flexor supplied by the nerve of the extensors, best seen on resisted flexion with the thumb uppermost. It produces the so-called supinator jerk and is usually the first muscle to recover after radial palsy in the arm.
- id: extensor-carpi-radialis-longus
  name: Extensor carpi radialis longus
  otherNames: [ECRL]
  type: muscle
  regions: [elbow, wrist-hand]
  origin: Lower third of the lateral supracondylar ridge of the humerus
  insertion: Dorsal base of the second metacarpal
  innervation: Radial nerve (C6–C7)
  action: Extends and radially deviates the wrist
  description: It is supplied above the elbow, so in posterior interosseous nerve palsy the wrist still extends, although with radial drift. In C6 tetraplegia it powers the tenodesis grasp, in which wrist extension closes the fingers passively.
- id: extensor-carpi-radialis-brevis
  name: Extensor carpi radialis brevis
  otherNames: [ECRB]
  type: muscle
  regions: [elbow, wrist-hand]
  origin: Lateral epicondyle of the humerus by the common extensor tendon
  insertion: Dorsal base of the third metacarpal
  innervation: Deep branch of the radial nerve (C7–C8)
  action: Extends the wrist, assists radial deviation and holds the wrist steady during grip
  description: It contracts whenever the hand grips, preventing the finger flexors from bending the wrist. That constant demand explains why its origin is the usual site of tennis elbow, and why pain-free grip strength is a useful outcome measure.
- id: extensor-digitorum
  name: Extensor digitorum
  otherNames: [EDC, Extensor digitorum communis]
  type: muscle
  regions: [wrist-hand, elbow]
  origin: Lateral epicondyle of the humerus by the common extensor tendon
  insertion: Middle and distal phalanges of the four fingers through the extensor expansions
  innervation: Posterior interosseous nerve (C7–C8)
  action: Extends the metacarpophalangeal joints and assists interphalangeal and wrist extension
  description: Cross-links on the back of the hand limit independent movement of its tendons and can mask a laceration. Rupture of the terminal tendon causes mallet finger, while rupture of the central slip leads to a boutonnière deformity.
- id: extensor-digiti-minimi
  name: Extensor digiti minimi
  otherNames: [EDM, Extensor digiti quinti]
  type: muscle
  regions: [wrist-hand, elbow]
  origin: Lateral epicondyle of the humerus by the common extensor tendon
  insertion: Extensor expansion over the proximal phalanx of the little finger
  innervation: Posterior interosseous nerve (C7–C8)
  action: Extends the little finger independently of the others
  description: Its tendon occupies the fifth extensor compartment, directly over the distal radioulnar joint. In rheumatoid arthritis it is often the first extensor to fray through, so a dropped little finger warns that further ruptures may follow.
- id: extensor-carpi-ulnaris
  name: Extensor carpi ulnaris
  otherNames: [ECU]
  type: muscle
  regions: [wrist-hand, elbow]
  origin: Lateral epicondyle of the humerus and posterior border of the ulna
  insertion: Medial side of the base of the fifth metacarpal
  innervation: Posterior interosseous nerve (C7–C8)
  action: Extends and ulnar-deviates the wrist
  description: Its tendon runs in a groove on the ulnar head, in a sheath that blends with the triangular fibrocartilage complex. Tendinopathy or snapping during supination is a frequent cause of ulnar wrist pain in tennis players and golfers.
- id: supinator
  name: Supinator
  otherNames: [Supinator brevis]
  type: muscle
  regions: [elbow]
  origin: Lateral epicondyle of the humerus, radial collateral and annular ligaments, and supinator crest of the ulna
  insertion: Posterior, lateral and anterior surfaces of the upper third of the radius
  innervation: Deep branch of the radial nerve (C6–C7; C5–C6 in some sources)
  action: Supinates the forearm at any elbow angle
  description: It wraps around the radius and handles slow, unresisted supination without help from biceps. The deep radial nerve enters under its fibrous upper edge, the arcade of Frohse, where compression can be mistaken for tennis elbow.
- id: abductor-pollicis-longus
  name: Abductor pollicis longus
  otherNames: [APL]
  type: muscle
  regions: [wrist-hand]
  origin: Posterior surfaces of the ulna, radius and interosseous membrane
  insertion: Lateral side of the base of the first metacarpal
  innervation: Posterior interosseous nerve (C7–C8)
  action: Abducts and extends the thumb at the carpometacarpal joint; assists radial deviation of the wrist
  description: It spirals over the radial wrist extensors and enters the first extensor compartment, often as several slips. Thickening of that compartment is de Quervain's tenosynovitis, with pain at the radial styloid when lifting a baby or wringing a cloth.
- id: extensor-pollicis-brevis
  name: Extensor pollicis brevis
  otherNames: [EPB]
  type: muscle
  regions: [wrist-hand]
  origin: Posterior surface of the distal radius and the interosseous membrane
  insertion: Dorsal base of the proximal phalanx of the thumb
  innervation: Posterior interosseous nerve (C7–C8)
  action: Extends the metacarpophalangeal and carpometacarpal joints of the thumb
  description: With abductor pollicis longus it forms the front border of the anatomical snuffbox. It often runs in a separate subcompartment at the wrist, which is one reason why an injection for de Quervain's tenosynovitis may fail.
- id: extensor-pollicis-longus
  name: Extensor pollicis longus
  otherNames: [EPL]
  type: muscle
  regions: [wrist-hand]
  origin: Middle third of the posterior surface of the ulna and the interosseous membrane
  insertion: Dorsal base of the distal phalanx of the thumb
  innervation: Posterior interosseous nerve (C7–C8)
  action: Extends all joints of the thumb and lifts it behind the plane of the palm
  description: Its tendon turns around Lister's tubercle and may rupture there some weeks after even an undisplaced distal radius fracture. Test it by asking the patient to lift the thumb with the palm flat on a table.
- id: extensor-indicis
  name: Extensor indicis
  otherNames: [EIP, Extensor indicis proprius]
  type: muscle
  regions: [wrist-hand]
  origin: Posterior surface of the distal ulna and the interosseous membrane
  insertion: Extensor expansion over the proximal phalanx of the index finger
  innervation: Posterior interosseous nerve (C7–C8)
  action: Extends the index finger independently of the others
  description: It lets the index finger point while the others stay in a fist. Being the most distal muscle of the radial nerve, it recovers last after a palsy. Surgeons often transfer it to replace a ruptured long thumb extensor.
- id: abductor-pollicis-brevis
  name: Abductor pollicis brevis
  otherNames: [APB]
  type: muscle
  regions: [wrist-hand]
  origin: Tubercles of the scaphoid and trapezium, and the flexor retinaculum
  insertion: Lateral side of the base of the proximal phalanx of the thumb
  innervation: Recurrent branch of the median nerve (C8–T1)
  action: Abducts the thumb at right angles to the palm and assists opposition
  description: The most superficial thenar muscle has the most dependable median supply, making it the one to test in carpal tunnel syndrome. Visible flattening indicates advanced compression and is a reason for prompt surgical referral.
- id: flexor-pollicis-brevis
  name: Flexor pollicis brevis
  otherNames: [FPB]
  type: muscle
  regions: [wrist-hand]
  origin: Tubercle of the trapezium and flexor retinaculum (superficial head); trapezoid and capitate (deep head)
  insertion: Lateral side of the base of the proximal phalanx of the thumb, through the radial sesamoid
  innervation: Recurrent branch of the median nerve to the superficial head, and deep branch of the ulnar nerve to the deep head (C8–T1)
  action: Flexes the metacarpophalangeal and carpometacarpal joints of the thumb
  description: It lies along the inner edge of the thenar eminence. Its double and variable nerve supply can preserve a surprisingly useful thumb after complete median nerve division, so its strength is a poor guide to that nerve.
- id: opponens-pollicis
  name: Opponens pollicis
  otherNames: [Thumb opposer]
  type: muscle
  regions: [wrist-hand]
  origin: Tubercle of the trapezium and the flexor retinaculum
  insertion: Whole lateral border of the first metacarpal
  innervation: Recurrent branch of the median nerve (C8–T1)
  action: Flexes and medially rotates the first metacarpal to oppose the thumb
  description: The deepest thenar muscle turns the thumb pad to face the fingers. Its paralysis makes buttons and coins difficult to handle, and strengthening it is part of stability training for osteoarthritis at the base of the thumb.
- id: adductor-pollicis
  name: Adductor pollicis
  otherNames: [Thumb adductor]
  type: muscle
  regions: [wrist-hand]
  origin: Capitate and bases of the second and third metacarpals (oblique head); shaft of the third metacarpal (transverse head)
  insertion: Medial side of the base of the proximal phalanx of the thumb
  innervation: Deep branch of the ulnar nerve (C8–T1)
  action: Adducts the thumb and powers key pinch
  description: This fan lies deep in the first web space. When ulnar nerve damage weakens it, the patient holds a sheet of paper by bending the thumb tip with flexor pollicis longus instead, which is Froment's sign.
- id: abductor-digiti-minimi-of-the-hand
  name: Abductor digiti minimi of the hand
  otherNames: [ADM, Abductor digiti minimi]
  type: muscle
  regions: [wrist-hand]
  origin: Pisiform and the tendon of flexor carpi ulnaris
  insertion: Medial side of the base of the proximal phalanx of the little finger
  innervation: Deep branch of the ulnar nerve (C8–T1)
  action: Abducts the little finger and helps to flex its metacarpophalangeal joint
  description: It forms the fleshy ulnar border of the palm and widens the grasp around large objects. It is the key muscle for T1 in spinal cord injury classification and the usual recording site in ulnar nerve conduction studies.
- id: opponens-digiti-minimi
  name: Opponens digiti minimi
  otherNames: [ODM]
  type: muscle
  regions: [wrist-hand]
  origin: Hook of the hamate and the flexor retinaculum
  insertion: Medial border of the fifth metacarpal
  innervation: Deep branch of the ulnar nerve (C8–T1)
  action: Draws the fifth metacarpal forwards and rotates it towards the thumb
  description: The deepest hypothenar muscle cups the palm and moulds the hand around a handle. In ulnar nerve palsy the transverse arch flattens, so the patient struggles to hold water or tablets in the hollow of the hand.
- id: lumbricals-of-the-hand
  name: Lumbricals of the hand
  otherNames: [Lumbricals]
  type: muscle
  regions: [wrist-hand]
  origin: Tendons of flexor digitorum profundus in the palm
  insertion: Radial sides of the extensor expansions over the proximal phalanges of the fingers
  innervation: Median nerve to the lateral two and deep branch of the ulnar nerve to the medial two (C8–T1)
  action: Flex the metacarpophalangeal joints while extending the interphalangeal joints
  description: Four worm-like muscles run from tendon to tendon and tune the balance between the long flexors and extensors. Survival of the lateral pair explains why clawing in ulnar palsy is largely confined to the ring and little fingers.
- id: dorsal-interossei-of-the-hand
  name: Dorsal interossei of the hand
  otherNames: [Dorsal interossei, First dorsal interosseous]
  type: muscle
  regions: [wrist-hand]
  origin: Adjacent sides of the metacarpals, each muscle by two heads
  insertion: Bases of the proximal phalanges and extensor expansions of the index, middle and ring fingers
  innervation: Deep branch of the ulnar nerve (C8–T1)
  action: Abduct the fingers from the line of the middle finger; flex the metacarpophalangeal and extend the interphalangeal joints
  description: Four bipennate muscles fill the spaces between the metacarpals. Hollowing of the first web space is an early sign of ulnar neuropathy, but wasting there without sensory loss should also raise the question of motor neurone disease.
- id: palmar-interossei
  name: Palmar interossei
  otherNames: [Volar interossei]
  type: muscle
  regions: [wrist-hand]
  origin: Palmar surfaces of the second, fourth and fifth metacarpals
  insertion: Extensor expansions and bases of the proximal phalanges of the same fingers
  innervation: Deep branch of the ulnar nerve (C8–T1)
  action: Adduct the fingers towards the middle finger; flex the metacarpophalangeal and extend the interphalangeal joints
  description: Three unipennate muscles close the spread fingers, and some texts count a fourth in the thumb. Test them by pulling on a card held between two straight fingers, since any flexion lets the long flexors substitute.
