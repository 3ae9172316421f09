- id: post-surgery-type
  type: mcq
  difficulty: 1
  section: Incontinence after prostatectomy
  prompt: Which type of incontinence is commonest after radical prostatectomy?
  options:
  - Stress incontinence
  - Overflow incontinence
  - Functional incontinence
  - Urge incontinence
  answerIndex: 0
  explanation: Surgery removes much of the smooth muscle sphincter, so urine leaks when standing up or coughing raises abdominal pressure. Overflow incontinence is linked with an enlarged prostate obstructing the outlet, whereas prostatectomy leaves the outlet too weak.
- id: best-cue
  type: mcq
  difficulty: 2
  section: Training before and after surgery
  prompt: Which cue best recruits the male external urethral sphincter?
  options:
  - Squeeze the buttocks
  - Pull in the abdomen
  - Shorten the penis
  - Bear down gently
  answerIndex: 2
  explanation: Cues aimed at the front of the pelvic floor, such as shortening the penis, produce most movement at the urethral sphincter. Squeezing the buttocks feels like a strong effort, but recruits the gluteal muscles, which cannot close the urethra.
- id: dribble-muscle
  type: mcq
  difficulty: 2
  section: Lower urinary tract symptoms
  prompt: Which muscle clears the last drops of urine from the male urethra?
  options:
  - Ischiocavernosus
  - Bulbospongiosus
  - Iliococcygeus
  - Cremaster
  answerIndex: 1
  explanation: Bulbospongiosus surrounds the bulb of the penis and compresses the urethra within it, so a firm contraction after voiding prevents dribbling. Its neighbour ischiocavernosus compresses the roots of the penis and increases rigidity during erection.
- id: pain-plan
  type: mcq
  difficulty: 3
  section: Chronic pelvic pain syndrome
  prompt: A 35-year-old has six months of perineal pain, sterile urine and a tender, tense pelvic floor. What is the best starting treatment?
  options:
  - A further course of antibiotics
  - Maximal strengthening holds
  - Strict fluid restriction
  - Pelvic floor relaxation work
  answerIndex: 3
  explanation: This is chronic pelvic pain syndrome with an overactive floor, so treatment begins with breathing and relaxation to reduce guarding. Further antibiotics are often tried under the label of prostatitis, but do not help when there is no infection.
- id: erection-pathway
  type: mcq
  difficulty: 3
  section: Erectile dysfunction
  prompt: Which pathway initiates penile erection?
  options:
  - Thoracolumbar sympathetic
  - Sacral parasympathetic
  - Lumbar somatic motor
  - Vagal parasympathetic
  answerIndex: 1
  explanation: Parasympathetic fibres from S2 to S4 travel in the cavernous nerves and relax the smooth muscle of the erectile tissue, letting it fill. The thoracolumbar sympathetic pathway controls the later event of emission.
- id: catheter-training
  type: tf
  difficulty: 1
  section: Training before and after surgery
  prompt: Strong pelvic floor exercises should be done while the catheter is in place after prostatectomy.
  answerIndex: 1
  explanation: They can irritate the bladder and healing urethra, so they are resumed after its removal.
- id: vascular-warning
  type: tf
  difficulty: 2
  section: Erectile dysfunction
  prompt: Erectile dysfunction can be an early sign of cardiovascular disease.
  answerIndex: 0
  explanation: The small penile arteries may show the effects of vascular disease before the coronary arteries do.
- id: prostatitis-bacteria
  type: tf
  difficulty: 2
  section: Chronic pelvic pain syndrome
  prompt: Most men with chronic prostatitis symptoms have a bacterial infection.
  answerIndex: 1
  explanation: About nine in ten have chronic pelvic pain syndrome without infection.
- id: afternoon-leak
  type: tf
  difficulty: 1
  section: Incontinence after prostatectomy
  prompt: Leakage after prostatectomy is often worse later in the day.
  answerIndex: 0
  explanation: The striated muscles that now maintain continence tire with time spent upright.
- id: milking
  type: card
  difficulty: 1
  section: Lower urinary tract symptoms
  prompt: What is urethral milking?
  explanation: Pressing behind the scrotum and stroking forwards after voiding, to empty the bulbar urethra.
- id: mirror-check
  type: card
  difficulty: 2
  section: Training before and after surgery
  prompt: What should a man see during a correct pelvic floor contraction?
  explanation: The base of the penis draws inwards and the scrotum lifts.
- id: androgen-deprivation
  type: card
  difficulty: 3
  section: Training before and after surgery
  prompt: Why do men on androgen deprivation therapy need resistance exercise?
  explanation: The treatment causes loss of muscle and bone and a gain in fat.
