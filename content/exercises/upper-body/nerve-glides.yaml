- id: median-nerve-slider
  name: Median nerve slider
  category: mobility
  difficulty: 1
  regions: [elbow, wrist-hand, neck]
  technique: Hold the arm out to the side with the elbow bent and the wrist tipped back, like a waiter with a tray. Straighten the elbow while letting the wrist curl forwards, then reverse both together in an easy rhythm. Do not hold either end or chase a stretch; tingling means that the range is too large.
  reps: 10
  indication: A mechanically sensitive median nerve in carpal tunnel syndrome or settling cervical radiculopathy.
  pose:
    base: standing
    start: shoulderAbd.R 60, shoulderER.R 85, elbowFlex.R 110, supination.R 80, wristExt.R 60, flatHand.R
    end: elbowFlex.R 8, wristFlex.R 55
    tint: wristFlexors.R
    arrow: wrist.R
    view: front
    zoom: upperBody

- id: median-nerve-tensioner
  name: Median nerve tensioner
  category: mobility
  difficulty: 2
  regions: [neck, elbow, wrist-hand]
  technique: Sit with the arm out at shoulder height, the elbow bent and the shoulder low. Straighten the elbow, palm up, point the fingers at the floor and tilt the head away. Touch the first feeling of pull and release at once. Holding the position like a muscle stretch can leave the nerve sore for days.
  reps: 8
  indication: Residual, non-irritable restriction of the median nerve once sliders are easy and there is no neurological deficit.
  pose:
    base: sittingStool
    start: shoulderFlex.R 0, shoulderAbd.R 85, shoulderER.R 85, elbowFlex.R 95, supination.R 80, flatHand.R
    end: elbowFlex.R 0, wristExt.R 70, neckSideLeft 28
    tint: wristFlexors.R biceps.R
    arrow: wrist.R crown
    view: front
    zoom: upperBody

- id: ulnar-nerve-slider
  name: Ulnar nerve slider
  category: mobility
  difficulty: 1
  regions: [elbow, wrist-hand]
  technique: Reach the arm forwards with the elbow straight and the wrist pulled back, as though stopping traffic. Bend the elbow while the wrist and fingers flop forwards, then flow back to the start. One joint gives as the other takes. Keeping the wrist back while the elbow bends tightens the nerve at both places.
  reps: 10
  indication: Gentle nerve excursion in mild cubital tunnel syndrome or after ulnar nerve decompression.
  pose:
    base: standing
    start: shoulderFlex.R 65, shoulderAbd.R 15, elbowFlex.R 0, pronation.R 85, wristExt.R 70, flatHand.R
    end: shoulderFlex.R 45, elbowFlex.R 115, wristFlex.R 60, relaxedHand.R
    tint: elbow.R
    arrow: wrist.R
    zoom: arm.R

- id: ulnar-nerve-tensioner
  name: Ulnar nerve tensioner
  category: mobility
  difficulty: 2
  regions: [elbow, wrist-hand, shoulder]
  technique: Begin with the arm out to the side and the palm facing the floor. Cock the wrist back and fold the elbow, turning the hand so that the palm faces the ceiling beside the ear. Unfold as soon as the inner elbow pulls. Do not shrug, and stop if the little finger stays numb afterwards.
  reps: 6
  indication: Late-stage ulnar nerve mobility in throwers; unsuitable for an irritable or subluxing nerve.
  pose:
    base: standing
    start: shoulderAbd.R 75, shoulderER.R 85, elbowFlex.R 15, pronation.R 85, flatHand.R
    end: shoulderAbd.R 72, elbowFlex.R 130, wristExt.R 72
    tint: elbow.R forearm.R
    arrow: wrist.R
    view: front
    zoom: upperBody

- id: radial-nerve-slider
  name: Radial nerve slider
  category: mobility
  difficulty: 1
  regions: [elbow, wrist-hand, neck]
  technique: Stand with the arm loose and the head tilted away from it. Turn the straight arm inwards and curl the wrist as if taking a tip behind you, while the head tilts towards that shoulder. Swing gently between the two. Getting the head the wrong way round tensions the nerve instead of sliding it.
  reps: 10
  indication: Radial nerve sensitivity that accompanies lateral elbow pain or radial tunnel syndrome.
  pose:
    base: standing
    start: neckSideLeft 22, elbowFlex.R 25
    end: neckSideRight 26, shoulderAbd.R 32, shoulderExt.R 15, shoulderIR.R 85, elbowFlex.R 0, pronation.R 85, wristFlex.R 70
    tint: wristExtensors.R
    arrow: fingers.R crown
    view: front
    zoom: upperBody

- id: median-nerve-glide-at-wrist
  name: Median nerve glide at the wrist
  category: mobility
  difficulty: 1
  regions: [wrist-hand]
  technique: Start with the forearm upright and the hand in a loose fist. Open the fingers, tip the wrist back, and finally take the thumb out to the side. Close up again in the reverse order. Move through the shapes softly, and leave out the later ones if they bring on pins and needles.
  reps: 5
  indication: An adjunct to night splinting in mild carpal tunnel syndrome, where evidence of added benefit is limited, or after release.
  pose:
    base: handRaised
    start: fist.R
    end: flatHand.R, wristExt.R 50, thumbExt.R 35, thumbAbd.R 20
    tint: wrist.R
    arrow: middleTip.R
    view: 55
