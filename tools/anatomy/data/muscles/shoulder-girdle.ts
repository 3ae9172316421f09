import { listIntegers } from '../../geometry/interpolation';
import { pickPoint, sliceLandmark } from '../../model/landmark';
import type { Bundle, Muscle } from '../../model/types';
import { humerus } from '../bones/arm';
import { skull } from '../bones/head';
import { ilium } from '../bones/pelvis';
import { clavicle, scapula } from '../bones/shoulder-girdle';
import { sacrum } from '../bones/spine';
import { getCartilageSite, getRibPoint, getRibSite, sternum } from '../bones/thorax';
import { listSites, type Level } from '../bones/vertebra-levels';
import { trunk } from '../envelopes';
import { softTissue } from '../soft-tissue-sites';

function listSpines(...levels: Level[]) {
  return levels.flatMap((level) => listSites('spinousProcess', level));
}

/** Per slip: its position on the rib and on the scapula, and its height and offset at the side. */
const SERRATUS_SLIPS = [
  { ribPosition: 0.6, borderPosition: 0, height: 146.6, offset: -2.2 },
  { ribPosition: 0.68, borderPosition: 0.2, height: 143.8, offset: -2.1 },
  { ribPosition: 0.74, borderPosition: 0.42, height: 140.2, offset: -1.5 },
  { ribPosition: 0.78, borderPosition: 0.64, height: 136.8, offset: -0.9 },
  { ribPosition: 0.82, borderPosition: 0.8, height: 133.8, offset: -0.5 },
  { ribPosition: 0.84, borderPosition: 0.86, height: 131, offset: -0.3 },
  { ribPosition: 0.8, borderPosition: 0.88, height: 128.4, offset: -0.3 },
  { ribPosition: 0.74, borderPosition: 0.9, height: 126, offset: -0.3 },
];

const SERRATUS_BUNDLES = SERRATUS_SLIPS.map(
  ({ ribPosition, borderPosition, height, offset }, index): Bundle => {
    const originHeight = getRibPoint(index + 1, ribPosition)[1];
    return {
      origin: getRibSite(index + 1, ribPosition - 0.03, ribPosition + 0.01),
      insertion: sliceLandmark(scapula.costalMedialBorder, borderPosition, borderPosition + 0.1),
      bulk: 0.3,
      skew: 0.6,
      belly: [-0.04, 1],
      via: [
        trunk.getCurve(offset + 0.2, [originHeight + 2.2, 84], [originHeight - 1.2, 86]),
        trunk.getCurve(offset - 0.2, [height + 1.8, 108], [height - 1.7, 110]),
      ],
    };
  },
);

export const SHOULDER_GIRDLE_MUSCLES: Muscle[] = [
  {
    id: 'trapezius',
    layer: 'superficial',
    view: 'posterior',
    bundles: [
      {
        origin: [
          skull.superiorNuchalLine,
          pickPoint(softTissue.ligamentumNuchae, 0.4),
          ...listSpines('C7'),
        ],
        insertion: [clavicle.lateralThirdBack, scapula.medialAcromion],
        bulk: 0.45,
        isFlat: true,
        via: [
          [
            [4.1, 157.5, -3.8],
            [2.2, 157.5, -5.9],
            [2.6, 154.4, -6.3],
            [3.6, 150.2, -7.9],
          ],
          [
            [7.4, 151.2, -1.6],
            [8, 151.8, -3.8],
            [8.6, 151, -5.8],
            [9.6, 148.6, -7.8],
          ],
        ],
      },
      {
        origin: [pickPoint(softTissue.ligamentumNuchae, 1), ...listSpines('T2', 'T5')],
        insertion: [
          pickPoint(scapula.medialAcromion, 0.5),
          sliceLandmark(scapula.spineUpperLip, 0.3, 0.8, 2),
        ],
        bulk: 0.45,
        belly: [[0.08, 0.2, 0.05], 0.96],
        isFlat: true,
        via: [
          [
            [4, 151.6, -7],
            [4, 146.4, -10],
            [3.4, 139.8, -12],
          ],
          [
            [10, 149.6, -6.4],
            [9, 146.4, -9.6],
            [7, 142, -11.6],
          ],
        ],
      },
      {
        origin: listSites('spinousProcess', 'T4', 'T12'),
        insertion: sliceLandmark(scapula.spineUpperLip, 0.65, 0.9),
        bulk: 0.4,
        belly: [[0.3, 0.04, 0.04, 0.04], 0.92],
        isFlat: true,
        via: [
          [
            [3, 142, -11.5],
            [3, 134, -12.6],
            [3.2, 126, -11.8],
          ],
          [
            [6.6, 143.4, -11],
            [6.4, 139.4, -12.3],
            [7.2, 135.4, -12.3],
          ],
        ],
      },
    ],
  },
  {
    id: 'latissimus-dorsi',
    layer: 'superficial',
    view: 'posterior',
    bundles: [
      {
        origin: [...listSpines('T7', 'T12', 'L4'), pickPoint(sacrum.medianCrest, 0.6)],
        insertion: humerus.floorOfGroove,
        bulk: 0.5,
        belly: [[0.06, 0.12, 0.3, 0.36], 0.93],
        isFlat: true,
        via: [
          trunk.getCurve(0.4, [132.5, 162], [123, 160], [113, 158], [105, 150]),
          trunk.getCurve(0.7, [132, 143], [126, 138], [120, 132], [116, 122]),
          trunk.getCurve(1, [132.5, 120], [130, 115], [128, 109], [127, 102]),
        ],
      },
      {
        origin: sliceLandmark(ilium.crest, 0.95, 0.55),
        insertion: humerus.floorOfGroove,
        bulk: 0.45,
        belly: [[0.28, 0.06], 0.93],
        isFlat: true,
        via: [
          trunk.getArc(114, 140, 112, 0.4),
          trunk.getArc(125, 116, 96, 0.7),
          [
            [15.6, 132, -5],
            [16, 131.6, -2.6],
          ],
        ],
      },
    ],
  },
  {
    id: 'levator-scapulae',
    layer: 'deep',
    view: 'posterolateral',
    bundles: [
      {
        origin: listSites('transverseProcess', 'C1', 'C4'),
        insertion: scapula.upperMedialBorder,
        bulk: 0.45,
        via: [
          [
            [5.2, 153, -2.8],
            [4.2, 151, -4.9],
          ],
        ],
      },
    ],
  },
  {
    id: 'rhomboid-major',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: listSites('spinousProcess', 'T2', 'T5'),
        insertion: scapula.lowerMedialBorder,
        bulk: 0.2,
        belly: [0.1, 1],
        isFlat: true,
        via: [trunk.getCurve(-0.1, [143.6, 156], [139, 158], [134, 156])],
      },
    ],
  },
  {
    id: 'rhomboid-minor',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: listSites('spinousProcess', 'C7', 'T1'),
        insertion: scapula.rootOfSpine,
        bulk: 0.2,
        belly: [0.1, 1],
        via: [trunk.getCurve(-0.4, [147.2, 150], [144.6, 155])],
      },
    ],
  },
  {
    id: 'serratus-anterior',
    layer: 'deep',
    view: 'lateral',
    hiddenBones: ['humerus', 'radius', 'ulna'],
    bundles: SERRATUS_BUNDLES,
  },
  {
    id: 'pectoralis-major',
    layer: 'superficial',
    view: 'anterior',
    bundles: [
      {
        origin: clavicle.medialHalf,
        insertion: sliceLandmark(humerus.lateralLipOfGroove, 0.5, 1),
        bulk: 0.9,
        belly: [0.02, 0.92],
        isFlat: true,
        via: [
          [
            [7.6, 141, 8.2],
            [11, 142, 6.4],
            [13.6, 143, 4.2],
          ],
          [
            [14.6, 136.6, 5.8],
            [17.2, 138.6, 3.2],
          ],
        ],
      },
      {
        origin: [sternum.anteriorSurface, getCartilageSite(6, 0.3)],
        insertion: humerus.lateralLipOfGroove,
        bulk: 1.15,
        belly: [0.02, 0.92],
        isFlat: true,
        skew: 0.8,
        via: [
          [
            [7.6, 143, 6.8],
            [7.6, 138.4, 9.4],
            [7.6, 133.6, 10.8],
            [8, 129.2, 11.2],
            [10.4, 127.6, 9.6],
          ],
          [
            [14.6, 139.6, 4.6],
            [14.4, 135.4, 6.6],
            [14.8, 132, 5.2],
          ],
        ],
      },
    ],
  },
  {
    id: 'pectoralis-minor',
    layer: 'deep',
    view: 'anterior',
    bundles: listIntegers(3, 5).map((ribNumber, index): Bundle => ({
      origin: getRibSite(ribNumber, 0.97, 0.88),
      insertion: scapula.coracoidMedialBorder,
      bulk: 0.25,
      belly: [0, 0.88],
      via: [
        [
          [9.4 + index * 0.8, 141.4 - index * 1.5, 5 + index * 0.5],
          [11 + index * 0.8, 140.2 - index * 1.3, 4.7 + index * 0.2],
        ],
      ],
    })),
  },
  {
    id: 'subclavius',
    layer: 'deep',
    view: 'anterior',
    bundles: [
      {
        origin: getRibSite(1, 1),
        insertion: clavicle.subclavianGroove,
        bulk: 0.25,
        belly: [0.15, 1],
        via: [[7, 145.5, 3.4]],
      },
    ],
  },
];
