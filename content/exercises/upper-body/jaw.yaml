- id: controlled-jaw-opening
  name: Controlled jaw opening
  otherNames: [Tongue-up jaw opening]
  category: motor-control
  difficulty: 1
  regions: [head]
  technique: Sit facing a mirror and rest the tip of the tongue on the roof of the mouth, just behind the front teeth. Open slowly, only as far as the tongue can stay there, and close again. Watch the middle of the chin, and slow down if it swerves to one side or juts forwards.
  reps: 6
  indication: Temporomandibular disorders with clicking, deviation on opening or a hypermobile joint.
  pose:
    base: sitting
    end: jawOpen 2.5
    tint: jaw
    arrow: chin
    view: front
    zoom: face

- id: jaw-side-glide
  name: Jaw side glide
  otherNames: [Lateral excursion of the mandible]
  category: mobility
  difficulty: 1
  regions: [head]
  technique: Part the teeth slightly and let the cheeks go soft. Slide the lower jaw to one side by about the width of a front tooth, come back through the middle and slide it the other way. Use a mirror at first, because it is easy to pull only the lips across while the jaw stays put.
  reps: 10
  indication: Restricted sideways jaw movement after disc displacement, a healed fracture or jaw surgery.
  pose:
    base: sitting
    start: jawOpen 1, jawLeft 1.6
    end: jawRight 1.6
    tint: jaw
    arrow: chin
    view: 0
    zoom: face

- id: jaw-protrusion
  name: Active jaw protrusion
  category: mobility
  difficulty: 1
  regions: [head]
  technique: Sit with the head balanced over the shoulders and the teeth just apart. Ease the lower jaw straight ahead until the bottom teeth are in front of the top ones, pause, and let it slide home. Only the jaw should travel; poking the whole head forwards moves the neck instead. Stop if the joint catches painfully.
  reps: 8
  indication: Reduced forward glide of the mandibular condyle in a stiff temporomandibular joint.
  pose:
    base: sitting
    start: jawOpen 0.6
    end: jawProtrude 1.8
    tint: jaw
    arrow: chin
    zoom: face

- id: isometric-jaw-opening
  name: Isometric jaw opening
  category: strength
  difficulty: 1
  regions: [head]
  technique: Place a loose fist beneath the chin with the mouth open by one finger's width. Try to open further while the fist stops any movement, using about a quarter of your strength. Build and release the pressure gradually. Do not push so hard with the hand that the head tips back or the teeth snap together.
  holdSec: 6
  reps: 6
  indication: Painful, overactive jaw-closing muscles, or poor control of a hypermobile temporomandibular joint.
  pose:
    base: sitting
    start: arm.R free, shoulderFlex.R ~30, shoulderIR.R ~35, shoulderAdd.R ~8, elbowFlex.R ~140, supination.R ~60, wristFlex.R 0, fist.R, fingers.R on chin down 4 behind 4, jawOpen 1
    tint: jaw
    effort: cheek.R down
    view: -70
    zoom: head

- id: isometric-jaw-side-press
  name: Isometric jaw side press
  category: strength
  difficulty: 1
  regions: [head]
  technique: With the teeth apart and the jaw centred, lay the fingertips against one side of the lower jaw. Press the jaw lightly sideways into them so that nothing moves, relax, and change sides. Keep the effort small. Clenching the teeth or turning the head into the hand means that other muscles have taken over.
  holdSec: 6
  reps: 6
  indication: Pterygoid retraining when the jaw deviates on opening or tends to sublux.
  pose:
    base: sitting
    start: shoulderFlex.R ~30, shoulderAbd.R ~15, shoulderIR.R ~15, elbowFlex.R ~148, pronation.R ~0, flatHand.R, middleTip.R on cheek.R down 3, jawOpen 0.8
    tint: jaw
    effort: chin right
    view: front
    zoom: head

- id: finger-assisted-jaw-opening-stretch
  name: Finger-assisted jaw opening stretch
  category: stretch
  difficulty: 1
  regions: [head]
  isStretch: true
  technique: Warm the cheeks first, then rest a finger on the front of the chin. Open the mouth as wide as is comfortable and draw the chin down a little further until the cheeks feel stretched. Keep the head level instead of tipping it back. Never bounce, and avoid this stretch if your jaw has ever locked open.
  holdSec: 15
  reps: 5
  indication: Trismus and tight masseter or temporalis after radiotherapy, dental work or prolonged clenching.
  pose:
    base: sitting
    start: shoulderFlex.R ~22, shoulderIR.R ~35, elbowFlex.R ~135, supination.R ~60, point.R, indexTip.R on chin
    end: jawOpen 5
    tint: jaw
    arrow: chin
    view: frontRight
    zoom: head

- id: masseter-self-massage
  name: Masseter self-massage with opening
  category: mobility
  difficulty: 1
  regions: [head]
  technique: Clench briefly to find the muscle that bulges below each cheekbone, then relax and place the fingertips on it. Stroke firmly down towards the angle of the jaw as you let the mouth fall open. Close and begin again. Stay on the fleshy muscle, since digging into the joint in front of the ear makes it sore.
  reps: 8
  indication: Short-term relief of masticatory muscle pain in people who clench or grind their teeth.
  pose:
    base: sitting
    start: shoulderFlex ~35, shoulderAbd ~12, shoulderIR ~15, elbowFlex ~146, pronation ~0, relaxedHand, middleTip on cheek up 1 behind 1
    end: jawOpen 3, middleTip on cheek down 4 behind 1
    tint: jaw
    arrow: handBack
    view: front
    zoom: head
