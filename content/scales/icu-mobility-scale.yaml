id: icu-mobility-scale
name: ICU Mobility Scale
otherNames: [IMS, Intensive Care Unit Mobility Scale]
summary: Records the highest of eleven levels of mobility that a critically ill adult reaches.
area: icu
regions: [whole-body]
authors: Hodgson and colleagues, 2014
rater: clinician
higherIs: better
instructions: Choose the highest level that the patient actually reached in the treatment or day being recorded.
items:
  - text: Highest level of mobility reached
    options:
      - { label: "Lies in bed and is turned or exercised by staff", points: 0 }
      - { label: "Active in bed, such as rolling, bridging, cycling or sitting up", points: 1 }
      - { label: "Hoisted or slid to a chair, without standing", points: 2 }
      - { label: "Sits over the side of the bed with some trunk control; help allowed", points: 3 }
      - { label: "Takes weight through the feet; help, a standing hoist or a tilt table allowed", points: 4 }
      - { label: "Steps or shuffles to a chair, shifting weight from leg to leg", points: 5 }
      - { label: "Marches on the spot, lifting each foot at least twice; help allowed", points: 6 }
      - { label: "Walks at least 5 m with two or more helpers", points: 7 }
      - { label: "Walks at least 5 m with one helper", points: 8 }
      - { label: "Walks at least 5 m alone with an aid, or self-propels if a wheelchair user", points: 9 }
      - { label: "Walks at least 5 m with no helper and no aid", points: 10 }
bands:
  - { min: 0, max: 0, label: "Passive in bed" }
  - { min: 1, max: 1, label: "Active in bed" }
  - { min: 2, max: 2, label: "Moved passively to a chair" }
  - { min: 3, max: 3, label: "Sitting on the edge of the bed" }
  - { min: 4, max: 4, label: "Standing" }
  - { min: 5, max: 5, label: "Transferring from bed to chair" }
  - { min: 6, max: 6, label: "Marching on the spot" }
  - { min: 7, max: 7, label: "Walking with two or more helpers" }
  - { min: 8, max: 8, label: "Walking with one helper" }
  - { min: 9, max: 9, label: "Walking alone with an aid" }
  - { min: 10, max: 10, label: "Walking alone without an aid" }
meaningfulChange: A gain of 3 levels matched an important change on a global rating. Statistical estimates are smaller, at 0.9 to 1.4.
notes:
  - It is one item with eleven levels, although some sources call them eleven items. The levels are never added together.
  - It records what was done, which sedation, lines and staffing can limit, and not what the patient could do.
topicIds: [early-mobilisation-in-intensive-care]
