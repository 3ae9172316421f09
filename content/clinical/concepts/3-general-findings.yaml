# General, cardiovascular, respiratory and abdominal findings.
- id: swelling
  patterns:
    - swelling, swollen, puffy, puffed up, oedema, oedematous, effusion, ballooned, blew/blown up, twice size, like balloon
- id: heat
  concern: alarming
  patterns:
    - hot, warm, warmer, warmth, boiling
  except: warm up, hot water/bath/shower/pack/weather
- id: redness
  concern: alarming
  patterns:
    - red, reddened, erythema, erythematous, angry, inflamed, scarlet, crimson, fiery
  except: red flag
- id: bruising
  patterns:
    - bruise, ecchymosis, black and blue, haematoma
- id: fever
  concern: alarming
  patterns:
    - fever, feverish, febrile, pyrexia, pyrexial, rigors, chills, shiver, shivery, burning up, hot and cold, high/raised/running/spiking/got/with/and temperature, hot and shaky/sweaty, teeth chattering, roasting, shaking with cold, sweats and shakes, got/with/and shakes, hot and flushed/miserable/floppy, shaking chills, sweats and chills, low grade temperature
    - temperature + sore throat, child, shiver, spiking, up
    - 38.1..38.9, 39.1..39.9, 40.1..40.9
    - temperature, t + 37.8..43, 100..107
    - 37.8..43 c
- id: sweating
  concern: alarming
  patterns:
    - sweat, sweaty, clammy, diaphoretic, diaphoresis, perspiring, drenched, damp over
- id: night-sweats
  concern: alarming
  patterns:
    - sweat, drenched, soaked + night, sheets, nocturnal
- id: pallor
  concern: alarming
  patterns:
    - pale, pallor, grey, gray, ashen, pasty, white as, went/gone/looks/turned white, washed out, mottled, horrible/awful/terrible/dreadful colour, drained colour, colour drained, waxy
- id: cyanosis
  concern: alarming
  patterns:
    - cyanosis, cyanosed, cyanotic, going/gone/turning/went/looks blue
    - blue, bluish, dusky + lips, tongue, face, mouth
- id: malaise
  concern: alarming
  patterns:
    - unwell, malaise, poorly, feel/felt/look/seem ill/awful/rough/terrible/dreadful/rotten/lousy, flu like, fluey, toxic, run down, not well, not himself/herself/myself/themselves, miserable, irritable, like death, doom, off colour, systemically
  except: poorly controlled/localised
- id: fatigue
  patterns:
    - fatigue, tired, exhausted, no/low energy, worn out, shattered, knackered
- id: weight-loss
  concern: alarming
  patterns:
    - cachexia, cachectic, getting/got/looks thinner, wasting away
    - down, dropped, lighter + dress/clothes/trouser size, notch, stone, kg, kilo
    - lost, loss, lose, dropped, dropping, falling off, shed + weight, stone, kg, kilo, kilogram, lb, pounds
    - clothes, trousers + loose, looser, hanging off, baggy
  except: weight bear, on purpose, trying/wants/needs lose, deliberately/intentionally lost, intentional/deliberate weight
- id: appetite-loss
  concern: alarming
  patterns:
    - off food, no appetite, not eating/hungry, anorexia
    - $reduced + appetite
- id: nausea
  concern: alarming
  patterns:
    - nausea, nauseous, nauseated, queasy, sick
  except: sick leave/note, off sick
- id: vomiting
  concern: alarming
  patterns:
    - vomit, throwing/threw/thrown up, puking, keeps sick, sick twice/again, sick 2..9 times, sick three/four/several times
- id: rash
  concern: alarming
  patterns:
    - rash, petechiae, petechial, purpura, purpuric, purple/red spots/blotches/dots, hives, urticaria, welts, itchy over
- id: non-blanching-rash
  patterns:
    - non blanching, nonblanching, petechiae, petechial, purpura, purpuric, glass/tumbler test, purple spots/rash
    - rash, spots, blotches, dots, marks + not/unable fade/blanch/disappear/go, glass, tumbler
- id: fainting
  concern: alarming
  patterns:
    - faint, syncope, syncopal, presyncope, blackout, blacked/passed out, collapsed, keeled over, drop attack, slumped, nearly passed, going pass out, passing out
  except: arch/knee/lung/lobe/lobar/foot/ankle collapse, collapsed arch/lung
- id: dizziness
  concern: alarming
  patterns:
    - dizzy, lightheaded, giddy, woozy, vertigo
- id: palpitations
  concern: alarming
  patterns:
    - palpitations, irregular pulse/heartbeat, icd/defibrillator shocked/fired/went/gone
    - heart, heartbeat + racing, pounding, fluttering, thumping, skipping, hammering
- id: tachycardia
  concern: alarming
  patterns:
    - tachycardia, tachycardic, tachy, fast/rapid/racing/thready pulse/heart, pulse/heart racing/fast, hr/pulse 105..260, heart/pulse rate 105..260
    - heart, pulse + up/at 140..260
- id: hypotension
  concern: alarming
  patterns:
    - hypotension, hypotensive, low blood pressure, blood pressure 40..95, blood pressure low/dropping/falling, shocked
  except: electric shock
- id: severe-hypertension
  concern: alarming
  patterns:
    - blood pressure 160..300, systolic 160..300, blood pressure shot/soaring/spiked/rising/high/raised/up
- id: hypoxia
  concern: alarming
  patterns:
    - hypoxia, hypoxic, hypoxaemia, hypoxaemic
    - saturation, oxygen level, oximeter, desaturating + 50..91
- id: fast-breathing
  concern: alarming
  patterns:
    - tachypnoea, tachypnoeic, respiratory rate 24..99, 24..99 breaths, panting
    - breathing + fast, faster, rapid, rapidly, quickly
- id: breathlessness
  concern: alarming
  patterns:
    - breathless, short/out breath/puff, winded, puffed, gasping, air hunger, catch/get breath, enough air, for breath/air, unable fill lungs, unable get air, puffing, small/shallow breaths, unable take proper/full/deep breath
    - $difficulty, laboured + breathe
  except: puffed up
- id: respiratory-distress
  patterns:
    - gasping, stridor, grunting, silent chest, tracheal tug, nasal flaring, head bobbing, recession, indrawing, respiratory distress, fighting/struggling for breath/air, unable/struggling breathe, stopped breathing, apnoea, tripod, too puffed/breathless talk/speak, words at time, not breathing, accessory muscles, unable clear secretions, gurgling, wheeze gone quiet, unable finish what, unable speak properly, harsh noise, barking, noisy breathing in
    - unable, not able, too breathless, barely + sentence
    - sucking, pulling in, drawing in + ribs, chest
    - speak, talk + single words, few words
  except: sleep apnoea
- id: reliever-failure
  concern: alarming
  patterns:
    - inhaler, reliever, salbutamol, ventolin, puffer, nebuliser, gtn, spray + not helping/working/touching/relieved/eased/responding/settling/shifted, no relief/effect/better/difference, despite, unrelieved, nothing
    - inhaler, pump, spray + not anything/lasting/enough, again and again, 6..30 puffs/times, every hour
- id: cough
  patterns:
    - cough
- id: sputum
  patterns:
    - sputum, phlegm, mucus, productive, secretions, gunk, catarrh
    - green, yellow, rusty + cough, stuff
- id: haemoptysis
  patterns:
    - haemoptysis, pink frothy/froth, frothy pink
    - blood, bloody, bloodstained + cough, sputum, phlegm, spit
  except: blood pressure/test/gas
- id: wheeze
  patterns:
    - wheeze, wheezy, whistling
- id: orthopnoea
  concern: alarming
  patterns:
    - orthopnoea, pnd, paroxysmal nocturnal, 3..6 pillows, three/four/extra pillows, propped up, unable lie flat, recliner, sleep upright, slept upright, sleep sitting up
    - $breathlessness + lying/lie flat/down
- id: chest-pain
  concern: alarming
  patterns:
    - angina
    - $pain + $chest
- id: chest-pressure
  concern: alarming
  patterns:
    - tight, pressure, heavy, crushing, squeezing, band, vice, weight, elephant, gripping, constricting, sitting/sat/standing on + chest, retrosternal, substernal, breastbone, sternum
    - clutch, grab + $chest
    - central, centre, middle + $chest-pain
  except: blood pressure, heavy lifting/bench/weights/boxes
- id: pleuritic-pain
  concern: alarming
  patterns:
    - pleuritic, pleurisy
    - sharp, stabbing, stitch + $chest + breath
    - $pain, sharp, catch, worse + breathe in, deep/each/every breath, inspiration, inhale, when/on breathe, hurts breathe
- id: chest-wall-tenderness
  concern: reassuring
  patterns:
    - costochondral, costosternal, sternocostal
    - reproduced, reproducible, tender + palpation, press, pressure, rib, sternum, breastbone
    - $pain + press, poke, push on + $chest
- id: indigestion
  concern: alarming
  patterns:
    - indigestion, heartburn, epigastric
- id: abdominal-pain
  concern: alarming
  patterns:
    - $pain + $abdomen
- id: rigid-abdomen
  patterns:
    - peritonism, rebound tenderness
    - rigid, board like, guarding, distended, rock hard + $abdomen
- id: pulsatile-mass
  patterns:
    - pulsatile, expansile
    - pulsating, pulsing, pulsation, heartbeat, beating, throbbing + $abdomen, mass, lump
- id: gastrointestinal-bleeding
  patterns:
    - melaena, haematemesis, coffee ground, rectal bleeding
    - black, tarry, blood + stool, poo, vomit
- id: haematuria
  patterns:
    - haematuria, blood in urine/wee/pee
- id: vaginal-bleeding
  concern: alarming
  patterns:
    - spotting, pv/vaginal/postmenopausal bleed, bleeding pv/vaginally, waters broke/broken, watery loss, gush fluid, tightenings, contractions every, leaking fluid
- id: airway-swelling
  patterns:
    - anaphylaxis, angioedema
    - throat + tight, closing
    - $swelling, closing + lips, tongue, throat
- id: lump
  patterns:
    - lump, mass, lymphadenopathy, enlarged/swollen nodes/glands/lymph
- id: calf-pain
  patterns:
    - $pain, tight + $calf, behind knee
  except: calf/calves soft
- id: calf-swelling
  concern: alarming
  patterns:
    - $swelling, bigger, larger, fatter, twice size, cm + $calf, leg, thigh
  except: straight/single leg, calf/calves soft
- id: calf-inflammation
  concern: alarming
  patterns:
    - $heat, $redness, purple, discoloured, dusky + $calf, leg
- id: arm-swelling
  patterns:
    - $swelling + arm
- id: distended-veins
  concern: alarming
  patterns:
    - veins + distended, prominent, visible, dilated, bulging, standing/sticking out, engorged
- id: cold-limb
  concern: alarming
  patterns:
    - cold, icy, freezing, cool, white, pale, mottled, blue, dusky + $limb
    - marble, marbled, like ice, purple, black + $limb
- id: absent-pulse
  concern: alarming
  patterns:
    - pulseless, no pulse, no pedal/foot/distal/palpable/radial pulse
    - absent, impalpable, not palpable, unable find/feel/palpate, missing + pulse, dorsalis pedis
- id: wound-infection
  patterns:
    - pus, purulent, cellulitis, abscess, red streak/line, tracking up, spreading redness/erythema, redness/erythema spreading, line going/running/tracking up
    - pin site, drain, cannula + oozing, weeping, $redness
    - smelly, foul + $foot
    - wound, incision, scar + hot, gaping, opened, damp, wet, yellow, fluid
    - wound, incision, scar, ulcer, stitches, cut, bite, graze + oozing, weeping, leaking, discharge, smelly, foul, infected, $redness
- id: self-harm
  patterns:
    - suicide, suicidal, self harm, kill/harm myself/himself/herself/themselves, end/ending life/things/everything, better off dead/without, take/taking own life, overdose, want/wish die/dead, not worth living, no point living/going, not want live/here/alive/wake, stockpiling, thoughts/thinking ending, about ending, not want around, unable go on, better off if, saving up tablets/pills, enough life/living, sorted affairs, goodbye letter/note, want/going/thinking/about/plan end, rather dead, no reason live, thought about how would, phq item/question 9, dark thoughts, hurting myself/himself/herself, cutting myself/himself/herself, hopeless
- id: growing-lump
  patterns:
    - growing, enlarging, getting bigger, grown + $lump
- id: hoarseness
  concern: alarming
  patterns:
    - hoarse
- id: dark-urine
  concern: alarming
  patterns:
    - dark, cola, coke, brown, tea coloured + urine, wee, pee
- id: skin-necrosis
  concern: alarming
  patterns:
    - necrotic, necrotising, gangrene, bullae
    - toe going/gone/turning dark
    - black, blistering, purple, dusky + skin, toe
- id: absent-breath-sounds
  patterns:
    - hyperresonant, hyper resonant, no breath sounds, no air entry
    - absent + breath sounds, air entry
    - trachea, tracheal, windpipe + deviated, shifted
- id: testicular-pain
  concern: alarming
  patterns:
    - $pain + testicle, testicular, testis, scrotum, scrotal
- id: reduced-fetal-movement
  patterns:
    - baby not moved/kicking, baby moving/kicking less, reduced fetal/baby movements
