import type { Bundle, Muscle } from '../../model/types';
import { calcaneus, cuneiforms, fifthToe, greatToe, LESSER_TOES, navicular } from '../bones/foot';
import { femur, fibula, tibia } from '../bones/leg';
import { leg } from '../envelopes';

const ACHILLES_INSERTION = {
  insertion: calcaneus.posteriorSurface,
  insertionTendonId: 'achilles-tendon',
  tendonRadius: 0.32,
};

export const LEG_MUSCLES: Muscle[] = [
  {
    id: 'tibialis-anterior',
    layer: 'superficial',
    view: 'anterior',
    bundles: [
      {
        origin: tibia.upperLateralSurface,
        insertion: [cuneiforms.medialSurface, greatToe.getSite('medial', 0.08)],
        bulk: 0.95,
        belly: [0, 0.6],
        via: [
          leg.getArc(35, 4, 50, -0.4),
          leg.getArc(23, 0, 42, -0.1),
          leg.getArc(11, -18, -2, 0.2),
          [7.6, 6.2, 1.2],
        ],
      },
    ],
  },
  {
    id: 'extensor-hallucis-longus',
    layer: 'deep',
    view: 'anterolateral',
    bundles: [
      {
        origin: fibula.middleAnteriorSurface,
        insertion: greatToe.getSite('extensor', 2.2),
        bulk: 0.55,
        tendonRadius: 0.17,
        belly: [0, 0.5],
        via: [
          leg.getPoint(20, 42, -0.8),
          [9.6, 9.4, -0.5],
          [8.7, 6.2, 2.8],
          greatToe.getPoint(0.9, 'extensor'),
          greatToe.getPoint(1.8, 'extensor'),
        ],
      },
    ],
  },
  {
    id: 'extensor-digitorum-longus',
    layer: 'superficial',
    view: 'anterolateral',
    bundles: LESSER_TOES.map((toe, index): Bundle => ({
      origin: fibula.upperAnteriorSurface,
      insertion: toe.getSite('extensor', 3.2),
      bulk: 0.55,
      tendonRadius: 0.14,
      belly: [0, 0.55],
      via: [
        leg.getPoint(34, 54 + index * 7, -0.6),
        leg.getPoint(21, 46 + index * 8, -0.2),
        [10.5 + index * 0.2, 9, -0.7],
        toe.getPoint(0.1, 'extensor', 0.7),
        toe.getPoint(0.95, 'extensor'),
        toe.getPoint(2, 'extensor'),
      ],
    })),
  },
  {
    id: 'fibularis-longus',
    layer: 'superficial',
    view: 'lateral',
    bundles: [
      {
        origin: fibula.upperLateralSurface,
        insertion: greatToe.getSite('flexor', 0.1),
        bulk: 0.7,
        belly: [0, 0.45],
        via: [
          leg.getArc(35, 80, 118, -0.2),
          leg.getArc(22, 90, 118, 0.7),
          [12.6, 10, -5.2],
          [12.3, 5.2, -5],
          [12.4, 2.6, -2],
          [12.4, 1.4, 0.6],
          [10.4, 1.8, 2.8],
        ],
      },
    ],
  },
  {
    id: 'fibularis-brevis',
    layer: 'deep',
    view: 'lateral',
    bundles: [
      {
        origin: fibula.lowerLateralSurface,
        insertion: fifthToe.getSite('lateral', 0.06),
        bulk: 0.45,
        belly: [0, 0.62],
        via: [leg.getArc(20, 76, 130, 0.1), [12.1, 10, -5], [12.4, 5.2, -4.6], [12.7, 3.5, -1.4]],
      },
    ],
  },
  {
    id: 'fibularis-tertius',
    layer: 'deep',
    view: 'anterolateral',
    bundles: [
      {
        origin: fibula.lowerAnteriorSurface,
        insertion: fifthToe.getSite('extensor', 0.18),
        bulk: 0.35,
        tendonRadius: 0.14,
        belly: [0, 0.5],
        via: [
          [11.6, 10, -1.4],
          [12.2, 5.6, 0.6],
        ],
      },
    ],
  },
  {
    id: 'gastrocnemius',
    layer: 'superficial',
    view: 'posterior',
    bundles: [
      {
        ...ACHILLES_INSERTION,
        origin: femur.aboveMedialCondyle,
        bulk: 1.55,
        belly: [0.02, 0.58],
        skew: 1.25,
        via: [
          leg.getArc(47, 178, 232, 0.1),
          leg.getArc(36, 176, 262, 0.4),
          leg.getArc(26, 176, 232, 0.6),
          leg.getArc(17, 174, 204, 0.7),
          leg.getArc(9, 170, 190, 0.6),
        ],
      },
      {
        ...ACHILLES_INSERTION,
        origin: femur.aboveLateralCondyle,
        bulk: 1.3,
        belly: [0.02, 0.53],
        skew: 1.2,
        via: [
          leg.getArc(47, 135, 184, 0.1),
          leg.getArc(37, 122, 184, 0.4),
          leg.getArc(27, 140, 186, 0.6),
          leg.getArc(17, 154, 186, 0.7),
          leg.getArc(9, 164, 184, 0.6),
        ],
      },
    ],
  },
  {
    id: 'soleus',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        ...ACHILLES_INSERTION,
        origin: [fibula.backOfHead, tibia.solealLine],
        bulk: 0.8,
        belly: [0, 0.74],
        isFlat: true,
        via: [
          [
            leg.getPoint(31, 116, -0.2),
            leg.getPoint(31, 150, -0.7),
            leg.getPoint(30, 190, -0.9),
            leg.getPoint(29, 240, -0.4),
            leg.getPoint(29, 282, -0.3),
          ],
          leg.getArc(19, 128, 250, -0.3),
          leg.getArc(10, 162, 196, 0.2),
        ],
      },
    ],
  },
  {
    id: 'plantaris',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: femur.lateralSupracondylarLine,
        insertion: calcaneus.posteromedialSurface,
        bulk: 0.5,
        tendonRadius: 0.13,
        belly: [0, 0.22],
        via: [
          [10.2, 50, -4.7],
          [8.8, 40, -6],
          [7.9, 26, -6.4],
          [8.4, 12, -6.6],
        ],
      },
    ],
  },
  {
    id: 'popliteus',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: femur.poplitealGroove,
        insertion: tibia.aboveSolealLine,
        bulk: 0.45,
        belly: [0.25, 1],
        via: [
          [12, 49, -3.6],
          [
            [9.4, 47, -4],
            [10.4, 44, -3.5],
          ],
        ],
      },
    ],
  },
  {
    id: 'tibialis-posterior',
    layer: 'deep',
    view: 'posteromedial',
    bundles: [
      {
        origin: [fibula.upperPosteriorSurface, tibia.posterolateralSurface],
        insertion: navicular.tuberosity,
        insertionTendonId: 'tibialis-posterior-tendon',
        bulk: 0.8,
        tendonRadius: 0.26,
        belly: [0, 0.62],
        via: [
          [
            [11.6, 29, -3.7],
            [8.8, 29, -3.3],
          ],
          [8.6, 16, -4.1],
          [7.2, 8.6, -4.4],
          [6.8, 5.6, -3.2],
        ],
      },
    ],
  },
  {
    id: 'flexor-hallucis-longus',
    layer: 'deep',
    view: 'posteromedial',
    bundles: [
      {
        origin: fibula.lowerPosteriorSurface,
        insertion: greatToe.getSite('flexor', 2.2),
        bulk: 0.75,
        tendonRadius: 0.18,
        belly: [0, 0.5],
        via: [
          [
            [12, 20, -4.8],
            [9.6, 20, -4.9],
          ],
          [9.2, 9, -5.4],
          [8.2, 4.6, -4.9],
          [8, 3, -2.4],
          [8.2, 1.8, 4],
          greatToe.getPoint(0.95, 'flexor'),
        ],
      },
    ],
  },
  {
    id: 'flexor-digitorum-longus',
    layer: 'deep',
    view: 'posteromedial',
    bundles: LESSER_TOES.map((toe): Bundle => ({
      origin: tibia.posteriorSurface,
      insertion: toe.getSite('flexor', 3.2),
      bulk: 0.65,
      tendonRadius: 0.15,
      belly: [0, 0.46],
      via: [
        [7.8, 23, -3.8],
        [7.7, 9.4, -5],
        [7.2, 4.8, -3.8],
        [8.8, 2.2, 0.6],
        toe.getPoint(0.95, 'flexor'),
        toe.getPoint(2, 'flexor'),
      ],
    })),
  },
];
