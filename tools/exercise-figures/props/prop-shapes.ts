import { toWorldPoint, Y_AXIS, type Box, type Frame, type Vector } from '../geometry';
import type { Mesh } from '../mesh/mesh';
import { createEllipsoid, createRoundedBox, createTube } from '../mesh/primitives';

export const PROP_COLOURS = {
  wood: '#d9b88c',
  metal: '#aab6c0',
  iron: '#505b68',
  upholstery: '#86b4d2',
  linen: '#fbfcfd',
  mattress: '#dbe7f1',
  wall: '#e9e5dc',
  foam: '#74b9e4',
  ball: '#9ccbe8',
  band: '#f0b41c',
  towel: '#f0dcae',
  strap: '#7d66b8',
  marker: '#f59a3c',
};

/** A rectangle, line or point that landmarks can touch, in the prop's frame. */
export interface Surface extends Box {
  normal: Vector;
  /** A paired surface is mirrored for landmarks of the right side. */
  isPaired?: boolean;
}

export type Shape = (frame: Frame) => Mesh;

/** Equipment that stands in the room. Its local +z axis points away from the figure. */
export interface FixedProp {
  height: number;
  /** Whether the solver may fit the height to the contacts. */
  isAdjustable?: boolean;
  /** How the prop follows its contacts between the start and the end. */
  mobility?: 'horizontal' | 'vertical';
  /** Whether the prop lies on the plinth or bed that supports the figure. */
  isPortable?: boolean;
  /** Distance from the origin when a direction has no number. */
  distance: number;
  defaultDirection?: string;
  /** Rotation about the vertical, in degrees, by direction. */
  headings?: Record<string, number>;
  getSurfaces(height: number): Record<string, Surface>;
  /** The volume that the body must not enter. */
  getSolid?(height: number): Box;
  getShapes(height: number): Shape[];
  /** Shapes that are always drawn behind the figure and may be cropped. */
  backdrop?: Shape[];
}

export const SIDE_HEADINGS = { left: 90, right: -90 };
export const RADIAL_HEADINGS = { ...SIDE_HEADINGS, behind: 180 };

export function defineTop(height: number, halfWidth: number, halfDepth: number, z = 0): Surface {
  return { centre: [0, height, z], halfSize: [halfWidth, 0, halfDepth], normal: Y_AXIS };
}

export function defineSlab(
  top: number,
  thickness: number,
  halfWidth: number,
  halfDepth: number,
  z = 0,
): Box {
  return { centre: [0, top - thickness / 2, z], halfSize: [halfWidth, thickness / 2, halfDepth] };
}

export function defineBox(box: Box, colour: string, cornerRadius = 1.2): Shape {
  return (frame) => createRoundedBox(frame, box, cornerRadius, colour);
}

export function defineRod(
  from: Vector,
  to: Vector,
  radius: number | number[],
  colour: string,
): Shape {
  const segmentCount = typeof radius === 'number' && radius < 3 ? 10 : 24;
  return (frame) =>
    createTube([toWorldPoint(frame, from), toWorldPoint(frame, to)], radius, colour, {
      capRatio: 0.15,
      segmentCount,
    });
}

export function defineSphere(centre: Vector, radius: number, colour: string): Shape {
  return (frame) => createEllipsoid(frame, centre, [radius, radius, radius], colour, 40);
}

export function defineLegs(
  height: number,
  halfWidth: number,
  halfDepth: number,
  colour: string,
  z = 0,
): Shape[] {
  return [-halfWidth, halfWidth].flatMap((legX) =>
    [z - halfDepth, z + halfDepth].map((legZ) =>
      defineRod([legX, 0, legZ], [legX, height, legZ], 1.8, colour),
    ),
  );
}
