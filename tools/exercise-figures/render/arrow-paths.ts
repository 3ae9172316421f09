import { getLandmarks, type Landmark } from '../body/landmarks';
import { Skeleton } from '../body/skeleton';
import {
  addScaled,
  dot,
  getDistance,
  interpolate,
  normalise,
  scale,
  subtract,
  toWorldDirection,
  Y_AXIS,
  type Vector,
} from '../geometry';
import { getEntry } from '../lookup';
import { DIRECTIONS } from '../pose/syntax';
import type { Effort } from '../pose/types';
import type { SolvedPose } from '../solver/solve-pose';
import { isOnCanvas, projectPoint, type Camera } from './camera';
import type { Scene } from './scene';

/** Canvas points from an arrow's tail to its tip. */
export type ArrowPath = Vector[];

const FRACTIONS = Array.from({ length: 17 }, (_, index) => index / 16);
const AUTOMATIC_LANDMARKS = getLandmarks(
  'pelvis chest nose chin shoulder elbow fingers thumbTip knee heel toes',
);
// Lengths in canvas samples.
const MINIMUM_MOVEMENT = 8;
const MINIMUM_LENGTH = 130;
const MAXIMUM_LENGTH = 420;
const EFFORT_GAP = 16;

function projectLandmark(camera: Camera, skeleton: Skeleton, landmark: Landmark): Vector {
  return projectPoint(
    camera,
    addScaled(skeleton.getCentre(landmark), skeleton.getNormal(landmark), landmark.radius),
  );
}

function createStraightPath(tail: Vector, direction: Vector): ArrowPath {
  return FRACTIONS.map((fraction) => addScaled(tail, direction, fraction * MINIMUM_LENGTH));
}

function measureMovement({ start, end }: SolvedPose, camera: Camera, landmark: Landmark): number {
  return getDistance(
    projectLandmark(camera, start.skeleton, landmark),
    projectLandmark(camera, end.skeleton, landmark),
  );
}

/** Without an `arrow` field, selects the visible landmark that moves furthest. */
function selectLandmarks(solved: SolvedPose, { camera, isolatedLimbs }: Scene): Landmark[] {
  const { arrows, efforts } = solved.pose;
  if (arrows || efforts.length > 0) return arrows ?? [];
  return AUTOMATIC_LANDMARKS.filter(
    ({ limb }) => isolatedLimbs?.includes(limb.replace('thumb', 'arm')) ?? true,
  )
    .filter((landmark) => isOnCanvas(projectLandmark(camera, solved.end.skeleton, landmark)))
    .sort((a, b) => measureMovement(solved, camera, b) - measureMovement(solved, camera, a))
    .slice(0, 1);
}

function traceMovement({ start, end }: SolvedPose, camera: Camera, landmark: Landmark): ArrowPath {
  const from = projectLandmark(camera, start.skeleton, landmark);
  const to = projectLandmark(camera, end.skeleton, landmark);
  const distance = getDistance(from, to);
  const extent = Math.min(0.75, MAXIMUM_LENGTH / distance);
  if (distance * extent < MINIMUM_LENGTH) {
    const direction = normalise(subtract(to, from));
    return createStraightPath(
      addScaled(interpolate(from, to, 0.5), direction, -MINIMUM_LENGTH / 2),
      direction,
    );
  }
  return FRACTIONS.map((fraction) => {
    const progress = 0.5 + (fraction - 0.5) * extent;
    const values = start.skeleton.values.map(
      (value, index) => value + (end.skeleton.values[index]! - value) * progress,
    );
    return projectLandmark(camera, new Skeleton(values), landmark);
  });
}

export function getMovementPaths(solved: SolvedPose, scene: Scene): ArrowPath[] {
  return selectLandmarks(solved, scene)
    .filter((landmark) => measureMovement(solved, scene.camera, landmark) >= MINIMUM_MOVEMENT)
    .map((landmark) => traceMovement(solved, scene.camera, landmark));
}

function getEffortDirection({ landmark, direction }: Effort, skeleton: Skeleton): Vector {
  const outward = skeleton.getNormal(landmark);
  const headward = toWorldDirection(skeleton.getFrame('pelvis'), Y_AXIS);
  const directions = new Map([
    ...DIRECTIONS,
    ['out', outward],
    ['in', scale(outward, -1)],
    ['headward', headward],
    ['footward', scale(headward, -1)],
  ]);
  return getEntry(directions, direction, 'effort direction');
}

/** An effort into the skin ends at its landmark; any other starts there. */
export function getEffortPath(effort: Effort, skeleton: Skeleton, camera: Camera): ArrowPath {
  const worldDirection = getEffortDirection(effort, skeleton);
  const direction = normalise([
    dot(worldDirection, camera.right),
    -dot(worldDirection, camera.up),
    0,
  ]);
  const isInward = dot(worldDirection, skeleton.getNormal(effort.landmark)) < -0.5;
  const point = projectLandmark(camera, skeleton, effort.landmark);
  return createStraightPath(
    addScaled(point, direction, isInward ? -MINIMUM_LENGTH - EFFORT_GAP : EFFORT_GAP),
    direction,
  );
}
