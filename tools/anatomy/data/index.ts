import type { Structure } from '../model/types';
import { ARM_BONES } from './bones/arm';
import { FOOT_BONES } from './bones/foot';
import { HAND_BONES } from './bones/hand';
import { HEAD_BONES } from './bones/head';
import { LEG_BONES } from './bones/leg';
import { PELVIS_BONES } from './bones/pelvis';
import { SHOULDER_GIRDLE_BONES } from './bones/shoulder-girdle';
import { SPINE_BONES } from './bones/spine';
import { THORAX_BONES } from './bones/thorax';
import { CARTILAGES } from './cartilages';
import { JOINTS } from './joints';
import { AXIAL_LIGAMENTS } from './ligaments/axial';
import { LOWER_LIMB_LIGAMENTS } from './ligaments/lower-limb';
import { UPPER_LIMB_LIGAMENTS } from './ligaments/upper-limb';
import { BACK_MUSCLES } from './muscles/back';
import { FOOT_MUSCLES } from './muscles/foot';
import { FOREARM_EXTENSORS } from './muscles/forearm-extensors';
import { FOREARM_FLEXORS } from './muscles/forearm-flexors';
import { HAND_MUSCLES } from './muscles/hand';
import { JAW_MUSCLES } from './muscles/jaw';
import { NECK_MUSCLES } from './muscles/neck';
import { HIP_MUSCLES } from './muscles/hip';
import { LEG_MUSCLES } from './muscles/leg';
import { SHOULDER_MUSCLES } from './muscles/shoulder';
import { UPPER_ARM_MUSCLES } from './muscles/upper-arm';
import { SHOULDER_GIRDLE_MUSCLES } from './muscles/shoulder-girdle';
import { THIGH_MUSCLES } from './muscles/thigh';
import { TRUNK_WALL_MUSCLES } from './muscles/trunk-wall';
import { SYSTEMS } from './systems';
import { MUSCLE_TENDONS, TENDON_BANDS } from './tendons';

export { CARTILAGES, JOINTS, SYSTEMS };

export const BONES = [
  ...HEAD_BONES,
  ...SPINE_BONES,
  ...THORAX_BONES,
  ...SHOULDER_GIRDLE_BONES,
  ...ARM_BONES,
  ...HAND_BONES,
  ...PELVIS_BONES,
  ...LEG_BONES,
  ...FOOT_BONES,
];

export const MUSCLES = [
  ...JAW_MUSCLES,
  ...NECK_MUSCLES,
  ...BACK_MUSCLES,
  ...TRUNK_WALL_MUSCLES,
  ...SHOULDER_GIRDLE_MUSCLES,
  ...SHOULDER_MUSCLES,
  ...UPPER_ARM_MUSCLES,
  ...FOREARM_FLEXORS,
  ...FOREARM_EXTENSORS,
  ...HAND_MUSCLES,
  ...HIP_MUSCLES,
  ...THIGH_MUSCLES,
  ...LEG_MUSCLES,
  ...FOOT_MUSCLES,
];

export const BANDS = [
  ...AXIAL_LIGAMENTS,
  ...UPPER_LIMB_LIGAMENTS,
  ...LOWER_LIMB_LIGAMENTS,
  ...TENDON_BANDS,
];

export const STRUCTURES: Structure[] = [
  ...BONES,
  ...CARTILAGES,
  ...JOINTS,
  ...MUSCLES,
  ...MUSCLE_TENDONS,
  ...BANDS,
  ...SYSTEMS,
];

export function getStructure(entryId: string): Structure {
  const structure = STRUCTURES.find(({ id }) => id === entryId);
  if (!structure) throw new Error(`No structure in tools/anatomy/data has id "${entryId}"`);
  return structure;
}
