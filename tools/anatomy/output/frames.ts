import { mkdir, writeFile } from 'node:fs/promises';
import { encodeHitMap } from '@plinth/domain/anatomy/hit-map';
import { FRAME_COUNT, FRAME_SIZE, type AnatomyLayer } from '@plinth/domain/anatomy/turntable';
import { listIntegers } from '../geometry/interpolation';
import { selectLayerMeshes, type Body } from '../model/body';
import type { Mesh } from '../model/types';
import { createRotation, type Camera, type ImageSize } from '../rendering/camera';
import { rasteriseMeshes } from '../rendering/rasterise';
import { renderImage } from '../rendering/render-image';
import { FRAME_DIRECTORY, getFramePath, getHitMapPath } from './paths';

export const FRAME_INDICES = listIntegers(0, FRAME_COUNT - 1);
const HIT_MAP_SIZE = { width: 208, height: 416 };
const FRAME_HEIGHT_CM = 184;
const FRAME_CENTRE_HEIGHT_CM = 89;
const WEBP_OPTIONS = { quality: 71, alphaQuality: 60, effort: 5 };

export function createFrameCamera(frameIndex: number, size: ImageSize): Camera {
  return {
    ...size,
    rotation: createRotation({ yaw: (360 * frameIndex) / FRAME_COUNT, pitch: 0 }),
    centre: [0, FRAME_CENTRE_HEIGHT_CM, 0],
    pixelsPerCentimetre: size.height / FRAME_HEIGHT_CM,
  };
}

function renderStructureIds(meshes: Mesh[], frameIndex: number): (string | null)[] {
  const buffer = rasteriseMeshes(meshes, createFrameCamera(frameIndex, HIT_MAP_SIZE));
  return Array.from(buffer.structureIndices, (index) => buffer.structureIds[index] ?? null);
}

/** Writes the frames and the hit map of one layer. */
export async function writeLayer(body: Body, layer: AnatomyLayer): Promise<void> {
  await mkdir(FRAME_DIRECTORY, { recursive: true });
  const meshes = selectLayerMeshes(body, layer);
  const frames = FRAME_INDICES.map((frameIndex) => renderStructureIds(meshes, frameIndex));
  await writeFile(getHitMapPath(layer), `${JSON.stringify(encodeHitMap(HIT_MAP_SIZE, frames))}\n`);
  for (const frameIndex of FRAME_INDICES) {
    const image = renderImage(meshes, createFrameCamera(frameIndex, FRAME_SIZE));
    await image.webp(WEBP_OPTIONS).toFile(getFramePath(layer, frameIndex));
  }
}
