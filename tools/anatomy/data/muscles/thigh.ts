import { pickPoint } from '../../model/landmark';
import type { Muscle } from '../../model/types';
import { femoralShaft, femur, fibula, patella, tibia } from '../bones/leg';
import { ilium, ischium, pubis } from '../bones/pelvis';
import { leg } from '../envelopes';

const HAMSTRING_ORIGIN = {
  origin: ischium.tuberosity,
  originTendonId: 'proximal-hamstring-tendon',
};

export const THIGH_MUSCLES: Muscle[] = [
  {
    id: 'sartorius',
    layer: 'superficial',
    view: 'anteromedial',
    bundles: [
      {
        origin: ilium.anteriorSuperiorSpine,
        insertion: pickPoint(tibia.pesAnserinus, 0.1),
        insertionTendonId: 'pes-anserinus',
        bulk: 0.55,
        belly: [0.03, 0.86],
        isFlat: true,
        via: [
          leg.getArc(87, -10, 12, 0.3),
          leg.getArc(74, -56, -30, 0.3),
          leg.getArc(60, -104, -76, 0.9),
          leg.getArc(51, -116, -92, 0.6),
          leg.getArc(45.5, -86, -60, -0.6),
        ],
      },
    ],
  },
  {
    id: 'rectus-femoris',
    layer: 'superficial',
    view: 'anterior',
    bundles: [
      {
        origin: ilium.anteriorInferiorSpine,
        insertion: patella.base,
        insertionTendonId: 'quadriceps-tendon',
        bulk: 1.5,
        belly: [0.07, 0.82],
        via: [
          leg.getArc(85, -6, 44, -0.9),
          leg.getArc(72, -22, 36, -0.2),
          leg.getArc(60, -14, 20, -0.1),
        ],
      },
    ],
  },
  {
    id: 'vastus-lateralis',
    layer: 'superficial',
    view: 'anterolateral',
    bundles: [
      {
        origin: femur.upperLateralLip,
        insertion: patella.lateralBorder,
        insertionTendonId: 'quadriceps-tendon',
        bulk: 1.3,
        belly: [0.03, 0.9],
        isFlat: true,
        via: [
          leg.getArc(79, 30, 135, -0.7),
          leg.getArc(66, 22, 130, -0.4),
          leg.getArc(58, 20, 118, -0.4),
        ],
      },
    ],
  },
  {
    id: 'vastus-medialis',
    layer: 'superficial',
    view: 'anteromedial',
    bundles: [
      {
        origin: femur.spiralLine,
        insertion: patella.medialBorder,
        insertionTendonId: 'quadriceps-tendon',
        bulk: 1.5,
        belly: [0.03, 0.94],
        skew: 1.7,
        via: [
          leg.getArc(73, -8, -65, -2),
          leg.getArc(62, -8, -88, -0.6),
          leg.getArc(56.5, -14, -80, -0.2),
        ],
      },
    ],
  },
  {
    id: 'vastus-intermedius',
    layer: 'deep',
    view: 'anterior',
    bundles: [
      {
        origin: femur.anteriorShaft,
        insertion: patella.base,
        insertionTendonId: 'quadriceps-tendon',
        bulk: 1.2,
        belly: [0, 0.84],
        via: [femoralShaft.getArc(75, -75, 110, 1.3), femoralShaft.getArc(64, -65, 80, 1.3)],
      },
    ],
  },
  {
    id: 'pectineus',
    layer: 'superficial',
    view: 'anterior',
    bundles: [
      {
        origin: pubis.pectinealLine,
        insertion: femur.pectinealLine,
        bulk: 0.65,
        via: [
          [
            [8.4, 88.4, 3],
            [5.8, 86.6, 3.8],
          ],
        ],
      },
    ],
  },
  {
    id: 'adductor-longus',
    layer: 'superficial',
    view: 'anterior',
    bundles: [
      {
        origin: pubis.frontOfBody,
        insertion: femur.middleLineaAspera,
        bulk: 1.15,
        belly: [0.08, 0.96],
        via: [
          [
            [7.2, 83, 4.2],
            [2.9, 80, 3.2],
          ],
          [
            [8.8, 78.6, 2.2],
            [5.4, 71.6, 1.4],
          ],
        ],
      },
    ],
  },
  {
    id: 'adductor-brevis',
    layer: 'deep',
    view: 'anterior',
    bundles: [
      {
        origin: pubis.outerInferiorRamus,
        insertion: femur.upperLineaAspera,
        bulk: 0.75,
        via: [
          [
            [7, 85.4, 1.6],
            [5.4, 80.6, 1.2],
          ],
        ],
      },
    ],
  },
  {
    id: 'adductor-magnus',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: [pickPoint(pubis.inferiorRamus, 0.9), ischium.ramus],
        insertion: femur.lineaAspera,
        bulk: 1.1,
        isFlat: true,
        via: [
          [
            [7.6, 84, -1],
            [6.4, 78, -1.6],
            [5.6, 72, -1.8],
          ],
        ],
      },
      {
        origin: ischium.ramus,
        insertion: femur.adductorTubercle,
        bulk: 1.4,
        belly: [0.02, 0.82],
        via: [leg.getArc(77, -92, -140, -1.5), leg.getArc(65, -98, -130, -1.3)],
      },
    ],
  },
  {
    id: 'gracilis',
    layer: 'superficial',
    view: 'anteromedial',
    bundles: [
      {
        origin: pubis.inferiorRamus,
        insertion: pickPoint(tibia.pesAnserinus, 0.5),
        insertionTendonId: 'pes-anserinus',
        bulk: 0.55,
        belly: [0.03, 0.68],
        via: [
          leg.getArc(75, -74, -108),
          leg.getArc(60, -108, -128, 0.3),
          leg.getPoint(50, -122, 0.4),
          leg.getPoint(44, -84, -1.2),
        ],
      },
    ],
  },
  {
    id: 'biceps-femoris',
    layer: 'superficial',
    view: 'posterior',
    bundles: [
      {
        ...HAMSTRING_ORIGIN,
        insertion: fibula.head,
        bulk: 1.6,
        belly: [0.12, 0.82],
        via: [
          leg.getArc(76, 130, 184, -0.9),
          leg.getArc(62, 120, 184, -0.4),
          leg.getArc(52, 118, 142, 0),
        ],
      },
      {
        origin: femur.lowerLateralLip,
        insertion: fibula.head,
        bulk: 0.8,
        belly: [0, 0.8],
        via: [leg.getArc(57, 150, 112, -0.6), leg.getArc(51, 130, 118, 0.1)],
      },
    ],
  },
  {
    id: 'semitendinosus',
    layer: 'superficial',
    view: 'posterior',
    bundles: [
      {
        ...HAMSTRING_ORIGIN,
        insertion: pickPoint(tibia.pesAnserinus, 0.9),
        insertionTendonId: 'pes-anserinus',
        bulk: 1.3,
        belly: [0.08, 0.62],
        via: [
          leg.getArc(75, 182, 220, -0.6),
          leg.getArc(63, 188, 220, 0.2),
          leg.getPoint(50, 220, 0.5),
          leg.getPoint(43, 266, -1.4),
        ],
      },
    ],
  },
  {
    id: 'semimembranosus',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        ...HAMSTRING_ORIGIN,
        insertion: tibia.backOfMedialCondyle,
        bulk: 1.2,
        belly: [0.2, 0.9],
        skew: 1.2,
        via: [
          leg.getArc(74, 195, 235, -1.7),
          leg.getArc(61, 170, 242, -0.9),
          leg.getArc(53, 196, 232, -0.1),
        ],
      },
    ],
  },
];
