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
  explanation: The second costal cartilage meets the sternum where the manubrium joins the body, which makes this ridge the starting point for counting ribs. The first cartilage joins the manubrium higher up, where its rib is hidden under the clavicle.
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
  explanation: An external oblique turns the trunk to the opposite side and an internal oblique to its own side, so the right external works with the left internal. The left external and right internal obliques form the other diagonal and turn it to the right.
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
  explanation: The oesophagus passes through the diaphragm at T10, accompanied by the vagal trunks. It uses the middle of the three large openings; the one at T8 is for the inferior vena cava and the one at T12 for the aorta.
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
  explanation: The lower ribs swing upwards and outwards like the handle of a bucket, widening the chest from side to side. The sagittal diameter is increased by the pump-handle movement of the upper ribs, which lifts the sternum forwards.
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
  explanation: The external oblique aponeurosis rolls under between the anterior superior iliac spine and the pubic tubercle, and this edge is the ligament. Internal oblique lies one layer deeper; its lowest fibres arise from the ligament but do not form it.
- id: true-ribs
  type: tf
  difficulty: 1
  section: The thoracic cage
  prompt: The first seven ribs reach the sternum through their own costal cartilages.
  answerIndex: 0
  explanation: That direct attachment makes them the true ribs. Ribs 8 to 10 join the cartilage above, and ribs 11 and 12 float.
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
  explanation: The linea alba is widened and thinned but remains intact, so there is no hole for the abdominal contents to pass through.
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
