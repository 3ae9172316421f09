- id: treatment-time
  type: mcq
  difficulty: 3
  section: Calculating the dose
  prompt: How long does a 200 mW laser probe take to deliver 6 J?
  options: [12 seconds, 30 seconds, 60 seconds, 120 seconds]
  answerIndex: 1
  explanation: Time is energy divided by power, and 200 mW is 0.2 W, so the probe needs 6 ÷ 0.2 = 30 seconds. Sixty seconds would be right for a 100 mW probe, but with this one would deliver 12 J.
- id: chromophore
  type: mcq
  difficulty: 2
  section: How light may affect cells
  prompt: Which molecule is the main proposed light absorber behind photobiomodulation?
  options: [Lactate dehydrogenase, Acetylcholinesterase, Creatine kinase, Cytochrome c oxidase]
  answerIndex: 3
  explanation: Cytochrome c oxidase, in the mitochondrial respiratory chain, absorbs red and near-infrared light, which is thought to increase ATP production. Creatine kinase also helps to supply ATP, but has no pigment to absorb these wavelengths, and only absorbed light can act.
- id: coherence
  type: mcq
  difficulty: 1
  section: Laser light
  prompt: Which term means that the waves of a laser beam are in phase?
  options: [Coherent, Collimated, Monochromatic, Pulsed]
  answerIndex: 0
  explanation: Light is coherent when its waves are in phase, with their peaks and troughs travelling in step. Collimated describes a different property of a laser, that its beam spreads very little, and monochromatic means that it has a single wavelength.
- id: deeper-wavelength
  type: mcq
  difficulty: 2
  section: Laser light
  prompt: Which wavelength of light is most suitable for treating a tendon beneath the skin?
  options: [450 nm, 530 nm, 830 nm, 3000 nm]
  answerIndex: 2
  explanation: Near-infrared light at 830 nm lies in the optical window of about 600 to 1,100 nm, where light travels furthest in tissue. A longer wavelength is not always deeper, since water absorbs 3,000 nm in the outermost skin.
- id: laser-class
  type: mcq
  difficulty: 2
  section: Hazards and contraindications
  prompt: To which safety class does a continuous 100 mW therapeutic laser belong?
  options: [Class 2, Class 3B, Class 3R, Class 4]
  answerIndex: 1
  explanation: Class 3B covers continuous outputs from 5 to 500 mW, at which the direct beam can injure the retina and goggles are required. Class 4 begins above 500 mW, where the beam can also burn skin and start a fire.
- id: more-is-better
  type: tf
  difficulty: 1
  section: How light may affect cells
  prompt: The effect of photobiomodulation keeps increasing as the dose is raised.
  answerIndex: 1
  explanation: The response is biphasic, and high doses can inhibit the processes that lower doses stimulate.
- id: invisible-beam
  type: tf
  difficulty: 1
  section: Hazards and contraindications
  prompt: An invisible infrared laser beam can damage the retina.
  answerIndex: 0
  explanation: The eye focuses near-infrared light, and there is no blink response to protect it.
- id: firm-contact
  type: tf
  difficulty: 3
  section: Applying the light
  prompt: Pressing a laser probe firmly against the skin increases the light that reaches deeper tissue.
  answerIndex: 0
  explanation: Firm contact limits reflection, brings the target closer and presses light-absorbing blood out of the path of the beam.
- id: metal-implant
  type: tf
  difficulty: 2
  section: Hazards and contraindications
  prompt: A metal implant contraindicates low-level laser treatment of the overlying area.
  answerIndex: 1
  explanation: The light causes no significant heating and induces no current in metal.
- id: laser-acronym
  type: card
  difficulty: 1
  section: Laser light
  prompt: What does the word laser stand for?
  explanation: Light amplification by stimulated emission of radiation.
- id: fluence
  type: card
  difficulty: 2
  section: Calculating the dose
  prompt: How is the energy density of a light treatment calculated?
  explanation: Power in watts times time in seconds, divided by beam area, giving joules per square centimetre.
- id: source-wavelengths
  type: card
  difficulty: 3
  section: Laser light
  prompt: What are the wavelengths of helium-neon and gallium arsenide lasers?
  explanation: Helium-neon emits red light at 632.8 nm, and gallium arsenide emits pulsed infrared at 904 nm.
