- id: hip-osteoarthritis
  name: Hip osteoarthritis
  otherNames: [Hip OA, Coxarthrosis, Hip arthritis, Worn hip]
  summary: Whole-joint disease of the hip with activity-related groin pain and early loss of internal rotation.
  area: musculoskeletal
  regions: [hip]
  presentation: I have an ache in my groin that goes down to my knee when I walk any distance. I am stiff for ten minutes in the morning and can barely reach to put my sock on.
  signs:
    - Painful restriction of internal rotation and flexion
    - A limp with reduced hip extension or a trunk lean over the painful side
    - Abductor weakness and, later, a fixed flexion deformity
  symptoms:
    - Groin, buttock or anterior thigh pain, sometimes felt only at the knee
    - Morning stiffness lasting no more than 30 minutes
  symptomIds: [groin-pain, start-up-stiffness, weight-bearing-pain, loss-of-range, limp]
  causes:
    - Cartilage loss, subchondral remodelling and low-grade synovitis when damage outpaces repair
  riskFactors: [Age over 45, Dysplasia or cam morphology, Childhood hip disease, Family history, Years of heavy manual work]
  differentials: [Greater trochanteric pain syndrome, Osteonecrosis of the femoral head, Lumbar spinal stenosis, Hip fracture]
  treatment: Core care is education, tailored strengthening and aerobic exercise, and weight loss where relevant. A stick in the opposite hand reduces joint load. Anti-inflammatory drugs, manual therapy or a corticosteroid injection may provide short-term relief that supports exercise. Refer for total hip replacement when pain and disability substantially affect life despite these measures.
  scaleIds: [lefs, nprs, sppb]
  exerciseIds: [supine-leg-rolling, supported-standing-hip-extension, supported-standing-hip-abduction, glute-bridge, sit-to-stand, forward-step-up, nordic-pole-walking]
  topicIds: [osteoarthritis, hip-fracture-and-hip-replacement, pathological-gait]

- id: fai-syndrome
  name: Femoroacetabular impingement syndrome
  otherNames: [FAI, FAI syndrome, Hip impingement, Cam impingement, Pincer impingement]
  summary: Motion-related hip pain from early contact between the femoral neck and acetabular rim, often with a labral tear.
  area: sports
  regions: [hip]
  presentation: I get a pinch deep in my groin when I squat or sit in a low car. After football the hip aches for a day or two and sometimes clicks.
  signs:
    - Familiar pain in combined flexion, adduction and internal rotation
    - Reduced internal rotation at 90° of flexion
    - The patient cups the hip between thumb and fingers to show the pain (C sign)
  symptoms:
    - Groin pain with deep flexion, twisting or prolonged sitting
    - Clicking or catching when the labrum is involved
  symptomIds: [groin-pain, sitting-pain, joint-clicking, joint-locking, loss-of-range]
  causes:
    - Cam morphology, an aspherical junction of the femoral head and neck
    - Pincer morphology, excessive coverage by the acetabulum
  riskFactors: [Intensive football or ice hockey during growth, Previous slipped epiphysis, Family history]
  differentials: [Adductor-related groin pain, Hip osteoarthritis, Bone stress injury, Acetabular dysplasia, Inguinal hernia]
  treatment: Diagnosis needs symptoms, signs and imaging together, because these bone shapes are common in people without pain. Begin with at least three months of hip and trunk strengthening, movement retraining and less time in provocative positions. Avoid forcing range. Arthroscopic reshaping with labral repair gives modestly greater short-term improvement in trials and is an option when rehabilitation fails and arthritis is absent.
  scaleIds: [lefs, nprs]
  exerciseIds: [prone-heel-squeeze, glute-bridge, side-lying-hip-abduction, side-plank-from-knees, standing-band-hip-adduction, lateral-band-walk, split-squat, single-leg-squat]
  topicIds: [hip-and-groin-pain-in-athletes, hip-and-pelvic-motion]

- id: greater-trochanteric-pain-syndrome
  name: Greater trochanteric pain syndrome
  otherNames: [GTPS, Gluteal tendinopathy, Trochanteric bursitis, Lateral hip pain]
  summary: Lateral hip pain caused mainly by tendinopathy of gluteus medius and minimus, commonest in women in midlife.
  area: musculoskeletal
  regions: [hip]
  presentation: I cannot lie on my side at night because the bony point of my hip is so sore. Stairs and hills bring it on too, though I can put my shoes on easily.
  signs:
    - Marked tenderness over the greater trochanter
    - Lateral pain within 30 seconds of standing on that leg, or on resisted abduction
    - Preserved passive hip range
  symptoms:
    - Aching that spreads down the lateral thigh
    - Pain in side lying, on stairs and after sitting with the legs crossed
  symptomIds: [side-lying-pain, stair-pain, night-pain, buttock-pain, limp]
  causes:
    - Combined tension and compression of the gluteal tendons beneath the iliotibial band in adduction
  riskFactors: [Women around or after the menopause, Obesity, A sudden increase in walking, Coexisting back pain]
  differentials: [Hip osteoarthritis, Lumbar radiculopathy, Deep gluteal syndrome, Bone stress injury]
  treatment: Reduce compression by avoiding crossed legs, hanging on one hip and adduction stretches, and suggest a pillow between the knees. Progress from isometric abduction to slow, heavier weight-bearing exercise over eight to twelve weeks. Education with exercise gives better overall improvement than corticosteroid injection. Shockwave therapy is a second-line choice, and repair is reserved for substantial tendon tears.
  scaleIds: [lefs, nprs]
  exerciseIds: [isometric-hip-abduction-against-belt, glute-bridge, supported-mini-squat, sideways-walking-at-rail, supported-one-leg-stand, lateral-band-walk, forward-step-up]
  topicIds: [tendinopathy, pelvis-hip-and-thigh]

- id: adductor-related-groin-pain
  name: Adductor-related groin pain
  otherNames: [Groin strain, Adductor strain, Adductor tendinopathy, Pulled groin]
  summary: The commonest groin problem in athletes, defined by adductor tenderness and pain on resisted adduction.
  area: sports
  regions: [hip, pelvis]
  presentation: My inner thigh is sore right up by the pubic bone when I kick or change direction. It used to ease after the warm-up, but now it lasts the whole match.
  signs:
    - Tenderness of adductor longus at or near its pubic attachment
    - Familiar pain and reduced force when squeezing the legs together
    - Pain on passive abduction, with bruising after an acute tear
  symptoms:
    - Medial groin pain with cutting, sprinting and side-foot passing
    - Stiffness on the morning after sport
  symptomIds: [groin-pain, running-pain, pelvic-pain]
  causes:
    - Rapid contraction of a lengthening adductor during a kick or reach
    - Cumulative overload of the enthesis
  riskFactors: [Previous groin injury, Low adductor strength, Little preseason training, Football and ice hockey]
  differentials: [Femoroacetabular impingement syndrome, Bone stress injury, Iliopsoas-related groin pain, Inguinal hernia, Testicular disease]
  treatment: Active rehabilitation is more effective than rest and passive treatment. Progress from isometric squeezes to resisted adduction and the Copenhagen adduction exercise, alongside trunk strength, running, cutting and kicking. Acute partial tears often recover within weeks, whereas long-standing pain takes three months or more. Continue adductor training to prevent recurrence. Surgery is seldom required, even for avulsion.
  scaleIds: [lefs, nprs]
  exerciseIds: [crook-lying-adductor-squeeze, side-lying-hip-adduction, long-lever-adductor-squeeze, standing-band-hip-adduction, short-lever-copenhagen-plank, sliding-side-lunge, copenhagen-adduction, side-step-cut]
  topicIds: [hip-and-groin-pain-in-athletes, muscle-injury]

- id: hamstring-strain
  name: Hamstring strain
  otherNames: [Hamstring tear, Hamstring injury, Pulled hamstring]
  summary: A tear at a hamstring muscle-tendon junction, most often in the long head of biceps femoris during sprinting.
  area: sports
  regions: [hip, knee]
  presentation: I was flat out chasing the ball when something grabbed at the back of my thigh and I pulled up. Two days later there is a bruise and I can only take short steps.
  signs:
    - Local tenderness, sometimes with bruising or a palpable gap
    - Pain and weakness on resisted knee flexion or hip extension
    - Painful restriction of straight leg raising
  symptoms:
    - Sudden posterior thigh pain that stops the activity
    - Discomfort on sitting when the injury is near the ischial tuberosity
  symptomIds: [pop-at-injury, bruising, running-pain, buttock-pain]
  causes:
    - High eccentric load in the late swing phase of sprinting
    - Extreme stretch in a high kick or the splits, often injuring semimembranosus
  riskFactors: [Previous hamstring injury, Older age, A sudden rise in high-speed running, Low eccentric strength]
  differentials: [Lumbar radiculopathy, Deep gluteal syndrome, Proximal hamstring tendinopathy, Ischial apophysis avulsion]
  treatment: Protect the muscle for a few days, then start loading within tolerable pain. Progress to eccentric work at long lengths and graded running, reaching full sprint speed before return to play. Nordic hamstring exercise lowers the risk of further injury. Extensive bruising with marked weakness suggests proximal avulsion, which needs urgent imaging and a surgical opinion.
  scaleIds: [lefs, nprs]
  exerciseIds: [static-hamstring-heel-dig, hamstring-extender, long-lever-hamstring-bridge, hamstring-diver, eccentric-hamstring-slide, hamstring-glider, nordic-hamstring-curl, falling-start-acceleration]
  topicIds: [muscle-injury, return-to-sport, running-and-jumping]

- id: deep-gluteal-syndrome
  name: Deep gluteal syndrome
  otherNames: [Piriformis syndrome, Sciatic nerve entrapment, Wallet sciatica]
  summary: Irritation of the sciatic nerve in the buttock rather than the spine; a debated diagnosis made largely by exclusion.
  area: musculoskeletal
  regions: [hip, pelvis]
  presentation: After twenty minutes in the car I get a deep ache in one buttock and tingling down the back of my thigh. I end up sitting on the other cheek, but my back feels fine.
  signs:
    - Tenderness near the greater sciatic notch
    - Familiar pain on stretching or resisting the short external rotators
    - Painless lumbar movement and usually normal reflexes and power
  symptoms:
    - Buttock pain that limits sitting to half an hour or less
    - Burning or tingling along the course of the sciatic nerve
  symptomIds: [buttock-pain, sitting-pain, radiating-leg-pain]
  causes:
    - Compression or tethering by piriformis, the obturator internus and gemelli, or fibrous bands
    - Scarring after a fall or proximal hamstring injury
  riskFactors: [Prolonged sitting on hard surfaces, Distance running or cycling, Previous buttock trauma or hip surgery]
  differentials: [Lumbar radiculopathy, Sacroiliac joint pain, Greater trochanteric pain syndrome, Proximal hamstring tendinopathy]
  treatment: Exclude a lumbar source first, as it is far more common. Break up sitting, remove direct pressure, and use gentle sciatic sliders with progressive hip strengthening. Strong stretching can aggravate an irritable nerve. The evidence comes mostly from case series. Persistent symptoms may justify pelvic MRI and an image-guided injection, with surgical decompression for a small minority.
  scaleIds: [lefs, nprs]
  exerciseIds: [supine-sciatic-nerve-slider, glute-bridge, clamshell, side-lying-hip-abduction, lateral-band-walk, single-leg-bridge]
  topicIds: [lumbosacral-plexus, neurodynamics, pelvis-hip-and-thigh]

- id: femoral-head-osteonecrosis
  name: Osteonecrosis of the femoral head
  otherNames: [Avascular necrosis of the hip, AVN of the hip]
  summary: Death of subchondral bone after loss of its blood supply, which can collapse the hip of a young or middle-aged adult.
  area: musculoskeletal
  regions: [hip]
  referral: urgent
  presentation: I am only forty, but I have a deep throb in my groin that has got steadily worse over two months, even in bed. I was on high-dose steroids last year.
  signs:
    - Painful internal rotation, with range preserved until the head collapses
    - An antalgic gait
    - Normal early radiographs, followed by sclerosis and a subchondral crescent sign
  symptoms:
    - Groin pain on weight bearing that progresses to pain at rest
    - Similar symptoms in the other hip, which is often also affected
  symptomIds: [groin-pain, night-pain, weight-bearing-pain, limp]
  causes:
    - Damage to the retinacular vessels by femoral neck fracture or dislocation
    - Non-traumatic obstruction of the circulation within the bone
  riskFactors: [High-dose corticosteroids, Heavy alcohol use, Sickle cell disease, Lupus or previous chemotherapy]
  differentials: [Hip osteoarthritis, Bone stress injury, Femoroacetabular impingement syndrome, Bone tumour, Transient osteoporosis of the hip]
  treatment: Refer promptly for MRI when hip pain persists in someone at risk, even if radiographs are normal. Crutches ease pain but do not by themselves prevent collapse. Core decompression may preserve a head that is still round; after collapse, total hip replacement is the dependable option. Physiotherapy maintains low-impact fitness beforehand and restores strength and gait afterwards.
  scaleIds: [lefs, nprs]
  exerciseIds: [static-gluteal-contraction, static-quadriceps, heel-slide, supine-hip-abduction-slide, seated-alternate-punches]
  topicIds: [hip-fracture-and-hip-replacement, corticosteroids-and-disease-modifying-drugs]
