import { clamp } from '../geometry/interpolation';
import type { Point } from '../geometry/point';
import { listVertices } from '../geometry/surface';
import type { Joint, Mesh } from './types';

/** 1 at a centre of the joint, 0.5 on the boundary of its zone and 0 at twice that distance. */
function getZoneWeight({ centres, radii }: Joint, [x, y, z]: Point): number {
  const distances = centres.map((centre) =>
    Math.hypot(
      (Math.abs(x) - centre[0]) / radii[0],
      (y - centre[1]) / radii[1],
      (z - centre[2]) / radii[2],
    ),
  );
  return clamp(1 - Math.min(...distances) / 2);
}

/** Returns a copy of a bone's mesh whose articular areas belong to their joints. */
export function markJoints(mesh: Mesh, joints: Joint[]): Mesh {
  const boneJoints = joints.filter((joint) => joint.boneIds.includes(mesh.structureId));
  if (boneJoints.length === 0) return mesh;
  const attributes = mesh.surface.attributes.slice();
  const zoneIds: string[] = [];
  listVertices(mesh.surface).forEach((vertex, index) => {
    const weights = boneJoints.map((joint) => getZoneWeight(joint, vertex));
    const maxWeight = Math.max(...weights);
    attributes[index * 3 + 2] = maxWeight;
    zoneIds.push(boneJoints[weights.indexOf(maxWeight)]!.id);
  });
  return { ...mesh, zoneIds, surface: { ...mesh.surface, attributes } };
}
