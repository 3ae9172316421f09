- id: antibody-cell
  type: mcq
  difficulty: 1
  section: Lymphocytes and antibodies
  prompt: Which cells secrete antibodies?
  options:
    - Plasma cells
    - Helper T cells
    - Neutrophils
    - Dendritic cells
  answerIndex: 0
  explanation: Plasma cells develop from activated B cells, and each releases large amounts of one specific antibody. Helper T cells coordinate the response and stimulate the B cells, but they make no antibody themselves.
- id: tape-rash
  type: mcq
  difficulty: 2
  section: Hypersensitivity
  prompt: An allergic, itchy rash develops under adhesive tape after two days. Which type of hypersensitivity is this?
  options:
    - Type I
    - Type II
    - Type III
    - Type IV
  answerIndex: 3
  explanation: Allergic contact dermatitis is a type IV reaction, mediated by T cells that take 48 to 72 hours to produce their peak effect. A type I allergy depends on IgE and mast cells, and would cause wheals within minutes.
- id: placental-antibody
  type: mcq
  difficulty: 2
  section: Lymphocytes and antibodies
  prompt: Which class of antibody crosses the placenta?
  options:
    - IgA
    - IgG
    - IgM
    - IgE
  answerIndex: 1
  explanation: IgG is carried across the placenta and gives the newborn passive protection for the first few months. IgA also passes from mother to baby, but in breast milk after birth, and it protects the mucosal surfaces.
- id: mimicry
  type: mcq
  difficulty: 3
  section: Loss of tolerance
  prompt: Guillain-Barré syndrome can follow Campylobacter infection. Which mechanism explains this?
  options:
    - Direct invasion of the nerves
    - Mast cell degranulation
    - Molecular mimicry
    - Opportunistic infection
  answerIndex: 2
  explanation: Antibodies raised against the bacterium also fit similar molecules on peripheral nerves, so the immune response damages them by mistake. The bacteria do not invade the nerves, and the weakness usually begins after the gastroenteritis has settled.
- id: b27
  type: mcq
  difficulty: 2
  section: Loss of tolerance
  prompt: Which condition is most strongly associated with HLA-B27?
  options:
    - Systemic lupus erythematosus
    - Axial spondyloarthritis
    - Rheumatoid arthritis
    - Multiple sclerosis
  answerIndex: 1
  explanation: Most people with axial spondyloarthritis carry HLA-B27, although most carriers never develop the disease. Rheumatoid arthritis is also an inflammatory joint disease, but it is linked with other HLA types and its markers are anti-CCP antibody and rheumatoid factor.
- id: vaccination
  type: tf
  difficulty: 1
  section: Lymphocytes and antibodies
  prompt: Vaccination produces active immunity.
  answerIndex: 0
  explanation: The person's own lymphocytes respond and form memory cells, whereas passive immunity comes from receiving ready-made antibody.
- id: antinuclear
  type: tf
  difficulty: 2
  section: Autoimmune diseases to know
  prompt: A positive antinuclear antibody test is enough to diagnose lupus.
  answerIndex: 1
  explanation: The test is sensitive but not specific, and is positive in many healthy people.
- id: masked-infection
  type: tf
  difficulty: 2
  section: Immunodeficiency
  prompt: An immunosuppressed patient can have a serious infection without fever.
  answerIndex: 0
  explanation: Fever and local signs are produced by the immune response, which is blunted.
- id: hiv-target
  type: tf
  difficulty: 1
  section: Immunodeficiency
  prompt: HIV mainly destroys B lymphocytes.
  answerIndex: 1
  explanation: It infects CD4 helper T cells, which coordinate the adaptive response.
- id: innate-adaptive
  type: card
  difficulty: 1
  section: Innate and adaptive immunity
  prompt: How does adaptive immunity differ from innate immunity?
  explanation: It is slower on first exposure, specific to one antigen and leaves long-lasting memory.
- id: hypersensitivity-types
  type: card
  difficulty: 3
  section: Hypersensitivity
  prompt: What mediates each of the four types of hypersensitivity?
  explanation: Type I is IgE and mast cells, type II antibody against cells or tissue, type III immune complexes and type IV T cells.
- id: anaphylaxis-drug
  type: card
  difficulty: 2
  section: Hypersensitivity
  prompt: What is the first drug given in anaphylaxis, and where?
  explanation: Adrenaline, injected into the muscle of the outer thigh.
