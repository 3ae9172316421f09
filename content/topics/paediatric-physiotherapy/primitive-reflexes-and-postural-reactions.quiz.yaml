- id: fencing-response
  type: mcq
  difficulty: 1
  section: Asymmetrical tonic neck reflex
  prompt: A two-month-old's head is turned to the right. What does the asymmetrical tonic neck reflex produce?
  options:
    - Right arm flexes and left arm extends
    - Both arms extend and both legs flex
    - Both arms flex and both legs extend
    - Right arm extends and left arm flexes
  answerIndex: 3
  explanation: The limbs extend on the face side and flex on the skull side, so turning right produces a fencing posture with the right arm straight. Both arms extending while both legs flex is the symmetrical tonic neck response to neck extension.
- id: asymmetrical-moro
  type: mcq
  difficulty: 2
  section: The Moro reflex
  prompt: After a difficult delivery, a newborn's Moro reflex is absent in one arm. What is the most likely cause?
  options: [Brachial plexus injury, Spinal muscular atrophy, Maternal opioid sedation, Normal neonatal variation]
  answerIndex: 0
  explanation: A Moro reflex missing on one side after a difficult delivery points to a local injury, of the brachial plexus, clavicle or humerus. Maternal opioid sedation can also depress the reflex, but it affects both arms equally.
- id: lifelong-response
  type: mcq
  difficulty: 1
  section: Protective and equilibrium reactions
  prompt: Which infant response normally persists for life?
  options: [Palmar grasp, Rooting, Parachute, Galant]
  answerIndex: 2
  explanation: The parachute response is a protective postural reaction that appears at about 6–9 months and remains for life. The palmar grasp is a primitive reflex, which fades by 4–6 months as voluntary grasp and release take over.
- id: protective-order
  type: mcq
  difficulty: 2
  section: Protective and equilibrium reactions
  prompt: In what order do protective arm reactions develop in sitting?
  options:
    - Sideways, forwards, backwards
    - Forwards, sideways, backwards
    - Backwards, sideways, forwards
    - Forwards, backwards, sideways
  answerIndex: 1
  explanation: 'Protective extension appears forwards at about 6 months, sideways at 7–8 and backwards at 9–10. Backward protection does not precede sideways protection: it comes last, which is why new sitters still topple over backwards.'
- id: bunny-hopping
  type: mcq
  difficulty: 3
  section: When reflexes persist
  prompt: On all fours, a child's elbows buckle whenever the head is lowered, and the child moves by bunny-hopping. Which reflex has persisted?
  options: [Asymmetrical tonic neck, Neonatal positive support, Symmetrical tonic neck, Crossed extension]
  answerIndex: 2
  explanation: In the symmetrical tonic neck reflex, neck flexion bends both arms and straightens both legs, which prevents reciprocal crawling. The asymmetrical reflex can buckle one elbow, but is triggered by turning the head instead of lowering it.
- id: obligatory-reflex
  type: tf
  difficulty: 2
  section: Interpreting the findings
  prompt: A tonic neck posture that a baby cannot move out of is abnormal at any age.
  answerIndex: 0
  explanation: In healthy babies the reflex is only a passing tendency. An obligatory response suggests brain injury.
- id: late-moro
  type: tf
  difficulty: 1
  section: The Moro reflex
  prompt: A strong Moro reflex is normal at ten months of age.
  answerIndex: 1
  explanation: It should have disappeared by six months, and persistence suggests a disorder such as cerebral palsy.
- id: grasp-order
  type: tf
  difficulty: 2
  section: Reflexes of the newborn
  prompt: The plantar grasp reflex normally fades before the palmar grasp reflex.
  answerIndex: 1
  explanation: The palmar grasp fades by 4–6 months, while the plantar grasp lasts until 9–12 months.
- id: labyrinthine-supine
  type: tf
  difficulty: 2
  section: Tonic labyrinthine reflex
  prompt: The tonic labyrinthine reflex increases extensor tone in supine.
  answerIndex: 0
  explanation: It favours extension in supine and flexion in prone, so side lying is a useful neutral position.
- id: landau-reaction
  type: card
  difficulty: 2
  section: Righting reactions
  prompt: What is the Landau reaction?
  explanation: Extension of the head, spine and hips when a baby is held face down in the air. It appears at three to four months.
- id: galant-reflex
  type: card
  difficulty: 1
  section: Reflexes of the newborn
  prompt: How is the Galant reflex elicited, and what happens?
  explanation: Stroking alongside the spine of a prone baby makes the trunk curve towards the stroked side.
- id: equilibrium-or-protective
  type: card
  difficulty: 3
  section: Protective and equilibrium reactions
  prompt: How does an equilibrium reaction differ from a protective reaction?
  explanation: An equilibrium reaction keeps the centre of mass over the existing base. A protective reaction makes a new base once balance is lost.
