import { pickPoint, sliceLandmark } from '../../model/landmark';
import type { Muscle } from '../../model/types';
import { hyoid, skull } from '../bones/head';
import { clavicle } from '../bones/shoulder-girdle';
import { getRibSite, sternum } from '../bones/thorax';
import { listSites } from '../bones/vertebra-levels';
import { trunk } from '../envelopes';
import { softTissue } from '../soft-tissue-sites';

export const NECK_MUSCLES: Muscle[] = [
  {
    id: 'sternohyoid',
    layer: 'superficial',
    view: 'anterior',
    bundles: [
      {
        origin: sternum.backOfManubrium,
        insertion: hyoid.body,
        bulk: 0.25,
        isFlat: true,
        via: [trunk.getArc(149, 1, 26, -0.2), trunk.getArc(153, 1, 28, 0.2)],
      },
    ],
  },
  {
    id: 'sternocleidomastoid',
    layer: 'superficial',
    view: 'anterolateral',
    bundles: [
      {
        origin: sternum.manubrium,
        insertion: sliceLandmark(skull.mastoidProcess, 0, 0.6),
        bulk: 0.7,
        belly: [0.1, 0.96],
        via: [trunk.getArc(151, 22, 52, 0.5), trunk.getArc(157, 56, 96, 0.5)],
      },
      {
        origin: clavicle.medialThird,
        insertion: skull.mastoidProcess,
        bulk: 0.45,
        via: [trunk.getArc(152, 48, 72, 0.1), trunk.getArc(158, 78, 112, 0.2)],
      },
    ],
  },
  {
    id: 'scalenus-anterior',
    layer: 'deep',
    view: 'anterolateral',
    hiddenBones: ['clavicle'],
    bundles: [
      {
        origin: listSites('transverseProcess', 'C3', 'C6'),
        insertion: getRibSite(1, 0.8, 0.72),
        bulk: 0.5,
        via: [
          [
            [3.6, 152, 1.5],
            [4, 150.6, 0.2],
          ],
        ],
      },
    ],
  },
  {
    id: 'scalenus-medius',
    layer: 'deep',
    view: 'anterolateral',
    hiddenBones: ['clavicle'],
    bundles: [
      {
        origin: listSites('transverseProcess', 'C2', 'C7'),
        insertion: getRibSite(1, 0.62, 0.45),
        bulk: 0.55,
        via: [
          [
            [4.6, 153.5, -0.3],
            [4.6, 149.8, -2],
          ],
        ],
      },
    ],
  },
  {
    id: 'scalenus-posterior',
    layer: 'deep',
    view: 'posterolateral',
    hiddenBones: ['scapula', 'clavicle'],
    bundles: [
      {
        origin: listSites('transverseProcess', 'C4', 'C6'),
        insertion: getRibSite(2, 0.56, 0.46),
        bulk: 0.35,
        via: [
          [
            [6.4, 150, -2],
            [6, 149.4, -3.4],
          ],
        ],
      },
    ],
  },
  {
    id: 'longus-colli',
    layer: 'deep',
    view: 'anterior',
    hiddenBones: ['skull', 'mandible', 'hyoid-bone', 'sternum', 'clavicle'],
    isShownBilaterally: true,
    bundles: [
      {
        origin: listSites('bodyFront', 'T2', 'T3'),
        insertion: listSites('bodyFront', 'C2', 'C3'),
        bulk: 0.3,
        via: [
          [0.9, 149.5, -0.7],
          [0.8, 154.5, 0.9],
        ],
      },
      {
        origin: listSites('transverseProcess', 'C3', 'C5'),
        insertion: listSites('bodyFront', 'C1'),
        bulk: 0.2,
        via: [[1.2, 159, 0.9]],
      },
      {
        origin: listSites('bodySide', 'T1', 'T3'),
        insertion: listSites('transverseProcess', 'C5', 'C6'),
        bulk: 0.25,
        via: [[1.9, 150.6, -0.5]],
      },
    ],
  },
  {
    id: 'longus-capitis',
    layer: 'deep',
    view: 'anterolateral',
    hiddenBones: ['mandible', 'hyoid-bone'],
    bundles: [
      {
        origin: listSites('transverseProcess', 'C3', 'C6'),
        insertion: skull.basilarPart,
        bulk: 0.35,
        via: [
          [
            [1.3, 160.2, 1.2],
            [2.6, 158.6, 1.1],
          ],
        ],
      },
    ],
  },
  {
    id: 'splenius-capitis',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: [
          pickPoint(softTissue.ligamentumNuchae, 0.6),
          ...listSites('spinousProcess', 'C7'),
          ...listSites('spinousProcess', 'T3'),
        ],
        insertion: skull.mastoidProcess,
        bulk: 0.25,
        isFlat: true,
        via: [
          trunk.getCurve(-0.7, [158, 160], [153.5, 152], [149, 150]),
          trunk.getCurve(-0.4, [161.5, 138], [159, 120], [157, 104]),
        ],
      },
    ],
  },
  {
    id: 'splenius-cervicis',
    layer: 'deep',
    view: 'posterolateral',
    bundles: [
      {
        origin: listSites('spinousProcess', 'T3', 'T6'),
        insertion: listSites('transverseProcess', 'C1', 'C3'),
        bulk: 0.2,
        belly: [0.12, 0.92],
        via: [
          trunk.getCurve(-1, [148, 158], [145, 152]),
          trunk.getCurve(-0.8, [156, 122], [154, 108]),
        ],
      },
    ],
  },
  {
    id: 'semispinalis-capitis',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: listSites('transverseProcess', 'C7', 'T6'),
        insertion: skull.nuchalPlane,
        bulk: 0.45,
        skew: 1.6,
        via: [
          trunk.getCurve(-1.5, [154, 122], [152, 150], [150, 172]),
          trunk.getArc(159, 125, 174, -0.9),
        ],
      },
    ],
  },
  {
    id: 'rectus-capitis-posterior-major',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: listSites('spinousProcess', 'C2'),
        insertion: skull.inferiorNuchalLine,
        bulk: 0.25,
      },
    ],
  },
  {
    id: 'obliquus-capitis-inferior',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: listSites('spinousProcess', 'C2'),
        insertion: listSites('transverseProcess', 'C1'),
        bulk: 0.3,
        via: [[2.4, 160.8, -3]],
      },
    ],
  },
];
