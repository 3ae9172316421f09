- id: non-specific-low-back-pain
  ageRange: [14, 90]
  findings:
    - Low back pain after lifting, bending or gardening
    - Ache across the lower back
    - Back spasm and stiffness
    - Eases with movement, heat and changing position
    - Worse after sitting at a desk
    - Mechanical pain that stays in the back
    - Tweaked or pulled back

- id: lumbar-radiculopathy
  ageRange: [18, 80]
  findings:
    - Pain shooting down one leg below the knee
    - Back of the thigh to the calf and outer foot
    - Worse sitting, bending, coughing or sneezing
    - Positive straight leg raise or slump
    - Tingling in the big toe or foot
    - L4, L5 or S1 dermatome
    - Leg pain worse than back pain

- id: lumbar-spinal-stenosis
  ageRange: [50, 100]
  findings:
    - Both legs ache and feel heavy on walking or standing
    - Eased by sitting or leaning forward on a shopping trolley
    - Can cycle without pain
    - Limited walking distance
    - Worse in extension

- id: spondylolysis-and-spondylolisthesis
  ageRange: [9, 28]
  findings:
    - Teenage gymnast, dancer, diver or cricket fast bowler
    - One-sided low back pain on arching or bending backwards
    - Pain on single-leg extension
    - Eases with rest from sport

- id: sacroiliac-joint-pain
  ageRange: [18, 80]
  findings:
    - One-sided pain over the PSIS or dimple
    - Points with one finger beside the sacrum
    - Buttock pain turning in bed or standing on one leg
    - Positive thigh thrust, compression and distraction
    - Laslett cluster

- id: adolescent-idiopathic-scoliosis
  ageRange: [9, 19]
  findings:
    - Teenage girl with uneven shoulders or waist
    - One shoulder blade sticks out
    - Rib hump on bending forward
    - Painless sideways curve of the spine
    - Growth spurt

- id: costochondritis
  ageRange: [12, 60]
  findings:
    - Sharp pain beside the breastbone
    - Reproduced by pressing where the ribs join the sternum
    - After coughing, bench press or push-ups
    - Worse on twisting or a deep breath

- id: temporomandibular-disorder
  ageRange: [12, 75]
  findings:
    - Jaw clicks or locks
    - Pain in front of the ear on chewing or yawning
    - Clenches or grinds the teeth
    - Limited mouth opening
    - Tender masseter
    - Bruxism and stress

- id: non-specific-neck-pain
  ageRange: [14, 90]
  findings:
    - Stiff aching neck after computer or desk work
    - Woke with a crick after sleeping awkwardly
    - Tight upper trapezius
    - Hurts to turn the head
    - Eases with heat and movement
    - Posture and stress

- id: whiplash-associated-disorder
  ageRange: [10, 90]
  findings:
    - Rear-end car collision or shunt
    - Hit from behind
    - Neck pain and stiffness the next day
    - Headache after a road accident

- id: cervical-radiculopathy
  ageRange: [25, 80]
  findings:
    - Neck pain radiating down one arm
    - Tingling in the thumb, index or middle finger
    - Worse looking up or turning the head
    - Eased with the hand on the head
    - Shoulder blade pain
    - C6 or C7 dermatome
    - Reduced biceps or triceps reflex

- id: cervicogenic-headache
  ageRange: [16, 80]
  findings:
    - One-sided headache that starts in the neck
    - From the base of the skull to behind the eye
    - Always the same side
    - Brought on by neck movement or desk posture
    - Stiff tender upper cervical joints

- id: migraine
  ageRange: [8, 65]
  findings:
    - Recurrent throbbing one-sided headache
    - Nausea
    - Sensitive to light and noise
    - Zigzag or flashing aura
    - Lies in a dark room
    - Attacks around periods lasting hours

- id: thoracic-outlet-syndrome
  ageRange: [15, 60]
  findings:
    - Arm goes heavy, dead and tingly when overhead
    - Carrying bags or a rucksack
    - Inner forearm and little finger
    - Tender scalenes above the collarbone
    - Arm tires quickly when drying hair or painting

- id: rotator-cuff-related-shoulder-pain
  ageRange: [18, 80]
  findings:
    - Outer shoulder and upper arm pain on reaching overhead
    - Painful arc
    - After painting, swimming or pressing
    - Full passive range
    - Resisted abduction painful but strong
    - Sore lying on it
    - Gradual onset

- id: rotator-cuff-tear
  ageRange: [40, 95]
  findings:
    - Weak shoulder after a fall or heavy lift
    - Unable to lift the arm actively
    - Passive range full
    - Arm drops when lowered
    - Weak external rotation with a lag
    - Night pain

- id: frozen-shoulder
  ageRange: [38, 72]
  findings:
    - Gradually stiffer painful shoulder over months
    - Active and passive range both restricted
    - External rotation lost most
    - Capsular pattern
    - Diabetes or thyroid disease
    - Unable to fasten a bra or reach behind the back
    - Night pain

- id: shoulder-instability
  ageRange: [12, 45]
  findings:
    - Shoulder slips or pops out of the socket
    - Feels loose
    - Previous dislocation or subluxation
    - Apprehension in abduction and external rotation
    - Dead arm when throwing or tackling

- id: slap-lesion
  ageRange: [16, 55]
  findings:
    - Deep shoulder pain with clicking and catching
    - Throwing or overhead athlete
    - Lost speed on the serve or throw
    - Late cocking
    - Traction injury

- id: biceps-tendinopathy
  ageRange: [20, 75]
  findings:
    - Pain at the front of the shoulder
    - Tender bicipital groove
    - Worse with curls, lifting and carrying
    - Spreads down the biceps

- id: acromioclavicular-joint-injury
  ageRange: [14, 65]
  findings:
    - Fell on the point of the shoulder in a tackle or off a bike
    - Pain on top of the shoulder
    - Bump or step at the end of the collarbone
    - Hurts to reach across the body

- id: glenohumeral-osteoarthritis
  ageRange: [55, 100]
  findings:
    - Years of deep shoulder ache and stiffness
    - Grinding and crepitus
    - Gradual loss of rotation
    - Joint space narrowing and osteophytes

- id: proximal-humeral-fracture
  ageRange: [50, 105]
  findings:
    - Older person fell on the shoulder
    - Bruising down the upper arm and chest
    - Cradles the arm and is unable to move it

- id: lateral-elbow-tendinopathy
  ageRange: [25, 70]
  findings:
    - Pain on the outside of the elbow
    - Gripping, lifting a kettle or shaking hands
    - Tender lateral epicondyle
    - Resisted wrist extension hurts
    - Screwdriver, mouse or backhand

- id: medial-elbow-tendinopathy
  ageRange: [25, 70]
  findings:
    - Pain on the inside of the elbow
    - Tender medial epicondyle
    - Resisted wrist flexion and pronation hurt
    - Golf, climbing or gripping

- id: elbow-ucl-injury
  ageRange: [13, 45]
  findings:
    - Inner elbow pain on throwing
    - Javelin thrower or baseball pitcher
    - Pop with loss of speed and accuracy
    - Valgus laxity

- id: distal-biceps-rupture
  ageRange: [30, 70]
  findings:
    - Pop at the front of the elbow lifting something heavy
    - Biceps bunched up the arm
    - Bruising in the elbow crease
    - Weak supination

- id: cubital-tunnel-syndrome
  ageRange: [18, 85]
  findings:
    - Numb tingling little and ring fingers
    - Worse with the elbow bent, on the phone or leaning on it
    - Weak pinch and wasted interossei

- id: carpal-tunnel-syndrome
  ageRange: [20, 90]
  findings:
    - Tingling numb thumb, index and middle fingers
    - Wakes at night and shakes the hand
    - Worse driving or holding a phone
    - Pregnancy
    - Drops things
    - Thenar wasting

- id: de-quervains-tenosynovitis
  ageRange: [18, 70]
  findings:
    - Pain on the thumb side of the wrist
    - New mother lifting her baby
    - Tender swollen radial styloid
    - Texting or wringing

- id: trigger-finger
  ageRange: [30, 90]
  findings:
    - Finger clicks, catches or sticks bent
    - Has to pull it straight
    - Tender nodule in the palm
    - Worse in the morning
    - Diabetes

- id: thumb-base-osteoarthritis
  ageRange: [45, 100]
  findings:
    - Ache at the base of the thumb
    - Pinching, opening jars and turning keys
    - Squared knobbly CMC joint
    - Grinding

- id: distal-radius-fracture
  ageRange: [4, 105]
  findings:
    - Fall on an outstretched hand
    - Swollen deformed wrist
    - Dinner fork shape
    - Slipped on ice

- id: scaphoid-fracture
  ageRange: [12, 55]
  findings:
    - Fall on an outstretched hand
    - Tender anatomical snuffbox
    - Thumb-side wrist pain that persists after a sprain
    - Skateboarding or snowboarding

- id: tfcc-injury
  ageRange: [14, 70]
  findings:
    - Pain on the little finger side of the wrist
    - Ulnar-sided click on twisting or turning a handle
    - Pushing up from a chair
    - Racket sport
