import { createRange, listIntegers } from '../../geometry/interpolation';
import { pickPoint, sliceLandmark } from '../../model/landmark';
import type { Bundle, Muscle } from '../../model/types';
import { ilium, ischium, pubis } from '../bones/pelvis';
import { coccyx, sacrum } from '../bones/spine';
import {
  getCartilageBorder,
  getCartilageSite,
  getRibBorder,
  getRibSite,
  sternum,
} from '../bones/thorax';
import { listSites } from '../bones/vertebra-levels';
import { trunk } from '../envelopes';
import { softTissue } from '../soft-tissue-sites';

type RibSpan = [start: number, end: number];

const MARKED_INTERCOSTAL_SPACE = 5;

/** One sheet per intercostal space. The shift between the two spans sets the fibre direction. */
function createIntercostals(
  upperSpan: RibSpan,
  lowerSpan: RibSpan,
  tendonRadius: number,
): Bundle[] {
  return listIntegers(1, 11).map((ribNumber) => ({
    origin: getRibBorder(ribNumber, 'lower', createRange(9, ...upperSpan)),
    insertion: getRibBorder(ribNumber + 1, 'upper', createRange(9, ...lowerSpan)),
    hidesMarkers: ribNumber !== MARKED_INTERCOSTAL_SPACE,
    tendonRadius,
    belly: [-0.1, 1.1],
    isFlat: true,
  }));
}

export const TRUNK_WALL_MUSCLES: Muscle[] = [
  {
    id: 'rectus-abdominis',
    layer: 'superficial',
    view: 'anterior',
    isShownBilaterally: true,
    bundles: [
      {
        origin: pubis.crest,
        insertion: [getCartilageSite(7, 1), getCartilageSite(6, 0.6), getCartilageSite(5, 0.05)],
        bulk: 0.8,
        belly: [0.04, 1],
        isFlat: true,
        intersections: [0.41, 0.59, 0.76],
        via: [
          trunk.getArc(97, 2, 26, -0.1),
          trunk.getArc(105, 2, 37, -0.1),
          trunk.getArc(116, 2, 37, -0.1),
          trunk.getArc(126, 2, 37, -0.2),
        ],
      },
    ],
  },
  {
    id: 'external-oblique',
    layer: 'superficial',
    view: 'anterolateral',
    bundles: [
      {
        origin: [
          getRibSite(5, 0.95),
          getRibSite(6, 0.85),
          getRibSite(7, 0.75),
          getRibSite(8, 0.68),
          getRibSite(9, 0.6),
        ],
        insertion: [sliceLandmark(softTissue.lineaAlba, 0.05, 0.8, 4), pubis.tubercle],
        bulk: 0.3,
        belly: [0, [0.3, 0.42, 0.5, 0.56, 0.62]],
        isFlat: true,
        via: [
          trunk.getCurve(-0.2, [128, 36], [123, 47], [118, 58], [115, 70], [112, 84]),
          trunk.getCurve(-0.2, [126.5, 24], [119, 30], [111, 36], [105, 43], [100.5, 60]),
          trunk.getCurve(-0.5, [125.5, 12], [117, 14], [108.5, 16], [101, 21], [94.5, 40]),
        ],
      },
      {
        origin: [
          getRibSite(9, 0.64),
          getRibSite(10, 0.58),
          getRibSite(11, 0.65),
          getRibSite(12, 0.95),
        ],
        insertion: sliceLandmark(ilium.crest, 0, 0.55, 4),
        bulk: 0.45,
        belly: [0, 0.97],
        isFlat: true,
        via: [
          trunk.getCurve(-0.1, [116, 74], [115, 96], [114, 114], [113, 128]),
          trunk.getCurve(0.2, [107, 62], [108.5, 84], [109.5, 104], [109.5, 122]),
        ],
      },
    ],
  },
  {
    id: 'internal-oblique',
    layer: 'deep',
    view: 'anterolateral',
    bundles: [
      {
        origin: sliceLandmark(ilium.crest, 0.58, 0.25),
        insertion: [
          getRibSite(12, 1),
          getRibSite(11, 1),
          getRibSite(10, 1),
          getCartilageSite(10, 1),
        ],
        bulk: 0.15,
        isFlat: true,
        via: [trunk.getArc(111, 126, 64, -0.9)],
      },
      {
        origin: sliceLandmark(ilium.crest, 0.32, 0),
        insertion: softTissue.lineaAlba,
        bulk: 0.15,
        tendonRadius: 0.12,
        belly: [0, 0.58],
        isFlat: true,
        via: [
          trunk.getCurve(-0.9, [112, 68], [109, 60], [105.5, 56], [101.5, 52], [97.5, 49]),
          trunk.getCurve(-0.9, [120, 36], [114, 32], [107.5, 30], [100.5, 28], [94, 28]),
        ],
      },
    ],
  },
  {
    id: 'transversus-abdominis',
    layer: 'deep',
    view: 'anterolateral',
    bundles: [
      {
        origin: [getCartilageSite(7, 0.6), getCartilageSite(9, 0.7), getCartilageSite(10, 0)],
        insertion: sliceLandmark(softTissue.lineaAlba, 0, 0.35),
        tendonRadius: 0.1,
        bulk: 0.1,
        belly: [0, 0.6],
        isFlat: true,
        via: [trunk.getCurve(-1.6, [125.5, 10], [120, 22], [114.5, 40])],
      },
      {
        origin: softTissue.thoracolumbarFascia,
        insertion: sliceLandmark(softTissue.lineaAlba, 0.32, 0.6),
        tendonRadius: 0.1,
        bulk: 0.1,
        belly: [0.08, 0.75],
        isFlat: true,
        via: [100, 65, 30].map((angle) =>
          trunk.getCurve(-1.6, [116, angle], [111, angle], [105.5, angle]),
        ),
      },
      {
        origin: sliceLandmark(ilium.crest, 0.36, 0),
        insertion: [sliceLandmark(softTissue.lineaAlba, 0.57, 0.8, 2), pickPoint(pubis.crest, 0.3)],
        tendonRadius: 0.1,
        bulk: 0.1,
        belly: [0, 0.58],
        isFlat: true,
        via: [
          trunk.getCurve(-1.6, [106.5, 62], [102.5, 56], [98, 48]),
          trunk.getCurve(-1.6, [106.5, 30], [100, 28], [94.5, 27]),
        ],
      },
    ],
  },
  {
    id: 'diaphragm',
    layer: 'deep',
    view: 'anterior',
    isShownBilaterally: true,
    bundles: [
      {
        origin: [
          sternum.backOfXiphoid,
          getCartilageSite(8, 0.5),
          getRibSite(10, 0.9),
          getRibSite(12, 0.9),
          ...listSites('bodySide', 'L1'),
        ],
        insertion: softTissue.centralTendon,
        bulk: 0.1,
        belly: [0, 0.72],
        isFlat: true,
        via: [
          [
            [0, 128.6, 8],
            [7, 127, 7.2],
            [11.6, 125.5, 0.6],
            [7.4, 125, -6.4],
            [0, 125, -0.8],
          ],
          [
            [0, 130.6, 5.6],
            [5.4, 131.6, 5],
            [8.6, 131.8, 0.8],
            [5.4, 131.2, -3],
            [0, 130, -0.6],
          ],
        ],
      },
      {
        origin: listSites('bodyFront', 'L2', 'L3'),
        insertion: pickPoint(softTissue.centralTendon, 0.8),
        bulk: 0.4,
        belly: [0.2, 0.9],
        via: [
          [1.1, 118, 0.6],
          [1.4, 125, 0],
        ],
      },
    ],
  },
  {
    id: 'external-intercostals',
    layer: 'deep',
    view: 'lateral',
    hiddenBones: ['scapula'],
    bundles: createIntercostals([0.05, 0.93], [0.1, 1], 0.24),
  },
  {
    id: 'internal-intercostals',
    layer: 'deep',
    view: 'anterolateral',
    bundles: [
      ...createIntercostals([0.3, 1], [0.25, 0.98], 0.06),
      ...listIntegers(1, 6).map((ribNumber): Bundle => ({
        origin: getCartilageBorder(ribNumber, 'lower', [0, 0.45, 0.9]),
        insertion: getCartilageBorder(ribNumber + 1, 'upper', [0, 0.35, 0.85]),
        tendonRadius: 0.1,
        belly: [-0.1, 1.1],
        hidesMarkers: true,
        isFlat: true,
      })),
    ],
  },
  {
    id: 'levator-ani',
    layer: 'deep',
    view: 'anterosuperior',
    isShownBilaterally: true,
    bundles: [
      {
        origin: [pubis.backOfBody, pickPoint(pubis.innerObturatorMargin, 0.3), ischium.spine],
        insertion: [softTissue.anococcygealRaphe, pickPoint(coccyx.lateralBorder, 0.8)],
        bulk: 0.1,
        isFlat: true,
        via: [
          [
            [1, 88, 1.8],
            [2.8, 88, -1.4],
            [2.6, 88.8, -5.8],
          ],
        ],
      },
    ],
  },
  {
    id: 'coccygeus',
    layer: 'deep',
    view: 'posterior',
    isShownBilaterally: true,
    bundles: [
      {
        origin: ischium.spine,
        insertion: [pickPoint(sacrum.lateralBorder, 0.6), pickPoint(coccyx.lateralBorder, 0.5)],
        bulk: 0.15,
        isFlat: true,
      },
    ],
  },
];
