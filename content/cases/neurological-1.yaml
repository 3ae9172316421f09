- id: leg-weaker-than-arm
  title: A good hand and a helpless leg
  area: neurological
  patient: A 70-year-old retired bookseller with atrial fibrillation, two days after an ischaemic stroke.
  history: Her left leg is grade 1 at the ankle and grade 2 at the hip, with poor position sense. The left shoulder is mildly weak, but the hand and face are almost normal. She is newly incontinent and sits without starting any activity or conversation, although she answers correctly when asked. Visual fields, eye movements and swallowing are intact.
  question: Which artery's territory is most likely to be affected?
  options: [Right middle cerebral artery, Right anterior cerebral artery, Right posterior cerebral artery, Left anterior cerebral artery, Basilar artery]
  correctIndex: 1
  reasoning: The leg area of the sensorimotor cortex lies on the medial surface of the hemisphere, which the anterior cerebral artery supplies. Nearby frontal regions govern initiative and bladder control. Weakness of the opposite leg with a spared hand, apathy and incontinence therefore form one anatomical picture.
  rebuttals:
    - A right middle cerebral stroke affects the face and arm more than the leg, and often causes neglect.
    - A right posterior cerebral stroke chiefly causes loss of the left visual field.
    - A left anterior cerebral stroke would weaken the right leg.
    - A basilar stroke produces cranial nerve signs, ataxia or weakness on both sides.
  management: Begin short, frequent sessions of sitting, standing and supported stepping, using her good arm function for transfers. Give external prompts and a written timetable, and explain to her family that the lack of drive is part of the stroke. Arrange a continence plan and consider an ankle-foot orthosis.
  pathologyIds: [stroke]
  testIds: [babinski, joint-position-sense, pronator-drift]
  topicIds: [stroke, blood-supply-meninges-and-cerebrospinal-fluid, cerebral-cortex]

- id: resists-being-upright
  title: He fights every attempt to sit him straight
  area: neurological
  patient: A 74-year-old retired mechanic, ten days after a right thalamic haemorrhage with left hemiplegia.
  history: On the edge of the bed he extends his right arm and leg and drives himself over to the left. When you bring him to the midline he resists strongly and says that he is falling to the right. He feels upright when leaning about 20° to the left. Asked to judge whether a pole is vertical, he does so accurately.
  question: Which treatment strategy is most appropriate?
  options: [Pull him firmly to the midline and hold him there, Practise sitting balance with his eyes closed, Give him a quad stick to lean on with the right hand, Have him align himself with upright objects he can see]
  correctIndex: 3
  reasoning: This is pusher behaviour, or lateropulsion. His sense of his own body's orientation to gravity is tilted, so true upright feels like falling. His visual judgement of vertical is preserved, and he can use door frames or a pole to discover the error and correct it by his own movement.
  rebuttals:
    - Pulling him to the midline increases his sense of falling, so he pushes harder.
    - Closing his eyes removes the one source of information about vertical that he can trust.
    - A quad stick gives the right arm something further to push against at this stage.
  management: Let him notice the tilt safely, then reach to targets on the right so that weight shifts actively. Progress to standing with a wall on that side. Agree one transfer method with the ward. Pushing lengthens rehabilitation by some weeks, but resolves in most people within six months.
  pathologyIds: [stroke]
  testIds: [line-bisection]
  topicIds: [stroke, motor-control-motor-learning-and-plasticity]

- id: half-a-plate
  title: Half a plate of lunch
  area: neurological
  patient: A 66-year-old retired solicitor, two weeks after a right parietal infarct.
  history: She leaves the food on the left of her plate, catches her wheelchair on left door frames and insists that nothing is wrong. She detects a moving finger in either visual field when each is tested alone, but reports only the right one when both move together. She marks the middle of a line far to the right, and uses a comb and cutlery correctly.
  question: Which impairment best explains her behaviour?
  options: [Left unilateral spatial neglect, Left homonymous hemianopia, Ideomotor limb apraxia, Visual object agnosia]
  correctIndex: 0
  reasoning: She can see on the left but fails to attend to it, especially when something on the right competes, which is called extinction. Rightward error on line bisection and unawareness of the problem are also typical of neglect. It is commoner and more severe after right hemisphere damage, and predicts falls and slower recovery.
  rebuttals:
    - A hemianopia would hide the left finger even when it was shown alone.
    - Apraxia disturbs skilled actions and gestures, without favouring one side of space.
    - Visual agnosia prevents recognition of objects wherever they are placed.
  management: Train systematic scanning to the left during real tasks, with a bright marker as an anchor, and encourage use of the left arm in left space. Evidence for lasting benefit from any one technique is limited. Supervise mobility, protect the arm, keep the call bell on her right and explain the problem to her family.
  pathologyIds: [stroke]
  testIds: [line-bisection]
  topicIds: [stroke, cerebral-cortex]

- id: hand-that-stays-in-pocket
  title: The hand that works only in the clinic
  area: neurological
  patient: A 57-year-old shopkeeper, five months after a stroke that weakened his right arm.
  history: On request he extends the wrist 25° and each finger at least 15°, and can slowly pick up and release a cup. At home he does everything with his left hand because it is quicker. Tone is only slightly raised and the shoulder is painless. He walks safely without an aid, has normal cognition and is willing to practise for several hours a day.
  question: Which intervention best fits his presentation?
  options: [Mirror therapy with the right hand at rest, Botulinum toxin to the finger flexors, Constraint-induced movement therapy, A resting hand splint worn by day]
  correctIndex: 2
  reasoning: The gap between what the hand can do and what he does with it is learned non-use. Constraint-induced therapy combines intensive, graded task practice with restraint of the better hand and strategies to carry use into daily life. He exceeds the usual entry criteria of 20° of wrist extension and 10° of finger extension.
  rebuttals:
    - Mirror therapy is an adjunct that is most useful when there is too little movement for task practice.
    - Botulinum toxin treats troublesome focal spasticity, which he does not have, and could weaken his grip.
    - A resting splint by day would prevent use of the hand and reinforce the habit.
  management: Plan at least two weeks of daily practice on tasks that he chooses, made slightly harder as he succeeds. He wears a mitt on the left hand for agreed hours, removing it for stairs and hot drinks. Use a home diary and the Motor Activity Log to check real use.
  pathologyIds: [stroke]
  testIds: []
  topicIds: [stroke, motor-control-motor-learning-and-plasticity]

- id: gap-below-the-acromion
  title: A gap below the acromion
  area: neurological
  patient: A 69-year-old retired cook, twelve days after a stroke that left her right arm flaccid.
  history: When she sits, a gap of one finger's breadth opens between the acromion and the humeral head, and it closes when you support the elbow. There is only a flicker of shoulder activity. She has no pain, and passive external rotation is full. Her skin is healthy, and she has no implanted device or history of seizures.
  question: Which treatment has the best evidence for reducing the gap at this stage?
  options: [Overhead pulley exercise driven by the left arm, Electrical stimulation of deltoid and supraspinatus, Sensory-level TENS applied over the upper trapezius daily, A sling holding the arm across the chest all day]
  correctIndex: 1
  reasoning: Without tone in supraspinatus and deltoid, the weight of the arm draws the humeral head downwards. Stimulation strong enough to contract these muscles reduces subluxation when begun early after stroke. Its effects on later pain and arm function are less certain, so it accompanies careful handling and active practice.
  rebuttals:
    - Overhead pulleys force elevation without scapular rotation and are known to cause hemiplegic shoulder pain.
    - Sensory-level TENS produces no contraction and so cannot lift the humeral head.
    - A sling supports the joint only while worn, and all-day use encourages contracture in adduction and internal rotation.
  management: Stimulate supraspinatus and posterior deltoid daily, building up the duration and checking the skin. Support the arm on a table or pillow in sitting, and consider a shoulder support for standing. Teach everyone never to pull on the arm, maintain external rotation and practise any returning movement.
  pathologyIds: [stroke]
  testIds: []
  topicIds: [stroke, neuromuscular-and-functional-electrical-stimulation]

- id: ten-metres-twice
  title: Ten metres, six weeks apart
  area: neurological
  patient: A 62-year-old former caretaker in outpatient rehabilitation, four months after a stroke.
  history: Six weeks ago he took 33 seconds to cover the timed section of the 10-metre walk test at a comfortable pace. Today he takes 17 seconds, with the same stick and ankle-foot orthosis and no physical help. He walks around his house and garden. His goal is to reach a café that lies across a busy road with a signalled crossing.
  question: How should today's result be interpreted?
  options:
    - A real gain, but still at household walking speed
    - A change that lies within measurement error
    - A real gain, now at limited community speed
    - A real gain, now at full community speed
  correctIndex: 2
  reasoning: Dividing distance by time gives 0.30 m/s before and 0.59 m/s now. Widely used bands place household walkers below 0.4 m/s, limited community walkers from 0.4 to 0.8 m/s and community walkers above that. He has changed band, although speed in a corridor can overestimate what someone does outdoors.
  rebuttals:
    - Household speed is below 0.4 m/s, which would mean taking more than 25 seconds.
    - Measurement error cannot account for a gain of nearly 0.3 m/s, about twice the change usually thought meaningful after stroke.
    - Full community speed would require him to cover the distance in under 12.5 seconds.
  management: Continue walking practice at moderate to high intensity, with fast intervals, kerbs and dual tasks. Add the six-minute walk test to judge endurance. Crossing signals often assume about 1.2 m/s, so rehearse the route with him and look for a crossing with a central refuge.
  pathologyIds: [stroke]
  testIds: []
  topicIds: [functional-and-balance-tests, stroke, reliability-validity-and-responsiveness]

- id: slow-stretch-fast-stretch
  title: One ankle, two different angles
  area: neurological
  patient: A 52-year-old former chef who lands on his left forefoot, nine months after a stroke.
  history: The knee snaps back in stance, more so when he hurries. With him lying relaxed and the knee straight, a slow stretch takes the ankle to 10° of dorsiflexion. A fast stretch meets a sharp catch at 20° of plantarflexion, followed by four beats of clonus. He has some active dorsiflexion. The team is choosing between casting, injection and a surgical opinion.
  question: What do these Modified Tardieu Scale findings mainly show?
  options: [Spasticity with little fixed shortening, Fixed contracture with little spasticity, Rigidity of extrapyramidal origin, A bony block at the front of the ankle]
  correctIndex: 0
  reasoning: The slow stretch gives the available length, called R2, and the fast stretch gives the angle of catch, R1. A difference of 30° shows a large velocity-dependent, neural component. Because the ankle reaches 10° of dorsiflexion slowly, the calf has enough length for walking if its overactivity can be reduced.
  rebuttals:
    - A fixed contracture would limit the slow stretch too, leaving the two angles close together.
    - Rigidity resists movement throughout the range at any speed and does not produce clonus.
    - A bony block would stop the ankle at the same angle every time, with a hard end-feel.
  management: Refer to a spasticity clinic to consider botulinum toxin for the calf, with heel contact and knee control as the goals. Pair any injection with gait practice, dorsiflexor strengthening and an orthotic review, since lower tone alone seldom improves walking. Repeat the measures after four to six weeks.
  pathologyIds: [stroke]
  testIds: [ankle-clonus, silfverskiold, tendon-reflexes]
  topicIds: [spasticity, pathological-gait, drugs-for-spasticity-and-parkinsons-disease]

- id: shouting-in-the-gym
  title: Shouting in the rehabilitation gym
  area: neurological
  patient: A 24-year-old motorcyclist, three weeks after a severe traumatic brain injury.
  history: He does not know where he is and remembers nothing from one day to the next. He can walk with the help of one person. In the busy gym yesterday he shouted, pulled at his clothes and hit out after five minutes. The medical team has excluded infection, retention, untreated pain and hydrocephalus. He is calmest in the morning.
  question: How should today's session be organised?
  options: [As a long session to tire him before the evening, As a lesson on exercises for him to do alone, As a group class to rebuild his social skills, As brief familiar tasks in a quiet room]
  correctIndex: 3
  reasoning: He is in post-traumatic amnesia and at the confused, agitated stage of recovery, level IV on the Rancho Los Amigos scale. He cannot filter stimulation or store explanations, so the environment must change to suit him. Automatic activities such as walking and dressing can still be practised, because procedural learning is relatively spared.
  rebuttals:
    - A long session adds fatigue, which is a common trigger for agitation.
    - A lesson in independent exercise depends on day-to-day memory, which he does not yet have.
    - A group class brings the noise and movement that overwhelmed him yesterday.
  management: See him in the morning with the same staff, one voice and short instructions. Offer simple choices, and change task or stop at the first restlessness. Keep a second person nearby and avoid restraint or quizzing. Track amnesia with a standard scale, and reassure his family that this stage usually passes.
  pathologyIds: [traumatic-brain-injury]
  testIds: []
  topicIds: [traumatic-brain-injury]

- id: classifying-a-cord-injury
  title: Classifying a cord injury after a fall from a roof
  area: neurological
  patient: A 31-year-old scaffolder, one week after fixation of a thoracic fracture-dislocation.
  history: Sensation is normal down to the umbilicus on both sides, and his arms are strong. Below that level light touch is present but dull, including around the anus, and he feels deep anal pressure. There is no voluntary anal contraction, and no movement in any muscle of either leg. He is alert and his answers are consistent on repeat testing.
  question: What is his grade on the ASIA Impairment Scale?
  options: [Grade A, Grade B, Grade C, Grade D]
  correctIndex: 1
  reasoning: Completeness is decided at the lowest sacral segments. Preserved sensation at S4–S5 makes his injury incomplete. With no voluntary anal contraction and no motor function more than three levels below the motor level, it is sensory incomplete, which is grade B. The umbilicus places the neurological level at T10.
  rebuttals:
    - Grade A requires the absence of all sensory and motor function at S4–S5.
    - Grade C needs voluntary anal contraction, or sacral sensation together with some movement well below the level.
    - Grade D means that at least half of the key muscles below the level can move against gravity.
  management: Train sitting balance, transfers and wheelchair skills, with pressure relief, daily skin checks and leg range of movement. Repeat the examination regularly, since some people with this grade regain motor function, particularly if pinprick sensation is spared. Discuss walking honestly as uncertain.
  pathologyIds: [spinal-cord-injury]
  testIds: [tendon-reflexes, joint-position-sense]
  topicIds: [spinal-cord-injury, dermatomes-myotomes-and-reflexes]

- id: helpful-partner-hand-stretches
  title: A partner offers to help with stretches
  area: neurological
  patient: A 22-year-old student, six weeks after a diving accident that caused complete C6 tetraplegia.
  history: He has strong elbow flexion and grade 4 wrist extension, with no triceps or finger movement. When he lifts his wrist, the fingers curl and the thumb meets the index finger, and he has just begun to pick up a sponge this way. His spine is stable. His partner, worried that he will stiffen, asks which stretches she may do each evening.
  question: Which movement must she avoid?
  options: [Straightening the fingers with the wrist extended, Straightening the fingers with the wrist flexed, Bending the fingers with the wrist extended, Straightening the elbow with the palm turned up]
  correctIndex: 0
  reasoning: His only grasp is tenodesis, in which active wrist extension tightens the paralysed long flexors and closes the fingers. It depends on those muscles remaining slightly short. Extending the wrist and fingers together lengthens them across every joint, and a grip lost in this way may not return.
  rebuttals:
    - Straightening the fingers with the wrist flexed keeps the joints supple while the long flexors are slack.
    - Bending the fingers with the wrist extended follows the natural tenodesis pattern.
    - Straightening the elbow with the palm up is important, because he will need to lock it for transfers without triceps.
  management: Teach his partner and the ward staff the two safe hand patterns, and agree a splinting plan with the occupational therapist. Keep his fingers flexed whenever he bears weight through the hands. Practise grasp in daily tasks, and refer early for an opinion on nerve or tendon transfer.
  pathologyIds: [spinal-cord-injury]
  testIds: []
  topicIds: [spinal-cord-injury, wrist-motion-and-grip, range-of-motion-exercise]

- id: pounding-headache-on-the-mat
  title: A pounding headache on the mat
  area: neurological
  patient: A 35-year-old woman with a complete T4 spinal cord injury sustained eight months ago.
  history: While lying on the mat after a transfer, she develops a pounding headache and a blocked nose. Her face and neck are flushed and sweating, and her legs are pale with goose pimples. Her blood pressure, normally 95/60 mmHg, is 172/100 mmHg, and her pulse is 52 beats per minute. She has an indwelling catheter, and the leg bag is empty.
  question: What should you do first?
  options: [Keep her flat and raise both her legs, Turn her into the recovery position, Sit her upright with her legs lowered, Apply her abdominal binder firmly]
  correctIndex: 2
  reasoning: This is autonomic dysreflexia, a risk with injuries at or above T6. A noxious stimulus below the lesion, here probably a full bladder, triggers vasoconstriction that the brain cannot inhibit. Sitting up pools blood in the legs and lowers the pressure while the cause is found. Untreated, it can cause seizure or cerebral haemorrhage.
  rebuttals:
    - Lying flat with the legs raised treats low blood pressure and would push hers higher.
    - The recovery position keeps her horizontal, and her airway is not at risk.
    - An abdominal binder raises blood pressure, and anything tight should be loosened.
  management: Call for medical help, loosen clothing and straps, and check the catheter for kinks or blockage, then the bowel and skin. Measure blood pressure every two to five minutes. A systolic pressure that stays at 150 mmHg or more needs rapid-acting medication. Stay with her, and review her emergency plan afterwards.
  pathologyIds: [autonomic-dysreflexia, spinal-cord-injury]
  testIds: []
  topicIds: [spinal-cord-injury, autonomic-nervous-system, blood-pressure-and-its-control]

- id: walks-but-cannot-button
  title: He can stand but cannot hold a spoon
  area: neurological
  patient: A 76-year-old man with cervical spondylosis, five days after tripping and striking his forehead on a step.
  history: Imaging showed a narrow canal and no fracture, and the spinal team has cleared him to mobilise. Both hands are grade 1 to 2, with burning pain, and the shoulders and elbows are grade 3. Both legs are grade 4, and he stands with light support. Position sense in the toes and sacral sensation are preserved. He needed a catheter for retention.
  question: Which spinal cord syndrome does he have?
  options: [Anterior cord syndrome, Brown-Séquard syndrome, Posterior cord syndrome, Conus medullaris syndrome, Central cord syndrome]
  correctIndex: 4
  reasoning: Hyperextension of a narrow, spondylotic neck pinches the cord even without a fracture. The result is commonly central cord syndrome, with the arms and especially the hands weaker than the legs. It is the most frequent incomplete syndrome. The legs usually recover first, then the bladder, and fine hand movement last.
  rebuttals:
    - Anterior cord syndrome causes severe weakness of the legs as well, with loss of pain and temperature sense.
    - Brown-Séquard syndrome weakens one side and removes pain and temperature sense from the other.
    - Posterior cord syndrome impairs position and vibration sense while largely sparing power.
    - Conus medullaris syndrome affects the bladder, saddle area and legs, and cannot weaken the hands.
  management: Begin gait and balance training with close guarding, since he cannot grip a standard frame or save himself with his arms. Control hand swelling, maintain range and practise tasks with adapted equipment. Ask for treatment of the neuropathic pain, and assess why he fell.
  pathologyIds: [spinal-cord-injury, cervical-myelopathy]
  testIds: [babinski, tendon-reflexes, joint-position-sense]
  topicIds: [spinal-cord-injury, spinal-cord-and-its-tracts]

- id: stuck-in-the-doorway
  title: Stuck in the kitchen doorway
  area: neurological
  patient: A 71-year-old retired music teacher who has had Parkinson's disease for eight years.
  history: She walks well along a corridor, but in doorways and when turning her steps shrink until her feet seem glued to the floor. She has twice fallen forwards while trying to force her way through. It happens most when she is carrying something or talking, and shortly before a dose of levodopa is due. Her cognition is good.
  question: Which strategy is most likely to get her moving safely?
  options: [Leaning further forwards until the feet follow, Stopping and then stepping to a counted rhythm, Having her husband pull her on by both hands, Distracting herself by talking as she walks]
  correctIndex: 1
  reasoning: Freezing of gait reflects a failure of the basal ganglia to run walking automatically. Stopping, shifting weight and stepping to a count or over a line make the movement goal-directed, using pathways that are less affected. The most effective cue differs between people, and rhythm is a natural first choice for a musician.
  rebuttals:
    - Leaning forwards carries her centre of mass beyond feet that cannot step, which is how she fell.
    - Being pulled by the hands upsets her balance and tends to prolong the freeze.
    - Talking divides her attention, and dual tasks are already one of her triggers.
  management: Practise the routine in her own doorways, both when medication is working and when it is wearing off. Teach wide turns, put tape lines at trouble spots and clear clutter. Add challenging balance exercise, and tell her specialist about the timing, since a change in dosing may reduce the episodes.
  pathologyIds: [parkinsons-disease]
  testIds: [pull, finger-tapping]
  topicIds: [parkinsons-disease, basal-ganglia]

- id: falling-backwards-in-first-year
  title: Falling backwards in the first year
  area: neurological
  patient: A 67-year-old retired engineer referred with parkinsonism that began eleven months ago.
  history: He has already fallen backwards nine times, and levodopa has made little difference. He stands very upright, with a stiff neck and a fixed stare, and drops into chairs without care. There is no tremor and his limbs are only mildly rigid. He cannot look down on command, although his eyes move down when you tip his head back. Standing blood pressure is stable.
  question: Which diagnosis is most likely?
  options: [Idiopathic Parkinson's disease, Multiple system atrophy, Dementia with Lewy bodies, Progressive supranuclear palsy]
  correctIndex: 3
  reasoning: Backward falls in the first year, rigidity that is mainly axial and a poor response to levodopa all argue for an atypical parkinsonism. Loss of voluntary vertical gaze with preserved reflex eye movement is the defining sign of progressive supranuclear palsy. Impulsive movement from frontal involvement adds to the danger.
  rebuttals:
    - Idiopathic Parkinson's disease begins on one side, responds to levodopa and causes falls only after some years.
    - Multiple system atrophy features early autonomic failure, such as postural hypotension and bladder dysfunction.
    - Dementia with Lewy bodies presents with fluctuating cognition and visual hallucinations.
  management: Report the eye signs and falls to his neurologist. Train transfers with his carer, remove low obstacles and raise plates and reading matter towards eye level. Try a weighted wheeled walker under supervision. Refer early for swallowing assessment, and plan for a wheelchair, because progression is faster than in Parkinson's disease.
  pathologyIds: []
  testIds: [pull, finger-tapping]
  topicIds: [parkinsons-disease, basal-ganglia, falls]

- id: blurred-on-the-bike
  title: Blurred vision on the exercise bike
  area: neurological
  patient: A 33-year-old journalist with relapsing-remitting multiple sclerosis who has recently joined a gym.
  history: After 20 minutes of cycling in a warm studio, the vision in her left eye blurs and her right leg drags. Both recover within an hour of a cool shower. It has happened three times. She had left optic neuritis and right leg weakness in past relapses. She has no fever or urinary symptoms, and your examination is unchanged from last month.
  question: What is the best explanation?
  options: [Heat slowing conduction in old lesions, A new relapse brought on by exercise, The onset of secondary progression, A pseudo-relapse caused by infection]
  correctIndex: 0
  reasoning: A small rise in body temperature can block conduction in previously demyelinated fibres, so that old symptoms return until the person cools. This is Uhthoff's phenomenon. It causes no new damage, and exercise does not increase the relapse rate. Regular training improves fitness, mobility and fatigue in multiple sclerosis.
  rebuttals:
    - A relapse lasts at least 24 hours and does not clear with a shower.
    - Secondary progression is a steady worsening over six months or more, and her baseline is unchanged.
    - Infection can revive old symptoms, but they would persist through the illness and she has no sign of one.
  management: Encourage her to continue, using a cool room, a fan, cold drinks and intervals with rests. A cooling vest or a cool pool are alternatives. She should let vision and leg control recover before using stairs or driving, and contact her team about any symptom lasting over a day.
  pathologyIds: [multiple-sclerosis]
  testIds: [babinski, tandem-gait]
  topicIds: [multiple-sclerosis, thermoregulation-and-hydration]
