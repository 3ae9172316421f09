- id: left-torticollis-stretch
  type: mcq
  difficulty: 3
  section: Treating the neck
  prompt: Which movements stretch the tight muscle in a left congenital muscular torticollis?
  options:
    - Left side flexion and right rotation
    - Right side flexion and left rotation
    - Right side flexion and right rotation
    - Left side flexion and left rotation
  answerIndex: 1
  explanation: The left sternocleidomastoid tilts the head left and turns it right, so the stretch reverses both actions. Left side flexion with right rotation is the posture that the baby already holds, and it shortens the muscle further.
- id: last-component
  type: mcq
  difficulty: 2
  section: Clubfoot
  prompt: Which component of clubfoot is corrected last in the Ponseti method?
  options: [Midfoot cavus, Forefoot adductus, Hindfoot varus, Ankle equinus]
  answerIndex: 3
  explanation: Correction follows the order cavus, adductus, varus, equinus, because dorsiflexing before the calcaneus is abducted would bend the midfoot into a rocker-bottom shape. Hindfoot varus resolves earlier, as the foot is gradually abducted around the talus.
- id: erb-roots
  type: mcq
  difficulty: 1
  section: Brachial plexus birth injury
  prompt: Which nerve roots are injured in classic Erb's palsy?
  options: [C5 and C6, C3 and C4, C7 and C8, C8 and T1]
  answerIndex: 0
  explanation: Traction between the head and shoulder stretches C5 and C6, weakening abduction, external rotation and elbow flexion while sparing grasp. Injury to C8 and T1 is the much rarer Klumpke's palsy, which paralyses the hand.
- id: relapse-cause
  type: mcq
  difficulty: 2
  section: The Ponseti method
  prompt: What is the main cause of relapse after successful Ponseti casting?
  options: [Walking at an early age, Having an Achilles tenotomy, Not wearing the abduction brace, Going barefoot indoors]
  answerIndex: 2
  explanation: 'The deforming tendency persists for years, and only the abduction brace, worn during sleep until four or five, holds the correction. Achilles tenotomy does not cause relapse: it is a routine step that about 80–90% of babies need.'
- id: priority-shoulder-range
  type: mcq
  difficulty: 2
  section: Managing the arm
  prompt: Which passive shoulder movement is most important to preserve in a baby with Erb's palsy?
  options: [Internal rotation, External rotation, Horizontal adduction, Extension]
  answerIndex: 1
  explanation: Unopposed internal rotators shorten, and can deform the glenoid and push the humeral head backwards, so external rotation is stretched with the scapula stabilised. Internal rotation is where the arm already rests, so that range is far less threatened.
- id: torticollis-hips
  type: tf
  difficulty: 1
  section: Congenital muscular torticollis
  prompt: A baby with congenital muscular torticollis should have the hips examined.
  answerIndex: 0
  explanation: Both torticollis and hip dysplasia are associated with restricted space in the womb.
- id: structural-foot-correction
  type: tf
  difficulty: 1
  section: Clubfoot
  prompt: A structural clubfoot can be moved passively into a fully normal position at birth.
  answerIndex: 1
  explanation: Full passive correction indicates positional talipes. A structural clubfoot is stiff and needs casting.
- id: horner-prognosis
  type: tf
  difficulty: 3
  section: Brachial plexus birth injury
  prompt: Horner's syndrome is a poor prognostic sign in brachial plexus birth injury.
  answerIndex: 0
  explanation: It suggests that the lower roots have been torn from the cord, which cannot recover spontaneously.
- id: erb-grasp
  type: tf
  difficulty: 2
  section: Brachial plexus birth injury
  prompt: The grasp reflex is lost in an isolated C5–C6 birth palsy.
  answerIndex: 1
  explanation: Finger flexion depends on C8 and T1, which are spared, so grasp is preserved. Its loss suggests a total plexus injury.
- id: clubfoot-components
  type: card
  difficulty: 1
  section: Clubfoot
  prompt: What are the four components of clubfoot?
  explanation: Midfoot cavus, forefoot adductus, hindfoot varus and equinus.
- id: brace-schedule
  type: card
  difficulty: 2
  section: The Ponseti method
  prompt: What is the bracing schedule after Ponseti casting?
  explanation: Boots and bar for 23 hours a day for three months, then during sleep until four or five years of age.
- id: biceps-milestone
  type: card
  difficulty: 3
  section: Managing the arm
  prompt: Which finding classically prompts consideration of nerve surgery in brachial plexus birth injury?
  explanation: No recovery of biceps function by three months of age.
