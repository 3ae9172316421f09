- id: supraspinatus-tendon
  name: Supraspinatus tendon
  otherNames: [Rotator cuff tendon]
  type: tendon
  regions: [shoulder]
  description: It blends with the capsule beneath the coracoacromial arch before reaching the greater tubercle, and is the cuff tendon most often torn. Degenerative tears are common in painless older shoulders, so a scan must be read alongside the examination.
- id: long-head-of-biceps-tendon
  name: Long head of biceps tendon
  otherNames: [LHB, Long head of biceps]
  type: tendon
  regions: [shoulder]
  description: It starts at the supraglenoid tubercle and superior labrum, arches over the humeral head and descends in the intertubercular groove. Rupture in later life produces a Popeye bulge but little weakness, and often relieves the earlier pain.
- id: distal-biceps-tendon
  name: Distal biceps tendon
  otherNames: [Biceps insertion]
  type: tendon
  regions: [elbow]
  description: It dives through the cubital fossa to the radial tuberosity and can normally be hooked with a finger from the lateral side. Rupture under a sudden eccentric load markedly weakens supination and needs an urgent surgical opinion.
- id: common-extensor-tendon
  name: Common extensor tendon
  otherNames: [Common extensor origin]
  type: tendon
  regions: [elbow]
  description: Extensor carpi radialis brevis, extensor digitorum, extensor digiti minimi and extensor carpi ulnaris share this attachment to the lateral epicondyle. Its tendinopathy, tennis elbow, hurts on gripping, and corticosteroid injection gives early relief but worse results at one year.
- id: common-flexor-tendon
  name: Common flexor tendon
  otherNames: [Common flexor origin]
  type: tendon
  regions: [elbow]
  description: The superficial forearm flexors and pronator teres arise together from the medial epicondyle and help to resist valgus stress. Overload causes golfer's elbow, in which the neighbouring ulnar nerve and collateral ligament should also be examined.
- id: linea-alba
  name: Linea alba
  otherNames: [Abdominal midline]
  type: tendon
  regions: [lumbar]
  description: The flat tendons of the three lateral abdominal muscles interlace in this seam from the xiphoid process to the pubic symphysis. It widens and thins in diastasis recti, when it may dome as the patient lifts the head.
- id: gluteus-medius-tendon
  name: Gluteus medius tendon
  otherNames: [Gluteal tendon, Hip abductor tendon]
  type: tendon
  regions: [hip]
  description: It attaches to the greater trochanter beneath the iliotibial band, which compresses it whenever the hip adducts. People with gluteal tendinopathy are therefore advised to limit leg crossing, hanging on one hip and lying on the painful side.
- id: proximal-hamstring-tendon
  name: Proximal hamstring tendon
  otherNames: [Hamstring origin]
  type: tendon
  regions: [hip]
  description: The hamstring tendons wrap against the ischial tuberosity as the hip flexes, so tendinopathy hurts with sitting, lunging and uphill running. Extensive bruising and weakness after a forced splits injury suggest avulsion, which needs early surgical review.
- id: iliotibial-band
  name: Iliotibial band
  otherNames: [ITB, Iliotibial tract, IT band]
  type: tendon
  regions: [hip, knee]
  description: This thickening of the fascia lata carries the pull of tensor fasciae latae and gluteus maximus to Gerdy's tubercle. It barely stretches. In runners it can compress sensitive tissue over the lateral femoral epicondyle at about 30° of knee flexion.
- id: quadriceps-tendon
  name: Quadriceps tendon
  otherNames: [Quads tendon]
  type: tendon
  regions: [knee]
  description: The four parts of the quadriceps merge in layers above the patella. Rupture usually affects people over 40 after a stumble, leaving a palpable gap and an inability to raise the straight leg, and requires prompt repair.
- id: patellar-tendon
  name: Patellar tendon
  otherNames: [Patellar ligament, Ligamentum patellae]
  type: tendon
  regions: [knee]
  description: It continues the quadriceps from the apex of the patella to the tibial tuberosity and is tapped for the L3–L4 reflex. Jumper's knee affects its upper end, whereas Osgood–Schlatter disease affects the growing bone at its lower end.
- id: pes-anserinus
  name: Pes anserinus
  otherNames: [Goose's foot, Pes anserine]
  type: tendon
  regions: [knee]
  description: Sartorius, gracilis and semitendinosus, each with a different nerve, insert together on the upper medial tibia. Tenderness of these tendons or their bursa lies about 5 cm below the joint line, which distinguishes it from meniscal pain.
- id: achilles-tendon
  name: Achilles tendon
  otherNames: [Calcaneal tendon, Tendo calcaneus, Heel cord]
  type: tendon
  regions: [ankle-foot]
  description: The thickest tendon in the body joins gastrocnemius and soleus to the heel and stores energy like a spring. Tendinopathy and rupture both favour the portion 2 to 6 cm above the insertion. The calf squeeze test checks its continuity.
- id: tibialis-posterior-tendon
  name: Tibialis posterior tendon
  otherNames: [Posterior tibial tendon]
  type: tendon
  regions: [ankle-foot]
  description: It turns sharply behind the medial malleolus, where its blood supply is poorest. Its failure is the classic cause of acquired flat foot in adults, shown by a heel that does not invert during a single-leg heel raise.
