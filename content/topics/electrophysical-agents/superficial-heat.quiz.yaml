- id: whirlpool-transfer
  type: mcq
  difficulty: 1
  section: How heat is transferred
  prompt: By which route does a warm whirlpool mainly transfer heat?
  options: [Conduction, Radiation, Conversion, Convection]
  answerIndex: 3
  explanation: Convection is transfer by a moving fluid, and the circulating water continually brings fresh warmth to the skin. Conduction is transfer by direct contact with something that stays still, such as a hot pack or a coat of wax.
- id: towel-layers
  type: mcq
  difficulty: 1
  section: Hot packs
  prompt: How many layers of towelling should separate the skin from a hot pack stored at 70 to 75 °C?
  options: [One or two, Three or four, Six to eight, Fourteen to sixteen]
  answerIndex: 2
  explanation: Six to eight layers slow conduction enough to prevent a burn while still allowing useful warming over 15 to 20 minutes. Three or four layers let heat through too quickly from so hot a pack, and could take the skin above 45 °C.
- id: wax-tolerance
  type: mcq
  difficulty: 2
  section: Paraffin wax
  prompt: Why can a hand tolerate paraffin wax at 50 °C better than water at 50 °C?
  options: [Wax has a lower specific heat, Wax conducts heat more quickly, Wax numbs the skin receptors, Wax lets sweat evaporate]
  answerIndex: 0
  explanation: Wax has a lower specific heat than water, so it has less heat to give up for each degree that it cools. It also conducts heat more slowly, not more quickly, which gives the circulation time to carry the warmth away.
- id: lamp-distance
  type: mcq
  difficulty: 3
  section: Infrared
  prompt: A small infrared lamp is moved from 50 cm to 100 cm from the skin. What is the new intensity?
  options: [Half of the original, A quarter of the original, An eighth of the original, Three quarters of the original]
  answerIndex: 1
  explanation: Intensity from a small source falls with the square of the distance, so at twice the distance the same radiation covers four times the area. It would be halved only if it fell in simple proportion to distance.
- id: suitable-for-heat
  type: mcq
  difficulty: 2
  section: Safety and clinical value
  prompt: Which problem is suitable for superficial heat?
  options: [An ankle sprained this morning, A cold foot with absent pulses, Stiff osteoarthritic finger joints, A numb foot in diabetes]
  answerIndex: 2
  explanation: Finger joints lie within the 1 to 2 cm that surface heat can reach, and warmth eases their stiffness before exercise. A cold, pulseless foot may seem to need warming, but ischaemic tissue cannot carry heat away or meet the extra oxygen demand.
- id: hip-depth
  type: tf
  difficulty: 1
  section: How heat is transferred
  prompt: A hot pack is an effective way to heat the capsule of the hip joint.
  answerIndex: 1
  explanation: Surface heating reaches only about 1 to 2 cm, because fat insulates and blood removes the heat.
- id: lying-on-pack
  type: tf
  difficulty: 2
  section: Hot packs
  prompt: Lying on top of a hot pack increases the risk of a burn.
  answerIndex: 0
  explanation: Body weight flattens the towelling and compresses the capillaries that would carry heat away.
- id: heat-alone
  type: tf
  difficulty: 2
  section: What warming does
  prompt: Heating a shortened tissue lengthens it even when no stretch is applied.
  answerIndex: 1
  explanation: Warmth makes collagen yield more readily, but load is still needed during or just after heating.
- id: luminous-depth
  type: tf
  difficulty: 3
  section: Infrared
  prompt: Radiation from a luminous infrared lamp penetrates further than that from a non-luminous source.
  answerIndex: 0
  explanation: Short infrared waves pass a few millimetres into tissue, whereas longer waves are absorbed at the surface.
- id: therapeutic-range
  type: card
  difficulty: 1
  section: How heat is transferred
  prompt: Which range of tissue temperature is regarded as therapeutic?
  explanation: About 40 to 45 °C, with a risk of burns if the upper end is sustained or exceeded.
- id: ischaemic-risk
  type: card
  difficulty: 2
  section: What warming does
  prompt: Why is heat dangerous for ischaemic tissue?
  explanation: It raises oxygen demand, and the circulation can neither meet that demand nor remove the heat.
- id: erythema-ab-igne
  type: card
  difficulty: 3
  section: Safety and clinical value
  prompt: What is erythema ab igne?
  explanation: A net-like brown discolouration of the skin caused by repeated or prolonged local heating.
