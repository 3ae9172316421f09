- id: rotator-cuff-related-shoulder-pain
  name: Rotator cuff-related shoulder pain
  otherNames: [RCRSP, Subacromial pain syndrome, Shoulder impingement, Rotator cuff tendinopathy, Subacromial bursitis]
  summary: Load-related pain from the cuff tendons and bursa, with passive range preserved; the commonest shoulder diagnosis.
  area: musculoskeletal
  regions: [shoulder]
  presentation: Since I painted the ceiling, the outside of my upper arm hurts whenever I reach up or put on a coat. It is fine by my side, but I wake if I roll on to it.
  signs:
    - Pain in the middle range of active elevation
    - Pain on resisted abduction or external rotation, without marked weakness
    - Near-normal passive movement, especially external rotation
  symptoms:
    - Aching over the deltoid on lifting or reaching
    - Disturbed sleep when lying on that shoulder
  symptomIds: [shoulder-pain, overhead-pain, side-lying-pain, night-pain]
  causes:
    - Load that exceeds the current capacity of the cuff tendons
    - Age-related tendon change with bursal irritation
  riskFactors: [Age over 50, Repeated work above shoulder height, Diabetes, Smoking]
  differentials: [Rotator cuff tear, Frozen shoulder, Acromioclavicular joint injury, Cervical radiculopathy, Calcific tendinopathy]
  treatment: Reduce the most provocative tasks for a time and prescribe progressive resistance exercise for the cuff and scapular muscles for at least 12 weeks. Mild pain that settles by the next day is acceptable. A subacromial corticosteroid injection gives short-term relief when pain prevents exercise. Subacromial decompression has shown no important benefit over placebo surgery, so reconsider the diagnosis before seeking an operation.
  scaleIds: [sst, uefi-20, nprs]
  exerciseIds: [isometric-shoulder-external-rotation, standing-band-row, band-shoulder-external-rotation, side-lying-shoulder-external-rotation, forearm-wall-slide, scaption-raise, seated-overhead-press]
  topicIds: [rotator-cuff-related-shoulder-pain, shoulder-complex-motion, tendinopathy]

- id: rotator-cuff-tear
  name: Rotator cuff tear
  otherNames: [Torn rotator cuff, Supraspinatus tear, Torn shoulder tendon]
  summary: A partial or full-thickness defect in a cuff tendon, usually supraspinatus, from degeneration or injury.
  area: musculoskeletal
  regions: [shoulder]
  presentation: My shoulder has grown weaker over the past year, though I never injured it. I need my other hand to help lift the kettle, and it aches all night.
  signs:
    - Active elevation much less than passive elevation, often with a shrug
    - Weak abduction or rotation, with lag signs in larger tears
    - Wasting of the supraspinous and infraspinous fossae when long-standing
  symptoms:
    - Lateral arm pain and difficulty holding things away from the body
    - Night pain, although many degenerative tears cause no symptoms
  symptomIds: [shoulder-pain, arm-elevation-weakness, night-pain, overhead-pain, muscle-wasting]
  causes:
    - Gradual degeneration near the tendon insertion
    - A fall, sudden traction or shoulder dislocation
  riskFactors: [Age over 60, Smoking, Heavy overhead work, Dislocation after the age of 40]
  differentials: [Rotator cuff-related shoulder pain, Proximal humeral fracture, Cervical radiculopathy, Suprascapular neuropathy]
  treatment: Sudden inability to raise the arm after injury needs urgent imaging and a surgical opinion, because a retracted tendon becomes harder to repair. Degenerative tears are treated first with at least three months of strengthening for the remaining cuff and deltoid. After repair, a sling is usual for four to six weeks, followed by active movement and resistance from about 12 weeks. Reverse arthroplasty is an option for irreparable tears with arthritis.
  scaleIds: [sst, uefi-20]
  exerciseIds: [shoulder-pendulum, table-slide-into-flexion, supine-shoulder-flexion-with-stick, supine-shoulder-balance-point, short-lever-shoulder-elevation, standing-band-row, band-shoulder-external-rotation, scaption-raise]
  topicIds: [rotator-cuff-related-shoulder-pain, shoulder-girdle-and-arm]

- id: frozen-shoulder
  name: Frozen shoulder
  otherNames: [Adhesive capsulitis, Contracted shoulder]
  summary: Inflammation and then fibrosis of the glenohumeral capsule, restricting active and passive movement alike.
  area: musculoskeletal
  regions: [shoulder]
  presentation: My shoulder began aching for no reason and kept me awake for months. Now it is so stiff that I cannot reach my back pocket, and a sudden jolt is agony.
  signs:
    - Similar loss of active and passive movement
    - Passive external rotation often less than half that of the other side
    - Preserved strength within the available range and a normal radiograph
  symptoms:
    - An early phase of severe pain at rest and at night
    - A later phase in which stiffness limits dressing and hair care
  symptomIds: [shoulder-pain, loss-of-range, night-pain, side-lying-pain]
  causes:
    - Idiopathic contracture of the rotator interval, coracohumeral ligament and capsule
    - Secondary contracture after injury or surgery
  riskFactors: [Age 40–60, Diabetes, Thyroid disease, Previous frozen shoulder on the other side]
  differentials: [Glenohumeral osteoarthritis, Rotator cuff-related shoulder pain, Polymyalgia rheumatica, Bone tumour, Locked posterior dislocation]
  treatment: While pain dominates, offer explanation, analgesia, gentle movement and an intra-articular corticosteroid injection, which works best early and may raise blood glucose. As stiffness takes over, progress to stretching, mobilisation and strengthening. Recovery commonly takes one to three years and may be incomplete. Hydrodilatation, manipulation under anaesthesia and arthroscopic capsular release are later options, with none clearly superior.
  scaleIds: [sst, uefi-20, nprs]
  exerciseIds: [shoulder-pendulum, table-slide-into-flexion, supine-external-rotation-with-stick, supine-shoulder-flexion-with-stick, doorway-external-rotation-stretch, cross-body-shoulder-stretch, towel-hand-behind-back-stretch, band-shoulder-external-rotation]
  topicIds: [frozen-shoulder, joint-mobilisation-and-its-grades]

- id: shoulder-instability
  name: Shoulder instability
  otherNames: [Shoulder dislocation, Dislocated shoulder, Glenohumeral instability, Multidirectional instability]
  summary: Symptomatic excess translation of the humeral head, from traumatic anterior dislocation to atraumatic slipping.
  area: sports
  regions: [shoulder]
  presentation: My shoulder came out in a tackle last season and has slipped twice since. I dare not take my arm back to throw because it feels as if it will go again.
  signs:
    - Apprehension in abduction and external rotation with anterior instability
    - A symptomatic sulcus or posterior shift in other patterns
    - A squared-off contour when dislocated, sometimes with axillary nerve sensory loss
  symptoms:
    - Slipping, clunking or distrust of the arm in particular positions
    - A briefly dead arm after contact or throwing
  symptomIds: [shoulder-pain, joint-clicking, overhead-pain, pop-at-injury]
  causes:
    - Trauma that detaches the anteroinferior labrum (Bankart lesion) and dents the humeral head (Hill-Sachs lesion)
    - Capsular laxity or abnormal muscle patterning
  riskFactors: [First dislocation before the age of 25, Collision sport, Glenoid bone loss, Generalised hypermobility]
  differentials: [SLAP lesion, Rotator cuff tear, Acromioclavicular joint injury, Hypermobility spectrum disorder]
  treatment: An acute dislocation needs emergency reduction with neurovascular checks and radiographs. After a brief period in a sling, restore movement, cuff strength and proprioception, then train in the vulnerable positions. Young contact athletes have high recurrence rates and should discuss labral repair, or a Latarjet procedure if bone is lost. Atraumatic instability is treated with prolonged motor control and strengthening work.
  scaleIds: [sst, uefi-20, beighton]
  exerciseIds: [isometric-shoulder-external-rotation, isometric-shoulder-internal-rotation, shoulder-angle-matching, dumbbell-shrug, band-shoulder-external-rotation, wall-ball-circles, plank-shoulder-tap, band-internal-rotation-at-90]
  topicIds: [shoulder-instability, shoulder-complex-motion]

- id: slap-lesion
  name: SLAP lesion
  otherNames: [SLAP tear, Superior labrum anterior to posterior tear, Torn shoulder cartilage]
  summary: A tear of the superior glenoid labrum at the anchor of the long head of biceps, typical of throwers.
  area: sports
  regions: [shoulder]
  presentation: There is a sharp catch deep inside my shoulder when I wind up to serve. It clicks, and I have lost a lot of power.
  signs:
    - Deep pain or clicking when the labrum is compressed or biceps is loaded overhead
    - Reduced internal rotation and total rotational range in many throwers
    - No single examination finding that confirms the tear
  symptoms:
    - Poorly localised pain in the late cocking phase of a throw
    - Catching, with loss of speed and accuracy
  symptomIds: [shoulder-pain, joint-clicking, joint-locking, overhead-pain]
  causes:
    - Repeated twisting of the biceps anchor in abduction and external rotation
    - Sudden traction or a fall on the outstretched arm
  riskFactors: [High throwing or serving volume, Posterior shoulder tightness, Heavy overhead lifting]
  differentials: [Long head of biceps tendinopathy, Shoulder instability, Rotator cuff-related shoulder pain, Acromioclavicular joint injury]
  treatment: Start with three to six months of rehabilitation for posterior shoulder mobility, cuff and scapular strength, and power from the legs and trunk, ending with an interval throwing programme. Labral changes on MRI are common in people without pain, particularly after 40. Persistent mechanical symptoms may be treated by repair or biceps tenodesis, but return to elite throwing is unpredictable.
  scaleIds: [sst, uefi-20]
  exerciseIds: [isometric-low-row, cross-body-shoulder-stretch, side-lying-shoulder-external-rotation, lawnmower-pull, prone-y-raise, band-external-rotation-at-90, half-kneeling-deceleration-catch, step-and-throw]
  topicIds: [shoulder-instability, return-to-sport]

- id: biceps-tendinopathy
  name: Long head of biceps tendinopathy
  otherNames: [Biceps tendinopathy, Bicipital tendinitis, Biceps tendonitis]
  summary: Anterior shoulder pain from the biceps tendon in its groove, usually alongside rotator cuff or labral disease.
  area: musculoskeletal
  regions: [shoulder]
  presentation: I can put a finger on the sore spot at the front of my shoulder. It runs down into the muscle when I lift boxes out in front of me.
  signs:
    - Tenderness in the intertubercular groove that moves as the arm is rotated
    - Pain on resisted shoulder flexion or forearm supination
    - A distally bunched muscle belly (Popeye sign) if the tendon has ruptured
  symptoms:
    - Anterior aching with lifting, pulling and overhead work
    - Snapping during rotation when the tendon is unstable
  symptomIds: [shoulder-pain, overhead-pain, joint-clicking]
  causes:
    - Repeated traction and friction where the tendon turns into the groove
    - Medial subluxation after injury to the biceps pulley or subscapularis
  riskFactors: [Existing rotator cuff disease, Swimming or throwing, Heavy manual work, Increasing age]
  differentials: [Rotator cuff-related shoulder pain, SLAP lesion, Acromioclavicular joint injury, Glenohumeral osteoarthritis]
  treatment: Modify lifting and load the tendon progressively through elbow flexion, supination and shoulder flexion, treating the rotator cuff at the same time. An ultrasound-guided injection into the sheath may give temporary relief. Tenotomy or tenodesis is reserved for persistent pain or instability. Spontaneous proximal rupture in an older adult often relieves the pain and seldom needs repair.
  scaleIds: [sst, uefi-20]
  exerciseIds: [isometric-elbow-flexion, isometric-shoulder-flexion, band-shoulder-external-rotation, hammer-forearm-rotation, dumbbell-biceps-curl, band-front-raise]
  topicIds: [tendinopathy, shoulder-girdle-and-arm]

- id: acromioclavicular-joint-injury
  name: Acromioclavicular joint injury
  otherNames: [AC joint sprain, ACJ injury, Separated shoulder]
  summary: Sprain or rupture of the acromioclavicular and coracoclavicular ligaments after a fall on the point of the shoulder.
  area: sports
  regions: [shoulder]
  presentation: I went over my handlebars and landed on the tip of my shoulder. There is a tender bump at the end of my collarbone, and reaching across my body really hurts.
  signs:
    - Tenderness and swelling directly over the joint
    - A step deformity when the coracoclavicular ligaments are torn
    - Pain on horizontal adduction and at the very end of elevation
  symptoms:
    - Well-localised pain on top of the shoulder
    - Difficulty with bag straps, pressing exercises and lying on that side
  symptomIds: [shoulder-pain, side-lying-pain, visible-deformity, overhead-pain]
  causes:
    - A direct blow that drives the acromion downwards with the arm adducted
  riskFactors: [Rugby and other collision sports, Cycling or skiing, Young adult men]
  differentials: [Clavicle fracture, Shoulder instability, Rotator cuff tear, Acromioclavicular osteoarthritis]
  treatment: Obtain a radiograph if there is deformity or bony tenderness. Rockwood types I and II need a sling for comfort, early movement and graded scapular and pressing strength, with sport usually resumed within about six weeks. Type III is generally given a trial of rehabilitation first, although the bump remains. Types IV to VI, threatened skin and persistent disability need a surgical opinion.
  scaleIds: [sst, nprs]
  exerciseIds: [seated-scapular-retraction, table-slide-into-flexion, isometric-low-row, standing-band-row, wall-press-up, scaption-raise, supine-dumbbell-chest-press, press-up]
  topicIds: [shoulder-girdle-and-arm, shoulder-complex-motion]

- id: glenohumeral-osteoarthritis
  name: Glenohumeral osteoarthritis
  otherNames: [Shoulder osteoarthritis, Shoulder OA, Shoulder arthritis]
  summary: Cartilage loss and bony remodelling of the shoulder joint, causing slowly increasing pain, grating and stiffness.
  area: musculoskeletal
  regions: [shoulder]
  presentation: My shoulder has been getting stiffer for years and it grates when I move it. I struggle to comb my hair, and there is a deep ache after gardening.
  signs:
    - Restricted active and passive range, particularly external rotation
    - Coarse crepitus with a hard end feel
    - Joint space narrowing and an inferior humeral osteophyte on radiographs
  symptoms:
    - Deep, often posterior, pain related to use
    - Brief stiffness after rest, with night pain in advanced disease
  symptomIds: [shoulder-pain, loss-of-range, joint-clicking, start-up-stiffness]
  causes:
    - Primary age-related failure of joint repair
    - Secondary damage after dislocation, fracture, osteonecrosis or a massive cuff tear
  riskFactors: [Age over 60, Previous instability or stabilisation surgery, Years of heavy lifting]
  differentials: [Frozen shoulder, Rotator cuff tear, Rheumatoid arthritis, Polymyalgia rheumatica]
  treatment: Offer education, task adaptation, analgesia and exercise that preserves comfortable range and strength; the evidence is largely borrowed from the hip and knee. An injection may settle a flare. When pain dominates sleep and self-care, anatomical replacement is considered if the cuff is intact and reverse replacement if it is deficient, followed by staged rehabilitation.
  scaleIds: [sst, uefi-20]
  exerciseIds: [shoulder-pendulum, table-slide-into-flexion, supine-external-rotation-with-stick, overhead-pulley-elevation, isometric-shoulder-external-rotation, standing-band-row, short-lever-lateral-raise]
  topicIds: [osteoarthritis, shoulder-complex-motion]

- id: proximal-humeral-fracture
  name: Proximal humeral fracture
  otherNames: [Fractured neck of humerus, Proximal humerus fracture, Broken shoulder]
  summary: A common fragility fracture through the surgical neck or tuberosities, which puts the axillary nerve at risk.
  area: musculoskeletal
  regions: [shoulder]
  referral: emergency
  presentation: I tripped on the kerb and came down on my arm, and now I have to hold it against me. The bruise has spread all the way to my elbow.
  signs:
    - Swelling and bony tenderness around the upper humerus
    - Bruising that tracks down the arm and chest wall over several days
    - Numbness over the lower deltoid if the axillary nerve is injured
  symptoms:
    - Immediate severe pain with any attempt to move the shoulder
    - Difficulty lying flat to sleep
  symptomIds: [shoulder-pain, bruising, arm-elevation-weakness, focal-bone-pain]
  causes:
    - A fall from standing height in an older adult
    - High-energy trauma or a seizure in younger people
  riskFactors: [Osteoporosis, Female sex, Previous falls, Poor vision or balance]
  differentials: [Shoulder instability, Rotator cuff tear, Clavicle fracture, Bone tumour]
  treatment: Arrange same-day radiographs and check the nerves and pulses. Most fractures, including many displaced surgical neck fractures in older adults, do as well in a sling as with surgery. Move the elbow and hand at once, start pendular and assisted movement within the first weeks, and strengthen once union is progressing. Fracture-dislocations and head-splitting injuries may need fixation or replacement. Assess bone health and falls risk.
  scaleIds: [sst, uefi-20, fes-i]
  exerciseIds: [full-fist-tendon-glide, active-elbow-flexion-and-extension, shoulder-pendulum, table-slide-into-flexion, self-assisted-shoulder-flexion-in-lying, supine-external-rotation-with-stick, short-lever-shoulder-elevation, band-shoulder-external-rotation]
  topicIds: [fractures-and-their-healing, osteoporosis, falls]
