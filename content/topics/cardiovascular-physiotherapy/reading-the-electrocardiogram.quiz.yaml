- id: t-wave-meaning
  type: mcq
  difficulty: 1
  section: Waves and intervals
  prompt: What does the T wave of the ECG represent?
  options: [Atrial depolarisation, Atrial repolarisation, Ventricular depolarisation, Ventricular repolarisation]
  answerIndex: 3
  explanation: The T wave is the electrical recovery of the ventricles after the depolarisation shown by the QRS complex. The atria repolarise too, but their small signal is hidden within the QRS and makes no separate wave.
- id: rate-from-squares
  type: mcq
  difficulty: 2
  section: A routine for any rhythm strip
  prompt: On a standard ECG, the R waves are four large squares apart. What is the heart rate?
  options: [60 a minute, 75 a minute, 100 a minute, 120 a minute]
  answerIndex: 1
  explanation: At standard paper speed there are 300 large squares in a minute, so the rate is 300 ÷ 4 = 75. A rate of 60 would put the R waves five large squares, or one second, apart.
- id: irregular-rhythm
  type: mcq
  difficulty: 1
  section: Rhythms from the atria
  prompt: An ECG shows irregularly irregular narrow complexes with no P waves. What is the rhythm?
  options: [Atrial fibrillation, Sinus arrhythmia, Ventricular tachycardia, Complete heart block]
  answerIndex: 0
  explanation: In atrial fibrillation, chaotic atrial activity abolishes P waves and reaches the ventricles at random intervals. Sinus arrhythmia is also irregular, but its rate varies smoothly with breathing and a P wave precedes every complex.
- id: inferior-leads
  type: mcq
  difficulty: 3
  section: Twelve views from ten electrodes
  prompt: ST elevation in leads II, III and aVF most often means occlusion of which artery?
  options: [Left anterior descending, Left main stem, Right coronary, First diagonal]
  answerIndex: 2
  explanation: Leads II, III and aVF face the inferior wall, which the right coronary artery supplies in most people. Occlusion of the left anterior descending artery injures the septum and anterior wall, and shows in V1 to V4.
- id: lengthening-interval
  type: mcq
  difficulty: 3
  section: Heart block
  prompt: The PR interval grows longer with each beat until a QRS complex is dropped. Which block is this?
  options: [First degree, Mobitz type I, Mobitz type II, Third degree]
  answerIndex: 1
  explanation: Progressive delay in the AV node followed by a dropped beat is Mobitz type I, or Wenckebach, block. Mobitz type II also drops beats, but does so suddenly, with a constant PR interval, and is more dangerous.
- id: asystole-shock
  type: tf
  difficulty: 1
  section: Rhythms from the ventricles
  prompt: Asystole is treated by defibrillation.
  answerIndex: 1
  explanation: There is no disordered activity for a shock to reset. It is treated with chest compressions, ventilation and adrenaline.
- id: long-pr-interval
  type: tf
  difficulty: 2
  section: Heart block
  prompt: A constant PR interval of 0.26 seconds, with every P wave conducted, is first-degree heart block.
  answerIndex: 0
  explanation: The interval exceeds the normal limit of 0.20 seconds, but no beats are dropped.
- id: percussion-artefact
  type: tf
  difficulty: 2
  section: Deciding what to do
  prompt: Chest percussion can produce a monitor trace that resembles a serious arrhythmia.
  answerIndex: 0
  explanation: Rhythmic movement of the electrodes causes artefact, so pause and check the patient and pulse.
- id: normal-trace-exclusion
  type: tf
  difficulty: 2
  section: Ischaemia, infarction and electrolytes
  prompt: A normal resting ECG excludes an acute coronary syndrome.
  answerIndex: 1
  explanation: The trace can be normal in unstable angina and in some infarctions, so symptoms and troponin also count.
- id: paper-squares
  type: card
  difficulty: 1
  section: Waves and intervals
  prompt: How much time do a small and a large square represent on standard ECG paper?
  explanation: A small square is 0.04 seconds and a large square is 0.20 seconds.
- id: ectopic-appearance
  type: card
  difficulty: 2
  section: Rhythms from the ventricles
  prompt: What does a ventricular ectopic beat look like on the ECG?
  explanation: An early, broad, oddly shaped QRS complex with no preceding P wave, usually followed by a pause.
- id: potassium-changes
  type: card
  difficulty: 3
  section: Ischaemia, infarction and electrolytes
  prompt: How do high and low potassium levels change the ECG?
  explanation: High potassium gives tall, peaked T waves and a widening QRS. Low potassium gives flat T waves and U waves.
