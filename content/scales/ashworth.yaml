id: ashworth
name: Ashworth Scale (original)
otherNames: [Original Ashworth Scale, Ashworth Scale]
summary: Five grades of the resistance felt when one muscle group is stretched passively.
area: neuro
regions: [whole-body]
authors: Ashworth, 1964
rater: clinician
higherIs: worse
isSided: true
instructions: With the patient relaxed, take the muscle group from its shortest to its longest position in about a second. Keep repetitions few, because repeated stretch lowers the resistance.
items:
  - text: Resistance to passive movement
    options:
      - { label: "Tone is not raised", points: 0 }
      - { label: "A catch is felt as the limb is moved", points: 1 }
      - { label: "Tone is clearly raised, but the limb still moves easily", points: 2 }
      - { label: "Tone is high enough to make the movement difficult", points: 3 }
      - { label: "The limb is held rigidly bent or straight", points: 4 }
bands:
  - { min: 0, max: 0, label: "Tone not raised" }
  - { min: 1, max: 1, label: "Slight increase in tone" }
  - { min: 2, max: 2, label: "More marked increase in tone" }
  - { min: 3, max: 3, label: "Considerable increase in tone" }
  - { min: 4, max: 4, label: "Rigid limb" }
notes:
  - The better-known Modified Ashworth Scale adds a grade of 1+. Say which version you used; some forms also number this one 1 to 5.
  - One grade describes one muscle group on one side. Compare only results for the same group in the same position.
  - It cannot separate spasticity from soft-tissue stiffness. The Tardieu Scale, which compares two speeds, does that better.
topicIds: [spasticity, upper-and-lower-motor-neurone-signs]
