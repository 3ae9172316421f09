/** Immutable wrappers of gl-matrix. Lengths are centimetres: +x is left, +y up and +z front. */
import { quat, vec3 } from 'gl-matrix';

export type Vector = [x: number, y: number, z: number];
export type Rotation = [x: number, y: number, z: number, w: number];
export interface Frame {
  origin: Vector;
  rotation: Rotation;
}
export interface Box {
  centre: Vector;
  halfSize: Vector;
}

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const ZERO: Vector = [0, 0, 0];
export const X_AXIS: Vector = [1, 0, 0];
export const Y_AXIS: Vector = [0, 1, 0];
export const Z_AXIS: Vector = [0, 0, 1];
export const AXES = [X_AXIS, Y_AXIS, Z_AXIS];
export const AXIS_INDICES = [0, 1, 2] as const;
export const WORLD_FRAME: Frame = { origin: ZERO, rotation: [0, 0, 0, 1] };

export const add = (a: Vector, b: Vector) => vec3.add([0, 0, 0], a, b) as Vector;
export const subtract = (a: Vector, b: Vector) => vec3.subtract([0, 0, 0], a, b) as Vector;
export const scale = (a: Vector, factor: number) => vec3.scale([0, 0, 0], a, factor) as Vector;
export const cross = (a: Vector, b: Vector) => vec3.cross([0, 0, 0], a, b) as Vector;
export const normalise = (a: Vector) => vec3.normalize([0, 0, 0], a) as Vector;
export const dot = (a: Vector, b: Vector) => vec3.dot(a, b);
export const getLength = (a: Vector) => Math.sqrt(vec3.squaredLength(a));
export const getDistance = (a: Vector, b: Vector) => Math.sqrt(vec3.squaredDistance(a, b));
export const addScaled = (a: Vector, b: Vector, factor: number) =>
  vec3.scaleAndAdd([0, 0, 0], a, b, factor) as Vector;
export const interpolate = (a: Vector, b: Vector, fraction: number) =>
  vec3.lerp([0, 0, 0], a, b, fraction) as Vector;
export const clamp = (value: number, minimum: number, maximum: number) =>
  Math.min(maximum, Math.max(minimum, value));

export function getCentroid(points: Vector[]): Vector {
  return scale(points.reduce(add, ZERO), 1 / points.length);
}

export function getBounds(points: Vector[]): Box {
  const minimum: Vector = [Infinity, Infinity, Infinity];
  const maximum: Vector = [-Infinity, -Infinity, -Infinity];
  for (const point of points) {
    vec3.min(minimum, minimum, point);
    vec3.max(maximum, maximum, point);
  }
  return {
    centre: interpolate(minimum, maximum, 0.5),
    halfSize: scale(subtract(maximum, minimum), 0.5),
  };
}

export function toWorldDirection(frame: Frame, direction: Vector): Vector {
  return vec3.transformQuat([0, 0, 0], direction, frame.rotation) as Vector;
}

export function toWorldPoint(frame: Frame, point: Vector): Vector {
  const result = toWorldDirection(frame, point);
  return vec3.add(result, result, frame.origin) as Vector;
}

export function toLocalPoint(frame: Frame, point: Vector): Vector {
  const result = subtract(point, frame.origin);
  return vec3.transformQuat(result, result, quat.conjugate([0, 0, 0, 1], frame.rotation)) as Vector;
}

export function translateFrame(frame: Frame, localOffset: Vector): Frame {
  return { origin: toWorldPoint(frame, localOffset), rotation: frame.rotation };
}

export function rotateFrame(frame: Frame, localAxis: Vector, degrees: number): Frame {
  const rotation = quat.setAxisAngle([0, 0, 0, 1], localAxis, degrees * RADIANS_PER_DEGREE);
  return {
    origin: frame.origin,
    rotation: quat.multiply(rotation, frame.rotation, rotation) as Rotation,
  };
}
