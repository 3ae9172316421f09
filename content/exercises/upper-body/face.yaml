- id: gentle-eye-closure-practice
  name: Gentle eye closure
  category: neurological
  difficulty: 1
  regions: [head]
  technique: Sit with the head level and look down towards your lap with the eyes alone. Keep looking down as you let both lids close slowly, rest for a few seconds, and open them. The cheek and mouth should stay quiet. Screwing the eyes shut teaches other parts of the face to join in.
  holdSec: 3
  reps: 5
  indication: Incomplete recovery from facial palsy, once movement has begun to return; it does not replace lubricating and protecting the eye.
  pose:
    base: sitting
    start: gazeDown 25
    end: eyesClosed 1
    effort: temple down
    view: front
    zoom: face

- id: gentle-eyebrow-raise
  name: Gentle eyebrow raise
  category: neurological
  difficulty: 1
  regions: [head]
  technique: Look straight ahead with the face at rest. Lift both eyebrows slowly, as if mildly surprised, stopping at the height that the weaker side can reach, and let them settle together. Keep the head still and the mouth soft. Straining only raises the strong eyebrow further and may pull the cheek up with it.
  holdSec: 3
  reps: 5
  indication: Lasting forehead weakness after facial palsy, once a flicker of movement has returned.
  pose:
    base: sitting
    end: browRaise 1
    effort: forehead up
    view: front
    zoom: face

- id: small-symmetrical-smile
  name: Small, even smile
  category: neurological
  difficulty: 1
  regions: [head]
  technique: Let the face rest with the lips together and the teeth apart. Think of something pleasant and allow both corners of the mouth to lift slowly, only as far as the weaker side can match. Release completely. Trying harder lets the strong side take over, so make the smile smaller if it pulls across or the eye narrows.
  holdSec: 3
  reps: 5
  indication: Retraining after facial palsy when recovery is incomplete at about three months; not while the face is still flaccid.
  pose:
    base: sitting
    end: smile 1
    effort: cheek up
    view: front
    zoom: face

- id: gentle-lip-rounding
  name: Gentle lip rounding
  category: neurological
  difficulty: 1
  regions: [head]
  technique: Begin with the jaw loose. Draw both corners of the mouth slowly towards the middle, as if about to whisper the word "who", and then let them go. Use very little effort and keep the shape central. If the eye starts to close or the neck tightens, ease back until only the lips are working.
  holdSec: 3
  reps: 5
  indication: Poor lip control for speech and drinking, or synkinesis, after facial palsy; not while the face is still flaccid.
  pose:
    base: sitting
    end: lipsPursed 1
    effort: cheek in
    view: front
    zoom: face
