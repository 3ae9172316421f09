import { vec3 } from 'gl-matrix';

/** Centimetres: x towards the body's left, y up from the floor, z forwards. */
export type Point = [x: number, y: number, z: number];
export interface Bounds {
  min: Point;
  max: Point;
}

export function createPoint(): Point {
  return [0, 0, 0];
}
export function addPoints(a: Point, b: Point, scale = 1): Point {
  return vec3.scaleAndAdd(createPoint(), a, b, scale) as Point;
}
export function subtractPoints(a: Point, b: Point): Point {
  return addPoints(a, b, -1);
}
export function lerpPoints(a: Point, b: Point, fraction: number): Point {
  return vec3.lerp(createPoint(), a, b, fraction) as Point;
}
export function normaliseVector(vector: Point): Point {
  return vec3.normalize(createPoint(), vector) as Point;
}
export function mirrorPoint([x, y, z]: Point): Point {
  return [-x, y, z];
}

export function getBounds(points: Iterable<Point>, margin = 0): Bounds {
  const min: Point = [Infinity, Infinity, Infinity];
  const max: Point = [-Infinity, -Infinity, -Infinity];
  for (const point of points) {
    vec3.min(min, min, point);
    vec3.max(max, max, point);
  }
  return { min: addPoints(min, [1, 1, 1], -margin), max: addPoints(max, [1, 1, 1], margin) };
}
