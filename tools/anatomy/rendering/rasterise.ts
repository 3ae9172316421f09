import { vec3 } from 'gl-matrix';
import { lerpPoints } from '../geometry/point';
import type { Mesh } from '../model/types';
import { projectPoint, type Camera } from './camera';

/** The nearest surface at each pixel, before lighting. */
export interface GeometryBuffer {
  camera: Camera;
  meshes: Mesh[];
  /** Entry ids by structure index. Index 0 is the background. */
  structureIds: (string | null)[];
  structureIndices: Uint16Array;
  meshIndices: Uint16Array;
  /** View-space z in centimetres; larger is nearer. */
  depths: Float32Array;
  /** Three values per pixel, in view space. */
  normals: Float32Array;
  /** Three values per pixel, as in `Surface.attributes`. */
  attributes: Float32Array;
}

const EDGE_TOLERANCE = -1e-5;

function rotateVectors(vectors: Float32Array, { rotation }: Camera): Float32Array {
  const rotated = new Float32Array(vectors.length);
  for (let offset = 0; offset < vectors.length; offset += 3) {
    for (let axis = 0; axis < 3; axis++) {
      rotated[offset + axis] =
        rotation[axis]! * vectors[offset]! +
        rotation[axis + 3]! * vectors[offset + 1]! +
        rotation[axis + 6]! * vectors[offset + 2]!;
    }
  }
  return rotated;
}

/** The packed equivalent of `projectPoint`, shifted so that pixel centres are at integers. */
function projectPositions(positions: Float32Array, camera: Camera): Float32Array {
  const { width, height, centre, pixelsPerCentimetre: scale } = camera;
  const projected = rotateVectors(positions, camera);
  for (let offset = 0; offset < projected.length; offset += 3) {
    projected[offset] = (width - 1) / 2 + (projected[offset]! - centre[0]) * scale;
    projected[offset + 1] = (height - 1) / 2 - (projected[offset + 1]! - centre[1]) * scale;
  }
  return projected;
}

function drawMesh(
  buffer: GeometryBuffer,
  meshIndex: number,
  indexById: Map<string | null, number>,
): void {
  const { surface, structureId, zoneIds } = buffer.meshes[meshIndex]!;
  const { indices, attributes } = surface;
  const { width, height } = buffer.camera;
  const positions = projectPositions(surface.positions, buffer.camera);
  const normals = rotateVectors(surface.normals, buffer.camera);
  const structureIndex = indexById.get(structureId)!;

  for (let offset = 0; offset < indices.length; offset += 3) {
    const a = indices[offset]! * 3;
    const b = indices[offset + 1]! * 3;
    const c = indices[offset + 2]! * 3;
    const originX = positions[a]!;
    const originY = positions[a + 1]!;
    const abX = positions[b]! - originX;
    const abY = positions[b + 1]! - originY;
    const acX = positions[c]! - originX;
    const acY = positions[c + 1]! - originY;
    const determinant = abX * acY - abY * acX;
    const minX = Math.max(0, Math.ceil(originX + Math.min(0, abX, acX)));
    const maxX = Math.min(width - 1, originX + Math.max(0, abX, acX));
    const minY = Math.max(0, Math.ceil(originY + Math.min(0, abY, acY)));
    const maxY = Math.min(height - 1, originY + Math.max(0, abY, acY));
    if (determinant === 0 || minX > maxX || minY > maxY) continue;
    const zoneId = zoneIds?.[indices[offset]!];
    const zoneIndex = zoneId === undefined ? structureIndex : indexById.get(zoneId)!;

    for (let y = minY; y <= maxY; y++) {
      for (let x = minX; x <= maxX; x++) {
        const weightB = ((x - originX) * acY - (y - originY) * acX) / determinant;
        const weightC = (abX * (y - originY) - abY * (x - originX)) / determinant;
        const weightA = 1 - weightB - weightC;
        if (Math.min(weightA, weightB, weightC) < EDGE_TOLERANCE) continue;
        const pixel = y * width + x;
        const depth =
          weightA * positions[a + 2]! + weightB * positions[b + 2]! + weightC * positions[c + 2]!;
        if (depth <= buffer.depths[pixel]!) continue;

        for (let axis = 0; axis < 3; axis++) {
          buffer.normals[pixel * 3 + axis] =
            weightA * normals[a + axis]! +
            weightB * normals[b + axis]! +
            weightC * normals[c + axis]!;
          buffer.attributes[pixel * 3 + axis] =
            weightA * attributes[a + axis]! +
            weightB * attributes[b + axis]! +
            weightC * attributes[c + axis]!;
        }
        const isInZone = buffer.attributes[pixel * 3 + 2]! > 0.5;
        buffer.structureIndices[pixel] = isInZone ? zoneIndex : structureIndex;
        buffer.meshIndices[pixel] = meshIndex;
        buffer.depths[pixel] = depth;
      }
    }
  }
}

/** Tests the mesh's bounding sphere against the image rectangle. */
function isInView({ surface: { bounds } }: Mesh, camera: Camera): boolean {
  const [x, y] = projectPoint(lerpPoints(bounds.min, bounds.max, 0.5), camera);
  const radius = (vec3.distance(bounds.min, bounds.max) / 2) * camera.pixelsPerCentimetre;
  return x > -radius && x < camera.width + radius && y > -radius && y < camera.height + radius;
}

export function rasteriseMeshes(sceneMeshes: Mesh[], camera: Camera): GeometryBuffer {
  const meshes = sceneMeshes.filter((mesh) => isInView(mesh, camera));
  const ids = meshes.flatMap((mesh) => [mesh.structureId, ...new Set(mesh.zoneIds)]);
  const structureIds = [null, ...new Set(ids.filter((id) => id !== undefined))];
  const indexById = new Map(structureIds.map((id, index) => [id, index]));
  const pixelCount = camera.width * camera.height;
  const buffer: GeometryBuffer = {
    camera,
    meshes,
    structureIds,
    structureIndices: new Uint16Array(pixelCount),
    meshIndices: new Uint16Array(pixelCount),
    depths: new Float32Array(pixelCount).fill(-Infinity),
    normals: new Float32Array(pixelCount * 3),
    attributes: new Float32Array(pixelCount * 3),
  };
  meshes.forEach((_, meshIndex) => drawMesh(buffer, meshIndex, indexById));
  return buffer;
}
