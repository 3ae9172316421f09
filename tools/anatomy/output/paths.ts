import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { AnatomyLayer } from '@plinth/domain/anatomy/turntable';

const ROOT_DIRECTORY = path.resolve(path.dirname(fileURLToPath(import.meta.url)), '../../..');
export const ENTRY_DIRECTORY = path.join(ROOT_DIRECTORY, 'content/anatomy');
export const PICTURE_DIRECTORY = path.join(ENTRY_DIRECTORY, 'pictures');
export const FRAME_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/anatomy');
export const FRAME_MODULE_PATH = path.join(ROOT_DIRECTORY, 'src/components/anatomy/frames.ts');
export const CONTACT_SHEET_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/anatomy');

export function getFramePath(layer: AnatomyLayer, frameIndex: number): string {
  return path.join(FRAME_DIRECTORY, `${layer}-${String(frameIndex).padStart(2, '0')}.webp`);
}
export function getHitMapPath(layer: AnatomyLayer): string {
  return path.join(FRAME_DIRECTORY, `${layer}.hit-map.json`);
}
export function getPicturePath(entryId: string): string {
  return path.join(PICTURE_DIRECTORY, `${entryId}.webp`);
}
