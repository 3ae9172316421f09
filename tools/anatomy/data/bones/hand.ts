import { addPoints, type Point } from '../../geometry/point';
import { createBox, createSphere, createTube, type Shape } from '../../geometry/shapes';
import { defineLandmarks } from '../../model/landmark';
import type { SolidStructure } from '../../model/types';
import type { ViewName } from '../../rendering/camera';
import { Digit } from './digits';

const WRIST_CENTRE: Point = [30.4, 86.1, 0.9];
const RADIAL_DIRECTION: Point = [0.98, 0.2, 0];
const DISTAL_DIRECTION: Point = [0.2, -0.98, 0];

/** Converts centimetres from the centre of the wrist to body coordinates. */
export function getHandPoint(radial: number, distal: number, palmar = 0): Point {
  const inPalmPlane = addPoints(
    addPoints(WRIST_CENTRE, RADIAL_DIRECTION, radial),
    DISTAL_DIRECTION,
    distal,
  );
  return addPoints(inPalmPlane, [0, 0, palmar]);
}

function createFinger(name: string, ...joints: Point[]): Digit {
  return new Digit({
    name,
    boneIds: ['metacarpals', 'phalanges-of-the-hand'],
    joints: joints.map((joint) => getHandPoint(...joint)),
    radius: 0.64,
    flexorDirection: [0, 0, 1],
    lateralDirection: RADIAL_DIRECTION,
  });
}

export const thumb = new Digit({
  name: 'thumb',
  boneIds: ['metacarpals', 'phalanges-of-the-hand'],
  joints: [
    getHandPoint(2.3, 2.7, 0.6),
    getHandPoint(4.9, 6.2, 1.7),
    getHandPoint(6.3, 8.9, 2.3),
    getHandPoint(7.2, 11, 2.6),
  ],
  radius: 0.7,
  flexorDirection: [-0.55, -0.55, 0.63],
  lateralDirection: [0.4, 0.5, 0.77],
});
export const indexFinger = createFinger(
  'index finger',
  [1.15, 3.2, 0],
  [2.3, 10.2, 0],
  [2.9, 14.3, 0.6],
  [3.2, 16.7, 1.3],
  [3.35, 18.5, 2],
);
export const middleFinger = createFinger(
  'middle finger',
  [0, 3.3, -0.1],
  [0.3, 10.3, -0.2],
  [0.4, 14.9, 0.4],
  [0.45, 17.7, 1.2],
  [0.5, 19.6, 2],
);
export const ringFinger = createFinger(
  'ring finger',
  [-1, 3.2, 0],
  [-1.5, 9.6, 0],
  [-1.9, 13.9, 0.6],
  [-2.1, 16.6, 1.4],
  [-2.2, 18.4, 2.1],
);
export const littleFinger = createFinger(
  'little finger',
  [-1.9, 3, 0.1],
  [-3.2, 8.7, 0.3],
  [-4.1, 12, 0.8],
  [-4.5, 13.9, 1.4],
  [-4.8, 15.6, 2],
);
export const FINGERS = [indexFinger, middleFinger, ringFinger, littleFinger];
export const HAND_DIGITS = [thumb, ...FINGERS];

function createCarpal(id: string, view: ViewName, ...shapes: Shape[]): SolidStructure {
  return { id, view, solids: [{ shapes, blendRadius: 0.25, voxelSize: 0.07 }] };
}

export const HAND_BONES: SolidStructure[] = [
  createCarpal(
    'scaphoid',
    'anterior',
    createTube([0.58, 0.46, 0.55], getHandPoint(0.95, 0.55), getHandPoint(1.65, 1.3, 0.4)),
  ),
  createCarpal(
    'lunate',
    'anterior',
    createTube(
      [0.5, 0.62, 0.5],
      getHandPoint(-0.25, 0.7, -0.35),
      getHandPoint(-0.25, 0.5),
      getHandPoint(-0.25, 0.7, 0.4),
    ),
  ),
  createCarpal(
    'triquetrum',
    'posterior',
    createTube([0.52, 0.48], getHandPoint(-1.3, 0.9, -0.1), getHandPoint(-1.8, 1.4)),
  ),
  createCarpal('pisiform', 'anterior', createSphere(getHandPoint(-1.8, 1.2, 0.9), 0.48)),
  createCarpal(
    'trapezium',
    'anterior',
    createBox(getHandPoint(2.05, 2.3, 0.45), [0.58, 0.55, 0.6]),
    createSphere(getHandPoint(1.8, 2.3, 1), 0.28),
  ),
  createCarpal(
    'trapezoid',
    'posterior',
    createBox(getHandPoint(1.08, 2.45, -0.1), [0.5, 0.65, 0.62]),
  ),
  createCarpal(
    'capitate',
    'posterior',
    createSphere(getHandPoint(0.05, 1.7), 0.6),
    createBox(getHandPoint(0, 2.55), [0.55, 0.7, 0.7]),
  ),
  createCarpal(
    'hamate',
    'anterior',
    createBox(getHandPoint(-1.25, 2.4), [0.72, 0.62, 0.6]),
    createSphere(getHandPoint(-0.85, 1.75), 0.4),
    createTube([0.3, 0.25], getHandPoint(-1.35, 2.6, 0.4), getHandPoint(-1.25, 2.6, 1.15)),
  ),
  {
    id: 'metacarpals',
    view: 'anterior',
    solids: HAND_DIGITS.flatMap((digit) => digit.createSolids().slice(0, 1)),
  },
  {
    id: 'phalanges-of-the-hand',
    view: 'anterior',
    solids: HAND_DIGITS.flatMap((digit) => digit.createSolids().slice(1)),
  },
];

export const scaphoid = defineLandmarks('scaphoid', {
  tubercle: getHandPoint(1.7, 1.3, 1),
  dorsalPole: [getHandPoint(0.9, 0.3, -0.55), getHandPoint(0.9, 0.9, -0.5)],
});
export const lunate = defineLandmarks('lunate', {
  dorsalHorn: [getHandPoint(-0.2, 0.3, -0.7), getHandPoint(-0.2, 0.9, -0.8)],
});
export const pisiform = defineLandmarks('pisiform', {
  palmarSurface: getHandPoint(-1.85, 1.2, 1.4),
});
export const trapezium = defineLandmarks('trapezium', { tubercle: getHandPoint(1.8, 2.5, 1.3) });
export const capitate = defineLandmarks('capitate', { palmarSurface: getHandPoint(0.1, 2.6, 0.7) });
export const hamate = defineLandmarks('hamate', { hook: getHandPoint(-1.25, 2.8, 1.4) });
