import { pickPoint } from '../../model/landmark';
import type { Bundle, Muscle } from '../../model/types';
import { humerus, radialShaft, radius, ulna } from '../bones/arm';
import { FINGERS, getHandPoint, indexFinger, pisiform, thumb } from '../bones/hand';
import { arm } from '../envelopes';
import { softTissue } from '../soft-tissue-sites';

const COMMON_FLEXOR_ORIGIN = {
  origin: humerus.medialEpicondyle,
  originTendonId: 'common-flexor-tendon',
};

export const FOREARM_FLEXORS: Muscle[] = [
  {
    id: 'pronator-teres',
    layer: 'superficial',
    view: 'anterior',
    bundles: [
      {
        origin: humerus.medialSupracondylarRidge,
        insertion: radius.midLateralSurface,
        bulk: 0.6,
        belly: [0.03, 0.85],
        via: [
          arm.getCurve(0, [109.5, -22], [107.5, -52]),
          arm.getCurve(-0.5, [104, 25], [102.5, 0]),
        ],
      },
      {
        origin: ulna.coronoidProcess,
        insertion: radius.midLateralSurface,
        bulk: 0.25,
        belly: [0.05, 0.8],
        via: [arm.getPoint(104, 0, -1.1)],
      },
    ],
  },
  {
    id: 'flexor-carpi-radialis',
    layer: 'superficial',
    view: 'anterior',
    bundles: [
      {
        ...COMMON_FLEXOR_ORIGIN,
        insertion: indexFinger.getSite('flexor', 0.1),
        bulk: 0.6,
        belly: [0.07, 0.56],
        via: [arm.getArc(105, -58, -14), arm.getArc(96, -12, 28), getHandPoint(1.1, -1, 1.5)],
      },
    ],
  },
  {
    id: 'palmaris-longus',
    layer: 'superficial',
    view: 'anterior',
    bundles: [
      {
        ...COMMON_FLEXOR_ORIGIN,
        insertion: softTissue.palmarAponeurosis,
        bulk: 0.5,
        tendonRadius: 0.13,
        belly: [0.06, 0.42],
        via: [
          arm.getArc(105, -80, -54, 0.1),
          arm.getArc(96, -40, -18, 0.1),
          getHandPoint(0, -1, 1.8),
          [getHandPoint(0.3, 2.4, 2), getHandPoint(-0.4, 2.4, 2)],
        ],
      },
    ],
  },
  {
    id: 'flexor-carpi-ulnaris',
    layer: 'superficial',
    view: 'anteromedial',
    bundles: [
      {
        ...COMMON_FLEXOR_ORIGIN,
        insertion: pisiform.palmarSurface,
        bulk: 0.6,
        belly: [0.08, 0.8],
        via: [arm.getArc(104, -120, -78, -0.1), arm.getArc(95, -100, -52, -0.1)],
      },
      {
        origin: ulna.medialOlecranon,
        insertion: pisiform.palmarSurface,
        bulk: 0.45,
        belly: [0.04, 0.76],
        via: [arm.getArc(103, -155, -108, -0.3), arm.getArc(95, -125, -85, -0.2)],
      },
    ],
  },
  {
    id: 'flexor-digitorum-superficialis',
    layer: 'superficial',
    view: 'anterior',
    bundles: [
      ...FINGERS.map((finger, index): Bundle => ({
        ...COMMON_FLEXOR_ORIGIN,
        insertion: finger.getSite('flexor', 2.45),
        bulk: 0.5,
        tendonRadius: 0.17,
        belly: [0.05, 0.54],
        via: [
          arm.getPoint(104, -25 - index * 18, -0.9),
          arm.getPoint(95, 25 - index * 28, -0.5),
          getHandPoint(0.55 - index * 0.45, 0, 1.3),
          getHandPoint(0.6 - index * 0.45, 3, 1.2),
          finger.getPoint(0.95, 'flexor', 0.4),
          finger.getPoint(1.9, 'flexor', 0.25),
        ],
      })),
      {
        origin: radius.anteriorBorder,
        insertion: indexFinger.getSite('flexor', 2.45),
        bulk: 0.3,
        tendonRadius: 0.15,
        belly: [0, 0.4],
        via: [
          arm.getArc(95, 10, 50, -0.6),
          getHandPoint(0.55, 0, 1.3),
          getHandPoint(0.6, 3, 1.2),
          indexFinger.getPoint(0.95, 'flexor', 0.4),
          indexFinger.getPoint(1.9, 'flexor', 0.25),
        ],
      },
    ],
  },
  {
    id: 'flexor-digitorum-profundus',
    layer: 'deep',
    view: 'anterior',
    bundles: FINGERS.map((finger, index): Bundle => ({
      origin: pickPoint(ulna.anteriorSurface, index / 3),
      insertion: finger.getSite('flexor', 3.25),
      bulk: 0.5,
      tendonRadius: 0.15,
      belly: [0, 0.4],
      via: [
        arm.getPoint(98, -5 - index * 28, -1.1),
        getHandPoint(0.5 - index * 0.45, -1, 1.2),
        getHandPoint(0.6 - index * 0.45, 3, 0.9),
        finger.getPoint(0.95, 'flexor'),
        finger.getPoint(2, 'flexor'),
        finger.getPoint(2.9, 'flexor'),
      ],
    })),
  },
  {
    id: 'flexor-pollicis-longus',
    layer: 'deep',
    view: 'anterior',
    bundles: [
      {
        origin: radius.anteriorSurface,
        insertion: thumb.getSite('flexor', 2.25),
        bulk: 0.45,
        tendonRadius: 0.16,
        belly: [0, 0.5],
        via: [
          radialShaft.getArc(96, -35, 45, 0.6),
          getHandPoint(1.1, -1, 1.3),
          getHandPoint(1.2, 2.6, 1),
          thumb.getPoint(0.95, 'flexor'),
          thumb.getPoint(1.9, 'flexor'),
        ],
      },
    ],
  },
  {
    id: 'pronator-quadratus',
    layer: 'deep',
    view: 'anterior',
    bundles: [
      {
        origin: ulna.distalAnteriorSurface,
        insertion: radius.distalAnteriorSurface,
        bulk: 0.12,
        isFlat: true,
        via: [
          [
            [28.5, 92.8, 0.8],
            [29.5, 88.6, 1.6],
          ],
        ],
      },
    ],
  },
];
