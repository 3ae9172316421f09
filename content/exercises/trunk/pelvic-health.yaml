- id: side-lying-pelvic-floor-contraction
  name: Finding the pelvic floor in side lying
  category: pelvic-floor
  difficulty: 1
  regions: [pelvis]
  technique: Lie on your side with the knees drawn up so that there is no pressure on tender areas. Gently close the back and front passages and draw them inwards for a few seconds, then feel them release. A flicker is a good start. Do not push downwards, and wait until any catheter has been removed.
  holdSec: 3
  reps: 6
  indication: Very weak pelvic floor muscles, or a sore perineum in the first days after birth.
  pose:
    base: sideLying
    start: hipFlex 55, kneeFlex 85
    tint: pelvicFloor
    effort: seat headward
    view: -165 28

- id: standing-quick-pelvic-floor-contractions
  name: Quick pelvic floor squeezes in standing
  otherNames: [Quick flicks]
  category: pelvic-floor
  difficulty: 2
  regions: [pelvis]
  technique: Stand with the feet apart and the buttocks relaxed. Pull the pelvic floor up as sharply and strongly as you can, then drop it completely, about once every two seconds. Men can think of shortening the penis and lifting the scrotum. Hurrying so that one squeeze blurs into the next leaves out the release.
  reps: 10
  indication: Training contraction speed against gravity for stress incontinence, including after prostatectomy.
  pose:
    base: standing
    start: hipAbd 9, handsOnHips
    tint: pelvicFloor
    effort: seat headward
    view: front

- id: pelvic-floor-pre-contraction-with-cough
  name: The Knack
  otherNames: [Pelvic floor pre-contraction]
  category: pelvic-floor
  difficulty: 2
  regions: [pelvis]
  technique: Stand and tighten the pelvic floor as you bring a hand to your mouth. Keep the lift while you give one deliberate cough, and let go only afterwards. Build up from a small cough to a strong one, then use it for real sneezes. Squeezing at the same instant as the cough is too late.
  reps: 5
  indication: Leakage of urine on coughing, sneezing or laughing.
  pose:
    base: standing
    end: shoulderFlex.R 52, shoulderIR.R 32, elbowFlex.R 135, fist.R, thoracicFlex 10, jawOpen 2
    tint: pelvicFloor
    effort: seat headward
    view: -40

- id: pelvic-floor-lift-with-load
  name: Pelvic floor lift while picking up a load
  category: pelvic-floor
  difficulty: 2
  regions: [pelvis, lumbar]
  technique: Face a stool with a ball of about your baby's weight on it, and bend the hips and knees to take hold. Lift the pelvic floor, begin to blow out, and only then stand up with the ball close. Relax once it is down again. Holding the breath drives pressure onto the pelvic organs.
  reps: 8
  indication: Heaviness or leakage during childcare and household lifting after birth or prolapse repair.
  pose:
    base: standing
    props: stool front 48, smallBall palm size 26
    start: hipAbd 8, kneeFlex 52, leanForward 52, lumbarFlex 8, shoulderFlex 80, shoulderAbd 0, elbowFlex 8, flatHand
    end: kneeFlex 0, leanForward 0, lumbarFlex 0, shoulderExt 15, elbowFlex 110, lipsPursed 1
    tint: pelvicFloor
    effort: seat headward

- id: four-point-abdominal-and-pelvic-floor-lift
  name: Abdominal and pelvic floor lift on all fours
  category: pelvic-floor
  difficulty: 1
  regions: [pelvis, lumbar]
  technique: Kneel on all fours and let the abdomen hang as you breathe in. Breathing out, lift the pelvic floor and draw the abdomen softly up, as though hugging the baby towards your spine. Hold for two easy breaths and release. The back keeps its shape; humping it upwards is the commonest error.
  holdSec: 6
  reps: 10
  indication: Keeping the deep abdominal muscles working in later pregnancy without lying on the back.
  pose:
    base: fourPoint
    start: bellyOut 5
    end: bellyIn 1
    tint: lowerAbdominals pelvicFloor
    effort: belly in
    view: right 4

- id: ball-squeeze-pelvic-floor-bridge
  name: Pelvic floor bridge with a ball
  category: pelvic-floor
  difficulty: 2
  regions: [pelvis, hip]
  technique: Lie with a soft ball held lightly between your bent knees. Tighten the pelvic floor first, then breathe out and raise the hips. Come down and let everything go before the next one. The thigh squeeze is easy to mistake for the internal lift, so check that you can still feel both.
  reps: 10
  indication: Postnatal pelvic girdle strengthening, as an addition to specific pelvic floor training.
  pose:
    base: crook
    props: smallBall innerKnee
    start: hipAbd 7
    end: pelvis free, hipFlex 8
    tint: pelvicFloor adductors
    arrow: pelvis
    view: -42 22

- id: pelvic-floor-contraction-with-hips-raised
  name: Pelvic floor contraction with the hips raised
  category: pelvic-floor
  difficulty: 1
  regions: [pelvis]
  technique: Lie with the knees bent and a thick pillow under the buttocks, so that the pelvis is higher than the chest. Rest for a few minutes until the dragging feeling eases, then draw the pelvic floor inwards, hold and release. Let the pillow do the lifting. Bridging off it brings in the wrong muscles.
  holdSec: 6
  reps: 10
  indication: Pelvic organ prolapse that feels heavy by the afternoon or makes upright contractions hard to feel.
  pose:
    base: crook
    props: pillow height 15
    start: sacrum on pillow, leanBack ~110, hipFlex ~25
    tint: pelvicFloor
    effort: seat headward

- id: happy-baby-pelvic-floor-stretch
  name: Happy baby stretch
  category: stretch
  difficulty: 2
  regions: [pelvis, hip]
  isStretch: true
  technique: Lie on your back, draw the knees wide towards the armpits and hold the lower legs with the soles facing upwards. With each breath in, imagine the space between the sitting bones widening. Keep the tailbone heavy. Pulling hard or lifting the head creates tension where you are trying to lose it.
  holdSec: 45
  reps: 2
  indication: An overactive pelvic floor with persistent pelvic pain or pain on intercourse.
  pose:
    base: crook
    end: leg free, hipFlex 132, hipAbd 28, kneeFlex 88, dorsiflex 5, shoulderFlex ~65, shoulderAbd ~20, elbowFlex ~25, hand on calf
    tint: pelvicFloor adductors
    arrow: foot.R
    view: -80 14

- id: supine-butterfly-release
  name: Reclined butterfly release
  category: stretch
  difficulty: 1
  regions: [pelvis, hip]
  isStretch: true
  technique: Lie with your head on a pillow, knees bent and hands on the lower abdomen. Bring the soles together and let both knees fall open. Breathe low and slow, softening the pelvic floor as the air comes in. If the inner thighs keep gripping, prop them on cushions instead of forcing them down.
  holdSec: 60
  reps: 2
  indication: Learning to let go of pelvic floor and adductor tension in bladder pain or vaginismus.
  pose:
    base: crook
    start: occiput on pillow, shoulderAbd ~25, shoulderIR ~60, elbowFlex ~85, pronation ~0, palm on belly
    end: hipFlex ~35, hipAbd 42, hipER 47, kneeFlex 114, inversion 20, heel on floor
    tint: pelvicFloor adductors
    arrow: knee
    view: -25 42

- id: kneeling-stretch-over-birth-ball
  name: Wide-knee kneeling stretch over a ball
  category: stretch
  difficulty: 1
  regions: [pelvis, lumbar]
  isStretch: true
  technique: Kneel on padding with the knees wide enough to make room for your bump and your hands on a gym ball. Sink the hips towards the heels and lean forwards as the arms lengthen. Let the abdomen and pelvic floor soften. Spreading the knees so far that the pubic bone hurts is counterproductive.
  holdSec: 45
  reps: 3
  indication: Backache in late pregnancy and rehearsal of a resting position for labour.
  pose:
    base: highKneeling
    start: bellyOut 5, hipAbd 16, leanForward 20, hipFlex 25, shoulderFlex ~65, elbowFlex 5, wrist on ball
    end: kneeFlex 145, leanForward 55, hipFlex ~112, hipAbd ~20, shoulderFlex ~145, neckFlex 12
    tint: lowBack pelvicFloor
    arrow: sacrum
    view: -105 18

- id: pelvic-rocking-on-birth-ball
  name: Pelvic rocking on a birth ball
  category: mobility
  difficulty: 1
  regions: [pelvis, lumbar]
  technique: Sit on a burst-resistant ball that puts your hips above your knees, with the feet wide. Roll it slightly backwards by tipping the pelvis forwards, then tuck the tailbone to roll it the other way. Find an easy rhythm. Your chest should stay almost still, so avoid slumping and straightening from the shoulders.
  reps: 15
  indication: Lumbopelvic ache in pregnancy and comfort during early labour.
  pose:
    base: sittingBall
    props: ball height 62
    start: bellyOut 5, hipAbd 18, anteriorTilt 16
    end: posteriorTilt 18, seat on ball front 6
    tint: lowBack
    effort: sacrum front

- id: forward-leaning-hip-sway
  name: Forward-leaning hip sway
  category: mobility
  difficulty: 1
  regions: [pelvis, lumbar]
  technique: Stand with the feet apart and lean your hands on a table or worktop, letting the abdomen hang forwards. With loose knees, swing the hips slowly from one side to the other in time with long breaths out. Keep the jaw and shoulders slack. Locked knees and a sagging back make the position tiring.
  reps: 12
  indication: Easing back pressure in the third trimester and staying mobile in the first stage of labour.
  pose:
    base: standing
    start: bellyOut 5, hipAbd ~12, foot.R on floor right 12, foot.L on floor left 12, leanForward 48, hipFlex 58, kneeFlex 14, shoulderFlex ~70, elbowFlex ~10, palm on table
    end: sacrum moves right 16, leanLeft ~12, kneeFlex.R ~25
    tint: lowBack
    arrow: sacrum
    view: -140 18

- id: defaecation-position-and-technique
  name: Bowel-emptying position and technique
  otherNames: [Brace and bulge]
  category: pelvic-floor
  difficulty: 1
  regions: [pelvis]
  technique: Sit with your feet on a footstool so that the knees are apart and above the hips. Lean forwards onto the forearms, let the abdomen bulge and the waist widen, and allow the back passage to open as you breathe out. Pulling the stomach in and straining on a held breath tightens the outlet.
  reps: 3
  indication: Constipation with straining, dyssynergic defaecation, and protection of a prolapse or perineal repair.
  pose:
    base: sittingStool
    start: hipAbd 16, hipFlex ~108, kneeFlex ~100, foot on step
    end: leanForward 26, bellyOut 4, shoulderFlex ~55, elbowFlex 65, shoulderIR ~35, elbow on thigh front 6
    tint: pelvicFloor
    arrow: upperBack

- id: urge-suppression-drill
  name: Urge suppression with heel raises
  category: pelvic-floor
  difficulty: 1
  regions: [pelvis]
  technique: When a sudden need to pass urine strikes, stop and sit on a firm seat. Give several quick pelvic floor squeezes, press up onto the balls of the feet, and count backwards until the wave fades. Then walk calmly to the toilet or wait longer. Dashing at the peak of the urge makes leakage more likely.
  reps: 6
  indication: Urgency and urge incontinence, as part of at least six weeks of bladder training.
  pose:
    base: sitting
    start: leanForward 10
    end: forefoot on floor, plantarflex 28
    tint: pelvicFloor calf
    effort: seat headward, heel.R up

- id: head-lift-with-abdominal-support
  name: Head lift with abdominal support
  category: motor-control
  difficulty: 1
  regions: [lumbar, pelvis]
  technique: Lie with the knees bent and a hand on either side of the navel. Breathe out, lift the pelvic floor, and raise only your head while the hands feel the midline become firm. Lower slowly. If a ridge domes up between the muscles or you feel pressure below, make the effort smaller.
  holdSec: 3
  reps: 8
  indication: Early abdominal strengthening with rectus diastasis; evidence that exercise narrows the gap is limited.
  pose:
    base: crook
    start: shoulderAbd ~28, shoulderIR ~60, elbowFlex ~85, pronation ~0, palm on belly
    end: head free, neckFlex 36, headFlex 8
    tint: abdominals
    arrow: forehead
    view: -68 22

- id: worktop-incline-plank
  name: Incline plank at a worktop
  category: strength
  difficulty: 1
  regions: [lumbar, pelvis]
  technique: Place your hands on a worktop or a table that cannot slide. Lift the pelvic floor and walk the feet back until your body makes one sloping line. You should be able to chat during the hold. Step closer if the abdomen domes, the back dips or you notice any vaginal heaviness.
  holdSec: 15
  reps: 4
  indication: Trunk strengthening in pregnancy and after birth when a floor plank creates too much pressure.
  pose:
    base: standing
    props: table height 85
    start: leanForward 20, hipFlex 22, shoulderFlex ~45, elbowFlex 3, palm on table
    end: forefoot on floor behind 68, leanForward 36, hipFlex 0, kneeFlex 0, shoulderFlex ~60
    tint: abdominals
    arrow: heel.R

- id: pelvic-floor-jogging-preparation
  name: Jogging on the spot with pelvic floor control
  category: pelvic-floor
  difficulty: 3
  regions: [pelvis, whole-body]
  technique: Do a few quick pelvic floor squeezes, then jog lightly on the spot with quiet landings and the ribs above the pelvis. Build towards one minute. Let the muscles respond by themselves, because clenching throughout tires them. Stop and go back a stage if you leak, feel dragging or have pelvic pain.
  holdSec: 30
  reps: 3
  indication: Graded impact before a return to running, usually no sooner than three months after birth and once brisk walking causes no symptoms.
  pose:
    base: standing
    start: elbowFlex 85, kneeFlex 10, hipFlex 8
    end: leg.R free, hipFlex.R 48, kneeFlex.R 88, plantarflex.R 20, forefoot.L on floor, plantarflex.L 15, shoulderExt.R 30, shoulderFlex.L 28
    tint: pelvicFloor
    arrow: knee.R

- id: wide-squat-with-pelvic-floor-release
  name: Supported wide squat with pelvic floor release
  category: pelvic-floor
  difficulty: 2
  regions: [pelvis, hip]
  technique: Hold a fixed rail with the feet wide and turned out. Breathe in as you sink into a deep squat and let the pelvic floor lengthen, then breathe out and lift it as you stand. Do not bear down. In pregnancy, ask first if you have pelvic girdle pain, a low placenta or a breech baby.
  reps: 8
  indication: Coordinating pelvic floor relaxation and contraction through range, including preparation for birth.
  pose:
    base: standing
    start: bellyOut 4, hipAbd 14, hipER 25, shoulderFlex 30, elbowFlex ~25, hand on rail
    end: kneeFlex 122, hipFlex ~110, hipAbd ~35, hipER ~15, leanForward 15, shoulderFlex ~95
    tint: pelvicFloor
    arrow: sacrum
    view: -125
