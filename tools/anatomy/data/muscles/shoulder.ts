import { sliceLandmark } from '../../model/landmark';
import type { Muscle } from '../../model/types';
import { humerus } from '../bones/arm';
import { clavicle, scapula } from '../bones/shoulder-girdle';

export const SHOULDER_MUSCLES: Muscle[] = [
  {
    id: 'deltoid',
    layer: 'superficial',
    view: 'lateral',
    bundles: [
      {
        origin: clavicle.lateralThirdFront,
        insertion: sliceLandmark(humerus.deltoidTuberosity, 0, 0.4),
        bulk: 1.05,
        skew: 0.8,
        belly: [0.02, 0.94],
        via: [
          [
            [14.4, 143, 4],
            [17.8, 144, 3],
            [20.8, 144.6, 0.8],
          ],
          [
            [18.2, 136.6, 3.2],
            [21, 136.6, 2.4],
            [22.8, 136.6, 0.4],
          ],
        ],
      },
      {
        origin: scapula.acromion,
        insertion: sliceLandmark(humerus.deltoidTuberosity, 0.3, 0.7),
        bulk: 1.15,
        skew: 0.8,
        belly: [0.02, 0.94],
        via: [
          [
            [20.4, 144, 1.6],
            [22.3, 143.8, -1.8],
            [20.8, 143.6, -5.2],
          ],
          [
            [22.6, 136.6, 1.2],
            [23.8, 136.6, -1.9],
            [22.6, 136.6, -5],
          ],
        ],
      },
      {
        origin: scapula.spineLowerLip,
        insertion: sliceLandmark(humerus.deltoidTuberosity, 0.6, 1),
        bulk: 1,
        belly: [0.05, 0.94],
        via: [
          [
            [21.3, 143.2, -4.4],
            [18.6, 142, -7.2],
            [15.2, 139.8, -9],
          ],
          [
            [23, 136.6, -4.2],
            [21.6, 136, -6.2],
            [19.6, 135, -7],
          ],
        ],
      },
    ],
  },
  {
    id: 'supraspinatus',
    layer: 'deep',
    view: 'posterosuperior',
    bundles: [
      {
        origin: scapula.supraspinousFossa,
        insertion: humerus.superiorFacet,
        insertionTendonId: 'supraspinatus-tendon',
        bulk: 0.7,
        belly: [0, 0.7],
        via: [
          [
            [12.4, 145.5, -4.6],
            [12.6, 144.9, -7.4],
          ],
          [
            [17.4, 145.4, -1.4],
            [17.6, 145.3, -3.2],
          ],
        ],
      },
    ],
  },
  {
    id: 'infraspinatus',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: scapula.infraspinousFossa,
        insertion: humerus.middleFacet,
        bulk: 0.7,
        belly: [0, 0.82],
        isFlat: true,
        via: [
          [
            [12.6, 143, -8.4],
            [12.6, 139.8, -8.9],
            [13, 137, -8.4],
          ],
          [
            [17.6, 144.2, -4.6],
            [17.8, 142, -4.9],
          ],
        ],
      },
    ],
  },
  {
    id: 'teres-minor',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: scapula.lateralBorder,
        insertion: humerus.inferiorFacet,
        bulk: 0.55,
        belly: [0, 0.85],
        via: [
          [
            [16.4, 141, -6],
            [16.6, 138.6, -5.8],
          ],
        ],
      },
    ],
  },
  {
    id: 'teres-major',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: scapula.inferiorAngle,
        insertion: humerus.medialLipOfGroove,
        bulk: 0.95,
        belly: [0, 0.88],
        via: [
          [
            [14.2, 135.6, -8],
            [14.4, 132, -7.8],
          ],
          [
            [16.8, 137.2, -4.2],
            [17.2, 134, -4],
          ],
        ],
      },
    ],
  },
  {
    id: 'subscapularis',
    layer: 'deep',
    view: 'anterior',
    hiddenBones: ['ribs', 'sternum'],
    bundles: [
      {
        origin: scapula.subscapularFossa,
        insertion: humerus.lesserTubercle,
        bulk: 0.4,
        belly: [0, 0.84],
        isFlat: true,
        via: [
          [
            [12.4, 143.6, -3.8],
            [12.6, 140, -5],
            [13, 136.4, -5.8],
          ],
          [
            [15.6, 143.2, -0.5],
            [15.9, 140.4, -0.8],
          ],
        ],
      },
    ],
  },
];
