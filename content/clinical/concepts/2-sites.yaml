# Parts of the body.
- id: head
  patterns:
    - head, skull, scalp, forehead, temple, occiput, occipital
  except: femoral/humeral/radial/fibular/metatarsal/long head, above/over head
- id: face
  patterns:
    - face, facial, cheek, mouth, lip, smile, tongue
- id: jaw
  patterns:
    - jaw, tmj, temporomandibular, teeth, toothache
- id: eye
  patterns:
    - eye, eyelid, pupil
- id: ear
  patterns:
    - ear
- id: neck
  patterns:
    - neck, cervical, nape
  except: neck femur/humerus, femoral neck
- id: shoulder
  patterns:
    - shoulder, glenohumeral, deltoid, rotator cuff, subacromial, acromioclavicular, collarbone, clavicle
  except: shoulder blade
- id: elbow
  patterns:
    - elbow, epicondyle, olecranon, cubital, antecubital, funny bone
- id: wrist
  patterns:
    - wrist, carpal, snuffbox, scaphoid, styloid
- id: thumb
  patterns:
    - thumb, thenar
- id: hand
  patterns:
    - hand, finger, fingertip, knuckle, palm, mcp, pip, $thumb
- id: arm
  patterns:
    - arm, forearm, biceps, triceps
- id: chest
  patterns:
    - chest, breastbone, sternum, sternal, retrosternal, substernal, rib, ribcage, thorax
- id: thoracic-spine
  patterns:
    - thoracic, mid/middle/upper back/spine, between shoulder/scapulae, interscapular, bra strap/line, thoracolumbar
- id: low-back
  patterns:
    - back, lumbar, lumbosacral, lumbago, sacrum, belt line
  except: back from/edge/head/neck/skull/knee/thigh/leg/calf/heel/ankle/hand/wrist/shoulder/arm/elbow/pocket/sport/work, come/came/go/went/get/bring/behind/mid/middle/upper/head/neck back
- id: spine
  patterns:
    - spine, spinal, vertebra, vertebral, vertebrae, spinous, backbone, $thoracic-spine, $low-back
- id: abdomen
  patterns:
    - abdomen, abdominal, belly, tummy, stomach, flank, loin, epigastric, navel, umbilicus, iliac fossa
- id: pelvis
  patterns:
    - pelvis, pelvic, pubic, pubis, symphysis, sacroiliac, psis, vagina, vaginal
- id: saddle-area
  patterns:
    - saddle, perineum, perineal, perianal, genital, genitalia, private, crotch, anus, back passage, between legs/thighs, down below/there, undercarriage, penis, scrotum, testicle, vagina, vulva, labia, bum, bottom, backside, inner thighs, nether, wipe, toilet/loo paper/roll/seat, sit bones, seat area
  except: bottom foot/feet/heel/stairs
- id: buttock
  patterns:
    - buttock, bum, gluteal, glute, backside, sit/sitting bone, ischial
- id: groin
  patterns:
    - groin, inguinal, adductor
- id: hip
  patterns:
    - hip, trochanter, trochanteric, neck femur, femoral neck/head
- id: thigh
  patterns:
    - thigh, hamstring, quadriceps, quad, femur
- id: knee
  patterns:
    - knee, kneecap, patella, patellar, patellofemoral, retropatellar, popliteal, tibial tuberosity/tubercle
- id: calf
  patterns:
    - calf, calves, gastrocnemius, gastroc, soleus, lower leg
- id: shin
  patterns:
    - shin, shinbone, tibia, tibial
- id: ankle
  patterns:
    - ankle, malleolus, atfl, achilles
- id: heel
  patterns:
    - heel, calcaneus, calcaneal
- id: foot
  patterns:
    - foot, feet, toe, forefoot, midfoot, metatarsal, sole, instep, mtp, mtpj, hallux
- id: leg
  patterns:
    - leg, $thigh, $calf, $shin
- id: limb
  isQualifier: true
  patterns:
    - limb, $arm, $hand, $leg, $foot
- id: joint
  isQualifier: true
  patterns:
    - joint, $knee, $hip, $shoulder, $elbow, $wrist, $ankle
- id: bladder
  patterns:
    - bladder, urine, urinary, wee, pee, peed, weed, waterworks, void, micturition, pass water
- id: bowel
  patterns:
    - bowel, stool, poo, faeces, faecal, anal, sphincter, flatus
