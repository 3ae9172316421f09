id: tinetti-poma
name: Tinetti Performance-Oriented Mobility Assessment
otherNames: [POMA, Tinetti test, Tinetti scale, Performance-Oriented Mobility Assessment]
summary: Observed balance (16 points) and gait (12 points), combined to estimate an older adult's risk of falling.
area: balance-geriatric
regions: [whole-body]
authors: Tinetti, 1986
rater: clinician
higherIs: better
instructions: Start with the patient on a firm chair without arms. For gait, watch them walk away at their usual pace and return briskly but safely, using their usual aid.
items:
  - text: Balance in sitting
    subscale: Balance
    options:
      - { label: "Tilts or slips down in the chair", points: 0 }
      - { label: "Sits securely", points: 1 }
  - text: Rising from the chair
    subscale: Balance
    options:
      - { label: "Needs a helper", points: 0 }
      - { label: "Rises by using the arms", points: 1 }
      - { label: "Rises without the arms", points: 2 }
  - text: Number of attempts to rise
    subscale: Balance
    options:
      - { label: "Needs a helper", points: 0 }
      - { label: "Takes two or more attempts", points: 1 }
      - { label: "Up at the first attempt", points: 2 }
  - text: The first 5 s of standing
    subscale: Balance
    options:
      - { label: "Staggers, shifts the feet or sways markedly", points: 0 }
      - { label: "Steady with an aid or other support", points: 1 }
      - { label: "Steady with no support", points: 2 }
  - text: Continued standing
    subscale: Balance
    options:
      - { label: "Not steady", points: 0 }
      - { label: "Steady with support, or with the heels over 10 cm apart", points: 1 }
      - { label: "Steady on a narrow base with no support", points: 2 }
  - text: Three light pushes on the sternum, feet close together
    subscale: Balance
    options:
      - { label: "Starts to fall", points: 0 }
      - { label: "Staggers or grabs, but recovers", points: 1 }
      - { label: "Stays steady", points: 2 }
  - text: Eyes shut, feet close together
    subscale: Balance
    options:
      - { label: "Not steady", points: 0 }
      - { label: "Stays steady", points: 1 }
  - text: Flow of steps in a full turn
    subscale: Balance
    options:
      - { label: "Steps are broken by pauses", points: 0 }
      - { label: "Steps follow on smoothly", points: 1 }
  - text: Steadiness in a full turn
    subscale: Balance
    options:
      - { label: "Staggers or reaches for support", points: 0 }
      - { label: "Stays steady", points: 1 }
  - text: Sitting back down
    subscale: Balance
    options:
      - { label: "Misjudges the seat or drops into it", points: 0 }
      - { label: "Uses the arms, or lowers jerkily", points: 1 }
      - { label: "Lowers smoothly and safely", points: 2 }
  - text: Setting off when told to go
    subscale: Gait
    options:
      - { label: "Hesitates or makes false starts", points: 0 }
      - { label: "Starts at once", points: 1 }
  - text: Right step length
    subscale: Gait
    options:
      - { label: "Right foot fails to pass the left", points: 0 }
      - { label: "Right foot lands beyond the left", points: 1 }
  - text: Right foot clearance
    subscale: Gait
    options: &clearance
      - { label: "Scuffs or drags in swing", points: 0 }
      - { label: "Swings clear of the floor", points: 1 }
  - text: Left step length
    subscale: Gait
    options:
      - { label: "Left foot fails to pass the right", points: 0 }
      - { label: "Left foot lands beyond the right", points: 1 }
  - text: Left foot clearance
    subscale: Gait
    options: *clearance
  - text: Symmetry of steps
    subscale: Gait
    options:
      - { label: "One step is visibly longer", points: 0 }
      - { label: "Steps look the same length", points: 1 }
  - text: Rhythm of steps
    subscale: Gait
    options:
      - { label: "Halts between steps", points: 0 }
      - { label: "Each step flows into the next", points: 1 }
  - text: Line of travel over about 3 m
    subscale: Gait
    options:
      - { label: "Veers markedly", points: 0 }
      - { label: "Veers a little or moderately, or uses an aid", points: 1 }
      - { label: "Keeps straight with no aid", points: 2 }
  - text: Trunk control in walking
    subscale: Gait
    options:
      - { label: "Sways markedly, or uses an aid", points: 0 }
      - { label: "No sway, but bends the knees or back, or holds the arms out", points: 1 }
      - { label: "Upright and steady without arms or an aid", points: 2 }
  - text: Width of the walking base
    subscale: Gait
    options:
      - { label: "Heels stay well apart", points: 0 }
      - { label: "Heels nearly brush as they pass", points: 1 }
bands:
  - { min: 0, max: 18, label: "High fall risk" }
  - { min: 19, max: 23, label: "Moderate fall risk" }
  - { min: 24, max: 28, label: "Low fall risk" }
notes:
  - The sixteen numbered items of the paper form give twenty scored rows, as the turn has two and step length and height have four.
  - Another common grading uses 19–24 for moderate risk and 25–28 for low risk, so a total of 24 is borderline.
  - Several versions circulate with different maximum scores. Check that an earlier result was out of 28.
topicIds: [falls, functional-and-balance-tests, pathological-gait]
