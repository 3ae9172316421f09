import { vec3 } from 'gl-matrix';
import type { DistanceField } from '../geometry/distance-field';
import { loftSheet } from '../geometry/loft';
import { subtractPoints, type Point } from '../geometry/point';
import { createSheet, resolveCollisions } from '../geometry/sheet';
import { findNearestVertex } from '../geometry/surface';
import type { Material } from '../rendering/materials';
import { addMirroredMesh } from './build-solid';
import { listCurvePoints, type Landmark } from './landmark';
import type { Bundle, FibrousStructure, Mesh } from './types';

export interface Skeleton {
  meshes: Mesh[];
  fields: DistanceField[];
}

/** Moves a landmark's points on to the surface of its own bone, never that of a nearer one. */
export function projectLandmark({ name, boneId, points }: Landmark, skeleton: Skeleton): Point[] {
  if (boneId === null) return points;
  const meshes = skeleton.meshes.filter(
    (mesh) => mesh.structureId === boneId && mesh.side !== 'right',
  );
  if (meshes.length === 0) throw new Error(`Landmark "${name}" has unknown boneId "${boneId}"`);
  return points.map((point) =>
    meshes
      .map((mesh) => findNearestVertex(mesh.surface, point))
      .reduce((a, b) => (vec3.distance(a, point) <= vec3.distance(b, point) ? a : b)),
  );
}

/** Reverses `section` if it runs against `reference`, which would twist the bundle. */
function alignSection(section: Point[], reference: Point[]): Point[] {
  const getChord = (points: Point[]) => subtractPoints(points.at(-1)!, points[0]!);
  return vec3.dot(getChord(section), getChord(reference)) < 0 ? [...section].reverse() : section;
}

function buildBundle(bundle: Bundle, skeleton: Skeleton) {
  const projectEnd = (end: Landmark | Landmark[]) =>
    [end].flat().flatMap((landmark) => projectLandmark(landmark, skeleton));
  const via = (bundle.via ?? []).map(listCurvePoints);
  const originPoints = projectEnd(bundle.origin);
  const origin = alignSection(originPoints, via[0] ?? originPoints);
  const insertion = alignSection(projectEnd(bundle.insertion), via.at(-1) ?? origin);
  const sheet = resolveCollisions(createSheet([origin, ...via, insertion]), skeleton.fields);
  const surface = loftSheet(sheet, bundle);

  // Vertices are ordered from origin to insertion.
  const vertexCount = surface.positions.length / 3;
  const zoneIds = Array.from({ length: vertexCount }, (_, index) =>
    index / vertexCount < getBellyMidpoint(bundle)
      ? bundle.originTendonId
      : bundle.insertionTendonId,
  );
  const attachments = { origin: sheet[0]!, insertion: sheet.at(-1)! };
  return { surface, zoneIds, attachments: bundle.hidesMarkers ? undefined : attachments };
}

function getBellyMidpoint({ belly = [0, 1] }: Bundle): number {
  const [start, end] = belly;
  return (Math.max(...[start].flat()) + Math.min(...[end].flat())) / 2;
}

export function buildBundles(
  structure: FibrousStructure,
  material: Material,
  skeleton: Skeleton,
): Mesh[] {
  const side = structure.isUnpaired ? 'unpaired' : 'left';
  return structure.bundles.flatMap((bundle) =>
    addMirroredMesh({
      structureId: structure.id,
      material,
      side,
      ...buildBundle(bundle, skeleton),
    }),
  );
}
