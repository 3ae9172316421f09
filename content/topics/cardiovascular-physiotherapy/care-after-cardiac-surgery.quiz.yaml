- id: commonest-arrhythmia
  type: mcq
  difficulty: 1
  section: Complications to recognise
  prompt: Which arrhythmia is most common in the days after cardiac surgery?
  options: [Complete heart block, Ventricular tachycardia, Atrial fibrillation, Ventricular fibrillation]
  answerIndex: 2
  explanation: Atrial fibrillation affects about a third of patients and peaks on the second and third days, often just as walking begins. Complete heart block can follow valve surgery and may need temporary pacing, but is far less common.
- id: atelectasis-site
  type: mcq
  difficulty: 2
  section: Effects on the lungs
  prompt: Which lobe most often collapses after coronary artery bypass grafting?
  options: [Left lower lobe, Right upper lobe, Right middle lobe, Left upper lobe]
  answerIndex: 0
  explanation: The left lower lobe is compressed by the heart during surgery, and the left pleura and phrenic nerve are the most often disturbed. The left upper lobe is on the same side, but is less dependent and stays better expanded.
- id: tamponade-signs
  type: mcq
  difficulty: 3
  section: Complications to recognise
  prompt: Hours after heart surgery, brisk drainage suddenly stops, blood pressure falls and the neck veins distend. What is most likely?
  options: [Basal atelectasis, Simple dehydration, Vasovagal syncope, Acute cardiac tamponade]
  answerIndex: 3
  explanation: A blocked drain lets blood collect around the heart and prevent filling, so pressure falls while the neck veins distend. Dehydration or a vasovagal faint can also lower the pressure, but would leave the neck veins flat.
- id: loaded-arm-advice
  type: mcq
  difficulty: 2
  section: Protecting the sternum
  prompt: Which way of lifting a light bag places least stress on a healing sternotomy?
  options:
    - One hand, with the arm out to the side
    - Both hands, with the elbows tucked in
    - Both hands, with the arms fully outstretched
    - One hand, reaching behind the trunk
  answerIndex: 1
  explanation: Lifting with both hands and the elbows tucked in keeps the load symmetrical and the lever short, so little force pulls the sternal halves apart. Outstretched arms are symmetrical too, but greatly lengthen the lever acting on the wound.
- id: raised-hemidiaphragm
  type: mcq
  difficulty: 2
  section: Effects on the lungs
  prompt: Injury to which nerve explains a persistently raised left hemidiaphragm after cardiac surgery?
  options: [Long thoracic, Recurrent laryngeal, Phrenic, Intercostal]
  answerIndex: 2
  explanation: The phrenic nerve is the motor supply of the diaphragm and runs over the pericardium, where cooling or dissection can damage it. The left recurrent laryngeal nerve also passes through the chest, but its injury causes hoarseness.
- id: bed-rest-until-drains
  type: tf
  difficulty: 1
  section: The first days
  prompt: A stable patient should stay in bed for the first three days after bypass grafting.
  answerIndex: 1
  explanation: Sitting out normally begins on the first day, since upright activity restores lung volume and function.
- id: preoperative-training
  type: tf
  difficulty: 2
  section: Effects on the lungs
  prompt: Inspiratory muscle training before cardiac surgery reduces postoperative pulmonary complications.
  answerIndex: 0
  explanation: Trials show less pneumonia and atelectasis, especially in patients at high risk.
- id: sternal-clicking
  type: tf
  difficulty: 1
  section: Complications to recognise
  prompt: Painful clicking and movement of the sternum after sternotomy should be reported to the surgical team.
  answerIndex: 0
  explanation: It suggests instability, which may accompany wire failure or deep infection.
- id: obstructive-defect
  type: tf
  difficulty: 3
  section: Effects on the lungs
  prompt: The typical change in lung function after sternotomy is obstructive.
  answerIndex: 1
  explanation: Pain, collapse and altered chest wall movement reduce lung volumes, which is a restrictive pattern.
- id: sternal-union
  type: card
  difficulty: 1
  section: Protecting the sternum
  prompt: How long does the sternum take to unite firmly after sternotomy?
  explanation: About 8–12 weeks.
- id: sternal-risk-factors
  type: card
  difficulty: 3
  section: Protecting the sternum
  prompt: Name four risk factors for sternal breakdown after heart surgery.
  explanation: Any four of obesity, diabetes, smoking, chronic cough, osteoporosis and use of both internal thoracic arteries.
- id: ward-intensity
  type: card
  difficulty: 2
  section: The first days
  prompt: Which intensity limits guide ward walking after cardiac surgery?
  explanation: A Borg rating of about 11–13 and a heart rate within about 30 beats a minute of rest, without symptoms.
