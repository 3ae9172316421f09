- id: national-early-warning-score
  term: National Early Warning Score
  otherNames: [NEWS2, Early warning score]
  definition: A UK system for spotting deterioration in adults. Respiratory rate, oxygen saturation, systolic pressure, pulse, consciousness and temperature each score up to 3, plus 2 for supplemental oxygen. A total of 5 or 6, or any single 3, prompts urgent review, and 7 or more an emergency response.

- id: neck-disability-index
  term: Neck Disability Index
  otherNames: [NDI]
  definition: A ten-item questionnaire on how neck pain affects activities such as reading, driving and sleep. Items score 0 to 5, and higher is worse. The result is given out of 50 or doubled to a percentage, so always state which.

- id: necrosis
  term: Necrosis
  otherNames: [Tissue death]
  definition: Uncontrolled death of cells after severe injury, such as loss of blood supply, infection or a burn. The cells swell and burst, spilling contents that provoke inflammation in the surrounding tissue.

- id: neural-tube
  term: Neural tube
  otherNames: []
  definition: The embryonic structure, folded from ectoderm, that becomes the brain and spinal cord. It closes by about 28 days after conception; failure at the lower end causes spina bifida, a risk that folic acid reduces.

- id: neurapraxia
  term: Neurapraxia
  otherNames: [Neuropraxia]
  definition: The mildest nerve injury, in which pressure or stretch blocks conduction locally while the axons stay intact. There is no Wallerian degeneration, and full recovery is expected within days to about three months.

- id: neurodynamics
  term: Neurodynamics
  otherNames: [Neural mobilisation, Neural mobilization, Nerve gliding]
  definition: The assessment and treatment of how nerves move and tolerate load. A slider lengthens the nerve's path at one joint while shortening it at another; a tensioner lengthens it at both and is more provocative.

- id: neuromuscular-electrical-stimulation
  term: Neuromuscular electrical stimulation
  otherNames: [NMES, Electrical muscle stimulation]
  definition: Pulsed current applied over motor nerves to make a muscle contract, used to limit wasting or restore strength when voluntary activation is poor. It fires the same motor units together repeatedly, so fatigue comes quickly.

- id: neuropathic-pain
  term: Neuropathic pain
  otherNames: [Nerve pain]
  definition: Pain that arises from damage or disease in the sensory nervous system itself. It is often burning or electric, follows a plausible nerve or central distribution, and comes with numbness, tingling or allodynia in that area.

- id: neuroplasticity
  term: Neuroplasticity
  otherNames: [Neural plasticity, Brain plasticity]
  definition: The nervous system's capacity to change its connections with experience or after injury. Specific, repeated, challenging and meaningful practice drives useful change, while disuse and persistent pain can drive unhelpful change.

- id: neurotmesis
  term: Neurotmesis
  otherNames: [Nerve transection]
  definition: The most severe nerve injury in Seddon's classification, in which both the axons and their connective tissue sheaths are divided. Useful recovery needs surgical repair and is usually incomplete even then.

- id: nociception
  term: Nociception
  otherNames: [Nociceptor]
  definition: The detection and signalling of harmful or potentially harmful stimuli by free nerve endings and their A-delta and C fibres. It is a neural process, whereas pain is an experience; either can occur without the other.

- id: nociplastic-pain
  term: Nociplastic pain
  otherNames: []
  definition: Pain attributed to altered processing of nociceptive signals, when neither tissue damage nor a nerve lesion accounts for it. It tends to be widespread and accompanied by fatigue and poor sleep, as in fibromyalgia.

- id: non-invasive-ventilation
  term: Non-invasive ventilation
  otherNames: [NIV, Noninvasive ventilation, BiPAP, Bilevel positive airway pressure]
  definition: Breathing support through a mask, with a higher pressure on inspiration than on expiration. The difference enlarges each breath and clears carbon dioxide. It is standard care for COPD exacerbations with persisting respiratory acidosis.

- id: non-steroidal-anti-inflammatory-drug
  term: Non-steroidal anti-inflammatory drug
  otherNames: [NSAID, NSAIDs, Nonsteroidal anti-inflammatory drug]
  definition: A medicine, such as ibuprofen or naproxen, that eases pain and inflammation by blocking cyclo-oxygenase and so prostaglandin production. Risks include stomach bleeding, kidney injury and cardiovascular events, particularly in older people.

- id: non-union
  term: Non-union
  otherNames: [Nonunion, Ununited fracture]
  definition: A fracture that has stopped healing and will not unite without further treatment. Poor blood supply, excess movement, infection and smoking contribute. Delayed union is merely slow, and malunion is healing in a faulty position.

- id: number-needed-to-treat
  term: Number needed to treat
  otherNames: [NNT]
  definition: How many patients must receive a treatment, instead of its comparator, for one more to benefit. It is the reciprocal of the absolute risk reduction, so cutting risk from 30% to 20% gives ten.

- id: nystagmus
  term: Nystagmus
  otherNames: []
  definition: Involuntary rhythmic eye movement, usually a slow drift and a quick correction, named by the direction of the quick phase. Spontaneous vertical beating, or beating that reverses with the direction of gaze, suggests a central cause.

- id: odds-ratio
  term: Odds ratio
  otherNames: []
  definition: The odds of an event in one group divided by the odds in another, where 1 means no association. It is the usual result of a case-control study and exaggerates relative risk when the event is common.

- id: oedema
  term: Oedema
  otherNames: [Edema, Pitting oedema, Pitting edema]
  definition: Excess fluid in the spaces between cells. It results from raised capillary pressure, low plasma protein, leaky vessels or poor lymph drainage. Swelling of both legs suggests a systemic cause; sudden swelling of one may be a thrombosis.

- id: one-repetition-maximum
  term: One-repetition maximum
  otherNames: [1RM, 1-RM, One repetition maximum]
  definition: The heaviest load that can be lifted once through full range with good technique. Resistance training is prescribed as a percentage of it, and in rehabilitation it is usually estimated from a lighter set taken close to fatigue.

- id: open-kinetic-chain
  term: Open kinetic chain
  otherNames: [OKC, Open-chain exercise]
  definition: Movement in which the hand or foot travels freely, as in a seated knee extension or a throw. One joint can move without the others, which makes it useful for loading a single muscle group.

- id: open-reduction-and-internal-fixation
  term: Open reduction and internal fixation
  otherNames: [ORIF, Internal fixation]
  definition: An operation that exposes a fracture, realigns it and holds it with plates, screws or wires. It often allows early movement, but the bone still has to heal, so loading follows the surgeon's instructions.

- id: opioid
  term: Opioid
  otherNames: [Opiate, Narcotic analgesic]
  definition: A substance that acts on the receptors used by the body's endorphins, such as codeine or morphine. These drugs relieve severe acute pain but cause drowsiness, constipation, slowed breathing and dependence, and help little in persistent musculoskeletal pain.

- id: orthosis
  term: Orthosis
  otherNames: [Orthoses, Orthotic device]
  definition: An external device, such as a splint, brace or insole, that supports, aligns or assists part of the body. It is named after the joints that it crosses and usually controls them through three points of pressure.

- id: orthostatic-hypotension
  term: Orthostatic hypotension
  otherNames: [Postural hypotension]
  definition: A sustained fall of at least 20 mmHg in systolic or 10 mmHg in diastolic pressure within three minutes of standing. It causes dizziness and falls, and is common with bed rest, dehydration, autonomic failure and many medicines.

- id: osteoblast
  term: Osteoblast
  otherNames: []
  definition: The cell that builds bone, by laying down a collagen-rich matrix called osteoid and then mineralising it. Some become buried in their own matrix as osteocytes, which sense mechanical strain.

- id: osteoclast
  term: Osteoclast
  otherNames: []
  definition: A large cell with many nuclei that dissolves bone with acid and enzymes during remodelling. Its activity rises when oestrogen falls after the menopause, and bisphosphonate drugs work by restraining it.

- id: osteophyte
  term: Osteophyte
  otherNames: [Bone spur]
  definition: An outgrowth of bone at the margin of a joint and a typical radiographic sign of osteoarthritis. Many cause no symptoms, although one may limit movement or narrow the exit of a spinal nerve.

- id: oswestry-disability-index
  term: Oswestry Disability Index
  otherNames: [ODI, Oswestry Low Back Pain Disability Questionnaire]
  definition: A licensed back pain questionnaire of ten sections, each scored 0 to 5. The sum is expressed as a percentage of the maximum for the sections answered. Up to 20% is minimal disability, 21–40% moderate, 41–60% severe, and higher scores worse still.

- id: ottawa-ankle-rules
  term: Ottawa ankle rules
  otherNames: [Ottawa foot and ankle rules]
  definition: Criteria for an X-ray when an injury causes malleolar or midfoot pain. They are bony tenderness at the tip or distal 6 cm of either malleolus's posterior edge, the navicular or the fifth metatarsal base, or inability to take four steps both immediately and at assessment.

- id: oxford-hip-and-knee-scores
  term: Oxford Hip and Knee Scores
  otherNames: [OHS, OKS, Oxford Hip Score, Oxford Knee Score]
  definition: Two licensed 12-item questionnaires on pain and function, designed for joint replacement. Items score 0 to 4, giving a total out of 48, where higher is better. Older papers used 12–60 in the opposite direction.

- id: oxygen-saturation
  term: Oxygen saturation
  otherNames: [SpO2, SaO2, Pulse oximetry]
  definition: The percentage of haemoglobin binding sites carrying oxygen. The usual target in acute illness is 94–98%, or 88–92% for those at risk of hypercapnia. Pulse oximeters are unreliable with cold hands and may overestimate it in darker skin.

- id: p-value
  term: P value
  otherNames: [P-value, Statistical significance]
  definition: The probability of a result at least as extreme as the one observed if there were truly no effect. Below 0.05 is conventionally called significant, but it says nothing about the size or importance of the effect.

- id: pacing-of-activity
  term: Pacing of activity
  otherNames: [Activity pacing, Boom and bust]
  definition: Spreading activity and rest evenly to avoid cycles of overdoing things and then flaring up. In persistent pain the baseline is gradually raised; where exertion causes delayed malaise, the aim is to stay within the person's energy limit.

- id: palliative-care
  term: Palliative care
  otherNames: [Hospice care]
  definition: Care that aims for comfort and quality of life in a life-limiting illness, at any stage and alongside other treatment. Physiotherapy contributes by easing breathlessness, pain and fatigue and by preserving the activities that matter most.

- id: paraesthesia
  term: Paraesthesia
  otherNames: [Paresthesia, Paraesthesiae, Pins and needles]
  definition: An abnormal sensation, such as tingling or prickling, produced by irritated or damaged sensory pathways. Its distribution helps to locate the cause, whether in one nerve, one root or a glove-and-stocking pattern.

- id: passive-insufficiency
  term: Passive insufficiency
  otherNames: []
  definition: The inability of a multi-joint muscle to lengthen enough for full range at all its joints together. The hamstrings, for example, limit hip flexion far more when the knee is straight.

- id: patient-specific-functional-scale
  term: Patient-Specific Functional Scale
  otherNames: [PSFS]
  definition: A measure in which the patient names three to five difficult activities and rates each from 0 (unable) to 10 (as before the problem). The ratings are averaged, and a change of about 2 in the average is usually taken as real.

- id: peak-cough-flow
  term: Peak cough flow
  otherNames: [PCF, Cough peak flow]
  definition: The fastest airflow reached during a cough, used to monitor neuromuscular weakness. In adults, a value below 270 L/min is the usual cue to teach cough assistance, and below 160 L/min the cough is ineffective.

- id: pelvic-floor-muscle-training
  term: Pelvic floor muscle training
  otherNames: [PFMT, Kegel exercises, Pelvic floor exercises]
  definition: A progressive programme of sustained and quick contractions of the pelvic floor, after checking that the technique is correct. Supervised for at least three months, it is first-line treatment for stress and mixed urinary incontinence.

- id: phantom-limb-pain
  term: Phantom limb pain
  otherNames: [Phantom pain]
  definition: Pain felt in a part of the body that has been amputated, linked to changes in the cut nerves, spinal cord and brain. It is distinct from painless phantom sensation and from pain in the residual limb.

- id: pharmacokinetics
  term: Pharmacokinetics
  otherNames: [ADME]
  definition: The study of how the body absorbs, distributes, metabolises and excretes a drug, which sets when a dose peaks and how long it lasts. Pharmacodynamics, in contrast, concerns the drug's effects on the body.

- id: photobiomodulation
  term: Photobiomodulation
  otherNames: [PBM, Low-level laser therapy, LLLT]
  definition: Use of red or near-infrared light, too weak to heat tissue, with the aim of easing pain or aiding repair. Dose is stated in joules, the evidence is mixed, and laser sources require eye protection.

- id: plyometrics
  term: Plyometrics
  otherNames: [Plyometric training, Jump training]
  definition: Jumping, hopping and throwing drills that train the stretch-shortening cycle, in which a rapid eccentric phase boosts the concentric push that follows. They build power and belong late in rehabilitation, once strength and landing control are adequate.

- id: polypharmacy
  term: Polypharmacy
  otherNames: []
  definition: The regular use of several medicines, commonly defined as five or more. It may be appropriate, but it raises the risk of interactions, confusion and falls, so a fall should prompt a medication review.

- id: positive-end-expiratory-pressure
  term: Positive end-expiratory pressure
  otherNames: [PEEP]
  definition: Pressure that a ventilator keeps in the airways at the end of each breath to stop alveoli collapsing. It improves oxygenation, but high levels reduce venous return, and disconnecting the circuit quickly loses the benefit.

- id: postural-drainage
  term: Postural drainage
  otherNames: [Gravity-assisted positioning]
  definition: Positioning a patient with the affected lung segment uppermost so that gravity helps secretions towards the central airways. Head-down tilt is avoided with reflux, raised intracranial pressure, unstable heart disease or marked breathlessness.

- id: preload
  term: Preload
  otherNames: []
  definition: The stretch on ventricular muscle just before it contracts, reflected by end-diastolic volume. Lying down, immersion and the calf muscle pump increase it; standing still, dehydration and nitrate drugs reduce it.

- id: pressure-injury
  term: Pressure injury
  otherNames: [Pressure ulcer, Pressure sore, Bedsore, Decubitus ulcer]
  definition: Damage to skin and deeper tissue from sustained pressure or shear, usually over the sacrum, heel or ischium. It ranges from non-blanching redness (stage 1) to a wound exposing muscle, tendon or bone (stage 4).

- id: prevalence
  term: Prevalence
  otherNames: [Point prevalence]
  definition: The proportion of a population that has a condition at a given time. It depends on both incidence and duration, and it strongly affects how likely a positive test is to be correct.

- id: primary-prevention
  term: Primary prevention
  otherNames: [Levels of prevention]
  definition: Action that stops a disease or injury from arising, such as vaccination or a neuromuscular warm-up. Secondary prevention detects and treats it early, and tertiary prevention, which includes most rehabilitation, limits the resulting disability.

- id: primitive-reflexes
  term: Primitive reflexes
  otherNames: [Primitive reflex, Neonatal reflexes]
  definition: Automatic responses of the newborn, such as the Moro, rooting and palmar grasp reflexes, that fade as the cortex matures. Absence, asymmetry or persistence well beyond the expected age suggests a neurological problem.

- id: progressive-overload
  term: Progressive overload
  otherNames: [Overload principle]
  definition: The principle that tissues adapt only when asked to do more than they are used to, so the demand must keep rising as they improve. Load, volume, speed or complexity can each be increased.

- id: pronation
  term: Pronation
  otherNames: []
  definition: In the forearm, rotation that turns the palm down as the radius crosses the ulna. In the foot, a normal blend of eversion, abduction and dorsiflexion that lowers the arch to absorb load.

- id: proprioception
  term: Proprioception
  otherNames: [Kinaesthesia, Kinesthesia, Position sense]
  definition: The sense of where the body's parts are, how they are moving and how much force they exert, without looking. Muscle spindles are its main source, helped by receptors in tendons, joints and skin.

- id: proprioceptive-neuromuscular-facilitation
  term: Proprioceptive neuromuscular facilitation
  otherNames: [PNF, Kabat method]
  definition: An exercise approach that uses diagonal, spiral movement patterns with manual resistance, stretch and verbal cues to improve strength and control. Its hold-relax and contract-relax techniques are widely borrowed for stretching.

- id: prosthesis
  term: Prosthesis
  otherNames: [Prostheses, Artificial limb]
  definition: An artificial replacement for a missing body part, whether a limb or an implanted joint. A leg prosthesis has a socket, suspension, shank and foot, with a knee unit if needed; socket fit largely decides comfort.

- id: pursed-lip-breathing
  term: Pursed-lip breathing
  otherNames: [Pursed lip breathing, PLB]
  definition: Breathing out slowly through narrowed lips. The slight back pressure holds floppy airways open and lengthens expiration, which reduces air trapping and eases breathlessness for many people with COPD.

- id: q-angle
  term: Q angle
  otherNames: [Q-angle, Quadriceps angle]
  definition: The angle between lines drawn through the centre of the patella from the anterior superior iliac spine and from the tibial tuberosity. It estimates the quadriceps' lateral pull, averages roughly 15° and predicts patellofemoral pain poorly.

- id: radiculopathy
  term: Radiculopathy
  otherNames: [Nerve root lesion]
  definition: Loss of conduction in a spinal nerve root, shown by dermatomal numbness, myotomal weakness or a reduced reflex. It often accompanies radicular pain, the shooting limb pain of an irritated root, but either can occur alone.

- id: randomised-controlled-trial
  term: Randomised controlled trial
  otherNames: [RCT, Randomized controlled trial]
  definition: An experiment that assigns participants by chance to a treatment or a comparison. Because the groups then differ only by chance at the start, it is the strongest single design for showing whether a treatment works.

- id: range-of-motion
  term: Range of motion
  otherNames: [ROM, Range of movement, AROM]
  definition: The arc through which a joint moves, measured in degrees. Full passive but reduced active range points to weakness, pain or a tendon problem, whereas loss of both suggests a stiff or blocked joint.

- id: reciprocal-inhibition
  term: Reciprocal inhibition
  otherNames: [Reciprocal innervation]
  definition: The spinal mechanism that quietens a muscle when its opposite is activated or stretched, acting through Ia inhibitory interneurones. It allows smooth movement and is often impaired after an upper motor neurone lesion.

- id: red-flag
  term: Red flag
  otherNames: [Red flags]
  definition: A finding that raises suspicion of serious disease, such as cancer, infection, fracture or cauda equina compression. Most are weak evidence alone, so the level of concern and the urgency of referral rest on their combination and context.

- id: referred-pain
  term: Referred pain
  otherNames: []
  definition: Pain felt away from its source because input from different tissues converges on the same spinal neurones. It is typically dull and hard to localise, as when the hip refers to the knee or the heart to the arm.

- id: relative-energy-deficiency-in-sport
  term: Relative energy deficiency in sport
  otherNames: [RED-S, Female athlete triad, Low energy availability]
  definition: Impaired health and performance in an athlete of any sex whose food intake does not cover training and basic needs. Signs include menstrual disturbance, bone stress injuries, frequent illness and low mood.

- id: relative-risk
  term: Relative risk
  otherNames: [Risk ratio]
  definition: The probability of an outcome in an exposed or treated group divided by that in a comparison group. It hides the baseline, since a value of 0.5 describes a fall from 40% to 20% and from 2% to 1% alike.

- id: reliability
  term: Reliability
  otherNames: [Inter-rater reliability, Intra-rater reliability, Test-retest reliability]
  definition: The consistency of a measurement when nothing has really changed, whether across occasions, within one rater or between raters. It is necessary for validity but not sufficient, because a measure can be consistently wrong.

- id: respiratory-failure
  term: Respiratory failure
  otherNames: [Type 1 respiratory failure, Type 2 respiratory failure]
  definition: Gas exchange so poor that arterial oxygen tension falls below 8 kPa (60 mmHg) on air. In type 1, carbon dioxide is normal or low; in type 2 it exceeds about 6 kPa, showing inadequate ventilation even if added oxygen has corrected the hypoxaemia.

- id: rheobase
  term: Rheobase
  otherNames: []
  definition: The weakest current that will excite a nerve or muscle when the pulse is very long. It forms the flat tail of the strength-duration curve and is the starting point for finding chronaxie.

- id: rigidity
  term: Rigidity
  otherNames: [Lead-pipe rigidity, Cogwheel rigidity]
  definition: Raised muscle tone that is the same at any speed and in both directions of passive movement, typical of parkinsonism. It feels smooth, like bending a lead pipe, or ratchety when tremor is superimposed.

- id: rotator-cuff
  term: Rotator cuff
  otherNames: [SITS muscles]
  definition: Supraspinatus, infraspinatus, teres minor and subscapularis, whose tendons blend with the shoulder capsule. Besides rotating the humerus, they press its head into the glenoid and keep it centred while larger muscles move the arm.

- id: rule-of-nines
  term: Rule of nines
  otherNames: [Wallace rule of nines]
  definition: A quick estimate of burn area in adults. The head and each arm count as 9% of body surface; each leg, the front of the trunk and the back as 18%; and the perineum as 1%. Children need an age-adjusted chart.
