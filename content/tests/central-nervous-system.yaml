- id: babinski
  name: Babinski sign
  otherNames: [Babinski's sign, Babinski reflex, Plantar response, Extensor plantar response]
  summary: An upgoing great toe on stroking the sole, the classic sign of a corticospinal tract lesion.
  region: ankle-foot
  kind: neuro
  steps:
    - Lay the patient supine, warn them and steady the ankle.
    - Draw a blunt point slowly along the lateral sole from the heel, curving medially across the ball of the foot.
    - Watch the first movement of the great toe.
  positiveCriteria: The great toe extends, sometimes with fanning of the other toes. The normal adult response is flexion.
  interpretation: An extensor response indicates an upper motor neurone lesion in the brain or spinal cord. It is highly specific but often absent in proven disease. It is normal in infants, up to one or two years of age.
  cautions: Ticklish withdrawal can confuse the result; stroke the outer edge of the foot instead. A new positive sign needs urgent medical assessment.
  pathologyIds: [stroke, cervical-myelopathy, multiple-sclerosis, spinal-cord-injury, metastatic-spinal-cord-compression, motor-neurone-disease, traumatic-brain-injury]

- id: hoffmann
  name: Hoffmann's sign
  otherNames: [Hoffmann sign, Hoffman's sign, Hoffmann test]
  summary: A flick of the middle finger that reveals an overactive finger flexor reflex.
  region: wrist-hand
  kind: neuro
  steps:
    - Support the patient's relaxed hand with the wrist slightly extended.
    - Hold the middle finger by its middle phalanx.
    - Flick the fingernail sharply downwards and let the tip spring back, watching the thumb and index finger.
  positiveCriteria: The thumb flexes and adducts, often with flexion of the index finger.
  interpretation: The sign shows hyperreflexia and may reflect a corticospinal lesion above C8. A small proportion of healthy people have it, so it matters most when one-sided or accompanied by clumsy hands, gait change or other upper motor neurone signs.
  cautions: Its absence does not exclude myelopathy. Anxiety, an overactive thyroid and some antidepressants make reflexes brisk.
  pathologyIds: [cervical-myelopathy, multiple-sclerosis, motor-neurone-disease]

- id: ankle-clonus
  name: Ankle clonus test
  otherNames: [Ankle clonus, Clonus test]
  summary: A quick, sustained calf stretch that sets off rhythmic beating when the stretch reflex is disinhibited.
  region: ankle-foot
  kind: neuro
  steps:
    - Support the supine patient's leg with the knee slightly bent.
    - Move the ankle gently a few times until it relaxes.
    - Dorsiflex it briskly, keep light pressure on the sole and count any beats.
  positiveCriteria: Rhythmic plantar flexion continues for more than about three beats, or is clearly asymmetrical. Sources differ, and clonus is usually called sustained only from five to ten beats.
  interpretation: Sustained clonus is abnormal and usually indicates an upper motor neurone lesion above the S1 segment. A few symmetrical beats can be normal. In known neurological disease, a sudden increase should prompt a search for infection, pain or another trigger.
  cautions: Avoid with a recent ankle fracture or Achilles injury. Clonus with agitation and fever may be serotonin toxicity, which is an emergency.
  pathologyIds: [spinal-cord-injury, cervical-myelopathy, stroke, multiple-sclerosis, cerebral-palsy]

- id: inverted-supinator
  name: Inverted supinator sign
  otherNames: [Inverted brachioradialis reflex, Inverted radial reflex]
  summary: Finger flexion in place of the normal brachioradialis jerk, pointing to a cord lesion at C5–C6.
  region: neck
  kind: neuro
  steps:
    - Rest the seated patient's forearm on their lap, midway between pronation and supination.
    - Make sure that the wrist and fingers are loose.
    - Tap the brachioradialis tendon just above the radial styloid, watching both the elbow and the hand.
  positiveCriteria: The fingers flex while the expected elbow flexion is reduced or absent.
  interpretation: A lesion at C5–C6 interrupts the local reflex arc and releases reflexes below it. The sign supports cervical myelopathy, particularly in someone over 45 with gait disturbance and a Hoffmann or Babinski sign.
  cautions: It occurs alone in some people without cord disease, so interpret it with the history and the rest of the examination.
  pathologyIds: [cervical-myelopathy]

- id: lhermitte
  name: Lhermitte's sign
  otherNames: [Lhermitte sign, Lhermitte's phenomenon, Barber's chair phenomenon]
  summary: An electric sensation down the spine when the neck is flexed.
  region: neck
  kind: neuro
  steps:
    - Ask first whether bending the head ever sends a shock through the body; a clear history makes testing unnecessary.
    - Otherwise, have the seated patient lower the chin actively towards the chest.
    - Ask what they feel and where it travels, then return to neutral.
  positiveCriteria: A brief electric or buzzing sensation runs down the back or into the limbs.
  interpretation: Flexion stretches demyelinated or compressed fibres in the cervical dorsal columns. Causes include multiple sclerosis, cervical myelopathy, vitamin B12 deficiency and previous radiotherapy. Many people with cord disease never experience it.
  cautions: Do not add overpressure, and do not test after trauma or with suspected instability. A new sign needs urgent medical review.
  pathologyIds: [multiple-sclerosis, cervical-myelopathy]

- id: pronator-drift
  name: Pronator drift test
  otherNames: [Pronator drift, Barré arm test]
  summary: Holding the arms out palm up with the eyes closed uncovers subtle corticospinal weakness.
  region: whole-body
  kind: neuro
  steps:
    - Ask the patient to hold both arms straight out at shoulder height with the palms up.
    - Have them close the eyes and keep still for 20–30 seconds.
    - Watch for rotation of the forearm, bending of the elbow or sinking of the arm.
  positiveCriteria: One forearm pronates, usually with downward drift and slight elbow flexion.
  interpretation: This pattern suggests an upper motor neurone lesion, usually in the opposite hemisphere, and may appear before weakness is evident on resisted testing. Upward wandering suggests proprioceptive or cerebellar disturbance. Downward drift without pronation is seen in functional weakness.
  cautions: Shoulder pain can make an arm drop. New drift of sudden onset should be treated as a stroke.
  pathologyIds: [stroke, traumatic-brain-injury, functional-neurological-disorder]

- id: hoover
  name: Hoover's sign of leg weakness
  otherNames: [Hoover test, Hoover's test, Hoover's leg sign]
  summary: Weak voluntary hip extension that returns to normal when the opposite hip flexes.
  region: hip
  kind: neuro
  steps:
    - With the patient supine or seated, place your hand under the heel or thigh of the weak leg.
    - Ask them to press it down, and note the force.
    - Leave your hand there while they flex the other hip against your resistance.
  positiveCriteria: Hip extension is weak on direct request but becomes strong during flexion of the opposite hip.
  interpretation: The difference shows that the motor pathway works during automatic movement, which is positive evidence of functional leg weakness. It does not imply feigning. Showing it to the patient can help to explain the diagnosis and the potential for recovery.
  cautions: Pain, neglect and apraxia can cause false positives. Functional and structural disease may coexist.
  pathologyIds: [functional-neurological-disorder]

- id: finger-to-nose
  name: Finger-to-nose test
  otherNames: [Finger-nose test, Finger-nose-finger test]
  summary: Repeated reaching between nose and target, to show dysmetria and intention tremor.
  region: whole-body
  kind: neuro
  steps:
    - Hold your finger where the patient must straighten the arm almost fully to reach it.
    - Ask them to touch their nose and your finger alternately, with the elbow away from the body.
    - Change the position of the target between reaches, and test both arms.
  positiveCriteria: The finger overshoots or undershoots, moves in separate jerks, or oscillates more as it nears the target.
  interpretation: These errors suggest a lesion of the cerebellar hemisphere or its connections on the same side. Accuracy that deteriorates mainly when the eyes are closed points instead to loss of proprioception.
  cautions: Weakness and double vision also impair accuracy. Use the chin as the target if severe ataxia puts the eyes at risk.
  pathologyIds: [cerebellar-ataxia, multiple-sclerosis, stroke]

- id: heel-to-shin
  name: Heel-to-shin test
  otherNames: [Heel-shin test, Heel-knee-shin test]
  summary: Running the heel down the opposite shin assesses coordination of the leg.
  region: whole-body
  kind: neuro
  steps:
    - Lay the patient supine, propped so that they can see their legs.
    - Ask them to lift one leg and place its heel on the opposite knee.
    - Have them slide it down the shin to the ankle, lift it off and repeat three times on each side.
  positiveCriteria: The heel misses the knee, wavers from side to side or repeatedly falls off the shin.
  interpretation: Irregular movement despite adequate strength indicates limb ataxia, usually from the cerebellum on that side. Marked worsening without vision suggests sensory ataxia. A midline cerebellar lesion can leave this test normal while gait is severely affected.
  cautions: Hip flexor weakness, spasticity or a painful joint can imitate incoordination.
  pathologyIds: [cerebellar-ataxia, multiple-sclerosis, stroke]

- id: rapid-alternating-movements
  name: Rapid alternating movements test
  otherNames: [Dysdiadochokinesia test, Diadochokinesis test]
  summary: Fast pronation and supination that tests the timing of opposing muscle groups.
  region: whole-body
  kind: neuro
  steps:
    - Show the seated patient how to pat the thigh with the palm and the back of the hand in turn.
    - Ask them to continue as quickly and evenly as possible for ten seconds.
    - Test each hand separately, then ask for rapid tapping of each foot.
  positiveCriteria: The movements are irregular in rhythm, force and size, or break down as speed increases.
  interpretation: Irregularity, called dysdiadochokinesia, suggests cerebellar dysfunction on the same side. Slow but regular movement is more typical of corticospinal weakness, and movement that steadily shrinks is typical of parkinsonism.
  cautions: The non-dominant hand is normally a little slower. Allow for arthritis, pain and sedating drugs.
  pathologyIds: [cerebellar-ataxia, multiple-sclerosis]

- id: romberg
  name: Romberg test
  otherNames: [Romberg's test, Romberg's sign, Romberg sign]
  summary: Compares standing with the eyes open and closed to show dependence on vision.
  region: whole-body
  kind: neuro
  steps:
    - Have the patient stand without shoes, feet together, while you guard closely.
    - Observe for up to 30 seconds with the eyes open.
    - If they are steady, ask them to close the eyes for a further 30 seconds.
  positiveCriteria: The patient is stable with the eyes open but steps or starts to fall when they are closed. Slight extra sway is normal.
  interpretation: Vision has been compensating for impaired proprioception or, sometimes, vestibular loss. It is not a test of the cerebellum, since a person with cerebellar ataxia is unsteady even with the eyes open.
  cautions: Stand ready to catch the patient, with a wall or couch behind them. Do not proceed if they cannot balance with the eyes open.
  pathologyIds: [peripheral-neuropathy, cervical-myelopathy, vestibular-neuritis, multiple-sclerosis]

- id: tandem-gait
  name: Tandem gait test
  otherNames: [Heel-to-toe walking test, Tandem walk test]
  summary: Walking heel to toe narrows the base of support and exposes mild imbalance.
  region: whole-body
  kind: neuro
  steps:
    - Demonstrate walking along a straight line with each heel touching the toes of the other foot.
    - Ask the patient to take ten such steps with the eyes open.
    - Walk alongside, counting side steps and noting trunk sway.
  positiveCriteria: Repeated side steps, staggering or a need for support, beyond what is expected for age.
  interpretation: Difficulty is an early feature of midline cerebellar disease, but it also follows vestibular, sensory and spinal cord disorders. The test detects imbalance without locating its cause. A timed version is used in concussion assessment.
  cautions: Guard against falls. Older age, obesity, painful joints and sedatives all reduce performance.
  pathologyIds: [cerebellar-ataxia, cervical-myelopathy, concussion]

- id: pull
  name: Pull test
  otherNames: [Retropulsion test, Shoulder pull test]
  summary: A sudden backward tug at the shoulders that tests protective stepping.
  region: whole-body
  kind: neuro
  steps:
    - Stand behind the patient, with a wall a metre or two behind you.
    - With their feet comfortably apart, explain that they may step back to keep their balance.
    - Give one gentle practice pull, then a brisk pull on both shoulders strong enough to force a step.
  positiveCriteria: The patient takes three or more steps to recover, or would fall unless caught.
  interpretation: An abnormal response shows impaired postural reactions. In Parkinson's disease, needing to be caught indicates Hoehn and Yahr stage 3 or beyond, whereas unaided recovery after extra steps is stage 2.5 on the modified scale. Marked instability early in the illness suggests an atypical parkinsonism. A normal result does not rule out a risk of falls.
  cautions: Test only if you can safely catch the patient, with a second person if necessary. Record the time since their last dose of medication.
  pathologyIds: [parkinsons-disease]

- id: finger-tapping
  name: Finger tapping test
  otherNames: [Finger taps, Bradykinesia test]
  summary: Repeated tapping of finger on thumb, watching for the decrement of parkinsonian bradykinesia.
  region: wrist-hand
  kind: neuro
  steps:
    - Demonstrate tapping the index finger on the thumb, then stop so that you do not provide a cue.
    - Ask for ten taps, as big and as fast as possible.
    - Test each hand separately, judging speed, amplitude and any pauses.
  positiveCriteria: The taps are slow and become progressively smaller or slower, with hesitations or halts.
  interpretation: A decrement, especially on one side, is the hallmark of bradykinesia in Parkinson's disease. Uniform slowness without decrement is less specific and may reflect weakness, depression or a painful hand.
  cautions: Medication can mask the finding, so record its timing. One sign alone does not establish the diagnosis.
  pathologyIds: [parkinsons-disease]

- id: line-bisection
  name: Line bisection test
  otherNames: [Line bisection task, Schenkenberg test]
  summary: Marking the middle of a line, a quick screen for unilateral spatial neglect.
  region: head
  kind: neuro
  steps:
    - Place a sheet with a horizontal line about 20 cm long directly in front of the patient.
    - Ask them to mark its centre with the stronger hand, without moving the paper.
    - Repeat on several lines and measure each error from the true midpoint.
  positiveCriteria: The marks lie consistently to one side of centre, usually the right after a right hemisphere lesion.
  interpretation: Deviation towards the side of the lesion suggests neglect of the opposite side of space. The test misses some cases, so add a cancellation task and observe dressing, eating and moving through doorways.
  cautions: Hemianopia also shifts the mark, often towards the blind side. Check the visual fields and provide the patient's glasses.
  pathologyIds: [stroke, traumatic-brain-injury]
