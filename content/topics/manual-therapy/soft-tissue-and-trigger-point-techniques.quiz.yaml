- id: active-point
  type: mcq
  difficulty: 1
  section: What is a trigger point?
  prompt: What distinguishes an active trigger point from a latent one?
  options: [It lies within a taut band, It reproduces familiar pain, It is tender to firm pressure, It twitches when needled]
  answerIndex: 1
  explanation: Only an active trigger point produces pain that the patient recognises as their complaint. Tenderness to firm pressure does not separate the two, since a latent point is also tender, lies in a taut band and may twitch.
- id: sciatica-mimic
  type: mcq
  difficulty: 2
  section: Finding the source of referred pain
  prompt: Which muscle classically refers pain down the thigh and calf in a way that resembles sciatica?
  options: [Gluteus minimus, Rectus femoris, Adductor longus, Rectus abdominis]
  answerIndex: 0
  explanation: Gluteus minimus refers a deep ache down the side or back of the thigh and calf, while reflexes and sensation stay normal. Rectus femoris refers to the front of the thigh and knee, outside the sciatic distribution.
- id: friction-position
  type: mcq
  difficulty: 3
  section: Deep transverse friction
  prompt: How is Cyriax friction applied to a tendon that has a sheath?
  options: [Along the fibres with the tendon slack, Along the fibres with the tendon taut, Across the fibres with the tendon slack, Across the fibres with the tendon taut]
  answerIndex: 3
  explanation: Cyriax friction always runs across the fibres, and a taut tendon gives a firm base over which the sheath can be rolled. Working across slack tissue is the method for a muscle belly, which is kept relaxed.
- id: counterstrain-hold
  type: mcq
  difficulty: 2
  section: Treating a tender point in muscle
  prompt: Which technique holds the patient passively in a position of ease for about 90 seconds?
  options: [Ischaemic compression, Spray and stretch, Strain-counterstrain, Transverse friction]
  answerIndex: 2
  explanation: Strain-counterstrain shortens the tender tissue until it eases, holds it for about 90 seconds and returns it passively. Ischaemic compression can last a similar time, but relies on heavy pressure over the point instead of positioning.
- id: needling-complication
  type: mcq
  difficulty: 2
  section: Treating a tender point in muscle
  prompt: An hour after dry needling of upper trapezius, a patient has chest pain and breathlessness. What must be suspected?
  options: [Referred muscle pain, Pneumothorax, Accessory nerve injury, Cellulitis]
  answerIndex: 1
  explanation: The lung apex lies close beneath upper trapezius, and symptoms of a puncture may develop over hours, so emergency assessment is needed. Muscle pain is common after needling, but referred pain would not explain the breathlessness.
- id: friction-lubricant
  type: tf
  difficulty: 1
  section: Deep transverse friction
  prompt: Oil should be applied before deep transverse friction.
  answerIndex: 1
  explanation: The finger and skin must move together over the deeper tissue, and oil would make the finger slide.
- id: fascia-length
  type: tf
  difficulty: 2
  section: Myofascial and instrument-assisted methods
  prompt: Foam rolling permanently lengthens the iliotibial tract.
  answerIndex: 1
  explanation: The tract is far too stiff. Brief gains in range reflect changes in sensation and muscle tone.
- id: examiner-agreement
  type: tf
  difficulty: 3
  section: What is a trigger point?
  prompt: Examiners often disagree about the location of trigger points in the same patient.
  answerIndex: 0
  explanation: Poor reliability of palpation is one of the main criticisms of the trigger point model.
- id: dry-meaning
  type: tf
  difficulty: 1
  section: Treating a tender point in muscle
  prompt: Nothing is injected during dry needling.
  answerIndex: 0
  explanation: It uses a solid filament needle, and any effect comes from the needle stimulus and its context.
- id: twitch-response
  type: card
  difficulty: 1
  section: What is a trigger point?
  prompt: What is a local twitch response?
  explanation: A brief contraction of a taut band of muscle when it is plucked or needled.
- id: integrated-hypothesis
  type: card
  difficulty: 3
  section: What is a trigger point?
  prompt: What does the integrated hypothesis of trigger points propose?
  explanation: Excess acetylcholine at an endplate sustains a local contraction, which causes hypoxia and releases substances that sensitise nociceptors.
- id: tender-versus-trigger
  type: card
  difficulty: 2
  section: Finding the source of referred pain
  prompt: How do the tender points of fibromyalgia differ from trigger points?
  explanation: They are widespread and symmetrical, with no taut band or characteristic pattern of referral.
