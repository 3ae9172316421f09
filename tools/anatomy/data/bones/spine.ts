import { addPoints, type Point } from '../../geometry/point';
import {
  createCylinder,
  createEllipsoid,
  createPlate,
  createSphere,
  createTube,
  mirrorShape,
  subtractShape,
  type Shape,
} from '../../geometry/shapes';
import { defineLandmarks } from '../../model/landmark';
import type { Solid, SolidStructure } from '../../model/types';
import { listVertebrae, VERTEBRAE, type Level, type Vertebra } from './vertebra-levels';

const BIFID_LEVELS: Level[] = ['C2', 'C3', 'C4', 'C5', 'C6'];

function createSpinousProcess({ level, sites }: Vertebra): Shape {
  const root: Point = [0, sites.lamina[1], sites.lamina[2] - 0.2];
  const tip: Point = [0, sites.spinousProcess[1], sites.spinousProcess[2] + 0.3];
  if (BIFID_LEVELS.includes(level))
    return createTube([0.3, 0.22, 0.26], root, addPoints(tip, [0.35, 0, 0]));
  const halfHeight = level.startsWith('L') || level === 'T12' ? 0.65 : 0.15;
  return createPlate(
    0.32,
    [addPoints(root, [0, 0.4, 0]), addPoints(root, [0, -0.6, 0])],
    [addPoints(tip, [0, halfHeight, 0]), addPoints(tip, [0, -halfHeight, 0])],
  );
}

function createVertebraShapes(vertebra: Vertebra): Shape[] {
  const { centre, radii, slope, sites } = vertebra;
  const above = VERTEBRAE[VERTEBRAE.indexOf(vertebra) - 1] ?? vertebra;
  const radius = 0.24 + radii[1] * 0.2;
  const pedicleRoot = addPoints(centre, [radii[0] * 0.6, 0.15, -radii[2] * 0.6]);
  const pedicleEnd: Point = [
    sites.articularProcess[0],
    centre[1] + 0.1,
    sites.articularProcess[2] + 0.3,
  ];
  const laminaEnd: Point = [0, sites.lamina[1], sites.lamina[2] - 0.1];
  const laminaDrop: Point = [0, -radii[1] * 0.7, -0.1];
  return [
    createCylinder(centre, radii, { slope, waist: 0.13 }),
    createTube([radius], pedicleRoot, pedicleEnd),
    createPlate(
      0.25,
      [pedicleEnd, laminaEnd],
      [addPoints(pedicleEnd, laminaDrop), addPoints(laminaEnd, laminaDrop)],
    ),
    createTube(
      [radius, radius * 0.75, radius * 0.9],
      vertebra.level.startsWith('C') ? pedicleRoot : pedicleEnd,
      sites.transverseProcess,
    ),
    createTube(
      [radius, radius * 1.2],
      pedicleEnd,
      addPoints(sites.articularProcess, [-0.1, 0.15, -0.15]),
    ),
    createTube(
      [radius, radius * 1.2],
      pedicleEnd,
      addPoints(above.sites.articularProcess, [0.15, -0.25, 0.2]),
    ),
    createSpinousProcess(vertebra),
  ];
}

function createMidlineSolid(shapes: Shape[], blendRadius = 0.3): Solid {
  return { shapes: shapes.map(mirrorShape), blendRadius, voxelSize: 0.12, isUnpaired: true };
}

function createVertebraSolids(first: Level, last: Level): Solid[] {
  return listVertebrae(first, last).map((vertebra) =>
    createMidlineSolid(createVertebraShapes(vertebra)),
  );
}

const ATLAS_SHAPES = {
  ring: createTube(
    [0.33],
    [0, 162, 0.7],
    [1.3, 162, 0.2],
    [1.9, 162, -1.4],
    [1.3, 162, -2.8],
    [0, 162, -3.3],
  ),
  lateralMass: createEllipsoid([1.7, 162, -0.6], [0.7, 0.75, 1]),
  transverseProcess: createTube([0.5, 0.45, 0.35], [2, 162, -0.7], [3.7, 162, -0.6]),
  posteriorTubercle: createSphere([0, 162, -3.4], 0.4),
  transverseForamen: subtractShape(createTube([0.18], [2.85, 161, -0.65], [2.85, 163, -0.65])),
};

const AXIS_SHAPES = {
  dens: createTube([0.6, 0.42, 0.45], [0, 160.5, -0.2], [0, 162.4, -0.15]),
  superiorFacet: createEllipsoid([1.55, 160.8, -0.5], [0.9, 0.45, 0.9]),
};

const SACRAL_FORAMINA: Point[] = [
  [1.9, 98.7, -5.6],
  [1.7, 96.5, -7],
  [1.5, 94.4, -7.8],
  [1.2, 92.5, -8],
];
const SACRUM_SHAPES = {
  promontory: createCylinder([0, 100.4, -3], [2.4, 1.1, 1.7], { slope: 0.45, waist: 0.1 }),
  ala: createTube([1.3, 1.4], [1, 100.2, -4.2], [4, 100.2, -4.8]),
  bodies: createTube(
    [1.7, 1.1, 0.8, 0.55],
    [0, 99.8, -4.2],
    [0, 96.6, -6.8],
    [0, 93.5, -7.9],
    [0, 91, -7.9],
  ),
  plate: createPlate(
    0.65,
    [
      [0, 100.6, -6],
      [0, 96.6, -7.6],
      [0, 93.5, -8.2],
      [0, 91, -8],
    ],
    [
      [4.2, 100.4, -5.6],
      [3.8, 96.6, -6.7],
      [2.8, 93.5, -7.6],
      [1.1, 91.2, -7.9],
    ],
  ),
  medianCrest: createTube(
    [0.5, 0.3, 0.5, 0.3, 0.45, 0.25],
    [0, 101, -7.2],
    [0, 97.4, -8.7],
    [0, 93.4, -9],
  ),
};

export const SPINE_BONES: SolidStructure[] = [
  {
    id: 'atlas',
    view: 'posterosuperior',
    hiddenBones: ['skull', 'mandible'],
    solids: [createMidlineSolid(Object.values(ATLAS_SHAPES))],
  },
  {
    id: 'axis',
    view: 'posterolateral',
    hiddenBones: ['skull', 'mandible', 'atlas'],
    solids: [
      createMidlineSolid([
        ...listVertebrae('C2', 'C2').flatMap(createVertebraShapes),
        ...Object.values(AXIS_SHAPES),
      ]),
    ],
  },
  { id: 'cervical-vertebrae', view: 'lateral', solids: createVertebraSolids('C3', 'C7') },
  {
    id: 'thoracic-vertebrae',
    view: 'lateral',
    hiddenBones: ['ribs', 'scapula', 'clavicle', 'sternum'],
    solids: createVertebraSolids('T1', 'T12'),
  },
  { id: 'lumbar-vertebrae', view: 'lateral', solids: createVertebraSolids('L1', 'L5') },
  {
    id: 'sacrum',
    view: 'posterior',
    solids: [
      createMidlineSolid(
        [
          ...Object.values(SACRUM_SHAPES),
          ...SACRAL_FORAMINA.map((centre) =>
            subtractShape(
              createTube(
                [0.4],
                addPoints(centre, [0, 0.4, -2.5]),
                addPoints(centre, [0, -0.6, 2.5]),
              ),
            ),
          ),
        ],
        0.7,
      ),
    ],
  },
  {
    id: 'coccyx',
    view: 'posterolateral',
    solids: [
      createMidlineSolid([
        createEllipsoid([0, 90, -7.8], [1.1, 0.5, 0.5]),
        createEllipsoid([0, 89.2, -7.5], [0.7, 0.45, 0.42]),
        createEllipsoid([0, 88.5, -7.1], [0.52, 0.4, 0.38]),
        createSphere([0, 88, -6.6], 0.33),
      ]),
    ],
  },
];

export const atlas = defineLandmarks('atlas', {
  leftLateralMass: [
    [1.1, 162.3, -0.6],
    [1.1, 161.7, -0.6],
  ],
  rightLateralMass: [
    [-1.1, 162.3, -0.6],
    [-1.1, 161.7, -0.6],
  ],
});
export const axis = defineLandmarks('axis', { dens: [0.35, 162.5, -0.4] });

export const sacrum = defineLandmarks('sacrum', {
  medianCrest: [
    [0.2, 101, -7.7],
    [0.2, 97.4, -9.2],
    [0.2, 93.4, -9.3],
  ],
  dorsalSurface: [
    [0.6, 94, -8.9],
    [2.8, 96, -7.9],
  ],
  lateralBorder: [
    [3.8, 95.4, -7.5],
    [3, 93, -8],
    [1.5, 91, -8.1],
  ],
  pelvicSurface: [
    [2.7, 97, -5.9],
    [2.2, 93.5, -7],
  ],
  promontory: [
    [-1, 100.4, -1.5],
    [1, 100.4, -1.5],
  ],
});
export const coccyx = defineLandmarks('coccyx', {
  lateralBorder: [
    [1, 90, -7.8],
    [0.3, 88, -6.6],
  ],
});
