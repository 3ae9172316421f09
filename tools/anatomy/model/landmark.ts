import { interpolatePoints, resampleCurve } from '../geometry/interpolation';
import type { Point } from '../geometry/point';

/** One point, or a spline through several. */
export type Curve = Point | Point[];

/** A named attachment site. */
export interface Landmark {
  name: string;
  /** The entry id of the bone that carries it; null for a site in soft tissue. */
  boneId: string | null;
  points: Point[];
}

export function listCurvePoints(curve: Curve): Point[] {
  return typeof curve[0] === 'number' ? [curve as Point] : (curve as Point[]);
}

export function defineLandmarks<Name extends string>(
  boneId: string | null,
  curves: Record<Name, Curve>,
): Record<Name, Landmark> {
  const entries = Object.entries<Curve>(curves).map(([name, curve]) => [
    name,
    { name, boneId, points: listCurvePoints(curve) },
  ]);
  return Object.fromEntries(entries);
}

/** The part of a linear landmark between two fractions of its length, in that direction. */
export function sliceLandmark(
  landmark: Landmark,
  start: number,
  end: number,
  pointCount = 3,
): Landmark {
  return { ...landmark, points: resampleCurve(landmark.points, pointCount, start, end) };
}

/** The single point at a fraction of a linear landmark's length. */
export function pickPoint(landmark: Landmark, position: number): Landmark {
  return { ...landmark, points: [interpolatePoints(landmark.points, position)] };
}
