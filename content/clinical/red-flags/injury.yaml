- id: spinal-fracture
  name: Possible spinal fracture
  urgency: urgent
  advice: Avoid loading or mobilising the spine and arrange imaging today. After high-energy trauma, keep the person still and call an ambulance.
  pathologyIds: [vertebral-fracture]
  warningSigns:
    - Felt something go or crack in the back
    - Sudden sharp spinal pain after a cough, sneeze, bump or sitting down hard
    - Long-term steroids or osteoporosis
    - Unable to straighten up or lie flat
    - Fell from a ladder, horse or height
    - Midline tenderness over one vertebra
    - Unable to rotate the neck 45 degrees after a crash
    - Fell forwards onto the face and has neck pain
  criteria:
    - allOf:
        - [spine, neck]
        - [major-trauma]
      noneOf: [minor-collision]
    - allOf:
        - [spine, neck]
        - [trauma, bone-fragility]
        - [bony-tenderness]
    - allOf:
        - [spine, neck]
        - [bone-fragility]
        - [trauma, sudden, severe]
    - allOf:
        - [spine, neck]
        - [older-adult]
        - [fall, sudden]

- id: limb-fracture
  name: Possible fracture or dislocation
  urgency: urgent
  advice: Support the limb, check its circulation and sensation, and arrange an X-ray today.
  pathologyIds: [distal-radius-fracture, scaphoid-fracture, proximal-humeral-fracture]
  warningSigns:
    - Heard a crack and swelled at once
    - Unable to take four steps or put weight on it
    - Bony tenderness on the edge of the fibula, the navicular or the fifth metatarsal
    - Limb looks bent or out of place
    - Fell today or yesterday and has not been X-rayed
    - Fall on an outstretched hand with a tender snuffbox
    - Cradles the arm and refuses to move it
    - Joint is still out of its socket
  criteria:
    - allOf:
        - [trauma, pop, inversion-injury]
        - [deformity, bony-tenderness, unable-to-bear-weight]
    - allOf:
        - [fall, major-trauma]
        - [unable-to-move]
        - [older-adult, bone-fragility, child, severe, bruising, swelling]
    - allOf:
        - [running]
        - [groin, hip]
        - [unable-to-bear-weight, hop-pain]
    - allOf:
        - [running]
        - [groin]
        - [night-pain]
    - allOf:
        - [dislocation]
        - [sudden, recent]
        - [numbness, tingling, cold-limb, deformity, unable-to-move, severe]
    - allOf:
        - [locked-joint]
        - [trauma]
        - [recent]
    - allOf:
        - [major-trauma]
        - [hip, groin, pelvis, thigh]
        - [severe]
    - allOf:
        - [older-adult, bone-fragility]
        - [trauma]
        - [wrist, elbow, shoulder]
        - [swelling, bruising]
      noneOf: [improving]
    - allOf:
        - [running]
        - [bone-pain]
        - [night-pain]

- id: hip-fracture
  name: Possible hip fracture
  urgency: emergency
  advice: Do not walk the person. Call an ambulance; a normal first X-ray does not exclude a fracture.
  pathologyIds: [hip-fracture]
  warningSigns:
    - Older person fell or slid off the bed or chair
    - Found on the floor
    - Unable to stand or lift the leg
    - Leg looks shorter with the foot turned outwards
    - Groin pain on any weight or on rolling the leg
  criteria:
    - allOf:
        - [shortened-leg]
    - allOf:
        - [older-adult, bone-fragility]
        - [hip, groin]
        - [unable-to-bear-weight]
    - allOf:
        - [older-adult, bone-fragility]
        - [groin, out-turned-leg]
        - [fall]

- id: compartment-syndrome
  name: Possible acute compartment syndrome
  urgency: emergency
  advice: Loosen any dressing, keep the limb level with the heart and get an emergency surgical review. A pulse does not exclude it.
  pathologyIds: [acute-compartment-syndrome]
  warningSigns:
    - Limb crushed, trapped or kicked hours ago
    - Plaster feels too tight
    - Pain keeps climbing despite strong painkillers
    - Forearm or shin is hard as a rock, tense and shiny
    - Screams when the toes or fingers are moved
    - Fingers or toes going numb
  criteria:
    - allOf:
        - [fracture, trauma, recent-surgery]
        - [limb]
        - [disproportionate-pain, tense-limb]
    - allOf:
        - [limb]
      twoOf: [disproportionate-pain, tense-limb, passive-stretch-pain]
    - allOf:
        - [fracture]
        - [passive-stretch-pain, numbness, tingling]
        - [severe, worsening]
    - allOf:
        - [tense-limb]
        - [worsening, severe]
        - [numbness, tingling, anticoagulant]
    - allOf:
        - [fracture]
        - [limb]
        - [worsening]
        - [recent]

- id: head-injury
  name: Possible serious head injury
  urgency: emergency
  advice: Call an ambulance. Bleeding inside the skull can appear hours or weeks after the injury.
  pathologyIds: [traumatic-brain-injury]
  warningSigns:
    - Hit the head and seemed fine at first
    - Headache getting worse with repeated vomiting
    - Increasingly sleepy or muddled since a fall
    - Takes a blood thinner
    - One pupil is bigger
    - Clear fluid from the nose or ear
    - Bruising behind the ear or black eyes
  criteria:
    - allOf:
        - [head-injury]
        - [vomiting, drowsiness, confusion, seizure, unconsciousness, anticoagulant, horner-syndrome, one-sided-weakness, speech-difficulty]
    - allOf:
        - [head-injury]
        - [headache]
        - [worsening, severe]
    - allOf:
        - [trauma]
        - [headache]
        - [anticoagulant, vomiting, drowsiness, confusion]
    - allOf:
        - [fall]
        - [anticoagulant]
        - [unsteadiness, drowsiness, confusion]
    - allOf:
        - [fall, major-trauma]
        - [vomiting, confusion, drowsiness]

- id: tendon-rupture
  name: Possible tendon rupture
  urgency: urgent
  advice: Protect the limb and arrange an orthopaedic assessment today, since delay limits the options for repair.
  pathologyIds: [achilles-tendon-rupture, distal-biceps-rupture]
  warningSigns:
    - Felt shot or kicked in the heel with a loud snap
    - Unable to push off or rise on tiptoe
    - Gap in the tendon
    - Unable to lift the leg straight after the knee gave way
  criteria:
    - allOf:
        - [tendon-gap]
    - allOf:
        - [posterior-heel]
        - [pop]
        - [sudden, trauma]
    - allOf:
        - [finger-tendon-injury]

- id: rhabdomyolysis
  name: Possible rhabdomyolysis
  urgency: emergency
  advice: Stop exercise and send to the emergency department for blood tests and fluids.
  warningSigns:
    - Urine dark like cola or tea
    - Muscles hugely swollen and weak after an extreme workout
    - Lay on the floor all night
  criteria:
    - allOf:
        - [dark-urine]
        - [pain, swelling, weakness]
