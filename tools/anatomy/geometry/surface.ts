import { vec3 } from 'gl-matrix';
import {
  createPoint,
  getBounds,
  mirrorPoint,
  subtractPoints,
  type Bounds,
  type Point,
} from './point';

/** An indexed triangle surface. Each vertex array holds three values per vertex. */
export interface Surface {
  positions: Float32Array;
  normals: Float32Array;
  /** Centimetres across the fibres, centimetres along them, and the zone weight from 0 to 1. */
  attributes: Float32Array;
  indices: Uint32Array;
  bounds: Bounds;
}

function packPoints(points: Point[], count: number): Float32Array {
  const values = new Float32Array(count * 3);
  points.forEach((point, index) => values.set(point, index * 3));
  return values;
}

export function createSurface(
  vertices: Point[],
  indices: number[],
  attributes: Point[] = [],
): Surface {
  const normals = vertices.map(createPoint);
  const faceNormal = createPoint();
  for (let offset = 0; offset < indices.length; offset += 3) {
    const corners = indices.slice(offset, offset + 3);
    const [a, b, c] = corners.map((index) => vertices[index]) as [Point, Point, Point];
    vec3.cross(faceNormal, subtractPoints(b, a), subtractPoints(c, a));
    for (const index of corners) vec3.add(normals[index]!, normals[index]!, faceNormal);
  }
  for (const normal of normals) vec3.normalize(normal, normal);
  return {
    positions: packPoints(vertices, vertices.length),
    normals: packPoints(normals, vertices.length),
    attributes: packPoints(attributes, vertices.length),
    indices: Uint32Array.from(indices),
    bounds: getBounds(vertices),
  };
}

export function mirrorSurface(surface: Surface): Surface {
  const negateX = (value: number, index: number) => (index % 3 === 0 ? -value : value);
  return {
    ...surface,
    positions: surface.positions.map(negateX),
    normals: surface.normals.map(negateX),
    bounds: getBounds([surface.bounds.min, surface.bounds.max].map(mirrorPoint)),
  };
}

export function listVertices({ positions }: Surface): Point[] {
  return Array.from({ length: positions.length / 3 }, (_, index) => [
    positions[index * 3]!,
    positions[index * 3 + 1]!,
    positions[index * 3 + 2]!,
  ]);
}

export function findNearestVertex({ positions }: Surface, [x, y, z]: Point): Point {
  let nearestOffset = 0;
  let minSquaredDistance = Infinity;
  for (let offset = 0; offset < positions.length; offset += 3) {
    const squaredDistance =
      (positions[offset]! - x) ** 2 +
      (positions[offset + 1]! - y) ** 2 +
      (positions[offset + 2]! - z) ** 2;
    if (squaredDistance < minSquaredDistance) {
      minSquaredDistance = squaredDistance;
      nearestOffset = offset;
    }
  }
  return [...positions.subarray(nearestOffset, nearestOffset + 3)] as Point;
}
