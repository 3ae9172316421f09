- id: spurling
  name: Spurling test
  otherNames: [Spurling's test, Foraminal compression test]
  summary: Narrows the cervical foramina on one side to reproduce nerve root pain.
  region: neck
  kind: ortho
  steps:
    - Seat the patient and note any resting arm symptoms.
    - Side flex the neck towards the painful side, adding slight extension and rotation to that side if nothing is felt.
    - If still symptom-free, press gently down through the crown of the head for a few seconds.
  positiveCriteria: Familiar pain or tingling spreads into the arm on the tested side. Neck pain alone does not count.
  interpretation: A positive result supports cervical radiculopathy, but a negative one does not exclude it. Confidence rises when distraction relieves symptoms, the median neurodynamic test is positive and rotation to that side is under 60°.
  cautions: Do not compress a neck with suspected fracture, instability, myelopathy, malignancy or arterial disease. Release as soon as arm symptoms appear.
  pathologyIds: [cervical-radiculopathy]

- id: cervical-distraction
  name: Cervical distraction test
  otherNames: [Neck distraction test, Manual cervical traction test]
  summary: Manual traction that unloads a cervical root, to see whether arm symptoms ease.
  region: neck
  kind: ortho
  steps:
    - Lay the patient supine and have them rate their present arm symptoms.
    - Cradle the occiput with one hand, place the other under the chin and flex the neck slightly.
    - Lean back to apply gradual traction, hold for several seconds and release slowly.
  positiveCriteria: Arm pain or tingling lessens or disappears while traction is applied.
  interpretation: Relief suggests that a cervical root is the source, presumably because the foramen opens. The test is more specific than sensitive, and it can be interpreted only when symptoms are present at the start.
  cautions: Avoid after recent trauma or with possible upper cervical instability. Hold the forehead instead of the chin if the jaw is painful.
  pathologyIds: [cervical-radiculopathy]

- id: shoulder-abduction-relief
  name: Shoulder abduction relief test
  otherNames: [Bakody sign, Shoulder abduction sign]
  summary: Resting the hand on the head slackens the lower cervical roots and may ease radicular pain.
  region: neck
  kind: ortho
  steps:
    - Seat the patient and record the site and intensity of their arm symptoms.
    - Ask them to rest the hand of the painful side on top of the head.
    - Keep the neck still for about 30 seconds and ask again.
  positiveCriteria: The familiar radiating pain or tingling is reduced while the arm is raised.
  interpretation: Relief points towards cervical root irritation, and some patients have already discovered the position for themselves. Many with radiculopathy feel no change. Worsening directs attention to the shoulder or thoracic outlet instead.
  cautions: A stiff or painful shoulder may make the position impossible. Relief does not replace a neurological examination.
  pathologyIds: [cervical-radiculopathy]

- id: flexion-rotation
  name: Cervical flexion-rotation test
  otherNames: [Flexion-rotation test, CFRT]
  summary: Measures rotation with the neck fully flexed, which biases movement to C1–C2.
  region: neck
  kind: ortho
  steps:
    - With the patient supine, take the neck passively into full flexion and support the head against your abdomen.
    - Maintain the flexion and turn the head slowly until firm resistance or pain.
    - Estimate or measure the angle, then repeat to the other side.
  positiveCriteria: Rotation of about 32° or less, or at least 10° less than the other side. Normal is roughly 44° each way, and some studies use a cut-off of 30°.
  interpretation: Restriction towards the headache side supports a cervicogenic headache involving the atlantoaxial segment. Smaller restrictions occur in migraine, and headache arising from C2–C3 may leave the test normal.
  cautions: Screen for arterial disease and upper cervical instability first. Range falls with age and during a headache.
  pathologyIds: [cervicogenic-headache]

- id: craniocervical-flexion
  name: Craniocervical flexion test
  otherNames: [CCFT, Deep neck flexor test]
  summary: A graded nod against a pressure sensor that assesses control of the deep neck flexors.
  region: neck
  kind: ortho
  steps:
    - Position the patient in crook lying with the neck neutral.
    - Place a pressure cuff behind the upper neck and inflate it to 20 mmHg.
    - Ask for a slow nod to reach 22, 24, 26, 28 and 30 mmHg in turn, holding each for ten seconds.
    - Watch and palpate sternocleidomastoid and the anterior scalenes.
  positiveCriteria: The patient cannot hold about 26 mmHg steadily, or substitutes with head retraction or the superficial flexors.
  interpretation: Poor performance indicates reduced control or endurance of longus capitis and longus colli. It is common to many neck disorders, so it sets a starting level for exercise without making a diagnosis.
  cautions: The test should be painless. Allow practice, and discourage jaw clenching and breath holding.
  pathologyIds: [non-specific-neck-pain, cervicogenic-headache, whiplash-associated-disorder]

- id: sharp-purser
  name: Sharp-Purser test
  otherNames: [Modified Sharp-Purser test, Transverse ligament test]
  summary: A reduction manoeuvre for forward slip of the atlas on the axis, first described in rheumatoid arthritis.
  region: neck
  kind: ortho
  steps:
    - Seat the patient and ask for a small forward nod, noting any symptoms.
    - Fix the spinous process of C2 between your thumb and index finger.
    - With the other palm on the forehead, glide the head gently backwards.
  positiveCriteria: The head slides back or clunks, or symptoms produced by flexion are relieved.
  interpretation: Movement suggests that a subluxed atlas has reduced because the transverse ligament is incompetent. Reliability is poor and accuracy outside rheumatoid arthritis is unproven, so a negative result cannot clear a neck for manipulation.
  cautions: Do not test after acute trauma or when the history or cord signs already suggest instability. Support the neck and refer for imaging instead.
  pathologyIds: [upper-cervical-instability, rheumatoid-arthritis]

- id: alar-ligament
  name: Alar ligament test
  otherNames: [Alar ligament stress test, Side-bending stress test]
  summary: Checks that the axis follows the skull immediately when the head is tilted.
  region: neck
  kind: ortho
  steps:
    - Lay the patient supine and lightly palpate the spinous process of C2.
    - Tilt the head a few degrees to one side with your other hand.
    - Feel for the spinous process moving at once to the opposite side.
    - Repeat both ways in neutral, slight flexion and slight extension.
  positiveCriteria: Movement of C2 is delayed or absent in all three positions.
  interpretation: Intact alar ligaments couple the occiput to the dens, so lost coupling raises suspicion of injury, mainly to the ligament opposite the tilt. Evidence for accuracy is limited, and imaging is needed to confirm it.
  cautions: Never use it to screen an acutely injured neck. Stop for dizziness, nausea or tingling, and do not take a normal result as proof of stability.
  pathologyIds: [upper-cervical-instability, whiplash-associated-disorder]

- id: roos
  name: Roos test
  otherNames: [Elevated arm stress test, Roos stress test]
  summary: Three minutes of hand opening with the arms raised, to provoke thoracic outlet symptoms.
  region: neck
  kind: ortho
  steps:
    - Seat the patient with both shoulders abducted to 90° and externally rotated, and the elbows bent to 90°.
    - Ask them to open and close the hands slowly for up to three minutes.
    - Record when symptoms begin and any change in hand colour.
  positiveCriteria: Familiar pain, heaviness or tingling builds, often forcing the patient to lower the arm early. Ordinary muscle fatigue does not count.
  interpretation: Early reproduction of symptoms is consistent with thoracic outlet syndrome. Specificity is poor, since many healthy people and those with carpal tunnel syndrome also develop tingling.
  cautions: Avoid the position in anterior shoulder instability. Stop if the hand turns white or blue, and arrange vascular assessment.
  pathologyIds: [thoracic-outlet-syndrome]

- id: adson
  name: Adson test
  otherNames: [Adson's test, Adson's manoeuvre]
  summary: Monitors symptoms and the radial pulse while the interscalene triangle is narrowed.
  region: neck
  kind: ortho
  steps:
    - Seat the patient and find the radial pulse with the arm slightly abducted and extended.
    - Ask them to lift the chin and turn the head towards the tested side.
    - Have them take a deep breath and hold it briefly while you monitor the pulse.
  positiveCriteria: The usual arm symptoms are reproduced and the pulse weakens markedly or disappears.
  interpretation: The finding suggests neurovascular compression between the anterior and middle scalenes or over a cervical rib. A pulse change alone occurs in healthy people, so the test carries weight only alongside a fitting history.
  cautions: Avoid sustained extension and rotation if cervical arterial disease is possible. The position can also provoke a cervical root.
  pathologyIds: [thoracic-outlet-syndrome]
