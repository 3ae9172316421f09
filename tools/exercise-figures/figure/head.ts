import { mirrorVector, SIDES, type Side } from '../body/sides';
import type { Skeleton } from '../body/skeleton';
import {
  rotateFrame,
  toWorldPoint,
  translateFrame,
  Y_AXIS,
  ZERO,
  type Frame,
  type Vector,
} from '../geometry';
import type { Mesh } from '../mesh/mesh';
import { createEllipsoid, createTube } from '../mesh/primitives';
import type { Appearance } from './appearance';
import { createHair } from './hair';

const EYE_COLOUR = '#2c2428';
const MOUTH_COLOUR = '#54262a';
const EYE_WHITE = '#fbf7f2';

function createStroke(
  frame: Frame,
  points: Vector[],
  radius: number | number[],
  colour: string,
): Mesh {
  const worldPoints = points.map((point) => toWorldPoint(frame, point));
  return {
    ...createTube(worldPoints, radius, colour, { segmentCount: 6, spacing: 1 }),
    hasOutline: false,
  };
}

function createEye(skeleton: Skeleton, side: Side, browColour: string): Mesh[] {
  const socket = translateFrame(skeleton.getFrame('head'), mirrorVector([3.1, 4.2, 8.55], side));
  const frame = rotateFrame(socket, Y_AXIS, side === 'L' ? 30 : -30);
  const createLine = (points: Vector[], radius: number, colour: string) =>
    createStroke(
      frame,
      points.map((point) => mirrorVector(point, side)),
      radius,
      colour,
    );

  const browY = 1.8 + 0.9 * skeleton.getValue('browRaise');
  const brow = createLine(
    [
      [-1.5, browY, 0.15],
      [0.2, browY + 0.4, 0.25],
      [1.8, 1.8, 0],
    ],
    0.27,
    browColour,
  );
  const opening = 0.75 - 0.3 * skeleton.getValue('eyesClosed');
  if (skeleton.getValue('eyesClosed') > 0.5) {
    return [
      brow,
      createLine(
        [
          [-1.3, 0, 0.15],
          [0, -0.5, 0.3],
          [1.3, 0, 0.15],
        ],
        0.2,
        EYE_COLOUR,
      ),
    ];
  }
  const pupilCentre: Vector = [
    skeleton.getValue('gazeLeft') / 55,
    skeleton.getValue('gazeUp') / 90,
    0.25,
  ];
  return [
    brow,
    createLine(
      [
        [-1.35, 0.05, 0.15],
        [0, opening, 0.35],
        [1.4, 0.05, 0.15],
      ],
      0.14,
      EYE_COLOUR,
    ),
    { ...createEllipsoid(frame, ZERO, [1.4, opening + 0.05, 0.42], EYE_WHITE), hasOutline: false },
    { ...createEllipsoid(frame, pupilCentre, [0.62, 0.66, 0.36], EYE_COLOUR), hasOutline: false },
  ];
}

function createOpenMouth(
  frame: Frame,
  halfWidth: number,
  halfHeight: number,
  lipColour: string,
): Mesh[] {
  const lipPoints = Array.from({ length: 17 }, (_, step): Vector => {
    const angle = (Math.PI * step) / 8;
    return [halfWidth * Math.cos(angle), halfHeight * Math.sin(angle), -0.3 * Math.cos(angle) ** 2];
  });
  const cavity = createEllipsoid(frame, [0, 0, -0.15], [halfWidth, halfHeight, 0.4], MOUTH_COLOUR);
  return [createStroke(frame, lipPoints, 0.38, lipColour), { ...cavity, hasOutline: false }];
}

function createMouth(skeleton: Skeleton, lipColour: string): Mesh[] {
  const head = skeleton.getFrame('head');
  const smile = skeleton.getValue('smile');
  const halfOpening = 0.3 * skeleton.getValue('jawOpen');
  const shift = 0.5 * skeleton.getValue('jawLeft');
  const protrusion = 0.6 * skeleton.getValue('jawProtrude');
  if (smile < -0.5)
    return createOpenMouth(translateFrame(head, [0, -2.3, 9.6]), 0.8, 0.7, lipColour);
  if (halfOpening > 0.1) {
    const centre: Vector = [shift, -2.3 - halfOpening, 9.1 - 0.25 * halfOpening + protrusion];
    return createOpenMouth(translateFrame(head, centre), 2.1, halfOpening + 0.3, lipColour);
  }
  const corner: Vector = [2.3 + 0.7 * smile, -2.1 + 0.8 * smile, 8.55 - 0.3 * smile];
  const createLip = (middle: Vector) =>
    createStroke(head, [mirrorVector(corner, 'R'), middle, corner], [0.16, 0.36, 0.16], lipColour);
  return [createLip([0, -2.25, 9.15]), createLip([shift, -2.6, 9.05 + protrusion])];
}

/** Creates everything on the head except the skull, which is a body shape. */
export function createHeadFeatures(skeleton: Skeleton, { colours, hairStyle }: Appearance): Mesh[] {
  const head = skeleton.getFrame('head');
  const createPair = (centre: Vector, radii: Vector) =>
    SIDES.map((side) => createEllipsoid(head, mirrorVector(centre, side), radii, colours.skin));
  const nosePoints: Vector[] = [
    [0, 4.4, 8.9],
    [0, 0.9, 9.9],
  ];
  return [
    ...createHair(head, hairStyle, colours.hair),
    ...SIDES.flatMap((side) => createEye(skeleton, side, colours.hair)),
    ...createMouth(skeleton, colours.lips),
    createTube(
      nosePoints.map((point) => toWorldPoint(head, point)),
      [0.6, 1.2],
      colours.skin,
      { segmentCount: 14 },
    ),
    ...(hairStyle === 'bob' ? [] : createPair([7.4, 2.8, -0.4], [1, 2.4, 1.5])),
    ...(skeleton.getValue('cheeksPuffed') > 0.5 ? createPair([4.2, -1, 5.4], [3, 2.8, 3]) : []),
  ];
}
