import type { AnatomyItem } from '@plinth/domain/content/anatomy';
import type { Region } from '@plinth/domain/content/vocabulary';
import { JOINTS, SYSTEMS } from '../data';
import { ARM_BONES } from '../data/bones/arm';
import { FOOT_BONES } from '../data/bones/foot';
import { HAND_BONES } from '../data/bones/hand';
import { LEG_BONES } from '../data/bones/leg';
import { MENISCI } from '../data/cartilages';
import type { BodySystem } from '../data/systems';
import type { Point } from '../geometry/point';
import { listVertices } from '../geometry/surface';
import { selectLayerMeshes, type Body } from '../model/body';
import { buildSolids } from '../model/build-solid';
import { markJoints } from '../model/mark-joints';
import type { Mesh, Structure } from '../model/types';

export interface PictureScene {
  context: Mesh[];
  /** Drawn with the context, and again translucently so that covered parts stay visible. */
  subject: Mesh[];
  /** The points that the camera must include. */
  focusPoints: Point[];
}

const ARM_IDS = new Set([...ARM_BONES, ...HAND_BONES].map(({ id }) => id));
const LEG_IDS = new Set([...LEG_BONES, ...FOOT_BONES, ...MENISCI].map(({ id }) => id));
const SHOULDER_GIRDLE_IDS = new Set(['scapula', 'clavicle']);

function isRegionContext({ structureId, side }: Mesh, region: Region | undefined): boolean {
  switch (region) {
    case 'shoulder':
      return true;
    case 'elbow':
    case 'wrist-hand':
      return side === 'left' && (ARM_IDS.has(structureId) || SHOULDER_GIRDLE_IDS.has(structureId));
    case 'hip':
    case 'knee':
    case 'ankle-foot':
      return LEG_IDS.has(structureId) ? side === 'left' : !ARM_IDS.has(structureId);
    default:
      return !ARM_IDS.has(structureId);
  }
}

function listStructureVertices({ structureId, surface, zoneIds }: Mesh, id: string): Point[] {
  if (structureId === id) return listVertices(surface);
  if (!zoneIds) return [];
  return listVertices(surface).filter(
    (_, index) => zoneIds[index] === id && surface.attributes[index * 3 + 2]! > 0.5,
  );
}

function createSystemScene(body: Body, system: BodySystem): PictureScene {
  const context = system.layer ? selectLayerMeshes(body, system.layer) : body.skeleton;
  const subject = buildSolids(system).flatMap((solid) => solid.meshes);
  const focusMeshes = subject.length > 0 ? subject : context;
  return {
    context,
    subject,
    focusPoints: focusMeshes.flatMap((mesh) => listVertices(mesh.surface)),
  };
}

/** Selects the meshes that the picture of `entry` shows. */
export function createPictureScene(
  body: Body,
  entry: AnatomyItem,
  structure: Structure,
): PictureScene {
  const { id, hiddenBones = [], isShownBilaterally } = structure;
  const system = SYSTEMS.find((candidate) => candidate.id === id);
  if (system) return createSystemScene(body, system);

  const isOnShownSide = (mesh: Mesh) => isShownBilaterally || mesh.side !== 'right';
  const joint = JOINTS.find((candidate) => candidate.id === id);
  const skeleton = body.skeleton.map((mesh) =>
    joint && isOnShownSide(mesh) ? markJoints(mesh, [joint]) : mesh,
  );
  const structureMeshes = [...skeleton, ...body.softTissue]
    .filter((mesh) => mesh.structureId === id || mesh.zoneIds?.includes(id))
    .filter(isOnShownSide);
  const subject = joint && !joint.isCovered ? [] : structureMeshes;
  const context = skeleton
    .filter((mesh) => !subject.includes(mesh) && !hiddenBones.includes(mesh.structureId))
    .filter((mesh) => isRegionContext(mesh, entry.regions[0]));
  const focusPoints = structureMeshes.flatMap((mesh) => listStructureVertices(mesh, id));
  return { context, subject, focusPoints };
}
