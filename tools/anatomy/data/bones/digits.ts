import {
  addPoints,
  lerpPoints,
  normaliseVector,
  subtractPoints,
  type Point,
} from '../../geometry/point';
import { createSphere, createTube } from '../../geometry/shapes';
import type { Landmark } from '../../model/landmark';
import type { Solid } from '../../model/types';

interface DigitDefinition {
  name: string;
  /** Entry ids of the metacarpal or metatarsal, and of the phalanges. */
  boneIds: [string, string];
  /** The base of the first bone, each joint in turn, then the tip. */
  joints: Point[];
  radius: number;
  /** Unit vectors to the palm or sole, and to the side away from the median plane. */
  flexorDirection: Point;
  lateralDirection: Point;
}

export type DigitSide = 'flexor' | 'extensor' | 'lateral' | 'medial';

const RADIUS_RATIO_PER_SEGMENT = 0.86;

/**
 * A finger or toe with its metacarpal or metatarsal. A `position` counts bones from the base:
 * 0.5 is the middle of the metacarpal, 1 the knuckle and 1.2 the base of the proximal phalanx.
 */
export class Digit {
  constructor(private readonly definition: DigitDefinition) {}

  get joints(): Point[] {
    return this.definition.joints;
  }

  /** A point `gap` centimetres off one side of the digit. */
  getPoint(position: number, side: DigitSide, gap = 0.15): Point {
    const { joints, flexorDirection, lateralDirection } = this.definition;
    const index = Math.floor(position);
    const centre = lerpPoints(joints[index]!, joints[index + 1]!, position - index);
    const direction = side === 'flexor' || side === 'extensor' ? flexorDirection : lateralDirection;
    const sign = side === 'flexor' || side === 'lateral' ? 1 : -1;
    return addPoints(centre, direction, sign * (this.getRadius(index) + gap));
  }

  /** A landmark through `positions`, which must all lie on one bone. */
  getSite(side: DigitSide, ...positions: [number, ...number[]]): Landmark {
    const { name, boneIds } = this.definition;
    return {
      name: `${name}, ${side} side of bone ${Math.floor(positions[0]) + 1}`,
      boneId: boneIds[positions[0] < 1 ? 0 : 1],
      points: positions.map((position) => this.getPoint(position, side, -0.1)),
    };
  }

  /** One solid per bone, from proximal to distal. */
  createSolids(): Solid[] {
    return this.joints.slice(1).map((end, index) => {
      const start = this.joints[index]!;
      const radius = this.getRadius(index);
      const headRadius = radius * (index === this.joints.length - 2 ? 0.65 : 0.95);
      const direction = normaliseVector(subtractPoints(end, start));
      const base = addPoints(start, direction, radius * 0.8);
      const head = addPoints(end, direction, -headRadius * 0.8);
      return {
        shapes: [
          createTube([radius * 0.75, radius * 0.58, headRadius * 0.7], base, head),
          createSphere(base, radius * 0.95),
          createSphere(head, headRadius),
        ],
        blendRadius: 0.35,
        voxelSize: 0.1,
      };
    });
  }

  private getRadius(segmentIndex: number): number {
    return this.definition.radius * RADIUS_RATIO_PER_SEGMENT ** segmentIndex;
  }
}
