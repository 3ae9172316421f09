- id: two-cusps
  type: mcq
  difficulty: 1
  section: The valves
  prompt: Which heart valve normally has two cusps?
  options:
    - Aortic
    - Pulmonary
    - Tricuspid
    - Mitral
  answerIndex: 3
  explanation: The mitral valve, between the left atrium and left ventricle, has two cusps and is also called the bicuspid valve. The aortic valve normally has three, like the pulmonary and tricuspid valves; an aortic valve with two is a congenital anomaly.
- id: anterior-chamber
  type: mcq
  difficulty: 2
  section: Position and coverings
  prompt: Which chamber forms most of the anterior surface of the heart?
  options:
    - Left ventricle
    - Right ventricle
    - Left atrium
    - Right atrium
  answerIndex: 1
  explanation: The heart is turned so that the right ventricle lies in front, directly behind the sternum. The left ventricle has the thicker wall, but it lies further back and to the left, forming the apex and most of the left border.
- id: heart-block-artery
  type: mcq
  difficulty: 3
  section: Coronary circulation
  prompt: A patient has an inferior myocardial infarction with heart block. Which artery is most likely occluded?
  options:
    - Right coronary
    - Left anterior descending
    - Left circumflex
    - Left main coronary
  answerIndex: 0
  explanation: In most people the right coronary artery supplies both the inferior wall and the atrioventricular node, so one blockage explains both findings. The circumflex artery supplies these only in the minority with a left-dominant circulation, and usually causes a lateral infarct.
- id: arch-branch
  type: mcq
  difficulty: 2
  section: The great vessels and pulses
  prompt: Which artery normally arises directly from the aortic arch?
  options:
    - Right subclavian
    - Right vertebral
    - Left common carotid
    - Left coronary
  answerIndex: 2
  explanation: The arch gives off the brachiocephalic trunk, the left common carotid and the left subclavian artery, in that order. The two sides are not symmetrical, and the right subclavian artery comes from the brachiocephalic trunk instead of the arch itself.
- id: oxygenated-vessel
  type: mcq
  difficulty: 1
  section: Following the blood
  prompt: Which vessel carries oxygenated blood in an adult?
  options:
    - Pulmonary artery
    - Pulmonary vein
    - Coronary sinus
    - Superior vena cava
  answerIndex: 1
  explanation: The pulmonary veins return freshly oxygenated blood from the lungs to the left atrium. The pulmonary artery is called an artery only because it leads away from the heart, and the blood that it takes to the lungs is deoxygenated.
- id: papillary-role
  type: tf
  difficulty: 2
  section: The valves
  prompt: The papillary muscles pull the atrioventricular valves open.
  answerIndex: 1
  explanation: Pressure differences open the valves. The papillary muscles stop the closed cusps from being pushed back into the atria.
- id: bundle-route
  type: tf
  difficulty: 2
  section: Conducting tissue and nerves
  prompt: The atrioventricular bundle is the only normal electrical link between the atria and ventricles.
  answerIndex: 0
  explanation: The fibrous skeleton insulates the chambers from each other everywhere else.
- id: left-failure
  type: tf
  difficulty: 1
  section: Following the blood
  prompt: Failure of the left ventricle causes blood to dam up in the lungs.
  answerIndex: 0
  explanation: The pulmonary veins drain into the left heart, so pressure rises in the lungs when it fails.
- id: dominance
  type: tf
  difficulty: 3
  section: Coronary circulation
  prompt: In most people the posterior descending artery arises from the circumflex artery.
  answerIndex: 1
  explanation: In about 70% to 80% it arises from the right coronary artery, a pattern called right dominance.
- id: apex-beat
  type: card
  difficulty: 1
  section: Position and coverings
  prompt: Where is the normal apex beat felt?
  explanation: In the fifth left intercostal space at the midclavicular line.
- id: conduction-order
  type: card
  difficulty: 2
  section: Conducting tissue and nerves
  prompt: In what order does an impulse pass through the heart's conducting system?
  explanation: Sinoatrial node, atrioventricular node, bundle of His, bundle branches and Purkinje fibres.
- id: cardiac-referral
  type: card
  difficulty: 3
  section: Conducting tissue and nerves
  prompt: Why is cardiac pain felt down the inner arm?
  explanation: Pain fibres from the heart enter the upper thoracic cord segments, which also receive sensation from the chest wall and inner arm.
