- id: jaw-close-packed
  type: mcq
  difficulty: 1
  section: One joint with two compartments
  prompt: In which position is the temporomandibular joint usually described as close-packed?
  options:
    - With the teeth slightly apart
    - With the chin pushed forwards
    - With the chin moved to one side
    - With the teeth clenched
  answerIndex: 3
  explanation: Clenching the teeth holds each condyle and its disc firmly against the temporal bone, leaving very little joint play. Having the teeth 2 to 4 mm apart, with the lips together and the tongue on the palate, is the resting position.
- id: normal-opening
  type: mcq
  difficulty: 1
  section: Opening and closing
  prompt: What is the normal range of adult mouth opening between the incisors?
  options: [10–20 mm, 25–30 mm, 40–50 mm, 70–80 mm]
  answerIndex: 2
  explanation: Normal opening is about 40 to 50 mm, roughly three of the person's own fingers, and needs both rotation and translation of the condyles. Opening of only 25 to 30 mm suggests that translation has been lost, as in a closed lock.
- id: stiff-right-joint
  type: mcq
  difficulty: 3
  section: Clicks, locks and deviations
  prompt: The right mandibular condyle cannot translate. What would you expect?
  options:
    - Deflection to the right and reduced left excursion
    - Deflection to the left and reduced right excursion
    - Deflection to the right and reduced right excursion
    - Deflection to the left and reduced left excursion
  answerIndex: 0
  explanation: On opening, the left condyle advances alone and swings the chin to the right, while left excursion is reduced because it needs the right condyle to slide. Right excursion is preserved, since the right condyle only has to pivot for that.
- id: retrusion-muscle
  type: mcq
  difficulty: 2
  section: The muscles of mastication
  prompt: Which muscle retrudes the mandible?
  options: [Medial pterygoid, Temporalis, Lateral pterygoid, Buccinator]
  answerIndex: 1
  explanation: The posterior fibres of temporalis run almost horizontally and pull the coronoid process backwards, drawing the jaw in. Lateral pterygoid also has a nearly horizontal pull, but it draws the condyle forwards and so protrudes the jaw.
- id: reciprocal-click
  type: mcq
  difficulty: 2
  section: Clicks, locks and deviations
  prompt: A jaw opens fully, with one click on opening and another near the end of closing. What does this suggest?
  options:
    - Disc displacement without reduction
    - Dislocation of the condyle
    - Disc displacement with reduction
    - Fibrous ankylosis of the joint
  answerIndex: 2
  explanation: The condyle snaps under the displaced disc as it moves forwards and slips off it again on closing, so the displacement reduces with each opening. Without reduction the disc blocks translation, so the clicking stops and opening is limited.
- id: upper-compartment
  type: tf
  difficulty: 2
  section: One joint with two compartments
  prompt: Translation takes place mainly in the upper compartment of the temporomandibular joint.
  answerIndex: 0
  explanation: The disc and condyle slide together on the temporal bone, while rotation occurs below the disc.
- id: mastication-nerve
  type: tf
  difficulty: 1
  section: The muscles of mastication
  prompt: The muscles of mastication are supplied by the facial nerve.
  answerIndex: 1
  explanation: They are supplied by the mandibular division of the trigeminal nerve.
- id: early-opening
  type: tf
  difficulty: 2
  section: Opening and closing
  prompt: The first part of mouth opening is mainly translation of the condyle.
  answerIndex: 1
  explanation: Rotation dominates for the first 20 to 25 mm, and translation afterwards.
- id: trigeminal-deviation
  type: tf
  difficulty: 3
  section: The muscles of mastication
  prompt: With a one-sided trigeminal motor lesion, the opening jaw swings towards the weak side.
  answerIndex: 0
  explanation: The healthy lateral pterygoid is unopposed and pushes the chin across.
- id: rest-position
  type: card
  difficulty: 1
  section: One joint with two compartments
  prompt: What is the resting position of the jaw?
  explanation: Lips together, tongue against the palate and teeth about 2 to 4 mm apart.
- id: lateral-excursion
  type: card
  difficulty: 3
  section: Forward and sideways movement
  prompt: What does each mandibular condyle do when the chin moves to the right?
  explanation: The right condyle pivots in its fossa, while the left slides forwards and inwards.
- id: closed-lock
  type: card
  difficulty: 2
  section: Clicks, locks and deviations
  prompt: What is a closed lock of the jaw?
  explanation: A disc that stays displaced in front of the condyle and blocks translation, limiting opening to about 25 to 30 mm.
