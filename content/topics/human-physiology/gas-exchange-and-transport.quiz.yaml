- id: carbon-dioxide-form
  type: mcq
  difficulty: 1
  section: Carrying carbon dioxide
  prompt: In which form is most carbon dioxide carried in the blood?
  options:
    - Dissolved in plasma
    - Bound to haemoglobin
    - As bicarbonate
    - As carbonic acid
  answerIndex: 2
  explanation: About 70% travels as bicarbonate, formed by way of carbonic anhydrase in the red cells and then moved into the plasma. Haemoglobin carries nearly all the oxygen, but only about 20% of the carbon dioxide is bound to it and other proteins.
- id: right-shift
  type: mcq
  difficulty: 2
  section: Carrying oxygen
  prompt: Which change shifts the oxygen dissociation curve to the right?
  options:
    - A rise in tissue temperature
    - A rise in blood pH
    - A fall in carbon dioxide
    - Exposure to carbon monoxide
  answerIndex: 0
  explanation: Heat loosens haemoglobin's grip on oxygen, shifting the curve to the right so that more is released in working muscle. Acid has the same effect, but a rise in pH means less acid and shifts the curve to the left.
- id: shunt-example
  type: mcq
  difficulty: 3
  section: Matching ventilation and perfusion
  prompt: Which problem is the clearest example of a pulmonary shunt?
  options:
    - An embolus in a lobar artery
    - Breathing air at high altitude
    - Breathing through a long tube
    - Complete collapse of a lower lobe
  answerIndex: 3
  explanation: A shunt is perfusion without ventilation, and blood flowing through a collapsed lobe meets no air. An embolus creates the opposite mismatch, dead space, because the lung beyond it is ventilated but receives no blood.
- id: ninety-percent
  type: mcq
  difficulty: 2
  section: Carrying oxygen
  prompt: Which arterial oxygen pressure corresponds to a saturation of about 90%?
  options:
    - 3.6 kPa
    - 8.0 kPa
    - 5.3 kPa
    - 13.3 kPa
  answerIndex: 1
  explanation: A saturation of 90% corresponds to about 8 kPa, or 60 mmHg, the point below which the dissociation curve falls steeply. By 5.3 kPa, the pressure in mixed venous blood, saturation is already down to about 75%.
- id: main-drive
  type: mcq
  difficulty: 1
  section: The control of breathing
  prompt: What is the main chemical stimulus to breathing in a healthy resting adult?
  options:
    - Oxygen, sensed in the carotid bodies
    - Oxygen, sensed in the medulla
    - Carbon dioxide, sensed in the medulla
    - Carbon dioxide, sensed in the lungs
  answerIndex: 2
  explanation: Carbon dioxide diffuses into the fluid around the medulla and forms acid, which excites the central chemoreceptors. The carotid bodies do sense low oxygen, but their response becomes strong only below about 8 kPa, well under the healthy level.
- id: anaemia-saturation
  type: tf
  difficulty: 2
  section: Carrying oxygen
  prompt: A patient with severe anaemia can have a normal oxygen saturation.
  answerIndex: 0
  explanation: The haemoglobin that is present is fully loaded, although the total oxygen content is low.
- id: hypoxic-vessels
  type: tf
  difficulty: 2
  section: Matching ventilation and perfusion
  prompt: Pulmonary arterioles dilate where alveolar oxygen is low.
  answerIndex: 1
  explanation: Unlike arterioles in other tissues, they constrict when oxygen is low, which diverts blood to better ventilated parts of the lung.
- id: apex-ratio
  type: tf
  difficulty: 3
  section: Matching ventilation and perfusion
  prompt: In the upright lung, the ventilation-perfusion ratio is highest at the base.
  answerIndex: 1
  explanation: It is highest at the apex, because blood flow falls off with height more steeply than ventilation.
- id: diffusion-ease
  type: tf
  difficulty: 1
  section: Partial pressures and diffusion
  prompt: Carbon dioxide diffuses across the alveolar membrane more readily than oxygen.
  answerIndex: 0
  explanation: Its much greater solubility makes it diffuse about 20 times as readily.
- id: bohr-effect
  type: card
  difficulty: 2
  section: Carrying oxygen
  prompt: What is the Bohr effect?
  explanation: Carbon dioxide and acid reduce haemoglobin's affinity for oxygen, so more is released in active tissue.
- id: good-lung-down
  type: card
  difficulty: 3
  section: Matching ventilation and perfusion
  prompt: Why does an adult with disease of one lung usually oxygenate best with the good lung down?
  explanation: Gravity sends more blood to the lower lung, so perfusion is matched to the better ventilated side.
- id: hypoxaemia-hypoxia
  type: card
  difficulty: 1
  section: When exchange fails
  prompt: How does hypoxaemia differ from hypoxia?
  explanation: Hypoxaemia is low oxygen in arterial blood. Hypoxia is too little oxygen at the tissues.
