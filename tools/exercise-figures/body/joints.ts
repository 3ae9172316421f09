import { getEntry } from '../lookup';
import { SIDES } from './sides';

/** One degree of freedom, named after its positive movement. */
export interface Joint {
  name: string;
  oppositeName: string;
  maximum: number;
  minimum: number;
  /** Solver weight of a deviation from the preferred value, per degree or centimetre. */
  stiffness: number;
  /** The limb whose resting contacts are released by an exact value of this joint. */
  limb?: string;
}

type JointRow = [
  name: string,
  limit: number,
  oppositeName: string,
  oppositeLimit: number,
  stiffness: number,
  limb?: string,
];

export const FINGERS = ['index', 'middle', 'ring', 'little'] as const;

const MIDLINE_JOINTS: JointRow[] = [
  ['rootLeft', 500, 'rootRight', 500, 0.001],
  ['rootUp', 500, 'rootDown', 0, 0.001],
  ['rootFront', 500, 'rootBehind', 500, 0.001],
  ['turnLeft', 360, 'turnRight', 360, 0.3],
  ['leanForward', 170, 'leanBack', 170, 0.07],
  ['rollLeft', 180, 'rollRight', 180, 0.25],
  ['leanLeft', 100, 'leanRight', 100, 0.25],
  ['anteriorTilt', 25, 'posteriorTilt', 25, 0.5],
  ['hitchLeft', 20, 'hitchRight', 20, 0.5],
  ['lumbarFlex', 60, 'lumbarExt', 45, 0.4],
  ['thoracicFlex', 50, 'thoracicExt', 30, 0.4],
  ['trunkSideLeft', 45, 'trunkSideRight', 45, 0.35],
  ['trunkRotLeft', 80, 'trunkRotRight', 80, 0.35],
  ['neckFlex', 60, 'neckExt', 60, 0.1, 'head'],
  ['neckSideLeft', 45, 'neckSideRight', 45, 0.25, 'head'],
  ['neckRotLeft', 85, 'neckRotRight', 85, 0.25],
  ['headFlex', 25, 'headExt', 30, 0.2],
  ['headProtract', 35, 'headRetract', 25, 0.2],
  ['jawOpen', 5, 'jawClose', 0, 1],
  ['jawLeft', 2, 'jawRight', 2, 1],
  ['jawProtrude', 2, 'jawRetrude', 1, 1],
  ['gazeLeft', 50, 'gazeRight', 50, 1],
  ['gazeUp', 40, 'gazeDown', 40, 1],
  ['eyesClosed', 1, 'eyesWide', 1, 1],
  ['browRaise', 1, 'frown', 1, 1],
  ['smile', 1, 'lipsPursed', 1, 1],
  ['cheeksPuffed', 1, 'cheeksHollow', 1, 1],
  ['bellyOut', 5, 'bellyIn', 4, 1],
  ['chestOut', 3, 'chestIn', 2, 1],
];

const PAIRED_JOINTS: JointRow[] = [
  ['scapulaUp', 7, 'scapulaDown', 4, 0.9],
  ['scapulaProtract', 6, 'scapulaRetract', 5, 0.7],
  ['shoulderFlex', 185, 'shoulderExt', 75, 0.025, 'arm'],
  ['shoulderAbd', 180, 'shoulderAdd', 45, 0.04, 'arm'],
  ['shoulderHorizAdd', 135, 'shoulderHorizAbd', 120, 0.05, 'arm'],
  ['shoulderER', 110, 'shoulderIR', 110, 0.025, 'arm'],
  ['elbowFlex', 152, 'elbowExt', 2, 0.025, 'arm'],
  ['pronation', 100, 'supination', 95, 0.02],
  ['wristFlex', 85, 'wristExt', 100, 0.03],
  ['radialDev', 25, 'ulnarDev', 40, 0.07],
  ...FINGERS.flatMap((finger): JointRow[] => [
    [`${finger}McpFlex`, 95, `${finger}McpExt`, 60, 0.04],
    [`${finger}PipFlex`, 110, `${finger}PipExt`, 5, 0.04],
    [`${finger}DipFlex`, 85, `${finger}DipExt`, 10, 0.04],
  ]),
  ['fingerSpread', 25, 'fingerClose', 3, 0.2],
  ['thumbAbd', 70, 'thumbAdd', 10, 0.03],
  ['thumbFlex', 60, 'thumbExt', 50, 0.03],
  ['thumbMcpFlex', 60, 'thumbMcpExt', 15, 0.04],
  ['thumbIpFlex', 85, 'thumbIpExt', 25, 0.04],
  ['hipFlex', 145, 'hipExt', 40, 0.05, 'leg'],
  ['hipAbd', 65, 'hipAdd', 40, 0.08, 'leg'],
  ['hipER', 85, 'hipIR', 50, 0.12, 'leg'],
  ['kneeFlex', 160, 'kneeExt', 2, 0.06, 'leg'],
  ['tibiaER', 35, 'tibiaIR', 30, 0.3],
  ['dorsiflex', 45, 'plantarflex', 75, 0.03],
  ['inversion', 40, 'eversion', 30, 0.04],
  ['toeExt', 85, 'toeFlex', 50, 0.02],
  ['bigToeExt', 75, 'bigToeFlex', 50, 0.2],
  ['lesserToeExt', 60, 'lesserToeFlex', 50, 0.2],
  ['toeSpread', 20, 'toeClose', 0, 1],
  ['archLift', 2, 'archDrop', 1, 1],
];

function createJoint(row: JointRow, suffix = ''): Joint {
  const [name, limit, oppositeName, oppositeLimit, stiffness, limb] = row;
  return {
    name: name + suffix,
    oppositeName: oppositeName + suffix,
    maximum: limit,
    minimum: -oppositeLimit,
    stiffness,
    limb: limb && limb + suffix,
  };
}

export const JOINTS: Joint[] = [
  ...MIDLINE_JOINTS.map((row) => createJoint(row)),
  ...SIDES.flatMap((side) => PAIRED_JOINTS.map((row) => createJoint(row, `.${side}`))),
];

export const MOVEMENTS = new Map<string, { jointIndex: number; sign: number }>(
  JOINTS.flatMap((joint, jointIndex) => [
    [joint.name, { jointIndex, sign: 1 }],
    [joint.oppositeName, { jointIndex, sign: -1 }],
  ]),
);

export function getJointIndex(name: string): number {
  return getEntry(MOVEMENTS, name, 'movement').jointIndex;
}

/** Formats a signed joint value as a pose clause, such as `hipExt.R 10`. */
export function formatJointValue(jointIndex: number, value: number): string {
  const { name, oppositeName } = JOINTS[jointIndex]!;
  return `${value < 0 ? oppositeName : name} ${Math.abs(value).toFixed(0)}`;
}
