- id: joint-organism
  type: mcq
  difficulty: 1
  section: Infections of bone, joint and soft tissue
  prompt: Which organism most often causes septic arthritis?
  options:
    - Escherichia coli
    - Pseudomonas aeruginosa
    - Staphylococcus aureus
    - Streptococcus pneumoniae
  answerIndex: 2
  explanation: Staphylococcus aureus is often carried on the skin and readily seeds joints through the blood, making it the leading cause of septic arthritis and osteomyelitis. Streptococcus pneumoniae can also infect a joint, but is chiefly a cause of chest infection.
- id: sepsis-feature
  type: mcq
  difficulty: 2
  section: What sepsis is
  prompt: Which feature distinguishes sepsis from an uncomplicated infection?
  options:
    - Dysfunction of one or more organs
    - A temperature above 38 °C
    - A positive blood culture
    - A raised white cell count
  answerIndex: 0
  explanation: Sepsis is defined as life-threatening organ dysfunction caused by a dysregulated response to infection. A positive blood culture shows only bacteraemia, which can occur without sepsis, and cultures are often negative in patients who do have it.
- id: quick-sofa
  type: mcq
  difficulty: 2
  section: Recognising sepsis
  prompt: Which measurement is one of the three quick SOFA criteria?
  options:
    - Body temperature
    - Oxygen saturation
    - Heart rate
    - Respiratory rate
  answerIndex: 3
  explanation: The three criteria are a respiratory rate of 22 or more, altered mental state and systolic pressure of 100 mmHg or less. Temperature, which may be high, normal or low in sepsis, belongs to the older systemic inflammatory response criteria.
- id: dead-bone
  type: mcq
  difficulty: 3
  section: Infections of bone, joint and soft tissue
  prompt: What is a fragment of dead bone in chronic osteomyelitis called?
  options:
    - Involucrum
    - Sequestrum
    - Osteophyte
    - Granuloma
  answerIndex: 1
  explanation: Pus raises the pressure in the bone and cuts off its blood supply, leaving a dead fragment called a sequestrum. The involucrum is the shell of living new bone that forms around that fragment.
- id: implant-infection
  type: mcq
  difficulty: 3
  section: Kinds of pathogen
  prompt: Why do antibiotics alone often fail to cure an infected joint replacement?
  options:
    - Bacteria shelter inside a biofilm
    - The infection is usually viral
    - The metal inactivates the drugs
    - The cement releases endotoxin
  answerIndex: 0
  explanation: Bacteria on an implant produce a slimy biofilm that shields them from drugs and immune cells, so the prosthesis often has to be removed. The metal does not inactivate antibiotics; it simply provides the surface on which the film grows.
- id: spinal-fever
  type: tf
  difficulty: 2
  section: Infections of bone, joint and soft tissue
  prompt: A normal temperature rules out spinal infection.
  answerIndex: 1
  explanation: Only about half of patients have a fever, so risk factors and the pattern of pain matter.
- id: older-presentation
  type: tf
  difficulty: 1
  section: Recognising sepsis
  prompt: New confusion may be the only early sign of sepsis in an older person.
  answerIndex: 0
  explanation: Older people often mount little fever and present with delirium, falls or reduced mobility.
- id: spores
  type: tf
  difficulty: 2
  section: How infection takes hold
  prompt: Alcohol hand rub reliably kills Clostridioides difficile spores.
  answerIndex: 1
  explanation: The spores resist alcohol and must be washed off with soap and water.
- id: viral-replication
  type: tf
  difficulty: 1
  section: Kinds of pathogen
  prompt: Viruses can multiply only inside living cells.
  answerIndex: 0
  explanation: They have no machinery of their own for making proteins or energy.
- id: chain-of-infection
  type: card
  difficulty: 1
  section: How infection takes hold
  prompt: What are the six links in the chain of infection?
  explanation: An agent, a reservoir, a way out, a means of transmission, a way in and a susceptible host.
- id: septic-shock
  type: card
  difficulty: 3
  section: What sepsis is
  prompt: How is septic shock defined?
  explanation: Sepsis that needs vasopressors to keep mean arterial pressure at 65 mmHg or more, with lactate above 2 mmol/L, despite adequate fluid.
- id: necrotising-clue
  type: card
  difficulty: 2
  section: Infections of bone, joint and soft tissue
  prompt: What is the key early clue to necrotising fasciitis?
  explanation: Pain far more severe than the skin changes would explain, in a patient who is deteriorating quickly.
