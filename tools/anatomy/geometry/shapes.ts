import { vec3 } from 'gl-matrix';
import { clamp, interpolateValues, resampleCurve } from './interpolation';
import {
  addPoints,
  getBounds,
  mirrorPoint,
  subtractPoints,
  type Bounds,
  type Point,
} from './point';

interface Primitive {
  bounds: Bounds;
  /** Approximate signed distance in centimetres; negative inside. */
  getDistance(x: number, y: number, z: number): number;
}

/** A hard union of primitives. A solid blends its shapes smoothly, in list order. */
export interface Shape {
  primitives: Primitive[];
  isSubtracted?: boolean;
}

const TUBE_SEGMENTS_PER_SPAN = 6;
const PLATE_CAPSULE_COUNT = 110;

function createCapsule(
  start: Point,
  end: Point,
  startRadius: number,
  endRadius: number,
): Primitive {
  const [axisX, axisY, axisZ] = subtractPoints(end, start);
  const squaredLength = vec3.squaredDistance(start, end) || 1;
  return {
    bounds: getBounds([start, end], Math.max(startRadius, endRadius)),
    getDistance(x, y, z) {
      const dx = x - start[0];
      const dy = y - start[1];
      const dz = z - start[2];
      const t = clamp((dx * axisX + dy * axisY + dz * axisZ) / squaredLength);
      const distance = Math.sqrt(
        (dx - axisX * t) ** 2 + (dy - axisY * t) ** 2 + (dz - axisZ * t) ** 2,
      );
      return distance - startRadius - (endRadius - startRadius) * t;
    },
  };
}

function createCentredShape(
  centre: Point,
  radii: Point,
  getLocalDistance: Primitive['getDistance'],
): Shape {
  const primitive: Primitive = {
    bounds: { min: subtractPoints(centre, radii), max: addPoints(centre, radii) },
    getDistance: (x, y, z) => getLocalDistance(x - centre[0], y - centre[1], z - centre[2]),
  };
  return { primitives: [primitive] };
}

export function createEllipsoid(centre: Point, radii: Point): Shape {
  const minRadius = Math.min(...radii);
  return createCentredShape(centre, radii, (x, y, z) => {
    const norm = Math.sqrt((x / radii[0]) ** 2 + (y / radii[1]) ** 2 + (z / radii[2]) ** 2);
    return (norm - 1) * minRadius;
  });
}

export function createSphere(centre: Point, radius: number): Shape {
  return createEllipsoid(centre, [radius, radius, radius]);
}

/** An axis-aligned box with rounded edges; `radii` are its half-extents. */
export function createBox(centre: Point, radii: Point): Shape {
  const rounding = Math.min(...radii) * 0.75;
  return createCentredShape(centre, radii, (x, y, z) => {
    const dx = Math.max(0, Math.abs(x) - radii[0] + rounding);
    const dy = Math.max(0, Math.abs(y) - radii[1] + rounding);
    const dz = Math.max(0, Math.abs(z) - radii[2] + rounding);
    return Math.sqrt(dx * dx + dy * dy + dz * dz) - rounding;
  });
}

/** An upright elliptical cylinder. Its ends rise by `slope` per unit z; `waist` narrows its middle. */
export function createCylinder(centre: Point, radii: Point, { slope = 0, waist = 0 } = {}): Shape {
  const [radiusX, halfHeight, radiusZ] = radii;
  const extent: Point = [radiusX, halfHeight + Math.abs(slope) * radiusZ, radiusZ];
  return createCentredShape(centre, extent, (x, y, z) => {
    const height = Math.abs(y - slope * z);
    const narrowing = waist * (1 - clamp(height / halfHeight) ** 2);
    const radial = (Math.sqrt((x / radiusX) ** 2 + (z / radiusZ) ** 2) - 1 + narrowing) * radiusZ;
    return Math.max(radial, height - halfHeight);
  });
}

/** A tube along a spline; `radii` are spread evenly over its length. */
export function createTube(radii: number[], ...path: Point[]): Shape {
  const segmentCount = (Math.max(path.length, radii.length) - 1) * TUBE_SEGMENTS_PER_SPAN;
  const points = resampleCurve(path, segmentCount + 1);
  const getRadius = (index: number) => interpolateValues(radii, index / segmentCount);
  return {
    primitives: points
      .slice(1)
      .map((end, index) =>
        createCapsule(points[index]!, end, getRadius(index), getRadius(index + 1)),
      ),
  };
}

/** A ruled surface between two splines. An edge of one point makes a fan. */
export function createPlate(halfThickness: number, firstEdge: Point[], secondEdge: Point[]): Shape {
  const ends = resampleCurve(secondEdge, PLATE_CAPSULE_COUNT);
  return {
    primitives: resampleCurve(firstEdge, PLATE_CAPSULE_COUNT).map((start, index) =>
      createCapsule(start, ends[index]!, halfThickness, halfThickness),
    ),
  };
}

export function subtractShape(shape: Shape): Shape {
  return { ...shape, isSubtracted: true };
}

/** Adds the reflection of `shape` in the median plane. */
export function mirrorShape(shape: Shape): Shape {
  const reflections = shape.primitives.map(({ bounds, getDistance }): Primitive => ({
    bounds: getBounds([mirrorPoint(bounds.min), mirrorPoint(bounds.max)]),
    getDistance: (x, y, z) => getDistance(-x, y, z),
  }));
  return { ...shape, primitives: [...shape.primitives, ...reflections] };
}
