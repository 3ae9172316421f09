import {
  add,
  addScaled,
  getCentroid,
  getDistance,
  normalise,
  subtract,
  toWorldDirection,
  toWorldPoint,
  WORLD_FRAME,
  Y_AXIS,
  Z_AXIS,
  ZERO,
  type Frame,
  type Vector,
} from '../geometry';
import type { Mesh } from '../mesh/mesh';
import { createEllipsoid, createRoundedBox, createTube, FLAT_ENDS } from '../mesh/primitives';
import {
  getOrigins,
  type Attachment,
  type Attachments,
  type HeldProp,
  type HeldPropContext,
} from './attachment';
import { createCuff, createLoop, defineCord } from './cords';
import { PROP_COLOURS } from './prop-shapes';

const { wood, metal, iron, band, towel, strap, marker, linen } = PROP_COLOURS;

function createSphere(centre: Vector, radius: number, colour: string): Mesh {
  return createEllipsoid(WORLD_FRAME, centre, [radius, radius, radius], colour, 28);
}

/** Creates a cylinder on the axis that passes through a closed hand. */
function createGripRod(
  grip: Frame,
  fromZ: number,
  toZ: number,
  radius: number,
  colour: string,
): Mesh {
  return createTube(
    [toWorldPoint(grip, [0, 0, fromZ]), toWorldPoint(grip, [0, 0, toZ])],
    radius,
    colour,
    FLAT_ENDS,
  );
}

/** Returns a function from a signed distance from the midpoint to a point on the bar. */
function getBarAxis(attachments: Attachments): (distance: number) => Vector {
  const [first, last = first] = attachments;
  const axis =
    first === last
      ? toWorldDirection(first, first.isGrip ? Z_AXIS : Y_AXIS)
      : normalise(subtract(last.origin, first.origin));
  const centre = getCentroid([first.origin, last.origin]);
  return (distance) => addScaled(centre, axis, distance);
}

function createStick({ attachments, size = 100 }: HeldPropContext): Mesh[] {
  return [createTube([-size / 2, size / 2].map(getBarAxis(attachments)), 1.4, wood)];
}

function createBarbell({ attachments }: HeldPropContext): Mesh[] {
  const getPoint = getBarAxis(attachments);
  const plates = [-1, 1].map((sign) =>
    createTube([getPoint(58 * sign), getPoint(61 * sign)], 13, iron, FLAT_ENDS),
  );
  return [createTube([getPoint(-72), getPoint(72)], 1.4, metal), ...plates];
}

function createKettlebell({ attachments }: HeldPropContext): Mesh[] {
  const grip = getCentroid(getOrigins(attachments));
  const handle: Vector[] = [
    [-4, -10, -2],
    [-5, -2, -3],
    [0, 0, 0],
    [5, -2, 3],
    [4, -10, 2],
  ];
  return [
    createTube(
      handle.map((point) => add(grip, point)),
      1.4,
      iron,
      { spacing: 2 },
    ),
    createSphere(addScaled(grip, Y_AXIS, -15), 8.5, iron),
  ];
}

function createSmallBall({ attachments, size, offset = ZERO }: HeldPropContext): Mesh[] {
  const [first, second] = attachments;
  if (second) {
    const diameter =
      size ?? Math.max(6, getDistance(first.origin, second.origin) - first.radius * 1.5);
    return [createSphere(add(getCentroid(getOrigins(attachments)), offset), diameter / 2, marker)];
  }
  const radius = (size ?? 7) / 2;
  const distance = first.isGrip ? radius - 2 : radius + first.radius - 0.5;
  return [
    createSphere(add(addScaled(first.origin, first.normal, distance), offset), radius, marker),
  ];
}

function createTarget({ attachments, anchor }: HeldPropContext): Mesh[] {
  const centre = anchor ?? addScaled(attachments[0].origin, Y_AXIS, 9);
  return [
    createRoundedBox(WORLD_FRAME, { centre, halfSize: [5, 6.5, 0.5] }, 0.5, linen),
    createSphere(centre, 2, marker),
  ];
}

function createDumbbell(grip: Attachment): Mesh[] {
  return [
    createGripRod(grip, -7, 7, 1.4, metal),
    createGripRod(grip, -10.5, -6.5, 3.4, iron),
    createGripRod(grip, 6.5, 10.5, 3.4, iron),
  ];
}

function createHammer(grip: Attachment): Mesh[] {
  const head = createRoundedBox(grip, { centre: [0, 0, 22], halfSize: [1.8, 5, 1.8] }, 0.6, iron);
  return [createGripRod(grip, -6, 22, 1.3, wood), head];
}

function createCane(grip: Attachment, offset: Vector): Mesh[] {
  const [tipX, , tipZ] = add(grip.origin, offset);
  return [
    createGripRod(grip, -6, 6, 1.5, iron),
    createTube([grip.origin, [tipX, 1, tipZ]], 1.2, iron),
  ];
}

function definePerAttachment(
  createMeshes: (attachment: Attachment, offset: Vector) => Mesh[],
): HeldProp {
  return ({ attachments, offset = ZERO }) =>
    attachments.flatMap((attachment) => createMeshes(attachment, offset));
}

/** Equipment that follows body landmarks. */
export const HELD_PROPS = new Map<string, HeldProp>([
  ['band', defineCord(band, 1)],
  ['strap', defineCord(strap, 0.9)],
  ['towel', defineCord(towel, 1.9)],
  ['loop', createLoop],
  ['stick', createStick],
  ['barbell', createBarbell],
  ['kettlebell', createKettlebell],
  ['smallBall', createSmallBall],
  ['target', createTarget],
  ['dumbbell', definePerAttachment(createDumbbell)],
  ['hammer', definePerAttachment(createHammer)],
  ['cane', definePerAttachment(createCane)],
  ['cuffWeight', definePerAttachment((attachment) => [createCuff(attachment, 3, 2, strap)])],
]);
