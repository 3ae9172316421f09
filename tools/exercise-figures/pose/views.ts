import { getEntry } from '../lookup';
import { isNumeric, parseNumber } from './syntax';
import type { Pose } from './types';

/** Degrees from the front towards the figure's left. A slight obliquity shows the far limbs. */
const AZIMUTHS = new Map(
  Object.entries({
    front: -6,
    frontRight: -45,
    right: -82,
    backRight: -132,
    back: 174,
    backLeft: 132,
    left: 82,
    frontLeft: 45,
  }),
);

interface Zoom {
  landmarks: string;
  /** Centimetres shown around the landmarks. */
  padding: number;
  /** When set, only this limb is drawn, so that the rest of the body cannot occlude it. */
  isolatedLimb?: 'arm' | 'leg';
}

export const ZOOMS = new Map<string, Zoom>([
  ['face', { landmarks: 'crown chin neck', padding: 5 }],
  ['head', { landmarks: 'crown chin shoulder', padding: 9 }],
  ['upperBody', { landmarks: 'crown belly shoulder elbow middleTip', padding: 9 }],
  ['trunk', { landmarks: 'crown seat shoulder thigh', padding: 10 }],
  ['pelvis', { landmarks: 'midBack seat hip knee', padding: 12 }],
  ['legs', { landmarks: 'pelvis knee heel toes', padding: 10 }],
  ['arm', { landmarks: 'crown shoulder elbow middleTip', padding: 10 }],
  ['forearm', { landmarks: 'elbow wrist middleTip thumbTip', padding: 7, isolatedLimb: 'arm' }],
  [
    'hand',
    { landmarks: 'wrist fingers middleTip littleTip thumbTip', padding: 4.5, isolatedLimb: 'arm' },
  ],
  ['shin', { landmarks: 'knee heel toes', padding: 7 }],
  ['foot', { landmarks: 'ankle heel toes', padding: 7, isolatedLimb: 'leg' }],
]);

/** Parses `<name or azimuth> [elevation]`. */
export function parseView(text: string, defaultElevation: number): Pose['view'] {
  const [direction = '', elevation] = text.split(/\s+/);
  return {
    azimuth: isNumeric(direction) ? Number(direction) : getEntry(AZIMUTHS, direction, 'view'),
    elevation: elevation === undefined ? defaultElevation : parseNumber(elevation, direction),
  };
}
