import { lerpPoints } from '../../geometry/point';
import { pickPoint } from '../../model/landmark';
import type { Bundle, Muscle } from '../../model/types';
import type { Digit } from '../bones/digits';
import {
  capitate,
  FINGERS,
  getHandPoint,
  hamate,
  indexFinger,
  littleFinger,
  middleFinger,
  pisiform,
  ringFinger,
  scaphoid,
  thumb,
  trapezium,
} from '../bones/hand';
import { softTissue } from '../soft-tissue-sites';

/** The two heads of the dorsal interosseous between `finger` and the `neighbour` on its `side`. */
function createDorsalInterosseous(
  finger: Digit,
  side: 'lateral' | 'medial',
  neighbour: Digit,
): Bundle[] {
  const facingSide = side === 'lateral' ? 'medial' : 'lateral';
  return [finger.getSite(side, 0.2, 0.4), neighbour.getSite(facingSide, 0.2, 0.55)].map(
    (origin) => ({
      origin,
      insertion: finger.getSite(side, 1.15),
      bulk: 0.3,
      tendonRadius: 0.12,
      belly: [0, 0.72],
      via: [finger.getPoint(0.75, side, 0.25)],
    }),
  );
}

function createPalmarInterosseous(finger: Digit, side: 'lateral' | 'medial'): Bundle {
  return {
    origin: finger.getSite('flexor', 0.2, 0.4),
    insertion: finger.getSite(side, 1.2),
    bulk: 0.28,
    tendonRadius: 0.11,
    belly: [0, 0.72],
    via: [lerpPoints(finger.getPoint(0.7, side, 0.4), finger.getPoint(0.7, 'flexor', 0.4), 0.45)],
  };
}

export const HAND_MUSCLES: Muscle[] = [
  {
    id: 'abductor-pollicis-brevis',
    layer: 'superficial',
    view: 'anterior',
    bundles: [
      {
        origin: [scaphoid.tubercle, pickPoint(softTissue.flexorRetinaculum, 0.3)],
        insertion: thumb.getSite('lateral', 1.15),
        bulk: 0.45,
        belly: [0.02, 0.86],
        via: [[getHandPoint(3.5, 3.4, 2.1), getHandPoint(2, 4.5, 2.5)]],
      },
    ],
  },
  {
    id: 'flexor-pollicis-brevis',
    layer: 'superficial',
    view: 'anterior',
    bundles: [
      {
        origin: [trapezium.tubercle, pickPoint(softTissue.flexorRetinaculum, 1)],
        insertion: thumb.getSite('lateral', 1.12),
        bulk: 0.38,
        belly: [0.02, 0.86],
        via: [[getHandPoint(2.7, 4.4, 2.2), getHandPoint(1.9, 5.3, 2)]],
      },
    ],
  },
  {
    id: 'opponens-pollicis',
    layer: 'deep',
    view: 'anterior',
    bundles: [
      {
        origin: [trapezium.tubercle, pickPoint(softTissue.flexorRetinaculum, 0.9)],
        insertion: thumb.getSite('lateral', 0.2, 0.85),
        bulk: 0.25,
        via: [[getHandPoint(2.4, 2.7, 1.6), getHandPoint(2.4, 4.6, 1.9)]],
      },
    ],
  },
  {
    id: 'adductor-pollicis',
    layer: 'deep',
    view: 'anterior',
    bundles: [
      {
        origin: middleFinger.getSite('flexor', 0.3, 0.8),
        insertion: thumb.getSite('flexor', 1.12),
        bulk: 0.2,
        belly: [0, 0.88],
      },
      {
        origin: [capitate.palmarSurface, middleFinger.getSite('flexor', 0.28)],
        insertion: thumb.getSite('flexor', 1.12),
        bulk: 0.25,
        belly: [0, 0.88],
      },
    ],
  },
  {
    id: 'abductor-digiti-minimi-of-the-hand',
    layer: 'superficial',
    view: 'anterior',
    bundles: [
      {
        origin: pisiform.palmarSurface,
        insertion: littleFinger.getSite('medial', 1.15),
        bulk: 0.45,
        belly: [0.03, 0.85],
        via: [[getHandPoint(-3.6, 4.8, 0.6), getHandPoint(-2.3, 5, 1.5)]],
      },
    ],
  },
  {
    id: 'opponens-digiti-minimi',
    layer: 'deep',
    view: 'anterior',
    bundles: [
      {
        origin: hamate.hook,
        insertion: littleFinger.getSite('medial', 0.3, 0.82),
        bulk: 0.2,
        via: [[getHandPoint(-2.4, 3.5, 1), getHandPoint(-2.2, 5.6, 1.1)]],
      },
    ],
  },
  {
    id: 'lumbricals-of-the-hand',
    layer: 'deep',
    view: 'anterior',
    bundles: FINGERS.map((finger, index): Bundle => ({
      origin: pickPoint(softTissue.flexorDigitorumProfundus, index / 3),
      insertion: finger.getSite('lateral', 1.4),
      bulk: 0.22,
      tendonRadius: 0.1,
      belly: [0, 0.72],
      via: [
        lerpPoints(finger.getPoint(0.8, 'lateral', 0.9), finger.getPoint(0.8, 'flexor', 1.1), 0.5),
      ],
    })),
  },
  {
    id: 'dorsal-interossei-of-the-hand',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      ...createDorsalInterosseous(indexFinger, 'lateral', thumb),
      ...createDorsalInterosseous(middleFinger, 'lateral', indexFinger),
      ...createDorsalInterosseous(middleFinger, 'medial', ringFinger),
      ...createDorsalInterosseous(ringFinger, 'medial', littleFinger),
    ],
  },
  {
    id: 'palmar-interossei',
    layer: 'deep',
    view: 'anterior',
    bundles: [
      createPalmarInterosseous(indexFinger, 'medial'),
      createPalmarInterosseous(ringFinger, 'lateral'),
      createPalmarInterosseous(littleFinger, 'lateral'),
    ],
  },
];
