import { getBounds, type Vector } from '../geometry';
import { FOREGROUND_FLAG, SHADE_COUNT } from './palette';

/** Projected vertices, one array per attribute. */
export interface VertexBuffer {
  x: Float64Array;
  y: Float64Array;
  /** Positive, and greater towards the viewer. */
  depth: Float64Array;
  /** An index into a ramp's shades. */
  shade: Float64Array;
  /** Positive inside a worked region. */
  tint: Float64Array;
}

export function createVertexBuffer(capacity: number): VertexBuffer {
  const createArray = () => new Float64Array(capacity);
  return {
    x: createArray(),
    y: createArray(),
    depth: createArray(),
    shade: createArray(),
    tint: createArray(),
  };
}

/** A depth-buffered rasteriser of packed colours. */
export class Canvas {
  readonly colours: Int32Array;
  /** Per row, the range of columns that may differ from the background. */
  readonly dirtyStarts: Int32Array;
  readonly dirtyEnds: Int32Array;
  private readonly depths: Float32Array;

  constructor(
    readonly width: number,
    readonly height: number,
    readonly background: number,
  ) {
    this.colours = new Int32Array(width * height).fill(background);
    this.depths = new Float32Array(width * height);
    this.dirtyStarts = new Int32Array(height).fill(width);
    this.dirtyEnds = new Int32Array(height);
  }

  clear(): void {
    for (let row = 0; row < this.height; row++) {
      const start = row * this.width + this.dirtyStarts[row]!;
      const end = row * this.width + this.dirtyEnds[row]!;
      this.colours.fill(this.background, start, end);
      this.depths.fill(0, start, end);
    }
    this.dirtyStarts.fill(this.width);
    this.dirtyEnds.fill(0);
  }

  markDirty(row: number, startColumn: number, endColumn: number): void {
    if (startColumn < this.dirtyStarts[row]!) this.dirtyStarts[row] = startColumn;
    if (endColumn > this.dirtyEnds[row]!) this.dirtyEnds[row] = endColumn;
  }

  isForeground(x: number, y: number): boolean {
    return this.colours[Math.floor(y) * this.width + Math.floor(x)]! >= FOREGROUND_FLAG;
  }

  /** Fills the triangle of three vertex indices with the shades of a ramp. */
  fillTriangle(
    vertices: VertexBuffer,
    first: number,
    second: number,
    third: number,
    shades: Int32Array,
  ): void {
    const { x, y, depth, shade, tint } = vertices;
    const { width, height, colours, depths } = this;
    const upper = y[first]! <= y[second]! ? first : second;
    const lower = first + second - upper;
    const top = y[third]! < y[upper]! ? third : upper;
    const bottom = y[third]! > y[lower]! ? third : lower;
    const middle = first + second + third - top - bottom;

    const topX = x[top]!;
    const topY = y[top]!;
    const middleX = x[middle]! - topX;
    const middleY = y[middle]! - topY;
    const bottomX = x[bottom]! - topX;
    const bottomY = y[bottom]! - topY;
    const area = middleX * bottomY - bottomX * middleY;
    const startRow = Math.max(0, (topY + 1) | 0);
    const endRow = Math.min(height, (y[bottom]! + 1) | 0);
    if (startRow >= endRow || Math.abs(area) < 1e-4) return;

    // Attributes are interpolated down the long edge, then along each row.
    const longSlope = bottomX / bottomY;
    const upperSlope = middleX / middleY;
    const lowerSlope = (bottomX - middleX) / (bottomY - middleY);
    const depthPerRow = (depth[bottom]! - depth[top]!) / bottomY;
    const shadePerRow = (shade[bottom]! - shade[top]!) / bottomY;
    const tintPerRow = (tint[bottom]! - tint[top]!) / bottomY;
    const inverseWidth = bottomY / area;
    const depthPerColumn = (depth[middle]! - depth[top]! - depthPerRow * middleY) * inverseWidth;
    const shadePerColumn = (shade[middle]! - shade[top]! - shadePerRow * middleY) * inverseWidth;
    const tintPerColumn = (tint[middle]! - tint[top]! - tintPerRow * middleY) * inverseWidth;

    for (let row = startRow; row < endRow; row++) {
      const rowOffset = row - topY;
      const longX = topX + longSlope * rowOffset;
      const shortX =
        topX +
        (rowOffset <= middleY
          ? upperSlope * rowOffset
          : middleX + lowerSlope * (rowOffset - middleY));
      const startColumn = Math.max(0, ((area > 0 ? longX : shortX) + 1) | 0);
      const endColumn = Math.min(width, ((area > 0 ? shortX : longX) + 1) | 0);
      if (startColumn >= endColumn) continue;
      this.markDirty(row, startColumn, endColumn);

      const endIndex = row * width + endColumn;
      const columnOffset = startColumn - longX;
      let sampleDepth = depth[top]! + depthPerRow * rowOffset + depthPerColumn * columnOffset;
      let sampleShade = shade[top]! + shadePerRow * rowOffset + shadePerColumn * columnOffset;
      let sampleTint = tint[top]! + tintPerRow * rowOffset + tintPerColumn * columnOffset;
      for (let index = row * width + startColumn; index < endIndex; index++) {
        if (sampleDepth > depths[index]!) {
          depths[index] = sampleDepth;
          colours[index] = shades[(sampleShade | 0) + (sampleTint > 0 ? SHADE_COUNT : 0)]!;
        }
        sampleDepth += depthPerColumn;
        sampleShade += shadePerColumn;
        sampleTint += tintPerColumn;
      }
    }
  }

  /** Fills a convex polygon with one colour, without reading or writing depth. */
  fillConvexPolygon(points: Vector[], colour: number): void {
    const { centre, halfSize } = getBounds(points);
    const endRow = Math.min(this.height, centre[1] + halfSize[1]);
    for (let row = Math.max(0, Math.ceil(centre[1] - halfSize[1])); row < endRow; row++) {
      let left = this.width;
      let right = 0;
      let from = points[points.length - 1]!;
      for (const to of points) {
        if (row >= Math.min(from[1], to[1]) && row < Math.max(from[1], to[1])) {
          const x = Math.ceil(from[0] + ((to[0] - from[0]) * (row - from[1])) / (to[1] - from[1]));
          left = Math.max(0, Math.min(left, x));
          right = Math.min(this.width, Math.max(right, x));
        }
        from = to;
      }
      if (left >= right) continue;
      this.colours.fill(colour, row * this.width + left, row * this.width + right);
      this.markDirty(row, left, right);
    }
  }
}
