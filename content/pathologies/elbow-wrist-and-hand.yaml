- id: lateral-elbow-tendinopathy
  name: Lateral elbow tendinopathy
  otherNames: [Tennis elbow, Lateral epicondylitis, Lateral epicondylalgia]
  summary: Pain at the common extensor origin, chiefly extensor carpi radialis brevis, provoked by gripping.
  area: musculoskeletal
  regions: [elbow]
  presentation: The outside of my elbow has been sore since a weekend of hedge cutting. Lifting the kettle or even shaking hands sends a pain down my forearm.
  signs:
    - Tenderness on or just distal to the lateral epicondyle
    - Pain on resisted wrist or middle finger extension
    - Reduced pain-free grip strength with full elbow movement
  symptoms:
    - Lateral elbow pain on gripping, wringing or lifting with the palm down
    - Aching into the back of the forearm without tingling
  symptomIds: [elbow-pain, gripping-pain, weak-grip]
  causes:
    - Repeated or unaccustomed loading of the wrist extensors, with disordered tendon repair
  riskFactors: [Age 35–55, Forceful repetitive hand work, Racket sports, Smoking]
  differentials: [Radial tunnel syndrome, Cervical radiculopathy, Radiocapitellar osteoarthritis, Posterolateral rotatory instability]
  treatment: Explain that most cases settle within a year. Adjust gripping tasks, lift with the palm up and build wrist extensor strength with slow progressive resistance. Mobilisation with movement or a forearm strap may ease pain in the short term. Avoid routine corticosteroid injection, which helps for a few weeks but increases recurrence. Evidence for shockwave, platelet-rich plasma and surgery is unconvincing.
  scaleIds: [uefi-20, nprs]
  exerciseIds: [isometric-wrist-extension, wrist-extensor-stretch, soft-ball-grip, wrist-extension-with-dumbbell, hammer-forearm-rotation, eccentric-wrist-extensor-bar-twist, band-resisted-backhand]
  topicIds: [elbow-disorders, tendinopathy, mobilisation-with-movement-and-muscle-energy]

- id: medial-elbow-tendinopathy
  name: Medial elbow tendinopathy
  otherNames: [Golfer's elbow, Medial epicondylitis, Medial epicondylalgia]
  summary: Load-related pain at the flexor-pronator origin, mainly involving pronator teres and flexor carpi radialis.
  area: musculoskeletal
  regions: [elbow]
  presentation: The knobbly bit on the inside of my elbow is tender to touch. It hurts when I use a screwdriver or do pull-ups, and aches afterwards.
  signs:
    - Tenderness just distal and anterior to the medial epicondyle
    - Pain on resisted pronation and wrist flexion
    - A stable elbow on valgus stress, sometimes with an irritable ulnar nerve
  symptoms:
    - Gradual medial elbow pain spreading into the front of the forearm
    - Discomfort with carrying, climbing or a firm grip
  symptomIds: [elbow-pain, gripping-pain, weak-grip]
  causes:
    - Repeated forceful wrist flexion and pronation beyond the capacity of the tendon
  riskFactors: [Golf or climbing or throwing, Regular use of hand tools, Middle age, Obesity and smoking]
  differentials: [Ulnar collateral ligament injury of the elbow, Cubital tunnel syndrome, Cervical radiculopathy, Medial epicondyle apophysitis]
  treatment: Cut back the provoking load without resting completely, then strengthen the wrist flexors and pronators over about three months. Review technique, handle size and shoulder strength. Most of the evidence is extrapolated from the lateral elbow. Injection offers only brief relief and lies close to the ulnar nerve; debridement is a last resort after prolonged rehabilitation.
  scaleIds: [uefi-20, nprs]
  exerciseIds: [isometric-wrist-flexion, wrist-flexor-stretch, wrist-flexion-with-dumbbell, band-resisted-pronation, farmers-carry, wrist-ball-flips]
  topicIds: [elbow-disorders, tendinopathy]

- id: elbow-ucl-injury
  name: Ulnar collateral ligament injury of the elbow
  otherNames: [Elbow UCL tear, Thrower's elbow, Valgus instability of the elbow]
  summary: Attenuation or rupture of the anterior bundle of the medial elbow ligament under valgus load.
  area: sports
  regions: [elbow]
  presentation: The inside of my elbow had been niggling for weeks, then I felt a pop throwing the javelin. Everyday things are fine, but I cannot throw hard at all.
  signs:
    - Tenderness about 2 cm distal to the medial epicondyle
    - Pain or increased opening with valgus stress
    - Slight loss of extension, with or without ulnar nerve irritation
  symptoms:
    - Medial pain in late cocking and early acceleration
    - Reduced throwing speed and control
  symptomIds: [elbow-pain, pop-at-injury, hand-tingling]
  causes:
    - Cumulative valgus strain from overarm throwing
    - A fall on the outstretched hand or an elbow dislocation
  riskFactors: [High throwing volume and speed, Throwing while fatigued, Year-round competition, Restricted shoulder rotation]
  differentials: [Medial elbow tendinopathy, Cubital tunnel syndrome, Medial epicondyle avulsion, Bone stress injury]
  treatment: Partial tears are managed with at least six weeks away from throwing while the flexor-pronator muscles, shoulder and trunk are strengthened, followed by an interval throwing programme. An adolescent with sudden medial pain needs a radiograph for avulsion. Complete tears in competitive throwers, or failed rehabilitation, may need repair or graft reconstruction, after which return commonly takes a year or longer.
  scaleIds: [uefi-20]
  exerciseIds: [active-elbow-flexion-and-extension, isometric-wrist-flexion, band-shoulder-external-rotation, band-resisted-pronation, ulnar-deviation-with-band, medicine-ball-chest-pass, wrist-ball-flips, step-and-throw]
  topicIds: [elbow-disorders, elbow-and-forearm-motion, training-load-and-injury-prevention]

- id: distal-biceps-rupture
  name: Distal biceps tendon rupture
  otherNames: [Distal biceps tear, Torn biceps at the elbow]
  summary: Avulsion of the biceps tendon from the radial tuberosity, which weakens supination more than flexion.
  area: musculoskeletal
  regions: [elbow]
  referral: urgent
  presentation: I tried to catch a sofa as it slipped and felt a snap at the front of my elbow. It is badly bruised, and the muscle seems to have moved up my arm.
  signs:
    - No tendon that can be hooked with a finger in the cubital fossa
    - Proximal retraction of the muscle belly and medial forearm bruising
    - Marked weakness of supination, with flexion preserved by brachialis
  symptoms:
    - Sudden tearing pain that fades to an ache within days
    - Early fatigue when turning a key or screwdriver
  symptomIds: [elbow-pain, pop-at-injury, bruising, visible-deformity]
  causes:
    - An unexpected eccentric load on the flexed, supinated elbow
  riskFactors: [Men aged 40–60, Smoking, Anabolic steroid use, Heavy weight training]
  differentials: [Partial distal biceps tear, Brachialis strain, Bicipitoradial bursitis, Long head of biceps tendinopathy]
  treatment: Refer within days, because direct repair is easiest in the first two to three weeks, before the tendon retracts and scars. Active people are usually offered reattachment, followed by protected movement and gradual strengthening, with heavy lifting at around four to six months. People with low demands may choose rehabilitation alone and accept some lasting loss of supination strength and endurance.
  scaleIds: [uefi-20]
  exerciseIds: [full-fist-tendon-glide, seated-scapular-retraction, active-forearm-rotation, active-elbow-flexion-and-extension, isometric-elbow-flexion, hammer-forearm-rotation, dumbbell-biceps-curl]
  topicIds: [elbow-disorders, elbow-forearm-wrist-and-hand]

- id: cubital-tunnel-syndrome
  name: Cubital tunnel syndrome
  otherNames: [Ulnar neuropathy at the elbow, Ulnar nerve entrapment, Ulnar nerve palsy, Trapped funny bone nerve]
  summary: Compression or traction of the ulnar nerve behind the medial epicondyle; the second commonest arm entrapment.
  area: musculoskeletal
  regions: [elbow, wrist-hand]
  presentation: My little and ring fingers go numb when I hold the phone or sleep with my arm bent. Lately I have been fumbling with keys and nail clippers.
  signs:
    - Reduced sensation in the little finger, half the ring finger and the dorsal ulnar hand
    - Weak finger abduction and key pinch
    - Wasting of the first dorsal interosseous and clawing in advanced cases
  symptoms:
    - Tingling brought on by sustained elbow flexion
    - Medial elbow aching and loss of fine hand control
  symptomIds: [hand-tingling, elbow-pain, weak-grip, hand-clumsiness, muscle-wasting]
  causes:
    - Narrowing of the tunnel and stretching of the nerve in flexion
    - Direct pressure, osteophytes or recurrent subluxation of the nerve
  riskFactors: [Habitual leaning on the elbow, Previous elbow fracture or valgus deformity, Diabetes]
  differentials: [Cervical radiculopathy, Thoracic outlet syndrome, Ulnar nerve compression in Guyon's canal, Motor neurone disease]
  treatment: Mild intermittent symptoms often resolve when the patient stops leaning on the elbow and avoids prolonged flexion. A towel or splint can limit bending at night, although splints and nerve gliding add little to advice in trials. Constant numbness, weakness or wasting calls for prompt nerve conduction studies and an opinion on decompression, since lost intrinsic muscle recovers poorly.
  scaleIds: [uefi-20]
  exerciseIds: [active-finger-spread, tabletop-tendon-glide, ulnar-nerve-slider, finger-abduction-with-elastic, key-pinch-with-putty]
  topicIds: [elbow-disorders, peripheral-nerve-injury-and-facial-palsy, neurodynamics]

- id: carpal-tunnel-syndrome
  name: Carpal tunnel syndrome
  otherNames: [CTS, Median nerve entrapment, Trapped nerve in the wrist]
  summary: Compression of the median nerve beneath the flexor retinaculum, with night-time tingling in the radial digits.
  area: musculoskeletal
  regions: [wrist-hand]
  presentation: I wake most nights with my thumb and first two fingers dead and tingling, and I have to shake my hand to bring it back. It happens when I am driving too.
  signs:
    - Reduced sensation in the radial three and a half digits, sparing the thenar skin
    - Tingling provoked by wrist flexion or pressure over the tunnel
    - Weakness and wasting of abductor pollicis brevis when severe
  symptoms:
    - Nocturnal pins and needles relieved by shaking the hand
    - Dropping small objects, with aching that may spread up the forearm
  symptomIds: [hand-tingling, night-pain, hand-clumsiness, weak-grip, wrist-pain]
  causes:
    - Raised pressure in the tunnel, causing ischaemia and then demyelination of the nerve
  riskFactors: [Pregnancy, Obesity, Diabetes or hypothyroidism, Rheumatoid arthritis, Forceful gripping and vibrating tools]
  differentials: [Cervical radiculopathy, Cervical myelopathy, Peripheral neuropathy, Thumb base osteoarthritis, Pronator syndrome]
  treatment: For mild or moderate symptoms, try a neutral wrist splint at night for about six weeks and reduce provoking tasks. Corticosteroid injection works faster but relapse is common. Symptoms that begin in pregnancy often settle after delivery. Refer for surgical release if conservative care fails, and do so promptly when there is constant numbness or thenar weakness.
  scaleIds: [uefi-20, nprs]
  exerciseIds: [hook-fist-tendon-glide, straight-fist-tendon-glide, thumb-palmar-abduction, thumb-opposition-to-fingertips, median-nerve-slider, median-nerve-glide-at-wrist]
  topicIds: [wrist-and-hand-disorders, peripheral-nerve-injury-and-facial-palsy, work-related-disorders-and-return-to-work]

- id: de-quervains-tenosynovitis
  name: De Quervain's tenosynovitis
  otherNames: [De Quervain's disease, De Quervain's tendinopathy, Mother's thumb]
  summary: Painful thickening of the sheath around abductor pollicis longus and extensor pollicis brevis at the radial styloid.
  area: musculoskeletal
  regions: [wrist-hand]
  presentation: I get a sharp pain on the thumb side of my wrist every time I pick up my baby. There is a small swelling there, and wringing out a cloth is awful.
  signs:
    - Tenderness and firm swelling over the first dorsal compartment
    - Pain on ulnar deviation with the thumb flexed
    - Pain on resisted thumb extension or abduction
  symptoms:
    - Radial wrist pain with lifting, pinching and twisting
    - Occasional catching as the thumb moves
  symptomIds: [wrist-pain, gripping-pain]
  causes:
    - Degenerative thickening of the extensor retinaculum that restricts tendon gliding
    - Repeated thumb abduction combined with wrist deviation
  riskFactors: [Late pregnancy and caring for an infant, Female sex, A new repetitive hand task, A septum within the compartment]
  differentials: [Thumb base osteoarthritis, Scaphoid fracture, Intersection syndrome, Superficial radial nerve irritation]
  treatment: Corticosteroid injection into the sheath, combined with three to four weeks in a thumb spica splint, has the best evidence. Teach lifting with the wrist neutral and the palms up, then reintroduce thumb and wrist loading gradually. A splint and advice alone suit mild cases. Surgical release is effective when symptoms persist after one or two injections.
  scaleIds: [uefi-20, nprs]
  exerciseIds: [thumb-tip-flexion, thumb-opposition-to-fingertips, isometric-thumb-extension, active-wrist-deviation, first-dorsal-compartment-stretch, radial-deviation-with-hammer]
  topicIds: [wrist-and-hand-disorders, wrist-motion-and-grip]

- id: trigger-finger
  name: Trigger finger
  otherNames: [Stenosing flexor tenosynovitis, Trigger thumb, Locking finger]
  summary: Catching of a thickened flexor tendon at the A1 pulley, so that the digit locks in flexion and snaps straight.
  area: musculoskeletal
  regions: [wrist-hand]
  presentation: My ring finger is stuck down in my palm when I wake up. I have to pull it straight with my other hand, and it goes with a painful click.
  signs:
    - A tender nodule over the metacarpal head that moves with the tendon
    - Visible snapping as the patient opens a full fist
    - Flexion contracture of the proximal interphalangeal joint when long-standing
  symptoms:
    - Clicking or locking that is worst in the morning
    - Pain in the distal palm when gripping a handle
  symptomIds: [joint-locking, joint-clicking, gripping-pain]
  causes:
    - A size mismatch between the flexor tendon and a thickened first annular pulley
  riskFactors: [Diabetes, Women aged over 50, Rheumatoid arthritis, Coexisting carpal tunnel syndrome]
  differentials: [Dupuytren's disease, Rheumatoid arthritis, Extensor tendon subluxation, Flexor sheath infection]
  treatment: Early cases may settle with less forceful gripping and a splint that blocks one finger joint for six to ten weeks, keeping the other joints mobile. Corticosteroid injection resolves most of the remainder, although it is less successful in diabetes. Release of the pulley is offered for recurrence or a digit that stays locked.
  scaleIds: [uefi-20]
  exerciseIds: [tabletop-tendon-glide, hook-fist-tendon-glide, single-finger-lifts, finger-extension-stretch, straight-fist-tendon-glide]
  topicIds: [wrist-and-hand-disorders, elbow-forearm-wrist-and-hand]

- id: thumb-base-osteoarthritis
  name: Thumb base osteoarthritis
  otherNames: [First carpometacarpal osteoarthritis, Thumb CMC OA, Trapeziometacarpal osteoarthritis, Thumb arthritis]
  summary: Osteoarthritis of the saddle joint between the trapezium and first metacarpal, which makes pinch painful.
  area: musculoskeletal
  regions: [wrist-hand]
  presentation: I cannot open jars or turn a stiff key any more because of the pain at the bottom of my thumb. The joint looks squarer than it used to.
  signs:
    - Squaring and tenderness at the base of the first metacarpal
    - Pain and crepitus on axial compression with rotation
    - A narrowed web space with compensatory metacarpophalangeal hyperextension
  symptoms:
    - Aching after writing, sewing or other sustained pinching
    - Weak pinch and brief stiffness after rest
  symptomIds: [wrist-pain, gripping-pain, weak-grip, start-up-stiffness]
  causes:
    - Cartilage loss in a mobile joint that bears many times the force applied at the thumb tip
  riskFactors: [Women after the menopause, Family history of hand osteoarthritis, Ligament laxity, Previous fracture into the joint]
  differentials: [De Quervain's tenosynovitis, Carpal tunnel syndrome, Scaphoid fracture, Rheumatoid arthritis]
  treatment: Teach joint protection with wider grips and simple aids, and exercise to maintain the web space and strengthen the thenar muscles and first dorsal interosseous. A topical anti-inflammatory drug is the first medicine to try. A splint helps some people during demanding tasks. Injection may ease a flare, and trapeziectomy or joint replacement is considered for persistent disabling pain.
  scaleIds: [uefi-20, nprs]
  exerciseIds: [thumb-web-space-stretch, thumb-palmar-abduction, thumb-c-position-hold, first-dorsal-interosseous-lift, tip-pinch-with-putty]
  topicIds: [osteoarthritis, wrist-and-hand-disorders, wrist-motion-and-grip]

- id: distal-radius-fracture
  name: Distal radius fracture
  otherNames: [Colles' fracture, Smith's fracture, Broken wrist]
  summary: The usual fracture after a fall on the outstretched hand; displaced dorsally in Colles' type and palmarly in Smith's.
  area: musculoskeletal
  regions: [wrist-hand]
  referral: emergency
  presentation: I slipped on the ice and put my hand out to save myself. My wrist swelled straight away and looks bent, and I cannot bear to turn it over.
  signs:
    - Bony tenderness and swelling just proximal to the wrist joint
    - A dinner-fork deformity with dorsal displacement
    - Altered median nerve sensation in some displaced injuries
  symptoms:
    - Immediate pain and inability to grip or rotate the forearm
    - Stiffness and weakness after the cast is removed
  symptomIds: [wrist-pain, visible-deformity, bruising, focal-bone-pain, joint-swelling]
  causes:
    - A low-energy fall on fragile bone, or a high-energy fall in sport
  riskFactors: [Osteoporosis, Women after the menopause, Icy surfaces, Snowboarding and skating]
  differentials: [Scaphoid fracture, Triangular fibrocartilage complex injury, Scapholunate ligament injury]
  treatment: After radiographs and any reduction, stable fractures spend four to six weeks in a cast, while unstable ones are wired or plated. Elevate the hand and move the fingers, elbow and shoulder from the first day. Then restore supination, extension and grip through exercise and daily use. Watch for median nerve compression, complex regional pain syndrome and late rupture of extensor pollicis longus, and assess bone health after 50.
  scaleIds: [uefi-20, nprs]
  exerciseIds: [elevated-fist-pumps, hook-fist-tendon-glide, active-wrist-flexion-and-extension, active-forearm-rotation, assisted-supination-stretch, soft-ball-grip, wrist-extension-with-dumbbell, table-weight-shift-through-arms]
  topicIds: [wrist-and-hand-disorders, fractures-and-their-healing, osteoporosis]

- id: scaphoid-fracture
  name: Scaphoid fracture
  otherNames: [Broken scaphoid, Fractured scaphoid]
  summary: The commonest carpal fracture; easily mistaken for a sprain, and prone to non-union and proximal pole necrosis.
  area: musculoskeletal
  regions: [wrist-hand]
  referral: urgent
  presentation: I fell on my hand playing football two weeks ago and thought it was a sprain. It still hurts in the hollow by my thumb, and I cannot do a press-up.
  signs:
    - Tenderness in the anatomical snuffbox and over the scaphoid tubercle
    - Pain on axial compression of the thumb
    - Little swelling, and first radiographs that may appear normal
  symptoms:
    - A deep, dull radial wrist ache
    - Pain with pinching or pushing through the extended wrist
  symptomIds: [wrist-pain, focal-bone-pain, gripping-pain]
  causes:
    - A fall on the hyperextended, radially deviated wrist, usually breaking the waist of the bone
  riskFactors:
    - Young men in contact or board sports
    - Smoking, displacement and late diagnosis raise the risk of non-union
  differentials: [Distal radius fracture, Scapholunate ligament injury, De Quervain's tenosynovitis, Thumb base osteoarthritis]
  treatment: Splint on suspicion and arrange same-day imaging, with MRI if radiographs are normal. An undisplaced waist fracture usually unites after six to eight weeks in a cast. Displaced and proximal pole fractures are often fixed with a screw, because blood enters the bone distally and the proximal fragment may die. Restore movement and grip afterwards, delaying impact until union is confirmed.
  scaleIds: [uefi-20]
  exerciseIds: [hook-fist-tendon-glide, thumb-opposition-to-fingertips, active-wrist-flexion-and-extension, active-wrist-deviation, prayer-stretch, soft-ball-grip, table-weight-shift-through-arms]
  topicIds: [wrist-and-hand-disorders, fractures-and-their-healing, reading-musculoskeletal-imaging]

- id: tfcc-injury
  name: Triangular fibrocartilage complex injury
  otherNames: [TFCC tear, TFCC injury, Torn wrist cartilage]
  summary: A traumatic or degenerative tear of the disc and ligaments that cushion the ulnar wrist and steady the distal radioulnar joint.
  area: musculoskeletal
  regions: [wrist-hand]
  presentation: The little finger side of my wrist has hurt since a drill jammed and twisted it. It clicks when I turn a door handle, and pushing up from a chair is painful.
  signs:
    - Tenderness in the soft spot between the ulnar styloid and flexor carpi ulnaris
    - Pain on loaded ulnar deviation with forearm rotation
    - Excess glide of the distal ulna when the deep fibres are detached
  symptoms:
    - Ulnar wrist pain and clicking on twisting
    - Weak grip and reluctance to bear weight through the hand
  symptomIds: [wrist-pain, joint-clicking, gripping-pain, weak-grip]
  causes:
    - A fall on the pronated, extended wrist or a forced twist
    - Gradual wear from ulnocarpal impaction
  riskFactors: [Positive ulnar variance, Previous distal radius fracture, Gymnastics and racket sports]
  differentials: [Extensor carpi ulnaris tendinopathy, Lunotriquetral ligament injury, Distal radius fracture, Rheumatoid arthritis]
  treatment: If the distal radioulnar joint is stable, splint for four to six weeks, then train proprioception and strengthen pronator quadratus and extensor carpi ulnaris before graded weight bearing. Instability needs an early hand surgery opinion. For persistent pain, vascular peripheral tears can be repaired, avascular central tears are debrided, and a long ulna may be shortened.
  scaleIds: [uefi-20, nprs]
  exerciseIds: [active-wrist-flexion-and-extension, wrist-position-matching, isometric-wrist-extension, palm-ball-balance, band-resisted-pronation, table-weight-shift-through-arms]
  topicIds: [wrist-and-hand-disorders, elbow-and-forearm-motion]
