id: pediatric-balance-scale
name: Pediatric Balance Scale
otherNames: [PBS, Paediatric Balance Scale]
summary: The Berg tasks, reordered and shortened for children with mild to moderate motor impairment.
area: paediatric
regions: [whole-body]
authors: Franjoine, Gunther and Taylor, 2003
rater: clinician
higherIs: better
instructions: Use a bench that lets the child's feet rest flat with hips and knees at 90°. Demonstrate each task and allow a practice. Score the best of up to three attempts.
items:
  - text: Standing up from the bench with the arms raised
    options:
      - { label: "Rises hands-free and steadies without help", points: 4 }
      - { label: "Rises alone by pushing with the hands", points: 3 }
      - { label: "Rises with the hands after more than one attempt", points: 2 }
      - { label: "Needs slight help to rise or to steady", points: 1 }
      - { label: "Needs moderate or full help to rise", points: 0 }
  - text: Sitting down slowly
    options:
      - { label: "Lowers safely, barely using the hands", points: 4 }
      - { label: "Relies on the hands to slow the descent", points: 3 }
      - { label: "Braces the legs against the bench to slow the descent", points: 2 }
      - { label: "Sits alone but drops on to the seat", points: 1 }
      - { label: "Needs help to sit down", points: 0 }
  - text: Transfer to a seat with arms, and back to one without
    options:
      - { label: "Safe, with only light use of the hands", points: 4 }
      - { label: "Safe, but clearly depends on the hands", points: 3 }
      - { label: "Needs spoken cues or supervision", points: 2 }
      - { label: "Needs one helper", points: 1 }
      - { label: "Needs two people to help or guard", points: 0 }
  - text: Standing still for 30 s without holding on
    options:
      - { label: "Safe for the full 30 s", points: 4 }
      - { label: "Lasts 30 s but needs supervision", points: 3 }
      - { label: "Lasts 15 s", points: 2 }
      - { label: "Lasts 10 s only after several attempts", points: 1 }
      - { label: "Cannot last 10 s without help", points: 0 }
  - text: Sitting for 30 s, arms folded, back free and feet supported
    options:
      - { label: "Safe for the full 30 s", points: 4 }
      - { label: "Lasts 30 s with supervision, or by propping on the arms", points: 3 }
      - { label: "Lasts 15 s", points: 2 }
      - { label: "Lasts 10 s", points: 1 }
      - { label: "Cannot last 10 s without support", points: 0 }
  - text: Standing for 10 s with the eyes shut
    options:
      - { label: "Safe for the full 10 s", points: 4 }
      - { label: "Lasts 10 s but needs supervision", points: 3 }
      - { label: "Lasts 3 s", points: 2 }
      - { label: "Opens the eyes within 3 s but stays steady", points: 1 }
      - { label: "Would fall without help", points: 0 }
  - text: Standing for 30 s with the feet together
    options:
      - { label: "Brings the feet together alone and is safe for 30 s", points: 4 }
      - { label: "Brings the feet together alone and lasts 30 s with supervision", points: 3 }
      - { label: "Brings the feet together alone but cannot last 30 s", points: 2 }
      - { label: "Needs help into position, then lasts 30 s", points: 1 }
      - { label: "Needs help into position and cannot last 30 s", points: 0 }
  - text: Standing with one foot in front of the other
    options:
      - { label: "Gets heel to toe alone and holds for 30 s", points: 4 }
      - { label: "Gets one foot fully ahead alone and holds for 30 s", points: 3 }
      - { label: "Holds for 30 s after a short step, or after help to place the foot in front", points: 2 }
      - { label: "Needs help to step, then holds for 15 s", points: 1 }
      - { label: "Overbalances when stepping or holding", points: 0 }
  - text: Standing on one leg without holding on
    options:
      - { label: "Lifts the leg alone and holds for 10 s", points: 4 }
      - { label: "Lifts the leg alone and holds for 5–9 s", points: 3 }
      - { label: "Lifts the leg alone and holds for 3–4 s", points: 2 }
      - { label: "Holds for under 3 s but stays standing", points: 1 }
      - { label: "Cannot try, or would fall without help", points: 0 }
  - text: Turning a full circle, stopping, then turning the other way
    options:
      - { label: "Safe and within 4 s in each direction", points: 4 }
      - { label: "Safe and within 4 s in one direction only", points: 3 }
      - { label: "Safe but slow", points: 2 }
      - { label: "Needs close guarding or constant cues", points: 1 }
      - { label: "Needs hands-on help to turn", points: 0 }
  - text: Following an object to look behind each shoulder, feet still
    options:
      - { label: "Sees behind on both sides, rotating the trunk", points: 4 }
      - { label: "Rotates the trunk to one side; reaches only shoulder level on the other", points: 3 }
      - { label: "Turns the head to shoulder level, without trunk rotation", points: 2 }
      - { label: "Needs supervision; the chin travels over halfway to the shoulder", points: 1 }
      - { label: "Would fall without help; the chin travels under halfway", points: 0 }
  - text: Picking up a board eraser from just in front of the feet
    options:
      - { label: "Retrieves it easily and safely", points: 4 }
      - { label: "Retrieves it but needs supervision", points: 3 }
      - { label: "Stops 2–5 cm short, keeping balance unaided", points: 2 }
      - { label: "Cannot retrieve it and needs supervision to try", points: 1 }
      - { label: "Cannot try, or would fall without help", points: 0 }
  - text: Tapping each foot on a step in turn, eight taps in all
    options:
      - { label: "Eight taps within 20 s, safely and alone", points: 4 }
      - { label: "Eight taps alone, taking over 20 s", points: 3 }
      - { label: "Four taps with close guarding but no help", points: 2 }
      - { label: "Two taps with slight help", points: 1 }
      - { label: "Cannot try, or would fall without help", points: 0 }
  - text: Reaching forwards with a fist, arm at shoulder height and feet still
    options:
      - { label: "Reaches over 25 cm with confidence", points: 4 }
      - { label: "Reaches over 12 cm safely", points: 3 }
      - { label: "Reaches over 5 cm safely", points: 2 }
      - { label: "Reaches only with supervision", points: 1 }
      - { label: "Overbalances or needs support", points: 0 }
bands:
  - { min: 0, max: 56, label: "Higher totals mean better balance; compare with age norms" }
meaningfulChange: In young children with cerebral palsy, 2 points exceed measurement error, and estimates of an important change run from about 4 to 6 points.
notes:
  - The adult cut-offs of the Berg Balance Scale do not apply to children.
  - Most typically developing children score 56 by the age of 7, so it can miss mild problems in older children.
topicIds: [cerebral-palsy, motor-development-and-milestones, down-syndrome]
