- id: horizontal-gaze-stabilisation
  name: Gaze stabilisation with head turns
  otherNames: [VOR x1]
  category: balance
  difficulty: 1
  regions: [head, neck]
  technique: Sit and hold a card with a single letter or dot at arm's length. Keep your eyes on it while turning the head from side to side, as quickly as you can without it blurring. Mild dizziness that settles within about fifteen minutes is expected. Turning too slowly gives the brain little to adapt to.
  holdSec: 60
  reps: 3
  indication: Blurred vision on head movement from vestibular hypofunction, practised three to five times a day.
  pose:
    base: sitting
    props: target hand.R
    start: shoulderFlex.R 96, shoulderAdd.R 14, shoulderIR.R 0, elbowFlex.R 15, pronation.R 0, neckRotLeft 28, gazeRight 28
    end: neckRotRight 28, gazeLeft 28
    arrow: nose
    view: -35 4
    zoom: upperBody

- id: standing-vertical-gaze-stabilisation
  name: Gaze stabilisation with nodding
  category: balance
  difficulty: 2
  regions: [head, neck]
  technique: Fix a target at eye level and stand facing it, with a support within reach. Nod the head up and down through a small range while the target stays sharp and still. Work up to a brisk rhythm, then try from further away. Large, sweeping nods strain the neck and let the eyes slip off.
  holdSec: 60
  reps: 3
  indication: Vision that bounces during walking after unilateral or bilateral vestibular loss.
  pose:
    base: standing
    props: target nose front 48 up 3
    start: neckExt 12, headExt 12, gazeDown 24
    end: neckFlex 12, headFlex 12, gazeUp 24
    arrow: nose
    view: -58
    zoom: upperBody

- id: opposite-head-and-target-gaze-exercise
  name: Gaze stabilisation with a moving target
  otherNames: [VOR x2]
  category: balance
  difficulty: 3
  regions: [head, neck]
  technique: Stand holding a target card out in front. Move it to the right as your head turns left, then reverse both, with the eyes locked on the mark throughout. Keep both movements small. It is easy to lapse into moving head and card the same way, so restart slowly whenever the rhythm breaks.
  holdSec: 45
  reps: 3
  indication: Progression in unilateral vestibular hypofunction when a stationary target is easy.
  pose:
    base: standing
    props: target hand.R
    start: shoulderFlex.R 80, shoulderAbd.R 0, shoulderHorizAdd.R 42, elbowFlex.R 20, neckRotRight 22, gazeLeft 42
    end: shoulderHorizAbd.R 12, neckRotLeft 22, gazeRight 42
    arrow: hand.R nose
    view: 0 6
    zoom: upperBody

- id: two-target-gaze-shifts
  name: Eye then head shifts between two targets
  category: balance
  difficulty: 1
  regions: [head, neck]
  technique: Sit facing two cards placed at eye level, about shoulder-width apart or a little more. Point your eyes and nose at one. Flick only the eyes to the other, then turn the head to catch up while it stays in focus. Go back in the same order. Moving eyes and head together skips the skill.
  reps: 20
  indication: Building substitute strategies for gaze stability, especially in bilateral vestibular loss.
  pose:
    base: sitting
    props: target chest front 45 up 30 left 30, target chest front 45 up 30 right 30
    start: neckRotLeft 30, gazeRight 45
    end: neckRotRight 42, gazeRight 0
    arrow: nose
    view: 0 4
    zoom: upperBody

- id: remembered-target-exercise
  name: Remembered target
  category: balance
  difficulty: 2
  regions: [head, neck]
  proprioceptive: true
  technique: Look at a mark straight ahead of your chair, then shut your eyes. Turn the head a little while imagining that you are still staring at it. Open the eyes and see whether they are on the mark. Vary the direction and speed. Peeping before the head has stopped removes the challenge.
  reps: 12
  indication: Using neck position sense to help steady gaze when vestibular function is severely reduced.
  pose:
    base: sittingStool
    props: target nose front 42 up 2
    end: eyesClosed 1, neckRotRight 35
    arrow: nose
    view: -42
    zoom: upperBody

- id: home-epley-manoeuvre
  name: Home Epley manoeuvre
  category: balance
  difficulty: 2
  regions: [head, whole-body]
  technique: Sit on the bed, turn your head halfway towards the affected ear, and lie back over a pillow under the shoulders so that the head tips back, as pictured. Next turn the head halfway to the other side, then roll onto that side to look down at the mattress. Stay in each position for 30 seconds, or longer if still spinning, and sit up sideways. Lifting the head between positions spoils it. Have someone with you at first.
  holdSec: 30
  reps: 3
  indication: Posterior canal positional vertigo, after a clinician has confirmed the side and taught the sequence; not with an unstable or very stiff neck or cervical artery disease.
  pose:
    base: longSitting
    support: bed
    start: neckRotRight 45
    end: supine on bed, upperBack on pillow, leanBack ~78, neckExt 25, neckRotRight 45
    arrow: forehead
    view: -80 14

- id: brandt-daroff-exercise
  name: Brandt-Daroff exercise
  category: balance
  difficulty: 2
  regions: [head, whole-body]
  technique: Sit on the side of the bed and turn your head halfway to one shoulder. Lie down quickly on the opposite side, so that you face partly upwards. Wait until any spinning stops and thirty seconds more, sit up, pause, and repeat the other way. Losing the head turn as you go down is the common error.
  holdSec: 30
  reps: 5
  indication: Home exercise for diagnosed positional vertigo when repositioning manoeuvres, which work better, are unsuitable or leave symptoms; check the neck and back first.
  pose:
    base: sittingBed
    start: neckRotRight 45
    end: sideLying on bed, neckRotRight 45, neckSideLeft 18
    arrow: crown
    view: front 16

- id: seated-bend-and-rise-habituation
  name: Nose-to-knee habituation
  category: balance
  difficulty: 2
  regions: [head, whole-body]
  technique: Sit with your hands on your thighs and bend to bring the nose towards one knee. Wait for any dizziness to fade, then sit up briskly with the eyes open and wait again. Aim to provoke only moderate symptoms. Starting the next repetition before they settle makes them pile up instead of dying away.
  reps: 4
  indication: Motion-provoked dizziness on bending and straightening, once positional vertigo and postural hypotension are excluded.
  pose:
    base: sittingBed
    start: leanForward 35, lumbarFlex 22, thoracicFlex 20, trunkSideRight 12, neckFlex 15, shoulderAbd ~30, elbowFlex ~115
    end: leanForward 0, lumbarFlex 0, thoracicFlex 0, trunkSideRight 0, neckFlex 0, shoulderAbd ~8, elbowFlex ~60
    arrow: crown
    view: -60

- id: walking-with-head-turns
  name: Walking with head turns
  category: balance
  difficulty: 2
  regions: [whole-body, head]
  proprioceptive: true
  technique: Walk along a corridor at your usual speed. Every two or three steps, turn your head to one side and focus on something there, then look to the other side. Try to hold a straight course. Slowing to a shuffle or turning the shoulders with the head are ways of avoiding the stimulus.
  reps: 6
  indication: Veering or dizziness when crossing roads or scanning supermarket shelves.
  pose:
    base: standing
    start: foot.L on floor front 22, forefoot.R on floor behind 22, kneeFlex 8, leanForward 0, neckRotLeft 55, shoulderFlex.R 18, shoulderExt.L 15
    end: foot.R on floor front 90, forefoot.L on floor, neckRotRight 60, shoulderExt.R 15, shoulderFlex.L 18
    arrow: foot.R
    view: -35

- id: whole-body-turn-with-target
  name: Turning with a hand-held target
  otherNames: [VOR cancellation]
  category: balance
  difficulty: 2
  regions: [head, whole-body]
  technique: Stand with the feet apart and hold a card in both hands at arm's length. Turn arms, head and trunk from side to side as one unit, watching the card while the room slides past behind it. Begin with a plain background. Moving to busy patterns too soon can leave you queasy for hours.
  reps: 10
  indication: Visual motion sensitivity after concussion or in persistent postural-perceptual dizziness.
  pose:
    base: standing
    props: target hand.R
    start: hipAbd 8, shoulderFlex 88, shoulderAdd 15, elbowFlex 12, trunkRotLeft 45
    end: trunkRotRight 45
    arrow: hand.R
    view: front 12

- id: ball-toss-with-visual-tracking
  name: Hand-to-hand ball toss above eye level
  category: balance
  difficulty: 2
  regions: [head, whole-body]
  proprioceptive: true
  technique: Stand with a chair behind you and a small ball in one hand. Throw it in an arc higher than your eyes and catch it in the other, following its flight with both head and eyes. Bring the feet closer as you improve. Holding the head rigid and tossing low makes it a hand exercise only.
  reps: 20
  indication: The standing stage of Cawthorne-Cooksey exercises after vestibular neuritis.
  pose:
    base: standing
    props: smallBall palm.R size 9 start, smallBall nose size 9 front 28 up 14 end
    start: hipAbd 5, elbowFlex 88, shoulderER 22, supination 80, neckFlex 22, neckRotRight 25
    end: elbowFlex.R 112, neckExt 18, neckRotRight 0, gazeUp 15
    arrow: hand.R
    view: -32
