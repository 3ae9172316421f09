import { vec3 } from 'gl-matrix';
import type { DistanceField } from './distance-field';
import { createRange, interpolatePoints } from './interpolation';
import { addPoints, getBounds, lerpPoints, type Point } from './point';

/** The mid-surface of a muscle or ligament: rows from origin to insertion, one column per fibre. */
export type Sheet = Point[][];

const ROW_COUNT = 72;
const COLUMN_COUNT = 21;
const RELAXATION_PASS_COUNT = 7;
const BONE_CLEARANCE = 0.15;

/** Column positions from 0 to 1, denser at the edges, where the cross-section curves most. */
export const COLUMN_POSITIONS = createRange(COLUMN_COUNT, 0, Math.PI).map(
  (angle) => (1 - Math.cos(angle)) / 2,
);

function getMeanDistance(first: Point[], second: Point[]): number {
  return (
    first.reduce((sum, point, index) => sum + vec3.distance(point, second[index]!), 0) /
    first.length
  );
}

/** Interpolates a sheet through `sections`, each a spline across the fibres. */
export function createSheet(sections: Point[][]): Sheet {
  const rows = sections.map((section) =>
    COLUMN_POSITIONS.map((position) => interpolatePoints(section, position)),
  );
  let length = 0;
  const distances = rows.map((row, index) => {
    length += getMeanDistance(row, rows[index - 1] ?? row);
    return length;
  });
  const fibres = COLUMN_POSITIONS.map((_, column) => rows.map((row) => row[column]!));
  return createRange(ROW_COUNT, 0, length).map((distance) =>
    fibres.map((fibre) => interpolatePoints(fibre, distance, distances)),
  );
}

function moveOutside(point: Point, obstacle: DistanceField): Point {
  const penetration = BONE_CLEARANCE - obstacle.getDistance(point);
  return penetration > 0 ? addPoints(point, obstacle.getNormal(point), penetration) : point;
}

function smoothSheet(sheet: Sheet): Sheet {
  return sheet.map((row, rowIndex) => {
    const previousRow = sheet[rowIndex - 1];
    const nextRow = sheet[rowIndex + 1];
    if (!previousRow || !nextRow) return row;
    return row.map((point, column) => {
      const smoothed = lerpPoints(
        point,
        lerpPoints(previousRow[column]!, nextRow[column]!, 0.5),
        0.6,
      );
      const left = row[column - 1];
      const right = row[column + 1];
      return left && right ? lerpPoints(smoothed, lerpPoints(left, right, 0.5), 0.06) : smoothed;
    });
  });
}

/** Moves the sheet out of `obstacles` and smooths it, so that it wraps around bone. */
export function resolveCollisions(sheet: Sheet, obstacles: DistanceField[]): Sheet {
  const { min, max } = getBounds(sheet.flat());
  const nearbyObstacles = obstacles.filter(({ bounds }) =>
    ([0, 1, 2] as const).every(
      (axis) => bounds.min[axis] < max[axis] && bounds.max[axis] > min[axis],
    ),
  );
  let result = sheet;
  for (let pass = 0; pass < RELAXATION_PASS_COUNT; pass++) {
    result = result.map((row) => row.map((point) => nearbyObstacles.reduce(moveOutside, point)));
    result = smoothSheet(result);
  }
  return result;
}
