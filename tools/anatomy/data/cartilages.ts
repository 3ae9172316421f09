import { glMatrix } from 'gl-matrix';
import { createRange } from '../geometry/interpolation';
import { addPoints, lerpPoints, type Point } from '../geometry/point';
import { createCylinder, createTube } from '../geometry/shapes';
import type { Solid, SolidStructure } from '../model/types';
import { listVertebraPairs, type Vertebra } from './bones/vertebra-levels';

function createDisc([upper, lower]: [Vertebra, Vertebra]): Solid {
  const [radiusX, bodyHalfHeight, radiusZ] = lerpPoints(upper.radii, lower.radii, 0.5);
  const halfHeight = (upper.centre[1] - lower.centre[1]) / 2 - bodyHalfHeight + 0.08;
  const options = { slope: (upper.slope + lower.slope) / 2, waist: -0.05 };
  return {
    material: 'joint',
    voxelSize: 0.1,
    shapes: [
      createCylinder(
        lerpPoints(upper.centre, lower.centre, 0.5),
        [radiusX, halfHeight, radiusZ],
        options,
      ),
    ],
  };
}

const LUMBOSACRAL_DISC: Solid = {
  material: 'joint',
  voxelSize: 0.1,
  shapes: [createCylinder([0, 102.05, -2.2], [2.45, 0.5, 1.85], { slope: 0.33, waist: -0.05 })],
};

/** An arc on the tibial plateau between two angles in degrees, where 0 is anterior and 90 lateral. */
function createMeniscus(
  id: string,
  centre: Point,
  radiusZ: number,
  startAngle: number,
  endAngle: number,
): SolidStructure {
  const path = createRange(9, startAngle, endAngle)
    .map(glMatrix.toRadian)
    .map((angle) => addPoints(centre, [1.5 * Math.sin(angle), 0, radiusZ * Math.cos(angle)]));
  return {
    id,
    view: 'anterosuperior',
    hiddenBones: ['femur', 'patella'],
    solids: [
      {
        material: 'joint',
        voxelSize: 0.08,
        shapes: [createTube([0.22, 0.42, 0.45, 0.45, 0.22], ...path)],
      },
    ],
  };
}

export const MENISCI = [
  createMeniscus('medial-meniscus', [7.1, 49.2, -1.1], 2, 35, -215),
  createMeniscus('lateral-meniscus', [11, 49.2, -1.1], 1.8, -60, 240),
];

export const CARTILAGES: SolidStructure[] = [
  ...MENISCI,
  {
    id: 'intervertebral-disc',
    view: 'anterolateral',
    hiddenBones: ['ribs'],
    closeUp: { centre: [0, 111, -2], radius: 11 },
    solids: [...listVertebraPairs('C2').map(createDisc), LUMBOSACRAL_DISC].map((solid) => ({
      ...solid,
      isUnpaired: true,
    })),
  },
  {
    id: 'pubic-symphysis',
    view: 'anterior',
    solids: [
      {
        material: 'joint',
        isUnpaired: true,
        voxelSize: 0.1,
        shapes: [createTube([0.75, 0.65], [0, 90.5, 4.5], [0, 88.5, 3.5])],
      },
    ],
  },
];
