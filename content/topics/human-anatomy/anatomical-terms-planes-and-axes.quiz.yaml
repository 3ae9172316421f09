- id: abduction-plane-axis
  type: mcq
  difficulty: 1
  section: Axes of rotation
  prompt: In which plane and about which axis does hip abduction occur?
  options:
    - Sagittal plane, anteroposterior axis
    - Frontal plane, anteroposterior axis
    - Frontal plane, mediolateral axis
    - Transverse plane, longitudinal axis
  answerIndex: 1
  explanation: The limb sweeps sideways along the frontal plane, and an axis is always perpendicular to its plane, so this one runs from front to back. A mediolateral axis, confusingly also called the frontal axis, belongs to flexion and extension.
- id: true-relationship
  type: mcq
  difficulty: 1
  section: Terms of position and direction
  prompt: Which relationship is correct in the anatomical position?
  options:
    - The ulna is lateral to the radius
    - The wrist is proximal to the elbow
    - The trachea is behind the oesophagus
    - The tibia is medial to the fibula
  answerIndex: 3
  explanation: The tibia lies on the inner side of the leg. The ulna is medial, the wrist is distal to the elbow and the trachea lies in front of the oesophagus.
- id: thumb-sagittal
  type: mcq
  difficulty: 3
  section: The thumb and digits
  prompt: Starting from the anatomical position, which movement takes place in the sagittal plane?
  options:
    - Abduction of the thumb
    - Extension of the thumb
    - Radial deviation of the wrist
    - Abduction of the index finger
  answerIndex: 0
  explanation: The thumb is set at about a right angle to the fingers, so it abducts forwards, away from the palm, in the sagittal plane. Extension is sagittal at most joints, but the thumb extends parallel to the palm, in the frontal plane.
- id: circumduction-joint
  type: mcq
  difficulty: 2
  section: Naming movements
  prompt: Which joint can circumduct although it has only two degrees of freedom?
  options:
    - Glenohumeral
    - Humeroulnar
    - Radiocarpal
    - Interphalangeal
  answerIndex: 2
  explanation: Circumduction is flexion, abduction, extension and adduction in sequence, so the two axes of the radiocarpal joint are enough. The glenohumeral joint also circumducts, but it can rotate as well and therefore has three degrees of freedom.
- id: varus-force
  type: mcq
  difficulty: 3
  section: Describing alignment
  prompt: A blow forces the knee into varus. Which side of the joint is put under most tension?
  options:
    - The medial side
    - The lateral side
    - The anterior side
    - The posterior side
  answerIndex: 1
  explanation: In varus the tibia angles towards the midline, which opens the lateral side of the knee and stretches the structures there. The medial side is compressed; it takes a valgus force to put it under tension.
- id: forearm-position
  type: tf
  difficulty: 1
  section: The anatomical position
  prompt: In the anatomical position the forearms are pronated.
  answerIndex: 1
  explanation: The palms face forwards, so the forearms are supinated and the radius and ulna lie parallel.
- id: plane-in-supine
  type: tf
  difficulty: 2
  section: Analysing an exercise
  prompt: Hip abduction remains a frontal plane movement when the patient lies supine.
  answerIndex: 0
  explanation: Planes are defined relative to the body. Lying down changes the effect of gravity but not the plane.
- id: axial-image
  type: tf
  difficulty: 3
  section: The three cardinal planes
  prompt: On a conventional axial scan, the patient's right side appears on the left of the image.
  answerIndex: 0
  explanation: The slice is viewed from the feet of a supine patient, looking towards the head.
- id: toe-reference
  type: tf
  difficulty: 2
  section: The thumb and digits
  prompt: Abduction of the toes is described relative to the third toe.
  answerIndex: 1
  explanation: The reference line of the foot passes through the second toe. In the hand it passes through the middle finger.
- id: three-planes
  type: card
  difficulty: 1
  section: The three cardinal planes
  prompt: Into which parts do the sagittal, frontal and transverse planes divide the body?
  explanation: Sagittal into right and left, frontal into anterior and posterior, and transverse into superior and inferior.
- id: valgus-definition
  type: card
  difficulty: 2
  section: Describing alignment
  prompt: What does valgus mean?
  explanation: Angulation in the frontal plane in which the distal segment points away from the midline, as in knock knee.
- id: scapular-plane
  type: card
  difficulty: 2
  section: Analysing an exercise
  prompt: Where does the scapular plane lie?
  explanation: About 30° to 40° in front of the frontal plane. Most everyday reaching takes place in it.
