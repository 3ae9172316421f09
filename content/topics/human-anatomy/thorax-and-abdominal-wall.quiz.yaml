- id: sternal-angle
  type: mcq
  difficulty: 1
  section: The thoracic cage
  prompt: Which costal cartilage joins the sternum at the sternal angle?
  options:
    - First
    - Second
    - Third
    - Fourth
  answerIndex: 1
  explanation: The second cartilage meets the manubriosternal joint, which makes the angle the starting point for counting ribs.
- id: left-rotation
  type: mcq
  difficulty: 3
  section: The abdominal muscles
  prompt: Which pair of muscles rotates the trunk to the left?
  options:
    - Left external and right internal oblique
    - Left external and left internal oblique
    - Right external and right internal oblique
    - Right external and left internal oblique
  answerIndex: 3
  explanation: An external oblique turns the trunk to the opposite side and an internal oblique turns it to the same side.
- id: oesophageal-level
  type: mcq
  difficulty: 2
  section: The diaphragm
  prompt: At which vertebral level does the oesophagus pass through the diaphragm?
  options:
    - T6
    - T8
    - T10
    - T12
  answerIndex: 2
  explanation: The vena cava passes at T8, the oesophagus at T10 and the aorta at T12.
- id: bucket-handle
  type: mcq
  difficulty: 2
  section: How the ribs move
  prompt: What does the bucket-handle movement of the lower ribs mainly increase?
  options:
    - The transverse diameter of the chest
    - The vertical diameter of the chest
    - The sagittal diameter of the chest
    - The width of the thoracic inlet
  answerIndex: 0
  explanation: The lower ribs swing up and out. Pump-handle movement deepens the chest, and the diaphragm lengthens it.
- id: inguinal-ligament
  type: mcq
  difficulty: 2
  section: The rectus sheath and inguinal canal
  prompt: The inguinal ligament is the rolled lower edge of which muscle's aponeurosis?
  options:
    - Internal oblique
    - Transversus abdominis
    - Rectus abdominis
    - External oblique
  answerIndex: 3
  explanation: The external oblique aponeurosis folds under between the anterior superior iliac spine and the pubic tubercle.
- id: true-ribs
  type: tf
  difficulty: 1
  section: The thoracic cage
  prompt: The first seven ribs reach the sternum through their own costal cartilages.
  answerIndex: 0
  explanation: That direct attachment is what makes them true ribs.
- id: bundle-position
  type: tf
  difficulty: 2
  section: The intercostal space
  prompt: The main intercostal vessels and nerve run along the upper border of each rib.
  answerIndex: 1
  explanation: They run in the costal groove on the lower border, so drains are passed just above a rib.
- id: diastasis-hernia
  type: tf
  difficulty: 2
  section: The rectus sheath and inguinal canal
  prompt: Diastasis recti is a hernia through a hole in the linea alba.
  answerIndex: 1
  explanation: The linea alba is widened and thinned but remains intact.
- id: thoracic-injury-cough
  type: tf
  difficulty: 3
  section: The abdominal muscles
  prompt: A complete T4 spinal cord injury weakens the cough although the diaphragm is spared.
  answerIndex: 0
  explanation: The abdominal muscles, which power forced expiration, are supplied from T7 downwards and are paralysed.
- id: phrenic-roots
  type: card
  difficulty: 1
  section: The diaphragm
  prompt: Which nerve and roots supply the diaphragm?
  explanation: The phrenic nerve, from C3, C4 and C5.
- id: umbilicus-dermatome
  type: card
  difficulty: 1
  section: The abdominal muscles
  prompt: Which dermatome includes the umbilicus?
  explanation: The tenth thoracic dermatome, T10.
- id: paralysed-diaphragm
  type: card
  difficulty: 3
  section: The diaphragm
  prompt: What breathing pattern suggests a paralysed diaphragm?
  explanation: The abdomen sinks during inspiration instead of rising, and breathlessness is worst when lying flat.
