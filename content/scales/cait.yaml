id: cait
name: Cumberland Ankle Instability Tool
otherNames: [CAIT]
summary: Nine items that identify and grade the feeling of instability in an ankle after sprains.
area: musculoskeletal
regions: [ankle-foot]
authors: Hiller and colleagues, 2006
rater: patient
higherIs: better
isSided: true
instructions: The patient answers for one ankle at a time. Where several answers are true, choose the easiest activity that brings the problem on.
items:
  - text: When the ankle hurts
    options:
      - { label: "Never", points: 5 }
      - { label: "In sport", points: 4 }
      - { label: "On a run over rough ground", points: 3 }
      - { label: "On a run on the flat", points: 2 }
      - { label: "On a walk over rough ground", points: 1 }
      - { label: "On a walk on the flat", points: 0 }
  - text: When the ankle feels unstable in general
    options:
      - { label: "Never", points: 4 }
      - { label: "In some sessions of sport", points: 3 }
      - { label: "In every session of sport", points: 2 }
      - { label: "Now and then in everyday activity", points: 1 }
      - { label: "Often in everyday activity", points: 0 }
  - text: Instability on turning sharply
    options:
      - { label: "Never", points: 3 }
      - { label: "Now and then at a run", points: 2 }
      - { label: "Often at a run", points: 1 }
      - { label: "Even at a walk", points: 0 }
  - text: Instability on descending stairs
    options:
      - { label: "Never", points: 3 }
      - { label: "Only when hurrying", points: 2 }
      - { label: "Now and then", points: 1 }
      - { label: "Every time", points: 0 }
  - text: Instability in single-leg standing
    options:
      - { label: "Never", points: 2 }
      - { label: "With the heel raised", points: 1 }
      - { label: "Even with the whole foot down", points: 0 }
  - text: Instability on hopping and jumping
    options:
      - { label: "Never", points: 3 }
      - { label: "With sideways hops", points: 2 }
      - { label: "With hops in one place", points: 1 }
      - { label: "With a jump", points: 0 }
  - text: Instability on different surfaces
    options:
      - { label: "Never", points: 4 }
      - { label: "Running over rough ground", points: 3 }
      - { label: "Jogging over rough ground", points: 2 }
      - { label: "Walking over rough ground", points: 1 }
      - { label: "Walking on the flat", points: 0 }
  - text: Catching the ankle once it starts to roll
    options:
      - { label: "Catches it at once", points: 3 }
      - { label: "Often catches it", points: 2 }
      - { label: "Sometimes catches it", points: 1 }
      - { label: "Never catches it", points: 0 }
      - { label: "Has never rolled this ankle", points: 3 }
  - text: Time to feel normal again after a typical roll
    options:
      - { label: "Almost at once", points: 3 }
      - { label: "Within a day", points: 2 }
      - { label: "One to two days", points: 1 }
      - { label: "Longer than two days", points: 0 }
      - { label: "Has never rolled this ankle", points: 3 }
bands:
  - { min: 0, max: 25, label: "Suggests chronic ankle instability" }
  - { min: 26, max: 30, label: "Chronic ankle instability unlikely" }
meaningfulChange: A gain of 3 points or more is important to people with chronic ankle instability.
notes:
  - The cut-off of 25 or less comes from a 2014 recalibration. The original was 27 or less, and the International Ankle Consortium uses below 24 for research.
  - On the last two items, never having rolled the ankle earns the full 3 points.
  - A low score supports the diagnosis only alongside a history of sprain and giving way.
topicIds: [lateral-ankle-sprain, balance-and-proprioceptive-training]
