import type { Muscle } from '../../model/types';
import { hyoid, mandible, skull } from '../bones/head';

export const JAW_MUSCLES: Muscle[] = [
  {
    id: 'masseter',
    layer: 'superficial',
    view: 'lateral',
    bundles: [
      {
        origin: skull.zygomaticArch,
        insertion: mandible.lateralRamus,
        bulk: 0.5,
        isFlat: true,
        via: [
          [
            [5.2, 161, 5.3],
            [5.9, 161, 3.5],
            [5.9, 161, 1.6],
          ],
        ],
      },
    ],
  },
  {
    id: 'temporalis',
    layer: 'superficial',
    view: 'lateral',
    bundles: [
      {
        origin: skull.temporalLine,
        insertion: mandible.coronoidProcess,
        bulk: 0.1,
        tendonRadius: 0.14,
        belly: [0, 0.8],
        isFlat: true,
        via: [
          [
            [5.4, 168, 4.8],
            [6.5, 169.4, 3],
            [7.1, 169.8, 0.6],
            [7, 168.8, -1.4],
            [6.4, 167, -1.8],
          ],
          [
            [5, 165.4, 4.4],
            [5.5, 165.6, 3.2],
            [5.5, 165.7, 1.8],
          ],
        ],
      },
    ],
  },
  {
    id: 'medial-pterygoid',
    layer: 'deep',
    view: 'anteroinferior',
    bundles: [{ origin: skull.pterygoidPlateMedial, insertion: mandible.medialAngle, bulk: 0.4 }],
  },
  {
    id: 'lateral-pterygoid',
    layer: 'deep',
    view: 'lateral',
    bundles: [
      { origin: skull.pterygoidPlateLateral, insertion: mandible.neck, bulk: 0.35 },
      { origin: skull.greaterWingOfSphenoid, insertion: mandible.neck, bulk: 0.25 },
    ],
  },
  {
    id: 'digastric',
    layer: 'superficial',
    view: 'anteroinferior',
    bundles: [
      {
        origin: mandible.digastricFossa,
        insertion: hyoid.lesserHorn,
        bulk: 0.3,
        belly: [0, 0.8],
        via: [[1.2, 155.8, 5.6]],
      },
      {
        origin: skull.mastoidNotch,
        insertion: hyoid.lesserHorn,
        bulk: 0.3,
        belly: [0, 0.75],
        via: [[3.4, 159, 1.2]],
      },
    ],
  },
  {
    id: 'mylohyoid',
    layer: 'deep',
    view: 'anteroinferior',
    isShownBilaterally: true,
    bundles: [{ origin: mandible.mylohyoidLine, insertion: hyoid.body, bulk: 0.1, isFlat: true }],
  },
];
