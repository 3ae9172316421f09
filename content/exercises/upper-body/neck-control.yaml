- id: craniocervical-flexion-in-lying
  name: Craniocervical flexion in lying
  otherNames: [Deep neck flexor nod]
  category: motor-control
  difficulty: 1
  regions: [neck]
  technique: Lie with the knees bent, the face level and the teeth apart. Glance towards the knees and follow with a slow, small nod, feeling the back of the head slide up the mat. Hold it lightly. The surface muscles at the front of the neck should stay soft; pressing the head down is the usual substitute.
  holdSec: 10
  reps: 10
  indication: First-stage deep neck flexor training in neck pain, whiplash-associated disorder and cervicogenic headache.
  pose:
    base: crook
    start: headExt 6
    end: headFlex 16, gazeDown 20
    tint: neckFront
    arrow: chin
    view: -70 22
    zoom: head

- id: supine-head-lift
  name: Head lift with a chin nod
  category: strength
  difficulty: 2
  regions: [neck]
  technique: Lie on your back with the arms resting by your sides. Nod the chin in, keep it there, and raise the head a few centimetres from the mat. Hold, lower the head, and only then release the nod. The repetition is over as soon as the chin starts to poke towards the ceiling.
  holdSec: 5
  reps: 8
  indication: Neck flexor strength and endurance once the unloaded nod is well controlled.
  pose:
    base: crook
    end: head free, neckFlex 24, headFlex 15
    tint: neckFront
    arrow: forehead
    view: right 5
    zoom: upperBody

- id: isometric-neck-flexion
  name: Isometric neck flexion
  category: strength
  difficulty: 1
  regions: [neck]
  technique: Sit upright with the chin slightly in and one palm on the forehead. Press the head forwards into the hand and match the pressure so that neither moves. Count aloud to stop yourself holding your breath, and fade the effort out slowly. A chin that juts forwards shows that you are pushing too hard.
  holdSec: 6
  reps: 8
  indication: Early neck flexor loading when movement through range is still painful.
  pose:
    base: sitting
    start: shoulderFlex.L ~75, shoulderIR.L ~30, elbowFlex.L ~115, supination.L ~70, palm.L on forehead
    tint: neckFront
    effort: forehead front
    zoom: upperBody

- id: isometric-neck-extension
  name: Isometric neck extension
  category: strength
  difficulty: 1
  regions: [neck]
  technique: Clasp both hands behind the skull and look straight ahead. Push the head backwards into the hands while they hold it still, rising to about half effort over two seconds. Ease off just as slowly. Keep the back of the neck long, because tipping the face upwards turns the hold into a pinch.
  holdSec: 6
  reps: 8
  indication: Neck extensor weakness with a head that feels heavy by the end of the day.
  pose:
    base: sittingStool
    start: handsBehindHead
    tint: neckBack
    effort: occiput behind
    view: -125
    zoom: upperBody

- id: isometric-neck-side-flexion
  name: Isometric neck side flexion
  category: strength
  difficulty: 1
  regions: [neck]
  technique: Put the palm against the side of the head, just above the ear, with the elbow out. Try to tip the ear towards that shoulder while the hand blocks it. Hold steadily, rest, and work the other side. Check in a mirror that the arm is not winning and shoving the head off centre.
  holdSec: 6
  reps: 8
  indication: Pain-free strengthening of the lateral neck muscles in spondylosis or after a sprain.
  pose:
    base: sitting
    start: shoulderAbd.R ~95, shoulderHorizAdd.R ~25, shoulderER.R ~85, elbowFlex.R ~135, supination.R ~80, wristExt.R ~40, palm.R on temple.R
    tint: neckSide.R
    effort: temple.L right
    view: front
    zoom: upperBody

- id: isometric-neck-rotation
  name: Isometric neck rotation
  category: strength
  difficulty: 1
  regions: [neck]
  technique: Face forwards and lay one hand along the cheekbone and temple. Look towards that hand and try to turn the head after the eyes, resisting just enough to prevent any turn. Repeat on the other side. Keep the pressure off the lower jaw, which is easily irritated by being pushed sideways.
  holdSec: 6
  reps: 8
  indication: Loading the neck rotators in mid-range when turning is painful or feared.
  pose:
    base: sitting
    start: shoulderFlex.R ~60, shoulderAbd.R ~10, shoulderIR.R ~10, elbowFlex.R ~138, pronation.R ~0, palm.R on cheek.R up 3
    end: gazeRight 40
    tint: neckSide
    effort: nose right
    view: 10
    zoom: head

- id: neck-retraction-with-band
  name: Neck retraction against a band
  category: strength
  difficulty: 2
  regions: [neck]
  technique: Pass a band around the back of the head and hold its ends out in front at eye level. With the hands still, draw the head straight back against the pull, pause, and let it come forwards slowly. Leaning the trunk away stretches the band without making the neck do any more work.
  reps: 12
  indication: Progressive resistance for persistent neck pain in office workers, cyclists and helmet wearers.
  pose:
    base: sittingStool
    props: band hand.L occiput hand.R
    start: headProtract 26, shoulderFlex 72, shoulderAbd 18, shoulderER 22, elbowFlex 85, pronation 0
    end: headRetract 14
    tint: neckBack
    arrow: occiput
    view: -105
    zoom: upperBody

- id: four-point-neck-extension
  name: Lower neck extension on all fours
  category: strength
  difficulty: 2
  regions: [neck]
  technique: From hands and knees, let the head curl down until you can see the thighs. Uncurl from the base of the neck until the head is a little above the line of the back, with the eyes on the mat between the hands. Looking forwards lifts the chin and bypasses the deep muscles lower down.
  reps: 10
  indication: Weak deep cervical extensors in long-standing neck pain or after whiplash.
  pose:
    base: fourPoint
    start: neckFlex 55, headFlex 10
    end: neckExt 14, headFlex 16
    tint: neckBack
    arrow: occiput

- id: prone-on-elbows-neck-retraction
  name: Neck retraction propped on the elbows
  category: motor-control
  difficulty: 2
  regions: [neck]
  technique: Lie on your front, propped on the forearms, with the chest lifted away from the mat. Allow the head to sink, then raise it backwards in one piece until the ears line up with the shoulders. Keep looking at the same spot. Do not let the chest sag between the shoulder blades as you tire.
  holdSec: 10
  reps: 8
  indication: Postural endurance of the neck and shoulder girdle against gravity.
  pose:
    base: proneOnElbows
    start: headProtract 32, neckFlex 12
    end: headRetract 12
    tint: neckBack
    arrow: occiput
    zoom: upperBody

- id: side-lying-head-lift
  name: Side-lying head lift
  category: strength
  difficulty: 2
  regions: [neck]
  technique: Lie on your side with a pillow that keeps the neck level. Tuck the chin a little and lift the head sideways, taking the upper ear towards the shoulder. Pause and lower softly. Keep facing the wall in front of you; turning to the ceiling lets one strong surface muscle do everything.
  holdSec: 3
  reps: 10
  indication: Lateral neck strength after isometric holds have become easy.
  pose:
    base: sideLying
    end: head free, neckSideRight 26
    tint: neckSide.R
    arrow: temple.R
    view: front 10
    zoom: upperBody

- id: head-relocation-practice
  name: Head relocation practice
  otherNames: [Cervical joint position sense training]
  category: motor-control
  difficulty: 2
  regions: [neck]
  proprioceptive: true
  technique: Sit about 90 centimetres from a target at eye level, wearing a head torch if you have one. Close the eyes, turn the head away, and return to where you believe the centre is. Open the eyes to check and correct. Move slowly and resist peeking, or vision will do the neck's job.
  reps: 8
  indication: Impaired cervical position sense with unsteadiness after whiplash or concussion.
  pose:
    base: sitting
    props: target neck front 90 up 10
    start: neckRotRight 55, eyesClosed 1
    end: neckRotRight 0, eyesClosed 0
    tint: neckSide
    arrow: nose
    view: -50

- id: head-tracing-with-pointer
  name: Pattern tracing with a head pointer
  category: motor-control
  difficulty: 2
  regions: [neck]
  proprioceptive: true
  technique: Sit facing a card marked with a zigzag or figure of eight, with a narrow-beam torch strapped to the forehead. Steer the spot of light along the line using small head movements. Accuracy comes before speed. Swaying the body to guide the beam, with the neck held rigid, misses the point of the task.
  reps: 5
  indication: Jerky or inaccurate neck movement in persistent neck pain and cervicogenic dizziness.
  pose:
    base: sittingStool
    props: target nose front 55, strap forehead
    start: neckRotRight 14, neckFlex 12
    end: neckRotLeft 14, neckExt 12
    tint: neckSide
    arrow: nose
    view: -55
    zoom: trunk

- id: band-neck-side-step-out
  name: Neck hold with a sideways band step-out
  category: sport
  difficulty: 3
  regions: [neck]
  technique: Fix a band at head height, loop it around the forehead and stand side-on to the anchor. Brace the neck and step sideways to tighten the band, holding the head exactly over the breastbone. Step back in under control. If the ear is dragged towards the anchor, you have gone too far.
  holdSec: 10
  reps: 6
  indication: Neck conditioning before return to rugby, combat sports or motor racing.
  pose:
    base: standing
    props: band forehead left 60
    start: handsOnHips
    end: foot.R on floor right 42, hipAbd ~16, kneeFlex 22, hipFlex ~20
    tint: neckSide.R
    arrow: shoulder.R
    view: front

- id: trunk-rotation-under-still-head
  name: Trunk rotation under a still head
  category: motor-control
  difficulty: 2
  regions: [neck, thorax]
  proprioceptive: true
  technique: Sit on a stool with the arms folded and fix your gaze on a mark ahead. Keep the nose aimed at the mark while the chest turns to one side and then the other beneath it. The neck rotates although the head is still. Reduce the turn if the head gets carried round with the shoulders.
  reps: 10
  indication: Poor dissociation of head and trunk, or fear of turning the head, after whiplash.
  pose:
    base: sittingStool
    start: armsCrossed
    end: trunkRotLeft 42, neckRotRight 42
    tint: neckSide
    arrow: shoulder.R
    view: front
    zoom: trunk
