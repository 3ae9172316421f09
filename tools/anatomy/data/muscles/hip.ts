import { pickPoint } from '../../model/landmark';
import type { Muscle } from '../../model/types';
import { femur, tibia } from '../bones/leg';
import { ilium, ischium, pubis } from '../bones/pelvis';
import { coccyx, sacrum } from '../bones/spine';
import { listSites } from '../bones/vertebra-levels';
import { leg } from '../envelopes';
import { softTissue } from '../soft-tissue-sites';

export const HIP_MUSCLES: Muscle[] = [
  {
    id: 'psoas-major',
    layer: 'deep',
    view: 'anterior',
    bundles: [
      {
        origin: listSites('bodySide', 'T12', 'L2'),
        insertion: femur.lesserTrochanter,
        bulk: 1.3,
        belly: [0, 0.86],
        via: [
          [4.2, 109, -0.4],
          [6, 100, 1],
          [7.6, 93.6, 4],
          [9, 89, 2],
        ],
      },
      {
        origin: listSites('bodySide', 'L2', 'L5'),
        insertion: femur.lesserTrochanter,
        bulk: 0.9,
        belly: [0, 0.8],
        via: [
          [5, 100.4, 0.6],
          [7.2, 93.6, 3.8],
          [8.8, 89, 1.8],
        ],
      },
    ],
  },
  {
    id: 'iliacus',
    layer: 'deep',
    view: 'anterior',
    bundles: [
      {
        origin: ilium.fossa,
        insertion: femur.lesserTrochanter,
        bulk: 0.75,
        belly: [0, 0.9],
        via: [
          [
            [10.4, 98.6, 4.6],
            [8.9, 99, 1.2],
            [6.2, 98.6, -0.8],
          ],
          [
            [10.4, 93.6, 4],
            [7.8, 93.6, 3.8],
          ],
          [
            [10.8, 89.4, 2.2],
            [9, 89, 1.8],
          ],
        ],
      },
    ],
  },
  {
    id: 'gluteus-maximus',
    layer: 'superficial',
    view: 'posterolateral',
    bundles: [
      {
        origin: [
          ilium.behindPosteriorGlutealLine,
          pickPoint(sacrum.dorsalSurface, 0.1),
          pickPoint(coccyx.lateralBorder, 0.6),
        ],
        insertion: [
          softTissue.iliotibialBand,
          pickPoint(femur.glutealTuberosity, 0.6),
          pickPoint(femur.glutealTuberosity, 1),
        ],
        bulk: 1.7,
        belly: [0.02, 0.9],
        isFlat: true,
        via: [
          [
            [10.6, 101.6, -8],
            [8.4, 96.4, -10.8],
            [5.6, 90, -11.4],
            [3.4, 85, -8.4],
          ],
          [
            [14.6, 95.8, -6],
            [13.4, 90.6, -8.6],
            [11.4, 85.4, -9.4],
            [9.4, 81.6, -7.8],
          ],
        ],
      },
    ],
  },
  {
    id: 'gluteus-medius',
    layer: 'superficial',
    view: 'lateral',
    bundles: [
      {
        origin: ilium.upperGlutealSurface,
        insertion: femur.greaterTrochanterLateral,
        insertionTendonId: 'gluteus-medius-tendon',
        bulk: 0.9,
        belly: [0, 0.8],
        isFlat: true,
        via: [
          [
            [13.8, 98, 2.4],
            [14.5, 99, -1.6],
            [12.4, 99, -5.4],
            [9.4, 97.4, -6.2],
          ],
        ],
      },
    ],
  },
  {
    id: 'gluteus-minimus',
    layer: 'deep',
    view: 'lateral',
    bundles: [
      {
        origin: ilium.lowerGlutealSurface,
        insertion: femur.greaterTrochanterFront,
        bulk: 0.55,
        belly: [0, 0.8],
        isFlat: true,
        via: [
          [
            [12.7, 96, 2],
            [13, 97, -1],
            [11.4, 96, -3.2],
          ],
        ],
      },
    ],
  },
  {
    id: 'tensor-fasciae-latae',
    layer: 'superficial',
    view: 'anterolateral',
    bundles: [
      {
        origin: ilium.anteriorOuterLip,
        insertion: tibia.gerdyTubercle,
        insertionTendonId: 'iliotibial-band',
        bulk: 1,
        tendonRadius: 0.15,
        belly: [0.01, 0.34],
        via: [
          leg.getArc(93, 30, 76, 0.3),
          leg.getArc(83, 54, 86, 0.8),
          leg.getArc(73, 76, 90, 1.15),
          leg.getArc(63, 78, 92, 1.1),
          leg.getArc(53, 72, 88, -0.1),
        ],
      },
    ],
  },
  {
    id: 'piriformis',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: sacrum.pelvicSurface,
        insertion: femur.greaterTrochanterTip,
        bulk: 0.65,
        belly: [0, 0.78],
        via: [
          [
            [7.4, 96, -5.4],
            [7, 93.4, -5.6],
          ],
          [11.6, 93.8, -3.6],
        ],
      },
    ],
  },
  {
    id: 'obturator-internus',
    layer: 'deep',
    view: 'posterior',
    hiddenBones: ['coccyx'],
    bundles: [
      {
        origin: [pubis.innerObturatorMargin, ischium.innerObturatorMargin],
        insertion: femur.greaterTrochanterMedial,
        bulk: 0.35,
        belly: [0, 0.68],
        via: [
          [
            [5, 91, -1.4],
            [4.4, 88.2, -2],
          ],
          [
            [5.4, 90.2, -4.8],
            [5.3, 89.3, -4.8],
          ],
          [9.4, 90.9, -4.3],
        ],
      },
    ],
  },
  {
    id: 'obturator-externus',
    layer: 'deep',
    view: 'anterior',
    bundles: [
      {
        origin: [pubis.outerObturatorMargin, ischium.outerObturatorMargin],
        insertion: femur.trochantericFossa,
        bulk: 0.45,
        belly: [0, 0.72],
        via: [
          [
            [7, 90, 1],
            [7.4, 88, -0.6],
          ],
          [10.8, 89.6, -2.2],
        ],
      },
    ],
  },
  {
    id: 'gemelli',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: ischium.spine,
        insertion: femur.greaterTrochanterMedial,
        bulk: 0.3,
        belly: [0, 0.82],
        via: [[9.2, 91.9, -4.2]],
      },
      {
        origin: ischium.upperTuberosity,
        insertion: femur.greaterTrochanterMedial,
        bulk: 0.3,
        belly: [0, 0.82],
        via: [[9.6, 90, -4.1]],
      },
    ],
  },
  {
    id: 'quadratus-femoris',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: ischium.lateralTuberosity,
        insertion: femur.quadrateTubercle,
        bulk: 0.4,
        isFlat: true,
        via: [
          [
            [10.4, 89.2, -3.9],
            [10.2, 86.4, -3.7],
          ],
        ],
      },
    ],
  },
];
