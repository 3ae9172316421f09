- id: packaging-organelle
  type: mcq
  difficulty: 1
  section: Making, packing and recycling
  prompt: Which organelle sorts and packages proteins for secretion?
  options:
    - Nucleolus
    - Golgi apparatus
    - Mitochondrion
    - Peroxisome
  answerIndex: 1
  explanation: The Golgi apparatus receives proteins from the rough endoplasmic reticulum, modifies and sorts them, and sends them to the surface in vesicles. The nucleolus is also prominent in cells that build much protein, but its job is making the parts of ribosomes.
- id: glucose-entry
  type: mcq
  difficulty: 2
  section: The plasma membrane
  prompt: By which process does glucose enter a skeletal muscle fibre?
  options:
    - Simple diffusion
    - Primary active transport
    - Facilitated diffusion
    - Secondary active transport
  answerIndex: 2
  explanation: Glucose cannot cross the fatty membrane unaided, so a carrier protein lets it run down its gradient without using ATP. Secondary active transport is how the gut absorbs glucose, using the inward flow of sodium to carry glucose against its gradient.
- id: dna-copying
  type: mcq
  difficulty: 2
  section: Cell division
  prompt: In which phase of the cell cycle is DNA copied?
  options:
    - S phase
    - G1 phase
    - Prophase
    - Metaphase
  answerIndex: 0
  explanation: DNA is copied in the S, or synthesis, phase of interphase, between the growth of G1 and the checks of G2. The doubled chromosomes first become visible in prophase, but they are only condensing then, and copying is already complete.
- id: cilia-core
  type: mcq
  difficulty: 3
  section: The cytoskeleton
  prompt: Which structures form both the core of cilia and the rails for axonal transport?
  options:
    - Actin filaments
    - Keratin filaments
    - Myosin filaments
    - Microtubules
  answerIndex: 3
  explanation: Microtubules are hollow tubes of tubulin along which motor proteins move, carrying supplies down an axon or making a cilium beat. Actin filaments form the core of microvilli, which enlarge the surface for absorption and do not beat.
- id: digestive-organelle
  type: mcq
  difficulty: 1
  section: Making, packing and recycling
  prompt: Which organelle digests worn-out cell parts with acid enzymes?
  options:
    - Ribosome
    - Nucleolus
    - Lysosome
    - Centriole
  answerIndex: 2
  explanation: Lysosomes hold acid enzymes that break down engulfed material and the cell's own old organelles, a process called autophagy. Ribosomes have a similar name but the opposite task, building proteins from the instructions in messenger RNA.
- id: mitochondrial-inheritance
  type: tf
  difficulty: 2
  section: Mitochondria
  prompt: Mitochondrial DNA is normally inherited from the mother.
  answerIndex: 0
  explanation: Mitochondria carry their own DNA, and those of the embryo come from the egg rather than the sperm.
- id: translation-site
  type: tf
  difficulty: 1
  section: From gene to protein
  prompt: Messenger RNA is translated into protein inside the nucleus.
  answerIndex: 1
  explanation: It is transcribed in the nucleus but translated on ribosomes in the cytoplasm.
- id: hypertonic-cell
  type: tf
  difficulty: 2
  section: The plasma membrane
  prompt: A red cell swells when placed in a concentrated salt solution.
  answerIndex: 1
  explanation: Water leaves by osmosis towards the higher concentration of solute, so the cell shrinks.
- id: frameshift
  type: tf
  difficulty: 3
  section: From gene to protein
  prompt: A gene deletion that shifts the reading frame usually harms the protein more than one that preserves it.
  answerIndex: 0
  explanation: Every codon after a frameshift is misread. This largely explains why Duchenne dystrophy is more severe than Becker dystrophy.
- id: mitosis-stages
  type: card
  difficulty: 1
  section: Cell division
  prompt: What are the four stages of mitosis, in order?
  explanation: Prophase, metaphase, anaphase and telophase.
- id: mechanotransduction
  type: card
  difficulty: 2
  section: How cells sense load
  prompt: What is mechanotransduction?
  explanation: The process by which a cell converts mechanical load into chemical signals that change its activity, such as making more collagen.
- id: secondary-transport
  type: card
  difficulty: 3
  section: The plasma membrane
  prompt: What powers secondary active transport?
  explanation: The gradient of another ion, usually sodium, which was itself built by a pump that uses ATP.
