- id: straight-leg-raise
  name: Straight leg raise test
  otherNames: [SLR, Straight leg raise, Lasègue's test, Lasègue sign]
  summary: Passive hip flexion with the knee straight, loading the sciatic nerve and the L4–S1 roots.
  region: lumbar
  kind: neuro
  steps:
    - Lay the patient supine and test the less painful leg first.
    - Keep the knee straight and lift the relaxed leg until symptoms begin, noting the angle.
    - Lower it slightly, then add ankle dorsiflexion or neck flexion to see whether symptoms return.
  positiveCriteria: Familiar radiating leg pain, classically between 30° and 70°, that changes with movement of a distant joint.
  interpretation: The test is sensitive for lower lumbar disc herniation in surgical populations but has low specificity, and it performs less well in primary care. Back pain or hamstring tightness alone is negative. It does not assess the upper lumbar roots.
  cautions: Stop at the onset of symptoms. It tests sensitivity to movement, so power, reflexes and sensation must be examined separately.
  pathologyIds: [lumbar-radiculopathy, deep-gluteal-syndrome]

- id: crossed-straight-leg-raise
  name: Crossed straight leg raise test
  otherNames: [Crossed SLR, Crossed straight leg raise, Well leg raise test, Fajersztajn sign]
  summary: Raising the painless leg reproduces sciatica in the other one.
  region: lumbar
  kind: neuro
  steps:
    - Lay the patient supine with the painful leg resting flat on the couch.
    - Slowly raise the unaffected leg with its knee straight.
    - Ask where any pain is felt, and record the angle at which it starts.
  positiveCriteria: The usual radiating pain appears in the leg that is still lying on the couch.
  interpretation: Lifting one leg draws the dura and opposite roots across the canal. The sign is uncommon but highly specific for disc herniation, so its presence helps to confirm the diagnosis while its absence means little.
  cautions: It may accompany a large herniation. Ask about bladder, bowel and saddle symptoms and complete a neurological examination.
  pathologyIds: [lumbar-radiculopathy]

- id: slump
  name: Slump test
  otherNames: [Seated slump test, Slump neurodynamic test]
  summary: Loads the neural tissues from head to foot in sitting, using neck movement to differentiate the response.
  region: lumbar
  kind: neuro
  steps:
    - Seat the patient with the thighs supported and hands behind the back.
    - Ask them to sag through the trunk and then bring the chin to the chest.
    - Extend one knee and dorsiflex the ankle, stopping when symptoms begin.
    - Hold the leg still while the patient lifts the head, then compare sides.
  positiveCriteria: Familiar symptoms are reproduced and then ease when neck flexion is released.
  interpretation: A change in leg symptoms with neck movement indicates neural mechanosensitivity rather than a hamstring problem. It does not locate the lesion. Stretching behind the knee that eases on raising the head is also normal, so familiarity and asymmetry matter.
  cautions: Omit it with highly irritable pain, progressive neurological loss, suspected cord or cauda equina compression, or vertebral fracture.
  pathologyIds: [lumbar-radiculopathy, deep-gluteal-syndrome, hamstring-strain]

- id: femoral-nerve-stretch
  name: Femoral nerve stretch test
  otherNames: [Prone knee bend test, Femoral nerve tension test, Reverse Lasègue test]
  summary: Knee flexion with hip extension, loading the femoral nerve and the L2–L4 roots.
  region: lumbar
  kind: neuro
  steps:
    - Lay the patient prone and steady the pelvis.
    - Bend the knee passively, adding hip extension if no symptoms appear.
    - To differentiate, repeat in side lying with the trunk and neck flexed, and then release the neck.
  positiveCriteria: Familiar pain or tingling in the groin or anterior thigh, ideally altered by neck movement.
  interpretation: A positive result suggests irritation of a mid-lumbar root, which the straight leg raise can miss. Look for accompanying quadriceps weakness, a reduced knee jerk and sensory change over the anterior thigh or medial shin.
  cautions: A short rectus femoris, hip disease or lumbar extension pain can imitate a positive result.
  pathologyIds: [lumbar-radiculopathy]

- id: ulnt-median
  name: Median nerve neurodynamic test
  otherNames: [ULNT1, ULTT1, Upper limb neurodynamic test 1, Upper limb tension test, Elvey test]
  summary: A sequence of arm movements that loads the median nerve and brachial plexus.
  region: neck
  kind: neuro
  steps:
    - With the patient supine, prevent the shoulder girdle from rising and abduct the arm to 90–110°.
    - Extend the wrist and fingers, supinate the forearm and rotate the shoulder externally.
    - Extend the elbow slowly until symptoms begin.
    - Ask for neck side flexion away from and then towards the arm.
  positiveCriteria: Familiar symptoms appear, increase with side flexion away and ease with side flexion towards the tested side.
  interpretation: The response shows mechanosensitivity somewhere between the cervical roots and the hand. It is more sensitive than specific for cervical radiculopathy, so a negative result is the more useful one.
  cautions: Stretching at the elbow and slight finger tingling are normal. Do not hold the end position, and modify it for an unstable shoulder.
  pathologyIds: [cervical-radiculopathy, carpal-tunnel-syndrome, thoracic-outlet-syndrome]

- id: ulnt-radial
  name: Radial nerve neurodynamic test
  otherNames: [ULNT2b, ULTT2b, Upper limb neurodynamic test 2b]
  summary: Shoulder depression with internal rotation and wrist flexion, biasing load to the radial nerve.
  region: elbow
  kind: neuro
  steps:
    - Lay the patient supine with the shoulder just over the edge of the couch, and depress it gently with your thigh.
    - Extend the elbow, rotate the arm internally and pronate the forearm.
    - Flex the wrist, thumb and fingers, then abduct the shoulder gradually.
    - Release the depression or move the neck to differentiate.
  positiveCriteria: Familiar lateral elbow or dorsoradial forearm symptoms are reproduced and change with the distant movement.
  interpretation: This suggests that a sensitive radial nerve or cervical root contributes to pain that might otherwise be blamed on a tendon. Pain unaffected by shoulder girdle or neck movement is more likely to be local.
  cautions: The position also stretches the wrist extensors and thumb tendons, so it cannot be interpreted without differentiation.
  pathologyIds: [cervical-radiculopathy, lateral-elbow-tendinopathy]

- id: ulnt-ulnar
  name: Ulnar nerve neurodynamic test
  otherNames: [ULNT3, ULTT3, Upper limb neurodynamic test 3]
  summary: Brings the palm towards the ear to load the ulnar nerve and lower brachial plexus.
  region: elbow
  kind: neuro
  steps:
    - With the patient supine, extend the wrist and the ring and little fingers, and pronate the forearm.
    - Flex the elbow fully and rotate the shoulder externally.
    - Depress the shoulder girdle and abduct the arm until symptoms begin.
    - Differentiate with neck side flexion and compare with the other arm.
  positiveCriteria: The usual medial arm pain or ulnar finger tingling is reproduced and altered by neck movement.
  interpretation: A positive response indicates sensitivity along the C8–T1 roots, lower trunk or ulnar nerve. Palpation and the pattern of sensory and motor loss are needed to find the level.
  cautions: Mild ulnar tingling is common in healthy people. Avoid full loading after nerve surgery or when weakness is progressing.
  pathologyIds: [cubital-tunnel-syndrome, thoracic-outlet-syndrome, cervical-radiculopathy]

- id: tinel
  name: Tinel's sign
  otherNames: [Tinel sign, Tinel's test, Nerve percussion test]
  summary: Tapping over an irritated or regenerating nerve sends tingling into its territory.
  region: wrist-hand
  kind: neuro
  steps:
    - Support the limb and locate the nerve, for example at the carpal tunnel, cubital tunnel or fibular neck.
    - Tap lightly four to six times with a fingertip.
    - After nerve injury, work from distal to proximal and mark the first point that responds.
  positiveCriteria: Tingling or an electric sensation travels into the skin supplied by that nerve.
  interpretation: The sign marks a site of excitable nerve fibres and gives modest support to a diagnosis of entrapment. After injury, a point that advances distally at roughly 1 mm a day suggests axonal regeneration.
  cautions: A hard tap makes any nerve tingle, especially the ulnar. Local tenderness alone is negative.
  pathologyIds: [carpal-tunnel-syndrome, cubital-tunnel-syndrome, common-fibular-nerve-palsy, radial-nerve-palsy]

- id: froment
  name: Froment's sign
  otherNames: [Froment sign, Froment's test, Froment's paper sign]
  summary: Thumb flexion during a key pinch exposes weakness of adductor pollicis.
  region: wrist-hand
  kind: neuro
  steps:
    - Ask the patient to grip a sheet of paper between the straight thumb and the side of the index finger in each hand.
    - Pull the paper steadily away while they try to keep hold of it.
    - Watch the interphalangeal joints of both thumbs.
  positiveCriteria: The tip of the affected thumb bends to keep the paper in place.
  interpretation: Flexor pollicis longus, supplied by the anterior interosseous branch of the median nerve, is substituting for the ulnar-supplied adductor pollicis. This shows ulnar motor loss but not whether the lesion lies at the elbow or wrist.
  cautions: A painful thumb base can alter the pinch. Confirmed motor loss warrants prompt specialist assessment.
  pathologyIds: [cubital-tunnel-syndrome]

- id: tendon-reflexes
  name: Deep tendon reflex testing
  otherNames: [Deep tendon reflexes, Tendon jerks, Muscle stretch reflexes]
  summary: Compares the stretch reflexes to separate root and nerve lesions from upper motor neurone lesions.
  region: whole-body
  kind: neuro
  steps:
    - Support the relaxed limb with the muscle on slight stretch, and let the hammer swing on to the tendon.
    - Compare sides at biceps and brachioradialis (C5–C6), triceps (C7), knee (L3–L4) and ankle (S1).
    - If there is no response, repeat while the patient clenches the teeth or pulls on interlocked fingers.
  positiveCriteria: A reflex is asymmetrical, absent despite reinforcement, or exaggerated with spread or clonus.
  interpretation: Loss of one reflex suggests a root or nerve lesion, and loss of both ankle jerks suggests polyneuropathy. Widespread areflexia with new weakness suggests Guillain-Barré syndrome. Pathologically brisk reflexes place the lesion above that spinal segment.
  cautions: Symmetrically brisk or quiet reflexes may be normal. They can be absent in the first days after a stroke or cord injury.
  pathologyIds: [lumbar-radiculopathy, cervical-radiculopathy, guillain-barre-syndrome, peripheral-neuropathy, cervical-myelopathy, cauda-equina-syndrome, spinal-muscular-atrophy]

- id: monofilament
  name: Monofilament test
  otherNames: [10 g monofilament test, Semmes-Weinstein monofilament test]
  summary: A calibrated nylon filament that checks for protective sensation in the foot.
  region: ankle-foot
  kind: neuro
  steps:
    - Demonstrate the 10 g filament on the forearm, then ask the patient to close the eyes.
    - Press it at right angles to the skin until it buckles, for one to two seconds.
    - Test the pulp of the great toe and the first, third and fifth metatarsal heads at irregular intervals, with two real touches and one sham at each site.
  positiveCriteria: The patient answers wrongly in two of three trials at any one site. Protocols differ in the number of sites.
  interpretation: Failure indicates loss of protective sensation and a raised risk of ulceration, calling for foot protection and podiatry review. Earlier neuropathy can be present even when every site is felt.
  cautions: Avoid callus, scars and ulcers. Filaments soften with repeated use and need resting and replacing.
  pathologyIds: [peripheral-neuropathy]

- id: vibration-sense
  name: Vibration sense test
  otherNames: [128 Hz tuning fork test, Pallaesthesia test]
  summary: A tuning fork on a bony point assesses large sensory fibres and the dorsal columns.
  region: whole-body
  kind: neuro
  steps:
    - Strike a 128 Hz tuning fork and demonstrate the buzzing on the sternum.
    - With the patient's eyes closed, place its base on the interphalangeal joint of the great toe.
    - Ask them to say when the buzzing stops, and damp it without warning.
    - If it is not felt, move up to the malleolus, knee and iliac crest.
  positiveCriteria: Vibration is not perceived, or fades clearly earlier than at other sites.
  interpretation: Symmetrical distal loss is an early sign of large-fibre polyneuropathy. Loss that extends to the pelvis or trunk, particularly with brisk reflexes, suggests a lesion of the dorsal columns.
  cautions: Make sure that the patient reports vibration and not pressure. Some reduction at the toes is usual in old age.
  pathologyIds: [peripheral-neuropathy, multiple-sclerosis, cervical-myelopathy]

- id: joint-position-sense
  name: Joint position sense test
  otherNames: [Proprioception test, Up-or-down test]
  summary: Small passive movements of a digit, identified with the eyes closed.
  region: whole-body
  kind: neuro
  steps:
    - Hold the end of the great toe or a finger by its sides and steady the joint below.
    - Show the patient what up and down mean, then have them close the eyes.
    - Make about six small movements in random order, asking for the direction each time.
    - Move to a more proximal joint if there are errors.
  positiveCriteria: The patient gives wrong answers or detects only large movements.
  interpretation: Errors show impaired conscious proprioception. Loss in both feet suggests neuropathy or dorsal column disease, whereas loss down one side suggests a lesion in the opposite thalamus or parietal lobe.
  cautions: Gripping the nail and pulp gives pressure clues. Guessing is right half the time, so use enough trials.
  pathologyIds: [peripheral-neuropathy, stroke, spinal-cord-injury, multiple-sclerosis]

- id: gowers
  name: Gowers' sign
  otherNames: [Gowers sign, Gower's sign, Gowers' manoeuvre]
  summary: Using the hands to climb up the legs when rising from the floor, a mark of proximal weakness.
  region: whole-body
  kind: neuro
  steps:
    - Ask the child to lie supine on a mat, away from furniture.
    - Have them stand up as quickly as they can.
    - Watch the strategy used and time the rise for later comparison.
  positiveCriteria: The child turns prone, spreads the feet, raises the bottom first and pushes on the thighs to straighten the trunk.
  interpretation: The arms are compensating for weak hip and knee extensors. The sign is typical of Duchenne muscular dystrophy but occurs in other myopathies and spinal muscular atrophy. It warrants a prompt creatine kinase test and paediatric referral.
  cautions: Toddlers normally roll prone to rise until about three years of age. Stay close in case the child falls.
  pathologyIds: [duchenne-muscular-dystrophy, spinal-muscular-atrophy]

- id: sustained-upgaze
  name: Sustained upgaze test
  otherNames: [Simpson test, Eyelid fatigability test]
  summary: Prolonged upward gaze that brings out fatigable ptosis or double vision.
  region: head
  kind: neuro
  steps:
    - Note where each upper eyelid crosses the iris at rest.
    - Ask the patient to look up at your finger for one to two minutes without moving the head.
    - Watch the lids and ask about double vision, then reassess after a short rest with the eyes closed.
  positiveCriteria: A lid gradually sinks or double vision develops, with improvement after rest.
  interpretation: Weakness that grows with sustained effort and recovers with rest suggests a disorder of neuromuscular transmission. Myasthenia gravis is confirmed by antibody and electrodiagnostic tests, and a normal result does not exclude it.
  cautions: New ptosis with unequal pupils, headache or neck pain is an emergency, as is any difficulty breathing or swallowing.
  pathologyIds: [myasthenia-gravis]
