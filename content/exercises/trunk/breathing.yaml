- id: pursed-lip-breathing
  name: Pursed-lip breathing
  category: breathing
  difficulty: 1
  regions: [thorax]
  technique: Sit with the shoulders loose and take an ordinary breath in through the nose. Shape your lips as if to make a candle flicker, and let the air stream out for about twice as long as it took to come in. Blowing hard or puffing the cheeks wastes effort and can narrow the airways further.
  reps: 8
  indication: Breathlessness and air trapping in chronic obstructive pulmonary disease, at rest or on exertion.
  pose:
    base: sitting
    start: chestOut 2
    end: chestIn 1, lipsPursed 1
    effort: chin front
    view: -50
    zoom: head

- id: thoracic-expansion-exercise
  name: Thoracic expansion exercise
  otherNames: [Lateral costal breathing, Deep breathing exercise]
  category: breathing
  difficulty: 1
  regions: [thorax]
  technique: Sit upright with a hand on each side of the lower ribs. Take a slow, full breath in that pushes the hands apart, hold it for three seconds, and sigh it out. Breathe quietly after every few to avoid dizziness. If the shoulders rise before the ribs widen, start again more slowly.
  holdSec: 3
  reps: 4
  indication: Low lung volumes after surgery, and the deep-breathing phase of the active cycle of breathing techniques.
  pose:
    base: sittingStool
    start: shoulderExt ~35, shoulderAbd 35, shoulderIR ~45, elbowFlex ~120, palm on ribs down 3, chestIn 1
    end: chestOut 3
    tint: ribs
    effort: ribs out
    view: front
    zoom: trunk

- id: forced-expiration-technique
  name: Huffing
  otherNames: [Forced expiration technique]
  category: breathing
  difficulty: 1
  regions: [thorax]
  technique: Hold a hand in front of your open mouth. From a normal-sized breath, squeeze the air out briskly as if misting a mirror. When phlegm has moved higher, use a deep breath and a shorter huff to clear it. Follow with relaxed breathing. A wheeze means that you are pushing too hard or too long.
  reps: 2
  indication: Clearing sputum with less effort than coughing in bronchiectasis, cystic fibrosis or chronic bronchitis.
  pose:
    base: sitting
    start: chestOut 2, shoulderFlex.R 58, shoulderIR.R 25, elbowFlex.R 105, supination.R 70, flatHand.R
    end: jawOpen 3, chestIn 2, bellyIn 3, thoracicFlex 8
    tint: abdominals
    effort: belly in
    view: -62
    zoom: trunk

- id: wound-supported-cough
  name: Supported cough
  category: breathing
  difficulty: 1
  regions: [thorax, lumbar]
  technique: Sit up and lay both hands over the wound, with a folded towel beneath them if you like. Breathe in deeply, lean forwards a little, and press firmly as you give one strong cough. Time it for when pain relief is working. Repeated timid throat-clearing hurts just as much and shifts nothing.
  reps: 2
  indication: Retained secretions when pain inhibits coughing after abdominal surgery.
  pose:
    base: sittingBed
    start: shoulderAbd ~20, shoulderIR ~60, elbowFlex ~95, pronation ~0, palm on belly, chestOut 2
    end: leanForward 12, thoracicFlex 14, jawOpen 3, chestIn 1
    tint: abdominals
    effort: handBack.R in
    zoom: trunk

- id: forward-lean-sitting-recovery
  name: Forward-lean sitting for breathlessness
  otherNames: [Tripod position]
  category: breathing
  difficulty: 1
  regions: [thorax]
  technique: Sit with the feet apart, lean forwards and rest your forearms on your thighs. Let the wrists hang and the neck soften, and concentrate on each breath out until the rate settles. Clenching the hands keeps the shoulders tense. Get urgent help if breathlessness is new, comes with chest pain or does not ease as usual.
  holdSec: 60
  indication: Recovery from exertional breathlessness in obstructive lung disease.
  pose:
    base: sitting
    start: hipAbd 14
    end: leanForward 36, lumbarFlex 12, thoracicFlex 6, shoulderFlex ~50, elbowFlex 80, shoulderIR ~25, wristFlex 25, elbow on thigh front 6
    tint: diaphragm
    arrow: upperBack

- id: forward-lean-standing-recovery
  name: Supported standing for breathlessness
  category: breathing
  difficulty: 1
  regions: [thorax]
  technique: When there is nowhere to sit, stop at a railing, windowsill or trolley. Lean from the hips and let your forearms take the weight of the upper body, leaving the abdomen free to move. Walk on once you can speak comfortably. The mistake is hurrying to the end of the task before stopping.
  holdSec: 60
  indication: Managing breathlessness outdoors in chronic lung disease or stable heart failure.
  pose:
    base: standing
    props: rail height 98
    end: leanForward 50, hipFlex 52, kneeFlex 6, shoulderFlex ~60, elbowFlex 72, shoulderIR 25, wristFlex 20, forearm on rail
    tint: diaphragm
    arrow: upperBack
    view: -70

- id: deep-breathing-with-arm-raise
  name: Deep breathing with an arm sweep
  category: breathing
  difficulty: 1
  regions: [thorax, shoulder]
  technique: Sit with the arms hanging. As you breathe in through the nose, float them out and up into a wide V, and as you breathe out let them sink. The breath sets the speed, and wound comfort sets the height. People often hold their breath at the top, so keep the air moving.
  reps: 5
  indication: Restoring chest wall and shoulder movement together after thoracic surgery or pneumonia.
  pose:
    base: sittingStool
    start: armsDown, shoulderAbd 14
    end: shoulderAbd 140, shoulderER 70, chestOut 3, thoracicExt 6
    tint: ribs
    arrow: hand
    view: front

- id: side-lying-segmental-breathing
  name: One-sided rib expansion in side lying
  otherNames: [Segmental breathing]
  category: breathing
  difficulty: 1
  regions: [thorax]
  technique: Lie with the affected side of the chest uppermost and put your top hand on those ribs. Breathe in slowly and try to lift the hand towards the ceiling, add a small sniff, and relax. The position does much of the work. Curling up tightly or rolling onto your back limits the expansion.
  holdSec: 3
  reps: 5
  indication: Reduced expansion of one lung after lobar collapse or a drained pleural effusion.
  pose:
    base: sideLying
    support: bed
    props: bed turn 90
    start: shoulderExt.R ~25, shoulderAbd.R ~45, shoulderIR.R ~60, elbowFlex.R ~120, wristExt.R ~10, palm.R on ribs.R
    end: chestOut 3
    tint: ribs.R
    effort: ribs.R out
    zoom: upperBody

- id: slow-expiration-in-side-lying
  name: Slow open-throat expiration in side lying
  otherNames: [ELTGOL]
  category: breathing
  difficulty: 2
  regions: [thorax]
  technique: Lie with the lung to be cleared underneath and your top hand on the abdomen. After a normal breath in, keep the mouth and throat open and breathe out slowly until you feel empty, easing the abdomen inwards with the hand. Huff when phlegm rises. Rushing the breath closes the small airways too early.
  reps: 10
  indication: Daily clearance of peripheral secretions in stable bronchiectasis.
  pose:
    base: sideLying
    start: shoulderFlex.R ~10, shoulderAbd.R ~15, elbowFlex.R ~95, pronation.R ~0, wristExt.R ~0, palm.R on belly, bellyOut 2
    end: bellyIn 4, chestIn 2, jawOpen 3
    tint: abdominals ribs.L
    effort: handBack.R in
    view: 25 42

- id: autogenic-drainage
  name: Autogenic drainage
  category: breathing
  difficulty: 3
  regions: [thorax]
  technique: Sit with one hand on the chest and one on the abdomen. Breathe right out, then take small breaths at that low level, pausing after each and sighing out through an open throat. As crackles grow louder, move to middle and then high breaths, and finally huff. Coughing early interrupts the mucus on its way up.
  holdSec: 3
  reps: 12
  indication: Independent airway clearance in cystic fibrosis or bronchiectasis after individual teaching.
  pose:
    base: sitting
    start: shoulderAbd ~22, shoulderIR ~60, elbowFlex ~95, elbowFlex.L ~130, pronation ~0, palm.R on belly, palm.L on chest, chestIn 2, bellyIn 3, thoracicFlex 14, jawOpen 2
    end: chestOut 3, bellyOut 1, thoracicExt 3
    tint: ribs
    effort: chest out
    view: frontRight
    zoom: trunk

- id: prone-postural-drainage
  name: Postural drainage over pillows
  category: breathing
  difficulty: 2
  regions: [thorax]
  technique: Lie face down with firm pillows under the hips so that the chest slopes downwards. Take deep breaths into the back of the ribs, rest, and sit up to huff. Pillows placed under the chest lose the slope. Do not tip head-down after meals, or with reflux, heart failure, uncontrolled blood pressure, raised pressure in the head or eyes, or blood in the sputum.
  holdSec: 300
  indication: Copious secretions in the posterior basal segments when a head-down position has been judged safe.
  pose:
    base: prone
    support: bed
    props: pillow height 20
    start: pelvis on pillow, rootUp ~72, leanForward ~112, hipFlex ~45, kneeFlex ~20, lumbarExt ~5, neckExt ~25, shoulderHorizAdd ~0
    end: chestOut 2
    tint: ribs
    effort: midBack out

- id: posterior-rib-breathing-at-table
  name: Breathing into the back of the ribs
  category: breathing
  difficulty: 1
  regions: [thorax]
  technique: Sit at a table with your forearms resting on it and the upper back gently rounded. Breathe in quietly through the nose and feel your shirt tighten below the shoulder blades, then let the air go and wait for the next breath. Keep it small and slow. Heaving the shoulders up brings back the pattern you are replacing.
  reps: 10
  indication: Breathing pattern disorder in people who cannot quieten the upper chest when lying on their back.
  pose:
    base: sitting
    start: leanForward 18, lumbarFlex 10, thoracicFlex 20, neckFlex 12, shoulderFlex ~85, shoulderAbd ~20, shoulderIR ~60, elbowFlex ~85, elbow on table, wrist on table
    end: chestOut 2
    tint: latissimus ribs
    effort: midBack out
    view: -112

- id: towel-resisted-rib-breathing
  name: Rib expansion against a towel
  category: breathing
  difficulty: 2
  regions: [thorax]
  technique: Pass a towel round the back of your lower ribs and hold an end in each hand. Draw it snug as you breathe out. Then breathe in against its pressure, letting the hands part gradually so that the ribs reach their full width. Keeping it tight to the end blocks the movement you are training.
  reps: 6
  indication: Maintaining chest expansion in axial spondyloarthritis; unsuitable with rib fracture or osteoporosis.
  pose:
    base: standing
    props: towel hand.L ribs.L midBack ribs.R hand.R
    start: shoulderFlex 12, shoulderAbd 22, shoulderIR 45, elbowFlex 95, chestIn 2
    end: shoulderIR 8, chestOut 3
    tint: ribs
    effort: ribs out
    view: -10 14
    zoom: upperBody

- id: self-assisted-cough
  name: Self-assisted cough
  category: breathing
  difficulty: 2
  regions: [thorax, lumbar]
  technique: Sit securely with your hands over the upper abdomen, below the breastbone. Lift the head and take the largest breath you can, then cough while pushing inwards and upwards and folding forwards. Have someone in front of you while learning. The push must coincide with the cough; avoid it after meals, in pregnancy and with a recent abdominal or rib injury.
  reps: 3
  indication: A weak cough from abdominal paralysis in spinal cord injury with a stable spine and usable arms.
  pose:
    base: sitting
    start: shoulderAbd ~30, shoulderIR ~60, elbowFlex ~105, pronation ~0, palm on belly up 5, chestOut 3, thoracicExt 10, neckExt 20
    end: leanForward 28, lumbarFlex 14, thoracicFlex 20, neckExt 5, chestIn 2, bellyIn 3, jawOpen 3
    tint: diaphragm
    arrow: upperBack

- id: unassisted-breath-stacking
  name: Breath stacking
  category: breathing
  difficulty: 2
  regions: [thorax]
  technique: Sit well supported. Breathe in and close the throat to keep the air there, then add two or three more sips of air on top until the chest feels full. Hold briefly, then cough or breathe out, and rest. Letting air escape between the sips is the usual fault. Stop if you feel dizzy or have chest pain.
  holdSec: 3
  reps: 3
  indication: Small breaths and a weak cough in neuromuscular disease with good throat control; not with a recent pneumothorax, bullous lung disease or blood in the sputum.
  pose:
    base: sitting
    start: thoracicFlex 14, chestIn 1, jawOpen 1
    end: thoracicExt 8, chestOut 3, bellyOut 2, neckExt 8, jawOpen 0
    tint: ribs
    effort: chest out
    view: -70
    zoom: trunk
