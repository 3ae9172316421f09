- id: scuffed-right-shoe
  title: One shoe scuffed at the toe
  area: neurological
  patient: A 48-year-old lecturer with multiple sclerosis whose right foot catches after ten minutes of walking.
  history: She has tripped twice on campus. Dorsiflexion is grade 4 when she is fresh and fades with repetition. Passive range is full, calf tone is only mildly raised, and hip and knee control are good. Her reflexes are brisk. She abandoned a plastic ankle-foot orthosis because it felt restrictive. Her skin is healthy, and she has no pacemaker or epilepsy.
  question: Which option is most suitable to try next?
  options: [A knee-ankle-foot orthosis with a locked knee, Serial casting of the ankle into dorsiflexion, Functional stimulation of the common fibular nerve, A request for a high dose of oral baclofen]
  correctIndex: 2
  reasoning: Her foot drop arises in the central nervous system, so the peripheral nerve and muscle can still respond to a stimulus. A device triggered in the swing phase lifts the foot while leaving the ankle free. Its effect on walking speed is broadly similar to that of an orthosis, so preference is a sound reason to choose it.
  rebuttals:
    - A locked knee-ankle-foot orthosis would add weight and make clearance harder for someone with good knee control.
    - Serial casting treats contracture, and her passive range is full.
    - High-dose baclofen is likely to increase weakness and fatigue when spasticity is only mild.
  management: Set the electrodes to give dorsiflexion with slight eversion, and compare a six-minute walk with the device on and off, since a short test may miss her fatigue. Build up wear gradually and check the skin. Continue strength and balance training, and keep a diary of trips.
  pathologyIds: [multiple-sclerosis]
  testIds: [ankle-clonus, tendon-reflexes, silfverskiold]
  topicIds: [multiple-sclerosis, neuromuscular-and-functional-electrical-stimulation, pathological-gait]

- id: morning-headaches-three-pillows
  title: Morning headaches and three pillows
  area: neurological
  patient: A 61-year-old former lorry driver with limb-onset motor neurone disease, reviewed at home.
  history: For a month he has woken often, had a headache on waking and dozed through the afternoon. He can no longer lie flat. When he reclines, his abdomen sinks as he breathes in. His vital capacity has fallen from 78% to 52% of predicted in three months. Oxygen saturation is 94%, the chest is clear, and speech and swallowing are good.
  question: Which intervention should be sought most urgently?
  options: [Home oxygen through the night, Non-invasive ventilation at night, Inspiratory muscle training, A sedative to improve his sleep]
  correctIndex: 1
  reasoning: Orthopnoea and paradoxical abdominal movement show a weak diaphragm. Ventilation fails first during sleep, and the retained carbon dioxide causes morning headache and daytime sleepiness. Non-invasive ventilation corrects the hypoventilation, and improves both survival and quality of life in people whose bulbar function is reasonably preserved.
  rebuttals:
    - Oxygen alone does not improve ventilation and can cause a dangerous further rise in carbon dioxide.
    - Inspiratory muscle training cannot reverse respiratory failure in a denervating diaphragm.
    - A sedative would depress his breathing further while hiding the cause of the poor sleep.
  management: Contact the ventilation service today for blood gases and an urgent assessment, and discuss his wishes with the specialist team. Raise the head of the bed. Measure peak cough flow and teach breath stacking or assisted coughing. Make sure that his emergency plan warns against uncontrolled oxygen.
  pathologyIds: [motor-neurone-disease]
  testIds: []
  topicIds: [motor-neurone-disease, non-invasive-ventilation, mechanics-of-breathing]

- id: accused-of-drinking
  title: Wrongly accused of drinking
  area: neurological
  patient: A 59-year-old postal worker, a month after a small stroke, whose discharge letter has not reached you.
  history: He walks with his feet wide apart and veers to the right, and a neighbour assumed that he was drunk. His right hand overshoots a cup and shakes more as it gets closer. Rapid turning of that hand is irregular, and the right heel wobbles down the shin. Power and position sense are normal, and closing his eyes makes little difference.
  question: Where is the lesion most likely to be?
  options: [Left cerebellar hemisphere, Right dorsal column, Left subthalamic nucleus, Right cerebellar hemisphere]
  correctIndex: 3
  reasoning: Dysmetria, intention tremor and irregular alternating movement with normal power and sensation are cerebellar signs. Each cerebellar hemisphere coordinates the limbs on its own side, because its output crosses to the opposite motor cortex and the corticospinal tract crosses back. People also tend to veer towards the side of the lesion.
  rebuttals:
    - A left cerebellar lesion would make the left limbs clumsy.
    - A dorsal column lesion impairs position sense, and the unsteadiness becomes far worse with the eyes closed.
    - A subthalamic lesion causes involuntary flinging of the opposite limbs, even at rest.
  management: Provide intensive, progressive balance and walking practice, narrowing the base and reducing hand support as he improves. Practise reaching at varied speeds, and suggest resting the elbow on the table and using lidded cups meanwhile. Track change with the Scale for the Assessment and Rating of Ataxia.
  pathologyIds: [cerebellar-ataxia, stroke]
  testIds: [finger-to-nose, heel-to-shin, rapid-alternating-movements, romberg]
  topicIds: [ataxia, cerebellum]

- id: leg-that-works-backwards
  title: A leg that works better backwards
  area: neurological
  patient: A 30-year-old nurse with three months of left leg weakness that began after a minor fall.
  history: She drags the leg behind her, yet walks backwards almost normally. Lying down, she cannot press the left heel into the couch on request, but it presses down strongly when she lifts the right leg against resistance. Reflexes are normal. A neurologist has made and explained a diagnosis on these signs. The harder she concentrates on the leg, the less it moves.
  question: Which treatment approach is most appropriate?
  options: [Whole tasks that draw attention away from the leg, Isolated strengthening while she watches the leg, A knee brace and crutches until power returns, Telling her that the tests show a lack of effort]
  correctIndex: 0
  reasoning: A positive Hoover sign shows that automatic movement is intact while voluntary access to it is impaired, the hallmark of functional weakness. Attention to the limb makes it worse. Retraining therefore uses rhythm, weight shift and unfamiliar or goal-directed tasks to bring out normal movement, and then shapes it into ordinary walking.
  rebuttals:
    - Isolated strengthening increases attention to a leg whose muscles can already produce normal force.
    - A brace and crutches tend to entrench the abnormal pattern and are best avoided unless safety demands them.
    - Blaming effort is wrong, because the symptoms are involuntary, and it would destroy her trust.
  management: Show her the Hoover sign as evidence that the pathways work and recovery is possible. Build from side-to-side sway, sliding steps and backward or treadmill walking towards normal gait. Address pain and fatigue, write a plan for setbacks and involve psychological care if she would find it useful.
  pathologyIds: [functional-neurological-disorder]
  testIds: [hoover, tendon-reflexes, babinski]
  topicIds: [motor-control-motor-learning-and-plasticity, communication-and-behaviour-change]

- id: weakness-climbing-after-gastroenteritis
  title: Weaker by the hour after a stomach upset
  area: neurological
  patient: A 39-year-old electrician admitted yesterday with Guillain-Barré syndrome, two weeks after gastroenteritis.
  history: Tingling and weakness began in his feet four days ago. This morning he cannot stand, lift his elbows or raise his head from the pillow. His voice is quiet and he pauses for breath in mid-sentence. Tendon reflexes are absent. His chest is clear and oxygen saturation is 97% on air. He weighs 80 kg.
  question: Which measurement best warns that he will need ventilation?
  options: [Continuous pulse oximetry, Daily chest radiographs, Serial forced vital capacity, Serial arterial blood gases]
  correctIndex: 2
  reasoning: The threat is failure of the respiratory muscles while the lungs remain healthy. Vital capacity falls well before gas exchange does, and a value below about 20 mL/kg, or 1.6 litres for him, signals a high risk. Rapid progression, neck weakness and bulbar involvement are further warnings.
  rebuttals:
    - Pulse oximetry can stay normal until he is close to respiratory arrest.
    - Chest radiographs show complications such as collapse but do not measure muscle strength.
    - Blood gases show a rising carbon dioxide level only late, when his reserve has already gone.
  management: Measure vital capacity now and ask for immediate medical and critical care review, without waiting for a threshold. It should be repeated at least every four hours. Request a swallowing assessment and support his cough. Postpone strengthening, and concentrate on positioning, gentle movement and watching for unstable pulse and blood pressure.
  pathologyIds: [guillain-barre-syndrome]
  testIds: [tendon-reflexes]
  topicIds: [guillain-barre-syndrome-and-polyneuropathy, spirometry]

- id: walking-on-cotton-wool
  title: Walking on cotton wool
  area: neurological
  patient: A 64-year-old retired printer with 15 years of type 2 diabetes who wants to start a walking programme.
  history: His feet tingle at night and feel padded by day, and he is unsteady in the shower when he shuts his eyes. Last month he found blood in his sock from a blister that he had not noticed. The skin is now intact, with callus under the first metatarsal heads. Both feet are equally warm, with easily felt pulses.
  question: Which test best identifies his risk of a foot ulcer?
  options: [Romberg test on a firm floor, 10 g monofilament test, Ankle tendon reflex test, Tinel sign at the ankle]
  correctIndex: 1
  reasoning: He has a distal symmetrical polyneuropathy. Failure to feel a monofilament that buckles at 10 g shows loss of protective sensation, and predicts ulceration in prospective studies. It is applied to several sites on the sole with his eyes closed, avoiding callus. The unnoticed blister suggests that he will fail it.
  rebuttals:
    - The Romberg test shows reliance on vision for balance, which bears on falls more than on skin damage.
    - Ankle reflexes are often reduced in healthy older people and do not measure protective sensation.
    - The Tinel sign looks for local entrapment of the tibial nerve and is not an ulcer screening test.
  management: Refer to the foot protection service for callus care and footwear. Walking is still encouraged, built up slowly with daily inspection of feet and shoes, and mixed with cycling. Add balance training and a night light. Any wound, or a hot swollen foot, needs rest from weight bearing and review within a day.
  pathologyIds: [peripheral-neuropathy]
  testIds: [monofilament, vibration-sense, joint-position-sense, romberg]
  topicIds: [guillain-barre-syndrome-and-polyneuropathy, sensory-receptors-and-proprioception]

- id: strong-at-breakfast
  title: Strong at breakfast, weak by supper
  area: neurological
  patient: A 31-year-old dental nurse referred for strengthening after three months of tired arms.
  history: She can dry her hair in the morning but not in the evening. Late in the day she sees double, and her jaw tires halfway through a meal. Shoulder abduction is grade 5 at first, falls to grade 3 after 20 repetitions and recovers with two minutes of rest. One eyelid droops as she holds an upward gaze. Sensation and reflexes are normal.
  question: Where does the problem most probably lie?
  options: [At the neuromuscular junction, In the anterior horn cells, In the central white matter, In the peripheral nerve myelin, In the muscle fibres]
  correctIndex: 0
  reasoning: Weakness that appears with repetition and recovers with rest, involving the eyelids, eye movements and chewing, is typical of myasthenia gravis. Antibodies reduce the number of working acetylcholine receptors, so transmission fails as a contraction is sustained. Sensation and tendon reflexes are unaffected.
  rebuttals:
    - Anterior horn cell disease causes steady weakness with wasting and fasciculation, and usually spares the eyes.
    - Central white matter disease brings upper motor neurone or sensory signs.
    - Peripheral demyelination reduces the reflexes and usually alters sensation.
    - Disease of the muscle fibres gives fairly constant proximal weakness that two minutes of rest does not restore.
  management: Withhold strengthening and ask her doctor today for an urgent neurological referral. Tell her that difficulty in breathing or swallowing is an emergency, and that she should not drive with double vision. Once treatment has stabilised her, moderate exercise with rests, at her best time of day, is safe.
  pathologyIds: [myasthenia-gravis]
  testIds: [sustained-upgaze, tendon-reflexes]
  topicIds: [synapses-and-spinal-reflexes, immune-and-autoimmune-disease]

- id: face-dropped-overnight
  title: A face that dropped overnight
  area: neurological
  patient: A 42-year-old architect who mentions at a knee appointment that his face has felt odd since yesterday.
  history: He had an ache behind the right ear, and this morning tea dribbled from his mouth. He cannot raise the right eyebrow, close that eye fully or smile on that side. Sounds seem loud in the right ear. Speech content, eye movements, facial sensation, limb power and coordination are normal. There is no rash in the ear or mouth.
  question: What does he most need today?
  options: [Electrical stimulation of the facial muscles, Maximal-effort facial exercises every hour, Reassurance and a review in three weeks, Medical review for steroids and eye protection]
  correctIndex: 3
  reasoning: Weakness that includes the forehead, with no other neurological signs, indicates a lower motor neurone facial palsy, most often Bell's palsy. A hemisphere stroke usually spares the forehead. Prednisolone started within 72 hours raises the chance of full recovery, and an eye that cannot close is at risk of corneal ulceration.
  rebuttals:
    - Electrical stimulation has no good evidence of benefit in acute facial palsy.
    - Maximal-effort exercises overwork the healthy side and may encourage abnormal linked movements as the nerve recovers.
    - Waiting three weeks would miss the period in which steroids work and leave the cornea exposed.
  management: Arrange a same-day medical assessment to confirm the diagnosis. He needs lubricating drops by day, and ointment with the lid taped shut at night. Most people recover within three to four months. Refer for specialist facial rehabilitation if recovery is incomplete or synkinesis develops.
  pathologyIds: [bells-palsy, stroke]
  testIds: [pronator-drift, finger-to-nose]
  topicIds: [peripheral-nerve-injury-and-facial-palsy, brainstem-and-cranial-nerves]

- id: asleep-over-a-chair
  title: Asleep with an arm over the chair
  area: neurological
  patient: A 28-year-old sound engineer who woke with a dropped right wrist three weeks ago, after sleeping in a chair.
  history: Wrist and finger extension are grade 2 and brachioradialis is weak, but triceps is strong. A small patch on the back of the first web space is dull. There is no wasting. Nerve studies show a conduction block at the spiral groove, with normal responses on stimulating below it, and needle examination finds no fibrillation potentials.
  question: What recovery should he be told to expect?
  options: [Slow regrowth over about a year, Little change without a nerve graft, Full recovery within about three months, Partial recovery needing tendon transfer]
  correctIndex: 2
  reasoning: Pressure has damaged the myelin of the radial nerve over a short stretch, which is neurapraxia. By three weeks, severed axons would have degenerated, reducing the responses below the lesion and producing fibrillation. Neither change has appeared, so the axons are intact and power should return as the segment remyelinates.
  rebuttals:
    - Slow regrowth at about 1 mm a day describes axonotmesis, in which the distal responses are reduced or lost.
    - A nerve graft is needed for neurotmesis, which a night of compression does not cause.
    - Tendon transfer is reserved for a palsy that has permanently failed to recover.
  management: Provide a splint that holds the wrist in extension, which will at once improve his grip. Teach daily passive movement of the wrist, fingers and thumb web, and add active work as power returns. Ask for a specialist review if there is no clear improvement by eight to twelve weeks.
  pathologyIds: [radial-nerve-palsy]
  testIds: [tendon-reflexes, tinel]
  topicIds: [peripheral-nerve-injury-and-facial-palsy, brachial-plexus]

- id: slapping-foot-after-weight-loss
  title: A slapping foot after losing weight
  area: neurological
  patient: A 46-year-old call handler with two weeks of painless left foot drop.
  history: She has lost 25 kg in six months after bariatric surgery, and enjoys being able to sit with her legs crossed. She has had occasional backache for years. Dorsiflexion, great toe extension and eversion are grade 2, and the top of the foot is numb. Knee and ankle reflexes are normal, and the plantar response is flexor.
  question: Which further finding would favour a common fibular nerve lesion over an L5 root lesion?
  options: [Strong ankle inversion and hip abduction, Weak extension of the four lesser toes, Strong knee extension and hip flexion, A high-stepping pattern when she walks]
  correctIndex: 0
  reasoning: Tibialis posterior and gluteus medius both receive L5 fibres, through the tibial and superior gluteal nerves. If they are strong while the dorsiflexors and evertors are weak, the lesion lies beyond the root. Rapid weight loss removes padding at the fibular neck, where crossing the legs then compresses the nerve.
  rebuttals:
    - Weak extension of the lesser toes occurs with both lesions and cannot separate them.
    - Knee extension and hip flexion depend on higher roots and are strong in both conditions.
    - A high-stepping gait compensates for foot drop of any cause.
  management: Stop leg crossing and prolonged squatting, supply a light ankle-foot orthosis that avoids the fibular neck, and maintain calf length. Ask her doctor to check for nutritional deficiency and arrange nerve conduction studies. Compression palsies often recover in two to three months, and worsening needs prompt referral.
  pathologyIds: [common-fibular-nerve-palsy, lumbar-radiculopathy]
  testIds: [tinel, straight-leg-raise, tendon-reflexes, trendelenburg]
  topicIds: [lumbosacral-plexus, peripheral-nerve-injury-and-facial-palsy, dermatomes-myotomes-and-reflexes]

- id: shoulder-blade-after-trek
  title: A shoulder blade that sticks out after a trek
  area: neurological
  patient: A 27-year-old geologist who carried a 25 kg rucksack for three weeks on a field trip.
  history: Her right shoulder ached for a few days, and she now cannot raise the arm forwards above 110°. When she pushes against a wall, the inner border of the scapula lifts off the ribs and shifts towards the spine. Holding the scapula against the chest for her restores elevation. Shrugging is strong, the neckline is symmetrical and sensation is normal.
  question: Which nerve is affected?
  options: [Spinal accessory nerve, Dorsal scapular nerve, Suprascapular nerve, Thoracodorsal nerve, Long thoracic nerve]
  correctIndex: 4
  reasoning: Serratus anterior holds the scapula to the chest wall and rotates it upwards. Its paralysis causes medial winging that is most obvious in forward flexion or pushing. The long thoracic nerve, from C5 to C7, has a long exposed course and no skin supply, and is vulnerable to traction and heavy straps.
  rebuttals:
    - A spinal accessory lesion weakens trapezius, so the shoulder droops and the scapula wings laterally in abduction.
    - A dorsal scapular lesion weakens the rhomboids and lets the scapula drift slightly away from the spine.
    - A suprascapular lesion weakens abduction and external rotation without winging.
    - A thoracodorsal lesion weakens latissimus dorsi in extension and adduction.
  management: Avoid heavy packs and repeated overhead loading. Maintain range lying on her back, where the scapula is supported, strengthen trapezius and add serratus work as it recovers. Request nerve studies, as neuralgic amyotrophy can look the same. Recovery often takes one to two years.
  pathologyIds: []
  testIds: []
  topicIds: [brachial-plexus, shoulder-complex-motion, peripheral-nerve-injury-and-facial-palsy]

- id: room-spins-in-bed
  title: The room spins when she turns in bed
  area: neurological
  patient: A 63-year-old florist with ten days of brief spinning attacks.
  history: They come when she lies down, rolls to the right or looks up to a shelf. Hearing and the neurological examination are normal, and her neck moves freely. In the right Dix-Hallpike position, after a delay of three seconds, she has vertigo with nystagmus that beats upwards and twists towards the lower ear. It fades in 20 seconds. The left side is negative.
  question: Which treatment is indicated?
  options: [A barbecue roll for the right side, An Epley manoeuvre for the right side, An Epley manoeuvre for the left side, A course of gaze stability exercises]
  correctIndex: 1
  reasoning: Upbeating, torsional nystagmus with a short latency that fades within a minute identifies loose otoconia in the posterior canal of the lower ear. This is the commonest form of benign paroxysmal positional vertigo. The Epley manoeuvre uses gravity to return the particles to the utricle, and works in most people within one to three attempts.
  rebuttals:
    - A barbecue roll treats the horizontal canal, which produces horizontal nystagmus on the supine roll test.
    - A left Epley manoeuvre moves the head in the plane of the unaffected posterior canal.
    - Gaze stability exercises treat vestibular hypofunction and do not move displaced particles.
  management: Treat today, holding each position for at least 30 seconds, and support her when she sits up. She needs no postural restrictions or vestibular sedatives afterwards. Retest in about a week, check her balance and explain that recurrence is common. Refer if the nystagmus is atypical or repeated treatment fails.
  pathologyIds: [bppv]
  testIds: [dix-hallpike, supine-roll]
  topicIds: [vestibular-rehabilitation]

- id: shop-signs-bounce
  title: Shop signs blur when he turns his head
  area: neurological
  patient: A 45-year-old teacher, five weeks after an attack of vestibular neuritis.
  history: The constant spinning ended after three days, but quick head movements still blur his vision and unsettle him, so he moves stiffly. He continues to take prochlorperazine daily. A head impulse to the left produces a corrective saccade, and he loses five lines on an eye chart when his head is oscillated. Positional tests, hearing and the neurological examination are normal.
  question: Which exercise most directly targets his blurred vision?
  options: [Following a moving target with the head still, Lying down quickly to each side in turn, Standing on a foam pad with the eyes closed, Fixing on a letter while turning the head]
  correctIndex: 3
  reasoning: The left vestibulo-ocular reflex is underactive, so his eyes slip off target when the head moves. That slip of the image is also the error signal that drives the brain to adapt. Gaze stability exercise supplies it repeatedly, and has strong evidence in unilateral vestibular hypofunction. Keeping the head still has delayed his compensation.
  rebuttals:
    - Following a target with the head still trains smooth pursuit and does not stimulate the vestibular reflex.
    - Lying down quickly to each side is an exercise for positional vertigo, which he does not have.
    - Standing on foam with the eyes closed helps balance but gives no visual error to correct.
  management: Prescribe horizontal and vertical head turns, as fast as the letter stays clear, in short bouts three to five times daily, building from about 12 minutes a day towards 20. Add walking with head turns and balance work. Mild, brief dizziness is expected. Ask his doctor about stopping the prochlorperazine, which can slow compensation.
  pathologyIds: [vestibular-neuritis]
  testIds: [head-impulse, dynamic-visual-acuity, dix-hallpike]
  topicIds: [vestibular-rehabilitation]

- id: roaring-ear-and-vertigo
  title: Three hours of spinning and a roaring ear
  area: neurological
  patient: A 47-year-old accountant referred for repositioning manoeuvres after four attacks of vertigo in six months.
  history: Each attack starts without any change of position and lasts two to three hours, with vomiting. Beforehand her left ear feels full and roars, and her hearing on that side dulls. An audiogram shows low-frequency sensorineural loss on the left. She has no headache or sensitivity to light. Today she feels well, and positional, balance and neurological tests are normal.
  question: What is the likeliest diagnosis?
  options: [Vestibular migraine, Positional vertigo, Ménière's disease, Vestibular neuritis]
  correctIndex: 2
  reasoning: Repeated spontaneous vertigo lasting between 20 minutes and 12 hours, with fluctuating fullness, tinnitus and documented low-frequency hearing loss in one ear, meets the criteria for Ménière's disease. It is associated with excess endolymph. Exercise cannot prevent the attacks, because the brain cannot compensate for a fault that keeps changing.
  rebuttals:
    - Vestibular migraine can last as long, but comes with migraine features and does not usually cause one-sided hearing loss.
    - Positional vertigo lasts under a minute, follows head movement and leaves hearing alone.
    - Vestibular neuritis is a single attack lasting days, without auditory symptoms.
  management: Refer to an ear specialist, who will exclude other causes of one-sided hearing loss and discuss treatment. Repositioning is not indicated. Suggest an attack diary, and discuss safety at heights and the rules on driving. Offer vestibular rehabilitation if she later develops unsteadiness between attacks.
  pathologyIds: [menieres-disease, bppv, migraine]
  testIds: [dix-hallpike, head-impulse]
  topicIds: [vestibular-rehabilitation]
