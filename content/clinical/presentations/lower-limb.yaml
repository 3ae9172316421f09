- id: hip-osteoarthritis
  ageRange: [45, 100]
  findings:
    - Gradual groin pain on walking
    - Hard to put on socks and shoes
    - Reduced hip internal rotation
    - Brief morning stiffness
    - Getting out of the car
    - Limp

- id: fai-syndrome
  ageRange: [15, 48]
  findings:
    - Pinching deep in the groin or front of the hip
    - Deep squats and low seats
    - C sign
    - Young footballer or hockey player
    - Limited internal rotation in flexion
    - Clicking hip

- id: greater-trochanteric-pain-syndrome
  ageRange: [35, 85]
  findings:
    - Pain on the outside of the hip
    - Unable to lie on that side at night
    - Tender greater trochanter
    - Stairs, crossing the legs and standing on one leg

- id: adductor-related-groin-pain
  ageRange: [14, 50]
  findings:
    - Groin and inner thigh pain on kicking or changing direction
    - Footballer
    - Squeezing the knees together hurts
    - Tender adductor longus
    - Resisted adduction

- id: hamstring-strain
  ageRange: [12, 60]
  findings:
    - Sudden pain in the back of the thigh while sprinting
    - Pulled up
    - Bruising
    - Resisted knee flexion and stretch hurt

- id: deep-gluteal-syndrome
  ageRange: [20, 75]
  findings:
    - Deep buttock pain on sitting or driving
    - Tingling down the back of the thigh
    - Tender piriformis or sciatic notch
    - Lumbar movement pain-free
    - Wallet or hard seat

- id: femoral-head-osteonecrosis
  ageRange: [22, 60]
  findings:
    - Deep groin pain worsening over months
    - Long-term high-dose steroids
    - Heavy alcohol use
    - Sickle cell disease
    - Limp with pain at rest

- id: knee-osteoarthritis
  ageRange: [45, 100]
  findings:
    - Knee pain building over years
    - Stiff for a few minutes in the morning or after sitting
    - Creaking and crepitus
    - Bony enlargement and bow legs
    - Worse on stairs and long walks
    - Overweight

- id: acl-rupture
  ageRange: [12, 55]
  findings:
    - Twisted the knee landing or pivoting with the foot planted
    - Heard a pop
    - Swelled within an hour or two
    - Knee gives way
    - Netball, football or skiing

- id: pcl-injury
  ageRange: [14, 60]
  findings:
    - Shin hit the dashboard
    - Fell on a bent knee
    - Blow to the front of the tibia
    - Ache behind the knee
    - Tibia sags backwards

- id: mcl-injury
  ageRange: [12, 65]
  findings:
    - Blow to the outside of the knee forced it inwards
    - Valgus injury in a tackle or skiing
    - Pain and tenderness on the inner knee
    - Valgus laxity at 30 degrees

- id: posterolateral-corner-injury
  ageRange: [14, 55]
  findings:
    - Hyperextension and varus injury
    - Blow to the inside of the knee
    - Outer knee pain
    - Varus thrust
    - Knee gives way backwards

- id: meniscal-tear
  ageRange: [14, 75]
  findings:
    - Twisted the knee squatting or turning
    - Swelled the next day
    - Catches and locks
    - Joint line tenderness
    - Unable to straighten fully

- id: patellofemoral-pain
  ageRange: [11, 45]
  findings:
    - Ache around or behind the kneecap
    - Worse going down stairs, squatting and running
    - Prolonged sitting in the cinema or car
    - Gradual onset
    - Knee valgus on single-leg squat

- id: patellar-instability
  ageRange: [10, 35]
  findings:
    - Kneecap popped or slid out to the side and went back
    - Patella dislocated laterally
    - Afraid that it will slip again
    - Flexible teenager

- id: patellar-tendinopathy
  ageRange: [15, 45]
  findings:
    - Pain just below the kneecap
    - Inferior pole of the patella
    - Jumping and landing in volleyball or basketball
    - Warms up, then worse next day
    - Decline squat

- id: iliotibial-band-syndrome
  ageRange: [16, 60]
  findings:
    - Sharp pain on the outside of the knee
    - Runner or cyclist
    - Starts at the same distance each run
    - Worse downhill
    - Tender lateral femoral epicondyle

- id: lateral-ankle-sprain
  ageRange: [6, 80]
  findings:
    - Rolled or went over on the ankle
    - Swelling and bruising on the outside
    - Tender ATFL
    - Stepped off a kerb
    - Able to walk

- id: chronic-ankle-instability
  ageRange: [13, 60]
  findings:
    - Ankle keeps giving way or rolling
    - Repeated sprains over years
    - Distrusts uneven ground
    - Poor single-leg balance

- id: syndesmosis-injury
  ageRange: [14, 50]
  findings:
    - Foot planted and forced outwards
    - Pain above the ankle at the front between tibia and fibula
    - Hurts to push off
    - Slow to settle
    - Tender AITFL

- id: achilles-tendinopathy
  ageRange: [20, 75]
  findings:
    - Pain at the back of the heel
    - Thickened tender tendon
    - Stiff in the morning and warms up
    - Increased running or hills
    - Mid-portion

- id: achilles-tendon-rupture
  ageRange: [25, 75]
  findings:
    - Felt kicked or shot in the back of the ankle
    - Loud snap pushing off in squash or badminton
    - Unable to stand on tiptoe
    - Palpable gap in the tendon

- id: calf-strain
  ageRange: [18, 70]
  findings:
    - Sudden sharp calf pain pushing off or lunging
    - Tender medial gastrocnemius
    - Painful heel raise and stretch
    - Tennis or running

- id: plantar-heel-pain
  ageRange: [22, 80]
  findings:
    - Pain under the heel
    - First steps out of bed in the morning
    - Tender medial calcaneal tubercle
    - Standing all day
    - Like stepping on a nail

- id: tibialis-posterior-dysfunction
  ageRange: [40, 90]
  findings:
    - Pain and swelling behind the inner ankle
    - Arch collapsing and foot flattening
    - Too many toes sign
    - Unable to do a single heel raise

- id: mortons-neuroma
  ageRange: [28, 78]
  findings:
    - Burning in the ball of the foot
    - Like a pebble in the shoe
    - Tingling between the third and fourth toes
    - Worse in tight shoes and eased by taking them off

- id: medial-tibial-stress-syndrome
  ageRange: [13, 50]
  findings:
    - Diffuse ache along the inner shins
    - New runner or recruit
    - Posteromedial tibial border tender over more than 5 cm
    - Eases with rest

- id: bone-stress-injury
  ageRange: [13, 60]
  findings:
    - Pinpoint bone tenderness on the shin or a metatarsal
    - Pain comes earlier in each run and now on walking
    - Hopping hurts
    - Increased mileage
    - Missed periods and underfuelling

- id: osgood-schlatter-disease
  ageRange: [8, 16]
  findings:
    - Painful bump below the knee
    - Tender prominent tibial tuberosity
    - Growth spurt
    - Football, jumping and kneeling
