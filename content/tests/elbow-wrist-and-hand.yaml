- id: cozen
  name: Cozen's test
  otherNames: [Cozen test, Resisted wrist extension test]
  summary: Resisted wrist extension that loads the common extensor origin.
  region: elbow
  kind: ortho
  steps:
    - Support the patient's elbow with your thumb resting on the lateral epicondyle.
    - Ask them to make a fist, pronate the forearm and lift the wrist into extension and radial deviation.
    - Push the fist towards flexion while they hold the position.
  positiveCriteria: Familiar pain at or just distal to the lateral epicondyle.
  interpretation: Pain on loading supports lateral elbow tendinopathy, and a strong painless contraction with the elbow straight makes it unlikely. Tenderness centred several centimetres further down the forearm suggests radial tunnel syndrome instead.
  cautions: Build resistance gradually in an irritable elbow. Painless weakness calls for a neurological examination.
  pathologyIds: [lateral-elbow-tendinopathy]

- id: mill
  name: Mill's test
  otherNames: [Mills test, Mills' test, Passive tennis elbow test]
  summary: Passive stretch of the wrist extensors across both the elbow and the wrist.
  region: elbow
  kind: ortho
  steps:
    - Begin with the patient's elbow bent, and palpate the lateral epicondyle.
    - Pronate the forearm and flex the wrist fully.
    - Keep the wrist flexed while slowly straightening the elbow, then compare with the other arm.
  positiveCriteria: The stretch reproduces the usual pain at the lateral epicondyle, beyond a normal pull in the forearm.
  interpretation: A positive result adds support to a diagnosis of lateral elbow tendinopathy, although milder cases may hurt only on resisted testing. If moving the neck or shoulder girdle changes the pain, consider sensitivity of the radial nerve.
  cautions: This is a slow stretch and must not be confused with the thrust manipulation of the same name.
  pathologyIds: [lateral-elbow-tendinopathy]

- id: maudsley
  name: Maudsley's test
  otherNames: [Maudsley test, Resisted middle finger extension test]
  summary: Resisted extension of the middle finger, to provoke lateral elbow pain.
  region: elbow
  kind: ortho
  steps:
    - Rest the patient's forearm palm down with the elbow nearly straight and the fingers extended.
    - Steady the wrist and ask them to lift the middle finger.
    - Press down on that finger while they resist, and ask where it hurts.
  positiveCriteria: The contraction brings on familiar pain over the lateral epicondyle.
  interpretation: The test loads extensor digitorum and the adjoining extensor carpi radialis brevis, so epicondylar pain fits lateral elbow tendinopathy. It can also provoke radial tunnel syndrome, in which pain lies more distally over supinator.
  cautions: True inability to extend the fingers suggests posterior interosseous nerve palsy or tendon rupture and needs referral.
  pathologyIds: [lateral-elbow-tendinopathy]

- id: golfers-elbow
  name: Golfer's elbow test
  otherNames: [Medial epicondylitis test, Reverse Cozen's test]
  summary: Loads and then stretches the flexor-pronator origin at the medial epicondyle.
  region: elbow
  kind: ortho
  steps:
    - Support the elbow and palpate just in front of the medial epicondyle.
    - Resist wrist flexion and then forearm pronation.
    - With the patient relaxed, supinate the forearm and extend the wrist and elbow together.
  positiveCriteria: Contraction or stretch reproduces the patient's pain at the medial epicondyle.
  interpretation: Local pain, particularly with resisted pronation, supports medial elbow tendinopathy. Diagnostic accuracy has had little formal study. Tingling in the little finger or pain on valgus stress points to the neighbouring ulnar nerve or collateral ligament.
  cautions: In a growing thrower, medial pain may be an apophyseal injury and needs imaging before forceful testing.
  pathologyIds: [medial-elbow-tendinopathy]

- id: moving-valgus
  name: Moving valgus stress test
  otherNames: [O'Driscoll moving valgus test, Dynamic elbow valgus test]
  summary: Keeps a valgus load on the elbow as it extends, imitating the stress of a throw.
  region: elbow
  kind: ortho
  steps:
    - Abduct the seated patient's shoulder to 90° and flex the elbow fully.
    - Apply a modest valgus force until the shoulder reaches its limit of external rotation.
    - Maintain the force while extending the elbow briskly to about 30°.
  positiveCriteria: Familiar medial elbow pain that is greatest between about 120° and 70° of flexion.
  interpretation: Pain in this arc suggests injury to the anterior bundle of the ulnar collateral ligament. It can reveal partial tears that show no opening on static valgus stress, although the supporting studies are small.
  cautions: Avoid with anterior shoulder instability or a recent elbow fracture or dislocation.
  pathologyIds: [elbow-ucl-injury]

- id: hook
  name: Hook test
  otherNames: [Distal biceps hook test, O'Driscoll hook test]
  summary: Checks that a finger can be hooked behind the distal biceps tendon.
  region: elbow
  kind: ortho
  steps:
    - Ask the patient to hold the elbow at 90° and actively supinate the forearm.
    - Slide your index finger into the cubital fossa from the lateral side.
    - Try to hook it behind the cord of the tendon and draw the tendon forwards.
    - Compare with the uninjured arm.
  positiveCriteria: There is no cord under which the finger can be hooked.
  interpretation: An absent cord indicates complete distal biceps rupture and warrants an urgent surgical opinion. A tendon that is present but painful when pulled suggests a partial tear or tendinopathy.
  cautions: From the medial side an intact bicipital aponeurosis can be mistaken for the tendon. Refer on a convincing history even if the test seems normal.
  pathologyIds: [distal-biceps-rupture]

- id: elbow-flexion
  name: Elbow flexion test
  otherNames: [Cubital tunnel flexion test, Elbow flexion-compression test]
  summary: Sustained elbow flexion that stretches and compresses the ulnar nerve.
  region: elbow
  kind: ortho
  steps:
    - Seat the patient with the arms by the sides.
    - Ask them to bend the elbows fully with the forearms supinated and the wrists neutral.
    - Hold for 60 seconds, adding light finger pressure just proximal to the cubital tunnel if desired.
  positiveCriteria: Familiar numbness or tingling develops in the little finger and the ulnar half of the ring finger.
  interpretation: Early symptoms support ulnar neuropathy at the elbow, and added pressure makes the test more sensitive. It says nothing about severity, which is judged from sensation, intrinsic muscle power and nerve conduction.
  cautions: Longer holds provoke tingling in healthy people. Release the position once symptoms appear.
  pathologyIds: [cubital-tunnel-syndrome]

- id: phalen
  name: Phalen's test
  otherNames: [Phalen test, Phalen's manoeuvre, Wrist flexion test]
  summary: A minute of wrist flexion raises carpal tunnel pressure and provokes median nerve symptoms.
  region: wrist-hand
  kind: ortho
  steps:
    - Ask the patient to let both wrists fall into full flexion, or to rest the backs of the hands together.
    - Hold the position without force for up to 60 seconds.
    - Record which fingers are affected and how soon symptoms begin.
  positiveCriteria: Tingling or numbness appears or increases in the thumb, index, middle or radial half of the ring finger.
  interpretation: A positive result supports carpal tunnel syndrome when the history is typical. Sensitivity and specificity are only moderate, and the test can be negative in advanced compression with constant numbness.
  cautions: Wrist pain alone is not positive. Avoid full elbow flexion, which may provoke the ulnar nerve at the same time.
  pathologyIds: [carpal-tunnel-syndrome]

- id: carpal-compression
  name: Carpal compression test
  otherNames: [Durkan's test, Durkan test, Median nerve compression test]
  summary: Direct thumb pressure over the median nerve at the carpal tunnel.
  region: wrist-hand
  kind: ortho
  steps:
    - Support the patient's hand palm up with the wrist in neutral.
    - Place both thumbs over the carpal tunnel, just distal to the wrist crease.
    - Press firmly and evenly for up to 30 seconds, asking what the patient feels.
  positiveCriteria: Familiar tingling or numbness spreads into the fingers supplied by the median nerve.
  interpretation: The response suggests carpal tunnel syndrome, with accuracy broadly similar to Phalen's test. It is useful when a stiff or painful wrist cannot be flexed. Combine it with a symptom diagram, sensory testing and thumb abduction power.
  cautions: Local tenderness does not count. Do not press over a recent wound or fracture.
  pathologyIds: [carpal-tunnel-syndrome]

- id: finkelstein
  name: Finkelstein's test
  otherNames: [Finkelstein test, Finkelstein's manoeuvre]
  summary: Stretches the tendons of the first dorsal compartment over the radial styloid.
  region: wrist-hand
  kind: ortho
  steps:
    - Rest the forearm on its ulnar border with the hand over the edge of the table.
    - Let the wrist drop into ulnar deviation, adding gentle pressure if this is painless.
    - If still painless, hold the thumb and flex it passively towards the palm.
  positiveCriteria: Sharp, familiar pain over the radial styloid that is clearly worse than on the other side.
  interpretation: The result supports De Quervain's tenosynovitis. Deviating the wrist with the thumb clasped inside the fist is properly the Eichhoff test, which is often given the same name but produces more false positives.
  cautions: Stop at the first painful stage. After a fall, exclude scaphoid fracture before stretching the wrist.
  pathologyIds: [de-quervains-tenosynovitis]

- id: thumb-grind
  name: Thumb grind test
  otherNames: [Carpometacarpal grind test, CMC grind test]
  summary: Compression and rotation of the first metacarpal on the trapezium.
  region: wrist-hand
  kind: ortho
  steps:
    - Steady the patient's wrist and trapezium with one hand.
    - Grip the first metacarpal, rather than the phalanges, with the other.
    - Press it along its length into the joint and rotate it gently in both directions.
  positiveCriteria: Familiar pain at the base of the thumb, with or without palpable grating.
  interpretation: A positive result is fairly specific for osteoarthritis of the first carpometacarpal joint. Many arthritic joints test negative, so local tenderness and painful pinch still count. The amount of pain does not track radiographic severity.
  cautions: Axial loading also hurts with a scaphoid or metacarpal base fracture. Use little force during a flare.
  pathologyIds: [thumb-base-osteoarthritis]

- id: scaphoid-compression
  name: Scaphoid compression test
  otherNames: [Thumb axial loading test, Longitudinal thumb compression test]
  summary: Axial load through the thumb, used with two points of tenderness to screen for scaphoid fracture.
  region: wrist-hand
  kind: ortho
  steps:
    - Support the injured wrist and palpate the anatomical snuffbox and the scaphoid tubercle.
    - Hold the thumb in line with its metacarpal.
    - Push gently along that line towards the scaphoid, without twisting, and compare sides.
  positiveCriteria: Compression produces pain deep in the radial side of the wrist.
  interpretation: After a fall on the hand, pain on compression together with tenderness at both sites makes a scaphoid fracture considerably more likely. Each sign alone is non-specific, and the diagnosis depends on imaging.
  cautions: Snuffbox tenderness needs splinting and imaging even if compression is painless. Thumb base arthritis causes false positives in older adults.
  pathologyIds: [scaphoid-fracture]

- id: ulnar-fovea
  name: Ulnar fovea sign
  otherNames: [Fovea sign, Foveal tenderness test]
  summary: Point tenderness over the deep attachment of the triangular fibrocartilage complex.
  region: wrist-hand
  kind: ortho
  steps:
    - Rest the patient's elbow on the table with the forearm upright and in neutral rotation.
    - Find the soft spot between the ulnar styloid and the flexor carpi ulnaris tendon, proximal to the pisiform.
    - Press your thumb tip deeply into it and compare with the other wrist.
  positiveCriteria: Marked tenderness that the patient recognises as their usual pain.
  interpretation: The sign suggests a foveal tear of the radioulnar ligaments or a split of the ulnotriquetral ligament. The distal radioulnar joint is typically unstable with the former and stable with the latter, so test its glide next.
  cautions: The spot is mildly tender in normal wrists. Exclude an ulnar styloid fracture after trauma.
  pathologyIds: [tfcc-injury]
