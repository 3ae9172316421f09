- id: leaking-at-the-skipping-station
  title: Avoiding the skipping rope
  area: pelvic
  patient: A 38-year-old police officer with two children who leaks urine when she skips, sneezes or sprints.
  history: The leaks are small and come at the moment of effort, with no urgency. She voids six times a day and not at night, and urinalysis is normal. On vaginal examination, with consent, she produces a correct but weak contraction that lasts four seconds. There is no prolapse. She does a few squeezes when she remembers, about once a week.
  question: What is the recommended first treatment?
  options: [Six weeks of bladder training with timed voids, Daily practice at stopping urine in mid-flow, Vaginal electrical stimulation used on its own, Three months of supervised pelvic floor training]
  correctIndex: 3
  reasoning: Leakage on effort without urgency is stress urinary incontinence. Supervised pelvic floor muscle training has strong evidence, and most women are improved or cured by it. It builds a stiffer, better-timed support for the urethra. Her occasional squeezes are far below a training dose, so she has not yet tried it properly.
  rebuttals:
    - Bladder training treats urgency and frequency, and her voiding pattern is normal.
    - Regularly stopping the flow can disturb normal emptying and is not a way to train.
    - Electrical stimulation is mainly for women who cannot produce a contraction, and she can.
  management: Prescribe at least eight strong contractions three times a day, lengthening the holds towards ten seconds and progressing to standing. Teach her to contract just before a sneeze. Keep her exercising, reintroduce skipping gradually and consider a vaginal support for sport. Refer if leakage remains troublesome after the programme.
  pathologyIds: [stress-urinary-incontinence]
  testIds: []
  topicIds: [urinary-incontinence, pelvic-floor-and-its-assessment]

- id: key-in-the-front-door
  title: Three days of a bladder diary
  area: pelvic
  patient: A 59-year-old receptionist who plans every outing around toilets.
  history: A sudden need to pass urine strikes as she puts her key in the door, and she sometimes leaks on the way. Her diary shows twelve voids by day and one at night, averaging 130 mL, with a daily total of 1.7 litres. She drinks five mugs of coffee. She stays dry when coughing. Urinalysis is normal, and a scan after voiding shows 20 mL.
  question: Which condition do these findings indicate?
  options: [Stress urinary incontinence, Retention with overflow, Overactive bladder syndrome, Polyuria from excess fluid]
  correctIndex: 2
  reasoning: Urgency with frequent small voids, with or without leakage and in the absence of infection, defines overactive bladder. The diary shows a normal total output passed in small amounts, so the difficulty is storage. Triggers such as arriving home become learnt, and going just in case reinforces the pattern.
  rebuttals:
    - Stress incontinence causes leakage with coughing or effort, without a preceding urge.
    - Retention with overflow would leave a large volume in the bladder after voiding.
    - Polyuria means an output above about 40 mL/kg a day, usually with voids of normal size.
  management: Offer at least six weeks of bladder training, lengthening the interval by about 15 minutes at a time. Teach her to stand still, contract the pelvic floor and let the urge pass. Reduce caffeine gradually without restricting fluid. Discuss medication if this fails, and refer promptly for blood in the urine or persistent bloating.
  pathologyIds: [overactive-bladder]
  testIds: []
  topicIds: [urinary-incontinence]

- id: heaviness-by-evening
  title: A dragging feeling by the evening
  area: pelvic
  patient: A 62-year-old nursery assistant, who has had three vaginal births, with six months of vaginal heaviness.
  history: It is absent on waking and builds through a day of lifting toddlers. She strains to open her bowels. There is no bleeding, and she empties her bladder fully. On examination, with consent, the front wall of the vagina descends during a maximal strain until its lowest point is level with the hymen. The cervix and back wall are well supported.
  question: What stage is this on the Pelvic Organ Prolapse Quantification system?
  options: [Stage I, Stage II, Stage III, Stage IV]
  correctIndex: 1
  reasoning: The system measures the leading edge against the hymen during maximal strain. Stage II covers the range from 1 cm above it to 1 cm below it, and is about where many women first notice symptoms. Treatment is guided by how much it bothers her, because stage and symptoms correspond only loosely.
  rebuttals:
    - In stage I the leading edge stays more than 1 cm above the hymen.
    - In stage III the leading edge comes more than 1 cm beyond the hymen.
    - In stage IV the vagina is almost completely everted.
  management: Offer at least 16 weeks of supervised pelvic floor muscle training, which improves symptoms more than it changes anatomy. Treat the constipation, teach defaecation with a footstool and without breath holding, and spread lifting through the day. A pessary can be added, with a surgical opinion if she remains troubled.
  pathologyIds: [pelvic-organ-prolapse]
  testIds: []
  topicIds: [prolapse-and-pelvic-pain, pelvic-floor-and-its-assessment]

- id: a-year-of-squeezes
  title: A year of exercises from a leaflet
  area: pelvic
  patient: A 51-year-old cashier whose stress leakage has worsened despite a year of daily pelvic floor exercises.
  history: She learnt them from a leaflet and has never been examined. With her consent, you watch and palpate as she performs her usual squeeze. She takes a breath and holds it, her upper abdomen braces, and the perineum bulges towards you. Your examining finger is pushed outwards, with no sense of closure around it. Perineal sensation is normal.
  question: What does the examination show?
  options: [She is bearing down when she means to lift, She has a grade 3 contraction with a lift, She has an overactive and shortened pelvic floor, She has a complete pudendal nerve lesion]
  correctIndex: 0
  reasoning: A correct contraction closes the openings and draws the perineum inwards and upwards. Descent with breath holding is straining, which stretches the supports that she is trying to strengthen. A substantial minority of women cannot contract correctly from written or brief verbal instruction, which is why technique should be checked before training.
  rebuttals:
    - Grade 3 on the modified Oxford scale is a moderate squeeze with a definite inward lift.
    - An overactive pelvic floor feels tight and often tender, and is slow to let go.
    - A complete pudendal lesion would be expected to reduce perineal sensation as well.
  management: Stop the present routine. In side lying, try cues such as holding back wind during a gentle breath out, with feedback from palpation, a mirror or ultrasound. Consider electrical stimulation if she still cannot find the muscles. Begin three months of strengthening only when the lift is reliable.
  pathologyIds: [stress-urinary-incontinence]
  testIds: []
  topicIds: [pelvic-floor-and-its-assessment, urinary-incontinence]

- id: one-minute-of-warning
  title: Less than a minute of warning
  area: pelvic
  patient: A 33-year-old designer, four months after a forceps birth with a third-degree tear that was repaired at once.
  history: She feels the need to open her bowels normally and can tell wind from stool, but cannot hold on for more than a minute. She has had three accidents while hurrying to the toilet, all with soft stool. There is no soiling without her knowledge. The wound has healed, saddle sensation is normal and nothing passes through the vagina.
  question: Weakness of which muscle best explains this pattern?
  options: [Internal anal sphincter, Ischiocavernosus, Obturator internus, External anal sphincter]
  correctIndex: 3
  reasoning: The striated external sphincter provides the voluntary squeeze that defers defaecation once the rectum fills. When it is weak, the person feels the call but cannot resist it, which is urge faecal incontinence. Every third-degree tear involves this muscle, and loose stool makes the weakness much more apparent.
  rebuttals:
    - The internal sphincter supplies most resting tone, and its failure causes passive soiling without awareness.
    - Ischiocavernosus acts on the clitoris and has no part in closing the anal canal.
    - Obturator internus lines the pelvic wall and rotates the hip.
  management: Train strong, sustained and quick anal squeezes for at least three months, with biofeedback if helpful. Firm the stool through diet, discuss medication with her doctor and practise deferring in safe conditions. Ask about mood and intimacy. Persistent symptoms need endoanal ultrasound and specialist review, as does planning for another birth.
  pathologyIds: [faecal-incontinence]
  testIds: []
  topicIds: [labour-and-postnatal-recovery, pelvic-floor-and-its-assessment]

- id: three-courses-of-antibiotics
  title: Perineal pain after three courses of antibiotics
  area: pelvic
  patient: A 36-year-old financial analyst with nine months of aching in the perineum, referred by a urologist.
  history: It is worse with sitting, under stress and after ejaculation, and his stream is hesitant. Cultures have always been negative and antibiotics made no difference. He has been doing 100 pelvic floor squeezes a day, and feels worse. On rectal examination, with consent, levator ani is tense, reproduces his pain when pressed and barely lets go after a contraction. Sensation is normal.
  question: Which approach is most appropriate?
  options: [Longer and stronger pelvic floor holds, Heavy abdominal bracing exercises, Pelvic floor relaxation and lengthening, A request for a fourth antibiotic]
  correctIndex: 2
  reasoning: He has chronic pelvic pain syndrome with an overactive pelvic floor. Tender muscles that fail to relax can account for both the pain and the hesitant stream. Treatment aims to restore release and to calm a sensitised system, and trials of myofascial physiotherapy are encouraging, though small.
  rebuttals:
    - Stronger holds add work to muscles that already cannot rest, as his own experiment has shown.
    - Heavy abdominal bracing recruits the pelvic floor as well and tends to increase its tension.
    - Further antibiotics are not recommended when cultures are negative and earlier courses have failed.
  management: Stop the squeezes. Teach diaphragmatic breathing with a conscious release of the pelvic floor, hip stretches and regular breaks from sitting, and offer gentle manual treatment or biofeedback. Explain that pain does not mean infection. Add walking and stress management, and review over about three months.
  pathologyIds: [chronic-pelvic-pain-syndrome]
  testIds: []
  topicIds: [mens-pelvic-health, prolapse-and-pelvic-pain]

- id: dry-at-night-wet-on-the-golf-course
  title: Dry in bed, wet on the golf course
  area: pelvic
  patient: A 66-year-old retired bank manager, ten weeks after a radical prostatectomy.
  history: He is now dry at night and when sitting, but leaks as he rises from a chair, bends or swings a club. His 24-hour pad weight has fallen from 300 g to 80 g. He does his exercises lying down, where ultrasound shows a correct contraction that he can hold for ten seconds, ten times. His stream is good and he has no urgency.
  question: How should his programme be progressed?
  options: [Triple the number of holds that he does lying down, Train upright and contract before provoking tasks, Hold a maximal contraction throughout each walk, Halve his fluid intake on the days that he plays]
  correctIndex: 1
  reasoning: Surgery removes part of the smooth muscle sphincter, so continence during effort depends more on the striated sphincter. He has good control lying down but leaks when gravity and abdominal pressure act together. Training should now be specific to those moments, with a contraction timed just ahead of the movement.
  rebuttals:
    - More holds lying down rehearse a task that he has mastered and may only tire the muscle.
    - A maximal contraction cannot be sustained through a walk, and the fatigue would increase leakage.
    - Halving his fluids risks dehydration and concentrated urine that irritates the bladder.
  management: Use the cue of shortening the penis, in standing and then during sit-to-stand, bending and practice swings. Repeat the pad test monthly, and explain that improvement often continues for a year. Ask about erectile function. Refer back to urology if troublesome leakage has stopped improving at six to twelve months.
  pathologyIds: [stress-urinary-incontinence]
  testIds: []
  topicIds: [mens-pelvic-health, urinary-incontinence]

- id: heavy-leg-in-pregnancy
  title: A leg that feels too heavy to lift
  area: pelvic
  patient: A 31-year-old teacher, 26 weeks into her second pregnancy, with pain over the pubis and right buttock.
  history: Turning in bed, climbing stairs and standing on one leg to dress all hurt. The baby is moving normally, and she has no bleeding, tightenings or urinary symptoms. Lying briefly on her back, she finds it very hard to raise the straight right leg 20 cm. When you press the two sides of her pelvis together, it lifts easily. Reflexes and sensation are normal.
  question: What does the change with compression suggest?
  options: [Impaired load transfer through the pelvis, Weakness from an upper lumbar root lesion, A rupture of the pubic symphysis, Raised tension in the sciatic nerve]
  correctIndex: 0
  reasoning: The active straight leg raise tests how well load passes between trunk and leg. Heaviness that eases with manual compression is characteristic of pregnancy-related pelvic girdle pain, and suggests that a belt and muscle training may help. It does not show that the pelvis is damaged or out of place.
  rebuttals:
    - Weakness from a root lesion would not vanish when the pelvis was compressed.
    - Rupture of the symphysis is a rare injury, usually of delivery, that makes walking almost impossible.
    - Sciatic sensitivity is tested by a passive raise and produces pain down the back of the leg.
  management: Reassure her that the pelvis is strong. Try a pelvic belt for walking, and suggest sitting to dress and a pillow between the knees. Prescribe individual trunk, hip and pelvic floor exercise, avoiding long spells on her back. Discuss comfortable positions for labour. Most women recover within a few months of the birth.
  pathologyIds: [pelvic-girdle-pain]
  testIds: [active-straight-leg-raise, thigh-thrust, faber]
  topicIds: [pregnancy-and-exercise, hip-and-pelvic-motion]

- id: rib-pain-at-antenatal-class
  title: Rib pain at the antenatal class
  area: pelvic
  patient: A 39-year-old woman, 34 weeks into her first pregnancy, who asks for a stretch to ease her right lower ribs.
  history: The pain began last night and is constant, whatever her position. She also has a frontal headache that paracetamol has not helped, and has noticed sparkles in her vision. Her face looks puffy and her rings became tight this week. Trunk movement and pressure on the ribs change nothing. Her blood pressure is 158/106 mmHg.
  question: What should you do?
  options: [Teach side stretches and review her next week, Let her join in with the seated exercises only, Advise rest and a midwife visit within a week, Send her to the maternity unit immediately]
  correctIndex: 3
  reasoning: Blood pressure of 140/90 mmHg or more after 20 weeks, with headache, visual disturbance and sudden swelling, suggests pre-eclampsia. Pain under the right ribs that is not mechanical may come from the liver and marks severe disease. It can progress within hours to seizures, stroke or placental abruption.
  rebuttals:
    - Side stretches suit mechanical rib pain, which would vary with posture and movement.
    - Even seated exercise is contraindicated when pre-eclampsia is suspected.
    - A visit within a week is far too late for a condition that can worsen in hours.
  management: Telephone the maternity unit with her symptoms and reading, and arrange emergency transport. She must not drive. Stay with her somewhere quiet, and ask about the baby's movements. If she has a seizure, turn her onto her left side and protect the airway. She should resume exercise only on obstetric advice.
  pathologyIds: []
  testIds: []
  topicIds: [pregnancy-and-exercise, hypertension, red-and-yellow-flags]

- id: ready-to-run-after-birth
  title: Ready to run again after the baby?
  area: pelvic
  patient: A 30-year-old veterinary nurse who wants to return to running, 14 weeks after an uncomplicated vaginal birth.
  history: She is breastfeeding and walks for 40 minutes without symptoms. The gap between her rectus muscles is 2 cm at the umbilicus, with good tension and no doming. Her thighs ached for a day after she restarted squats. During a minute of jogging on the spot she feels a dragging heaviness in the vagina, which lasts for the rest of the appointment.
  question: Which finding is a reason to postpone running?
  options: [The 2 cm gap between the recti, The fact that she is breastfeeding, The vaginal heaviness during jogging, The aching thighs after her squats]
  correctIndex: 2
  reasoning: Heaviness or leakage during impact suggests that the pelvic floor cannot yet manage the load, and may indicate prolapse. Guidance, which rests largely on expert opinion, suggests returning at around three months only if walking, jogging on the spot and hopping provoke no such symptoms. Time since the birth is not enough by itself.
  rebuttals:
    - A 2 cm gap with good tension is within the range commonly found after birth and does not prevent running.
    - Breastfeeding is compatible with running, given a supportive bra and enough food and fluid.
    - A day of aching thighs is a normal response to resuming strength work.
  management: Offer a pelvic floor examination, including in standing, and start an individual training programme. Maintain fitness with cycling and uphill walking, and strengthen the calves and hips. Consider a pessary. Repeat the impact tests in four to six weeks, then begin short run-walk intervals if they are symptom-free.
  pathologyIds: [pelvic-organ-prolapse]
  testIds: [single-heel-raise]
  topicIds: [labour-and-postnatal-recovery, prolapse-and-pelvic-pain]

- id: hot-leg-at-drainage-appointment
  title: A hot leg at a routine appointment
  area: pelvic
  patient: A 57-year-old woman with lymphoedema of the left leg after pelvic node removal for endometrial cancer.
  history: The swelling has been stable in a compression stocking for a year. She arrives for her review feeling shivery and sick. Since last night a tender, hot, red area has spread from the foot to the upper shin, and the leg is tighter. The skin between two toes is cracked. Her temperature is 38.3 °C and her pulse is 102 beats per minute.
  question: What is the right action today?
  options: [Give extra manual lymphatic drainage, Withhold treatment and get urgent medical care, Apply firmer multilayer compression bandages, Advise elevation and review her in a week]
  correctIndex: 1
  reasoning: Spreading redness, heat and fever in a lymphoedematous limb indicate cellulitis, probably entering through the cracked skin. Impaired lymph drainage weakens local immunity, so infection can advance quickly to sepsis. Each episode damages more lymphatics and makes another likelier, which is why antibiotics must not be delayed.
  rebuttals:
    - Manual lymphatic drainage is contraindicated during acute infection.
    - Firmer bandaging would be very painful and would hide the spread of the redness.
    - Elevation eases the swelling but leaves a spreading infection untreated.
  management: Arrange immediate medical assessment, including screening for sepsis and thrombosis, and mark the edge of the redness. Leave the stocking off and elevate the leg until compression is tolerable again, then check its fit. Afterwards treat any fungal infection and reinforce skin care. Two episodes in a year warrant considering preventive antibiotics.
  pathologyIds: [lymphoedema, deep-vein-thrombosis]
  testIds: []
  topicIds: [lymphoedema, infection-and-sepsis]

- id: urgency-and-a-tight-waistband
  title: New urgency and a tight waistband
  area: pelvic
  patient: A 63-year-old retired civil servant who refers herself for bladder training.
  history: Urgency and frequency began three months ago, after a lifetime without bladder trouble. Over the same period her abdomen has been bloated almost every day, and she has a dull pelvic ache. She feels full after a few mouthfuls and has lost 3 kg, although her waistbands are tighter. Urinalysis is normal. Her sister had breast cancer at 44. She has not seen a doctor.
  question: What is the most appropriate next step?
  options: [Urgent medical assessment for a pelvic mass, Six weeks of bladder training and then review, A dietitian's advice for an irritable bowel, A pessary fitting for a presumed prolapse]
  correctIndex: 0
  reasoning: Persistent bloating, early fullness, pelvic pain and new urinary urgency are the recognised warning symptoms of ovarian cancer, especially after 50. A mass or fluid presses on the bladder and stomach. Weight loss with a growing waist, and a close relative with early breast cancer, add to the concern.
  rebuttals:
    - Bladder training would treat one symptom while its cause went uninvestigated for six weeks.
    - Irritable bowel syndrome rarely begins after 50 and does not cause weight loss.
    - A prolapse causes vaginal heaviness or a bulge and would not explain her loss of appetite.
  management: Explain calmly that these symptoms together need a medical explanation first. With her consent, contact her doctor today to request examination, a CA125 blood test and pelvic ultrasound, with referral on the suspected cancer pathway as indicated. Confirm that she has been seen before offering any bladder treatment.
  pathologyIds: []
  testIds: []
  topicIds: [red-and-yellow-flags, neoplasia, urinary-incontinence]
