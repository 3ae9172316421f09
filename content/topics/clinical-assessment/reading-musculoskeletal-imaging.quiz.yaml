- id: no-radiation
  type: mcq
  difficulty: 1
  section: The methods compared
  prompt: Which imaging method uses no ionising radiation?
  options: [Computed tomography, Bone scintigraphy, Magnetic resonance, Plain radiography]
  answerIndex: 2
  explanation: Magnetic resonance imaging uses a strong magnetic field and radio waves, neither of which ionises tissue. Bone scintigraphy uses no X-ray beam, but it still gives a dose of ionising radiation from an injected radioactive tracer.
- id: not-osteoarthritis
  type: mcq
  difficulty: 2
  section: Reading a radiograph
  prompt: Which radiographic sign suggests rheumatoid arthritis instead of osteoarthritis?
  options: [Marginal erosions, Marginal osteophytes, Subchondral sclerosis, Uneven narrowing]
  answerIndex: 0
  explanation: In rheumatoid arthritis, inflamed synovium erodes bone at the edges of the joint, and the joint space narrows uniformly. Osteophytes also appear at the margins, but they are new bone and, with subchondral sclerosis, are signs of osteoarthritis.
- id: ottawa-positive
  type: mcq
  difficulty: 2
  section: Deciding who needs an image
  prompt: After an inversion injury with midfoot pain, which finding calls for a radiograph under the Ottawa rules?
  options:
    - Bruising along the outer border of the heel
    - Swelling in front of the lateral malleolus
    - A limp while walking across the room
    - Tenderness of the fifth metatarsal base
  answerIndex: 3
  explanation: With midfoot pain, bony tenderness at the base of the fifth metatarsal or over the navicular calls for a foot radiograph. A limp does not count, because the walking criterion is inability to take four steps, however awkwardly they are taken.
- id: occult-hip-fracture
  type: mcq
  difficulty: 3
  section: Fractures, seen and unseen
  prompt: An 84-year-old has groin pain and cannot bear weight after a fall, but the hip radiographs are normal. What is the best next step?
  options:
    - Mobilise with a frame as pain allows
    - Withhold walking and request urgent MRI
    - Repeat the radiographs in six weeks
    - Request a bone density scan
  answerIndex: 1
  explanation: An undisplaced hip fracture can be invisible on plain films, and MRI is the most sensitive next test. Mobilising with a frame treats the normal radiograph as proof that nothing is broken, and could displace the fracture.
- id: anisotropy
  type: mcq
  difficulty: 3
  section: MRI and ultrasound
  prompt: On ultrasound, a dark patch in a tendon disappears when the probe is tilted. What was it?
  options: [A partial tear, A calcific deposit, An angle artefact, A fluid collection]
  answerIndex: 2
  explanation: A normal tendon looks bright only when the beam meets it at a right angle, and the darkening at other angles is called anisotropy. A partial tear is also dark, but it stays dark however the probe is tilted.
- id: fluid-on-t2
  type: tf
  difficulty: 1
  section: MRI and ultrasound
  prompt: Fluid appears bright on a T2-weighted magnetic resonance image.
  answerIndex: 0
  explanation: This is why T2 images show effusions and oedema well. Fluid is dark on T1.
- id: early-stress-fracture
  type: tf
  difficulty: 2
  section: Fractures, seen and unseen
  prompt: A normal radiograph in the first week of symptoms excludes a stress fracture.
  answerIndex: 1
  explanation: Radiographic changes take weeks to appear, while MRI shows marrow oedema early.
- id: painless-degeneration
  type: tf
  difficulty: 1
  section: Findings in people without pain
  prompt: Most 50-year-olds without back pain have some disc degeneration on MRI.
  answerIndex: 0
  explanation: It is seen in about 80% of them, so it has to be interpreted alongside the clinical findings.
- id: ottawa-confirms
  type: tf
  difficulty: 2
  section: Deciding who needs an image
  prompt: A positive result on the Ottawa ankle rules confirms a fracture.
  answerIndex: 1
  explanation: The rules are sensitive but not specific, and most people who meet them have no fracture.
- id: abcs
  type: card
  difficulty: 1
  section: Reading a radiograph
  prompt: What does ABCS stand for when reading a radiograph?
  explanation: Alignment, bone, cartilage space and soft tissues.
- id: five-densities
  type: card
  difficulty: 2
  section: Reading a radiograph
  prompt: List the five radiographic densities from black to white.
  explanation: Air, fat, soft tissue or fluid, bone and metal.
- id: posterior-fat-pad
  type: card
  difficulty: 3
  section: Reading a radiograph
  prompt: What does a visible posterior fat pad on an elbow radiograph imply after trauma?
  explanation: A joint effusion and a probable fracture, usually of the radial head in an adult, even if no fracture line is seen.
