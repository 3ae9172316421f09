- id: jaw-that-stopped-clicking
  title: The jaw that stopped clicking
  area: musculoskeletal
  patient: A 26-year-old postgraduate student who has been unable to open her mouth fully for ten days.
  history: Her right jaw clicked painlessly for years. One morning she woke with pain in front of the ear, and the click had gone. Opening measures 24 mm between the incisors with a firm end-feel, and the chin drifts to the right and stays there. Side glide to the left is reduced. She has no fever, toothache or injury.
  question: What is the likeliest diagnosis?
  options: [Disc displacement with reduction, Myalgia of the masseter and temporalis, Disc displacement without reduction, Anterior dislocation of the condyle]
  correctIndex: 2
  reasoning: The old click was the condyle slipping back under a forward-lying disc. When the disc no longer reduces, the click disappears and the disc blocks forward translation. The left condyle still travels, so the chin deflects towards the affected side and side glide away from it is limited.
  rebuttals:
    - A disc that displaces with reduction still clicks, and opening reaches a normal range once it has done so.
    - Myalgia of the jaw muscles can limit opening, but the end-feel is soft and side glide is usually preserved.
    - A dislocated condyle locks the mouth open, whereas she can close normally.
  management: Explain that most closed locks ease over weeks to months. Advise softer food for a short time, teach frequent gentle opening exercises, and add distraction and forward glides of the joint. Seek a maxillofacial opinion if opening does not improve or eating remains difficult.
  pathologyIds: [temporomandibular-disorder]
  testIds: []
  topicIds: [temporomandibular-motion, head-neck-and-jaw]

- id: stiff-neck-after-shunt
  title: Four days after a shunt at the lights
  area: musculoskeletal
  patient: A 33-year-old office administrator whose stationary car was struck from behind at low speed four days ago.
  history: Neck pain began that evening, and the emergency department cleared her neck clinically. She rotates 55° each way, with pain rated 4 out of 10 and tenderness in the muscles on both sides. Power, reflexes and sensation are normal, and she has no dizziness. A relative has lent her a soft collar.
  question: What is the best first step in management?
  options: [Advise usual activity and neck exercises, Advise the soft collar for two more weeks, Request an MRI scan before any exercise, Manipulate the stiffest cervical segments]
  correctIndex: 0
  reasoning: Pain with reduced movement and tenderness, but no neurological signs, is a grade II whiplash-associated disorder. Serious injury has been screened for. Guidelines favour reassurance, early movement and a return to ordinary activity, which give results at least as good as rest and avoid teaching her that the neck is fragile.
  rebuttals:
    - A soft collar does not speed recovery, and wearing it for weeks encourages stiffness and avoidance.
    - An MRI scan rarely changes care without neurological signs, and incidental findings may alarm her.
    - Manipulation has no established advantage this early and is a poor choice for a recently injured neck.
  management: Teach rotation, side bending and low-load holds to do several times a day, and agree an early return to work. Record the Neck Disability Index and ask about intrusive memories of the crash. Review within two weeks, since high pain, disability and distress predict slower recovery.
  pathologyIds: [whiplash-associated-disorder]
  testIds: [tendon-reflexes, craniocervical-flexion]
  topicIds: [neck-pain-and-whiplash]

- id: decorator-weak-push
  title: A decorator who cannot finish a press-up
  area: musculoskeletal
  patient: A 47-year-old decorator with three weeks of neck pain spreading down the right arm.
  history: It began after painting ceilings. Pain runs from the shoulder blade down the back of the forearm, and his middle finger tingles. Resting the hand on his head eases it, while the Spurling test reproduces it. Elbow extension and wrist flexion are grade 4 and the triceps reflex is reduced. Gait and plantar responses are normal.
  question: Which nerve root is most likely to be affected?
  options: [C5, C6, C7, C8, T1]
  correctIndex: 2
  reasoning: Weak elbow extension and wrist flexion, a reduced triceps reflex and tingling in the middle finger all belong to C7, the root most often affected in the neck. It leaves between the sixth and seventh cervical vertebrae. Weakness and reflex change localise a root more reliably than the spread of pain.
  rebuttals:
    - A C5 lesion weakens shoulder abduction and alters feeling over the outer upper arm.
    - A C6 lesion weakens elbow flexion and wrist extension, with tingling in the thumb.
    - A C8 lesion weakens finger flexion and thumb extension, and affects the little finger.
    - A T1 lesion weakens the small muscles of the hand and leaves the triceps reflex intact.
  management: Explain that most people improve substantially over weeks to months. Limit sustained looking up, and use neck and shoulder girdle exercise with gentle nerve sliders. Retest power at each visit. Refer promptly for increasing weakness or cord signs, and routinely if disabling pain lasts beyond six weeks.
  pathologyIds: [cervical-radiculopathy]
  testIds: [spurling, shoulder-abduction-relief, cervical-distraction, tendon-reflexes]
  topicIds: [dermatomes-myotomes-and-reflexes, neck-pain-and-whiplash]

- id: one-sided-headache-at-microscope
  title: A headache that never changes sides
  area: musculoskeletal
  patient: A 39-year-old laboratory scientist with six months of left-sided headache.
  history: The ache starts below the skull and spreads to the left eye after long spells at the microscope or reversing the car. It does not throb, and there is no nausea or aura. Pressure over the upper neck on the left brings on her familiar pain. Blood pressure and cranial nerves are normal, and she has had no trauma or arm symptoms.
  question: Which test would best support the suspected source of her headache?
  options: [Sharp-Purser test, Upper limb neurodynamic test, Spurling test, Flexion-rotation test]
  correctIndex: 3
  reasoning: A side-locked headache that starts in the neck and is provoked by neck posture suggests a cervicogenic source. Full flexion takes up the slack in the lower segments, so the rotation that remains comes mainly from C1–C2. About 44° each way is normal, and roughly 32° or less towards the painful side supports the diagnosis.
  rebuttals:
    - The Sharp-Purser test looks for atlantoaxial instability, for which she has no symptoms or risk factors.
    - An upper limb neurodynamic test loads nerves from the lower neck, which do not refer pain to the eye.
    - The Spurling test is meant to reproduce radicular arm pain, and she has none.
  management: Combine upper cervical mobilisation and a self-applied rotation glide with endurance training of the deep neck flexors and shoulder girdle. Raise the microscope and plan short breaks. Use a headache diary over six weeks to judge the effect and to check for overuse of painkillers.
  pathologyIds: [cervicogenic-headache, migraine]
  testIds: [flexion-rotation, craniocervical-flexion]
  topicIds: [neck-pain-and-whiplash, spinal-motion]

- id: hairdresser-heavy-arm
  title: A hairdresser's heavy, tingling arm
  area: musculoskeletal
  patient: A 29-year-old hairdresser with eight months of aching and tingling in the right arm.
  history: Symptoms run along the inner forearm into the ring and little fingers when she blow-dries hair or carries shopping. Pressure above the clavicle reproduces them, as does 40 seconds of opening and closing the raised hands. Neck movements, the Spurling test and sustained elbow flexion provoke nothing. The arm is neither swollen nor discoloured, and there is no wasting.
  question: Which diagnosis fits best?
  options: [Ulnar nerve entrapment at the elbow, Neurogenic thoracic outlet syndrome, Effort thrombosis of the subclavian vein, Radiculopathy of the C8 nerve root]
  correctIndex: 1
  reasoning: Symptoms brought on by raising the arm or dragging it down, with tenderness over the scalene triangle, suggest irritation of the lower brachial plexus. The inner forearm is supplied by a cutaneous nerve that leaves the plexus directly. Provocation tests give many false positives, so the diagnosis rests on the whole pattern and on excluding its rivals.
  rebuttals:
    - Ulnar entrapment at the elbow spares sensation in the inner forearm and is usually provoked by elbow flexion.
    - Subclavian vein thrombosis causes a suddenly swollen, bluish arm with prominent veins.
    - A C8 radiculopathy covers similar skin, but neck movement or foraminal compression usually provokes it.
  management: Lower the client's chair, break up overhead tasks and avoid heavy shoulder bags. Train scapular upward rotation and endurance, with gentle nerve sliders, for at least three months. Refer if the hand wastes or weakens, and urgently if the arm swells or changes colour.
  pathologyIds: [thoracic-outlet-syndrome, cubital-tunnel-syndrome]
  testIds: [roos, ulnt-ulnar, spurling, elbow-flexion]
  topicIds: [brachial-plexus, neurodynamics]

- id: pressure-cuff-nodding
  title: Nodding against a pressure cuff
  area: musculoskeletal
  patient: A 42-year-old translator with two years of recurring neck ache that builds through the working day.
  history: Her range is nearly full and the neurological examination is normal. She lies with a pressure sensor behind the neck, inflated to 20 mmHg, and nods to raise it in steps. She holds 22 mmHg smoothly for ten seconds. At 24 mmHg the sternocleidomastoids stand out and she pushes her head backwards. The test is painless.
  question: What does this result indicate?
  options: [Poor control of the deep neck flexors, Weakness of the sternocleidomastoids, Laxity of the upper cervical ligaments, Normal performance for a woman of her age]
  correctIndex: 0
  reasoning: The craniocervical flexion test asks longus capitis and longus colli to flatten the cervical curve through five stages from 22 to 30 mmHg. Recruiting the superficial flexors and retracting the head at the second stage are substitutions. The finding is common in neck pain and guides exercise, although it does not prove what causes the pain.
  rebuttals:
    - The sternocleidomastoids are working too early here, and this low-load test does not measure their strength.
    - Ligament laxity cannot be judged from a pressure sensor, and nothing in her history suggests it.
    - Normal performance is usually 26 mmHg or more without substitution.
  management: Train at the level she controls, building to ten holds of ten seconds before moving up a stage. Carry the skill into sitting, then add resisted neck and shoulder girdle strengthening. Encourage regular changes of position and general exercise, and repeat the Neck Disability Index at six weeks.
  pathologyIds: [non-specific-neck-pain]
  testIds: [craniocervical-flexion]
  topicIds: [neck-pain-and-whiplash, trunk-and-motor-control-exercise]

- id: worried-about-trapped-nerve
  title: Is it a trapped nerve?
  area: musculoskeletal
  patient: A 51-year-old bus driver with a month of neck pain and a vague ache over the outer upper arm.
  history: A colleague needed surgery for a trapped nerve, and he fears the same. The ache never passes the elbow and there is no tingling. Neck rotation is 70° each way, with local pain at the end of range. Power, sensation and reflexes are symmetrical, and the shoulder moves freely. You think a radiculopathy unlikely and want to lower its probability further.
  question: A negative result on which test would argue most strongly against radiculopathy?
  options: [Spurling test with compression, Cervical distraction test, Shoulder abduction relief test, Median neurodynamic test]
  correctIndex: 3
  reasoning: Ruling out calls for a sensitive test, one that few people with the condition pass. The upper limb neurodynamic test with a median nerve bias is generally the most sensitive of this group, though it is not specific. A negative result with normal neurology makes somatic referral from the neck the better explanation.
  rebuttals:
    - The Spurling test is specific but its sensitivity varies widely, so it is more useful when positive.
    - The cervical distraction test misses about half of confirmed cases, so a negative result says little.
    - The shoulder abduction relief test is negative in many people who do have a compressed root.
  management: Explain that neck joints and muscles can refer an ache into the arm without nerve damage, and that a scan is not needed. Prescribe mobility and strengthening exercise, adjust his seat and mirrors, and ask him to return if numbness, weakness or clumsiness develops.
  pathologyIds: [non-specific-neck-pain, cervical-radiculopathy]
  testIds: [ulnt-median, spurling, cervical-distraction]
  topicIds: [diagnostic-accuracy, neck-pain-and-whiplash]

- id: walk-in-after-collision
  title: Walking into clinic the day after a collision
  area: musculoskeletal
  patient: A 71-year-old retired surveyor who books directly with you the day after a minor road collision.
  history: His car was nudged from behind in a queue. He got out, exchanged details and drove home, and his neck became painful two hours later. No doctor has seen him. He sits comfortably, is fully alert and has no tingling or weakness. There is tenderness over the muscles on the right but none in the midline.
  question: Under the Canadian C-spine rule, what should happen next?
  options: [Test whether he can rotate 45° each way, Arrange imaging because of his age, Clear the neck because pain was delayed, Clear the neck as the midline is not tender]
  correctIndex: 1
  reasoning: The rule first asks about three high-risk factors, which are age 65 or over, a dangerous mechanism and paraesthesia in the limbs. Any one of them calls for imaging. Older necks can fracture with little force, particularly at the odontoid process, and the early signs may be slight.
  rebuttals:
    - Rotation to 45° is the last step of the rule and is tested only when no high-risk factor is present.
    - Delayed pain is a low-risk feature, but low-risk features cannot cancel a high-risk one.
    - A midline that is not tender would permit movement testing in a younger adult, and never clears the neck by itself under this rule.
  management: Do not test range or treat the neck. Keep him still in a comfortable supported position and arrange emergency transfer under the local spinal protocol, where CT is the usual investigation. If imaging is clear, begin advice and active exercise as for any whiplash injury.
  pathologyIds: [whiplash-associated-disorder, vertebral-fracture, upper-cervical-instability]
  testIds: []
  topicIds: [neck-pain-and-whiplash, red-and-yellow-flags, reading-musculoskeletal-imaging]

- id: warehouse-lift-back
  title: A warehouse worker asks for a scan
  area: musculoskeletal
  patient: A 36-year-old warehouse worker with six days of low back pain after lifting a carton.
  history: The pain stays across the belt line, eases when he walks and is already a little better. Bending is limited and guarded. He has no leg symptoms, bladder change, fever, weight loss or past illness, and the neurological examination is normal. His employer can offer lighter duties, but he wonders whether he should stay off until he has been scanned.
  question: What is the best advice?
  options: [Stay off work until the pain has gone, Have an MRI scan before lifting again, Keep active and take the lighter duties, Wear a lumbar support for every work shift]
  correctIndex: 2
  reasoning: This is acute non-specific low back pain with no sign of serious disease or root involvement. Most episodes improve markedly within six weeks. Staying active and keeping a link with work shorten disability, and he does not need to be free of pain before he goes back.
  rebuttals:
    - Staying off work until the pain has gone prolongs disability, and return becomes harder as absence lengthens.
    - An early MRI scan does not improve outcomes and often shows changes that are common in people without pain.
    - A lumbar support has no convincing effect on recovery, and guidelines advise against offering one.
  management: Explain what the examination has shown and why a scan would not help. Agree two weeks of lighter duties with a planned increase, daily walks and gradual practice of bending. Tell him to seek emergency care for saddle numbness, bladder or bowel change, or weakness in both legs.
  pathologyIds: [non-specific-low-back-pain]
  testIds: [straight-leg-raise, tendon-reflexes]
  topicIds: [low-back-pain, work-related-disorders-and-return-to-work]

- id: back-screening-score
  title: Seven out of nine on a back questionnaire
  area: musculoskeletal
  patient: A 44-year-old care assistant who has been off work for seven weeks with low back pain.
  history: She believes that her spine is crumbling, avoids all bending and spends much of the day on the sofa. She has stopped seeing friends and expects never to recover. Screening for serious disease and the neurological examination are normal. Her STarT Back total is 7 out of 9, with 4 out of 5 on the psychosocial subscale.
  question: How should this score be interpreted?
  options: [High risk of lasting disability, Medium risk of lasting disability, High risk of serious spinal disease, Probable exaggeration of symptoms]
  correctIndex: 0
  reasoning: STarT Back sorts people by prognosis. A total of 3 or less is low risk. Above that, a psychosocial subscale of 4 or 5 marks high risk. Her fear, catastrophic expectations and low mood are obstacles to recovery that treatment can change, so she needs more than routine exercise advice.
  rebuttals:
    - Medium risk requires a total of 4 or more with a psychosocial subscale of 3 or less.
    - Serious spinal disease is sought through red flags and examination, and this questionnaire does not screen for it.
    - Exaggeration cannot be inferred from distress, and the questionnaire makes no judgement about whether pain is real.
  management: Offer psychologically informed physiotherapy. Explore where the idea of crumbling came from, then test it through graded exposure to bending and lifting. Set goals around friends and work, contact the employer with her consent, and ask her doctor to assess her mood if it stays low.
  pathologyIds: [non-specific-low-back-pain]
  testIds: []
  topicIds: [low-back-pain, red-and-yellow-flags, communication-and-behaviour-change]

- id: gardener-pain-to-big-toe
  title: Pain from the buttock to the big toe
  area: musculoskeletal
  patient: A 41-year-old landscape gardener with a month of left leg pain that is worse than his backache.
  history: Sitting and sneezing send pain down the outer calf to the top of the foot. The straight leg raise reproduces it at 40°. Great toe extension and hip abduction are grade 4, and light touch is dull over the dorsum of the foot. Knee and ankle reflexes are normal, as are bladder function and saddle sensation.
  question: Which nerve root is most likely to be involved?
  options: [L2, L3, L4, L5, S1]
  correctIndex: 3
  reasoning: Extensor hallucis longus and gluteus medius both depend on L5, which also supplies the dorsum of the foot. Neither routine leg reflex tests this root, so normal reflexes fit. The usual cause is a posterolateral herniation of the L4–L5 disc, which catches the root passing down to the next foramen.
  rebuttals:
    - An L2 lesion weakens hip flexion and refers pain to the upper front of the thigh.
    - An L3 lesion weakens knee extension and alters feeling around the inner knee.
    - An L4 lesion reduces the knee reflex and numbs the inner shin.
    - An S1 lesion weakens heel raising, reduces the ankle reflex and numbs the outer border of the foot.
  management: Explain that most disc-related sciatica improves within about three months. Keep him walking, break up sitting and choose movements that ease the leg. Chart power at every visit, teach the warning signs of cauda equina syndrome, and refer if weakness progresses or severe pain persists.
  pathologyIds: [lumbar-radiculopathy]
  testIds: [straight-leg-raise, crossed-straight-leg-raise, slump, tendon-reflexes]
  topicIds: [lumbar-radiculopathy-and-stenosis, dermatomes-myotomes-and-reflexes]

- id: cycles-but-cannot-walk
  title: He can cycle for miles but not walk to the shop
  area: musculoskeletal
  patient: A 73-year-old retired postman with a year of heavy, aching legs.
  history: Both buttocks and calves ache and tingle after about 200 metres, or after ten minutes in a queue. Standing still does not help, but sitting settles it within minutes. He manages the supermarket by leaning on a trolley and cycles for an hour without trouble. Foot pulses are strong, hip rotation is painless and vibration sense is normal.
  question: What is the likeliest cause of his leg symptoms?
  options: [Peripheral arterial disease, Lumbar spinal stenosis, Bilateral hip osteoarthritis, Peripheral neuropathy]
  correctIndex: 1
  reasoning: His symptoms follow posture more than effort. Standing and walking extend the lumbar spine and narrow an already tight canal, while sitting, cycling and leaning forward enlarge it. This is neurogenic claudication. The neurological examination is often normal at rest, so the history carries most of the diagnosis.
  rebuttals:
    - Peripheral arterial disease would hurt on the bicycle too, would ease on standing still and usually weakens the pulses.
    - Hip osteoarthritis causes groin pain with stiff, painful rotation and does not make the calves tingle.
    - Peripheral neuropathy gives persistent symptoms in a stocking pattern that sitting does not relieve.
  management: Offer six to twelve weeks of supervised exercise with cycling, flexion-based mobility, leg strengthening and interval walking with seated rests. Measure walking distance at the start and end. Refer for imaging and a surgical opinion if he remains badly limited, and urgently if bladder or saddle symptoms appear.
  pathologyIds: [lumbar-spinal-stenosis, peripheral-arterial-disease]
  testIds: [tendon-reflexes, vibration-sense, romberg]
  topicIds: [lumbar-radiculopathy-and-stenosis]

- id: missed-step-buttock-pain
  title: Buttock pain after a missed step
  area: musculoskeletal
  patient: A 38-year-old florist with three months of right buttock pain since landing hard off a kerb.
  history: She points just below the posterior superior iliac spine. Turning in bed and rising from a chair hurt, but morning stiffness is brief. Repeated lumbar movements neither centralise nor change the pain, and the hip is clear. The thigh thrust, distraction and sacral thrust tests each reproduce her familiar pain, while compression and Gaenslen tests do not.
  question: What can reasonably be concluded from these tests?
  options: [The ilium has rotated out of position, The sacroiliac joint is structurally unstable, The findings confirm inflammatory sacroiliitis, The sacroiliac joint is a likely pain source]
  correctIndex: 3
  reasoning: Three or more positive provocation tests, in someone whose pain does not centralise, raise the probability that the sacroiliac joint is the source. The cluster was validated against anaesthetic injection. It shows that the area is sensitive to load, but false positives occur and it says nothing about why the joint hurts.
  rebuttals:
    - A rotated ilium cannot be shown by provocation tests, and the joint moves too little for palpation to judge its position.
    - Structural instability is not measured by pain on pressure, and the label tends to make people afraid to move.
    - Inflammatory sacroiliitis needs a fitting history, with prolonged morning stiffness, and support from imaging or blood tests.
  management: Tell her that the pelvis is strong and that the joint is sensitive. Modify one-legged loading briefly, then build hip and trunk strength with bridges, squats and step-ups. Manual therapy may give short-term relief. Seek a specialist opinion if three months of rehabilitation brings no change.
  pathologyIds: [sacroiliac-joint-pain]
  testIds: [thigh-thrust, sacroiliac-distraction, sacral-thrust, sacroiliac-compression, gaenslen]
  topicIds: [low-back-pain, diagnostic-accuracy]

- id: burning-front-of-thigh
  title: Burning down the front of the thigh
  area: musculoskeletal
  patient: A 62-year-old plumber with three weeks of backache and burning pain in the right thigh.
  history: The pain crosses the front of the thigh to the inner knee and is worse when he coughs. The knee feels unreliable going downstairs. Knee extension is grade 4 and the knee reflex is reduced. Hip rotation is full and painless. He is otherwise well, does not have diabetes and takes no anticoagulant.
  question: Which test is most likely to reproduce his leg pain?
  options: [Femoral nerve stretch test, Straight leg raise test, Crossed straight leg raise test, Seated piriformis stretch test]
  correctIndex: 0
  reasoning: Anterior thigh pain, a weak quadriceps and a reduced knee reflex implicate the L3 or L4 root. These roots feed the femoral nerve, which passes in front of the hip, so they are loaded by knee flexion with hip extension. Upper lumbar root lesions make up a larger share of radiculopathy in older adults.
  rebuttals:
    - The straight leg raise mainly loads L5 and S1 and is often negative when a higher root is affected.
    - The crossed straight leg raise is a specific but insensitive sign of a lower lumbar disc herniation.
    - The seated piriformis stretch provokes the sciatic nerve in the buttock, which does not supply the front of the thigh.
  management: Find easing positions, keep him walking and strengthen the quadriceps within tolerance. Advise a handrail on stairs while the knee is weak. Measure power weekly at first, and refer for imaging if it falls, if systemic symptoms appear or if there is no improvement by six weeks.
  pathologyIds: [lumbar-radiculopathy]
  testIds: [femoral-nerve-stretch, tendon-reflexes]
  topicIds: [lumbar-radiculopathy-and-stenosis, lumbosacral-plexus, neurodynamics]

- id: pain-moves-with-press-ups
  title: The calf is better but the back is worse
  area: musculoskeletal
  patient: A 34-year-old delivery driver with two weeks of back pain that spreads to the right calf.
  history: Driving and bending aggravate it. Power, reflexes and sensation are normal. Ten repetitions of standing flexion send the pain into his heel. After three sets of prone press-ups, the calf and thigh are free of pain but the ache in the middle of his back has risen from 3 to 5 out of 10. The change lasts when he walks about.
  question: How should this response guide his home programme?
  options: [Change to repeated flexion in lying, Stop exercise until the back ache settles, Continue with repeated extension, Replace exercise with lumbar traction]
  correctIndex: 2
  reasoning: Pain that retreats from the limb towards the spine with repeated movement, and stays there, is centralising. A temporary rise in central pain often accompanies it. Centralisation is associated with a good outcome and identifies a preferred direction, so the location of the pain matters more here than its intensity.
  rebuttals:
    - Repeated flexion pushed the pain further down the leg, which is the response to avoid for now.
    - Stopping exercise would discard a movement that has just abolished his leg pain.
    - Lumbar traction has shown little benefit in trials and gives him nothing that he can do for himself.
  management: Prescribe about ten extensions every two to three hours, with breaks from driving and a lumbar roll if it helps. Tell him to stop if pain travels further down or numbness appears. Once the leg has been clear for several days, reintroduce flexion and lifting so that he does not learn to fear them.
  pathologyIds: [non-specific-low-back-pain, lumbar-radiculopathy]
  testIds: [straight-leg-raise, slump]
  topicIds: [low-back-pain, spinal-motion]

- id: sciatica-third-visit
  title: Less pain at the third visit
  area: musculoskeletal
  patient: A 45-year-old chef attending for the third time with five weeks of right-sided sciatica.
  history: He is pleased because the leg pain eased at the weekend, although he has tripped twice since. Ankle dorsiflexion was grade 5 at the first visit and grade 4 last week. Today it is grade 2, inversion is weak and the numb patch on top of the foot is larger. Bladder, bowel and saddle sensation are unchanged.
  question: What is the most appropriate action today?
  options: [Add resisted dorsiflexion and review in a month, Obtain an urgent spinal surgical opinion, Begin electrical stimulation of tibialis anterior, Request routine nerve conduction studies]
  correctIndex: 1
  reasoning: Power has fallen by three grades and the sensory loss is spreading. Pain can lessen as a compressed root stops conducting, so his relief is not evidence of recovery. A severe or progressive motor deficit needs urgent imaging and a surgical opinion, because the chance of regaining strength appears to fall with delay.
  rebuttals:
    - Resisted dorsiflexion cannot restore a muscle whose root is failing, and a month's wait may cost him recovery.
    - Electrical stimulation does nothing to relieve compression of the root.
    - Routine nerve conduction studies would take weeks and can look normal early in a root lesion.
  management: Telephone the spinal service today with the dated muscle grades. Give written cauda equina warnings, provide a temporary ankle-foot orthosis to prevent trips and advise him not to drive with a weak right foot. Resume strengthening and gait work once the surgical decision has been made.
  pathologyIds: [lumbar-radiculopathy, common-fibular-nerve-palsy]
  testIds: [straight-leg-raise, tendon-reflexes, babinski]
  topicIds: [lumbar-radiculopathy-and-stenosis, red-and-yellow-flags]

- id: sore-chest-after-cough
  title: A sore chest after a winter cough
  area: musculoskeletal
  patient: A 31-year-old teaching assistant referred by her doctor with a month of pain to the left of the sternum.
  history: It followed a fortnight of coughing. Pushing doors, twisting and deep breaths hurt, but brisk walking and lying flat do not. Her electrocardiogram, temperature, pulse and oxygen saturation are normal. Pressing on the third, fourth and fifth rib cartilages reproduces the pain exactly. There is no swelling, rash or breathlessness.
  question: Which diagnosis is most likely?
  options: [Tietze syndrome, Acute pericarditis, Slipping rib syndrome, Stable angina, Costochondritis]
  correctIndex: 4
  reasoning: Pain related to movement, with tenderness at several neighbouring rib cartilages and no swelling, is typical of costochondritis. Coughing is a common trigger. Tenderness alone never excludes heart or lung disease, so the diagnosis is safe only alongside her low risk, normal observations and medical assessment.
  rebuttals:
    - Tietze syndrome produces a visible swelling, usually of a single cartilage at the second or third rib.
    - Acute pericarditis is worse lying flat, eases on leaning forward and often alters the electrocardiogram.
    - Slipping rib syndrome affects the eighth to tenth ribs and causes clicking at the lower costal margin.
    - Stable angina comes with exertion such as brisk walking and settles with rest.
  management: Reassure her that it usually settles over weeks to months. Reduce heavy pushing for a while, and use thoracic mobility exercise, pectoral stretches and a graded return to loading. She should seek urgent care for breathlessness, fever, faintness or pain brought on by exertion.
  pathologyIds: [costochondritis]
  testIds: []
  topicIds: [thorax-and-abdominal-wall, red-and-yellow-flags]

- id: uneven-waist-at-twelve
  title: An uneven waist noticed on holiday
  area: musculoskeletal
  patient: A 12-year-old girl whose mother noticed that one shoulder blade stood out in a swimming costume.
  history: She has no pain and has not started her periods. Forward bending shows a right thoracic rib prominence. Leg lengths, skin and neurological examination are normal. A standing radiograph shows a right thoracic curve with a Cobb angle of 30°, and her Risser grade is 0. She has grown 4 cm in six months.
  question: Which treatment has the best evidence for stopping this curve from progressing?
  options: [A rigid brace worn for most of the day, Observation with a radiograph in a year, Swimming and general trunk strengthening, Spinal manipulation with a shoe raise]
  correctIndex: 0
  reasoning: A 30° curve in a child who is growing fast and is far from skeletal maturity is at high risk of progressing. Bracing is recommended for curves of about 25–40° in an immature skeleton. It reduces the number that reach the surgical range of about 50°, and the benefit rises with the hours of wear.
  rebuttals:
    - Observation suits smaller curves, and a year without review is too long during rapid growth.
    - Swimming and general strengthening are good for health but have not been shown to control a curve.
    - Manipulation does not alter a structural curve, and a shoe raise has no purpose when the legs are equal.
  management: Arrange prompt review in a scoliosis service for a brace, usually worn 18 hours or more a day until growth ends. Add scoliosis-specific exercise as an adjunct, keep her in sport, check the skin and ask how she feels about wearing it at school.
  pathologyIds: [adolescent-idiopathic-scoliosis]
  testIds: [adams-forward-bend, tendon-reflexes]
  topicIds: [scoliosis]
