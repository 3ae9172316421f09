- id: constant-band
  type: mcq
  difficulty: 1
  section: The sarcomere
  prompt: Which measurement stays the same when a sarcomere shortens?
  options:
    - The width of the I band
    - The width of the H zone
    - The width of the A band
    - The distance between Z discs
  answerIndex: 2
  explanation: The A band is the length of the thick filaments, which do not themselves shorten as the thin filaments slide past them. The I band is the part of the thin filaments that is not overlapped, so it narrows as the overlap grows.
- id: calcium-target
  type: mcq
  difficulty: 1
  section: Excitation-contraction coupling
  prompt: To which protein does calcium bind to start skeletal muscle contraction?
  options:
    - Troponin
    - Tropomyosin
    - Calmodulin
    - Dystrophin
  answerIndex: 0
  explanation: Calcium from the sarcoplasmic reticulum binds troponin C, and the troponin complex changes shape. Tropomyosin does not bind the calcium itself; it is the protein that troponin then moves off the myosin-binding sites on actin.
- id: detachment
  type: mcq
  difficulty: 2
  section: The cross-bridge cycle
  prompt: What makes a myosin head detach from actin?
  options:
    - Release of phosphate
    - Binding of ATP
    - Binding of calcium
    - Splitting of ATP
  answerIndex: 1
  explanation: A myosin head lets go of actin only when a fresh ATP binds to it, which is why lack of ATP causes rigor mortis. Splitting that ATP comes after detachment and supplies the energy to recock the head.
- id: greatest-force
  type: mcq
  difficulty: 2
  section: Length, speed and type of contraction
  prompt: In which kind of maximal contraction can a muscle produce the most force?
  options:
    - Fast concentric
    - Slow concentric
    - Isometric
    - Eccentric
  answerIndex: 3
  explanation: An active muscle resists being lengthened with more force than it can produce in any other way, so eccentric contraction is strongest. Isometric force comes second, and concentric force falls further below it the faster the muscle shortens.
- id: stimulation-fatigue
  type: mcq
  difficulty: 3
  section: Grading force
  prompt: Why does an electrically stimulated contraction fatigue sooner than a voluntary one of the same force?
  options:
    - The same motor units fire together throughout
    - Only the slow type I fibres are recruited
    - The current destroys acetylcholinesterase
    - The fibres contract without using calcium
  answerIndex: 0
  explanation: A stimulator drives one fixed group of motor units in synchrony at a high rate, whereas voluntary effort fires different units at different moments. It does not select type I fibres, and these would in any case be the slowest to tire.
- id: relaxation-energy
  type: tf
  difficulty: 2
  section: Excitation-contraction coupling
  prompt: Relaxation of skeletal muscle requires ATP.
  answerIndex: 0
  explanation: ATP powers the pumps that return calcium to the sarcoplasmic reticulum, and is needed to detach the cross-bridges.
- id: recruitment-order
  type: tf
  difficulty: 1
  section: Grading force
  prompt: In a gradually increasing voluntary contraction, the largest motor units are recruited first.
  answerIndex: 1
  explanation: Small motor neurones reach threshold first. Large units join as the effort rises.
- id: botulinum-site
  type: tf
  difficulty: 3
  section: The neuromuscular junction
  prompt: Botulinum toxin weakens muscle by blocking the receptors on the motor end plate.
  answerIndex: 1
  explanation: It acts on the nerve terminal and prevents the release of acetylcholine.
- id: type-one-mitochondria
  type: tf
  difficulty: 2
  section: Fibre types
  prompt: Type I muscle fibres contain more mitochondria than type IIx fibres.
  answerIndex: 0
  explanation: They rely on oxidative metabolism, which makes them resistant to fatigue.
- id: motor-unit
  type: card
  difficulty: 1
  section: Grading force
  prompt: What is a motor unit?
  explanation: One alpha motor neurone and all the muscle fibres that it supplies.
- id: t-tubules
  type: card
  difficulty: 2
  section: Excitation-contraction coupling
  prompt: What do the T tubules of a muscle fibre do?
  explanation: They carry the action potential deep into the fibre, where it triggers calcium release from the sarcoplasmic reticulum.
- id: cardiac-tetanus
  type: card
  difficulty: 3
  section: Cardiac and smooth muscle
  prompt: Why can cardiac muscle not be tetanised?
  explanation: Its refractory period lasts almost as long as its contraction, so successive beats cannot add together.
