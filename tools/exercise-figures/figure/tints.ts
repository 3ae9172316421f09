import { BONES } from '../body/bones';
import { applySide, createSidedEntries, mirrorVector, type Side } from '../body/sides';
import type { Skeleton } from '../body/skeleton';
import {
  dot,
  scale,
  toWorldDirection,
  toWorldPoint,
  X_AXIS,
  Y_AXIS,
  Z_AXIS,
  type Vector,
} from '../geometry';
import type { Mesh } from '../mesh/mesh';
import type { BodyShapeName } from './body-shapes';

/** A worked region: the part of the listed shapes' surface that lies inside an ellipsoid. */
export interface Tint {
  bone: string;
  centre: Vector;
  radii: Vector;
  shapes: BodyShapeName[];
  side?: Side;
}

type TintRow = [bone: string, centre: Vector, radii: Vector, ...shapes: BodyShapeName[]];

const MIDLINE_TINTS: Record<string, TintRow> = {
  neckFront: ['upperNeck', [0, -1, 5], [7, 6, 4.8], 'neck'],
  neckBack: ['upperNeck', [0, -1, -5], [7, 8, 5], 'neck'],
  upperBack: ['upperThorax', [0, 1, -9], [15, 12, 8.5], 'trunk'],
  lowBack: ['upperLumbar', [0, 1, -7], [14, 11, 8], 'trunk'],
  back: ['lowerThorax', [0, 0, -8], [14, 20, 8.5], 'trunk'],
  abdominals: ['upperLumbar', [0, 1, 12], [13, 12, 8], 'trunk'],
  lowerAbdominals: ['lowerLumbar', [0, 1, 11], [15, 7, 8.5], 'trunk'],
  diaphragm: ['lowerThorax', [0, 0, 9], [20, 5.5, 13], 'trunk'],
  pelvicFloor: ['pelvis', [0, -1, 0], [24, 5, 13], 'trunk', 'thigh'],
};

const PAIRED_TINTS: Record<string, TintRow> = {
  jaw: ['head', [6.5, -1.5, 2.6], [3, 3, 2.2], 'skull'],
  neckSide: ['upperNeck', [5, -1, 0], [3.4, 7, 5], 'neck'],
  upperTrapezius: ['upperThorax', [8.5, 15, -1], [7, 5.5, 8], 'trunk', 'neck'],
  pectorals: ['upperThorax', [9, 4, 10], [8, 6.5, 8], 'trunk'],
  scapula: ['upperThorax', [9, 3.5, -7], [7, 8.5, 7], 'trunk'],
  latissimus: ['lowerThorax', [12, 5, -3], [7, 12, 7], 'trunk'],
  ribs: ['lowerThorax', [13, 4, 5], [7, 7, 9], 'trunk'],
  obliques: ['upperLumbar', [13, 0, 4], [6.5, 9, 10], 'trunk'],
  shoulder: ['upperArm', [1.5, -2, 0], [7, 8, 7], 'upperArm'],
  shoulderFront: ['upperArm', [0, -2, 5], [7, 7.5, 5.5], 'upperArm'],
  shoulderBack: ['upperArm', [0, -2, -5], [7, 7.5, 5.5], 'upperArm'],
  biceps: ['upperArm', [0, -18, 4], [7.5, 9, 5.2], 'upperArm'],
  triceps: ['upperArm', [0, -17, -4], [7.5, 10, 5.2], 'upperArm'],
  elbow: ['upperArm', [0, -29, 0], [6.5, 6, 6.5], 'upperArm', 'forearm'],
  forearm: ['forearm', [0, -10, 0], [6, 9, 6], 'forearm'],
  wristFlexors: ['forearm', [-3.5, -10, 0], [4, 10, 6], 'forearm'],
  wristExtensors: ['forearm', [3.5, -10, 0], [4, 10, 6], 'forearm'],
  wrist: ['hand', [0, 0.5, 0], [6, 2.6, 6], 'forearm', 'hand'],
  hand: ['hand', [0, -5.8, -0.3], [5, 3.2, 3.3], 'hand'],
  thenar: ['hand', [-1.5, -3.8, 2.8], [3.4, 3, 2.8], 'hand'],
  gluteals: ['pelvis', [10, -2, -8], [10, 9.5, 8.5], 'trunk', 'thigh'],
  hipAbductors: ['pelvis', [16, -1, 0], [7.5, 9, 10], 'trunk', 'thigh'],
  hipFlexors: ['pelvis', [11, -3, 8], [7, 10, 7], 'trunk', 'thigh'],
  adductors: ['thigh', [-7, -18, 1], [6, 15, 9], 'thigh'],
  quadriceps: ['thigh', [0, -22, 7], [9.5, 16, 7], 'thigh'],
  hamstrings: ['thigh', [0, -23, -6], [11, 16, 7.5], 'thigh'],
  outerThigh: ['thigh', [7, -21, 0], [5, 19, 6], 'thigh'],
  knee: ['shank', [0, 0, 1.5], [7.5, 7.5, 7.5], 'thigh', 'shank'],
  calf: ['shank', [0, -14, -5], [8.5, 12, 6], 'shank'],
  achilles: ['shank', [0, -31, -4], [5, 11, 4], 'shank'],
  shin: ['shank', [1, -17, 4], [6, 13, 4.5], 'shank'],
  peroneals: ['shank', [4.5, -23, 0], [3.8, 15, 5], 'shank'],
  ankle: ['foot', [0, 1.5, 0], [7, 5, 7], 'shank', 'foot'],
  sole: ['foot', [0, -7.5, 5], [8, 3.6, 7.5], 'foot'],
};

function createTint([bone, centre, radii, ...shapes]: TintRow, side?: Side): Tint {
  return {
    bone: applySide(BONES, bone, side),
    centre: mirrorVector(centre, side),
    radii,
    shapes,
    side,
  };
}

export const TINTS = new Map<string, Tint>([
  ...Object.entries(MIDLINE_TINTS).map(([name, row]) => [name, createTint(row)] as const),
  ...createSidedEntries(PAIRED_TINTS, createTint),
]);

export function applyTints(mesh: Mesh, tints: Tint[], skeleton: Skeleton): Mesh {
  if (tints.length === 0) return mesh;
  const { positions } = mesh;
  const tintField = new Array<number>(positions.length / 3).fill(-1);
  for (const { bone, centre, radii } of tints) {
    const frame = skeleton.getFrame(bone);
    const origin = toWorldPoint(frame, centre);
    const axisX = scale(toWorldDirection(frame, X_AXIS), 1 / radii[0]);
    const axisY = scale(toWorldDirection(frame, Y_AXIS), 1 / radii[1]);
    const axisZ = scale(toWorldDirection(frame, Z_AXIS), 1 / radii[2]);
    for (let vertex = 0; vertex < tintField.length; vertex++) {
      const offset: Vector = [
        positions[3 * vertex]! - origin[0],
        positions[3 * vertex + 1]! - origin[1],
        positions[3 * vertex + 2]! - origin[2],
      ];
      const distance = Math.sqrt(
        dot(offset, axisX) ** 2 + dot(offset, axisY) ** 2 + dot(offset, axisZ) ** 2,
      );
      tintField[vertex] = Math.max(tintField[vertex]!, 1 - distance);
    }
  }
  return { ...mesh, tintField };
}
