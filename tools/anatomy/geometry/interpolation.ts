import type { Point } from './point';

export function clamp(value: number, min = 0, max = 1): number {
  return Math.max(min, Math.min(max, value));
}

export function smoothstep(start: number, end: number, value: number): number {
  const fraction = clamp((value - start) / (end - start));
  return fraction * fraction * (3 - 2 * fraction);
}

/** Returns `count` evenly spaced values from `start` to `end`, both included. */
export function createRange(count: number, start = 0, end = 1): number[] {
  return Array.from(
    { length: count },
    (_, index) => start + ((end - start) * index) / Math.max(1, count - 1),
  );
}

export function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function getSlope(values: number[], knots: number[], index: number): number {
  const previous = Math.max(0, index - 1);
  const next = Math.min(values.length - 1, index + 1);
  return (values[next]! - values[previous]!) / (knots[next]! - knots[previous]!);
}

/** Cubic Hermite interpolation of `values` at ascending `knots` (by default even, from 0 to 1). */
export function interpolateValues(
  values: number[],
  position: number,
  knots = createRange(values.length),
): number {
  const lastIndex = values.length - 1;
  if (lastIndex === 0) return values[0]!;
  let index = 0;
  while (index < lastIndex - 1 && knots[index + 1]! < position) index++;

  const interval = knots[index + 1]! - knots[index]!;
  const t = clamp((position - knots[index]!) / interval);
  const endWeight = t * t * (3 - 2 * t);
  const slopeTerm =
    t *
    (1 - t) *
    ((1 - t) * getSlope(values, knots, index) - t * getSlope(values, knots, index + 1));
  return values[index]! * (1 - endWeight) + values[index + 1]! * endWeight + interval * slopeTerm;
}

export function interpolatePoints(
  points: Point[],
  position: number,
  knots = createRange(points.length),
): Point {
  const interpolateAxis = (axis: 0 | 1 | 2) =>
    interpolateValues(
      points.map((point) => point[axis]),
      position,
      knots,
    );
  return [interpolateAxis(0), interpolateAxis(1), interpolateAxis(2)];
}

export function resampleCurve(points: Point[], count: number, start = 0, end = 1): Point[] {
  return createRange(count, start, end).map((position) => interpolatePoints(points, position));
}
