- id: outer-layer
  type: mcq
  difficulty: 2
  section: Layers of influence
  prompt: What forms the outermost layer of the Dahlgren and Whitehead model?
  options:
  - Social and community networks
  - Individual lifestyle factors
  - Age, sex and inherited constitution
  - Socioeconomic and cultural conditions
  answerIndex: 3
  explanation: General socioeconomic, cultural and environmental conditions lie outermost, because they shape every layer within them. Social and community networks also lie beyond the individual, but sit much closer in, between lifestyle and living and working conditions.
- id: inverse-care
  type: mcq
  difficulty: 1
  section: Barriers to care
  prompt: A deprived district has the most disability and the fewest physiotherapists. What does this illustrate?
  options:
  - The inverse care law
  - The prevention paradox
  - The healthy worker effect
  - Vertical equity
  answerIndex: 0
  explanation: Tudor Hart's inverse care law states that good care tends to be least available where it is most needed. Vertical equity would be the opposite arrangement, with more physiotherapists provided for the district that has more disability.
- id: vertical-equity
  type: mcq
  difficulty: 2
  section: Equality and equity
  prompt: Which arrangement is an example of vertical equity?
  options:
  - The same visit length for everyone
  - Longer visits for those in greater need
  - Booking in order of arrival
  - A flat fee for all patients
  answerIndex: 1
  explanation: Vertical equity gives more help to those with greater need, such as a longer visit for someone who needs an interpreter. The same visit length for everyone is equality, which looks fair but ignores differences in need.
- id: structural
  type: mcq
  difficulty: 3
  section: Structural and intermediary determinants
  prompt: In the WHO framework, which is a structural determinant of health?
  options:
  - Damp in the home
  - Daily cigarette smoking
  - National policy on access to education
  - Stress from caring for a relative
  answerIndex: 2
  explanation: Education policy is structural because it helps to sort people into social positions, shaping their later work and income. Damp housing concerns a physical structure, but is an intermediary determinant, one route by which social position reaches the body.
- id: upstream
  type: mcq
  difficulty: 1
  section: What physiotherapists can do
  prompt: Which action on work-related back pain is furthest upstream?
  options:
  - Treating each painful episode
  - Giving injured staff a leaflet
  - Regulating the loads lifted at work
  - Referring for surgery
  answerIndex: 2
  explanation: Regulating loads changes the conditions that produce the problem for everyone exposed, before anyone is hurt. A leaflet may seem preventive, but giving it to injured staff comes after the harm and relies on individual effort.
- id: only-poorest
  type: tf
  difficulty: 1
  section: The social gradient
  prompt: Social position affects health only among people living in poverty.
  answerIndex: 1
  explanation: Health worsens with each step down the scale, including among people in secure jobs.
- id: campaign-gap
  type: tf
  difficulty: 3
  section: What physiotherapists can do
  prompt: A health information campaign can widen health inequalities.
  answerIndex: 0
  explanation: People with more time, money and education tend to act on it first.
- id: literacy-visible
  type: tf
  difficulty: 2
  section: Health literacy
  prompt: Limited health literacy can be reliably recognised from a patient's manner.
  answerIndex: 1
  explanation: It is common and often hidden, so clear communication is used with everyone.
- id: whitehall
  type: tf
  difficulty: 2
  section: The social gradient
  prompt: In the Whitehall studies, conventional risk factors explained only part of the mortality gap between job grades.
  answerIndex: 0
  explanation: A gradient remained after allowing for smoking, blood pressure and cholesterol.
- id: inequity
  type: card
  difficulty: 1
  section: Equality and equity
  prompt: What makes a health difference an inequity?
  explanation: It is systematic, avoidable and unfair.
- id: proportionate
  type: card
  difficulty: 3
  section: Equality and equity
  prompt: What is proportionate universalism?
  explanation: Providing services for everyone, at a scale and intensity that increase with disadvantage.
- id: social-model
  type: card
  difficulty: 2
  section: Barriers to care
  prompt: Where does the social model locate disability?
  explanation: In the physical and social barriers that exclude people with impairments.
