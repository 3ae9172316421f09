import { getBounds, type Box, type Vector } from '../geometry';
import { sampleVertices, type Mesh } from '../mesh/mesh';
import { projectPoint, type Camera } from './camera';
import type { Canvas } from './canvas';

/** The patch of floor, or the mat, under the figure and its props. */
export interface Ground {
  bounds: Box;
  isMat: boolean;
}

const MAT_COLOURS = { top: 0xc5dbe6, edge: 0x9dbccd, shadow: 0xb1cbd9 };
const FLOOR_COLOURS = { top: 0xe1e9ee, edge: 0xd2dde4, shadow: 0xcfdae1 };
const MAX_SHADOW_HEIGHT = 42;
const MARGIN = 7;
const MINIMUM_HALF_SIZE = 36;
const CORNER_RADIUS = 6;
const THICKNESS = 1.6;

export function createGround(points: Vector[], isMat: boolean): Ground {
  const { centre, halfSize } = getBounds(points);
  const addMargin = (size: number) => Math.max(MINIMUM_HALF_SIZE, size + MARGIN);
  return {
    bounds: { centre, halfSize: [addMargin(halfSize[0]), 0, addMargin(halfSize[2])] },
    isMat,
  };
}

export function getGroundOutline(
  { bounds: { centre, halfSize } }: Ground,
  height: number,
): Vector[] {
  const pointCount = 24;
  return Array.from({ length: pointCount }, (_, index) => {
    const angle = (2 * Math.PI * (index + 0.5)) / pointCount;
    const getOffset = (component: number, size: number) =>
      Math.sign(component) * (size - CORNER_RADIUS) + component * CORNER_RADIUS;
    return [
      centre[0] + getOffset(Math.cos(angle), halfSize[0]),
      height,
      centre[2] + getOffset(Math.sin(angle), halfSize[2]),
    ];
  });
}

/** Andrew's monotone chain algorithm on the x and y coordinates. */
function computeConvexHull(points: Vector[]): Vector[] {
  const isConvex = (a: Vector, b: Vector, c: Vector) =>
    (b[0] - a[0]) * (c[1] - a[1]) > (b[1] - a[1]) * (c[0] - a[0]);
  const buildChain = (ordered: Vector[]) => {
    const chain: Vector[] = [];
    for (const point of ordered) {
      while (
        chain.length > 1 &&
        !isConvex(chain[chain.length - 2]!, chain[chain.length - 1]!, point)
      )
        chain.pop();
      chain.push(point);
    }
    return chain.slice(0, -1);
  };
  const sorted = [...points].sort((a, b) => a[0] - b[0] || a[1] - b[1]);
  return [...buildChain(sorted), ...buildChain(sorted.reverse())];
}

export function drawGround(
  canvas: Canvas,
  camera: Camera,
  ground: Ground,
  shadowCasters: Mesh[],
): void {
  const colours = ground.isMat ? MAT_COLOURS : FLOOR_COLOURS;
  const projectOutline = (height: number) =>
    getGroundOutline(ground, height).map((point) => projectPoint(camera, point));
  canvas.fillConvexPolygon(
    computeConvexHull([...projectOutline(0), ...projectOutline(-THICKNESS)]),
    colours.edge,
  );
  canvas.fillConvexPolygon(projectOutline(0), colours.top);
  for (const mesh of shadowCasters) {
    const vertices = sampleVertices(mesh, 5);
    if (vertices.every(([, y]) => y > MAX_SHADOW_HEIGHT)) continue;
    const footprint = vertices.map(([x, , z]) => projectPoint(camera, [x, 0, z]));
    canvas.fillConvexPolygon(computeConvexHull(footprint), colours.shadow);
  }
}
