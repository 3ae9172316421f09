- id: stress-urinary-incontinence
  name: Stress urinary incontinence
  otherNames: [SUI, Stress incontinence, Post-prostatectomy incontinence, Leaking on coughing]
  summary: Involuntary loss of urine on effort, coughing or sneezing, when bladder pressure exceeds urethral closure pressure.
  area: pelvic
  regions: [pelvis]
  presentation: Since my second baby I leak a little whenever I sneeze, laugh or run. I do not feel any urge beforehand, and I have given up my exercise class.
  signs:
    - Leakage at the moment of a cough with a comfortably full bladder
    - A weak, delayed or absent pelvic floor contraction
    - Normal voiding frequency on a bladder diary
  symptoms:
    - Small spurts of urine with exertion
    - Usually dry at night
  symptomIds: [urinary-leakage]
  causes:
    - Loss of urethral support after muscle, fascial or nerve injury
    - Sphincter weakness, including after prostate surgery
  riskFactors: [Pregnancy and vaginal birth, Obesity, Chronic cough or constipation, Increasing age]
  differentials: [Overactive bladder, Overflow incontinence, Urinary tract infection, Urogenital fistula, Pelvic organ prolapse]
  treatment: First-line care is supervised pelvic floor muscle training for at least three months, with at least eight contractions three times a day once correct technique is confirmed. Teach a contraction just before coughing or lifting, and address weight and constipation. Biofeedback or electrical stimulation helps those who cannot contract. A continence pessary is an option, followed by bulking injection, colposuspension or a sling.
  scaleIds: [ruis, modified-oxford]
  exerciseIds: [side-lying-pelvic-floor-contraction, seated-pelvic-floor-contraction, standing-quick-pelvic-floor-contractions, pelvic-floor-pre-contraction-with-cough, pelvic-floor-lift-with-load, pelvic-floor-jogging-preparation]
  topicIds: [urinary-incontinence, pelvic-floor-and-its-assessment, mens-pelvic-health]

- id: overactive-bladder
  name: Overactive bladder
  otherNames: [OAB, Urgency urinary incontinence, Urge incontinence, Irritable bladder]
  summary: Urinary urgency, usually with frequency and nocturia, with or without leakage and in the absence of infection.
  area: pelvic
  regions: [pelvis]
  presentation: As soon as my key is in the front door I am desperate, and I do not always make it. I go every hour and twice at night, and I know every toilet in town.
  signs:
    - Frequent small voids on a three-day bladder diary
    - Normal urinalysis and little residual urine after voiding
  symptoms:
    - A sudden compelling need to pass urine that is hard to defer
    - Triggers such as running water, cold or arriving home
  symptomIds: [urinary-urgency, urinary-leakage]
  causes:
    - Involuntary detrusor contractions or heightened bladder sensation, usually idiopathic
    - Loss of central inhibition in neurological disease
  riskFactors: [Increasing age, High caffeine intake, Obesity, Menopause, Prostatic enlargement]
  differentials: [Urinary tract infection, Stress urinary incontinence, Bladder cancer, Multiple sclerosis, Diabetes mellitus]
  treatment: Exclude infection and retention, and refer blood in the urine. Begin with at least six weeks of bladder training, lengthening the interval between voids with urge suppression and pelvic floor contractions. Reduce caffeine and normalise fluid intake. Next come a beta-3 agonist or an antimuscarinic, the latter with caution in older adults. Botulinum toxin and tibial or sacral nerve stimulation are later options.
  scaleIds: [ruis, ipss, modified-oxford]
  exerciseIds: [diaphragmatic-breathing, seated-pelvic-floor-contraction, urge-suppression-drill, standing-quick-pelvic-floor-contractions]
  topicIds: [urinary-incontinence, mens-pelvic-health]

- id: pelvic-organ-prolapse
  name: Pelvic organ prolapse
  otherNames: [Cystocele, Rectocele, Uterine prolapse, Dropped womb]
  summary: Symptomatic descent of the anterior or posterior vaginal wall, the uterus or the vaginal vault.
  area: pelvic
  regions: [pelvis]
  presentation: By the end of the day there is a heavy, dragging feeling down below, as if something is coming down. I can feel a soft bulge in the shower, and it goes away when I lie flat.
  signs:
    - Descent on straining, staged by its position relative to the hymen
    - A wide genital hiatus and weak levator ani
  symptoms:
    - A vaginal bulge or heaviness that worsens with standing
    - Incomplete emptying of the bladder or bowel
    - Discomfort during intercourse
  symptomIds: [pelvic-pain, voiding-difficulty, urinary-urgency, urinary-leakage]
  causes:
    - Stretching or avulsion of levator ani with failure of the supporting fascia
  riskFactors: [Vaginal birth and especially forceps delivery, Ageing, Obesity, Chronic straining, Previous hysterectomy]
  differentials: [Chronic pelvic pain syndrome, Vaginal cyst, Pelvic mass, Rectal prolapse]
  treatment: For stage 1 or 2 prolapse, offer at least 16 weeks of supervised pelvic floor muscle training, which improves symptoms more than anatomy. Treat constipation, support weight loss and adapt lifting while keeping the woman active. A pessary can be used at any stage, with vaginal oestrogen for atrophy. Surgery is offered for persisting bother, although recurrence is common. Unexplained bleeding needs urgent medical review.
  scaleIds: [modified-oxford, ruis]
  exerciseIds: [pelvic-floor-contraction-with-hips-raised, defaecation-position-and-technique, seated-pelvic-floor-contraction, standing-quick-pelvic-floor-contractions, pelvic-floor-pre-contraction-with-cough, pelvic-floor-lift-with-load]
  topicIds: [prolapse-and-pelvic-pain, pelvic-floor-and-its-assessment]

- id: faecal-incontinence
  name: Faecal incontinence
  otherNames: [Anal incontinence, Bowel incontinence, Accidental bowel leakage]
  summary: Involuntary loss of stool from sphincter damage, altered stool consistency or impaired rectal sensation.
  area: pelvic
  regions: [pelvis]
  referral: routine
  presentation: I had a bad tear giving birth, and now I get less than a minute's warning to reach the toilet. I cannot hold wind, and I am too embarrassed to go far from home.
  signs:
    - A weak voluntary squeeze with external sphincter damage
    - Low resting tone with internal sphincter damage
    - Perineal scarring, sore skin or a loaded rectum
  symptoms:
    - Urgency with leakage before reaching the toilet
    - Passive soiling without awareness
  symptomIds: [bowel-control-loss]
  causes:
    - Obstetric or surgical injury to the anal sphincters
    - Diarrhoea, impaction with overflow or neurological disease
  riskFactors: [Third- or fourth-degree perineal tear, Forceps delivery, Pelvic radiotherapy, Frailty and dementia]
  differentials: [Cauda equina syndrome, Colorectal cancer, Inflammatory bowel disease, Rectal prolapse]
  treatment: New loss of control with back pain or saddle numbness is an emergency, and bleeding or a changed bowel habit needs investigation. Otherwise clear any impaction, aim for a formed stool through diet and loperamide if appropriate, and establish a routine after meals. Add sphincter and pelvic floor training with biofeedback, and skin care. Irrigation, sacral nerve stimulation and sphincter repair are specialist options.
  scaleIds: [wexner-incontinence, modified-oxford]
  exerciseIds: [defaecation-position-and-technique, side-lying-pelvic-floor-contraction, seated-pelvic-floor-contraction, standing-quick-pelvic-floor-contractions, pelvic-floor-pre-contraction-with-cough]
  topicIds: [pelvic-floor-and-its-assessment, labour-and-postnatal-recovery]

- id: chronic-pelvic-pain-syndrome
  name: Chronic pelvic pain syndrome
  otherNames: [CPPS, Persistent pelvic pain, Pelvic floor myalgia, Chronic non-bacterial prostatitis]
  summary: Persistent pelvic pain in any sex, unexplained by infection or local disease and often with an overactive pelvic floor.
  area: pelvic
  regions: [pelvis]
  referral: routine
  presentation: For a year I have had a deep, burning ache between my legs that is worse when I sit. Sex hurts and I always feel as if I need a wee, but every test for infection is clear.
  signs:
    - Familiar pain on palpating levator ani or obturator internus
    - Raised resting tone with slow or incomplete relaxation
    - Sensitivity of the perineum or lower abdominal wall
  symptoms:
    - Perineal, genital or suprapubic pain for at least three to six months
    - Pain with intercourse or ejaculation, and urinary frequency or hesitancy
  symptomIds: [pelvic-pain, sitting-pain, urinary-urgency, voiding-difficulty, burning-pain]
  causes:
    - Peripheral and central sensitisation with protective muscle guarding
  riskFactors: [Previous pelvic infection or surgery, Endometriosis or irritable bowel syndrome, Anxiety, A history of trauma]
  differentials: [Endometriosis, Urinary tract infection, Pudendal neuralgia, Sacroiliac joint pain, Ovarian cancer]
  treatment: After medical assessment, explain the pain and agree each step of examination with explicit consent. Teach diaphragmatic breathing and pelvic floor relaxation, adding manual therapy, graded dilator use and general exercise as appropriate. Strengthening alone can aggravate an overactive floor. Persistent problems are best managed by a team that offers psychological and psychosexual therapy and medication for neuropathic pain.
  scaleIds: [nprs, csi, pdi, ipss]
  exerciseIds: [diaphragmatic-breathing, supine-butterfly-release, defaecation-position-and-technique, cat-camel, childs-pose-stretch, happy-baby-pelvic-floor-stretch]
  topicIds: [prolapse-and-pelvic-pain, mens-pelvic-health, pain-mechanisms-and-pain-assessment]

- id: pelvic-girdle-pain
  name: Pregnancy-related pelvic girdle pain
  otherNames: [PGP, Pelvic girdle pain, Symphysis pubis dysfunction, SPD]
  summary: Pain around the sacroiliac joints or pubic symphysis, affecting about one in five pregnant women.
  area: pelvic
  regions: [pelvis, lumbar]
  presentation: I am twenty-eight weeks pregnant and get a sharp pain in my pubic bone and buttock when I turn in bed. Stairs and getting out of the car are the worst.
  signs:
    - Familiar posterior pain on a gentle thigh thrust
    - Tenderness of the symphysis or long dorsal sacroiliac ligament
    - A heavy active straight leg raise that eases with pelvic compression
  symptoms:
    - Pain with rolling, walking and standing on one leg
    - Clicking at the pubis and reduced walking tolerance
  symptomIds: [pelvic-pain, buttock-pain, stair-pain, weight-bearing-pain, groin-pain]
  causes:
    - Changing load and increased tissue sensitivity; relaxin levels and laxity correlate poorly with pain
  riskFactors: [Previous back or pelvic girdle pain, Previous pelvic trauma, Strenuous work, Emotional distress]
  differentials: [Non-specific low back pain, Lumbar radiculopathy, Deep vein thrombosis, Preterm labour, Transient osteoporosis of the hip]
  treatment: Reassure the woman that her pelvis is strong and that most pain settles in the months after birth. Suggest pacing, sitting to dress and a pillow between the knees, with individual land or water exercise. A belt, manual therapy or crutches may help. Plan comfortable birth positions. Bleeding, rhythmic tightenings, fever or a swollen leg needs immediate maternity assessment.
  scaleIds: [nprs, qbpds]
  exerciseIds: [rolling-onto-side-in-bed, side-lying-to-sitting, seated-pelvic-floor-contraction, pelvic-rocking-on-birth-ball, four-point-abdominal-and-pelvic-floor-lift, supported-mini-squat, worktop-incline-plank]
  topicIds: [pregnancy-and-exercise, labour-and-postnatal-recovery]

- id: lymphoedema
  name: Lymphoedema
  otherNames: [Lymphedema, Lymphatic swelling, Breast cancer-related lymphoedema]
  summary: Chronic swelling from failed lymph drainage, with gradual fibrosis, fat deposition and a risk of cellulitis.
  area: medical
  regions: [whole-body]
  referral: urgent
  presentation: A year after my breast cancer treatment, my arm feels heavy and my rings and sleeve are tight. It used to go down overnight, but now it stays swollen.
  signs:
    - Increased limb volume that pits early and becomes firm later
    - Inability to pinch the skin at the base of the second toe or finger (Stemmer sign)
    - Thickened skin and deepened folds
  symptoms:
    - Heaviness and tightness rather than severe pain
    - Repeated skin infections
  symptomIds: [limb-swelling, loss-of-range]
  causes:
    - Lymph node removal, radiotherapy, tumour or filariasis
    - Primary malformation of the lymphatics
  riskFactors: [Axillary or groin node clearance, Obesity, Previous cellulitis, Venous disease and immobility]
  differentials: [Deep vein thrombosis, Heart failure, Lipoedema, Cancer recurrence, Cellulitis]
  treatment: New swelling needs prompt exclusion of thrombosis and recurrent cancer. Decongestive therapy combines multilayer bandaging, exercise and skin care, followed by a fitted compression garment; manual lymphatic drainage adds an uncertain amount. Check the arterial supply before compressing a leg. Slowly progressed resistance training is safe. A hot red limb needs same-day antibiotics. Microsurgery or liposuction suits selected people.
  scaleIds: [uefi-20, lefs]
  exerciseIds: [diaphragmatic-breathing, ankle-pumps, elevated-fist-pumps, backward-shoulder-rolls, forward-wall-walk, double-leg-heel-raise, dumbbell-biceps-curl, nordic-pole-walking]
  topicIds: [lymphoedema, breast-cancer-rehabilitation, oedema-thrombosis-and-embolism]
