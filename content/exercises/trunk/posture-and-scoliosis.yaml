- id: slouch-overcorrect
  name: Slouch and overcorrect
  category: motor-control
  difficulty: 1
  regions: [lumbar, thorax]
  technique: Sit on a stool and sag completely. Then draw yourself up into the tallest, most hollow-backed position you can make. Move between the extremes several times, and finish by easing a little way off the upright one. That relaxed point is the one to use; trying to stay at the extreme soon aches.
  reps: 10
  indication: Pain that comes only with prolonged slumped sitting and goes on changing position.
  pose:
    base: sittingStool
    start: leanBack 16, lumbarFlex 30, thoracicFlex 26, neckExt 15, headProtract 18
    end: leanForward 10, lumbarExt 18, thoracicExt 4, neckFlex 8, headRetract 5
    tint: back
    arrow: chest

- id: wall-posture-alignment
  name: Standing tall against a wall
  category: motor-control
  difficulty: 1
  regions: [thorax, neck]
  technique: Stand with your buttocks touching a wall and the heels a few centimetres out. Bring the shoulder blades back to it and lengthen the neck so that the back of the head moves towards it too. Keep that height as you step away. Tipping the chin up to make contact does not count.
  holdSec: 10
  reps: 5
  indication: Daily practice and self-monitoring of a stoop in axial spondyloarthritis, osteoporosis or Parkinson's disease.
  pose:
    base: standing
    props: wall behind
    start: hipFlex 5, leanForward 0, thoracicFlex 32, neckExt 12, headProtract 22, shoulderFlex 28, sacrum on wall
    end: thoracicExt 2, neckExt 0, headRetract 10, shoulderFlex 0
    tint: upperBack
    arrow: forehead
    view: -88

- id: prone-thoracic-lift-over-pillow
  name: Breastbone lift over a pillow
  category: strength
  difficulty: 2
  regions: [thorax]
  technique: Lie face down with a pillow under the abdomen and the arms bent beside your shoulders. Slide the shoulder blades towards the waist, float the arms, and raise just the top of the chest. The pillow keeps the low back out of it. Leading with the chin or lifting the feet shifts the work elsewhere.
  holdSec: 5
  reps: 10
  indication: Thoracic extensor strengthening in age-related hyperkyphosis and Scheuermann's disease.
  pose:
    base: prone
    start: belly on pillow, leanForward ~90, hipFlex ~15, thoracicFlex 14, shoulderAbd ~75, elbowFlex ~100
    end: chest free, leanForward 88, thoracicExt 20, neckExt 0, shoulderAbd 60, shoulderHorizAbd 10, shoulderER 85, elbowFlex 100
    tint: upperBack
    arrow: upperBack
    view: -68 18

- id: supine-towel-roll-thoracic-stretch
  name: Resting extension over a towel roll
  category: stretch
  difficulty: 1
  regions: [thorax]
  isStretch: true
  technique: Lay a rolled towel across the mat and lie back so that it sits under the roundest part of your upper spine, knees bent. Open the arms out beside your head and let the chest settle over the roll. Use a pillow if the chin points upwards. A roll so thick that you brace against it does no good.
  holdSec: 60
  reps: 2
  indication: A gentle sustained stretch for postural kyphosis when a foam roller is too forceful.
  pose:
    base: crook
    props: roll height 8
    start: midBack on roll, leanBack ~76, thoracicExt 16, occiput on pillow
    end: thoracicExt 22, shoulderFlex ~0, shoulderAbd 110, shoulderER ~95, elbowFlex 70, pronation 0, wrist on floor slides
    tint: pectorals
    arrow: hand.R
    view: -78 18

- id: scoliosis-active-self-correction
  name: Active self-correction in sitting
  category: motor-control
  difficulty: 2
  regions: [thorax, lumbar]
  proprioceptive: true
  technique: Sit facing a mirror and notice where your trunk rests by habit. Even out the weight on the sitting bones, grow upwards, and move the ribs over the centre of the pelvis in the way taught for your curve. Hold it while breathing, then try without looking. Hitching a shoulder only disguises the curve.
  holdSec: 20
  reps: 6
  indication: The basic skill of scoliosis-specific exercise in adolescent idiopathic scoliosis, alongside bracing where prescribed.
  pose:
    base: sittingStool
    start: leanRight 17, trunkSideLeft 34, neckSideRight 14
    end: leanRight 0, trunkSideLeft 0, neckSideRight 0
    tint: back
    effort: upperBack up, ribs.R in
    view: back

- id: scoliosis-side-shift
  name: Side shift for scoliosis
  category: motor-control
  difficulty: 2
  regions: [thorax, lumbar]
  proprioceptive: true
  technique: Stand with the hands on the pelvis to keep it still. Slide the rib cage horizontally towards the hollow side of your curve, hold it there, and release only halfway. Practise it during everyday standing as well. The shoulders remain level, because bending sideways in place of shifting can feed a second curve.
  holdSec: 10
  reps: 10
  indication: A single thoracolumbar or lumbar curve with the trunk displaced to one side, after individual assessment.
  pose:
    base: standing
    start: hipAbd ~6, handsOnHips, leanRight 8, trunkSideLeft 10
    end: leanLeft 13, trunkSideRight 17
    tint: back
    arrow: upperBack
    view: back

- id: seated-elongation-with-poles
  name: Seated elongation between two poles
  category: motor-control
  difficulty: 2
  regions: [thorax, lumbar]
  technique: Sit on a stool with a long pole upright on each side, gripped at about head height. Press both poles into the floor and use that push to lengthen the spine. Breathe into the flattened part of your back and keep the width as you exhale. Do not let the shoulders climb or the low back arch.
  holdSec: 20
  reps: 5
  indication: Schroth-based training of elongation and corrective breathing in thoracic scoliosis.
  pose:
    base: sittingStool
    props: cane hand
    start: hipAbd 14, leanRight 7, trunkSideLeft 15, thoracicFlex 16, shoulderFlex 0, shoulderAbd 78, shoulderHorizAdd 20, shoulderER 80, elbowFlex 85, pronation 0
    end: leanRight 0, trunkSideLeft 0, thoracicExt 3, shoulderAbd 72
    tint: back
    effort: upperBack up, hand down
    view: -160

- id: klapp-crawl-stretch
  name: Klapp crawling stretch
  category: stretch
  difficulty: 2
  regions: [thorax, lumbar]
  isStretch: true
  technique: On all fours, slide the arm on the hollow side of your curve far forwards and the leg on that side far back. Edge both across the midline so that this side becomes the outside of an arc. Breathe into it. Work only in the direction you were shown, as the mirror image deepens the curve.
  holdSec: 20
  reps: 4
  indication: Mobilising the concave side of a single C-shaped curve; evidence that it alters progression is weak.
  pose:
    base: fourPoint
    end: trunkSideLeft 26, leanForward 98, hipFlex.L 98, shoulderFlex.R 150, palm.R on floor slides, elbowFlex.L ~80, shoulderFlex.L ~55, palm.L on floor slides, hipFlex.R ~35, hipAdd.R 14, kneeFlex.R 0, plantarflex.R ~45, toes.R on floor slides
    tint: latissimus.R obliques.R
    arrow: hand.R heel.R
    view: -95 42

- id: sway-back-standing-correction
  name: Stacking the pelvis over the feet
  otherNames: [Sway-back correction]
  category: motor-control
  difficulty: 1
  regions: [lumbar, pelvis]
  proprioceptive: true
  technique: Stand side-on to a mirror and see whether your hips rest ahead of your ankles with the chest behind them. Unlock the knees, draw the pelvis back over the middle of the feet and bring the breastbone above it. It will feel like leaning forwards at first. Clenching the buttocks pushes you straight back into the sway.
  holdSec: 20
  reps: 5
  indication: Backache in prolonged standing that eases as soon as a swayed posture is altered.
  pose:
    base: standing
    start: armsCrossed, leanBack 17, hipExt 26, kneeFlex 0, thoracicFlex 22, headProtract 12
    end: leanBack 0, hipFlex 2, kneeFlex 4, thoracicFlex 0, headProtract 0
    tint: lowerAbdominals
    arrow: sacrum
    view: -90
