id: fga
name: Functional Gait Assessment
otherNames: [FGA]
summary: Ten walking tasks that challenge balance with head turns, obstacles, a narrow base and closed eyes.
area: balance-geriatric
regions: [whole-body]
authors: Wrisley and colleagues, 2004
rater: clinician
higherIs: better
instructions: Mark a lane 6 m long and 30 cm wide, and have a stopwatch, two shoeboxes and stairs ready. Straying is measured from the edge of the lane. Guard from slightly behind so that you do not set the pace.
items:
  - text: Walking 6 m on the level at normal speed
    options:
      - { label: "Under 5.5 s with no aid, an even pattern and straying of 15 cm at most", points: 3 }
      - { label: "Takes 5.5–7 s, uses an aid, has mild gait faults or strays 15–25 cm", points: 2 }
      - { label: "Takes over 7 s, is unsteady or clearly abnormal, or strays 25–38 cm", points: 1 }
      - { label: "Needs help, is severely unsteady, reaches for the wall or strays over 38 cm", points: 0 }
  - text: Changing between normal, fast and slow walking on command
    options:
      - { label: "Three distinct speeds, smooth and steady, straying 15 cm at most", points: 3 }
      - { label: "Mild gait faults, little contrast in speed, uses an aid or strays 15–25 cm", points: 2 }
      - { label: "Barely alters speed, has marked faults, overbalances but recovers, or strays 25–38 cm", points: 1 }
      - { label: "Cannot alter speed, needs the wall or catching, or strays over 38 cm", points: 0 }
  - text: Walking while turning the head right and left every three steps
    options:
      - { label: "Turns the head freely with gait unchanged, straying 15 cm at most", points: 3 }
      - { label: "Speed alters slightly, uses an aid or strays 15–25 cm", points: 2 }
      - { label: "Slows clearly or strays 25–38 cm, but recovers and carries on", points: 1 }
      - { label: "Staggers over 38 cm, overbalances, stops or reaches for the wall", points: 0 }
  - text: Walking while tipping the head up and down every three steps
    options:
      - { label: "Looks up and down with gait unchanged, straying 15 cm at most", points: 3 }
      - { label: "Speed alters slightly, uses an aid or strays 15–25 cm", points: 2 }
      - { label: "Slows clearly or strays 25–38 cm, but recovers and carries on", points: 1 }
      - { label: "Staggers over 38 cm, overbalances, stops or reaches for the wall", points: 0 }
  - text: Turning quickly to face the other way and stopping
    options:
      - { label: "Turns within 3 s and stops promptly, fully balanced", points: 3 }
      - { label: "Steady but takes over 3 s, or is quick but needs small steps to settle", points: 2 }
      - { label: "Turns slowly, needs cues or takes several steps to regain balance", points: 1 }
      - { label: "Needs help to turn and stop safely", points: 0 }
  - text: Stepping over shoeboxes while walking
    options:
      - { label: "Clears two stacked boxes (23 cm) steadily without slowing", points: 3 }
      - { label: "Clears one box (11 cm) steadily without slowing", points: 2 }
      - { label: "Clears one box after slowing and adjusting the steps, perhaps with cues", points: 1 }
      - { label: "Cannot cross without help", points: 0 }
  - text: Walking heel to toe with the arms folded, up to ten steps
    options:
      - { label: "Ten steps without staggering", points: 3 }
      - { label: "Seven to nine steps", points: 2 }
      - { label: "Four to six steps", points: 1 }
      - { label: "Fewer than four steps, or needs help", points: 0 }
  - text: Walking 6 m with the eyes shut
    options:
      - { label: "Under 7 s with no aid, an even pattern and straying of 15 cm at most", points: 3 }
      - { label: "Takes 7–9 s, uses an aid, has mild gait faults or strays 15–25 cm", points: 2 }
      - { label: "Takes over 9 s, is unsteady or clearly abnormal, or strays 25–38 cm", points: 1 }
      - { label: "Needs help, will not try, is severely unsteady or strays over 38 cm", points: 0 }
  - text: Walking 6 m backwards
    options:
      - { label: "Good speed and an even pattern with no aid, straying 15 cm at most", points: 3 }
      - { label: "Somewhat slow, uses an aid, has mild gait faults or strays 15–25 cm", points: 2 }
      - { label: "Very slow, unsteady or clearly abnormal, or strays 25–38 cm", points: 1 }
      - { label: "Needs help, will not try, is severely unsteady or strays over 38 cm", points: 0 }
  - text: Going up and down stairs
    options:
      - { label: "One foot to each step, without the rail", points: 3 }
      - { label: "One foot to each step, holding the rail", points: 2 }
      - { label: "Both feet to each step, holding the rail", points: 1 }
      - { label: "Cannot manage stairs safely", points: 0 }
bands:
  - { min: 0, max: 22, label: "Raised fall risk in older adults living at home" }
  - { min: 23, max: 30, label: "Above the fall-risk cut-off for older adults" }
meaningfulChange: A gain of 4 points is important in older adults. In vestibular disorders, 6 points are needed to exceed measurement error.
notes:
  - The cut-off of 22 comes from older adults living in the community. Lower values are used in Parkinson's disease.
  - It grew out of the Dynamic Gait Index, which has eight items and a total out of 24. The totals are not interchangeable.
  - The published form lists seven heel-to-toe steps under two grades. Here seven steps earn the higher one.
topicIds: [functional-and-balance-tests, vestibular-rehabilitation, falls]
