- id: skeletal-system
  name: Skeletal system
  otherNames: [Skeleton]
  type: system
  regions: [whole-body]
  description: The adult has about 206 bones, 80 axial and 126 appendicular. They provide levers, protect organs, store calcium and house marrow. Bone remodels in response to load, so impact and resistance exercise help to maintain it, while bed rest and paralysis cause rapid loss.
- id: muscular-system
  name: Muscular system
  otherNames: [Musculature, Skeletal muscles]
  type: system
  regions: [whole-body]
  description: More than 600 skeletal muscles make up roughly 30 to 40% of body mass. Besides moving and steadying joints, they produce heat and take up glucose. Strength falls within days of bed rest, but responds to progressive resistance training at any age.
- id: nervous-system
  name: Nervous system
  otherNames: [Brain and nerves]
  type: system
  regions: [whole-body]
  description: The brain and spinal cord communicate with the body through 12 pairs of cranial and 31 pairs of spinal nerves. Central motor lesions typically raise tone and reflexes, whereas peripheral lesions cause wasting and reflex loss in the territory of a root or nerve.
- id: cardiovascular-system
  name: Cardiovascular system
  otherNames: [Circulatory system, Heart and blood vessels]
  type: system
  regions: [whole-body, thorax]
  description: The right heart supplies the lungs and the left heart the body, each pumping about 5 litres a minute at rest and several times that in hard exercise. Pulse, blood pressure and symptoms guide safe mobilisation and the intensity of aerobic training.
- id: respiratory-system
  name: Respiratory system
  otherNames: [Lungs and airways]
  type: system
  regions: [thorax]
  description: The airways branch about 23 times between the trachea and the alveoli, serving three lobes on the right and two on the left. The right main bronchus is wider and steeper, so aspirated material tends to enter it. Lobar anatomy guides auscultation and positioning.
- id: lymphatic-system
  name: Lymphatic system
  otherNames: [Lymphatics, Lymph nodes]
  type: system
  regions: [whole-body]
  description: Lymph vessels return tissue fluid and protein through chains of nodes to the veins at the root of the neck, helped by muscle contraction and breathing. Node removal or radiotherapy can cause lymphoedema, which is managed with compression, exercise and skin care.
