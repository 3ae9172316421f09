id: katz-adl
name: Katz Index of Independence in ADL
otherNames: [Katz ADL, Katz Index, Katz Index of Independence in Activities of Daily Living]
summary: Counts how many of six basic self-care activities a person manages without help.
area: balance-geriatric
regions: [whole-body]
authors: Katz and colleagues, 1963
rater: clinician
higherIs: better
instructions: Score what the person actually does, from observation or a reliable account. Supervision and prompting count as help; equipment does not.
items:
  - text: Bathing
    options:
      - { label: "Washes alone, or has help with just one area such as the back", points: 1 }
      - { label: "Has help with more than one area, or to get in or out", points: 0 }
  - text: Dressing
    options:
      - { label: "Fetches, puts on and fastens clothes; help with laces is allowed", points: 1 }
      - { label: "Is partly or wholly dressed by someone else", points: 0 }
  - text: Using the toilet
    options:
      - { label: "Gets there, on and off, cleans and adjusts clothing alone", points: 1 }
      - { label: "Has help with any step, or depends on a bedpan or commode", points: 0 }
  - text: Transferring
    options:
      - { label: "Gets in and out of bed and chair alone, with or without equipment", points: 1 }
      - { label: "Needs another person for bed or chair transfers", points: 0 }
  - text: Continence
    options:
      - { label: "Has full control of bladder and bowel", points: 1 }
      - { label: "Has some or complete loss of control of either", points: 0 }
  - text: Feeding
    options:
      - { label: "Eats unaided once the meal is prepared", points: 1 }
      - { label: "Has help to eat, or is fed by tube or drip", points: 0 }
bands:
  - { min: 0, max: 0, label: "Dependent in all six activities" }
  - { min: 1, max: 1, label: "Independent in one of six activities" }
  - { min: 2, max: 2, label: "Independent in two of six activities" }
  - { min: 3, max: 3, label: "Independent in three of six activities" }
  - { min: 4, max: 4, label: "Independent in four of six activities" }
  - { min: 5, max: 5, label: "Independent in five of six activities" }
  - { min: 6, max: 6, label: "Independent in all six activities" }
notes:
  - By convention 6 is full function, 4 moderate impairment and 2 or less severe impairment. Totals of 3 and 5 carry no label.
  - Here a point means independence. Some versions count dependencies, so that 0 is best, and the original used the letters A to G.
  - It leaves out walking and stairs, and misses small gains.
topicIds: [comprehensive-geriatric-assessment, icf-and-goal-setting]
