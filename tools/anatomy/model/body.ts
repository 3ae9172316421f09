import type { AnatomyLayer } from '@plinth/domain/anatomy/turntable';
import { BANDS, BONES, CARTILAGES, JOINTS, MUSCLES } from '../data';
import { buildBundles, type Skeleton } from './build-bundles';
import { buildSolids } from './build-solid';
import { markJoints } from './mark-joints';
import type { Mesh } from './types';

export interface Body {
  /** Bones, discs and menisci. */
  skeleton: Mesh[];
  /** Muscles, tendons and ligaments. */
  softTissue: Mesh[];
}

function buildSkeleton(): Skeleton {
  const solids = [...BONES, ...CARTILAGES].flatMap(buildSolids);
  return {
    meshes: solids.flatMap((solid) => solid.meshes),
    fields: solids.map((solid) => solid.field),
  };
}

export function buildBody(): Body {
  const skeleton = buildSkeleton();
  return {
    skeleton: skeleton.meshes,
    softTissue: [
      ...MUSCLES.flatMap((muscle) => buildBundles(muscle, 'muscle', skeleton)),
      ...BANDS.flatMap((band) => buildBundles(band, 'tendon', skeleton)),
    ],
  };
}

export function selectLayerMeshes(body: Body, layer: AnatomyLayer): Mesh[] {
  const muscles = MUSCLES.filter((muscle) => layer === 'superficial' || muscle.layer === layer);
  const bands = BANDS.filter(({ layers = ['skeleton'] }) => layers.includes(layer));
  const ids = new Set([...muscles, ...bands].map(({ id }) => id));
  const softTissue = body.softTissue.filter((mesh) => ids.has(mesh.structureId));
  if (layer !== 'skeleton') return [...body.skeleton, ...softTissue];
  return [
    ...body.skeleton.map((mesh) => markJoints(mesh, JOINTS)),
    // The tendon colour has too little contrast against bare bone.
    ...softTissue.map((mesh): Mesh => ({ ...mesh, material: 'ligament' })),
  ];
}
