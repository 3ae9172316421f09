# Words that describe a finding. The files of this directory are read in name order.
- id: pain
  isQualifier: true
  patterns:
    - pain, ache, achy, hurt, sore, tender, agony, agonising, discomfort, throb, twinge, niggle, stabbing, burning, cramp, killing, excruciating
- id: sudden
  isQualifier: true
  concern: alarming
  patterns:
    - sudden, suddenly, abrupt, abruptly, out nowhere/blue, without/no warning, acute, acutely, instantly, within seconds/minutes, from nowhere, like switch, on in seconds, in instant
- id: recent
  isQualifier: true
  concern: alarming
  patterns:
    - today, tonight, yesterday, overnight, new, newly, this morning/afternoon/evening, last night, hour/hr/minutes ago, since breakfast/lunch/lunchtime/dinner/morning/waking, last/past hour, few hours, woke up/with, this week, since weekend, within hour, by hour, 1..72 hours, 2..90 minutes after, during session/treatment/class, mid session, halfway through
- id: worsening
  isQualifier: true
  concern: alarming
  patterns:
    - worsening, getting/got/going worse/weaker/downhill/bigger, progressive, progressively, increasing, increasingly, deteriorating, escalating, steadily, rapidly, more and more, worse each/every/and, weaker, much/far/lot worse, keeps building/climbing, more often, gone downhill
- id: severe
  isQualifier: true
  concern: alarming
  patterns:
    - severe, severely, agony, agonising, excruciating, unbearable, worst, terrible, intense, horrendous, awful, extreme, extremely, screaming, horrific, horrible, blinding, splitting, exquisitely, massive, violent, 8..10 10, 8..10 out 10, hugely, enormous, grossly, cries out, crying, writhing, in tears, doubled over/up
- id: difficulty
  isQualifier: true
  patterns:
    - unable, not able/manage, difficulty, difficult, trouble, struggle, hard, hardly, barely, problem, impossible, refuse, fail
- id: reduced
  isQualifier: true
  patterns:
    - loss, lost, lose, reduced, decreased, diminished, altered, absent, gone, poor, impaired, less
- id: abnormal
  isQualifier: true
  patterns:
    - change, odd, strange, funny, weird, different, disturbance, dysfunction, abnormal
- id: bilateral
  isQualifier: true
  patterns:
    - both, bilateral, four limbs
- id: exertion
  isQualifier: true
  patterns:
    - exertion, exertional, effort, exercise, walk, stairs, uphill, hill, climb, hurry, treadmill, bike, mowing, digging, shovelling, running, training
- id: at-rest
  isQualifier: true
  patterns:
    - at rest, resting, watching tv/television, sitting quietly, minimal effort/exertion
- id: inner
  isQualifier: true
  patterns:
    - medial, medially, inner, inside, posteromedial
- id: outer
  isQualifier: true
  patterns:
    - lateral, laterally, outer, outside
- id: front
  isQualifier: true
  patterns:
    - front, anterior, anteriorly
- id: unexplained
  isQualifier: true
  concern: alarming
  patterns:
    - unexplained, unintentional, unintentionally, unintended, without trying/dieting/meaning, no reason, not trying/dieting
