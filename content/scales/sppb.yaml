id: sppb
name: Short Physical Performance Battery
otherNames: [SPPB]
summary: Timed balance, walking and chair stands that summarise leg function and predict disability in older adults.
area: balance-geriatric
regions: [whole-body]
authors: Guralnik and colleagues, 1994
rater: clinician
higherIs: better
instructions: You need a stopwatch, a marked 4 m course and a straight-backed chair against a wall. Demonstrate each test first. A walking aid is allowed for the walk only.
items:
  - text: Standing with the feet side by side, then semi-tandem, then tandem, stopping at the first stance not held for 10 s
    options:
      - { label: "Holds all three stances for 10 s", points: 4 }
      - { label: "Holds the first two, and tandem for 3–9.99 s", points: 3 }
      - { label: "Holds the first two, but tandem for under 3 s", points: 2 }
      - { label: "Holds only the side-by-side stance for 10 s", points: 1 }
      - { label: "Cannot hold the side-by-side stance for 10 s", points: 0 }
  - text: Walking 4 m at usual pace, taking the faster of two trials
    options:
      - { label: "Under 4.82 s", points: 4 }
      - { label: "4.82–6.20 s", points: 3 }
      - { label: "6.21–8.70 s", points: 2 }
      - { label: "Over 8.70 s", points: 1 }
      - { label: "Cannot complete the walk", points: 0 }
  - text: Five chair stands as fast as possible with the arms folded, after one safe trial stand
    options:
      - { label: "11.19 s or less", points: 4 }
      - { label: "11.20–13.69 s", points: 3 }
      - { label: "13.70–16.69 s", points: 2 }
      - { label: "16.70–60 s", points: 1 }
      - { label: "Over 60 s, uses the arms or cannot finish", points: 0 }
bands:
  - { min: 0, max: 3, label: "Very low performance" }
  - { min: 4, max: 6, label: "Low performance" }
  - { min: 7, max: 9, label: "Intermediate performance" }
  - { min: 10, max: 12, label: "High performance" }
meaningfulChange: A change of 1 point is substantial. Half a point is a small but meaningful change in a group's average.
notes:
  - The walking times apply to a 4 m course. A 3 m course has its own limits.
  - The European sarcopenia consensus (EWGSOP2) counts a total of 8 or less as low physical performance.
topicIds: [frailty-and-sarcopenia, comprehensive-geriatric-assessment, functional-and-balance-tests]
