import type { Vector } from '../geometry';
import { getEntry, resolveNames } from '../lookup';
import { BONES } from './bones';
import { applySide, mirrorVector, SIDES, type Side } from './sides';

/** A sphere inside the body that meets the skin in the direction of `normal`. */
export interface Landmark {
  name: string;
  stem: string;
  side?: Side;
  limb: string;
  bone: string;
  centre: Vector;
  radius: number;
  normal: Vector;
  /** Whether a contact also aligns the landmark's normal with that of its target. */
  isFlat: boolean;
}

const NORMALS = {
  anterior: [0, 0, 1],
  posterior: [0, 0, -1],
  superior: [0, 1, 0],
  inferior: [0, -1, 0],
  lateral: [1, 0, 0],
  medial: [-1, 0, 0],
} satisfies Record<string, Vector>;

type LandmarkRow = [
  limb: string,
  bone: string,
  centre: Vector,
  radius: number,
  normal: keyof typeof NORMALS,
];

const MIDLINE_LANDMARKS: Record<string, LandmarkRow> = {
  crown: ['head', 'head', [0, 7, 0.5], 8, 'superior'],
  occiput: ['head', 'head', [0, 5.5, -1.5], 8, 'posterior'],
  forehead: ['head', 'head', [0, 8, 3], 7, 'anterior'],
  nose: ['head', 'head', [0, 1, 9.5], 1, 'anterior'],
  chin: ['head', 'jaw', [0, -5.5, 6], 2.5, 'anterior'],
  neck: ['head', 'upperNeck', [0, 0, 0], 5, 'posterior'],
  chest: ['chest', 'upperThorax', [0, 1, 2.5], 11, 'anterior'],
  upperBack: ['chest', 'upperThorax', [0, 6, 0.5], 9, 'posterior'],
  midBack: ['chest', 'lowerThorax', [0, 5, 1], 8.5, 'posterior'],
  belly: ['pelvis', 'upperLumbar', [0, 0, 3], 9, 'anterior'],
  lowBack: ['pelvis', 'upperLumbar', [0, 0, 2], 9, 'posterior'],
  pelvis: ['pelvis', 'pelvis', [0, 2, 0], 9.5, 'anterior'],
  sacrum: ['pelvis', 'pelvis', [0, 1, -1.5], 9.8, 'posterior'],
  seat: ['pelvis', 'pelvis', [0, 0, -1], 9.5, 'inferior'],
};

const PAIRED_LANDMARKS: Record<string, LandmarkRow> = {
  temple: ['head', 'head', [1, 6.5, 1], 7, 'lateral'],
  cheek: ['head', 'head', [2.5, -2, 4], 4, 'lateral'],
  pectoral: ['chest', 'upperThorax', [10, 7, 4], 5, 'anterior'],
  shoulderBlade: ['chest', 'scapularBlade', [0, 0, 0], 5, 'posterior'],
  ribs: ['chest', 'lowerThorax', [8, 2, 4], 6.5, 'lateral'],
  waist: ['pelvis', 'pelvis', [9, 10, 1], 6, 'lateral'],
  hip: ['pelvis', 'pelvis', [8.5, 0, 0], 8.5, 'lateral'],
  buttock: ['pelvis', 'pelvis', [9, 4, -4], 6, 'posterior'],
  shoulder: ['chest', 'scapula', [0, 0, 0], 4.6, 'lateral'],
  shoulderTop: ['chest', 'scapula', [-2, 1, 0], 4, 'superior'],
  upperArm: ['arm', 'upperArm', [0, -19, 0], 4, 'lateral'],
  elbow: ['arm', 'upperArm', [0, -29, 0], 3.5, 'posterior'],
  innerElbow: ['arm', 'upperArm', [0, -27, 0], 3.5, 'medial'],
  forearm: ['arm', 'forearm', [0, -15, 0], 3, 'lateral'],
  wrist: ['arm', 'forearm', [0, -24, 0], 2.2, 'lateral'],
  hand: ['arm', 'hand', [-2.6, -8.2, 0], 2.5, 'medial'],
  palm: ['arm', 'hand', [0, -6, 0], 2, 'medial'],
  handBack: ['arm', 'hand', [0, -6, 0], 1.7, 'lateral'],
  fingers: ['arm', 'middle2', [0, 0, 0], 1, 'medial'],
  thumbTip: ['thumb', 'thumb3', [0, -2, 0.6], 1, 'inferior'],
  indexTip: ['arm', 'index3', [0, -1.6, 0], 0.8, 'medial'],
  middleTip: ['arm', 'middle3', [0, -1.6, 0], 0.8, 'medial'],
  ringTip: ['arm', 'ring3', [0, -1.6, 0], 0.8, 'medial'],
  littleTip: ['arm', 'little3', [0, -1.6, 0], 0.8, 'medial'],
  thigh: ['leg', 'thigh', [1, -25, 0.4], 7, 'anterior'],
  thighBack: ['leg', 'thigh', [0, -28, 0], 6.3, 'posterior'],
  outerThigh: ['leg', 'thigh', [0, -28, -1], 6.3, 'lateral'],
  innerThigh: ['leg', 'thigh', [0, -28, -1], 6.3, 'medial'],
  knee: ['leg', 'shank', [0, 0, 0], 5.2, 'anterior'],
  kneeBack: ['leg', 'thigh', [0, -42, 0], 5.2, 'posterior'],
  outerKnee: ['leg', 'thigh', [0, -42, 0], 5.2, 'lateral'],
  innerKnee: ['leg', 'thigh', [0, -42, 0], 5.2, 'medial'],
  shin: ['leg', 'shank', [0, -10, 0], 4.4, 'anterior'],
  calf: ['leg', 'shank', [0, -16, -1], 5, 'posterior'],
  ankle: ['leg', 'shank', [0, -37, 0], 3.2, 'anterior'],
  outerAnkle: ['leg', 'foot', [0, -1, 0], 3.6, 'lateral'],
  innerAnkle: ['leg', 'foot', [0, -1, 0], 4, 'medial'],
  heel: ['leg', 'foot', [0, -4, -2.6], 3.5, 'posterior'],
  foot: ['leg', 'foot', [0, -4.5, 5], 3, 'inferior'],
  instep: ['leg', 'foot', [0, -4.5, 9], 2.8, 'superior'],
  forefoot: ['leg', 'toes', [0, 0, 0], 2, 'inferior'],
  toes: ['leg', 'bigToe', [0, -0.2, 4.8], 1.8, 'anterior'],
};

const FLAT_LANDMARKS = ['palm', 'foot', 'forefoot'];
const PAIRED_LIMBS = ['arm', 'thumb', 'leg'];

function createLandmark(stem: string, row: LandmarkRow, side?: Side): Landmark {
  const [limb, bone, centre, radius, normal] = row;
  return {
    name: side ? `${stem}.${side}` : stem,
    stem,
    side,
    limb: PAIRED_LIMBS.includes(limb) ? `${limb}.${side}` : limb,
    bone: applySide(BONES, bone, side),
    centre: mirrorVector(centre, side),
    radius,
    normal: mirrorVector(NORMALS[normal], side),
    isFlat: FLAT_LANDMARKS.includes(stem),
  };
}

const ALL_LANDMARKS = [
  ...Object.entries(MIDLINE_LANDMARKS).map(([stem, row]) => createLandmark(stem, row)),
  ...Object.entries(PAIRED_LANDMARKS).flatMap(([stem, row]) =>
    SIDES.map((side) => createLandmark(stem, row, side)),
  ),
];

export const LANDMARKS = new Map(ALL_LANDMARKS.map((landmark) => [landmark.name, landmark]));

/** Maps each limb name and each landmark name to its limb. */
export const LIMBS = new Map<string, string>(
  ALL_LANDMARKS.flatMap(({ name, limb }) => [
    [name, limb],
    [limb, limb],
  ]),
);

/** Resolves space-separated names; a paired name without a side suffix yields both sides. */
export function getLandmarks(names: string): Landmark[] {
  return names
    .split(' ')
    .flatMap((name) => resolveNames(LANDMARKS, name, 'landmark'))
    .map((name) => getEntry(LANDMARKS, name, 'landmark'));
}
