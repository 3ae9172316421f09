- id: jaw-opener
  type: mcq
  difficulty: 1
  section: Muscles of mastication
  prompt: Which muscle helps to open the mouth?
  options:
    - Lateral pterygoid
    - Medial pterygoid
    - Superficial masseter
    - Anterior temporalis
  answerIndex: 0
  explanation: The lateral pterygoid draws the condyle and disc forwards on to the articular tubercle, which wide opening requires. The medial pterygoid has a similar name but pulls upwards on the angle of the mandible, closing the jaw with masseter and temporalis.
- id: right-sternocleidomastoid
  type: mcq
  difficulty: 2
  section: Muscles of the neck
  prompt: What does the right sternocleidomastoid do when it contracts alone?
  options:
    - Right side flexion with right rotation
    - Left side flexion with right rotation
    - Right side flexion with left rotation
    - Left side flexion with left rotation
  answerIndex: 2
  explanation: The muscle pulls the right mastoid process down and forwards towards the sternum, tilting the head to the right and turning the face to the left. Right rotation would need the left mastoid to come forwards, which is the left muscle's action.
- id: scalene-gap
  type: mcq
  difficulty: 2
  section: Muscles of the neck
  prompt: Which structure passes between the anterior and middle scalenes with the brachial plexus?
  options:
    - Subclavian vein
    - Subclavian artery
    - Internal jugular vein
    - Common carotid artery
  answerIndex: 1
  explanation: The subclavian artery accompanies the brachial plexus through the gap between the anterior and middle scalenes, just above the first rib. The subclavian vein crosses the same rib but passes in front of the anterior scalene, outside the gap.
- id: biopsy-weakness
  type: mcq
  difficulty: 3
  section: Triangles and arteries
  prompt: Which muscle is most likely to be weak after a lymph node biopsy in the posterior triangle of the neck?
  options:
    - Sternocleidomastoid
    - Masseter
    - Longus colli
    - Trapezius
  answerIndex: 3
  explanation: The spinal accessory nerve lies just under the fascia as it crosses the posterior triangle to trapezius, so a biopsy can cut it. Sternocleidomastoid has the same nerve but is spared, having received its branch before the nerve enters the triangle.
- id: facial-nerve-muscle
  type: mcq
  difficulty: 2
  section: Muscles of facial expression
  prompt: Which of these muscles is supplied by the facial nerve?
  options:
    - Temporalis
    - Masseter
    - Buccinator
    - Medial pterygoid
  answerIndex: 2
  explanation: Buccinator helps with chewing by pressing the cheek against the teeth, but it is a muscle of facial expression and takes the facial nerve. Masseter also lies in the cheek, yet it is a muscle of mastication, supplied by the trigeminal nerve.
- id: translation-compartment
  type: tf
  difficulty: 2
  section: The temporomandibular joint
  prompt: Translation at the temporomandibular joint occurs in its upper compartment.
  answerIndex: 0
  explanation: The disc and condyle slide together on the temporal bone. Rotation takes place below the disc.
- id: jaw-deviation
  type: tf
  difficulty: 3
  section: Muscles of mastication
  prompt: With a weak left lateral pterygoid, the chin deviates to the left on opening.
  answerIndex: 0
  explanation: The right condyle slides forwards while the left stays behind, swinging the chin towards the weak side.
- id: facial-sensation
  type: tf
  difficulty: 1
  section: Muscles of facial expression
  prompt: The facial nerve carries touch sensation from the cheek and forehead.
  answerIndex: 1
  explanation: The trigeminal nerve supplies the skin of the face. The facial nerve supplies the muscles of expression.
- id: internal-carotid-branches
  type: tf
  difficulty: 3
  section: Triangles and arteries
  prompt: The internal carotid artery gives off several branches in the neck.
  answerIndex: 1
  explanation: It has none there. The external carotid supplies the neck, face and scalp.
- id: mouth-opening
  type: card
  difficulty: 1
  section: The temporomandibular joint
  prompt: What is the normal range of mouth opening?
  explanation: About 40 to 50 mm between the incisors, or roughly three of the patient's fingers.
- id: pterion
  type: card
  difficulty: 2
  section: The skull
  prompt: Why is a blow to the pterion dangerous?
  explanation: The bone is thin and lies over the middle meningeal artery, which can tear and bleed inside the skull.
- id: deep-neck-flexors
  type: card
  difficulty: 1
  section: Muscles of the neck
  prompt: Which two muscles are the main deep neck flexors?
  explanation: Longus capitis and longus colli.
