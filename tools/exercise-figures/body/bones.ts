import { X_AXIS, Y_AXIS, Z_AXIS, ZERO, type Vector } from '../geometry';
import { FINGERS, getJointIndex, MOVEMENTS } from './joints';
import { applySide, createSidedEntries, mirrorVector, type Side } from './sides';

export interface Motion {
  jointIndex: number;
  axis: Vector;
  isTranslation: boolean;
  /** Degrees or centimetres of motion per unit of the joint's value. */
  factor: number;
}
export interface Bone {
  parent: string | null;
  offset: Vector;
  motions: Motion[];
}

const CHANNELS = {
  rotateX: { axis: X_AXIS, isTranslation: false, mirrorSign: 1 },
  rotateY: { axis: Y_AXIS, isTranslation: false, mirrorSign: -1 },
  rotateZ: { axis: Z_AXIS, isTranslation: false, mirrorSign: -1 },
  moveX: { axis: X_AXIS, isTranslation: true, mirrorSign: -1 },
  moveY: { axis: Y_AXIS, isTranslation: true, mirrorSign: 1 },
  moveZ: { axis: Z_AXIS, isTranslation: true, mirrorSign: 1 },
};

type MotionRow = [joint: string, channel: keyof typeof CHANNELS, factor: number];
type BoneRow = [parent: string | null, offset: Vector, ...motions: MotionRow[]];

function createSpineMotions(
  flexionJoint: string,
  tiltFactor: number,
  rotationFactor: number,
): MotionRow[] {
  return [
    [flexionJoint, 'rotateX', 0.5],
    ['anteriorTilt', 'rotateX', tiltFactor],
    ['hitchLeft', 'rotateZ', tiltFactor],
    ['trunkSideLeft', 'rotateZ', -0.25],
    ['trunkRotLeft', 'rotateY', rotationFactor],
  ];
}

const NECK_MOTIONS: MotionRow[] = [
  ['neckFlex', 'rotateX', 0.5],
  ['neckSideLeft', 'rotateZ', -0.5],
];

const MIDLINE_BONES: Record<string, BoneRow> = {
  root: [
    null,
    ZERO,
    ['rootLeft', 'moveX', 1],
    ['rootUp', 'moveY', 1],
    ['rootFront', 'moveZ', 1],
    ['turnLeft', 'rotateY', 1],
    ['leanForward', 'rotateX', 1],
    ['rollLeft', 'rotateY', 1],
    ['leanLeft', 'rotateZ', -1],
  ],
  pelvis: ['root', ZERO, ['anteriorTilt', 'rotateX', 1], ['hitchLeft', 'rotateZ', 1]],
  lowerLumbar: ['pelvis', [0, 9, -2], ...createSpineMotions('lumbarFlex', -0.7, 0.1)],
  upperLumbar: ['lowerLumbar', [0, 8, 0], ...createSpineMotions('lumbarFlex', -0.8, 0.25)],
  lowerThorax: ['upperLumbar', [0, 8, 0], ...createSpineMotions('thoracicFlex', 0.1, 0.35)],
  upperThorax: ['lowerThorax', [0, 12, 0], ...createSpineMotions('thoracicFlex', 0.4, 0.3)],
  lowerNeck: ['upperThorax', [0, 15, -0.3], ['headProtract', 'rotateX', 1], ...NECK_MOTIONS],
  upperNeck: ['lowerNeck', [0, 6, 1], ...NECK_MOTIONS],
  head: [
    'upperNeck',
    [0, 6, 1],
    ['headProtract', 'rotateX', -1],
    ['neckRotLeft', 'rotateY', 1],
    ['headFlex', 'rotateX', 1],
  ],
  jaw: [
    'head',
    ZERO,
    ['jawOpen', 'moveY', -0.7],
    ['jawOpen', 'moveZ', -0.25],
    ['jawLeft', 'moveX', 1],
    ['jawProtrude', 'moveZ', 1],
  ],
};

const FINGER_LAYOUT = {
  index: { knuckle: [0, -9, 2.9], length: 8.4, spread: -1 },
  middle: { knuckle: [0, -9.3, 0.95], length: 9.1, spread: -0.2 },
  ring: { knuckle: [0, -9, -1], length: 8.5, spread: 0.55 },
  little: { knuckle: [0, -8.4, -2.9], length: 6.9, spread: 1.4 },
} satisfies Record<string, { knuckle: Vector; length: number; spread: number }>;

const FINGER_BONES = FINGERS.flatMap((finger): [string, BoneRow][] => {
  const { knuckle, length, spread } = FINGER_LAYOUT[finger];
  const createFlexion = (joint: string): MotionRow => [`${finger}${joint}Flex`, 'rotateZ', -1];
  return [
    [`${finger}1`, ['hand', knuckle, createFlexion('Mcp'), ['fingerSpread', 'rotateX', spread]]],
    [`${finger}2`, [`${finger}1`, [0, -0.5 * length, 0], createFlexion('Pip')]],
    [`${finger}3`, [`${finger}2`, [0, -0.3 * length, 0], createFlexion('Dip')]],
  ];
});

const PAIRED_BONES: Record<string, BoneRow> = {
  scapula: [
    'upperThorax',
    [16.2, 8, 1],
    ['scapulaUp', 'moveY', 1],
    ['scapulaProtract', 'moveZ', 1],
    ['shoulderFlex', 'moveY', 0.015],
    ['shoulderAbd', 'moveY', 0.015],
  ],
  scapularBlade: [
    'upperThorax',
    [8, 3, -2],
    ['scapulaUp', 'moveY', 0.6],
    ['scapulaProtract', 'moveX', 0.8],
  ],
  upperArm: [
    'scapula',
    ZERO,
    ['shoulderHorizAdd', 'rotateY', -1],
    ['shoulderFlex', 'rotateX', -1],
    ['shoulderAbd', 'rotateZ', 1],
    ['shoulderER', 'rotateY', 1],
  ],
  forearm: ['upperArm', [0, -29, 0], ['elbowFlex', 'rotateX', -1], ['pronation', 'rotateY', -1]],
  hand: ['forearm', [0, -25, 0], ['wristFlex', 'rotateZ', -1], ['radialDev', 'rotateX', -1]],
  ...Object.fromEntries(FINGER_BONES),
  thumb1: [
    'hand',
    [-0.6, -2, 1.7],
    ['thumbFlex', 'rotateX', 1],
    ['thumbAbd', 'rotateZ', -1],
    ['thumbAbd', 'rotateY', -0.6],
  ],
  thumb2: ['thumb1', [0, -3.8, 2.3], ['thumbMcpFlex', 'rotateX', 1]],
  thumb3: ['thumb2', [0, -3.1, 1.2], ['thumbIpFlex', 'rotateX', 1]],
  // The first two motions cancel those of the pelvis, so that it tilts over stationary thighs.
  thigh: [
    'pelvis',
    [8.5, 0, 0],
    ['hitchLeft', 'rotateZ', -1],
    ['anteriorTilt', 'rotateX', -1],
    ['hipFlex', 'rotateX', -1],
    ['hipAbd', 'rotateZ', 1],
    ['hipER', 'rotateY', 1],
  ],
  shank: ['thigh', [0, -42, 0], ['kneeFlex', 'rotateX', 1], ['tibiaER', 'rotateY', 1]],
  foot: ['shank', [0, -41, 0], ['dorsiflex', 'rotateX', -1], ['inversion', 'rotateZ', -1]],
  arch: ['foot', ZERO, ['archLift', 'moveY', 0.8]],
  toes: ['foot', [0, -5.5, 12.5], ['toeExt', 'rotateX', -1]],
  bigToe: ['toes', ZERO, ['bigToeExt', 'rotateX', -1]],
  lesserToes: ['toes', ZERO, ['lesserToeExt', 'rotateX', -1]],
};

function createBone([parent, offset, ...motionRows]: BoneRow, side?: Side): Bone {
  const motions = motionRows.map(([joint, channel, factor]) => {
    const { axis, isTranslation, mirrorSign } = CHANNELS[channel];
    const jointName = applySide(MOVEMENTS, joint, side);
    const sign = jointName.endsWith('.R') ? mirrorSign : 1;
    return { jointIndex: getJointIndex(jointName), axis, isTranslation, factor: factor * sign };
  });
  const hasPairedParent = parent !== null && parent in PAIRED_BONES;
  return {
    parent: hasPairedParent ? `${parent}.${side}` : parent,
    offset: mirrorVector(offset, side),
    motions,
  };
}

export const BONES = new Map<string, Bone>([
  ...Object.entries(MIDLINE_BONES).map(([name, row]) => [name, createBone(row)] as const),
  ...createSidedEntries(PAIRED_BONES, createBone),
]);
