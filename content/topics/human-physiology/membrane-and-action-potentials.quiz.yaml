- id: upstroke-ion
  type: mcq
  difficulty: 1
  section: Phases of the action potential
  prompt: Which ion movement causes the upstroke of a nerve action potential?
  options:
    - Potassium entering the cell
    - Sodium entering the cell
    - Potassium leaving the cell
    - Chloride entering the cell
  answerIndex: 1
  explanation: At threshold, voltage-gated sodium channels open and sodium rushes in, driving the membrane potential up to about +30 mV. Potassium leaves through slower channels a moment later, and that outflow produces the downstroke, or repolarisation.
- id: pump-ratio
  type: mcq
  difficulty: 1
  section: Ions on either side of the membrane
  prompt: What does the sodium-potassium pump move for each ATP it uses?
  options:
    - Two sodium out, three potassium in
    - Three sodium in, two potassium out
    - Two sodium in, three potassium out
    - Three sodium out, two potassium in
  answerIndex: 3
  explanation: The pump expels three sodium ions and takes in two potassium ions, both against their gradients, so each cycle removes one positive charge. Two sodium out and three potassium in has the directions right but the numbers reversed.
- id: refractory-cause
  type: mcq
  difficulty: 2
  section: Refractory periods
  prompt: What causes the absolute refractory period of an axon?
  options:
    - Inactivation of the gated sodium channels
    - Closure of potassium leak channels
    - Exhaustion of the local ATP supply
    - Loss of the sodium gradient
  answerIndex: 0
  explanation: Inactivated sodium channels cannot reopen until the membrane has repolarised, so no stimulus can start a second impulse. The sodium gradient is not lost, because only a tiny fraction of the cell's ions moves in each action potential.
- id: slowest-fibre
  type: mcq
  difficulty: 2
  section: Conduction along the axon
  prompt: Which nerve fibres are unmyelinated and conduct at about 1 m/s?
  options:
    - A-beta fibres
    - A-delta fibres
    - C fibres
    - B fibres
  answerIndex: 2
  explanation: C fibres are thin and have no myelin, so they conduct aching pain and warmth at only 0.5 to 2 m/s. A-delta fibres also carry pain, but their thin myelin raises the speed to between 5 and 30 m/s.
- id: chronaxie-current
  type: mcq
  difficulty: 3
  section: Stimulating nerve and muscle
  prompt: A motor nerve has a rheobase of 4 mA. At what current is its chronaxie measured?
  options:
    - 2 mA
    - 4 mA
    - 8 mA
    - 16 mA
  answerIndex: 2
  explanation: Chronaxie is the shortest pulse that excites the nerve at twice the rheobase, so it is measured at 2 × 4 = 8 mA. At 4 mA, the rheobase itself, the nerve responds only to a very long pulse.
- id: stronger-stimulus
  type: tf
  difficulty: 1
  section: Phases of the action potential
  prompt: A stronger stimulus produces a larger action potential in a single axon.
  answerIndex: 1
  explanation: The impulse is all or none. Intensity is signalled by firing rate and by the number of fibres recruited.
- id: resting-permeability
  type: tf
  difficulty: 2
  section: The resting potential
  prompt: A resting nerve membrane is more permeable to potassium than to sodium.
  answerIndex: 0
  explanation: Potassium leak channels dominate at rest, so the potential lies near the potassium equilibrium potential.
- id: high-potassium
  type: tf
  difficulty: 3
  section: When excitability changes
  prompt: A rise in extracellular potassium makes the resting potential less negative.
  answerIndex: 0
  explanation: A smaller gradient drives less potassium out of the cell, so the membrane depolarises.
- id: denervated-pulse
  type: tf
  difficulty: 3
  section: Stimulating nerve and muscle
  prompt: Denervated muscle responds to shorter electrical pulses than innervated muscle.
  answerIndex: 1
  explanation: Muscle fibres are much less excitable than motor axons and need far longer pulses.
- id: key-voltages
  type: card
  difficulty: 1
  section: Graded potentials and threshold
  prompt: At about what membrane potential does a typical neurone reach threshold?
  explanation: About −55 mV, some 15 mV above its resting potential.
- id: saltatory
  type: card
  difficulty: 2
  section: Conduction along the axon
  prompt: What is saltatory conduction?
  explanation: Conduction in a myelinated axon, in which the impulse is regenerated only at the nodes of Ranvier and so jumps from node to node.
- id: accommodation
  type: card
  difficulty: 3
  section: Stimulating nerve and muscle
  prompt: What is accommodation of a nerve to electrical stimulation?
  explanation: A rise in threshold when the current increases slowly, because sodium channels inactivate before enough of them have opened.
