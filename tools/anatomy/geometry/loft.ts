import { vec3 } from 'gl-matrix';
import { clamp, interpolateValues, smoothstep } from './interpolation';
import { addPoints, createPoint, normaliseVector, subtractPoints, type Point } from './point';
import { COLUMN_POSITIONS, type Sheet } from './sheet';
import { createSurface, type Surface } from './surface';

/** A fraction of the length. A list varies it from the first fibre to the last. */
type BellyLimit = number | number[];

export interface Profile {
  /** Half-thickness that the belly adds to the tendon, in centimetres. */
  bulk?: number;
  /** Half-thickness of the tendon or ligament, in centimetres. */
  tendonRadius?: number;
  /** Where the fleshy part starts and ends. The rest is tendon. */
  belly?: [start: BellyLimit, end: BellyLimit];
  /** Above 1 moves the thickest point towards the insertion; below 1, towards the origin. */
  skew?: number;
  /** Keeps the thickness even up to the edges instead of tapering like a spindle. */
  isFlat?: boolean;
  /** Positions of tendinous intersections, as fractions of the length. */
  intersections?: number[];
}

const MIDDLE_COLUMN = (COLUMN_POSITIONS.length - 1) / 2;
/** How much sooner a spindle's outer fibres become tendon, as a fraction of the length. */
const BELLY_EDGE_SETBACK = 0.03;
const MIN_ROW_WIDTH = 0.3;
/** Not parallel to any modelled fibre, so its perpendicular component is never zero. */
const FALLBACK_WIDTH_DIRECTION: Point = [0.8, 0.13, 0.58];

function evaluateProfile(profile: Profile, along: number, across: number) {
  const {
    bulk = 0,
    tendonRadius = 0.22,
    belly = [0.03, 0.96],
    skew = 1,
    intersections = [],
  } = profile;
  const start = interpolateValues([belly[0]].flat(), across);
  const edgeSetback = profile.isFlat ? 0 : BELLY_EDGE_SETBACK * (2 * across - 1) ** 2;
  const end = interpolateValues([belly[1]].flat(), across) - edgeSetback;
  const bellyPosition = clamp((along - start + 0.04) / (end - start + 0.08));
  let fullness =
    Math.max(0, Math.sin(Math.PI * bellyPosition ** skew)) ** (profile.isFlat ? 0.5 : 0.8);
  let tendonWeight = Math.max(
    1 - smoothstep(start - 0.04, start + 0.04, along),
    smoothstep(end - 0.04, end + 0.04, along),
  );
  for (const position of intersections) {
    fullness *= 1 - 0.6 * Math.exp(-(((along - position) / 0.024) ** 2));
    tendonWeight = Math.max(tendonWeight, Math.exp(-(((along - position) / 0.013) ** 2)));
  }
  return { halfThickness: tendonRadius + bulk * fullness, tendonWeight };
}

function getFibreDirection(sheet: Sheet, rowIndex: number, column: number): Point {
  const previous = sheet[Math.max(0, rowIndex - 1)]![column]!;
  const next = sheet[Math.min(sheet.length - 1, rowIndex + 1)]![column]!;
  return normaliseVector(subtractPoints(next, previous));
}

function removeComponent(vector: Point, direction: Point): Point {
  return addPoints(vector, direction, -vec3.dot(vector, direction));
}

function getCurveLength(points: Point[]): number {
  return points
    .slice(1)
    .reduce((sum, point, index) => sum + vec3.distance(point, points[index]!), 0);
}

/** Widens rows that are narrower than they are thick, so that a single path becomes a round cord. */
function widenNarrowRows(sheet: Sheet, profile: Profile): Sheet {
  const tangents = sheet.map((_, index) => getFibreDirection(sheet, index, MIDDLE_COLUMN));
  const chords = sheet.map((row, index) =>
    removeComponent(subtractPoints(row.at(-1)!, row[0]!), tangents[index]!),
  );
  let direction =
    chords.find((chord) => vec3.length(chord) > MIN_ROW_WIDTH) ?? FALLBACK_WIDTH_DIRECTION;
  return sheet.map((row, index) => {
    const chord = chords[index]!;
    direction = normaliseVector(addPoints(removeComponent(direction, tangents[index]!), chord, 2));
    const { halfThickness } = evaluateProfile(profile, index / (sheet.length - 1), 0.5);
    const extraWidth = Math.max(0, 2.2 * halfThickness - vec3.length(chord));
    return row.map((point, column) =>
      addPoints(point, direction, extraWidth * (COLUMN_POSITIONS[column]! - 0.5)),
    );
  });
}

function triangulateRings(ringCount: number, ringSize: number): number[] {
  const indices: number[] = [];
  for (let ring = 0; ring < ringCount - 1; ring++) {
    for (let step = 0; step < ringSize; step++) {
      const current = ring * ringSize + step;
      const next = ring * ringSize + ((step + 1) % ringSize);
      indices.push(current, next, current + ringSize, next, next + ringSize, current + ringSize);
    }
  }
  return indices;
}

/** Thickens a sheet into a closed surface with a lens-shaped cross-section. */
export function loftSheet(midSurface: Sheet, profile: Profile): Surface {
  const sheet = widenNarrowRows(midSurface, profile);
  const width = Math.max(...sheet.map(getCurveLength));
  const length = getCurveLength(sheet.map((row) => row[MIDDLE_COLUMN]!));
  const lastColumn = COLUMN_POSITIONS.length - 1;
  const vertices: Point[] = [];
  const attributes: Point[] = [];

  sheet.forEach((row, rowIndex) => {
    const along = rowIndex / (sheet.length - 1);
    const endTaper = Math.sqrt(clamp(Math.min(along, 1 - along) * 40));
    for (let step = 0; step < 2 * lastColumn; step++) {
      const side = step < lastColumn ? 1 : -1;
      const column = step < lastColumn ? step : 2 * lastColumn - step;
      const across = COLUMN_POSITIONS[column]!;
      const widthDirection = subtractPoints(
        row[Math.min(lastColumn, column + 1)]!,
        row[Math.max(0, column - 1)]!,
      );
      const normal = vec3.cross(
        createPoint(),
        getFibreDirection(sheet, rowIndex, column),
        widthDirection,
      ) as Point;
      const edgeTaper = Math.sqrt(1 - Math.abs(2 * across - 1) ** (profile.isFlat ? 5 : 2.1));
      const { halfThickness, tendonWeight } = evaluateProfile(profile, along, across);
      vertices.push(
        addPoints(
          row[column]!,
          normaliseVector(normal),
          side * halfThickness * edgeTaper * endTaper,
        ),
      );
      attributes.push([across * width, along * length, tendonWeight]);
    }
  });
  return createSurface(vertices, triangulateRings(sheet.length, 2 * lastColumn), attributes);
}
