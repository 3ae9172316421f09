import type { Point } from '../../geometry/point';
import {
  createEllipsoid,
  createPlate,
  createSphere,
  createTube,
  subtractShape,
  type Shape,
} from '../../geometry/shapes';
import { defineLandmarks } from '../../model/landmark';
import type { Solid, SolidStructure } from '../../model/types';

/** From the anterior to the posterior superior iliac spine. */
const ILIAC_CREST: Point[] = [
  [11.7, 100.8, 5.4],
  [13.1, 104, 2.6],
  [12.8, 106, -1.6],
  [10, 106.1, -5.2],
  [6.6, 104.2, -7.3],
  [4.4, 100.6, -8.4],
];
const ILIAC_FOSSA: Point[] = [
  [10.6, 98.6, 3.6],
  [10.9, 100, 1.2],
  [10.3, 101, -1.8],
  [8.2, 101.2, -4.4],
  [5.9, 100.4, -6],
  [4.6, 97.4, -7.6],
];
const ILIAC_BASE: Point[] = [
  [9.6, 96, 2.6],
  [8.6, 96, 0.6],
  [7.8, 96, -1.2],
  [7, 96.2, -2.8],
  [6, 97.8, -4.4],
  [4.8, 97.2, -6.6],
];

const ILIUM_SHAPES = {
  wing: {
    primitives: [
      createPlate(0.36, ILIAC_CREST, ILIAC_FOSSA),
      createPlate(0.42, ILIAC_FOSSA, ILIAC_BASE),
    ].flatMap((plate) => plate.primitives),
  },
  crest: createTube([0.6, 0.6, 0.5, 0.7], ...ILIAC_CREST),
  anteriorInferiorSpine: createSphere([10.3, 97, 3.3], 0.7),
  arcuateLine: createTube([1, 0.85], [5.4, 99, -4.2], [6.6, 96.4, -1.6], [7, 94.8, 1.2]),
  acetabularRoof: createEllipsoid([8.7, 95, 0], [2.4, 1.9, 2.9]),
};

const ISCHIUM_SHAPES = {
  acetabularWall: createEllipsoid([7.7, 92.2, -1.1], [1.9, 2.4, 2.1]),
  body: createTube([1.2, 1, 1.1], [7.1, 94.4, -2.5], [6.6, 90.6, -3.2], [6, 87.4, -3.6]),
  spine: createTube([0.7, 0.25], [6.4, 91.6, -3.5], [4.9, 91, -5]),
  tuberosity: createEllipsoid([5.8, 86.9, -3.6], [1.2, 1.8, 1.4]),
  ramus: createTube([0.9, 0.55], [5.4, 85.9, -2.8], [4.1, 85.9, -0.6], [3, 86.6, 1.1]),
};

const PUBIS_SHAPES = {
  acetabularWall: createEllipsoid([7.4, 92.9, 1.4], [1.6, 1.9, 1.5]),
  superiorRamus: createTube([1, 0.7, 0.8], [6.9, 93.6, 1.9], [4.4, 91.6, 3.5], [1.4, 90.7, 4.4]),
  body: createTube([0.85, 0.75], [1.2, 90.5, 4.4], [1.1, 88.4, 3.4]),
  tubercle: createSphere([2.3, 91.2, 4.8], 0.4),
  inferiorRamus: createTube([0.7, 0.55], [1.4, 88.4, 3.2], [3, 86.6, 1.1]),
};

function createHipBonePart(shapes: Record<string, Shape>): Solid[] {
  const acetabulum = subtractShape(createTube([2.4], [9, 93, 0], [11, 91.6, 0.6]));
  return [{ shapes: [...Object.values(shapes), acetabulum], blendRadius: 0.8, voxelSize: 0.16 }];
}

export const PELVIS_BONES: SolidStructure[] = [
  {
    id: 'ilium',
    view: 'anterolateral',
    isShownBilaterally: true,
    solids: createHipBonePart(ILIUM_SHAPES),
  },
  {
    id: 'ischium',
    view: 'posterior',
    isShownBilaterally: true,
    solids: createHipBonePart(ISCHIUM_SHAPES),
  },
  {
    id: 'pubis',
    view: 'anterior',
    isShownBilaterally: true,
    solids: createHipBonePart(PUBIS_SHAPES),
  },
];

export const ilium = defineLandmarks('ilium', {
  crest: ILIAC_CREST.map(([x, y, z]): Point => [x, y + 0.6, z]),
  anteriorSuperiorSpine: [
    [11.2, 100.4, 5.9],
    [12, 100.3, 5.9],
  ],
  anteriorOuterLip: [
    [12.2, 100.7, 5.6],
    [13.6, 103, 3.2],
  ],
  anteriorInferiorSpine: [
    [9.9, 96.8, 3.9],
    [10.9, 96.8, 3.5],
  ],
  posteriorSuperiorSpine: [4, 101, -8.9],
  fossa: [
    [11, 101.4, 3.8],
    [11.9, 104.4, -1],
    [9.2, 104.6, -4.4],
    [6.4, 102.6, -5.8],
  ],
  behindPosteriorGlutealLine: [
    [7.2, 104, -7.7],
    [4.4, 100, -9.1],
  ],
  upperGlutealSurface: [
    [13.2, 102.6, 3.2],
    [13.2, 105, -1.6],
    [10.4, 105, -5.6],
    [6.8, 102.6, -7.3],
  ],
  lowerGlutealSurface: [
    [11.9, 100.4, 3],
    [11.6, 102, -1.8],
    [8, 99.6, -4.7],
  ],
  acetabularRim: [
    [9.4, 95.8, 3],
    [11, 95.8, 1.8],
  ],
  innerCrest: [
    [7.6, 105, -6.1],
    [6.4, 103.6, -6.5],
  ],
});

export const ischium = defineLandmarks('ischium', {
  spine: [4.9, 91, -5.1],
  upperTuberosity: [6.3, 88.6, -4.6],
  tuberosity: [
    [6.6, 86.8, -4.7],
    [5.2, 86.4, -4.7],
  ],
  lateralTuberosity: [
    [7.2, 88.4, -3.6],
    [6.9, 86.2, -3.5],
  ],
  ramus: [
    [3.4, 85.8, 0.6],
    [5.8, 85.1, -3.4],
  ],
  outerObturatorMargin: [4.9, 86.4, -0.8],
  innerObturatorMargin: [3.8, 86.6, -1],
  acetabularRim: [
    [8.6, 93.8, -3],
    [8.2, 90.8, -2.8],
  ],
});

export const pubis = defineLandmarks('pubis', {
  crest: [
    [0.5, 91.2, 4.8],
    [2.4, 91.6, 4.8],
  ],
  symphysis: [
    [0.3, 91, 4.9],
    [0.5, 91, 5],
  ],
  tubercle: [2.3, 91.4, 5.2],
  pectinealLine: [
    [5.6, 93.2, 3.4],
    [3.2, 91.8, 4.5],
  ],
  frontOfBody: [
    [2.4, 90.2, 5],
    [1.2, 89.8, 5],
  ],
  backOfBody: [0.9, 89.2, 2.9],
  inferiorRamus: [
    [1.2, 88.2, 4],
    [2.6, 86.3, 1.7],
  ],
  outerInferiorRamus: [
    [2.1, 89, 4],
    [3, 87.2, 2.2],
  ],
  outerObturatorMargin: [
    [4, 90.8, 3.9],
    [2.5, 88.4, 3],
  ],
  innerObturatorMargin: [
    [4.6, 91.4, 2.5],
    [2, 88.6, 2.4],
  ],
  superiorRamus: [
    [7, 93, 3.1],
    [5.2, 91.5, 3.6],
  ],
});
