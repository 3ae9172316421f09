- id: full-fist-tendon-glide
  name: Full fist tendon glide
  otherNames: [Composite finger flexion]
  category: mobility
  difficulty: 1
  regions: [wrist-hand]
  technique: Begin with the fingers straight and the wrist in line with the forearm. Roll the fingers down from the tips until all three joints are bent and the nails are hidden in the palm, then open completely. Aim for range, not force. A wrist that drops forwards as you close prevents a full fist.
  reps: 10
  indication: General finger stiffness, and greatest excursion of flexor digitorum profundus after injury or casting; after tendon repair, only at the stage set by the hand therapist.
  pose:
    base: handRaised
    end: fist.R
    arrow: middleTip.R
    view: -30

- id: tabletop-tendon-glide
  name: Tabletop knuckle bend
  otherNames: [Intrinsic-plus exercise]
  category: mobility
  difficulty: 1
  regions: [wrist-hand]
  technique: Point the fingers at the ceiling, then fold them forwards from the large knuckles only, so that they make a flat shelf at right angles to the palm. Raise them again. The two smaller joints of each finger stay perfectly straight; if they curl, the long forearm muscles have taken over from those in the hand.
  reps: 10
  indication: Stiff metacarpophalangeal joints after a metacarpal fracture, and weak lumbricals and interossei.
  pose:
    base: handRaised
    end: tabletop.R
    arrow: middleTip.R
    view: -70

- id: straight-fist-tendon-glide
  name: Straight fist tendon glide
  category: mobility
  difficulty: 1
  regions: [wrist-hand]
  technique: From an open hand, bend the large knuckles and the middle joints to lay the finger pads flat on the heel of the palm. The nails should still be visible. Straighten fully between repetitions. Tucking the tips under changes the shape to a full fist, which favours the other flexor tendon.
  reps: 10
  indication: Greatest glide of flexor digitorum superficialis after carpal tunnel or trigger finger release.
  pose:
    base: handRaised
    start: thumbExt.R 25
    end: straightFist.R, thumbExt.R 25
    arrow: middleTip.R
    view: -55

- id: elevated-fist-pumps
  name: Fist pumps in elevation
  category: mobility
  difficulty: 1
  regions: [wrist-hand, shoulder]
  technique: Raise the hand well above the level of the heart. Close it into a firm fist, then stretch the fingers wide, at about one cycle every two seconds. Do a set every waking hour while the hand is puffy. Fluttering the fingertips is not enough; only full closing and opening moves the fluid.
  reps: 20
  indication: Hand swelling in a cast or after surgery, provided that no tendon repair forbids gripping.
  pose:
    base: sitting
    start: shoulderFlex.R 0, shoulderAbd.R 115, shoulderHorizAdd.R 30, shoulderER.R 88, elbowFlex.R 62, pronation.R 20, fist.R
    end: flatHand.R, fingerSpread.R 20, thumbExt.R 35
    tint: hand.R
    arrow: middleTip.R
    view: front
    zoom: arm.R

- id: active-finger-spread
  name: Finger spreading and closing
  category: mobility
  difficulty: 1
  regions: [wrist-hand]
  technique: Hold the hand flat with the fingers together. Fan them as far apart as you can, pause, and draw them back until their sides press against each other. Keep them in one plane, sliding on a table if that helps. Bending back at the knuckles spreads the fingers without using the small hand muscles.
  reps: 10
  indication: Interosseous activation for swelling, stiffness or a recovering ulnar nerve.
  pose:
    base: handRaised
    end: fingerSpread.R 22, thumbExt.R 30
    arrow: indexTip.R littleTip.R

- id: finger-abduction-with-elastic
  name: Finger spread against an elastic band
  category: strength
  difficulty: 2
  regions: [wrist-hand]
  technique: Rest the forearm palm down and slip a thin elastic band around the four straight fingers near their tips. Spread them against it, hold for a moment and close slowly. Watch that the index and little fingers both move. If the fingers claw, slide the band nearer the knuckles to make it easier.
  reps: 12
  indication: Weak dorsal interossei and abductor digiti minimi after ulnar neuropathy or metacarpal fracture.
  pose:
    base: forearmOnTable
    props: loop indexTip.R littleTip.R
    start: flatHand.R
    end: fingerSpread.R 20
    tint: hand.R
    arrow: indexTip.R littleTip.R
    view: -60 60
    zoom: hand.R

- id: dip-joint-blocking
  name: Fingertip joint blocking
  otherNames: [DIP blocking]
  category: mobility
  difficulty: 1
  regions: [wrist-hand]
  technique: Support the finger just below its end crease with the other hand so that the middle joint cannot bend. Bend only the fingertip, hold briefly and straighten it. Use a moderate effort. Straining against the block puts a high load on the tendon, so wait for clearance if it has been repaired.
  holdSec: 3
  reps: 10
  indication: An adherent flexor digitorum profundus or a stiff distal interphalangeal joint.
  pose:
    base: handRaised
    start: shoulderFlex.R 70, elbowFlex.R 110, wristFlex.R 0, radialDev.R 0, pronation.R 0, mcpFlex.R 0, pipFlex.R 0, dipFlex.R 0, arm.L free, shoulderFlex.L ~105, shoulderIR.L ~60, elbowFlex.L ~90, pronation.L ~0, wristFlex.L ~25, point.L, indexTip.L on indexTip.R down 3.5
    end: indexDipFlex.R 70, indexTip.L moves up 0
    arrow: indexTip.R
    view: 180 0
    zoom: hand

- id: isolated-superficialis-glide
  name: Single-finger middle joint bend
  otherNames: [Isolated superficialis glide]
  category: mobility
  difficulty: 1
  regions: [wrist-hand]
  technique: Keep three fingers straight, holding them back with the other hand if necessary. Bend the remaining finger at its middle joint and straighten it again, then work along the hand. The fingertip should stay floppy. If it curls tightly, the neighbouring fingers have moved and the deep tendon is doing the pulling.
  reps: 10
  indication: Independent glide of flexor digitorum superficialis after tendon injury or a proximal phalanx fracture.
  pose:
    base: handRaised
    end: middlePipFlex.R 95, middleMcpFlex.R 15
    arrow: middleTip.R
    view: -50

- id: reverse-blocking-finger-extension
  name: Finger straightening with the knuckles bent
  otherNames: [Reverse blocking]
  category: mobility
  difficulty: 1
  regions: [wrist-hand]
  technique: Rest the forearm on its little-finger side and make a loose fist. Keeping the large knuckles fully bent, with help from the other hand if needed, straighten the middle and end joints as far as they go. Letting the knuckles open wastes the pull of the tendon before it reaches the stiff joint.
  holdSec: 5
  reps: 10
  indication: An extension lag of the proximal interphalangeal joint after a sprain or Dupuytren's surgery.
  pose:
    base: forearmOnTable
    start: supination.R 15, mcpFlex.R 80, pipFlex.R 95, dipFlex.R 50, thumbAbd.R 0, thumbExt.R 25
    end: pipFlex.R 0, dipFlex.R 0
    arrow: middleTip.R
    view: 20 62
    zoom: hand.R

- id: extensor-digitorum-glide
  name: Fist-to-hook extensor glide
  category: mobility
  difficulty: 1
  regions: [wrist-hand]
  technique: Make a fist with the forearm supported and the palm down. Keep the fingers tightly curled while you lift them from the large knuckles into a hook, then roll back into the fist. Watch the tendons move on the back of the hand. Uncurling the fingers lets the small hand muscles share the job.
  reps: 10
  indication: Extensor tendon adhesions after metacarpal fixation or a wound on the back of the hand.
  pose:
    base: forearmOnTable
    start: mcpFlex.R 88, pipFlex.R 95, dipFlex.R 65, thumbAbd.R 0, thumbExt.R 45
    end: mcpExt.R 15
    tint: wristExtensors.R
    arrow: fingers.R
    view: -88 4
    zoom: hand.R

- id: single-finger-lifts
  name: Finger lifts from a table
  category: motor-control
  difficulty: 1
  regions: [wrist-hand]
  technique: Lay the hand flat on a table. Raise one finger while the others and the palm stay down, hold it for a second and lower it quietly. Take each finger in turn. The ring finger naturally lifts least, so do not roll the hand or lift the wrist to make it match the rest.
  reps: 5
  indication: Weak or poorly isolated finger extension after splinting or a healed extensor tendon injury.
  pose:
    base: sitting
    start: shoulderFlex.R 25, shoulderIR.R 0, elbowFlex.R 62, palm.R on table, wristExt.R ~0, fingerSpread.R 8
    end: indexMcpExt.R 32
    arrow: indexTip.R
    view: 60 20
    zoom: hand.R

- id: radial-finger-walking
  name: Finger walking towards the thumb
  otherNames: [Radial finger walking]
  category: motor-control
  difficulty: 1
  regions: [wrist-hand]
  technique: Place the palm on a table and slide the thumb out wide. Lift the index finger and step it towards the thumb, then follow with each of the others in turn. Pick the hand up to reset it. Do not walk the fingers back, since that rehearses the drift towards the little finger.
  reps: 5
  indication: Part of a hand programme for rheumatoid arthritis with early ulnar drift.
  pose:
    base: sitting
    start: shoulderFlex.R 25, shoulderIR.R 0, elbowFlex.R 62, palm.R on table, wristExt.R ~0, thumbExt.R 40
    end: fingerSpread.R 12, indexMcpExt.R 18, radialDev.R 10
    arrow: indexTip.R
    view: 170 70
    zoom: hand.R

- id: soft-ball-grip
  name: Soft ball squeeze
  otherNames: [Power grip strengthening]
  category: strength
  difficulty: 1
  regions: [wrist-hand, elbow]
  technique: Hold a foam ball or a lump of putty in the palm with the wrist tilted slightly back. Squeeze with all the fingers, hold, and then open the hand fully. Work below the level that hurts. Do not let the wrist curl forwards, and leave this out if a finger is catching or locking.
  holdSec: 5
  reps: 10
  indication: Reduced grip strength after fracture, in arthritis, or as pain-free gripping for lateral elbow pain.
  pose:
    base: handRaised
    props: smallBall palm.R size 6.5 up 2
    start: wristExt.R 20, mcpFlex.R 15, pipFlex.R 20, thumbAbd.R 45, fingerSpread.R 8
    end: mcpFlex.R 48, pipFlex.R 62, dipFlex.R 40, thumbMcpFlex.R 25, thumbIpFlex.R 35, fingerSpread.R 2
    tint: wristFlexors.R
    arrow: middleTip.R
    view: 35

- id: passive-composite-finger-flexion-stretch
  name: Assisted fist stretch
  category: stretch
  difficulty: 1
  regions: [wrist-hand]
  isStretch: true
  technique: Curl the stiff fingers as far as they will go, then cover them with the other hand and fold them further towards the palm. Share the bend between all three joints. After the hold, try to keep the position unaided for a moment. Pressing to the point of pain brings more swelling and a stiffer hand tomorrow.
  holdSec: 30
  reps: 4
  indication: An incomplete fist from joint stiffness or extensor tightness after fracture healing; not while an extensor tendon injury is healing.
  pose:
    base: handRaised
    start: shoulderFlex.R 70, elbowFlex.R 110, wristFlex.R 0, radialDev.R 0, pronation.R 0, mcpFlex.R 40, pipFlex.R 45, dipFlex.R 20, thumbExt.R 25, arm.L free, shoulderFlex.L ~105, shoulderIR.L ~60, elbowFlex.L ~90, pronation.L ~0, wristFlex.L ~25, flatHand.L, fingers.L on fingers.R up 3 left 2
    end: mcpFlex.R 88, pipFlex.R 98, dipFlex.R 55, fingers.L on fingers.R up 2 left 1
    tint: hand.R
    arrow: middleTip.R
    view: 0 0
    zoom: hand

- id: finger-extension-stretch
  name: Assisted finger straightening stretch
  category: stretch
  difficulty: 1
  regions: [wrist-hand]
  isStretch: true
  technique: Turn the stiff hand palm up and lay the fingers of the other hand along its curled fingers. Iron them out slowly until the palm and the fronts of the fingers feel tight. Keep the pressure over the middle joints; pushing only on the tips bends the end joints backwards and leaves the contracture untouched.
  holdSec: 30
  reps: 4
  indication: Palmar tightness after Dupuytren's release, a burn or a healed finger injury; not while a flexor tendon or volar plate is healing.
  pose:
    base: sitting
    start: shoulderFlex.R 15, shoulderIR.R 25, elbowFlex.R 80, supination.R 88, mcpFlex.R 25, pipFlex.R 35, dipFlex.R 10, thumbExt.R 25, shoulderFlex.L ~30, shoulderIR.L ~40, elbowFlex.L ~75, pronation.L 80, flatHand.L, fingers.L on fingers.R
    end: mcpExt.R 22, pipFlex.R 0, dipFlex.R 0
    tint: hand.R
    arrow: middleTip.R
    view: -65 25
    zoom: hand

- id: intrinsic-muscle-stretch
  name: Intrinsic muscle stretch of the hand
  category: stretch
  difficulty: 2
  regions: [wrist-hand]
  isStretch: true
  technique: Curl the two small joints of the fingers into a tight hook. Keeping them curled, use the other hand to ease the large knuckles backwards until you feel a pull deep between the bones of the hand. The stretch vanishes if the fingers are allowed to uncurl as the knuckles go back.
  holdSec: 20
  reps: 4
  indication: Interosseous tightness after a crush injury, prolonged swelling or metacarpal fracture.
  pose:
    base: handRaised
    start: shoulderFlex.R 70, elbowFlex.R 110, wristFlex.R 0, radialDev.R 0, pronation.R 0, mcpFlex.R 10, pipFlex.R 100, dipFlex.R 70, arm.L free, shoulderFlex.L ~105, shoulderIR.L ~60, elbowFlex.L ~90, pronation.L ~0, wristFlex.L ~25, flatHand.L, middleTip.L on fingers.R left 4 down 1
    end: mcpExt.R 35, middleTip.L on fingers.R left 4 up 2
    tint: hand.R
    arrow: fingers.R
    view: 0 0
    zoom: hand

- id: palm-to-fingertip-translation
  name: Palm-to-fingertip marble transfer
  otherNames: [In-hand manipulation]
  category: motor-control
  difficulty: 2
  regions: [wrist-hand]
  proprioceptive: true
  technique: Start with a marble in the upturned palm. Using that hand alone, work it out to the tips of the thumb and index finger, then tuck it back again. Try it without looking once you rarely drop it. Tipping or shaking the hand lets gravity do what the fingers should be learning.
  reps: 10
  indication: Clumsiness with coins and buttons after hand injury or nerve repair.
  pose:
    base: forearmOnTable
    props: smallBall palm.R size 2.6 start, smallBall thumbTip.R indexTip.R size 2.6 end
    start: supination.R 90
    end: pinch.R, thumbTip.R on indexTip.R behind 2
    arrow: thumbTip.R
    view: -80 30
    zoom: hand.R

- id: finger-extension-with-band
  name: Finger extension against a band
  category: strength
  difficulty: 2
  regions: [wrist-hand]
  technique: Support the forearm palm down and loop a very light band over the fingers, anchored below the table. Starting with the large knuckles bent, lift the straight fingers level with the back of the hand, then lower slowly. Hold the wrist still, because dropping it straightens the fingers passively and cheats the muscles.
  reps: 15
  indication: Finger extensor weakness after immobilisation or in the later stages of radial nerve recovery.
  pose:
    base: forearmOnTable
    props: loop indexTip.R littleTip.R, band ringTip.R down 55
    start: flatHand.R, mcpFlex.R 60
    end: mcpFlex.R 0
    tint: wristExtensors.R
    arrow: middleTip.R
    view: -65 18
