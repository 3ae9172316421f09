- id: second-stage
  type: mcq
  difficulty: 1
  section: The stages of labour
  prompt: Which event marks the start of the second stage of labour?
  options:
  - Rupture of the membranes
  - The first regular contractions
  - Delivery of the placenta
  - Full cervical dilatation
  answerIndex: 3
  explanation: The second stage begins at full cervical dilatation, 10 cm, and ends with the birth of the baby. Rupture of the membranes defines no stage, since it can happen before labour or at any time during it.
- id: first-stage-level
  type: mcq
  difficulty: 3
  section: Helping during labour
  prompt: At which spinal level are TENS electrodes placed for the uterine pain of the first stage of labour?
  options:
  - T4–T8
  - T10–L1
  - L3–L5
  - S2–S4
  answerIndex: 1
  explanation: Afferents from the uterus and cervix enter the cord at T10 to L1, so electrodes there target first-stage pain. A second pair is placed at S2–S4, but those segments carry the vaginal and perineal pain of the second stage.
- id: tear-degree
  type: mcq
  difficulty: 2
  section: Perineal trauma
  prompt: A perineal tear involves the external anal sphincter but not the anorectal lining. How is it classified?
  options:
  - First degree
  - Second degree
  - Third degree
  - Fourth degree
  answerIndex: 2
  explanation: A tear that involves the anal sphincter but spares the anorectal lining is third degree. It would be fourth degree only if that lining were torn too, while a second-degree tear stops at the perineal muscles.
- id: diastasis-structure
  type: mcq
  difficulty: 1
  section: Separation of the abdominal muscles
  prompt: Which structure widens in diastasis recti?
  options:
  - The linea alba
  - The inguinal ligament
  - The pubic symphysis
  - The perineal body
  answerIndex: 0
  explanation: The linea alba stretches and thins, increasing the distance between the two rectus muscles without any tear or hernia. The pubic symphysis can also widen in pregnancy, but it is a pelvic joint and its separation is a different condition.
- id: heaviness-running
  type: mcq
  difficulty: 3
  section: Returning to exercise
  prompt: At 14 weeks after giving birth, a woman feels vaginal heaviness whenever she jogs. What is the best advice?
  options:
  - Carry on, as 12 weeks have passed
  - Reduce impact and have the pelvic floor assessed
  - Avoid all exercise for the next year
  - Stop breastfeeding and try again
  answerIndex: 1
  explanation: Heaviness suggests that jogging exceeds her pelvic support, so she keeps to low-impact exercise while the floor is assessed and trained. Having passed 12 weeks is no reason to carry on, because readiness depends on symptoms more than dates.
- id: upright-labour
  type: tf
  difficulty: 1
  section: Helping during labour
  prompt: Upright positions and walking can shorten the first stage of labour.
  answerIndex: 0
  explanation: Trials in women without an epidural show a reduction of about an hour.
- id: caesarean-floor
  type: tf
  difficulty: 1
  section: The first days and weeks
  prompt: Women who give birth by caesarean have no need for pelvic floor training.
  answerIndex: 1
  explanation: Pregnancy itself loads the pelvic floor, whatever the mode of birth.
- id: stitches-wait
  type: tf
  difficulty: 2
  section: The first days and weeks
  prompt: Pelvic floor contractions must wait for six weeks if the perineum has been stitched.
  answerIndex: 1
  explanation: Gentle contractions can start in the first days, once any catheter is out and the woman has voided.
- id: forceps-risk
  type: tf
  difficulty: 2
  section: Perineal trauma
  prompt: Forceps delivery increases the risk of obstetric anal sphincter injury.
  answerIndex: 0
  explanation: The blades increase the stretch on the perineum and speed its distension.
- id: puerperium
  type: card
  difficulty: 1
  section: The first days and weeks
  prompt: What is the puerperium?
  explanation: The period of about six weeks after birth in which the reproductive organs return towards their former state.
- id: caesarean-care
  type: card
  difficulty: 2
  section: The first days and weeks
  prompt: What does early physiotherapy after a caesarean include?
  explanation: Walking within the first day, wound support for coughing, rolling to get out of bed and gentle pelvic floor exercise.
- id: running-readiness
  type: card
  difficulty: 3
  section: Returning to exercise
  prompt: What should a woman manage without symptoms before running after childbirth?
  explanation: A 30-minute walk, single-leg squats, jogging on the spot and hopping.
