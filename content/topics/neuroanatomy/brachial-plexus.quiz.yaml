- id: upper-trunk
  type: mcq
  difficulty: 1
  section: From roots to cords
  prompt: Which ventral rami form the upper trunk of the brachial plexus?
  options:
    - C4 and C5
    - C5 and C6
    - C6 and C7
    - C8 and T1
  answerIndex: 1
  explanation: C5 and C6 unite as the upper trunk, C7 continues as the middle trunk, and C8 and T1 form the lower trunk. C4 is not one of the usual five roots and contributes substantially only in a prefixed plexus.
- id: root-branch
  type: mcq
  difficulty: 2
  section: Branches along the way
  prompt: Which nerve arises directly from the roots of the brachial plexus?
  options:
    - Thoracodorsal
    - Lateral pectoral
    - Lower subscapular
    - Long thoracic
  answerIndex: 3
  explanation: The long thoracic nerve leaves the C5 to C7 roots before the trunks form, and runs to serratus anterior. The similarly named thoracodorsal nerve arises much further down, from the posterior cord, and supplies latissimus dorsi.
- id: deltoid-wrist-drop
  type: mcq
  difficulty: 3
  section: Finding the level
  prompt: A patient has weak deltoid, triceps and wrist extensors but normal biceps and finger flexors. Where is the lesion?
  options:
    - Posterior cord
    - Lateral cord
    - Upper trunk
    - Axillary nerve
  answerIndex: 0
  explanation: The posterior cord gives rise to the axillary nerve for deltoid and the radial nerve for triceps and the wrist extensors. An upper trunk lesion also weakens deltoid, but it would weaken biceps and largely spare triceps.
- id: two-cords
  type: mcq
  difficulty: 1
  section: The five terminal nerves
  prompt: Which nerve is formed from both the lateral and medial cords?
  options:
    - Ulnar
    - Radial
    - Median
    - Axillary
  answerIndex: 2
  explanation: The median nerve takes one root from the lateral cord and one from the medial, and they meet in front of the axillary artery. The radial nerve also draws on many segments, but receives them all through the posterior cord.
- id: erb-preserved
  type: mcq
  difficulty: 2
  section: Upper and lower plexus injuries
  prompt: Which movement is preserved in a typical Erb's palsy?
  options:
    - Shoulder abduction
    - Finger flexion
    - Elbow flexion
    - Forearm supination
  answerIndex: 1
  explanation: Erb's palsy affects C5 and C6, so the finger flexors, supplied mainly by C8, can still grasp. Supination is lost even though it occurs in the forearm, because biceps and supinator depend on the injured roots.
- id: cord-names
  type: tf
  difficulty: 1
  section: From roots to cords
  prompt: The cords of the brachial plexus are named by their relation to the axillary artery.
  answerIndex: 0
  explanation: The cords lie lateral, medial and posterior to the second part of the artery, behind pectoralis minor.
- id: klumpke-mechanism
  type: tf
  difficulty: 2
  section: Upper and lower plexus injuries
  prompt: Klumpke's palsy typically follows forcing the head away from the shoulder.
  answerIndex: 1
  explanation: That stretches the upper roots and causes Erb's palsy. The lower roots are stretched when the arm is pulled overhead.
- id: ulnar-forearm-skin
  type: tf
  difficulty: 3
  section: Finding the level
  prompt: An ulnar nerve lesion at the elbow numbs the inner side of the forearm.
  answerIndex: 1
  explanation: That skin has its own nerve from the medial cord, so numbness there points to a plexus or root lesion.
- id: horner-avulsion
  type: tf
  difficulty: 3
  section: Avulsion or rupture
  prompt: Horner's syndrome after a brachial plexus injury suggests root avulsion.
  answerIndex: 0
  explanation: Sympathetic fibres leave T1 very close to the cord, so their loss indicates a proximal injury with a poor outlook.
- id: plexus-order
  type: card
  difficulty: 1
  section: From roots to cords
  prompt: What are the five parts of the brachial plexus, from proximal to distal?
  explanation: Roots, trunks, divisions, cords and branches.
- id: erb-posture
  type: card
  difficulty: 2
  section: Upper and lower plexus injuries
  prompt: What is the posture of the arm in Erb's palsy?
  explanation: Adducted and medially rotated at the shoulder, extended at the elbow and pronated at the forearm.
- id: suprascapular
  type: card
  difficulty: 2
  section: Branches along the way
  prompt: Where does the suprascapular nerve arise, and which muscles does it supply?
  explanation: It arises from the upper trunk (C5–C6) and supplies supraspinatus and infraspinatus.
