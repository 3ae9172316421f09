- id: seated-floor-to-ceiling-reach
  name: Big reach from floor to ceiling
  category: neurological
  difficulty: 1
  regions: [whole-body]
  technique: Sit at the front of a chair with the feet wide. Stretch down towards the floor, then sweep up until the arms are high and wide, fingers spread, counting loudly. It should feel exaggerated. Movements that seem normal in size to you are probably too small, and they shrink unless each one gets full effort.
  reps: 8
  indication: Amplitude training for bradykinesia in Parkinson's disease, best done when medication is working.
  pose:
    base: sitting
    start: hipAbd 24, leanForward 42, lumbarFlex 25, thoracicFlex 10, shoulderFlex 90, shoulderAbd 0, elbowFlex 0, flatHand, fingerSpread 20
    end: leanForward 2, lumbarFlex 0, thoracicExt 10, shoulderFlex 160, shoulderAbd 25
    tint: back shoulder
    arrow: hand.R
    view: -48

- id: big-forward-step-with-open-arms
  name: Big forward step with open arms
  category: neurological
  difficulty: 2
  regions: [whole-body]
  proprioceptive: true
  technique: From standing, take one long, deliberate step forwards and fling both arms wide with the palms open. Hold the shape for a moment, then push back to the start in a single step. Keep one hand on a chair if you need it. Scuffing the foot or creeping back in several small steps loses the benefit.
  reps: 8
  indication: Short steps and hesitant gait initiation in Parkinson's disease.
  pose:
    base: standing
    end: foot.R on floor front 68, forefoot.L on floor, kneeFlex.R 40, kneeFlex.L 8, leanForward 0, shoulderAbd 88, shoulderHorizAbd 15, shoulderER 80, elbowFlex 0, flatHand, fingerSpread 20
    tint: quadriceps.R upperBack
    arrow: foot.R hand.R
    view: -48

- id: big-side-step-and-reach
  name: Big side step and reach
  category: neurological
  difficulty: 2
  regions: [whole-body]
  proprioceptive: true
  technique: Lift one foot high and plant it well out to the side, bending that knee. At the same time stretch the arm on that side up and away and look at the hand. Drive back to standing tall. Sliding the foot along the floor, or reaching while your weight stays behind, keeps the movement small.
  reps: 8
  indication: Reduced lateral weight shift and rigidity in mild to moderate Parkinson's disease.
  pose:
    base: standing
    end: foot.R on floor right 58, kneeFlex.R 38, kneeFlex.L 0, hipER.R ~25, leanRight 10, shoulderAbd.R 140, shoulderAbd.L 45, shoulderER 70, elbowFlex 0, flatHand, fingerSpread 20, neckRotRight 45
    tint: quadriceps.R
    arrow: foot.R hand.R
    view: front

- id: rock-and-reach-arm-swing
  name: Rock and reach
  category: neurological
  difficulty: 2
  regions: [whole-body]
  proprioceptive: true
  technique: Stand in a long stride. Rock onto the front foot and then the back one, swinging the arms in opposite directions as high as they will go. Music with a strong beat helps. Check the more affected arm every few swings, since it tends to fade without your noticing.
  reps: 16
  indication: Loss of arm swing and rhythm in parkinsonian gait.
  pose:
    base: standing
    start: heel.L on floor front 32, foot.R on floor behind 25, dorsiflex.L 8, kneeFlex.L 0, kneeFlex.R 20, leanForward 0, shoulderExt.R 45, shoulderFlex.L 95, elbowFlex 3, flatHand
    end: foot.L on floor, dorsiflex.L ~10, kneeFlex.L 22, forefoot.R on floor, kneeFlex.R 5, plantarflex.R 10, leanForward 5, shoulderFlex.R 125, shoulderExt.L 45
    tint: shoulder
    arrow: hand.R

- id: standing-twist-and-clap
  name: Standing twist and clap
  category: neurological
  difficulty: 2
  regions: [thorax, whole-body]
  technique: Stand with the feet wide and the arms spread like a letter T. Turn your trunk and bring one hand right across to clap the other, letting the back heel swivel. Open out fully again before going the other way. The common shortcut is to skip that wide opening and merely wave the arms.
  reps: 10
  indication: Axial rigidity that makes turning in bed or looking behind difficult.
  pose:
    base: standing
    start: hipAbd 12, shoulderAbd 88, shoulderER 80, elbowFlex 0, flatHand
    end: turnLeft 30, trunkRotLeft 50, hipAbd ~12, forefoot.R on floor, plantarflex.R ~15, shoulderHorizAdd.R 112, shoulderHorizAdd.L 95
    tint: obliques
    arrow: hand.R
    view: front 14

- id: cued-stepping-over-floor-lines
  name: Stepping over floor lines
  otherNames: [Visual cueing]
  category: neurological
  difficulty: 1
  regions: [whole-body]
  technique: Stick strips of bright tape across the floor, one good step apart, where you tend to get stuck. Stop, stand tall, shift your weight to one leg and step over the first line heel first, then carry on over the rest. Trying to push through a freeze tips the body ahead of the feet.
  reps: 6
  indication: Freezing of gait and shuffling, especially at doorways and on starting.
  pose:
    base: standing
    props: line turn 90 front 28, line turn 90 front 78, line turn 90 front 128
    end: heel.R on floor front 48, dorsiflex.R 8, kneeFlex.R 3, kneeFlex.L ~12, shoulderFlex.L 25, shoulderExt.R 20
    arrow: foot.R
    view: -72 22

- id: clock-turn-stepping
  name: Clock turn
  category: neurological
  difficulty: 2
  regions: [whole-body]
  proprioceptive: true
  technique: Imagine that you are standing on a clock face, looking at twelve. Pick up the foot nearest the turn and set it down pointing at three, then bring the other to join it. Continue to six. Call out each number. Swivelling on the spot or crossing one leg over the other invites freezing and falls.
  reps: 6
  indication: Freezing or loss of balance when turning in a small space.
  pose:
    base: standing
    props: line front 5, line turn 90 front 5
    end: leg.R free, turnRight 25, trunkRotRight 15, neckRotRight 25, hipFlex.R 42, hipAbd.R 28, hipER.R 25, kneeFlex.R 60, shoulderAbd 16
    arrow: knee.R
    view: front 24

- id: big-backward-step-with-arm-sweep
  name: Big backward step with a bow
  category: neurological
  difficulty: 3
  regions: [whole-body]
  proprioceptive: true
  technique: Stand near a support with both arms stretched out in front. Take one large step back and sit your weight onto that leg, bowing forwards as the arms sweep behind you. Step in and stand tall again. Keeping the chest forwards is the key, because leaning back sets off a run of tiny steps.
  reps: 8
  indication: Retropulsion and poor backward stepping in Parkinson's disease, with supervision at first.
  pose:
    base: standing
    start: shoulderFlex 90, elbowFlex 0, flatHand
    end: foot.R on floor behind 55, heel.L on floor, dorsiflex.L 5, kneeFlex.L 0, kneeFlex.R 35, leanForward 32, shoulderExt 40
    tint: gluteals.R
    arrow: foot.R hand.R

- id: frenkel-heel-along-shin
  name: Frenkel heel slide along the shin
  category: neurological
  difficulty: 1
  regions: [hip, knee]
  proprioceptive: true
  technique: Lie with your head raised enough to see your legs. Place one heel just below the opposite knee and run it down the shin to the ankle over an even count of four, then back up. Close the eyes only when it is accurate. Speeding up disguises the wobble without improving control.
  reps: 8
  indication: Lower-limb incoordination, particularly sensory ataxia in which vision can compensate.
  pose:
    base: supine
    support: plinth
    props: pillow height 15
    start: occiput on pillow, hipFlex.R ~70, kneeFlex.R ~110, hipER.R ~15, heel.R on shin.L
    end: hipFlex.R ~30, kneeFlex.R ~45, heel.R on ankle.L
    arrow: heel.R

- id: frenkel-seated-foot-placement
  name: Frenkel foot placing in sitting
  category: neurological
  difficulty: 1
  regions: [hip, knee, ankle-foot]
  proprioceptive: true
  technique: Sit with two or three low markers on the floor in front of you. To a steady count, lift one foot, touch the top of a marker lightly, and return the foot to exactly where it started. Change the order and the leg. Knocking a marker over or stamping down shows that you need a nearer target.
  reps: 12
  indication: Dysmetria of foot placement before progressing to stepping in standing.
  pose:
    base: sitting
    props: cone front 80 right 18 height 20, cone front 84 left 22 height 20
    end: hipFlex.R ~98, kneeFlex.R ~65, forefoot.R on cone
    arrow: toes.R
    view: -68 12

- id: finger-to-target-coordination
  name: Nose-to-target pointing
  category: neurological
  difficulty: 1
  regions: [shoulder, elbow, wrist-hand]
  proprioceptive: true
  technique: Sit facing a marked card at arm's length. Touch your nose with a fingertip, travel in a straight line to the centre of the mark, and stay on it for two seconds. Begin with the elbow supported if the arm shakes. Lunging at the card increases overshoot, and use the chin if tremor puts your eyes at risk.
  reps: 12
  indication: Upper-limb dysmetria in cerebellar disease or multiple sclerosis.
  pose:
    base: sitting
    props: target nose front 60 down 10 right 10
    start: point.R, shoulderFlex.R ~45, shoulderIR.R ~30, elbowFlex.R ~135, supination.R ~30, indexTip.R on nose
    end: arm.R free, shoulderFlex.R 92, shoulderAdd.R 4, shoulderIR.R 0, elbowFlex.R 12, pronation.R 70, wristFlex.R 0
    arrow: indexTip.R
    view: -118

- id: heel-sitting-to-tall-kneeling
  name: Slow rise to tall kneeling
  category: neurological
  difficulty: 2
  regions: [hip, whole-body]
  proprioceptive: true
  technique: Sit back on your heels holding a light ball in front of you. Rise over a count of four until the hips are straight, hold still, and sink back just as slowly. Keep the ball on a smooth path. Shooting up and overbalancing forwards, or collapsing the last part, shows where control is missing.
  holdSec: 5
  reps: 8
  indication: Grading trunk and hip movement in truncal ataxia from a low, safe position.
  pose:
    base: heelSitting
    props: smallBall palm size 26
    start: shoulderFlex 60, shoulderAbd 0, shoulderIR 0, elbowFlex 25, pronation 0, flatHand
    end: kneeFlex ~90, hipFlex 0, shoulderFlex 72
    tint: gluteals abdominals
    arrow: sacrum
