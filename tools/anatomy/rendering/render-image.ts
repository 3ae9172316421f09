import sharp, { type Sharp } from 'sharp';
import type { Mesh } from '../model/types';
import { scaleCamera, type Camera } from './camera';
import { rasteriseMeshes } from './rasterise';
import { shadePixels } from './shade';

const SUPERSAMPLING_FACTOR = 2;

/** Renders anti-aliased meshes on a transparent background, at the camera's image size. */
export function renderImage(meshes: Mesh[], camera: Camera, highlightedId?: string): Sharp {
  const supersampledCamera = scaleCamera(camera, SUPERSAMPLING_FACTOR);
  const pixels = shadePixels(rasteriseMeshes(meshes, supersampledCamera), highlightedId);
  const { width, height } = supersampledCamera;
  return sharp(pixels, { raw: { width, height, channels: 4 } }).resize(camera.width, camera.height);
}
