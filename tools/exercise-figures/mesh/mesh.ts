import type { Vector } from '../geometry';

/** A tube-like grid of vertices: consecutive closed rings of `segmentCount` vertices each. */
export interface Mesh {
  segmentCount: number;
  /** World-space x, y and z of each vertex. */
  positions: number[];
  normals: number[];
  /** The hex colour of the band that follows each ring. */
  ringColours: string[];
  /** Per-vertex field that is positive inside a worked region. */
  tintField?: number[];
  /** Defaults to true. */
  hasOutline?: boolean;
  hasShadow?: boolean;
}

/** Returns every `stride`-th vertex position. */
export function sampleVertices({ positions }: Mesh, stride: number): Vector[] {
  const points: Vector[] = [];
  for (let offset = 0; offset < positions.length; offset += 3 * stride) {
    points.push([positions[offset]!, positions[offset + 1]!, positions[offset + 2]!]);
  }
  return points;
}

/** Computes unit normals from central differences along and around the grid. */
export function computeNormals(positions: number[], segmentCount: number): number[] {
  const normals = positions.slice();
  const ringCount = positions.length / 3 / segmentCount;
  for (let ring = 0; ring < ringCount; ring++) {
    for (let segment = 0; segment < segmentCount; segment++) {
      const next = 3 * (ring * segmentCount + ((segment + 1) % segmentCount));
      const previous = 3 * (ring * segmentCount + ((segment || segmentCount) - 1));
      const above = 3 * (Math.min(ring + 1, ringCount - 1) * segmentCount + segment);
      const below = 3 * (Math.max(ring - 1, 0) * segmentCount + segment);
      const aroundX = positions[next]! - positions[previous]!;
      const aroundY = positions[next + 1]! - positions[previous + 1]!;
      const aroundZ = positions[next + 2]! - positions[previous + 2]!;
      const alongX = positions[above]! - positions[below]!;
      const alongY = positions[above + 1]! - positions[below + 1]!;
      const alongZ = positions[above + 2]! - positions[below + 2]!;
      const x = aroundY * alongZ - aroundZ * alongY;
      const y = aroundZ * alongX - aroundX * alongZ;
      const z = aroundX * alongY - aroundY * alongX;
      const inverseLength = 1 / (Math.sqrt(x * x + y * y + z * z) || 1);
      const offset = 3 * (ring * segmentCount + segment);
      normals[offset] = x * inverseLength;
      normals[offset + 1] = y * inverseLength;
      normals[offset + 2] = z * inverseLength;
    }
  }
  return normals;
}
