- id: pain-mechanism
  type: mcq
  difficulty: 1
  section: An amplified pain system
  prompt: Which pain mechanism best describes fibromyalgia?
  options:
  - Inflammatory
  - Neuropathic
  - Ischaemic
  - Nociplastic
  answerIndex: 3
  explanation: 'Fibromyalgia is nociplastic: pain processing is altered without tissue damage that would explain the symptoms. Neuropathic pain can produce similar allodynia, but the term requires a lesion or disease of the somatosensory system that accounts for the pain.'
- id: strong-recommendation
  type: mcq
  difficulty: 1
  section: Prescribing exercise
  prompt: Which treatment has the strongest guideline support in fibromyalgia?
  options:
  - Graded regular exercise
  - Oral corticosteroids
  - Deep friction massage
  - Long-acting strong opioids
  answerIndex: 0
  explanation: Graded exercise improves pain and function with little harm, and is the only strongly recommended treatment in the EULAR guideline. Strong opioids might seem to suit severe pain, but they lack evidence of benefit here and are not recommended.
- id: unexpected-finding
  type: mcq
  difficulty: 2
  section: What else could it be?
  prompt: Which finding is not explained by fibromyalgia and needs investigation?
  options:
  - Waking unrefreshed each day
  - Widespread tenderness
  - A raised creatine kinase level
  - Poor concentration
  answerIndex: 2
  explanation: Fibromyalgia does not damage muscle, so a raised creatine kinase suggests myositis or another myopathy. Poor concentration may sound like a separate neurological problem, but it is a core symptom, along with unrefreshing sleep and widespread tenderness.
- id: tender-points
  type: mcq
  difficulty: 2
  section: Diagnostic criteria
  prompt: How many tender points did the 1990 criteria for fibromyalgia require?
  options:
  - 7 of 19
  - 11 of 18
  - 9 of 12
  - 14 of 28
  answerIndex: 1
  explanation: The 1990 criteria required tenderness at 11 or more of 18 sites, with three months of widespread pain. The figure of 7 of 19 belongs to the later widespread pain index, which counts painful areas instead of tender points.
- id: boom-bust
  type: mcq
  difficulty: 3
  section: Pacing and flares
  prompt: A woman with fibromyalgia cleans the whole house on good days, then spends two days in bed. Which advice fits best?
  options:
  - Rest until the pain has fully gone
  - Work on until pain forces a stop
  - Save all tasks for the best days
  - Do a modest and steady amount every day
  answerIndex: 3
  explanation: A steady daily quota below her flare threshold breaks the boom and bust cycle and can then be increased. Working until pain forces a stop is the habit that causes her flares, and over time it lowers what she can do.
- id: markers-raised
  type: tf
  difficulty: 1
  section: An amplified pain system
  prompt: Fibromyalgia typically raises inflammatory markers in the blood.
  answerIndex: 1
  explanation: Routine tests are normal. Raised markers point to another or an additional condition.
- id: coexists
  type: tf
  difficulty: 2
  section: Diagnostic criteria
  prompt: Fibromyalgia can be diagnosed in a person who also has rheumatoid arthritis.
  answerIndex: 0
  explanation: Current criteria apply regardless of other diagnoses, and the two often coexist.
- id: duration-first
  type: tf
  difficulty: 2
  section: Prescribing exercise
  prompt: In fibromyalgia, exercise duration is usually increased before intensity.
  answerIndex: 0
  explanation: Small increases in time at an easy effort are less likely to provoke a flare.
- id: points-required
  type: tf
  difficulty: 3
  section: Diagnostic criteria
  prompt: The 2016 criteria for fibromyalgia require a tender point examination.
  answerIndex: 1
  explanation: They use the widespread pain index and the symptom severity scale instead.
- id: allodynia
  type: card
  difficulty: 1
  section: An amplified pain system
  prompt: How does allodynia differ from hyperalgesia?
  explanation: Allodynia is pain from a normally painless stimulus. Hyperalgesia is increased pain from a normally painful one.
- id: severity-symptoms
  type: card
  difficulty: 2
  section: Diagnostic criteria
  prompt: Which three main symptoms are rated in the fibromyalgia symptom severity scale?
  explanation: Fatigue, waking unrefreshed and cognitive symptoms.
- id: polymyalgia
  type: card
  difficulty: 3
  section: What else could it be?
  prompt: What distinguishes polymyalgia rheumatica from fibromyalgia?
  explanation: Onset after 50, stiffness centred on the shoulder and hip girdles, and raised inflammatory markers.
