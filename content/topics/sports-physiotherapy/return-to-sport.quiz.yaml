- id: symmetry-calculation
  type: mcq
  difficulty: 2
  section: Physical testing
  prompt: Quadriceps torque is 160 N·m on the injured side and 200 N·m on the other. What is the limb symmetry index?
  options:
  - 125%
  - 80%
  - 40%
  - 90%
  answerIndex: 1
  explanation: The injured value is divided by the uninjured value, so 160 ÷ 200 × 100 = 80%, below the usual 90% criterion. Inverting the ratio gives 125%, which would wrongly make the injured leg the stronger one.
- id: continuum-stage
  type: mcq
  difficulty: 1
  section: A continuum with three stages
  prompt: An injured player joins modified training but is not cleared to compete. Which stage of the continuum is this?
  options:
  - Return to full competition
  - Return to performance
  - Return to sport
  - Return to participation
  answerIndex: 3
  explanation: Return to participation means training or playing in a modified form, below the athlete's goal level. Return to sport is the next stage, reached when the player is back in the chosen sport but not yet performing as desired.
- id: risk-tolerance
  type: mcq
  difficulty: 3
  section: Weighing the risk
  prompt: In the StARRT framework, which factor modifies risk tolerance instead of the risk itself?
  options:
  - An approaching cup final
  - A persistent joint effusion
  - The athlete's playing position
  - The use of protective padding
  answerIndex: 0
  explanation: 'The importance of a match changes how much risk is acceptable, without altering tissue health or the stress applied. Playing position is different: it decides what stresses the tissue will meet, and so changes the risk itself.'
- id: most-chaotic
  type: mcq
  difficulty: 1
  section: From the clinic to the match
  prompt: Which drill belongs latest in field rehabilitation?
  options:
  - Straight runs at a set pace
  - Planned turns around cones
  - Small-sided games against opponents
  - Passing from a standing position
  answerIndex: 2
  explanation: Field rehabilitation moves from control to chaos, and opponents force the unplanned, high-speed decisions of a match. Turns around cones also involve cutting, but the athlete can prepare for each one, so they come earlier.
- id: hesitant-athlete
  type: mcq
  difficulty: 2
  section: Psychological readiness
  prompt: An athlete passes all strength and hop tests but avoids cutting for fear of reinjury. What is the best next step?
  options:
  - A further month of complete rest
  - Graded exposure to cutting drills
  - Immediate return to full matches
  - A repeat scan for reassurance
  answerIndex: 1
  explanation: Practising the feared task in manageable steps builds confidence, which strength and hop tests do not measure. An immediate return to full matches ignores psychological readiness, and demands at full speed the very movement that the athlete is avoiding.
- id: time-alone
  type: tf
  difficulty: 1
  section: Physical testing
  prompt: A grade 5 manual muscle test shows that an athlete has regained enough strength for sport.
  answerIndex: 1
  explanation: Manual testing misses large deficits in strong people, so a dynamometer is needed.
- id: symmetry-overestimates
  type: tf
  difficulty: 2
  section: Where symmetry misleads
  prompt: Weakening of the uninjured leg can make a limb symmetry index look better than the true recovery.
  answerIndex: 0
  explanation: The uninjured leg is the denominator, so its decline raises the index.
- id: hop-hides
  type: tf
  difficulty: 3
  section: Where symmetry misleads
  prompt: An athlete can hop equal distances on both legs despite a persisting deficit at the knee.
  answerIndex: 0
  explanation: The hip and ankle do most of the work of take-off and can compensate.
- id: coach-access
  type: tf
  difficulty: 2
  section: Who decides
  prompt: A team physiotherapist may give a player's clinical details to the coach without the player's consent.
  answerIndex: 1
  explanation: Confidentiality applies in sport as elsewhere, whoever pays the clinician, so the player must agree before clinical details go to a coach.
- id: hop-battery
  type: card
  difficulty: 2
  section: Physical testing
  prompt: Name the four classic single-leg hop tests.
  explanation: Single hop for distance, triple hop, crossover hop and the 6 m timed hop.
- id: starrt-steps
  type: card
  difficulty: 3
  section: Weighing the risk
  prompt: What are the three steps of the StARRT framework?
  explanation: Assess tissue health, assess the stresses of the activity, then compare the resulting risk with risk tolerance.
- id: performance-stage
  type: card
  difficulty: 1
  section: A continuum with three stages
  prompt: What does return to performance mean?
  explanation: The athlete is playing the chosen sport at or above the pre-injury standard.
