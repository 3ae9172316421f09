import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodeFrame, encodeHitMap, findStructureAt, type HitMapCells } from '../hit-map';

const SEED = 24;
const SIZE = { width: 100, height: 200 };

/** Enough ids and long enough runs to need integers of several digits. */
const cellsArbitrary = fc
  .array(fc.tuple(fc.option(fc.nat(300)), fc.integer({ min: 1, max: 1200 })), {
    minLength: 1,
    maxLength: 120,
    size: 'max',
  })
  .map((runs) =>
    runs.flatMap(([code, length]): HitMapCells =>
      Array(length).fill(code === null ? null : `entry-${code}`),
    ),
  );

function createFrame(...marks: [id: string, column: number, row: number][]): HitMapCells {
  const cells: HitMapCells = Array(SIZE.width * SIZE.height).fill(null);
  for (const [id, column, row] of marks) cells[row * SIZE.width + column] = id;
  return cells;
}

describe('the hit map codec', () => {
  it('decodes the cells that it encoded', () => {
    fc.assert(
      fc.property(cellsArbitrary, (cells) => {
        const hitMap = encodeHitMap({ width: cells.length, height: 1 }, [cells]);
        expect(JSON.stringify(decodeFrame(hitMap, 0))).toBe(JSON.stringify(cells));
      }),
      { seed: SEED },
    );
  });

  it('writes printable ASCII without quotes or backslashes', () => {
    fc.assert(
      fc.property(cellsArbitrary, (cells) => {
        const { frames } = encodeHitMap({ width: cells.length, height: 1 }, [cells]);
        expect(frames[0]).not.toMatch(/[^!-~]|["\\]/);
      }),
      { seed: SEED },
    );
  });

  it('rejects a frame with the wrong cell count', () => {
    expect(() => encodeHitMap(SIZE, [['femur']])).toThrow('frames[0] has 1 cells; expected 20000');
  });

  it('rejects a frame index that is out of range', () => {
    expect(() => decodeFrame(encodeHitMap(SIZE, [createFrame()]), 1)).toThrow(RangeError);
  });
});

describe('findStructureAt', () => {
  const hitMap = encodeHitMap(SIZE, [
    createFrame(['tibia', 50, 100], ['fibula', 53, 100], ['talus', 99, 199]),
    createFrame(['soleus', 50, 100]),
  ]);

  it('returns the structure under the point', () => {
    expect(findStructureAt(hitMap, 0, 0.505, 0.502)).toBe('tibia');
  });

  it('reads the requested frame', () => {
    expect(findStructureAt(hitMap, 1, 0.505, 0.502)).toBe('soleus');
  });

  it('returns the nearest structure within the tolerance', () => {
    expect(findStructureAt(hitMap, 0, 0.525, 0.502)).toBe('fibula');
  });

  it('returns null beyond the tolerance', () => {
    expect(findStructureAt(hitMap, 0, 0.455, 0.502)).toBeNull();
  });

  it('maps the bottom right corner to the last cell', () => {
    expect(findStructureAt(hitMap, 0, 1, 1, 0)).toBe('talus');
  });

  it.each([
    [1.001, 1],
    [-0.1, 0.5],
    [NaN, 0.5],
  ])('returns null for (%d, %d), which is outside the frame', (x, y) => {
    expect(findStructureAt(hitMap, 0, x, y)).toBeNull();
  });
});
