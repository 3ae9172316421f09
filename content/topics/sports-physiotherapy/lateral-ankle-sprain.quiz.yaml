- id: inversion-predominance
  type: mcq
  difficulty: 1
  section: The ligaments and how they fail
  prompt: Which feature helps to make eversion sprains of the ankle much rarer than inversion sprains?
  options:
    - The long medial malleolus
    - The long lateral malleolus
    - A thin, elastic deltoid ligament
    - A broad, strong Achilles tendon
  answerIndex: 1
  explanation: The lateral malleolus reaches further down than the medial and blocks eversion, helped by the very strong deltoid ligament. The medial malleolus is the shorter one, so it offers little bony resistance when the foot rolls into inversion.
- id: persistent-deep-pain
  type: mcq
  difficulty: 2
  section: When progress stalls
  prompt: Eight weeks after an ankle sprain, an athlete still has a deep ache, catching and recurrent swelling. What is the likeliest cause?
  options:
    - Superficial peroneal nerve traction
    - Functional ankle instability
    - Peroneal tendon dislocation
    - Talar osteochondral lesion
  answerIndex: 3
  explanation: Deep pain, catching and repeated effusion point to damage to the joint surface of the talus, which radiographs can miss and MRI shows. A dislocating peroneal tendon can also click, but it snaps superficially behind the malleolus on resisted eversion.
- id: high-sprain
  type: mcq
  difficulty: 2
  section: Injuries that mimic a sprain
  prompt: A rugby player's dorsiflexed foot is twisted outwards. He has pain above the front of the ankle and cannot push off. What is most likely?
  options:
  - Injury to the syndesmosis
  - Calcaneofibular tear
  - Fifth metatarsal base fracture
  - Plantar fascia rupture
  answerIndex: 0
  explanation: External rotation of the dorsiflexed talus forces the tibia and fibula apart, injuring the ligaments that join them above the joint line. A calcaneofibular tear follows inversion and is tender below the lateral malleolus.
- id: delayed-examination
  type: mcq
  difficulty: 3
  section: Examination and grading
  prompt: When is clinical examination most accurate for diagnosing an acute lateral ankle ligament rupture?
  options:
  - Two to three hours after injury
  - About twelve hours after injury
  - Four to five days after injury
  - On the morning after the injury
  answerIndex: 2
  explanation: By four to five days the diffuse pain has eased, bruising has appeared and the anterior drawer test can be trusted. On the morning after the injury, pain and muscle guarding still hide laxity.
- id: functional-instability
  type: mcq
  difficulty: 3
  section: Chronic ankle instability and prevention
  prompt: A netball player's ankle still gives way 14 months after a sprain, but ligament tests are normal. What is the first-line treatment?
  options:
  - Surgical repair of the ligaments
  - Progressive balance and strength training
  - Six weeks in a walking boot
  - A course of pulsed ultrasound
  answerIndex: 1
  explanation: Giving way without laxity is functional instability, a problem of proprioception, strength and postural control that responds to training. Surgical repair is kept for mechanical laxity that persists after three to six months of rehabilitation.
- id: brace-weakening
  type: tf
  difficulty: 2
  section: Chronic ankle instability and prevention
  prompt: Wearing a brace for sport in the year after an ankle sprain has been shown to weaken the ankle.
  answerIndex: 1
  explanation: Neither a brace nor tape has been shown to weaken the ankle. Both reduce recurrence, and are used alongside balance training.
- id: functional-treatment
  type: tf
  difficulty: 1
  section: Early management
  prompt: After a lateral ankle sprain, early supported weight bearing restores activity sooner than several weeks in a cast.
  answerIndex: 0
  explanation: A brace with early walking and exercise protects the healing ligament while limiting the stiffness and weakness that follow weeks in a cast.
- id: talar-tilt
  type: tf
  difficulty: 2
  section: Examination and grading
  prompt: The talar tilt test with the ankle in neutral mainly stresses the calcaneofibular ligament.
  answerIndex: 0
  explanation: In neutral this ligament is the main restraint to inversion of the heel.
- id: peroneal-reflex
  type: tf
  difficulty: 3
  section: Rebuilding the ankle
  prompt: The peroneal reflex is normally fast enough by itself to stop a sudden inversion on landing.
  answerIndex: 1
  explanation: The ligament is loaded before useful reflex force develops, so foot position and muscle activity before landing matter more.
- id: ottawa-sites
  type: card
  difficulty: 2
  section: Ruling out a fracture
  prompt: Which four bony sites are palpated in the Ottawa ankle and foot rules?
  explanation: The posterior edge or tip of each malleolus (distal 6 cm), the base of the fifth metatarsal and the navicular.
- id: grade-three
  type: card
  difficulty: 1
  section: Examination and grading
  prompt: What is a grade III lateral ankle sprain?
  explanation: A complete tear, often of both the anterior talofibular and calcaneofibular ligaments, with clear laxity and marked swelling.
- id: prevent-recurrence
  type: card
  difficulty: 1
  section: Chronic ankle instability and prevention
  prompt: Which two measures reduce the recurrence of ankle sprains?
  explanation: Balance training, and external support with a brace or tape during sport.
