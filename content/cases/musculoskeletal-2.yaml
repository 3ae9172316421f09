- id: shoulder-after-hedge-cutting
  title: A sore shoulder since cutting the hedge
  area: musculoskeletal
  patient: A 52-year-old librarian with ten weeks of pain over the outer right upper arm.
  history: It began the day after a weekend of hedge cutting, with no single injury. Reaching high shelves hurts, although she sleeps well if she avoids that side. She has a painful arc from 80° to 120° and full passive movement. Resisted abduction and external rotation are painful but strong, there is no lag, and the neck is clear.
  question: What is the best first-line treatment?
  options: [Referral for subacromial decompression, Twelve weeks of progressive loading, A series of three corticosteroid injections, A course of therapeutic ultrasound]
  correctIndex: 1
  reasoning: Pain on elevation and on resisted testing after an unaccustomed load, with preserved strength and passive range, is rotator cuff related shoulder pain. Education and exercise are the recommended first treatment. No one programme has proved best, so it can be built around the reaching that she needs for work.
  rebuttals:
    - Subacromial decompression gave no important benefit over placebo surgery in randomised trials.
    - Corticosteroid injection gives only short-term relief, and repeating it may harm the tendon.
    - Therapeutic ultrasound adds little or nothing to exercise in non-calcific rotator cuff pain.
  management: Choose two or three exercises, such as resisted external rotation and elevation in the scapular plane, allowing mild pain that settles by the next day. Reduce high shelving for a few weeks and then rebuild it. Reassess at six and twelve weeks, and consider imaging only if she fails to improve.
  pathologyIds: [rotator-cuff-related-shoulder-pain]
  testIds: [painful-arc, hawkins-kennedy, empty-can, external-rotation-lag]
  topicIds: [rotator-cuff-related-shoulder-pain, tendinopathy]

- id: roofer-cannot-lift-arm
  title: Normal radiographs, but the arm will not lift
  area: musculoskeletal
  patient: A 56-year-old roofer, seen two weeks after slipping on ice and landing on his outstretched right arm.
  history: The shoulder was normal before the fall, and radiographs show no fracture or dislocation. Pain has eased, yet he can abduct only 40°, with a shrug. Passive elevation is full. The arm drops when he tries to lower it from 90°, and the forearm swings inwards when released from external rotation. Sensation is normal and the deltoid contracts.
  question: What should happen next?
  options: [Three months of rotator cuff strengthening, A subacromial corticosteroid injection, Four more weeks of rest in a sling, Urgent imaging and a surgical opinion]
  correctIndex: 3
  reasoning: Sudden loss of active elevation after injury, with full passive range and positive lag signs, suggests a large acute tear of supraspinatus and infraspinatus. Torn tendons retract and their muscles become fatty over time. In an active person with a traumatic tear, repair is best considered early, unlike a gradual degenerative tear.
  rebuttals:
    - Three months of strengthening suits a degenerative tear, but here it could use up the best period for repair.
    - A corticosteroid injection will not restore power and may compromise a repair done soon afterwards.
    - More rest in a sling adds stiffness and delays the diagnosis.
  management: Refer to the next available shoulder clinic for ultrasound or MRI, stating the date of injury and the lag signs. Meanwhile preserve passive range with table slides and assisted elevation, keep the elbow and hand moving, and advise him to stay off ladders and roofs.
  pathologyIds: [rotator-cuff-tear]
  testIds: [drop-arm, external-rotation-lag, empty-can, hornblower]
  topicIds: [rotator-cuff-related-shoulder-pain, shoulder-complex-motion]

- id: cannot-reach-seat-belt
  title: She can no longer reach the seat belt
  area: musculoskeletal
  patient: A 54-year-old receptionist with type 2 diabetes and five months of left shoulder pain.
  history: The pain came on without injury, wakes her at night and is sickening after a sudden reach. Over two months the shoulder has stiffened. Active and passive elevation both stop at 100°. Passive external rotation is 10°, against 65° on the right. Resisted tests in neutral are strong. She feels well, and shoulder radiographs in two planes are normal.
  question: What is the likeliest diagnosis?
  options: [Glenohumeral osteoarthritis, Rotator cuff tear, Frozen shoulder, Calcific tendinopathy]
  correctIndex: 2
  reasoning: Equal loss of active and passive movement, most marked in external rotation, places the problem in the joint or its capsule. With normal radiographs, that means frozen shoulder. Her age is typical, and diabetes both raises the risk and tends to lengthen the course.
  rebuttals:
    - Glenohumeral osteoarthritis restricts the same movements, but would show joint space loss and osteophytes on the radiographs.
    - A rotator cuff tear causes weakness and limits active movement far more than passive movement.
    - Calcific tendinopathy can be intensely painful, but the deposit is normally visible and passive external rotation is largely kept.
  management: Explain that recovery commonly takes one to three years and may be incomplete. While pain dominates, use gentle movement within tolerance and discuss an intra-articular corticosteroid injection, warning that it raises blood glucose for some days. Add firmer stretching, mobilisation and strengthening once night pain has settled.
  pathologyIds: [frozen-shoulder, glenohumeral-osteoarthritis]
  testIds: []
  topicIds: [frozen-shoulder]

- id: dog-lead-wrench
  title: Wrenched outwards by the dog lead
  area: musculoskeletal
  patient: A 60-year-old farmer whose right arm was jerked into external rotation when his dog bolted three weeks ago.
  history: He has pain at the front of the shoulder and struggles to tuck in his shirt or hold a box against his body. Passive external rotation is 15° greater than on the left. Abduction and external rotation are strong. Pain stops him from bringing the hand behind his back further than the buttock. Radiographs are normal.
  question: Which test is best suited to examining the suspected tendon today?
  options: [Belly-press test, Lift-off test, Empty can test, Hornblower sign]
  correctIndex: 0
  reasoning: Forced external rotation, weak inward pressure and increased passive external rotation suggest a subscapularis tear. The belly-press test examines that muscle with the hand in front of the body. It is positive when the elbow drifts backwards and the wrist flexes as he tries to keep pressing on his abdomen.
  rebuttals:
    - The lift-off test also examines subscapularis, but it cannot be interpreted unless the hand reaches the small of the back.
    - The empty can test loads supraspinatus, which his strong abduction suggests is working.
    - The hornblower sign shows failure of teres minor and the posterior cuff, which rotate the arm outwards.
  management: Refer promptly for ultrasound or MRI and a surgical opinion, since traumatic subscapularis tears retract and are often missed. Ask for the long head of biceps to be checked, because it may slip from its groove. Avoid external rotation stretches and maintain comfortable elevation while he waits.
  pathologyIds: [rotator-cuff-tear, biceps-tendinopathy]
  testIds: [belly-press, lift-off, speed]
  topicIds: [rotator-cuff-related-shoulder-pain, shoulder-girdle-and-arm]

- id: stiff-shoulder-at-seventy-six
  title: Four years of a stiffening shoulder
  area: musculoskeletal
  patient: A 76-year-old retired joiner referred with a label of frozen shoulder.
  history: His right shoulder has stiffened steadily over four years, with a deep ache after use and no early phase of severe pain. Passive elevation is 105° and external rotation is 10°, with coarse grating and a hard end-feel. Rotator cuff strength is good. He has no diabetes, weight loss or symptoms in the other shoulder, and has had no investigations.
  question: Which investigation should come first?
  options: [Ultrasound of the rotator cuff, Plain radiographs of the shoulder, Magnetic resonance arthrography, Blood tests for inflammation]
  correctIndex: 1
  reasoning: Loss of passive external rotation has few causes, chiefly frozen shoulder, arthritis, osteonecrosis and a locked dislocation. A first frozen shoulder is unusual at 76, and years of progression with crepitus and a hard end-feel suggest glenohumeral osteoarthritis. Radiographs in two planes separate these conditions quickly.
  rebuttals:
    - Ultrasound shows the joint surfaces poorly and would probably find age-related cuff changes that do not explain the stiffness.
    - Magnetic resonance arthrography is an invasive test for labral injury, mainly in younger people with instability.
    - Blood tests for inflammation suit bilateral girdle pain with prolonged morning stiffness, which he does not have.
  management: Request anteroposterior and axillary views. If they confirm osteoarthritis, avoid forcing range against a bony block, strengthen within the available movement and adapt reaching tasks. Review pain relief with his doctor, and offer referral to discuss joint replacement if sleep and self-care remain badly affected.
  pathologyIds: [glenohumeral-osteoarthritis, frozen-shoulder]
  testIds: [external-rotation-lag, belly-press]
  topicIds: [osteoarthritis, frozen-shoulder, reading-musculoskeletal-imaging]

- id: numb-patch-after-humeral-fracture
  title: A numb patch after a broken shoulder
  area: musculoskeletal
  patient: A 67-year-old retired secretary, six weeks after a fracture of the surgical neck of the humerus treated in a sling.
  history: The fracture is uniting in good position and pain is mild. Assisted elevation reaches 130°, but she cannot hold the arm out to the side. The shoulder looks flat, and you feel no contraction beneath the acromion as she tries. A small patch on the outer upper arm is numb. Elbow, wrist and hand power are normal.
  question: Which nerve has most probably been injured?
  options: [Suprascapular nerve, Radial nerve, Musculocutaneous nerve, Axillary nerve]
  correctIndex: 3
  reasoning: The axillary nerve winds around the surgical neck with the posterior circumflex humeral vessels. It supplies deltoid, teres minor and the skin over the lower deltoid. Its injury is easily overlooked while pain limits movement, so both deltoid contraction and sensation should be checked after any fracture or dislocation here.
  rebuttals:
    - A suprascapular nerve lesion wastes the muscles on the back of the scapula and leaves the deltoid working.
    - A radial nerve lesion goes with fractures of the humeral shaft and causes wrist drop.
    - A musculocutaneous nerve lesion weakens elbow flexion and numbs the outer forearm.
  management: Report the finding to the fracture clinic now, so that electrodiagnostic tests and a scan of the cuff can be arranged. Preserve range, strengthen the cuff and scapular muscles, and practise elevation lying down. Most lesions recover, but no return by three months needs a nerve surgeon's opinion.
  pathologyIds: [proximal-humeral-fracture]
  testIds: [external-rotation-lag]
  topicIds: [brachial-plexus, fractures-and-their-healing, peripheral-nerve-injury-and-facial-palsy]

- id: shoulders-that-slip
  title: Shoulders that slip when she carries a bag
  area: musculoskeletal
  patient: An 18-year-old art student with a year of aching and slipping in both shoulders.
  history: There has been no injury, and the joints have never needed to be put back. They slide when she carries her portfolio or reaches overhead. She has a sulcus sign on both sides and excess forward and backward glide that reproduces the feeling. The scapulae rotate upwards poorly, and assisting them by hand makes elevation feel secure.
  question: Which treatment should be offered first?
  options: [Scapular and rotator cuff control training, Arthroscopic repair of the labrum, Six weeks of immobilisation in a sling, Stretching of the posterior capsule]
  correctIndex: 0
  reasoning: Symptomatic laxity in more than one direction without trauma is multidirectional instability. The capsule is roomy, so stability depends on muscles positioning the socket and centring the humeral head. Her immediate improvement with scapular assistance shows where to start, and structured rehabilitation is the accepted first treatment.
  rebuttals:
    - Labral repair treats a structural tear after traumatic dislocation, which she has not had.
    - Immobilisation weakens the muscles on which her shoulders depend and does not tighten the capsule.
    - Capsular stretching adds movement to joints that already translate too far.
  management: Begin with scapular upward rotation drills, then add rotator cuff and deltoid resistance in increasing elevation, followed by weight-bearing and task practice. Discourage deliberately slipping the joints and swap the portfolio for a backpack. Allow at least three to six months before seeking a specialist opinion.
  pathologyIds: [shoulder-instability, hypermobility-spectrum-disorder]
  testIds: [sulcus, shoulder-apprehension, relocation, jerk]
  topicIds: [shoulder-instability, shoulder-complex-motion]

- id: keen-after-cuff-repair
  title: Feeling good three weeks after shoulder surgery
  area: musculoskeletal
  patient: A 59-year-old electrician, three weeks after arthroscopic repair of a 3 cm supraspinatus tear.
  history: He has little pain, the wounds have healed and he is wearing his sling as instructed. Passive elevation is comfortable to the surgeon's limit of 90°. Being self-employed, he is anxious to speed things up, and he brings a list of four exercises that he found online and would like to start this week.
  question: Which exercise is unsafe at this stage?
  options: [Small pendulum swings with the arm relaxed, Passive elevation to 90° while lying down, Side raises against a light resistance band, Gentle shoulder blade setting in the sling]
  correctIndex: 2
  reasoning: At three weeks the repair is held mainly by sutures and anchors. Tendon takes about twelve weeks to gain a useful attachment to bone, and comfort is no guide to its strength. Resisted abduction with a long lever loads supraspinatus directly and risks pulling the repair apart.
  rebuttals:
    - Small, relaxed pendulum swings produce little cuff activity and feature in most early protocols.
    - Passive elevation within the surgeon's limit maintains movement without asking the repaired muscle to work.
    - Shoulder blade setting in the sling exercises the scapular muscles with very little strain on the repair.
  management: Explain the healing timetable and follow the surgeon's protocol. Typically the sling is withdrawn at four to six weeks, assisted movement then becomes active, and resistance begins at about twelve weeks. Keep the elbow and hand moving, encourage walking, and plan for four to six months before heavy overhead work.
  pathologyIds: [rotator-cuff-tear]
  testIds: []
  topicIds: [tissue-repair-and-healing-times, rotator-cuff-related-shoulder-pain, range-of-motion-exercise]

- id: elbow-injection-question
  title: Would an injection fix this elbow?
  area: musculoskeletal
  patient: A 46-year-old kitchen fitter with eight weeks of pain on the outside of his right elbow.
  history: Gripping a screwdriver and lifting with the palm down both hurt. He is tender just below the lateral epicondyle, resisted wrist extension reproduces the pain, and pain-free grip is 60% of the other side. Elbow movement and the neck are normal. A friend had a corticosteroid injection, and he asks what he could expect from one.
  question: Compared with waiting or exercise, what does corticosteroid injection tend to give?
  options: [Faster relief and a better result at one year, Faster relief but more recurrence later, Slower relief but less recurrence later, No difference at any stage of recovery]
  correctIndex: 1
  reasoning: He has lateral elbow tendinopathy. Randomised trials consistently show that corticosteroid injection relieves pain for the first month or so, but that recurrence is commoner and results are poorer at six to twelve months. Most people are much better within a year with advice alone, and exercise may shorten the wait.
  rebuttals:
    - A better result at one year has not been shown, and injected groups have generally done worse by then.
    - Slower relief with less recurrence describes exercise or waiting, when either is compared with injection.
    - Saying that there is no difference overlooks both the clear early benefit and the later disadvantage.
  management: Share the trade-off so that he can choose. Suggest lifting with the palm up, thicker handles and a powered driver. Start slow wrist extensor loading, accepting mild discomfort, and progress it over eight to twelve weeks. Track pain-free grip strength to show change.
  pathologyIds: [lateral-elbow-tendinopathy]
  testIds: [cozen, mill, maudsley]
  topicIds: [elbow-disorders, tendinopathy, corticosteroids-and-disease-modifying-drugs]

- id: catching-a-falling-sofa
  title: A pop while catching a sofa
  area: musculoskeletal
  patient: A 48-year-old removal worker, seen four days after catching the end of a falling sofa.
  history: His bent right elbow was forced straight and he felt a pop at the front of it. Bruising has spread down the inner forearm. He can still bend the elbow through full range and assumes that it is a strain, but turning a stiff door handle is oddly difficult. Resisted supination is markedly weak. He smokes 20 cigarettes a day.
  question: Which test would best confirm the suspected injury?
  options: [Speed test, Cozen test, Moving valgus stress test, Hook test]
  correctIndex: 3
  reasoning: A sudden eccentric load, a pop and weak supination in a middle-aged man suggest rupture of the distal biceps tendon. Brachialis preserves flexion, which is why the injury is missed. With the elbow at 90° and actively supinated, a finger can be hooked behind an intact tendon from the outer side, and no cord is found after complete rupture.
  rebuttals:
    - The Speed test provokes the long head of biceps at the shoulder and says nothing about the distal attachment.
    - The Cozen test loads the wrist extensor origin, a source of gradual pain without bruising.
    - The moving valgus stress test examines the ulnar collateral ligament, whose injury does not weaken supination.
  management: Contact the orthopaedic service today. Repair is easiest within the first two or three weeks, before the tendon retracts and scars. Without it he can expect a lasting loss of supination strength and endurance, which matters in his job. Provide a sling for comfort and stop all lifting.
  pathologyIds: [distal-biceps-rupture]
  testIds: [hook]
  topicIds: [elbow-disorders, elbow-and-forearm-motion]

- id: tingling-on-the-telephone
  title: Two fingers tingle on the telephone
  area: musculoskeletal
  patient: A 50-year-old sales manager with four months of tingling in the left ring and little fingers.
  history: It wakes him and comes on during long calls. Sensation is reduced over the little finger and the back of the hand on that side, but is normal along the forearm. Finger abduction and flexion of the little fingertip are slightly weak. His thumb tip bends when he grips paper. Thumb abduction is strong, and neck movement is painless.
  question: Where is the lesion most likely to be?
  options: [Ulnar nerve at the elbow, Ulnar nerve at the wrist, Lower trunk of the plexus, C8 root in the neck]
  correctIndex: 0
  reasoning: Weak interossei and a positive Froment sign identify the ulnar nerve. Its branch to flexor digitorum profundus and its dorsal cutaneous branch both leave in the forearm, so their involvement places the lesion above the wrist. Symptoms with sustained elbow flexion point to the cubital tunnel.
  rebuttals:
    - An ulnar lesion at the wrist spares the back of the hand and the long flexor of the little finger.
    - A lower trunk lesion would also weaken thumb abduction and numb the inner forearm.
    - A C8 root lesion usually brings neck or scapular pain and weakens muscles outside the ulnar supply.
  management: Advise a headset, no leaning on the elbow and a soft night splint or towel to limit flexion. Because he already has weakness and persistent sensory loss, refer now for nerve conduction studies and a hand surgeon's opinion. Record grip and pinch strength, since established wasting recovers poorly.
  pathologyIds: [cubital-tunnel-syndrome]
  testIds: [elbow-flexion, tinel, froment, ulnt-ulnar]
  topicIds: [elbow-disorders, peripheral-nerve-injury-and-facial-palsy]

- id: shaking-the-hand-at-night
  title: Shaking the hand awake every night
  area: musculoskeletal
  patient: A 58-year-old school cook with a year of tingling in the right thumb, index and middle fingers.
  history: She wakes twice a night and shakes the hand for relief, and the ache sometimes spreads up the forearm. Lately she has been dropping coins. The Phalen test brings on tingling in 20 seconds. The outer part of the thenar eminence is hollow compared with the left. Her neck moves freely, and she has had no treatment so far.
  question: Which finding most strongly calls for a prompt surgical opinion?
  options: [Waking twice every night, A positive Phalen test, Wasting of the thenar muscles, Aching in the forearm]
  correctIndex: 2
  reasoning: The picture is carpal tunnel syndrome, and wasting of abductor pollicis brevis shows that motor axons have been lost. That makes it severe. Splints and injections suit intermittent sensory symptoms, but wasting, weakness or constant numbness call for decompression to be considered before the loss becomes permanent.
  rebuttals:
    - Night waking is typical even of mild compression and often responds to a wrist splint.
    - A positive Phalen test supports the diagnosis but is a poor guide to its severity.
    - Aching in the forearm is common in carpal tunnel syndrome and does not signal nerve damage.
  management: Refer to a hand surgeon without waiting for a trial of conservative care. Supply a neutral wrist splint for the nights in between, and warn her about burns and cuts at work. Ask her doctor to consider diabetes and thyroid disease. Explain that surgery usually relieves night symptoms quickly, while strength returns slowly and sometimes incompletely.
  pathologyIds: [carpal-tunnel-syndrome]
  testIds: [phalen, carpal-compression, tinel]
  topicIds: [wrist-and-hand-disorders]

- id: wrist-pain-lifting-baby
  title: It hurts to lift the baby
  area: musculoskeletal
  patient: A 32-year-old woman with six weeks of pain on the thumb side of her right wrist, three months after giving birth.
  history: Lifting her son under the arms and wringing cloths cause a sharp pain. There has been no fall. A tender thickening lies over the radial styloid, and drawing the thumb and wrist towards the ulnar side reproduces the pain. Grinding the base of the thumb is painless and sensation is normal.
  question: Which pair of tendons is involved?
  options:
    - Extensor carpi radialis longus and brevis
    - Abductor pollicis longus and extensor pollicis brevis
    - Extensor pollicis longus and extensor indicis
    - Flexor pollicis longus and flexor carpi radialis
  correctIndex: 1
  reasoning: This is de Quervain's tenosynovitis, a thickening of the sheath of the first dorsal compartment where abductor pollicis longus and extensor pollicis brevis cross the radial styloid. It is common after childbirth, when hormonal change coincides with repeated lifting with the thumbs spread wide.
  rebuttals:
    - The radial wrist extensors are involved in intersection syndrome, which hurts several centimetres further up the back of the forearm.
    - Extensor pollicis longus and extensor indicis cross the back of the wrist on the ulnar side of the dorsal tubercle.
    - Flexor pollicis longus and flexor carpi radialis lie on the palmar side and hurt with resisted flexion.
  management: Teach her to scoop the baby up with the forearms and keep the wrist straight when feeding. Fit a thumb spica splint for three to four weeks and discuss corticosteroid injection, which has the best evidence when combined with splinting. Reload the thumb gradually as pain settles.
  pathologyIds: [de-quervains-tenosynovitis]
  testIds: [finkelstein, thumb-grind]
  topicIds: [wrist-and-hand-disorders, elbow-forearm-wrist-and-hand]

- id: finger-bent-on-waking
  title: A finger that is stuck each morning
  area: musculoskeletal
  patient: A 61-year-old allotment keeper with type 2 diabetes and two months of trouble with his right ring finger.
  history: He wakes with the finger curled into the palm and has to pull it straight, which it does with a painful snap. It loosens as the day goes on. A tender lump at the distal palmar crease moves as he bends the finger. Passive extension is full, the skin is not puckered and the knuckles are not swollen.
  question: Which structure is responsible?
  options: [The palmar aponeurosis, The central extensor slip, The volar plate, The A1 flexor pulley]
  correctIndex: 3
  reasoning: In trigger finger a thickened flexor tendon catches at a narrowed first annular pulley, over the metacarpal head. The strong flexors drag the swelling through, but the weaker extensors cannot pull it back. Patients often blame the middle joint, although the tender, moving nodule lies in the palm. Diabetes is a well-known risk factor.
  rebuttals:
    - The palmar aponeurosis thickens in Dupuytren's disease, giving a fixed contracture with nodules that do not move with the tendon.
    - A torn central slip follows injury and leads to a boutonnière deformity, without a lump in the palm.
    - The volar plate is damaged by forced hyperextension and is then tender at the injured joint.
  management: Reduce sustained gripping, pad his tool handles and try a night splint that blocks flexion at one finger joint for six to ten weeks. Corticosteroid injection often works, though less reliably in diabetes. Refer for release if it recurs or the finger becomes locked.
  pathologyIds: [trigger-finger]
  testIds: []
  topicIds: [wrist-and-hand-disorders, wrist-motion-and-grip]

- id: jars-and-keys
  title: Defeated by jars and keys
  area: musculoskeletal
  patient: A 66-year-old retired dressmaker with two years of aching at the base of both thumbs.
  history: Turning keys, opening jars and sewing bring it on, and morning stiffness lasts ten minutes. The base of each thumb looks square. Axial pressure with rotation produces pain and grating. When she pinches, the metacarpal falls in towards the palm and the metacarpophalangeal joint hyperextends. Sensation is normal and the other knuckles are not swollen.
  question: Which exercise approach is most appropriate?
  options:
    - Training a rounded pinch and its stabilising muscles
    - Strengthening a hard key pinch with firm putty
    - Stretching the metacarpophalangeal joint into extension
    - Strengthening adductor pollicis against a band
  correctIndex: 0
  reasoning: She has osteoarthritis of the thumb base with early zigzag collapse. Exercise aims to keep the web space open and the joint centred. Opponens pollicis and the first dorsal interosseous help to resist subluxation, and pinching with the thumb gently arched spreads the load. Trials of hand exercise show modest gains in pain and function.
  rebuttals:
    - A hard key pinch multiplies force at the thumb base and rehearses the collapsed posture.
    - Stretching the metacarpophalangeal joint into extension worsens a hyperextension that is already developing.
    - Adductor pollicis is usually short and dominant, so strengthening it narrows the web further.
  management: Teach web space release and light, frequent stability exercises, then use the arched pinch in sewing. Provide a thumb splint for heavy tasks, a key turner and a jar opener. Suggest that she asks about a topical anti-inflammatory, and refer if pain remains disabling after three months.
  pathologyIds: [thumb-base-osteoarthritis]
  testIds: [thumb-grind, finkelstein]
  topicIds: [wrist-and-hand-disorders, osteoarthritis, wrist-motion-and-grip]

- id: thumb-drops-after-cast
  title: A thumb that stopped working overnight
  area: musculoskeletal
  patient: A 63-year-old bookkeeper, seven weeks after an undisplaced distal radius fracture treated in a cast.
  history: Her wrist was recovering well, apart from an ache on the back of it. Yesterday, while pulling on a glove, she found that her thumb tip would not straighten. With the palm flat on the table she cannot lift the thumb off it. Passive movement is full and smooth. Finger and wrist extension, thumb flexion and sensation are normal.
  question: What has most probably happened?
  options: [Palsy of the posterior interosseous nerve, Locking of a trigger thumb in flexion, Rupture of extensor pollicis longus, Palsy of the anterior interosseous nerve]
  correctIndex: 2
  reasoning: Extensor pollicis longus turns around the dorsal tubercle of the radius in a tight tunnel with a poor blood supply. It can rupture some weeks after a fracture, characteristically an undisplaced one, and often with little pain. It is the only muscle that lifts the thumb backwards off a table.
  rebuttals:
    - A posterior interosseous palsy would also weaken extension of the fingers at the knuckles.
    - A locked trigger thumb resists passive extension or releases with a snap, whereas hers moves smoothly.
    - An anterior interosseous palsy prevents flexion of the thumb tip and index fingertip.
  management: Refer to the hand service within days, as exercise cannot restore continuity. The frayed ends can rarely be stitched, so transfer of extensor indicis is the usual operation. Meanwhile support the thumb in extension, keep its joints supple and continue gentle wrist and finger movement.
  pathologyIds: [distal-radius-fracture]
  testIds: []
  topicIds: [wrist-and-hand-disorders, fractures-and-their-healing]

- id: skateboard-wrist-sprain
  title: A wrist sprain that is no better
  area: musculoskeletal
  patient: A 22-year-old barista, seen nine days after falling from a skateboard onto his outstretched right hand.
  history: Radiographs on the day were reported as normal and he was told that it was a sprain. He still cannot grip or push up from a chair. There is slight fullness and sharp tenderness in the anatomical snuffbox, tenderness at the base of the thenar eminence, and pain when the thumb is pushed along its length.
  question: What is the best next step?
  options: [Start graded grip and wrist strengthening, Splint the wrist and arrange more imaging, Mobilise the carpal joints to regain extension, Tape the wrist and review in six weeks]
  correctIndex: 1
  reasoning: Tenderness in the snuffbox and over the scaphoid tubercle, with pain on axial compression, is a scaphoid fracture until shown otherwise. First radiographs miss an important minority. The bone's blood supply enters distally, so an unprotected fracture risks non-union, necrosis of the proximal pole and later arthritis.
  rebuttals:
    - Grip strengthening compresses the scaphoid and could displace an undiagnosed fracture.
    - Carpal mobilisation is contraindicated while a fracture is suspected.
    - Tape does not immobilise the bone, and a delay of several weeks raises the risk of non-union.
  management: Apply a rigid wrist splint and contact the fracture clinic today. MRI is the most accurate next investigation, with CT or repeat scaphoid views as alternatives. Keep the fingers, elbow and shoulder moving, stop skating and lifting, and advise against smoking, which impairs union.
  pathologyIds: [scaphoid-fracture]
  testIds: [scaphoid-compression]
  topicIds: [wrist-and-hand-disorders, fractures-and-their-healing, reading-musculoskeletal-imaging]

- id: drill-kickback-wrist
  title: When the drill jammed
  area: musculoskeletal
  patient: A 35-year-old builder whose right forearm was twisted violently when a drill jammed five weeks ago.
  history: He has pain and clicking on the little finger side of the wrist when he turns a key or pushes up from a chair. There is sharp tenderness in the soft spot between the ulnar styloid and the flexor carpi ulnaris tendon. The distal radioulnar joint is as firm as the left. Resisted wrist extension and finger flexion are painless, and radiographs are normal.
  question: Which structure is most likely to be injured?
  options: [Scapholunate ligament, Extensor carpi ulnaris tendon, Hook of the hamate, Triangular fibrocartilage complex]
  correctIndex: 3
  reasoning: The triangular fibrocartilage complex cushions the ulnar side of the wrist and ties the radius to the ulna during rotation. Forced twisting is a classic mechanism. Pain on rotation and weight bearing with a positive ulnar fovea sign points to it, and a stable radioulnar joint makes conservative care reasonable.
  rebuttals:
    - A scapholunate injury hurts on the back of the wrist towards the thumb side.
    - An extensor carpi ulnaris problem is tender along the tendon and hurts with resisted extension and ulnar deviation.
    - A fractured hook of hamate is tender in the palm and hurts with resisted flexion of the ring and little fingers.
  management: Use a splint that limits forearm rotation for four to six weeks. Follow with isometric work for pronator quadratus and extensor carpi ulnaris, then graded grip, rotation and weight bearing. Refer to a hand surgeon if the joint becomes unstable or pain persists at three months.
  pathologyIds: [tfcc-injury]
  testIds: [ulnar-fovea]
  topicIds: [wrist-and-hand-disorders, elbow-and-forearm-motion]

- id: burning-hand-after-fracture
  title: She cannot bear a sleeve on her hand
  area: musculoskeletal
  patient: A 57-year-old shop assistant, eleven weeks after a distal radius fracture that has united in good position.
  history: Burning pain has spread over the whole hand and is worse than when it was broken. A sleeve brushing it is unbearable. The hand is puffy, mottled, sweaty and warmer than the other, and the fingers close only halfway. She says that it no longer feels like hers. There was no wound, and her temperature and inflammatory markers are normal.
  question: What is the likeliest explanation?
  options: [Complex regional pain syndrome, Median nerve compression at the wrist, Osteomyelitis of the distal radius, Ordinary stiffness after a cast]
  correctIndex: 0
  reasoning: She has continuing pain out of proportion to the injury, with features in all four Budapest categories, which are sensory, vasomotor, sweating or oedema, and motor or trophic. The clinical criteria need symptoms in three and signs in two, with no better explanation. Feeling estranged from the limb is also common.
  rebuttals:
    - Median nerve compression should be checked for, but it affects the radial digits and would not explain changes across the whole hand.
    - Osteomyelitis is very unlikely after a closed fracture with no fever and normal inflammatory markers.
    - Ordinary stiffness improves week by week and does not cause allodynia or sweating.
  management: Name and explain the condition, and encourage gentle, frequent use of the hand. Begin desensitisation, oedema control and mirror therapy or graded motor imagery, although the evidence for each is limited. Avoid further immobilisation and forceful stretching. Ask for a review of pain relief, and refer early to a pain service if she is not improving.
  pathologyIds: [complex-regional-pain-syndrome, distal-radius-fracture]
  testIds: []
  topicIds: [pain-mechanisms-and-pain-assessment, wrist-and-hand-disorders]
