import {
  rotateFrame,
  scale,
  toWorldDirection,
  toWorldPoint,
  translateFrame,
  WORLD_FRAME,
  type Frame,
  type Vector,
} from '../geometry';
import { getEntry } from '../lookup';
import { BONES, type Motion } from './bones';
import { getJointIndex } from './joints';
import type { Landmark } from './landmarks';

/** A motion in world space, linked to the preceding motion of its kinematic chain. */
export interface ChainLink {
  motion: Motion;
  pivot: Vector;
  axis: Vector;
  previous: ChainLink | null;
}
interface PosedBone {
  frame: Frame;
  chain: ChainLink | null;
}

const WORLD: PosedBone = { frame: WORLD_FRAME, chain: null };

/** Forward kinematics for values indexed like JOINTS. Bones are evaluated on demand. */
export class Skeleton {
  private readonly posedBones = new Map<string, PosedBone>();

  constructor(readonly values: readonly number[]) {}

  getValue(jointName: string): number {
    return this.values[getJointIndex(jointName)]!;
  }

  getFrame(boneName: string): Frame {
    return this.getPosedBone(boneName).frame;
  }

  getChain(boneName: string): ChainLink | null {
    return this.getPosedBone(boneName).chain;
  }

  getCentre(landmark: Landmark): Vector {
    return toWorldPoint(this.getFrame(landmark.bone), landmark.centre);
  }

  getNormal(landmark: Landmark): Vector {
    return toWorldDirection(this.getFrame(landmark.bone), landmark.normal);
  }

  private getPosedBone(boneName: string): PosedBone {
    const cached = this.posedBones.get(boneName);
    if (cached) return cached;

    const bone = getEntry(BONES, boneName, 'bone');
    const parent = bone.parent ? this.getPosedBone(bone.parent) : WORLD;
    let frame = translateFrame(parent.frame, bone.offset);
    let chain = parent.chain;
    for (const motion of bone.motions) {
      const axis = toWorldDirection(frame, motion.axis);
      chain = { motion, pivot: frame.origin, axis, previous: chain };
      const amount = this.values[motion.jointIndex]! * motion.factor;
      if (amount === 0) continue;
      frame = motion.isTranslation
        ? translateFrame(frame, scale(motion.axis, amount))
        : rotateFrame(frame, motion.axis, amount);
    }
    const posedBone = { frame, chain };
    this.posedBones.set(boneName, posedBone);
    return posedBone;
  }
}
