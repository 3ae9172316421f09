- id: duchenne-inheritance
  type: mcq
  difficulty: 1
  section: Duchenne muscular dystrophy
  prompt: How is Duchenne muscular dystrophy inherited?
  options: [Autosomal dominant, Autosomal recessive, X-linked recessive, Through mitochondria]
  answerIndex: 2
  explanation: The dystrophin gene lies on the X chromosome, so boys are affected and each son of a carrier has a one in two chance. Autosomal recessive inheritance, which affects both sexes equally, is the pattern of spinal muscular atrophy.
- id: suitable-exercise
  type: mcq
  difficulty: 2
  section: Exercise and contracture
  prompt: Which activity is most suitable for a seven-year-old with Duchenne muscular dystrophy?
  options: [Gentle swimming with rests, Downhill walking, Weighted squats, Trampoline jumping]
  answerIndex: 0
  explanation: Gentle swimming is submaximal and involves little eccentric load, so it limits disuse without damaging muscle. Downhill walking feels easy, but makes the quadriceps work while lengthening, which tears fibres that lack dystrophin.
- id: atrophy-type
  type: mcq
  difficulty: 2
  section: Spinal muscular atrophy
  prompt: A child with untreated spinal muscular atrophy learned to sit alone but has never walked. Which type is this?
  options: [Type 1, Type 2, Type 3, Type 4]
  answerIndex: 1
  explanation: The types are defined by the best milestone reached without treatment, and sitting without ever walking is type 2. A child with type 3 does learn to walk, even if that is later lost, while type 1 never sits.
- id: lordosis-purpose
  type: mcq
  difficulty: 3
  section: Duchenne muscular dystrophy
  prompt: A boy with Duchenne muscular dystrophy stands with a marked lordosis. Weakness of which muscles is he compensating for?
  options: [Ankle dorsiflexors, Hip adductors, Neck flexors, Hip extensors]
  answerIndex: 3
  explanation: Leaning the trunk back puts the line of gravity behind the hips, so that they stay extended despite weak hip extensors. Weak ankle dorsiflexors would cause foot drop in swing, and give no reason to arch the back.
- id: floppy-alert-infant
  type: mcq
  difficulty: 3
  section: Spinal muscular atrophy
  prompt: An alert three-month-old is very floppy, with absent reflexes and a flickering tongue. Where is the likely lesion?
  options: [Cerebral white matter, Anterior horn cells, Neuromuscular junction, Muscle fibre membrane]
  answerIndex: 1
  explanation: Weakness with absent reflexes and tongue fasciculation in an alert baby indicates loss of anterior horn cells, as in type 1 spinal muscular atrophy. Disease of the muscle fibre can also make a baby floppy, but does not cause fasciculation.
- id: large-calves
  type: tf
  difficulty: 1
  section: Duchenne muscular dystrophy
  prompt: The large calves of Duchenne muscular dystrophy show that those muscles are unaffected.
  answerIndex: 1
  explanation: The muscle is diseased, and much of its bulk comes to consist of fat and fibrous tissue.
- id: steroid-benefit
  type: tf
  difficulty: 1
  section: Course and medical care
  prompt: Corticosteroids prolong walking in Duchenne muscular dystrophy.
  answerIndex: 0
  explanation: They slow the loss of strength, although they also cause weight gain and fragile bones.
- id: daytime-orthoses
  type: tf
  difficulty: 3
  section: Exercise and contracture
  prompt: A boy with Duchenne muscular dystrophy who walks on his toes should wear rigid ankle-foot orthoses for walking.
  answerIndex: 1
  explanation: Toe walking helps to stabilise his weak knees. Orthoses are worn at night during the walking years.
- id: scoliosis-timing
  type: tf
  difficulty: 2
  section: Exercise and contracture
  prompt: Scoliosis in Duchenne muscular dystrophy progresses fastest after walking is lost.
  answerIndex: 0
  explanation: Full-time sitting with a weak trunk often coincides with the adolescent growth spurt.
- id: gowers-sign
  type: card
  difficulty: 1
  section: Duchenne muscular dystrophy
  prompt: What is Gowers' sign?
  explanation: Rising from the floor by pushing the hands up the thighs, because the hip and knee extensors are weak.
- id: becker-difference
  type: card
  difficulty: 2
  section: Course and medical care
  prompt: How does Becker muscular dystrophy differ from Duchenne?
  explanation: Some functional dystrophin is present, so weakness progresses more slowly and walking continues beyond 16 years.
- id: early-contractures
  type: card
  difficulty: 2
  section: Exercise and contracture
  prompt: Which structures tighten first in Duchenne muscular dystrophy?
  explanation: The plantar flexors, hip flexors, iliotibial bands and hamstrings.
