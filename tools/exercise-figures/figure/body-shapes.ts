import type { LoftOptions } from '../mesh/loft';
import type { Material } from './appearance';

/**
 * An ellipse at `position` on the bone's long axis. `offset` moves it anteriorly, or upwards in
 * the foot. A material applies from its section onwards.
 */
export type Section = [
  bone: string,
  position: number,
  halfWidth: number,
  halfDepth: number,
  offset: number,
  material?: Material,
];

export interface BodyShape extends LoftOptions {
  longAxis?: 'y' | 'z';
  sections: Section[];
}

export const BODY_SHAPES = {
  trunk: {
    spacing: 2.6,
    capRatio: 0.55,
    segmentCount: 32,
    sections: [
      ['pelvis', -4.5, 14, 9.2, -1.6, 'trousers'],
      ['pelvis', 1, 16, 10.5, -1.2],
      ['pelvis', 7.4, 14.7, 9.7, -0.3, 'top'],
      ['pelvis', 7.6, 15.3, 10.3, -0.3],
      ['lowerLumbar', 4, 14.1, 9.5, 2.4],
      ['upperLumbar', 3, 13.5, 9.4, 2.7],
      ['lowerThorax', 4, 14.5, 10.5, 2.7],
      ['upperThorax', 0.5, 15.4, 11.2, 2.4],
      ['upperThorax', 7, 15.4, 9.6, 1.2],
      ['upperThorax', 11.2, 12.2, 7.3, 0.2],
      ['upperThorax', 14.4, 6.8, 5.8, -0.2],
    ],
  },
  neck: {
    spacing: 1.5,
    segmentCount: 22,
    sections: [
      ['upperThorax', 11.5, 6.2, 5.6, 1.2],
      ['lowerNeck', 2.5, 5.1, 5.1, 0.7],
      ['upperNeck', 1, 4.7, 4.8, 0.2],
      ['upperNeck', 6, 4.9, 4.9, 0.4],
    ],
  },
  skull: {
    spacing: 1.5,
    capRatio: 0.45,
    segmentCount: 28,
    sections: [
      ['jaw', -6.2, 2.9, 2.9, 5.7],
      ['jaw', -4, 5.2, 5.7, 3.2],
      ['head', -1, 6.5, 7.7, 1.6],
      ['head', 3, 7.3, 9, 0.5],
      ['head', 7.5, 7.5, 9.2, 0.3],
      ['head', 11, 6.4, 7.9, 0.3],
      ['head', 13.2, 4.4, 5.6, 0.3],
    ],
  },
  upperArm: {
    spacing: 2.6,
    sections: [
      ['upperArm', 0, 5.1, 5.4, 0, 'top'],
      ['upperArm', -6, 5.2, 5.5, 0],
      ['upperArm', -13, 4.8, 5.2, 0],
      ['upperArm', -13.2, 4.2, 4.6, 0, 'skin'],
      ['upperArm', -20, 3.9, 4.3, 0],
      ['upperArm', -29, 3.5, 3.5, 0],
    ],
  },
  forearm: {
    spacing: 2,
    sections: [
      ['forearm', 0, 3.5, 3.5, 0],
      ['forearm', -7, 3.6, 3.9, 0],
      ['forearm', -17, 2.5, 3.1, 0],
      ['forearm', -25, 1.9, 2.6, 0],
    ],
  },
  hand: {
    spacing: 1.5,
    sections: [
      ['hand', 0, 1.9, 2.6, 0],
      ['hand', -3.5, 1.85, 3.6, 0],
      ['hand', -8.4, 1.35, 4, 0],
    ],
  },
  thigh: {
    spacing: 2.8,
    segmentCount: 24,
    sections: [
      ['thigh', 0, 8.3, 9.2, -0.6, 'trousers'],
      ['thigh', -12, 8.1, 8.7, 0.2],
      ['thigh', -29, 6.4, 6.8, 0.3],
      ['thigh', -29.2, 6.3, 6.7, 0.3, 'lowerLeg'],
      ['thigh', -42, 5.2, 5.2, 0],
    ],
  },
  shank: {
    spacing: 2.5,
    segmentCount: 20,
    sections: [
      ['shank', 0, 5.2, 5.2, 0, 'lowerLeg'],
      ['shank', -5, 4.9, 5.1, -0.4],
      ['shank', -13, 5.1, 5.5, -1.1],
      ['shank', -25, 3.8, 4.1, -0.5],
      ['shank', -33, 3.1, 3.4, -0.1],
      ['shank', -33.2, 3.05, 3.35, -0.1, 'skin'],
      ['shank', -41, 2.9, 3.3, 0],
    ],
  },
  foot: {
    longAxis: 'z',
    spacing: 1.8,
    sections: [
      ['foot', -3.4, 2.7, 2.9, -4.6],
      ['foot', 0.5, 3.2, 4.3, -3.1],
      ['arch', 5, 3.7, 3.3, -3.8],
      ['foot', 9.5, 4.3, 2.5, -4.9],
      ['foot', 12.8, 4.6, 1.9, -5.6],
    ],
  },
  shoe: {
    longAxis: 'z',
    spacing: 3,
    sections: [
      ['foot', -3, 3.3, 3.3, -3.7, 'shoe'],
      ['foot', 2.5, 3.9, 4, -3.2],
      ['foot', 10, 4.6, 2.8, -4.5],
      ['toes', 2, 4.5, 2.1, 0.4],
      ['toes', 5.2, 3.5, 1.7, 0.2],
    ],
  },
  sole: {
    longAxis: 'z',
    segmentCount: 12,
    sections: [
      ['foot', -5.5, 2.6, 0.9, -6.6, 'sole'],
      ['foot', -2, 3.8, 1, -6.6],
      ['foot', 11.5, 4.9, 1, -6.6],
      ['toes', 2, 4.8, 0.9, -1.2],
      ['toes', 6.3, 3.2, 0.8, -0.9],
    ],
  },
} satisfies Record<string, BodyShape>;

export type BodyShapeName = keyof typeof BODY_SHAPES;
