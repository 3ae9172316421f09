- id: neer
  name: Neer test
  otherNames: [Neer's test, Neer impingement sign]
  summary: Passive elevation with the scapula held, to provoke rotator cuff and bursal pain.
  region: shoulder
  kind: ortho
  steps:
    - Stand behind the seated patient and press down on the scapula to limit its rotation.
    - Turn the straight arm into internal rotation.
    - Raise it passively through forward flexion as far as it will comfortably go.
  positiveCriteria: The patient's familiar anterior or lateral shoulder pain appears, usually in the upper part of the range.
  interpretation: Pain is consistent with rotator cuff-related shoulder pain but does not prove that tissue is being pinched. Many shoulder disorders hurt in this position, so combine the result with a painful arc and resisted tests.
  cautions: A stiff shoulder gives a positive result whatever the cause. Do not force the range after injury or surgery.
  pathologyIds: [rotator-cuff-related-shoulder-pain]

- id: hawkins-kennedy
  name: Hawkins-Kennedy test
  otherNames: [Hawkins test, Hawkins impingement sign]
  summary: Passive internal rotation at 90° of flexion, a provocation test for subacromial pain.
  region: shoulder
  kind: ortho
  steps:
    - Bring the seated patient's shoulder and elbow each to 90° of flexion.
    - Support the elbow so that the shoulder muscles relax.
    - Lower the forearm to rotate the shoulder internally to the end of its range.
  positiveCriteria: Internal rotation reproduces the usual pain over the top or outer side of the shoulder.
  interpretation: The test is moderately sensitive but poorly specific for rotator cuff-related shoulder pain. That diagnosis becomes more likely when there is also a painful arc and pain or weakness on resisted external rotation.
  cautions: Acromioclavicular disease and frozen shoulder also hurt in this position. Check passive external rotation before interpreting it.
  pathologyIds: [rotator-cuff-related-shoulder-pain]

- id: painful-arc
  name: Painful arc test
  otherNames: [Painful arc, Painful arc sign]
  summary: Notes where pain begins and ends during active abduction.
  region: shoulder
  kind: ortho
  steps:
    - Ask the standing patient to raise the arm slowly out to the side and overhead.
    - Have them say when pain starts and when it eases.
    - Watch the arm being lowered, noting the angles and any shrug or change of plane.
  positiveCriteria: Pain between roughly 60° and 120° of abduction, with less pain below and above that range.
  interpretation: A mid-range arc, where the demand on the cuff is greatest, suggests pain from the cuff tendons or bursa. Pain confined to the last 10–20° of elevation points instead to the acromioclavicular joint.
  cautions: It cannot be judged if stiffness or weakness prevents elevation beyond the arc, and it does not distinguish tendinopathy from a tear.
  pathologyIds: [rotator-cuff-related-shoulder-pain, rotator-cuff-tear, acromioclavicular-joint-injury]

- id: empty-can
  name: Empty can test
  otherNames: [Jobe test, Jobe's test, Supraspinatus test]
  summary: Resisted elevation in the scapular plane with the thumbs down, loading supraspinatus.
  region: shoulder
  kind: ortho
  steps:
    - Have the patient raise both straight arms to 90°, about 30° in front of the frontal plane.
    - Ask them to turn the thumbs towards the floor.
    - Press down on the forearms while they resist, comparing the two sides.
  positiveCriteria: Weakness or familiar pain on the affected side. Record the two findings separately.
  interpretation: Clear weakness raises suspicion of a supraspinatus tear, whereas pain with good strength fits tendinopathy. The position does not isolate one muscle. The thumbs-up, or full can, version gives similar information and often hurts less.
  cautions: Pain inhibition, a C5 root lesion and suprascapular neuropathy can all produce weakness without a tear. Avoid after recent cuff repair.
  pathologyIds: [rotator-cuff-tear, rotator-cuff-related-shoulder-pain]

- id: drop-arm
  name: Drop arm test
  otherNames: [Codman's test, Drop arm sign]
  summary: Checks whether the patient can lower the abducted arm under control.
  region: shoulder
  kind: ortho
  steps:
    - Lift the patient's arm passively to at least 90° of abduction.
    - Ask them to hold it there as you let go, keeping your hand just beneath it.
    - Have them lower it to the side as slowly as they can.
  positiveCriteria: The arm falls suddenly or cannot be held in position. A painful but controlled descent is negative.
  interpretation: Loss of control strongly suggests a substantial full-thickness tear involving supraspinatus. Sensitivity is low because deltoid and the remaining cuff compensate for smaller tears, so a normal result excludes little.
  cautions: Be ready to catch the arm. A positive result after injury needs urgent imaging for a tear or fracture and a check of the axillary nerve.
  pathologyIds: [rotator-cuff-tear]

- id: external-rotation-lag
  name: External rotation lag sign
  otherNames: [ERLS, Lateral rotation lag sign]
  summary: Tests whether infraspinatus and supraspinatus can hold the arm near full external rotation.
  region: shoulder
  kind: ortho
  steps:
    - Support the seated patient's elbow at 90° of flexion with the shoulder elevated 20° in the scapular plane.
    - Rotate the shoulder externally to about 5° short of its passive limit.
    - Ask the patient to hold the position, then release the wrist while still supporting the elbow.
  positiveCriteria: The forearm springs or drifts back towards the body despite the patient's effort.
  interpretation: A lag is a specific sign of a full-thickness tear of the posterosuperior cuff. Larger lags generally mean that the tear extends further into infraspinatus; small or partial tears are often missed.
  cautions: Testing at the very end of range causes elastic recoil and a false positive. Stiffness can hide a lag, and suprascapular nerve palsy can cause one.
  pathologyIds: [rotator-cuff-tear]

- id: hornblower
  name: Hornblower's sign
  otherNames: [Patte test, Hornblower test]
  summary: Assesses external rotation in elevation, which depends on teres minor when infraspinatus is torn.
  region: shoulder
  kind: ortho
  steps:
    - Support the arm at 90° of elevation in the scapular plane with the elbow bent to 90°.
    - Ask the patient to rotate externally against light resistance.
    - Then ask them to bring both hands to the mouth, and watch the elbows.
  positiveCriteria: The patient cannot rotate externally in this position, or must lift the elbow high to get the hand to the mouth.
  interpretation: The sign indicates failure of teres minor as well as infraspinatus, usually within a massive, long-standing cuff tear. It explains difficulty with eating and hair care and influences the choice of surgery.
  cautions: Confirm that passive external rotation is available. Axillary nerve or upper plexus lesions can produce the same pattern.
  pathologyIds: [rotator-cuff-tear]

- id: lift-off
  name: Lift-off test
  otherNames: [Gerber's test, Gerber lift-off test]
  summary: Lifting the hand away from the low back tests subscapularis in full internal rotation.
  region: shoulder
  kind: ortho
  steps:
    - Ask the standing patient to place the back of the hand against the mid-lumbar spine.
    - Have them lift the hand backwards, clear of the body, without straightening the elbow.
    - If they succeed, add gentle resistance and compare with the other side.
  positiveCriteria: The hand cannot be lifted or held away from the back, or is clearly weaker.
  interpretation: Failure suggests a large subscapularis tear, because the other internal rotators contribute little in this position. Tears confined to the upper part of the tendon often leave the test normal.
  cautions: The result is invalid if pain or stiffness prevents the starting position; use the belly-press test instead. Watch for substitution by triceps.
  pathologyIds: [rotator-cuff-tear]

- id: belly-press
  name: Belly-press test
  otherNames: [Napoleon test, Abdominal compression test]
  summary: A subscapularis test for patients who cannot put the hand behind the back.
  region: shoulder
  kind: ortho
  steps:
    - Place the patient's palm on the upper abdomen with the wrist straight.
    - Bring the elbow forwards so that it lies in front of the trunk.
    - Ask them to press firmly into the abdomen without letting the elbow move.
  positiveCriteria: The elbow falls backwards and the wrist flexes, or pressure is clearly weaker than on the other side.
  interpretation: The patient is replacing internal rotation with shoulder extension, which suggests a subscapularis tear. The finding is specific but insensitive. Examine the long head of biceps too, since it may sublux when this tendon fails.
  cautions: Restricted passive internal rotation produces the same posture, so check that you can bring the elbow forwards yourself.
  pathologyIds: [rotator-cuff-tear]

- id: speed
  name: Speed's test
  otherNames: [Speed test, Palm-up test]
  summary: Resisted shoulder flexion with the palm up, loading the long head of biceps.
  region: shoulder
  kind: ortho
  steps:
    - Ask the patient to straighten the elbow and turn the palm upwards.
    - Resist at the forearm as they flex the shoulder to between 60° and 90°.
    - Ask them to point to exactly where any pain is felt.
  positiveCriteria: Familiar pain localised to the intertubercular groove at the front of the shoulder.
  interpretation: Pain in the groove is compatible with a disorder of the long head of biceps, and deep pain may come from its labral anchor. Accuracy is modest because the manoeuvre also loads the rotator cuff.
  cautions: Diffuse deltoid pain is not a positive result. Do not resist biceps after recent tenodesis or labral repair.
  pathologyIds: [biceps-tendinopathy, slap-lesion]

- id: yergason
  name: Yergason's test
  otherNames: [Yergason test, Resisted supination test]
  summary: Resisted supination while the biceps tendon is palpated in its groove.
  region: shoulder
  kind: ortho
  steps:
    - Position the arm at the side with the elbow at 90° and the forearm pronated.
    - Rest your fingers over the intertubercular groove.
    - Hold above the wrist and resist as the patient supinates the forearm and rotates the shoulder outwards.
  positiveCriteria: Pain in the groove, or a palpable snap as the tendon slips from it.
  interpretation: Local pain supports biceps tendinopathy, while snapping suggests damage to the pulley that retains the tendon, often with a subscapularis tear. The test is more specific than Speed's test but misses many cases.
  cautions: Firm palpation is uncomfortable in normal shoulders, so compare sides. Pain at the elbow points to the distal tendon.
  pathologyIds: [biceps-tendinopathy, slap-lesion]

- id: obrien
  name: O'Brien's test
  otherNames: [O'Brien test, Active compression test]
  summary: Compares resisted flexion thumb down and palm up, to provoke the superior labrum or acromioclavicular joint.
  region: shoulder
  kind: ortho
  steps:
    - Have the patient hold the straight arm at 90° of flexion and 10–15° of horizontal adduction.
    - With the thumb pointing down, press the arm towards the floor while they resist.
    - Repeat in the same position with the palm turned fully upwards.
  positiveCriteria: Pain or painful clicking with the thumb down that lessens or disappears with the palm up.
  interpretation: Pain deep in the joint suggests a superior labral lesion, and pain on top suggests the acromioclavicular joint. Later studies have not matched the accuracy first reported, so it should never stand alone.
  cautions: Rotator cuff pain commonly causes false positives. Use the same force in both positions.
  pathologyIds: [slap-lesion, acromioclavicular-joint-injury]

- id: biceps-load-ii
  name: Biceps load test II
  otherNames: [Biceps load II test, Biceps load test]
  summary: Resisted elbow flexion in the throwing position, pulling on the superior labrum.
  region: shoulder
  kind: ortho
  steps:
    - Lay the patient supine and abduct the shoulder to 120°.
    - Take it to full external rotation with the elbow at 90° and the forearm supinated.
    - Note any pain, then resist as the patient tries to bend the elbow.
  positiveCriteria: Deep shoulder pain appears, or increases, during the resisted contraction.
  interpretation: Biceps tension in this position peels its anchor away from the glenoid, so pain raises the possibility of a SLAP lesion. Independent studies show much lower accuracy than the original report, and the history matters more.
  cautions: Approach the position slowly in anyone with a previous dislocation, and stop for apprehension.
  pathologyIds: [slap-lesion]

- id: shoulder-apprehension
  name: Anterior apprehension test
  otherNames: [Shoulder apprehension test, Apprehension test]
  summary: Abduction with external rotation, looking for fear that the shoulder will dislocate.
  region: shoulder
  kind: ortho
  steps:
    - Lay the patient supine with the shoulder near the edge of the couch.
    - Abduct the arm to 90° with the elbow bent to a right angle.
    - Rotate it slowly outwards while watching the face and feeling for guarding.
  positiveCriteria: The patient feels that the shoulder is about to come out, or resists further rotation. Pain alone is insufficient.
  interpretation: True apprehension is a specific sign of anterior instability, especially after a traumatic dislocation. Apprehension at lower angles of abduction raises concern about bone loss. Posterior pain in a thrower suggests internal impingement instead.
  cautions: The manoeuvre can dislocate the joint. Stop at the first apprehension and do not test soon after a reduction.
  pathologyIds: [shoulder-instability]

- id: relocation
  name: Relocation test
  otherNames: [Jobe relocation test, Fowler's sign]
  summary: Backward pressure on the humeral head, to see whether apprehension is relieved.
  region: shoulder
  kind: ortho
  steps:
    - With the patient supine, abduct and externally rotate the shoulder until apprehension just begins.
    - Place the heel of your other hand over the front of the humeral head and press backwards.
    - Ask how the feeling changes, then bring the arm out of rotation before removing your hand.
  positiveCriteria: Apprehension eases under the pressure, and more external rotation is often tolerated.
  interpretation: Relief when the head is held centred strengthens the diagnosis of anterior instability. Relief of pain without any apprehension is far less informative and also occurs with internal impingement and cuff disorders.
  cautions: Letting go suddenly, known as the surprise test, risks dislocation and is rarely necessary.
  pathologyIds: [shoulder-instability]

- id: sulcus
  name: Sulcus sign
  otherNames: [Sulcus test, Inferior instability test]
  summary: Downward traction on the arm reveals inferior laxity as a hollow under the acromion.
  region: shoulder
  kind: ortho
  steps:
    - Seat the patient with the arm hanging relaxed in neutral rotation.
    - Grasp above the elbow and pull steadily downwards.
    - Estimate the gap below the lateral acromion, then repeat in external rotation and on the other side.
  positiveCriteria: A visible hollow appears, particularly one of about 2 cm or more that reproduces the patient's symptoms.
  interpretation: A symptomatic sulcus supports inferior or multidirectional instability, whereas a painless symmetrical one shows only laxity. A gap that persists in external rotation suggests that the rotator interval is deficient.
  cautions: Muscle guarding hides the sign. Never apply traction to a flaccid hemiplegic shoulder.
  pathologyIds: [shoulder-instability, hypermobility-spectrum-disorder]

- id: jerk
  name: Jerk test
  otherNames: [Posterior jerk test, Jahnke test]
  summary: Axial load with horizontal adduction, to detect posterior shoulder instability.
  region: shoulder
  kind: ortho
  steps:
    - Steady the seated patient's scapula and hold the arm at 90° of abduction in internal rotation.
    - Push along the humerus from the elbow towards the glenoid.
    - Maintain that load while carrying the arm horizontally across the body and back again.
  positiveCriteria: A sudden clunk as the head slips over the posterior rim, sometimes with a second as it reduces.
  interpretation: A clunk indicates posterior instability. When it is painful, a posteroinferior labral tear is more likely and rehabilitation alone succeeds less often than it does with a painless clunk.
  cautions: Do not test if a locked posterior dislocation is possible, as after a seizure with loss of external rotation.
  pathologyIds: [shoulder-instability]

- id: cross-body-adduction
  name: Cross-body adduction test
  otherNames: [Scarf test, Cross-arm test, Horizontal adduction test]
  summary: Takes the arm across the chest to compress the acromioclavicular joint.
  region: shoulder
  kind: ortho
  steps:
    - Raise the seated patient's arm to 90° of flexion with the elbow bent.
    - Steady the trunk and carry the arm passively towards the opposite shoulder.
    - Add gentle overpressure and ask the patient to point to any pain.
  positiveCriteria: Familiar pain is felt on top of the shoulder, directly over the acromioclavicular joint.
  interpretation: Localised pain supports a sprain or arthritis of that joint, especially with tenderness on palpation and a matching O'Brien's test. A pulling sensation at the back of the shoulder reflects only posterior soft tissue stretch.
  cautions: Exclude clavicle fracture after a fall. Cuff and sternoclavicular disorders can also hurt, so the site of pain matters.
  pathologyIds: [acromioclavicular-joint-injury]
