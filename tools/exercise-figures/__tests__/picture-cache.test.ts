import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { renderExercisePictures } from '../index';

const BRIDGE = { id: 'bridge', pose: { base: 'crook', end: 'pelvis free, hipFlex 0' } };

describe('renderExercisePictures', () => {
  let cacheDirectory: string;

  beforeEach(async () => {
    cacheDirectory = await mkdtemp(path.join(tmpdir(), 'exercise-figures-'));
  });
  afterEach(() => rm(cacheDirectory, { recursive: true }));

  async function renderPictures(exercise: typeof BRIDGE) {
    const pathsById = await renderExercisePictures([exercise], cacheDirectory);
    const [startPath = '', endPath = ''] = pathsById.get(exercise.id) ?? [];
    return { startPath, endPath };
  }

  it('writes 720 × 540 WebP files', async () => {
    const { endPath } = await renderPictures(BRIDGE);
    expect(await sharp(endPath).metadata()).toMatchObject({
      format: 'webp',
      width: 720,
      height: 540,
    });
  });

  it('draws different start and end pictures', async () => {
    const { startPath, endPath } = await renderPictures(BRIDGE);
    expect(await readFile(startPath)).not.toEqual(await readFile(endPath));
  });

  it('does not rewrite a cached picture', async () => {
    const { startPath } = await renderPictures(BRIDGE);
    const { mtimeMs } = await stat(startPath);
    await renderPictures(BRIDGE);
    expect((await stat(startPath)).mtimeMs).toBe(mtimeMs);
  });

  it('uses another file when the pose changes', async () => {
    const original = await renderPictures(BRIDGE);
    const changed = await renderPictures({
      ...BRIDGE,
      pose: { base: 'crook', end: 'shoulderFlex 90' },
    });
    expect(changed.endPath).not.toBe(original.endPath);
  });

  it('varies the appearance with the exercise id', async () => {
    const original = await renderPictures(BRIDGE);
    const renamed = await renderPictures({ ...BRIDGE, id: 'renamed-bridge' });
    expect(await readFile(renamed.startPath)).not.toEqual(await readFile(original.startPath));
  });

  it('names the exercise whose pose cannot be parsed', async () => {
    await expect(
      renderPictures({ id: 'invalid', pose: { base: 'crook', end: 'levitate' } }),
    ).rejects.toThrow('Cannot draw exercise "invalid"');
  });
});
