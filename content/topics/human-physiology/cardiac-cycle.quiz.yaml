- id: first-sound
  type: mcq
  difficulty: 1
  section: Heart sounds
  prompt: What produces the first heart sound?
  options:
    - Closure of the aortic and pulmonary valves
    - Opening of the mitral and tricuspid valves
    - Closure of the mitral and tricuspid valves
    - Opening of the aortic and pulmonary valves
  answerIndex: 2
  explanation: Rising ventricular pressure shuts the mitral and tricuspid valves at the start of systole, and the vibration is heard as the first sound. Closure of the aortic and pulmonary valves ends systole and makes the second sound.
- id: ejection-fraction
  type: mcq
  difficulty: 3
  section: Volumes and output
  prompt: End-diastolic volume is 150 mL and end-systolic volume is 90 mL. What is the ejection fraction?
  options:
    - 40%
    - 50%
    - 60%
    - 67%
  answerIndex: 0
  explanation: Stroke volume is 150 − 90 = 60 mL, and dividing it by the end-diastolic volume of 150 mL gives 40%. The figure of 60% is 90 ÷ 150, the share left in the ventricle after the beat.
- id: t-wave
  type: mcq
  difficulty: 1
  section: The electrical trigger
  prompt: What does the T wave of the electrocardiogram represent?
  options:
    - Atrial depolarisation
    - Ventricular depolarisation
    - Atrial repolarisation
    - Ventricular repolarisation
  answerIndex: 3
  explanation: The T wave records the ventricles repolarising and is followed by their relaxation. The atria repolarise too, but this happens while the ventricles are depolarising, so it is hidden within the much larger QRS complex.
- id: preload-increase
  type: mcq
  difficulty: 2
  section: What sets stroke volume
  prompt: Which of these increases cardiac preload?
  options:
    - Standing still in the heat
    - Immersion in water to the chest
    - Straining with a held breath
    - Losing fluid through sweat
  answerIndex: 1
  explanation: Water pressure moves blood from the legs and abdomen into the chest, so the ventricles fill more. Straining with a held breath briefly raises arterial pressure, but it blocks venous return to the chest and therefore lowers preload.
- id: cardiac-output
  type: mcq
  difficulty: 2
  section: Volumes and output
  prompt: Heart rate is 120 beats a minute and stroke volume is 100 mL. What is the cardiac output?
  options:
    - 1.2 L/min
    - 8.3 L/min
    - 12 L/min
    - 22 L/min
  answerIndex: 2
  explanation: Cardiac output is heart rate multiplied by stroke volume, so 120 × 0.1 L = 12 L/min. A result of 1.2 L/min comes from a slip in converting millilitres, and is far below even the resting output of about 5 L/min.
- id: isovolumetric-valves
  type: tf
  difficulty: 2
  section: Four mechanical phases
  prompt: All four heart valves are closed during isovolumetric contraction.
  answerIndex: 0
  explanation: The inflow valves have shut and pressure is not yet high enough to open the outflow valves.
- id: atrial-share
  type: tf
  difficulty: 2
  section: Four mechanical phases
  prompt: At rest, most ventricular filling is produced by atrial contraction.
  answerIndex: 1
  explanation: Most filling is passive. The atria add only about the last fifth.
- id: coronary-timing
  type: tf
  difficulty: 1
  section: The cycle during exercise
  prompt: Most blood flow to the left ventricular muscle occurs during diastole.
  answerIndex: 0
  explanation: In systole the contracting wall squeezes its own vessels shut, so most coronary flow must wait until the ventricle relaxes.
- id: normal-fraction
  type: tf
  difficulty: 3
  section: Volumes and output
  prompt: A normal ejection fraction rules out heart failure.
  answerIndex: 1
  explanation: A stiff ventricle may fill poorly yet eject a normal fraction of what it holds.
- id: frank-starling
  type: card
  difficulty: 1
  section: What sets stroke volume
  prompt: What does the Frank-Starling law state?
  explanation: Within limits, the more a ventricle fills in diastole, the more strongly it contracts and the more it ejects.
- id: nodal-delay
  type: card
  difficulty: 2
  section: The electrical trigger
  prompt: Why is the delay at the atrioventricular node useful?
  explanation: It lets the atria finish emptying before the ventricles contract.
- id: rate-pressure
  type: card
  difficulty: 3
  section: The cycle during exercise
  prompt: What is the rate-pressure product, and what does it estimate?
  explanation: Heart rate multiplied by systolic blood pressure. It estimates the oxygen demand of the heart muscle.
