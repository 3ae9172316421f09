import { sliceLandmark } from '../../model/landmark';
import type { Muscle } from '../../model/types';
import { humerus, radius, ulna } from '../bones/arm';
import { scapula } from '../bones/shoulder-girdle';
import { arm } from '../envelopes';

export const UPPER_ARM_MUSCLES: Muscle[] = [
  {
    id: 'biceps-brachii',
    layer: 'superficial',
    view: 'anterior',
    bundles: [
      {
        origin: scapula.supraglenoidTubercle,
        insertion: radius.tuberosity,
        originTendonId: 'long-head-of-biceps-tendon',
        insertionTendonId: 'distal-biceps-tendon',
        bulk: 1.3,
        belly: [0.34, 0.84],
        via: [
          [17.8, 145.2, -0.9],
          [19.1, 143.2, 0.6],
          [19.4, 138.5, 0.1],
          arm.getArc(131, -5, 42, -0.7),
          arm.getArc(123, -10, 50, 0.1),
          arm.getArc(116, -10, 25, 0.3),
          [24.2, 111, 0],
        ],
      },
      {
        origin: scapula.coracoidTip,
        insertion: radius.tuberosity,
        insertionTendonId: 'distal-biceps-tendon',
        bulk: 1.3,
        belly: [0.2, 0.82],
        via: [
          arm.getArc(133, -55, -5, -0.7),
          arm.getArc(123, -65, 0, 0.1),
          arm.getArc(116, -40, 0, 0.3),
          [24, 111, 0],
        ],
      },
    ],
  },
  {
    id: 'brachialis',
    layer: 'deep',
    view: 'anterior',
    bundles: [
      {
        origin: humerus.anteriorShaft,
        insertion: ulna.tuberosity,
        bulk: 0.75,
        belly: [0, 0.88],
        isFlat: true,
        via: [arm.getArc(121, 105, -100, -0.9), arm.getArc(114, 50, -65, -0.5)],
      },
    ],
  },
  {
    id: 'coracobrachialis',
    layer: 'deep',
    view: 'anterior',
    bundles: [
      {
        origin: scapula.coracoidTip,
        insertion: humerus.medialShaft,
        bulk: 0.7,
        belly: [0.08, 0.95],
        via: [[17.2, 136, -0.2]],
      },
    ],
  },
  {
    id: 'triceps-brachii',
    layer: 'superficial',
    view: 'posterior',
    bundles: [
      {
        origin: scapula.infraglenoidTubercle,
        insertion: sliceLandmark(ulna.olecranon, 0.4, 1),
        bulk: 1.4,
        belly: [0.06, [0.6, 0.88]],
        via: [arm.getArc(131, 175, 265, -0.2), arm.getArc(121, 176, 255, -0.1)],
      },
      {
        origin: humerus.aboveRadialGroove,
        insertion: sliceLandmark(ulna.olecranon, 0, 0.6),
        bulk: 1.2,
        belly: [0.03, [0.86, 0.56]],
        via: [arm.getArc(129, 98, 184, -0.3), arm.getArc(120, 108, 186, -0.1)],
      },
      {
        origin: humerus.belowRadialGroove,
        insertion: ulna.olecranon,
        bulk: 0.55,
        belly: [0.03, [0.92, 0.62, 0.92]],
        isFlat: true,
        via: [arm.getArc(122, 100, 275, -1.2), arm.getArc(116, 105, 255, -0.7)],
      },
    ],
  },
  {
    id: 'anconeus',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: humerus.backOfLateralEpicondyle,
        insertion: ulna.lateralOlecranon,
        bulk: 0.25,
        belly: [0.12, 1],
        via: [
          [
            [24.9, 112.2, -4.5],
            [25.8, 109.4, -4.1],
          ],
        ],
      },
    ],
  },
];
