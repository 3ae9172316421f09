- id: sprint-muscle
  type: mcq
  difficulty: 1
  section: Two kinds of hamstring injury
  prompt: Which hamstring is most often injured during sprinting?
  options:
  - Short head of biceps femoris
  - Distal semitendinosus
  - Proximal semimembranosus
  - Long head of biceps femoris
  answerIndex: 3
  explanation: The long head of biceps femoris undergoes the greatest stretch while braking the leg in late swing. Proximal semimembranosus is the usual site of the stretching type of injury, which follows a high kick, split or slide.
- id: regenerating-cell
  type: mcq
  difficulty: 1
  section: How muscle heals
  prompt: Which cells form new muscle fibres after a strain?
  options:
  - Satellite cells
  - Schwann cells
  - Tissue macrophages
  - Myofibroblasts
  answerIndex: 0
  explanation: Satellite cells are the stem cells of muscle, lying between the sarcolemma and basal lamina until injury activates them. Macrophages are also essential to repair, but their job is to clear debris, and they form no new fibres.
- id: hard-lump
  type: mcq
  difficulty: 2
  section: Contusion and its complications
  prompt: Three weeks after a knee to the thigh, a player has a firm warm lump and is losing knee flexion. What is most likely?
  options:
  - Femoral stress fracture
  - Myositis ossificans
  - Meralgia paraesthetica
  - Quadriceps tendinopathy
  answerIndex: 1
  explanation: A firm, warm mass with worsening range two to three weeks after a contusion suggests bone forming in the haematoma. A femoral stress fracture follows repeated loading, and would not explain a lump in the muscle after one blow.
- id: suffix-c
  type: mcq
  difficulty: 3
  section: Examination and grading
  prompt: In the British Athletics Muscle Injury Classification, what site does the suffix c denote?
  options:
  - Myofascial
  - Musculotendinous
  - Intratendinous
  - Subperiosteal
  answerIndex: 2
  explanation: The suffix c marks a tear that extends into the tendon, which tends to mean a slower return. The musculotendinous junction is the commonest site of strain, but takes the suffix b, while a denotes a myofascial injury.
- id: slow-recovery
  type: mcq
  difficulty: 3
  section: Two kinds of hamstring injury
  prompt: Which feature of a hamstring injury predicts a longer recovery?
  options:
  - Tenderness close to the ischial tuberosity
  - Painless walking on the first day
  - A short area of mid-belly tenderness
  - A purely myofascial lesion on MRI
  answerIndex: 0
  explanation: Tenderness near the ischial tuberosity suggests involvement of the proximal tendon, and the closer it lies, the longer recovery tends to take. A purely myofascial lesion may be visible on MRI, but spares the tendon and usually settles sooner.
- id: concentric-strain
  type: tf
  difficulty: 1
  section: Strain, contusion or soreness
  prompt: Most muscle strains occur during concentric contraction.
  answerIndex: 1
  explanation: They usually occur when an active muscle is being lengthened, where force is highest.
- id: early-loading
  type: tf
  difficulty: 2
  section: Loading the healing muscle
  prompt: Starting graded loading about two days after a muscle strain can shorten the time to return to sport.
  answerIndex: 0
  explanation: Early controlled loading limits atrophy and helps the repair to organise, and it did not increase reinjury in a randomised trial.
- id: stretch-type
  type: tf
  difficulty: 3
  section: Two kinds of hamstring injury
  prompt: Stretching-type hamstring injuries usually recover faster than sprinting-type injuries.
  answerIndex: 1
  explanation: They look milder at first but involve the proximal tendon and often take months.
- id: complete-rupture
  type: tf
  difficulty: 2
  section: Examination and grading
  prompt: A complete muscle rupture can be less painful on resisted testing than a partial tear.
  answerIndex: 0
  explanation: With no intact fibres left to pull on the injured site, the contraction is very weak but may hurt little.
- id: strain-triad
  type: card
  difficulty: 1
  section: Examination and grading
  prompt: What three clinical findings point to a muscle strain?
  explanation: Local pain on palpation, on stretch and on resisted contraction.
- id: contusion-grades
  type: card
  difficulty: 3
  section: Contusion and its complications
  prompt: How does knee flexion grade a quadriceps contusion?
  explanation: At 12 to 24 hours, more than 90° is mild, 45–90° is moderate and less than 45° is severe.
- id: nordic
  type: card
  difficulty: 2
  section: Loading the healing muscle
  prompt: Which exercise has the best trial evidence for preventing hamstring strains?
  explanation: The Nordic hamstring exercise, an eccentric lowering of the body from kneeling.
