- id: cerebral-palsy
  ageRange: [0, 18]
  findings:
    - Born premature
    - Stiff legs that scissor
    - Walks on tiptoe
    - Delayed milestones
    - Early hand preference with a fisted hand

- id: duchenne-muscular-dystrophy
  ageRange: [2, 14]
  findings:
    - Boy pushes on his thighs to get up from the floor
    - Large calves
    - Waddling and frequent falls
    - Struggles with stairs
    - Raised creatine kinase

- id: spinal-muscular-atrophy
  ageRange: [0, 12]
  findings:
    - Floppy but bright and alert baby
    - Poor head control
    - Frog-leg posture
    - Tongue fasciculations
    - Absent reflexes
    - Belly breathing

- id: spina-bifida
  ageRange: [0, 25]
  findings:
    - Born with a sac on the lower back, closed by surgery
    - Weak numb legs
    - Hydrocephalus and shunt
    - Neurogenic bladder
    - Tuft of hair

- id: down-syndrome
  ageRange: [0, 30]
  findings:
    - Low tone and lax joints
    - Delayed milestones
    - Single palmar crease and upslanting eyes
    - Heart defect
    - Extra chromosome

- id: congenital-muscular-torticollis
  ageRange: [0, 2]
  findings:
    - Baby tilts the head to one side and looks the other way
    - Lump in the sternocleidomastoid
    - Flat spot or plagiocephaly

- id: clubfoot
  ageRange: [0, 3]
  findings:
    - Newborn's feet turn inwards and point down
    - Rigid equinus and varus
    - Does not correct passively

- id: brachial-plexus-birth-injury
  ageRange: [0, 3]
  findings:
    - Newborn with one limp arm
    - Shoulder dystocia or difficult delivery of a large baby
    - Waiter's tip posture
    - Asymmetrical Moro

- id: developmental-dysplasia-of-the-hip
  ageRange: [0, 4]
  findings:
    - Breech baby girl
    - Uneven thigh creases
    - One hip opens less at nappy changes
    - Clunk
    - One leg shorter

- id: perthes-disease
  ageRange: [3, 11]
  findings:
    - Young boy limping for weeks
    - Hip, thigh or knee ache after play
    - Reduced abduction and internal rotation
    - Otherwise well

- id: slipped-upper-femoral-epiphysis
  ageRange: [9, 17]
  findings:
    - Overweight adolescent with a limp
    - Knee, thigh or groin pain
    - Foot turned out
    - Hip rolls outwards in flexion

- id: juvenile-idiopathic-arthritis
  ageRange: [1, 16]
  findings:
    - Child with a swollen joint for over six weeks
    - Stiff and limping in the morning
    - Improves through the day
    - Uveitis

- id: stress-urinary-incontinence
  ageRange: [18, 95]
  findings:
    - Leaks urine on coughing, sneezing, laughing, running or jumping
    - Since childbirth or prostate surgery

- id: overactive-bladder
  ageRange: [18, 100]
  findings:
    - Sudden urge to pass urine
    - Leaks before reaching the toilet
    - Frequency and getting up at night
    - Key in the door
    - Caffeine

- id: pelvic-organ-prolapse
  ageRange: [25, 100]
  findings:
    - Vaginal heaviness or dragging
    - Bulge or something coming down
    - Worse by the end of the day and with lifting

- id: faecal-incontinence
  ageRange: [20, 100]
  findings:
    - Leaks stool or is unable to hold wind
    - Third-degree tear or forceps delivery
    - Bowel urgency and soiling

- id: chronic-pelvic-pain-syndrome
  ageRange: [18, 70]
  findings:
    - Months of perineal or pelvic pain
    - Worse sitting and with sex
    - Tight tender overactive pelvic floor
    - Tests show nothing

- id: pelvic-girdle-pain
  ageRange: [16, 48]
  findings:
    - Pregnant with pubic or sacroiliac pain
    - Turning in bed, stairs and getting out of the car
    - Standing on one leg to dress
    - Waddling
