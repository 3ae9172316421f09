import type { AnatomyLayer } from '@plinth/domain/anatomy/turntable';
import { createRange, listIntegers, resampleCurve } from '../geometry/interpolation';
import { addPoints, type Point } from '../geometry/point';
import {
  createEllipsoid,
  createPlate,
  createSphere,
  createTube,
  subtractShape,
  type Shape,
} from '../geometry/shapes';
import type { Solid, SolidStructure } from '../model/types';
import { getRibPoint } from './bones/thorax';
import { listVertebrae, type Level } from './bones/vertebra-levels';

export interface BodySystem extends SolidStructure {
  /** Pictures the system with this layer instead of the bare skeleton. */
  layer?: AnatomyLayer;
}

const UPPER_BODY: BodySystem['closeUp'] = { centre: [0, 126, 0], radius: 55 };

// Paths of the main neurovascular bundles, shared by the nerves, blood vessels and lymphatics.
const AXILLA: Point = [15, 140, 0];
const ELBOW: Point = [23.4, 111, 0];
const GROIN: Point = [7, 92, 4];
const NECK_PATH: Point[] = [
  [1.5, 143, 1],
  [3, 152, 1.5],
  [4, 162, 1],
];
const ARM_PATH: Point[] = [[1.5, 143, 1], [7, 146, 1], AXILLA, [19, 126, -1], ELBOW];
const RADIAL_PATH: Point[] = [ELBOW, [28.4, 100, 1], [32, 86, 2], [33, 78, 2]];
const ULNAR_PATH: Point[] = [ELBOW, [25.4, 99, 1], [29, 86, 2], [30, 78, 2]];
const LEG_PATH: Point[] = [[0.5, 107, 2], GROIN, [7, 72, 1], [9, 52, -4], [8, 10, -4]];

function shiftPath(path: Point[], offset: Point): Point[] {
  return path.map((point) => addPoints(point, offset));
}

function createLimbVessels(radius: number, offset: Point): Shape[] {
  return [
    ...[NECK_PATH, ARM_PATH, LEG_PATH].map((path) =>
      createTube([radius, radius * 0.75], ...shiftPath(path, offset)),
    ),
    ...[RADIAL_PATH, ULNAR_PATH].map((path) => createTube([0.3], ...shiftPath(path, offset))),
  ];
}

function createNerveRoots(first: Level, last: Level, ...path: Point[]): Shape[] {
  return listVertebrae(first, last).map(({ sites }) => createTube([0.26], sites.bodyBack, ...path));
}

function createLymphNodes(count: number, ...path: Point[]): Shape[] {
  return resampleCurve(path, count).map((point, index) =>
    createSphere(addPoints(point, [index % 2 === 0 ? 0.7 : -0.7, 0, 0.5]), 0.7),
  );
}

/** `side` is 1 for the left lung and -1 for the right. */
function createLung(side: 1 | -1, ...cuts: Shape[]): Solid {
  const obliqueFissure = createPlate(
    0.12,
    [
      [0, 142, -10],
      [0, 124, 9],
    ],
    [
      [side * 15, 142, -10],
      [side * 15, 128, 9],
    ],
  );
  const diaphragmDome = createEllipsoid([side * 5, 121, 1], [10, 7.5, 11]);
  return {
    material: 'lung',
    isUnpaired: true,
    blendRadius: 2.5,
    voxelSize: 0.2,
    shapes: [
      createEllipsoid([side * 7.4, 131, -0.5], [5, 11, 7.2]),
      createEllipsoid([side * 5.6, 141, -1.5], [3.2, 7, 4.2]),
      ...[diaphragmDome, obliqueFissure, ...cuts].map(subtractShape),
    ],
  };
}

export const SYSTEMS: BodySystem[] = [
  { id: 'skeletal-system', view: 'anterior', closeUp: UPPER_BODY, solids: [] },
  {
    id: 'muscular-system',
    view: 'anterior',
    closeUp: UPPER_BODY,
    layer: 'superficial',
    solids: [],
  },
  {
    id: 'nervous-system',
    view: 'anterior',
    closeUp: UPPER_BODY,
    solids: [
      {
        material: 'brain',
        shapes: [
          createEllipsoid([2.9, 172, -0.5], [3.2, 4.6, 7.6]),
          createEllipsoid([4, 168.4, 0], [2, 2, 4.4]),
          createEllipsoid([2.2, 165.8, -4], [2.4, 1.7, 2.4]),
        ],
      },
      {
        material: 'nerve',
        voxelSize: 0.25,
        blendRadius: 0.2,
        shapes: [
          createTube(
            [0.9, 0.65, 0.55, 0.6, 0.3],
            [0, 167, -1],
            ...listVertebrae('C1', 'L1').map(({ sites }) => sites.bodyBack),
          ),
          ...createNerveRoots('C5', 'T1', [8, 146.5, 0], AXILLA),
          ...createNerveRoots('L1', 'L4', [6, 102, 0], GROIN),
          ...createNerveRoots('L4', 'L5', [4, 98, -4], [9, 90, -5]),
          ...listIntegers(2, 11).map((ribNumber) =>
            createTube(
              [0.22],
              ...createRange(6, 0, 0.7).map((position) => getRibPoint(ribNumber, position)),
            ),
          ),
          createTube([0.35, 0.26], AXILLA, [19, 126, 0], ELBOW, [30.4, 86, 2], [32, 77, 2]),
          createTube(
            [0.35, 0.26],
            AXILLA,
            [17.6, 126, -2],
            [20.6, 112, -4],
            ...ULNAR_PATH.slice(1),
          ),
          createTube(
            [0.35, 0.26],
            AXILLA,
            [21.5, 128, -4],
            [25.6, 113, -1],
            ...RADIAL_PATH.slice(1, 3),
          ),
          createTube([0.4, 0.25], GROIN, [6, 72, 3], [5, 50, -2]),
          createTube([0.6, 0.4], [9, 90, -5], [10.4, 76, -4], [9, 52, -4]),
        ],
      },
    ],
  },
  {
    id: 'cardiovascular-system',
    view: 'anterior',
    closeUp: UPPER_BODY,
    solids: [
      {
        material: 'artery',
        isUnpaired: true,
        blendRadius: 1,
        shapes: [
          createTube([4, 3.9, 2], [0.6, 135, 4], [5, 130.6, 6]),
          createTube(
            [1.3, 1.2, 1, 0.85],
            [0, 137, 4],
            [-0.4, 142, 3],
            [2, 143, 0],
            [2, 136, -2],
            [1, 122, 1],
            [0.5, 107, 2],
          ),
        ],
      },
      {
        material: 'vein',
        isUnpaired: true,
        shapes: [createTube([1], [-2.6, 144, 2], [-3, 134, 2], [-2, 120, 1], [-1.4, 106, 1])],
      },
      { material: 'artery', voxelSize: 0.25, shapes: createLimbVessels(0.55, [0, 0, 0]) },
      { material: 'vein', voxelSize: 0.25, shapes: createLimbVessels(0.55, [-1.2, -0.8, -0.4]) },
    ],
  },
  {
    id: 'respiratory-system',
    view: 'anterior',
    solids: [
      createLung(1, createSphere([2.4, 131, 5.5], 5)),
      createLung(
        -1,
        createPlate(
          0.12,
          [
            [0, 136, -3],
            [0, 136, 9],
          ],
          [
            [-15, 136, -2],
            [-15, 136, 9],
          ],
        ),
      ),
      {
        material: 'joint',
        isUnpaired: true,
        blendRadius: 0.2,
        shapes: [
          createEllipsoid([0, 154, 2.6], [1.6, 1.9, 1.4]),
          ...resampleCurve(
            [
              [0, 152, 2.4],
              [0, 141, 0],
            ],
            14,
          ).map((centre) => createEllipsoid(centre, [1.05, 0.55, 1])),
          createTube([0.75, 0.6], [0, 141, 0], [4.6, 137.6, 0]),
          createTube([0.85, 0.7], [0, 141, 0], [-3.2, 136.8, 0]),
        ],
      },
    ],
  },
  {
    id: 'lymphatic-system',
    view: 'anterior',
    closeUp: UPPER_BODY,
    solids: [
      {
        material: 'lymph',
        voxelSize: 0.25,
        shapes: [
          ...createLimbVessels(0.33, [0, 0, 0]),
          ...createLymphNodes(7, ...NECK_PATH),
          ...createLymphNodes(6, [11, 143.6, 0], AXILLA, [15, 135, 0]),
          ...createLymphNodes(2, [22, 115, 0], ELBOW),
          ...createLymphNodes(9, [1.4, 118, 2], [1.6, 106, 2], [5.4, 96, 3]),
          ...createLymphNodes(5, [9.6, 95, 5], GROIN, [7, 87, 4]),
        ],
      },
      {
        material: 'lymph',
        isUnpaired: true,
        shapes: [
          createTube(
            [0.4, 0.8, 0.4, 0.4, 0.4],
            [0, 107, 2],
            [0, 120, 1],
            [0, 136, 0],
            [2.6, 146, 1],
          ),
          createTube([1.8, 2.6, 1.6], [8.4, 127, -4], [10.4, 121, -2]),
        ],
      },
    ],
  },
];
