# Pain behaviour and joints
- id: night-pain
  name: Night pain
  otherNames: [pain wakes me up, cannot sleep for the pain, nocturnal pain]
- id: prolonged-morning-stiffness
  name: Morning stiffness over 30 minutes
  otherNames: [stiff all morning, takes an hour to loosen up, inflammatory stiffness]
- id: start-up-stiffness
  name: Brief stiffness after rest
  otherNames: [first steps hurt, stiff when I get up, gelling]
- id: unremitting-pain
  name: Constant pain unrelieved by rest
  otherNames: [nothing eases it, no position is comfortable, non-mechanical pain]
- id: disproportionate-pain
  name: Pain out of proportion to the injury
  otherNames: [painkillers do not touch it, hurts far more than it should]
- id: burning-pain
  name: Burning or electric pain
  otherNames: [nerve pain, like electric shocks, feels on fire]
- id: touch-sensitivity
  name: Pain from light touch
  otherNames: [allodynia, clothes hurt my skin, cannot bear the bedsheets]
- id: widespread-pain
  name: Pain in many joints or areas
  otherNames: [aching all over, everything hurts, polyarthralgia]
- id: focal-bone-pain
  name: Localised bone pain
  otherNames: [one sore spot on the bone, deep ache in the bone]
- id: weight-bearing-pain
  name: Pain on standing or walking
  otherNames: [hurts to walk, worse on my feet]
- id: unable-to-bear-weight
  name: Inability to bear weight
  otherNames: [cannot stand on it, cannot walk on it]
- id: running-pain
  name: Pain on running or jumping
  otherNames: [hurts when I run, pain during sport, sore on landing]
- id: stair-pain
  name: Pain on stairs or squatting
  otherNames: [hurts going downstairs, hurts going upstairs, cannot crouch]
- id: sitting-pain
  name: Pain on prolonged sitting
  otherNames: [cannot sit for long, worse when driving]
- id: side-lying-pain
  name: Pain lying on the affected side
  otherNames: [cannot sleep on that side, hurts to lie on it]
- id: pop-at-injury
  name: Pop or snap at the time of injury
  otherNames: [heard a pop, felt something tear, something went]
- id: bruising
  name: Bruising after injury
  otherNames: [black and blue, ecchymosis]
- id: joint-swelling
  name: Joint swelling
  otherNames: [effusion, puffy joint, fluid on the joint]
- id: hot-joint
  name: Hot joint
  otherNames: [red and hot, warm to touch, inflamed joint]
- id: joint-clicking
  name: Clicking or grinding
  otherNames: [crepitus, creaking, clunking]
- id: joint-locking
  name: Locking or catching
  otherNames: [gets stuck, jams, will not straighten]
- id: loss-of-range
  name: Loss of joint movement
  otherNames: [stiff joint, seized up, will not move as far]
- id: visible-deformity
  name: Change in the shape of a limb or the spine
  otherNames: [deformity, looks crooked, looks out of place]
- id: limb-swelling
  name: Swollen limb
  otherNames: [swollen leg, swollen arm, puffy ankles, oedema]
- id: skin-colour-change
  name: Change in skin colour or temperature
  otherNames: [blotchy skin, goes white or blue, cold hand or foot]

# Head, neck and upper limb
- id: headache
  name: Headache
  otherNames: [sore head, pounding head]
- id: jaw-pain
  name: Jaw pain
  otherNames: [hurts to chew, aching jaw]
- id: neck-pain
  name: Neck pain
  otherNames: [stiff neck, sore neck, hurts to turn my head]
- id: radiating-arm-pain
  name: Pain spreading down the arm
  otherNames: [shooting pain in my arm, brachialgia]
- id: shoulder-pain
  name: Shoulder pain
  otherNames: [sore shoulder, ache at the top of my arm]
- id: overhead-pain
  name: Pain on reaching overhead
  otherNames: [hurts to lift my arm, cannot reach a high shelf]
- id: arm-elevation-weakness
  name: Difficulty raising the arm
  otherNames: [cannot lift my arm, arm drops, dead arm]
- id: elbow-pain
  name: Elbow pain
  otherNames: [sore elbow, ache from elbow to forearm]
- id: wrist-pain
  name: Wrist or thumb pain
  otherNames: [sore wrist, pain at the base of my thumb]
- id: gripping-pain
  name: Pain on gripping
  otherNames: [hurts to open jars, hurts to lift the kettle]
- id: weak-grip
  name: Weak grip
  otherNames: [no strength in my hand, cannot hold on to things]
- id: hand-tingling
  name: Numbness or tingling in the hand
  otherNames: [pins and needles in my fingers, hand goes dead]
- id: hand-clumsiness
  name: Clumsy hands
  otherNames: [dropping things, cannot do up buttons, loss of dexterity]

# Trunk and lower limb
- id: thoracic-pain
  name: Thoracic back pain
  otherNames: [mid-back pain, pain between my shoulder blades]
- id: low-back-pain
  name: Low back pain
  otherNames: [backache, bad back, my back has gone]
- id: buttock-pain
  name: Buttock pain
  otherNames: [pain in my bottom, gluteal pain]
- id: radiating-leg-pain
  name: Pain spreading down the leg
  otherNames: [shooting pain in my leg, sciatic pain]
- id: claudication
  name: Leg pain that limits walking distance
  otherNames: [claudication, have to stop and rest my legs, heavy legs when walking]
- id: groin-pain
  name: Groin pain
  otherNames: [pain at the front of my hip, pain in the crease of my leg]
- id: limp
  name: Limp
  otherNames: [hobbling, walking unevenly, antalgic gait]
- id: anterior-knee-pain
  name: Pain at the front of the knee
  otherNames: [sore kneecap, pain below my kneecap]
- id: medial-or-lateral-knee-pain
  name: Pain at the inner or outer knee
  otherNames: [medial knee pain, lateral knee pain, side of my knee hurts]
- id: knee-giving-way
  name: Knee giving way
  otherNames: [knee buckles, knee gives out, cannot trust my knee]
- id: lower-leg-pain
  name: Calf or shin pain
  otherNames: [sore calf, tight calf, sore shins]
- id: ankle-pain
  name: Ankle pain
  otherNames: [sore ankle, pain around my ankle bone]
- id: ankle-giving-way
  name: Ankle giving way
  otherNames: [keep going over on my ankle, weak ankle]
- id: heel-pain
  name: Heel pain
  otherNames: [sore heel, pain under my heel, pain behind my heel]
- id: foot-pain
  name: Midfoot or forefoot pain
  otherNames: [sore arch, pain in the ball of my foot, painful toe]

# Nervous system
- id: foot-numbness
  name: Numbness or tingling in the foot
  otherNames: [pins and needles in my toes, like walking on cotton wool]
- id: foot-drop
  name: Foot drop
  otherNames: [foot slaps, catching my toes, dragging my foot]
- id: one-sided-weakness
  name: Weakness on one side of the body
  otherNames: [hemiparesis, arm and leg will not work]
- id: bilateral-leg-weakness
  name: Weakness in both legs
  otherNames: [legs will not hold me, legs like jelly, paraparesis]
- id: muscle-wasting
  name: Muscle wasting
  otherNames: [atrophy, muscles have shrunk, limb looks thinner]
- id: muscle-stiffness
  name: Stiff muscles or spasms
  otherNames: [legs jump, tight limbs, increased tone]
- id: tremor
  name: Tremor
  otherNames: [shaking, shaky hands, trembling]
- id: unsteady-walking
  name: Unsteady walking
  otherNames: [poor balance, wobbly on my feet, walking as if drunk]
- id: repeated-falls
  name: Repeated falls
  otherNames: [keep falling over, always tripping]
- id: difficulty-rising
  name: Difficulty rising from a chair or the floor
  otherNames: [have to push up with my arms, cannot get up]
- id: vertigo
  name: Vertigo
  otherNames: [room spins, spinning feeling]
- id: light-headedness
  name: Light-headedness or fainting
  otherNames: [dizzy, woozy, blacked out, syncope]
- id: visual-disturbance
  name: Visual disturbance
  otherNames: [double vision, blurred vision, loss of sight]
- id: facial-weakness
  name: Drooping face or eyelid
  otherNames: [lopsided smile, facial weakness, ptosis]
- id: speech-difficulty
  name: Speech difficulty
  otherNames: [slurred speech, cannot find my words, quiet voice]
- id: swallowing-difficulty
  name: Swallowing difficulty
  otherNames: [dysphagia, choking on drinks, food goes down the wrong way]
- id: confusion
  name: Confusion
  otherNames: [muddled, disorientated, not making sense]
- id: poor-concentration
  name: Poor memory or concentration
  otherNames: [brain fog, forgetful, cannot think straight]

# Heart and lungs
- id: exertional-breathlessness
  name: Breathlessness on exertion
  otherNames: [out of puff, short of breath on stairs, exertional dyspnoea]
- id: acute-breathlessness
  name: New breathlessness at rest
  otherNames: [cannot catch my breath, suddenly short of breath, gasping]
- id: chest-tightness
  name: Chest tightness or pressure
  otherNames: [band round my chest, weight on my chest]
- id: pleuritic-pain
  name: Chest pain on breathing in
  otherNames: [pleuritic pain, hurts to take a deep breath, stabbing chest pain]
- id: cough
  name: Cough
  otherNames: [cannot stop coughing, dry cough, hacking cough]
- id: sputum
  name: Sputum production
  otherNames: [bringing up phlegm, chesty cough, mucus]
- id: wheeze
  name: Wheeze
  otherNames: [whistling chest, noisy breathing]
- id: recurrent-chest-infections
  name: Recurrent chest infections
  otherNames: [every cold goes to my chest, always on antibiotics]

# General health
- id: fatigue
  name: Fatigue
  otherNames: [tired all the time, exhausted, no energy]
- id: fever
  name: Fever or chills
  otherNames: [high temperature, shivery, night sweats]
- id: weight-loss
  name: Unexplained weight loss
  otherNames: [losing weight without trying, clothes have become loose]
- id: nausea
  name: Nausea or vomiting
  otherNames: [feeling sick, queasy, being sick]

# Child development
- id: motor-delay
  name: Delayed motor milestones
  otherNames: [not sitting yet, late walker, behind other children]
- id: low-tone
  name: Low muscle tone
  otherNames: [floppy baby, floppy limb, hypotonia]
- id: infant-asymmetry
  name: Asymmetrical posture or movement in a baby
  otherNames: [always looks one way, only uses one arm, one leg looks different]

# Bladder, bowel and pelvis
- id: urinary-leakage
  name: Urinary leakage
  otherNames: [wetting myself, weak bladder, leaking wee]
- id: urinary-urgency
  name: Urinary urgency or frequency
  otherNames: [rushing to the toilet, always needing a wee]
- id: voiding-difficulty
  name: Difficulty emptying the bladder
  otherNames: [cannot wee, weak stream, urinary retention]
- id: bowel-control-loss
  name: Loss of bowel control
  otherNames: [soiling, bowel accidents, cannot hold wind]
- id: saddle-numbness
  name: Saddle numbness
  otherNames: [numb between my legs, cannot feel the toilet paper, saddle anaesthesia]
- id: pelvic-pain
  name: Pelvic or pubic pain
  otherNames: [pain down below, sore pubic bone, pain during sex]
