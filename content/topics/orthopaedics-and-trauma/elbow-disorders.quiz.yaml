- id: tennis-elbow-tendon
  type: mcq
  difficulty: 1
  section: Lateral elbow tendinopathy
  prompt: Which tendon is most often involved in tennis elbow?
  options: [Extensor carpi radialis longus, Extensor carpi ulnaris, Extensor carpi radialis brevis, Flexor digitorum superficialis]
  answerIndex: 2
  explanation: Extensor carpi radialis brevis arises from the lateral epicondyle and steadies the wrist during every grip, which is why gripping hurts. Extensor carpi radialis longus arises higher, from the supracondylar ridge, and is seldom the source.
- id: functional-arc
  type: mcq
  difficulty: 2
  section: The stiff elbow
  prompt: Which arc of elbow flexion allows most daily activities?
  options: [30° to 130°, 0° to 100°, 10° to 110°, 50° to 150°]
  answerIndex: 0
  explanation: Reaching the face needs about 130° of flexion, whereas the last 30° of extension can be replaced by moving the trunk. An arc from 0° to 100° is just as wide, but leaves feeding and grooming difficult.
- id: cannot-make-circle
  type: mcq
  difficulty: 3
  section: Nerve entrapments
  prompt: A patient cannot flex the tips of the thumb and index finger to make a circle, and sensation is normal. Which nerve is affected?
  options: [Posterior interosseous, Deep branch of the ulnar, Superficial radial, Anterior interosseous]
  answerIndex: 3
  explanation: The anterior interosseous nerve supplies flexor pollicis longus and the radial part of flexor digitorum profundus, and serves no skin. A posterior interosseous lesion also spares sensation, but weakens extension of the fingers instead of flexion.
- id: monteggia-definition
  type: mcq
  difficulty: 3
  section: Fractures and dislocation
  prompt: What is the name for a proximal ulnar fracture with dislocation of the radial head?
  options: [Galeazzi injury, Monteggia injury, Terrible triad injury, Pulled elbow]
  answerIndex: 1
  explanation: A Monteggia injury breaks the ulna and dislocates the radius at the elbow. A Galeazzi injury breaks the radius and disrupts the joint at the wrist.
- id: biceps-rupture-loss
  type: mcq
  difficulty: 2
  section: Medial and anterior pain
  prompt: Which movement loses the greatest share of its strength after a distal biceps rupture?
  options: [Flexion of the elbow, Flexion of the shoulder, Supination of the forearm, Pronation of the forearm]
  answerIndex: 2
  explanation: Biceps is the most powerful supinator, so losing its insertion on the radius weakens supination most. Elbow flexion is its more familiar action, but the intact brachialis preserves much of that strength.
- id: injection-one-year
  type: tf
  difficulty: 2
  section: Lateral elbow tendinopathy
  prompt: Corticosteroid injection gives better one-year results for tennis elbow than waiting.
  answerIndex: 1
  explanation: Early relief is followed by more recurrence and a lower rate of recovery at one year.
- id: radial-head-immobilisation
  type: tf
  difficulty: 2
  section: Fractures and dislocation
  prompt: An undisplaced radial head fracture should be immobilised for six weeks.
  answerIndex: 1
  explanation: The fracture is stable and the main risk is stiffness, so active movement starts within days.
- id: cubital-flexion
  type: tf
  difficulty: 1
  section: Nerve entrapments
  prompt: Prolonged elbow flexion aggravates cubital tunnel syndrome.
  answerIndex: 0
  explanation: Flexion narrows the tunnel and stretches the ulnar nerve around the medial epicondyle.
- id: valgus-restraint
  type: tf
  difficulty: 3
  section: Medial and anterior pain
  prompt: The anterior bundle of the ulnar collateral ligament is the elbow's main restraint to valgus during throwing.
  answerIndex: 0
  explanation: It bears the greatest stress in late cocking and early acceleration, which is when injured throwers feel pain.
- id: grip-pain
  type: card
  difficulty: 1
  section: Lateral elbow tendinopathy
  prompt: Why does gripping hurt in tennis elbow?
  explanation: The wrist extensors contract to stop the finger flexors bending the wrist, which loads their origin on the lateral epicondyle.
- id: terrible-triad
  type: card
  difficulty: 3
  section: Fractures and dislocation
  prompt: What makes up the terrible triad of the elbow?
  explanation: Elbow dislocation, radial head fracture and coronoid fracture.
- id: golfers-elbow-tests
  type: card
  difficulty: 1
  section: Medial and anterior pain
  prompt: Which resisted movements provoke golfer's elbow?
  explanation: Wrist flexion and forearm pronation, which load flexor carpi radialis and pronator teres.
