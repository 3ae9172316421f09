import { vec3 } from 'gl-matrix';
import {
  addScaled,
  cross,
  dot,
  getDistance,
  getLength,
  normalise,
  scale,
  subtract,
  type Vector,
} from '../geometry';
import { computeNormals, type Mesh } from './mesh';

/** An elliptical cross-section with semi-axes `axisU` and `axisV`. */
export interface Ring {
  centre: Vector;
  axisU: Vector;
  axisV: Vector;
  colour: string;
}

export interface LoftOptions {
  /** Maximum distance between interpolated rings. By default no ring is interpolated. */
  spacing?: number;
  /** Length of each rounded end, as a fraction of the end ring's smaller radius. */
  capRatio?: number;
  segmentCount?: number;
}

const FINE_CAP_ANGLES = [0.3, 0.6, 0.9, 1.2, 1.565];
const COARSE_CAP_ANGLES = [0.5, 1, 1.565];

/** Interpolates with a Catmull-Rom spline parameterised by chord length. */
function subdivideRings(rings: Ring[], spacing: number): Ring[] {
  const result: Ring[] = [];
  for (let index = 0; index < rings.length - 1; index++) {
    const [from, to] = [rings[index]!, rings[index + 1]!];
    const before = rings[Math.max(index - 1, 0)]!;
    const after = rings[Math.min(index + 2, rings.length - 1)]!;
    const length = getDistance(from.centre, to.centre);
    const fromWeight = length / (length + getDistance(before.centre, from.centre));
    const toWeight = length / (length + getDistance(to.centre, after.centre));
    const evaluateSpline = (key: 'centre' | 'axisU' | 'axisV', fraction: number) => {
      const fromTangent = scale(subtract(to[key], before[key]), fromWeight);
      const toTangent = scale(subtract(after[key], from[key]), toWeight);
      return vec3.hermite(
        [0, 0, 0],
        from[key],
        fromTangent,
        toTangent,
        to[key],
        fraction,
      ) as Vector;
    };
    result.push(from);
    const stepCount = Math.ceil(length / spacing);
    for (let step = 1; step < stepCount; step++) {
      result.push({
        centre: evaluateSpline('centre', step / stepCount),
        axisU: evaluateSpline('axisU', step / stepCount),
        axisV: evaluateSpline('axisV', step / stepCount),
        colour: from.colour,
      });
    }
  }
  return [...result, rings[rings.length - 1]!];
}

function createCap(ring: Ring, signedRatio: number, angles: number[]): Ring[] {
  const direction = normalise(cross(ring.axisU, ring.axisV));
  const length = signedRatio * Math.min(getLength(ring.axisU), getLength(ring.axisV));
  return angles.map((angle) => ({
    centre: addScaled(ring.centre, direction, length * Math.sin(angle)),
    axisU: scale(ring.axisU, Math.cos(angle)),
    axisV: scale(ring.axisV, Math.cos(angle)),
    colour: ring.colour,
  }));
}

/** Makes `axisU × axisV` point along the loft, so that the faces wind outwards. */
function orientRings(rings: Ring[]): Ring[] {
  const [first, second] = rings;
  if (!first || !second) return rings;
  const direction = subtract(second.centre, first.centre);
  if (dot(cross(first.axisU, first.axisV), direction) >= 0) return rings;
  return rings.map((ring) => ({ ...ring, axisV: scale(ring.axisV, -1) }));
}

/** Creates a closed surface through `sections`, with a rounded cap at each end. */
export function createLoft(sections: Ring[], options: LoftOptions = {}): Mesh {
  const { spacing, capRatio = 1, segmentCount = 18 } = options;
  const oriented = orientRings(sections);
  const shaft = spacing ? subdivideRings(oriented, spacing) : oriented;
  const capAngles = segmentCount > 12 ? FINE_CAP_ANGLES : COARSE_CAP_ANGLES;
  const rings = [
    ...createCap(shaft[0]!, -capRatio, capAngles).reverse(),
    ...shaft,
    ...createCap(shaft[shaft.length - 1]!, capRatio, capAngles),
  ];
  const { cosines, sines } = getUnitCircle(segmentCount);
  const positions: number[] = [];
  for (const { centre, axisU, axisV } of rings) {
    for (let segment = 0; segment < segmentCount; segment++) {
      for (let axis = 0; axis < 3; axis++) {
        positions.push(
          centre[axis]! + axisU[axis]! * cosines[segment]! + axisV[axis]! * sines[segment]!,
        );
      }
    }
  }
  return {
    segmentCount,
    positions,
    normals: computeNormals(positions, segmentCount),
    ringColours: rings.map(({ colour }) => colour),
  };
}

function getUnitCircle(segmentCount: number): { cosines: number[]; sines: number[] } {
  const cosines: number[] = [];
  const sines: number[] = [];
  for (let segment = 0; segment < segmentCount; segment++) {
    cosines.push(Math.cos((2 * Math.PI * segment) / segmentCount));
    sines.push(Math.sin((2 * Math.PI * segment) / segmentCount));
  }
  return { cosines, sines };
}
