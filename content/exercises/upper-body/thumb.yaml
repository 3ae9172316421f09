- id: thumb-opposition-to-fingertips
  name: Thumb opposition to each fingertip
  category: mobility
  difficulty: 1
  regions: [wrist-hand]
  technique: Touch the tip of the thumb to the index finger, open the hand wide, and go on to each finger until you reach the little one. Make a round O every time. Sliding the thumb flat across the palm reaches the fingers too, but misses the swing at its base that grasping depends on.
  reps: 5
  indication: Reduced opposition after thumb immobilisation or carpal tunnel surgery.
  pose:
    base: handRaised
    start: thumbExt.R 30, fingerSpread.R 8
    end: littleMcpFlex.R ~65, littlePipFlex.R ~50, littleDipFlex.R ~25, ringMcpFlex.R 15, fingerSpread.R 0, thumbAbd.R ~45, thumbFlex.R ~35, thumbTip.R on littleTip.R
    tint: thenar.R
    arrow: thumbTip.R
    view: -20

- id: thumb-palmar-abduction
  name: Thumb palmar abduction
  category: mobility
  difficulty: 1
  regions: [wrist-hand]
  technique: Rest the forearm palm up with the thumb lying against the index finger. Raise the thumb straight towards the ceiling, as if making room for a glass, and lower it. The movement comes from the joint at the wrist end. Bending the middle joint backwards widens the gap only in appearance.
  reps: 10
  indication: Weak abductor pollicis brevis in median neuropathy, and a narrowing first web space.
  pose:
    base: forearmOnTable
    start: supination.R 92, flatHand.R
    end: thumbAbd.R 62
    tint: thenar.R
    arrow: thumbTip.R
    view: -80 14
    zoom: hand.R

- id: thumb-flexion-across-palm
  name: Thumb sweep across the palm
  category: mobility
  difficulty: 1
  regions: [wrist-hand]
  technique: Hold the hand open and stretch the thumb out sideways into an L. Sweep it across the palm, bending both of its joints, to reach for the base of the little finger. Then take it all the way out again. Keep the fingers straight instead of folding the hand over to meet the thumb.
  reps: 10
  indication: Restoring thumb flexion and extension after a scaphoid cast or thumb splint.
  pose:
    base: handRaised
    start: thumbExt.R 42
    end: thumbFlex.R 32, thumbAbd.R 22, thumbMcpFlex.R 48, thumbIpFlex.R 45
    tint: thenar.R
    arrow: thumbTip.R

- id: thumb-tip-flexion
  name: Isolated thumb tip bend
  category: mobility
  difficulty: 1
  regions: [wrist-hand]
  technique: Rest the hand on its side with the fingers curled and the thumb pointing up. Bend just the end joint, as if clicking a pen, and straighten it fully. If you wear a splint, leave it on. The lower joints must stay still, so steady them with the other hand if they join in.
  reps: 10
  indication: Keeping the long thumb tendons gliding while an ulnar collateral ligament injury is protected.
  pose:
    base: forearmOnTable
    start: supination.R 15, fist.R, thumbAbd.R 5, thumbExt.R 40, thumbMcpFlex.R 0, thumbIpExt.R 8
    end: thumbIpFlex.R 78
    arrow: thumbTip.R
    view: 75 10
    zoom: hand.R

- id: thumb-c-position-hold
  name: Thumb C-shape hold
  category: motor-control
  difficulty: 1
  regions: [wrist-hand]
  proprioceptive: true
  technique: Curve the thumb and fingers into a wide letter C, as though holding an invisible tennis ball. Tense the muscles at the base of the thumb lightly and memorise the feel of the arch, then find it again with the eyes shut. Start over whenever the middle thumb joint caves inwards.
  holdSec: 10
  reps: 8
  indication: Learning a stable thumb posture in first carpometacarpal osteoarthritis.
  pose:
    base: handRaised
    start: wristExt.R 15
    end: mcpFlex.R 25, pipFlex.R 42, dipFlex.R 25, thumbAbd.R 68, thumbFlex.R 10, thumbMcpFlex.R 18, thumbIpFlex.R 25
    tint: thenar.R
    arrow: thumbTip.R
    view: left

- id: first-dorsal-interosseous-lift
  name: Sideways index finger lift
  otherNames: [First dorsal interosseous strengthening]
  category: strength
  difficulty: 1
  regions: [wrist-hand]
  technique: Rest the hand on its little-finger edge with the index finger straight and the others loosely curled. Lift that finger sideways towards the ceiling and watch the muscle swell in the web of the thumb. Later, resist it with a finger of the other hand. Tipping the wrist up or pulling the finger backwards misses that muscle.
  holdSec: 5
  reps: 10
  indication: Muscular support for the thumb base in first carpometacarpal osteoarthritis or laxity.
  pose:
    base: forearmOnTable
    start: supination.R 15, mcpFlex.R 45, pipFlex.R 55, dipFlex.R 20, indexMcpFlex.R 0, indexPipFlex.R 0, indexDipFlex.R 0, fingerSpread.R 0, thumbAbd.R 30, thumbExt.R 15, thumbMcpFlex.R 10, thumbIpFlex.R 10
    end: fingerSpread.R 19
    arrow: indexTip.R
    view: -80 8
    zoom: forearm.R

- id: tip-pinch-with-putty
  name: Round tip pinch
  category: strength
  difficulty: 2
  regions: [wrist-hand]
  technique: Hold a small ball of soft putty between the tips of the thumb and index finger. Press into it while the two digits keep the shape of a circle, then reshape the putty and repeat. Use only as much force as the circle allows. If it flattens into a teardrop, the thumb is collapsing.
  holdSec: 3
  reps: 10
  indication: Precision pinch strength for zips and buttons once the thumb base is stable and comfortable.
  pose:
    base: handRaised
    props: smallBall thumbTip.R indexTip.R size 3
    start: wristExt.R 20, thumbAbd.R 56, thumbFlex.R 5, thumbMcpFlex.R 12, thumbIpFlex.R 30, indexMcpFlex.R 54, indexPipFlex.R 48, indexDipFlex.R 30
    tint: thenar.R
    effort: indexTip.R down
    view: 85

- id: key-pinch-with-putty
  name: Key pinch
  otherNames: [Lateral pinch]
  category: strength
  difficulty: 2
  regions: [wrist-hand]
  technique: Curl the fingers with the thumb side uppermost and set a piece of putty on the side of the index finger. Press the pad of the thumb down into it, as if holding a key, and release. Keep both thumb joints a little bent. Stop if the base of the thumb aches, because this grip loads it heavily.
  holdSec: 3
  reps: 10
  indication: Adductor pollicis weakness after ulnar nerve injury, or the last stage after a thumb ligament injury.
  pose:
    base: forearmOnTable
    props: smallBall thumbTip.R size 2.6 down 1.6 behind 2 right 1
    start: supination.R 15, mcpFlex.R 55, pipFlex.R 80, dipFlex.R 40, thumbAbd.R 22, thumbExt.R 18, thumbMcpFlex.R 18, thumbIpFlex.R 20
    tint: thenar.R
    effort: thumbTip.R down
    view: 85 8
    zoom: hand.R

- id: thumb-web-space-stretch
  name: Thumb web space stretch
  category: stretch
  difficulty: 1
  regions: [wrist-hand]
  isStretch: true
  technique: Hold the hand in front of you and place a finger of the other hand in the web, as low down against the thumb as you can. Ease the whole thumb outwards until the web is taut. Levering on the tip is the common error, as it bends the middle joint backwards and leaves the web tight.
  holdSec: 30
  reps: 3
  indication: Adductor tightness in thumb base osteoarthritis or after a period in a splint.
  pose:
    base: handRaised
    start: shoulderFlex.R 70, elbowFlex.R 110, wristFlex.R 0, radialDev.R 0, thumbExt.R 15, thumbAbd.R 10, thumbMcpFlex.R 0, thumbIpFlex.R 0, arm.L free, shoulderFlex.L ~115, shoulderIR.L ~70, elbowFlex.L ~80, pronation.L ~0, wristFlex.L 60, point.L, indexTip.L on palm.R left 5 up 2
    end: thumbExt.R 46, indexTip.L on palm.R left 6.5 down 0.6
    tint: thenar.R
    arrow: thumbTip.R
    view: 0 0
    zoom: hand

- id: first-dorsal-compartment-stretch
  name: Thumb-side wrist tendon stretch
  category: stretch
  difficulty: 2
  regions: [wrist-hand]
  isStretch: true
  technique: Rest the forearm on its edge with the hand beyond the table and fold the thumb loosely into the palm. Let the hand tilt towards the floor until there is a mild pull along the thumb side of the wrist. Do not clamp the thumb in a fist and force it down, which provokes even healthy tendons.
  holdSec: 15
  reps: 3
  indication: Residual tightness after de Quervain's tenosynovitis or its surgical release, not in the acute stage.
  pose:
    base: forearmOnTable
    start: supination.R 15, flatHand.R, thumbFlex.R 25, thumbAbd.R 22, thumbMcpFlex.R 40, thumbIpFlex.R 30, radialDev.R 5
    end: ulnarDev.R 34
    tint: wrist.R
    arrow: middleTip.R
    view: 80 12
    zoom: hand.R

- id: isometric-thumb-extension
  name: Isometric thumb extension
  category: strength
  difficulty: 1
  regions: [wrist-hand]
  technique: Hold the hand thumb side up with the thumb half raised, and rest the fingers of the other hand on its back. Push the thumb up into them without letting it move. Keep the wrist level and the thumb slightly curved; locking it backwards strains the joints instead of loading the tendons.
  holdSec: 10
  reps: 6
  indication: Reloading abductor pollicis longus and extensor pollicis brevis as de Quervain's tenosynovitis settles.
  pose:
    base: sitting
    start: shoulderFlex.R 15, shoulderIR.R 20, elbowFlex.R 78, pronation.R 0, wristFlex.R 0, flatHand.R, thumbExt.R 28, thumbAbd.R 5, thumbMcpFlex.R 10, thumbIpFlex.R 15, shoulderFlex.L ~25, shoulderIR.L ~40, elbowFlex.L ~90, pronation.L 85, flatHand.L, indexTip.L on thumbTip.R behind 4 up 1
    tint: wrist.R
    effort: thumbTip.R up
    view: -60 5
    zoom: hand
