- id: sympathetic-outflow
  type: mcq
  difficulty: 1
  section: A chain of two neurones
  prompt: From which spinal segments do sympathetic fibres leave the cord?
  options:
    - C1–C8
    - T1–L2
    - L3–S1
    - S2–S4
  answerIndex: 1
  explanation: Preganglionic sympathetic neurones lie in the lateral horn from T1 to L2, and the sympathetic chain spreads their output to the other levels. Autonomic fibres also leave from S2 to S4, but that sacral outflow is parasympathetic.
- id: bronchodilator-receptor
  type: mcq
  difficulty: 2
  section: Transmitters and receptors
  prompt: Stimulation of which receptor relaxes bronchial smooth muscle?
  options:
    - Alpha-1
    - Beta-1
    - Muscarinic
    - Beta-2
  answerIndex: 3
  explanation: Beta-2 receptors relax the smooth muscle of the bronchi, which is how adrenaline and salbutamol widen the airways. Beta-1 receptors lie mainly in the heart and kidney, where they quicken and strengthen the beat and release renin.
- id: parasympathetic-effect
  type: mcq
  difficulty: 1
  section: Effects on the organs
  prompt: Which of these is a parasympathetic effect?
  options:
    - Contraction of the bladder
    - Dilatation of the pupil
    - Sweating of the palms
    - Raising of skin hairs
  answerIndex: 0
  explanation: Parasympathetic fibres from S2 to S4 contract the detrusor muscle and empty the bladder. Sweating also depends on acetylcholine, which makes it look parasympathetic, but the nerves to the sweat glands belong to the sympathetic division.
- id: dysreflexia-action
  type: mcq
  difficulty: 3
  section: Autonomic dysreflexia
  prompt: A patient with a C6 cord injury develops a pounding headache and flushed face while lying on a mat. What should be done first?
  options:
    - Raise both legs
    - Turn the patient prone
    - Sit the patient fully upright
    - Apply an abdominal binder
  answerIndex: 2
  explanation: These signs suggest autonomic dysreflexia, and sitting upright lowers the dangerously high blood pressure while help is called and the trigger is found. Raising the legs is the treatment for low pressure and would drive it higher still.
- id: sweat-transmitter
  type: mcq
  difficulty: 2
  section: Transmitters and receptors
  prompt: Which transmitter do sympathetic nerves release at the sweat glands that cool the body?
  options:
    - Noradrenaline
    - Acetylcholine
    - Adrenaline
    - Dopamine
  answerIndex: 1
  explanation: The sympathetic fibres to these glands release acetylcholine on to muscarinic receptors. Noradrenaline is the transmitter at most other sympathetic endings, including those in the heart and blood vessels, and the sweat glands are the main exception.
- id: limb-vessels
  type: tf
  difficulty: 2
  section: Effects on the organs
  prompt: Parasympathetic nerves dilate the blood vessels of the limbs.
  answerIndex: 1
  explanation: The limbs have no parasympathetic supply. Their vessels dilate mainly through reduced sympathetic tone and local signals.
- id: preganglionic-transmitter
  type: tf
  difficulty: 1
  section: Transmitters and receptors
  prompt: Preganglionic fibres of both autonomic divisions release acetylcholine.
  answerIndex: 0
  explanation: Acetylcholine acts on nicotinic receptors in both sympathetic and parasympathetic ganglia. The divisions differ in what their postganglionic fibres release.
- id: transplant-rate
  type: tf
  difficulty: 3
  section: Rest and exercise
  prompt: A transplanted heart usually has a higher resting rate than a normally innervated heart.
  answerIndex: 0
  explanation: It has lost the vagal tone that holds the sinoatrial node below its intrinsic rate.
- id: adrenal-supply
  type: tf
  difficulty: 3
  section: A chain of two neurones
  prompt: The secretory cells of the adrenal medulla are supplied by postganglionic fibres.
  answerIndex: 1
  explanation: They are themselves modified postganglionic cells, and receive preganglionic sympathetic fibres.
- id: horner
  type: card
  difficulty: 2
  section: When control fails
  prompt: What are the three classic signs of Horner's syndrome?
  explanation: A small pupil, a slightly drooping eyelid and loss of facial sweating, all on the side of the lesion.
- id: parasympathetic-outflow
  type: card
  difficulty: 1
  section: A chain of two neurones
  prompt: Where do parasympathetic fibres leave the central nervous system?
  explanation: In cranial nerves III, VII, IX and X, and from spinal segments S2 to S4.
- id: dysreflexia-level
  type: card
  difficulty: 2
  section: Autonomic dysreflexia
  prompt: Who is at risk of autonomic dysreflexia, and what is its commonest trigger?
  explanation: People with a spinal cord injury at T6 or above. The commonest trigger is a distended bladder.
