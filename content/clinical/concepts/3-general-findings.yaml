# General, cardiovascular, respiratory and abdominal findings.
- id: swelling
  patterns:
    - swelling, swollen, puffy, puffed up, oedema, oedematous, effusion, ballooned, blew/blown up
- id: heat
  patterns:
    - hot, warm, warmer, warmth, boiling
  except: warm up, hot water/bath/shower/pack/weather
- id: redness
  patterns:
    - red, reddened, erythema, erythematous, angry, inflamed
  except: red flag
- id: bruising
  patterns:
    - bruise, ecchymosis, black and blue, haematoma
- id: fever
  patterns:
    - fever, feverish, febrile, pyrexia, pyrexial, rigors, chills, shiver, shivery, burning up, hot and cold, high/raised/running/spiking/got/with/and temperature, hot and shaky/sweaty
    - temperature, t + 37.8..43, 100..107
    - 37.8..43 c
- id: sweating
  patterns:
    - sweat, sweaty, clammy, diaphoretic, diaphoresis, perspiring
- id: night-sweats
  patterns:
    - sweat, drenched, soaked + night, sheets, nocturnal
- id: pallor
  patterns:
    - pale, pallor, grey, gray, ashen, pasty, white as, went/gone/looks/turned white, washed out, mottled
- id: cyanosis
  patterns:
    - cyanosis, cyanosed, cyanotic, going/gone/turning/went/looks blue
    - blue, bluish, dusky + lips, tongue, face, mouth
- id: malaise
  patterns:
    - unwell, malaise, poorly, feel/felt/look/seem ill/awful/rough/terrible/dreadful/rotten/lousy, flu like, fluey, toxic, run down, not well
  except: poorly controlled/localised
- id: fatigue
  patterns:
    - fatigue, tired, exhausted, no/low energy, worn out, shattered, knackered
- id: weight-loss
  patterns:
    - cachexia, cachectic, getting/got/looks thinner, wasting away
    - lost, loss, lose, dropped, dropping, falling off, shed + weight, stone, kg, kilo, kilogram, lb, pounds
    - clothes, trousers + loose, looser, hanging off, baggy
  except: weight bear, on purpose, trying/wants/needs lose, deliberately/intentionally lost, intentional/deliberate weight
- id: appetite-loss
  patterns:
    - off food, no appetite, not eating/hungry, anorexia
    - $reduced + appetite
- id: nausea
  patterns:
    - nausea, nauseous, nauseated, queasy, sick
  except: sick leave/note, off sick
- id: vomiting
  patterns:
    - vomit, throwing/threw/thrown up, puking, keeps sick, sick twice/again, sick 2..9 times, sick three/four/several times
- id: rash
  patterns:
    - rash, petechiae, petechial, purpura, purpuric, purple/red spots/blotches/dots, hives, urticaria, welts
- id: non-blanching-rash
  patterns:
    - non blanching, nonblanching, petechiae, petechial, purpura, purpuric, glass/tumbler test, purple spots/rash
    - rash, spots, blotches, dots, marks + not/unable fade/blanch/disappear/go, glass, tumbler
- id: fainting
  patterns:
    - faint, syncope, syncopal, presyncope, blackout, blacked/passed out, collapsed, keeled over, drop attack
  except: arch/knee/lung/lobe/lobar/foot/ankle collapse, collapsed arch/lung
- id: dizziness
  patterns:
    - dizzy, lightheaded, giddy, woozy, vertigo
- id: palpitations
  patterns:
    - palpitations, irregular pulse/heartbeat
    - heart, heartbeat + racing, pounding, fluttering, thumping, skipping, hammering
- id: tachycardia
  patterns:
    - tachycardia, tachycardic, tachy, fast/rapid/racing/thready pulse/heart, pulse/heart racing/fast, hr/pulse 105..260, heart/pulse rate 105..260
- id: hypotension
  patterns:
    - hypotension, hypotensive, low blood pressure, blood pressure 40..95, blood pressure low/dropping/falling, shocked
  except: electric shock
- id: severe-hypertension
  patterns:
    - blood pressure 160..300, systolic 160..300, blood pressure shot/soaring/spiked/rising/high/raised/up
- id: hypoxia
  patterns:
    - hypoxia, hypoxic, hypoxaemia, hypoxaemic
    - saturation, oxygen level, oximeter, desaturating + 50..91
- id: fast-breathing
  patterns:
    - tachypnoea, tachypnoeic, respiratory rate 24..99, 24..99 breaths, panting
    - breathing + fast, faster, rapid, rapidly, quickly
- id: breathlessness
  patterns:
    - breathless, short/out breath/puff, winded, puffed, gasping, air hunger, catch/get breath, enough air, for breath/air
    - $difficulty, laboured + breathe
  except: puffed up
- id: respiratory-distress
  patterns:
    - gasping, stridor, grunting, silent chest, tracheal tug, nasal flaring, head bobbing, recession, indrawing, respiratory distress, fighting/struggling for breath/air, unable/struggling breathe, stopped breathing, apnoea
    - unable, not able, too breathless, barely + sentence
    - sucking, pulling in, drawing in + ribs, chest
    - speak, talk + single words, few words
  except: sleep apnoea
- id: reliever-failure
  patterns:
    - inhaler, reliever, salbutamol, ventolin, puffer, nebuliser, gtn, spray + not helping/working/touching/relieved/eased/responding/settling/shifted, no relief/effect/better/difference, despite, unrelieved, nothing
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
  patterns:
    - orthopnoea, pnd, paroxysmal nocturnal, 3..6 pillows, three/four/extra pillows, propped up, unable lie flat
    - $breathlessness + lying/lie flat/down
- id: chest-pain
  patterns:
    - angina
    - $pain + $chest
- id: chest-pressure
  patterns:
    - tight, pressure, heavy, crushing, squeezing, band, vice, weight, elephant, gripping, constricting, sitting/sat on + chest, retrosternal, substernal, breastbone, sternum
    - central, centre, middle + $chest-pain
  except: blood pressure, heavy lifting/bench/weights/boxes
- id: pleuritic-pain
  patterns:
    - pleuritic, pleurisy
    - $pain, sharp, catch, worse + breathe in, deep/each/every breath, inspiration, inhale, when/on breathe, hurts breathe
- id: chest-wall-tenderness
  patterns:
    - costochondral, costosternal, sternocostal
    - reproduced, reproducible, tender + palpation, press, pressure, rib, sternum, breastbone
    - $pain + press, poke, push on + $chest
- id: indigestion
  patterns:
    - indigestion, heartburn, epigastric
- id: abdominal-pain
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
  patterns:
    - spotting, pv/vaginal/postmenopausal bleed, bleeding pv/vaginally, waters broke/broken
- id: airway-swelling
  patterns:
    - anaphylaxis, angioedema
    - $swelling, closing + lips, tongue, throat
- id: lump
  patterns:
    - lump, mass, lymphadenopathy, enlarged/swollen nodes/glands/lymph
- id: calf-pain
  patterns:
    - $pain, tight + $calf, behind knee
- id: calf-swelling
  patterns:
    - $swelling, bigger, larger, fatter, twice size, cm + $calf, leg, thigh
  except: straight/single leg
- id: calf-inflammation
  patterns:
    - $heat, $redness, purple, discoloured, dusky + $calf, leg
- id: arm-swelling
  patterns:
    - $swelling + arm
- id: distended-veins
  patterns:
    - veins + distended, prominent, dilated, bulging, standing/sticking out, engorged
- id: cold-limb
  patterns:
    - cold, icy, freezing, cool, white, pale, mottled, blue, dusky + $limb
- id: absent-pulse
  patterns:
    - pulseless, no pulse, no pedal/foot/distal/palpable/radial pulse
    - absent, impalpable, not palpable, unable find/feel/palpate, missing + pulse, dorsalis pedis
- id: wound-infection
  patterns:
    - pus, purulent, cellulitis, abscess, red streak/line, tracking up, spreading redness/erythema, redness/erythema spreading
    - wound, incision, scar, ulcer, stitches, cut, bite, graze + oozing, weeping, leaking, discharge, smelly, foul, infected, $redness
- id: self-harm
  patterns:
    - suicide, suicidal, self harm, kill/harm myself/himself/herself/themselves, end/ending life/things/everything, better off dead/without, take/taking own life, overdose, want/wish die/dead, not worth living, no point living/going, not want live/here/alive/wake, stockpiling, thoughts/thinking ending, about ending
