id: rmi
name: Rivermead Mobility Index
otherNames: [RMI]
summary: Fifteen yes-or-no steps of mobility, from turning in bed to running, for people with stroke or brain injury.
area: neuro
regions: [whole-body]
authors: Collen and colleagues, 1991
rater: clinician
higherIs: better
instructions: Ask the patient or a carer about each activity, counting only what is done without another person's help. The fifth item is the only one that you observe.
items:
  - text: Rolls from the back on to one side in bed
    options: &ability
      - { label: "Yes", points: 1 }
      - { label: "No", points: 0 }
  - text: Gets from lying to sitting over the side of the bed
    options: *ability
  - text: Sits on the side of the bed for 10 s, hands free
    options: *ability
  - text: Rises from a chair within 15 s and stays up for 15 s (hands or an aid allowed)
    options: *ability
  - text: "Observe: stands for 10 s with no aid or support"
    options: *ability
  - text: Transfers between bed and chair in both directions
    options: *ability
  - text: Walks 10 m indoors with nobody standing by (aid allowed)
    options: *ability
  - text: Manages a full flight of stairs
    options: *ability
  - text: Walks outdoors along pavements
    options: *ability
  - text: Walks 10 m indoors with no aid, splint or furniture for support
    options: *ability
  - text: Walks 5 m, retrieves something from the floor and returns
    options: *ability
  - text: Walks outdoors on rough ground such as grass or gravel
    options: *ability
  - text: Gets in and out of a bath or shower and washes, unsupervised
    options: *ability
  - text: Climbs and descends four steps without a rail (aid allowed)
    options: *ability
  - text: Covers 10 m in 4 s without a limp, running or walking fast
    options: *ability
bands:
  - { min: 0, max: 15, label: "Higher totals mean more independent mobility" }
meaningfulChange: Raters agree to within 2 points, so a smaller difference may be measurement error.
notes:
  - The items run roughly from easiest to hardest, so the first no often suggests the next goal.
  - The Modified Rivermead Mobility Index is a different scale, with eight observed items and a total out of 40.
topicIds: [stroke, traumatic-brain-injury, multiple-sclerosis]
