id: berg
name: Berg Balance Scale
otherNames: [BBS, Berg scale, Berg balance test]
summary: Fourteen observed tasks that grade sitting and standing balance in older adults and neurological conditions.
area: balance-geriatric
regions: [whole-body]
authors: Berg and colleagues, 1989
rater: clinician
higherIs: better
instructions: You need a stopwatch, a ruler, a step, a slipper and two chairs, one with arms. Demonstrate each task and test without a walking aid, guarding closely. When in doubt between two levels, give the lower.
items:
  - text: Standing up from a chair, trying not to use the hands
    options:
      - { label: "Rises hands-free and steadies without help", points: 4 }
      - { label: "Rises alone by pushing with the hands", points: 3 }
      - { label: "Rises with the hands after more than one attempt", points: 2 }
      - { label: "Needs slight help to rise or to steady", points: 1 }
      - { label: "Needs moderate or full help to rise", points: 0 }
  - text: Standing for 2 minutes without holding on
    options:
      - { label: "Safe for the full 2 minutes", points: 4 }
      - { label: "Lasts 2 minutes but needs supervision", points: 3 }
      - { label: "Lasts 30 s", points: 2 }
      - { label: "Lasts 30 s only after several attempts", points: 1 }
      - { label: "Cannot last 30 s without help", points: 0 }
  - text: Sitting for 2 minutes, arms folded, back free and feet supported
    options:
      - { label: "Safe for the full 2 minutes, or stood safely for 2 minutes", points: 4 }
      - { label: "Lasts 2 minutes but needs supervision", points: 3 }
      - { label: "Lasts 30 s", points: 2 }
      - { label: "Lasts 10 s", points: 1 }
      - { label: "Cannot last 10 s without support", points: 0 }
  - text: Sitting down from standing
    options:
      - { label: "Lowers safely, barely using the hands", points: 4 }
      - { label: "Relies on the hands to slow the descent", points: 3 }
      - { label: "Braces the legs against the chair to slow the descent", points: 2 }
      - { label: "Sits alone but drops into the seat", points: 1 }
      - { label: "Needs help to sit down", points: 0 }
  - text: Pivot transfer to a seat with arms, and back to one without
    options:
      - { label: "Safe, with only light use of the hands", points: 4 }
      - { label: "Safe, but clearly depends on the hands", points: 3 }
      - { label: "Needs spoken cues or supervision", points: 2 }
      - { label: "Needs one helper", points: 1 }
      - { label: "Needs two people to help or guard", points: 0 }
  - text: Standing for 10 s with the eyes shut
    options:
      - { label: "Safe for the full 10 s", points: 4 }
      - { label: "Lasts 10 s but needs supervision", points: 3 }
      - { label: "Lasts 3 s", points: 2 }
      - { label: "Opens the eyes within 3 s but stays steady", points: 1 }
      - { label: "Would fall without help", points: 0 }
  - text: Standing for 1 minute with the feet together
    options:
      - { label: "Brings the feet together alone and is safe for 1 minute", points: 4 }
      - { label: "Brings the feet together alone and lasts 1 minute with supervision", points: 3 }
      - { label: "Brings the feet together alone but cannot last 30 s", points: 2 }
      - { label: "Needs help into position, then lasts 15 s", points: 1 }
      - { label: "Needs help into position and cannot last 15 s", points: 0 }
  - text: Reaching forwards in standing, arm at shoulder height
    options:
      - { label: "Reaches 25 cm with confidence", points: 4 }
      - { label: "Reaches 12 cm safely", points: 3 }
      - { label: "Reaches 5 cm safely", points: 2 }
      - { label: "Reaches only with supervision", points: 1 }
      - { label: "Overbalances or needs support", points: 0 }
  - text: Picking up a slipper from just in front of the feet
    options:
      - { label: "Retrieves it easily and safely", points: 4 }
      - { label: "Retrieves it but needs supervision", points: 3 }
      - { label: "Stops 2–5 cm short, keeping balance unaided", points: 2 }
      - { label: "Cannot retrieve it and needs supervision to try", points: 1 }
      - { label: "Cannot try, or would fall without help", points: 0 }
  - text: Looking behind over each shoulder in standing
    options:
      - { label: "Sees behind on both sides with good weight transfer", points: 4 }
      - { label: "Sees behind on one side; less weight transfer on the other", points: 3 }
      - { label: "Turns only as far as the side but stays balanced", points: 2 }
      - { label: "Needs supervision to turn", points: 1 }
      - { label: "Would overbalance without help", points: 0 }
  - text: Turning a full circle one way, then the other
    options:
      - { label: "Safe and within 4 s in each direction", points: 4 }
      - { label: "Safe and within 4 s in one direction only", points: 3 }
      - { label: "Safe but slow", points: 2 }
      - { label: "Needs close guarding or spoken cues", points: 1 }
      - { label: "Needs hands-on help to turn", points: 0 }
  - text: Tapping each foot on a step in turn, eight taps in all
    options:
      - { label: "Eight taps within 20 s, safely and alone", points: 4 }
      - { label: "Eight taps alone, taking over 20 s", points: 3 }
      - { label: "Four taps with supervision but no help", points: 2 }
      - { label: "More than two taps with slight help", points: 1 }
      - { label: "Cannot try, or would fall without help", points: 0 }
  - text: Standing with one foot in front of the other
    options:
      - { label: "Gets heel to toe alone and holds for 30 s", points: 4 }
      - { label: "Gets one foot fully ahead alone and holds for 30 s", points: 3 }
      - { label: "Takes a short step alone and holds for 30 s", points: 2 }
      - { label: "Needs help to step, then holds for 15 s", points: 1 }
      - { label: "Overbalances when stepping or holding", points: 0 }
  - text: Standing on one leg without holding on
    options:
      - { label: "Lifts the leg alone and holds for over 10 s", points: 4 }
      - { label: "Lifts the leg alone and holds for 5–10 s", points: 3 }
      - { label: "Lifts the leg alone and holds for at least 3 s", points: 2 }
      - { label: "Holds for under 3 s but stays standing unaided", points: 1 }
      - { label: "Cannot try, or would fall without help", points: 0 }
bands:
  - { min: 0, max: 20, label: "Impaired balance, with raised fall risk" }
  - { min: 21, max: 40, label: "Acceptable balance, but raised fall risk" }
  - { min: 41, max: 44, label: "Good balance range, but still raised fall risk" }
  - { min: 45, max: 56, label: "Good balance; falls are not ruled out" }
meaningfulChange: In older adults, the change that exceeds measurement error depends on the starting score. It is 5 points from 0–24, 7 from 25–34, 5 from 35–44 and 4 from 45–56.
notes:
  - Two schemes are combined here, the traditional ranges (0–20, 21–40, 41–56) and the fall-risk marker of a total below 45. Never report 41–44 as low risk.
  - The traditional word acceptable can mislead. Many forms describe the same three ranges as wheelchair use, walking with assistance and walking independently.
  - On its own it predicts falls poorly. Ask about previous falls and assess walking too.
  - It has no walking or reactive balance items, so more able patients reach the ceiling.
topicIds: [functional-and-balance-tests, falls, stroke]
