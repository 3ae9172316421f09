- id: dix-hallpike
  name: Dix-Hallpike test
  otherNames: [Dix-Hallpike manoeuvre, Hallpike test, Nylén-Bárány test]
  summary: The standard positional test for posterior canal benign paroxysmal positional vertigo.
  region: head
  kind: neuro
  steps:
    - Sit the patient lengthways on the couch and turn the head 45° towards the ear being tested.
    - Lower them briskly to supine with the supported head extended about 20°.
    - Watch the open eyes for at least 30 seconds.
    - Sit them up, let symptoms settle and test the other side.
  positiveCriteria: After a few seconds, vertigo begins with upbeating nystagmus that twists towards the lower ear and fades within a minute.
  interpretation: This pattern confirms loose particles in the posterior canal of the lower ear, and an Epley manoeuvre can follow directly. Horizontal nystagmus calls for a supine roll test. Persistent or purely downbeating nystagmus may have a central cause.
  cautions: Avoid with cervical instability, myelopathy, recent neck trauma or suspected arterial dissection. Use a side-lying version for a stiff spine, and hold the patient as they sit up.
  pathologyIds: [bppv]

- id: supine-roll
  name: Supine roll test
  otherNames: [Supine head roll test, Pagnini-McClure test]
  summary: Head turns in lying that identify positional vertigo from a lateral semicircular canal.
  region: head
  kind: neuro
  steps:
    - Lay the patient supine with the head raised about 30°.
    - Turn the head quickly up to 90° to one side and watch the eyes for up to a minute.
    - Return to the centre until nystagmus stops, then turn to the other side.
  positiveCriteria: Vertigo with horizontal nystagmus that reverses direction when the head is turned the other way.
  interpretation: Nystagmus beating towards the ground indicates free particles, and the affected ear is on the side of the stronger response. Nystagmus beating away from the ground suggests particles on or near the cupula, on the side of the weaker response.
  cautions: Vomiting is common. Roll the whole body if the neck is restricted, and refer nystagmus that does not respond to repositioning.
  pathologyIds: [bppv]

- id: head-impulse
  name: Head impulse test
  otherNames: [Head thrust test, Halmagyi-Curthoys test]
  summary: A small, fast head turn that tests the vestibulo-ocular reflex on one side.
  region: head
  kind: neuro
  steps:
    - Sit facing the patient, hold their head and ask them to keep looking at your nose.
    - Turn the head rapidly through 10–20°, varying the direction and timing.
    - Watch whether the eyes stay on the target as the head stops.
  positiveCriteria: The eyes travel with the head and then jump back to the target with a corrective saccade.
  interpretation: A saccade indicates reduced vestibular function on the side towards which the head was turned. In someone with acute continuous vertigo and nystagmus, a normal result is the worrying one, because it suggests stroke.
  cautions: Do not test with neck instability or possible arterial dissection. Hidden saccades cause false negatives, and some strokes give an abnormal result.
  pathologyIds: [vestibular-neuritis, stroke, menieres-disease]

- id: skew
  name: Test of skew
  otherNames: [Alternate cover test, Skew deviation test]
  summary: Looks for vertical misalignment of the eyes; the last part of the HINTS examination for acute vertigo.
  region: head
  kind: neuro
  steps:
    - Ask the patient to look steadily at your nose with the head upright.
    - Cover one eye for a second or two, then move the cover quickly to the other.
    - Repeat several times, watching each eye at the moment it is uncovered.
  positiveCriteria: The uncovered eye moves vertically or diagonally to regain the target. A purely horizontal shift does not count.
  interpretation: In acute continuous vertigo, skew suggests a brainstem or cerebellar lesion. Any one of skew, a normal head impulse or nystagmus that changes direction with gaze calls for emergency stroke assessment.
  cautions: The three-part examination is valid only in trained hands and during ongoing vertigo with nystagmus. Absent skew does not exclude stroke, and an old squint can mislead.
  pathologyIds: [stroke, vestibular-neuritis]

- id: dynamic-visual-acuity
  name: Dynamic visual acuity test
  otherNames: [DVA test, Dynamic illegible E test]
  summary: Compares reading an eye chart with the head still and moving, as a measure of gaze stability.
  region: head
  kind: neuro
  steps:
    - Seat the patient at the correct distance from an eye chart, wearing their distance glasses.
    - Record the smallest line read with the head still.
    - Turn the head from side to side through a small arc at two cycles a second, and have them read again.
  positiveCriteria: Acuity falls by three or more lines during head movement.
  interpretation: The loss shows that the vestibulo-ocular reflex is not keeping images steady, as in bilateral or poorly compensated unilateral hypofunction. It supports prescribing gaze stabilisation exercises and can be repeated to follow progress.
  cautions: Screen the neck first. Pausing at the end of each turn or reusing memorised letters gives a falsely normal result.
  pathologyIds: [vestibular-neuritis, concussion, menieres-disease]
