import { FINGERS } from '../body/joints';
import { mirrorVector, type Side } from '../body/sides';
import type { Skeleton } from '../body/skeleton';
import { toWorldPoint, ZERO, type Vector } from '../geometry';
import type { Mesh } from '../mesh/mesh';
import { createTube } from '../mesh/primitives';

type DigitNode = [bone: string, point: Vector, radius: number];

const THUMB_NODES: DigitNode[] = [
  ['thumb1', [0, -0.4, -0.3], 1.75],
  ['thumb2', ZERO, 1.25],
  ['thumb3', ZERO, 1.1],
  ['thumb3', [0, -2, 0.6], 0.95],
];

const TOES = [
  { bone: 'bigToe', x: -2.9, length: 5, radius: 1.45 },
  { bone: 'lesserToes', x: -0.6, length: 5.1, radius: 1.05 },
  { bone: 'lesserToes', x: 1, length: 4.5, radius: 1 },
  { bone: 'lesserToes', x: 2.4, length: 3.7, radius: 0.95 },
  { bone: 'lesserToes', x: 3.6, length: 2.7, radius: 0.9 },
];

function createDigit(
  skeleton: Skeleton,
  side: Side,
  nodes: DigitNode[],
  colour: string,
  isCloseUp: boolean,
): Mesh[] {
  const points = nodes.map(([bone, point]) =>
    toWorldPoint(skeleton.getFrame(`${bone}.${side}`), mirrorVector(point, side)),
  );
  const radii = nodes.map(([, , radius]) => radius);
  if (!isCloseUp) return [createTube(points, radii, colour, { segmentCount: 6 })];
  return points.slice(1).map((_, index) =>
    createTube(points.slice(index, index + 2), radii.slice(index, index + 2), colour, {
      segmentCount: 14,
    }),
  );
}

export function createFingers(
  skeleton: Skeleton,
  side: Side,
  colour: string,
  isCloseUp: boolean,
): Mesh[] {
  const fingerNodes = FINGERS.map((finger): DigitNode[] => [
    [`${finger}1`, ZERO, 1.15],
    [`${finger}2`, ZERO, 0.98],
    [`${finger}3`, ZERO, 0.88],
    [`${finger}3`, [0, -1.6, 0], 0.78],
  ]);
  return [THUMB_NODES, ...fingerNodes].flatMap((nodes) =>
    createDigit(skeleton, side, nodes, colour, isCloseUp),
  );
}

export function createToes(
  skeleton: Skeleton,
  side: Side,
  colour: string,
  isCloseUp: boolean,
): Mesh[] {
  const spread = 1 + skeleton.getValue(`toeSpread.${side}`) / 40;
  return TOES.flatMap(({ bone, x, length, radius }) => {
    const nodes: DigitNode[] = [
      [bone, [x * 0.92, -0.2, 0], radius * 1.2],
      [bone, [x * spread, radius - 2, length], radius],
    ];
    return createDigit(skeleton, side, nodes, colour, isCloseUp);
  });
}
