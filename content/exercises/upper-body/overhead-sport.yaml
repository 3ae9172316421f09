- id: band-diagonal-sword-draw
  name: Sword draw diagonal with a band
  otherNames: [D2 flexion pattern with a band]
  category: sport
  difficulty: 2
  regions: [shoulder]
  technique: Trap a band under the opposite foot and start with the hand at that hip, thumb turned in. Draw it up and across the body, turning the arm out, until it is high and wide with the thumb pointing back. Retrace the line slowly. Do not arch the back to complete the diagonal.
  reps: 12
  indication: Conditioning the muscles that slow the arm after a throw or serve.
  pose:
    base: standing
    props: band foot.L hand.R
    start: shoulderFlex.R 28, shoulderAdd.R 25, shoulderIR.R 50, elbowFlex.R 15
    end: shoulderFlex.R 155, shoulderAbd.R 35, shoulderER.R 10, elbowFlex.R 5
    tint: shoulder.R
    arrow: hand.R
    view: front

- id: band-diagonal-follow-through
  name: Follow-through diagonal with a band
  otherNames: [D2 extension pattern with a band]
  category: sport
  difficulty: 2
  regions: [shoulder]
  technique: Take hold of a band fixed above and outside the throwing shoulder. Pull down and across to the opposite hip, turning the thumb inwards as if sheathing a sword, and let the arm unwind back to the top. Keep the elbow long, or the sweep shrinks into a short push from the triceps.
  reps: 12
  indication: Strength through the acceleration path for throwers, bowlers and volleyball players.
  pose:
    base: standing
    props: band hand.R right 25 up 28 front 10
    start: hipAbd 7, shoulderFlex.R 150, shoulderAbd.R 38, elbowFlex.R 8
    end: shoulderFlex.R 32, shoulderAdd.R 25, shoulderIR.R 50, trunkRotLeft 12
    tint: pectorals.R shoulderFront.R
    arrow: hand.R
    view: 12

- id: medicine-ball-chest-pass
  name: Medicine ball chest pass
  category: sport
  difficulty: 2
  regions: [shoulder, elbow]
  technique: Stand with soft knees facing a solid wall and hold a light medicine ball at the breastbone. Punch it at the wall with both hands, catch the rebound and send it straight back. The benefit lies in the quick turnaround, so choose a lighter ball if you need to pause after each catch.
  reps: 12
  indication: The first two-handed plyometric drill once strength and range are restored.
  pose:
    base: standing
    props: wall front 135, smallBall palm size 22 start, smallBall palm size 22 front 35 end
    start: kneeFlex 22, hipFlex 22, shoulderFlex 10, shoulderAbd 20, shoulderIR 28, elbowFlex 110, wristExt 25
    end: shoulderFlex 90, shoulderAbd 0, elbowFlex 5, pronation 40, wristExt 0
    tint: pectorals triceps
    arrow: wrist.R
    view: -92

- id: two-handed-overhead-throw
  name: Two-handed overhead throw
  category: sport
  difficulty: 3
  regions: [shoulder, elbow, whole-body]
  technique: Stand in a stride and take a light medicine ball behind the head, as for a football throw-in. Shift onto the front foot and whip the ball forwards, releasing it high. Let the hips and trunk start the throw. Hinging back through the low spine to wind up is the fault to avoid.
  reps: 10
  indication: Introducing speed overhead before single-arm throwing.
  pose:
    base: standing
    props: smallBall palm size 22 start, smallBall palm size 22 front 35 up 5 end
    start: foot.L on floor front 30, foot.R on floor behind 20, kneeFlex ~12, shoulderFlex 165, shoulderAbd 0, shoulderIR 8, elbowFlex 80, thoracicExt 8
    end: leanForward 16, thoracicFlex 5, forefoot.R on floor, shoulderFlex 135, elbowFlex 8
    tint: latissimus triceps
    arrow: wrist.R

- id: wall-dribble-at-90-90
  name: Overhead wall dribble
  category: sport
  difficulty: 3
  regions: [shoulder]
  proprioceptive: true
  technique: Stand close to a wall with the arm in the throwing position and a small weighted ball in the hand. Bounce it off the wall in a fast, even patter, using short rotations of the shoulder. Keep the elbow level with the shoulder, and finish the set when it drops or the rhythm breaks up.
  holdSec: 20
  reps: 3
  indication: Rapid cuff reactions and endurance ahead of an interval throwing programme.
  pose:
    base: standing
    props: wall front 48, smallBall palm.R size 12 start, smallBall palm.R size 12 front 14 up 4 end
    start: shoulderAbd.R 95, shoulderHorizAdd.R 12, shoulderER.R 98, elbowFlex.R 85
    end: shoulderER.R 65
    tint: shoulder.R
    arrow: wrist.R
    view: -112

- id: prone-ball-drop-and-catch
  name: Prone ball drop and catch
  category: sport
  difficulty: 3
  regions: [shoulder]
  proprioceptive: true
  technique: Lie face down on a plinth with the arm held straight out to the side, gripping a small weighted ball from above. Let go, chase it down a few centimetres and snatch it back up, again and again. Keep the shoulder blade set and the neck quiet; large, slow drops lose the reactive effect.
  reps: 20
  indication: Fast, repeated recruitment of the posterior cuff in overhead athletes.
  pose:
    base: proneArmsDown
    support: plinth
    props: plinth left 15, smallBall palm.R size 10 start, smallBall palm.R size 10 down 10 end
    start: shoulderFlex.R 0, shoulderAbd.R 92, shoulderHorizAbd.R 5, shoulderER.R 88, elbowFlex.R 3, pronation.R 0, mcpFlex.R 35, pipFlex.R 40
    end: shoulderHorizAdd.R 8, flatHand.R
    tint: shoulderBack.R
    arrow: wrist.R
    view: -10 12
    zoom: arm.R

- id: half-kneeling-deceleration-catch
  name: Half-kneeling deceleration catch
  otherNames: [Reverse catch]
  category: sport
  difficulty: 3
  regions: [shoulder]
  proprioceptive: true
  technique: Kneel on the throwing-side knee with the arm cocked, and have a partner lob a light ball over that shoulder from behind. Catch it and brake smoothly as the arm travels down and across the body. Flick it back along the same path. Stopping the ball dead with a rigid arm skips the braking practice.
  reps: 10
  indication: Eccentric capacity of the posterior shoulder for the follow-through of throwing.
  pose:
    base: halfKneeling
    props: smallBall hand.R size 10
    start: shoulderAbd.R 92, shoulderER.R 92, elbowFlex.R 80, neckRotRight 55, trunkRotRight 12, handsOnHips.L
    end: shoulderAbd.R 62, shoulderHorizAdd.R 92, shoulderER.R 0, elbowFlex.R 18, neckRotRight 0, trunkRotLeft 18, leanForward 14
    tint: shoulderBack.R
    arrow: hand.R
    view: -55

- id: step-and-throw
  name: Step and throw
  otherNames: [Interval throwing]
  category: sport
  difficulty: 3
  regions: [shoulder, elbow, whole-body]
  technique: Stride towards your target with the opposite foot while the arm rises behind you. Turn the hips, then the chest, and throw in an easy arc with a full follow-through. Add distance before speed, with a rest day between sessions. A low elbow that pushes the ball usually signals fatigue or pain.
  reps: 20
  indication: Graded return to throwing after shoulder injury or ulnar collateral ligament rehabilitation.
  pose:
    base: standing
    props: smallBall hand.R size 8 start, smallBall hand.R size 8 front 40 up 28 end
    start: foot.L on floor front 42, foot.R on floor behind 22, kneeFlex ~18, trunkRotRight 45, neckRotLeft 45, shoulderAbd.R 92, shoulderHorizAbd.R 10, shoulderER.R 90, elbowFlex.R 90, shoulderAbd.L 80, shoulderHorizAdd.L 40, elbowFlex.L 20
    end: forefoot.R on floor, kneeFlex.L 35, leanForward 28, trunkRotLeft 25, neckRotRight 20, neckExt 15, shoulderAbd.R 105, shoulderHorizAdd.R 75, shoulderER.R 0, elbowFlex.R 10, relaxedHand.R, shoulderAbd.L 20, shoulderHorizAdd.L 0, elbowFlex.L 100
    tint: shoulder.R
    arrow: hand.R
    view: -70

- id: plyometric-press-up
  name: Plyometric press-up
  category: sport
  difficulty: 3
  regions: [shoulder, elbow, wrist-hand]
  technique: Lower into a press-up from the knees and drive up so hard that both hands leave the floor. Land with the elbows unlocked and sink directly into the next repetition. Keep the sets short and crisp, and move up to the toes later. Landing on straight arms sends the shock into the wrists and shoulders.
  reps: 5
  indication: Preparing the arms for falls, hand-offs and tackles at the end of rehabilitation.
  pose:
    base: fourPoint
    start: hipFlex 0, leanForward ~76, kneeFlex ~20, elbowFlex 100, shoulderFlex 0, shoulderAbd ~28, palm on floor slides
    end: arm free, hipFlex 0, leanForward 42, kneeFlex ~50, shoulderFlex 55, shoulderAbd 10, shoulderER 0, shoulderHorizAdd 0, elbowFlex 12, pronation 88, wristExt 62
    tint: pectorals triceps
    arrow: upperBack
    view: -70 8

- id: overhead-carry
  name: Overhead carry
  otherNames: [Waiter's walk]
  category: sport
  difficulty: 3
  regions: [shoulder, whole-body]
  proprioceptive: true
  technique: Press a dumbbell overhead and lock the elbow with the arm beside the ear. Walk slowly for about 15 metres, reaching up into the weight and keeping it stacked above the shoulder and hip. Bring it down if the arm drifts forwards, the ribs flare or you start to lean away.
  reps: 4
  indication: Sustained overhead stability for lifters and overhead trades.
  pose:
    base: standing
    props: dumbbell hand.R
    start: shoulderFlex.R 176, elbowFlex.R 0
    end: foot.R on floor front 52, forefoot.L on floor, kneeFlex.R 10, kneeFlex.L ~15, leanForward 0
    tint: shoulder.R
    arrow: pelvis
    view: -65

- id: barbell-push-press
  name: Barbell push press
  category: sport
  difficulty: 3
  regions: [shoulder, elbow, whole-body]
  technique: Hold a bar in front of the shoulders and dip a few centimetres with the trunk upright. Drive up through the legs and carry that speed into the arms until the bar is locked out overhead. Lower it with soft knees. If the chest tips forwards in the dip, the bar travels away from you.
  reps: 5
  indication: Transferring leg power through the shoulder for weightlifting and line-out lifting.
  pose:
    base: standing
    props: barbell hand
    start: hipAbd 6, kneeFlex 45, leanForward 3, shoulderFlex 35, shoulderAbd 15, shoulderER 15, elbowFlex 138, pronation 80, wristExt 25
    end: kneeFlex 0, leanForward 0, shoulderFlex 175, shoulderER 0, elbowFlex 3
    tint: shoulder triceps
    arrow: elbow.R
    view: -30

- id: swimmers-band-pull-through
  name: Swimmer's pull-through with a band
  category: sport
  difficulty: 2
  regions: [shoulder, elbow]
  technique: Hinge forwards facing a band's anchor, with one arm stretched ahead as at the start of a front crawl stroke. Tip the forearm down while the elbow stays high, then press the hand back past the hip. Recover slowly. Letting the elbow lead the pull rehearses the dropped-elbow stroke that slips through the water.
  reps: 15
  indication: Dry-land stroke conditioning before a swimmer rebuilds distance.
  pose:
    base: standing
    props: band hand.R front 45
    start: leanForward 68, kneeFlex 22, shoulderFlex.R 160, elbowFlex.R 8, pronation.R 85, shoulderFlex.L ~30, elbowFlex.L ~50, hand.L on thigh.L
    end: shoulderFlex.R 0, shoulderAbd.R 12
    tint: latissimus.R triceps.R
    arrow: hand.R

- id: band-resisted-backhand
  name: Band-resisted backhand
  category: sport
  difficulty: 2
  regions: [shoulder, elbow, wrist-hand]
  technique: Stand with a band anchored on your non-playing side and turn the shoulders towards it, with the hand by the far hip. Uncoil the trunk and sweep the arm out and up as in a one-handed backhand. Keep the wrist firm and slightly cocked; leading with the elbow and a drooping wrist overloads the outer elbow.
  reps: 12
  indication: Return to racket sport after lateral elbow tendinopathy.
  pose:
    base: standing
    props: band hand.R left 55 front 25
    start: hipAbd 14, kneeFlex 25, hipFlex 25, trunkRotLeft 35, shoulderAbd.R 42, shoulderHorizAdd.R 105, shoulderER.R 30, elbowFlex.R 20, wristExt.R 20
    end: trunkRotRight 8, shoulderAbd.R 98, shoulderHorizAdd.R 30, elbowFlex.R 5
    tint: shoulderBack.R wristExtensors.R
    arrow: hand.R
    view: front

- id: split-stance-band-punch
  name: Split-stance band punch
  category: sport
  difficulty: 2
  regions: [shoulder, elbow, whole-body]
  technique: Stand in a stride with the opposite foot forwards and a band running from behind you to the hand at your ribs. Push off the back leg, turn the chest and punch ahead to a full reach. Come back more slowly than you went. Stop just short of snapping the elbow straight.
  reps: 12
  indication: Linking legs, trunk and serratus anterior for boxing, putting and fending off.
  pose:
    base: standing
    props: band hand.R behind 85 up 10 right 8
    start: foot.L on floor front 30, foot.R on floor behind 25, kneeFlex ~20, trunkRotRight 15, shoulderExt.R 25, shoulderAbd.R 20, elbowFlex.R 115, shoulderFlex.L 30, elbowFlex.L 125, fist.L
    end: forefoot.R on floor, leanForward 10, trunkRotLeft 22, neckRotRight 20, shoulderFlex.R 95, elbowFlex.R 8, pronation.R 80
    tint: ribs.R triceps.R
    arrow: hand.R
