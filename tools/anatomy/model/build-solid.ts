import { DistanceField } from '../geometry/distance-field';
import { mirrorPoint } from '../geometry/point';
import { mirrorSurface } from '../geometry/surface';
import { extractSurface } from '../geometry/surface-nets';
import type { Mesh, SolidStructure } from './types';

export interface BuiltSolid {
  meshes: Mesh[];
  field: DistanceField;
}

/** Returns `mesh`, followed by its right-hand counterpart if it is a left-hand mesh. */
export function addMirroredMesh(mesh: Mesh): Mesh[] {
  if (mesh.side !== 'left') return [mesh];
  const attachments = mesh.attachments && {
    origin: mesh.attachments.origin.map(mirrorPoint),
    insertion: mesh.attachments.insertion.map(mirrorPoint),
  };
  return [mesh, { ...mesh, side: 'right', surface: mirrorSurface(mesh.surface), attachments }];
}

export function buildSolids({ id, solids }: SolidStructure): BuiltSolid[] {
  return solids.map(
    ({ shapes, material = 'bone', blendRadius = 0.5, voxelSize = 0.18, isUnpaired }) => {
      const field = new DistanceField(shapes, blendRadius, voxelSize);
      const side = isUnpaired ? 'unpaired' : 'left';
      return {
        field,
        meshes: addMirroredMesh({
          structureId: id,
          material,
          side,
          surface: extractSurface(field),
        }),
      };
    },
  );
}
