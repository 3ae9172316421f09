# Neurological, bladder and bowel findings.
- id: numbness
  patterns:
    - numb, anaesthesia, hypoaesthesia, dead, no sensation, no feeling in, unable feel, not feel when/toilet/paper/anything, sensory loss/deficit/change/level, cotton wool
    - $reduced + sensation, feeling in, pinprick, light touch
    - lost/loss/losing feeling
- id: tingling
  patterns:
    - tingle, tingly, paraesthesia, paraesthesiae, fizzing, prickling, buzzing
- id: weakness
  patterns:
    - weak, weaker, weakening, paralysis, paralysed, paresis, no/lost/losing/loss/reduced strength/power, useless, power 0..4
- id: saddle-numbness
  concern: alarming
  patterns:
    - $numbness, $tingling, feels odd/strange/different/funny/weird + $saddle-area
    - $numbness + where/when sit, sit on, willy, balls, bits, buttocks and, gusset, knickers, pants
    - wipe + not feel
    - $numbness + groin, both buttocks
    - lax, $reduced + anal tone
- id: urinary-retention
  concern: alarming
  patterns:
    - retention, hesitancy, not weed/peed/urinated/voided/wee/pee, not pass urine/water, weak/poor stream/flow, palpable/distended bladder, nothing comes out, not for wee/pee, unable go toilet/loo, passing dribble, press on tummy empty, residual 200..2000, bladder scan 200..2000, not gone toilet/loo
    - unable/not feel/tell/sense + going/go toilet/loo, when need/finished, full
    - $difficulty, strain, incomplete + $bladder
    - unable/not tell/feel/sense/know/aware, no urge/sensation, unaware + $bladder
  except: unable hold
- id: urinary-incontinence
  concern: alarming
  patterns:
    - incontinence, wet myself/himself/herself/themselves/bed/pants/self, dribbling urine, overflow, wetting again, damp underwear/pants/knickers, wet underwear/knickers, started wearing pads, urinary accidents, wearing pads
    - leak, dribble, accident + $bladder, cough, sneeze, toilet, pad
    - $reduced, no control, unable control/hold + bladder, urine
- id: bowel-incontinence
  concern: alarming
  patterns:
    - soiled, pooed/messed myself/himself/herself
    - incontinence, leak, accident, no/lost/loss/losing control, unable control/hold + $bowel, wind
- id: sphincter-change
  concern: alarming
  patterns:
    - $abnormal, symptoms, issues, playing up + bladder, bowel, waterworks, sphincter
- id: urinary-urgency
  patterns:
    - urgency, nocturia
    - urge, rush, dash, frequency, desperate + $bladder, toilet, loo
- id: sexual-dysfunction
  concern: alarming
  patterns:
    - erectile, impotence, sexual dysfunction
    - $difficulty, $reduced + erection, ejaculation
    - $numbness + sex, intercourse
- id: radiating-leg-pain
  patterns:
    - sciatica, sciatic, down leg, down both/back/one leg/thigh
    - shoot, radiate, travel, spread, radicular + $leg, $foot
- id: radiating-arm-pain
  patterns:
    - brachialgia, down/into arm, down/into both/l/r arm
    - shoot, radiate, travel, spread + $arm
- id: hand-tingling
  patterns:
    - $numbness, $tingling + $hand
- id: foot-numbness
  patterns:
    - $numbness, $tingling + $foot
- id: leg-weakness
  concern: alarming
  patterns:
    - paraparesis, off legs, legs unable work/hold/move, unable move legs, legs not working, off feet, legs not own, belong someone else, legs not belong, legs unable what
    - $weakness, jelly, give/gave way/out, buckle, heavy, drag, wobbly, rubbery + leg
  except: single leg, weight/load off feet
- id: arm-weakness
  patterns:
    - arm/hand dropped/drift/floppy/limp, arm/hand went/gone floppy/limp/dead/heavy, arm/hand unable work
    - $weakness + $arm, $hand, grip
- id: bilateral-leg-symptoms
  concern: alarming
  patterns:
    - bilateral sciatica/radicular
    - both/bilateral legs/feet/thighs, legs both + $numbness, $tingling, $weakness, shooting, sciatica, down, radiating
- id: bilateral-hand-symptoms
  patterns:
    - both/bilateral hands/arms, four limbs, arms and legs, hands and feet/legs + $numbness, $tingling, $weakness, clumsy
    - burning, electric + both/bilateral hands/arms
- id: ascending-symptoms
  concern: alarming
  patterns:
    - ascending, spreading/creeping/moving/climbing/crept/rising/working up/upwards, way up, up knees/thighs/waist + $numbness, $tingling, $weakness, $leg
    - started/began in feet/toes + spread, moved, reached
- id: foot-drop
  concern: alarming
  patterns:
    - foot drop/slap/drag/flop, drop/dropped/drag/floppy/slapping foot, footdrop, steppage, catch toes, unable lift foot/toes, unable dorsiflex
    - $weakness + dorsiflexion, dorsiflexors
- id: one-sided-weakness
  patterns:
    - hemiparesis, hemiplegia, hemiplegic, pronator drift, fast positive
    - $weakness, $numbness, unable move/lift, heavy, floppy, limp + one side, sided, side body, arm and/or leg, face and arm, half body
    - weak/weakness/numb on/down side, side weak/weakness
- id: facial-droop
  patterns:
    - droop, dropped, lopsided, sagging, wonky, crooked, uneven, asymmetry, palsy, fallen, twisted, slipped, $weakness + $face
    - drool, down on one side + $face
- id: facial-numbness
  concern: alarming
  patterns:
    - $numbness, $tingling + $face, perioral
- id: speech-difficulty
  patterns:
    - slur, dysarthria, dysarthric, dysphasia, dysphasic, aphasia, aphasic, garbled, gibberish, word finding, talking nonsense, talking rubbish, unable name, scrambled, unable understand, repeating one word, words wrong, not get words
    - $difficulty, jumbled, muddled, wrong, mixed up, lost, funny, thick + speech, speak, words
- id: swallowing-difficulty
  concern: alarming
  patterns:
    - dysphagia, choke
    - $difficulty + swallow
- id: visual-disturbance
  concern: alarming
  patterns:
    - diplopia, amaurosis, hemianopia, seeing/saw double, went/gone blind, unable see, curtain, sight/vision went, seeing two, flashing lights, sparkles, half everything, half vision, black patch
    - double, blurred, blurry, $reduced, $abnormal, dim, dark, black, patchy + vision, sight, visual, eyesight
- id: horner-syndrome
  concern: alarming
  patterns:
    - horner, ptosis, unequal/small/smaller/dilated/blown pupil, pupil bigger/smaller/larger/dilated/unequal
    - droop, droopy + eyelid, lid
- id: photophobia
  concern: alarming
  patterns:
    - photophobia, photophobic
    - light + hurt, sensitive, bother, unable stand/bear/tolerate, dislike, hate, bright
  except: light touch
- id: headache
  patterns:
    - headache, migraine, head pain/hurts/ache/pounding/throbbing/splitting, pounding/sore/throbbing/splitting head
    - pain + back/side head, occipital, temple
- id: thunderclap-headache
  patterns:
    - thunderclap
    - like, as if + hit, kicked, bat, hammer, explosion + head
    - $headache + worst, explosive, exploded, like hit/kicked/struck
- id: unfamiliar-pain
  concern: alarming
  patterns:
    - unlike, never before, never felt/known/experienced anything/pain, never anything/pain/headache/one like, like nothing, different from usual/normal, not like usual/normal, this one different, this different
- id: vertigo
  patterns:
    - vertigo, spin, spun, whirling, nystagmus, room moves/goes
- id: unsteadiness
  concern: alarming
  patterns:
    - unsteady, ataxia, ataxic, stagger, wobbly, off balance, imbalance, stumble, drunk, veer, wide/broad based, incoordination, uncoordinated, gait disturbance/change, keeps tripping/falling
    - $reduced, $difficulty, worse, off + balance, coordination
- id: hand-clumsiness
  concern: alarming
  patterns:
    - clumsy, fumble, dexterity, dropping things/cups/objects/items/mugs/keys, keep dropping, dropping fork/cutlery/pens/plates
    - $difficulty, worse + buttons, handwriting, zips
- id: upper-motor-neurone-signs
  concern: alarming
  patterns:
    - hyperreflexia, hyperreflexic, clonus, babinski, hoffmann, hoffman, upgoing, extensor plantar, inverted supinator, lhermitte, umn
    - brisk, exaggerated + reflex, jerks
    - electric + down spine/back
- id: areflexia
  concern: alarming
  patterns:
    - areflexia, areflexic, no reflexes, no knee/ankle jerks/reflexes, no knee or ankle jerks/reflexes
    - absent, lost, gone + reflex
- id: confusion
  concern: alarming
  patterns:
    - confused, disorientated, disoriented, muddled, delirious, delirium, not making sense, hallucinating, agitated, incoherent, rambling, seeing things, not know where, not recognise, acting strangely/oddly, not know what day, behaving oddly/strangely, different person, personality change, vacant, muddle, keeps asking/repeating, same question, unable remember what/where
- id: drowsiness
  concern: alarming
  patterns:
    - drowsy, sleepy, lethargic, lethargy, listless, unresponsive, unrousable, not responding, gcs 3..14, barely awake/responsive, keeps falling asleep, reduced consciousness, hard/difficult/unable wake/rouse, unable/hard stay/keep awake, dozing, barely answering, groggy, difficult keep awake, less responsive, unusually quiet/tired, slow respond
  except: not responding physio/physiotherapy/treatment/exercise
- id: unconsciousness
  patterns:
    - unconscious, knocked out, lost/loss consciousness, out cold
- id: seizure
  patterns:
    - seizure, convulsion, convulsing, started/first fit, fit lasting, jerking over, started jerking/twitching, started fitting, tonic clonic, eyes rolled, ever fit, fit in, bitten tongue
- id: neck-stiffness
  patterns:
    - meningism, nuchal, kernig
    - stiff, rigid + neck
    - unable + chin + chest
- id: head-instability
  concern: alarming
  patterns:
    - head + falling off, too heavy, unstable, not attached/secure, loose
    - hold, support + head + hands, up
- id: jaw-claudication
  patterns:
    - jaw/tongue claudication
    - jaw + chew, eating
- id: scalp-tenderness
  concern: alarming
  patterns:
    - temporal artery
    - $pain, sensitive + scalp, brush/comb hair
- id: temporal-headache
  patterns:
    - $pain, $headache + temple, temporal
- id: tremor
  patterns:
    - tremor, shake, shaky, tremble, pill rolling
- id: memory-loss
  patterns:
    - forgetful, forget, memory, amnesia, repeats questions/himself/herself
- id: spasticity
  patterns:
    - spasticity, spastic, hypertonia, increased/high tone, stiff/tight muscles
- id: low-tone
  concern: alarming
  patterns:
    - floppy, hypotonia, hypotonic, low tone, rag doll
- id: paralysis
  concern: alarming
  patterns:
    - unable move/feel legs/arms/limbs, unable move/feel or move/feel, paralysed, no movement in legs
- id: progressive-weakness
  concern: alarming
  patterns:
    - progressive/worsening/increasing weakness, getting/got/becoming weaker, weakness worsening/progressing/spreading
- id: exertional-leakage
  patterns:
    - leak, wet, incontinence, dribble + cough, sneeze, laugh, jump, run, trampoline, stress, lift
