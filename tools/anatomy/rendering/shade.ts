import { clamp, smoothstep } from '../geometry/interpolation';
import { addPoints, normaliseVector, type Point } from '../geometry/point';
import { getFibreNoise, MATERIAL_COLOURS, type Colour, type Material } from './materials';
import type { GeometryBuffer } from './rasterise';

const LIGHT_DIRECTION = normaliseVector([-0.45, 0.6, 0.68]);
const HALF_VECTOR = normaliseVector(addPoints(LIGHT_DIRECTION, [0, 0, 1]));
const OCCLUSION_SAMPLE_COUNT = 24;
const OCCLUSION_RADIUS_CM = 2.6;
const MAX_OCCLUSION_RADIUS_PX = 80;
const OUTLINE_WIDTH_PX = 2;
const OUTLINE_DEPTH_STEP_CM = 1.2;
const OUTLINE_BRIGHTNESS = 0.66;

const FIBROUS_MATERIALS = new Set<Material>(['muscle', 'tendon', 'ligament']);

/** Faster than `vec3.dot` in the per-pixel loop. */
function getDotProduct(a: Point, b: Point): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

interface PixelOffset {
  dx: number;
  dy: number;
}

/** Offsets on a golden-angle spiral, denser near the centre. */
function createOcclusionKernel(pixelsPerCentimetre: number): PixelOffset[] {
  const maxRadius = Math.min(MAX_OCCLUSION_RADIUS_PX, OCCLUSION_RADIUS_CM * pixelsPerCentimetre);
  return Array.from({ length: OCCLUSION_SAMPLE_COUNT }, (_, index) => {
    const radius = 2 + maxRadius * ((index + 1) / OCCLUSION_SAMPLE_COUNT) ** 1.6;
    return {
      dx: Math.round(Math.cos(index * 2.4) * radius),
      dy: Math.round(Math.sin(index * 2.4) * radius),
    };
  });
}

/** Screen-space ambient occlusion: 1 on an open surface, lower in a crevice. */
function getAmbientLight(
  { camera, depths }: GeometryBuffer,
  kernel: PixelOffset[],
  pixel: number,
  normal: Point,
): number {
  const { width, height, pixelsPerCentimetre } = camera;
  const column = pixel % width;
  const row = (pixel - column) / width;
  let occlusion = 0;
  for (const { dx, dy } of kernel) {
    if (column + dx < 0 || column + dx >= width || row + dy < 0 || row + dy >= height) continue;
    const z = depths[pixel + dy * width + dx]! - depths[pixel]!;
    if (z === -Infinity) continue;
    const x = dx / pixelsPerCentimetre;
    const y = -dy / pixelsPerCentimetre;
    const squaredDistance = x * x + y * y + z * z;
    const cosine = (normal[0] * x + normal[1] * y + normal[2] * z) / Math.sqrt(squaredDistance);
    occlusion += Math.max(0, cosine - 0.1) / (1 + squaredDistance / 30);
  }
  return clamp(1 - (2 * occlusion) / kernel.length, 0.25);
}

function isOnOutline({ camera, structureIndices, depths }: GeometryBuffer, pixel: number): boolean {
  const column = pixel % camera.width;
  if (column < OUTLINE_WIDTH_PX || column >= camera.width - OUTLINE_WIDTH_PX) return false;
  for (const step of [1, -1, camera.width, -camera.width]) {
    const neighbour = pixel + step * OUTLINE_WIDTH_PX;
    if (neighbour < 0 || neighbour >= depths.length) continue;
    if (structureIndices[neighbour]! < structureIndices[pixel]!) return true;
    if (depths[pixel]! - depths[neighbour]! > OUTLINE_DEPTH_STEP_CM) return true;
  }
  return false;
}

function mixColours(
  first: Colour,
  firstWeight: number,
  second: Colour,
  secondWeight: number,
): Colour {
  return [
    first[0] * firstWeight + second[0] * secondWeight,
    first[1] * firstWeight + second[1] * secondWeight,
    first[2] * firstWeight + second[2] * secondWeight,
  ];
}

function getSurfaceColour(buffer: GeometryBuffer, pixel: number, highlightedId?: string): Colour {
  const mesh = buffer.meshes[buffer.meshIndices[pixel]!]!;
  const structureId = buffer.structureIds[buffer.structureIndices[pixel]!];
  const isHighlighted = structureId === highlightedId;
  const isInZone = structureId !== mesh.structureId;
  const colour = isHighlighted ? MATERIAL_COLOURS.highlight : MATERIAL_COLOURS[mesh.material];
  if (!FIBROUS_MATERIALS.has(mesh.material))
    return isInZone && !isHighlighted ? MATERIAL_COLOURS.joint : colour;

  const noise = getFibreNoise(buffer.attributes[pixel * 3]!, buffer.attributes[pixel * 3 + 1]!);
  if (mesh.material !== 'muscle' || (isHighlighted && isInZone))
    return mixColours(colour, 0.88, colour, 0.2 * noise);

  // A highlighted muscle stays red; its tendons are tinted so that they stand out against bone.
  const tendonColour =
    mesh.structureId === highlightedId
      ? MATERIAL_COLOURS.highlightedTendon
      : MATERIAL_COLOURS.tendon;
  const tendonWeight = smoothstep(
    0.25,
    0.75,
    buffer.attributes[pixel * 3 + 2]! + (noise - 0.5) * 0.45,
  );
  return mixColours(
    MATERIAL_COLOURS.muscle,
    (0.78 + 0.42 * noise) * (1 - tendonWeight),
    tendonColour,
    (0.88 + 0.2 * noise) * tendonWeight,
  );
}

/** Surfaces are two-sided, so the normal is flipped to face the viewer. */
function getNormal({ normals }: GeometryBuffer, pixel: number): Point {
  const x = normals[pixel * 3]!;
  const y = normals[pixel * 3 + 1]!;
  const z = normals[pixel * 3 + 2]!;
  const scale = (z < 0 ? -1 : 1) / (Math.sqrt(x * x + y * y + z * z) || 1);
  return [x * scale, y * scale, z * scale];
}

/** Lights a geometry buffer and returns RGBA pixels with a transparent background. */
export function shadePixels(buffer: GeometryBuffer, highlightedId?: string): Uint8ClampedArray {
  const pixels = new Uint8ClampedArray(buffer.depths.length * 4);
  const kernel = createOcclusionKernel(buffer.camera.pixelsPerCentimetre);
  for (let pixel = 0; pixel < buffer.depths.length; pixel++) {
    if (buffer.structureIndices[pixel] === 0) continue;
    const normal = getNormal(buffer, pixel);
    const ambient = getAmbientLight(buffer, kernel, pixel, normal);
    const keyLight = clamp((getDotProduct(normal, LIGHT_DIRECTION) + 0.25) / 1.25);
    const fillLight = clamp(normal[0] * 0.8 + normal[2] * 0.3);
    const specular = clamp(getDotProduct(normal, HALF_VECTOR)) ** 28 * 26 * ambient;
    const outline = isOnOutline(buffer, pixel) ? OUTLINE_BRIGHTNESS : 1;
    const brightness =
      (0.42 + 0.6 * keyLight + 0.15 * fillLight) * (0.32 + 0.68 * ambient) * outline;
    const colour = getSurfaceColour(buffer, pixel, highlightedId);
    // Red falls off more slowly than green and blue, which keeps shadows warm.
    pixels[pixel * 4] = colour[0] * brightness ** 0.9 + specular;
    pixels[pixel * 4 + 1] = colour[1] * brightness + specular;
    pixels[pixel * 4 + 2] = colour[2] * brightness + specular;
    pixels[pixel * 4 + 3] = 255;
  }
  return pixels;
}
