import { glMatrix } from 'gl-matrix';
import { createRange, interpolateValues } from './interpolation';
import type { Point } from './point';

/** A horizontal superellipse. The default exponent of 2 is an ellipse; higher is squarer. */
type CrossSection = [
  height: number,
  centreX: number,
  centreZ: number,
  radiusX: number,
  radiusZ: number,
  exponent?: number,
];

const ARC_POINT_COUNT = 5;

/**
 * A cylindrical coordinate system around a body segment or a bone shaft. `angle` is in degrees:
 * 0 anterior, 90 lateral, 180 posterior, -90 or 270 medial. `offset` is centimetres outwards.
 */
export class Envelope {
  constructor(private readonly sections: CrossSection[]) {}

  getPoint(height: number, angle: number, offset = 0): Point {
    const heights = this.sections.map((section) => section[0]);
    const interpolateColumn = (column: number) =>
      interpolateValues(
        this.sections.map((section) => section[column] ?? 2),
        height,
        heights,
      );
    const [centreX, centreZ] = [interpolateColumn(1), interpolateColumn(2)];
    const [radiusX, radiusZ] = [interpolateColumn(3), interpolateColumn(4)];
    const exponent = interpolateColumn(5);
    const sine = Math.sin(glMatrix.toRadian(angle));
    const cosine = Math.cos(glMatrix.toRadian(angle));
    const norm = Math.abs(sine / radiusX) ** exponent + Math.abs(cosine / radiusZ) ** exponent;
    const radius = norm ** (-1 / exponent) + offset;
    return [centreX + radius * sine, height, centreZ + radius * cosine];
  }

  /** A horizontal curve between two angles. */
  getArc(height: number, startAngle: number, endAngle: number, offset = 0): Point[] {
    return createRange(ARC_POINT_COUNT, startAngle, endAngle).map((angle) =>
      this.getPoint(height, angle, offset),
    );
  }

  /** A curve through `[height, angle]` pairs at one offset. */
  getCurve(offset: number, ...coordinates: [height: number, angle: number][]): Point[] {
    return coordinates.map(([height, angle]) => this.getPoint(height, angle, offset));
  }

  /** A lengthwise curve between two heights. */
  getLine(startHeight: number, endHeight: number, angle: number): Point[] {
    return createRange(3, startHeight, endHeight).map((height) => this.getPoint(height, angle));
  }
}
