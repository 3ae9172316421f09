import {
  add,
  addScaled,
  getDistance,
  getLength,
  normalise,
  subtract,
  ZERO,
  type Vector,
} from '../geometry';
import type { ArrowPath } from './arrow-paths';
import { isOnCanvas } from './camera';
import type { Canvas } from './canvas';
import { FOREGROUND_FLAG } from './palette';

export const MOVEMENT_COLOUR = 0xd9361b;
export const EFFORT_COLOUR = 0x1457c9;

// Lengths in canvas samples.
const SHAFT_HALF_WIDTH = 6.5;
const HEAD_LENGTH = 42;
const HEAD_HALF_WIDTH = 23;
const HALO_WIDTH = 3.5;
const HALO_COLOUR = 0xffffff;
/** An offset of this length costs as much as one probe that hits the figure. */
const OFFSET_PER_HIT = 11;

function createCircle(radius: number, pointCount: number): Vector[] {
  return Array.from({ length: pointCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    return [radius * Math.cos(angle), -radius * Math.sin(angle), 0];
  });
}

const CANDIDATE_OFFSETS = [
  ZERO,
  ...[35, 70, 110, 160, 220].flatMap((radius) => createCircle(radius, 12)),
];
const CLEARANCE_PROBES = [ZERO, ...createCircle(36, 6)];

/** Translates `path` to the nearest position where it is clear of the figure and fully visible. */
export function moveClearOfFigure(canvas: Canvas, path: ArrowPath): ArrowPath {
  const probes = path
    .filter((_, index) => index % 2 === 0)
    .flatMap((point) => CLEARANCE_PROBES.map((probe) => add(point, probe)));
  let best = { offset: ZERO, cost: Infinity };
  for (const offset of CANDIDATE_OFFSETS) {
    // Downward offsets cost more, because they tend to put the arrow on the floor.
    let cost = (getLength(offset) + 0.6 * Math.max(0, offset[1])) / OFFSET_PER_HIT;
    for (const probe of probes) {
      if (cost >= best.cost) break;
      const point = add(probe, offset);
      if (!isOnCanvas(point)) cost += 3;
      else if (canvas.isForeground(point[0], point[1])) cost += 1;
    }
    if (cost < best.cost) best = { offset, cost };
  }
  return path.map((point) => add(point, best.offset));
}

function getPerpendicular(from: Vector, to: Vector): Vector {
  const [x, y] = normalise(subtract(to, from));
  return [-y, x, 0];
}

function fillArrow(canvas: Canvas, path: ArrowPath, growth: number, colour: number): void {
  const tip = path[path.length - 1]!;
  const shaft = path.filter((point, index) => index === 0 || getDistance(point, tip) > HEAD_LENGTH);
  const direction = normalise(subtract(tip, shaft[shaft.length - 1]!));
  const headBase = addScaled(tip, direction, -HEAD_LENGTH - growth);
  shaft.push(addScaled(tip, direction, -HEAD_LENGTH / 2));

  const edges = shaft.map((point, index) => {
    const across = getPerpendicular(shaft[index - 1] ?? point, shaft[index + 1] ?? point);
    const halfWidth = SHAFT_HALF_WIDTH + growth;
    return {
      left: addScaled(point, across, halfWidth),
      right: addScaled(point, across, -halfWidth),
    };
  });
  edges
    .slice(1)
    .forEach(({ left, right }, index) =>
      canvas.fillConvexPolygon([edges[index]!.left, left, right, edges[index]!.right], colour),
    );

  const across = getPerpendicular(headBase, tip);
  const corners = [-1, 1].map((sign) =>
    addScaled(headBase, across, sign * (HEAD_HALF_WIDTH + 1.8 * growth)),
  );
  canvas.fillConvexPolygon([...corners, addScaled(tip, direction, 2 * growth)], colour);
}

export function drawArrow(canvas: Canvas, path: ArrowPath, colour: number): void {
  fillArrow(canvas, path, HALO_WIDTH, HALO_COLOUR | FOREGROUND_FLAG);
  fillArrow(canvas, path, 0, colour | FOREGROUND_FLAG);
}
