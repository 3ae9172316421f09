import type { Point } from '../../geometry/point';
import type { Landmark } from '../../model/landmark';

/** Per level: body height and z, spinous tip height and z, and transverse process reach. */
const LEVELS = {
  C1: [162, -0.4, 162, -3.6, 3.8],
  C2: [160, -0.3, 159.8, -4.6, 2.6],
  C3: [158.1, -0.1, 157.7, -4, 2.6],
  C4: [156.4, -0.1, 156, -4.1, 2.6],
  C5: [154.7, -0.3, 154.3, -4.5, 2.7],
  C6: [153, -0.7, 152.6, -5.4, 2.8],
  C7: [151.2, -1.3, 150.7, -7, 3.2],
  T1: [149.2, -2.1, 148.5, -8, 3.5],
  T2: [147.1, -2.9, 146.2, -9, 3.4],
  T3: [144.9, -3.6, 143.6, -10, 3.2],
  T4: [142.6, -4.2, 140.9, -10.7, 3.2],
  T5: [140.3, -4.6, 138.1, -11.1, 3.2],
  T6: [137.9, -4.8, 135.3, -11.3, 3.2],
  T7: [135.4, -4.8, 132.6, -11.2, 3.2],
  T8: [132.9, -4.6, 130.1, -10.9, 3.1],
  T9: [130.3, -4.2, 127.7, -10.5, 3],
  T10: [127.6, -3.7, 125.4, -10.1, 2.9],
  T11: [124.7, -3.1, 123, -9.6, 2.7],
  T12: [121.6, -2.4, 120.2, -9, 2.5],
  L1: [118.3, -1.7, 117, -8.4, 3.6],
  L2: [114.8, -1, 113.6, -7.9, 4],
  L3: [111.2, -0.6, 110.2, -7.7, 4.5],
  L4: [107.5, -0.7, 107, -7.7, 4.2],
  L5: [103.8, -1.5, 103.9, -7.8, 4.4],
} satisfies Record<string, [number, number, number, number, number]>;
export type Level = keyof typeof LEVELS;

export type VertebralSite =
  | 'spinousProcess'
  | 'transverseProcess'
  | 'articularProcess'
  | 'lamina'
  | 'bodyFront'
  | 'bodySide'
  | 'bodyBack';

export interface Vertebra {
  level: Level;
  boneId: string;
  centre: Point;
  /** Half-extents of the vertebral body. */
  radii: Point;
  /** Rise of the end plates per unit z, which keeps them square to the spinal curve. */
  slope: number;
  sites: Record<VertebralSite, Point>;
}

const LEVEL_NAMES = Object.keys(LEVELS) as Level[];

/** `transverseSetback` is the distance of the transverse tip behind the back of the body. */
const REGIONS = {
  C: { boneId: 'cervical-vertebrae', bodyShare: 0.72, transverseSetback: -0.6 },
  T: { boneId: 'thoracic-vertebrae', bodyShare: 0.78, transverseSetback: 2.2 },
  L: { boneId: 'lumbar-vertebrae', bodyShare: 0.72, transverseSetback: 1.2 },
};
const ATYPICAL_BONE_IDS: Partial<Record<Level, string>> = { C1: 'atlas', C2: 'axis' };

function createVertebra(level: Level, index: number): Vertebra {
  const [y, z, tipY, tipZ, reach] = LEVELS[level];
  const [aboveY, aboveZ] = LEVELS[LEVEL_NAMES[index - 1] ?? level];
  const [belowY, belowZ] = LEVELS[LEVEL_NAMES[index + 1] ?? level];
  const region = REGIONS[level[0] as keyof typeof REGIONS];
  const spacing = Math.max(aboveY - y, y - belowY);
  const halfWidth = 1.1 + index * 0.058;
  const halfDepth = 0.8 + index * 0.043;
  const backZ = z - halfDepth;
  return {
    level,
    boneId: ATYPICAL_BONE_IDS[level] ?? region.boneId,
    centre: [0, y, z],
    radii: [halfWidth, (spacing * region.bodyShare) / 2, halfDepth],
    slope: (belowZ - aboveZ) / (aboveY - belowY),
    sites: {
      spinousProcess: [0.2, tipY, tipZ],
      transverseProcess: [reach, y + 0.1, backZ - region.transverseSetback],
      articularProcess: [
        level.startsWith('C') ? 1.9 : 1.45,
        y - spacing / 2,
        backZ - (level.startsWith('C') ? 0.7 : 1.8),
      ],
      lamina: [0.6, y - 0.2, backZ - 2],
      bodyFront: [0, y, z + halfDepth],
      bodySide: [halfWidth, y, z],
      bodyBack: [0, y, backZ],
    },
  };
}

export const VERTEBRAE = LEVEL_NAMES.map(createVertebra);

export function listVertebrae(first: Level, last: Level): Vertebra[] {
  return VERTEBRAE.slice(LEVEL_NAMES.indexOf(first), LEVEL_NAMES.indexOf(last) + 1);
}

/** Pairs each vertebra from `first` downwards with the one `levelCount` below it, down to L5. */
export function listVertebraPairs(
  first: Level,
  levelCount = 1,
): [upper: Vertebra, lower: Vertebra][] {
  const vertebrae = listVertebrae(first, 'L5');
  return vertebrae.slice(levelCount).map((lower, index) => [vertebrae[index]!, lower]);
}

/** The landmark `site` on each vertebra from `first` down to `last`. */
export function listSites(site: VertebralSite, first: Level, last = first): Landmark[] {
  return listVertebrae(first, last).map(({ level, boneId, sites }) => ({
    name: `${level} ${site}`,
    boneId,
    points: [sites[site]],
  }));
}
