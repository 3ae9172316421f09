import { addPoints } from '../../geometry/point';
import { pickPoint, sliceLandmark } from '../../model/landmark';
import type { Band, Bundle } from '../../model/types';
import { calcaneus, navicular, talus, TOES } from '../bones/foot';
import { femur, fibula, patella, tibia } from '../bones/leg';
import { ilium, ischium, pubis } from '../bones/pelvis';

export const LOWER_LIMB_LIGAMENTS: Band[] = [
  {
    id: 'iliofemoral-ligament',
    view: 'anterior',
    layers: ['superficial', 'deep', 'skeleton'],
    bundles: [
      {
        origin: sliceLandmark(ilium.acetabularRim, 0.3, 1),
        insertion: sliceLandmark(femur.intertrochantericLine, 0.35, 0),
        via: [
          [
            [11, 93, 2.1],
            [12.3, 93.6, 1.2],
          ],
        ],
      },
      {
        origin: sliceLandmark(ilium.acetabularRim, 0, 0.7),
        insertion: sliceLandmark(femur.intertrochantericLine, 1, 0.62),
        via: [
          [
            [9.8, 92, 2.4],
            [11.2, 92.4, 2],
          ],
        ],
      },
    ],
  },
  {
    id: 'pubofemoral-ligament',
    view: 'anterior',
    bundles: [
      {
        origin: pubis.superiorRamus,
        insertion: sliceLandmark(femur.intertrochantericLine, 0.85, 1),
        via: [
          [
            [9, 91, 2],
            [8.4, 89.8, 1.6],
          ],
        ],
      },
    ],
  },
  {
    id: 'ischiofemoral-ligament',
    view: 'posterior',
    bundles: [
      {
        origin: ischium.acetabularRim,
        insertion: femur.greaterTrochanterMedial,
        via: [
          [
            [11, 93.6, -2],
            [10.8, 91.4, -2.4],
          ],
        ],
      },
    ],
  },
  {
    id: 'anterior-cruciate-ligament',
    view: 'posterior',
    bundles: [
      {
        origin: tibia.anteriorIntercondylarArea,
        insertion: femur.notchLateralWall,
        tendonRadius: 0.38,
      },
    ],
  },
  {
    id: 'posterior-cruciate-ligament',
    view: 'posterior',
    bundles: [
      {
        origin: tibia.posteriorIntercondylarArea,
        insertion: femur.notchMedialWall,
        tendonRadius: 0.42,
        via: [[8.8, 49.6, -3]],
      },
    ],
  },
  {
    id: 'medial-collateral-ligament',
    view: 'medial',
    layers: ['superficial', 'deep', 'skeleton'],
    bundles: [
      {
        origin: femur.medialEpicondyle,
        insertion: tibia.medialSurface,
        tendonRadius: 0.15,
        isFlat: true,
        via: [
          [
            [4.9, 48.6, -0.3],
            [4.9, 48.6, -2.2],
          ],
        ],
      },
    ],
  },
  {
    id: 'lateral-collateral-ligament',
    view: 'lateral',
    layers: ['superficial', 'deep', 'skeleton'],
    bundles: [
      {
        origin: femur.lateralEpicondyle,
        insertion: pickPoint(fibula.head, 0.2),
        tendonRadius: 0.3,
        via: [[13.4, 49.4, -2]],
      },
    ],
  },
  {
    id: 'medial-patellofemoral-ligament',
    view: 'anteromedial',
    bundles: [
      {
        origin: femur.adductorTubercle,
        insertion: sliceLandmark(patella.medialBorder, 0.35, 0.9),
        tendonRadius: 0.12,
        via: [
          [
            [5.4, 54.1, 0.9],
            [5.3, 53, 0.9],
          ],
        ],
      },
    ],
  },
  {
    id: 'anterior-talofibular-ligament',
    view: 'superolateral',
    layers: ['superficial', 'deep', 'skeleton'],
    bundles: [{ origin: fibula.malleolusFront, insertion: talus.lateralNeck, tendonRadius: 0.14 }],
  },
  {
    id: 'calcaneofibular-ligament',
    view: 'lateral',
    bundles: [{ origin: fibula.malleolusTip, insertion: calcaneus.lateralSurface }],
  },
  {
    id: 'deltoid-ligament',
    view: 'medial',
    bundles: [
      {
        origin: tibia.medialMalleolus,
        insertion: [navicular.tuberosity, calcaneus.sustentaculumTali, talus.medialTubercle],
        tendonRadius: 0.15,
        isFlat: true,
      },
    ],
  },
  {
    id: 'anterior-inferior-tibiofibular-ligament',
    view: 'anterolateral',
    bundles: [
      {
        origin: tibia.anteriorTubercle,
        insertion: fibula.aboveMalleolus,
        tendonRadius: 0.14,
        isFlat: true,
      },
    ],
  },
  {
    id: 'spring-ligament',
    view: 'plantar',
    bundles: [
      { origin: calcaneus.frontOfSustentaculum, insertion: navicular.plantarSurface, isFlat: true },
    ],
  },
  {
    id: 'plantar-fascia',
    view: 'plantar',
    layers: ['superficial', 'skeleton'],
    bundles: TOES.map((toe, index): Bundle => ({
      origin: sliceLandmark(calcaneus.plantarTuberosity, index * 0.17, index * 0.17 + 0.32),
      insertion: toe.getSite('flexor', 1.15),
      tendonRadius: 0.12,
      isFlat: true,
      via: [
        [
          [8.2 + index * 0.75, 0.5, 2],
          [9.4 + index * 0.75, 0.5, 2],
        ],
        [-0.4, 0.4].map((shift) => addPoints(toe.getPoint(0.9, 'flexor', 0.4), [shift, 0, 0])),
      ],
    })),
  },
];
