- id: commonest-tendon
  type: mcq
  difficulty: 1
  section: What the cuff does
  prompt: Which rotator cuff tendon is torn most often?
  options: [Subscapularis, Infraspinatus, Supraspinatus, Teres minor]
  answerIndex: 2
  explanation: Most degenerative cuff tears involve supraspinatus, close to its insertion on the greater tubercle. Infraspinatus inserts just behind it and is torn less often, usually when a supraspinatus tear extends backwards.
- id: painful-arc-range
  type: mcq
  difficulty: 1
  section: Making the diagnosis
  prompt: In which part of shoulder abduction does a subacromial painful arc typically occur?
  options: [0° to 30°, 60° to 120°, 130° to 150°, 170° to 180°]
  answerIndex: 1
  explanation: The cuff is heavily loaded in mid-range, so subacromial pain appears between about 60° and 120° and eases above that. Pain confined to the last degrees, from 170° to 180°, points to the acromioclavicular joint.
- id: urgent-shoulder
  type: mcq
  difficulty: 2
  section: Recognising a tear
  prompt: Which patient with shoulder pain most needs an urgent orthopaedic opinion?
  options:
    - One who cannot lift the arm since a fall
    - One with a painful arc after painting a ceiling
    - One who wakes when lying on that side
    - One with a partial tear and normal strength
  answerIndex: 0
  explanation: Sudden inability to lift the arm after a fall suggests a fracture or an acute cuff tear, which is best repaired before the tendon retracts. A partial tear with normal strength sounds serious, but is treated first with progressive exercise.
- id: subscapularis-precaution
  type: mcq
  difficulty: 3
  section: After surgical repair
  prompt: Which passive shoulder movement puts most tension on a recent subscapularis repair?
  options: [Medial rotation, Horizontal adduction, Flexion to 60°, Lateral rotation]
  answerIndex: 3
  explanation: Subscapularis crosses the front of the joint and rotates it medially, so passive lateral rotation stretches the repair. Passive medial rotation slackens the tendon; that direction threatens the repair when the muscle contracts against resistance.
- id: full-thickness-sign
  type: mcq
  difficulty: 2
  section: Recognising a tear
  prompt: Which finding most strongly suggests a full-thickness rotator cuff tear?
  options: [A painful Hawkins-Kennedy test, An external rotation lag sign, Tenderness below the acromion, Clicking during elevation]
  answerIndex: 1
  explanation: Failure to hold the arm in lateral rotation shows that the tendon is not transmitting force, which is fairly specific for a full-thickness tear. The Hawkins-Kennedy test provokes pain in many shoulder conditions and cannot show whether a tendon is intact.
- id: silent-tears
  type: tf
  difficulty: 1
  section: Recognising a tear
  prompt: Many older adults have a rotator cuff tear without any shoulder symptoms.
  answerIndex: 0
  explanation: Degenerative tears are common with age and most are painless, so a scan must be read alongside the examination.
- id: elevation-with-tear
  type: tf
  difficulty: 3
  section: What the cuff does
  prompt: Full active elevation of the arm is possible with a complete supraspinatus tear.
  answerIndex: 0
  explanation: If subscapularis and the lateral rotators still centre the humeral head, deltoid can raise the arm.
- id: decompression-trials
  type: tf
  difficulty: 2
  section: From impingement to load tolerance
  prompt: Subacromial decompression relieves shoulder pain substantially better than placebo surgery.
  answerIndex: 1
  explanation: Placebo-controlled trials found no clinically important difference, which undermined the impingement model.
- id: injection-long-term
  type: tf
  difficulty: 2
  section: Progressive loading
  prompt: A subacromial corticosteroid injection improves the one-year outcome of rotator cuff related pain.
  answerIndex: 1
  explanation: Its benefit is modest and lasts up to about eight weeks.
- id: lift-off-muscle
  type: card
  difficulty: 1
  section: What the cuff does
  prompt: Which muscle does the lift-off test examine?
  explanation: Subscapularis, which medially rotates the arm to lift the hand away from the lower back.
- id: cuff-versus-capsule
  type: card
  difficulty: 2
  section: Making the diagnosis
  prompt: Which movement best separates rotator cuff related pain from frozen shoulder?
  explanation: Passive lateral rotation. It is largely preserved in cuff disorders and markedly reduced in frozen shoulder.
- id: neer-stages
  type: card
  difficulty: 3
  section: From impingement to load tolerance
  prompt: What are Neer's three stages of shoulder impingement?
  explanation: Oedema and haemorrhage (under 25), fibrosis and tendinitis (25 to 40), and spurs with tendon rupture (over 40).
