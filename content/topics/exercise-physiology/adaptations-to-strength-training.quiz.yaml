- id: early-gain
  type: mcq
  difficulty: 1
  section: Neural changes come first
  prompt: What mainly explains a beginner's strength gain after three weeks of resistance training?
  options: [Better neural activation, Larger type II muscle fibres, A greater number of fibres, Thicker tendons]
  answerIndex: 0
  explanation: In the first weeks the nervous system learns to recruit more motor units, fire them faster and coordinate the muscles better. Type II fibres do enlarge, but growth is barely detectable at three weeks and becomes evident at eight to twelve.
- id: fibre-shift
  type: mcq
  difficulty: 3
  section: Changes within the fibre
  prompt: Which change of fibre type is most typical of resistance training?
  options: [Type I to type IIx, Type IIa to type IIx, Type IIx to type IIa, Type IIa to type I]
  answerIndex: 2
  explanation: Type IIx fibres that are recruited regularly take on the more fatigue-resistant IIa form. Although heavy lifting might be expected to create more of the fastest fibres, a shift from IIa to IIx is what follows inactivity.
- id: satellite-role
  type: mcq
  difficulty: 2
  section: How muscle grows
  prompt: How do satellite cells support muscle hypertrophy?
  options:
    - They store glycogen for the fibre
    - They add nuclei to the growing fibre
    - They form new motor end plates
    - They secrete testosterone
  answerIndex: 1
  explanation: Satellite cells are muscle stem cells that multiply after loading and fuse with the fibre, adding nuclei to support its larger volume. No new motor end plates are needed, because hypertrophy enlarges existing fibres that already have a nerve supply.
- id: maximal-strength-dose
  type: mcq
  difficulty: 2
  section: Matching the dose to the goal
  prompt: Which prescription best develops maximal strength in a trained adult?
  options:
    - 25 repetitions at 30% of 1RM
    - 15 repetitions at 50% of 1RM
    - 5 repetitions at 40% of 1RM
    - 4 repetitions at 85% of 1RM
  answerIndex: 3
  explanation: A trained adult gains most maximal strength from 1 to 6 repetitions at 80% of 1RM or more, which gives practice in recruiting the largest motor units. Five repetitions at 40% is far too light, and suits power training if moved fast.
- id: slowest-adaptation
  type: mcq
  difficulty: 1
  section: Tendon, bone and the rest of the body
  prompt: Which adaptation to resistance training takes longest to become measurable?
  options: [Motor unit firing rate, Muscle fibre diameter, Bone mineral density, Tendon stiffness]
  answerIndex: 2
  explanation: Bone remodels slowly, so a measurable change in density takes at least six months and amounts to only about 1–3%. Tendon also lags behind muscle, but its stiffness can increase after two to three months of heavy loading.
- id: hyperplasia
  type: tf
  difficulty: 1
  section: How muscle grows
  prompt: Adult human muscle grows mainly by increasing its number of fibres.
  answerIndex: 1
  explanation: It grows by hypertrophy, adding myofibrils to the fibres that it already has. New fibres contribute little if anything in humans.
- id: light-load-growth
  type: tf
  difficulty: 3
  section: Matching the dose to the goal
  prompt: Light loads lifted close to failure can produce about as much hypertrophy as heavy loads.
  answerIndex: 0
  explanation: Fatigue brings in the large motor units. Heavy loads remain better for maximal strength.
- id: very-old-adults
  type: tf
  difficulty: 1
  section: Age, sex and the injured joint
  prompt: People in their nineties can gain strength through resistance training.
  answerIndex: 0
  explanation: Nerve and muscle stay adaptable throughout life, provided that the load is high enough.
- id: soreness-required
  type: tf
  difficulty: 2
  section: How muscle grows
  prompt: A resistance session must cause soreness in order to stimulate muscle growth.
  answerIndex: 1
  explanation: Mechanical tension is the main stimulus. Soreness mostly reflects how unfamiliar the exercise was.
- id: cross-education
  type: card
  difficulty: 2
  section: Neural changes come first
  prompt: What is cross-education, and when is it useful?
  explanation: Training one limb strengthens the same muscles on the other side. It can limit weakness in a limb that is immobilised.
- id: one-repetition-maximum
  type: card
  difficulty: 1
  section: Matching the dose to the goal
  prompt: What is a one-repetition maximum?
  explanation: The heaviest load that can be lifted once through the full movement with good technique.
- id: arthrogenic-inhibition
  type: card
  difficulty: 3
  section: Age, sex and the injured joint
  prompt: Why can a knee effusion hold back quadriceps strengthening?
  explanation: Signals from the swollen joint reflexly inhibit the quadriceps motor neurones, so some fibres cannot be recruited or trained.
