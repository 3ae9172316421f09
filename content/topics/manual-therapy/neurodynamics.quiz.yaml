- id: elbow-flexion-nerve
  type: mcq
  difficulty: 1
  section: Upper limb tests
  prompt: Which nerve is loaded by combining elbow flexion, wrist extension and shoulder abduction?
  options: [Median, Radial, Axillary, Ulnar]
  answerIndex: 3
  explanation: The ulnar nerve passes behind the elbow's axis, so it lengthens as the elbow bends. The median nerve is also loaded by shoulder abduction and wrist extension, but it crosses in front of the elbow and slackens in flexion.
- id: sural-bias
  type: mcq
  difficulty: 3
  section: Lower limb and spinal tests
  prompt: Which foot position biases a straight leg raise towards the sural nerve?
  options: [Dorsiflexion with inversion, Dorsiflexion with eversion, Plantar flexion with inversion, Plantar flexion with eversion]
  answerIndex: 0
  explanation: The sural nerve runs behind the lateral malleolus, so both dorsiflexion and inversion lengthen its path. Dorsiflexion with eversion biases the tibial nerve instead, because that nerve passes behind the medial malleolus.
- id: positive-slump
  type: mcq
  difficulty: 2
  section: Interpreting a test
  prompt: Which response to the slump test best indicates neural mechanosensitivity relevant to the complaint?
  options:
    - An unfamiliar pull behind both knees
    - Familiar leg pain unaltered by neck movement
    - Familiar leg pain eased by neck extension
    - A stretch felt in the middle of the back
  answerIndex: 2
  explanation: A positive test reproduces the patient's own symptoms and shows that they change when a distant joint moves. Familiar pain that is unaltered by neck movement meets only the first condition, and could come from local tissue such as the hamstrings.
- id: sciatic-slider
  type: mcq
  difficulty: 2
  section: Sliders and tensioners
  prompt: Which seated movement is a sciatic nerve slider?
  options: [Knee extension with neck flexion, Knee extension with neck extension, Knee extension with trunk flexion, Knee extension with dorsiflexion]
  answerIndex: 1
  explanation: Extending the neck releases the nervous system from above while the knee loads it from below, giving much excursion with little strain. Knee extension with neck flexion loads both ends together, which makes it a tensioner.
- id: differentiate-wrist
  type: mcq
  difficulty: 3
  section: Upper limb tests
  prompt: A median nerve test reproduces pain at the wrist. Which movement gives the best structural differentiation?
  options: [Releasing wrist extension, Flexing the fingers, Bending the neck to one side, Pronating the forearm]
  answerIndex: 2
  explanation: Bending the neck changes the load on the median nerve without altering any structure at the wrist. Releasing wrist extension may well ease the pain, but it also unloads the local joints and tendons, so it cannot identify the source.
- id: tests-conduction
  type: tf
  difficulty: 2
  section: Interpreting a test
  prompt: A negative neurodynamic test shows that nerve conduction is normal.
  answerIndex: 1
  explanation: The tests assess sensitivity to movement. Conduction is examined through power, reflexes and sensation.
- id: normal-tingling
  type: tf
  difficulty: 1
  section: Interpreting a test
  prompt: Healthy people often feel pulling or tingling at the end of a neurodynamic test.
  answerIndex: 0
  explanation: Such responses are normal, which is why the test must reproduce the patient's own symptoms.
- id: sustained-stretch
  type: tf
  difficulty: 1
  section: How nerves cope with movement
  prompt: An irritable nerve is best treated with long, sustained stretches.
  answerIndex: 1
  explanation: Sustained elongation reduces blood flow within the nerve and tends to aggravate it.
- id: neck-away
  type: tf
  difficulty: 2
  section: Upper limb tests
  prompt: Bending the neck away from the tested arm increases the load in an upper limb neurodynamic test.
  answerIndex: 0
  explanation: It lengthens the path of the roots and brachial plexus on the tested side.
- id: slider-versus-tensioner
  type: card
  difficulty: 1
  section: Sliders and tensioners
  prompt: How does a nerve slider differ from a tensioner?
  explanation: A slider loads one end while releasing the other. A tensioner loads both ends and produces more strain.
- id: mechanical-interface
  type: card
  difficulty: 2
  section: How nerves cope with movement
  prompt: What is the mechanical interface of a nerve?
  explanation: The tissues that surround it along its course, such as bony tunnels, muscles, ligaments and fascia.
- id: radial-components
  type: card
  difficulty: 3
  section: Upper limb tests
  prompt: Which movements make up the radial nerve neurodynamic test?
  explanation: Shoulder girdle depression, elbow extension, medial rotation, pronation, and flexion of the wrist, fingers and thumb.
