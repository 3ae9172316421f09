- id: active-wrist-flexion-and-extension
  name: Active wrist flexion and extension
  category: mobility
  difficulty: 1
  regions: [wrist-hand]
  technique: Lay the forearm on a table with the hand hanging over the edge, palm down. Lower the hand as far as it goes, then lift it with the fingers loosely curled. Keeping them curled matters, because a weak wrist will otherwise borrow the finger muscles and the knuckles rise while the wrist hardly moves.
  reps: 10
  indication: The first exercise after a cast is removed or a distal radius fracture is plated.
  pose:
    base: forearmOnTable
    start: wristFlex.R 58
    end: wristExt.R 55, grip.R
    tint: wrist.R
    arrow: handBack.R

- id: active-wrist-deviation
  name: Side-to-side wrist movement
  otherNames: [Radial and ulnar deviation]
  category: mobility
  difficulty: 1
  regions: [wrist-hand]
  technique: Support the forearm with the palm down and the fingers straight. Swing the hand towards the thumb and then towards the little finger, like a slow windscreen wiper. Expect more travel on the little-finger side. Hold the forearm still with the other hand if it keeps sliding across the table to help.
  reps: 10
  indication: Restricted sideways wrist movement after immobilisation.
  pose:
    base: forearmOnTable
    start: flatHand.R, radialDev.R 20
    end: ulnarDev.R 35
    tint: wrist.R
    arrow: middleTip.R
    view: right 70

- id: dart-throwers-motion
  name: Dart thrower's motion
  category: mobility
  difficulty: 1
  regions: [wrist-hand]
  technique: Hold the forearm upright and pinch an imaginary dart. Tip the wrist back and towards the thumb, then forwards and towards the little finger, in one smooth diagonal. Stay in the comfortable middle of the range. Drifting into a straight up-and-down bend moves the injured small bones more than the diagonal does.
  reps: 10
  indication: Controlled early motion after wrist fracture; after scapholunate injury, only as the surgeon advises.
  pose:
    base: handRaised
    start: pronation.R 45, elbowFlex.R 75, grip.R, pinch.R, wristExt.R 35, radialDev.R 16
    end: wristFlex.R 28, ulnarDev.R 28
    tint: wrist.R
    arrow: fingers.R
    view: left

- id: synergistic-wrist-motion
  name: Synergistic wrist and finger motion
  otherNames: [Tenodesis exercise]
  category: mobility
  difficulty: 1
  regions: [wrist-hand]
  technique: With the forearm upright, let the wrist fall forwards and notice the fingers open by themselves. Lift the wrist back to the limit you have been given and allow them to curl. The fingers stay passive. Never straighten them while the wrist is back, as that pulls hard on a healing flexor tendon.
  reps: 10
  indication: Low-force tendon excursion after flexor tendon repair, under a hand therapist's protocol.
  pose:
    base: handRaised
    start: wristFlex.R 55, mcpFlex.R 8, pipFlex.R 10, dipFlex.R 5
    end: wristExt.R 32, mcpFlex.R 58, pipFlex.R 65, dipFlex.R 30, thumbAbd.R 30
    tint: wrist.R
    arrow: handBack.R
    view: right

- id: prayer-stretch
  name: Prayer stretch for the wrists
  category: stretch
  difficulty: 1
  regions: [wrist-hand]
  isStretch: true
  technique: Put the palms together in front of the chin with the fingers pointing up. Lower the hands towards the waist, letting the elbows spread, until the wrists feel a steady stretch. Stop at the point where the heels of the hands want to part, and do not let the good side push the fingers off centre.
  holdSec: 30
  reps: 3
  indication: Limited wrist extension after a united fracture or a sprain.
  pose:
    base: standing
    start: shoulderFlex 42, shoulderAbd ~0, shoulderIR ~35, elbowFlex ~115, pronation ~10, wristExt 32, flatHand, palm.R on palm.L
    end: shoulderFlex ~25, shoulderAbd 32, shoulderIR ~62, elbowFlex ~108, pronation ~50, wristExt 78
    tint: wrist
    arrow: wrist.R
    view: front
    zoom: upperBody

- id: assisted-wrist-flexion-stretch
  name: Wrist flexion stretch over a table edge
  category: stretch
  difficulty: 1
  regions: [wrist-hand]
  isStretch: true
  technique: Rest the forearm palm down with the wrist just beyond the edge of a table. Lay the other hand over the back of the hand and press it towards the floor until the back of the wrist is tight. Leave the fingers loose. Clenching them, or letting the elbow lift, stops the stretch from reaching the joint.
  holdSec: 30
  reps: 3
  indication: Dorsal capsular stiffness after casting or ganglion excision.
  pose:
    base: forearmOnTable
    start: shoulderIR.R 12, wristFlex.R 10, shoulderFlex.L ~50, shoulderAdd.L ~25, shoulderIR.L ~60, elbowFlex.L ~45, pronation.L ~50, flatHand.L, fingers.L on handBack.R
    end: wristFlex.R 68
    tint: wrist.R
    arrow: middleTip.R
    view: -70 12
    zoom: hand

- id: table-lean-wrist-extension-stretch
  name: Weight-bearing wrist extension stretch
  category: stretch
  difficulty: 2
  regions: [wrist-hand]
  isStretch: true
  technique: Stand with the palm flat on a table, the fingers pointing away and the elbow straight. Move the shoulder forwards over the hand until the wrist reaches a firm stretch. The heel of the hand must stay down. A sharp pinch at the back of the wrist is a signal to come back a little.
  holdSec: 20
  reps: 4
  indication: Regaining the extension needed to push up from a chair or the floor.
  pose:
    base: standing
    props: table front 66
    start: foot.L on floor front 20, leanForward 22, hipFlex.R 22, shoulderFlex.R 52, elbowFlex.R 0, palm.R on table
    end: leanForward 30, shoulderFlex.R ~35, wristExt.R 84, elbowFlex.R 0
    tint: wrist.R
    arrow: shoulder.R

- id: wrist-flexion-with-dumbbell
  name: Wrist curl with a dumbbell
  category: strength
  difficulty: 1
  regions: [wrist-hand, elbow]
  technique: Support the forearm with the palm facing up and a light dumbbell held beyond the table's edge. Curl the wrist upwards, then let it down to a slow count of four. Keep the fingers closed around the handle. If the forearm rises from the table, the biceps has started lifting for you.
  reps: 15
  indication: Medial elbow tendinopathy and wrist flexor weakness.
  pose:
    base: forearmOnTable
    props: dumbbell hand.R
    start: supination.R 92, wristExt.R 40
    end: wristFlex.R 52
    tint: wristFlexors.R
    arrow: fingers.R
    view: -75 18

- id: radial-deviation-with-hammer
  name: Radial deviation with a hammer
  category: strength
  difficulty: 2
  regions: [wrist-hand]
  technique: Rest the forearm on its little-finger edge with the hand off the table, holding a hammer head uppermost. Let the head tip slowly away from you, then raise it back using only the wrist. Begin with a short grip. Bending the elbow is the usual way of avoiding the work.
  reps: 12
  indication: Graded loading of the thumb-side wrist tendons once de Quervain's tenosynovitis has settled.
  pose:
    base: forearmOnTable
    props: hammer hand.R
    start: supination.R 15, ulnarDev.R 32
    end: radialDev.R 18
    tint: forearm.R
    arrow: fingers.R

- id: ulnar-deviation-with-band
  name: Ulnar deviation with a band
  category: strength
  difficulty: 2
  regions: [wrist-hand, elbow]
  technique: Sit with the forearm supported, thumb up, gripping a band that comes down from above. Tilt the fist towards the floor as if casting a fishing line, and let it rise again slowly. The arc is short. Pressing the whole forearm down or rolling the palm over means that the wrist has stopped working.
  reps: 12
  indication: Flexor and extensor carpi ulnaris strength for throwers, golfers and racket players.
  pose:
    base: forearmOnTable
    props: band hand.R up 110
    start: supination.R 15, radialDev.R 18
    end: ulnarDev.R 34
    tint: forearm.R
    arrow: fingers.R

- id: isometric-wrist-extension
  name: Isometric wrist extension
  category: strength
  difficulty: 1
  regions: [wrist-hand, elbow]
  technique: Hold the forearm in front of you, palm down, with a loose fist tilted slightly up. Cover the knuckles with the other hand and push up into it without moving. Choose an effort that you can hold with no more than mild discomfort. Straightening the fingers to push shifts the load to different muscles.
  holdSec: 30
  reps: 4
  indication: Starting to load an irritable lateral elbow tendinopathy or a recently sprained wrist.
  pose:
    base: sitting
    start: shoulderFlex.R 15, shoulderIR.R 30, elbowFlex.R 78, pronation.R 85, wristExt.R 15, fist.R, shoulderFlex.L ~30, shoulderIR.L ~50, elbowFlex.L ~80, pronation.L ~80, palm.L on handBack.R
    tint: wristExtensors.R
    effort: palm.R up
    view: -55 14
    zoom: forearm

- id: isometric-wrist-flexion
  name: Isometric wrist flexion
  category: strength
  difficulty: 1
  regions: [wrist-hand, elbow]
  technique: Sit with the forearm level and only the flat of the hand resting on a table. Press the palm down as if to bend the wrist through the surface, and feel the tendons at the front of the wrist stand out. Keep the elbow where it is; leaning in from the shoulder does not train the forearm.
  holdSec: 20
  reps: 5
  indication: Early loading for medial elbow pain, or wrist flexor activation when movement is sore.
  pose:
    base: sitting
    props: table front 62
    start: shoulderFlex.R 12, shoulderIR.R 0, elbowFlex.R 76, palm.R on table, wristExt.R ~0
    tint: wristFlexors.R wrist.R
    effort: handBack.R down
    view: right 12
    zoom: forearm.R

- id: towel-wringing
  name: Towel wringing
  category: strength
  difficulty: 2
  regions: [wrist-hand, elbow]
  technique: Hold a rolled towel in front of you in both fists with the elbows bent. Twist it as though squeezing out water, one wrist curling down as the other cocks back, then wring the opposite way. Keep the shoulders relaxed, and make sure that the weaker hand turns instead of merely holding on.
  reps: 10
  indication: Combining grip with wrist movement for household tasks late after wrist fracture.
  pose:
    base: standing
    props: towel hand
    start: shoulderFlex 15, shoulderIR 16, pronation 85, elbowFlex.R 92, wristFlex.R 40, elbowFlex.L 70, wristExt.L 45
    end: elbowFlex.R 70, wristExt.R 45, elbowFlex.L 92, wristFlex.L 40
    tint: forearm
    arrow: fingers
    view: -30 18
    zoom: forearm

- id: wrist-position-matching
  name: Wrist position matching
  category: motor-control
  difficulty: 1
  regions: [wrist-hand]
  proprioceptive: true
  technique: Sit with both forearms upright and close your eyes. Bend the good wrist to any angle, then copy it with the injured one by feel alone. Open the eyes to see how close you came, and adjust. Avoid the very end of the range, where tightness gives the answer away.
  reps: 10
  indication: Impaired joint position sense after distal radius fracture or carpal ligament injury.
  pose:
    base: sitting
    start: eyesClosed 1, shoulderFlex 40, shoulderAbd 14, shoulderER 18, elbowFlex 125, pronation 0, flatHand, wristExt.L 45
    end: wristExt.R 45
    tint: wrist.R
    arrow: middleTip.R
    view: front
    zoom: upperBody

- id: palm-ball-balance
  name: Balancing a ball on the open palm
  category: motor-control
  difficulty: 2
  regions: [wrist-hand, elbow]
  proprioceptive: true
  technique: Rest a smooth, slightly heavy ball on the flat of the hand with the elbow bent. Carry it slowly forwards and out to the side, tilting the wrist just enough to stop it rolling off. Look away once this is easy. Cupping the fingers round the ball removes the need for those fine corrections.
  holdSec: 30
  reps: 3
  indication: Reactive wrist control after a sprain or in mild carpal instability.
  pose:
    base: standing
    props: smallBall palm.R size 13
    start: elbowFlex.R 90, supination.R 90, flatHand.R
    end: shoulderFlex.R 55, shoulderHorizAbd.R 20, elbowFlex.R 35
    tint: wrist.R
    arrow: wrist.R
    view: -105
    zoom: upperBody

- id: wrist-ball-flips
  name: Wrist flips with a weighted ball
  category: sport
  difficulty: 3
  regions: [wrist-hand, elbow]
  proprioceptive: true
  technique: Support the forearm palm up with a small weighted ball in the hand. Flick it a short way into the air with the wrist and fingers, let the wrist give as you catch it, and flick again immediately. Keep the forearm down on the table, or the toss will come from the elbow.
  reps: 20
  indication: Plyometric training of the flexor-pronator muscles that protect a thrower's inner elbow.
  pose:
    base: forearmOnTable
    props: smallBall palm.R size 9 start, smallBall palm.R size 9 up 15 front 4 end
    start: supination.R 92, wristExt.R 30, mcpFlex.R 30, pipFlex.R 35
    end: wristFlex.R 25, mcpFlex.R 10, pipFlex.R 10
    tint: wristFlexors.R
    arrow: middleTip.R
