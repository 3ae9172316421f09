- id: spared-joints
  type: mcq
  difficulty: 1
  section: Recognising it early
  prompt: Which joints are usually spared in rheumatoid arthritis?
  options:
  - Metacarpophalangeal
  - Proximal interphalangeal
  - Metatarsophalangeal
  - Distal interphalangeal
  answerIndex: 3
  explanation: Rheumatoid arthritis usually spares the distal interphalangeal joints, so disease there points towards osteoarthritis or psoriatic arthritis. The metatarsophalangeal joints are easily overlooked, but are often affected early, giving a feeling of walking on pebbles.
- id: boutonniere
  type: mcq
  difficulty: 2
  section: Deformities of established disease
  prompt: A finger is flexed at the proximal interphalangeal joint and hyperextended at the distal joint. What is this called?
  options:
  - Boutonnière deformity
  - Swan neck deformity
  - Mallet finger deformity
  - Dupuytren's contracture
  answerIndex: 0
  explanation: In a boutonnière deformity, failure of the central slip lets the lateral bands slide towards the palm, flexing the proximal joint and hyperextending the distal one. A swan neck is the reverse, with proximal hyperextension and distal flexion.
- id: specific-antibody
  type: mcq
  difficulty: 2
  section: Tests and classification
  prompt: Which blood test is the most specific for rheumatoid arthritis?
  options:
  - Rheumatoid factor
  - Antinuclear antibody
  - Anti-CCP antibodies
  - C-reactive protein
  answerIndex: 2
  explanation: Anti-CCP antibodies have a specificity of about 95% and also predict erosive disease. Rheumatoid factor is about as sensitive but, despite its name, occurs in many other conditions and in some healthy older people.
- id: flare-exercise
  type: mcq
  difficulty: 2
  section: Exercise in flare and remission
  prompt: Which exercise suits a knee that is warm and swollen in a rheumatoid flare?
  options:
  - Sustained end-range stretching
  - Gentle isometric contractions
  - Heavy resisted leg presses
  - Repeated step-down landings
  answerIndex: 1
  explanation: Submaximal isometric work keeps the muscles active without moving or heavily loading the inflamed joint. Sustained end-range stretching may seem a way to prevent contracture, but it strains a capsule that is already distended and weak.
- id: neck-ligament
  type: mcq
  difficulty: 3
  section: The cervical spine
  prompt: Weakening of which ligament allows anterior atlantoaxial subluxation in rheumatoid arthritis?
  options:
  - Anterior longitudinal ligament
  - Ligamentum nuchae
  - Transverse ligament
  - Ligamentum flavum
  answerIndex: 2
  explanation: The transverse ligament holds the dens against the anterior arch of the atlas, so when synovitis weakens it the atlas slides forwards in flexion. The anterior longitudinal ligament runs in front of the vertebral bodies and mainly limits extension.
- id: normal-bloods
  type: tf
  difficulty: 2
  section: Recognising it early
  prompt: Persistent swelling of the knuckles warrants urgent rheumatology referral even when blood tests are normal.
  answerIndex: 0
  explanation: Antibodies and inflammatory markers can be normal in early disease, and delay allows joint damage.
- id: training-harm
  type: tf
  difficulty: 1
  section: Exercise in flare and remission
  prompt: Resistance training increases disease activity in well-controlled rheumatoid arthritis.
  answerIndex: 1
  explanation: Trials show gains in strength and function without a rise in disease activity.
- id: das-feet
  type: tf
  difficulty: 3
  section: Drugs and disease activity
  prompt: The DAS28 joint count includes the ankles and feet.
  answerIndex: 1
  explanation: It counts the shoulders, elbows, wrists, knees and hand joints, so active disease in the feet can be missed.
- id: cardiovascular-risk
  type: tf
  difficulty: 1
  section: Beyond the joints
  prompt: Rheumatoid arthritis raises the risk of cardiovascular disease.
  answerIndex: 0
  explanation: Systemic inflammation accelerates atherosclerosis, which is one reason to prescribe aerobic exercise.
- id: pannus
  type: card
  difficulty: 1
  section: From synovitis to erosion
  prompt: What is pannus?
  explanation: Thickened, inflamed and invasive synovium that erodes cartilage and bone.
- id: das-thresholds
  type: card
  difficulty: 3
  section: Drugs and disease activity
  prompt: Which DAS28 scores indicate remission and high disease activity?
  explanation: Below 2.6 is remission and above 5.1 is high activity.
- id: joint-protection
  type: card
  difficulty: 2
  section: Joint protection and fatigue
  prompt: Give three principles of joint protection for the rheumatoid hand.
  explanation: Use larger joints, spread the load over both hands, and avoid tight grips or forces that push the fingers to the ulnar side.
