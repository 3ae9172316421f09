import path from 'node:path';
import type { AnatomyLayer } from '@plinth/domain/anatomy/turntable';
import { CACHE_DIRECTORY, CONTENT_SOURCE_DIRECTORY, ROOT_DIRECTORY } from '../../directories';

export const PICTURE_DIRECTORY = path.join(CONTENT_SOURCE_DIRECTORY, 'anatomy/pictures');
export const FRAME_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/anatomy');
export const FRAME_MODULE_PATH = path.join(ROOT_DIRECTORY, 'src/components/anatomy/frames.ts');
export const CONTACT_SHEET_DIRECTORY = path.join(CACHE_DIRECTORY, 'anatomy');

export function getFramePath(layer: AnatomyLayer, frameIndex: number): string {
  return path.join(FRAME_DIRECTORY, `${layer}-${String(frameIndex).padStart(2, '0')}.webp`);
}
export function getHitMapPath(layer: AnatomyLayer): string {
  return path.join(FRAME_DIRECTORY, `${layer}.hit-map.json`);
}
export function getPicturePath(entryId: string): string {
  return path.join(PICTURE_DIRECTORY, `${entryId}.webp`);
}
