- id: most-sensitive-test
  type: mcq
  difficulty: 1
  section: Making the diagnosis
  prompt: Which clinical test is the most sensitive for an acute anterior cruciate ligament rupture?
  options:
  - Pivot shift test
  - Anterior drawer test
  - Lachman test
  - McMurray test
  answerIndex: 2
  explanation: The Lachman test uses 20–30° of flexion, which a swollen knee tolerates and where the hamstrings cannot easily mask forward translation. The pivot shift is the most specific test, but guarding makes it insensitive in an awake patient.
- id: first-range-goal
  type: mcq
  difficulty: 1
  section: Rehabilitation after reconstruction
  prompt: Which range-of-motion goal has priority in the first two weeks after ACL reconstruction?
  options:
  - Full extension of the knee
  - Flexion beyond 130°
  - Full tibial rotation
  - Heel-to-buttock flexion
  answerIndex: 0
  explanation: 'Lost extension is hard to regain later and impairs both gait and quadriceps function, so it comes first. Flexion beyond 130° can wait: about 90° is enough at two weeks, with full flexion following by around twelve.'
- id: kneeling-graft
  type: mcq
  difficulty: 2
  section: Surgery or rehabilitation alone
  prompt: Which ACL graft is most associated with pain on kneeling?
  options:
  - Hamstring tendon
  - Achilles allograft
  - Quadriceps tendon
  - Patellar tendon
  answerIndex: 3
  explanation: Harvesting bone plugs from the patella and tibial tuberosity leaves a tender donor site exactly where the knee meets the floor. A quadriceps tendon graft is also taken from the front, but above the patella, and causes little kneeling pain.
- id: open-chain-range
  type: mcq
  difficulty: 3
  section: Open and closed chain exercise
  prompt: Which arc of resisted open chain knee extension puts least strain on an ACL graft?
  options:
  - 30° to 0°
  - 90° to 60°
  - 45° to 15°
  - 60° to 30°
  answerIndex: 1
  explanation: Beyond about 60° of flexion, the pull of the quadriceps produces almost no ACL strain. The arc from 30° to 0° looks gentle, but this is where the muscle draws the tibia forwards most and loads the graft.
- id: segond
  type: mcq
  difficulty: 3
  section: Imaging and associated injuries
  prompt: A radiograph after a twisting knee injury shows a small avulsion from the lateral rim of the tibial plateau. Which structure is probably also torn?
  options:
  - Posterior cruciate ligament
  - Medial patellofemoral ligament
  - Anterior cruciate ligament
  - Proximal patellar tendon
  answerIndex: 2
  explanation: This is a Segond fracture, produced by the same rotational force that ruptures the anterior cruciate ligament. The medial patellofemoral ligament can also tear in a twist, but any fragment it avulses typically comes from the medial patella.
- id: non-contact
  type: tf
  difficulty: 1
  section: Mechanism and risk factors
  prompt: Most ACL ruptures occur without a direct blow to the knee.
  answerIndex: 0
  explanation: About 70% are non-contact injuries, in which the nearly straight knee collapses into valgus during cutting, deceleration or landing.
- id: prevents-arthritis
  type: tf
  difficulty: 2
  section: Surgery or rehabilitation alone
  prompt: ACL reconstruction has been shown to prevent later knee osteoarthritis.
  answerIndex: 1
  explanation: The risk stays raised after both surgical and non-surgical care. Surgery is done to restore stability.
- id: graft-strength
  type: tf
  difficulty: 3
  section: Rehabilitation after reconstruction
  prompt: An ACL graft gains strength steadily from the day it is implanted.
  answerIndex: 1
  explanation: It first weakens as it loses cells and revascularises, and is thought to be weakest at about 6 to 12 weeks.
- id: rapid-swelling
  type: tf
  difficulty: 2
  section: Making the diagnosis
  prompt: A knee that swells markedly within two hours of an injury probably contains blood.
  answerIndex: 0
  explanation: Bleeding fills the joint quickly, whereas a synovial effusion takes many hours.
- id: unhappy-triad
  type: card
  difficulty: 1
  section: Imaging and associated injuries
  prompt: Which structures make up O'Donoghue's unhappy triad?
  explanation: The anterior cruciate ligament, the medial collateral ligament and the medial meniscus.
- id: arthrogenic-inhibition
  type: card
  difficulty: 2
  section: Rehabilitation after reconstruction
  prompt: What is arthrogenic muscle inhibition at the knee?
  explanation: Reflex failure to activate the quadriceps fully, caused by effusion, pain and altered input from the injured joint.
- id: quiet-knee
  type: card
  difficulty: 2
  section: Surgery or rehabilitation alone
  prompt: What should a knee have regained before ACL reconstruction?
  explanation: Full extension, minimal effusion, a normal gait and good quadriceps strength.
