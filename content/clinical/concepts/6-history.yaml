# Who the patient is, and what happened to them.
- id: infant
  ageRange: [0, 1]
  patterns:
    - baby, infant, newborn, neonate
  except: lift/carry/since/after/first/second/third/new/hold/up baby
- id: child
  ageRange: [0, 16]
  patterns:
    - child, toddler, boy, girl, kid, schoolboy, schoolgirl, teenager, adolescent, little one, $infant
  except: lift/carry/since/after/first/second/third/up/as/two/three child/toddler/kid
- id: older-adult
  ageRange: [65, 120]
  patterns:
    - elderly, frail, pensioner, older/old man/woman/lady/adult/people/person, care/nursing home, gran, nan, grandma, grandad, grandmother, grandfather, geriatric
  except: year old
- id: over-fifty
  isQualifier: true
  ageRange: [50, 120]
  patterns:
    - retired, postmenopausal, $older-adult
- id: fall
  patterns:
    - fall, fell, fallen, slipped, slid off, tripped, tumble, found on floor
  except: fall/fell asleep/apart, slipped disc, fallen arch
- id: major-trauma
  concern: alarming
  patterns:
    - collision, crash, high speed/energy/impact, rollover, run/knocked over, hit by car/van/bus, car/road/motorbike/motorcycle/bike accident, dived, diving, axial load, scrum collapsed, crush injury, over handlebars, landed on head/neck, head first, scrum went down, spear tackle
    - $fall, thrown, came off + ladder, horse, roof, scaffold, height, motorbike, bike, down stairs, downstairs, flight, metres, trampoline, tree
- id: trauma
  patterns:
    - trauma, injury, injured, accident, tackle, blow, struck, crushed, trapped under, kicked, assault, landed, whiplash, $fall, $major-trauma, twisted, wrenched, jarred, collided, stamped, smashed, hit by, missed step, hit on, went over
  except: crushing chest/central/pain
- id: head-injury
  concern: alarming
  patterns:
    - head injury/trauma/strike/knock/clash, concussion, concussed, knocked out
    - hit, bang, bump, knock, blow, struck, clash, crack, smack, whack, kicked + head, temple
- id: neck-manipulation
  patterns:
    - manipulation, chiropractor, chiropractic, hairdresser, rollercoaster, roller coaster, neck cracked/adjusted/clicked, osteopath, headlock
- id: fracture
  patterns:
    - fracture, broke, broken, cast, plaster, orif
- id: cancer-history
  concern: alarming
  patterns:
    - cancer, carcinoma, malignancy, metastases, metastatic, myeloma, lymphoma, leukaemia, melanoma, sarcoma, tumour, mastectomy, lumpectomy, chemotherapy, radiotherapy, oncology, tamoxifen, letrozole, psa, prostatectomy, hormone therapy/injections, immunotherapy, secondaries, remission
  except: worried/scared/afraid/fears cancer, about/might/could cancer
- id: bone-fragility
  concern: alarming
  patterns:
    - osteoporosis, osteoporotic, osteopenia, brittle/thin/weak bones, steroid, corticosteroid, prednisolone, alendronate, alendronic
  except: steroid/corticosteroid injection/inhaler/cream/jab
- id: infection-risk
  concern: alarming
  patterns:
    - immunosuppressed, immunocompromised, hiv, methotrexate, biologic, transplant, dialysis, tuberculosis, heroin, inject/iv/intravenous drug, chemotherapy, neutropenic, infection, sepsis, bacteraemia, epidural, raised/high crp, catheterised, cellulitis, pneumonia, bite, bitten, infliximab, adalimumab, etanercept, rituximab, anti tnf, azathioprine, weak immune
- id: diabetes
  patterns:
    - diabetes, diabetic, insulin, metformin
- id: abnormal-glucose
  patterns:
    - hypo, hypoglycaemia, ketones, ketoacidosis, fruity, pear drops, glucose/sugar/bm 0..3.9, glucose/sugar/bm 17..60
- id: recent-surgery
  patterns:
    - surgery, operation, postoperative, replacement, arthroplasty, arthroscopy, reconstruction, caesarean, c section, hysterectomy, discectomy, laminectomy, fusion, repair, laparotomy, microdiscectomy, decompression, post surgical
- id: clot-risk
  concern: alarming
  patterns:
    - long haul, flight, flew, flying, plane, long drive/journey/coach/car, bed rest/bound, bedbound, bedridden, immobile, immobilised, contraceptive, on/combined pill, hrt, thrombophilia, factor v, dvt, clot, cast, plaster, in boot, lorry driver, plaster, hospital stay
  except: flight stairs, one/two flight
- id: anticoagulant
  concern: alarming
  patterns:
    - anticoagulant, anticoagulated, warfarin, apixaban, rivaroxaban, edoxaban, dabigatran, doac, clopidogrel, blood thinner/thinning, heparin, haemophilia
- id: cardiac-risk
  patterns:
    - hypertension, hypertensive, high blood pressure, cholesterol, statin, smoker, smokes, stent, angina, heart attack/disease/failure, ihd, bypass, cabg, cardiac, atrial fibrillation, $diabetes
  except: non smoker
- id: pregnancy
  patterns:
    - pregnant, 4..42 40, pregnancy, trimester, gestation, antenatal, expecting, missed/late period, period late
- id: postpartum
  patterns:
    - postpartum, postnatal, post partum/natal, childbirth, gave/giving birth, after/since birth/delivery/baby, new mum/mother
- id: spinal-cord-injury
  patterns:
    - spinal cord injury, tetraplegia, tetraplegic, quadriplegia, quadriplegic, paraplegia, paraplegic, spinal injury, paralysed from
- id: blocked-catheter
  concern: alarming
  patterns:
    - catheter + blocked, kinked, not draining, bypassing, empty
- id: flushing
  concern: alarming
  patterns:
    - flushed, blotchy, goosebumps, goose bumps, red face, stuffy/blocked nose
- id: shunt
  concern: alarming
  patterns:
    - shunt, hydrocephalus
- id: known-neurological-condition
  isQualifier: true
  patterns:
    - multiple sclerosis, ms, parkinson, parkinsons, cerebral palsy, motor neurone, mnd, spina bifida, post/previous/old/chronic/since/after/following stroke, stroke rehab/rehabilitation/survivor, $spinal-cord-injury
    - stroke + weeks/months/years ago, last year
- id: bulging-fontanelle
  patterns:
    - bulging, tense, swollen + fontanelle, soft spot
- id: poor-feeding
  concern: alarming
  patterns:
    - not/poor/refusing/off/stopped/unable feed/drinking/bottle, dry nappies, fewer/no wet nappies, high pitched cry, inconsolable, weak cry
- id: inconsistent-history
  concern: alarming
  patterns:
    - non accidental, safeguarding, cigarette burn, bite/grip/finger/fingertip marks, no explanation, different ages/stages/colours, unable explain, not know how, no history injury/trauma offered/given
    - story, explanation, account + changes, inconsistent, vague, not fit/match/add, differ, conflicting
    - unexplained + bruise, fracture, injury, burn
- id: minor-collision
  concern: reassuring
  patterns:
    - low speed, rear end/ended, shunted, whiplash, from behind, minor collision/accident/crash, cleared
- id: lax-ligament-risk
  concern: alarming
  patterns:
    - rheumatoid, down/downs syndrome, ehlers, marfan, with downs
- id: recent-illness
  patterns:
    - gastroenteritis, diarrhoea, food poisoning, campylobacter, stomach/tummy bug, flu, virus, viral, covid, infection
- id: overweight
  patterns:
    - overweight, obese, obesity, heavy/big/chubby/large lad/boy/girl/build, big/heavy for age, bmi 30..70, high bmi
- id: improving
  isQualifier: true
  concern: reassuring
  patterns:
    - improving, improved, getting better, better each/every day/week, easing, settling, resolving, fading, healed, healing well, progressing well, recovered, cleared up
- id: stable
  isQualifier: true
  concern: reassuring
  patterns:
    - stable, unchanged, usual, baseline, longstanding, long standing, residual, for years, same for/as/since, well controlled, recurrent, flare
- id: mild
  isQualifier: true
  concern: reassuring
  patterns:
    - mild, slight, minor, niggle, twinge, grumbling, 1..4 10, 1..4 out 10
- id: mechanical-pattern
  isQualifier: true
  concern: reassuring
  patterns:
    - ease, settle, relieved, better, goes, loosens, helps, passes, fine + rest, movement, moving, heat, walking, stretching, sitting, lying, paracetamol, ibuprofen, position, morning, minutes
    - mechanical, only hurts/aches/when/on/after, aggravated by, warms up with/then/after
- id: generally-well
  isQualifier: true
  concern: reassuring
  patterns:
    - otherwise well/fit/healthy/fine, feel/sleep/feeding/eating/systemically/generally/moving well, well in, fit and well, normal, normally, fine, intact, afebrile, apyrexial, clear, full range/power/strength, fwb, carried/played on
- id: deliberate
  isQualifier: true
  concern: reassuring
  patterns:
    - deliberate, deliberately, on purpose, intentional, intentionally, slimming, dieting, diet
- id: airway-disease
  patterns:
    - asthma, asthmatic, copd, emphysema, bronchiectasis, cystic fibrosis
- id: dislocation
  patterns:
    - dislocated, dislocation
- id: locked-joint
  patterns:
    - locked knee, knee locked, springy block
- id: fluid-gain
  patterns:
    - gained, gain, up, put on + 2..9 kg/kilos/lb/pounds + days, week
- id: exertional-trigger
  patterns:
    - uphill, up hill, hills, on exertion, exertional, hurrying, brisk/fast walk, walk briskly/fast/quickly, climbing stairs, when/on/with walking, when/on/with stairs, for bus, whenever stairs/walk, on treadmill
- id: bone-pain
  patterns:
    - tender, $pain + mid femur, shaft, bone, along femur/humerus
- id: throat-pressure
  patterns:
    - heavy, tight, pressure, ache, choking + throat
- id: pulsatile-tinnitus
  patterns:
    - pulsing, pulsatile, whooshing + $ear, tinnitus
- id: limb-ataxia
  patterns:
    - dysmetria, past pointing, unable touch nose, skew, vertical nystagmus, direction changing, hiccups
- id: finger-tendon-injury
  patterns:
    - mallet, jersey finger
    - fingertip, end joint, dip + unable straighten/bend/flex/extend, droops
- id: skill-regression
  patterns:
    - regression, regressing, losing/lost skills/milestones, stopped sitting/crawling/talking
