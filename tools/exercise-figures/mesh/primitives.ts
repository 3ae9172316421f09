import {
  add,
  addScaled,
  AXIS_INDICES,
  cross,
  dot,
  normalise,
  RADIANS_PER_DEGREE,
  scale,
  subtract,
  toWorldDirection,
  toWorldPoint,
  X_AXIS,
  Y_AXIS,
  type Box,
  type Frame,
  type Vector,
} from '../geometry';
import { createLoft, type LoftOptions } from './loft';
import type { Mesh } from './mesh';

/** Options that turn a tube into a cylinder. */
export const FLAT_ENDS: LoftOptions = { capRatio: 0.2, segmentCount: 24 };

export function createEllipsoid(
  frame: Frame,
  centre: Vector,
  radii: Vector,
  colour: string,
  segmentCount = 12,
): Mesh {
  const ringCount = segmentCount / 2 + 1;
  const rings = Array.from({ length: ringCount }, (_, index) => {
    const latitude = Math.PI * ((index + 0.5) / ringCount - 0.5);
    return {
      centre: toWorldPoint(frame, addScaled(centre, Y_AXIS, radii[1] * Math.sin(latitude))),
      axisU: toWorldDirection(frame, [0, 0, radii[2] * Math.cos(latitude)]),
      axisV: toWorldDirection(frame, [radii[0] * Math.cos(latitude), 0, 0]),
      colour,
    };
  });
  return createLoft(rings, { segmentCount, capRatio: 0.08 });
}

/** Creates a round tube through `points`, with one radius or one radius per point. */
export function createTube(
  points: Vector[],
  radius: number | number[],
  colour: string,
  options: LoftOptions = {},
): Mesh {
  let normal: Vector | undefined;
  const rings = points.map((centre, index) => {
    const tangent = normalise(
      subtract(points[Math.min(index + 1, points.length - 1)]!, points[Math.max(index - 1, 0)]!),
    );
    const reference = normal ?? (Math.abs(tangent[1]) < 0.9 ? Y_AXIS : X_AXIS);
    normal = normalise(addScaled(reference, tangent, -dot(reference, tangent)));
    const ringRadius = typeof radius === 'number' ? radius : radius[index]!;
    return {
      centre,
      axisU: scale(normal, ringRadius),
      axisV: scale(cross(tangent, normal), ringRadius),
      colour,
    };
  });
  return createLoft(rings, { segmentCount: 10, ...options });
}

// A rounded box is a sphere whose octants are moved apart, so each octant has its own border vertices.
const BOX_LATITUDES = [-89, -82, -45, -0.1, 0.1, 45, 82, 89];
/** The polar rings shrink almost to a point, which closes the top and bottom faces. */
const POLE_CONTRACTION = 0.001;
const BOX_LONGITUDES = [0, 90, 180, 270].flatMap((start) =>
  [0.1, 30, 60, 89.9].map((angle) => start + angle),
);

export function createRoundedBox(
  frame: Frame,
  { centre, halfSize }: Box,
  cornerRadius: number,
  colour: string,
): Mesh {
  const radius = Math.min(cornerRadius, ...halfSize);
  const positions: number[] = [];
  const normals: number[] = [];
  for (const latitude of BOX_LATITUDES) {
    const isPole = Math.abs(latitude) === 89;
    for (const longitude of BOX_LONGITUDES) {
      const [pitch, yaw] = [latitude * RADIANS_PER_DEGREE, longitude * RADIANS_PER_DEGREE];
      const normal: Vector = [
        Math.cos(pitch) * Math.sin(yaw),
        Math.sin(pitch),
        Math.cos(pitch) * Math.cos(yaw),
      ];
      const point = scale(normal, radius);
      for (const axis of AXIS_INDICES) {
        point[axis] += Math.sign(normal[axis]) * (halfSize[axis] - radius);
      }
      const contraction = isPole ? POLE_CONTRACTION : 1;
      positions.push(
        ...toWorldPoint(
          frame,
          add(centre, [point[0] * contraction, point[1], point[2] * contraction]),
        ),
      );
      normals.push(...toWorldDirection(frame, normal));
    }
  }
  return {
    segmentCount: BOX_LONGITUDES.length,
    positions,
    normals,
    ringColours: BOX_LATITUDES.map(() => colour),
  };
}
