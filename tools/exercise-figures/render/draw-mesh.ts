import { addScaled, clamp, normalise, scale, type Vector } from '../geometry';
import type { Mesh } from '../mesh/mesh';
import type { Camera } from './camera';
import { createVertexBuffer, type Canvas } from './canvas';
import { getRamp, SHADE_COUNT, type Ramp } from './palette';

export interface Layer {
  /** Added to all depths; a layer with a lower offset is always behind. */
  depthOffset: number;
  /** In canvas samples. */
  outlineWidth: number;
  isForeground: boolean;
  /** Direction of the light: right, up and towards the viewer. */
  light: Vector;
  /** Surfaces beyond this depth are darkened, which separates the far limbs from the near ones. */
  fadeDepth?: number;
}

interface Edge {
  from: number;
  to: number;
  ramp: Ramp;
}

export const LAYERS = {
  backdrop: { depthOffset: 1000, outlineWidth: 1, isForeground: false, light: [0.35, 0.9, 0.38] },
  heldProps: { depthOffset: 2000, outlineWidth: 2, isForeground: true, light: [0.4, 0.62, 0.68] },
  fixedProps: { depthOffset: 2000, outlineWidth: 2, isForeground: false, light: [0.35, 0.9, 0.38] },
  figure: { depthOffset: 2000, outlineWidth: 3, isForeground: true, light: [0.4, 0.62, 0.68] },
} satisfies Record<string, Layer>;

/** Moves outlines back, which hides them where two shapes merge. */
const OUTLINE_DEPTH_BIAS = 0.5;
const FADE_PER_CENTIMETRE = 0.022;
const MAX_FADE = 0.26;

const MAX_MESH_VERTICES = 4096;
// The four corners of an outline strip are stored after the mesh's vertices.
const INNER_FROM = MAX_MESH_VERTICES;
const INNER_TO = MAX_MESH_VERTICES + 1;
const OUTER_FROM = MAX_MESH_VERTICES + 2;
const OUTER_TO = MAX_MESH_VERTICES + 3;

// Reused between meshes, to avoid allocations.
const vertices = createVertexBuffer(MAX_MESH_VERTICES + 4);
const { x, y, depth, shade, tint } = vertices;

function dotVertex(coordinates: number[], index: number, direction: Vector): number {
  return (
    coordinates[3 * index]! * direction[0] +
    coordinates[3 * index + 1]! * direction[1] +
    coordinates[3 * index + 2]! * direction[2]
  );
}

function projectVertices(
  { positions, normals, tintField }: Mesh,
  camera: Camera,
  layer: Layer,
): void {
  const vertexCount = positions.length / 3;
  if (vertexCount > MAX_MESH_VERTICES)
    throw new RangeError(`vertexCount ${vertexCount} exceeds ${MAX_MESH_VERTICES}`);

  const { right, up, towardsViewer, samplesPerCentimetre, originX, originY } = camera;
  const { depthOffset, fadeDepth = -Infinity } = layer;
  const light = normalise(
    addScaled(
      addScaled(scale(right, layer.light[0]), up, layer.light[1]),
      towardsViewer,
      layer.light[2],
    ),
  );
  for (let index = 0; index < vertexCount; index++) {
    const viewDepth = dotVertex(positions, index, towardsViewer);
    const fade = clamp((fadeDepth - viewDepth) * FADE_PER_CENTIMETRE, 0, MAX_FADE);
    x[index] = originX + dotVertex(positions, index, right) * samplesPerCentimetre;
    y[index] = originY - dotVertex(positions, index, up) * samplesPerCentimetre;
    depth[index] = viewDepth + depthOffset;
    shade[index] =
      clamp(0.5 + 0.5 * dotVertex(normals, index, light) - fade, 0.02, 0.98) * SHADE_COUNT;
    tint[index] = tintField ? tintField[index]! : -1;
  }
}

function isFrontFacing(a: number, b: number, c: number): boolean {
  return (x[b]! - x[a]!) * (y[c]! - y[a]!) < (y[b]! - y[a]!) * (x[c]! - x[a]!);
}

/** Fills the front faces and returns the silhouette: each edge between a front and a back face. */
function drawFaces(canvas: Canvas, segmentCount: number, ringRamps: Ramp[]): Edge[] {
  const silhouette: Edge[] = [];
  const previousBandFacing: boolean[] = [];
  for (let ring = 0; ring < ringRamps.length - 1; ring++) {
    const ramp = ringRamps[ring]!;
    const ringStart = ring * segmentCount;
    let wasLowerFront = isFrontFacing(
      ringStart + segmentCount - 1,
      ringStart,
      ringStart + segmentCount,
    );
    for (let segment = 0; segment < segmentCount; segment++) {
      // The quad a-b-c-d has a and b on this ring, and is split along a-c.
      const a = ringStart + segment;
      const b = segment + 1 < segmentCount ? a + 1 : ringStart;
      const c = b + segmentCount;
      const d = a + segmentCount;
      const isLowerFront = isFrontFacing(a, b, c);
      const isUpperFront = isFrontFacing(a, c, d);
      if (isLowerFront) canvas.fillTriangle(vertices, a, b, c, ramp.shades);
      if (isUpperFront) canvas.fillTriangle(vertices, a, c, d, ramp.shades);

      if (isLowerFront !== isUpperFront) silhouette.push({ from: a, to: c, ramp });
      if (isUpperFront !== wasLowerFront) silhouette.push({ from: a, to: d, ramp });
      if (ring > 0 && isLowerFront !== previousBandFacing[segment]!)
        silhouette.push({ from: a, to: b, ramp });
      wasLowerFront = isLowerFront;
      previousBandFacing[segment] = isUpperFront;
    }
  }
  return silhouette;
}

/** Draws a strip between each silhouette edge and its copy offset along the vertex normals. */
function drawOutline(
  canvas: Canvas,
  { right, up }: Camera,
  { normals }: Mesh,
  silhouette: Edge[],
  width: number,
): void {
  const setCorners = (source: number, inner: number, outer: number) => {
    x[inner] = x[source]!;
    y[inner] = y[source]!;
    x[outer] = x[source]! + dotVertex(normals, source, right) * width;
    y[outer] = y[source]! - dotVertex(normals, source, up) * width;
    depth[inner] = depth[outer] = depth[source]! - OUTLINE_DEPTH_BIAS;
  };
  for (const { from, to, ramp } of silhouette) {
    setCorners(from, INNER_FROM, OUTER_FROM);
    setCorners(to, INNER_TO, OUTER_TO);
    canvas.fillTriangle(vertices, INNER_FROM, INNER_TO, OUTER_TO, ramp.outline);
    canvas.fillTriangle(vertices, INNER_FROM, OUTER_TO, OUTER_FROM, ramp.outline);
  }
}

export function drawMesh(canvas: Canvas, camera: Camera, mesh: Mesh, layer: Layer): void {
  projectVertices(mesh, camera, layer);
  const ringRamps = mesh.ringColours.map((colour) => getRamp(colour, layer.isForeground));
  const silhouette = drawFaces(canvas, mesh.segmentCount, ringRamps);
  if (mesh.hasOutline !== false) drawOutline(canvas, camera, mesh, silhouette, layer.outlineWidth);
}
