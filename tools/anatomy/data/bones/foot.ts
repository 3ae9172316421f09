import type { Point } from '../../geometry/point';
import { createBox, createEllipsoid, createTube, type Shape } from '../../geometry/shapes';
import { defineLandmarks } from '../../model/landmark';
import type { Solid, SolidStructure } from '../../model/types';
import { Digit } from './digits';

function createToe(name: string, radius: number, ...joints: Point[]): Digit {
  return new Digit({
    name,
    boneIds: ['metatarsals', 'phalanges-of-the-foot'],
    joints,
    radius,
    flexorDirection: [0, -1, 0],
    lateralDirection: [1, 0, 0],
  });
}

export const greatToe = createToe(
  'great toe',
  1.05,
  [7.9, 3.8, 4.1],
  [7.9, 1.6, 10.4],
  [8.1, 1.3, 13.5],
  [8.2, 1, 15.9],
);
export const fifthToe = createToe(
  'fifth toe',
  0.66,
  [12.6, 2.3, 1.7],
  [14.4, 1.1, 8.2],
  [14.7, 1.1, 10.2],
  [14.8, 0.9, 11.2],
  [14.8, 0.7, 12.2],
);
export const LESSER_TOES = [
  createToe(
    'second toe',
    0.68,
    [9.5, 4.5, 3.6],
    [10.1, 1.5, 11],
    [10.3, 1.5, 13.6],
    [10.4, 1.1, 14.9],
    [10.4, 0.8, 16],
  ),
  createToe(
    'third toe',
    0.66,
    [10.7, 4, 3.7],
    [11.6, 1.4, 10.4],
    [11.9, 1.4, 12.8],
    [12, 1.1, 14],
    [12, 0.8, 15.1],
  ),
  createToe(
    'fourth toe',
    0.66,
    [11.7, 3.2, 2.7],
    [13, 1.2, 9.5],
    [13.3, 1.3, 11.7],
    [13.4, 1, 12.8],
    [13.4, 0.7, 13.8],
  ),
  fifthToe,
];
export const TOES = [greatToe, ...LESSER_TOES];

function createTarsal(...shapes: Shape[]): Solid {
  return { shapes, blendRadius: 0.6, voxelSize: 0.11 };
}

const TALUS_SHAPES = {
  trochlea: createBox([9.5, 6.4, -3], [1.6, 1.35, 1.8]),
  neckAndHead: createTube([1.1, 0.95, 1.2], [9.3, 5.9, -2], [8.8, 5.2, -0.4]),
  posteriorProcess: createEllipsoid([9.6, 5.4, -4.7], [0.9, 0.5, 0.8]),
};

const CALCANEUS_SHAPES = {
  tuberosity: createEllipsoid([9.8, 2.5, -7], [1.5, 2.2, 1.5]),
  body: createTube([1.5, 1.5, 1.2], [9.9, 2.8, -6.2], [10.3, 3.3, -3.6], [11.1, 3, -1.3]),
  posteriorFacet: createEllipsoid([10, 4.2, -3.5], [1.3, 0.8, 1.3]),
  sustentaculumTali: createEllipsoid([8.5, 4.1, -2.8], [1.1, 0.45, 1]),
};

export const FOOT_BONES: SolidStructure[] = [
  { id: 'talus', view: 'superomedial', solids: [createTarsal(...Object.values(TALUS_SHAPES))] },
  { id: 'calcaneus', view: 'lateral', solids: [createTarsal(...Object.values(CALCANEUS_SHAPES))] },
  {
    id: 'navicular',
    view: 'superomedial',
    solids: [
      createTarsal(
        createBox([8.9, 4.9, 1.05], [1.6, 1.1, 0.6]),
        createEllipsoid([7.3, 4.1, 0.8], [0.6, 0.6, 0.6]),
      ),
    ],
  },
  {
    id: 'cuboid',
    view: 'superolateral',
    solids: [createTarsal(createBox([11.6, 2.9, 1.1], [1.15, 1.05, 1.35]))],
  },
  {
    id: 'cuneiforms',
    view: 'anterosuperior',
    solids: [
      createTarsal(createBox([7.95, 4, 2.9], [0.8, 1.35, 1.2])),
      createTarsal(createBox([9.4, 4.8, 2.65], [0.62, 0.85, 0.95])),
      createTarsal(createBox([10.6, 4.3, 2.6], [0.62, 0.9, 1.15])),
    ],
  },
  {
    id: 'metatarsals',
    view: 'superolateral',
    solids: TOES.flatMap((toe) => toe.createSolids().slice(0, 1)),
  },
  {
    id: 'phalanges-of-the-foot',
    view: 'anterosuperior',
    solids: TOES.flatMap((toe) => toe.createSolids().slice(1)),
  },
];

export const calcaneus = defineLandmarks('calcaneus', {
  posteriorSurface: [
    [10.7, 3, -8.3],
    [9.8, 2.8, -8.6],
    [8.9, 3, -8.3],
  ],
  posteromedialSurface: [8.7, 3.6, -7.8],
  medialProcess: [8.7, 1.1, -6.2],
  lateralProcess: [11, 1.1, -6.3],
  plantarTuberosity: [
    [9, 0.6, -6.3],
    [10.5, 0.6, -6.3],
  ],
  lateralSurface: [
    [11.7, 3, -4.6],
    [11.6, 3.4, -5.3],
  ],
  anterosuperiorSurface: [
    [11.2, 4.3, -1.6],
    [12.2, 3.6, -1.6],
  ],
  sustentaculumTali: [
    [7.6, 4, -2.2],
    [7.5, 4, -3.3],
  ],
  frontOfSustentaculum: [
    [7.7, 3.9, -2.2],
    [9.2, 3.6, -2],
  ],
});
export const talus = defineLandmarks('talus', {
  lateralNeck: [
    [10.2, 6.2, -1.1],
    [10.2, 5.4, -1],
  ],
  medialTubercle: [8.2, 5.3, -4.4],
});
export const navicular = defineLandmarks('navicular', {
  tuberosity: [6.8, 4, 0.7],
  plantarSurface: [
    [7.1, 3.6, 0.7],
    [9, 3.7, 0.9],
  ],
});
export const cuboid = defineLandmarks('cuboid', { plantarSurface: [10.7, 1.9, 1.6] });
export const cuneiforms = defineLandmarks('cuneiforms', {
  medialSurface: [7.1, 3.5, 3.3],
  lateralPlantarSurface: [10.2, 3.4, 2.8],
});
