# Pain by site and behaviour, and joint and injury findings.
- id: low-back-pain
  patterns:
    - lumbago, bad back
    - $pain + $low-back
- id: thoracic-pain
  patterns:
    - $pain + $thoracic-spine
- id: neck-pain
  patterns:
    - $pain, crick + $neck
- id: shoulder-pain
  patterns:
    - $pain + $shoulder
- id: lateral-elbow
  patterns:
    - $outer + $elbow
- id: medial-elbow
  patterns:
    - $inner + $elbow
- id: lateral-hip
  patterns:
    - trochanter, trochanteric
    - $outer, side + hip
- id: anterior-knee
  patterns:
    - kneecap, patella, patellar, retropatellar, peripatellar
    - $front + knee
- id: medial-knee
  patterns:
    - $inner + knee, joint line
- id: lateral-knee
  patterns:
    - $outer + knee, femoral condyle/epicondyle
- id: posterior-thigh
  patterns:
    - hamstring, back/posterior thigh
- id: posterior-heel
  patterns:
    - achilles, heel cord, back/behind/above/posterior heel/ankle
- id: plantar-heel
  patterns:
    - plantar, under, underneath, bottom, sole, inferior + $heel
- id: night-pain
  concern: alarming
  patterns:
    - $pain, wake, woken, awake, worse + night, nocturnal, nightly
    - hurts/aches in bed
    - interfere, disturb, disrupt + sleep
    - pace, walk floor, sleep in chair + night
    - $pain + wakes, unable sleep, keeps awake/up
- id: unremitting-pain
  concern: alarming
  patterns:
    - unremitting, unrelenting, relentless, constant, non mechanical, nothing helps/eases/relieves/touches/makes, never lets/goes/eases/stops, unable get/find comfortable/comfy, no position/relief/easing, regardless/whatever position, day and night, rest pain, there time, whatever position/posture, no let up, never settles, around/round clock, no easing/mechanical factors/pattern, gnawing, boring
    - not relieved/eased/helped/better/affected/changed/related/ease/settle, unrelieved, unrelated, unaffected, no better/change + rest, position, movement, lying, posture
    - $pain + at rest
- id: disproportionate-pain
  concern: alarming
  patterns:
    - out proportion, disproportionate, far worse/more than
    - morphine, painkillers, analgesia, opioids, opiates, codeine, pain relief/killers, oramorph + not touch/help/work/controlled/relieved/responding, despite, unrelieved, no effect/relief/difference, nothing, unresponsive
- id: passive-stretch-pain
  patterns:
    - passive, passively, someone, anyone + stretch, extension, move, straighten, dorsiflexion, flexion, bend + toes, fingers
    - on/with passive stretch
    - $severe + move, stretch, straighten, wiggle, pull, bend + toes, fingers
- id: tense-limb
  concern: alarming
  patterns:
    - tense, woody, rock hard/solid, hard as, drum, bursting, tight and shiny/hard/swollen + $limb, compartment, swelling
    - enormous, huge, swollen, fat + tight, hard + $limb
    - tight + cast, plaster
- id: tearing-pain
  patterns:
    - tearing, ripping + pain, sensation, through, feeling + $chest, $spine, $abdomen
- id: band-like-pain
  concern: alarming
  patterns:
    - band, girdle, belt, wrapping + round, around, like + chest, ribs, trunk, waist, abdomen, tummy, middle
    - band like + pain
- id: bony-tenderness
  concern: alarming
  patterns:
    - bony/bone/midline/percussion tenderness, ottawa positive
    - tender, $pain + spinous, percussion, midline, snuffbox, navicular, fifth metatarsal, hollow
    - tender + malleolus
- id: morning-stiffness
  patterns:
    - stiff + morning, waking, first thing
- id: stiffness
  patterns:
    - stiff, seized, restricted, limited/reduced/loss range/movement
- id: widespread-pain
  patterns:
    - widespread, everywhere, whole body, multiple/many/several joints, polyarthralgia
- id: overhead
  patterns:
    - overhead, above head/shoulder, high shelf, reach up, painful arc, lift/raise arm, elevation
- id: gripping
  patterns:
    - grip, jar, kettle, wring, handshake, pinch
- id: stairs
  patterns:
    - stairs, upstairs, downstairs
- id: side-lying
  patterns:
    - lie/lying/sleep/lay on side/shoulder/hip, side lying
- id: running
  patterns:
    - run, ran, runner, jog, marathon, mileage, sprint, parkrun
- id: jumping
  patterns:
    - jump, volleyball, basketball, hop, plyometric
- id: twisting
  patterns:
    - twist, pivot, cutting, sidestep, changing direction
- id: inversion-injury
  patterns:
    - inversion, inverted ankle, went/going/go/gone over on, roll/turn/twist ankle, ankle roll/turn
- id: pop
  patterns:
    - pop, snap, crack, gunshot, bang, ping
- id: clicking
  patterns:
    - click, clunk, crepitus, creak, grind, grate, crunch
- id: locking
  patterns:
    - lock, catch, stuck, jam, unable straighten
- id: giving-way
  patterns:
    - give/gave/given way/out, buckle, unstable, instability
- id: limp
  patterns:
    - limp, hobble, antalgic, waddle, like duck, walking oddly/funny/strangely
- id: deformity
  concern: alarming
  patterns:
    - deformity, deformed, misshapen, angulated, dinner fork, wrong/odd/funny/strange/weird angle/shape, bone sticking/poking/showing, out shape, looks bent/crooked/wonky, squared off, tented, tenting, through skin, peculiar shape, forearm/arm/wrist bowed/bent, bent in middle, pointing/facing/bent wrong way
- id: shortened-leg
  patterns:
    - short, shorter, shortened + rotated, adducted, external rotation, turned/rolled/pointing out/outwards
- id: unable-to-bear-weight
  concern: alarming
  patterns:
    - unable/refuse walk/stand/weight/mobilise/crawl, unable/refuse bear/put/take weight, not weight bear, not bear/put/take weight, not able walk/stand/weight/bear/put, unable get up/off, unable take/manage 1..4 steps, unable take/manage four steps, unable take step, stopped walking, unable put leg/foot down, unable straight leg raise, needs two stand, unable move leg
- id: unable-to-move
  concern: alarming
  patterns:
    - unable/refuse/not move/use/bend/wiggle, unable let/lift/raise, stopped moving/using, slightest movement, holds rigid
- id: hop-pain
  concern: alarming
  patterns:
    - $pain, unable, positive + hop
- id: out-turned-leg
  concern: alarming
  patterns:
    - out toeing, obligatory/obligate external, externally rotated
    - foot, leg + turned/pointing/rolls/sticking out/outwards
- id: tendon-gap
  patterns:
    - palpable gap/defect, popeye
    - gap, dent + tendon, achilles
    - thompson, simmonds, calf squeeze, hook + positive
    - biceps + bunched
