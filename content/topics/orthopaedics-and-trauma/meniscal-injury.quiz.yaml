- id: locking-tear
  type: mcq
  difficulty: 1
  section: History and examination
  prompt: Which meniscal tear classically causes a locked knee?
  options: [Horizontal cleavage, Small radial, Posterior root, Bucket-handle]
  answerIndex: 3
  explanation: In a bucket-handle tear, a long inner fragment flips into the intercondylar notch and causes a springy block to extension. A posterior root tear is also serious, but lets the meniscus squeeze outwards instead of jamming the joint.
- id: best-healing-tear
  type: mcq
  difficulty: 2
  section: Blood supply and healing
  prompt: Which meniscal tear has the best chance of healing after repair?
  options: [A radial tear of the inner edge, A vertical tear close to the outer rim, A degenerative horizontal split, A flap tear within the white zone]
  answerIndex: 1
  explanation: Only the outer third of the meniscus has blood vessels, and a vertical longitudinal tear there leaves the circumferential fibres intact. A radial tear of the inner edge may be small, but lies in avascular tissue that seldom heals.
- id: degenerative-first-line
  type: mcq
  difficulty: 2
  section: Exercise or surgery?
  prompt: A 56-year-old has gradual medial knee pain, full extension and a horizontal meniscal tear on imaging. What is the first-line treatment?
  options: [Progressive exercise therapy, Arthroscopic meniscectomy, Meniscal repair, Six weeks on crutches]
  answerIndex: 0
  explanation: Gradual pain with a horizontal tear at this age is degenerative, and is treated with at least three months of exercise. Arthroscopic meniscectomy removes load-bearing tissue and has performed no better than exercise or sham surgery.
- id: protected-repair
  type: mcq
  difficulty: 3
  section: Rehabilitation after surgery
  prompt: Why is weight bearing restricted after repair of a meniscal root?
  options: [It closes the genicular arteries, It overstretches the cruciate ligaments, Hoop stress pulls the repair apart, It forces fluid out of the joint]
  answerIndex: 2
  explanation: Axial load pushes the meniscus outwards and tensions its circumferential fibres, and this hoop stress pulls directly on the repaired root. Blood supply matters for healing, but standing on the leg does not close the genicular arteries.
- id: medial-vulnerability
  type: mcq
  difficulty: 1
  section: Structure and function
  prompt: Why is the medial meniscus torn more often than the lateral?
  options: [It has no blood supply, It is more firmly tethered to the capsule, It is made of hyaline cartilage, It is attached to popliteus]
  answerIndex: 1
  explanation: Attachments to the capsule and deep medial collateral ligament stop the medial meniscus moving away from the twisting condyle. Popliteus is related to the lateral meniscus, separating it from its collateral ligament and leaving it about twice as mobile.
- id: incidental-tears
  type: tf
  difficulty: 1
  section: Exercise or surgery?
  prompt: Meniscal tears are common on scans of people over 50 who have no knee pain.
  answerIndex: 0
  explanation: About a third of this age group has a tear, and most of those tears cause no symptoms.
- id: repair-faster
  type: tf
  difficulty: 2
  section: Rehabilitation after surgery
  prompt: Return to sport is quicker after meniscal repair than after partial meniscectomy.
  answerIndex: 1
  explanation: A repair must be protected for months while it heals. Its advantage is long-term preservation of the joint.
- id: rapid-swelling
  type: tf
  difficulty: 2
  section: History and examination
  prompt: A tense knee swelling within an hour of injury is typical of an isolated inner-zone meniscal tear.
  answerIndex: 1
  explanation: Rapid swelling is blood, and the inner zone has no vessels. Suspect cruciate rupture, patellar dislocation or fracture.
- id: root-tear-effect
  type: tf
  difficulty: 3
  section: Patterns of tear
  prompt: A complete meniscal root tear has a mechanical effect similar to total meniscectomy.
  answerIndex: 0
  explanation: Without its anchor the meniscus cannot develop hoop stress, so it is pushed aside and stops sharing load.
- id: meniscal-mechanism
  type: card
  difficulty: 1
  section: History and examination
  prompt: What is the usual mechanism of a traumatic meniscal tear?
  explanation: Twisting on a flexed, weight-bearing knee.
- id: mcmurray-rotation
  type: card
  difficulty: 2
  section: History and examination
  prompt: In the McMurray test, which tibial rotation is used for each meniscus?
  explanation: Lateral rotation for the medial meniscus, and medial rotation for the lateral meniscus.
- id: hamstring-delay
  type: card
  difficulty: 3
  section: Rehabilitation after surgery
  prompt: Why is resisted hamstring work delayed after medial meniscal repair?
  explanation: Semimembranosus attaches to the posterior horn and pulls on it during active knee flexion.
