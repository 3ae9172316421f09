import { readdirSync, readFileSync, statSync } from 'node:fs';
import { findStructureAt, type HitMap } from '@plinth/domain/anatomy/hit-map';
import {
  ANATOMY_LAYERS,
  FRAME_INDEX_BY_VIEW,
  FRAME_SIZE,
  type AnatomyLayer,
} from '@plinth/domain/anatomy/turntable';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { STRUCTURES } from '../data';
import { loadEntries } from '../load-entries';
import { FRAME_INDICES } from '../output/frames';
import { getFramePath, getHitMapPath, getPicturePath, PICTURE_DIRECTORY } from '../output/paths';

const entries = loadEntries();
const entryIds = entries.map(({ id }) => id).sort();
const framePaths = ANATOMY_LAYERS.flatMap((layer) =>
  FRAME_INDICES.map((index) => getFramePath(layer, index)),
);

function readHitMap(layer: AnatomyLayer): HitMap {
  return JSON.parse(readFileSync(getHitMapPath(layer), 'utf8'));
}
function getTotalBytes(filePaths: string[]): number {
  return filePaths.reduce((total, filePath) => total + statSync(filePath).size, 0);
}

describe('anatomy entries', () => {
  it('each have exactly one model', () => {
    expect(STRUCTURES.map(({ id }) => id).sort()).toEqual(entryIds);
  });

  it('each have exactly one picture', () => {
    expect(readdirSync(PICTURE_DIRECTORY).sort()).toEqual(
      entryIds.map((id) => `${id}.webp`).sort(),
    );
  });

  it('have pictures of under 8 MB in all', () => {
    expect(getTotalBytes(entryIds.map(getPicturePath))).toBeLessThan(8_000_000);
  });
});

describe('frames', () => {
  it('have the declared size and an alpha channel', async () => {
    for (const framePath of framePaths) {
      expect(await sharp(framePath).metadata()).toMatchObject({ ...FRAME_SIZE, hasAlpha: true });
    }
  });

  it('are under 10 MB in all', () => {
    expect(getTotalBytes(framePaths)).toBeLessThan(10_000_000);
  });
});

describe('hit maps', () => {
  it('are under 950 KB in all', () => {
    expect(getTotalBytes(ANATOMY_LAYERS.map(getHitMapPath))).toBeLessThan(950_000);
  });

  it.each(ANATOMY_LAYERS)('contain only entry ids on the %s layer', (layer) => {
    expect(entryIds).toEqual(expect.arrayContaining(readHitMap(layer).ids));
  });

  it('contain every exposed bone, ligament and joint on the skeleton layer', () => {
    const { ids } = readHitMap('skeleton');
    const expectedIds = entries
      .filter(({ type }) => ['bone', 'ligament', 'joint'].includes(type))
      .map(({ id }) => id);
    // The ring of the atlas covers this ligament from every turntable angle.
    const enclosedIds = ['transverse-ligament-of-the-atlas'];
    expect(expectedIds.filter((id) => !ids.includes(id))).toEqual(enclosedIds);
  });

  it.each([
    ['pectoralis-major', 'superficial', 'front', 0.58, 0.25],
    ['rectus-femoris', 'superficial', 'front', 0.39, 0.59],
    ['biceps-brachii', 'superficial', 'front', 0.735, 0.32],
    ['deltoid', 'superficial', 'side', 0.48, 0.22],
    ['gluteus-maximus', 'superficial', 'back', 0.59, 0.485],
    ['gastrocnemius', 'superficial', 'back', 0.41, 0.78],
    ['infraspinatus', 'deep', 'back', 0.38, 0.228],
    ['vastus-intermedius', 'deep', 'front', 0.62, 0.6],
    ['patella', 'skeleton', 'front', 0.4, 0.696],
    ['sternum', 'skeleton', 'front', 0.5, 0.25],
  ] as const)('locate %s on the %s layer from the %s', (expected, layer, view, x, y) => {
    expect(findStructureAt(readHitMap(layer), FRAME_INDEX_BY_VIEW[view], x, y)).toBe(expected);
  });
});
