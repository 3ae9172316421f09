import { vec3 } from 'gl-matrix';
import type { DistanceField } from './distance-field';
import { addPoints, createPoint, type Point } from './point';
import { createSurface, type Surface } from './surface';

/** Returns the mean zero crossing on a cell's edges, in cell units, or null without one. */
function findCellVertex({ values, strides }: DistanceField, cellIndex: number): Point | null {
  const sum = createPoint();
  let crossingCount = 0;
  for (let corner = 0; corner < 8; corner++) {
    const offset: Point = [corner & 1, (corner >> 1) & 1, corner >> 2];
    const cornerIndex = cellIndex + offset[0] + offset[1] * strides[1] + offset[2] * strides[2];
    for (let axis = 0; axis < 3; axis++) {
      if (offset[axis] === 1) continue;
      const start = values[cornerIndex]!;
      const end = values[cornerIndex + strides[axis]!]!;
      if (!hasSignChange(start, end)) continue;
      vec3.add(sum, sum, offset);
      sum[axis]! += start / (start - end);
      crossingCount++;
    }
  }
  return crossingCount === 0 ? null : (vec3.scale(sum, sum, 1 / crossingCount) as Point);
}

function hasSignChange(start: number, end: number): boolean {
  return start < 0 ? end >= 0 : end < 0;
}

/** Triangulates the zero level of `field` with the surface nets algorithm. */
export function extractSurface(field: DistanceField): Surface {
  const { values, size, strides, voxelSize } = field;
  const vertices: Point[] = [];
  const indices: number[] = [];
  const vertexIndexByCell = new Int32Array(values.length);

  const addFaces = (cell: number) => {
    for (let axis = 0; axis < 3; axis++) {
      if (!hasSignChange(values[cell]!, values[cell + strides[axis]!]!)) continue;
      const isInside = values[cell]! < 0;
      const u = strides[(axis + (isInside ? 1 : 2)) % 3]!;
      const v = strides[(axis + (isInside ? 2 : 1)) % 3]!;
      for (const offset of [0, u, u + v, 0, u + v, v])
        indices.push(vertexIndexByCell[cell - offset]!);
    }
  };

  for (let z = 0; z < size[2] - 1; z++) {
    for (let y = 0; y < size[1] - 1; y++) {
      for (let x = 0; x < size[0] - 1; x++) {
        const cell = x + y * strides[1] + z * strides[2];
        if (Math.abs(values[cell]!) > 3 * voxelSize) continue;
        const vertex = findCellVertex(field, cell);
        if (!vertex) continue;
        vertexIndexByCell[cell] = vertices.length;
        vertices.push(addPoints(field.bounds.min, addPoints([x, y, z], vertex), voxelSize));
        addFaces(cell);
      }
    }
  }
  return createSurface(vertices, indices);
}
