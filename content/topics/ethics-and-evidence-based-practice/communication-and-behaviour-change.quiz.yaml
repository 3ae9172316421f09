- id: identify-stage
  type: mcq
  difficulty: 2
  section: Stages of change
  prompt: A patient says, "I know exercise would help and I may start in a few months, but I'm not sure." Which stage of change is this?
  options:
  - Precontemplation
  - Contemplation
  - Preparation
  - Maintenance
  answerIndex: 1
  explanation: Considering change within the next few months while remaining ambivalent is contemplation. Preparation would mean intending to act within a month and making a specific plan, while in precontemplation there is no intention to change.
- id: efficacy-source
  type: mcq
  difficulty: 2
  section: Finding the barrier
  prompt: What is the strongest source of self-efficacy?
  options:
  - Encouragement from a clinician
  - Watching others succeed
  - Reading about the benefits
  - Having succeeded at the task oneself
  answerIndex: 3
  explanation: Succeeding at the task, which Bandura called mastery experience, is the most convincing evidence that one can do it. Encouragement from a clinician also builds confidence, but is weaker and is quickly undone by a failed attempt.
- id: check-understanding
  type: mcq
  difficulty: 1
  section: Explaining without harming
  prompt: What is the best way to check that a patient has understood a home exercise?
  options:
  - Ask them to demonstrate the exercise
  - Ask whether they understand
  - Give them a leaflet
  - Repeat the instructions slowly
  answerIndex: 0
  explanation: A demonstration is a form of teach-back, showing what was really understood and letting errors be corrected at once. Asking whether the patient understands nearly always produces a yes, which may only be polite.
- id: opportunity-barrier
  type: mcq
  difficulty: 2
  section: Finding the barrier
  prompt: A patient is able and keen to walk but has nowhere safe to do so. In COM-B, what is lacking?
  options:
  - Physical capability
  - Reflective motivation
  - Physical opportunity
  - Psychological capability
  answerIndex: 2
  explanation: Having nowhere safe to walk is a barrier in the environment, so physical opportunity is lacking. Physical capability refers to the person's own strength and skill, and this patient is already able, so more training would not help.
- id: reflective-reply
  type: mcq
  difficulty: 3
  section: Motivational interviewing
  prompt: A patient says that he wants to be fitter but hates gyms. Which reply best fits motivational interviewing?
  options:
  - You will get worse unless you make the effort
  - You want a way to get fit that suits you
  - Everyone enjoys the gym once they start
  - You should go three times a week
  answerIndex: 1
  explanation: Saying that he wants a way to get fit that suits him is a reflection, which acknowledges his objection and highlights his own wish to change. Warning that he will get worse argues for change and invites him to argue back.
- id: nocebo
  type: tf
  difficulty: 1
  section: Explaining without harming
  prompt: Alarming explanations from a clinician can increase a patient's pain.
  answerIndex: 0
  explanation: Negative expectations can amplify pain and disability. This is the nocebo effect, and patients may remember a careless phrase for years.
- id: more-exercises
  type: tf
  difficulty: 1
  section: Turning intention into habit
  prompt: Prescribing more home exercises usually improves adherence.
  answerIndex: 1
  explanation: Short programmes are more likely to be remembered and done correctly.
- id: clinician-argues
  type: tf
  difficulty: 2
  section: Motivational interviewing
  prompt: In motivational interviewing, the clinician supplies the arguments for change.
  answerIndex: 1
  explanation: The aim is to draw out the patient's own reasons, since being argued with provokes resistance.
- id: maintenance-time
  type: tf
  difficulty: 3
  section: Stages of change
  prompt: In the transtheoretical model, maintenance begins after six months of sustained change.
  answerIndex: 0
  explanation: The first six months are the action stage, although the boundary is a convention.
- id: oars
  type: card
  difficulty: 1
  section: Motivational interviewing
  prompt: What does OARS stand for in motivational interviewing?
  explanation: Open questions, affirmations, reflections and summaries.
- id: alliance
  type: card
  difficulty: 2
  section: Listening and the therapeutic alliance
  prompt: What are the three parts of the therapeutic alliance?
  explanation: Agreement on goals, agreement on tasks and a personal bond.
- id: spikes
  type: card
  difficulty: 3
  section: Shared decisions and difficult news
  prompt: What are the steps of SPIKES for giving bad news?
  explanation: Setting, perception, invitation, knowledge, emotion and strategy.
