import { createRange } from '../../geometry/interpolation';
import {
  createBox,
  createEllipsoid,
  createPlate,
  createTube,
  mirrorShape,
  subtractShape,
  type Shape,
} from '../../geometry/shapes';
import { defineLandmarks } from '../../model/landmark';
import type { Solid, SolidStructure } from '../../model/types';

function createTeeth(height: number, archLength: number): Solid {
  const shapes = createRange(7, 0.14, 1.6).map((angle) =>
    createBox(
      [2.7 * Math.sin(angle), height + angle * 0.2, 5 + archLength * Math.cos(angle)],
      [0.35, 0.58, 0.36],
    ),
  );
  return {
    shapes: shapes.map(mirrorShape),
    material: 'enamel',
    blendRadius: 0.03,
    voxelSize: 0.09,
    isUnpaired: true,
  };
}

const SKULL_SHAPES: Record<string, Shape> = {
  vault: createEllipsoid([0, 170.6, -0.6], [7, 7.2, 9.1]),
  forehead: createEllipsoid([0, 170.4, 3.6], [5.3, 5.2, 5.2]),
  base: createEllipsoid([0, 165.4, -1.6], [4.8, 2.2, 5.4]),
  maxilla: createEllipsoid([0, 163.9, 5.8], [3.4, 3.3, 3]),
  alveolarArch: createTube([0.55], [0, 161.2, 8.3], [1.9, 161.3, 7.4], [2.7, 161.5, 4.8]),
  nasalBone: createTube([0.45], [0, 167.2, 8.5], [0, 165.3, 9.5]),
  zygomaticBone: createEllipsoid([4.4, 164.6, 6.1], [1.3, 1.3, 1.5]),
  zygomaticArch: createTube([0.5, 0.3, 0.4], [5.2, 164.4, 5.6], [6.5, 164.6, 3.2], [5.8, 165, 0.4]),
  orbitalRim: createTube([0.5], [5, 165, 6.4], [4.9, 168.4, 6.5]),
  browRidge: createTube([0.55], [1, 168.8, 8.2], [4.2, 168.9, 7.1]),
  mastoidProcess: createEllipsoid([5.2, 164, -1.7], [0.9, 1.7, 1.1]),
  occipitalCondyle: createEllipsoid([1.6, 163.2, -0.9], [0.6, 0.5, 1]),
  pterygoidPlate: createEllipsoid([2, 163.2, 3], [0.3, 1.7, 0.8]),
  orbit: subtractShape(createBox([2.8, 166.8, 8.2], [1.75, 1.55, 2.8])),
  nasalAperture: subtractShape(createTube([0.35, 0.8], [0, 165, 8.9], [0.4, 163.4, 8.5])),
  earCanal: subtractShape(createEllipsoid([6, 165, -0.5], [1.2, 0.5, 0.45])),
};

export const HEAD_BONES: SolidStructure[] = [
  {
    id: 'skull',
    view: 'anterolateral',
    solids: [
      { shapes: Object.values(SKULL_SHAPES).map(mirrorShape), blendRadius: 0.9, isUnpaired: true },
      {
        material: 'cavity',
        shapes: [
          createEllipsoid([2.7, 166.8, 5.5], [1.6, 1.5, 0.7]),
          createEllipsoid([0.3, 163.8, 7.9], [0.7, 1.2, 0.45]),
        ],
      },
      createTeeth(160.2, 3.5),
    ],
  },
  {
    id: 'mandible',
    view: 'anterolateral',
    solids: [
      {
        isUnpaired: true,
        blendRadius: 0.6,
        voxelSize: 0.14,
        shapes: [
          createPlate(
            0.45,
            [
              [4.7, 158.6, 1.8],
              [3.7, 157.2, 4.8],
              [1.8, 156.3, 7.5],
              [0, 156.2, 8.2],
            ],
            [
              [4.4, 159.6, 3],
              [3.1, 158.6, 5.2],
              [1.8, 158.2, 7.3],
              [0, 158.1, 8],
            ],
          ),
          createPlate(
            0.3,
            [
              [4.8, 158.6, 1.6],
              [4, 158.4, 4.2],
            ],
            [
              [5.2, 163, 0.9],
              [5, 161.8, 2.2],
              [4.9, 162, 3],
              [4.9, 163.2, 3.9],
            ],
          ),
          createEllipsoid([5.2, 163.6, 0.9], [0.95, 0.55, 0.55]),
        ].map(mirrorShape),
      },
      createTeeth(159, 3.3),
    ],
  },
  {
    id: 'hyoid-bone',
    view: 'anteroinferior',
    solids: [
      {
        isUnpaired: true,
        voxelSize: 0.08,
        shapes: [
          createTube([0.42, 0.3, 0.17], [0, 156.2, 4.2], [1.4, 156.4, 3.6], [1.9, 157, 1.9]),
          createTube([0.16, 0.1], [1.1, 156.5, 3.8], [1.25, 157.1, 3.5]),
        ].map(mirrorShape),
      },
    ],
  },
];

export const skull = defineLandmarks('skull', {
  zygomaticArch: [
    [5.4, 163.8, 6],
    [6.5, 164.2, 4],
    [6.6, 164.3, 2],
  ],
  temporalLine: [
    [5.4, 170.3, 5.2],
    [5.7, 173.2, 3],
    [6.2, 174, -0.6],
    [6.3, 172, -4.2],
    [5.9, 168.6, -5],
  ],
  mastoidProcess: [
    [5.9, 163.4, -1.2],
    [5.7, 164.4, -3],
    [4.6, 165.4, -5],
  ],
  mastoidNotch: [4.4, 163.2, -1.8],
  superiorNuchalLine: [
    [3, 165.8, -6.9],
    [0.2, 165.8, -7.7],
  ],
  inferiorNuchalLine: [
    [3.3, 164.2, -4.8],
    [1.5, 164.1, -5.6],
  ],
  nuchalPlane: [
    [3.2, 165, -6],
    [0.4, 165, -7],
  ],
  occipitalProtuberance: [
    [0, 165.8, -7.7],
    [0, 163.6, -4.4],
  ],
  basilarPart: [
    [0.4, 163.5, 1.4],
    [1.4, 163.5, 1.2],
  ],
  occipitalCondyle: [1.1, 163, -0.7],
  pterygoidPlateMedial: [
    [1.7, 163.2, 2.6],
    [1.9, 161.8, 3.2],
  ],
  pterygoidPlateLateral: [
    [2.4, 163.6, 3.4],
    [2.4, 162, 3.4],
  ],
  greaterWingOfSphenoid: [3, 165, 3.6],
});

export const mandible = defineLandmarks('mandible', {
  lateralRamus: [
    [4.4, 157.6, 4.4],
    [5.2, 158.6, 1.6],
  ],
  medialAngle: [
    [4.2, 159, 1.7],
    [3.7, 158.1, 3.3],
  ],
  coronoidProcess: [
    [4.9, 162.8, 4.2],
    [5, 163, 3.4],
  ],
  neck: [4.8, 162.9, 1.3],
  digastricFossa: [0.8, 155.9, 7.6],
  mylohyoidLine: [
    [0, 156.8, 7.6],
    [1.8, 157.2, 6.7],
    [3.1, 158.2, 4.4],
  ],
});

export const hyoid = defineLandmarks('hyoid-bone', {
  body: [
    [0.1, 156.1, 4.5],
    [1.4, 156.2, 3.8],
  ],
  lesserHorn: [1.4, 156.8, 3.6],
});
