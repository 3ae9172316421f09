- id: leg-weakness
  type: mcq
  difficulty: 2
  section: Arterial territories
  prompt: A stroke leaves the left leg much weaker than the left arm. Which artery is most likely occluded?
  options:
    - Right middle cerebral
    - Left anterior cerebral
    - Right anterior cerebral
    - Left middle cerebral
  answerIndex: 2
  explanation: The right anterior cerebral artery supplies the medial surface of the right hemisphere, where the left leg is represented. A right middle cerebral stroke also weakens the left side, but typically affects the face and arm more than the leg.
- id: subdural-source
  type: mcq
  difficulty: 1
  section: Bleeding between the layers
  prompt: Which vessels usually bleed in a subdural haematoma?
  options:
    - Meningeal arteries
    - Bridging veins
    - Lenticulostriate arteries
    - Choroidal capillaries
  answerIndex: 1
  explanation: Bridging veins cross from the brain to the dural sinuses and tear easily when the brain has shrunk with age, so blood may collect over weeks. A torn middle meningeal artery bleeds outside the dura and causes an extradural haematoma.
- id: aqueduct
  type: mcq
  difficulty: 1
  section: Cerebrospinal fluid
  prompt: Which passage joins the third and fourth ventricles?
  options:
    - Cerebral aqueduct
    - Interventricular foramen
    - Median aperture
    - Central canal
  answerIndex: 0
  explanation: The cerebral aqueduct runs through the midbrain from the third ventricle to the fourth, and is narrow enough to block easily. The interventricular foramina come one step earlier, leading from the lateral ventricles into the third.
- id: perfusion-pressure
  type: mcq
  difficulty: 3
  section: Pressure inside the skull
  prompt: Mean arterial pressure is 85 mmHg and intracranial pressure is 25 mmHg. What is the cerebral perfusion pressure?
  options:
    - 110 mmHg
    - 85 mmHg
    - 55 mmHg
    - 60 mmHg
  answerIndex: 3
  explanation: Cerebral perfusion pressure is mean arterial pressure minus intracranial pressure, so 85 − 25 = 60 mmHg. Adding the two gives 110 mmHg, which is wrong because pressure inside the skull opposes the inflow of blood.
- id: outside-circle
  type: mcq
  difficulty: 2
  section: Two circulations and a circle
  prompt: Which artery lies outside the ring of the circle of Willis?
  options:
    - Anterior cerebral
    - Middle cerebral
    - Posterior cerebral
    - Posterior communicating
  answerIndex: 1
  explanation: The middle cerebral artery continues the line of the internal carotid laterally, away from the ring. The posterior cerebral artery does belong to it, because its first part links the basilar artery to the posterior communicating artery.
- id: fluid-space
  type: tf
  difficulty: 1
  section: The meninges
  prompt: Cerebrospinal fluid circulates between the arachnoid mater and pia mater.
  answerIndex: 0
  explanation: This is the subarachnoid space, which also contains the large cerebral arteries.
- id: granulation-role
  type: tf
  difficulty: 2
  section: Cerebrospinal fluid
  prompt: Cerebrospinal fluid is produced by the arachnoid granulations.
  answerIndex: 1
  explanation: The choroid plexuses produce it. The granulations return it to the venous sinuses.
- id: carbon-dioxide
  type: tf
  difficulty: 3
  section: Pressure inside the skull
  prompt: A rise in arterial carbon dioxide tends to raise intracranial pressure.
  answerIndex: 0
  explanation: Carbon dioxide dilates cerebral vessels and increases the volume of blood in the skull.
- id: basilar-origin
  type: tf
  difficulty: 2
  section: Two circulations and a circle
  prompt: The basilar artery is formed by the two internal carotid arteries.
  answerIndex: 1
  explanation: It is formed by the two vertebral arteries and belongs to the posterior circulation.
- id: meningeal-layers
  type: card
  difficulty: 1
  section: The meninges
  prompt: What are the three meninges, from outside to inside?
  explanation: Dura mater, arachnoid mater and pia mater.
- id: hydrocephalus-triad
  type: card
  difficulty: 2
  section: Cerebrospinal fluid
  prompt: Which three features suggest normal pressure hydrocephalus?
  explanation: A broad, shuffling gait, cognitive decline and urinary incontinence.
- id: monro-kellie
  type: card
  difficulty: 3
  section: Pressure inside the skull
  prompt: What does the Monro-Kellie doctrine state?
  explanation: The combined volume of brain, blood and cerebrospinal fluid in the skull is fixed, so an increase in one must displace another or raise the pressure.
