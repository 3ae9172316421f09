- id: ligamentum-nuchae
  name: Ligamentum nuchae
  otherNames: [Nuchal ligament]
  type: ligament
  regions: [neck]
  description: A midline fibrous sheet runs from the external occipital protuberance to the spine of C7 and gives origin to trapezius and splenius. It tightens in flexion, so the cervical spinous processes are easier to palpate with the head supported.
- id: transverse-ligament-of-the-atlas
  name: Transverse ligament of the atlas
  otherNames: [Transverse atlantal ligament]
  type: ligament
  regions: [neck]
  description: It spans the lateral masses of the atlas behind the dens, keeping that peg away from the spinal cord. Rheumatoid arthritis, Down syndrome and trauma can weaken it, and suspected laxity rules out manipulation of the neck.
- id: alar-ligaments
  name: Alar ligaments
  otherNames: [Alar ligament, Check ligaments of the dens]
  type: ligament
  regions: [neck]
  description: Two short cords pass from the sides of the dens to the occipital condyles and limit rotation and side flexion of the head. Clinical stress tests have uncertain accuracy, so suspected injury after trauma needs medical assessment and imaging.
- id: anterior-longitudinal-ligament
  name: Anterior longitudinal ligament
  otherNames: [Anterior spinal ligament]
  type: ligament
  regions: [lumbar, thorax, neck]
  description: This broad, strong band covers the front of the vertebral bodies and discs from the upper neck to the sacrum and limits extension. Hyperextension can tear it in the neck, and it ossifies in diffuse idiopathic skeletal hyperostosis.
- id: posterior-longitudinal-ligament
  name: Posterior longitudinal ligament
  otherNames: [PLL]
  type: ligament
  regions: [lumbar, thorax, neck]
  description: It runs inside the vertebral canal on the backs of the bodies and discs, limits flexion and is richly innervated. It narrows in the lumbar region, which helps to explain why most disc herniations there are posterolateral.
- id: ligamentum-flavum
  name: Ligamentum flavum
  otherNames: [Ligamenta flava, Yellow ligament]
  type: ligament
  regions: [lumbar, thorax, neck]
  description: These elastic bands join neighbouring laminae and form the back wall of the vertebral canal. With age they thicken and buckle inwards on extension, one reason why people with lumbar spinal stenosis prefer to lean forwards.
- id: supraspinous-ligament
  name: Supraspinous ligament
  otherNames: [Supraspinal ligament]
  type: ligament
  regions: [lumbar, thorax]
  description: It links the tips of the spinous processes from C7 to the lower lumbar spine and is stretched in full flexion. A palpable gap after trauma suggests failure of the posterior ligament complex and an unstable fracture.
- id: iliolumbar-ligament
  name: Iliolumbar ligament
  otherNames: [Iliolumbar ligaments]
  type: ligament
  regions: [pelvis, lumbar]
  description: Strong bands tie the transverse process of L5 to the iliac crest, resisting forward slip and side flexion at the lumbosacral junction. Their protection may be one reason why degenerative spondylolisthesis is commoner one level higher.
- id: sacrotuberous-ligament
  name: Sacrotuberous ligament
  otherNames: [Great sacrosciatic ligament]
  type: ligament
  regions: [pelvis]
  description: It fans from the posterior ilium, sacrum and coccyx to the ischial tuberosity and resists forward nodding of the sacrum. Fibres of biceps femoris often continue into it, and the pudendal nerve can be trapped on its deep surface.
- id: sacrospinous-ligament
  name: Sacrospinous ligament
  otherNames: [Small sacrosciatic ligament]
  type: ligament
  regions: [pelvis]
  description: This triangle passes from the lower sacrum and coccyx to the ischial spine, separating the greater and lesser sciatic foramina. Surgeons use it as an anchor in repairs of vaginal vault prolapse, after which temporary buttock pain is common.
- id: inguinal-ligament
  name: Inguinal ligament
  otherNames: [Poupart's ligament]
  type: ligament
  regions: [pelvis, hip]
  description: It stretches from the anterior superior iliac spine to the pubic tubercle, over the femoral nerve and vessels. Compression of the lateral femoral cutaneous nerve at its outer end causes meralgia paraesthetica, a burning numbness of the outer thigh.
- id: iliofemoral-ligament
  name: Iliofemoral ligament
  otherNames: [Y ligament of Bigelow]
  type: ligament
  regions: [hip]
  description: Usually named the strongest ligament in the body, it spreads from the anterior inferior iliac spine to the intertrochanteric line and limits hip extension. People with paraplegia lean on it to stand in orthoses without active hip extensors.
- id: pubofemoral-ligament
  name: Pubofemoral ligament
  otherNames: [Pubocapsular ligament]
  type: ligament
  regions: [hip]
  description: It reinforces the lower front of the hip capsule, running from the superior pubic ramus towards the lower intertrochanteric line. It tightens in abduction and extension, and contributes with the adductors to the firm end-feel of passive abduction.
- id: ischiofemoral-ligament
  name: Ischiofemoral ligament
  otherNames: [Ischiocapsular ligament]
  type: ligament
  regions: [hip]
  description: The thinnest of the three capsular ligaments spirals from behind the acetabulum over the femoral neck and limits medial rotation. It tears in posterior dislocation, typically when a flexed knee strikes the dashboard in a collision.
- id: coracoacromial-ligament
  name: Coracoacromial ligament
  otherNames: [Coracoacromial arch]
  type: ligament
  regions: [shoulder]
  description: It joins two parts of the same bone, roofing the subacromial bursa and rotator cuff. It is released in subacromial decompression, an operation that has shown no important advantage over placebo surgery for subacromial pain.
- id: coracoclavicular-ligament
  name: Coracoclavicular ligament
  otherNames: [Conoid ligament, Trapezoid ligament]
  type: ligament
  regions: [shoulder]
  description: Its conoid and trapezoid parts hang the scapula from the clavicle and give the acromioclavicular joint its vertical stability. When both rupture, the shoulder drops and the outer end of the clavicle stands up as a visible step.
- id: glenohumeral-ligaments
  name: Glenohumeral ligaments
  otherNames: [Inferior glenohumeral ligament, IGHL]
  type: ligament
  regions: [shoulder]
  description: Superior, middle and inferior thickenings of the capsule tighten only near the end of range. The inferior one is the main restraint in abduction with lateral rotation, and is pulled off with the labrum in a Bankart lesion.
- id: ulnar-collateral-ligament-of-the-elbow
  name: Ulnar collateral ligament of the elbow
  otherNames: [Elbow UCL, Medial collateral ligament of the elbow]
  type: ligament
  regions: [elbow]
  description: Its anterior band, from the medial epicondyle to the coronoid process, is the chief restraint to valgus stress. Repeated throwing can stretch or tear it, causing medial pain, loss of speed and sometimes ulnar nerve symptoms.
- id: radial-collateral-ligament-of-the-elbow
  name: Radial collateral ligament of the elbow
  otherNames: [Lateral ligament complex of the elbow, Lateral ulnar collateral ligament]
  type: ligament
  regions: [elbow]
  description: It fans from the lateral epicondyle into the annular ligament, with a band that continues to the supinator crest of the ulna. Failure of that band after dislocation causes posterolateral rotatory instability, felt when pushing up from a chair.
- id: annular-ligament
  name: Annular ligament
  otherNames: [Anular ligament of the radius]
  type: ligament
  regions: [elbow]
  description: This collar attaches to both edges of the radial notch of the ulna and lets the radial head spin inside it. In young children a tug on the hand can draw the head partly out, producing a pulled elbow.
- id: transverse-carpal-ligament
  name: Transverse carpal ligament
  otherNames: [Flexor retinaculum of the wrist]
  type: ligament
  regions: [wrist-hand]
  description: It bridges from the scaphoid and trapezium to the pisiform and hook of the hamate, enclosing the median nerve and nine flexor tendons. Carpal tunnel release divides it, and tenderness at either side may last some months afterwards.
- id: scapholunate-ligament
  name: Scapholunate ligament
  otherNames: [Scapholunate interosseous ligament]
  type: ligament
  regions: [wrist-hand]
  description: This short C-shaped ligament, strongest dorsally, makes the scaphoid and lunate move together. It is the wrist ligament most often torn in a fall, and an untreated rupture can lead to carpal collapse and early osteoarthritis.
- id: ulnar-collateral-ligament-of-the-thumb
  name: Ulnar collateral ligament of the thumb
  otherNames: [Thumb UCL]
  type: ligament
  regions: [wrist-hand]
  description: It braces the metacarpophalangeal joint during pinch and is torn by forced abduction in skier's thumb. If the torn end flips outside the adductor aponeurosis, a Stener lesion, it cannot heal in a splint and needs repair.
- id: anterior-cruciate-ligament
  name: Anterior cruciate ligament
  otherNames: [ACL]
  type: ligament
  regions: [knee]
  description: It runs up, back and laterally from the front of the tibial plateau to the medial, notch-facing surface of the lateral femoral condyle, resisting forward slide and medial rotation of the tibia. Rupture typically follows a non-contact pivot, with a pop and rapid swelling.
- id: posterior-cruciate-ligament
  name: Posterior cruciate ligament
  otherNames: [PCL]
  type: ligament
  regions: [knee]
  description: The thicker cruciate passes from the back of the tibia to the lateral, notch-facing surface of the medial femoral condyle and stops the tibia sliding backwards. A blow to the front of the bent knee tears it, leaving a posterior sag.
- id: medial-collateral-ligament
  name: Medial collateral ligament
  otherNames: [MCL, Tibial collateral ligament]
  type: ligament
  regions: [knee]
  description: A long flat band from the medial femoral epicondyle to the upper tibia resists valgus, and its deep layer attaches to the meniscus. It is tested at 30° of flexion, and most isolated tears heal well without surgery.
- id: lateral-collateral-ligament
  name: Lateral collateral ligament
  otherNames: [LCL, Fibular collateral ligament]
  type: ligament
  regions: [knee]
  description: This round cord joins the lateral femoral epicondyle to the fibular head, stands clear of the meniscus and resists varus. It is seldom injured alone, so examine the posterolateral corner, the cruciates and the common fibular nerve.
- id: medial-patellofemoral-ligament
  name: Medial patellofemoral ligament
  otherNames: [MPFL]
  type: ligament
  regions: [knee]
  description: A thin band from near the adductor tubercle to the upper medial patella is the main restraint to lateral displacement in the first 30° of flexion. It tears in nearly every lateral dislocation and may be reconstructed when instability recurs.
- id: anterior-talofibular-ligament
  name: Anterior talofibular ligament
  otherNames: [ATFL]
  type: ligament
  regions: [ankle-foot]
  description: The weakest lateral ankle ligament runs forwards from the malleolus to the talus and is the first to tear when the plantarflexed foot inverts. The anterior drawer test assesses it most accurately four to five days after injury.
- id: calcaneofibular-ligament
  name: Calcaneofibular ligament
  otherNames: [CFL]
  type: ligament
  regions: [ankle-foot]
  description: This cord passes down and back from the lateral malleolus, beneath the fibular tendons, crossing both the ankle and subtalar joints. It resists inversion in dorsiflexion, tears in more severe sprains and is examined with the talar tilt test.
- id: deltoid-ligament
  name: Deltoid ligament
  otherNames: [Medial ligament of the ankle]
  type: ligament
  regions: [ankle-foot]
  description: A strong fan spreads from the medial malleolus to the navicular, calcaneus and talus and resists eversion. The malleolus often breaks before it tears, so medial tenderness should prompt a search for fracture, including high on the fibula.
- id: anterior-inferior-tibiofibular-ligament
  name: Anterior inferior tibiofibular ligament
  otherNames: [AITFL, Ankle syndesmosis]
  type: ligament
  regions: [ankle-foot]
  description: It slopes from the tibia to the fibula just above the ankle and helps to hold the mortise closed. Forced lateral rotation of the dorsiflexed foot tears it in a high ankle sprain, which recovers more slowly than a lateral sprain.
- id: spring-ligament
  name: Spring ligament
  otherNames: [Plantar calcaneonavicular ligament]
  type: ligament
  regions: [ankle-foot]
  description: It slings the head of the talus between the sustentaculum tali and the navicular, and is not elastic despite its name. When tibialis posterior fails it gradually stretches, allowing the talus to sink and the arch to flatten.
- id: plantar-fascia
  name: Plantar fascia
  otherNames: [Plantar aponeurosis]
  type: ligament
  regions: [ankle-foot]
  description: This thick sheet ties the calcaneal tuberosity to the toes. Extending the toes winds it tight and raises the arch, the windlass mechanism. Overload near its medial origin causes heel pain with the first steps of the morning.
