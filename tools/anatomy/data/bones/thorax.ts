import { interpolatePoints, resampleCurve } from '../../geometry/interpolation';
import { addPoints, normaliseVector, type Point } from '../../geometry/point';
import { createPlate, createTube, mirrorShape } from '../../geometry/shapes';
import { defineLandmarks, type Landmark } from '../../model/landmark';
import type { Solid, SolidStructure } from '../../model/types';
import { trunk } from '../envelopes';
import { listVertebrae } from './vertebra-levels';

type TrunkCoordinate = [height: number, angle: number];

interface RibCourse {
  /** Depth of the rib's side below the trunk envelope. */
  inset: number;
  side: TrunkCoordinate;
  tip: TrunkCoordinate;
  cartilageEnd?: TrunkCoordinate;
}

const RIB_COURSES: RibCourse[] = [
  { inset: 3.3, side: [147.4, 100], tip: [144.8, 36], cartilageEnd: [144.2, 14] },
  { inset: 3, side: [144.4, 100], tip: [141.4, 32], cartilageEnd: [141.2, 8] },
  { inset: 2.5, side: [141.5, 100], tip: [137.9, 32], cartilageEnd: [138.2, 7] },
  { inset: 2, side: [138.6, 100], tip: [134.5, 35], cartilageEnd: [135.5, 7] },
  { inset: 1.7, side: [135.7, 100], tip: [131, 38], cartilageEnd: [133, 7] },
  { inset: 1.5, side: [132.7, 100], tip: [127.4, 42], cartilageEnd: [130.8, 6] },
  { inset: 1.5, side: [129.7, 100], tip: [123.9, 47], cartilageEnd: [129, 4] },
  { inset: 1.5, side: [126.6, 102], tip: [120.8, 54], cartilageEnd: [125.3, 18] },
  { inset: 1.5, side: [123.7, 106], tip: [118, 62], cartilageEnd: [121.8, 33] },
  { inset: 1.5, side: [121, 112], tip: [115.8, 73], cartilageEnd: [118.8, 47] },
  { inset: 1.5, side: [120, 128], tip: [115.4, 98] },
  { inset: 1.8, side: [118.8, 142], tip: [116, 126] },
];

const RIBS = listVertebrae('T1', 'T12').map(({ centre, radii, sites }, index) => {
  const { inset, side, tip, cartilageEnd } = RIB_COURSES[index]!;
  const head = addPoints(centre, [radii[0], radii[1] * 0.7, -radii[2] * 0.5]);
  const tubercle = addPoints(sites.transverseProcess, [0.3, 0, 0.6]);
  const angle = trunk.getPoint(
    centre[1] - 0.5 - index * 0.1,
    Math.max(Math.min(148, 125 + index * 8), side[1] + 10),
    -1.9,
  );
  const front = trunk.getPoint(
    (side[0] + tip[0]) / 2 - 0.2,
    (side[1] + tip[1]) / 2,
    -(inset + 1.3) / 2,
  );
  const end = trunk.getPoint(...tip, -1.3);
  const cartilage = cartilageEnd && [
    end,
    trunk.getPoint(tip[0] * 0.72 + cartilageEnd[0] * 0.28, (tip[1] + cartilageEnd[1]) / 2, -1.2),
    trunk.getPoint(...cartilageEnd, -1),
  ];
  return {
    head,
    tubercle,
    shaft: [tubercle, angle, trunk.getPoint(...side, -inset), front, end],
    cartilage,
  };
});

export const RIB_JOINT_CENTRES = RIBS.flatMap(({ head, tubercle }) => [head, tubercle]);

/** A point on a rib: `position` is 0 at the tubercle, 0.25 at the angle, 0.5 at the side, 1 at the tip. */
export function getRibPoint(ribNumber: number, position: number): Point {
  const rib = RIBS[ribNumber - 1];
  if (!rib) throw new RangeError(`ribNumber must be from 1 to 12; received ${ribNumber}`);
  return interpolatePoints(rib.shaft, position);
}

const RIB_HALF_THICKNESS = 0.4;
const RIB_HALF_HEIGHT = 0.6;

/** A landmark on a rib's outer surface through one or more positions; see `getRibPoint`. */
export function getRibSite(ribNumber: number, ...positions: number[]): Landmark {
  const points = positions.map((position) => {
    const point = getRibPoint(ribNumber, position);
    return addPoints(point, normaliseVector([point[0], 0, point[2]]), RIB_HALF_THICKNESS);
  });
  return { name: `rib ${ribNumber}`, boneId: 'ribs', points };
}

export function getRibBorder(
  ribNumber: number,
  border: 'upper' | 'lower',
  positions: number[],
): Landmark {
  const rise = border === 'upper' ? RIB_HALF_HEIGHT : -RIB_HALF_HEIGHT;
  const points = positions.map((position) =>
    addPoints(getRibPoint(ribNumber, position), [0, rise, 0]),
  );
  return { name: `${border} border of rib ${ribNumber}`, boneId: 'ribs', points };
}

/** A landmark on a costal cartilage: `position` is 0 at the rib's tip and 1 at the medial end. */
export function getCartilageSite(ribNumber: number, position: number): Landmark {
  const cartilage = RIBS[ribNumber - 1]?.cartilage;
  if (!cartilage) throw new RangeError(`ribNumber must be from 1 to 10; received ${ribNumber}`);
  return {
    name: `costal cartilage ${ribNumber}`,
    boneId: 'ribs',
    points: [interpolatePoints(cartilage, position)],
  };
}

export function getCartilageBorder(
  ribNumber: number,
  border: 'upper' | 'lower',
  positions: number[],
): Landmark {
  const rise = border === 'upper' ? RIB_HALF_HEIGHT : -RIB_HALF_HEIGHT;
  const points = positions
    .flatMap((position) => getCartilageSite(ribNumber, position).points)
    .map((point) => addPoints(point, [0, rise, 0]));
  return { name: `${border} border of costal cartilage ${ribNumber}`, boneId: 'ribs', points };
}

/** Two blended tubes, one above the other, make a bar that is taller than it is thick. */
function createFlatBar(path: Point[]): Solid {
  const shapes = [-0.28, 0.28].map((rise) =>
    createTube([0.3], ...path.map((point) => addPoints(point, [0, rise, 0]))),
  );
  return { shapes, blendRadius: 0.45 };
}

export const THORAX_BONES: SolidStructure[] = [
  {
    id: 'ribs',
    view: 'anterolateral',
    isShownBilaterally: true,
    solids: [
      ...RIBS.map(({ head, shaft }) => createFlatBar([head, ...resampleCurve(shaft, 9)])),
      ...RIBS.flatMap(({ cartilage }): Solid[] =>
        cartilage ? [{ ...createFlatBar(cartilage), material: 'cartilage' }] : [],
      ),
    ],
  },
  {
    id: 'sternum',
    view: 'anterior',
    solids: [
      {
        isUnpaired: true,
        blendRadius: 0.3,
        shapes: [
          createPlate(
            0.55,
            [
              [0, 145, 4.7],
              [0, 141.6, 6.8],
            ],
            [
              [1.6, 145.5, 4.3],
              [2.3, 144.2, 5],
              [1, 141.6, 6.7],
            ],
          ),
          createPlate(
            0.5,
            [
              [0, 140.8, 7.2],
              [0, 135.5, 9.3],
              [0, 129.2, 10.1],
            ],
            [
              [0.9, 140.8, 7.1],
              [1.1, 137, 8.7],
              [1.4, 132.6, 9.7],
              [0.7, 129.2, 10],
            ],
          ),
          createTube([0.5, 0.55, 0.2], [0, 128.4, 10.1], [0, 125.6, 9.8]),
        ].map(mirrorShape),
      },
    ],
  },
];

export const sternum = defineLandmarks('sternum', {
  manubrium: [
    [0.6, 144.8, 5.5],
    [1.7, 144.8, 5.3],
  ],
  backOfManubrium: [
    [0.3, 145, 4],
    [1.7, 145.4, 3.7],
  ],
  anteriorSurface: [
    [1.2, 144.4, 5.7],
    [0.5, 139.5, 8.4],
    [0.5, 134.4, 10.1],
    [0.5, 129.2, 10.6],
  ],
  xiphoidProcess: [0.3, 127.4, 10.5],
  backOfXiphoid: [0, 126.6, 9.4],
  xiphoidTip: [
    [-0.5, 127.6, 10.5],
    [0.5, 127.6, 10.5],
  ],
});
