- id: dislocation-position
  type: mcq
  difficulty: 1
  section: Traumatic anterior dislocation
  prompt: Which forced position typically dislocates the shoulder anteriorly?
  options: [Flexion with medial rotation, Abduction combined with lateral rotation, Adduction with axial compression, Adduction with medial rotation]
  answerIndex: 1
  explanation: Abduction with lateral rotation, as in a tackle, levers the humeral head against the anteroinferior capsule and labrum. Flexion with medial rotation stresses the back of the capsule and is the position associated with posterior dislocation.
- id: hill-sachs-site
  type: mcq
  difficulty: 2
  section: Traumatic anterior dislocation
  prompt: Where is a Hill-Sachs lesion found?
  options: [Anteroinferior glenoid labrum, Anteromedial humeral head, Posterosuperior glenoid rim, Posterolateral humeral head]
  answerIndex: 3
  explanation: As the humeral head dislocates forwards, its posterolateral surface is dented by the front of the glenoid rim. Detachment of the anteroinferior labrum often happens in the same injury, but that is the Bankart lesion.
- id: nerve-at-risk
  type: mcq
  difficulty: 1
  section: Traumatic anterior dislocation
  prompt: Which nerve is most often injured in anterior shoulder dislocation?
  options: [Axillary, Radial, Suprascapular, Long thoracic]
  answerIndex: 0
  explanation: The axillary nerve passes directly below the capsule and is stretched by the displaced head, weakening deltoid and numbing the lateral upper arm. The radial nerve is typically injured further down, by a fracture of the humeral shaft.
- id: bone-loss-operation
  type: mcq
  difficulty: 3
  section: Rehabilitation and surgery
  prompt: A rugby player has recurrent anterior shoulder dislocation and has lost 25% of the glenoid width. Which operation is most suitable?
  options: [Soft-tissue Bankart repair, Inferior capsular shift, Latarjet procedure, Biceps tenodesis]
  answerIndex: 2
  explanation: With glenoid loss of about 20% or more, the Latarjet procedure transfers the coracoid to rebuild the socket and add a tendon sling. A soft-tissue Bankart repair reattaches the labrum but leaves the bone defect, so it often fails.
- id: inferior-laxity-test
  type: mcq
  difficulty: 2
  section: Clinical tests
  prompt: Which test demonstrates inferior glenohumeral laxity?
  options: [Jerk test, Sulcus sign, Relocation test, Lift-off test]
  answerIndex: 1
  explanation: In the sulcus sign, pulling the arm downwards opens a hollow beneath the acromion when the superior capsule and ligaments are lax. The jerk test loads the flexed arm backwards along its axis, looking for a posteroinferior lesion.
- id: age-and-recurrence
  type: tf
  difficulty: 1
  section: Traumatic anterior dislocation
  prompt: A first shoulder dislocation is more likely to recur in an 18-year-old than in a 55-year-old.
  answerIndex: 0
  explanation: Young age is the strongest predictor of recurrence. Older patients are more likely to tear the rotator cuff.
- id: long-immobilisation
  type: tf
  difficulty: 2
  section: Rehabilitation and surgery
  prompt: Wearing a sling for four weeks instead of one lowers the recurrence rate after anterior shoulder dislocation.
  answerIndex: 1
  explanation: Longer time in a conventional sling has not been shown to reduce recurrence, so it is used for comfort only.
- id: seizure-direction
  type: tf
  difficulty: 2
  section: Posterior and multidirectional instability
  prompt: A posteriorly dislocated shoulder is typically held in medial rotation.
  answerIndex: 0
  explanation: The head is caught behind the glenoid, which mechanically blocks lateral rotation.
- id: muscle-patterning-surgery
  type: tf
  difficulty: 3
  section: Classifying instability
  prompt: Surgery is the preferred treatment for Stanmore type III shoulder instability.
  answerIndex: 1
  explanation: Type III results from abnormal muscle patterning. There is no structural lesion to repair, so movement retraining is used.
- id: laxity-versus-instability
  type: card
  difficulty: 1
  section: Clinical tests
  prompt: When does a lax shoulder count as unstable?
  explanation: Only when the translation causes symptoms, such as apprehension, pain or slipping.
- id: ambri-meaning
  type: card
  difficulty: 2
  section: Classifying instability
  prompt: What does AMBRI stand for in shoulder instability?
  explanation: Atraumatic, multidirectional, bilateral, rehabilitation first, and inferior capsular shift if that fails.
- id: rockwood-three
  type: card
  difficulty: 3
  section: Acromioclavicular injury
  prompt: Which ligaments are torn in a Rockwood type III acromioclavicular injury?
  explanation: Both the acromioclavicular and the coracoclavicular ligaments, which leaves a visible step.
