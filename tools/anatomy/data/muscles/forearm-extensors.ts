import { pickPoint } from '../../model/landmark';
import type { Bundle, Muscle } from '../../model/types';
import { humerus, radialShaft, radius, ulna } from '../bones/arm';
import {
  FINGERS,
  getHandPoint,
  indexFinger,
  littleFinger,
  middleFinger,
  thumb,
} from '../bones/hand';
import { arm } from '../envelopes';

const COMMON_EXTENSOR_ORIGIN = {
  origin: humerus.lateralEpicondyle,
  originTendonId: 'common-extensor-tendon',
};

export const FOREARM_EXTENSORS: Muscle[] = [
  {
    id: 'brachioradialis',
    layer: 'superficial',
    view: 'anterolateral',
    bundles: [
      {
        origin: humerus.upperSupracondylarRidge,
        insertion: radius.styloidProcess,
        bulk: 0.95,
        belly: [0, 0.68],
        via: [
          arm.getArc(111, 15, 72, 0.4),
          arm.getArc(101, 28, 76, 0.1),
          arm.getArc(93, 66, 84, -0.1),
        ],
      },
    ],
  },
  {
    id: 'extensor-carpi-radialis-longus',
    layer: 'superficial',
    view: 'posterolateral',
    bundles: [
      {
        origin: humerus.lowerSupracondylarRidge,
        insertion: indexFinger.getSite('extensor', 0.1),
        bulk: 0.7,
        belly: [0, 0.46],
        via: [
          arm.getArc(110, 70, 108, 0.5),
          arm.getArc(101, 78, 104, 0.1),
          arm.getPoint(93, 112, -0.2),
          getHandPoint(1.5, -0.8, -1.1),
        ],
      },
    ],
  },
  {
    id: 'extensor-carpi-radialis-brevis',
    layer: 'superficial',
    view: 'posterior',
    bundles: [
      {
        ...COMMON_EXTENSOR_ORIGIN,
        insertion: middleFinger.getSite('extensor', 0.1),
        bulk: 0.55,
        belly: [0.09, 0.62],
        via: [
          arm.getArc(105, 100, 132),
          arm.getArc(97, 102, 138, -0.1),
          getHandPoint(0.8, -0.8, -1.2),
        ],
      },
    ],
  },
  {
    id: 'extensor-digitorum',
    layer: 'superficial',
    view: 'posterior',
    bundles: FINGERS.map((finger, index): Bundle => ({
      ...COMMON_EXTENSOR_ORIGIN,
      insertion: finger.getSite('extensor', 3.2),
      bulk: 0.45,
      tendonRadius: 0.16,
      belly: [0.06, 0.48],
      via: [
        arm.getPoint(105, 134 + index * 9, -0.1),
        arm.getPoint(96, 146 + index * 13, -0.1),
        getHandPoint(0.3 - index * 0.35, 0, -1.3),
        finger.getPoint(0.95, 'extensor'),
        finger.getPoint(1.5, 'extensor', 0),
        finger.getPoint(2, 'extensor', 0.1),
      ],
    })),
  },
  {
    id: 'extensor-digiti-minimi',
    layer: 'superficial',
    view: 'posterior',
    bundles: [
      {
        ...COMMON_EXTENSOR_ORIGIN,
        insertion: littleFinger.getSite('extensor', 1.5),
        bulk: 0.32,
        tendonRadius: 0.14,
        belly: [0.08, 0.58],
        via: [
          arm.getPoint(105, 172),
          arm.getPoint(96, 204),
          getHandPoint(-1.2, 0, -1.2),
          littleFinger.getPoint(0.9, 'extensor'),
        ],
      },
    ],
  },
  {
    id: 'extensor-carpi-ulnaris',
    layer: 'superficial',
    view: 'posterior',
    bundles: [
      {
        ...COMMON_EXTENSOR_ORIGIN,
        insertion: littleFinger.getSite('medial', 0.1),
        bulk: 0.5,
        belly: [0.09, 0.72],
        via: [
          arm.getArc(105, 172, 208, -0.2),
          arm.getArc(96, 208, 244, -0.2),
          getHandPoint(-2.1, -0.6, -1.2),
        ],
      },
    ],
  },
  {
    id: 'supinator',
    layer: 'deep',
    view: 'posterolateral',
    bundles: [
      {
        origin: [pickPoint(humerus.lateralEpicondyle, 1), ulna.supinatorCrest],
        insertion: radius.upperLateralSurface,
        bulk: 0.2,
        isFlat: true,
        via: [
          radialShaft.getCurve(0.7, [110.5, 120], [107, 160], [104.5, 180]),
          radialShaft.getCurve(0.55, [109, 70], [106, 90], [103, 115]),
        ],
      },
    ],
  },
  {
    id: 'abductor-pollicis-longus',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: [radius.middlePosteriorSurface, ulna.upperPosteriorSurface],
        insertion: thumb.getSite('extensor', 0.12),
        bulk: 0.4,
        tendonRadius: 0.16,
        belly: [0, 0.62],
        via: [
          arm.getArc(96, 135, 175, -0.6),
          arm.getArc(91.5, 100, 122, 0.2),
          getHandPoint(2.6, 0, 0.3),
        ],
      },
    ],
  },
  {
    id: 'extensor-pollicis-brevis',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: radius.distalPosteriorSurface,
        insertion: thumb.getSite('extensor', 1.2),
        bulk: 0.32,
        tendonRadius: 0.14,
        belly: [0, 0.45],
        via: [
          arm.getPoint(90.5, 128, 0.1),
          getHandPoint(2.6, 0, -0.3),
          thumb.getPoint(0.4, 'extensor'),
          thumb.getPoint(0.9, 'extensor'),
        ],
      },
    ],
  },
  {
    id: 'extensor-pollicis-longus',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: ulna.middlePosteriorSurface,
        insertion: thumb.getSite('extensor', 2.2),
        bulk: 0.38,
        tendonRadius: 0.14,
        belly: [0, 0.42],
        via: [
          arm.getPoint(93, 180, -0.6),
          getHandPoint(0.7, -0.6, -1.3),
          thumb.getPoint(0.7, 'extensor', 0.3),
          thumb.getPoint(1.8, 'extensor'),
        ],
      },
    ],
  },
  {
    id: 'extensor-indicis',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: ulna.distalPosteriorSurface,
        insertion: indexFinger.getSite('extensor', 1.4),
        bulk: 0.32,
        tendonRadius: 0.13,
        belly: [0, 0.4],
        via: [
          arm.getPoint(90, 200, -0.4),
          getHandPoint(0, 0.5, -1.1),
          indexFinger.getPoint(0.9, 'extensor'),
        ],
      },
    ],
  },
];
