import { pickPoint } from '../../model/landmark';
import type { Bundle, Muscle } from '../../model/types';
import { calcaneus, cuboid, cuneiforms, fifthToe, greatToe, LESSER_TOES } from '../bones/foot';

export const FOOT_MUSCLES: Muscle[] = [
  {
    id: 'extensor-digitorum-brevis',
    layer: 'deep',
    view: 'superolateral',
    bundles: LESSER_TOES.slice(0, 3).map((toe, index): Bundle => ({
      origin: pickPoint(calcaneus.anterosuperiorSurface, index / 2),
      insertion: toe.getSite('extensor', 1.4),
      bulk: 0.4,
      tendonRadius: 0.1,
      belly: [0, 0.52],
      via: [
        [11.2 + index * 0.7, 5.2 - index * 0.55, 2],
        toe.getPoint(0.6, 'extensor', 0.1),
        toe.getPoint(0.95, 'extensor', 0.1),
      ],
    })),
  },
  {
    id: 'abductor-hallucis',
    layer: 'superficial',
    view: 'medial',
    bundles: [
      {
        origin: calcaneus.medialProcess,
        insertion: greatToe.getSite('medial', 1.2),
        bulk: 0.6,
        belly: [0.02, 0.7],
        via: [
          [
            [7.2, 3.2, -1.4],
            [7.6, 1.1, -1.4],
          ],
          [
            [6.7, 2.8, 4],
            [7, 1.4, 4],
          ],
          [6.7, 1.4, 9.4],
        ],
      },
    ],
  },
  {
    id: 'flexor-digitorum-brevis',
    layer: 'superficial',
    view: 'plantar',
    bundles: LESSER_TOES.map((toe, index): Bundle => ({
      origin: pickPoint(calcaneus.plantarTuberosity, index / 4),
      insertion: toe.getSite('flexor', 2.4),
      bulk: 0.45,
      tendonRadius: 0.12,
      belly: [0.03, 0.6],
      via: [[9.2 + index * 0.75, 1.1, 1], toe.getPoint(0.95, 'flexor', 0.25)],
    })),
  },
  {
    id: 'flexor-hallucis-brevis',
    layer: 'deep',
    view: 'plantar',
    bundles: [
      {
        origin: cuboid.plantarSurface,
        insertion: greatToe.getSite('lateral', 1.2),
        bulk: 0.45,
        belly: [0.1, 0.82],
        via: [
          [9, 1.6, 6],
          [8.7, 0.7, 9.8],
        ],
      },
      {
        origin: cuneiforms.lateralPlantarSurface,
        insertion: greatToe.getSite('medial', 1.2),
        bulk: 0.45,
        belly: [0.1, 0.82],
        via: [
          [7.9, 1.7, 6],
          [7.2, 0.7, 9.8],
        ],
      },
    ],
  },
  {
    id: 'abductor-digiti-minimi-of-the-foot',
    layer: 'superficial',
    view: 'plantar',
    bundles: [
      {
        origin: calcaneus.lateralProcess,
        insertion: fifthToe.getSite('lateral', 1.2),
        bulk: 0.5,
        tendonRadius: 0.17,
        belly: [0.02, 0.8],
        skew: 0.7,
        via: [
          [12.2, 1.2, -2],
          [13.5, 1.2, 2.6],
          [14.8, 0.9, 7.2],
        ],
      },
    ],
  },
];
