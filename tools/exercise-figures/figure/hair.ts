import { RADIANS_PER_DEGREE, toWorldPoint, type Frame, type Vector } from '../geometry';
import { computeNormals, type Mesh } from '../mesh/mesh';
import { createEllipsoid } from '../mesh/primitives';
import type { HairStyle } from './appearance';

interface HairShape {
  radii: Vector;
  /** Degrees from the crown to the hairline, at equal steps from the forehead to the nape. */
  hairline: number[];
  /** Vertical stretch of the hair below the widest level. */
  lengthFactor?: number;
  curlDepth?: number;
  bunCentre?: Vector;
}

const HAIR_SHAPES: Record<HairStyle, HairShape> = {
  short: { radii: [8.5, 10.6, 10.5], hairline: [54, 54, 60, 84, 108, 94, 122, 136, 140, 140] },
  bun: {
    radii: [8.5, 10.4, 10.4],
    hairline: [54, 60, 72, 88, 98, 100, 124, 136, 140, 140],
    bunCentre: [0, 15, -5.5],
  },
  curly: {
    radii: [9.5, 12, 11.3],
    hairline: [64, 65, 70, 86, 102, 98, 120, 132, 135, 135],
    curlDepth: 0.035,
  },
  bob: {
    radii: [9.4, 11, 10.8],
    hairline: [52, 62, 76, 100, 134, 142, 143, 143, 143, 143],
    lengthFactor: 1.35,
  },
};

const SCALP_CENTRE: Vector = [0, 5.6, 0.3];
const SEGMENT_COUNT = 36;
/** Degrees by which a side parting lowers the fringe on one side and raises it on the other. */
const PARTING_SLOPE = 8;
/** The last rings turn inwards, so that the hair meets the skin. */
const RINGS = [
  ...Array.from({ length: 13 }, (_, index) => ({ extent: 0.002 + 0.08 * index, radius: 1 })),
  { extent: 1, radius: 0.96 },
  { extent: 1, radius: 0.6 },
];

function getHairlineAngle(hairline: number[], segment: number): number {
  const position =
    (2 * Math.min(segment, SEGMENT_COUNT - segment) * (hairline.length - 1)) / SEGMENT_COUNT;
  const before = hairline[Math.floor(position)]!;
  const after = hairline[Math.ceil(position)]!;
  const azimuth = (2 * Math.PI * segment) / SEGMENT_COUNT;
  const parting = Math.cos(azimuth) > 0.5 ? PARTING_SLOPE * Math.sin(3 * azimuth) : 0;
  return (before + (after - before) * (position % 1) + parting) * RADIANS_PER_DEGREE;
}

export function createHair(head: Frame, style: HairStyle, colour: string): Mesh[] {
  const { radii, hairline, bunCentre, lengthFactor = 1, curlDepth = 0 } = HAIR_SHAPES[style];
  const positions: number[] = [];
  for (const { extent, radius } of RINGS) {
    for (let segment = 0; segment < SEGMENT_COUNT; segment++) {
      const azimuth = (-2 * Math.PI * segment) / SEGMENT_COUNT;
      const polarAngle = extent * getHairlineAngle(hairline, segment);
      const stretch = polarAngle > Math.PI / 2 ? lengthFactor : 1;
      const curledRadius = radius + curlDepth * Math.cos(9 * azimuth) * Math.sin(20 * extent);
      // The exponent squares the ellipsoid off to follow the skull.
      const width = curledRadius * Math.sin(polarAngle) ** (0.88 / stretch ** 2);
      positions.push(
        ...toWorldPoint(head, [
          radii[0] * width * Math.sin(azimuth),
          SCALP_CENTRE[1] + radii[1] * curledRadius * stretch * Math.cos(polarAngle),
          SCALP_CENTRE[2] + radii[2] * width * Math.cos(azimuth),
        ]),
      );
    }
  }
  const cap = {
    segmentCount: SEGMENT_COUNT,
    positions,
    normals: computeNormals(positions, SEGMENT_COUNT),
    ringColours: RINGS.map(() => colour),
  };
  return bunCentre ? [cap, createEllipsoid(head, bunCentre, [4.2, 4, 4.2], colour, 16)] : [cap];
}
