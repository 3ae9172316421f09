- id: psoas-major
  name: Psoas major
  otherNames: [Psoas, Iliopsoas]
  type: muscle
  regions: [hip, lumbar]
  origin: Sides of the bodies and discs of T12–L5 and the lumbar transverse processes
  insertion: Lesser trochanter of the femur
  innervation: Anterior rami of L1–L3
  action: Flexes the hip, or raises the trunk from lying when the legs are fixed; compresses and side-flexes the lumbar spine
  description: The lumbar plexus forms within this long muscle, whose length is assessed with the Thomas test. Fever with back or groin pain and a hip held in flexion suggests a psoas abscess and needs urgent medical assessment.
- id: iliacus
  name: Iliacus
  otherNames: [Iliac muscle]
  type: muscle
  regions: [hip, pelvis]
  origin: Upper two-thirds of the iliac fossa and the ala of the sacrum
  insertion: Lesser trochanter of the femur, with the tendon of psoas major
  innervation: Femoral nerve (L2–L3)
  action: Flexes the hip and tilts the pelvis anteriorly
  description: It lines the inside of the pelvic wing and joins psoas beneath the inguinal ligament. It shortens readily after transfemoral amputation, and a bleed within its fascia in haemophilia or anticoagulation can compress the femoral nerve.
- id: gluteus-maximus
  name: Gluteus maximus
  otherNames: [Glute max, Glutes, Buttock muscle]
  type: muscle
  regions: [hip, pelvis]
  origin: Ilium behind the posterior gluteal line, back of the sacrum and coccyx, and the sacrotuberous ligament
  insertion: Iliotibial band and gluteal tuberosity of the femur
  innervation: Inferior gluteal nerve (L5–S2)
  action: Extends and laterally rotates the hip; the upper fibres assist abduction
  description: The largest muscle in the body works lightly in level walking but strongly in climbing, sprinting and rising from a chair. A patient with marked weakness throws the trunk backwards just after heel contact to keep the hip extended.
- id: gluteus-medius
  name: Gluteus medius
  otherNames: [Glute med]
  type: muscle
  regions: [hip, pelvis]
  origin: Outer surface of the ilium between the anterior and posterior gluteal lines
  insertion: Lateral surface of the greater trochanter of the femur
  innervation: Superior gluteal nerve (L4–S1)
  action: Abducts the hip and keeps the pelvis level in single-leg stance; anterior fibres rotate the hip medially and posterior fibres assist lateral rotation
  description: Its main task is to stop the opposite side of the pelvis dropping at each step. Weakness produces a positive Trendelenburg sign or a lean over the affected hip, and a stick in the opposite hand reduces the demand.
- id: gluteus-minimus
  name: Gluteus minimus
  otherNames: [Glute min]
  type: muscle
  regions: [hip, pelvis]
  origin: Outer surface of the ilium between the anterior and inferior gluteal lines
  insertion: Anterior surface of the greater trochanter of the femur
  innervation: Superior gluteal nerve (L4–S1)
  action: Abducts and medially rotates the hip and steadies the femoral head
  description: The deepest gluteal muscle blends with the hip capsule and holds the head in its socket. Its tendon is often affected alongside that of gluteus medius in greater trochanteric pain syndrome, and it wastes early in hip osteoarthritis.
- id: tensor-fasciae-latae
  name: Tensor fasciae latae
  otherNames: [TFL, Tensor fascia lata]
  type: muscle
  regions: [hip]
  origin: Anterior superior iliac spine and the adjoining outer lip of the iliac crest
  insertion: Lateral condyle of the tibia through the iliotibial band
  innervation: Superior gluteal nerve (L4–S1)
  action: Flexes, abducts and medially rotates the hip and tenses the iliotibial band
  description: A short belly at the front of the hip pulls on a very long band of fascia. If the leg drifts forwards and rolls inwards during side-lying abduction, this muscle is substituting for the posterior part of gluteus medius.
- id: piriformis
  name: Piriformis
  otherNames: [Pyriformis]
  type: muscle
  regions: [hip, pelvis]
  origin: Anterior surface of the second to fourth segments of the sacrum
  insertion: Upper border of the greater trochanter of the femur
  innervation: Nerve to piriformis (S1–S2)
  action: Laterally rotates the extended hip and abducts the flexed hip
  description: It leaves the pelvis through the greater sciatic foramen, usually with the sciatic nerve emerging below it. It can irritate that nerve in deep gluteal syndrome, although a lumbar cause of sciatica is far more common.
- id: obturator-internus
  name: Obturator internus
  otherNames: [Internal obturator]
  type: muscle
  regions: [hip, pelvis]
  origin: Pelvic surface of the obturator membrane and the surrounding pubis and ischium
  insertion: Medial surface of the greater trochanter of the femur
  innervation: Nerve to obturator internus (L5–S2)
  action: Laterally rotates the extended hip and abducts the flexed hip
  description: Its tendon turns through a right angle as it leaves the lesser sciatic foramen. Its fascia anchors levator ani and encloses the pudendal nerve, which links this hip rotator with some cases of persistent pelvic pain.
- id: obturator-externus
  name: Obturator externus
  otherNames: [External obturator]
  type: muscle
  regions: [hip, pelvis]
  origin: Outer surface of the obturator membrane and the surrounding pubis and ischium
  insertion: Trochanteric fossa of the femur
  innervation: Posterior division of the obturator nerve (L3–L4)
  action: Laterally rotates the hip and steadies the femoral head
  description: It passes under and behind the femoral neck like a sling, and is the only short lateral rotator supplied from the lumbar plexus. Strains occur in footballers and cause deep groin pain that resembles an adductor injury.
- id: gemelli
  name: Gemelli
  otherNames: [Superior gemellus, Inferior gemellus]
  type: muscle
  regions: [hip]
  origin: Ischial spine (superior gemellus) and upper ischial tuberosity (inferior gemellus)
  insertion: Medial surface of the greater trochanter of the femur, with the obturator internus tendon
  innervation: Nerve to obturator internus (L5–S2) to the superior; nerve to quadratus femoris (L4–S1) to the inferior
  action: Laterally rotate the extended hip and abduct the flexed hip
  description: These twin slips flank the obturator internus tendon behind the joint. They are divided and usually repaired in a posterior approach to hip replacement, after which the position of risk is combined flexion, adduction and medial rotation.
- id: quadratus-femoris
  name: Quadratus femoris
  otherNames: [Quadrate muscle of the thigh]
  type: muscle
  regions: [hip]
  origin: Lateral border of the ischial tuberosity
  insertion: Quadrate tubercle on the intertrochanteric crest of the femur
  innervation: Nerve to quadratus femoris (L4–S1)
  action: Laterally rotates the hip and assists adduction
  description: This flat rectangle is the lowest of the short rotators seen from behind. It can be pinched between the ischium and lesser trochanter in ischiofemoral impingement, giving lower buttock pain on walking with long strides.
- id: sartorius
  name: Sartorius
  otherNames: [Tailor's muscle]
  type: muscle
  regions: [hip, knee]
  origin: Anterior superior iliac spine
  insertion: Upper medial surface of the tibia at the pes anserinus
  innervation: Femoral nerve (L2–L3)
  action: Flexes, abducts and laterally rotates the hip; flexes and medially rotates the knee
  description: The longest muscle in the body crosses the thigh obliquely, bounding the femoral triangle and roofing the adductor canal. In adolescent sprinters a sudden contraction can pull its origin away from the still unfused pelvis.
- id: rectus-femoris
  name: Rectus femoris
  otherNames: [Rec fem, Kicking muscle]
  type: muscle
  regions: [hip, knee]
  origin: Anterior inferior iliac spine (straight head) and ilium above the acetabulum (reflected head)
  insertion: Base of the patella, and the tibial tuberosity through the patellar tendon
  innervation: Femoral nerve (L2–L4)
  action: Extends the knee and flexes the hip
  description: The only part of the quadriceps to cross the hip is also the part most often strained in kicking. Ely's test assesses its length, and overactivity during swing contributes to stiff-knee gait in cerebral palsy and stroke.
- id: vastus-lateralis
  name: Vastus lateralis
  otherNames: [Outer quadriceps]
  type: muscle
  regions: [knee, hip]
  origin: Greater trochanter, upper intertrochanteric line and lateral lip of the linea aspera of the femur
  insertion: Lateral border and base of the patella, and the tibial tuberosity through the patellar tendon
  innervation: Femoral nerve (L2–L4)
  action: Extends the knee
  description: The largest part of the quadriceps covers the whole outer thigh beneath the iliotibial band and pulls the patella slightly laterally. Being far from major vessels and nerves, it is the usual site for muscle biopsy and adrenaline injection.
- id: vastus-medialis
  name: Vastus medialis
  otherNames: [VMO, Vastus medialis obliquus, Inner quadriceps]
  type: muscle
  regions: [knee, hip]
  origin: Lower intertrochanteric line, spiral line and medial lip of the linea aspera of the femur
  insertion: Medial border of the patella, and the tibial tuberosity through the patellar tendon
  innervation: Femoral nerve (L2–L4)
  action: Extends the knee; the oblique lower fibres resist lateral movement of the patella
  description: Its teardrop bulge is where quadriceps wasting is first noticed after injury or effusion. It works throughout the range, and no exercise has been shown to isolate it, so rehabilitation strengthens the quadriceps as a whole.
- id: vastus-intermedius
  name: Vastus intermedius
  otherNames: [Deep quadriceps]
  type: muscle
  regions: [knee, hip]
  origin: Upper two-thirds of the anterior and lateral surfaces of the shaft of the femur
  insertion: Base of the patella by the deep layer of the quadriceps tendon, and the tibial tuberosity through the patellar tendon
  innervation: Femoral nerve (L2–L4)
  action: Extends the knee
  description: It lies under rectus femoris, directly on bone, and is therefore crushed in a dead-leg contusion. Adhesions between it and a healing femoral fracture can severely restrict knee flexion, whatever the position of the hip.
- id: pectineus
  name: Pectineus
  otherNames: [Pectineal muscle]
  type: muscle
  regions: [hip]
  origin: Pectineal line on the superior ramus of the pubis
  insertion: Pectineal line of the femur, below the lesser trochanter
  innervation: Femoral nerve (L2–L3), sometimes with a branch of the obturator nerve
  action: Adducts and flexes the hip
  description: It forms part of the floor of the femoral triangle and, unlike the other adductors, relies on the femoral nerve. A tender lump over it may be a femoral hernia or lymph node and should not be treated as a strain.
- id: adductor-longus
  name: Adductor longus
  otherNames: [Groin muscle]
  type: muscle
  regions: [hip]
  origin: Front of the body of the pubis, below the pubic crest
  insertion: Middle third of the linea aspera of the femur
  innervation: Anterior division of the obturator nerve (L2–L4)
  action: Adducts the hip and assists flexion
  description: Its cord-like origin is the most prominent tendon in the groin and the usual site of adductor injury in kicking and cutting sports. Local tenderness together with pain on resisted adduction defines adductor-related groin pain.
- id: adductor-brevis
  name: Adductor brevis
  otherNames: [Short adductor]
  type: muscle
  regions: [hip]
  origin: Body and inferior ramus of the pubis
  insertion: Upper linea aspera of the femur and the line leading to it from the lesser trochanter
  innervation: Obturator nerve (L2–L3)
  action: Adducts the hip and assists flexion
  description: It lies behind pectineus and adductor longus and separates the two divisions of the obturator nerve. Spasticity here contributes to scissoring gait and to gradual displacement of the hip in children with cerebral palsy.
- id: adductor-magnus
  name: Adductor magnus
  otherNames: [Great adductor]
  type: muscle
  regions: [hip]
  origin: Inferior ramus of the pubis, ramus of the ischium and ischial tuberosity
  insertion: Medial margin of the gluteal tuberosity, linea aspera, medial supracondylar line and adductor tubercle of the femur
  innervation: Obturator nerve (L2–L4) to the adductor part; tibial division of the sciatic nerve (L4) to the hamstring part
  action: Adducts the hip; the adductor part assists flexion and the hamstring part extends it
  description: This huge triangular sheet is a major hip extensor from deep flexion, which explains inner thigh soreness after squats and lunges. The femoral vessels pass through a gap in its insertion to reach the back of the knee.
- id: gracilis
  name: Gracilis
  otherNames: [Inner thigh strap muscle]
  type: muscle
  regions: [hip, knee]
  origin: Body and inferior ramus of the pubis
  insertion: Upper medial surface of the tibia at the pes anserinus
  innervation: Obturator nerve (L2–L3)
  action: Adducts the hip; flexes and medially rotates the knee
  description: The only adductor that crosses the knee. If hip abduction is more limited with the knee straight than with it bent, this muscle is likely to be short. Its tendon is often harvested for ligament reconstruction.
- id: biceps-femoris
  name: Biceps femoris
  otherNames: [Lateral hamstring]
  type: muscle
  regions: [hip, knee]
  origin: Ischial tuberosity (long head); linea aspera and lateral supracondylar line of the femur (short head)
  insertion: Head of the fibula
  innervation: Tibial division of the sciatic nerve to the long head and common fibular division to the short head (L5–S2)
  action: Flexes and laterally rotates the knee; the long head extends the hip
  description: The long head is the muscle most often torn in sprinting, typically while lengthening under load in late swing. Eccentric training lowers that risk. The common fibular nerve follows the inner edge of its tendon behind the knee.
- id: semitendinosus
  name: Semitendinosus
  otherNames: [Superficial medial hamstring]
  type: muscle
  regions: [hip, knee]
  origin: Ischial tuberosity, by a tendon shared with the long head of biceps femoris
  insertion: Upper medial surface of the tibia at the pes anserinus
  innervation: Tibial division of the sciatic nerve (L5–S2)
  action: Extends the hip; flexes and medially rotates the knee
  description: Its long round tendon is the most obvious cord behind the inner knee and a standard graft for anterior cruciate ligament reconstruction. The tendon often regrows after harvest, but weakness in deep knee flexion may persist.
- id: semimembranosus
  name: Semimembranosus
  otherNames: [Deep medial hamstring]
  type: muscle
  regions: [hip, knee]
  origin: Upper lateral facet of the ischial tuberosity
  insertion: Back of the medial condyle of the tibia
  innervation: Tibial division of the sciatic nerve (L5–S2)
  action: Extends the hip; flexes and medially rotates the knee
  description: Its flat proximal tendon is the usual casualty of overstretching injuries in dancers, which recover slowly. At the knee, a Baker's cyst emerges between its insertion and the medial head of gastrocnemius.
