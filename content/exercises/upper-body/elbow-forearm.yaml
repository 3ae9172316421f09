- id: active-elbow-flexion-and-extension
  name: Active elbow bending and straightening
  category: mobility
  difficulty: 1
  regions: [elbow]
  technique: Slip the arm out of its sling and let it hang by your side with the palm forwards. Bend the elbow to bring the fingers towards the shoulder, then lower until it is as straight as it will go. Spend a moment at each end. Swinging the upper arm backwards makes the elbow look straighter than it is.
  reps: 10
  indication: Early motion after an undisplaced radial head fracture, and preventing stiffness during sling use; check the protocol first after any biceps tendon surgery.
  pose:
    base: standing
    start: elbowFlex.R 5, supination.R 80
    end: elbowFlex.R 140
    tint: elbow.R
    zoom: upperBody

- id: supine-overhead-elbow-motion
  name: Overhead elbow motion in lying
  category: mobility
  difficulty: 1
  regions: [elbow]
  technique: Lie on your back with the upper arm pointing at the ceiling, steadied by the other hand. With the palm turned towards your feet, straighten the elbow as far as you have been allowed and bend it again towards the forehead. Gravity holds the joint together here, so do not let the arm fall out sideways.
  reps: 10
  indication: Protected early movement after simple elbow dislocation or lateral ligament repair, and selective elbow control after stroke.
  pose:
    base: crook
    start: occiput on pillow, shoulderFlex.R 90, shoulderAbd.R 0, elbowFlex.R 95, pronation.R 80, shoulderFlex.L ~60, shoulderIR.L ~80, elbowFlex.L ~80, pronation.L ~0, hand.L on innerElbow.R down 6
    end: elbowFlex.R 28
    tint: elbow.R
    arrow: wrist.R
    zoom: upperBody

- id: active-forearm-rotation
  name: Active forearm rotation
  otherNames: [Pronation and supination]
  category: mobility
  difficulty: 1
  regions: [elbow, wrist-hand]
  technique: Sit with both elbows bent to right angles and pinned to your sides. Turn the palms to the floor and then to the ceiling, comparing the stiff side with the good one. Pause at each limit. If the elbow swings out or digs in across the body, the shoulder is supplying the turn.
  reps: 10
  indication: Lost rotation after a distal radius, forearm or radial head fracture.
  pose:
    base: sittingStool
    start: shoulderFlex 0, shoulderIR 0, elbowFlex 90, pronation 85, flatHand, thumbExt 25
    end: supination 85
    tint: forearm
    arrow: thumbTip
    view: -15 28
    zoom: upperBody

- id: assisted-elbow-flexion-stretch
  name: Assisted elbow flexion stretch
  category: stretch
  difficulty: 1
  regions: [elbow]
  isStretch: true
  technique: Bend the stiff elbow as far as it goes by itself, then wrap the other hand around the lower forearm. Press it steadily towards the shoulder until there is a firm stretch, and wait for it to ease. Forceful pumping inflames an elbow. Back off if the ring and little fingers begin to tingle.
  holdSec: 30
  reps: 4
  indication: Difficulty reaching the mouth or hair after a healed elbow fracture or dislocation.
  pose:
    base: sitting
    start: shoulderFlex.R 30, shoulderIR.R 15, elbowFlex.R 85, supination.R 70, shoulderFlex.L ~50, shoulderIR.L ~60, elbowFlex.L ~65, pronation.L ~0, hand.L on wrist.R
    end: elbowFlex.R 138, shoulderFlex.R 30
    tint: triceps.R elbow.R
    arrow: fingers.R
    view: -70
    zoom: upperBody

- id: prolonged-elbow-extension-stretch
  name: Prolonged elbow extension stretch
  category: stretch
  difficulty: 1
  regions: [elbow]
  isStretch: true
  technique: Lie with a towel roll just above the back of the elbow, the palm up and a very light cuff on the wrist. Let the forearm sink under its own weight and stay there, breathing easily. Time does the work. A heavier weight makes the biceps fight back and lifts the shoulder off the mat.
  holdSec: 180
  reps: 2
  indication: Post-traumatic elbow flexion contracture once the bone and ligaments are stable.
  pose:
    base: supine
    props: cuffWeight wrist.R
    start: shoulderFlex.R 5, shoulderAbd.R 22, elbowFlex.R 55, supination.R 80, elbow.R on roll
    end: elbowFlex.R 5
    tint: biceps.R
    arrow: fingers.R
    zoom: upperBody

- id: assisted-supination-stretch
  name: Assisted supination stretch
  category: stretch
  difficulty: 1
  regions: [elbow, wrist-hand]
  isStretch: true
  technique: With the elbow bent at your side, turn the palm up as far as you can. Grasp the forearm just above the wrist with the other hand and wind it a little further. Hold the forearm bones, never the hand or fingers, because twisting those strains the wrist without adding any rotation.
  holdSec: 30
  reps: 4
  indication: Difficulty turning the palm up for coins or washing after a united wrist or forearm fracture.
  pose:
    base: sitting
    start: shoulderFlex.R 10, shoulderIR.R 25, elbowFlex.R 85, pronation.R 0, flatHand.R, thumbExt.R 25, shoulderFlex.L ~20, shoulderIR.L ~70, elbowFlex.L ~75, supination.L ~60, hand.L on wrist.R left 3 down 2 behind 3
    end: supination.R 85, hand.L on wrist.R behind 3
    tint: forearm.R
    arrow: thumbTip.R
    view: -20 30
    zoom: forearm

- id: hammer-pronation-stretch
  name: Pronation stretch with a hammer
  category: stretch
  difficulty: 2
  regions: [elbow, wrist-hand]
  isStretch: true
  technique: Sit with the elbow bent against the ribs and hold a light hammer upright. Allow its head to topple slowly inwards, turning the palm down, and rest where the forearm feels wound tight. Grip nearer the head for a milder pull. The elbow will want to lift away from your side, which cancels the stretch.
  holdSec: 30
  reps: 4
  indication: Restricted pronation for typing and writing after fracture union.
  pose:
    base: sitting
    props: hammer hand.R
    start: shoulderFlex.R 5, shoulderER.R 5, elbowFlex.R 90, pronation.R 0
    end: pronation.R 88
    tint: forearm.R
    arrow: thumbTip.R
    view: -15 12
    zoom: forearm.R

- id: hammer-forearm-rotation
  name: Resisted supination with a hammer
  category: strength
  difficulty: 2
  regions: [elbow, wrist-hand]
  technique: Rest the forearm on a table, palm down, holding a hammer with its head on the thumb side. Turn the forearm to bring the hammer upright and a little beyond, then lower it back over three seconds. Slide the grip down the handle to progress. Do not let the head fall and jerk the wrist.
  reps: 12
  indication: Supinator and biceps strength for tools and door handles, including in lateral elbow tendinopathy.
  pose:
    base: forearmOnTable
    props: hammer hand.R
    start: pronation.R 70
    end: supination.R 35
    tint: forearm.R
    arrow: thumbTip.R
    view: -25 15

- id: band-resisted-pronation
  name: Resisted pronation with a band
  category: strength
  difficulty: 2
  regions: [elbow, wrist-hand]
  technique: Support the forearm with the palm up and grip a band that leaves the thumb side of the fist and runs outwards to an anchor. Roll the hand over until the palm faces down, and unroll slowly. Keep the elbow planted, since lifting it lets the shoulder turn the hand for you.
  reps: 12
  indication: Pronator loading in medial elbow tendinopathy and for dynamic support of the distal radioulnar joint.
  pose:
    base: forearmOnTable
    props: band hand.R right 50 down 5
    start: supination.R 85
    end: pronation.R 68
    tint: wristFlexors.R
    arrow: thumbTip.R
    view: -15 25

- id: dumbbell-biceps-curl
  name: Dumbbell biceps curl
  category: strength
  difficulty: 1
  regions: [elbow]
  technique: Stand with a dumbbell in each hand and the palms facing forwards. Curl the weights towards the shoulders, then take three seconds to lower them until the elbows are fully straight. The upper arms hang still beside the ribs. Rocking the trunk to get the lift started shows that the load is too great.
  reps: 12
  indication: Elbow flexor weakness after immobilisation, and graded loading of the biceps tendons.
  pose:
    base: standing
    props: dumbbell hand
    start: elbowFlex 8, supination 85, shoulderAbd 10
    end: elbowFlex 130
    tint: biceps
    arrow: hand.R
    view: -55

- id: band-reverse-curl
  name: Reverse curl with a band
  category: strength
  difficulty: 2
  regions: [elbow, wrist-hand]
  technique: Stand on a band and hold its end with the knuckles facing forwards. Bend the elbow past a right angle, keeping the palm turned down, and lower slowly. The wrist has to stay in line with the forearm; if the band drags it into a droop, use less tension.
  reps: 12
  indication: Brachioradialis, brachialis and wrist extensor strength for palm-down lifting.
  pose:
    base: standing
    props: band foot.R hand.R
    start: elbowFlex.R 18, pronation.R 85
    end: elbowFlex.R 112
    tint: wristExtensors.R biceps.R
    arrow: hand.R
    view: -72

- id: band-triceps-push-down
  name: Triceps push-down with a band
  category: strength
  difficulty: 1
  regions: [elbow]
  technique: Face a band fixed above head height and hold it with the elbow bent and tucked in. Push the hand down until the arm is straight beside the thigh, then let it come up slowly. Only the forearm moves. Hunching over the band or letting the elbow wander forwards brings in the shoulder.
  reps: 12
  indication: Early resisted extension after elbow injury, once any triceps or olecranon repair has healed.
  pose:
    base: standing
    props: band hand.R front 25 up 50
    start: shoulderFlex.R 5, elbowFlex.R 110
    end: elbowFlex.R 3
    tint: triceps.R
    arrow: hand.R
    view: -100

- id: overhead-triceps-extension
  name: Overhead triceps extension
  category: strength
  difficulty: 2
  regions: [elbow, shoulder]
  technique: Sit tall with the upper arm beside the ear and a dumbbell lowered behind the shoulder. Straighten the elbow to raise the weight towards the ceiling, and bend it again with care. Keep the elbow pointing up instead of out to the side, and do not let the back arch under the load.
  reps: 10
  indication: Strengthening the long head of triceps at length for throwing and overhead work.
  pose:
    base: sittingStool
    props: dumbbell hand.R
    start: shoulderFlex.R 168, shoulderIR.R 0, elbowFlex.R 120, pronation.R 0
    end: elbowFlex.R 5
    tint: triceps.R
    arrow: hand.R
    zoom: upperBody

- id: triceps-kickback
  name: Triceps kickback
  category: strength
  difficulty: 2
  regions: [elbow]
  technique: Lean forwards with one hand on the thigh and lift the other upper arm in line with the trunk, a light weight hanging below the elbow. Straighten the arm behind you and hold for a second. The last few degrees count most, so do not swing the weight or let the elbow sink.
  reps: 12
  indication: An extension lag at the elbow, when passive range exceeds what the triceps can hold.
  pose:
    base: standing
    props: dumbbell hand.R
    start: leanForward 62, kneeFlex 25, shoulderExt.R 15, shoulderAbd.R 10, elbowFlex.R 82, shoulderFlex.L ~30, elbowFlex.L ~50, hand.L on thigh.L
    end: elbowFlex.R 0
    tint: triceps.R
    arrow: hand.R

- id: isometric-elbow-flexion
  name: Isometric elbow flexion
  category: strength
  difficulty: 1
  regions: [elbow]
  technique: Bend the elbow to a right angle with the palm up, and lay the other hand across the top of the wrist. Try to bend further while the top hand refuses to give way. Increase the effort gradually and keep it comfortable. The shoulder should stay down instead of hitching to join in.
  holdSec: 10
  reps: 6
  indication: Initial loading in distal biceps tendinopathy or when elbow movement is painful.
  pose:
    base: standing
    start: shoulderFlex.R 8, shoulderIR.R 25, elbowFlex.R 85, supination.R 85, fist.R, shoulderFlex.L ~25, shoulderIR.L ~65, elbowFlex.L ~80, pronation.L 80, flatHand.L, handBack.L on wrist.R up 8
    tint: biceps.R
    effort: forearm.R up
    view: -55 14
    zoom: upperBody

- id: isometric-elbow-extension
  name: Isometric elbow extension
  category: strength
  difficulty: 1
  regions: [elbow]
  technique: Sit close to a table with the elbow bent and the little-finger side of the fist resting on top. Press the fist down as though trying to straighten the arm, feeling the back of the upper arm firm up. Stay sitting back, because leaning over the hand supplies the pressure from body weight.
  holdSec: 10
  reps: 6
  indication: Triceps activation to support the joint in the early weeks after elbow dislocation.
  pose:
    base: sitting
    props: table front 52
    start: shoulderFlex.R 12, shoulderIR.R 0, elbowFlex.R 78, pronation.R 0, fist.R, littleTip.R on table
    tint: triceps.R
    effort: wrist.R down
    zoom: upperBody

- id: wrist-extensor-stretch
  name: Wrist extensor stretch
  otherNames: [Tennis elbow stretch]
  category: stretch
  difficulty: 1
  regions: [elbow, wrist-hand]
  isStretch: true
  technique: Hold the arm out in front with the palm down and the elbow straight. Let the hand drop, then press on its back with the other hand until the top of the forearm pulls. Curl the fingers for a stronger effect. Any bend at the elbow slackens these muscles, since they start above the joint.
  holdSec: 30
  reps: 3
  indication: Forearm extensor tightness, as an adjunct to loading in lateral elbow tendinopathy.
  pose:
    base: standing
    start: shoulderFlex.R 75, shoulderAdd.R 14, elbowFlex.R 0, pronation.R 88, flatHand.R
    end: wristFlex.R 72, elbowFlex.R 0, shoulderFlex.L ~65, shoulderAdd.L ~15, elbowFlex.L ~10, wristFlex.L ~45, mcpFlex.L ~45, fingers.L on handBack.R
    tint: wristExtensors.R
    arrow: middleTip.R
    view: -65 14
    zoom: arm.R

- id: wrist-flexor-stretch
  name: Wrist flexor stretch
  otherNames: [Golfer's elbow stretch]
  category: stretch
  difficulty: 1
  regions: [elbow, wrist-hand]
  isStretch: true
  technique: Reach forwards with the elbow locked and the palm facing the floor. Use the other hand to draw the palm and fingers up and back until the inner forearm is taut. Spread the pressure across the hand. Pulling on the fingertips alone overbends the knuckles before the forearm has felt anything.
  holdSec: 30
  reps: 3
  indication: Tight wrist and finger flexors in climbers, golfers and people who grip tools all day.
  pose:
    base: standing
    start: shoulderFlex.R 82, shoulderAdd.R 14, elbowFlex.R 0, pronation.R 88, flatHand.R
    end: wristExt.R 82, elbowFlex.R 0, shoulderFlex.L ~85, shoulderAdd.L ~15, elbowFlex.L ~10, wristFlex.L ~45, mcpFlex.L ~45, fingers.L on palm.R up 3
    tint: wristFlexors.R
    arrow: middleTip.R
    view: -72 -5
    zoom: arm.R

- id: eccentric-wrist-extensor-bar-twist
  name: Eccentric rubber bar twist
  otherNames: [Tyler twist]
  category: strength
  difficulty: 2
  regions: [elbow, wrist-hand]
  technique: Grip a flexible rubber bar with the sore wrist cocked back, twist it with the good hand, and hold it level in front of you on straight arms. Let the sore wrist curl forwards over four seconds as the bar unwinds. The good hand must stay still; releasing both together loses the slow lowering.
  reps: 15
  indication: Eccentric loading for persistent lateral elbow tendinopathy.
  pose:
    base: standing
    props: stick hand size 36
    start: shoulderFlex 75, shoulderAdd 7, elbowFlex 0, pronation 88, wristExt.R 50, wristFlex.L 35, shoulderFlex.R 66
    end: wristFlex.R 35, shoulderFlex.R 75
    tint: wristExtensors.R
    arrow: fingers.R
    view: -55 18
    zoom: forearm

- id: farmers-carry
  name: Farmer's carry
  category: strength
  difficulty: 2
  regions: [wrist-hand, elbow, shoulder]
  technique: Pick up a kettlebell in each hand and stand tall with the handles deep in the palms. Walk about 20 metres at an even pace, squeezing firmly and keeping the weights off the thighs. Set them down before the grip fails. Do not let the load drag the shoulders forwards and round the back.
  reps: 4
  indication: Grip endurance and tolerance of traction through the arm for shopping, luggage and manual work.
  pose:
    base: standing
    props: kettlebell hand.R, kettlebell hand.L
    start: shoulderAbd 13, elbowFlex 3
    end: foot.R on floor front 52, forefoot.L on floor, kneeFlex.R 10, kneeFlex.L ~15, leanForward 0
    tint: forearm
    arrow: chest
    view: -50
