- id: sick-child
  name: Seriously ill child
  urgency: emergency
  advice: Arrange emergency paediatric assessment now.
  warningSigns:
    - Baby or toddler is hot, floppy and hard to wake
    - Refuses feeds and has dry nappies
    - High-pitched or weak cry
    - Grunting with the ribs sucking in
    - Feverish child refuses to stand or move a limb
    - Pale and tired with bruises and bone pain
    - Thirsty, losing weight and breathing deeply
  criteria:
    - allOf:
        - [child]
        - [drowsiness, bulging-fontanelle, fast-breathing]
    - allOf:
        - [infant]
        - [fever]
    - allOf:
        - [child]
      twoOf: [fever, poor-feeding, low-tone, pallor, vomiting, rash]
    - allOf:
        - [child]
        - [fever]
        - [limp, unable-to-bear-weight, unable-to-move]
    - allOf:
        - [child]
        - [unable-to-bear-weight]
        - [heat, malaise, appetite-loss]
    - allOf:
        - [skill-regression]
    - allOf:
        - [child]
        - [spine]
        - [night-pain, unremitting-pain, weight-loss, urinary-incontinence, unsteadiness]

- id: child-hip
  name: Possible slipped epiphysis or other serious cause of a limp
  urgency: emergency
  advice: Keep the child off the leg and arrange hip X-rays today. Hip disease often presents as knee pain.
  pathologyIds: [slipped-upper-femoral-epiphysis, perthes-disease]
  warningSigns:
    - Heavy adolescent hobbling with knee or thigh ache
    - Leg rolls outwards when the hip is bent
    - Suddenly unable to walk after a stumble
    - Lost hip internal rotation
  criteria:
    - allOf:
        - [child]
        - [limp, unable-to-bear-weight]
        - [hip, groin, thigh, out-turned-leg, overweight]
    - allOf:
        - [child]
        - [hip, groin, thigh, knee]
        - [out-turned-leg]
    - allOf:
        - [child]
        - [unable-to-bear-weight]
        - [sudden, recent]
    - allOf:
        - [child]
        - [limp]
        - [night-pain, malaise, worsening, weight-loss]

- id: safeguarding
  name: Possible non-accidental injury
  urgency: emergency
  advice: Follow your safeguarding procedure today, and record what you saw and were told.
  warningSigns:
    - Bruises on a baby who is not yet rolling
    - Parents give different stories
    - Marks on the ears, trunk or upper arms
    - Delay in seeking help
    - Child flinches and is withdrawn or frightened of a carer
  criteria:
    - allOf:
        - [child]
        - [inconsistent-history]
    - allOf:
        - [infant]
        - [bruising, fracture]
    - allOf:
        - [infant]
        - [swelling]
        - [unable-to-move]

- id: shunt-failure
  name: Possible blocked shunt
  urgency: emergency
  advice: Contact the neurosurgical team or call an ambulance now.
  warningSigns:
    - Child with a VP shunt is irritable, sleepy and sick
    - Eyes turn down or have a new squint
  criteria:
    - allOf:
        - [shunt]
        - [headache, vomiting, drowsiness, seizure, bulging-fontanelle]

- id: pregnancy-emergency
  name: Possible complication of pregnancy
  urgency: emergency
  advice: Contact the maternity unit now, or call an ambulance for heavy bleeding, collapse or severe pain.
  warningSigns:
    - Pregnant with a bad headache and flashing lights
    - Face and hands suddenly puffy
    - Pain under the right ribs
    - Bleeding or a gush of fluid
    - Regular tightenings before term
    - Late period with one-sided tummy and shoulder tip pain
  criteria:
    - allOf:
        - [pregnancy]
        - [vaginal-bleeding, severe-hypertension, fainting, reduced-fetal-movement]
    - allOf:
        - [pregnancy, postpartum]
        - [headache]
        - [visual-disturbance, swelling, severe]
    - allOf:
        - [pregnancy]
        - [abdominal-pain]
        - [severe, sudden, dizziness, shoulder]

- id: acute-abdomen
  name: Possible abdominal or testicular emergency
  urgency: emergency
  advice: Send to the emergency department now, with nothing to eat or drink.
  warningSigns:
    - Belly hard as a board
    - Pain moved from the navel to the lower right side
    - Shoulder tip pain after a blow to the abdomen
    - Sudden testicle pain with vomiting
    - Hernia is hard and will not go back
  criteria:
    - allOf:
        - [rigid-abdomen]
    - allOf:
        - [abdominal-pain]
        - [fever, vomiting, severe, sweating, pallor, fainting, hypotension, tachycardia]
    - allOf:
        - [testicular-pain]
        - [sudden, severe, vomiting, swelling]
    - allOf:
        - [abdomen]
        - [pain]
        - [fever]

- id: acute-illness
  name: Acute medical deterioration
  urgency: emergency
  advice: Stop treatment, take a full set of observations and blood glucose, and call for medical help.
  warningSigns:
    - Diabetic is shaky, sweaty and behaving oddly
    - Took insulin and missed a meal
    - Breath smells of pear drops
    - Stopped sweating and is confused in the heat
  criteria:
    - twoOf: [sweating, pallor, fainting, hypotension, tachycardia, confusion, drowsiness, fast-breathing, hypoxia]
    - allOf:
        - [abnormal-glucose]
        - [diabetes, confusion, drowsiness, vomiting, sweating]
    - allOf:
        - [severe-hypertension]
        - [headache, chest-pain, visual-disturbance]

- id: self-harm
  name: Risk of suicide or self-harm
  urgency: emergency
  advice: Ask directly about plans and means. Stay with the person and contact the crisis team or emergency services.
  warningSigns:
    - Family would be better off without them
    - Saving up tablets
    - Has a plan or has written a note
    - Does not want to be around or to wake up
    - Hopeless and unable to go on
    - Giving things away and saying goodbye
  criteria:
    - allOf:
        - [self-harm]
