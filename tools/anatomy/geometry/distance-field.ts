import { clamp } from './interpolation';
import {
  addPoints,
  getBounds,
  normaliseVector,
  subtractPoints,
  type Bounds,
  type Point,
} from './point';
import type { Shape } from './shapes';

/** The value of voxels that are not near any primitive. */
const FAR_DISTANCE = 9;
const SUBTRACTION_BLEND_RADIUS = 0.3;
const AXES: Point[] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

type VoxelVisitor = (index: number, x: number, y: number, z: number) => void;

function getShapeBounds(shapes: Shape[], margin = 0): Bounds {
  const primitives = shapes.flatMap((shape) => shape.primitives);
  return getBounds(
    primitives.flatMap(({ bounds }) => [bounds.min, bounds.max]),
    margin,
  );
}

function getSmoothMinimum(a: number, b: number, radius: number): number {
  const overlap = Math.max(radius - Math.abs(a - b), 0) / radius;
  return Math.min(a, b) - (overlap * overlap * radius) / 4;
}

/** A voxel grid of signed distances to a smooth union of shapes. */
export class DistanceField {
  readonly bounds: Bounds;
  readonly size: Point;
  readonly strides: Point;
  readonly values: Float32Array;
  private readonly margin: number;

  constructor(
    shapes: Shape[],
    blendRadius: number,
    readonly voxelSize: number,
  ) {
    this.margin = 1.6 * blendRadius + 0.7;
    this.bounds = getShapeBounds(
      shapes.filter((shape) => !shape.isSubtracted),
      1.2,
    );
    const extent = subtractPoints(this.bounds.max, this.bounds.min);
    this.size = extent.map((length) => Math.ceil(length / voxelSize) + 2) as Point;
    this.strides = [1, this.size[0], this.size[0] * this.size[1]];
    this.values = new Float32Array(this.strides[2] * this.size[2]).fill(FAR_DISTANCE);
    const scratch = this.values.slice();
    for (const shape of shapes) this.blendShape(shape, blendRadius, scratch);
  }

  /** Trilinear sample of the field. */
  getDistance([x, y, z]: Point): number {
    const { min, max } = this.bounds;
    const isInside =
      x > min[0] && x < max[0] && y > min[1] && y < max[1] && z > min[2] && z < max[2];
    if (!isInside) return FAR_DISTANCE;
    const cell = subtractPoints([x, y, z], min).map((length) => length / this.voxelSize);
    let distance = 0;
    for (let corner = 0; corner < 8; corner++) {
      let index = 0;
      let weight = 1;
      for (let axis = 0; axis < 3; axis++) {
        const step = (corner >> axis) & 1;
        const fraction = cell[axis]! % 1;
        index += (Math.floor(cell[axis]!) + step) * this.strides[axis]!;
        weight *= step ? fraction : 1 - fraction;
      }
      distance += weight * this.values[index]!;
    }
    return distance;
  }

  getNormal(point: Point): Point {
    const gradient = AXES.map(
      (axis) =>
        this.getDistance(addPoints(point, axis, this.voxelSize)) -
        this.getDistance(addPoints(point, axis, -this.voxelSize)),
    );
    return normaliseVector(gradient as Point);
  }

  private blendShape(shape: Shape, blendRadius: number, scratch: Float32Array): void {
    for (const primitive of shape.primitives) {
      this.visitVoxels(primitive.bounds, (index, x, y, z) => {
        scratch[index] = Math.min(scratch[index]!, primitive.getDistance(x, y, z));
      });
    }
    this.visitVoxels(getShapeBounds([shape]), (index) => {
      const distance = scratch[index]!;
      if (distance === FAR_DISTANCE) return;
      scratch[index] = FAR_DISTANCE;
      this.values[index] = shape.isSubtracted
        ? -getSmoothMinimum(-this.values[index]!, distance, SUBTRACTION_BLEND_RADIUS)
        : getSmoothMinimum(this.values[index]!, distance, blendRadius);
    });
  }

  private visitVoxels(region: Bounds, visit: VoxelVisitor): void {
    const { voxelSize, strides } = this;
    const origin = this.bounds.min;
    const getCell = (point: Point, offset: number) =>
      subtractPoints(point, origin).map((length, axis) =>
        clamp(Math.round((length + offset) / voxelSize), 0, this.size[axis]! - 1),
      ) as Point;
    const first = getCell(region.min, -this.margin);
    const last = getCell(region.max, this.margin);
    for (let z = first[2]; z <= last[2]; z++) {
      for (let y = first[1]; y <= last[1]; y++) {
        for (let x = first[0]; x <= last[0]; x++) {
          const index = x + y * strides[1] + z * strides[2];
          visit(
            index,
            origin[0] + x * voxelSize,
            origin[1] + y * voxelSize,
            origin[2] + z * voxelSize,
          );
        }
      }
    }
  }
}
